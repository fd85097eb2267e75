id: b2-oral-1-3
level: B2
taskNumber: 1
titleEs: Adolescentes enganchados al móvil
titleZh: 評估提案：沉迷手機的青少年
instructions:
  es: Muchos adolescentes pasan tantas horas con el móvil que duermen poco y les cuesta concentrarse en clase. Las familias y los profesores de un instituto se han reunido para buscar soluciones. Explique durante dos minutos las ventajas y los inconvenientes de al menos cuatro de sus propuestas. Después, converse sobre el tema con el examinador.
  zh: 許多青少年花太多時間滑手機，以致睡眠不足、上課難以專心。某所中學的家長和老師開會商討對策。請用兩分鐘說明其中至少四項提案的優缺點，再和考官討論這個主題。
prompts:
  - es: Yo prohibiría los móviles en todo el instituto, incluso durante el recreo.
    zh: 我會全校禁用手機，連下課時間也不例外。
  - es: Nadie debería tener un teléfono propio hasta que cumpliera dieciséis años.
    zh: 滿十六歲以前，誰都不該擁有自己的手機。
  - es: Hace falta una asignatura que enseñe a usar la tecnología de forma responsable.
    zh: 需要開一門課，教學生以負責任的態度使用科技。
  - es: Los padres tendrían que instalar un programa para controlar lo que hacen sus hijos con el móvil.
    zh: 家長應該安裝軟體，監控孩子用手機做些什麼。
  - es: Yo organizaría actividades deportivas y culturales gratuitas por las tardes.
    zh: 我會在下午舉辦免費的體育和藝文活動。
  - es: Lo primero es que los adultos demos ejemplo y apaguemos el teléfono al llegar a casa.
    zh: 最要緊的是我們大人以身作則，一回到家就把手機關掉。
examinerRole: Eres el examinador. Escuchas sin interrumpir la valoración de las propuestas sobre el uso del móvil entre los adolescentes; si el candidato comenta menos de cuatro, le pides que valore alguna más. Después conversas con él, de usted y con una pregunta cada vez. Si prefiere prohibir, defiendes la libertad de los jóvenes; si prefiere educar, pones en duda que sea suficiente.
examinerQuestions:
  - ¿Qué propuesta cree que aceptarían mejor los propios adolescentes? ¿Y cuál rechazarían?
  - Hay quien dice que prohibir algo solo lo hace más atractivo. ¿Está de acuerdo?
  - ¿Quién tiene más responsabilidad en este problema, las familias, los centros educativos o las empresas tecnológicas?
  - ¿En qué casos estaría justificado que unos padres leyeran los mensajes de su hijo?
  - ¿Qué normas hay sobre el móvil en los institutos de su país? ¿Funcionan?
  - Y usted, ¿sería capaz de pasar una semana sin teléfono? ¿Qué echaría más de menos?
modelAnswer: >-
  Desde mi punto de vista, el problema no es el móvil en sí, sino el uso que se hace de él.
  Estoy bastante de acuerdo con prohibirlo en el instituto. Los alumnos se distraerían menos y en el recreo
  volverían a hablar cara a cara. La desventaja es que los profesores perderían una herramienta útil
  y que, al salir de clase, todo seguiría igual.
  Esperar hasta los dieciséis años, en cambio, me parece exagerado. Es cierto que protegería a los más pequeños,
  pero, a no ser que todas las familias se pusieran de acuerdo, el chico que no tuviera teléfono se quedaría fuera del grupo.
  Respecto a los programas de control, entiendo que den tranquilidad a los padres. Aun así, creo que pueden acabar
  con la confianza. Si mis padres me hubieran vigilado de esa manera, yo habría buscado la forma de engañarlos.
  Para mí, la mejor propuesta es la de crear una asignatura, porque tarde o temprano los jóvenes tendrán que decidir
  por sí mismos. Aunque habría que formar a los profesores y quitar horas a otras materias, merecería la pena,
  siempre que las clases fueran prácticas.
  Para terminar, diría que ninguna medida funcionará mientras los adultos sigamos cenando con el teléfono en la mano.
  No podemos exigirles lo que nosotros no cumplimos.
