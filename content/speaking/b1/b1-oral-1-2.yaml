id: b1-oral-1-2
level: B1
taskNumber: 1
titleEs: Mi experiencia con el español
titleZh: 我學西班牙語的經驗
instructions:
  es: Prepare una exposición de dos o tres minutos sobre su experiencia como estudiante de español. Hable de todos los puntos de la tarjeta. Empiece con una introducción y termine con una conclusión.
  zh: 請準備一段兩到三分鐘的口頭報告，談談你學西班牙語的經驗。題卡上的每個要點都要談到，並且要有開場和結論。
prompts:
  - es: Cuándo y por qué empezó a estudiar español.
    zh: 你什麼時候開始學西班牙語，為什麼想學。
  - es: Qué le parece más fácil y qué le cuesta más.
    zh: 你覺得什麼最容易，什麼最吃力。
  - es: Qué hace para practicar.
    zh: 你用什麼方法練習。
  - es: Alguna situación divertida o difícil que vivió al hablar español.
    zh: 你說西班牙語時遇過的趣事或難題。
  - es: Qué le gustaría hacer con este idioma en el futuro.
    zh: 你將來想用這個語言做什麼。
examinerRole: Eres el examinador y tratas al candidato de usted. Escuchas sin interrumpir su exposición sobre cómo ha aprendido español. Al final le preguntas por los puntos de la tarjeta que no ha tratado o le pides algún detalle. Haces las preguntas de una en una.
examinerQuestions:
  - ¿Qué recuerda de sus primeros días como estudiante de español?
  - ¿Qué dijo su familia cuando eligió este idioma?
  - ¿Quién le ha ayudado más a aprender? ¿De qué manera?
  - ¿Tiene alguna palabra favorita en español? ¿Por qué le gusta?
modelAnswer: >-
  Me gustaría contarle cómo llegó el español a mi vida. Empecé a estudiarlo hace tres años
  porque tocaba la guitarra y quería entender las letras de mis canciones favoritas.
  Desde el principio, leer en voz alta me pareció bastante fácil. En cambio, todavía me cuestan
  los tiempos del pasado, porque en chino los verbos no cambian de forma.
  Para practicar, escucho la radio de camino al trabajo y, los domingos, hablo por internet
  con un chico de Zaragoza que estudia chino.
  Por supuesto, he cometido muchos errores. Una vez, en un bar de Madrid, pedí un bocadillo de jabón
  en lugar de uno de jamón. El camarero me preguntó si también quería una toalla.
  ¡Qué vergüenza pasé! Pero nunca he vuelto a confundir esas dos palabras.
  En el futuro, cuando tenga más nivel, me gustaría hacer un máster en España.
  En resumen, aprender español lleva tiempo, pero vale la pena, porque me ha dado amigos y nuevos proyectos.
