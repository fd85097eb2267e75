id: b1-oral-3-4
level: B1
taskNumber: 3
titleEs: En el gimnasio
titleZh: 描述圖片：在健身房
instructions:
  es: Describa con detalle, durante uno o dos minutos, lo que ve en la imagen y lo que imagina que está pasando. Después, el examinador le hará algunas preguntas sobre su experiencia.
  zh: 請用一到兩分鐘，詳細描述你在圖片中看到的內容，並想像正在發生什麼事。接著，考官會問幾個和你自身經驗有關的問題。
prompts:
  - es: ¿Qué hay en este lugar? ¿Qué actividades se pueden hacer?
    zh: 這個地方有哪些東西？可以從事哪些活動？
  - es: ¿Cómo son las personas y qué ropa llevan?
    zh: 這些人長什麼樣子？穿什麼衣服？
  - es: ¿Qué está haciendo cada una? ¿Cómo cree que se sienten?
    zh: 每個人正在做什麼？你覺得他們感覺如何？
  - es: ¿Quién cree que es el hombre de la barba? ¿Qué está diciendo?
    zh: 你覺得留落腮鬍的男士是誰？他正在說什麼？
  - es: ¿Qué cree que van a hacer después estas personas?
    zh: 你覺得這些人接下來會做什麼？
sceneId: b1-gym
examinerRole: Eres el examinador y tratas al candidato de usted. Escuchas sin interrumpir la descripción de la imagen del gimnasio. Después le haces preguntas, de una en una, sobre su experiencia con el deporte y el ejercicio.
examinerQuestions:
  - ¿Ha ido alguna vez a un gimnasio como este? ¿Qué le pareció?
  - ¿Cuál de las clases del cartel elegiría? ¿Por qué?
  - ¿Hace ahora más o menos ejercicio que hace unos años?
  - ¿Qué hacen las personas mayores de su país para estar en forma?
modelAnswer: >-
  Veo a cuatro personas de distintas edades en un gimnasio. Son las nueve de la mañana y,
  según el cartel, hay clases de yoga, baile y natación. En el suelo hay una pelota grande, una cuerda y una bolsa de deporte.
  En el centro, una chica rubia con camiseta morada está levantando pesas y parece que se lo pasa bien.
  Enfrente de ella hay un hombre con barba que debe de ser el monitor, porque lleva una carpeta.
  Creo que le está diciendo que lo hace muy bien y que siga un poco más.
  A la izquierda, un señor mayor camina en una de esas máquinas que sirven para correr sin moverse del sitio.
  Está sudando y parece bastante cansado. A lo mejor el médico le ha recomendado que haga ejercicio.
  A la derecha, una mujer de pelo rizado descansa en un banco con una botella de agua.
  Supongo que ella se quedará a la clase de yoga y que los demás se ducharán dentro de un rato.
