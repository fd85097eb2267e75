id: article-stressed-a
level: A2
position: 60
category: articles
titleZh: 以重讀 a 開頭的陰性名詞與冠詞
titleEs: "El ante a tónica: el agua fría"
patterns:
  - "**el / un** + aula + 陰性形容詞"
  - "**las / unas** + aulas"
  - "**esta / mucha** + agua"
points:
  - 陰性名詞以 a- 或 ha- 開頭，而且重音就落在這個音節時，單數定冠詞用 **el**：**el** agua（水）、**el** aula（教室）、**el** hambre（飢餓）。不定冠詞通常用 **un**：**un** aula；una aula 不算錯，但比較少見。
  - 這些名詞仍然是陰性，所以形容詞、指示詞和 mucho、poco 都用陰性：el agua **fría**、**esta** aula、**mucha** hambre。
  - 只有單數冠詞緊接著名詞時才這樣變。名詞是複數，或中間隔著別的字，就用一般的陰性冠詞：**las** aulas、**la** nueva aula。
  - 重音不在第一個音節的名詞照常用 la：**la** amiga、**la** abuela、**la** habitación。字母的名稱是例外，重音在開頭也用 la：**la** hache（字母 `h`）。
  - 這個 el 遇到 a、de 一樣要縮合：Voy **al** aula（我去教室）、el precio **del** agua（水價）。
table:
  columns: [意思, 單數, 複數]
  rows:
    - [水, "**el** agua", las aguas]
    - [教室, "**el** aula", las aulas]
    - [區域, "**el** área", las áreas]
    - [老鷹, "**el** águila", las águilas]
    - [翅膀, "**el** ala", las alas]
examples:
  - es: En verano me gusta **el agua fría**.
    zh: 夏天我喜歡喝冰水。
  - es: Tenemos clase en **un aula pequeña**.
    zh: 我們在一間小教室上課。
  - es: "**Las aulas** de esta escuela tienen mucha luz."
    zh: 這所學校的教室採光很好。
  - es: ¿Comemos ahora? Tengo **mucha hambre**.
    zh: 我們現在吃飯好嗎？我好餓。
  - es: "**El águila** tiene **las alas** muy largas."
    zh: 老鷹的翅膀很長。
  - es: "**Esta agua** es para las plantas."
    zh: 這些水是要用來澆花的。
mistake:
  incorrect: No me gusta el agua frío.
  correct: No me gusta el agua fría.
  explanation: 看到 el，很容易以為 agua 是陽性。其實改變的只有冠詞的形式，agua 仍是陰性名詞，形容詞要用 **fría**。
exercises:
  - id: article-stressed-a-1
    type: choice
    prompt: ¿Dónde está ___ agua con gas?
    translation: 氣泡水在哪裡？
    answer: el
    distractors: [la, las]
    explanation: agua 以重讀的 a- 開頭，緊接在前面的單數定冠詞要用 **el**，不用 la；las 只能配複數。
  - id: article-stressed-a-2
    type: choice
    prompt: En verano bebo ___ agua.
    translation: 夏天我喝很多水。
    answer: mucha
    distractors: [mucho, muchas]
    explanation: agua 是陰性單數，所以用 **mucha**；不能因為 el agua 就改用陽性的 mucho，muchas 則要配複數。
  - id: article-stressed-a-3
    type: choice
    prompt: 下列哪一個陰性名詞的單數定冠詞要用 el？
    answer: área
    distractors: [avenida, harina]
    explanation: "**área** 的重音在開頭的 `á`，所以說 el área；avenida 的重音在 `ni`，harina 的重音在 `ri`，都照常用 la。"
  - id: article-stressed-a-4
    type: choice
    prompt: Aquí está ___ nueva aula de música.
    translation: 新的音樂教室就在這裡。
    answer: la
    distractors: [el, un]
    explanation: 冠詞和 aula 中間隔著 nueva，要用一般的陰性冠詞 **la**；el 和 un 只有緊接著 aula 時才能用。
  - id: article-stressed-a-5
    type: cloze
    prompt: En mi colegio, ___ aulas son muy grandes.
    hint: 定冠詞
    translation: 我們學校的教室都很大。
    answers: [las]
    explanation: 單數是 el aula，但它是陰性名詞，複數要用 **las**，不是 los。
  - id: article-stressed-a-6
    type: cloze
    prompt: El agua de este río es muy ___.
    hint: claro
    translation: 這條河的水很清澈。
    answers: [clara]
    explanation: 冠詞雖然是 el，agua 仍是陰性，所以形容詞用 **clara**。
  - id: article-stressed-a-7
    type: cloze
    prompt: La profesora tiene la llave ___ aula.
    hint: de + 定冠詞
    translation: 老師有教室的鑰匙。
    answers: [del]
    explanation: aula 以重讀的 a- 開頭，定冠詞用 el；de 加 el 要縮合成 **del**。
  - id: article-stressed-a-8
    type: order
    translation: 水在冰箱裡。
    answers:
      - El agua está en la nevera.
      - En la nevera está el agua.
      - Está en la nevera el agua.
      - Está el agua en la nevera.
    explanation: agua 和 nevera 都是陰性，但只有 agua 以重讀的 a- 開頭，所以是 **el** agua、**la** nevera。
