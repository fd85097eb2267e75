id: b1-text-15
level: B1
type: email
topic: media
titleEs: Soy el señor de la ola de calor
titleZh: 我就是那位「熱浪先生」
paragraphs:
  - - es: "Señor director:"
      zh: 總編輯先生您好：
  - - es: Me llamo Rubén Cebrián y estoy suscrito a su periódico desde hace veinte años.
      zh: 我叫魯本．塞布里安，訂閱貴報已經二十年了。
    - es: Mi nombre no le sonará, pero seguro que conoce mi cara.
      zh: 您大概沒聽過我的名字，但一定認得我的臉。
    - es: Soy el hombre que se echa una botella de agua por la cabeza cada vez que ustedes anuncian una ola de calor en Albacete.
      zh: 每當貴報報導阿爾瓦塞特將有熱浪，那個拿著一瓶水往頭上倒的男人就是我。
  - - es: Su fotógrafo David Moya me hizo esa foto hace nueve veranos.
      zh: 那張照片是貴報攝影記者大衛．莫亞在九年前的夏天拍的。
    - es: Me preguntó muy amablemente si podía publicarla y yo le dije que sí, porque pensaba que era para la noticia de aquel día.
      zh: 他很客氣地問我能不能刊登，我答應了，因為我以為只是用在當天的新聞。
    - es: Desde entonces ha aparecido cuarenta y seis veces, tres de ellas en portada.
      zh: 從那時起，它已經出現了四十六次，其中三次還登上頭版。
    - es: En el barrio me llaman «el Anticiclón», y mi madre, que no distingue las imágenes de archivo de las actuales, me telefonea siempre para que no salga a esas horas.
      zh: 街坊都叫我「高氣壓」；我母親分不清資料照片和新拍的照片，每次都打電話來，叫我別在那種時間出門。
  - - es: Hasta ahora me lo he tomado con humor.
      zh: 在這之前，我都一笑置之。
    - es: Sin embargo, el martes pasado su edición digital utilizó la misma imagen bajo el titular «Multas para los vecinos que malgastan agua».
      zh: 然而上星期二，貴報電子版把同一張照片放在「浪費水的居民將受罰」這個標題底下。
    - es: La noticia se ha compartido cientos de veces en las redes sociales y varios desconocidos me han insultado en los comentarios.
      zh: 這則新聞在社群網站上被分享了好幾百次，還有幾個陌生人在留言裡罵我。
    - es: Me preocupa especialmente que la vean mis clientes, ya que soy fontanero y me dedico precisamente a evitar que se pierda agua.
      zh: 我特別擔心被客戶看到，因為我是水電師傅，做的正是防止漏水的工作。
  - - es: No quiero dinero ni pienso llamar a un abogado.
      zh: 我不要錢，也不打算找律師。
    - es: Solo les ruego que retiren la foto de esa noticia y que aclaren en una nota que yo no he recibido ninguna multa.
      zh: 只懇請貴報撤下那則新聞的照片，並刊登啟事，澄清我從未被罰款。
    - es: Para las olas de calor pueden seguir usándola, porque en ella todavía tengo pelo.
      zh: 至於熱浪的新聞，你們可以繼續用，畢竟照片裡的我還有頭髮。
  - - es: A la espera de su respuesta, le saluda atentamente,
      zh: 靜候回覆，敬祝 編安
    - es: Rubén Cebrián
      zh: 魯本．塞布里安
explanation: 這是讀者寫給報社的申訴信：一張多年前的照片被反覆使用，最後還配上了容易引起誤會的標題。全信依「自我介紹、事情經過、造成的問題、具體要求」展開，是正式申訴信的標準結構；真正不滿的原因出現在 Sin embargo 之後。
learningPoints:
  - "報紙用語：**la portada**（頭版）、**el titular**（標題）、**la edición digital**（電子版）、**imagen de archivo**（資料照片）。"
  - "**sonarle** a alguien 表示「覺得耳熟或眼熟」：Tu cara me suena。"
  - "**tomarse** algo **con humor** 是「幽默看待」；「認真看待」是 tomarse algo en serio。"
  - "**A la espera de su respuesta** 和 **le saluda atentamente** 是正式書信的固定結尾。"
grammarNotes:
  - grammarId: future-probability
    note: 「Mi nombre no le **sonará**」：這裡的簡單未來式不是指未來，而是對現在的推測，意思是「您大概沒印象」。
  - grammarId: subjunctive-emotion
    note: 「Me preocupa especialmente que la **vean** mis clientes」：表達擔心等情緒時，que 子句用虛擬式。
  - grammarId: indirect-questions
    note: 「Me preguntó muy amablemente **si podía** publicarla」：轉述是非問句用 si，原話的 puedo 改成 podía。
questions:
  - id: b1-text-15-q1
    prompt: ¿Qué cuenta Rubén sobre el origen de la foto?
    answer: Dio permiso creyendo que era para una vez.
    distractors:
      - La publicaron sin preguntarle nada antes.
      - La envió él mismo al periódico un verano.
    evidence: yo le dije que sí, porque pensaba que era para la noticia de aquel día
    explanation: 他同意刊登，但以為只用在當天的新聞。攝影記者問過他才刊登；照片是報社的人拍的，不是他自己寄去的。
  - id: b1-text-15-q2
    prompt: ¿Por qué ha decidido quejarse ahora?
    answer: Porque una noticia le está dando mala fama.
    distractors:
      - Porque le han puesto una multa que cree injusta.
      - Porque ha perdido a varios de sus mejores clientes.
    evidence: utilizó la misma imagen bajo el titular «Multas para los vecinos que malgastan agua»
    explanation: 照片配上那個標題，讓人以為他是因浪費水而受罰的居民。他其實沒被罰款；他只是擔心客戶看到，並沒有說已經失去客戶。
  - id: b1-text-15-q3
    prompt: Rubén pide al periódico que…
    answer: publique una explicación.
    distractors:
      - le pague por los daños.
      - no use nunca más su imagen.
    evidence: que aclaren en una nota que yo no he recibido ninguna multa
    explanation: 他要求刊登啟事澄清。他明說不要錢；照片只需從那一則新聞撤下，熱浪的新聞仍然可以用。
