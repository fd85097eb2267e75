id: a2-exam-2
level: A2
examNumber: 2
oralCardIds: [a2-oral-1-2, a2-oral-2-2, a2-oral-3-2]
reading:
  - id: a2-exam-2-r1
    instructions: Va a leer el correo electrónico que Adrián le ha escrito a su tía Lola. Elija la opción correcta para cada pregunta.
    passages:
      - title: ¡Ya tengo piso!
        text: |-
          Querida tía Lola:

          ¿Cómo estáis todos en Jaén? Yo estoy muy contento, porque por fin tengo piso en Granada. Ya sabes que el curso pasado viví en una residencia de estudiantes. No era cara y se comía muy bien, pero por las noches siempre había música y gente hablando en los pasillos, y así era imposible estudiar o dormir.

          Estuve dos semanas mirando anuncios en internet y también fui a una agencia, pero no vi nada interesante. Al final, un chico de mi equipo de baloncesto me dijo que en su casa quedaba una habitación libre, y aquí estoy. Es un cuarto piso sin ascensor, en un edificio bastante antiguo. Mi dormitorio es pequeño, pero le da el sol todo el día, y desde la terraza se ve Sierra Nevada.

          Las clases empezaron el lunes. Este año las tengo todas por la tarde, así que por las mañanas voy a la biblioteca. Las asignaturas me parecen más difíciles que las de primero, pero los profesores son muy buenos. Además, ahora llego a la facultad en diez minutos a pie y ya no gasto nada en autobuses.

          El único problema es que en mi habitación solo hay una cama, un armario y una silla. Por eso te escribo. Mamá dice que todavía tienes en el garaje el escritorio del abuelo. Si no lo usas, ¿me lo puedes prestar? He visto algunos en las tiendas, pero son carísimos. Mis padres vienen a verme el día 15 con la furgoneta y pueden pasar antes por tu casa para recogerlo.

          Dales un abrazo a los primos. ¡Nos vemos en Navidad!

          Muchos besos,
          Adrián
    items:
      - id: a2-exam-2-r1-1
        prompt: Adrián escribe a su tía para…
        answer: pedirle un mueble.
        distractors: [invitarla a su piso., felicitarle la Navidad.]
        evidence: todavía tienes en el garaje el escritorio del abuelo. Si no lo usas, ¿me lo puedes prestar?
        explanation: "**Por eso te escribo** 點出寫信的目的：他想借爺爺的書桌，escritorio 是一種 mueble（家具）。要來看他的是父母，他沒有邀請阿姨；聖誕節只是結尾說的下次見面時間。"
      - id: a2-exam-2-r1-2
        prompt: ¿Por qué dejó Adrián la residencia?
        answer: Porque había demasiado ruido.
        distractors: [Porque no le gustaba la comida., Porque costaba mucho dinero.]
        evidence: por las noches siempre había música y gente hablando en los pasillos
        explanation: 宿舍晚上總是有 **música y gente hablando**（音樂和講話聲），吵得他沒辦法念書、睡覺。他也說宿舍不貴，伙食很好。
      - id: a2-exam-2-r1-3
        prompt: Adrián encontró su habitación gracias a…
        answer: un compañero.
        distractors: [una página web., una agencia.]
        evidence: un chico de mi equipo de baloncesto me dijo que en su casa quedaba una habitación libre
        explanation: 告訴他有空房的是 **un chico de mi equipo**，也就是籃球隊的隊友。他上網看過廣告，也去過仲介公司，但都沒有找到合適的。
      - id: a2-exam-2-r1-4
        prompt: La habitación de Adrián…
        answer: tiene mucha luz.
        distractors: [es bastante grande., no tiene armario.]
        evidence: Mi dormitorio es pequeño, pero le da el sol todo el día
        explanation: "**Le da el sol todo el día** 是「整天都曬得到太陽」，表示採光很好。房間很小；裡面有床、衣櫃和椅子，缺的是書桌。"
      - id: a2-exam-2-r1-5
        prompt: Este curso, Adrián…
        answer: va andando a la universidad.
        distractors: [tiene clase por las mañanas., estudia cosas más fáciles.]
        evidence: ahora llego a la facultad en diez minutos a pie
        explanation: "**A pie** 就是 andando（走路）。他的課全在下午，早上是去圖書館；他覺得今年的科目比一年級難。"
  - id: a2-exam-2-r2
    instructions: Va a leer ocho anuncios y avisos. Elija la opción correcta para la pregunta de cada texto.
    items:
      - id: a2-exam-2-r2-1
        passage:
          title: Se alquila apartamento en Cádiz
          text: Alquilo apartamento de dos dormitorios a cinco minutos de la playa, solo de septiembre a junio. Es ideal para profesores o estudiantes. Tiene muebles nuevos, lavadora y aire acondicionado. Cuesta seiscientos euros al mes, con el agua incluida; la luz se paga aparte. Se aceptan animales pequeños. Para verlo, llame por las tardes y pregunte por Rocío.
        prompt: Este apartamento…
        answer: no se alquila en agosto.
        distractors: [no tiene muebles., no incluye el agua en el precio.]
        evidence: solo de septiembre a junio
        explanation: "**Solo de septiembre a junio** 表示只在九月到六月出租，七、八月不租。屋裡有新家具；租金已經包含水費，要另外付的是電費。"
      - id: a2-exam-2-r2-2
        passage:
          title: Aviso a los vecinos
          text: El próximo martes vamos a pintar el garaje del edificio. Todos los coches, motos y bicicletas deben estar fuera antes de las ocho de la mañana y no pueden volver a entrar hasta el jueves. Esos días pueden dejar las bicicletas en el patio, pero nunca en la escalera. Si tienen alguna pregunta, hablen con el portero. Gracias por su ayuda.
        prompt: El miércoles, los vecinos…
        answer: tienen que aparcar en otro sitio.
        distractors: [tienen que pintar la escalera., tienen que reunirse con el portero.]
        evidence: deben estar fuera antes de las ocho de la mañana y no pueden volver a entrar hasta el jueves
        explanation: 車子週二移出後，**hasta el jueves**（到週四）才能再停進去，所以週三得停在別處。要油漆的是車庫，不是樓梯；有問題的人才需要找管理員。
      - id: a2-exam-2-r2-3
        passage:
          title: Colegio Las Salinas
          text: |-
            Queridas familias:

            El viernes 12 los alumnos de quinto van a visitar el Parque Nacional de Doñana. Salimos a las nueve y volvemos a las seis. El colegio paga el autobús y da a cada niño un bocadillo y una botella de agua. Los alumnos solo necesitan una gorra y zapatos cómodos. Para participar, deben traer esta hoja firmada por su padre o su madre antes del miércoles.
        prompt: Para ir a la excursión, los niños necesitan…
        answer: el permiso de su familia.
        distractors: [dinero para el transporte., comida hecha en casa.]
        evidence: deben traer esta hoja firmada por su padre o su madre
        explanation: 要交回 **hoja firmada**（家長簽名的通知單），也就是需要家長同意。車資由學校負擔，三明治和水也由學校提供。
      - id: a2-exam-2-r2-4
        passage:
          title: Zapatería Azahar
          text: ¡Nos vamos al centro! Después de veinte años en este barrio, el 1 de marzo abrimos una tienda más grande junto a la catedral de Málaga. Por eso, durante el mes de febrero vendemos aquí todas las botas a mitad de precio, y los zapatos de niño, con un descuento de diez euros. Atención, los productos en oferta no se pueden cambiar ni devolver.
        prompt: La zapatería tiene ofertas porque…
        answer: cambia de dirección.
        distractors: [celebra sus veinte años., cierra para siempre.]
        evidence: ¡Nos vamos al centro!
        explanation: "**Nos vamos al centro** 表示店要搬到市中心，por eso（因此）才有特價。二十年只是在原社區營業的時間，並不是週年慶；新店三月開幕，所以不是結束營業。"
      - id: a2-exam-2-r2-5
        passage:
          title: Polideportivo El Palmeral
          text: Las pistas de tenis se reservan en nuestra página web, como mínimo un día antes. Cada persona puede jugar un máximo de dos horas al día. Si no tiene raqueta, le prestamos una gratis en recepción, pero debe traer sus propias pelotas. Los días de lluvia las pistas están cerradas; en ese caso no devolvemos el dinero, pero puede elegir otra fecha.
        prompt: Si llueve, los clientes pueden…
        answer: jugar otro día.
        distractors: [pedir su dinero., usar otra pista.]
        evidence: en ese caso no devolvemos el dinero, pero puede elegir otra fecha
        explanation: 下雨時可以 **elegir otra fecha**（另選日期）。運動中心不退費；雨天所有球場都關閉，沒有別的球場可以用。
      - id: a2-exam-2-r2-6
        passage:
          title: Mensaje para los alumnos de Historia
          text: Buenos días a todos. El examen del lunes no va a ser en el aula 4, porque sois muchos y no hay mesas para todos. Os espero a las diez, como siempre, pero en el aula 15, en la segunda planta. Podéis usar vuestros apuntes, pero no el libro ni el móvil. Las notas van a estar en internet el viernes. Un saludo, Amalia Reyes
        prompt: En el examen, los alumnos pueden…
        answer: mirar lo que han escrito en clase.
        distractors: [buscar información en internet., consultar el libro de la asignatura.]
        evidence: Podéis usar vuestros apuntes, pero no el libro ni el móvil.
        explanation: "**Apuntes** 是上課做的筆記，考試時可以看。課本和手機都不能用；要上網查的是週五公布的成績（notas）。"
      - id: a2-exam-2-r2-7
        passage:
          title: Limpiamos la costa de Menorca
          text: ¿Te preocupa el plástico del mar? La asociación Isla Limpia busca voluntarios para recoger basura en las playas del norte este domingo. Quedamos a las nueve en la estación de autobuses de Mahón. Nosotros ponemos el transporte, los guantes y las bolsas. No hace falta apuntarse antes. Los menores de dieciséis años también pueden participar, pero siempre con un adulto.
        prompt: Según el anuncio…
        answer: los niños no pueden ir solos.
        distractors: [hay que llevar bolsas de casa., el grupo queda en la playa.]
        evidence: Los menores de dieciséis años también pueden participar, pero siempre con un adulto.
        explanation: 未滿十六歲的人必須 **con un adulto**（有大人陪同）。袋子和手套由協會準備；集合地點是客運站，不是海灘。
      - id: a2-exam-2-r2-8
        passage:
          title: Muebles El Drago
          text: |-
            Estimada clienta:

            El sofá que compró el día 3 ya ha llegado a nuestra tienda de Santa Cruz de Tenerife. Podemos llevarlo a su casa el jueves por la mañana o el viernes por la tarde. Por favor, conteste a este mensaje y díganos qué prefiere. El transporte ya está pagado. Si lo desea, por veinte euros nos llevamos también su sofá viejo.
        prompt: La clienta tiene que…
        answer: elegir cuándo recibe su compra.
        distractors: [recoger el mueble en la tienda., pagar el envío del sofá nuevo.]
        evidence: Podemos llevarlo a su casa el jueves por la mañana o el viernes por la tarde. Por favor, conteste a este mensaje y díganos qué prefiere.
        explanation: 店家提供兩個送貨時段，請她 **díganos qué prefiere**（告知要哪一個）。沙發會送到家，運費也已經付了；二十歐元是清運舊沙發的費用，而且不是非付不可。
  - id: a2-exam-2-r3
    instructions: Va a leer los textos de tres personas que hablan del deporte que practican. Elija la persona que corresponde a cada pregunta.
    passages:
      - title: Yaiza
        text: Vivo en Las Palmas de Gran Canaria, enfrente de la playa, y hago surf desde los siete años. Nunca he hecho un curso; me enseñó mi madre, que todavía entra en el agua conmigo algunos domingos. Aquí no hace frío en invierno, así que practico todos los días del año, normalmente a primera hora, antes de ir a la universidad. La gente cree que es un deporte caro, pero yo uso una tabla de segunda mano y no necesito casi nada más. Mis amigos dicen que soy muy buena y que tengo que ir a algún campeonato, pero a mí eso nunca me ha interesado. Solo quiero disfrutar del mar.
      - title: Rafael
        text: De joven no hacía nada de ejercicio. Empecé a correr a los cuarenta años, cuando mi empresa me mandó a Sevilla. No conocía a nadie en la ciudad y quería hacer amigos, por eso me apunté a un club de mi barrio. Allí una entrenadora me enseñó a respirar y a correr mejor. Salimos tres veces por semana por la orilla del río, siempre de noche, porque hace menos calor. Solo pago cinco euros al mes. En febrero corrí mi primer maratón. Llegué de los últimos, pero mis hijos me esperaban al final y fue un día precioso. Ahora ellos también quieren correr conmigo.
      - title: Marga
        text: Hace seis años, cuando cumplí los treinta, vendí el coche y empecé a ir al trabajo en bicicleta. Me gustó tanto que ahora paso los fines de semana en las carreteras de montaña de Mallorca, mi isla. De lunes a viernes ya no cojo la bicicleta, porque trabajo en casa. Prefiero salir sola, porque así decido yo el camino. Lo malo es el precio. Entre la bicicleta nueva, el casco y la ropa, este año ya he pagado más de tres mil euros. Pero estoy feliz, porque en mayo participé en una carrera y llegué la primera. Mi padre tiene la copa en su salón.
    pool:
      - { key: yaiza, text: Yaiza }
      - { key: rafael, text: Rafael }
      - { key: marga, text: Marga }
    items:
      - id: a2-exam-2-r3-1
        prompt: ¿Quién ha ganado una competición?
        answerKey: marga
        evidence: en mayo participé en una carrera y llegué la primera
        explanation: Marga 參加比賽，**llegué la primera**（第一個抵達終點）。Rafael 跑馬拉松是最後幾名；Yaiza 對比賽從來沒有興趣。
      - id: a2-exam-2-r3-2
        prompt: ¿Quién aprendió con una persona de su familia?
        answerKey: yaiza
        evidence: Nunca he hecho un curso; me enseñó mi madre
        explanation: Yaiza 說 **me enseñó mi madre**（是媽媽教我的）。教 Rafael 的是社團教練；Marga 的爸爸只是把獎盃擺在客廳。
      - id: a2-exam-2-r3-3
        prompt: ¿Quién quería conocer gente con el deporte?
        answerKey: rafael
        evidence: No conocía a nadie en la ciudad y quería hacer amigos, por eso me apunté a un club
        explanation: Rafael 剛到塞維亞時誰也不認識，為了 **hacer amigos**（交朋友）才加入社團。Yaiza 只想享受大海；Marga 喜歡一個人騎車。
      - id: a2-exam-2-r3-4
        prompt: ¿Quién hace deporte a diario?
        answerKey: yaiza
        evidence: practico todos los días del año
        explanation: "**Todos los días** 就是 a diario（每天），這是 Yaiza 的習慣。Rafael 一週跑三次；Marga 現在只在週末騎車。"
      - id: a2-exam-2-r3-5
        prompt: ¿Quién gasta mucho dinero en su deporte?
        answerKey: marga
        evidence: este año ya he pagado más de tres mil euros
        explanation: Marga 今年買裝備已經花了 **más de tres mil euros**。Yaiza 說別人以為衝浪很花錢，但她用的是二手衝浪板；Rafael 每個月只繳五歐元。
      - id: a2-exam-2-r3-6
        prompt: ¿Quién cambió de ciudad por su trabajo?
        answerKey: rafael
        evidence: cuando mi empresa me mandó a Sevilla
        explanation: "**Mi empresa me mandó a Sevilla** 表示 Rafael 被公司調到塞維亞。Marga 只是改成在家工作，沒有說搬家；Yaiza 還是大學生。"
  - id: a2-exam-2-r4
    instructions: Va a leer un texto sobre la escuela de un pueblo andaluz. Elija la opción correcta para cada pregunta.
    passages:
      - title: El pueblo que salvó su escuela
        text: |-
          Fuentelolmo de la Sierra es un pequeño pueblo de casas blancas en las montañas de Almería. En 1960 tenía más de mil habitantes, pero en el campo había poco trabajo y muchas familias se fueron a buscarlo a Barcelona o a Alemania. En 2016 solo quedaban ciento veinte vecinos, casi todos mayores, y en la escuela estudiaban cuatro niños. Aquella primavera llegó una carta con una mala noticia: con tan pocos alumnos, la escuela tenía que cerrar.

          El alcalde organizó una reunión en la plaza, pero nadie sabía qué hacer. Entonces habló Encarna Molina, la dueña de la única tienda: «Tenemos muchas casas vacías. ¿Por qué no se las alquilamos muy baratas a familias con hijos?». A todos les pareció bien. Durante el verano, los vecinos arreglaron y pintaron cinco casas con sus propias manos, y la maestra grabó un vídeo con sus alumnos y lo puso en internet. El alquiler era de cien euros al mes.

          Esperaban diez o doce respuestas, pero en una semana recibieron más de trescientas, algunas desde Argentina y Colombia. Las cinco primeras familias llegaron en septiembre, y el curso empezó con quince niños en clase.

          Una de aquellas familias fue la de Javier Ortega, que antes vivía en un piso de cincuenta metros en Málaga. «El primer invierno fue duro», cuenta. «La casa era cómoda y la gente nos ayudaba en todo, pero para ir al médico o al banco teníamos que conducir cuarenta minutos, y eso no nos gustaba nada. Ahora ya nos parece normal y no queremos volver a la ciudad». Javier es informático y trabaja desde casa, y su mujer ha abierto una pequeña empresa que organiza paseos a caballo.

          Hoy la escuela tiene veintiséis alumnos y tres maestros. Los niños estudian las mismas asignaturas que en otros colegios, pero los viernes no entran en el aula. Ese día van al bosque o al huerto con los abuelos del pueblo, que les enseñan a reconocer los pájaros y a plantar tomates. Las verduras que recogen se sirven después en el comedor escolar.

          El pueblo también ha cambiado: ahora tiene una farmacia, un equipo de fútbol infantil y otra vez un bar. Pero todavía queda un problema. A los doce años, los chicos pasan al instituto, que está a treinta kilómetros, y tienen que levantarse a las seis y media para coger el autobús. Por eso, los vecinos ya han empezado a pedir una carretera mejor.
    items:
      - id: a2-exam-2-r4-1
        prompt: Muchas familias dejaron el pueblo porque…
        answer: necesitaban un empleo.
        distractors: [la escuela estaba cerrada., sus casas eran viejas.]
        evidence: en el campo había poco trabajo y muchas familias se fueron a buscarlo
        explanation: 鄉下 **había poco trabajo**（工作機會少），大家才到外地找工作，empleo 就是 trabajo。學校面臨關閉是人口外流的結果，而且最後沒有關；文中沒有說有人因為房子老舊而搬走。
      - id: a2-exam-2-r4-2
        prompt: ¿Quién tuvo la idea de alquilar las casas?
        answer: Una vendedora.
        distractors: [El alcalde., Una profesora.]
        evidence: Entonces habló Encarna Molina, la dueña de la única tienda
        explanation: 提出辦法的是 **la dueña de la única tienda**（村裡唯一一家商店的老闆）。村長只是召開會議；老師則負責拍影片。
      - id: a2-exam-2-r4-3
        prompt: Después de poner el vídeo en internet…
        answer: muchas personas se interesaron por las casas.
        distractors: [quince familias nuevas se fueron a vivir al pueblo., los vecinos subieron el precio del alquiler.]
        evidence: Esperaban diez o doce respuestas, pero en una semana recibieron más de trescientas
        explanation: "**Esperaban…, pero…** 對比預期和結果：原以為只有十來個回覆，卻收到三百多個。搬來的是五個家庭，十五是學生人數；文中沒有提到漲房租。"
      - id: a2-exam-2-r4-4
        prompt: Al principio, a Javier no le gustaba…
        answer: vivir lejos de algunos servicios.
        distractors: [tener una casa tan incómoda., recibir poca ayuda de los vecinos.]
        evidence: para ir al médico o al banco teníamos que conducir cuarenta minutos, y eso no nos gustaba nada
        explanation: 看病或去銀行都得 **conducir cuarenta minutos**（開四十分鐘的車），這是他們起初不喜歡的地方。他說房子很舒適，村民也處處幫忙。
      - id: a2-exam-2-r4-5
        prompt: Un día a la semana, los alumnos…
        answer: aprenden al aire libre.
        distractors: [cocinan en el comedor., dan un paseo a caballo.]
        evidence: los viernes no entran en el aula. Ese día van al bosque o al huerto con los abuelos del pueblo
        explanation: 每週五學生不進教室，而是到 **bosque**（森林）或 **huerto**（菜園）向長輩學習。他們採的菜會送進學校餐廳，但文中沒有說由學生下廚；騎馬是 Javier 太太經營的生意。
      - id: a2-exam-2-r4-6
        prompt: ¿Qué problema tiene hoy el pueblo?
        answer: Los chicos mayores tienen que estudiar fuera.
        distractors: [Los vecinos no tienen dónde comprar medicinas., Los estudiantes no tienen ningún transporte.]
        evidence: A los doce años, los chicos pasan al instituto, que está a treinta kilómetros
        explanation: 孩子滿十二歲就得到三十公里外的 **instituto**（中學）上學。村裡現在已經有藥局；學生也有車可以搭，只是必須很早起床。
listening:
  - id: a2-exam-2-l1
    instructions: Va a escuchar seis conversaciones. Elija la imagen que responde a la pregunta de cada conversación.
    items:
      - id: a2-exam-2-l1-1
        script:
          - { speaker: Hombre, voice: male, text: "¿Qué tal las rebajas, Inma? ¿Has encontrado el vestido que buscabas?" }
          - { speaker: Mujer, voice: female, text: "Sí, pero ya no quedaba mi talla. Luego me he probado unas botas preciosas, pero me hacían daño." }
          - { speaker: Hombre, voice: male, text: "Entonces, ¿no te has comprado nada?" }
          - { speaker: Mujer, voice: female, text: "Sí, hombre, mira: estos vaqueros. Antes costaban sesenta euros y he pagado solo veinticinco. ¿Te gustan?" }
          - { speaker: Hombre, voice: male, text: "Mucho, y además parecen muy cómodos." }
        prompt: ¿Qué se ha comprado la mujer?
        answer: { text: unos vaqueros, pictures: [jeans] }
        distractors:
          - { text: un vestido, pictures: [dress] }
          - { text: unas botas, pictures: [womans-boot] }
        evidence: estos vaqueros. Antes costaban sesenta euros y he pagado solo veinticinco.
        explanation: 她付了錢的是 **vaqueros**（牛仔褲）。洋裝沒有她的尺寸；靴子只是試穿，而且穿起來腳會痛。
      - id: a2-exam-2-l1-2
        script:
          - { speaker: Mujer, voice: female, text: "¿Ya estás viviendo en el piso nuevo, Manuel? ¿Tienes todos los muebles?" }
          - { speaker: Hombre, voice: male, text: "Casi todos. La cama llegó el lunes y mis padres me han regalado una televisión." }
          - { speaker: Mujer, voice: female, text: "¡Qué bien! Entonces ya podemos ir a ver el partido a tu casa." }
          - { speaker: Hombre, voice: male, text: "Si queréis sentaros en el suelo, sí. Es que todavía no he encontrado un sofá para el salón. Todos son demasiado grandes." }
        prompt: ¿Qué necesita el hombre para su piso?
        answer: { text: un sofá, pictures: [couch-and-lamp] }
        distractors:
          - { text: una cama, pictures: [bed] }
          - { text: una televisión, pictures: [television] }
        evidence: todavía no he encontrado un sofá para el salón
        explanation: "**Todavía no**（還沒）點出他缺的東西是沙發。床星期一已經送到，電視則是父母送的。"
      - id: a2-exam-2-l1-3
        script:
          - { speaker: Hombre, voice: male, text: "Buenas tardes. Quería apuntar a mi hijo a fútbol. Tiene nueve años." }
          - { speaker: Mujer, voice: female, text: "Lo siento, ese grupo está completo. Para su edad quedan plazas en natación, los lunes, y en baloncesto, los miércoles." }
          - { speaker: Hombre, voice: male, text: "Nadar le encanta, pero los lunes tiene clase de inglés. Pues lo apunto al grupo de los miércoles." }
          - { speaker: Mujer, voice: female, text: "Muy bien. Puede empezar esta misma semana." }
        prompt: ¿Qué deporte va a practicar el niño?
        answer: { text: baloncesto, pictures: [basketball] }
        distractors:
          - { text: fútbol, pictures: [soccer-ball] }
          - { text: natación, pictures: [person-swimming] }
        evidence: en baloncesto, los miércoles … lo apunto al grupo de los miércoles
        explanation: 爸爸選了 **los miércoles**（每週三）的班，也就是籃球。足球班已經額滿；游泳在週一，和英文課衝突。
      - id: a2-exam-2-l1-4
        script:
          - { speaker: Mujer, voice: female, text: "¿Qué tal la excursión en barco por el sur de Tenerife? ¿Visteis muchos animales?" }
          - { speaker: Hombre, voice: male, text: "Pues los niños querían ver tortugas, pero no apareció ninguna. Eso sí, un grupo de delfines nadó a nuestro lado durante media hora." }
          - { speaker: Mujer, voice: female, text: "¡Qué suerte! Yo fui el año pasado y solo vi un pulpo cuando paramos para bañarnos." }
          - { speaker: Hombre, voice: male, text: "Luego te enseño las fotos." }
        prompt: ¿Qué animal vio el hombre?
        answer: { text: un delfín, pictures: [dolphin] }
        distractors:
          - { text: una tortuga, pictures: [turtle] }
          - { text: un pulpo, pictures: [octopus] }
        evidence: un grupo de delfines nadó a nuestro lado durante media hora
        explanation: 一群 **delfines**（海豚）在他們旁邊游了半小時。海龜一隻也沒出現（ninguna）；看到章魚的是女子。
      - id: a2-exam-2-l1-5
        script:
          - { speaker: Dependiente, voice: male, text: "Aquí tiene el diccionario. Son treinta euros. También tenemos este otro, más pequeño, por dieciocho." }
          - { speaker: Mujer, voice: female, text: "No, me llevo el grande, que es el que pide mi profesora. ¿Hacen descuento a los estudiantes?" }
          - { speaker: Dependiente, voice: male, text: "Sí, con el carné de la universidad se queda en veinticuatro. ¿Lo tiene aquí?" }
          - { speaker: Mujer, voice: female, text: "Sí, tome. Voy a pagar con tarjeta, y no necesito bolsa, gracias." }
        prompt: ¿Cuánto paga la mujer por el diccionario?
        answer: { text: veinticuatro euros, pictures: [closed-book], caption: "24 €" }
        distractors:
          - { text: treinta euros, pictures: [closed-book], caption: "30 €" }
          - { text: dieciocho euros, pictures: [closed-book], caption: "18 €" }
        evidence: con el carné de la universidad se queda en veinticuatro
        explanation: "**Se queda en veinticuatro** 是「折扣後是二十四歐元」，而她有帶學生證。三十歐元是原價；十八歐元是她沒買的那本小字典。"
      - id: a2-exam-2-l1-6
        script:
          - { speaker: Mujer, voice: female, text: "Paco, ¿dónde dormimos el sábado en la sierra de Cazorla? ¿Llevamos la tienda de campaña?" }
          - { speaker: Hombre, voice: male, text: "No, que en noviembre hace mucho frío por la noche. He llamado al hotel del año pasado, pero está cerrado por obras." }
          - { speaker: Mujer, voice: female, text: "Vaya. ¿Y entonces?" }
          - { speaker: Hombre, voice: male, text: "No te preocupes, he alquilado una casita con jardín cerca del río. Así podemos llevar al perro." }
        prompt: ¿Dónde van a dormir el sábado?
        answer: { text: en una casa con jardín, pictures: [house-with-garden] }
        distractors:
          - { text: en una tienda de campaña, pictures: [tent] }
          - { text: en un hotel, pictures: [hotel] }
        evidence: he alquilado una casita con jardín cerca del río
        explanation: 男子租了 **una casita con jardín**（有院子的小屋）。十一月晚上太冷，不適合搭帳篷；飯店正在整修，沒有營業。
  - id: a2-exam-2-l2
    instructions: Va a escuchar seis anuncios y noticias de la radio. Elija la opción correcta para cada pregunta.
    items:
      - id: a2-exam-2-l2-1
        script:
          - { speaker: Locutor, voice: male, text: "¡Vuelve el colegio! En la papelería El Lápiz Verde, de Córdoba, tenemos todo lo que necesitan sus hijos. Y este mes, si nos trae una mochila usada, le descontamos diez euros al comprar una nueva. Además, con los libros de texto regalamos dos cuadernos. Abrimos también los sábados." }
        prompt: Para pagar menos por una mochila, hay que…
        answer: llevar otra vieja a la tienda.
        distractors: [comprar también dos cuadernos., ir a la papelería un sábado.]
        evidence: si nos trae una mochila usada, le descontamos diez euros al comprar una nueva
        explanation: 折價的條件是帶 **una mochila usada**（用過的書包）到店裡。筆記本是買課本的贈品；週六只是也有營業，和折扣無關。
      - id: a2-exam-2-l2-2
        script:
          - { speaker: Locutora, voice: female, text: "Ya están terminados los ochenta pisos de alquiler del barrio de Los Almendros. Tienen uno o dos dormitorios y cuestan trescientos euros al mes. Pueden pedirlos los menores de treinta y cinco años, con hijos o sin ellos, que viven en la ciudad desde hace al menos dos años." }
        prompt: Los nuevos pisos son para…
        answer: gente joven de la ciudad.
        distractors: [familias con muchos hijos., personas recién llegadas.]
        evidence: Pueden pedirlos los menores de treinta y cinco años
        explanation: 申請人必須是 **menores de treinta y cinco años**（未滿三十五歲）的市民。有沒有小孩都可以；必須住滿兩年，剛搬來的人不能申請。
      - id: a2-exam-2-l2-3
        script:
          - { speaker: Locutor, voice: male, text: "Deportes. Las chicas del Club Voleibol Poniente, de Huelva, ganaron ayer en Ibiza su partido más difícil, aunque no pudo jugar su capitana, que está enferma. El equipo vuelve hoy a casa y el próximo domingo juega la final delante de su público. Todavía quedan entradas." }
        prompt: Según la noticia, el equipo…
        answer: va a jugar la final en su ciudad.
        distractors: [perdió ayer un partido muy difícil., ha vendido ya todas las entradas.]
        evidence: El equipo vuelve hoy a casa y el próximo domingo juega la final delante de su público.
        explanation: 球隊回到家鄉，**delante de su público**（在自家觀眾面前）打決賽，也就是在主場。昨天那場硬仗她們贏了；門票還沒賣完。
      - id: a2-exam-2-l2-4
        script:
          - { speaker: Locutora, voice: female, text: "Descubra el cielo de La Palma con Rutas Lucero. Todos los viernes, al terminar el día, lo recogemos en su hotel y subimos a la montaña para ver las estrellas. Nosotros ponemos la cena y los telescopios. Usted solo tiene que traer un buen abrigo, también en verano." }
        prompt: ¿Qué deben llevar los clientes a la excursión?
        answer: Ropa para el frío.
        distractors: [Algo para cenar., Su propio coche.]
        evidence: Usted solo tiene que traer un buen abrigo, también en verano.
        explanation: 客人只需要帶 **un buen abrigo**（保暖的外套）。晚餐由業者準備；業者會到飯店接人，不必自己開車。
      - id: a2-exam-2-l2-5
        script:
          - { speaker: Locutor, voice: male, text: "Llegan los exámenes y, desde el lunes, la biblioteca de la universidad abre las veinticuatro horas, también los fines de semana. Por la noche solo pueden entrar los alumnos con carné y no se prestan libros. La cafetería sigue cerrando a las nueve, como el resto del año." }
        prompt: Desde el lunes, a medianoche los alumnos pueden…
        answer: estudiar en la biblioteca.
        distractors: [llevarse libros a casa., tomar algo en la cafetería.]
        evidence: la biblioteca de la universidad abre las veinticuatro horas
        explanation: 圖書館 **abre las veinticuatro horas**（二十四小時開放），所以半夜也能去念書。夜間不能借書（no se prestan libros）；咖啡廳照常九點打烊。
      - id: a2-exam-2-l2-6
        script:
          - { speaker: Locutora, voice: female, text: "Este año ha llovido muy poco en Andalucía y todos tenemos que ahorrar agua. Por eso, desde mañana, las duchas de las playas de nuestra ciudad dejan de funcionar. Las piscinas públicas siguen abiertas con su horario normal, y los parques se van a regar solo una vez por semana." }
        prompt: Desde mañana no es posible…
        answer: ducharse en la playa.
        distractors: [bañarse en las piscinas., pasear por los parques.]
        evidence: desde mañana, las duchas de las playas de nuestra ciudad dejan de funcionar
        explanation: "**Dejan de funcionar** 是「停止運作」，指的是海灘的淋浴設備。公立游泳池照常開放；公園只是減少澆水次數，並沒有關閉。"
  - id: a2-exam-2-l3
    instructions: Va a escuchar una conversación entre dos amigos, Sergio y Macarena, que se encuentran en una calle de Sevilla. Indique si cada enunciado se refiere a Sergio, a Macarena o a ninguno de los dos.
    script:
      - { speaker: Sergio, voice: male, text: "¡Macarena! ¡Cuánto tiempo! Ya no te veo nunca por el barrio." }
      - { speaker: Macarena, voice: female, text: "¡Hola, Sergio! Es que hace dos meses me fui a vivir a un pueblo, a veinte kilómetros de Sevilla. Tengo una casa con patio y dos naranjos." }
      - { speaker: Sergio, voice: male, text: "¡Qué suerte! ¿Es tuya?" }
      - { speaker: Macarena, voice: female, text: "No, qué va, es de alquiler. ¿Y tú? ¿No querías comprarte un piso?" }
      - { speaker: Sergio, voice: male, text: "Sí, pero con estos precios es imposible. Sigo en el de siempre, con mi hermano. Oye, ¿y cómo vienes a trabajar? ¿En coche?" }
      - { speaker: Macarena, voice: female, text: "No, en tren. Tardo media hora y voy leyendo. Tú todavía vas a la oficina en bicicleta, ¿verdad?" }
      - { speaker: Sergio, voice: male, text: "Sí, todos los días. Y por las tardes voy a una academia de alemán, porque ahora tenemos muchos clientes de Berlín. El jueves tengo el primer examen y estoy muy nervioso." }
      - { speaker: Macarena, voice: female, text: "Seguro que apruebas. Yo estudié francés en el instituto, pero ya no me acuerdo de nada. ¿Y esa bolsa? ¿Vienes de compras?" }
      - { speaker: Sergio, voice: male, text: "No, voy ahora a la tienda. Me regalaron esta chaqueta por mi cumpleaños, pero me queda pequeña y quiero pedir una talla más. ¿Me acompañas y luego tomamos un café?" }
      - { speaker: Macarena, voice: female, text: "Hoy no puedo, lo siento. Mi perro está solo desde las ocho y tengo que sacarlo a pasear. ¿Por qué no vienes el domingo a comer y ves la casa?" }
      - { speaker: Sergio, voice: male, text: "¡Estupendo! Así conozco a tu perro. Me encantan los animales, pero mi hermano no quiere ninguno en casa." }
    pool:
      - { key: sergio, text: Sergio }
      - { key: macarena, text: Macarena }
      - { key: ninguno, text: Ninguno de los dos }
    items:
      - id: a2-exam-2-l3-1
        prompt: Ha cambiado de casa hace poco.
        answerKey: macarena
        evidence: hace dos meses me fui a vivir a un pueblo
        explanation: Macarena 兩個月前搬到小鎮（**me fui a vivir a un pueblo**）。Sergio 還和兄弟住在原來的公寓。
      - id: a2-exam-2-l3-2
        prompt: Va al trabajo en coche.
        answerKey: ninguno
        evidence: No, en tren. … Tú todavía vas a la oficina en bicicleta, ¿verdad?
        explanation: Macarena 搭火車（**en tren**），Sergio 騎腳踏車（**en bicicleta**）。開車只出現在 Sergio 的問句裡，而且被否定了。
      - id: a2-exam-2-l3-3
        prompt: Está aprendiendo un idioma.
        answerKey: sergio
        evidence: por las tardes voy a una academia de alemán
        explanation: Sergio 下午去 **academia de alemán**（德語補習班）上課。Macarena 學法語是中學時的事，現在全忘了。
      - id: a2-exam-2-l3-4
        prompt: Ha aprobado un examen esta semana.
        answerKey: ninguno
        evidence: El jueves tengo el primer examen y estoy muy nervioso.
        explanation: Sergio 說 **el jueves tengo el primer examen**，表示還沒考；seguro que apruebas（你一定會過）只是 Macarena 替他打氣。她自己並沒有考試。
      - id: a2-exam-2-l3-5
        prompt: Quiere cambiar un regalo.
        answerKey: sergio
        evidence: Me regalaron esta chaqueta por mi cumpleaños, pero me queda pequeña y quiero pedir una talla más.
        explanation: Sergio 生日收到的外套太小，要去店裡換 **una talla más**（大一號）。Macarena 沒空陪他去。
      - id: a2-exam-2-l3-6
        prompt: Tiene un animal en casa.
        answerKey: macarena
        evidence: Mi perro está solo desde las ocho y tengo que sacarlo a pasear.
        explanation: Macarena 說 **mi perro**，她得回家遛狗。Sergio 雖然很喜歡動物，但同住的兄弟不想養。
  - id: a2-exam-2-l4
    instructions: Va a escuchar siete mensajes. Elija el enunciado que corresponde a cada mensaje. Hay tres enunciados que no debe elegir.
    pool:
      - { key: objeto, text: Han encontrado algo de un cliente. }
      - { key: averia, text: Un aparato de la casa no funciona. }
      - { key: clase, text: Hoy no hay clase. }
      - { key: jugador, text: Falta una persona para un partido. }
      - { key: mar, text: Está prohibido bañarse. }
      - { key: visita, text: Propone ver una vivienda. }
      - { key: pedido, text: Ya puede ir a buscar lo que pidió. }
      - { key: examen, text: Cambia la fecha de un examen. }
      - { key: rebajas, text: Empiezan las rebajas. }
      - { key: alquiler, text: El alquiler va a subir. }
    items:
      - id: a2-exam-2-l4-1
        script:
          - { speaker: Hombre, voice: male, text: "Hola, Nacho, soy Quique. Oye, mañana jugamos a las siete contra el equipo de mi primo y solo somos cuatro, porque Luis tiene que estudiar para un examen. ¿Puedes venir tú? Solo necesitas una camiseta blanca. Dime algo." }
        prompt: Mensaje 1
        answerKey: jugador
        evidence: solo somos cuatro … ¿Puedes venir tú?
        explanation: 明天要比賽，卻 **solo somos cuatro**（我們只有四個人），所以找 Nacho 來補。考試只是 Luis 不能來的原因，並沒有改期。
      - id: a2-exam-2-l4-2
        script:
          - { speaker: Mujer, voice: female, text: "Buenos días, don Emilio. Soy Clara, la chica que vive de alquiler en su piso. Mire, desde anoche la nevera no enfría y hace un ruido muy raro. ¿Puede mandar a alguien hoy? Voy a estar en casa toda la tarde." }
        prompt: Mensaje 2
        answerKey: averia
        evidence: desde anoche la nevera no enfría y hace un ruido muy raro
        explanation: "**La nevera no enfría**（冰箱不冷）表示家電故障了。她提到租房子只是表明身分，沒有談到漲房租。"
      - id: a2-exam-2-l4-3
        script:
          - { speaker: Hombre, voice: male, text: "Atención, por favor. Hoy hay bandera roja en toda la playa por el fuerte viento, y nadie puede entrar en el agua. Pueden tomar el sol y pasear por la arena, pero no dejen solos a los niños. Gracias." }
        prompt: Mensaje 3
        answerKey: mar
        evidence: nadie puede entrar en el agua
        explanation: 海灘因為強風掛起紅旗，**nadie puede entrar en el agua**（任何人都不能下水），也就是禁止游泳；曬太陽和散步則不受限制。
      - id: a2-exam-2-l4-4
        script:
          - { speaker: Mujer, voice: female, text: "Buenas tardes, señor Cabrera. Lo llamo de la librería Alisios. Esta mañana hemos recibido la guía de plantas de Canarias que encargó la semana pasada. Se la guardamos hasta el sábado. Recuerde que cerramos a las ocho." }
        prompt: Mensaje 4
        answerKey: pedido
        evidence: hemos recibido la guía de plantas de Canarias que encargó la semana pasada
        explanation: 他上週訂（**encargó**）的書到了，書店會保留到週六，所以可以去拿了。這本書是新到的貨，不是他遺失的東西。
      - id: a2-exam-2-l4-5
        script:
          - { speaker: Hombre, voice: male, text: "Hola, Paula, te llamo de la academia. Tu profesora de matemáticas está con gripe, así que esta tarde no tienes que venir. El examen sigue siendo el viernes, a la misma hora. Te mandamos unos ejercicios por correo." }
        prompt: Mensaje 5
        answerKey: clase
        evidence: está con gripe, así que esta tarde no tienes que venir
        explanation: 老師得了流感，**esta tarde no tienes que venir**（今天下午不用來），也就是停課。考試 sigue siendo el viernes（仍然在週五），日期沒有變。
      - id: a2-exam-2-l4-6
        script:
          - { speaker: Mujer, voice: female, text: "Señores clientes, alguien ha olvidado una cartera marrón con dinero y documentos en los probadores de la segunda planta. Su dueño puede pasar por el mostrador de información, junto a la entrada principal. Gracias por comprar con nosotros." }
        prompt: Mensaje 6
        answerKey: objeto
        evidence: alguien ha olvidado una cartera marrón
        explanation: 有人把皮夾忘在試衣間（**ha olvidado una cartera**），這是失物招領的廣播。要領回的不是訂購的商品，廣播也沒有提到特價。
      - id: a2-exam-2-l4-7
        script:
          - { speaker: Hombre, voice: male, text: "Señora Ferrer, soy Tomeu, de la agencia. Tenemos un apartamento en el centro de Palma que le puede gustar, con dos dormitorios y terraza, y el alquiler no es caro. Si quiere, se lo enseño mañana a las cinco." }
        prompt: Mensaje 7
        answerKey: visita
        evidence: Si quiere, se lo enseño mañana a las cinco.
        explanation: 房仲說 **se lo enseño**（我帶您去看），lo 指那間公寓，所以是約看房子。他只說租金不貴，沒有說要調漲。
writing:
  - id: a2-exam-2-w1
    prompts:
      - instructions:
          es: "Un amigo le ha escrito porque sabe que usted ha cambiado de casa. Lea su mensaje y contéstele."
          zh: "一位朋友聽說你搬家了，傳訊息給你。請閱讀他的訊息並回覆。"
        passage:
          title: ¿Qué tal la casa nueva?
          text: |-
            ¡Hola!

            Ya estás en tu nueva casa, ¿verdad? ¿Cómo es? ¿Te gusta el barrio? Si todavía tienes que comprar algo, yo tengo coche y puedo acompañarte. Dime qué necesitas y qué día te viene bien.

            Un abrazo,
            Álvaro
        requiredPoints:
          - { es: "Salude y despídase.", zh: "問候並道別。" }
          - { es: "Describa su nueva casa.", zh: "描述你的新家。" }
          - { es: "Explique qué le gusta del barrio.", zh: "說明你喜歡這個社區的哪些地方。" }
          - { es: "Dé las gracias, diga qué necesita comprar y proponga un día.", zh: "向對方道謝，說明你需要買什麼，並提議一個日子。" }
        modelAnswer: |-
          Hola, Álvaro:

          Sí, llegué el lunes y estoy muy contento. El piso es pequeño, pero tiene mucha luz, dos dormitorios y un balcón. El barrio me encanta porque es tranquilo y hay un parque para correr.

          Muchas gracias por tu ayuda. Todavía necesito una mesa y una lámpara para estudiar. ¿Podemos ir el sábado por la mañana? Después te invito a comer.

          Un abrazo,
          Hao
  - id: a2-exam-2-w2
    prompts:
      - instructions:
          es: "La revista de su escuela de español prepara un número sobre los recuerdos de la infancia. Escriba un texto sobre su primer colegio."
          zh: "你就讀的西班牙語學校正在籌備以童年回憶為主題的刊物。請寫一篇短文，介紹你的第一所學校。"
        requiredPoints:
          - { es: "Diga dónde estaba el colegio y cómo era.", zh: "說明學校在哪裡、是什麼樣子。" }
          - { es: "Explique cómo iba a clase y con quién.", zh: "說明你當時怎麼上學、和誰一起去。" }
          - { es: "Diga cuál era su asignatura favorita y por qué.", zh: "說出你當時最喜歡的科目和原因。" }
          - { es: "Cuente qué hacía después de las clases.", zh: "敘述你放學後通常做什麼。" }
        modelAnswer: |-
          Mi primer colegio estaba en Tainan, cerca de mi casa. Era un edificio antiguo y tenía un patio muy grande con muchos árboles. Todas las mañanas iba a clase andando con mi abuelo.

          Mi asignatura favorita era Ciencias, porque la maestra era muy divertida y a veces nos llevaba al campo.

          Después de las clases jugaba al baloncesto con mis compañeros. Luego volvía a casa, merendaba y hacía los deberes. Fueron unos años muy felices.
      - instructions:
          es: "Lucía y Andrés pasaron el último fin de semana en Tenerife. Cuente su excursión con los datos de las notas."
          zh: "Lucía 和 Andrés 上週末去了特內里費島。請根據筆記敘述他們的旅程。"
        passage:
          title: Un fin de semana en Tenerife
          text: |-
            Viernes: avión desde Sevilla; casa rural
            Sábado: excursión por el Parque Nacional del Teide; sol y frío
            Problema: perder la mochila con las llaves del coche
            Solución: una familia, encontrarla en el camino
            Domingo: playa y compras en un mercado
        requiredPoints:
          - { es: "Diga cómo viajaron y dónde durmieron.", zh: "說明他們搭什麼交通工具、住在哪裡。" }
          - { es: "Cuente qué hicieron el sábado y qué tiempo hacía.", zh: "敘述他們週六做了什麼、天氣如何。" }
          - { es: "Explique qué problema tuvieron y cómo terminó.", zh: "說明他們遇到什麼問題、最後怎麼解決。" }
          - { es: "Cuente qué hicieron el último día.", zh: "敘述他們最後一天做了什麼。" }
        modelAnswer: |-
          El viernes pasado, Lucía y Andrés viajaron en avión de Sevilla a Tenerife y durmieron en una casa rural.

          El sábado hicieron una excursión por el Parque Nacional del Teide. Hacía sol, pero también bastante frío. Por la tarde, Andrés perdió la mochila con las llaves del coche. Por suerte, una familia la encontró en el camino y se la devolvió.

          El domingo descansaron en la playa y compraron regalos en un mercado.
