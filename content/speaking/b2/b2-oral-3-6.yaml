id: b2-oral-3-6
level: B2
taskNumber: 3
titleEs: Lo que valoramos en un amigo
titleZh: 討論問卷：我們看重朋友的哪一點
instructions:
  es: El gráfico muestra los resultados de una encuesta ficticia sobre la amistad, realizada entre jóvenes españoles. Diga qué habría contestado usted y compare su respuesta con los datos. Converse con el examinador durante tres o cuatro minutos, sin preparación previa.
  zh: 圖表是一份虛構問卷的結果，主題是友誼，調查對象是西班牙的年輕人。請說說你會怎麼回答，並和調查數據比較。這一題沒有準備時間，請直接和考官對談三到四分鐘。
prompts:
  - es: ¿Qué cualidad habría escogido usted? ¿Por qué?
    zh: 你會選哪一項特質？為什麼？
  - es: ¿Pondría las respuestas en el mismo orden que los encuestados?
    zh: 如果由你來排序，順序會和受訪者一樣嗎？
  - es: ¿Qué resultado le parece más curioso?
    zh: 你覺得哪一項結果最耐人尋味？
  - es: ¿Cambiarían los datos si se preguntara en su país o a personas de más edad?
    zh: 如果改在你的國家調查，或是改問年紀較大的人，數據會不同嗎？
chart:
  title: ¿Qué es lo que más valora en un amigo?
  bars:
    - { label: Que sea sincero, percent: 40 }
    - { label: Que me apoye siempre, percent: 26 }
    - { label: Que me haga reír, percent: 19 }
    - { label: Que sepa escuchar, percent: 9 }
    - { label: Que comparta mis gustos, percent: 6 }
examinerRole: Eres el examinador. Mantienes una conversación informal sobre la encuesta de la amistad, de usted y con una pregunta cada vez. Primero preguntas al candidato qué habría respondido; luego le pides que compare e interprete los porcentajes y que comente las diferencias entre culturas y entre generaciones.
examinerQuestions:
  - De estas cinco opciones, ¿con cuál se quedaría usted? ¿Por qué?
  - La sinceridad aparece en primer lugar. ¿De verdad queremos que los amigos nos digan siempre lo que piensan?
  - ¿Le extraña que tan poca gente dé importancia a tener los mismos gustos?
  - ¿Qué cree que responderían los jóvenes de su país?
  - ¿Cambia con la edad lo que esperamos de una amistad?
modelAnswer: >-
  Es difícil escoger solo una, pero yo me quedaría con que sepa escuchar. Cuando tengo un problema, no busco a alguien que me dé consejos,
  sino a alguien que me entienda sin juzgarme. Por eso me extraña que esta opción no llegue ni al diez por ciento
  y que el sentido del humor tenga más del doble de respuestas.
  Según el gráfico, cuatro de cada diez jóvenes ponen la sinceridad por encima de todo. En teoría estoy de acuerdo,
  aunque en la práctica a nadie le sienta bien que lo critiquen. Creo que hay que decir la verdad, siempre y cuando se haga con cariño.
  En lo que sí coincido con ellos es en dejar los gustos para el final. A mi mejor amiga le apasiona la montaña,
  mientras que yo prefiero la ciudad, y llevamos quince años siendo inseparables.
  En Taiwán probablemente ganaría el apoyo, que aquí obtiene alrededor de una cuarta parte de los votos. Solemos ser menos directos
  que los españoles y preferimos demostrar el afecto con hechos.
  Por último, está claro que la edad influye. A los veinte años quieres un grupo grande con el que divertirte,
  pero, a medida que te haces mayor, te conformas con dos o tres personas que estén a tu lado cuando las necesites.
