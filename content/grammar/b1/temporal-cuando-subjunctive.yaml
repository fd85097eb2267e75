id: temporal-cuando-subjunctive
level: B1
position: 131
category: adverbial-clauses
titleZh: 指未來的時間子句：cuando + 虛擬式
titleEs: Cuando + subjuntivo con valor de futuro
patterns:
  - Cuando + **虛擬式現在式** + 簡單未來式
  - Cuando + **虛擬式現在式** + 命令式
points:
  - cuando 後面的事還沒發生時，動詞要用虛擬式現在式，相當於中文的「等……的時候」：Cuando **termine**, te llamaré。即使事情一定會發生，或前後主詞相同，也一樣用虛擬式。
  - 未來式只能放在主要子句，不能說 ~~cuando terminaré, te llamaré~~。主要子句也可以用命令式、ir a 加原形動詞，或指未來的現在式：Cuando **llegues**, avísame。
  - 習慣和已經發生的事仍用陳述式。比較 Cuando **tengo** tiempo, leo（有空就會看書）和 Cuando **tenga** tiempo, leeré（等有空再看）。
  - 疑問詞 cuándo 不受這條規則限制，可以接未來式：¿Cuándo **volverás**? 回答時換成連接詞 cuando，就要用虛擬式：Cuando **pueda**。
  - cuando 表示事情預料會發生，si 表示不一定會發生。談未來的真實條件時，si 接的是陳述式現在式：比較 Cuando **vengas**, hablaremos 和 Si **vienes**, hablaremos。
table:
  columns: [時間, cuando 子句, 主要子句]
  rows:
    - [過去, cuando llegué, te llamé]
    - [習慣, cuando llego, te llamo]
    - [未來, "cuando **llegue**", te llamaré]
    - [未來的請求, "cuando **llegues**", llámame]
examples:
  - es: Cuando **termine** la carrera, buscaré trabajo en España.
    zh: 等我大學畢業，我要在西班牙找工作。
  - es: Mándame un mensaje cuando **estés** en casa.
    zh: 你到家後傳個訊息給我。
  - es: ¿Qué quieres ser cuando **seas** mayor?
    zh: 你長大以後想當什麼？
  - es: Cuando **vengáis** a Taiwán, os voy a llevar a un mercado nocturno.
    zh: 等你們來台灣，我要帶你們去逛夜市。
  - es: Mis padres se irán a vivir al pueblo cuando **se jubilen**.
    zh: 我爸媽退休後會搬到鄉下住。
mistake:
  incorrect: Cuando tendré dinero, me compraré una moto.
  correct: Cuando tenga dinero, me compraré una moto.
  explanation: 兩件事都在未來，很容易把兩個動詞都寫成未來式。但 cuando 引導的時間子句要用虛擬式 **tenga** 表示未來，只有主要子句才用未來式。
exercises:
  - id: temporal-cuando-subjunctive-1
    type: choice
    prompt: Mañana, cuando ___ a Lucía, dale este libro.
    translation: 明天你見到露西亞的時候，把這本書交給她。
    answer: veas
    distractors: [ves, verás]
    explanation: 見面是明天的事，所以用虛擬式 **veas**；ves 放在 cuando 後面表示習慣，未來式 verás 不能用在這種時間子句裡。
  - id: temporal-cuando-subjunctive-2
    type: choice
    prompt: Iremos a la playa cuando ___ mejor tiempo.
    translation: 等天氣好一點，我們就去海邊。
    answer: haga
    distractors: [hará, hacía]
    explanation: 天氣還沒變好，cuando 後面用虛擬式 **haga**；時間子句不用未來式 hará，hacía 說的則是過去。
  - id: temporal-cuando-subjunctive-3
    type: choice
    prompt: Normalmente, cuando ___ del trabajo, ya es de noche.
    translation: 我平常下班的時候，天都已經黑了。
    answer: salgo
    distractors: [salga, saldré]
    explanation: normalmente 表示習慣，要用陳述式 **salgo**；salga 指還沒發生的事，未來式 saldré 不能表示現在的習慣。
  - id: temporal-cuando-subjunctive-4
    type: choice
    prompt: ¿Cuándo ___ las notas del examen?
    translation: 我們什麼時候才會知道考試成績？
    answer: sabremos
    distractors: [sepamos, sabíamos]
    explanation: 有重音符號的 cuándo 是疑問詞，問未來的事用未來式 **sabremos**；連接詞 cuando 後面才用 sepamos，sabíamos 說的是過去。
  - id: temporal-cuando-subjunctive-5
    type: cloze
    prompt: Devuélveme el diccionario cuando ___, no tengo prisa.
    hint: poder，tú
    translation: 等你方便的時候再把字典還我，我不急。
    answers: [puedas]
    explanation: 主要子句是命令式，「方便的時候」還沒到，所以用虛擬式 **puedas**。
  - id: temporal-cuando-subjunctive-6
    type: cloze
    prompt: Cuando mi hija ___ dieciocho años, se sacará el carné de conducir.
    hint: cumplir，一個字
    translation: 我女兒滿十八歲就會去考駕照。
    answers: [cumpla]
    explanation: 滿十八歲雖然是確定的事，但還沒發生，仍然要用虛擬式 **cumpla**。
  - id: temporal-cuando-subjunctive-7
    type: cloze
    prompt: El mes que viene, cuando ___ a Granada, visitad la Alhambra.
    hint: ir
    translation: 你們下個月去格拉納達的時候，要去參觀阿爾罕布拉宮。
    answers: [vayáis]
    explanation: 從 visitad 可知主詞是 vosotros；旅行在下個月，所以用 ir 的虛擬式 **vayáis**。
  - id: temporal-cuando-subjunctive-8
    type: order
    translation: 比賽開始的時候通知我一聲。
    answers:
      - Avísame cuando empiece el partido.
      - Cuando empiece el partido, avísame.
      - Avísame cuando el partido empiece.
      - Cuando el partido empiece, avísame.
    explanation: 比賽還沒開始，所以說 cuando **empiece**；時間子句放在命令式 avísame 的前後都可以。
