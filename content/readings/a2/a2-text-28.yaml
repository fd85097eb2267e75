id: a2-text-28
level: A2
type: notice
topic: work
titleEs: Se busca repartidor con buenas piernas
titleZh: 誠徵腳力好的送貨員
paragraphs:
  - - es: Floristería El Jazmín de Inés busca repartidor o repartidora
      zh: 「伊內絲的茉莉」花店誠徵送貨員，男女不拘
  - - es: Después de treinta años llevando nuestras flores por el Albaicín, Pedro se jubila, y necesitamos a otra persona a partir del uno de abril.
      zh: 佩德羅在阿爾拜辛區為本店送花三十年，即將退休，因此我們從四月一日起需要新的人手。
  - - es: No pedimos experiencia ni carné de conducir.
      zh: 我們不要求經驗，也不要求駕照。
    - es: En este barrio de Granada hay tantas escaleras como calles, y por eso lo repartimos todo a pie.
      zh: 在格拉納達的這一區，階梯簡直跟街道一樣多，所以我們全靠步行送貨。
    - es: Hay que caminar unos doce kilómetros al día, también cuando hace calor.
      zh: 每天得走十二公里左右，天氣熱的時候也一樣。
    - es: "Además, tienes que saber guardar un secreto: los vecinos siempre preguntan quién manda las rosas, y nosotros nunca lo decimos."
      zh: 此外，你必須懂得保密：街坊鄰居總愛打聽玫瑰是誰送的，而我們從來不透露。
  - - es: Ofrecemos contrato fijo, de martes a sábado y solo por las mañanas.
      zh: 我們提供正職（不定期契約），星期二到星期六上班，只上早班。
    - es: El sueldo es de novecientos cincuenta euros al mes, y la tienda te compra dos pares de zapatillas al año.
      zh: 月薪九百五十歐元，店裡每年還會買兩雙運動鞋給你。
    - es: La primera semana, Pedro va a ir contigo para enseñarte los caminos más cortos y los nombres de todos los perros.
      zh: 第一個星期，佩德羅會陪你一起送，告訴你哪些路最近，還有每一隻狗的名字。
  - - es: Si te interesa, trae tu currículum a la tienda antes del quince de marzo.
      zh: 有興趣的話，請在三月十五日以前把履歷帶到店裡來。
    - es: "Estamos en la parte más alta del barrio: si llegas andando y todavía puedes hablar, ya has pasado la primera prueba."
      zh: 本店位在全區最高的地方：如果你走上來之後還說得出話，就已經通過第一關了。
explanation: 這是一家花店的徵人啟事，依序說明徵人原因、應徵條件、待遇和應徵方式。阿爾拜辛（Albaicín）是格拉納達的山坡老城區，和阿爾罕布拉宮隔著河谷相望，巷弄又窄又陡。讀徵人啟事時，要分清楚雇主「要求」（pedimos）和「提供」（ofrecemos）的各是什麼。
learningPoints:
  - "**repartir** 是「分送、送貨」，送貨的人叫 **repartidor** 或 **repartidora**。"
  - "**jubilarse** 是「退休」；**a partir de** 是「從……起」。"
  - 求職常用字：**contrato fijo**（不定期契約）、**sueldo**（薪水）、**currículum**（履歷）。
  - "**a pie** 和 **andando** 都表示「走路、步行」。"
grammarNotes:
  - grammarId: obligation-tener-que-hay-que
    note: 「**Hay que** caminar unos doce kilómetros al día」不指明是誰；「**tienes que** saber guardar un secreto」則是直接對應徵者說。
  - grammarId: comparison-equality
    note: 「hay **tantas** escaleras **como** calles」：表示數量一樣多，tanto 要和後面的名詞性數一致。
  - grammarId: conditional-si-present
    note: 「**Si** te **interesa**, **trae** tu currículum」：si 加現在式提出條件，再用命令式說明該怎麼做。
questions:
  - id: a2-text-28-q1
    prompt: ¿Por qué busca la floristería a una persona?
    answer: Porque un empleado deja de trabajar.
    distractors:
      - Porque abre otra tienda en el barrio.
      - Porque en primavera tiene más clientes.
    evidence: Pedro se jubila, y necesitamos a otra persona
    explanation: 佩德羅要退休（se jubila），所以需要有人接手。啟事沒提到開分店；四月只是到職的時間，和客人多寡無關。
  - id: a2-text-28-q2
    prompt: ¿Qué es necesario para hacer este trabajo?
    answer: Poder andar mucho cada día.
    distractors:
      - Saber conducir una moto.
      - Tener libres todas las tardes.
    evidence: Hay que caminar unos doce kilómetros al día
    explanation: 這份工作每天要走大約十二公里。店家不要求駕照，而且只上早班，所以不必會騎車，下午也不必有空。
  - id: a2-text-28-q3
    prompt: ¿Qué tienen que hacer las personas interesadas?
    answer: Ir en persona a la floristería.
    distractors:
      - Mandar el currículum por correo.
      - Hacer una prueba por escrito.
    evidence: trae tu currículum a la tienda antes del quince de marzo
    explanation: 啟事要應徵者把履歷「帶來」店裡，所以得親自跑一趟，不是用寄的。所謂的「第一關」是爬坡到店裡的玩笑話，並不是筆試。
