id: indefinite-article
level: A1
position: 11
category: articles
titleZh: 不定冠詞
titleEs: "El artículo indefinido: un, una, unos, unas"
patterns:
  - "**un / unos** + 陽性名詞"
  - "**una / unas** + 陰性名詞"
points:
  - 不定冠詞表示同類中的某一個，常用來點餐，或介紹對方還不知道的人事物：Es **un** museo（那是一座博物館）。
  - "**un** 和 **una** 相當於中文的「一」加上量詞。不必分「個、本、張」，只要看名詞的陰陽性：**un** libro（一本書）、**una** mesa（一張桌子）。字尾是例外的名詞，也照它真正的陰陽性：**un** día（一天）、**una** foto（一張照片）。"
  - 複數的 **unos** 和 **unas** 表示「一些、幾個」，不說出確切的數量：**unos** amigos（幾個朋友）、**unas** flores（一些花）。
  - 數數時的「一」是 uno，但在陽性名詞前面一定要用 **un**：**un** euro（一歐元），不能說 ~~uno euro~~。
table:
  columns: [陰陽性, 單數, 複數]
  rows:
    - [陽性, "**un** amigo", "**unos** amigos"]
    - [陰性, "**una** amiga", "**unas** amigas"]
examples:
  - es: "**Un** té y **una** tostada, por favor."
    zh: 請給我一杯茶和一份烤麵包。
  - es: Mallorca es **una** isla.
    zh: 馬約卡是一座島。
  - es: "**Un** momento, por favor."
    zh: 請稍等一下。
  - es: Son **unos** amigos de Taiwán.
    zh: 他們是幾位來自台灣的朋友。
  - es: Dos cervezas y **unas** aceitunas, por favor.
    zh: 請給我們兩杯啤酒和一些橄欖。
  - es: Es **un** regalo para Marta.
    zh: 這是一份要給瑪塔的禮物。
mistake:
  incorrect: Uno café, por favor.
  correct: Un café, por favor.
  explanation: 「一杯咖啡」的「一」不能直接套用數數時的 uno。後面接陽性名詞時要用 **un**，量詞「杯」也不必翻出來。
exercises:
  - id: indefinite-article-1
    type: choice
    prompt: ___ ensalada, por favor.
    translation: 請給我一份沙拉。
    answer: Una
    distractors: [Un, Unas]
    explanation: ensalada 是陰性單數，所以用 **una**；un 配陽性單數，unas 配陰性複數。
  - id: indefinite-article-2
    type: choice
    prompt: ___ bocadillo de jamón, por favor.
    translation: 請給我一個火腿潛艇堡。
    answer: Un
    distractors: [Uno, Una]
    explanation: bocadillo 是陽性單數，所以用 **un**；uno 不能直接放在名詞前面，una 則要配陰性名詞。
  - id: indefinite-article-3
    type: choice
    prompt: Son ___ compañeras de trabajo.
    translation: 她們是我的幾位同事。
    answer: unas
    distractors: [unos, una]
    explanation: compañeras 是陰性複數，「幾位」要用 **unas**；unos 配陽性名詞，una 只能配單數。
  - id: indefinite-article-4
    type: choice
    prompt: El gallego es ___ idioma de España.
    translation: 加利西亞語是西班牙的一種語言。
    answer: un
    distractors: [una, uno]
    explanation: idioma 是以 -ma 結尾的陽性名詞，所以用 **un**；una 配陰性名詞，uno 不能直接放在名詞前面。
  - id: indefinite-article-5
    type: cloze
    prompt: Burgos es ___ ciudad de España.
    hint: 不定冠詞
    translation: 布哥斯是西班牙的一座城市。
    answers: [una]
    explanation: ciudad 以 -dad 結尾，是陰性單數；布哥斯是許多城市中的一座，所以用 **una**。
  - id: indefinite-article-6
    type: cloze
    prompt: Un chocolate y ___ churros, por favor.
    hint: 不定冠詞
    translation: 請給我一杯熱巧克力和幾根吉拿棒。
    answers: [unos]
    explanation: churros 是陽性複數，表示「幾根、一些」要用 **unos**。
  - id: indefinite-article-7
    type: cloze
    prompt: Son ___ fotos de Taipéi.
    hint: 不定冠詞
    translation: 這是幾張台北的照片。
    answers: [unas]
    explanation: foto 雖然以 -o 結尾，卻是陰性，所以複數的 fotos 要配 **unas**。
  - id: indefinite-article-8
    type: order
    translation: 請給我一杯果汁和一顆蘋果。
    answers:
      - Un zumo y una manzana, por favor.
      - Por favor, un zumo y una manzana.
      - Una manzana y un zumo, por favor.
      - Por favor, una manzana y un zumo.
      - Un zumo, por favor, y una manzana.
      - Una manzana, por favor, y un zumo.
    explanation: 每個名詞都有自己的冠詞：陽性的 zumo 配 **un**，陰性的 manzana 配 **una**。
