id: a1-text-47
level: A1
type: email
topic: education
titleEs: ¡Por fin puedo decir «perro»!
titleZh: 我終於會唸 perro 了！
paragraphs:
  - - es: "Querida Carmen:"
      zh: 親愛的卡門老師：
  - - es: Soy Claudia, tu alumna taiwanesa del grupo de la mañana.
      zh: 我是克勞蒂亞，你上午班的台灣學生。
    - es: Hoy es domingo y no hay clase, pero no puedo esperar.
      zh: 今天是星期天，不用上課，可是我等不及了。
    - es: ¡Por fin pronuncio la erre!
      zh: 我終於會發顫音了！
    - es: Después de cinco meses, «pero» y «perro» son dos palabras diferentes.
      zh: 過了五個月，pero（但是）和 perro（狗）總算是兩個不同的字了。
  - - es: "Hago tus ejercicios todos los días: en el autobús, en el parque y en el supermercado."
      zh: 我每天都做你給的練習：在公車上、在公園、在超市都練。
    - es: La gente cree que hay una moto cerca.
      zh: 大家還以為附近有一輛機車。
  - - es: Solo tengo un pequeño problema.
      zh: 我只有一個小問題。
    - es: Mi erre funciona en la cama, cuando miro al techo.
      zh: 我的顫音要躺在床上、看著天花板才發得出來。
    - es: En una silla no funciona, y de pie, tampoco.
      zh: 坐在椅子上不行，站著也不行。
  - - es: El examen oral es el jueves y tengo dos preguntas.
      zh: 星期四就要口試了，我有兩個問題。
    - es: ¿Tienes diez minutos mañana para practicar conmigo?
      zh: 你明天有十分鐘可以陪我練習嗎？
    - es: ¿Y hay un sofá en el aula del examen?
      zh: 還有，考試的教室裡有沙發嗎？
  - - es: Un abrazo,
      zh: 給你一個擁抱，
    - es: Claudia
      zh: 克勞蒂亞
explanation: 台灣學生 Claudia 終於發出西班牙文的顫音，等不及要向老師報喜，只是目前還得躺著才發得出來。華語沒有這個音，練上幾個月是很平常的事。在西班牙的語言學校，學生通常直呼老師的名字，並且用 tú。最後那個問句，要和前一段連起來讀才看得懂。
learningPoints:
  - "**por fin** 是「終於」，用在等了很久的事情上。"
  - "**pero** 的舌尖只彈一下，**perro** 則要連續顫動，兩個字的意思完全不同。"
  - "**de pie** 是「站著」。"
  - "課堂常用字：**alumna**（女學生）、**ejercicio**（練習）、**aula**（教室）、**examen oral**（口試）。"
grammarNotes:
  - grammarId: hay-existence
    note: 「no **hay** clase」「¿Y **hay** un sofá en el aula del examen?」：說明或詢問「有沒有」某樣東西時用 hay。
  - grammarId: tambien-tampoco
    note: 「En una silla no funciona, y de pie, **tampoco**」：接在否定句後面說「也不」，要用 tampoco。
  - grammarId: opinion-indicative
    note: 「La gente **cree que** hay una moto cerca」：creer que 後面接陳述式，表示「認為、以為」。
questions:
  - id: a1-text-47-q1
    prompt: ¿Por qué está contenta Claudia?
    answer: Porque ya dice bien una letra difícil.
    distractors:
      - Porque ahora tiene un perro en casa.
      - Porque tiene buena nota en el examen.
    evidence: ¡Por fin pronuncio la erre!
    explanation: 她練了五個月，終於發得出顫音。perro 只是她拿來舉例的字，她沒有說自己養狗；考試要到星期四才舉行。
  - id: a1-text-47-q2
    prompt: ¿Dónde hace Claudia los ejercicios?
    answer: En muchos lugares de la ciudad.
    distractors:
      - En la casa de su profesora.
      - En la moto, cuando va a clase.
    evidence: en el autobús, en el parque y en el supermercado
    explanation: 她在公車上、公園和超市都在練習。信裡沒有提到老師家；機車是用來形容她練顫音時發出的聲音。
  - id: a1-text-47-q3
    prompt: ¿Por qué quiere Claudia un sofá el jueves?
    answer: Porque en una silla no pronuncia bien.
    distractors:
      - Porque el examen oral es muy largo.
      - Porque en su cama no puede dormir bien.
    evidence: En una silla no funciona, y de pie, tampoco.
    explanation: 她坐著、站著都發不出顫音，所以開玩笑說想躺在沙發上考試。信裡沒有說口試要考多久，也沒有說她睡不好。
