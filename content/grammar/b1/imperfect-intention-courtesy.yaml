id: imperfect-intention-courtesy
level: B1
position: 107
category: indicative
titleZh: 未完成過去式：未實現的意圖與禮貌用法
titleEs: "Imperfecto de conato y de cortesía: iba a salir, quería un café"
patterns:
  - "**iba a** + 原形動詞 + pero / cuando + 事件"
  - "**quería** + 名詞 / 原形動詞"
points:
  - "**iba a** 加原形動詞表示「本來要」或「正要」，後面常用 pero、cuando 帶出打亂計畫的事：**Iba a** salir, pero empezó a llover（我本來要出門，可是下起雨來了）。**pensaba** 加原形動詞也表示「本來打算」。"
  - salir、irse 等動詞單用未完成過去式，也能表示動作眼看就要發生：Ya **me iba** cuando llegó el jefe（我正要走，老闆就來了）。
  - 在商店、櫃台或電話中，用 **quería** 代替 quiero 比較客氣：**Quería** un café, por favor（麻煩給我一杯咖啡）。形式雖然是過去式，說的卻是現在的需求。
  - 中文靠「想……一下」、「麻煩您」緩和語氣，西班牙文還可以靠時態。說明來意時常用 **venía a**、**llamaba para**、**buscaba**：**Venía a** recoger un paquete（我來領一下包裹）。
table:
  columns: [情境, 較直接, 較客氣]
  rows:
    - [提出需求, quiero, "**quería**"]
    - [尋找商品, busco, "**buscaba**"]
    - [到櫃台辦事, vengo a, "**venía a**"]
    - [打電話, llamo para, "**llamaba para**"]
    - [招呼客人, "¿Qué desea?", "¿Qué **deseaba**?"]
examples:
  - es: "**Íbamos a** comer en la terraza, pero hacía demasiado viento."
    zh: 我們本來要在露台吃飯，可是風太大了。
  - es: ¡Qué casualidad! Ahora mismo te **iba a** llamar.
    zh: 真巧！我正要打電話給你。
  - es: "**Pensaba** quedarme en casa, pero al final fui a la fiesta."
    zh: 我本來打算待在家，最後還是去了派對。
  - es: Buenos días, **quería** medio kilo de fresas.
    zh: 早安，麻煩給我半公斤草莓。
  - es: Hola, **llamaba** para pedir cita con la doctora Romero.
    zh: 您好，我打來是想預約羅梅洛醫師的門診。
  - es: —¿Qué **deseaba**? —**Buscaba** unos zapatos negros.
    zh: 「請問您需要什麼？」「我想找一雙黑色的鞋子。」
mistake:
  incorrect: Ayer fui a ir al gimnasio, pero al final me quedé en casa.
  correct: Ayer iba a ir al gimnasio, pero al final me quedé en casa.
  explanation: 別一看到 ayer 就用簡單過去式。「本來要去」只是當時的打算，後來沒有實現，要用 **iba a**。
exercises:
  - id: imperfect-intention-courtesy-1
    type: choice
    prompt: Buenas tardes, ___ una barra de pan, por favor.
    translation: 午安，麻煩給我一條長棍麵包。
    answer: quería
    distractors: [quise, he querido]
    explanation: 客氣地提出現在的需求用未完成過去式 **quería**；quise 和 he querido 說的是先前的意願，不能用來向店員買東西。
  - id: imperfect-intention-courtesy-2
    type: choice
    prompt: El verano pasado ___ a viajar a Perú, pero al final no pudimos.
    translation: 去年夏天我們本來要去秘魯旅行，最後卻沒去成。
    answer: íbamos
    distractors: [vamos, hemos ido]
    explanation: 過去沒實現的計畫用 **íbamos** a；vamos a 是現在的計畫，hemos ido a 則表示已經去做了某事。
  - id: imperfect-intention-courtesy-3
    type: choice
    prompt: 一位客人走到銀行櫃台說 «Hola, venía a abrir una cuenta»。他的意思是什麼？
    answer: 他現在想辦理開戶。
    distractors: [他以前來這裡開過戶。, 他已經決定不開戶了。]
    explanation: 在櫃台說 **venía a** 是客氣地說明現在的來意。以前來開過戶會說 vine a；句中也沒有 pero 之類的轉折表示他改變了主意。
  - id: imperfect-intention-courtesy-4
    type: choice
    prompt: 聽到 «Ya me iba de la oficina cuando llegó un cliente»，可以知道客戶來的時候，說話的人處於什麼情況？
    answer: 正準備離開辦公室。
    distractors: [早就離開辦公室了。, 才剛從外面回到辦公室。]
    explanation: ya **me iba** 表示眼看就要離開，但還沒走成，所以不是早已離開；irse 的意思是「離開」，不是「回來」。
  - id: imperfect-intention-courtesy-5
    type: cloze
    prompt: Buenos días, ___ para reservar una mesa para esta noche.
    hint: llamar（yo，客氣的語氣）
    translation: 早安，我打來是想訂今晚的位子。
    answers: [llamaba, le llamaba, les llamaba]
    explanation: 在電話中客氣地說明來意，用未完成過去式 **llamaba**；現在式 llamo 的語氣比較直接。
  - id: imperfect-intention-courtesy-6
    type: cloze
    prompt: ¿Qué hacéis en casa? ¿No ___ a pasar el día en la playa?
    hint: ir
    translation: 你們怎麼在家？不是本來要去海邊玩一天嗎？
    answers: [ibais, os ibais]
    explanation: 問起對方沒實現的計畫，用 ir 的未完成過去式；vosotros 的形式是 **ibais**，沒有重音符號。
  - id: imperfect-intention-courtesy-7
    type: cloze
    prompt: ¿Ya has pagado tú? ¡Pero si hoy ___ invitarte yo!
    hint: pensar
    translation: 你已經付錢了？今天我本來打算請你的耶！
    answers: [pensaba, había pensado, tenía pensado]
    explanation: "**pensaba** 直接接原形動詞，表示「本來打算」；對方先付了錢，所以這個打算沒有實現。"
  - id: imperfect-intention-courtesy-8
    type: order
    translation: 我本來要念書，可是睡著了。
    answers:
      - Iba a estudiar, pero me dormí.
    explanation: 先用 **iba a** 加原形動詞說原本的打算，再用 pero 帶出實際發生的事。
