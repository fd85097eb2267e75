id: a1-text-25
level: A1
type: notice
topic: food
titleEs: Calabacines gratis, por favor
titleZh: 櫛瓜免費，拜託帶走
paragraphs:
  - - es: "Queridos vecinos:"
      zh: 親愛的鄰居：
  - - es: Este es nuestro primer verano en Menorca y también nuestro primer huerto.
      zh: 這是我們在梅諾卡島的第一個夏天，也是我們第一次有菜園。
    - es: Ahora sabemos que veinte plantas de calabacín son muchas para dos personas.
      zh: 現在我們知道了，兩個人種二十株櫛瓜實在太多。
    - es: Desayunamos bizcocho de calabacín, comemos arroz con calabacín y cenamos tortilla de calabacín.
      zh: 我們早餐吃櫛瓜蛋糕，午餐吃櫛瓜燉飯，晚餐吃櫛瓜烘蛋。
    - es: ¡Necesitamos ayuda!
      zh: 我們需要幫忙！
  - - es: Todas las mañanas hay una caja llena delante de nuestra puerta.
      zh: 每天早上，我們家門口都有滿滿一箱。
    - es: Podéis coger uno, dos o diez.
      zh: 你們可以拿一條、兩條，十條也行。
    - es: Están muy ricos al horno, con tomate, ajo y un poco de queso de Mahón.
      zh: 加上番茄、大蒜和一點馬翁乳酪放進烤箱烤，非常好吃。
  - - es: No queremos dinero, pero sí recetas nuevas.
      zh: 我們不收錢，倒是很想要新食譜。
    - es: Hay papel y un bolígrafo al lado de la caja.
      zh: 箱子旁邊有紙和原子筆。
    - es: "Y un mensaje para el vecino que deja aquí sus pepinos por la noche: no, gracias."
      zh: 另外，給那位晚上把自家小黃瓜放到這裡來的鄰居：不用了，謝謝。
  - - es: Lidia y Ricardo, de la casa azul
      zh: 藍色房子的莉迪亞和里卡多
explanation: 兩位種菜新手收成太多，只好貼告示拜託鄰居把櫛瓜拿走，沒想到還有人趁機把吃不完的小黃瓜也放過來。櫛瓜是西班牙夏天最常見的蔬菜之一，一株就能結很多果；馬翁乳酪則是梅諾卡島的名產。閱讀時留意三件事：送什麼、去哪裡拿、對方想要什麼。
learningPoints:
  - 三餐各有動詞：**desayunar**（吃早餐）、**comer**（吃午餐）、**cenar**（吃晚餐），後面可以直接接食物。
  - "說食物好吃用 **estar rico**，如 **Están muy ricos**。"
  - "**al horno** 是「用烤箱烤的」，菜單上很常見，如 **pescado al horno**。"
  - "**un poco de** 加不可數名詞，表示「一點點」，如 **un poco de queso**。"
grammarNotes:
  - grammarId: noun-complements
    note: 「tortilla **de** calabacín」、「arroz **con** calabacín」：de 說明主要材料或口味，con 說明搭配了什麼。
  - grammarId: hay-existence
    note: 「**Hay** papel y un bolígrafo al lado de la caja」：說某處「有」東西用 hay，不管有幾樣，形式都不變。
questions:
  - id: a1-text-25-q1
    prompt: ¿Qué problema tienen Lidia y Ricardo?
    answer: Tienen mucha verdura.
    distractors:
      - Tienen pocas plantas.
      - Tienen un horno viejo.
    evidence: veinte plantas de calabacín son muchas para dos personas
    explanation: 櫛瓜是 verdura（蔬菜），他們多到吃不完。二十株是太多而不是太少；烤箱只出現在建議的吃法裡。
  - id: a1-text-25-q2
    prompt: ¿Dónde pueden coger los vecinos los calabacines?
    answer: En la entrada de la casa azul.
    distractors:
      - En el mercado central de Mahón.
      - En la cocina de Lidia y Ricardo.
    evidence: hay una caja llena delante de nuestra puerta
    explanation: 箱子放在他們家門口，而署名說他們住在藍色房子，所以不必進廚房拿。Mahón 在文中只是乳酪的名稱。
  - id: a1-text-25-q3
    prompt: ¿Qué quieren Lidia y Ricardo de sus vecinos?
    answer: Ideas para cocinar.
    distractors:
      - Un poco de dinero.
      - Pepinos de su huerto.
    evidence: No queremos dinero, pero sí recetas nuevas.
    explanation: 他們想要 recetas（食譜），也就是做菜的點子。他們說了不收錢，對小黃瓜的回答則是「不用了，謝謝」。
