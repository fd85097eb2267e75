id: b1-oral-3-1
level: B1
taskNumber: 3
titleEs: En una tienda de móviles
titleZh: 描述圖片：在手機行
instructions:
  es: Describa con detalle, durante uno o dos minutos, lo que ve en la imagen y lo que imagina que está pasando. Después, el examinador le hará algunas preguntas sobre su experiencia.
  zh: 請用一到兩分鐘，詳細描述你在圖片中看到的內容，並想像正在發生什麼事。接著，考官會問幾個和你自身經驗有關的問題。
prompts:
  - es: ¿Dónde están estas personas? ¿Qué objetos hay?
    zh: 這些人在哪裡？那裡有哪些東西？
  - es: ¿Cómo son, qué ropa llevan y qué están haciendo?
    zh: 他們長什麼樣子、穿什麼衣服、正在做什麼？
  - es: ¿Qué cree que le ha pasado a la mujer? ¿Cómo se siente?
    zh: 你覺得那位女士遇到了什麼事？她的心情如何？
  - es: ¿Con quién está hablando? ¿Qué cree que se dicen?
    zh: 她正在和誰說話？你覺得他們在說什麼？
  - es: ¿Qué cree que va a pasar después?
    zh: 你覺得接下來會發生什麼事？
sceneId: b1-phone-shop
examinerRole: Eres el examinador y tratas al candidato de usted. Escuchas sin interrumpir la descripción de la imagen de la tienda de móviles. Después le haces preguntas, de una en una, sobre su experiencia al comprar y reparar aparatos electrónicos.
examinerQuestions:
  - ¿Qué haría usted en el lugar de esta mujer?
  - ¿Se le ha roto o ha perdido alguna vez el móvil? ¿Qué hizo?
  - ¿En qué se fija cuando compra un aparato nuevo?
  - ¿Prefiere comprar estos productos en una tienda o por internet? ¿Por qué?
modelAnswer: >-
  En la imagen veo a cuatro personas en una tienda de móviles. Al fondo hay teléfonos en oferta,
  un portátil y varios auriculares. En primer plano, una mujer pelirroja de unos treinta años,
  con jersey amarillo y vaqueros, le está enseñando su móvil al dependiente.
  La pantalla está rota, así que supongo que se le ha caído al suelo. Parece muy preocupada.
  Como lleva el tique en la mano, a lo mejor lo compró hace poco y quiere que se lo cambien.
  El dependiente, un chico con gafas y camiseta verde, se lleva la mano a la cabeza.
  Quizá le esté explicando que la garantía no cubre los golpes.
  A la izquierda, un señor mayor con bastón espera sentado. Puede que sea el abuelo del chico de la derecha,
  que está probando unos auriculares. Creo que, al final, la mujer dejará el móvil en el servicio técnico
  y tendrá que pagar la reparación.
