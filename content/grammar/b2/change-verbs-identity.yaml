id: change-verbs-identity
level: B2
position: 209
category: verb-constructions
titleZh: 身分與本質的改變：「變成」的各種說法
titleEs: "Cambios duraderos: hacerse, volverse, convertirse en, llegar a ser"
patterns:
  - "**hacerse / volverse** + 形容詞或名詞"
  - "**convertirse en** + 名詞"
  - "**llegar a ser** + 名詞或形容詞"
points:
  - "**hacerse** 表示出於自己的選擇，或逐漸發展而成的改變，常用於職業、信仰、財富、年紀與人際關係：**Se hizo** abogada（她當了律師）、**Nos hacemos** mayores（我們漸漸老了）。職業或信仰前面不加冠詞。"
  - "**volverse** 多指個性或態度不由自主的轉變，常常是變差，但不一定：**Se ha vuelto** muy egoísta（他變得很自私）。它比 ponerse 持久：se puso serio 是一時板起臉，**se volvió** serio 是個性變嚴肅了。"
  - "**convertirse en** 強調徹底轉變成另一種人或事物，後面接名詞，en 不能省略：El agua **se convierte en** hielo（水變成冰）。"
  - "**llegar a ser** 表示經過漫長的過程才達到某種地位或程度，相當於「終於成為、一路當到」：**Llegó a ser** ministra（她一路當到部長）。它不加反身代名詞。"
  - 同一件事有時不只一種說法，只是著眼點不同：**Se hizo** famoso 單純說他成名了，**Llegó a ser** famoso 則強調一路走來的過程。
table:
  columns: [動詞, 著眼點, 常見搭配]
  rows:
    - ["**hacerse**", 選擇或自然發展, "médico, budista, rico, mayor"]
    - ["**volverse**", 個性轉變, "loco, tímido, desconfiado"]
    - ["**convertirse en**", 徹底轉變, "hielo, un problema, una estrella"]
    - ["**llegar a ser**", 長期累積的成果, "presidente, un gran pintor"]
examples:
  - es: Mi hermana **se hizo** vegetariana a los veinte años.
    zh: 我姊姊二十歲時開始吃素。
  - es: Nos conocimos en Salamanca y enseguida **nos hicimos** amigos.
    zh: 我們在薩拉曼卡認識，很快就成了朋友。
  - es: Desde que lo engañaron, **se ha vuelto** muy desconfiado.
    zh: 自從被騙以後，他就變得很多疑。
  - es: La antigua estación **se ha convertido en** un centro cultural.
    zh: 舊車站變成了文化中心。
  - es: Empezó de recepcionista y **llegó a ser** directora del hotel.
    zh: 她從櫃台人員做起，一路當到飯店的總經理。
mistake:
  incorrect: Tu primo se ha convertido muy antipático.
  correct: Tu primo se ha vuelto muy antipático.
  explanation: 不要一想到「變」就用 convertirse：它表示「變成」時要接 en + 名詞。用形容詞描述個性的轉變，要說 **se ha vuelto** muy antipático。
exercises:
  - id: change-verbs-identity-1
    type: choice
    prompt: Al final del cuento, la rana se ___ en un príncipe.
    translation: 故事的最後，青蛙變成了王子。
    answer: convierte
    distractors: [vuelve, hace]
    explanation: 空格後面有 en，只有 **convertirse en** 能表示「變成」；volverse 和 hacerse 表示變化時都不加介系詞。
  - id: change-verbs-identity-2
    type: choice
    prompt: Después de vivir en Tailandia, Andrés decidió ___ budista.
    translation: 在泰國住過之後，安德烈斯決定成為佛教徒。
    answer: hacerse
    distractors: [ponerse, convertirse]
    explanation: 自己選擇的信仰用 **hacerse**。ponerse 用於一時的狀態；convertirse 少了介系詞，不能直接接 budista。
  - id: change-verbs-identity-3
    type: choice
    prompt: Antes era generoso, pero con los años se ha ___ muy tacaño.
    translation: 他以前很大方，但隨著年紀增長，變得非常小氣。
    answer: vuelto
    distractors: [convertido, llegado]
    explanation: 個性的轉變用 **volverse** + 形容詞。convertirse 要接 en + 名詞；llegar 要說 ha llegado a ser，而且不加 se。
  - id: change-verbs-identity-4
    type: choice
    prompt: Tras veinte años en la política, Carmen ___ alcaldesa de su ciudad.
    translation: 從政二十年後，卡門終於當上家鄉的市長。
    answer: llegó a ser
    distractors: [se llegó a ser, volvió a ser]
    explanation: 長期努力後達到的地位用 **llegó a ser**，前面不加 se。volvió a ser 是「再次當上」，和題意不同。
  - id: change-verbs-identity-5
    type: cloze
    prompt: El precio de la vivienda se ha convertido ___ un grave problema.
    hint: 介系詞
    translation: 房價已經成為嚴重的問題。
    answers: [en]
    explanation: convertirse 表示「變成」時，名詞前面一定要有 **en**。
  - id: change-verbs-identity-6
    type: cloze
    prompt: El año pasado mi mujer y yo nos ___ socios de un club de montaña.
    hint: hacerse 或 convertirse，簡單過去式
    translation: 去年我和太太成了一個登山社的會員。
    answers: [hicimos]
    explanation: 入會是自己的選擇，而且 socios 前面沒有 en，所以用 hacerse：nos **hicimos** socios。
  - id: change-verbs-identity-7
    type: cloze
    prompt: ¿Vais a bañaros con este frío? ¿Os habéis ___ locos?
    hint: hacerse 或 volverse
    translation: 這麼冷你們還要下水？你們瘋了嗎？
    answers: [vuelto]
    explanation: 「發瘋」不是自己選擇的改變，固定說 volverse loco；volver 的過去分詞是不規則的 **vuelto**。
  - id: change-verbs-identity-8
    type: order
    translation: 你終究會成為一位偉大的女作家。
    answers:
      - Llegarás a ser una gran escritora.
    explanation: "**llegar a ser** 只有 llegar 需要變化，後面直接接名詞；短尾形式 gran 放在名詞前面。"
