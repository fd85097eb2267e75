id: b2-text-10
level: B2
type: email
topic: shopping
titleEs: Les ruego que dejen de enviarme jamones
titleZh: 懇請貴公司別再寄火腿來了
paragraphs:
  - - es: "Estimados señores:"
      zh: 敬啟者：
  - - es: Me dirijo a ustedes para presentar una reclamación que, sospecho, no tiene precedentes en su empresa.
      zh: 我寫這封信是要提出一項申訴，我猜貴公司應該從未遇過這種案例。
    - es: El pasado tres de noviembre adquirí en su tienda en línea un jamón ibérico de la sierra de Huelva, cuyo importe aboné con tarjeta.
      zh: 十一月三日，我在貴公司的網路商店購買了一支韋爾瓦山區的伊比利火腿，並以刷卡付清款項。
    - es: Llegó dentro del plazo y en perfecto estado, pero sin el cuchillo que, según la oferta, se incluía de regalo.
      zh: 火腿如期送達，完好無缺，卻少了促銷內容所說會附贈的那把刀。
  - - es: Comuniqué la incidencia mediante el formulario de su página, en el que, a falta de una opción más adecuada, marqué la casilla «Pedido incompleto».
      zh: 我透過貴公司網站的表單反映了這個問題；由於沒有更合適的選項，我勾選了「訂單商品不齊」。
    - es: A los dos días recibí sus disculpas y un segundo jamón, también sin cuchillo.
      zh: 兩天後，我收到了貴公司的道歉和第二支火腿，同樣沒有附刀。
    - es: Volví a escribir para advertirles del error, y su sistema, que por lo visto responde sin que nadie lea los mensajes, me mandó el tercero.
      zh: 我再度去信提醒你們寄錯了，而貴公司的系統看來是在沒有人讀訊息的情況下自動回覆的，於是又寄來了第三支。
    - es: Si hubiera sabido lo que iba a ocurrir, jamás habría rellenado la encuesta de satisfacción, a la que debo el cuarto.
      zh: 早知道會這樣，我絕不會去填那份滿意度問卷，第四支就是拜它所賜。
  - - es: Por teléfono me atendió un empleado muy amable, Esteban, quien me explicó que no podía tramitar la devolución de unos artículos que, al no haber sido facturados, oficialmente no existen.
      zh: 接我電話的是一位非常客氣的員工艾斯特班，他解釋說，這些商品沒有開過發票，帳面上並不存在，所以無法辦理退貨。
    - es: Les aseguro que existen.
      zh: 我向各位保證，它們確實存在。
    - es: Vivo en un estudio de treinta metros cuadrados, toda mi ropa huele a bodega y los perros del barrio me acompañan hasta la parada del autobús.
      zh: 我住在三十平方公尺的套房，所有衣服都是一股火腿熟成窖的味道，附近的狗還會一路陪我走到公車站。
    - es: Intenté rechazar la última entrega, pero el repartidor, que ya me tutea, la había dejado en casa de una vecina antes de que yo volviera del trabajo.
      zh: 最後那一件我本想拒收，但已經跟我熟到不用敬稱的送貨員，在我下班回家之前就把它寄放在鄰居家了。
  - - es: Mis amigos opinan que debería callarme y comprar pan.
      zh: 朋友們都認為我應該閉上嘴，去買麵包就好。
    - es: No obstante, cada pieza vale cuatrocientos euros, y no quisiera que, cuando hagan inventario, se acusara injustamente a algún trabajador del almacén.
      zh: 然而每支火腿價值四百歐元，我不希望貴公司盤點時，有哪位倉庫員工因此蒙受冤屈。
  - - es: Por todo lo expuesto, solicito que recojan las tres piezas sobrantes, que conservan su embalaje original, y que los gastos de transporte corran de su cuenta.
      zh: 基於上述理由，我要求貴公司取回多出來的三支火腿（原包裝均未拆封），並負擔運費。
    - es: Asimismo, les agradecería que me confirmaran por escrito que no se me hará ningún cargo adicional.
      zh: 此外，也煩請以書面確認不會向我收取任何額外費用。
    - es: Si en quince días no he tenido noticias de un ser humano, entenderé que renuncian a la mercancía y la entregaré a un comedor social.
      zh: 若十五天內仍未收到真人的回音，我將視為貴公司放棄這批貨品，並把它們送給愛心食堂。
  - - es: En cuanto al cuchillo, ya me he comprado uno.
      zh: 至於那把刀，我已經自己買了。
    - es: Les suplico que no intenten compensarme.
      zh: 拜託各位，千萬別再設法補償我。
  - - es: Atentamente,
      zh: 謹此致意
    - es: Daniel Romero
      zh: 丹尼爾．羅梅洛
explanation: 這封申訴信的內容很荒謬，格式卻完全標準：說明來意、依時間敘述經過、提出要求、訂下期限，可以當作 B2 正式書信的範本。韋爾瓦（Huelva）北部山區是伊比利火腿的著名產地，整支火腿通常重達七、八公斤，要用細長的專用刀來切。
learningPoints:
  - 正式書信常以 **Me dirijo a ustedes para** 說明來意，再用 **Por todo lo expuesto, solicito que** 提出要求。
  - 正式用語：**adquirir**（＝comprar）、**abonar el importe**（＝pagar）、**tramitar una devolución**（辦理退貨）。
  - "**correr de cuenta de alguien** 指費用「由某人負擔」：Los gastos corren de su cuenta。"
  - "**a falta de** 是「因為沒有……，只好退而求其次」。"
grammarNotes:
  - grammarId: conditional-unreal-past
    note: 「Si **hubiera sabido** lo que iba a ocurrir, jamás **habría rellenado** la encuesta」：與過去事實相反的假設，常用來表達後悔。
  - grammarId: imperfect-subjunctive
    note: 「les agradecería que me **confirmaran**」：agradecería que 後接虛擬式未完成過去式，是正式書信中客氣的請求。
  - grammarId: connectors-reformulation
    note: 「**En cuanto al** cuchillo」：en cuanto a 用來轉到另一個話題，相當於「至於」。
questions:
  - id: b2-text-10-q1
    prompt: ¿Por qué se puso Daniel en contacto con la tienda la primera vez?
    answer: Porque faltaba un obsequio que le habían prometido.
    distractors:
      - Porque le habían enviado el mismo artículo dos veces.
      - Porque el paquete no llegó en la fecha acordada.
    evidence: sin el cuchillo que, según la oferta, se incluía de regalo
    explanation: 第一次聯絡是因為少了贈品刀，obsequio 就是「贈品」。重複寄送是他反映之後才發生的；第一支火腿也是如期送達。
  - id: b2-text-10-q2
    prompt: ¿Por qué no sigue Daniel el consejo de sus amigos?
    answer: Le preocupa que culpen a una persona inocente.
    distractors:
      - Sospecha que las piezas están en mal estado.
      - Confía en que la empresa premie su honradez.
    evidence: no quisiera que, cuando hagan inventario, se acusara injustamente a algún trabajador del almacén
    explanation: 他怕盤點時倉庫員工被冤枉，所以不願默默吃掉。衣服有味道不代表火腿壞了；他還拜託公司別再補償，可見並不期待獎賞。
  - id: b2-text-10-q3
    prompt: ¿Qué hará Daniel si nadie le contesta a tiempo?
    answer: Donará los jamones que ha recibido de más.
    distractors:
      - Devolverá los jamones pagando él el envío.
      - Renunciará al pedido y exigirá su dinero.
    evidence: entenderé que renuncian a la mercancía y la entregaré a un comedor social
    explanation: 十五天內沒有回音，他就把多的火腿捐給愛心食堂。他要求運費由公司負擔；「放棄貨品」的是公司，他自己並沒有要退訂或退款。
