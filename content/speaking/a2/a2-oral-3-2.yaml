id: a2-oral-3-2
level: A2
taskNumber: 3
titleEs: Comprar una chaqueta
titleZh: 到服飾店買外套
instructions:
  es: Usted necesita una chaqueta y entra en una tienda que está de rebajas. El examinador es el dependiente. Hable con él durante tres o cuatro minutos.
  zh: 你需要一件外套，於是走進一家正在打折的店。考官扮演店員。請和他對話三到四分鐘。
prompts:
  - es: Salude y explique qué busca y para qué lo necesita.
    zh: 打招呼，說明你想找什麼、要在什麼場合穿。
  - es: Diga su talla y el color que prefiere.
    zh: 說出你的尺寸和喜歡的顏色。
  - es: Pregunte dónde puede probarse la chaqueta.
    zh: 詢問哪裡可以試穿。
  - es: Explique que no le queda bien y pida otra talla.
    zh: 說明外套不合身，並請店員拿別的尺寸。
  - es: Pregunte el precio, pague y despídase.
    zh: 詢問價格、付款並道別。
sceneId: a2-clothes-shop
examinerRole: Eres el dependiente de una tienda de ropa y tratas al cliente de usted. Tienes chaquetas de todas las tallas, pero solo rojas o negras. Antes costaban cincuenta euros y ahora, en rebajas, cuestan treinta y cinco; solo dices el precio si el cliente lo pregunta o va a pagar. El probador está al fondo, a la izquierda.
examinerQuestions:
  - Hola, buenos días. ¿En qué puedo ayudarle?
  - ¿Qué talla usa? ¿De qué color la quiere?
  - Ahora solo nos quedan rojas y negras. ¿Qué le parece esta?
  - El probador está al fondo, a la izquierda. ¿Qué tal le queda?
  - Aquí tiene otra talla. ¿Esta le queda mejor?
  - Con el descuento, son treinta y cinco euros. ¿Cómo va a pagar?
modelAnswer: >-
  Buenos días. Estoy buscando una chaqueta cómoda, porque la semana que viene voy a viajar al norte y allí hace frío.
  Normalmente uso la talla mediana. La prefiero azul o gris.
  Bueno, la roja también es muy bonita. ¿Dónde puedo probármela?
  Me gusta, pero me queda un poco grande y es demasiado larga. ¿Tiene una talla más pequeña?
  Sí, esta me queda mucho mejor. He visto que están de rebajas. ¿Cuánto cuesta ahora?
  ¡Qué bien! No es nada cara. Me la llevo. Voy a pagar en efectivo. Aquí tiene.
  ¿Puede darme una bolsa, por favor? Muchas gracias por su ayuda. ¡Adiós!
