id: basic-word-order
level: A1
position: 16
category: sentence-structure
titleZh: 基本語序與主詞動詞一致
titleEs: Orden básico y concordancia entre sujeto y verbo
patterns:
  - 主詞 + **動詞** + 受詞 + 地點
  - 時間 + 主詞 + **動詞** + 受詞
points:
  - 西班牙文最基本的語序和中文一樣，是主詞、動詞、受詞：Ana **compra** pan（安娜買麵包）。省略主詞時，句子就從動詞開始：**Compra** pan.
  - 中文把「在哪裡」、「跟誰」放在動詞前面，西班牙文通常放在動詞和受詞後面：Estudio español **en Madrid**（我在馬德里學西班牙文）、Ceno **con Luis**（我跟路易斯吃晚餐）。
  - 表示時間的詞語位置比較自由，放在句首或句尾都很自然：**Hoy** trabajo en casa 和 Trabajo en casa **hoy** 都是「我今天在家工作」。
  - 動詞的人稱和單複數要和主詞一致，和受詞無關：El niño **lee** dos libros（男孩讀兩本書）、Los niños **leen** un libro（孩子們讀一本書）。
  - 主詞不只一個人時，只要包含 yo，動詞就用 nosotros 的形式：Ana y yo **hablamos**. 包含 tú 而不含 yo 時用 vosotros 的形式，其餘用 ellos 的形式。
table:
  columns: [主詞, 相當於, 動詞]
  rows:
    - [la profesora, ella, "**habla**"]
    - [Ana y yo, nosotros / nosotras, "**hablamos**"]
    - [tú y yo, nosotros / nosotras, "**hablamos**"]
    - [Ana y tú, vosotros / vosotras, "**habláis**"]
    - [Ana y Luis, ellos, "**hablan**"]
    - [Ana y usted, ustedes, "**hablan**"]
examples:
  - es: Carlos **prepara** la cena.
    zh: 卡洛斯準備晚餐。
  - es: Los turistas **visitan** la catedral.
    zh: 遊客們參觀大教堂。
  - es: "**Escucho** música en el autobús."
    zh: 我都在公車上聽音樂。
  - es: Elena y yo **trabajamos** en una librería.
    zh: 我和艾蓮娜在一家書店工作。
  - es: Pedro y tú **sois** muy amables.
    zh: 你和佩德羅人真好。
  - es: Hoy los niños **comen** con la abuela.
    zh: 孩子們今天跟奶奶一起吃午餐。
mistake:
  incorrect: Yo en un hotel trabajo.
  correct: Yo trabajo en un hotel.
  explanation: 這是照中文「我在飯店工作」逐字排出來的順序。一般陳述時，西班牙文先說動詞 **trabajo**，再說地點 en un hotel。
exercises:
  - id: basic-word-order-1
    type: choice
    prompt: La profesora ___ tres idiomas.
    translation: 老師會說三種語言。
    answer: habla
    distractors: [hablan, hablas]
    explanation: 動詞要和主詞 la profesora 一致，所以用 **habla**；tres idiomas 是受詞，不會讓動詞變成複數的 hablan，hablas 則配 tú。
  - id: basic-word-order-2
    type: choice
    prompt: Marta y Luis ___ un piso.
    translation: 瑪塔和路易斯在找公寓。
    answer: buscan
    distractors: [busca, buscamos]
    explanation: Marta y Luis 相當於 ellos，所以用 **buscan**；busca 只能配單數主詞，buscamos 的主詞要包含「我」。
  - id: basic-word-order-3
    type: choice
    prompt: 「安娜在市場買魚」用基本語序要怎麼說？
    answer: Ana compra pescado en el mercado.
    distractors: [Ana en el mercado pescado compra., Ana pescado compra en el mercado.]
    explanation: 基本語序是主詞、動詞、受詞、地點，所以 **compra** 緊接在 Ana 後面；把受詞 pescado 夾在主詞和動詞之間，都不是基本語序。
  - id: basic-word-order-4
    type: choice
    prompt: Sara y yo ___ en Valencia.
    translation: 我和莎拉住在瓦倫西亞。
    answer: vivimos
    distractors: [vivo, viven]
    explanation: Sara y yo 合起來是「我們」，所以用 **vivimos**；vivo 只顧到最靠近動詞的 yo，viven 則不包含「我」。
  - id: basic-word-order-5
    type: cloze
    prompt: Los alumnos ___ un texto en clase.
    hint: leer，現在式
    translation: 學生們在課堂上讀一篇文章。
    answers: [leen]
    explanation: 主詞 los alumnos 是第三人稱複數，所以用 **leen**；受詞 un texto 是單數，但不影響動詞。
  - id: basic-word-order-6
    type: cloze
    prompt: Tú y yo ___ unas vacaciones.
    hint: necesitar，現在式
    translation: 你和我都需要放個假。
    answers: [necesitamos]
    explanation: 主詞只要包含 yo，就相當於「我們」，所以用 **necesitamos**。
  - id: basic-word-order-7
    type: cloze
    prompt: Carmen y tú ___ muy bien.
    hint: cantar，現在式，西班牙的用法
    translation: 你和卡門歌唱得很好。
    answers: [cantáis]
    explanation: 在西班牙，Carmen y tú 相當於 vosotros 或 vosotras，所以用 **cantáis**。
  - id: basic-word-order-8
    type: order
    translation: 巴布羅在台北學中文。（用基本語序，地點放句尾）
    answers:
      - Pablo estudia chino en Taipéi.
    explanation: 依序是主詞 Pablo、動詞 **estudia**、受詞 chino；地點 en Taipéi 放在最後，和中文不同。
