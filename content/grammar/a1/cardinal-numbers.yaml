id: cardinal-numbers
level: A1
position: 21
category: quantifiers
titleZh: 基數與其陰陽性變化
titleEs: "Los cardinales y su concordancia: un, cien, doscientas, mil"
patterns:
  - "**un / una** + 單數名詞"
  - "**cien / mil** + 複數名詞"
  - "**doscientos / doscientas** + 複數名詞"
points:
  - 數字直接放在名詞前面，不需要「個、本、張」這類量詞，而且大多不分陰陽性：**tres** libros、**tres** mesas。三十以內都寫成一個字，如 **dieciséis**、**veintidós**；三十一起用 y 連接十位和個位，如 **treinta y dos**。
  - 單獨數數時說 **uno**，在陽性名詞前要變成 **un**，在陰性名詞前變成 **una**。二十一、三十一等也一樣：**veintiún** días、**treinta y una** personas。
  - 剛好一百用 **cien**，一百零一到一百九十九用 **ciento**，兩者都不分陰陽性：**cien** páginas、**ciento cinco** páginas。百位後面不加 y，中文的「零」也不必說出來。
  - 兩百到九百要和名詞的陰陽性一致：**doscientos** euros、**doscientas** personas。特別注意 **quinientos**（五百）、**setecientos**（七百）、**novecientos**（九百）的拼法。
  - 一千是 **mil**，前面不加 un，幾千也不變複數：**dos mil** euros。西班牙文沒有「萬」這個單位，一萬要說成「十個千」**diez mil**，十萬是 **cien mil**。
table:
  columns: [數字, 陽性名詞前, 陰性名詞前]
  rows:
    - ["1", "**un**", "**una**"]
    - ["21", "**veintiún**", "**veintiuna**"]
    - ["31", "treinta y **un**", "treinta y **una**"]
    - ["100", cien, cien]
    - ["110", ciento diez, ciento diez]
    - ["200", "**doscientos**", "**doscientas**"]
    - ["500", "**quinientos**", "**quinientas**"]
    - ["1000", mil, mil]
examples:
  - es: "**Un** café, **una** tostada y **dos** zumos, por favor."
    zh: 請給我一杯咖啡、一片烤麵包和兩杯果汁。
  - es: En clase somos **veintiuna** personas.
    zh: 我們班上有二十一個人。
  - es: Aprendo **cien** palabras nuevas cada mes.
    zh: 我每個月學一百個新單字。
  - es: Son **ciento cuarenta y cinco** euros.
    zh: 一共是一百四十五歐元。
  - es: La panadería vende **trescientas** barras de pan cada día.
    zh: 這家麵包店每天賣出三百條長棍麵包。
  - es: En la universidad estudian **veinte mil** alumnos.
    zh: 有兩萬名學生在這所大學就讀。
mistake:
  incorrect: Son un mil euros.
  correct: Son mil euros.
  explanation: 中文的「一百」、「一千」都要說出「一」，西班牙文卻直接說 **cien**、**mil**，前面不加 un。
exercises:
  - id: cardinal-numbers-1
    type: choice
    prompt: Solo necesito ___ billete.
    translation: 我只需要一張車票。
    answer: un
    distractors: [uno, una]
    explanation: billete 是陽性名詞，前面的「一」要用 **un**；uno 後面不能接名詞，una 配陰性名詞。
  - id: cardinal-numbers-2
    type: choice
    prompt: Por favor, ___ gramos de jamón.
    translation: 麻煩給我一百公克的火腿。
    answer: cien
    distractors: [ciento, un cien]
    explanation: 剛好一百用 **cien**，前面不加 un；ciento 用在一百零一到一百九十九。
  - id: cardinal-numbers-3
    type: choice
    prompt: En el hospital trabajan ___ enfermeras.
    translation: 有兩百位女護理師在這家醫院工作。
    answer: doscientas
    distractors: [doscientos, dos cientas]
    explanation: enfermeras 是陰性，所以用 **doscientas**；doscientos 配陽性名詞，而且「兩百」要連成一個字，不能寫成 ~~dos cientas~~。
  - id: cardinal-numbers-4
    type: choice
    prompt: En la ciudad viven ___ personas.
    translation: 這座城市住了五萬人。
    answer: cincuenta mil
    distractors: [cinco mil, cincuenta miles]
    explanation: 五萬是「五十個千」，所以說 **cincuenta mil**；cinco mil 只有五千，數字裡的 mil 也不能變成複數。
  - id: cardinal-numbers-5
    type: cloze
    prompt: Son ___ veinte euros.
    hint: 一百，用西班牙文拼寫
    translation: 一共是一百二十歐元。
    answers: [ciento]
    explanation: 一百後面還有十位或個位時，要用 **ciento**，不用 cien，中間也不加 y。
  - id: cardinal-numbers-6
    type: cloze
    prompt: Cada verano pasamos ___ días en la playa.
    hint: 二十一，用西班牙文拼寫
    translation: 每年夏天，我們都在海邊待二十一天。
    answers: [veintiún]
    explanation: días 是陽性名詞，veintiuno 在它前面要去掉 -o 並加上重音符號，成為 **veintiún**。
  - id: cardinal-numbers-7
    type: cloze
    prompt: Necesitamos ___ sillas para el concierto.
    hint: 五百，用西班牙文拼寫
    translation: 這場音樂會我們需要五百張椅子。
    answers: [quinientas]
    explanation: 五百是不規則的 quinientos，配合陰性的 sillas 要變成 **quinientas**。
  - id: cardinal-numbers-8
    type: order
    translation: 一共是一千三百五十二歐元。（以動詞開頭）
    answers:
      - Son mil trescientos cincuenta y dos euros.
    explanation: 數字依千、百、十、個的順序排成 **mil trescientos cincuenta y dos**，y 只放在十位和個位之間。
