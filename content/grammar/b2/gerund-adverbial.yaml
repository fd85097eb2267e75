id: gerund-adverbial
level: B2
position: 212
category: non-finite-forms
titleZh: 現在分詞的副詞用法與常見誤用
titleEs: El gerundio adverbial y sus usos incorrectos
patterns:
  - 主要動詞 + **現在分詞**
  - "**現在分詞片語** + 逗號 + 主要子句"
points:
  - 現在分詞可以像副詞一樣說明「怎麼做」，或表示同時進行的動作，相當於中文的「……著」、「靠著……」、「一邊……」：Entró **cantando**（他唱著歌走進來）。表示方法時，前面不加 por 或 con：Aprendo **leyendo**。
  - 它也能表示原因或條件，這時常放在句首；加上 aun 則表示讓步：**Aun corriendo**, no llegarás（就算用跑的，你也趕不上）。它的主詞通常和主要動詞相同，若另有主詞，要放在現在分詞後面：**Estando tú** aquí, no tengo miedo。
  - 現在分詞的動作應與主要動詞同時、比它更早，或緊接著發生，不能表示隔了一段時間才發生的事。~~Se casó en mayo, divorciándose un año después~~ 要改成 Se casó en mayo **y se divorció** un año después。
  - 現在分詞不能像形容詞那樣限定名詞的種類或內容：~~una caja conteniendo libros~~ 要說 una caja **que contiene** libros。agua hirviendo（滾水）這類固定說法和圖片標題是例外。
  - 把動作當成主詞，或放在介系詞後面時，要用原形動詞，不要套用英文的 `-ing`：**Nadar** es sano（游泳有益健康）、sin **hablar**（不說話）。
table:
  columns: [用法, 例句, 中文]
  rows:
    - [方式, "Vine **andando**.", 我是走路來的。]
    - [同時, "Cocina **cantando**.", 他邊做菜邊唱歌。]
    - [原因, "**Viendo** que llovía, volví.", 看到下雨，我就回來了。]
    - [條件, "**Practicando**, mejorarás.", 只要練習，你就會進步。]
    - [讓步, "**Aun sabiéndolo**, calló.", 他明明知道卻不說。]
examples:
  - es: Mejoré mucho mi español **hablando** con mis vecinos.
    zh: 靠著和鄰居聊天，我的西班牙文進步了很多。
  - es: Mi padre siempre desayuna **escuchando** la radio.
    zh: 我爸爸總是一邊吃早餐一邊聽廣播。
  - es: "**Pensando** que no había nadie, apagó todas las luces."
    zh: 他以為沒有人在，就把燈全關了。
  - es: "**Saliendo** a las siete, llegaréis antes de comer."
    zh: 你們只要七點出發，午餐前就會到。
  - es: "**Aun teniendo** fiebre, fue a trabajar."
    zh: 儘管發燒了，她還是去上班。
mistake:
  incorrect: Buscamos un recepcionista sabiendo chino.
  correct: Buscamos un recepcionista que sepa chino.
  explanation: 「會中文的櫃台人員」是在限定名詞，不能用現在分詞，要用關係子句。人選還不確定，所以說 **que sepa** chino。
exercises:
  - id: gerund-adverbial-1
    type: choice
    prompt: Aprendí a cocinar ___ vídeos en el móvil.
    translation: 我是用手機看影片學會做菜的。
    answer: viendo
    distractors: [por viendo, con viendo]
    explanation: 現在分詞 **viendo** 本身就能表示方法，前面不能再加 por 或 con。
  - id: gerund-adverbial-2
    type: choice
    prompt: ___ ocho horas al día es bueno para la salud.
    translation: 每天睡八小時有益健康。
    answer: Dormir
    distractors: [Durmiendo, Dormido]
    explanation: 空格是 es bueno 的主詞，要用原形動詞 **Dormir**；現在分詞和過去分詞都不能當主詞。
  - id: gerund-adverbial-3
    type: choice
    prompt: Han aprobado una ley ___ el trabajo a distancia.
    translation: 他們通過了一項規範遠距工作的法律。
    answer: que regula
    distractors: [regulando, que regulando]
    explanation: 說明是哪一種法律，要用關係子句 **que regula**。用 regulando 修飾 ley 不合規範；que 後面則需要變化後的動詞。
  - id: gerund-adverbial-4
    type: choice
    prompt: La pintora nació en Sevilla ___ a París treinta años después.
    translation: 這位女畫家出生於塞維亞，三十年後移居巴黎。
    answer: y se trasladó
    distractors: [trasladándose, al trasladarse]
    explanation: 移居是多年以後的另一件事，要用 **y se trasladó**。現在分詞不能表示很久以後才發生的動作；al trasladarse 是「在搬家的時候」。
  - id: gerund-adverbial-5
    type: cloze
    prompt: La mujer salió a la calle ___ ayuda a gritos.
    hint: pedir，填一個字
    translation: 那名女子一邊大聲求救，一邊跑到街上。
    answers: [pidiendo]
    explanation: 和 salió 同時進行的動作用現在分詞；pedir 的字根母音要變化，寫成 **pidiendo**。
  - id: gerund-adverbial-6
    type: cloze
    prompt: Creo que, ___ en metro, tardaremos menos.
    hint: ir，填一個字
    translation: 我覺得搭捷運去的話，我們會比較快到。
    answers: [yendo]
    explanation: ir 的現在分詞是 **yendo**，在這裡表示條件，等於 si vamos en metro。
  - id: gerund-adverbial-7
    type: cloze
    prompt: Aun ___ el más joven del equipo, Pablo es el que más experiencia tiene.
    hint: ser
    translation: 巴布羅雖然是團隊裡最年輕的，卻是最有經驗的。
    answers: [siendo]
    explanation: aun + 現在分詞表示讓步，aun **siendo** 等於 aunque es。這個 aun 沒有重音符號。
  - id: gerund-adverbial-8
    type: order
    translation: 他靠教課維生。
    answers:
      - Se gana la vida dando clases.
      - Dando clases se gana la vida.
    explanation: ganarse la vida 是「謀生」，謀生的方法用現在分詞 **dando** clases 表示。
