id: prepositions-a-en-de
level: A1
position: 35
category: prepositions
titleZh: 介系詞 a、en、de：去向、地點、交通工具與來處
titleEs: "A, en y de: destino, lugar, transporte y procedencia"
patterns:
  - ir / llegar + **a** 目的地 + **en** 交通工具
  - estar / vivir + **en** + 所在地
  - ser / llegar + **de** + 來處
points:
  - "**a** 指出移動的目的地，相當於「到、往」，常跟在 ir、llegar、viajar 後面：Viajamos **a** Perú。"
  - "**en** 指出所在的位置或動作發生的地方，相當於「在」：Vivo **en** Taipéi。中文把地點放在動詞前（在家吃飯），西班牙文通常放在動詞後：Como **en** casa。"
  - 不論中文說「搭」、「開」還是「騎」，車、船、飛機都用 **en**，而且通常不加冠詞：**en** metro、**en** coche、**en** bicicleta。「走路」則是 **a** pie。
  - "**de** 指出來處或起點，相當於「從、來自」：Soy **de** Tainan、El tren llega **de** Sevilla。和 a 連用就是「從……到……」：**de** Madrid **a** Toledo。"
table:
  columns: [意思, 問句, 回答]
  rows:
    - [去向, "¿Adónde vas?", "**A** Valencia."]
    - [地點, "¿Dónde vives?", "**En** Madrid."]
    - [交通工具, "¿Cómo vas?", "**En** tren."]
    - [來處, "¿De dónde eres?", "**De** Taiwán."]
examples:
  - es: Voy **a** la universidad **en** metro.
    zh: 我搭捷運去大學上課。
  - es: Laura es **de** Málaga, pero trabaja **en** Barcelona.
    zh: 蘿拉是馬拉加人，不過在巴塞隆納工作。
  - es: Este autobús va **del** aeropuerto **al** centro.
    zh: 這班公車從機場開往市中心。
  - es: ¿Vamos **en** taxi o **a** pie?
    zh: 我們要搭計程車還是走路去？
  - es: Hoy cenamos **en** casa de mis tíos.
    zh: 我們今天在叔叔嬸嬸家吃晚餐。
  - es: Mis padres llegan mañana **de** Japón.
    zh: 我爸媽明天從日本過來。
mistake:
  incorrect: Estudio español a Salamanca.
  correct: Estudio español en Salamanca.
  explanation: 這句話說的是「在」哪裡學，沒有移動，所以用 **en**。a 不等於英文的 `at`，接城市名稱時表示目的地：Voy **a** Salamanca。
exercises:
  - id: prepositions-a-en-de-1
    type: choice
    prompt: Mi hermano vive ___ Zaragoza.
    translation: 我哥哥住在薩拉戈薩。
    answer: en
    distractors: [a, de]
    explanation: 居住的地點用 **en**；a 表示目的地，de 表示來處。
  - id: prepositions-a-en-de-2
    type: choice
    prompt: Mañana vamos ___ Segovia.
    translation: 我們明天要去塞哥維亞。
    answer: a
    distractors: [en, de]
    explanation: Segovia 是 vamos 的目的地，所以用 **a**；en 表示所在地或交通工具，de 表示起點。
  - id: prepositions-a-en-de-3
    type: choice
    prompt: Mi madre va al mercado ___ moto.
    translation: 我媽媽騎機車去市場。
    answer: en
    distractors: [a, de]
    explanation: 交通工具前用 **en**；a 只用在 a pie、a caballo 等少數說法，de 不能表示交通方式。
  - id: prepositions-a-en-de-4
    type: choice
    prompt: 「我從學校搭公車到車站」用西班牙文怎麼說？
    answer: Voy de la escuela a la estación en autobús.
    distractors: [Voy de la estación a la escuela en autobús., Voy de la escuela en la estación a autobús.]
    explanation: 起點用 **de**，目的地用 **a**，交通工具用 **en**。de la estación a la escuela 把方向說反了；~~en la estación a autobús~~ 則把 a 和 en 對調了。
  - id: prepositions-a-en-de-5
    type: cloze
    prompt: Estas naranjas son ___ Valencia.
    hint: a、en 或 de
    translation: 這些柳橙產自瓦倫西亞。
    answers: [de]
    explanation: 人的出身和東西的產地都用 ser 加 **de** 表示。
  - id: prepositions-a-en-de-6
    type: cloze
    prompt: Los niños van al colegio ___ pie.
    hint: a、en 或 de
    translation: 孩子們走路上學。
    answers: [a]
    explanation: 「走路」是固定說法 **a** pie，不像搭車那樣用 en。
  - id: prepositions-a-en-de-7
    type: cloze
    prompt: ¿Cuándo llega tu avión ___ Madrid?
    hint: a、en 或 de
    translation: 你的班機什麼時候抵達馬德里？
    answers: [a]
    explanation: 抵達的地方是移動的終點，要說 llegar **a**，不用 en；llegar de Madrid 則是「從馬德里來」。
  - id: prepositions-a-en-de-8
    type: order
    translation: 我們在一家銀行上班。
    answers:
      - Trabajamos en un banco.
      - En un banco trabajamos.
    explanation: 工作的地點用 **en** 引出，通常放在動詞後面，和中文的順序相反。
