id: a2-text-05
level: A2
type: notice
topic: food
titleEs: Buscamos el secreto de una sopa de ajo
titleZh: 尋找大蒜湯的祕方
paragraphs:
  - - es: El bar La Cuchara de Palo pide ayuda a sus clientes
      zh: 「木湯匙」酒吧請各位顧客幫忙
  - - es: Durante cuarenta años, nuestra abuela preparó en este bar la mejor sopa de ajo de León.
      zh: 我們的奶奶在這家酒吧煮了四十年的大蒜湯，那是全雷昂最好喝的。
    - es: Cocinaba siempre sola y con la puerta cerrada.
      zh: 她做菜時總是一個人，還把門關上。
    - es: "Cuando murió, nos dejó esta receta: «Pan duro, ajo, aceite, pimentón, agua, sal y un poco de lo de siempre»."
      zh: 她過世時，留給我們這份食譜：「乾硬的麵包、大蒜、油、紅椒粉、水、鹽，再加一點每次都放的那個。」
    - es: Pero ¿qué es «lo de siempre»?
      zh: 可是，「每次都放的那個」到底是什麼？
    - es: Ya hemos probado con jamón, con huevo y con vino blanco, y la sopa está rica, pero no sabe igual.
      zh: 我們已經試過火腿、雞蛋和白酒，湯是好喝，味道卻不一樣。
  - - es: Por eso buscamos a antiguos clientes con buena memoria.
      zh: 因此，我們要找記性好的老顧客。
    - es: Si usted tomó alguna vez la sopa de la abuela, venga el jueves a las ocho de la tarde.
      zh: 如果您喝過奶奶的湯，請在星期四晚上八點過來。
    - es: Vamos a servir cinco sopas diferentes y usted solo tiene que decirnos cuál se parece más a la original.
      zh: 我們會端出五種不同的湯，您只要告訴我們哪一種最像原來的味道。
    - es: No hay que pagar nada, pero solo tenemos veinte sillas, así que apúntese antes en la barra.
      zh: 完全不用付費，不過我們只有二十張椅子，所以請先到吧台報名。
  - - es: "Si descubrimos el secreto, hay premio para todos los participantes: ¡sopa gratis hasta el final del invierno!"
      zh: 如果找出了祕方，所有參加者都有獎：免費喝湯，一直喝到冬天結束！
    - es: Mario y Jimena
      zh: 馬力歐與希梅娜
explanation: 接手家族酒吧的孫子孫女貼出告示，請老顧客幫忙找出奶奶食譜裡沒寫清楚的那一味。大蒜湯是卡斯提亞－雷昂的傳統家常菜，用放硬的麵包煮成，冬天特別受歡迎。讀這類告示時，要找出誰可以參加、什麼時候，以及事先要做什麼。
learningPoints:
  - "**lo de siempre** 是「老樣子、每次的那個」；熟客點餐時也常這樣說。"
  - "**saber** 也有「嚐起來」的意思：no sabe igual 是「味道不一樣」，sabe a ajo 是「有大蒜味」。"
  - "**pimentón** 是紅椒粉，別和 pimiento（甜椒）、pimienta（胡椒）混淆。"
  - "**apuntarse** 是「報名、登記」；**la barra** 是酒吧的吧台。"
grammarNotes:
  - grammarId: ya-todavia
    note: 「**Ya** hemos probado con jamón」：ya 搭配現在完成式，表示到目前為止「已經」做過。
  - grammarId: imperative-usted-ustedes
    note: 「**venga** el jueves」、「**apúntese** antes en la barra」：對顧客用 usted 的命令式；代名詞 se 要接在動詞後面連寫。
  - grammarId: obligation-tener-que-hay-que
    note: 「No **hay que** pagar nada」不指明對象，表示「不必」；「usted solo **tiene que** decirnos」則明確指出是誰要做。
questions:
  - id: a2-text-05-q1
    prompt: ¿Qué problema tienen Mario y Jimena?
    answer: No conocen uno de los ingredientes.
    distractors:
      - Han perdido el papel con la receta.
      - No encuentran un cocinero para el bar.
    evidence: Pero ¿qué es «lo de siempre»?
    explanation: 食譜還在他們手上，只是看不懂最後一樣材料是什麼。他們要找的是老顧客，不是廚師。
  - id: a2-text-05-q2
    prompt: ¿Qué van a hacer los clientes el jueves?
    answer: Probar varios platos y elegir uno.
    distractors:
      - Cocinar una sopa con los dueños.
      - Traer recetas antiguas de su familia.
    evidence: Vamos a servir cinco sopas diferentes y usted solo tiene que decirnos cuál se parece más a la original.
    explanation: 顧客要試喝五種湯，選出最像原味的一種。湯由店家準備，顧客不用下廚，也不用帶食譜。
  - id: a2-text-05-q3
    prompt: ¿Qué es necesario para participar?
    answer: Reservar un sitio.
    distractors:
      - Comprar una entrada.
      - Llevar una silla.
    evidence: solo tenemos veinte sillas, así que apúntese antes en la barra
    explanation: 座位有限，所以要先到吧台登記。活動免費，不用買票；提到椅子只是說明名額只有二十個。
