id: interrogatives-with-prepositions
level: B1
position: 142
category: questions
titleZh: 介系詞 + 疑問詞
titleEs: "Preposición + interrogativo: con quién, de qué, adónde"
patterns:
  - "**介系詞** + 疑問詞 + 動詞 + 主詞"
  - "**介系詞** + qué + 名詞 + 動詞"
points:
  - 中文的疑問詞留在答案的位置（你跟誰住？），西班牙文則把介系詞和疑問詞一起移到句首：¿**Con quién** vives? 介系詞不能省略，也不能像英文那樣留在句尾。
  - 不確定該用哪個介系詞，就先想答句：Hablamos de cine 用 de，問句就是 ¿**De qué** habláis? 簡答時也要保留介系詞：**De** cine。
  - 問的人是受詞時，要說 **a quién**。比較 ¿**Quién** llama?（誰打電話來？）和 ¿**A quién** llamas?（你打給誰？）。問東西是誰的，則用 **de quién**。
  - 問去向用 **adónde**，也可以分開寫成 **a dónde**；問來處用 **de dónde**，問路線用 **por dónde**。單純問位置只用 dónde，不能說 ~~¿Adónde estás?~~
table:
  columns: [疑問詞組, 意思, 簡答]
  rows:
    - ["¿**Con quién**?", 跟誰, Con Ana.]
    - ["¿**De quién**?", 誰的, De Luis.]
    - ["¿**Para quién**?", 給誰的, Para ti.]
    - ["¿**De qué**?", 關於什麼、什麼做的, De madera.]
    - ["¿**Adónde**?", 去哪裡, Al banco.]
    - ["¿**Por dónde**?", 經過哪裡, Por el centro.]
    - ["¿**Desde cuándo**?", 從何時起, Desde ayer.]
    - ["¿**Hasta cuándo**?", 到何時, Hasta el lunes.]
examples:
  - es: ¿**Con quién** vas a pasar las vacaciones?
    zh: 你要跟誰一起度假？
  - es: ¿**De qué** estabais hablando?
    zh: 你們剛才在聊什麼？
  - es: ¿**Adónde** vas con tanta prisa?
    zh: 你這麼急著要去哪裡？
  - es: ¿**A quién** habéis invitado a la boda?
    zh: 你們邀請了誰來參加婚禮？
  - es: ¿**En qué** planta está la sección de deportes?
    zh: 運動用品部在幾樓？
  - es: ¿**Desde cuándo** le duele la espalda?
    zh: 您的背是從什麼時候開始痛的？
mistake:
  incorrect: ¿Quién estás esperando?
  correct: ¿A quién estás esperando?
  explanation: 中文的「你在等誰」沒有介系詞，但 esperar 的受詞是人時要加 a（espero a Marta），改成問句時 a 要跟著移到句首：**a quién**。
exercises:
  - id: interrogatives-with-prepositions-1
    type: choice
    prompt: —¿___ es esta chaqueta? —Es mía.
    translation: 「這件外套是誰的？」「是我的。」
    answer: De quién
    distractors: [A quién, De qué]
    explanation: 問東西屬於誰用 **de quién**；a quién 問的是動作的對象，de qué 問的是材質。
  - id: interrogatives-with-prepositions-2
    type: choice
    prompt: —¿___ va este tren? —A Zaragoza.
    translation: 「這班火車開往哪裡？」「開往薩拉戈薩。」
    answer: Adónde
    distractors: [De dónde, En dónde]
    explanation: 答句用 a 表示目的地，問句就用 **adónde**；de dónde 問來處，en dónde 問所在的位置。
  - id: interrogatives-with-prepositions-3
    type: choice
    prompt: ¿___ viste ayer en el concierto?
    translation: 你昨天在演唱會上看到了誰？
    answer: A quién
    distractors: [Quién, De quién]
    explanation: viste 的主詞是「你」，問的人是直接受詞，要用 **a quién**；單獨的 quién 用來問主詞，de quién 是「誰的」。
  - id: interrogatives-with-prepositions-4
    type: choice
    prompt: ¿___ os quedáis en Málaga?
    translation: 你們要在馬拉加待到什麼時候？
    answer: Hasta cuándo
    distractors: [Desde cuándo, Hasta dónde]
    explanation: 問時間的終點用 **hasta cuándo**；desde cuándo 問的是時間的起點，hasta dónde 問的是到什麼地方。
  - id: interrogatives-with-prepositions-5
    type: cloze
    prompt: ¿___ quién son estas flores?
    hint: 介系詞，表示要送給誰
    translation: 這些花是要送給誰的？
    answers: [Para]
    explanation: 答句會是 Son para mi madre 這類句子，所以問 **para quién**，介系詞放在句首。
  - id: interrogatives-with-prepositions-6
    type: cloze
    prompt: ¿___ qué año nació tu abuelo?
    hint: 介系詞
    translation: 你爺爺是哪一年出生的？
    answers: [En]
    explanation: 說「在某一年」要用 en，問句也要保留：**en qué** año。
  - id: interrogatives-with-prepositions-7
    type: cloze
    prompt: —¿___ entraron los ladrones? —Por la ventana de la cocina.
    hint: 介系詞加疑問詞
    translation: 「小偷是從哪裡進來的？」「從廚房的窗戶。」
    answers: [Por dónde]
    explanation: 中文雖然說「從」，窗戶卻是經過的地方；答句用 por，問句就是 **por dónde**。
  - id: interrogatives-with-prepositions-8
    type: order
    translation: 你姊姊跟誰住？
    answers:
      - ¿Con quién vive tu hermana?
      - Tu hermana, ¿con quién vive?
    explanation: "**con quién** 要一起放在問句開頭，後面緊接動詞，主詞 tu hermana 不能插在兩者之間。"
