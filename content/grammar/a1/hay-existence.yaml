id: hay-existence
level: A1
position: 30
category: ser-estar
titleZh: hay：表示存在
titleEs: "Hay: existencia"
patterns:
  - En 地點 + **hay** + un / una / 數字 + 名詞
  - (No) **hay** + 複數名詞／不可數名詞
points:
  - "**hay** 來自動詞 haber，表示某處「有」某人或某物。它不分單複數，現在式只有這一個形式：**Hay** un banco、**Hay** tres bancos。"
  - "**hay** 後面可以接 un、una、unos、unas 或數字加名詞；不說數量時，直接接複數名詞或不可數名詞：**Hay** manzanas、**Hay** leche。它引出的是對方還不知道的事物，所以一般不接定冠詞、所有格或人名。"
  - 地點可以放在句首或句尾，但地點名詞前要加 en：En la plaza **hay** un bar，或 **Hay** un bar en la plaza。
  - 「沒有」是 **no hay**，後面的名詞通常不加冠詞：**No hay** ascensor、**No hay** huevos。
  - 問「有沒有」說 ¿**Hay** pan?；問「有什麼」說 ¿Qué **hay** en la caja?；問「有多少」說 ¿Cuántas sillas **hay**?
table:
  columns: [後面接, 例句, 中文]
  rows:
    - [un / una, "**Hay** una farmacia.", 有一間藥局。]
    - [數字, "**Hay** dos camas.", 有兩張床。]
    - [複數名詞, "**Hay** tiendas.", 有商店。]
    - [不可數名詞, "**Hay** agua.", 有水。]
examples:
  - es: En mi calle **hay** una panadería.
    zh: 我家那條街上有一家麵包店。
  - es: "**Hay** doce estudiantes en nuestra clase."
    zh: 我們班上有十二個學生。
  - es: Perdone, ¿**hay** un supermercado en este barrio?
    zh: 不好意思，請問這一區有超市嗎？
  - es: Lo siento, hoy no **hay** paella.
    zh: 抱歉，今天沒有西班牙燉飯。
  - es: ¿Qué **hay** en esa bolsa?
    zh: 那個袋子裡有什麼？
  - es: En la nevera **hay** queso, huevos y tomates.
    zh: 冰箱裡有起司、蛋和番茄。
mistake:
  incorrect: La mesa hay dos libros.
  correct: En la mesa hay dos libros.
  explanation: 中文的「桌上有兩本書」直接用地點開頭，但地點不能當 hay 的主詞，前面必須加介系詞：**En la mesa hay** dos libros。
exercises:
  - id: hay-existence-1
    type: choice
    prompt: En mi ciudad ___ tres universidades.
    translation: 我住的城市有三所大學。
    answer: hay
    distractors: [es, está]
    explanation: 表示某處「有」什麼用 **hay**，接複數名詞時也不變；es 是「是」，está 是「在」，而且都不能配複數的 tres universidades。
  - id: hay-existence-2
    type: choice
    prompt: En esta plaza hay ___ restaurante italiano.
    translation: 這個廣場上有一家義大利餐廳。
    answer: un
    distractors: [el, uno]
    explanation: hay 引出新的事物，要用不定冠詞 **un**，不用定冠詞 el；uno 不能直接放在名詞前面。
  - id: hay-existence-3
    type: choice
    prompt: No hay ___ en la nevera.
    translation: 冰箱裡沒有牛奶。
    answer: leche
    distractors: [la leche, de leche]
    explanation: no hay 後面直接接不可數名詞 **leche**，不加定冠詞 la，也不加介系詞 de。
  - id: hay-existence-4
    type: choice
    prompt: 「公園裡有小孩」用西班牙文怎麼說？
    answer: En el parque hay niños.
    distractors: [El parque hay unos niños., En el parque hay los niños.]
    explanation: 地點前要加 en，hay 後面直接接複數名詞：**En el parque hay niños**。~~El parque hay~~ 少了 en；~~hay los niños~~ 多了定冠詞。
  - id: hay-existence-5
    type: cloze
    prompt: ¿Cuántos hospitales ___ en Valencia?
    hint: haber
    translation: 瓦倫西亞有幾家醫院？
    answers: [hay]
    explanation: 雖然 hospitales 是複數，表示存在的動詞仍然是 **hay**。
  - id: hay-existence-6
    type: cloze
    prompt: En la cocina hay ___ ventana grande.
    hint: 冠詞
    translation: 廚房裡有一扇大窗戶。
    answers: [una]
    explanation: hay 後面用不定冠詞；ventana 是陰性單數，所以用 **una**。
  - id: hay-existence-7
    type: cloze
    prompt: En este pueblo ___ cine.
    hint: 沒有（用 haber）
    translation: 這個小鎮沒有電影院。
    answers: [no hay]
    explanation: 「沒有」是 **no hay**，no 放在動詞前面，後面的 cine 不必加冠詞。
  - id: hay-existence-8
    type: order
    translation: 你的背包裡有什麼？
    answers:
      - ¿Qué hay en tu mochila?
      - En tu mochila, ¿qué hay?
    explanation: 疑問詞 qué 後面緊接 **hay**，地點用 en 引出。
