id: yes-no-questions
level: A1
position: 18
category: questions
titleZh: 是非問句與 sí、no 的回答方式
titleEs: Preguntas totales y respuestas con sí y no
patterns:
  - ¿**動詞** + （主詞） + （其他成分）?
  - "**Sí,** + 動詞"
  - "**No,** + **no** + 動詞"
points:
  - 西班牙文沒有「嗎」，把句尾的語調往上揚就成了問句。書寫時前後都要有問號，開頭的問號是倒過來的：¿**Hablas** español?（你會說西班牙文嗎？）
  - 要說出主詞時，常把它放在動詞後面，放在前面也可以：¿**Es usted** el señor Ruiz? 和 ¿**Usted es** el señor Ruiz? 都是「您是魯伊斯先生嗎？」
  - 中文常重複動詞來回答（「喝」、「不喝」），西班牙文則先說 **sí** 或 **no**：**Sí**, bebo café. 完整的否定回答有兩個 no，第一個用來回答，第二個否定動詞：**No**, **no** bebo café.
  - 回答否定問句時，中文的「對、不」是在說對方猜得對不對，西班牙文卻只看事實是肯定還是否定。別人問 ¿No fumas?（你不抽菸嗎？），不抽就答 **No**, no fumo，會抽就答 **Sí**, fumo。
  - 想向對方確認，可以在陳述句後面加上 ¿**no**? 或 ¿**verdad**?，相當於「對吧？」：Eres de Taiwán, ¿**verdad**?
table:
  columns: [問句, 事實, 回答]
  rows:
    - ["¿Fumas?", 抽菸, "**Sí**, fumo."]
    - ["¿Fumas?", 不抽菸, "**No**, no fumo."]
    - ["¿No fumas?", 抽菸, "**Sí**, fumo."]
    - ["¿No fumas?", 不抽菸, "**No**, no fumo."]
examples:
  - es: —¿Eres estudiante? —**Sí**, estudio Historia.
    zh: 「你是學生嗎？」「是，我念歷史。」
  - es: ¿**Necesita usted** una bolsa?
    zh: 您需要袋子嗎？
  - es: —¿Trabajáis hoy? —**No**, hoy **no** trabajamos.
    zh: 「你們今天要上班嗎？」「不用，我們今天不上班。」
  - es: —¿No comes pescado? —**No**, soy vegetariana.
    zh: 「妳不吃魚嗎？」「對，我吃素。」
  - es: —¿No sois españoles? —**Sí**, somos de Bilbao.
    zh: 「你們不是西班牙人嗎？」「我們是啊，我們來自畢爾包。」
  - es: Te llamas Lucía, ¿**verdad**?
    zh: 妳叫露西亞，對吧？
mistake:
  incorrect: —¿No bebes vino? —Sí, no bebo vino.
  correct: —¿No bebes vino? —No, no bebo vino.
  explanation: 中文會說「對，我不喝」，但 sí 不等於「對」，對方聽到 sí 會以為你喝。只要事實是否定的，就回答 **No**。
exercises:
  - id: yes-no-questions-1
    type: choice
    prompt: —¿Vives en Granada? —___, vivo en Granada.
    translation: 「你住在格拉納達嗎？」「對，我住在格拉納達。」
    answer: Sí
    distractors: [Si, Es]
    explanation: 肯定回答用帶重音符號的 **Sí**；沒有重音符號的 si 是「如果」，es 是動詞，不能像中文的「是」那樣用來應答。
  - id: yes-no-questions-2
    type: choice
    prompt: 「你喝不喝茶？」要怎麼說？
    answer: ¿Bebes té?
    distractors: ["¿Bebes no bebes té?", "¿Eres bebes té?"]
    explanation: 陳述句加上問號和上揚的語調就是問句，所以說 **¿Bebes té?**；不能把「喝不喝」直譯成 ~~bebes no bebes~~，也不必另外加上 eres。
  - id: yes-no-questions-3
    type: choice
    prompt: —¿Es usted la directora? —No, ___ la directora.
    translation: 「您是主任嗎？」「不，我不是主任。」
    answer: no soy
    distractors: [soy no, no eres]
    explanation: 逗號前的 No 只是回答，動詞前還要再放一個 no，所以是 **no soy**；no 不能放在動詞後面，no eres 則是「你不是」。
  - id: yes-no-questions-4
    type: choice
    prompt: 朋友問你「¿No hablas japonés?」，而你確實不會說日文，該怎麼回答？
    answer: No, no hablo japonés.
    distractors: ["Sí, sí hablo japonés.", "No, hablo japonés."]
    explanation: 事實是否定的，所以先答 **No**，動詞前再放一個 **no**；用 sí 回答表示你會說，只有逗號前有 No 的話，後半句仍然是「我會說日文」。
  - id: yes-no-questions-5
    type: cloze
    prompt: —¿Estudiáis español? —Sí, ___ español en la universidad.
    hint: estudiar，現在式
    translation: 「你們在學西班牙文嗎？」「對，我們在大學學西班牙文。」
    answers: [estudiamos]
    explanation: 對方問的是「你們」，回答時不能照抄動詞，要換成「我們」的形式 **estudiamos**。
  - id: yes-no-questions-6
    type: cloze
    prompt: —¿No cenas hoy en casa? —___, hoy ceno en un restaurante.
    hint: sí 或 no
    translation: 「你今天不在家吃晚餐嗎？」「對，我今天要在餐廳吃。」
    answers: ["No"]
    explanation: 中文雖然答「對」，事實卻是「不在家吃」，所以西班牙文要答 **No**。
  - id: yes-no-questions-7
    type: cloze
    prompt: —¿El museo no abre hoy? —___, hoy también abre.
    hint: sí 或 no
    translation: 「博物館今天沒開嗎？」「不，今天也有開。」
    answers: [Sí]
    explanation: 中文用「不」推翻對方的猜測，但事實是肯定的「有開」，所以西班牙文要答 **Sí**。
  - id: yes-no-questions-8
    type: order
    translation: 你們是塞維亞人，對吧？
    answers:
      - Sois de Sevilla, ¿verdad?
      - De Sevilla sois, ¿verdad?
    explanation: 先說陳述句 Sois de Sevilla，再把用來確認的 ¿**verdad**? 放在句尾。
