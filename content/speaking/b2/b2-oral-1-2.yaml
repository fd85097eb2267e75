id: b2-oral-1-2
level: B2
taskNumber: 1
titleEs: Los jóvenes y la vivienda
titleZh: 評估提案：年輕人的居住問題
instructions:
  es: El precio de la vivienda ha subido tanto que muchos jóvenes no pueden independizarse aunque tengan trabajo. En un debate de radio se han propuesto varias medidas. Explique durante dos minutos las ventajas y los inconvenientes de al menos cuatro de ellas. Después, converse sobre el tema con el examinador.
  zh: 房價和房租漲得太多，許多年輕人即使有工作，也無法搬出去獨立生活。一場廣播座談提出了幾項措施。請用兩分鐘說明其中至少四項的優缺點，再和考官討論這個主題。
prompts:
  - es: Yo fijaría por ley un precio máximo para los alquileres.
    zh: 我會立法訂定租金上限。
  - es: El Estado tendría que construir muchas más viviendas públicas de alquiler.
    zh: 政府應該大量增建只租不售的社會住宅。
  - es: Propongo que los menores de treinta años reciban una ayuda mensual para pagar el piso.
    zh: 我建議每個月發放租屋補貼給未滿三十歲的人。
  - es: Habría que subir los impuestos a quienes tengan viviendas vacías.
    zh: 應該對持有空屋的人加稅。
  - es: Sería bueno que los jóvenes vivieran con personas mayores que están solas, a cambio de hacerles compañía.
    zh: 不妨讓年輕人住進獨居長者的家，以陪伴換取住宿。
  - es: Yo mejoraría el transporte público para que fuera más fácil vivir lejos del centro.
    zh: 我會改善大眾運輸，讓住得離市中心遠的人也能方便生活。
examinerRole: Eres el examinador. Escuchas sin interrumpir la valoración de las propuestas sobre el acceso de los jóvenes a la vivienda; si el candidato comenta menos de cuatro, le pides que valore alguna más. Después conversas con él, de usted y con una pregunta cada vez. Le planteas el punto de vista de los propietarios y le preguntas quién pagaría las medidas que defiende.
examinerQuestions:
  - Si solo hubiera dinero para una de estas medidas, ¿cuál elegiría? ¿Por qué?
  - Algunos propietarios opinan que tienen derecho a hacer lo que quieran con sus pisos. ¿Qué les respondería?
  - ¿Qué consecuencias tiene para la sociedad que los jóvenes se independicen tan tarde?
  - ¿A qué edad suele irse la gente de casa de sus padres en su país? ¿Es solo una cuestión de dinero?
  - ¿Le parece que merece la pena pagar una hipoteca durante treinta años o es mejor vivir de alquiler?
  - ¿Estaría dispuesto a compartir casa con una persona mayor a la que no conoce? ¿Con qué condiciones?
modelAnswer: >-
  Este tema me toca de cerca, porque en Taipéi casi todos mis amigos siguen viviendo con sus padres.
  A primera vista, fijar un precio máximo parece la solución más rápida, pues los inquilinos lo notarían enseguida.
  Sin embargo, es posible que muchos dueños prefieran vender sus pisos, con lo cual sería aún más difícil encontrar uno de alquiler.
  Algo parecido ocurre con la ayuda mensual. No niego que sea un alivio para quien la recibe,
  pero me temo que los caseros subirían los precios en cuanto se aprobara.
  La propuesta que más me convence es la de construir viviendas públicas, dado que va a la raíz del problema,
  que es la falta de pisos asequibles. Lo malo es que exige una inversión enorme y que los resultados tardarían años en verse.
  Por último, la idea de convivir con personas mayores me parece muy humana: los jóvenes ahorrarían
  y los mayores se sentirían menos solos. No obstante, solo saldría bien si ambos respetaran unas normas,
  y tampoco serviría para una pareja que quisiera formar una familia.
  En resumen, yo apostaría por la vivienda pública a largo plazo y, mientras tanto, fomentaría estos programas
  de convivencia, que apenas cuestan dinero. Lo que no podemos aceptar es que tener un techo se convierta en un lujo.
