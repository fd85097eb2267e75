id: a1-oral-1-2
level: A1
taskNumber: 1
titleEs: Busco una habitación
titleZh: 向房東自我介紹
instructions:
  es: Usted quiere alquilar una habitación en Madrid. Preséntese a la dueña del piso. Hable de todos los puntos durante uno o dos minutos.
  zh: 你想在馬德里租一個房間。請向房東自我介紹。每個項目都要說到，時間一到兩分鐘。
prompts:
  - es: Nombre y apellido
    zh: 姓名
  - es: Edad
    zh: 年齡
  - es: Nacionalidad
    zh: 國籍
  - es: Lugar donde vive ahora
    zh: 目前住的地方
  - es: Trabajo o estudios y horario
    zh: 工作或學業，以及上班或上課的時間
  - es: Carácter
    zh: 個性
  - es: Lenguas que habla
    zh: 會說的語言
examinerRole: Eres la dueña de un piso en Madrid y alquilas una habitación. Escuchas la presentación sin interrumpir y después haces preguntas cortas, de una en una, sobre los datos personales que faltan. Hablas de usted y solo en presente.
examinerQuestions:
  - Perdone, ¿puede repetir su nombre?
  - ¿Dónde trabaja o estudia?
  - ¿A qué hora llega a casa normalmente?
  - ¿Tiene perro o gato?
modelAnswer: >-
  Buenas tardes. Me llamo Jiahao Lin, tengo veintiocho años y soy taiwanés.
  Ahora vivo en casa de un amigo, pero está muy lejos de mi trabajo.
  Soy ingeniero y trabajo en una oficina del centro, de lunes a viernes, de nueve a seis.
  Soy una persona tranquila y simpática, y no me gustan mucho las fiestas.
  Hablo chino e inglés, y estudio español los sábados.
