id: noun-plural
level: A1
position: 9
category: nouns
titleZh: 名詞的複數
titleEs: El plural en -s y -es
patterns:
  - 母音結尾的名詞 + **-s**
  - 子音結尾的名詞 + **-es**
  - 去掉字尾 -z + **-ces**
points:
  - 中文說「一本書、兩本書」，「書」不會改變；西班牙文的名詞指兩個以上時就要用複數。即使前面已經有 dos（二）、tres（三）等數字也一樣：dos **libros**（兩本書）。
  - 以母音結尾的名詞通常加 -s：casa（房子）→ **casas**，coche（汽車）→ **coches**，café（咖啡）→ **cafés**。
  - 以子音結尾的名詞通常加 -es：hotel（飯店）→ **hoteles**，ciudad（城市）→ **ciudades**。字尾是 -z 時，要先改成 `c` 再加 -es：lápiz（鉛筆）→ **lápices**。
  - 加了 -es 以後，重音一般仍在原來的音節，但重音符號可能要調整。以 -ón、-ín、-és 結尾的字要去掉符號：estación（車站）→ **estaciones**；少數字反而要加上：examen（考試）→ **exámenes**。
table:
  columns: [字尾, 單數, 複數]
  rows:
    - [母音, libro, "**libros**"]
    - [母音, clase, "**clases**"]
    - [子音, profesor, "**profesores**"]
    - ["-z", lápiz, "**lápices**"]
    - ["-ón", estación, "**estaciones**"]
examples:
  - es: Dos **cafés** y tres **zumos**, por favor.
    zh: 請給我們兩杯咖啡和三杯果汁。
  - es: Paula y yo somos **estudiantes**.
    zh: 我和寶拉是學生。
  - es: Valencia y Bilbao son **ciudades** de España.
    zh: 瓦倫西亞和畢爾包是西班牙的城市。
  - es: —Cuatro **lápices**, por favor. —Son dos **euros**.
    zh: 「請給我四枝鉛筆。」「一共兩歐元。」
  - es: Dos **habitaciones** para tres **noches**, por favor.
    zh: 麻煩給我們兩間房間，住三個晚上。
mistake:
  incorrect: Dos billete, por favor.
  correct: Dos billetes, por favor.
  explanation: 中文有了數字，名詞就不必變化，所以字尾的 -s 很容易漏掉。「兩張票」一定要用複數 **billetes**，說話時也要把 -s 唸出來。
exercises:
  - id: noun-plural-1
    type: choice
    prompt: Sonia y Raquel son ___.
    translation: 索妮亞和拉克兒是姊妹。
    answer: hermanas
    distractors: [hermana, hermanos]
    explanation: 兩位都是女性，在 hermana 後面加 -s，成為 **hermanas**；hermana 只指一個人，hermanos 則表示其中有男性。
  - id: noun-plural-2
    type: choice
    prompt: 哪一個名詞變成複數時要加 -es？
    answer: hospital
    distractors: [restaurante, farmacia]
    explanation: hospital（醫院）以子音結尾，複數是 **hospitales**；restaurante（餐廳）和 farmacia（藥局）以母音結尾，只加 -s。
  - id: noun-plural-3
    type: choice
    prompt: 名詞 luz（燈）的複數要怎麼寫？
    answer: luces
    distractors: [luzes, luzs]
    explanation: 字尾 -z 要先改成 `c` 再加 -es，所以是 **luces**；~~luzes~~ 沒有改拼法，~~luzs~~ 則誤用了母音結尾的規則。
  - id: noun-plural-4
    type: choice
    prompt: 名詞 canción（歌曲）的複數要怎麼寫？
    answer: canciones
    distractors: [canciónes, cancións]
    explanation: 以 -ón 結尾的字加 -es 後要去掉重音符號，寫成 **canciones**；~~canciónes~~ 多了符號，~~cancións~~ 則只加了 -s。
  - id: noun-plural-5
    type: cloze
    prompt: Cinco ___, por favor.
    hint: tomate
    translation: 請給我五顆番茄。
    answers: [tomates]
    explanation: 數量是五個，名詞要用複數；tomate 以母音結尾，加 -s 成為 **tomates**。
  - id: noun-plural-6
    type: cloze
    prompt: En total son tres ___.
    hint: ordenador
    translation: 總共是三台電腦。
    answers: [ordenadores]
    explanation: ordenador 以子音結尾，複數要加 -es，成為 **ordenadores**。
  - id: noun-plural-7
    type: cloze
    prompt: Blanca y Marina son ___.
    hint: actriz
    translation: 布蘭卡和瑪莉娜是女演員。
    answers: [actrices]
    explanation: 主詞有兩個人，職業也要用複數；actriz 的 -z 改成 `c` 再加 -es，成為 **actrices**。
  - id: noun-plural-8
    type: order
    translation: 請給我兩瓶水。
    answers:
      - Dos botellas de agua, por favor.
      - Por favor, dos botellas de agua.
    explanation: 數字 dos 後面接複數的 **botellas**（瓶），再用 de agua 說明裝的是水；por favor 放在句首或句尾都可以。
