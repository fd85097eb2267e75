id: a1-oral-3-6
level: A1
taskNumber: 3
titleEs: Hablamos de la ciudad
titleZh: 和考官聊居住的城市
instructions:
  es: Va a hablar con el entrevistador sobre la ciudad donde usted vive durante tres o cuatro minutos. Primero, conteste a sus preguntas. Después, hágale dos preguntas sobre el mismo tema.
  zh: 你要和考官聊你居住的城市，時間三到四分鐘。請先回答考官的問題，再針對同一個主題問考官兩個問題。
prompts:
  - es: Conteste a las preguntas sobre su ciudad y su barrio.
    zh: 回答和你的城市、住家附近有關的問題。
  - es: Pregunte al entrevistador de qué ciudad es.
    zh: 問考官來自哪個城市。
  - es: Pregúntele qué tiempo hace allí.
    zh: 問考官那裡的天氣怎麼樣。
examinerRole: Eres el entrevistador. Haces preguntas cortas sobre la ciudad y el barrio, de una en una, de usted y en presente. Al final pides al candidato dos preguntas y las contestas con frases sencillas. Eres de Salamanca, una ciudad con una universidad muy antigua, donde hace frío en invierno y calor en verano.
examinerQuestions:
  - ¿En qué ciudad vive? ¿Vive en el centro?
  - ¿Qué tiendas hay en su barrio?
  - ¿Cómo es la gente de su ciudad?
  - ¿Qué puede hacer un turista allí?
  - ¿Qué no le gusta de su ciudad?
  - Ahora, hágame dos preguntas sobre mi ciudad, por favor.
modelAnswer: >-
  Vivo en Hualien, pero no en el centro. Mi casa está cerca del mar.
  En mi barrio hay un supermercado, una farmacia y dos tiendas de ropa.
  La gente es muy amable y tranquila.
  Un turista puede ir a la playa, pasear en bicicleta y comer pescado.
  No me gusta el transporte, porque hay pocos autobuses.
  Y usted, ¿de qué ciudad es? ¿Qué tiempo hace allí?
