id: b2-oral-1-5
level: B2
taskNumber: 1
titleEs: La comida que acaba en la basura
titleZh: 評估提案：減少食物浪費
instructions:
  es: Cada año, los hogares, las tiendas y los restaurantes tiran toneladas de alimentos en buen estado. Una asociación de consumidores ha reunido varias ideas para evitarlo. Explique durante dos minutos las ventajas y los inconvenientes de al menos cuatro propuestas. Después, converse sobre el tema con el examinador.
  zh: 家庭、商店和餐廳每年都丟掉大量還能吃的食物。某個消費者協會蒐集了幾個避免浪費的點子。請用兩分鐘說明其中至少四項提案的優缺點，再和考官討論這個主題。
prompts:
  - es: Yo pondría multas muy altas a los supermercados que no donaran los alimentos que les sobran.
    zh: 對於不捐出剩餘食品的超市，我會處以高額罰款。
  - es: Los restaurantes deberían cobrar un suplemento a quien deje comida en el plato.
    zh: 餐廳應該向沒把餐點吃完的客人加收費用。
  - es: Habría que vender a mitad de precio la fruta y la verdura que no tienen un aspecto perfecto.
    zh: 賣相不佳的蔬果應該以半價出售。
  - es: Propongo que se instalen neveras públicas donde los vecinos dejen lo que no vayan a consumir.
    zh: 我建議設置公共冰箱，讓居民把吃不完的食物放進去。
  - es: Lo más justo sería que cada familia pagara según la cantidad de basura que produce.
    zh: 最公平的做法是讓每個家庭依垃圾量付費。
  - es: Yo enseñaría en los colegios a planificar la compra y a cocinar con las sobras.
    zh: 我會在學校教孩子規劃採買，以及利用剩菜做料理。
examinerRole: Eres el examinador. Escuchas sin interrumpir la valoración de las propuestas contra el desperdicio de alimentos; si el candidato comenta menos de cuatro, le pides que valore alguna más. Después conversas con él, de usted y con una pregunta cada vez. Le preguntas cómo se aplicarían las medidas en la práctica y si sus propios hábitos coinciden con lo que defiende.
examinerQuestions:
  - ¿Cuál de estas medidas sería más fácil de poner en práctica en su ciudad? ¿Por qué?
  - Para cambiar los hábitos de la gente, ¿qué funciona mejor, los premios o los castigos?
  - ¿Cogería usted comida de una nevera pública sin saber quién la ha dejado?
  - ¿Hasta qué punto nos empujan las ofertas a comprar más de lo que necesitamos?
  - ¿Cree que la generación de sus abuelos valoraba más los alimentos? ¿Qué ha cambiado?
  - ¿Qué se hace en su país con la comida que sobra en un banquete?
modelAnswer: >-
  Es una vergüenza que se tire tanta comida mientras hay familias que no llegan a fin de mes.
  En primer lugar, veo bien que se multe a los supermercados que no donen lo que les sobra, ya que esos productos
  ayudarían a mucha gente. El problema es que alguien tendría que recogerlos y repartirlos antes de que caducaran, y eso cuesta dinero.
  En segundo lugar, lo de cobrar por dejar comida en el plato no me convence. Tiene sentido cuando cada uno se sirve
  lo que quiere, pero ¿qué culpa tiene el cliente de que la ración sea enorme? Sería preferible que le ofrecieran
  un envase para llevarse las sobras.
  Por otra parte, vender más barata la fruta fea beneficiaría tanto a los agricultores como a los consumidores.
  Puede que las tiendas ganen algo menos con el resto de la fruta, pero es la propuesta a la que le veo menos inconvenientes.
  Las neveras públicas son una iniciativa solidaria que, además, uniría a los vecinos. Ahora bien, si alguien se pusiera enfermo,
  no se sabría quién es el responsable. Yo las instalaría a condición de que un voluntario las revisara a diario.
  En fin, me quedo con la idea de rebajar la fruta, porque la gente cambia antes de costumbres cuando lo nota en el bolsillo.
