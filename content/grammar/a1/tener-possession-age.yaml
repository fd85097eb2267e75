id: tener-possession-age
level: A1
position: 23
category: verb-constructions
titleZh: tener：擁有、年齡與感覺
titleEs: "Tener: posesión, edad y sensaciones"
patterns:
  - 主詞 + **tener** + 名詞
  - "**tener** + 數字 + años"
  - "**tener** + hambre / sed / frío"
points:
  - tener 是不規則動詞：yo 的形式是 **tengo**；tú、él、ellos 的字根變成 tien-，如 **tienes**；只有 **tenemos**、**tenéis** 是規則的。
  - tener 的基本意思是「有」，可以說擁有的東西、家人、外貌和要做的事：**Tengo** dos hermanas（我有兩個姊妹）、Hoy **tenemos** clase（我們今天有課）。「沒有」就在前面加 no：No **tengo** coche.
  - 中文的「我二十歲」不需要動詞，西班牙文則要說「我有二十年」：**Tengo** veinte años. 問年齡就說 ¿Cuántos años **tienes**?
  - 餓、渴、冷、熱、睏、害怕等感覺，用 tener 加上名詞 hambre、sed、frío、calor、sueño、miedo 來表達，名詞前不加冠詞：**Tengo** sed（我口渴）。
  - 這些字是名詞，所以「很」不能用 muy。陰性的 hambre、sed 前面用 **mucha**，其餘用 **mucho**：Tengo **mucha** hambre（我很餓）、Tengo **mucho** frío（我很冷）。
table:
  columns: [人稱, tener]
  rows:
    - [yo, "**tengo**"]
    - [tú, "**tienes**"]
    - [él / ella / usted, "**tiene**"]
    - [nosotros / nosotras, tenemos]
    - [vosotros / vosotras, tenéis]
    - [ellos / ellas / ustedes, "**tienen**"]
examples:
  - es: "**Tengo** un perro y dos gatos."
    zh: 我有一隻狗和兩隻貓。
  - es: ¿**Tienes** hermanos?
    zh: 你有兄弟姊妹嗎？
  - es: La abuela **tiene** ochenta y un años.
    zh: 奶奶八十一歲。
  - es: Lo siento, hoy no **tenemos** tiempo.
    zh: 抱歉，我們今天沒有時間。
  - es: ¿**Tenéis** calor? ¿Abro la ventana?
    zh: 你們會熱嗎？要不要我開窗？
  - es: Los niños **tienen** mucho sueño.
    zh: 孩子們很睏。
mistake:
  incorrect: Soy veinticinco años.
  correct: Tengo veinticinco años.
  explanation: 中文說年齡不用動詞，英文又用 `be` 動詞，所以很容易誤用 ser。西班牙文把年齡當成擁有的年數，要說 **Tengo** veinticinco años。
exercises:
  - id: tener-possession-age-1
    type: choice
    prompt: Yo ___ una bicicleta nueva.
    translation: 我有一輛新腳踏車。
    answer: tengo
    distractors: [tiene, tienes]
    explanation: tener 的 yo 形式是不規則的 **tengo**；tiene 配 él、ella 或 usted，tienes 配 tú。
  - id: tener-possession-age-2
    type: choice
    prompt: Lucía ___ dieciocho años.
    translation: 露西亞十八歲。
    answer: tiene
    distractors: [es, tienen]
    explanation: 年齡用 tener 表達，主詞 Lucía 是單數，所以用 **tiene**；說年齡不能用 es，動詞也不會因為 años 是複數就變成 tienen。
  - id: tener-possession-age-3
    type: choice
    prompt: Dos botellas de agua, por favor. ___ sed.
    translation: 請給我們兩瓶水，我們口渴了。
    answer: Tenemos
    distractors: [Somos, Tienemos]
    explanation: sed 是名詞，要搭配 tener，不能用 somos；nosotros 的字根不變，所以是 **Tenemos**，不是 ~~tienemos~~。
  - id: tener-possession-age-4
    type: choice
    prompt: ¿Comemos ya? Tengo ___ hambre.
    translation: 我們可以吃飯了嗎？我很餓。
    answer: mucha
    distractors: [muy, muchas]
    explanation: hambre 是陰性單數名詞，所以用 **mucha**；muy 不能修飾名詞，muchas 要配複數。
  - id: tener-possession-age-5
    type: cloze
    prompt: Y tú, ¿cuántos primos ___?
    hint: tener，現在式
    translation: 那你呢？你有幾個堂表兄弟姊妹？
    answers: [tienes]
    explanation: 主詞是 tú，字根要變成 tien-，再加上 -es，成為 **tienes**。
  - id: tener-possession-age-6
    type: cloze
    prompt: ¿Vosotros no ___ frío?
    hint: tener，現在式
    translation: 你們不冷嗎？
    answers: [tenéis]
    explanation: 「覺得冷」是 tener frío；vosotros 的字根不變，加上 -éis，成為 **tenéis**。
  - id: tener-possession-age-7
    type: cloze
    prompt: Hugo y Martina ___ siete años.
    hint: 表示年齡的動詞，現在式
    translation: 烏戈和瑪蒂娜都是七歲。
    answers: [tienen]
    explanation: 中文雖然說「是七歲」，西班牙文仍然要用 tener；主詞是兩個人，所以用 **tienen**。
  - id: tener-possession-age-8
    type: order
    translation: 我三十四歲。（以動詞開頭）
    answers:
      - Tengo treinta y cuatro años.
    explanation: 說年齡的順序是 **Tengo**、數字、años；三十四先說十位 treinta，再用 y 接個位 cuatro。
