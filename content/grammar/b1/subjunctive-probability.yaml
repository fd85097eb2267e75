id: subjunctive-probability
level: B1
position: 127
category: subjunctive
titleZh: 表達可能性：虛擬式與陳述式的選擇
titleEs: "Probabilidad: quizá, tal vez, es posible que, a lo mejor"
patterns:
  - es posible que / puede que + **虛擬式**
  - a lo mejor + **陳述式**
  - quizá / tal vez + **虛擬式或陳述式**
points:
  - 中文的「可能」、「也許」、「說不定」不影響動詞，西班牙文卻要連同動詞的形式一起記。**es posible que**、**es probable que**、**puede que** 一定接虛擬式，其中 puede 不隨人稱變化：Puede que **lleguemos** tarde.
  - 口語中很常用的 **a lo mejor** 是「說不定」，和「最好」無關。它雖然表示不確定，卻接陳述式：A lo mejor **llegamos** tarde.
  - "**quizá**（也寫成 quizás）、**tal vez**、**probablemente** 放在動詞前面時，兩種形式都可以。Quizá **esté** en casa. 的語氣比較保留，Quizá **está** en casa. 則比較有把握。"
  - 這些副詞如果放在動詞後面，只是補上一句「大概吧」，動詞就只能用陳述式：**Está** en casa, quizá. 另外，quizá、tal vez、a lo mejor 後面都不加 que。
table:
  columns: [說法, 陳述式, 虛擬式]
  rows:
    - [es posible que, —, "**venga**"]
    - [es probable que, —, "**venga**"]
    - [puede que, —, "**venga**"]
    - [quizá / tal vez, "**viene**", "**venga**"]
    - [probablemente, "**viene**", "**venga**"]
    - [a lo mejor, "**viene**", —]
examples:
  - es: Es posible que el vuelo **salga** con retraso.
    zh: 班機可能會延後起飛。
  - es: Puede que **tengas** razón, pero prefiero esperar.
    zh: 也許你說得對，不過我還是想等一等。
  - es: A lo mejor **vamos** a Asturias este verano.
    zh: 今年夏天我們說不定會去阿斯圖里亞斯。
  - es: Pregúntale a Inés. Quizá ella **sepa** la dirección.
    zh: 去問伊內絲吧，她也許知道地址。
  - es: Tal vez **sea** mejor dejarlo para mañana.
    zh: 或許留到明天再做比較好。
  - es: Javier no ha venido. Probablemente **ha perdido** el autobús.
    zh: 哈維爾沒來，八成是沒趕上公車。
mistake:
  incorrect: Es posible que mañana lloverá.
  correct: Es posible que mañana llueva.
  explanation: 「明天可能會下雨」的「會」不能譯成未來式。es posible que 後面一定用虛擬式，說未來的事也用 **llueva**。
exercises:
  - id: subjunctive-probability-1
    type: choice
    prompt: Es posible que mi hermana ___ de trabajo pronto.
    translation: 我姊姊可能很快就會換工作。
    answer: cambie
    distractors: [cambia, cambiará]
    explanation: es posible que 一定接虛擬式，所以用 **cambie**；cambia 和 cambiará 都是陳述式。
  - id: subjunctive-probability-2
    type: choice
    prompt: ¿No encuentras las gafas? ___ están en el coche.
    translation: 你找不到眼鏡嗎？可能在車上。
    answer: A lo mejor
    distractors: [Puede que, Es posible que]
    explanation: están 是陳述式，只能搭配 **a lo mejor**。puede que 和 es posible que 後面都得用虛擬式 estén。
  - id: subjunctive-probability-3
    type: choice
    prompt: ___ que mis primos vengan en Navidad.
    translation: 我的表哥們聖誕節可能會來。
    answer: Puede
    distractors: [Pueden, Tal vez]
    explanation: "**puede que** 是固定的說法，即使子句的主詞是複數，也不變成 pueden；tal vez 後面不加 que。"
  - id: subjunctive-probability-4
    type: choice
    prompt: El ordenador no funciona. ___ un problema de la batería, quizá.
    translation: 電腦不能用了，也許是電池的問題吧。
    answer: Es
    distractors: [Sea, Esté]
    explanation: quizá 放在動詞後面時，動詞只能用陳述式 **es**。要用 sea，quizá 就得移到前面；esté 不但是虛擬式，也不能接名詞 un problema。
  - id: subjunctive-probability-5
    type: cloze
    prompt: Es probable que los precios ___ el año que viene.
    hint: subir
    translation: 明年物價很可能會上漲。
    answers: [suban, vayan a subir]
    explanation: es probable que 表示的可能性雖然很高，仍然要接虛擬式；主詞是 los precios，所以用 **suban**。
  - id: subjunctive-probability-6
    type: cloze
    prompt: El niño no quiere comer. A lo mejor le ___ la garganta.
    hint: doler，現在式
    translation: 孩子不肯吃東西，說不定是喉嚨痛。
    answers: [duele]
    explanation: a lo mejor 接陳述式，主詞是 la garganta，所以用 **duele**。
  - id: subjunctive-probability-7
    type: cloze
    prompt: Puede que ___ la reunión un poco más tarde.
    hint: empezar，nosotros
    translation: 我們可能會晚一點開始開會。
    answers: [empecemos, vayamos a empezar]
    explanation: puede que 一定接虛擬式。empezar 的 nosotros 字根母音不變，但 `z` 要改成 `c`，所以是 **empecemos**。
  - id: subjunctive-probability-8
    type: order
    translation: 我們有可能會沒時間。
    answers:
      - Es posible que no tengamos tiempo.
    explanation: es posible que 後面用虛擬式 **tengamos**。no 要放在子句裡；放在句首的 no es posible 是「不可能」。
