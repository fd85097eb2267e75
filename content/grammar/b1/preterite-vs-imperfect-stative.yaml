id: preterite-vs-imperfect-stative
level: B1
position: 105
category: indicative
titleZh: 狀態動詞在兩種過去式的語意差異
titleEs: "El aspecto en verbos de estado: supe/sabía, conocí/conocía"
patterns:
  - "**sabía / supe** + que + 子句"
  - "**conocía / conocí** + a + 人"
  - "**podía / pude** + 原形動詞"
points:
  - saber、conocer、tener 等動詞表示狀態。未完成過去式描述當時已存在的狀態，簡單過去式則常指狀態開始的那一刻，中文往往得換一個動詞：**Tenía** un hijo（她當時有一個兒子）、**Tuvo** un hijo（她生了一個兒子）。
  - Lo **sabía** 是「我本來就知道」，Lo **supe** ayer 是「我昨天才得知」。同樣地，Ya la **conocía** 是「我原本就認識她」，La **conocí** ayer 是「我昨天和她初次見面」。
  - poder、tener que 用未完成過去式時只說明當時的處境，沒交代結果：**Tenía que** trabajar（我當時得工作，去了沒有則不一定）。簡單過去式連結果一起說：**Tuve que** trabajar（我只好工作）、**Pude** entrar（我順利進去了）。
  - "**quería** 只是當時的願望，**quise** 常暗示已經動手嘗試：**Quise** abrir la puerta, pero no pude（我試著開門，卻打不開）。否定的 **no quise** 通常是「不肯」，事情也就沒做。"
table:
  columns: [未完成過去式, 當時的狀態, 簡單過去式, 常見的意思]
  rows:
    - ["**sabía**", 知道, "**supe**", 得知]
    - ["**conocía**", 原本認識, "**conocí**", 初次認識]
    - ["**podía**", 有辦法做, "**pude**", 做到了]
    - ["**quería**", 想要, "**quise**", 試圖]
    - ["**no quería**", 不想, "**no quise**", 不肯]
    - ["**tenía que**", 該做, "**tuve que**", 只好做了]
examples:
  - es: "**Conocí** a mi mujer en un curso de cocina."
    zh: 我是在烹飪課上認識我太太的。
  - es: Cuando llegué a Valencia, no **conocía** a nadie.
    zh: 我剛到瓦倫西亞時，誰也不認識。
  - es: No **sabía** que estabas enfermo; lo **supe** ayer por tu hermana.
    zh: 我原本不知道你生病了，昨天才從你姊姊那裡得知。
  - es: Después de llamar cinco veces, por fin **pude** hablar con el médico.
    zh: 打了五次電話之後，我終於和醫生通上話了。
  - es: Yo **quería** pagar la cena, pero Andrés **no quiso** aceptar mi dinero.
    zh: 我想付晚餐的錢，安德烈斯卻不肯收。
  - es: Perdimos el último metro y **tuvimos que** volver a pie.
    zh: 我們錯過了末班捷運，只好走路回去。
mistake:
  incorrect: Conocía a mi novio en una fiesta hace dos años.
  correct: Conocí a mi novio en una fiesta hace dos años.
  explanation: 中文的「認識」可以指初次見面，也可以指彼此相識的狀態。兩年前在派對上初次見面是一個事件，要用 **conocí**。
exercises:
  - id: preterite-vs-imperfect-stative-1
    type: choice
    prompt: El domingo pasado ___ por fin a los padres de mi novia.
    translation: 上星期日，我終於第一次見到了女朋友的父母。
    answer: conocí
    distractors: [conocía, supe]
    explanation: 初次見面用 **conocí**；conocía 表示當時已經認識，supe 是得知消息，不能表示認識某人。
  - id: preterite-vs-imperfect-stative-2
    type: choice
    prompt: ¡Qué sorpresa! ¡No ___ que hablabas chino!
    translation: 真沒想到！我都不知道你會說中文！
    answer: sabía
    distractors: [supe, conocía]
    explanation: 表示在這之前一直不知情，用 no **sabía**；no supe 指在過去某個已結束的時段裡沒能得知，conocer 則不用來表達這種「知道某件事」。
  - id: preterite-vs-imperfect-stative-3
    type: choice
    prompt: Mi prima ___ una niña ayer a las seis de la mañana.
    translation: 我表姊昨天早上六點生了一個女兒。
    answer: tuvo
    distractors: [tenía, tiene]
    explanation: 「生了」是從沒有到有的事件，用 **tuvo**；tenía 是「當時有」，tiene 是「現在有」，都只描述狀態。
  - id: preterite-vs-imperfect-stative-4
    type: choice
    prompt: 哪一句明確表示巴布羅真的繳了罰款？
    answer: Pablo tuvo que pagar la multa.
    distractors:
      - Pablo tenía que pagar la multa.
      - Pablo podía pagar la multa.
    explanation: "**tuvo que** 表示不得不繳，而且繳了；tenía que 只說當時該繳，podía 只說當時有辦法繳，都沒交代結果。"
  - id: preterite-vs-imperfect-stative-5
    type: cloze
    prompt: No usé el mapa porque ya ___ muy bien la ciudad.
    hint: conocer
    translation: 我沒用地圖，因為我對那座城市本來就很熟。
    answers: [conocía, me conocía]
    explanation: 「本來就很熟」是當時已經存在的狀態，所以用 **conocía**。
  - id: preterite-vs-imperfect-stative-6
    type: cloze
    prompt: Abrí la carta y en ese momento ___ que la beca era mía.
    hint: saber
    translation: 我拆開信，就在那一刻得知自己拿到了獎學金。
    answers: [supe]
    explanation: 從不知道變成知道的那一刻用簡單過去式 **supe**；sabía 會變成拆信時早就知道。
  - id: preterite-vs-imperfect-stative-7
    type: cloze
    prompt: Ayer, después de tres horas de cola, por fin ___ comprar las entradas y nos fuimos a casa.
    hint: poder（nosotros）
    translation: 昨天排了三個小時的隊，我們終於買到票，然後就回家了。
    answers: [pudimos]
    explanation: 經過一番努力而且真的做到了，用 **pudimos**；podíamos 只表示當時可以買，沒說是否買到。
  - id: preterite-vs-imperfect-stative-8
    type: order
    translation: 他不肯告訴我他的名字。
    answers:
      - No quiso decirme su nombre.
    explanation: "**no quiso** 接原形動詞表示「不肯」，意思是他最後真的沒說。"
