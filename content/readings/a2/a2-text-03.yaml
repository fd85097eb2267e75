id: a2-text-03
level: A2
type: other
topic: body
titleEs: Mido dos metros y no juego al baloncesto
titleZh: 我身高兩公尺，但我不打籃球
paragraphs:
  - - es: "Querida Carla:"
      zh: 親愛的卡拉：
    - es: Tengo diecinueve años y mido dos metros.
      zh: 我十九歲，身高兩公尺。
    - es: Duermo con los pies fuera de la cama y en el autobús no sé dónde poner las piernas.
      zh: 我睡覺時腳會伸到床外，搭公車時也不知道腿該往哪裡擺。
    - es: "Pero lo peor es la pregunta que oigo todos los días: «¿Juegas al baloncesto?»."
      zh: 不過最糟的是每天都會聽到的那個問題：「你打籃球嗎？」
    - es: ¡No, yo toco el violín!
      zh: 不，我是拉小提琴的！
    - es: Para parecer más bajo, camino mirando al suelo, y ahora me duelen el cuello y los hombros.
      zh: 為了看起來矮一點，我走路都低頭看地上，結果現在脖子和肩膀都在痛。
    - es: ¿Qué puedo hacer?
      zh: 我該怎麼辦？
    - es: Lorenzo (Gijón)
      zh: 羅倫佐（希洪）
  - - es: "Querido Lorenzo:"
      zh: 親愛的羅倫佐：
    - es: Cuando bajas la cabeza, no pareces más bajo; solo pareces más triste.
      zh: 你低著頭的時候，看起來不會比較矮，只會比較憂鬱。
    - es: Haz este ejercicio cada mañana.
      zh: 請每天早上做這個練習。
    - es: Ponte de pie con la espalda contra la pared, mira hacia delante y respira despacio durante dos minutos.
      zh: 背貼著牆站好，直視前方，慢慢呼吸兩分鐘。
    - es: Después, sal a la calle con la espalda igual de recta.
      zh: 然後保持背部同樣挺直，走出家門。
    - es: Si dentro de dos semanas sigues con dolor, ve al médico.
      zh: 如果兩個星期後還是會痛，就去看醫生。
  - - es: Para las preguntas de la gente, lo mejor es el humor.
      zh: 至於別人的問題，最好的對策是幽默。
    - es: Yo mido un metro y medio, y muchos me preguntan dónde compro la ropa.
      zh: 我身高一百五十公分，很多人問我衣服都在哪裡買。
    - es: "Siempre contesto: «En la sección de niños, y pago la mitad que tú»."
      zh: 我總是回答：「在童裝部啊，而且只花你一半的錢。」
    - es: Carla
      zh: 卡拉
explanation: 這是雜誌的讀者諮詢專欄（consultorio）：前半是讀者的煩惱，後半是專欄作家的回覆。羅倫佐其實有兩個問題，一個是身體痠痛，一個是別人老是問同一句話；閱讀時可以把每個建議和它要解決的問題配對。
learningPoints:
  - "**mido** 來自 medir，用來說身高；問別人多高說 ¿Cuánto mides?"
  - "球類運動用 **jugar al** baloncesto，樂器則用 **tocar el** violín。"
  - "**ponerse de pie** 是「站起來、站好」；「站著」是 estar de pie。"
  - "**dentro de** dos semanas 是「（從現在算起）兩個星期後」，不是「兩個星期之內」。"
grammarNotes:
  - grammarId: imperative-tu-vosotros
    note: 「**Haz** este ejercicio」、「**sal** a la calle」、「**ve** al médico」：hacer、salir、ir 對 tú 的命令式都是不規則的。
  - grammarId: article-inalienable-possession
    note: 「me duelen **el** cuello y **los** hombros」：me 已經表明是誰的身體，所以身體部位用定冠詞，不用 mi。
questions:
  - id: a2-text-03-q1
    prompt: Según Lorenzo, ¿cuál es su mayor problema?
    answer: Que la gente siempre le dice lo mismo.
    distractors:
      - Que su cama es demasiado corta para él.
      - Que tiene poco espacio en el autobús.
    evidence: lo peor es la pregunta que oigo todos los días
    explanation: 床太短、公車太擠都是他的困擾，但他用 lo peor（最糟的）指出，最受不了的是每天被問同一個問題。
  - id: a2-text-03-q2
    prompt: Según Carla, ¿cuándo tiene que ir Lorenzo al médico?
    answer: Si no está mejor en unos quince días.
    distractors:
      - Antes de empezar a hacer el ejercicio.
      - Si se siente triste por las mañanas.
    evidence: Si dentro de dos semanas sigues con dolor, ve al médico.
    explanation: 卡拉要他先做練習，兩個星期（西班牙人常說 quince días）後還會痛才去看醫生，而不是先看醫生。triste 只是形容他低頭的樣子，和就醫無關。
  - id: a2-text-03-q3
    prompt: ¿Qué hace Carla cuando le preguntan por su ropa?
    answer: Responde de forma divertida.
    distractors:
      - Cambia de tema rápidamente.
      - Baja la cabeza y no dice nada.
    evidence: En la sección de niños, y pago la mitad que tú
    explanation: 她主張用幽默面對，還打趣說自己買童裝只要半價。她每次都正面回答，沒有轉移話題；低著頭的人是羅倫佐。
