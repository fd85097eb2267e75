id: a2-text-22
level: A2
type: other
topic: relationships
titleEs: Me he enamorado esperando el camión de la basura
titleZh: 我在等垃圾車時戀愛了
paragraphs:
  - - es: Foro de españoles en Taipéi
      zh: 台北西班牙人論壇
  - - es: Hola, soy Lorena y necesito vuestra opinión.
      zh: 大家好，我是蘿蕾娜，想聽聽你們的意見。
    - es: Como sabéis, aquí los vecinos bajamos a la calle a la misma hora para esperar el camión de la basura.
      zh: 大家都知道，在這裡，鄰居們會在同一個時間下樓等垃圾車。
    - es: Así conocí en marzo a un chico del edificio de enfrente.
      zh: 三月時，我就這樣認識了住在對面大樓的一個男生。
    - es: Me vio con todo mezclado en una bolsa y me enseñó a separarlo.
      zh: 他看到我把所有東西混在一個袋子裡，就教我怎麼分類。
    - es: Desde entonces hablamos cinco minutos cada vez que nos vemos, y me gusta muchísimo.
      zh: 從那以後，我們每次見面都會聊個五分鐘，我非常喜歡他。
  - - es: El problema es que vivo sola y casi no tengo nada que tirar.
      zh: 問題是我一個人住，幾乎沒什麼東西可以丟。
    - es: Para verlo más, he empezado a bajar las bolsas de la señora del tercero, que piensa que soy un ángel.
      zh: 為了多見他幾次，我開始幫三樓的太太把垃圾拿下去，她還以為我是天使。
    - es: Él siempre me pregunta si ya he cenado, pero luego no me invita a nada.
      zh: 他每次都問我吃過晚餐了沒，可是問完又不約我。
    - es: ¿Le intereso o solo es educado?
      zh: 他是對我有意思，還是只是有禮貌？
    - es: "Por cierto, él también es un poco raro: ayer llovía mucho y bajó para tirar una sola botella."
      zh: 對了，他也有點怪：昨天雨下那麼大，他還下樓，就為了丟一個瓶子。
  - - es: Respuesta de César
      zh: 塞薩爾的回覆
    - es: Estoy casado con una taiwanesa y tengo dos noticias para ti.
      zh: 我太太是台灣人，我有兩個消息要告訴你。
    - es: La mala es que aquí preguntar si has comido es solo una forma de saludar; a mí me lo pregunta hasta el portero.
      zh: 壞消息是，在這裡問「吃飽了沒」只是打招呼，連大樓管理員都這樣問我。
    - es: La buena es que nadie se moja por una botella.
      zh: 好消息是，沒有人會為了一個瓶子去淋雨。
    - es: Invítalo tú a cenar, porque a ese pobre chico ya no le queda basura en casa.
      zh: 你就主動約他吃晚餐吧，因為那個可憐的男生家裡已經沒有垃圾可丟了。
explanation: 住在台北的蘿蕾娜上論壇請教感情問題，塞薩爾用在地經驗替她解讀。在西班牙，垃圾通常是自己拿到街上的大型垃圾箱去丟，所以鄰居一起等垃圾車，對西班牙人來說很新鮮。注意她用 por cierto 順口補上的那件小事，那才是關鍵線索。
learningPoints:
  - "**me gusta** 的對象是身邊的某個人時，通常帶有戀愛的意思；單純覺得對方人不錯，說 me cae bien。"
  - "**educado** 是「有禮貌的」，不是「學歷高的」。"
  - "「倒垃圾」說 **tirar la basura**，住公寓的人也常說 **bajar la basura**。"
  - "**por cierto** 是「對了、順帶一提」，不是「當然」。"
  - "**estar casado con** 是「和……是夫妻」，介系詞用 con。"
grammarNotes:
  - grammarId: gustar-type-verbs
    note: 「¿**Le intereso** o solo es educado?」：引起興趣的一方是主詞，所以 intereso 用第一人稱，意思是「他對我有興趣嗎」。
  - grammarId: por-vs-para-basic
    note: 「dos noticias **para** ti」的 para 指接收的對象；「nadie se moja **por** una botella」的 por 指原因。
  - grammarId: periphrases-empezar-acabar-volver
    note: 「**he empezado a bajar** las bolsas」：empezar a 加原形動詞，表示開始做以前沒做的事。
questions:
  - id: a2-text-22-q1
    prompt: ¿Cómo conoció Lorena al chico?
    answer: Él le explicó cómo reciclar.
    distractors:
      - Una vecina se lo presentó.
      - Él se mudó a su edificio.
    evidence: Me vio con todo mezclado en una bolsa y me enseñó a separarlo.
    explanation: 他教她做垃圾分類，兩人因此認識。三樓的太太沒有介紹他們認識；他住在對面，不是同一棟樓。
  - id: a2-text-22-q2
    prompt: ¿Por qué ayuda Lorena a la señora del tercero?
    answer: Porque necesita una excusa para salir.
    distractors:
      - Porque la señora no puede andar bien.
      - Porque el chico se lo ha pedido.
    evidence: Para verlo más, he empezado a bajar las bolsas de la señora del tercero
    explanation: 她自己垃圾太少，需要下樓見他的藉口。文中沒說那位太太行動不便，這也不是那個男生拜託的。
  - id: a2-text-22-q3
    prompt: ¿Por qué cree César que al chico le gusta Lorena?
    answer: Porque salió con mal tiempo y casi sin basura.
    distractors:
      - Porque siempre quiere saber si ella ha comido.
      - Porque le ha preguntado por ella al portero.
    evidence: La buena es que nadie se moja por una botella.
    explanation: 冒雨下樓只丟一個瓶子，顯然是為了見她。塞薩爾說「吃飽了沒」只是問候語；管理員是他拿自己當例子時提到的。
