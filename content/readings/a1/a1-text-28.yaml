id: a1-text-28
level: A1
type: email
topic: work
titleEs: La última respuesta automática de Dolores
titleZh: 朵洛蕾絲的最後一封自動回覆
paragraphs:
  - - es: Gracias por su mensaje.
      zh: 感謝您的來信。
    - es: Hoy no estoy en la oficina.
      zh: 我今天不在辦公室。
    - es: Mañana tampoco.
      zh: 明天也不在。
    - es: Después de treinta y ocho años como secretaria de esta empresa, ¡estoy jubilada!
      zh: 在這家公司當了三十八年祕書，我退休了！
  - - es: ¿Quiere hablar con el director?
      zh: 您想找總經理嗎？
    - es: Puede llamar a Inés, la nueva secretaria, de lunes a viernes, de nueve a dos.
      zh: 可以在星期一到星期五的九點到兩點，打電話給新任祕書伊內絲。
    - es: Es muy trabajadora y habla catalán, español y alemán.
      zh: 她工作很認真，會說加泰隆尼亞語、西班牙語和德語。
  - - es: ¿Busca trabajo?
      zh: 您在找工作嗎？
    - es: Puede dejar su currículum en la recepción de nuestra oficina de Barcelona.
      zh: 可以把履歷交到我們巴塞隆納辦公室的櫃台。
  - - es: ¿Es usted el director?
      zh: 您就是總經理嗎？
    - es: La reunión es los lunes, el café está en el segundo armario y lleva usted las gafas en la cabeza, como siempre.
      zh: 會議在每個星期一，咖啡在第二個櫃子裡，您的眼鏡跟平常一樣，就在您頭上。
  - - es: ¿Es muy urgente?
      zh: 事情很緊急嗎？
    - es: Lo siento, yo estoy en la playa y mi móvil está en casa.
      zh: 很抱歉，我人在海邊，手機在家裡。
  - - es: Un cordial saludo,
      zh: 敬祝順心
    - es: Dolores Ferrer
      zh: 朵洛蕾絲．費雷爾
explanation: 這是一封不太一樣的自動回覆：一般人會寫哪天回來上班，Dolores 卻是退休，不回來了。她用四個問句把來信的人分類，連離不開她的總經理也照顧到了。讀這類信件時，先找到符合自己情況的問句，再看緊接著的指示。
learningPoints:
  - "**estar jubilado**、**estar jubilada** 是「已經退休」。"
  - 職場常用字：**empresa**（公司）、**oficina**（辦公室）、**reunión**（會議）、**currículum**（履歷）。
  - "**de lunes a viernes**、**de nueve a dos** 用 de 和 a 標出起訖，星期和鐘點前都不加冠詞。"
  - "**Un cordial saludo** 是工作書信常用的結尾。"
grammarNotes:
  - grammarId: tambien-tampoco
    note: 「Mañana **tampoco**」：承接前面的否定句，說「也不」要用 tampoco，不能說 ~~también no~~。
  - grammarId: estar-location
    note: 「yo **estoy** en la playa y mi móvil **está** en casa」：人或東西在哪裡，都用 estar。
  - grammarId: yes-no-questions
    note: 「**¿Busca trabajo?**」：是非問句不需要「嗎」這樣的字，書寫時前後加上問號即可。
questions:
  - id: a1-text-28-q1
    prompt: ¿Por qué no está Dolores en la oficina?
    answer: Porque ya no trabaja.
    distractors:
      - Porque está enferma.
      - Porque tiene una reunión.
    evidence: ¡estoy jubilada!
    explanation: jubilada 是「退休」，也就是不再工作了。她人在海邊，沒有生病；星期一的會議是她提醒總經理的事。
  - id: a1-text-28-q2
    prompt: ¿Cuándo puede un cliente hablar con Inés?
    answer: El martes a las once.
    distractors:
      - El sábado a las diez.
      - El jueves a las cuatro.
    evidence: de lunes a viernes, de nueve a dos
    explanation: Inés 在星期一到星期五的九點到兩點接電話，只有星期二的十一點符合。星期六不在其中，四點則超過時間了。
  - id: a1-text-28-q3
    prompt: Según el correo, ¿qué problema tiene el director?
    answer: No sabe dónde están las cosas.
    distractors:
      - No tiene una nueva secretaria.
      - No puede trabajar los lunes.
    evidence: el café está en el segundo armario y lleva usted las gafas en la cabeza, como siempre
    explanation: Dolores 得告訴他咖啡和眼鏡在哪裡，可見他常找不到東西。他已經有新祕書 Inés；星期一是開會的日子，不是不能上班。
