id: contractions-al-del
level: A1
position: 28
category: articles
titleZh: 縮合冠詞 al、del
titleEs: Las contracciones al y del
patterns:
  - "**al**（a 加 el） + 陽性單數名詞"
  - "**del**（de 加 el） + 陽性單數名詞"
points:
  - 介系詞 a（到、給）後面緊接定冠詞 el 時，要合成 **al**；de 後面緊接 el 時，要合成 **del**：Llegamos **al** hotel、el libro **del** profesor。不論說話或書寫都必須縮合。
  - 只有 el 會縮合，la、los、las 和不定冠詞都維持原樣：a la escuela、de los niños、de un amigo。其他介系詞也不縮合：en el parque、con el profesor。
  - 有重音符號的 él 是代名詞「他」，不是冠詞，所以不縮合：Hablamos **de él**（我們在談他）。
  - 大寫的 El 是專有名詞的一部分，書寫時不縮合：Soy **de El** Salvador、Viajamos **a El** Cairo。
table:
  columns: [冠詞, 前面是 a, 前面是 de]
  rows:
    - [el, "**al**", "**del**"]
    - [la, a la, de la]
    - [los, a los, de los]
    - [las, a las, de las]
examples:
  - es: ¿Este autobús llega **al** aeropuerto?
    zh: 這班公車有到機場嗎？
  - es: No tengo las llaves **del** coche.
    zh: 我沒有車鑰匙。
  - es: Escribo un correo **al** director **del** colegio.
    zh: 我寫一封電子郵件給學校的校長。
  - es: ¡Bienvenidos **al** curso de español!
    zh: 歡迎各位來上西班牙文課！
  - es: La hija **del** médico es amiga de la profesora.
    zh: 醫生的女兒是老師的朋友。
mistake:
  incorrect: Esta es la dirección de el hotel.
  correct: Esta es la dirección del hotel.
  explanation: 逐字翻譯時很容易把 de 和 el 分開寫，但是介系詞 de 遇到定冠詞 el 一定要合成 **del**。
exercises:
  - id: contractions-al-del-1
    type: choice
    prompt: Este es el ordenador ___ profesor.
    translation: 這是老師的電腦。
    answer: del
    distractors: [de el, de la]
    explanation: profesor 是陽性單數，de 和 el 必須合成 **del**，不能分開寫；de la 要配陰性名詞。
  - id: contractions-al-del-2
    type: choice
    prompt: ¿Cuándo llegamos ___ museo?
    translation: 我們什麼時候會到博物館？
    answer: al
    distractors: [a el, a la]
    explanation: 「抵達某處」是 llegar a，a 和 el museo 的 el 必須合成 **al**；museo 是陽性，不能用 a la。
  - id: contractions-al-del-3
    type: choice
    prompt: Esta es la habitación ___ niños.
    translation: 這是孩子們的房間。
    answer: de los
    distractors: [del, de las]
    explanation: niños 是陽性複數，冠詞 los 不縮合，所以是 **de los**；del 只配單數名詞，de las 要配陰性複數名詞。
  - id: contractions-al-del-4
    type: choice
    prompt: La maleta no es de ella, es ___.
    translation: 行李箱不是她的，是他的。
    answer: de él
    distractors: [del, de el]
    explanation: 代名詞 él 有重音符號，而且不和 de 縮合，所以是 **de él**；del 和 ~~de el~~ 裡的 el 是冠詞，不能表示「他」。
  - id: contractions-al-del-5
    type: cloze
    prompt: ¿Tienes el teléfono ___ restaurante?
    hint: de 加定冠詞
    translation: 你有那家餐廳的電話嗎？
    answers: [del]
    explanation: restaurante 是陽性單數，de 和 el 合成 **del**。
  - id: contractions-al-del-6
    type: cloze
    prompt: El tren llega ___ estación.
    hint: a 加定冠詞
    translation: 火車抵達車站。
    answers: [a la]
    explanation: estación 是陰性名詞，冠詞 la 不縮合，所以寫成 **a la**。
  - id: contractions-al-del-7
    type: cloze
    prompt: Un menú ___ día, por favor.
    hint: de 加定冠詞
    translation: 請給我一份今日套餐。
    answers: [del]
    explanation: día 雖然以 -a 結尾，卻是陽性名詞（el día），所以用 **del**。
  - id: contractions-al-del-8
    type: order
    translation: 我們抵達小鎮的中心。
    answers:
      - Llegamos al centro del pueblo.
      - Al centro del pueblo llegamos.
    explanation: 抵達的地點是 el centro，所以用 **al** centro；「小鎮的」是 **del** pueblo，接在 centro 後面。
