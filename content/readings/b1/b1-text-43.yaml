id: b1-text-43
level: B1
type: article
topic: body
titleEs: El hombro que sirve la sidra
titleZh: 倒蘋果酒的那副肩膀
paragraphs:
  - - es: La fisioterapeuta Paloma Cifuentes presume de adivinar la profesión de algunos pacientes antes de que abran la boca.
      zh: 物理治療師帕洛瑪．西富恩特斯很自豪，有些病人還沒開口，她就猜得出他們的職業。
    - es: Si entran en su consulta de Gijón con un hombro más alto que el otro y les cuesta quitarse la chaqueta, solo pregunta en qué sidrería trabajan.
      zh: 如果有人走進她在希洪的診所時肩膀一高一低，連脫外套都很吃力，她就只問對方在哪一家蘋果酒館上班。
  - - es: En Asturias, la sidra no se sirve, se escancia.
      zh: 在阿斯圖里亞斯，蘋果酒不是隨手倒的，而是要高高地沖下來。
    - es: El camarero levanta la botella por encima de la cabeza, sujeta el vaso muy abajo con la otra mano y deja caer la bebida para que golpee el cristal.
      zh: 服務生把酒瓶舉過頭頂，另一隻手把杯子拿得低低的，讓酒落下來撞擊杯壁。
    - es: Es un gesto elegante que los turistas no se cansan de fotografiar.
      zh: 這個優雅的動作，遊客怎麼拍也拍不膩。
    - es: Una botella no pesa mucho, pero un sábado de verano un profesional puede levantar el brazo más de quinientas veces.
      zh: 一瓶酒並不重，但在夏天的星期六，專業的侍酒人可能得舉起手臂五百多次。
    - es: «Son deportistas, solo que nadie se lo ha dicho», afirma Paloma.
      zh: 帕洛瑪說：「他們其實是運動員，只是從來沒有人告訴他們。」
  - - es: Lorenzo Tuero lo entendió demasiado tarde.
      zh: 羅倫佐．圖埃羅明白得太晚了。
    - es: Llevaba años durmiendo mal por el dolor, pero le parecía una parte normal del oficio.
      zh: 他好幾年來都痛得睡不好，卻覺得做這一行本來就是這樣。
    - es: No pidió ayuda hasta el día en que su hija quiso subirse a sus hombros para ver a los Reyes Magos y él no pudo levantarla.
      zh: 直到有一天，女兒想坐到他肩上看東方三王的遊行，他卻抱不起她，這才去求助。
    - es: Estuvo cuatro meses de baja.
      zh: 他請了四個月的病假。
  - - es: Ahora los dos dan cursos gratuitos para camareros jóvenes.
      zh: 現在他們兩人一起為年輕的服務生開免費課程。
    - es: Les enseñan a calentar el cuello y las muñecas antes de abrir el local, a mantener la espalda recta y a repartir el peso entre las dos piernas.
      zh: 他們教大家開店前先活動脖子和手腕、保持背部挺直，並把重量平均放在兩條腿上。
    - es: El consejo más útil es también el menos popular, y consiste en cambiar de brazo cada hora.
      zh: 最有用的建議也最不受歡迎，那就是每小時換一次手。
    - es: A nadie le gusta parecer un principiante delante de los clientes.
      zh: 誰都不喜歡在客人面前看起來像個新手。
  - - es: Lorenzo practicó todo un invierno en la ducha, con botellas llenas de agua, y hoy escancia igual de bien con la izquierda que con la derecha.
      zh: 羅倫佐用裝滿水的酒瓶在淋浴間練了一整個冬天，如今左手倒得和右手一樣好。
    - es: El pasado enero, su hija vio pasar a los Reyes desde el mejor sitio de toda la calle.
      zh: 今年一月，他女兒在整條街最好的位置上，看著三王從眼前經過。
explanation: 這篇報導談阿斯圖里亞斯蘋果酒館服務生的職業傷害。當地的蘋果酒要從高處沖進杯裡，讓香氣散發出來。文章先描述動作，再以 Lorenzo 的經歷說明後果和預防方法。結尾「最好的位置」呼應第三段：每年一月五日的三王遊行，小孩常坐在大人的肩膀上觀看。
learningPoints:
  - 身體部位：**hombro**（肩膀）、**cuello**（脖子）、**muñeca**（手腕）、**espalda**（背）。
  - "**escanciar** 是「斟酒」，在阿斯圖里亞斯特指把蘋果酒從高處倒進杯子；賣這種酒的餐館叫 **sidrería**。"
  - "**costar** 加原形動詞表示「做起來很吃力」，句型和 gustar 相同：les cuesta quitarse la chaqueta。"
  - "**calentar** 除了「加熱」，在運動時指「暖身」。"
grammarNotes:
  - grammarId: estar-with-prepositions
    note: 「**Estuvo** cuatro meses **de baja**」：estar de 加名詞表示暫時的狀態，estar de baja 是「請病假中」。
  - grammarId: comparison-igual-mismo
    note: 「**igual de** bien con la izquierda **que** con la derecha」：igual de 加形容詞或副詞，再接 que，表示程度相同。
  - grammarId: preterite-vs-imperfect-stative
    note: 「él no **pudo** levantarla」：poder 的簡單過去式指那一次試了卻沒成功；no podía 則只是描述當時沒有這個能力。
questions:
  - id: b1-text-43-q1
    prompt: Según el texto, ¿por qué se hacen daño estos camareros?
    answer: Porque repiten mucho el mismo movimiento.
    distractors:
      - Porque usan botellas demasiado pesadas.
      - Porque hacen deporte después del trabajo.
    evidence: un profesional puede levantar el brazo más de quinientas veces
    explanation: 傷害來自一天舉手五百多次；文中明說酒瓶不重，「運動員」只是比喻他們的工作量，不是說他們下班後去運動。
  - id: b1-text-43-q2
    prompt: ¿Cuándo decidió Lorenzo buscar ayuda?
    answer: Cuando no logró coger en brazos a su niña.
    distractors:
      - Cuando empezó a pasar malas noches por el dolor.
      - Cuando se le cayó una botella en el bar.
    evidence: No pidió ayuda hasta el día en que su hija quiso subirse a sus hombros
    explanation: 讓他下定決心的是抱不起女兒；睡不好已經好幾年，他一直不當一回事，文中也沒提到他摔了酒瓶。
  - id: b1-text-43-q3
    prompt: ¿Por qué a los jóvenes no les gusta cambiar de brazo?
    answer: Porque temen hacerlo mal en público.
    distractors:
      - Porque luego les duele más la espalda.
      - Porque sus jefes no se lo permiten.
    evidence: A nadie le gusta parecer un principiante delante de los clientes.
    explanation: 用不熟練的那隻手，會在客人面前顯得像新手；換手是最有用的建議，不會讓背更痛，文中也沒說老闆不准。
