id: b1-text-50
level: B1
type: notice
topic: shopping
titleEs: Normas para comprar turrón entre todos
titleZh: 杜隆糖團購須知
paragraphs:
  - - es: Club de Español La Farola, Tainan
      zh: 台南「街燈」西班牙語俱樂部
    - es: Pedido conjunto de Navidad
      zh: 聖誕節團購
  - - es: Un año más, vamos a unir dos grandes tradiciones, la española de comer turrón y la taiwanesa de comprar en grupo.
      zh: 今年，我們要再度結合兩項偉大的傳統：西班牙人吃杜隆糖，台灣人揪團購。
    - es: Una pequeña fábrica de Jijona nos ofrece cada tableta a trescientos dólares taiwaneses.
      zh: 希霍納的一家小工廠給我們的價格是每片新台幣三百元。
    - es: Si llegamos a las doscientas unidades, no nos cobrará el transporte; si no, lo dividiremos entre todos.
      zh: 如果湊滿兩百片，對方就不收運費；湊不滿的話，運費由大家分攤。
  - - es: Hay dos variedades, el duro, con almendras enteras, y el blando, que recomendamos a quienes no quieran empezar el año en el dentista.
      zh: 口味有兩種：硬的有整顆杏仁；軟的則推薦給不想在牙醫診所迎接新年的人。
    - es: Los dos llevan miel y huevo.
      zh: 兩種都含有蜂蜜和蛋。
    - es: Los socios que nunca los han probado podrán hacerlo gratis en la reunión de este viernes.
      zh: 沒吃過的會員，可以在本週五的聚會上免費試吃。
    - es: En Taipéi nos dijeron que eran demasiado dulces, pero en Tainan todavía no se ha quejado nadie.
      zh: 台北的朋友說太甜了，不過在台南，到現在還沒有人抱怨過。
  - - es: Para participar, apuntaos en la lista de la entrada y haced una transferencia a Samuel, nuestro tesorero, antes del treinta y uno de octubre.
      zh: 想參加的人，請在入口的名單上登記，並在十月三十一日以前轉帳給總務薩穆埃爾。
    - es: Solo se encargarán las tabletas que estén pagadas.
      zh: 我們只會訂購已經付款的數量。
    - es: El año pasado bastaba con escribir «más uno» en el grupo, y Samuel estuvo desayunando turrón hasta junio.
      zh: 去年只要在群組裡喊「加一」就算數，結果薩穆埃爾的早餐一路吃杜隆糖吃到六月。
    - es: Y no insistáis en pedir chorizo, porque la entrada de carne en Taiwán está muy controlada y las multas son altísimas.
      zh: 還有，請別再吵著要訂西班牙臘腸了，台灣對肉品入境管制很嚴，罰款非常高。
  - - es: Las cajas llegarán a principios de diciembre a la cafetería de Santiago, que nos presta su almacén durante una semana.
      zh: 貨會在十二月初送到聖地牙哥開的咖啡館，他把倉庫借給我們一個星期。
    - es: Id a recogerlas por la tarde, cuando hay menos clientes, y llevad vuestra propia bolsa.
      zh: 請在下午客人比較少的時候去取貨，並自備袋子。
    - es: Lo que quede allí después de esos siete días se servirá en la fiesta del club, y le daremos las gracias públicamente a la persona que lo pagó.
      zh: 七天後還沒領走的，將在俱樂部的派對上招待大家，我們也會公開向出錢的人致謝。
  - - es: Revisad el pedido antes de marcharos.
      zh: 離開前請先檢查商品。
    - es: Si algún paquete está abierto o caducado, os devolveremos el dinero.
      zh: 如果有哪一包已經開封或過期，我們會退款。
    - es: No se aceptan reclamaciones por tabletas partidas, ya que de todas formas ibais a partirlas.
      zh: 糖片斷裂恕不受理，反正你們本來也要把它掰開。
    - es: Tampoco es un defecto que el blando suelte un poco de aceite; es de la almendra y, con este clima, a todos nos pasa algo parecido.
      zh: 軟的那種有點出油也不算瑕疵，那是杏仁的油；何況在這種天氣裡，我們大家也都差不多。
explanation: 台南一個西班牙語社團公告聖誕節的團購辦法。turrón（杜隆糖）是用杏仁和蜂蜜做的西班牙聖誕甜點，阿利坎特省的希霍納是最有名的產地。公告依「價格、商品、付款、取貨、退貨」分段，答題時先判斷題目問的是哪個環節，再回到那一段找條件。
learningPoints:
  - "**tableta** 是杜隆糖或巧克力的「一片」；**unidad** 是計算商品數量的「件、個」。"
  - "**encargar** 是「訂購」；**hacer una transferencia** 是「轉帳」。"
  - 售後用語：**reclamación**（客訴、求償）、**defecto**（瑕疵）、**caducado**（過期的）、**devolver el dinero**（退款）。
  - "**socio** 是社團的「會員」，**tesorero** 是管錢的「總務、財務」。"
grammarNotes:
  - grammarId: imperative-reflexive
    note: 「**apuntaos** en la lista」：反身動詞的 vosotros 命令式要先去掉字尾的 -d，再加上 os。
  - grammarId: conditional-si-future
    note: 「Si **llegamos** a las doscientas unidades, no nos **cobrará** el transporte」：si 子句用現在式，結果用簡單未來式。
  - grammarId: past-progressive
    note: 「Samuel **estuvo desayunando** turrón hasta junio」：estuvo 加現在分詞，強調動作持續了一段時間，而且已經結束。
questions:
  - id: b1-text-50-q1
    prompt: ¿Qué pasará si se piden menos de doscientas tabletas?
    answer: Los compradores compartirán los gastos de envío.
    distractors:
      - La fábrica no aceptará el pedido del club este año.
      - El tesorero comprará las unidades que falten.
    evidence: si no, lo dividiremos entre todos
    explanation: 湊不滿兩百片就要付運費，由大家分攤；訂單仍然成立，公告也沒有要總務補足數量。
  - id: b1-text-50-q2
    prompt: ¿Qué ha cambiado respecto al año pasado?
    answer: Ahora hay que pagar por adelantado.
    distractors:
      - Ahora se puede encargar también carne.
      - Ahora es suficiente con enviar un mensaje.
    evidence: Solo se encargarán las tabletas que estén pagadas.
    explanation: 今年要先付款才會下單；傳訊息就算數是去年的做法，肉品則仍然不能訂。
  - id: b1-text-50-q3
    prompt: ¿En qué caso se puede recuperar el dinero?
    answer: Si el producto está pasado de fecha.
    distractors:
      - Si el turrón llega roto en varios trozos.
      - Si no se recoge el pedido en una semana.
    evidence: Si algún paquete está abierto o caducado, os devolveremos el dinero.
    explanation: 只有已經開封或過期才退款；糖片斷裂不受理，逾期沒領的則會在派對上請大家吃掉。
