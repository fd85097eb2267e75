id: a2-text-47
level: A2
type: notice
topic: education
titleEs: Los deberes son para los niños
titleZh: 作業是給孩子做的
paragraphs:
  - - es: "Colegio Monte Verde, Bilbao: aviso a las familias de tercero de primaria"
      zh: 畢爾包綠山小學：給三年級家長的通知
  - - es: El mes pasado, el profesor Julián pidió a sus alumnos un puente hecho con cartón y otros materiales de casa.
      zh: 上個月，胡利安老師請學生用紙板和家裡的其他材料做一座橋。
    - es: Hemos recibido veinticuatro trabajos excelentes.
      zh: 我們收到了二十四件出色的作品。
    - es: Tres tienen luz eléctrica y uno se abre con el móvil.
      zh: 其中三座有電燈，還有一座可以用手機控制開合。
    - es: Cuando le preguntamos a su autor, de ocho años, cómo lo hizo, nos contestó que no lo sabía porque a esa hora ya estaba en la cama.
      zh: 我們問那位八歲的作者是怎麼做的，他回答說不知道，因為那個時間他已經上床睡覺了。
  - - es: Sabemos que ustedes quieren ayudar, pero los niños también aprenden cuando algo les sale mal.
      zh: 我們知道各位是想幫忙，但孩子也會從失敗中學習。
    - es: Un puente que se cae enseña más que un puente perfecto.
      zh: 一座會垮的橋，比一座完美的橋更能讓人學到東西。
    - es: Por eso, a partir del próximo trimestre, todos los trabajos manuales se van a hacer en clase.
      zh: 因此，從下學期開始，所有勞作都將在課堂上完成。
    - es: Las familias solo tienen que mandar el material.
      zh: 家長只需要讓孩子把材料帶來。
  - - es: Los demás deberes no deben durar más de media hora al día.
      zh: 其他作業每天不應該花超過半小時。
    - es: Si su hijo o su hija no entiende un ejercicio, déjenlo sin hacer y escriban una nota en la agenda.
      zh: 如果孩子有哪一題不懂，請讓那一題空著，並在聯絡簿上留言。
    - es: Así el profesor sabe qué tiene que volver a explicar.
      zh: 這樣老師才知道哪裡需要再講解一次。
  - - es: Por último, como hemos visto que a muchos de ustedes les encanta construir cosas, los esperamos el sábado a las diez en el patio.
      zh: 最後，既然我們發現許多家長熱愛動手做東西，星期六十點就在操場恭候各位。
    - es: Necesitamos un castillo para la obra de teatro de fin de curso.
      zh: 學年末的話劇演出需要一座城堡。
    - es: Esta vez pueden firmarlo con su propio nombre.
      zh: 這一次，各位可以簽上自己的名字。
  - - es: Gloria Etxeberria, directora
      zh: 校長 葛蘿莉亞．艾切貝里亞
explanation: 校長發通知給家長，委婉地請大家不要再替孩子做作業。她沒有直接指責，而是先舉一個好笑的例子，再宣布新的做法，最後替手癢的家長另外安排任務。西班牙的小學一學年分成三個學期（trimestres）。
learningPoints:
  - "**los deberes** 是「回家作業」，習慣用複數；**un trabajo** 在學校指「報告、作品」，**trabajos manuales** 是「勞作」。"
  - "**tercero de primaria** 是「小學三年級」；**fin de curso** 是「學年末」。"
  - "**agenda** 是記事本，在小學的作用就像台灣的聯絡簿。"
  - "**dejar algo sin hacer** 是「把某件事留著不做」。"
grammarNotes:
  - grammarId: past-participle-forms
    note: 「un puente **hecho** con cartón」、「Hemos **recibido** veinticuatro trabajos」：hecho 是 hacer 的不規則過去分詞，recibido 則是規則變化。
  - grammarId: imperative-usted-ustedes
    note: 「**déjenlo** sin hacer y **escriban** una nota」：ustedes 的命令式，-ar 動詞以 -en 結尾，-er 和 -ir 動詞以 -an 結尾。
  - grammarId: gustar-type-verbs
    note: 「a muchos de ustedes **les encanta** construir cosas」：主詞是原形動詞 construir，所以 encantar 用單數。
questions:
  - id: a2-text-47-q1
    prompt: ¿Por qué escribe la directora este aviso?
    answer: Porque algunos trabajos los han hecho los padres.
    distractors:
      - Porque algunos alumnos han usado el móvil en clase.
      - Porque algunos niños se acuestan demasiado tarde.
    evidence: nos contestó que no lo sabía porque a esa hora ya estaba en la cama
    explanation: 橋做好的時候「作者」已經睡了，可見是家長代勞。手機是用來控制那座橋的，和上課用手機無關；通知也沒說孩子太晚睡。
  - id: a2-text-47-q2
    prompt: ¿Qué deben hacer las familias si un ejercicio es muy difícil?
    answer: Avisar al profesor por escrito.
    distractors:
      - Terminarlo junto con el niño.
      - Llamar por teléfono al colegio.
    evidence: déjenlo sin hacer y escriban una nota en la agenda
    explanation: 家長應該在聯絡簿上留言告訴老師。那一題要空著，而不是陪孩子做完；通知也沒有請家長打電話。
  - id: a2-text-47-q3
    prompt: ¿Para qué invita el colegio a los padres el sábado?
    answer: Para ayudar a preparar un espectáculo.
    distractors:
      - Para ver actuar a sus hijos en el patio.
      - Para visitar un castillo con los alumnos.
    evidence: Necesitamos un castillo para la obra de teatro de fin de curso.
    explanation: 學校請家長來做話劇要用的城堡，也就是幫忙準備演出。正式演出在學年末，不是這個星期六；城堡是道具，不是參觀的景點。
