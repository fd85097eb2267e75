id: noun-complement-clauses
level: B2
position: 172
category: noun-clauses
titleZh: 名詞 + de que 子句
titleEs: "Sustantivo + de que: el hecho de que, la idea de que"
patterns:
  - la noticia + **de que** + 陳述式
  - la esperanza + **de que** + 虛擬式
  - "**el hecho de que** + 虛擬式 + 主要動詞"
points:
  - 中文把內容放在名詞前面（「他要結婚的消息」），西班牙文則放在名詞後面，用 **de que** 連接：la noticia **de que** se casa。別和關係子句混淆：la noticia que leí 是「我讀到的消息」，noticia 是 leí 的受詞，所以不加 de。
  - 名詞表示資訊或看法時接陳述式：Tengo la impresión de que **miente**。表示願望、情緒或可能性時接虛擬式：Existe el riesgo de que **llueva**。
  - "**el hecho de que** 是「……這件事」。放在句首當主詞時，即使內容是事實也多用虛擬式，因為重點是後面的評論：El hecho de que **sea** joven no es un problema。把它當成新資訊告訴對方時，也可以用陳述式。"
  - la idea de que 指「看法」時接陳述式：Defiende la idea de que todos **somos** iguales。指「提議、設想」時接虛擬式：Me gusta la idea de que **vivamos** juntos。
  - ganas、miedo、intención 等名詞後面的動作如果由同一個人來做，用 de 加原形動詞。比較 Tengo ganas **de ir**（我想去）和 Tengo ganas **de que vengas**（我很期待你來）。
table:
  columns: [名詞的意思, 常見名詞, 子句]
  rows:
    - [資訊, noticia、prueba, 陳述式]
    - [看法, impresión、conclusión, 陳述式]
    - [願望、情緒, ganas、esperanza、miedo, 虛擬式]
    - [可能性, posibilidad、riesgo, 虛擬式]
examples:
  - es: Tengo la sensación **de que** ya **he estado** aquí.
    zh: 我有一種以前來過這裡的感覺。
  - es: Nos han dado la noticia **de que van** a cerrar la fábrica.
    zh: 我們接到了工廠即將關閉的消息。
  - es: ¿Hay alguna posibilidad **de que** me **cambien** de habitación?
    zh: 有沒有可能幫我換個房間？
  - es: "**El hecho de que** un producto **sea** caro no garantiza su calidad."
    zh: 產品賣得貴，並不保證品質就好。
  - es: A mis padres no les gusta **la idea de que viaje** sola.
    zh: 我想一個人去旅行，但爸媽不喜歡這個主意。
  - es: Le escribí con la esperanza **de que** me **perdonara**.
    zh: 我寫了信給他，希望他能原諒我。
mistake:
  incorrect: He llegado a la conclusión que necesito otro trabajo.
  correct: He llegado a la conclusión de que necesito otro trabajo.
  explanation: 中文的「的」不一定等於 que。「我需要換工作」是結論的內容，不是關係子句，所以要用 **de que** 連接。
exercises:
  - id: noun-complement-clauses-1
    type: choice
    prompt: Corre el rumor ___ la directora va a dejar la empresa.
    translation: 有傳言說總經理要離開公司了。
    answer: de que
    distractors: [del que, en que]
    explanation: 子句說明傳言的內容，用 **de que** 連接。del que 和 en que 接在名詞後面時引導關係子句，但 rumor 在這個子句裡不擔任任何成分。
  - id: noun-complement-clauses-2
    type: choice
    prompt: Tengo muchas ganas de que ___ a mi familia.
    translation: 我好期待你認識我的家人。
    answer: conozcas
    distractors: [conoces, conocerás]
    explanation: ganas 表示願望，子句用虛擬式 **conozcas**。conoces 和 conocerás 是陳述式，要搭配表示資訊或看法的名詞。
  - id: noun-complement-clauses-3
    type: choice
    prompt: La idea ___ propusiste ayer me parece estupenda.
    translation: 我覺得你昨天提出的點子很棒。
    answer: que
    distractors: [de que, de la que]
    explanation: idea 是 propusiste 的直接受詞，這是關係子句，只用 **que**。de que 用來說明點子的內容；proponer 不搭配 de，所以 de la que 也不對。
  - id: noun-complement-clauses-4
    type: choice
    prompt: Hablábamos en voz baja porque teníamos miedo de que el bebé se ___.
    translation: 我們當時小聲說話，因為怕寶寶醒過來。
    answer: despertara
    distractors: [despertaba, despertaría]
    explanation: miedo 表示情緒，teníamos 又是過去的時態，所以用虛擬式未完成過去式 **despertara**。despertaba 和 despertaría 都不是虛擬式。
  - id: noun-complement-clauses-5
    type: cloze
    prompt: Este recibo es la prueba ___ ya he pagado el alquiler.
    hint: 「……的」，兩個單字
    translation: 這張收據就是我已經付了房租的證明。
    answers: [de que]
    explanation: 「我已經付了房租」是 prueba 所證明的內容，要用 **de que** 連接，de 不能省略。
  - id: noun-complement-clauses-6
    type: cloze
    prompt: Tengo la impresión de que hoy Luis no se ___ bien.
    hint: encontrar，現在式
    translation: 我感覺 Luis 今天不太舒服。
    answers: [encuentra]
    explanation: tener la impresión de que 和 creer que 一樣表達看法，接陳述式 **encuentra**；子句裡的 no 不影響這個選擇。
  - id: noun-complement-clauses-7
    type: cloze
    prompt: Con una escala tan corta, existe el riesgo de que no ___ a tiempo al segundo vuelo.
    hint: llegar，vosotros
    translation: 轉機時間這麼短，你們有趕不上第二班飛機的風險。
    answers: [lleguéis]
    explanation: riesgo 表示可能性，不是在陳述事實，所以用虛擬式 **lleguéis**。注意字根要改拼成 llegu-。
  - id: noun-complement-clauses-8
    type: order
    translation: 我們沒有放棄希望，仍然盼著他回來。
    answers:
      - No perdemos la esperanza de que vuelva.
    explanation: no perder la esperanza 是「不放棄希望」；希望的內容放在名詞後面，用 **de que** 加虛擬式 vuelva。
