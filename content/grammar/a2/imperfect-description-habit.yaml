id: imperfect-description-habit
level: A2
position: 93
category: indicative
titleZh: 未完成過去式：描述與習慣
titleEs: "El pretérito imperfecto: descripciones y hábitos"
patterns:
  - antes / de pequeño + **未完成過去式**
  - 字根 + **-aba / -ía**
points:
  - 未完成過去式表示過去的習慣，相當於「以前常常……」：De pequeño **jugaba** en la calle。它常和 antes、en aquella época、siempre、todos los días 一起出現。
  - 它也用來描述人、事物或地方當時的樣子，不交代何時開始、何時結束：Mi abuelo **era** alto y **llevaba** gafas。hay 的未完成過去式是 **había**，後面接複數名詞也不變。
  - -ar 動詞用 -aba 這組字尾，-er、-ir 動詞共用 -ía 這組，字根母音不變（**quería**、**dormía**）。yo 和 él、ella、usted 同形，可能混淆時就把主詞說出來。
  - 不規則動詞只有三個：ser（見表格）、ir（**iba, ibas, iba, íbamos, ibais, iban**）和 ver（**veía, veías, veía, veíamos, veíais, veían**）。
table:
  columns: [人稱, hablar, vivir, ser]
  rows:
    - [yo, "**hablaba**", "**vivía**", "**era**"]
    - [tú, "**hablabas**", "**vivías**", "**eras**"]
    - [él / usted, "**hablaba**", "**vivía**", "**era**"]
    - [nosotros, "**hablábamos**", "**vivíamos**", "**éramos**"]
    - [vosotros, "**hablabais**", "**vivíais**", "**erais**"]
    - [ellos / ustedes, "**hablaban**", "**vivían**", "**eran**"]
examples:
  - es: De pequeña **pasaba** los veranos en Tainan.
    zh: 我小時候都在台南過夏天。
  - es: Nuestro primer piso **era** pequeño, pero **tenía** mucha luz.
    zh: 我們的第一間公寓很小，但採光很好。
  - es: Antes **íbamos** al cine todos los viernes.
    zh: 以前我們每個星期五都去看電影。
  - es: En aquella época no **había** tantos coches.
    zh: 那個年代沒有這麼多汽車。
  - es: ¿**Veíais** mucho la televisión de niños?
    zh: 你們小時候常看電視嗎？
  - es: Antes no me **gustaba** el queso y ahora me encanta.
    zh: 我以前不喜歡起司，現在卻非常愛吃。
mistake:
  incorrect: De pequeño voy al colegio en bicicleta.
  correct: De pequeño iba al colegio en bicicleta.
  explanation: 中文只要加上「小時候」，動詞不必改變；西班牙文的動詞本身也要表示過去。這是以前的習慣，所以用 **iba**。
exercises:
  - id: imperfect-description-habit-1
    type: choice
    prompt: Antes mi madre ___ en un banco, pero ahora es profesora.
    translation: 我媽媽以前在銀行上班，不過現在是老師。
    answer: trabajaba
    distractors: [trabaja, trabajabas]
    explanation: 描述以前的情況，主詞是 mi madre，所以用 **trabajaba**；trabaja 是現在式，trabajabas 的主詞是 tú。
  - id: imperfect-description-habit-2
    type: choice
    prompt: De niños, mi hermano y yo siempre ___ en casa de la abuela.
    translation: 小時候，我和哥哥總是在奶奶家吃午餐。
    answer: comíamos
    distractors: [comemos, comíais]
    explanation: mi hermano y yo 等於 nosotros，過去的習慣用 **comíamos**；comemos 是現在式，comíais 的主詞是 vosotros。
  - id: imperfect-description-habit-3
    type: choice
    prompt: Antes ___ dos librerías en esta calle.
    translation: 以前這條街上有兩家書店。
    answer: había
    distractors: [eran, hay]
    explanation: 表示過去「有」什麼要用 **había**；hay 說的是現在，eran 是 ser 的變化，不用來表示某處有什麼。
  - id: imperfect-description-habit-4
    type: choice
    prompt: En aquella época yo ___ seis años y llevaba el pelo corto.
    translation: 那時候我六歲，留著短髮。
    answer: tenía
    distractors: [he tenido, era]
    explanation: 描述當時的年齡用 tener 的未完成過去式 **tenía**；he tenido 和現在有關，不能配 en aquella época；說幾歲不用 ser，所以 era 也不對。
  - id: imperfect-description-habit-5
    type: cloze
    prompt: De pequeños, mis primos ___ muy tímidos.
    hint: ser，未完成過去式
    translation: 我的表弟們小時候很害羞。
    answers: [eran]
    explanation: 描述以前的個性用未完成過去式；ser 是不規則動詞，第三人稱複數是 **eran**。
  - id: imperfect-description-habit-6
    type: cloze
    prompt: ¿Vosotros ___ al baloncesto en el colegio?
    hint: jugar，未完成過去式
    translation: 你們以前在學校打籃球嗎？
    answers: [jugabais]
    explanation: -ar 動詞的 vosotros 字尾是 -abais，字根不變，也不加重音符號：**jugabais**。
  - id: imperfect-description-habit-7
    type: cloze
    prompt: Antes mis amigas y yo ___ a la piscina todos los sábados.
    hint: ir
    translation: 以前我和朋友們每個星期六都去游泳池。
    answers: [íbamos]
    explanation: antes 和 todos los sábados 表示過去的習慣；ir 的 nosotros 是 **íbamos**，別漏了重音符號。
  - id: imperfect-description-habit-8
    type: order
    translation: 你的第一位老師是什麼樣的人？
    answers:
      - ¿Cómo era tu primer profesor?
      - Tu primer profesor, ¿cómo era?
    explanation: 請對方描述過去的人用 cómo **era**，主詞不能夾在疑問詞和動詞中間。
