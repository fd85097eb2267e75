id: b1-text-07
level: B1
type: email
topic: education
titleEs: Ese cinco es mío
titleZh: 那個五分是我的
paragraphs:
  - - es: "Estimada Amparo:"
      zh: 安帕蘿老師您好：
  - - es: Soy Rocío, la madre de Hugo Cobo, de sexto de primaria.
      zh: 我是六年級學生烏戈．科博的媽媽蘿西歐。
    - es: Le escribo por la redacción sobre la bahía de Santander que mi hijo entregó la semana pasada.
      zh: 寫這封信，是為了我兒子上星期交的那篇關於桑坦德海灣的作文。
    - es: "Iba a pedirle una revisión de la nota, pero antes debo confesarle algo: la escribí yo."
      zh: 我本來想請您複查分數，但得先向您坦白一件事：那篇是我寫的。
  - - es: Eran las diez de la noche del domingo cuando Hugo me enseñó su trabajo.
      zh: 烏戈把作業拿給我看時，已經是星期日晚上十點了。
    - es: Tenía once faltas de ortografía y solo hablaba de un día que fue a pescar con su abuelo y no pescaron nada.
      zh: 裡面有十一個拼字錯誤，而且只寫了他某天和爺爺去釣魚，結果什麼也沒釣到。
    - es: Lo mandé a la cama y me senté a corregir las tildes.
      zh: 我叫他去睡覺，自己坐下來改重音符號。
    - es: Después cambié un adjetivo, luego una frase, y a la una de la madrugada del texto original solo quedaba el nombre del autor.
      zh: 接著我換了一個形容詞，然後換了一個句子，到了凌晨一點，原文就只剩下作者的名字了。
  - - es: Llevo quince años escribiendo folletos turísticos, así que esperaba un sobresaliente.
      zh: 我寫觀光手冊寫了十五年，所以滿心以為會拿到「特優」。
    - es: "Imagine mi sorpresa al ver un cinco y este comentario suyo: «Todo es correcto, Hugo, pero no te encuentro por ninguna parte»."
      zh: 您可以想像我有多驚訝：只有五分，還有您的這句評語：「全都寫對了，烏戈，可是我在文章裡到處都找不到你。」
    - es: Estuve dos días enfadada, pero tiene usted toda la razón.
      zh: 我氣了兩天，但您說得一點也沒錯。
    - es: Además, ayer el niño me preguntó si su historia era tan mala, y eso me dolió mucho más que la nota.
      zh: 而且昨天孩子問我，他的故事是不是真的那麼差，這句話遠比分數更讓我難受。
  - - es: Le envío la redacción auténtica, con sus once faltas.
      zh: 隨信附上他真正的作文，十一個錯誤原封不動。
    - es: La he vuelto a leer con calma y el final, cuando el abuelo compra dos sardinas para engañar a la abuela, es buenísimo.
      zh: 我靜下心重讀了一遍，結尾爺爺買了兩條沙丁魚回去騙奶奶那一段，寫得真好。
    - es: No le pido que cambie la nota, solo que lea el texto y le diga a Hugo qué le parece.
      zh: 我不求您改分數，只想請您讀一讀，再告訴烏戈您的感想。
    - es: Y si hay que castigar a alguien sin recreo, yo tengo libres los jueves.
      zh: 如果非得罰誰不准下課，我星期四有空。
  - - es: Un cordial saludo,
      zh: 敬祝 教安
    - es: Rocío Lavín
      zh: 蘿西歐．拉溫
explanation: 一位母親寫信向老師坦承自己替兒子重寫了作文，全信用 usted，語氣有禮又帶點自嘲。西班牙的成績採十分制，五分剛好及格，九分以上是 sobresaliente。正式書信的真正請求常放在最後一段，要留意它和開頭提到的念頭是否相同。
learningPoints:
  - "**la redacción** 是「作文」；交作業用 **entregar**，分數是 **la nota**。"
  - "**falta de ortografía** 是「拼字錯誤」，漏寫 **tilde**（重音符號）也算在內。"
  - "**Le escribo por…** 是正式書信中說明來意的常用句型。"
  - "**castigar sin** 加名詞表示「罰某人不准……」：castigar sin recreo、castigar sin postre。"
grammarNotes:
  - grammarId: imperfect-intention-courtesy
    note: 「**Iba a pedirle** una revisión de la nota」：iba a 加原形動詞，表示本來打算做、後來沒做的事。
  - grammarId: preterite-vs-imperfect-narration
    note: 「**Eran** las diez de la noche del domingo cuando Hugo me **enseñó** su trabajo」：時間背景用未完成過去式，發生的事件用簡單過去式。
  - grammarId: subjunctive-influence
    note: 「No le pido que **cambie** la nota, solo que **lea** el texto」：pedir que 不論肯定或否定，後面都接虛擬式。
questions:
  - id: b1-text-07-q1
    prompt: ¿Qué ocurrió el domingo por la noche?
    answer: Rocío acabó cambiando todo el trabajo.
    distractors:
      - Hugo se acostó sin hacer la redacción.
      - Madre e hijo corrigieron juntos el texto.
    evidence: del texto original solo quedaba el nombre del autor
    explanation: 她越改越多，最後原文只剩名字，等於整篇重寫。Hugo 睡前已經寫好作文；修改時他已經上床，並沒有一起改。
  - id: b1-text-07-q2
    prompt: ¿Qué opinó la profesora del texto que recibió?
    answer: Que era poco personal.
    distractors:
      - Que tenía muchos errores.
      - Que trataba de otro tema.
    evidence: Todo es correcto, Hugo, pero no te encuentro por ninguna parte
    explanation: 「在文章裡找不到你」是說文章沒有個人特色。老師說全都寫對了，錯誤很多的是她還沒看過的原稿；她也沒說離題。
  - id: b1-text-07-q3
    prompt: Rocío quiere que la profesora…
    answer: le dé al niño su opinión sobre el original.
    distractors:
      - le ponga al niño una nota un poco más alta.
      - le mande al niño escribir otra historia.
    evidence: solo que lea el texto y le diga a Hugo qué le parece
    explanation: 她請老師讀原稿，並把感想告訴 Hugo。她明說不求改分數，也沒有要孩子另外再寫一篇。
