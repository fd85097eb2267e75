id: a1-text-07
level: A1
type: article
topic: education
titleEs: Una mesa para dos estudiantes
titleZh: 一張課桌，兩個學生
paragraphs:
  - - es: David tiene trece años y estudia en un instituto de Valladolid.
      zh: 大衛十三歲，在瓦亞多利德的一所中學念書。
    - es: Sus clases terminan a las dos.
      zh: 他下午兩點放學。
    - es: A las siete de la tarde llega a la misma aula Olga, una taxista de cincuenta años que va a un curso para adultos.
      zh: 晚上七點，歐嘉走進同一間教室；她是五十歲的計程車司機，來上成人班。
  - - es: Los dos usan la misma mesa y todos los días dejan allí una nota.
      zh: 兩個人用同一張課桌，每天都在那裡留一張紙條。
    - es: Olga escribe sus preguntas de inglés y David responde por la mañana.
      zh: 歐嘉寫下她的英文問題，大衛早上來回答。
    - es: Él no comprende las matemáticas, pero ella es muy buena con los números y explica muy bien los ejercicios.
      zh: 大衛搞不懂數學，歐嘉卻對數字很在行，習題也講解得很清楚。
  - - es: En junio, después de los exámenes, quieren hablar en persona por primera vez.
      zh: 他們想在六月考完試以後，第一次見面聊聊。
    - es: «Es mi mejor compañera de clase», dice David.
      zh: 「她是我最棒的同學。」大衛說。
explanation: 這篇報導介紹兩位從沒見過面、卻靠紙條互相教功課的「同學」。西班牙的公立中學大多在下午兩三點放學，有些學校傍晚另外開設成人課程。文中用 él 和 ella 輪流指兩位主角，閱讀時要確認每個代名詞指的是誰。
learningPoints:
  - "**instituto** 在西班牙通常指公立中學；小學叫 **colegio**。"
  - "**aula** 是「教室」；**clase** 可以指課、班級或教室，**compañero de clase** 就是「同學」。"
  - "**nota** 在本文是「紙條」，在學校裡也常指「成績」。"
  - "**el mismo**、**la misma** 加名詞表示「同一個」，如 **la misma mesa**。"
grammarNotes:
  - grammarId: present-regular-ar
    note: 「**estudia** en un instituto」、「Los dos **usan** la misma mesa」：-ar 動詞的第三人稱單數以 -a 結尾，複數以 -an 結尾。
  - grammarId: days-and-dates
    note: 「A las siete **de la tarde**」、「responde **por la mañana**」：說出幾點時，時段前面用 de；只說時段則用 por。
  - grammarId: relative-que
    note: 「una taxista de cincuenta años **que** va a un curso para adultos」：que 帶出的子句放在名詞後面，進一步說明這位司機。
questions:
  - id: a1-text-07-q1
    prompt: ¿Quién es Olga?
    answer: Una alumna que también trabaja.
    distractors:
      - Una profesora nueva del instituto.
      - Una tía de David que es taxista.
    evidence: una taxista de cincuenta años que va a un curso para adultos
    explanation: Olga 是計程車司機，同時在成人班上課，所以是邊工作邊念書的學生。她雖然教 David 數學，卻不是學校的老師；文中也沒說兩人是親戚。
  - id: a1-text-07-q2
    prompt: ¿Con qué ayuda David a Olga?
    answer: Con un idioma.
    distractors:
      - Con los números.
      - Con el taxi.
    evidence: Olga escribe sus preguntas de inglés y David responde por la mañana.
    explanation: David 回答的是英文問題，英文是一種 idioma（語言）。數學是 Olga 教 David；開計程車是她的工作，和 David 無關。
  - id: a1-text-07-q3
    prompt: ¿Qué quieren hacer los dos al final del curso?
    answer: Hablar cara a cara.
    distractors:
      - Cambiar de instituto.
      - Preparar otro examen.
    evidence: quieren hablar en persona por primera vez
    explanation: 文中的 en persona 和 cara a cara 都是「當面」的意思。考試只是用來交代見面的時間，他們沒說要再準備別的考試，也沒有要轉學。
