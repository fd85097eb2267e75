id: a1-text-44
level: A1
type: notice
topic: character
titleEs: Buscamos clientes difíciles
titleZh: 徵求難纏的客人
paragraphs:
  - - es: Escuela de Camareros Los Pirineos, Huesca
      zh: 韋斯卡「庇里牛斯」餐飲服務學校
  - - es: ¿Es usted impaciente?
      zh: 您很沒耐性嗎？
    - es: ¿Su familia dice que tiene mal carácter?
      zh: 家人都說您脾氣不好嗎？
    - es: ¡Es la persona perfecta para nosotros!
      zh: 您正是我們要找的人！
  - - es: Nuestros alumnos son amables y trabajadores, pero solo practican con sus padres, que siempre están contentos.
      zh: 我們的學生親切又勤快，可是練習的對象只有自己的爸媽，而爸媽總是很滿意。
    - es: Para su examen final necesitamos tres clientes difíciles.
      zh: 為了他們的期末考，我們需要三位難纏的客人。
    - es: El primero es nervioso y mira el reloj cada minuto.
      zh: 第一位個性急躁，每分鐘都要看一次錶。
    - es: El segundo es indeciso y cambia de plato cuatro veces.
      zh: 第二位優柔寡斷，點的菜要改四次。
    - es: El tercero es antipático y nunca dice «gracias».
      zh: 第三位很不友善，從來不說「謝謝」。
  - - es: El examen es el jueves a las dos en nuestro restaurante, y usted come gratis.
      zh: 考試在星期四兩點，地點是本校的實習餐廳，您可以免費用餐。
    - es: Para participar, puede hablar con Blanca, la directora, hasta el martes.
      zh: 有意參加者，請最晚在星期二與校長布蘭卡聯絡。
  - - es: "Nota: después del postre, el examen termina y usted puede ser simpático otra vez."
      zh: 附註：吃完甜點，考試就結束了，您可以恢復親切的樣子。
explanation: 一所培訓服務生的學校公開徵求「奧客」，好讓學生在期末考練習應付真實的狀況。每個描述個性的形容詞後面都跟著一個具體行為，即使沒學過 indeciso，也能從「點的菜要改四次」猜出意思。西班牙人大約下午兩點吃午餐，所以考試排在這個時間。
learningPoints:
  - "**tener mal carácter** 是「脾氣不好」，「脾氣好」是 **tener buen carácter**。"
  - 字首 in-、im- 常表示相反：**paciente**（有耐性）的相反是 **impaciente**（沒耐性）。
  - 正面的個性：**amable**（親切有禮）、**simpático**（討人喜歡）、**trabajador**（勤快）。
  - "**cambiar de** 加名詞是「換另一個」，名詞前不加冠詞，如 **cambiar de plato**。"
grammarNotes:
  - grammarId: ser-with-adjectives
    note: 「Nuestros alumnos **son** amables」、「El primero **es** nervioso」：描述個性用 ser；「están contentos」說的是心情，所以用 estar。
  - grammarId: adjective-agreement
    note: 「la persona **perfecta**」：persona 永遠是陰性名詞，即使指的是男性，形容詞也用陰性。
questions:
  - id: a1-text-44-q1
    prompt: ¿Cómo son los padres de los alumnos como clientes?
    answer: Muy fáciles.
    distractors:
      - Muy nerviosos.
      - Muy serios.
    evidence: solo practican con sus padres, que siempre están contentos
    explanation: 爸媽總是很滿意，是很好應付的客人，所以學校才要另外找人。急躁的是學校想徵求的客人；啟事沒有說爸媽很嚴肅。
  - id: a1-text-44-q2
    prompt: Susana nunca sabe qué quiere comer. ¿Qué cliente puede ser?
    answer: El segundo.
    distractors:
      - El primero.
      - El tercero.
    evidence: El segundo es indeciso y cambia de plato cuatro veces.
    explanation: 拿不定主意要吃什麼，正符合一再改點的第二位。第一位的特點是急躁，第三位的特點是不友善。
  - id: a1-text-44-q3
    prompt: ¿Qué da la escuela a los tres clientes?
    answer: Una comida.
    distractors:
      - Un reloj.
      - Unas clases.
    evidence: usted come gratis
    explanation: 參加的人可以免費吃一餐。reloj 只是第一位客人一直看的東西；啟事沒有說要送課程。
