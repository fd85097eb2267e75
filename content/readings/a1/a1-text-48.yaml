id: a1-text-48
level: A1
type: notice
topic: work
titleEs: Un trabajo secreto para el Carnaval
titleZh: 嘉年華的祕密工作
paragraphs:
  - - es: Taller de disfraces de Cádiz busca ayudante
      zh: 加的斯變裝服飾工作室徵助理
  - - es: Hacemos la ropa de ocho grupos del Carnaval y necesitamos una persona más de noviembre a febrero.
      zh: 我們替八個嘉年華表演團體製作服裝，十一月到二月需要多一名人手。
    - es: El horario es de lunes a viernes, de nueve a tres, y el sueldo es de 1200 € al mes.
      spoken: El horario es de lunes a viernes, de nueve a tres, y el sueldo es de mil doscientos euros al mes.
      zh: 上班時間是星期一到星期五的九點到三點，月薪 1200 歐元。
  - - es: No necesitas estudios, pero sí un año de experiencia con la máquina de coser.
      zh: 學歷不拘，但需要有一年使用縫紉機的經驗。
    - es: "Y hay otra cosa muy importante: los disfraces son secretos hasta el día del concurso."
      zh: 還有一件很重要的事：比賽當天之前，服裝都必須保密。
    - es: No puedes hacer fotos ni hablar del trabajo con tus amigos.
      zh: 你不能拍照，也不能和朋友談工作的內容。
    - es: Con tu madre tampoco.
      zh: 跟你媽媽也不行。
  - - es: Las entrevistas son el lunes por la tarde con Virginia, la jefa del taller.
      zh: 面試在星期一下午，由工作室負責人維吉妮亞主持。
    - es: "Un consejo: Joaquín, el camarero del bar de enfrente, es muy simpático y hace muchas preguntas."
      zh: 給你一個忠告：對面酒吧的服務生華金非常親切，也很愛問東問西。
    - es: ¡Cuidado, canta en otro grupo!
      zh: 小心，他是別團的歌手！
explanation: 這則徵人啟事除了常見的工作期間、時間、薪水和資格，還多了一項條件：守口如瓶。加的斯嘉年華以幽默諷刺的歌唱比賽聞名，各團每年都有新的主題造型，登台前總是極力保密。讀徵人啟事時，要分清楚哪些是必要條件，哪些是不需要的。
learningPoints:
  - 徵人啟事常用字：**horario**（上班時間）、**sueldo**（薪水）、**experiencia**（經驗）、**entrevista**（面試）。
  - "**estudios** 用複數時常指「學歷」。"
  - 否定句後面接 **pero sí**，表示「不用前者，但後者是要的」，動詞不必重複。
  - "**disfraz** 是變裝用的服裝，複數是 **disfraces**。"
grammarNotes:
  - grammarId: coordination-basic
    note: 「No puedes hacer fotos **ni** hablar del trabajo」：ni 連接兩件都不能做的事，puedes 不必再說一次。
  - grammarId: tambien-tampoco
    note: 「Con tu madre **tampoco**」：承接上一句的否定，一個 tampoco 就代替了「也不能談工作」。
questions:
  - id: a1-text-48-q1
    prompt: ¿Cómo es este trabajo?
    answer: Es solo para unos meses.
    distractors:
      - Es para los fines de semana.
      - Es solo por las noches.
    evidence: necesitamos una persona más de noviembre a febrero
    explanation: 工作期間是十一月到二月，只有幾個月。上班時間是平日的九點到三點，不在週末，也不在晚上。
  - id: a1-text-48-q2
    prompt: ¿Qué necesitas para trabajar en el taller?
    answer: Saber coser.
    distractors:
      - Saber cantar.
      - Tener estudios.
    evidence: No necesitas estudios, pero sí un año de experiencia con la máquina de coser.
    explanation: 應徵者要有使用縫紉機的經驗，也就是要會縫紉。啟事說學歷不拘；唱歌的是表演團體，不是助理。
  - id: a1-text-48-q3
    prompt: Según el anuncio, ¿por qué hace Joaquín muchas preguntas?
    answer: Porque quiere saber cómo son los disfraces.
    distractors:
      - Porque prepara las entrevistas con Virginia.
      - Porque busca otro camarero para el Carnaval.
    evidence: ¡Cuidado, canta en otro grupo!
    explanation: Joaquín 是別團的人，問東問西是想打聽服裝的祕密，所以啟事才要大家小心。面試只由 Virginia 主持；啟事沒說酒吧要徵人。
