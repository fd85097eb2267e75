id: periphrases-empezar-acabar-volver
level: A2
position: 84
category: periphrases
titleZh: 開始、剛剛與再次：empezar a、acabar de、volver a
titleEs: Empezar a, acabar de y volver a + infinitivo
patterns:
  - "**empezar a** + 原形動詞"
  - "**acabar de** + 原形動詞"
  - "**volver a** + 原形動詞"
points:
  - 「開始做某事」用 **empezar a**：**Empiezo a** trabajar a las nueve。後面直接接名詞時不加 a：Empiezo el curso mañana。
  - 「剛剛做了某事」用 **acabar de**。事情雖然已經發生，acabar 仍然用現在式：**Acabo de** llegar（我剛到）。
  - 「再做一次、又做了」用 **volver a**，這裡的 volver 沒有「回去」的意思：**Vuelve a** llover（又下雨了）。否定時表示「不再」：No **vuelvo a** comer aquí。
  - 中文的「剛剛」和「再」是副詞，這些句型用的卻是動詞，要隨主詞變化，而且介系詞不能省略或互換。代名詞可以放在變化的動詞前面：Lo **acabamos de** ver。
table:
  columns: [人稱, 開始, 剛剛, 再次]
  rows:
    - [yo, "**empiezo** a", "**acabo** de", "**vuelvo** a"]
    - [tú, "**empiezas** a", "**acabas** de", "**vuelves** a"]
    - [él / ella / usted, "**empieza** a", "**acaba** de", "**vuelve** a"]
    - [nosotros, "**empezamos** a", "**acabamos** de", "**volvemos** a"]
    - [vosotros, "**empezáis** a", "**acabáis** de", "**volvéis** a"]
    - [ellos / ustedes, "**empiezan** a", "**acaban** de", "**vuelven** a"]
examples:
  - es: En noviembre **empieza a** hacer frío.
    zh: 十一月天氣開始變冷。
  - es: Lo siento, la directora **acaba de** salir.
    zh: 很抱歉，主任剛出去。
  - es: No tenemos hambre, **acabamos de** desayunar.
    zh: 我們不餓，我們剛吃過早餐。
  - es: ¿Puede **volver a** llamar esta tarde?
    zh: 您可以今天下午再打來嗎？
  - es: La tienda cierra a las dos y **vuelve a** abrir a las cinco.
    zh: 這家店兩點休息，五點再開門。
  - es: El mes que viene voy a **empezar a** estudiar francés.
    zh: 我下個月要開始學法文。
mistake:
  incorrect: Mañana empiezo trabajar en un hotel.
  correct: Mañana empiezo a trabajar en un hotel.
  explanation: 中文的「開始」直接接動詞，但 empezar 和原形動詞之間一定要有 a：**empiezo a trabajar**。
exercises:
  - id: periphrases-empezar-acabar-volver-1
    type: choice
    prompt: Muchos niños empiezan ___ leer a los cinco años.
    translation: 很多孩子五歲開始識字讀書。
    answer: a
    distractors: [de, que]
    explanation: 「開始做」是 **empezar a** 加原形動詞；de 用在 acabar de，que 用在 tener que，都不能搭配 empezar。
  - id: periphrases-empezar-acabar-volver-2
    type: choice
    prompt: El autobús ___ pasar.
    translation: 公車剛剛開過去。
    answer: acaba de
    distractors: [vuelve a, empieza a]
    explanation: 「剛剛」用 **acaba de**；vuelve a 是「再次」，empieza a 是「開始」。
  - id: periphrases-empezar-acabar-volver-3
    type: choice
    prompt: Me encanta este libro y lo quiero ___ leer.
    translation: 我非常喜歡這本書，想再讀一次。
    answer: volver a
    distractors: [volver de, acabar de]
    explanation: 「再做一次」是 **volver a**；volver de 是「從……回來」，acabar de 在這裡會變成「想把它讀完」。
  - id: periphrases-empezar-acabar-volver-4
    type: choice
    prompt: 朋友說 «Acabo de volver a casa»，意思是什麼？
    answer: 我剛回到家。
    distractors: [我又要回家了。, 我快到家了。]
    explanation: "**acabo de** 表示事情剛發生，所以人已經到家，不是快到了；volver a 後面接的是地點 casa 而不是原形動詞，意思是「回到」，不是「又」。"
  - id: periphrases-empezar-acabar-volver-5
    type: cloze
    prompt: Acabo ___ recibir tu mensaje.
    hint: 介系詞
    translation: 我剛收到你的訊息。
    answers: [de]
    explanation: 「剛剛做了某事」是 **acabar de** 加原形動詞。
  - id: periphrases-empezar-acabar-volver-6
    type: cloze
    prompt: Son las dos y los niños ___ a tener hambre.
    hint: empezar，現在式
    translation: 兩點了，孩子們開始覺得餓了。
    answers: [empiezan]
    explanation: 主詞是 los niños，empezar 字根的 `e` 要變成 `ie`：**empiezan**。
  - id: periphrases-empezar-acabar-volver-7
    type: cloze
    prompt: ¿No lo entiendes? Te lo ___ explicar.
    hint: volver 的現在式和需要的介系詞
    translation: 你不懂嗎？我再跟你解釋一次。
    answers: [vuelvo a]
    explanation: 「我再做一次」是 **vuelvo a** 加原形動詞；volver 字根的 `o` 要變成 `ue`。
  - id: periphrases-empezar-acabar-volver-8
    type: order
    translation: 我們剛買了一張沙發。
    answers:
      - Acabamos de comprar un sofá.
    explanation: "**acabamos de** 後面緊接原形動詞 comprar，再接受詞。"
