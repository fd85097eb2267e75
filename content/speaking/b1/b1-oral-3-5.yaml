id: b1-oral-3-5
level: B1
taskNumber: 3
titleEs: En un taller mecánico
titleZh: 描述圖片：在修車廠
instructions:
  es: Describa con detalle, durante uno o dos minutos, lo que ve en la imagen y lo que imagina que está pasando. Después, el examinador le hará algunas preguntas sobre su experiencia.
  zh: 請用一到兩分鐘，詳細描述你在圖片中看到的內容，並想像正在發生什麼事。接著，考官會問幾個和你自身經驗有關的問題。
prompts:
  - es: ¿Dónde están estas personas? ¿Qué objetos hay?
    zh: 這些人在哪裡？那裡有哪些東西？
  - es: ¿Qué le pasa al coche?
    zh: 車子怎麼了？
  - es: ¿Cómo son las personas? ¿Qué relación cree que tienen?
    zh: 這些人長什麼樣子？你覺得他們是什麼關係？
  - es: ¿De qué cree que están hablando? ¿Cómo se sienten?
    zh: 你覺得他們在談什麼？心情如何？
  - es: ¿Adónde cree que iban el hombre y el niño? ¿Qué harán ahora?
    zh: 你覺得那位男士和小男孩原本要去哪裡？他們現在會怎麼做？
sceneId: b1-car-repair-shop
examinerRole: Eres el examinador y tratas al candidato de usted. Escuchas sin interrumpir la descripción de la imagen del taller. Después le haces preguntas, de una en una, sobre su experiencia con los medios de transporte y las averías.
examinerQuestions:
  - ¿Qué medio de transporte usa usted más? ¿Por qué?
  - ¿Ha llegado tarde alguna vez por una avería o por un atasco? ¿Qué pasó?
  - Cuando algo se le estropea, ¿intenta arreglarlo o llama a un profesional?
  - ¿Cree que es necesario tener coche en el lugar donde vive?
modelAnswer: >-
  Estas personas están en un taller mecánico. En la pared hay herramientas y botellas de aceite,
  y en el suelo, tres neumáticos y una caja roja. A la izquierda se ve un coche azul
  que debe de tener una avería grave, porque sale humo del motor y ha perdido aceite.
  En el centro está la mecánica, una chica joven que lleva una gorra roja y ropa de trabajo.
  Está señalando el motor mientras habla con el dueño del coche, un señor de pelo gris con gafas, traje y corbata.
  Él tiene un papel en la mano, probablemente el presupuesto, y parece muy preocupado.
  Me imagino que ella le acaba de decir que la reparación va a ser cara.
  A su lado hay un niño con un balón; puede que sea su hijo. Como lleva mochila,
  supongo que iban al colegio cuando el coche se estropeó. ¡No parece que le importe mucho perderse las clases!
  Creo que dejarán el coche allí y cogerán un taxi.
