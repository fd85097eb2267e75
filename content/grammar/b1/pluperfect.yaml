id: pluperfect
level: B1
position: 108
category: indicative
titleZh: 過去完成式
titleEs: El pretérito pluscuamperfecto
patterns:
  - "**había** + 過去分詞"
  - cuando 子句 + ya + **había** + 過去分詞
points:
  - 過去完成式表示「過去的過去」：在過去某個時間點之前，事情就已經發生了。由 haber 的未完成過去式加過去分詞構成：A las ocho ya **habíamos cenado**（八點時我們已經吃過晚餐了）。
  - 中文用「就」和「已經」區分先後，西班牙文則要換時態。比較 Cuando llegué, Ana **se fue**（我一到，安娜就走了）和 Cuando llegué, Ana **se había ido**（我到的時候，安娜已經走了）。
  - 常和 ya、todavía no、nunca 連用。正在經歷生平第一次的事時，也用它表示「在這之前從來沒有」：¡Nunca **había visto** la nieve!（我以前從沒看過雪！）
  - 過去分詞不隨主詞變化，一律以 -o 結尾。no 和受格、反身代名詞都放在 haber 前面：No se lo **habían dicho**（他們那時還沒告訴他）。
  - 照發生順序敘述時，用簡單過去式就好：Compré un paraguas y lo perdí。回頭補充更早的事才用過去完成式：Perdí el paraguas que **había comprado**（我把先前買的傘弄丟了）。
table:
  columns: [人稱, haber, 過去分詞]
  rows:
    - [yo, "**había**", llegado]
    - [tú, "**habías**", llegado]
    - [él / ella / usted, "**había**", llegado]
    - [nosotros, "**habíamos**", llegado]
    - [vosotros, "**habíais**", llegado]
    - [ellos / ellas / ustedes, "**habían**", llegado]
examples:
  - es: Cuando llegamos a la estación, el tren ya **había salido**.
    zh: 我們到車站的時候，火車已經開走了。
  - es: No pude entrar en casa porque me **había dejado** las llaves en la oficina.
    zh: 我進不了家門，因為我把鑰匙忘在辦公室了。
  - es: ¿**Habíais estudiado** español antes de venir a Salamanca?
    zh: 你們來薩拉曼卡之前學過西班牙文嗎？
  - es: Eran las doce y mis hijas todavía no **habían vuelto**.
    zh: 當時已經十二點，我的女兒們卻還沒回來。
  - es: ¡Qué rico! Nunca **había probado** el gazpacho.
    zh: 真好喝！我以前從沒喝過西班牙番茄冷湯。
  - es: El hotel que **habíamos reservado** estaba lejos del centro.
    zh: 我們事先訂好的那家飯店離市中心很遠。
mistake:
  incorrect: Ayer, cuando llegué al cine, la película ya ha empezado.
  correct: Ayer, cuando llegué al cine, la película ya había empezado.
  explanation: 中文的「已經……了」不分現在或過去。ha empezado 是「到現在已經開始」；在昨天抵達之前就開始了，要用 **había empezado**。
exercises:
  - id: pluperfect-1
    type: choice
    prompt: Anoche, cuando me llamaste, yo ya me ___ acostado.
    translation: 昨晚你打給我的時候，我已經上床睡覺了。
    answer: había
    distractors: [he, estaba]
    explanation: 上床比昨晚的來電更早，用 me **había** acostado；he 以現在為基準，estaba 不能構成完成式。
  - id: pluperfect-2
    type: choice
    prompt: Mis hermanas ya habían ___ las maletas cuando llegó el taxi.
    translation: 計程車來的時候，我的姊姊們已經打包好行李了。
    answer: hecho
    distractors: [hechas, haciendo]
    explanation: haber 後面的過去分詞不隨主詞或受詞變化，所以用 **hecho**，不用 hechas；haciendo 是現在分詞，不能接在 haber 後面。
  - id: pluperfect-3
    type: choice
    prompt: Fui a Madrid en 2018. Hasta entonces nunca ___ de Taiwán.
    translation: 我在二〇一八年去了馬德里。在那之前，我從沒離開過台灣。
    answer: había salido
    distractors: [he salido, estaba saliendo]
    explanation: 說到過去某個時間點為止的經驗，用 **había salido**；he salido 是到現在為止的經驗，estaba saliendo 是當時正在離開。
  - id: pluperfect-4
    type: choice
    prompt: 哪一句表示「會議在我進去之前就結束了」？
    answer: Cuando entré, la reunión había terminado.
    distractors:
      - Cuando entré, la reunión estaba terminando.
      - Cuando entré, la reunión terminó.
    explanation: "**había terminado** 表示比 entré 更早發生；estaba terminando 是快結束但還沒結束，terminó 是我一進去會議就結束。"
  - id: pluperfect-5
    type: cloze
    prompt: Aquel día teníamos mucha hambre porque no ___ desayunado.
    hint: haber
    translation: 那天我們很餓，因為沒吃早餐。
    answers: [habíamos]
    explanation: 沒吃早餐比當時肚子餓更早，主詞是「我們」，所以用 **habíamos** desayunado。
  - id: pluperfect-6
    type: cloze
    prompt: Cuando os conocí, todavía no os ___ casado.
    hint: haber
    translation: 我認識你們的時候，你們還沒結婚。
    answers: [habíais]
    explanation: 到過去那一刻為止還沒發生的事，用 todavía no 加過去完成式；vosotros 的形式是 **habíais**。
  - id: pluperfect-7
    type: cloze
    prompt: Cuando el profesor pidió las redacciones, yo todavía no ___ ni una línea.
    hint: escribir
    translation: 老師要收作文的時候，我連一行都還沒寫。
    answers: [había escrito]
    explanation: 以 pidió 那一刻為基準回頭看，用過去完成式 **había escrito**；escribir 的過去分詞是不規則的 escrito。
  - id: pluperfect-8
    type: order
    translation: 那時沒有人告訴過我這件事。
    answers:
      - Nadie me lo había dicho.
    explanation: 代名詞 me lo 放在 **había dicho** 前面；句中沒有 no，所以 nadie 必須放在動詞前。
