id: a1-oral-3-4
level: A1
taskNumber: 3
titleEs: Hablamos de un día normal
titleZh: 和考官聊日常作息
instructions:
  es: Va a hablar con el entrevistador sobre las actividades de todos los días durante tres o cuatro minutos. Primero, conteste a sus preguntas. Después, hágale dos preguntas sobre el mismo tema.
  zh: 你要和考官聊日常作息，時間三到四分鐘。請先回答考官的問題，再針對同一個主題問考官兩個問題。
prompts:
  - es: Conteste a las preguntas sobre sus horarios y actividades.
    zh: 回答和你的作息、日常活動有關的問題。
  - es: Pregunte al entrevistador a qué hora se levanta.
    zh: 問考官幾點起床。
  - es: Pregúntele cómo va al trabajo.
    zh: 問考官怎麼去上班。
examinerRole: Eres el entrevistador. Haces preguntas cortas sobre las actividades diarias, de una en una, de usted y en presente. Al final pides al candidato dos preguntas y las contestas con frases sencillas. Te levantas a las siete y media, vas al trabajo en autobús y trabajas de nueve a tres.
examinerQuestions:
  - ¿Qué días trabaja o tiene clase?
  - ¿Qué hace en el trabajo o en clase?
  - ¿A qué hora vuelve a casa?
  - ¿Cuándo estudia español?
  - ¿Cuál es su día favorito de la semana? ¿Por qué?
  - Ahora, hágame dos preguntas sobre mi día, por favor.
modelAnswer: >-
  Trabajo cinco días a la semana, de lunes a viernes.
  En la oficina escribo correos electrónicos y hablo por teléfono con los clientes.
  Normalmente vuelvo a casa a las siete y media.
  Estudio español los martes y los jueves por la tarde.
  Mi día favorito es el sábado, porque no trabajo y puedo dormir mucho.
  Y usted, ¿a qué hora se levanta? ¿Cómo va al trabajo?
