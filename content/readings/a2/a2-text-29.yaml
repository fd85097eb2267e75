id: a2-text-29
level: A2
type: article
topic: leisure
titleEs: La carrera que gana el último
titleZh: 最後一名才是贏家的比賽
paragraphs:
  - - es: El domingo pasado, ochenta ciclistas participaron en la carrera más corta de Segovia.
      zh: 上星期天，八十名自行車騎士參加了塞哥維亞距離最短的一場比賽。
    - es: "Solo tiene veinte metros y una regla muy especial: gana el último."
      zh: 賽程只有二十公尺，還有一條非常特別的規則：最後抵達的人獲勝。
    - es: Parece fácil, pero no se puede ir hacia atrás, y si pones un pie en el suelo, pierdes.
      zh: 看起來容易，但是不能後退，而且只要一隻腳著地就輸了。
  - - es: La idea fue de Miriam Sanz, que arregla bicicletas en un taller cerca del acueducto.
      zh: 這是蜜莉安．桑斯的點子，她在水道橋附近的一間車行修理腳踏車。
    - es: «Antes salía en bici con mis amigos todos los domingos, pero ellos solo miraban el reloj y nadie hablaba», cuenta.
      zh: 她說：「以前我每個星期天都和朋友去騎車，可是他們只顧著看錶，誰都不說話。」
    - es: Por eso, hace tres años organizó una carrera para gente sin prisa.
      zh: 於是，三年前她為不趕時間的人辦了一場比賽。
  - - es: Esta vez había varios deportistas jóvenes con bicicletas muy caras, pero ganó Lola Herrero, de sesenta y siete años.
      zh: 這一次有好幾位年輕運動員騎著昂貴的車來參賽，獲勝的卻是六十七歲的蘿拉．艾雷羅。
    - es: Tardó casi seis minutos en llegar a la meta.
      zh: 她花了將近六分鐘才抵達終點。
    - es: ¿Su secreto?
      zh: 她的祕訣是什麼？
    - es: "«Todas las tardes salgo con mi marido: yo voy en bici y él va a mi lado, andando y saludando a todo el mundo»."
      zh: 「我每天下午都和先生出門：我騎車，他走在我旁邊，一路上見人就打招呼。」
  - - es: Lola recibió un queso y una tortuga de madera.
      zh: 蘿拉得到了一塊乳酪和一隻木雕烏龜。
    - es: Después hubo una comida para todos en el parque, que empezó, naturalmente, con una hora de retraso.
      zh: 賽後大家在公園聚餐，而開飯時間，想當然耳，晚了一個小時。
explanation: 這是一篇輕鬆的地方新聞，報導一場「比誰騎得慢」的腳踏車賽。文章先交代規則，再回頭說明由來，最後介紹冠軍。冠軍沒有直接說自己怎麼練習，要從她描述的日常生活去推想。
learningPoints:
  - "**carrera** 在這裡是「競速比賽」，終點叫 **meta**；**ganar** 是贏，**perder** 是輸。"
  - "**bici** 是 bicicleta 的口語簡稱，「騎腳踏車」說 **ir en bici**。"
  - "**tardar** 加上時間，再接 **en** 和原形動詞，表示「花多久才做到」：tardó seis minutos en llegar。"
  - "**sin prisa** 是「不趕時間」；**con una hora de retraso** 是「晚了一小時」。"
grammarNotes:
  - grammarId: preterite-regular
    note: 「El domingo pasado, ochenta ciclistas **participaron**」、「Lola **recibió** un queso」：報導已經結束的事件用簡單過去式。
  - grammarId: imperfect-description-habit
    note: 「Antes **salía** en bici con mis amigos todos los domingos」：antes 和 todos los domingos 點出這是過去的習慣，所以用未完成過去式。
questions:
  - id: a2-text-29-q1
    prompt: ¿Qué hay que hacer para ganar esta carrera?
    answer: Ir muy despacio sin bajar los pies.
    distractors:
      - Hacer veinte metros hacia atrás.
      - Llegar a la meta antes que los demás.
    evidence: gana el último
    explanation: 最後抵達的人獲勝，而且腳不能著地，所以要騎得越慢越好。規則禁止後退；比別人早到終點反而會輸。
  - id: a2-text-29-q2
    prompt: ¿Por qué organizó Miriam la carrera?
    answer: Porque sus amigos solo querían ir rápido.
    distractors:
      - Porque su taller necesitaba más clientes.
      - Porque sus amigos siempre llegaban tarde.
    evidence: ellos solo miraban el reloj y nadie hablaba
    explanation: 朋友騎車時只顧看錶、不聊天，表示他們只在乎速度，她才為「不趕時間的人」辦比賽。文中沒提到車行缺客人，也沒說朋友愛遲到。
  - id: a2-text-29-q3
    prompt: Según Lola, ¿por qué ganó?
    answer: Porque cada día acompaña a alguien que va a pie.
    distractors:
      - Porque tiene una bicicleta mejor que las otras.
      - Porque su marido es ciclista y le da buenos consejos.
    evidence: yo voy en bici y él va a mi lado, andando y saludando a todo el mundo
    explanation: 她每天騎車陪著邊走邊打招呼的先生，等於天天練習慢騎。騎昂貴腳踏車的是年輕運動員；她先生是用走的，文中沒說他是車手。
