id: article-proper-nouns
level: B1
position: 160
category: articles
titleZh: 專有名詞與稱謂前的冠詞
titleEs: El artículo con nombres propios y tratamientos
patterns:
  - "**el / la** + señor(a) / doctor(a) + 姓氏"
  - "**el / la / los / las** + 河、海、山、群島的名稱"
points:
  - 人名，以及大多數的城市、國家和洲名，前面不加冠詞：**Carmen** vive en **España**。少數國名可加可不加，例如 (el) Perú、(los) Estados Unidos；印度則通常說 **la India**。
  - 談到某個人時，señor、señora、doctor、profesora 等稱謂前面要加定冠詞：**La señora** Ruiz no está。當面稱呼對方時則不加：Buenos días, **señora** Ruiz。中文兩種情況的說法一樣，所以特別容易弄錯。
  - 尊稱 **don**、**doña** 後面接名字，不論是談到對方還是當面稱呼，都不加冠詞：**Doña** Pilar vive en el tercero。
  - 河流、海洋和山的名稱要加定冠詞，冠詞用小寫：**el** Ebro、**los** Pirineos。群島大多也加，不過 **las** Canarias 也常直接說成 Canarias。河流和海洋跟著 río、mar、océano 用陽性，以 -a 結尾也一樣：**el** Guadiana。
  - 有些地名本身就含有冠詞，冠詞要大寫，不能省略：**La** Habana、**El** Salvador。這種大寫的 El 書寫時不和 a、de 縮合：Voy **a El** Escorial。
table:
  columns: [類別, 冠詞, 例子]
  rows:
    - [人名、多數地名, 不加, Luis、Taiwán]
    - [稱謂（談到某人）, 要加, "**el** señor Gil"]
    - [稱謂（當面稱呼）, 不加, "Hola, señor Gil."]
    - [don、doña, 不加, don Luis]
    - [河、海、山, 要加，小寫, "**el** Teide"]
    - [含冠詞的地名, 保留，大寫, "**La** Rioja"]
examples:
  - es: "**El señor Navarro** está en una reunión."
    zh: 納瓦羅先生正在開會。
  - es: Perdone, **doctora Vidal**, ¿puedo hacerle una pregunta?
    zh: 不好意思，維達爾醫師，我可以請教您一個問題嗎？
  - es: "**Don Manuel** fue maestro en este pueblo durante treinta años."
    zh: 曼努埃爾先生在這個鎮上當了三十年的老師。
  - es: "**El Guadalquivir** pasa por Córdoba y Sevilla."
    zh: 瓜達幾維河流經哥多華和塞維亞。
  - es: Andorra está en **los Pirineos**, entre España y Francia.
    zh: 安道爾位在庇里牛斯山區，介於西班牙和法國之間。
  - es: Mi compañera de piso es de **El Salvador**.
    zh: 我的室友是薩爾瓦多人。
mistake:
  incorrect: Señor Chen trabaja en un banco.
  correct: El señor Chen trabaja en un banco.
  explanation: 中文的「陳先生」前面什麼都不用加；西班牙文只要是談到他、而不是當面叫他，就要加冠詞：**el señor** Chen。
exercises:
  - id: article-proper-nouns-1
    type: choice
    prompt: Buenas tardes, ___ Molina. Siéntese, por favor.
    translation: 莫利納女士，午安。請坐。
    answer: señora
    distractors: [la señora, una señora]
    explanation: 這是當面稱呼對方，只說 **señora** Molina；la señora 用在談到她的時候，不定冠詞 una 也不能用來稱呼人。
  - id: article-proper-nouns-2
    type: choice
    prompt: Tengo cita con ___ a las cinco.
    translation: 我跟羅梅洛醫師約了五點看診。
    answer: el doctor Romero
    distractors: [doctor Romero, el Romero doctor]
    explanation: 談到某個人時，稱謂前要加冠詞：**el doctor Romero**。冠詞不能省略，稱謂也不能像中文那樣放在姓氏後面。
  - id: article-proper-nouns-3
    type: choice
    prompt: ___ es el río que pasa por París.
    translation: 塞納河就是流經巴黎的那條河。
    answer: El Sena
    distractors: [La Sena, Sena]
    explanation: 河流的名稱不能少了冠詞，而且跟著 río 用陽性，所以是 **El Sena**；不能因為字尾是 -a 就用 la。
  - id: article-proper-nouns-4
    type: choice
    prompt: 「我們明天飛往開羅」的正確寫法是哪一句？
    answer: Mañana volamos a El Cairo.
    distractors: [Mañana volamos a el Cairo., Mañana volamos al El Cairo.]
    explanation: 開羅叫 **El Cairo**，冠詞是地名的一部分，不能改成小寫；al 本身已經含有冠詞，再接 El 就重複了。
  - id: article-proper-nouns-5
    type: cloze
    prompt: Este invierno vamos a esquiar en ___ Alpes.
    hint: 定冠詞
    translation: 今年冬天我們要在阿爾卑斯山滑雪。
    answers: [los]
    explanation: 山脈的名稱要加定冠詞；Alpes 是陽性複數，所以用 **los**。
  - id: article-proper-nouns-6
    type: cloze
    prompt: Estas flores son para ___ Mercedes, la directora del colegio.
    hint: doña，需要時加冠詞
    translation: 這些花是要送給校長梅賽德絲女士的。
    answers: [doña]
    explanation: "**doña** 和 señora 不同，即使是談到對方，前面也不加冠詞。"
  - id: article-proper-nouns-7
    type: cloze
    prompt: ¿Dónde está el despacho ___ profesor Ortega?
    hint: de，需要時加冠詞
    translation: 奧爾特加教授的研究室在哪裡？
    answers: [del]
    explanation: 談到這位教授要說 el profesor Ortega；這個 el 不是名字的一部分，所以照常和 de 縮合成 **del**。
  - id: article-proper-nouns-8
    type: order
    translation: 我想跟卡斯楚女士談談。
    answers:
      - Me gustaría hablar con la señora Castro.
    explanation: 向別人提到她時，順序是冠詞、稱謂、姓氏：**la señora Castro**。
