id: quantifier-cualquiera
level: B2
position: 221
category: quantifiers
titleZh: 「任何」：cualquier、cualquiera
titleEs: Cualquier y cualquiera
patterns:
  - "**cualquier** + 單數名詞"
  - "**cualquiera** + de + 複數名詞或代名詞"
  - "**cualquiera que** + 虛擬式"
points:
  - "**cualquier** 表示「任何一個都行」，放在單數名詞前面，不分陰陽性，也不加冠詞：**cualquier** día、**cualquier** persona。中間隔著 otro 或其他形容詞時也一樣：**cualquier** otra cosa。"
  - 後面不直接接名詞時用 **cualquiera**，意思是「任何人」或「任何一個」，同樣不分陰陽性：**Cualquiera** puede hacerlo（誰都做得到）、**cualquiera** de los dos（兩個當中任何一個）。後接關係子句時通常用虛擬式：**cualquiera** que lo vea（任何看到的人）。
  - 放在名詞後面時也用 **cualquiera**，意思是「隨便一個、普普通通的」：un día **cualquiera**（平凡的一天）。複數形 **cualesquiera** 很少見，多用於正式的書面語。
  - 中文「沒有任何……」的「任何」要用 ninguno、nada 或 nadie：No tengo **ninguna** duda。否定句裡的 cualquier 通常是「不是隨便什麼都行」：No leo **cualquier** libro 是說我看書很挑，而不是完全不看書。
table:
  columns: [位置, 例子, 意思]
  rows:
    - [名詞前, "**cualquier** mesa", 任何一張桌子]
    - [單獨使用, "**Cualquiera** puede.", 誰都可以。]
    - [de 前面, "**cualquiera** de ellos", 他們當中任何一個]
    - [名詞後, "un bar **cualquiera**", 隨便一家酒吧]
examples:
  - es: Puedes llamarme a **cualquier** hora.
    zh: 你任何時間都可以打給我。
  - es: Hoy no puedo, pero **cualquier** otro día me viene bien.
    zh: 我今天不行，不過其他哪一天都可以。
  - es: "**Cualquiera** de estos autobuses te deja en el centro."
    zh: 這幾班公車，你搭哪一班都能到市中心。
  - es: "**Cualquiera** que haya vivido en el extranjero lo entenderá."
    zh: 任何在國外住過的人都能體會。
  - es: Hoy no es un día **cualquiera**, es nuestro aniversario.
    zh: 今天可不是普通的日子，是我們的週年紀念日。
  - es: No prepares nada especial; cenamos **cualquier** cosa.
    zh: 不用特別準備，我們晚餐隨便吃就好。
mistake:
  incorrect: Hoy no he recibido cualquier mensaje.
  correct: Hoy no he recibido ningún mensaje.
  explanation: 「沒收到任何訊息」是一則也沒有，要用 **ningún**。cualquier 是「隨便哪一個都行」，不能表示數量是零。
exercises:
  - id: quantifier-cualquiera-1
    type: choice
    prompt: Esta crema se vende en ___ farmacia.
    translation: 這種乳膏在任何一家藥局都買得到。
    answer: cualquier
    distractors: [cualquiera, la cualquier]
    explanation: 在名詞前面用 **cualquier**，即使 farmacia 是陰性也不改成 cualquiera；前面也不加冠詞。
  - id: quantifier-cualquiera-2
    type: choice
    prompt: No te preocupes, un error así lo puede cometer ___.
    translation: 別擔心，這種錯誰都可能會犯。
    answer: cualquiera
    distractors: [cualquier, cualesquiera]
    explanation: 單獨表示「任何人」用 **cualquiera**。cualquier 後面必須有名詞；cualesquiera 是複數，和 puede 不一致。
  - id: quantifier-cualquiera-3
    type: choice
    prompt: El viaje fue perfecto y no tuvimos ___ problema.
    translation: 這趟旅行非常順利，我們沒有遇到任何問題。
    answer: ningún
    distractors: [cualquier, cualquiera]
    explanation: 「沒有任何」表示一個也沒有，要用 **ningún**；cualquier 和 cualquiera 是「隨便哪一個」，不能表示全部否定。
  - id: quantifier-cualquiera-4
    type: choice
    prompt: 朋友說 Mi padre no bebe cualquier vino。他的爸爸是怎樣的人？
    answer: 對葡萄酒很挑剔
    distractors: [完全不喝葡萄酒, 什麼葡萄酒都喝]
    explanation: no 加上 **cualquier** 表示「不是隨便哪一種都行」，否定的正是「什麼都喝」。完全不喝要說 no bebe vino。
  - id: quantifier-cualquiera-5
    type: cloze
    prompt: Podéis aparcar en ___ de los tres garajes.
    hint: cualquier 或 cualquiera
    translation: 這三個車庫，你們停哪一個都可以。
    answers: [cualquiera]
    explanation: 後面接的是 de，不是名詞，所以用 **cualquiera**；即使 garajes 是陽性，形式也不變。
  - id: quantifier-cualquiera-6
    type: cloze
    prompt: Este no es un reloj ___; era de mi bisabuelo.
    hint: cualquier 或 cualquiera
    translation: 這可不是一支普通的錶，它是我曾祖父留下來的。
    answers: [cualquiera]
    explanation: 放在名詞後面表示「普普通通的」，要用完整的形式 **cualquiera**。
  - id: quantifier-cualquiera-7
    type: cloze
    prompt: Cualquiera que te ___ hablar pensará que eres de Madrid.
    hint: oír
    translation: 任何人聽到你說話，都會以為你是馬德里人。
    answers: [oiga, haya oído]
    explanation: cualquiera que 指不特定的人，後面用虛擬式 **oiga**；若強調「聽過」，也可以說 haya oído。
  - id: quantifier-cualquiera-8
    type: order
    translation: 我寧可要其他任何顏色。
    answers:
      - Prefiero cualquier otro color.
    explanation: "**cualquier** 要放在 otro 前面，順序是 cualquier + otro + 名詞。"
