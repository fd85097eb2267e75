id: a1-text-05
level: A1
type: email
topic: food
titleEs: ¿Un vaso de caracoles?
titleZh: 來一杯蝸牛嗎？
paragraphs:
  - - es: ¡Hola, Rubén!
      zh: 嗨，魯本！
  - - es: El viernes llegas a Córdoba, ¿verdad?
      zh: 你星期五到哥多華，對吧？
    - es: Esa noche no cenamos en casa ni en un restaurante.
      zh: 那天晚上我們不在家吃，也不上餐廳。
    - es: ¡Vamos a la plaza de mi barrio a comer caracoles!
      zh: 我們要去我家附近的廣場吃蝸牛！
  - - es: En primavera hay puestos de caracoles por toda la ciudad.
      zh: 一到春天，城裡到處都有賣蝸牛的攤子。
    - es: Los grandes llevan salsa, pero a mí me gustan más los pequeños.
      zh: 大顆的是加醬汁煮的，不過我比較喜歡小顆的。
    - es: Van en un vaso, con un caldo caliente y un poco picante.
      zh: 小蝸牛裝在玻璃杯裡，泡著微辣的熱湯。
    - es: Primero comes los caracoles y después bebes el caldo.
      zh: 先吃蝸牛，再把湯喝掉。
    - es: ¡Están muy ricos!
      zh: 非常好吃！
    - es: Mi abuela toma dos vasos todas las tardes.
      zh: 我奶奶每天下午都要吃兩杯。
  - - es: ¿No quieres probar?
      zh: 你不想試嗎？
    - es: "Tranquilo: llevo un bocadillo de queso para ti."
      zh: 放心，我會幫你帶一份起司潛艇堡。
  - - es: Un beso,
      zh: 親一個
    - es: Rocío
      zh: 蘿西歐
explanation: Rocío 寫信給即將來訪的朋友 Rubén，預告第一天的晚餐。每年春天，哥多華的廣場和街邊都會搭起蝸牛攤，當地人喜歡坐在戶外邊吃邊聊。讀飲食介紹時，可以留意三件事：在哪裡吃、裡面有什麼、怎麼吃。
learningPoints:
  - "**llevar** 的主詞是菜餚時表示「裡面有、加了」，如 **llevan salsa**；主詞是人時常表示「帶」，如 **llevo un bocadillo**。"
  - 說食物好吃用 **estar rico**，形容詞要配合食物的性和數，如 **Están muy ricos**。
  - "**caliente** 是溫度上的「熱」，**picante** 是「辣」；**caldo** 是「清湯、高湯」。"
  - "**primero**（首先）和 **después**（然後）用來交代先後順序。"
grammarNotes:
  - grammarId: gustar
    note: 「a mí **me gustan** más los pequeños」：喜歡的東西是複數，所以用 gustan；a mí 用來強調「我個人」。
  - grammarId: hay-existence
    note: 「**hay** puestos de caracoles」：hay 表示「有」，後面接複數名詞時形式也不變。
  - grammarId: present-regular-er-ir
    note: 「Primero **comes** los caracoles y después **bebes** el caldo」：-er 動詞的 tú 形式以 -es 結尾。
questions:
  - id: a1-text-05-q1
    prompt: ¿Dónde cenan Rocío y Rubén el viernes?
    answer: En un puesto de la calle.
    distractors:
      - En la casa de la abuela.
      - En un restaurante del barrio.
    evidence: ¡Vamos a la plaza de mi barrio a comer caracoles!
    explanation: 他們要去廣場吃蝸牛，而蝸牛是路邊攤賣的。Rocío 明說不上餐廳；提到奶奶只是說她很愛吃蝸牛。
  - id: a1-text-05-q2
    prompt: ¿Cómo son los caracoles favoritos de Rocío?
    answer: Pequeños y con sopa.
    distractors:
      - Grandes y con salsa.
      - Pequeños y muy fríos.
    evidence: Van en un vaso, con un caldo caliente y un poco picante.
    explanation: 她比較喜歡小顆的，這種蝸牛泡在 caldo（湯）裡。加醬汁的大蝸牛不是她的最愛；湯是熱的，不是冷的。
  - id: a1-text-05-q3
    prompt: ¿Qué otra cosa puede cenar Rubén?
    answer: Pan con queso.
    distractors:
      - Tarta de queso.
      - Pan con jamón.
    evidence: llevo un bocadillo de queso para ti
    explanation: Rocío 會帶 bocadillo de queso，也就是夾起司的長棍麵包。那不是起司蛋糕，裡面夾的也不是火腿。
