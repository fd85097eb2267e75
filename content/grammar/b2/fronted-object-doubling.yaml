id: fronted-object-doubling
level: B2
position: 202
category: pronouns
titleZh: 直接受詞前置與代名詞重複
titleEs: "Complemento directo antepuesto: el libro lo tengo yo"
patterns:
  - 特定的受詞 + **lo / la / los / las** + 動詞 + 主詞
  - A + 人 + **lo / la / los / las** + 動詞
points:
  - 西班牙文和中文一樣，可以把已知的受詞移到句首當話題（「票我買好了」）。不同的是，特定的直接受詞前置後，必須再用性數一致的代名詞重複一次：Las entradas ya **las** he comprado。
  - 受詞指人時，介系詞 a 要一起移到句首：**A** Marta **la** vi ayer。主詞如果是新資訊，就放在句尾：El libro **lo** tengo yo。
  - 名詞受詞留在動詞後面時，西班牙的標準用法不加代名詞：Tengo el libro、Vi a Marta。
  - 前置的受詞如果沒有冠詞等限定詞，通常不重複：Carne no como。疑問詞帶出的受詞也不重複：¿Qué libro quieres?
  - 句中另有間接受格代名詞時，順序仍是間接在前、直接在後，le、les 要改成 se：Este reloj **me lo** regaló Ana、Las llaves **se las** di al portero。
table:
  columns: [一般語序, 受詞前置]
  rows:
    - [Yo pago el café., El café **lo** pago yo.]
    - [Eva hace la cena., La cena **la** hace Eva.]
    - [Yo baño a los niños., A los niños **los** baño yo.]
    - [Luis trae las sillas., Las sillas **las** trae Luis.]
    - [No tengo dinero., Dinero no tengo.]
examples:
  - es: No busques más, que el cargador **lo** tengo yo.
    zh: 別再找了，充電器在我這裡。
  - es: Esta foto **la** hicimos en los Pirineos.
    zh: 這張照片我們是在庇里牛斯山拍的。
  - es: A tus hermanas no **las** veo desde el verano.
    zh: 你的姊姊們，我從夏天以後就沒見過了。
  - es: Estos pendientes **me los** regaló mi abuela.
    zh: 這副耳環是我奶奶送我的。
  - es: La decisión tenéis que **tomarla** vosotros.
    zh: 這個決定得由你們來做。
  - es: El coche **se lo** he dejado a mi cuñado.
    zh: 車子我借給姊夫了。
mistake:
  incorrect: Los deberes ya he hecho.
  correct: Los deberes ya los he hecho.
  explanation: 中文說「作業我已經寫了」不需要代名詞，西班牙文把特定的受詞移到句首當話題時，卻一定要在動詞旁補上 **los**。
exercises:
  - id: fronted-object-doubling-1
    type: choice
    prompt: La paella ___ prepara siempre mi abuelo.
    translation: 西班牙燉飯一向是我爺爺做的。
    answer: la
    distractors: [le, lo]
    explanation: 前置的直接受詞 la paella 是陰性單數，要用 **la** 重複。lo 是陽性；le 是間接受格。
  - id: fronted-object-doubling-2
    type: choice
    prompt: ___ la conocí en un curso de fotografía.
    translation: 我太太，我是在一門攝影課上認識的。
    answer: A mi mujer
    distractors: [Con mi mujer, De mi mujer]
    explanation: 「認識某人」是 conocer a alguien，受詞前置時 a 也跟著移到句首：**A mi mujer**。con mi mujer 變成「和太太一起認識了另一個人」；de 不能引出直接受詞。
  - id: fronted-object-doubling-3
    type: choice
    prompt: ¿Qué asignaturas ___ para el próximo curso?
    translation: 你下學年選了哪些課？
    answer: has elegido
    distractors: [las has elegido, has elegidas]
    explanation: qué asignaturas 是疑問詞帶出的受詞，不是已知的話題，不能用 las 重複，只說 **has elegido**。haber 後面的過去分詞也不做性數變化。
  - id: fronted-object-doubling-4
    type: choice
    prompt: Los documentos ya ___ he enviado a la abogada.
    translation: 文件我已經寄給律師了。
    answer: se los
    distractors: [se la, le los]
    explanation: los 重複前置的 los documentos，指律師的 le 在 los 前面要改成 se，所以是 **se los**，不能說 ~~le los~~。se la 是誤和 la abogada 一致。
  - id: fronted-object-doubling-5
    type: cloze
    prompt: Tú ocúpate del postre, que las bebidas ___ llevo yo.
    hint: 直接受格代名詞
    translation: 你負責甜點就好，飲料我來帶。
    answers: [las]
    explanation: 受詞 las bebidas 放在動詞前面，要用陰性複數的 **las** 重複。
  - id: fronted-object-doubling-6
    type: cloze
    prompt: Ese tema ___ trataremos en la próxima reunión.
    hint: 直接受格代名詞
    translation: 那個議題我們下次開會再討論。
    answers: [lo]
    explanation: 前置的受詞是 ese tema；tema 雖然以 -a 結尾，卻是陽性名詞，所以用 **lo**。
  - id: fronted-object-doubling-7
    type: cloze
    prompt: Esta receta ___ enseñó una vecina cuando vivíamos en Cádiz.
    hint: 兩個代名詞
    translation: 這道食譜是我們住在加的斯的時候，一位鄰居教我們的。
    answers: [nos la]
    explanation: 「教我們」用間接受格 nos，再用 la 重複前置的 esta receta；間接在前、直接在後，所以是 **nos la**。
  - id: fronted-object-doubling-8
    type: order
    translation: 這幅畫是我媽媽畫的。（以「這幅畫」開頭，把主詞放在句尾）
    answers:
      - Este cuadro lo pintó mi madre.
    explanation: 話題 este cuadro 放在句首，動詞前面用 **lo** 重複，新資訊 mi madre 放在句尾。
