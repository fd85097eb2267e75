id: a2-oral-1-5
level: A2
taskNumber: 1
titleEs: Una fiesta de mi país
titleZh: 家鄉的節慶
instructions:
  es: Elija una fiesta importante de su país y hable de ella durante dos o tres minutos. Use las preguntas para preparar su monólogo.
  zh: 請選一個在你們國家很重要的節慶，用兩到三分鐘介紹。你可以利用下列問題準備內容。
prompts:
  - es: ¿Cómo se llama la fiesta? ¿Cuándo se celebra?
    zh: 這個節慶叫什麼？在什麼時候？
  - es: ¿Qué hay que preparar antes?
    zh: 過節前要準備什麼？
  - es: ¿Qué hace la gente? ¿Qué se come?
    zh: 大家會做什麼？吃什麼？
  - es: ¿Dónde y con quién la celebró la última vez?
    zh: 你上次是在哪裡、和誰一起過的？
  - es: ¿Qué le gusta de esa fiesta y qué no le gusta?
    zh: 這個節慶有哪些地方你喜歡？哪些你不喜歡？
examinerRole: Eres el examinador y conoces poco las fiestas del país del candidato. Escuchas su monólogo sin interrumpir. Después le haces preguntas sencillas, de una en una y de usted, sobre las costumbres de esa fiesta y sobre su experiencia.
examinerQuestions:
  - ¿Cuántos días de vacaciones tiene la gente en esa fiesta?
  - ¿Quién prepara la comida en su familia?
  - ¿La gente se hace regalos o lleva ropa especial?
  - ¿Cómo celebraba esa fiesta cuando iba al colegio?
  - ¿Conoce alguna fiesta española? ¿Cuál?
modelAnswer: >-
  La fiesta más importante de Taiwán es el Año Nuevo Lunar, que se celebra en enero o en febrero.
  Unos días antes hay que limpiar toda la casa y poner papeles rojos en la puerta.
  La última noche del año las familias cenan juntas. Siempre hay pescado, porque trae buena suerte.
  Después, los mayores dan a los niños sobres rojos con dinero.
  La última vez fui con mis padres a casa de mis abuelos, en Chiayi. Jugué a las cartas con mis primos
  y al día siguiente visitamos un templo.
  Me encanta esta fiesta porque veo a toda mi familia, pero no me gusta viajar esos días: hay demasiado tráfico.
