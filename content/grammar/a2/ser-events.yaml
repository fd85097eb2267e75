id: ser-events
level: A2
position: 63
category: ser-estar
titleZh: ser：活動舉行的時間與地點
titleEs: Ser para situar acontecimientos
patterns:
  - 活動 + **es / son** + en + 地點
  - 活動 + **es / son** + 日期 / 時刻
  - ¿Dónde / Cuándo + **es** + la fiesta?
points:
  - 主詞是 fiesta（派對）、reunión（會議）、examen（考試）、boda（婚禮）這類活動時，用 **ser** 說明舉行的地點：La fiesta **es** en mi casa（派對在我家舉行）。
  - 活動的時間也用 ser，動詞跟著活動的單複數變化：La clase **es** a las diez（課在十點）、Las clases **son** por la tarde。這和報時的 Son las diez（現在十點）不同，時刻前面要有 a。
  - 人、物品、建築物的位置用 estar，中文卻同樣說「在」。判斷時可以試著補上「舉行」：「會議在三樓舉行」說得通，用 **ser**；「廁所在三樓舉行」說不通，用 **estar**。
  - 有些名詞可以指活動，也可以指東西，動詞要跟著意思換：La cena **es** en el jardín 是「晚餐在院子裡吃」，La cena **está** en la mesa 是「晚餐的飯菜在桌上」。
table:
  columns: [名詞, 配 ser：活動, 配 estar：實物]
  rows:
    - [la clase, 一堂課, 教室]
    - [el examen, 考試, 考卷]
    - [la cena, 晚餐聚會, 晚餐的飯菜]
    - [la comida, 午餐聚會, 食物]
examples:
  - es: El concierto **es** en la plaza del pueblo.
    zh: 音樂會在鎮上的廣場舉行。
  - es: —¿Cuándo **es** vuestra boda? —**Es** el doce de junio.
    zh: 「你們的婚禮是什麼時候？」「六月十二日。」
  - es: Las clases de cocina **son** los martes a las siete.
    zh: 烹飪課的時間是每週二的七點。
  - es: Perdona, ¿sabes dónde **es** el examen oral?
    zh: 不好意思，你知道口試在哪裡考嗎？
  - es: La conferencia **es** en un hotel que **está** en el centro.
    zh: 演講在市中心的一家飯店舉行。
  - es: Las fiestas de San Fermín **son** en Pamplona, en julio.
    zh: 聖費爾明節（奔牛節）七月在潘普洛納舉行。
mistake:
  incorrect: La fiesta de mañana está en casa de Pablo.
  correct: La fiesta de mañana es en casa de Pablo.
  explanation: 不要一看到「在某個地方」就用 estar。派對不是放在某處的東西，而是在某處舉行的活動，所以用 **es**。
exercises:
  - id: ser-events-1
    type: choice
    prompt: El partido de fútbol ___ el domingo.
    translation: 足球賽在星期天舉行。
    answer: es
    distractors: [está, hay]
    explanation: 說明活動的時間用 **es**；está 用來說人或物的位置，hay 不能配已知的 el partido。
  - id: ser-events-2
    type: choice
    prompt: La boda de mi prima ___ en un restaurante del puerto.
    translation: 我表姊的婚禮辦在港口的一家餐廳。
    answer: es
    distractors: [está, tiene]
    explanation: 婚禮是活動，舉行的地點用 **es**；主詞是餐廳這類場所時才用 está，tiene 則表示「擁有」。
  - id: ser-events-3
    type: choice
    prompt: El concierto es a las nueve y las entradas ___ en mi bolso.
    translation: 演唱會九點開始，門票在我的包包裡。
    answer: están
    distractors: [son, hay]
    explanation: 演唱會是活動，門票卻是物品，位置要用 **están**；說地點時，主詞是活動才用 son，hay 不能配已知的 las entradas。
  - id: ser-events-4
    type: choice
    prompt: 同事約你今晚聚餐，你想問聚餐辦在哪裡，應該怎麼說？
    answer: ¿Dónde es la cena?
    distractors: ["¿Dónde está la cena?", "¿Cuándo es la cena?"]
    explanation: 聚餐是活動，地點用 dónde **es** 來問；dónde está 是問飯菜放在哪裡，cuándo es 問的是時間。
  - id: ser-events-5
    type: cloze
    prompt: Mi entrevista de trabajo ___ a las once.
    hint: ser 或 estar（現在式）
    translation: 我的工作面試在十一點。
    answers: [es]
    explanation: 活動的時間用 ser。主詞是單數的 mi entrevista，不是 las once，所以用 **es**。
  - id: ser-events-6
    type: cloze
    prompt: Las reuniones siempre ___ en la oficina de la directora.
    hint: ser 或 estar（現在式）
    translation: 會議一向都在主任的辦公室開。
    answers: [son]
    explanation: 會議是活動，舉行的地點用 ser；las reuniones 是複數，所以用 **son**。
  - id: ser-events-7
    type: cloze
    prompt: El curso es en la biblioteca, que ___ muy cerca de aquí.
    hint: ser 或 estar（現在式）
    translation: 課程在圖書館上，那間圖書館離這裡很近。
    answers: [está]
    explanation: que 指的是 la biblioteca。圖書館是建築物，位置用 **está**；前半句的 el curso 是活動，才用 es。
  - id: ser-events-8
    type: order
    translation: 考試是幾點？
    answers:
      - ¿A qué hora es el examen?
      - El examen, ¿a qué hora es?
    explanation: 問活動幾點舉行用 a qué hora **es**；介系詞 a 要放在 qué hora 前面。
