id: b2-oral-3-1
level: B2
taskNumber: 3
titleEs: Cómo nos informamos
titleZh: 討論問卷：從哪裡得知新聞
instructions:
  es: El gráfico muestra los resultados de una encuesta ficticia sobre cómo siguen la actualidad los adultos en España. Diga qué habría contestado usted y compare su respuesta con los datos. Converse con el examinador durante tres o cuatro minutos, sin preparación previa.
  zh: 圖表是一份虛構問卷的結果，主題是西班牙成年人如何掌握時事。請說說你會怎麼回答，並和調查數據比較。這一題沒有準備時間，請直接和考官對談三到四分鐘。
prompts:
  - es: ¿Qué opción habría elegido usted? ¿Por qué?
    zh: 你會選哪個選項？為什麼？
  - es: ¿Coincide su respuesta con la más frecuente?
    zh: 你的答案和最多人選的一樣嗎？
  - es: ¿Qué dato le llama más la atención? ¿Cómo lo explica?
    zh: 哪一項數據最引起你的注意？你會怎麼解釋？
  - es: ¿Serían parecidos los resultados en su país?
    zh: 如果在你的國家調查，結果會差不多嗎？
chart:
  title: ¿Qué medio utiliza más para informarse?
  bars:
    - { label: La televisión, percent: 34 }
    - { label: Las redes sociales, percent: 29 }
    - { label: La prensa digital, percent: 19 }
    - { label: La radio, percent: 14 }
    - { label: La prensa en papel, percent: 4 }
examinerRole: Eres el examinador. Mantienes una conversación informal sobre la encuesta de los medios de comunicación, de usted y con una pregunta cada vez. Primero preguntas al candidato qué habría respondido; luego le pides que compare e interprete los porcentajes y que opine sobre la fiabilidad de las noticias.
examinerQuestions:
  - Si le hubieran hecho esta pregunta, ¿qué habría contestado? ¿Por qué?
  - Fíjese en los resultados. ¿En qué coincide con los encuestados? ¿Le sorprende algún dato?
  - ¿Cree que en su país los porcentajes serían parecidos?
  - ¿Cómo distingue usted una noticia fiable de una falsa?
  - ¿Piensa que los periódicos en papel acabarán desapareciendo?
modelAnswer: >-
  Yo habría contestado que las redes sociales, porque las miro todas las mañanas en el metro y en diez minutos
  me entero de lo más importante. En eso coincido con el veintinueve por ciento de los encuestados, aunque no es la opción más elegida.
  La verdad es que me sorprende que la televisión siga en primer lugar, con algo más de un tercio de las respuestas.
  Supongo que se debe a que han participado personas de todas las edades; si solo hubieran preguntado a los jóvenes,
  el resultado habría sido muy distinto. Tampoco esperaba que la radio llegara al catorce por ciento.
  Será que mucha gente la escucha mientras conduce.
  En Taiwán, creo que las redes ocuparían el primer puesto, ya que hasta los abuelos comparten noticias en el grupo de la familia.
  Lo malo es que así circulan muchas noticias falsas. Yo, cuando un titular me parece exagerado, compruebo quién lo ha publicado
  y lo busco en otros medios antes de reenviarlo.
  En cuanto a la prensa en papel, es lógico que solo la prefiera un cuatro por ciento, pues cuando llega al quiosco
  ya se ha quedado anticuada. Aun así, no creo que desaparezca del todo. Quizá se convierta en un producto de fin de semana
  para quienes disfrutan leyendo con calma.
