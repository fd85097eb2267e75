id: pluperfect-subjunctive
level: B2
position: 167
category: subjunctive
titleZh: 虛擬式過去完成式
titleEs: El pluscuamperfecto de subjuntivo
patterns:
  - Me extrañó / No creía + que + **hubiera / hubiese** + 過去分詞
points:
  - 虛擬式過去完成式由 **hubiera** 或 **hubiese** 加過去分詞構成，兩種形式意思相同。過去分詞不變化，no 和代名詞放在 haber 前面：Temía que no lo **hubieran entendido**。
  - 它是過去完成式的虛擬式，表示「過去的過去」：當時的情緒、評價或懷疑，針對的是更早就發生的事。Se habían ido 變成 Me extrañó que se **hubieran ido**。
  - 虛擬式未完成過去式通常指當時或之後的事，這個時態則指當時已經完成的事，常對應中文的「已經」、「過」。比較 Esperaba que llegaras（希望你會到）和 Esperaba que **hubieras llegado**（希望你已經到了）。
  - 在主要子句裡表示「本來會……」時，它可以代替條件完成式，這時多用 -ra 形式：Me **hubiera gustado** ir 等於 Me habría gustado ir。但條件完成式用來推測時，不能這樣替換。
table:
  columns: [人稱, "-ra 形式", "-se 形式", 過去分詞]
  rows:
    - [yo, "**hubiera**", "**hubiese**", salido]
    - [tú, "**hubieras**", "**hubieses**", salido]
    - [él / usted, "**hubiera**", "**hubiese**", salido]
    - [nosotros, "**hubiéramos**", "**hubiésemos**", salido]
    - [vosotros, "**hubierais**", "**hubieseis**", salido]
    - [ellos / ustedes, "**hubieran**", "**hubiesen**", salido]
examples:
  - es: Me molestó que nadie me **hubiera avisado** del cambio de horario.
    zh: 事先沒有人通知我時間改了，讓我很不高興。
  - es: La policía no creía que el ladrón **hubiese entrado** por la ventana.
    zh: 警方當時不認為小偷是從窗戶進來的。
  - es: Como no llegabais, temíamos que os **hubierais perdido**.
    zh: 你們那時遲遲沒到，我們很擔心你們迷路了。
  - es: Era increíble que Mei **hubiera aprendido** tanto en solo seis meses.
    zh: 小梅當時才六個月就學會了那麼多，真是不可思議。
  - es: En el grupo no había nadie que **hubiese estado** antes en Asia.
    zh: 當時團裡沒有一個人去過亞洲。
  - es: Nos **hubiera gustado** quedarnos unos días más.
    zh: 可惜我們沒能多待幾天。
mistake:
  incorrect: Me sorprendió que ya habían vendido la casa.
  correct: Me sorprendió que ya hubieran vendido la casa.
  explanation: 一想到「當時已經……了」，很容易直接用過去完成式。但 me sorprendió que 表達情緒，即使是事實也要接虛擬式：**hubieran vendido**。
exercises:
  - id: pluperfect-subjunctive-1
    type: choice
    prompt: Nos alegramos mucho de que Clara ___ trabajo.
    translation: 克拉拉找到了工作，我們當時都很高興。
    answer: hubiera encontrado
    distractors: [había encontrado, hubiera encontrada]
    explanation: alegrarse de que 要接虛擬式，所以用 **hubiera encontrado**；había encontrado 是陳述式，而 haber 後面的過去分詞不跟著主詞變成陰性。
  - id: pluperfect-subjunctive-2
    type: choice
    prompt: El profesor dudaba que nosotros ___ el libro entero.
    translation: 老師當時不太相信我們已經把整本書讀完了。
    answer: hubiésemos leído
    distractors: [habremos leído, hubieseis leído]
    explanation: 過去的懷疑針對更早的事，用 **hubiésemos leído**；habremos leído 是未來完成式，hubieseis leído 的主詞是 vosotros。
  - id: pluperfect-subjunctive-3
    type: choice
    prompt: Yo sabía que tus padres ya ___ a Málaga.
    translation: 我當時就知道你爸媽已經搬到馬拉加了。
    answer: se habían mudado
    distractors: [se hubieran mudado, se hayan mudado]
    explanation: sabía que 只是陳述知道的事實，要接陳述式 **se habían mudado**；主要子句沒有情緒或懷疑，就不用虛擬式的 hubieran 或 hayan。
  - id: pluperfect-subjunctive-4
    type: choice
    prompt: 哪一句的意思是「我當時擔心火車已經開走了」？
    answer: Temía que el tren hubiera salido.
    distractors: [Temía que el tren fuera a salir., Temo que el tren ya haya salido.]
    explanation: 火車開走比「當時擔心」更早，所以是 temía 加 **hubiera salido**；fuera a salir 是擔心火車就要開了，temo 則是現在擔心。
  - id: pluperfect-subjunctive-5
    type: cloze
    prompt: Aquel día me extrañó que tú no ___ desayunado antes de salir.
    hint: haber
    translation: 那天你沒吃早餐就出門，我覺得很奇怪。
    answers: [hubieras, hubieses]
    explanation: 沒吃早餐發生在 me extrañó 之前，主詞是 tú，所以用 **hubieras** 或 **hubieses**。
  - id: pluperfect-subjunctive-6
    type: cloze
    prompt: A Teresa le sentó muy mal que sus hijos ___ la carta sin permiso.
    hint: abrir，虛擬式過去完成式
    translation: 孩子們沒經過同意就拆了信，讓德蕾莎很生氣。
    answers: [hubieran abierto, hubiesen abierto]
    explanation: 拆信在先，生氣在後；主詞是 sus hijos，abrir 的過去分詞是 abierto，所以用 **hubieran abierto** 或 **hubiesen abierto**。
  - id: pluperfect-subjunctive-7
    type: cloze
    prompt: Los agentes no encontraron a nadie que ___ el accidente.
    hint: ver，用完成式
    translation: 員警當時找不到任何目擊那場車禍的人。
    answers: [hubiera visto, hubiese visto]
    explanation: 先行詞是 nadie，關係子句要用虛擬式；目擊又比 encontraron 更早，所以用 **hubiera visto** 或 **hubiese visto**。
  - id: pluperfect-subjunctive-8
    type: order
    translation: 我當時很擔心你們把護照弄丟了。
    answers:
      - Tenía miedo de que hubierais perdido el pasaporte.
    explanation: tener miedo de que 要接虛擬式；擔心的是當時已經發生的事，所以用 **hubierais perdido**，兩個字不能拆開。
