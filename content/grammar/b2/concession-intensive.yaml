id: concession-intensive
level: B2
position: 183
category: adverbial-clauses
titleZh: 「再怎麼……也……」的讓步子句
titleEs: Por mucho que, por más que y por muy... que
patterns:
  - "**por mucho / más que** + 動詞 + 主要子句"
  - "**por muy** + 形容詞／副詞 + que + 虛擬式"
  - "**por mucho/a(s)** + 名詞 + que + 動詞"
points:
  - por mucho que 和 por más que 修飾動詞，表示做得再多，結果也不會改變，語氣比 aunque 強：**Por mucho que** corras, no llegarás a tiempo.
  - 強調形容詞或副詞時，把它夾在 por muy 和 que 之間；形容詞仍要和所描述的對象性數一致：**Por muy** cansadas **que** estén, nunca se quejan.
  - 強調數量時，名詞放在 que 前面，mucho 跟著名詞變化：**Por muchas** vueltas **que** le des, no lo entenderás. 換成 más 則不必變化：por más vueltas que le des。
  - 談未來或假設時用虛擬式，por muy... que 也幾乎都接虛擬式。敘述確實做了卻沒有效果的事，可以用陳述式，尤其常見於 por más que：**Por más que** busqué, no encontré las llaves.
table:
  columns: [強調的對象, 例子]
  rows:
    - [動詞, "**por mucho que** trabajes"]
    - [名詞, "**por muchas** horas **que** trabajes"]
    - [形容詞, "**por muy** trabajador **que** seas"]
    - [副詞, "**por muy** bien **que** trabajes"]
examples:
  - es: "**Por mucho que** llores, no te voy a comprar otro juguete."
    zh: 你再怎麼哭，我也不會再買玩具給你。
  - es: "**Por más que** lo intento, no consigo pronunciar la erre."
    zh: 我再怎麼試，就是發不出顫音。
  - es: "**Por muy** barata **que** sea, no necesitamos otra lámpara."
    zh: 這盞燈再怎麼便宜，我們也不需要多買一盞。
  - es: "**Por muchos** años **que** pasen, nunca olvidaré aquel verano."
    zh: 不管過了多少年，我都不會忘記那個夏天。
  - es: "**Por muy** lejos **que** os vayáis, seguiremos en contacto."
    zh: 不管你們去多遠的地方，我們都會保持聯絡。
  - es: Sabía que, **por mucho que** ahorrara, no podría comprarse aquel piso.
    zh: 他知道自己再怎麼存錢，也買不起那間公寓。
mistake:
  incorrect: Por muy que sea difícil, no me rendiré.
  correct: Por muy difícil que sea, no me rendiré.
  explanation: 不能比照 por mucho que 說成 ~~por muy que~~。muy 後面必須緊接形容詞或副詞，然後才是 que 和動詞：**por muy difícil que** sea。
exercises:
  - id: concession-intensive-1
    type: choice
    prompt: Por ___ inteligente que seas, tendrás que estudiar.
    translation: 你再怎麼聰明，也還是得念書。
    answer: muy
    distractors: [mucho, tan]
    explanation: inteligente 是形容詞，所以用 por **muy**... que；mucho 搭配動詞或名詞，tan 不用在這個句型。
  - id: concession-intensive-2
    type: choice
    prompt: Por ___ prisa que tengas, no cruces con el semáforo en rojo.
    translation: 你再怎麼趕時間，也不要闖紅燈過馬路。
    answer: mucha
    distractors: [mucho, muy]
    explanation: prisa 是陰性單數名詞，所以用 **mucha**；mucho 的陰陽性不對，muy 則要接形容詞或副詞。
  - id: concession-intensive-3
    type: choice
    prompt: ___ limpio, la cocina siempre parece sucia.
    translation: 我再怎麼打掃，廚房看起來總是髒髒的。
    answer: Por más que
    distractors: [Por muy que, Por tanto que]
    explanation: 修飾動詞 limpio 用 **por más que**，這裡說的是實際情況，所以接陳述式。muy 不能直接接 que，por tanto 則是「因此」，不表示讓步。
  - id: concession-intensive-4
    type: choice
    prompt: Mi abuela siempre nos recibía con una sonrisa, por muy ocupada que ___.
    translation: 以前奶奶不管多忙，總是笑著迎接我們。
    answer: estuviera
    distractors: [esté, estaría]
    explanation: recibía 描述過去的習慣，子句要配合用虛擬式未完成過去式 **estuviera**；esté 指現在或未來，estaría 不是虛擬式。
  - id: concession-intensive-5
    type: cloze
    prompt: Por muy bien que ___ mañana, no vais a ganar.
    hint: jugar，vosotros
    translation: 你們明天打得再好，也贏不了。
    answers: [juguéis]
    explanation: 談明天的情況，por muy... que 後面用虛擬式現在式 **juguéis**；為了保持發音，`g` 後面要加 `u`。
  - id: concession-intensive-6
    type: cloze
    prompt: Por ___ veces que se lo expliques, no lo va a entender.
    hint: mucho
    translation: 你跟他解釋再多次，他也不會懂。
    answers: [muchas]
    explanation: veces 是陰性複數名詞，mucho 要跟著變成 **muchas**。
  - id: concession-intensive-7
    type: cloze
    prompt: Me dijeron que, por mucho que ___, no me devolverían el dinero.
    hint: protestar，yo
    translation: 他們當時跟我說，我再怎麼抗議，他們也不會退錢。
    answers: [protestara, protestase]
    explanation: 轉述過去的話時，por mucho que 後面的假設要改用虛擬式未完成過去式 **protestara** 或 **protestase**，和 devolverían 呼應。
  - id: concession-intensive-8
    type: order
    translation: 你再怎麼喊，他們也聽不到。
    answers:
      - Por mucho que grites, no te oirán.
      - No te oirán por mucho que grites.
    explanation: "**por mucho que** 後面接虛擬式 grites；no 和 te 依序放在 oirán 前面。"
