id: a2-oral-3-3
level: A2
taskNumber: 3
titleEs: Comprar un billete de tren
titleZh: 在車站買火車票
instructions:
  es: Usted está en una estación de Madrid y quiere viajar hoy a Valencia para pasar allí el fin de semana. El examinador es el empleado que vende los billetes. Hable con él durante tres o cuatro minutos.
  zh: 你在馬德里的火車站，想今天出發到瓦倫西亞度週末。考官扮演售票員。請和他對話三到四分鐘。
prompts:
  - es: Salude, diga adónde quiere ir y pregunte por los horarios.
    zh: 打招呼，說明你要去哪裡，並詢問發車時間。
  - es: Elija un tren y pregunte cuánto dura el viaje.
    zh: 選一班火車，並詢問車程多久。
  - es: Diga cuándo quiere volver y qué asiento prefiere.
    zh: 說明你想什麼時候回來、想坐什麼座位。
  - es: Pregunte el precio y diga cómo va a pagar.
    zh: 詢問票價，並說明付款方式。
  - es: Pregunte de dónde sale el tren y despídase.
    zh: 詢問在哪裡上車，並道別。
sceneId: a2-train-station
examinerRole: Eres el empleado de la taquilla de una estación de Madrid y tratas al viajero de usted. Es viernes y son las diez. El tren de las diez y media a Valencia está completo; quedan plazas a las doce y a las cuatro. El viaje dura unas dos horas. La ida cuesta treinta y cinco euros, y la ida y vuelta, sesenta. Los trenes a Valencia salen de la vía tres. Das cada dato cuando el viajero lo pide.
examinerQuestions:
  - Buenos días. ¿Qué desea?
  - El tren de las diez y media está completo, pero hay uno a las doce y otro a las cuatro. ¿Cuál prefiere?
  - El viaje dura unas dos horas. ¿Quiere solo ida o ida y vuelta?
  - Muy bien. ¿Prefiere ventanilla o pasillo?
  - Son sesenta euros, ida y vuelta. ¿Paga con tarjeta o en efectivo?
  - Aquí tiene sus billetes. El tren sale de la vía tres. ¡Buen viaje!
modelAnswer: >-
  Buenos días. Quería un billete para Valencia, para hoy. ¿A qué hora sale el próximo tren?
  ¡Vaya! Entonces prefiero el de las doce, porque he quedado con una amiga para comer. ¿Cuánto dura el viaje?
  De ida y vuelta, por favor. Quiero volver el domingo por la tarde, sobre las siete, porque el lunes tengo que trabajar.
  Ventanilla, si es posible. Es la primera vez que hago este viaje y quiero ver el paisaje. ¿Cuánto es?
  Con tarjeta. Aquí tiene. Perdone, una pregunta más: ¿de qué vía sale el tren?
  De la tres, muy bien. Muchas gracias, es usted muy amable. ¡Hasta luego!
