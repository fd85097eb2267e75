id: subject-pronouns
level: A1
position: 2
category: pronouns
titleZh: 主格人稱代名詞與主詞省略
titleEs: Pronombres de sujeto y su omisión
patterns:
  - （省略主詞） + **動詞** + 其他成分
  - "**yo / tú / ella** + 動詞 + 對比的內容"
points:
  - 主格人稱代名詞就是當主詞的「我、你、他」：**yo**、**tú**、**él**。中文的「他」和「她」同音，西班牙文的 **él** 和 **ella** 卻連說話時也要分清楚。
  - 「我們、你們、他們」也分性別：全是女性時用 **nosotras**、**vosotras**、**ellas**；全是男性或有男有女時，用 **nosotros**、**vosotros**、**ellos**。
  - 動詞會隨人稱變化，例如 **soy** 就是「我是」，**eres** 就是「你是」。看動詞就知道主詞是誰，所以代名詞通常省略：**Soy** Ana（我是安娜）。
  - 要對比、強調，或是不說就分不清指誰的時候，才把代名詞說出來：**Yo** soy Ana y **ella** es Marta（我是安娜，她是瑪塔）。
  - 主詞是事物時，中文的「它」不必翻出來，直接說動詞就好：¿El café? **Es** de Colombia（這咖啡嗎？它是哥倫比亞產的）。
table:
  columns: [中文, 代名詞, 動詞「是」]
  rows:
    - [我, "**yo**", soy]
    - [你、妳, "**tú**", eres]
    - [他／她, "**él** / **ella**", es]
    - [我們, "**nosotros** / **nosotras**", somos]
    - [你們／妳們, "**vosotros** / **vosotras**", sois]
    - [他們／她們, "**ellos** / **ellas**", son]
examples:
  - es: Hola, **soy** Carmen.
    zh: 你好，我是卡門。
  - es: "**Él** es Pablo y **ella** es Lucía."
    zh: 他是巴布羅，她是露西亞。
  - es: "**Yo** soy de Taiwán, ¿y **tú**?"
    zh: 我來自台灣，你呢？
  - es: "**Nosotras** somos de Madrid y **ellos** son de Sevilla."
    zh: 我們（都是女生）來自馬德里，他們來自塞維亞。
  - es: —¿Qué tal? —Muy bien, ¿y **vosotros**?
    zh: 「最近好嗎？」「很好，你們呢？」
  - es: —¿Elena García? —Sí, soy **yo**.
    zh: 「是艾蓮娜．賈西亞嗎？」「對，就是我。」
mistake:
  incorrect: Él es María, mi madre.
  correct: Ella es María, mi madre.
  explanation: 中文的「他」和「她」同音，開口時很容易一律說成 él。介紹媽媽（madre）或任何一位女性，都要用 **ella**。
exercises:
  - id: subject-pronouns-1
    type: choice
    prompt: ___ soy Luis, ¿y tú?
    translation: 我是路易斯，你呢？
    answer: Yo
    distractors: [Tú, Él]
    explanation: 「我」是 **yo**，搭配動詞 soy；tú（你）要配 eres，él（他）要配 es。
  - id: subject-pronouns-2
    type: choice
    prompt: ___ son Marta, Eva y Carlos.
    translation: 他們是瑪塔、艾娃和卡洛斯（兩女一男）。
    answer: Ellos
    distractors: [Ellas, Nosotros]
    explanation: 有男有女時用陽性的 **ellos**，即使女性比較多也一樣；ellas 只能指全是女性的一群人，nosotros 則是「我們」。
  - id: subject-pronouns-3
    type: choice
    prompt: Ana, Laura, yo soy de Taipéi, ¿y ___?
    translation: 安娜、蘿拉，我來自台北，妳們呢？
    answer: vosotras
    distractors: [nosotras, vosotros]
    explanation: 對兩位女性說「妳們」用 **vosotras**；vosotros 用在對方之中有男性的時候，nosotras 則是「我們」。
  - id: subject-pronouns-4
    type: choice
    prompt: 「Somos de Valencia.」這句話省略了哪一個主詞？
    answer: nosotros
    distractors: [vosotros, ellos]
    explanation: somos 本身就表示「我們是」，所以省略的是 **nosotros**；vosotros 的動詞是 sois，ellos 的動詞是 son。
  - id: subject-pronouns-5
    type: cloze
    prompt: Yo soy Pedro y ___ es Isabel.
    hint: 她，人稱代名詞
    translation: 我是佩德羅，她是伊莎貝爾。
    answers: [ella]
    explanation: 指一位女性用 **ella**。這裡輪流介紹兩個人，有對比的意思，所以把代名詞說出來。
  - id: subject-pronouns-6
    type: cloze
    prompt: Él es Mario y ___ eres Sara, ¿no?
    hint: 妳
    translation: 他是馬力歐，而妳是莎拉，對吧？
    answers: [tú]
    explanation: 「你」和「妳」都是 **tú**，搭配 eres。重音符號不能漏掉，否則就變成 tu（你的）。
  - id: subject-pronouns-7
    type: cloze
    prompt: Ellos son de Bilbao y ___ somos de Granada.
    hint: 我們，全是女性
    translation: 他們來自畢爾包，我們來自格拉納達。
    answers: [nosotras]
    explanation: 「我們」全是女性時用 **nosotras**；其中有男性時才用 nosotros。
  - id: subject-pronouns-8
    type: order
    translation: 她們來自巴塞隆納。
    answers:
      - Ellas son de Barcelona.
      - Son de Barcelona ellas.
      - De Barcelona son ellas.
    explanation: 主詞 **ellas** 通常放在動詞 son 前面，de Barcelona 表示「來自巴塞隆納」。
