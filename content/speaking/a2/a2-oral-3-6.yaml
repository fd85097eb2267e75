id: a2-oral-3-6
level: A2
taskNumber: 3
titleEs: Organizar un cumpleaños
titleZh: 和朋友籌備生日派對
instructions:
  es: La semana que viene es el cumpleaños de su amiga Lucía y usted quiere organizarle una fiesta. El examinador es un amigo de los dos y va a ayudarle. Hable con él durante tres o cuatro minutos y trátelo de tú.
  zh: 下週是你朋友 Lucía 的生日，你想幫她辦一場派對。考官扮演你們共同的朋友，會幫你一起籌備。請和他對話三到四分鐘，並用 tú 稱呼他。
prompts:
  - es: Salude, explique su idea y proponga un día.
    zh: 打招呼，說明你的想法，並提議一個日子。
  - es: Decida con su amigo el día, la hora y el lugar.
    zh: 和朋友一起決定日期、時間和地點。
  - es: Diga qué va a preparar usted y pídale ayuda con la comida o la bebida.
    zh: 說明你要準備什麼，並請他幫忙準備食物或飲料。
  - es: Proponga un regalo y explique por qué.
    zh: 提議一份禮物，並說明理由。
  - es: Quede con él para comprarlo y despídase.
    zh: 和他約時間去買禮物，並道別。
sceneId: a2-birthday-party
examinerRole: Eres Pablo, amigo del candidato y de Lucía, y hablas de tú. Te encanta la idea de la fiesta, pero la semana que viene solo tienes libre el sábado y tu piso es demasiado pequeño. No sabes cocinar, aunque puedes llevar las bebidas y la música. Dejas que el candidato proponga el lugar, el regalo y la hora para ir de compras.
examinerQuestions:
  - ¡Hola! ¿Qué tal? He visto tu mensaje sobre Lucía. ¿Qué idea tienes?
  - ¡Qué bien! Pero la semana que viene solo tengo libre el sábado. ¿Puede ser ese día? ¿A qué hora?
  - Vale. ¿Y dónde hacemos la fiesta? Mi piso es muy pequeño.
  - ¿Qué vamos a comer? Yo no sé cocinar, pero puedo llevar algo.
  - De acuerdo. ¿Y qué le regalamos?
  - Me parece muy bien. ¿Cuándo quedamos para comprar el regalo?
modelAnswer: >-
  ¡Hola! Muy bien. Mira, la semana que viene es el cumpleaños de Lucía y quiero hacerle una fiesta sorpresa. ¿Qué te parece el viernes?
  No pasa nada, el sábado también puedo. Empezamos a las ocho, ¿vale?
  Podemos hacerla en mi casa, porque el salón es bastante grande.
  Yo voy a preparar unos platos taiwaneses y una tarta de chocolate. ¿Puedes traer tú las bebidas?
  ¿Por qué no le compramos una mochila? Le encanta ir a la montaña y la suya está muy vieja.
  ¿Quedamos mañana a las seis en la puerta del centro comercial? Allí hay una tienda de deportes muy buena.
  Gracias por tu ayuda. ¡Hasta mañana!
