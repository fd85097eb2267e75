id: a1-oral-2-5
level: A1
taskNumber: 2
titleEs: Mi tiempo libre
titleZh: 我的休閒生活
instructions:
  es: Hable de su tiempo libre durante dos o tres minutos. Elija tres de los cinco puntos.
  zh: 請用兩到三分鐘介紹你的休閒生活。從五個項目中選三個來說。
prompts:
  - es: ¿Cuándo tiene tiempo libre?
    zh: 你什麼時候有空？
  - es: ¿Qué deportes hace?
    zh: 你做哪些運動？
  - es: ¿Qué música o qué películas le gustan?
    zh: 你喜歡什麼音樂或電影？
  - es: ¿Adónde va con sus amigos?
    zh: 你會和朋友去哪裡？
  - es: ¿Qué hace en vacaciones?
    zh: 你放假時做什麼？
examinerRole: Eres el examinador. Escuchas sin interrumpir al candidato, que habla de su tiempo libre y solo tiene que tratar tres de los cinco puntos. Después haces preguntas cortas para completar la información. Hablas de usted y solo en presente.
examinerQuestions:
  - ¿Tiene mucho o poco tiempo libre?
  - ¿Qué hace los domingos por la mañana?
  - ¿Dónde escucha música?
  - ¿Con quién va de vacaciones?
modelAnswer: >-
  Tengo tiempo libre los fines de semana. Me gusta mucho el deporte:
  los sábados nado en la piscina y los domingos juego al tenis con mi hermana.
  También me gustan la música clásica y las películas japonesas.
  Los sábados por la noche voy con mis amigos al cine y después cenamos en el centro.
  En vacaciones siempre viajo al sur de Taiwán. Allí voy a la playa y hago muchas fotos.
