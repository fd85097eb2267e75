id: prepositional-verbs
level: B1
position: 149
category: prepositions
titleZh: 動詞與介系詞的固定搭配
titleEs: "Verbos con preposición: pensar en, soñar con, depender de"
patterns:
  - 動詞 + **a / de / en / con** + 名詞 / 原形動詞
  - "**介系詞** + qué / quién + 動詞"
points:
  - 許多動詞要靠固定的介系詞帶出對象：**pensar en**（想著）、**soñar con**（夢見、夢想）、**depender de**（取決於）。用哪個介系詞無法從中文推出來，要和動詞一起記。
  - 介系詞後面可以接名詞、mí 和 ti 等代名詞，或原形動詞，不能接現在分詞：Sueño **con viajar** por el mundo.
  - 提問時，介系詞要跟著疑問詞移到句首，簡答時也要保留：—¿**En** qué piensas? —**En** las vacaciones.
  - 意思相近的動詞，搭配可能不同：**acordarse de** algo 和 recordar algo 都是「記得」，**olvidarse de** algo 和 olvidar algo 都是「忘記」，帶 se 的那一個才接 de。
  - 同一個動詞換了搭配，意思也會變：**pensar en** 是「想著、考慮」，pensar 直接接原形動詞是「打算」，¿Qué **piensas de** este plan? 則是在問看法。
table:
  columns: [介系詞, 動詞, 意思]
  rows:
    - ["**a**", acostumbrarse a, 習慣]
    - ["**a**", aprender a, 學會做]
    - ["**a**", asistir a, 出席]
    - ["**de**", depender de, 取決於]
    - ["**de**", enamorarse de, 愛上]
    - ["**de**", quejarse de, 抱怨]
    - ["**en**", pensar en, 想著]
    - ["**en**", confiar en, 信任]
    - ["**en**", participar en, 參加]
    - ["**con**", soñar con, 夢見、夢想]
    - ["**con**", casarse con, 和……結婚]
    - ["**con**", contar con, 指望、依靠]
examples:
  - es: Cuando oigo esta canción, **pienso en** mi familia.
    zh: 每次聽到這首歌，我就會想到家人。
  - es: Desde pequeña, Alba **sueña con** ser piloto.
    zh: 阿爾芭從小就夢想當飛行員。
  - es: El precio del billete **depende de** la fecha.
    zh: 票價要看日期而定。
  - es: ¿**Te acuerdas de** mí? Íbamos juntos al instituto.
    zh: 你還記得我嗎？我們以前一起念中學。
  - es: Todavía no **me he acostumbrado a** cenar a las diez.
    zh: 我還不習慣十點吃晚餐。
  - es: Si necesitáis ayuda con la mudanza, podéis **contar con** nosotros.
    zh: 你們搬家如果需要幫忙，儘管找我們。
mistake:
  incorrect: Mario se enamoró con una compañera de clase.
  correct: Mario se enamoró de una compañera de clase.
  explanation: 受到中文「跟某人談戀愛」的影響，很容易誤用 con；愛上的對象要用 enamorarse **de** 帶出，結婚才是 casarse **con**。
exercises:
  - id: prepositional-verbs-1
    type: choice
    prompt: Anoche soñé ___ mi abuelo.
    translation: 昨晚我夢見了爺爺。
    answer: con
    distractors: [de, por]
    explanation: 「夢見」的固定搭配是 soñar **con**；de 和 por 都不能帶出夢見的對象。
  - id: prepositional-verbs-2
    type: choice
    prompt: Te lo cuento porque confío ___ ti.
    translation: 我是因為信任你才告訴你的。
    answer: en
    distractors: [a, de]
    explanation: 「信任某人」是 confiar **en**；對象雖然是人，卻不是直接受詞，所以不用 a，confiar 也不和 de 搭配。
  - id: prepositional-verbs-3
    type: choice
    prompt: ¿___ qué se quejan los clientes?
    translation: 客人在抱怨什麼事？
    answer: De
    distractors: [En, Con]
    explanation: 抱怨的內容用 quejarse **de** 帶出，提問時 de 要移到疑問詞前面；en 和 con 都不能表示抱怨的內容。
  - id: prepositional-verbs-4
    type: choice
    prompt: No ___ de la contraseña del correo.
    translation: 我不記得電子信箱的密碼。
    answer: me acuerdo
    distractors: [acuerdo, lo recuerdo]
    explanation: 後面有 de，要用 acordarse de，也就是 **me acuerdo**。不帶代名詞的 acordar 是「商定」；recordar 則直接接受詞，不加 de。
  - id: prepositional-verbs-5
    type: cloze
    prompt: Mi hijo está aprendiendo ___ nadar.
    hint: 介系詞
    translation: 我兒子正在學游泳。
    answers: [a]
    explanation: aprender 接原形動詞時，中間一定要加 **a**。
  - id: prepositional-verbs-6
    type: cloze
    prompt: Este año vamos a participar ___ un concurso de cocina.
    hint: 介系詞
    translation: 今年我們要參加一場烹飪比賽。
    answers: [en]
    explanation: 中文的「參加」直接接活動名稱，西班牙文要說 participar **en**。
  - id: prepositional-verbs-7
    type: cloze
    prompt: No sé si iremos a la sierra; depende ___ tiempo.
    hint: 介系詞加冠詞
    translation: 我不知道我們會不會去山上，要看天氣而定。
    answers: [del]
    explanation: 「取決於」是 depender de，de 遇到 el tiempo 的 el 要縮合成 **del**。
  - id: prepositional-verbs-8
    type: order
    translation: 你表姊跟誰結婚了？（以介系詞開頭）
    answers:
      - ¿Con quién se casó tu prima?
    explanation: casarse **con** 的介系詞要和 quién 一起放在句首，主詞 tu prima 放在動詞後面。
