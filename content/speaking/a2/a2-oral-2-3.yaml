id: a2-oral-2-3
level: A2
taskNumber: 2
titleEs: En la estación de tren
titleZh: 描述圖片：在火車站
instructions:
  es: Mire la imagen y descríbala durante dos o tres minutos. Hable del lugar, de los viajeros y de lo que están haciendo. Las preguntas pueden ayudarle.
  zh: 請看圖片，用兩到三分鐘描述。說說地點、旅客，以及他們正在做的事。你可以參考下列問題。
prompts:
  - es: ¿Qué lugar es? ¿Qué cosas hay?
    zh: 這是什麼地方？有哪些東西？
  - es: ¿Cómo es la chica? ¿Qué ropa y qué equipaje lleva?
    zh: 那個女生長什麼樣子？穿什麼衣服？帶了什麼行李？
  - es: ¿Con quién habla? ¿Qué está haciendo?
    zh: 她在和誰說話？正在做什麼？
  - es: ¿Qué hacen los otros viajeros? ¿Cómo se sienten?
    zh: 其他旅客在做什麼？心情怎麼樣？
  - es: ¿Adónde cree que va a viajar la chica? ¿Para qué?
    zh: 你覺得那個女生要去哪裡？去做什麼？
sceneId: a2-train-station
examinerRole: Eres el examinador. Escuchas sin interrumpir la descripción de la imagen de la estación. Después haces preguntas sencillas, de una en una y de usted, sobre los viajeros, los horarios y los objetos que el candidato no ha mencionado.
examinerQuestions:
  - ¿Cómo es el hombre que vende los billetes?
  - ¿A qué hora sale el tren a Barcelona?
  - ¿A qué cree que se dedica el hombre del traje gris?
  - ¿Qué hay en el banco, al lado del señor mayor?
  - ¿Cómo va a pagar la chica?
modelAnswer: >-
  Es una estación de tren. Arriba hay un reloj y una pantalla con los horarios, y al fondo veo un tren blanco.
  A la izquierda hay una chica morena con vaqueros y un jersey amarillo. Lleva una mochila verde y una maleta roja.
  Está hablando con un empleado, porque quiere comprar un billete.
  En el centro, un hombre con traje gris mira su reloj. Parece nervioso; creo que su tren sale dentro de cinco minutos.
  A la derecha, un señor mayor con sombrero está leyendo el periódico en un banco, muy tranquilo.
  Creo que la chica va a ir a Valencia para pasar unos días en la playa, porque está muy contenta.
