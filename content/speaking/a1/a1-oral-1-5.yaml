id: a1-oral-1-5
level: A1
taskNumber: 1
titleEs: Un intercambio de idiomas
titleZh: 在語言交換活動上自我介紹
instructions:
  es: Usted está en un intercambio de idiomas en una cafetería. Preséntese a las personas de su mesa. Hable de todos los puntos durante uno o dos minutos.
  zh: 你在咖啡廳參加語言交換活動。請向同桌的人自我介紹。每個項目都要說到，時間一到兩分鐘。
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
  - es: Aficiones
    zh: 興趣
  - es: Lenguas que habla y lenguas que quiere aprender
    zh: 會說的語言和想學的語言
examinerRole: Organizas un intercambio de idiomas en una cafetería y hoy viene una persona nueva. Escuchas la presentación sin interrumpir y después haces preguntas cortas, de una en una, sobre los datos personales que faltan. Hablas de usted y solo en presente.
examinerQuestions:
  - ¿Tiene también un nombre español?
  - ¿Dónde estudia español?
  - ¿Tiene amigos de otros países? ¿De dónde son?
  - ¿Qué días puede venir al intercambio?
modelAnswer: >-
  Hola, ¿qué tal? Me llamo Yawen, pero mi nombre español es Elena. Tengo veinticinco años y soy taiwanesa.
  Vivo en Taoyuan con mi hermana y trabajo en un hotel, cerca del aeropuerto. Soy recepcionista.
  Soy simpática y hablo mucho. Me gusta bailar, hacer fotos y viajar.
  Hablo chino y japonés. Ahora estudio español y también quiero aprender francés, porque los idiomas son importantes en mi trabajo.
