id: conditional-si-future
level: B1
position: 116
category: conditional-clauses
titleZh: 未來的真實條件句：si 子句不用未來式
titleEs: "Condiciones reales de futuro: si llueve, no iremos"
patterns:
  - si + **現在式** + 簡單未來式
  - 簡單未來式 + si + **現在式**
points:
  - 談未來有可能成真的條件時，si 子句用陳述式現在式，結果用簡單未來式：Si **llueve**, no **iremos**（如果下雨，我們就不去）。這個句型常用於預測、承諾和警告。
  - 即使條件裡有 mañana、el año que viene 等時間詞，表示「如果」的 si 後面也不用未來式：Si mañana **hace** sol...，不說 ~~Si mañana hará sol~~。
  - 結果也可以用 ir a 加原形動詞或現在式，比較口語：Si no corres, **vas a perder** el tren（你再不快跑，就要錯過火車了）。中文的「就」不必翻譯出來。
  - si 子句放在句首時，後面加逗號；放在句尾時通常不加。不論順序如何，未來式都只出現在表示結果的子句：**Iré** si **puedo**（可以的話我就去）。
  - si 表示「是否」時不是條件句，後面可以用未來式：No sé si **vendrá**（我不知道他會不會來）。
table:
  columns: [條件：現在式, 結果：未來式]
  rows:
    - ["Si **estudias**,", "**aprobarás**."]
    - ["Si **hay** entradas,", "**iremos**."]
    - ["Si no **salís** ya,", "**llegaréis** tarde."]
examples:
  - es: Si mañana **hace** buen tiempo, **iremos** a la sierra.
    zh: 如果明天天氣好，我們就去山上。
  - es: Si me **dan** la beca, **estudiaré** un año en Granada.
    zh: 如果拿到獎學金，我就會去格拉納達念一年書。
  - es: No **encontraréis** mesa si no **reserváis** hoy.
    zh: 你們今天不訂位的話，到時候會沒有位子。
  - es: Si **sigues** durmiendo tan poco, te **pondrás** enfermo.
    zh: 你要是繼續睡這麼少，會生病的。
  - es: ¿Qué **harás** si no **apruebas** el examen?
    zh: 如果考試沒過，你會怎麼辦？
  - es: Si **hace** usted el pedido antes de las dos, lo **recibirá** mañana.
    zh: 您如果在兩點以前下單，明天就會收到。
mistake:
  incorrect: Si mañana tendré tiempo, te llamaré.
  correct: Si mañana tengo tiempo, te llamaré.
  explanation: 看到「明天」就容易把兩個動詞都變成未來式。表示條件的 si 後面要用現在式 **tengo**，只有結果 llamaré 用未來式。
exercises:
  - id: conditional-si-future-1
    type: choice
    prompt: Si ___ a Carmen mañana, le daré tu regalo.
    translation: 如果我明天見到卡門，就會把你的禮物交給她。
    answer: veo
    distractors: [veré, vi]
    explanation: 未來的條件在 si 後面用現在式 **veo**；即使有 mañana 也不用 veré，vi 則是過去的事。
  - id: conditional-si-future-2
    type: choice
    prompt: Si ahorramos lo suficiente, el año que viene ___ un coche.
    translation: 如果存夠了錢，我們明年就會買車。
    answer: compraremos
    distractors: [habíamos comprado, comprarán]
    explanation: 未來的結果用簡單未來式，主詞是「我們」，所以選 **compraremos**；habíamos comprado 是過去完成式，comprarán 的主詞是「他們」。
  - id: conditional-si-future-3
    type: choice
    prompt: Os enseñaré la ciudad si ___ a Taipéi el próximo verano.
    translation: 如果你們明年夏天來台北，我會帶你們逛逛這座城市。
    answer: venís
    distractors: [vendréis, vinisteis]
    explanation: si 子句放在句尾時，仍然用現在式 **venís**；vendréis 不能用來表示條件，vinisteis 和 el próximo verano 矛盾。
  - id: conditional-si-future-4
    type: choice
    prompt: 哪一句的未來式用法是正確的？
    answer: No sé si Marcos llegará a tiempo.
    distractors:
      - Si Marcos llegará a tiempo, cenaremos.
      - Saldremos si Marcos llegará a tiempo.
    explanation: no sé si 的 si 是「是否」，可以接未來式 **llegará**；另外兩句的 si 是「如果」，都要改用現在式 llega。
  - id: conditional-si-future-5
    type: cloze
    prompt: Si perdéis el último autobús, ___ que volver andando.
    hint: tener（簡單未來式）
    translation: 你們要是錯過末班公車，就得走路回來了。
    answers: [tendréis]
    explanation: 空格在表示結果的子句；tener 的未來式字根是 tendr-，配合 vosotros 就是 **tendréis**。
  - id: conditional-si-future-6
    type: cloze
    prompt: Si mi hermana no ___ venir el sábado, cambiaremos la fecha.
    hint: poder
    translation: 如果我姊姊星期六不能來，我們就改日期。
    answers: [puede]
    explanation: 星期六雖然還沒到，表示條件的 si 後面仍用現在式 **puede**，不用 podrá。
  - id: conditional-si-future-7
    type: cloze
    prompt: Mañana pasaré por tu casa si ___ pronto del trabajo.
    hint: salir（yo）
    translation: 明天我如果早下班，就會順路去你家。
    answers: [salgo]
    explanation: pasaré 是結果，si 後面是條件，要用現在式；salir 的 yo 形式是不規則的 **salgo**。
  - id: conditional-si-future-8
    type: order
    translation: 如果下雪，我們就會待在家。
    answers:
      - Si nieva, nos quedaremos en casa.
      - Nos quedaremos en casa si nieva.
    explanation: si 後面接現在式 **nieva**，結果用未來式 **nos quedaremos**；兩個子句的順序可以對調。
