id: article-generic
level: A2
position: 58
category: articles
titleZh: 定冠詞的泛指用法
titleEs: El artículo con valor genérico
patterns:
  - "**el / la** + 不可數名詞 + 動詞"
  - "**los / las** + 複數名詞 + 動詞"
  - me gusta(n) + **定冠詞** + 名詞
points:
  - 定冠詞除了指特定的對象，也用來泛指一整類事物。中文說「貓睡很多」時名詞前面什麼都不加，西班牙文泛指的主詞卻不能少了冠詞：**Los** gatos duermen mucho。
  - 不可數名詞和抽象名詞用單數：**El** pan es barato（麵包很便宜）、**La** salud es importante（健康很重要）。可數名詞多半用複數，把它當成一個種類來介紹時也可以用單數：**El** perro es un animal inteligente。
  - gustar 句型裡，被喜歡的事物是主詞，泛指時同樣要加定冠詞：Me gusta **el** té、Me gustan **las** manzanas。用 odiar（討厭）、preferir（比較喜歡）談平常的好惡時也要加：Odio **el** ruido。
  - 談整個類別才加定冠詞；吃、喝、買的只是其中不定量的一部分時就不加。比較 **La** fruta es sana（水果有益健康）和 Como fruta（我吃水果）。
table:
  columns: [整個類別, 不定量的一部分]
  rows:
    - ["Me gusta **el** café.", Tomo café.]
    - ["**La** carne es cara.", Compro carne.]
    - ["**Los** niños juegan mucho.", Aquí hay niños.]
    - ["Me gustan **las** novelas.", Leo novelas.]
examples:
  - es: "**El** aceite de oliva es bueno para la salud."
    zh: 橄欖油對健康有益。
  - es: "**Los** españoles comen a las dos o a las tres de la tarde."
    zh: 西班牙人下午兩三點吃午餐。
  - es: Me gusta mucho **la** música clásica.
    zh: 我很喜歡古典音樂。
  - es: "**El** dinero no da **la** felicidad."
    zh: 金錢買不到幸福。
  - es: Mi hijo odia **las** verduras, pero come fruta todos los días.
    zh: 我兒子討厭蔬菜，不過每天都吃水果。
  - es: "**La** bicicleta es un medio de transporte barato."
    zh: 腳踏車是一種便宜的交通工具。
mistake:
  incorrect: Me gusta comida española.
  correct: Me gusta la comida española.
  explanation: 中文的「西班牙菜」前面不必加任何字，所以容易以為不特指就不用冠詞。這裡泛指所有的西班牙菜，又是句子的主詞，必須說 **la** comida española。
exercises:
  - id: article-generic-1
    type: choice
    prompt: ¿Te gusta ___?
    translation: 你喜歡巧克力嗎？
    answer: el chocolate
    distractors: [chocolate, un chocolate]
    explanation: 問的是巧克力這一整類食物，要說 **el chocolate**；gustar 的主詞不能少了冠詞，un chocolate 則是某一種或某一杯巧克力。
  - id: article-generic-2
    type: choice
    prompt: En general, ___ necesitan dormir muchas horas.
    translation: 一般來說，嬰兒都需要長時間的睡眠。
    answer: los bebés
    distractors: [bebés, unos bebés]
    explanation: 泛指所有的嬰兒用 **los bebés**；泛指的主詞不能沒有冠詞，unos bebés 只是「某幾個嬰兒」。
  - id: article-generic-3
    type: choice
    prompt: Creo que ___ es muy importante.
    translation: 我認為教育很重要。
    answer: la educación
    distractors: [educación, las educaciones]
    explanation: 泛指抽象概念用單數加定冠詞：**la educación**。它是子句的主詞，冠詞不能省；複數則和 es 不一致。
  - id: article-generic-4
    type: choice
    prompt: 哪一句的 los perros 泛指「狗」這種動物，而不是特定的幾隻狗？
    answer: Los perros tienen cuatro patas.
    distractors: [Los perros de Ana son blancos., Los perros están ahora en el jardín.]
    explanation: 「有四條腿」是整個類別的特徵，這時 **los perros** 是泛指；安娜養的狗和現在在院子裡的狗，都是特定的幾隻。
  - id: article-generic-5
    type: cloze
    prompt: No me gustan ___ ciudades grandes.
    hint: 冠詞
    translation: 我不喜歡大城市。
    answers: [las]
    explanation: 泛指大城市這一類要用定冠詞；ciudades 是陰性複數，所以用 **las**。
  - id: article-generic-6
    type: cloze
    prompt: Sabemos que ___ es malo para la salud.
    hint: tabaco（需要時加冠詞）
    translation: 我們知道香菸有害健康。
    answers: [el tabaco]
    explanation: 這裡泛指所有的菸，又是子句的主詞，所以要說 **el tabaco**。
  - id: article-generic-7
    type: cloze
    prompt: Nunca compro queso porque mi marido odia ___.
    hint: queso（需要時加冠詞）
    translation: 我從來不買起司，因為我先生討厭起司。
    answers: [el queso, los quesos]
    explanation: compro queso 說的是不定量的起司，不加冠詞；討厭的卻是起司這一整類食物，所以說 odia **el queso**。
  - id: article-generic-8
    type: order
    translation: 貓吃魚。
    answers:
      - Los gatos comen pescado.
      - Comen pescado los gatos.
    explanation: 主詞泛指所有的貓，要加 **los**；受詞 pescado 只表示不定量的魚，不加冠詞。
