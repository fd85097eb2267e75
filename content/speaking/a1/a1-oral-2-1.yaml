id: a1-oral-2-1
level: A1
taskNumber: 2
titleEs: Mi familia
titleZh: 我的家人
instructions:
  es: Hable de su familia durante dos o tres minutos. Elija tres de los cinco puntos.
  zh: 請用兩到三分鐘介紹你的家人。從五個項目中選三個來說。
prompts:
  - es: ¿Cuántas personas hay en su familia? ¿Quiénes son?
    zh: 你家有幾個人？有哪些人？
  - es: ¿Dónde viven?
    zh: 他們住在哪裡？
  - es: ¿A qué se dedican?
    zh: 他們是做什麼的？
  - es: ¿Cómo son? Hable del físico y del carácter.
    zh: 他們是什麼樣的人？說說外貌和個性。
  - es: ¿Qué hacen ustedes juntos?
    zh: 你們會一起做什麼？
examinerRole: Eres el examinador. Escuchas sin interrumpir al candidato, que habla de su familia y solo tiene que tratar tres de los cinco puntos. Después haces preguntas cortas para completar la información. Hablas de usted y solo en presente.
examinerQuestions:
  - ¿Su familia es grande o pequeña?
  - ¿Viven todos en la misma ciudad?
  - ¿Quién trabaja y quién estudia en su familia?
  - ¿Qué hace con su familia los domingos?
modelAnswer: >-
  En mi familia somos cuatro: mis padres, mi hermano y yo. Ellos viven en Tainan, en el sur de Taiwán.
  Mi padre es taxista, mi madre trabaja en un banco y mi hermano es estudiante.
  Mis padres son bajos y muy simpáticos. Mi hermano es alto, lleva gafas y es un poco serio.
  Los domingos comemos juntos en casa de mis abuelos y después paseamos por el parque.
