id: alphabet-and-sounds
level: A1
position: 1
category: orthography
titleZh: 字母與發音規則
titleEs: "El alfabeto: letras y sonidos (c/z, g/j, h, ll, ñ, r/rr)"
patterns:
  - "**c** + e / i + 齒間音"
  - "**g** + e / i + 較強的ㄏ"
  - "**qu / gu** + e / i + u 不發音"
points:
  - 西班牙文有 27 個字母，比英文多一個 `ñ`，學會規則就能看字讀音。五個母音 `a`、`e`、`i`、`o`、`u` 的發音固定，接近注音的ㄚ、ㄝ、ㄧ、ㄛ、ㄨ：**casa**（房子）、**museo**（博物館）。
  - 在西班牙大部分地區，`z` 和 `ce`、`ci` 的 `c` 都唸齒間音，舌尖放在上下齒之間吐氣，像英文 `think` 的 `th`：**zumo**（果汁）、**cine**（電影院）。`ca`、`que`、`qui`、`co`、`cu` 的子音則是不送氣的 `k`，接近ㄍ，其中 `qu` 的 `u` 不發音：**queso**（起司）。
  - 字母 `j` 和 `ge`、`gi` 的 `g` 都像摩擦較強的ㄏ：**jamón**（火腿）、**gente**（人們）。`ga`、`gue`、`gui`、`go`、`gu` 的子音則接近英文 `go` 的 `g`，聲帶要振動，其中 `gue`、`gui` 的 `u` 不發音：**gato**（貓）、**guitarra**（吉他）。
  - 字母 `h` 不發音：**hola**（你好）；但 `ch` 自成一個音，接近英文 `cheese` 的 `ch` 而不送氣：**noche**（晚上）。多數人把 `ll` 唸得像「呀」開頭的音，只是更緊一些：**calle**（街道）；`ñ` 則像ㄋ和ㄧ合成的一個音：**España**（西班牙）。
  - 單一個 `r` 在母音之間時，舌尖輕彈上齒齦一下：**pero**（但是）。`rr`、字首的 `r`，以及 `n`、`l`、`s` 後面的 `r` 都是顫音，舌尖要連續顫動：**perro**（狗）、**rosa**（玫瑰）。這兩種音都不是ㄌ，也不是ㄖ。
table:
  columns: [發音, 接 a、o、u, 接 e、i]
  rows:
    - [齒間音, "**zumo**", "**cine**"]
    - [接近ㄍ, "**casa**", "**queso**"]
    - [較強的ㄏ, "**jamón**", "**gente**、**jefe**"]
    - ["有聲的 `g`", "**gato**", "**guitarra**"]
examples:
  - es: ¡**Hola**, **Jorge**!
    zh: 你好，荷黑！
  - es: Un **zumo** de **naranja**, por favor.
    zh: 請給我一杯柳橙汁。
  - es: Muchas **gracias**, **señora**.
    zh: 非常謝謝您，女士。
  - es: Un **bocadillo** de **queso**, por favor.
    zh: 請給我一個起司潛艇堡。
  - es: Buenas **noches**, **Miguel**.
    zh: 晚安，米格爾。
  - es: ¡**Hasta** **mañana**, **Rosa**!
    zh: 明天見，羅莎！
mistake:
  incorrect: Un gato y un pero.
  correct: Un gato y un perro.
  explanation: 中文沒有彈音和顫音的分別，所以 `r`、`rr` 和 `l` 很容易唸錯、拼錯。要說「一隻貓和一隻狗」得用 **perro**；pero 是「但是」，pelo 則是「頭髮」。
exercises:
  - id: alphabet-and-sounds-1
    type: choice
    prompt: 哪一個單字的第一個字母不發音？
    answer: hotel
    distractors: [joven, gente]
    explanation: 字母 `h` 不發音，所以 **hotel**（飯店）直接從 `o` 唸起；joven（年輕的）和 gente（人們）的開頭都唸較強的ㄏ。
  - id: alphabet-and-sounds-2
    type: choice
    prompt: 哪一個單字開頭的子音和 zumo（果汁）開頭的子音發音相同？
    answer: cena
    distractors: [cama, cuatro]
    explanation: "**cena**（晚餐）的 `c` 在 `e` 前面，和 `z` 一樣唸齒間音；cama（床）和 cuatro（四）的 `c` 在 `a`、`u` 前面，發音接近ㄍ。"
  - id: alphabet-and-sounds-3
    type: choice
    prompt: 哪一個單字含有 jamón（火腿）開頭的那個子音？
    answer: página
    distractors: [amigo, guitarra]
    explanation: "**página**（頁）的 `g` 後面緊接著 `i`，和 `j` 同音；amigo（朋友）的 `go` 和 guitarra（吉他）的 `gui` 都唸有聲的 `g`。"
  - id: alphabet-and-sounds-4
    type: choice
    prompt: 唸哪一個單字時，舌尖要連續顫動？
    answer: rojo
    distractors: [caro, hora]
    explanation: "**rojo**（紅色）的 `r` 在字首，和 `rr` 一樣是顫音；caro（貴的）和 hora（小時）的 `r` 夾在母音之間，舌尖只彈一下。"
  - id: alphabet-and-sounds-5
    type: cloze
    prompt: ¡___, Ana! Buenos días.
    hint: 你好，四個字母
    translation: 你好，安娜！早安。
    answers: [Hola]
    explanation: "**Hola** 的 `h` 雖然不發音，書寫時卻不能省略；少了它就變成 ola（海浪）。"
  - id: alphabet-and-sounds-6
    type: cloze
    prompt: —¿Un café? —No, ___.
    hint: 謝謝
    translation: 「來杯咖啡嗎？」「不用了，謝謝。」
    answers: [gracias]
    explanation: "**gracias** 中間的齒間音在 `i` 前面，所以寫成 `c`，不寫 `z` 或 `s`。"
  - id: alphabet-and-sounds-7
    type: cloze
    prompt: Pan con jamón y ___, por favor.
    hint: 起司
    translation: 請給我麵包配火腿和起司。
    answers: [queso]
    explanation: 接近ㄍ的音在 `e` 前面寫成 `qu`，所以是 **queso**，其中的 `u` 不發音；寫成 `ce` 就會唸成齒間音。
  - id: alphabet-and-sounds-8
    type: order
    translation: 請給我一杯啤酒。
    answers:
      - Una cerveza, por favor.
      - Por favor, una cerveza.
    explanation: una cerveza 是「一杯啤酒」，por favor（請）放在句首或句尾都可以。**cerveza** 的 `c` 和 `z` 都唸齒間音。
