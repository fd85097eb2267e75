id: b2-oral-1-1
level: B2
taskNumber: 1
titleEs: Una ciudad con demasiados turistas
titleZh: 評估提案：遊客過多的城市
instructions:
  es: El casco antiguo de una ciudad recibe tantos turistas que muchos vecinos se están marchando por el ruido y los precios. Un grupo de expertos ha planteado varias soluciones. Explique durante dos minutos las ventajas y los inconvenientes de al menos cuatro propuestas. Después, converse sobre el tema con el examinador.
  zh: 某座城市的舊城區遊客太多，許多居民受不了噪音和物價而陸續搬走。一群專家提出了幾項對策。請用兩分鐘說明其中至少四項提案的優缺點，再和考官討論這個主題。
prompts:
  - es: Yo cobraría una tasa por noche a cada turista y dedicaría ese dinero a mejorar los barrios.
    zh: 我會向每位遊客按住宿晚數收取觀光稅，再用這筆錢改善社區。
  - es: Habría que prohibir los pisos turísticos en los edificios donde viven vecinos.
    zh: 應該禁止在有住戶的大樓裡經營觀光短租公寓。
  - es: Lo mejor sería limitar el número de visitantes diarios y exigir que reservaran con antelación.
    zh: 最好限制每天的遊客人數，並要求他們事先預約。
  - es: Propongo que se den a conocer otros barrios y los pueblos de los alrededores.
    zh: 我建議推廣其他街區和周邊的小鎮。
  - es: Yo ofrecería grandes descuentos a quienes viajaran en temporada baja.
    zh: 我會提供高額折扣給淡季來訪的旅客。
  - es: El ayuntamiento debería dejar de hacer publicidad de la ciudad en el extranjero.
    zh: 市政府應該停止在國外宣傳這座城市。
examinerRole: Eres el examinador. Escuchas sin interrumpir la valoración de las propuestas contra el exceso de turismo; si el candidato comenta menos de cuatro, le pides que valore alguna más. Después conversas con él, de usted y con una pregunta cada vez. Le pides razones y ejemplos y, si defiende las restricciones, le recuerdas que muchas familias viven del turismo.
examinerQuestions:
  - De todas las propuestas, ¿cuál le parece la más eficaz y cuál descartaría? ¿Por qué?
  - Muchas familias viven del turismo. ¿Qué le diría al dueño de un restaurante que teme perder clientes?
  - ¿No cree que, con tantas tasas y limitaciones, viajar acabará siendo un lujo?
  - ¿Hay algún lugar de su país que sufra este problema? ¿Qué medidas se han tomado?
  - ¿Qué puede hacer cada viajero para molestar menos a los vecinos?
  - Si usted estuviera al frente del ayuntamiento, ¿qué otra medida tomaría?
modelAnswer: >-
  El turismo crea empleo, pero se convierte en un problema cuando los vecinos ya no pueden llevar una vida normal.
  Para empezar, me parece justo que se cobre una tasa, ya que los visitantes también utilizan el transporte
  y los servicios de limpieza. Ahora bien, dudo que alguien renuncie a un viaje por tener que pagar dos euros más.
  En cuanto a prohibir los pisos turísticos, la gran ventaja es que habría más viviendas disponibles
  y probablemente bajarían los alquileres. El inconveniente es que perjudicaría a los pequeños propietarios
  que dependen de esos ingresos.
  Lo de limitar el número de visitantes lo veo poco realista. Puede funcionar en un museo o en una isla,
  pero ¿cómo se controla la entrada a un barrio entero? Aunque las calles estuvieran más tranquilas,
  los vecinos se sentirían como en un parque de atracciones.
  En cambio, estoy a favor de dar a conocer los pueblos de los alrededores, porque así se repartirían
  los beneficios. Eso sí, habría que planificarlo bien para que el problema no se trasladara simplemente a otro sitio.
  En definitiva, no creo que exista una solución única. Si tuviera que elegir, empezaría por los pisos turísticos,
  puesto que una ciudad sin vecinos pierde precisamente aquello que la hace atractiva.
