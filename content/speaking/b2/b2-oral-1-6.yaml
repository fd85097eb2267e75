id: b2-oral-1-6
level: B2
taskNumber: 1
titleEs: Pueblos que se quedan vacíos
titleZh: 評估提案：鄉村人口流失
instructions:
  es: Los pueblos de una zona de montaña han perdido la mitad de sus habitantes y en ellos apenas quedan jóvenes. Sus alcaldes se han reunido para decidir cómo atraer a nuevos vecinos. Explique durante dos minutos las ventajas y los inconvenientes de al menos cuatro propuestas. Después, converse sobre el tema con el examinador.
  zh: 某個山區的村鎮流失了一半的人口，幾乎看不到年輕人。各村鎮的首長開會討論如何吸引新居民。請用兩分鐘說明其中至少四項提案的優缺點，再和考官討論這個主題。
prompts:
  - es: Yo ofrecería una casa gratis a las familias con niños que vinieran a vivir aquí.
    zh: 有孩子的家庭只要願意搬來，我就提供免費的房子。
  - es: Es imprescindible mejorar la conexión a internet para atraer a quienes trabajan a distancia.
    zh: 一定要改善網路連線，才能吸引遠距工作者。
  - es: Las empresas que se instalen en la zona no deberían pagar impuestos durante diez años.
    zh: 進駐本地的企業應該享有十年免稅。
  - es: Ante todo, hay que mantener abiertos los colegios y los centros de salud, cueste lo que cueste.
    zh: 首先，無論要花多少錢，學校和衛生所都必須維持運作。
  - es: Yo convertiría los edificios abandonados en alojamientos rurales.
    zh: 我會把廢棄的建築改建成鄉村民宿。
  - es: Propongo que se presten tierras a los jóvenes que quieran dedicarse a la agricultura.
    zh: 我建議把土地借給有意務農的年輕人。
examinerRole: Eres el examinador. Escuchas sin interrumpir la valoración de las propuestas contra la despoblación rural; si el candidato comenta menos de cuatro, le pides que valore alguna más. Después conversas con él, de usted y con una pregunta cada vez. Pones en duda que compense gastar dinero público en pueblos muy pequeños, para que justifique su postura.
examinerQuestions:
  - ¿Qué propuesta daría mejores resultados a largo plazo? ¿Por qué?
  - ¿Le parece razonable mantener un colegio para cuatro o cinco alumnos con el dinero de todos?
  - ¿Qué pierde un país cuando desaparecen sus pueblos?
  - ¿Ocurre algo parecido en las zonas rurales de su país? ¿Conoce algún caso?
  - ¿No cree que la gente de ciudad tiene una imagen demasiado romántica del campo?
  - ¿Qué tendría que ofrecerle un pueblo para que usted se mudara allí?
modelAnswer: >-
  Conozco bien esta situación, porque en el pueblo de mis abuelos ya casi no viven más que jubilados.
  Ofrecer casas gratis llamaría mucho la atención, sobre todo teniendo en cuenta lo caras que son en la ciudad.
  Pero, por muy bonita que sea la casa, nadie se quedará si no tiene de qué vivir.
  Por eso me parece más acertado mejorar la conexión a internet. Quienes trabajan a distancia llegarían con su propio empleo
  y gastarían su sueldo en los comercios de la zona. El riesgo es que se cansen después del primer invierno y regresen a la ciudad.
  Con respecto a los alojamientos rurales, por un lado, permitirían recuperar edificios que se están cayendo;
  por otro, solo darían trabajo los fines de semana y en verano. Es decir, traerían visitantes, pero no vecinos.
  A mi juicio, lo esencial es mantener los colegios y los centros de salud. Reconozco que supone un gasto muy alto
  para tan pocos habitantes, pero ellos también pagan impuestos y tienen los mismos derechos. Yo, desde luego,
  no me iría con mis hijos a un lugar donde el médico más cercano estuviera a una hora.
  Así pues, primero garantizaría los servicios básicos, incluido internet, y solo después haría campañas para atraer a nuevas familias.
