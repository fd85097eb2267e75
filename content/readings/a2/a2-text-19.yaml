id: a2-text-19
level: A2
type: other
topic: society
titleEs: Me ha tocado estar en una mesa electoral
titleZh: 我被抽中當選務人員了
paragraphs:
  - - es: Nuestro abogado responde
      zh: 律師信箱
  - - es: Juego a la lotería desde hace veinte años y nunca me ha tocado nada.
      zh: 我買彩券買了二十年，從來沒中過獎。
    - es: Pues bien, hoy he recibido una carta que dice que me ha tocado ser presidente de una mesa electoral.
      zh: 結果今天我收到一封信，說我被抽中擔任投票所的主任。
    - es: No soy de ningún partido ni entiendo de política.
      zh: 我不屬於任何政黨，也不懂政治。
    - es: Además, el domingo de las elecciones tengo una paella con mis amigos.
      zh: 而且投票的那個星期天，我已經跟朋友約好要吃西班牙燉飯。
    - es: ¿Puedo decir que no o mandar a mi cuñado, que siempre lo sabe todo?
      zh: 我可以拒絕嗎？或者派我那位永遠什麼都懂的姊夫去？
    - es: Joaquín (Zaragoza)
      zh: 華金（薩拉戈薩）
  - - es: "Lo siento, Joaquín: ni una cosa ni la otra."
      zh: 很抱歉，華金：兩樣都不行。
    - es: En España, los ayuntamientos eligen por sorteo a tres vecinos para cada mesa, y es obligatorio ir.
      zh: 在西班牙，每個投票所的三位工作人員都由市政府從居民中抽籤選出，抽到就一定要去。
    - es: Si alguien tiene un motivo serio, como una enfermedad, debe explicarlo por escrito en siete días, pero una paella no es suficiente.
      zh: 如果有生病之類的重大理由，必須在七天內以書面說明，不過一頓燉飯可不算數。
  - - es: Tiene que estar en el colegio a las ocho de la mañana, una hora antes que los primeros votantes.
      zh: 您必須在早上八點抵達投票地點，比第一批選民早一個小時。
    - es: Su trabajo es mirar el documento de identidad de cada persona y, a partir de las ocho de la tarde, contar los votos.
      zh: 您的工作是查看每個人的身分證件，並從晚上八點開始計票。
    - es: No necesita experiencia, porque le van a dar un pequeño libro con las instrucciones.
      zh: 您不需要經驗，因為他們會發給您一本說明手冊。
    - es: Además, recibe algo de dinero y el lunes puede trabajar cinco horas menos.
      zh: 此外，您可以領到一點津貼，星期一還能少上五個小時的班。
    - es: ¿Mi consejo?
      zh: 我的建議呢？
    - es: "Hable con sus amigos: si van a votar por la tarde, pueden llevarle un plato."
      zh: 跟您的朋友說一聲：如果他們下午去投票，可以順便幫您帶一盤。
    - es: Roberto Lasheras, abogado
      zh: 律師　羅貝托．拉謝拉斯
explanation: 這是報紙的法律諮詢專欄。西班牙的選務人員是從一般選民中抽籤產生的，抽中就有義務到場，無故缺席會受罰。律師的回覆全程使用 usted，所以 tiene、necesita、recibe 這些第三人稱動詞，主詞多半就是華金本人。
learningPoints:
  - "**me ha tocado** 表示「我抽中了、輪到我了」，中獎或被分派到苦差事都能用。"
  - "**las elecciones**（選舉）通常用複數；**votar** 是「投票」，**voto** 是投下的票。"
  - "**por sorteo** 是「以抽籤方式」；**por escrito** 是「以書面方式」。"
  - "投票地點叫 **colegio electoral**，多半設在學校，裡面可以有好幾個 **mesas electorales**。"
  - "**cuñado** 是姊妹的丈夫或配偶的兄弟；在西班牙也常用來調侃自以為什麼都懂的人。"
grammarNotes:
  - grammarId: present-perfect
    note: 「nunca me **ha tocado** nada」說的是到目前為止的經驗；「hoy **he recibido** una carta」說的是今天的事，兩者都用現在完成式。
  - grammarId: obligation-tener-que-hay-que
    note: 「**Tiene que estar** en el colegio a las ocho」：tener que 加原形動詞，表示特定的人必須做的事。
  - grammarId: negative-concord
    note: 「**No** soy de **ningún** partido」：ningún 出現在動詞後面時，動詞前面要有 no。
questions:
  - id: a2-text-19-q1
    prompt: ¿Qué quiere saber Joaquín?
    answer: Si hay alguna manera de no ir.
    distractors:
      - Si puede votar otro día.
      - Si tiene que entrar en un partido.
    evidence: ¿Puedo decir que no o mandar a mi cuñado
    explanation: 他問能不能拒絕或找人代替，也就是想辦法不去。他沒有問改天投票的事；提到政黨只是強調自己和政治無關。
  - id: a2-text-19-q2
    prompt: Según el abogado, ¿por qué han elegido a Joaquín?
    answer: Por casualidad.
    distractors:
      - Por su experiencia.
      - Por sus ideas.
    evidence: los ayuntamientos eligen por sorteo a tres vecinos para cada mesa
    explanation: 人選是抽籤決定的，純屬偶然。律師說這份工作不需要經驗，也沒有提到和政治立場有關。
  - id: a2-text-19-q3
    prompt: ¿Qué ventaja va a tener Joaquín?
    answer: Un horario más corto al día siguiente.
    distractors:
      - Una comida que paga el ayuntamiento.
      - Siete días más de vacaciones ese año.
    evidence: el lunes puede trabajar cinco horas menos
    explanation: 選舉隔天他可以少上五小時的班。那盤燉飯得靠朋友帶來，不是市政府招待；「七天」是提出理由的期限，不是假期。
