id: b1-text-37
level: B1
type: other
topic: arts
titleEs: Un cuadro mío entre dos lámparas viejas
titleZh: 我的畫夾在兩盞舊燈之間
paragraphs:
  - - es: Oviedo, domingo dieciséis de noviembre
      zh: 十一月十六日星期日，奧維耶多
  - - es: Esta mañana estaba paseando por el rastro cuando he visto, entre dos lámparas viejas, un paisaje que me sonaba mucho.
      zh: 今天早上逛跳蚤市場時，我在兩盞舊燈之間看到一幅很眼熟的風景畫。
    - es: Me he acercado y allí estaba mi firma.
      zh: 走近一看，上面竟然有我的簽名。
    - es: Era la playa que pinté hace quince años para la boda de mi primo Antonio, el último cuadro que terminé antes de entrar en el banco.
      zh: 那是十五年前我為表哥安東尼奧的婚禮畫的海灘，也是我進銀行工作以前完成的最後一幅畫。
    - es: ¡Cuántas veces me ha dicho que lo tiene colgado en el dormitorio!
      zh: 他不知跟我說過多少次，那幅畫就掛在他的臥室裡！
  - - es: Sin decir quién era, le he preguntado el precio al vendedor.
      zh: 我沒有表明身分，向攤販問了價錢。
    - es: Me ha contestado que costaba cuarenta euros con marco y cinco sin él.
      zh: 他回答，連框四十歐元，不要框的話五歐元。
    - es: Luego me ha explicado que la autora era una pintora francesa que había muerto muy joven.
      zh: 接著他還告訴我，作者是一位英年早逝的法國女畫家。
    - es: No sé cuál de las dos noticias me ha dolido más.
      zh: 我不知道這兩個消息，哪一個比較傷人。
  - - es: Iba a comprarlo para esconderlo en el trastero, pero en ese momento se ha parado a mi lado un señor mayor.
      zh: 我本來要把它買下來藏進儲藏室，但就在那時，一位老先生在我身旁停下了腳步。
    - es: Ha estado mirándolo un buen rato.
      zh: 他盯著畫看了好一會兒。
    - es: Yo, muerta de vergüenza, le he comentado que las rocas parecían patatas y que el cielo tenía demasiado gris.
      zh: 我羞得要命，就跟他說，那些岩石畫得像馬鈴薯，天空也用了太多灰色。
    - es: «Usted no entiende de pintura, señora», me ha respondido, bastante ofendido.
      zh: 他很不高興地回我：「這位太太，您不懂畫。」
    - es: «Yo nací delante de esa playa y todos la pintan azul; esta es la primera vez que la veo como es».
      zh: 「我就出生在那片海灘前面，每個人都把它畫成藍色的；這是我第一次看到有人畫出它真正的樣子。」
    - es: Ha pagado los cuarenta euros y le ha dicho al vendedor que podía quedarse con el marco.
      zh: 他付了四十歐元，還跟攤販說，畫框可以自己留著。
  - - es: He vuelto a casa andando bajo la lluvia, con una sonrisa de tonta.
      zh: 我淋著雨走路回家，一路傻笑。
    - es: Nunca me habían llamado ignorante de una manera tan bonita.
      zh: 從來沒有人用這麼動聽的方式說我無知。
    - es: Después de comer he buscado mi caja de pinturas.
      zh: 吃過午飯，我把顏料箱找了出來。
    - es: Los tubos están secos, pero los pinceles todavía sirven, así que mañana, cuando salga del trabajo, iré a comprar colores, sobre todo gris.
      zh: 顏料都乾了，不過畫筆還能用，所以明天一下班，我就要去買顏料，尤其是灰色的。
  - - es: A Antonio no pienso decirle nada.
      zh: 至於安東尼奧，我什麼都不打算跟他說。
    - es: En marzo cumple cincuenta años y ya sé qué voy a regalarle.
      zh: 他三月就滿五十歲了，我已經想好要送他什麼。
    - es: Medirá dos metros.
      zh: 會有兩公尺那麼大。
explanation: 一位多年不再作畫的銀行職員在日記裡寫道，她在跳蚤市場發現了自己送給表哥的畫，心情從難堪轉為欣喜。因為記的是當天的事，主要事件用現在完成式，十五年前的事才用簡單過去式，這是西班牙很典型的用法。結尾沒有明說的禮物，當然是另一幅畫。
learningPoints:
  - 繪畫用語：**cuadro**（畫作）、**paisaje**（風景畫）、**marco**（畫框）、**pincel**（畫筆）、**firma**（簽名）。
  - "**rastro** 在西班牙指賣二手貨的露天市集，多半在星期日上午擺攤。"
  - "**me suena** 表示「我覺得眼熟或耳熟」，句型和 gustar 相同。"
  - "**entender de** 加某個領域是「懂、內行」；**no pienso** 加原形動詞是「我才不打算……」。"
grammarNotes:
  - grammarId: past-progressive
    note: 「**estaba paseando** por el rastro」是事情發生時正在進行的背景；「**Ha estado mirándolo** un buen rato」是今天持續了一陣子、已經結束的動作。
  - grammarId: reported-statements
    note: 「me ha explicado que la autora **era** una pintora francesa que **había muerto** muy joven」：轉述別人說過的話，原話的 es 變成 era，murió 變成 había muerto。
  - grammarId: exclamatives-como-cuanto
    note: 「¡**Cuántas** veces me ha dicho…!」：cuánto 用來感嘆數量之多，要和後面的名詞性、數一致。
questions:
  - id: b1-text-37-q1
    prompt: ¿Qué ha descubierto hoy la autora del diario?
    answer: Que un familiar no le decía la verdad.
    distractors:
      - Que una pintora francesa copió su obra.
      - Que alguien ha borrado su firma del cuadro.
    evidence: ¡Cuántas veces me ha dicho que lo tiene colgado en el dormitorio!
    explanation: 表哥一直說畫掛在臥室，畫卻出現在跳蚤市場；法國畫家是攤販編出來的，她的簽名也還在畫上。
  - id: b1-text-37-q2
    prompt: ¿Por qué ha comprado el cuadro el señor mayor?
    answer: Porque refleja bien un lugar que conoce.
    distractors:
      - Porque el marco le ha parecido valioso.
      - Porque ella le ha hablado bien de la obra.
    evidence: esta es la primera vez que la veo como es
    explanation: 這幅畫畫出了他家鄉海灘真正的樣子；畫框他根本不要，而作者當時只批評了這幅畫，並沒有說好話。
  - id: b1-text-37-q3
    prompt: ¿Qué ha decidido hacer la autora?
    answer: Recuperar una antigua afición.
    distractors:
      - Dejar su empleo en el banco.
      - Pedirle explicaciones a su primo.
    evidence: mañana, cuando salga del trabajo, iré a comprar colores
    explanation: 她找出畫具，還要去買顏料，準備重新作畫；她明天照常上班，也不打算向表哥提這件事。
