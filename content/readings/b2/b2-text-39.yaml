id: b2-text-39
level: B2
type: article
topic: society
titleEs: Un domingo contando votos con el adversario
titleZh: 和對手一起數選票的星期天
paragraphs:
  - - es: Cuando un policía local llamó a su puerta, en el barrio granadino del Zaidín, Sofía repasó mentalmente todo lo que podía haber hecho mal.
      zh: 蘇菲亞住在格拉納達的薩伊丁區；一名地方警察來敲門時，她在心裡把自己可能做錯的事全想了一遍。
    - es: "Era peor de lo que imaginaba: a sus veintidós años, le había tocado presidir una mesa electoral."
      zh: 結果比她想的還糟：二十二歲的她被抽中擔任投票所的主任。
  - - es: En España no son funcionarios ni voluntarios quienes reciben y cuentan los votos, sino tres vecinos por mesa, elegidos al azar.
      zh: 在西班牙，負責收票和計票的既不是公務員也不是志工，而是每個投票所隨機抽出的三位居民。
    - es: El cargo es obligatorio, salvo que se justifique un motivo de peso, y no presentarse constituye un delito.
      zh: 除非能證明有重大理由，否則這項職務不得拒絕，不到場還會構成犯罪。
    - es: A cambio de un domingo entero, se reciben un manual y una modesta compensación económica.
      zh: 付出一整個星期天，換來的是一本手冊和一筆微薄的津貼。
    - es: No es de extrañar, por tanto, que muchos intenten librarse alegando desde la boda de un primo lejano hasta una incapacidad absoluta para las matemáticas, casi siempre sin éxito.
      zh: 也難怪許多人想盡辦法脫身，理由從遠房表親的婚禮到自己對數學一竅不通都有，只是幾乎都不管用。
  - - es: A Sofía la sentaron junto a Félix, un taxista de sesenta y un años al que solo conocía por su balcón, donde cuelgan pancartas que defienden exactamente lo contrario de lo que ella piensa.
      zh: 蘇菲亞被安排坐在菲利克斯旁邊；他是六十一歲的計程車司機，她對他的認識僅限於他家陽台，那裡掛的布條，主張和她的想法恰恰相反。
    - es: «Me propuse no quitarle los ojos de encima, y luego supe que él había decidido lo mismo», cuenta.
      zh: 她說：「我打定主意要盯緊他，後來才知道他也是這麼打算的。」
    - es: Hasta el mediodía se trataron de usted; a las tres ya compartían una tortilla.
      zh: 中午以前，兩人還以「您」相稱；到了三點，已經在分著吃同一份馬鈴薯烘蛋了。
  - - es: Cerradas las urnas, llegó el recuento, que cualquier ciudadano puede presenciar.
      zh: 投票截止後便是開票，任何公民都可以在場觀看。
    - es: Habían votado quinientas doce personas, pero, por más que sumaban, les salían quinientos trece votos.
      zh: 投票的有五百一十二人，可是不管他們怎麼加，算出來都是五百一十三票。
    - es: Fue Félix quien descubrió, cerca de las once, que habían anotado dos veces una misma papeleta.
      zh: 快十一點的時候，是菲利克斯發現有一張選票被重複登記了。
    - es: Era de su partido, y él mismo pidió que se restara.
      zh: 那張票投的是他支持的政黨，而他主動要求把多算的扣掉。
    - es: «Yo quiero ganar, pero no así», se limitó a decir.
      zh: 他只說了一句：「我是想贏，但不是這樣贏。」
  - - es: De vez en cuando alguien propone sustituir a estos aficionados por profesionales o por máquinas, que seguramente se equivocarían menos.
      zh: 不時有人提議，改用專業人員或機器來取代這些外行人，那樣出的錯想必會少一些。
    - es: Sería, a mi juicio, un mal negocio.
      zh: 依我看，這麼做並不划算。
    - es: En tiempos de desconfianza hacia las instituciones, cada jornada electoral devuelve a sus casas a miles de testigos que han visto con sus propios ojos lo difícil que sería hacer trampas.
      zh: 在這個人們不信任體制的年代，每一次投票日結束，都有成千上萬名見證人回到家中，他們親眼看過要作票有多麼困難。
  - - es: Ninguno de los dos ha cambiado de ideas, y las pancartas siguen en su sitio.
      zh: 兩個人的立場都沒有改變，布條也還掛在原處。
    - es: Pero cuando un pasajero asegura que las elecciones están manipuladas, Félix baja la radio y le pregunta si ha contado votos alguna vez.
      zh: 不過，每當有乘客一口咬定選舉被動了手腳，菲利克斯就會把收音機轉小聲，問對方有沒有親手數過選票。
explanation: 這篇評論透過兩位政治立場相反的鄰居，介紹西班牙由抽籤選出的公民負責投開票的制度。文章在人物故事和作者意見之間切換，看到 a mi juicio 就知道作者要表態了，理由則在下一句。
learningPoints:
  - "**tocarle a alguien** 可以指抽中獎項，也可以指輪到或被抽中做某件差事：**le había tocado presidir**。"
  - "選舉用語：**mesa electoral**（投票所的選務小組）、**urna**（票匭）、**papeleta**（選票）、**recuento**（計票）。"
  - "**al azar** 是「隨機」；**un motivo de peso** 是「重大而充分的理由」。"
  - "**no quitarle a alguien los ojos de encima** 是「緊盯著某人」；**hacer trampas** 是「作弊」。"
grammarNotes:
  - grammarId: conditional-exception
    note: 「El cargo es obligatorio, **salvo que se justifique** un motivo de peso」：salvo que 加虛擬式，引出唯一的例外。
  - grammarId: concession-intensive
    note: 「**por más que sumaban**, les salían quinientos trece votos」：表示再怎麼努力結果都一樣；敘述實際發生的事，所以用陳述式。
  - grammarId: neuter-lo
    note: 「**lo difícil que** sería hacer trampas」：lo 加形容詞再加 que 用來強調程度，意思是「有多麼困難」。
questions:
  - id: b2-text-39-q1
    prompt: ¿Qué actitud tenían Sofía y Félix al empezar la jornada?
    answer: Desconfiaban el uno del otro.
    distractors:
      - Intentaban convencerse de sus ideas.
      - Competían por presidir la mesa.
    evidence: Me propuse no quitarle los ojos de encima, y luego supe que él había decidido lo mismo
    explanation: 兩人都打算盯緊對方，可見彼此不信任。文中沒說他們試圖說服對方；主任是抽籤決定的，沒有人爭。
  - id: b2-text-39-q2
    prompt: ¿Qué hizo Félix durante el recuento?
    answer: Señaló un fallo que beneficiaba a los suyos.
    distractors:
      - Descubrió que un vecino había votado dos veces.
      - Encontró una papeleta que se había perdido.
    evidence: Era de su partido, y él mismo pidió que se restara
    explanation: 多算的那一票對他支持的政黨有利，他仍然主動指出來。問題出在同一張票被登記兩次，不是有人投了兩次，也不是選票遺失。
  - id: b2-text-39-q3
    prompt: Según el artículo, ¿cuál es la principal ventaja del sistema actual?
    answer: Hace que la gente crea en los resultados.
    distractors:
      - Produce menos errores que otros métodos.
      - Acerca las ideas políticas de los vecinos.
    evidence: miles de testigos que han visto con sus propios ojos lo difícil que sería hacer trampas
    explanation: 參與過的人親眼看到作票有多難，因此更信任選舉結果。作者承認專業人員或機器可能更少出錯；兩位主角的政治立場也都沒有改變。
