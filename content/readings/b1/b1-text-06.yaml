id: b1-text-06
level: B1
type: other
topic: housing
titleEs: El hombre que duerme en tu futura casa
titleZh: 先替你睡一晚新家的人
paragraphs:
  - - es: Ricardo Luque fue albañil durante treinta años.
      zh: 里卡多．盧克當了三十年的泥水師傅。
    - es: Ahora pasa la noche en pisos de Málaga que están en venta y escribe informes para los posibles compradores.
      zh: 現在他專門到馬拉加待售的公寓過夜，再為有意購屋的人寫報告。
  - - es: ¿Cómo nació esta idea?
      zh: 這個點子是怎麼來的？
  - - es: De un error de mi hijo Nicolás.
      zh: 來自我兒子尼可拉斯犯的一個錯。
    - es: Visitó un piso un martes por la mañana, le pareció tranquilísimo y firmó la hipoteca.
      zh: 他在某個星期二早上去看了一間公寓，覺得安靜極了，就簽了房貸。
    - es: El primer viernes descubrió que la puerta gris de abajo no era un garaje, era una discoteca.
      zh: 住進去的第一個星期五他才發現，樓下那扇灰色的門不是車庫，是夜店。
    - es: Nos probamos tres veces unos pantalones y, en cambio, elegimos casa en veinte minutos.
      zh: 我們買條褲子會試穿三次，挑房子卻只花二十分鐘。
  - - es: ¿Qué hace usted al llegar?
      zh: 您到了以後會做些什麼？
  - - es: Abro todos los grifos, compruebo los enchufes y miro detrás de los armarios.
      zh: 我會打開所有的水龍頭、檢查插座，再看看櫃子後面。
    - es: Si solo hay una pared recién pintada, mala señal, porque casi siempre esconde humedad.
      zh: 如果只有一面牆剛粉刷過，那可不是好兆頭，因為底下幾乎都藏著受潮的痕跡。
    - es: Luego me meto en el saco de dormir, apago la luz y escucho.
      zh: 然後我鑽進睡袋，關燈，仔細聽。
    - es: Por la mañana ya sé a qué hora pasa el camión de la basura y qué vecino ronca.
      zh: 到了早上，我就知道垃圾車幾點經過、哪個鄰居會打呼了。
  - - es: ¿Y los propietarios se lo permiten?
      zh: 屋主都肯讓您這麼做嗎？
  - - es: Más o menos la mitad.
      zh: 大概一半吧。
    - es: Cuando alguno se niega, también lo pongo en el informe.
      zh: 要是有人拒絕，我也會寫進報告裡。
  - - es: ¿Qué aconseja a las personas que no pueden pagar sus servicios?
      zh: 對於請不起您的人，您有什麼建議？
  - - es: Que vuelvan al barrio de noche y, sobre todo, que lean los avisos del portal.
      zh: 晚上再到那一帶走一趟，還有，最重要的是看看一樓門廳的公告。
    - es: Allí se ve si el ascensor se estropea a menudo o si los vecinos se llevan mal.
      zh: 從那裡就看得出電梯是不是常故障、住戶是不是處不好。
    - es: Eso no sale en las fotos de la agencia.
      zh: 這些在房仲的照片上是看不到的。
  - - es: ¿Ha encontrado alguna vez el piso perfecto?
      zh: 您遇過完美的公寓嗎？
  - - es: Una vez, en un cuarto sin terraza y sin vistas.
      zh: 遇過一次，在五樓，沒有露台也沒有景觀。
    - es: Me acosté a las once y me despertó el dueño a las diez.
      zh: 我十一點躺下，隔天十點才被屋主叫醒。
    - es: "Fue el informe más corto de mi vida: «Cómprelo»."
      zh: 那是我這輩子最短的一份報告：「買吧。」
explanation: 這篇訪談的主角替買家到待售的房子裡試住一晚。第一段是人物介紹，之後一問一答；先讀問題，就能預測每段回答的重點。西班牙許多城市在深夜收垃圾，夜生活也很晚才開始，所以噪音是看房時的一大考量。
learningPoints:
  - "**estar en venta** 是「待售」；**la hipoteca** 是「房貸」，**el propietario** 是「屋主」。"
  - "**recién** 加過去分詞表示「剛……的」：una pared recién pintada。"
  - "**el portal** 是公寓大樓一樓的入口門廳，信箱和公告通常都在那裡。"
  - "**un cuarto** 在這裡是 un cuarto piso 的省略；西班牙的地面層不算在內，所以相當於台灣的五樓。"
grammarNotes:
  - grammarId: indirect-questions
    note: 「ya sé **a qué hora** pasa el camión」、「se ve **si** el ascensor se estropea」：間接問句保留疑問詞的重音符號，是非問句則用 si 引導。
  - grammarId: subjunctive-influence
    note: 「Que **vuelvan** al barrio de noche」：承接問句，省略了 les aconsejo，所以動詞仍用虛擬式。
  - grammarId: connectors-contrast
    note: 「y, **en cambio**, elegimos casa en veinte minutos」：en cambio 把買褲子和買房子的態度放在一起對比。
questions:
  - id: b1-text-06-q1
    prompt: Ricardo empezó con este trabajo porque su hijo…
    answer: compró una vivienda muy ruidosa.
    distractors:
      - no tenía tiempo para visitar pisos.
      - pagó demasiado por un garaje.
    evidence: la puerta gris de abajo no era un garaje, era una discoteca
    explanation: 兒子買了房子才發現樓下是夜店，也就是買到很吵的房子。他有親自去看屋；車庫只是他的誤會，他並沒有買車庫。
  - id: b1-text-06-q2
    prompt: ¿Qué le hace sospechar que un piso tiene un problema?
    answer: Ver pintura nueva en un único sitio.
    distractors:
      - Encontrar pocos enchufes en las paredes.
      - Ver armarios en todos los cuartos.
    evidence: Si solo hay una pared recién pintada, mala señal
    explanation: 只有一面牆剛粉刷，通常是為了遮住受潮的痕跡。插座和櫃子後面只是他例行檢查的地方，他沒說數量多寡代表有問題。
  - id: b1-text-06-q3
    prompt: ¿Qué recomienda a la gente que busca casa?
    answer: Fijarse en las notas de la entrada.
    distractors:
      - Pedir más fotografías a la agencia.
      - Hablar con los vecinos en el ascensor.
    evidence: que lean los avisos del portal
    explanation: 他建議看門廳的公告，從中了解電梯和住戶的狀況，並沒有說要在電梯裡找鄰居聊；他也認為房仲的照片看不出這些事。
