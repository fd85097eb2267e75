id: a2-text-31
level: A2
type: email
topic: travel
titleEs: Creo que tengo su maleta
titleZh: 您的行李箱好像在我這裡
paragraphs:
  - - es: "Estimada Patricia:"
      zh: 派翠西亞女士，您好：
  - - es: Usted no me conoce, pero esta mañana hemos viajado en el mismo autobús de Zaragoza a Huesca.
      zh: 您不認識我，不過今天早上我們搭了同一班從薩拉戈薩到韋斯卡的客運。
    - es: He bajado con mucha prisa y he cogido una maleta verde igual que la mía.
      zh: 我下車時太匆忙，拿走了一個和我的一模一樣的綠色行李箱。
    - es: Lo siento muchísimo.
      zh: 真的非常抱歉。
    - es: Por suerte, su dirección de correo está en la etiqueta.
      zh: 幸好，行李吊牌上有您的電子郵件地址。
  - - es: Cuando he abierto la maleta en el hostal, he encontrado un vestido largo, unos zapatos de fiesta y un regalo «para los novios».
      zh: 我在旅館打開箱子時，看到一件長禮服、一雙宴會鞋，還有一份寫著「給新人」的禮物。
    - es: Si usted tiene la mía, ya ha visto mis botas viejas, mi saco de dormir y ocho pares de calcetines.
      zh: 如果我的箱子在您那裡，您想必已經看到我的舊靴子、睡袋和八雙襪子了。
    - es: "Creo que las dos tenemos un problema: yo mañana empiezo una ruta de cinco días por los Pirineos y no puedo hacerla con tacones."
      zh: 我想我們兩個都有麻煩了：我明天要開始在庇里牛斯山健行五天，總不能穿著高跟鞋去走。
  - - es: Mi autobús a la montaña sale a las siete de la mañana, y por eso necesito verla hoy.
      zh: 我上山的客運早上七點就開，所以我今天就得和您見面。
    - es: ¿Podemos quedar esta tarde a las ocho delante de la catedral?
      zh: 我們可以約今晚八點在主教座堂前面嗎？
    - es: Si no le viene bien, dígame dónde se aloja y le llevo la maleta en taxi.
      zh: 如果您不方便，請告訴我您住在哪裡，我搭計程車把行李箱送過去。
  - - es: Una última cosa, por favor.
      zh: 最後還有一件事要麻煩您。
    - es: "Dentro de la bota izquierda hay un queso: ¿puede meterlo en la nevera?"
      zh: 左腳的靴子裡有一塊乳酪，可以請您把它放進冰箱嗎？
  - - es: Un saludo,
      zh: 敬祝 順心
    - es: Mónica Lacasa
      zh: 莫妮卡．拉卡薩
explanation: 莫妮卡下車時拿錯了行李箱，於是寫信向素不相識的失主道歉，並約時間交換。因為對方是陌生人，全文都用 usted。信裡沒有明說派翠西亞此行的目的，但從箱子裡的東西就猜得出來。
learningPoints:
  - 寫信給不認識的人，開頭用 **Estimado** 或 **Estimada**，結尾可以用 **Un saludo**。
  - "**los novios** 可以指「情侶」，在婚禮的情境中則是「新郎和新娘」。"
  - "**quedar** 在西班牙常指「約見面」；**venir bien** 表示時間或地點對某人「方便」。"
  - "**alojarse** 是旅行時「投宿」；**hostal** 是比飯店簡單、便宜的小旅館。"
grammarNotes:
  - grammarId: present-perfect
    note: 「esta mañana **hemos viajado** en el mismo autobús」：在西班牙，今天發生的事通常用現在完成式。
  - grammarId: possessives-stressed
    note: 「una maleta verde igual que **la mía**」：la mía 代替 mi maleta，避免重複名詞。
  - grammarId: imperative-usted-ustedes
    note: 「**dígame** dónde se aloja」：diga 是 decir 的 usted 命令式，代名詞 me 直接接在後面。
questions:
  - id: a2-text-31-q1
    prompt: ¿Cómo ha conseguido Mónica el correo de Patricia?
    answer: Lo ha leído en su equipaje.
    distractors:
      - Se lo ha pedido al conductor.
      - Se lo han dado en el hostal.
    evidence: su dirección de correo está en la etiqueta
    explanation: 電子郵件地址就寫在行李箱的吊牌上。信裡沒提到司機；旅館只是她打開箱子的地方。
  - id: a2-text-31-q2
    prompt: ¿Para qué parece que ha viajado Patricia?
    answer: Para ir a una boda.
    distractors:
      - Para subir montañas.
      - Para vender ropa.
    evidence: un vestido largo, unos zapatos de fiesta y un regalo «para los novios»
    explanation: 長禮服、宴會鞋和「給新人」的禮物，都顯示她要參加婚禮。要上山的是莫妮卡；箱子裡只有一套服裝，也沒有任何要販售的跡象。
  - id: a2-text-31-q3
    prompt: ¿Por qué quiere Mónica cambiar las maletas hoy?
    answer: Porque mañana se va muy temprano.
    distractors:
      - Porque esta noche tiene una fiesta.
      - Porque mañana vuelve a Zaragoza.
    evidence: Mi autobús a la montaña sale a las siete de la mañana
    explanation: 她隔天早上七點就要搭車上山，所以只剩今天。她沒有要參加宴會；薩拉戈薩是今天的出發地，不是明天的目的地。
