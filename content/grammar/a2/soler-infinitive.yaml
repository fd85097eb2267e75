id: soler-infinitive
level: A2
position: 85
category: periphrases
titleZh: 表達習慣：soler + 原形動詞
titleEs: Soler + infinitivo
patterns:
  - （no） + **soler** + 原形動詞
points:
  - "**soler** 表示「通常、習慣做某事」，後面直接接原形動詞，不加介系詞。**Suelo** cenar a las nueve 的意思就是 Normalmente ceno a las nueve。"
  - 中文的「通常」是副詞，soler 卻是動詞，要隨主詞變化。它和 poder 一樣，除了 nosotros 和 vosotros 以外，字根的 `o` 都變成 `ue`。
  - 主詞不一定是人，也可以說天氣或事物通常的情況：En abril **suele** llover。只發生一次的事或未來的計畫不能用 soler。
  - 否定時 no 放在 soler 前面，表示「通常不、不常」：No **suelo** beber café。代名詞也可以放在 soler 前面，但不能夾在兩個動詞中間：Me **suelo** levantar temprano。
table:
  columns: [人稱, soler]
  rows:
    - [yo, "**suelo**"]
    - [tú, "**sueles**"]
    - [él / ella / usted, "**suele**"]
    - [nosotros, "**solemos**"]
    - [vosotros, "**soléis**"]
    - [ellos / ustedes, "**suelen**"]
examples:
  - es: "**Suelo** ir al trabajo en metro, pero hoy voy en taxi."
    zh: 我通常搭捷運上班，不過今天搭計程車。
  - es: ¿Qué **soléis** hacer los fines de semana?
    zh: 你們週末通常都做些什麼？
  - es: Los españoles **suelen** comer entre las dos y las tres.
    zh: 西班牙人通常在兩點到三點之間吃午餐。
  - es: No **solemos** ver la televisión por la mañana.
    zh: 我們早上通常不看電視。
  - es: Los sábados **suele** haber mucha gente en el mercado.
    zh: 星期六市場裡通常有很多人。
mistake:
  incorrect: Suelo desayuno en casa.
  correct: Suelo desayunar en casa.
  explanation: 別把 suelo 當成「通常」那樣的副詞。它已經是變化過的動詞，後面要接原形動詞：**suelo desayunar**。
exercises:
  - id: soler-infinitive-1
    type: choice
    prompt: Mi abuelo suele ___ por el parque.
    translation: 我爺爺習慣在公園散步。
    answer: pasear
    distractors: [pasea, paseando]
    explanation: soler 後面接原形動詞 **pasear**，不能接變化過的 pasea 或現在分詞 paseando。
  - id: soler-infinitive-2
    type: choice
    prompt: Mis amigos y yo ___ jugar al baloncesto los viernes.
    translation: 我和朋友們通常在星期五打籃球。
    answer: solemos
    distractors: [suelen, soléis]
    explanation: mis amigos y yo 等於 nosotros，所以用 **solemos**；suelen 是「他們」，soléis 是「你們」。
  - id: soler-infinitive-3
    type: choice
    prompt: En Taipéi ___ hacer mucho calor en julio.
    translation: 台北七月通常很熱。
    answer: suele
    distractors: [suele a, suele de]
    explanation: "**suele** 直接接原形動詞，不像 empezar a 或 acabar de 那樣需要介系詞。"
  - id: soler-infinitive-4
    type: choice
    prompt: 哪一個時間詞可以接在 «Suelo comer con mis padres» 後面？
    answer: los domingos
    distractors: [este domingo, pasado mañana]
    explanation: soler 表示反覆發生的習慣，所以搭配 **los domingos**（每逢星期天）；este domingo 和 pasado mañana 都只指特定的一天。
  - id: soler-infinitive-5
    type: cloze
    prompt: Y tú, ¿dónde ___ hacer la compra?
    hint: soler
    translation: 那你呢？你通常在哪裡買菜？
    answers: [sueles]
    explanation: 主詞是 tú，字根的 `o` 變成 `ue`：**sueles**。
  - id: soler-infinitive-6
    type: cloze
    prompt: ¿Vosotros ___ viajar en tren o en avión?
    hint: soler
    translation: 你們旅行通常搭火車還是搭飛機？
    answers: [soléis]
    explanation: vosotros 的形式重音在字尾，字根母音不變：**soléis**。
  - id: soler-infinitive-7
    type: cloze
    prompt: En agosto los hoteles de la costa ___ estar llenos.
    hint: soler
    translation: 八月海邊的飯店通常都客滿。
    answers: [suelen]
    explanation: 主詞是複數的 los hoteles，不是緊鄰動詞的 la costa，所以用 **suelen**。
  - id: soler-infinitive-8
    type: order
    translation: 我不常戴眼鏡。
    answers:
      - No suelo llevar gafas.
      - Gafas no suelo llevar.
    explanation: 「不常」是把 no 放在 **suelo** 前面，後面直接接原形動詞 llevar。
