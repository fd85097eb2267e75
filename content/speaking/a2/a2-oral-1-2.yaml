id: a2-oral-1-2
level: A2
taskNumber: 1
titleEs: Mi mejor amigo o amiga
titleZh: 我最好的朋友
instructions:
  es: Hable de su mejor amigo o de su mejor amiga durante dos o tres minutos. Use las preguntas para preparar su monólogo.
  zh: 請用兩到三分鐘談談你最好的朋友。你可以利用下列問題準備內容。
prompts:
  - es: ¿Cómo se llama? ¿Dónde vive y a qué se dedica?
    zh: 這位朋友叫什麼名字？住在哪裡？是做什麼的？
  - es: ¿Cuándo y dónde se conocieron?
    zh: 你們是什麼時候、在哪裡認識的？
  - es: ¿Cómo es físicamente? ¿Qué carácter tiene?
    zh: 這位朋友長什麼樣子？個性怎麼樣？
  - es: ¿En qué se parecen ustedes y en qué son diferentes?
    zh: 你們有哪些地方相像？哪些地方不一樣？
  - es: ¿Cuándo se vieron por última vez? ¿Qué hicieron?
    zh: 你們上次見面是什麼時候？做了什麼？
examinerRole: Eres el examinador. Escuchas sin interrumpir el monólogo del candidato sobre su mejor amigo o amiga. Después le haces preguntas sencillas, de una en una y de usted, para practicar la descripción, la comparación y el pasado.
examinerQuestions:
  - ¿Qué es lo que más le gusta de esa persona?
  - ¿Prefieren hablar por teléfono o escribirse mensajes?
  - ¿Han viajado juntos alguna vez? ¿Adónde?
  - ¿Qué le regaló en su último cumpleaños?
  - ¿Cuándo van a verse otra vez?
modelAnswer: >-
  Mi mejor amiga se llama Peishan. Tiene veintisiete años, vive en Taichung y trabaja de enfermera en un hospital.
  Nos conocimos hace diez años en el instituto, porque estábamos en la misma clase.
  Es alta y delgada, tiene el pelo corto y lleva gafas. Es muy divertida y siempre me ayuda cuando tengo un problema.
  A las dos nos encantan el cine y la montaña, pero ella es más sociable que yo y habla mucho más.
  Ahora no vivimos en la misma ciudad, por eso nos escribimos casi todos los días.
  La vi por última vez el mes pasado. Vino a mi casa, preparamos la cena juntas y lo pasamos muy bien.
