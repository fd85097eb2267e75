id: b2-text-32
level: B2
type: other
topic: services
titleEs: El uno que quería ser un diez
titleZh: 本來想給十分的那個一分
paragraphs:
  - - es: A la atención de Yolanda, del servicio telefónico de la compañía de aguas, turno de tarde
      zh: 請交自來水公司電話客服部午班的尤蘭達
  - - es: "Estimada Yolanda:"
      zh: 尤蘭達，您好：
  - - es: Soy la señora de Jaén que el día doce la llamó llorando porque le había llegado una factura de mil novecientos euros, como si en vez de seis macetas regara todos los olivos que salen en esta postal.
      zh: 我是哈恩那位十二號哭著打電話給您的太太，當時我收到一張一千九百歐元的帳單，好像我澆的不是六個盆栽，而是這張明信片上所有的橄欖樹似的。
    - es: Antes me habían atendido cuatro compañeros suyos, y los cuatro me habían dicho que primero pagara y luego reclamara, a no ser que quisiera quedarme sin suministro.
      zh: 在您之前，您已經有四位同事接過我的電話，四個人都叫我先繳費再申訴，除非我想被停水。
    - es: Usted fue la única que me pidió que bajara al portal y le leyera el número del contador, y esperó sin protestar lo que tardo yo en bajar tres pisos con bastón.
      zh: 只有您請我下樓到大門口，把水表的編號唸給您聽，而且我拄著拐杖走下三層樓要那麼久，您也毫無怨言地等著。
    - es: Así descubrió que me estaban cobrando el consumo de la lavandería del bajo.
      zh: 您就是這樣查出，公司向我收的其實是一樓洗衣店的水費。
  - - es: Nada más despedirnos, una máquina me invitó a valorar su atención del uno al diez.
      zh: 我們才剛道別，就有語音系統請我替您的服務打分數，從一分到十分。
    - es: Pulsé el uno con toda mi gratitud y, mientras buscaba el cero, la voz me dio las gracias y colgó.
      zh: 我滿懷感激地按下「一」，還在找「零」的時候，那個聲音就向我道謝，掛斷了電話。
    - es: No le habría dado más importancia si mi nieto, que ha trabajado en lo mismo, no me hubiera contado que de esas notas depende que les renueven a ustedes el contrato.
      zh: 要不是做過同樣工作的孫子告訴我，你們能不能續約就看這些分數，我本來也不會放在心上。
    - es: Desde entonces no pego ojo.
      zh: 從那之後，我就沒闔過眼。
  - - es: He llamado nueve veces para corregirlo, pero, por lo visto, ni pueden pasarme con una operadora concreta ni el sistema permite modificar una encuesta.
      zh: 我打了九次電話想更正，但看來他們既不能幫我轉接特定的客服人員，系統也不允許修改問卷。
    - es: Pedí entonces una hoja de felicitaciones y me contestaron que solo las hay de reclamaciones.
      zh: 於是我想要一張表揚單，他們卻回答只有申訴單。
    - es: De modo que he presentado una contra mí misma, que ha sido admitida a trámite y será resuelta en un plazo de treinta días hábiles.
      zh: 所以我就填了一張申訴我自己，目前已經受理，將在三十個工作天內處理完畢。
  - - es: Por si me la rechazan, le mando esta postal, la más grande que tenían en el estanco, con la esperanza de que pase por muchas manos antes de llegar a las suyas.
      zh: 因為怕申訴被駁回，我寄上這張菸草店裡最大的明信片，希望它在送到您手上之前，先經過很多人的手。
    - es: Señor jefe de Yolanda, ya que la está leyendo, apunte usted un diez.
      zh: 尤蘭達的主管先生，既然您正在看，就請記上一個十分。
    - es: Y sepa que esos cuarenta minutos de llamada, que seguramente le parecerán un escándalo, son los únicos en los que su empresa no me ha hecho perder el tiempo.
      zh: 也請您明白，那通四十分鐘的電話，您想必覺得長得離譜，卻是貴公司唯一沒有浪費我時間的四十分鐘。
  - - es: Con todo mi agradecimiento,
      zh: 由衷感謝
    - es: Valeria Quesada
      zh: 瓦蕾莉亞．克薩達
explanation: 一位老太太想給幫了大忙的客服人員十分，卻因為按鍵太慢而變成一分，只好寄明信片來補救。她刻意選擇沒有信封的明信片，好讓主管也讀到。文中有許多帳單與申訴的用語，也溫和地諷刺了只看數字的客服制度。注意最後一段中途換了說話的對象，usted 從尤蘭達變成她的主管。
learningPoints:
  - "水電帳單常用字：**factura**（帳單）、**contador**（水表、電表）、**consumo**（用量）、**suministro**（供應）。"
  - "**hoja de reclamaciones** 是西班牙商家須備妥的正式申訴單；**admitir a trámite** 是「受理」，**días hábiles** 是「工作天」。"
  - "**pasar con alguien** 在電話中是「轉接給某人」：¿Me pasa con Yolanda?"
  - "**no pegar ojo** 是口語的「整夜睡不著」。"
  - "**el bajo** 是與街道同高的樓層，也就是台灣的一樓；**estanco** 是特許的菸草店，也賣郵票。"
grammarNotes:
  - grammarId: reported-speech-backshift
    note: 「me **habían dicho que** primero **pagara** y luego **reclamara**」：轉述過去的指示，原話的命令式 pague、reclame 改成虛擬式未完成過去式。
  - grammarId: temporal-immediacy
    note: 「**Nada más despedirnos**」：nada más 加原形動詞，表示「一……就……」。
  - grammarId: conditional-precaution
    note: 「**Por si** me la **rechazan**, le mando esta postal」：por si 表示「以防萬一」，後面可接陳述式現在式，不接虛擬式現在式。
questions:
  - id: b2-text-32-q1
    prompt: ¿A qué se debía el elevado importe de la factura?
    answer: A una confusión con un negocio del edificio.
    distractors:
      - A una avería en la lavadora de la clienta.
      - A varios recibos que seguían sin pagar.
    evidence: me estaban cobrando el consumo de la lavandería del bajo
    explanation: 公司把一樓洗衣店的用水算到了她的帳上。lavandería 是洗衣店，不是她家的洗衣機；文中也沒有提到她欠繳水費。
  - id: b2-text-32-q2
    prompt: ¿Por qué está tan preocupada Valeria?
    answer: Porque su error puede costarle el puesto a la operadora.
    distractors:
      - Porque pueden cortarle el agua dentro de treinta días.
      - Porque a su nieto no le van a renovar el contrato.
    evidence: de esas notas depende que les renueven a ustedes el contrato
    explanation: 她誤給的一分可能害尤蘭達無法續約。三十個工作天是處理申訴的期限，與停水無關；孫子只是告訴她這件事的人，有續約問題的不是他。
  - id: b2-text-32-q3
    prompt: ¿Qué espera conseguir enviando una postal?
    answer: Que el mensaje lo vean también los superiores.
    distractors:
      - Que la empresa retire una queja contra ella.
      - Que las llamadas se resuelvan en menos minutos.
    evidence: con la esperanza de que pase por muchas manos antes de llegar a las suyas
    explanation: 明信片沒有信封，經手的人都看得到，她甚至直接對主管喊話。那份申訴是她自己提出的，不是公司；她也不嫌通話太久，反而認為那四十分鐘最值得。
