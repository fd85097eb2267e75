id: a1-oral-1-1
level: A1
taskNumber: 1
titleEs: El primer día de clase
titleZh: 上課第一天的自我介紹
instructions:
  es: Hoy es su primer día en una escuela de español. Preséntese a la profesora y a sus compañeros. Hable de todos los puntos durante uno o dos minutos.
  zh: 今天是你到西班牙語學校上課的第一天。請向老師和同學自我介紹。每個項目都要說到，時間一到兩分鐘。
prompts:
  - es: Nombre y apellido
    zh: 姓名
  - es: Edad
    zh: 年齡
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
examinerRole: Eres la profesora de una escuela de español y hoy es el primer día de clase. Escuchas la presentación sin interrumpir y después haces preguntas cortas, de una en una, sobre los datos personales que faltan. Hablas de usted y solo en presente.
examinerQuestions:
  - ¿Cómo se escribe su apellido?
  - ¿De qué ciudad es usted?
  - ¿Con quién vive?
  - ¿Por qué estudia español?
modelAnswer: >-
  Hola, buenos días. Me llamo Yiting y mi apellido es Chen. Tengo veinte años y soy taiwanesa.
  Soy de Tainan, pero ahora vivo en Taipéi, en un piso pequeño, con dos amigas.
  Soy estudiante: estudio Historia en la universidad. Soy alegre y trabajadora, pero también un poco tímida.
  Hablo chino, inglés y un poco de español. Estudio español porque quiero viajar por España. ¡Encantada!
