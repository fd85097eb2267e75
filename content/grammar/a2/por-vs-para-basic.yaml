id: por-vs-para-basic
level: A2
position: 98
category: prepositions
titleZh: por 與 para：原因、方式與對象
titleEs: "Por y para: causa, medio y destinatario"
patterns:
  - "**por** + 原因 / 方式"
  - "**para** + 對象 / 目的"
points:
  - "**por** 加名詞表示原因，相當於「因為」：No salimos **por** la lluvia。道謝和道歉的理由也用 por：Gracias **por** todo、Perdón **por** el retraso。"
  - "**por** 也表示聯絡或傳送的方式，相當於「透過」：**por** teléfono、**por** correo。搭乘交通工具則用 en：Voy en tren。"
  - "**para** 加人表示東西是要給誰的：Este libro es **para** ti。加原形動詞或事物，則表示目的、用途：Estudio **para** aprobar、una crema **para** las manos。"
  - 中文的「為」既能說原因，也能說目的，所以不能直接對譯。先想清楚：是引起這件事的理由，就用 **por**；是想達到的結果或收到東西的人，就用 **para**。
table:
  columns: [用法, 中文, 例子]
  rows:
    - [原因, 因為, "**por** el frío"]
    - [方式, 透過, "**por** teléfono"]
    - [對象, 給, "**para** mi madre"]
    - [目的, 為了, "**para** aprender"]
examples:
  - es: Hemos llegado tarde **por** el tráfico.
    zh: 我們因為塞車而遲到了。
  - es: Te mando las fotos **por** correo electrónico.
    zh: 我用電子郵件把照片寄給你。
  - es: Estas flores son **para** mi abuela.
    zh: 這些花是要送給我奶奶的。
  - es: Necesito unas gafas **para** leer.
    zh: 我需要一副看書用的眼鏡。
  - es: Muchas gracias **por** la invitación.
    zh: 非常謝謝你的邀請。
  - es: He comprado **por** internet un juguete **para** mi sobrino.
    zh: 我在網路上買了一個玩具要給姪子。
mistake:
  incorrect: Gracias para tu ayuda.
  correct: Gracias por tu ayuda.
  explanation: 別把「為你的幫忙道謝」的「為」譯成 para。對方的幫忙是你道謝的原因，所以要說 gracias **por**。
exercises:
  - id: por-vs-para-basic-1
    type: choice
    prompt: ¡Feliz cumpleaños! Este regalo es ___ ti.
    translation: 生日快樂！這份禮物是給你的。
    answer: para
    distractors: [por, en]
    explanation: 收到禮物的人用 **para**；por ti 是「因為你」，en 表示地點，都沒有「給你」的意思。
  - id: por-vs-para-basic-2
    type: choice
    prompt: Los domingos hablo con mis padres ___ teléfono.
    translation: 我每個星期天都和爸媽通電話。
    answer: por
    distractors: [para, con]
    explanation: 聯絡的方式用 **por**；para 表示對象或目的。hablar por teléfono 是固定的說法，不能照中文的「用電話」改成 con。
  - id: por-vs-para-basic-3
    type: choice
    prompt: Han cerrado el aeropuerto ___ la niebla.
    translation: 機場因為起霧而關閉了。
    answer: por
    distractors: [para, a]
    explanation: 霧是機場關閉的原因，所以用 **por**；para 會把霧變成目的或對象，a 表示去向，不表示原因。
  - id: por-vs-para-basic-4
    type: choice
    prompt: Necesito tres huevos ___ hacer la tarta.
    translation: 我需要三顆蛋來做蛋糕。
    answer: para
    distractors: [por, porque]
    explanation: 做蛋糕是雞蛋的用途，所以用 **para**；por 表示原因，porque 後面則要接有人稱變化的動詞。
  - id: por-vs-para-basic-5
    type: cloze
    prompt: Perdón ___ el ruido de anoche.
    hint: por 或 para
    translation: 抱歉，昨晚太吵了。
    answers: [por]
    explanation: 噪音是道歉的原因，所以說 perdón **por**。
  - id: por-vs-para-basic-6
    type: cloze
    prompt: Mi tía escribe cuentos ___ niños.
    hint: por 或 para
    translation: 我阿姨寫故事給小朋友看。
    answers: [para]
    explanation: 小朋友是這些故事的對象，所以用 **para**。
  - id: por-vs-para-basic-7
    type: cloze
    prompt: Valencia es famosa ___ la paella.
    hint: por 或 para
    translation: 瓦倫西亞以西班牙燉飯聞名。
    answers: [por]
    explanation: 燉飯是這座城市出名的原因，所以說 famosa **por**。
  - id: por-vs-para-basic-8
    type: order
    translation: 這杯咖啡是給誰的？
    answers:
      - ¿Para quién es este café?
      - Este café, ¿para quién es?
    explanation: 詢問東西要給誰用 **para** quién，介系詞一定放在疑問詞前面。
