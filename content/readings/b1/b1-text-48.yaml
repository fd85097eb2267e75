id: b1-text-48
level: B1
type: other
topic: work
titleEs: He contratado a mi padre
titleZh: 我雇用了我爸
paragraphs:
  - - es: El blog de Lucas, un pequeño empresario en Murcia
      zh: 莫夕亞小老闆盧卡斯的部落格
  - - es: Hace un año publiqué una oferta de empleo para mi empresa, que vende limones por internet.
      zh: 一年前，我替自己在網路上賣檸檬的公司刊登了一則徵才啟事。
    - es: Por una vez, en lugar de pedir currículums, puse una prueba anónima que consistía en responder a un cliente enfadado.
      zh: 這一次我破例不收履歷，改出一道匿名測驗：回覆一位生氣的顧客。
    - es: Una de las cuarenta respuestas era tan buena que cité a su autor para el día siguiente.
      zh: 四十份答案中有一份寫得實在太好，我便約了作者隔天來面試。
    - es: A las nueve en punto se abrió la puerta y entró mi padre con el traje de las bodas.
      zh: 九點整，門一開，走進來的是我爸，身上穿著喝喜酒才穿的那套西裝。
  - - es: Tenía cincuenta y nueve años y llevaba dos en el paro, desde que cerró la fábrica de conservas.
      zh: 他當時五十九歲，自從罐頭工廠倒閉後，已經失業兩年。
    - es: Yo sabía que buscaba trabajo, pero no que había enviado más de cien solicitudes sin conseguir una sola entrevista.
      zh: 我知道他在找工作，卻不知道他已經投了一百多份履歷，連一次面試機會都沒有。
    - es: Le pregunté por qué no me había pedido el puesto durante la comida del domingo.
      zh: 我問他，為什麼不趁星期日吃飯時直接跟我要這個職位。
    - es: «Porque quería un empleo, no un favor», me contestó.
      zh: 他回答：「因為我想要的是工作，不是人情。」
  - - es: Los primeros meses no fueron fáciles.
      zh: 頭幾個月並不容易。
    - es: Es complicado dirigir una reunión cuando un empleado te interrumpe para decirte que vas poco abrigado.
      zh: 會開到一半，有個員工插嘴說你穿得太少，這樣的會實在很難主持。
    - es: Yo tampoco lo hacía bien, porque, para demostrar que no era un enchufado, le exigía el doble que a los demás.
      zh: 我自己也沒做好，為了證明他不是靠關係進來的，我對他的要求是別人的兩倍。
    - es: Al final llegamos a un acuerdo.
      zh: 最後我們達成了協議。
    - es: En la oficina él es Bernardo y mando yo; en su casa es papá y está prohibido hablar de limones.
      zh: 在辦公室，他是貝爾納多，我說了算；在他家，他是爸爸，而且不准談檸檬。
  - - es: Es verdad que escribe con dos dedos y que imprime los correos para leerlos.
      zh: 沒錯，他只用兩根手指打字，電子郵件還要印出來看。
    - es: Pero, cuando un pedido llega tarde, hace algo que a los demás nos da pánico, que es llamar por teléfono.
      zh: 可是每當訂單延誤，他就會做一件我們其他人都怕得要命的事：打電話。
    - es: Pide perdón, pregunta por la familia y, cuando cuelga, el cliente ha comprado otra caja.
      zh: 他先道歉，再關心一下對方家人的近況，等掛上電話，客人已經又買了一箱。
  - - es: Os cuento esto porque hay algo que no me deja tranquilo.
      zh: 我把這件事寫出來，是因為有一點一直讓我過意不去。
    - es: Antes, cuando me llegaba el currículum de alguien de su edad, yo tampoco pasaba de la fecha de nacimiento.
      zh: 以前收到他這個年紀的人寄來的履歷，我也是看到出生日期就不再往下看了。
    - es: Si tenéis una empresa, seguid leyendo.
      zh: 如果你們也開公司，請繼續往下看。
    - es: Puede que el mejor candidato sea el padre de otro.
      zh: 最好的人選，說不定就是別人的爸爸。
explanation: 年輕老闆 Lucas 在部落格分享，他用匿名的方式徵才，選中的竟然是自己失業的父親。文章從趣事談到一個嚴肅的問題：中高齡求職者常因年齡而得不到機會。部落格文章常把真正的用意留到最後，看到 Os cuento esto porque 就要特別留意。
learningPoints:
  - 求職用語：**oferta de empleo**（徵才啟事）、**solicitud**（應徵、申請）、**puesto**（職位）、**candidato**（應徵者）。
  - "**estar en el paro** 是西班牙的說法，指「失業中」。"
  - "**enchufe** 原意是「插頭」，口語指「人脈、後門」；靠關係得到工作的人叫 **enchufado**。"
  - "**llegar a un acuerdo** 是「達成協議」；**mandar** 在這裡是「作主、發號施令」。"
grammarNotes:
  - grammarId: indirect-questions
    note: 「Le pregunté **por qué** no me **había pedido** el puesto」：轉述過去的提問，疑問詞保留重音符號，時態往過去推一步。
  - grammarId: subjunctive-evaluation
    note: 「Es verdad que **escribe** con dos dedos」：es verdad que 是確認事實而不是評價，所以用陳述式。
  - grammarId: subjunctive-probability
    note: 「Puede que el mejor candidato **sea** el padre de otro」：puede que 表示「說不定」，後面一定用虛擬式。
questions:
  - id: b1-text-48-q1
    prompt: ¿Por qué llamó Lucas a su padre para una entrevista?
    answer: Porque le encantó su prueba sin saber de quién era.
    distractors:
      - Porque quería ayudarlo después de dos años en el paro.
      - Porque se lo había prometido en una comida familiar.
    evidence: Una de las cuarenta respuestas era tan buena que cité a su autor para el día siguiente.
    explanation: 甄選是匿名的，Lucas 只看答案就選中了他，所以不是出於同情；父親也刻意沒在家庭聚餐時提這件事。
  - id: b1-text-48-q2
    prompt: ¿Qué error cometió Lucas en los primeros meses?
    answer: Fue más duro con su padre que con el resto.
    distractors:
      - Le dio a su padre las tareas más sencillas.
      - Dejó a su padre fuera de todas las reuniones.
    evidence: le exigía el doble que a los demás
    explanation: 他為了避嫌，對父親的要求是別人的兩倍，而不是讓他做輕鬆的事；父親有參加會議，還會插嘴叫他多穿一點。
  - id: b1-text-48-q3
    prompt: ¿Qué recomienda Lucas a otros empresarios?
    answer: Que no rechacen a nadie por ser mayor.
    distractors:
      - Que den trabajo a sus propios familiares.
      - Que lean más libros sobre cómo dirigir.
    evidence: yo tampoco pasaba de la fecha de nacimiento
    explanation: 「繼續往下看」是指別看到出生日期就放下履歷，和讀書無關；他說的是「別人的爸爸」，並不是鼓勵雇用自家人。
