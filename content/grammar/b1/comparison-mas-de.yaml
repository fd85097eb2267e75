id: comparison-mas-de
level: B1
position: 157
category: comparison
titleZh: 數量的比較：más de、menos de
titleEs: Más de y menos de con cantidades
patterns:
  - "**más de / menos de** + 數量"
  - 相差的數量 + **más / menos que** + 比較對象
  - no + 動詞 + **más que** + 數量
points:
  - 說「超過」或「不到」某個數量，用 **más de**、**menos de**，不用 que：Cuesta **menos de** diez euros。media hora、la mitad、un kilo 這類詞語也算數量。
  - 中文的「多」、「以上」放在數字後面，más de 卻放在數字前面：「二十多個學生」是 **más de** veinte alumnos。如果說 veinte alumnos **más**，意思就變成「多了二十個學生」。
  - 拿兩個人或事物互相比較時仍然用 **que**，相差的數量放在 más、menos 前面：Tengo dos años **más que** tú。
  - 否定句要特別小心：no... **más de** 是「不超過」，no... **más que** 卻是「只有」，等於 solo。No tengo **más de** diez euros 是「我頂多有十歐元」；No tengo **más que** diez euros 是「我只有十歐元」。
table:
  columns: [說法, 意思]
  rows:
    - ["Hay **más de** diez.", 超過十個]
    - ["Hay **menos de** diez.", 不到十個]
    - ["No hay **más de** diez.", 頂多十個]
    - ["No hay **menos de** diez.", 至少十個]
    - ["No hay **más que** diez.", 只有十個]
    - ["Hay diez **más**.", 另外還有十個]
examples:
  - es: Madrid tiene **más de** tres millones de habitantes.
    zh: 馬德里有三百多萬居民。
  - es: En bicicleta tardo **menos de** un cuarto de hora.
    zh: 我騎腳踏車不用十五分鐘就到了。
  - es: Ya he leído **más de** la mitad de la novela.
    zh: 這本小說我已經讀了一半以上。
  - es: La maleta no puede pesar **más de** veinte kilos.
    zh: 行李箱的重量不能超過二十公斤。
  - es: Este abrigo cuesta treinta euros **menos que** aquel.
    zh: 這件大衣比那件便宜三十歐元。
  - es: Daos prisa, no nos quedan **más que** cinco minutos.
    zh: 你們快一點，我們只剩五分鐘了。
mistake:
  incorrect: En mi clase hay más que treinta alumnos.
  correct: En mi clase hay más de treinta alumnos.
  explanation: 學過 más... que 之後，很容易一看到 más 就接 que。這句說的是人數超過三十，不是拿誰和誰比，所以要用 **más de**。
exercises:
  - id: comparison-mas-de-1
    type: choice
    prompt: Este puente tiene más ___ quinientos años.
    translation: 這座橋有五百多年的歷史。
    answer: de
    distractors: [que, como]
    explanation: 表示超過某個數量，用 más **de**；que 用來帶出另一個比較對象，como 則和 tan、tanto 搭配。
  - id: comparison-mas-de-2
    type: choice
    prompt: La playa está a ___ un kilómetro del hotel.
    translation: 海灘離飯店不到一公里。
    answer: menos de
    distractors: [menos que, menor de]
    explanation: 「不到」某個距離用 **menos de**；menos que 用於兩個對象互相比較，menor 是形容詞「較小的」，不能這樣放在 a 和距離之間。
  - id: comparison-mas-de-3
    type: choice
    prompt: Elena gana doscientos euros ___ yo.
    translation: 艾蓮娜比我多賺兩百歐元。
    answer: más que
    distractors: [más de, más como]
    explanation: doscientos euros 只是差額，空格後面的 yo 才是比較對象，所以用 **más que**；más de 後面要接數量，como 則不能和 más 構成比較。
  - id: comparison-mas-de-4
    type: choice
    prompt: «No he dormido más que cuatro horas» 是什麼意思？
    answer: 我只睡了四個小時。
    distractors: [我睡不到四個小時。, 我睡了不只四個小時。]
    explanation: no... **más que** 等於 solo，表示「只有」；「不到四個小時」是 menos de cuatro horas，「不只四個小時」則要用肯定句加 más de cuatro horas。
  - id: comparison-mas-de-5
    type: cloze
    prompt: Llevamos ___ media hora esperando el autobús.
    hint: 超過（兩個字）
    translation: 我們等公車已經等了半個多小時。
    answers: [más de]
    explanation: media hora 是數量，「半個多小時」就是超過半小時，所以用 **más de**。
  - id: comparison-mas-de-6
    type: cloze
    prompt: En este barrio no encontrarás un piso por ___ novecientos euros al mes.
    hint: 少於（兩個字）
    translation: 在這一區，你找不到月租低於九百歐元的公寓。
    answers: [menos de, debajo de]
    explanation: 低於某個金額用 **menos de**，表示價格的 por 放在整個數量前面；por debajo de 也有「低於」的意思。
  - id: comparison-mas-de-7
    type: cloze
    prompt: Somos cinco y no hay más ___ dos sillas, la tuya y la mía.
    hint: de 或 que
    translation: 我們有五個人，卻只有兩張椅子，就是你那張和我這張。
    answers: [que]
    explanation: 椅子確定就是兩張，要表達「只有」，所以用 no... más **que**；no... más de 說的是上限「頂多」。
  - id: comparison-mas-de-8
    type: order
    translation: 我們邀請了一百多個人。
    answers:
      - Hemos invitado a más de cien personas.
    explanation: "**más de** 緊接在數字 cien 前面；指人受詞的 a 則放在整個數量之前。"
