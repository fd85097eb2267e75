id: a1-text-35
level: A1
type: other
topic: media
titleEs: Radio Abuela, todos los días a las ocho
titleZh: 每天八點的「奶奶電台」
paragraphs:
  - - es: Hoy, en el blog, quiero hablar de mi programa de radio favorito.
      zh: 今天我想在部落格聊聊我最喜歡的廣播節目。
    - es: "Bueno, no es un programa de verdad: son los mensajes de voz de mi abuela Beatriz."
      zh: 好吧，那其實不是真的節目，而是我奶奶貝雅特麗絲的語音訊息。
  - - es: Mi abuela vive en un pueblo de Lugo.
      zh: 奶奶住在盧戈省的一個村子裡。
    - es: No le gusta escribir en el móvil, porque las letras son muy pequeñas.
      zh: 她不喜歡用手機打字，因為字太小了。
    - es: Por eso, todos los días a las ocho de la mañana manda un audio de diez minutos al grupo de la familia.
      zh: 所以她每天早上八點，都會傳一段十分鐘的語音到家族群組。
  - - es: Primero habla del tiempo.
      zh: 她先報天氣。
    - es: "Después llegan las noticias: el vecino tiene una vaca nueva."
      zh: 接著是新聞：鄰居家多了一頭母牛。
    - es: A veces hay entrevistas, casi siempre con el panadero.
      zh: 有時候還有專訪，來賓幾乎都是麵包師傅。
    - es: "Y el programa siempre termina con la misma pregunta para mi abuelo: «Manolo, ¿dónde está el botón para parar esto?»."
      zh: 而節目最後，她總是問爺爺同一個問題：「馬諾羅，要按哪裡才能把這個停掉？」
  - - es: Yo trabajo en Berlín y escucho a mi abuela en el metro.
      zh: 我在柏林工作，都是在地鐵上聽奶奶說話。
    - es: Durante diez minutos, estoy en casa.
      zh: 那十分鐘裡，我就像回到了家。
explanation: 這是一篇部落格文章，在國外工作的作者把奶奶每天的語音訊息比作廣播節目，有氣象、新聞，還有專訪。和台灣一樣，許多西班牙家庭都有自己的手機群組，傳語音也非常普遍。最後一句 estoy en casa 不是字面上的「在家」，而是說感覺回到了家鄉。
learningPoints:
  - "**mensaje de voz** 是語音訊息，口語常說 **audio**；「傳送」可以用 **mandar** 或 **enviar**。"
  - 媒體常用字：**programa**（節目）、**noticias**（新聞）、**entrevista**（訪問）。
  - "**hablar de** 是「談論某事」，**hablar con** 是「和某人說話」。"
  - "**por eso** 是「所以」，後面接結果；**porque** 後面接的則是原因。"
grammarNotes:
  - grammarId: present-regular-ar
    note: 「**manda** un audio」、「Yo **trabajo** en Berlín y **escucho** a mi abuela」：現在式可以表達習慣；-ar 動詞的 yo 用 -o，第三人稱單數用 -a。
  - grammarId: telling-time
    note: 「a las ocho **de la mañana**」：鐘點後面接時段要用 de，在西班牙不說 ~~a las ocho en la mañana~~。
questions:
  - id: a1-text-35-q1
    prompt: ¿Por qué manda Beatriz mensajes de voz?
    answer: Porque para ella es difícil escribir en el móvil.
    distractors:
      - Porque trabaja en un programa de la radio de Lugo.
      - Porque su familia no tiene tiempo para leer.
    evidence: No le gusta escribir en el móvil, porque las letras son muy pequeñas.
    explanation: 手機上的字太小，打字對她來說很吃力。「廣播節目」只是作者的比喻，她並不在電台工作；文中也沒說家人沒空看訊息。
  - id: a1-text-35-q2
    prompt: ¿Qué hace Beatriz al final de cada mensaje?
    answer: Pide ayuda a su marido.
    distractors:
      - Habla con el panadero.
      - Dice qué tiempo hace.
    evidence: el programa siempre termina con la misma pregunta para mi abuelo
    explanation: 她每次最後都問作者的爺爺，也就是她的先生，停止鍵在哪裡。天氣是一開頭說的；訪問麵包師傅則只是偶爾才有。
  - id: a1-text-35-q3
    prompt: ¿Dónde escucha los mensajes la persona que escribe el blog?
    answer: En el transporte público.
    distractors:
      - En el salón de su casa.
      - En el pueblo de sus abuelos.
    evidence: escucho a mi abuela en el metro
    explanation: 作者是在柏林的地鐵上聽的，地鐵屬於大眾運輸。estoy en casa 說的是心情；住在村子裡的是爺爺奶奶。
