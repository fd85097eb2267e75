id: a1-exam-2
level: A1
examNumber: 2
oralCardIds: [a1-oral-1-2, a1-oral-2-2, a1-oral-3-2]
reading:
  - id: a1-exam-2-r1
    instructions: Va a leer un correo electrónico de Daniel a su tía Mercedes. Elija la opción correcta para cada pregunta.
    passages:
      - title: Noticias de Granada
        text: |-
          Querida tía Mercedes:

          ¿Cómo estás? Yo estoy muy contento porque ya tengo piso en Granada. Es un cuarto sin ascensor y es un poco antiguo, pero tiene mucha luz, tres dormitorios y una terraza muy bonita. Está lejos del centro, pero puedo ir a pie a la universidad en cinco minutos. Vivo con dos chicos: Hugo, que es de Almería y estudia Medicina conmigo, y Paolo, un italiano que trabaja en una tienda de deportes.

          Tengo clase todas las mañanas y por las tardes estudio en la biblioteca. Los sábados limpiamos la casa y hacemos la compra, y los domingos siempre vamos los tres a Sierra Nevada, porque nos gusta mucho caminar por la montaña.

          Mi habitación es grande. Tiene una cama nueva, un armario y una mesa para mi ordenador, pero no hay silla. Mañana voy a comprar una en una tienda del barrio.

          En diciembre voy a Sevilla y podemos comer juntos. ¿Qué tal están los primos?

          Muchos besos,
          Daniel
    items:
      - id: a1-exam-2-r1-1
        prompt: En este correo, Daniel habla de…
        answer: su vida de estudiante.
        distractors: [su trabajo en una tienda., sus vacaciones en Sevilla.]
        evidence: ya tengo piso en Granada … Tengo clase todas las mañanas y por las tardes estudio en la biblioteca
        explanation: Daniel 介紹了住處、室友和作息，從 **Tengo clase todas las mañanas**（我每天早上都有課）可知他談的是學生生活。在商店工作的是 Paolo；塞維亞他十二月才要去，信裡只提到可以一起吃飯。
      - id: a1-exam-2-r1-2
        prompt: El piso de Daniel está…
        answer: cerca de la universidad.
        distractors: [en el centro de la ciudad., en un edificio nuevo.]
        evidence: puedo ir a pie a la universidad en cinco minutos
        explanation: 他 **a pie**（走路）五分鐘就能到大學，可見公寓離大學很近。信裡說公寓離市中心很遠，而且有點老舊；新的是他的床。
      - id: a1-exam-2-r1-3
        prompt: ¿Quién es Hugo?
        answer: Un compañero de clase de Daniel.
        distractors: [Un amigo italiano de Daniel., Uno de los primos de Daniel.]
        evidence: Hugo, que es de Almería y estudia Medicina conmigo
        explanation: Hugo **estudia Medicina conmigo**（和我一起讀醫學），所以是 Daniel 的同學。義大利人是另一位室友 Paolo；primos 是 Daniel 在信末問候的親戚，沒有和他住在一起。
      - id: a1-exam-2-r1-4
        prompt: Los domingos Daniel…
        answer: va de excursión.
        distractors: [va al supermercado., estudia en casa.]
        evidence: los domingos siempre vamos los tres a Sierra Nevada, porque nos gusta mucho caminar por la montaña
        explanation: 星期天他們三個人都去 **caminar por la montaña**（到山上健行），也就是去郊遊。採買是星期六的事；讀書則是下午在圖書館。
      - id: a1-exam-2-r1-5
        prompt: ¿Qué va a comprar Daniel?
        answer: { text: una silla, pictures: [chair] }
        distractors:
          - { text: una cama, pictures: [bed] }
          - { text: un ordenador, pictures: [laptop] }
        evidence: pero no hay silla. Mañana voy a comprar una
        explanation: 房間裡 **no hay silla**（沒有椅子），下一句的 una 指的就是椅子。床和電腦他都已經有了。
  - id: a1-exam-2-r2
    instructions: Va a leer unas notas y unos avisos. Elija el mensaje que corresponde a cada frase. Hay tres mensajes que no necesita.
    pool:
      - key: agua
        title: Aviso a los vecinos
        text: El martes no hay agua en el edificio de nueve de la mañana a dos de la tarde. Para más información, pregunten en el primero izquierda.
      - key: examen
        title: Escuela de Idiomas Azahar
        text: El examen de alemán del jueves no es en el aula 3, es en la biblioteca. La hora es la misma, las diez de la mañana.
      - key: zapateria
        title: Zapatería Paso Largo
        text: Solo esta semana, todas las botas de sesenta euros cuestan treinta y cinco. Abrimos de lunes a sábado. Puede pagar en efectivo o con tarjeta.
      - key: piscina
        title: Piscina Las Dunas
        text: Es necesario ducharse antes de entrar en el agua. Los menores de doce años tienen que venir con su padre, su madre u otro adulto.
      - key: perro
        title: Para Rocío
        text: Hoy llego tarde porque tengo partido de baloncesto. ¿Puedes ir al parque con el perro? Su comida está en la cocina, debajo de la ventana. Papá.
      - key: libreria
        title: Librería El Faro
        text: Señor Vargas, ya tenemos su diccionario de francés. Cuesta veintidós euros. Puede venir a buscarlo de lunes a viernes, por la mañana o por la tarde.
      - key: jardin
        title: Jardín Los Naranjos
        text: Abierto todos los días del año, de nueve a seis. Tenemos plantas de cuarenta países. Por favor, no coja flores. La entrada cuesta tres euros.
      - key: sofa
        title: Para Manuel
        text: El sofá nuevo llega mañana a las cinco y yo a esa hora estoy en clase. ¿Puedes estar tú en casa para abrir la puerta? Inma.
      - key: equipo
        title: Club Deportivo La Bahía
        text: Buscamos chicas de dieciocho a treinta años para nuestro equipo de fútbol. Jugamos los sábados por la mañana, siempre en el campo de la universidad.
    items:
      - id: a1-exam-2-r2-1
        prompt: Los niños no pueden ir solos.
        answerKey: piscina
        evidence: Los menores de doce años tienen que venir con su padre, su madre u otro adulto
        explanation: 游泳池規定 **los menores de doce años**（未滿十二歲的孩子）必須有大人陪同。足球隊的公告也提到年齡，但那是在招募成年球員。
      - id: a1-exam-2-r2-2
        prompt: Van a recibir un mueble.
        answerKey: sofa
        evidence: El sofá nuevo llega mañana a las cinco
        explanation: 明天會送到家裡的 **sofá**（沙發）是一件 mueble（家具）。書店到貨的是字典，而且要客人自己去拿。
      - id: a1-exam-2-r2-3
        prompt: Es más barato durante unos días.
        answerKey: zapateria
        evidence: Solo esta semana, todas las botas de sesenta euros cuestan treinta y cinco
        explanation: 鞋店的靴子 **solo esta semana**（只有這個星期）從六十歐元降到三十五歐元。書店和花園也寫了價錢，但都沒有降價。
      - id: a1-exam-2-r2-4
        prompt: Durante unas horas no es posible ducharse.
        answerKey: agua
        evidence: no hay agua en el edificio de nueve de la mañana a dos de la tarde
        explanation: 大樓從早上九點到下午兩點 **no hay agua**（停水），這段時間就不能洗澡。游泳池的告示雖然有 ducharse 這個字，卻是要求大家下水前先淋浴。
      - id: a1-exam-2-r2-5
        prompt: Tiene que pasear con un animal.
        answerKey: perro
        evidence: ¿Puedes ir al parque con el perro?
        explanation: 爸爸請 Rocío **ir al parque con el perro**（帶狗去公園），也就是去遛狗。花園的告示只提到植物和花，沒有提到動物。
      - id: a1-exam-2-r2-6
        prompt: Los estudiantes tienen que ir a otra sala.
        answerKey: examen
        evidence: no es en el aula 3, es en la biblioteca
        explanation: 德語考試 **no es en el aula 3**（不在 3 號教室），改到圖書館舉行。Inma 的留言只說她那時在上課；足球隊則固定在大學的球場踢球，兩者都沒有換地點。
  - id: a1-exam-2-r3
    instructions: Va a leer unos anuncios de casas, pisos y habitaciones de la provincia de Málaga y lo que dicen seis personas. Elija el anuncio adecuado para cada persona. Hay tres anuncios que no necesita.
    pool:
      - key: estudiantes
        title: Calle del Limonero
        text: Alquilamos una habitación en un piso de tres chicas, al lado de la universidad. De septiembre a junio, 280 euros al mes. Solo mujeres. Sin animales.
      - key: playa
        title: Edificio Las Olas
        text: Apartamento para dos personas a cincuenta metros de la playa, con terraza y aire acondicionado. Se alquila por semanas, de junio a septiembre.
      - key: campo
        title: Casa Los Olivos
        text: Se alquila casa en la montaña, cerca de Ronda, solo sábados y domingos. Tiene diez camas, tres baños y un salón muy grande.
      - key: familia
        title: Avenida de las Palmeras
        text: Se vende piso de cuatro dormitorios y dos baños. Tercera planta, sin ascensor. En un barrio tranquilo, con dos colegios y un parque muy cerca.
      - key: bajo
        title: Plaza del Jazmín
        text: Se vende piso de un dormitorio en la planta baja. Cocina y baño nuevos. Enfrente hay un mercado, una farmacia y un centro de salud.
      - key: aeropuerto
        title: Edificio Poniente
        text: Se alquila apartamento con muebles para una persona, a cinco minutos del aeropuerto. Tiene garaje. Mínimo un año, 650 euros al mes. Sin animales.
      - key: extranjeros
        title: Casa de Lola y Paco
        text: Somos una familia de Málaga y tenemos una habitación para estudiantes de otros países, chicos o chicas. Desayunas y cenas con nosotros. 170 euros por semana.
      - key: jardin
        title: Camino del Pinar
        text: Se alquila para todo el año casa de dos dormitorios, sin muebles, en un pueblo a una hora de Málaga. Jardín grande, perfecto para perros.
      - key: centro
        title: Apartamentos La Torre
        text: En el centro de Málaga, entre la catedral y los museos. Para una o dos personas, 70 euros la noche. Cerramos en julio y agosto.
    items:
      - id: a1-exam-2-r3-1
        prompt: "Amparo: «Tengo setenta y ocho años, vivo sola y no puedo subir escaleras. Quiero comprar una casa pequeña con tiendas cerca»."
        answerKey: bajo
        evidence: Se vende piso de un dormitorio en la planta baja
        explanation: Amparo 想買不用爬樓梯的小房子；這間一房公寓在 **planta baja**（地面層），對面就有市場和藥局。另一間出售的公寓有四個房間，在樓上又沒有電梯。
      - id: a1-exam-2-r3-2
        prompt: "Peter: «Soy alemán y en marzo voy a hacer un curso de español. Quiero vivir con españoles para hablar con ellos todos los días»."
        answerKey: extranjeros
        evidence: Somos una familia de Málaga y tenemos una habitación para estudiantes de otros países
        explanation: Lola 和 Paco 是當地家庭，接待 **estudiantes de otros países**（外國學生），還會一起用餐，正好能天天練習西班牙語。大學旁的分租房間只租給女生。
      - id: a1-exam-2-r3-3
        prompt: "Celia: «En octubre es mi cumpleaños y quiero pasar un fin de semana con ocho amigos fuera de la ciudad. Nos gusta mucho la naturaleza»."
        answerKey: campo
        evidence: Se alquila casa en la montaña, cerca de Ronda, solo sábados y domingos. Tiene diez camas
        explanation: 這棟山上的房子在週末出租，有 **diez camas**（十張床），住得下九個人。Camino del Pinar 的房子也在城外，但只有兩個房間，而且要租一整年。
      - id: a1-exam-2-r3-4
        prompt: "Rafael: «Mi mujer y yo tenemos tres hijos pequeños y queremos comprar una casa más grande. Los niños tienen que poder ir a clase a pie»."
        answerKey: familia
        evidence: Se vende piso de cuatro dormitorios … con dos colegios y un parque muy cerca
        explanation: Rafael 要買房子，所以要找 **Se vende**（出售）的廣告；這間有四個房間，附近還有兩所學校。Plaza del Jazmín 的公寓只有一個房間；Casa Los Olivos 雖然大，卻只租不賣。
      - id: a1-exam-2-r3-5
        prompt: "Silvia: «Mi novio y yo tenemos quince días de vacaciones en agosto. No tenemos coche y queremos nadar en el mar todas las mañanas»."
        answerKey: playa
        evidence: Apartamento para dos personas a cincuenta metros de la playa
        explanation: 這間雙人公寓 **a cincuenta metros de la playa**（離海灘五十公尺），夏天按週出租。Apartamentos La Torre 也能住兩個人，但八月不營業。
      - id: a1-exam-2-r3-6
        prompt: "Álvaro: «Soy piloto y voy a estar dos años en Málaga. Quiero vivir solo, cerca de mi trabajo, y necesito un lugar para el coche»."
        answerKey: aeropuerto
        evidence: para una persona, a cinco minutos del aeropuerto. Tiene garaje
        explanation: Álvaro 是機師，上班的地方是 **aeropuerto**（機場）；這間單人公寓離機場五分鐘，還有 **garaje**（車庫）。Camino del Pinar 的房子也能長租，但離馬拉加有一小時的路程。
  - id: a1-exam-2-r4
    instructions: Va a leer la información de un club de deporte y naturaleza de Tenerife. Elija la opción correcta para cada pregunta.
    passages:
      - title: Club Isla Activa. Actividades de julio
        text: |-
          NATACIÓN
          Clases para niños de cinco a diez años en la piscina del club. Lunes y miércoles, de 10:00 a 11:00. Grupos de ocho alumnos. Precio: 30 euros al mes.

          TENIS
          Clases para adultos con Greta, una profesora alemana que habla español e inglés. Martes y jueves, de 18:00 a 19:30. Precio: 45 euros al mes. La primera clase es gratis.

          BICICLETA
          Todos los viernes, de 9:00 a 13:00, paseo de veinte kilómetros por el bosque. Precio: 8 euros con tu bicicleta o 15 euros con una bicicleta del club.

          BARCO
          Los sábados vamos a ver delfines. Salimos del puerto a las 11:00 y volvemos a las 16:00. Comemos en una playa pequeña. Precio, con la comida: 40 euros; niños, 20 euros.

          MONTAÑA
          El último domingo del mes, excursión de noche al Teide para ver las estrellas. El autobús sale a las 20:00 de la puerta del club. Arriba hace frío: es necesario llevar abrigo. Nosotros llevamos agua y mapas para todos. Precio: 25 euros.

          INFORMACIÓN Y RESERVAS
          Puedes pedir información por teléfono o por correo electrónico, pero para reservar tienes que venir a nuestra oficina. Abrimos de lunes a viernes.
    items:
      - id: a1-exam-2-r4-1
        prompt: En el club puede aprender a nadar un niño de…
        answer: siete años.
        distractors: [cuatro años., once años.]
        evidence: Clases para niños de cinco a diez años en la piscina del club
        explanation: 游泳課收 **de cinco a diez años**（五到十歲）的孩子，七歲在這個範圍內。四歲太小，十一歲則超過了。
      - id: a1-exam-2-r4-2
        prompt: La profesora de tenis es de…
        answer: Alemania.
        distractors: [Inglaterra., España.]
        evidence: una profesora alemana que habla español e inglés
        explanation: Greta 是 **alemana**（德國人）。西班牙語和英語是她會說的語言，不是她的國籍。
      - id: a1-exam-2-r4-3
        prompt: Las clases de tenis son…
        answer: dos tardes a la semana.
        distractors: [dos mañanas a la semana., gratis el primer mes.]
        evidence: Martes y jueves, de 18:00 a 19:30
        explanation: 網球課在 **martes y jueves**（星期二和星期四）的 18:00 開始，在西班牙這個時間屬於 tarde。一週兩個早上的是游泳課；免費的只有第一堂課，不是第一個月。
      - id: a1-exam-2-r4-4
        prompt: Si no tienes bicicleta, el paseo del viernes cuesta…
        answer: quince euros.
        distractors: [ocho euros., veinte euros.]
        evidence: 15 euros con una bicicleta del club
        explanation: 沒有腳踏車就得用 **una bicicleta del club**（俱樂部的腳踏車），費用是十五歐元。八歐元是自備腳踏車的價錢；二十是這趟路線的公里數。
      - id: a1-exam-2-r4-5
        prompt: Hay una actividad para ver animales los…
        answer: sábados.
        distractors: [viernes., domingos.]
        evidence: Los sábados vamos a ver delfines
        explanation: 星期六搭船去看 **delfines**（海豚）。星期五的活動是在森林裡騎腳踏車；星期天的活動是看星星。
      - id: a1-exam-2-r4-6
        prompt: El día del paseo en barco, la comida es…
        answer: en la playa.
        distractors: [en el puerto., en el club.]
        evidence: Comemos en una playa pequeña
        explanation: 活動說明寫著 **Comemos en una playa pequeña**（我們在一處小海灘吃午餐）。港口只是出發和返回的地點，這項活動也不在俱樂部裡進行。
      - id: a1-exam-2-r4-7
        prompt: Para ir al Teide tienes que llevar…
        answer: ropa de invierno.
        distractors: [una botella de agua., un mapa de la isla.]
        evidence: es necesario llevar abrigo
        explanation: 山上很冷，必須帶 **abrigo**（大衣），也就是冬天的衣服。水和地圖由俱樂部替大家準備。
      - id: a1-exam-2-r4-8
        prompt: Para hacer una reserva hay que…
        answer: ir al club entre semana.
        distractors: [llamar al club por teléfono., escribir un correo al club.]
        evidence: para reservar tienes que venir a nuestra oficina. Abrimos de lunes a viernes
        explanation: 預約必須 **venir a nuestra oficina**（親自到辦公室），而辦公室只在星期一到星期五開放。電話和電子郵件只能用來詢問資訊。
listening:
  - id: a1-exam-2-l1
    instructions: Va a escuchar cinco conversaciones. Cada conversación se escucha dos veces. Elija la imagen que responde a cada pregunta.
    items:
      - id: a1-exam-2-l1-1
        script:
          - { speaker: Mujer, voice: female, text: "Buenos días. ¿Cuánto cuesta este vestido?" }
          - { speaker: Dependiente, voice: male, text: "Ochenta euros. También tenemos pantalones a treinta y camisetas a diez." }
          - { speaker: Mujer, voice: female, text: "El vestido es muy caro y camisetas tengo muchas. Quiero esos pantalones azules, por favor." }
        prompt: ¿Qué compra la mujer?
        answer: { text: unos pantalones, pictures: [jeans] }
        distractors:
          - { text: un vestido, pictures: [dress] }
          - { text: una camiseta, pictures: [t-shirt] }
        evidence: Quiero esos pantalones azules
        explanation: 女子最後說要 **esos pantalones azules**（那條藍色長褲）。洋裝她嫌太貴，T 恤則是已經有很多件了。
      - id: a1-exam-2-l1-2
        script:
          - { speaker: Hombre, voice: male, text: "Adiós, Marta, tengo partido a las seis." }
          - { speaker: Mujer, voice: female, text: "¿De fútbol o de baloncesto?" }
          - { speaker: Hombre, voice: male, text: "No, hoy juego al tenis con mi hermano. El fútbol es los domingos, y al baloncesto ya no juego." }
        prompt: ¿Qué deporte va a hacer hoy el hombre?
        answer: { text: tenis, pictures: [tennis] }
        distractors:
          - { text: fútbol, pictures: [soccer-ball] }
          - { text: baloncesto, pictures: [basketball] }
        evidence: hoy juego al tenis con mi hermano
        explanation: 題目問的是今天，男子說 **hoy juego al tenis**（我今天打網球）。足球是星期天踢的，籃球他已經不打了。
      - id: a1-exam-2-l1-3
        script:
          - { speaker: Alumna, voice: female, text: "Perdone, profesor, ¿el examen de mañana es a las nueve, como la clase?" }
          - { speaker: Profesor, voice: male, text: "No, empieza a las diez y termina a las once y media." }
          - { speaker: Alumna, voice: female, text: "Muy bien, así puedo estudiar un poco antes. Gracias." }
        prompt: ¿A qué hora empieza el examen?
        answer: { text: a las diez en punto, pictures: [ten-oclock], caption: "10:00" }
        distractors:
          - { text: a las nueve en punto, pictures: [nine-oclock], caption: "9:00" }
          - { text: a las once y media, pictures: [eleven-thirty], caption: "11:30" }
        evidence: empieza a las diez
        explanation: 老師說考試 **empieza a las diez**（十點開始）。九點是平常上課的時間，十一點半是考試結束的時間。
      - id: a1-exam-2-l1-4
        script:
          - { speaker: Hijo, voice: male, text: "Mamá, ¿dónde está mi libro de inglés? En la mochila no está." }
          - { speaker: Madre, voice: female, text: "¿Y encima de tu cama?" }
          - { speaker: Hijo, voice: male, text: "Tampoco." }
          - { speaker: Madre, voice: female, text: "Ah, mira, está aquí, en el salón, en el sofá. ¡Vamos, que es tarde!" }
        prompt: ¿Dónde está el libro?
        answer: { text: en el sofá, pictures: [couch-and-lamp] }
        distractors:
          - { text: en la mochila, pictures: [backpack] }
          - { text: en la cama, pictures: [bed] }
        evidence: está aquí, en el salón, en el sofá
        explanation: 媽媽在客廳的 **sofá**（沙發）上找到了書。兒子一開始就說不在背包裡；媽媽問是不是在床上，他回答 **Tampoco**（也不在）。
      - id: a1-exam-2-l1-5
        script:
          - { speaker: Mujer, voice: female, text: "¿Vamos el sábado a la playa? ¿O prefieres ir de compras a Palma?" }
          - { speaker: Hombre, voice: male, text: "En la playa y en las tiendas hay mucha gente. Yo prefiero la montaña." }
          - { speaker: Mujer, voice: female, text: "Vale, buena idea. Yo preparo los bocadillos." }
        prompt: ¿Adónde van a ir el sábado?
        answer: { text: a la montaña, pictures: [mountain] }
        distractors:
          - { text: a la playa, pictures: [beach-with-umbrella] }
          - { text: de compras, pictures: [shopping-bags] }
        evidence: Yo prefiero la montaña
        explanation: 男子說 **prefiero la montaña**（我比較想去山上），女子也同意了。海邊和逛街都是女子的提議，但男子覺得人太多。
  - id: a1-exam-2-l2
    instructions: Va a escuchar cinco mensajes. Cada mensaje se escucha dos veces. Elija la imagen que corresponde a cada uno; hay tres imágenes que no necesita.
    pool:
      - { key: barco, text: un barco, pictures: [ferry] }
      - { key: autobus, text: un autobús, pictures: [bus] }
      - { key: zapatillas, text: unas zapatillas de deporte, pictures: [running-shoe] }
      - { key: bolso, text: un bolso, pictures: [handbag] }
      - { key: casa, text: una casa con jardín, pictures: [house-with-garden] }
      - { key: natacion, text: una persona que nada, pictures: [person-swimming] }
      - { key: lluvia, text: lluvia, pictures: [cloud-with-rain] }
      - { key: sol, text: sol, pictures: [sun] }
    items:
      - id: a1-exam-2-l2-1
        script:
          - { speaker: Hombre, voice: male, text: "Tiene tres dormitorios, una cocina grande y un jardín muy bonito. Y la parada del autobús está cerca. ¿Quieren verla mañana?" }
        prompt: Mensaje 1
        answerKey: casa
        evidence: Tiene tres dormitorios, una cocina grande y un jardín muy bonito
        explanation: 從 **dormitorios**（臥室）、廚房和花園可知，他在介紹一棟房子。提到公車站只是為了說明交通方便。
      - id: a1-exam-2-l2-2
        script:
          - { speaker: Mujer, voice: female, text: "Buenos días, Andalucía. Hoy no vamos a ver el sol: llueve en Sevilla, en Córdoba y en Cádiz. Hay que salir con paraguas." }
        prompt: Mensaje 2
        answerKey: lluvia
        evidence: llueve en Sevilla, en Córdoba y en Cádiz
        explanation: 氣象報告說 **llueve**（下雨），出門要帶 **paraguas**（雨傘）。雖然聽得到 sol，但那句話是說今天看不到太陽。
      - id: a1-exam-2-l2-3
        script:
          - { speaker: Hombre, voice: male, text: "Señores pasajeros, bienvenidos. Hoy el mar está muy tranquilo y en treinta minutos llegamos al puerto de Formentera. ¡Buen viaje!" }
        prompt: Mensaje 3
        answerKey: barco
        evidence: el mar está muy tranquilo y en treinta minutos llegamos al puerto de Formentera
        explanation: 廣播提到 **el mar**（海）很平靜，即將抵達 **puerto**（港口），可見乘客在船上。公車也有乘客，但不會在海上行駛。
      - id: a1-exam-2-l2-4
        script:
          - { speaker: Mujer, voice: female, text: "Estas son muy cómodas para correr y solo cuestan cuarenta euros. ¿Qué número de pie tiene usted? ¿El treinta y ocho?" }
        prompt: Mensaje 4
        answerKey: zapatillas
        evidence: Estas son muy cómodas para correr … ¿Qué número de pie tiene usted?
        explanation: 店員說這款 **cómodas para correr**（跑起來很舒服），又問客人的腳是幾號，可見賣的是運動鞋。手提包和跑步、腳的尺寸都沒有關係。
      - id: a1-exam-2-l2-5
        script:
          - { speaker: Hombre, voice: male, text: "¡Vamos, chicos, todos a la piscina! Hoy tenéis que nadar doscientos metros. Primero despacio y después un poco más rápido." }
        prompt: Mensaje 5
        answerKey: natacion
        evidence: Hoy tenéis que nadar doscientos metros
        explanation: 教練要大家進游泳池 **nadar**（游泳）兩百公尺。公尺數和快慢可能讓人聯想到跑步，但這裡用不到運動鞋。
  - id: a1-exam-2-l3
    instructions: Va a escuchar a Carmen y a Antonio, que hablan de los vecinos de su edificio de Cádiz. Cada descripción se escucha dos veces. Elija la frase que corresponde a cada persona; hay tres frases que no necesita.
    pool:
      - { key: colegio, text: trabaja en un colegio. }
      - { key: animales, text: vive con animales. }
      - { key: plantas, text: tiene muchas plantas. }
      - { key: universidad, text: va a la universidad. }
      - { key: ropa, text: compra mucha ropa. }
      - { key: piso, text: busca otra casa. }
      - { key: equipo, text: juega en un equipo. }
      - { key: comida, text: vende comida. }
      - { key: isla, text: es de una isla. }
      - { key: bicicleta, text: va siempre en bicicleta. }
      - { key: hospital, text: trabaja en un hospital. }
    items:
      - id: a1-exam-2-l3-1
        script:
          - { speaker: Carmen, voice: female, text: "Paco, el vecino del primero, tiene una tienda en el mercado. Sus tomates y sus naranjas son los mejores del barrio." }
        prompt: Paco…
        answerKey: comida
        evidence: tiene una tienda en el mercado. Sus tomates y sus naranjas son los mejores del barrio
        explanation: Paco 在市場有 **una tienda**（一家店），賣番茄和柳橙，也就是賣吃的。這些蔬果是店裡的商品，不是他種的植物。
      - id: a1-exam-2-l3-2
        script:
          - { speaker: Antonio, voice: male, text: "Alba tiene veinte años y estudia segundo de Medicina. Tiene muchos exámenes. En el futuro quiere trabajar en un hospital." }
        prompt: Alba…
        answerKey: universidad
        evidence: estudia segundo de Medicina
        explanation: Alba **estudia segundo de Medicina**（讀醫學系二年級），是大學生。到醫院工作是她將來的願望，不是現在的事。
      - id: a1-exam-2-l3-3
        script:
          - { speaker: Carmen, voice: female, text: "El piso de Jorge es muy pequeño y no le gusta. Todos los días lee anuncios porque quiere uno con dos dormitorios." }
        prompt: Jorge…
        answerKey: piso
        evidence: lee anuncios porque quiere uno con dos dormitorios
        explanation: Jorge 嫌公寓太小，**quiere uno con dos dormitorios**（想要一間兩房的），uno 指的是 piso。他天天看廣告是為了找房子，不是為了買衣服。
      - id: a1-exam-2-l3-4
        script:
          - { speaker: Antonio, voice: male, text: "Dolores es de Córdoba. Su terraza es como un jardín: hay flores de todos los colores y también dos árboles pequeños." }
        prompt: Dolores…
        answerKey: plantas
        evidence: hay flores de todos los colores y también dos árboles pequeños
        explanation: 她的露台上有各色的 **flores**（花）和兩棵小樹，可見植物很多。她的家鄉哥多華是內陸城市，不是島嶼。
      - id: a1-exam-2-l3-5
        script:
          - { speaker: Carmen, voice: female, text: "Los hijos de Emilio trabajan en Mallorca, pero él no está solo en casa: tiene dos gatos y un perro muy grande." }
        prompt: Emilio…
        answerKey: animales
        evidence: tiene dos gatos y un perro muy grande
        explanation: Emilio 家裡有 **dos gatos y un perro**（兩隻貓和一隻狗）。馬約卡島是他孩子工作的地方，錄音沒有說他是那裡的人。
      - id: a1-exam-2-l3-6
        script:
          - { speaker: Antonio, voice: male, text: "Teresa sale de casa a las ocho y coge el autobús. Es profesora de música y sus alumnos tienen siete años." }
        prompt: Teresa…
        answerKey: colegio
        evidence: Es profesora de música y sus alumnos tienen siete años
        explanation: Teresa 是老師，**sus alumnos tienen siete años**（她的學生七歲），所以她在小學任教，不是在大學。她出門搭公車，不是騎腳踏車。
      - id: a1-exam-2-l3-7
        script:
          - { speaker: Carmen, voice: female, text: "Iván es ese chico tan alto del cuarto. Le encanta el baloncesto y todos los sábados tiene partido con sus compañeros del club." }
        prompt: Iván…
        answerKey: equipo
        evidence: todos los sábados tiene partido con sus compañeros del club
        explanation: Iván 每個星期六都和俱樂部的隊友有 **partido**（比賽），可見他是籃球隊的球員。這裡的 compañeros 是隊友，不是大學同學。
      - id: a1-exam-2-l3-8
        script:
          - { speaker: Antonio, voice: male, text: "Natalia va todas las semanas a las tiendas del centro y siempre vuelve con una falda, un vestido o unos pantalones nuevos." }
        prompt: Natalia…
        answerKey: ropa
        evidence: siempre vuelve con una falda, un vestido o unos pantalones nuevos
        explanation: 她每個星期逛街都帶回新的 **falda**（裙子）、**vestido**（洋裝）或長褲，也就是常買衣服。她去商店是當顧客，不是去賣東西。
  - id: a1-exam-2-l4
    instructions: Va a escuchar a Víctor, que habla con su amiga Paula de su nueva vida en Las Palmas de Gran Canaria. La conversación se escucha dos veces. Complete cada frase con la opción correcta; hay una opción que no necesita.
    script:
      - { speaker: Paula, voice: female, text: "¡Hola, Víctor! ¿Qué tal en Las Palmas? ¿Te gusta tu casa?" }
      - { speaker: Víctor, voice: male, text: "Sí, mucho. Tiene más de cien años, pero es muy bonita y no pago mucho." }
      - { speaker: Paula, voice: female, text: "¿Y tu habitación es grande?" }
      - { speaker: Víctor, voice: male, text: "No, solo tiene seis metros cuadrados. Pero duermo muy bien, porque en mi calle no hay coches ni bares." }
      - { speaker: Paula, voice: female, text: "¿Y qué tal la escuela de cocina? ¿Estás contento con las clases?" }
      - { speaker: Víctor, voice: male, text: "Sí, aprendo mucho y los profesores son simpáticos, pero la escuela está a veinte kilómetros y necesito casi una hora para llegar en autobús." }
      - { speaker: Paula, voice: female, text: "¿Y tienes tiempo para hacer un poco de deporte?" }
      - { speaker: Víctor, voice: male, text: "Sí, nado todas las tardes. A la piscina no voy, porque cuesta noventa euros al mes y es mucho dinero. Prefiero la playa, que está a dos minutos de casa." }
      - { speaker: Paula, voice: female, text: "¡Qué suerte! ¿Y los fines de semana?" }
      - { speaker: Víctor, voice: male, text: "Los domingos hay una excursión a la montaña con un grupo del barrio. No hay que pagar nada, solo tienes que llevar un bocadillo. ¿Por qué no vienes en diciembre?" }
      - { speaker: Paula, voice: female, text: "¡Buena idea! Esta noche busco un billete de avión." }
    pool:
      - { key: antigua, text: es antigua. }
      - { key: pequena, text: es pequeña. }
      - { key: tranquila, text: es tranquila. }
      - { key: lejos, text: está lejos. }
      - { key: cara, text: es cara. }
      - { key: cerca, text: está cerca. }
      - { key: gratis, text: es gratis. }
      - { key: grande, text: es grande. }
    items:
      - id: a1-exam-2-l4-1
        prompt: La casa de Víctor…
        answerKey: antigua
        evidence: Tiene más de cien años
        explanation: 房子 **tiene más de cien años**（屋齡超過一百年），所以很老。他說房租不高，因此不能說房子貴。
      - id: a1-exam-2-l4-2
        prompt: La habitación de Víctor…
        answerKey: pequena
        evidence: No, solo tiene seis metros cuadrados
        explanation: 房間 **solo tiene seis metros cuadrados**（只有六平方公尺），可見很小。grande 出現在 Paula 的問句裡，但 Víctor 否認了。
      - id: a1-exam-2-l4-3
        prompt: La calle de Víctor…
        answerKey: tranquila
        evidence: duermo muy bien, porque en mi calle no hay coches ni bares
        explanation: 他住的那條街 **no hay coches ni bares**（沒有車也沒有酒吧），讓他睡得很好，表示很安靜。他沒有提到街道的大小或新舊。
      - id: a1-exam-2-l4-4
        prompt: La escuela de cocina…
        answerKey: lejos
        evidence: está a veinte kilómetros y necesito casi una hora para llegar en autobús
        explanation: 學校 **está a veinte kilómetros**（在二十公里外），搭公車要將近一小時，所以很遠。對話沒有提到學費或學校的大小。
      - id: a1-exam-2-l4-5
        prompt: La piscina…
        answerKey: cara
        evidence: cuesta noventa euros al mes y es mucho dinero
        explanation: 游泳池一個月要九十歐元，Víctor 覺得 **es mucho dinero**（是一大筆錢）。他不去是因為貴，不是因為遠。
      - id: a1-exam-2-l4-6
        prompt: Víctor dice que la playa…
        answerKey: cerca
        evidence: Prefiero la playa, que está a dos minutos de casa
        explanation: 海灘 **está a dos minutos de casa**（離家兩分鐘），也就是很近。他說不用付錢的是星期天的郊遊，談到海灘時只說了距離。
      - id: a1-exam-2-l4-7
        prompt: La excursión de los domingos…
        answerKey: gratis
        evidence: No hay que pagar nada
        explanation: 參加郊遊 **no hay que pagar nada**（完全不用付錢），只要自己帶三明治。del barrio 是說同行的人住在同一區，不是說郊遊的地點很近。
writing:
  - id: a1-exam-2-w1
    prompts:
      - instructions:
          es: Usted vive en Sevilla y quiere ir a un centro deportivo de su barrio. Complete el formulario.
          zh: 你住在塞維亞，想加入住家附近的運動中心。請填寫申請表。
        passage:
          title: Centro Deportivo Río Verde. Formulario para nuevos clientes
          text: |-
            Nombre y apellido:
            Fecha de nacimiento:
            Nacionalidad:
            Dirección:
            ¿Qué deportes le gustan?
            ¿Cuándo prefiere venir?
            ¿Cómo viene al centro?
        requiredPoints:
          - { es: Escribir su nombre y su apellido, zh: 寫出姓名 }
          - { es: "Indicar su fecha de nacimiento, su nacionalidad y su dirección", zh: 填寫出生日期、國籍和地址 }
          - { es: Decir qué deportes le gustan, zh: 寫出喜歡哪些運動 }
          - { es: Decir cuándo prefiere ir, zh: 說明希望什麼時候去 }
          - { es: Decir cómo va al centro deportivo, zh: 說明怎麼去運動中心 }
        modelAnswer: |-
          David Chen
          8 de mayo de 1999
          Taiwanesa
          Calle Feria, 20, Sevilla
          El tenis y el baloncesto.
          Por las tardes.
          En bicicleta.
  - id: a1-exam-2-w2
    prompts:
      - instructions:
          es: Usted vive en Palma y en su piso hay una habitación libre. Escriba un mensaje a los estudiantes de su escuela de español para buscar un compañero o una compañera de piso.
          zh: 你住在帕爾馬，公寓裡有一間空房。請寫一則訊息給西班牙語學校的同學，徵求室友。
        requiredPoints:
          - { es: Saludar, zh: 問候大家 }
          - { es: Decir dónde está el piso, zh: 說明公寓在哪裡 }
          - { es: Describir la habitación, zh: 描述這個房間 }
          - { es: Decir cuánto cuesta, zh: 說明房租多少 }
          - { es: Despedirse, zh: 道別 }
        modelAnswer: |-
          ¡Hola a todos!

          Busco un compañero de piso. Vivo en el centro, cerca de la escuela. La habitación es grande y tiene una cama, un armario y una mesa. Cuesta cuatrocientos euros al mes.

          Hasta pronto,
          David
