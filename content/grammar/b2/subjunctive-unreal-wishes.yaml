id: subjunctive-unreal-wishes
level: B2
position: 169
category: subjunctive
titleZh: 難以實現的願望與遺憾
titleEs: "Deseos improbables e imposibles: ojalá fuera, me gustaría que"
patterns:
  - ojalá (que) + **fuera / hubiera sido**
  - "**me gustaría que** + 虛擬式未完成過去式"
  - "**me habría gustado** + 原形動詞／que 子句"
points:
  - 中文靠「希望」和「要是……就好了」區分願望能不能實現，西班牙文則靠時態。Ojalá **venga** 表示他有可能來；Ojalá **viniera** 用虛擬式未完成過去式，表示機會渺茫或與事實相反，談的仍然是現在或未來。
  - 對已成定局的往事感到遺憾，用 ojalá 加虛擬式過去完成式：Ojalá **hubiera estudiado** más（當初多用功一點就好了）。ojalá 後面不接條件式，不能說 ~~ojalá habría estudiado~~。
  - me gustaría 是「我很想、真希望」。許願的人自己做那件事，接原形動詞：Me gustaría **viajar**；希望別人做，接 que 加虛擬式未完成過去式：Me gustaría que **viajaras** conmigo。me encantaría 和 preferiría 的用法相同。
  - 過去沒能實現的願望用 **me habría gustado**，也可以說 me hubiera gustado。後面的 que 子句用虛擬式未完成過去式或過去完成式都可以：Me habría gustado que **vinieras** / **hubieras venido**。
table:
  columns: [願望, 時間, 例句]
  rows:
    - [有可能實現, 現在或未來, "Ojalá **llueva**."]
    - [不太可能或不可能, 現在或未來, "Ojalá **lloviera**."]
    - [還不知道結果, 過去, "Ojalá **haya llovido**."]
    - [確定沒有實現, 過去, "Ojalá **hubiera llovido**."]
examples:
  - es: Ojalá **vivieras** más cerca; te echo mucho de menos.
    zh: 要是你住得近一點就好了，我好想你。
  - es: ¡Todavía es martes! Ojalá **fuera** viernes.
    zh: 才星期二！要是今天是星期五就好了。
  - es: Ojalá no **hubiéramos vendido** la casa del pueblo.
    zh: 要是我們當初沒把鄉下的房子賣掉就好了。
  - es: Me gustaría que mis hijos **pasaran** menos tiempo con el móvil.
    zh: 我真希望孩子們少花點時間滑手機。
  - es: Me encantaría **dar** la vuelta al mundo en barco.
    zh: 我好想搭船環遊世界。
  - es: Me habría gustado que mi abuelo te **hubiera conocido**.
    zh: 真希望我爺爺當年有機會認識你。
mistake:
  incorrect: Ojalá tenga diez años menos.
  correct: Ojalá tuviera diez años menos.
  explanation: 中文的「希望」後面動詞不變，所以容易一律用虛擬式現在式。年輕十歲是不可能的事，即使談的是現在，也要用 **tuviera**。
exercises:
  - id: subjunctive-unreal-wishes-1
    type: choice
    prompt: Soy hija única. Ojalá ___ una hermana mayor.
    translation: 我是獨生女。要是我有個姊姊就好了。
    answer: tuviera
    distractors: [tenga, tendría]
    explanation: 獨生女不可能再有姊姊，與事實相反的願望用 **tuviera**。tenga 只用於有可能實現的願望；ojalá 後面不接條件式 tendría。
  - id: subjunctive-unreal-wishes-2
    type: choice
    prompt: Nos encantaría que ___ a vernos a Tainan el año que viene.
    translation: 我們真希望你們明年能來台南看我們。
    answer: vinierais
    distractors: [vendríais, vendréis]
    explanation: nos encantaría que 後面用虛擬式未完成過去式 **vinierais**，談未來也一樣。vendríais 和 vendréis 都不是虛擬式，不能放在這個表示願望的子句裡。
  - id: subjunctive-unreal-wishes-3
    type: choice
    prompt: Me gustaría ___ el piano, pero no tengo tiempo para aprender.
    translation: 我真希望自己會彈鋼琴，可是沒時間學。
    answer: saber tocar
    distractors: [que sé tocar, que sabría tocar]
    explanation: 許願的和彈琴的都是「我」，所以直接接原形動詞 **saber tocar**。que 子句用在希望別人做某事的時候，而且要配虛擬式，不能用 sé 或 sabría。
  - id: subjunctive-unreal-wishes-4
    type: choice
    prompt: Rechacé aquel trabajo y ahora me arrepiento. Ojalá lo ___.
    translation: 我拒絕了那份工作，現在很後悔。要是當初接受就好了。
    answer: hubiera aceptado
    distractors: [haya aceptado, habría aceptado]
    explanation: 已經確定沒有接受，表達遺憾要用 **hubiera aceptado**。haya aceptado 用於還不知道結果的事；habría aceptado 是條件完成式，不能接在 ojalá 後面。
  - id: subjunctive-unreal-wishes-5
    type: cloze
    prompt: Ojalá los perros ___ hablar.
    hint: poder
    translation: 要是狗會說話就好了。
    answers: [pudieran, pudiesen]
    explanation: 這是不可能實現的願望，用虛擬式未完成過去式 **pudieran** 或 **pudiesen**。
  - id: subjunctive-unreal-wishes-6
    type: cloze
    prompt: Me gustaría que los días ___ treinta horas.
    hint: durar
    translation: 我真希望一天有三十個小時。
    answers: [duraran, durasen]
    explanation: me gustaría que 後面接虛擬式未完成過去式；主詞是 los días，所以用 **duraran** 或 **durasen**。
  - id: subjunctive-unreal-wishes-7
    type: cloze
    prompt: Marta sigue enfadada contigo. Ojalá no le ___ nada anoche.
    hint: decir，tú
    translation: Marta 還在生你的氣。要是你昨晚什麼都沒跟她說就好了。
    answers: [hubieras dicho, hubieses dicho]
    explanation: 話昨晚已經說出口，無法挽回，所以用虛擬式過去完成式 **hubieras dicho** 或 **hubieses dicho**。
  - id: subjunctive-unreal-wishes-8
    type: order
    translation: 要是我們當初聽了你的建議就好了。
    answers:
      - Ojalá hubiéramos seguido tu consejo.
    explanation: ojalá 放在句首，後面的 **hubiéramos seguido** 表示當初其實沒有照做。
