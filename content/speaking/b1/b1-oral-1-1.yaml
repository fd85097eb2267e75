id: b1-oral-1-1
level: B1
taskNumber: 1
titleEs: El lugar donde me gustaría vivir
titleZh: 我想住的地方
instructions:
  es: Prepare una exposición de dos o tres minutos sobre una ciudad o un pueblo donde le gustaría vivir. Hable de todos los puntos de la tarjeta. Empiece con una introducción y termine con una conclusión.
  zh: 請準備一段兩到三分鐘的口頭報告，介紹一個你想住的城市或小鎮。題卡上的每個要點都要談到，並且要有開場和結論。
prompts:
  - es: Qué lugar es y cómo lo conoció.
    zh: 那是什麼地方，你是怎麼認識那裡的。
  - es: Por qué le gustaría vivir allí.
    zh: 你為什麼想住在那裡。
  - es: En qué se diferencia del lugar donde vive ahora.
    zh: 那裡和你現在住的地方有什麼不同。
  - es: Cómo sería su vida allí.
    zh: 你在那裡會過什麼樣的生活。
  - es: Qué echaría de menos.
    zh: 你會想念什麼。
examinerRole: Eres el examinador y tratas al candidato de usted. Escuchas sin interrumpir su exposición sobre el lugar donde le gustaría vivir. Al final le preguntas por los puntos de la tarjeta que no ha tratado o le pides algún detalle. Haces las preguntas de una en una.
examinerQuestions:
  - ¿Qué fue lo primero que le llamó la atención de ese lugar?
  - ¿Qué tipo de vivienda buscaría allí?
  - ¿Se iría con alguien? ¿Con quién?
  - ¿Qué tendría que hacer antes de mudarse?
modelAnswer: >-
  Voy a hablar de Taitung, una ciudad pequeña que está en el sureste de Taiwán.
  La conocí hace tres años, cuando viajaba en bicicleta por la costa con unos amigos.
  Íbamos a pasar allí una noche, pero nos gustó tanto que nos quedamos cinco.
  Me gustaría vivir allí por dos razones. En primer lugar, está entre el mar y la montaña,
  y el aire es muy limpio. En segundo lugar, la gente nunca parece tener prisa.
  Ahora vivo en Taipéi, donde hay más trabajo y mejor transporte; sin embargo,
  los alquileres son mucho más altos y hay demasiado ruido.
  En Taitung alquilaría una casa con jardín, trabajaría por internet y saldría a pasear
  junto al mar todas las tardes. Eso sí, echaría de menos a mi familia y también el metro.
  En conclusión, aunque ningún lugar es perfecto, creo que allí viviría más tranquila.
  Espero que algún día mi sueño se haga realidad.
