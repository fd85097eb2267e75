id: estar-gerund
level: A2
position: 81
category: periphrases
titleZh: 現在進行式與現在分詞
titleEs: Estar + gerundio y formación del gerundio
patterns:
  - estar + **現在分詞**
  - 字根 + **-ando / -iendo**
points:
  - estar 加現在分詞表示「正在做」，也可以表示這陣子暫時在做的事。只有 estar 隨人稱變化，現在分詞不分性數：Ana **está trabajando**，Nosotros **estamos trabajando**。
  - 把 -ar 換成 -ando，把 -er、-ir 換成 -iendo，就是現在分詞。字根以母音結尾時，-iendo 要寫成 -yendo：leer → **leyendo**，oír → **oyendo**。
  - 現在式有字根母音變化的 -ir 動詞，現在分詞的 `e` 變成 `i`，`o` 變成 `u`：decir → **diciendo**，dormir → **durmiendo**。-ar、-er 動詞一般不變：**pensando**、**volviendo**。
  - no 和代名詞可以放在 estar 前面，但不能夾在兩個動詞中間：No te **estoy mirando**，Luis se **está duchando**。
  - 這個句型不用來說未來的安排，也不用來翻譯表示狀態的「穿著」，這兩種情況用現在式就好：Mañana viajo a Bilbao，Eva lleva un abrigo rojo。
table:
  columns: [類型, 原形動詞, 現在分詞]
  rows:
    - ["-ar", hablar, "**hablando**"]
    - ["-er", comer, "**comiendo**"]
    - ["-ir", vivir, "**viviendo**"]
    - [字根以母音結尾, leer, "**leyendo**"]
    - ["`e` → `i`", pedir, "**pidiendo**"]
    - ["`o` → `u`", dormir, "**durmiendo**"]
examples:
  - es: Ahora no puedo hablar, **estoy conduciendo**.
    zh: 我現在不方便講話，我正在開車。
  - es: Niños, ¿qué **estáis haciendo** en la cocina?
    zh: 孩子們，你們在廚房做什麼？
  - es: "**Está lloviendo** y no tengo paraguas."
    zh: 現在正在下雨，我卻沒有傘。
  - es: Estos días **estoy leyendo** una novela muy divertida.
    zh: 我這幾天在讀一本很有趣的小說。
  - es: Carlos se **está vistiendo** para salir.
    zh: 卡洛斯正在穿衣服，準備出門。
mistake:
  incorrect: Mi hermano viendo la televisión.
  correct: Mi hermano está viendo la televisión.
  explanation: 現在分詞不等於中文的「正在」，不能單獨當句子的動詞，前面要有隨人稱變化的 estar：**está viendo**。
exercises:
  - id: estar-gerund-1
    type: choice
    prompt: Mi padre está ___ la cena.
    translation: 我爸爸正在準備晚餐。
    answer: preparando
    distractors: [preparar, preparado]
    explanation: 「正在做」是 estar 加現在分詞，-ar 動詞的字尾是 -ando：**preparando**；preparar 是原形動詞，preparado 是「準備好的」。
  - id: estar-gerund-2
    type: choice
    prompt: Los niños ___ jugando en el jardín.
    translation: 孩子們正在花園裡玩。
    answer: están
    distractors: [son, estáis]
    explanation: 主詞 los niños 是「他們」，所以用 **están**；進行式不用 ser 的 son，estáis 的主詞則是「你們」。
  - id: estar-gerund-3
    type: choice
    prompt: Lucía ___ los dientes.
    translation: 露西亞正在刷牙。
    answer: se está lavando
    distractors: [está se lavando, se está lavar]
    explanation: 反身代名詞放在 estar 前面：**se está lavando**。se 不能夾在兩個動詞中間，estar 後面也不能直接接原形動詞 lavar。
  - id: estar-gerund-4
    type: choice
    prompt: 朋友打電話來，你想說「我們正在吃飯」，該怎麼說？
    answer: Estamos comiendo.
    distractors: [Nosotros comiendo., Estamos en comer.]
    explanation: 「正在吃」是 **estamos comiendo**；現在分詞不能少了 estar 單獨當動詞，「正在」的「在」也不能直譯成 en。
  - id: estar-gerund-5
    type: cloze
    prompt: Estoy ___ un correo a mi profesora.
    hint: escribir
    translation: 我正在寫電子郵件給老師。
    answers: [escribiendo]
    explanation: escribir 是 -ir 動詞，把字尾換成 -iendo：**escribiendo**。
  - id: estar-gerund-6
    type: cloze
    prompt: El abuelo está ___ el periódico en el sofá.
    hint: leer
    translation: 爺爺正在沙發上看報紙。
    answers: [leyendo]
    explanation: leer 的字根 le- 以母音結尾，-iendo 要寫成 -yendo：**leyendo**。
  - id: estar-gerund-7
    type: cloze
    prompt: ¡Silencio, por favor! El bebé está ___.
    hint: dormir 的現在分詞
    translation: 請安靜！寶寶正在睡覺。
    answers: [durmiendo]
    explanation: dormir 是有字根母音變化的 -ir 動詞，現在分詞的 `o` 要變成 `u`：**durmiendo**。
  - id: estar-gerund-8
    type: order
    translation: 你沒有在聽我說話。
    answers:
      - No me estás escuchando.
    explanation: 先說 no，再說代名詞 me，兩者都放在 **estás escuchando** 前面。
