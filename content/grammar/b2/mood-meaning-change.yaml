id: mood-meaning-change
level: B2
position: 171
category: subjunctive
titleZh: 接陳述式或虛擬式時意思不同的動詞
titleEs: "Verbos que cambian de sentido según el modo: sentir, comprender"
patterns:
  - "**siento que**（覺得） + 陳述式"
  - "**siento que**（遺憾） + 虛擬式"
points:
  - 有些動詞接陳述式或虛擬式都正確，意思卻不同：傳達資訊或認知時用陳述式，表達情緒、評價或要求時用虛擬式。中文會換一個動詞來說，西班牙文只改子句的動詞形式。
  - sentir 接陳述式是「覺得、感覺到」：Siento que me **miran**（我覺得有人在看我）。接虛擬式是「遺憾、抱歉」：Siento que te **vayas**（真可惜你要走了）。
  - comprender 和 entender 接陳述式是「明白、意識到」：Comprendí que **era** tarde（我意識到已經太遲了）。接虛擬式是「能體諒、覺得情有可原」：Comprendo que **estés** enfadado（你會生氣，我能理解）。
  - decir、repetir、insistir en 接陳述式是在說明事實，接虛擬式則是要別人做事。比較 Insiste en que **estudio** mucho（他一再說我很用功）和 Insiste en que **estudie** mucho（他堅持要我用功）。
table:
  columns: [動詞, 接陳述式, 接虛擬式]
  rows:
    - ["**sentir**", 覺得、感覺到, 遺憾、抱歉]
    - ["**comprender**", 明白、意識到, 體諒]
    - ["**entender**", 理解成、明白, 體諒]
    - ["**decir**", 告知, 吩咐]
    - ["**insistir en**", 堅稱, 堅持要求]
    - ["**recordar**", 提醒某個事實, 提醒去做某事]
examples:
  - es: Siento que mi español **mejora** día a día.
    zh: 我覺得自己的西班牙文一天天在進步。
  - es: Siento mucho que **hayáis tenido** que esperar tanto.
    zh: 很抱歉讓你們等了這麼久。
  - es: Al ver su cara, comprendí que algo **iba** mal.
    zh: 一看到他的表情，我就明白事情不對勁。
  - es: Comprendo que no **quieras** hablar del tema.
    zh: 你不想談這件事，我能體諒。
  - es: El conductor insiste en que el semáforo **estaba** en verde.
    zh: 駕駛堅稱當時是綠燈。
  - es: Mi suegra insiste en que nos **quedemos** a cenar.
    zh: 我婆婆堅持要我們留下來吃晚餐。
mistake:
  incorrect: Siento mucho que tu padre está enfermo.
  correct: Siento mucho que tu padre esté enfermo.
  explanation: 不要因為生病是事實就用陳述式。這裡的 sentir 是「感到難過」，表達的是情緒，必須用虛擬式 **esté**；接陳述式時，sentir 就成了「覺得」。
exercises:
  - id: mood-meaning-change-1
    type: choice
    prompt: Siento que no ___ venir a mi boda.
    translation: 你不能來參加我的婚禮，我很遺憾。
    answer: puedas
    distractors: [puedes, podrás]
    explanation: sentir 表示「遺憾」時接虛擬式 **puedas**。用陳述式 puedes 或 podrás，意思會變成「我感覺你來不了」。
  - id: mood-meaning-change-2
    type: choice
    prompt: ¿Es un terremoto? Siento que el suelo se ___.
    translation: 是地震嗎？我感覺地板在晃。
    answer: mueve
    distractors: [mueva, moviera]
    explanation: 這裡的 sentir 是身體「感覺到」，接陳述式 **mueve**。虛擬式 mueva、moviera 會讓句子變成對地板晃動表示遺憾。
  - id: mood-meaning-change-3
    type: choice
    prompt: La médica insiste en que mi padre ___ de fumar, pero él no le hace caso.
    translation: 醫師堅持要我爸爸戒菸，但他就是不聽。
    answer: deje
    distractors: [deja, dejó]
    explanation: 醫師是在提出要求，所以用虛擬式 **deje**。接陳述式 deja 或 dejó 時，insistir en 是「堅稱」，變成醫師一口咬定他戒菸了。
  - id: mood-meaning-change-4
    type: choice
    prompt: «Entiendo que los vecinos se quejen» 表達了什麼？
    answer: 我認為鄰居抱怨情有可原。
    distractors: [我這才發現鄰居正在抱怨。, 我要求鄰居把不滿說出來。]
    explanation: entender 接虛擬式 **se quejen**，表示能體諒對方的反應。「明白、發現」某個事實要接陳述式 se quejan；entender 也沒有要求別人做事的意思。
  - id: mood-meaning-change-5
    type: cloze
    prompt: Es vuestro primer día, así que comprendo que ___ nerviosos.
    hint: estar；表示體諒
    translation: 今天是你們第一天上班，會緊張我也能體諒。
    answers: [estéis]
    explanation: comprender 表示「體諒」時是在評價對方的反應，所以接虛擬式 **estéis**。
  - id: mood-meaning-change-6
    type: cloze
    prompt: El acusado insiste en que ___ inocente.
    hint: ser，現在式
    translation: 被告堅稱自己是清白的。
    answers: [es]
    explanation: 被告是在主張一件事實，不是要求誰做什麼，所以用陳述式 **es**。
  - id: mood-meaning-change-7
    type: cloze
    prompt: Antes de salir, mi madre me recordó que ___ las ventanas.
    hint: cerrar
    translation: 出門前，媽媽提醒我要關窗戶。
    answers: [cerrara, cerrase]
    explanation: 提醒某人「去做」某事是一種要求，要接虛擬式；recordó 是過去的時態，所以用 **cerrara** 或 **cerrase**。
  - id: mood-meaning-change-8
    type: order
    translation: 你們錯過了班機，我們很遺憾。
    answers:
      - Sentimos que hayáis perdido el vuelo.
    explanation: sentir 表示遺憾時接虛擬式；事情已經發生，所以用 **hayáis perdido**。
