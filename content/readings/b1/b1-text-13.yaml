id: b1-text-13
level: B1
type: article
topic: health
titleEs: Los pájaros no se habían ido
titleZh: 鳥兒其實沒有離開
paragraphs:
  - - es: Joaquín Sempere, un carpintero jubilado de Alicante, escribió el año pasado tres cartas al Ayuntamiento.
      zh: 華金．森佩雷是阿利坎特的退休木匠，去年他寫了三封信給市政府。
    - es: Se quejaba de que los pájaros habían desaparecido de su plaza y echaba la culpa al tráfico.
      zh: 他抱怨家門前廣場上的鳥都不見了，認為是車流害的。
    - es: Iba a enviar la cuarta cuando su nieta, que se había quedado a dormir en su casa, se levantó de mal humor.
      zh: 他正打算寄出第四封時，在他家過夜的孫女一臉不高興地起床了。
    - es: «Abuelo, ¿cómo puedes dormir con tantos pájaros?», le preguntó.
      zh: 她問：「爺爺，這麼多鳥在叫，你怎麼睡得著？」
  - - es: Una semana después, las pruebas médicas confirmaron que Joaquín había perdido buena parte del oído.
      zh: 一個星期後，檢查證實華金的聽力已經喪失了不少。
    - es: «Es un caso típico», explica el doctor Rodrigo Mas, el especialista que lo atendió.
      zh: 「這是很典型的病例。」為他看診的專科醫師羅德里戈．馬斯解釋。
    - es: «Con la edad, primero dejamos de oír los sonidos agudos, pero ocurre tan despacio que pensamos que el problema está fuera».
      zh: 「年紀大了，最先聽不到的是高音，但過程非常緩慢，所以我們總以為是外界出了問題。」
    - es: Muchos pacientes le aseguran, por ejemplo, que los actores de ahora pronuncian peor que los de antes.
      zh: 比方說，很多病人都很篤定地告訴他，現在的演員咬字比以前的差。
  - - es: Según el médico, la consecuencia más seria es la soledad.
      zh: 這位醫師認為，最嚴重的後果是孤獨。
    - es: Como seguir una conversación en grupo les cuesta mucho esfuerzo, estas personas salen cada vez menos.
      zh: 因為要跟上一群人的談話非常吃力，這些人就越來越少出門。
    - es: El propio Joaquín llevaba meses sin ir a su partida de dominó, y su familia creía que estaba deprimido.
      zh: 華金自己就有好幾個月沒去打骨牌，家人還以為他得了憂鬱症。
  - - es: El doctor Mas recomienda que los mayores de sesenta años se hagan revisiones con regularidad, y que empiecen antes si han trabajado con máquinas ruidosas.
      zh: 馬斯醫師建議六十歲以上的人定期檢查；工作上接觸過高噪音機器的人，則要更早開始。
    - es: «A nadie le da vergüenza ponerse gafas, pero la gente tarda años en aceptar un audífono», lamenta.
      zh: 他感嘆：「沒有人覺得戴眼鏡丟臉，可是大家往往拖了好幾年才肯戴助聽器。」
  - - es: Joaquín lleva los suyos desde enero y reconoce que al principio le molestaba todo, hasta el ruido de sus propios pasos.
      zh: 華金從一月開始戴助聽器，他承認起初什麼聲音都嫌吵，連自己的腳步聲也不例外。
    - es: Ahora ya se ha acostumbrado y ha vuelto al dominó.
      zh: 現在他已經習慣了，也重新回到牌桌上。
    - es: También ha escrito de nuevo al Ayuntamiento, esta vez para preguntar si se puede hacer algo con esos pájaros, que no le dejan leer el periódico en paz.
      zh: 他還再度寫信給市政府，這次是想問能不能管管那些鳥，吵得他沒辦法好好看報紙。
explanation: 這篇健康報導用一位長輩的故事帶出「年長者聽力退化」的主題，中間穿插醫師的說明與建議，結尾再回到故事。這種「個案、專家、個案」的結構在報刊上很常見；看到 explica、según、recomienda，就知道接下來是專家的看法。
learningPoints:
  - "**el oído** 指「聽覺」或耳朵內部；看得見的外耳是 **la oreja**。"
  - "**echar la culpa a** 是「怪罪於……」；**quejarse de** 是「抱怨……」。"
  - "**hacerse una revisión** 是「去做檢查」；醫師「看診」用 **atender**。"
  - "**cada vez menos** 是「越來越少」，相反的說法是 cada vez más。"
grammarNotes:
  - grammarId: duration-llevar
    note: 「**llevaba** meses **sin ir** a su partida de dominó」：llevar 加時間再加 sin 和原形動詞，表示已經多久沒做某事。
  - grammarId: periphrases-seguir-dejar
    note: 「primero **dejamos de oír** los sonidos agudos」：dejar de 加原形動詞表示「不再」，不一定是自願的。
  - grammarId: article-proper-nouns
    note: 「**El** doctor Mas recomienda…」：談到某人時，頭銜前要加定冠詞；當面稱呼則不加。
questions:
  - id: b1-text-13-q1
    prompt: ¿Cómo empezó Joaquín a sospechar que oía mal?
    answer: Por el comentario de un familiar.
    distractors:
      - Por una respuesta del Ayuntamiento.
      - Por un susto que tuvo con el tráfico.
    evidence: «Abuelo, ¿cómo puedes dormir con tantos pájaros?»
    explanation: 孫女被鳥吵醒後的那句話，讓他發現是自己聽不見。文中沒提到市政府回信；車流只是他原先怪罪的對象，他並沒有被車嚇到。
  - id: b1-text-13-q2
    prompt: Para el doctor Mas, el mayor peligro es que los pacientes…
    answer: pierdan el contacto con los demás.
    distractors:
      - duerman cada vez menos horas.
      - empiecen a pronunciar mucho peor.
    evidence: la consecuencia más seria es la soledad
    explanation: 醫師說最嚴重的後果是孤獨，因為病人越來越少出門。他沒談到睡眠；「咬字變差」是病人對演員的抱怨，不是病人自己的症狀。
  - id: b1-text-13-q3
    prompt: ¿Cómo fueron los primeros días de Joaquín con audífonos?
    answer: Cualquier sonido le resultaba incómodo.
    distractors:
      - Casi no notaba ninguna diferencia.
      - Sentía vergüenza delante de sus amigos.
    evidence: al principio le molestaba todo, hasta el ruido de sus propios pasos
    explanation: 他起初連自己的腳步聲都嫌吵，可見差別很大。覺得丟臉是醫師談到的一般情形，文中沒說他在朋友面前難為情。
