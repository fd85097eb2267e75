id: a2-text-04
level: A2
type: email
topic: character
titleEs: Mi padre no está enfadado, es así
titleZh: 我爸沒有生氣，他就是這樣
paragraphs:
  - - es: "Hola, Claudia:"
      zh: 嗨，克勞蒂亞：
  - - es: ¡Qué bien, el viernes por fin vienes a Oviedo!
      zh: 太好了，你星期五終於要來奧維耶多了！
    - es: Yo salgo tarde de la oficina, así que mi padre va a ir a buscarte a la estación.
      zh: 我那天很晚才下班，所以我爸爸會去車站接你。
    - es: Todavía no lo conoces y tengo que explicarte algunas cosas.
      zh: 你還沒見過他，有幾件事我得先跟你說明。
  - - es: Mi padre es muy serio y bastante callado.
      zh: 我爸爸很嚴肅，話也相當少。
    - es: Vas a pensar que está enfadado, pero solo es tímido.
      zh: 你會以為他在生氣，但他只是害羞。
    - es: Si en el coche no dice nada, pregúntale por sus manzanos, que son su tema favorito.
      zh: 如果他在車上都不說話，就問問他的蘋果樹，那是他最愛的話題。
  - - es: En realidad, es el hombre más cariñoso del mundo, pero a su manera.
      zh: 其實他是世界上最疼人的人，只是有他自己的方式。
    - es: Nunca me ha dicho «te quiero», pero todos los domingos mira si las ruedas de mi bici tienen aire.
      zh: 他從來沒對我說過「我愛你」，卻每個星期天都檢查我的腳踏車輪胎有沒有氣。
    - es: Y cuando alguien le cae bien, después de cenar pela una manzana y se la pone en el plato.
      zh: 而且他要是喜歡一個人，晚餐後就會削一顆蘋果，放到對方的盤子裡。
    - es: ¡Mi novio tuvo que esperar dos años para recibir la suya!
      zh: 我男朋友等了兩年才拿到他的那一顆！
  - - es: "Mi madre es todo lo contrario: es abierta, curiosa y muy habladora."
      zh: 我媽媽則完全相反：她外向、好奇，又很愛說話。
    - es: Con ella solo necesitas un poco de paciencia.
      zh: 跟她相處，你只需要一點耐心。
  - - es: Un beso y buen viaje,
      zh: 親一個，祝你一路順風！
    - es: Elena
      zh: 艾蓮娜
explanation: 艾蓮娜在朋友來訪前寫信，先幫她「打預防針」：爸爸看起來很兇，其實只是不擅長表達。信中每提出一種個性，後面多半跟著一個具體的例子，遇到不認得的形容詞，可以靠例子猜意思。奧維耶多所在的阿斯圖里亞斯以蘋果和蘋果酒聞名。
learningPoints:
  - "**ir a buscar a alguien** 在這裡是「去接某人」，不是「去尋找」。"
  - "**callado**（話少的）的相反詞是 **hablador**，陰性是 habladora。"
  - "**caer bien** 表示對一個人有好感，不帶戀愛的意思，句型和 gustar 一樣：Tu padre me cae bien。"
  - "**a su manera** 是「用他自己的方式」；**todo lo contrario** 是「完全相反」。"
grammarNotes:
  - grammarId: ser-vs-estar-quality-state
    note: 「Vas a pensar que **está** enfadado, pero solo **es** tímido」：一時的情緒用 estar，個性用 ser。
  - grammarId: combined-object-pronouns
    note: 「pela una manzana y **se la** pone en el plato」：la 指蘋果；指對方的 le 放在 la 前面時要變成 se。
questions:
  - id: a2-text-04-q1
    prompt: ¿Por qué no va Elena a la estación el viernes?
    answer: Porque tiene que trabajar.
    distractors:
      - Porque tiene la bici rota.
      - Porque va a cenar con su novio.
    evidence: Yo salgo tarde de la oficina
    explanation: 她很晚才離開辦公室，也就是還得工作。腳踏車和男朋友都只是用來說明爸爸個性的例子，和接人無關。
  - id: a2-text-04-q2
    prompt: ¿Qué puede hacer Claudia si el padre de Elena no habla?
    answer: Preguntarle por sus árboles.
    distractors:
      - Preguntarle por su coche.
      - Preguntarle por qué está enfadado.
    evidence: pregúntale por sus manzanos, que son su tema favorito
    explanation: manzanos 是蘋果樹，那是他最愛聊的事。車子只是他們說話的地點；他也沒有生氣，只是害羞。
  - id: a2-text-04-q3
    prompt: ¿Qué hace el padre cuando una persona le parece simpática?
    answer: Le prepara una fruta.
    distractors:
      - Le dice algo cariñoso.
      - Le presta una bicicleta.
    evidence: cuando alguien le cae bien, después de cenar pela una manzana y se la pone en el plato
    explanation: 他表達好感的方式是替對方削蘋果。他連對女兒都不說親暱的話；腳踏車是女兒的，他只是幫忙檢查輪胎。
