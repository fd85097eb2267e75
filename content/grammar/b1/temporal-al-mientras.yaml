id: temporal-al-mientras
level: B1
position: 109
category: adverbial-clauses
titleZh: 同時發生的動作：al、mientras
titleEs: "Simultaneidad: al + infinitivo y mientras + indicativo"
patterns:
  - "**al** + 原形動詞 + 主要子句"
  - "**mientras** + 陳述式 + 主要子句"
points:
  - "**al** 加原形動詞表示「……的時候」或「一……就……」，多接 llegar、salir、ver 這類短暫的動作。時間是過去還是現在，由主要子句決定：**Al salir**, cerré la puerta（我出去時關上了門）。"
  - 兩個動作的主詞不同時，把原形動詞的主詞放在它後面：**Al llegar el tren**, nos levantamos（火車一到，我們就站了起來）。代名詞則接在原形動詞字尾，並配合人稱：**al levantarme**、**al levantarnos**。
  - "**mientras** 接有人稱變化的動詞，表示「在……的期間」或「一邊……一邊……」。中文要說兩次「一邊」，mientras 卻只用一次：Canto **mientras** cocino（我一邊做菜一邊唱歌）。"
  - 描述過去同時進行的兩件事，兩邊常用未完成過去式：**Mientras** yo leía, él dormía（我看書時，他在睡覺）。期間發生的事件則用簡單過去式：**Mientras** leía, sonó el timbre（我看書時，門鈴響了）。
table:
  columns: [比較, al, mientras]
  rows:
    - [後面接, 原形動詞, 變化過的動詞]
    - [著眼於, 某個瞬間, 一段過程]
    - [中文, 一……就……, 在……期間]
    - [例子, "**al** entrar", "**mientras** esperaba"]
examples:
  - es: "**Al abrir** la ventana, vi que estaba nevando."
    zh: 我一打開窗戶，就看到外面在下雪。
  - es: Siempre bebo un vaso de agua **al levantarme**.
    zh: 我起床時總是會喝一杯水。
  - es: "**Al terminar** el concierto, todo el mundo se puso de pie."
    zh: 音樂會一結束，所有人都站了起來。
  - es: Mi padre escucha la radio **mientras** desayuna.
    zh: 我爸爸一邊吃早餐，一邊聽廣播。
  - es: "**Mientras** nosotros hacíamos la cena, los niños jugaban en el jardín."
    zh: 我們做晚餐的時候，孩子們在院子裡玩。
  - es: Me robaron la cartera **mientras** esperaba el autobús.
    zh: 我等公車的時候，皮夾被偷了。
mistake:
  incorrect: Mientras como, mientras veo la tele.
  correct: Veo la tele mientras como.
  explanation: 「一邊……一邊……」不能逐字翻譯。**mientras** 只放在其中一個動作前面，另一個動作是主要子句。
exercises:
  - id: temporal-al-mientras-1
    type: choice
    prompt: Al ___ a casa, me quité los zapatos.
    translation: 我一到家就脫了鞋子。
    answer: llegar
    distractors: [llegué, llegando]
    explanation: al 後面要接原形動詞 **llegar**，不能接變化過的 llegué 或現在分詞 llegando；過去的時間由 me quité 表示。
  - id: temporal-al-mientras-2
    type: choice
    prompt: Nunca miro el móvil ___ conduzco.
    translation: 我開車的時候從來不看手機。
    answer: mientras
    distractors: [durante, al]
    explanation: conduzco 是變化過的動詞，前面要用連接詞 **mientras**；durante 接名詞，al 接原形動詞。
  - id: temporal-al-mientras-3
    type: choice
    prompt: Tened cuidado ___ bajar del tren.
    translation: 你們下火車的時候要小心。
    answer: al
    distractors: [mientras, cuando]
    explanation: bajar 是原形動詞，所以用 **al**；mientras 和 cuando 後面的動詞都要有人稱變化。
  - id: temporal-al-mientras-4
    type: choice
    prompt: Ayer, mientras ___ por el parque, nos encontramos con tu madre.
    translation: 昨天我們在公園散步的時候，遇到了你媽媽。
    answer: paseábamos
    distractors: [hemos paseado, paseando]
    explanation: 散步是昨天相遇時正在進行的事，用 **paseábamos**；hemos paseado 不能當過去事件的背景，mientras 也不能直接接現在分詞 paseando。
  - id: temporal-al-mientras-5
    type: cloze
    prompt: ___ oír su nombre, la niña levantó la mano.
    hint: 一……就……（一個字）
    translation: 小女孩一聽到自己的名字就舉起了手。
    answers: [Al]
    explanation: "**al** 加原形動詞 oír，表示聽到名字和舉手幾乎同時發生。"
  - id: temporal-al-mientras-6
    type: cloze
    prompt: De pequeño, yo hacía los deberes mientras mis abuelos ___ las noticias.
    hint: ver
    translation: 小時候，爺爺奶奶看新聞時，我就寫功課。
    answers: [veían, estaban viendo]
    explanation: 過去經常同時進行的兩件事都用未完成過去式；主詞是 mis abuelos，所以用 **veían**。
  - id: temporal-al-mientras-7
    type: cloze
    prompt: Al ___, vimos que ya eran las diez.
    hint: despertarse
    translation: 我們一醒來，就發現已經十點了。
    answers: [despertarnos, despertar]
    explanation: al 後面用原形動詞，反身代名詞要配合主詞「我們」並接在字尾：**despertarnos**。不帶代名詞的 al despertar 也正確。
  - id: temporal-al-mientras-8
    type: order
    translation: 我一邊跑步，一邊聽音樂。
    answers:
      - Escucho música mientras corro.
      - Mientras corro, escucho música.
      - Corro mientras escucho música.
      - Mientras escucho música, corro.
    explanation: "**mientras** 只用一次，後面接變化過的動詞；這個子句放在句首或句尾都可以。"
