id: ser-with-adjectives
level: A1
position: 33
category: ser-estar
titleZh: ser + 形容詞：不可省略的連綴動詞
titleEs: "Ser + adjetivo: la cópula obligatoria"
patterns:
  - 主詞 + (no) **ser** + (muy) 形容詞
  - ¿Cómo + **es** + tu casa?
points:
  - 中文說「她很高」不需要「是」，西班牙文的形容詞卻不能當動詞用。描述外表、個性、大小、顏色等特徵時，要用連綴動詞 **ser** 連接主詞和形容詞：Ella **es** alta。
  - 中文的「很」常常只是讓句子通順，不一定要翻出來。真的要強調程度才加 muy，而且 muy 不能取代動詞：El piso **es** muy pequeño。
  - "**ser** 隨主詞的人稱變化，形容詞則配合主詞的陰陽性和單複數：Mis hermanas **son** simpáticas。主詞可以省略，ser 不可以：**Son** simpáticas。"
  - 否定時 no 放在 **ser** 前面，而不是形容詞前面：El examen no **es** difícil（考試不難）。問句也要有動詞：¿**Es** caro?（貴嗎？）。
  - 詢問長相、個性或東西的樣子，用 cómo 加 **ser**：¿Cómo **es** tu profesor?（你的老師是怎樣的人？）。
table:
  columns: [句型, 中文, 西班牙文]
  rows:
    - [肯定, 他很高。, "**Es** alto."]
    - [強調, 他非常高。, "**Es** muy alto."]
    - [否定, 他不高。, "No **es** alto."]
    - [疑問, 他高嗎？, "¿**Es** alto?"]
    - [複數, 她們很高。, "**Son** altas."]
examples:
  - es: Mi barrio **es** tranquilo y bonito.
    zh: 我住的那一區既安靜又漂亮。
  - es: Tus padres **son** muy simpáticos.
    zh: 你爸媽非常親切。
  - es: Este ejercicio no **es** difícil.
    zh: 這個練習不難。
  - es: ¿Cómo **es** tu habitación? ¿**Es** grande?
    zh: 你的房間是什麼樣子？大嗎？
  - es: Gracias, **eres** muy amable.
    zh: 謝謝，你人真好。
  - es: Mi hermano y yo **somos** altos y delgados.
    zh: 我和我哥哥都高高瘦瘦的。
mistake:
  incorrect: Mi profesora muy simpática.
  correct: Mi profesora es muy simpática.
  explanation: 把「我的老師很親切」逐字翻譯，句子就少了動詞。muy 只表示程度，前面仍然要有 **es**。
exercises:
  - id: ser-with-adjectives-1
    type: choice
    prompt: Mi perro ___ pequeño.
    translation: 我的狗很小隻。
    answer: es
    distractors: [muy, hay]
    explanation: 主詞和形容詞之間需要動詞 **es**；muy 不是動詞，hay 表示存在，都不能連接主詞和形容詞。
  - id: ser-with-adjectives-2
    type: choice
    prompt: Estos zapatos ___ muy caros.
    translation: 這雙鞋非常貴。
    answer: son
    distractors: [es, sois]
    explanation: estos zapatos 是第三人稱複數，所以用 **son**；es 配單數主詞，sois 配 vosotros。
  - id: ser-with-adjectives-3
    type: choice
    prompt: Las hijas de Antonio son ___.
    translation: 安東尼奧的女兒們都是金髮。
    answer: rubias
    distractors: [rubios, rubia]
    explanation: 形容詞要配合陰性複數的主詞 las hijas，所以用 **rubias**；rubios 是陽性，rubia 是單數。
  - id: ser-with-adjectives-4
    type: choice
    prompt: 「我家不大」用西班牙文怎麼說？
    answer: Mi casa no es grande.
    distractors: [Mi casa no muy grande., Mi casa es no grande.]
    explanation: 否定句也要有動詞，而且 no 放在動詞前：**no es** grande。~~Mi casa no muy grande~~ 少了動詞；~~es no grande~~ 把 no 放錯了位置。
  - id: ser-with-adjectives-5
    type: cloze
    prompt: Vosotros ___ muy inteligentes.
    hint: ser
    translation: 你們非常聰明。
    answers: [sois]
    explanation: 主詞是 vosotros，所以用 **sois** 連接形容詞 inteligentes。
  - id: ser-with-adjectives-6
    type: cloze
    prompt: —¿Cómo ___ tu novio? —Alto, moreno y muy simpático.
    hint: 動詞
    translation: 「妳男朋友是怎樣的人？」「高高的、深色頭髮，而且非常親切。」
    answers: [es]
    explanation: 詢問長相和個性用 cómo 加 ser；主詞 tu novio 是第三人稱單數，所以用 **es**。
  - id: ser-with-adjectives-7
    type: cloze
    prompt: Las calles de este pueblo ___.
    hint: ser、bonito（填兩個字）
    translation: 這個小鎮的街道很漂亮。
    answers: [son bonitas]
    explanation: 主詞的核心是陰性複數的 las calles，不是 pueblo，動詞和形容詞都要配合它：**son bonitas**。
  - id: ser-with-adjectives-8
    type: order
    translation: 這部電影不是很有趣。
    answers:
      - Esta película no es muy interesante.
      - No es muy interesante esta película.
      - Muy interesante no es esta película.
      - Esta película muy interesante no es.
      - No es esta película muy interesante.
    explanation: no 放在動詞 **es** 前面，muy 放在形容詞 interesante 前面。
