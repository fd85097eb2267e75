id: frequency-expressions
level: A2
position: 53
category: time-expressions
titleZh: 頻率的表達
titleEs: "La frecuencia: siempre, a veces, dos veces al día"
patterns:
  - "**siempre / nunca** + 動詞"
  - "**todos los / todas las** + 複數時間名詞"
  - 數字 + **vez / veces** + al / a la + 時間單位
points:
  - "**siempre**、**a menudo**、**a veces** 的位置比中文自由，放在動詞前後都可以：**A veces** como en casa 或 Como en casa **a veces**（我有時候在家吃飯）。"
  - "**nunca** 和 **casi nunca** 本身就是否定，放在動詞前面時不再加 no：**Nunca** bebo café（我從來不喝咖啡）。"
  - 「每……」用 **todos los** 或 **todas las** 加複數名詞，陰陽性跟著名詞：**todos los días**（每天）、**todas las noches**（每晚）。「每隔多久一次」用不變化的 **cada**：**cada dos horas**（每兩小時）。
  - 中文說「一天兩次」，西班牙文通常先說次數，再用 al 或 a la 接時間單位：**dos veces al día**、**una vez a la semana**。vez（次）是陰性名詞，複數拼成 veces。
  - 問頻率可以說 ¿**Con qué frecuencia** vas al cine?（你多久看一次電影？）或 ¿**Cuántas veces** al mes vas al cine?（你一個月看幾次電影？）
table:
  columns: [頻率由高到低, 意思]
  rows:
    - ["**siempre**", 總是]
    - ["**casi siempre**", 幾乎總是]
    - ["**normalmente**", 通常]
    - ["**a menudo**", 常常]
    - ["**a veces**", 有時候]
    - ["**de vez en cuando**", 偶爾]
    - ["**casi nunca**", 幾乎不]
    - ["**nunca**", 從來不]
examples:
  - es: Mi madre **siempre** desayuna pan con tomate.
    zh: 我媽媽早餐總是吃番茄麵包。
  - es: "**Normalmente** voy al trabajo en metro, pero **a veces** cojo el autobús."
    zh: 我通常搭捷運上班，不過有時候會搭公車。
  - es: Mis hijos **casi nunca** ven la televisión.
    zh: 我的孩子幾乎不看電視。
  - es: Paseamos por el parque **todas las tardes**.
    zh: 我們每天下午都在公園散步。
  - es: —¿**Con qué frecuencia** hacéis deporte? —**Tres veces a la semana**.
    zh: 「你們多久運動一次？」「一個星期三次。」
  - es: El tren al aeropuerto sale **cada veinte minutos**.
    zh: 往機場的火車每二十分鐘一班。
mistake:
  incorrect: Voy a la piscina una semana dos veces.
  correct: Voy a la piscina dos veces a la semana.
  explanation: 「一個星期兩次」不能逐字翻譯。先說次數 **dos veces**，再接 **a la semana**；這裡的「一個星期」不說 una semana。
exercises:
  - id: frequency-expressions-1
    type: choice
    prompt: Los domingos ___ comemos en casa de mis tíos.
    translation: 星期天我們有時候會在叔叔嬸嬸家吃午餐。
    answer: a veces
    distractors: [casi siempre, casi nunca]
    explanation: 「有時候」是 **a veces**；casi siempre 是「幾乎總是」，casi nunca 是「幾乎不」。
  - id: frequency-expressions-2
    type: choice
    prompt: Mi abuelo compra el periódico ___ mañanas.
    translation: 我爺爺每天早上都會買報紙。
    answer: todas las
    distractors: [todos los, cada las]
    explanation: mañanas 是陰性複數，所以用 **todas las**；todos los 配陽性名詞，cada 後面不能接定冠詞。
  - id: frequency-expressions-3
    type: choice
    prompt: Lucía es vegetariana y ___ carne.
    translation: 露西亞吃素，從來不吃肉。
    answer: nunca come
    distractors: [nunca no come, no nunca come]
    explanation: nunca 已經包含「不」的意思，放在動詞前面時直接說 **nunca come**，它的前後都不能再加 no。
  - id: frequency-expressions-4
    type: choice
    prompt: Voy al dentista ___.
    translation: 我一年看兩次牙醫。
    answer: dos veces al año
    distractors: [cada dos años, un año dos veces]
    explanation: 「一年兩次」是 **dos veces al año**；cada dos años 是「每兩年一次」，~~un año dos veces~~ 則是照中文逐字翻譯的錯誤說法。
  - id: frequency-expressions-5
    type: cloze
    prompt: El bebé come cinco ___ al día.
    hint: vez
    translation: 寶寶一天吃五餐。
    answers: [veces]
    explanation: cinco 後面要用複數；以 -z 結尾的名詞，複數改成 -ces，所以是 **veces**。
  - id: frequency-expressions-6
    type: cloze
    prompt: Limpiamos el piso una vez ___ semana.
    hint: 介系詞 + 定冠詞
    translation: 我們一個星期打掃一次家裡。
    answers: [a la, por, en la]
    explanation: 次數後面用 a 加定冠詞帶出時間單位；semana 是陰性，所以是 **a la** semana。也可以不加冠詞，說 por semana。
  - id: frequency-expressions-7
    type: cloze
    prompt: Tomo una pastilla ___ ocho horas.
    hint: 每隔
    translation: 我每八小時吃一顆藥。
    answers: [cada]
    explanation: 表示間隔用 **cada** 加數字和時間單位；cada 沒有陰陽性和單複數的變化。
  - id: frequency-expressions-8
    type: order
    translation: 你多久上一次健身房？
    answers:
      - ¿Con qué frecuencia vas al gimnasio?
      - Al gimnasio, ¿con qué frecuencia vas?
    explanation: "**con qué frecuencia** 是問頻率的固定說法，三個字不能拆開，後面緊接著動詞 vas。"
