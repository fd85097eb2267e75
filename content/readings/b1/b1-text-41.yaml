id: b1-text-41
level: B1
type: email
topic: identity
titleEs: Aquí nadie sabe que somos dos
titleZh: 這裡沒有人知道我們有兩個
paragraphs:
  - - es: "Querida Valeria:"
      zh: 親愛的瓦蕾莉亞：
  - - es: Me alegro muchísimo de que vengas a Pamplona el viernes, pero antes tengo que confesarte algo.
      zh: 妳星期五要來潘普洛納，我真的好開心，不過我得先向妳坦白一件事。
    - es: En los tres meses que llevo en la universidad, no le he dicho a nadie que tengo una gemela.
      zh: 上大學這三個月，我沒有告訴任何人我有個雙胞胎姊妹。
    - es: Mis amigos saben que tengo una hermana y que la quiero mucho, pero no que usa mi cara.
      zh: 朋友們知道我有個姊妹，也知道我很愛她，只是不知道她跟我共用一張臉。
  - - es: No lo planeé, te lo prometo.
      zh: 我保證，這不是預謀的。
    - es: El primer día, una chica me llamó Laura sin dudar, sin buscar antes el lunar del cuello, y me emocioné como una tonta.
      zh: 開學第一天，有個女生毫不猶豫地叫我蘿拉，沒有先找我脖子上的那顆痣，我竟然感動得像個傻瓜。
    - es: En el pueblo siempre hemos sido «las niñas», con una sola tarta de cumpleaños y los mismos jerséis en distinto color.
      zh: 在村子裡，我們一直是「那兩個丫頭」，生日蛋糕只有一個，毛衣永遠同款不同色。
    - es: Quería saber cómo era la vida en singular.
      zh: 我想知道「單數」的人生是什麼樣子。
  - - es: Y he descubierto cosas sorprendentes.
      zh: 結果我有了一些意外的發現。
    - es: Como todos decían que tú eras la graciosa, yo me quedé con el papel de responsable.
      zh: 因為大家都說妳是風趣的那一個，我就只好扮演懂事的那一個。
    - es: Pues resulta que aquí la gente se ríe con mis historias y, además, he perdido las llaves dos veces.
      zh: 沒想到在這裡，大家都會被我說的故事逗笑，而且我還弄丟了兩次鑰匙。
    - es: A lo mejor no somos tan diferentes y simplemente nos repartimos los adjetivos para que los demás no se confundan.
      zh: 說不定我們根本沒那麼不一樣，只是把形容詞分一分，好讓別人不會搞混。
  - - es: No pienses que no te echo de menos.
      zh: 別以為我不想妳。
    - es: Sigo diciendo «nacimos» cuando me preguntan de dónde soy, y siempre dejo la mitad del postre en el plato.
      zh: 別人問我是哪裡人，我還是會說「我們出生在……」，甜點也總是留一半在盤子裡。
    - es: El otro día te vi en una tienda, corrí a abrazarte y era un espejo.
      zh: 前幾天我在一家店裡看到妳，衝過去要抱妳，結果那是一面鏡子。
  - - es: Espero que no te enfades.
      zh: 希望妳不要生氣。
    - es: Si te parece mal, esta misma noche les enseño a todos una foto de las dos.
      zh: 如果妳覺得這樣不好，我今晚就把我們的合照拿給大家看。
    - es: Pero si me perdonas, tengo una idea mejor.
      zh: 但如果妳原諒我，我有個更好的點子。
    - es: El viernes cenamos todos en mi piso; yo saldré a comprar hielo con el pelo largo y, dos minutos después, entrarás tú con la bolsa y con tu pelo corto.
      zh: 星期五大家在我的住處吃晚餐；我留著長髮出門買冰塊，兩分鐘後，換妳頂著短髮、提著袋子走進來。
    - es: Tráete el abrigo verde, que yo me pondré el mío.
      zh: 記得帶那件綠色大衣，我也會穿我的那件。
  - - es: Un beso de tu hermana mayor (once minutos son once minutos),
      zh: 愛妳的姊姊（早十一分鐘也是早）
    - es: Laura
      zh: 蘿拉
explanation: 剛離家上大學的 Laura 寫信給雙胞胎妹妹，坦承自己隱瞞了雙胞胎的身分，想體驗單獨被認識的感覺。信的脈絡是「坦白、原因、發現、思念、提議」。她很少直接說出感受，而是用生活小事來表達，閱讀時要想想每個例子代表什麼。
learningPoints:
  - "**gemelo** 或 **gemela** 通常指同卵雙胞胎；異卵雙胞胎多半說 **mellizos**。"
  - "**emocionarse** 是「感動、激動」；**lunar** 是皮膚上的「痣」。"
  - "**papel** 除了「紙」也指「角色」；**quedarse con** 是「留下、分到」。"
  - "**resulta que** 用來帶出意料之外的事，相當於「沒想到、結果」。"
grammarNotes:
  - grammarId: subjunctive-emotion
    note: 「Me alegro muchísimo de que **vengas**」：對別人的行動表達感受時，子句用虛擬式，alegrarse 後面的 de 不能省略。
  - grammarId: subjunctive-probability
    note: 「A lo mejor no **somos** tan diferentes」：a lo mejor 雖然表示「也許」，後面卻接陳述式。
  - grammarId: periphrases-seguir-dejar
    note: 「**Sigo diciendo**」：seguir 加現在分詞，表示以前的習慣到現在仍然沒變。
questions:
  - id: b1-text-41-q1
    prompt: ¿Qué es lo que no saben los amigos de Laura?
    answer: Que su hermana es idéntica a ella.
    distractors:
      - Que sus padres tienen otra hija.
      - Que se lleva mal con su hermana.
    evidence: no le he dicho a nadie que tengo una gemela
    explanation: 朋友不知道的是兩人長得一模一樣；他們早就知道她有個姊妹，而且姊妹倆感情很好。
  - id: b1-text-41-q2
    prompt: ¿Qué ha descubierto Laura en Pamplona?
    answer: Que es más divertida de lo que creía.
    distractors:
      - Que se ha vuelto aún más ordenada.
      - Que le cuesta hacer amigos ella sola.
    evidence: aquí la gente se ríe con mis historias
    explanation: 她一直以為風趣的是妹妹，現在發現自己也能逗人笑；她弄丟了兩次鑰匙，並沒有變得更有條理，而且已經交到朋友了。
  - id: b1-text-41-q3
    prompt: ¿Qué le gustaría hacer a Laura el viernes?
    answer: Gastarles una broma a sus amigos.
    distractors:
      - Cortarse el pelo como su hermana.
      - Salir a cenar a solas con Valeria.
    evidence: yo saldré a comprar hielo con el pelo largo y, dos minutos después, entrarás tú con la bolsa y con tu pelo corto
    explanation: 她想和妹妹對調，讓朋友以為她兩分鐘就變了髮型；她並不是真的要剪頭髮，晚餐也是在住處和大家一起吃。
