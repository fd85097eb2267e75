id: temporal-antes-despues-infinitive
level: A2
position: 99
category: adverbial-clauses
titleZh: antes de、después de + 原形動詞
titleEs: Antes de y después de + infinitivo
patterns:
  - "**antes de** + 原形動詞 / 名詞"
  - "**después de** + 原形動詞 / 名詞"
points:
  - "**antes de** 是「在……之前」，**después de** 是「在……之後」。中文把「之前」「之後」放在動作後面，西班牙文正好相反：**antes de comer**（吃飯之前）。"
  - 同一個人先後做兩件事時，de 後面用原形動詞，人稱和時態只由主要動詞表示：Leo **antes de dormir**、Salimos ayer **después de cenar**。這個片語也可以放在句首，後面通常加逗號。
  - 代名詞要接在原形動詞後面連寫，反身代名詞還要配合主詞：Desayuno **después de ducharme**、Desayunas **después de ducharte**。
  - de 後面也可以接名詞或鐘點：**después del** examen、**antes de** las ocho。後面不接任何東西時就不加 de：Te llamo **después**。
table:
  columns: [後面接, 之前, 之後]
  rows:
    - [原形動詞, "**antes de** salir", "**después de** salir"]
    - [名詞, "**antes del** viaje", "**después del** viaje"]
    - [鐘點, "**antes de** la una", "**después de** la una"]
    - [—, "**antes**", "**después**"]
examples:
  - es: Siempre me lavo las manos **antes de comer**.
    zh: 我吃飯前一定會洗手。
  - es: "**Después de cenar**, dimos un paseo."
    zh: 吃完晚餐後，我們去散了步。
  - es: Apagad las luces **antes de salir**.
    zh: 你們出門前要把燈關掉。
  - es: Irene encontró trabajo dos meses **después de llegar** a Bilbao.
    zh: 伊蕾內到畢爾包兩個月後就找到了工作。
  - es: "**Antes de acostarme**, suelo escuchar música."
    zh: 我睡前通常會聽音樂。
  - es: ¿Tomamos algo **después del** trabajo?
    zh: 下班後我們去喝點東西好嗎？
mistake:
  incorrect: Después de comí, fui a la biblioteca.
  correct: Después de comer, fui a la biblioteca.
  explanation: 中文說「吃了飯以後」，容易讓人想用過去式；但 de 是介系詞，緊接在後面的動詞要用原形 **comer**，過去的時間由 fui 表示就夠了。
exercises:
  - id: temporal-antes-despues-infinitive-1
    type: choice
    prompt: Siempre me ducho ___ hacer deporte.
    translation: 我運動之後一定會沖澡。
    answer: después de
    distractors: [antes de, después del]
    explanation: 「運動之後」是 **después de** hacer deporte；antes de 的先後相反，而這裡的原形動詞不加冠詞，所以不用 del。
  - id: temporal-antes-despues-infinitive-2
    type: choice
    prompt: Ayer compré fruta antes de ___ a casa.
    translation: 昨天我回家之前買了水果。
    answer: volver
    distractors: [volví, volviendo]
    explanation: 即使是昨天的事，antes de 後面仍然用原形動詞 **volver**，不能接簡單過去式 volví 或現在分詞 volviendo。
  - id: temporal-antes-despues-infinitive-3
    type: choice
    prompt: Hago la cama después de ___.
    translation: 我起床之後會整理床鋪。
    answer: levantarme
    distractors: [levantarse, me levanto]
    explanation: 起床的人是「我」，所以用 **levantarme**；levantarse 的 se 是第三人稱，me levanto 有人稱變化，不能直接放在 de 後面。
  - id: temporal-antes-despues-infinitive-4
    type: choice
    prompt: 安娜先打電話，然後才吃晚餐。哪一句符合這個順序？
    answer: Ana cenó después de llamar.
    distractors: [Ana llamó después de cenar., Ana cenó antes de llamar.]
    explanation: "**después de** 後面接的是先發生的動作，所以是 después de llamar。llamó después de cenar 和 cenó antes de llamar 都表示先吃晚餐。"
  - id: temporal-antes-despues-infinitive-5
    type: cloze
    prompt: Lea bien el contrato ___ firmarlo.
    hint: 在……之前（兩個字）
    translation: 簽約之前，請您仔細閱讀合約。
    answers: [antes de]
    explanation: 後面接原形動詞時要說 **antes de**，de 不能省略。
  - id: temporal-antes-despues-infinitive-6
    type: cloze
    prompt: Fuimos a cenar después ___ concierto.
    hint: 介系詞加定冠詞
    translation: 那場音樂會結束後，我們去吃了晚餐。
    answers: [del]
    explanation: después de 後面接 el concierto，de 和 el 要縮合成 **del**。
  - id: temporal-antes-despues-infinitive-7
    type: cloze
    prompt: Mi hermana y yo desayunamos antes de ___.
    hint: vestirse
    translation: 我和妹妹都先吃早餐再換衣服。
    answers: [vestirnos]
    explanation: antes de 後面用原形動詞，反身代名詞要配合主詞「我們」：**vestirnos**。
  - id: temporal-antes-despues-infinitive-8
    type: order
    translation: 你們吃完早餐之後做了什麼？
    answers:
      - ¿Qué hicisteis después de desayunar?
      - Después de desayunar, ¿qué hicisteis?
    explanation: "**después de** 放在原形動詞 desayunar 前面，和中文的語序相反；人稱和時態由 hicisteis 表示。"
