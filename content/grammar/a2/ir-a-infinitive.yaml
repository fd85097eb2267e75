id: ir-a-infinitive
level: A2
position: 82
category: periphrases
titleZh: 表達計畫：ir a + 原形動詞與現在式
titleEs: Ir a + infinitivo y presente con valor de futuro
patterns:
  - "**ir a** + 原形動詞"
  - 未來的時間 + **現在式**
points:
  - 說「打算做、將要做」用 ir 的現在式加 a，再加原形動詞：**Voy a estudiar** en España。這裡的 ir 不表示「去」，所以「我打算去」可以說 **Voy a ir**。
  - 根據眼前的跡象判斷某件事快要發生，也用這個句型：Hay muchas nubes, **va a llover**。
  - 時刻表或已經確定的安排，可以像中文一樣，直接用現在式搭配未來的時間：El curso **empieza** el lunes。常用的時間詞有 mañana、pasado mañana、el próximo mes、la semana que viene。
  - no 放在 ir 前面：No **voy a salir**。代名詞也可以放在 ir 前面，但不能夾在句型中間：Lo **voy a comprar**。
table:
  columns: [人稱, ir a, 原形動詞]
  rows:
    - [yo, "**voy a**", viajar]
    - [tú, "**vas a**", viajar]
    - [él / ella / usted, "**va a**", viajar]
    - [nosotros, "**vamos a**", viajar]
    - [vosotros, "**vais a**", viajar]
    - [ellos / ustedes, "**van a**", viajar]
examples:
  - es: Este verano **voy a viajar** por el norte de España.
    zh: 今年夏天我打算到西班牙北部旅行。
  - es: ¿Qué **vais a hacer** el fin de semana?
    zh: 你們週末打算做什麼？
  - es: Hay mucho tráfico. **Vamos a llegar** tarde.
    zh: 路上車好多，我們要遲到了。
  - es: Elena no **va a ir** a la fiesta porque está enferma.
    zh: 艾蓮娜生病了，所以不會去派對。
  - es: Nuestro avión **sale** mañana a las siete.
    zh: 我們的班機明天七點起飛。
  - es: La semana que viene **tengo** dos exámenes.
    zh: 我下星期有兩場考試。
mistake:
  incorrect: Mañana voy visitar a mis abuelos.
  correct: Mañana voy a visitar a mis abuelos.
  explanation: 中文的「要」直接接動詞，但 ir 和原形動詞之間一定要有 a：**voy a visitar**。
exercises:
  - id: ir-a-infinitive-1
    type: choice
    prompt: Esta noche voy a ___ una película.
    translation: 我今天晚上打算看一部電影。
    answer: ver
    distractors: [veo, viendo]
    explanation: ir a 後面接原形動詞 **ver**；人稱已經由 voy 表示，不能再用 veo，也不能接現在分詞 viendo。
  - id: ir-a-infinitive-2
    type: choice
    prompt: Mis tíos ___ comprar un piso en Valencia.
    translation: 我叔叔和嬸嬸打算在瓦倫西亞買一間公寓。
    answer: van a
    distractors: [van, vais a]
    explanation: 主詞是「他們」，所以用 **van a**；只說 van 少了介系詞，vais a 的主詞則是「你們」。
  - id: ir-a-infinitive-3
    type: choice
    prompt: Pasado mañana ___ el cumpleaños de mi madre.
    translation: 後天是我媽媽的生日。
    answer: es
    distractors: [va ser, está siendo]
    explanation: 已經確定的日期直接用現在式 **es**；~~va ser~~ 少了 a，進行式 está siendo 不能用來說後天的事。
  - id: ir-a-infinitive-4
    type: choice
    prompt: Mañana ___ muy temprano.
    translation: 我明天要很早起床。
    answer: me voy a levantar
    distractors: [voy a me levantar, voy me a levantar]
    explanation: 代名詞 me 可以放在 voy 前面：**me voy a levantar**；它不能插在 voy 和 a 之間，也不能插在 a 和原形動詞之間。
  - id: ir-a-infinitive-5
    type: cloze
    prompt: Hace mucho frío. Creo que va ___ nevar.
    hint: 介系詞
    translation: 天氣好冷，我覺得快要下雪了。
    answers: [a]
    explanation: 根據跡象預測用 **va a** 加原形動詞。說話時 va 和 a 會連在一起，書寫時別漏掉 a。
  - id: ir-a-infinitive-6
    type: cloze
    prompt: Y vosotros, ¿dónde ___ a pasar las vacaciones?
    hint: ir，現在式
    translation: 那你們呢？打算在哪裡度假？
    answers: [vais]
    explanation: 主詞是 vosotros，ir 的現在式是 **vais**。
  - id: ir-a-infinitive-7
    type: cloze
    prompt: El año que viene mi novia y yo ___ estudiar en Salamanca.
    hint: ir 的現在式和需要的介系詞
    translation: 明年我和女朋友要在薩拉曼卡念書。
    answers: [vamos a]
    explanation: mi novia y yo 等於 nosotros，所以用 **vamos a** 加原形動詞。
  - id: ir-a-infinitive-8
    type: order
    translation: 我不打算賣掉我的車。
    answers:
      - No voy a vender mi coche.
    explanation: no 放在 **voy a vender** 前面，受詞 mi coche 接在原形動詞後面。
