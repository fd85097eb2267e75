id: ordinal-numbers
level: A1
position: 38
category: quantifiers
titleZh: 序數：第一到第十
titleEs: Los ordinales hasta décimo
patterns:
  - el / la + **序數** + 名詞
  - el + **primer / tercer** + 陽性單數名詞
points:
  - 中文在數字前加「第」就是序數，西班牙文則另有一套字：**primero**、**segundo**、**tercero** 等。序數通常放在冠詞或所有格之後、名詞之前：la **segunda** calle（第二條街）。
  - 序數和形容詞一樣，要配合名詞的陰陽性和單複數：el **cuarto** día、la **cuarta** semana、los **primeros** días。
  - primero 和 tercero 放在陽性單數名詞前要去掉 -o：el **primer** día、el **tercer** piso。陰性形式不縮短，後面沒有名詞時也不縮短：la **primera** clase、Vivo en el **tercero**。
  - 樓層和年級在中文裡不加「第」，西班牙文卻常用序數：el **quinto** piso、el **segundo** curso。西班牙的地面層叫 la planta baja，所以 el **primer** piso 通常相當於台灣的二樓。
  - 縮寫是在數字後加句點和上標字母，也要分陰陽性：`2.º` 讀作 **segundo**，`2.ª` 讀作 **segunda**。超過第十，口語中多半改用基數：el piso doce。
table:
  columns: [順序, 陽性, 陰性]
  rows:
    - [第一, "**primero** / **primer**", "**primera**"]
    - [第二, "**segundo**", "**segunda**"]
    - [第三, "**tercero** / **tercer**", "**tercera**"]
    - [第四, "**cuarto**", "**cuarta**"]
    - [第五, "**quinto**", "**quinta**"]
    - [第六, "**sexto**", "**sexta**"]
    - [第七, "**séptimo**", "**séptima**"]
    - [第八, "**octavo**", "**octava**"]
    - [第九, "**noveno**", "**novena**"]
    - [第十, "**décimo**", "**décima**"]
examples:
  - es: Hoy es mi **primer** día de trabajo.
    zh: 今天是我第一天上班。
  - es: La farmacia está en la **segunda** calle a la derecha.
    zh: 藥局在右手邊第二條街上。
  - es: Yo vivo en el **tercer** piso y mis padres viven en el **octavo**.
    zh: 我住三樓，我爸媽住八樓（照西班牙的樓層算法）。
  - es: Nuestros asientos están en la **séptima** fila.
    zh: 我們的座位在第七排。
  - es: Las **primeras** lecciones del libro son fáciles.
    zh: 這本書的前幾課很簡單。
  - es: Octubre es el **décimo** mes del año.
    zh: 十月是一年中的第十個月。
mistake:
  incorrect: Es mi primero viaje a España.
  correct: Es mi primer viaje a España.
  explanation: viaje 是陽性單數名詞，primero 放在它前面要去掉 -o，變成 **primer**。
exercises:
  - id: ordinal-numbers-1
    type: choice
    prompt: Febrero es el ___ mes del año.
    translation: 二月是一年中的第二個月。
    answer: segundo
    distractors: [dos, segunda]
    explanation: 「第二」要用序數，mes 是陽性，所以用 **segundo**；dos 是表示數量的基數，segunda 是陰性。
  - id: ordinal-numbers-2
    type: choice
    prompt: Mi oficina es la ___ puerta a la izquierda.
    translation: 我的辦公室是左手邊第四個門。
    answer: cuarta
    distractors: [cuatro, cuarto]
    explanation: puerta 是陰性，所以用 **cuarta**；cuarto 是陽性，拼法相近的 cuatro 則是基數「四」。
  - id: ordinal-numbers-3
    type: choice
    prompt: El ___ autobús llega a las seis.
    translation: 第一班公車六點到。
    answer: primer
    distractors: [primero, primera]
    explanation: autobús 是陽性單數名詞，前面的 primero 必須縮短成 **primer**；primera 要配陰性名詞。
  - id: ordinal-numbers-4
    type: choice
    prompt: El segundo ejercicio es fácil, pero el ___ es difícil.
    translation: 第二個練習很簡單，可是第三個很難。
    answer: tercero
    distractors: [tercer, tercera]
    explanation: 後面省略了陽性名詞 ejercicio，要用完整的 **tercero**；tercer 只能放在名詞前面，tercera 是陰性。
  - id: ordinal-numbers-5
    type: cloze
    prompt: Este es mi ___ año en Madrid.
    hint: 第五
    translation: 這是我在馬德里的第五年。
    answers: [quinto]
    explanation: 「第五」是 **quinto**；año 是陽性單數，而 quinto 在名詞前不縮短。
  - id: ordinal-numbers-6
    type: cloze
    prompt: El examen es en la ___ semana de junio.
    hint: 第三
    translation: 考試在六月的第三週。
    answers: [tercera]
    explanation: semana 是陰性名詞，所以用 **tercera**，不縮短成 tercer。
  - id: ordinal-numbers-7
    type: cloze
    prompt: Los ___ meses en un país nuevo son difíciles.
    hint: primero
    translation: 剛到一個新國家的頭幾個月很辛苦。
    answers: [primeros]
    explanation: meses 是陽性複數，所以用 **primeros**；primer 只用在陽性單數名詞前。
  - id: ordinal-numbers-8
    type: order
    translation: 這是我的第一堂西班牙文課。
    answers:
      - Es mi primera clase de español.
    explanation: 序數 **primera** 放在所有格 mi 和名詞 clase 之間，de español 接在名詞後面。
