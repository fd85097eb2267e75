id: a2-text-32
level: A2
type: notice
topic: services
titleEs: Esa música de los miércoles soy yo
titleZh: 每週三的那段音樂就是我
paragraphs:
  - - es: Aviso a los vecinos del barrio nuevo
      zh: 給新社區居民的啟事
  - - es: Desde hace un mes paso por sus calles todos los miércoles con mi bicicleta y toco una pequeña flauta.
      zh: 這一個月來，我每個星期三都騎著腳踏車經過各位住的街道，一邊吹著一支小笛子。
    - es: En los barrios antiguos, la gente la oye y baja con sus cuchillos.
      zh: 在老社區，大家一聽到笛聲就會拿著刀下樓。
    - es: Aquí, hasta ahora, me han aplaudido dos veces y una señora me ha tirado un euro desde el balcón.
      zh: 在這裡，到目前為止我得到了兩次掌聲，還有一位太太從陽台丟了一歐元給我。
    - es: Muchas gracias, pero no soy músico.
      zh: 非常感謝，不過我不是音樂家。
  - - es: Como mi padre y mi abuelo, me dedico a afilar las cosas que ya no cortan.
      zh: 我和父親、祖父一樣，專門把已經切不動的東西磨利。
    - es: Si su cuchillo no puede con un tomate, no hace falta comprar otro.
      zh: 如果您的刀連番茄都對付不了，不必再買一把。
    - es: Bájemelo y en cinco minutos se lo devuelvo como nuevo.
      zh: 拿下來給我，五分鐘後還給您，就跟新的一樣。
    - es: Cobro tres euros por un cuchillo y cuatro por unas tijeras, y siempre digo el precio antes de empezar.
      zh: 刀子一把三歐元，剪刀一把四歐元，而且我一定先說好價錢才動手。
  - - es: ¿No está en casa por las mañanas?
      zh: 您早上不在家嗎？
    - es: Deje sus cosas el martes en la carnicería de Natalia, con su nombre, y recójalas allí el jueves.
      zh: 請在星期二把東西寫上名字，寄放在娜塔莉亞的肉舖，星期四再到那裡領回。
    - es: Eso sí, llévelas en una caja, porque a nadie le gusta encontrarse en el ascensor a un vecino con tres cuchillos en la mano.
      zh: 不過請務必用盒子裝好，因為沒有人想在電梯裡遇到手拿三把刀的鄰居。
  - - es: A la señora del balcón le debo un euro.
      zh: 至於陽台上的那位太太，我還欠她一歐元。
    - es: Camilo, el de la flauta
      zh: 吹笛子的卡米洛
explanation: 新社區的居民把磨刀師傅當成了街頭藝人，他只好貼出啟事自我介紹。西班牙的磨刀師傅傳統上沿街吹著小排笛招攬生意，就像台灣從前「修理紗窗」的廣播，老一輩一聽就知道是誰來了。讀服務類的啟事時，要找出服務內容、價格，以及時間無法配合時的替代辦法。
learningPoints:
  - "**dedicarse a** 用來說明職業；**afilar** 是把刀剪「磨利」。"
  - "**cobrar** 是「收費」，和 pagar（付錢）相對：cobro tres euros por un cuchillo。"
  - "**tijeras**（剪刀）通常用複數，**unas tijeras** 就是一把剪刀。"
  - "**como nuevo** 是「跟新的一樣」；**eso sí** 用來補充一個條件或提醒。"
grammarNotes:
  - grammarId: combined-object-pronouns
    note: 「Báje**melo**」「**se lo** devuelvo」：間接受詞在前、直接受詞在後；le 遇到 lo 要改成 se。
  - grammarId: imperative-usted-ustedes
    note: 「**Deje** sus cosas」「**recójalas** allí」：usted 的肯定命令式，代名詞直接接在動詞後面。
  - grammarId: present-perfect
    note: 「hasta ahora, me **han aplaudido** dos veces」：說到目前為止發生過幾次，用現在完成式。
questions:
  - id: a2-text-32-q1
    prompt: ¿Por qué escribe Camilo este aviso?
    answer: Porque los vecinos no saben a qué se dedica.
    distractors:
      - Porque los vecinos se han quejado del ruido.
      - Porque va a cambiar su día de trabajo.
    evidence: Muchas gracias, pero no soy músico.
    explanation: 居民又鼓掌又丟錢，把他當成了街頭藝人，所以他要說明自己的職業。沒有人抱怨他太吵；他也仍然是星期三來。
  - id: a2-text-32-q2
    prompt: ¿Cuánto paga un cliente por un cuchillo y unas tijeras?
    answer: Siete euros.
    distractors:
      - Cinco euros.
      - Cuatro euros.
    evidence: Cobro tres euros por un cuchillo y cuatro por unas tijeras
    explanation: 刀子三歐元加剪刀四歐元，一共七歐元。四歐元只是剪刀的價錢；「五」是磨一把刀需要的分鐘數。
  - id: a2-text-32-q3
    prompt: ¿Qué pueden hacer las personas que trabajan por la mañana?
    answer: Llevar los cuchillos a una tienda el día anterior.
    distractors:
      - Dejar los cuchillos en una caja junto al ascensor.
      - Esperar a Camilo en casa el jueves por la tarde.
    evidence: Deje sus cosas el martes en la carnicería de Natalia
    explanation: 他星期三來，不在家的人可以在星期二先把刀送到肉舖。盒子是為了在路上不嚇到人，不是要放在電梯旁；星期四是到肉舖取件的日子。
