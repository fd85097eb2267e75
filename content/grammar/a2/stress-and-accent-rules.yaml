id: stress-and-accent-rules
level: A2
position: 49
category: orthography
titleZh: 重音位置與重音符號的基本規則
titleEs: "Agudas, llanas y esdrújulas: reglas de la tilde"
patterns:
  - 字尾是母音、-n、-s + **重讀倒數第二音節**
  - 字尾是其他子音 + **重讀最後音節**
  - 不符合以上兩條 + **加重音符號**
points:
  - 重音符號（tilde）看起來像國語的二聲，卻不表示聲調上揚，只標出哪個音節要念得比較重。重音位置不同，意思就可能不同：**esta**（這個）重讀 `es`，**está**（在）重讀 `tá`。
  - 重音在最後一個音節的字叫 **aguda**。以母音、-n 或 -s 結尾時要加重音符號：**café**、**jamón**、**inglés**；以其他子音結尾時不加：hotel、comer。
  - 重音在倒數第二個音節的字叫 **llana**，數量最多，規則正好相反。以母音、-n 或 -s 結尾時不加符號：casa、hablan、lunes；以其他子音結尾時才加：**árbol**、**lápiz**。
  - 重音在倒數第三個音節的字叫 **esdrújula**，一律加符號：**música**、**teléfono**。數音節時，`ia`、`io`、`ue` 這類雙母音只算一個音節，所以 familia（`fa-mi-lia`）是 llana；día、país 這類母音分開念的字另有規則，到 B1 再學。
  - 名詞變成複數時，重音通常留在原來的音節上。加了 -es 就多一個音節，所以符號可能消失，也可能出現：canción → **canciones**、joven → **jóvenes**。
table:
  columns: [類型, 重讀音節, 何時加符號, 例字]
  rows:
    - [aguda, 最後, 字尾是母音、-n、-s, "**sofá**"]
    - [llana, 倒數第二, 字尾是其他子音, "**fácil**"]
    - [esdrújula, 倒數第三, 一律加, "**sábado**"]
examples:
  - es: El **autobús** **está** en la **estación**.
    zh: 公車在車站裡。
  - es: ¿Quieres el **café** con **azúcar**?
    zh: 你的咖啡要加糖嗎？
  - es: El **miércoles** voy al **médico**.
    zh: 我星期三要去看醫生。
  - es: A **Víctor** le gusta mucho el **fútbol**.
    zh: 維克多很喜歡足球。
  - es: ¿Quieren una **habitación** doble o dos **habitaciones** individuales?
    zh: 兩位要一間雙人房，還是兩間單人房？
  - es: Mi jefa es **joven** y mis compañeros también son **jóvenes**.
    zh: 我的主管很年輕，同事們也都很年輕。
mistake:
  incorrect: Me gustan estas canciónes.
  correct: Me gustan estas canciones.
  explanation: 重音符號不是單字固定的一部分。canción 加上 -es 之後，成了以 -s 結尾、重音在倒數第二個音節的字，所以 **canciones** 不加符號。
exercises:
  - id: stress-and-accent-rules-1
    type: choice
    prompt: 哪一個字的重音在最後一個音節？
    answer: ciudad
    distractors: [ventana, comen]
    explanation: "**ciudad** 以 -d 結尾又沒有重音符號，所以重讀最後的 `dad`；ventana 以母音結尾，comen 以 -n 結尾，都重讀倒數第二個音節。"
  - id: stress-and-accent-rules-2
    type: choice
    prompt: 哪一個字是 esdrújula？
    answer: página
    distractors: [difícil, alemán]
    explanation: "**página**（`pá-gi-na`）重讀倒數第三個音節，是 esdrújula；difícil 是 llana，alemán 是 aguda。"
  - id: stress-and-accent-rules-3
    type: choice
    prompt: móvil 為什麼要加重音符號？
    answer: 重音在倒數第二個音節，而且以 -l 結尾
    distractors: [重音在最後一個音節，而且以子音結尾, 重音在倒數第三個音節，這類字一律要加符號]
    explanation: "**móvil** 只有 `mó-vil` 兩個音節，重音在倒數第二個，不在最後一個。llana 的字尾不是母音、-n 或 -s 時，就要加符號。"
  - id: stress-and-accent-rules-4
    type: choice
    prompt: Los martes ___ español con una amiga.
    translation: 我每個星期二都和一位朋友練習西班牙文。
    answer: practico
    distractors: [práctico, practicó]
    explanation: 「我練習」是 **practico**，重讀倒數第二個音節 `ti`，又以母音結尾，所以不加符號。práctico 是形容詞「實用的」，practicó 是過去式「他練習了」。
  - id: stress-and-accent-rules-5
    type: cloze
    prompt: Este tren es muy ___.
    hint: r 開頭的「快」，重讀第一個音節
    translation: 這班火車很快。
    answers: [rápido]
    explanation: 重音在倒數第三個音節的字一律加符號，所以寫成 **rápido**。
  - id: stress-and-accent-rules-6
    type: cloze
    prompt: Este libro tiene doce ___.
    hint: lección
    translation: 這本書有十二課。
    answers: [lecciones]
    explanation: 複數 **lecciones** 的重音在倒數第二個音節 `cio`，又以 -s 結尾，所以不再加符號。
  - id: stress-and-accent-rules-7
    type: cloze
    prompt: Esta semana tenemos tres ___.
    hint: examen
    translation: 我們這個星期有三場考試。
    answers: [exámenes]
    explanation: examen 加上 -es 之後重音不移動，變成在倒數第三個音節，所以要加符號：**exámenes**。
  - id: stress-and-accent-rules-8
    type: order
    translation: 這條街在哪裡？
    answers:
      - ¿Dónde está esta calle?
      - Esta calle, ¿dónde está?
    explanation: 動詞 **está** 重讀最後一個音節，有符號，緊接在 dónde 後面；指示詞 **esta** 沒有符號，放在 calle 前面。
