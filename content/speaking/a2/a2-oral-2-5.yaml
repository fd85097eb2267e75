id: a2-oral-2-5
level: A2
taskNumber: 2
titleEs: En el mercado
titleZh: 描述圖片：在市場
instructions:
  es: Mire la imagen y descríbala durante dos o tres minutos. Hable del lugar, de los alimentos y de las personas. Las preguntas pueden ayudarle.
  zh: 請看圖片，用兩到三分鐘描述。說說地點、食物和人物。你可以參考下列問題。
prompts:
  - es: ¿Dónde están estas personas? ¿Qué tiempo hace?
    zh: 這些人在哪裡？天氣怎麼樣？
  - es: ¿Qué alimentos se pueden comprar?
    zh: 這裡可以買到哪些食物？
  - es: ¿Cómo son el vendedor y la clienta? ¿Qué ropa llevan?
    zh: 老闆和客人長什麼樣子？穿什麼衣服？
  - es: ¿Qué está haciendo cada persona?
    zh: 每個人正在做什麼？
  - es: ¿Quién cree que es el niño? ¿Qué va a hacer después?
    zh: 你覺得小男孩是誰？他接下來會做什麼？
sceneId: a2-market
examinerRole: Eres el examinador. Escuchas sin interrumpir la descripción de la imagen del mercado. Después haces preguntas sencillas, de una en una y de usted, sobre los alimentos, los precios y las personas que el candidato no ha mencionado.
examinerQuestions:
  - ¿Qué es más caro, un kilo de tomates o un kilo de naranjas?
  - ¿Dónde cree que ha estado antes la señora? ¿Por qué?
  - ¿Qué ropa lleva el niño?
  - ¿Cómo es el perro?
  - ¿Qué se ve al fondo de la imagen?
modelAnswer: >-
  Estas personas están en un mercado, en la calle. Hace sol y creo que es verano.
  Se pueden comprar muchas frutas y verduras: tomates, manzanas, naranjas, lechugas, plátanos y piñas.
  El vendedor es moreno, tiene barba y lleva una camiseta blanca. Le está dando una bolsa de naranjas a una señora mayor.
  Ella tiene el pelo blanco, lleva una chaqueta morada y está pagando con un billete.
  A la izquierda, una chica con un vestido rosa está paseando a su perro.
  A la derecha hay un niño que está comiendo una manzana. Creo que es el nieto de la señora
  y que después va a volver a casa con ella para hacer un zumo.
