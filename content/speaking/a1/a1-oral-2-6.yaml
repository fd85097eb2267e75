id: a1-oral-2-6
level: A1
taskNumber: 2
titleEs: Mi ciudad
titleZh: 我的城市
instructions:
  es: Hable de su ciudad o de su pueblo durante dos o tres minutos. Elija tres de los cinco puntos.
  zh: 請用兩到三分鐘介紹你的城市或鄉鎮。從五個項目中選三個來說。
prompts:
  - es: ¿Cómo se llama su ciudad? ¿Dónde está?
    zh: 你的城市叫什麼名字？在哪裡？
  - es: ¿Cómo es? ¿Qué hay en ella?
    zh: 那是什麼樣的城市？那裡有什麼？
  - es: ¿Qué tiempo hace?
    zh: 那裡的天氣怎麼樣？
  - es: ¿Qué medios de transporte usa la gente?
    zh: 當地人使用哪些交通工具？
  - es: ¿Cuál es su lugar favorito? ¿Por qué?
    zh: 你最喜歡哪個地方？為什麼？
examinerRole: Eres el examinador. Escuchas sin interrumpir al candidato, que habla de su ciudad y solo tiene que tratar tres de los cinco puntos. Después haces preguntas cortas para completar la información. Hablas de usted y solo en presente.
examinerQuestions:
  - ¿Su ciudad está cerca del mar?
  - ¿Hay muchos turistas?
  - ¿Hace frío en invierno?
  - ¿Es una ciudad cara o barata?
modelAnswer: >-
  Mi ciudad se llama Hualien y está en el este de Taiwán, entre el mar y las montañas.
  Es pequeña, tranquila y muy bonita. Hay parques, mercados y muchos hoteles.
  En verano hace mucho calor y en invierno no hace mucho frío.
  No hay metro: la gente va en moto, en coche o en autobús.
  Mi lugar favorito es el mercado nocturno, porque la comida es muy buena.
