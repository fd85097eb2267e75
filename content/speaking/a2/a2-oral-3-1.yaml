id: a2-oral-3-1
level: A2
taskNumber: 3
titleEs: Pedir el menú del día
titleZh: 在餐廳點今日套餐
instructions:
  es: Usted va a un restaurante y quiere comer el menú del día. El examinador es el camarero. Hable con él durante tres o cuatro minutos.
  zh: 你來到一家餐廳，想吃今日套餐。考官扮演服務生。請和他對話三到四分鐘。
prompts:
  - es: Salude y pida una mesa.
    zh: 打招呼，並請服務生安排座位。
  - es: Pregunte qué lleva uno de los platos.
    zh: 詢問其中一道菜有哪些食材。
  - es: Pida el primer plato, el segundo y la bebida.
    zh: 點第一道菜、主菜和飲料。
  - es: Diga si le ha gustado la comida y elija un postre.
    zh: 說說餐點合不合口味，並選一份甜點。
  - es: Pida la cuenta y despídase.
    zh: 請服務生結帳，並道別。
sceneId: a2-restaurant
examinerRole: Eres el camarero y tratas al cliente de usted. El menú del día cuesta catorce euros, con pan y bebida. De primero hay sopa de verduras o ensalada de lechuga, tomate y atún; de segundo, paella o pollo con patatas; de postre, flan o fruta. Cuando llega el postre, explicas que ya no queda flan y ofreces helado. Se puede pagar con tarjeta.
examinerQuestions:
  - Buenas tardes. ¿Tiene mesa reservada?
  - Siéntese aquí, por favor. Hoy tenemos, de primero, sopa o ensalada y, de segundo, paella o pollo. ¿Tiene alguna pregunta?
  - La sopa es de verduras y la ensalada lleva lechuga, tomate y atún. ¿Qué va a tomar?
  - Muy bien. ¿Y para beber?
  - ¿Qué tal la comida? Lo siento, pero ya no queda flan. ¿Prefiere fruta o helado?
  - ¿Desea algo más?
modelAnswer: >-
  Buenas tardes. No, no he reservado. ¿Tienen una mesa para una persona? Si es posible, cerca de la ventana.
  Sí, una pregunta: ¿qué lleva la ensalada? Es que no puedo comer queso.
  Perfecto. Entonces, de primero, la ensalada y, de segundo, la paella, porque nunca la he probado.
  Para beber, agua sin gas. ¿Y me trae un poco de pan, por favor?
  Me ha gustado mucho todo; la paella estaba buenísima. ¿No hay flan? ¡Qué pena! Pues un helado de chocolate.
  No, nada más, gracias. ¿Me trae la cuenta, por favor? Voy a pagar con tarjeta.
  Muchas gracias por todo. ¡Hasta otro día!
