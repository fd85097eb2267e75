id: b1-oral-4-4
level: B1
taskNumber: 4
titleEs: Apuntarse a un gimnasio
titleZh: 報名健身房
instructions:
  es: Usted quiere hacer más ejercicio y va a informarse a un gimnasio de su barrio. El examinador es uno de los monitores. Hable con él durante dos o tres minutos.
  zh: 你想多運動，於是到住家附近的健身房詢問。考官扮演健身房的教練。請和他對話兩到三分鐘。
prompts:
  - es: Explique por qué quiere apuntarse y qué deportes ha practicado.
    zh: 說明你為什麼想報名，以及以前做過哪些運動。
  - es: Diga cuándo tiene tiempo y pida que le recomienden una actividad.
    zh: 說明你什麼時候有空，並請對方推薦一種課程。
  - es: Infórmese del precio y de lo que tiene que llevar.
    zh: 詢問費用，以及需要帶哪些東西。
  - es: Pida una clase de prueba antes de decidirse.
    zh: 要求先體驗一堂課再做決定。
sceneId: b1-gym
examinerRole: Eres monitor del gimnasio El Salto y tratas al cliente de usted. De lunes a viernes hay yoga a las diez de la mañana, baile a las seis de la tarde y natación a las ocho. Cuesta cuarenta euros al mes, o treinta si se paga el año entero. Hay que traer toalla y, para la piscina, gorro. Intentas que el cliente se apunte hoy para todo el año y solo ofreces una clase de prueba gratis si la pide.
examinerQuestions:
  - Hola, buenos días. Cuénteme, ¿por qué quiere apuntarse al gimnasio?
  - ¿Ha practicado algún deporte antes?
  - ¿Qué días y a qué hora podría venir?
  - Tenemos yoga a las diez y baile a las seis, pero yo le recomiendo la natación, a las ocho de la tarde. ¿Qué más quiere saber?
  - Solo necesita bañador, gorro y toalla. Son cuarenta euros al mes, o treinta si paga el año entero. ¿Hacemos ya la matrícula para todo el año?
  - Bueno, puede venir un día a probar sin pagar nada. ¿Cuándo le viene bien?
modelAnswer: >-
  Buenos días. Pues mire, paso muchas horas sentada delante del ordenador y últimamente me duele la espalda.
  El médico me ha dicho que haga ejercicio al menos dos veces por semana.
  Cuando estaba en la universidad jugaba al baloncesto, pero lo dejé al empezar a trabajar.
  Llevo cuatro años sin hacer deporte, así que no estoy en forma.
  Podría venir los martes y los jueves a partir de las siete, que es cuando salgo de la oficina.
  Busco una actividad que no sea demasiado dura. ¿Usted qué me recomienda?
  La natación me parece buena idea, y el horario me viene fenomenal. ¿Podría decirme cuánto cuesta
  y qué tengo que traer?
  Es una buena oferta, pero prefiero no pagar un año entero sin saber si me va a gustar.
  ¿Sería posible hacer antes una clase de prueba?
  Estupendo. Entonces vendré este jueves y, si me gusta, me apuntaré cuando termine la clase. Gracias por la información.
