id: a2-text-10
level: A2
type: article
topic: shopping
titleEs: La tienda donde nadie ve a la vendedora
titleZh: 看不見店員的商店
paragraphs:
  - - es: En la parte antigua de Cáceres hay una tienda sin escaparate donde los clientes nunca ven a la vendedora.
      zh: 卡塞雷斯的舊城區有一家沒有櫥窗的店，顧客從來看不到店員。
    - es: Está en un convento, y allí las monjas venden los dulces que hacen cada mañana.
      zh: 這家店在一座修道院裡，修女在那裡賣她們每天早上做的甜點。
    - es: Como viven separadas del mundo, usan el torno, un armario de madera que gira dentro de la pared.
      zh: 由於過著與世隔絕的生活，她們使用「轉櫃」，也就是嵌在牆裡、可以旋轉的木櫃。
  - - es: Comprar es sencillo.
      zh: 買法很簡單。
    - es: Primero hay que leer la lista de precios y tocar el timbre.
      zh: 首先要看價目表，然後按門鈴。
    - es: Una voz saluda desde el otro lado y el cliente hace su pedido.
      zh: 牆的另一邊會傳來問候聲，顧客就說出要買的東西。
    - es: Entonces el torno gira y aparece la caja.
      zh: 接著轉櫃一轉，盒子就出現了。
    - es: Al final, el cliente la coge y deja el dinero en su lugar.
      zh: 最後，顧客拿走盒子，把錢放在原處。
  - - es: Borja, un turista de Bilbao, pidió ayer una docena de pastas y después descubrió que no llevaba efectivo.
      zh: 來自畢爾包的遊客博爾哈昨天點了一打小餅乾，之後才發現身上沒帶現金。
    - es: «Lléveselas y ya me paga mañana», le dijo la voz.
      zh: 那個聲音對他說：「您先拿去，明天再付就好。」
    - es: Hoy ha vuelto con los ocho euros y ha comprado dos cajas más.
      zh: 今天他帶著那八歐元回來，還多買了兩盒。
  - - es: Fátima, una vecina del barrio, compra aquí desde hace veinte años.
      zh: 住在附近的法蒂瑪已經在這裡買了二十年。
    - es: «No sé cómo es la hermana que me atiende, pero ella oye mi tos y ya sabe qué quiero», dice.
      zh: 她說：「我不知道招呼我的那位修女長什麼樣子，可是她一聽到我咳嗽，就知道我要什麼。」
explanation: 這篇文章介紹西班牙一種古老的購物方式：向隱修院的修女買手工甜點。許多修道院靠這筆收入維持生活，在不少老城區都還買得到。第二段是購買步驟，可以跟著 primero、entonces、al final 整理順序；後兩段則是兩位顧客的經驗。
learningPoints:
  - "**escaparate** 是商店的「櫥窗」；mirar escaparates 就是只逛不買。"
  - "**hacer un pedido** 是「下訂單」，網路購物也這樣說。"
  - "**efectivo** 是「現金」；結帳時常聽到 ¿En efectivo o con tarjeta?"
  - "**pastas** 在甜點店指「小餅乾」，不是義大利麵；**una docena** 是「一打」。"
  - "**atender** 是「招呼、服務（顧客）」。"
grammarNotes:
  - grammarId: perfect-vs-preterite
    note: 「**pidió** ayer」和「Hoy **ha vuelto**」：在西班牙，昨天的事用簡單過去式，今天的事用現在完成式。
  - grammarId: object-pronoun-placement
    note: 「**Lléveselas**」是 lleve 加上 se 和 las（指 las pastas）：代名詞接在肯定命令式後面連寫，並補上重音符號。
questions:
  - id: a2-text-10-q1
    prompt: ¿Cuándo pagan normalmente los clientes?
    answer: Después de recibir los dulces.
    distractors:
      - Antes de llamar al timbre.
      - Antes de decir qué quieren.
    evidence: Al final, el cliente la coge y deja el dinero en su lugar.
    explanation: 付錢是最後一步：先拿到盒子，再把錢放上去。按門鈴和點東西都在付錢之前。
  - id: a2-text-10-q2
    prompt: ¿Qué problema tuvo Borja ayer?
    answer: No tenía billetes ni monedas.
    distractors:
      - No quedaban pastas en la tienda.
      - No encontró a nadie en el convento.
    evidence: descubrió que no llevaba efectivo
    explanation: efectivo 就是紙鈔和硬幣，他忘了帶。修女不但回應了他，還讓他先把餅乾帶走，所以不是沒有人在，也不是賣完了。
  - id: a2-text-10-q3
    prompt: ¿Qué cuenta Fátima de la monja que vende los dulces?
    answer: Que la reconoce sin verla.
    distractors:
      - Que es de su propia familia.
      - Que tiene mucha tos.
    evidence: ella oye mi tos y ya sabe qué quiero
    explanation: 修女光聽咳嗽聲就認得出她。hermana 在這裡是對修女的稱呼，不是親姊妹；咳嗽的人是法蒂瑪自己。
