id: a1-text-22
level: A1
type: article
topic: relationships
titleEs: Amigos por un número
titleZh: 一個數字牽起的友誼
paragraphs:
  - - es: Julián tiene ochenta y dos años y Rodrigo, veintitrés.
      zh: 胡利安八十二歲，羅德里戈二十三歲。
    - es: Mucha gente cree que son abuelo y nieto, pero son amigos, y todo por un error.
      zh: 很多人以為他們是祖孫，其實他們是朋友，而這一切都是因為一個錯誤。
  - - es: El número de teléfono de Rodrigo termina en siete.
      zh: 羅德里戈的電話號碼最後一碼是七。
    - es: El número de la hermana de Julián es casi igual, pero termina en uno.
      zh: 胡利安妹妹的號碼幾乎一模一樣，只是最後一碼是一。
    - es: Julián no ve muy bien y muchas veces llama al chico.
      zh: 胡利安眼睛不太好，常常打到這個年輕人那裡。
    - es: «Primero dice “perdón” y después hablamos media hora», explica Rodrigo.
      zh: 羅德里戈說：「他會先說『不好意思』，然後我們就聊上半個小時。」
  - - es: Rodrigo estudia en Salamanca y su familia vive muy lejos, en Chile.
      zh: 羅德里戈在薩拉曼卡念書，家人遠在智利。
    - es: Ahora, todos los domingos, los dos amigos quedan debajo del reloj de la plaza Mayor y comen juntos.
      zh: 現在每個星期日，這對朋友都約在主廣場的大鐘下見面，再一起吃午餐。
  - - es: Julián tiene un móvil nuevo, con números muy grandes, pero llama a Rodrigo todas las tardes.
      zh: 胡利安換了一支數字很大的新手機，卻還是每天下午打給羅德里戈。
    - es: «Por error, claro», dice.
      zh: 他說：「當然是打錯的啦。」
explanation: 這篇人物報導寫一段因為打錯電話而開始的忘年之交。結尾要讀出弦外之音：新手機的數字很大，Julián 卻仍然天天「打錯」，其實就是想找朋友聊天。主廣場的大鐘下，是薩拉曼卡人最常相約碰面的地點。
learningPoints:
  - "**quedar** 在西班牙常指「約好見面」，如 **¿Dónde quedamos?**（我們約在哪裡？）。"
  - "**llamar a** 加人是「打電話給某人」，別和 **llamarse**（名叫）搞混。"
  - "**por error** 是「不小心弄錯」；發現打錯電話時可以說 **perdón**。"
  - "**juntos** 是「一起」，如果全是女性就用 **juntas**。"
grammarNotes:
  - grammarId: contractions-al-del
    note: 「llama **al** chico」、「debajo **del** reloj」：a 加 el 縮合成 al，de 加 el 縮合成 del；de la plaza 則不縮合。
  - grammarId: opinion-indicative
    note: 「Mucha gente **cree que son** abuelo y nieto」：creer que 後面接陳述式，說出某人的想法，que 不能省略。
questions:
  - id: a1-text-22-q1
    prompt: ¿Quién tiene un número de teléfono casi como el de Rodrigo?
    answer: La hermana de Julián.
    distractors:
      - El nieto de Julián.
      - El abuelo de Rodrigo.
    evidence: El número de la hermana de Julián es casi igual
    explanation: Julián 妹妹的號碼和 Rodrigo 的只差最後一碼。abuelo 和 nieto 只是旁人對兩人關係的誤會，和電話號碼無關。
  - id: a1-text-22-q2
    prompt: ¿Qué dice el texto de la familia de Rodrigo?
    answer: Está en otro país.
    distractors:
      - Vive en Salamanca.
      - Llama todos los días.
    evidence: su familia vive muy lejos, en Chile
    explanation: 他的家人住在智利，也就是在別的國家。在薩拉曼卡的是 Rodrigo 自己；每天打電話來的是 Julián。
  - id: a1-text-22-q3
    prompt: ¿Cuándo comen juntos los dos amigos?
    answer: Una vez a la semana.
    distractors:
      - Un domingo al mes.
      - De lunes a viernes.
    evidence: todos los domingos
    explanation: todos los domingos 是「每個星期日」，等於一週一次，不是一個月才一次，也不是在平日。
