id: temporal-antes-despues-hasta-que
level: B1
position: 132
category: adverbial-clauses
titleZh: 時間子句：antes de que、después de que、hasta que
titleEs: Antes de que, después de que y hasta que
patterns:
  - "**antes de que** + 虛擬式"
  - "**después de que** + 虛擬式（未來）"
  - "**hasta que** + 虛擬式／陳述式"
points:
  - 中文的「之前」、「之後」放在子句後面，西班牙文則放在子句開頭。前後主詞相同時，通常用 antes de、después de 加原形動詞；主詞不同時加上 que，動詞要變化：比較 Ceno antes de salir 和 Ceno **antes de que salgas**。
  - "**antes de que**（在……之前）一律接虛擬式，即使說的是習慣也一樣：Siempre me despierto **antes de que suene** el despertador。"
  - "**después de que**（在……之後）指未來時接虛擬式：Hablaremos **después de que se vayan**。說已經發生的事則可以用陳述式：Hablamos después de que se fueron。"
  - "**hasta que**（直到……）的規則和 cuando 相同。指未來用虛擬式：Esperaré **hasta que vuelvas**；說習慣或已經發生的事用陳述式：Esperé **hasta que volviste**。"
  - 中文的「要等……才……」，西班牙文常說成「直到……為止都不……」，主要子句要加 no：**No** saldré **hasta que** termine（我要等做完才出門）。前後主詞相同也可以用 hasta que。
table:
  columns: [連接詞, 情況, 例子]
  rows:
    - [antes de que, 未來或習慣, "antes de que **llegue**"]
    - [después de que, 未來, "después de que **llegue**"]
    - [hasta que, 未來, "hasta que **llegue**"]
    - [hasta que, 習慣, "hasta que **llega**"]
    - [hasta que, 已經發生, "hasta que **llegó**"]
examples:
  - es: Tómate la sopa **antes de que se enfríe**.
    zh: 趁湯還沒涼，快喝吧。
  - es: El panadero empieza a trabajar **antes de que salga** el sol.
    zh: 麵包師傅在太陽出來之前就開始工作。
  - es: Recogeremos el salón **después de que se vayan** los invitados.
    zh: 客人走了以後，我們再收拾客廳。
  - es: Siga todo recto **hasta que vea** una farmacia.
    zh: 請您一直往前走，直到看見一家藥局為止。
  - es: No firmaré el contrato **hasta que** lo **lea** mi abogada.
    zh: 我要等律師看過合約才會簽名。
  - es: Estuvimos en el parque **hasta que empezó** a llover.
    zh: 我們在公園一直待到開始下雨。
mistake:
  incorrect: Quiero llegar al banco antes de que cierra.
  correct: Quiero llegar al banco antes de que cierre.
  explanation: 銀行會關門雖然是確定的事實，但 antes de que 後面一律接虛擬式，所以要說 **cierre**。
exercises:
  - id: temporal-antes-despues-hasta-que-1
    type: choice
    prompt: Esconde el regalo antes de que ___ mamá.
    translation: 趁媽媽還沒回來，把禮物藏好。
    answer: vuelva
    distractors: [vuelve, volverá]
    explanation: antes de que 一律接虛擬式，所以用 **vuelva**；vuelve 和 volverá 都是陳述式。
  - id: temporal-antes-despues-hasta-que-2
    type: choice
    prompt: Quédate en la cama ___ te encuentres mejor.
    translation: 你就躺在床上休息，直到覺得好一點為止。
    answer: hasta que
    distractors: [desde que, después de que]
    explanation: 「直到……為止」標出動作的終點，用 **hasta que**；desde que 是「自從」，después de que 則變成身體好了以後才躺在床上。
  - id: temporal-antes-despues-hasta-que-3
    type: choice
    prompt: Leed bien las preguntas ___ contestar.
    translation: 你們作答之前要把題目看清楚。
    answer: antes de
    distractors: [antes de que, hasta que]
    explanation: 看題目和作答的是同一群人，contestar 又是原形動詞，所以用 **antes de**；antes de que 和 hasta que 都要接有人稱變化的動詞。
  - id: temporal-antes-despues-hasta-que-4
    type: choice
    prompt: Elena vivió con sus padres hasta que ___ trabajo en Bilbao.
    translation: 艾蓮娜當年一直和父母同住，直到在畢爾包找到了工作。
    answer: encontró
    distractors: [encuentre, encontrará]
    explanation: 找到工作是已經發生的事，hasta que 後面用陳述式 **encontró**；encuentre 和 encontrará 都指向未來，和 vivió 不合。
  - id: temporal-antes-despues-hasta-que-5
    type: cloze
    prompt: Podrán hacer preguntas después de que la directora ___ el proyecto.
    hint: presentar，一個字
    translation: 主任介紹完計畫之後，各位就可以提問。
    answers: [presente]
    explanation: 主任還沒介紹，después de que 指未來，所以用虛擬式 **presente**。
  - id: temporal-antes-despues-hasta-que-6
    type: cloze
    prompt: No me iré de aquí hasta que tú me ___ la verdad.
    hint: decir，一個字
    translation: 我要等你跟我說實話才會離開。
    answers: [digas]
    explanation: 對方還沒說實話，hasta que 指未來，所以用 decir 的虛擬式 **digas**。
  - id: temporal-antes-despues-hasta-que-7
    type: cloze
    prompt: Todos los días preparo el desayuno antes de que mis hijos se ___.
    hint: despertarse，一個字
    translation: 我每天都在孩子們醒來之前做好早餐。
    answers: [despierten]
    explanation: 雖然是每天的習慣，antes de que 後面仍然要用虛擬式 **despierten**，這一點和 cuando、hasta que 不同。
  - id: temporal-antes-despues-hasta-que-8
    type: order
    translation: 趁還沒下雨，把衣服收起來。
    answers:
      - Recoge la ropa antes de que llueva.
      - Antes de que llueva, recoge la ropa.
    explanation: "**antes de que** 放在虛擬式 llueva 前面。中文說「還沒下雨」，西班牙文卻不加 no。"
