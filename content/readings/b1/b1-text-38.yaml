id: b1-text-38
level: B1
type: email
topic: economy
titleEs: Tus cestas son demasiado baratas
titleZh: 妳的籃子賣得太便宜了
paragraphs:
  - - es: "Querida Celia:"
      zh: 親愛的賽莉亞：
  - - es: Ya he revisado la caja de facturas que me diste el domingo en Cuenca.
      zh: 星期日妳在昆卡交給我的那盒單據，我已經看完了。
    - es: Me preguntabas cómo es posible que vendas más cestas que nunca y no llegues a fin de mes.
      zh: 妳問我，籃子賣得比以往都多，怎麼可能還是撐不到月底。
    - es: Tranquila, nadie te está robando y el banco no se ha equivocado.
      zh: 放心，沒有人偷妳的錢，銀行也沒有算錯。
    - es: Lo que pasa es que tienes una jefa horrible, y esa jefa eres tú.
      zh: 問題在於妳有個很糟糕的老闆，而那個老闆就是妳自己。
  - - es: Vendes cada cesta a treinta euros.
      zh: 妳一個籃子賣三十歐元。
    - es: Como el mimbre te cuesta seis, crees que ganas veinticuatro.
      zh: 因為柳條的成本是六歐元，妳就以為自己賺了二十四歐元。
    - es: Pero te olvidas del alquiler del taller, de la luz, de los impuestos y de la gasolina para ir a las ferias, que suman otros doce euros por cesta.
      zh: 可是妳忘了工作室的租金、電費、稅金和跑市集的油錢，這些加起來，每個籃子還要再花十二歐元。
    - es: Te quedan doce, y tardas cuatro horas en hacer una.
      zh: 剩下十二歐元，而妳編一個要四小時。
    - es: O sea, que después de veinte años de experiencia cobras tres euros la hora.
      zh: 也就是說，累積了二十年的經驗，妳的時薪是三歐元。
    - es: A mi hijo le pagas diez por lavarte la furgoneta, y la deja fatal.
      zh: 我兒子幫妳洗廂型車，妳還給他十歐元，而且他洗得糟透了。
  - - es: Por eso no creo que debas aceptar, tal como está, el pedido de ese hotel que quiere doscientas cestas con un veinte por ciento de descuento.
      zh: 所以，那家飯店想用八折訂兩百個籃子，我認為妳不該照這個條件接單。
    - es: Sé que te hace mucha ilusión, pero trabajarías cinco meses para ganar la mitad que ahora.
      zh: 我知道妳很期待這筆生意，但妳得忙上五個月，賺的卻只有現在的一半。
  - - es: Yo, en tu lugar, subiría el precio a sesenta euros.
      zh: 如果我是妳，我會把價格調到六十歐元。
    - es: Es probable que pierdas clientes, pero incluso vendiendo la mitad tendrás más beneficios y, además, las tardes libres.
      zh: 妳很可能會流失一些客人，但就算只賣出一半，利潤也比現在高，而且下午還能休息。
    - es: Pon en cada cesta una etiqueta que diga cuántas horas de trabajo lleva, porque la gente no tiene ni idea.
      zh: 在每個籃子上掛張標籤，寫明花了幾個小時才編好，因為大家根本沒概念。
    - es: Y deja de hacer rebajas a todos los que te caen bien, que te cae bien todo el mundo.
      zh: 還有，別再看誰順眼就算誰便宜了，因為妳看每個人都順眼。
  - - es: Me dijiste que querías pagarme por este trabajo.
      zh: 妳說過要付我這次的酬勞。
    - es: Iba a contestarte que entre hermanas no se cobra, pero sería un mal ejemplo.
      zh: 我本來想回妳「姊妹之間不收錢」，但那會是個壞榜樣。
    - es: Han sido cuatro horas, así que me debes una cesta.
      zh: 我一共花了四小時，所以妳欠我一個籃子。
  - - es: Un beso,
      zh: 愛妳的
    - es: Maite
      zh: 瑪伊特
explanation: Maite 替編籃子維生的姊妹 Celia 看完帳，寫信告訴她為什麼生意很好卻賺不到錢。昆卡省是西班牙主要的柳條產地。信中數字很多，不必急著計算，先分清楚哪些是售價、哪些是成本，再看 o sea 和 por eso 後面的結論。
learningPoints:
  - "**llegar a fin de mes** 是「錢夠用到月底」，常用否定句表示入不敷出。"
  - 做生意的基本詞彙：**factura**（發票、帳單）、**impuestos**（稅）、**beneficios**（利潤）、**cobrar**（收費、領錢）。
  - "**un veinte por ciento de descuento** 說的是減掉的比例，等於中文的「打八折」。"
  - "**hacer ilusión** 是西班牙常用的說法，表示某件事讓人期待又開心，句型和 gustar 相同。"
grammarNotes:
  - grammarId: conditional-simple
    note: 「Yo, en tu lugar, **subiría** el precio」：yo en tu lugar 加簡單條件式，是「如果我是你，我會……」的建議句型。
  - grammarId: subjunctive-negated-opinion
    note: 「no creo que **debas** aceptar」：creer 被否定時，子句用虛擬式。
  - grammarId: subjunctive-probability
    note: 「Es probable que **pierdas** clientes」：es probable que 表示可能性，後面接虛擬式。
questions:
  - id: b1-text-38-q1
    prompt: Según Maite, ¿por qué le falta dinero a Celia?
    answer: Porque calcula mal lo que le cuesta producir.
    distractors:
      - Porque últimamente ha perdido muchos clientes.
      - Porque compra un material demasiado caro.
    evidence: te olvidas del alquiler del taller, de la luz, de los impuestos y de la gasolina
    explanation: Celia 只算了材料費，漏掉其他開銷和自己的工時；她的銷量比以往都好，Maite 也沒有嫌柳條太貴。
  - id: b1-text-38-q2
    prompt: ¿Qué opina Maite del pedido del hotel?
    answer: Que es mucho esfuerzo para tan poco dinero.
    distractors:
      - Que es una buena ocasión para darse a conocer.
      - Que es imposible terminarlo en cinco meses.
    evidence: trabajarías cinco meses para ganar la mitad que ahora
    explanation: 打折之後，忙五個月只能賺到現在的一半，並不划算；她沒提到宣傳效果，五個月是她估計需要的時間，不是說做不完。
  - id: b1-text-38-q3
    prompt: ¿Por qué pide Maite una cesta al final?
    answer: Para enseñarle que el trabajo hay que pagarlo.
    distractors:
      - Para comprobar si se vende bien al nuevo precio.
      - Para recuperar un dinero que le había prestado.
    evidence: Iba a contestarte que entre hermanas no se cobra, pero sería un mal ejemplo.
    explanation: 她剛勸 Celia 別賤賣自己的時間，自己若不收酬勞就成了壞榜樣；她沒打算把籃子拿去賣，me debes 指的是四小時的酬勞，不是借款。
