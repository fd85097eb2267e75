id: a2-text-14
level: A2
type: article
topic: nature
titleEs: El árbol que se quita el abrigo cada nueve años
titleZh: 每九年脫一次外套的樹
paragraphs:
  - - es: Si viaja en verano por Extremadura, va a ver unos árboles con el tronco naranja y un número pintado.
      zh: 夏天到埃斯特雷馬杜拉旅行，您會看到一些樹幹是橘色的樹，上面還漆著一個數字。
    - es: Muchos turistas creen que están enfermos o que alguien va a cortarlos.
      zh: 許多遊客以為這些樹生病了，或是有人要把它們砍掉。
    - es: En realidad, están sanos y acaban de dar su corcho, el material que cierra las botellas de vino.
      zh: 其實它們很健康，只是剛採收過軟木，也就是用來塞葡萄酒瓶的那種材料。
  - - es: El corcho es como un abrigo que protege al árbol del frío, del calor e incluso del fuego.
      zh: 軟木就像一件外套，替樹擋住寒冷、炎熱，甚至還能防火。
    - es: Antonio Vega lo saca a mano, con un hacha, igual que su abuelo.
      zh: 安東尼奧．維加和他爺爺一樣，靠一把斧頭，親手把軟木剝下來。
    - es: «Hay que trabajar con mucho cuidado», explica.
      zh: 「做這份工作必須非常小心。」他解釋。
    - es: «Si lo haces bien, el árbol no sufre y el corcho vuelve a crecer».
      zh: 「只要做得好，樹就不會受傷，軟木也會再長出來。」
  - - es: Después hay que esperar nueve años.
      zh: 接下來就得等上九年。
    - es: Por eso Antonio pinta en el tronco el último número del año, y así sabe cuándo tiene que volver.
      zh: 所以安東尼奧會在樹幹漆上當年年份的最後一個數字，這樣就知道什麼時候該再來。
    - es: Mientras tanto, el bosque es de los ciervos, las águilas y las cigüeñas negras.
      zh: 在這段期間，森林屬於鹿、老鷹和黑鸛。
  - - es: Uno de estos árboles necesita más de cuarenta años para dar corcho de buena calidad.
      zh: 這種樹要長四十多年，才能產出品質好的軟木。
    - es: Antonio tiene sesenta y el invierno pasado plantó doscientos árboles.
      zh: 安東尼奧今年六十歲，去年冬天他種了兩百棵。
    - es: «No son para mí», dice.
      zh: 「這些不是為我自己種的。」他說。
    - es: «Los míos los plantó alguien que no me conocía».
      zh: 「我現在採的這些，也是某個不認識我的人種下的。」
explanation: 這篇報導從遊客的誤會說起，介紹軟木塞的來源。軟木是軟木橡樹的樹皮，採收時不必砍樹；西班牙的產量僅次於葡萄牙，主要產地在安達魯西亞和埃斯特雷馬杜拉。文中有好幾個數字，要分清楚哪個是採收的間隔、哪個是樹齡、哪個是人的年紀。
learningPoints:
  - "**corcho** 是「軟木、軟木塞」，**tronco** 是「樹幹」，**bosque** 是「森林」。"
  - "**en realidad** 是「其實」，常用來更正前面的錯誤想法。"
  - "**a mano** 是「用手工」；**con cuidado** 是「小心地」。"
  - "**mientras tanto** 是「在這段期間」。"
grammarNotes:
  - grammarId: periphrases-empezar-acabar-volver
    note: 「**acaban de dar** su corcho」表示剛剛發生；「el corcho **vuelve a crecer**」表示再一次發生。
  - grammarId: obligation-tener-que-hay-que
    note: 「**hay que** esperar nueve años」不指特定的人；「cuándo **tiene que** volver」的主詞則是安東尼奧。
  - grammarId: article-stressed-a
    note: 「con **un hacha**」：hacha 是陰性名詞，但開頭是重讀的 `a` 音，所以單數用 el 或 un。
questions:
  - id: a2-text-14-q1
    prompt: ¿Por qué tienen algunos árboles el tronco naranja?
    answer: Porque les han quitado el corcho hace poco.
    distractors:
      - Porque tienen una enfermedad por el calor.
      - Porque los han pintado antes de cortarlos.
    evidence: están sanos y acaban de dar su corcho
    explanation: 這些樹剛採收過軟木，才露出橘色的樹幹。生病和即將被砍都是遊客的誤會；漆上去的只有數字。
  - id: a2-text-14-q2
    prompt: ¿Para qué sirve el número del tronco?
    answer: Para recordar cuándo sacaron el corcho.
    distractors:
      - Para saber cuántos años tiene el árbol.
      - Para contar los árboles que hay en el bosque.
    evidence: pinta en el tronco el último número del año, y así sabe cuándo tiene que volver
    explanation: 數字代表採收的年份，用來推算九年後何時再來。它和樹齡無關，也不是樹的編號。
  - id: a2-text-14-q3
    prompt: ¿Qué piensa Antonio de los árboles que plantó?
    answer: Que van a ser útiles para otras personas.
    distractors:
      - Que van a darle dinero en nueve años.
      - Que van a ser peores que los de su abuelo.
    evidence: «No son para mí», dice.
    explanation: 他已經六十歲，新種的樹要四十多年才有好軟木，所以是留給後人的。九年是兩次採收的間隔；他也沒有拿這些樹和爺爺的比較。
