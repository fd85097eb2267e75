id: a2-text-45
level: A2
type: other
topic: food
titleEs: El vaso de la tía Paloma
titleZh: 帕洛瑪阿姨的杯子
paragraphs:
  - - es: "El blog de Emilio: un cocinero con poca suerte"
      zh: 艾米里歐的部落格：運氣不太好的廚師
  - - es: Los que me leéis desde hace tiempo ya sabéis que he intentado hacer las rosquillas de mi tía Paloma siete veces.
      zh: 長期看我文章的各位都知道，帕洛瑪阿姨的炸甜圈我已經試做過七次了。
    - es: "Su receta parece fácil: tres huevos, un vaso de azúcar, medio de aceite, cuatro de harina, levadura y un poco de anís."
      zh: 她的食譜看起來很簡單：三顆蛋、一杯糖、半杯油、四杯麵粉、泡打粉，再加一點茴香酒。
    - es: Pero las suyas son tiernas y las mías siempre salían duras como piedras.
      zh: 可是她做的很鬆軟，我做的卻總是硬得像石頭。
    - es: Cambié de harina, compré otra sartén y hasta pensé que mi tía me escondía algún ingrediente.
      zh: 我換過麵粉，買了新的平底鍋，甚至懷疑阿姨對我隱瞞了什麼材料。
  - - es: El sábado pasado fui a Cuenca y me senté en su cocina para verla trabajar.
      zh: 上星期六我去了昆卡，坐在她的廚房裡看她做。
    - es: Lo hizo todo igual que yo, hasta que abrió el armario y sacó «el vaso».
      zh: 她的每個步驟都和我一樣，直到她打開櫥櫃，拿出「那個杯子」。
    - es: ¡Era una tacita de café, vieja y sin asa!
      zh: 那竟然是一個又舊又沒有把手的小咖啡杯！
    - es: «El vaso de verdad se rompió hace treinta años, pero yo a esta la llamo igual», me explicó tranquilamente.
      zh: 她若無其事地解釋：「原本的玻璃杯三十年前就破了，不過這個我還是照樣那麼叫。」
    - es: Es decir, yo ponía el doble de harina para los mismos huevos.
      zh: 也就是說，同樣是三顆蛋，我卻一直放了兩倍的麵粉。
  - - es: Le pedí la taza, pero me dijo que no sale de su casa.
      zh: 我向她借那個杯子，但她說杯子絕不出她家的門。
    - es: Entonces lo pesé todo y lo apunté en gramos.
      zh: 於是我把每樣材料都秤過，換算成公克記下來。
    - es: Esta mañana he vuelto a hacer las rosquillas y por fin me han salido riquísimas.
      zh: 今天早上我又做了一次，終於做出超好吃的炸甜圈。
    - es: Mañana os doy las cantidades exactas.
      zh: 明天再把準確的份量告訴大家。
  - - es: El mes que viene quiero aprender a hacer su arroz con leche.
      zh: 下個月我想學做她的米布丁。
    - es: La receta dice «dos cucharadas de azúcar», y ya tengo miedo de ver la cuchara.
      zh: 食譜上寫著「兩匙糖」，我已經不敢想像那支湯匙長什麼樣子了。
explanation: 艾米里歐在部落格分享自己一再失敗、最後找出原因的下廚經驗。rosquillas 是西班牙家常的環形點心，常帶有茴香的香氣；老一輩的食譜習慣用家裡的杯子、湯匙計量，很少寫公克。要看懂這個故事，得先分清楚 vaso 和 taza 是兩種不同的杯子。
learningPoints:
  - "**vaso** 是沒有把手的水杯，**taza** 是有把手（**asa**）的咖啡杯或茶杯；**tacita** 是小的 taza。"
  - "**salir** 加形容詞可以說明料理做出來的結果：me han salido riquísimas。"
  - 形容口感時，**tierno** 是「鬆軟、軟嫩的」，**duro** 是「硬的」。
  - "**el doble de** 是「兩倍的」；**es decir** 是「也就是說」。"
grammarNotes:
  - grammarId: possessives-stressed
    note: 「**las suyas** son tiernas y **las mías** siempre salían duras」：兩者都代替 rosquillas，所以用陰性複數。
  - grammarId: perfect-vs-preterite
    note: 「El sábado pasado **fui** a Cuenca」用簡單過去式；「Esta mañana **he vuelto** a hacer las rosquillas」是今天的事，用現在完成式。
  - grammarId: adverbs-of-manner
    note: 「me explicó **tranquilamente**」：形容詞的陰性形 tranquila 加上 -mente，就成了說明方式的副詞。
questions:
  - id: a2-text-45-q1
    prompt: ¿Para qué fue Emilio a Cuenca?
    answer: Para ver cómo cocinaba su tía.
    distractors:
      - Para comprar una sartén mejor.
      - Para llevarle rosquillas a su tía.
    evidence: me senté en su cocina para verla trabajar
    explanation: 他特地去看阿姨怎麼做。買鍋子是去昆卡之前就試過的辦法；文中沒說他帶點心給阿姨。
  - id: a2-text-45-q2
    prompt: ¿Por qué le salían mal las rosquillas?
    answer: Porque usaba una medida demasiado grande.
    distractors:
      - Porque en la receta faltaba un ingrediente.
      - Porque ponía más huevos de los necesarios.
    evidence: yo ponía el doble de harina para los mismos huevos
    explanation: 阿姨說的「一杯」其實是小咖啡杯，他用一般的水杯量，麵粉就多了一倍。少了某樣材料只是他原先的猜測；蛋的數量兩人一樣。
  - id: a2-text-45-q3
    prompt: ¿Qué va a publicar Emilio mañana?
    answer: El peso de cada ingrediente.
    distractors:
      - La receta del arroz con leche.
      - Una foto de la taza de su tía.
    evidence: Mañana os doy las cantidades exactas.
    explanation: 他把材料都秤過並換算成公克，明天要公布準確的份量。米布丁是下個月才要學的；他沒說要貼杯子的照片。
