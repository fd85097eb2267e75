id: a2-text-27
level: A2
type: email
topic: education
titleEs: El abuelo ha suspendido Matemáticas
titleZh: 外公的數學不及格
paragraphs:
  - - es: "Querido Marcos:"
      zh: 親愛的馬可斯：
  - - es: Te escribo para contarte un secreto.
      zh: 我寫這封信，是要告訴你一個祕密。
    - es: Tu madre cree que paso las tardes jugando al dominó, pero desde septiembre voy a un centro de educación de adultos, aquí en Málaga.
      zh: 你媽媽以為我每天下午都在玩骨牌，其實我從九月起，就在馬拉加這裡的一所成人教育中心上課。
    - es: Ya sabes que dejé la escuela a los doce años porque mi padre me necesitaba en el barco.
      zh: 你也知道，我十二歲就沒再上學了，因為我父親需要我到船上幫忙。
    - es: Ahora, con setenta y cuatro, quiero terminar la secundaria.
      zh: 如今我七十四歲了，想把中學念完。
  - - es: Esta semana nos han dado las notas.
      zh: 這個星期成績發下來了。
    - es: He sacado un nueve en Historia y un siete en Lengua, pero he suspendido Matemáticas.
      zh: 我歷史拿了九分，語文七分，可是數學不及格。
    - es: Con los números no tengo problemas, porque vendí pescado durante cuarenta años.
      zh: 數字難不倒我，畢竟我賣了四十年的魚。
    - es: Pero ¿por qué ahora hay letras en las cuentas?
      zh: 可是，為什麼現在算式裡會有字母呢？
  - - es: El día veinte puedo repetir el examen, y he visto que tú estás estudiando lo mismo en el instituto.
      zh: 二十號我可以補考，而我發現你在學校也正在學一樣的東西。
    - es: ¿Puedes venir los sábados a explicármelo?
      zh: 你可以每個星期六來教我嗎？
    - es: Te pago las clases con churros.
      zh: 學費我用吉拿棒來付。
    - es: Si apruebo, se lo contamos juntos a tu madre; si no, sigo «jugando al dominó».
      zh: 要是我及格了，我們就一起告訴你媽媽；要是沒過，我就繼續「玩骨牌」。
  - - es: Un abrazo de tu abuelo Eduardo
      zh: 給你一個擁抱，外公愛德華多
explanation: 一位瞞著家人重返校園的外公寫信給孫子，請他當自己的數學家教。西班牙的成績採十分制，五分及格，九分已經是非常好的成績。讀求助的信時，可以依序找出背景、遇到的困難和具體的請求。
learningPoints:
  - "**aprobar** 是「及格」，**suspender** 是「不及格」，後面可以直接接科目或考試。"
  - "**las notas** 是「成績」；「考了幾分」說 **sacar un nueve**、sacar un siete。"
  - "**instituto** 在西班牙通常指公立中學。"
  - "**a los doce años** 表示「在十二歲的時候」。"
grammarNotes:
  - grammarId: perfect-vs-preterite
    note: 「Esta semana nos **han dado** las notas」發生在還沒結束的這一週，用現在完成式；「**dejé** la escuela a los doce años」是多年前的事，用簡單過去式。
  - grammarId: conditional-si-present
    note: 「**Si apruebo**, se lo contamos juntos a tu madre」：談未來可能實現的條件，si 後面用現在式。
  - grammarId: object-pronoun-placement
    note: 「¿Puedes venir los sábados a **explicármelo**?」：兩個代名詞接在原形動詞後面時連寫成一個字，並加上重音符號。
questions:
  - id: a2-text-27-q1
    prompt: ¿Por qué no siguió estudiando Eduardo de niño?
    answer: Porque tuvo que ayudar a su padre.
    distractors:
      - Porque sacaba muy malas notas.
      - Porque se fue a vivir a otra ciudad.
    evidence: dejé la escuela a los doce años porque mi padre me necesitaba en el barco
    explanation: 他十二歲離開學校，是因為父親需要他上船幫忙。信裡沒提到他小時候成績不好，也沒提到搬家。
  - id: a2-text-27-q2
    prompt: ¿Qué le parece difícil a Eduardo?
    answer: Hacer cuentas que llevan letras.
    distractors:
      - Recordar las fechas de Historia.
      - Escribir sin errores en Lengua.
    evidence: ¿por qué ahora hay letras en las cuentas?
    explanation: 他說數字不成問題，搞不懂的是算式裡的字母，也就是代數。歷史九分、語文七分，這兩科他都沒說有困難。
  - id: a2-text-27-q3
    prompt: ¿Qué le pide Eduardo a su nieto?
    answer: Una clase cada fin de semana.
    distractors:
      - Sus libros viejos del instituto.
      - Unos churros para el desayuno.
    evidence: ¿Puedes venir los sábados a explicármelo?
    explanation: 外公請孫子每個星期六來講解數學，也就是每個週末上一次課。他沒有要借書；吉拿棒是外公要給孫子的「學費」。
