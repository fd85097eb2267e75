id: a1-exam-3
level: A1
examNumber: 3
oralCardIds: [a1-oral-1-3, a1-oral-2-3, a1-oral-3-3]
reading:
  - id: a1-exam-3-r1
    instructions: Va a leer un correo electrónico de Pilar a su hermano Marcos. Elija la opción correcta para cada pregunta.
    passages:
      - title: El sábado, todos en Zaragoza
        text: |-
          Hola, Marcos:

          ¿Qué tal por Valencia? El sábado la abuela cumple ochenta años y vamos a comer todos juntos aquí, en Zaragoza. Somos veinte personas y su piso es muy pequeño. A ella no le gustan los restaurantes, por eso la comida es en el jardín del tío Fernando. Empezamos a las dos.

          También viene la prima Eva, que ahora vive en Barcelona y trabaja en un periódico. Viene con su novio, Jordi, que es profesor de Matemáticas. Ellos llegan el viernes por la noche y duermen en mi casa. Tu tren llega el sábado a las doce, ¿verdad? Yo a esa hora tengo que ir con mamá a la peluquería, pero papá te espera en la estación.

          Ya tengo nuestro regalo. La abuela tiene un móvil nuevo y nunca ve la televisión, pero le encanta escuchar las noticias en la cocina, así que es una radio. Son veinte euros cada uno. ¡Ah! Ella no sabe nada: es una sorpresa.

          Un abrazo,
          Pilar
    items:
      - id: a1-exam-3-r1-1
        prompt: Pilar escribe a Marcos para hablar de…
        answer: una fiesta familiar.
        distractors: [un viaje a Valencia., la boda de su prima.]
        evidence: El sábado la abuela cumple ochenta años y vamos a comer todos juntos
        explanation: 奶奶 **cumple ochenta años**（滿八十歲），全家要聚餐慶生。瓦倫西亞是 Marcos 所在的城市，沒有人要去那裡；Eva 只是帶男朋友來，信裡沒有提到婚禮。
      - id: a1-exam-3-r1-2
        prompt: El sábado van a comer en…
        answer: la casa de su tío.
        distractors: [el piso de la abuela., un buen restaurante.]
        evidence: la comida es en el jardín del tío Fernando
        explanation: 聚餐的地點是 **el jardín del tío Fernando**（Fernando 叔叔家的院子）。奶奶的公寓太小，而且她不喜歡上餐廳。
      - id: a1-exam-3-r1-3
        prompt: ¿Qué sabemos de Eva?
        answer: Va a dormir en casa de Pilar.
        distractors: [Da clases de Matemáticas., Va a llegar el sábado en tren.]
        evidence: Ellos llegan el viernes por la noche y duermen en mi casa
        explanation: Pilar 說 Eva 和男朋友星期五晚上到，**duermen en mi casa**（在我家過夜）。教數學的是 Jordi，Eva 在報社工作；星期六搭火車來的是 Marcos。
      - id: a1-exam-3-r1-4
        prompt: ¿Quién va a buscar a Marcos el sábado?
        answer: Su padre.
        distractors: [Su madre., Su hermana.]
        evidence: papá te espera en la estación
        explanation: 信裡說 **papá te espera en la estación**（爸爸會在車站等你）。那個時間 Pilar 要陪媽媽去美髮院，所以她們兩個都不能去接他。
      - id: a1-exam-3-r1-5
        prompt: ¿Qué van a regalar Pilar y Marcos?
        answer: { text: una radio, pictures: [radio] }
        distractors:
          - { text: un móvil, pictures: [mobile-phone] }
          - { text: una televisión, pictures: [television] }
        evidence: le encanta escuchar las noticias en la cocina, así que es una radio
        explanation: 奶奶很愛聽新聞，所以禮物是 **una radio**（收音機）。她已經有新手機，而且從來不看電視。
  - id: a1-exam-3-r2
    instructions: Va a leer unas notas y unos avisos. Elija el mensaje que corresponde a cada frase. Hay tres mensajes que no necesita.
    pool:
      - key: banco
        title: Banco Torreblanca
        text: Desde el 1 de marzo ya no estamos en la calle del Mar. Ahora nuestra oficina está en la plaza Nueva, 4. El teléfono es el mismo.
      - key: bebe
        title: Para toda la familia
        text: ¡Ya está aquí Martina! Pesa tres kilos y es morena, como su madre. Las dos están muy bien. Podéis venir al hospital esta tarde. Quique.
      - key: biblioteca
        title: Biblioteca del barrio
        text: Los periódicos y las revistas son para leer en esta sala. Por favor, apague su móvil antes de entrar. Abrimos todo el año, mañana y tarde.
      - key: paquete
        title: Envíos La Gaviota
        text: Señora Ferrer, tenemos un paquete para usted. Puede venir a nuestra oficina por la mañana o por la tarde, con su pasaporte o su carné de identidad.
      - key: ordenador
        title: Para Nacho
        text: Mi ordenador no funciona y no puedo leer el correo. Tú sabes mucho de estas cosas. ¿Puedes venir a casa después de clase? Gracias. El abuelo.
      - key: peluqueria
        title: Peluquería Montse
        text: En julio y agosto nuestro horario es de nueve a una, de martes a sábado. Puede pedir cita por teléfono o en nuestra página web.
      - key: cine
        title: Para Lorena
        text: Lo siento, todavía estoy en el autobús y no puedo estar en el cine a las siete. ¿Me esperas veinte minutos en la cafetería? Adrián.
      - key: radio
        title: Radio Almendro
        text: Todas las noches, de diez a once, «La ciencia es fácil», un programa para toda la familia. Llama por teléfono y haz tu pregunta.
      - key: gafas
        title: Centro de Salud El Puerto
        text: Tenemos en recepción unas gafas rojas de niño y un paraguas negro. Si son de su familia, pregunte por Amparo. Abierto las veinticuatro horas.
    items:
      - id: a1-exam-3-r2-1
        prompt: Hay que llevar un documento.
        answerKey: paquete
        evidence: con su pasaporte o su carné de identidad
        explanation: 領包裹要帶 **pasaporte**（護照）或 **carné de identidad**（身分證），兩者都是證件。到衛生所領回失物只要找 Amparo，告示沒有要求證件。
      - id: a1-exam-3-r2-2
        prompt: Va a llegar tarde.
        answerKey: cine
        evidence: no puedo estar en el cine a las siete. ¿Me esperas veinte minutos
        explanation: Adrián 還在公車上，他問 **¿Me esperas veinte minutos?**（可以等我二十分鐘嗎？），表示他會遲到。其他訊息裡的 tarde 是「下午」，不是「遲」的意思。
      - id: a1-exam-3-r2-3
        prompt: Tiene una dirección nueva.
        answerKey: banco
        evidence: ya no estamos en la calle del Mar. Ahora nuestra oficina está en la plaza Nueva, 4
        explanation: 銀行說 **ya no estamos en la calle del Mar**（我們已經不在原來那條街），並告知現在的地址。貨運公司也提到 oficina，但沒有搬家。
      - id: a1-exam-3-r2-4
        prompt: En verano no abre por la tarde.
        answerKey: peluqueria
        evidence: En julio y agosto nuestro horario es de nueve a una
        explanation: 美髮院七、八月的營業時間是 **de nueve a una**（九點到一點），在西班牙這算是只開上午。圖書館、貨運公司和衛生所下午都有開。
      - id: a1-exam-3-r2-5
        prompt: Necesita la ayuda de su nieto.
        answerKey: ordenador
        evidence: ¿Puedes venir a casa después de clase? Gracias. El abuelo
        explanation: 留言的署名是 **El abuelo**（爺爺），他的電腦壞了，想請 Nacho 來看看，Nacho 就是他的 nieto（孫子）。Quique 也請家人過來，但那是去看新生兒，不是要人幫忙。
      - id: a1-exam-3-r2-6
        prompt: Aquí no se puede hablar por teléfono.
        answerKey: biblioteca
        evidence: apague su móvil antes de entrar
        explanation: 圖書館要求 **apague su móvil**（請關閉手機），所以不能講電話。美髮院和電台反而歡迎大家打電話；銀行只是說電話號碼沒變。
  - id: a1-exam-3-r3
    instructions: Va a leer unos anuncios de programas de radio y televisión y de revistas, y lo que dicen seis personas de Alicante. Elija el anuncio adecuado para cada persona. Hay tres anuncios que no necesita.
    pool:
      - key: noticias-radio
        title: Primer café
        text: Las noticias de España y del mundo, el tiempo y el tráfico. De lunes a viernes, de seis a nueve de la mañana, en Radio Palmeral.
      - key: noticias-television
        title: Así es el día
        text: Toda la información nacional e internacional, con la periodista Clara Vidal. De lunes a viernes, a las nueve de la noche, en Televisión Costa Clara.
      - key: ciencia-revista
        title: El pequeño científico
        text: Una revista para niños de siete a doce años, con textos fáciles sobre el Sol, la Luna y los planetas. Todos los meses, por cuatro euros.
      - key: dibujos
        title: La casa de Tito
        text: Dibujos y canciones para aprender los números y los colores. Para niños de dos a cinco años. Todas las tardes, en Televisión Costa Clara.
      - key: cine
        title: Sofá y pantalla
        text: Las mejores películas españolas de los años cincuenta y sesenta. Todos los sábados, a las diez de la noche, en Televisión Costa Clara.
      - key: agenda
        title: Alicante a mano
        text: La revista con todos los conciertos, las exposiciones y las películas nuevas de la ciudad. Todos los jueves, gratis, en bibliotecas y oficinas de turismo.
      - key: canciones
        title: De mí para ti
        text: ¿Es un día especial para un amigo o para alguien de tu familia? Llama a Radio Palmeral y ponemos su canción favorita. Todas las tardes.
      - key: deportes
        title: Minuto noventa
        text: Todos los partidos de fútbol y de baloncesto del fin de semana, con entrevistas a los jugadores. Los domingos por la tarde, en Radio Palmeral.
      - key: tecnologia
        title: Nunca es tarde
        text: Clases fáciles para mayores de sesenta años que quieren usar el móvil y el ordenador. Los martes, a las once, en Televisión Costa Clara.
    items:
      - id: a1-exam-3-r3-1
        prompt: "Vicente: «Soy taxista y empiezo a trabajar muy temprano. En el coche me gusta saber qué pasa en mi país y en otros países»."
        answerKey: noticias-radio
        evidence: Las noticias de España y del mundo … de seis a nueve de la mañana, en Radio Palmeral
        explanation: Vicente 一早就在開計程車，適合收聽晨間廣播的 **noticias**（新聞）。Así es el día 也報導國內外新聞，但那是晚上的電視節目。
      - id: a1-exam-3-r3-2
        prompt: "Marisa: «Busco un regalo para mi sobrina de nueve años. Le encanta leer y siempre hace preguntas sobre el cielo y las estrellas»."
        answerKey: ciencia-revista
        evidence: Una revista para niños de siete a doce años, con textos fáciles sobre el Sol, la Luna y los planetas
        explanation: 這本 **revista**（雜誌）專為七到十二歲的孩子介紹太陽、月亮和行星，正適合愛閱讀的九歲姪女。La casa de Tito 是給幼兒看的電視節目。
      - id: a1-exam-3-r3-3
        prompt: "Joaquín: «Tengo setenta años y mis nietos viven en Londres. Quiero aprender a mandar fotos y mensajes, pero no entiendo mi teléfono nuevo»."
        answerKey: tecnologia
        evidence: Clases fáciles para mayores de sesenta años que quieren usar el móvil y el ordenador
        explanation: 這個節目教六十歲以上的人 **usar el móvil**（使用手機），正是 Joaquín 想學的。De mí para ti 雖然和家人、電話有關，卻是點歌節目。
      - id: a1-exam-3-r3-4
        prompt: "Noelia: «Soy nueva aquí y los fines de semana quiero salir con mis compañeras, pero nunca sé qué actividades culturales hay»."
        answerKey: agenda
        evidence: todos los conciertos, las exposiciones y las películas nuevas de la ciudad
        explanation: 這本雜誌列出市內的 **conciertos**（音樂會）、**exposiciones**（展覽）和新片，都是可以出門參加的藝文活動。Sofá y pantalla 是在家看的電視節目。
      - id: a1-exam-3-r3-5
        prompt: "Rubén: «Mañana es el cumpleaños de mi madre. Ella siempre escucha música después de comer y yo quiero darle una sorpresa»."
        answerKey: canciones
        evidence: Llama a Radio Palmeral y ponemos su canción favorita. Todas las tardes
        explanation: 這個午後的廣播節目可以在特別的日子為家人播放 **su canción favorita**（對方最喜歡的歌）。La casa de Tito 也在下午播歌，但那是給幼兒學數字和顏色的。
      - id: a1-exam-3-r3-6
        prompt: "Concha: «A mi marido y a mí no nos gusta salir los fines de semana. Preferimos cenar en casa y después ver cine antiguo»."
        answerKey: cine
        evidence: Las mejores películas españolas de los años cincuenta y sesenta
        explanation: 星期六晚上電視播出 **de los años cincuenta y sesenta**（五、六〇年代）的電影，在家就能看老片。Alicante a mano 介紹的是市內上映的新片，得出門才看得到。
  - id: a1-exam-3-r4
    instructions: Va a leer la información de un museo de ciencias de Aragón. Elija la opción correcta para cada pregunta.
    passages:
      - title: Museo de Ciencias Elisa Lasierra (Huesca)
        text: |-
          HORARIO
          De miércoles a domingo, de 10:00 a 19:00. Martes, de 10:00 a 13:00. Lunes, cerrado.

          PRECIOS
          Adultos: 9 euros. Estudiantes: 6 euros. Mayores de sesenta y cinco años: 4 euros. Los niños menores de siete años no pagan.

          EXPOSICIONES
          Planta baja: «El agua». Un viaje por los ríos de Aragón en cincuenta fotos.
          Primera planta: «¿Diga?». Doscientos teléfonos de ayer y de hoy.
          Segunda planta: «Así somos». Juegos para conocer los ojos, las manos y el corazón.

          VISITAS CON GUÍA
          En español, a las 11:00; en francés, a las 12:00; en inglés, solo los sábados a las 16:00. Los grupos salen de la puerta de la tienda.

          PARA FAMILIAS
          Los sábados por la mañana, padres e hijos hacen juntos un pequeño robot y después pueden llevarlo a casa. Es necesario reservar en nuestra página web.

          NOCHES DE VERANO
          Los viernes de julio y agosto, a las 23:00, miramos la Luna desde el jardín con una profesora de la universidad.

          SERVICIOS
          La cafetería está en la terraza y tiene bocadillos y bebidas. En la tienda hay libros y juegos. No tenemos aparcamiento, pero hay una parada de autobús enfrente.
    items:
      - id: a1-exam-3-r4-1
        prompt: El museo abre solo por la mañana los…
        answer: martes.
        distractors: [domingos., lunes.]
        evidence: Martes, de 10:00 a 13:00
        explanation: "**Martes**（星期二）只從十點開到一點，在西班牙這段時間都算上午。星期天開到晚上七點，星期一則整天休館。"
      - id: a1-exam-3-r4-2
        prompt: Una persona de setenta años paga…
        answer: cuatro euros.
        distractors: [nueve euros., seis euros.]
        evidence: "Mayores de sesenta y cinco años: 4 euros"
        explanation: 七十歲屬於 **mayores de sesenta y cinco años**（六十五歲以上），票價是四歐元。九歐元是全票，六歐元是學生票。
      - id: a1-exam-3-r4-3
        prompt: En la planta baja puedes ver…
        answer: imágenes de la naturaleza.
        distractors: [teléfonos muy antiguos., una película sobre viajes.]
        evidence: Un viaje por los ríos de Aragón en cincuenta fotos
        explanation: 地面層展出五十張 **ríos**（河流）的照片，也就是大自然的影像。電話在 primera planta 展出；viaje 只是形容看照片就像一趟旅行，現場沒有放電影。
      - id: a1-exam-3-r4-4
        prompt: La exposición de la segunda planta es sobre…
        answer: el cuerpo.
        distractors: [el deporte., la familia.]
        evidence: Juegos para conocer los ojos, las manos y el corazón
        explanation: 這個展覽介紹 **los ojos, las manos y el corazón**（眼睛、手和心臟），都是身體的部位。juegos 是指互動遊戲，不是運動；展名的 somos（我們是）泛指人類，不是指家庭。
      - id: a1-exam-3-r4-5
        prompt: La visita en inglés es…
        answer: una vez a la semana.
        distractors: [todos los días a las doce., los sábados por la mañana.]
        evidence: en inglés, solo los sábados a las 16:00
        explanation: 英語導覽 **solo los sábados**（只有星期六）才有，所以是一週一次。時間是下午四點，不是早上；十二點的是法語導覽。
      - id: a1-exam-3-r4-6
        prompt: Las visitas con guía empiezan delante…
        answer: de la tienda.
        distractors: [de la cafetería., del jardín.]
        evidence: Los grupos salen de la puerta de la tienda
        explanation: 導覽團從 **la puerta de la tienda**（商店門口）出發。咖啡廳是用餐的地方，花園則是夏夜賞月的地點。
      - id: a1-exam-3-r4-7
        prompt: Para hacer el robot, las familias tienen que…
        answer: reservar por internet.
        distractors: [llamar antes por teléfono., ir un viernes de verano.]
        evidence: Es necesario reservar en nuestra página web
        explanation: 親子活動必須在 **página web**（網站）上預約。文中的電話是展品，不是預約的方式；夏天星期五的活動是賞月。
      - id: a1-exam-3-r4-8
        prompt: En el museo no hay un lugar para…
        answer: dejar el coche.
        distractors: [comprar un libro., comer algo.]
        evidence: No tenemos aparcamiento
        explanation: 館方說 **No tenemos aparcamiento**（我們沒有停車場）。書可以在商店買到，咖啡廳也有三明治可以吃。
listening:
  - id: a1-exam-3-l1
    instructions: Va a escuchar cinco conversaciones. Cada conversación se escucha dos veces. Elija la imagen que responde a cada pregunta.
    items:
      - id: a1-exam-3-l1-1
        script:
          - { speaker: Hombre, voice: male, text: "Esta noche cenamos en casa de Ana. ¿Llevamos una botella de vino?" }
          - { speaker: Mujer, voice: female, text: "No, ella solo bebe agua. ¿Y una tarta?" }
          - { speaker: Hombre, voice: male, text: "Su marido va a hacer el postre. Mejor unas flores." }
          - { speaker: Mujer, voice: female, text: "Vale, las compro yo." }
        prompt: ¿Qué van a llevar a casa de Ana?
        answer: { text: unas flores, pictures: [bouquet] }
        distractors:
          - { text: vino, pictures: [wine-glass] }
          - { text: una tarta, pictures: [shortcake] }
        evidence: Mejor unas flores
        explanation: 男子說 **Mejor unas flores**（還是送花比較好），女子也答應去買。Ana 不喝葡萄酒，甜點則有她先生準備。
      - id: a1-exam-3-l1-2
        script:
          - { speaker: Mujer, voice: female, text: "Buenos días. ¿Cuánto cuesta mandar este paquete a Teruel?" }
          - { speaker: Empleado, voice: male, text: "Doce euros, y llega el jueves. O veinte, y llega mañana." }
          - { speaker: Mujer, voice: female, text: "El jueves está bien. Solo tengo un billete de cincuenta." }
          - { speaker: Empleado, voice: male, text: "No hay problema, señora." }
        prompt: ¿Cuánto le cuesta a la mujer mandar el paquete?
        answer: { text: doce euros, pictures: [package], caption: "12 €" }
        distractors:
          - { text: veinte euros, pictures: [package], caption: "20 €" }
          - { text: cincuenta euros, pictures: [package], caption: "50 €" }
        evidence: Doce euros, y llega el jueves … El jueves está bien
        explanation: 女子選了星期四送達的寄法，郵資是 **doce euros**（十二歐元）。二十歐元是隔天送達的價錢；五十歐元是她手上那張鈔票的面額。
      - id: a1-exam-3-l1-3
        script:
          - { speaker: Hombre, voice: male, text: "Abuela, voy a la calle. ¿Te compro el periódico?" }
          - { speaker: Abuela, voice: female, text: "No, gracias. Ahora leo las noticias en el móvil." }
          - { speaker: Hombre, voice: male, text: "¡Qué moderna! ¿Y no las ves en la televisión?" }
          - { speaker: Abuela, voice: female, text: "No, en la televisión solo veo películas." }
        prompt: ¿Qué usa la abuela para leer o ver las noticias?
        answer: { text: el móvil, pictures: [mobile-phone] }
        distractors:
          - { text: el periódico, pictures: [newspaper] }
          - { text: la televisión, pictures: [television] }
        evidence: Ahora leo las noticias en el móvil
        explanation: 奶奶現在都 **en el móvil**（在手機上）看新聞，所以不需要買報紙。電視她只用來看電影。
      - id: a1-exam-3-l1-4
        script:
          - { speaker: Mujer, voice: female, text: "¡Qué foto tan bonita! ¿Tu hermano es este chico rubio?" }
          - { speaker: Hombre, voice: male, text: "No, ese es mi primo. Mi hermano es el chico con barba." }
          - { speaker: Mujer, voice: female, text: "¿Y el señor del pelo blanco?" }
          - { speaker: Hombre, voice: male, text: "Es mi tío Ramón, que vive en Murcia." }
        prompt: ¿Quién es el hermano del hombre?
        answer: { text: un hombre con barba, pictures: [man-beard] }
        distractors:
          - { text: un hombre rubio, pictures: [man-blonde-hair] }
          - { text: un hombre con el pelo blanco, pictures: [man-white-hair] }
        evidence: Mi hermano es el chico con barba
        explanation: 男子說他的兄弟是 **con barba**（留鬍子）的那一位。金髮的是他的 primo（堂表兄弟），白頭髮的是 Ramón 叔叔。
      - id: a1-exam-3-l1-5
        script:
          - { speaker: Hombre, voice: male, text: "¿Cómo vamos a la boda de Sara? ¿En autobús?" }
          - { speaker: Mujer, voice: female, text: "Los domingos no hay. Y con este vestido no puedo ir en tu moto." }
          - { speaker: Hombre, voice: male, text: "Es verdad. Entonces llamo a un taxi." }
          - { speaker: Mujer, voice: female, text: "Sí, por favor." }
        prompt: ¿Cómo van a ir a la boda?
        answer: { text: en taxi, pictures: [taxi] }
        distractors:
          - { text: en autobús, pictures: [bus] }
          - { text: en moto, pictures: [motorcycle] }
        evidence: Entonces llamo a un taxi
        explanation: 男子最後說 **llamo a un taxi**（我來叫計程車）。星期天沒有公車，而女子穿著洋裝，不方便坐機車。
  - id: a1-exam-3-l2
    instructions: Va a escuchar cinco mensajes. Cada mensaje se escucha dos veces. Elija la imagen que corresponde a cada uno; hay tres imágenes que no necesita.
    pool:
      - { key: peluqueria, text: un corte de pelo, pictures: [woman-getting-haircut] }
      - { key: cumpleanos, text: una tarta de cumpleaños, pictures: [birthday-cake] }
      - { key: carta, text: una carta y un buzón, pictures: [envelope, postbox] }
      - { key: luna, text: la luna y un telescopio, pictures: [crescent-moon, telescope] }
      - { key: ordenador, text: un ordenador, pictures: [laptop] }
      - { key: cafe, text: un café, pictures: [hot-beverage] }
      - { key: tarjeta, text: una tarjeta de crédito, pictures: [credit-card] }
      - { key: bebe, text: un bebé, pictures: [baby, baby-bottle] }
    items:
      - id: a1-exam-3-l2-1
        script:
          - { speaker: Mujer, voice: female, text: "¡Felicidades, Pablo! Soy la tía Rosa. ¡Hoy ya tienes dieciocho años! Esta tarde voy a tu fiesta con un regalo." }
        prompt: Mensaje 1
        answerKey: cumpleanos
        evidence: ¡Hoy ya tienes dieciocho años! Esta tarde voy a tu fiesta con un regalo
        explanation: Rosa 阿姨說 **¡Felicidades!**（恭喜），還提到派對和禮物，是在祝賀生日。寶寶出生時也會說這句話，但 Pablo 今天是滿十八歲。
      - id: a1-exam-3-l2-2
        script:
          - { speaker: Hombre, voice: male, text: "Señora Soler, su portátil ya funciona. Tiene una pantalla nueva y puede usar internet otra vez. La tienda abre a las cinco." }
        prompt: Mensaje 2
        answerKey: ordenador
        evidence: su portátil ya funciona. Tiene una pantalla nueva y puede usar internet otra vez
        explanation: 店家通知 **portátil**（筆記型電腦）修好了，換了螢幕，又可以上網了。留言沒有提到怎麼付款，所以和信用卡無關。
      - id: a1-exam-3-l2-3
        script:
          - { speaker: Mujer, voice: female, text: "Buenos días, Marta. Tienes el pelo muy largo. ¿Cómo lo quieres hoy? ¿Corto, como en esta foto de la revista?" }
        prompt: Mensaje 3
        answerKey: peluqueria
        evidence: Tienes el pelo muy largo. ¿Cómo lo quieres hoy?
        explanation: 說話的人問 Marta 的 **pelo**（頭髮）要不要剪短，可見是在美髮院。點咖啡時也會聽到 ¿Cómo lo quieres?，但這裡的 lo 指的是頭髮。
      - id: a1-exam-3-l2-4
        script:
          - { speaker: Hombre, voice: male, text: "Esta noche no hay nubes en Teruel y podemos ver muy bien la luna y las estrellas. Si tenéis frío, hay café." }
        prompt: Mensaje 4
        answerKey: luna
        evidence: podemos ver muy bien la luna y las estrellas
        explanation: 今晚沒有雲，大家要觀賞 **la luna y las estrellas**（月亮和星星）。咖啡只是順帶一提，給覺得冷的人喝。
      - id: a1-exam-3-l2-5
        script:
          - { speaker: Mujer, voice: female, text: "Hola, quiero mandar esta carta a una amiga de Argentina. Necesito un sobre y un sello. ¿Cuánto es todo?" }
        prompt: Mensaje 5
        answerKey: carta
        evidence: quiero mandar esta carta a una amiga de Argentina
        explanation: 女子要寄 **carta**（信），還需要信封和郵票。carta 不是「卡片」，信用卡的西班牙語是 tarjeta。
  - id: a1-exam-3-l3
    instructions: Va a escuchar a Nuria y a Jaime, dos hermanos de Tarragona, que hablan de su familia. Cada descripción se escucha dos veces. Elija la frase que corresponde a cada persona; hay tres frases que no necesita.
    pool:
      - { key: periodista, text: es periodista. }
      - { key: extranjero, text: vive fuera de España. }
      - { key: telefono, text: habla mucho por teléfono. }
      - { key: noche, text: trabaja de noche. }
      - { key: boda, text: va a casarse. }
      - { key: fotos, text: hace muchas fotos. }
      - { key: mayores, text: ayuda a personas mayores. }
      - { key: bebe, text: es un bebé. }
      - { key: television, text: ve mucho la televisión. }
      - { key: banco, text: trabaja en un banco. }
      - { key: cartas, text: escribe muchas cartas. }
    items:
      - id: a1-exam-3-l3-1
        script:
          - { speaker: Jaime, voice: male, text: "Nuestro tío Andrés es policía. Empieza a las diez, después de cenar, y vuelve a casa a las seis de la mañana." }
        prompt: Andrés…
        answerKey: noche
        evidence: Empieza a las diez, después de cenar, y vuelve a casa a las seis de la mañana
        explanation: Andrés **después de cenar**（晚餐後）才上班，早上六點回家，可見他值夜班。他是警察，不在銀行工作。
      - id: a1-exam-3-l3-2
        script:
          - { speaker: Nuria, voice: female, text: "A la abuela Carmen no le gusta escribir. Todos los días llama a sus amigas y está dos horas con el móvil." }
        prompt: Carmen…
        answerKey: telefono
        evidence: Todos los días llama a sus amigas y está dos horas con el móvil
        explanation: 奶奶天天 **llama a sus amigas**（打電話給朋友），一講就是兩小時。她不喜歡寫字，所以不會是常寫信的人。
      - id: a1-exam-3-l3-3
        script:
          - { speaker: Jaime, voice: male, text: "Nuestro primo Marc está muy contento porque su boda es en mayo. Su novia es francesa, pero los dos viven aquí." }
        prompt: Marc…
        answerKey: boda
        evidence: su boda es en mayo
        explanation: Marc 的 **boda**（婚禮）在五月，表示他快結婚了。他的女朋友是法國人，但兩個人都住在當地，不在國外。
      - id: a1-exam-3-l3-4
        script:
          - { speaker: Nuria, voice: female, text: "Isabel, nuestra madre, trabaja por las mañanas en la televisión. Prepara las noticias y hace entrevistas a personas famosas." }
        prompt: Isabel…
        answerKey: periodista
        evidence: Prepara las noticias y hace entrevistas a personas famosas
        explanation: 她 **prepara las noticias**（編寫新聞），還採訪名人，這是記者的工作。televisión 在這裡是她上班的電視台，不是說她愛看電視。
      - id: a1-exam-3-l3-5
        script:
          - { speaker: Jaime, voice: male, text: "Este de la foto es Leo, nuestro sobrino. Tiene cuatro meses, solo toma leche y duerme casi todo el día." }
        prompt: Leo…
        answerKey: bebe
        evidence: Tiene cuatro meses, solo toma leche
        explanation: Leo **tiene cuatro meses**（四個月大），只喝奶，是個小嬰兒。他是照片裡的人，不是拍照的人；白天睡覺也不是因為上夜班。
      - id: a1-exam-3-l3-6
        script:
          - { speaker: Nuria, voice: female, text: "Nuestra hermana Gloria es científica. Tiene su casa y su trabajo en Alemania y solo viene a Tarragona en Navidad." }
        prompt: Gloria…
        answerKey: extranjero
        evidence: Tiene su casa y su trabajo en Alemania
        explanation: Gloria 的家和工作都 **en Alemania**（在德國），只有聖誕節才回來，所以她住在國外。她是科學家，不是記者，也不在銀行上班。
      - id: a1-exam-3-l3-7
        script:
          - { speaker: Jaime, voice: male, text: "Ricardo, nuestro padre, ya no trabaja en el banco. Ahora va a todas partes con su cámara y la usa todo el día." }
        prompt: Ricardo…
        answerKey: fotos
        evidence: va a todas partes con su cámara y la usa todo el día
        explanation: 爸爸到哪裡都帶著 **cámara**（相機），整天都在用，可見他拍很多照片。**ya no** trabaja en el banco 是說他「已經不」在銀行工作了。
      - id: a1-exam-3-l3-8
        script:
          - { speaker: Nuria, voice: female, text: "Los sábados, nuestra prima Laia visita a dos vecinas de noventa años. Hace la compra para ellas y limpia su casa." }
        prompt: Laia…
        answerKey: mayores
        evidence: visita a dos vecinas de noventa años. Hace la compra para ellas
        explanation: Laia 替兩位 **de noventa años**（九十歲）的鄰居買菜、打掃，也就是在幫助長輩。她是親自上門探望，不是打電話或寫信。
  - id: a1-exam-3-l4
    instructions: Va a escuchar a Elisa, que habla con su amigo Toni de sus planes para la próxima semana en Valencia. La conversación se escucha dos veces. Complete cada frase con la opción correcta; hay una opción que no necesita.
    script:
      - { speaker: Toni, voice: male, text: "¡Hola, Elisa! ¡Cuánto tiempo! ¿Por qué no tomamos un café la próxima semana? ¿Puedes el lunes?" }
      - { speaker: Elisa, voice: female, text: "Lo siento, el lunes no puedo. Mi abuelo necesita una tarjeta nueva y no quiere ir solo al banco." }
      - { speaker: Toni, voice: male, text: "¿Y el martes? ¿Todavía vas a clase de inglés con tu hermana?" }
      - { speaker: Elisa, voice: female, text: "Ella ya no tiene tiempo. Ahora voy con Lola, la señora que vive en el piso de al lado." }
      - { speaker: Toni, voice: male, text: "¿Y el miércoles o el jueves? ¿Tienes un momento?" }
      - { speaker: Elisa, voice: female, text: "Tampoco. ¡El miércoles hablo en la radio! Vamos el director de mi empresa y yo. Y el jueves como con mi madre, porque es su cumpleaños." }
      - { speaker: Toni, voice: male, text: "¡Cuántas cosas! ¿Qué haces el viernes?" }
      - { speaker: Elisa, voice: female, text: "No hay colegio, así que llevo a mis dos niños al museo de ciencias. Su padre trabaja ese día." }
      - { speaker: Toni, voice: male, text: "¿Y el fin de semana?" }
      - { speaker: Elisa, voice: female, text: "El sábado mi marido y yo vamos a Castellón, a la boda de unos amigos. Pero el domingo estoy libre." }
      - { speaker: Toni, voice: male, text: "Perfecto. Entonces, el domingo tú y yo paseamos por la playa y tomamos ese café." }
      - { speaker: Elisa, voice: female, text: "¡Muy bien! Hasta el domingo, Toni." }
    pool:
      - { key: abuelo, text: con su abuelo. }
      - { key: vecina, text: con una vecina. }
      - { key: jefe, text: con su jefe. }
      - { key: madre, text: con su madre. }
      - { key: hijos, text: con sus hijos. }
      - { key: marido, text: con su marido. }
      - { key: amigo, text: con un amigo. }
      - { key: hermana, text: con su hermana. }
    items:
      - id: a1-exam-3-l4-1
        prompt: Elisa va a ir al banco…
        answerKey: abuelo
        evidence: Mi abuelo necesita una tarjeta nueva y no quiere ir solo al banco
        explanation: 爺爺要辦新卡，又 **no quiere ir solo**（不想一個人去），所以 Elisa 陪他去銀行。Toni 想約她星期一見面，但她拒絕了。
      - id: a1-exam-3-l4-2
        prompt: Elisa estudia un idioma…
        answerKey: vecina
        evidence: Ahora voy con Lola, la señora que vive en el piso de al lado
        explanation: 現在和她一起上英語課的 Lola 住在 **el piso de al lado**（隔壁那一戶），也就是鄰居。Toni 提到的 hermana 已經沒有時間去上課了。
      - id: a1-exam-3-l4-3
        prompt: Elisa va a un programa de radio…
        answerKey: jefe
        evidence: Vamos el director de mi empresa y yo
        explanation: 和她一起上廣播節目的是 **el director de mi empresa**（我公司的主管），也就是她的 jefe。緊接著提到的媽媽是星期四的行程。
      - id: a1-exam-3-l4-4
        prompt: El jueves Elisa tiene una comida…
        answerKey: madre
        evidence: el jueves como con mi madre, porque es su cumpleaños
        explanation: 星期四是媽媽的生日，Elisa 說 **como con mi madre**（我和媽媽吃午餐），這裡的 como 是動詞 comer。和主管的行程在星期三。
      - id: a1-exam-3-l4-5
        prompt: Elisa va a visitar un museo…
        answerKey: hijos
        evidence: llevo a mis dos niños al museo de ciencias
        explanation: 星期五學校放假，她要帶 **mis dos niños**（我的兩個孩子）去科學博物館。孩子的爸爸那天要上班，不會同行。
      - id: a1-exam-3-l4-6
        prompt: Elisa va a viajar a otra ciudad…
        answerKey: marido
        evidence: El sábado mi marido y yo vamos a Castellón
        explanation: 星期六去卡斯特利翁的是 **mi marido y yo**（我先生和我）。她提到的朋友是婚禮的新人，不是同行的人。
      - id: a1-exam-3-l4-7
        prompt: Elisa va a caminar cerca del mar…
        answerKey: amigo
        evidence: el domingo tú y yo paseamos por la playa
        explanation: Toni 提議星期天 **tú y yo**（你和我）去海邊散步，Elisa 答應了，而 Toni 是她的朋友。和先生出門是星期六的事。
writing:
  - id: a1-exam-3-w1
    prompts:
      - instructions:
          es: Usted vive en Zaragoza y quiere conocer gente para hablar español. Complete el formulario de un club de amigos de muchos países.
          zh: 你住在薩拉戈薩，想認識可以一起說西班牙語的人。請填寫國際交流社團的入會表。
        passage:
          title: Club Amigos de Aquí y de Allí. Formulario de inscripción
          text: |-
            Nombre y apellido:
            País:
            Edad:
            Profesión:
            ¿Qué lenguas habla?
            ¿Con quién vive?
            ¿Cómo es su carácter?
            ¿Qué hace en su tiempo libre?
        requiredPoints:
          - { es: "Escribir su nombre, su apellido, su país, su edad y su profesión", zh: 寫出姓名、國家、年齡和職業 }
          - { es: Decir qué lenguas habla, zh: 寫出會說哪些語言 }
          - { es: Decir con quién vive, zh: 說明和誰住在一起 }
          - { es: Describir su carácter, zh: 描述自己的個性 }
          - { es: Decir qué hace en su tiempo libre, zh: 說說空閒時做些什麼 }
        modelAnswer: |-
          Sofía Huang
          Taiwán
          Treinta años
          Ingeniera
          Chino, inglés y español.
          Con mi marido.
          Soy alegre y tranquila.
          Leo y escucho la radio.
  - id: a1-exam-3-w2
    prompts:
      - instructions:
          es: Su amigo Carlos, de Murcia, le escribe un mensaje para invitarle a comer. Lea el mensaje y conteste.
          zh: 住在莫夕亞的朋友 Carlos 傳訊息邀請你去吃飯。請讀完訊息後回覆他。
        passage:
          title: Mensaje de Carlos
          text: |-
            ¡Hola! El domingo hago una paella en casa para mis amigos. ¿Quieres venir? Puedes traer a una persona de tu familia. ¿Con quién vienes? ¿Cómo es? ¿A qué hora podéis llegar?

            Un abrazo,
            Carlos
        requiredPoints:
          - { es: Saludar y dar las gracias, zh: 問候對方並道謝 }
          - { es: Decir con qué persona de su familia va, zh: 說明要和哪一位家人一起去 }
          - { es: Describir a esa persona, zh: 描述這位家人 }
          - { es: Decir a qué hora llegan, zh: 告訴對方你們幾點到 }
          - { es: Despedirse, zh: 道別 }
        modelAnswer: |-
          ¡Hola, Carlos!

          Muchas gracias por la invitación. Voy con mi hermana. Se llama Lidia, tiene veinticinco años y es muy simpática. Le gusta mucho la paella. Podemos llegar a las dos.

          Hasta el domingo,
          Sofía
