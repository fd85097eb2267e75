id: a2-text-01
level: A2
type: notice
topic: identity
titleEs: En este edificio hay otro Rubén
titleZh: 這棟樓還有另一位魯本
paragraphs:
  - - es: Aviso para los vecinos y para el cartero
      zh: 給各位鄰居和郵差的啟事
  - - es: Me llamo Rubén Otero Castro y vivo en el segundo piso desde septiembre.
      zh: 我叫魯本．奧特羅．卡斯楚，從九月起住在二樓（台灣的三樓）。
    - es: En el quinto vive don Rubén Castro Otero.
      zh: 五樓（台灣的六樓）住的則是魯本．卡斯楚．奧特羅先生。
    - es: Los dos nacimos en Vigo y los dos llevamos barba, pero no somos de la misma familia.
      zh: 我們倆都在維戈出生，也都留著鬍子，但我們不是一家人。
    - es: Yo tengo veinticuatro años y estudio Enfermería; él tiene ochenta y fue capitán de barco.
      zh: 我二十四歲，念護理系；他八十歲，當過船長。
  - - es: Este mes yo he recibido tres cartas de su banco y él ha recibido mi guitarra eléctrica.
      zh: 這個月，我收到三封銀行寄給他的信，他則收到了我的電吉他。
    - es: Por favor, miren bien el primer apellido antes de dejar algo en nuestros buzones.
      zh: 把東西放進我們的信箱之前，請先看清楚第一個姓氏。
    - es: Si en un paquete solo pone «Rubén», déjenlo en la farmacia de abajo.
      zh: 如果包裹上只寫「魯本」，請寄放在樓下的藥局。
    - es: Sara, la farmacéutica, tiene los teléfonos de los dos.
      zh: 藥師莎拉有我們兩個人的電話。
  - - es: "Una última cosa: el martes llegaron unas rosas «para Rubén, el hombre más guapo del barrio»."
      zh: 最後一件事：星期二有人送來一束玫瑰，上面寫著「給魯本，這一帶最帥的男人」。
    - es: ¿Puede decirnos el apellido la persona que las envió?
      zh: 送花的人可以告訴我們是姓什麼的魯本嗎？
    - es: Don Rubén está seguro de que son suyas.
      zh: 魯本老先生很肯定那是給他的。
  - - es: Muchas gracias.
      zh: 非常感謝。
    - es: Rubén (el joven)
      zh: 魯本（年輕的那位）
explanation: 這是一位年輕住戶貼在公寓門口的啟事：他和樓上的老先生同名，兩個姓氏也一樣，只是順序相反，所以郵件常常送錯。西班牙人有兩個姓氏，傳統上第一個來自父親、第二個來自母親（現在父母可以自行決定順序）。讀啟事時，先找出命令式，就知道作者希望大家做什麼。
learningPoints:
  - "**primer apellido** 是「第一個姓氏」；西班牙的表格通常把它和 segundo apellido 分成兩欄。"
  - "**don**（女性用 doña）是放在名字前面的尊稱，後面不能只接姓氏。"
  - "**llevar barba** 是「留鬍子」；描述外表時也說 llevar gafas、llevar el pelo largo。"
  - "**pone** 在這裡是「上面寫著」，例如 ¿Qué pone aquí?（這裡寫什麼？）"
grammarNotes:
  - grammarId: imperative-usted-ustedes
    note: 「**miren** bien el primer apellido」：啟事是寫給多位不熟的讀者看的，所以用 ustedes 的命令式；-ar 動詞的字尾是 -en。
  - grammarId: perfect-vs-preterite
    note: 「Este mes yo **he recibido** tres cartas」的「這個月」還沒結束，用現在完成式；「el martes **llegaron** unas rosas」的星期二已經過去，用簡單過去式。
  - grammarId: possessives-stressed
    note: 「son **suyas**」：suyas 的性數跟著 las rosas 變化，和擁有者是男是女無關。
questions:
  - id: a2-text-01-q1
    prompt: ¿Qué tienen en común los dos vecinos?
    answer: Son de la misma ciudad.
    distractors:
      - Tienen la misma profesión.
      - Viven en la misma planta.
    evidence: Los dos nacimos en Vigo
    explanation: 兩人都在維戈出生，所以是同一個城市的人。一位是護理系學生、一位當過船長，職業不同；一位住二樓、一位住五樓，樓層也不同。
  - id: a2-text-01-q2
    prompt: ¿Qué hay que hacer con un paquete sin apellidos?
    answer: Dárselo a Sara.
    distractors:
      - Subirlo al quinto.
      - Meterlo en un buzón.
    evidence: Si en un paquete solo pone «Rubén», déjenlo en la farmacia de abajo.
    explanation: 只寫名字的包裹要寄放在藥局，也就是交給藥師莎拉。沒有姓氏就不知道收件人是誰，所以不該送上五樓，也不該放進信箱。
  - id: a2-text-01-q3
    prompt: ¿Qué quiere saber el autor del aviso sobre las flores?
    answer: Para cuál de los dos son.
    distractors:
      - Qué día van a llegar.
      - En qué tienda las venden.
    evidence: ¿Puede decirnos el apellido la persona que las envió?
    explanation: 花上只寫「給魯本」，他請送花的人補上姓氏，就是想知道花是給哪一位的。花星期二就已經送到，他也沒有問是哪家店賣的。
