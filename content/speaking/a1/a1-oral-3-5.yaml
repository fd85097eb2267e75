id: a1-oral-3-5
level: A1
taskNumber: 3
titleEs: Hablamos del tiempo libre
titleZh: 和考官聊休閒活動
instructions:
  es: Va a hablar con el entrevistador sobre el tiempo libre durante tres o cuatro minutos. Primero, conteste a sus preguntas. Después, hágale dos preguntas sobre el mismo tema.
  zh: 你要和考官聊休閒活動，時間三到四分鐘。請先回答考官的問題，再針對同一個主題問考官兩個問題。
prompts:
  - es: Conteste a las preguntas sobre su tiempo libre.
    zh: 回答和你的休閒活動有關的問題。
  - es: Pregunte al entrevistador qué hace los fines de semana.
    zh: 問考官週末做什麼。
  - es: Pregúntele qué música le gusta.
    zh: 問考官喜歡什麼音樂。
examinerRole: Eres el entrevistador. Haces preguntas cortas sobre el tiempo libre, de una en una, de usted y en presente. Al final pides al candidato dos preguntas y las contestas con frases sencillas. Los fines de semana juegas al fútbol y paseas con tu perro, y te gusta mucho el flamenco.
examinerQuestions:
  - En su tiempo libre, ¿prefiere estar en casa o salir?
  - ¿Le gusta leer? ¿Qué lee?
  - ¿Cuál es su deporte favorito?
  - ¿Ve mucho la televisión?
  - ¿Prefiere la playa o la montaña? ¿Por qué?
  - Ahora, hágame dos preguntas sobre mi tiempo libre, por favor.
modelAnswer: >-
  Prefiero salir con mis amigos. Vamos al cine o tomamos un té.
  Sí, me gusta leer. Leo libros y revistas de viajes.
  Mi deporte favorito es el tenis. Juego todos los domingos.
  No, no veo mucho la televisión, solo las noticias.
  Prefiero la playa, porque me gusta mucho nadar en el mar.
  Y usted, ¿qué hace los fines de semana? ¿Qué música le gusta?
