id: a2-text-19
level: A2
type: other
topic: society
titleEs: Hoy me han ofrecido el asiento por primera vez
titleZh: 今天第一次有人讓座給我
paragraphs:
  - - es: Preguntas de los lectores
      zh: 讀者來信
  - - es: Tengo sesenta y tres años, nado todos los días y todavía trabajo.
      zh: 我六十三歲，每天游泳，也還在上班。
    - es: "Pero esta mañana, en el tranvía, una chica se ha levantado y me ha dicho: «Siéntese, señor»."
      zh: 可是今天早上在輕軌上，一個女孩站起來對我說：「先生，您請坐。」
    - es: He mirado detrás de mí y no había nadie.
      zh: 我回頭看了看，後面沒有人。
    - es: Le he contestado bastante mal y los dos hemos viajado de pie, al lado de un asiento vacío.
      zh: 我回話的口氣很差，結果我們兩個人一路都站在一個空位旁邊。
    - es: ¿Tan viejo parezco?
      zh: 我看起來有那麼老嗎？
    - es: Joaquín (Zaragoza)
      zh: 華金（薩拉戈薩）
  - - es: "Tranquilo, Joaquín: para una chica de quince años, todos somos viejos a partir de los treinta."
      zh: 別緊張，華金：在十五歲的女孩眼裡，過了三十歲的人都是老人。
    - es: Pero piense un momento en ella.
      zh: 不過，請您替她想一想。
    - es: Todas las semanas recibo cartas que dicen que los jóvenes solo miran el móvil y nunca se levantan.
      zh: 我每個星期都收到來信，說年輕人只顧著看手機，從來不讓座。
    - es: Muchos quieren hacerlo, pero tienen miedo de molestar a alguien como usted.
      zh: 其實很多人想讓，只是怕冒犯到像您這樣的人。
    - es: Mañana esa chica va a ver a un hombre de noventa años y no va a saber qué hacer.
      zh: 明天那個女孩看到一位九十歲的老先生，就會不知道該怎麼辦了。
  - - es: "La próxima vez, sonría y diga: «Muchas gracias, pero me bajo enseguida»."
      zh: 下一次，請微笑著說：「非常謝謝，不過我馬上就要下車了。」
    - es: O haga como yo, que tengo su edad.
      zh: 不然就學學我，我和您同年。
    - es: Yo me siento, abro mi libro y me enfado cómodamente.
      zh: 我會坐下來，翻開書，舒舒服服地生悶氣。
    - es: Roberto Lasheras
      zh: 羅貝托．拉謝拉斯
explanation: 這是報紙的讀者諮詢專欄：自認還很年輕的華金第一次被讓座，心裡很不是滋味，專欄作家卻請他站在對方的立場想一想。和台灣的博愛座一樣，西班牙的大眾運輸也設有優先座位，「該不該讓」同樣令人為難。回覆中 Pero 之後的內容，才是作者真正想說的話。
learningPoints:
  - "**asiento** 是「座位」；讓座可以說 **ofrecer el asiento** 或 ceder el asiento。"
  - "搭車常用的說法：**sentarse**（坐下）、**levantarse**（站起來）、**bajarse**（下車）、**de pie**（站著）。"
  - "**tener miedo de** 加原形動詞，表示「怕會……」。"
  - "**Muchas gracias, pero me bajo enseguida** 是婉拒讓座的客氣說法。"
grammarNotes:
  - grammarId: present-perfect
    note: 「esta mañana, en el tranvía, una chica **se ha levantado**」：在西班牙，今天發生的事用現在完成式。
  - grammarId: imperative-usted-ustedes
    note: 「**piense** un momento en ella」「**sonría** y **diga**」：專欄作家用 usted 的命令式給建議。
  - grammarId: negative-concord
    note: 「**no** había **nadie**」：nadie 在動詞後面，動詞前要有 no；「**nunca** se levantan」的 nunca 在動詞前面，就不加 no。
questions:
  - id: a2-text-19-q1
    prompt: ¿Qué ha pasado al final con el asiento del tranvía?
    answer: Se ha quedado libre.
    distractors:
      - Lo ha usado otro señor.
      - Lo ha aceptado Joaquín.
    evidence: los dos hemos viajado de pie, al lado de un asiento vacío
    explanation: 華金不肯坐，女孩也沒有坐回去，位子就一直空著。他回頭找過，後面並沒有別的先生。
  - id: a2-text-19-q2
    prompt: Según Roberto, ¿por qué no se levantan muchos jóvenes?
    answer: Porque la otra persona puede enfadarse.
    distractors:
      - Porque están cansados después de clase.
      - Porque solo les interesa su teléfono.
    evidence: Muchos quieren hacerlo, pero tienen miedo de molestar a alguien como usted.
    explanation: 羅貝托認為很多年輕人是怕冒犯對方。「只顧著看手機」是其他讀者的抱怨，不是他的看法；文中沒有提到下課後很累。
  - id: a2-text-19-q3
    prompt: ¿Qué hace Roberto cuando le ofrecen un asiento?
    answer: Lo acepta y lee durante el viaje.
    distractors:
      - Dice que su parada está muy cerca.
      - Se lo deja a alguien de más edad.
    evidence: Yo me siento, abro mi libro y me enfado cómodamente.
    explanation: 他自己會坐下來看書。「馬上就要下車」是他教華金的婉拒方式；他沒有說會把位子轉讓給別人。
