id: duration-llevar
level: B1
position: 110
category: periphrases
titleZh: 持續多久：llevar 的句型
titleEs: Llevar + gerundio y llevar sin + infinitivo
patterns:
  - "**llevar** + 一段時間 + 現在分詞"
  - "**llevar** + 一段時間 + **sin** + 原形動詞"
points:
  - llevar 加一段時間和現在分詞，表示「已經做了多久，而且還在做」：**Llevo** dos años **estudiando** español（我學西班牙文兩年了），意思等於 Estudio español desde hace dos años。時間也可以放在現在分詞後面。
  - 「已經多久沒做」用 **sin** 加原形動詞，不必再加 no：**Llevo** un mes **sin fumar**（我一個月沒抽菸了）。
  - 表示待在某地或處於某種狀態多久時，直接接地點或形容詞，不加 estando：**Lleva** un año en Bilbao（他在畢爾包待一年了）、**Lleva** tres días enferma（她病了三天了）。
  - 算到現在用現在式，算到過去某一刻用未完成過去式：**Llevaba** una hora **esperando** cuando llegaste（你到的時候，我已經等了一個小時）。這個句型不用簡單過去式或現在完成式。
  - 問「多久了」用 ¿Cuánto tiempo **llevas**...? 回答時若說的是起點而不是長度，要加 desde：**Llevo** esperando **desde** las tres（我從三點等到現在）。
table:
  columns: [意思, 算到現在, 算到過去某一刻]
  rows:
    - [等了一小時, "**llevo** una hora esperando", "**llevaba** una hora esperando"]
    - [兩天沒睡, "**llevo** dos días **sin** dormir", "**llevaba** dos días **sin** dormir"]
    - [來這裡一年, "**llevo** un año aquí", "**llevaba** un año aquí"]
examples:
  - es: "**Llevo** cinco años **trabajando** en esta empresa."
    zh: 我在這家公司工作五年了。
  - es: ¿Cuánto tiempo **lleváis saliendo** juntos?
    zh: 你們交往多久了？
  - es: "**Lleva lloviendo** desde el lunes."
    zh: 雨從星期一下到現在。
  - es: Mis padres **llevan** tres años **sin ir** de vacaciones.
    zh: 我爸媽已經三年沒去度假了。
  - es: El ascensor **lleva** una semana estropeado.
    zh: 電梯已經故障一個星期了。
  - es: Cuando encontró trabajo, Raúl **llevaba** seis meses **haciendo** entrevistas.
    zh: 勞爾找到工作時，已經面試了六個月。
mistake:
  incorrect: Llevo dos años no viendo a mi familia.
  correct: Llevo dos años sin ver a mi familia.
  explanation: 「兩年沒見到家人」的「沒」不要直譯成 no。表示多久沒做某事，要用 sin 加原形動詞：**sin ver**。
exercises:
  - id: duration-llevar-1
    type: choice
    prompt: Llevo media hora ___ las llaves.
    translation: 我找鑰匙已經找了半個小時了。
    answer: buscando
    distractors: [buscado, a buscar]
    explanation: 表示動作持續了多久，llevar 要搭配現在分詞 **buscando**；過去分詞 buscado 和 a buscar 都不能表示動作還在進行。
  - id: duration-llevar-2
    type: choice
    prompt: Carlos lleva dos semanas ___ venir a clase.
    translation: 卡洛斯已經兩個星期沒來上課了。
    answer: sin
    distractors: ["no", nunca]
    explanation: 「多久沒做」用 llevar 搭配 **sin** 加原形動詞；no 和 nunca 都不能在這個句型裡連接原形動詞。
  - id: duration-llevar-3
    type: choice
    prompt: Elena ___ diez años viviendo en Sevilla y no piensa mudarse.
    translation: 艾蓮娜在塞維亞住了十年了，而且不打算搬家。
    answer: lleva
    distractors: [llevó, ha llevado]
    explanation: 她現在還住在那裡，所以用現在式 **lleva**；中文雖然有「了」，這個句型卻不用 llevó 或 ha llevado。
  - id: duration-llevar-4
    type: choice
    prompt: 哪一句和 «No como carne desde hace un año» 的意思相同？
    answer: Llevo un año sin comer carne.
    distractors:
      - Llevo un año comiendo carne.
      - No llevo un año comiendo carne.
    explanation: 原句是「我一年沒吃肉了」，要用 **sin comer**。Llevo un año comiendo 是「吃了一年了」；在前面加 no 則變成「吃肉還不到一年」。
  - id: duration-llevar-5
    type: cloze
    prompt: Mi hijo lleva toda la tarde ___ en su habitación.
    hint: leer
    translation: 我兒子已經在房間裡看了一整個下午的書了。
    answers: [leyendo]
    explanation: 動作還在持續，用現在分詞；leer 的現在分詞要寫成 **leyendo**。
  - id: duration-llevar-6
    type: cloze
    prompt: Y vosotros, ¿cuánto tiempo ___ sin hacer deporte?
    hint: llevar
    translation: 那你們呢？到現在多久沒運動了？
    answers: [lleváis]
    explanation: llevar 隨做動作的人變化，不隨時間變化；算到現在用現在式，所以是 **lleváis**。
  - id: duration-llevar-7
    type: cloze
    prompt: Cuando se casaron, Inés y Mario ya ___ ocho años viviendo juntos.
    hint: llevar
    translation: 伊內絲和馬里歐結婚時，已經同居八年了。
    answers: [llevaban]
    explanation: 時間算到過去結婚的那一刻，所以用未完成過去式 **llevaban**，不能用 llevaron。
  - id: duration-llevar-8
    type: order
    translation: 我們已經三天沒說話了。
    answers:
      - Llevamos tres días sin hablar.
      - Llevamos sin hablar tres días.
      - Tres días llevamos sin hablar.
    explanation: "**llevamos** 搭配 **sin** 加原形動詞表示多久沒做；tres días 最常緊接在 llevamos 後面。"
