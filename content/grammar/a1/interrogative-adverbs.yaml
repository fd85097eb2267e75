id: interrogative-adverbs
level: A1
position: 20
category: questions
titleZh: 疑問詞 dónde、cómo、cuándo
titleEs: Interrogativos dónde, cómo y cuándo
patterns:
  - ¿**Dónde / Cómo / Cuándo** + 動詞 + （主詞）?
  - ¿**De dónde** + ser + （主詞）?
points:
  - "**dónde** 問地點，**cómo** 問方式，**cuándo** 問時間。三個字都要寫重音符號，也都沒有性數變化：¿**Cuándo** llegas?（你什麼時候到？）"
  - 語序和 qué 的問句一樣，疑問詞在前，動詞緊跟在後，接著才是主詞：¿**Dónde** vive Ana?（安娜住在哪裡？）dónde 本身就有「在哪裡」的意思，不必再加 en。
  - 問來自哪裡要用 **de dónde**，介系詞 de 必須一起放到句首：¿**De dónde** eres?（你是哪裡人？）
  - cómo 除了問「怎麼做」，也用來問名字：¿**Cómo** te llamas? 和 ser 連用時，問的是外表、個性或特徵：¿**Cómo** es el hotel?（那家飯店怎麼樣？）
table:
  columns: [意思, 問句, 回答]
  rows:
    - [在哪裡, "¿**Dónde** comes?", En casa.]
    - [來自哪裡, "¿**De dónde** eres?", De Taiwán.]
    - [怎麼, "¿**Cómo** viajas?", En tren.]
    - [什麼時候, "¿**Cuándo** llegas?", Mañana.]
examples:
  - es: —¿**Dónde** trabajas? —En una farmacia.
    zh: 「你在哪裡工作？」「在一家藥局。」
  - es: —¿**De dónde** sois? —Somos de Málaga.
    zh: 「你們是哪裡人？」「我們是馬拉加人。」
  - es: ¿**Cómo** preparas la tortilla de patatas?
    zh: 你都怎麼做馬鈴薯烘蛋？
  - es: —¿**Cómo** es la profesora nueva? —Muy simpática.
    zh: 「新老師人怎麼樣？」「很親切。」
  - es: —¿**Cuándo** es el examen? —Mañana.
    zh: 「考試是什麼時候？」「明天。」
  - es: ¿**Cuándo** terminan las clases?
    zh: 課程什麼時候結束？
mistake:
  incorrect: ¿Dónde eres?
  correct: ¿De dónde eres?
  explanation: 中文的「你是哪裡人」沒有介系詞，所以很容易漏掉 de。回答是 Soy de Taiwán，問句也同樣需要 de，要說 **De dónde**。
exercises:
  - id: interrogative-adverbs-1
    type: choice
    prompt: —¿___ compras el pan? —En el supermercado.
    translation: 「你都在哪裡買麵包？」「在超市。」
    answer: Dónde
    distractors: [Cuándo, Cómo]
    explanation: 回答的是地點，所以用 **Dónde**；cuándo 問時間，cómo 問方式。
  - id: interrogative-adverbs-2
    type: choice
    prompt: —¿___ es la fiesta? —Hoy.
    translation: 「派對是什麼時候？」「今天。」
    answer: Cuándo
    distractors: [De dónde, Cómo]
    explanation: 回答的 hoy 是時間，所以用 **Cuándo**；de dónde 問來自哪裡，cómo 則是問派對是什麼樣子。
  - id: interrogative-adverbs-3
    type: choice
    prompt: —¿___ es el piso? —Pequeño, pero muy bonito.
    translation: 「那間公寓是什麼樣子？」「小小的，不過很漂亮。」
    answer: Cómo
    distractors: [Qué, Dónde]
    explanation: 問特徵要用 **Cómo** 加 ser；中文雖然說「什麼樣子」，用 qué 卻變成問「公寓是什麼東西」，dónde 則是問地點。
  - id: interrogative-adverbs-4
    type: choice
    prompt: 「卡洛斯在哪裡念書？」要怎麼說？
    answer: ¿Dónde estudia Carlos?
    distractors: ["¿Dónde Carlos estudia?", "¿De dónde estudia Carlos?"]
    explanation: "**Dónde** 後面要緊接動詞，主詞 Carlos 不能夾在中間；de dónde 是「來自哪裡」，不是「在哪裡」。"
  - id: interrogative-adverbs-5
    type: cloze
    prompt: ¿___ llegan los abuelos?
    hint: 什麼時候，一個字
    translation: 爺爺奶奶什麼時候到？
    answers: [Cuándo]
    explanation: 問時間用 **Cuándo**，要寫重音符號；即使主詞是複數，它也不會變化。
  - id: interrogative-adverbs-6
    type: cloze
    prompt: —¿___ paga usted? —Con tarjeta.
    hint: 怎麼，一個字
    translation: 「您要怎麼付款？」「刷卡。」
    answers: [Cómo]
    explanation: con tarjeta 是付款的方式，所以用 **Cómo** 來問，別漏了重音符號。
  - id: interrogative-adverbs-7
    type: cloze
    prompt: —¿___ son las naranjas? —De Valencia.
    hint: 來自哪裡，兩個字
    translation: 「這些柳橙是哪裡產的？」「瓦倫西亞。」
    answers: [De dónde]
    explanation: 產地用 ser de 表達，提問時 de 要和 dónde 一起放在句首，所以是 **De dónde**。
  - id: interrogative-adverbs-8
    type: order
    translation: 那位服務生是哪裡人？
    answers:
      - ¿De dónde es el camarero?
      - ¿El camarero de dónde es?
    explanation: "**de dónde** 不能拆開，後面緊接動詞 es；主詞 el camarero 通常放在動詞後面，也可以提到最前面。"
