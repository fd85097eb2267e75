id: b2-oral-2-2
level: B2
taskNumber: 2
titleEs: ¿Quién ha roto el jarrón?
titleZh: 看圖推測：花瓶是誰打破的？
instructions:
  es: En la sala de un museo acaba de producirse un accidente. Mire la imagen, imagine la situación y hable de ella durante unos dos minutos con ayuda de las preguntas. No hay una única respuesta correcta. Después, converse con el examinador sobre sus propias experiencias y opiniones.
  zh: 博物館的展覽室裡剛發生了一起意外。請看圖片想像當時的情況，參考下列問題說約兩分鐘。這一題沒有標準答案。接著和考官談談你自己的經驗與看法。
prompts:
  - es: ¿Quiénes serán estas personas? ¿Qué estarían haciendo un minuto antes?
    zh: 這些人可能是誰？一分鐘前他們可能在做什麼？
  - es: ¿Quién cree que ha roto el jarrón? ¿En qué se basa?
    zh: 你認為花瓶是誰打破的？根據是什麼？
  - es: ¿Qué le estará diciendo la vigilante al niño? ¿Qué contestará él?
    zh: 警衛可能正在對男孩說什麼？他會怎麼回答？
  - es: ¿Cómo se sienten la mujer del vestido y el señor del fondo? ¿Por qué?
    zh: 穿洋裝的女子和後方的老先生心情如何？為什麼？
  - es: ¿Cómo imagina que se resolverá la situación?
    zh: 你猜這件事最後會怎麼解決？
sceneId: b2-museum-vase
examinerRole: Eres el examinador. Escuchas sin interrumpir las hipótesis del candidato sobre el jarrón roto y aceptas cualquier interpretación coherente con la imagen. Si no menciona al señor de la mochila, le preguntas por él. Después conversas sobre la responsabilidad y el comportamiento en los museos, de usted y con una pregunta cada vez.
examinerQuestions:
  - ¿Le parece adecuada la reacción de la vigilante? ¿Qué habría hecho usted en su lugar?
  - ¿Quién debería pagar los daños en un caso así, el visitante o el museo?
  - ¿Le han echado alguna vez la culpa de algo que no había hecho? ¿Qué ocurrió?
  - ¿Por qué cree que nos cuesta tanto reconocer nuestros errores?
  - ¿Qué podrían hacer los museos para que los niños no se aburrieran?
modelAnswer: >-
  Por lo que veo, alguien acaba de tirar un jarrón en un museo. Debía de ser una pieza muy valiosa,
  porque estaba protegida con un cordón y un cartel que prohíbe tocarla.
  Todo parece indicar que ha sido el niño, pues hay una pelota a sus pies. Eso es, al menos, lo que piensa la vigilante,
  que lo señala furiosa y le estará diciendo que un museo no es un parque. La mujer rubia, que será su madre,
  se lleva las manos a la cabeza. Me imagino que estaría distraída mirando un cuadro y que ahora está calculando cuánto tendrá que pagar.
  Sin embargo, yo no creo que el niño sea el culpable. Abre los brazos como si no entendiera nada y, además,
  hay un detalle sospechoso: el señor del fondo se dirige a la salida sudando y con cara de nerviosismo.
  Lo más probable es que se haya dado la vuelta para hacer una foto y haya golpeado el jarrón con la mochila sin querer.
  Le dará tanta vergüenza que prefiere marcharse sin que nadie lo vea.
  Por suerte, hay una cámara de seguridad en el techo. Cuando revisen la grabación, se sabrá la verdad y la vigilante
  tendrá que disculparse. De todos modos, nada de esto habría pasado si el jarrón hubiera estado en una vitrina.
