id: adjective-apocope
level: A2
position: 61
category: adjectives
titleZh: 形容詞的短尾形式
titleEs: "La apócope: buen, mal, gran, primer, tercer"
patterns:
  - "**buen / mal** + 陽性單數名詞"
  - "**primer / tercer** + 陽性單數名詞"
  - "**gran** + 陽性或陰性單數名詞"
points:
  - bueno、malo、primero、tercero 放在陽性單數名詞前面時，要去掉字尾的 -o：un **buen** amigo、un **mal** día、el **primer** año、el **tercer** piso。
  - 這四個字遇到陰性或複數名詞都不縮短，照常做性數變化：una **buena** idea、la **primera** vez、los **primeros** días。
  - grande 放在單數名詞前面時，不分陰陽性都縮短成 **gran**：un **gran** hotel、una **gran** fiesta。複數一律用 grandes：dos **grandes** fiestas。
  - 形容詞放在名詞後面，或後面沒有名詞時，用完整的形式：un libro muy **bueno**（一本很好的書）、Soy el **primero**（我是第一個）。
  - "**gran** 常帶有「很棒、了不起」的意思；單純說尺寸大，通常把 grande 放在名詞後面。比較 un **gran** libro（一本很棒的書）和 un libro **grande**（一本很大的書）。"
table:
  columns: [完整形式, 陽性單數名詞前, 陰性單數名詞前]
  rows:
    - [bueno, "**buen**", buena]
    - [malo, "**mal**", mala]
    - [primero, "**primer**", primera]
    - [tercero, "**tercer**", tercera]
    - [grande, "**gran**", "**gran**"]
examples:
  - es: ¡Adiós y **buen** viaje!
    zh: 再見，祝你旅途愉快！
  - es: Ahora es un **mal** momento para hablar.
    zh: 現在不是談話的好時機。
  - es: Mi **primer** apellido es Serrano.
    zh: 我的第一個姓是塞拉諾。
  - es: No entiendo el **tercer** ejercicio.
    zh: 我看不懂第三題練習。
  - es: Tu madre es una **gran** cocinera.
    zh: 你媽媽的廚藝真了不起。
  - es: Diego es un **buen** compañero y siempre tiene **buenas** ideas.
    zh: 迪亞哥是個好同事，總是有好點子。
mistake:
  incorrect: Es mi primer vez en España.
  correct: Es mi primera vez en España.
  explanation: 不是放在名詞前面就一律縮短。primer 只用在陽性單數名詞前面；vez 是陰性，所以「第一次」要說 **primera** vez。
exercises:
  - id: adjective-apocope-1
    type: choice
    prompt: ¿Conoces un ___ restaurante por aquí?
    translation: 你知道這附近有什麼好餐廳嗎？
    answer: buen
    distractors: [bueno, buena]
    explanation: restaurante 是陽性單數，前面的 bueno 必須縮短成 **buen**；buena 要配陰性名詞。
  - id: adjective-apocope-2
    type: choice
    prompt: El banco está en la ___ calle a la derecha.
    translation: 銀行在右手邊第三條街上。
    answer: tercera
    distractors: [tercer, tercero]
    explanation: calle 是陰性，要用 **tercera**，不縮短；tercer 和 tercero 都是陽性的形式。
  - id: adjective-apocope-3
    type: choice
    prompt: Este café es muy ___.
    translation: 這種咖啡很難喝。
    answer: malo
    distractors: [mal, mala]
    explanation: 形容詞後面沒有名詞，要用完整的 **malo**；短尾的 mal 只能放在名詞前面，mala 則和陽性的 café 不一致。
  - id: adjective-apocope-4
    type: choice
    prompt: Velázquez y Goya son dos ___ pintores españoles.
    translation: 委拉斯奎茲和哥雅是兩位偉大的西班牙畫家。
    answer: grandes
    distractors: [gran, grande]
    explanation: pintores 是複數，要用 **grandes**；gran 和 grande 都只能配單數名詞。
  - id: adjective-apocope-5
    type: cloze
    prompt: El ___ tren sale a las seis de la mañana.
    hint: primero
    translation: 第一班火車早上六點發車。
    answers: [primer]
    explanation: tren 是陽性單數，前面的 primero 要去掉 -o，變成 **primer**。
  - id: adjective-apocope-6
    type: cloze
    prompt: Óscar no es un ___ estudiante, pero habla mucho en clase.
    hint: malo
    translation: 奧斯卡不是壞學生，只是上課很愛講話。
    answers: [mal]
    explanation: 這裡的 estudiante 是陽性單數，前面的 malo 要縮短成 **mal**。
  - id: adjective-apocope-7
    type: cloze
    prompt: "Tenemos una ___ noticia: ¡nos casamos!"
    hint: grande
    translation: 我們有個大好消息：我們要結婚了！
    answers: [gran]
    explanation: grande 和 bueno、malo 不同，在陰性單數名詞前面也縮短，所以是 una **gran** noticia。
  - id: adjective-apocope-8
    type: order
    translation: 三月是一年的第三個月。
    answers:
      - Marzo es el tercer mes del año.
      - El tercer mes del año es marzo.
    explanation: 短尾的 **tercer** 一定放在陽性單數名詞 mes 前面，不能放在後面。
