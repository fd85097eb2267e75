id: a2-exam-1
level: A2
examNumber: 1
oralCardIds: [a2-oral-1-1, a2-oral-2-1, a2-oral-3-1]
reading:
  - id: a2-exam-1-r1
    instructions: Va a leer el correo electrónico que Irene le ha escrito a su amigo Marcos. Elija la opción correcta para cada pregunta.
    passages:
      - title: Noticias desde Santander
        text: |-
          Hola, Marcos:

          ¿Qué tal todo por Madrid? Perdona, no te he escrito antes porque he tenido unas semanas de mucho trabajo. Como sabes, llegué a Santander en marzo. Primero trabajé de camarera en una cafetería del puerto, pero desde hace un mes estoy en la recepción de un hotel, al lado de la playa. Gano casi lo mismo y tengo que ir en autobús porque está lejos de casa, pero estoy más contenta: ahora termino a las tres y tengo todas las tardes libres.

          Mis compañeros son muy simpáticos. El domingo pasado fui con dos de ellos a los Picos de Europa. Queríamos caminar por la montaña, pero empezó a llover muy fuerte y nos quedamos en Potes, un pueblo precioso. Allí comimos un cocido buenísimo y compré un queso para mis padres.

          Bueno, te escribo porque a finales de julio son las fiestas de la ciudad y hay conciertos todas las noches. Tú tienes vacaciones en esas fechas, ¿no? ¿Por qué no vienes? Mi piso es muy pequeño y el hotel ya está completo, pero mi prima Lucía vive en el centro y tiene una habitación libre para ti. Ya he hablado con ella y está encantada.

          Si te decides, deja el coche en casa, porque esos días es imposible aparcar. El autobús es barato, pero tarda casi seis horas. Yo creo que lo mejor es el tren. Eso sí, compra pronto los billetes, que en verano se acaban enseguida.

          Llámame este fin de semana y lo organizamos todo.

          Un beso,
          Irene
    items:
      - id: a2-exam-1-r1-1
        prompt: Irene escribe a Marcos para…
        answer: invitarlo a pasar unos días en Santander.
        distractors: [ofrecerle un trabajo de verano en el hotel., preguntarle por los conciertos de Madrid.]
        evidence: Tú tienes vacaciones en esas fechas, ¿no? ¿Por qué no vienes?
        explanation: 信中 **te escribo porque** 之後就是寫信的目的：七月底有節慶，她用 **¿Por qué no vienes?** 邀請 Marcos 來玩。飯店是她自己工作的地方，並沒有要介紹工作；演唱會在桑坦德，不在馬德里。
      - id: a2-exam-1-r1-2
        prompt: Irene prefiere su nuevo trabajo porque…
        answer: tiene un horario mejor.
        distractors: [le pagan mucho más., puede ir andando desde casa.]
        evidence: ahora termino a las tres y tengo todas las tardes libres
        explanation: 她現在三點下班，**todas las tardes libres**（每天下午都有空），可見是上班時間比較好。薪水是 casi lo mismo（差不多）；飯店離家很遠，得搭公車，不能走路去。
      - id: a2-exam-1-r1-3
        prompt: El domingo pasado, Irene…
        answer: cambió de planes por el mal tiempo.
        distractors: [comió con sus padres en un pueblo., dio un largo paseo por la montaña.]
        evidence: Queríamos caminar por la montaña, pero empezó a llover muy fuerte y nos quedamos en Potes
        explanation: "**Queríamos…, pero…** 表示原本想健行，卻因為下大雨而留在鎮上，所以沒有去山上走。同行的是兩位同事；提到父母，只是因為她買了乳酪要給他們。"
      - id: a2-exam-1-r1-4
        prompt: ¿Dónde puede dormir Marcos?
        answer: En casa de un familiar de Irene.
        distractors: [En el hotel donde trabaja Irene., En el piso donde vive Irene.]
        evidence: mi prima Lucía vive en el centro y tiene una habitación libre para ti
        explanation: 有空房的是她的 **prima**（堂、表姊妹），也就是 un familiar（親戚）。Irene 自己的公寓太小，飯店則已經客滿（completo）。
      - id: a2-exam-1-r1-5
        prompt: Irene le recomienda a Marcos viajar…
        answer: en tren.
        distractors: [en coche., en autobús.]
        evidence: Yo creo que lo mejor es el tren.
        explanation: 三種交通工具都有提到，但 **lo mejor es**（最好是）後面的火車才是她的建議。那幾天開車找不到車位；客運雖然便宜，卻要坐將近六小時。
  - id: a2-exam-1-r2
    instructions: Va a leer ocho anuncios y avisos. Elija la opción correcta para la pregunta de cada texto.
    items:
      - id: a2-exam-1-r2-1
        passage:
          title: Aviso a los viajeros
          text: Del 3 al 14 de octubre, por obras en la estación, los autobuses a Segovia salen de la plaza del Mercado, enfrente de la farmacia. Los horarios y los precios son los de siempre. Durante esos días la taquilla está cerrada, pero pueden comprar sus billetes por internet o pagar directamente al conductor, solo con tarjeta. Perdonen las molestias.
        prompt: Durante las obras, los viajeros tienen que…
        answer: coger el autobús en otro lugar.
        distractors: [salir de viaje a otra hora., comprar el billete en la taquilla.]
        evidence: por obras en la estación, los autobuses a Segovia salen de la plaza del Mercado
        explanation: 車站施工，客運改從廣場發車（**salen de la plaza**），所以要換地方搭車。時刻和票價是 los de siempre（照舊）；售票口那幾天不開。
      - id: a2-exam-1-r2-2
        passage:
          title: Se busca ayudante de cocina
          text: El restaurante El Horno de Amparo, en el centro de Burgos, necesita un ayudante de cocina para los sábados y los domingos. No pedimos experiencia, porque nosotros te enseñamos, pero hay que ser mayor de dieciocho años. Ofrecemos un contrato de seis meses y la comida gratis. Si te interesa, trae tu currículum por la mañana, antes de las doce. No damos información por teléfono.
        prompt: Las personas interesadas en este trabajo deben…
        answer: ir personalmente al restaurante.
        distractors: [llamar antes del mediodía., tener seis meses de experiencia.]
        evidence: trae tu currículum por la mañana, antes de las doce
        explanation: "**Trae tu currículum** 是「把履歷帶來」，所以要親自到餐廳。店家不接受電話詢問，也不要求經驗；六個月是合約的長度。"
      - id: a2-exam-1-r2-3
        passage:
          title: Centro de salud Los Olmos
          text: El lunes 20 empezamos a poner la vacuna de la gripe. Las personas mayores de sesenta y cinco años pueden venir sin cita, de lunes a viernes, de nueve a once. Los demás pacientes tienen que pedir día y hora en recepción o en nuestra página web. Todos deben traer su tarjeta sanitaria. Si tiene fiebre, espere unos días antes de venir.
        prompt: Según el aviso, una persona de setenta años…
        answer: no necesita pedir hora.
        distractors: [no tiene que llevar la tarjeta., no puede ir por la mañana.]
        evidence: Las personas mayores de sesenta y cinco años pueden venir sin cita
        explanation: 超過六十五歲的人可以 **sin cita**（不必預約）直接來，pedir hora 就是預約。每個人都要帶健保卡；開放的時段九點到十一點正是上午。
      - id: a2-exam-1-r2-4
        passage:
          title: Exposición «Gente del mar»
          text: La Sala Faro de Gijón presenta ochenta fotografías de Elvira Cueto, que durante diez años visitó los pueblos de pescadores de Asturias. Abrimos de martes a domingo, de diez a ocho. La entrada cuesta cinco euros, pero los miércoles por la tarde es gratuita. Todos los sábados, a las doce, la fotógrafa acompaña a los visitantes y contesta a sus preguntas.
        prompt: Los sábados, los visitantes pueden…
        answer: hablar con la artista.
        distractors: [entrar sin pagar nada., conocer a unos pescadores.]
        evidence: Todos los sábados, a las doce, la fotógrafa acompaña a los visitantes y contesta a sus preguntas.
        explanation: 每週六攝影師會陪同參觀並回答問題（**contesta a sus preguntas**），也就是可以和她交談。免費入場是週三下午；漁村只是照片的主題，漁夫不會到場。
      - id: a2-exam-1-r2-5
        passage:
          title: Nota para Andrés
          text: Andrés, ha llamado la señora Urrutia, la clienta de Bilbao. Su avión sale con retraso y no puede estar aquí a las once, así que la reunión va a ser a las cuatro, en la misma sala. Yo ya he avisado al director y he hecho las fotocopias. ¿Puedes ir tú a buscarla al aeropuerto? Llega a las dos y media. Gracias. Pilar
        prompt: Pilar le pide a Andrés…
        answer: recoger a una clienta.
        distractors: [hablar con el director., buscar una sala libre.]
        evidence: ¿Puedes ir tú a buscarla al aeropuerto?
        explanation: "**Ir a buscar a alguien** 是「去接某人」，等於 recoger；la 指那位客戶。主管已經由 Pilar 通知了；會議室沒有換，不必另外找。"
      - id: a2-exam-1-r2-6
        passage:
          title: Aprende a preparar pinchos
          text: La escuela de cocina La Cazuela, de San Sebastián, organiza un curso para personas que nunca han cocinado. Son cuatro jueves, de seis a nueve de la tarde. Al final de cada clase, los alumnos cenan juntos los platos que han preparado. El precio, noventa euros, incluye todos los ingredientes, que nuestros profesores compran cada mañana en el mercado. Solo hay doce plazas.
        prompt: En este curso, los alumnos…
        answer: se comen lo que cocinan.
        distractors: [hacen la compra en el mercado., tienen cuatro clases por semana.]
        evidence: los alumnos cenan juntos los platos que han preparado
        explanation: 每堂課最後，學員把自己做的菜當晚餐一起吃（**cenan juntos los platos que han preparado**）。去市場買菜的是老師；cuatro jueves 是四個星期四，一週只有一堂。
      - id: a2-exam-1-r2-7
        passage:
          title: Hostal La Muralla (Ávila)
          text: |-
            Estimados clientes:

            Les recordamos que el día de salida deben dejar la habitación antes de las doce. Si quieren seguir visitando la ciudad, guardamos sus maletas gratis en recepción hasta las ocho de la tarde. El desayuno no está incluido en el precio y se sirve de siete a diez en la cafetería. También tenemos garaje, por nueve euros al día.
        prompt: En este hostal no hay que pagar por…
        answer: dejar el equipaje unas horas.
        distractors: [desayunar antes de las diez., aparcar el coche en el garaje.]
        evidence: guardamos sus maletas gratis en recepción hasta las ocho de la tarde
        explanation: 免費（**gratis**）的只有寄放行李，maletas 就是 equipaje。早餐不含在房價裡（no está incluido），車庫一天要九歐元。
      - id: a2-exam-1-r2-8
        passage:
          title: Teatro del Puente
          text: La cantante Olga Salcedo está enferma y no puede actuar este viernes. La nueva fecha del concierto es el sábado 28 de mayo, a la misma hora. Las personas que ya tienen entrada pueden usarla ese día y no necesitan cambiarla. Si no pueden venir, les devolvemos el dinero en la taquilla del teatro hasta el día 20.
        prompt: El aviso dice que…
        answer: el concierto va a ser otro día.
        distractors: [el viernes actúa otra cantante., hay que comprar otra entrada.]
        evidence: La nueva fecha del concierto es el sábado 28 de mayo
        explanation: "**La nueva fecha**（新的日期）表示演唱會改期。公告沒有說週五由別人代唱；原來的票當天仍然可以用，不必重買。"
  - id: a2-exam-1-r3
    instructions: Va a leer los textos de tres personas que cuentan cómo hicieron el Camino de Santiago. Elija la persona que corresponde a cada pregunta.
    passages:
      - title: Begoña
        text: Hice el Camino hace dos años, cuando dejé de trabajar. Mi médica siempre me decía que tenía que andar más, y por eso me decidí. Salí de León en mayo con mi marido y tardamos dieciocho días en llegar a Santiago. Íbamos despacio y parábamos en todos los pueblos para ver las iglesias. Antes de salir de casa reservamos todos los hoteles, porque a nuestra edad necesitamos dormir bien. Tuvimos mucha suerte, porque hizo sol casi todos los días y nunca nos dolió nada. Fue una experiencia muy bonita, pero con una vez es suficiente. El año que viene preferimos descansar en la playa.
      - title: Óscar
        text: Yo fui en bicicleta el verano pasado, después de terminar la universidad. Mi hermano quería acompañarme, pero al final no le dieron vacaciones, así que empecé en Pamplona sin nadie y así seguí hasta el final. Nunca sabía dónde iba a dormir; cada tarde buscaba una cama en algún albergue. Cerca de Burgos me caí y me hice daño en una rodilla. Tuve que ir al centro de salud y descansar tres días. Como llevaba poco dinero, comía casi siempre bocadillos y fruta. Lo mejor fue el paisaje. Hice más de mil fotos, y ahora algunas están en una exposición en la biblioteca de mi barrio.
      - title: Nuria
        text: Solo tenía una semana libre en la oficina, así que hice los últimos cien kilómetros con tres compañeras de trabajo. Fuimos en abril y llovió desde el primer día hasta el último. Llevábamos siempre la ropa mojada y casi no saqué la cámara de la mochila. No reservamos nada, pero había poca gente y siempre encontramos sitio en los albergues. Lo que más me gustó fueron las cenas. ¡Qué ricos estaban el pulpo, la empanada y la tarta de almendras! Volví a casa cansada, pero muy contenta. Ya he pedido un mes de vacaciones para hacerlo otra vez el próximo otoño, pero desde los Pirineos.
    pool:
      - { key: begona, text: Begoña }
      - { key: oscar, text: Óscar }
      - { key: nuria, text: Nuria }
    items:
      - id: a2-exam-1-r3-1
        prompt: ¿Quién tuvo un accidente durante el viaje?
        answerKey: oscar
        evidence: Cerca de Burgos me caí y me hice daño en una rodilla.
        explanation: Óscar 說 **me caí**（我摔倒了），還傷了膝蓋，這就是意外。Begoña 一路上哪裡都不痛；Nuria 只是覺得累。
      - id: a2-exam-1-r3-2
        prompt: ¿Quién quiere repetir la experiencia?
        answerKey: nuria
        evidence: Ya he pedido un mes de vacaciones para hacerlo otra vez
        explanation: Nuria 已經請假要 **hacerlo otra vez**（再走一次），等於 repetir。Begoña 覺得一次就夠了；Óscar 沒有提到以後的計畫。
      - id: a2-exam-1-r3-3
        prompt: ¿Quién hizo el Camino para cuidar su salud?
        answerKey: begona
        evidence: Mi médica siempre me decía que tenía que andar más, y por eso me decidí.
        explanation: 醫師要 Begoña 多走路，**por eso**（因此）她才決定出發。Óscar 去診所是因為途中受傷，不是出發的原因；Nuria 沒有談到健康。
      - id: a2-exam-1-r3-4
        prompt: ¿Quién tuvo mal tiempo?
        answerKey: nuria
        evidence: llovió desde el primer día hasta el último
        explanation: Nuria 從第一天到最後一天都遇到下雨（**llovió**）。Begoña 幾乎天天是晴天；Óscar 沒有提到天氣。
      - id: a2-exam-1-r3-5
        prompt: ¿Quién viajó sin compañía?
        answerKey: oscar
        evidence: empecé en Pamplona sin nadie y así seguí hasta el final
        explanation: Óscar 的兄弟沒請到假，所以他從頭到尾都是 **sin nadie**（一個人）。Begoña 和先生同行，Nuria 和三位同事同行。
      - id: a2-exam-1-r3-6
        prompt: ¿Quién buscó el alojamiento antes de empezar el viaje?
        answerKey: begona
        evidence: Antes de salir de casa reservamos todos los hoteles
        explanation: Begoña 出門前就訂好所有旅館（**reservamos todos los hoteles**）。Óscar 每天下午才找床位；Nuria 說 no reservamos nada（什麼都沒訂）。
  - id: a2-exam-1-r4
    instructions: Va a leer un texto sobre la vida de una pintora. Elija la opción correcta para cada pregunta.
    passages:
      - title: Carmen Aldecoa, la pintora de los mercados
        text: |-
          Carmen Aldecoa nació en 1958 en un pequeño pueblo de Soria, donde sus padres tenían la única panadería. De niña pasaba las tardes en la tienda y, como no había otros niños para jugar, dibujaba a los clientes en el papel del pan. Su maestra vio aquellos dibujos y le regaló su primera caja de pinturas. Carmen todavía la guarda.

          A los dieciocho años se fue a Madrid, a casa de una tía. Quería estudiar Bellas Artes, pero sus padres pensaban que los artistas no ganaban dinero y ella, para no discutir con ellos, estudió Enfermería. Cuando terminó, encontró trabajo en un gran hospital de la capital, y allí estuvo veinte años. «Me gustaba cuidar a los enfermos, pero llegaba a casa tan cansada que durante muchos años no pinté nada. Solo iba algunos domingos al Museo del Prado», recuerda.

          Su vida cambió en el invierno de 1999. Durante unas vacaciones en los Pirineos se rompió una pierna esquiando y tuvo que pasar tres meses sin salir de casa. Se aburría mucho, así que empezó a pintar lo que veía desde la ventana del salón: el mercado del barrio, con sus frutas, sus pescados y sus vendedores. Un vecino, que tenía un restaurante, puso diez de aquellos cuadros en las paredes del comedor. En dos semanas, los clientes los compraron todos. Un año después, Carmen dejó el hospital.

          Desde entonces ha viajado por más de treinta países para pintar sus mercados, y ha hecho exposiciones en París, México y Tokio. Siempre trabaja de la misma manera. Llega muy temprano, desayuna con los vendedores y les pregunta por su vida. Nunca lleva cámara: hace dibujos rápidos a lápiz en un cuaderno y después, ya en casa, pinta los cuadros con tranquilidad. «Si no conozco a las personas, no puedo pintarlas», explica.

          Hace cinco años volvió a su pueblo con su marido, un músico gallego. Sus dos hijos se quedaron en Madrid, pero la visitan a menudo. La antigua panadería de la familia es ahora su estudio, y allí, todos los veranos, da clases gratis a los niños de la zona.

          Carmen dice que ya no quiere coger más aviones, pero no piensa descansar. En este momento está terminando un libro con sus dibujos y con las recetas que le han enseñado los vendedores de todo el mundo. Va a estar en las librerías la próxima primavera.
    items:
      - id: a2-exam-1-r4-1
        prompt: Cuando era pequeña, Carmen…
        answer: hacía dibujos en la tienda de su familia.
        distractors: [jugaba con otros niños por las tardes., le regaló unas pinturas a su maestra.]
        evidence: De niña pasaba las tardes en la tienda … dibujaba a los clientes en el papel del pan
        explanation: 她小時候在父母的麵包店裡畫客人（**dibujaba a los clientes**）。當時沒有別的小孩可以一起玩；顏料是老師送她的，不是她送老師。
      - id: a2-exam-1-r4-2
        prompt: ¿Por qué no estudió Bellas Artes?
        answer: Porque a sus padres no les gustaba la idea.
        distractors: [Porque los estudios eran demasiado caros., Porque tenía que cuidar a una tía enferma.]
        evidence: sus padres pensaban que los artistas no ganaban dinero y ella, para no discutir con ellos, estudió Enfermería
        explanation: 父母認為藝術家賺不到錢，她 **para no discutir con ellos**（為了不和他們爭執）才改讀護理。文中的錢指收入，不是學費；她只是住在阿姨家，照顧病人是後來在醫院的工作。
      - id: a2-exam-1-r4-3
        prompt: Carmen volvió a pintar…
        answer: después de tener un accidente.
        distractors: [después de visitar un museo., después de dejar su trabajo.]
        evidence: se rompió una pierna esquiando … Se aburría mucho, así que empezó a pintar
        explanation: 她滑雪摔斷腿（**se rompió una pierna**），在家休養太無聊才重拾畫筆。去普拉多美術館的那些年她什麼都沒畫；辭掉醫院的工作則是重新畫畫以後的事。
      - id: a2-exam-1-r4-4
        prompt: ¿Dónde vendió sus primeros cuadros?
        answer: En un restaurante.
        distractors: [En un mercado del barrio., En un hospital.]
        evidence: Un vecino, que tenía un restaurante, puso diez de aquellos cuadros en las paredes del comedor. En dos semanas, los clientes los compraron todos.
        explanation: 鄰居把畫掛在自己的餐廳，客人 **los compraron todos**（全部買走了）。市場是畫的主題，醫院是她當時上班的地方。
      - id: a2-exam-1-r4-5
        prompt: Antes de pintar un mercado, Carmen…
        answer: habla con la gente que trabaja allí.
        distractors: [hace fotos de todos los vendedores., desayuna tranquilamente en su casa.]
        evidence: desayuna con los vendedores y les pregunta por su vida
        explanation: 她會和攤販聊他們的生活（**les pregunta por su vida**）。她從不帶相機；早餐是在市場和攤販一起吃的，回家以後做的事是作畫。
      - id: a2-exam-1-r4-6
        prompt: Según el texto, dentro de poco Carmen va a…
        answer: publicar un libro.
        distractors: [viajar al extranjero., abrir una panadería.]
        evidence: está terminando un libro … Va a estar en las librerías la próxima primavera.
        explanation: 她的書來年春天就會在書店上架（**va a estar en las librerías**），也就是即將出版。她不想再搭飛機，文中也沒有出國的計畫；以前的麵包店現在是她的畫室。
listening:
  - id: a2-exam-1-l1
    instructions: Va a escuchar seis conversaciones. Elija la imagen que responde a la pregunta de cada conversación.
    items:
      - id: a2-exam-1-l1-1
        script:
          - { speaker: Camarero, voice: male, text: "¿Qué va a tomar de segundo? Hoy tenemos pollo asado, filete de ternera y pescado al horno." }
          - { speaker: Mujer, voice: female, text: "Pollo no, que ya lo cené ayer. ¿El pescado lleva ajo?" }
          - { speaker: Camarero, voice: male, text: "Sí, bastante. Y ya está preparado, no se lo podemos quitar." }
          - { speaker: Mujer, voice: female, text: "Qué pena, es que el ajo no me gusta nada. Entonces, el filete, muy hecho, por favor." }
          - { speaker: Camarero, voice: male, text: "Muy bien, ahora mismo se lo traigo." }
        prompt: ¿Qué va a comer la mujer de segundo plato?
        answer: { text: un filete, pictures: [cut-of-meat] }
        distractors:
          - { text: pollo, pictures: [poultry-leg] }
          - { text: pescado, pictures: [fish] }
        evidence: Entonces, el filete, muy hecho, por favor.
        explanation: "**Entonces**（那麼）之後才是她最後的決定：牛排。雞肉她昨晚吃過了；魚加了她不喜歡的大蒜。"
      - id: a2-exam-1-l1-2
        script:
          - { speaker: Mujer, voice: female, text: "Clínica dental, buenos días." }
          - { speaker: Hombre, voice: male, text: "Buenos días. Me duele mucho una muela. ¿Puede verme hoy la doctora?" }
          - { speaker: Mujer, voice: female, text: "A ver… Tiene un momento libre a las once y media y otro por la tarde, a las seis." }
          - { speaker: Hombre, voice: male, text: "Por la mañana es imposible, porque no salgo del trabajo hasta las cuatro." }
          - { speaker: Mujer, voice: female, text: "Pues entonces lo esperamos esta tarde. ¿Me dice su nombre, por favor?" }
        prompt: ¿A qué hora tiene la cita el hombre?
        answer: { text: a las seis, pictures: [six-oclock], caption: "18:00" }
        distractors:
          - { text: a las once y media, pictures: [eleven-thirty], caption: "11:30" }
          - { text: a las cuatro, pictures: [four-oclock], caption: "16:00" }
        evidence: otro por la tarde, a las seis … entonces lo esperamos esta tarde
        explanation: 診所有兩個空檔，男子上午不行，所以約在 **esta tarde**，也就是六點。十一點半他還在上班；四點是他下班的時間。
      - id: a2-exam-1-l1-3
        script:
          - { speaker: Hombre, voice: male, text: "¿Qué tal el fin de semana en Bilbao, Teresa? Fuiste en avión, ¿no?" }
          - { speaker: Mujer, voice: female, text: "Esa era la idea, pero los billetes estaban carísimos. Luego miré el tren y ya no quedaban plazas para el viernes." }
          - { speaker: Hombre, voice: male, text: "¿Y qué hiciste?" }
          - { speaker: Mujer, voice: female, text: "Pues mi hermano me dejó su coche. Son cuatro horas desde Madrid, pero paré a comer en Burgos y el viaje fue muy agradable." }
        prompt: ¿Cómo viajó la mujer a Bilbao?
        answer: { text: en coche, pictures: [automobile] }
        distractors:
          - { text: en avión, pictures: [airplane] }
          - { text: en tren, pictures: [high-speed-train] }
        evidence: mi hermano me dejó su coche
        explanation: "**Me dejó su coche** 是「他把車借給我」，所以她是開車去的。機票太貴，火車則沒有座位了。"
      - id: a2-exam-1-l1-4
        script:
          - { speaker: Mujer, voice: female, text: "¡Hola, Julián! ¿Qué haces en la escuela de música? ¿Sigues con la guitarra?" }
          - { speaker: Hombre, voice: male, text: "No, la dejé hace años. En septiembre empecé con el piano y vengo dos tardes por semana. ¿Y tú?" }
          - { speaker: Mujer, voice: female, text: "Yo estoy esperando a mi hija, que tiene clase de violín." }
          - { speaker: Hombre, voice: male, text: "¡Qué bonito! A mí me encanta, pero me parece demasiado difícil. Bueno, me voy, que llego tarde." }
        prompt: ¿Qué instrumento estudia ahora el hombre?
        answer: { text: el piano, pictures: [musical-keyboard] }
        distractors:
          - { text: la guitarra, pictures: [guitar] }
          - { text: el violín, pictures: [violin] }
        evidence: En septiembre empecé con el piano y vengo dos tardes por semana.
        explanation: 男子九月開始學鋼琴（**empecé con el piano**），現在每週來兩次。吉他他多年前就不彈了（la dejé）；學小提琴的是女子的女兒。
      - id: a2-exam-1-l1-5
        script:
          - { speaker: Hombre, voice: male, text: "Hotel Las Torres, buenas tardes." }
          - { speaker: Mujer, voice: female, text: "Hola, he dormido esta noche en la habitación doce y creo que me he dejado las gafas en el baño." }
          - { speaker: Hombre, voice: male, text: "Un momento. Hoy hemos encontrado un reloj, unas llaves… Ah, sí, aquí están. Son negras, ¿verdad?" }
          - { speaker: Mujer, voice: female, text: "Sí, esas son. ¡Menos mal! Sin ellas no puedo leer. Paso a recogerlas dentro de media hora." }
        prompt: ¿Qué ha olvidado la mujer en el hotel?
        answer: { text: unas gafas, pictures: [glasses] }
        distractors:
          - { text: un reloj, pictures: [watch] }
          - { text: unas llaves, pictures: [key] }
        evidence: creo que me he dejado las gafas en el baño
        explanation: "**Me he dejado las gafas** 是「我把眼鏡忘在那裡了」，後面的「沒有它就沒辦法看字」也是線索。手錶和鑰匙是飯店當天撿到的其他東西。"
      - id: a2-exam-1-l1-6
        script:
          - { speaker: Mujer, voice: female, text: "¡Cómo llueve hoy! Si mañana sigue así, no podemos ir de excursión a la sierra." }
          - { speaker: Hombre, voice: male, text: "Tranquila, acabo de mirarlo en el móvil. Esta noche deja de llover y mañana vamos a tener sol todo el día." }
          - { speaker: Mujer, voice: female, text: "¿Seguro? En la radio han dicho que va a nevar." }
          - { speaker: Hombre, voice: male, text: "Sí, pero eso es la semana que viene. Venga, vamos a preparar las mochilas." }
        prompt: ¿Qué tiempo va a hacer mañana?
        answer: { text: sol, pictures: [sun] }
        distractors:
          - { text: lluvia, pictures: [cloud-with-rain] }
          - { text: nieve, pictures: [snowflake] }
        evidence: mañana vamos a tener sol todo el día
        explanation: 要聽清楚每種天氣搭配的時間：**mañana** 整天是晴天。下雨是今天，晚上就會停；下雪是下星期。
  - id: a2-exam-1-l2
    instructions: Va a escuchar seis anuncios y noticias de la radio. Elija la opción correcta para cada pregunta.
    items:
      - id: a2-exam-1-l2-1
        script:
          - { speaker: Locutora, voice: female, text: "¿Todavía no conoce Galicia? Viajes Horizonte le ofrece cinco días en la costa por solo trescientos euros. El precio incluye el autobús, el hotel con desayuno y un paseo en barco. Las comidas y las cenas se pagan aparte. Salimos de Madrid todos los lunes de septiembre. ¡Reserve ya!" }
        prompt: ¿Qué está incluido en el precio del viaje?
        answer: Una excursión por el mar.
        distractors: [Las cenas en el hotel., El billete de avión desde Madrid.]
        evidence: El precio incluye el autobús, el hotel con desayuno y un paseo en barco.
        explanation: 這是海岸行程，費用包含 **un paseo en barco**（搭船遊覽）。午餐和晚餐要另外付（se pagan aparte）；從馬德里出發搭的是遊覽車，不是飛機。
      - id: a2-exam-1-l2-2
        script:
          - { speaker: Locutor, voice: male, text: "Este fin de semana vuelve la Feria del Queso. Este año no se celebra en la plaza Mayor, sino en el parque del río, porque hay más espacio. La entrada es gratuita, como otros años, y, por tres euros, se pueden probar cinco quesos diferentes. Abre, como siempre, el sábado y el domingo." }
        prompt: ¿Qué cambia este año en la feria?
        answer: El lugar donde se hace.
        distractors: [El precio de la entrada., El número de días.]
        evidence: Este año no se celebra en la plaza Mayor, sino en el parque del río
        explanation: "**No… sino…** 是「不是……而是……」：地點從廣場改到河邊的公園。入場依然免費，三歐元是試吃的費用；天數和往年一樣是週六、週日兩天。"
      - id: a2-exam-1-l2-3
        script:
          - { speaker: Locutora, voice: female, text: "¿Duerme mal? ¿Se levanta cansado? Mañana, a las diez, el doctor Ibarra visita nuestro programa para explicar qué debemos cenar para descansar mejor. Si quiere hacerle una pregunta, envíenos hoy un mensaje de voz. Recuerde que durante el programa no podemos contestar al teléfono. ¡Los esperamos!" }
        prompt: Para preguntarle algo al médico, hay que…
        answer: mandar un mensaje antes del programa.
        distractors: [llamar por teléfono durante el programa., ir a la radio mañana por la mañana.]
        evidence: Si quiere hacerle una pregunta, envíenos hoy un mensaje de voz.
        explanation: 節目是明天，語音訊息要 **hoy**（今天）傳，也就是在節目之前。節目進行中不接電話；明天要到電台的是醫師，不是聽眾。
      - id: a2-exam-1-l2-4
        script:
          - { speaker: Locutor, voice: male, text: "Buenas noticias para Palencia. La fábrica de galletas La Espiga Dorada, que abrió hace cuarenta años, ha empezado a vender sus productos en Asia y necesita sesenta personas más para el horario de noche. No es necesario hablar idiomas. Los interesados pueden enviar su currículum hasta el quince de marzo." }
        prompt: Según la noticia, la empresa…
        answer: busca nuevos trabajadores.
        distractors: [abre una fábrica en Asia., va a cerrar por las noches.]
        evidence: necesita sesenta personas más para el horario de noche
        explanation: "**Necesita sesenta personas más** 表示公司在徵人。它只是開始把產品賣到亞洲，沒有在那裡設廠；徵的正是夜班人員，所以晚上不會關門。"
      - id: a2-exam-1-l2-5
        script:
          - { speaker: Locutora, voice: female, text: "El grupo de teatro La Maleta llega a Logroño con «El gato viajero», una obra con música y canciones para niños de tres a ocho años. Pueden verla este domingo, a las doce o a las cinco. Los pequeños entran gratis y los adultos pagan seis euros." }
        prompt: La obra de teatro…
        answer: tiene dos horarios el domingo.
        distractors: [es gratis para toda la familia., tiene actores de tres a ocho años.]
        evidence: Pueden verla este domingo, a las doce o a las cinco.
        explanation: 週日有 **a las doce o a las cinco** 兩個場次。只有小孩免費，大人要付六歐元；三到八歲是觀眾的年齡，不是演員的年齡。
      - id: a2-exam-1-l2-6
        script:
          - { speaker: Locutor, voice: male, text: "Y ahora, el tráfico. La nieve que ha caído esta noche ha cerrado varias carreteras entre León y Asturias, y hoy no salen autobuses hacia Oviedo. Los trenes sí funcionan, aunque con unos veinte minutos de retraso. La policía recomienda dejar el coche en casa hasta mañana." }
        prompt: Hoy, entre León y Asturias…
        answer: los trenes llegan un poco tarde.
        distractors: [los autobuses salen con retraso., las carreteras están en obras.]
        evidence: Los trenes sí funcionan, aunque con unos veinte minutos de retraso.
        explanation: 誤點（**retraso**）約二十分鐘的是火車。客運今天完全停駛；道路封閉是因為下雪，不是施工。
  - id: a2-exam-1-l3
    instructions: Va a escuchar una conversación entre dos compañeros de trabajo, Rosa y Alberto. Indique si cada enunciado se refiere a Rosa, a Alberto o a ninguno de los dos.
    script:
      - { speaker: Rosa, voice: female, text: "¡Hombre, Alberto! ¿Ya has vuelto de las vacaciones? ¿Qué tal por Portugal?" }
      - { speaker: Alberto, voice: male, text: "Hola, Rosa. Al final no fuimos. Los hoteles estaban muy caros, así que pasamos las dos semanas en Asturias, en casa de mis padres. ¿Y tú? ¿Has ido a algún sitio?" }
      - { speaker: Rosa, voice: female, text: "Todavía no. He estado todo el verano aquí, en la oficina. Mis vacaciones empiezan en octubre y quiero conocer Navarra." }
      - { speaker: Alberto, voice: male, text: "En otoño está preciosa. Oye, ¿por qué andas tan despacio? ¿Estás bien?" }
      - { speaker: Rosa, voice: female, text: "Regular. Me duele la espalda desde hace un mes, porque paso demasiadas horas delante del ordenador. El médico dice que tengo que hacer ejercicio, pero nunca encuentro el momento." }
      - { speaker: Alberto, voice: male, text: "Pues ven conmigo a la piscina. Yo nado los martes y los jueves antes de venir a trabajar, y me encuentro fenomenal." }
      - { speaker: Rosa, voice: female, text: "¿Tan temprano? Bueno, lo voy a pensar. Por cierto, ¿sabes que Gonzalo se va? Ha encontrado trabajo en un banco de Valladolid." }
      - { speaker: Alberto, voice: male, text: "¡No me digas! Pues yo estoy muy bien aquí y no pienso irme." }
      - { speaker: Rosa, voice: female, text: "Yo tampoco. El viernes le hacemos una cena de despedida. Esta mañana he llamado al restaurante vasco de la plaza y ya tenemos mesa para doce. ¿Vienes?" }
      - { speaker: Alberto, voice: male, text: "Sí, claro, pero voy a llegar un poco tarde. Ese día mi hija baila en el teatro del colegio y no me lo quiero perder. ¿Le habéis comprado algo a Gonzalo?" }
      - { speaker: Rosa, voice: female, text: "Sí, la directora le ha comprado un reloj. Son diez euros cada uno." }
    pool:
      - { key: rosa, text: Rosa }
      - { key: alberto, text: Alberto }
      - { key: ninguno, text: Ninguno de los dos }
    items:
      - id: a2-exam-1-l3-1
        prompt: Ha estado en el extranjero este verano.
        answerKey: ninguno
        evidence: Al final no fuimos. … He estado todo el verano aquí, en la oficina.
        explanation: Alberto 原本要去葡萄牙，但 **al final no fuimos**（最後沒去），改去西班牙北部的父母家；Rosa 整個夏天都在上班。兩人都沒有出國。
      - id: a2-exam-1-l3-2
        prompt: Tiene un problema de salud.
        answerKey: rosa
        evidence: Me duele la espalda desde hace un mes
        explanation: Rosa 說 **me duele la espalda**（我背痛），而且已經一個月了。Alberto 則說自己狀況好極了（me encuentro fenomenal）。
      - id: a2-exam-1-l3-3
        prompt: Hace deporte dos días a la semana.
        answerKey: alberto
        evidence: Yo nado los martes y los jueves antes de venir a trabajar
        explanation: Alberto **los martes y los jueves**（每週二、四）游泳。醫師雖然要 Rosa 運動，她卻一直找不到時間。
      - id: a2-exam-1-l3-4
        prompt: Va a cambiar de empresa.
        answerKey: ninguno
        evidence: yo estoy muy bien aquí y no pienso irme … Yo tampoco.
        explanation: 要換工作的是同事 Gonzalo。Alberto 說不打算離開，Rosa 回答 **yo tampoco**（我也不），所以兩人都不是。
      - id: a2-exam-1-l3-5
        prompt: Ha hecho una reserva para cenar.
        answerKey: rosa
        evidence: Esta mañana he llamado al restaurante vasco de la plaza y ya tenemos mesa para doce.
        explanation: Rosa 打了電話給餐廳，**ya tenemos mesa** 表示已經訂到位子。Alberto 是現在才聽說有這場聚餐。
      - id: a2-exam-1-l3-6
        prompt: El viernes va a ver un espectáculo.
        answerKey: alberto
        evidence: Ese día mi hija baila en el teatro del colegio y no me lo quiero perder.
        explanation: Alberto 的女兒週五要上台跳舞，他說 **no me lo quiero perder**（我不想錯過）。Rosa 那天只提到歡送晚餐。
  - id: a2-exam-1-l4
    instructions: Va a escuchar siete mensajes. Elija el enunciado que corresponde a cada mensaje. Hay tres enunciados que no debe elegir.
    pool:
      - { key: puerta, text: Hay que ir a otro lugar para embarcar. }
      - { key: analisis, text: No se puede desayunar antes de la cita. }
      - { key: compra, text: Necesita un ingrediente para la cena. }
      - { key: cierre, text: Van a cerrar dentro de poco. }
      - { key: entrevista, text: Quieren conocer a una persona para un trabajo. }
      - { key: invitacion, text: Propone ir a un espectáculo. }
      - { key: oferta, text: Hoy un producto cuesta menos. }
      - { key: retraso, text: El vuelo va a salir más tarde. }
      - { key: restaurante, text: Quiere reservar una mesa para cenar. }
      - { key: resultados, text: Ya se pueden recoger unos resultados. }
    items:
      - id: a2-exam-1-l4-1
        script:
          - { speaker: Mujer, voice: female, text: "Señores visitantes, son las ocho menos cuarto y la visita al museo termina en quince minutos. Por favor, recojan sus abrigos y sus bolsos y vayan hacia la salida. Mañana abrimos a las diez. Muchas gracias." }
        prompt: Mensaje 1
        answerKey: cierre
        evidence: la visita al museo termina en quince minutos
        explanation: 參觀時間 **termina en quince minutos**（再十五分鐘結束），並請大家往出口走，表示快要閉館了。廣播裡要大家領取的是外套和包包，不是檢查報告。
      - id: a2-exam-1-l4-2
        script:
          - { speaker: Hombre, voice: male, text: "Hola, cariño. Estoy preparando una tortilla para esta noche y acabo de ver que solo queda un huevo. ¿Puedes comprar una docena al salir de la oficina? Patatas y cebollas tenemos muchas. Gracias, hasta luego." }
        prompt: Mensaje 2
        answerKey: compra
        evidence: solo queda un huevo. ¿Puedes comprar una docena al salir de la oficina?
        explanation: 他在做今晚的烘蛋，卻發現 **solo queda un huevo**（只剩一顆蛋），所以缺一樣食材。晚餐在家裡吃，不是要向餐廳訂位。
      - id: a2-exam-1-l4-3
        script:
          - { speaker: Mujer, voice: female, text: "Atención, pasajeros del vuelo con destino a Vigo. Su avión no sale de la puerta catorce, sino de la veintidós, en la primera planta. La hora de salida es la misma. Por favor, tengan preparado su documento de identidad." }
        prompt: Mensaje 3
        answerKey: puerta
        evidence: Su avión no sale de la puerta catorce, sino de la veintidós
        explanation: 登機門（**puerta**）從十四號改到二十二號，所以要到別處登機。起飛時間不變（es la misma），班機並沒有延誤。
      - id: a2-exam-1-l4-4
        script:
          - { speaker: Hombre, voice: male, text: "Buenos días, este es un mensaje para Silvia Robles. La llamo de la agencia de viajes Meseta. Hemos leído su currículum y nos parece muy interesante. ¿Puede venir el jueves a las diez para hablar con la directora?" }
        prompt: Mensaje 4
        answerKey: entrevista
        evidence: Hemos leído su currículum y nos parece muy interesante. ¿Puede venir el jueves
        explanation: 對方看過她的 **currículum**（履歷），請她來和主管談，也就是約面試。來電的雖然是旅行社，內容卻和班機無關。
      - id: a2-exam-1-l4-5
        script:
          - { speaker: Mujer, voice: female, text: "Señor Molina, lo llamo del centro de salud para recordarle que mañana, a las ocho y media, tiene un análisis de sangre. Después de la cena de hoy no debe comer nada; solo puede beber agua. Los resultados tardan una semana." }
        prompt: Mensaje 5
        answerKey: analisis
        evidence: Después de la cena de hoy no debe comer nada
        explanation: 明天一早要抽血，今天晚餐後 **no debe comer nada**（不能再吃東西），所以不能吃早餐。報告要等一星期，現在還不能領。
      - id: a2-exam-1-l4-6
        script:
          - { speaker: Hombre, voice: male, text: "Señores clientes, visiten nuestra pescadería, al fondo del supermercado. Solo hasta esta noche, tenemos las sardinas del Cantábrico a mitad de precio, a tres euros el kilo. Y recuerden que, si lo desean, se las limpiamos en un momento." }
        prompt: Mensaje 6
        answerKey: oferta
        evidence: Solo hasta esta noche, tenemos las sardinas del Cantábrico a mitad de precio
        explanation: "**A mitad de precio** 是「半價」，表示沙丁魚今天比較便宜。「只到今晚」指的是優惠期限，不是快要打烊。"
      - id: a2-exam-1-l4-7
        script:
          - { speaker: Mujer, voice: female, text: "Hola, Dani, soy Marta. Mira, tengo dos entradas para el teatro, para el sábado a las siete, y mi hermana al final no puede venir. ¿Te apetece acompañarme? Dicen que la obra es muy divertida. Llámame, ¿vale?" }
        prompt: Mensaje 7
        answerKey: invitacion
        evidence: tengo dos entradas para el teatro … ¿Te apetece acompañarme?
        explanation: Marta 多了一張舞台劇的票，用 **¿Te apetece…?**（你想不想……？）邀朋友去看表演。她沒有提到吃晚餐或訂位。
writing:
  - id: a2-exam-1-w1
    prompts:
      - instructions:
          es: "Una amiga le ha escrito para preguntarle por su nuevo trabajo. Lea su correo y contéstele."
          zh: "一位朋友來信問起你的新工作。請閱讀她的電子郵件並回信。"
        passage:
          title: ¡Enhorabuena!
          text: |-
            ¡Hola!

            Me ha dicho Pablo que has encontrado trabajo. ¡Qué bien! ¿Dónde trabajas y qué haces? ¿Qué horario tienes? ¿Y qué tal son tus compañeros? La semana que viene voy a estar en Madrid. ¿Comemos un día y me lo cuentas todo?

            Un abrazo,
            Elena
        requiredPoints:
          - { es: "Salude y despídase.", zh: "問候並道別。" }
          - { es: "Diga dónde trabaja y qué hace.", zh: "說明你在哪裡工作、做些什麼。" }
          - { es: "Hable de su horario y de sus compañeros.", zh: "談談你的上班時間和同事。" }
          - { es: "Proponga un día y un lugar para comer.", zh: "提議一起吃午餐的日子和地點。" }
        modelAnswer: |-
          Hola, Elena:

          ¡Gracias por tu mensaje! Desde septiembre trabajo en una agencia de viajes del centro. Organizo excursiones para turistas de Taiwán y contesto sus correos. Empiezo a las nueve y salgo a las cinco. Mis compañeros son muy amables y siempre me ayudan.

          ¿Por qué no comemos el jueves? Podemos quedar a las dos en el restaurante gallego de mi calle.

          Un beso,
          Lina
  - id: a2-exam-1-w2
    prompts:
      - instructions:
          es: "Una página web de viajes pide textos a sus lectores. Escriba sobre un viaje que recuerda especialmente."
          zh: "某旅遊網站向讀者徵文。請寫一趟讓你特別難忘的旅行。"
        requiredPoints:
          - { es: "Diga adónde fue, cuándo y con quién.", zh: "說明你去了哪裡、什麼時候去、和誰一起去。" }
          - { es: "Explique cómo viajó y dónde se alojó.", zh: "說明你搭什麼交通工具、住在哪裡。" }
          - { es: "Cuente qué hizo allí.", zh: "敘述你在當地做了什麼。" }
          - { es: "Diga qué le gustó más y por qué.", zh: "說出你最喜歡什麼，以及原因。" }
        modelAnswer: |-
          El verano pasado fui a San Sebastián con mi hermana. Viajamos en tren desde Madrid y nos alojamos en un hostal pequeño que estaba cerca del mar.

          Por las mañanas íbamos a la playa y por las tardes paseábamos por el centro. Un día subimos a un monte e hicimos muchas fotos.

          Lo que más me gustó fue la comida, porque el pescado era muy fresco y los pinchos estaban buenísimos. ¡Quiero volver pronto!
      - instructions:
          es: "Escriba la biografía de un cocinero para la revista de su escuela de español. Utilice los datos de la ficha."
          zh: "請根據資料卡，為西班牙語學校的刊物寫一篇廚師的小傳。"
        passage:
          title: Mateo Arribas, cocinero
          text: |-
            Nacimiento: Toledo, 1982
            De niño: cocinar con su abuela
            2000-2003: estudios de cocina en Madrid
            2004-2012: trabajo en un hotel de París
            2013: primer restaurante, en Segovia
            Ahora: casado, dos hijas; clases de cocina para jóvenes
        requiredPoints:
          - { es: "Diga dónde y cuándo nació y qué hacía de niño.", zh: "說明他的出生地、出生年份，以及小時候常做什麼。" }
          - { es: "Explique qué estudió y dónde.", zh: "說明他在哪裡學了什麼。" }
          - { es: "Cuente dónde ha trabajado.", zh: "敘述他的工作經歷。" }
          - { es: "Describa su vida actual.", zh: "描述他現在的生活。" }
        modelAnswer: |-
          Mateo Arribas nació en Toledo en 1982. Cuando era niño, le encantaba cocinar con su abuela. A los dieciocho años se fue a Madrid, donde estudió cocina durante tres años.

          Después trabajó ocho años en un hotel de París. En 2013 volvió a España y abrió su primer restaurante en Segovia.

          Actualmente está casado y tiene dos hijas. Además, da clases de cocina a jóvenes, porque le gusta mucho enseñar todo lo que sabe.
