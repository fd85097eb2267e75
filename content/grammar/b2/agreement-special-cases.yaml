id: agreement-special-cases
level: B2
position: 199
category: sentence-structure
titleZh: 特殊的一致關係：la mayoría de 與並列主詞
titleEs: Concordancia con sujetos partitivos y coordinados
patterns:
  - la mayoría de + 複數名詞 + **單數／複數動詞**
  - 某人 + y yo + **nosotros 的動詞**
  - 某人 + y tú + **vosotros 的動詞**
points:
  - la mayoría de、la mitad de、el resto de、gran parte de 接複數名詞時，動詞用單數或複數都正確，複數更常見：La mayoría de los alumnos **aprobó / aprobaron**。如果後面有描述這些人或物的形容詞，就用複數並和名詞一致：La mayoría de los alumnos **están cansados**。
  - gente、familia、todo el mundo 意思上是很多人，文法上卻是單數。放在 la mayoría de 後面也一樣：La mayoría de la gente **trabaja**。
  - 用 y 連接不同的人或物時，動詞用複數：有 yo 就用 nosotros 的形式，沒有 yo 而有 tú，在西班牙用 vosotros 的形式。陰陽性不同的名詞並列時，形容詞用陽性複數：El piso y la terraza son **pequeños**。
  - 以 ni… ni… 連接的主詞放在動詞前面時，通常也用複數；其中有 yo 或 tú 時，人稱的規則和 y 相同：Ni Ana ni yo lo **sabíamos**。
  - 主詞是 cada uno de、uno de、ninguno de 加複數名詞時，核心是單數的 uno 或 ninguno，動詞用單數：Cada uno de los niños **tiene** su taquilla。
table:
  columns: [主詞, 動詞]
  rows:
    - [la mayoría de ellos, "**vive / viven**"]
    - [la mayoría de la gente, "**vive**"]
    - [cada uno de ellos, "**vive**"]
    - [Ana y yo, "**vivimos**"]
    - [Ana y tú, "**vivís**"]
    - [Ana y usted, "**viven**"]
examples:
  - es: La mayoría de mis amigos **viven** todavía con sus padres.
    zh: 我大部分的朋友都還跟父母住。
  - es: La mitad de los vecinos **votó** en contra de la reforma.
    zh: 半數住戶投票反對整修。
  - es: El resto de las habitaciones **están ocupadas**.
    zh: 其餘的房間都有人住了。
  - es: ¿Tu hermano y tú **vais** a pasar el verano en el pueblo?
    zh: 你和你弟弟要在鄉下過暑假嗎？
  - es: Ni mi mujer ni yo **tenemos** carné de conducir.
    zh: 我太太和我都沒有駕照。
  - es: Cada uno de los candidatos **dispone** de diez minutos.
    zh: 每位候選人各有十分鐘的時間。
mistake:
  incorrect: La mayoría de la gente prefieren pagar con tarjeta.
  correct: La mayoría de la gente prefiere pagar con tarjeta.
  explanation: 「大多數人」意思上是複數，但 mayoría 和 gente 都是單數名詞，主詞裡沒有任何複數名詞，所以動詞用單數 **prefiere**。
exercises:
  - id: agreement-special-cases-1
    type: choice
    prompt: Mis compañeros y yo ___ a las tres los viernes.
    translation: 我和同事們星期五都是三點下班。
    answer: salimos
    distractors: [salen, salgo]
    explanation: 並列主詞裡有 yo，等於 nosotros，所以用 **salimos**。salen 漏掉了「我」，salgo 漏掉了同事。
  - id: agreement-special-cases-2
    type: choice
    prompt: La camisa y el pantalón ya están ___.
    translation: 襯衫和褲子都已經乾了。
    answer: secos
    distractors: [secas, seco]
    explanation: 陰性和陽性名詞並列時，形容詞用陽性複數 **secos**。secas 只用於全是陰性名詞的情況；seco 是單數，和 están 不合。
  - id: agreement-special-cases-3
    type: choice
    prompt: Cada una de las habitaciones ___ su propio baño.
    translation: 每個房間都有獨立的浴室。
    answer: tiene
    distractors: [tienen, tenéis]
    explanation: 主詞的核心是單數的 cada una，所以用 **tiene**。cada una de 和 la mayoría de 不同，不能跟著複數名詞用 tienen；tenéis 的主詞是「你們」。
  - id: agreement-special-cases-4
    type: choice
    prompt: La mayoría de los hoteles ___ en agosto.
    translation: 大部分的飯店八月都客滿。
    answer: están llenos
    distractors: [está llenos, están llenas]
    explanation: 形容詞描述的是 los hoteles，動詞和形容詞都跟著它，所以是 **están llenos**。~~está llenos~~ 的單複數不一致；llenas 是陰性，和 hoteles 不合。
  - id: agreement-special-cases-5
    type: cloze
    prompt: La mitad de los empleados ___ desde casa.
    hint: trabajar（現在式）
    translation: 有一半的員工在家工作。
    answers: [trabajan, trabaja]
    explanation: 動詞可以跟著 los empleados 用 **trabajan**，也可以跟著 la mitad 用 **trabaja**，兩種都正確。
  - id: agreement-special-cases-6
    type: cloze
    prompt: Lucía y tú ___ dormir en el cuarto de invitados.
    hint: poder（現在式，西班牙的用法）
    translation: 你和露西亞可以睡客房。
    answers: [podéis]
    explanation: 主詞裡有 tú 而沒有 yo，在西班牙等於 vosotros，所以用 **podéis**。
  - id: agreement-special-cases-7
    type: cloze
    prompt: Ni tú ni yo ___ la culpa de lo que pasó.
    hint: tener（現在式）
    translation: 發生那件事，不是你的錯，也不是我的錯。
    answers: [tenemos]
    explanation: ni tú ni yo 放在動詞前面，而且包含 yo，動詞要用第一人稱複數 **tenemos**。
  - id: agreement-special-cases-8
    type: order
    translation: 我大部分的學生都是台灣人。
    answers:
      - La mayoría de mis alumnos son taiwaneses.
      - Son taiwaneses la mayoría de mis alumnos.
      - De mis alumnos, la mayoría son taiwaneses.
    explanation: taiwaneses 描述的是 mis alumnos，所以動詞和形容詞都用複數：**son taiwaneses**。
