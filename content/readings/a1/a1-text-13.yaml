id: a1-text-13
level: A1
type: email
topic: health
titleEs: Un resfriado y mucha agua caliente
titleZh: 一場感冒和喝不完的熱水
paragraphs:
  - - es: "Hola, mamá:"
      zh: 嗨，媽：
  - - es: Hoy no te llamo porque no puedo hablar.
      zh: 今天我不打電話給你，因為我沒辦法說話。
    - es: Es mi primer resfriado en Taiwán.
      zh: 這是我在台灣第一次感冒。
    - es: Tengo tos y me duele la garganta, pero no tengo fiebre.
      zh: 我咳嗽、喉嚨痛，不過沒有發燒。
  - - es: Aquí las pastillas están en bolsas pequeñas, con mi nombre.
      zh: 這裡的藥分裝成一小包一小包，上面還有我的名字。
    - es: Abro una después del desayuno, otra después de la comida y otra después de la cena.
      zh: 我早餐後開一包，午餐後一包，晚餐後再一包。
    - es: ¡Es muy fácil!
      zh: 非常簡單！
  - - es: Además, la médica dice que necesito agua caliente.
      zh: 另外，醫生說我需要喝熱水。
    - es: Mi jefe también, y mis vecinos, y el conductor del autobús.
      zh: 我的主管也這麼說，還有我的鄰居，還有公車司機。
    - es: "No es té ni sopa, mamá: es solo agua."
      zh: 媽，那不是茶，也不是湯，就只是水。
    - es: ¿Y sabes una cosa?
      zh: 而且你知道嗎？
    - es: ¡Ahora me gusta!
      zh: 我現在喜歡上了！
    - es: Para mi cumpleaños quiero un termo.
      zh: 生日禮物我想要一個保溫瓶。
  - - es: Un beso (con mascarilla),
      zh: （戴著口罩）親你一下，
    - es: Esteban
      zh: 艾斯特班
explanation: Esteban 在台灣感冒了，寫信告訴媽媽自己的症狀，以及兩件讓他覺得新鮮的事。西班牙的藥局通常整盒給藥，不會按餐分包；西班牙人也很少喝什麼都不加的熱水，所以他才要特別解釋。第一段描述症狀的說法，看病時都用得上。
learningPoints:
  - "**un resfriado** 是「感冒」，流行性感冒則叫 gripe。"
  - "說症狀常用 tener：**tengo tos**（我咳嗽）、**tengo fiebre**（我發燒）。"
  - "**me duele la garganta** 是「我喉嚨痛」，身體部位前面用定冠詞。"
  - "**la comida** 除了「食物」，在西班牙也指「午餐」。"
  - "**pastilla** 是「藥錠、藥丸」，**mascarilla** 是「口罩」。"
grammarNotes:
  - grammarId: cause-porque
    note: 「Hoy no te llamo **porque** no puedo hablar」：porque 後面接原因。
  - grammarId: querer-poder-infinitive
    note: 「no **puedo hablar**」：poder 後面直接接原形動詞，否定詞 no 放在 poder 前面。
  - grammarId: tambien-tampoco
    note: 「Mi jefe **también**」：también 表示「也一樣」，前一句的 dice que necesito agua caliente 不必再說一次。
questions:
  - id: a1-text-13-q1
    prompt: ¿Por qué escribe Esteban y no llama?
    answer: Porque está mal de la garganta.
    distractors:
      - Porque tiene la fiebre muy alta.
      - Porque está con su jefe.
    evidence: Hoy no te llamo porque no puedo hablar.
    explanation: 他喉嚨痛，沒辦法說話，所以改用寫的。他說自己沒有發燒；提到主管，只是因為主管也勸他喝熱水。
  - id: a1-text-13-q2
    prompt: ¿Cuándo toma Esteban sus medicinas?
    answer: Tres veces al día.
    distractors:
      - Solo por la noche.
      - Antes de desayunar.
    evidence: Abro una después del desayuno, otra después de la comida y otra después de la cena.
    explanation: 他三餐飯後各吃一包，也就是一天三次，不是只有晚上；早上那一包是在早餐「後」吃的。
  - id: a1-text-13-q3
    prompt: ¿Qué regalo quiere Esteban?
    answer: Una botella para el agua caliente.
    distractors:
      - Una caja para llevar las pastillas.
      - Un paquete de té de su país.
    evidence: Para mi cumpleaños quiero un termo.
    explanation: 他喜歡上喝熱水，所以想要 termo（保溫瓶）。藥已經分包好了，他沒有說需要藥盒；他也強調自己喝的不是茶。
