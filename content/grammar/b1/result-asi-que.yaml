id: result-asi-que
level: B1
position: 135
category: adverbial-clauses
titleZh: 結果子句：así que、o sea que
titleEs: Consecutivas con así que y o sea que
patterns:
  - 原因 + **así que** + 結果
  - 已知的事 + **o sea que** + 推論
points:
  - "**así que** 相當於「所以」，放在原因之後帶出結果，前面通常加逗號。陳述結果用陳述式，即使事情還沒發生也一樣：No hay metro, **así que** iré en taxi。"
  - así que 後面也可以接命令式，根據前面的情況提出建議或要求：Es tarde, **así que** date prisa。
  - "**o sea que** 較口語，也能表示結果，尤其常帶出推論，類似「也就是說」：La luz está encendida, **o sea que** hay alguien。它固定寫成三個字；其中的 sea 不會使後面的動詞變成虛擬式。"
  - 對話中，兩者都可以放在句首，確認剛得知的事，相當於「這麼說來」：¿**Así que** te casas?、¿**O sea que** no vienes?
  - 中文說「因為……，所以……」，西班牙文用了 así que，前半句就不加 como 或 porque：Estoy enfermo, **así que** me quedo en casa。
table:
  columns: [連接詞, 帶出, 例子]
  rows:
    - [porque, 原因, "No salgo porque llueve."]
    - [como, 原因, "Como llueve, no salgo."]
    - ["**así que**", 結果, "Llueve, así que no salgo."]
    - ["**o sea que**", 推論, "Vienes mojado, o sea que llueve."]
examples:
  - es: Perdimos el último autobús, **así que** tuvimos que volver andando.
    zh: 我們錯過了末班公車，所以只好走路回去。
  - es: El lunes estaré de viaje, **así que** no podré ir a la reunión.
    zh: 我星期一人在外地，所以沒辦法去開會。
  - es: En la sierra hace frío, **así que** llevad ropa de abrigo.
    zh: 山上很冷，所以你們要帶保暖的衣服。
  - es: Son sesenta euros y somos cuatro, **o sea que** cada uno paga quince.
    zh: 一共六十歐元，我們有四個人，也就是說每人付十五歐元。
  - es: ¿**O sea que** tú ya lo sabías todo?
    zh: 這麼說來，你早就全都知道了？
mistake:
  incorrect: Porque no tengo coche, así que voy en metro.
  correct: No tengo coche, así que voy en metro.
  explanation: 這是把「因為……，所以……」逐字翻譯的結果。**así que** 本身就能連接因果，前半句直接說事實即可，不能再加 porque。
exercises:
  - id: result-asi-que-1
    type: choice
    prompt: El ascensor no funcionaba, ___ subimos por la escalera.
    translation: 電梯壞了，所以我們走樓梯上去。
    answer: así que
    distractors: [porque, para que]
    explanation: 走樓梯是電梯故障的結果，用 **así que**；porque 會把因果說反，para que 表示目的，要接虛擬式。
  - id: result-asi-que-2
    type: choice
    prompt: Su abrigo no está aquí, ___ ya se ha ido.
    translation: 他的大衣不在這裡，也就是說他已經走了。
    answer: o sea que
    distractors: [hasta que, antes de que]
    explanation: 從看到的情況做出推論，用 **o sea que**；hasta que（直到）和 antes de que（在……之前）表示的都是時間。
  - id: result-asi-que-3
    type: choice
    prompt: Nuestro tren sale con retraso, así que ___ tarde a la cena.
    translation: 我們的火車誤點了，所以晚餐會遲到。
    answer: llegaremos
    distractors: [lleguemos, llegábamos]
    explanation: 陳述未來的結果用陳述式 **llegaremos**；así que 和 cuando 不同，不會因為指未來就改用虛擬式 lleguemos，llegábamos 說的則是過去。
  - id: result-asi-que-4
    type: choice
    prompt: 哪一句的意思是「因為我發燒了，所以去看了醫生」？
    answer: Tenía fiebre, así que fui al médico.
    distractors: ["Fui al médico, así que tenía fiebre.", "Así que tenía fiebre, fui al médico."]
    explanation: "**así que** 要放在結果 fui al médico 前面；它不能帶出原因，所以不論在句首還是句中，都不能放在 tenía fiebre 前面。"
  - id: result-asi-que-5
    type: cloze
    prompt: La nevera estaba vacía, así ___ cenamos fuera.
    hint: 補上「所以」缺少的字
    translation: 冰箱空空的，所以我們就在外面吃了晚餐。
    answers: [que]
    explanation: 「所以」是 **así que**，que 不能省略；單獨的 así 意思是「這樣」。
  - id: result-asi-que-6
    type: cloze
    prompt: Nacimos el mismo día del mismo año, o ___ que tenemos la misma edad.
    hint: ser
    translation: 我們同年同月同日生，也就是說我們一樣大。
    answers: [sea]
    explanation: "**o sea que** 是固定的說法，sea 不隨人稱或時態變化。"
  - id: result-asi-que-7
    type: cloze
    prompt: El suelo está mojado, así que ___ cuidado.
    hint: tener，tú 的命令式
    translation: 地板是濕的，所以你要小心。
    answers: [ten]
    explanation: así que 後面可以接命令式來提醒對方；tener 對 tú 的肯定命令是 **ten**。
  - id: result-asi-que-8
    type: order
    translation: 我當時很睏，所以就去睡了。
    answers:
      - Tenía sueño, así que me acosté.
    explanation: 先說原因 tenía sueño，再用 **así que** 帶出結果，順序不能對調。
