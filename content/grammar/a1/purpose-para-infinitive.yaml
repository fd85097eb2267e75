id: purpose-para-infinitive
level: A1
position: 46
category: adverbial-clauses
titleZh: 表示目的：para + 原形動詞
titleEs: Para + infinitivo
patterns:
  - 做的事 + **para** + 原形動詞
  - 做的事 + **para no** + 原形動詞
points:
  - "**para** 加原形動詞表示目的，相當於「為了、用來」。前後兩個動作通常是同一個人做的；不論主詞是誰，動詞都維持原形：Estudiamos **para aprender**。"
  - 中文常把兩個動作直接連著說，例如「用手機聽音樂」，西班牙文卻不能省略 para：Uso el móvil **para escuchar** música。
  - 目的通常放在後半句，也可以移到句首，這時習慣用逗號隔開：**Para viajar**, necesito el pasaporte。
  - 要說「為了不……、免得……」，把 no 放在 para 和原形動詞之間：Voy en taxi **para no llegar** tarde。
  - 問目的或用途用 **para qué**，回答用 para 加原形動詞；問原因用 por qué，回答用 porque 加變化後的動詞。比較：Trabajo **para ganar** dinero、Trabajo **porque necesito** dinero。
table:
  columns: [比較, 目的, 原因]
  rows:
    - [提問, "¿**Para qué**?", "¿Por qué?"]
    - [回答, "**para**", porque]
    - [後面接, 原形動詞, 變化後的動詞]
    - [例子, "**para** viajar", porque viajo]
examples:
  - es: Estudio español **para trabajar** en España.
    zh: 我學西班牙文是為了去西班牙工作。
  - es: Mi padre necesita gafas **para leer**.
    zh: 我爸爸看書需要戴眼鏡。
  - es: "**Para ir** al aeropuerto, puedes coger el metro."
    zh: 要去機場的話，你可以搭捷運。
  - es: Llevamos abrigo **para no tener** frío.
    zh: 我們穿大衣，這樣才不會冷。
  - es: —¿**Para qué** quieres el bolígrafo? —**Para escribir** una postal.
    zh: 「你要原子筆做什麼？」「寫明信片。」
  - es: Este parque es perfecto **para correr**.
    zh: 這座公園非常適合跑步。
mistake:
  incorrect: Uso el ordenador ver películas.
  correct: Uso el ordenador para ver películas.
  explanation: 中文「用電腦看電影」的兩個動作可以直接相連，西班牙文卻要用 **para** 帶出目的。
exercises:
  - id: purpose-para-infinitive-1
    type: choice
    prompt: Necesito dinero para ___ una bicicleta.
    translation: 我需要錢來買一輛腳踏車。
    answer: comprar
    distractors: [compro, compramos]
    explanation: para 後面的動詞用原形 **comprar**；compro 和 compramos 都已經變化，不能直接接在 para 後面。
  - id: purpose-para-infinitive-2
    type: choice
    prompt: Llamo al restaurante ___ reservar una mesa.
    translation: 我打電話到餐廳訂位。
    answer: para
    distractors: [porque, pero]
    explanation: 訂位是打電話的目的，原形動詞前面用 **para**；porque 要接變化後的動詞，pero 表示轉折。
  - id: purpose-para-infinitive-3
    type: choice
    prompt: Marta estudia mucho ___ quiere ser médica.
    translation: 瑪塔很用功，因為她想當醫生。
    answer: porque
    distractors: [para, para qué]
    explanation: quiere 是變化後的動詞，前面要用 **porque**；如果用 para，就得說 para ser médica。para qué 只用來發問。
  - id: purpose-para-infinitive-4
    type: choice
    prompt: Comemos en casa ___ mucho dinero.
    translation: 我們在家吃飯，免得花很多錢。
    answer: para no gastar
    distractors: [no para gastar, para no gastamos]
    explanation: 「免得」是 **para no** 加原形動詞，不能用變化後的 gastamos；no para gastar 的意思是「不是為了花錢」。
  - id: purpose-para-infinitive-5
    type: cloze
    prompt: Mis primos están en Sevilla para ___ flamenco.
    hint: aprender
    translation: 我的表兄弟為了學佛朗明哥而待在塞維亞。
    answers: [aprender]
    explanation: 主詞雖然是複數的 mis primos，para 後面仍然用原形動詞 **aprender**。
  - id: purpose-para-infinitive-6
    type: cloze
    prompt: Esta llave es ___ abrir el garaje.
    hint: 用來
    translation: 這把鑰匙是用來開車庫的。
    answers: [para]
    explanation: 說明東西的用途，用 ser 加 **para** 再加原形動詞。
  - id: purpose-para-infinitive-7
    type: cloze
    prompt: —¿___ usas esta mochila? —Para ir al gimnasio.
    hint: 詢問用途（兩個單字）
    translation: 「你這個背包是做什麼用的？」「上健身房用的。」
    answers: [Para qué]
    explanation: 詢問用途用 **Para qué**，疑問詞 qué 要加重音符號。
  - id: purpose-para-infinitive-8
    type: order
    translation: 我需要一台電腦來工作。
    answers:
      - Necesito un ordenador para trabajar.
      - Para trabajar, necesito un ordenador.
      - Necesito, para trabajar, un ordenador.
    explanation: "**para** 後面緊接原形動詞 trabajar，整組通常放在句尾或句首。"
