id: b2-exam-1
level: B2
examNumber: 1
oralCardIds: [b2-oral-1-1, b2-oral-2-1, b2-oral-3-1]
reading:
  - id: b2-exam-1-r1
    instructions: Va a leer un artículo sobre los cocineros que abren restaurantes en pueblos pequeños. Elija la opción correcta para cada pregunta.
    passages:
      - title: Alta cocina al final de la carretera
        text: |-
          Durante décadas, cualquier cocinero con ambición daba por hecho que, para triunfar, tendría que instalarse en una gran ciudad. Hoy son cada vez más los que recorren el camino inverso. Un informe de la Fundación Páramo Vivo, que ha analizado sesenta restaurantes abiertos en pequeños municipios de Castilla y León, desmiente, sin embargo, la imagen romántica del fenómeno. Aunque casi todos sus propietarios mencionan los recuerdos de la infancia o el cansancio del ritmo urbano, lo que acabó de convencerlos fue la posibilidad de tener un negocio propio sin endeudarse de por vida.

          Las dificultades tampoco son las que cabría imaginar. Atraer al público ha dejado de ser un obstáculo, pues hay quien conduce dos horas para probar un menú, y los repartidores llegan ya a casi cualquier rincón. Lo que realmente preocupa a estos cocineros es completar la plantilla. «Candidatos no me faltan, y el sueldo les parece bien», explica Amaya Cerezo, que dirige un comedor de seis mesas en la montaña palentina. «Pero aquí las casas o se están cayendo o se reservan para los veraneantes, así que terminan rechazando el puesto».

          El informe destaca, por otra parte, el efecto de estos locales sobre su entorno. Dado su tamaño, las cantidades que compran a agricultores y ganaderos son modestas y no bastarían para mantener ninguna explotación. Su verdadera aportación consiste en servir de escaparate: el cliente que descubre un queso o una legumbre en la mesa los busca después en su ciudad y los recomienda. Gracias a ello, algunas variedades que estaban a punto de desaparecer han vuelto a cultivarse.

          No todo el mundo comparte el entusiasmo. El geógrafo Julián Arribas advierte de que sería un error confundir visitantes con habitantes. «Ver la plaza llena de coches el sábado resulta engañoso. Ninguna familia se muda a un lugar sin escuela ni médico, por muy bien que se coma allí», afirma. Además, recuerda que muchos de estos restaurantes ocupan el local del único bar que quedaba, de modo que los vecinos, que rara vez pueden permitirse sus precios, se quedan sin su punto de encuentro.

          Cerezo reconoce que a ella le ocurrió algo parecido. Durante el primer año no entró nadie del pueblo, y no porque hubiera quejas, sino porque sentían que aquel sitio ya no era suyo. En lugar de rebajar el menú, decidió recuperar la antigua barra y abrirla cada tarde para el café y la partida de cartas. «Con eso no cubro ni la calefacción», admite, «pero de esas conversaciones ha salido la mitad de los platos que sirvo ahora».
    items:
      - id: b2-exam-1-r1-1
        prompt: Según el informe, el motivo decisivo por el que estos cocineros se instalaron en un pueblo fue…
        answer: la menor inversión que necesitaban.
        distractors: [el deseo de volver a sus orígenes., la búsqueda de una vida más tranquila.]
        evidence: lo que acabó de convencerlos fue la posibilidad de tener un negocio propio sin endeudarse de por vida
        explanation: 真正讓他們下定決心的，是能夠 **sin endeudarse de por vida**（不必背一輩子的債）就擁有自己的店，也就是所需資金較少。童年回憶和厭倦都市步調雖然幾乎人人都提到，卻不是決定性的因素。
      - id: b2-exam-1-r1-2
        prompt: A Amaya Cerezo le cuesta contratar personal porque los candidatos…
        answer: no encuentran dónde alojarse.
        distractors: [aspiran a un salario más alto., solo quieren trabajar en verano.]
        evidence: aquí las casas o se están cayendo o se reservan para los veraneantes, así que terminan rechazando el puesto
        explanation: 當地的房子不是快塌了，就是留給 **los veraneantes**（避暑客），應徵者沒地方住，只好婉拒。她明說應徵者對薪水沒有意見；夏天才來的是度假的人，不是求職者。
      - id: b2-exam-1-r1-3
        prompt: En el texto se dice que estos restaurantes benefician a los productores de la zona porque…
        answer: dan a conocer sus alimentos.
        distractors: [les compran casi toda la cosecha., les proporcionan nuevas variedades.]
        evidence: Su verdadera aportación consiste en servir de escaparate
        explanation: 餐廳的貢獻在於 **servir de escaparate**（充當展示櫥窗），讓客人認識當地食材。文中說餐廳的採購量不大；重新栽種的是差點消失的舊品種，並不是餐廳提供的新品種。
      - id: b2-exam-1-r1-4
        prompt: Julián Arribas considera que estos negocios…
        answer: son insuficientes para atraer población.
        distractors: [causan problemas de tráfico en los pueblos., obligan a los bares a bajar sus precios.]
        evidence: sería un error confundir visitantes con habitantes … Ninguna familia se muda a un lugar sin escuela ni médico
        explanation: 他提醒不要 **confundir visitantes con habitantes**（把遊客當成居民）：沒有學校和醫師，東西再好吃也不會有家庭搬來。廣場停滿車是用來說明熱鬧只是假象，不是在談交通；餐廳是取代了村裡唯一的酒吧，而不是逼酒吧降價。
      - id: b2-exam-1-r1-5
        prompt: Según el texto, al principio los vecinos del pueblo de Cerezo…
        answer: veían el local como algo ajeno.
        distractors: [protestaron por el cierre del bar., entraban solo para tomar café.]
        evidence: no porque hubiera quejas, sino porque sentían que aquel sitio ya no era suyo
        explanation: 村民覺得那個地方 **ya no era suyo**（不再屬於他們），也就是 ajeno（別人的、與己無關的）。no porque hubiera quejas 排除了抗議的說法；第一年根本沒有村民上門，喝咖啡是恢復吧台以後的事。
      - id: b2-exam-1-r1-6
        prompt: Cerezo afirma que abrir la barra por las tardes…
        answer: le ha servido de inspiración en la cocina.
        distractors: [le ha permitido abaratar el menú., le ha resultado más rentable de lo previsto.]
        evidence: de esas conversaciones ha salido la mitad de los platos que sirvo ahora
        explanation: 她現在有一半的菜色來自 **esas conversaciones**（和村民的閒聊），可見吧台給了她料理的靈感。吧台的收入連暖氣費都不夠付，談不上賺錢；En lugar de rebajar el menú 表示她並沒有降價。
  - id: b2-exam-1-r2
    instructions: Va a leer cuatro textos en los que unas personas cuentan cómo es trabajar viajando continuamente. Elija la persona que corresponde a cada pregunta.
    passages:
      - title: Begoña
        text: |-
          Estudié Historia del Arte con la idea de dedicarme a la enseñanza, pero un verano una amiga que era guía se rompió una pierna y me pidió que acompañara a su grupo por Navarra. De eso hace ya dieciocho años. Paso unas doscientas noches al año en hoteles y, aunque conozco cada monasterio piedra a piedra, todavía disfruto enseñándolos. Lo agotador no son los kilómetros, sino tener que poner buena cara a todas horas, incluso cuando acabas de recibir una mala noticia o un viajero te despierta de madrugada porque no le gusta su almohada. Económicamente no me quejo: tengo contrato fijo y cobro lo mismo en enero que en agosto. Eso sí, cuando llegan mis vacaciones y mi marido aparece con un montón de folletos, le digo que se vaya con su hermano, que a mí no hay quien me mueva del sofá.
      - title: Anxo
        text: |-
          En mi casa nadie se sorprendió cuando me embarqué: mi abuelo y mi padre ya habían sido cocineros en barcos de pesca. Salimos de Vigo y pasamos hasta cuatro meses sin pisar tierra. Somos veinticinco personas en muy poco espacio y, como la cocina es el único sitio caliente, todos acaban viniendo a contarme sus penas. Más de una vez he tenido que sentar a dos marineros que no se hablaban y no servirles el postre hasta que se dieran la mano. Ahora tenemos conexión a bordo y hablo con los míos casi a diario, pero eso no lo arregla todo: cuando nació mi hija pequeña, yo estaba en el Atlántico Sur, y la conocí con diez semanas. Aun así, no me veo en un restaurante. Entre campaña y campaña tengo dos meses libres, y los aprovechamos para recorrer Portugal en caravana.
      - title: Carlota
        text: |-
          Desde niña tuve claro que sería actriz, y mis padres, que son farmacéuticos, me apoyaron desde el primer día. Llevo nueve años en una compañía de Valladolid con la que hago unas cien funciones por temporada. Mis amigos me envidian porque creen que me paso la vida haciendo turismo, cuando lo cierto es que he actuado cinco veces en Burgos y aún no he entrado en la catedral: llegamos, montamos el decorado, actuamos y volvemos a la furgoneta. Por suerte, los seis nos llevamos de maravilla y jamás hemos tenido una discusión seria. Lo que llevo peor es no saber con cuánto dinero voy a contar: en verano, con los festivales, gano bastante, pero hay meses de invierno en que no entra ni un euro. Con todo, mientras el cuerpo aguante, pienso seguir subiéndome al escenario allí donde nos llamen.
      - title: Ignacio
        text: |-
          Cuando anuncié que dejaba el banco para conducir un camión, mis padres y mi mujer hicieron todo lo posible por quitarme la idea de la cabeza. Pero yo llevaba años planeándolo, y no me arrepiento. Transporto vino desde La Rioja hasta Alemania y, si me toca descansar un fin de semana fuera, saco la bicicleta y visito la ciudad más cercana. La soledad no me pesa; es más, a base de escuchar cursos y programas de radio al volante, he acabado defendiéndome bastante bien en alemán. Además, la empresa siempre me ha organizado las rutas para que no falte a ninguna celebración. Lo malo es que tantas horas sentado pasan factura: ya me han operado dos veces de la espalda. Por eso, en primavera entregaré las llaves y empezaré a dar clases en una autoescuela, a diez minutos de casa.
    pool:
      - { key: begona, text: Begoña }
      - { key: anxo, text: Anxo }
      - { key: carlota, text: Carlota }
      - { key: ignacio, text: Ignacio }
    items:
      - id: b2-exam-1-r2-1
        prompt: ¿Quién dice que apenas tiene tiempo de conocer los lugares a los que va?
        answerKey: carlota
        evidence: he actuado cinco veces en Burgos y aún no he entrado en la catedral
        explanation: Carlota 在布哥斯演出過五次，卻 **aún no he entrado en la catedral**（還沒進過大教堂），因為每次演完就得上路。Begoña 對每座修道院瞭若指掌，Ignacio 會騎腳踏車逛附近的城市；Anxo 工作時都在海上，沒有談到參觀的事。
      - id: b2-exam-1-r2-2
        prompt: ¿Quién dice que empezó en su profesión por casualidad?
        answerKey: begona
        evidence: una amiga que era guía se rompió una pierna y me pidió que acompañara a su grupo
        explanation: Begoña 原本想教書，因為當導遊的朋友 **se rompió una pierna**（摔斷了腿），臨時代班才入行。Anxo 是繼承祖父和父親的行業，Carlota 從小立志當演員，Ignacio 則計畫了好幾年。
      - id: b2-exam-1-r2-3
        prompt: ¿Quién dice que su familia se opuso a su decisión?
        answerKey: ignacio
        evidence: mis padres y mi mujer hicieron todo lo posible por quitarme la idea de la cabeza
        explanation: Ignacio 說父母和太太想盡辦法 **quitarme la idea de la cabeza**（要我打消念頭）。Carlota 的父母一開始就支持她，Anxo 的家人毫不意外；Begoña 沒有提到家人對她入行的看法。
      - id: b2-exam-1-r2-4
        prompt: ¿Quién dice que ha intervenido en conflictos entre compañeros?
        answerKey: anxo
        evidence: he tenido que sentar a dos marineros que no se hablaban y no servirles el postre hasta que se dieran la mano
        explanation: Anxo 曾經要兩個 **no se hablaban**（互不說話）的船員坐下來握手言和。Carlota 也談到同事，但他們從沒認真吵過架；Begoña 應付的是旅客，Ignacio 則是獨自工作。
      - id: b2-exam-1-r2-5
        prompt: ¿Quién dice que va a cambiar de empleo por motivos de salud?
        answerKey: ignacio
        evidence: ya me han operado dos veces de la espalda. Por eso, en primavera entregaré las llaves y empezaré a dar clases en una autoescuela
        explanation: Ignacio 的背開過兩次刀，**Por eso**（因此）春天要改到駕訓班教課。Carlota 說只要身體撐得住就會繼續演；Anxo 無法想像自己到餐廳工作；Begoña 雖然覺得累，卻沒有說要轉行。
      - id: b2-exam-1-r2-6
        prompt: ¿Quién dice que en su trabajo debe ocultar su estado de ánimo?
        answerKey: begona
        evidence: tener que poner buena cara a todas horas, incluso cuando acabas de recibir una mala noticia
        explanation: Begoña 就算剛接到壞消息，也得 **poner buena cara**（擺出笑臉）。Anxo 是聽別人訴苦；Carlota 雖然是演員，但她和 Ignacio 都沒有提到必須隱藏情緒。
      - id: b2-exam-1-r2-7
        prompt: ¿Quién dice que sus ingresos son irregulares?
        answerKey: carlota
        evidence: en verano, con los festivales, gano bastante, pero hay meses de invierno en que no entra ni un euro
        explanation: Carlota 夏天賺得不少，冬天有幾個月卻 **no entra ni un euro**（一歐元的進帳也沒有）。Begoña 也談到收入，但她一月和八月領的一樣多；另外兩人沒有提到錢。
      - id: b2-exam-1-r2-8
        prompt: ¿Quién dice que se perdió un acontecimiento familiar importante?
        answerKey: anxo
        evidence: cuando nació mi hija pequeña, yo estaba en el Atlántico Sur, y la conocí con diez semanas
        explanation: 小女兒出生時 Anxo 人在南大西洋，**la conocí con diez semanas** 表示孩子十週大他才第一次見到。Ignacio 正好相反，公司排班讓他不會錯過任何慶祝場合；Begoña 和 Carlota 沒有提到這類遺憾。
      - id: b2-exam-1-r2-9
        prompt: ¿Quién dice que prefiere no viajar en su tiempo libre?
        answerKey: begona
        evidence: le digo que se vaya con su hermano, que a mí no hay quien me mueva del sofá
        explanation: Begoña 說一放假就 **no hay quien me mueva del sofá**（誰也別想把我從沙發上拉走）。Anxo 休假時開露營車遊葡萄牙，Ignacio 休息時會去逛城市；Carlota 沒有說她怎麼度假。
      - id: b2-exam-1-r2-10
        prompt: ¿Quién dice que ha aprovechado los trayectos para aprender algo?
        answerKey: ignacio
        evidence: a base de escuchar cursos y programas de radio al volante, he acabado defendiéndome bastante bien en alemán
        explanation: Ignacio 利用 **al volante**（開車時）的時間聽課程和廣播，學會了德語；defenderse en un idioma 是「某種語言還應付得來」。Begoña 的藝術史是入行前念的；Anxo 和 Carlota 都沒有提到在路上學東西。
  - id: b2-exam-1-r3
    instructions: Va a leer un artículo sobre el teatro para espectadores ciegos del que se han extraído seis fragmentos. Elija el fragmento que corresponde a cada hueco. Hay dos fragmentos que no tiene que elegir.
    passages:
      - title: La voz que cuenta lo que pasa en escena
        text: |-
          Los viernes, antes de que se levante el telón, varios espectadores de un teatro de Vitoria se colocan unos auriculares. Son personas ciegas, pero no se perderán ningún detalle de la obra. [1] Desde allí les irá contando en voz baja quién entra, quién sonríe y quién esconde una carta.

          Su oficio, la audiodescripción, deja poco margen a la improvisación. Antes de cada estreno, Zabala asiste a los ensayos y mide todas las pausas que hacen los actores. [2] Como algunos no duran ni tres segundos, puede pasarse una tarde entera buscando un verbo que le ahorre media frase.

          La brevedad no es la única exigencia. En sus comienzos, solía explicar qué personaje estaba celoso o cuál mentía, convencida de que así facilitaba las cosas. [3] «Usted dígame que al marido le tiemblan las manos, que las conclusiones ya las saco yo», le pidió. Desde aquella noche se limita a describir lo que cualquiera vería desde su butaca.

          Con todo, hay cosas que difícilmente caben en las palabras. Por eso, quienes lo desean pueden subir al escenario una hora antes para recorrer el decorado y tocar los trajes. Al principio, varias compañías se opusieron a estas visitas por miedo a que algo se rompiera. [4] Algunos incluso aprovechan para recitar unas líneas de su papel, de modo que después resulte más fácil reconocerlos.

          La iniciativa ha tenido dos efectos en la taquilla. El primero, previsible, ha sido el regreso de aficionados que habían renunciado al teatro al perder la vista. [5] Y es que casi nadie acude solo: por cada usuario del servicio se venden, de media, dos entradas más.

          Aun así, queda mucho por hacer. Mientras que el resto del público elige libremente el día, las personas ciegas deben conformarse con una sesión semanal. Para ampliar la oferta sin disparar los costes, se ha propuesto grabar los comentarios. [6] «No hay dos funciones iguales», argumenta. «Basta con que una actriz se adelante unos segundos para que la grabación anuncie un beso que ya ha terminado».
    pool:
      - key: cabina
        text: De ello se encarga Leire Zabala, que espera en una cabina al fondo de la sala.
      - key: silencios
        text: Solo le está permitido hablar durante esos silencios, pues de lo contrario taparía los diálogos.
      - key: queja
        text: Cambió de idea cuando un espectador se quejó de que le había estropeado el final.
      - key: actores
        text: Hoy, superado aquel temor, son los propios actores quienes se ofrecen a hacer de guías.
      - key: acompanantes
        text: El otro, menos esperado, es que con ellos han vuelto sus familiares y amigos.
      - key: directo
        text: A Zabala, sin embargo, esa solución no le parece adecuada para un espectáculo en directo.
      - key: apoyo
        text: Zabala apoya la idea sin reservas, ya que las obras se representan siempre al mismo ritmo.
      - key: danos
        text: Debido a esos daños, la dirección del teatro se vio obligada a suspenderlas definitivamente.
    items:
      - id: b2-exam-1-r3-1
        prompt: Hueco 1
        answerKey: cabina
        evidence: que espera en una cabina al fondo de la sala. Desde allí les irá contando
        explanation: 片段中的 **De ello** 承接前一句的「不會錯過任何細節」，後一句的 **Desde allí** 則指觀眾席後方的播音室（una cabina）。其他片段都沒有交代是誰、從哪裡為視障觀眾解說。
      - id: b2-exam-1-r3-2
        prompt: Hueco 2
        answerKey: silencios
        evidence: todas las pausas que hacen los actores. Solo le está permitido hablar durante esos silencios
        explanation: 片段中的 **esos silencios** 就是前一句的 las pausas。後一句「不到三秒」的 **algunos** 是陽性，不能直接指陰性的 pausas，必須有 silencios 才接得上；其他片段都沒有說明她為什麼要測量停頓的長短。
      - id: b2-exam-1-r3-3
        prompt: Hueco 3
        answerKey: queja
        evidence: Cambió de idea cuando un espectador se quejó de que le había estropeado el final.
        explanation: 她原以為點破角色的心思是在幫忙，**Cambió de idea** 表示她後來改變了想法；接下來那句話就是這位觀眾（**un espectador**）對她說的。以 A Zabala, sin embargo 開頭的片段也有轉折，卻沒有交代說話的人，後文的 aquella noche 也會沒有著落。
      - id: b2-exam-1-r3-4
        prompt: Hueco 4
        answerKey: actores
        evidence: por miedo a que algo se rompiera. Hoy, superado aquel temor, son los propios actores quienes se ofrecen a hacer de guías.
        explanation: 片段中的 **Hoy** 和 Al principio 形成今昔對比，**aquel temor** 指劇團怕東西被弄壞；後一句念台詞的 Algunos 就是這些演員。談 esos daños 的片段不合：損壞只是當初的顧慮，而且參觀活動至今仍在舉辦。
      - id: b2-exam-1-r3-5
        prompt: Hueco 5
        answerKey: acompanantes
        evidence: El otro, menos esperado, es que con ellos han vuelto sus familiares y amigos. Y es que casi nadie acude solo
        explanation: 前文說有 dos efectos，卻只講了 El primero，所以要用 **El otro** 補上第二項；後一句「幾乎沒有人獨自前來」正好解釋親友為什麼也回到劇院。其他片段都和票房無關。
      - id: b2-exam-1-r3-6
        prompt: Hueco 6
        answerKey: directo
        evidence: esa solución no le parece adecuada para un espectáculo en directo. «No hay dos funciones iguales», argumenta.
        explanation: 片段中的 **esa solución** 指預先錄好解說，後面的引文是 Zabala 反對的理由。說她全力支持的片段接得上前一句，但「每場演出的節奏都一樣」和 No hay dos funciones iguales 互相矛盾。
  - id: b2-exam-1-r4
    instructions: Va a leer un texto sobre el descubrimiento de las pinturas de la cueva de Altamira, en Cantabria. Elija la opción correcta para cada hueco.
    passages:
      - title: El hombre al que nadie creyó
        text: |-
          Marcelino Sanz de Sautuola era un propietario cántabro [1] curiosidad no conocía límites: había estudiado Derecho, pero dedicaba su tiempo a las plantas, los fósiles y los documentos antiguos. Cuando un campesino le habló de una cueva que había encontrado cerca de Santillana del Mar, no le dio demasiada importancia. Todo cambió en 1878, durante la Exposición Universal de París, donde [2] asombrado ante las colecciones de objetos prehistóricos. Regresó a casa convencido [3] su tierra podía esconder tesoros semejantes.

          Al año siguiente fue a explorar la cueva y permitió que lo [4] su hija María, de ocho años. Mientras él removía el suelo en busca de huesos y herramientas, la niña se alejó sin que su padre se [5] cuenta y llegó a una sala en [6] un adulto apenas podía mantenerse de pie. Entonces levantó la vista y gritó que allí había bueyes. Eran, en realidad, bisontes, y sus colores brillaban como si alguien los [7] la víspera.

          En 1880, Sautuola publicó un breve estudio en el que atribuía las pinturas a la Edad de Piedra. Suponía que los especialistas lo recibirían con interés, pero la reacción fue mucho más dura [8] esperaba. Por más que el geólogo Juan Vilanova lo defendió en congresos y conferencias, las grandes autoridades de la época se negaron [9] admitir que unos seres «primitivos» fueran capaces de crear algo tan perfecto. El francés Émile Cartailhac, uno de los más influyentes, ni siquiera quiso visitar el lugar. Algunos no solo dudaron de la antigüedad de las figuras, [10] llegaron a insinuar que las había realizado un pintor al que Sautuola había alojado en su casa. El descubridor murió en 1888 sin [11] que la ciencia le diera la razón.

          Pocos años después empezaron a aparecer en Francia otras cuevas decoradas y, [12] más ejemplos se encontraban, más difícil resultaba hablar de engaño. En 1902, Cartailhac publicó un célebre artículo en el que reconocía su error. Ese mismo año viajó por fin a Cantabria, contempló los bisontes y visitó a María, que ya era una mujer adulta.

          Con el tiempo, Altamira [13] en uno de los lugares más visitados del norte de España, hasta el punto de que el calor y la respiración de los turistas comenzaron a dañar las pinturas. Hoy el acceso está muy limitado y, a no ser que [14] una suerte extraordinaria, el viajero deberá conformarse con la fiel reproducción que se exhibe en el museo, a pocos pasos de la cueva original.
    items:
      - id: b2-exam-1-r4-1
        prompt: Hueco 1
        answer: cuya
        distractors: [cuyo, que su]
        evidence: un propietario cántabro cuya curiosidad no conocía límites
        explanation: 表示所屬的關係詞要和後面的名詞性數一致；curiosidad 是陰性單數，所以用 **cuya**，不能跟著先行詞 propietario 用 cuyo。~~que su curiosidad~~ 是口語中常見的錯誤說法。
        grammarId: relative-cuyo
      - id: b2-exam-1-r4-2
        prompt: Hueco 2
        answer: se quedó
        distractors: [se volvió, se hizo]
        evidence: donde se quedó asombrado ante las colecciones
        explanation: 因為某件事而驚嘆，要說 **quedarse asombrado**。volverse 用於個性的長久改變，hacerse 用於職業、信仰或身分的改變，都不能用來表示一時的驚訝。
        grammarId: change-verbs-state
      - id: b2-exam-1-r4-3
        prompt: Hueco 3
        answer: de que
        distractors: [en que, a que]
        evidence: convencido de que su tierra podía esconder tesoros semejantes
        explanation: 「深信某事」是 convencido de algo，後面接子句時介系詞要保留，成為 **convencido de que**。en 和 a 都不能引出深信的內容。
        grammarId: que-vs-de-que
      - id: b2-exam-1-r4-4
        prompt: Hueco 4
        answer: acompañara
        distractors: [acompañaba, acompañaría]
        evidence: permitió que lo acompañara su hija María
        explanation: permitir que 後面要接虛擬式；主要動詞 permitió 是過去時態，所以用虛擬式未完成過去式 **acompañara**。acompañaba 和 acompañaría 都不是虛擬式。
        grammarId: sequence-of-tenses
      - id: b2-exam-1-r4-5
        prompt: Hueco 5
        answer: diera
        distractors: [dio, daba]
        evidence: la niña se alejó sin que su padre se diera cuenta
        explanation: sin que 後面一律接虛擬式，敘述過去的事用 **diera**。dio 和 daba 都是陳述式，不能放在 sin que 之後。
        grammarId: manner-clauses
      - id: b2-exam-1-r4-6
        prompt: Hueco 6
        answer: la que
        distractors: [lo que, cual]
        evidence: una sala en la que un adulto apenas podía mantenerse de pie
        explanation: 先行詞 una sala 是陰性單數，介系詞後面用 **la que**。中性的 lo que 不能指具體的名詞；cual 必須帶冠詞，說成 en la cual 才正確。
        grammarId: relative-with-prepositions
      - id: b2-exam-1-r4-7
        prompt: Hueco 7
        answer: hubiera pintado
        distractors: [habría pintado, haya pintado]
        evidence: como si alguien los hubiera pintado la víspera
        explanation: como si 只能接虛擬式的未完成過去式或過去完成式；la víspera（前一天）表示更早發生的事，所以用 **hubiera pintado**。habría pintado 是條件式，haya pintado 是虛擬式現在完成式，都不能接在 como si 後面。
        grammarId: como-si
      - id: b2-exam-1-r4-8
        prompt: Hueco 8
        answer: de lo que
        distractors: [de lo cual, de que]
        evidence: la reacción fue mucho más dura de lo que esperaba
        explanation: 把形容詞的程度拿來和「原先預期的」相比，要用 más + 形容詞 + **de lo que** + 動詞。lo 不能省略，也不能把 lo que 換成 lo cual。
        grammarId: comparison-de-lo-que
      - id: b2-exam-1-r4-9
        prompt: Hueco 9
        answer: a
        distractors: [de, en]
        evidence: se negaron a admitir
        explanation: 「拒絕做某事」的固定搭配是 **negarse a** + 原形動詞，不能改用 de 或 en。
        grammarId: prepositional-verbs
      - id: b2-exam-1-r4-10
        prompt: Hueco 10
        answer: sino que
        distractors: [pero, mientras que]
        evidence: no solo dudaron de la antigüedad de las figuras, sino que llegaron a insinuar
        explanation: 前面有 no solo（不僅），後面又是變化後的動詞 llegaron，所以用 **sino que**（甚至還）。pero 表示轉折，mientras que 表示對比，都不能和 no solo 呼應。
        grammarId: pero-vs-sino
      - id: b2-exam-1-r4-11
        prompt: Hueco 11
        answer: haber logrado
        distractors: [habiendo logrado, ser logrado]
        evidence: murió en 1888 sin haber logrado que la ciencia le diera la razón
        explanation: 介系詞 sin 後面要接原形動詞，**haber logrado** 表示到他過世為止都沒能做到。habiendo 是現在分詞，不能接在 sin 後面；ser logrado 是被動，但主詞 El descubridor 是做動作的人。
        grammarId: perfect-infinitive
      - id: b2-exam-1-r4-12
        prompt: Hueco 12
        answer: cuantos
        distractors: [cuanto, tantos]
        evidence: cuantos más ejemplos se encontraban, más difícil resultaba hablar de engaño
        explanation: 在「越……越……」的句型裡，cuanto más 後面接名詞時，cuanto 要和名詞性數一致：**cuantos más ejemplos**，不能說 ~~cuanto más ejemplos~~。tanto 只能出現在這個句型的後半句。
        grammarId: comparison-proportional
      - id: b2-exam-1-r4-13
        prompt: Hueco 13
        answer: se convirtió
        distractors: [llegó a ser, se volvió]
        evidence: Altamira se convirtió en uno de los lugares más visitados
        explanation: 空格後面有介系詞 en，表示「成為」要用 **convertirse en**。llegar a ser 和 volverse 都直接接名詞或形容詞，不加 en。
        grammarId: change-verbs-identity
      - id: b2-exam-1-r4-14
        prompt: Hueco 14
        answer: tenga
        distractors: [tiene, tendrá]
        evidence: a no ser que tenga una suerte extraordinaria
        explanation: a no ser que（除非）後面一律接虛擬式，所以用 **tenga**。即使主要子句是未來式 deberá，這裡也不能用陳述式的 tiene 或 tendrá。
        grammarId: conditional-exception
listening:
  - id: b2-exam-1-l1
    instructions: Va a escuchar seis conversaciones breves. Elija la opción correcta para cada pregunta.
    items:
      - id: b2-exam-1-l1-1
        script:
          - { speaker: Viajera, voice: female, text: "Perdone, con el retraso he perdido el enlace a Santander. ¿Me devuelven el importe?" }
          - { speaker: Empleado, voice: male, text: "Solo si renuncia al viaje. Si no, puede coger el primer tren de mañana, con el hotel pagado, o un autocar que sale ahora." }
          - { speaker: Viajera, voice: female, text: "La carretera me marea, pero tengo que estar allí esta noche. ¡Qué remedio!" }
        prompt: ¿Qué va a hacer la mujer?
        answer: Continuar en otro medio de transporte.
        distractors: [Esperar al tren del día siguiente., Solicitar la devolución de su dinero.]
        evidence: La carretera me marea, pero tengo que estar allí esta noche. ¡Qué remedio!
        explanation: 她雖然會暈車，但今晚非到不可，**¡Qué remedio!**（也只能這樣了）表示她接受改搭客運。明天的火車來不及；退費則必須放棄這趟行程。
      - id: b2-exam-1-l1-2
        script:
          - { speaker: Hombre, voice: male, text: "¿Qué tal el asador que te recomendé? No me digas que os pareció caro." }
          - { speaker: Mujer, voice: female, text: "Qué va, para lo que comimos, ni mucho menos. Y el cordero estaba para chuparse los dedos. Ahora, entre plato y plato nos dieron las tantas. Los camareros eran un encanto, pero es que eran dos para todo el comedor." }
        prompt: ¿De qué se queja la mujer?
        answer: De la lentitud del servicio.
        distractors: [Del trato de los camareros., Del importe de la cuenta.]
        evidence: entre plato y plato nos dieron las tantas
        explanation: 她說 **nos dieron las tantas**（拖到很晚），因為整間餐廳只有兩名服務生，上菜太慢。服務生的態度很好（un encanto）；對於太貴的說法，她用 Qué va 否認了。
      - id: b2-exam-1-l1-3
        script:
          - { speaker: Mujer, voice: female, text: "Me han dicho que te han ofrecido dirigir la oficina de Bilbao. ¡Enhorabuena! ¿Cuándo te mudas?" }
          - { speaker: Hombre, voice: male, text: "No corras tanto. Si me lo hubieran propuesto hace cinco años, habría dicho que sí con los ojos cerrados, pero ahora, con los niños… Tengo hasta el lunes y sigo dándole vueltas." }
        prompt: El hombre…
        answer: duda si aceptar un ascenso.
        distractors: [ha rechazado un traslado., cambia de oficina el lunes.]
        evidence: Tengo hasta el lunes y sigo dándole vueltas.
        explanation: 對於升任分公司主管一事，他說 **sigo dándole vueltas**（還在反覆考慮），所以既沒答應也沒拒絕。星期一是回覆的期限，不是到職日。
      - id: b2-exam-1-l1-4
        script:
          - { speaker: Paciente, voice: male, text: "Doctora, la rodilla ya casi no me duele. ¿Puedo dejar las pastillas y volver a correr?" }
          - { speaker: Doctora, voice: female, text: "Termine la caja, aunque se encuentre bien. Y de correr, ni hablar hasta dentro de un mes. Eso no significa que se quede en el sofá, ¿eh? La piscina o la bicicleta le vendrían estupendamente." }
        prompt: La doctora le aconseja al paciente que…
        answer: practique otro tipo de ejercicio.
        distractors: [guarde reposo durante un mes., deje ya de tomar la medicación.]
        evidence: La piscina o la bicicleta le vendrían estupendamente.
        explanation: 醫師說游泳或騎腳踏車 **le vendrían estupendamente**（對他很有幫助），也就是改做別的運動。一個月內不能做的只有跑步，她並不要他整天休息；藥則要整盒吃完。
      - id: b2-exam-1-l1-5
        script:
          - { speaker: Mujer, voice: female, text: "Sacaste las entradas para la ópera, ¿verdad? He leído que ya están agotadas." }
          - { speaker: Hombre, voice: male, text: "¡Ay, no! Iba a hacerlo el martes, pero me llamó mi jefe y se me fue el santo al cielo." }
          - { speaker: Mujer, voice: female, text: "¡Pues qué bien! Y yo que había cambiado el turno para tener libre el sábado…" }
        prompt: El hombre no compró las entradas porque…
        answer: se olvidó de hacerlo.
        distractors: [ya no quedaba ninguna., trabaja ese sábado.]
        evidence: me llamó mi jefe y se me fue el santo al cielo
        explanation: 慣用語 **se me fue el santo al cielo** 的意思是「一分心就忘了」。票賣完是女子現在才告訴他的消息，不是他沒買的原因；主管只是打了電話來，為了星期六調班的則是女子。
      - id: b2-exam-1-l1-6
        script:
          - { speaker: Hombre, voice: male, text: "Marisa, ¿me echas una mano con el informe? Lo entrego mañana y no quiero pedir más plazo." }
          - { speaker: Mujer, voice: female, text: "Uf, estoy hasta arriba. Redactarlo contigo, imposible. Como mucho, le echo un vistazo cuando lo tengas, por si se te ha escapado algo, siempre que me lo mandes antes de las seis." }
        prompt: La mujer se ofrece a…
        answer: revisar el texto terminado.
        distractors: [escribir una parte del texto., enviar el texto esa tarde.]
        evidence: Como mucho, le echo un vistazo cuando lo tengas, por si se te ha escapado algo
        explanation: 她最多只能在報告寫好後 **echar un vistazo**（看一下）有沒有疏漏。她明說不可能一起寫；六點前要把報告寄出的是男子，不是她。
  - id: b2-exam-1-l2
    instructions: Va a escuchar una conversación entre dos compañeros de trabajo, Jaime y Pilar, sobre el Camino de Santiago. Indique si cada enunciado se refiere a Jaime, a Pilar o a ninguno de los dos.
    script:
      - { speaker: Pilar, voice: female, text: "¡Jaime, qué moreno vienes! ¿Qué tal el Camino? ¿Llegaste a Santiago?" }
      - { speaker: Jaime, voice: male, text: "Llegué, llegué. El que no llegó fue mi cuñado, que se torció un tobillo al salir de Astorga y tuvo que volverse a casa. Estuve a punto de irme con él, pero al final seguí por mi cuenta." }
      - { speaker: Pilar, voice: female, text: "Hiciste bien. Yo lo hice hace tres años con mis dos hermanas, y no nos separamos ni un minuto hasta la catedral. Eso sí, si lo llego a saber, no voy en agosto. ¡Qué calor y qué cantidad de gente!" }
      - { speaker: Jaime, voice: male, text: "Pues en mayo es una gozada. Me habían dicho que acabaría durmiendo en la calle si no reservaba, y siempre encontré cama." }
      - { speaker: Pilar, voice: female, text: "Nosotras lo llevábamos todo reservado desde enero, menos mal. ¿Y la mochila? ¿Pagaste para que te la llevaran?" }
      - { speaker: Jaime, voice: male, text: "¡Qué dices! Cargué con ella hasta el final. Aunque metí tantas cosas por si acaso que el tercer día tuve que mandar cuatro kilos a casa por correo." }
      - { speaker: Pilar, voice: female, text: "Típico de principiante. Yo, con dos camisetas y un jabón, ni la notaba en la espalda. Oye, ¿y conociste a mucha gente?" }
      - { speaker: Jaime, voice: male, text: "A muchísima, pero fui tan tonto que no le pedí el teléfono a nadie." }
      - { speaker: Pilar, voice: female, text: "¡Qué pena! Yo todavía me escribo con una coreana que conocí cenando en Sarria. Ahora está de voluntaria en un albergue y quiere que me apunte, pero con los niños no puedo ni planteármelo." }
      - { speaker: Jaime, voice: male, text: "A mí tampoco me verás haciendo camas en vacaciones. Repetir sí que me apetece, pero por la costa." }
      - { speaker: Pilar, voice: female, text: "Pues ve pidiendo los días, que ya conoces al jefe." }
    pool:
      - { key: jaime, text: Jaime }
      - { key: pilar, text: Pilar }
      - { key: ninguno, text: Ninguno de los dos }
    items:
      - id: b2-exam-1-l2-1
        prompt: Abandonó el Camino a causa de una lesión.
        answerKey: ninguno
        evidence: El que no llegó fue mi cuñado, que se torció un tobillo
        explanation: 扭傷腳踝而回家的是 Jaime 口中的 **mi cuñado**（姊夫、妹夫或配偶的兄弟）。Jaime 差點跟著放棄，最後還是獨自走完；Pilar 也和姊妹一路走到了大教堂。
      - id: b2-exam-1-l2-2
        prompt: Se arrepiente de la época del año que eligió.
        answerKey: pilar
        evidence: si lo llego a saber, no voy en agosto
        explanation: Pilar 說 **si lo llego a saber, no voy en agosto**（早知道就不要八月去），這是口語中表示後悔的說法。Jaime 則覺得五月去非常享受（una gozada）。
      - id: b2-exam-1-l2-3
        prompt: Salió de casa con demasiado equipaje.
        answerKey: jaime
        evidence: metí tantas cosas por si acaso que el tercer día tuve que mandar cuatro kilos a casa por correo
        explanation: Jaime 為了 **por si acaso**（以防萬一）帶了太多東西，第三天只好寄四公斤回家。Pilar 只帶兩件上衣和一塊肥皂，背起來幾乎沒有感覺。
      - id: b2-exam-1-l2-4
        prompt: Mantiene una amistad que hizo durante el viaje.
        answerKey: pilar
        evidence: Yo todavía me escribo con una coreana que conocí cenando en Sarria.
        explanation: Pilar 說 **todavía me escribo con una coreana**，表示她和路上認識的韓國朋友仍有聯絡。Jaime 雖然認識很多人，卻沒有向任何人要電話。
      - id: b2-exam-1-l2-5
        prompt: Tiene intención de colaborar en un albergue.
        answerKey: ninguno
        evidence: con los niños no puedo ni planteármelo … A mí tampoco me verás haciendo camas en vacaciones.
        explanation: 在庇護所當志工的是那位韓國朋友。Pilar 因為有孩子，**no puedo ni planteármelo**（連考慮都沒辦法）；Jaime 也說自己不會把假期拿來鋪床。
      - id: b2-exam-1-l2-6
        prompt: Tiene ganas de probar una ruta diferente.
        answerKey: jaime
        evidence: Repetir sí que me apetece, pero por la costa.
        explanation: Jaime 想再走一次，**pero por la costa**（但要改走沿海路線）。Pilar 只是提醒他早點請假，沒有說自己也想去。
  - id: b2-exam-1-l3
    instructions: Va a escuchar una entrevista a Covadonga Robles, restauradora de vidrieras con taller en León. Elija la opción correcta para cada pregunta.
    script:
      - { speaker: Entrevistador, voice: male, text: "Covadonga Robles lleva treinta años restaurando vidrieras, esas ventanas de colores de nuestras iglesias y palacios. Siendo usted de León, supongo que la vocación le nació de niña, mirando la catedral." }
      - { speaker: Covadonga, voice: female, text: "Eso quedaría muy bonito, pero yo pasaba por delante todos los días sin fijarme. Y en mi familia tampoco había artistas. Yo estudié Química y, en el último curso, un profesor me encargó analizar unos vidrios antiguos que se estaban oscureciendo. Fui al taller a recoger las muestras, vi trabajar a aquella gente y ya no quise saber nada del laboratorio." }
      - { speaker: Entrevistador, voice: male, text: "¿Cuál es el peor enemigo de una vidriera?" }
      - { speaker: Covadonga, voice: female, text: "Todo el mundo piensa en las tormentas o en la contaminación, y claro que hacen daño. Pero los mayores desastres que yo me he encontrado los causaron personas que pretendían arreglarlas. Hace décadas se limpiaban con productos tan agresivos que se llevaban la pintura. Hay caras que habían resistido cinco siglos y desaparecieron en una tarde." }
      - { speaker: Entrevistador, voice: male, text: "Y cuando falta un fragmento, ¿qué hacen ustedes?" }
      - { speaker: Covadonga, voice: female, text: "El hueco no se puede dejar, porque entraría el agua. Fabricamos una pieza de un tono parecido, que desde abajo no llame la atención, pero le grabamos la fecha en una esquina. Quien la examine de cerca tiene que saber que es nuestra. Hay colegas que presumen de que sus copias no se distinguen del original, y a mí eso me parece un engaño." }
      - { speaker: Entrevistador, voice: male, text: "Ha trabajado en media Europa. ¿De qué encargo guarda mejor recuerdo?" }
      - { speaker: Covadonga, voice: female, text: "Pues de uno muy modesto, en un pueblo de Zamora. La vidriera no tenía gran valor y técnicamente era sencillísima. Pero les habían negado todas las ayudas, y los ochenta vecinos se pasaron tres años organizando sorteos y comidas hasta reunir el dinero. El día que la colocamos lloraba todo el mundo, yo la primera." }
      - { speaker: Entrevistador, voice: male, text: "Se dice que estos oficios están en peligro. ¿Le preocupa el futuro?" }
      - { speaker: Covadonga, voice: female, text: "Sí, aunque no por lo que se suele creer. Tengo trabajo para cuatro años, y cada mes me escriben jóvenes muy preparados que quieren aprender. El problema es que el vidrio que usamos se hace a mano, y las fábricas que lo producen están cerrando una tras otra. El día que cierre la última, no sé con qué vamos a trabajar." }
      - { speaker: Entrevistador, voice: male, text: "Para terminar, un consejo para quien vaya a visitar una catedral." }
      - { speaker: Covadonga, voice: female, text: "Que no se empeñe en identificar cada escena con la guía en la mano. Y que no espere a que haga sol, porque con nubes los colores se aprecian incluso mejor. Lo que yo haría es entrar por la mañana y volver al atardecer. Le parecerá que ha estado en dos edificios distintos." }
    items:
      - id: b2-exam-1-l3-1
        prompt: Covadonga Robles se interesó por las vidrieras…
        answer: a raíz de un trabajo universitario.
        distractors: [por influencia de un familiar artista., tras visitar de niña la catedral.]
        evidence: Yo estudié Química y, en el último curso, un profesor me encargó analizar unos vidrios antiguos
        explanation: 她念化學系的最後一年，教授要她 **analizar unos vidrios antiguos**（分析古老的玻璃），她才因此接觸這一行。從小受大教堂啟發只是主持人的猜測，她否認了；她家裡也沒有藝術家。
      - id: b2-exam-1-l3-2
        prompt: Según ella, los daños más graves que ha visto se debían a…
        answer: restauraciones mal hechas.
        distractors: [la contaminación del aire., pinturas de mala calidad.]
        evidence: los mayores desastres que yo me he encontrado los causaron personas que pretendían arreglarlas
        explanation: 最嚴重的損壞來自 **personas que pretendían arreglarlas**（原本想修好它們的人），也就是不當的修復。汙染確實有害，但不是最嚴重的；彩繪撐過了五個世紀，是被強力清潔劑洗掉的，並非品質不好。
      - id: b2-exam-1-l3-3
        prompt: Cuando tiene que sustituir un fragmento, Covadonga procura que la nueva pieza…
        answer: pueda reconocerse como moderna.
        distractors: [sea idéntica a la que se perdió., destaque al mirarla desde lejos.]
        evidence: le grabamos la fecha en una esquina. Quien la examine de cerca tiene que saber que es nuestra.
        explanation: 她說 **le grabamos la fecha**（我們會刻上日期），讓近看的人知道這一片是後來補的。她認為做得和原件分不出來是一種欺騙；從下方遠看時，新的玻璃則不該引人注意。
      - id: b2-exam-1-l3-4
        prompt: Recuerda especialmente el encargo de Zamora por…
        answer: el esfuerzo de la gente para pagarlo.
        distractors: [las dificultades técnicas que planteó., la importancia artística de la obra.]
        evidence: los ochenta vecinos se pasaron tres años organizando sorteos y comidas hasta reunir el dinero
        explanation: 八十位村民花了三年辦摸彩和餐會，**hasta reunir el dinero**（直到把錢湊齊），令她難忘。那扇彩繪玻璃窗的價值不高，技術上也非常簡單。
      - id: b2-exam-1-l3-5
        prompt: Respecto al futuro de su oficio, le preocupa que…
        answer: llegue a faltar el material.
        distractors: [disminuyan los encargos., no interese a los jóvenes.]
        evidence: el vidrio que usamos se hace a mano, y las fábricas que lo producen están cerrando una tras otra
        explanation: 生產手工玻璃的工廠 **están cerrando una tras otra**（一家接一家關門），她擔心以後沒有材料可用。她的工作已經排滿四年，每個月也都有年輕人來信想學。
      - id: b2-exam-1-l3-6
        prompt: A quienes visitan una catedral les recomienda…
        answer: verla a diferentes horas.
        distractors: [elegir un día despejado., llevar una buena guía.]
        evidence: Lo que yo haría es entrar por la mañana y volver al atardecer.
        explanation: 她建議 **entrar por la mañana y volver al atardecer**（早上去一次，傍晚再去一次）。她說不必等晴天，陰天的色彩甚至更清楚；也不必拿著導覽書辨認每個場景。
  - id: b2-exam-1-l4
    instructions: Va a escuchar a seis personas que hablan de su experiencia con la semana laboral de cuatro días. Elija el enunciado que corresponde a cada persona. Hay tres enunciados que no tiene que elegir.
    pool:
      - { key: companeros, text: Ahora se relaciona menos con sus compañeros. }
      - { key: contratar, text: Le resulta más fácil encontrar personal. }
      - { key: familiar, text: Dedica el día libre a cuidar de un familiar. }
      - { key: salud, text: Ha notado una mejoría en su salud. }
      - { key: dinero, text: Volvió al horario anterior por razones económicas. }
      - { key: desconectar, text: Sigue pendiente del trabajo en su día libre. }
      - { key: estudios, text: Ha aprovechado para retomar sus estudios. }
      - { key: clientes, text: Su empresa ha perdido clientes con el cambio. }
      - { key: viajes, text: Hace más viajes de fin de semana que antes. }
    items:
      - id: b2-exam-1-l4-1
        script:
          - { speaker: Hombre, voice: male, text: "Cuando nos dieron los viernes, hice mil planes: que si terminar la carrera, que si escaparme a la montaña… Al final no he hecho nada de eso, pero tampoco me importa. Llevaba años tomando pastillas para dormir y con unos dolores de cabeza horribles, y ahora caigo en la cama como un niño y ni me acuerdo de dónde está la farmacia." }
        prompt: Persona 1
        answerKey: salud
        evidence: ahora caigo en la cama como un niño y ni me acuerdo de dónde está la farmacia
        explanation: 他以前靠安眠藥入睡又常頭痛，現在卻 **ni me acuerdo de dónde está la farmacia**（連藥局在哪都忘了），可見健康改善了。念完大學和上山度假都只是計畫，一件也沒實現。
      - id: b2-exam-1-l4-2
        script:
          - { speaker: Mujer, voice: female, text: "Tengo una asesoría en Soria, y mi socio estaba convencido de que, si cerrábamos un día, los clientes se irían a la competencia. Pues no se ha marchado ni uno. Y hay algo que no esperábamos: antes publicábamos una oferta y pasaban meses sin que nadie respondiera, mientras que para el último puesto se presentaron cuarenta candidatos, algunos incluso de Madrid." }
        prompt: Persona 2
        answerKey: contratar
        evidence: para el último puesto se presentaron cuarenta candidatos
        explanation: 以前徵才好幾個月都沒人回應，最近一個職缺卻 **se presentaron cuarenta candidatos**（來了四十位應徵者）。流失客戶只是合夥人當初的擔憂，實際上一位也沒走。
      - id: b2-exam-1-l4-3
        script:
          - { speaker: Hombre, voice: male, text: "Cobramos lo mismo, eso es verdad, pero hay que sacar en cuatro días lo que antes hacíamos en cinco. Se acabaron el café de media mañana y las charlas en el pasillo; cada uno come delante de su pantalla. En mi departamento hay una chica que entró en marzo y todavía no sé ni de dónde es. Antes eso habría sido impensable." }
        prompt: Persona 3
        answerKey: companeros
        evidence: Se acabaron el café de media mañana y las charlas en el pasillo; cada uno come delante de su pantalla.
        explanation: 工作變得緊湊，一起喝咖啡和 **las charlas en el pasillo**（在走廊閒聊）都沒了，他連新同事是哪裡人都不知道。他的薪水沒有變，也沒有說休假日還要處理公事。
      - id: b2-exam-1-l4-4
        script:
          - { speaker: Mujer, voice: female, text: "En teoría, los miércoles no trabajo. Lo que pasa es que el resto del mundo sí, y los proveedores no tienen por qué saberse mi horario. Total, que voy al gimnasio con el móvil en la mano y miro el correo cada diez minutos. El otro día, comiendo con mi madre, me levanté tres veces para atender llamadas. Se enfadó, y con razón." }
        prompt: Persona 4
        answerKey: desconectar
        evidence: voy al gimnasio con el móvil en la mano y miro el correo cada diez minutos
        explanation: 她星期三只是 **En teoría**（理論上）休假，其實不停看信、接電話。提到母親只是舉例說明連吃飯都被公事打斷，並不是在照顧她；她雖然上健身房，卻沒有說健康變好。
      - id: b2-exam-1-l4-5
        script:
          - { speaker: Hombre, voice: male, text: "En mi fábrica era opcional, a cambio de cobrar un quince por ciento menos. Me apunté enseguida y fue un año estupendo: mi mujer y yo nos recorrimos toda la costa asturiana. Pero luego nos subieron el alquiler, la mayor empezó la universidad y no nos salían las cuentas. Así que aquí me tienes otra vez, de lunes a viernes, y adiós a los viajes." }
        prompt: Persona 5
        answerKey: dinero
        evidence: no nos salían las cuentas. Así que aquí me tienes otra vez, de lunes a viernes
        explanation: 房租調漲加上女兒上大學，**no nos salían las cuentas**（入不敷出），他只好恢復週一到週五上班。到處旅行已經是過去的事；念大學的是大女兒，不是他。
      - id: b2-exam-1-l4-6
        script:
          - { speaker: Mujer, voice: female, text: "Mis compañeros siempre me preguntan adónde me voy con tres días por delante, y me da la risa. Desde que mi padre se cayó, no puede estar solo, así que los hermanos nos turnamos y a mí me tocan los lunes. Lo ducho, lo llevo a rehabilitación y le dejo comida hecha. Descansar no descanso, pero al menos ya no tengo que andar pidiendo permisos." }
        prompt: Persona 6
        answerKey: familiar
        evidence: Desde que mi padre se cayó, no puede estar solo, así que los hermanos nos turnamos y a mí me tocan los lunes.
        explanation: 父親跌倒後無法獨處，她說兄弟姊妹 **nos turnamos**（輪流）照顧，自己負責星期一。出遊只是同事的想像；做復健的是父親，與她自己的健康無關。
  - id: b2-exam-1-l5
    instructions: Va a escuchar parte de una conferencia de Ramiro Quintana, nutricionista, sobre los cambios que introdujo en la comida de un hospital de Asturias. Elija la opción correcta para cada pregunta.
    script:
      - { speaker: Ramiro Quintana, voice: male, text: "Buenas tardes. Cuando me hice cargo del servicio de nutrición, hace seis años, casi nadie protestaba por la comida, y la dirección estaba satisfecha con lo que costaba. Aparentemente, no había nada que cambiar. Hasta que un día me equivoqué de ascensor y aparecí en la sala donde se vacían las bandejas. Me quedé helado: cuatro de cada diez volvían prácticamente sin tocar. Y un enfermo que no come tarda más en recuperarse." }
      - { speaker: Ramiro Quintana, voice: male, text: "Lo primero que hicimos fue preguntar, habitación por habitación. Yo daba por hecho que nos hablarían de la falta de sal o de que la sopa llegaba fría, y alguno lo mencionó. Pero la respuesta más repetida fue otra: la bandeja aparecía cuando no tenían hambre. Claro, servíamos la comida a las doce y media y la cena a las siete, porque así nos convenía para organizar los turnos, a personas que llevaban toda la vida cenando a las nueve y media." }
      - { speaker: Ramiro Quintana, voice: male, text: "Una vez corregido eso, nos ocupamos de los platos. A una persona mayor y sin apetito, un plato lleno hasta el borde la desanima antes de empezar. De modo que redujimos las cantidades casi a la mitad, pero añadiendo huevo, aceite de oliva o almendra molida para que alimentaran lo mismo. Nos propusieron también contratar a un cocinero famoso y ampliar la carta, y dijimos que no a las dos cosas. Quien está enfermo quiere las lentejas de siempre." }
      - { speaker: Ramiro Quintana, voice: male, text: "No todo salió bien, desde luego. Instalamos junto a las camas unas pantallas para que cada cual eligiera su menú. Funcionaban perfectamente y eran tan sencillas que hasta los más ancianos las manejaban sin ayuda. Sin embargo, las retiramos a los seis meses. ¿Por qué? Porque antes pasaba una auxiliar a tomar nota, charlaba un momento y se daba cuenta de quién estaba triste o de a quién le costaba tragar. Sin querer, habíamos eliminado esa visita." }
      - { speaker: Ramiro Quintana, voice: male, text: "Se preguntarán ustedes cuánto ha costado todo esto. Pues bien, ahora compramos el pescado y la verdura a productores asturianos, y pagamos por ellos bastante más que antes. Pero, como tiramos muchísimo menos, una cosa compensa la otra, y el presupuesto de la cocina no se ha movido. No hemos necesitado ni un euro de ayuda." }
      - { speaker: Ramiro Quintana, voice: male, text: "¿Y qué nos queda por hacer? Varios hospitales nos han pedido que formemos a sus cocineros, e incluso una editorial quiere publicar las recetas, pero eso tendrá que esperar. Lo urgente es otra cosa. Muchos de nuestros pacientes viven solos, en aldeas, y cuando reciben el alta pierden en dos semanas el peso que habían ganado. Por eso, a partir de enero, una furgoneta les llevará nuestros menús durante el primer mes." }
    items:
      - id: b2-exam-1-l5-1
        prompt: Ramiro Quintana decidió cambiar el servicio de comidas al…
        answer: descubrir cuánto se desperdiciaba.
        distractors: [recibir quejas de muchos enfermos., saber que la dirección quería ahorrar.]
        evidence: cuatro de cada diez volvían prácticamente sin tocar
        explanation: 他無意間看到四成的餐盤 **prácticamente sin tocar**（幾乎原封不動）就被收回，才決定改革。當時幾乎沒有人抱怨，院方對成本也很滿意。
      - id: b2-exam-1-l5-2
        prompt: Según los pacientes, el principal problema de la comida era…
        answer: el horario en que se servía.
        distractors: [la temperatura a la que llegaba., el poco sabor que tenía.]
        evidence: "la respuesta más repetida fue otra: la bandeja aparecía cuando no tenían hambre"
        explanation: 最多人反映餐點總是在 **cuando no tenían hambre**（他們還不餓的時候）送來，也就是供餐時間太早。不夠鹹和湯是冷的是他原先的猜想，只有少數人提到。
      - id: b2-exam-1-l5-3
        prompt: En cuanto a los platos, su equipo optó por…
        answer: concentrar los nutrientes en raciones menores.
        distractors: [ofrecer una mayor variedad de recetas caseras., reducir a la mitad las grasas que contenían.]
        evidence: redujimos las cantidades casi a la mitad, pero añadiendo huevo, aceite de oliva o almendra molida para que alimentaran lo mismo
        explanation: 他們把分量減少將近一半，再加入蛋、橄欖油或杏仁粉，**para que alimentaran lo mismo**（讓營養維持不變）。減半的是分量而不是油脂；增加菜色的提議則被他們拒絕了。
      - id: b2-exam-1-l5-4
        prompt: Las pantallas se retiraron porque…
        answer: reducían el contacto con los enfermos.
        distractors: [resultaban difíciles para los mayores., se estropeaban con mucha frecuencia.]
        evidence: antes pasaba una auxiliar a tomar nota, charlaba un momento … Sin querer, habíamos eliminado esa visita.
        explanation: 以前護理助理來登記餐點時會順便聊幾句、觀察病人的狀況，裝了螢幕後卻 **habíamos eliminado esa visita**（等於取消了這趟探視）。螢幕本身運作正常，連最年長的病人也會操作。
      - id: b2-exam-1-l5-5
        prompt: Quintana afirma que, tras los cambios, el gasto de la cocina…
        answer: se mantiene en el mismo nivel.
        distractors: [ha bajado de forma considerable., se cubre con una subvención.]
        evidence: una cosa compensa la otra, y el presupuesto de la cocina no se ha movido
        explanation: 食材變貴，但丟掉的變少，兩相抵銷，預算 **no se ha movido**（沒有變動）。大幅減少的是廚餘，不是支出；他們也沒有拿任何補助。
      - id: b2-exam-1-l5-6
        prompt: El próximo proyecto de su equipo consiste en…
        answer: repartir comida a domicilio.
        distractors: [dar cursos en otros centros., editar un libro de cocina.]
        evidence: a partir de enero, una furgoneta les llevará nuestros menús durante el primer mes
        explanation: 從一月起，**una furgoneta les llevará nuestros menús**，也就是用廂型車送餐給出院後獨居的病人。培訓其他醫院的廚師和出版食譜，他說都得再等等（tendrá que esperar）。
writing:
  - id: b2-exam-1-w1
    prompts:
      - instructions:
          es: "Usted vive en Valdeolmar y ha oído en la radio que su centro de salud va a cerrar las urgencias por la noche. Escuche la noticia, tome notas y escriba una carta a la gerente del área de salud para mostrar su desacuerdo."
          zh: "你住在 Valdeolmar，從廣播得知當地的衛生所即將停辦夜間急診。請聽這則新聞並做筆記，再寫一封信給地區衛生主管，表達你的反對意見。"
        script:
          - { speaker: Locutora, voice: female, text: "El centro de salud de Valdeolmar dejará de atender urgencias entre las diez de la noche y las ocho de la mañana a partir del próximo uno de marzo. Así lo ha anunciado hoy la gerente del área de salud, Mercedes Antón, que ha justificado la medida por la dificultad de encontrar médicos dispuestos a trabajar en el medio rural y por el escaso uso del servicio, que recibe una media de tres pacientes por noche." }
          - { speaker: Locutora, voice: female, text: "Desde esa fecha, quienes necesiten asistencia deberán llamar a un teléfono de consulta o desplazarse al hospital provincial, situado a cincuenta y cinco kilómetros. Según la gerente, el cambio permitirá reforzar las consultas de la mañana y reducir las listas de espera." }
          - { speaker: Locutora, voice: female, text: "La noticia ha causado un profundo malestar en los doce pueblos que dependen del centro. La asociación de vecinos recuerda que casi la mitad de los habitantes supera los sesenta y cinco años, que muchos no conducen y que toda la comarca dispone de una sola ambulancia. Además, la carretera del hospital atraviesa un puerto de montaña que el invierno pasado estuvo cortado nueve días por la nieve. Los dueños de alojamientos rurales, por su parte, temen que las familias con niños elijan otros destinos. El ayuntamiento ha animado a todos los afectados a escribir a la gerencia antes de fin de mes para expresar su opinión y proponer alternativas." }
        requiredPoints:
          - { es: "Preséntese y explique el motivo de su carta.", zh: "自我介紹，並說明寫信的原因。" }
          - { es: "Responda a las razones con las que se justifica el cierre.", zh: "回應主管機關提出的停辦理由。" }
          - { es: "Explique las consecuencias que tendrá para la comarca.", zh: "說明這項措施對當地的影響。" }
          - { es: "Cuente una experiencia personal que apoye su postura.", zh: "敘述一段能支持你立場的親身經驗。" }
          - { es: "Proponga alguna alternativa y despídase formalmente.", zh: "提出替代方案，並以正式的用語結尾。" }
        modelAnswer: |-
          Estimada señora Antón:

          Me llamo Elena Lin y resido en Valdeolmar desde hace seis años. Me dirijo a usted para expresar mi desacuerdo con el cierre de las urgencias nocturnas.

          Comprendo que resulte difícil contratar médicos, pero no creo que un servicio esencial deba valorarse solo por el número de usuarios. Casi la mitad de los vecinos son mayores y muchos no conducen. Además, el hospital está a cincuenta y cinco kilómetros y la nieve corta a veces la carretera, por lo que quedaríamos totalmente desprotegidos. El turismo rural también saldría perjudicado.

          El invierno pasado, mi hijo sufrió una grave reacción alérgica de madrugada. Si el centro hubiera estado cerrado, no habríamos llegado a tiempo al hospital.

          Por todo ello, le ruego que reconsidere su decisión. Le propongo que se ofrezcan vivienda y contratos estables a los médicos que acepten venir y que, mientras tanto, permanezca de guardia al menos una enfermera.

          Quedo a la espera de su respuesta.

          Atentamente,
          Elena Lin
  - id: b2-exam-1-w2
    prompts:
      - instructions:
          es: "Usted colabora en una revista de viajes y le han pedido un artículo sobre los motivos por los que los turistas eligen el norte de España. Escríbalo a partir del gráfico, que recoge los resultados de una encuesta ficticia a mil visitantes."
          zh: "你為一本旅遊雜誌撰稿，編輯請你寫一篇文章，談遊客選擇西班牙北部的原因。圖表是一份虛構問卷的結果，受訪者為一千名遊客，請根據圖表寫作。"
        chart:
          title: Motivo principal para pasar las vacaciones en el norte de España
          bars:
            - { label: Las temperaturas suaves, percent: 34 }
            - { label: La naturaleza y el paisaje, percent: 26 }
            - { label: La gastronomía, percent: 20 }
            - { label: Los museos y monumentos, percent: 12 }
            - { label: Los precios, percent: 8 }
        requiredPoints:
          - { es: "Presente el tema y comente su importancia.", zh: "介紹主題，並說明它的重要性。" }
          - { es: "Compare los porcentajes de los distintos motivos.", zh: "比較各項原因所占的百分比。" }
          - { es: "Destaque el dato que le parezca más llamativo.", zh: "指出你認為最值得注意的數據。" }
          - { es: "Exprese su opinión sobre los resultados.", zh: "表達你對調查結果的看法。" }
          - { es: "Termine con una conclusión.", zh: "最後提出結論。" }
        modelAnswer: |-
          El norte, refugio de verano

          Cada vez más viajeros cambian el Mediterráneo por el Cantábrico, una tendencia que podría transformar la economía de muchos pueblos. ¿Qué buscan allí? Una encuesta realizada a mil visitantes ofrece algunas respuestas.

          Según los datos, aproximadamente un tercio de los encuestados elige el norte por sus temperaturas suaves. En segundo lugar aparece la naturaleza, con un 26 %, seguida de la gastronomía, que atrae a uno de cada cinco turistas. En cambio, solo el 12 % menciona los museos y monumentos, y apenas un 8 %, los precios.

          Lo más llamativo es que el clima, considerado durante años el gran inconveniente de la zona, se haya convertido en su principal atractivo. A mi juicio, esto se debe a que los veranos son cada vez más calurosos. Por otra parte, es una lástima que un patrimonio tan rico despierte tan poco interés.

          En conclusión, el norte tiene ante sí una gran oportunidad, siempre que sepa proteger su paisaje y dar a conocer mejor su oferta cultural.
      - instructions:
          es: "Usted escribe un blog sobre cultura y el fin de semana pasado asistió a un festival de teatro. Lea el anuncio del festival y escriba una reseña para sus lectores."
          zh: "你經營一個藝文部落格，上週末參加了一場戲劇節。請閱讀戲劇節的宣傳文字，為讀者寫一篇評論。"
        passage:
          title: Festival de teatro de calle Telón Abierto
          text: |-
            Del 12 al 14 de julio, las plazas y los patios de Palencia se convierten en escenarios. Veinte compañías ofrecerán teatro, circo y danza para todos los públicos. Además, habrá talleres infantiles, encuentros con los artistas y un mercado de productos de la tierra. Entrada gratuita hasta completar el aforo.
        requiredPoints:
          - { es: "Presente el festival y explique por qué decidió asistir.", zh: "介紹這場戲劇節，並說明你為什麼決定參加。" }
          - { es: "Describa y valore el espectáculo que más le gustó.", zh: "描述並評論你最喜歡的一場演出。" }
          - { es: "Comente el ambiente y la reacción del público.", zh: "談談現場的氣氛和觀眾的反應。" }
          - { es: "Señale algún aspecto de la organización que debería mejorar.", zh: "指出主辦單位應該改進的地方。" }
          - { es: "Dé algún consejo a quienes quieran ir a la próxima edición.", zh: "給想參加下一屆的人一些建議。" }
        modelAnswer: |-
          Tres días de teatro al aire libre

          El fin de semana pasado estuve en Telón Abierto, el festival que llena Palencia de teatro, circo y danza. Una amiga llevaba años insistiendo en que la acompañara, y ahora lamento no haberle hecho caso antes.

          De todo lo que vi, me quedo con «La última maleta», la historia de un emigrante que regresa a su pueblo. Sin pronunciar una palabra, dos actores consiguieron que pasáramos de la risa a las lágrimas. Al terminar, el público, formado por gente de todas las edades, aplaudió de pie durante varios minutos. Por la noche, las calles seguían tan animadas como si fueran las fiestas de la ciudad.

          Ahora bien, la organización podría mejorar. Como la entrada era gratuita, se formaban colas interminables al sol y mucha gente se quedaba fuera. Convendría que se pudiera reservar sitio.

          Aun así, os lo recomiendo sin ninguna duda. Si vais el año que viene, llegad con tiempo y no olvidéis el sombrero. ¡No os arrepentiréis!
