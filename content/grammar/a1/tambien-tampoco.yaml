id: tambien-tampoco
level: A1
position: 42
category: adverbs
titleZh: 「也」與「也不」：también、tampoco
titleEs: También y tampoco
patterns:
  - 主詞 + **también / tampoco** + 動詞
  - yo / a mí + **también / tampoco**
points:
  - 中文不論肯定或否定都用「也」，西班牙文卻分成兩個字：肯定句用 **también**（也），否定句用 **tampoco**（也不、也沒有）。
  - "**también** 常放在動詞前面，也可以放在句尾：Ana **también** estudia chino、Ana estudia chino **también**。"
  - "**tampoco** 本身就有否定的意思，放在動詞前面時不再加 no：Yo **tampoco** fumo。如果放在動詞後面，動詞前面就必須有 no：Yo **no** fumo **tampoco**。"
  - 附和別人時不必重複動詞：「我也是」說 **Yo también**，「我也不」說 **Yo tampoco**。對方用的是 gustar 句型時，要改說 **A mí también**、**A mí tampoco**。
  - 自己的情況和對方相反時，改用 sí 或 no。對方說 No tengo coche，而你有車，就回答 Yo **sí**；對方說 Me gusta el té，而你不喜歡，就回答 A mí **no**。
table:
  columns: [對方說, 我也一樣, 我不一樣]
  rows:
    - [Tengo frío., "Yo **también**.", Yo no.]
    - [No tengo frío., "Yo **tampoco**.", Yo sí.]
    - [Me gusta., "A mí **también**.", A mí no.]
    - [No me gusta., "A mí **tampoco**.", A mí sí.]
examples:
  - es: Mi madre es profesora y mi padre **también**.
    zh: 我媽媽是老師，我爸爸也是。
  - es: Hablo chino y **también** un poco de japonés.
    zh: 我會說中文，也會說一點日文。
  - es: El piso no tiene terraza y **tampoco** tiene garaje.
    zh: 這間公寓沒有露台，也沒有車庫。
  - es: —Mañana no trabajo. —Yo **tampoco**.
    zh: 「我明天不上班。」「我也不上班。」
  - es: —Me gusta mucho esta canción. —A mí **también**.
    zh: 「我很喜歡這首歌。」「我也是。」
  - es: A Luis no le gusta el queso y a su hermana **tampoco**.
    zh: 路易斯不喜歡起司，他妹妹也不喜歡。
mistake:
  incorrect: Yo también no tengo coche.
  correct: Yo tampoco tengo coche.
  explanation: 「也不」「也沒有」不能逐字翻成 ~~también no~~，要用 **tampoco** 一個字表達。
exercises:
  - id: tambien-tampoco-1
    type: choice
    prompt: —Soy de Taiwán. —¡Yo ___!
    translation: 「我是台灣人。」「我也是！」
    answer: también
    distractors: [tampoco, sí]
    explanation: 附和肯定句用 **también**；tampoco 用來附和否定句，Yo sí 則表示自己和對方說的否定情況相反。
  - id: tambien-tampoco-2
    type: choice
    prompt: Elena no come carne y su marido ___.
    translation: 艾蓮娜不吃肉，她先生也不吃。
    answer: tampoco
    distractors: [también, también no]
    explanation: 前半句是否定句，「也不」要用 **tampoco**；también 用來附和肯定句，也不能加上 no 來表示「也不」。
  - id: tambien-tampoco-3
    type: choice
    prompt: —Me gustan los perros. —___.
    translation: 「我喜歡狗。」「我也喜歡。」
    answer: A mí también
    distractors: [Yo también, A mí tampoco]
    explanation: 完整的句子是 **A mí también** me gustan，所以簡答用 a mí，不用 yo；對方說的是肯定句，不能用 tampoco。
  - id: tambien-tampoco-4
    type: choice
    prompt: 朋友說 No me gusta el chocolate，可是你喜歡巧克力。你該怎麼回答？
    answer: A mí sí.
    distractors: [A mí también., A mí no.]
    explanation: 對方不喜歡而你喜歡，情況相反，要說 **A mí sí**。también 只能附和肯定句；A mí no 表示你不喜歡。
  - id: tambien-tampoco-5
    type: cloze
    prompt: En mi calle hay un banco y ___ hay un supermercado.
    hint: también 或 tampoco
    translation: 我住的那條街上有一家銀行，也有一家超市。
    answers: [también]
    explanation: 前後兩件事都是肯定的，「也有」用 **también** hay。
  - id: tambien-tampoco-6
    type: cloze
    prompt: El museo no abre los lunes y la biblioteca ___.
    hint: también 或 tampoco
    translation: 博物館星期一不開，圖書館也是。
    answers: [tampoco]
    explanation: 中文雖然說「也是」，意思卻是「也不開」，所以要用 **tampoco**。
  - id: tambien-tampoco-7
    type: cloze
    prompt: —No me gustan los exámenes. —A ___.
    hint: 我也不（兩個單字）
    translation: 「我不喜歡考試。」「我也不喜歡。」
    answers: [mí tampoco]
    explanation: 附和 gustar 的否定句要說 A **mí tampoco**；a 後面的「我」是有重音符號的 mí。
  - id: tambien-tampoco-8
    type: order
    translation: 我的朋友們也不抽菸。
    answers:
      - Mis amigos tampoco fuman.
      - Tampoco fuman mis amigos.
      - Tampoco mis amigos fuman.
    explanation: 句子裡沒有 no，所以 **tampoco** 必須出現在動詞 fuman 之前。
