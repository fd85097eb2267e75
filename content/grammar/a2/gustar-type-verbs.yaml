id: gustar-type-verbs
level: A2
position: 75
category: verb-constructions
titleZh: gustar 類動詞
titleEs: Encantar, interesar, doler y parecer
patterns:
  - me / te / le + **encanta(n) / interesa(n)** + 事物
  - me / te / le + **duele(n)** + 定冠詞 + 身體部位
  - 事物 + me / te / le + **parece(n)** + 形容詞
points:
  - encantar（非常喜歡）、interesar（感興趣）、doler（痛）、parecer（覺得）的句型和 gustar 一樣：引起感受的事物是主詞。主詞是單數名詞或原形動詞時，動詞用單數；是複數名詞時用複數：Me **interesa** el arte、Me **interesan** los idiomas。
  - 有感受的人用間接受格 me、te、le、nos、os、les 表示。要說出是誰，就再加上「a + 人」，但代名詞不能省略：**A Luis le** encanta bailar。
  - "**encantar** 本身就是「非常喜歡」，不再加 mucho，也很少用在否定句。interesar 和 doler 則可以加 mucho、bastante、un poco：Me duele **mucho**。"
  - "**doler** 有字根母音變化：**duele**、**duelen**。代名詞已經說明是誰在痛，所以身體部位前面用定冠詞，不用所有格：Me duele **la** espalda。"
  - "**parecer** 用來表達看法，後面的形容詞和主詞性數一致：Estas gafas me **parecen caras**。也可以接不變化的 bien、mal；詢問意見則說 ¿Qué te **parece**?"
table:
  columns: [動詞, 單數主詞, 複數主詞]
  rows:
    - [encantar, "me **encanta**", "me **encantan**"]
    - [interesar, "me **interesa**", "me **interesan**"]
    - [doler, "me **duele**", "me **duelen**"]
    - [parecer, "me **parece**", "me **parecen**"]
examples:
  - es: "**Nos encanta** pasear por la playa."
    zh: 我們非常喜歡在海邊散步。
  - es: A mi marido no **le interesan** los deportes.
    zh: 我先生對運動沒興趣。
  - es: Tengo fiebre y **me duele** mucho la garganta.
    zh: 我發燒了，而且喉嚨很痛。
  - es: ¿Qué **os parece** este restaurante?
    zh: 你們覺得這家餐廳怎麼樣？
  - es: Tus amigas **me parecen** muy simpáticas.
    zh: 我覺得你的朋友們很親切。
  - es: A mí **me encantan** los churros. ¿Y a ti?
    zh: 我好喜歡吃吉拿棒，你呢？
mistake:
  incorrect: Yo duelo la cabeza.
  correct: Me duele la cabeza.
  explanation: 中文說「我頭痛」，但西班牙文的主詞是 la cabeza，「我」只是感覺到痛的人，所以要說 **me duele**。
exercises:
  - id: gustar-type-verbs-1
    type: choice
    prompt: Me ___ las novelas históricas.
    translation: 我非常喜歡歷史小說。
    answer: encantan
    distractors: [encanta, encantamos]
    explanation: 主詞是複數的 las novelas históricas，所以用 **encantan**。encanta 配單數主詞；encantamos 的主詞是「我們」。
  - id: gustar-type-verbs-2
    type: choice
    prompt: A mis hijos no ___ interesa la política.
    translation: 我的孩子們對政治沒興趣。
    answer: les
    distractors: [le, nos]
    explanation: 代名詞要和 a mis hijos 一致，用複數的 **les**。le 只指一個人；nos 指「我們」。
  - id: gustar-type-verbs-3
    type: choice
    prompt: ___ le duele el estómago.
    translation: 我妹妹胃痛。
    answer: A mi hermana
    distractors: [Mi hermana, De mi hermana]
    explanation: 主詞是 el estómago；感覺到痛的人是間接受詞，要說 **a mi hermana**，不能省略 a，也不能換成 de。
  - id: gustar-type-verbs-4
    type: choice
    prompt: Esta película nos parece muy ___.
    translation: 我們覺得這部電影很無聊。
    answer: aburrida
    distractors: [aburridos, aburrido]
    explanation: 形容詞和主詞 esta película 一致，用陰性單數的 **aburrida**。它不跟著 nos 變成 aburridos，也不能用陽性的 aburrido。
  - id: gustar-type-verbs-5
    type: cloze
    prompt: ¿Os ___ visitar los museos de la ciudad?
    hint: interesar，現在式
    translation: 你們有興趣參觀市區的博物館嗎？
    answers: [interesa]
    explanation: 主詞是原形動詞 visitar，不是 los museos，所以用單數的 **interesa**。
  - id: gustar-type-verbs-6
    type: cloze
    prompt: No puedo andar más. Me ___ los pies.
    hint: doler，現在式
    translation: 我走不動了，腳好痛。
    answers: [duelen]
    explanation: 主詞 los pies 是複數，doler 又有字根母音變化，所以是 **duelen**。
  - id: gustar-type-verbs-7
    type: cloze
    prompt: Y a usted, ¿qué ___ estos zapatos?
    hint: 代名詞 + parecer 的現在式
    translation: 那您呢？您覺得這雙鞋怎麼樣？
    answers: [le parecen]
    explanation: a usted 搭配代名詞 le，動詞則跟著複數主詞 estos zapatos 變化，所以是 **le parecen**。
  - id: gustar-type-verbs-8
    type: order
    translation: 我對足球沒興趣。
    answers:
      - No me interesa el fútbol.
      - El fútbol no me interesa.
    explanation: no 放在 **me interesa** 前面；主詞 el fútbol 可以放在句尾，也可以放在句首。
