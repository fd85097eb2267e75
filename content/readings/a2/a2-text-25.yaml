id: a2-text-25
level: A2
type: article
topic: food
titleEs: ¿Por qué nadie se come las naranjas de Córdoba?
titleZh: 為什麼哥多華街上的柳橙沒有人吃？
paragraphs:
  - - es: Cada invierno, Ismael ve la misma escena desde su quiosco, al lado de la Mezquita de Córdoba.
      zh: 每年冬天，伊斯梅爾都會從他在哥多華清真寺旁的書報攤，看到同樣的一幕。
    - es: Un turista mira a los lados, coge una naranja de un árbol, la pela y se mete un trozo en la boca.
      zh: 一位遊客左右張望，從樹上摘下一顆柳橙，剝了皮，塞一瓣到嘴裡。
    - es: Dos segundos después, cierra los ojos y busca una papelera.
      zh: 兩秒鐘後，他緊閉雙眼，接著到處找垃圾桶。
    - es: «Antes los avisaba, pero ahora les vendo agua», dice Ismael.
      zh: 伊斯梅爾說：「以前我會提醒他們，現在我改賣水給他們。」
  - - es: En las calles de la ciudad hay miles de naranjos, pero su fruta no es como la del mercado, sino muy ácida y amarga.
      zh: 這座城市的街上有成千上萬棵橙樹，但果實和市場賣的不一樣，又酸又苦。
    - es: Los árabes trajeron estos árboles hace unos mil años para decorar patios y jardines.
      zh: 大約一千年前，阿拉伯人把這種樹帶來，用來裝飾庭院和花園。
    - es: Están siempre verdes, dan sombra en verano y en primavera se llenan de azahar, una flor blanca que huele de maravilla.
      zh: 它們四季常綠，夏天可以遮蔭，春天則開滿橙花，一種香氣迷人的白花。
  - - es: Sin embargo, la naranja amarga también tiene su sitio en la cocina.
      zh: 不過，苦橙在廚房裡也有一席之地。
    - es: A los británicos les encanta en mermelada, y el cocinero cordobés Sergio Luque la usa en lugar del limón.
      zh: 英國人很愛用它做的果醬，哥多華的廚師塞爾吉奧．盧克則拿它來代替檸檬。
    - es: «Mi abuela echaba unas gotas al pescado y a la sopa, y yo hago lo mismo en mi restaurante», explica.
      zh: 他解釋：「我奶奶以前會在魚和湯裡滴上幾滴，我在自己的餐廳也這麼做。」
    - es: Eso sí, Sergio no coge las naranjas de la calle; se las compra a un agricultor, porque las de la ciudad pasan meses entre el humo de los coches.
      zh: 只不過，塞爾吉奧不摘街上的柳橙，而是向農夫買，因為市區那些在汽車廢氣裡一待就是好幾個月。
  - - es: Para los visitantes, Ismael tiene una regla muy fácil de recordar.
      zh: 伊斯梅爾有一條很好記的法則要送給遊客。
    - es: «Si una fruta es gratis y sigue en el árbol, es por algo», nos dice.
      zh: 他告訴我們：「不用錢的水果還好好地掛在樹上，一定是有原因的。」
explanation: 這篇文章解答許多遊客到了安達魯西亞都會有的疑問：滿街的柳橙為什麼沒有人摘？原來那是觀賞用的苦橙，不適合直接吃，卻能做果醬或調味。文章先用一個小場景引起好奇，再說明原因，最後以 sin embargo 轉到苦橙的用途。
learningPoints:
  - "水果 **naranja** 是陰性，果樹 **naranjo** 是陽性；manzana 和 manzano 也是同樣的規律。"
  - "味道的說法：**ácido**（酸）、**amargo**（苦）、dulce（甜）、salado（鹹）。"
  - "**echar** 在烹飪時是「加入」：echar unas gotas（加幾滴）、echar sal（加鹽）。"
  - "**en lugar de** 是「代替、而不是」，也可以說 en vez de。"
  - "**eso sí** 用來補充一個但書，相當於「只不過」。"
grammarNotes:
  - grammarId: preterite-irregular
    note: 「Los árabes **trajeron** estos árboles」：traer 的簡單過去式字根是 traj-，第三人稱複數的字尾是 -eron，不能說 ~~trajieron~~。
  - grammarId: combined-object-pronouns
    note: 「**se las** compra a un agricultor」：las 指苦橙，se 指 a un agricultor，在這裡表示「向農夫買」。
  - grammarId: gustar-type-verbs
    note: 「A los británicos **les encanta** en mermelada」：主詞是前一句的 la naranja amarga，所以 encanta 用單數。
questions:
  - id: a2-text-25-q1
    prompt: ¿Qué hace ahora Ismael cuando un turista prueba una naranja?
    answer: Aprovecha para hacer negocio.
    distractors:
      - Le explica que está prohibido.
      - Le regala una fruta más dulce.
    evidence: Antes los avisaba, pero ahora les vendo agua
    explanation: 他趁遊客滿嘴苦味時賣水給他們，也就是順便做生意。他現在連提醒都不提醒了，文中也沒說他送水果。
  - id: a2-text-25-q2
    prompt: Según el texto, ¿para qué plantaron los árabes estos naranjos?
    answer: Para tener espacios más bonitos.
    distractors:
      - Para vender la fruta en el mercado.
      - Para preparar dulces y mermeladas.
    evidence: para decorar patios y jardines
    explanation: 文中說這些樹是用來裝飾庭院和花園的。市場賣的是另一種柳橙；果醬則是談到英國人時才提到的。
  - id: a2-text-25-q3
    prompt: ¿Por qué no cocina Sergio con las naranjas de la calle?
    answer: Por la contaminación.
    distractors:
      - Por su sabor amargo.
      - Por consejo de su abuela.
    evidence: las de la ciudad pasan meses entre el humo de los coches
    explanation: 街上的柳橙長期接觸汽車廢氣，所以他不用。他向農夫買的同樣是苦橙，可見問題不在苦味；他從奶奶那裡學到的只是用法。
