id: a1-text-19
level: A1
type: article
topic: society
titleEs: Una cocina con dos relojes
titleZh: 掛著兩個時鐘的廚房
paragraphs:
  - - es: Isabel sale de casa a las nueve y llega al trabajo a las ocho y veinte.
      zh: 伊莎貝爾九點出門，八點二十分就到了上班的地方。
    - es: ¿Cómo es posible?
      zh: 這怎麼可能？
    - es: Vive en Badajoz, pero trabaja en Elvas, una pequeña ciudad portuguesa que está a unos veinte kilómetros.
      zh: 她住在巴達霍斯，卻在埃爾瓦什工作，那是大約二十公里外的一座葡萄牙小城。
    - es: Y en Portugal es una hora menos.
      zh: 而葡萄牙的時間慢一個小時。
  - - es: Aquí mucha gente cambia de país todos los días.
      zh: 在這裡，很多人天天往返兩國。
    - es: Los portugueses van a las tiendas de Badajoz y los españoles, a los restaurantes de Elvas.
      zh: 葡萄牙人到巴達霍斯逛商店，西班牙人則到埃爾瓦什上館子。
  - - es: Bruno, el marido de Isabel, es portugués.
      zh: 伊莎貝爾的先生布魯諾是葡萄牙人。
    - es: Sus hijos hablan dos lenguas y en su cocina hay dos relojes.
      zh: 他們的孩子會說兩種語言，家裡的廚房掛著兩個時鐘。
    - es: «Nuestra fiesta favorita es la Nochevieja, porque celebramos el año nuevo dos veces», dice Bruno.
      zh: 布魯諾說：「我們最喜歡的節日是跨年夜，因為可以慶祝兩次新年。」
    - es: «Primero, aquí, con la familia de Isabel, y después, allí, con mis padres».
      zh: 「先在這邊和伊莎貝爾的家人過，再到那邊和我爸媽過。」
explanation: 這篇短文用一道「時間謎題」開場，介紹西葡邊境居民的生活。巴達霍斯緊鄰葡萄牙，兩國之間平時沒有邊境檢查，但葡萄牙本土的時間比西班牙本土慢一小時。文章開頭若出現看似矛盾的句子，先別懷疑自己讀錯，答案通常就在後面。
learningPoints:
  - "**salir de** 是「從某處離開」，**llegar a** 是「到達某處」，兩個動詞搭配的介系詞不同。"
  - "說距離用 **estar a**：**está a unos veinte kilómetros**；數字前的 **unos** 表示「大約」。"
  - "**gente** 指一群人，文法上卻是單數，所以說 **mucha gente cambia**。"
  - "**Nochevieja** 是 12 月 31 日的跨年夜，字面意思是「舊的夜晚」。"
grammarNotes:
  - grammarId: telling-time
    note: 「llega al trabajo **a las ocho y veinte**」：說「在幾點」用 a las，後面用 y 加上分鐘。
  - grammarId: nationality-adjectives
    note: 「es **portugués**」、「ciudad **portuguesa**」、「Los **portugueses**」：國籍用小寫，這個字只有陽性單數帶重音符號。
questions:
  - id: a1-text-19-q1
    prompt: En Badajoz son las nueve. ¿Qué hora es en Elvas?
    answer: Son las ocho.
    distractors:
      - Son las diez.
      - Son las nueve.
    evidence: en Portugal es una hora menos
    explanation: Elvas 在葡萄牙，una hora menos 表示要減一小時，所以是八點。十點是把時差加上去了；兩地的時間也並不相同。
  - id: a1-text-19-q2
    prompt: Según el texto, ¿para qué van muchos portugueses a Badajoz?
    answer: Para hacer compras.
    distractors:
      - Para estudiar español.
      - Para ir al médico.
    evidence: Los portugueses van a las tiendas de Badajoz
    explanation: 葡萄牙人去的是 tiendas（商店），也就是去買東西。文中沒有說他們去學西班牙文或看醫生。
  - id: a1-text-19-q3
    prompt: ¿Por qué le gusta a Bruno la Nochevieja?
    answer: Porque tiene dos fiestas.
    distractors:
      - Porque es su cumpleaños.
      - Porque no sale de su casa.
    evidence: celebramos el año nuevo dos veces
    explanation: 他們先在西班牙、再到葡萄牙跨年，一個晚上慶祝兩次，可見並不是待在家裡不出門。文中沒有提到他的生日。
