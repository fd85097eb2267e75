id: subject-inversion
level: B2
position: 198
category: sentence-structure
titleZh: 主詞後置與句子焦點
titleEs: Sujeto pospuesto e información nueva
patterns:
  - 已知資訊 + 動詞 + **主詞（新資訊）**
  - llegar / faltar / ocurrir + **主詞**
points:
  - 語調平穩時，西班牙文把已知的資訊放前面，新資訊（焦點）放句尾。回答「是誰做的」，主詞就放在最後：¿Quién ha pagado? → Ha pagado **Luis**；回答「他做了什麼」，主詞則在前面或省略。
  - 用 llegar、aparecer、ocurrir、faltar、quedar、sobrar 等動詞報告出現、發生或缺少了什麼，主詞通常後置：Ha llegado **un paquete**。中文的「來了一位客人」也是這種語序。
  - 沒有冠詞等限定詞、也沒有修飾語的普通名詞當主詞時，原則上放在動詞後面：Entra **agua** por la ventana，不說 ~~Agua entra por la ventana~~。
  - 以 qué、dónde、cuándo 等疑問詞開頭的直接或間接問句，主詞不插在疑問詞和動詞之間：No sé qué quiere **tu jefe**。在引文之後交代說話者時也要後置：«Ya voy», dijo **Ana**。
  - 放在動詞後面的主詞仍然是主詞：動詞要和它一致，指人時也不加 a。比較 Ha llamado **Pedro**（佩德羅打電話來）和 Ha llamado a Pedro（他打給佩德羅）。
table:
  columns: [問題, 回答（焦點在句尾）]
  rows:
    - ["¿Quién cocina?", Cocina **Eva**.]
    - ["¿Qué hace Eva?", Eva **cocina**.]
    - ["¿Cuándo cocina Eva?", Eva cocina **los lunes**.]
    - ["¿Quién cocina los lunes?", Los lunes cocina **Eva**.]
examples:
  - es: —¿Quién ha hecho la tortilla? —La ha hecho **mi padre**.
    zh: 「馬鈴薯烘蛋是誰做的？」「是我爸爸做的。」
  - es: Guarda la cartera, que hoy invito **yo**.
    zh: 把皮夾收起來，今天我請客。
  - es: Anoche ocurrió **algo muy extraño** en el edificio.
    zh: 昨天晚上大樓裡發生了一件很奇怪的事。
  - es: En muchos pueblos pequeños faltan **médicos**.
    zh: 許多小村鎮都缺醫生。
  - es: Estábamos cenando cuando, de repente, se fue **la luz**.
    zh: 我們正在吃晚餐，突然就停電了。
  - es: «Nadie perderá su empleo», aseguró **la directora**.
    zh: 「沒有人會失去工作。」總經理如此保證。
mistake:
  incorrect: No sé qué tu hermana quiere.
  correct: No sé qué quiere tu hermana.
  explanation: 中文說「你姊姊想要什麼」，主詞在動詞前面；西班牙文的主詞卻不能插在 qué 和動詞之間，要說 qué **quiere tu hermana**。
exercises:
  - id: subject-inversion-1
    type: choice
    prompt: En la nevera solo ___ dos yogures.
    translation: 冰箱裡只剩下兩盒優格。
    answer: quedan
    distractors: [queda, quedamos]
    explanation: dos yogures 雖然在動詞後面，仍然是主詞，所以用複數 **quedan**。queda 要配單數主詞；quedamos 的主詞是「我們」。
  - id: subject-inversion-2
    type: choice
    prompt: Mientras estabas en la ducha, ha llamado ___.
    translation: 你在洗澡的時候，水電師傅打電話來了。
    answer: el fontanero
    distractors: [al fontanero, del fontanero]
    explanation: 打電話的人是水電師傅，**el fontanero** 是後置的主詞，不加介系詞。al fontanero 變成「打給水電師傅」；del fontanero 帶有 de，也不能當主詞。
  - id: subject-inversion-3
    type: choice
    prompt: 有人問 «¿Quién conduce mañana?»。在不特別重讀任何字的情況下，哪個回答把焦點放在對方想知道的資訊上？
    answer: Mañana conduce Sara.
    distractors: [Sara conduce mañana., Sara mañana conduce.]
    explanation: 對方問的是「誰」，新資訊 **Sara** 要放在句尾。以 mañana 結尾是在回答「什麼時候」；以 conduce 結尾是在回答「她明天做什麼」。
  - id: subject-inversion-4
    type: choice
    prompt: 用平穩的語調說 «En el ático vive mi tía»，是在回答哪一個問題？
    answer: ¿Quién vive en el ático?
    distractors: ["¿Dónde vive tu tía?", "¿Con quién vive tu tía ahora?"]
    explanation: 句尾的主詞 **mi tía** 是新資訊，所以回答的是「誰住在頂樓」。若問住在哪裡，會說 Mi tía vive en el ático；句中也沒有提到她和誰住。
  - id: subject-inversion-5
    type: cloze
    prompt: Vosotros ya habéis cocinado, así que ahora ___ yo.
    hint: fregar（現在式）
    translation: 你們已經做了飯，所以現在換我洗碗。
    answers: [friego]
    explanation: 句尾的 yo 是和 vosotros 對比的主詞，動詞要用第一人稱 **friego**。
  - id: subject-inversion-6
    type: cloze
    prompt: Durante la reunión de ayer ___ varios problemas.
    hint: surgir（簡單過去式）
    translation: 昨天開會時出現了好幾個問題。
    answers: [surgieron]
    explanation: surgir 表示「出現」，主詞 varios problemas 放在後面，動詞仍要用複數 **surgieron**。
  - id: subject-inversion-7
    type: cloze
    prompt: Me gustaría saber qué ___ de nuestra propuesta.
    hint: ustedes、opinar（現在式），兩個詞都要填
    translation: 我想知道各位對我們的提案有什麼看法。
    answers: [opinan ustedes]
    explanation: 在間接問句裡，qué 後面先接動詞，再接主詞，所以是 qué **opinan ustedes**。
  - id: subject-inversion-8
    type: order
    translation: 這件事是你媽媽告訴我的。（把新資訊「你媽媽」放在句尾）
    answers:
      - Me lo ha contado tu madre.
    explanation: 已知的事用代名詞 lo 帶過，和 me 一起放在動詞前面；焦點 **tu madre** 留在句尾。
