id: a1-text-47
level: A1
type: email
topic: education
titleEs: Ese cuatro no es de mi hijo
titleZh: 那個四分不是我兒子的
paragraphs:
  - - es: "Estimada Carmen:"
      zh: 卡門老師，您好：
  - - es: Soy la madre de Marc, su alumno de quinto.
      zh: 我是您五年級學生馬克的媽媽。
    - es: Mi hijo tiene un cuatro en el trabajo sobre la Tarragona romana y está muy triste, porque siempre saca buenas notas.
      zh: 我兒子那份「羅馬時代的塔拉戈納」報告只得了四分，他很難過，因為他的成績一向很好。
  - - es: "Quiero decir la verdad: la autora del trabajo soy yo."
      zh: 我想說實話：那份報告是我寫的。
    - es: Marc tiene clase de piano todas las tardes y a veces yo ayudo un poco con los deberes.
      zh: 馬克每天下午都有鋼琴課，所以我有時候會幫他做一點功課。
    - es: Bueno, bastante.
      zh: 好吧，不只一點。
    - es: Usted dice que hay tres errores en las fechas y que los dibujos son «de un niño de cinco años».
      zh: 您說報告裡有三個年代寫錯了，插圖「像五歲小孩畫的」。
    - es: Tengo cuarenta y tres y soy arquitecta.
      zh: 我今年四十三歲，是建築師。
  - - es: ¿Puede Marc repetir el trabajo para el lunes?
      zh: 可以讓馬克重做一份，星期一交嗎？
    - es: Esta vez quiere trabajar solo, en la biblioteca y muy lejos de mí.
      zh: 這一次他想自己做，在圖書館做，而且離我遠遠的。
  - - es: Muchas gracias y perdón,
      zh: 非常感謝，也很抱歉
    - es: Claudia Vidal
      zh: 克勞蒂亞．維達爾
explanation: 一位媽媽寫信向老師坦承：兒子那份不及格的報告其實是她代寫的。西班牙的成績採十分制，五分及格，所以 un cuatro 就是不及格。塔拉戈納曾是羅馬帝國的重要城市，留有許多古蹟。家長對老師通常直呼名字，即使用 usted 也一樣。
learningPoints:
  - "**nota** 在學校是「成績」；**sacar buenas notas** 是「成績好」。"
  - "**trabajo** 除了「工作」，也指學校的「報告」；主題用 **sobre** 帶出。"
  - 年級用序數表示：**quinto** 是五年級；西班牙的小學從 **primero** 念到 **sexto**。
  - "**para el lunes** 表示期限，意思是「星期一要完成」。"
grammarNotes:
  - grammarId: possessives-unstressed
    note: 「**su** alumno de quinto」、「**Mi** hijo」：信是用 usted 寫的，所以這裡的 su 是「您的」，不是「他的」。
  - grammarId: noun-gender-people
    note: 「la **autora** del trabajo」、「soy **arquitecta**」：指女性時，-or 結尾的名詞加 -a，-o 結尾的改成 -a。
questions:
  - id: a1-text-47-q1
    prompt: ¿Qué dice el correo sobre Marc?
    answer: Es un buen estudiante.
    distractors:
      - Tiene cinco años.
      - Va a clases de dibujo.
    evidence: siempre saca buenas notas
    explanation: Marc 的成績一向很好，是個好學生。他念五年級，「五歲」是老師對插圖的評語；他下午上的是鋼琴課，不是畫畫課。
  - id: a1-text-47-q2
    prompt: ¿De quién son los dibujos del trabajo?
    answer: De la madre del alumno.
    distractors:
      - De un hermano pequeño.
      - De la profesora de piano.
    evidence: la autora del trabajo soy yo
    explanation: 寫信的媽媽承認報告是她做的，還為插圖的評語報上自己的年齡和職業。信裡沒有提到弟弟，鋼琴老師也和報告無關。
  - id: a1-text-47-q3
    prompt: ¿Qué quiere hacer Marc ahora?
    answer: Escribir otro trabajo sin ayuda.
    distractors:
      - Ir a la biblioteca con su madre.
      - Hacer un examen el próximo lunes.
    evidence: Esta vez quiere trabajar solo
    explanation: 他想 solo（獨自）重做報告。他去圖書館正是為了離媽媽遠一點；星期一是交報告的期限，不是考試。
