id: periphrases-seguir-dejar
level: B1
position: 112
category: periphrases
titleZh: 繼續與停止：seguir、dejar de
titleEs: Seguir + gerundio y dejar de + infinitivo
patterns:
  - "**seguir** + 現在分詞"
  - "**seguir sin** + 原形動詞"
  - "**dejar de** + 原形動詞"
points:
  - "**seguir** 加現在分詞表示「還在做」或「繼續做」：**Sigo viviendo** en Tainan（我還住在台南）。現在式是 sigo、sigues、sigue、seguimos、seguís、siguen；也可以換成 continuar。"
  - 「還是沒做」用 **seguir sin** 加原形動詞，常暗示這件事早該發生了：**Sigo sin entenderlo**（我還是不懂）。
  - "**dejar de** 加原形動詞表示停止動作或戒掉習慣：**He dejado de fumar**（我戒菸了），意思接近 Ya no fumo。de 不能省略，否則 dejar 就變成「讓、允許」。"
  - "**no dejar de** 表示「不停地做」：El bebé **no deja de llorar**（寶寶哭個不停）。口語也常說 no parar de。"
table:
  columns: [句型, 相近的說法, 意思]
  rows:
    - ["**sigue** lloviendo", todavía llueve, 還在下雨]
    - ["**sigue sin** llover", todavía no llueve, 還是沒下雨]
    - ["**ha dejado de** llover", ya no llueve, 雨停了]
    - ["**no deja de** llover", llueve sin parar, 雨下個不停]
examples:
  - es: ¿**Sigues trabajando** en el mismo hospital?
    zh: 你還在同一家醫院工作嗎？
  - es: Descansamos un rato y luego **seguimos caminando**.
    zh: 我們休息了一會兒，然後繼續走。
  - es: Le he escrito tres veces, pero **sigue sin contestar**.
    zh: 我已經寫信給他三次了，他還是沒回。
  - es: "**Dejé de tomar** café porque dormía mal."
    zh: 我因為睡不好，就不再喝咖啡了。
  - es: Niños, **dejad de gritar**, por favor.
    zh: 孩子們，請別再大叫了。
  - es: El teléfono **no ha dejado de sonar** en toda la mañana.
    zh: 電話整個早上響個不停。
mistake:
  incorrect: Quiero seguir estudiar español.
  correct: Quiero seguir estudiando español.
  explanation: 中文的「繼續」直接接動詞，但 seguir 後面不能直接接原形動詞。即使 seguir 本身是原形，也要接現在分詞：**seguir estudiando**。
exercises:
  - id: periphrases-seguir-dejar-1
    type: choice
    prompt: Mi abuela tiene ochenta años y sigue ___ todos los días.
    translation: 我奶奶八十歲了，仍然每天游泳。
    answer: nadando
    distractors: [nadar, a nadar]
    explanation: 表示「仍然在做」時，seguir 接現在分詞 **nadando**；不論有沒有加 a，都不能接原形動詞。
  - id: periphrases-seguir-dejar-2
    type: choice
    prompt: Jorge dejó ___ al fútbol a los treinta años.
    translation: 豪爾赫三十歲時就不再踢足球了。
    answer: de jugar
    distractors: [a jugar, jugando]
    explanation: 「不再做」是 dejar de 加原形動詞，所以選 **de jugar**；a jugar 要搭配 empezar 或 volver，jugando 要搭配 seguir。
  - id: periphrases-seguir-dejar-3
    type: choice
    prompt: Ha venido el técnico, pero la lavadora ___ funcionar.
    translation: 維修人員來過了，可是洗衣機還是不能用。
    answer: sigue sin
    distractors: [no deja de, vuelve a]
    explanation: 先前不能用，現在還是不能用，要說 **sigue sin** funcionar；no deja de 是「不停地運轉」，vuelve a 是「又能運轉了」。
  - id: periphrases-seguir-dejar-4
    type: choice
    prompt: 哪一句和 «Sara ya no va al gimnasio» 的意思相同？
    answer: Sara ha dejado de ir al gimnasio.
    distractors:
      - Sara no ha dejado de ir al gimnasio.
      - Sara sigue yendo al gimnasio.
    explanation: ya no 表示以前會去、現在不去了，等於 **ha dejado de** ir；no ha dejado de ir 和 sigue yendo 都表示她現在還會去。
  - id: periphrases-seguir-dejar-5
    type: cloze
    prompt: Ya podemos salir porque ha dejado ___ nevar.
    hint: 介系詞
    translation: 雪停了，我們可以出門了。
    answers: [de]
    explanation: 表示動作停止，dejar 和原形動詞之間一定要有 **de**。
  - id: periphrases-seguir-dejar-6
    type: cloze
    prompt: Mis amigos leen las noticias en el móvil, pero yo ___ comprando el periódico.
    hint: seguir
    translation: 我的朋友都用手機看新聞，但我現在還是會買報紙。
    answers: [sigo]
    explanation: 習慣到現在都沒變，用現在式。seguir 的 yo 形式是 **sigo**，字根的 `e` 變成 `i`，`gu` 改寫成 `g`。
  - id: periphrases-seguir-dejar-7
    type: cloze
    prompt: Ayer sonó el despertador, pero Luis lo apagó y ___ hasta las once.
    hint: seguir + dormir
    translation: 昨天鬧鐘響了，路易斯卻把它關掉，繼續睡到十一點。
    answers: [siguió durmiendo]
    explanation: seguir 用簡單過去式，dormir 用現在分詞，兩個字的字根母音都要改變：**siguió durmiendo**。
  - id: periphrases-seguir-dejar-8
    type: order
    translation: 我沒辦法停止想你。
    answers:
      - No puedo dejar de pensar en ti.
    explanation: no puedo 後面接 **dejar de** 加原形動詞，表示「停不下來」；「想你」是 pensar en ti。
