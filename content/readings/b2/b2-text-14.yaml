id: b2-text-14
level: B2
type: email
topic: nature
titleEs: Respuesta de la dueña de los mastines
titleZh: 獒犬主人的回信
paragraphs:
  - - es: "Estimado Gabriel:"
      zh: 加布列爾先生您好：
  - - es: El ayuntamiento me ha hecho llegar la queja que presentó usted tras su excursión por la sierra de Gredos.
      zh: 鎮公所把您到格雷多斯山健行後提出的申訴轉給了我。
    - es: Soy la dueña de los «tres monstruos» que le cortaron el paso, y lamento de veras que se llevara semejante susto.
      zh: 我就是擋住您去路的那「三頭怪物」的主人，讓您受到這麼大的驚嚇，我由衷感到抱歉。
    - es: Sin embargo, no puedo atarlos, como usted exige, y me gustaría explicarle por qué.
      zh: 不過，我沒辦法照您的要求把牠們拴起來，我想向您解釋原因。
  - - es: Cuando heredé el rebaño, hacía décadas que no se veía un lobo en Ávila, y las ovejas dormían solas en el monte.
      zh: 我繼承這群羊的時候，阿維拉已經幾十年沒人見過狼了，羊都自己在山上過夜。
    - es: Luego la especie volvió, y en una sola noche perdí veintitrés animales.
      zh: 後來狼回來了，我一個晚上就損失了二十三隻羊。
    - es: Le confieso que, si aquella mañana hubiera tenido una escopeta, no sé qué habría hecho.
      zh: 坦白說，那天早上我手上要是有獵槍，真不知道會做出什麼事。
    - es: Fue un pastor jubilado quien me convenció de que probara con mastines, como se había hecho durante siglos.
      zh: 是一位退休的牧羊人說服我試試獒犬，就像過去幾百年來的做法一樣。
    - es: Rara vez llegan a pelear; basta con que el lobo los oiga y los huela para que prefiera irse a buscar un corzo.
      zh: 牠們很少真的打起來；狼只要聽到牠們的聲音、聞到牠們的氣味，就寧可去找野鹿。
    - es: Llevo cinco años sin sufrir un ataque.
      zh: 我的羊已經五年沒被攻擊過了。
  - - es: Dice usted en su escrito que ama la naturaleza y que había venido precisamente con la esperanza de fotografiar lobos.
      zh: 您在申訴書裡說自己熱愛大自然，這次正是抱著拍到狼的希望而來。
    - es: Pues bien, esos perros son la razón de que aquí ya nadie hable de acabar con el lobo.
      zh: 那麼我得告訴您，這裡之所以不再有人說要消滅狼，就是因為有這些狗。
    - es: Y mis ovejas, al comerse la hierba seca y el matorral, ayudan a que no arda en verano el paisaje que tanto admira.
      zh: 而我的羊吃掉乾草和灌木，也讓您如此欣賞的風景比較不會在夏天燒起來。
  - - es: "En algo sí tiene razón: nadie le había advertido de nada."
      zh: 有一點您的確說得對：事先沒有任何人提醒過您。
    - es: Ya he encargado unos carteles para el comienzo del sendero.
      zh: 我已經訂做了幾面告示牌，要立在步道的入口。
    - es: Por si vuelve a encontrarse con un rebaño, le adelanto lo que dirán.
      zh: 怕您哪天又遇上羊群，我先把內容告訴您。
    - es: Hay que rodearlo a buena distancia, en lugar de atravesarlo, sin correr y sin levantar el bastón.
      zh: 要遠遠地繞過去，不要從中間穿越，不要跑，也不要舉起登山杖。
    - es: Los perros ladrarán, que es su oficio, pero suelen tumbarse en cuanto comprueban que uno se aleja.
      zh: 狗會吠，那是牠們的本分，但只要確定人走遠了，通常就會趴下來。
  - - es: Si le apetece, suba un día conmigo a los pastos y le presentaré a los monstruos, que se llaman Trueno, Sultán y Galleta.
      zh: 如果您願意，找一天跟我上牧場，我介紹那幾頭怪物給您認識，牠們叫雷公、蘇丹和餅乾。
    - es: Lobos no le prometo, aunque sé dónde dejan sus huellas.
      zh: 我不敢保證看得到狼，不過我知道牠們會在哪裡留下腳印。
    - es: De paso podrá recuperar la gorra que se le cayó en la huida, o lo que Galleta ha dejado de ella.
      zh: 您還可以順便拿回逃跑時掉的那頂帽子，或者該說，被餅乾咬剩的部分。
  - - es: Un saludo cordial,
      zh: 敬祝 平安
    - es: Blanca Jiménez
      zh: 布蘭卡．希梅內斯
explanation: 牧羊人布蘭卡回覆登山客的申訴：先道歉，再婉拒對方的要求並說明理由，接著承認疏失，最後提出邀請，是很好的說理範例。伊比利狼在二十一世紀重新出現在阿維拉省，保育與畜牧如何共存成了熱門議題；西班牙獒犬（mastín）是傳統的護羊犬。
learningPoints:
  - "**llevarse un susto** 是「嚇了一跳」；**semejante** 放在名詞前，強調「這麼大的、這樣的」。"
  - "**hacer llegar algo a alguien** 是「轉交、送達」的客氣說法。"
  - 山野詞彙：**rebaño**（羊群）、**pastos**（牧草地）、**matorral**（灌木叢）、**sendero**（步道）；**corzo** 是一種小型的鹿。
  - "**basta con que** 加虛擬式，表示「只要……就夠了」。"
  - "**de paso** 是「順便」。"
grammarNotes:
  - grammarId: sequence-of-tenses
    note: 「lamento de veras que se **llevara** semejante susto」：現在對過去的事感到抱歉，主要動詞用現在式，子句用虛擬式未完成過去式。
  - grammarId: conditional-unreal-past
    note: 「si aquella mañana **hubiera tenido** una escopeta, no sé qué **habría hecho**」：與過去事實相反的假設，她當時其實沒有槍。
  - grammarId: conditional-precaution
    note: 「**Por si vuelve** a encontrarse con un rebaño」：por si 表示「以防萬一」，可接陳述式現在式，不能接虛擬式現在式。
questions:
  - id: b2-text-14-q1
    prompt: Según Blanca, ¿cómo protegen los mastines al rebaño?
    answer: Mantienen lejos a los lobos con su sola presencia.
    distractors:
      - Luchan con los lobos cada vez que estos se acercan.
      - Conducen a las ovejas al pueblo cuando anochece.
    evidence: basta con que el lobo los oiga y los huela para que prefiera irse a buscar un corzo
    explanation: 狼只要察覺獒犬在場就會離開。她說狗很少真的和狼打鬥，也沒說牠們會把羊帶回村子。
  - id: b2-text-14-q2
    prompt: ¿Qué argumento emplea Blanca para convencer a Gabriel?
    answer: Que los perros favorecen la convivencia con el lobo.
    distractors:
      - Que los fotógrafos molestan a los animales salvajes.
      - Que los excursionistas aumentan el riesgo de incendio.
    evidence: esos perros son la razón de que aquí ya nadie hable de acabar con el lobo
    explanation: 有了獒犬，當地人不再想消滅狼，等於也保護了加布列爾喜愛的動物。她沒有指責攝影的人；提到火災是為了說明羊吃草的好處，與登山客無關。
  - id: b2-text-14-q3
    prompt: ¿Qué medida ha tomado Blanca a raíz de la queja?
    answer: Ha mandado hacer avisos para los caminantes.
    distractors:
      - Ha llevado el ganado a unos pastos más apartados.
      - Ha decidido tener sujetos a los perros de día.
    evidence: Ya he encargado unos carteles para el comienzo del sendero.
    explanation: 她訂做了告示牌，提醒走步道的人。她一開始就說不能把狗拴起來，信中也沒提到要把羊群移到別處。
