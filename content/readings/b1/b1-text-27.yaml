id: b1-text-27
level: B1
type: notice
topic: education
titleEs: Se permite una chuleta por alumno
titleZh: 每位學生可以帶一張小抄
paragraphs:
  - - es: Instituto Puente del Guadiana, Badajoz
      zh: 巴達霍斯「瓜地亞納橋」中學
    - es: Aviso sobre el examen final de Historia
      zh: 歷史科期末考公告
  - - es: Este curso, por primera vez, los alumnos de primero de Bachillerato podrán entrar en el examen con una chuleta.
      zh: 本學年，高中部一年級的學生將首度可以帶一張小抄進考場。
    - es: No es una broma ni una trampa.
      zh: 這不是玩笑，也不是陷阱。
  - - es: La idea es del profesor Luis Barrena, que en marzo encontró una en el suelo del aula después de un examen.
      zh: 這是路易斯．巴雷納老師的主意，三月某次考試結束後，他在教室地上撿到了一張。
    - es: Era el mejor resumen de la Revolución francesa que había leído en treinta años.
      zh: 那是他三十年來讀過最好的法國大革命摘要。
    - es: Su autor confesó que la había escrito cinco veces para hacerla más pequeña y que, al final, no había necesitado mirarla.
      zh: 小抄的作者坦承，為了把它縮小，他一共寫了五遍，結果根本用不著看。
  - - es: La chuleta oficial debe cumplir las siguientes normas.
      zh: 正式的小抄必須符合下列規定。
    - es: Solo se admiten las tarjetas amarillas que se reparten en la biblioteca, escritas a mano y por una sola cara.
      zh: 只能使用圖書館發放的黃色卡片，必須手寫，而且只能寫單面。
    - es: Podéis incluir fechas, nombres, mapas y dibujos, pero no frases completas.
      zh: 上面可以有日期、人名、地圖和圖畫，但不能有完整的句子。
    - es: Cada alumno preparará la suya, así que no se aceptarán fotocopias ni obras de hermanos mayores.
      zh: 每位學生都要自己準備，因此影本或哥哥姊姊的大作一概不收。
    - es: Si os equivocáis o no os cabe todo, pedid otra tarjeta y empezad de nuevo; tenemos muchísimas.
      zh: 如果寫錯或寫不下，請再要一張卡片重寫；卡片多得是。
  - - es: Hay que entregar la tarjeta al profesor el lunes dos de junio para que la revise y la firme.
      zh: 卡片須在六月二日星期一交給老師檢查並簽名。
    - es: El jueves, día del examen, la encontraréis encima de vuestra mesa.
      zh: 星期四考試當天，卡片會放在你們的桌上。
    - es: Usar cualquier otro papel o el móvil seguirá significando un suspenso.
      zh: 使用其他任何紙張或手機，仍然一律以不及格論。
  - - es: Algunas familias nos han preguntado si todo esto es un truco para que estudiéis más.
      zh: 有些家長問我們，這一切是不是讓你們多念點書的花招。
    - es: El centro prefiere no contestar hasta que salgan las notas.
      zh: 在成績公布之前，本校暫不回答。
  - - es: Fátima Gragera, jefa de estudios
      zh: 教務主任 法蒂瑪．格拉赫拉
explanation: 教務主任公告一項新措施：歷史期末考可以帶「官方小抄」。公告依序說明由來、規定和繳交方式，結尾則暗示真正的用意：反覆整理小抄，本身就是在念書。西班牙的 Bachillerato 為期兩年，學生通常是十六到十八歲。
learningPoints:
  - "**chuleta** 原本是「帶骨肉排」，在西班牙的校園裡指「小抄」。"
  - "**a mano** 是「用手寫、手工」；**por una sola cara** 是「只用單面」，cara 在這裡指紙的一面。"
  - "**caber** 是「容納得下」：no os cabe todo 就是「你們沒辦法全部寫進去」。"
  - "**suspenso** 是「不及格」，相反詞是 **aprobado**；「成績公布」說 **salir las notas**。"
grammarNotes:
  - grammarId: pluperfect
    note: 「confesó que la **había escrito** cinco veces」：寫小抄發生在「坦承」之前，用過去完成式。
  - grammarId: se-passive
    note: 「Solo **se admiten** las tarjetas amarillas」：公告常用 se 被動句，動詞和複數主詞 las tarjetas 一致。
  - grammarId: purpose-para-que
    note: 「para que la **revise** y la **firme**」：交卡片的是學生，檢查、簽名的是老師，所以用 para que 加虛擬式。
questions:
  - id: b1-text-27-q1
    prompt: ¿Qué le pasó al alumno que hizo la chuleta de marzo?
    answer: Se aprendió el tema mientras la preparaba.
    distractors:
      - Tuvo que repetir el examen cinco veces.
      - Fue descubierto mientras la leía en el aula.
    evidence: la había escrito cinco veces para hacerla más pequeña y que, al final, no había necesitado mirarla
    explanation: 他寫了五遍，最後不必看就會了，可見內容已經記熟；重複五次的是小抄而不是考試，老師也是考完才在地上撿到，並非當場抓到。
  - id: b1-text-27-q2
    prompt: ¿Cuál de estas tarjetas cumple las normas?
    answer: Una con un mapa y una lista de años.
    distractors:
      - Una con nombres por los dos lados.
      - Una con fechas escritas a ordenador.
    evidence: Podéis incluir fechas, nombres, mapas y dibujos
    explanation: 地圖和日期都是允許的內容；卡片只能寫單面，而且必須手寫，所以寫兩面或用電腦打字都不合規定。
  - id: b1-text-27-q3
    prompt: ¿Qué deben hacer los alumnos con la tarjeta terminada?
    answer: Dársela al profesor unos días antes.
    distractors:
      - Guardarla en casa hasta el día del examen.
      - Devolverla firmada en la biblioteca.
    evidence: Hay que entregar la tarjeta al profesor el lunes dos de junio
    explanation: 星期四考試，卡片星期一就要交給老師，不能留在家裡；圖書館只是領空白卡片的地方，簽名的人也是老師。
