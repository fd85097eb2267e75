id: a1-oral-1-4
level: A1
taskNumber: 1
titleEs: Un trabajo nuevo
titleZh: 向新同事自我介紹
instructions:
  es: Hoy es su primer día de trabajo en una empresa española. Preséntese a la directora y a sus compañeros. Hable de todos los puntos durante uno o dos minutos.
  zh: 今天是你到一家西班牙公司上班的第一天。請向主管和同事自我介紹。每個項目都要說到，時間一到兩分鐘。
prompts:
  - es: Nombre y apellido
    zh: 姓名
  - es: Edad
    zh: 年齡
  - es: Nacionalidad y ciudad de origen
    zh: 國籍和家鄉
  - es: Lugar donde vive
    zh: 居住地
  - es: Profesión
    zh: 職業
  - es: Carácter
    zh: 個性
  - es: Lenguas que habla en el trabajo
    zh: 工作時使用的語言
examinerRole: Eres la directora de una empresa española y recibes a una persona nueva en el equipo. Escuchas la presentación sin interrumpir y después haces preguntas cortas, de una en una, sobre los datos personales que faltan. Hablas de usted y solo en presente.
examinerQuestions:
  - ¿Cómo se escribe su nombre?
  - ¿Dónde está su ciudad?
  - ¿Cómo viene a la oficina?
  - ¿Le gusta su profesión? ¿Por qué?
modelAnswer: >-
  Buenos días. Me llamo Zhiwei Huang y tengo treinta y cinco años. Soy taiwanés, de Hsinchu,
  una ciudad del norte de la isla. Ahora vivo en Barcelona, muy cerca de la oficina.
  Soy informático y me gusta mucho mi profesión. Soy un poco serio, pero muy amable y trabajador.
  En el trabajo hablo chino e inglés, y ahora quiero hablar español con vosotros todos los días. Muchas gracias.
