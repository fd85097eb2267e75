id: a1-oral-2-4
level: A1
taskNumber: 2
titleEs: Un día normal
titleZh: 我的一天
instructions:
  es: Hable de un día normal de su vida durante dos o tres minutos. Elija tres de los cinco puntos.
  zh: 請用兩到三分鐘介紹你平常的一天。從五個項目中選三個來說。
prompts:
  - es: ¿A qué hora se levanta? ¿Qué hace después?
    zh: 你幾點起床？起床後做什麼？
  - es: ¿Cómo va al trabajo o a clase?
    zh: 你怎麼去上班或上學？
  - es: ¿Qué horario tiene?
    zh: 你上班或上課的時間是幾點到幾點？
  - es: ¿Qué hace por la tarde?
    zh: 你下午和傍晚做什麼？
  - es: ¿Qué hace por la noche? ¿A qué hora se acuesta?
    zh: 你晚上做什麼？幾點上床睡覺？
examinerRole: Eres el examinador. Escuchas sin interrumpir al candidato, que habla de un día normal y solo tiene que tratar tres de los cinco puntos. Después haces preguntas cortas para completar la información. Hablas de usted y solo en presente.
examinerQuestions:
  - ¿A qué hora sale de casa?
  - ¿Dónde come normalmente?
  - ¿Se ducha por la mañana o por la noche?
  - ¿Cuántas horas duerme?
modelAnswer: >-
  De lunes a viernes me levanto a las siete. Primero me ducho y después desayuno en la cocina.
  Voy al trabajo en metro, porque es rápido y barato. Trabajo en una oficina de nueve a cinco.
  Por la tarde voy al supermercado o estudio español en la biblioteca.
  Por la noche ceno con mi novia y vemos un poco la televisión. Me acuesto a las once y media.
