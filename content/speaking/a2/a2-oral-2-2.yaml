id: a2-oral-2-2
level: A2
taskNumber: 2
titleEs: En una tienda de ropa
titleZh: 描述圖片：在服飾店裡
instructions:
  es: Mire la imagen y descríbala durante dos o tres minutos. Hable del lugar, de las personas y de la ropa. Las preguntas pueden ayudarle.
  zh: 請看圖片，用兩到三分鐘描述。說說地點、人物和衣服。你可以參考下列問題。
prompts:
  - es: ¿Dónde están estas personas? ¿Qué se puede comprar allí?
    zh: 這些人在哪裡？那裡可以買到什麼？
  - es: ¿Cómo es el chico del centro? ¿Qué está haciendo?
    zh: 中間的男生長什麼樣子？他正在做什麼？
  - es: ¿Cómo se siente? ¿Por qué?
    zh: 他的心情怎麼樣？為什麼？
  - es: ¿Quiénes cree que son las otras personas? ¿Qué hacen?
    zh: 你覺得其他人是誰？他們在做什麼？
  - es: ¿Qué cree que va a pasar después?
    zh: 你覺得接下來會發生什麼事？
sceneId: a2-clothes-shop
examinerRole: Eres el examinador. Escuchas sin interrumpir la descripción de la imagen de la tienda de ropa. Después haces preguntas sencillas, de una en una y de usted, sobre las prendas, los colores y las personas que el candidato no ha mencionado.
examinerQuestions:
  - ¿Cómo es la dependienta? ¿Qué ropa lleva?
  - ¿Qué hay detrás del hombre de la caja?
  - ¿Dónde está el espejo?
  - ¿Cree que la señora ha comprado algo? ¿Por qué?
  - ¿Qué cree que le dice la dependienta al chico?
modelAnswer: >-
  Estas personas están en una tienda de ropa. Hay vestidos, camisetas, bolsos y zapatos, y están de rebajas.
  En el centro veo a un chico rubio, con vaqueros y zapatillas blancas. Se está probando una chaqueta roja,
  pero no está contento, porque le queda muy grande. A su lado, una dependienta morena le enseña otra más pequeña.
  A la izquierda, delante del probador, hay una señora mayor con gafas y una bufanda amarilla.
  Creo que es la abuela del chico: lo está mirando y se ríe. A la derecha, un hombre con barba trabaja en la caja.
  Creo que el chico va a probarse la otra chaqueta y su abuela se la va a regalar.
