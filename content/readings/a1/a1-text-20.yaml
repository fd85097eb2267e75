id: a1-text-20
level: A1
type: other
topic: religion
titleEs: Mi hija no tiene santo
titleZh: 我女兒沒有聖名日
paragraphs:
  - - es: "Querida Paloma:"
      zh: 親愛的帕洛瑪：
    - es: En mi familia celebramos el santo de cada persona con una tarta.
      zh: 在我們家，每個人的聖名日都會吃蛋糕慶祝。
    - es: Mi hijo se llama José y su día es el 19 de marzo.
      spoken: Mi hijo se llama José y su día es el diecinueve de marzo.
      zh: 我兒子叫荷西，他的聖名日是 3 月 19 日。
    - es: Pero mi hija se llama Brisa y su nombre no está en el calendario.
      zh: 可是我女兒叫布莉莎，月曆上沒有她的名字。
    - es: Tiene seis años y ahora quiere llamarse Teresa, como su abuela.
      zh: 她今年六歲，現在想改名叫德蕾莎，跟奶奶一樣。
    - es: ¿Qué puedo hacer?
      zh: 我該怎麼辦？
    - es: Alfonso, de Albacete
      zh: 阿爾巴塞特的阿方索
  - - es: "Querido Alfonso:"
      zh: 親愛的阿方索：
    - es: Tu hija no necesita otro nombre.
      zh: 你女兒不需要換名字。
    - es: El 1 de noviembre los católicos celebran el día de Todos los Santos, y esa fiesta es para todos los nombres.
      spoken: El uno de noviembre los católicos celebran el día de Todos los Santos, y esa fiesta es para todos los nombres.
      zh: 天主教徒在 11 月 1 日過諸聖節，不管叫什麼名字，這個節日都有份。
    - es: Ese día no hay colegio y podéis preparar la tarta juntos.
      zh: 那天不用上學，你們可以一起做蛋糕。
    - es: Su hermano tiene un santo, ¡pero ella tiene miles!
      zh: 荷西只有一位聖人，她卻有好幾千位呢！
    - es: Paloma
      zh: 帕洛瑪
explanation: 這是雜誌的讀者信箱：前半是爸爸 Alfonso 的煩惱，後半是專欄作家 Paloma 的建議。天主教的曆法每天都紀念特定的聖人，許多西班牙人除了生日，也會在同名聖人的紀念日接受祝賀，叫做 santo（聖名日）。讀這類文章時，先分清楚哪一段是問題、哪一段是回答。
learningPoints:
  - "**santo** 是「聖人」，也指「聖名日」：**Hoy es mi santo**。祝賀時說 **¡Felicidades!**"
  - "**Querido**、**Querida** 是書信開頭的親切稱呼，要配合收信人的性別。"
  - "**¿Qué puedo hacer?** 是請別人給建議的常用句。"
  - "**No hay colegio** 在這裡是「不用上學」，不是「沒有學校」。"
grammarNotes:
  - grammarId: llamarse
    note: 「mi hija **se llama** Brisa」、「quiere **llamarse** Teresa」：動詞變化時 se 放在前面；用原形動詞時，se 可以接在字尾。
  - grammarId: days-and-dates
    note: 「su día es **el 19 de marzo**」：日期的順序是 el、日、de、月，月份用小寫。
  - grammarId: possessives-unstressed
    note: 「**su** día」是 José 的日子，「**su** abuela」是 Brisa 的奶奶：su 不分男女，指誰要看上下文。
questions:
  - id: a1-text-20-q1
    prompt: ¿Por qué quiere Brisa otro nombre?
    answer: Porque no tiene día del santo.
    distractors:
      - Porque su nombre es muy largo.
      - Porque se llama como su madre.
    evidence: su nombre no está en el calendario
    explanation: 月曆上沒有 Brisa 這個名字，她就沒有聖名日可以慶祝。信裡沒有嫌名字太長，也沒提到媽媽的名字。
  - id: a1-text-20-q2
    prompt: ¿Quién se llama Teresa?
    answer: La abuela de la niña.
    distractors:
      - La hermana de la niña.
      - La profesora de la niña.
    evidence: quiere llamarse Teresa, como su abuela
    explanation: como su abuela 是「跟她奶奶一樣」，可見 Teresa 是奶奶的名字。文中沒有提到她有姊妹，也沒有提到老師。
  - id: a1-text-20-q3
    prompt: ¿Cuál es la idea de Paloma?
    answer: Hacer una fiesta en noviembre.
    distractors:
      - Preparar dos tartas en marzo.
      - Cambiar el nombre de la niña.
    evidence: El 1 de noviembre los católicos celebran el día de Todos los Santos
    explanation: Paloma 建議在 11 月 1 日諸聖節替 Brisa 慶祝。三月是 José 的聖名日；她也明白地說不需要換名字。
