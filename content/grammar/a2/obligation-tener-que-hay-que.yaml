id: obligation-tener-que-hay-que
level: A2
position: 83
category: periphrases
titleZh: 表達義務：tener que、hay que
titleEs: Tener que y hay que + infinitivo
patterns:
  - （主詞） + **tener que** + 原形動詞
  - "**hay que** + 原形動詞"
points:
  - 說某個人「必須、得」做某事，用 **tener que** 加原形動詞，tener 隨主詞變化：**Tengo que** trabajar。它也能用來大力推薦：**Tienes que** probar este queso。
  - 說一般的規定或做法、不指明由誰來做時，用 **hay que** 加原形動詞：Para entrar **hay que** pagar。hay que 沒有人稱變化，也不能加主詞。
  - 否定的 **no tener que** 通常表示「不必」：Mañana **no tengo que** trabajar。**no hay que** 則依上下文表示「不必」或「不該」：**No hay que** reservar（不必訂位），**No hay que** mentir（不該說謊）。
  - 要清楚表達「不可以」，用 no poder。比較 **No tienes que** entrar（你不必進去）和 No puedes entrar（你不可以進去）。
table:
  columns: [比較, tener que, hay que]
  rows:
    - [誰要做, 特定的人, 不指明]
    - [人稱變化, 有, 沒有]
    - [肯定, "**Tienes que** ir.", "**Hay que** ir."]
    - [否定, "No **tienes que** ir.", "No **hay que** ir."]
examples:
  - es: Hoy no puedo salir, **tengo que** estudiar.
    zh: 我今天不能出去，我得念書。
  - es: Para aprender un idioma **hay que** practicar mucho.
    zh: 想學會一種語言，就得多練習。
  - es: "**Tenéis que** ver esta película, es muy buena."
    zh: 你們一定要看這部電影，很好看。
  - es: El concierto es gratis, no **hay que** comprar entrada.
    zh: 這場音樂會是免費的，不必買票。
  - es: No **tienes que** traer nada para la cena.
    zh: 你來吃晚餐，什麼都不必帶。
mistake:
  incorrect: Yo hay que trabajar el sábado.
  correct: Yo tengo que trabajar el sábado.
  explanation: 中文的「必須」有沒有主詞都能用，但 hay que 不能有主詞；要說「我必須」得用 **tengo que**。
exercises:
  - id: obligation-tener-que-hay-que-1
    type: choice
    prompt: Tengo que ___ a mi madre.
    translation: 我得打電話給我媽媽。
    answer: llamar
    distractors: [llamo, llamando]
    explanation: tener que 後面接原形動詞 **llamar**，不能接變化過的 llamo 或現在分詞 llamando。
  - id: obligation-tener-que-hay-que-2
    type: choice
    prompt: Mi hermana ___ ir al dentista esta tarde.
    translation: 我妹妹今天下午得去看牙醫。
    answer: tiene que
    distractors: [hay que, tienes que]
    explanation: 句子有第三人稱的主詞 mi hermana，所以用 **tiene que**；hay que 不能有主詞，tienes que 的主詞是「你」。
  - id: obligation-tener-que-hay-que-3
    type: choice
    prompt: En una biblioteca ___ hablar en voz baja.
    translation: 在圖書館裡必須小聲說話。
    answer: hay que
    distractors: [hay de, está que]
    explanation: 這是對所有人都適用的規矩，用 **hay que**；que 不能換成 de，hay 也不能換成 está。
  - id: obligation-tener-que-hay-que-4
    type: choice
    prompt: 你想告訴同事「你明天不必來」（想來也可以），該怎麼說？
    answer: Mañana no tienes que venir.
    distractors: [Mañana no puedes venir., Mañana tú no hay que venir.]
    explanation: 「你不必」是 **no tienes que**；no puedes 是「你不可以」，hay que 則不能加主詞 tú。
  - id: obligation-tener-que-hay-que-5
    type: cloze
    prompt: Chicos, vosotros ___ que ordenar la habitación.
    hint: tener
    translation: 孩子們，你們得整理房間。
    answers: [tenéis]
    explanation: tener que 的 tener 隨主詞變化，vosotros 用 **tenéis**。
  - id: obligation-tener-que-hay-que-6
    type: cloze
    prompt: ¿Qué ___ que hacer para abrir una cuenta en este banco?
    hint: 必須（不指明是誰，填一個字）
    translation: 在這家銀行開戶要辦哪些手續？
    answers: [hay]
    explanation: 詢問一般的手續，不針對特定的人，用 **hay que**。
  - id: obligation-tener-que-hay-que-7
    type: cloze
    prompt: Pablo y yo ___ coger el tren de las seis.
    hint: tener que 或 hay que
    translation: 我和巴布羅得搭六點的火車。
    answers: [tenemos que]
    explanation: 句子有主詞 Pablo y yo，等於 nosotros，所以用 **tenemos que**，別漏掉 que。
  - id: obligation-tener-que-hay-que-8
    type: order
    translation: 不必帶護照。
    answers:
      - No hay que llevar el pasaporte.
    explanation: no 放在 **hay que** 前面，後面接原形動詞和受詞。
