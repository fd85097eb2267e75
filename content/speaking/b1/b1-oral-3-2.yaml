id: b1-oral-3-2
level: B1
taskNumber: 3
titleEs: En la recepción de un hotel
titleZh: 描述圖片：在飯店櫃台
instructions:
  es: Describa con detalle, durante uno o dos minutos, lo que ve en la imagen y lo que imagina que está pasando. Después, el examinador le hará algunas preguntas sobre su experiencia.
  zh: 請用一到兩分鐘，詳細描述你在圖片中看到的內容，並想像正在發生什麼事。接著，考官會問幾個和你自身經驗有關的問題。
prompts:
  - es: ¿Cómo es el hotel? ¿Dónde cree que está?
    zh: 這家飯店是什麼樣子？你覺得它位在哪裡？
  - es: ¿Cómo son las personas? ¿Qué relación cree que tienen?
    zh: 這些人長什麼樣子？你覺得他們是什麼關係？
  - es: ¿Qué están haciendo? ¿Qué equipaje llevan?
    zh: 他們正在做什麼？帶了哪些行李？
  - es: ¿De qué cree que están hablando?
    zh: 你覺得他們在談什麼？
  - es: ¿Qué cree que van a hacer esta tarde?
    zh: 你覺得他們今天下午會做什麼？
sceneId: b1-hotel-reception
examinerRole: Eres el examinador y tratas al candidato de usted. Escuchas sin interrumpir la descripción de la imagen del hotel. Después le haces preguntas, de una en una, sobre los lugares donde se aloja cuando viaja.
examinerQuestions:
  - ¿Le gustaría pasar unos días en un hotel como este? ¿Por qué?
  - Cuando viaja, ¿dónde suele alojarse?
  - ¿Qué es lo más importante para usted al elegir un alojamiento?
  - ¿Ha tenido alguna vez un problema en un viaje? ¿Cómo lo solucionó?
modelAnswer: >-
  La imagen muestra la recepción de un hotel de tres estrellas. Debe de estar en la costa,
  porque por la ventana se ven la playa, un barco y una palmera.
  Me parece que los clientes son un matrimonio y su hija, y que acaban de llegar,
  ya que todavía tienen allí dos maletas y una mochila.
  El padre, que tiene barba y lleva una camiseta verde, está enseñando su pasaporte.
  La recepcionista, una chica morena con chaqueta morada, le da la llave con una sonrisa.
  Seguramente le está diciendo en qué planta está la habitación y a qué hora se sirve el desayuno.
  Mientras tanto, la madre, que es rubia y va vestida de rojo, mira un plano.
  La niña lleva un flotador y señala la ventana: está claro que quiere que la lleven a la playa.
  Como solo son las cuatro y hace sol, imagino que subirán a dejar el equipaje y luego irán a bañarse.
