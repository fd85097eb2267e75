id: a2-oral-3-4
level: A2
taskNumber: 3
titleEs: Una visita al médico
titleZh: 看醫生
instructions:
  es: Usted tiene fiebre y no se encuentra bien, así que va al centro de salud. El examinador es el médico. Hable con él durante tres o cuatro minutos.
  zh: 你發燒了，身體不舒服，所以到社區的醫療中心看病。考官扮演醫生。請和他對話三到四分鐘。
prompts:
  - es: Salude y explique qué le pasa y qué le duele.
    zh: 打招呼，說明你有什麼症狀、哪裡痛。
  - es: Diga desde cuándo está así.
    zh: 說明症狀是從什麼時候開始的。
  - es: Diga si ha tomado algo y si tiene alguna alergia.
    zh: 說明有沒有吃過藥、有沒有過敏。
  - es: Pregunte cómo tiene que tomar el medicamento.
    zh: 詢問藥要怎麼吃。
  - es: Pregunte si puede ir al trabajo o a clase y despídase.
    zh: 詢問能不能去上班或上課，並道別。
sceneId: a2-doctor-office
examinerRole: Eres el médico de un centro de salud y tratas al paciente de usted. Le preguntas con palabras sencillas qué le pasa, desde cuándo, si ha tomado algo y si tiene alergias. Tiene gripe. Le recetas unas pastillas, una cada ocho horas durante tres días, y le dices que tiene que beber agua, quedarse en casa y volver si no mejora. Le das tiempo para hacer sus preguntas.
examinerQuestions:
  - Buenos días. Siéntese, por favor. Dígame, ¿qué le pasa?
  - ¿Desde cuándo está así? ¿Ha tenido mucha fiebre?
  - ¿Ha tomado algo? ¿Tiene alergia a algún medicamento?
  - Tiene usted gripe. Le voy a dar una receta para unas pastillas, ¿de acuerdo?
  - Tome una cada ocho horas durante tres días y beba mucha agua. ¿Tiene alguna pregunta más?
  - Esta semana tiene que descansar en casa. Si dentro de tres días no está mejor, vuelva por aquí.
modelAnswer: >-
  Buenos días, doctor. No me encuentro bien. Me duelen mucho la cabeza y la garganta, tengo tos y estoy muy cansado.
  Desde el lunes. El domingo fui de excursión a la montaña y pasé mucho frío. Anoche tuve treinta y ocho y medio de fiebre y dormí muy mal.
  Esta mañana solo he tomado un té con limón. Y no, no tengo ninguna alergia.
  De acuerdo. ¿Cuántas veces al día tengo que tomarlas? ¿Durante cuántos días?
  Sí, una más: ¿puedo ir a trabajar mañana? Es que tengo una reunión importante.
  Vale, entonces voy a llamar a mi jefa y me voy a quedar en casa. Muchas gracias, doctor. Adiós.
