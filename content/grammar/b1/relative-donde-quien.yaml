id: relative-donde-quien
level: B1
position: 139
category: relative-clauses
titleZh: 關係詞 donde、quien
titleEs: Los relativos donde y quien con antecedente
patterns:
  - 地點 + **donde** + 子句
  - 人 + 介系詞 + **quien(es)** + 子句
points:
  - 被關係子句修飾的名詞叫先行詞。先行詞是事情發生的地點時，用 **donde** 連接，它本身就含有「在那裡」的意思：el barrio **donde** vivo（我住的那一區）。表示經過或來處時再加介系詞：la calle **por donde** paso。
  - 先行詞是地方，不一定就用 donde。它在子句裡當主詞或直接受詞時要用 que：比較 la ciudad **que** visité（我參觀那座城市）和 la ciudad **donde** nací（我在那座城市出生）。
  - "**quien** 只指人，不分陰陽性，不加冠詞，複數是 **quienes**。子句需要的介系詞要放在它前面，不能省略，也不能留在句尾：los amigos **con quienes** viajo（和我一起旅行的朋友）。"
  - 緊接在先行詞後面、中間沒有介系詞也沒有逗號時，指人也要用 que：la chica **que** canta，不能說 ~~la chica quien canta~~。
  - 關係詞 donde、quien 沒有重音符號，即使出現在問句裡也一樣：¿Es este el hotel **donde** dormisteis? 疑問詞 dónde、quién 才有。
table:
  columns: [先行詞, 在子句裡, 例子]
  rows:
    - [地方, 當地點, "el bar **donde** como"]
    - [地方, 當主詞或受詞, "el bar **que** conozco"]
    - [人, 當主詞, "el chico **que** vino"]
    - [一個人, 接在介系詞後, "el chico con **quien** salgo"]
    - [多個人, 接在介系詞後, "los chicos de **quienes** hablo"]
examples:
  - es: Este es el colegio **donde** estudié de pequeña.
    zh: 這就是我小時候念的學校。
  - es: Subimos a una torre **desde donde** pudimos ver toda la ciudad.
    zh: 我們登上一座塔，從那裡看到了整座城市。
  - es: La chica **con quien** comparto piso es de Sevilla.
    zh: 和我合租公寓的女生是塞維亞人。
  - es: Mañana llegan los amigos **de quienes** te hablé.
    zh: 我跟你提過的那幾個朋友明天到。
  - es: El señor **a quien** has saludado es mi profesor de guitarra.
    zh: 你剛才打招呼的那位先生是我的吉他老師。
mistake:
  incorrect: Tengo un amigo quien vive en Valencia.
  correct: Tengo un amigo que vive en Valencia.
  explanation: 受英文影響，很多人一看到先行詞是人就用 quien。但前面沒有介系詞也沒有逗號時，只能用 **que**。
exercises:
  - id: relative-donde-quien-1
    type: choice
    prompt: La oficina ___ trabaja mi madre está en el centro.
    translation: 我媽媽上班的辦公室在市中心。
    answer: donde
    distractors: [dónde, quien]
    explanation: 辦公室是上班的地點，用關係詞 **donde**；有重音符號的 dónde 是疑問詞，quien 只能指人。
  - id: relative-donde-quien-2
    type: choice
    prompt: Los vecinos con ___ juego al tenis son muy simpáticos.
    translation: 和我一起打網球的那幾位鄰居人很好。
    answer: quienes
    distractors: [quien, quiénes]
    explanation: 先行詞 los vecinos 是複數，介系詞後面用 **quienes**；quien 是單數，quiénes 是疑問詞。
  - id: relative-donde-quien-3
    type: choice
    prompt: La enfermera ___ me atendió hablaba un poco de chino.
    translation: 照顧我的那位護理師會說一點中文。
    answer: que
    distractors: [quien, a quien]
    explanation: 護理師是 atendió 的主詞，前面沒有介系詞或逗號，只能用 **que**，不能用 quien；a quien 用於先行詞當受詞的時候。
  - id: relative-donde-quien-4
    type: choice
    prompt: El pueblo ___ visitamos ayer tiene un castillo precioso.
    translation: 我們昨天參觀的小鎮有一座很美的城堡。
    answer: que
    distractors: [donde, quien]
    explanation: el pueblo 是 visitamos 的直接受詞，所以用 **que**；donde 表示「在那裡」做某件事，quien 只能指人。
  - id: relative-donde-quien-5
    type: cloze
    prompt: Han cerrado la cafetería ___ nos conocimos.
    hint: 關係詞，一個字
    translation: 我們初次見面的那家咖啡館收掉了。
    answers: [donde]
    explanation: 我們是「在」那家咖啡館認識的，先行詞是事情發生的地點，所以用 **donde**。
  - id: relative-donde-quien-6
    type: cloze
    prompt: El compañero a ___ presté los apuntes no ha venido hoy.
    hint: 關係詞，一個字
    translation: 跟我借筆記的那位同學今天沒來。
    answers: [quien]
    explanation: 筆記是借「給」那位同學的；先行詞是一個人，介系詞 a 後面用 **quien**。
  - id: relative-donde-quien-7
    type: cloze
    prompt: Rosa y Pilar son dos amigas a ___ quiero mucho.
    hint: 關係詞，一個字
    translation: 蘿莎和碧拉是我非常珍愛的兩位朋友。
    answers: [quienes]
    explanation: 先行詞 dos amigas 是複數，所以用 **quienes**；它只有單複數變化，不分陰陽性。
  - id: relative-donde-quien-8
    type: order
    translation: 我回到了我出生的小鎮。
    answers:
      - Volví al pueblo donde nací.
      - Al pueblo donde nací volví.
    explanation: 中文的「我出生的」放在名詞前面，西班牙文的 **donde** nací 則要緊接在先行詞 pueblo 後面。
