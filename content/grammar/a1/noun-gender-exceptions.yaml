id: noun-gender-exceptions
level: A1
position: 8
category: nouns
titleZh: 陰陽性的常見例外
titleEs: "Excepciones de género: el día, el problema, la mano, la foto"
patterns:
  - "**el** + día / mapa / problema"
  - "**la** + mano / foto / moto"
points:
  - 少數常用名詞雖然以 -a 結尾，卻是陽性：**el día**（日子）、**el mapa**（地圖）、**el sofá**（沙發）。「早安」說 **buenos** días，「晚安」卻說 buenas noches，就是因為 día 是陽性，noche 是陰性。
  - 許多以 -ma 結尾的名詞源自希臘文，也是陽性：**el problema**（問題）、**el idioma**（語言）、**el tema**（主題）、**el programa**（節目）。但不是所有 -ma 結尾的字都如此，la cama（床）就是陰性。
  - "**la mano**（手）和 **la radio**（收音機、廣播）以 -o 結尾，卻是陰性；**la flor**（花）以 -or 結尾，也是陰性。這類例外不多，連冠詞一起背最可靠。"
  - 縮短的字會保留原字的陰陽性：**la foto**（照片）來自 la fotografía，**la moto**（機車）來自 la motocicleta。
table:
  columns: ["-a 結尾的陽性名詞", "-o 結尾的陰性名詞"]
  rows:
    - [el **día**, la **mano**]
    - [el **mapa**, la **radio**]
    - [el **problema**, la **foto**]
    - [el **idioma**, la **moto**]
examples:
  - es: Hola, mamá, ¿qué tal **el día**?
    zh: 嗨，媽，今天過得怎麼樣？
  - es: "**El problema** es el precio."
    zh: 問題在於價格。
  - es: ¡Cuidado con **la mano**!
    zh: 小心手！
  - es: La chica de **la foto** se llama Noelia.
    zh: 照片裡的女生叫諾艾莉亞。
  - es: "**El tema** de hoy es la familia."
    zh: 今天的主題是家庭。
  - es: "**La moto** es de Italia."
    zh: 這輛機車來自義大利。
mistake:
  incorrect: La problema es el dinero.
  correct: El problema es el dinero.
  explanation: 學了「-a 結尾是陰性」之後，很容易說成 ~~la problema~~。這個字是源自希臘文的陽性名詞，要說 **el problema**。
exercises:
  - id: noun-gender-exceptions-1
    type: choice
    prompt: 哪一個名詞雖然以 -a 結尾，卻是陽性？
    answer: día
    distractors: [hora, semana]
    explanation: "**el día**（日子）是陽性，屬於例外；la hora（小時）和 la semana（星期）都符合規則，是陰性。"
  - id: noun-gender-exceptions-2
    type: choice
    prompt: 哪一個名詞雖然以 -o 結尾，卻是陰性？
    answer: mano
    distractors: [pelo, brazo]
    explanation: "**la mano**（手）是陰性，屬於例外；el pelo（頭髮）和 el brazo（手臂）都符合規則，是陽性。"
  - id: noun-gender-exceptions-3
    type: choice
    prompt: ¡___ días, señora Campos!
    translation: 早安，坎波斯女士！
    answer: Buenos
    distractors: [Buenas, Buena]
    explanation: día 是陽性，所以「早安」是 **buenos días**；buena 和 buenas 只能配陰性名詞，例如 buenas tardes（午安）。
  - id: noun-gender-exceptions-4
    type: choice
    prompt: 這些名詞都以 -ma 結尾，哪一個是陰性？
    answer: cama
    distractors: [idioma, problema]
    explanation: "**la cama**（床）是一般的陰性名詞；el idioma（語言）和 el problema（問題）源自希臘文，都是陽性。"
  - id: noun-gender-exceptions-5
    type: cloze
    prompt: ¿Y ___ mapa de Madrid?
    hint: el 或 la
    translation: 那張馬德里地圖呢？
    answers: [el]
    explanation: mapa 雖然以 -a 結尾，卻是陽性名詞，所以用 **el**。
  - id: noun-gender-exceptions-6
    type: cloze
    prompt: El niño de ___ foto soy yo.
    hint: el 或 la
    translation: 照片裡的小男孩就是我。
    answers: [la]
    explanation: foto 是 fotografía 的縮短形式，保留原本的陰性，所以用 **la**；這和照片裡的人是男是女無關。
  - id: noun-gender-exceptions-7
    type: cloze
    prompt: ___ programa se llama «Cocina con Lola».
    hint: el 或 la
    translation: 這個節目叫《跟著蘿拉做菜》。
    answers: [El]
    explanation: programa 和 problema、tema 一樣，是以 -ma 結尾的陽性名詞，所以用 **el**。
  - id: noun-gender-exceptions-8
    type: order
    translation: 問題在於那輛機車。
    answers:
      - El problema es la moto.
      - La moto es el problema.
      - Es la moto el problema.
    explanation: 這兩個名詞都不能只看字尾：**el problema** 是陽性，**la moto** 是陰性。
