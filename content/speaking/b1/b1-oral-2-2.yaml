id: b1-oral-2-2
level: B1
taskNumber: 2
titleEs: ¿Cómo se aprende un idioma?
titleZh: 語言該怎麼學？
instructions:
  es: Converse con el examinador durante tres o cuatro minutos sobre el aprendizaje de idiomas. Cuente su experiencia y explique sus opiniones con ejemplos.
  zh: 請和考官對話三到四分鐘，聊聊語言學習。說說你的經驗，並舉例說明你的看法。
prompts:
  - es: Cuente qué lenguas habla y cómo las aprendió.
    zh: 說說你會哪些語言，是怎麼學會的。
  - es: Opine sobre distintas formas de aprender un idioma.
    zh: 談談你對各種語言學習方式的看法。
  - es: Dé algún consejo a quien empieza.
    zh: 給初學者一些建議。
examinerRole: Eres el examinador y conversas de usted con el candidato sobre el aprendizaje de idiomas. Empiezas por su experiencia y después le pides su opinión. Haces las preguntas de una en una y, si la respuesta es muy corta, pides una razón o un ejemplo.
examinerQuestions:
  - Además de español, ¿qué lenguas habla? ¿Dónde las aprendió?
  - ¿Cómo eran las clases de idiomas en su colegio?
  - ¿Cree que es necesario vivir en otro país para hablar bien su lengua?
  - ¿A qué edad deberían empezar los niños a estudiar un idioma extranjero?
  - Hoy los móviles lo traducen casi todo. ¿Seguiremos estudiando idiomas en el futuro?
  - ¿Qué le aconsejaría a una persona que empieza a estudiar chino?
modelAnswer: >-
  Mi lengua materna es el chino. También hablo taiwanés, que aprendí con mis abuelos,
  y llevo estudiando inglés desde los ocho años.
  Eran un poco aburridas, la verdad. Memorizábamos listas de palabras y hacíamos muchos exámenes,
  pero casi nunca hablábamos.
  Ayuda mucho, pero no creo que sea necesario. Mi hermana, por ejemplo, habla muy bien japonés
  y nunca ha vivido en Japón. Lo importante es usar el idioma todos los días.
  En mi opinión, a los cuatro o cinco años, porque a esa edad no tienen miedo a equivocarse.
  Eso sí, es mejor que aprendan con juegos y canciones, sin deberes.
  Yo creo que sí. Un traductor es útil para entender la carta de un restaurante,
  pero es difícil hacer amigos si tienes que mirar el móvil después de cada frase.
  Yo, en su lugar, empezaría por la pronunciación, porque los tonos son lo más difícil.
  Y también buscaría a alguien para hacer un intercambio.
