id: noun-gender
level: A1
position: 6
category: nouns
titleZh: 名詞的陰陽性：基本規則
titleEs: "El género del sustantivo: reglas generales"
patterns:
  - el + **-o / -or / -aje** + 陽性
  - la + **-a / -ción / -dad** + 陰性
points:
  - 西班牙文的名詞分成陽性和陰性，連沒有生命的東西也不例外；這只是文法上的分類，不能從意思推測。名詞前面的冠詞會顯示陰陽性，陽性用 el，陰性用 la：el **libro**（書）、la **mesa**（桌子）。
  - 最基本的線索是字尾。以 -o 結尾的名詞大多是陽性：el **vaso**（杯子）；以 -a 結尾的大多是陰性：la **casa**（房子）。
  - 以 -ción、-sión、-dad 結尾的名詞幾乎都是陰性：la **estación**（車站）、la **televisión**（電視）、la **ciudad**（城市）。以 -or、-aje 結尾的則大多是陽性：el **ordenador**（電腦）、el **viaje**（旅行）。
  - 其他以 -e 或子音結尾的名詞，往往看不出陰陽性：el **coche**（汽車）是陽性，la **noche**（晚上）卻是陰性。所以背單字時，最好連 el 或 la 一起記。
table:
  columns: [字尾, 通常是, 例子]
  rows:
    - ["-o", 陽性, el **libro**]
    - ["-or", 陽性, el **ordenador**]
    - ["-aje", 陽性, el **viaje**]
    - ["-a", 陰性, la **mesa**]
    - ["-ción、-sión", 陰性, la **estación**]
    - ["-dad", 陰性, la **ciudad**]
examples:
  - es: La **cuenta**, por favor.
    zh: 麻煩結帳。
  - es: El **vino** es de España.
    zh: 這葡萄酒是西班牙產的。
  - es: La **ciudad** se llama Segovia.
    zh: 這座城市叫塞哥維亞。
  - es: ¿Qué tal el **viaje**?
    zh: 這趟旅行怎麼樣？
  - es: Perdón, ¿la **estación**, por favor?
    zh: 不好意思，請問車站在哪裡？
  - es: El **café** es de Colombia y la **leche** es de Galicia.
    zh: 咖啡來自哥倫比亞，牛奶來自加利西亞。
mistake:
  incorrect: ¿Qué tal el clase?
  correct: ¿Qué tal la clase?
  explanation: 中文的名詞不分陰陽性，初學時常以為不是 -a 結尾就是陽性。以 -e 結尾的名詞兩種都有，clase（課）是陰性，要說 **la clase**。
exercises:
  - id: noun-gender-1
    type: choice
    prompt: 哪一個名詞是陰性？
    answer: silla
    distractors: [plato, zapato]
    explanation: "**silla**（椅子）以 -a 結尾，是陰性；plato（盤子）和 zapato（鞋子）以 -o 結尾，是陽性。"
  - id: noun-gender-2
    type: choice
    prompt: 哪一個名詞前面要用 el？
    answer: museo
    distractors: [plaza, tienda]
    explanation: "**museo**（博物館）以 -o 結尾，是陽性，所以用 el；plaza（廣場）和 tienda（商店）是陰性，要用 la。"
  - id: noun-gender-3
    type: choice
    prompt: 哪一個名詞前面要用 la？
    answer: canción
    distractors: [color, mensaje]
    explanation: "**canción**（歌曲）以 -ción 結尾，是陰性；color（顏色）以 -or 結尾，mensaje（訊息）以 -aje 結尾，都是陽性。"
  - id: noun-gender-4
    type: choice
    prompt: 哪一個名詞和 libro（書）一樣是陽性？
    answer: coche
    distractors: [noche, leche]
    explanation: 字尾 -e 看不出陰陽性，要連冠詞一起記：**el coche**（汽車）是陽性，la noche（晚上）和 la leche（牛奶）是陰性。
  - id: noun-gender-5
    type: cloze
    prompt: ___ queso es de Asturias.
    hint: el 或 la
    translation: 這起司是阿斯圖里亞斯產的。
    answers: [El]
    explanation: queso 以 -o 結尾，是陽性名詞，所以用 **el**。
  - id: noun-gender-6
    type: cloze
    prompt: ¿Cómo se llama ___ universidad?
    hint: el 或 la
    translation: 那所大學叫什麼名字？
    answers: [la]
    explanation: universidad 以 -dad 結尾，和 ciudad 一樣是陰性，所以用 **la**。
  - id: noun-gender-7
    type: cloze
    prompt: Perdón, ¿___ ascensor, por favor?
    hint: el 或 la
    translation: 不好意思，請問電梯在哪裡？
    answers: [el]
    explanation: ascensor 以 -or 結尾，和 ordenador 一樣是陽性，所以用 **el**。
  - id: noun-gender-8
    type: order
    translation: 這輛腳踏車來自台灣。
    answers:
      - La bicicleta es de Taiwán.
      - Es de Taiwán la bicicleta.
      - De Taiwán es la bicicleta.
    explanation: "**bicicleta** 以 -a 結尾，是陰性名詞，冠詞 la 要放在它前面；es de 後面接來源地。"
