id: demonstratives-neuter
level: A1
position: 26
category: pronouns
titleZh: 中性指示代名詞
titleEs: "Demostrativos neutros: esto, eso, aquello"
patterns:
  - ¿Qué es + **esto / eso / aquello**?
  - "**Esto / Eso / Aquello** + es + 名詞／形容詞"
points:
  - 不知道一樣東西叫什麼，就無從判斷它是陽性還是陰性，這時用中性的 **esto**、**eso**、**aquello**：¿Qué es **esto**?（這是什麼？）。告訴別人那是什麼時也可以用：**Esto** es una llave。
  - 遠近的分法和 este、ese、aquel 相同：**esto** 靠近說話的人，**eso** 靠近對方或稍遠，**aquello** 離雙方都遠。
  - 中性形式也能指一整件事或一句話，相當於「這件事」、「那樣」。回應對方剛說的話，通常用 **eso**：**Eso** es verdad（那是真的）。
  - 這三個字沒有複數，也不能放在名詞前面修飾名詞：「這本書」是 este libro，不是 ~~esto libro~~。搭配的形容詞用陽性單數：**Esto** es caro。
  - 中性形式不用來指人，否則很不禮貌。介紹別人時要說 Este es Pablo、Esta es mi hermana。
table:
  columns: [距離, 陽性, 陰性, 中性]
  rows:
    - [靠近我, este, esta, "**esto**"]
    - [靠近你或稍遠, ese, esa, "**eso**"]
    - [離雙方都遠, aquel, aquella, "**aquello**"]
examples:
  - es: ¿Cómo se llama **esto** en español?
    zh: 這個東西的西班牙文叫什麼？
  - es: ¿Qué es **eso**? ¿Un regalo?
    zh: 那是什麼？禮物嗎？
  - es: "**Aquello** no es un hotel, es un hospital."
    zh: 遠處那個不是飯店，是醫院。
  - es: Perdone, ¿cuánto es **esto**?
    zh: 不好意思，這個多少錢？
  - es: ¿Hablas cuatro idiomas? ¡**Eso** es fantástico!
    zh: 你會說四種語言？那真是太棒了！
mistake:
  incorrect: Hola, Ana. Esto es mi amigo Raúl.
  correct: Hola, Ana. Este es mi amigo Raúl.
  explanation: 中文的「這是」可以介紹東西，也可以介紹人。esto 雖然以 -o 結尾，卻是中性而不是陽性，介紹一位男性要用 **este**。
exercises:
  - id: demonstratives-neuter-1
    type: choice
    prompt: ¿Qué es ___?
    translation: （拿著一樣沒見過的東西）這是什麼？
    answer: esto
    distractors: [estos, estas]
    explanation: 不知道名稱的東西用中性的 **esto**；estos 和 estas 是複數，不能搭配 es。
  - id: demonstratives-neuter-2
    type: choice
    prompt: ¿Qué es ___? ¿Un avión?
    translation: （指著遠方的天空）那是什麼？飛機嗎？
    answer: aquello
    distractors: [esto, aquellos]
    explanation: 離雙方都遠、又不確定是什麼的東西用 **aquello**；esto 指身邊的東西，aquellos 是陽性複數。
  - id: demonstratives-neuter-3
    type: choice
    prompt: ___ ordenador es nuevo.
    translation: 那台電腦是新的。
    answer: Ese
    distractors: [Eso, Aquello]
    explanation: 後面有陽性名詞 ordenador，所以用 **Ese**；中性的 eso 和 aquello 都不能修飾名詞。
  - id: demonstratives-neuter-4
    type: choice
    prompt: Mamá, ___ es Javier, mi compañero de clase.
    translation: 媽，這位是我的同學哈維爾。
    answer: este
    distractors: [esto, eso]
    explanation: 介紹一位男性要用陽性的 **este**；esto 和 eso 指東西或事情，不用來介紹人。
  - id: demonstratives-neuter-5
    type: cloze
    prompt: ¿Qué significa ___?
    hint: 這個（中性）
    translation: （指著自己手上的紙條）這是什麼意思？
    answers: [esto]
    explanation: 指自己手邊看不懂的內容，沒有對應的名詞，所以用 **esto**。
  - id: demonstratives-neuter-6
    type: cloze
    prompt: ¿Carlos habla japonés? No, ___ no es verdad.
    hint: ese 的適當形式
    translation: 卡洛斯會說日文？不，那不是真的。
    answers: [eso]
    explanation: 「那」指的是對方剛說的整件事，沒有陰陽性，所以用中性的 **eso**。
  - id: demonstratives-neuter-7
    type: cloze
    prompt: Esto es la biblioteca. ¿Y qué es ___?
    hint: aquel 的適當形式
    translation: 這是圖書館。那麼遠處那個又是什麼？
    answers: [aquello]
    explanation: 還不知道遠處的東西是什麼，所以用中性的 **aquello**，不跟著前一句的 biblioteca 變成陰性。
  - id: demonstratives-neuter-8
    type: order
    translation: 這不是一本字典。
    answers:
      - Esto no es un diccionario.
      - No es un diccionario esto.
      - No es esto un diccionario.
    explanation: 中性的 **esto** 單獨當主詞，通常放在句首；no 要放在動詞 es 前面。
