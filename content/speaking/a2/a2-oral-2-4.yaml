id: a2-oral-2-4
level: A2
taskNumber: 2
titleEs: En la consulta
titleZh: 描述圖片：在診間裡
instructions:
  es: Mire la imagen y descríbala durante dos o tres minutos. Hable del lugar, de las personas y de cómo se sienten. Las preguntas pueden ayudarle.
  zh: 請看圖片，用兩到三分鐘描述。說說地點、人物和他們的感受。你可以參考下列問題。
prompts:
  - es: ¿Dónde están estas personas?
    zh: 這些人在哪裡？
  - es: ¿Qué ropa lleva el hombre? ¿Qué cree que le pasa?
    zh: 那位男士穿什麼衣服？你覺得他怎麼了？
  - es: ¿Quién cree que es la niña? ¿Cómo se siente?
    zh: 你覺得小女孩是誰？她的心情怎麼樣？
  - es: ¿Cómo es la mujer? ¿Qué está haciendo?
    zh: 那位女士長什麼樣子？她正在做什麼？
  - es: ¿Qué muebles y objetos hay? ¿Dónde están?
    zh: 有哪些家具和物品？分別在哪裡？
  - es: ¿Qué cree que va a hacer el hombre después?
    zh: 你覺得那位男士接下來會做什麼？
sceneId: a2-doctor-office
examinerRole: Eres el examinador. Escuchas sin interrumpir la descripción de la imagen de la consulta. Después haces preguntas sencillas, de una en una y de usted, sobre las personas, su estado y los objetos que el candidato no ha mencionado.
examinerQuestions:
  - ¿Qué tiempo hace? ¿Cómo lo sabe?
  - ¿Cuántos años cree que tiene la niña? ¿Qué tiene en las manos?
  - ¿Qué hay en la pared, entre la puerta y la ventana?
  - ¿Qué cree que le está diciendo la médica al hombre?
modelAnswer: >-
  En esta imagen hay tres personas en un centro de salud. A la izquierda está sentado un hombre
  con un jersey azul y una bufanda roja. Creo que tiene gripe, porque tiene la nariz roja y le duele la cabeza.
  Detrás de él hay una niña con un vestido amarillo. Me parece que es su hija y que está preocupada.
  La médica tiene el pelo gris y lleva gafas. Está hablando con el hombre y le enseña un termómetro.
  Encima de la mesa hay un ordenador y un vaso de agua, y al fondo veo un armario con medicamentos.
  Después, el hombre va a ir a la farmacia y va a descansar en casa.
