id: neuter-lo
level: B2
position: 200
category: articles
titleZh: 中性冠詞 lo
titleEs: "El artículo neutro: lo bueno, lo de ayer, lo caro que es"
patterns:
  - "**lo** + 陽性單數形容詞"
  - "**lo de** + 名詞／副詞／原形動詞"
  - "**lo** + 形容詞／副詞 + que + 動詞"
points:
  - "**lo** 加陽性單數形容詞，表示「……的事、……的一面」：**lo bueno**（好處）、**lo más difícil**（最難的部分）。el bueno 則是省略了某個陽性名詞，意思是「好的那一個」。"
  - "**lo de** 指雙方都知道、不必明說的「那件事」，後面可以接名詞、副詞或原形動詞：**lo de** Ana、**lo de** ayer、**lo de** cambiar de piso。"
  - lo 加形容詞或副詞，再接 que，用來強調程度，相當於「有多麼……」。這時形容詞要和它描述的名詞一致，lo 和副詞則不變：No sabes **lo caras que** son estas gafas、Mira **lo bien que** bailan。
  - 「盡可能……」說成 **lo más** 加副詞再加 **posible**：Habla **lo más despacio posible**。「盡快」是 **lo antes posible**。
table:
  columns: [形式, 意思]
  rows:
    - ["**lo** caro", 貴的東西（泛指）]
    - ["**el** caro", 貴的那一個]
    - ["**lo de** ayer", 昨天那件事]
    - ["**el de** ayer", 昨天的那一個]
    - ["**lo** caro **que** es", 它有多貴]
examples:
  - es: "**Lo bueno** de este barrio es que está muy bien comunicado."
    zh: 這一區的好處是交通非常方便。
  - es: "**Lo más difícil** fue acostumbrarme a cenar tan tarde."
    zh: 最難的是習慣那麼晚才吃晚餐。
  - es: Siento mucho **lo de ayer**; no quería ofenderte.
    zh: 昨天的事我很抱歉，我不是有意要冒犯你。
  - es: No te imaginas **lo contentas que** están las niñas con el perro.
    zh: 你無法想像女孩們有了那隻狗有多開心。
  - es: Me sorprende **lo bien que** habláis español.
    zh: 你們西班牙文說得這麼好，真讓我驚訝。
  - es: Envíeme el contrato firmado **lo antes posible**.
    zh: 請您盡快把簽好的合約寄給我。
mistake:
  incorrect: No sabes lo cansado que están mis padres.
  correct: No sabes lo cansados que están mis padres.
  explanation: lo bueno 的形容詞固定用陽性單數，但表示「有多麼……」時，形容詞描述的是子句的主詞，必須和 mis padres 一致：**lo cansados que**。
exercises:
  - id: neuter-lo-1
    type: choice
    prompt: ___ malo de vivir en el centro es el ruido.
    translation: 住在市中心的缺點是很吵。
    answer: Lo
    distractors: [El, Un]
    explanation: 「不好的一面」是抽象的概念，要說 **Lo** malo。el malo 和 un malo 指某個壞人或不好的東西，不能表示「缺點」。
  - id: neuter-lo-2
    type: choice
    prompt: ¿Te has enterado de ___ Carlos? ¡Se casa en junio!
    translation: 你聽說卡洛斯的事了嗎？他六月要結婚了！
    answer: lo de
    distractors: [el de, lo que]
    explanation: 「某人的那件事」用 **lo de**。el de 必須代替前面提過的陽性名詞；lo que 後面要接有動詞的子句。
  - id: neuter-lo-3
    type: choice
    prompt: De mis tres hermanos, ___ más alto es Jaime.
    translation: 我的三個兄弟裡，最高的是海梅。
    answer: el
    distractors: [lo, al]
    explanation: 這裡指具體的一個人，省略了 hermano，所以用 **el**。lo más alto 指「最高的地方或部分」；al 多了不需要的介系詞 a。
  - id: neuter-lo-4
    type: choice
    prompt: No me había dado cuenta de ___ que están las ventanas.
    translation: 我之前都沒發現窗戶有這麼髒。
    answer: lo sucias
    distractors: [lo sucio, las sucias]
    explanation: 強調程度時，形容詞和 las ventanas 一致，冠詞卻固定用 lo，所以是 **lo sucias**。lo sucio 的形容詞沒有配合名詞；las sucias 則誤把冠詞也改了。
  - id: neuter-lo-5
    type: cloze
    prompt: Da igual quién gane; ___ es participar.
    hint: importante，加上冠詞
    translation: 誰贏都無所謂，重要的是參與。
    answers: [lo importante]
    explanation: 「重要的事」不指任何特定的名詞，要用中性冠詞：**lo importante**。
  - id: neuter-lo-6
    type: cloze
    prompt: ¿Va en serio lo ___ mudarte a Valencia?
    hint: 介系詞
    translation: 你要搬去瓦倫西亞的那件事是認真的嗎？
    answers: [de]
    explanation: 提起雙方都知道的那件事，用 lo **de** 加原形動詞。
  - id: neuter-lo-7
    type: cloze
    prompt: No sabes lo ___ que está tu abuela de ti.
    hint: orgulloso
    translation: 你不知道你奶奶有多以你為榮。
    answers: [orgullosa]
    explanation: 在表示程度的 lo… que 句型裡，形容詞要和 tu abuela 一致，所以用陰性單數 **orgullosa**。
  - id: neuter-lo-8
    type: order
    translation: 你無法想像他們住得有多遠。（以 No 開頭）
    answers:
      - No te imaginas lo lejos que viven.
    explanation: 強調程度時，副詞放在 lo 和 que 之間，動詞接在後面：**lo lejos que** viven。
