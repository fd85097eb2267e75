id: b1-text-01
level: B1
type: article
topic: identity
titleEs: La mujer que nació dos veces
titleZh: 出生兩次的女人
paragraphs:
  - - es: Cuando alguien le pregunta su fecha de nacimiento, Consuelo Hernández responde siempre con otra pregunta.
      zh: 每當有人問起出生日期，孔蘇埃蘿．埃爾南德斯總會反問一句。
    - es: «¿La de verdad o la del carné?».
      zh: 「你要真的那個，還是身分證上的那個？」
  - - es: Consuelo vino al mundo un dos de febrero, hace más de setenta años, en una casa de pastores de la sierra de Gredos, en Ávila.
      zh: 七十多年前的二月二日，孔蘇埃蘿誕生在阿維拉省格雷多斯山區的一戶牧羊人家。
    - es: Había nevado muchísimo y los caminos estaban cortados, así que su padre tardó cinco semanas en bajar al pueblo para inscribirla.
      zh: 當時下過大雪，道路中斷，所以她父親過了五個星期才下山到村裡幫她報戶口。
    - es: Como tenía miedo de pagar una multa por el retraso, dijo que la niña había nacido el día anterior.
      zh: 他怕晚報會被罰錢，就說孩子是前一天出生的。
  - - es: Para evitar problemas, la familia celebró siempre el cumpleaños en marzo.
      zh: 為了避免麻煩，家裡一直都在三月幫她過生日。
    - es: Consuelo no supo la verdad hasta los sesenta años.
      zh: 孔蘇埃蘿直到六十歲才得知真相。
    - es: Su hija Beatriz estaba vaciando la vieja casa cuando encontró el cuaderno donde su abuelo apuntaba las cosas importantes.
      zh: 她女兒貝雅特麗絲清理老家時，發現了外公用來記錄大事的筆記本。
    - es: "En la página del dos de febrero ponía: «Hoy han nacido tres corderos y una niña»."
      zh: 二月二日那一頁寫著：「今天添了三隻小羊和一個女兒。」
  - - es: «La mentira no me molestó, pero aparecer después de los corderos, sí», cuenta Consuelo entre risas.
      zh: 「他說謊我不介意，可是把我排在小羊後面，我可就介意了。」孔蘇埃蘿笑著說。
    - es: Sin embargo, reconoce que durante unos días se sintió rara.
      zh: 不過她承認，有好幾天心裡都覺得怪怪的。
    - es: Llevaba toda la vida leyendo el horóscopo equivocado y, además, siempre le había parecido que acertaba.
      zh: 她看了一輩子的星座運勢，原來都看錯了星座，而且還一直覺得很準。
  - - es: Su caso no es único, porque en la España rural de aquella época estos cambios de fecha eran bastante frecuentes.
      zh: 她並不是特例，因為在那個年代的西班牙鄉下，這樣更動日期的情形相當常見。
    - es: Beatriz le ha propuesto corregir los documentos, pero ella prefiere dejarlos como están.
      zh: 貝雅特麗絲提議去更正證件，她卻寧可維持原狀。
    - es: Ahora come con la familia en febrero y merienda con las amigas en marzo.
      zh: 現在她二月和家人聚餐，三月和姊妹淘喝下午茶。
    - es: «Soy la misma de siempre, pero con dos tartas», dice.
      zh: 她說：「我還是原來的我，只是有兩個蛋糕可以吃。」
explanation: 這是一篇地方報紙的人物特寫，用一句奇怪的回答開場，再回頭說明原因。從前西班牙山區交通不便，晚報戶口的情形並不少見，和台灣老一輩的經驗很像。閱讀時可以靠時態分出三段時間：出生那年、發現真相那天，以及現在。
learningPoints:
  - "**el carné** 在這裡是 carné de identidad（身分證）的簡稱；駕照則是 carné de conducir。"
  - "**venir al mundo** 是 nacer 比較文雅的說法，常見於報導和傳記。"
  - "**poner** 可以表示「上面寫著」：¿Qué pone aquí?（這裡寫什麼？）"
  - "**acertar** 是「說中、猜對」，相反詞是 equivocarse。"
grammarNotes:
  - grammarId: pluperfect
    note: 「**Había nevado** muchísimo y los caminos estaban cortados」：下雪發生在故事裡的那個時間點之前，所以用過去完成式。
  - grammarId: preterite-vs-imperfect-stative
    note: 「Consuelo no **supo** la verdad hasta los sesenta años」：saber 用簡單過去式時，指「得知」的那一刻。
  - grammarId: article-noun-ellipsis
    note: 「¿**La de** verdad o **la del** carné?」：省略了剛提過的 fecha，只留下冠詞和 de 引導的片語。
questions:
  - id: b1-text-01-q1
    prompt: ¿Por qué dio el padre de Consuelo una fecha falsa?
    answer: Porque quería evitar un castigo.
    distractors:
      - Porque no recordaba el día exacto.
      - Porque se lo pidió su familia.
    evidence: Como tenía miedo de pagar una multa por el retraso
    explanation: 父親怕晚報戶口被罰錢，也就是想躲過處罰。他把日期記在筆記本裡，並不是忘了；文中也沒說是家人要他這麼做。
  - id: b1-text-01-q2
    prompt: Consuelo descubrió cuándo había nacido gracias a…
    answer: unas notas que dejó su padre.
    distractors:
      - una carta que guardaba su madre.
      - un carné que encontró su hija.
    evidence: encontró el cuaderno donde su abuelo apuntaba las cosas importantes
    explanation: 句中的 su abuelo 是 Beatriz 的外公，也就是 Consuelo 的父親。女兒找到的是他的筆記本，不是證件；文中也沒有提到母親保存的信。
  - id: b1-text-01-q3
    prompt: ¿Qué ha decidido hacer Consuelo?
    answer: Celebrar las dos fechas cada año.
    distractors:
      - Cambiar sus datos oficiales.
      - Reunir a todos en una sola fiesta.
    evidence: Ahora come con la familia en febrero y merienda con las amigas en marzo.
    explanation: 她二月和家人慶祝、三月和朋友慶祝，一年過兩次生日，並沒有合成一場。更正證件是女兒的提議，她沒有接受。
