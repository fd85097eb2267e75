id: temporal-immediacy
level: B2
position: 181
category: adverbial-clauses
titleZh: 「一……就……」的時間子句
titleEs: En cuanto, tan pronto como y nada más + infinitivo
patterns:
  - "**en cuanto** + 陳述式／虛擬式 + 主要子句"
  - "**tan pronto como** + 陳述式／虛擬式 + 主要子句"
  - "**nada más** + 原形動詞 + 主要子句"
points:
  - "**en cuanto** 和較正式的 **tan pronto como** 表示兩件事緊接著發生。連接詞放在先發生的那件事前面，中文的「就」不必譯出來：**En cuanto** me vio, sonrió。"
  - 動詞的選擇和 cuando 一樣。習慣或已經發生的事用陳述式：En cuanto **llego**, me ducho；還沒發生的事用虛擬式，不用未來式：En cuanto **llegue**, te llamo。要強調「一做完」，可以用虛擬式現在完成式：en cuanto **haya terminado**。
  - 從過去的角度看還沒發生的事，用虛擬式未完成過去式，常見於間接引述：Dijo que llamaría en cuanto **llegara**。
  - "**nada más** 直接接原形動詞，不加 de 或 que，過去、現在、未來都適用：**Nada más llegar**, me acosté。原形動詞若有自己的主詞，主詞要放在它後面：Nada más **irte tú**, llamó Ana。"
table:
  columns: [時間, 時間子句, 主要子句]
  rows:
    - [習慣, "en cuanto **sale**", me llama]
    - [過去, "en cuanto **salió**", me llamó]
    - [未來, "en cuanto **salga**", me llamará]
    - [過去的未來, "en cuanto **saliera**", me llamaría]
    - [任何時間, "nada más **salir**", me llama / llamó / llamará]
examples:
  - es: Avísame **en cuanto sepas** la nota.
    zh: 你一知道成績就告訴我。
  - es: "**En cuanto sale** el sol, las terrazas se llenan de gente."
    zh: 太陽一出來，露天座位就坐滿了人。
  - es: Le enviaremos el pedido **tan pronto como recibamos** el pago.
    zh: 我們一收到款項，就會為您出貨。
  - es: Los bomberos acudieron **tan pronto como sonó** la alarma.
    zh: 警報一響，消防隊員就趕來了。
  - es: "**Nada más bajar** del autobús, me di cuenta de que no llevaba el móvil."
    zh: 我一下公車就發現手機不在身上。
  - es: Sara prometió que me devolvería el dinero **en cuanto cobrara**.
    zh: Sara 答應一領到薪水就還我錢。
mistake:
  incorrect: En cuanto llegaré a Madrid, te escribiré.
  correct: En cuanto llegue a Madrid, te escribiré.
  explanation: 兩件事雖然都在未來，未來式卻只能放在主要子句。en cuanto 後面還沒發生的事要用虛擬式 **llegue**。
exercises:
  - id: temporal-immediacy-1
    type: choice
    prompt: Empezaremos a cenar en cuanto ___ tu padre.
    translation: 你爸爸一回來，我們就開飯。
    answer: vuelva
    distractors: [vuelve, volverá]
    explanation: 爸爸還沒回來，en cuanto 後面用虛擬式 **vuelva**。vuelve 用於習慣，和 empezaremos 不合；這種時間子句也不用未來式 volverá。
  - id: temporal-immediacy-2
    type: choice
    prompt: Anoche me dormí en cuanto me ___ en la cama.
    translation: 昨晚我一上床就睡著了。
    answer: metí
    distractors: [meta, metería]
    explanation: 這是已經發生的事，用陳述式簡單過去式 **metí**。meta 指還沒發生的事；條件式 metería 不能用在這種時間子句裡。
  - id: temporal-immediacy-3
    type: choice
    prompt: ___ terminar la carrera, Irene encontró trabajo.
    translation: Irene 大學一畢業就找到了工作。
    answer: Nada más
    distractors: [En cuanto, Tan pronto como]
    explanation: terminar 是原形動詞，只有 **Nada más** 能直接接它。en cuanto 和 tan pronto como 後面要用變化過的 terminó。
  - id: temporal-immediacy-4
    type: choice
    prompt: El mecánico me dijo que me avisaría tan pronto como el coche ___ listo.
    translation: 修車師傅說，車一修好就會通知我。
    answer: estuviera
    distractors: [estaría, había estado]
    explanation: 師傅說話時車還沒修好，從過去看的未來要用 **estuviera**。條件式只放在 avisaría 那個子句，時間子句不用 estaría；había estado 指更早已經發生的事。
  - id: temporal-immediacy-5
    type: cloze
    prompt: Todos los días, en cuanto ___ el timbre, mi perro se pone a ladrar.
    hint: oír，主詞是 mi perro
    translation: 我的狗每天一聽到門鈴就開始叫。
    answers: [oye]
    explanation: 這是每天的習慣，所以 en cuanto 後面用陳述式現在式 **oye**。
  - id: temporal-immediacy-6
    type: cloze
    prompt: Mandadme las fotos tan pronto como ___.
    hint: poder，vosotros
    translation: 你們一有空就把照片傳給我。
    answers: [podáis]
    explanation: 主要動詞是命令式，事情還沒發生，所以用虛擬式現在式 **podáis**。
  - id: temporal-immediacy-7
    type: cloze
    prompt: Nada más ___ el partido, se puso a llover.
    hint: 開始
    translation: 比賽一開始就下起雨來了。
    answers: [empezar, comenzar, iniciarse, iniciar, arrancar, dar comienzo, dar inicio]
    explanation: 即使是過去的事、前後主詞也不同，nada más 後面仍然用原形動詞 **empezar** 或 **comenzar**，主詞 el partido 放在它後面。
  - id: temporal-immediacy-8
    type: order
    translation: 我們一降落，我就打電話給你。
    answers:
      - Te llamaré tan pronto como aterricemos.
      - Tan pronto como aterricemos, te llamaré.
    explanation: "**tan pronto como** 放在先發生的「降落」前面；事情還沒發生，所以接虛擬式 aterricemos。"
