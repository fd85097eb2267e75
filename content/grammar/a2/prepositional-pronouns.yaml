id: prepositional-pronouns
level: A2
position: 74
category: pronouns
titleZh: 介系詞後的人稱代名詞
titleEs: "Pronombres tras preposición: mí, ti, conmigo, contigo"
patterns:
  - a / de / en / para / sin + **mí / ti**
  - 動詞 + **conmigo / contigo**
  - 介系詞 + **él / ella / usted / nosotros**
points:
  - 中文的「我、你」放在哪裡都一樣；西班牙文的 yo、tú 在 a、de、en、para、sin 等介系詞後面，要改成 **mí**、**ti**：Es para **ti**。
  - 其他人稱和主格代名詞相同：para **él**、sin **nosotras**、con **ustedes**。me、te、lo、le 這類受格代名詞只能跟著動詞，不能當介系詞的受詞。
  - con 遇到 mí、ti 要合成一個字：**conmigo**（跟我）、**contigo**（跟你），兩者都不分陰陽性：¿Vienes **conmigo**?
  - "**mí** 有重音符號，用來和所有格 mi（我的）區別：para **mí**、para mi madre。**ti** 則永遠不加重音符號。"
  - entre（在……之間）和 según（依照……的說法）是例外，後面仍然用 **yo**、**tú**：entre **tú** y **yo**、según **tú**。
table:
  columns: [主格, 一般介系詞後, 搭配 con]
  rows:
    - [yo, "para **mí**", "**conmigo**"]
    - [tú, "para **ti**", "**contigo**"]
    - [él / ella, para él / ella, con él / ella]
    - [usted, para usted, con usted]
    - [nosotros, para nosotros, con nosotros]
    - [vosotros, para vosotros, con vosotros]
    - [ellos / ellas, para ellos / ellas, con ellos / ellas]
    - [ustedes, para ustedes, con ustedes]
examples:
  - es: Para **mí**, un zumo de naranja, por favor.
    zh: 請給我一杯柳橙汁。
  - es: Mi hermana habla muy bien de **ti**.
    zh: 我姊姊對你讚不絕口。
  - es: ¿Quieres venir al mercado **conmigo**?
    zh: 你要不要跟我一起去市場？
  - es: Estoy de acuerdo **contigo**.
    zh: 我同意你的看法。
  - es: No queremos empezar la fiesta sin **vosotros**.
    zh: 沒有你們在場，我們不想開始派對。
  - es: Entre **tú** y **yo** no hay secretos.
    zh: 你我之間沒有祕密。
mistake:
  incorrect: Quiero hablar con tú.
  correct: Quiero hablar contigo.
  explanation: 「跟你」不能逐字譯成 ~~con tú~~，也不能說 ~~con ti~~，一定要用 **contigo**。
exercises:
  - id: prepositional-pronouns-1
    type: choice
    prompt: En la mesa hay una carta para ___.
    translation: 桌上有一封給你的信。
    answer: ti
    distractors: [tú, te]
    explanation: 介系詞 para 後面的「你」用 **ti**。tú 是主格；te 只能跟著動詞。
  - id: prepositional-pronouns-2
    type: choice
    prompt: ¿Juegas al tenis ___ esta tarde?
    translation: 你今天下午要不要跟我打網球？
    answer: conmigo
    distractors: [con mí, contigo]
    explanation: 「跟我」是 **conmigo**，不能分開說成 ~~con mí~~；contigo 是「跟你」。
  - id: prepositional-pronouns-3
    type: choice
    prompt: Conozco bien a Diego porque trabajo con ___.
    translation: 我跟迪亞哥很熟，因為我和他一起工作。
    answer: él
    distractors: [lo, le]
    explanation: 第三人稱在介系詞後面和主格相同，所以用 **él**；lo、le 只能跟著動詞，不能當 con 的受詞。
  - id: prepositional-pronouns-4
    type: choice
    prompt: Según ___, ¿quién cocina mejor?
    translation: 依你看，誰的廚藝比較好？
    answer: tú
    distractors: [ti, te]
    explanation: según 是例外，後面用主格 **tú**，不用 ti；te 只能跟著動詞。
  - id: prepositional-pronouns-5
    type: cloze
    prompt: Hoy llego tarde. Podéis cenar sin ___.
    hint: 我
    translation: 我今天會晚到，你們可以先吃晚餐，不用等我。
    answers: [mí]
    explanation: 介系詞 sin 後面的「我」用 **mí**，要加重音符號。
  - id: prepositional-pronouns-6
    type: cloze
    prompt: Pienso en ___ todos los días.
    hint: 你（tú 的適當形式）
    translation: 我每天都想著你。
    answers: [ti]
    explanation: 介系詞 en 後面的 tú 要改成 **ti**；ti 不加重音符號。
  - id: prepositional-pronouns-7
    type: cloze
    prompt: Mamá, ¿vas al supermercado? ¿Puedo ir ___?
    hint: 跟妳
    translation: 媽，妳要去超市嗎？我可以跟妳去嗎？
    answers: [contigo]
    explanation: con 和 ti 要合成 **contigo**；對方是女性時，字尾也不改變。
  - id: prepositional-pronouns-8
    type: order
    translation: 你們為什麼在談論我？
    answers:
      - ¿Por qué habláis de mí?
    explanation: 「談論某人」是 hablar de，**mí** 緊接在介系詞 de 後面。
