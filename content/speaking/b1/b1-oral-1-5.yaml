id: b1-oral-1-5
level: B1
taskNumber: 1
titleEs: Mi trabajo ideal
titleZh: 我理想中的工作
instructions:
  es: Prepare una exposición de dos o tres minutos sobre el trabajo que le gustaría tener. Hable de todos los puntos de la tarjeta. Empiece con una introducción y termine con una conclusión.
  zh: 請準備一段兩到三分鐘的口頭報告，談談你想從事的工作。題卡上的每個要點都要談到，並且要有開場和結論。
prompts:
  - es: Qué trabajo es y en qué consiste.
    zh: 那是什麼工作，工作內容是什麼。
  - es: Desde cuándo le interesa y por qué.
    zh: 你從什麼時候開始感興趣，原因是什麼。
  - es: Qué formación y qué cualidades se necesitan.
    zh: 需要什麼學經歷和特質。
  - es: Qué ventajas e inconvenientes tiene.
    zh: 這份工作有哪些優點和缺點。
  - es: Qué ha hecho o qué piensa hacer para conseguirlo.
    zh: 為了得到這份工作，你做過或打算做哪些事。
examinerRole: Eres el examinador y tratas al candidato de usted. Escuchas sin interrumpir su exposición sobre su trabajo ideal. Al final le preguntas por los puntos de la tarjeta que no ha tratado o le pides algún detalle. Haces las preguntas de una en una.
examinerQuestions:
  - ¿Conoce a alguien que se dedique a eso? ¿Qué le ha contado?
  - ¿Cómo sería un día normal en ese trabajo?
  - ¿Es fácil encontrar un puesto así en su país?
  - ¿Qué otra profesión elegiría como segunda opción?
modelAnswer: >-
  Pasamos gran parte de la vida trabajando, así que es importante que nuestra profesión nos guste.
  Yo trabajo en un banco, pero me encantaría ser guía turístico, es decir, acompañar a grupos
  de viajeros y explicarles la historia y las costumbres de mi país.
  La idea nació hace dos años, cuando les enseñé Tainan a unos amigos mexicanos.
  Disfruté tanto que empecé a pensar en cambiar de profesión.
  Para ser guía hay que hablar idiomas, saber mucho de historia y aprobar un examen.
  Además, hace falta ser organizado y tener paciencia.
  La mayor ventaja es que cada día es diferente y conoces a gente de todo el mundo.
  El inconveniente es que se trabaja los días de fiesta y no se gana lo mismo todos los meses.
  De momento, he hecho un curso de turismo y soy voluntario en un museo. Cuando hable mejor español, me presentaré al examen.
  En resumen, sé que no será fácil, pero quiero intentarlo.
