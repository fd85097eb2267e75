id: a2-exam-3
level: A2
examNumber: 3
oralCardIds: [a2-oral-1-3, a2-oral-2-3, a2-oral-3-3]
reading:
  - id: a2-exam-3-r1
    instructions: Va a leer el correo electrónico que Amparo le ha escrito a su primo Jorge. Elija la opción correcta para cada pregunta.
    passages:
      - title: La fiesta de los abuelos
        text: |-
          Hola, Jorge:

          ¿Qué tal por Zaragoza? ¿Y la niña? Tu madre me ha enseñado un vídeo y he visto que ya anda. ¡Qué mayor está!

          Como sabes, el 14 de junio los abuelos celebran sus sesenta años de casados. Me alegro mucho de saber que venís los tres. Ellos creen que ese día solo van a comer con mis padres, así que, si los llamas, recuerda que no puedes decirles nada.

          Primero pensamos en un restaurante de la playa, aquí en Valencia. El menú estaba bien de precio y la fecha estaba libre, pero en el comedor solo pueden sentarse treinta personas y nosotros somos cuarenta y dos. Mi hermano propuso un hotel del centro, pero al final vamos a hacer la fiesta en el jardín del tío Vicente, que además va a preparar su famosa paella.

          También hemos decidido el regalo. Mi madre quería comprarles una televisión, pero la suya todavía funciona muy bien. Como se conocieron en Teruel y no han vuelto nunca, les hemos reservado un fin de semana allí. Son quince euros por persona; me los puedes dar el día de la fiesta.

          Y ahora, lo más importante. Estoy preparando un álbum con la historia de la familia y no tengo ninguna foto de los veranos que pasamos en el Pirineo. Tu padre siempre llevaba la cámara, ¿te acuerdas? ¿Puedes buscar algunas y mandármelas por correo electrónico? Las necesito antes del viernes, porque el sábado me voy dos semanas a Bruselas por trabajo y quiero dejarlo todo terminado.

          Un beso muy fuerte para los tres,
          Amparo
    items:
      - id: a2-exam-3-r1-1
        prompt: Amparo escribe a Jorge sobre todo para…
        answer: pedirle unas fotos antiguas.
        distractors: [preguntarle si va a ir a la fiesta., enviarle un vídeo de la familia.]
        evidence: no tengo ninguna foto de los veranos que pasamos en el Pirineo … ¿Puedes buscar algunas y mandármelas por correo electrónico?
        explanation: "**Lo más importante**（最重要的事）之後才是主要目的：請他找以前暑假的照片。她已經知道 Jorge 一家三口會來；影片是 Jorge 的媽媽給她看的。"
      - id: a2-exam-3-r1-2
        prompt: Según el correo, los abuelos…
        answer: no saben que hay una fiesta.
        distractors: [van a cumplir sesenta años., han invitado a toda la familia.]
        evidence: Ellos creen que ese día solo van a comer con mis padres … no puedes decirles nada
        explanation: 爺爺奶奶以為那天只是和 Amparo 的父母吃飯，她還交代 **no puedes decirles nada**（什麼都不能告訴他們），可見這是驚喜，客人不是他們邀的。六十年是結婚的年數，不是年齡。
      - id: a2-exam-3-r1-3
        prompt: No van a comer en el restaurante de la playa porque…
        answer: es demasiado pequeño.
        distractors: [tiene un menú muy caro., ese día está reservado.]
        evidence: en el comedor solo pueden sentarse treinta personas y nosotros somos cuarenta y dos
        explanation: 餐廳只坐得下三十人（**solo pueden sentarse treinta personas**），他們卻有四十二人。套餐價格合理，那一天也還沒有人預訂。
      - id: a2-exam-3-r1-4
        prompt: ¿Qué les va a regalar la familia a los abuelos?
        answer: Un viaje corto.
        distractors: [Una televisión., Una cámara de fotos.]
        evidence: les hemos reservado un fin de semana allí
        explanation: 家人替他們訂了 **un fin de semana**（一個週末）的行程，回到兩人相識的特魯埃爾。電視還很好用，所以不買；相機是 Jorge 的爸爸以前隨身帶的。
      - id: a2-exam-3-r1-5
        prompt: El sábado, Amparo…
        answer: se va al extranjero.
        distractors: [empieza sus vacaciones., viaja a la montaña.]
        evidence: el sábado me voy dos semanas a Bruselas por trabajo
        explanation: 她週六要去比利時的 **Bruselas**（布魯塞爾），也就是出國。這一趟是 por trabajo（出差），不是度假；庇里牛斯山是他們以前過暑假的地方。
  - id: a2-exam-3-r2
    instructions: Va a leer ocho anuncios y avisos. Elija la opción correcta para la pregunta de cada texto.
    items:
      - id: a2-exam-3-r2-1
        passage:
          title: Mensajería La Gaviota
          text: |-
            Estimado cliente:

            Hoy a las once hemos ido a su casa para entregarle un paquete, pero no había nadie. A partir de mañana puede recogerlo en nuestra oficina de Alicante, con su pasaporte o su carné de identidad. También puede venir otra persona si trae un permiso firmado por usted. Guardamos los paquetes diez días; después, los devolvemos a la tienda.
        prompt: Según el aviso, el paquete…
        answer: lo puede recoger un amigo del cliente.
        distractors: [va a llegar mañana a casa del cliente., está en la tienda desde hace diez días.]
        evidence: También puede venir otra persona si trae un permiso firmado por usted.
        explanation: 只要帶著簽名的委託書，**otra persona**（別人）也可以代領。明天起要自己到營業所領，不會再送到家；十天是保管期限，過了才退回商店。
      - id: a2-exam-3-r2-2
        passage:
          title: Noche de la ciencia
          text: ¿Tienes entre ocho y doce años? Ven a pasar la noche del viernes en la Casa de los Inventos de Murcia. Vas a construir un pequeño robot, mirar la Luna con un telescopio y dormir en la sala de los planetas. El precio, veinte euros, incluye el desayuno, pero tienes que traer tu cena. Tus padres pueden recogerte el sábado a las diez.
        prompt: En esta actividad, los niños…
        answer: duermen fuera de casa.
        distractors: [cenan con sus padres., llevan su propio robot.]
        evidence: Ven a pasar la noche del viernes … dormir en la sala de los planetas
        explanation: "**Pasar la noche** 是「過夜」，孩子會睡在行星展廳。父母隔天早上才來接；要自己帶的是晚餐，機器人是在現場做的。"
      - id: a2-exam-3-r2-3
        passage:
          title: Aviso a nuestros clientes
          text: Desde el 1 de abril, esta oficina del banco abre solo los martes y los jueves, de nueve a dos. Los demás días pueden ir a nuestra oficina central de Huesca o llamarnos por teléfono. El cajero automático de la plaza funciona, como siempre, las veinticuatro horas. Si tiene más de setenta años y no puede venir, un empleado lo visita en su casa.
        prompt: A partir de abril, los lunes todos los clientes pueden…
        answer: sacar dinero en la plaza.
        distractors: [ir a esta oficina hasta las dos., recibir a un empleado en casa.]
        evidence: El cajero automático de la plaza funciona, como siempre, las veinticuatro horas.
        explanation: 廣場的 **cajero automático**（提款機）全天都能用，週一也可以領錢。這家分行只有週二、週四營業；行員到府服務只限超過七十歲、無法親自前來的客戶，不是人人都有。
      - id: a2-exam-3-r2-4
        passage:
          title: Concurso «Mi mejor amigo»
          text: La revista Gente del Ebro busca historias reales de amistad. Cuéntanos en una página cómo conociste a tu mejor amigo y envíanos el texto, con una foto de los dos, antes del 30 de noviembre. Pueden participar lectores de todas las edades. Vamos a publicar las cinco mejores historias en el número de enero, y sus autores van a recibir la revista gratis durante un año.
        prompt: Para participar en el concurso hay que…
        answer: escribir sobre una experiencia personal.
        distractors: [comprar la revista durante todo un año., mandar cinco fotos antes de diciembre.]
        evidence: Cuéntanos en una página cómo conociste a tu mejor amigo
        explanation: 雜誌徵求 **historias reales**（真實故事），要寫自己怎麼認識最好的朋友。免費看一年雜誌是獎品；照片只要一張，五是入選的篇數。
      - id: a2-exam-3-r2-5
        passage:
          title: Nota para Pau
          text: Pau, hoy vuelvo tarde porque voy con la abuela al dentista. Entre las cuatro y las seis viene un técnico a arreglar internet, así que tienes que estar aquí para abrirle la puerta. No hay que pagarle nada. A tu hermana la recoge papá del colegio. Si quieres, después puedes ir a casa de Jordi, pero vuelve antes de las nueve. Un beso, mamá
        prompt: Esta tarde, Pau tiene que…
        answer: esperar a una persona en casa.
        distractors: [ir a buscar a su hermana., acompañar a su abuela al dentista.]
        evidence: viene un técnico a arreglar internet, así que tienes que estar aquí para abrirle la puerta
        explanation: "**Tienes que estar aquí** 表示他必須在家等維修人員。接妹妹的是爸爸；陪奶奶看牙醫的是媽媽。"
      - id: a2-exam-3-r2-6
        passage:
          title: Una hora para los mayores
          text: En Castellón, muchas personas mayores viven solas y pasan días sin hablar con nadie. La asociación Buenos Vecinos busca voluntarios para visitarlas una hora por semana, charlar o dar un paseo. No tienes que limpiar, cocinar ni darles medicinas; para eso ya hay profesionales. Tú eliges el día, y nosotros buscamos a una persona de tu mismo barrio.
        prompt: Los voluntarios van a…
        answer: hacer compañía a personas mayores.
        distractors: [preparar la comida a sus vecinos., llevar medicinas a personas enfermas.]
        evidence: busca voluntarios para visitarlas una hora por semana, charlar o dar un paseo
        explanation: 志工的工作是探訪獨居長者，陪他們 **charlar o dar un paseo**（聊天或散步）。煮飯、給藥都由專業人員負責，不是志工的事。
      - id: a2-exam-3-r2-7
        passage:
          title: El Hospital del Móvil
          text: ¿Se te ha roto el móvil? En nuestra tienda de Tarragona cambiamos pantallas y baterías en solo una hora, sin cita. Si el problema es más serio y necesitamos varios días, te dejamos otro teléfono sin ningún coste. Siempre te decimos el precio antes de empezar, y pagas al final. También compramos móviles usados. No arreglamos ordenadores ni televisiones.
        prompt: En esta tienda…
        answer: a veces prestan un teléfono al cliente.
        distractors: [hay que pagar antes de la reparación., solucionan todos los problemas en una hora.]
        evidence: Si el problema es más serio y necesitamos varios días, te dejamos otro teléfono sin ningún coste.
        explanation: "**Te dejamos otro teléfono** 的 dejar 是「借給」，等於 prestar。店家事先報價，但修好才付款；一小時能完成的只有換螢幕和電池。"
      - id: a2-exam-3-r2-8
        passage:
          title: Cambios en la programación
          text: Esta noche, Tele Cierzo ofrece en directo, desde las nueve, el concierto de las fiestas del Pilar de Zaragoza. Por eso, las noticias empiezan a las ocho, una hora antes de lo normal, y el último capítulo de la serie «Vecinas» pasa a mañana. El documental sobre el espacio se puede ver ya, pero solo en nuestra página web.
        prompt: Hoy, en este canal de televisión…
        answer: las noticias son más temprano.
        distractors: [termina una serie., hay un documental después del concierto.]
        evidence: las noticias empiezan a las ocho, una hora antes de lo normal
        explanation: 新聞 **una hora antes de lo normal**（比平常早一小時）播出。影集的完結篇延到明天；紀錄片只能在網站上看，電視不播。
  - id: a2-exam-3-r3
    instructions: Va a leer los textos de tres personas que hablan de su mejor amigo o de su mejor amiga. Elija la persona que corresponde a cada pregunta.
    passages:
      - title: Montse
        text: Conocí a Laia a los seis años, el primer día de colegio, en Barcelona. La maestra nos sentó juntas y enseguida nos hicimos amigas. Nos gustaban los mismos juegos y los mismos libros, y mucha gente pensaba que éramos hermanas. Hace ocho años ella se fue a Canadá para trabajar en un laboratorio, y allí se casó. Yo todavía no he ido a visitarla, porque me dan miedo los aviones, así que solo nos vemos en Navidad. Eso sí, todos los domingos hablamos más de una hora por el ordenador. En treinta años no hemos discutido ni una sola vez. Nadie me conoce mejor que ella.
      - title: Ismael
        text: Hace diez años, Rubén vino a vivir al piso de arriba, aquí en Cartagena. Los primeros meses me pareció muy antipático, porque nunca saludaba en la escalera. Un día nos quedamos dos horas encerrados en el ascensor, empezamos a hablar y descubrí que solo era tímido. Desde entonces no hemos pasado ni una semana sin vernos. Los dos somos informáticos y nos encantan las mismas cosas, como el cine y la pesca. El año pasado dejamos nuestras empresas y abrimos juntos una tienda de ordenadores. Él arregla los aparatos y yo hablo con los clientes. Mis hijos lo llaman tío, aunque no somos familia.
      - title: Pilar
        text: A Charo la conocí en un tren, cuando las dos teníamos veinte años. Me cayó bien desde el primer momento y hablamos durante todo el viaje. No nos parecemos en nada. Ella es periodista, sale todas las noches y siempre llega tarde; yo trabajo en un banco y soy tranquila y muy puntual. Una vez nos enfadamos por una tontería y estuvimos casi un año sin llamarnos, pero al final le escribí una carta y todo se arregló. Después, en una fiesta en mi casa, conoció a mi hermano, y ahora es su mujer. Viven en Teruel, como yo, y comemos juntos todos los sábados.
    pool:
      - { key: montse, text: Montse }
      - { key: ismael, text: Ismael }
      - { key: pilar, text: Pilar }
    items:
      - id: a2-exam-3-r3-1
        prompt: ¿Quién trabaja con su amigo o amiga?
        answerKey: ismael
        evidence: abrimos juntos una tienda de ordenadores
        explanation: Ismael 和朋友合開了一家電腦行（**abrimos juntos una tienda**）。Montse 的朋友在加拿大的實驗室工作；Pilar 在銀行上班，她的朋友是記者。
      - id: a2-exam-3-r3-2
        prompt: ¿Quién conoce a su amigo o amiga desde la infancia?
        answerKey: montse
        evidence: Conocí a Laia a los seis años, el primer día de colegio
        explanation: Montse **a los seis años**（六歲時）就認識 Laia，infancia 是「童年」。Pilar 二十歲才認識朋友；Ismael 的朋友是十年前搬來的鄰居。
      - id: a2-exam-3-r3-3
        prompt: ¿Quién dejó de hablar con su amigo o amiga durante un tiempo?
        answerKey: pilar
        evidence: nos enfadamos por una tontería y estuvimos casi un año sin llamarnos
        explanation: Pilar 和朋友吵架後 **casi un año sin llamarnos**（將近一年沒聯絡）。Montse 和朋友從沒吵過架；Ismael 和朋友熟了以後每週都見面。
      - id: a2-exam-3-r3-4
        prompt: ¿Quién vive lejos de su amigo o amiga?
        answerKey: montse
        evidence: ella se fue a Canadá … solo nos vemos en Navidad
        explanation: Montse 的朋友 **se fue a Canadá**（去了加拿大），兩人只有聖誕節才見面。Ismael 的朋友住樓上；Pilar 和朋友都住在特魯埃爾。
      - id: a2-exam-3-r3-5
        prompt: ¿Quién tiene un familiar casado con su amigo o amiga?
        answerKey: pilar
        evidence: conoció a mi hermano, y ahora es su mujer
        explanation: "**Ahora es su mujer** 表示 Charo 嫁給了 Pilar 的兄弟。Montse 只說朋友在加拿大結了婚；Ismael 的孩子雖然叫 Rubén「叔叔」，但他們不是親戚。"
      - id: a2-exam-3-r3-6
        prompt: ¿Quién tenía al principio una mala opinión de su amigo o amiga?
        answerKey: ismael
        evidence: Los primeros meses me pareció muy antipático
        explanation: Ismael 起初覺得對方 **muy antipático**（很不友善）。Montse 和朋友一認識就很要好；Pilar 則是從第一眼就對朋友有好感（me cayó bien）。
  - id: a2-exam-3-r4
    instructions: Va a leer un texto sobre un hombre que explica la ciencia en la radio. Elija la opción correcta para cada pregunta.
    passages:
      - title: Tomás Lahoz, la ciencia para todos
        text: |-
          Todos los domingos, miles de personas encienden la radio para escuchar «¿Y eso por qué?», el programa de ciencia de Tomás Lahoz. Tomás nació en 1970 en Zaragoza, pero pasaba los veranos en un pueblo de Teruel. Allí, por las noches, su abuelo, que era pastor, lo llevaba al campo y le enseñaba los nombres de las estrellas. «En el colegio me aburría y en casa casi no había libros. Si hoy soy científico, es por aquellas noches», dice.

          Estudió Física en Barcelona y, a los veintiséis años, se fue a Chile para trabajar en un observatorio, en medio del desierto. Allí conoció a Valeria, su mujer, y nacieron sus dos hijas. Tenía un buen sueldo y le encantaba su trabajo, pero en 2008 su madre se puso enferma y él decidió volver para estar cerca de ella. Ya en Zaragoza, después de varios meses sin empleo, empezó a dar clases en un instituto.

          Llegó a la radio sin buscarlo. Una mañana de 2011, una amiga periodista lo llamó muy nerviosa: el invitado de su programa estaba en un atasco y ella necesitaba a otra persona en media hora. Tomás, que vivía al lado, fue corriendo y habló diez minutos sobre la Luna. Lo explicó todo con palabras tan sencillas que muchos oyentes llamaron para felicitarlo. Tres meses después ya tenía su propio programa.

          La idea de «¿Y eso por qué?» no ha cambiado desde el primer día. No hay entrevistas con famosos ni concursos. Los niños mandan mensajes con sus dudas, por ejemplo, por qué el mar es salado o si los peces duermen, y Tomás les responde. «Cuando no sé algo, lo digo, y la semana siguiente traigo la respuesta», explica. Lo curioso es que la mayoría de las personas que lo escuchan son adultos.

          En estos años ha recibido varios premios y ha escrito tres libros. También le han ofrecido dos veces un programa de televisión en Madrid, con mucho más dinero, pero siempre ha dicho que no. «El viaje no es un problema. Es que me gusta ir al mercado o pasear tranquilo, y en la radio nadie te ve la cara», cuenta entre risas.

          Ahora tiene un nuevo proyecto. Ha comprado un autobús viejo y, con la ayuda de sus antiguos alumnos, lo está convirtiendo en un laboratorio. El próximo verano quiere llevarlo a los pueblos más pequeños de Aragón para hacer experimentos en las plazas. La primera parada va a ser, por supuesto, el pueblo de su abuelo.
    items:
      - id: a2-exam-3-r4-1
        prompt: Tomás empezó a interesarse por la ciencia gracias a…
        answer: una persona de su familia.
        distractors: [un profesor de su colegio., los libros que había en su casa.]
        evidence: su abuelo, que era pastor, lo llevaba al campo y le enseñaba los nombres de las estrellas
        explanation: 他說自己會成為科學家，是因為 **su abuelo**（爺爺）夜裡帶他認星星。他在學校覺得很無聊，家裡也幾乎沒有書。
      - id: a2-exam-3-r4-2
        prompt: ¿Por qué volvió a España?
        answer: Por la salud de su madre.
        distractors: [Por una oferta de trabajo., Por los estudios de sus hijas.]
        evidence: su madre se puso enferma y él decidió volver para estar cerca de ella
        explanation: 母親 **se puso enferma**（生病了），他想就近陪伴才回國。回來後他失業了好幾個月，可見不是為了工作；文中沒有提到女兒的學業。
      - id: a2-exam-3-r4-3
        prompt: Habló en la radio por primera vez porque…
        answer: otra persona no podía llegar a tiempo.
        distractors: [muchos oyentes lo pidieron por teléfono., quería encontrar trabajo de periodista.]
        evidence: el invitado de su programa estaba en un atasco y ella necesitaba a otra persona en media hora
        explanation: 原定的來賓 **estaba en un atasco**（塞在車陣裡），他才臨時去代打。聽眾是節目之後才打電話來稱讚他；sin buscarlo 表示他並沒有打算進電台。
      - id: a2-exam-3-r4-4
        prompt: En su programa, Tomás…
        answer: contesta a las preguntas de los niños.
        distractors: [entrevista a científicos muy conocidos., organiza concursos para los adultos.]
        evidence: Los niños mandan mensajes con sus dudas … y Tomás les responde
        explanation: 孩子傳來 **dudas**（疑問），由他回答。節目裡沒有名人專訪，也沒有比賽；提到成年人，是因為聽眾大多是大人。
      - id: a2-exam-3-r4-5
        prompt: No quiere trabajar en la televisión porque…
        answer: prefiere no ser conocido en la calle.
        distractors: [no le gusta tener que viajar a Madrid., en la radio gana más dinero.]
        evidence: me gusta ir al mercado o pasear tranquilo, y en la radio nadie te ve la cara
        explanation: 他想自在地買菜、散步，而做廣播 **nadie te ve la cara**（沒有人看得到你的臉），不會被認出來。他明說交通不是問題；電視台開的酬勞反而高得多。
      - id: a2-exam-3-r4-6
        prompt: El próximo verano, Tomás quiere…
        answer: enseñar ciencia en distintos lugares.
        distractors: [irse a vivir al pueblo de su abuelo., comprar un autobús para sus alumnos.]
        evidence: quiere llevarlo a los pueblos más pequeños de Aragón para hacer experimentos en las plazas
        explanation: 他要開著改裝的巴士到各個小村莊 **hacer experimentos**（做實驗）。爺爺的村子只是第一站，他沒有要搬過去；巴士已經買了，以前的學生是來幫忙改裝的。
listening:
  - id: a2-exam-3-l1
    instructions: Va a escuchar seis conversaciones. Elija la imagen que responde a la pregunta de cada conversación.
    items:
      - id: a2-exam-3-l1-1
        script:
          - { speaker: Mujer, voice: female, text: "El domingo es el cumpleaños de mamá. ¿Le compramos flores, como el año pasado?" }
          - { speaker: Hombre, voice: male, text: "Otra vez no, que duran muy poco. ¿Y un bolso? El suyo está bastante viejo." }
          - { speaker: Mujer, voice: female, text: "Eso ya se lo ha comprado papá. Oye, siempre escucha la radio cuando sale a pasear. ¿Qué te parecen unos auriculares?" }
          - { speaker: Hombre, voice: male, text: "¡Buena idea! Esta tarde voy yo a la tienda." }
        prompt: ¿Qué le van a regalar los dos hermanos a su madre?
        answer: { text: unos auriculares, pictures: [headphone] }
        distractors:
          - { text: unas flores, pictures: [bouquet] }
          - { text: un bolso, pictures: [handbag] }
        evidence: ¿Qué te parecen unos auriculares? … ¡Buena idea!
        explanation: 女子提議送 **auriculares**（耳機），讓媽媽散步時聽廣播，男子也贊成。花去年送過了；包包爸爸已經買了。
      - id: a2-exam-3-l1-2
        script:
          - { speaker: Hombre, voice: male, text: "Voy a salir, Lidia. Tengo que ir a cortarme el pelo y a sacar dinero." }
          - { speaker: Mujer, voice: female, text: "¿Puedes enviarle este paquete a mi hermana? Pero ve antes de hacer lo demás, que la oficina de correos cierra dentro de veinte minutos." }
          - { speaker: Hombre, voice: male, text: "Vale, empiezo por ahí, que se puede pagar con tarjeta. En la peluquería no me esperan hasta las tres." }
        prompt: ¿Qué va a hacer primero el hombre?
        answer: { text: enviar un paquete, pictures: [package] }
        distractors:
          - { text: cortarse el pelo, pictures: [man-getting-haircut] }
          - { text: sacar dinero, pictures: [euro-banknote] }
        evidence: ¿Puedes enviarle este paquete a mi hermana? … Vale, empiezo por ahí
        explanation: 郵局快關門了，男子說 **empiezo por ahí**（我先從那件事開始），指的是寄包裹。剪頭髮約在三點；郵局可以刷卡，所以不必先領錢。
      - id: a2-exam-3-l1-3
        script:
          - { speaker: Mujer, voice: female, text: "¿Sabes que van a abrir un hospital nuevo en el barrio? Lo acaban de decir en la tele." }
          - { speaker: Hombre, voice: male, text: "Sí, lo he leído esta mañana en el bar. Viene en la primera página del periódico." }
          - { speaker: Mujer, voice: female, text: "Pues yo he escuchado la radio en el coche y no han dicho nada." }
          - { speaker: Hombre, voice: male, text: "¡Qué raro! Es una noticia muy importante para los vecinos." }
        prompt: ¿Cómo ha conocido el hombre la noticia?
        answer: { text: por el periódico, pictures: [newspaper] }
        distractors:
          - { text: por la televisión, pictures: [television] }
          - { text: por la radio, pictures: [radio] }
        evidence: lo he leído esta mañana en el bar. Viene en la primera página del periódico.
        explanation: 男子說 **lo he leído**（我讀到了），消息登在報紙頭版。從電視得知的是女子；廣播則沒有報導。
      - id: a2-exam-3-l1-4
        script:
          - { speaker: Hombre, voice: male, text: "¿Qué tal tu hija mayor, Concha? De pequeña quería ser policía, ¿no?" }
          - { speaker: Mujer, voice: female, text: "Sí, ¡qué memoria tienes! Pero luego estudió Química y ahora es científica. Trabaja en un laboratorio de Tarragona y está muy contenta." }
          - { speaker: Hombre, voice: male, text: "¿Y la pequeña?" }
          - { speaker: Mujer, voice: female, text: "Ella es cocinera en un hotel de la costa. En verano tiene tanto trabajo que casi no la vemos." }
        prompt: ¿Cuál es la profesión de la hija mayor?
        answer: { text: científica, pictures: [woman-scientist] }
        distractors:
          - { text: policía, pictures: [woman-police-officer] }
          - { text: cocinera, pictures: [woman-cook] }
        evidence: luego estudió Química y ahora es científica
        explanation: 大女兒 **ahora es científica**（現在是科學家），在實驗室工作。當警察是她小時候的志願；廚師是小女兒的職業。
      - id: a2-exam-3-l1-5
        script:
          - { speaker: Mujer, voice: female, text: "Buenos días. Necesito una cita para hacerme un pasaporte nuevo. ¿Puede ser el día cinco?" }
          - { speaker: Hombre, voice: male, text: "Lo siento, esa semana está todo completo. La primera fecha libre es el doce de mayo, a las diez." }
          - { speaker: Mujer, voice: female, text: "¿Y me lo dan ese mismo día? Es que el veinte me voy de viaje." }
          - { speaker: Hombre, voice: male, text: "Sí, en el momento. Solo tiene que traer una foto y su carné." }
          - { speaker: Mujer, voice: female, text: "Entonces, perfecto." }
        prompt: ¿Qué día tiene la cita la mujer?
        answer: { text: el doce de mayo, pictures: [spiral-calendar], caption: "12 de mayo" }
        distractors:
          - { text: el cinco de mayo, pictures: [spiral-calendar], caption: "5 de mayo" }
          - { text: el veinte de mayo, pictures: [spiral-calendar], caption: "20 de mayo" }
        evidence: La primera fecha libre es el doce de mayo
        explanation: 最早能預約的日期是 **el doce de mayo**，她也接受了。五號那一週已經額滿；二十號是她出發旅行的日子。
      - id: a2-exam-3-l1-6
        script:
          - { speaker: Hombre, voice: male, text: "Elisa, hija, ¿puedes venir un momento? Necesito tu ayuda." }
          - { speaker: Mujer, voice: female, text: "¿Otra vez tienes problemas con el móvil, papá?" }
          - { speaker: Hombre, voice: male, text: "No, desde que le cambiaste la batería va muy bien. Es que quiero tener los billetes de tren en papel. En el ordenador los veo perfectamente, pero la impresora no se enciende." }
          - { speaker: Mujer, voice: female, text: "A ver… Pues sí, está rota. Mañana la llevo a arreglar." }
        prompt: ¿Qué aparato no funciona?
        answer: { text: la impresora, pictures: [printer] }
        distractors:
          - { text: el móvil, pictures: [mobile-phone] }
          - { text: el ordenador, pictures: [laptop] }
        evidence: la impresora no se enciende
        explanation: "**La impresora no se enciende** 是「印表機開不了機」。手機換過電池後就正常了；電腦上也能清楚看到車票。"
  - id: a2-exam-3-l2
    instructions: Va a escuchar seis anuncios y noticias de la radio. Elija la opción correcta para cada pregunta.
    items:
      - id: a2-exam-3-l2-1
        script:
          - { speaker: Locutora, voice: female, text: "¿Tiene una cena y no sabe con quién dejar a sus hijos? Llame a Luna Lunera. Nuestras cuidadoras van a su casa, en cualquier barrio de Valencia, de día o de noche, también los domingos. Cobramos doce euros por hora, y el precio es el mismo para uno, dos o tres niños." }
        prompt: Esta empresa…
        answer: cuida a los niños en casa del cliente.
        distractors: [cobra más cuando hay varios hermanos., ofrece sus servicios solo por la noche.]
        evidence: Nuestras cuidadoras van a su casa
        explanation: 保母會到客戶家裡（**van a su casa**）照顧孩子。一到三個小孩的收費都一樣；白天、晚上都有服務。
      - id: a2-exam-3-l2-2
        script:
          - { speaker: Locutor, voice: male, text: "Nuevo descubrimiento en Teruel. Un agricultor encontró el mes pasado unos huesos enormes cuando trabajaba en su campo. Los científicos que los están estudiando dicen que son de un dinosaurio de más de veinte metros. Los turistas van a poder verlos en un museo dentro de dos años." }
        prompt: ¿Quién descubrió los huesos?
        answer: Un trabajador del campo.
        distractors: [Un grupo de científicos., Una familia de turistas.]
        evidence: Un agricultor encontró el mes pasado unos huesos enormes
        explanation: 發現骨頭的是 **un agricultor**（一位農夫）。科學家是事後才來研究的；遊客要等兩年後才能在博物館看到。
      - id: a2-exam-3-l2-3
        script:
          - { speaker: Locutora, voice: female, text: "Queridos oyentes, el viernes nuestro programa cumple diez años y queremos celebrarlo con ustedes. Por eso, ese día salimos del estudio y hacemos el programa en el puerto de Alicante, a la hora de siempre. Vengan a vernos, no necesitan invitación. ¡Hay música y chocolate para todos!" }
        prompt: El viernes, el programa…
        answer: se hace en un lugar diferente.
        distractors: [empieza a una hora especial., es solo para oyentes con invitación.]
        evidence: ese día salimos del estudio y hacemos el programa en el puerto de Alicante
        explanation: "**Salimos del estudio** 表示那天節目走出錄音室，改在港口播出。時間是 la hora de siempre（和平常一樣）；到現場不需要邀請函。"
      - id: a2-exam-3-l2-4
        script:
          - { speaker: Locutor, voice: male, text: "¿Cómo hablan los jóvenes con sus amigos? Una revista de Barcelona se lo ha preguntado a mil chicos y chicas. Siete de cada diez prefieren escribir mensajes con el móvil. Solo llaman por teléfono a sus padres o a sus abuelos, y usan el correo electrónico únicamente para los estudios." }
        prompt: Según la noticia, los jóvenes llaman por teléfono para…
        answer: hablar con su familia.
        distractors: [quedar con sus amigos., preguntar cosas de clase.]
        evidence: Solo llaman por teléfono a sus padres o a sus abuelos
        explanation: 年輕人只打電話給 **sus padres o sus abuelos**，也就是家人。和朋友聯絡時多半傳訊息；課業上的事則用電子郵件。
      - id: a2-exam-3-l2-5
        script:
          - { speaker: Locutora, voice: female, text: "¿Tiene un mueble viejo que ya no quiere? El ayuntamiento lo recoge gratis. Primero, llame a nuestro teléfono de información y le decimos qué noche pasa el camión por su calle. Después, solo tiene que bajarlo a la puerta de su edificio. Una ciudad limpia es cosa de todos." }
        prompt: Para usar este servicio, lo primero es…
        answer: avisar por teléfono.
        distractors: [sacar el mueble a la calle., pagar en el ayuntamiento.]
        evidence: Primero, llame a nuestro teléfono de información
        explanation: 注意順序詞：**primero**（首先）要打電話，**después**（然後）才把家具搬到大樓門口。這項服務免費，不必繳錢。
      - id: a2-exam-3-l2-6
        script:
          - { speaker: Locutor, voice: male, text: "En un instituto de Murcia, los alumnos son ahora los profesores. Todos los miércoles, veinte chicos de quince años enseñan a los jubilados del barrio a pedir cita con el médico o a mandar fotos con el móvil. Las clases son gratuitas y ya no quedan plazas hasta enero." }
        prompt: En estas clases…
        answer: los jóvenes ayudan a los mayores.
        distractors: [un médico da consejos de salud., todavía hay sitio para más alumnos.]
        evidence: veinte chicos de quince años enseñan a los jubilados del barrio
        explanation: 十五歲的學生教 **jubilados**（退休的長輩）使用手機。提到醫師，只是因為課程會教怎麼掛號；名額到一月以前都滿了。
  - id: a2-exam-3-l3
    instructions: Va a escuchar una conversación entre dos vecinos, Carla y Ximo. Indique si cada enunciado se refiere a Carla, a Ximo o a ninguno de los dos.
    script:
      - { speaker: Carla, voice: female, text: "Buenos días, Ximo. ¡Qué contento estás hoy!" }
      - { speaker: Ximo, voice: male, text: "¡Hola, Carla! Es que mi hermana tuvo una niña el martes. Es mi primera sobrina. Mira, aquí tengo una foto." }
      - { speaker: Carla, voice: female, text: "¡Enhorabuena, es preciosa! Mis sobrinos ya van a la universidad. Oye, ¿ese móvil es nuevo?" }
      - { speaker: Ximo, voice: male, text: "No, tiene cuatro años, pero lo cuido mucho." }
      - { speaker: Carla, voice: female, text: "El mío también es viejo, y ahora lo uso para todo, porque desde el lunes no me funciona internet en casa. ¿A ti te pasa lo mismo?" }
      - { speaker: Ximo, voice: male, text: "No, a mí me va muy bien. Si lo necesitas, puedes subir a trabajar a mi piso. Por cierto, ayer te vi en las noticias." }
      - { speaker: Carla, voice: female, text: "¡Ay, qué vergüenza! Salía del mercado y un periodista con una cámara me preguntó por los precios de la fruta. Después me llamó toda la familia." }
      - { speaker: Ximo, voice: male, text: "Pues hablaste muy bien. A mí nunca me han hecho una entrevista. Oye, ¿vas a ir esta tarde a la reunión de vecinos?" }
      - { speaker: Carla, voice: female, text: "No puedo, tengo hora en el dentista. ¿Luego me cuentas qué han dicho?" }
      - { speaker: Ximo, voice: male, text: "Es que yo tampoco voy. A las siete llega un amigo de Italia que se queda una semana en mi casa, y tengo que ir a buscarlo a la estación." }
      - { speaker: Carla, voice: female, text: "Bueno, pues le preguntamos al portero. Ah, otra cosa: el sábado se casa mi mejor amiga en Huesca y voy a estar fuera tres días. ¿Puedes darle de comer a mi gato?" }
      - { speaker: Ximo, voice: male, text: "Claro que sí. Déjame las llaves el viernes." }
    pool:
      - { key: carla, text: Carla }
      - { key: ximo, text: Ximo }
      - { key: ninguno, text: Ninguno de los dos }
    items:
      - id: a2-exam-3-l3-1
        prompt: En su familia ha nacido un bebé esta semana.
        answerKey: ximo
        evidence: mi hermana tuvo una niña el martes
        explanation: Ximo 的姊妹週二 **tuvo una niña**（生了一個女兒）。Carla 的姪子、外甥都已經上大學了。
      - id: a2-exam-3-l3-2
        prompt: Acaba de comprarse un teléfono.
        answerKey: ninguno
        evidence: No, tiene cuatro años, pero lo cuido mucho. … El mío también es viejo
        explanation: Ximo 的手機已經用了四年，Carla 也說 **el mío también es viejo**（我的也很舊），所以兩人都沒有買新手機。
      - id: a2-exam-3-l3-3
        prompt: Tiene problemas con internet.
        answerKey: carla
        evidence: desde el lunes no me funciona internet en casa
        explanation: Carla 說 **no me funciona internet**（我的網路不能用）。Ximo 家的網路很正常，還請她上樓來用。
      - id: a2-exam-3-l3-4
        prompt: Ha salido en la televisión.
        answerKey: carla
        evidence: ayer te vi en las noticias
        explanation: "**Te vi en las noticias**（我在新聞上看到妳）是 Ximo 說的，所以上電視的是 Carla。Ximo 從來沒有受訪過。"
      - id: a2-exam-3-l3-5
        prompt: Va a tener un invitado en casa.
        answerKey: ximo
        evidence: llega un amigo de Italia que se queda una semana en mi casa
        explanation: Ximo 的朋友從義大利來，**se queda una semana en mi casa**（要在我家住一星期）。Carla 則是要出門三天。
      - id: a2-exam-3-l3-6
        prompt: Va a ir a una boda.
        answerKey: carla
        evidence: el sábado se casa mi mejor amiga en Huesca y voy a estar fuera tres días
        explanation: Carla 最好的朋友週六 **se casa**（結婚），她要去參加 boda（婚禮）。Ximo 會留下來幫她餵貓。
  - id: a2-exam-3-l4
    instructions: Va a escuchar siete mensajes. Elija el enunciado que corresponde a cada mensaje. Hay tres enunciados que no debe elegir.
    pool:
      - { key: disculpa, text: Pide perdón por olvidar una fecha. }
      - { key: agua, text: No va a haber agua durante unas horas. }
      - { key: documento, text: Falta un documento. }
      - { key: programa, text: Recomienda un programa. }
      - { key: gracias, text: Da las gracias por un regalo. }
      - { key: coche, text: La reparación ya está terminada. }
      - { key: nino, text: Necesita ayuda con su hijo. }
      - { key: fiesta, text: Invita a una fiesta de cumpleaños. }
      - { key: factura, text: Hay un error en una factura. }
      - { key: horario, text: La oficina tiene un horario nuevo. }
    items:
      - id: a2-exam-3-l4-1
        script:
          - { speaker: Mujer, voice: female, text: "Buenos días, señor Chen. Lo llamo del ayuntamiento. Tenemos su formulario y la fotocopia del pasaporte, pero no nos ha enviado el contrato de alquiler. Puede traerlo a la oficina en el horario de siempre, de nueve a dos." }
        prompt: Mensaje 1
        answerKey: documento
        evidence: no nos ha enviado el contrato de alquiler
        explanation: 表格和護照影本都收到了，但 **no nos ha enviado el contrato**（您沒有寄租約來），所以還缺一份文件。辦公時間照舊（el horario de siempre），沒有改變。
      - id: a2-exam-3-l4-2
        script:
          - { speaker: Hombre, voice: male, text: "Hola, Bea, soy Toni. Acabo de ver el calendario. ¡Tu cumpleaños fue ayer y no te llamé! Lo siento muchísimo, de verdad. Con tanto trabajo, no sé ni en qué día vivo. ¿Lo pasaste bien? Un beso." }
        prompt: Mensaje 2
        answerKey: disculpa
        evidence: ¡Tu cumpleaños fue ayer y no te llamé! Lo siento muchísimo
        explanation: 他忘了朋友昨天生日，用 **lo siento muchísimo** 道歉。留言雖然提到生日，卻沒有邀請對方參加派對。
      - id: a2-exam-3-l4-3
        script:
          - { speaker: Mujer, voice: female, text: "Papá, soy yo. Mira, hoy tengo una reunión hasta las siete y Hugo sale del colegio a las cinco. ¿Puedes recogerlo tú y darle la merienda? Yo paso a buscarlo por tu casa antes de cenar." }
        prompt: Mensaje 3
        answerKey: nino
        evidence: Hugo sale del colegio a las cinco. ¿Puedes recogerlo tú y darle la merienda?
        explanation: 她要開會，來不及接孩子放學，所以問爸爸 **¿Puedes recogerlo tú?**（你可以去接他嗎？）。晚下班只是今天的事，不是辦公室改了時間。
      - id: a2-exam-3-l4-4
        script:
          - { speaker: Hombre, voice: male, text: "Buenas tardes, señora Gil, la llamo del taller. Ya le hemos cambiado las luces y la batería a su coche, y puede venir a por él esta tarde. Son ciento cuarenta euros, como le dijimos. Aquí le damos la factura." }
        prompt: Mensaje 4
        answerKey: coche
        evidence: Ya le hemos cambiado las luces y la batería a su coche
        explanation: "**Ya le hemos cambiado…** 表示車燈和電瓶都換好了，可以去取車。金額和先前說的一樣，帳單並沒有錯。"
      - id: a2-exam-3-l4-5
        script:
          - { speaker: Mujer, voice: female, text: "¡Hola, abuela! Ya ha llegado tu paquete. ¡Qué sorpresa! La bufanda es preciosa, y además es de mi color favorito. Me la voy a poner todo el invierno. Eres la mejor. El domingo te llamo otra vez." }
        prompt: Mensaje 5
        answerKey: gracias
        evidence: La bufanda es preciosa … Eres la mejor.
        explanation: 她收到奶奶寄來的圍巾，雖然沒有直接說 gracias，但 **es preciosa**（好漂亮）、**eres la mejor**（妳最好了）都是在表達感謝。週日她只是要再打電話，不是邀請奶奶參加派對。
      - id: a2-exam-3-l4-6
        script:
          - { speaker: Hombre, voice: male, text: "Atención, vecinos. Mañana, por obras en la calle Mayor, no van a poder usar los grifos ni las duchas entre las nueve y la una. Les recomendamos llenar algunas botellas esta noche y no poner la lavadora por la mañana." }
        prompt: Mensaje 6
        answerKey: agua
        evidence: no van a poder usar los grifos ni las duchas entre las nueve y la una
        explanation: 九點到一點不能用 **los grifos ni las duchas**（水龍頭和淋浴），也就是停水幾個小時。工程明天才進行，並不是已經修好了。
      - id: a2-exam-3-l4-7
        script:
          - { speaker: Mujer, voice: female, text: "Hola, Marc. Esta noche, a las diez, ponen en la tele un documental sobre los animales del Mediterráneo. Yo lo vi el año pasado y es buenísimo. Tienes que verlo, seguro que te encanta. Mañana me cuentas." }
        prompt: Mensaje 7
        answerKey: programa
        evidence: Tienes que verlo, seguro que te encanta.
        explanation: "**Tienes que verlo**（你一定要看）在這裡是推薦，lo 指今晚電視播的紀錄片。十點是播出時間，她沒有約對方見面。"
writing:
  - id: a2-exam-3-w1
    prompts:
      - instructions:
          es: "Una amiga le ha enviado una invitación para su fiesta de cumpleaños, pero usted no puede ir. Lea su mensaje y contéstele."
          zh: "一位朋友邀請你參加她的生日派對，但你沒辦法去。請閱讀她的訊息並回覆。"
        passage:
          title: ¡Cumplo treinta años!
          text: |-
            ¡Hola!

            El sábado celebro mi cumpleaños con una cena en la terraza de mis padres. Van a venir mis primos y todos los amigos de clase. Empezamos a las nueve. ¿Puedes venir? Hace mucho que no nos vemos. Contéstame pronto, por favor.

            Besos,
            Neus
        requiredPoints:
          - { es: "Salude, felicite a su amiga y dele las gracias por la invitación.", zh: "問候朋友、祝她生日快樂，並謝謝她的邀請。" }
          - { es: "Discúlpese y explique por qué no puede ir.", zh: "道歉並說明你不能去的原因。" }
          - { es: "Proponga otro plan y diga cuándo y dónde.", zh: "提議另一個活動，並說明時間和地點。" }
          - { es: "Despídase.", zh: "道別。" }
        modelAnswer: |-
          Querida Neus:

          ¡Muchas felicidades y gracias por la invitación! Lo siento mucho, pero el sábado no puedo ir. Mis padres llegan de Taiwán esa noche y tengo que recogerlos en el aeropuerto de Barcelona.

          ¿Estás libre el jueves? Podemos quedar a las ocho delante de tu oficina y cenar juntas. Invito yo, y así te doy tu regalo.

          ¡Pásalo muy bien!

          Un beso,
          Yuting
  - id: a2-exam-3-w2
    prompts:
      - instructions:
          es: "Un programa de radio pide a sus oyentes textos sobre la familia. Escriba sobre una persona de su familia que es importante para usted."
          zh: "某廣播節目向聽眾徵求以家人為主題的短文。請介紹一位對你很重要的家人。"
        requiredPoints:
          - { es: "Diga quién es y dónde vive.", zh: "說明這個人是誰、住在哪裡。" }
          - { es: "Describa su aspecto y su carácter.", zh: "描述他的外貌和個性。" }
          - { es: "Explique qué suelen hacer juntos.", zh: "說明你們通常一起做什麼。" }
          - { es: "Cuente un día especial que pasó con esa persona.", zh: "敘述你和他共度的一個特別的日子。" }
        modelAnswer: |-
          Mi abuela es muy importante para mí. Tiene ochenta años y vive en un pueblo cerca de Taichung. Es bajita, tiene el pelo blanco y lleva gafas. Es muy alegre y generosa.

          Los domingos solemos ir juntos al mercado y después cocinamos para toda la familia.

          El año pasado, el día de su cumpleaños, la llevé a la costa. Comimos pescado, paseamos por la playa y me contó muchas historias. Fue un día precioso.
      - instructions:
          es: "El periódico de su barrio le ha pedido una noticia sobre la fiesta de los vecinos del sábado pasado. Escríbala con los datos de las notas."
          zh: "社區報請你報導上週六的鄰里同樂會。請根據筆記寫一則新聞。"
        passage:
          title: Fiesta de los vecinos
          text: |-
            Cuándo y dónde: sábado pasado, plaza del Olivo
            Participantes: 300 vecinos de 15 países
            Mañana: juegos y experimentos para niños
            Mediodía: comida con platos de todo el mundo
            Tarde: lluvia; concierto dentro del colegio
        requiredPoints:
          - { es: "Diga cuándo y dónde fue la fiesta y quién participó.", zh: "說明活動的時間、地點和參加的人。" }
          - { es: "Cuente qué actividades hubo.", zh: "敘述當天有哪些活動。" }
          - { es: "Explique qué pasó por la tarde.", zh: "說明下午發生了什麼事。" }
          - { es: "Dé su opinión sobre la fiesta.", zh: "說出你對這場活動的看法。" }
        modelAnswer: |-
          El sábado pasado celebramos la fiesta del barrio en la plaza del Olivo. Participaron trescientos vecinos de quince países.

          Por la mañana hubo juegos y experimentos para los niños, y a mediodía probamos platos de todo el mundo. Por la tarde empezó a llover, así que el concierto fue dentro del colegio.

          Para mí fue un día estupendo, porque conocí a mucha gente simpática. Creo que tenemos que repetir la fiesta el año que viene.
