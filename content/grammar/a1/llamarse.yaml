id: llamarse
level: A1
position: 5
category: verb-constructions
titleZh: llamarse：介紹與詢問姓名
titleEs: "Llamarse: decir y preguntar el nombre"
patterns:
  - "**Me llamo** + 名字"
  - ¿Cómo + **te llamas**?
  - ¿Cómo + **se llama** + usted?
points:
  - "**llamarse** 是「名叫」，字面上的意思是「稱呼自己」。名字直接接在後面，不必再加「是」：**Me llamo** Sofía（我叫蘇菲亞）。"
  - 它由兩個部分組成：表示「自己」的 me、te、se、nos、os 在前，動詞在後，兩者都隨人稱變化。主詞 yo、tú 可以省略，me、te 卻不能省：Yo **me llamo** Luis 或 **Me llamo** Luis。
  - 問名字用 cómo（怎麼），不要照中文的「叫什麼」用 qué（什麼）。非正式場合說 ¿Cómo **te llamas**?，正式場合說 ¿Cómo **se llama** usted?
  - 西班牙人的姓名是名字（nombre）在前、姓氏（apellido）在後，而且通常有兩個姓，分別來自父母。在 **Se llama** Ana Ruiz Soto 這句話裡，Ana 是名字，Ruiz 和 Soto 都是姓。
table:
  columns: [人稱, llamarse]
  rows:
    - [yo, "**me llamo**"]
    - [tú, "**te llamas**"]
    - [él / ella / usted, "**se llama**"]
    - [nosotros / nosotras, "**nos llamamos**"]
    - [vosotros / vosotras, "**os llamáis**"]
    - [ellos / ellas / ustedes, "**se llaman**"]
examples:
  - es: Hola, **me llamo** Irene y soy de Taipéi.
    zh: 你好，我叫伊蕾內，來自台北。
  - es: Y tú, ¿cómo **te llamas**?
    zh: 那你呢？你叫什麼名字？
  - es: —¿Cómo **se llama** usted? —Manuel Prieto Gil.
    zh: 「請問您的大名是？」「馬努埃爾．普列托．希爾。」
  - es: Mi padre y yo **nos llamamos** José.
    zh: 我和我爸爸都叫荷西。
  - es: Hola, chicas, ¿cómo **os llamáis**?
    zh: 嗨，妳們叫什麼名字？
  - es: Son hermanos y **se llaman** Hugo y Mateo.
    zh: 他們是兄弟，名叫烏戈和馬特奧。
mistake:
  incorrect: Me llamo es Julia.
  correct: Me llamo Julia.
  explanation: 不要把 **me llamo** 當成「我的名字」。它的意思是「我叫」，本身已經有動詞，後面不能再加 es。
exercises:
  - id: llamarse-1
    type: choice
    prompt: Buenos días, ___ llamo Cristina.
    translation: 早安，我叫克莉絲蒂娜。
    answer: me
    distractors: [yo, se]
    explanation: 「我叫」是 **me llamo**；主詞 yo 不能取代 me，se 則要配 llama 或 llaman。
  - id: llamarse-2
    type: choice
    prompt: Hola, soy Óscar. ¿___ te llamas?
    translation: 嗨，我是奧斯卡。你叫什麼名字？
    answer: Cómo
    distractors: [Qué, Quién]
    explanation: 西班牙文問的是「你怎麼稱呼自己」，所以用 **cómo**；qué（什麼）和 quién（誰）都不能用在這個問句裡。
  - id: llamarse-3
    type: choice
    prompt: Usted ___ Ramón Castro, ¿verdad?
    translation: 您叫拉蒙．卡斯楚，對嗎？
    answer: se llama
    distractors: [te llamas, se llaman]
    explanation: usted 搭配第三人稱單數的 **se llama**；te llamas 配 tú，se llaman 配 ustedes 或 ellos。
  - id: llamarse-4
    type: choice
    prompt: Y vosotros, ¿cómo ___?
    translation: 那你們呢？你們叫什麼名字？
    answer: os llamáis
    distractors: [nos llamamos, te llamas]
    explanation: vosotros 搭配 **os llamáis**；nos llamamos 是「我們叫」，te llamas 只能問一個人。
  - id: llamarse-5
    type: cloze
    prompt: Tú te ___ Adrián, ¿no?
    hint: llamarse
    translation: 你叫阿德里安，對吧？
    answers: [llamas]
    explanation: tú 的形式是 **te llamas**；句子裡已經有 te，只要補上動詞。
  - id: llamarse-6
    type: cloze
    prompt: Ella y yo ___ llamamos Laura.
    hint: 表示「自己」的代名詞
    translation: 我和她都叫蘿拉。
    answers: [nos]
    explanation: ella y yo 等於「我們」，和 llamamos 搭配的代名詞是 **nos**。
  - id: llamarse-7
    type: cloze
    prompt: Ellas ___ Nuria y Alba.
    hint: llamarse
    translation: 她們叫努麗亞和阿爾芭。
    answers: [se llaman]
    explanation: ellas 搭配 **se llaman**；代名詞 se 不能省略，而且要和動詞分開寫。
  - id: llamarse-8
    type: order
    translation: 請問各位叫什麼名字？
    answers:
      - ¿Cómo se llaman ustedes?
      - Ustedes, ¿cómo se llaman?
    explanation: cómo 後面緊接著 **se llaman**，se 一定在動詞前面；ustedes 通常放在句尾，也可以提到最前面。
