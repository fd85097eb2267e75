id: b1-oral-1-6
level: B1
taskNumber: 1
titleEs: Lo que hago por el medio ambiente
titleZh: 我為環境做的事
instructions:
  es: Prepare una exposición de dos o tres minutos sobre cómo cuida el medio ambiente en su vida diaria. Hable de todos los puntos de la tarjeta. Empiece con una introducción y termine con una conclusión.
  zh: 請準備一段兩到三分鐘的口頭報告，談談你在日常生活中如何愛護環境。題卡上的每個要點都要談到，並且要有開場和結論。
prompts:
  - es: Qué problema del medio ambiente le preocupa más.
    zh: 你最擔心哪一個環境問題。
  - es: Cuándo y cómo se dio cuenta de su importancia.
    zh: 你是什麼時候、怎麼意識到這個問題很重要的。
  - es: Qué hace en casa y fuera de casa para contaminar menos.
    zh: 為了減少汙染，你在家裡和出門時會怎麼做。
  - es: Qué costumbre le cuesta cambiar y por qué.
    zh: 哪個習慣你很難改掉，為什麼。
  - es: Qué les pediría a las empresas o al Gobierno.
    zh: 你希望企業或政府做些什麼。
examinerRole: Eres el examinador y tratas al candidato de usted. Escuchas sin interrumpir su exposición sobre cómo cuida el medio ambiente. Al final le preguntas por los puntos de la tarjeta que no ha tratado o le pides algún detalle. Haces las preguntas de una en una.
examinerQuestions:
  - ¿Cómo se nota ese problema en el lugar donde vive?
  - De todo lo que hace usted, ¿qué le parece más útil?
  - ¿Su familia y sus amigos tienen las mismas costumbres?
  - ¿Cuál es el próximo cambio que le gustaría hacer?
modelAnswer: >-
  El tema de mi exposición es el medio ambiente. Hay muchos problemas, pero el que más me preocupa
  es el plástico que llega al mar.
  Me di cuenta de su importancia hace dos veranos, cuando fui a limpiar una playa con unos compañeros.
  En una sola mañana llenamos treinta bolsas de basura. Nunca había visto tantas botellas juntas.
  Desde entonces he cambiado varias costumbres. En casa separo la basura e intento no tirar comida.
  Cuando salgo, llevo siempre mi propio vaso y mis palillos, y voy en metro en vez de coger la moto.
  Sin embargo, todavía me cuesta dejar de comprar por internet. Sé que cada paquete trae mucho plástico,
  pero es tan cómodo que sigo haciéndolo.
  Por eso, a las empresas les pediría envases más sencillos, y al Gobierno, más fuentes de agua en la calle.
  Para terminar, creo que una persona sola no puede salvar el planeta, pero, si todos hacemos algo, se notará la diferencia.
