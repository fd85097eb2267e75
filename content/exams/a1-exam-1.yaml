id: a1-exam-1
level: A1
examNumber: 1
oralCardIds: [a1-oral-1-1, a1-oral-2-1, a1-oral-3-1]
reading:
  - id: a1-exam-1-r1
    instructions: Va a leer un correo electrónico de Lucía a su amigo Andrés. Elija la opción correcta para cada pregunta.
    passages:
      - title: Saludos desde Santander
        text: |-
          Hola, Andrés:

          ¿Qué tal todo en Madrid? Yo ahora vivo en Santander porque tengo un trabajo nuevo: soy recepcionista en un hotel pequeño, al lado de la playa. Trabajo de lunes a viernes, de siete a dos, y por las tardes estudio francés. Mi piso está en el centro y vivo con Irene, una chica de León muy simpática. Es camarera en la cafetería de mi hotel y los domingos canta en un grupo con su hermano.

          ¿Por qué no vienes el próximo fin de semana? El autobús es barato, pero el tren es más rápido. Yo puedo ir a la estación con el coche de Irene. El sábado por la mañana podemos visitar un museo y después comer pescado en mi restaurante favorito. El domingo vamos a la playa y, por la tarde, al concierto de Irene.

          ¡Ah! ¿Puedes traer mi cámara de fotos? Está en casa de mis padres, en mi habitación, entre la guitarra y los libros.

          Un beso,
          Lucía
    items:
      - id: a1-exam-1-r1-1
        prompt: Lucía escribe a Andrés para…
        answer: invitarlo a su nueva ciudad.
        distractors: [hablarle de sus vacaciones., preparar un viaje a Madrid.]
        evidence: ¿Por qué no vienes el próximo fin de semana?
        explanation: Lucía 用 **¿Por qué no vienes…?**（你要不要來？）邀請 Andrés 到桑坦德過週末。她住在那裡是因為工作，不是度假；馬德里是 Andrés 所在的城市，她沒有說要去。
      - id: a1-exam-1-r1-2
        prompt: Lucía trabaja…
        answer: por las mañanas.
        distractors: [por las noches., los fines de semana.]
        evidence: Trabajo de lunes a viernes, de siete a dos, y por las tardes estudio francés.
        explanation: 她的上班時間是 **de siete a dos**（七點到兩點），下午學法文，可見上的是早班，不是夜班。她只在星期一到星期五上班，週末不用工作。
      - id: a1-exam-1-r1-3
        prompt: ¿Quién es Irene?
        answer: Una compañera de trabajo de Lucía.
        distractors: [La profesora de francés de Lucía., La hermana pequeña de Lucía.]
        evidence: Es camarera en la cafetería de mi hotel
        explanation: Irene 在 **la cafetería de mi hotel**（Lucía 上班那家飯店的咖啡廳）當服務生，所以兩人是同事。信裡沒有說誰教法文；su hermano 指的是 Irene 自己的兄弟，她和 Lucía 不是姊妹。
      - id: a1-exam-1-r1-4
        prompt: El sábado Lucía quiere…
        answer: comer fuera de casa.
        distractors: [escuchar un concierto., pasear por la playa.]
        evidence: El sábado por la mañana podemos visitar un museo y después comer pescado en mi restaurante favorito.
        explanation: 星期六的計畫是參觀博物館，再到 **mi restaurante favorito** 吃魚，也就是在外面用餐。海灘和演唱會都排在星期日。
      - id: a1-exam-1-r1-5
        prompt: ¿Qué necesita Lucía?
        answer: { text: una cámara de fotos, pictures: [camera] }
        distractors:
          - { text: una guitarra, pictures: [guitar] }
          - { text: unos libros, pictures: [books] }
        evidence: ¿Puedes traer mi cámara de fotos?
        explanation: 她請 Andrés 帶來的是 **mi cámara de fotos**（我的相機）。提到吉他和書，只是為了說明相機放在哪裡。
  - id: a1-exam-1-r2
    instructions: Va a leer unas notas y unos avisos. Elija el mensaje que corresponde a cada frase. Hay tres mensajes que no necesita.
    pool:
      - key: dentista
        title: Clínica Dental Arlanza
        text: Señora Ortega, su cita con el dentista no es el martes, es el jueves a las diez. Si no puede venir, llame por teléfono, por favor.
      - key: mercado
        title: Para Pablo
        text: Esta noche vienen los abuelos a cenar y no tenemos huevos ni patatas. ¿Puedes ir al mercado? Hay dinero en la mesa. Un beso, mamá.
      - key: museo
        title: Museo del Libro Antiguo
        text: Abierto de martes a domingo, de diez a siete. La entrada cuesta seis euros, pero los miércoles es gratis. No se pueden hacer fotos.
      - key: estacion
        title: Aviso a los viajeros
        text: Este fin de semana no hay trenes a Segovia. Con su billete pueden viajar en autobús. Sale cada hora de la puerta de la estación.
      - key: ascensor
        title: Hotel Puente Verde
        text: Señores clientes, hoy el ascensor no funciona. Si necesitan ayuda para llevar las maletas a su habitación, pueden preguntar en recepción. Muchas gracias.
      - key: reunion
        title: Para Carmen
        text: La reunión con el director es hoy a las cuatro, como siempre, aquí en la planta baja. Tus documentos están al lado del ordenador. Luis.
      - key: farmacia
        title: Farmacia Robledo
        text: Cerramos por vacaciones del 1 al 31 de agosto. Si necesita medicamentos, hay otra farmacia en la plaza Mayor, al lado del banco.
      - key: cumpleanos
        title: Para todos los compañeros
        text: ¡El viernes cumplo treinta años! Os espero en mi casa a las nueve, con música y tarta. No tenéis que traer nada. Sonia.
      - key: teatro
        title: Teatro La Ventana
        text: Las puertas se abren media hora antes del espectáculo. No se puede entrar con comida ni con bebida. La cafetería está a la derecha.
    items:
      - id: a1-exam-1-r2-1
        prompt: Un día a la semana no hay que pagar.
        answerKey: museo
        evidence: los miércoles es gratis
        explanation: 博物館 **los miércoles es gratis**（每週三免費），也就是一星期有一天不必付錢。車站公告雖然說可以改搭客運，但仍然要有車票，而且只限這個週末。
      - id: a1-exam-1-r2-2
        prompt: Hay que subir por la escalera.
        answerKey: ascensor
        evidence: hoy el ascensor no funciona
        explanation: 飯店公告說 **el ascensor no funciona**（電梯故障），所以只能走樓梯。給 Carmen 的留言也提到樓層，但會議就在一樓（planta baja），不必上樓。
      - id: a1-exam-1-r2-3
        prompt: Tiene que comprar comida.
        answerKey: mercado
        evidence: no tenemos huevos ni patatas. ¿Puedes ir al mercado?
        explanation: 家裡沒有蛋和馬鈴薯，媽媽留了錢，請 Pablo **ir al mercado**（去市場）買。Sonia 的邀請雖然提到蛋糕，但她說什麼都不用帶。
      - id: a1-exam-1-r2-4
        prompt: No abre durante un mes.
        answerKey: farmacia
        evidence: Cerramos por vacaciones del 1 al 31 de agosto.
        explanation: 藥局用 **Cerramos por vacaciones**（休假，暫停營業）公告八月整個月都不開。火車只停駛一個週末，博物館則只有星期一休館。
      - id: a1-exam-1-r2-5
        prompt: Hay que usar otro medio de transporte.
        answerKey: estacion
        evidence: no hay trenes a Segovia. Con su billete pueden viajar en autobús.
        explanation: 這個週末 **no hay trenes**（火車停駛），旅客要改搭客運，也就是換一種交通工具。牙醫診所通知的是另一個日期，藥局介紹的是另一家店，都和交通工具無關。
      - id: a1-exam-1-r2-6
        prompt: Va a hacer una fiesta.
        answerKey: cumpleanos
        evidence: ¡El viernes cumplo treinta años! Os espero en mi casa
        explanation: Sonia 說 **cumplo treinta años**（我要滿三十歲了），並邀同事到家裡，有音樂也有蛋糕，可見是生日派對。Pablo 家只是爺爺奶奶來吃晚餐，Carmen 要參加的則是工作會議。
  - id: a1-exam-1-r3
    instructions: Va a leer unos anuncios de lugares para comer en Valladolid y lo que dicen seis personas. Elija el anuncio adecuado para cada persona. Hay tres anuncios que no necesita.
    pool:
      - key: huerta
        title: La Huerta de Inés
        text: Ensaladas, sopas y arroces, todo solo con verduras y frutas de la región. Abrimos de martes a domingo, de ocho a once de la noche.
      - key: asador
        title: Casa Fermín
        text: La mejor carne de Castilla, en un pueblo a veinte kilómetros de la ciudad. Tenemos jardín con juegos para niños. Abierto sábados y domingos.
      - key: cafeteria
        title: Cafetería El Reloj
        text: Café, chocolate, zumos naturales y tostadas. Estamos enfrente de la estación de tren. Abrimos todos los días, de seis a doce de la mañana.
      - key: gallego
        title: Restaurante Mar del Faro
        text: Pescado fresco de Galicia todos los días. Estamos al lado de la catedral. Menú especial por cuarenta y cinco euros. Es necesario reservar mesa.
      - key: domicilio
        title: La Moto Roja
        text: ¿No quieres cocinar? Llama por teléfono y en treinta minutos estamos en tu puerta con pollo, pasta o hamburguesas. Solo por las noches.
      - key: menu
        title: Bar Los Arcos
        text: En el centro, de lunes a viernes, de una a cuatro. Dos platos, pan, bebida y postre por solo once euros. Servicio muy rápido.
      - key: musica
        title: Café La Luna
        text: Tapas de jamón, chorizo y calamares en el barrio de la universidad. Viernes y sábados, conciertos de guitarra a las diez de la noche. Solo adultos.
      - key: escuela
        title: La Cocina de Teo
        text: Aquí el cocinero eres tú. Primero preparas tortilla y paella con un profesor y después comes con tus compañeros. Sábados, de once a tres.
      - key: pasteleria
        title: Pastelería Santa Rita
        text: Helados, pasteles y tartas de cumpleaños. Tenemos una terraza muy tranquila cerca del río. Abrimos todas las tardes, de cuatro y media a ocho.
    items:
      - id: a1-exam-1-r3-1
        prompt: "Ramón: «Trabajo en un banco de la plaza Mayor y a mediodía tengo poco tiempo para comer. Busco un lugar barato cerca de la oficina»."
        answerKey: menu
        evidence: por solo once euros. Servicio muy rápido.
        explanation: Ramón 的午餐要便宜、省時又離公司近。Bar Los Arcos 在市中心，套餐 **por solo once euros**（只要十一歐元），出餐也快。Mar del Faro 的套餐要四十五歐元；La Moto Roja 只有晚上營業。
      - id: a1-exam-1-r3-2
        prompt: "Elena: «El jueves quiero salir a cenar con mi amiga Clara. Necesito un buen restaurante para ella, porque no come carne ni pescado»."
        answerKey: huerta
        evidence: todo solo con verduras y frutas de la región
        explanation: Clara 不吃肉也不吃魚，La Huerta de Inés 的菜 **solo con verduras y frutas**（只用蔬果），星期四晚上也有營業。Casa Fermín 主打肉類，Mar del Faro 主打鮮魚，都不適合。
      - id: a1-exam-1-r3-3
        prompt: "Javier: «El domingo quiero comer fuera con mi mujer y mis dos hijos, de cuatro y seis años. Tenemos coche y nos gusta el campo»."
        answerKey: asador
        evidence: en un pueblo a veinte kilómetros de la ciudad. Tenemos jardín con juegos para niños.
        explanation: Casa Fermín 在郊外的村子，星期日有開，還有 **juegos para niños**（兒童遊樂設施），正適合喜歡鄉間的 Javier 一家。Pastelería Santa Rita 只賣甜點，下午四點半才開；Bar Los Arcos 週末不營業。
      - id: a1-exam-1-r3-4
        prompt: "Nuria: «Soy enfermera y trabajo por las noches. Salgo del hospital a las siete y me gusta desayunar bien antes de volver a casa»."
        answerKey: cafeteria
        evidence: Café, chocolate, zumos naturales y tostadas. … de seis a doce de la mañana
        explanation: Nuria 早上七點下班後想吃早餐，只有 Cafetería El Reloj 在 **de seis a doce de la mañana** 營業。「晚上」是她上班的時間，不是用餐的時間，所以不能選晚上才開的 La Moto Roja。
      - id: a1-exam-1-r3-5
        prompt: "Marco: «Soy italiano y estudio en la universidad. Me encanta la comida española y quiero aprender a hacer platos típicos los fines de semana»."
        answerKey: escuela
        evidence: Primero preparas tortilla y paella con un profesor
        explanation: Marco 想學做西班牙菜，La Cocina de Teo 每週六讓客人 **con un profesor**（跟著老師）下廚。Café La Luna 雖然在大學區，也賣西班牙小菜，卻沒有教做菜。
      - id: a1-exam-1-r3-6
        prompt: "Beatriz: «Hoy estoy muy cansada y no tengo nada en la nevera. No quiero salir, prefiero cenar en el sofá y escuchar música»."
        answerKey: domicilio
        evidence: Llama por teléfono y en treinta minutos estamos en tu puerta
        explanation: Beatriz 不想出門，La Moto Roja 說 **estamos en tu puerta**（我們就到你家門口），表示有外送。Café La Luna 雖然有音樂，但得出門才聽得到。
  - id: a1-exam-1-r4
    instructions: Va a leer el programa de la Semana de las Artes de un centro cultural de Burgos. Elija la opción correcta para cada pregunta.
    passages:
      - title: Centro Cultural Las Fuentes. Semana de las Artes
        text: |-
          LUNES. Fotografía
          Exposición «Pueblos del norte», con cien fotos de Marta Soler, una médica de Toledo que vive en Bilbao. De 10:00 a 20:00, en la primera planta. Entrada gratis.

          MARTES. Cine
          «Un verano en París», la historia de un cocinero italiano en Francia. Película en español. A las 19:00, en la sala grande. Precio: 4 euros.

          MIÉRCOLES. Pintura
          Clase para niños de seis a doce años. Los padres y los abuelos pueden esperar en la cafetería. De 17:00 a 19:00. Precio: 5 euros.

          JUEVES. Baile
          Clase de tango con dos profesores argentinos. Puedes venir solo o con amigos. Es necesario traer zapatos cómodos; nosotros ponemos la música y las bebidas. A las 20:00. Precio: 6 euros.

          VIERNES. Música
          Concierto de piano a las 21:00, en el jardín (si llueve, en la biblioteca). Precio: 10 euros; estudiantes, 7 euros. Venta de entradas en la cafetería.

          SÁBADO. Excursión
          Viaje en autobús a León. Por la mañana, visita a la catedral; después de comer, tiempo libre para ir de compras. Salimos a las 8:00 de la puerta del centro cultural y volvemos a Burgos a las 20:00. Precio: 35 euros, con comida.
    items:
      - id: a1-exam-1-r4-1
        prompt: La casa de Marta Soler está en…
        answer: Bilbao.
        distractors: [Toledo., Burgos.]
        evidence: una médica de Toledo que vive en Bilbao
        explanation: 節目表說她 **vive en Bilbao**（住在畢爾包）。de Toledo 表示她是托雷多人，不是現在的住處；布哥斯則是舉辦展覽的城市。
      - id: a1-exam-1-r4-2
        prompt: En la película del martes hablan…
        answer: español.
        distractors: [francés., italiano.]
        evidence: Película en español.
        explanation: 節目表註明 **Película en español**（西班牙語發音）。義大利是主角的國籍，法國是故事發生的地點，都不是指電影的語言。
      - id: a1-exam-1-r4-3
        prompt: La clase de pintura es de…
        answer: dos horas.
        distractors: [cinco horas., seis horas.]
        evidence: De 17:00 a 19:00.
        explanation: 繪畫課從下午五點上到七點，一共 **dos horas**（兩小時）。文中的「五」是費用五歐元，「六」是參加的最低年齡。
      - id: a1-exam-1-r4-4
        prompt: A la clase del jueves hay que ir con…
        answer: zapatos para bailar.
        distractors: [una botella de agua., un amigo o una amiga.]
        evidence: Es necesario traer zapatos cómodos
        explanation: 文中的 **Es necesario** 和題目的 hay que 都表示「必須」，探戈課一定要帶的是好穿、方便跳舞的鞋。飲料由主辦單位準備；一個人也可以參加，不必找朋友。
      - id: a1-exam-1-r4-5
        prompt: Con mal tiempo, el concierto es en…
        answer: la biblioteca.
        distractors: [la cafetería., la sala grande.]
        evidence: si llueve, en la biblioteca
        explanation: 題目的 mal tiempo（天氣不好）對應 **si llueve**（如果下雨），這時音樂會從花園改到圖書館。咖啡廳是售票的地方，sala grande 則是星期二放電影的場地。
      - id: a1-exam-1-r4-6
        prompt: Los estudiantes pagan menos que otras personas el…
        answer: viernes.
        distractors: [miércoles., jueves.]
        evidence: "Precio: 10 euros; estudiantes, 7 euros."
        explanation: 只有星期五的音樂會另外列出 **estudiantes** 的票價：全票十歐元，學生七歐元。星期三和星期四的課雖然比較便宜，但每個人的價錢都一樣。
      - id: a1-exam-1-r4-7
        prompt: No necesitas dinero para…
        answer: ver las fotos.
        distractors: [ver la película., aprender tango.]
        evidence: Exposición «Pueblos del norte», con cien fotos … Entrada gratis.
        explanation: 星期一的攝影展寫著 **Entrada gratis**（免費入場）。看電影要四歐元，探戈課要六歐元。
      - id: a1-exam-1-r4-8
        prompt: En el programa del sábado, la tarde es para…
        answer: ir a las tiendas.
        distractors: [ver un monumento., viajar a León.]
        evidence: después de comer, tiempo libre para ir de compras
        explanation: 午餐後是自由時間，可以 **ir de compras**（逛街購物）。前往雷昂是早上八點出發，參觀主教座堂這座古蹟也排在上午。
listening:
  - id: a1-exam-1-l1
    instructions: Va a escuchar cinco conversaciones. Cada conversación se escucha dos veces. Elija la imagen que responde a cada pregunta.
    items:
      - id: a1-exam-1-l1-1
        script:
          - { speaker: Camarero, voice: male, text: "Buenas tardes. Hoy tenemos pollo, pescado y paella." }
          - { speaker: Mujer, voice: female, text: "El pescado no me gusta. ¿La paella es para una persona?" }
          - { speaker: Camarero, voice: male, text: "No, lo siento, es para dos." }
          - { speaker: Mujer, voice: female, text: "Entonces, el pollo. Y agua, por favor." }
        prompt: ¿Qué va a comer la mujer?
        answer: { text: pollo, pictures: [poultry-leg] }
        distractors:
          - { text: pescado, pictures: [fish] }
          - { text: paella, pictures: [shallow-pan-of-food] }
        evidence: Entonces, el pollo.
        explanation: 她最後說 **Entonces, el pollo**（那就雞肉吧）。她不喜歡魚；她雖然問了西班牙燉飯，但那是兩人份，所以沒有點。
      - id: a1-exam-1-l1-2
        script:
          - { speaker: Mujer, voice: female, text: "Carlos, ¿mañana vas a Bilbao en coche?" }
          - { speaker: Hombre, voice: male, text: "No, mi mujer necesita el coche para ir al trabajo." }
          - { speaker: Mujer, voice: female, text: "¿Y por qué no vas en avión?" }
          - { speaker: Hombre, voice: male, text: "Es muy caro. Ya tengo billete para el tren de las ocho." }
        prompt: ¿Cómo va a viajar el hombre a Bilbao?
        answer: { text: en tren, pictures: [high-speed-train] }
        distractors:
          - { text: en coche, pictures: [automobile] }
          - { text: en avión, pictures: [airplane] }
        evidence: Ya tengo billete para el tren de las ocho.
        explanation: 他已經買好 **billete para el tren**（火車票）。汽車要留給太太開去上班，飛機則是太貴。
      - id: a1-exam-1-l1-3
        script:
          - { speaker: Hombre, voice: male, text: "La película empieza a las ocho. ¿Quedamos a las siete en el cine?" }
          - { speaker: Mujer, voice: female, text: "No puedo, a esa hora salgo de la oficina. Mejor a las siete y media." }
          - { speaker: Hombre, voice: male, text: "Vale, muy bien. Yo compro las entradas." }
        prompt: ¿A qué hora quedan?
        answer: { text: a las siete y media, pictures: [seven-thirty], caption: "19:30" }
        distractors:
          - { text: a las siete en punto, pictures: [seven-oclock], caption: "19:00" }
          - { text: a las ocho en punto, pictures: [eight-oclock], caption: "20:00" }
        evidence: Mejor a las siete y media.
        explanation: 女子提議 **a las siete y media**（七點半），男子也答應了。七點是她下班的時間，八點是電影開演的時間。
      - id: a1-exam-1-l1-4
        script:
          - { speaker: Mujer, voice: female, text: "Oye, Miguel, ¿tu hermana es profesora, como tú?" }
          - { speaker: Hombre, voice: male, text: "No, ella trabaja en un hospital de Salamanca." }
          - { speaker: Mujer, voice: female, text: "Ah, ¿es médica?" }
          - { speaker: Hombre, voice: male, text: "No, no. Está en la cocina. Hace la comida para trescientas personas todos los días." }
        prompt: ¿En qué trabaja la hermana de Miguel?
        answer: { text: cocinera, pictures: [woman-cook] }
        distractors:
          - { text: profesora, pictures: [woman-teacher] }
          - { text: médica, pictures: [woman-health-worker] }
        evidence: Está en la cocina. Hace la comida para trescientas personas
        explanation: 她在廚房 **hace la comida**（做飯），所以是廚師。她雖然在醫院上班，卻不是醫師；當老師的是 Miguel 自己。
      - id: a1-exam-1-l1-5
        script:
          - { speaker: Hombre, voice: male, text: "Hola, hija. ¿Qué tal en Oviedo? ¿Llueve mucho?" }
          - { speaker: Mujer, voice: female, text: "Hoy no, papá. Hace sol y estoy en el parque. ¿Y en Ávila?" }
          - { speaker: Hombre, voice: male, text: "Aquí nieva y hace mucho frío. Tu madre y yo no salimos de casa." }
        prompt: ¿Qué tiempo hace hoy en Oviedo?
        answer: { text: sol, pictures: [sun] }
        distractors:
          - { text: lluvia, pictures: [cloud-with-rain] }
          - { text: nieve, pictures: [snowflake] }
        evidence: Hace sol y estoy en el parque.
        explanation: 人在奧維耶多的女兒說 **Hace sol**（出太陽）。爸爸問雨下得多不多，她回答今天沒有；下雪的是爸爸所在的阿維拉。
  - id: a1-exam-1-l2
    instructions: Va a escuchar cinco mensajes. Cada mensaje se escucha dos veces. Elija la imagen que corresponde a cada uno; hay tres imágenes que no necesita.
    pool:
      - { key: avion, text: un avión, pictures: [airplane] }
      - { key: tren, text: un tren, pictures: [high-speed-train] }
      - { key: medicamento, text: un medicamento, pictures: [pill] }
      - { key: cuadro, text: un cuadro, pictures: [framed-picture] }
      - { key: fruta, text: fruta, pictures: [red-apple, banana] }
      - { key: habitacion, text: una habitación de hotel, pictures: [bed, key] }
      - { key: pan, text: pan, pictures: [baguette-bread] }
      - { key: cine, text: una película, pictures: [clapper-board, popcorn] }
    items:
      - id: a1-exam-1-l2-1
        script:
          - { speaker: Mujer, voice: female, text: "Señores clientes, hoy tenemos las manzanas y los plátanos a un euro el kilo. Están a la entrada, al lado de la panadería." }
        prompt: Mensaje 1
        answerKey: fruta
        evidence: las manzanas y los plátanos a un euro el kilo
        explanation: 特價的是 **las manzanas y los plátanos**（蘋果和香蕉），所以選水果。提到麵包區（panadería）只是為了說明位置。
      - id: a1-exam-1-l2-2
        script:
          - { speaker: Hombre, voice: male, text: "Atención, por favor. El vuelo a Santiago de Compostela sale a las once y cuarto. Los pasajeros tienen que ir a la puerta doce." }
        prompt: Mensaje 2
        answerKey: avion
        evidence: El vuelo a Santiago de Compostela sale a las once y cuarto.
        explanation: 關鍵字是 **vuelo**（班機），可見這是機場廣播。火車站也會廣播出發時間，但不會用這個字。
      - id: a1-exam-1-l2-3
        script:
          - { speaker: Mujer, voice: female, text: "En esta sala pueden ver una obra muy famosa. Es el pueblo del pintor, con sus montañas. Los colores son muy bonitos, ¿verdad?" }
        prompt: Mensaje 3
        answerKey: cuadro
        evidence: Es el pueblo del pintor, con sus montañas.
        explanation: 從 **pintor**（畫家）和 colores（色彩）可以知道，導覽員正在介紹一幅畫。這裡的 sala 是展覽室，不是電影院的影廳。
      - id: a1-exam-1-l2-4
        script:
          - { speaker: Hombre, voice: male, text: "Una doble con baño para tres noches, ¿verdad? Aquí tiene su llave. Es la doscientos cinco, en la segunda planta." }
        prompt: Mensaje 4
        answerKey: habitacion
        evidence: Una doble con baño para tres noches
        explanation: 櫃台人員說的 **una doble con baño** 是附衛浴的雙人房，「三個晚上」和「鑰匙」也都指向飯店房間。205 是房號，不是車次或班機號碼。
      - id: a1-exam-1-l2-5
        script:
          - { speaker: Mujer, voice: female, text: "Esto es muy bueno para el dolor de cabeza. Tiene que tomar una pastilla con agua después del desayuno y otra antes de dormir." }
        prompt: Mensaje 5
        answerKey: medicamento
        evidence: para el dolor de cabeza. Tiene que tomar una pastilla
        explanation: 聽到 dolor de cabeza（頭痛）和 **pastilla**（藥丸），就知道說的是藥。早餐後和睡前是服藥的時間，與麵包、床的圖片無關。
  - id: a1-exam-1-l3
    instructions: Va a escuchar a Laura y a Sergio, que hablan de sus compañeros de una oficina de Madrid. Cada descripción se escucha dos veces. Elija la frase que corresponde a cada persona; hay tres frases que no necesita.
    pool:
      - { key: idiomas, text: sabe varios idiomas. }
      - { key: cerca, text: vive cerca del trabajo. }
      - { key: deporte, text: hace mucho deporte. }
      - { key: salud, text: hoy no está bien. }
      - { key: vacaciones, text: está de vacaciones. }
      - { key: hijos, text: tiene tres hijos. }
      - { key: cocina, text: cocina muy bien. }
      - { key: lee, text: lee mucho. }
      - { key: coche, text: va al trabajo en coche. }
      - { key: instrumento, text: toca un instrumento. }
      - { key: extranjero, text: es de otro país. }
    items:
      - id: a1-exam-1-l3-1
        script:
          - { speaker: Laura, voice: female, text: "Alberto es el director. Tiene coche, pero siempre viene a pie, porque su casa está a cinco minutos de la oficina." }
        prompt: Alberto…
        answerKey: cerca
        evidence: su casa está a cinco minutos de la oficina
        explanation: 他家 **a cinco minutos de la oficina**（離辦公室五分鐘），表示住得很近。他雖然有車，卻都走路上班。
      - id: a1-exam-1-l3-2
        script:
          - { speaker: Sergio, voice: male, text: "Cristina es de aquí, de Madrid. Trabaja con los clientes extranjeros porque habla inglés, alemán y un poco de chino." }
        prompt: Cristina…
        answerKey: idiomas
        evidence: habla inglés, alemán y un poco de chino
        explanation: 她 **habla inglés, alemán y un poco de chino**，也就是會好幾種語言。來自外國的是她的客戶，她自己是馬德里人。
      - id: a1-exam-1-l3-3
        script:
          - { speaker: Laura, voice: female, text: "Esta mañana Tomás no está en la oficina. Está en la cama, con fiebre, y por la tarde va al médico." }
        prompt: Tomás…
        answerKey: salud
        evidence: Está en la cama, con fiebre
        explanation: 他 **con fiebre**（發燒）躺在床上，下午還要看醫生，可見身體不舒服。他沒來上班是因為生病，不是去度假。
      - id: a1-exam-1-l3-4
        script:
          - { speaker: Sergio, voice: male, text: "A Pilar le encantan las novelas. Siempre lleva un libro en el bolso y todas las semanas va a la biblioteca." }
        prompt: Pilar…
        answerKey: lee
        evidence: le encantan las novelas. Siempre lleva un libro en el bolso
        explanation: 她很愛 **las novelas**（小說），隨身帶書，又每星期上圖書館，可見常常閱讀。錄音沒有說她讀外文書，不能推論她會多種語言。
      - id: a1-exam-1-l3-5
        script:
          - { speaker: Laura, voice: female, text: "Diego, el secretario, es padre de dos niñas y un niño. La mayor tiene diez años y toca el piano." }
        prompt: Diego…
        answerKey: hijos
        evidence: es padre de dos niñas y un niño
        explanation: 他是 **dos niñas y un niño**（兩女一男）的爸爸，一共有三個孩子。會彈鋼琴的是大女兒，不是他。
      - id: a1-exam-1-l3-6
        script:
          - { speaker: Sergio, voice: male, text: "Rosa corre todas las mañanas, va a la piscina después del trabajo y juega al tenis con sus tres hermanos." }
        prompt: Rosa…
        answerKey: deporte
        evidence: corre todas las mañanas, va a la piscina
        explanation: 她每天早上 **corre**（跑步），還游泳、打網球，運動量很大。tres hermanos 是三個兄弟姊妹，不是三個孩子。
      - id: a1-exam-1-l3-7
        script:
          - { speaker: Laura, voice: female, text: "Los viernes Óscar prepara en casa una tortilla o una tarta para todos los compañeros. ¡Sus platos siempre están muy ricos!" }
        prompt: Óscar…
        answerKey: cocina
        evidence: ¡Sus platos siempre están muy ricos!
        explanation: 他親手做的菜 **están muy ricos**（很好吃），表示廚藝很好。en casa 只是說他在家做菜，沒有提到住得近不近。
      - id: a1-exam-1-l3-8
        script:
          - { speaker: Sergio, voice: male, text: "Esta semana Julia no trabaja. Está con su novio en un hotel de Galicia, al lado de la playa. ¡Qué suerte!" }
        prompt: Julia…
        answerKey: vacaciones
        evidence: Esta semana Julia no trabaja. Está con su novio en un hotel de Galicia
        explanation: 她這星期 **no trabaja**（不上班），和男朋友住在海邊的飯店，可見正在度假，不是請病假。加利西亞只是她度假的地點，而且就在西班牙境內，不能據此說她是外國人。
  - id: a1-exam-1-l4
    instructions: Va a escuchar a Marina, que habla con su amigo Raúl de un viaje a Gijón. La conversación se escucha dos veces. Complete cada frase con la opción correcta; hay una opción que no necesita.
    script:
      - { speaker: Raúl, voice: male, text: "¡Hola, Marina! Este fin de semana vas a Gijón, ¿no?" }
      - { speaker: Marina, voice: female, text: "Sí, voy a ver a mi hermana Ana." }
      - { speaker: Raúl, voice: male, text: "¿Todavía trabaja en el museo?" }
      - { speaker: Marina, voice: female, text: "No, ahora es profesora en la universidad. El viernes tiene clase y no puede ir a la estación, por eso me espera a las ocho en la plaza Mayor." }
      - { speaker: Raúl, voice: male, text: "¿Y duermes en su casa?" }
      - { speaker: Marina, voice: female, text: "No, su piso es muy pequeño. Tengo una habitación en un hotel del centro." }
      - { speaker: Raúl, voice: male, text: "¿Qué vais a hacer el sábado?" }
      - { speaker: Marina, voice: female, text: "Por la mañana vamos a correr. Ana siempre corre en el parque, pero yo quiero ver el mar, así que vamos a la playa. Después comemos en su casa: su novio hace un pescado muy bueno." }
      - { speaker: Raúl, voice: male, text: "¿Y por la noche?" }
      - { speaker: Marina, voice: female, text: "Vamos a un concierto de guitarra. Es en el parque y es gratis." }
      - { speaker: Raúl, voice: male, text: "¡Qué bien! ¿Y cuándo vuelves?" }
      - { speaker: Marina, voice: female, text: "El lunes por la tarde. Antes quiero ir al mercado, porque mis padres quieren un queso de Asturias y en la tienda del hotel es muy caro." }
      - { speaker: Raúl, voice: male, text: "¡Pues buen viaje!" }
    pool:
      - { key: universidad, text: en la universidad. }
      - { key: plaza, text: en una plaza. }
      - { key: hotel, text: en un hotel. }
      - { key: playa, text: en la playa. }
      - { key: casa, text: en casa de Ana. }
      - { key: parque, text: en un parque. }
      - { key: mercado, text: en el mercado. }
      - { key: museo, text: en un museo. }
    items:
      - id: a1-exam-1-l4-1
        prompt: La hermana de Marina trabaja…
        answerKey: universidad
        evidence: ahora es profesora en la universidad
        explanation: Raúl 以為 Ana 還在博物館工作，Marina 更正說她現在是 **profesora en la universidad**（大學老師）。
      - id: a1-exam-1-l4-2
        prompt: El viernes las dos hermanas quedan…
        answerKey: plaza
        evidence: me espera a las ocho en la plaza Mayor
        explanation: Marina 說 Ana **me espera**（等我）的地點是主廣場，也就是兩人約在那裡碰面。Ana 當天雖然有課，但她們不是約在大學。
      - id: a1-exam-1-l4-3
        prompt: Marina va a dormir…
        answerKey: hotel
        evidence: Tengo una habitación en un hotel del centro.
        explanation: Marina 訂了 **una habitación en un hotel**（飯店房間）。Ana 的公寓太小，所以她不住那裡。
      - id: a1-exam-1-l4-4
        prompt: El sábado van a hacer deporte…
        answerKey: playa
        evidence: yo quiero ver el mar, así que vamos a la playa
        explanation: 題目的 hacer deporte 指的是跑步。Ana 平常在公園跑，但 Marina 想看海，所以這次 **vamos a la playa**（我們去海灘）。
      - id: a1-exam-1-l4-5
        prompt: La comida del sábado es…
        answerKey: casa
        evidence: Después comemos en su casa
        explanation: 跑完步後 **comemos en su casa**，這裡的 su 指 Ana。魚是 Ana 的男朋友做的，她們不是在海灘或飯店用餐。
      - id: a1-exam-1-l4-6
        prompt: Van a escuchar música…
        answerKey: parque
        evidence: Vamos a un concierto de guitarra. Es en el parque
        explanation: 題目的 escuchar música 對應 **un concierto de guitarra**（吉他音樂會），地點在公園。廣場是星期五碰面的地方，不是音樂會的場地。
      - id: a1-exam-1-l4-7
        prompt: Marina va a comprar algo para su familia…
        answerKey: mercado
        evidence: quiero ir al mercado, porque mis padres quieren un queso de Asturias
        explanation: 她要 **ir al mercado**（去市場）幫父母買乳酪。飯店的商店也有賣，但是太貴了。
writing:
  - id: a1-exam-1-w1
    prompts:
      - instructions:
          es: Usted vive en Madrid y quiere hacer un curso de cocina española. Complete el formulario de la escuela.
          zh: 你住在馬德里，想上西班牙料理課。請填寫學校的報名表。
        passage:
          title: Escuela de Cocina La Cuchara Azul. Formulario de inscripción
          text: |-
            Nombre y apellido:
            Nacionalidad:
            Edad:
            Profesión:
            Dirección:
            ¿Qué días puede venir a clase?
            ¿Cuál es su plato español favorito?
            ¿Por qué quiere hacer este curso?
        requiredPoints:
          - { es: "Escribir su nombre, su apellido, su nacionalidad y su edad", zh: 寫出姓名、國籍和年齡 }
          - { es: Indicar su profesión y su dirección, zh: 填寫職業和地址 }
          - { es: Decir qué días puede ir a clase, zh: 說明哪幾天可以上課 }
          - { es: Decir cuál es su plato español favorito, zh: 寫出最喜歡的西班牙菜 }
          - { es: Explicar por qué quiere hacer el curso, zh: 說明想上這門課的原因 }
        modelAnswer: |-
          Elena Lin
          Taiwanesa
          Veintiocho años
          Enfermera
          Calle Mayor, 15, Madrid
          Los martes y los jueves.
          La paella.
          Quiero cocinar para mis amigos.
  - id: a1-exam-1-w2
    prompts:
      - instructions:
          es: Usted está de vacaciones en una ciudad del norte de España. Escriba una postal a un amigo o a una amiga.
          zh: 你正在西班牙北部的一座城市度假。請寫一張明信片給朋友。
        requiredPoints:
          - { es: Saludar, zh: 問候對方 }
          - { es: Decir dónde está y cómo es la ciudad, zh: 說明你在哪裡，並描述這座城市 }
          - { es: Contar qué hace todos los días, zh: 說說你每天做些什麼 }
          - { es: Decir cuándo vuelve a casa, zh: 告訴對方你什麼時候回家 }
          - { es: Despedirse, zh: 道別 }
        modelAnswer: |-
          ¡Hola, Marta!

          Estoy de vacaciones en San Sebastián. Es una ciudad pequeña y muy bonita. Todos los días voy a la playa y ceno en el centro. Vuelvo a casa el domingo.

          Un abrazo,
          Elena
