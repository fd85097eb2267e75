id: hace-desde-desde-hace
level: A2
position: 94
category: time-expressions
titleZh: 時間的起訖：hace、desde、desde hace、hasta
titleEs: Hace, desde, desde hace y hasta
patterns:
  - 過去時態 + **hace** + 時間長度
  - 現在式 + **desde hace** + 時間長度
  - "**desde / hasta** + 時間點"
points:
  - "**hace** 加時間長度表示「多久以前」，語序和中文相反：Llegué **hace** dos años。它多半搭配簡單過去式；今天剛發生的事常用現在完成式：Ha salido **hace** un momento。"
  - "**desde** 加時間點（日期、鐘點、ayer 等）表示「從什麼時候起」。事情到現在還在持續，動詞就用現在式：Vivo aquí **desde** marzo。"
  - "**desde hace** 加時間長度表示「到現在已經多久了」：Vivo aquí **desde hace** dos años，也可以說 **Hace** dos años **que** vivo aquí。中文的「住了兩年了」雖然有「了」，西班牙文卻用現在式。"
  - "**hasta** 加時間點表示「到什麼時候為止」，常和 desde 成對使用：Trabajo **desde** las nueve **hasta** las cinco。提問時說 ¿**Desde** cuándo…? 和 ¿**Hasta** cuándo…?"
table:
  columns: [說法, 後面接, 意思]
  rows:
    - ["**hace** un mes", 時間長度, 一個月前]
    - ["**desde hace** un mes", 時間長度, 已經一個月了]
    - ["**desde** mayo", 時間點, 從五月起]
    - ["**hasta** mayo", 時間點, 到五月為止]
examples:
  - es: Conocí a Diego **hace** tres años.
    zh: 我是三年前認識迪亞哥的。
  - es: Me duele la garganta **desde** el domingo.
    zh: 我的喉嚨從星期天痛到現在。
  - es: Estudiamos español **desde hace** ocho meses.
    zh: 我們學西班牙文已經八個月了。
  - es: La farmacia está abierta **hasta** las diez.
    zh: 藥局營業到十點。
  - es: "**Hace** mucho tiempo **que** no veo a mis primos."
    zh: 我很久沒見到表哥表姊了。
  - es: ¿**Desde** cuándo tenéis perro?
    zh: 你們從什麼時候開始養狗的？
mistake:
  incorrect: Vivo en Taipéi desde cinco años.
  correct: Vivo en Taipéi desde hace cinco años.
  explanation: desde 後面要接時間點，而 cinco años 是時間長度。加上 hace 才變成「五年前」這個起點，所以「已經五年了」要說 **desde hace** cinco años。
exercises:
  - id: hace-desde-desde-hace-1
    type: choice
    prompt: Compré este móvil ___ dos semanas.
    translation: 這支手機是我兩個星期前買的。
    answer: hace
    distractors: [desde, desde hace]
    explanation: 「兩個星期前」是 **hace** dos semanas；desde 要接時間點，desde hace 用於持續到現在的事，而「買」一次就完成了。
  - id: hace-desde-desde-hace-2
    type: choice
    prompt: Vamos a estar en Valencia ___ el jueves.
    translation: 我們會在瓦倫西亞待到星期四。
    answer: hasta
    distractors: [desde, hace]
    explanation: 星期四是停留的終點，所以用 **hasta**；desde 會變成「從星期四起」，hace 要接時間長度。
  - id: hace-desde-desde-hace-3
    type: choice
    prompt: El ascensor no funciona ___ ayer.
    translation: 電梯從昨天起就故障了。
    answer: desde
    distractors: [desde hace, hace]
    explanation: ayer 是時間點，表示起點用 **desde**；hace 和 desde hace 後面都要接時間長度。
  - id: hace-desde-desde-hace-4
    type: choice
    prompt: Elena y yo somos amigas ___ diez años.
    translation: 我和艾蓮娜當朋友已經十年了。
    answer: desde hace
    distractors: [desde, hasta hace]
    explanation: diez años 是時間長度，友誼又持續到現在，所以用 **desde hace**；desde 要接時間點，hasta hace 則是「到十年前為止」。
  - id: hace-desde-desde-hace-5
    type: cloze
    prompt: Anoche estudié desde las ocho ___ las doce.
    hint: 到……為止
    translation: 昨晚我從八點念書念到十二點。
    answers: [hasta, a]
    explanation: desde 標出起點，**hasta** 標出終點。這裡用 a 也可以，但 desde 最常和 hasta 成對。
  - id: hace-desde-desde-hace-6
    type: cloze
    prompt: ¿___ cuándo tiene usted fiebre?
    hint: 詢問起點
    translation: 您從什麼時候開始發燒的？
    answers: [Desde]
    explanation: 詢問持續到現在的狀況何時開始，用 **desde** cuándo 加現在式。
  - id: hace-desde-desde-hace-7
    type: cloze
    prompt: Ya ___ seis meses que mi padre no fuma.
    hint: hacer
    translation: 我爸爸已經六個月沒抽菸了。
    answers: [hace]
    explanation: "**hace** seis meses que no fuma 等於 no fuma desde hace seis meses。這裡的 hacer 沒有主詞，時間是複數也一樣用 hace。"
  - id: hace-desde-desde-hace-8
    type: order
    translation: 我當護理師已經四年了。
    answers:
      - Soy enfermera desde hace cuatro años.
      - Desde hace cuatro años soy enfermera.
      - Soy, desde hace cuatro años, enfermera.
    explanation: 現在仍然是護理師，所以用現在式 soy；**desde hace** 要放在時間長度 cuatro años 前面。
