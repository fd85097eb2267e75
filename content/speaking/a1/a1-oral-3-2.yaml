id: a1-oral-3-2
level: A1
taskNumber: 3
titleEs: Hablamos de la casa
titleZh: 和考官聊住家
instructions:
  es: Va a hablar con el entrevistador sobre la casa durante tres o cuatro minutos. Primero, conteste a sus preguntas. Después, hágale dos preguntas sobre el mismo tema.
  zh: 你要和考官聊住家，時間三到四分鐘。請先回答考官的問題，再針對同一個主題問考官兩個問題。
prompts:
  - es: Conteste a las preguntas sobre su casa.
    zh: 回答和你的住家有關的問題。
  - es: Pregunte al entrevistador dónde está su casa.
    zh: 問考官的家在哪裡。
  - es: Pregúntele cuántos dormitorios tiene.
    zh: 問考官家裡有幾間臥室。
examinerRole: Eres el entrevistador. Haces preguntas cortas sobre la casa, de una en una, de usted y en presente. Al final pides al candidato dos preguntas y las contestas con frases sencillas. Vives en el centro de Sevilla, en un piso antiguo con tres dormitorios y una terraza.
examinerQuestions:
  - ¿Vive en una casa o en un piso?
  - ¿Tiene terraza o jardín?
  - ¿Qué hay en el salón?
  - ¿Qué hace en casa por la noche?
  - ¿Qué no le gusta de su casa? ¿Por qué?
  - Ahora, hágame dos preguntas sobre mi casa, por favor.
modelAnswer: >-
  Vivo en un piso, en un quinto con ascensor.
  No tengo jardín, pero tengo una terraza con muchas plantas.
  En el salón hay un sofá azul, una mesa, cuatro sillas y una televisión.
  Por la noche ceno con mi mujer y leo un poco.
  No me gusta la cocina, porque es muy pequeña y no tiene ventana.
  Y su casa, ¿dónde está? ¿Cuántos dormitorios tiene?
