id: b1-oral-4-2
level: B1
taskNumber: 4
titleEs: Pedir otra habitación
titleZh: 請飯店換房間
instructions:
  es: Usted llegó ayer a un hotel, pero su habitación no es como la que reservó y ha dormido mal. El examinador es el recepcionista. Hable con él durante dos o tres minutos.
  zh: 你昨天住進一家飯店，但房間和你訂的不一樣，晚上也沒睡好。考官扮演櫃台人員。請和他對話兩到三分鐘。
prompts:
  - es: Dé sus datos y diga qué tipo de habitación reservó.
    zh: 提供你的資料，並說明你訂的是哪一種房間。
  - es: Cuente qué problemas ha tenido.
    zh: 說說你遇到了哪些問題。
  - es: Pida otra habitación por el mismo precio.
    zh: 要求換房間，而且不加價。
  - es: Pregunte qué puede hacer con el equipaje hasta el cambio.
    zh: 詢問換房之前行李該怎麼處理。
sceneId: b1-hotel-reception
examinerRole: Eres el recepcionista del hotel La Gaviota y tratas al cliente de usted. Le pides sus datos, escuchas su queja y te disculpas. Solo queda libre una habitación superior, con terraza y vistas al mar, que cuesta veinte euros más por noche. Si el cliente protesta con educación, se la dejas al mismo precio. Estará lista a las dos y el equipaje puede quedarse en recepción.
examinerQuestions:
  - Buenos días. ¿Qué desea?
  - ¿Me dice su nombre y su número de habitación? ¿Qué había reservado usted?
  - Tiene razón, ha habido un error. ¿Ha tenido algún otro problema?
  - Lo siento mucho. Solo nos queda una habitación superior, con terraza, pero cuesta veinte euros más por noche. ¿Le interesa?
  - Está bien, se la dejo al mismo precio, pero no estará lista hasta las dos. ¿Tiene alguna pregunta?
  - Podemos guardarle el equipaje aquí, en recepción. ¿Quiere que le avisemos cuando terminen de limpiar?
modelAnswer: >-
  Buenos días. Verá, llegué ayer por la tarde y creo que ha habido un error con mi reserva.
  Me llamo Daniel Chen y estoy en la ciento doce. Había reservado una habitación tranquila
  con vistas al mar, pero me han dado una que da al aparcamiento.
  Pues sí. Como está justo encima del bar, anoche no pude dormir hasta las tres por la música.
  Además, el aire acondicionado no funciona y hacía muchísimo calor. Por eso me gustaría cambiar de habitación.
  Me interesa, pero no me parece justo que tenga que pagar más, porque el error no ha sido mío.
  Voy a quedarme cuatro noches más. ¿No podría dejármela al mismo precio?
  Se lo agradezco. Sí, es que ahora me voy de excursión y no volveré hasta la tarde.
  ¿Qué hago con las maletas mientras tanto?
  Perfecto, ahora mismo las bajo. Y sí, por favor, mándenme un mensaje cuando esté lista. Muchas gracias por su ayuda.
