id: concession-aunque-subjunctive
level: B2
position: 182
category: adverbial-clauses
titleZh: 「即使」：aunque、a pesar de que + 虛擬式
titleEs: Aunque y a pesar de que + subjuntivo
patterns:
  - aunque + **虛擬式** + 主要子句
  - a pesar de que + **虛擬式** + 主要子句
  - aunque + **虛擬式未完成過去式** + 簡單條件式
points:
  - aunque 接陳述式是「雖然」，用來告知一個事實；接虛擬式則常是「即使、就算」，表示不論那件事是否成立，結果都不變：Aunque **llueva** mañana, iremos de excursión.
  - 雙方都已經知道的事實也可以用虛擬式，意思是「這我知道，但並不重要」：Aunque **seas** mi hermano, no puedes leer mis mensajes.
  - 假設與現在事實相反或不太可能發生時，用虛擬式未完成過去式配簡單條件式：Aunque **tuviera** dinero, no lo compraría. 與過去事實相反則用虛擬式過去完成式：Aunque me **hubieran invitado**, no habría ido.
  - a pesar de que 比 aunque 稍微正式，多半接陳述式來告知事實；談假設或已知的障礙時，也可以接虛擬式：Seguiremos adelante a pesar de que nos **critiquen**. 接名詞或原形動詞時不加 que：a pesar de la lluvia。
  - 中文「即使……也……」的「也」不必譯成 también，主要子句前面也不加 pero。
table:
  columns: [子句, 說話者的態度]
  rows:
    - ["aunque **es** caro", 告知事實：它很貴]
    - ["aunque **sea** caro", 不確定貴不貴，或知道但不在乎]
    - ["aunque **fuera** caro", 其實不貴，或不太可能貴]
    - ["aunque **hubiera sido** caro", 當時其實不貴]
examples:
  - es: Llámame cuando llegues, aunque **sea** muy tarde.
    zh: 你到了就打給我，即使很晚也沒關係。
  - es: Aunque no te lo **creas**, nunca he probado la paella.
    zh: 說來你可能不信，我從來沒吃過西班牙燉飯。
  - es: Defenderé mi propuesta a pesar de que algunos no **estén** de acuerdo.
    zh: 即使有些人不同意，我還是會為我的提案辯護。
  - es: Aunque ya **hayas visto** la película, merece la pena leer la novela.
    zh: 就算你已經看過電影，小說還是值得一讀。
  - es: No me iría de este barrio aunque me **regalaran** un piso en el centro.
    zh: 就算有人送我一間市中心的公寓，我也不會搬離這一區。
  - es: Aunque **hubiéramos cogido** un taxi, habríamos perdido el tren.
    zh: 就算我們當時搭了計程車，也趕不上火車。
mistake:
  incorrect: No soy rico, pero, aunque lo sería, seguiría trabajando.
  correct: No soy rico, pero, aunque lo fuera, seguiría trabajando.
  explanation: 「就算我很有錢」是與事實相反的假設，和 si 子句一樣要用虛擬式未完成過去式 **fuera**；這個句型的簡單條件式放在主要子句。
exercises:
  - id: concession-aunque-subjunctive-1
    type: choice
    prompt: Mañana saldré a correr aunque ___ frío.
    translation: 明天即使天氣冷，我也要出門跑步。
    answer: haga
    distractors: [hacía, hizo]
    explanation: 明天冷不冷還不知道，「即使」要用虛擬式現在式 **haga**；hacía 和 hizo 都在陳述過去的事實。
  - id: concession-aunque-subjunctive-2
    type: choice
    prompt: Las obras continuarán ___ los vecinos protesten.
    translation: 即使居民抗議，工程仍會繼續進行。
    answer: a pesar de que
    distractors: [a pesar de, a no ser que]
    explanation: 後面是有變化後的動詞的子句，所以用 **a pesar de que**；a pesar de 要接名詞或原形動詞，a no ser que 則是「除非」。
  - id: concession-aunque-subjunctive-3
    type: choice
    prompt: Aunque me ___ el doble, no trabajaría de noche.
    translation: 就算付我兩倍的薪水，我也不會上夜班。
    answer: pagaran
    distractors: [pagarán, pagaron]
    explanation: 這是不太可能成真的假設，用虛擬式未完成過去式 **pagaran** 配 trabajaría；pagarán 是「將會付」，pagaron 是「已經付了」，都不是假設。
  - id: concession-aunque-subjunctive-4
    type: choice
    prompt: 媽媽對三十歲的兒子說 «Aunque tengas treinta años, sigues siendo mi niño»。她為什麼用虛擬式？
    answer: 年齡兩人都清楚，但她覺得不重要
    distractors: [她記不清楚兒子今年到底幾歲了, 她把年齡當成一個新消息告訴兒子]
    explanation: 媽媽當然知道兒子幾歲，**tengas** 表示這個已知的事實不影響她的看法，並不是不確定；如果是告知新消息，就會用陳述式 tienes。
  - id: concession-aunque-subjunctive-5
    type: cloze
    prompt: No sé qué cenaremos, pero tendrás que comértelo aunque no te ___.
    hint: gustar
    translation: 我不知道晚餐會吃什麼，不過就算你不喜歡，也得吃下去。
    answers: [guste]
    explanation: 連吃什麼都還不知道，「不喜歡」只是可能發生的情況，所以用虛擬式現在式 **guste**。
  - id: concession-aunque-subjunctive-6
    type: cloze
    prompt: No sé dónde está Elena y, aunque lo ___, no te lo diría.
    hint: saber
    translation: 我不知道 Elena 在哪裡，而且就算我知道，也不會告訴你。
    answers: [supiera, supiese]
    explanation: 「我知道」與現在的事實相反，所以用虛擬式未完成過去式 **supiera** 或 **supiese**。
  - id: concession-aunque-subjunctive-7
    type: cloze
    prompt: No me llamasteis, pero, aunque me ___ llamado, no habría podido ir.
    hint: haber
    translation: 你們那時沒打給我，不過就算你們打了，我也去不了。
    answers: [hubierais, hubieseis]
    explanation: 與過去事實相反的假設用虛擬式過去完成式；主詞是 vosotros，所以助動詞是 **hubierais** 或 **hubieseis**。
  - id: concession-aunque-subjunctive-8
    type: order
    translation: 就算你堅持，我也不打算去。
    answers:
      - Aunque insistas, no pienso ir.
      - No pienso ir aunque insistas.
    explanation: aunque 後面接虛擬式 **insistas**，no 否定的是 pienso ir；讓步子句放在句首或句尾都可以。
