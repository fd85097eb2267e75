id: noun-gender-meaning
level: B2
position: 216
category: nouns
titleZh: 陰陽性不同、意思也不同的名詞
titleEs: "Género y cambio de significado: el/la capital, el/la orden"
patterns:
  - "**el** + capital（資本）"
  - "**la** + capital（首都）"
points:
  - 有些名詞拼法完全相同，只靠陰陽性區分意思：**el capital** 是資本，**la capital** 是首都。中文沒有這種區別，所以背單字時要連冠詞一起記。
  - 冠詞、指示詞和形容詞都要配合你想表達的那個意思：**el orden** alfabético（字母順序）、**una orden** clara（明確的命令）。沒有冠詞時，可以從形容詞看出來：**capital** extranjero（外資）。
  - 有幾個名詞的陰性指團體或物品，指人時則依性別選冠詞。**la policía** 是警方或女警，**el policía** 是男警；**la guía** 是指南或女導遊，**el guía** 是男導遊。
  - 另一些名詞連字尾也不同，其實是兩個不同的字：**el puerto**（港口）和 **la puerta**（門）。果樹常是陽性，果實常是陰性：**el naranjo**（柳橙樹）、**la naranja**（柳橙）。
table:
  columns: [名詞, 陽性 el, 陰性 la]
  rows:
    - ["**capital**", 資本、資金, 首都、首府]
    - ["**orden**", 順序、秩序, 命令]
    - ["**cura**", 神父, 療法、治療]
    - ["**frente**", 前線、鋒面, 額頭]
    - ["**corte**", 切口、中斷, 宮廷]
    - ["**cometa**", 彗星, 風箏]
    - ["**pendiente**", 耳環, 斜坡]
    - ["**coma**", 昏迷, 逗號]
    - ["**editorial**", 社論, 出版社]
examples:
  - es: Quieren abrir una tienda en **la capital**, pero no tienen **el capital** necesario.
    zh: 他們想在首都開店，卻沒有所需的資金。
  - es: El capitán dio **la orden** de abandonar el barco.
    zh: 船長下令棄船。
  - es: Hemos cambiado **el orden** de las preguntas.
    zh: 我們調整了題目的順序。
  - es: Me he hecho **un corte** en **la frente**.
    zh: 我的額頭割了一道傷口。
  - es: "**El guía** nos llevó a un mirador que no aparece en **la guía**."
    zh: 導遊帶我們去了一個旅遊指南上沒有的觀景台。
  - es: Los niños están volando **una cometa** en la playa.
    zh: 孩子們正在海邊放風箏。
mistake:
  incorrect: Madrid es el capital de España.
  correct: Madrid es la capital de España.
  explanation: 不能因為 hospital、animal 是陽性，就推測 capital 也一樣。「首都」是 **la capital**，el capital 指的是資本。
exercises:
  - id: noun-gender-meaning-1
    type: choice
    prompt: Los investigadores buscan ___ para esta enfermedad.
    translation: 研究人員正在尋找這種疾病的療法。
    answer: una cura
    distractors: [un cura, unos curas]
    explanation: 「療法」是陰性的 **una cura**；陽性的 un cura、unos curas 都是指神父。
  - id: noun-gender-meaning-2
    type: choice
    prompt: Coloca las fotos en ___ para contar la historia.
    translation: 請把照片依正確的順序排好，說出這個故事。
    answer: el orden correcto
    distractors: [la orden correcta, el orden correcta]
    explanation: 「順序」是陽性，冠詞和形容詞都要配合：**el orden correcto**。la orden 是「命令」；el orden 不能配陰性的 correcta。
  - id: noun-gender-meaning-3
    type: choice
    prompt: 朋友說 He perdido la guía que compré ayer。她遇到了什麼事？
    answer: 弄丟了旅遊指南
    distractors: [和男導遊走散了, 和女導遊走散了]
    explanation: "**la guía** 可以是指南或女導遊，但這是她昨天「買」的，所以只能是書；男導遊則是 el guía。"
  - id: noun-gender-meaning-4
    type: choice
    prompt: Mañana llegará ___ y bajarán las temperaturas.
    translation: 明天將有一道冷鋒報到，氣溫會下降。
    answer: un frente frío
    distractors: [una frente fría, una frente frío]
    explanation: 「鋒面」是陽性，所以說 **un frente frío**。配上陰性冠詞 una，frente 就成了「額頭」，不論形容詞怎麼變都不對。
  - id: noun-gender-meaning-5
    type: cloze
    prompt: En esta frase falta ___ coma.
    hint: 不定冠詞
    translation: 這個句子少了一個逗號。
    answers: [una]
    explanation: 「逗號」是陰性，說 **una** coma；陽性的 un coma 是「昏迷」。
  - id: noun-gender-meaning-6
    type: cloze
    prompt: ¡Qué pendientes tan ___ llevas! ¿Son de plata?
    hint: bonito
    translation: 你戴的耳環好漂亮，是銀的嗎？
    answers: [bonitos]
    explanation: 「耳環」是陽性的 el pendiente，所以形容詞用陽性複數 **bonitos**；la pendiente 是「斜坡」。
  - id: noun-gender-meaning-7
    type: cloze
    prompt: El nuevo hospital se construirá con capital ___.
    hint: privado 或 privada
    translation: 新醫院將以民間資金興建。
    answers: [privado]
    explanation: 這裡沒有冠詞，要從意思判斷：capital 指「資金」時是陽性，所以用 **privado**。
  - id: noun-gender-meaning-8
    type: order
    translation: 我們收到了撤離大樓的命令。
    answers:
      - Recibimos la orden de evacuar el edificio.
    explanation: 「命令」是陰性的 **la orden**，陽性冠詞 el 要留給 edificio。
