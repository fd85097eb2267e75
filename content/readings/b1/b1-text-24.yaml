id: b1-text-24
level: B1
type: article
topic: character
titleEs: Una tímida con silbato
titleZh: 帶著哨子的害羞女孩
paragraphs:
  - - es: Si en un bar le traen un té en lugar del café que ha pedido, Yolanda Sintes se lo bebe y da las gracias.
      zh: 在咖啡館點了咖啡，送來的卻是茶，尤蘭達．辛特斯會把它喝掉，還跟人家道謝。
    - es: A sus veinticuatro años, ensaya las llamadas antes de marcar y se pone roja cuando le cantan «Cumpleaños feliz».
      zh: 她二十四歲了，打電話前還要先演練，別人對她唱生日快樂歌，她就滿臉通紅。
    - es: Sin embargo, cada domingo da órdenes a veintidós futbolistas, porque es una de las árbitras más respetadas de Menorca.
      zh: 然而每個星期天，她都對二十二名足球員發號施令，因為她是梅諾卡島最受敬重的裁判之一。
  - - es: Empezó a los diecisiete, cuando buscaba un trabajo de fin de semana.
      zh: 她是十七歲時入行的，當時她正在找週末的打工。
    - es: «Podía ser camarera o árbitra, y pensé que con un silbato no tendría que hablar», recuerda.
      zh: 「我可以當服務生，也可以當裁判，我心想有了哨子就不必開口了。」她回憶道。
    - es: En su primer partido pitaba tan bajo que los jugadores no se paraban, y le pidió perdón a un chico después de expulsarlo.
      zh: 第一場比賽，她的哨音小到球員都沒停下來；把一個男孩罰下場之後，她還向對方道歉。
    - es: Durante unos meses intentó imitar a los compañeros más autoritarios, pero nadie se lo creía, y estuvo a punto de dejarlo.
      zh: 有幾個月，她試著模仿最強勢的同行，可是沒有人買帳，她差一點就放棄了。
  - - es: Todo cambió el día en que un entrenador se puso a gritarle y ella, que se había quedado sin fuerzas, le contestó con su voz de siempre.
      zh: 轉機出現在某一天：一位教練對她大吼起來，已經沒有力氣的她，用自己平常的音量回了話。
    - es: El hombre tuvo que callarse y acercarse para oírla.
      zh: 那個人為了聽清楚，只好閉上嘴、靠過來。
    - es: «Descubrí que es dificilísimo discutir con alguien que habla bajito», explica.
      zh: 「我發現，要跟一個輕聲細語的人吵架非常困難。」她解釋。
    - es: Los jugadores destacan, además, que es observadora, que nunca pierde la calma y que no es nada orgullosa, pues reconoce sus errores.
      zh: 球員們還特別提到，她觀察入微，從不慌亂，而且一點也不高傲，錯了就會承認。
    - es: «A algunos árbitros les encanta ser los protagonistas», comenta un veterano.
      zh: 「有些裁判很愛當主角。」一位老將說。
    - es: «Ella, en cambio, solo quiere que nadie la mire, y por eso nos deja jugar».
      zh: 「她卻只希望沒有人看她，所以會讓我們好好踢球。」
  - - es: A Yolanda le molesta que le pregunten cómo ha superado la timidez.
      zh: 尤蘭達不喜歡別人問她是怎麼克服害羞的。
    - es: No cree que sea una enfermedad y asegura que sigue siendo la misma, aunque ahora sabe que se puede tener vergüenza y carácter a la vez.
      zh: 她不認為害羞是一種病，也強調自己還是老樣子，只是現在她知道，一個人可以既怕生又有魄力。
    - es: Al terminar la entrevista, el camarero nos cobra dos euros de más.
      zh: 訪問結束時，服務生多收了我們兩歐元。
    - es: "Ella lo ve antes que nadie, me enseña la cuenta y susurra: «Díselo tú, que hoy no he traído el silbato»."
      zh: 她比誰都先發現，把帳單拿給我看，小聲說：「你去跟他說，我今天沒帶哨子。」
explanation: 這篇人物報導用反差開場：生活中極度害羞的人，在球場上卻是受人敬重的裁判。文章依「現況、起步、轉機、體悟」展開，重點不是她改變了個性，而是她找到了適合自己個性的做法。結尾回到咖啡館的場景，和第一句互相呼應。
learningPoints:
  - "**tímido** 是「害羞的」，名詞是 **timidez**；**ponerse rojo** 是「臉紅」。"
  - "**tener carácter** 不只是「有個性」，更是指有主見、有魄力。"
  - "**orgulloso** 搭配 ser 常指「高傲、不肯認錯」，搭配 estar 則是「感到驕傲」。"
  - "**perder la calma** 是「失去冷靜」；**no es nada** 加形容詞，表示「一點也不……」。"
  - "**cobrar de más** 是「多收錢」。"
grammarNotes:
  - grammarId: periphrases-inchoative
    note: 「**estuvo a punto de** dejarlo」是差一點就發生；「**se puso a** gritarle」是突然開始做某件事。
  - grammarId: subjunctive-emotion
    note: 「**le molesta que** le **pregunten**」：表達感受的動詞後面，que 子句用虛擬式。
  - grammarId: subjunctive-negated-opinion
    note: 「**No cree que sea** una enfermedad y asegura que **sigue** siendo la misma」：否定的看法用虛擬式，肯定的陳述用陳述式。
questions:
  - id: b1-text-24-q1
    prompt: ¿Por qué decidió Yolanda hacerse árbitra?
    answer: Creía que así evitaría conversar con la gente.
    distractors:
      - Quería aprender a ser una persona más abierta.
      - No había conseguido trabajo de camarera.
    evidence: pensé que con un silbato no tendría que hablar
    explanation: 她以為當裁判只要吹哨子，不必和人說話。她並不是為了改變個性；服務生是她當時可以選、卻沒有選的工作。
  - id: b1-text-24-q2
    prompt: ¿Qué aprendió el día en que le gritó un entrenador?
    answer: Que su manera natural de hablar frenaba las discusiones.
    distractors:
      - Que debía comportarse como sus compañeros más duros.
      - Que era mejor alejarse sin responder a ninguna protesta.
    evidence: es dificilísimo discutir con alguien que habla bajito
    explanation: 她用平常的小音量回話，對方反而吵不下去。模仿強勢的同行是她之前失敗的做法；那天她有回答，並沒有走開。
  - id: b1-text-24-q3
    prompt: ¿Qué opina hoy Yolanda de su timidez?
    answer: Que forma parte de ella y no necesita curarse.
    distractors:
      - Que ha desaparecido por completo con el fútbol.
      - Que le impide hacer bien su trabajo en el campo.
    evidence: No cree que sea una enfermedad y asegura que sigue siendo la misma
    explanation: 她認為害羞不是病，自己也沒有變。從她不敢向服務生開口，就知道害羞並沒有消失；但她在球場上很受敬重，工作不受影響。
