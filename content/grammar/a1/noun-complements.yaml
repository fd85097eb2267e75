id: noun-complements
level: A1
position: 27
category: prepositions
titleZh: 用 de、con 修飾名詞：與「的」相反的語序
titleEs: Complementos del nombre con de y con
patterns:
  - 主要名詞 + **de** + 擁有者
  - 主要名詞 + **de** + 材料／種類
  - 主要名詞 + **con** + 附帶的東西
points:
  - 中文說「安娜的書」，主要名詞在最後；西班牙文正好相反，先說主要名詞，再用 **de** 補充說明：el libro **de** Ana。有好幾層時也是整個倒過來：el coche **de** la madre **de** Ana（安娜的媽媽的車）。
  - "**de** 可以表示擁有者或人與人的關係。擁有者是普通名詞時，前面要有冠詞、所有格或指示詞；人名前則不加：el bolso **de** la profesora、la casa **de** mis padres、el hijo **de** Carmen。"
  - "**de** 也表示材料、內容或種類，這時後面的名詞通常不加冠詞：una mesa **de** madera（木桌）、un vaso **de** agua（一杯水）。中文可以把兩個名詞直接連成「西班牙文課」，西班牙文卻要加 de：la clase **de** español。"
  - "**con** 表示「加了、附有」：café **con** leche、una habitación **con** baño。比較：zumo **de** limón 是用檸檬榨的汁，té **con** limón 是加了檸檬的茶。"
  - 整個詞組的陰陽性和單複數由主要名詞決定，**de** 後面的名詞不跟著變：un zumo **de** naranja、dos zumos **de** naranja。
table:
  columns: [意思, 西班牙文, 中文]
  rows:
    - [擁有者, "el móvil **de** Luis", 路易斯的手機]
    - [關係, "la madre **de** Eva", 艾娃的媽媽]
    - [材料, "una bolsa **de** papel", 紙袋]
    - [種類, "una tienda **de** ropa", 服飾店]
    - [配料, "agua **con** hielo", 加冰塊的水]
    - [設備, "un piso **con** terraza", 有露台的公寓]
examples:
  - es: La hermana **de** Pablo estudia chino.
    zh: 巴布羅的姊姊在學中文。
  - es: Un café **con** leche y un bocadillo **de** jamón, por favor.
    zh: 請給我一杯咖啡牛奶和一個火腿潛艇堡。
  - es: ¿Tienes el número **de** teléfono **de** la escuela?
    zh: 你有學校的電話號碼嗎？
  - es: Buscamos un hotel **con** piscina.
    zh: 我們在找有游泳池的飯店。
  - es: Nuestra profesora **de** español se llama Pilar.
    zh: 我們的西班牙文老師叫碧拉。
mistake:
  incorrect: Este es mi hermano de coche.
  correct: Este es el coche de mi hermano.
  explanation: 不能照「我哥哥的車」的順序把「的」換成 de。要先說主要名詞 el coche，再接擁有者 **de mi hermano**。
exercises:
  - id: noun-complements-1
    type: choice
    prompt: Esta es la mochila ___ Marta.
    translation: 這是瑪塔的背包。
    answer: de
    distractors: [con, y]
    explanation: 表示擁有者用 **de**；con 是「附有、和……一起」，y 是「和」，都不能表示東西屬於誰。
  - id: noun-complements-2
    type: choice
    prompt: Un café ___ azúcar, por favor.
    translation: 請給我一杯加糖的咖啡。
    answer: con
    distractors: [de, de la]
    explanation: 糖是另外加進去的，所以用 **con**；de 會變成「用糖做的咖啡」，加上冠詞的 de la 也沒有「加了」的意思。
  - id: noun-complements-3
    type: choice
    prompt: 在咖啡館點「兩杯柳橙汁」，應該怎麼說？
    answer: dos zumos de naranja
    distractors: [dos naranjas de zumo, dos zumo de naranjas]
    explanation: 主要名詞是「汁」，要放在前面並變成複數：**dos zumos de naranja**。naranjas de zumo 是「榨汁用的柳橙」；~~dos zumo~~ 則少了複數字尾。
  - id: noun-complements-4
    type: choice
    prompt: 「我媽媽的朋友的兒子」用西班牙文怎麼說？
    answer: el hijo de la amiga de mi madre
    distractors: [la madre de la amiga de mi hijo, la amiga de la madre de mi hijo]
    explanation: 順序和中文完全相反：先說 **el hijo**，再說 de la amiga，最後是 de mi madre。以 la madre 開頭的是「我兒子的朋友的媽媽」，以 la amiga 開頭的是「我兒子的媽媽的朋友」。
  - id: noun-complements-5
    type: cloze
    prompt: Mi padre es profesor ___ música.
    hint: 介系詞
    translation: 我爸爸是音樂老師。
    answers: [de]
    explanation: 說明是哪一科的老師要用 **de**；中文雖然沒有「的」，這裡的 de 仍然不能省略。
  - id: noun-complements-6
    type: cloze
    prompt: Mis abuelos tienen una casa ___ jardín.
    hint: 介系詞
    translation: 我的祖父母有一棟附花園的房子。
    answers: [con]
    explanation: 花園是房子附帶的部分，所以用 **con**；不要看到「的」就一律翻成 de。
  - id: noun-complements-7
    type: cloze
    prompt: Necesitamos tres ___ para la fiesta.
    hint: botella、agua（填三個字）
    translation: 我們辦派對需要三瓶水。
    answers: [botellas de agua]
    explanation: 容器在前，內容物用 de 接在後面；只有主要名詞變成複數：tres **botellas de agua**。
  - id: noun-complements-8
    type: order
    translation: 我是艾蓮娜的丈夫。
    answers:
      - Soy el marido de Elena.
      - El marido de Elena soy.
    explanation: 先說主要名詞 el marido，再用 **de** 接 Elena，順序和「艾蓮娜的丈夫」相反。
