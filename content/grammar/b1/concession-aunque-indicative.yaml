id: concession-aunque-indicative
level: B1
position: 136
category: adverbial-clauses
titleZh: 讓步子句：aunque + 陳述式，不與 pero 連用
titleEs: Aunque + indicativo
patterns:
  - "**Aunque** + 陳述式 + 主要子句"
  - 主要子句 + **aunque** + 陳述式
points:
  - "**aunque** 加陳述式相當於「雖然」：告訴對方一件事實，同時表示結果沒有因此改變。動詞依事情發生的時間變化：**Aunque llovía**, salimos a correr。"
  - 中文的「雖然」和「但是」成對出現，西班牙文只能選一個：**Aunque** es caro, lo compro，或 Es caro, **pero** lo compro。中文的「還是」通常也不必翻譯。
  - aunque 子句放在句首時，後面要加逗號。它也可以放在主要子句之後，這時常用來補充一點保留，接近「不過」：El piso me gusta, **aunque** es un poco oscuro。
  - aunque 也能接虛擬式，表達「即使」等意思，到 B2 再學。要把一件事當成確定的資訊告訴對方，就用陳述式：**Aunque tengo** coche, voy en metro。
table:
  columns: [中文, 西班牙文]
  rows:
    - [只翻「雖然」, "**Aunque** es difícil, me gusta."]
    - [「雖然」放後面, "Me gusta, **aunque** es difícil."]
    - [只翻「但是」, "Es difícil, **pero** me gusta."]
examples:
  - es: "**Aunque llevo** dos años en Madrid, todavía no he ido al Museo del Prado."
    zh: 雖然我在馬德里兩年了，卻還沒去過普拉多美術館。
  - es: Marta fue a trabajar **aunque tenía** fiebre.
    zh: 瑪塔雖然發燒，還是去上班了。
  - es: "**Aunque jugamos** muy bien, perdimos el partido."
    zh: 雖然我們打得很好，但還是輸了比賽。
  - es: El hotel está muy bien, **aunque** las habitaciones **son** un poco pequeñas.
    zh: 這家飯店很不錯，只是房間有點小。
  - es: "**Aunque** mi abuela **ha cumplido** noventa años, sigue nadando todos los días."
    zh: 我奶奶雖然已經滿九十歲，仍然天天游泳。
mistake:
  incorrect: Aunque estudié mucho, pero no aprobé.
  correct: Aunque estudié mucho, no aprobé.
  explanation: 「雖然……，但是……」不能逐字翻譯。**aunque** 已經把兩個子句連起來，主要子句前面不能再加 pero；想保留 pero，就要刪掉 aunque。
exercises:
  - id: concession-aunque-indicative-1
    type: choice
    prompt: ___ vivo junto al mar, no sé nadar.
    translation: 雖然我住在海邊，卻不會游泳。
    answer: Aunque
    distractors: [Porque, Como]
    explanation: 住在海邊卻不會游泳，結果和預期相反，用 **aunque**；porque 和 como 都會把住在海邊說成不會游泳的原因。
  - id: concession-aunque-indicative-2
    type: choice
    prompt: Nos bañamos en el río ___ el agua estaba helada.
    translation: 雖然河水很冰，我們還是下水了。
    answer: aunque
    distractors: [así que, para que]
    explanation: 水很冰卻沒有阻止我們下水，用 **aunque**，它也可以放在主要子句後面；así que 帶出結果，para que 表示目的。
  - id: concession-aunque-indicative-3
    type: choice
    prompt: Aunque anoche ___ nueve horas, hoy estoy muy cansado.
    translation: 雖然我昨晚睡了九個小時，今天還是很累。
    answer: dormí
    distractors: [duerma, dormir]
    explanation: 說的是昨晚確實發生的事，用陳述式的簡單過去式 **dormí**；虛擬式現在式 duerma 不能指昨晚，aunque 後面也不能只接原形動詞 dormir。
  - id: concession-aunque-indicative-4
    type: choice
    prompt: Aunque el restaurante es caro, ___ está lleno.
    translation: 那家餐廳雖然貴，但總是客滿。
    answer: siempre
    distractors: [pero siempre, y siempre]
    explanation: 句首已經有 **aunque**，主要子句直接從 siempre 開始；中文的「但」不必翻譯，再加 pero 或 y 都多了一個連接詞。
  - id: concession-aunque-indicative-5
    type: cloze
    prompt: ___ son hermanos, tienen gustos muy diferentes.
    hint: 雖然，一個字
    translation: 他們雖然是兄弟，喜好卻很不一樣。
    answers: [Aunque]
    explanation: 「雖然」是 **aunque**，寫成一個字，沒有重音符號。
  - id: concession-aunque-indicative-6
    type: cloze
    prompt: Aunque yo ___ el té, hoy voy a tomar café.
    hint: preferir，陳述式現在式
    translation: 雖然我比較喜歡茶，但今天要喝咖啡。
    answers: [prefiero]
    explanation: 把自己的喜好當成事實告訴對方，aunque 後面用陳述式 **prefiero**，注意字根母音的變化。
  - id: concession-aunque-indicative-7
    type: cloze
    prompt: Aunque los bomberos ___ todo lo posible, no pudieron salvar el edificio.
    hint: hacer，簡單過去式
    translation: 雖然消防員盡了全力，還是沒能保住那棟建築。
    answers: [hicieron]
    explanation: 消防員盡了全力是已經發生的事實，主詞是複數，所以用陳述式 **hicieron**。
  - id: concession-aunque-indicative-8
    type: order
    translation: 雖然是星期天，我還是得工作。
    answers:
      - Aunque es domingo, tengo que trabajar.
      - Tengo que trabajar aunque es domingo.
    explanation: "**aunque** 放在「雖然」所說的事實 es domingo 前面，整個子句可以在句首或句尾。"
