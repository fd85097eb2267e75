id: b2-oral-3-3
level: B2
taskNumber: 3
titleEs: Un dinero inesperado
titleZh: 討論問卷：一筆意外之財
instructions:
  es: El gráfico muestra los resultados de una encuesta ficticia sobre lo que harían los españoles con un premio de lotería. Diga qué habría contestado usted y compare su respuesta con los datos. Converse con el examinador durante tres o cuatro minutos, sin preparación previa.
  zh: 圖表是一份虛構問卷的結果，主題是西班牙人會如何運用彩券獎金。請說說你會怎麼回答，並和調查數據比較。這一題沒有準備時間，請直接和考官對談三到四分鐘。
prompts:
  - es: ¿A qué dedicaría usted ese dinero? ¿Por qué?
    zh: 你會把這筆錢用在哪裡？為什麼？
  - es: ¿En qué se diferencian sus prioridades de las de los encuestados?
    zh: 你的優先順序和受訪者有什麼不同？
  - es: ¿Qué revelan los datos sobre las preocupaciones de la gente?
    zh: 這些數據反映出大家在擔心什麼？
  - es: ¿Cuál sería la respuesta más frecuente en su país?
    zh: 在你的國家，最多人選的答案會是哪一個？
chart:
  title: Si le tocaran cien mil euros, ¿qué es lo primero que haría?
  bars:
    - { label: Pagar deudas, percent: 38 }
    - { label: Viajar, percent: 25 }
    - { label: Ahorrar o invertir, percent: 18 }
    - { label: Ayudar a la familia, percent: 11 }
    - { label: Montar un negocio, percent: 6 }
    - { label: Donar una parte, percent: 2 }
examinerRole: Eres el examinador. Mantienes una conversación informal sobre la encuesta del premio de lotería, de usted y con una pregunta cada vez. Primero preguntas al candidato qué habría respondido; luego le pides que compare e interprete los porcentajes y que opine sobre el ahorro y la felicidad. No le preguntas cuánto gana ni cuánto dinero tiene.
examinerQuestions:
  - Imagine que le toca ese premio. ¿Qué es lo primero que haría?
  - Mire ahora los datos. ¿Por qué cree que pagar deudas es la respuesta más frecuente?
  - Muy pocos montarían un negocio o donarían una parte. ¿A qué puede deberse?
  - ¿Saldrían los mismos resultados en su país? ¿Se le da mucha importancia al ahorro?
  - Dicen que el dinero no da la felicidad. ¿Usted qué opina?
modelAnswer: >-
  Pues, si me tocara ese dinero, lo primero que haría sería ayudar a mis padres. Se sacrificaron mucho para que yo pudiera estudiar
  y me encantaría reformarles la casa. Por lo que veo, estoy en minoría, porque solo el once por ciento ha elegido esa opción.
  La respuesta más frecuente es pagar deudas, con casi cuatro de cada diez encuestados. Me imagino que se refieren sobre todo a la hipoteca,
  lo cual demuestra que la gente busca tranquilidad más que lujos. Por otro lado, me resulta curioso que una cuarta parte piense antes que nada en viajar.
  Que tan pocos quieran montar un negocio me parece normal, ya que se arriesgarían a perderlo todo. En cambio, es una lástima
  que apenas un dos por ciento piense en donar, aunque hay que tener en cuenta que se pregunta por lo primero que harían.
  Yo diría que en mi país ganaría la opción de ahorrar o invertir. Desde pequeños nos enseñan a guardar el dinero que nos regalan
  en Año Nuevo, y muchos de mis compañeros compran acciones.
  ¿Que si el dinero da la felicidad? Hasta cierto punto, sí, porque evita muchas preocupaciones. Pero, una vez cubiertas las necesidades básicas,
  de poco sirve tener más si no tienes con quién disfrutarlo.
