id: b2-oral-1-4
level: B2
taskNumber: 1
titleEs: El estrés en el trabajo
titleZh: 評估提案：職場壓力
instructions:
  es: En una gran empresa han aumentado las bajas por estrés y muchos empleados se quejan de que no tienen vida personal. La dirección ha pedido ideas a la plantilla. Explique durante dos minutos las ventajas y los inconvenientes de al menos cuatro propuestas. Después, converse sobre el tema con el examinador.
  zh: 某家大公司因壓力而請病假的人變多了，許多員工也抱怨沒有私人生活，管理階層因此向全體員工徵求意見。請用兩分鐘說明其中至少四項提案的優缺點，再和考官討論這個主題。
prompts:
  - es: Yo reduciría la semana laboral a cuatro días sin bajar los sueldos.
    zh: 我會把每週工作日減為四天，而且不減薪。
  - es: Deberían dejarnos trabajar desde casa siempre que quisiéramos.
    zh: 公司應該讓我們想在家上班時就能在家上班。
  - es: Habría que prohibir los mensajes y las llamadas de trabajo fuera del horario laboral.
    zh: 應該禁止在下班時間傳訊息或打電話談公事。
  - es: Lo lógico sería contratar a más personal y repartir mejor las tareas.
    zh: 合理的做法是增聘人手，並把工作分配得更平均。
  - es: Propongo que haya un gimnasio y un servicio de atención psicológica en la propia empresa.
    zh: 我建議在公司內設置健身房，並提供心理諮商服務。
  - es: Yo obligaría a los jefes a hacer un curso para aprender a dirigir equipos.
    zh: 我會規定主管都要上課，學習如何帶領團隊。
examinerRole: Eres el examinador. Escuchas sin interrumpir la valoración de las propuestas contra el estrés laboral; si el candidato comenta menos de cuatro, le pides que valore alguna más. Después conversas con él, de usted y con una pregunta cada vez. Le planteas las objeciones que pondría un empresario y le pides ejemplos de su experiencia o de su país.
examinerQuestions:
  - Si usted trabajara en esa empresa, ¿por qué propuesta votaría? ¿Y si fuera el dueño?
  - ¿Cree que un negocio pequeño podría permitirse medidas como estas?
  - Algunas personas aseguran que rinden más bajo presión. ¿Puede ser positivo el estrés?
  - ¿Está bien visto en su país salir del trabajo a la hora en punto? ¿Por qué?
  - ¿Aceptaría ganar menos a cambio de tener más tiempo libre?
  - ¿Qué le aconsejaría a un amigo que no consigue desconectar del trabajo?
modelAnswer: >-
  Está claro que un empleado agotado rinde menos, así que a la propia empresa le conviene actuar cuanto antes.
  La semana de cuatro días suena muy bien, porque tendríamos más tiempo para descansar y estar con la familia.
  Lo que me preocupa es que haya que hacer el mismo trabajo en menos horas; en ese caso, el estrés aumentaría en lugar de disminuir.
  Por lo que se refiere al teletrabajo, permite ahorrarse los desplazamientos y organizarse con libertad.
  Sin embargo, yo lo probé durante un año y acabé contestando correos a medianoche, de modo que no se lo recomendaría a todo el mundo.
  Precisamente por eso considero fundamental que se prohíban los mensajes fuera del horario laboral.
  Es una medida que no cuesta nada y que podría aplicarse mañana mismo. La única dificultad sería decidir qué hacer en caso de urgencia.
  En cuanto al gimnasio y al psicólogo, no digo que sean inútiles, pero alivian los síntomas sin eliminar la causa.
  ¿De qué sirve tener un gimnasio si nadie tiene tiempo para usarlo?
  En conclusión, yo empezaría por respetar los horarios y, si aun así no se pudiera terminar el trabajo,
  contrataría a más personal. Por muy caro que resulte, sale más caro perder a los buenos profesionales.
