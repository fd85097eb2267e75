id: weather-impersonals
level: A2
position: 64
category: verb-constructions
titleZh: 描述天氣的無人稱句
titleEs: "Impersonales del tiempo: hace frío, llueve"
patterns:
  - "**hace** + (mucho) + frío / calor / viento"
  - "**llueve / nieva** + (mucho)"
  - "**está** + (muy) + nublado"
points:
  - 描述天氣的句子通常沒有主詞，動詞固定用第三人稱單數。中文說「台北很熱」，西班牙文習慣在地名前面加 en：En Taipéi **hace** calor。問天氣則說 ¿Qué tiempo **hace**?
  - 冷熱、陽光和風用 **hace** 加名詞：**Hace** frío、**Hace** sol、**Hace** viento。天氣好壞也用它：**Hace** buen tiempo、**Hace** mal tiempo。
  - hace 後面的 frío、calor 是名詞，所以「很」要用 mucho，不用 muy：Hace **mucho** calor。要說人覺得冷或熱，則改用 tener：**Tengo** frío（我覺得冷）。
  - llover（下雨）和 nevar（下雪）一個動詞就能成句，字根母音要變化：**Llueve**、**Nieva**。雨下得多或下得大，都可以說 **Llueve** mucho。
  - 天空的狀態用 **está** 加形容詞：**Está** nublado（陰天）。霧、雷雨等現象用 **hay** 加名詞：**Hay** niebla、**Hay** tormenta。
table:
  columns: [說法, 意思, 加強語氣]
  rows:
    - ["**hace** frío", 天氣冷, hace mucho frío]
    - ["**hace** calor", 天氣熱, hace mucho calor]
    - ["**hace** buen tiempo", 天氣好, hace muy buen tiempo]
    - ["**llueve**", 下雨, llueve mucho]
    - ["**nieva**", 下雪, nieva mucho]
    - ["**está** nublado", 陰天, está muy nublado]
    - ["**hay** niebla", 有霧, hay mucha niebla]
examples:
  - es: —¿Qué tiempo **hace** hoy en Valencia? —**Hace** sol.
    zh: 「瓦倫西亞今天天氣怎麼樣？」「是晴天。」
  - es: En agosto **hace** mucho calor en Sevilla.
    zh: 塞維亞八月非常熱。
  - es: En el norte de Taiwán **llueve** bastante en invierno.
    zh: 台灣北部冬天滿常下雨的。
  - es: En mi ciudad casi nunca **nieva**.
    zh: 我住的城市幾乎不下雪。
  - es: "**Está** nublado, pero no **hace** frío."
    zh: 現在是陰天，不過不冷。
  - es: No quiero coger el coche porque **hay** mucha niebla.
    zh: 霧很濃，所以我不想開車。
mistake:
  incorrect: Hoy hace muy frío.
  correct: Hoy hace mucho frío.
  explanation: 中文「很冷」的「冷」是形容詞，所以容易把「很」翻成 muy。hace frío 的 frío 卻是名詞，要用 **mucho** 修飾。
exercises:
  - id: weather-impersonals-1
    type: choice
    prompt: Hoy ___ calor. ¿Vamos a la piscina?
    translation: 今天天氣很熱，我們去游泳池好嗎？
    answer: hace
    distractors: [es, está]
    explanation: 天氣熱說 **hace** calor；calor 是名詞，不能像形容詞那樣接在 es 或 está 後面描述天氣。
  - id: weather-impersonals-2
    type: choice
    prompt: Esta noche no podemos ver la luna porque ___ nublado.
    translation: 今晚雲很多，我們看不到月亮。
    answer: está
    distractors: [tiene, es]
    explanation: nublado 是表示天空狀態的形容詞，要配 **está**；es 用來說特質，tiene 後面要接名詞。
  - id: weather-impersonals-3
    type: choice
    prompt: En esta playa siempre hace ___ viento.
    translation: 這片海灘的風總是很大。
    answer: mucho
    distractors: [muy, grande]
    explanation: viento 是名詞，「風很大」說 hace **mucho** viento；muy 不能修飾名詞，也不能把「大」直譯成 grande。
  - id: weather-impersonals-4
    type: choice
    prompt: En primavera aquí hace ___ buen tiempo.
    translation: 這裡春天的天氣非常好。
    answer: muy
    distractors: [mucho, mucha]
    explanation: 「非常」修飾的是形容詞 buen，而不是名詞 tiempo，所以用 **muy**；mucho 和 mucha 不能用來加強 buen。
  - id: weather-impersonals-5
    type: cloze
    prompt: En Galicia ___ mucho en otoño.
    hint: llover
    translation: 加利西亞秋天常下雨。
    answers: [llueve]
    explanation: 說天氣時 llover 用第三人稱單數，字根變成 lluev-，所以是 **llueve**。
  - id: weather-impersonals-6
    type: cloze
    prompt: En los Pirineos ___ todos los inviernos.
    hint: nevar
    translation: 庇里牛斯山每年冬天都會下雪。
    answers: [nieva]
    explanation: los Pirineos 和 los inviernos 都不是主詞，動詞仍用單數；nevar 的字根變成 niev-，所以是 **nieva**。
  - id: weather-impersonals-7
    type: cloze
    prompt: Los niños se ponen el abrigo porque en la calle ___ frío.
    hint: hacer 或 tener
    translation: 外面天氣很冷，所以孩子們穿上大衣。
    answers: [hace]
    explanation: 說的是外面的天氣，用沒有主詞的 **hace** frío；要說孩子們自己覺得冷，才用 tienen frío。
  - id: weather-impersonals-8
    type: order
    translation: 你住的城市天氣怎麼樣？
    answers:
      - ¿Qué tiempo hace en tu ciudad?
      - En tu ciudad, ¿qué tiempo hace?
    explanation: 問天氣用 qué tiempo **hace**；地點不是主詞，前面要加 en。
