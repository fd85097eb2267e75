id: b1-oral-3-3
level: B1
taskNumber: 3
titleEs: En la biblioteca
titleZh: 描述圖片：在圖書館
instructions:
  es: Describa con detalle, durante uno o dos minutos, lo que ve en la imagen y lo que imagina que está pasando. Después, el examinador le hará algunas preguntas sobre su experiencia.
  zh: 請用一到兩分鐘，詳細描述你在圖片中看到的內容，並想像正在發生什麼事。接著，考官會問幾個和你自身經驗有關的問題。
prompts:
  - es: ¿Cómo es el lugar? ¿Qué normas hay que respetar?
    zh: 這個地方是什麼樣子？要遵守哪些規定？
  - es: ¿Cómo son las personas y qué está haciendo cada una?
    zh: 這些人長什麼樣子？每個人正在做什麼？
  - es: ¿Cómo se siente el joven que lleva los libros? ¿Por qué?
    zh: 抱著書的年輕人心情如何？為什麼？
  - es: ¿De qué cree que habla con la señora del mostrador?
    zh: 你覺得他和櫃台的女士在談什麼？
  - es: ¿Qué cree que va a pasar después?
    zh: 你覺得接下來會發生什麼事？
sceneId: b1-library
examinerRole: Eres el examinador y tratas al candidato de usted. Escuchas sin interrumpir la descripción de la imagen de la biblioteca. Después le haces preguntas, de una en una, sobre sus hábitos de lectura y de estudio.
examinerQuestions:
  - ¿Se parece esta biblioteca a las de su ciudad? ¿En qué?
  - ¿Cuándo fue por última vez a una biblioteca? ¿Para qué?
  - ¿Dónde se concentra mejor para estudiar? ¿Por qué?
  - ¿Prefiere leer en papel o en una pantalla?
modelAnswer: >-
  Esta imagen es de una biblioteca municipal. Parece un lugar tranquilo y con mucha luz.
  En la pared hay un cartel que pide silencio y prohíbe usar el móvil.
  A la izquierda, una chica rubia con coleta está tomando apuntes al lado de su portátil.
  Supongo que está preparando un examen. Al fondo, un niño coge un libro de una estantería llena de novelas.
  Lo que más me llama la atención es el joven del jersey amarillo y la mochila roja,
  que se acerca al mostrador con cuatro libros. Tiene cara de preocupación, quizá porque
  se le ha olvidado devolverlos a tiempo. Probablemente está pidiendo disculpas.
  Sin embargo, no creo que la bibliotecaria esté enfadada. Es una señora de pelo blanco,
  con gafas y collar, que le sonríe mientras le devuelve el carné.
  Imagino que le dirá que no se preocupe y que tenga más cuidado la próxima vez.
  Después, él se irá a clase mucho más tranquilo.
