id: adjective-agreement
level: A1
position: 12
category: adjectives
titleZh: 形容詞的性數一致與基本位置
titleEs: Concordancia y posición básica del adjetivo
patterns:
  - 冠詞 + 名詞 + **形容詞**
points:
  - 中文說「紅色的車」，形容詞在前；西班牙文的形容詞通常放在名詞後面，中間也不需要「的」：un coche **rojo**。
  - 形容詞要和名詞的陰陽性一致。以 -o 結尾的形容詞，遇到陰性名詞要改成 -a：un piso **pequeño**（一間小公寓）、una casa **pequeña**（一棟小房子）。
  - 以 -e 結尾的形容詞，以及多數以子音結尾的形容詞，陰陽同形：un piso **grande**（一間大公寓）、una casa **grande**（一棟大房子）；un coche **azul**（一輛藍色的車）、una camisa **azul**（一件藍襯衫）。
  - 名詞是複數時，形容詞也要變成複數。規則和名詞一樣，母音後加 -s，子音後加 -es：los coches **rojos**、las camisas **azules**。
  - 要一致的是陰陽性和單複數，而不是讓字尾長得一樣：un día **bonito**（美好的一天）、una foto **bonita**（一張漂亮的照片）。同時修飾陽性和陰性名詞時，用陽性複數：una falda y un jersey **negros**（黑色的裙子和毛衣）。
table:
  columns: [性數, "-o 結尾", "-e 結尾", 子音結尾]
  rows:
    - [陽性單數, rojo, grande, azul]
    - [陰性單數, "**roja**", grande, azul]
    - [陽性複數, "**rojos**", "**grandes**", "**azules**"]
    - [陰性複數, "**rojas**", "**grandes**", "**azules**"]
examples:
  - es: Un vino **blanco** y una cerveza **fría**, por favor.
    zh: 請給我一杯白葡萄酒和一杯冰啤酒。
  - es: Toledo es una ciudad **antigua**.
    zh: 托雷多是一座古老的城市。
  - es: ¿Sois los estudiantes **nuevos**?
    zh: 你們是新來的學生嗎？
  - es: Lola y Eva son unas chicas muy **simpáticas**.
    zh: 蘿拉和艾娃是很親切的女生。
  - es: Es una pregunta **interesante**.
    zh: 這是個有意思的問題。
  - es: Dos bolígrafos **azules**, por favor.
    zh: 請給我兩枝藍色原子筆。
mistake:
  incorrect: Es una rojo maleta.
  correct: Es una maleta roja.
  explanation: 照中文「紅色的行李箱」逐字翻譯，會同時弄錯位置和字尾。顏色要放在名詞後面，而且 maleta 是陰性，所以要用 **roja**。
exercises:
  - id: adjective-agreement-1
    type: choice
    prompt: Una botella ___, por favor.
    translation: 請給我一瓶小瓶的。
    answer: pequeña
    distractors: [pequeño, pequeñas]
    explanation: botella 是陰性單數，所以用 **pequeña**；pequeño 配陽性名詞，pequeñas 配複數。
  - id: adjective-agreement-2
    type: choice
    prompt: Los zapatos ___ son de Italia.
    translation: 那雙黑色的鞋子來自義大利。
    answer: negros
    distractors: [negro, negras]
    explanation: zapatos 是陽性複數，所以用 **negros**；negro 少了複數字尾，negras 則要配陰性名詞。
  - id: adjective-agreement-3
    type: choice
    prompt: Un ___, por favor.
    translation: 請給我一杯綠茶。
    answer: té verde
    distractors: [verde té, té verdes]
    explanation: 表示顏色、種類的形容詞放在名詞後面，所以是 **té verde**；~~verde té~~ 是中文的語序，verdes 則不能配單數的 té。
  - id: adjective-agreement-4
    type: choice
    prompt: Son unos mapas ___.
    translation: 這是幾張古地圖。
    answer: antiguos
    distractors: [antiguas, antiguo]
    explanation: mapas 雖然以 -as 結尾，卻是陽性複數，所以用 **antiguos**；antiguas 配陰性名詞，antiguo 只能配單數。
  - id: adjective-agreement-5
    type: cloze
    prompt: Es una canción muy ___.
    hint: bonito
    translation: 這是一首很好聽的歌。
    answers: [bonita]
    explanation: canción 是陰性單數，所以把 bonito 的 -o 改成 -a，成為 **bonita**。
  - id: adjective-agreement-6
    type: cloze
    prompt: Somos una familia ___.
    hint: grande
    translation: 我們是個大家庭。
    answers: [grande]
    explanation: familia 是陰性單數，而以 -e 結尾的形容詞陰陽同形，所以 **grande** 不必變化。
  - id: adjective-agreement-7
    type: cloze
    prompt: Son tres preguntas ___.
    hint: fácil
    translation: 這是三個簡單的問題。
    answers: [fáciles]
    explanation: fácil 以子音結尾，陰陽同形；配合複數的 preguntas 要加 -es，成為 **fáciles**，重音符號保留。
  - id: adjective-agreement-8
    type: order
    translation: 這是一件黃色的襯衫。
    answers:
      - Es una camisa amarilla.
    explanation: 先說冠詞和名詞 una camisa，表示顏色的 **amarilla** 放在名詞後面，並且用陰性單數。
