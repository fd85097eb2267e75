id: b1-text-05
level: B1
type: article
topic: food
titleEs: El queso que salía mal
titleZh: 做壞了的乳酪
paragraphs:
  - - es: Es bajo, está un poco hundido por el centro y huele bastante fuerte.
      zh: 它扁扁的，中間有點凹陷，氣味還相當重。
    - es: La torta del Casar no ganaría un concurso de belleza, pero es uno de los quesos más famosos de España.
      zh: 卡薩爾軟乳酪參加選美大概贏不了，卻是西班牙最有名的乳酪之一。
    - es: Debe su nombre a Casar de Cáceres, un pueblo de Extremadura donde siempre ha habido pastores.
      zh: 它的名字來自卡薩爾德卡塞雷斯，那是埃斯特雷馬杜拉一個自古就有牧羊人的小鎮。
  - - es: «Para mi abuelo, esto era una desgracia», cuenta Roberto Tovar, dueño de una pequeña quesería.
      zh: 「對我爺爺來說，做出這種東西是倒了大楣。」一家小型乳酪坊的老闆羅貝托．托瓦爾說。
    - es: Su abuelo quería hacer quesos duros, que se conservaban durante meses y se transportaban sin problemas.
      zh: 他爺爺想做的是硬乳酪，可以保存好幾個月，運送也不成問題。
    - es: Sin embargo, algunas primaveras varios se quedaban blandos por dentro y perdían la forma, y nadie sabía por qué.
      zh: 然而有幾年春天，總有幾塊裡面軟軟的、整個塌掉，誰也不知道為什麼。
    - es: Como le daba vergüenza llevarlos al mercado, se los comía la familia.
      zh: 他不好意思拿到市場去賣，只好留給家人吃。
    - es: «Mi padre y mis tíos ponían cara de pena, pero estaban encantados».
      zh: 「我爸和叔叔們裝出一臉難過，其實心裡樂得很。」
  - - es: Hoy aquel accidente se repite a propósito.
      zh: 如今，人們刻意重現當年的意外。
    - es: "Solo se necesitan tres ingredientes: leche cruda de oveja, sal y la flor de una planta silvestre, el cardo."
      zh: 材料只需要三樣：生綿羊乳、鹽，以及野生植物刺菜薊的花。
    - es: Gracias a esta flor, el queso queda cremoso y ligeramente amargo.
      zh: 多虧這種花，乳酪才會柔滑，並帶著淡淡的苦味。
    - es: Después hay que esperar al menos dos meses y darle la vuelta cada día.
      zh: 接著至少得等上兩個月，而且每天都要翻面。
  - - es: Álvaro, el hijo de Roberto, se encarga de los pedidos por internet y también de las quejas.
      zh: 羅貝托的兒子阿爾瓦羅負責網路訂單，也負責處理客訴。
    - es: Todas las semanas le escribe algún cliente que ha intentado cortar la torta en trozos y cree que ha llegado estropeada.
      zh: 每個星期都有顧客來信，說想把乳酪切塊，結果以為收到的是壞掉的。
    - es: Él le explica que debe sacarla de la nevera unas horas antes, abrirla por arriba, como una lata, y untarla en pan.
      zh: 他會向對方解釋：要提早幾個小時從冰箱拿出來，像開罐頭一樣從頂端切開，再抹在麵包上。
    - es: «Casi todos vuelven a escribir, pero para pedir otra», asegura.
      zh: 他說：「幾乎每個人都會再來信，不過是為了再訂一個。」
  - - es: ¿Y si alguna vez un queso sale duro?
      zh: 那要是偶爾有乳酪做出來是硬的呢？
    - es: «Ese nos lo comemos en casa», responde Roberto.
      zh: 「那塊我們就留在家裡自己吃。」羅貝托回答。
explanation: 這篇飲食報導透過一家人的故事，介紹卡塞雷斯的名產 torta del Casar：從前被當成瑕疵品，現在卻是搶手的美食。文章以「從前」和「現在」對照，結尾那句話呼應第二段，成功與失敗的標準正好顛倒過來。
learningPoints:
  - "**salir bien / mal** 表示事情或成品「做成功／做壞了」，也可以接形容詞：sale duro。"
  - "描述食物的形容詞：**duro**（硬）、**blando**（軟）、**cremoso**（柔滑）、**amargo**（苦）、**crudo**（生的）。"
  - "**a propósito** 是「故意、刻意」，相反的說法是 sin querer。"
  - "**darle la vuelta a** algo 是「把東西翻面」；**untar** 是「塗抹」。"
grammarNotes:
  - grammarId: se-passive
    note: 「Solo **se necesitan** tres ingredientes」：不說是誰做的，動詞和複數的 tres ingredientes 一致。
  - grammarId: superlative-relative
    note: 「uno de **los** quesos **más** famosos **de** España」：表示「最……的之一」，比較的範圍用 de 引出。
  - grammarId: cause-como-es-que
    note: 「**Como** le daba vergüenza llevarlos al mercado, se los comía la familia」：原因放在句首時用 como。
questions:
  - id: b1-text-05-q1
    prompt: ¿Qué hacía el abuelo de Roberto con los quesos blandos?
    answer: Los dejaba para los de casa.
    distractors:
      - Los vendía a un precio más bajo.
      - Los guardaba hasta la primavera.
    evidence: Como le daba vergüenza llevarlos al mercado, se los comía la familia.
    explanation: 他不好意思拿去賣，所以留給家人吃，並沒有降價出售。春天是乳酪變軟的季節，不是存放的期限。
  - id: b1-text-05-q2
    prompt: Según el texto, este queso es cremoso porque…
    answer: lleva un ingrediente vegetal.
    distractors:
      - mezcla dos tipos de leche.
      - se prepara con muy poca sal.
    evidence: Gracias a esta flor, el queso queda cremoso y ligeramente amargo.
    explanation: 柔滑的質地來自刺菜薊的花，也就是植物性的材料。乳酪只用綿羊乳一種；文中沒有提到鹽的用量。
  - id: b1-text-05-q3
    prompt: ¿Por qué se quejan algunos clientes?
    answer: Piensan que el producto está malo.
    distractors:
      - Reciben el pedido con mucho retraso.
      - No consiguen abrir la lata del queso.
    evidence: cree que ha llegado estropeada
    explanation: 顧客不知道吃法，切開後以為乳酪壞了。文中沒有人抱怨送貨太慢；「罐頭」只是比喻打開的方式，乳酪並不是罐裝的。
