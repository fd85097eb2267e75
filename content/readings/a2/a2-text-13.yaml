id: a2-text-13
level: A2
type: notice
topic: health
titleEs: Consulta especial para osos de peluche
titleZh: 玩具熊特別門診
paragraphs:
  - - es: Centro de salud Las Cigüeñas, Salamanca
      zh: 薩拉曼卡「白鸛」衛生所
    - es: Aviso a las familias
      zh: 給家長的通知
  - - es: ¿Su hijo llora cuando ve una bata blanca?
      zh: 您的孩子一看到白袍就哭嗎？
    - es: El sábado doce de abril, de diez a dos, abrimos una consulta para osos de peluche, muñecas y dinosaurios.
      zh: 四月十二日星期六的十點到兩點，我們要為玩具熊、洋娃娃和恐龍開設門診。
    - es: Queremos enseñar a los niños de tres a siete años que ir al médico no es tan terrible.
      zh: 我們想讓三到七歲的孩子知道，看醫生沒有那麼可怕。
  - - es: Cada niño trae a su «enfermo» y explica qué le duele.
      zh: 每個孩子帶著自己的「病人」來，說明它哪裡痛。
    - es: Después, con la ayuda de la doctora Virginia Prieto, le toma la temperatura, le escucha el corazón y le pone una vacuna.
      zh: 接著在維希妮亞．普列托醫師的協助下，幫它量體溫、聽心跳、打疫苗。
    - es: Al final, nuestro enfermero Eloy explica el tratamiento, que suele ser dormir mucho y recibir tres abrazos al día.
      zh: 最後由我們的護理師艾洛伊說明治療方式，通常是多睡覺，外加一天三次擁抱。
  - - es: Pidan cita en recepción antes del jueves.
      zh: 請在星期四以前到櫃台預約。
    - es: No hace falta traer la tarjeta sanitaria.
      zh: 不需要帶健保卡。
    - es: "Solo atendemos a un muñeco por niño: el año pasado una niña vino con catorce, todos con gripe."
      zh: 每個孩子限帶一個玩偶：去年有個小女孩帶了十四個來，而且全都得了流感。
  - - es: "Importante: ese día no vamos a vacunar a ningún niño."
      zh: 重要事項：當天我們不會幫任何孩子打疫苗。
    - es: Pueden prometérselo a sus hijos con toda tranquilidad.
      zh: 各位可以放心向孩子保證。
explanation: 衛生所邀請孩子帶玩偶來「看病」，透過角色扮演減少他們對醫生的恐懼。centro de salud 是西班牙公立醫療體系的基層診所，看家庭醫師、小兒科或打疫苗都在這裡。注意加了引號的 enfermo：引號提醒你，這個「病人」不是真的病人。
learningPoints:
  - "**consulta** 是「門診、診間」；**pedir cita** 是「預約掛號」。"
  - "「量體溫」是 **tomar la temperatura**；「打疫苗」是 **poner una vacuna**。"
  - "**tarjeta sanitaria** 是在西班牙公立醫療院所看病用的卡，相當於台灣的健保卡。"
  - "**no hace falta** 加原形動詞，表示「不需要」，並不是禁止。"
grammarNotes:
  - grammarId: gustar-type-verbs
    note: 「explica qué **le duele**」：doler 的句型和 gustar 一樣，痛的部位是主詞，感到痛的一方用 le 表示。
  - grammarId: article-inalienable-possession
    note: 「le escucha **el** corazón」：le 已經指出是玩偶的心臟，所以用定冠詞 el，不用 su。
  - grammarId: soler-infinitive
    note: 「**suele ser** dormir mucho」：soler 加原形動詞，表示「通常」。
questions:
  - id: a2-text-13-q1
    prompt: ¿Para qué organiza el centro esta actividad?
    answer: Para quitarles el miedo a los pequeños.
    distractors:
      - Para arreglar los juguetes que están rotos.
      - Para vacunar a los niños contra la gripe.
    evidence: Queremos enseñar a los niños de tres a siete años que ir al médico no es tan terrible.
    explanation: 活動是要讓孩子不再害怕看醫生。玩偶只是假裝生病，並不是送來修理；通知也強調當天不會幫孩子打疫苗。
  - id: a2-text-13-q2
    prompt: ¿Qué hacen los niños en la consulta?
    answer: Juegan a ser médicos.
    distractors:
      - Duermen un rato.
      - Eligen un muñeco nuevo.
    evidence: le toma la temperatura, le escucha el corazón y le pone una vacuna
    explanation: 孩子親手幫玩偶量體溫、聽心跳，等於扮演醫生。「多睡覺」是給玩偶的治療；玩偶是孩子自己帶來的，不是現場挑的。
  - id: a2-text-13-q3
    prompt: ¿Qué tienen que hacer los padres?
    answer: Reservar hora unos días antes.
    distractors:
      - Enseñar la tarjeta de su hijo.
      - Llevar varios juguetes de casa.
    evidence: Pidan cita en recepción antes del jueves.
    explanation: 活動在星期六，家長要在星期四以前預約。健保卡不用帶；玩偶每人只能帶一個。
