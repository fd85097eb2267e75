id: a2-oral-2-6
level: A2
taskNumber: 2
titleEs: Una fiesta de cumpleaños
titleZh: 描述圖片：生日派對
instructions:
  es: Mire la imagen y descríbala durante dos o tres minutos. Hable del lugar, de las personas y de lo que están celebrando. Las preguntas pueden ayudarle.
  zh: 請看圖片，用兩到三分鐘描述。說說地點、人物，以及他們正在慶祝什麼。你可以參考下列問題。
prompts:
  - es: ¿Dónde están estas personas? ¿Qué celebran?
    zh: 這些人在哪裡？在慶祝什麼？
  - es: ¿Cómo son? ¿Qué relación cree que tienen?
    zh: 他們長什麼樣子？你覺得他們是什麼關係？
  - es: ¿Qué está haciendo cada persona? ¿Cómo se sienten?
    zh: 每個人正在做什麼？大家的心情怎麼樣？
  - es: ¿Qué hay en la mesa? ¿Y en el resto de la habitación?
    zh: 桌上有什麼？屋裡其他地方呢？
  - es: ¿Qué cree que van a hacer después?
    zh: 你覺得他們接下來會做什麼？
sceneId: a2-birthday-party
examinerRole: Eres el examinador. Escuchas sin interrumpir la descripción de la imagen del cumpleaños. Después haces preguntas sencillas, de una en una y de usted, sobre la familia, los muebles y los objetos que el candidato no ha mencionado.
examinerQuestions:
  - ¿Qué ropa lleva el señor mayor?
  - ¿Cuántos regalos ve? ¿Dónde están?
  - ¿Qué cree que hay dentro de la caja azul?
  - ¿Qué hay en la pared, encima del sofá?
  - ¿Quién cree que ha preparado la fiesta?
modelAnswer: >-
  En la imagen, una familia está celebrando un cumpleaños en el salón de su casa.
  En el centro hay una niña con un vestido rosa. Cumple siete años y está apagando las velas.
  A su lado, una mujer de pelo largo está cantando, y a la izquierda, un hombre con barba hace fotos.
  Creo que son sus padres. El abuelo, que es calvo y lleva gafas, le trae un regalo. Todos están muy contentos.
  En la mesa hay una tarta de chocolate, un bocadillo, patatas fritas y zumo.
  Al fondo veo una estantería, tres globos y un gato que duerme en el sofá.
  Después van a comer la tarta y a abrir los regalos.
