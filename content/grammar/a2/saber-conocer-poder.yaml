id: saber-conocer-poder
level: A2
position: 54
category: verb-constructions
titleZh: 「知道」、「認識」與「會」：saber、conocer、poder
titleEs: Saber, conocer y poder
patterns:
  - "**saber** + 資訊 / 子句"
  - "**conocer** + 地方 / a 某人"
  - "**saber / poder** + 原形動詞"
points:
  - "**saber** 是「知道」某項資訊，後面常接 que 或疑問詞帶出的子句：**Sé** que vive aquí（我知道他住這裡）、No **sé** dónde vive（我不知道他住哪裡）。"
  - "**conocer** 是因為接觸過而「認識、熟悉」，接地名時常相當於「去過」：**Conozco** Toledo（我去過托雷多）。認識的是特定的人時，前面要加 a：**Conozco a** Marta。"
  - "**saber** 加原形動詞，表示學過所以「會」：**Sé** nadar（我會游泳）。會某種語言也用它：**Sé** japonés。中文「他明天會來」的「會」和技能無關，不能用 saber。"
  - "**poder** 加原形動詞，表示時間、身體狀況或規定允許，也就是「能、可以」。比較 No **sé** conducir（我不會開車）和 Hoy no **puedo** conducir（我今天不能開車）。"
table:
  columns: [意思, 動詞, 例子]
  rows:
    - [知道, saber, "**Sé** quién es."]
    - [會（技能）, saber, "**Sé** cocinar."]
    - [認識, conocer, "**Conozco** a Luis."]
    - [去過、熟悉, conocer, "**Conozco** Bilbao."]
    - [能、可以, poder, "Hoy **puedo** salir."]
examples:
  - es: Perdone, ¿**sabe** dónde está la estación?
    zh: 不好意思，您知道車站在哪裡嗎？
  - es: ¿**Conoces** a la nueva profesora de español?
    zh: 你認識新來的西班牙文老師嗎？
  - es: No **conocemos** Granada y queremos ir en primavera.
    zh: 我們沒去過格拉納達，想在春天去一趟。
  - es: Mi hija tiene cinco años y **sabe** leer.
    zh: 我女兒五歲，會自己看書。
  - es: Lo siento, el sábado no **puedo** ir a tu fiesta.
    zh: 抱歉，星期六我沒辦法參加你的派對。
  - es: "**Sé** tocar el piano, pero por la noche no **puedo** practicar."
    zh: 我會彈鋼琴，可是晚上不能練習。
mistake:
  incorrect: ¿Sabes este restaurante?
  correct: ¿Conoces este restaurante?
  explanation: 中文說「你知道這家餐廳嗎」，但「知道」不一定是 saber。問對方熟不熟悉一個地方，要用 **conoces**；問知不知道它在哪裡，才說 ¿**Sabes** dónde está?
exercises:
  - id: saber-conocer-poder-1
    type: choice
    prompt: No ___ a tus padres.
    translation: 我不認識你的父母。
    answer: conozco
    distractors: [sé, puedo]
    explanation: 認識某人用 **conozco**；sé 用於資訊或技能，puedo 是「能、可以」，都不表示認識人。
  - id: saber-conocer-poder-2
    type: choice
    prompt: Perdone, ¿___ pagar con tarjeta?
    translation: 不好意思，我可以刷卡嗎？
    answer: puedo
    distractors: [sé, conozco]
    explanation: 問店家允不允許，用 **puedo**；sé pagar 變成「我懂得怎麼付款」，conozco 後面不能直接接原形動詞。
  - id: saber-conocer-poder-3
    type: choice
    prompt: Quiero ir a clases de baile porque no ___ bailar.
    translation: 我想去上舞蹈課，因為我沒學過，不會跳舞。
    answer: sé
    distractors: [conozco, puedo]
    explanation: 沒學過而「不會」是 no **sé**；no puedo bailar 是因為受傷等狀況而不能跳，conozco 後面不能直接接原形動詞。
  - id: saber-conocer-poder-4
    type: choice
    prompt: 你很會游泳，但今天感冒了，不能下水。該怎麼跟朋友說？
    answer: Hoy no puedo nadar.
    distractors: [Hoy no sé nadar., Hoy no conozco nadar.]
    explanation: 技能還在，只是身體狀況不允許，所以用 **puedo**；no sé nadar 是根本不會游泳，conocer 則不能直接接原形動詞。
  - id: saber-conocer-poder-5
    type: cloze
    prompt: ¿Tú ___ a qué hora abre la farmacia?
    hint: saber 或 conocer
    translation: 你知道藥局幾點開門嗎？
    answers: [sabes]
    explanation: 「幾點開門」是一項資訊，用 saber；tú 的形式是 **sabes**。
  - id: saber-conocer-poder-6
    type: cloze
    prompt: ¿Vosotros ___ el sur de Taiwán?
    hint: saber 或 conocer（現在式）
    translation: 你們去過台灣南部嗎？
    answers: [conocéis]
    explanation: 去過、熟悉某個地方用 conocer，而且用現在式就可以；vosotros 的形式是 **conocéis**。
  - id: saber-conocer-poder-7
    type: cloze
    prompt: Mis amigos no ___ jugar al tenis hoy porque tienen un examen.
    hint: saber 或 poder（現在式）
    translation: 我的朋友們今天有考試，沒辦法打網球。
    answers: [pueden]
    explanation: 他們是時間不允許，並不是沒學過網球，所以用 poder；第三人稱複數是 **pueden**。
  - id: saber-conocer-poder-8
    type: order
    translation: 我不知道他叫什麼名字。
    answers:
      - No sé cómo se llama.
      - Cómo se llama, no sé.
    explanation: No **sé** 後面接疑問詞帶出的子句 cómo se llama。有重音符號的 sé 是「我知道」，沒有的 se 是反身代名詞。
