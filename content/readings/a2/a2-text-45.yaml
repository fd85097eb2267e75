id: a2-text-45
level: A2
type: other
topic: food
titleEs: Judías de postre y arroz con azúcar
titleZh: 豆子當甜點，米飯加砂糖
paragraphs:
  - - es: "El blog de Emilio: un español en Taiwán"
      zh: 艾米里歐的部落格：一個西班牙人在台灣
  - - es: En mi primera semana aquí compré en la calle un pastel redondo y caliente, lleno de una crema oscura.
      zh: 來這裡的第一個星期，我在路邊買了一個圓圓熱熱的點心，裡面滿是深色的餡。
    - es: Pensé que era chocolate, pero eran judías.
      zh: 我以為是巧克力，結果是豆子。
    - es: ¡Judías rojas con azúcar!
      zh: 加了糖的紅豆！
    - es: En mi casa las judías se comen con chorizo, con ajo y con mucho pan, así que no pude terminar el pastel.
      zh: 在我們家，豆子是配臘腸、大蒜和很多麵包吃的，所以那個點心我實在吃不完。
  - - es: Esa noche se lo conté a Paloma, mi compañera de piso, que es taiwanesa y estudia español.
      zh: 那天晚上，我把這件事告訴室友帕洛瑪，她是台灣人，正在學西班牙文。
    - es: Para enseñarle un postre «normal», le preparé arroz con leche, con su canela y su piel de limón.
      zh: 為了讓她見識什麼叫「正常的」甜點，我做了米布丁給她，肉桂和檸檬皮一樣不少。
    - es: Lo probó y puso la misma cara que yo con las judías.
      zh: 她嘗了一口，表情就跟我吃到紅豆時一模一樣。
    - es: «Es como la sopa de arroz que desayuna mi abuelo, pero fría y con leche», me dijo.
      zh: 「這好像我阿公早餐吃的稀飯，只不過是冷的，還加了牛奶。」她說。
    - es: Luego me preguntó si podía ponerle un huevo salado.
      zh: 接著她問我，可不可以加一顆鹹蛋。
  - - es: Entonces hicimos un trato.
      zh: 於是我們做了一個約定。
    - es: Antes de decir «no me gusta», hay que probar cada plato tres veces, en tres días diferentes.
      zh: 每道菜都要分三天、吃過三次，才可以說「我不喜歡」。
    - es: La primera vez solo notas la sorpresa; el sabor llega después.
      zh: 第一次你只感覺得到驚訝，味道是之後才嘗得出來的。
  - - es: Han pasado seis meses y la señora de los pasteles ya me guarda dos todas las tardes.
      zh: 六個月過去了，現在賣點心的阿姨每天下午都會幫我留兩個。
    - es: Paloma todavía dice que mi postre es muy raro, pero ayer dejé cuatro vasos en la nevera y hoy solo queda uno.
      zh: 帕洛瑪還是說我的甜點很奇怪，可是昨天我在冰箱裡放了四杯，今天只剩一杯。
explanation: 艾米里歐在部落格分享他和台灣室友互相被對方的甜點嚇到的經過，他買的點心就是紅豆車輪餅。在西班牙，豆類幾乎都煮成鹹的燉菜；用牛奶和糖煮成的 arroz con leche 則是最家常的甜點之一。最後一段沒有直接說兩人的口味變了，要從細節看出來。
learningPoints:
  - "**judías** 在西班牙指菜豆一類的「豆子」；**postre** 是飯後的「甜點」。"
  - "**probar** 是「嘗嘗看」，**sabor** 是「味道」，**salado** 是「鹹的」。"
  - "**lleno de** 是「裝滿……的」。"
  - "**poner cara** 是「露出某種表情」；**hacer un trato** 是「做個約定」。"
grammarNotes:
  - grammarId: preterite-irregular
    note: 「no **pude** terminar el pastel」「**puso** la misma cara」「**hicimos** un trato」：poder、poner 和 hacer 的簡單過去式都是不規則變化。
  - grammarId: temporal-antes-despues-infinitive
    note: 「**Antes de decir** «no me gusta»」：antes de 後面接原形動詞。
  - grammarId: ya-todavia
    note: 「**ya** me guarda dos」表示情況已經改變；「**todavía** dice que mi postre es muy raro」表示到現在還是一樣。
questions:
  - id: a2-text-45-q1
    prompt: ¿Por qué no terminó Emilio su primer pastel?
    answer: Porque para él las judías eran una comida salada.
    distractors:
      - Porque el chocolate estaba demasiado caliente.
      - Porque la crema tenía un sabor muy fuerte a ajo.
    evidence: En mi casa las judías se comen con chorizo, con ajo y con mucho pan
    explanation: 他從小吃的豆子都是鹹的，一時無法接受甜的紅豆。點心裡並沒有巧克力；大蒜是他家裡煮豆子時放的。
  - id: a2-text-45-q2
    prompt: ¿Qué decidieron Emilio y Paloma?
    answer: Dar varias oportunidades a cada comida nueva.
    distractors:
      - Cocinar juntos en casa tres días a la semana.
      - Preparar cada uno solo los platos de su país.
    evidence: hay que probar cada plato tres veces, en tres días diferentes
    explanation: 他們約好每道菜要試三次才能下結論。「三天」指的是分三天試吃，不是一起下廚；他們也沒有說好各煮各的。
  - id: a2-text-45-q3
    prompt: ¿Qué pasa seis meses después?
    answer: Los dos comen el dulce que antes no les gustaba.
    distractors:
      - Emilio ya sabe hacer en casa los pasteles de judías.
      - Nadie toca el arroz con leche de la nevera.
    evidence: ayer dejé cuatro vasos en la nevera y hoy solo queda uno
    explanation: 艾米里歐天天買紅豆餅；帕洛瑪嘴上說奇怪，冰箱裡的米布丁卻少了三杯。紅豆餅是跟攤販買的，不是他自己做的。
