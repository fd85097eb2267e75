id: definite-article
level: A1
position: 10
category: articles
titleZh: 定冠詞
titleEs: "El artículo definido: el, la, los, las"
patterns:
  - "**el / los** + 陽性名詞"
  - "**la / las** + 陰性名詞"
points:
  - 定冠詞放在名詞前面，表示說話的雙方都知道指的是哪一個：**El** hotel se llama Miramar（那家飯店叫米拉瑪）。翻成中文時，有時是「這、那」，有時完全不必翻。
  - 定冠詞有四種形式，要配合名詞的陰陽性和單複數：**el** libro、**los** libros（書）；**la** mesa、**las** mesas（桌子）。注意 el 沒有重音符號，加了就變成 él（他）。
  - 冠詞配合的是名詞真正的陰陽性，而不是字尾：**los** días（日子）、**las** manos（手）。一群人有男有女時，用陽性複數：**los** estudiantes（學生們）。
  - 中文可以直接說「老師來自馬德里」，西班牙文的普通名詞在句首當主詞時，卻通常不能單獨出現：**La** profesora es de Madrid。人名和大多數的城市名、國名則不加冠詞：Ana es de España。
table:
  columns: [陰陽性, 單數, 複數]
  rows:
    - [陽性, "**el** libro", "**los** libros"]
    - [陰性, "**la** mesa", "**las** mesas"]
examples:
  - es: "**El** pasaporte, por favor."
    zh: 請出示護照。
  - es: Hola, soy Rocío, **la** profesora de español.
    zh: 大家好，我是蘿西歐，你們的西班牙文老師。
  - es: "**Los** niños se llaman Álvaro y Claudia."
    zh: 孩子們名叫阿爾瓦羅和克勞蒂亞。
  - es: "**Las** naranjas son de Valencia."
    zh: 這些柳橙是瓦倫西亞產的。
  - es: Madrid es **la** capital de España.
    zh: 馬德里是西班牙的首都。
  - es: Gracias por **las** fotos.
    zh: 謝謝你給我這些照片。
mistake:
  incorrect: Profesor se llama Carlos.
  correct: El profesor se llama Carlos.
  explanation: 中文沒有冠詞，把「老師叫卡洛斯」逐字翻譯就會漏掉它。這裡說的是大家都知道的那位老師，必須說 **el** profesor。
exercises:
  - id: definite-article-1
    type: choice
    prompt: ¿Cómo se llama ___ película?
    translation: 那部電影叫什麼名字？
    answer: la
    distractors: [el, las]
    explanation: película 是陰性單數，所以用 **la**；el 配陽性單數，las 配陰性複數。
  - id: definite-article-2
    type: choice
    prompt: ___ plátanos son de Canarias.
    translation: 這些香蕉是加那利群島產的。
    answer: Los
    distractors: [Las, El]
    explanation: plátanos 是陽性複數，所以用 **los**；las 配陰性名詞，el 只能配單數。
  - id: definite-article-3
    type: choice
    prompt: ___ es de Cádiz.
    translation: 那位男服務生是加的斯人。
    answer: El camarero
    distractors: [Camarero, Él camarero]
    explanation: 指特定的那位服務生要說 **el camarero**；camarero 不能單獨當主詞，有重音符號的 él 是代名詞「他」，不是冠詞。
  - id: definite-article-4
    type: choice
    prompt: Muchas gracias por ___ mapas.
    translation: 非常謝謝你給我這些地圖。
    answer: los
    distractors: [las, el]
    explanation: mapa 雖然以 -a 結尾，卻是陽性，複數要配 **los**；las 配陰性名詞，el 只能配單數。
  - id: definite-article-5
    type: cloze
    prompt: ___ restaurante se llama Casa Amparo.
    hint: 定冠詞
    translation: 那家餐廳叫「安帕蘿之家」。
    answers: [El]
    explanation: restaurante 是陽性單數，所以用 **el**，不加重音符號。
  - id: definite-article-6
    type: cloze
    prompt: ¿Qué tal ___ clases de español?
    hint: 定冠詞
    translation: 西班牙文課上得怎麼樣？
    answers: [las]
    explanation: clase 是陰性名詞，這裡是複數 clases，所以用 **las**。
  - id: definite-article-7
    type: cloze
    prompt: Eva y Rubén son ___ profesores de Daniel.
    hint: 定冠詞
    translation: 艾娃和魯本（一女一男）是丹尼爾的老師。
    answers: [los]
    explanation: 有男有女時，名詞和冠詞都用陽性複數，所以是 **los** profesores。
  - id: definite-article-8
    type: order
    translation: 那些女生叫什麼名字？
    answers:
      - ¿Cómo se llaman las chicas?
      - Las chicas, ¿cómo se llaman?
    explanation: 定冠詞 **las** 要放在陰性複數名詞 chicas 前面；主詞是複數，所以動詞用 se llaman。
