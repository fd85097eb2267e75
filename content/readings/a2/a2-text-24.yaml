id: a2-text-24
level: A2
type: notice
topic: character
titleEs: Tres perros con mucha personalidad buscan casa
titleZh: 三隻很有個性的狗狗想找家
paragraphs:
  - - es: Refugio de animales Cuatro Patas del Norte, Santander
      zh: 桑坦德「北方四腳」動物收容所
    - es: Mucha gente elige un perro por la foto y después descubre que no se lleva bien con él.
      zh: 很多人看照片挑狗，之後才發現彼此合不來。
    - es: "Por eso este cartel no tiene fotos: preferimos contarte cómo son, con sus virtudes y sus defectos."
      zh: 所以這張海報不放照片：我們寧可告訴你牠們的個性，優點缺點都說。
  - - es: Trueno, de nueve años, es el perro más perezoso de Cantabria.
      zh: 九歲的「雷公」是全坎塔布里亞最懶的狗。
    - es: Es tranquilo y muy paciente con los niños, pero también bastante cabezota; si llueve, no sale.
      zh: 牠性情溫和，對小孩很有耐心，但也相當固執；只要下雨，就不肯出門。
    - es: Busca una familia con un buen sofá.
      zh: 牠想找一個有好沙發的家庭。
  - - es: Chispa, de dos años, es alegre, sociable y demasiado inteligente.
      zh: 兩歲的「火花」開朗、愛交朋友，而且聰明過了頭。
    - es: Cuando se queda sola, se aburre, y ya ha aprendido a abrir la nevera.
      zh: 牠一落單就覺得無聊，而且已經學會開冰箱了。
    - es: Necesita una persona activa y con sentido del humor.
      zh: 牠需要一位好動又有幽默感的主人。
    - es: No sirve para cuidar la casa, porque quiere a todo el mundo.
      zh: 牠不適合看家，因為牠誰都喜歡。
  - - es: Botón, de cinco años, vivió mucho tiempo en la calle y todavía tiene miedo de los desconocidos.
      zh: 五歲的「鈕扣」在街頭流浪過很久，到現在還是怕陌生人。
    - es: Al principio parece antipático y se esconde debajo de la mesa.
      zh: 一開始牠看起來不太友善，還會躲到桌子底下。
    - es: Nuestro voluntario Daniel le leyó el periódico todas las tardes durante un mes, y ahora Botón lo sigue a todas partes.
      zh: 我們的志工丹尼爾連續一個月每天下午念報紙給牠聽，現在他走到哪裡，「鈕扣」就跟到哪裡。
  - - es: ¿Te pareces a alguno?
      zh: 有沒有哪一隻跟你很像？
    - es: Ven cualquier sábado por la mañana y pregunta por Clara.
      zh: 歡迎在任何一個星期六的上午過來找克拉拉。
    - es: Antes de adoptar, hay que contestar unas preguntas y dar tres paseos con el perro.
      zh: 領養之前，必須先回答幾個問題，並帶狗散步三次。
    - es: "Sé sincero con tus defectos: nosotros lo hemos sido con los suyos."
      zh: 請老實說出你的缺點：牠們的缺點，我們可都老實說了。
explanation: 這是動物收容所的領養海報，特別之處是不放照片，只寫個性。中間三段各介紹一隻狗，最後一段說明領養程序。這種文章很像考試的配對題：先替每隻狗圈出兩三個關鍵形容詞，再判斷牠適合什麼樣的人。
learningPoints:
  - "**virtudes y defectos** 是個性上的「優點和缺點」。"
  - "**cabezota** 是口語的「固執」，陽性和陰性同形。"
  - "**tener sentido del humor** 是「有幽默感」。"
  - "**parecer** 加形容詞是「看起來……」；**parecerse a** 則是「和……相像」。"
  - "**preguntar por** 加人名，表示到某個地方「說要找某人」。"
grammarNotes:
  - grammarId: adjective-apocope
    note: 「un **buen** sofá」：bueno 放在陽性單數名詞前面，要去掉字尾的 -o。
  - grammarId: temporal-cuando-indicative
    note: 「**Cuando se queda** sola, se aburre」：cuando 加陳述式現在式，表示「每當……就……」。
  - grammarId: imperative-tu-vosotros
    note: 「**Ven** cualquier sábado」、「**Sé** sincero」：venir 和 ser 的不規則命令式；這裡的 sé 不是「我知道」。
questions:
  - id: a2-text-24-q1
    prompt: ¿Por qué no hay imágenes en el cartel?
    answer: Porque el carácter importa más que el aspecto.
    distractors:
      - Porque los animales tienen miedo de la cámara.
      - Porque los perros acaban de llegar al refugio.
    evidence: preferimos contarte cómo son, con sus virtudes y sus defectos
    explanation: 收容所希望大家依個性而不是外表來選狗。文中只說「鈕扣」怕陌生人，沒說狗怕相機，也沒說牠們才剛來。
  - id: a2-text-24-q2
    prompt: ¿Quién es la mejor persona para Chispa?
    answer: Una deportista que trabaja desde casa.
    distractors:
      - Un señor que pasa todo el día fuera.
      - Una mujer que quiere proteger su chalé.
    evidence: Necesita una persona activa y con sentido del humor.
    explanation: 「火花」需要好動的主人，又不喜歡獨處，所以在家工作的運動愛好者最合適。主人整天不在，牠會無聊；牠誰都喜歡，也沒辦法看家。
  - id: a2-text-24-q3
    prompt: ¿Qué dice el cartel sobre Botón?
    answer: Que necesita tiempo para hacer amigos.
    distractors:
      - Que se lleva mal con un voluntario.
      - Que prefiere dormir fuera de la casa.
    evidence: le leyó el periódico todas las tardes durante un mes, y ahora Botón lo sigue a todas partes
    explanation: 牠起初怕生，志工陪了一個月才和牠親近起來。牠現在整天跟著那位志工，並非處不來；住在街頭是過去的遭遇，不是牠的喜好。
