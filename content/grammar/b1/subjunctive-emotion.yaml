id: subjunctive-emotion
level: B1
position: 124
category: subjunctive
titleZh: 情緒與感受 + 虛擬式
titleEs: "Sentimientos con subjuntivo: me molesta que, me alegro de que"
patterns:
  - me gusta / me molesta + que + **虛擬式**
  - me alegro / tengo miedo + de que + **虛擬式**
  - me gusta / me alegro de + **原形動詞**
points:
  - 說某件事讓人高興、生氣、擔心或難過時，que 子句用虛擬式。即使那件事千真萬確也一樣，因為句子的重點是感受，不是告知消息：Me alegro de que **estés** aquí.
  - molestar、encantar、preocupar、sorprender、dar pena 的句型和 gustar 相同。整個 que 子句是主詞，所以這些動詞固定用第三人稱單數：Nos **molesta** que los vecinos **griten**.
  - alegrarse de、tener miedo de、estar harto de 的主詞是有感受的人，動詞隨人稱變化，接子句時用 **de que**。比較 Me **alegro de que** vengas. 和 gustar 句型的 Me **alegra que** vengas，兩句意思相同。
  - 有感受的人和做事的人是同一個時，用原形動詞：Siento **llegar** tarde.（抱歉，我遲到了。）不是同一個才用虛擬式：Siento que no **puedas** venir.（很遺憾你不能來。）
table:
  columns: [自己做的事, 別人做的事]
  rows:
    - ["Me gusta **cocinar**.", "Me gusta que **cocines**."]
    - ["Le molesta **esperar**.", "Le molesta que **fumemos**."]
    - ["Me alegro de **verte**.", "Me alegro de que **vengas**."]
    - ["Siento no **poder** ir.", "Siento que no **podáis** ir."]
examples:
  - es: Me molesta que la gente **hable** en el cine.
    zh: 我很討厭有人在電影院裡講話。
  - es: Nos alegramos de que tu madre ya **esté** mejor.
    zh: 我們很高興你媽媽已經好多了。
  - es: A mi abuela le encanta que **vayamos** a verla los domingos.
    zh: 我奶奶很喜歡我們星期天去看她。
  - es: A muchos turistas les sorprende que los españoles **cenen** tan tarde.
    zh: 西班牙人那麼晚才吃晚餐，讓許多觀光客很驚訝。
  - es: ¡Qué pena que **tengáis** que iros ya!
    zh: 你們這麼快就得走了，真可惜！
  - es: No me importa **cocinar**, pero estoy harta de que nadie me **ayude**.
    zh: 我不介意做飯，可是都沒有人幫忙，我真的受夠了。
mistake:
  incorrect: Me alegro de que te gusta Taiwán.
  correct: Me alegro de que te guste Taiwán.
  explanation: 「虛擬式」這個名稱容易讓人以為它只用於不真實的事。對方喜歡台灣雖然是事實，但這句話表達的是我的感受，所以要用 **guste**。
exercises:
  - id: subjunctive-emotion-1
    type: choice
    prompt: Me molesta que siempre ___ tarde.
    translation: 你老是遲到，讓我很不高興。
    answer: llegues
    distractors: [llegas, llegar]
    explanation: me molesta que 表達感受，即使對方真的常遲到，也用虛擬式 **llegues**，不用 llegas；原形動詞 llegar 不能接在這個 que 後面。
  - id: subjunctive-emotion-2
    type: choice
    prompt: A Lucía le encanta ___ por la playa.
    translation: 露西亞很喜歡在海邊散步。
    answer: pasear
    distractors: [que pasee, que pasea]
    explanation: 喜歡的人和散步的人都是露西亞，所以用原形動詞 **pasear**。que pasee 會變成她喜歡別人去散步；que pasea 是陳述式，不能接在 le encanta 後面。
  - id: subjunctive-emotion-3
    type: choice
    prompt: A mis padres les ___ que mis hermanos no estudien.
    translation: 我的弟弟們不念書，讓爸媽很擔心。
    answer: preocupa
    distractors: [preocupan, preocupe]
    explanation: 主詞是整個 que 子句，所以用單數的 **preocupa**，不用 preocupan。虛擬式只出現在子句裡，主要動詞不用 preocupe。
  - id: subjunctive-emotion-4
    type: choice
    prompt: Me ___ de que podáis quedaros unos días.
    translation: 我很高興你們可以留下來住幾天。
    answer: alegro
    distractors: [alegra, alegre]
    explanation: 後面有 de que，可見動詞是 alegrarse，主詞是 yo，所以用 me **alegro**。me alegra 要直接接 que，不加 de；alegre 是虛擬式，不能當這句的主要動詞。
  - id: subjunctive-emotion-5
    type: cloze
    prompt: Siento mucho que tu perro ___ enfermo.
    hint: estar
    translation: 你的狗生病了，我很替你難過。
    answers: [esté]
    explanation: sentir 表示難過、遺憾時，que 子句用虛擬式 **esté**，記得標重音符號。
  - id: subjunctive-emotion-6
    type: cloze
    prompt: A mi hermano le da vergüenza ___ en público.
    hint: cantar
    translation: 我弟弟不好意思在大家面前唱歌。
    answers: [cantar]
    explanation: 覺得不好意思的人就是唱歌的人，句中也沒有 que，所以用原形動詞 **cantar**。
  - id: subjunctive-emotion-7
    type: cloze
    prompt: Estoy harto de que mis compañeros me ___ dinero.
    hint: pedir
    translation: 同事老是跟我借錢，我真是受夠了。
    answers: [pidan]
    explanation: estar harto de que 表達厭煩，後面用虛擬式；主詞是 mis compañeros，pedir 的字根變成 pid-，所以是 **pidan**。
  - id: subjunctive-emotion-8
    type: order
    translation: 你介意我開窗戶嗎？
    answers:
      - ¿Te molesta que abra la ventana?
    explanation: 有感受的人是你（te molesta），開窗的人是我，所以用 que 加虛擬式 **abra**。
