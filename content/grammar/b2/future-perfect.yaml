id: future-perfect
level: B2
position: 162
category: indicative
titleZh: 未來完成式
titleEs: El futuro compuesto
patterns:
  - "**habré / habrás / habrá** + 過去分詞"
  - para + 未來的時間 + (ya) **habré** + 過去分詞
points:
  - 未來完成式由 haber 的簡單未來式加過去分詞構成。過去分詞不做性、數變化，no 和代名詞都放在 haber 前面：No se **habrán levantado**。
  - 第一個用法是表示「到未來某個時間，事情就已經完成了」，常搭配 para、antes de、dentro de 和 ya。比較 A las diez cenaré（十點才吃）和 A las diez ya **habré cenado**（十點已經吃完）。
  - 那個未來的時間也可以用 cuando 加虛擬式來表示，未來完成式放在主要子句：Cuando vuelvas, ya **habremos comido**。
  - 第二個用法和未來無關，而是推測已經發生的事，相當於「大概……了吧」。確定時會用現在完成式的句子，不確定就改用未來完成式：Ha perdido el tren 變成 **Habrá perdido** el tren。
  - 用在問句裡常表示納悶，像中文的「到底……了呢」，不一定期待對方回答：¿Qué **habrá pasado**?
table:
  columns: [人稱, haber, 過去分詞]
  rows:
    - [yo, "**habré**", terminado]
    - [tú, "**habrás**", terminado]
    - [él / ella / usted, "**habrá**", terminado]
    - [nosotros, "**habremos**", terminado]
    - [vosotros, "**habréis**", terminado]
    - [ellos / ustedes, "**habrán**", terminado]
examples:
  - es: Para finales de junio ya **habré entregado** la tesis.
    zh: 到六月底，我就已經把論文交出去了。
  - es: Cuando lleguemos al teatro, la obra ya **habrá empezado**.
    zh: 等我們到劇院，戲都已經開演了。
  - es: Dentro de cinco años **habremos terminado** de pagar la hipoteca.
    zh: 再過五年，我們就把房貸繳清了。
  - es: Marta no coge el teléfono; se **habrá quedado** sin batería.
    zh: 瑪塔沒接電話，大概是手機沒電了吧。
  - es: ¿Dónde **habré puesto** las gafas?
    zh: 我到底把眼鏡放到哪裡去了？
  - es: Supongo que ya os **habréis enterado** de la noticia.
    zh: 我想你們應該已經聽說那個消息了吧。
mistake:
  incorrect: Para el año que viene ya terminé la carrera.
  correct: Para el año que viene ya habré terminado la carrera.
  explanation: 中文「到明年我就已經畢業了」的「已經……了」只表示完成，不代表過去。到未來才會完成的事不用簡單過去式，要說 **habré terminado**。
exercises:
  - id: future-perfect-1
    type: choice
    prompt: Para el próximo viernes, los técnicos ya ___ el ascensor.
    translation: 到下星期五，技術人員就已經把電梯修好了。
    answer: habrán arreglado
    distractors: [habían arreglado, habrán arreglados]
    explanation: 在未來的期限前完成，用 **habrán arreglado**；habían arreglado 說的是過去，而 haber 後面的過去分詞不能變成複數。
  - id: future-perfect-2
    type: choice
    prompt: La calle está mojada; ___ esta madrugada.
    translation: 路上濕濕的，今天凌晨大概下過雨吧。
    answer: habrá llovido
    distractors: [estará lloviendo, haya llovido]
    explanation: 根據眼前的跡象推測已經發生的事，用 **habrá llovido**；estará lloviendo 是推測現在正在下雨，haya llovido 是虛擬式，前面需要 quizá 之類的詞。
  - id: future-perfect-3
    type: choice
    prompt: Cuando ___ mañana, yo ya habré salido hacia el aeropuerto.
    translation: 等你明天醒來，我已經出發去機場了。
    answer: te despiertes
    distractors: [te despertarás, te habrás despertado]
    explanation: 指未來的 cuando 子句要用虛擬式 **te despiertes**；簡單未來式和未來完成式都不能放在這種時間子句裡。
  - id: future-perfect-4
    type: choice
    prompt: 同事還沒進辦公室，有人說 «Se habrá dormido»。這個人的意思是什麼？
    answer: 猜想他睡過頭了
    distractors: [確定他睡過頭了, 預料他等一下會睡著]
    explanation: 這裡沒有未來的時間點，**se habrá dormido** 是在推測已經發生的事；確定的話會說 se ha dormido，預料之後的事則說 se dormirá。
  - id: future-perfect-5
    type: cloze
    prompt: Mañana a estas horas ya ___ aterrizado en Barcelona.
    hint: haber，未來完成式
    translation: 明天這個時候，我們已經降落在巴塞隆納了。
    answers: [habremos]
    explanation: 主詞是「我們」，haber 的簡單未來式字根是 habr-，所以用 **habremos**。
  - id: future-perfect-6
    type: cloze
    prompt: ¿Quién ___ el cristal de la ventana?
    hint: romper，未來完成式
    translation: 到底是誰把窗戶的玻璃打破了呢？
    answers: [habrá roto]
    explanation: 對已經發生的事感到納悶，用 **habrá roto**；romper 的過去分詞是不規則的 roto。
  - id: future-perfect-7
    type: cloze
    prompt: ¿Vosotros ya ___ de las vacaciones para el día veinte?
    hint: volver，未來完成式
    translation: 到二十號的時候，你們已經度完假回來了嗎？
    answers: [habréis vuelto]
    explanation: para el día veinte 是未來的期限；vosotros 的 habréis 加上不規則分詞 vuelto，就是 **habréis vuelto**。
  - id: future-perfect-8
    type: order
    translation: 他們大概是打錯電話了吧。
    answers:
      - Se habrán equivocado de número.
    explanation: 代名詞 se 放在 haber 前面，**habrán equivocado** 中間不插入其他字；equivocarse de 是「弄錯」。
