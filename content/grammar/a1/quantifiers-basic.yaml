id: quantifiers-basic
level: A1
position: 39
category: quantifiers
titleZh: 數量形容詞 poco、bastante、mucho
titleEs: Poco, bastante y mucho con sustantivos
patterns:
  - "**poco / bastante / mucho** + 不可數名詞"
  - "**pocos / bastantes / muchos** + 複數名詞"
points:
  - 不說確切的數字時，可以用 **poco**（很少）、**bastante**（不少、足夠）、**mucho**（很多）表示數量。它們直接放在名詞前面，中間不加 de，也不加冠詞：**muchos** amigos（很多的朋友）。
  - 中文的「很多」「很少」永遠不變，mucho 和 poco 卻要配合名詞的陰陽性與單複數：**mucha** fruta、**pocos** libros。
  - bastante 不分陰陽性，只分單複數：**bastante** leche、**bastantes** sillas。沒有 ~~bastanta~~ 這種形式。
  - 可以一個一個數的名詞用複數：**muchas** casas；dinero、tiempo（時間）這類不可數名詞用單數：**poco** dinero。gente（人們）是陰性單數名詞，所以「很多人」是 **mucha** gente。
  - poco 強調「少、不太夠」；要說「有一點」，用固定不變的 **un poco de** 加不可數名詞。比較：Hay **poca** leche（牛奶不多了）、Hay **un poco de** leche（有一點牛奶）。
table:
  columns: [名詞, 很少, 不少, 很多]
  rows:
    - [陽性單數, "**poco**", "**bastante**", "**mucho**"]
    - [陰性單數, "**poca**", "**bastante**", "**mucha**"]
    - [陽性複數, "**pocos**", "**bastantes**", "**muchos**"]
    - [陰性複數, "**pocas**", "**bastantes**", "**muchas**"]
examples:
  - es: Hoy tengo **mucho** trabajo.
    zh: 我今天工作很多。
  - es: En Taipéi hay **muchas** motos.
    zh: 台北有很多機車。
  - es: Los domingos hay **pocos** autobuses.
    zh: 星期天的公車班次很少。
  - es: Mi hijo come **poca** verdura.
    zh: 我兒子蔬菜吃得很少。
  - es: Tenemos **bastantes** amigos en Valencia.
    zh: 我們在瓦倫西亞有不少朋友。
  - es: Un té con **un poco de** azúcar, por favor.
    zh: 請給我一杯茶，加一點糖。
mistake:
  incorrect: En mi calle hay mucho tiendas.
  correct: En mi calle hay muchas tiendas.
  explanation: 中文的「很多」不會變化，所以很容易一律說成 mucho。tiendas 是陰性複數，要用 **muchas**。
exercises:
  - id: quantifiers-basic-1
    type: choice
    prompt: Mi profesora tiene ___ libros.
    translation: 我的老師有很多書。
    answer: muchos
    distractors: [muchas, mucho]
    explanation: libros 是陽性複數，所以用 **muchos**，與老師的性別無關；muchas 是陰性，mucho 是單數。
  - id: quantifiers-basic-2
    type: choice
    prompt: En casa comemos ___ carne.
    translation: 我們在家肉吃得很少。
    answer: poca
    distractors: [poco, pocas]
    explanation: carne 是陰性單數，所以用 **poca**；poco 要配陽性名詞，pocas 要配複數名詞。
  - id: quantifiers-basic-3
    type: choice
    prompt: En el centro hay ___ farmacias.
    translation: 市中心有不少藥局。
    answer: bastantes
    distractors: [bastante, bastantes de]
    explanation: farmacias 是複數，所以用 **bastantes**，不能用單數的 bastante；後面直接接名詞，不加 de。
  - id: quantifiers-basic-4
    type: choice
    prompt: Los sábados hay ___ gente en el mercado.
    translation: 星期六市場裡人很多。
    answer: mucha
    distractors: [muchas, mucho]
    explanation: gente 雖然指一群人，文法上卻是陰性單數，所以用 **mucha**；muchas 是複數，mucho 是陽性。
  - id: quantifiers-basic-5
    type: cloze
    prompt: En este pueblo viven ___ niños.
    hint: poco
    translation: 住在這個村子裡的小孩很少。
    answers: [pocos]
    explanation: niños 是陽性複數，所以 poco 要變成 **pocos**。
  - id: quantifiers-basic-6
    type: cloze
    prompt: ¿Tenéis ___ comida en casa?
    hint: bastante
    translation: 你們家裡的食物夠嗎？
    answers: [bastante]
    explanation: comida 是單數，而 **bastante** 不分陰陽性，所以形式不變。
  - id: quantifiers-basic-7
    type: cloze
    prompt: Tengo ___ problemas con el ordenador.
    hint: mucho
    translation: 我的電腦問題很多。
    answers: [muchos]
    explanation: problema 雖然以 -a 結尾，卻是陽性名詞，複數要配 **muchos**。
  - id: quantifiers-basic-8
    type: order
    translation: 我們的休假天數很少。
    answers:
      - Tenemos pocos días de vacaciones.
      - Pocos días de vacaciones tenemos.
    explanation: días 是陽性複數，所以用 **pocos**，直接放在 días 前面；de vacaciones 則接在 días 後面。
