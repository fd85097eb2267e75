id: a2-oral-1-6
level: A2
taskNumber: 1
titleEs: Mi afición favorita
titleZh: 我最喜歡的休閒活動
instructions:
  es: Hable durante dos o tres minutos de la actividad que más le gusta hacer en su tiempo libre. Use las preguntas para preparar su monólogo.
  zh: 請用兩到三分鐘談談你空閒時最喜歡做的事。你可以利用下列問題準備內容。
prompts:
  - es: ¿Cuál es su afición favorita? ¿Por qué le gusta?
    zh: 你最喜歡的休閒活動是什麼？為什麼喜歡？
  - es: ¿Cuándo y cómo empezó?
    zh: 你是什麼時候開始的？怎麼開始的？
  - es: ¿Dónde, cuándo y con quién la practica?
    zh: 你都在哪裡、什麼時候、和誰一起從事這項活動？
  - es: ¿Qué se necesita para practicarla? ¿Es cara?
    zh: 從事這項活動需要哪些東西？花費高嗎？
  - es: ¿Qué otra actividad le gustaría aprender?
    zh: 你還想學什麼？
examinerRole: Eres el examinador. Escuchas sin interrumpir el monólogo del candidato sobre su afición favorita. Después le haces preguntas sencillas, de una en una y de usted, sobre sus costumbres, sus experiencias recientes y sus planes.
examinerQuestions:
  - ¿Cuántas horas a la semana dedica a su afición?
  - ¿Es fácil o difícil de aprender? ¿Por qué?
  - ¿Hay mucha gente en su país con la misma afición?
  - ¿Qué ha hecho esta semana en su tiempo libre?
  - ¿Qué va a hacer el próximo fin de semana?
modelAnswer: >-
  Mi afición favorita es montar en bicicleta. Me gusta porque paso muchas horas en la oficina y necesito estar al aire libre.
  Empecé hace cuatro años, cuando un compañero de trabajo me invitó a una excursión. Terminé muy cansada, pero me encantó.
  Ahora salgo todos los domingos con un grupo de amigos. Quedamos temprano, vamos por un camino al lado del río
  y después desayunamos juntos. Este año también hemos ido dos veces a la montaña.
  Solo se necesitan una bicicleta, un casco y ropa cómoda. Una buena bicicleta es bastante cara, pero se puede alquilar.
  En el futuro me gustaría aprender a tocar la guitarra, porque cuando llueve me aburro en casa.
