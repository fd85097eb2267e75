id: b1-oral-4-6
level: B1
taskNumber: 4
titleEs: Convencer a un amigo para ir de acampada
titleZh: 說服朋友去露營
instructions:
  es: Usted quiere ir de acampada el próximo fin de semana con un amigo, pero él nunca ha ido y tiene dudas. El examinador es su amigo. Hable con él, de tú, durante dos o tres minutos.
  zh: 你下個週末想找朋友去露營，但他從來沒露營過，有些猶豫。考官扮演你的朋友。請用 tú 稱呼他，和他對話兩到三分鐘。
prompts:
  - es: Proponga el plan y describa el lugar.
    zh: 提出你的計畫，並描述那個地方。
  - es: Responda a las dudas de su amigo e intente convencerlo.
    zh: 回應朋友的疑慮，並試著說服他。
  - es: Decida con él qué va a llevar cada uno.
    zh: 和他決定各自要帶什麼。
  - es: Acuerde cómo van a ir y a qué hora van a salir.
    zh: 約好怎麼去、幾點出發。
sceneId: b1-campsite
examinerRole: Eres un amigo del candidato y os tratáis de tú. Nunca has ido de acampada, crees que vas a dormir mal y te preocupa la lluvia. Primero propones ir a un hotel, pero aceptas si te da buenas razones. Tienes coche, pero no tienes tienda ni saco de dormir, y no te gusta madrugar.
examinerQuestions:
  - ¡Hola! Me has dicho que tenías un plan para el fin de semana. Cuéntame.
  - ¿De acampada? Uf, no sé… Seguro que se duerme fatal. ¿No sería mejor ir a un hotel?
  - Ya, pero ¿y si llueve? ¿Qué hacemos?
  - Bueno, me has convencido. Pero yo no tengo tienda ni saco de dormir. ¿Qué llevo?
  - Vale. ¿Y cómo vamos, en autobús o en mi coche?
  - Muy bien. ¿A qué hora quedamos? Ya sabes que no me gusta nada madrugar.
modelAnswer: >-
  ¡Hola! Pues sí. ¿Te apetece que vayamos de acampada? Conozco un sitio precioso junto a un lago,
  a dos horas de aquí. Podríamos caminar por el bosque y alquilar una barca.
  ¡Qué va, hombre! Yo estuve el verano pasado y dormí de maravilla. Además, es mucho más barato que un hotel,
  hay duchas con agua caliente y por la noche se ven miles de estrellas.
  No te preocupes, he mirado el tiempo y no creo que llueva. Y, si llueve, hay un pueblo al lado
  donde podemos buscar una habitación. ¡Venga, anímate!
  ¡Genial! En mi tienda cabemos los dos, y le pediré a mi hermano que te preste su saco.
  Tú encárgate de la comida, ¿vale? Y no olvides traer ropa de abrigo.
  Si no te importa, mejor en tu coche, porque llevamos muchas cosas. La gasolina la pago yo.
  Pensaba salir a las ocho, pero podemos quedar el sábado a las diez en mi casa. Avísame cuando estés llegando.
