id: a1-text-42
level: A1
type: other
topic: relationships
titleEs: Rosa, la mujer de las mil cartas de amor
titleZh: 寫了上千封情書的蘿莎
paragraphs:
  - - es: Rosa Camacho nace en 1938 en un pueblo de pescadores de Huelva.
      spoken: Rosa Camacho nace en mil novecientos treinta y ocho en un pueblo de pescadores de Huelva.
      zh: 蘿莎．卡馬喬 1938 年出生在韋爾瓦省的一個漁村。
    - es: Allí los hombres pasan meses lejos de casa y muchas mujeres no saben escribir.
      zh: 村裡的男人一離家就是好幾個月，而許多女人都不會寫字。
    - es: Rosa, la hija del maestro, sí sabe.
      zh: 蘿莎是老師的女兒，她會寫。
  - - es: A los quince años escribe su primera carta de amor, pero es para el novio de una vecina.
      zh: 她十五歲就寫了第一封情書，不過收信的是鄰居的男朋友。
    - es: En diez años escribe más de mil, siempre con el nombre de otras mujeres.
      zh: 十年之間她寫了一千多封，署名的都是別的女人。
    - es: Para ella nunca llegan cartas.
      zh: 從來沒有一封信是寄給她的。
  - - es: Un día de 1963 recibe por fin una, muy corta y sin sello.
      spoken: Un día de mil novecientos sesenta y tres recibe por fin una, muy corta y sin sello.
      zh: 1963 年的某一天，她終於收到一封信，內容很短，也沒有貼郵票。
    - es: "Es de Tomás, el cartero: «¿Quieres pasear conmigo el domingo?»."
      zh: 信是郵差托馬斯寫的：「星期日願意跟我去散步嗎？」
    - es: Se casan un año después.
      zh: 一年後，兩人結婚了。
  - - es: Hoy tienen tres hijos y siete nietos.
      zh: 如今他們有三個孩子、七個孫子。
    - es: "Y Rosa todavía trabaja un poco: ayuda a su nieta Cristina con los mensajes para su novio."
      zh: 而蘿莎還沒有完全退休：孫女克莉絲蒂娜傳給男朋友的訊息，都有她幫忙。
explanation: 這篇小傳依時間順序，寫一位替漁村婦女代筆情書的女子，最後如何等到屬於自己的那封信。信上沒有郵票，因為寫信的人正是送信的郵差。西班牙文的傳記常用現在式敘述往事，所以要靠年份、年齡和 después、hoy 這些詞判斷先後。
learningPoints:
  - 傳記常用動詞：**nacer**（出生）、**casarse**（結婚）；「和某人結婚」是 **casarse con**。
  - "**a los quince años** 是「在十五歲的時候」。"
  - "**saber** 加原形動詞表示「會」某項技能，如 **no saben escribir**。"
  - "「跟我」是 **conmigo**，「跟你」是 **contigo**，不能說 ~~con mí~~。"
grammarNotes:
  - grammarId: present-regular-er-ir
    note: 「**escribe** su primera carta」、「**recibe** por fin una」：escribir 和 recibir 都是規則的 -ir 動詞，第三人稱單數字尾是 -e。
  - grammarId: noun-complements
    note: 「el novio **de** una vecina」、「la hija **del** maestro」：用 de 說明人與人的關係，順序和中文的「鄰居的男朋友」相反。
questions:
  - id: a1-text-42-q1
    prompt: ¿Por qué escribe Rosa muchas cartas de amor?
    answer: Porque sus vecinas necesitan ayuda.
    distractors:
      - Porque su novio trabaja en un barco.
      - Porque son los deberes del colegio.
    evidence: muchas mujeres no saben escribir
    explanation: 村裡許多婦女不會寫字，需要她代筆。出遠門的是別人的男朋友或先生；爸爸雖然是老師，這些信卻不是作業。
  - id: a1-text-42-q2
    prompt: ¿Qué quiere Tomás en su carta?
    answer: Salir con Rosa.
    distractors:
      - Aprender a escribir.
      - Comprar un sello.
    evidence: ¿Quieres pasear conmigo el domingo?
    explanation: 他邀 Rosa 星期日去散步，也就是想約她出去。信是他自己寫的，可見他會寫字；信裡也沒有提到買郵票。
  - id: a1-text-42-q3
    prompt: ¿Quién es Tomás para Cristina?
    answer: Su abuelo.
    distractors:
      - Su padre.
      - Su marido.
    evidence: ayuda a su nieta Cristina
    explanation: Cristina 是 Rosa 的孫女，Tomás 是 Rosa 的先生，所以是她的祖父。她的爸爸比 Tomás 晚一輩；和 Tomás 結婚的是 Rosa。
