id: a2-oral-2-1
level: A2
taskNumber: 2
titleEs: En un restaurante
titleZh: 描述圖片：在餐廳裡
instructions:
  es: Mire la imagen y descríbala durante dos o tres minutos. Hable del lugar, de las personas y de lo que están haciendo. Las preguntas pueden ayudarle.
  zh: 請看圖片，用兩到三分鐘描述。說說地點、人物，以及他們正在做的事。你可以參考下列問題。
prompts:
  - es: ¿Dónde están estas personas? ¿Qué hora es?
    zh: 這些人在哪裡？現在幾點？
  - es: ¿Cómo son los clientes? ¿Qué ropa llevan?
    zh: 客人長什麼樣子？穿什麼衣服？
  - es: ¿Qué relación cree que tienen? ¿Cómo se sienten?
    zh: 你覺得他們是什麼關係？心情怎麼樣？
  - es: ¿Qué están comiendo y bebiendo?
    zh: 他們正在吃什麼、喝什麼？
  - es: ¿Qué están haciendo las otras personas? ¿Qué más ve en la imagen?
    zh: 其他人正在做什麼？你在圖片裡還看到什麼？
  - es: ¿Qué cree que van a hacer después los clientes?
    zh: 你覺得客人接下來會做什麼？
sceneId: a2-restaurant
examinerRole: Eres el examinador. Escuchas sin interrumpir la descripción de la imagen del restaurante. Después haces preguntas sencillas, de una en una y de usted, sobre las personas y los objetos que el candidato no ha mencionado.
examinerQuestions:
  - ¿Qué ropa lleva el camarero?
  - ¿Qué platos hay en el menú del día? ¿Cuánto cuesta?
  - ¿Dónde está el bolso de la chica?
  - ¿De qué cree que están hablando los clientes?
modelAnswer: >-
  En la imagen veo a cuatro personas en un restaurante. Son las dos y media.
  A la izquierda hay una chica pelirroja con un vestido morado. Enfrente está sentado un señor mayor
  que lleva gafas y un jersey verde. Creo que son un abuelo y su nieta, y parecen muy contentos.
  Están comiendo ensalada y paella, y beben agua. Detrás del señor, un camarero trae un postre y un zumo.
  Al fondo, una camarera está sirviendo un café. También veo una ventana, una mesa con flores
  y una pizarra con el menú del día. Creo que después el abuelo va a pagar la cuenta
  y los dos van a dar un paseo, porque hace sol.
