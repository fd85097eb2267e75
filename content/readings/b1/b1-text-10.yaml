id: b1-text-10
level: B1
type: other
topic: shopping
titleEs: Lola Arjona, la novelista de los escaparates
titleZh: 蘿拉．阿爾霍納，櫥窗裡的小說家
paragraphs:
  - - es: Lola Arjona nació en Córdoba en 1944.
      spoken: Lola Arjona nació en Córdoba en mil novecientos cuarenta y cuatro.
      zh: 蘿拉．阿爾霍納 1944 年出生於哥多華。
    - es: Soñaba con ser escritora, pero en su casa hacía falta dinero, así que a los dieciséis años entró de dependienta en una tienda de ropa.
      zh: 她夢想成為作家，但家裡需要錢，所以十六歲就進了一家服飾店當店員。
    - es: Llevaba diez años doblando camisas cuando abrieron enfrente unos grandes almacenes con precios mucho más bajos.
      zh: 她摺了十年的襯衫之後，對面開了一家價格低得多的百貨公司。
  - - es: Como el dueño, don Jaime, no podía pagar anuncios, Lola se ofreció a encargarse del escaparate.
      zh: 老闆海梅先生付不起廣告費，蘿拉便自告奮勇負責櫥窗。
    - es: Solo tenía dos maniquíes viejos, un hombre y una mujer, y los colocó de espaldas, cada uno en una esquina.
      zh: 她手上只有一男一女兩個舊的假人模特兒，她讓兩人背對背，各站一個角落。
    - es: El lunes siguiente, él había girado un poco la cabeza.
      zh: 到了下個星期一，他的頭稍微轉了過來。
    - es: Una semana después, ella había dejado caer un guante.
      zh: 再過一個星期，她故意掉了一隻手套。
    - es: Al cabo de dos meses, la gente hacía cola los lunes para ver el nuevo capítulo, y muchas clientas entraban a probarse «el vestido de la primera cita» sin preguntar cuánto costaba.
      zh: 兩個月後，每逢星期一就有人排隊等著看最新一集，許多女客人走進店裡試穿「第一次約會的那件洋裝」，連價錢都不問。
  - - es: La historia siempre dependía de lo que sobraba en el almacén.
      zh: 劇情怎麼發展，向來要看倉庫裡什麼東西賣不掉。
    - es: Si había demasiados bañadores, la pareja se iba a la playa; si no se vendían los pijamas, él cogía la gripe.
      zh: 泳衣太多，這一對就去海邊；睡衣滯銷，男主角就得流感。
    - es: Lola solo se equivocó una vez, cuando mató al protagonista para dar salida a unos abrigos negros.
      zh: 蘿拉只失算過一次：為了出清一批黑色大衣，她讓男主角死了。
    - es: Nadie compró nada durante quince días y tuvo que explicar, con un cartel, que todo había sido un sueño.
      zh: 整整兩個星期沒有人上門買東西，她只好貼出海報，說明那一切只是一場夢。
  - - es: Los grandes almacenes le ofrecieron el doble de sueldo, pero ella no aceptó, porque allí los escaparates se decidían en Madrid.
      zh: 百貨公司開出兩倍的薪水挖角，她沒有答應，因為那裡的櫥窗都由馬德里那邊決定。
    - es: Se jubiló a los sesenta y cinco años, después de unos dos mil capítulos.
      zh: 她在六十五歲退休，前後大約推出了兩千集。
    - es: Cuando un periodista le preguntó si le daba pena no tener ningún libro publicado, contestó que pocos escritores habían tenido que limpiar del cristal las huellas de sus lectores.
      zh: 有記者問她，從來沒出過書會不會遺憾；她回答，可沒有幾個作家需要擦掉讀者留在玻璃上的指印。
explanation: 這是一篇虛構人物的小傳：想當作家的店員把櫥窗變成連載故事，替小店留住了顧客。四個段落依序是背景、點子、經營手法和晚年的回顧。第二、三段裡的 él、ella、la pareja 和 el protagonista 指的都是假人模特兒，閱讀時要分清楚哪些是真實人生、哪些是櫥窗裡的劇情。
learningPoints:
  - "**escaparate** 是「櫥窗」，**maniquí** 是展示衣服的「假人模特兒」，**dependienta** 是「女店員」。"
  - "單數的 **almacén** 是「倉庫」，**grandes almacenes** 則是「百貨公司」。"
  - "**probarse** 是「試穿」；**hacer cola** 是「排隊」。"
  - "**sobrar** 是「多出來、剩下」；**dar salida a** 是把存貨「銷出去」。"
  - "**quince días** 是西班牙人說「兩個星期」的習慣說法。"
grammarNotes:
  - grammarId: duration-llevar
    note: 「**Llevaba** diez años **doblando** camisas cuando abrieron enfrente unos grandes almacenes」：llevar 的未完成過去式加現在分詞，表示到過去某個時間為止已經持續多久。
  - grammarId: pluperfect
    note: 「El lunes siguiente, él **había girado** un poco la cabeza」：路人看到的時候，變化已經發生了，所以用過去完成式。
  - grammarId: prepositional-verbs
    note: 「**Soñaba con** ser escritora」「**dependía de** lo que sobraba」：這些動詞各有固定搭配的介系詞，要一起記。
questions:
  - id: b1-text-10-q1
    prompt: ¿Cómo consiguió Lola atraer a los clientes?
    answer: Contando una historia que avanzaba cada semana.
    distractors:
      - Bajando los precios de los vestidos cada lunes.
      - Escribiendo anuncios para la prensa de la ciudad.
    evidence: la gente hacía cola los lunes para ver el nuevo capítulo
    explanation: 她每週調整櫥窗，讓兩個假人演出連續的故事。價格低的是對面的百貨公司，她的客人連價錢都不問；老闆也付不起廣告費。
  - id: b1-text-10-q2
    prompt: ¿En qué se fijaba Lola para inventar cada capítulo?
    answer: En la ropa que la tienda necesitaba vender.
    distractors:
      - En las ideas que le proponían las clientas.
      - En los sueños que tenía por las noches.
    evidence: La historia siempre dependía de lo que sobraba en el almacén.
    explanation: 倉庫裡什麼賣不掉，劇情就往那裡發展。文中沒有說顧客提供點子；「一場夢」只是她讓男主角復活的藉口。
  - id: b1-text-10-q3
    prompt: ¿Por qué no quiso trabajar en los grandes almacenes?
    answer: Porque allí no iba a tener libertad para crear.
    distractors:
      - Porque para eso tenía que irse a vivir a Madrid.
      - Porque el sueldo le parecía demasiado bajo.
    evidence: allí los escaparates se decidían en Madrid
    explanation: 百貨公司的櫥窗由馬德里那邊決定，她就不能自己編故事了。那家店就在對面，不必搬家；對方開的薪水還是原來的兩倍。
