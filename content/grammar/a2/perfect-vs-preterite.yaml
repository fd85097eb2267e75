id: perfect-vs-preterite
level: A2
position: 92
category: indicative
titleZh: 現在完成式或簡單過去式：西班牙的用法
titleEs: Perfecto o indefinido en el español de España
patterns:
  - hoy / esta semana + **現在完成式**
  - ayer / el año pasado + **簡單過去式**
points:
  - 兩種時態都表示已經發生的事，不能靠中文的「了」來分辨。關鍵是那段時間**有沒有包含現在**：包含現在就用現在完成式，如 Esta semana **he trabajado** mucho。
  - 那段時間已經結束、和現在分開了，就用簡單過去式：La semana pasada **trabajé** mucho。anoche（昨晚）雖然離現在很近，也屬於這一類。
  - 在西班牙，今天發生的事通常都用現在完成式，即使到了晚上，仍然說 Esta mañana **he ido** al banco。拉丁美洲許多地區，以及西班牙的加利西亞、加那利群島等地，這時則常用簡單過去式。
  - 談到目前為止的經驗而不說時間，用現在完成式：**He estado** en Sevilla。一旦指出是過去的哪個時候，就換成簡單過去式：**Estuve** allí el verano pasado。
table:
  columns: [現在完成式, 簡單過去式]
  rows:
    - [hoy, ayer]
    - [esta mañana, anoche]
    - [esta semana, la semana pasada]
    - [este mes, el mes pasado]
    - [este año, aquel año]
    - [hasta ahora, el otro día]
examples:
  - es: Hoy **he comido** en casa, pero ayer **comí** en la oficina.
    zh: 我今天在家吃午餐，不過昨天是在辦公室吃的。
  - es: Este año **ha llovido** muy poco.
    zh: 今年雨下得很少。
  - es: El otro día **vimos** a tu hermana en el mercado.
    zh: 前幾天我們在市場看到你姊姊。
  - es: ¿**Habéis probado** alguna vez el gazpacho?
    zh: 你們喝過西班牙番茄冷湯嗎？
  - es: "**Compré** la novela el mes pasado y todavía no la **he leído**."
    zh: 這本小說我上個月就買了，到現在還沒看。
mistake:
  incorrect: El año pasado he ido a Japón.
  correct: El año pasado fui a Japón.
  explanation: 中文可以說「我去年去過日本」，但有「過」不代表要用現在完成式。el año pasado 是已經結束的時間，所以用 **fui**。
exercises:
  - id: perfect-vs-preterite-1
    type: choice
    prompt: 哪一個時間詞包含「現在」，因此在西班牙通常搭配現在完成式？
    answer: esta semana
    distractors: [el otro día, aquel verano]
    explanation: "**esta semana**（這星期）還沒有結束；el otro día（前幾天）和 aquel verano（那年夏天）都已經過去，要搭配簡單過去式。"
  - id: perfect-vs-preterite-2
    type: choice
    prompt: Picasso ___ en Málaga en 1881.
    translation: 畢卡索於一八八一年出生在馬拉加。
    answer: nació
    distractors: [ha nacido, nací]
    explanation: 過去的年份和現在是分開的，所以用簡單過去式 **nació**，不用 ha nacido；nací 的主詞是 yo。
  - id: perfect-vs-preterite-3
    type: choice
    prompt: Últimamente ___ muchos problemas con el ordenador.
    translation: 最近我用電腦時遇到很多問題。
    answer: he tenido
    distractors: [tuvo, has tenido]
    explanation: últimamente（最近）一直延續到現在，主詞是「我」，所以用 **he tenido**；tuvo 是第三人稱的簡單過去式，has tenido 的主詞是 tú。
  - id: perfect-vs-preterite-4
    type: choice
    prompt: Aquella noche ___ en un hotel y al día siguiente volvimos a casa.
    translation: 那天晚上我們在旅館過夜，隔天就回家了。
    answer: dormimos
    distractors: [hemos dormido, durmieron]
    explanation: aquella noche 是早已結束的時間，要用簡單過去式 **dormimos**；hemos dormido 用於包含現在的時間，durmieron 的主詞是「他們」。
  - id: perfect-vs-preterite-5
    type: cloze
    prompt: El año pasado mis padres ___ un viaje a Italia.
    hint: hacer
    translation: 去年我爸媽去義大利旅行了一趟。
    answers: [hicieron]
    explanation: el año pasado 不包含現在，所以用簡單過去式 **hicieron**。
  - id: perfect-vs-preterite-6
    type: cloze
    prompt: Ayer escribí diez correos, pero hoy solo ___ dos.
    hint: escribir，依西班牙的一般用法
    translation: 昨天我寫了十封電子郵件，但今天到現在只寫了兩封。
    answers: [he escrito]
    explanation: hoy 還沒有結束，所以用現在完成式 **he escrito**，和昨天的 escribí 形成對比。
  - id: perfect-vs-preterite-7
    type: cloze
    prompt: Marta ha venido a Taiwán dos veces; la primera vez, en 2018, ___ con su madre.
    hint: venir，現在完成式或簡單過去式
    translation: 瑪塔來過台灣兩次；第一次是二〇一八年，她和媽媽一起來的。
    answers: [vino]
    explanation: 前半句計算到目前為止的經驗，用現在完成式；後半句指出過去的年份，要換成簡單過去式 **vino**。
  - id: perfect-vs-preterite-8
    type: order
    translation: 你們今天早上做了什麼？
    answers:
      - ¿Qué habéis hecho esta mañana?
      - Esta mañana, ¿qué habéis hecho?
    explanation: esta mañana 屬於今天，所以用現在完成式 **habéis hecho**；動詞緊接在疑問詞 qué 後面。
