id: superlative-relative
level: B1
position: 154
category: comparison
titleZh: 相對最高級
titleEs: "El superlativo relativo: el más... de"
patterns:
  - 定冠詞（名詞） + **más / menos** + 形容詞 + de 範圍
  - 定冠詞 + **mejor / peor** + 名詞 + de 範圍
points:
  - 表示在某個範圍裡「最……」，用定冠詞搭配 **más** 加形容詞，「最不……」用 **menos**。名詞放在冠詞和 más 之間，冠詞與形容詞都要配合它的性數：**la** calle **más** larga.
  - 範圍用 **de** 帶出，通常放在最後，順序和中文相反：「全班最高的男生」是 el chico más alto **de** la clase. 範圍也可以是 que 子句：el libro más bonito **que** he leído.
  - 已經知道在談什麼時，名詞可以省略，冠詞卻要保留：De estos móviles, este es **el más** barato. 前面有所有格時就不用冠詞：**mi** vestido **más** elegante.
  - bueno、malo 的最高級用 **el mejor**、**el peor**，通常放在名詞前面；年紀最大、最小用 **el mayor**、**el menor**。這四個字不分陰陽性，複數加 -es；mejor、peor 前面不能再加 más。
table:
  columns: [形容詞, 單數, 複數]
  rows:
    - [alto, "el **más** alto", "los **más** altos"]
    - [bueno, "el / la **mejor**", "los / las **mejores**"]
    - [malo, "el / la **peor**", "los / las **peores**"]
    - [年紀大, "el / la **mayor**", "los / las **mayores**"]
    - [年紀小, "el / la **menor**", "los / las **menores**"]
examples:
  - es: El Teide es **la** montaña **más alta de** España.
    zh: 泰德峰是西班牙最高的山。
  - es: Aquí hacen **los mejores** churros **del** barrio.
    zh: 這裡做的吉拿棒是這一區最好吃的。
  - es: De los tres hoteles, este es **el menos ruidoso**.
    zh: 三間飯店當中，這間最不吵。
  - es: Teresa es **la mayor de** cuatro hermanos.
    zh: 德蕾莎是四個兄弟姊妹中的老大。
  - es: Es **la** película **más divertida que** he visto este año.
    zh: 這是我今年看過最有趣的電影。
  - es: La Universidad de Salamanca es una de **las más antiguas de** Europa.
    zh: 薩拉曼卡大學是歐洲最古老的大學之一。
mistake:
  incorrect: Este edificio es más alto de la ciudad.
  correct: Este edificio es el más alto de la ciudad.
  explanation: 中文的「最高」只要一個「最」字，西班牙文卻不能只用 más。más alto 只是「比較高」，表示全城最高，要加上定冠詞：**el más alto**。
exercises:
  - id: superlative-relative-1
    type: choice
    prompt: Febrero es el mes ___ corto del año.
    translation: 二月是一年當中最短的月份。
    answer: más
    distractors: [muy, tan]
    explanation: 在一個範圍裡「最……」用定冠詞搭配 **más**；muy 是「很」，tan 是「這麼、一樣」，都不能構成相對最高級。
  - id: superlative-relative-2
    type: choice
    prompt: Sofía es la más joven ___ toda la oficina.
    translation: 蘇菲亞是全辦公室最年輕的。
    answer: de
    distractors: [que, como]
    explanation: 最高級的範圍用 **de** 帶出；que 接的是比較級的比較對象，como 用於同等比較。
  - id: superlative-relative-3
    type: choice
    prompt: Aquellas fueron las ___ vacaciones de mi vida.
    translation: 那是我這輩子最糟的假期。
    answer: peores
    distractors: [peor, más peores]
    explanation: vacaciones 是複數，所以用 **peores** 而不是 peor；這個字本身就有比較的意思，前面不能再加 más。
  - id: superlative-relative-4
    type: choice
    prompt: De todas las preguntas, la última era ___ difícil.
    translation: 所有題目當中，最後一題是最不難的。
    answer: la menos
    distractors: [el menos, la menor]
    explanation: 「最不……」用定冠詞加 menos，省略的名詞 pregunta 是陰性，所以用 **la menos** 而不是 el menos；menor 是形容詞，不能修飾 difícil。
  - id: superlative-relative-5
    type: cloze
    prompt: El Pacífico es el océano más grande ___ mundo.
    hint: 介系詞加冠詞（一個字）
    translation: 太平洋是世界上最大的海洋。
    answers: [del]
    explanation: 範圍用 de 帶出，de 和 el mundo 的 el 縮合成 **del**。
  - id: superlative-relative-6
    type: cloze
    prompt: Paula e Inés son las ___ jugadoras del equipo.
    hint: bueno 的最高級
    translation: 寶拉和伊內絲是隊上最優秀的球員。
    answers: [mejores]
    explanation: bueno 的最高級用 mejor，不分陰陽性，配合複數的 jugadoras 變成 **mejores**。
  - id: superlative-relative-7
    type: cloze
    prompt: Esta es una de las playas ___ de la isla.
    hint: bonito 的最高級（兩個字）
    translation: 這是島上最美的海灘之一。
    answers: [más bonitas]
    explanation: 「最……之一」的形容詞要配合複數名詞 las playas，而不是 una，所以用 **más bonitas**。
  - id: superlative-relative-8
    type: order
    translation: 我們訂了飯店裡最便宜的房間。（以動詞開頭）
    answers:
      - Reservamos la habitación más barata del hotel.
      - Reservamos la habitación del hotel más barata.
    explanation: 最常見的順序是冠詞、名詞、**más** 加形容詞，最後用 **del** hotel 說出範圍。
