id: preterite-irregular
level: A2
position: 90
category: indicative
titleZh: 簡單過去式：不規則動詞
titleEs: "Indefinidos irregulares: fui, tuve, hice, estuve, di"
patterns:
  - "**tuv- / estuv- / hic-** + 共用字尾"
  - "**fui**（ir） + a + 地點"
  - "**fui**（ser） + 名詞／形容詞"
points:
  - 有一群常用動詞在簡單過去式會換字根：tener → tuv-，estar → estuv-，hacer → hic-，poder → pud-，poner → pus-，venir → vin-，querer → quis-，saber → sup-。
  - 這些字根共用同一組字尾：-e、-iste、-o、-imos、-isteis、-ieron。yo 和第三人稱單數的重音在字根上，不寫重音符號：**estuve**、**estuvo**。
  - hacer 的第三人稱單數為了維持發音，要寫成 **hizo**。decir 和 traer 的字根是 dij-、traj-，第三人稱複數的字尾是 -eron：**dijeron**、**trajeron**。
  - ser 和 ir 的簡單過去式完全相同，要靠上下文分辨：**Fue** a Madrid（他去了馬德里），**Fue** un día especial（那是特別的一天）。
  - dar 雖然是 -ar 動詞，卻用 -er、-ir 動詞的字尾：**di**、**diste**、**dio**、**dimos**、**disteis**、**dieron**。di、dio、fui、fue 和 ver 的 **vi**、**vio** 都只有一個音節，不寫重音符號。
table:
  columns: [人稱, ser / ir, tener, hacer]
  rows:
    - [yo, "**fui**", "**tuve**", "**hice**"]
    - [tú, "**fuiste**", "**tuviste**", "**hiciste**"]
    - [él / ella / usted, "**fue**", "**tuvo**", "**hizo**"]
    - [nosotros, "**fuimos**", "**tuvimos**", "**hicimos**"]
    - [vosotros, "**fuisteis**", "**tuvisteis**", "**hicisteis**"]
    - [ellos / ustedes, "**fueron**", "**tuvieron**", "**hicieron**"]
examples:
  - es: El año pasado **fuimos** a Granada. **Fue** un viaje precioso.
    zh: 我們去年去了格拉納達，那是一趟很美好的旅行。
  - es: Ayer no **pude** ir a clase porque **tuve** que trabajar.
    zh: 我昨天沒辦法去上課，因為得工作。
  - es: ¿Qué **hicisteis** el sábado pasado?
    zh: 你們上星期六做了什麼？
  - es: En marzo mi padre **estuvo** una semana en el hospital.
    zh: 我爸爸三月時住院了一個星期。
  - es: El lunes **vi** a Teresa y le **di** tu regalo.
    zh: 我星期一見到德蕾莎，把你的禮物交給她了。
  - es: Anoche **vinieron** mis primos y **trajeron** una tarta.
    zh: 昨晚我的表兄弟們來了，還帶了一個蛋糕。
mistake:
  incorrect: Ayer tuvé un examen.
  correct: Ayer tuve un examen.
  explanation: 換字根的動詞不用規則動詞的字尾 -é、-ó。**tuve** 的重音在字根上，不寫重音符號。
exercises:
  - id: preterite-irregular-1
    type: choice
    prompt: Ayer yo ___ al cine con una amiga.
    translation: 我昨天和一個朋友去看電影。
    answer: fui
    distractors: [fue, fuiste]
    explanation: ir 的第一人稱單數是 **fui**；fue 雖然以 -e 結尾，卻是第三人稱，fuiste 的主詞是「你」。
  - id: preterite-irregular-2
    type: choice
    prompt: Mi hermana ___ un bebé el año pasado.
    translation: 我姊姊去年生了一個寶寶。
    answer: tuvo
    distractors: [tuve, estuvo]
    explanation: tener 的字根是 tuv-，第三人稱單數加 -o：**tuvo**；tuve 的主詞是「我」，estuvo 則是 estar 的變化。
  - id: preterite-irregular-3
    type: choice
    prompt: El martes pasado el profesor nos ___ las notas.
    translation: 上星期二老師把成績發給了我們。
    answer: dio
    distractors: [di, dimos]
    explanation: 主詞是 el profesor，所以用 **dio**；di 是「我給了」，dimos 是「我們給了」，而句中的 nos 是受詞，不是主詞。
  - id: preterite-irregular-4
    type: choice
    prompt: 哪一句的 fue 是 ser 的變化？
    answer: La clase fue muy interesante.
    distractors: [Mi madre fue al supermercado., Pedro fue en tren a Toledo.]
    explanation: "**fue** 後面接形容詞 interesante，說明那堂課怎麼樣，是 ser；al supermercado 和 a Toledo 都是目的地，那兩句的 fue 是 ir。"
  - id: preterite-irregular-5
    type: cloze
    prompt: El verano pasado mi marido y yo ___ dos semanas en Galicia.
    hint: estar，簡單過去式
    translation: 去年夏天我和先生在加利西亞待了兩個星期。
    answers: [estuvimos]
    explanation: estar 的字根是 estuv-，加上 nosotros 的字尾 -imos：**estuvimos**。
  - id: preterite-irregular-6
    type: cloze
    prompt: El domingo pasado ___ muy buen tiempo.
    hint: hacer，簡單過去式
    translation: 上星期日的天氣非常好。
    answers: [hizo]
    explanation: 說天氣用 hacer 的第三人稱單數；字根的 `c` 在 -o 前面要改成 `z`：**hizo**。
  - id: preterite-irregular-7
    type: cloze
    prompt: ¿Qué te ___ ayer tus padres?
    hint: decir，簡單過去式
    translation: 你爸媽昨天跟你說了什麼？
    answers: [dijeron]
    explanation: 主詞是 tus padres；字根 dij- 後面的第三人稱複數字尾是 -eron，不是 -ieron：**dijeron**。
  - id: preterite-irregular-8
    type: order
    translation: 我們當時沒能把門打開。
    answers:
      - No pudimos abrir la puerta.
    explanation: poder 的字根是 pud-；no 放在 **pudimos** 前面，後面接原形動詞和受詞。
