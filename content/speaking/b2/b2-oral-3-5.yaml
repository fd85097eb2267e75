id: b2-oral-3-5
level: B2
taskNumber: 3
titleEs: Los riesgos de la inteligencia artificial
titleZh: 討論問卷：人工智慧的風險
instructions:
  es: El gráfico muestra los resultados de una encuesta ficticia sobre lo que opinan los españoles de la inteligencia artificial. Diga qué habría contestado usted y compare su respuesta con los datos. Converse con el examinador durante tres o cuatro minutos, sin preparación previa.
  zh: 圖表是一份虛構問卷的結果，主題是西班牙人對人工智慧的看法。請說說你會怎麼回答，並和調查數據比較。這一題沒有準備時間，請直接和考官對談三到四分鐘。
prompts:
  - es: ¿Qué habría respondido usted? Ponga un ejemplo.
    zh: 你會怎麼回答？請舉一個例子。
  - es: ¿Comparte la principal preocupación de los encuestados?
    zh: 受訪者最擔心的事，你也擔心嗎？
  - es: ¿Qué conclusión general saca de estos datos?
    zh: 從這些數據，你可以得出什麼整體結論？
  - es: ¿Cree que en su país la gente es más optimista o más pesimista?
    zh: 你認為你們國家的人比較樂觀，還是比較悲觀？
chart:
  title: ¿Qué es lo que más le preocupa de la inteligencia artificial?
  bars:
    - { label: La pérdida de empleos, percent: 33 }
    - { label: Los contenidos falsos, percent: 27 }
    - { label: La falta de privacidad, percent: 22 }
    - { label: Depender demasiado de ella, percent: 10 }
    - { label: No me preocupa nada, percent: 8 }
examinerRole: Eres el examinador. Mantienes una conversación informal sobre la encuesta de la inteligencia artificial, de usted y con una pregunta cada vez. Primero preguntas al candidato qué habría respondido; luego le pides que compare e interprete los porcentajes y que valore también las ventajas. No le exiges conocimientos técnicos.
examinerQuestions:
  - ¿Y a usted qué es lo que más le preocupa de esta tecnología?
  - Uno de cada tres encuestados teme que se pierdan empleos. ¿Le parece un temor justificado?
  - ¿Hay algún resultado que le parezca especialmente significativo?
  - ¿Cree que en su país se ve la inteligencia artificial de la misma manera?
  - ¿Para qué tareas le parece útil y cuáles no dejaría nunca en manos de una máquina?
modelAnswer: >-
  A mí lo que más me preocupa son los contenidos falsos, que en la encuesta ocupan el segundo lugar, con un veintisiete por ciento.
  Hace poco, mi tía recibió una llamada con una voz idéntica a la de su hijo y, si no lo hubiera tenido al lado en ese momento,
  habría enviado el dinero que le pedían.
  Comprendo que un tercio de los encuestados tema por el empleo, porque algunas profesiones van a cambiar por completo.
  No obstante, pienso que surgirán otras nuevas, como ocurrió cuando llegaron los ordenadores. Lo importante es que se ayude
  a los trabajadores a adaptarse.
  El dato más significativo, a mi modo de ver, es que solo el ocho por ciento está tranquilo. Dicho de otro modo,
  más de nueve de cada diez personas ven algún peligro; de ahí que hagan falta leyes claras.
  Tengo la impresión de que en Taiwán somos algo más optimistas. Como la industria tecnológica tiene tanto peso en nuestra economía,
  mucha gente considera la inteligencia artificial una oportunidad más que una amenaza.
  Yo la utilizo a menudo para resumir documentos u organizar viajes, y me ahorra muchísimo tiempo. Sin embargo, nunca dejaría
  que una máquina decidiera un tratamiento médico sin que lo revisara un especialista. La última palabra debería tenerla siempre una persona.
