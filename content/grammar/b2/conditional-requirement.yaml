id: conditional-requirement
level: B2
position: 178
category: conditional-clauses
titleZh: 「只要」：表示前提的連接詞
titleEs: Siempre que, con tal de que y a condición de que
patterns:
  - 主要子句 + **siempre que** + 虛擬式
  - 主要子句 + **con tal de que** + 虛擬式
  - 主要子句 + **a condición de que** + 虛擬式
points:
  - "**siempre que** 和語氣更強的 **siempre y cuando** 提出必須滿足的前提，相當於「只要、前提是」。它們和 si 不同，表示條件時一律接虛擬式：Iré siempre que me **acompañes**。中文的「就」不必譯出來。"
  - "**a condición de que** 是「條件是」，常用於協議或交換條件。**con tal de que** 是「只要……就好，其他都無所謂」，常暗示願意為此付出代價：Haré lo necesario con tal de que **seas** feliz。"
  - 談現在或未來，用虛擬式現在式；主要動詞是過去的時態或條件式時，用虛擬式未完成過去式：Aceptó a condición de que le **pagaran** el viaje。
  - 前後主詞相同時，con tal de 和 a condición de 直接接原形動詞：Hace lo imposible con tal de **ganar**（為了贏，他想盡辦法）。siempre que 沒有這種用法。
  - siempre que 接陳述式時是「每次、每當」。比較 Salgo a correr siempre que **puedo**（我一有空就去跑步）和 Saldré a correr siempre que no **llueva**（只要不下雨，我就去跑步）。
table:
  columns: [連接詞, 後接, 意思]
  rows:
    - ["**siempre que**", 虛擬式, 只要]
    - ["**siempre y cuando**", 虛擬式, 前提是]
    - ["**a condición de que**", 虛擬式, 條件是]
    - ["**con tal de que**", 虛擬式, 只要……就好]
    - ["**con tal de**", 原形動詞, 只求、為了]
examples:
  - es: Puede cambiar la camisa **siempre que conserve** el tique.
    zh: 只要您保留收據，這件襯衫就可以換貨。
  - es: Podéis hacer la fiesta en casa, **siempre y cuando** lo **recojáis** todo después.
    zh: 你們可以在家開派對，前提是事後要全部收拾乾淨。
  - es: Me da igual el hotel, **con tal de que esté** limpio.
    zh: 住哪間飯店我都無所謂，只要乾淨就好。
  - es: El dueño nos bajó el alquiler **a condición de que pintáramos** el piso.
    zh: 房東降了我們的房租，條件是我們要粉刷公寓。
  - es: Mi hermano se levanta a las cinco **con tal de evitar** los atascos.
    zh: 只要能避開塞車，我哥哥寧可五點就起床。
mistake:
  incorrect: Te dejo la moto con tal de que conduces despacio.
  correct: Te dejo la moto con tal de que conduzcas despacio.
  explanation: 中文的「如果」和「只要」句型相同，所以容易照搬 si 加陳述式的用法。con tal de que 後面一定用虛擬式 **conduzcas**。
exercises:
  - id: conditional-requirement-1
    type: choice
    prompt: Te presto los apuntes a condición de que me los ___ el lunes.
    translation: 我可以借你筆記，條件是你星期一要還我。
    answer: devuelvas
    distractors: [devuelves, devolverás]
    explanation: a condición de que 一律接虛擬式，所以用 **devuelvas**。陳述式 devuelves 要配 si；即使談的是未來，也不能用 devolverás。
  - id: conditional-requirement-2
    type: choice
    prompt: Los perros pueden entrar ___ vayan atados.
    translation: 只要繫上牽繩，狗就可以進來。
    answer: siempre que
    distractors: [antes de que, hasta que]
    explanation: 繫牽繩是入內的前提，用 **siempre que**。antes de que 是「在……之前」，hasta que 是「直到」，都不表示條件。
  - id: conditional-requirement-3
    type: choice
    prompt: Mi hijo inventa mil excusas con tal de no ___ al dentista.
    translation: 為了不去看牙醫，我兒子什麼藉口都編得出來。
    answer: ir
    distractors: [vaya, va]
    explanation: 編藉口和看牙醫的是同一個人，con tal de 後面直接接原形動詞 **ir**。句中沒有 que，不能接變化過的 vaya 或 va。
  - id: conditional-requirement-4
    type: choice
    prompt: 哪一句是在提出前提，而不是描述習慣？
    answer: Cocino yo siempre que friegues tú.
    distractors: [Cocino yo siempre que vienen amigos., Cocinaba yo siempre que había visita.]
    explanation: siempre que 接虛擬式 **friegues**，表示「只要你洗碗，就由我做飯」。接陳述式 vienen 或 había 時是「每次」，描述的是習慣。
  - id: conditional-requirement-5
    type: cloze
    prompt: Llegaremos a tiempo, siempre y cuando no ___ mucho tráfico.
    hint: haber
    translation: 只要路上車不多，我們就會準時到。
    answers: [haya]
    explanation: siempre y cuando 提出未來的前提，要用虛擬式現在式，所以 hay 改成 **haya**。
  - id: conditional-requirement-6
    type: cloze
    prompt: Os pago el billete con tal de que ___ a pasar la Navidad conmigo.
    hint: venir，vosotros
    translation: 只要你們肯來陪我過聖誕節，車票錢我來出。
    answers: [vengáis]
    explanation: 前後主詞不同，con tal de que 後面接虛擬式；主要動詞是現在式，所以用 **vengáis**。
  - id: conditional-requirement-7
    type: cloze
    prompt: Aquella noche mis padres me dejaron salir a condición de que ___ en casa antes de las doce.
    hint: estar，yo
    translation: 那天晚上爸媽准我出門，條件是我十二點以前要到家。
    answers: [estuviera, estuviese]
    explanation: 主要動詞 dejaron 是過去的時態，條件也屬於過去，所以用 **estuviera** 或 **estuviese**。
  - id: conditional-requirement-8
    type: order
    translation: 我會簽字，條件是他們要降價。
    answers:
      - Firmaré a condición de que bajen el precio.
      - A condición de que bajen el precio, firmaré.
    explanation: "**a condición de que** 是固定的組合，不能拆開，後面接虛擬式 bajen。"
