id: a2-oral-1-3
level: A2
taskNumber: 1
titleEs: Mi trabajo o mis estudios
titleZh: 我的工作或學業
instructions:
  es: Hable de su trabajo o de sus estudios durante dos o tres minutos. Use las preguntas para preparar su monólogo.
  zh: 請用兩到三分鐘談談你的工作或學業。你可以利用下列問題準備內容。
prompts:
  - es: ¿Dónde trabaja o estudia? ¿Desde cuándo?
    zh: 你在哪裡工作或念書？從什麼時候開始的？
  - es: ¿Por qué eligió ese trabajo o esos estudios?
    zh: 你為什麼選擇這份工作或這個科系？
  - es: ¿Qué horario tiene? ¿Qué tiene que hacer cada día?
    zh: 你上班或上課的時間是幾點到幾點？每天要做哪些事？
  - es: ¿Cómo son sus compañeros?
    zh: 你的同事或同學是什麼樣的人？
  - es: ¿Qué es lo que más le gusta? ¿Y lo que menos?
    zh: 你最喜歡哪一點？最不喜歡哪一點？
  - es: ¿Qué planes tiene para el futuro?
    zh: 你對未來有什麼計畫？
examinerRole: Eres el examinador. Escuchas sin interrumpir el monólogo del candidato sobre su trabajo o sus estudios. Después le haces preguntas sencillas, de una en una y de usted, adaptadas a su situación de trabajador o de estudiante.
examinerQuestions:
  - ¿Cuánto tiempo tarda en llegar al trabajo o a clase?
  - ¿Qué hace en los descansos?
  - ¿Ha tenido mucho trabajo esta semana? ¿Qué ha hecho?
  - ¿Le gusta trabajar o estudiar en casa? ¿Por qué?
  - ¿Necesita hablar otros idiomas? ¿Para qué?
modelAnswer: >-
  Trabajo en una agencia de viajes de Taipéi desde hace tres años. Estudié Turismo en la universidad
  y elegí este trabajo porque me encanta conocer otros países.
  Empiezo a las nueve y termino a las seis. Todos los días tengo que reservar hoteles, contestar correos y hablar con los clientes.
  Mis compañeros son jóvenes y muy amables, y los viernes cenamos juntos.
  Lo que más me gusta es que puedo viajar dos veces al año. Lo que menos me gusta es el verano,
  porque hay mucho trabajo y salgo muy tarde.
  El año que viene voy a hacer un curso en España, porque en el futuro quiero ser guía.
