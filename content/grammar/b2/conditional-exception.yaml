id: conditional-exception
level: B2
position: 179
category: conditional-clauses
titleZh: 「除非」：表示例外的連接詞
titleEs: A no ser que, salvo que y excepto si
patterns:
  - 主要子句 + **a no ser que** + 虛擬式
  - 主要子句 + **salvo que** + 虛擬式
  - 主要子句 + **excepto si** + 陳述式
points:
  - "**a no ser que**、**a menos que** 和 **salvo que** 指出唯一會改變結果的例外。表示「除非」時一律接虛擬式：Iré andando, a no ser que **llueva**。"
  - 中文常說「除非……，否則……」，西班牙文則多半先說原則、再補上例外，「否則」不必譯出來。遇到「除非……才……」要特別小心，主要子句得改成否定：「除非你去，我才去」是 **No** iré a menos que vayas tú。
  - a no ser que 裡的 no 是固定的一部分，不會否定後面的動詞。整個片語已經相當於 si no，不要再多加一個 no：si no me llamas ＝ a no ser que me **llames**。
  - "**excepto si** 和 **salvo si** 的意思相同，動詞卻依照 si 的規則：有可能發生的事用陳述式，不用虛擬式現在式，也不用未來式。比較 salvo que **llueva** 和 salvo si **llueve**。"
  - 主要動詞是過去的時態或條件式時，a no ser que、a menos que 和 salvo que 後面用虛擬式未完成過去式：No salía de casa salvo que **fuera** necesario。
table:
  columns: [連接詞, 後接, 除非你來]
  rows:
    - [a no ser que, 虛擬式, "a no ser que **vengas**"]
    - [a menos que, 虛擬式, "a menos que **vengas**"]
    - [salvo que, 虛擬式, "salvo que **vengas**"]
    - [salvo si, 陳述式, "salvo si **vienes**"]
    - [excepto si, 陳述式, "excepto si **vienes**"]
examples:
  - es: Nos vemos a las ocho, **a no ser que prefieras** quedar más tarde.
    zh: 我們八點見，除非你想約晚一點。
  - es: No deje el tratamiento **salvo que** se lo **indique** su médico.
    zh: 除非醫師指示，否則請勿中斷治療。
  - es: No conseguiréis mesa **a menos que reservéis** hoy mismo.
    zh: 除非你們今天就訂位，否則不會有位子。
  - es: Voy al trabajo en bici, **excepto si hace** mucho frío.
    zh: 除非天氣很冷，不然我都騎腳踏車上班。
  - es: No se devuelve el dinero de las entradas, **salvo si se cancela** el concierto.
    zh: 除非演唱會取消，否則門票概不退費。
  - es: Mi abuelo nunca iba al médico **a no ser que estuviera** muy mal.
    zh: 我爺爺以前除非病得很重，才會去看醫生。
mistake:
  incorrect: No iré a la fiesta a no ser que me invitan.
  correct: No iré a la fiesta a no ser que me inviten.
  explanation: a no ser que 的意思雖然接近 si no，卻不能像 si 一樣接陳述式，必須用虛擬式 **inviten**。
exercises:
  - id: conditional-exception-1
    type: choice
    prompt: Comeremos en la terraza, a no ser que ___ mucho viento.
    translation: 我們會在露台吃飯，除非風很大。
    answer: haga
    distractors: [hace, hará]
    explanation: a no ser que 一律接虛擬式，所以用 **haga**。hace 和 hará 都是陳述式，即使談的是未來也不能用。
  - id: conditional-exception-2
    type: choice
    prompt: El paquete llegará mañana, ___ haya algún problema en la aduana.
    translation: 包裹明天會到，除非在海關出了什麼問題。
    answer: a menos que
    distractors: [siempre que, con tal de que]
    explanation: 海關出問題是會改變結果的例外，用 **a menos que**。siempre que 和 con tal de que 是「只要」，會變成出了問題包裹才會到。
  - id: conditional-exception-3
    type: choice
    prompt: Hay que pagar la entrada, excepto si ___ menos de doce años.
    translation: 入場要買票，除非你未滿十二歲。
    answer: tienes
    distractors: [tengas, tendrás]
    explanation: excepto si 依照 si 的規則，用陳述式現在式 **tienes**，不接虛擬式現在式 tengas 或未來式 tendrás。
  - id: conditional-exception-4
    type: choice
    prompt: 「除非他道歉，我才會原諒他」該怎麼說？
    answer: No lo perdonaré salvo que se disculpe.
    distractors: [Lo perdonaré a no ser que se disculpe., No lo perdonaré salvo que no se disculpe.]
    explanation: 原則是「不原諒」，例外是「他道歉」，所以說 **No** lo perdonaré **salvo que** se disculpe。主要子句少了 no，或是例外的子句多了 no，都會變成他不道歉才原諒他。
  - id: conditional-exception-5
    type: cloze
    prompt: No me llaméis al móvil salvo que ___ urgente.
    hint: ser，現在式
    translation: 除非事情緊急，否則你們別打我的手機。
    answers: [sea]
    explanation: salvo que 表示「除非」時接虛擬式；這裡談的是現在和未來，所以用 **sea**。
  - id: conditional-exception-6
    type: cloze
    prompt: Los sábados juego al tenis, salvo ___ tengo que trabajar.
    hint: que 或 si
    translation: 我星期六都會打網球，除非得上班。
    answers: [si]
    explanation: 後面的 tengo 是陳述式，所以用 salvo **si**；若用 salvo que 表示「除非」，動詞要改成 tenga。
  - id: conditional-exception-7
    type: cloze
    prompt: De pequeños no podíamos ver la tele, a menos que nuestra madre nos ___ permiso.
    hint: dar
    translation: 小時候除非媽媽允許，否則我們不能看電視。
    answers: [diera, diese, hubiera dado, hubiese dado]
    explanation: 主要動詞 podíamos 是過去的時態，所以用 **diera** 或 **diese**；要強調事先已經允許，也可以用 hubiera dado。
  - id: conditional-exception-8
    type: order
    translation: 除非下雪，否則我們就會出發。
    answers:
      - Saldremos a no ser que nieve.
      - A no ser que nieve, saldremos.
    explanation: "**a no ser que** 的順序固定，no 不能移到別的動詞前面；後面接虛擬式 nieve。"
