id: reported-requests
level: B1
position: 145
category: reported-speech
titleZh: 間接引述：轉述請求與命令
titleEs: "Transmitir peticiones: dice que vengas"
patterns:
  - dice / ha dicho / pide + que + **虛擬式現在式**
  - dile / dígale + que + **虛擬式現在式**
points:
  - 命令式不能放在 que 後面。轉述命令、請求或建議時，要改用虛擬式現在式：«Ven» → Dice que **vengas**. 否定命令則保留 no：«No corras» → Dice que **no corras**.
  - 同樣是 decir que，接陳述式是傳達消息，相當於「說」；接虛擬式是傳達要求，相當於「叫某人做」。比較 Dice que **comes** más（他說你吃得比較多）和 Dice que **comas** más（他叫你多吃一點）。
  - 用問句表達的請求，轉述時傳達的是它的用意：«¿Puedes ayudarme?» → Me pide que la **ayude**. 用 ha dicho、ha pedido 轉述還沒完成的要求時，同樣可以接虛擬式現在式。
  - 請別人代為傳話，用 **dile que** 或較客氣的 **dígale que**：Dile que me **llame**（叫他打電話給我）。
  - 虛擬式的人稱要配合真正去做的人；原本接在命令式字尾的代名詞要移到動詞前面：«Sentaos» → Dice que **nos sentemos**（他叫我們坐下）。
table:
  columns: [原話, 要誰去做, Dice que…]
  rows:
    - ["«Espera»", 我, "**espere**"]
    - ["«Hazlo»", 你, "lo **hagas**"]
    - ["«Pase»", 您, "**pase**"]
    - ["«Callaos»", 我們, "nos **callemos**"]
    - ["«No salgáis»", 你們, "no **salgáis**"]
examples:
  - es: Mamá dice que **vengas** a poner la mesa.
    zh: 媽媽叫你來擺碗盤。
  - es: El dentista me ha dicho que no **coma** nada hasta las cinco.
    zh: 牙醫叫我五點以前不要吃任何東西。
  - es: Los vecinos nos piden que **bajemos** la música.
    zh: 鄰居請我們把音樂關小聲一點。
  - es: Si ves a Lucía, dile que me **devuelva** los apuntes.
    zh: 你如果見到露西亞，叫她把筆記還給我。
  - es: Dice la guía que os **deis** prisa, que el autobús está a punto de salir.
    zh: 導遊叫你們快一點，遊覽車就要開了。
  - es: Ha llamado Andrés y dice que llegará tarde y que **empecemos** sin él.
    zh: 安德烈斯打電話來說他會晚到，叫我們先開始，不用等他。
mistake:
  incorrect: Mi madre me dice volver pronto a casa.
  correct: Mi madre me dice que vuelva pronto a casa.
  explanation: 中文的「叫我早點回家」直接接動詞；西班牙文用 decir 轉述要求時，要說 **que** 加虛擬式 **vuelva**，不用原形動詞。
exercises:
  - id: reported-requests-1
    type: choice
    prompt: Papá dice que ___ tu habitación ahora mismo.
    translation: 爸爸叫你馬上整理房間。
    answer: ordenes
    distractors: [ordenas, ordena]
    explanation: 轉述命令用虛擬式 **ordenes**；陳述式 ordenas 只是在敘述事實，命令式 ordena 則不能放在 que 後面。
  - id: reported-requests-2
    type: choice
    prompt: La profesora nos pide que ___ el móvil en clase.
    translation: 老師要求我們上課時把手機關掉。
    answer: apaguemos
    distractors: [apagamos, apagaremos]
    explanation: pedir que 傳達的是要求，要接虛擬式 **apaguemos**；apagamos 和 apagaremos 都是陳述式。
  - id: reported-requests-3
    type: choice
    prompt: 哪一句的意思是「伊蕾內叫你開慢一點」？
    answer: Irene dice que conduzcas más despacio.
    distractors: [Irene dice que conduces más despacio., Irene dice que conducirás más despacio.]
    explanation: 「叫你做」是要求，用虛擬式 **conduzcas**；conduces 是「她說你開得比較慢」，conducirás 是「她說你以後會開得比較慢」，都只是傳達消息。
  - id: reported-requests-4
    type: choice
    prompt: "La abuela: «Poneos el abrigo». → La abuela nos dice que ___ el abrigo."
    translation: 奶奶：「你們把大衣穿上。」→ 奶奶叫我們把大衣穿上。
    answer: nos pongamos
    distractors: [nos ponemos, os pongáis]
    explanation: 要穿大衣的是轉述者「我們」，所以用 **nos pongamos**；os pongáis 沒有換人稱，nos ponemos 是陳述式，不能表示要求。
  - id: reported-requests-5
    type: cloze
    prompt: Dile a tu hermano que ___ la basura.
    hint: sacar
    translation: 叫你弟弟把垃圾拿出去。
    answers: [saque]
    explanation: 用 dile que 請人轉達要求時接虛擬式；去做的人是 tu hermano，所以用 **saque**，注意 `c` 要改成 `qu`。
  - id: reported-requests-6
    type: cloze
    prompt: Chicos, el entrenador dice que no ___ tarde mañana.
    hint: llegar（vosotros）
    translation: 各位，教練叫你們明天不要遲到。
    answers: [lleguéis]
    explanation: 轉述否定命令用 que no 加虛擬式；vosotros 的形式是 **lleguéis**，`g` 要改成 `gu`。
  - id: reported-requests-7
    type: cloze
    prompt: "Mi jefa: «¿Puedes hacer unas fotocopias?». → Mi jefa me pide que ___ unas fotocopias."
    hint: hacer
    translation: 我的主管：「你可以影印幾份嗎？」→ 我的主管請我影印幾份。
    answers: [haga, le haga]
    explanation: 原話雖然是問句，用意卻是請求，所以用 pedir que 加虛擬式；去做的人是「我」，用 **haga**。
  - id: reported-requests-8
    type: order
    translation: 你叫他不要等我。
    answers:
      - Dile que no me espere.
    explanation: 請人傳話用 **dile que**；no 和代名詞 me 依序放在虛擬式 **espere** 前面。
