id: imperative-usted-ustedes
level: A2
position: 96
category: imperative
titleZh: 肯定命令式：usted、ustedes
titleEs: "Imperativo afirmativo: usted y ustedes"
patterns:
  - "-ar 動詞字根 + **-e / -en**"
  - "-er、-ir 動詞字根 + **-a / -an**"
points:
  - 對以 usted、ustedes 稱呼的人提出請求或指示，要用另一套命令式，相當於「請您……」「請各位……」。在診所、銀行和車站廣播裡經常聽到：**Pase**, por favor。
  - 先把現在式 yo 的 -o 去掉，-ar 動詞加 -e，-er、-ir 動詞加 -a：hablo → **hable**、como → **coma**。ustedes 再多加一個 -n：**hablen**、**coman**。
  - yo 的不規則變化會保留下來：vuelvo → **vuelva**、digo → **diga**、hago → **haga**。yo 不以 -o 結尾的動詞要另外記：ir → **vaya**、ser → **sea**、dar → **dé**、estar → **esté**、saber → **sepa**。
  - 有些動詞要調整拼字，子音的發音不變：buscar → **busque**、pagar → **pague**、cruzar → **cruce**、coger → **coja**。
table:
  columns: [原形動詞, tú, usted, ustedes]
  rows:
    - [hablar, habla, "**hable**", "**hablen**"]
    - [comer, come, "**coma**", "**coman**"]
    - [abrir, abre, "**abra**", "**abran**"]
    - [seguir, sigue, "**siga**", "**sigan**"]
    - [hacer, haz, "**haga**", "**hagan**"]
    - [poner, pon, "**ponga**", "**pongan**"]
    - [ir, ve, "**vaya**", "**vayan**"]
examples:
  - es: "**Perdone**, ¿hay una farmacia cerca de aquí?"
    zh: 不好意思，請問這附近有藥局嗎？
  - es: "**Siga** todo recto y **cruce** la plaza."
    zh: 請您直走，然後穿過廣場。
  - es: "**Tome** una pastilla al día y **beba** mucha agua."
    zh: 請您每天吃一顆藥，並且多喝水。
  - es: Señores pasajeros, **tengan** cuidado con las puertas.
    zh: 各位旅客，請小心車門。
  - es: "**Pasen** y **dejen** las maletas en la recepción."
    zh: 各位請進，行李請放在櫃台。
mistake:
  incorrect: Señora, espera usted un momento, por favor.
  correct: Señora, espere usted un momento, por favor.
  explanation: 中文把「你」換成「您」就夠了，西班牙文連動詞也要換。espera 是 tú 的命令式，對 usted 要說 **espere**。
exercises:
  - id: imperative-usted-ustedes-1
    type: choice
    prompt: Señor Molina, ___ usted aquí, por favor.
    translation: 莫利納先生，請您在這裡簽名。
    answer: firme
    distractors: [firmen, firmad]
    explanation: firmar 是 -ar 動詞，usted 的命令式是 **firme**；firmen 用於 ustedes，firmad 用於 vosotros。
  - id: imperative-usted-ustedes-2
    type: choice
    prompt: Por favor, ___ ustedes al autobús.
    translation: 請各位上車。
    answer: suban
    distractors: [suba, subid]
    explanation: subir 是 -ir 動詞，ustedes 的字尾是 -an：**suban**；suba 只對一個人說，subid 要配 vosotros。
  - id: imperative-usted-ustedes-3
    type: choice
    prompt: 你以 usted 稱呼一位客人，想請他把證件帶來，該用哪一個命令式？
    answer: traiga
    distractors: [trae, traigan]
    explanation: 從 traigo 去掉 -o 再加 -a，就是 **traiga**；trae 是 tú 的命令式，traigan 用於兩位以上的客人。
  - id: imperative-usted-ustedes-4
    type: choice
    prompt: Para cambiar el billete, ___ usted a aquella oficina.
    translation: 要換票的話，請您去那間辦公室。
    answer: vaya
    distractors: [ve, vea]
    explanation: ir 的 usted 命令式是不規則的 **vaya**；ve 是對 tú 說的，vea 則是 ver（看）的命令式。
  - id: imperative-usted-ustedes-5
    type: cloze
    prompt: Señores, ___ bien las instrucciones.
    hint: leer，ustedes 的命令式
    translation: 各位，請仔細閱讀說明。
    answers: [lean]
    explanation: leer 是 -er 動詞，從 leo 去掉 -o 再加 -an：**lean**。
  - id: imperative-usted-ustedes-6
    type: cloze
    prompt: Por favor, ___ su número de teléfono.
    hint: repetir，usted 的命令式
    translation: 請您再說一次您的電話號碼。
    answers: [repita]
    explanation: 現在式 repito 的母音變化要保留，再把字尾換成 -a：**repita**。
  - id: imperative-usted-ustedes-7
    type: cloze
    prompt: Señoras y señores, ___ sus móviles, el concierto va a empezar.
    hint: apagar，ustedes 的命令式
    translation: 各位女士、先生，音樂會即將開始，請關閉手機。
    answers: [apaguen]
    explanation: -gar 動詞加 -en 時要把 `g` 寫成 `gu`，才能保持原來的發音：**apaguen**。
  - id: imperative-usted-ustedes-8
    type: order
    translation: 請您關上車門。
    answers:
      - Cierre la puerta del coche.
    explanation: 命令式 **cierre** 來自 cierro，放在句首；動詞已經表示對象是「您」，usted 可以省略。
