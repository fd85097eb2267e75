id: a2-oral-3-5
level: A2
taskNumber: 3
titleEs: Comprar fruta y verdura
titleZh: 到市場買蔬果
instructions:
  es: Esta noche van a cenar unos amigos en su casa y usted va al mercado porque quiere preparar una ensalada y un postre con fruta. El examinador es el vendedor. Hable con él durante tres o cuatro minutos.
  zh: 今晚有幾位朋友要來你家吃飯，你想做一道沙拉和一道水果甜點，所以來到市場。考官扮演蔬果攤老闆。請和他對話三到四分鐘。
prompts:
  - es: Salude, explique qué quiere preparar y pregunte un precio.
    zh: 打招呼，說明你想做什麼料理，並詢問一樣食材的價格。
  - es: Pida las verduras y diga qué cantidad necesita.
    zh: 說出你要的蔬菜和數量。
  - es: Pida consejo sobre la fruta y elija una.
    zh: 請老闆推薦水果，並選一種。
  - es: Pregunte cuánto es todo y pague.
    zh: 詢問總共多少錢，並付款。
  - es: Pregunte qué días hay mercado y despídase.
    zh: 詢問市場哪幾天有開，並道別。
sceneId: a2-market
examinerRole: Eres el vendedor de un puesto de frutas y verduras, y tratas al cliente de usted. El kilo de tomates cuesta dos euros; el de manzanas, uno ochenta; el de naranjas, uno cincuenta, y el de plátanos, dos. Una lechuga cuesta un euro; una piña, tres, y una sandía, cuatro. Hoy recomiendas la sandía y la piña. Solo aceptas efectivo. Hay mercado los martes y los sábados por la mañana.
examinerQuestions:
  - ¡Buenos días! ¿Qué le pongo?
  - Los tomates están a dos euros el kilo y las lechugas, a un euro cada una. ¿Cuánto quiere?
  - Aquí tiene. ¿Quiere algo de fruta?
  - Hoy están muy dulces las sandías, a cuatro euros, y las piñas, a tres. ¿Qué prefiere?
  - Pues son nueve euros en total. Lo siento, pero no se puede pagar con tarjeta. ¿Tiene efectivo?
  - Muchas gracias. Estamos aquí los martes y los sábados por la mañana. ¡Hasta pronto!
modelAnswer: >-
  Buenos días. Esta noche vienen unos amigos a cenar y quiero preparar una ensalada grande. ¿Cuánto cuestan los tomates?
  Pues quiero un kilo y medio de tomates y dos lechugas, por favor.
  Sí, también necesito fruta para el postre, pero no sé cuál comprar. ¿Qué me recomienda?
  Prefiero una sandía, porque es más grande y vamos a ser seis personas. Además, hoy hace mucho calor.
  Eso es todo. ¿Cuánto es?
  Sí, no hay problema. Aquí tiene un billete de diez euros. Es la primera vez que compro aquí. ¿Qué días hay mercado?
  Muy bien, entonces voy a volver la semana que viene. ¡Gracias y hasta pronto!
