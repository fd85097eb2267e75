id: subjunctive-evaluation
level: B1
position: 125
category: subjunctive
titleZh: 評價或陳述事實：虛擬式與陳述式的選擇
titleEs: "Valorar o constatar: es importante que, es verdad que"
patterns:
  - es importante / es normal + que + **虛擬式**
  - es verdad / está claro + que + **陳述式**
  - es importante / es mejor + **原形動詞**
points:
  - 評論一件事好不好、重不重要、正不正常，que 子句用虛擬式：Es importante que **duermas** bien. 中文常把評語放在句尾（你睡得好很重要），西班牙文通常放在句首。
  - es verdad、es cierto、es evidente、está claro 不是評價，而是確認「這是事實」，所以肯定句接陳述式：Es verdad que **duermo** poco.
  - 關鍵在句首的說法，不在事情是真是假。對方確實很累時，確認這件事說 Está claro que **estás** cansado，評論這件事則說 Es normal que **estés** cansado.
  - está bien、está mal，以及 me parece 加上 bien、mal、raro 等評語，也都接虛擬式：Me parece bien que **vengas**. 注意 bien、mal 不和 ser 連用，不說 ~~es bien que~~。
  - 評價適用於所有人、不指明誰去做時，直接接原形動詞，不加 que：Es importante **dormir** bien.
table:
  columns: [句首, 功能, 子句的動詞]
  rows:
    - [Es necesario que, 評價, "**venga**"]
    - [Es mejor que, 評價, "**venga**"]
    - [Es lógico que, 評價, "**venga**"]
    - [Está bien que, 評價, "**venga**"]
    - [Es verdad que, 確認事實, "**viene**"]
    - [Es evidente que, 確認事實, "**viene**"]
    - [Está claro que, 確認事實, "**viene**"]
examples:
  - es: Es necesario que **traigáis** el pasaporte el día del examen.
    zh: 考試當天你們必須帶護照來。
  - es: Es raro que Marcos no **conteste** a los mensajes.
    zh: 馬可斯沒回訊息，真奇怪。
  - es: Me parece injusto que ella **gane** menos que sus compañeros.
    zh: 她的薪水比同事低，我覺得不公平。
  - es: Es verdad que el piso **es** pequeño, pero tiene mucha luz.
    zh: 這間公寓的確很小，不過採光很好。
  - es: Está claro que **va** a llover. Es mejor que **cojas** el paraguas.
    zh: 很明顯快下雨了，你最好帶把傘。
  - es: En verano es importante **beber** mucha agua.
    zh: 夏天多喝水很重要。
mistake:
  incorrect: Es normal que echas de menos a tu familia.
  correct: Es normal que eches de menos a tu familia.
  explanation: 對方想家雖然是事實，但「很正常」是對這件事的評價，所以要用虛擬式 **eches**。es verdad que 這類確認事實的說法才接陳述式。
exercises:
  - id: subjunctive-evaluation-1
    type: choice
    prompt: Es importante que ___ el contrato antes de firmarlo.
    translation: 你在簽約以前先把合約看過，這一點很重要。
    answer: leas
    distractors: [lees, leer]
    explanation: es importante que 是評價，後面用虛擬式 **leas**。lees 是陳述式；用原形動詞 leer 時不能有 que。
  - id: subjunctive-evaluation-2
    type: choice
    prompt: Es cierto que en Taipéi ___ mucho.
    translation: 台北的確很常下雨。
    answer: llueve
    distractors: [llueva, llover]
    explanation: es cierto que 是確認事實，所以用陳述式 **llueve**，不用虛擬式 llueva；子句的動詞必須變化，不能用 llover。
  - id: subjunctive-evaluation-3
    type: choice
    prompt: Para cenar en este restaurante es necesario ___ mesa.
    translation: 要在這家餐廳吃晚餐，必須先訂位。
    answer: reservar
    distractors: [que reservar, que reserva]
    explanation: 這句話適用於所有人，所以直接接原形動詞 **reservar**。es necesario que 後面只能接虛擬式，不能接 reservar 或陳述式 reserva。
  - id: subjunctive-evaluation-4
    type: choice
    prompt: 哪一個說法後面可以接 «que Ana quiera cambiar de trabajo»？
    answer: Es lógico
    distractors: [Es evidente, Está claro]
    explanation: quiera 是虛擬式，前面要用表示評價的 **es lógico**（很合理）。es evidente 和 está claro 是確認事實，要接陳述式 quiere。
  - id: subjunctive-evaluation-5
    type: cloze
    prompt: El tren sale a las ocho. Es mejor que ___ de casa ya.
    hint: salir，nosotros
    translation: 火車八點開，我們最好現在就出門。
    answers: [salgamos]
    explanation: es mejor que 是評價，後面用虛擬式；salir 的字根是 salg-，所以是 **salgamos**。
  - id: subjunctive-evaluation-6
    type: cloze
    prompt: Está claro que tú ___ razón.
    hint: tener，現在式
    translation: 很明顯，你是對的。
    answers: [tienes]
    explanation: está claro que 表示說話的人確認這是事實，所以用陳述式 **tienes**。
  - id: subjunctive-evaluation-7
    type: cloze
    prompt: Me parece mal que los niños ___ con el móvil durante la comida.
    hint: jugar，現在式
    translation: 我覺得小孩吃飯時玩手機很不好。
    answers: [jueguen]
    explanation: me parece mal que 是評價，後面用虛擬式。jugar 的字根母音變成 `ue`，`g` 還要寫成 `gu`，所以是 **jueguen**。
  - id: subjunctive-evaluation-8
    type: order
    translation: 你不能來，真可惜。（以 Es 開頭）
    answers:
      - Es una pena que no puedas venir.
    explanation: 先說評語 es una pena，再用 que 帶出被評論的事，動詞用虛擬式 **puedas**。
