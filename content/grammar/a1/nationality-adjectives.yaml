id: nationality-adjectives
level: A1
position: 13
category: adjectives
titleZh: 國籍形容詞
titleEs: Los gentilicios
patterns:
  - 主詞 + ser + **國籍形容詞**
  - 冠詞 + 名詞 + **國籍形容詞**
points:
  - 中文在國名後面加個「人」就能表示國籍，西班牙文則有專門的形容詞，而且字首小寫：Soy de Taiwán, soy **taiwanés**. 它也能修飾事物，這時放在名詞後面：un vino **español**（一款西班牙葡萄酒）。
  - 以 -o 結尾的國籍形容詞，陰性改成 -a：un chico **italiano**（一個義大利男生）、una chica **italiana**（一個義大利女生）。
  - 以子音結尾的國籍形容詞，陰性要加 -a，這一點和 azul 這類陰陽同形的形容詞不同：un profesor **español**、una profesora **española**。
  - 以 -és、-án 結尾的，只有陽性單數帶重音符號，變成陰性或複數時都要去掉：**taiwanés**、**taiwanesa**；**alemán**、**alemanes**（德國的）。
  - 以 -e、-a、-í 結尾的陰陽同形，只分單複數：**estadounidense**（美國的）、**belga**（比利時的）、**marroquí**（摩洛哥的）。
table:
  columns: [陽性單數, 陰性單數, 陽性複數, 陰性複數]
  rows:
    - [italiano, "**italiana**", italianos, italianas]
    - [español, "**española**", españoles, españolas]
    - [taiwanés, "**taiwanesa**", taiwaneses, taiwanesas]
    - [alemán, "**alemana**", alemanes, alemanas]
    - [belga, "**belga**", belgas, belgas]
examples:
  - es: Me llamo Meiling y soy **taiwanesa**.
    zh: 我叫美玲，是台灣人。
  - es: Javier es **español**, de Salamanca.
    zh: 哈維爾是西班牙人，來自薩拉曼卡。
  - es: Es un restaurante **mexicano** muy famoso.
    zh: 這是一家很有名的墨西哥餐廳。
  - es: Los vecinos nuevos son **alemanes**.
    zh: 新鄰居是德國人。
  - es: Son dos películas **japonesas**.
    zh: 這是兩部日本電影。
  - es: La profesora de inglés es **estadounidense**.
    zh: 英文老師是美國人。
mistake:
  incorrect: Ella es Taiwanés.
  correct: Ella es taiwanesa.
  explanation: 中文的「台灣人」不分男女，西班牙文指女性時卻要用陰性的 **taiwanesa**。另外，國籍形容詞不像英文那樣字首大寫，只有國名 Taiwán 才大寫。
exercises:
  - id: nationality-adjectives-1
    type: choice
    prompt: Laura es ___, de Roma.
    translation: 蘿拉是義大利人，來自羅馬。
    answer: italiana
    distractors: [italiano, italianas]
    explanation: Laura 是一位女性，所以用陰性單數 **italiana**；italiano 指男性，italianas 指兩位以上的女性。
  - id: nationality-adjectives-2
    type: choice
    prompt: Sevilla es una ciudad ___.
    translation: 塞維亞是一座西班牙城市。
    answer: española
    distractors: [español, españolas]
    explanation: ciudad 是陰性單數，以子音結尾的國籍形容詞要加 -a，所以用 **española**；español 配陽性名詞，españolas 配複數。
  - id: nationality-adjectives-3
    type: choice
    prompt: Diego y Valeria son ___.
    translation: 迪亞哥和瓦蕾莉亞是阿根廷人。
    answer: argentinos
    distractors: [argentinas, argentino]
    explanation: 主詞是一男一女，要用陽性複數 **argentinos**；argentinas 表示全是女性，argentino 只能指一個人。
  - id: nationality-adjectives-4
    type: choice
    prompt: 哪一個國籍形容詞不必改字尾，就能用在男性和女性身上？
    answer: marroquí
    distractors: [portugués, coreano]
    explanation: 以 -í 結尾的 **marroquí** 陰陽同形；portugués 的陰性是 portuguesa，coreano 的陰性是 coreana。
  - id: nationality-adjectives-5
    type: cloze
    prompt: Es una actriz ___.
    hint: francés
    translation: 她是一位法國女演員。
    answers: [francesa]
    explanation: actriz 是陰性單數，francés 要加 -a 並去掉重音符號，成為 **francesa**。
  - id: nationality-adjectives-6
    type: cloze
    prompt: Nosotros somos ___.
    hint: taiwanés
    translation: 我們是台灣人。
    answers: [taiwaneses]
    explanation: nosotros 是陽性複數，taiwanés 要加 -es 並去掉重音符號，成為 **taiwaneses**。
  - id: nationality-adjectives-7
    type: cloze
    prompt: Las dos chicas son ___.
    hint: canadiense
    translation: 這兩個女生是加拿大人。
    answers: [canadienses]
    explanation: canadiense 以 -e 結尾，陰陽同形，配合複數的 chicas 只要加 -s，成為 **canadienses**。
  - id: nationality-adjectives-8
    type: order
    translation: 這是一輛德國車。
    answers:
      - Es un coche alemán.
    explanation: 中文說「德國車」，西班牙文的順序相反，國籍形容詞 **alemán** 要放在名詞 coche 後面。
