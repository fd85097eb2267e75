id: b2-text-18
level: B2
type: email
topic: economy
titleEs: Cuarenta años de cuentas en una maleta
titleZh: 皮箱裡的四十年帳本
paragraphs:
  - - es: "Estimada profesora Diana Ezquerro:"
      zh: 迪安娜．埃斯克羅教授，您好：
  - - es: El martes la oí lamentar en la radio que los historiadores supieran tanto de los presupuestos del Estado y tan poco de los de las familias.
      zh: 星期二我在廣播裡聽到您感嘆，歷史學家對國家的預算瞭若指掌，對家庭的收支卻所知甚少。
    - es: Pues bien, creo que tengo algo que puede interesarle.
      zh: 說到這個，我想我手邊有樣東西，您可能會感興趣。
    - es: Al vaciar el piso de mi abuela, en Logroño, encontramos una maleta llena de cuadernos en los que apuntó todos sus gastos durante cuarenta años.
      zh: 我們清空外婆在洛格羅尼奧的公寓時，發現一只裝滿筆記本的皮箱，本子裡記著她四十年來的每一筆開銷。
  - - es: Ella dejó la escuela a los doce y dudo que pronunciara jamás la palabra «inflación», pero la describió mejor que muchos manuales.
      zh: 她十二歲就離開學校，我看她一輩子都沒說過「通貨膨脹」這個詞，卻把它描述得比許多教科書還好。
    - es: En 1977, cuando los precios subieron alrededor de un veinticinco por ciento, la ternera fue desapareciendo de sus listas y las sardinas ocuparon su lugar.
      spoken: En mil novecientos setenta y siete, cuando los precios subieron alrededor de un veinticinco por ciento, la ternera fue desapareciendo de sus listas y las sardinas ocuparon su lugar.
      zh: 1977 年物價漲了大約百分之二十五，牛肉漸漸從她的清單上消失，由沙丁魚取而代之。
    - es: Ese año, en cuanto mi abuelo cobraba, ella corría a comprar aceite y jabón para varios meses.
      zh: 那一年，外公一領到薪水，她就趕著去買夠用好幾個月的油和肥皂。
    - es: «El dinero encoge; el jabón, no», anotó al margen.
      zh: 她在頁邊寫道：「錢會縮水，肥皂不會。」
    - es: También registraba lo que le prestaban las vecinas a fin de mes y lo que ella les prestaba a su vez, una especie de banco de escalera que funcionó durante décadas sin intereses y sin una sola deuda pendiente.
      zh: 她也記下月底鄰居太太們借給她多少、她又借給她們多少，就像一家開在樓梯間的銀行，運作了幾十年，不收利息，也沒有一筆呆帳。
  - - es: Hay, además, un misterio que nos costó semanas resolver.
      zh: 此外，還有一個謎，我們花了好幾個星期才解開。
    - es: Todos los viernes figura un pequeño pago a un tal don Prudencio, a quien nadie de la familia había visto nunca.
      zh: 每個星期五都有一筆小錢付給某位普魯登西奧先生，家裡卻從來沒有人見過他。
    - es: Mi abuelo, que revisaba las cuentas por encima, murió convencido de que era el señor que les había vendido los muebles a plazos.
      zh: 外公看帳向來只是隨便翻翻，到過世都深信那是當年讓他們分期付款買家具的老闆。
    - es: Sin embargo, los pagos terminan justo cuando mi madre se marcha a estudiar a Zaragoza, supuestamente con una beca.
      zh: 然而，這筆款項正好在我母親去薩拉戈薩念書時停止，而當時的說法是她拿到了獎學金。
    - es: Los hemos sumado y coinciden, peseta por peseta, con el importe de aquella ayuda, de la que la universidad no tiene noticia.
      zh: 我們把款項加總，結果和那筆獎學金的金額一塊錢也不差，而大學那邊根本沒有這筆獎學金的紀錄。
    - es: Debo aclarar que mi abuelo se había negado a gastar un duro en la carrera de una hija.
      zh: 我得說明一下，外公當年一毛錢也不肯花在女兒的大學學業上。
  - - es: Un coleccionista nos ha ofrecido una cantidad considerable por los cuadernos, pero preferimos donarlos a su departamento, siempre que cualquier persona pueda consultarlos y que se cite a la autora con nombre y apellidos.
      zh: 有位收藏家出了一筆可觀的價錢要買這些筆記本，但我們寧可捐給貴系，條件是任何人都能查閱，而且引用時要寫出作者的全名。
    - es: En su carné de identidad ponía «sus labores»; ya es hora de que alguien la trate de economista.
      zh: 她的身分證上寫的是「家管」；也該有人把她當成經濟學家看待了。
  - - es: Quedo a la espera de su respuesta.
      zh: 靜候您的回覆。
    - es: Atentamente,
      zh: 謹此致意
    - es: Mónica Sáenz
      zh: 莫妮卡．薩恩斯
explanation: 莫妮卡寫信給一位大學教授，想捐出外婆四十年的家庭帳本。帳本記錄了西班牙 1970 年代的高通膨，也藏著一個祕密。信中始終沒有直接說出謎底，讀者要把付款停止的時間、總金額和外公的態度三條線索連起來，這正是 B2 閱讀常考的推論能力。
learningPoints:
  - "**a plazos** 是「分期付款」；一次付清是 **al contado**。"
  - "**un tal** 加人名表示「某個叫……的人」，暗示說話者不認識對方。"
  - "**por encima** 搭配 leer、mirar、revisar 時，意思是「粗略地、大致地」。"
  - "**peseta** 是西班牙改用歐元之前的貨幣，五塊錢俗稱一個 **duro**；今天仍常說 no tener un duro（身無分文）。"
  - "**sus labores** 是舊時證件職業欄對家庭主婦的寫法，相當於台灣的「家管」。"
grammarNotes:
  - grammarId: periphrases-gradual
    note: 「la ternera **fue desapareciendo** de sus listas」：ir 加現在分詞，表示變化一點一點地發生。
  - grammarId: conditional-requirement
    note: 「**siempre que** cualquier persona **pueda** consultarlos」：siempre que 接虛擬式，提出捐贈的必要條件。
  - grammarId: relative-with-prepositions
    note: 「cuadernos **en los que** apuntó todos sus gastos」：介系詞 en 來自 apuntar en un cuaderno，冠詞 los 與先行詞性數一致。
questions:
  - id: b2-text-18-q1
    prompt: ¿Cómo se defendía la abuela de la subida de los precios?
    answer: Adelantaba la compra de productos básicos.
    distractors:
      - Guardaba el sueldo hasta final de mes.
      - Fabricaba en casa lo que antes compraba.
    evidence: en cuanto mi abuelo cobraba, ella corría a comprar aceite y jabón para varios meses
    explanation: 薪水一到手，她就先買下夠用好幾個月的油和肥皂，也就是提前採買必需品。她認為錢會縮水，所以不會把薪水留到月底；肥皂是買來的，不是自己做的。
  - id: b2-text-18-q2
    prompt: ¿Qué se deduce del correo sobre don Prudencio?
    answer: Que fue un invento para ahorrar a escondidas.
    distractors:
      - Que cobró de más por los muebles de la casa.
      - Que consiguió una beca para la madre de Mónica.
    evidence: coinciden, peseta por peseta, con el importe de aquella ayuda, de la que la universidad no tiene noticia
    explanation: 沒有人見過他，付給他的總額又正好等於那筆查無紀錄的「獎學金」，可見他是外婆為了偷存女兒的學費而虛構的人。賣家具只是外公的誤解；獎學金其實並不存在。
  - id: b2-text-18-q3
    prompt: ¿Qué pide la familia a cambio de los cuadernos?
    answer: Que sean de libre acceso y conste quién los escribió.
    distractors:
      - Que se iguale la oferta que ha hecho un coleccionista.
      - Que se publiquen sin revelar la identidad de la abuela.
    evidence: siempre que cualquier persona pueda consultarlos y que se cite a la autora con nombre y apellidos
    explanation: 家屬的條件是人人都能查閱，並且註明作者。他們選擇捐贈，沒有要求比照收藏家的出價；他們要的是寫出外婆的全名，而不是匿名。
