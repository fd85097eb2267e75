id: indirect-questions
level: B1
position: 143
category: reported-speech
titleZh: 間接問句
titleEs: Interrogativas indirectas
patterns:
  - no sé / pregunta + **si** + 陳述式
  - no sé / pregunta + **疑問詞** + 陳述式
  - no sé + si / 疑問詞 + **原形動詞**
points:
  - 把問題放在 saber、preguntar、decir、recordar 等動詞後面，就是間接問句，可以用來轉述問題、表示不知道，或問得更客氣。整句本身也在發問時才加問號：¿Sabe usted **dónde** está el metro?
  - 原本是是非問句時，用 **si**（是否）連接，相當於中文的「是不是」、「會不會」。這個 si 不是「如果」，所以後面可以接未來式：No sé **si** lloverá mañana.
  - 原本有疑問詞時，疑問詞連同重音符號一起保留，介系詞也仍然放在它前面：No recuerdo **con quién** hablé.
  - 中文說「我不知道瑪塔住哪裡」，疑問詞留在句尾；西班牙文的疑問詞要放在子句開頭，主詞通常移到動詞後面：No sé **dónde** vive Marta.
  - 表示「不知道該……」而且前後是同一個人時，可以直接接原形動詞：No sé **qué hacer**（不知道該怎麼辦）、No sé **si ir**（不知道該不該去）。
table:
  columns: [直接問句, 間接問句]
  rows:
    - ["¿Viene Ana?", "No sé **si** viene Ana."]
    - ["¿Qué quiere?", "No sé **qué** quiere."]
    - ["¿Cuánto cuesta?", "No sé **cuánto** cuesta."]
    - ["¿De dónde es?", "No sé **de dónde** es."]
    - ["¿Cuál elijo?", "No sé **cuál** elegir."]
examples:
  - es: Perdone, ¿sabe **si** este autobús pasa por el centro?
    zh: 不好意思，您知道這班公車會不會經過市中心嗎？
  - es: No recuerdo **dónde** he aparcado el coche.
    zh: 我不記得把車停在哪裡了。
  - es: ¿Podría decirme **a qué** hora cierra la farmacia?
    zh: 可以請您告訴我藥局幾點關門嗎？
  - es: Mi madre pregunta **si** os quedáis a cenar.
    zh: 我媽問你們要不要留下來吃晚餐。
  - es: Nadie entiende **por qué** se ha enfadado Julio.
    zh: 沒有人明白胡立歐為什麼生氣。
  - es: Todavía no sabemos **qué** regalarle a la abuela.
    zh: 我們還不知道該送奶奶什麼。
mistake:
  incorrect: No sé Pedro viene o no viene.
  correct: No sé si viene Pedro.
  explanation: 中文用「來不來」就能把問題放進句子裡，西班牙文卻一定要用 **si** 連接；句尾可以再加 o no，但 si 不能省略。
exercises:
  - id: indirect-questions-1
    type: choice
    prompt: El camarero pregunta ___ queremos postre.
    translation: 服務生問我們要不要甜點。
    answer: si
    distractors: [sí, que]
    explanation: 「要不要」是是非問句，用沒有重音符號的 **si** 連接；sí 是「是的」，que 引導的是陳述，不能表示「是否」。
  - id: indirect-questions-2
    type: choice
    prompt: No sé ___ hora es.
    translation: 我不知道現在幾點。
    answer: qué
    distractors: [que, cuál]
    explanation: 原本的問句是 ¿Qué hora es?，變成間接問句後 **qué** 仍然保留重音符號；que 不是疑問詞，問幾點也不用 cuál。
  - id: indirect-questions-3
    type: choice
    prompt: ¿Puede decirme ___?
    translation: 可以請您告訴我出口在哪裡嗎？
    answer: dónde está la salida
    distractors: [la salida está dónde, si dónde está la salida]
    explanation: 順序是疑問詞 **dónde**、動詞、主詞。疑問詞不能照中文留在句尾；已經有疑問詞時也不能再加 si。
  - id: indirect-questions-4
    type: choice
    prompt: Las dos camisas me gustan y no sé cuál ___.
    translation: 兩件襯衫我都喜歡，不知道該買哪一件。
    answer: comprar
    distractors: [comprando, comprado]
    explanation: 「不知道」和「買」都是同一個人，表示「該買哪一件」時，疑問詞後面接原形動詞 **comprar**；現在分詞 comprando 和過去分詞 comprado 都沒有這種用法。
  - id: indirect-questions-5
    type: cloze
    prompt: No recuerdo ___ se llama tu vecino.
    hint: 問名字用的疑問詞
    translation: 我不記得你的鄰居叫什麼名字。
    answers: [cómo]
    explanation: 問名字說 ¿Cómo se llama?；放進間接問句後雖然沒有問號，**cómo** 還是要有重音符號。
  - id: indirect-questions-6
    type: cloze
    prompt: Aún no sabemos ___ habrá clase el lunes.
    hint: 是否
    translation: 我們還不知道星期一要不要上課。
    answers: [si]
    explanation: 是非問句用 **si** 連接。這裡的 si 是「是否」而不是「如果」，所以可以接未來式 habrá。
  - id: indirect-questions-7
    type: cloze
    prompt: La profesora quiere saber ___ es esta mochila.
    hint: 誰的（兩個字）
    translation: 老師想知道這個背包是誰的。
    answers: [de quién]
    explanation: 原本的問句是 ¿De quién es esta mochila?，介系詞和疑問詞 **de quién** 要一起放在子句開頭，重音符號也要保留。
  - id: indirect-questions-8
    type: order
    translation: 我不知道你為什麼哭。（以 No 開頭）
    answers:
      - No sé por qué lloras.
    explanation: 先說 no sé，再接以 **por qué** 開頭的子句，動詞 lloras 放在疑問詞後面。
