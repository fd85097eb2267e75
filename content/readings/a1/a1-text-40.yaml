id: a1-text-40
level: A1
type: email
topic: religion
titleEs: Una pregunta para el dios del amor
titleZh: 問月老一個問題
paragraphs:
  - - es: "Hola, Gonzalo:"
      zh: 嗨，貢薩羅：
  - - es: ¿Qué tal por Madrid?
      zh: 你在馬德里還好嗎？
    - es: Mi piso de Taipéi está al lado del templo de Longshan, y voy allí muchas tardes.
      zh: 我在台北住的公寓就在龍山寺旁邊，下午常常過去。
    - es: "Es muy diferente de la iglesia de nuestro barrio: hay muchos dioses, y la gente lleva flores, fruta y galletas para ellos."
      zh: 那裡和我們家附近的教堂很不一樣：廟裡有很多神明，大家會帶鮮花、水果和餅乾來拜。
  - - es: Cada dios tiene su trabajo.
      zh: 每位神明各有各的職責。
    - es: Uno ayuda en los exámenes y otro es médico.
      zh: 有一位保佑考試順利，還有一位是醫生。
    - es: Mi favorito es Yue Lao, un señor mayor con barba blanca que busca pareja para los solteros.
      zh: 我最喜歡的是月老，祂是一位白鬍子老先生，專門替單身的人找對象。
    - es: ¡Es como nuestro san Antonio!
      zh: 就像我們的聖安東尼！
  - - es: Para hablar con él, primero dices tu nombre, tu fecha de nacimiento y tu dirección.
      zh: 要跟祂說話，得先報上姓名、生日和地址。
    - es: Después haces una pregunta y tiras al suelo dos lunas rojas de madera.
      zh: 然後提出問題，再把兩個紅色的木頭月亮擲到地上。
    - es: Yo siempre pregunto por una compañera de clase, y la respuesta siempre es «no».
      zh: 我每次問的都是班上的一個女同學，答案每次都是「不行」。
    - es: Creo que no entiende mi chino.
      zh: 我想祂是聽不懂我的中文。
  - - es: Un abrazo,
      zh: 給你一個擁抱
    - es: Óscar
      zh: 奧斯卡
explanation: 住在台北的 Óscar 寫信向馬德里的朋友介紹龍山寺。他不用專有名詞，而是把筊杯說成「兩個紅色的木頭月亮」，把月老比作西班牙人求姻緣的聖安東尼。用簡單的字描述，再拿對方熟悉的事物來比較，正是用西班牙文介紹台灣文化的好方法。
learningPoints:
  - "**iglesia** 是教堂；台灣的寺廟一般說 **templo**。"
  - "**dios** 泛指神明時用小寫，複數是 **dioses**，女神是 **diosa**。"
  - "**pareja** 是「伴侶、對象」，不論對方是男是女都是陰性名詞；**soltero** 是「單身的人」。"
  - "**hacer una pregunta** 是「問問題」；**preguntar por** 加人，是「問起某人的事」。"
grammarNotes:
  - grammarId: purpose-para-infinitive
    note: 「**Para hablar** con él, primero dices tu nombre」：para 加原形動詞放在句首，先說目的，再說做法。
  - grammarId: relative-que
    note: 「un señor mayor con barba blanca **que** busca pareja para los solteros」：que 後面的子句補充說明這位老先生是做什麼的。
questions:
  - id: a1-text-40-q1
    prompt: ¿Dónde vive ahora Óscar?
    answer: Muy cerca de un templo.
    distractors:
      - Enfrente de una iglesia.
      - En un barrio de Madrid.
    evidence: Mi piso de Taipéi está al lado del templo de Longshan
    explanation: 他的公寓就在龍山寺旁邊。教堂是他拿來比較的家鄉事物；人在馬德里的是收信的 Gonzalo。
  - id: a1-text-40-q2
    prompt: Según el correo, ¿a quién ayuda Yue Lao?
    answer: A las personas sin novio o novia.
    distractors:
      - A los estudiantes con exámenes.
      - A las personas que están enfermas.
    evidence: busca pareja para los solteros
    explanation: 月老替 solteros 找對象，也就是幫助沒有男女朋友的人。考試和健康是另外兩位神明負責的。
  - id: a1-text-40-q3
    prompt: Según Óscar, ¿por qué la respuesta siempre es «no»?
    answer: Por un problema de idioma.
    distractors:
      - Por un error en la fecha.
      - Por el color de las flores.
    evidence: Creo que no entiende mi chino.
    explanation: 他開玩笑說月老聽不懂他的中文，把原因推給語言。信裡沒說他報錯生日，也沒提到花的顏色。
