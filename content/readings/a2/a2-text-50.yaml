id: a2-text-50
level: A2
type: email
topic: shopping
titleEs: Dos abarcas del pie izquierdo
titleZh: 兩隻都是左腳的涼鞋
paragraphs:
  - - es: "Estimado Adrián:"
      zh: 阿德里安先生，您好：
  - - es: Gracias por su mensaje y por la foto.
      zh: 謝謝您的來信和照片。
    - es: "Tiene usted razón: las dos abarcas que compró en nuestra tienda durante sus vacaciones en Menorca son del pie izquierdo."
      zh: 您說得沒錯：您來梅諾卡島度假時在本店買的那兩隻涼鞋，都是左腳的。
    - es: Aquella tarde había mucha gente, dos clientes se probaron el mismo modelo y yo me equivoqué con las cajas.
      zh: 那天下午客人很多，有兩位試穿了同一款鞋，而我裝盒時弄錯了。
    - es: Le pido disculpas.
      zh: 在此向您道歉。
    - es: El otro cliente, un señor de Lugo, me llamó ayer, y ya se imagina usted por qué.
      zh: 另一位客人是來自盧戈的先生，他昨天打了電話給我，原因您想必猜得到。
  - - es: Me dice usted que ha perdido el tique, pero no lo necesita, porque con su foto es suficiente.
      zh: 您說收據弄丟了，不過用不著，有您的照片就夠了。
    - es: Puedo ofrecerle dos soluciones.
      zh: 我可以提供兩種解決辦法。
    - es: La primera es devolverle los cuarenta y cinco euros en su tarjeta.
      zh: 第一種是把四十五歐元退到您的卡裡。
    - es: La segunda es mandarle un par nuevo, sin gastos de envío.
      zh: 第二種是寄一雙新的給您，免運費。
    - es: En su número, el cuarenta y tres, ahora solo me quedan marrones, y pueden salir mañana mismo.
      zh: 您穿的四十三號目前只剩棕色，明天就可以出貨。
    - es: Si las prefiere azules, como las suyas, tiene que esperar unos quince días, porque las hacemos a mano.
      zh: 如果您比較想要和原來一樣的藍色，就得等兩個星期左右，因為我們的鞋是手工製作的。
  - - es: En los dos casos, un mensajero va a pasar por su casa para recoger la caja, y usted no tiene que pagar nada.
      zh: 不論選哪一種，快遞員都會到府上收回那盒鞋，您不必付任何費用。
    - es: Solo dígame qué prefiere y qué día le viene bien.
      zh: 只要告訴我您想選哪一種，以及哪一天方便就可以了。
    - es: Además, en su próxima compra le hacemos un veinte por ciento de descuento.
      zh: 此外，您下次購買時可以打八折。
  - - es: Mi familia vende abarcas desde hace sesenta años y es la primera vez que nos pasa algo así.
      zh: 我們家賣涼鞋六十年了，這還是頭一次發生這種事。
    - es: Desde ayer, mi madre, que tiene ochenta y cinco, abre todas las cajas que yo cierro.
      zh: 從昨天起，凡是我蓋上的鞋盒，我八十五歲的母親都要再打開檢查一遍。
  - - es: Un cordial saludo,
      zh: 謹致誠摯的問候
    - es: Andrés Pons
      zh: 安德烈斯．彭斯
explanation: 這是鞋店老闆回覆客訴的信，依序道歉、說明原因、提出解決辦法和補償。abarcas 是梅諾卡島（Menorca）的傳統皮涼鞋，原本是農民工作時穿的，現在是很受歡迎的夏季鞋款。讀到有好幾個選項的信時，要看清楚每個選項各有什麼條件。
learningPoints:
  - 退換貨常用字：**tique**（收據）、**devolver**（退還）、**gastos de envío**（運費）。
  - 鞋子的尺碼通常說 **número**，衣服的尺寸說 talla；「試穿」是 **probarse**。
  - "**un veinte por ciento de descuento** 是減價百分之二十，也就是中文的「打八折」。"
  - "**quince días** 是西班牙人說「兩個星期」的習慣講法。"
  - "**Le pido disculpas** 是正式的道歉用語。"
grammarNotes:
  - grammarId: indirect-object-pronouns
    note: 「**Le** pido disculpas」、「Puedo **ofrecerle** dos soluciones」：對 usted 說話時，間接受詞代名詞用 le。
  - grammarId: preterite-stem-spelling-changes
    note: 「yo me **equivoqué** con las cajas」：以 -car 結尾的動詞，簡單過去式第一人稱單數要寫成 -qué。
  - grammarId: conditional-si-present
    note: 「**Si** las **prefiere** azules, como las suyas, **tiene** que esperar」：條件和結果都用現在式。
questions:
  - id: a2-text-50-q1
    prompt: ¿Por qué llamó probablemente el señor de Lugo?
    answer: Porque tiene dos abarcas del pie derecho.
    distractors:
      - Porque se dejó la tarjeta en la tienda.
      - Porque todavía no ha recibido su paquete.
    evidence: dos clientes se probaron el mismo modelo y yo me equivoqué con las cajas
    explanation: 兩位客人的鞋裝錯了盒，阿德里安拿到兩隻左腳，另一位自然是兩隻右腳。信裡提到卡片是為了退款；那位先生是在店裡買的，並沒有在等包裹。
  - id: a2-text-50-q2
    prompt: ¿Qué tiene que hacer Adrián si quiere un par nuevo esta semana?
    answer: Aceptar otro color.
    distractors:
      - Elegir otro número.
      - Pagar el transporte.
    evidence: ahora solo me quedan marrones, y pueden salir mañana mismo
    explanation: 棕色的明天就能出貨，原本的藍色則要等兩個星期，所以想快點拿到就得換顏色。他的尺碼有現貨，不必換；寄送也不收運費。
  - id: a2-text-50-q3
    prompt: ¿Qué hace ahora la madre de Andrés?
    answer: Controla el trabajo de su hijo.
    distractors:
      - Contesta los mensajes de los clientes.
      - Abre la tienda todas las mañanas.
    evidence: abre todas las cajas que yo cierro
    explanation: 母親把他蓋好的鞋盒一一打開，是在檢查他有沒有再裝錯。她打開的是鞋盒，不是店門；回信給顧客的是安德烈斯本人。
