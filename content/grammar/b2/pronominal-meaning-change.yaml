id: pronominal-meaning-change
level: B2
position: 206
category: se-constructions
titleZh: 加上 se 後意思改變的動詞
titleEs: "Verbos con y sin pronombre: ir/irse, quedar/quedarse, comer/comerse"
patterns:
  - "**irse** + de + 離開的地方"
  - "**quedarse** + en + 停留的地方"
  - "**comerse / beberse** + 特定的分量"
points:
  - 有些動詞加上 me、te、se、nos、os 之後，並不是「對自己做」，而是換了意思，最好當成另一個單字來記。ir 著重目的地，**irse** 著重離開：Voy al banco、**Me voy** de aquí；dormir 是「睡覺」，**dormirse** 是「睡著」或「睡過頭」。
  - quedar 是「約見面」或「剩下」，**quedarse** 是「留下來」。比較 Quedamos en el bar（我們約在酒吧）和 **Nos quedamos** en el bar（我們留在酒吧）。
  - comer、beber、leer、gastar 加上代名詞，強調把一定的分量全部解決，類似中文的「吃掉、喝光、讀完」：**Se comió** toda la tarta。受詞必須有冠詞、數詞等限定詞，不說 ~~Me bebo leche~~。
  - 有些動詞加上代名詞後，句型也跟著改變：acordar algo 是「議定」，**acordarse de** algo 是「記得」；despedir a alguien 是「解僱」或「送行」，**despedirse de** alguien 是「道別」。
table:
  columns: [動詞, 不加 se, 加上 se]
  rows:
    - [ir, 去, 離開]
    - [quedar, 約見面、剩下, 留下來]
    - [dormir, 睡覺, 睡著]
    - [comer, 吃, 吃掉]
    - [llevar, 帶去、穿著, 拿走]
    - [encontrar, 找到, 覺得、位於]
    - [acordar, 議定, 記得]
    - [negar, 否認, 拒絕]
examples:
  - es: "**Me voy** ya, que mañana tengo que **ir** temprano al aeropuerto."
    zh: 我先走了，明天一早還得去機場。
  - es: "**Había quedado** con Nuria, pero al final **me quedé** en casa."
    zh: 我本來和努麗雅約好了，最後卻待在家裡。
  - es: Casi nunca **come** dulces, pero ayer **se comió** media tarta.
    zh: 他幾乎不吃甜食，昨天卻吃掉了半個蛋糕。
  - es: Como **había dormido** poco, **me dormí** en el cine.
    zh: 因為睡得太少，我在電影院裡睡著了。
  - es: Alguien **se ha llevado** mi paraguas por error.
    zh: 有人誤把我的雨傘拿走了。
  - es: ¿**Os acordáis** de lo que **acordamos** en la última reunión?
    zh: 你們還記得我們上次開會說定的事嗎？
mistake:
  incorrect: Estaba cansada y quedé en la cama todo el día.
  correct: Estaba cansada y me quedé en la cama todo el día.
  explanation: 中文的「待著」沒有「自己」的意思，所以很容易漏掉代名詞。表示留在某處要說 **me quedé**；只說 quedé，聽起來像是和人有約。
exercises:
  - id: pronominal-meaning-change-1
    type: choice
    prompt: Marcos se enfadó y ___ de la fiesta sin decir adiós.
    translation: 馬可斯生氣了，沒說再見就離開了派對。
    answer: se fue
    distractors: [fue, se quedó]
    explanation: 「離開某處」是 irse de，所以用 **se fue**。fue 是「去」，要搭配目的地；se quedó 是「留下來」。
  - id: pronominal-meaning-change-2
    type: choice
    prompt: ___ con Irene mañana a las siete en la puerta del teatro.
    translation: 我和伊蕾內約好明天七點在劇院門口見。
    answer: He quedado
    distractors: [Me he quedado, Me ha quedado]
    explanation: 「和某人約見面」是不帶代名詞的 quedar con，所以用 **He quedado**。me he quedado 是「我留下來了」；me ha quedado 是「我還剩下某樣東西」。
  - id: pronominal-meaning-change-3
    type: choice
    prompt: Mi hermana es vegetariana y no ___ carne desde hace años.
    translation: 我妹妹吃素，已經好幾年不吃肉了。
    answer: come
    distractors: [se come, le come]
    explanation: carne 前面沒有限定詞，不是特定的分量，所以用 **come**。表示「吃掉」的 se come 要接 un filete 這類受詞；句中也沒有 le 可以指的另一個人。
  - id: pronominal-meaning-change-4
    type: choice
    prompt: El acusado ___ a contestar a las preguntas del juez.
    translation: 被告拒絕回答法官的問題。
    answer: se negó
    distractors: [negó, lo negó]
    explanation: 「拒絕做某事」是 negarse a 加原形動詞，所以用 **se negó**。negó 和 lo negó 都是「否認」，後面不能接 a contestar。
  - id: pronominal-meaning-change-5
    type: cloze
    prompt: Anoche ___ muy mal y hoy estoy agotada.
    hint: dormir 或 dormirse（簡單過去式）
    translation: 我昨晚睡得很不好，今天累壞了。
    answers: [dormí]
    explanation: 說整晚睡得好不好要用 dormir，所以是 **dormí**；me dormí 著重「睡著」的那一刻。
  - id: pronominal-meaning-change-6
    type: cloze
    prompt: Su cara me suena, pero no ___ de su nombre.
    hint: acordar 或 acordarse（現在式）
    translation: 我覺得他很面熟，可是不記得他的名字。
    answers: [me acuerdo]
    explanation: 「記得」是 acordarse de，第一人稱是 **me acuerdo**；不帶代名詞的 acordar 是「議定」。
  - id: pronominal-meaning-change-7
    type: cloze
    prompt: Chicos, tenéis mala cara. ¿___ bien?
    hint: encontrar 或 encontrarse（現在式）
    translation: 孩子們，你們臉色很差，身體還好嗎？
    answers: [Os encontráis]
    explanation: 表示身體覺得如何要用 encontrarse；從 tenéis 可知對象是 vosotros，所以是 **Os encontráis**。encontrar 是「找到」。
  - id: pronominal-meaning-change-8
    type: order
    translation: 誰把我的果汁喝掉了？
    answers:
      - ¿Quién se ha bebido mi zumo?
    explanation: mi zumo 是特定的分量，「喝掉」用 beberse；**se** 要放在 ha bebido 前面。
