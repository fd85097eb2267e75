id: b1-oral-2-5
level: B1
taskNumber: 2
titleEs: ¿Qué es un buen trabajo?
titleZh: 什麼才是好工作？
instructions:
  es: Converse con el examinador durante tres o cuatro minutos sobre el mundo del trabajo. Cuente su experiencia y explique sus opiniones con ejemplos.
  zh: 請和考官對話三到四分鐘，聊聊工作與職場。說說你的經驗，並舉例說明你的看法。
prompts:
  - es: Hable de su experiencia laboral o de la de alguien cercano.
    zh: 談談你自己或親友的工作經驗。
  - es: Explique qué valora más en un trabajo.
    zh: 說明你最重視工作的哪些條件。
  - es: Opine sobre las condiciones de trabajo en su país.
    zh: 說說你對自己國家工作環境的看法。
examinerRole: Eres el examinador y conversas de usted con el candidato sobre el mundo del trabajo. Si todavía no ha trabajado, le preguntas por sus planes o por la experiencia de alguien cercano. Haces las preguntas de una en una y, si la respuesta es muy corta, pides una razón o un ejemplo.
examinerQuestions:
  - Cuando tenía diez años, ¿qué quería ser de mayor?
  - ¿Ha trabajado alguna vez? ¿Qué aprendió en su primer empleo?
  - ¿Qué es más importante para usted, el sueldo, el horario o los compañeros?
  - ¿Cree que es mejor trabajar desde casa o en una oficina?
  - ¿Aceptaría un puesto en otro país? ¿Por qué?
  - ¿Qué cambiaría de la forma de trabajar en su país?
modelAnswer: >-
  Quería ser veterinario porque me encantaban los animales, pero cambié de idea cuando descubrí que me mareaba al ver sangre.
  Sí, mientras estudiaba la carrera, trabajé de camarero los fines de semana. Era cansado,
  pero aprendí a trabajar en equipo y a tratar con clientes difíciles.
  Para mí, los compañeros. Está claro que el sueldo importa, pero pasas más horas con ellos
  que con tu familia y, si hay mal ambiente, es imposible estar a gusto.
  Las dos cosas tienen ventajas. En casa ahorras tiempo de transporte, aunque puedes sentirte solo.
  Lo ideal sería ir a la oficina dos o tres días por semana.
  Sí, sin duda, sobre todo en España o en México, porque mejoraría mucho mi español.
  Pero solo me quedaría un par de años, ya que mis padres son mayores.
  Cambiaría los horarios. En Taiwán mucha gente sale tardísimo de la oficina.
  Además, no me parece bien que los jefes manden mensajes por la noche: todos necesitamos descansar.
