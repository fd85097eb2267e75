id: conditional-past-probability
level: B2
position: 163
category: indicative
titleZh: 用條件式推測過去
titleEs: El condicional de probabilidad en el pasado
patterns:
  - 過去的事實 + **簡單條件式**（推測原因）
  - "**serían / tendría / habría** + 估計的數字"
points:
  - 簡單未來式可以推測現在，簡單條件式則可以推測過去，相當於「當時大概……吧」：Ayer no vino; **estaría** enfermo。中文靠「大概」、「吧」表達不確定，西班牙文光靠動詞變化就夠了。
  - 確定時會用未完成過去式或簡單過去式的句子，不確定就改用簡單條件式：Tenía sueño 變成 **Tendría** sueño；Salió tarde 變成 **Saldría** tarde。上下文必須是過去，否則會被理解成假設或客氣的說法。
  - 這個用法常用來估計當時的時間、年齡和數量，數量前可以再加 unos、unas：**Tendría** unos treinta años。
  - 用在問句裡，表示對過去的事感到納悶：¿Por qué se **enfadaría**? 意思是「他當時到底為什麼生氣呢？」
table:
  columns: [時間, 確定, 推測]
  rows:
    - [現在, Está en casa., Estará en casa.]
    - [今天稍早, Ha salido., Habrá salido.]
    - [過去的狀態, Estaba en casa., "**Estaría** en casa."]
    - [過去的事件, Salió tarde., "**Saldría** tarde."]
examples:
  - es: "**Serían** las tres de la madrugada cuando sonó la alarma."
    zh: 警報響起的時候，大概是凌晨三點。
  - es: En esta foto mi abuela **tendría** unos veinte años.
    zh: 拍這張照片時，我奶奶大概二十歲左右。
  - es: Anoche Raúl apenas habló; **estaría** preocupado por algo.
    zh: 勞爾昨晚幾乎沒說話，大概是在擔心什麼事吧。
  - es: En la manifestación del domingo **habría** unas dos mil personas.
    zh: 星期日那場遊行大約有兩千人。
  - es: ¿Quién **dejaría** ayer la puerta del garaje abierta?
    zh: 昨天到底是誰沒關車庫的門呢？
  - es: Si Inés no te saludó, **sería** porque no te vio.
    zh: 伊內絲當時沒跟你打招呼，大概是因為沒看到你吧。
mistake:
  incorrect: Cuando lo conocí, tendrá unos quince años.
  correct: Cuando lo conocí, tendría unos quince años.
  explanation: 中文的「大概十五歲」不分現在或過去；西班牙文的 tendrá 推測的是現在的年齡，推測認識他那時候的年齡要用 **tendría**。
exercises:
  - id: conditional-past-probability-1
    type: choice
    prompt: ___ las once cuando se fueron los últimos invitados.
    translation: 最後一批客人離開時，大概是十一點。
    answer: Serían
    distractors: [Serán, Estarían]
    explanation: 估計過去的鐘點，用 ser 的簡單條件式 **Serían**；Serán 是推測現在幾點，而鐘點不用 estar 表示。
  - id: conditional-past-probability-2
    type: choice
    prompt: El bebé lloró mucho aquella noche; le ___ la tripa.
    translation: 那天晚上寶寶哭得很厲害，大概是肚子痛吧。
    answer: dolería
    distractors: [dolerá, dolerían]
    explanation: 推測那天晚上的原因，主詞是單數的 la tripa，所以用 **dolería**；dolerá 指現在或未來，dolerían 要配複數主詞。
  - id: conditional-past-probability-3
    type: choice
    prompt: 哪一句的條件式是在推測過去？
    answer: No me abrió; estaría en la ducha.
    distractors: ["Yo, en tu lugar, estaría tranquilo.", Estaría bien cenar fuera mañana.]
    explanation: no me abrió 是過去的事實，**estaría** en la ducha 推測他當時沒開門的原因；有 en tu lugar 的句子是在給建議，有 mañana 的句子則是委婉的提議。
  - id: conditional-past-probability-4
    type: choice
    prompt: 有人說 «Se compró una moto que le costaría tres mil euros, no lo sé seguro»。說話的人想表達什麼？
    answer: 他估計那輛機車當時的售價
    distractors: [他確知那輛機車當時的售價, 他預測那輛機車將來的售價]
    explanation: 機車已經買了，**costaría** 等於 probablemente costó，是在估計當時的價錢；確知的話會說 costó，預測將來則用 costará。
  - id: conditional-past-probability-5
    type: cloze
    prompt: Cuando nos mudamos a Valencia, tú ___ cuatro o cinco años.
    hint: tener，用時態表示推測
    translation: 我們搬到瓦倫西亞的時候，你大概四、五歲吧。
    answers: [tendrías]
    explanation: 估計過去的年齡用簡單條件式；tener 的字根是 tendr-，tú 的形式是 **tendrías**。
  - id: conditional-past-probability-6
    type: cloze
    prompt: La sala estaba casi vacía; ___ unas quince personas.
    hint: haber，用時態表示推測
    translation: 當時廳裡幾乎是空的，大概只有十五個人左右。
    answers: [habría]
    explanation: 確定時說 había，推測就改成 **habría**；表示存在的 haber 即使接複數名詞也用單數。
  - id: conditional-past-probability-7
    type: cloze
    prompt: ¿Qué ___ aquellos hombres que vinieron ayer?
    hint: querer，用時態表示納悶
    translation: 昨天來的那幾個男人，當時到底想做什麼呢？
    answers: [querrían]
    explanation: 對過去的事感到納悶，用簡單條件式 **querrían**；注意字根是 querr-，少一個 `r` 就變成未完成過去式 querían。
  - id: conditional-past-probability-8
    type: order
    translation: 他們當時大概不想出門吧。
    answers:
      - No tendrían ganas de salir.
    explanation: tener ganas de 是「想要」；把 tenían 改成 **tendrían**，就多了「當時大概」的語氣。
