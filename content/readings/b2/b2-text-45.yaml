id: b2-text-45
level: B2
type: notice
topic: food
titleEs: La abuela de nuestros canelones no existe
titleZh: 本店焗烤麵捲的那位奶奶並不存在
paragraphs:
  - - es: Aviso a nuestra clientela
      zh: 敬告各位顧客
  - - es: Antes de abrir la lista de encargos para San Esteban, día en que media Barcelona come canelones, esta casa se ve en la obligación de confesar que la abuela Remei no existe.
      zh: 聖斯德望節是半個巴塞隆納都要吃焗烤麵捲的日子；在開放預訂之前，本店必須坦白一件事：蕾梅奶奶並不存在。
    - es: La anciana que sonríe en nuestras bandejas desde hace dieciocho años salió de una fotografía que compré en un mercadillo.
      zh: 十八年來在本店餐盒上微笑的那位老太太，出自我在跳蚤市場買來的一張照片。
    - es: Mi verdadera abuela era telefonista y odiaba cocinar.
      zh: 我真正的奶奶是接線生，而且討厭下廚。
  - - es: Los canelones los ha hecho siempre Jimena Quispe, que nació en Cochabamba, Bolivia, y no probó uno hasta los veintiséis años.
      zh: 麵捲一直都是希梅娜．基斯佩做的；她出生在玻利維亞的科恰班巴，二十六歲才第一次吃到這道菜。
    - es: Aprendió a prepararlos con una señora de Gracia a la que cuidaba, y fue mejorando la receta por su cuenta.
      zh: 她是跟自己照顧過的一位恩典區老太太學的，後來又自行一點一點改良配方。
    - es: Si lo oculté fue porque temía que nadie le comprara un plato tan nuestro a una cocinera venida de tan lejos.
      zh: 我之所以隱瞞，是怕這麼道地的本地菜，由一位來自那麼遠的廚師來做，會沒有人要買。
    - es: Fui injusto con ella y, probablemente, también con ustedes.
      zh: 這樣對她不公平，對各位大概也不公平。
  - - es: El mes pasado, al recibir el premio del gremio, le di las gracias a mi abuela con lágrimas en los ojos, mientras el hijo de Jimena me miraba desde la tercera fila.
      zh: 上個月領取同業公會的獎項時，我含著眼淚感謝我的奶奶，而希梅娜的兒子就坐在第三排看著我。
    - es: Aquella noche decidí que no habría otra Navidad igual.
      zh: 那天晚上我下定決心，不能再這樣過下一個聖誕節。
    - es: A partir de hoy, el producto lleva el nombre de su autora, que pasa además a ser socia del negocio.
      zh: 從今天起，這項產品改以創作者的名字命名，她也正式成為本店的合夥人。
    - es: Esto último no fue idea mía, sino suya, pues opina que los homenajes están muy bien, pero no pagan el alquiler.
      zh: 合夥不是我的主意，而是她提的，因為她認為表揚固然很好，卻不能拿來付房租。
  - - es: Cambia la etiqueta, pero no el contenido.
      zh: 換的是標籤，內容不變。
    - es: El relleno seguirá llevando ternera, cerdo y pollo, asados a fuego lento y picados a cuchillo, como cuando se aprovechaban las sobras de la comida de Navidad.
      zh: 內餡仍然是小火慢烤、再用刀剁碎的牛肉、豬肉和雞肉，就像從前人們利用聖誕大餐的剩菜那樣。
    - es: En cuanto a ese toque que a tantos de ustedes les recuerda a su infancia en el Ampurdán, lamento comunicarles que es ají amarillo.
      zh: 至於那股讓許多客人想起在安普丹度過的童年的獨特風味，很遺憾必須告訴各位，那是南美洲的黃辣椒。
  - - es: Se admiten encargos hasta el 20 de diciembre, con un máximo de dos docenas por familia.
      spoken: Se admiten encargos hasta el veinte de diciembre, con un máximo de dos docenas por familia.
      zh: 預訂至 12 月 20 日截止，每戶最多兩打。
    - es: Se entregan cubiertos de bechamel y sin gratinar, a no ser que se pida lo contrario al reservarlos.
      zh: 除非預訂時另有要求，否則交貨時只淋好白醬，不先焗烤。
    - es: Basta con meterlos veinte minutos en el horno, hasta que el queso esté dorado.
      zh: 只要放進烤箱二十分鐘，烤到起司呈金黃色即可。
    - es: Jimena ruega que nadie los caliente en el microondas y advierte de que ella, a diferencia de la abuela Remei, puede enterarse.
      zh: 希梅娜懇請大家不要用微波爐加熱，並且提醒各位：她和蕾梅奶奶不一樣，她可是有辦法發現的。
  - - es: Bruno Casals, copropietario de Comidas Casals y Quispe
      zh: 卡薩爾斯與基斯佩熟食店合夥人 布魯諾．卡薩爾斯
explanation: 熟食店老闆藉著節日預訂的公告，承認「奶奶的祖傳食譜」是編出來的，並把功勞還給真正的廚師。加泰隆尼亞人在 12 月 26 日聖斯德望節吃 canelones，傳統上用聖誕節剩下的肉做餡。公告前半是告白，最後一段才是期限、數量和加熱方式等實用資訊。
learningPoints:
  - "烹飪用語：**relleno**（內餡）、**a fuego lento**（用小火）、**picar**（剁碎）、**gratinar**（焗烤）、**dorado**（金黃的）。"
  - "**aprovechar las sobras** 是「利用剩菜」；**toque** 指讓一道菜與眾不同的那一點風味。"
  - "**encargo** 是向店家「預訂」的東西，店門口常貼著 **Se admiten encargos**。"
  - "**verse en la obligación de** 和 **lamento comunicarles que** 是正式公告宣布壞消息的套語，本文用來製造幽默。"
  - "**ají** 是南美洲對辣椒的稱呼，在西班牙多半說 **guindilla**。"
grammarNotes:
  - grammarId: fronted-object-doubling
    note: 「**Los canelones los** ha hecho siempre Jimena Quispe」：已知的受詞放在句首並用 los 重複，把新資訊「是誰做的」留到句尾。
  - grammarId: periphrases-gradual
    note: 「**fue mejorando** la receta」：ir 加現在分詞，表示一點一點地改良。
  - grammarId: conditional-exception
    note: 「**a no ser que se pida** lo contrario」：a no ser que 加虛擬式，說明一般做法的例外。
questions:
  - id: b2-text-45-q1
    prompt: ¿Por qué se inventó Bruno a la abuela Remei?
    answer: Por miedo a los prejuicios de los clientes.
    distractors:
      - Por respeto a la memoria de su familia.
      - Por deseo expreso de la propia cocinera.
    evidence: temía que nadie le comprara un plato tan nuestro a una cocinera venida de tan lejos
    explanation: 他怕客人不願意買外國廚師做的本地菜。他真正的奶奶討厭下廚，這個人物和紀念家人無關；隱瞞是他自己的決定，不是希梅娜的要求。
  - id: b2-text-45-q2
    prompt: ¿Qué revela el aviso sobre el sabor de los canelones?
    answer: Que lo que parecía tradicional viene de fuera.
    distractors:
      - Que será algo más picante a partir de ahora.
      - Que se debe a la carne que sobra en Navidad.
    evidence: ese toque que a tantos de ustedes les recuerda a su infancia en el Ampurdán, lamento comunicarles que es ají amarillo
    explanation: 客人以為是家鄉古早味的那股風味，其實來自南美洲的黃辣椒。配方不會改變，所以不會變辣；用剩菜做餡是從前的習俗，不是這家店的做法。
  - id: b2-text-45-q3
    prompt: ¿Qué debe hacer quien quiera llevarse los canelones ya gratinados?
    answer: Indicarlo al hacer el pedido.
    distractors:
      - Encargar al menos dos docenas.
      - Esperar veinte minutos en la tienda.
    evidence: sin gratinar, a no ser que se pida lo contrario al reservarlos
    explanation: 想要店家先焗烤好，必須在預訂時說明。兩打是每戶的上限，不是門檻；二十分鐘是自己在家用烤箱加熱的時間。
