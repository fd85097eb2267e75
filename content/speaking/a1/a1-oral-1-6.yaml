id: a1-oral-1-6
level: A1
taskNumber: 1
titleEs: Un viaje en grupo
titleZh: 向旅行團的團員自我介紹
instructions:
  es: Usted viaja por España con un grupo de turistas. Hoy es el primer día; preséntese al guía y al grupo. Hable de todos los puntos durante uno o dos minutos.
  zh: 你跟團到西班牙旅行。今天是第一天，請向導遊和團員自我介紹。每個項目都要說到，時間一到兩分鐘。
prompts:
  - es: Nombre y apellido
    zh: 姓名
  - es: Edad y día de su cumpleaños
    zh: 年齡和生日
  - es: Nacionalidad
    zh: 國籍
  - es: Ciudad o pueblo donde vive
    zh: 居住的城市或鄉鎮
  - es: Profesión o estudios
    zh: 職業或學業
  - es: Carácter y gustos
    zh: 個性和喜好
  - es: Lenguas que habla
    zh: 會說的語言
examinerRole: Eres el guía de un viaje por España y hoy conoces al grupo. Escuchas la presentación sin interrumpir y después haces preguntas cortas, de una en una, sobre los datos personales que faltan. Hablas de usted y solo en presente.
examinerQuestions:
  - Perdone, ¿puede repetir su apellido?
  - ¿Qué lenguas habla la gente en su país?
  - ¿Con quién viaja?
  - ¿Qué ciudades de España quiere visitar?
modelAnswer: >-
  Buenos días a todos. Me llamo Wenxiong Li. Tengo cincuenta y seis años y mi cumpleaños es el doce de mayo.
  Soy taiwanés y vivo con mi mujer en Hualien, una ciudad pequeña al lado del mar.
  Soy médico y trabajo en un hospital. Soy un hombre tranquilo y alegre.
  Me gustan los museos y la comida española. Hablo chino, inglés y un poco de español. ¡Encantado!
