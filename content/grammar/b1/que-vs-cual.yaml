id: que-vs-cual
level: B1
position: 141
category: questions
titleZh: qué 與 cuál 的區別
titleEs: Qué o cuál
patterns:
  - "**Qué** + 名詞 + 動詞"
  - "**Cuál(es)** + de + 範圍 + 動詞"
  - "**Cuál(es)** + es / son + 要問的資料"
points:
  - qué 和 cuál 不能直接對應「什麼」和「哪個」，要看句型。後面緊接名詞時，即使中文說「哪一個」，在西班牙也用 **qué**：¿**Qué** camisa te gusta?
  - 從已知的同類事物中挑選，而且後面不緊接名詞時，用 **cuál**，複數是 **cuáles**：Hay dos camisas, ¿**cuál** te gusta? 挑選的範圍可以用 de 帶出：¿**Cuál** de las dos?
  - 沒有限定範圍，或在不同類的東西、不同的活動之間選擇時，用 **qué** 加動詞：¿**Qué** prefieres, salir o quedarte en casa?
  - 搭配 ser 時，問定義用 **qué**：¿**Qué** es el gazpacho? 問地址、號碼、原因等具體資料時，中文雖然說「是什麼」、「是多少」，卻要用 **cuál**：¿**Cuál** es tu dirección?
table:
  columns: [情況, 例子]
  rows:
    - [緊接名詞, "¿**Qué** libro quieres?"]
    - [沒有範圍, "¿**Qué** quieres?"]
    - [問定義, "¿**Qué** es un apellido?"]
    - [同類中挑選, "¿**Cuál** de estos quieres?"]
    - [問具體資料, "¿**Cuál** es tu apellido?"]
examples:
  - es: Perdone, ¿**qué** autobús va al aeropuerto?
    zh: 請問哪一路公車到機場？
  - es: ¿**Qué** le regalamos a papá, un libro o una corbata?
    zh: 我們要送爸爸什麼，書還是領帶？
  - es: ¿**Cuál** de estas maletas es la tuya?
    zh: 這些行李箱哪一個是你的？
  - es: ¿**Cuál** es la diferencia entre una tapa y una ración?
    zh: 小份的下酒菜和整盤的有什麼不同？
  - es: Me gustan los zapatos negros y también los marrones. ¿**Cuáles** me llevo?
    zh: 黑色和咖啡色的鞋子我都喜歡，該買哪一雙呢？
  - es: ¿**Qué** es la sobremesa?
    zh: 「sobremesa」是什麼？
mistake:
  incorrect: ¿Qué es tu número de teléfono?
  correct: ¿Cuál es tu número de teléfono?
  explanation: qué es 問的是定義，好像不懂「你的電話號碼」是什麼東西。想知道眾多號碼中哪一個是對方的，要問 **cuál** es。
exercises:
  - id: que-vs-cual-1
    type: choice
    prompt: —¿___ es el turrón? —Es un dulce típico de Navidad.
    translation: 「turrón 是什麼？」「是聖誕節的傳統甜點。」
    answer: Qué
    distractors: [Cuál, Quién]
    explanation: 問一樣東西的定義用 **qué**；cuál 是要對方從幾樣東西裡指出一個，quién 問的是人。
  - id: que-vs-cual-2
    type: choice
    prompt: ¿___ de estos dos vestidos me queda mejor?
    translation: 這兩件洋裝，哪一件比較適合我？
    answer: Cuál
    distractors: [Qué, Cuáles]
    explanation: 從 de 帶出的範圍裡挑一件，用 **cuál**；qué 不用在這種句型，cuáles 是複數，和 queda 不一致。
  - id: que-vs-cual-3
    type: choice
    prompt: ¿___ es el motivo de su viaje?
    translation: 您這趟旅行的目的是什麼？
    answer: Cuál
    distractors: [Qué, Cómo]
    explanation: 問的是具體的目的，中文雖然說「什麼」，仍要用 **cuál**；qué es 問的是定義，cómo es 問的是特徵。
  - id: que-vs-cual-4
    type: choice
    prompt: ¿___ hacemos esta tarde, ir al cine o dar un paseo?
    translation: 我們今天下午要做哪件事，看電影還是散步？
    answer: Qué
    distractors: [Cuáles, Cómo]
    explanation: 在不同的活動之間選擇，用 **qué** 加動詞；cuáles 是從已知的同類事物中挑出好幾個，cómo 問的是方式。
  - id: que-vs-cual-5
    type: cloze
    prompt: ¿___ día de la semana es hoy?
    hint: qué、cuál 或 cuáles
    translation: 今天是星期幾？
    answers: [Qué]
    explanation: 雖然是從七天裡選一天，但後面緊接名詞 día，所以用 **qué**。
  - id: que-vs-cual-6
    type: cloze
    prompt: Aquí hay tres llaves. ¿___ abre la puerta del garaje?
    hint: qué、cuál 或 cuáles
    translation: 這裡有三把鑰匙，哪一把可以開車庫的門？
    answers: [Cuál]
    explanation: 從已經提到的三把鑰匙裡挑一把，後面沒有緊接名詞，動詞又是單數，所以用 **cuál**。
  - id: que-vs-cual-7
    type: cloze
    prompt: ¿___ son las ventajas de trabajar desde casa?
    hint: qué、cuál 或 cuáles
    translation: 在家工作的好處是什麼？
    answers: [Cuáles]
    explanation: 這是請對方說出具體的好處，不是問定義；las ventajas 是複數，所以用 **cuáles**。
  - id: que-vs-cual-8
    type: order
    translation: 這兩個你比較喜歡哪一個？
    answers:
      - ¿Cuál de los dos prefieres?
      - ¿Cuál prefieres de los dos?
      - De los dos, ¿cuál prefieres?
    explanation: 在同類的兩樣東西之間挑選用 **cuál**，範圍由 de los dos 帶出。
