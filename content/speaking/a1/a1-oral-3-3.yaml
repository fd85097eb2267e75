id: a1-oral-3-3
level: A1
taskNumber: 3
titleEs: Hablamos de la comida
titleZh: 和考官聊飲食
instructions:
  es: Va a hablar con el entrevistador sobre la comida durante tres o cuatro minutos. Primero, conteste a sus preguntas. Después, hágale dos preguntas sobre el mismo tema.
  zh: 你要和考官聊飲食，時間三到四分鐘。請先回答考官的問題，再針對同一個主題問考官兩個問題。
prompts:
  - es: Conteste a las preguntas sobre sus comidas y bebidas.
    zh: 回答和你的飲食有關的問題。
  - es: Pregunte al entrevistador qué desayuna.
    zh: 問考官早餐吃什麼。
  - es: Pregúntele cuál es su plato favorito.
    zh: 問考官最喜歡哪一道菜。
examinerRole: Eres el entrevistador. Haces preguntas cortas sobre la comida, de una en una, de usted y en presente. Al final pides al candidato dos preguntas y las contestas con frases sencillas. Desayunas café con leche y pan con tomate, y tu plato favorito es la tortilla de patatas.
examinerQuestions:
  - ¿Prefiere la carne o el pescado?
  - ¿Qué bebe con las comidas?
  - ¿Quién cocina en su casa?
  - ¿Cuándo come en un restaurante? ¿Con quién va?
  - ¿Le gusta la comida española? ¿Qué platos conoce?
  - Ahora, hágame dos preguntas sobre mis comidas, por favor.
modelAnswer: >-
  Prefiero el pescado, pero también como pollo.
  Normalmente bebo agua o té. No bebo vino.
  En mi casa cocina mi marido, porque yo llego tarde del trabajo.
  Los domingos voy con mi familia a un restaurante japonés. Es un poco caro, pero muy bueno.
  Sí, me gusta mucho. Conozco la paella y la tortilla de patatas.
  Y usted, ¿qué desayuna? ¿Cuál es su plato favorito?
