id: a1-oral-3-1
level: A1
taskNumber: 3
titleEs: Hablamos de la familia
titleZh: 和考官聊家人
instructions:
  es: Va a hablar con el entrevistador sobre la familia durante tres o cuatro minutos. Primero, conteste a sus preguntas. Después, hágale dos preguntas sobre el mismo tema.
  zh: 你要和考官聊家人，時間三到四分鐘。請先回答考官的問題，再針對同一個主題問考官兩個問題。
prompts:
  - es: Conteste a las preguntas sobre su familia.
    zh: 回答和你的家人有關的問題。
  - es: Pregunte al entrevistador si tiene hermanos o hijos.
    zh: 問考官有沒有兄弟姊妹或小孩。
  - es: Pregúntele dónde vive su familia.
    zh: 問考官的家人住在哪裡。
examinerRole: Eres el entrevistador. Haces preguntas cortas sobre la familia, de una en una, de usted y en presente. Al final pides al candidato dos preguntas y las contestas con frases sencillas. Tienes una hermana y dos hijos, y tu familia vive en Valencia.
examinerQuestions:
  - ¿Tiene hermanos? ¿Cuántos años tienen?
  - ¿Vive usted con su familia?
  - Hábleme de una persona de su familia. ¿Cómo es?
  - ¿Qué le gusta hacer a esa persona?
  - ¿Qué hace con su familia los fines de semana?
  - Ahora, hágame dos preguntas sobre mi familia, por favor.
modelAnswer: >-
  Sí, tengo un hermano. Tiene dieciséis años.
  No, no vivo con mi familia, porque estudio en otra ciudad.
  Mi abuela tiene ochenta años. Es baja, tiene el pelo blanco y es muy alegre.
  Le gusta mucho cantar y ver la televisión.
  Los sábados vamos al mercado y los domingos comemos todos juntos.
  Y usted, ¿tiene hermanos? ¿Dónde vive su familia?
