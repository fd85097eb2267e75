id: a1-text-41
level: A1
type: article
topic: identity
titleEs: Venezolana aquí, canaria allí
titleZh: 在這裡是委內瑞拉人，在那裡是加那利人
paragraphs:
  - - es: «¿De dónde eres?» es una pregunta fácil, pero no para Sonia Hernández.
      zh: 「你是哪裡人？」是個簡單的問題，對索妮雅．埃爾南德斯來說卻不是。
    - es: Esta farmacéutica de cuarenta años es de Caracas, pero sus cuatro abuelos son de Tenerife.
      zh: 這位四十歲的藥師來自卡拉卡斯，可是她的祖父母和外祖父母都是特內里費島人。
    - es: Ahora ella vive en la isla y tiene dos pasaportes.
      zh: 她現在住在島上，有兩本護照。
    - es: «En Venezuela soy “la canaria” y aquí soy “la venezolana”», dice.
      zh: 她說：「在委內瑞拉，我是『那個加那利人』；在這裡，我又成了『那個委內瑞拉人』。」
  - - es: Su historia es muy normal en Canarias, porque mucha gente tiene familia en Venezuela.
      zh: 她的故事在加那利群島很常見，因為許多人都有親戚在委內瑞拉。
    - es: "También hablan de forma parecida: por ejemplo, dicen «papas» y no «patatas»."
      zh: 兩地的人說話也很像：例如，他們把馬鈴薯叫做 papas，而不是 patatas。
  - - es: El marido de Sonia es alemán.
      zh: 索妮雅的先生是德國人。
    - es: Su hijo Nicolás, de siete años, habla alemán con él y español con ella.
      zh: 他們七歲的兒子尼可拉斯跟爸爸說德語，跟媽媽說西班牙語。
    - es: ¿Es español, venezolano o alemán?
      zh: 那他是西班牙人、委內瑞拉人，還是德國人？
    - es: El niño no entiende el problema.
      zh: 這孩子不懂這有什麼好煩惱的。
    - es: «Yo soy de aquí, de la calle del Pino, número cinco», responde.
      zh: 他回答：「我是這裡的人啊，松樹街五號的。」
explanation: 這篇人物報導談「我是哪裡人」這個問題：媽媽覺得很難回答，兒子卻覺得再簡單不過。二十世紀有大批加那利群島居民移民到委內瑞拉，後來不少人的子孫又搬回島上，兩地的口音、用字和飲食因此十分相近。文中地名和國籍很多，可以邊讀邊記下每個人和哪裡有關。
learningPoints:
  - "**¿De dónde eres?** 問的是出身地，回答用 **Soy de** 加地名，或 **Soy** 加國籍。"
  - "**abuelos** 不分父系或母系，所以每個人都有 **cuatro abuelos**。"
  - "**de cuarenta años** 接在名詞後面交代年齡，是報導中常見的寫法。"
  - "**tener familia en** 加地名是「在某地有親戚」，這裡的 familia 不加冠詞。"
grammarNotes:
  - grammarId: nationality-adjectives
    note: 「¿Es **español**, **venezolano** o **alemán**?」：國籍用小寫，陰性分別是 española、venezolana、alemana；「habla **alemán**」則是語言名稱。
  - grammarId: ser-identity
    note: 「**es de** Caracas」、「**son de** Tenerife」：ser de 說明出身地，不一定是現在住的地方。
questions:
  - id: a1-text-41-q1
    prompt: ¿Qué dice el texto sobre Sonia?
    answer: Tiene dos nacionalidades.
    distractors:
      - Trabaja ahora en Caracas.
      - Tiene dos abuelos alemanes.
    evidence: tiene dos pasaportes
    explanation: 有兩本護照，表示她有雙重國籍。她來自卡拉卡斯，但現在住在特內里費島；她的四位祖父母都是島上的人，德國人是她先生。
  - id: a1-text-41-q2
    prompt: Según el texto, ¿qué es igual en Canarias y en Venezuela?
    answer: Algunas palabras.
    distractors:
      - Algunos precios.
      - Algunas fiestas.
    evidence: dicen «papas» y no «patatas»
    explanation: 兩地都說 papas，可見有些用字是一樣的。文章沒有比較物價，也沒有提到節慶。
  - id: a1-text-41-q3
    prompt: ¿Con quién habla alemán Nicolás?
    answer: Con su padre.
    distractors:
      - Con su madre.
      - Con su abuelo.
    evidence: habla alemán con él y español con ella
    explanation: 這裡的 él 指前一句 Sonia 的先生，也就是 Nicolás 的爸爸。他跟媽媽說的是西班牙語；文中沒有提到他的爺爺。
