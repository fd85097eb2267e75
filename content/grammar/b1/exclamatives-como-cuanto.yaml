id: exclamatives-como-cuanto
level: B1
position: 161
category: sentence-structure
titleZh: 感嘆句：cómo、cuánto、qué... tan
titleEs: Exclamativas con cómo, cuánto y qué... tan
patterns:
  - "**Cómo / Cuánto** + 動詞 + 主詞"
  - "**Cuánto(s) / Cuánta(s)** + 名詞"
  - Qué + 名詞 + **tan / más** + 形容詞
points:
  - "**cómo** 後面接動詞，感嘆動作的方式或強度：¡**Cómo** canta Ana! 是稱讚還是抱怨，要看語氣和情境。主詞通常放在動詞後面。"
  - "**cuánto** 加名詞，感嘆數量「好多」，性、數要和名詞一致：¡**Cuántas** flores! 修飾動詞時則固定用 cuánto，而且常可以和 cómo 互換：¡**Cuánto** me alegro!"
  - 同時有名詞和形容詞時，名詞緊跟著 qué，後面的形容詞前加上 **tan** 或 **más**，不用 muy：¡**Qué** día **tan** largo! 這裡的 más 沒有比較的意思，只是更口語。
  - 中文的「好……」、「真……」幾乎什麼都能接，西班牙文卻要看詞類：形容詞和副詞前面仍然用 qué。「好貴」是 ¡**Qué** caro!，不能說 ~~¡Cuánto caro!~~；感嘆用的 qué、cómo、cuánto 都要加重音符號。
table:
  columns: [感嘆什麼, 說法, 意思]
  rows:
    - [方式、強度, "¡**Cómo** nieva!", 雪下得好大！]
    - [動作的量, "¡**Cuánto** sabes!", 你懂得真多！]
    - [事物的量, "¡**Cuántos** coches!", 好多車！]
    - [特質, "¡**Qué** bonito!", 好漂亮！]
    - [事物和特質, "¡**Qué** piso **tan** bonito!", 好漂亮的公寓！]
examples:
  - es: ¡**Cómo** llueve! Mejor nos quedamos en casa.
    zh: 雨下得好大！我們還是待在家裡吧。
  - es: ¡**Cómo** han crecido tus hijos!
    zh: 你的孩子都長這麼大了！
  - es: ¡**Cuánto** os he echado de menos!
    zh: 我好想念你們！
  - es: ¡**Cuánta** comida habéis preparado!
    zh: 你們準備了好多菜！
  - es: ¡**Qué** pueblo **tan** tranquilo!
    zh: 好寧靜的小鎮！
  - es: ¡**Qué** croquetas **más** ricas hace tu madre!
    zh: 你媽媽做的可樂餅真好吃！
mistake:
  incorrect: ¡Qué ciudad muy bonita!
  correct: ¡Qué ciudad tan bonita!
  explanation: 平常說 una ciudad muy bonita，但在 qué 感嘆句裡不能用 muy，要改成 **tan** 或 **más**。
exercises:
  - id: exclamatives-como-cuanto-1
    type: choice
    prompt: ¡___ gente hay hoy en el mercado!
    translation: 今天市場裡人好多！
    answer: Cuánta
    distractors: [Cuántos, Cómo]
    explanation: gente 是陰性單數名詞，所以用 **Cuánta**；Cuántos 要配陽性複數，Cómo 後面不能接名詞。
  - id: exclamatives-como-cuanto-2
    type: choice
    prompt: ¡Qué película ___ aburrida!
    translation: 好無聊的電影！
    answer: tan
    distractors: [muy, tanta]
    explanation: qué 加名詞之後，形容詞前面用 **tan**；muy 不能用在這個句型，tanta 只能修飾名詞。
  - id: exclamatives-como-cuanto-3
    type: choice
    prompt: ¡___ me duelen los pies!
    translation: 我的腳好痛！
    answer: Cómo
    distractors: [Qué, Cuántos]
    explanation: 感嘆動詞 doler 的強度，用 **Cómo**；感嘆程度的 Qué 不能直接接動詞，Cuántos 則用來感嘆複數名詞的數量。
  - id: exclamatives-como-cuanto-4
    type: choice
    prompt: ¡___ trabajan estas enfermeras! No descansan nunca.
    translation: 這些護理師的工作量真大！她們從來不休息。
    answer: Cuánto
    distractors: [Cuántas, Cuánta]
    explanation: 感嘆的是「工作得多」，**Cuánto** 修飾動詞，不跟著主詞變化；Cuánta 和 Cuántas 只能用來感嘆陰性名詞的數量。
  - id: exclamatives-como-cuanto-5
    type: cloze
    prompt: ¡___ libros tienes! Esto parece una biblioteca.
    hint: cuánto
    translation: 你的書好多！這裡簡直像圖書館。
    answers: [Cuántos]
    explanation: libros 是陽性複數，所以用 **Cuántos**，而且要加重音符號。
  - id: exclamatives-como-cuanto-6
    type: cloze
    prompt: ¡Qué vecinos ___ simpáticos tenéis!
    hint: 真、這麼（一個字）
    translation: 你們的鄰居真親切！
    answers: [tan, más]
    explanation: qué 加名詞之後，用 **tan** 或 **más** 帶出形容詞，兩者意思相同，也都沒有性、數變化。
  - id: exclamatives-como-cuanto-7
    type: cloze
    prompt: ¡___ ha cambiado este barrio! Ya no lo reconozco.
    hint: 感嘆詞（一個字）
    translation: 這一區變了好多！我都認不出來了。
    answers: [Cómo, Cuánto]
    explanation: 後面直接接動詞 ha cambiado，感嘆變化很大，用 **Cómo** 或 **Cuánto** 都可以。
  - id: exclamatives-como-cuanto-8
    type: order
    translation: 你的眼睛好漂亮！
    answers:
      - ¡Qué ojos tan bonitos tienes!
      - ¡Qué ojos tienes tan bonitos!
    explanation: 先說 **Qué** 加名詞，再用 **tan** 帶出形容詞，動詞 tienes 通常放在最後。
