id: a2-text-41
level: A2
type: other
topic: identity
titleEs: Descubre tus ocho apellidos
titleZh: 找出你的八個姓氏
paragraphs:
  - - es: "Taller de historia familiar de Toledo: instrucciones para la primera semana"
      zh: 托雷多家族史工作坊：第一週作業說明
  - - es: En tu carné de identidad solo hay dos apellidos, pero en tu familia hay muchos más.
      zh: 你的身分證上只有兩個姓，但你的家族裡還有更多。
    - es: Para encontrarlos, necesitas una hoja grande y un lápiz, mejor que un bolígrafo, porque vas a equivocarte.
      zh: 要把它們找出來，你需要一張大紙和一枝鉛筆；鉛筆比原子筆好，因為你一定會寫錯。
  - - es: Primero, escribe abajo tu nombre completo, con la fecha y el lugar de nacimiento.
      zh: 首先，在紙的下方寫上你的全名、出生日期和出生地。
    - es: Encima, pon los datos de tus padres y, más arriba, los de tus cuatro abuelos.
      zh: 在上面寫父母的資料，再往上寫祖父母和外祖父母四個人的資料。
    - es: Cada abuelo tiene dos apellidos, así que ya tienes ocho.
      zh: 他們每個人都有兩個姓，這樣你就有八個了。
    - es: Recuerda que en España las mujeres no cambian los suyos cuando se casan.
      zh: 別忘了，西班牙的女性結婚後不會改姓。
  - - es: Si te falta algún dato, visita a la persona más anciana de la familia antes de buscar en internet.
      zh: 如果缺了哪項資料，先別上網查，去拜訪家族裡最年長的人。
    - es: Llévale fotos antiguas y unos mazapanes, y escúchala sin prisa.
      zh: 帶些老照片和杏仁糕過去，慢慢聽對方說。
    - es: Los documentos pueden esperar; sus recuerdos, no.
      zh: 文件可以等，長輩的回憶卻不能等。
  - - es: Pregunta también por el mote de la familia, porque en muchos pueblos es más útil que el apellido.
      zh: 也要問問家族的綽號，因為在許多村子裡，綽號比姓氏更管用。
    - es: El curso pasado, nuestro alumno Lucas fue al pueblo de su abuelo y preguntó por Fernando García Díaz, pero nadie lo conocía.
      zh: 上一期，學員盧卡斯到他爺爺的村子打聽費南多．賈西亞．迪亞斯這個人，卻沒有人認識。
    - es: Entonces dijo que era el nieto del Rubio, y tres familias lo invitaron a comer.
      zh: 後來他說自己是「金毛」的孫子，結果有三戶人家請他吃飯。
  - - es: Por último, trae tu hoja el próximo jueves.
      zh: 最後，下星期四請把你的那張紙帶來。
    - es: Vamos a compararlas todas, y a lo mejor descubres que tienes un primo en clase.
      zh: 我們會把大家的放在一起比對，說不定你會發現班上就有你的遠房親戚。
explanation: 這是家族史工作坊的作業說明，教學員畫出簡單的家譜。西班牙人有兩個姓，傳統上第一個來自父親，第二個來自母親，現在父母也可以自行決定順序。在小村莊裡，一家人的綽號常常代代相傳，比正式的姓名更為人熟知。
learningPoints:
  - 個人資料（**datos**）常用字：**nombre completo**（全名）、**apellido**（姓）、**fecha y lugar de nacimiento**（出生日期與地點）。
  - "**mote** 是「綽號」，常和定冠詞連用，例如 el Rubio。"
  - "**preguntar por** 是「打聽、問起」某人或某事。"
  - "**a lo mejor** 是「說不定」，和「最好」沒有關係。"
grammarNotes:
  - grammarId: imperative-tu-vosotros
    note: 「**escribe** abajo tu nombre completo」、「**pon** los datos de tus padres」：規則動詞的 tú 命令式和現在式第三人稱單數同形；pon 是 poner 的不規則形式。
  - grammarId: noun-number-special
    note: 「tus **padres**」、「tus cuatro **abuelos**」：陽性複數可以同時包含男女，指「父母」和「祖父母」。
  - grammarId: possessives-stressed
    note: 「las mujeres no cambian **los suyos**」：los suyos 代替 sus apellidos，性數跟著 apellidos，而不是跟著 mujeres。
questions:
  - id: a2-text-41-q1
    prompt: ¿Qué hay que escribir en la parte más alta de la hoja?
    answer: Los datos de los abuelos.
    distractors:
      - Los datos de los padres.
      - Los datos del propio alumno.
    evidence: más arriba, los de tus cuatro abuelos
    explanation: 順序是由下往上：學員自己在最下面，父母在中間，祖父母那一輩在最上面。
  - id: a2-text-41-q2
    prompt: Si falta información, ¿qué se recomienda hacer primero?
    answer: Hablar con un familiar muy mayor.
    distractors:
      - Buscar el apellido en una página web.
      - Pedir documentos en el ayuntamiento.
    evidence: visita a la persona más anciana de la familia antes de buscar en internet
    explanation: 說明建議先拜訪最年長的親人。上網查是之後的事；至於文件，文中說「可以等」。
  - id: a2-text-41-q3
    prompt: ¿Qué descubrió Lucas en el pueblo?
    answer: Que allí llamaban a su abuelo de otra forma.
    distractors:
      - Que su abuelo nació en un lugar diferente.
      - Que tres familias tenían sus mismos apellidos.
    evidence: dijo que era el nieto del Rubio, y tres familias lo invitaron a comer
    explanation: 村民不知道他爺爺的本名，一聽到綽號卻都認得，可見他沒有找錯村子。那三戶人家只是請他吃飯，文中沒說和他同姓。
