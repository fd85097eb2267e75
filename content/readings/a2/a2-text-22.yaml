id: a2-text-22
level: A2
type: other
topic: relationships
titleEs: No sé cómo se llama mi mejor amiga
titleZh: 我不知道最要好的朋友叫什麼名字
paragraphs:
  - - es: "Mensaje de Lorena:"
      zh: 蘿蕾娜的留言：
    - es: Necesito un consejo y me da mucha vergüenza.
      zh: 我需要建議，這件事說來實在很丟臉。
    - es: Hace dos años conocí a otra madre en la puerta del colegio.
      zh: 兩年前，我在小學門口認識了另一位媽媽。
    - es: Se presentó, pero había mucho ruido y no entendí su nombre.
      zh: 她做了自我介紹，可是當時很吵，我沒聽清楚她的名字。
    - es: Pensé que no era importante.
      zh: 我心想那不重要。
  - - es: El problema es que ahora nos llevamos muy bien.
      zh: 問題是，現在我們非常合得來。
    - es: Desayunamos juntas todos los viernes, conozco todos sus secretos y, cuando estuve enferma, cuidó de mis hijos.
      zh: 我們每個星期五一起吃早餐，她的祕密我全都知道，我生病的時候，她還幫我照顧孩子。
    - es: Pero en mi móvil todavía es «Mamá de Hugo».
      zh: 可是在我的手機裡，她到現在還是「雨果媽媽」。
    - es: Su marido la llama «cariño» y los otros padres tampoco saben nada.
      zh: 她先生叫她「親愛的」，其他家長也都不知道。
    - es: El sábado cumple cuarenta años y quiero regalarle una pulsera con su nombre.
      zh: 星期六她滿四十歲，我想送她一條刻著她名字的手鍊。
    - es: ¿Qué hago?
      zh: 我該怎麼辦？
  - - es: "Respuesta de César:"
      zh: 塞薩爾的回覆：
    - es: A mí me pasó con un compañero del gimnasio.
      zh: 我跟健身房的一個朋友也發生過這種事。
    - es: Dile que sales horrible en la foto del carné de identidad y enséñaselo.
      zh: 你就說自己身分證上的照片醜死了，然後拿給她看。
    - es: Seguro que ella saca el suyo para comparar.
      zh: 她一定會拿出自己的來比。
  - - es: "Nuevo mensaje de Lorena:"
      zh: 蘿蕾娜的新留言：
    - es: ¡Ha funcionado, César!
      zh: 成功了，塞薩爾！
    - es: Se llama Begoña.
      zh: 她叫貝歌妮亞。
    - es: "Por cierto, ella también ha mirado mi carné mucho rato y luego ha dicho en voz baja: «Ah, Lorena»."
      zh: 對了，她也盯著我的身分證看了好久，然後小聲地說：「啊，蘿蕾娜。」
explanation: 蘿蕾娜和一位家長當了兩年的好朋友，卻一直不知道對方的名字，只好上論壇求助。和台灣一樣，西班牙的家長之間也常用「某某媽媽」「某某爸爸」互相稱呼。這個討論串分成提問、回覆和後續回報三部分；最後一句沒有明說的事，要自己推論出來。
learningPoints:
  - "**me da vergüenza** 是「我覺得不好意思、很丟臉」。"
  - "**presentarse** 是「自我介紹」；**llevarse bien** 是「相處融洽」。"
  - "**cariño** 是伴侶或家人之間的暱稱，相當於「親愛的」。"
  - "**salir** 可以指在照片上的樣子：sales horrible en la foto。"
  - "**por cierto** 是「對了、順帶一提」。"
grammarNotes:
  - grammarId: saber-conocer-poder
    note: 「**conocí** a otra madre」是認識某個人；「los otros padres tampoco **saben** nada」是知道某件事。
  - grammarId: combined-object-pronouns
    note: 「enséña**selo**」：le（給她）遇到 lo（身分證）要改成 se，兩個代名詞都接在肯定命令式後面。
  - grammarId: possessives-stressed
    note: 「ella saca **el suyo**」：el suyo 等於 su carné，可以避免重複名詞。
questions:
  - id: a2-text-22-q1
    prompt: ¿Por qué no sabía Lorena el nombre de su amiga?
    answer: Porque no lo oyó bien el primer día.
    distractors:
      - Porque su amiga nunca se lo dijo.
      - Porque lo borró del móvil por error.
    evidence: había mucho ruido y no entendí su nombre
    explanation: 初次見面時太吵，她沒聽清楚。對方其實做過自我介紹；手機裡從一開始存的就是「雨果媽媽」，並不是誤刪。
  - id: a2-text-22-q2
    prompt: ¿Cuál es la idea de César?
    answer: Leer el nombre en un documento.
    distractors:
      - Preguntar el nombre en el gimnasio.
      - Hacerse una foto con la amiga.
    evidence: Seguro que ella saca el suyo para comparar.
    explanation: 他建議用比照片當藉口，讓對方拿出身分證，就能看到名字。健身房是他自己的經驗；他也沒有要兩人合照。
  - id: a2-text-22-q3
    prompt: ¿Qué entendemos en el último mensaje?
    answer: Que Begoña tenía el mismo problema.
    distractors:
      - Que Begoña se ha enfadado con Lorena.
      - Que Begoña ya ha visto su regalo.
    evidence: ella también ha mirado mi carné mucho rato
    explanation: 貝歌妮亞看了證件才說「啊，蘿蕾娜」，可見她也一直不知道朋友的名字。她沒有生氣；最後一則留言也沒有提到禮物。
