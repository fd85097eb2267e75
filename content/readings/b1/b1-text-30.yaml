id: b1-text-30
level: B1
type: email
topic: shopping
titleEs: Tres jamones para el mismo cumpleaños
titleZh: 一個生日，三支火腿
paragraphs:
  - - es: "Estimada Cristina:"
      zh: 克莉絲蒂娜，您好：
  - - es: Le escribo en relación con el pedido que hizo el domingo en nuestra página, un jamón ibérico de ocho kilos para el cumpleaños de su padre.
      zh: 寫這封信，是想談談您星期日在本店網站下的訂單：一支八公斤的伊比利火腿，要送給令尊當生日禮物。
    - es: El pago se ha realizado correctamente y tenemos el producto en el almacén, pero antes de enviarlo debo contarle algo.
      zh: 款項已順利付清，倉庫裡也有現貨，不過出貨之前，有件事我得告訴您。
  - - es: Esta semana hemos recibido otros dos pedidos iguales, para el mismo día y la misma dirección de Huelva.
      zh: 這星期我們還收到另外兩筆一模一樣的訂單，送達日期相同，地址也是威爾瓦的同一處。
    - es: No puedo darle los nombres de otros clientes; solo le diré que tienen los mismos apellidos que usted.
      zh: 我不能透露其他顧客的名字，只能說他們的兩個姓氏都和您一樣。
    - es: "Además, las tres tarjetas dicen más o menos esto: «Papá, seguro que nadie más ha tenido esta idea»."
      zh: 而且，三張卡片寫的差不多都是：「爸，一定沒有別人想到要送你這個。」
  - - es: Para mí sería un negocio estupendo, pero conozco a su padre y sé que vive solo.
      zh: 對我來說，這會是一筆很棒的生意，但我認識令尊，知道他一個人住。
    - es: Un jamón empezado se seca en pocas semanas, y él es capaz de empezar los tres para que ningún hijo se ofenda.
      zh: 火腿一旦開切，幾個星期就會變乾，而他為了不讓任何一個孩子心裡不舒服，真的有可能三支都切。
  - - es: Como el suyo fue el primer pedido, usted tiene derecho a elegir antes que los demás.
      zh: 由於您最早下單，您有權比其他人先選。
    - es: Puede mantener la compra o cambiarla por un buen cuchillo y un curso para aprender a cortar jamón.
      zh: 您可以維持原訂單，也可以換成一把好刀加一堂切火腿的課。
    - es: Esta segunda opción es más barata, así que le devolveríamos la diferencia.
      zh: 第二個方案比較便宜，所以我們會把差額退給您。
    - es: También puedo hacerle un vale sin fecha de caducidad.
      zh: 我也可以開一張沒有使用期限的抵用券給您。
    - es: Le ruego que me conteste antes del jueves, porque después tengo que escribir otros dos correos como este.
      zh: 麻煩您在星期四以前回覆，因為接下來我還得再寫兩封這樣的信。
  - - es: Por último, permítame un comentario personal.
      zh: 最後，請容我說句題外話。
    - es: Su padre viene todos los sábados a por cien gramos de queso y se queda media hora hablándome de ustedes.
      zh: 令尊每個星期六都來買一百公克的乳酪，然後待上半小時，跟我聊你們的事。
    - es: El envío a domicilio es gratuito, pero creo que no es a mi repartidor a quien le gustaría ver en la puerta.
      zh: 宅配是免費的，不過我想，他開門時更希望看到的，不是我的送貨員。
  - - es: Atentamente,
      zh: 敬祝 順心
    - es: Arturo Macías, Jamones La Encina Vieja
      zh: 老橡樹火腿行 阿圖羅．馬西亞斯
explanation: 火腿店老闆 Arturo 發現三名子女不約而同訂了同樣的生日禮物，於是寫信給最早下單的 Cristina。西班牙人有兩個姓，兩個姓都相同的多半是兄弟姊妹。這封信有些話沒有明說，尤其是最後一段，要讀出言外之意。威爾瓦省是伊比利火腿的著名產地。
learningPoints:
  - "**Le escribo en relación con** 是正式書信說明來意的常用開頭。"
  - "**hacer un pedido** 是「下訂單」；**envío a domicilio** 是「宅配」，送貨員叫 **repartidor**。"
  - "**devolver la diferencia** 是「退差額」；**vale** 當名詞是店家開的「抵用券」。"
  - "**venir a por** 或 **ir a por** 是西班牙的說法，表示「來（去）拿、買某樣東西」。"
grammarNotes:
  - grammarId: comparison-igual-mismo
    note: 「tienen **los mismos** apellidos **que** usted」：mismo 要和名詞的性、數一致，比較的對象用 que 引出。
  - grammarId: subjunctive-influence
    note: 「Le ruego que me **conteste**」：rogar que 是很客氣的請求，後面接虛擬式。
  - grammarId: cause-como-es-que
    note: 「**Como** el suyo fue el primer pedido」：como 放在句首先交代原因，再說結果。
questions:
  - id: b1-text-30-q1
    prompt: ¿Por qué recibe Cristina este correo?
    answer: Porque sus hermanos han elegido el mismo regalo.
    distractors:
      - Porque ha habido un problema al cobrarle el pedido.
      - Porque ella ha repetido la compra por error.
    evidence: solo le diré que tienen los mismos apellidos que usted
    explanation: 另外兩位顧客和她同姓，卡片上也寫著「爸」，可見是她的兄弟姊妹；付款沒有問題，另外兩筆訂單也不是她誤下的。
  - id: b1-text-30-q2
    prompt: ¿Qué ocurrirá si Cristina elige el cuchillo y el curso?
    answer: Recuperará una parte de su dinero.
    distractors:
      - Tendrá que pagar los gastos de envío.
      - Recibirá además un vale de regalo.
    evidence: Esta segunda opción es más barata, así que le devolveríamos la diferencia.
    explanation: 刀子加課程比火腿便宜，店家會退差額；宅配本來就免費，抵用券則是另一個方案，不是附贈的。
  - id: b1-text-30-q3
    prompt: ¿Qué sugiere Arturo con su último comentario?
    answer: Que los hijos lleven el regalo en persona.
    distractors:
      - Que los hijos compren queso en vez de jamón.
      - Que el padre recoja el paquete el sábado.
    evidence: creo que no es a mi repartidor a quien le gustaría ver en la puerta
    explanation: 父親常把孩子掛在嘴邊，開門時想看到的是子女而不是送貨員；提到乳酪和星期六只是描述他的習慣，並非建議改送乳酪或要他自己取貨。
