id: b1-oral-3-6
level: B1
taskNumber: 3
titleEs: De acampada junto a un lago
titleZh: 描述圖片：在湖邊露營
instructions:
  es: Describa con detalle, durante uno o dos minutos, lo que ve en la imagen y lo que imagina que está pasando. Después, el examinador le hará algunas preguntas sobre su experiencia.
  zh: 請用一到兩分鐘，詳細描述你在圖片中看到的內容，並想像正在發生什麼事。接著，考官會問幾個和你自身經驗有關的問題。
prompts:
  - es: ¿Cómo es el paisaje? ¿Qué tiempo hace?
    zh: 這裡的風景如何？天氣怎麼樣？
  - es: ¿Cómo son las personas? ¿Qué relación cree que tienen?
    zh: 這些人長什麼樣子？你覺得他們是什麼關係？
  - es: ¿Qué está haciendo cada una? ¿De qué cree que hablan?
    zh: 每個人正在做什麼？你覺得他們在聊什麼？
  - es: ¿Qué cosas han llevado?
    zh: 他們帶了哪些東西？
  - es: ¿Qué cree que va a pasar más tarde?
    zh: 你覺得晚一點會發生什麼事？
sceneId: b1-campsite
examinerRole: Eres el examinador y tratas al candidato de usted. Escuchas sin interrumpir la descripción de la imagen de la acampada. Después le haces preguntas, de una en una, sobre su experiencia con las actividades al aire libre.
examinerQuestions:
  - ¿Ha dormido alguna vez en una tienda de campaña? ¿Cómo fue?
  - ¿Qué le gustaría hacer en un lugar como este?
  - ¿Ha tenido que cambiar de planes alguna vez por el mal tiempo?
  - ¿Qué lugar de su país me recomienda para disfrutar de la naturaleza?
modelAnswer: >-
  En esta imagen se ve un paisaje precioso, con un lago, pinos y montañas con nieve.
  Hay cuatro personas que parecen de la misma familia y que seguramente han ido a pasar el fin de semana.
  El padre, un hombre moreno con barba y camiseta roja, está terminando de montar una tienda de campaña naranja.
  A su lado, una niña de unos ocho años juega con una pelota. Tal vez le esté pidiendo a su madre que juegue con ella,
  pero la madre, que lleva un jersey morado, prefiere tomarse un café sentada tranquilamente.
  Al fondo, un señor con sombrero, que podría ser el abuelo, está pescando en la orilla.
  Han llevado muchas cosas: una bicicleta, una mochila, un saco de dormir y una nevera para las bebidas.
  De momento hace sol y todos están de buen humor. Sin embargo, a la derecha hay unas nubes muy grises,
  así que es posible que llueva y que tengan que cenar dentro de la tienda.
