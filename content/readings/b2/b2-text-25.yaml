id: b2-text-25
level: B2
type: email
topic: food
titleEs: El milagro de los diez gramos de azafrán
titleZh: 十公克番紅花的奇蹟
paragraphs:
  - - es: "Estimado don Alfonso:"
      zh: 阿豐索先生，您好：
  - - es: Soy Elisa Latorre, productora de azafrán en el valle del Jiloca, en Teruel, y le escribo para felicitarlo por un milagro.
      zh: 我是艾莉莎．拉托雷，在特魯埃爾的希洛卡河谷種番紅花，寫這封信是要恭喜您創造了一項奇蹟。
    - es: Hace tres años me compró usted diez gramos, que dan para unas cuatrocientas raciones, y no ha vuelto a hacerme ningún pedido.
      zh: 三年前您向我買了十公克，大約夠做四百份，之後就再也沒有訂過貨。
    - es: No obstante, su carta sigue ofreciendo un «arroz meloso con azafrán de Elisa Latorre», del que, según ha declarado a una revista, sirve treinta platos diarios.
      zh: 然而，貴店的菜單上至今仍有「艾莉莎．拉托雷番紅花燉飯」，而且據您向雜誌表示，每天賣出三十盤。
  - - es: Intrigada, el sábado reservé mesa a nombre de mi marido y lo pedí.
      zh: 我實在好奇，星期六便用我先生的名字訂了位，點了這道菜。
    - es: El grano estaba en su punto y el caldo era excelente, pero aquel amarillo chillón no lo ha producido jamás una flor de mi campo.
      zh: 米粒的熟度恰到好處，高湯也很出色，但那種刺眼的黃色，我田裡的花從來染不出來。
    - es: El azafrán auténtico tiñe de un dorado suave, perfuma la mesa entera y deja un fondo ligeramente amargo; el colorante, en cambio, no sabe a nada.
      zh: 真正的番紅花染出的是柔和的金黃色，香氣瀰漫整桌，還會留下微苦的尾韻；色素卻什麼味道也沒有。
    - es: Lo peor fue oír a la señora de al lado decirle a su acompañante que no entendía por qué tenía tanta fama el azafrán de Teruel.
      zh: 最糟的是，我聽見隔壁桌的太太對同伴說，她不懂特魯埃爾的番紅花憑什麼這麼有名。
  - - es: Comprendo que le parezca caro, así que permítame explicarle lo que paga.
      zh: 您覺得貴，我可以理解，所以請容我說明您的錢花在哪裡。
    - es: La flor se recoge en otoño, al amanecer y con la espalda doblada, y ese mismo día hay que sacarle a mano sus tres hebras y tostarlas.
      zh: 這種花要在秋天的清晨彎著腰採收，當天就得用手摘下每朵的三根花絲，再加以烘乾。
    - es: Para llenar su frasquito hicieron falta unas mil quinientas flores.
      zh: 裝滿您那一小瓶，用掉了大約一千五百朵花。
    - es: Cuando yo era niña lo cultivaba todo el pueblo; hoy quedamos cuatro familias, y lo único que tenemos es nuestro buen nombre.
      zh: 我小時候全村都在種；如今只剩我們四戶人家，而我們僅有的就是名聲。
  - - es: Mi hija, que es abogada, quería que lo denunciara, pero yo prefiero proponerle un trato.
      zh: 我女兒是律師，她要我去檢舉您，但我寧可跟您談個條件。
    - es: Olvidaré el asunto a condición de que retire mi nombre de la carta esta misma semana y venga a ayudarnos un día de cosecha, a finales de octubre.
      zh: 只要您這個星期就把我的名字從菜單上拿掉，並在十月底來幫我們採收一天，這件事我就不追究。
    - es: Terminada la faena, preparará su arroz en mi cocina, esta vez como es debido, y lo probaremos juntos.
      zh: 農活做完之後，請您在我的廚房煮您那道燉飯，這次要照規矩來，然後我們一起品嘗。
    - es: Si después sigue pensando que la diferencia no se nota, le pagaré yo la gasolina.
      zh: 如果到時您還是認為吃不出差別，油錢由我來出。
  - - es: Traiga botas y ropa de abrigo, porque lo del frío de Teruel tampoco es un invento.
      zh: 請帶靴子和保暖的衣物，因為特魯埃爾的冷，同樣是貨真價實的。
    - es: Atentamente,
      zh: 謹此致意
    - es: Elisa Latorre
      zh: 艾莉莎．拉托雷
explanation: 一位番紅花農發現餐廳冒用她的名字，實際上卻用色素做菜，於是寫信給主廚。信的開頭說是「恭喜」，其實是反諷：把第一段的數字算一算就會明白。特魯埃爾省的希洛卡河谷是西班牙傳統的番紅花產區，採收與摘取花絲至今仍靠手工。
learningPoints:
  - "**dar para** 表示「（分量）足夠做……」：Esta paella da para seis。"
  - "**en su punto** 指食物的熟度或調味「恰到好處」。"
  - "**saber a** 是「嘗起來有……的味道」；**no saber a nada** 就是「沒味道」。"
  - "西班牙的米飯料理依湯汁多寡分成 **seco**（收乾）、**meloso**（濃稠）和 **caldoso**（帶湯）。"
  - "**como es debido** 是「照應有的方式、好好地」。"
grammarNotes:
  - grammarId: mood-meaning-change
    note: 「**Comprendo que** le **parezca** caro」：comprender 接虛擬式是「體諒、覺得情有可原」，接陳述式則是「意識到」。
  - grammarId: conditional-requirement
    note: 「**a condición de que retire** mi nombre de la carta」：a condición de que 接虛擬式，提出對方必須做到的條件。
  - grammarId: participle-constructions
    note: 「**Terminada la faena**, preparará su arroz」：過去分詞放在名詞前並與它性數一致，表示「……完成之後」。
questions:
  - id: b2-text-25-q1
    prompt: ¿Por qué habla Elisa de un «milagro»?
    answer: Porque lo que vendió tendría que haberse agotado hace mucho.
    distractors:
      - Porque sus ventas se han disparado gracias a una revista.
      - Porque el restaurante ha alcanzado la fama en solo tres años.
    evidence: Hace tres años me compró usted diez gramos, que dan para unas cuatrocientas raciones, y no ha vuelto a hacerme ningún pedido.
    explanation: 四百份的量，每天賣三十盤，兩個星期就該用完，卻「用」了三年，所以她諷刺這是奇蹟。雜誌只是她得知銷量的來源，沒有替她帶來生意；三年是距離上次訂貨的時間，與餐廳成名無關。
  - id: b2-text-25-q2
    prompt: ¿Qué fue lo que más le molestó durante la comida?
    answer: Comprobar que el plato dañaba el prestigio de su producto.
    distractors:
      - Notar que el arroz dejaba un sabor demasiado amargo.
      - Tener que dar explicaciones a una clienta que la reconoció.
    evidence: Lo peor fue oír a la señora de al lado decirle a su acompañante que no entendía por qué tenía tanta fama el azafrán de Teruel.
    explanation: 客人吃了色素做的燉飯，便覺得特魯埃爾的番紅花名不副實，這最讓她難受。微苦是真品的特色，那盤飯並沒有；那位太太是對自己的同伴說話，沒有認出她。
  - id: b2-text-25-q3
    prompt: Para evitar la denuncia, además de corregir la carta, Alfonso deberá…
    answer: participar en la recogida de la flor.
    distractors:
      - encargar un nuevo frasco antes de octubre.
      - pagarle a Elisa los gastos del viaje.
    evidence: venga a ayudarnos un día de cosecha
    explanation: 另一個條件是來幫忙採收一天。她沒有要求對方再訂貨；油錢則是她說自己願意出的，前提是對方仍然吃不出差別。
