id: article-inalienable-possession
level: A2
position: 59
category: articles
titleZh: 身體部位與衣物：用定冠詞代替所有格
titleEs: "Artículo en lugar de posesivo: cuerpo y ropa"
patterns:
  - 反身動詞 + **定冠詞** + 身體部位 / 衣物
  - tener + **定冠詞** + 身體部位 + 形容詞
points:
  - 提到身體部位或身上的衣物時，只要從句子看得出是誰的，就用定冠詞，不用 mi、tu、su。中文說「洗手」時名詞前面什麼都不加，西班牙文則要有冠詞：Me lavo **las** manos。
  - 替自己清洗或穿脫時，用 lavarse（洗）、secarse（擦乾）、ponerse（穿戴）、quitarse（脫下）等反身動詞，由代名詞表示是誰的：Se quita **el** abrigo（他脫下大衣）。冠詞只配合後面的名詞，不隨人稱改變。
  - 舉手、閉眼、張嘴是身體部位本身的動作，不加反身代名詞，但同樣用定冠詞：Levanto **la** mano、Cierro **los** ojos。
  - 中文的「她的頭髮很長」，西班牙文習慣以人當主詞，用 tener 來說：Tiene **el** pelo largo。形容詞配合身體部位的陰陽性和單複數，和這個人的性別無關。
  - 看不出東西是誰的，或東西是別人的，才需要所有格：¿Dónde está **mi** abrigo?（我的大衣在哪裡？）、Me pongo **tu** abrigo（我穿你的大衣）。
table:
  columns: [中文, 西班牙文]
  rows:
    - [我洗臉, "Me lavo **la** cara."]
    - [你擦乾頭髮, "Te secas **el** pelo."]
    - [他穿上靴子, "Se pone **las** botas."]
    - [我張開嘴巴, "Abro **la** boca."]
    - [她的眼睛很大, "Tiene **los** ojos grandes."]
examples:
  - es: Me lavo **los** dientes tres veces al día.
    zh: 我一天刷三次牙。
  - es: En Taiwán nos quitamos **los** zapatos para entrar en casa.
    zh: 在台灣，我們進家門都會脫鞋。
  - es: ¿Tienes frío? ¿Por qué no te pones **la** chaqueta?
    zh: 你會冷嗎？怎麼不把外套穿上？
  - es: Mi sobrina tiene **el** pelo rubio y **los** ojos verdes.
    zh: 我姪女的頭髮是金色的，眼睛是綠色的。
  - es: Los alumnos levantan **la** mano para preguntar.
    zh: 學生們舉手發問。
  - es: Siempre llevo **el** móvil en **el** bolsillo.
    zh: 我總是把手機放在口袋裡。
mistake:
  incorrect: Lavo mi pelo todos los días.
  correct: Me lavo el pelo todos los días.
  explanation: 不要套用英文 `wash my hair` 的說法。西班牙文用反身代名詞 **me** 表示洗的是自己的頭髮，名詞前面用定冠詞 **el**。
exercises:
  - id: article-inalienable-possession-1
    type: choice
    prompt: Por la mañana me lavo ___ con agua fría.
    translation: 我早上都用冷水洗臉。
    answer: la cara
    distractors: [cara, una cara]
    explanation: me 已經表示是自己的臉，所以說 **la cara**；冠詞不能像中文那樣省略，una cara 則像是好幾張臉當中的一張。
  - id: article-inalienable-possession-2
    type: choice
    prompt: El bebé tiene sueño y cierra ___.
    translation: 寶寶睏了，閉上眼睛。
    answer: los ojos
    distractors: [ojos, unos ojos]
    explanation: 閉的當然是寶寶自己的眼睛，用定冠詞說 **los ojos**；冠詞不能省，unos ojos 則變成不知道是誰的一雙眼睛。
  - id: article-inalienable-possession-3
    type: choice
    prompt: Mi abuela tiene ___.
    translation: 我奶奶的頭髮是白的。
    answer: el pelo blanco
    distractors: [el pelo blanca, la pelo blanca]
    explanation: 冠詞和形容詞都配合陽性名詞 pelo，所以是 **el pelo blanco**；不能因為奶奶是女性就改成 la 或 blanca。
  - id: article-inalienable-possession-4
    type: choice
    prompt: Mi hermana a veces se pone ___ vestidos.
    translation: 我妹妹有時候會穿我的洋裝。
    answer: mis
    distractors: [los, sus]
    explanation: 洋裝不是妹妹自己的，必須用所有格 **mis** 說清楚；用 los 會被理解成她穿自己的洋裝，sus 則是「她的」。
  - id: article-inalienable-possession-5
    type: cloze
    prompt: Mi padre se pone ___ gafas para leer.
    hint: 定冠詞
    translation: 我爸爸看書時會戴上眼鏡。
    answers: [las]
    explanation: 從 se pone 就看得出是他自己的眼鏡，用定冠詞即可；gafas 是陰性複數，所以是 **las**。
  - id: article-inalienable-possession-6
    type: cloze
    prompt: No puedo dormir porque tengo ___ pies fríos.
    hint: 定冠詞或所有格（選自然的說法）
    translation: 我的腳很冰，所以睡不著。
    answers: [los]
    explanation: tengo 已經表示是「我的」腳，所以用 **los**，不必照中文說 mis。
  - id: article-inalienable-possession-7
    type: cloze
    prompt: En la oficina siempre ___ el abrigo.
    hint: quitarse（yo）
    translation: 在辦公室裡，我總是把大衣脫掉。
    answers: [me quito]
    explanation: el abrigo 沒有說是誰的大衣，要靠 **me quito** 的 me 表示是從自己身上脫下來，所以代名詞不能省。
  - id: article-inalienable-possession-8
    type: order
    translation: 你為什麼不洗手？
    answers:
      - ¿Por qué no te lavas las manos?
    explanation: te 放在 no 和 lavas 之間，表示洗的是你自己的手，所以 manos 前面用定冠詞 **las**。
