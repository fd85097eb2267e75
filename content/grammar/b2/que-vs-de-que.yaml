id: que-vs-de-que
level: B2
position: 173
category: noun-clauses
titleZh: que 或 de que：介系詞的遺漏與誤加
titleEs: "Que o de que: queísmo y dequeísmo"
patterns:
  - creer / decir + **que** + 子句
  - acordarse / enterarse + **de que** + 子句
points:
  - 動詞或形容詞本來就搭配 de 時，後面接子句也要保留 de：darse cuenta de algo → Me di cuenta **de que** llovía。漏掉介系詞的錯誤叫 queísmo。其他介系詞同樣不能漏：Confío **en que** vengas。
  - 子句當主詞或直接受詞時，前面不加 de：Creo **que** sí；Es posible **que** llueva。多加了 de 的錯誤叫 dequeísmo，例如 ~~Pienso de que es tarde~~。這兩種錯誤連母語者也會犯，但都不合規範。
  - 拿不定主意時，把子句換成 eso，或改成問句。Me alegro **de** eso、¿**De** qué te alegras? 都有 de，所以用 de que；Opino eso、¿Qué opinas? 沒有 de，所以只用 que。
  - 有些動詞帶反身代名詞時要加 de，以子句為主詞時則不加：Me alegro **de que** vengas，但 Me alegra **que** vengas。意思相近的 acordarse de que 和 recordar que 也要分清楚。
  - 少數動詞兩種說法都正確，例如 dudar (de) que，以及表示「告知」的 avisar (de) que。informar 在西班牙通常說 informar **de que**。
table:
  columns: [意思, 用 que, 用 de que]
  rows:
    - [記得, "recuerdo **que**", "me acuerdo **de que**"]
    - [忘了, "olvidé **que**", "me olvidé **de que**"]
    - [高興, "me alegra **que**", "me alegro **de que**"]
    - [確定, "es seguro **que**", "estoy seguro **de que**"]
    - [發覺, "noté **que**", "me di cuenta **de que**"]
    - [得知, "supe **que**", "me enteré **de que**"]
examples:
  - es: Me he enterado **de que** os mudáis a Valencia.
    zh: 我聽說你們要搬去瓦倫西亞。
  - es: Muchos vecinos opinan **que** faltan zonas verdes.
    zh: 許多居民認為綠地不夠。
  - es: Antes de salir, asegúrate **de que** el horno está apagado.
    zh: 出門前，要確認烤箱已經關了。
  - es: Me preocupa **que** duermas tan poco.
    zh: 你睡得這麼少，讓我很擔心。
  - es: Estamos convencidos **de que** el plan va a funcionar.
    zh: 我們深信這個計畫行得通。
  - es: Confío **en que** todo salga bien.
    zh: 我相信一切都會順利。
mistake:
  incorrect: Me di cuenta que no llevaba la cartera.
  correct: Me di cuenta de que no llevaba la cartera.
  explanation: 中文的「發現」後面直接接句子，所以容易漏掉介系詞。固定搭配是 darse cuenta de algo，接子句時要說 **de que**。
exercises:
  - id: que-vs-de-que-1
    type: choice
    prompt: Creo ___ deberíamos reservar mesa.
    translation: 我覺得我們應該先訂位。
    answer: que
    distractors: [de que, a que]
    explanation: 子句是 creer 的直接受詞（creo eso），只用 **que**。de que 是 dequeísmo；creer 接子句時也不加 a。
  - id: que-vs-de-que-2
    type: choice
    prompt: ¿Te acuerdas ___ mañana es el cumpleaños de mamá?
    translation: 你記得明天是媽媽的生日嗎？
    answer: de que
    distractors: [en que, con que]
    explanation: 固定搭配是 acordarse de algo，接子句時用 **de que**。這個動詞不搭配 en 或 con。
  - id: que-vs-de-que-3
    type: choice
    prompt: ___ de que os haya gustado el regalo.
    translation: 很高興你們喜歡這份禮物。
    answer: Me alegro
    distractors: [Me alegra, Me encanta]
    explanation: 後面是 de que，只能用 alegrarse de 的 **Me alegro**。me alegra 和 me encanta 都以子句為主詞，後面不能有 de。
  - id: que-vs-de-que-4
    type: choice
    prompt: 哪一句符合書面語的規範？
    answer: Es necesario que firmes aquí.
    distractors: [Me enteré que estabas enfermo., Me dijo de que llegaría tarde.]
    explanation: es necesario 後面的子句是主詞，只用 **que**。enterarse 要搭配 de，~~me enteré que~~ 是 queísmo；decir 直接接受詞，~~me dijo de que~~ 是 dequeísmo。
  - id: que-vs-de-que-5
    type: cloze
    prompt: Estoy segura ___ he dejado las llaves en la mesa.
    hint: que 或 de que
    translation: 我確定我把鑰匙放在桌上了。
    answers: [de que]
    explanation: 把子句換成 eso 是 Estoy segura de eso，有 de，所以用 **de que**。
  - id: que-vs-de-que-6
    type: cloze
    prompt: Os recuerdo ___ el plazo termina el viernes.
    hint: que 或 de que
    translation: 提醒你們，期限到星期五為止。
    answers: [que]
    explanation: recordar 和 acordarse 不同，不搭配 de。os 是間接受詞，子句是直接受詞，所以只用 **que**。
  - id: que-vs-de-que-7
    type: cloze
    prompt: Mis tíos insistieron ___ durmiéramos en su casa.
    hint: que，必要時加上介系詞
    translation: 我叔叔嬸嬸堅持要我們在他們家過夜。
    answers: [en que]
    explanation: 固定搭配是 insistir en algo，所以用 **en que**；漏掉 en 也是 queísmo。
  - id: que-vs-de-que-8
    type: order
    translation: 我們發覺他在說謊。
    answers:
      - Nos dimos cuenta de que mentía.
    explanation: darse cuenta 要搭配 de，介系詞放在 que 前面，成為 **de que**。
