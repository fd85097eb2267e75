id: b1-oral-2-1
level: B1
taskNumber: 2
titleEs: ¿Ciudad o pueblo?
titleZh: 住城市還是住鄉下？
instructions:
  es: Converse con el examinador durante tres o cuatro minutos sobre la vida en las ciudades y en los pueblos. Cuente su experiencia y explique sus opiniones con ejemplos.
  zh: 請和考官對話三到四分鐘，聊聊城市和鄉下的生活。說說你的經驗，並舉例說明你的看法。
prompts:
  - es: Hable de los lugares donde ha vivido.
    zh: 談談你住過的地方。
  - es: Compare la vida en una ciudad y en un pueblo.
    zh: 比較城市和鄉下的生活。
  - es: Comente la situación en su país y proponga alguna mejora.
    zh: 談談你們國家的情況，並提出改善的建議。
examinerRole: Eres el examinador y conversas de usted con el candidato sobre la vida en las ciudades y en los pueblos. Empiezas por su experiencia y después le pides su opinión. Haces las preguntas de una en una y, si la respuesta es muy corta, pides una razón o un ejemplo.
examinerQuestions:
  - ¿Dónde pasó usted su infancia? ¿Cómo era ese lugar?
  - ¿Se ha mudado alguna vez? ¿Cómo fue la experiencia?
  - Para usted, ¿qué es lo mejor y lo peor de una gran ciudad?
  - Mucha gente dice que los niños son más felices en un pueblo. ¿Está de acuerdo?
  - En su país, ¿los jóvenes se quedan en los pueblos o se van? ¿Por qué?
  - ¿Qué se podría hacer para mejorar la vida en los pueblos?
modelAnswer: >-
  Crecí en un pueblo del sur de Taiwán, entre campos de arroz. Era muy tranquilo
  y todos los vecinos nos conocíamos.
  Sí, a los dieciocho años me mudé a Taipéi para estudiar. Al principio me sentía sola
  y me perdía en el metro, pero poco a poco me acostumbré.
  Para mí, lo mejor es que lo tienes todo cerca: hospitales, cines, tiendas…
  Lo peor es el precio de la vivienda. Yo, por ejemplo, gasto casi la mitad del sueldo en el alquiler.
  Solo en parte. Es verdad que tienen más espacio para jugar, pero no creo que sean más felices por eso.
  Lo importante es que sus padres pasen tiempo con ellos.
  La mayoría se va porque hay poco trabajo. De mis compañeros del colegio, solo dos siguen en el pueblo.
  Pues yo pondría más autobuses y abriría más centros de salud. Además, hay que ayudar a los jóvenes
  para que puedan abrir allí sus propios negocios.
