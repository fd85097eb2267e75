id: b1-oral-1-4
level: B1
taskNumber: 1
titleEs: Las redes sociales en mi vida
titleZh: 社群媒體與我的生活
instructions:
  es: Prepare una exposición de dos o tres minutos sobre el uso que hace de las redes sociales. Hable de todos los puntos de la tarjeta. Empiece con una introducción y termine con una conclusión.
  zh: 請準備一段兩到三分鐘的口頭報告，談談你使用社群媒體的情況。題卡上的每個要點都要談到，並且要有開場和結論。
prompts:
  - es: Cuándo empezó a usar las redes sociales y por qué.
    zh: 你什麼時候開始用社群媒體，原因是什麼。
  - es: Para qué las usa ahora y cuánto tiempo les dedica.
    zh: 你現在用來做什麼，花多少時間。
  - es: Qué le gusta y qué le molesta de ellas.
    zh: 社群媒體有哪些地方讓你喜歡，哪些讓你反感。
  - es: Una experiencia buena o mala que haya tenido en ellas.
    zh: 你在社群媒體上一次愉快或不愉快的經驗。
  - es: Cómo sería su vida sin redes sociales.
    zh: 如果沒有社群媒體，你的生活會是什麼樣子。
examinerRole: Eres el examinador y tratas al candidato de usted. Escuchas sin interrumpir su exposición sobre el uso que hace de las redes sociales. Al final le preguntas por los puntos de la tarjeta que no ha tratado o le pides algún detalle. Haces las preguntas de una en una.
examinerQuestions:
  - ¿Qué es lo último que ha publicado o compartido?
  - ¿A qué tipo de personas sigue? ¿Por qué le interesan?
  - ¿Ha aprendido algo útil gracias a las redes?
  - ¿En qué momentos del día prefiere no conectarse?
modelAnswer: >-
  Hoy en día casi todo el mundo usa las redes sociales, y yo también. Abrí mi primera cuenta
  a los quince años porque todos mis compañeros tenían una. Entonces subía fotos de todo lo que hacía.
  Ahora publico muy poco: las uso sobre todo para hablar con mis amigos y buscar ideas para mis viajes.
  Les dedico unas dos horas al día.
  Lo que más me gusta es que puedo saber cómo está la gente que vive lejos.
  Sin embargo, me molesta que haya tanta publicidad y que algunas personas escriban comentarios desagradables.
  Mi mejor experiencia fue el año pasado, cuando me escribió una amiga del colegio que se había ido a Canadá.
  Llevábamos diez años sin hablar y, gracias a ese mensaje, volvimos a vernos.
  Creo que sin redes dormiría más y leería más libros, pero también perdería el contacto con mucha gente.
  En conclusión, no pienso dejarlas, aunque me gustaría usarlas un poco menos.
