id: b1-text-36
level: B1
type: article
topic: science
titleEs: Seiscientos errores y un acierto
titleZh: 六百個錯誤，一個準確的答案
paragraphs:
  - - es: En la barra de su bar de Logroño, Óscar Ruiz tiene un enorme bote de cristal lleno de corchos.
      zh: 奧斯卡．魯伊斯在洛格羅尼奧開酒吧，吧台上擺著一個裝滿軟木塞的大玻璃罐。
    - es: Todos los años, durante las fiestas de San Mateo, invita a cenar al cliente que calcula mejor cuántos hay.
      zh: 每年聖馬太節期間，誰猜的數量最接近，他就請誰吃晚餐。
    - es: Hace dos años iba a tirar las papeletas del concurso cuando Eva Sáenz, profesora de Estadística, le pidió permiso para llevárselas.
      zh: 兩年前，他正要把比賽的答案紙丟掉，統計學老師艾娃．薩恩斯卻問他能不能讓她帶走。
  - - es: Eva quería repetir un estudio famoso.
      zh: 艾娃想重做一項著名的研究。
    - es: A principios del siglo pasado, un científico inglés analizó las respuestas de casi ochocientas personas que habían intentado adivinar el peso de un buey en una feria.
      zh: 上個世紀初，一位英國科學家分析了將近八百人在市集上猜一頭牛有多重的答案。
    - es: Muchas estaban lejos de la realidad, pero la media era casi exacta.
      zh: 許多答案和實際差得很遠，平均值卻幾乎分毫不差。
  - - es: En el bar ocurrió lo mismo.
      zh: 酒吧裡也出現了同樣的結果。
    - es: Había mil doscientos treinta corchos y ninguno de los seiscientos participantes acertó; el ganador se equivocó en veinte.
      zh: 罐子裡有一千兩百三十個軟木塞，六百位參加者沒有一個猜中，連冠軍都差了二十個。
    - es: La media de todos, en cambio, falló solo por seis.
      zh: 然而，所有人的平均值只差了六個。
    - es: «No es magia», explica la profesora.
      zh: 這位老師解釋：「這不是魔術。」
    - es: «Unos se pasan y otros se quedan cortos, así que unos errores corrigen a los otros».
      zh: 「有人猜得太多，有人猜得太少，誤差就互相抵銷了。」
  - - es: Al año siguiente, Eva propuso un pequeño cambio.
      zh: 隔年，艾娃提議做一個小小的改變。
    - es: En vez de usar papeletas secretas, los clientes escribieron sus números en una pizarra, a la vista de todos.
      zh: 客人不再用保密的答案紙，而是把數字寫在大家都看得到的黑板上。
    - es: Óscar estaba seguro de que, con más información, el resultado iba a mejorar.
      zh: 奧斯卡很肯定，資訊變多了，結果一定會更準。
    - es: Sin embargo, el primero en participar fue un señor con corbata que escribió «tres mil» sin dudar, y casi nadie se atrevió a alejarse de esa cifra.
      zh: 不料，第一個參加的是位打領帶的先生，他毫不猶豫地寫下「三千」，之後幾乎沒有人敢偏離這個數字。
    - es: Aquella vez la media fue el doble de la cantidad real.
      zh: 那一次，平均值是實際數量的兩倍。
  - - es: «Un grupo puede ser muy inteligente, pero es necesario que cada uno piense por sí mismo», resume Eva.
      zh: 艾娃總結：「群體可以非常聰明，但每個人都必須獨立思考。」
    - es: Desde entonces, en las reuniones de su departamento todos apuntan su opinión antes de que hable la directora.
      zh: 從那以後，她系上開會時，大家都會在系主任發言之前先寫下自己的意見。
    - es: La cena de aquel año, por cierto, la ganó una señora que se había dejado las gafas en casa y no pudo leer la pizarra.
      zh: 順帶一提，那一年贏得晚餐的，是一位把眼鏡忘在家裡、看不清黑板的太太。
explanation: 這篇科普報導用酒吧的猜數量比賽說明「群眾的智慧」。酒吧的故事是虛構的，猜牛重量的研究則確有其事，出自英國學者高爾頓。聖馬太節是洛格羅尼奧九月的葡萄收成節。讀實驗報導時，要比較兩次實驗改變了什麼條件，結果又有什麼不同。
learningPoints:
  - "**la media** 是「平均值」；**cifra** 是「數字」，**cantidad** 是「數量」。"
  - "**acertar** 是「猜中」，名詞是 **acierto**；相反的是 **fallar** 和 **equivocarse**。"
  - 估計得太多叫 **pasarse**，估計得太少叫 **quedarse corto**。
  - "**en vez de** 是「不……而改為……」；**por cierto** 是「對了、順帶一提」，不是「當然」。"
grammarNotes:
  - grammarId: imperfect-intention-courtesy
    note: 「**iba a** tirar las papeletas del concurso cuando…」：iba a 加原形動詞，表示正打算做，卻被另一件事打斷。
  - grammarId: subjunctive-evaluation
    note: 「es necesario que cada uno **piense** por sí mismo」：es necesario que 表示必要的條件，後面接虛擬式。
  - grammarId: pluperfect
    note: 「una señora que **se había dejado** las gafas en casa」：忘了帶眼鏡發生在得獎之前，用過去完成式。
questions:
  - id: b1-text-36-q1
    prompt: ¿Qué comprobó Eva con las papeletas del primer año?
    answer: Que el grupo calculó mejor que cualquier cliente.
    distractors:
      - Que casi todos habían dicho un número muy bajo.
      - Que seis personas habían dado la respuesta exacta.
    evidence: La media de todos, en cambio, falló solo por seis.
    explanation: 平均值只差六個，比差了二十個的冠軍還準；大家有的猜多、有的猜少，並非普遍偏低，而且沒有任何人猜中。
  - id: b1-text-36-q2
    prompt: ¿Por qué fue peor el resultado del segundo año?
    answer: Porque una respuesta influyó en las demás.
    distractors:
      - Porque participaron muchos menos clientes.
      - Porque en el bote había el doble de corchos.
    evidence: casi nadie se atrevió a alejarse de esa cifra
    explanation: 大家都跟著第一位先生寫的數字猜；文中沒說參加的人變少，el doble 是說平均值高達實際數量的兩倍，不是軟木塞變多了。
  - id: b1-text-36-q3
    prompt: ¿Qué hacen ahora los compañeros de Eva en las reuniones?
    answer: Escriben sus ideas sin conocer las de su jefa.
    distractors:
      - Escuchan primero lo que piensa la directora.
      - Apuntan en una pizarra los errores de cada uno.
    evidence: todos apuntan su opinión antes de que hable la directora
    explanation: 為了不受主管影響，他們先寫下自己的想法，系主任之後才發言；寫下的是意見，不是各人犯的錯。
