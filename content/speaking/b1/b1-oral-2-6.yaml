id: b1-oral-2-6
level: B1
taskNumber: 2
titleEs: ¿Cuidamos bien el planeta?
titleZh: 我們有好好愛護地球嗎？
instructions:
  es: Converse con el examinador durante tres o cuatro minutos sobre el cuidado del medio ambiente. Cuente su experiencia y explique sus opiniones con ejemplos.
  zh: 請和考官對話三到四分鐘，聊聊環境保護。說說你的經驗，並舉例說明你的看法。
prompts:
  - es: Explique cómo se recicla en su país y hable de sus hábitos.
    zh: 說明你的國家怎麼做資源回收，並談談你自己的習慣。
  - es: Opine sobre algunas medidas para contaminar menos.
    zh: 說說你對一些減少汙染措施的看法。
  - es: Diga cómo imagina el futuro.
    zh: 說說你想像中的未來。
examinerRole: Eres el examinador y conversas de usted con el candidato sobre el cuidado del medio ambiente. Empiezas por su experiencia y después le pides su opinión, sin usar palabras técnicas. Haces las preguntas de una en una y, si la respuesta es muy corta, pides una razón o un ejemplo.
examinerQuestions:
  - ¿Cómo se recoge y se recicla la basura donde usted vive?
  - ¿Ha comprado o vendido alguna vez algo de segunda mano? ¿Qué tal fue?
  - ¿Quiénes cree que cuidan más el medio ambiente, los jóvenes o los mayores?
  - ¿Le parece bien que se prohíban los coches en el centro de las ciudades?
  - ¿Pagaría más por un producto ecológico? ¿Por qué?
  - ¿Cómo cree que será su ciudad dentro de veinte años?
modelAnswer: >-
  En mi barrio no hay contenedores en la calle. El camión de la basura pasa por la tarde con música,
  y los vecinos bajamos con las bolsas. Detrás viene otro que recoge el papel, el plástico y el vidrio.
  Sí, el año pasado le compré una bicicleta a un estudiante que se iba del país.
  Estaba casi nueva y me costó la mitad.
  Los jóvenes hablamos más del tema, pero creo que los mayores consumen menos.
  Mi abuela, por ejemplo, nunca tira nada que se pueda arreglar.
  Sí, porque así hay menos ruido y se respira mejor. Pero antes es necesario que haya un buen transporte público.
  Depende del precio. Pagaría un poco más por la fruta y la verdura, pero no el doble, porque mi sueldo no es muy alto.
  Soy bastante optimista. Supongo que hará más calor, pero casi todas las motos serán eléctricas
  y el aire estará más limpio. ¡Ojalá tengamos también más parques!
