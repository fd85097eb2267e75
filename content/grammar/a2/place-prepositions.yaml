id: place-prepositions
level: A2
position: 77
category: prepositions
titleZh: 表示方位的介系詞與片語
titleEs: "Locuciones de lugar: delante de, al lado de, entre"
patterns:
  - 主詞 + estar + **delante de / al lado de** + 參考物
  - "**entre** + 甲 + **y** + 乙"
points:
  - 中文先說參考物，再說方位（桌子下面）；西班牙文正好相反，先說方位，再用 de 接參考物：**debajo de** la mesa。
  - 片語後面接名詞時不能漏掉 **de**，遇到 el 要縮合成 **del**：al lado **del** banco。參考物已經很清楚時，就連 de 一起省略：La farmacia está **al lado**。
  - "**entre**（在……之間）和 **sobre**（在……上面）本身就是介系詞，後面不加 de：**entre** la cama y la ventana、**sobre** la mesa。"
  - "**delante de** 是「在……前面」，相反詞是 **detrás de**；**enfrente de** 則是「在……對面」。排隊時排在你前面的人是 **delante de** ti，隔著桌子和你面對面的人是 **enfrente de** ti。"
  - 一般的「在……上、在……裡」用 en 就夠了：en la caja。想說清楚是在上面還是裡面，才用 **encima de** la caja 或 **dentro de** la caja。
table:
  columns: [介系詞或片語, 意思]
  rows:
    - ["**delante de** / **detrás de**", 在前面／在後面]
    - ["**encima de** / **debajo de**", 在上面／在下面]
    - ["**dentro de** / **fuera de**", 在裡面／在外面]
    - ["**cerca de** / **lejos de**", 離得近／離得遠]
    - ["**a la derecha de**", 在右邊]
    - ["**a la izquierda de**", 在左邊]
    - ["**al lado de** / **junto a**", 在旁邊]
    - ["**enfrente de**", 在對面]
    - ["**al final de**", 在盡頭]
    - ["**entre**", 在兩者之間]
examples:
  - es: Os espero **delante de** la catedral.
    zh: 我在大教堂前面等你們。
  - es: Hay un cajero **al lado del** supermercado.
    zh: 超市旁邊有一台提款機。
  - es: Andorra está **entre** España y Francia.
    zh: 安道爾位於西班牙和法國之間。
  - es: Tus gafas están **encima de** la nevera.
    zh: 你的眼鏡在冰箱上面。
  - es: En clase, Raúl siempre se sienta **detrás de** mí.
    zh: 上課時，勞爾總是坐在我後面。
  - es: Los servicios están **al final del** pasillo, **a la derecha**.
    zh: 洗手間在走廊盡頭的右手邊。
mistake:
  incorrect: El gato está la mesa debajo.
  correct: El gato está debajo de la mesa.
  explanation: 「桌子下面」不能照中文語序直譯。要先說方位，再用 de 接參考物：**debajo de** la mesa。
exercises:
  - id: place-prepositions-1
    type: choice
    prompt: El jardín está ___ de la casa.
    translation: 花園在房子後面。
    answer: detrás
    distractors: [delante, debajo]
    explanation: 「在……後面」是 **detrás** de；delante de 是「在前面」，debajo de 是「在下面」。
  - id: place-prepositions-2
    type: choice
    prompt: La parada está ___ del hospital, al otro lado de la calle.
    translation: 公車站在醫院對面，就在馬路的另一邊。
    answer: enfrente
    distractors: [al final, encima]
    explanation: 隔著馬路相對用 **enfrente** de；al final de 是「在盡頭」，encima de 是「在上面」。
  - id: place-prepositions-3
    type: choice
    prompt: Hay una lámpara al lado ___ sofá.
    translation: 沙發旁邊有一盞燈。
    answer: del
    distractors: [de el, al]
    explanation: al lado 後面用 de 接參考物，不用 a；de 遇到冠詞 el 必須縮合成 **del**。
  - id: place-prepositions-4
    type: choice
    prompt: Siempre dejo el móvil ___ la mesa.
    translation: 我總是把手機放在桌子上。
    answer: sobre
    distractors: [sobre de, encima a]
    explanation: "**sobre** 本身就是介系詞，直接接名詞，不加 de；encima 後面要接 de，不是 a。"
  - id: place-prepositions-5
    type: cloze
    prompt: La panadería está ___ el banco y la farmacia.
    hint: 在……之間
    translation: 麵包店在銀行和藥局之間。
    answers: [entre]
    explanation: 在兩者之間用 **entre**，後面不加 de，兩個參考物用 y 連接。
  - id: place-prepositions-6
    type: cloze
    prompt: Tus zapatillas están ___ la cama.
    hint: 在……下面
    translation: 你的拖鞋在床底下。
    answers: [debajo de, bajo]
    explanation: 「在……下面」是 **debajo de**，接名詞時不能漏掉 de。介系詞 bajo 意思相同，但比較偏書面語。
  - id: place-prepositions-7
    type: cloze
    prompt: La escalera está a la ___ ascensor.
    hint: ……的左邊，填兩個單字
    translation: 樓梯在電梯的左邊。
    answers: [izquierda del]
    explanation: 「在……左邊」是 a la izquierda de；de 和 el ascensor 的 el 縮合，所以填 **izquierda del**。
  - id: place-prepositions-8
    type: order
    translation: 我們住在一間書店的樓上。
    answers:
      - Vivimos encima de una librería.
      - Encima de una librería vivimos.
    explanation: 先說方位 **encima de**，再說參考物 una librería，和中文的語序相反。
