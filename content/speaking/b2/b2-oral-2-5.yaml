id: b2-oral-2-5
level: B2
taskNumber: 2
titleEs: Cinco minutos antes del estreno
titleZh: 看圖推測：首演前五分鐘
instructions:
  es: Una obra de teatro está a punto de empezar, pero algo no va bien detrás del telón. Mire la imagen, imagine la situación y hable de ella durante unos dos minutos con ayuda de las preguntas. No hay una única respuesta correcta. Después, converse con el examinador sobre sus propias experiencias y opiniones.
  zh: 一齣舞台劇即將開演，後台卻出了狀況。請看圖片想像當時的情況，參考下列問題說約兩分鐘。這一題沒有標準答案。接著和考官談談你自己的經驗與看法。
prompts:
  - es: ¿Qué tipo de obra van a representar? ¿Serán profesionales o aficionados?
    zh: 他們要演什麼樣的戲？可能是職業劇團，還是業餘劇團？
  - es: ¿Qué cree que le pasa al hombre de la corona? ¿Por qué?
    zh: 你認為戴王冠的男子怎麼了？為什麼？
  - es: ¿Quiénes pueden ser las personas que lo rodean?
    zh: 圍在他身邊的人可能是誰？
  - es: ¿Qué le estará diciendo cada una? ¿Cómo se sienten?
    zh: 她們各自可能在對他說什麼？她們的心情如何？
  - es: ¿Qué imagina que sucederá cuando den las ocho?
    zh: 你猜八點一到會發生什麼事？
sceneId: b2-theatre-backstage
examinerRole: Eres el examinador. Escuchas sin interrumpir las hipótesis del candidato sobre el actor que espera detrás del telón y aceptas cualquier interpretación coherente con la imagen. Después le pides que justifique alguna y conversas con él sobre los nervios y la experiencia de actuar o hablar en público, de usted y con una pregunta cada vez.
examinerQuestions:
  - ¿Cuál de las tres personas cree que está ayudando más al actor? ¿Por qué?
  - ¿Ha tenido que actuar o hablar delante de mucha gente? ¿Cómo se sintió?
  - ¿Qué le recomendaría a alguien que se queda en blanco por culpa de los nervios?
  - ¿Cree que en los colegios de su país se enseña lo suficiente a hablar en público?
  - Si le ofrecieran un papel en una obra de teatro, ¿lo aceptaría? ¿Qué personaje le gustaría interpretar?
modelAnswer: >-
  Faltan cinco minutos para el estreno y el teatro está lleno. Por los disfraces de rey y de hada, diría que van a representar
  un cuento infantil, y tengo la sensación de que se trata de un grupo de aficionados, quizá las familias de un colegio.
  El hombre de la corona debe de ser el protagonista y está muerto de miedo. Puede ser que se haya asomado por el telón
  y que, al ver a tanta gente, se haya quedado en blanco. Las hojas del suelo serán el guion: estaría repasándolo
  y se le habrá caído de lo mucho que le temblaban las manos.
  La mujer de los auriculares, que probablemente sea la directora, señala el escenario y le pide que salga de una vez.
  Es comprensible que esté desesperada, aunque así solo conseguirá ponerlo más nervioso. La señora mayor, en cambio,
  mantiene la calma. Como lleva una cinta métrica, supongo que se encarga del vestuario. Le estará aconsejando que beba agua y respire hondo.
  En cuanto a la niña, yo creo que es su hija y que él aceptó el papel porque a ella le hacía ilusión.
  Levanta la varita como si pudiera quitarle el miedo con magia.
  Cuando den las ocho, él saldrá para no decepcionarla y, en cuanto diga la primera frase, se acordará de todo lo demás.
