id: future-simple
level: B1
position: 114
category: indicative
titleZh: 簡單未來式：變化、預測與承諾
titleEs: "El futuro simple: formas, predicciones y promesas"
patterns:
  - 原形動詞 + **-é / -ás / -á**
  - 原形動詞 + **-emos / -éis / -án**
points:
  - 簡單未來式直接在完整的原形動詞後面加字尾，-ar、-er、-ir 動詞都一樣：**hablaré**、**comeré**、**viviré**。除了 nosotros 的 -emos，每個字尾都有重音符號。
  - 不規則動詞只改字根，字尾不變。一類去掉 -er 的母音：poder → **podré**、saber → **sabré**、querer → **querré**、haber → **habré**；一類把母音換成 `d`：tener → **tendré**、poner → **pondré**、salir → **saldré**、venir → **vendré**。
  - hacer → **haré** 和 decir → **diré** 要另外記。hay 的未來式是 **habrá**，後面接複數名詞也不變：**Habrá** tormentas（將會有雷雨）。
  - 未來式常用於預測和承諾，相當於中文的「會」：Mañana **lloverá**（明天會下雨）、Te **llamaré**（我會打給你）。已經安排好的計畫，口語多用 ir a 加原形動詞或現在式。
  - 中文的「會」也能表示習慣或能力，這時不用未來式。「我每天都會喝茶」是 Bebo té todos los días，「我會游泳」是 Sé nadar。
table:
  columns: [人稱, hablar, tener, hacer]
  rows:
    - [yo, hablaré, tendré, haré]
    - [tú, hablarás, tendrás, harás]
    - [él / ella / usted, hablará, tendrá, hará]
    - [nosotros, hablaremos, tendremos, haremos]
    - [vosotros, hablaréis, tendréis, haréis]
    - [ellos / ellas / ustedes, hablarán, tendrán, harán]
examples:
  - es: Mañana **bajarán** las temperaturas y **nevará** en el norte.
    zh: 明天氣溫將會下降，北部會下雪。
  - es: Te prometo que no se lo **diré** a nadie.
    zh: 我向你保證，這件事我不會告訴任何人。
  - es: Dentro de veinte años **habrá** más coches eléctricos.
    zh: 二十年後會有更多電動車。
  - es: Estoy segura de que **aprobaréis** el examen.
    zh: 我相信你們一定會通過考試。
  - es: Algún día **tendremos** una casa junto al mar.
    zh: 總有一天，我們會有一棟海邊的房子。
  - es: ¿Crees que **podrás** venir a mi boda?
    zh: 你覺得你到時候能來參加我的婚禮嗎？
mistake:
  incorrect: El año que viene teneré más tiempo libre.
  correct: El año que viene tendré más tiempo libre.
  explanation: tener 不能直接用原形加字尾。它的未來式字根是 tendr-，所以要說 **tendré**。
exercises:
  - id: future-simple-1
    type: choice
    prompt: Te prometo que mañana te ___ con la mudanza.
    translation: 我保證明天會幫你搬家。
    answer: ayudaré
    distractors: [ayudé, ayudará]
    explanation: 「我」的承諾用原形動詞加 -é：**ayudaré**；ayudé 是簡單過去式，ayudará 的主詞是「他」或「您」。
  - id: future-simple-2
    type: choice
    prompt: El próximo fin de semana ___ sol en toda España.
    translation: 下個週末全西班牙都會是晴天。
    answer: hará
    distractors: [hacía, haré]
    explanation: 預測天氣用 hacer 第三人稱單數的未來式 **hará**；hacía 描述過去，haré 是「我會做」。
  - id: future-simple-3
    type: choice
    prompt: En el futuro ___ menos tiendas pequeñas en las ciudades.
    translation: 未來城市裡的小商店會變少。
    answer: habrá
    distractors: [habrán, había]
    explanation: hay 的未來式是 **habrá**；表示存在時只用單數，不因 tiendas 而改成 habrán；había 說的是過去。
  - id: future-simple-4
    type: choice
    prompt: 哪一句話裡的「會」要用簡單未來式表達？
    answer: 我相信你總有一天會成功。
    distractors: [我妹妹會說三種外語。, 我平常吃完午餐都會睡午覺。]
    explanation: 「總有一天會成功」是對未來的預測：Algún día **tendrás** éxito。「會說外語」是能力，「平常都會睡午覺」是習慣，兩者都用現在式。
  - id: future-simple-5
    type: cloze
    prompt: Nos ha encantado Asturias; seguro que ___ algún día.
    hint: volver（簡單未來式）
    translation: 我們好喜歡阿斯圖里亞斯，總有一天一定會再來。
    answers: [volveremos]
    explanation: volver 的未來式是規則變化，原形加 -emos 就是 **volveremos**，沒有重音符號。
  - id: future-simple-6
    type: cloze
    prompt: Mis padres ___ a verme en primavera.
    hint: venir（簡單未來式）
    translation: 我爸媽春天會來看我。
    answers: [vendrán]
    explanation: venir 的未來式字根是 vendr-，加上第三人稱複數的 -án，就是 **vendrán**。
  - id: future-simple-7
    type: cloze
    prompt: Tranquilos, vosotros ___ la nota la semana que viene.
    hint: saber（簡單未來式）
    translation: 別擔心，你們下星期就會知道成績了。
    answers: [sabréis]
    explanation: saber 的未來式字根是 sabr-，vosotros 的形式是 **sabréis**，比現在式 sabéis 多一個 `r`。
  - id: future-simple-8
    type: order
    translation: 我們到時候得搭計程車。
    answers:
      - Tendremos que coger un taxi.
    explanation: tener que 的未來式只變化 tener：**tendremos** que，後面仍然接原形動詞。
