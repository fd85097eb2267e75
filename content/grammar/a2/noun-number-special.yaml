id: noun-number-special
level: A2
position: 55
category: nouns
titleZh: 特殊單複數與集合名詞
titleEs: "Número especial: los lunes, las gafas, los padres, la gente"
patterns:
  - el / los + **lunes**
  - "**las gafas** + 複數動詞"
  - "**la gente** + 單數動詞"
points:
  - 以 -s 結尾、重音又不在最後一個音節的名詞，單複數同形，要看冠詞等修飾語才分得出來：el lunes、**los lunes**；un paraguas、**dos paraguas**。單音節或重音在最後的仍然加 -es：mes、**meses**；autobús、**autobuses**。
  - 由對稱的兩半組成的東西，即使只有一件也習慣用複數：**las gafas**（眼鏡）、**las tijeras**（剪刀）；一條長褲可以說 **unos pantalones** 或 un pantalón。**las vacaciones**（假期）和 **los deberes**（作業）也用複數。
  - 指人的陽性複數可以同時包含男女：**los padres** 是「父母」，**los abuelos** 是「祖父母」，**los hermanos** 可以是「兄弟姊妹」。全部都是女性時才用陰性複數：las hermanas。
  - "**la gente**（人們）、**la familia**（家人）、**el equipo**（隊伍）是集合名詞：意思是一群人，文法上卻是單數，動詞和形容詞也用單數：**La gente es** amable。"
  - "**la ropa** 是衣物的總稱，再多件通常也用單數：Tengo **mucha ropa**（我有很多衣服）。"
table:
  columns: [類型, 例子, 動詞]
  rows:
    - [單複數同形, "el / los **paraguas**", es / son]
    - [習慣用複數, "las **gafas**", son]
    - [男女合稱, "los **padres**", son]
    - [集合名詞, "la **gente**", es]
examples:
  - es: Este museo cierra **los lunes**.
    zh: 這間博物館每週一休館。
  - es: ¿Dónde están **mis gafas** de sol?
    zh: 我的太陽眼鏡在哪裡？
  - es: "**Las vacaciones** de verano empiezan en junio."
    zh: 暑假從六月開始。
  - es: "**Mis padres** se llaman Antonio y Carmen."
    zh: 我爸媽叫安東尼奧和卡門。
  - es: En España **mucha gente cena** a las nueve o a las diez.
    zh: 在西班牙，很多人九點或十點才吃晚餐。
  - es: "**Mi familia vive** en un pueblo pequeño."
    zh: 我的家人住在一個小鎮。
mistake:
  incorrect: La gente de aquí son muy simpáticos.
  correct: La gente de aquí es muy simpática.
  explanation: gente 雖然指很多人，卻是陰性單數名詞。動詞和形容詞要配合名詞的形式，而不是實際的人數，所以用 **es** 和 **simpática**。
exercises:
  - id: noun-number-special-1
    type: choice
    prompt: Hoy hay ___ gente en la playa.
    translation: 今天海邊有很多人。
    answer: mucha
    distractors: [muchas, muchos]
    explanation: gente 是陰性單數，人再多也說 **mucha** gente；muchas 和 muchos 要配複數名詞。
  - id: noun-number-special-2
    type: choice
    prompt: Necesito ___ tijeras para abrir la caja.
    translation: 我需要一把剪刀來拆箱子。
    answer: unas
    distractors: [una, unos]
    explanation: tijeras 是陰性複數，只有一把也用 **unas**；una 是單數，unos 是陽性，都和 tijeras 不一致。
  - id: noun-number-special-3
    type: choice
    prompt: "Tengo tres ___: Elena, Sara y Pablo."
    translation: 我有三個孩子：女兒艾蓮娜、莎拉和兒子巴布羅。
    answer: hijos
    distractors: [hijas, hijo]
    explanation: 有男有女時用陽性複數 **hijos**，即使女生比較多也一樣；hijas 表示全是女兒，單數的 hijo 不能接在 tres 後面。
  - id: noun-number-special-4
    type: choice
    prompt: 下列哪一個名詞的單數和複數寫法相同？
    answer: martes
    distractors: [autobús, país]
    explanation: "**martes** 以 -s 結尾，重音又不在最後一個音節，所以複數不變；autobús 和 país 的重音在最後，複數是 autobuses、países。"
  - id: noun-number-special-5
    type: cloze
    prompt: En el coche tenemos dos ___.
    hint: paraguas
    translation: 我們車上有兩把雨傘。
    answers: [paraguas]
    explanation: "**paraguas** 的重音在倒數第二個音節，單複數同形，不能再加 -es。"
  - id: noun-number-special-6
    type: cloze
    prompt: Mi equipo ___ muy bien.
    hint: jugar（現在式）
    translation: 我支持的球隊踢得很好。
    answers: [juega]
    explanation: 球隊裡雖然有很多人，mi equipo 在文法上是第三人稱單數，所以用 **juega**。
  - id: noun-number-special-7
    type: cloze
    prompt: Este año mis vacaciones son muy ___.
    hint: corto
    translation: 今年我的假期很短。
    answers: [cortas]
    explanation: 即使只是一段假期，vacaciones 仍是陰性複數，形容詞要用 **cortas**。
  - id: noun-number-special-8
    type: order
    translation: 這副眼鏡很貴。
    answers:
      - Estas gafas son muy caras.
      - Son muy caras estas gafas.
      - Muy caras son estas gafas.
    explanation: 一副眼鏡也用複數 **gafas**，所以指示詞 estas、動詞 son 和形容詞 caras 全都是複數。
