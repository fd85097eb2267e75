id: connectors-contrast
level: B1
position: 137
category: connectors
titleZh: 表示轉折與對比的連接語
titleEs: Sin embargo, en cambio y mientras que
patterns:
  - 事實 + **sin embargo,** + 意料之外的事
  - 甲的情況 + **en cambio,** + 乙的情況
  - 甲的情況 + **mientras que** + 乙的情況
points:
  - "**sin embargo** 相當於「然而」，表示後面的事和前一句引起的預期相反，比 pero 正式，寫作時很常用：Estudió mucho; **sin embargo**, suspendió。"
  - "**en cambio** 用來對照兩個人、兩樣事物或兩段時間，相當於「……則……」：Yo soy tímido; mi hermana, **en cambio**, es muy abierta。只是結果出乎意料、沒有兩方可比時，不用 en cambio。"
  - "**mientras que** 也表示對比，相當於「而」：Ana es alta, **mientras que** Luis es bajo。單純表示兩個動作同時進行，通常只說 mientras：Canto mientras cocino。"
  - sin embargo 和 en cambio 前面通常是句號或分號，後面加逗號，也可以夾在兩個逗號之間，放在主詞後面。**mientras que** 是連接詞，一定在子句開頭，後面不加逗號。
table:
  columns: [連接語, 功能, 常見標點]
  rows:
    - ["**sin embargo**", 和預期相反, 前用句號或分號，後用逗號]
    - ["**en cambio**", 兩方對照, 前用句號或分號，後用逗號]
    - ["**mientras que**", 兩方對照, 只在前面用逗號]
examples:
  - es: Reservé una habitación con vistas al mar. **Sin embargo**, me dieron una interior.
    zh: 我訂的是海景房，然而他們給我的卻是面向天井的房間。
  - es: El plan parecía sencillo. La realidad, **sin embargo**, fue muy distinta.
    zh: 計畫看起來很簡單，然而實際情況卻大不相同。
  - es: En Galicia llueve mucho; **en cambio**, en Almería casi nunca llueve.
    zh: 加利西亞雨水很多，阿爾梅里亞則幾乎不下雨。
  - es: A mi marido le encanta madrugar. Yo, **en cambio**, prefiero levantarme tarde.
    zh: 我先生很喜歡早起，我則比較喜歡晚起。
  - es: En Taiwán solemos cenar sobre las seis, **mientras que** en España mucha gente cena a las diez.
    zh: 我們在台灣通常六點左右吃晚餐，而在西班牙很多人十點才吃。
mistake:
  incorrect: Llamé a Pedro tres veces; en cambio, no contestó.
  correct: Llamé a Pedro tres veces; sin embargo, no contestó.
  explanation: 中文的「卻」既能表示對比，也能表示出乎意料，en cambio 卻只用於對比。打了三次都沒人接是和預期相反的結果，要用 **sin embargo**。
exercises:
  - id: connectors-contrast-1
    type: choice
    prompt: Salimos de casa con mucho tiempo. ___, perdimos el avión.
    translation: 我們很早就出門了，然而還是沒趕上飛機。
    answer: Sin embargo
    distractors: [Mientras que, Por eso]
    explanation: 提早出門卻沒趕上，結果和預期相反，用 **sin embargo**；mientras que 用來對照兩方，後面也不加逗號，por eso 表示順理成章的結果。
  - id: connectors-contrast-2
    type: choice
    prompt: Mi hijo mayor come de todo; el pequeño, ___, solo quiere pasta.
    translation: 我的大兒子什麼都吃，小兒子則只肯吃義大利麵。
    answer: en cambio
    distractors: [mientras que, pero]
    explanation: 對照兩個孩子，又能夾在主詞後面兩個逗號之間的是 **en cambio**；mientras que 和 pero 都只能放在子句開頭。
  - id: connectors-contrast-3
    type: choice
    prompt: El tren tarda dos horas, ___ el autobús tarda cinco.
    translation: 搭火車要兩個小時，而搭客運要五個小時。
    answer: mientras que
    distractors: [después de que, o sea que]
    explanation: 在同一句裡對照兩種交通工具，用 **mientras que**；después de que 表示時間先後，o sea que 帶出推論。
  - id: connectors-contrast-4
    type: choice
    prompt: «Este móvil es muy barato. Sin embargo...» 後面接哪一句最合邏輯？
    answer: hace unas fotos excelentes
    distractors: [cuesta muy poco dinero, tiene un precio muy bajo]
    explanation: "**sin embargo** 後面要接和預期相反的事：手機很便宜，拍照效果卻很好。「花的錢很少」和「價格很低」只是把便宜再說一次，沒有轉折。"
  - id: connectors-contrast-5
    type: cloze
    prompt: La novela tuvo malas críticas; sin ___, fue un éxito de ventas.
    hint: 然而
    translation: 這本小說評價不佳，然而卻十分暢銷。
    answers: [embargo]
    explanation: 評價不好卻很暢銷，和預期相反，用 **sin embargo**，寫成兩個字。
  - id: connectors-contrast-6
    type: cloze
    prompt: En verano el pueblo se llena de turistas; en invierno, ___ cambio, está casi vacío.
    hint: 介系詞
    translation: 這個小鎮夏天擠滿觀光客，冬天則幾乎沒什麼人。
    answers: [en]
    explanation: 對照夏天和冬天用 **en cambio**；介系詞不能換，a cambio 的意思是「作為交換」。
  - id: connectors-contrast-7
    type: cloze
    prompt: Yo trabajo por la mañana, ___ que mi compañera de piso trabaja de noche.
    hint: 而，表示對比
    translation: 我早上上班，而我的室友上夜班。
    answers: [mientras, en tanto]
    explanation: 對照兩個人的上班時間，用連接詞 **mientras que**，後面直接接子句。
  - id: connectors-contrast-8
    type: order
    translation: 我在工作，而你卻在休息。（從 yo 開始）
    answers:
      - Yo trabajo, mientras que tú descansas.
    explanation: "**mientras que** 放在兩個子句之間；對照兩個人時，主詞 yo 和 tú 要說出來，放在各自的動詞前面。"
