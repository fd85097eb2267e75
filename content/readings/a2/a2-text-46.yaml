id: a2-text-46
level: A2
type: email
topic: housing
titleEs: ¿Me cambias la habitación?
titleZh: 可以跟我換房間嗎？
paragraphs:
  - - es: "Hola, Noelia:"
      zh: 諾艾莉亞，你好：
  - - es: Ya he terminado la mudanza y el piso está listo.
      zh: 我已經搬完家，公寓也都整理好了。
    - es: Lo alquilamos sin verlo, pero hemos tenido suerte, porque es tan bonito como en el anuncio.
      zh: 我們沒看房就租了，不過運氣很好，房子跟廣告上一樣漂亮。
    - es: La calefacción funciona y el casero acaba de traer una lavadora nueva.
      zh: 暖氣可以用，房東還剛送來一台新的洗衣機。
  - - es: Solo hay un problema.
      zh: 只有一個問題。
    - es: ¿Te acuerdas de que las dos queríamos el dormitorio grande, el del balcón, y de que gané yo?
      zh: 還記得我們兩個都想要有陽台的那間大臥室，最後是我贏了嗎？
    - es: Pues el balcón da al Tajo de Ronda, y debajo hay casi cien metros de aire.
      zh: 結果那個陽台正對著隆達的峽谷，底下是將近一百公尺的深淵。
    - es: El primer día salí con mi café, vi pájaros volando por debajo de mis pies y descubrí que tengo miedo a las alturas.
      zh: 第一天我端著咖啡走出去，看到鳥在我腳底下飛，才發現自己有懼高症。
    - es: Desde entonces no he vuelto a subir la persiana y duermo en el sofá del salón.
      zh: 從那之後，我再也沒拉起過捲簾，晚上都睡客廳的沙發。
  - - es: Por eso quiero proponerte un cambio.
      zh: 所以我想提議跟你交換。
    - es: Tu cuarto es más pequeño y bastante oscuro, pero da a un patio, y por la ventana solo se ve una pared maravillosa.
      zh: 你的房間比較小，也滿暗的，但它面向天井，從窗戶看出去只有一面美妙的牆。
    - es: El mío tiene cama de matrimonio, armario empotrado y sol toda la tarde.
      zh: 我的房間有雙人床、嵌入式衣櫃，整個下午都有陽光。
    - es: Cuesta cuarenta euros más al mes, pero esa diferencia la pago yo.
      zh: 房租每個月貴四十歐元，不過差額由我來付。
    - es: Tú solo tienes que regar los geranios del casero, que están fuera y ya empiezan a secarse.
      zh: 你只要幫房東的天竺葵澆水就好，它們擺在外面，已經開始枯了。
  - - es: Contéstame antes de venir el sábado, y así cambio las cajas de sitio.
      zh: 星期六過來之前請先回覆我，我好把箱子換個地方。
    - es: ¡Ah!, y mi taza todavía está en el balcón.
      zh: 啊，對了！我的杯子還在陽台上。
  - - es: Un beso,
      zh: 親一個
    - es: Julia
      zh: 胡莉亞
explanation: 先搬進新家的胡莉亞寫信給室友，想把當初爭取到的大房間讓出去。隆達（Ronda）建在懸崖上，一道約一百公尺深的峽谷把城區分成兩半，當地人稱它為 el Tajo。信裡把一面牆形容成「美妙」，正透露出她有多怕那個陽台。
learningPoints:
  - "**dar a** 表示房間或窗戶「面向」哪裡：da a un patio。"
  - 租屋常用字：**mudanza**（搬家）、**casero**（房東）、**calefacción**（暖氣）、**armario empotrado**（嵌入式衣櫃）。
  - "**persiana** 是西班牙住家常見的捲簾，拉起來用 **subir**，放下來用 **bajar**。"
  - "**cama de matrimonio** 是「雙人床」，和睡的人有沒有結婚無關。"
grammarNotes:
  - grammarId: comparison-equality
    note: 「es **tan** bonito **como** en el anuncio」：tan 加形容詞再接 como，表示「和……一樣」。
  - grammarId: periphrases-empezar-acabar-volver
    note: 「**acaba de traer** una lavadora」、「no **he vuelto a subir** la persiana」、「**empiezan a secarse**」：分別表示「剛剛」、「再次」和「開始」。
  - grammarId: direct-object-pronouns
    note: 「esa diferencia **la** pago yo」：直接受詞移到動詞前面時，要再用代名詞 la 重複一次。
questions:
  - id: a2-text-46-q1
    prompt: ¿Qué dice Julia del piso?
    answer: Que es como esperaban.
    distractors:
      - Que le falta la lavadora.
      - Que es bastante frío.
    evidence: es tan bonito como en el anuncio
    explanation: 房子和廣告上一樣漂亮，符合她們的期待。房東剛送來新的洗衣機；暖氣也正常，她沒有抱怨屋裡冷。
  - id: a2-text-46-q2
    prompt: ¿Por qué duerme Julia en el salón?
    answer: Porque su cuarto está demasiado alto para ella.
    distractors:
      - Porque los pájaros la despiertan muy temprano.
      - Porque la persiana de su cuarto no funciona.
    evidence: descubrí que tengo miedo a las alturas
    explanation: 她的房間就在峽谷邊上，而她有懼高症。提到鳥是為了形容有多高，不是嫌吵；捲簾沒有壞，是她不敢拉起來。
  - id: a2-text-46-q3
    prompt: Si acepta el cambio, ¿qué tiene que hacer Noelia?
    answer: Cuidar unas plantas.
    distractors:
      - Pagar más alquiler.
      - Comprar un armario.
    evidence: Tú solo tienes que regar los geranios del casero
    explanation: 諾艾莉亞只需要幫天竺葵澆水。四十歐元的差額由胡莉亞付；大房間本來就有衣櫃。
