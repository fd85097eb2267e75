id: interrogatives-que-quien
level: A1
position: 19
category: questions
titleZh: 疑問詞 qué、quién
titleEs: Interrogativos qué y quién
patterns:
  - ¿**Qué** + 動詞 + （主詞）?
  - ¿**Qué** + 名詞 + 動詞 + （主詞）?
  - ¿**Quién / Quiénes** + 動詞 + （其他成分）?
points:
  - 問事物用 **qué**（什麼），問人用 **quién**（誰），兩者都一定要寫重音符號：¿**Qué** lees?（你在讀什麼？）、¿**Quién** canta?（誰在唱歌？）
  - 中文的疑問詞留在答案的位置，如「安娜買什麼？」；西班牙文要把疑問詞移到句首，緊接著動詞，主詞則放到動詞後面：¿**Qué** compra Ana?
  - qué 沒有性數變化，後面可以直接加名詞，表示「什麼、哪個、哪些」：¿**Qué** idiomas hablas?（你會說哪些語言？）quién 後面則不能加名詞。
  - quién 不分陰陽性，但有複數 **quiénes**，動詞也要跟著用複數：¿**Quién** es ella?（她是誰？）、¿**Quiénes** son ellos?（他們是誰？）
table:
  columns: [疑問詞, 詢問對象, 例句]
  rows:
    - ["**qué**", 事物, "¿Qué bebes?"]
    - ["**qué** 加名詞", 哪個、哪種, "¿Qué té bebes?"]
    - ["**quién**", 一人或人數不明, "¿Quién es?"]
    - ["**quiénes**", 兩人以上, "¿Quiénes son?"]
examples:
  - es: —¿**Qué** estudias? —Estudio Economía.
    zh: 「你念什麼科系？」「我念經濟。」
  - es: ¿**Qué** significa «ordenador»?
    zh: 「ordenador」是什麼意思？
  - es: ¿**Qué** música escucháis?
    zh: 你們都聽什麼音樂？
  - es: —¿**Quién** es la chica rubia? —Es Clara.
    zh: 「那個金髮女生是誰？」「是克拉拉。」
  - es: ¿**Quién** cocina hoy?
    zh: 今天誰做飯？
  - es: ¿**Quiénes** son los alumnos nuevos?
    zh: 哪幾位是新來的學生？
mistake:
  incorrect: ¿Qué María estudia?
  correct: ¿Qué estudia María?
  explanation: 只把「什麼」移到句首還不夠，不能保留中文「瑪麗亞念」的順序。**qué** 後面要緊接動詞 estudia，主詞 María 放在動詞後面。
exercises:
  - id: interrogatives-que-quien-1
    type: choice
    prompt: —¿___ desayunas? —Café y una tostada.
    translation: 「你早餐都吃什麼？」「咖啡和一片烤麵包。」
    answer: Qué
    distractors: [Quién, Que]
    explanation: 問的是事物，所以用 **Qué**；quién 用來問人，沒有重音符號的 que 不是疑問詞。
  - id: interrogatives-que-quien-2
    type: choice
    prompt: —¿___ paga la cena? —Yo.
    translation: 「晚餐誰付錢？」「我。」
    answer: Quién
    distractors: [Qué, Quiénes]
    explanation: 問的是人，動詞 paga 又是單數，所以用 **Quién**；qué 用來問事物，quiénes 要配複數動詞。
  - id: interrogatives-que-quien-3
    type: choice
    prompt: ¿___ profesores hablan chino?
    translation: 哪些老師會說中文？
    answer: Qué
    distractors: [Quiénes, Quién]
    explanation: 雖然問的是人，但後面緊接著名詞 profesores，所以要用 **Qué**；quién 和 quiénes 都不能直接修飾名詞。
  - id: interrogatives-que-quien-4
    type: choice
    prompt: 「孩子們喝什麼？」要怎麼說？
    answer: ¿Qué beben los niños?
    distractors: ["¿Qué los niños beben?", "¿Qué bebe los niños?"]
    explanation: 順序是疑問詞、動詞、主詞，所以是 **¿Qué beben los niños?**；主詞不能夾在 qué 和動詞之間，los niños 是複數，也不能配 bebe。
  - id: interrogatives-que-quien-5
    type: cloze
    prompt: Buenos días, ¿___ desea?
    hint: 什麼
    translation: 早安，請問您需要什麼？
    answers: [qué]
    explanation: 問「什麼」用 **qué**，要寫重音符號。這是店員招呼客人時常說的話。
  - id: interrogatives-que-quien-6
    type: cloze
    prompt: Perdón, ¿___ es el último?
    hint: 誰
    translation: 不好意思，請問誰排最後一個？
    answers: [quién]
    explanation: 問的是一個人，所以用單數的 **quién**。在西班牙的市場或商店排隊時，常會這樣問。
  - id: interrogatives-que-quien-7
    type: cloze
    prompt: ¿___ son las chicas de la foto?
    hint: 誰
    translation: 照片裡的那些女生是誰？
    answers: [Quiénes]
    explanation: las chicas 和動詞 son 都是複數，所以用 **Quiénes**，重音符號要保留。
  - id: interrogatives-que-quien-8
    type: order
    translation: 您需要哪些文件？
    answers:
      - ¿Qué documentos necesita usted?
      - ¿Usted qué documentos necesita?
    explanation: "**qué** 和名詞 documentos 是一組，後面緊接動詞 necesita；主詞 usted 通常放在動詞後面，也可以提到疑問詞前面。"
