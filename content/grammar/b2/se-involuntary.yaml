id: se-involuntary
level: B2
position: 205
category: se-constructions
titleZh: 表示非故意的 se
titleEs: "Se de involuntariedad: se me ha caído"
patterns:
  - "**se** + me / te / le… + 第三人稱動詞 + 事物"
  - A 某人 + **se le / se les** + 第三人稱動詞 + 事物
points:
  - 中文用「不小心」表示不是故意的，西班牙文則改變句型：讓事物當主詞，人變成受到影響的間接受詞。He roto el vaso 只說「我打破了杯子」，**Se me** ha roto el vaso 則表明那是意外。
  - 動詞和事物一致，不和人一致：Se me **ha** caído el móvil、Se me **han** caído las llaves。主詞是原形動詞或子句時用單數：Se me **olvidó** llamarte。
  - se 固定不變，而且一定排在 me、te、le、nos、os、les 前面，不說 ~~me se ha caído~~。要指明或強調是誰，就加上「a + 人」，代名詞仍要保留：**A Luis se le** perdió la cartera。
  - 常這樣用的動詞有 caer、romper、perder、olvidar、quemar、estropear、acabar、escapar；「突然想到」也用這個句型：**Se me** ha ocurrido una idea。代名詞已經交代了是誰，名詞前通常用冠詞，不必用所有格。
table:
  columns: [受影響的人, 掉了一樣, 掉了好幾樣]
  rows:
    - [我, "**se me** cayó", "**se me** cayeron"]
    - [你, "**se te** cayó", "**se te** cayeron"]
    - [他／她／您, "**se le** cayó", "**se le** cayeron"]
    - [我們, "**se nos** cayó", "**se nos** cayeron"]
    - [你們, "**se os** cayó", "**se os** cayeron"]
    - [他們／各位, "**se les** cayó", "**se les** cayeron"]
examples:
  - es: "**Se me ha caído** el móvil a la piscina."
    zh: 我的手機不小心掉進游泳池了。
  - es: Estábamos charlando y **se nos quemaron** las lentejas.
    zh: 我們顧著聊天，結果把扁豆燒焦了。
  - es: Que no **se te olvide** regar las plantas.
    zh: 你可別忘了澆花。
  - es: A mis padres **se les estropeó** el coche en plena autopista.
    zh: 我爸媽的車開到高速公路上就拋錨了。
  - es: ¿**Se os ocurre** algún regalo para Teresa?
    zh: 你們有想到可以送泰瑞莎什麼禮物嗎？
  - es: Al niño **se le escapó** el globo y se puso a llorar.
    zh: 小男孩沒抓好，氣球飛走了，他就哭了起來。
mistake:
  incorrect: Se me he olvidado las llaves.
  correct: Se me han olvidado las llaves.
  explanation: 中文「我忘了帶鑰匙」的主詞是「我」，這個句型的主詞卻是 las llaves，所以動詞要用第三人稱複數 **han olvidado**。
exercises:
  - id: se-involuntary-1
    type: choice
    prompt: Ayer se me ___ las gafas jugando al baloncesto.
    translation: 昨天打籃球的時候，我不小心把眼鏡弄壞了。
    answer: rompieron
    distractors: [rompió, rompí]
    explanation: 主詞是複數的 las gafas，所以用 **rompieron**。rompió 要配單數主詞；「我」在這個句型裡不是主詞，不能用 rompí。
  - id: se-involuntary-2
    type: choice
    prompt: A mis vecinos se ___ ha escapado el perro.
    translation: 我鄰居他們家的狗跑掉了。
    answer: les
    distractors: [le, los]
    explanation: 受影響的人是 mis vecinos，要用複數的間接受格 **les**。le 是單數；los 是直接受格。
  - id: se-involuntary-3
    type: choice
    prompt: ___ siempre se le pierden los guantes.
    translation: 我兒子老是把手套弄丟。
    answer: A mi hijo
    distractors: [Mi hijo, Para mi hijo]
    explanation: 主詞是 los guantes，兒子是和 le 對應的間接受詞，要說 **A mi hijo**。這個 a 不能省略，也不能換成 para。
  - id: se-involuntary-4
    type: choice
    prompt: Perdona, ___ comprar los huevos.
    translation: 抱歉，我們忘了買蛋。
    answer: se nos olvidó
    distractors: [se nos olvidamos, nos se olvidó]
    explanation: 主詞是 comprar los huevos 這件事，動詞用第三人稱單數：**se nos olvidó**。動詞不跟著「我們」變成 olvidamos；se 也一定要在 nos 前面。
  - id: se-involuntary-5
    type: cloze
    prompt: Perdone, señora, ___ ha caído la bufanda.
    hint: 兩個代名詞（對象是 usted）
    translation: 不好意思，女士，您的圍巾掉了。
    answers: [se le]
    explanation: 先放 se，再放 usted 的間接受格 le，所以是 **se le**；對方是女性也不用 la。
  - id: se-involuntary-6
    type: cloze
    prompt: Chicos, venid ya a la mesa, que ___ va a enfriar la sopa.
    hint: 兩個代名詞（對象是 vosotros）
    translation: 孩子們，快來吃飯，你們的湯要涼掉了。
    answers: [se os]
    explanation: 主詞是 la sopa，受影響的是「你們」，所以在 se 後面加上 os：**se os**。
  - id: se-involuntary-7
    type: cloze
    prompt: Anoche a Clara se le ___ dos ideas estupendas para el proyecto.
    hint: ocurrir（簡單過去式）
    translation: 昨晚克拉拉突然想到兩個很棒的企劃點子。
    answers: [ocurrieron]
    explanation: 動詞和主詞 dos ideas 一致，不和 Clara 一致，所以用複數 **ocurrieron**。
  - id: se-involuntary-8
    type: order
    translation: 我們的咖啡喝完了。
    answers:
      - Se nos ha acabado el café.
      - El café se nos ha acabado.
    explanation: "**se nos** 的順序固定，放在 ha acabado 前面；主詞 el café 通常放在句尾。"
