id: querer-poder-infinitive
level: A1
position: 43
category: periphrases
titleZh: querer、poder + 原形動詞
titleEs: Querer y poder + infinitivo
patterns:
  - (no) + **querer** + 原形動詞／名詞
  - (no) + **poder** + 原形動詞
points:
  - "**querer** 加原形動詞表示「想做、要做」：**Quiero** descansar。它也可以直接接名詞：**Quiero** un café；用在問句裡常常是邀請：¿**Quieres** ir al cine?"
  - "**poder** 加原形動詞表示「能、可以」：Hoy no **puedo** ir。問句可以用來徵求許可：¿**Puedo** entrar?，或請別人幫忙：¿**Puedes** abrir la puerta?"
  - 只有 querer 或 poder 隨主詞變化，第二個動詞維持原形，中間不加 a 或 de。「不想」「不能」的 no 放在變化後的動詞前面：No **queremos comer**。
  - 這兩個動詞的字尾和規則的 -er 動詞相同，但字根會變：quer- 變成 quier-，pod- 變成 pued-。只有 nosotros 和 vosotros 的字根不變：**queremos**、**podéis**。
table:
  columns: [人稱, querer, poder]
  rows:
    - [yo, "**quiero**", "**puedo**"]
    - [tú, "**quieres**", "**puedes**"]
    - [él / ella / usted, "**quiere**", "**puede**"]
    - [nosotros / nosotras, queremos, podemos]
    - [vosotros / vosotras, queréis, podéis]
    - [ellos / ellas / ustedes, "**quieren**", "**pueden**"]
examples:
  - es: "**Quiero estudiar** español en Salamanca."
    zh: 我想在薩拉曼卡學西班牙文。
  - es: ¿**Queréis cenar** en mi casa el viernes?
    zh: 你們星期五要不要來我家吃晚餐？
  - es: Mi hija no **quiere ir** al médico.
    zh: 我女兒不想去看醫生。
  - es: ¿**Puedo pagar** con tarjeta?
    zh: 我可以刷卡嗎？
  - es: Perdón, ¿**puede repetir**, por favor?
    zh: 不好意思，可以請您再說一次嗎？
  - es: El hotel está cerca, **podemos ir** a pie.
    zh: 飯店很近，我們可以走路過去。
mistake:
  incorrect: Quiero compro un móvil.
  correct: Quiero comprar un móvil.
  explanation: 「想」和「買」的人雖然都是「我」，卻只有第一個動詞要變化，第二個動詞用原形：**quiero comprar**。
exercises:
  - id: querer-poder-infinitive-1
    type: choice
    prompt: Yo ___ visitar Barcelona.
    translation: 我想去巴塞隆納看看。
    answer: quiero
    distractors: [quiere, quieres]
    explanation: 主詞是 yo，所以用 **quiero**；quiere 配 él、ella 或 usted，quieres 配 tú。
  - id: querer-poder-infinitive-2
    type: choice
    prompt: ¿Puedes ___ más despacio, por favor?
    translation: 可以請你說慢一點嗎？
    answer: hablar
    distractors: [hablas, a hablar]
    explanation: puedes 已經變化，後面直接接原形動詞 **hablar**；不能再變化成 hablas，中間也不加 a。
  - id: querer-poder-infinitive-3
    type: choice
    prompt: Tengo calor. ¿___ abrir la ventana?
    translation: 我覺得熱，我可以開窗戶嗎？
    answer: Puedo
    distractors: [Quiero, Puedes]
    explanation: 問「我可不可以」用 **Puedo**；Quiero 是「我想」，Puedes 則變成請對方開窗。
  - id: querer-poder-infinitive-4
    type: choice
    prompt: Mi mujer y yo ___ comprar un piso.
    translation: 我和太太想買一間公寓。
    answer: queremos
    distractors: [quieren, queremos a]
    explanation: mi mujer y yo 就是 nosotros，所以用 **queremos**，而且後面不加 a；quieren 是「他們想」。
  - id: querer-poder-infinitive-5
    type: cloze
    prompt: Mis amigos ___ aprender chino.
    hint: querer，現在式
    translation: 我的朋友們想學中文。
    answers: [quieren]
    explanation: 主詞是第三人稱複數，字根變成 quier-，加上 -en 就是 **quieren**。
  - id: querer-poder-infinitive-6
    type: cloze
    prompt: Lo siento, usted no ___ fumar aquí.
    hint: poder，現在式
    translation: 很抱歉，您不能在這裡抽菸。
    answers: [puede]
    explanation: usted 配第三人稱單數的動詞，字根變成 pued-，所以是 **puede**。
  - id: querer-poder-infinitive-7
    type: cloze
    prompt: ¿Vosotros ___ llegar a las ocho?
    hint: poder，現在式
    translation: 你們可以八點到嗎？
    answers: [podéis]
    explanation: vosotros 的字根不變，pod- 加上 -éis 就是 **podéis**，別漏了重音符號。
  - id: querer-poder-infinitive-8
    type: order
    translation: 我們不能去參加派對。
    answers:
      - No podemos ir a la fiesta.
      - A la fiesta no podemos ir.
      - Ir a la fiesta no podemos.
    explanation: 「不能」的 no 放在變化後的動詞 **podemos** 前面，原形動詞 ir 通常緊接在後。
