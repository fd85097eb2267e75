id: b2-text-46
level: B2
type: article
topic: housing
titleEs: La casa a la que le sobraba una ventana
titleZh: 多出一扇窗的房子
paragraphs:
  - - es: Beatriz llevaba un mes viviendo en su casa de la Alpujarra almeriense cuando, al ir a encargar las cortinas, descubrió que no le salían las cuentas.
      zh: 貝雅特麗絲搬進阿爾梅里亞省阿爾普哈拉山區的房子一個月後，準備訂做窗簾，才發現數目怎麼也兜不攏。
    - es: Desde la calle se veían cinco ventanas; desde dentro, solo cuatro.
      zh: 從街上看有五扇窗，從屋裡看卻只有四扇。
    - es: Aquella noche pegó el oído a la pared del pasillo y oyó roncar a alguien en lo que, según sus cálculos, era el centro de su vivienda.
      zh: 那天晚上，她把耳朵貼在走廊的牆上，竟然聽見有人在打呼，而照她推算，那個位置正是她家的正中央。
  - - es: Se trataba de Emilio, el vecino de al lado, que lleva setenta y ocho años durmiendo allí con todo el derecho del mundo.
      zh: 那是隔壁的艾米里歐，他已經名正言順地在那裡睡了七十八年。
    - es: Su dormitorio es lo que se conoce como un engalaberno, es decir, una parte de una casa que queda metida dentro de otra, o bien encima o debajo de ella.
      zh: 他的臥室就是所謂的 engalaberno，也就是一棟房子嵌進另一棟房子裡面，或是位在它上方、下方的那一部分。
  - - es: El fenómeno, frecuente en los pueblos antiguos de Andalucía, no se debe a la torpeza de los albañiles, sino a una manera distinta de entender la propiedad.
      zh: 這種現象在安達魯西亞的老村鎮很常見，原因不是泥水匠手藝差，而是當時的人對房產有另一套看法。
    - es: Las casas crecían y encogían al ritmo de quienes las habitaban.
      zh: 房子會隨著家中人口的增減而擴大或縮小。
    - es: Si a un matrimonio le nacía otro hijo y a la viuda de al lado le sobraba un cuarto, se abría una puerta, se tapiaba otra y el trato quedaba cerrado con un apretón de manos.
      zh: 如果一對夫妻又添了孩子，而隔壁的寡婦正好多一個房間，那就開一道門、封一道門，雙方握個手便算成交。
    - es: El cuarto de Emilio le costó a su abuelo una mula.
      zh: 艾米里歐的那個房間，是他爺爺用一頭騾子換來的。
  - - es: Los problemas surgen generaciones después, dado que muchos de aquellos acuerdos nunca se pusieron por escrito.
      zh: 問題要到幾代以後才浮現，因為當年的協議有很多從未寫成白紙黑字。
    - es: ¿Quién paga las goteras cuando el tejado es de uno y la cama que se moja es de otro?
      zh: 屋頂是這一家的，被淋濕的床卻是那一家的，漏水該由誰出錢修？
    - es: A Beatriz, cuya escritura incluía aquellos once metros cuadrados, un abogado le aconsejó que demandara a todo el mundo.
      zh: 貝雅特麗絲的房契把那十一平方公尺也算了進去，有位律師便建議她把所有人都告上法院。
    - es: Ella prefirió que el vendedor le devolviera la parte proporcional del precio y llevarse a Emilio al notario para que los papeles dijeran, por fin, lo mismo que las paredes.
      zh: 她卻寧可請賣方按比例退還房價，再帶艾米里歐去找公證人，好讓文件上寫的終於和牆壁的實際位置一致。
    - es: El tejado lo mantendrán a medias.
      zh: 屋頂則由兩家各出一半的錢維護。
  - - es: «Me fui de la ciudad para no tener vecinos y ahora tengo uno dentro», bromea.
      zh: 她開玩笑說：「我離開城市就是不想有鄰居，現在倒好，家裡面就住了一個。」
    - es: Había pensado en aislar la pared, e incluso tenía ya el presupuesto, pero una mañana de febrero no oyó la radio de las siete y llamó a urgencias.
      zh: 她原本打算替那面牆做隔音，連估價單都拿到了，可是二月的一個早晨，她沒聽見七點準時響起的收音機，便打了急救電話。
    - es: Los médicos dijeron que, una hora más tarde, no habría habido nada que hacer.
      zh: 醫師說，再晚一個小時就回天乏術了。
    - es: Emilio ya ha vuelto a roncar, y el presupuesto ha acabado en la chimenea.
      zh: 如今艾米里歐又開始打呼了，而那張估價單已經進了壁爐。
explanation: 這篇報導從一個小謎團寫起，介紹西班牙老村鎮裡房屋彼此交錯的現象。文章的順序是「個案、定義、成因、問題、結局」。遇到 engalaberno 這種連許多母語者都不認識的詞不必慌，作者通常會緊接著用 es decir 解釋。
learningPoints:
  - "**no salirle a alguien las cuentas** 是「怎麼算都不對」。"
  - "房屋用語：**tejado**（屋頂）、**gotera**（屋頂漏水）、**tapiar**（砌牆封住）、**aislar**（做隔音或隔熱）、**albañil**（泥水匠）。"
  - "**escritura** 在房地產中指在 **notario**（公證人）面前簽署的契據；**demandar a alguien** 是「對某人提起民事訴訟」。"
  - "**presupuesto** 除了「預算」，也指師傅開的「估價單」；**a medias** 是「各分擔一半」。"
grammarNotes:
  - grammarId: connectors-reformulation
    note: 「un engalaberno, **es decir**, una parte de una casa que queda metida dentro de otra」：es decir 引出比較好懂的說法，用來解釋術語。
  - grammarId: pero-vs-sino
    note: 「**no** se debe a la torpeza de los albañiles, **sino** a una manera distinta de entender la propiedad」：否定一種解釋之後，用 sino 換上正確的解釋，介系詞 a 要重複。
  - grammarId: sequence-of-tenses
    note: 「un abogado le **aconsejó** que **demandara** a todo el mundo」：主要動詞是過去時態，子句跟著用虛擬式未完成過去式。
questions:
  - id: b2-text-46-q1
    prompt: Según el texto, ¿cuál es el origen de los engalabernos?
    answer: Los pactos entre vecinos con distintas necesidades.
    distractors:
      - Los errores cometidos al levantar los muros de las casas.
      - La ocupación sin permiso de habitaciones vacías.
    evidence: se abría una puerta, se tapiaba otra y el trato quedaba cerrado con un apretón de manos
    explanation: 一家缺房間，另一家有空房，雙方談妥就轉讓。文中明說不是泥水匠的錯；既然是雙方同意的交易，也就不是擅自占用。
  - id: b2-text-46-q2
    prompt: ¿Cómo resolvió Beatriz el problema legal?
    answer: Renunció al cuarto y recuperó algo de dinero.
    distractors:
      - Llevó a juicio al antiguo dueño de la vivienda.
      - Le compró a Emilio la mitad de su dormitorio.
    evidence: prefirió que el vendedor le devolviera la parte proporcional del precio y llevarse a Emilio al notario
    explanation: 她讓文件照現況更正，承認房間是鄰居的，並向賣方拿回那部分的房價。打官司是律師的建議，她沒有採納；各出一半的是屋頂的維護費，不是臥室。
  - id: b2-text-46-q3
    prompt: ¿Por qué no ha aislado Beatriz la pared?
    answer: Porque poder oír a su vecino sirvió para salvarlo.
    distractors:
      - Porque el precio de la obra le pareció demasiado alto.
      - Porque su vecino ya no hace ruido de noche.
    evidence: no oyó la radio de las siete y llamó a urgencias
    explanation: 正因為平常聽得到隔壁的聲音，她才及時察覺異狀，救了艾米里歐一命。文中沒說估價太高；艾米里歐康復之後照樣打呼。
