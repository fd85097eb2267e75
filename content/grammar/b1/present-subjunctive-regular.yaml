id: present-subjunctive-regular
level: B1
position: 119
category: subjunctive
titleZh: 虛擬式現在式：規則變化
titleEs: "Presente de subjuntivo: formas regulares"
patterns:
  - -ar 動詞的字根 + **-e / -es / -emos…**
  - -er、-ir 動詞的字根 + **-a / -as / -amos…**
  - quiero / espero + que + **虛擬式**
points:
  - 陳述式用來敘述事實，虛擬式則用來說希望、要求或懷疑的事，多半出現在 que 後面。比較 Sé que hablas español.（我知道你說西班牙文）和 Quiero que **hables** español.（我要你說西班牙文）：中文的「說」不變，西班牙文卻要換字尾。
  - 變化方法是把陳述式現在式的 yo 去掉 -o，再「交換母音」：-ar 動詞接 **-e** 開頭的字尾，-er、-ir 動詞接 **-a** 開頭的字尾。例如 hablo → **hable**、como → **coma**、vivo → **viva**。
  - -er 和 -ir 動詞的六個字尾完全相同。yo 和 él、ella、usted 同形，可能誤會時就說出主詞：Quieren que yo **hable** primero.
  - 為了保持字根的發音，有些動詞的每個人稱都要調整拼字：buscar → **busque**、llegar → **llegue**、coger → **coja**。-zar 結尾的動詞則依拼字規則把 `z` 改成 `c`：cruzar → **cruce**。
  - 重音的位置和陳述式現在式一樣，字尾只有 vosotros 的 **-éis**、**-áis** 帶重音符號。別把 **hable** 寫成簡單過去式的 hablé。
table:
  columns: [人稱, hablar, comer, vivir]
  rows:
    - [yo, "**hable**", "**coma**", "**viva**"]
    - [tú, "**hables**", "**comas**", "**vivas**"]
    - [él / ella / usted, "**hable**", "**coma**", "**viva**"]
    - [nosotros, "**hablemos**", "**comamos**", "**vivamos**"]
    - [vosotros, "**habléis**", "**comáis**", "**viváis**"]
    - [ellos / ellas / ustedes, "**hablen**", "**coman**", "**vivan**"]
examples:
  - es: Espero que te **guste** el regalo.
    zh: 希望你喜歡這份禮物。
  - es: La profesora quiere que **leamos** una novela cada mes.
    zh: 老師要我們每個月讀一本小說。
  - es: ¿Quieres que **abra** la ventana?
    zh: 要我把窗戶打開嗎？
  - es: Espero que **descanséis** mucho estas vacaciones.
    zh: 希望你們這次假期能好好休息。
  - es: Esperamos que las maletas **lleguen** esta tarde.
    zh: 我們希望行李今天下午會送到。
  - es: Mi madre no quiere que yo **coja** la moto por la noche.
    zh: 我媽媽不希望我晚上騎機車。
mistake:
  incorrect: Espero que me escribes pronto.
  correct: Espero que me escribas pronto.
  explanation: 不是看到 -es 就是虛擬式，要先確認原形動詞。escribir 是 -ir 動詞，escribes 是陳述式，虛擬式是 **escribas**。
exercises:
  - id: present-subjunctive-regular-1
    type: choice
    prompt: Quiero que me ___ con la cena.
    translation: 我想要你幫我準備晚餐。
    answer: ayudes
    distractors: [ayudas, ayudar]
    explanation: quiero que 後面用虛擬式，-ar 動詞 tú 的字尾是 -es，所以是 **ayudes**。ayudas 是陳述式，ayudar 是沒有變化的原形動詞。
  - id: present-subjunctive-regular-2
    type: choice
    prompt: El médico quiere que mi abuelo ___ más agua.
    translation: 醫生要我爺爺多喝水。
    answer: beba
    distractors: [bebe, bebas]
    explanation: beber 是 -er 動詞，虛擬式第三人稱單數是 **beba**。bebe 是陳述式，bebas 的主詞是 tú。
  - id: present-subjunctive-regular-3
    type: choice
    prompt: 哪一個動詞是虛擬式現在式？
    answer: vendamos
    distractors: [compramos, aprendemos]
    explanation: vender 是 -er 動詞，換成 -amos 的 **vendamos** 是虛擬式。compramos 來自 comprar，aprendemos 來自 aprender，母音都沒有換，是陳述式。
  - id: present-subjunctive-regular-4
    type: choice
    prompt: Hoy invito yo. No quiero que ___ tú.
    translation: 今天我請客，我不要你付錢。
    answer: pagues
    distractors: [pagas, paguéis]
    explanation: pagar 在 -es 前面要把 `g` 寫成 `gu`，所以是 **pagues**。pagas 是陳述式，paguéis 的主詞是 vosotros。
  - id: present-subjunctive-regular-5
    type: cloze
    prompt: Espero que mis padres ___ el paquete esta semana.
    hint: recibir，虛擬式現在式
    translation: 希望我爸媽這個星期能收到包裹。
    answers: [reciban]
    explanation: recibir 是 -ir 動詞，第三人稱複數的虛擬式字尾是 -an，所以是 **reciban**。
  - id: present-subjunctive-regular-6
    type: cloze
    prompt: Niños, quiero que ___ los deberes antes de cenar.
    hint: terminar，vosotros
    translation: 孩子們，我要你們在晚餐前把功課寫完。
    answers: [terminéis, hayáis terminado]
    explanation: -ar 動詞 vosotros 的虛擬式字尾是 -éis，所以是 **terminéis**，別漏了重音符號。
  - id: present-subjunctive-regular-7
    type: cloze
    prompt: Mi mujer quiere que ___ un piso más grande.
    hint: buscar，nosotros
    translation: 我太太希望我們找一間大一點的公寓。
    answers: [busquemos]
    explanation: buscar 接 -emos 時，要把 `c` 改成 `qu` 才能保持原來的發音，所以是 **busquemos**。
  - id: present-subjunctive-regular-8
    type: order
    translation: 我希望你們學到很多西班牙文。
    answers:
      - Espero que aprendáis mucho español.
    explanation: espero que 後面接虛擬式；aprender 是 -er 動詞，vosotros 的形式是 **aprendáis**。
