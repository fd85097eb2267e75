id: a2-text-12
level: A2
type: email
topic: services
titleEs: Ya sé quién gasta tanta agua
titleZh: 我知道是誰用掉那麼多水了
paragraphs:
  - - es: "Estimados señores:"
      zh: 敬啟者：
  - - es: La semana pasada les escribí para protestar por mi última factura del agua.
      zh: 上星期我曾寫信給貴公司，對最近一期的水費帳單提出抗議。
    - es: Normalmente pago unos treinta euros, y esta vez eran noventa.
      zh: 我平常大約繳三十歐元，這一次卻是九十歐元。
    - es: Les dije que vivo sola, que paso el día en la oficina y que su contador estaba roto.
      zh: 我當時說，我一個人住，整天都在辦公室，是你們的水表壞了。
    - es: Ustedes, muy amables, me dieron cita con un técnico para este viernes.
      zh: 你們很客氣，替我約了技術人員這個星期五過來。
  - - es: Pues bien, ayer me quedé a trabajar en casa y a las once oí agua en la cocina.
      zh: 結果，昨天我留在家裡工作，十一點時聽到廚房有水聲。
    - es: Era Nicolás, mi gato.
      zh: 原來是我的貓尼可拉斯。
    - es: Ha aprendido a abrir el grifo con la cabeza.
      zh: 牠學會了用頭把水龍頭頂開。
    - es: Bebe un poco, juega un rato y se va a dormir.
      zh: 牠喝幾口，玩一會兒，然後就去睡覺。
    - es: Por desgracia, todavía no ha aprendido a cerrarlo.
      zh: 很不幸，牠還沒學會怎麼關。
    - es: Eso lo hace mi madre, que viene a mediodía a darle de comer y pensaba que la despistada era yo.
      zh: 關水的是我媽媽，她每天中午來餵貓，一直以為是我糊塗忘了關。
  - - es: Por eso quiero anular la visita del técnico y pedirles perdón.
      zh: 因此，我想取消技術人員的到府檢查，並向你們道歉。
    - es: "También tengo una pregunta: ¿puedo pagar la mitad este mes y el resto el mes que viene?"
      zh: 另外想請問：我可以這個月先繳一半，剩下的下個月再繳嗎？
    - es: Acabo de comprar un grifo nuevo y el culpable no tiene dinero.
      zh: 我剛買了新的水龍頭，而肇事者身上沒有錢。
  - - es: Atentamente,
      zh: 謹此致意，
    - es: Alba Goñi
      zh: 阿爾芭．戈尼
explanation: 阿爾芭先前向自來水公司申訴水費太高，查出真相後，只好再寫一封信撤回。信的三段依序是先前的聯絡經過、新的發現和這一次的請求。內容雖然好笑，格式仍然很正式：用 Estimados señores 開頭，以 ustedes 稱呼對方，最後用 Atentamente 結尾。
learningPoints:
  - "**factura** 是水、電、電話等的「帳單」；**contador** 是水表或電表。"
  - "開、關水龍頭說 **abrir el grifo** 和 cerrar el grifo。"
  - "**dar cita** 是「替人安排預約」，**anular** 則是「取消」。"
  - "**por desgracia** 是「不幸的是」；**despistado** 形容人糊塗、常忘東忘西。"
grammarNotes:
  - grammarId: indirect-object-pronouns
    note: 「**les** escribí」「pedir**les** perdón」：這裡的 les 指 ustedes，也就是收信的公司。
  - grammarId: ya-todavia
    note: 「**todavía no** ha aprendido a cerrarlo」：todavía no 搭配現在完成式，表示到現在還沒發生。
  - grammarId: periphrases-empezar-acabar-volver
    note: 「**Acabo de comprar** un grifo nuevo」：acabar de 加原形動詞，表示「剛剛做了」。
questions:
  - id: a2-text-12-q1
    prompt: ¿Qué pensaba Alba la semana pasada?
    answer: Que un aparato de la empresa funcionaba mal.
    distractors:
      - Que su madre usaba demasiada agua en la cocina.
      - Que la factura era de otro cliente.
    evidence: su contador estaba roto
    explanation: 她在上一封信裡說是自來水公司的水表壞了。她沒有懷疑過媽媽，也沒有說帳單寄錯了人。
  - id: a2-text-12-q2
    prompt: ¿Qué hace la madre de Alba cuando va a la casa?
    answer: Pone comida al gato y cierra el grifo.
    distractors:
      - Abre el grifo para dar agua al gato.
      - Juega con el gato y duerme un rato.
    evidence: Eso lo hace mi madre, que viene a mediodía a darle de comer
    explanation: Eso 指前一句的「關水龍頭」，所以媽媽是來餵貓，順手把水關掉。打開水龍頭、玩一會兒再去睡覺的都是貓。
  - id: a2-text-12-q3
    prompt: ¿Qué pide ahora Alba a la empresa?
    answer: Pagar la factura en dos veces.
    distractors:
      - Cambiar el día de la visita.
      - Recibir un grifo nuevo gratis.
    evidence: ¿puedo pagar la mitad este mes y el resto el mes que viene?
    explanation: 她想這個月繳一半、下個月繳另一半。到府檢查是要取消，不是改期；水龍頭她已經自己買好了。
