id: b1-exam-3
level: B1
examNumber: 3
oralCardIds: [b1-oral-1-3, b1-oral-2-3, b1-oral-3-3, b1-oral-4-3]
reading:
  - id: b1-exam-3-r1
    instructions: Va a leer lo que dicen seis personas que necesitan un servicio y nueve anuncios de un periódico de Valencia. Relacione a cada persona con el anuncio más adecuado. Hay tres anuncios que no debe elegir.
    pool:
      - key: madrugadores
        title: Primera Hora
        text: Nuestras cuidadoras llegan a su domicilio a partir de las seis de la mañana, despiertan a los niños, les preparan el desayuno y los acompañan hasta la puerta de clase. Todas tienen experiencia y formación en primeros auxilios. Servicio de lunes a viernes, por días sueltos o por meses.
      - key: ludoteca
        title: La Cometa
        text: ¿Sale tarde de trabajar? Recogemos a sus hijos en el colegio y los traemos a nuestro centro, donde meriendan, hacen los deberes y juegan con otros niños de tres a diez años. Abrimos de cinco de la tarde a nueve de la noche. Hay descuentos para hermanos.
      - key: clases
        title: Paso a Paso
        text: Nunca es tarde para entenderse con la tecnología. Un profesor con mucha paciencia va a su casa y le enseña a hacer videollamadas, enviar fotos o pedir cita con el médico desde su propio teléfono. Clases individuales para mayores de sesenta años. No vendemos ni arreglamos aparatos.
      - key: reparaciones
        title: Doctor Pantalla
        text: Reparamos móviles, tabletas y ordenadores de todas las marcas en menos de veinticuatro horas. Y, si el aparato ya no tiene solución, recuperamos los documentos y las fotografías que había dentro y se los entregamos en un disco. Tráigalo a nuestro taller, sin cita previa. El presupuesto es gratuito.
      - key: biografias
        title: Érase una Vida
        text: Somos dos periodistas que convertimos los recuerdos en libros. Entrevistamos a familiares y amigos, seleccionamos las mejores fotografías y escribimos la historia de esa persona o esa pareja tan especial. Los protagonistas no sabrán nada hasta que abran el paquete. Haga su pedido con dos meses de antelación.
      - key: fiestas
        title: Celebraciones Azahar
        text: Organizamos bodas, aniversarios y reuniones familiares en una antigua casa de campo rodeada de naranjos. Nos ocupamos de las invitaciones, el menú, las flores y la orquesta para que usted solo tenga que disfrutar. Grupos a partir de cincuenta invitados. El precio incluye el autobús desde el centro.
      - key: casas
        title: Como en Casa
        text: Váyase tranquilo y déjenos sus llaves. Pasamos a diario por su vivienda para recoger el correo, regar y dar de comer a sus animales, que así no tienen que cambiar de ambiente. Después de cada visita le enviamos un mensaje con fotos. Trabajamos también domingos y festivos.
      - key: residencia
        title: Hotel Cuatro Patas
        text: Su perro o su gato también merece unas vacaciones. Lo recogemos en su domicilio y lo llevamos a nuestras instalaciones, a veinte minutos de la ciudad, donde tendrá espacio para correr, compañeros de juegos y atención veterinaria día y noche. Precios especiales para estancias de más de dos semanas.
      - key: gestiones
        title: Vamos por Usted
        text: No pierda más mañanas haciendo cola. Con una simple autorización firmada, presentamos o recogemos en su nombre cualquier documento en oficinas públicas, universidades y compañías de luz o de agua. Después se lo llevamos a casa o al trabajo. Cobramos por gestión realizada, no por el tiempo de espera.
    items:
      - id: b1-exam-3-r1-1
        prompt: "Amparo: «Mi nieta se ha ido a vivir a Canadá. Me regaló un móvil nuevo para que nos veamos al hablar, pero no tengo ni idea de cómo usarlo»."
        answerKey: clases
        evidence: le enseña a hacer videollamadas, enviar fotos o pedir cita con el médico desde su propio teléfono
        explanation: Amparo 想和孫女視訊，卻不會用新手機。Paso a Paso 有老師到府教長輩打視訊電話（**hacer videollamadas**）。Doctor Pantalla 也和手機有關，但她的手機並沒有壞。
      - id: b1-exam-3-r1-2
        prompt: "Vicente: «Mis padres cumplen cincuenta años de casados el próximo verano. No quieren ninguna fiesta, pero mis hermanos y yo buscamos un regalo original que los emocione»."
        answerKey: biografias
        evidence: escribimos la historia de esa persona o esa pareja tan especial. Los protagonistas no sabrán nada hasta que abran el paquete
        explanation: Érase una Vida 能把一對夫妻的故事（**la historia de esa persona o esa pareja**）寫成書，當作驚喜禮物。Celebraciones Azahar 雖然承辦結婚紀念活動，但 Vicente 的父母不想辦宴會。
      - id: b1-exam-3-r1-3
        prompt: "Lidia: «Me han cambiado el turno en el hospital y ahora entro a las siete de la mañana. Vivo sola con mi hijo y su colegio abre a las nueve»."
        answerKey: madrugadores
        evidence: llegan a su domicilio a partir de las seis de la mañana, despiertan a los niños
        explanation: Lidia 需要有人在上學前照顧孩子。Primera Hora 的保母早上六點起就能到府（**a partir de las seis de la mañana**），還會送孩子上學。La Cometa 只提供放學後的照顧。
      - id: b1-exam-3-r1-4
        prompt: "Marcos: «Anoche se me cayó un café encima del portátil y ya no se enciende. Ahí está la única copia de un trabajo que debo entregar esta semana»."
        answerKey: reparaciones
        evidence: si el aparato ya no tiene solución, recuperamos los documentos
        explanation: Marcos 的筆電開不了機，急著拿回裡面的檔案。Doctor Pantalla 一天內就能修好，修不好也會救回文件（**recuperamos los documentos**）。Paso a Paso 不修機器；Vamos por Usted 處理的是到機關送件、領件。
      - id: b1-exam-3-r1-5
        prompt: "Eva: «Voy a pasar tres semanas fuera. Me preocupan las plantas de la terraza y, sobre todo, mi gata, que se pone muy nerviosa en los sitios desconocidos»."
        answerKey: casas
        evidence: regar y dar de comer a sus animales, que así no tienen que cambiar de ambiente
        explanation: Como en Casa 每天到府澆花、餵寵物，動物不必換環境（**no tienen que cambiar de ambiente**）。Hotel Cuatro Patas 雖然有長住優惠，卻要把貓帶到陌生的地方，也不會照顧植物。
      - id: b1-exam-3-r1-6
        prompt: "Jordi: «Tengo que ir al Ayuntamiento a por un certificado, pero solo atienden hasta las dos y no puedo cerrar mi tienda ni dejar a nadie en ella»."
        answerKey: gestiones
        evidence: presentamos o recogemos en su nombre cualquier documento en oficinas públicas
        explanation: Jordi 走不開，需要有人代領證明。Vamos por Usted 可以用他的名義（**en su nombre**）到公家機關領文件。Como en Casa 只是到住家代收信件，不跑機關。
  - id: b1-exam-3-r2
    instructions: Va a leer un reportaje sobre una mujer que trabaja con huesos de dinosaurio en la provincia de Teruel. Después, elija la opción correcta para cada pregunta.
    passages:
      - title: Un dinosaurio entre los almendros
        text: |-
          Durante casi veinte años, la familia de Pilar Gascón utilizó una piedra gris y alargada para mantener abierta la puerta del garaje. Su padre la había encontrado mientras trabajaba con el tractor en un campo de almendros y se la había llevado a casa porque le gustó su forma. Nadie le prestó atención hasta que el hijo de Pilar, que entonces tenía nueve años, volvió de una excursión escolar asegurando que había visto una igual en un museo.

          «Yo no le creí, pero se puso tan pesado que al final, por no oírlo más, mandé una foto a la universidad», reconoce ella. Dos días después, tres investigadores llamaban a su puerta. La piedra era parte de la pata de un dinosaurio que vivió hace unos ciento treinta millones de años. No se trata de algo tan raro en Teruel, una de las provincias españolas donde más restos de estos animales se han descubierto. Lo extraordinario fue que, bajo los almendros, apareció el esqueleto casi entero, cuando lo normal es encontrar solo unos pocos huesos sueltos.

          Los trabajos duraron cuatro veranos. Pilar, que era la peluquera del pueblo, empezó acercándose a mediodía para llevarles agua fresca a los científicos. Una tarde en que faltaba un estudiante, le pidieron ayuda para limpiar un diente, y la directora del equipo se quedó impresionada al ver con qué cuidado movía los dedos. Le propuso hacer un curso y unirse al laboratorio, aunque Pilar no sabía nada de ciencia.

          De eso hace ya diez años. Ahora pasa el día separando los huesos de la roca con agujas y pinceles. Una sola pieza puede llevarle seis meses, pero asegura que la lentitud no le importa y que la espalda le duele menos que antes. «Lo único que echo de menos es la conversación de las clientas. Aquí pasamos horas enteras sin decir una palabra», comenta.

          El descubrimiento también ha cambiado el pueblo, de apenas doscientos habitantes. Los huesos originales se conservan en la capital, algo que al principio enfadó a los vecinos, pero en la plaza se ha instalado una copia a tamaño real que atrae a unos diez mil visitantes al año. La población no ha aumentado, pero el bar, que iba a cerrar, sigue abierto y ahora también sirve comidas.

          ¿Y aquel niño? Está terminando Derecho en Zaragoza y los dinosaurios ya no le interesan demasiado. Sin embargo, los investigadores no olvidaron a quién se lo debían todo: en el laboratorio y en los carteles de la plaza, el animal se llama Hugo, igual que él.
    items:
      - id: b1-exam-3-r2-1
        prompt: Según el texto, Pilar se puso en contacto con la universidad porque…
        answer: su hijo insistió mucho.
        distractors: [su padre se lo aconsejó., vio algo parecido en un museo.]
        evidence: se puso tan pesado que
        explanation: "**ponerse pesado** 是「一直吵、纏著人不放」，她是被兒子吵得受不了才寄出照片。在博物館看到類似東西的是兒子，不是她；父親只是把石頭撿回家。"
      - id: b1-exam-3-r2-2
        prompt: El descubrimiento fue especial porque el dinosaurio…
        answer: estaba prácticamente completo.
        distractors: [era el primero de la provincia., era el más antiguo de España.]
        evidence: Lo extraordinario fue que, bajo los almendros, apareció el esqueleto casi entero
        explanation: 一般只會找到零星的骨頭，這次卻挖出幾乎完整的骨架（**el esqueleto casi entero**）。Teruel 本來就出土過很多恐龍化石；文中提到年代，但沒說牠是最古老的。
      - id: b1-exam-3-r2-3
        prompt: A Pilar le ofrecieron trabajar en el laboratorio por…
        answer: su habilidad con las manos.
        distractors: [sus conocimientos científicos., su amabilidad con los estudiantes.]
        evidence: se quedó impresionada al ver con qué cuidado movía los dedos
        explanation: 團隊主持人看到她手指的動作非常細膩（**con qué cuidado movía los dedos**），才邀她加入。她當時對科學一竅不通；送水只是她接觸團隊的起點，不是受邀的原因。
      - id: b1-exam-3-r2-4
        prompt: ¿Qué es lo que menos le gusta a Pilar de su trabajo actual?
        answer: Que hay demasiado silencio.
        distractors: [Que se avanza muy despacio., Que es malo para la espalda.]
        evidence: Lo único que echo de menos es la conversación de las clientas
        explanation: 她唯一懷念的（**echo de menos**）是和客人聊天，實驗室裡常常好幾個小時沒人說話。她不在意進度慢，背也沒有以前那麼痛。
      - id: b1-exam-3-r2-5
        prompt: Gracias al dinosaurio, en el pueblo…
        answer: se ha salvado un negocio.
        distractors: [vive más gente que antes., se exponen huesos auténticos.]
        evidence: el bar, que iba a cerrar, sigue abierto
        explanation: 原本要歇業的酒吧得以繼續營業（**sigue abierto**）。村裡的人口並沒有增加；真正的化石保存在省會，廣場上的是複製品。
      - id: b1-exam-3-r2-6
        prompt: En el texto se dice que los investigadores…
        answer: le pusieron al animal el nombre del chico.
        distractors: [ayudaron al chico a pagar sus estudios., colocaron una foto del chico en la plaza.]
        evidence: el animal se llama Hugo, igual que él
        explanation: 研究人員為了感謝 Pilar 的兒子，讓恐龍和他同名（**igual que él**）。se lo debían todo 是「一切都要歸功於他」，和學費無關；廣場的解說牌上出現的是名字，沒有提到照片。
  - id: b1-exam-3-r3
    instructions: Va a leer tres textos en los que unas personas cuentan cómo conocieron a su mejor amigo o a su mejor amiga. Después, elija a qué persona se refiere cada pregunta.
    passages:
      - title: Andreu
        text: |-
          Cuando Paco se mudó al piso de arriba, en Castellón, me pareció un maleducado. Tocaba la trompeta a la hora de la siesta y ni saludaba en el ascensor. Todo cambió una noche en que me dejé las llaves dentro de casa: me encontró sentado en la escalera, me invitó a cenar y acabamos hablando hasta las tres. Resultó que solo era tímido. Tenemos los mismos años y gustos muy parecidos, y desde entonces no hemos tenido ni una sola pelea. Muchas veces me ha propuesto abrir juntos una tienda de discos, pero yo siempre le digo que no, porque prefiero no mezclar el dinero con la amistad. Seguimos viéndonos casi a diario.
      - title: Fuensanta
        text: |-
          Conocí a Carmen en un tren que se quedó parado cuatro horas entre Murcia y Alicante. Yo era una estudiante de primero y ella estaba a punto de jubilarse, pero nos caímos bien enseguida. Compartió conmigo su bocadillo y, al despedirnos, me apuntó su teléfono en el billete. Durante años merendamos juntas todos los jueves; los camareros pensaban que era mi abuela. Ella fue quien me animó a aceptar el puesto que me ofrecieron en una empresa de Bruselas, donde sigo trabajando. Ahora solo puedo abrazarla en Navidad, cuando vuelvo a España, pero cada mes recibo una carta suya de cinco o seis páginas. Las guardo todas en una caja.
      - title: Ismael
        text: |-
          A Rubén me lo presentó mi prima en las fiestas de Huesca, y a los cinco minutos ya parecíamos amigos de toda la vida. Los dos acabábamos de cumplir los veinte. Hicimos juntos varios viajes al extranjero, hasta que un verano le presté el coche, me lo devolvió con un golpe y nos dijimos cosas muy feas. Pasamos casi dos años sin dirigirnos la palabra. Cuando operaron a mi madre, apareció en el hospital con unas flores y no hizo falta explicar nada. Hoy somos los dueños de una pequeña empresa de mudanzas. Él se ocupa de los clientes y yo, por si acaso, conduzco el camión.
    pool:
      - { key: andreu, text: Andreu }
      - { key: fuensanta, text: Fuensanta }
      - { key: ismael, text: Ismael }
    items:
      - id: b1-exam-3-r3-1
        prompt: ¿Quién conoció a la otra persona por medio de alguien de su familia?
        answerKey: ismael
        evidence: A Rubén me lo presentó mi prima
        explanation: Ismael 是經由親戚介紹（**me lo presentó mi prima**）認識 Rubén 的。Fuensanta 的朋友只是被誤認成她的奶奶；Andreu 的朋友是樓上的鄰居。
      - id: b1-exam-3-r3-2
        prompt: ¿Quién tuvo al principio una mala impresión de la otra persona?
        answerKey: andreu
        evidence: me pareció un maleducado
        explanation: Andreu 起初覺得 Paco 很沒禮貌（**me pareció un maleducado**）。另外兩人都和朋友一見如故，Ismael 的爭吵是後來才發生的。
      - id: b1-exam-3-r3-3
        prompt: ¿Quién tiene un negocio con la otra persona?
        answerKey: ismael
        evidence: Hoy somos los dueños de una pequeña empresa de mudanzas
        explanation: Ismael 和 Rubén 合開搬家公司（**somos los dueños**）。Andreu 一再拒絕合夥開店的提議；Fuensanta 是受雇於一家公司，朋友只是鼓勵她去。
      - id: b1-exam-3-r3-4
        prompt: ¿Quién es mucho más joven que la otra persona?
        answerKey: fuensanta
        evidence: Yo era una estudiante de primero y ella estaba a punto de jubilarse
        explanation: 兩人認識時，Fuensanta 才念大一，Carmen 卻快退休了（**a punto de jubilarse**）。Andreu 和 Ismael 都與各自的朋友同年。
      - id: b1-exam-3-r3-5
        prompt: ¿Quién vive ahora en un país distinto al de la otra persona?
        answerKey: fuensanta
        evidence: una empresa de Bruselas, donde sigo trabajando. Ahora solo puedo abrazarla en Navidad, cuando vuelvo a España
        explanation: Fuensanta 仍在布魯塞爾工作（**donde sigo trabajando**），只有聖誕節回西班牙才見得到 Carmen。Ismael 只是和朋友出國旅行過；Andreu 幾乎天天和朋友見面。
      - id: b1-exam-3-r3-6
        prompt: ¿Quién ha rechazado varias veces una idea de la otra persona?
        answerKey: andreu
        evidence: Muchas veces me ha propuesto abrir juntos una tienda de discos, pero yo siempre le digo que no
        explanation: Paco 多次提議合開唱片行，Andreu 每次都拒絕（**siempre le digo que no**）。Fuensanta 聽從了朋友的建議；Ismael 和朋友鬧翻是因為車子被撞壞，不是因為拒絕提議。
  - id: b1-exam-3-r4
    instructions: Va a leer un texto sobre un programa de radio hecho por personas mayores, del que se han extraído seis fragmentos. Elija el fragmento que corresponde a cada hueco. Hay dos fragmentos que no debe elegir.
    passages:
      - title: Voces con experiencia
        text: |-
          Todos los miércoles, a las once, se enciende una luz roja en la residencia de mayores Las Palmeras, en Elche. [1] Quienes hablan al otro lado de la puerta son los seis presentadores de «Cuerda para rato», un programa de radio. El más joven tiene setenta y nueve años.

          Todo empezó por casualidad. Un invierno, la gripe obligó a los residentes a quedarse varios días en sus habitaciones. Para entretenerlos, la psicóloga del centro, Marisa Soler, se puso a leerles el periódico por los altavoces. [2] Este, que había sido vendedor, lo hizo con tanta gracia que todos quisieron volver a escucharlo.

          Pronto se unieron otros voluntarios, y Marisa pensó que aquello merecía salir del edificio. Escribió a tres emisoras de la provincia para ofrecerles el programa. [3] Además de media hora semanal, esa pequeña radio local les dio unos micrófonos usados y la ayuda de un técnico.

          El equipo prepara cada programa con mucha seriedad. Los lunes se reúne para elegir los temas, que van desde el precio de la vivienda hasta los viajes al espacio. [4] «De eso ya hablamos bastante con el médico», explica Remedios, antigua trabajadora de una fábrica de zapatos y responsable de las entrevistas.

          La sección de más éxito es el consultorio, en el que responden a las dudas del público. Al crearla, imaginaban que les escribiría sobre todo gente de su edad. [5] Estos jóvenes les preguntan cómo pedir perdón a un amigo, qué carrera elegir o cómo saber si están enamorados. Muchos confiesan que no se atreven a hablar de esas cosas con sus padres.

          Según Marisa, los efectos de la actividad se notan: los participantes leen más, tienen mejor memoria y se sienten útiles. También ha cambiado la relación con sus familias. [6] Ahora, en cambio, se quedan toda la tarde comentando el último programa y proponiendo invitados.

          En junio llegarán al programa número doscientos y lo celebrarán con público en un teatro de la ciudad. Las entradas ya se han agotado.
    pool:
      - { key: senal, text: "Es la señal de que nadie puede entrar en la biblioteca ni hacer ruido en el pasillo." }
      - { key: sustituto, text: "Una mañana se quedó sin voz y tuvo que pasarle el micrófono a uno de ellos, Ginés." }
      - { key: emisoras, text: "Las dos más importantes ni siquiera contestaron, pero la tercera aceptó la propuesta al día siguiente." }
      - { key: prohibido, text: "Solo hay un asunto que está prohibido por decisión de todos: las enfermedades y las pastillas." }
      - { key: estudiantes, text: "Para su sorpresa, la mayoría de los mensajes son de estudiantes que no han cumplido los veinte." }
      - { key: visitas, text: "Antes, los hijos y los nietos hacían visitas muy cortas porque no sabían de qué hablar." }
      - { key: rechazo, text: "Como ninguna de ellas mostró interés, decidieron olvidarse de la radio y crear una revista mensual." }
      - { key: jubilados, text: "Y así fue, porque hasta hoy únicamente han recibido cartas de jubilados que se sienten solos." }
    items:
      - id: b1-exam-3-r4-1
        prompt: Hueco 1
        answerKey: senal
        evidence: Es la señal de que nadie puede entrar en la biblioteca ni hacer ruido en el pasillo. Quienes hablan al otro lado de la puerta
        explanation: "**Es la señal** 說明前一句的紅燈代表什麼，也交代了地點，後文的「門的另一邊」才有著落。其他片段都沒有解釋這盞燈。"
      - id: b1-exam-3-r4-2
        prompt: Hueco 2
        answerKey: sustituto
        evidence: tuvo que pasarle el micrófono a uno de ellos, Ginés. Este, que había sido vendedor
        explanation: 空格後的 **Este** 必須指剛提到的一位男性，也就是在 Marisa 失聲時接過麥克風的 Ginés。其他片段都沒有出現這樣的人物。
      - id: b1-exam-3-r4-3
        prompt: Hueco 3
        answerKey: emisoras
        evidence: pero la tercera aceptó la propuesta al día siguiente. Además de media hora semanal, esa pequeña radio local
        explanation: 她寫信給三家電台，兩家沒回，第三家（**la tercera**）答應了，後文的 esa pequeña radio local 指的就是它。「沒有一家感興趣」和後文得到時段與器材矛盾。
      - id: b1-exam-3-r4-4
        prompt: Hueco 4
        answerKey: prohibido
        evidence: las enfermedades y las pastillas. «De eso ya hablamos bastante con el médico»
        explanation: 前文說節目什麼主題都談，這一句補上唯一的例外；Remedios 說「那些跟醫師聊得夠多了」，**De eso** 指的就是疾病和藥。談家人探訪的片段雖然也有 hablar，卻和醫師接不起來。
      - id: b1-exam-3-r4-5
        prompt: Hueco 5
        answerKey: estudiantes
        evidence: son de estudiantes que no han cumplido los veinte. Estos jóvenes les preguntan
        explanation: 後一句的 **Estos jóvenes** 需要前面先提到年輕人，也就是不滿二十歲的學生。「果然只收到退休人士的信」接得上前一句，卻和後文矛盾。
      - id: b1-exam-3-r4-6
        prompt: Hueco 6
        answerKey: visitas
        evidence: hacían visitas muy cortas porque no sabían de qué hablar. Ahora, en cambio, se quedan toda la tarde
        explanation: 這裡談的是和家人關係的改變：**Antes** 與後文的 Ahora, en cambio 形成對比，從前兒孫坐一下就走，現在會待一整個下午。其他片段都沒有提到家人。
  - id: b1-exam-3-r5
    instructions: Va a leer un correo electrónico en el que una mujer le habla a su hermano de una fiesta familiar. Elija la opción correcta para completar cada hueco.
    passages:
      - title: Los noventa de la abuela
        text: |-
          Hola, Dani:

          Ya está casi todo listo para el cumpleaños de la abuela. Al final, la comida [1] en un restaurante del puerto de Tarragona. Yo quería reservar el de siempre, pero, cuando llamé, me dijeron que otra familia ya [2] el salón grande el día anterior.

          Vamos a ser más [3] cuarenta personas, porque vienen hasta los primos de Zaragoza. El único que falta por confirmar es el tío Ramón. No creo que [4] venir, porque acaban de operarlo de la rodilla.

          Estoy preparando un vídeo con fotos antiguas y necesito las que tienes tú. Mándamelas pronto, que quiero tenerlo terminado [5] el viernes, como muy tarde. Y recuerda que es una sorpresa: si la abuela te pregunta por qué vienes ese fin de semana, no se lo [6], que te conozco. Puedes inventarte una reunión de trabajo o algo así.

          Tengo muchas ganas de verte.

          Un beso,

          Montse
    items:
      - id: b1-exam-3-r5-1
        prompt: Hueco 1
        answer: será
        distractors: [habrá, tendrá]
        evidence: la comida será en un restaurante del puerto de Tarragona
        explanation: 這裡的 la comida 是「聚餐」，說活動在哪裡舉行要用 ser，所以是 **será**。表示存在的 haber 不和帶定冠詞的 la comida 連用；tener 要說成 tendrá lugar 才有「舉行」的意思。
        grammarId: ser-events
      - id: b1-exam-3-r5-2
        prompt: Hueco 2
        answer: había cogido
        distractors: [ha cogido, cogería]
        evidence: me dijeron que otra familia ya había cogido el salón grande el día anterior
        explanation: 別人訂走大廳發生在她打電話的前一天，是「過去的過去」，用過去完成式 **había cogido**。ha cogido 以現在為基準，不能搭配 el día anterior；cogería 指的是當時還沒發生的事。
        grammarId: pluperfect
      - id: b1-exam-3-r5-3
        prompt: Hueco 3
        answer: de
        distractors: [que, como]
        evidence: Vamos a ser más de cuarenta personas
        explanation: 表示超過某個數量用 **más de** 加數字。más que 用來比較兩個對象；como 用在 tan 或 tanto 的同等比較，不和 más 搭配。
        grammarId: comparison-mas-de
      - id: b1-exam-3-r5-4
        prompt: Hueco 4
        answer: pueda
        distractors: [puede, podía]
        evidence: No creo que pueda venir
        explanation: 否定的看法 no creo que 後面接虛擬式，所以用 **pueda**。puede 和 podía 都是陳述式，要在肯定的 creo que 後面才能用。
        grammarId: subjunctive-negated-opinion
      - id: b1-exam-3-r5-5
        prompt: Hueco 5
        answer: para
        distractors: [por, en]
        evidence: quiero tenerlo terminado para el viernes, como muy tarde
        explanation: 表示期限「最晚在星期五以前」用 **para**。por 可以表示大約的時期，但不表示期限；星期幾前面不加 en。
        grammarId: por-vs-para-time-place
      - id: b1-exam-3-r5-6
        prompt: Hueco 6
        answer: digas
        distractors: [di, diga]
        evidence: no se lo digas, que te conozco
        explanation: tú 的否定命令式用虛擬式現在式：no se lo **digas**。di 只用於肯定命令；diga 是 usted 的形式，而 Montse 整封信都用 tú 稱呼 Dani。
        grammarId: imperative-negative
listening:
  - id: b1-exam-3-l1
    instructions: Va a escuchar seis mensajes de un buzón de voz. Elija la opción correcta para la pregunta sobre cada mensaje.
    items:
      - id: b1-exam-3-l1-1
        script:
          - { speaker: Mujer, voice: female, text: "Hijo, soy mamá. El domingo al final seremos doce para la paella. No compres postre, que tu hermana va a hacer una tarta, y las sillas me las deja la vecina. Lo que sí necesito es que pases a por el abuelo, porque ya no se atreve a conducir. Te espera a la una." }
        prompt: ¿Qué le pide la madre a su hijo?
        answer: Que recoja a un familiar.
        distractors: [Que se encargue del postre., Que lleve algunas sillas.]
        evidence: Lo que sí necesito es que pases a por el abuelo
        explanation: "**pasar a por alguien** 是「順路去接某人」，媽媽要他去接爺爺。甜點由他的姊妹負責；椅子會向鄰居借。"
      - id: b1-exam-3-l1-2
        script:
          - { speaker: Hombre, voice: male, text: "Buenos días, señora Ferrer. La llamo de su compañía de teléfono. Hemos estudiado su reclamación y tiene usted razón: en marzo le cobramos dos veces la misma factura. No hace falta que vaya al banco ni que nos envíe ningún papel. Simplemente, el mes que viene no le cobraremos nada. Disculpe las molestias." }
        prompt: ¿Cómo va a solucionar la compañía el problema?
        answer: Con un mes sin pagar.
        distractors: [Con un ingreso en el banco., Con una tarifa más barata.]
        evidence: el mes que viene no le cobraremos nada
        explanation: 電信公司重複扣款，解決辦法是下個月不收費（**no le cobraremos nada**）。提到銀行只是說她不必跑一趟，並不是要匯款給她；留言也沒提到更改費率。
      - id: b1-exam-3-l1-3
        script:
          - { speaker: Mujer, voice: female, text: "Profesor Lacasa, soy Berta, de Radio Cierzo Joven. Mantenemos la entrevista de mañana a las diez sobre su libro de astronomía, pero nos están pintando el estudio, así que no venga: lo llamaremos nosotros a su despacho. Serán unos veinte minutos, como habíamos quedado. Esta tarde le mando las preguntas." }
        prompt: ¿Qué ha cambiado en la entrevista?
        answer: Que se hará por teléfono.
        distractors: [Que empezará más tarde., Que durará menos tiempo.]
        evidence: "no venga: lo llamaremos nosotros a su despacho"
        explanation: 錄音室正在粉刷，所以改由電台打電話給教授（**lo llamaremos nosotros**）。時間仍是明天十點，長度也和原先約好的一樣。
      - id: b1-exam-3-l1-4
        script:
          - { speaker: Hombre, voice: male, text: "Laura, soy Toni. Oye, que me siento fatal. Ayer fue tu cumpleaños, me estuvisteis esperando para cenar y yo ni aparecí ni avisé. Podría decirte que estaba enfermo, pero la verdad es que lo apunté mal en la agenda. Espero que no estés muy enfadada. Tu regalo te lo doy el lunes." }
        prompt: ¿Por qué no fue Toni a la cena?
        answer: Porque se equivocó de fecha.
        distractors: [Porque se encontraba mal., Porque nadie lo avisó.]
        evidence: la verdad es que lo apunté mal en la agenda
        explanation: Toni 在行事曆上記錯了（**lo apunté mal**）。me siento fatal 在這裡是「很過意不去」，他也承認自己沒有生病；沒通知別人的是他自己。
      - id: b1-exam-3-l1-5
        script:
          - { speaker: Mujer, voice: female, text: "Hola, señor Belmonte, soy la mensajera. He ido a su casa con un paquete, pero no había nadie y su vecino no ha querido quedárselo. Para no llevarlo otra vez al almacén, que está en Cartagena, se lo he dejado en la papelería de enfrente. Tiene una semana para ir con su carné." }
        prompt: ¿Dónde está ahora el paquete del señor Belmonte?
        answer: En una tienda cercana.
        distractors: [En casa de un vecino., En el almacén de la empresa.]
        evidence: se lo he dejado en la papelería de enfrente
        explanation: 快遞員把包裹寄放在對面的文具店（**la papelería de enfrente**）。鄰居不願意代收；她這麼做正是為了不必把包裹載回倉庫。
      - id: b1-exam-3-l1-6
        script:
          - { speaker: Hombre, voice: male, text: "Prima, soy Óscar. Ya me ha dicho tu madre que vienes a la boda, ¡qué alegría! Mira, fotógrafo ya tenemos, así que deja la cámara en casa. Pero Clara y yo hemos pensado que, como nos presentaste tú, nadie mejor para decir unas palabras durante la ceremonia. Con dos minutos basta. ¿Te animas?" }
        prompt: ¿Para qué llama Óscar a su prima?
        answer: Para proponerle que hable en la boda.
        distractors: [Para pedirle que haga las fotos., Para preguntarle si irá a la boda.]
        evidence: nadie mejor para decir unas palabras durante la ceremonia
        explanation: Óscar 想請她在婚禮上致詞（**decir unas palabras**）。他已經知道她會出席；攝影師也找好了，還叫她不用帶相機。
  - id: b1-exam-3-l2
    instructions: Va a escuchar a Ximena, una mexicana que presenta la información del tiempo en una televisión de Murcia, hablar de su vida y de su trabajo. Elija la opción correcta para cada pregunta.
    script:
      - { speaker: Ximena, voice: female, text: "Nací en Veracruz, en una familia en la que nadie había ido a la universidad. Mi abuelo era pescador y cada tarde me llevaba al puerto a mirar las nubes para decidir si al día siguiente podía salir al mar. Casi nunca se equivocaba, y a mí aquello me parecía magia. En la escuela las ciencias me aburrían bastante y en casa ni siquiera teníamos televisión, así que, si hoy me dedico a esto, es por aquellas tardes." }
      - { speaker: Ximena, voice: female, text: "Estudié Física en México y después vine a Barcelona a investigar las tormentas del Mediterráneo. Mi plan era pasarme la vida en un laboratorio. Pero un otoño hubo unas lluvias muy fuertes y una televisión murciana llamó a mi departamento buscando a un experto. Mi jefe, que era quien atendía siempre a los periodistas, estaba de viaje, y me tocó hablar a mí. Parece que lo expliqué muy claro, porque un mes después me ofrecieron el puesto." }
      - { speaker: Ximena, voice: female, text: "Los comienzos no fueron fáciles. Yo temía las críticas por mi acento, pero a la gente le encantó. Tampoco me ponían nerviosa las cámaras. Mi problema era el reloj: estaba acostumbrada a dar conferencias de una hora y, de pronto, tenía que contarlo todo en tres minutos. Más de una vez empezaron los anuncios y yo seguía hablando." }
      - { speaker: Ximena, voice: female, text: "Muchos creen que llego, me maquillan y leo lo que otro escribió. Pues no. Entro a las siete de la mañana, estudio los datos y dibujo yo misma los mapas. Y no leo nada, todo lo digo de memoria. Lo único que hace mi compañero es elegir las fotos que nos mandan los espectadores, que son más de doscientas al día." }
      - { speaker: Ximena, voice: female, text: "Aquí llueve muy poco y el agua es un asunto serio. Al principio, cuando anunciaba una semana de sol, yo decía muy sonriente que íbamos a tener buen tiempo. Hasta que un agricultor me paró en el mercado y me dijo: «Será bueno para usted, porque mis limoneros llevan cinco meses sin ver una gota». Tenía toda la razón. Desde entonces digo si hará sol o si lloverá, pero nunca si eso es bueno o malo." }
      - { speaker: Ximena, voice: female, text: "Ya son quince años en la pantalla y no me canso. Me llamaron de un canal de Madrid, pero no quiero vivir tan lejos del mar. Ahora estoy terminando un cuento para explicarles a los niños cómo se forman las nubes. Saldrá en primavera, y el protagonista, claro, es un viejo pescador." }
    items:
      - id: b1-exam-3-l2-1
        prompt: Ximena empezó a interesarse por el tiempo gracias a…
        answer: una persona de su familia.
        distractors: [las clases de la escuela., un programa de televisión.]
        evidence: Mi abuelo era pescador y cada tarde me llevaba al puerto a mirar las nubes
        explanation: 當漁夫的爺爺每天下午帶她去看雲（**mirar las nubes**），這是她走上這一行的起點。學校的自然課讓她覺得無聊；當時家裡連電視都沒有。
      - id: b1-exam-3-l2-2
        prompt: Salió por primera vez en televisión porque…
        answer: tuvo que sustituir a su jefe.
        distractors: [se presentó a una oferta de empleo., había hecho un gran descubrimiento.]
        evidence: Mi jefe, que era quien atendía siempre a los periodistas, estaba de viaje, y me tocó hablar a mí
        explanation: 平常受訪的主管出遠門，只好由她上場（**me tocó hablar a mí**）。工作是電視台事後主動給她的；電視台找專家是因為豪雨，不是因為她有什麼發現。
      - id: b1-exam-3-l2-3
        prompt: Al principio, lo que más le costaba era…
        answer: dar la información en poco tiempo.
        distractors: [estar tranquila ante las cámaras., aceptar las críticas a su acento.]
        evidence: Mi problema era el reloj … tenía que contarlo todo en tres minutos
        explanation: 她習慣一講就是一小時，卻得在三分鐘內說完，所以說 **Mi problema era el reloj**。她面對鏡頭並不緊張；觀眾很喜歡她的口音，她擔心的批評沒有出現。
      - id: b1-exam-3-l2-4
        prompt: En su trabajo diario, Ximena…
        answer: prepara sus propios mapas.
        distractors: [selecciona las fotos del público., lee los textos de un compañero.]
        evidence: estudio los datos y dibujo yo misma los mapas
        explanation: 天氣圖是她親手畫的（**yo misma**）。挑選觀眾照片的是同事；照稿念是別人對她的誤解，她其實全憑記憶播報。
      - id: b1-exam-3-l2-5
        prompt: Después de hablar con un agricultor, Ximena…
        answer: dejó de opinar sobre el tiempo.
        distractors: [empezó a dar consejos para el campo., pidió perdón por un dato equivocado.]
        evidence: Desde entonces digo si hará sol o si lloverá, pero nunca si eso es bueno o malo
        explanation: 從那之後她只報晴雨，不再說天氣是好是壞（**nunca si eso es bueno o malo**）。農夫不滿的是她的措辭，不是預報有誤；她也沒有開始提供農事建議。
      - id: b1-exam-3-l2-6
        prompt: ¿Qué va a hacer Ximena próximamente?
        answer: Publicar un libro infantil.
        distractors: [Trabajar en otro canal., Presentar un programa para niños.]
        evidence: estoy terminando un cuento para explicarles a los niños cómo se forman las nubes. Saldrá en primavera
        explanation: 她寫給孩子的故事書（**un cuento**）春天就要出版，那是書而不是節目。馬德里的電視台找過她，但她不想住得離海那麼遠。
  - id: b1-exam-3-l3
    instructions: Va a escuchar seis noticias de un programa de radio. Elija la opción correcta para la pregunta sobre cada noticia.
    items:
      - id: b1-exam-3-l3-1
        script:
          - { speaker: Locutor, voice: male, text: "Treinta pueblos de la provincia de Huesca que se habían quedado sin banco volverán a tener este servicio a partir de marzo. No se abrirán oficinas ni se instalarán cajeros en los ayuntamientos, como pedían los alcaldes, sino que un autobús con dos empleados parará en cada localidad una vez por semana. En él, los vecinos podrán sacar dinero y pagar sus recibos." }
        prompt: Según la noticia, los vecinos de estos pueblos podrán sacar dinero…
        answer: en un vehículo que los visitará.
        distractors: [en un cajero del ayuntamiento., en un local que abrirá a diario.]
        evidence: un autobús con dos empleados parará en cada localidad una vez por semana
        explanation: 銀行服務會由一輛每週停靠一次的巴士（**un autobús con dos empleados**）提供。開設據點、在公所裝提款機是村長們的要求，但都沒有實現。
      - id: b1-exam-3-l3-2
        script:
          - { speaker: Locutora, voice: female, text: "Un equipo de investigadoras de Valencia ha creado un material parecido al plástico a partir de la piel de las naranjas que tiran las fábricas de zumo. Sirve para envolver alimentos y desaparece en la tierra en solo tres meses. Ya ha superado todas las pruebas de seguridad, pero no llegará a las tiendas hasta que se consiga fabricarlo a un precio más bajo." }
        prompt: El nuevo material todavía no se vende porque…
        answer: resulta caro producirlo.
        distractors: [faltan algunas pruebas., dura muy poco tiempo.]
        evidence: no llegará a las tiendas hasta que se consiga fabricarlo a un precio más bajo
        explanation: 要等到能用更低的成本（**a un precio más bajo**）生產才會上市，可見目前太貴。安全測試已經全數通過；三個月就能在土裡分解是它的優點。
      - id: b1-exam-3-l3-3
        script:
          - { speaker: Locutor, voice: male, text: "El diario La Voz del Puerto, de Alicante, cumple cien años y quiere celebrarlo con una exposición. Como un incendio destruyó parte de su archivo, pide a los lectores que busquen en sus casas periódicos anteriores a mil novecientos sesenta. Todos se devolverán a sus dueños, que recibirán además una suscripción gratuita y un libro con las mejores fotografías de este siglo de historia." }
        prompt: ¿Qué les pide el diario a sus lectores?
        answer: Que le presten ejemplares antiguos.
        distractors: [Que le envíen fotos familiares., Que se suscriban durante un año.]
        evidence: pide a los lectores que busquen en sus casas periódicos anteriores a mil novecientos sesenta. Todos se devolverán a sus dueños
        explanation: 報社徵求一九六〇年以前的舊報紙，而且會歸還（**se devolverán**），所以是借用。免費訂閱和攝影集是給提供者的謝禮，不是對讀者的請求。
      - id: b1-exam-3-l3-4
        script:
          - { speaker: Locutora, voice: female, text: "La mitad de los abuelos de Zaragoza cuida de sus nietos todos los días, según una encuesta de la asociación Tres Generaciones. La gran mayoría afirma que lo hace con gusto y que no aceptaría dinero a cambio. Su principal queja no es el cansancio, como esperaban los autores del estudio, sino que apenas les quedan horas para sus amigos y sus aficiones." }
        prompt: Según la encuesta, los abuelos se quejan sobre todo de que…
        answer: tienen poco tiempo libre.
        distractors: [acaban el día agotados., no reciben ningún dinero.]
        evidence: apenas les quedan horas para sus amigos y sus aficiones
        explanation: 祖父母最主要的抱怨是幾乎沒有時間（**apenas les quedan horas**）留給朋友和嗜好。疲累是研究者原先預期的答案；至於錢，他們表示就算給也不會收。
      - id: b1-exam-3-l3-5
        script:
          - { speaker: Locutor, voice: male, text: "Varias calles del centro de Castellón se quedarán sin agua mañana martes por unas obras de mejora. Para molestar lo menos posible a bares y comercios, el corte empezará a las doce de la noche y terminará a las seis. La empresa avisa de que, después, el agua puede salir algo oscura y recomienda dejar el grifo abierto unos minutos antes de beberla." }
        prompt: ¿Qué se aconseja a los vecinos?
        answer: Dejar correr el agua tras el corte.
        distractors: [Llenar botellas antes del corte., Hervir el agua durante unos días.]
        evidence: recomienda dejar el grifo abierto unos minutos antes de beberla
        explanation: 恢復供水後水色可能偏濁，業者建議先開著水龍頭（**dejar el grifo abierto**）流幾分鐘再喝。新聞沒有要居民事先儲水，也沒說要煮沸。
      - id: b1-exam-3-l3-6
        script:
          - { speaker: Locutora, voice: female, text: "Dos hermanos que llevaban cuarenta años sin saber nada el uno del otro se abrazaron ayer en el aeropuerto de Barcelona. El mayor, que emigró de joven a Australia, había buscado al pequeño sin éxito a través de la embajada y de las redes sociales. El mes pasado lo reconoció por casualidad mientras veía un documental sobre los pescadores de la Costa Brava." }
        prompt: ¿Cómo encontró el hermano mayor al pequeño?
        answer: Lo vio en un reportaje.
        distractors: [Lo localizó la embajada., Lo reconoció en un aeropuerto.]
        evidence: lo reconoció por casualidad mientras veía un documental
        explanation: 哥哥是看紀錄片時（**mientras veía un documental**）偶然認出弟弟的。透過大使館和社群網站尋人都沒有結果；機場是兩人昨天重逢的地方。
  - id: b1-exam-3-l4
    instructions: Va a escuchar a seis personas que explican cómo se informan de la actualidad. Elija el enunciado que corresponde a cada persona. Hay tres enunciados que no debe elegir.
    pool:
      - { key: falsa, text: Compartió una noticia que no era cierta. }
      - { key: pago, text: Paga por leer la prensa en internet. }
      - { key: trabajo, text: Se informa mientras trabaja. }
      - { key: descanso, text: Sigue menos la actualidad por su salud. }
      - { key: local, text: Solo le interesa lo que pasa cerca. }
      - { key: protagonista, text: Apareció una vez en las noticias. }
      - { key: idioma, text: Aprende un idioma con los informativos. }
      - { key: queja, text: Escribió a un periódico para protestar. }
      - { key: periodista, text: Quiere dedicarse al periodismo. }
    items:
      - id: b1-exam-3-l4-1
        script:
          - { speaker: Mujer, voice: female, text: "Antes miraba los titulares en el móvil cada diez minutos, hasta en la cama. Con tantas desgracias, empecé a dormir mal y a tener dolores de cabeza, y el médico me dijo que así no podía seguir. Borré todas las aplicaciones y ahora solo leo un resumen gratuito los domingos. Si pasa algo importante, ya me lo cuenta alguien." }
        prompt: Persona 1
        answerKey: descanso
        evidence: empecé a dormir mal y a tener dolores de cabeza … ahora solo leo un resumen gratuito los domingos
        explanation: 她因為看太多新聞而失眠、頭痛（**dormir mal**），現在一週只看一次摘要。那份摘要是免費的，所以不是付費閱讀；她也沒說只關心本地的事。
      - id: b1-exam-3-l4-2
        script:
          - { speaker: Hombre, voice: male, text: "A mí casi todo me llega por el grupo de la familia. El invierno pasado recibí un mensaje que decía que cerraban los colegios por la nieve, y se lo mandé enseguida a todos los padres de la clase. Resultó que alguien se lo había inventado. Al día siguiente faltaron quince niños. ¡Qué vergüenza! Ahora lo compruebo todo dos veces." }
        prompt: Persona 2
        answerKey: falsa
        evidence: se lo mandé enseguida a todos los padres de la clase. Resultó que alguien se lo había inventado
        explanation: 他把停課的訊息轉給全班家長，結果那是別人捏造的（**se lo había inventado**）。這件事讓他很難為情，但他沒有因此上新聞，也沒有向報社抗議。
      - id: b1-exam-3-l4-3
        script:
          - { speaker: Mujer, voice: female, text: "En casa siempre vemos el informativo de la noche, sobre todo desde lo de la lotería. Hace tres años tocó el primer premio en mi barrio, vinieron las cámaras y me grabaron saltando en mitad de la calle. Me vio toda España. Me llamaron hasta unos primos de Francia, y eso que a mí no me había tocado nada." }
        prompt: Persona 3
        answerKey: protagonista
        evidence: vinieron las cámaras y me grabaron saltando en mitad de la calle. Me vio toda España
        explanation: 社區開出樂透頭獎時她被拍到（**me grabaron**），全國都看見了。她提到自己的社區和法國的親戚，但沒說只看地方新聞，也不是在學外語。
      - id: b1-exam-3-l4-4
        script:
          - { speaker: Hombre, voice: male, text: "Toda la vida compré el diario en el quiosco de la esquina, hasta que lo cerraron. Mi hija, que es periodista, me enseñó a leerlo en la tableta, y ahora me cobran nueve euros al mes. Mis amigos dicen que estoy loco, con tantas páginas gratis como hay, pero yo creo que el trabajo bien hecho tiene un precio." }
        prompt: Persona 4
        answerKey: pago
        evidence: me enseñó a leerlo en la tableta, y ahora me cobran nueve euros al mes
        explanation: 他改用平板看報，每個月付九歐元（**me cobran nueve euros al mes**）。當記者的是他女兒；他說的 trabajo 是指記者的心血，不是邊工作邊看新聞。
      - id: b1-exam-3-l4-5
        script:
          - { speaker: Mujer, voice: female, text: "La política internacional me aburre, y lo que discuten en Madrid, también. Yo lo que quiero saber es cuándo van a arreglar mi calle, qué tienda ha abierto o quién se ha casado. Por eso, desde que me jubilé, no leo más que la revista del pueblo, que reparten gratis los viernes. Me la leo de principio a fin." }
        prompt: Persona 5
        answerKey: local
        evidence: no leo más que la revista del pueblo
        explanation: "**no leo más que** 是「我只看」：她對國際和全國政治都沒興趣，只看鎮上的刊物。她少看新聞是因為覺得無聊，與健康無關；她想知道何時修路，但沒有投書抗議。"
      - id: b1-exam-3-l4-6
        script:
          - { speaker: Hombre, voice: male, text: "No tengo tiempo de abrir un periódico y, sin embargo, soy el que más sabe de actualidad de toda mi familia. Es que llevo fruta de Murcia a Barcelona con el camión, y son muchas horas al volante con la radio puesta. Escucho de todo: economía, ciencia, deportes, noticias del extranjero. Eso sí, cuando llego a casa, solo quiero silencio." }
        prompt: Persona 6
        answerKey: trabajo
        evidence: llevo fruta de Murcia a Barcelona con el camión, y son muchas horas al volante con la radio puesta
        explanation: 他是貨車司機，一邊開車（**al volante**）一邊聽廣播。他也聽國際新聞，但不是為了學外語；回家想安靜，並不是因為健康出了問題。
  - id: b1-exam-3-l5
    instructions: Va a escuchar una conversación entre dos amigos, Silvia y Ernesto, que organizan una cena de antiguos compañeros en Zaragoza. Indique si cada enunciado se refiere a Ernesto, a Silvia o a ninguno de los dos.
    script:
      - { speaker: Silvia, voice: female, text: "Perdona el retraso, Ernesto. Vengo de la comisaría, de renovar el pasaporte, y había muchísima gente." }
      - { speaker: Ernesto, voice: male, text: "Tranquila, Silvia. Así he aprovechado la conexión de la cafetería. En casa llevo diez días sin poder mirar ni el correo, y el técnico no aparece." }
      - { speaker: Silvia, voice: female, text: "¿Y por qué no te vas a otra compañía? Yo estoy con la misma desde hace años y nunca me ha fallado." }
      - { speaker: Ernesto, voice: male, text: "No puedo, tengo contrato hasta diciembre. Oye, ¿y ese pasaporte? ¿Te vas de viaje?" }
      - { speaker: Silvia, voice: female, text: "¡A Chile! Mi hermana tuvo una niña la semana pasada y estoy deseando conocerla." }
      - { speaker: Ernesto, voice: male, text: "¡Enhorabuena! Disfrútala, que crecen enseguida. Mis sobrinos ya van a la universidad. Bueno, ¿cómo va lo de la cena?" }
      - { speaker: Silvia, voice: female, text: "Muy bien. He escrito a toda la clase y ya somos veinticinco. Vienen hasta los gemelos, que ahora viven en Valencia. Has reservado el restaurante, ¿verdad?" }
      - { speaker: Ernesto, voice: male, text: "¿Yo? ¡Pero si dijiste que te encargabas tú! Yo solo pasé por allí para preguntar el precio del menú." }
      - { speaker: Silvia, voice: female, text: "¡Ay, no! Pues hay que llamar hoy sin falta. Por cierto, me encantaría invitar a don Julio, el de Química, pero no sé nada de él desde el instituto." }
      - { speaker: Ernesto, voice: male, text: "Pues me lo encontré el sábado en la farmacia. Está igual que siempre. Se lo comenté y me dijo que vendría encantado." }
      - { speaker: Silvia, voice: female, text: "¡Qué bien! ¿Y si ponemos fotos del viaje de fin de curso? Tú hiciste muchísimas." }
      - { speaker: Ernesto, voice: male, text: "Sí, pero las perdí todas en la última mudanza." }
      - { speaker: Silvia, voice: female, text: "¡Qué pena! Entonces llevaré mi álbum. Son pocas, pero en una sales tú con el pelo largo." }
      - { speaker: Ernesto, voice: male, text: "Esa mejor la dejas en casa. Anda, busca el número del restaurante mientras te pido un café." }
    pool:
      - { key: ernesto, text: Ernesto }
      - { key: silvia, text: Silvia }
      - { key: ninguno, text: Ninguno de los dos }
    items:
      - id: b1-exam-3-l5-1
        prompt: Tiene problemas con internet.
        answerKey: ernesto
        evidence: En casa llevo diez días sin poder mirar ni el correo, y el técnico no aparece
        explanation: Ernesto 在家已經十天連電子郵件都收不了（**sin poder mirar ni el correo**），只好用咖啡廳的網路。Silvia 說她的電信公司從來沒出過問題。
      - id: b1-exam-3-l5-2
        prompt: Ha cambiado hace poco de compañía telefónica.
        answerKey: ninguno
        evidence: Yo estoy con la misma desde hace años … No puedo, tengo contrato hasta diciembre
        explanation: Silvia 多年來都用同一家（**la misma desde hace años**）；她建議 Ernesto 換，但他的合約到十二月才到期，還不能換。
      - id: b1-exam-3-l5-3
        prompt: Acaba de nacer un bebé en su familia.
        answerKey: silvia
        evidence: Mi hermana tuvo una niña la semana pasada
        explanation: Silvia 的姊妹上星期生了女兒（**tuvo una niña**），她正準備去智利探望。Ernesto 也提到手足的孩子，但他們都上大學了。
      - id: b1-exam-3-l5-4
        prompt: Ha hecho la reserva para la cena.
        answerKey: ninguno
        evidence: ¡Pero si dijiste que te encargabas tú! … Pues hay que llamar hoy sin falta
        explanation: 兩人都以為是對方負責（**te encargabas tú**），結果誰也沒有訂位，所以今天非打電話不可。
      - id: b1-exam-3-l5-5
        prompt: Ha visto recientemente a un antiguo profesor.
        answerKey: ernesto
        evidence: me lo encontré el sábado en la farmacia
        explanation: Ernesto 星期六在藥局遇到（**me lo encontré**）以前的化學老師。先提起老師的是 Silvia，但她中學畢業後就沒有他的消息了。
      - id: b1-exam-3-l5-6
        prompt: Conserva fotos de un viaje escolar.
        answerKey: silvia
        evidence: Entonces llevaré mi álbum. Son pocas
        explanation: Silvia 的相簿（**mi álbum**）裡還有幾張畢業旅行的照片。Ernesto 當年拍了很多，卻在搬家時全弄丟了。
writing:
  - id: b1-exam-3-w1
    prompts:
      - instructions:
          es: "Ha recibido este correo electrónico de una amiga española. Léalo y escríbale una respuesta."
          zh: "你收到一位西班牙朋友寄來的電子郵件。請讀完後回信給她。"
        passage:
          title: ¡Me caso!
          text: |-
            ¡Hola!

            Tengo una gran noticia: ¡Sergi y yo nos casamos! La boda será el 20 de junio en Peñíscola y nos haría mucha ilusión verte allí. Ya sé que es un viaje largo, pero ¿crees que podrás venir?

            Por cierto, hace mucho que no me cuentas nada de tu familia. ¿Cómo están todos? ¿Hay alguna novedad?

            Un beso,

            Neus
        requiredPoints:
          - { es: "Salude y felicite a Neus.", zh: "問候 Neus，並向她道賀。" }
          - { es: "Discúlpese y explique por qué no puede ir a la boda.", zh: "向她道歉，並說明你為什麼無法參加婚禮。" }
          - { es: "Cuente alguna novedad de su familia.", zh: "說說你家人的近況。" }
          - { es: "Proponga otra ocasión para verse y celebrarlo.", zh: "提議另外找機會見面慶祝。" }
          - { es: "Exprese un buen deseo y despídase.", zh: "送上祝福並道別。" }
        modelAnswer: |-
          Querida Neus:

          ¡Enhorabuena! Me alegro muchísimo de que os caséis, porque hacéis una pareja estupenda.

          Lo siento de verdad, pero no voy a poder ir a la boda. Es que acabo de cambiar de trabajo y no tendré vacaciones hasta septiembre. ¡Qué rabia!

          Mi familia está muy bien. Mi padre se jubiló en enero y ahora se pasa el día en la montaña. Además, mi hermana ha tenido un niño, así que ya soy tío.

          ¿Por qué no venís a Taiwán en otoño? Podríais quedaros en mi casa y os invitaría a cenar para celebrarlo.

          Espero que todo salga perfecto y que seáis muy felices. ¡Mándame fotos!

          Un abrazo para los dos,

          Weiting
  - id: b1-exam-3-w2
    prompts:
      - instructions:
          es: "Lea este mensaje publicado en la página web de un programa de radio y escriba un comentario para contar su experiencia."
          zh: "請閱讀這則刊登在廣播節目網站上的訊息，並寫一篇留言分享你的經驗。"
        passage:
          title: Gracias, desconocido
          text: |-
            No todo son malas noticias. Esta semana buscamos historias de personas que ayudaron a alguien sin conocerlo y sin pedir nada a cambio. ¿Te ha echado una mano alguna vez un desconocido? Cuéntanoslo y leeremos tu historia en el programa del domingo.
        requiredPoints:
          - { es: "Diga cuándo y dónde ocurrió.", zh: "說明事情發生的時間和地點。" }
          - { es: "Explique qué problema tenía.", zh: "說明你當時遇到什麼困難。" }
          - { es: "Describa a la persona y cuente qué hizo.", zh: "描述那個人，並敘述對方做了什麼。" }
          - { es: "Diga cómo se sintió.", zh: "說說你當時的感受。" }
          - { es: "Explique qué aprendió de aquella experiencia.", zh: "說明你從那次經驗學到什麼。" }
        modelAnswer: |-
          Mi historia ocurrió hace dos años en Valencia, donde estaba haciendo un curso de español.

          Una noche me quedé dormida en el último autobús y me desperté en un barrio que no conocía. Llovía mucho, mi móvil se había quedado sin batería y no pasaba ningún taxi.

          Estaba a punto de llorar cuando se acercó una señora de unos sesenta años, bajita y con gafas, que paseaba a su perro. Al verme tan nerviosa, me preguntó qué me pasaba. Enseguida pidió un taxi con su teléfono y esperó conmigo veinte minutos debajo de su paraguas.

          Me sentí tan tranquila como con alguien de mi familia, pero olvidé preguntarle su nombre.

          Aquella noche aprendí que un pequeño gesto puede ser muy importante. Por eso, ahora siempre me paro cuando veo a alguien perdido. ¡Ojalá ella escuche el programa!
      - instructions:
          es: "Lea este anuncio de una revista de ciencia y escriba un texto para dar su opinión."
          zh: "請閱讀這則科學雜誌的徵稿啟事，並寫一篇文章表達你的看法。"
        passage:
          title: El invento que nos cambió la vida
          text: |-
            La lavadora, el avión, las vacunas, internet… Algunos inventos han transformado por completo nuestra forma de vivir. ¿Cuál es para usted el más importante? Publicaremos las mejores respuestas en el número especial de nuestro aniversario.
        requiredPoints:
          - { es: "Diga qué invento le parece el más importante y por qué.", zh: "說明你認為哪一項發明最重要，以及原因。" }
          - { es: "Explique cómo era la vida antes de ese invento.", zh: "說明這項發明出現以前的生活是什麼樣子。" }
          - { es: "Cuente cómo lo utiliza usted.", zh: "說說你自己怎麼使用它。" }
          - { es: "Mencione algún inconveniente.", zh: "提出它的缺點。" }
          - { es: "Imagine cómo será en el futuro.", zh: "想像它未來會變成什麼樣子。" }
        modelAnswer: |-
          Para mí, el invento más importante es la nevera, porque gracias a ella comemos de forma más variada y segura.

          Mi abuela me ha contado que, cuando era joven, tenía que ir al mercado todas las mañanas. Como en Taiwán hace mucho calor, el pescado se estropeaba en pocas horas y la gente se ponía enferma con más frecuencia.

          Yo, en cambio, hago la compra una vez por semana. Los domingos cocino varios platos y los congelo, así que ahorro tiempo y dinero.

          Sin embargo, también tiene inconvenientes. En primer lugar, gasta electricidad día y noche. Además, compramos más de lo que necesitamos y al final tiramos mucha comida.

          Creo que en el futuro las neveras funcionarán con energía solar y nos avisarán antes de que caduquen los alimentos. Es posible que incluso hagan la compra por nosotros.
