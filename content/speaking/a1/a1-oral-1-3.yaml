id: a1-oral-1-3
level: A1
taskNumber: 1
titleEs: En un curso de cocina
titleZh: 在烹飪課上自我介紹
instructions:
  es: Hoy empieza usted un curso de cocina española. Preséntese al profesor y al grupo. Hable de todos los puntos durante uno o dos minutos.
  zh: 你今天開始上西班牙料理課。請向老師和全班自我介紹。每個項目都要說到，時間一到兩分鐘。
prompts:
  - es: Nombre y edad
    zh: 名字和年齡
  - es: Nacionalidad
    zh: 國籍
  - es: Lugar donde vive
    zh: 居住地
  - es: Profesión o estudios
    zh: 職業或學業
  - es: Carácter
    zh: 個性
  - es: Lenguas que habla
    zh: 會說的語言
  - es: Comida favorita
    zh: 最喜歡的食物
examinerRole: Eres el profesor de un curso de cocina española y hoy conoces a tus alumnos. Escuchas la presentación sin interrumpir y después haces preguntas cortas, de una en una, sobre los datos personales que faltan. Hablas de usted y solo en presente.
examinerQuestions:
  - ¿Cuál es su apellido?
  - ¿Vive cerca de la escuela?
  - ¿Qué lengua habla en casa?
  - ¿Por qué quiere hacer este curso?
modelAnswer: >-
  ¡Hola a todos! Soy Meiling y tengo cuarenta y dos años. Soy taiwanesa, de Kaohsiung,
  pero vivo aquí, en Valencia, con mi marido y mis dos hijas. Soy profesora de música en un colegio.
  Soy muy sociable y me gusta conocer gente. Hablo chino, taiwanés y un poco de español.
  Mi comida favorita es la paella y quiero aprender a cocinar platos españoles para mi familia.
