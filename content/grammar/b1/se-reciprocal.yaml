id: se-reciprocal
level: B1
position: 148
category: se-constructions
titleZh: 相互動詞：表示「互相」
titleEs: Construcciones recíprocas
patterns:
  - "**nos / os / se** + 複數動詞"
  - nos / os / se + 複數動詞 + **el uno al otro**
points:
  - 兩個以上的人對彼此做同一件事，用 **nos、os、se** 加複數動詞：Ana y Luis **se quieren**. 中文說「我們認識」、「明天見」時常省略「互相」，西班牙文的代名詞卻不能省。
  - 形式和反身動詞相同，所以 Se miran 可能是「各自看自己」，也可能是「看著對方」。要說清楚時，加上 **el uno al otro**、**unos a otros** 或 **mutuamente**，但代名詞仍然要保留。
  - el uno al otro 有性數變化：兩位女性用 **la una a la otra**，多人用 **unos a otros** 或 **unas a otras**；一男一女通常用陽性。
  - 動詞需要別的介系詞時，把 a 換成那個介系詞。這時動詞如果本來不帶代名詞，就不必加：Aprendemos **el uno del otro**（我們互相學習）。
  - 代名詞放在變化過的動詞前面，或接在原形動詞、現在分詞的字尾，人稱都要配合主詞：**Nos** vamos a ver 或 Vamos a **vernos**.
table:
  columns: [主詞, 形式, 意思]
  rows:
    - [nosotros, "**nos** ayudamos", 我們互相幫忙]
    - [vosotros, "**os** ayudáis", 你們互相幫忙]
    - [ellos, "**se** ayudan", 他們互相幫忙]
    - [ustedes, "**se** ayudan", 各位互相幫忙]
examples:
  - es: Mis padres **se conocieron** en la universidad.
    zh: 我爸媽是在大學認識的。
  - es: Mi mejor amiga y yo **nos escribimos** casi todos los días.
    zh: 我和我最好的朋友幾乎每天互傳訊息。
  - es: ¿Por qué ya no **os habláis** Sergio y tú?
    zh: 你和塞爾希歐為什麼不跟對方說話了？
  - es: Al terminar el partido, los jugadores **se dieron** la mano.
    zh: 比賽結束時，球員們互相握手。
  - es: En este barrio los vecinos **se ayudan unos a otros**.
    zh: 這個社區的鄰居都會互相幫忙。
  - es: Tenemos que **vernos** más a menudo.
    zh: 我們應該更常見面。
mistake:
  incorrect: Laura y yo conocimos en Madrid.
  correct: Laura y yo nos conocimos en Madrid.
  explanation: 中文的「我們在馬德里認識」不必說出「彼此」，但 conocer 需要受詞；認識的是對方，就要說 **nos conocimos**。
exercises:
  - id: se-reciprocal-1
    type: choice
    prompt: Mi hermana y yo ___ llamamos todos los domingos.
    translation: 我和姊姊每個星期天都會互通電話。
    answer: nos
    distractors: [se, me]
    explanation: mi hermana y yo 等於 nosotros，表示「互相」要用 **nos**；se 是第三人稱，me 是單數，都不能搭配 llamamos 表示互相。
  - id: se-reciprocal-2
    type: choice
    prompt: ¿Desde cuándo ___ conocéis Elena y tú?
    translation: 你和艾蓮娜認識多久了？
    answer: os
    distractors: [te, se]
    explanation: Elena y tú 等於 vosotros，動詞是 conocéis，所以用 **os**；te 只指一個人，se 要搭配第三人稱的動詞。
  - id: se-reciprocal-3
    type: choice
    prompt: Los dos amigos ___ en el aeropuerto.
    translation: 兩個朋友在機場互相擁抱。
    answer: se abrazaron
    distractors: [los abrazaron, se abrazó]
    explanation: 互相擁抱用 se 加複數動詞：**se abrazaron**。los abrazaron 是他們擁抱了別人，se abrazó 則和複數主詞不一致。
  - id: se-reciprocal-4
    type: choice
    prompt: Carmen y su hija se cuidan ___.
    translation: 卡門和她女兒互相照顧。
    answer: la una a la otra
    distractors: [la una con la otra, los unos a los otros]
    explanation: 主詞是兩位女性，照顧的對象用 a 帶出，所以說 **la una a la otra**；con 不能帶出照顧的對象，los unos a los otros 則用於包含男性的多人。
  - id: se-reciprocal-5
    type: cloze
    prompt: Mis abuelos llevan cincuenta años casados y todavía ___ mucho.
    hint: querer（互相）
    translation: 我的爺爺奶奶結婚五十年了，仍然非常相愛。
    answers: [se quieren]
    explanation: 主詞是第三人稱複數，說的是現在的感情，所以用 **se quieren**。
  - id: se-reciprocal-6
    type: cloze
    prompt: Ayer Diego y yo ___ en la calle, pero no tuvimos tiempo de hablar.
    hint: ver（互相）
    translation: 昨天我和迪亞哥在街上看到對方，可是沒時間聊。
    answers: [nos vimos]
    explanation: Diego y yo 等於 nosotros，ayer 搭配簡單過去式，所以用 **nos vimos**。
  - id: se-reciprocal-7
    type: cloze
    prompt: Sois compañeros y tenéis que ___ el uno al otro.
    hint: respetar（加上代名詞）
    translation: 你們是同事，必須互相尊重。
    answers: [respetaros]
    explanation: 主詞是 vosotros，代名詞 os 接在原形動詞字尾，寫成 **respetaros**；即使有 el uno al otro，代名詞也不能省略。
  - id: se-reciprocal-8
    type: order
    translation: 你們為什麼不互相打招呼？
    answers:
      - ¿Por qué no os saludáis?
    explanation: 疑問詞 por qué 放在句首，表示互相的 **os** 放在 no 和動詞之間。
