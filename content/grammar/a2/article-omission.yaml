id: article-omission
level: A2
position: 57
category: articles
titleZh: 不加冠詞的情況
titleEs: "Ausencia de artículo: bebo agua, es profesora"
patterns:
  - 動詞 + **不可數名詞 / 複數名詞**
  - ser + **職業或身分**
  - de / con / sin / en + **名詞**
points:
  - 受詞是不可數名詞或複數名詞，而且只說「哪一類東西」、不管數量也不指特定對象時，不加冠詞：Bebo **agua**（我喝水）、Venden **libros**（他們賣書）。hay 後面也一樣：No hay **leche**。
  - 用 ser 說職業或身分時不加冠詞：Es **profesora**（她是老師）。描述或評價「是一位怎樣的……」時，通常要加 un、una：Es **una** profesora muy simpática。
  - 介系詞後面的名詞表示材質、內容物或交通方式時，通常不加冠詞：una mesa de **madera**（木桌）、café sin **azúcar**（無糖咖啡）、ir en **tren**（搭火車去）。
  - 單數可數名詞一般不能像中文那樣單獨出現：「我在找藥局」是 Busco **una** farmacia。不過，談有沒有車子、伴侶這類通常只有一個的人或物時，常不加冠詞：¿Tienes **coche**?；tener **hambre**、hacer **deporte** 等固定說法也不加。
table:
  columns: [不加冠詞, 加冠詞, 加冠詞的理由]
  rows:
    - ["Bebo **café**.", "Quiero **un** café.", 指一杯]
    - ["Compro **flores**.", "**Las** flores son para Ana.", 指特定的花]
    - ["Es **médico**.", "Es **un** médico excelente.", 加上評價]
    - ["Voy en **coche**.", "Voy en **el** coche de Luis.", 指特定的車]
examples:
  - es: Para desayunar tomo **leche** y **galletas**.
    zh: 我早餐喝牛奶、吃餅乾。
  - es: Mi hermana es **enfermera** y yo soy **estudiante**.
    zh: 我姊姊是護理師，我是學生。
  - es: Perdone, ¿aquí venden **sellos**?
    zh: 請問這裡有賣郵票嗎？
  - es: No tenemos **coche** y siempre viajamos en **tren**.
    zh: 我們沒有車，總是搭火車旅行。
  - es: Un bocadillo de **queso** y un té con **limón**, por favor.
    zh: 請給我一份起司潛艇堡和一杯檸檬茶。
  - es: No podemos hacer la tortilla porque no hay **huevos**.
    zh: 沒有蛋，所以我們沒辦法做烘蛋。
mistake:
  incorrect: —¿A qué te dedicas? —Soy un ingeniero.
  correct: —¿A qué te dedicas? —Soy ingeniero.
  explanation: 受到中文「我是一名工程師」和英文的影響，很容易多加 un。單純回答自己的職業時，ser 後面直接接名詞：Soy **ingeniero**。
exercises:
  - id: article-omission-1
    type: choice
    prompt: —¿En qué trabaja tu madre? —Es ___.
    translation: 「你媽媽做什麼工作？」「她是律師。」
    answer: abogada
    distractors: [la abogada, de abogada]
    explanation: 說職業時 ser 後面直接接 **abogada**，不加 de；la abogada 是指認「她就是那位律師」，答非所問。
  - id: article-omission-2
    type: choice
    prompt: En la nevera no hay ___.
    translation: 冰箱裡沒有奶油。
    answer: mantequilla
    distractors: [la mantequilla, de mantequilla]
    explanation: 只說有沒有這類東西，不可數名詞 **mantequilla** 直接接在 hay 後面；不能加定冠詞 la，也不需要介系詞 de。
  - id: article-omission-3
    type: choice
    prompt: Quiero un zumo de ___, por favor.
    translation: 請給我一杯柳橙汁。
    answer: naranja
    distractors: [la naranja, las naranjas]
    explanation: de **naranja** 只說明果汁的種類，不加冠詞；加上 la 或 las，就變成某顆或某些特定的柳橙。
  - id: article-omission-4
    type: choice
    prompt: Vivimos en ___ con mucha luz.
    translation: 我們住在一間採光很好的公寓。
    answer: un piso
    distractors: [piso, pisos]
    explanation: piso 是單數可數名詞，這裡又是在介紹一間具體的公寓，所以要說 **un piso**，冠詞不能省；pisos 則變成好幾間。
  - id: article-omission-5
    type: cloze
    prompt: Mis hijos van al colegio en ___.
    hint: bicicleta（需要時加冠詞）
    translation: 我的孩子都騎腳踏車上學。
    answers: [bicicleta, bici]
    explanation: en 加交通工具表示交通方式，不指特定的某一輛，所以直接說 en **bicicleta**。
  - id: article-omission-6
    type: cloze
    prompt: Siempre tomo el café sin ___.
    hint: azúcar（需要時加冠詞）
    translation: 我喝咖啡一向不加糖。
    answers: [azúcar]
    explanation: sin **azúcar** 只表示不含糖這種成分，不是指特定的糖，所以不加冠詞。
  - id: article-omission-7
    type: cloze
    prompt: Andrés es ___ muy amable.
    hint: camarero（需要時加冠詞）
    translation: 安德烈斯是個很親切的服務生。
    answers: [un camarero]
    explanation: 後面有 muy amable，是在描述他是怎樣的服務生，而不只是說職業，所以要用 **un camarero**。
  - id: article-omission-8
    type: order
    translation: 我需要一杯水。
    answers:
      - Necesito un vaso de agua.
    explanation: vaso 是單數可數名詞，前面要有 un；de **agua** 說明杯子裡裝什麼，不加冠詞。
