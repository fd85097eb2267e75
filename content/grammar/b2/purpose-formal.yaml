id: purpose-formal
level: B2
position: 186
category: adverbial-clauses
titleZh: 其他目的子句：a fin de que、con el objeto de、a que
titleEs: A fin de que, con el objeto de y a que
patterns:
  - "**a fin de / con el objeto de** + 原形動詞"
  - a fin de / con el objeto de + **que** + 虛擬式
  - ir / venir + **a que** + 虛擬式
points:
  - a fin de、con el fin de、con el objeto de（也作 con objeto de）都是 para 的正式說法，相當於「以便、為了」，常見於公告和書信。前後主詞相同時接原形動詞：Le escribo **con el objeto de** solicitar una entrevista.
  - 前後主詞不同時要加 que，動詞一律用虛擬式：Le envío el contrato **a fin de que** lo revise.
  - ir、venir、subir、bajar、salir 等移動動詞後面，常用 a 表示目的，這是日常的說法。自己去做，用 a 加原形動詞：Vengo a ayudarte. 要別人做，用 a que 加虛擬式：Vengo **a que** me ayudes.
  - 敘述過去的目的時，用虛擬式未完成過去式；即使目的後來達成了，也不用陳述式：Fui al taller **a que** me cambiaran una rueda.
table:
  columns: [場合, 接原形動詞, 接虛擬式]
  rows:
    - [一般, para, para que]
    - [正式, "**a fin de**", "**a fin de que**"]
    - [正式, "**con el fin de**", "**con el fin de que**"]
    - [正式, "**con el objeto de**", "**con el objeto de que**"]
    - [移動動詞之後, "**a**", "**a que**"]
examples:
  - es: Se ha ampliado el plazo **a fin de que** todos puedan matricularse.
    zh: 期限已經延長，以便所有人都能完成註冊。
  - es: Me dirijo a ustedes **con el objeto de** presentar una reclamación.
    zh: 本人特此來函，向貴公司提出申訴。
  - es: Revise sus datos **a fin de** evitar errores en el envío.
    zh: 請核對您的資料，以免寄送出錯。
  - es: El ayuntamiento cortó la calle **con el fin de que** los bomberos trabajaran con seguridad.
    zh: 市政府封閉了街道，好讓消防員安全作業。
  - es: Esta tarde voy a la óptica **a que** me revisen la vista.
    zh: 今天下午我要去眼鏡行檢查視力。
  - es: Salí al balcón **a que** me diera un poco el aire.
    zh: 我走到陽台上透透氣。
mistake:
  incorrect: Les escribo a fin de ustedes cambiar mi reserva.
  correct: Les escribo a fin de que cambien mi reserva.
  explanation: 中文的「以便」後面可以直接換主詞，西班牙文不行。寫信的是「我」，更改預約的是「你們」，所以要加 que 並用虛擬式：**a fin de que cambien**。
exercises:
  - id: purpose-formal-1
    type: choice
    prompt: La empresa ha instalado paneles solares con el objeto de ___ sus gastos.
    translation: 公司為了降低開銷，安裝了太陽能板。
    answer: reducir
    distractors: [reduzca, reduciendo]
    explanation: 前後主詞都是公司，con el objeto de 直接接原形動詞 **reducir**；reduzca 前面必須有 que，現在分詞 reduciendo 不能放在 de 後面。
  - id: purpose-formal-2
    type: choice
    prompt: Indique su teléfono a fin de que el técnico ___ localizarle.
    translation: 請留下您的電話，以便技術人員與您聯絡。
    answer: pueda
    distractors: [puede, podrá]
    explanation: a fin de que 表示目的，一律接虛擬式 **pueda**；puede 和 podrá 都是陳述式。
  - id: purpose-formal-3
    type: choice
    prompt: Buenos días, vengo ___ me tomen la tensión.
    translation: 早安，我來量血壓。
    answer: a que
    distractors: [a, de que]
    explanation: 來的是「我」，幫忙量血壓的是別人，所以用 **a que** 加虛擬式；只用 a 就得接原形動詞，de que 不表示目的。
  - id: purpose-formal-4
    type: choice
    prompt: En la Edad Media se construyó la muralla a fin de que los enemigos no ___ en la ciudad.
    translation: 中世紀時築起這道城牆，是為了不讓敵人進城。
    answer: entraran
    distractors: [entraron, entrarían]
    explanation: 過去的目的用虛擬式未完成過去式 **entraran**；entraron 和 entrarían 都不是虛擬式，不能接在 a fin de que 後面。
  - id: purpose-formal-5
    type: cloze
    prompt: Realizamos esta encuesta a ___ de mejorar nuestro servicio.
    hint: 目的，三個字母
    translation: 我們進行這項問卷調查，是為了改善服務。
    answers: [fin]
    explanation: a **fin** de 是固定片語，中間不加冠詞；前後主詞相同，所以接原形動詞 mejorar。
  - id: purpose-formal-6
    type: cloze
    prompt: La biblioteca abrirá de noche con el objeto de que los alumnos ___ más tiempo para estudiar.
    hint: tener
    translation: 圖書館將於夜間開放，好讓學生有更多時間念書。
    answers: [tengan]
    explanation: con el objeto de que 後面用虛擬式；主要動詞 abrirá 指未來，所以用虛擬式現在式 **tengan**。
  - id: purpose-formal-7
    type: cloze
    prompt: El mes pasado fui al centro de salud a que me ___ una vacuna.
    hint: poner，ellos
    translation: 上個月我去衛生所打了一劑疫苗。
    answers: [pusieran, pusiesen]
    explanation: a que 後面用虛擬式；整件事發生在上個月，所以用虛擬式未完成過去式 **pusieran** 或 **pusiesen**。
  - id: purpose-formal-8
    type: order
    translation: 我是來請你給我建議的。
    answers:
      - He venido a que me aconsejes.
    explanation: 移動動詞 he venido 後面用 **a que** 引出目的，代名詞 me 放在虛擬式 aconsejes 前面。
