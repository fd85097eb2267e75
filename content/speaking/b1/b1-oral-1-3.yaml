id: b1-oral-1-3
level: B1
taskNumber: 1
titleEs: Un plato que me trae recuerdos
titleZh: 一道充滿回憶的菜
instructions:
  es: Prepare una exposición de dos o tres minutos sobre un plato que sea especial para usted. Hable de todos los puntos de la tarjeta. Empiece con una introducción y termine con una conclusión.
  zh: 請準備一段兩到三分鐘的口頭報告，介紹一道對你有特別意義的菜。題卡上的每個要點都要談到，並且要有開場和結論。
prompts:
  - es: Qué plato es, qué lleva y cómo se prepara.
    zh: 那是什麼菜，有哪些食材，怎麼做。
  - es: Quién lo hacía y en qué ocasiones lo comía usted.
    zh: 以前是誰做的，你都在什麼場合吃。
  - es: Qué recuerdo especial tiene de ese plato.
    zh: 你對這道菜有什麼特別的回憶。
  - es: Si lo sigue comiendo, dónde y con quién.
    zh: 你現在是否還會吃，在哪裡吃，和誰一起吃。
  - es: Por qué se lo recomendaría a una persona de otro país.
    zh: 你為什麼會把它推薦給外國人。
examinerRole: Eres el examinador y tratas al candidato de usted. Escuchas sin interrumpir su exposición sobre un plato que le trae recuerdos. Al final le preguntas por los puntos de la tarjeta que no ha tratado o le pides algún detalle. Haces las preguntas de una en una.
examinerQuestions:
  - ¿Qué es lo más difícil de preparar ese plato?
  - ¿Se hace igual en todas las casas o hay distintas recetas?
  - ¿Con qué bebida o con qué otros platos lo serviría?
  - ¿Conoce algún plato parecido de otro país? ¿En qué se diferencian?
modelAnswer: >-
  Todos tenemos un plato que nos recuerda a la infancia. El mío es la sopa de fideos con ternera,
  que es muy popular en Taiwán. Primero se fríe la carne con ajo y cebolla; después se añaden agua
  y salsa de soja, y se deja cocer unas tres horas. Los fideos se ponen al final.
  Cuando era pequeña, mi abuelo la hacía todos los domingos para toda la familia.
  Recuerdo especialmente un día en que volví a casa llorando porque había suspendido un examen.
  Mi abuelo no me preguntó nada: entró en la cocina y se puso a prepararla, aunque era martes.
  Ahora la como a menudo con mis compañeros en un restaurante que hay cerca de la oficina,
  pero no sabe igual.
  Se la recomendaría a cualquier extranjero porque tiene mucho sabor, no es cara y se encuentra en todas partes.
  Para terminar, diría que para mí es mucho más que una sopa: era la forma que tenía mi abuelo de decirme que me quería.
