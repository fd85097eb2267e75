id: imperative-reflexive
level: B1
position: 130
category: imperative
titleZh: 反身動詞的命令式與 vosotros 的特殊形式
titleEs: "Imperativo de verbos pronominales: siéntate, sentaos, idos"
patterns:
  - 肯定命令式 + **te / se / os**
  - no + **te / se / os** + 虛擬式現在式
points:
  - 中文說「坐」、「起來」只要動詞，西班牙文的反身動詞卻少不了代名詞。肯定命令把代名詞接在動詞後面，寫成一個字；重音位置不變，所以常要補上重音符號：**siéntate**、**levántese**。
  - vosotros 的肯定命令要先去掉字尾 -d，再加 os：sentad 變成 **sentaos**，poned 變成 **poneos**。-ir 動詞還要加重音符號：**vestíos**、**divertíos**。
  - irse 是例外，vosotros 的形式保留 -d，寫成 **idos**。日常生活中更常聽到 **iros**，西班牙皇家學院也已接受；其他動詞雖然也有人在口語中用原形動詞代替命令式，書寫和考試時卻要避免。
  - 否定命令用虛擬式現在式，代名詞移到 no 和動詞之間，分開寫：No **te preocupes**、No **os vayáis**。
table:
  columns: [人稱, sentarse, irse, 否定]
  rows:
    - [tú, "**siéntate**", "**vete**", no te vayas]
    - [usted, "**siéntese**", "**váyase**", no se vaya]
    - [vosotros, "**sentaos**", "**idos** / **iros**", no os vayáis]
    - [ustedes, "**siéntense**", "**váyanse**", no se vayan]
examples:
  - es: "**Ponte** la bufanda antes de salir."
    zh: 出門前把圍巾圍上。
  - es: Pase y **siéntese**, por favor. La doctora viene enseguida.
    zh: 請進，請坐，醫生馬上就來。
  - es: Niños, **lavaos** las manos y venid a la mesa.
    zh: 孩子們，把手洗一洗，過來吃飯。
  - es: "**Divertíos** mucho, pero no **os acostéis** muy tarde."
    zh: 你們好好玩，不過別太晚睡。
  - es: Si ya habéis terminado, **idos** a casa.
    zh: 你們要是做完了，就回家吧。
  - es: No **te enfades** conmigo, solo era una broma.
    zh: 別生我的氣，我只是開個玩笑。
mistake:
  incorrect: Chicos, levantados ya, son las nueve.
  correct: Chicos, levantaos ya, son las nueve.
  explanation: levantad 加上 os 時要去掉 -d，寫成 **levantaos**。留著 -d 的 levantados 是過去分詞的陽性複數，不是命令式。
exercises:
  - id: imperative-reflexive-1
    type: choice
    prompt: Marcos, ___ y ven a desayunar.
    translation: 馬可斯，去沖個澡，然後來吃早餐。
    answer: dúchate
    distractors: [dúchese, te duches]
    explanation: 從 ven 可知對象是 tú，肯定命令是 **dúchate**；dúchese 是對 usted 說的，te duches 要放在 no 後面才能構成命令。
  - id: imperative-reflexive-2
    type: choice
    prompt: Señora, no ___, su maleta llega mañana.
    translation: 女士，請別擔心，您的行李箱明天就會到。
    answer: se preocupe
    distractors: [preocúpese, se preocupa]
    explanation: 否定命令把代名詞放在虛擬式前面，所以是 no **se preocupe**；preocúpese 是肯定命令的形式，se preocupa 是陳述式，不能表示「別擔心」。
  - id: imperative-reflexive-3
    type: choice
    prompt: Chicas, ___ un momento y escuchad.
    translation: 女孩們，安靜一下，注意聽。
    answer: callaos
    distractors: [callados, cállense]
    explanation: 從 escuchad 可知對象是 vosotras，callad 去掉 -d 再加 os，就是 **callaos**；callados 是過去分詞，cállense 是對 ustedes 說的。
  - id: imperative-reflexive-4
    type: choice
    prompt: Si tenéis sueño, ___ a la cama.
    translation: 你們要是睏了，就去睡吧。
    answer: idos
    distractors: [vete, váyanse]
    explanation: tenéis 的主詞是 vosotros，irse 的命令式保留 -d，是 **idos**；vete 用於 tú，váyanse 用於 ustedes。
  - id: imperative-reflexive-5
    type: cloze
    prompt: Por favor, señor, ___ el cinturón y pase por aquí.
    hint: quitarse
    translation: 先生，麻煩您解下皮帶，從這邊通過。
    answers: [quítese]
    explanation: usted 的命令式 quite 加上 se 之後，重音落在倒數第三個音節，所以寫成 **quítese**。
  - id: imperative-reflexive-6
    type: cloze
    prompt: Cerrad bien la puerta y no os ___ de apagar la luz.
    hint: olvidarse
    translation: 你們把門關好，也別忘了關燈。
    answers: [olvidéis]
    explanation: vosotros 的否定命令用虛擬式 **olvidéis**；代名詞 os 已經在前面，不必再接到動詞後面。
  - id: imperative-reflexive-7
    type: cloze
    prompt: Niños, ___ deprisa y coged las mochilas.
    hint: vestirse
    translation: 孩子們，快把衣服穿好，拿著書包。
    answers: [vestíos]
    explanation: vestid 去掉 -d 再加 os；-ir 動詞的這個形式要加重音符號，所以是 **vestíos**。
  - id: imperative-reflexive-8
    type: order
    translation: 你們別坐在那張長椅上。
    answers:
      - No os sentéis en ese banco.
      - En ese banco no os sentéis.
    explanation: 否定命令的順序是 no、代名詞、動詞：no **os sentéis**。
