id: present-subjunctive-irregular
level: B1
position: 120
category: subjunctive
titleZh: 虛擬式現在式：不規則變化
titleEs: "Presente de subjuntivo: formas irregulares"
patterns:
  - "**teng- / hag- / dig-** + -a / -as / -amos…"
  - espero que + **sea / esté / vaya / haya**
points:
  - 陳述式現在式的 yo 如果有特殊的子音，虛擬式的六個人稱都沿用這個字根：tengo → **tenga**、**tengamos**。同類的還有 **haga**、**diga**、**ponga**、**salga**、**venga**、**traiga**、**conozca**；ver 也從 veo 變成 **vea**。
  - 字根母音會變化的 -ar、-er 動詞，規則和陳述式一樣，nosotros、vosotros 不變：**piense** 對 **pensemos**，**pueda** 對 **podamos**。
  - 字根母音會變化的 -ir 動詞，連 nosotros、vosotros 也要變，這兩個人稱的 `e` 變成 `i`，`o` 變成 `u`：pedir → **pida**、**pidamos**；sentir → **sienta**、**sintamos**；dormir → **duerma**、**durmamos**。
  - 有六個動詞的 yo 不以 -o 結尾，要另外背：ser → **sea**、ir → **vaya**、saber → **sepa**、haber → **haya**、estar → **esté**、dar → **dé**。表示「有」的 hay，虛擬式就是 **haya**。
  - 注意重音符號：estar 除了 **estemos** 都要標，如 **estés**、**estén**。dar 只有 **dé** 要標，用來和介系詞 de 區別，其餘是 **des**、**demos**、**deis**、**den**。
table:
  columns: [人稱, ser, ir, dormir]
  rows:
    - [yo, "**sea**", "**vaya**", "**duerma**"]
    - [tú, "**seas**", "**vayas**", "**duermas**"]
    - [él / ella / usted, "**sea**", "**vaya**", "**duerma**"]
    - [nosotros, "**seamos**", "**vayamos**", "**durmamos**"]
    - [vosotros, "**seáis**", "**vayáis**", "**durmáis**"]
    - [ellos / ellas / ustedes, "**sean**", "**vayan**", "**duerman**"]
examples:
  - es: Quiero que **conozcas** a mi familia.
    zh: 我想讓你認識我的家人。
  - es: Esperamos que **podáis** venir a la boda.
    zh: 希望你們能來參加婚禮。
  - es: ¿Queréis que **pidamos** unas tapas?
    zh: 你們想不想一起點幾道小菜？
  - es: Espero que no **haya** mucha cola en el museo.
    zh: 希望博物館排隊的人不多。
  - es: Mi jefa quiere que yo **vaya** a Valencia el lunes.
    zh: 我主管要我星期一去瓦倫西亞。
  - es: Espero que **estés** bien y que **tengas** tiempo para escribirme.
    zh: 希望你一切都好，也有空寫信給我。
mistake:
  incorrect: Espero que puedamos vernos pronto.
  correct: Espero que podamos vernos pronto.
  explanation: 不能把 pued- 套用到每個人稱。poder 是 -er 動詞，nosotros、vosotros 的重音不在字根上，母音不變，所以是 **podamos**。
exercises:
  - id: present-subjunctive-irregular-1
    type: choice
    prompt: Espero que mañana ___ buen tiempo.
    translation: 希望明天天氣好。
    answer: haga
    distractors: [hace, hagan]
    explanation: hacer 的虛擬式來自 hago，描述天氣時用第三人稱單數 **haga**。hace 是陳述式，hagan 是複數。
  - id: present-subjunctive-irregular-2
    type: choice
    prompt: ¿Quieres que yo ___ contigo al médico?
    translation: 要我陪你去看醫生嗎？
    answer: vaya
    distractors: [voy, vea]
    explanation: ir 的虛擬式是 **vaya**。voy 是陳述式；vea 雖然是虛擬式，卻來自 ver。
  - id: present-subjunctive-irregular-3
    type: choice
    prompt: Es una sorpresa. No quiero que Laura lo ___.
    translation: 這是個驚喜，我不想讓蘿拉知道。
    answer: sepa
    distractors: [sabe, sea]
    explanation: saber 的虛擬式是 **sepa**。sabe 雖然以 -e 結尾，卻是陳述式；sea 是 ser 的虛擬式。
  - id: present-subjunctive-irregular-4
    type: choice
    prompt: El profesor quiere que ___ el ejercicio.
    translation: 老師要我們把練習重做一次。
    answer: repitamos
    distractors: [repetimos, repetíamos]
    explanation: repetir 和 pedir 同類，虛擬式的 nosotros 也要把 `e` 變成 `i`，所以是 **repitamos**。repetimos 和 repetíamos 都是陳述式，不能接在 quiere que 後面。
  - id: present-subjunctive-irregular-5
    type: cloze
    prompt: Espero que las preguntas del examen no ___ muy difíciles.
    hint: ser，虛擬式現在式
    translation: 希望考試的題目不會太難。
    answers: [sean]
    explanation: ser 的虛擬式字根是 se-，主詞 las preguntas 是複數，所以用 **sean**。
  - id: present-subjunctive-irregular-6
    type: cloze
    prompt: La abuela quiere que ___ a comer el domingo.
    hint: venir，vosotros
    translation: 奶奶希望你們星期天來吃飯。
    answers: [vengáis]
    explanation: venir 的 yo 是 vengo，虛擬式每個人稱都用字根 veng-，所以是 **vengáis**。
  - id: present-subjunctive-irregular-7
    type: cloze
    prompt: Mis tíos no quieren que ___ en un hotel.
    hint: dormir，nosotros
    translation: 我叔叔和嬸嬸不希望我們在飯店過夜。
    answers: [durmamos]
    explanation: dormir 是字根母音會變化的 -ir 動詞，虛擬式的 nosotros 要把 `o` 變成 `u`，所以是 **durmamos**。
  - id: present-subjunctive-irregular-8
    type: order
    translation: 我要你跟我說實話。
    answers:
      - Quiero que me digas la verdad.
    explanation: decir 的虛擬式來自 digo，tú 的形式是 **digas**；代名詞 me 放在它的前面。
