id: b1-oral-2-3
level: B1
taskNumber: 2
titleEs: ¿Comemos mejor que antes?
titleZh: 我們吃得比以前好嗎？
instructions:
  es: Converse con el examinador durante tres o cuatro minutos sobre la cocina y los hábitos de alimentación. Cuente su experiencia y explique sus opiniones con ejemplos.
  zh: 請和考官對話三到四分鐘，聊聊做菜和飲食習慣。說說你的經驗，並舉例說明你的看法。
prompts:
  - es: Hable de sus hábitos y de su experiencia en la cocina.
    zh: 談談你的飲食習慣和下廚的經驗。
  - es: Compare la alimentación de hoy con la de antes.
    zh: 比較現在和以前的飲食。
  - es: Opine sobre cómo se puede aprender a comer bien.
    zh: 說說你認為怎樣才能學會吃得健康。
examinerRole: Eres el examinador y conversas de usted con el candidato sobre la cocina y los hábitos de alimentación. Empiezas por su experiencia y después le pides su opinión. Haces las preguntas de una en una y, si la respuesta es muy corta, pides una razón o un ejemplo.
examinerQuestions:
  - ¿Usted suele comer en casa o fuera? ¿Es lo habitual en su país?
  - ¿Recuerda la primera vez que cocinó para otras personas? ¿Qué tal le salió?
  - ¿Ha probado algún plato extranjero que le haya sorprendido?
  - ¿Cree que hoy comemos mejor o peor que nuestros abuelos?
  - ¿Le parece buena idea que se enseñe a cocinar en los colegios? ¿Por qué?
  - ¿Qué le gustaría cambiar de su alimentación?
modelAnswer: >-
  Entre semana como casi siempre fuera, porque salgo tarde del trabajo. En Taiwán es muy normal,
  ya que hay puestos de comida baratos en todas partes.
  Sí, fue un desastre. Quería darle una sorpresa a mi madre, pero, mientras hablaba por teléfono,
  se me quemó el pescado. Al final cenamos arroz con huevo.
  Sí, el gazpacho. Nunca había tomado una sopa fría de verduras y al principio me pareció rarísimo,
  pero ahora me encanta, sobre todo en verano.
  Depende. Por un lado, tenemos más variedad de alimentos; por otro, tomamos demasiado azúcar
  y comemos con prisa. Mis abuelos comían las verduras de su huerto y casi nunca se ponían enfermos.
  Me parece una idea estupenda. Es importante que los niños sepan qué comen. Además, si preparan
  ellos las verduras, seguro que las prueban.
  Debería tomar menos bebidas dulces, porque me compro un té con leche todas las tardes.
  Y, cuando tenga una cocina más grande, quiero cocinar más a menudo.
