id: b2-text-15
level: B2
type: notice
topic: media
titleEs: "Rectificación: doña Alicia Luque sigue viva"
titleZh: 更正啟事：阿莉西亞．盧克女士仍然健在
paragraphs:
  - - es: Nota de la dirección de El Mirador Cordobés a sus lectores
      zh: 《哥多華瞭望報》編輯部致讀者啟事
  - - es: En nuestra edición digital de ayer informamos del fallecimiento, a los noventa y un años, de doña Alicia Luque, la locutora que durante tres décadas despertó a Córdoba desde la radio.
      zh: 本報昨日於電子版報導，曾在廣播中喚醒哥多華長達三十年的主持人阿莉西亞．盧克女士過世，享耆壽九十一歲。
    - es: La noticia fue desmentida dos horas después por una fuente de toda confianza, la propia señora Luque, que la había leído mientras desayunaba.
      zh: 兩小時後，這則新聞遭到一位絕對可靠的消息來源否認，也就是盧克女士本人；她是在吃早餐時讀到的。
  - - es: Los lectores merecen saber cómo ocurrió.
      zh: 讀者有權知道事情的經過。
    - es: Como casi todos los periódicos, tenemos redactadas de antemano las necrológicas de ciertas personalidades.
      zh: 和絕大多數報社一樣，我們會預先寫好某些知名人士的悼念報導。
    - es: A primera hora, un mensaje anónimo en las redes sociales lamentaba que se hubiera «apagado la voz de Alicia», y tomamos por una despedida lo que no era más que una referencia a su afonía.
      zh: 一大早，社群網站上有一則匿名貼文感嘆「阿莉西亞的聲音消逝了」，我們便當成了悼念之詞，其實那不過是在說她嗓子啞了。
    - es: Nuestras normas obligan a contrastar cualquier información con dos fuentes independientes, pero pudo más el miedo a que la competencia se nos adelantara.
      zh: 本報規定任何消息都必須向兩個獨立的來源查證，但我們終究敵不過怕被同業搶先的心理。
    - es: Habría bastado una llamada.
      zh: 其實只要打一通電話就夠了。
    - es: Para colmo, otros tres medios copiaron nuestro texto sin citarnos, y nosotros, al verlo en sus páginas, nos quedamos tranquilos creyendo que lo confirmaban.
      zh: 更糟的是，另外三家媒體照抄了本報的報導卻沒註明出處，而我們在他們的網站上看到之後，竟以為消息得到了證實，就此放心。
  - - es: El error no es atribuible a ningún becario ni a un fallo informático.
      zh: 這個錯誤不能歸咎於任何實習生，也不是電腦故障。
    - es: Fui yo quien autorizó la publicación, y soy yo quien pide perdón a la afectada, a su familia y a quienes ya habían encargado flores.
      zh: 批准刊登的人是我，因此也由我向當事人、她的家屬，以及已經訂了花的各位道歉。
  - - es: A partir de hoy, ninguna noticia de este tipo se difundirá sin que la hayan confirmado los familiares, aunque eso suponga ser los últimos en darla.
      zh: 即日起，這類消息未經家屬證實一律不予發布，即使因此成為最後報導的媒體也在所不惜。
    - es: Además, las rectificaciones ocuparán el mismo espacio que el error, por lo que esta nota permanecerá todo el día en portada.
      zh: 此外，更正啟事的版面將與錯誤報導相同，因此本啟事會整天刊登在首頁。
    - es: Dado que el titular falso fue compartido doce mil veces, rogamos a quienes lo reenviaron que hagan lo mismo con estas líneas.
      zh: 由於那則不實的標題被分享了一萬兩千次，懇請轉傳過的讀者也同樣轉傳本文。
  - - es: Doña Alicia ha renunciado a emprender acciones legales, con la condición de que le dejemos corregir el texto para cuando haga falta.
      zh: 阿莉西亞女士已表示不採取法律行動，條件是讓她親自修改那篇文章，以備將來之需。
    - es: Ha encontrado en él dos fechas equivocadas, un marido de más y demasiados adjetivos.
      zh: 她在文中找到兩個錯誤的日期、一位多出來的丈夫，以及過多的形容詞。
    - es: Nos pide asimismo que agradezcamos los cientos de comentarios cariñosos que ha podido leer, y que recordemos a sus autores que recibe visitas por las tardes.
      zh: 她也要我們代為感謝她所讀到的數百則溫馨留言，並提醒留言的各位：她每天下午都歡迎訪客。
  - - es: Esther Molina, directora
      zh: 總編輯 艾絲特．莫利納
explanation: 報社誤報一位退休廣播主持人的死訊，總編輯因此刊登更正啟事，依序是：錯在哪裡、為什麼出錯、誰負責、如何改進。西班牙法律保障當事人要求媒體更正的權利（derecho de rectificación）。最後一句話中有話：與其等人過世才留言懷念，不如趁現在去看她。
learningPoints:
  - 新聞工作的動詞：**contrastar**（查證）、**difundir**（發布、散播）、**desmentir**（否認、闢謠）。
  - 報紙用語：**fuente**（消息來源）、**titular**（標題）、**portada**（頭版、首頁）、**necrológica**（悼念亡者的報導）。
  - "**fallecimiento** 是 muerte 的正式說法，動詞是 fallecer。"
  - "**de antemano** 是「事先」；**de más** 是「多出來的」，不要和 demás（其餘的）混淆。"
grammarNotes:
  - grammarId: passive-ser-vs-estar
    note: 「La noticia **fue desmentida** dos horas después por una fuente de toda confianza」：ser＋過去分詞的被動句常見於新聞，por 引出動作者。
  - grammarId: cleft-sentences
    note: 「**Fui yo quien** autorizó la publicación」：強調「是我，不是別人」，ser 的人稱與 yo 一致。
  - grammarId: conditional-perfect
    note: 「**Habría bastado** una llamada」：habría＋過去分詞，表示過去本來可以、實際上卻沒有發生的事。
questions:
  - id: b2-text-15-q1
    prompt: ¿A qué se debió la publicación de la noticia falsa?
    answer: A las prisas por darla antes que otros medios.
    distractors:
      - A la falta de experiencia de un joven redactor.
      - A un programa que la difundió automáticamente.
    evidence: pudo más el miedo a que la competencia se nos adelantara
    explanation: 報社怕被同業搶先，沒查證就刊登。總編輯特別聲明這不是實習生的錯，也不是電腦的問題，而是她自己批准的。
  - id: b2-text-15-q2
    prompt: ¿Qué pide el periódico a una parte de sus lectores?
    answer: Que ayuden a hacer circular la corrección.
    distractors:
      - Que borren los comentarios que escribieron.
      - Que identifiquen al autor del mensaje anónimo.
    evidence: rogamos a quienes lo reenviaron que hagan lo mismo con estas líneas
    explanation: 報社請轉傳過假消息的人也轉傳這則更正。那些留言得到的是感謝，沒有人要求刪除；報社也沒打算追查匿名貼文的作者。
  - id: b2-text-15-q3
    prompt: ¿Qué ha decidido doña Alicia?
    answer: No acudir a los tribunales si puede revisar su necrológica.
    distractors:
      - Demandar al periódico por los datos falsos sobre su vida.
      - No recibir a nadie hasta que se haya olvidado el asunto.
    evidence: ha renunciado a emprender acciones legales, con la condición de que le dejemos corregir el texto
    explanation: 只要能親自修改那篇悼念報導，她就不提告。她雖然挑出了錯誤，卻沒有因此控告報社；她還表示下午歡迎訪客，並非閉門謝客。
