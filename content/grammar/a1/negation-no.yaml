id: negation-no
level: A1
position: 17
category: sentence-structure
titleZh: 否定句
titleEs: La negación con no
patterns:
  - 主詞 + **no** + 動詞
  - "**no** + me / te / se + 動詞"
points:
  - 把 **no** 放在變化過的動詞前面，就成了否定句，其他部分都不必改：Ana **no** come carne（安娜不吃肉）。省略主詞時，句子直接以 no 開頭：**No** fumo（我不抽菸）。
  - 中文要分「不」和「沒」，西班牙文都用 **no**：Hoy **no** trabajo 可以是「我今天不上班」，也可以是「我今天沒上班」。
  - 中文說「我不在家吃飯」，「不」放在地點前面；西班牙文的 no 仍然要跟著動詞：**No** como en casa. 「不貴」這類句子也要有動詞：**No** es caro.
  - 動詞前面有 me、te、se 等代名詞時，代名詞和動詞不能拆開，no 要放在代名詞前面：**No** me llamo Juan（我不叫胡安）。
  - 要更正別人的話，可以先否定，再說出正確的資訊：**No** soy japonés, soy taiwanés（我不是日本人，是台灣人）。
table:
  columns: [肯定, 否定]
  rows:
    - [Soy médico., "**No** soy médico."]
    - [Luis bebe café., "Luis **no** bebe café."]
    - [Hoy cenamos en casa., "Hoy **no** cenamos en casa."]
    - [Se llama Eva., "**No** se llama Eva."]
examples:
  - es: Lo siento, **no** hablo francés.
    zh: 抱歉，我不會說法文。
  - es: El examen **no** es difícil.
    zh: 這次考試不難。
  - es: Hoy los bancos **no** abren.
    zh: 今天銀行沒開。
  - es: "**No** vivimos en Madrid, vivimos en Toledo."
    zh: 我們不住馬德里，我們住托雷多。
  - es: La profesora **no** se llama María, se llama Marina.
    zh: 老師不叫瑪麗亞，她叫瑪莉娜。
  - es: Daniel **no** usa el móvil en clase.
    zh: 丹尼爾不在課堂上用手機。
mistake:
  incorrect: Yo no en casa desayuno.
  correct: Yo no desayuno en casa.
  explanation: 中文說「我不在家吃早餐」，「不」和動詞之間隔著地點。西班牙文要把 **no desayuno** 連在一起，地點放到後面。
exercises:
  - id: negation-no-1
    type: choice
    prompt: Yo ___ cerveza.
    translation: 我不喝啤酒。
    answer: no bebo
    distractors: [bebo no, no beber]
    explanation: no 放在變化過的動詞前面，所以是 **no bebo**；~~bebo no~~ 的順序相反，no beber 則忘了讓動詞隨主詞變化。
  - id: negation-no-2
    type: choice
    prompt: El hotel ___ caro.
    translation: 這家飯店不貴。
    answer: no es
    distractors: ["no", no son]
    explanation: 中文的「不貴」不需要動詞，西班牙文卻不能只說 no，要說 **no es**；el hotel 是單數，不能配 no son。
  - id: negation-no-3
    type: choice
    prompt: El gato ___ Tito.
    translation: 這隻貓不叫提托。
    answer: no se llama
    distractors: [se no llama, no llama se]
    explanation: 順序是 no、代名詞、動詞，所以是 **no se llama**；no 不能插在 se 和 llama 中間，se 也不能移到 llama 後面。
  - id: negation-no-4
    type: choice
    prompt: 「我們不在圖書館念書」要怎麼說？
    answer: No estudiamos en la biblioteca.
    distractors: [No en la biblioteca estudiamos., No somos estudiar en la biblioteca.]
    explanation: no 直接放在動詞前面，所以是 **No estudiamos**；兩者之間不能像中文那樣插入地點，也不必另外加上 somos。
  - id: negation-no-5
    type: cloze
    prompt: Perdón, ___ la pregunta.
    hint: comprender，現在式否定，兩個字
    translation: 不好意思，我不懂這個問題。
    answers: [no comprendo]
    explanation: 主詞是「我」，動詞變成 comprendo，再把 no 放在前面，成為 **no comprendo**。
  - id: negation-no-6
    type: cloze
    prompt: Ellas ___ hermanas, son amigas.
    hint: ser，現在式否定，兩個字
    translation: 她們不是姊妹，是朋友。
    answers: [no son]
    explanation: ellas 搭配 son，否定時把 no 放在動詞前面，成為 **no son**。
  - id: negation-no-7
    type: cloze
    prompt: Yo ___ Alberto, soy Roberto.
    hint: llamarse，現在式否定，三個字
    translation: 我不叫阿爾貝托，我是羅貝托。
    answers: [no me llamo]
    explanation: me llamo 不能拆開，no 要放在代名詞 me 前面，所以是 **no me llamo**。
  - id: negation-no-8
    type: order
    translation: 我們不需要計程車。
    answers:
      - No necesitamos un taxi.
      - Un taxi no necesitamos.
    explanation: "**no** 要緊接在動詞 necesitamos 前面，受詞 un taxi 通常放在動詞後面。"
