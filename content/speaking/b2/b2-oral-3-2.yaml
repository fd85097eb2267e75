id: b2-oral-3-2
level: B2
taskNumber: 3
titleEs: Por qué no hacemos más ejercicio
titleZh: 討論問卷：為什麼不多運動
instructions:
  es: El gráfico muestra los resultados de una encuesta ficticia sobre los motivos por los que los adultos españoles no hacen más ejercicio. Diga qué habría contestado usted y compare su respuesta con los datos. Converse con el examinador durante tres o cuatro minutos, sin preparación previa.
  zh: 圖表是一份虛構問卷的結果，主題是西班牙成年人沒有多運動的原因。請說說你會怎麼回答，並和調查數據比較。這一題沒有準備時間，請直接和考官對談三到四分鐘。
prompts:
  - es: ¿Con qué respuesta se identifica más? ¿Por qué?
    zh: 哪個答案最符合你的情況？為什麼？
  - es: ¿Qué porcentaje esperaba que fuera más alto o más bajo?
    zh: 哪一項的比例比你預期的高或低？
  - es: ¿Cree que los encuestados han sido sinceros?
    zh: 你認為受訪者有誠實作答嗎？
  - es: ¿Qué respondería la gente de su país? ¿Cómo se la podría animar a moverse más?
    zh: 你們國家的人會怎麼回答？可以怎麼鼓勵大家多運動？
chart:
  title: ¿Cuál es el principal motivo por el que no hace más ejercicio?
  bars:
    - { label: La falta de tiempo, percent: 45 }
    - { label: El cansancio, percent: 21 }
    - { label: La pereza, percent: 12 }
    - { label: Los problemas de salud, percent: 10 }
    - { label: No tener con quién, percent: 7 }
    - { label: El precio, percent: 5 }
examinerRole: Eres el examinador. Mantienes una conversación informal sobre la encuesta del ejercicio físico, de usted y con una pregunta cada vez. Primero preguntas al candidato qué habría respondido; luego le pides que compare e interprete los porcentajes y que distinga los motivos reales de las excusas.
examinerQuestions:
  - En su caso, ¿qué le impide hacer más ejercicio?
  - Compare su respuesta con los resultados. ¿Hay algún porcentaje que no se esperara?
  - Casi la mitad dice que no tiene tiempo. ¿Le parece un motivo real o una excusa?
  - ¿Qué cree que contestaría la gente de su país? ¿Añadiría alguna opción?
  - ¿Qué podrían hacer las empresas o los ayuntamientos para que nos moviéramos más?
modelAnswer: >-
  En mi caso, el motivo principal es el cansancio. Me apunté a un gimnasio en enero, pero salgo de la oficina con tan poca energía
  que solo me apetece tumbarme en el sofá. Veo que le pasa lo mismo a una de cada cinco personas, más o menos.
  No me extraña que la falta de tiempo aparezca en primer lugar, aunque no pensaba que la diferencia fuera tan grande:
  la menciona casi la mitad de los encuestados. Lo que me cuesta creer es que solo el doce por ciento hable de pereza.
  Sinceramente, queda mejor decir que uno está muy ocupado que reconocer que no tiene ganas. Habrá quien no disponga de un minuto libre,
  por ejemplo, los padres de niños pequeños, pero la mayoría sí encontramos tiempo para ver series.
  En cambio, entiendo que el precio ocupe el último puesto, porque caminar o correr es gratis.
  En Taiwán los resultados serían similares, dado que las jornadas laborales son muy largas. Eso sí, yo añadiría otra opción, el clima,
  porque en verano hace tanto calor que cuesta salir a la calle.
  Para mejorar la situación, propondría que las empresas dejaran media hora libre para hacer deporte y que se construyeran más carriles bici.
  Si el ejercicio formara parte de la rutina, no haría falta tanta fuerza de voluntad.
