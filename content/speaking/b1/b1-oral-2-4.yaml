id: b1-oral-2-4
level: B1
taskNumber: 2
titleEs: ¿Vivimos demasiado conectados?
titleZh: 我們太依賴網路了嗎？
instructions:
  es: Converse con el examinador durante tres o cuatro minutos sobre las redes sociales y la comunicación por internet. Cuente su experiencia y explique sus opiniones con ejemplos.
  zh: 請和考官對話三到四分鐘，聊聊社群媒體和網路上的溝通。說說你的經驗，並舉例說明你的看法。
prompts:
  - es: Explique cómo se comunica y cómo se informa.
    zh: 說明你平常怎麼和別人聯絡、怎麼取得資訊。
  - es: Hable de las ventajas y los peligros de las redes sociales.
    zh: 談談社群媒體的好處和風險。
  - es: Opine sobre el uso que hacen de ellas los niños y los mayores.
    zh: 說說你對兒童和長輩使用社群媒體的看法。
examinerRole: Eres el examinador y conversas de usted con el candidato sobre las redes sociales y la comunicación por internet. Empiezas por su experiencia y después le pides su opinión. Haces las preguntas de una en una y, si la respuesta es muy corta, pides una razón o un ejemplo.
examinerQuestions:
  - Para hablar con sus amigos, ¿prefiere llamar o escribir mensajes? ¿Por qué?
  - ¿Ha pasado alguna vez varios días sin internet? ¿Cómo se sintió?
  - ¿Se cree las noticias que lee en las redes? ¿Cómo sabe si son verdad?
  - En su país, ¿las personas mayores también usan las redes sociales?
  - ¿A partir de qué edad se debería poder tener una cuenta?
  - Hay quien dice que, por culpa de las redes, estamos más solos. ¿Usted qué opina?
modelAnswer: >-
  Normalmente escribo mensajes, porque así cada uno contesta cuando puede. Pero, si tengo que contar algo importante, prefiero llamar.
  Sí, el verano pasado estuve tres días en la montaña sin conexión. El primer día miraba el móvil
  todo el rato, pero luego me relajé y dormí mejor que nunca.
  No siempre. Una vez compartí una noticia sobre un tifón que era falsa y, desde entonces,
  lo compruebo todo en algún periódico.
  Sí, muchísimo. Mi abuela, que tiene ochenta años, nos manda cada mañana una foto de flores
  para darnos los buenos días. Así sabemos que está bien.
  Yo diría que a partir de los dieciséis. Me preocupa que los niños hablen con desconocidos,
  así que es necesario que los padres les expliquen los peligros.
  Estoy de acuerdo en parte. Es triste ver a una familia cenando sin hablar, cada uno con su pantalla.
  Pero no creo que la culpa sea de las redes, sino de cómo las usamos.
