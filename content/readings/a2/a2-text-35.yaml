id: a2-text-35
level: A2
type: email
topic: media
titleEs: "Señor director: no soy millonario"
titleZh: 總編輯先生：我不是百萬富翁
paragraphs:
  - - es: "Señor director:"
      zh: 總編輯先生：
  - - es: Leo su periódico desde hace veinte años y nunca le he escrito, pero hoy necesito su ayuda.
      zh: 我看貴報二十年了，從來沒有寫過信給您，但今天我需要您的協助。
    - es: El martes publicaron ustedes dos noticias en la misma página y se equivocaron con las fotos.
      zh: 星期二，貴報在同一版刊登了兩則新聞，卻把照片放錯了。
    - es: La mía salió debajo del titular «Un vecino de Murcia gana dos millones en la lotería».
      zh: 我的照片出現在「莫夕亞居民買彩券中了兩百萬」這個標題底下。
    - es: Ese vecino se llama Salvador y no lo conozco.
      zh: 那位居民叫薩爾瓦多，我並不認識他。
    - es: Yo soy el de la otra noticia, la del limón de dos kilos.
      zh: 我是另一則新聞的主角，就是兩公斤重的檸檬那一則。
  - - es: Desde ese día, mi teléfono suena a todas horas.
      zh: 從那天起，我的電話就響個不停。
    - es: Me han llamado tres bancos, una emisora de radio y varios primos que no veía desde mi boda.
      zh: 打來的有三家銀行、一家廣播電台，還有好幾個從我婚禮之後就沒見過面的表兄弟。
    - es: En el bar nadie me cree, y ayer tuve que pagar catorce cafés.
      zh: 酒吧裡沒有人相信我，昨天我只好付了十四杯咖啡的錢。
  - - es: Ya he visto que han cambiado las fotos en la página web, y les doy las gracias.
      zh: 我看到你們已經把網站上的照片換過來了，非常感謝。
    - es: El problema es que mis amigos solo leen el periódico en papel.
      zh: 問題是，我的朋友只看紙本報紙。
    - es: ¿Pueden explicar el error también allí, este domingo y con letra grande?
      zh: 可以請你們這個星期天也在紙本上說明這個錯誤，而且字印大一點嗎？
    - es: Seguro que don Salvador no tiene tanta prisa como yo, porque a él solo le piden limones.
      zh: 薩爾瓦多先生肯定不像我這麼著急，因為大家只會跟他要檸檬。
  - - es: Atentamente,
      zh: 謹此致意
    - es: Esteban Nicolás
      zh: 艾斯特班．尼可拉斯
explanation: 這是一封讀者寫給報社的信：兩則新聞的照片放反了，種出大檸檬的艾斯特班被當成彩券得主。要求更正的信通常先說明錯誤，再描述造成的影響，最後提出請求。莫夕亞（Murcia）是西班牙重要的檸檬產區。
learningPoints:
  - 媒體相關字彙：**noticia**（一則新聞）、**titular**（標題）、**publicar**（刊登）、**emisora**（電台）。
  - "**equivocarse** 是「弄錯」，「錯誤」則是 **error**。"
  - "**vecino** 除了「鄰居」，在新聞裡也常指某地的「居民」。"
  - "**don** 放在男性的名字前面表示尊敬；正式書信以 **Atentamente** 結尾。"
grammarNotes:
  - grammarId: hace-desde-desde-hace
    note: 「Leo su periódico **desde hace** veinte años」接的是一段時間；「**Desde** ese día」接的是開始的時間點。
  - grammarId: perfect-vs-preterite
    note: 「Me **han llamado** tres bancos」是到目前為止累積的情況；「ayer **tuve** que pagar catorce cafés」是昨天已經結束的事。
  - grammarId: comparison-equality
    note: 「no tiene **tanta** prisa **como** yo」：prisa 是陰性單數名詞，所以用 tanta；加上 no 就是「不像……那麼」。
questions:
  - id: a2-text-35-q1
    prompt: ¿En qué se equivocó el periódico?
    answer: Puso la foto de Esteban en otra noticia.
    distractors:
      - Escribió mal el apellido de Esteban.
      - Publicó el número de teléfono de Esteban.
    evidence: La mía salió debajo del titular «Un vecino de Murcia gana dos millones en la lotería»
    explanation: 他的照片被放到彩券那則新聞底下。信裡沒說姓氏寫錯；他的電話雖然響個不停，但沒說報紙登出了號碼。
  - id: a2-text-35-q2
    prompt: ¿Qué le pasa a Esteban desde el martes?
    answer: Mucha gente piensa que es rico.
    distractors:
      - Mucha gente le pide limones.
      - Sus primos ya no hablan con él.
    evidence: En el bar nadie me cree, y ayer tuve que pagar catorce cafés.
    explanation: 銀行和親戚紛紛來電，酒吧的人也要他請客，都是以為他中了獎。被人要檸檬的是薩爾瓦多；表兄弟不但沒有不理他，還主動打電話來。
  - id: a2-text-35-q3
    prompt: ¿Qué le pide Esteban al periódico?
    answer: Publicar una nota en papel.
    distractors:
      - Corregir las fotos en internet.
      - Pagarle los cafés del bar.
    evidence: ¿Pueden explicar el error también allí, este domingo y con letra grande?
    explanation: allí 指的是前一句的紙本報紙，他希望在紙本上刊登更正說明。網站上的照片已經換好了；他也沒有要求賠償咖啡錢。
