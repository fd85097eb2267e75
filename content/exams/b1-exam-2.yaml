id: b1-exam-2
level: B1
examNumber: 2
oralCardIds: [b1-oral-1-2, b1-oral-2-2, b1-oral-3-2, b1-oral-4-2]
reading:
  - id: b1-exam-2-r1
    instructions: Va a leer lo que dicen seis personas que buscan vivienda en la provincia de Granada y nueve anuncios de una página web. Relacione a cada persona con el anuncio más adecuado. Hay tres anuncios que no debe elegir.
    pool:
      - key: convivencia
        title: Habitación en el Realejo
        text: Maestra jubilada ofrece un dormitorio amplio, con escritorio y mucha luz, a una universitaria responsable. No hay que pagar alquiler, solo una parte de las facturas. A cambio, pide compañía a la hora de cenar y ayuda con la compra una vez por semana. No se permiten fiestas.
      - key: residencia
        title: Residencia Los Cipreses
        text: Habitaciones individuales con baño para estudiantes, a cinco minutos de varias facultades. El precio, mil cien euros al mes, incluye tres comidas diarias, limpieza y lavandería. Disponemos de gimnasio, piscina y biblioteca abierta toda la noche. Solo se aceptan reservas para el curso completo, de septiembre a junio.
      - key: bajo
        title: Bajo en el Zaidín
        text: Se vende piso de dos dormitorios, recién reformado y listo para entrar a vivir. Desde la calle hasta la puerta no hay ni un escalón. Tiene calefacción central, cocina nueva y un pequeño patio. El mercado, la farmacia y el centro de salud están a menos de doscientos metros.
      - key: atico
        title: Ático en el Albaicín
        text: En venta, precioso ático en la tercera planta de un edificio histórico sin ascensor. Se encuentra en perfecto estado y cuenta con dos dormitorios y una terraza con vistas a la Alhambra. Situado en la parte alta del barrio, junto a una plaza con tiendas, bares y parada de autobús.
      - key: cortijo
        title: Casa en la Alpujarra
        text: Vendemos la antigua casa de nuestros abuelos, a dos kilómetros del pueblo más cercano. Lleva años cerrada y necesita tejado, baño y ventanas nuevos; de ahí su bajo precio. Incluye tres mil metros cuadrados de terreno con agua propia, olivos y almendros. Se llega por un camino de tierra.
      - key: adosado
        title: Adosado en La Zubia
        text: Se alquila casa sin muebles en una urbanización tranquila, a un cuarto de hora de la capital. Tiene cuatro dormitorios, dos baños, garaje y un jardín completamente cerrado. Hay un colegio y un instituto en la misma calle. Los animales son bienvenidos. Contrato mínimo de un año.
      - key: centro
        title: Gran piso en el centro
        text: Alquilamos vivienda de ciento cuarenta metros cuadrados, ideal para familias numerosas. Es un quinto con ascensor y dispone de cinco dormitorios, aire acondicionado y dos balcones. Está rodeado de comercios, parques y colegios. Los propietarios buscan inquilinos para varios años y no aceptan mascotas de ningún tipo.
      - key: estudio
        title: Estudio junto a la estación
        text: Pequeño apartamento para una persona, en plena ciudad y con parada de metro en la puerta. Está totalmente equipado, con sábanas, toallas, electrodomésticos y conexión a internet, así que basta con traer la maleta. Se alquila por semanas o por meses en cualquier época del año. Gastos incluidos.
      - key: costa
        title: Apartamento en Salobreña
        text: Disponible únicamente de octubre a mayo, por la mitad de lo que cuesta en verano. Está amueblado y tiene salida directa a la playa. Uno de sus dos dormitorios se ha convertido en despacho, con internet de alta velocidad. En esos meses apenas hay vecinos en el edificio.
    items:
      - id: b1-exam-2-r1-1
        prompt: "Manuel: «Tengo setenta y ocho años y las rodillas ya no me dejan subir escaleras. Quiero comprar algo que no necesite obras y que tenga los servicios cerca»."
        answerKey: bajo
        evidence: recién reformado y listo para entrar a vivir. Desde la calle hasta la puerta no hay ni un escalón
        explanation: Manuel 想買不必爬樓梯、不必整修、生活機能又好的房子。Zaidín 的一樓公寓剛翻修完，連一階台階都沒有（**ni un escalón**），市場和診所也在附近。Albaicín 的頂樓屋況雖好，卻沒有電梯；市中心那一戶有電梯，但只租不賣。
      - id: b1-exam-2-r1-2
        prompt: "Inés: «Soy traductora y puedo trabajar desde cualquier sitio si la conexión es buena. Este año me apetece pasar el invierno en un lugar tranquilo, junto al mar»."
        answerKey: costa
        evidence: tiene salida directa a la playa. Uno de sus dos dormitorios se ha convertido en despacho, con internet de alta velocidad
        explanation: Inés 想在安靜的海邊過冬，還需要穩定的網路。Salobreña 的公寓十月到五月出租，可以直通海灘（**salida directa a la playa**），又有書房和高速網路。車站旁的套房也有網路，卻位在市區。
      - id: b1-exam-2-r1-3
        prompt: "Rafael: «Mi mujer y yo buscamos algo de alquiler. Nuestros tres hijos ya no quieren compartir habitación y, además, acabamos de adoptar un perro bastante grande»."
        answerKey: adosado
        evidence: Tiene cuatro dormitorios … Los animales son bienvenidos
        explanation: 夫妻加上三個各要一間房的孩子，至少需要四房，而且要能養狗。La Zubia 的連棟住宅有四房，也歡迎寵物（**Los animales son bienvenidos**）。市中心的大公寓房間夠多，但房東不接受任何寵物。
      - id: b1-exam-2-r1-4
        prompt: "Alba: «En septiembre empiezo la carrera de Enfermería y no me han dado la beca, así que casi no tengo dinero. Soy tranquila y me llevo bien con todos»."
        answerKey: convivencia
        evidence: No hay que pagar alquiler, solo una parte de las facturas
        explanation: Alba 即將上大學，卻沒拿到獎學金。退休老師提供房間給女大學生，不收房租（**No hay que pagar alquiler**），只要分攤部分帳單、陪她吃晚餐並幫忙採買。學生宿舍雖然專收學生，每月一千一百歐元她負擔不起。
      - id: b1-exam-2-r1-5
        prompt: "Sergio: «Mi empresa me envía a sus oficinas de Granada capital de mayo a julio. Voy solo, no me gustan los hoteles y no pienso comprar nada para la casa»."
        answerKey: estudio
        evidence: basta con traer la maleta. Se alquila por semanas o por meses en cualquier época del año
        explanation: Sergio 只在市區住三個月，也不想添購用品。車站旁的套房全年都能短租，帶著行李就能入住（**basta con traer la maleta**）。Salobreña 的公寓雖然附家具，卻只租到五月，也不在市區；連棟住宅至少要簽一年。
      - id: b1-exam-2-r1-6
        prompt: "Lola: «Tengo algunos ahorros y sueño con dejar la ciudad y cultivar mis propias verduras. No tengo prisa por mudarme y se me dan muy bien las reformas»."
        answerKey: cortijo
        evidence: necesita tejado, baño y ventanas nuevos; de ahí su bajo precio. Incluye tres mil metros cuadrados de terreno con agua propia
        explanation: Lola 想離開城市自己種菜，又擅長整修。Alpujarra 的老屋需要翻修，售價低，還附有水源的土地（**terreno con agua propia**）。La Zubia 的房子是住宅社區裡的出租屋，只有庭院；Zaidín 的公寓在市區，而且已經翻修好了。
  - id: b1-exam-2-r2
    instructions: Va a leer un reportaje sobre una profesora de la isla de La Gomera. Después, elija la opción correcta para cada pregunta.
    passages:
      - title: Una asignatura que se oye desde lejos
        text: |-
          Son las diez de la mañana y, en el patio de un colegio de La Gomera, una niña se mete un dedo en la boca y silba. Al otro lado, un compañero se levanta y cierra una puerta. No es casualidad: ella acaba de pedírselo en silbo gomero, un lenguaje que convierte las palabras en silbidos y que durante siglos permitió a los habitantes de esta isla canaria comunicarse de una montaña a otra. Desde 1999 se enseña en las escuelas de la isla.

          La profesora, Candelaria Mesa, no tuvo esa suerte. Cuando era pequeña, las carreteras y el teléfono ya habían llegado a casi todos los pueblos y muy poca gente silbaba. Sus padres sabían hacerlo, pero se negaron a enseñarle. «Para ellos era cosa de gente pobre y sin estudios, y querían otra vida para mí», explica. Aprendió en secreto con una vecina que tenía cabras y a la que acompañaba al monte por las tardes.

          A los veinte años se marchó a Tenerife, donde trabajó mucho tiempo en la recepción de un hotel. Un verano, durante las fiestas de su pueblo, participó por diversión en un concurso de silbo. Quedó tercera, pero entre el público estaba el director de un colegio, que buscaba a alguien para sustituir a un profesor a punto de jubilarse. En septiembre ya estaba dando clase.

          Hoy recorre cuatro centros cada semana. En sus clases no hay libros ni deberes escritos. Según cuenta, casi todos los niños consiguen producir un sonido fuerte en pocas semanas, en cuanto descubren cómo colocar el dedo y la lengua. «Lo que lleva años es entender lo que te dicen los demás, porque muchas palabras suenan casi igual», asegura. Por eso organiza juegos en los que unos esconden un objeto y otros deben encontrarlo siguiendo instrucciones silbadas. Curiosamente, su mejor alumna es hija de una pareja alemana que llegó a la isla hace seis años.

          En 2009, la Unesco declaró el silbo Patrimonio Cultural Inmaterial de la Humanidad, y son muchos los turistas que quieren escucharlo. A Candelaria no le molestan las demostraciones que se hacen en los restaurantes, ya que dan trabajo a varios de sus antiguos alumnos. Lo que le preocupa es otra cosa: «Los chicos sacan buenas notas, pero salen por la puerta y cogen el móvil. Si solo silban delante de mí, esto acabará en un museo».

          Para evitarlo, el próximo curso abrirá un taller gratuito los sábados, dirigido a los padres de sus estudiantes. «Mi sueño es que los llamen a cenar silbando desde la ventana», dice entre risas.
    items:
      - id: b1-exam-2-r2-1
        prompt: Según el texto, los padres de Candelaria no le enseñaron el silbo porque…
        answer: lo relacionaban con una vida humilde.
        distractors: [lo habían olvidado con los años., preferían dejar esa tarea a la escuela.]
        evidence: Para ellos era cosa de gente pobre y sin estudios, y querían otra vida para mí
        explanation: 父母認為哨語是沒讀過書的窮人在用的（**cosa de gente pobre y sin estudios**），所以不肯教她。他們其實會吹，並沒有忘記；她小時候學校也還沒有這門課。
      - id: b1-exam-2-r2-2
        prompt: Candelaria llegó a ser profesora gracias a que…
        answer: alguien la oyó silbar en una competición.
        distractors: [ganó el primer premio en unas fiestas., conoció a un director en el hotel.]
        evidence: participó por diversión en un concurso de silbo. Quedó tercera, pero entre el público estaba el director de un colegio
        explanation: 她參加哨語比賽時，觀眾裡（**entre el público**）正好有一位在找老師的校長。她拿的是第三名，不是冠軍；飯店是她先前工作的地方，不是遇到校長的場合。
      - id: b1-exam-2-r2-3
        prompt: Según Candelaria, lo que más les cuesta a los alumnos es…
        answer: comprender los mensajes de otros.
        distractors: [silbar con suficiente fuerza., poner bien el dedo en la boca.]
        evidence: Lo que lleva años es entender lo que te dicen los demás
        explanation: 她說要花上好幾年（**lleva años**）的是聽懂別人的哨音，因為很多字聽起來幾乎一樣。至於手指怎麼放、怎麼吹得響，大部分孩子幾個星期就學會了。
      - id: b1-exam-2-r2-4
        prompt: En las clases de Candelaria, los niños…
        answer: buscan cosas con ayuda de sus compañeros.
        distractors: [escriben las palabras que van escuchando., enseñan a silbar a visitantes extranjeros.]
        evidence: unos esconden un objeto y otros deben encontrarlo siguiendo instrucciones silbadas
        explanation: 課堂遊戲是一些人藏東西，另一些人依照哨音指示找出來（**encontrarlo siguiendo instrucciones silbadas**）。她的課沒有課本和書面作業，也沒提到聽寫；文中的德國人是學生的父母，不是來學哨語的訪客。
      - id: b1-exam-2-r2-5
        prompt: A Candelaria le preocupa que el silbo…
        answer: no se utilice fuera del colegio.
        distractors: [se convierta en un negocio turístico., no ayude a encontrar empleo.]
        evidence: salen por la puerta y cogen el móvil. Si solo silban delante de mí, esto acabará en un museo
        explanation: 她擔心學生只在她面前吹（**solo silban delante de mí**），一出校門就改用手機。她並不介意餐廳為觀光客安排的表演，因為那讓好幾位以前的學生有了工作。
      - id: b1-exam-2-r2-6
        prompt: ¿Qué va a hacer Candelaria el curso que viene?
        answer: Dar clases a adultos sin cobrarles.
        distractors: [Abrir un museo dedicado al silbo., Reunir a los niños los sábados.]
        evidence: abrirá un taller gratuito los sábados, dirigido a los padres de sus estudiantes
        explanation: 她要開免費的工作坊，對象是學生家長（**dirigido a los padres**），所以星期六來上課的是大人而不是孩子。「進博物館」是她形容哨語沒人使用的說法，不是她的計畫。
  - id: b1-exam-2-r3
    instructions: Va a leer tres textos en los que unas personas cuentan cómo empezaron a practicar un deporte en la edad adulta. Después, elija a qué persona se refiere cada pregunta.
    passages:
      - title: Macarena
        text: |-
          Aunque nací en Cádiz, a los cuarenta años todavía no sabía nadar. De niña me llevé un buen susto con una ola y, desde entonces, me ponía a temblar si el agua me pasaba de la cintura. Un día, mi hijo me preguntó por qué nunca me bañaba con él, y esa misma semana me apunté a la piscina municipal sin decírselo a nadie. Las clases eran muy baratas y solo necesité un bañador y un gorro. Tardé tres meses en cruzar la piscina. Ahora nado en el mar todas las mañanas antes de ir a la oficina. Mis compañeras insisten en que participe en alguna carrera, pero a mí los relojes y las medallas no me interesan.
      - title: Tomeu
        text: |-
          Yo pasaba diez horas al día sentado en el taxi. En una revisión, la doctora miró mis análisis y me dijo muy seria que tenía que moverme, así que saqué del garaje la vieja bicicleta de mi cuñado. Me gustó tanto que, medio año después, me compré una que me costó el sueldo de tres meses; mi mujer todavía me lo recuerda. Al principio salía con un club de Palma, pero solo pensaban en competir y sus horarios no me iban bien. Ahora voy a mi aire por las carreteras de la sierra y paro donde me apetece. He perdido doce kilos y, por suerte, no me he caído ni una sola vez.
      - title: Yaiza
        text: |-
          Llevaba dos años acompañando a mi hija a sus entrenamientos de baloncesto, en La Laguna, y me aburría muchísimo esperándola. Una tarde, varias madres cogimos un balón para pasar el rato y nos reímos tanto que decidimos formar un equipo. El colegio nos deja la pista y una panadería del barrio nos regaló las camisetas. En el segundo entrenamiento me rompí un dedo y el médico me prohibió jugar durante seis semanas, pero volví con más ganas todavía. Desde octubre estamos en una liga de aficionadas y tenemos partido todos los domingos. Vamos las últimas, aunque eso es lo de menos: lo mejor es la comida que hacemos juntas después.
    pool:
      - { key: macarena, text: Macarena }
      - { key: tomeu, text: Tomeu }
      - { key: yaiza, text: Yaiza }
    items:
      - id: b1-exam-2-r3-1
        prompt: ¿Quién empezó a hacer deporte por consejo médico?
        answerKey: tomeu
        evidence: la doctora miró mis análisis y me dijo muy seria que tenía que moverme
        explanation: 醫師看了檢驗報告後要 Tomeu 多活動（**tenía que moverme**）。Yaiza 也提到醫師，但那是受傷後不准她打球；Macarena 則是因為兒子的一句話才去學游泳。
      - id: b1-exam-2-r3-2
        prompt: ¿Quién participa actualmente en una competición?
        answerKey: yaiza
        evidence: Desde octubre estamos en una liga de aficionadas y tenemos partido todos los domingos
        explanation: Yaiza 的球隊正在打業餘聯賽（**una liga de aficionadas**）。Macarena 的同伴勸她參賽，她卻沒興趣；Tomeu 已經離開那個只想比賽的車隊。
      - id: b1-exam-2-r3-3
        prompt: ¿Quién tuvo que superar un miedo?
        answerKey: macarena
        evidence: me ponía a temblar si el agua me pasaba de la cintura
        explanation: Macarena 小時候被海浪嚇到，從此水深過腰就發抖（**me ponía a temblar**）。Yaiza 受傷後反而更想打球，並不害怕；Tomeu 沒有提到任何恐懼。
      - id: b1-exam-2-r3-4
        prompt: ¿Quién tuvo que dejar de entrenar durante un tiempo?
        answerKey: yaiza
        evidence: me rompí un dedo y el médico me prohibió jugar durante seis semanas
        explanation: Yaiza 手指骨折，醫師要她六週不能打球（**me prohibió jugar**）。Tomeu 只是不再跟車隊出去，並沒有停止騎車；Macarena 說的三個月是她學會游完一趟所花的時間。
      - id: b1-exam-2-r3-5
        prompt: ¿Quién se ha gastado mucho dinero en su afición?
        answerKey: tomeu
        evidence: me compré una que me costó el sueldo de tres meses
        explanation: Tomeu 的新腳踏車花了三個月的薪水（**el sueldo de tres meses**）。Macarena 的課很便宜，裝備也簡單；Yaiza 的場地是借的，球衣是別人送的。
      - id: b1-exam-2-r3-6
        prompt: ¿Quién mantuvo en secreto su decisión de empezar?
        answerKey: macarena
        evidence: me apunté a la piscina municipal sin decírselo a nadie
        explanation: Macarena 報名游泳課時沒有告訴任何人（**sin decírselo a nadie**）。Yaiza 是和其他媽媽一起決定組隊的；Tomeu 沒有說他瞞著誰。
  - id: b1-exam-2-r4
    instructions: Va a leer un texto sobre una tienda muy especial de Córdoba, del que se han extraído seis fragmentos. Elija el fragmento que corresponde a cada hueco. Hay dos fragmentos que no debe elegir.
    passages:
      - title: La tienda donde nada está en venta
        text: |-
          En el escaparate de El Trastero Común, en Córdoba, hay una tienda de campaña, una máquina de coser y una cuna de viaje. Muchas personas entran a preguntar cuánto cuestan y se llevan una sorpresa. [1] Pasado ese tiempo, hay que devolverlas limpias y en buen estado para que las use otro vecino.

          La idea fue de Rocío Baena, una profesora que hace cuatro años tuvo que mudarse a un piso más pequeño. Mientras vaciaba los armarios, fue apuntando en un cuaderno todos los aparatos que solo había utilizado una o dos veces. [2] «Al verla tan larga, me dio vergüenza. Y pensé que en cada casa de mi calle habría otra igual», recuerda.

          Rocío convenció a dos amigas y juntas empezaron a buscar un local, pero todos los alquileres eran demasiado altos. Estaban a punto de abandonar cuando conocieron a don Anselmo, un zapatero que acababa de jubilarse. [3] Solo les puso una condición: no quitar de la puerta el viejo cartel con el apellido de su familia.

          Llenar las estanterías resultó mucho más fácil. Pusieron un anuncio en el mercado y, en quince días, los vecinos les regalaron más de trescientos objetos. [4] Por eso, ahora lo prueban todo antes de aceptarlo y cuentan con un electricista voluntario.

          Los socios pagan veinte euros al año y reservan por teléfono lo que necesitan. Lo más solicitado depende de la época. En verano, por ejemplo, todo el mundo quiere maletas, ventiladores y neveras de playa. [5] Lo único que sale por igual durante los doce meses son las herramientas.

          Al principio, no todos recibieron bien el proyecto. Varios comerciantes de la zona temían perder clientes e incluso se quejaron al Ayuntamiento. [6] Y es que quien se lleva prestada una máquina de coser necesita tela, hilo y botones, y normalmente los compra en la tienda de al lado.

          Varias asociaciones andaluzas desean copiar el modelo. Rocío les da a todas el mismo consejo: empezar con poco y confiar en la gente. En cuatro años solo han perdido una sombrilla, y la culpa fue del viento.
    pool:
      - { key: prestamo, text: "Ninguna de esas cosas se puede comprar, pero todas se pueden tener en casa durante una semana." }
      - { key: lista, text: "Cuando terminó, la lista ocupaba tres páginas e incluía desde una yogurtera hasta un telescopio." }
      - { key: taller, text: "A él le gustó tanto el proyecto que les dejó su antiguo taller sin cobrarles nada." }
      - { key: averias, text: "El problema fue que bastantes de ellos no funcionaban o llegaron con los cables en mal estado." }
      - { key: invierno, text: "En diciembre, en cambio, hay que esperar turno para las estufas y las sillas de las cenas familiares." }
      - { key: ventas, text: "Sin embargo, pronto cambiaron de opinión al comprobar que sus ventas, en lugar de bajar, subían." }
      - { key: cierre, text: "Por ese motivo, la mayoría de ellos tuvo que cerrar su negocio antes de terminar el año." }
      - { key: duena, text: "Ella les pidió a cambio varias cosas, entre otras, pintar la fachada y pagar seis meses por adelantado." }
    items:
      - id: b1-exam-2-r4-1
        prompt: Hueco 1
        answerKey: prestamo
        evidence: todas se pueden tener en casa durante una semana. Pasado ese tiempo, hay que devolverlas
        explanation: 空格後的 **Pasado ese tiempo** 需要前面先出現一段時間，也就是 durante una semana；esas cosas 指櫥窗裡的三樣東西，「只借不賣」正是讓客人意外的事。其他片段都沒有交代借用期限。
      - id: b1-exam-2-r4-2
        prompt: Hueco 2
        answerKey: lista
        evidence: solo había utilizado una o dos veces. Cuando terminó, la lista ocupaba tres páginas
        explanation: 前一句說她把很少用的器具一一記下來，後一句 Al verla tan larga 的 la 必須是陰性單數、又能用「長」形容的東西，也就是 **la lista**。談物品故障的片段接不上這個代名詞。
      - id: b1-exam-2-r4-3
        prompt: Hueco 3
        answerKey: taller
        evidence: les dejó su antiguo taller sin cobrarles nada. Solo les puso una condición
        explanation: "**A él** 指剛退休的鞋匠 don Anselmo，他免費出借店面，解決了租金太高的問題。以 Ella 開頭的片段性別不符，而且「要求好幾件事」和後文「只有一個條件」矛盾。"
      - id: b1-exam-2-r4-4
        prompt: Hueco 4
        answerKey: averias
        evidence: no funcionaban o llegaron con los cables en mal estado. Por eso, ahora lo prueban todo
        explanation: "**bastantes de ellos** 指鄰居捐的三百多件物品；因為不少是壞的，後文才說現在都先測試，還有電工來幫忙。談關店的片段雖然也有 de ellos，指的卻必須是人。"
      - id: b1-exam-2-r4-5
        prompt: Hueco 5
        answerKey: invierno
        evidence: ventiladores y neveras de playa. En diciembre, en cambio, hay que esperar turno
        explanation: 這一段說熱門物品隨季節改變：先舉夏天的例子，再用 **en cambio** 對比十二月，最後才說全年都有人借的是工具。其他片段都和季節無關。
      - id: b1-exam-2-r4-6
        prompt: Hueco 6
        answerKey: ventas
        evidence: se quejaron al Ayuntamiento. Sin embargo, pronto cambiaron de opinión
        explanation: 前文說店家擔心流失客人，後文解釋借東西的人反而會到隔壁買材料，所以中間需要轉折 **Sin embargo**：生意不減反增。「大多數店家因此關門」和後面的解釋矛盾。
  - id: b1-exam-2-r5
    instructions: Va a leer un correo electrónico en el que un estudiante le habla a su tía de su nuevo piso. Elija la opción correcta para completar cada hueco.
    passages:
      - title: ¡Ya tengo piso en Sevilla!
        text: |-
          Querida tía Concha:

          Perdona por no escribirte antes. [1] empecé las clases nada más llegar, no he tenido ni un minuto libre. La buena noticia es que ya tengo casa. El martes pasado, mientras [2] cola en la secretaría de la facultad, oí a dos chicos decir que les sobraba una habitación. Fui a verla esa misma tarde y me la quedé.

          El piso está en Triana y es antiguo, pero tiene mucha luz. Mis compañeros son muy simpáticos, aunque me molesta un poco que [3] los platos sin fregar. Todavía no conozco a [4] vecino, porque me paso el día fuera. Y no te preocupes por mi salud: sigo [5] deporte, y hasta me he apuntado a un club de remo.

          ¿Por qué no vienes a verme en primavera? Avísame con tiempo para que te [6] un hotel cerca de casa, que en esas fechas se llena todo.

          Un beso muy fuerte,

          Álvaro
    items:
      - id: b1-exam-2-r5-1
        prompt: Hueco 1
        answer: Como
        distractors: [Así que, Por eso]
        evidence: Como empecé las clases nada más llegar, no he tenido ni un minuto libre
        explanation: 原因子句放在主要子句前面時用 **Como**：因為一到就開學，所以完全沒空。así que 和 por eso 引出的是結果，不能用來引出原因。
        grammarId: cause-como-es-que
      - id: b1-exam-2-r5-2
        prompt: Hueco 2
        answer: hacía
        distractors: [he hecho, haría]
        evidence: mientras hacía cola en la secretaría de la facultad, oí a dos chicos
        explanation: 「排隊」是「聽到」（oí）發生時正在進行的背景，用未完成過去式 **hacía**。現在完成式 he hecho 不能當過去事件的背景；簡單條件式 haría 也不表示當時正在做的事。
        grammarId: preterite-vs-imperfect-narration
      - id: b1-exam-2-r5-3
        prompt: Hueco 3
        answer: dejen
        distractors: [dejan, dejarán]
        evidence: me molesta un poco que dejen los platos sin fregar
        explanation: me molesta que 表達情緒，即使說的是事實，子句也要用虛擬式 **dejen**。dejan 和 dejarán 都是陳述式，不能用在這個句型。
        grammarId: subjunctive-emotion
      - id: b1-exam-2-r5-4
        prompt: Hueco 4
        answer: ningún
        distractors: [ninguno, nadie]
        evidence: Todavía no conozco a ningún vecino
        explanation: ninguno 放在陽性單數名詞前要縮短成 **ningún**，完整形式不能直接接名詞。nadie 是代名詞，也不能用來修飾 vecino。
        grammarId: quantifiers-alguno-ninguno-cada
      - id: b1-exam-2-r5-5
        prompt: Hueco 5
        answer: haciendo
        distractors: [hacer, a hacer]
        evidence: sigo haciendo deporte
        explanation: 表示「仍然持續做某事」用 seguir 加現在分詞：**sigo haciendo**。seguir 不接原形動詞，~~sigo hacer~~ 和 ~~sigo a hacer~~ 都是錯的。
        grammarId: periphrases-seguir-dejar
      - id: b1-exam-2-r5-6
        prompt: Hueco 6
        answer: busque
        distractors: [busco, buscaré]
        evidence: Avísame con tiempo para que te busque un hotel
        explanation: 表示目的的 para que 後面一律接虛擬式，所以用 **busque**。雖然找飯店是之後的事，也不能用陳述式的 busco 或 buscaré。
        grammarId: purpose-para-que
listening:
  - id: b1-exam-2-l1
    instructions: Va a escuchar seis mensajes de un buzón de voz. Elija la opción correcta para la pregunta sobre cada mensaje.
    items:
      - id: b1-exam-2-l1-1
        script:
          - { speaker: Hombre, voice: male, text: "Buenos días, señora Cabrera. La llamo de Muebles Guadaíra por el sofá que dejó pagado el sábado. En gris no nos llega hasta dentro de dos meses, pero tenemos el mismo modelo en azul y podríamos llevárselo este jueves. Díganos qué prefiere antes de mañana, por favor." }
        prompt: ¿Qué tiene que decidir la señora Cabrera?
        answer: Si acepta el sofá en otro color.
        distractors: [Si cambia de modelo de sofá., Si paga el sofá en dos meses.]
        evidence: En gris no nos llega hasta dentro de dos meses, pero tenemos el mismo modelo en azul
        explanation: 灰色要等兩個月，店家問她要不要改拿同款的藍色（**el mismo modelo en azul**）。款式並沒有變；沙發星期六就付清了，兩個月是等貨的時間。
      - id: b1-exam-2-l1-2
        script:
          - { speaker: Mujer, voice: female, text: "Hola, Nacho, soy Reme, la dueña del piso. Ya he visto que me has ingresado el alquiler, gracias. Mira, el técnico irá a arreglar la lavadora mañana entre las cuatro y las seis. Pensaba abrirle yo, pero tengo dentista. ¿Puedes estar tú? No le pagues nada, que me mandará la factura." }
        prompt: ¿Qué le pide Reme a Nacho?
        answer: Que se quede en casa por la tarde.
        distractors: [Que le ingrese el dinero del mes., Que pague él la reparación.]
        evidence: mañana entre las cuatro y las seis. Pensaba abrirle yo, pero tengo dentista. ¿Puedes estar tú?
        explanation: 房東要看牙醫，沒辦法幫維修師傅開門，所以問 Nacho 明天下午能不能在家（**¿Puedes estar tú?**）。房租她已經收到了；修理費她特別交代不要付。
      - id: b1-exam-2-l1-3
        script:
          - { speaker: Hombre, voice: male, text: "Buenas tardes, soy el tutor de su hija Paula. No se preocupe, que va muy bien en todas las asignaturas. Es que el viernes nos vamos de excursión a Doñana y ella ha traído el dinero, pero no el papel con su firma. Sin él no podrá subir al autobús." }
        prompt: ¿Para qué llama el tutor de Paula?
        answer: Para pedir una autorización.
        distractors: [Para reclamar un pago pendiente., Para comentar unas malas notas.]
        evidence: ha traído el dinero, pero no el papel con su firma
        explanation: 校外教學還缺家長簽名的單子（**el papel con su firma**），也就是同意書。費用 Paula 已經交了；導師一開始就說她每一科都很好。
      - id: b1-exam-2-l1-4
        script:
          - { speaker: Mujer, voice: female, text: "Quique, soy Marta. He llamado al polideportivo para reservar la pista de tenis, pero el sábado hay un campeonato infantil y están todas ocupadas. Como dicen que el domingo no va a llover, la he cogido para ese día, a las diez, como siempre. Ah, y ya tengo la rodilla perfecta, así que prepárate." }
        prompt: ¿Por qué no van a jugar el sábado?
        answer: Porque no queda sitio libre.
        distractors: [Porque va a hacer mal tiempo., Porque Marta tiene una lesión.]
        evidence: el sábado hay un campeonato infantil y están todas ocupadas
        explanation: 星期六有兒童錦標賽，球場全滿了（**están todas ocupadas**）。她只說星期日不會下雨，沒說星期六天氣不好；她的膝蓋也已經完全好了。
      - id: b1-exam-2-l1-5
        script:
          - { speaker: Hombre, voice: male, text: "Hola, Cristina. Te llamo de la academia Tramontana. Hemos corregido tu prueba de alemán y te ha salido tan bien que el grupo en el que te matriculaste va a ser demasiado fácil para ti. Te recomendamos pasar al siguiente. Tiene el mismo horario y no hace falta que te examines otra vez." }
        prompt: ¿Qué le aconsejan a Cristina?
        answer: Ir a una clase de más nivel.
        distractors: [Repetir la prueba de alemán., Elegir un horario diferente.]
        evidence: va a ser demasiado fácil para ti. Te recomendamos pasar al siguiente
        explanation: 她考得很好，原本的班太簡單，補習班建議她升到下一級（**pasar al siguiente**）。新班級的上課時間一樣，也不必再考一次。
      - id: b1-exam-2-l1-6
        script:
          - { speaker: Mujer, voice: female, text: "Buenas tardes, señor Robles. Soy la guía de la ruta de mañana por el Teide. Salimos a las ocho, como estaba previsto, pero arriba vamos a estar a dos grados, así que no venga en camiseta, aunque en la costa haga calor. De los bocadillos y el agua nos encargamos nosotros." }
        prompt: ¿Qué debe hacer mañana el señor Robles?
        answer: Llevar ropa de abrigo.
        distractors: [Salir más temprano., Preparar algo de comer.]
        evidence: arriba vamos a estar a dos grados, así que no venga en camiseta
        explanation: 山上只有兩度，嚮導請他別只穿短袖來（**no venga en camiseta**），意思是要帶保暖衣物。出發時間照舊；食物和水由主辦單位準備。
  - id: b1-exam-2-l2
    instructions: Va a escuchar a Camilo, un veterinario colombiano, que habla de su trabajo con el lince ibérico, un felino salvaje, en la sierra de Andújar. Elija la opción correcta para cada pregunta.
    script:
      - { speaker: Camilo, voice: male, text: "Me llamo Camilo y soy de Medellín. Mucha gente cree que vine a España por los linces, pero la verdad es que yo ni sabía que existían. Allá tenía un buen empleo en una clínica de perros y gatos y no pensaba moverme. Lo que pasó fue que a mi esposa le dieron una beca para estudiar en la Universidad de Córdoba, y no quisimos vivir separados." }
      - { speaker: Camilo, voice: male, text: "El primer año no pude trabajar de veterinario, porque mi título todavía no era válido aquí. Para no quedarme en casa, me hice voluntario de una asociación de defensa de la naturaleza. Yo me imaginaba curando animales en medio del monte, pero me sentaron en una oficina a revisar los miles de fotos que tomaban unas cámaras colocadas en el campo. Así aprendí a reconocer a cada lince por las manchas de la piel. Cuando por fin tuve los papeles, me ofrecieron un contrato y nos mudamos a Andújar." }
      - { speaker: Camilo, voice: male, text: "Tardé ocho meses en ver uno en libertad. Había pasado muchas madrugadas escondido entre las rocas, muerto de frío, sin ningún resultado. Y un mediodía, mientras cambiaba una rueda al lado de un camino, levanté la cabeza y allí estaba, mirándome tranquilamente. Tenía la cámara en el asiento, pero ni me acordé de ella." }
      - { speaker: Camilo, voice: male, text: "A principios de este siglo quedaban unos cien linces, y hoy hay más de dos mil. Sin embargo, no podemos relajarnos. En la zona donde yo trabajo, los cazadores ya colaboran con nosotros, y este año tampoco faltan conejos, que son su alimento principal. Lo que me quita el sueño son las carreteras: los animales jóvenes recorren muchos kilómetros buscando territorio y las cruzan de noche." }
      - { speaker: Camilo, voice: male, text: "Todos piensan que el mejor momento de mi trabajo es cuando abrimos la jaula y soltamos a un animal que ya está curado. Es bonito, claro, pero ese día yo sufro demasiado. Donde de verdad disfruto es en los colegios. Voy todos los viernes, y los niños me hacen unas preguntas increíbles. Después son ellos los que les piden a sus padres que manejen más despacio." }
      - { speaker: Camilo, voice: male, text: "Ya llevamos doce años aquí y tenemos dos hijas con acento andaluz. Hace poco me propusieron dirigir un centro de protección del jaguar en Colombia. Lo pensé mucho y al final dije que no, porque las niñas tienen su vida hecha. Eso sí, el próximo verano vendrán tres veterinarios de ese centro, y yo me encargaré de enseñarles todo lo que aprendí en esta sierra." }
    items:
      - id: b1-exam-2-l2-1
        prompt: Camilo se fue a vivir a España para…
        answer: acompañar a su mujer.
        distractors: [estudiar con una beca., trabajar en una clínica.]
        evidence: a mi esposa le dieron una beca para estudiar en la Universidad de Córdoba, y no quisimos vivir separados
        explanation: 拿到獎學金的是他太太，兩人不想分隔兩地（**no quisimos vivir separados**），他才跟著來。動物診所是他在哥倫比亞時的工作。
      - id: b1-exam-2-l2-2
        prompt: Cuando era voluntario, Camilo se dedicaba a…
        answer: examinar imágenes de animales.
        distractors: [instalar cámaras en el campo., atender a los linces heridos.]
        evidence: me sentaron en una oficina a revisar los miles de fotos
        explanation: 他當志工時坐在辦公室裡檢視數千張照片（**revisar los miles de fotos**）。在山裡醫治動物只是他原本的想像；他提到野外的相機，但沒說是他架設的。
      - id: b1-exam-2-l2-3
        prompt: La primera vez que vio un lince en libertad, Camilo…
        answer: estaba arreglando su vehículo.
        distractors: [llevaba varias horas escondido., consiguió hacerle una foto.]
        evidence: mientras cambiaba una rueda al lado de un camino, levanté la cabeza y allí estaba
        explanation: 他是在路邊換輪胎（**mientras cambiaba una rueda**）時意外看到大山貓的。之前躲在岩石間守候都沒有結果；相機就在座位上，他卻完全忘了拿。
      - id: b1-exam-2-l2-4
        prompt: Según Camilo, ¿cuál es ahora el mayor peligro para los linces de su zona?
        answer: Los accidentes de tráfico.
        distractors: [La falta de alimento., La actividad de los cazadores.]
        evidence: Lo que me quita el sueño son las carreteras
        explanation: "**me quita el sueño** 是「讓我擔心得睡不著」，他擔心的是年輕的大山貓夜裡穿越公路。獵人現在已經和他們合作，今年兔子也不缺。"
      - id: b1-exam-2-l2-5
        prompt: Lo que más le gusta a Camilo de su trabajo es…
        answer: hablar con los escolares.
        distractors: [devolver animales al monte., dar cursos a conductores.]
        evidence: Donde de verdad disfruto es en los colegios
        explanation: 他真正樂在其中（**de verdad disfruto**）的是每週五到學校和孩子交流。野放是別人以為最棒的時刻，他自己那天卻很煎熬；勸大人開慢一點的是孩子。manejar 是拉丁美洲「開車」的說法。
      - id: b1-exam-2-l2-6
        prompt: ¿Qué va a hacer Camilo el verano que viene?
        answer: Formar a unos colegas de su país.
        distractors: [Empezar a dirigir un nuevo centro., Viajar a Colombia con sus hijas.]
        evidence: el próximo verano vendrán tres veterinarios de ese centro, y yo me encargaré de enseñarles
        explanation: 三位獸醫會從哥倫比亞過來，由他負責指導（**me encargaré de enseñarles**）。主持保育中心的邀請他已經婉拒；要遠行的是那三位獸醫，不是他和女兒。
  - id: b1-exam-2-l3
    instructions: Va a escuchar seis noticias de un programa de radio. Elija la opción correcta para la pregunta sobre cada noticia.
    items:
      - id: b1-exam-2-l3-1
        script:
          - { speaker: Locutora, voice: female, text: "Una antigua fábrica de harina de Málaga se convertirá en un edificio con cuarenta pisos de alquiler para menores de treinta y cinco años. Las obras empezarán en enero y durarán año y medio. Para solicitar uno no será necesario haber nacido en la ciudad ni tener contrato fijo, pero sí llevar al menos tres años viviendo en ella, según informa el Ayuntamiento." }
        prompt: Para pedir uno de los nuevos pisos, hay que…
        answer: residir en Málaga desde hace un tiempo.
        distractors: [tener un empleo estable en la ciudad., ser mayor de treinta y cinco años.]
        evidence: pero sí llevar al menos tres años viviendo en ella
        explanation: 申請條件是已經在當地住滿三年（**llevar al menos tres años viviendo**）。新聞明說不需要長期工作合約；這些住宅是給三十五歲以下的人，不是以上。
      - id: b1-exam-2-l3-2
        script:
          - { speaker: Locutor, voice: male, text: "La carrera popular Dos Faros, que se celebra este domingo en Menorca, no pasará finalmente junto al mar. Debido al fuerte viento que se espera, los organizadores han decidido llevarla por caminos del interior de la isla. Se mantienen tanto la distancia, quince kilómetros, como la hora de salida, las nueve y media. Este año participarán ochocientos corredores, más que nunca." }
        prompt: ¿Qué ha cambiado en la carrera del domingo?
        answer: El recorrido.
        distractors: [El horario., La distancia.]
        evidence: han decidido llevarla por caminos del interior de la isla
        explanation: 因為預報有強風，路跑不走海邊，改走內陸小路（**por caminos del interior**），所以改的是路線。se mantienen 表示距離和起跑時間都維持不變。
      - id: b1-exam-2-l3-3
        script:
          - { speaker: Locutora, voice: female, text: "Un grupo de alumnos de un instituto de Almería ha ganado el premio Aula Verde con un sistema que riega el huerto del centro con el agua del aire acondicionado. Los chicos, que han recibido seis mil euros, pensaron primero en hacer un viaje o en comprar ordenadores, pero al final han votado por plantar árboles que den sombra durante el recreo." }
        prompt: ¿En qué van a gastar los alumnos el dinero del premio?
        answer: En mejorar el patio del instituto.
        distractors: [En renovar el aire acondicionado., En comprar material informático.]
        evidence: al final han votado por plantar árboles que den sombra durante el recreo
        explanation: 學生最後投票決定種樹（**plantar árboles**），讓下課活動的地方有樹蔭。買電腦只是一開始的想法；冷氣和得獎的澆水系統有關，不是獎金的用途。
      - id: b1-exam-2-l3-4
        script:
          - { speaker: Locutor, voice: male, text: "Las tiendas del centro de Huelva abrirán este viernes hasta la una de la madrugada para celebrar su noche del comercio. Habrá música en la calle y descuentos de hasta el treinta por ciento. Además, quienes gasten más de veinte euros no pagarán el aparcamiento si presentan el tique de compra. Los autobuses urbanos, en cambio, terminarán su servicio a la hora habitual." }
        prompt: El viernes, los clientes que hagan una compra mínima podrán…
        answer: dejar el coche gratis.
        distractors: [usar un autobús nocturno., recibir un vale de regalo.]
        evidence: quienes gasten más de veinte euros no pagarán el aparcamiento
        explanation: 消費超過二十歐元就免付停車費（**no pagarán el aparcamiento**）。公車照平常時間收班，沒有夜間班次；二十歐元是消費門檻，不是禮券的金額。
      - id: b1-exam-2-l3-5
        script:
          - { speaker: Locutora, voice: female, text: "Mañana volverá al mar en Fuerteventura la tortuga que unos pescadores encontraron en marzo, muy débil, cerca de la costa. Al principio se pensó que la había golpeado un barco, pero los veterinarios descubrieron que tenía el estómago lleno de trozos de bolsas. Tras cinco meses de cuidados, está completamente recuperada. Quienes quieran despedirla pueden acercarse a la playa a las once." }
        prompt: Según la noticia, la tortuga estaba débil porque…
        answer: había comido plástico.
        distractors: [había chocado con un barco., había caído en una red.]
        evidence: los veterinarios descubrieron que tenía el estómago lleno de trozos de bolsas
        explanation: 獸醫發現海龜胃裡塞滿塑膠袋碎片（**trozos de bolsas**）。被船撞到只是最初的猜測；漁民是發現牠的人，新聞沒說牠被漁網纏住。
      - id: b1-exam-2-l3-6
        script:
          - { speaker: Locutor, voice: male, text: "La biblioteca Los Olivos, de Jaén, abrirá las veinticuatro horas desde el próximo lunes hasta el final de los exámenes, igual que el curso pasado. La novedad es que, para evitar las largas colas de entonces, habrá que pedir el asiento por internet el día anterior. El servicio seguirá siendo gratuito y podrá utilizarlo cualquier persona, aunque no estudie en la universidad." }
        prompt: ¿Qué es nuevo este curso en la biblioteca?
        answer: Que será obligatorio reservar.
        distractors: [Que no cerrará por la noche., Que solo entrarán universitarios.]
        evidence: La novedad es que … habrá que pedir el asiento por internet el día anterior
        explanation: 今年的新規定（**La novedad**）是前一天要上網預約座位。二十四小時開放在上個學年就有了；不是大學生也可以使用。
  - id: b1-exam-2-l4
    instructions: Va a escuchar a seis personas que hablan de una compra que no han olvidado. Elija el enunciado que corresponde a cada persona. Hay tres enunciados que no debe elegir.
    pool:
      - { key: medidas, text: Compró algo demasiado grande. }
      - { key: hallazgo, text: Encontró algo dentro de lo que compró. }
      - { key: engano, text: Pagó por algo que nunca recibió. }
      - { key: ahorro, text: Tardó mucho en reunir el dinero. }
      - { key: desconocido, text: Una persona desconocida pagó su compra. }
      - { key: cola, text: Esperó varias horas para nada. }
      - { key: devolucion, text: La tienda le devolvió el dinero. }
      - { key: roto, text: Su pedido llegó en mal estado. }
      - { key: discusion, text: Discutió con un dependiente. }
    items:
      - id: b1-exam-2-l4-1
        script:
          - { speaker: Hombre, voice: male, text: "A los quince años me enamoré de una guitarra que había en un escaparate de Jerez. Mis padres no podían pagarla, así que estuve dos años lavando coches y guardando cada moneda en una caja. Todas las tardes pasaba por la tienda para ver si seguía allí. El día que entré a por ella, el dependiente me regaló la funda." }
        prompt: Persona 1
        answerKey: ahorro
        evidence: estuve dos años lavando coches y guardando cada moneda en una caja
        explanation: 他洗了兩年的車，把每個銅板都存起來（**guardando cada moneda**）才買到吉他。店員只送了琴袋，並沒有替他付錢，兩人也沒有爭吵。
      - id: b1-exam-2-l4-2
        script:
          - { speaker: Mujer, voice: female, text: "Estaba en la caja del supermercado, con el niño llorando y una cola enorme detrás, cuando me di cuenta de que me había dejado la cartera en casa. Ya iba a devolverlo todo, pero un señor al que no había visto en mi vida sacó su tarjeta y me dijo: «Hoy invito yo». Ni siquiera quiso darme su teléfono." }
        prompt: Persona 2
        answerKey: desconocido
        evidence: un señor al que no había visto en mi vida sacó su tarjeta
        explanation: 她忘了帶錢包，一位從沒見過的先生（**no había visto en mi vida**）替她刷了卡。她說的 devolverlo todo 是打算把商品放回去，不是退款；她也沒有白等好幾個小時。
      - id: b1-exam-2-l4-3
        script:
          - { speaker: Hombre, voice: male, text: "Vi en internet una tabla de surf a mitad de precio. El vendedor parecía muy amable, así que le hice una transferencia ese mismo día. Me aseguró que la tendría en Lanzarote en una semana. De eso hace ya dos años. La página desapareció, nadie contesta al teléfono y yo sigo alquilando una tabla cada domingo." }
        prompt: Persona 3
        answerKey: engano
        evidence: La página desapareció, nadie contesta al teléfono y yo sigo alquilando una tabla
        explanation: 他匯款之後網站就消失了（**La página desapareció**），兩年後還在租衝浪板，可見東西根本沒寄來。既然沒收到貨，就不是商品損壞；錢也沒有拿回來。
      - id: b1-exam-2-l4-4
        script:
          - { speaker: Mujer, voice: female, text: "En la tienda, aquella mesa me pareció perfecta para mi salón, y no se me ocurrió medirla. Me la trajeron puntualmente y sin un solo golpe, pero, una vez montada, no se podía ni abrir la puerta del balcón. Como era de rebajas, no admitían cambios. Al final se la quedó mi hermana, que vive en el campo." }
        prompt: Persona 4
        answerKey: medidas
        evidence: no se me ocurrió medirla … no se podía ni abrir la puerta del balcón
        explanation: 她沒想到要先量尺寸（**no se me ocurrió medirla**），桌子組好後連陽台門都打不開。桌子送來時完好無損；特價品不能退換，所以店家也沒有退錢。
      - id: b1-exam-2-l4-5
        script:
          - { speaker: Hombre, voice: male, text: "Unos grandes almacenes anunciaron televisores a cien euros el primer día de rebajas. Me puse en la puerta a las cinco de la mañana, con una silla y un termo de café. Abrieron a las diez y, justo cuando me tocaba, la señora de delante se llevó el último. Ni protesté. Volví a casa con unos calcetines y un resfriado." }
        prompt: Persona 5
        answerKey: cola
        evidence: Abrieron a las diez y, justo cuando me tocaba, la señora de delante se llevó el último
        explanation: 他從清晨五點排到十點，最後一台電視卻被前面的人買走（**se llevó el último**），等於白等了五個小時。他說 Ni protesté，可見沒有和店員爭吵。
      - id: b1-exam-2-l4-6
        script:
          - { speaker: Mujer, voice: female, text: "Hace años me llevé un abrigo usado de un mercadillo de Ibiza. Era justo de mi talla y baratísimo. Al ponérmelo en casa, noté un papel en el bolsillo: era una carta de amor de mil novecientos setenta. Volví al puesto para preguntar de quién era, pero no lo sabían. Todavía la guardo, por si aparece su dueña." }
        prompt: Persona 6
        answerKey: hallazgo
        evidence: "noté un papel en el bolsillo: era una carta de amor"
        explanation: 她在二手大衣的口袋裡（**en el bolsillo**）發現一封舊情書。大衣尺寸剛好，並沒有太大；她回攤位是想打聽信的主人，不是去退貨。
  - id: b1-exam-2-l5
    instructions: Va a escuchar una conversación entre dos antiguos vecinos, Fermín y Noelia, que se encuentran en una tienda de deportes de Málaga. Indique si cada enunciado se refiere a Fermín, a Noelia o a ninguno de los dos.
    script:
      - { speaker: Fermín, voice: male, text: "¡Noelia! ¡Cuánto tiempo! Desde que me fui del barrio, hace ya cinco años. ¿Sigues en el mismo piso?" }
      - { speaker: Noelia, voice: female, text: "Hola, Fermín. Sí, aunque este mes duermo en casa de mi madre. Nos están cambiando el baño y la cocina, y allí no se puede estar." }
      - { speaker: Fermín, voice: male, text: "¡Qué lío! Nosotros deberíamos hacer lo mismo, pero este año es imposible. La mayor se ha ido a Granada a hacer Medicina, y entre la residencia y los libros…" }
      - { speaker: Noelia, voice: female, text: "¿Ya? ¡Madre mía! Al mío todavía le quedan dos cursos de instituto. Oye, ¿y qué haces por aquí?" }
      - { speaker: Fermín, voice: male, text: "Vengo a cambiar estas botas. Me las regalaron por mi cumpleaños y me aprietan un poco. Las quiero para subir al Mulhacén en julio." }
      - { speaker: Noelia, voice: female, text: "¿No habías subido ya?" }
      - { speaker: Fermín, voice: male, text: "Lo intenté una vez, pero empezó una tormenta y tuvimos que darnos la vuelta a mitad de camino. ¿Por qué no te vienes?" }
      - { speaker: Noelia, voice: female, text: "Uy, no, yo las montañas solo las he visto desde abajo. Además, en julio tengo el examen para ser profesora de yoga. Voy a clase todas las tardes al salir del banco. Por eso he venido, necesito ropa cómoda." }
      - { speaker: Fermín, voice: male, text: "¡No me digas! ¿Y vas a dejar el banco?" }
      - { speaker: Noelia, voice: female, text: "¡Qué va! Es solo para los fines de semana. ¿Y tú? ¿Sigues en la agencia?" }
      - { speaker: Fermín, voice: male, text: "Sí, y espero jubilarme allí. Lo único malo es el atasco de cada mañana." }
      - { speaker: Noelia, voice: female, text: "Pues yo vendí el coche y ahora voy a la oficina pedaleando. Llego antes y de mejor humor." }
      - { speaker: Fermín, voice: male, text: "A mí me encantaría, pero son veinte kilómetros. Bueno, ¿pagamos y nos tomamos un café?" }
    pool:
      - { key: fermin, text: Fermín }
      - { key: noelia, text: Noelia }
      - { key: ninguno, text: Ninguno de los dos }
    items:
      - id: b1-exam-2-l5-1
        prompt: Tiene la casa en obras.
        answerKey: noelia
        evidence: Nos están cambiando el baño y la cocina
        explanation: Noelia 家正在翻修浴室和廚房（**Nos están cambiando el baño y la cocina**），所以暫住媽媽家。Fermín 說他家也該整修，但今年沒辦法。
      - id: b1-exam-2-l5-2
        prompt: Tiene una hija en la universidad.
        answerKey: fermin
        evidence: La mayor se ha ido a Granada a hacer Medicina
        explanation: Fermín 說的 **La mayor** 是大女兒，hacer Medicina 就是念醫學系。Noelia 的兒子還有兩年才從中學畢業。
      - id: b1-exam-2-l5-3
        prompt: Necesita un calzado más grande.
        answerKey: fermin
        evidence: Vengo a cambiar estas botas. Me las regalaron por mi cumpleaños y me aprietan un poco
        explanation: Fermín 收到的靴子有點緊（**me aprietan**），所以拿來換。Noelia 來店裡是要買舒適的衣服，不是鞋子。
      - id: b1-exam-2-l5-4
        prompt: Ha llegado a lo más alto del Mulhacén.
        answerKey: ninguno
        evidence: tuvimos que darnos la vuelta a mitad de camino … yo las montañas solo las he visto desde abajo
        explanation: Fermín 試過一次，卻因為暴風雨半路折返（**darnos la vuelta a mitad de camino**）；Noelia 只從山下看過山。兩人都沒有登頂。
      - id: b1-exam-2-l5-5
        prompt: Piensa dejar su empleo actual.
        answerKey: ninguno
        evidence: ¡Qué va! Es solo para los fines de semana … espero jubilarme allí
        explanation: 被問到會不會辭掉銀行的工作，Noelia 用 **¡Qué va!** 否認，教瑜伽只是週末的事；Fermín 則希望在現在的公司做到退休。
      - id: b1-exam-2-l5-6
        prompt: Va al trabajo en bicicleta.
        answerKey: noelia
        evidence: vendí el coche y ahora voy a la oficina pedaleando
        explanation: "**pedaleando** 是「踩著踏板」，表示 Noelia 騎腳踏車上班。Fermín 也很想這麼做，但距離有二十公里，每天早上只能塞在車陣裡。"
writing:
  - id: b1-exam-2-w1
    prompts:
      - instructions:
          es: "Ha recibido este correo electrónico de un amigo español. Léalo y escríbale una respuesta."
          zh: "你收到一位西班牙朋友寄來的電子郵件。請讀完後回信給他。"
        passage:
          title: ¿Qué tal la casa nueva?
          text: |-
            ¡Hola!

            Me ha contado Elena que te has cambiado de casa. ¡Qué sorpresa! Yo pensaba que te encantaba tu piso de antes. ¿Qué ha pasado? Cuéntame cómo es el nuevo y qué tal es el barrio.

            Por cierto, en octubre tengo vacaciones y me gustaría ir a verte unos días. Quiero llevarte algo de Mallorca para la casa, así que dime qué te hace falta.

            Un abrazo,

            Jaime
        requiredPoints:
          - { es: "Salude y dé las gracias por el mensaje.", zh: "問候對方，並謝謝他來信。" }
          - { es: "Explique por qué se ha mudado.", zh: "說明你為什麼搬家。" }
          - { es: "Describa su nueva vivienda y el barrio.", zh: "描述你的新家和周邊環境。" }
          - { es: "Responda a lo que dice Jaime sobre su visita y el regalo.", zh: "回應 Jaime 提到的來訪和禮物。" }
          - { es: "Despídase.", zh: "道別。" }
        modelAnswer: |-
          ¡Hola, Jaime!

          Muchas gracias por tu mensaje. Es verdad que me encantaba mi piso, pero el dueño decidió venderlo y tuve que buscar otro en un mes.

          El nuevo es un poco más pequeño, aunque tiene dos dormitorios y una terraza con vistas al río. El barrio es muy tranquilo y, además, hay un mercado y una estación de metro a cinco minutos.

          ¡Me alegro mucho de que vengas en octubre! No reserves hotel, porque puedes quedarte conmigo. No hace falta que traigas nada, pero, si insistes, me encantaría tener unas tazas de cerámica: las mías se rompieron en la mudanza.

          Avísame cuando tengas el billete.

          Un abrazo,

          Yating
  - id: b1-exam-2-w2
    prompts:
      - instructions:
          es: "Lea este mensaje publicado en un blog de educación y escriba un comentario para contar su experiencia."
          zh: "請閱讀這則刊登在教育部落格上的訊息，並寫一篇留言分享你的經驗。"
        passage:
          title: Profesores que dejan huella
          text: |-
            Todos hemos tenido un profesor o una profesora que recordamos de manera especial. Con motivo del comienzo de curso, queremos darles las gracias publicando vuestras historias. ¿Quién fue el vuestro? ¿Por qué no lo habéis olvidado?
        requiredPoints:
          - { es: "Diga quién era y cuándo le dio clase.", zh: "說明這位老師是誰，什麼時候教過你。" }
          - { es: "Describa cómo era y cómo eran sus clases.", zh: "描述這位老師的為人和上課方式。" }
          - { es: "Cuente algo especial que le pasó con esa persona.", zh: "敘述你和這位老師之間一件特別的事。" }
          - { es: "Explique cómo ha influido en su vida.", zh: "說明這位老師對你的人生有什麼影響。" }
          - { es: "Diga qué le gustaría decirle hoy.", zh: "說說你現在想對這位老師說什麼。" }
        modelAnswer: |-
          La profesora que mejor recuerdo es la señora Lin, que me dio clase de Biología cuando yo tenía catorce años.

          Era bajita, alegre y muy paciente. Casi nunca usaba el libro, porque prefería llevarnos al parque para observar las plantas y los insectos. Con ella nadie se aburría.

          En aquella época yo era muy tímido. Un día tenía que presentar un trabajo sobre las mariposas y me puse tan nervioso que olvidé todo lo que había preparado. En vez de enfadarse, ella empezó a hacerme preguntas sencillas y, sin darme cuenta, estuve hablando diez minutos. Al final, mis compañeros me aplaudieron.

          Desde entonces no me da miedo hablar en público. De hecho, ahora trabajo de guía en un parque nacional.

          Me gustaría darle las gracias por confiar en mí. ¡Ojalá lea este comentario algún día!
      - instructions:
          es: "Lea este anuncio de una revista para consumidores y escriba un texto para dar su opinión."
          zh: "請閱讀這則消費者雜誌的徵稿啟事，並寫一篇文章表達你的看法。"
        passage:
          title: ¿En la tienda o por internet?
          text: |-
            Cada vez recibimos más paquetes en casa, mientras muchas tiendas de toda la vida cierran sus puertas. En nuestro próximo número queremos saber cómo compran nuestros lectores y qué piensan de este cambio. Envíenos su opinión.
        requiredPoints:
          - { es: "Diga dónde suele hacer sus compras.", zh: "說明你通常在哪裡購物。" }
          - { es: "Compare las ventajas de las dos formas de comprar.", zh: "比較兩種購物方式的優點。" }
          - { es: "Cuente una experiencia, buena o mala, que ha tenido al comprar.", zh: "敘述一次愉快或不愉快的購物經驗。" }
          - { es: "Proponga una idea para ayudar a las tiendas pequeñas.", zh: "提出一個幫助小商店的點子。" }
        modelAnswer: |-
          Normalmente compro la comida en el mercado de mi barrio, pero los libros y los aparatos electrónicos los pido por internet.

          En mi opinión, las dos formas tienen ventajas. Por un lado, en internet es fácil comparar precios y se puede comprar a cualquier hora. Por otro, en las tiendas puedes tocar los productos y siempre hay alguien que te aconseja.

          El año pasado, por ejemplo, pedí unas zapatillas que parecían perfectas en la foto. Cuando llegaron, me quedaban pequeñas, y tardaron un mes en devolverme el dinero. Al final fui a la zapatería de mi calle, donde encontré otras mejores en diez minutos.

          No creo que las tiendas pequeñas vayan a desaparecer, pero necesitan ayuda. Podrían crear juntas una página web para que los vecinos hagan sus pedidos y los recojan al volver del trabajo.
