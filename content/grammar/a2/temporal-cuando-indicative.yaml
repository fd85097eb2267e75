id: temporal-cuando-indicative
level: A2
position: 100
category: adverbial-clauses
titleZh: 時間子句：cuando + 陳述式
titleEs: Cuando + indicativo
patterns:
  - "**Cuando** + 現在式 + 現在式"
  - "**Cuando** + 過去時態 + 過去時態"
points:
  - "**cuando** 相當於「……的時候」，但要放在子句的開頭，後面接有人稱變化的動詞。子句放在句首時加逗號：**Cuando** llueve, cojo el autobús；放在後面則不加：Cojo el autobús **cuando** llueve。"
  - 說現在的習慣，兩個動詞都用現在式，意思是「每當……就……」：**Cuando tengo** tiempo, cocino。中文的「就」不必翻譯。
  - 說以前的某個時期或習慣，用未完成過去式：**Cuando era** niño, vivía en el campo。說過去接連發生的兩件事，用簡單過去式：**Cuando llegó**, me llamó。
  - 連接詞 **cuando** 沒有重音符號，問「什麼時候」的 cuándo 才有。比較 ¿Cuándo estudias? 和 ¿Escuchas música **cuando** estudias?
  - cuando 加陳述式用於習慣或已經發生的事。還沒發生的事要用虛擬式，到 B1 再學。
table:
  columns: [情況, 時態, 例子]
  rows:
    - [現在的習慣, 現在式, "cuando **salgo**"]
    - [以前的習慣, 未完成過去式, "cuando **salía**"]
    - [過去的某一次, 簡單過去式, "cuando **salí**"]
    - [今天的某一次, 現在完成式, "cuando **he salido**"]
examples:
  - es: "**Cuando llego** a casa, me quito los zapatos."
    zh: 我回到家就會脫鞋。
  - es: ¿Qué hacéis **cuando estáis** aburridos?
    zh: 你們無聊的時候都做什麼？
  - es: "**Cuando vivíamos** en Cádiz, íbamos mucho a la playa."
    zh: 我們住在加的斯的時候常去海邊。
  - es: "**Cuando terminó** la película, fuimos a cenar."
    zh: 電影結束後，我們就去吃晚餐了。
  - es: Esta mañana, **cuando he salido** de casa, ha empezado a llover.
    zh: 今天早上我出門的時候，就下起雨來了。
mistake:
  incorrect: Cuando yo pequeña, vivía en Hualien.
  correct: Cuando yo era pequeña, vivía en Hualien.
  explanation: 中文的「我小的時候」不需要「是」，西班牙文的主詞和形容詞之間卻少不了動詞。描述以前的時期，要用 ser 的未完成過去式 **era**。
exercises:
  - id: temporal-cuando-indicative-1
    type: choice
    prompt: Mi padre se pone las gafas ___ conduce.
    translation: 我爸爸開車的時候會戴眼鏡。
    answer: cuando
    distractors: [cuándo, durante]
    explanation: 「……的時候」用連接詞 **cuando**；cuándo 是疑問詞，durante 後面要接名詞，不能接 conduce。
  - id: temporal-cuando-indicative-2
    type: choice
    prompt: Cuando ___ cansada, me acuesto pronto.
    translation: 我累的時候就會早點睡。
    answer: estoy
    distractors: [estar, estaba]
    explanation: me acuesto 表示現在的習慣，子句也用現在式 **estoy**；estaba 說的是過去，estar 是原形動詞，不能接在連接詞 cuando 後面。
  - id: temporal-cuando-indicative-3
    type: choice
    prompt: Cuando mi abuelo ___ joven, trabajaba en una fábrica.
    translation: 我爺爺年輕的時候在工廠工作。
    answer: era
    distractors: [es, ha sido]
    explanation: 描述以前的某個時期用未完成過去式 **era**；es 和 ha sido 都和現在有關，配不上 trabajaba。
  - id: temporal-cuando-indicative-4
    type: choice
    prompt: Ayer, cuando ___ tu mensaje, te llamé enseguida.
    translation: 昨天我一看到你的訊息，就馬上打給你了。
    answer: vi
    distractors: [veo, vio]
    explanation: 看到訊息和打電話是昨天接連發生的兩件事，都用簡單過去式，所以是 **vi**；veo 是現在式，vio 是第三人稱。
  - id: temporal-cuando-indicative-5
    type: cloze
    prompt: Cuando mis tíos ___ a vernos, siempre traen pasteles.
    hint: venir
    translation: 我舅舅和舅媽來看我們的時候，總是會帶蛋糕。
    answers: [vienen]
    explanation: siempre traen 表示現在的習慣，cuando 後面也用現在式 **vienen**。
  - id: temporal-cuando-indicative-6
    type: cloze
    prompt: Cuando yo ___ diez años, tocaba el piano todos los días.
    hint: tener
    translation: 我十歲的時候每天都彈鋼琴。
    answers: [tenía]
    explanation: 用年齡交代以前的某個時期，要用未完成過去式 **tenía**。
  - id: temporal-cuando-indicative-7
    type: cloze
    prompt: Anoche, cuando Sara ___ la puerta, el gato salió a la calle.
    hint: abrir
    translation: 昨晚莎拉一打開門，貓就跑到街上去了。
    answers: [abrió]
    explanation: 先開了門，貓接著跑出去，兩件事都用簡單過去式，所以是 **abrió**。
  - id: temporal-cuando-indicative-8
    type: order
    translation: 天氣冷的時候，你都喝什麼？
    answers:
      - ¿Qué bebes cuando hace frío?
      - Cuando hace frío, ¿qué bebes?
    explanation: "**cuando** 放在 hace frío 前面。它雖然出現在問句裡，卻不是疑問詞，所以沒有重音符號。"
