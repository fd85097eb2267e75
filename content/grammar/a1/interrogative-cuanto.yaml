id: interrogative-cuanto
level: A1
position: 22
category: questions
titleZh: 疑問詞 cuánto 的性數變化
titleEs: Cuánto, cuánta, cuántos y cuántas
patterns:
  - ¿**Cuántos / Cuántas** + 複數名詞 + 動詞 + （主詞）?
  - ¿**Cuánto / Cuánta** + 不可數名詞 + 動詞 + （主詞）?
  - ¿**Cuánto** + 動詞 + （主詞）?
points:
  - 中文的「幾」和「多少」，西班牙文都用 **cuánto**。它要寫重音符號，和所問的名詞一起放在句首，並且和這個名詞性數一致：¿**Cuántas** horas trabajas?（你工作幾個小時？）
  - 問可以一個一個數的東西，用複數的 **cuántos**、**cuántas**；即使答案可能只是「一個」，名詞也用複數：¿**Cuántos** billetes necesitas?（你需要幾張車票？）
  - 問錢、時間、牛奶這類不可數的東西，用單數的 **cuánto**、**cuánta**：¿**Cuánta** leche bebes?（你喝多少牛奶？）
  - 問價錢或程度時，**cuánto** 直接搭配動詞，不隨主詞變化。購物時這三句可以整句記下來：問一件東西的價錢說 ¿**Cuánto** cuesta?，問複數的東西說 ¿**Cuánto** cuestan?，結帳問總價說 ¿**Cuánto** es?
  - 雙方都知道在說什麼時，名詞可以省略，但性數仍然跟著那個名詞：—Necesito sillas. —¿**Cuántas**?（「我需要椅子。」「幾張？」）
table:
  columns: [搭配, 形式, 例子]
  rows:
    - [陽性單數, "**cuánto**", "¿Cuánto dinero?"]
    - [陰性單數, "**cuánta**", "¿Cuánta leche?"]
    - [陽性複數, "**cuántos**", "¿Cuántos libros?"]
    - [陰性複數, "**cuántas**", "¿Cuántas horas?"]
    - [動詞, "**cuánto**", "¿Cuánto es?"]
examples:
  - es: ¿**Cuántos** alumnos estudian en la escuela?
    zh: 有多少學生在這所學校念書？
  - es: Buenas noches, ¿**cuántas** personas son?
    zh: 晚安，請問一共幾位？
  - es: ¿**Cuánto** tiempo dura la película?
    zh: 這部電影有多長？
  - es: ¿**Cuánta** carne compramos para la cena?
    zh: 我們晚餐要買多少肉？
  - es: —¿**Cuánto** es? —Son doce euros.
    zh: 「一共多少錢？」「十二歐元。」
  - es: —Unos limones, por favor. —¿**Cuántos**?
    zh: 「請給我幾顆檸檬。」「要幾顆？」
mistake:
  incorrect: ¿Cuánto personas viven en el piso?
  correct: ¿Cuántas personas viven en el piso?
  explanation: 中文的「多少」不會變化，所以初學者常一律用 cuánto。personas 是陰性複數，疑問詞也要跟著變成 **Cuántas**。
exercises:
  - id: interrogative-cuanto-1
    type: choice
    prompt: ¿___ maletas lleva usted?
    translation: 您帶了幾個行李箱？
    answer: Cuántas
    distractors: [Cuántos, Cuánta]
    explanation: maletas 是陰性複數，所以用 **Cuántas**；cuántos 配陽性複數，cuánta 配陰性單數。
  - id: interrogative-cuanto-2
    type: choice
    prompt: ¿___ dinero necesitas?
    translation: 你需要多少錢？
    answer: Cuánto
    distractors: [Cuántos, Cuánta]
    explanation: dinero 是陽性的不可數名詞，所以用單數的 **Cuánto**；cuántos 配複數名詞，cuánta 配陰性名詞。
  - id: interrogative-cuanto-3
    type: choice
    prompt: ¿___ días dura el curso?
    translation: 這門課要上幾天？
    answer: Cuántos
    distractors: [Cuántas, Cuánto]
    explanation: días 雖然以 -as 結尾，卻是陽性複數，所以用 **Cuántos**；cuántas 配陰性名詞，cuánto 不能修飾複數名詞。
  - id: interrogative-cuanto-4
    type: choice
    prompt: ¿___ cuestan las botas negras?
    translation: 那雙黑色的靴子多少錢？
    answer: Cuánto
    distractors: [Cuántas, Cuántos]
    explanation: 問的是價錢，疑問詞搭配的是動詞，所以用不變化的 **Cuánto**；cuántas、cuántos 問的是「幾個」，不能因為主詞 las botas 是複數就跟著變。
  - id: interrogative-cuanto-5
    type: cloze
    prompt: ¿___ fruta comes cada día?
    hint: 多少，一個字
    translation: 你每天吃多少水果？
    answers: [Cuánta]
    explanation: fruta 在這裡泛指水果，是不可數的陰性單數名詞，所以用 **Cuánta**。
  - id: interrogative-cuanto-6
    type: cloze
    prompt: ¿___ habitaciones necesitan ustedes?
    hint: 幾，一個字
    translation: 各位需要幾間房間？
    answers: [Cuántas]
    explanation: habitación 以 -ción 結尾，是陰性名詞，這裡又是複數，所以用 **Cuántas**。
  - id: interrogative-cuanto-7
    type: cloze
    prompt: —Necesitamos huevos. —¿___ compro? ¿Seis?
    hint: 幾，一個字
    translation: 「我們需要雞蛋。」「我要買幾顆？六顆嗎？」
    answers: [Cuántos]
    explanation: 省略的名詞是陽性複數的 huevos，疑問詞仍然要和它一致，所以用 **Cuántos**。
  - id: interrogative-cuanto-8
    type: order
    translation: 導遊會說幾種語言？
    answers:
      - ¿Cuántos idiomas habla el guía?
      - ¿El guía cuántos idiomas habla?
    explanation: "**cuántos** 和名詞 idiomas 不能拆開，後面緊接動詞 habla；主詞 el guía 通常放在動詞後面，也可以提到最前面。"
