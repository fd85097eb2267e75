id: connectors-sequence-result
level: A2
position: 102
category: connectors
titleZh: 表示先後與結果的連接語
titleEs: Primero, luego, al final, entonces y por eso
patterns:
  - "**primero**… + **luego**… + **al final**…"
  - 原因 + **por eso** + 結果
points:
  - 依序敘述時，用 **primero**（首先）開頭，再用 **luego** 或 **después**（然後）接下去：**Primero** desayuno y **luego** me ducho。這裡的 primero 是副詞，沒有陰陽性和單複數的變化。
  - "**al final** 是「最後、到頭來」，交代事情的結局，常常和原先想的不同：**Al final** no fuimos。單純列出最後一個步驟，常用 **por último**。"
  - "**por eso** 是「所以」，前面說原因，後面說結果：Estoy enfermo, **por eso** no salgo。中文的「因為……所以……」成對出現，西班牙文一般只用 porque 或 por eso 其中一個。"
  - "**entonces** 在對話中是「那麼」，根據剛聽到的話下結論：¿No hay café? **Entonces**, un té。敘述往事時則是「這時候」：Abrí la puerta y **entonces** lo vi。"
table:
  columns: [連接語, 意思, 用途]
  rows:
    - ["**primero**", 首先, 第一步]
    - ["**luego / después**", 然後, 下一步]
    - ["**por último**", 最後, 最後一步]
    - ["**al final**", 到頭來, 結局]
    - ["**por eso**", 所以, 結果]
    - ["**entonces**", 那麼、這時, 結論、時間]
examples:
  - es: "**Primero** visitamos el museo y **luego** fuimos al parque."
    zh: 我們先參觀了博物館，然後去了公園。
  - es: Lava los tomates, **después** córtalos y, **por último**, añade aceite y sal.
    zh: 把番茄洗乾淨，接著切塊，最後加上油和鹽。
  - es: Esperamos el autobús media hora y **al final** cogimos un taxi.
    zh: 我們等公車等了半個小時，最後還是搭了計程車。
  - es: Quiero estudiar en Salamanca, **por eso** estoy ahorrando.
    zh: 我想去薩拉曼卡念書，所以正在存錢。
  - es: ¿Trabajas el sábado? **Entonces** quedamos el domingo.
    zh: 你星期六要上班嗎？那我們就約星期天。
  - es: Me senté en el sofá y **entonces** sonó el teléfono.
    zh: 我在沙發上坐下，這時電話響了。
mistake:
  incorrect: Porque hoy llueve, entonces no salgo.
  correct: Hoy llueve, por eso no salgo.
  explanation: 不要把「因為……所以……」逐字翻譯，一個連接語就夠了。先說原因就用 **por eso**；先說結果則用 porque：No salgo porque hoy llueve。
exercises:
  - id: connectors-sequence-result-1
    type: choice
    prompt: Marta ___ hace los deberes y luego ve la televisión.
    translation: 瑪塔先寫功課，然後才看電視。
    answer: primero
    distractors: [primera, primer]
    explanation: 表示「先」的 **primero** 是副詞，不隨主詞變化；primera 和 primer 是修飾名詞的序數。
  - id: connectors-sequence-result-2
    type: choice
    prompt: He dormido muy poco, ___ estoy tan cansado.
    translation: 我睡得很少，所以才這麼累。
    answer: por eso
    distractors: [porque, para eso]
    explanation: 累是睡太少的結果，所以用 **por eso**；porque 後面接原因，會把因果顛倒，para eso 則表示目的。
  - id: connectors-sequence-result-3
    type: choice
    prompt: ¿No te gusta el pescado? ___ pide el pollo.
    translation: 你不喜歡吃魚嗎？那就點雞肉吧。
    answer: Entonces
    distractors: [Por último, Después]
    explanation: 根據對方的話提出建議，用 **entonces**（那麼）；por último 和 después 表示步驟的先後，這裡並沒有步驟。
  - id: connectors-sequence-result-4
    type: choice
    prompt: Me probé cinco vestidos, pero ___ no compré nada.
    translation: 我試穿了五件洋裝，但最後什麼都沒買。
    answer: al final
    distractors: [por eso, el final]
    explanation: 交代和預期不同的結局用 **al final**；por eso 表示因果，el final 是名詞「結尾」，不能當連接語。
  - id: connectors-sequence-result-5
    type: cloze
    prompt: Primero vamos al banco y ___ hacemos la compra.
    hint: 然後
    translation: 我們先去銀行，然後去買菜。
    answers: [luego, después, a continuación, más tarde, entonces, seguidamente]
    explanation: primero 之後的下一步，最常用 **luego** 或 **después** 來連接。
  - id: connectors-sequence-result-6
    type: cloze
    prompt: La madre de Hugo es taiwanesa, por ___ él habla tan bien chino.
    hint: 和 por 合起來表示「所以」
    translation: 雨果的媽媽是台灣人，所以他中文說得這麼好。
    answers: [eso, ello, esto, tanto, lo tanto, lo que, lo cual, consiguiente, esa razón, ese motivo]
    explanation: "**por eso** 字面上是「因為那件事」；eso 是中性代名詞，指前面整句話，不隨人的性別變化。"
  - id: connectors-sequence-result-7
    type: cloze
    prompt: Primero escriba su nombre, luego ponga la fecha y, por ___, firme aquí.
    hint: 和 por 合起來表示「最後一步」
    translation: 請您先寫姓名，然後填上日期，最後在這裡簽名。
    answers: [último, fin]
    explanation: 列出最後一個步驟用 **por último**，último 在這裡沒有陰陽性的變化。por fin 也說得通，但它更常表示「終於」。
  - id: connectors-sequence-result-8
    type: order
    translation: 我發燒了，所以不出門。
    answers:
      - Tengo fiebre, por eso no salgo.
    explanation: 先說原因 tengo fiebre，再用 **por eso** 帶出結果 no salgo。
