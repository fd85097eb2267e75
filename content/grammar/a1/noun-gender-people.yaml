id: noun-gender-people
level: A1
position: 7
category: nouns
titleZh: 人物與職業名詞的陰陽性
titleEs: "El género en personas y profesiones: profesora, el/la turista, actriz"
patterns:
  - Él es + **camarero / profesor**
  - Ella es + **camarera / profesora**
  - "**el / la** + turista / estudiante"
points:
  - 中文的「朋友」「服務生」不分男女，西班牙文指人的名詞卻通常要配合那個人的性別。陽性以 -o 結尾的，陰性大多改成 -a：amigo → **amiga**，camarero → **camarera**。
  - 陽性以 -or 結尾的，陰性通常在後面加 -a：profesor（老師）→ **profesora**，señor（先生）→ **señora**（女士）。
  - 以 -ista 結尾的名詞，以及多數以 -ante 結尾的名詞男女同形，靠前面的冠詞區分：**el** turista、**la** turista（觀光客）；**el** estudiante、**la** estudiante（學生）。
  - 有些陰性形式要個別記：actor（演員）→ **actriz**，jefe（主管）→ **jefa**。還有一些男女用完全不同的字：hombre（男人）和 **mujer**（女人），padre（父親）和 **madre**（母親）。
table:
  columns: [規則, 男性, 女性]
  rows:
    - ["-o 改成 -a", el camarero, la **camarera**]
    - ["-or 加 -a", el profesor, la **profesora**]
    - ["-ista 不變", el turista, la **turista**]
    - ["-ante 不變", el estudiante, la **estudiante**]
    - [特殊字尾, el actor, la **actriz**]
    - [不同的字, el hombre, la **mujer**]
examples:
  - es: Diego es **cocinero** y Alicia es **camarera**.
    zh: 迪亞哥是廚師，艾莉西亞是服務生。
  - es: La **profesora** se llama Pilar.
    zh: 那位女老師叫碧拉。
  - es: El **taxista** es de Córdoba.
    zh: 那位計程車司機先生是哥多華人。
  - es: ¿Cómo se llama la **cantante**?
    zh: 那位女歌手叫什麼名字？
  - es: Él es **actor** y ella es **actriz**.
    zh: 他是演員，她也是演員。
  - es: Buenos días, soy Inés, la **madre** de Nicolás.
    zh: 早安，我是伊內絲，尼可拉斯的媽媽。
mistake:
  incorrect: Ana es profesor.
  correct: Ana es profesora.
  explanation: 字典以陽性形式為主，中文的「老師」又不分男女，所以很容易忘記變化。安娜是女性，要用 **profesora**；女生介紹自己的職業時也一樣。
exercises:
  - id: noun-gender-people-1
    type: choice
    prompt: La ___ se llama Beatriz.
    translation: 那位女祕書叫貝雅特麗絲。
    answer: secretaria
    distractors: [secretario, secretarias]
    explanation: 指女性時把 -o 改成 -a，所以是 **secretaria**；secretario 指男性，secretarias 則指兩位以上。
  - id: noun-gender-people-2
    type: choice
    prompt: 哪一個名詞不必改字尾，就能用在 el 後面，也能用在 la 後面？
    answer: dentista
    distractors: [abogada, enfermera]
    explanation: "**dentista**（牙醫）以 -ista 結尾，男女同形；abogada（律師）和 enfermera（護理師）只指女性，男性要說 abogado、enfermero。"
  - id: noun-gender-people-3
    type: choice
    prompt: ___ es de Japón.
    translation: 那位女學生來自日本。
    answer: La estudiante
    distractors: [El estudiante, Ella estudiante]
    explanation: estudiante 男女同形，指女性時說 **la estudiante**；el estudiante 是男學生，ella 是代名詞「她」，不能當冠詞用。
  - id: noun-gender-people-4
    type: choice
    prompt: 哪一個職業名稱可以用來介紹一位男性？
    answer: artista
    distractors: [actriz, pintora]
    explanation: "**artista**（藝術家）以 -ista 結尾，男女都能用；actriz（演員）和 pintora（畫家）是陰性形式，男性要說 actor、pintor。"
  - id: noun-gender-people-5
    type: cloze
    prompt: Tomás es ingeniero y Silvia también es ___.
    hint: ingeniero 的陰性
    translation: 托馬斯是工程師，希薇亞也是工程師。
    answers: [ingeniera]
    explanation: Silvia 是女性，把字尾 -o 改成 -a，就是 **ingeniera**。
  - id: noun-gender-people-6
    type: cloze
    prompt: Ella es Mercedes, la ___.
    hint: director
    translation: 她是梅賽德絲，這裡的主任。
    answers: [directora]
    explanation: director 以 -or 結尾，指女性時在後面加 -a，成為 **directora**。
  - id: noun-gender-people-7
    type: cloze
    prompt: Me llamo Natalia y soy ___ de teatro.
    hint: actor
    translation: 我叫娜塔莉亞，是舞台劇女演員。
    answers: [actriz]
    explanation: actor（演員）的陰性不是加 -a，而是特殊形式 **actriz**。
  - id: noun-gender-people-8
    type: order
    translation: 那位女記者叫什麼名字？
    answers:
      - ¿Cómo se llama la periodista?
      - La periodista, ¿cómo se llama?
    explanation: periodista 男女同形，靠前面的 **la** 才知道是女記者；問名字用 cómo se llama。
