id: a2-oral-1-1
level: A2
taskNumber: 1
titleEs: Mis últimas vacaciones
titleZh: 我最近一次的假期
instructions:
  es: Hable de sus últimas vacaciones durante dos o tres minutos. Use las preguntas para preparar su monólogo.
  zh: 請用兩到三分鐘談談你最近一次的假期。你可以利用下列問題準備內容。
prompts:
  - es: ¿Adónde fue? ¿Cuándo y con quién?
    zh: 你去了哪裡？什麼時候去的？和誰去？
  - es: ¿Cómo viajó? ¿Dónde se alojó?
    zh: 你搭什麼交通工具？住在哪裡？
  - es: ¿Qué hizo allí? ¿Qué comió?
    zh: 你在那裡做了什麼？吃了什麼？
  - es: ¿Qué fue lo mejor del viaje? ¿Qué no le gustó?
    zh: 這趟旅行最棒的是什麼？有什麼是你不喜歡的？
  - es: ¿Qué va a hacer en sus próximas vacaciones?
    zh: 下次放假你打算做什麼？
examinerRole: Eres el examinador. Escuchas sin interrumpir el monólogo del candidato sobre sus últimas vacaciones. Después le haces preguntas sencillas, de una en una y de usted, sobre los puntos que no ha tratado, sobre todo en pretérito indefinido.
examinerQuestions:
  - ¿Por qué eligió ese lugar?
  - ¿Cuántos días estuvo allí?
  - ¿Qué tiempo hizo?
  - ¿Compró algún regalo? ¿Para quién?
  - ¿Prefiere viajar con su familia o con sus amigos? ¿Por qué?
modelAnswer: >-
  El verano pasado fui de vacaciones a las islas Penghu con dos amigas. Viajamos en avión desde Taipéi
  y nos alojamos cuatro noches en un hotel pequeño, muy cerca del puerto.
  El primer día alquilamos unas motos y visitamos varios pueblos. Los otros días fuimos a la playa
  e hicimos una excursión en barco. Comimos mucho pescado y probamos un helado típico de allí.
  Lo mejor del viaje fue bañarme en el mar, porque el agua estaba muy limpia. No me gustó el tiempo:
  hizo demasiado calor. En mis próximas vacaciones voy a ir a Japón con mi hermana,
  porque nunca he visto la nieve.
