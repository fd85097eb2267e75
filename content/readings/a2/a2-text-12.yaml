id: a2-text-12
level: A2
type: email
topic: services
titleEs: Unos pantalones rosas para San Fermín
titleZh: 穿粉紅長褲過聖費爾明節？
paragraphs:
  - - es: "Estimados señores de la tintorería La Espuma:"
      zh: 「泡泡」洗衣店，您好：
  - - es: Les escribo porque tengo un problema urgente.
      zh: 我寫這封信，是因為有個緊急的問題。
    - es: La semana pasada les llevé dos pantalones blancos, dos camisas del mismo color y un pañuelo rojo.
      zh: 上星期我送了兩條白長褲、兩件同色的襯衫和一條紅領巾到貴店。
    - es: Me atendió Alba, una empleada muy amable, y pagué veintiocho euros.
      zh: 接待我的是很親切的店員阿爾芭，我付了二十八歐元。
    - es: Esta mañana he recogido la ropa y he abierto la bolsa en casa.
      zh: 今天早上我把衣服領回來，到家才打開袋子。
    - es: Las camisas están perfectas, pero los pantalones ahora son de color rosa.
      zh: 襯衫完全沒問題，長褲卻變成粉紅色了。
    - es: Creo que alguien los lavó con el pañuelo.
      zh: 我想是有人把長褲和領巾放在一起洗了。
  - - es: Como saben, las fiestas de San Fermín empiezan pasado mañana y toda Pamplona se viste de blanco.
      zh: 如各位所知，聖費爾明節後天就要開始，全潘普洛納的人都會穿白色。
    - es: Yo toco la trompeta en una banda de cuarenta músicos y voy en la primera fila.
      zh: 我在一個四十人的樂隊裡吹小號，而且走在第一排。
    - es: No tengo nada contra el rosa, pero no quiero salir así en la televisión.
      zh: 我對粉紅色沒有意見，但我不想穿成這樣上電視。
  - - es: ¿Pueden volver a lavarlos hoy mismo?
      zh: 能不能請貴店今天就重洗一次？
    - es: Si no quedan blancos, les pido el dinero para comprar otros.
      zh: 如果洗不白，就請貴店出錢讓我買新的。
    - es: Les envío una foto y una copia del recibo.
      zh: 隨信附上照片和收據影本。
    - es: Por favor, llámenme antes de las cinco, porque después tengo ensayo y no oigo el móvil.
      zh: 麻煩在五點以前打電話給我，因為之後我要排練，會聽不到手機響。
  - - es: Atentamente,
      zh: 謹此致意
    - es: Nicolás Goñi
      zh: 尼可拉斯．戈尼
explanation: 這是一封客氣但立場明確的客訴信，結構很典型：說明來意、敘述經過、解釋為什麼緊急，最後提出要求。潘普洛納的聖費爾明節（奔牛節）每年七月六日到十四日舉行，大家都穿一身白，再繫上紅領巾。
learningPoints:
  - "正式書信以 **Estimados señores** 加冒號開頭，以 **Atentamente** 結尾。"
  - "**Les escribo porque…** 是正式信件說明來意的常用句型。"
  - "**tintorería** 是提供乾洗、整燙的洗衣店；送洗用 llevar，取件用 **recoger**。"
  - "**pasado mañana** 是「後天」；**hoy mismo** 強調「就在今天」。"
  - "**vestirse de** 加顏色，表示「穿某種顏色的衣服」。"
grammarNotes:
  - grammarId: perfect-vs-preterite
    note: 「La semana pasada les **llevé**」發生在已經結束的時段，用簡單過去式；「Esta mañana **he recogido**」是今天的事，用現在完成式。
  - grammarId: periphrases-empezar-acabar-volver
    note: 「¿Pueden **volver a lavarlos** hoy mismo?」：volver a 加原形動詞，表示「再做一次」。
  - grammarId: indirect-object-pronouns
    note: 「**Les** envío una foto」：les 在這裡指收信的 ustedes，意思是「寄給各位」。
questions:
  - id: a2-text-12-q1
    prompt: ¿Por qué escribe Nicolás a la tintorería?
    answer: Parte de su ropa ha cambiado de color.
    distractors:
      - Le han dado la bolsa de otro cliente.
      - Una empleada ha sido antipática con él.
    evidence: Las camisas están perfectas, pero los pantalones ahora son de color rosa.
    explanation: 他的白長褲被染成了粉紅色。袋子裡確實是他自己的衣服；他也稱讚店員很親切。
  - id: a2-text-12-q2
    prompt: ¿Por qué tiene prisa Nicolás?
    answer: Porque va a actuar en las fiestas.
    distractors:
      - Porque se va de Pamplona en dos días.
      - Porque empieza a trabajar en la televisión.
    evidence: Yo toco la trompeta en una banda de cuarenta músicos y voy en la primera fila.
    explanation: 節慶後天開始，他要穿白衣隨樂隊演出。他沒有要離開潘普洛納；提到電視只是怕被拍到，不是要去電視台上班。
  - id: a2-text-12-q3
    prompt: ¿Qué solución propone primero?
    answer: Limpiar otra vez los pantalones.
    distractors:
      - Comprar unos pantalones nuevos.
      - Recuperar los veintiocho euros.
    evidence: ¿Pueden volver a lavarlos hoy mismo?
    explanation: 他先請店家重洗。買新長褲是洗不白時的第二個辦法；他並沒有要求退還二十八歐元的洗衣費。
