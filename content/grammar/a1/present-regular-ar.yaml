id: present-regular-ar
level: A1
position: 14
category: indicative
titleZh: 現在式規則變化：-ar 動詞
titleEs: "Presente regular: verbos en -ar"
patterns:
  - 單數主詞 + 字根 + **-o / -as / -a**
  - 複數主詞 + 字根 + **-amos / -áis / -an**
points:
  - 中文的「我說、你說、他們說」都是同一個「說」，西班牙文的動詞卻要隨主詞變化：yo **hablo**、tú **hablas**、ellos **hablan**。字尾已經表明是誰，所以主詞常常省略。
  - 字典裡的形式叫原形動詞，分成 -ar、-er、-ir 三類。規則的 -ar 動詞先去掉 -ar 留下字根，再加上人稱字尾，例如 trabajar（工作）的字根是 trabaj-，「我們工作」就是 **trabajamos**。
  - 現在式用來說習慣、目前的狀況和一般事實：**Desayuno** en casa（我都在家吃早餐）、Ana **estudia** Medicina（安娜在念醫學系）。
  - usted、ustedes 雖然指對方，動詞卻用第三人稱：Usted **habla** muy bien（您說得很好）。
  - nosotros、vosotros 的重音落在字尾，其餘人稱落在字根：**hablo** 重讀 `ha`，**hablamos** 重讀 `bla`。vosotros 的字尾 -áis 要寫重音符號。
table:
  columns: [人稱, 字尾, hablar]
  rows:
    - [yo, "-o", "**hablo**"]
    - [tú, "-as", "**hablas**"]
    - [él / ella / usted, "-a", "**habla**"]
    - [nosotros / nosotras, "-amos", "**hablamos**"]
    - [vosotros / vosotras, "-áis", "**habláis**"]
    - [ellos / ellas / ustedes, "-an", "**hablan**"]
examples:
  - es: "**Hablo** chino y un poco de español."
    zh: 我會說中文和一點西班牙文。
  - es: ¡**Cocinas** muy bien!
    zh: 你真會做菜！
  - es: Marta **trabaja** en un hospital.
    zh: 瑪塔在一家醫院工作。
  - es: "**Compramos** la fruta en el mercado."
    zh: 我們都在市場買水果。
  - es: Vosotros **cenáis** muy tarde.
    zh: 你們晚餐吃得很晚。
  - es: Los abuelos **escuchan** la radio todos los días.
    zh: 爺爺奶奶每天都聽廣播。
mistake:
  incorrect: Yo estudiar español.
  correct: Yo estudio español.
  explanation: 中文的動詞不會變化，所以初學者常把字典裡的原形直接放進句子。即使已經說了 yo，動詞還是要變成 **estudio**。
exercises:
  - id: present-regular-ar-1
    type: choice
    prompt: Yo ___ en un banco.
    translation: 我在一家銀行工作。
    answer: trabajo
    distractors: [trabaja, trabajas]
    explanation: yo 的字尾是 -o，所以用 **trabajo**；trabaja 配 él、ella 或 usted，trabajas 配 tú。
  - id: present-regular-ar-2
    type: choice
    prompt: Tú ___ muy bien.
    translation: 你舞跳得很好。
    answer: bailas
    distractors: [bailo, bailáis]
    explanation: tú 的字尾是 -as，所以用 **bailas**；bailo 是「我跳舞」，bailáis 是「你們跳舞」。
  - id: present-regular-ar-3
    type: choice
    prompt: Los niños ___ leche con galletas.
    translation: 孩子們早餐都吃餅乾配牛奶。
    answer: desayunan
    distractors: [desayuna, desayunas]
    explanation: los niños 相當於 ellos，字尾是 -an，所以用 **desayunan**；desayuna 和 desayunas 都只能配單數主詞。
  - id: present-regular-ar-4
    type: choice
    prompt: Señor Lin, usted ___ un pasaporte nuevo.
    translation: 林先生，您需要一本新護照。
    answer: necesita
    distractors: [necesitas, necesitan]
    explanation: usted 搭配第三人稱單數，所以用 **necesita**；necesitas 配 tú，necesitan 配 ustedes 或 ellos。
  - id: present-regular-ar-5
    type: cloze
    prompt: Pablo es músico y ___ la guitarra.
    hint: tocar，現在式
    translation: 巴布羅是樂手，他彈吉他。
    answers: [toca]
    explanation: Pablo 是第三人稱單數，字根 toc- 加上 -a，成為 **toca**。
  - id: present-regular-ar-6
    type: cloze
    prompt: Nosotras siempre ___ en tren.
    hint: viajar，現在式
    translation: 我們總是搭火車旅行。
    answers: [viajamos]
    explanation: 動詞不分陰陽性，nosotras 和 nosotros 的字尾都是 -amos，所以用 **viajamos**。
  - id: present-regular-ar-7
    type: cloze
    prompt: Vosotros ___ en la biblioteca.
    hint: estudiar，現在式
    translation: 你們都在圖書館念書。
    answers: [estudiáis]
    explanation: estudiar 的字根是 estudi-，加上 vosotros 的字尾 -áis，成為 **estudiáis**，別漏了重音符號。
  - id: present-regular-ar-8
    type: order
    translation: 我們在找一家便宜的飯店。（以動詞開頭）
    answers:
      - Buscamos un hotel barato.
    explanation: "**Buscamos** 的字尾 -amos 已經表示「我們」，不必再說主詞；後面接要找的東西 un hotel barato。"
