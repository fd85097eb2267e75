id: manner-clauses
level: B2
position: 188
category: adverbial-clauses
titleZh: 方式子句：como、según、sin que
titleEs: Modales con como, según y sin que
patterns:
  - 動詞 + **como / según** + 陳述式（已知）
  - 動詞 + **como / según** + 虛擬式（未定）
  - 動詞 + **sin que** + 虛擬式
points:
  - como 表示「照……的方式」，不加重音符號。方式已知時用陳述式：Lo hice **como** me dijiste. 方式還不確定或任由對方決定時用虛擬式：Hazlo **como** quieras.
  - según 是「按照」，可以直接接子句，不加 que；陳述式和虛擬式的選擇與 como 相同：Monté la mesa **según** indicaba el manual.
  - según 也可以表示「視……而定」，談未來時接虛擬式：Iremos o no, **según** esté el tiempo.
  - sin que 表示做一件事的時候，另一件事沒有發生，後面一律用虛擬式：Salió **sin que** lo viéramos. 前後主詞相同時，用 sin 加原形動詞：Salió sin despedirse.
  - sin que 本身已經是否定，不要照中文的「沒、不」再加 no；「任何人、任何事」用 nadie、nada：sin que lo sepa **nadie**。
table:
  columns: [情況, 動詞形式, 例子]
  rows:
    - [方式已知, 陳述式, "como / según **dices**"]
    - [方式未定, 虛擬式, "como / según **digas**"]
    - [沒發生，主詞相同, 原形動詞, "sin **decir** nada"]
    - [沒發生，主詞不同, 虛擬式, "sin que **digas** nada"]
examples:
  - es: He preparado la tortilla **como** me enseñó mi abuela.
    zh: 我照奶奶教我的方法做了馬鈴薯烘蛋。
  - es: Podéis decorar la habitación **como** os apetezca.
    zh: 房間你們想怎麼布置就怎麼布置。
  - es: Todo salió **según** habíamos planeado.
    zh: 一切都按照我們的計畫進行。
  - es: Mañana iré a trabajar o no, **según** me encuentre.
    zh: 明天去不去上班，要看我的身體狀況。
  - es: Mi hijo recoge su cuarto **sin que** nadie se lo pida.
    zh: 我兒子不用別人開口，就會自己整理房間。
  - es: Organizamos la fiesta **sin que** Marta sospechara nada.
    zh: 我們籌備了派對，Marta 完全沒有起疑。
mistake:
  incorrect: Salí de casa sin que mis padres no lo sabían.
  correct: Salí de casa sin que mis padres lo supieran.
  explanation: 「爸媽不知道」的「不」已經包含在 sin que 裡，不能再加 no；即使說的是確實發生過的情況，動詞也要用虛擬式 **supieran**。
exercises:
  - id: manner-clauses-1
    type: choice
    prompt: He colocado los libros ___ me pediste.
    translation: 我照你要求的方式把書擺好了。
    answer: como
    distractors: [cómo, sin que]
    explanation: 「照……的方式」用不帶重音符號的 **como**；cómo 用於疑問或感嘆，sin que 表示某事沒發生，而且要接虛擬式。
  - id: manner-clauses-2
    type: choice
    prompt: Intenta cerrar la puerta sin que el bebé se ___.
    translation: 關門時盡量別把寶寶吵醒。
    answer: despierte
    distractors: [despierta, despertará]
    explanation: sin que 後面一律用虛擬式 **despierte**；despierta 和 despertará 都是陳述式。
  - id: manner-clauses-3
    type: choice
    prompt: —¿Pago con tarjeta o en efectivo? —Como usted ___; nos da igual.
    translation: 「我要刷卡還是付現？」「看您方便，我們都可以。」
    answer: prefiera
    distractors: [preferirá, prefirió]
    explanation: 付款方式任由對方決定，所以用虛擬式 **prefiera**；尚未確定的方式不用簡單未來式 preferirá，prefirió 則是過去已經做的選擇。
  - id: manner-clauses-4
    type: choice
    prompt: Cogeremos el metro o un taxi, ___ vayamos de tiempo.
    translation: 我們要搭捷運還是計程車，就看到時候時間夠不夠。
    answer: según
    distractors: [sin que, para que]
    explanation: 「視情況而定」用 **según**，談未來所以接虛擬式；sin que 表示某事沒有發生，para que 表示目的。
  - id: manner-clauses-5
    type: cloze
    prompt: Andrés firmó el contrato sin ___ las condiciones.
    hint: leer
    translation: Andrés 沒看條款就簽了合約。
    answers: [leer, haber leído, leerse, haberse leído]
    explanation: 簽約和沒看條款的都是 Andrés，主詞相同，sin 後面直接接原形動詞 **leer**。
  - id: manner-clauses-6
    type: cloze
    prompt: Aún no sé qué opina la jefa, pero lo haremos como ella ___.
    hint: decir
    translation: 我還不知道主管的想法，不過到時候她怎麼說，我們就怎麼做。
    answers: [diga, nos diga]
    explanation: 主管還沒表示意見，方式尚未確定，所以 como 後面用虛擬式 **diga**。
  - id: manner-clauses-7
    type: cloze
    prompt: Ayer me robaron la cartera sin que me ___ cuenta.
    hint: dar
    translation: 昨天我的皮夾被偷了，我當時完全沒察覺。
    answers: [diera, diese]
    explanation: sin que 後面用虛擬式；「沒察覺」和 robaron 同時發生在過去，所以用虛擬式未完成過去式 **diera** 或 **diese**。
  - id: manner-clauses-8
    type: order
    translation: 我們進去了，沒被他們聽到。
    answers:
      - Entramos sin que nos oyeran.
      - Sin que nos oyeran, entramos.
    explanation: 進去的是「我們」，沒聽到的是「他們」，主詞不同，所以用 **sin que** 加虛擬式；nos 放在 oyeran 前面。
