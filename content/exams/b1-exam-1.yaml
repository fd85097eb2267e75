id: b1-exam-1
level: B1
examNumber: 1
oralCardIds: [b1-oral-1-1, b1-oral-2-1, b1-oral-3-1, b1-oral-4-1]
reading:
  - id: b1-exam-1-r1
    instructions: Va a leer lo que dicen seis personas que quieren hacer un viaje corto y nueve propuestas de una revista de turismo. Relacione a cada persona con la propuesta más adecuada. Hay tres propuestas que no debe elegir.
    pool:
      - key: balneario
        title: Balneario Fuente Serena
        text: Olvídese del estrés en un valle tranquilo de la provincia de Ourense. Nuestro programa incluye dos noches de hotel, consulta médica, baños en aguas termales y un masaje diario. La oferta es válida únicamente de lunes a viernes. Recogemos gratis a nuestros clientes en la estación de tren. Solo para adultos.
      - key: pinchos
        title: Sabores de San Sebastián
        text: Acompañe a la cocinera Maite Olano al mercado, elija con ella el mejor pescado y prepare después seis pinchos tradicionales en su restaurante. Al terminar, el grupo come en la terraza y cada participante recibe un cuaderno con las recetas. Todos los sábados, de diez a cuatro. Edad mínima, dieciséis años.
      - key: bodega
        title: Entre viñas riojanas
        text: Una familia de Haro le abre las puertas de su bodega, construida hace más de cien años. Después de la visita podrá probar tres vinos y sentarse a disfrutar de los platos típicos que prepara nuestra cocinera. Sábados y domingos, con reserva. No se permite la entrada a menores ni a animales.
      - key: camino
        title: El Camino, sin peso
        text: Recorra a pie tres etapas del Camino de Santiago por la provincia de León, a su ritmo y sin guía. Nosotros le llevamos el equipaje de un pueblo a otro y le reservamos habitación en casas rurales, todas ellas preparadas para recibir mascotas. Puede empezar cualquier día de la semana.
      - key: teatro
        title: Toledo a la luz de la luna
        text: Cuando cierran los museos, cinco actores vestidos como en el siglo XVI representan por calles y patios las leyendas más famosas de la ciudad. El espectáculo empieza los viernes y sábados a las nueve y dura hora y media. La entrada incluye el autobús desde Madrid, con regreso al terminar.
      - key: granja
        title: Pastores por un día
        text: En nuestra granja, a diez minutos de Cangas de Onís, pequeños y mayores pueden dar de comer a las ovejas, montar en burro y ver cómo se hace el queso. Abrimos los fines de semana y tenemos apartamentos para cuatro personas. Por la seguridad del ganado, no se admiten perros.
      - key: pintura
        title: Los colores de Soria
        text: Pase un fin de semana pintando al aire libre a orillas del Duero con el artista Ramiro Cuesta. No hace falta tener experiencia ni traer nada, porque el material está incluido en el precio. Los grupos son de ocho adultos como máximo y se alojan en un antiguo molino.
      - key: museos
        title: Bilbao, arte y escena
        text: Dos días para los amantes de la cultura. El sábado, una historiadora le explicará los mejores cuadros de los museos de la ciudad y, por la noche, asistirá a una obra de teatro. El domingo, paseo en barco por la ría. Incluye el tren desde Madrid y una noche de hotel.
      - key: picos
        title: Cumbres de Cantabria
        text: Suba con nuestros guías a lo más alto de los Picos de Europa. Son dos días, sábado y domingo, con ocho horas diarias de marcha, mochila a la espalda y noche en un refugio. A la vuelta, masaje de regalo. Es necesario estar en muy buena forma. No se pueden llevar animales.
    items:
      - id: b1-exam-1-r1-1
        prompt: "Lucía: «Mis hijos, de seis y nueve años, solo conocen los animales del campo por los cuentos. Me gustaría pasar un par de días fuera con ellos»."
        answerKey: granja
        evidence: pequeños y mayores pueden dar de comer a las ovejas, montar en burro
        explanation: Lucía 想帶兩個孩子親近農村的動物。農場不分大人小孩（**pequeños y mayores**）都能餵羊、騎驢，還有公寓可以過夜。朝聖之路的廣告雖然也提到動物，指的卻是旅客自己帶的寵物。
      - id: b1-exam-1-r1-2
        prompt: "Andrés: «Soy camarero y acabo los fines de semana con la espalda fatal. Libro de lunes a miércoles y necesito descansar y cuidarme. No tengo coche»."
        answerKey: balneario
        evidence: consulta médica, baños en aguas termales y un masaje diario. La oferta es válida únicamente de lunes a viernes
        explanation: Andrés 背痛、平日才休假，又沒有車。溫泉旅館的方案限平日（**de lunes a viernes**），包含看診與按摩，還會到火車站接客人。登山行程雖然送按摩，卻排在週末，而且每天要背著背包走八小時。
      - id: b1-exam-1-r1-3
        prompt: "Pilar: «Vivo en Madrid y me encantan el teatro y la historia. Busco un plan para el sábado, pero tengo que dormir en casa porque cuido a mi madre»."
        answerKey: teatro
        evidence: La entrada incluye el autobús desde Madrid, con regreso al terminar
        explanation: 托雷多的活動由演員穿古裝演出當地傳說，結束後就搭車回馬德里（**con regreso al terminar**），Pilar 可以回家睡覺。畢爾包的行程也能看戲、也從馬德里出發，但必須在外面住一晚。
      - id: b1-exam-1-r1-4
        prompt: "Óscar: «Invito a menudo a mis amigos a cenar, pero siempre les pongo lo mismo. Quiero aprovechar el viaje para aprender a hacer algo nuevo y sorprenderlos»."
        answerKey: pinchos
        evidence: prepare después seis pinchos tradicionales en su restaurante
        explanation: Óscar 想學做新菜。聖塞巴斯提安的活動讓參加者親手做（**prepare**）六道下酒小點，還能把食譜帶回家。酒莊雖然也有地方菜，卻是廚師做好的，客人只負責品嘗。
      - id: b1-exam-1-r1-5
        prompt: "Nuria: «Me apetece pasar unos días andando por el campo, pero no me gusta ir en grupo. Además, no voy a ninguna parte sin mi perra»."
        answerKey: camino
        evidence: a su ritmo y sin guía … todas ellas preparadas para recibir mascotas
        explanation: Nuria 想健行、不想跟團，還要帶狗。朝聖之路的行程可以照自己的步調走（**a su ritmo y sin guía**），民宿也接受寵物。登山行程要跟著嚮導，而且不能帶動物；農場也不准帶狗。
      - id: b1-exam-1-r1-6
        prompt: "Julián: «Llevo toda la vida admirando cuadros en los museos. Ahora que me he jubilado, quiero intentar hacer uno yo mismo, aunque nunca he ido a clase»."
        answerKey: pintura
        evidence: Pase un fin de semana pintando al aire libre … No hace falta tener experiencia
        explanation: Julián 想自己動手畫，但從來沒學過；索里亞的寫生活動不需要經驗（**No hace falta tener experiencia**）。畢爾包的行程是到美術館聽人講解畫作，不是自己畫。
  - id: b1-exam-1-r2
    instructions: Va a leer un reportaje sobre la panadería de un pequeño pueblo de Palencia. Después, elija la opción correcta para cada pregunta.
    passages:
      - title: El horno que despertó a un pueblo
        text: |-
          Cuando Eusebio Calvo apagó por última vez el horno de su panadería, los ochenta vecinos de Valdelumbre, en el norte de Palencia, se quedaron sin su única tienda. Clientes no le faltaban y su salud era buena, pero había cumplido setenta años, quería descansar y ninguno de sus hijos deseaba continuar con el negocio. Durante los tres años siguientes, para comprar una barra hubo que conducir veinte kilómetros.

          La solución se le ocurrió a la alcaldesa. El Ayuntamiento compró el local y publicó un anuncio en el que lo ofrecía gratis durante cinco años, junto con una vivienda por cien euros al mes. No se pedía experiencia ni importaba la edad; la única condición era residir en el pueblo los doce meses del año. Llegaron más de doscientas solicitudes, muchas de ellas de familias con niños, y la elegida fue Irene Salas, una química de treinta y ocho años que trabajaba en un laboratorio de Madrid.

          «Yo hacía pan en casa los domingos y había leído muchos libros, así que creía que estaba preparada», recuerda Irene. «Pero un horno de leña no se parece en nada a uno eléctrico, y la primera semana lo quemé casi todo. Ya estaba buscando una escuela de panadería cuando una madrugada llamaron a la puerta. Era Eusebio. Vino todas las noches durante seis meses y nunca aceptó ni un euro».

          Pronto quedó claro que, para pagar las reformas que necesitaba el local, había que vender más. Irene probó con una tienda en internet, pero la cerró porque los envíos tardaban demasiado y el pan llegaba duro. Entonces compró una furgoneta de segunda mano. Hoy recorre catorce pueblos cada mañana y, aunque también vende a varios restaurantes de la capital y a los turistas que llegan en agosto, de ese reparto diario sale la mayor parte de sus ingresos.

          La furgoneta, además, lleva algo más que pan. Muchos clientes son personas mayores que viven solas, e Irene conoce bien sus costumbres. Si alguno no sale a la calle al oírla llegar, llama a su puerta y, si no contesta, avisa a la familia o al centro de salud. «A veces soy la única persona con la que hablan en todo el día», explica.

          Cuatro años después de la llegada de Irene, la panadería da trabajo a otras tres personas y el bar del pueblo ha vuelto a abrir. Una empresa le ha propuesto montar tiendas con su nombre en Valladolid y Burgos, pero ella ha dicho que no. Su próximo proyecto es otro: a partir de la primavera recibirá a jóvenes que quieran aprender el oficio para encender los hornos de otros pueblos.
    items:
      - id: b1-exam-1-r2-1
        prompt: Según el texto, Eusebio cerró la panadería porque…
        answer: se jubiló y su familia no quiso seguir.
        distractors: [cada año vendía menos pan en el pueblo., estaba demasiado enfermo para trabajar.]
        evidence: había cumplido setenta años, quería descansar y ninguno de sus hijos deseaba continuar con el negocio
        explanation: Eusebio 七十歲了想休息，孩子又都不願意接手（**continuar con el negocio**）。文中明說他不缺客人（Clientes no le faltaban）、身體也很好，所以不是因為生意變差或生病。
      - id: b1-exam-1-r2-2
        prompt: El Ayuntamiento buscaba a una persona dispuesta a…
        answer: vivir allí de forma permanente.
        distractors: [comprar el local a los cinco años., trasladarse con toda su familia.]
        evidence: la única condición era residir en el pueblo los doce meses del año
        explanation: 唯一的條件是整年住在村裡（**residir en el pueblo los doce meses del año**）。「五年」是店面免費使用的期限，沒有要求之後買下；許多申請者是有小孩的家庭，但那不是條件。
      - id: b1-exam-1-r2-3
        prompt: Irene aprendió a usar el horno de leña…
        answer: gracias al antiguo dueño.
        distractors: [en una escuela profesional., con la ayuda de unos libros.]
        evidence: Era Eusebio. Vino todas las noches durante seis meses y nunca aceptó ni un euro
        explanation: 原本的老闆 Eusebio 連續半年每晚都來（**Vino todas las noches**）幫她。她雖然讀過很多書，第一週還是幾乎全烤焦了；至於烘焙學校，她還在找的時候 Eusebio 就上門了。
      - id: b1-exam-1-r2-4
        prompt: Actualmente, la panadería gana dinero sobre todo con…
        answer: la venta por los pueblos de la zona.
        distractors: [los pedidos que recibe por internet., los encargos de algunos restaurantes.]
        evidence: Hoy recorre catorce pueblos cada mañana … de ese reparto diario sale la mayor parte de sus ingresos
        explanation: 大部分的收入來自 **ese reparto diario**，也就是每天早上開車到十四個村子賣麵包。網路商店已經關了；餐廳雖然也是客戶，卻不是主要的收入來源。
      - id: b1-exam-1-r2-5
        prompt: En el texto se dice que, mientras trabaja, Irene…
        answer: comprueba que los ancianos están bien.
        distractors: [lleva a algunos vecinos al centro de salud., entrega a los mayores paquetes de su familia.]
        evidence: Si alguno no sale a la calle al oírla llegar, llama a su puerta y, si no contesta, avisa a la familia o al centro de salud
        explanation: 獨居長輩如果沒出來，她會去敲門確認，沒人應門就通知（**avisa**）家屬或衛生所。她只是通知，並沒有載人去看病，也沒有替家屬送包裹。
      - id: b1-exam-1-r2-6
        prompt: ¿Qué piensa hacer Irene próximamente?
        answer: Formar a futuros panaderos.
        distractors: [Abrir tiendas en dos ciudades., Encargarse del bar del pueblo.]
        evidence: a partir de la primavera recibirá a jóvenes que quieran aprender el oficio
        explanation: 春天起她要收想學這門手藝（**aprender el oficio**）的年輕人，也就是培養麵包師傅。到兩個城市開店的提議她已經拒絕；村裡的酒吧重新開張了，但沒有說她要接手。
  - id: b1-exam-1-r3
    instructions: Va a leer tres textos en los que unas personas recuerdan su primer trabajo. Después, elija a qué persona se refiere cada pregunta.
    passages:
      - title: Begoña
        text: A los diecinueve años entré de recepcionista en un hotel de Santander. Vi el cartel en la puerta, pregunté y al día siguiente ya llevaba el uniforme. El sueldo no estaba mal y, como seguía viviendo con mis padres, pude guardarlo casi entero; con ese dinero recorrí Italia en tren al año siguiente. Lo peor me pasó la segunda semana, cuando les di la misma habitación a dos familias distintas. Pensé que me iban a despedir, pero la directora se rio y lo arregló en cinco minutos. Me quedé hasta el último día del contrato, en octubre, y me dio pena irme. Es una lástima, pero no he vuelto a saber nada de aquella gente.
      - title: Ramón
        text: Mi tío conocía al dueño de un restaurante de Segovia y le habló de mí, así que empecé de ayudante de cocina sin hacer siquiera una entrevista. Estaba a dos calles de mi casa, y esa era su única ventaja. Pasaba diez horas de pie, con un calor horrible, y lo poco que ganaba se me iba en pagar la moto. El jefe decía que yo lo hacía todo perfecto y que tenía futuro, pero, aunque había firmado por un año, a los cuatro meses le dije que no volvía. Entonces decidí seguir con mi idea de siempre, que era ser enfermero. Eso sí, en las comidas familiares el asado todavía lo preparo yo.
      - title: Celia
        text: Acababa de terminar Derecho en Oviedo y no encontraba nada de lo mío, así que contesté a un anuncio para vigilar las salas de un museo de Madrid. Hice las maletas y alquilé allí una habitación tan cara que no conseguía ahorrar nada. Al principio me aburría muchísimo, hasta que un día me mandaron al taller donde se reparaban los cuadros antiguos. Me impresionó tanto que, cuando se acabó mi contrato, me olvidé de ser abogada y me puse a estudiar Restauración, que es a lo que me dedico ahora. Han pasado quince años y sigo quedando a cenar todos los meses con dos de las vigilantes de mi turno.
    pool:
      - { key: begona, text: Begoña }
      - { key: ramon, text: Ramón }
      - { key: celia, text: Celia }
    items:
      - id: b1-exam-1-r3-1
        prompt: ¿Quién consiguió el puesto gracias a un familiar?
        answerKey: ramon
        evidence: Mi tío conocía al dueño de un restaurante de Segovia y le habló de mí
        explanation: Ramón 的叔叔向餐廳老闆推薦了他（**le habló de mí**）。Begoña 是看到門口的徵人告示自己去問的，Celia 則是看徵才廣告應徵的。
      - id: b1-exam-1-r3-2
        prompt: ¿Quién cambió de planes profesionales por aquella experiencia?
        answerKey: celia
        evidence: me olvidé de ser abogada y me puse a estudiar Restauración
        explanation: Celia 看過修復畫作的工作室之後，放棄當律師（**me olvidé de ser abogada**），改學文物修復。Ramón 雖然離開了廚房，但當護理師本來就是他的志向（mi idea de siempre）；Begoña 沒有談到職涯規劃。
      - id: b1-exam-1-r3-3
        prompt: ¿Quién dice que cometió un error al poco tiempo de empezar?
        answerKey: begona
        evidence: Lo peor me pasó la segunda semana, cuando les di la misma habitación a dos familias distintas
        explanation: Begoña 上班第二週就把同一間房（**la misma habitación**）給了兩家人。Ramón 的老闆說他樣樣都做得好；Celia 一開始只是覺得無聊，沒有提到犯錯。
      - id: b1-exam-1-r3-4
        prompt: ¿Quién mantiene el contacto con gente de aquel trabajo?
        answerKey: celia
        evidence: sigo quedando a cenar todos los meses con dos de las vigilantes de mi turno
        explanation: Celia 到現在仍然每個月和兩位老同事約吃晚餐（**sigo quedando**）。Begoña 雖然捨不得離開，後來卻再也沒有同事的消息；Ramón 提到的聚餐是和家人。
      - id: b1-exam-1-r3-5
        prompt: ¿Quién dejó el empleo antes de lo previsto?
        answerKey: ramon
        evidence: aunque había firmado por un año, a los cuatro meses le dije que no volvía
        explanation: Ramón 簽了一年的約，卻只做了四個月（**a los cuatro meses**）就辭職。Begoña 和 Celia 都做到合約期滿。
      - id: b1-exam-1-r3-6
        prompt: ¿Quién ahorró gran parte de lo que ganaba?
        answerKey: begona
        evidence: como seguía viviendo con mis padres, pude guardarlo casi entero
        explanation: Begoña 住在父母家，薪水幾乎全存了下來（**guardarlo casi entero**）。Ramón 的錢都拿去付機車的費用；Celia 的房租太貴，完全存不了錢。
  - id: b1-exam-1-r4
    instructions: Va a leer un texto sobre unos músicos que tocan en hospitales, del que se han extraído seis fragmentos. Elija el fragmento que corresponde a cada hueco. Hay dos fragmentos que no debe elegir.
    passages:
      - title: Conciertos en la quinta planta
        text: |-
          Hace ocho años, la violinista Amaia Lerga pasó varias semanas acompañando a su padre en un hospital de Pamplona. Una tarde llegó directamente de un ensayo, con el instrumento en la mano, y él le pidió una canción de su juventud. [1] Sin embargo, nadie protestó: cuando terminó y abrió la puerta, encontró a quince personas escuchando en silencio en el pasillo.

          De aquella experiencia nació Notas de Guardia, una asociación que lleva la música en directo a hospitales de Navarra, La Rioja y el País Vasco. Al principio la formaban solamente Amaia y tres compañeros de su orquesta. [2] Gracias a este crecimiento, el año pasado se pudieron ofrecer casi cuatrocientos conciertos, todos ellos gratuitos.

          Para entrar en el grupo no basta con tocar bien. Antes de su primera actuación, los voluntarios tienen que hacer un curso de veinte horas con psicólogos y personal de enfermería. [3] Esta última norma es la más importante para Amaia. «En un hospital no eliges qué comes ni a qué hora te despiertan. Con nosotros, por lo menos, puedes decir que no», explica.

          Las actuaciones duran unos quince minutos y no tienen un programa fijo, porque cada público tiene sus gustos. Los pacientes de más edad suelen pedir las canciones que bailaban en las fiestas de su pueblo. [4] Por eso, cuando van a la planta infantil, los músicos llevan siempre una caja llena de pequeños tambores y campanas.

          ¿Y qué opinan los médicos? Algunos tenían dudas, así que uno de los hospitales decidió hacer una encuesta a trescientos enfermos antes y después de los conciertos. [5] «La música no sustituye a ningún tratamiento, pero con esos datos tuve que reconocer que ayuda», afirma el doctor Ibarra, que ahora es el primero en sentarse a escuchar.

          El próximo objetivo de la asociación es comprar un piano con ruedas, ligero y fácil de meter en los ascensores. [6] Quienes no puedan asistir esa noche tienen también la posibilidad de colaborar a través de internet. El padre de Amaia, ya totalmente recuperado, ha sido el primero en comprar su entrada.
    pool:
      - key: miedo
        text: Ella la tocó muy bajo, porque tenía miedo de molestar a los enfermos de las otras habitaciones.
      - key: miembros
        text: Hoy, en cambio, cuenta con más de noventa miembros, entre profesionales, profesores jubilados y estudiantes de conservatorio.
      - key: normas
        text: En él aprenden que no deben preguntar por la enfermedad y que siempre hay que pedir permiso para tocar.
      - key: ninos
        text: A los niños, por su parte, no les basta con escuchar, sino que quieren participar y hacer ruido.
      - key: resultados
        text: Las respuestas mostraron que siete de cada diez se sentían más tranquilos y que muchos notaban menos dolor.
      - key: dinero
        text: Para poder pagarlo, sus músicos darán un gran concierto en un teatro el último sábado de mayo.
      - key: viajes
        text: Durante esos viajes al extranjero, las dos conocieron a otros artistas que trabajaban en proyectos muy parecidos.
      - key: guitarras
        text: Todas ellas fueron un regalo de una fábrica de guitarras que cerró a finales del año pasado.
    items:
      - id: b1-exam-1-r4-1
        prompt: Hueco 1
        answerKey: miedo
        evidence: él le pidió una canción de su juventud. Ella la tocó muy bajo
        explanation: 「**Ella la tocó**」的 Ella 是 Amaia，la 指前一句的 una canción。她怕吵到其他病人，後一句才會用 Sin embargo, nadie protestó（然而沒有人抗議）來轉折；其他片段都接不上這個轉折。
      - id: b1-exam-1-r4-2
        prompt: Hueco 2
        answerKey: miembros
        evidence: Amaia y tres compañeros de su orquesta. Hoy, en cambio, cuenta con más de noventa miembros
        explanation: 前一句的 Al principio 和 **Hoy, en cambio** 形成今昔對比：從四個人增加到九十多人，正是後一句說的 este crecimiento。談出國的片段不合，因為前文沒有提過任何旅行，las dos 也沒有可以指的對象。
      - id: b1-exam-1-r4-3
        prompt: Hueco 3
        answerKey: normas
        evidence: siempre hay que pedir permiso para tocar. Esta última norma es la más importante
        explanation: 片段開頭的 **En él** 指前一句的 un curso。後一句的 Esta última norma 表示前面至少列了兩條規定，而最後一條「演奏前先徵求同意」正好呼應 puedes decir que no。其他片段都沒有提到規定。
      - id: b1-exam-1-r4-4
        prompt: Hueco 4
        answerKey: ninos
        evidence: quieren participar y hacer ruido. Por eso, cuando van a la planta infantil
        explanation: 這一段比較不同的聽眾：先說年長的病人，再用 **por su parte** 轉到兒童。孩子想一起敲敲打打，所以（Por eso）樂手去兒童病房會帶小鼓和鈴鐺。Todas ellas 的性數雖然和 las canciones 一致，但歌曲不會是吉他工廠送的禮物。
      - id: b1-exam-1-r4-5
        prompt: Hueco 5
        answerKey: resultados
        evidence: antes y después de los conciertos. Las respuestas mostraron que siete de cada diez se sentían más tranquilos
        explanation: 前一句說醫院做了問卷（una encuesta），**Las respuestas** 就是問卷的結果，也是後一句醫師說的 esos datos。談成員人數的片段雖然也有數字，卻無法說明音樂對病人有幫助。
      - id: b1-exam-1-r4-6
        prompt: Hueco 6
        answerKey: dinero
        evidence: darán un gran concierto en un teatro el último sábado de mayo. Quienes no puedan asistir esa noche
        explanation: 「**Para poder pagarlo**」的 lo 指 un piano；後文的 esa noche 和 su entrada 都需要前面先提到一場演出。吉他工廠的片段雖然也和樂器有關，但 Todas ellas 是陰性複數，不能指鋼琴。
  - id: b1-exam-1-r5
    instructions: Va a leer un correo electrónico en el que una mujer le habla a un amigo de su nuevo trabajo. Elija la opción correcta para completar cada hueco.
    passages:
      - title: Noticias desde Burgos
        text: |-
          Hola, Gonzalo:

          Perdona por no haberte escrito antes. Ya [1] dos meses trabajando en la clínica de Burgos y todavía tengo cajas sin abrir en el salón.

          El primer día fue un desastre. Me equivoqué de autobús y, cuando por fin llegué, la reunión de bienvenida ya [2] y no quedaba nadie en la sala. ¡Qué vergüenza! Por suerte, mis compañeros son encantadores y me ayudan en todo. Lo único que llevo mal es el frío: no me acostumbro [3] salir de casa a dos grados bajo cero.

          La ciudad te encantaría. La catedral es impresionante y se come de maravilla, aunque aún no he encontrado ningún bar que [4] una tortilla tan buena como la tuya.

          ¿Por qué no vienes en marzo? Hay un festival de teatro y puedo conseguir entradas. Cuando [5] qué días tienes libres, avísame para cambiar mis turnos. Por cierto, todavía tengo las dos novelas que me prestó tu hermana. Si vienes, te las doy y [6] devuelves tú a ella, ¿vale?

          Un abrazo,

          Marta
    items:
      - id: b1-exam-1-r5-1
        prompt: Hueco 1
        answer: llevo
        distractors: [hago, sigo]
        evidence: Ya llevo dos meses trabajando en la clínica
        explanation: 「**llevar**＋一段時間＋現在分詞」表示某件事到現在已經持續多久。seguir＋現在分詞是「仍然在做」，不用來計算累積的時間；若要用 hacer，必須說 hace dos meses que trabajo。
        grammarId: duration-llevar
      - id: b1-exam-1-r5-2
        prompt: Hueco 2
        answer: había terminado
        distractors: [ha terminado, habrá terminado]
        evidence: cuando por fin llegué, la reunión de bienvenida ya había terminado
        explanation: 會議在她抵達（llegué）之前就結束了，「過去的過去」要用過去完成式 **había terminado**。ha terminado 以現在為基準；habrá terminado 表示將來會完成或推測現在已經完成，都不合這段過去的敘述。
        grammarId: pluperfect
      - id: b1-exam-1-r5-3
        prompt: Hueco 3
        answer: a
        distractors: [de, en]
        evidence: no me acostumbro a salir de casa
        explanation: 「習慣做某事」的固定搭配是 **acostumbrarse a**＋原形動詞，介系詞不能換成 de 或 en。
        grammarId: prepositional-verbs
      - id: b1-exam-1-r5-4
        prompt: Hueco 4
        answer: tenga
        distractors: [tiene, tendrá]
        evidence: no he encontrado ningún bar que tenga una tortilla tan buena
        explanation: 先行詞 ningún bar 是被否定的對象，關係子句要用虛擬式 **tenga**。tiene 和 tendrá 都是陳述式，用於確定存在的對象。
        grammarId: relative-mood
      - id: b1-exam-1-r5-5
        prompt: Hueco 5
        answer: sepas
        distractors: [sabrás, sabrías]
        evidence: Cuando sepas qué días tienes libres, avísame
        explanation: cuando 引導的時間子句指未來的事情時，要用虛擬式現在式 **sepas**，主要子句則用命令式（avísame）或未來式。這種子句裡不能用簡單未來式 sabrás，也不能用簡單條件式 sabrías。
        grammarId: temporal-cuando-subjunctive
      - id: b1-exam-1-r5-6
        prompt: Hueco 6
        answer: se las
        distractors: [se los, se la]
        evidence: te las doy y se las devuelves tú a ella
        explanation: 要還的是 las dos novelas（陰性複數），直接受詞用 las；間接受詞 le（a ella）在 las 前面要改成 se，所以是 **se las**。se los 是陽性，se la 是單數，都和 novelas 不一致。
        grammarId: combined-object-pronouns
listening:
  - id: b1-exam-1-l1
    instructions: Va a escuchar seis mensajes de un buzón de voz. Elija la opción correcta para la pregunta sobre cada mensaje.
    items:
      - id: b1-exam-1-l1-1
        script:
          - { speaker: Recepcionista, voice: female, text: "Buenos días, señor Prieto. Le llamo de la clínica Los Tilos. Su análisis de sangre sigue siendo el jueves a las ocho, pero, como estamos de obras, se lo harán en nuestro centro de la calle Mayor. Recuerde que debe ir sin desayunar. Los resultados estarán en una semana." }
        prompt: ¿Para qué llaman al señor Prieto?
        answer: Para avisarle de un cambio de lugar.
        distractors: [Para darle una cita en otra fecha., Para comunicarle unos resultados.]
        evidence: como estamos de obras, se lo harán en nuestro centro de la calle Mayor
        explanation: 診所正在施工（**estamos de obras**），抽血改到另一個院區。時間仍然是（sigue siendo）星期四八點，沒有改期；血還沒抽，報告當然也還沒出來。
      - id: b1-exam-1-l1-2
        script:
          - { speaker: Dani, voice: male, text: "Elena, soy Dani. Oye, para la cena de esta noche ya no hace falta que traigas el postre, que mi hermana ha hecho una tarta. Lo que pasa es que al final vamos a ser diez y solo tengo ocho sillas. ¿Puedes traerte las dos de tu terraza? De las bebidas me encargo yo." }
        prompt: ¿Qué le pide Dani a Elena?
        answer: Que le preste unos muebles.
        distractors: [Que prepare algo de postre., Que compre algunas bebidas.]
        evidence: solo tengo ocho sillas. ¿Puedes traerte las dos de tu terraza?
        explanation: Dani 的椅子不夠，**las dos de tu terraza** 指的是 Elena 家露台上的兩張椅子。甜點已經有蛋糕了，不必再帶；飲料由 Dani 自己負責。
      - id: b1-exam-1-l1-3
        script:
          - { speaker: Empleada, voice: female, text: "Señor Arias, le llamo de Viajes Urogallo. Han cancelado su vuelo del viernes a Santiago. Podemos ofrecerle otro el sábado o un billete de tren para el mismo viernes, sin pagar nada más. Díganos qué prefiere antes de las siete, porque quedan pocas plazas. Del hotel no se preocupe, que ya hablamos nosotros con ellos." }
        prompt: ¿Qué tiene que hacer hoy el señor Arias?
        answer: Decidir cómo va a viajar.
        distractors: [Pagar un billete nuevo., Hablar con su alojamiento.]
        evidence: Díganos qué prefiere antes de las siete
        explanation: 班機取消了，旅行社請他七點前回覆要改搭隔天的飛機還是當天的火車（**Díganos qué prefiere**）。換票不必加錢（sin pagar nada más），飯店則由旅行社聯絡。
      - id: b1-exam-1-l1-4
        script:
          - { speaker: Alberto, voice: male, text: "Carmen, soy Alberto. Estoy parado en la autopista por la nieve y no voy a llegar a la reunión de las diez. No la canceles, que los clientes vienen desde Vigo. Empieza tú y explícales el proyecto, que lo conoces tan bien como yo. Las copias del presupuesto ya están hechas, encima de mi mesa." }
        prompt: ¿Qué quiere Alberto que haga Carmen?
        answer: Sustituirlo delante de los clientes.
        distractors: [Dejar la reunión para otro momento., Fotocopiar el presupuesto del proyecto.]
        evidence: Empieza tú y explícales el proyecto
        explanation: Alberto 被大雪困在高速公路上，請 Carmen 代替他向客戶說明企劃（**Empieza tú y explícales**）。他交代會議要照常舉行，而報價單早就印好了。
      - id: b1-exam-1-l1-5
        script:
          - { speaker: Sonia, voice: female, text: "Hola, Javi, soy Sonia. Ya he recogido las entradas, así que no tenemos que hacer cola en la taquilla. Pensaba pasar a buscarte por la oficina, pero tengo el coche en el taller. Mejor espérame tomando algo en la cafetería de enfrente del teatro. Llegaré sobre las siete y media." }
        prompt: ¿Dónde quiere encontrarse Sonia con Javi?
        answer: En un local cercano al teatro.
        distractors: [En la cola de las entradas., En el lugar donde él trabaja.]
        evidence: Mejor espérame tomando algo en la cafetería de enfrente del teatro
        explanation: Sonia 請 Javi 在劇院對面的咖啡館（**la cafetería de enfrente**）等她。票已經拿到，不必排隊；她原本打算（Pensaba）去辦公室接他，但車子送修了。
      - id: b1-exam-1-l1-6
        script:
          - { speaker: Encargado, voice: male, text: "Buenas tardes, Patricia. Soy el encargado del restaurante El Roble Viejo. Nos gustó mucho tu entrevista y ya hemos hablado con tu antiguo jefe, así que no necesitamos la carta de recomendación. Antes de decidir a quién contratamos, queremos verte preparar un par de platos. ¿Podrías venir el martes a las once?" }
        prompt: ¿Para qué tiene que ir Patricia al restaurante?
        answer: Para hacer una prueba.
        distractors: [Para firmar el contrato., Para entregar una carta.]
        evidence: Antes de decidir a quién contratamos, queremos verte preparar un par de platos
        explanation: 餐廳想看她實際做幾道菜（**verte preparar un par de platos**），也就是實作測驗。他們還沒決定錄用誰，所以不是去簽約；推薦信也已經不需要了。
  - id: b1-exam-1-l2
    instructions: Va a escuchar a Rosario, una cocinera peruana, que cuenta en un programa de radio cómo ha sido su vida en Galicia. Elija la opción correcta para cada pregunta.
    script:
      - { speaker: Rosario, voice: female, text: "Mucha gente cree que vine a España para trabajar de cocinera, o que vine por amor, porque mi esposo es gallego. Pero no, a él lo conocí bastante después. Yo salí de Lima hace dieciocho años porque me dieron una beca para hacer un máster en biología marina en Vigo. Mi plan era quedarme dos años y regresar." }
      - { speaker: Rosario, voice: female, text: "Antes de viajar, todos me hablaban de la lluvia, pero la verdad es que me encantó, porque en Lima casi nunca llueve. Tampoco tuve problemas para hacer amigos. Lo que de verdad me costó fue vivir sin los sabores de mi casa. Yo no sabía ni freír un huevo, así que los domingos llamaba a mi abuela y ella me iba explicando sus recetas paso a paso. Así aprendí, con el teléfono en una mano y la cuchara en la otra." }
      - { speaker: Rosario, voice: female, text: "Al terminar los estudios entré en el laboratorio de una fábrica de conservas. Tenía un contrato fijo y un buen sueldo, y no pensaba irme. Pero un verano mis compañeros me apuntaron, sin decirme nada, a un concurso de tapas para aficionados. Preparé un pulpo con salsa de aceitunas y quedé la primera entre sesenta participantes. Esa noche no pude dormir, y un mes después le dije a mi jefe que me iba para abrir un restaurante." }
      - { speaker: Rosario, voice: female, text: "Claro, necesitaba dinero. Fui a tres bancos y los tres me dijeron que no. Mis padres querían vender un terreno para ayudarme, pero no lo acepté. Al final fue Maruja, la señora que me vendía el pescado en el mercado, quien me prestó sus ahorros. Se los devolví en tres años, y todavía hoy tiene una mesa reservada todos los viernes." }
      - { speaker: Rosario, voice: female, text: "El restaurante es pequeño, tiene solo ocho mesas, y únicamente abrimos al mediodía, porque las noches son para mis hijos. No tenemos carta. Cada mañana voy al mercado, veo qué trajeron los barcos y entonces decido qué vamos a cocinar, de modo que nadie come lo mismo dos días seguidos. Casi todos los productos son de acá; de Perú solo traigo el ají, que es nuestro pimiento picante." }
      - { speaker: Rosario, voice: female, text: "¿El futuro? Me han ofrecido presentar un programa de televisión, pero las cámaras me ponen muy nerviosa. Y a Lima voy feliz de vacaciones, aunque mi vida ya está en Galicia. Lo que sí estoy haciendo es ordenar los cuadernos donde apuntaba todo lo que me decía mi abuela, porque una editorial los va a publicar el próximo año. Ella acaba de cumplir noventa y cinco, y quiero que vea su nombre en la portada." }
    items:
      - id: b1-exam-1-l2-1
        prompt: Rosario se trasladó a España para…
        answer: continuar sus estudios.
        distractors: [reunirse con su pareja., trabajar en una cocina.]
        evidence: me dieron una beca para hacer un máster en biología marina en Vigo
        explanation: 她是拿獎學金來念碩士的（**hacer un máster**）。為了當廚師或為了愛情而來，都是別人的猜測；她和先生是很久以後才認識的。
      - id: b1-exam-1-l2-2
        prompt: Al principio, lo más difícil para ella fue…
        answer: no tener la comida de su país.
        distractors: [acostumbrarse al mal tiempo., conocer gente en la ciudad.]
        evidence: Lo que de verdad me costó fue vivir sin los sabores de mi casa
        explanation: 「**me costó**」表示「讓我覺得很難」，她最難適應的是吃不到家鄉味。她其實很喜歡下雨，交朋友也沒有遇到困難。
      - id: b1-exam-1-l2-3
        prompt: Decidió cambiar de profesión después de…
        answer: ganar una competición.
        distractors: [discutir con su jefe., quedarse sin contrato.]
        evidence: quedé la primera entre sesenta participantes
        explanation: 她在業餘的下酒菜比賽得到第一名（**quedé la primera**），一個月後就辭職開餐廳。她原本有穩定的正職，是自己決定離開的，也沒有提到和主管起爭執。
      - id: b1-exam-1-l2-4
        prompt: ¿Cómo consiguió el dinero para abrir su negocio?
        answer: Se lo dejó una comerciante.
        distractors: [Se lo enviaron sus padres., Se lo prestó un banco gallego.]
        evidence: fue Maruja, la señora que me vendía el pescado en el mercado, quien me prestó sus ahorros
        explanation: 是市場的魚販 Maruja 把積蓄借給她（**me prestó sus ahorros**）；dejar 在這裡就是「借給」。三家銀行都拒絕了她；父母想賣地幫忙，但她沒有接受。
      - id: b1-exam-1-l2-5
        prompt: Según la audición, en el restaurante de Rosario…
        answer: los platos cambian a diario.
        distractors: [se sirven cenas los viernes., casi todo se trae de Perú.]
        evidence: decido qué vamos a cocinar, de modo que nadie come lo mismo dos días seguidos
        explanation: 餐廳沒有固定的菜單（**No tenemos carta**），她每天早上看漁獲才決定做什麼。餐廳只在中午營業，星期五是 Maruja 固定有保留座位的日子；從秘魯帶來的只有辣椒。
      - id: b1-exam-1-l2-6
        prompt: ¿Qué proyecto tiene Rosario?
        answer: Sacar un libro de recetas.
        distractors: [Trabajar en la televisión., Volver a vivir en su país.]
        evidence: ordenar los cuadernos donde apuntaba todo lo que me decía mi abuela, porque una editorial los va a publicar
        explanation: 她正在整理當年記下奶奶食譜的筆記，出版社明年要出版（**una editorial los va a publicar**）。有人邀她主持電視節目，但她面對鏡頭會緊張；回利馬則只是度假。
  - id: b1-exam-1-l3
    instructions: Va a escuchar seis noticias de un programa de radio. Elija la opción correcta para la pregunta sobre cada noticia.
    items:
      - id: b1-exam-1-l3-1
        script:
          - { speaker: Locutor, voice: male, text: "La exposición de la fotógrafa Adela Montes en la sala El Mirador de Valladolid, que iba a cerrar este domingo, podrá visitarse hasta finales de abril. Más de treinta mil personas han visto ya sus retratos de pastores castellanos. La entrada seguirá costando cuatro euros, excepto los miércoles, que es gratuita. En mayo, las fotografías volverán a la casa de la artista, en Zamora." }
        prompt: Según la noticia, la exposición de Adela Montes…
        answer: durará más de lo previsto.
        distractors: [será gratis desde el domingo., viajará a un museo de Zamora.]
        evidence: que iba a cerrar este domingo, podrá visitarse hasta finales de abril
        explanation: 展覽原訂（**iba a cerrar**）這個星期日結束，現在延長到四月底。免費入場只限星期三；五月照片是送回攝影師在薩莫拉的家，不是到博物館展出。
      - id: b1-exam-1-l3-2
        script:
          - { speaker: Locutora, voice: female, text: "Atención si piensan viajar entre León y Oviedo el próximo fin de semana. Debido a unas obras en la vía, no circularán trenes ni el sábado ni el domingo, y los pasajeros harán el recorrido en autobús. Las horas de salida serán las de siempre y no será necesario cambiar los billetes, aunque el viaje durará unos treinta minutos más." }
        prompt: Este fin de semana, los pasajeros del tren entre León y Oviedo…
        answer: tendrán que ir por carretera.
        distractors: [saldrán media hora más tarde., necesitarán un billete distinto.]
        evidence: los pasajeros harán el recorrido en autobús
        explanation: 鐵路施工，乘客要改搭巴士（**en autobús**），也就是走公路。出發時間不變，多出來的三十分鐘是車程；車票也不必更換。
      - id: b1-exam-1-l3-3
        script:
          - { speaker: Locutor, voice: male, text: "Mañana comienza en Logroño la semana gastronómica Cuchara de Invierno, en la que participan cuarenta bares, los mismos que el año pasado. Como siempre, cada tapa costará tres euros. La novedad es que esta vez no habrá un jurado de cocineros profesionales, sino que serán los propios clientes quienes voten con el móvil. El nombre del ganador se conocerá el domingo." }
        prompt: ¿Qué cambia este año en la semana gastronómica?
        answer: La forma de elegir la mejor tapa.
        distractors: [El número de bares que participan., El precio que pagan los clientes.]
        evidence: no habrá un jurado de cocineros profesionales, sino que serán los propios clientes quienes voten
        explanation: 聽到 **La novedad es que** 就要注意：今年不請專業廚師當評審，改由顧客用手機投票。參加的店家和去年相同（los mismos），價格也照舊（Como siempre）。
      - id: b1-exam-1-l3-4
        script:
          - { speaker: Locutora, voice: female, text: "Tres centros de salud de Salamanca han puesto en marcha Pasos Compartidos, un programa de paseos en grupo por la orilla del río. Aunque se pensó para jubilados, finalmente podrá participar cualquier persona mayor de edad, sin necesidad de pasar antes por el médico. Las salidas serán los martes y los jueves, a las diez, siempre en compañía de una enfermera." }
        prompt: El programa Pasos Compartidos…
        answer: está abierto a todos los adultos.
        distractors: [exige una revisión médica previa., organiza paseos todas las mañanas.]
        evidence: finalmente podrá participar cualquier persona mayor de edad
        explanation: 「**mayor de edad**」是「成年」，不是「年長」：活動原本為退休人士設計，最後開放給所有成年人。參加前不必先看醫師，而且只在星期二和星期四舉行。
      - id: b1-exam-1-l3-5
        script:
          - { speaker: Locutor, voice: male, text: "La cadena de hoteles Brisa Norteña busca ciento veinte camareros y recepcionistas para trabajar en la costa de Cantabria de junio a septiembre. Como los alquileres de la zona son muy altos en verano, la empresa dará habitación gratis a quienes vengan de fuera. No se pide experiencia, pero sí un buen nivel de inglés. Las solicitudes pueden enviarse hasta el quince de marzo." }
        prompt: ¿Qué ofrece la cadena de hoteles a algunos de sus nuevos empleados?
        answer: Un lugar donde alojarse.
        distractors: [Un contrato de un año., Un curso gratis de inglés.]
        evidence: la empresa dará habitación gratis a quienes vengan de fuera
        explanation: 當地夏天房租很高，公司會提供外地員工免費的房間（**habitación gratis**）。工作只從六月到九月；英語是應徵條件，不是公司提供的課程。
      - id: b1-exam-1-l3-6
        script:
          - { speaker: Locutora, voice: female, text: "Y terminamos con cine. El director Mateo Quirós rodará este otoño en Ávila, su ciudad natal, una película sobre la vida de un médico rural. Los actores principales ya están elegidos, pero el equipo necesita a doscientos vecinos de todas las edades para aparecer en las escenas de un mercado. Los interesados deben presentarse el lunes en el ayuntamiento. La ropa la pone la productora." }
        prompt: ¿Qué busca el equipo de Mateo Quirós?
        answer: Gente de la ciudad para actuar.
        distractors: [Un actor para el papel principal., Ropa antigua para unas escenas.]
        evidence: el equipo necesita a doscientos vecinos de todas las edades para aparecer en las escenas de un mercado
        explanation: 劇組需要兩百位當地居民（**vecinos**）擔任市集場景的臨時演員。主要演員已經選好，服裝則由製片公司提供。
  - id: b1-exam-1-l4
    instructions: Va a escuchar a seis personas que cuentan algo que les pasó en el Camino de Santiago. Elija el enunciado que corresponde a cada persona. Hay tres enunciados que no debe elegir.
    pool:
      - { key: abandono, text: No pudo terminar por un problema físico. }
      - { key: pareja, text: Conoció allí a su pareja. }
      - { key: equipaje, text: Salió con demasiado equipaje. }
      - { key: ruta, text: Se equivocó de ruta. }
      - { key: negocio, text: Montó un negocio después del viaje. }
      - { key: alojamiento, text: Le resultó difícil encontrar cama. }
      - { key: robo, text: Le robaron la mochila. }
      - { key: comida, text: Le sentó mal una comida. }
      - { key: discusion, text: Se enfadó con su acompañante. }
    items:
      - id: b1-exam-1-l4-1
        script:
          - { speaker: Mujer, voice: female, text: "Era mi primera vez y metí de todo: tres pares de zapatos, dos novelas y hasta un secador. Al llegar a Pamplona me dolían tanto los hombros que pensé en dejarlo. Entonces fui a una oficina de correos y mandé a casa una caja de cinco kilos. Con la mochila medio vacía, llegué a Santiago sin ningún problema." }
        prompt: Persona 1
        answerKey: equipaje
        evidence: "metí de todo: tres pares de zapatos, dos novelas y hasta un secador"
        explanation: 她出發時什麼都往背包裡塞（**metí de todo**），後來寄了五公斤的東西回家。她肩膀痛到想放棄，但最後還是走到了終點；背包變空也不是因為遭竊。
      - id: b1-exam-1-l4-2
        script:
          - { speaker: Hombre, voice: male, text: "Una mañana salí con mi hermano cuando todavía era de noche. Había niebla, íbamos charlando y no vimos una de las flechas amarillas. Dos horas después aparecimos en un pueblo que no venía en la guía. En vez de discutir, nos dio la risa. Hicimos diez kilómetros de más, pero por suerte teníamos la habitación reservada." }
        prompt: Persona 2
        answerKey: ruta
        evidence: no vimos una de las flechas amarillas. Dos horas después aparecimos en un pueblo que no venía en la guía
        explanation: 他們漏看了指路的黃色箭頭（**no vimos una de las flechas**），多走了十公里，可見是走錯路。兄弟倆沒有吵架，反而笑了出來；房間也早就訂好了。
      - id: b1-exam-1-l4-3
        script:
          - { speaker: Mujer, voice: female, text: "Lo hice con mi marido para celebrar nuestros veinte años de casados. Al pasar por un pueblecito de Lugo vimos una casa de piedra en venta y ya no pudimos olvidarla. A la vuelta dejé mi puesto en el banco, la compramos y la arreglamos. Ahora tengo doce habitaciones y dos empleados, y vivo de atender a los peregrinos." }
        prompt: Persona 3
        answerKey: negocio
        evidence: Ahora tengo doce habitaciones y dos empleados, y vivo de atender a los peregrinos
        explanation: 她回來後辭掉銀行的工作，買下老屋，現在靠接待朝聖者維生（**vivo de atender a los peregrinos**）。她和先生出發前就已經結婚二十年，不是在路上認識的。
      - id: b1-exam-1-l4-4
        script:
          - { speaker: Hombre, voice: male, text: "Me había entrenado durante meses y llevaba solo lo necesario. Todo iba fenomenal hasta que, bajando hacia Ponferrada, empecé a notar algo raro en la rodilla. Esa noche, después de cenar, ya no podía ni subir a la cama. La médica me mandó tres semanas de descanso, así que cogí el tren a casa. Todavía no conozco Santiago." }
        prompt: Persona 4
        answerKey: abandono
        evidence: La médica me mandó tres semanas de descanso, así que cogí el tren a casa. Todavía no conozco Santiago
        explanation: 他的膝蓋（**la rodilla**）出了問題，只好搭火車回家，到現在都沒去過聖地牙哥。晚餐後不舒服是因為膝蓋，和食物無關；他提到床，是說自己連床都爬不上去，不是找不到床位。
      - id: b1-exam-1-l4-5
        script:
          - { speaker: Mujer, voice: female, text: "Los paisajes son preciosos y nunca he comido mejor, pero no vuelvo a ir en agosto. Como camino despacio, cuando llegaba a los pueblos ya estaba todo completo, y me pasaba la tarde preguntando de puerta en puerta. Dos noches acabé en el suelo de un polideportivo, con la mochila de almohada. La próxima vez iré en octubre." }
        prompt: Persona 5
        answerKey: alojamiento
        evidence: cuando llegaba a los pueblos ya estaba todo completo
        explanation: 她走得慢，抵達時到處都客滿（**todo completo**），有兩晚只能睡體育館的地板。她挨家挨戶問的是床位，不是問路；對食物她則非常滿意。
      - id: b1-exam-1-l4-6
        script:
          - { speaker: Hombre, voice: male, text: "Iba a ir con un amigo, pero al final no le dieron vacaciones y me fui solo. El tercer día me dejé el sombrero en un bar, y una chica de Burgos corrió un kilómetro para devolvérmelo. La invité a un café, seguimos andando juntos y ya no nos separamos. Nos casamos el año pasado y esperamos una niña." }
        prompt: Persona 6
        answerKey: pareja
        evidence: seguimos andando juntos y ya no nos separamos. Nos casamos el año pasado
        explanation: 在路上把帽子送還給他的女生，後來成了他的太太（**Nos casamos**）。朋友沒同行是因為請不到假，不是鬧翻；帽子是他自己忘了拿，沒有東西被偷。
  - id: b1-exam-1-l5
    instructions: Va a escuchar una conversación entre dos compañeros de trabajo, Íñigo y Teresa. Indique si cada enunciado se refiere a Íñigo, a Teresa o a ninguno de los dos.
    script:
      - { speaker: Íñigo, voice: male, text: "¡Hombre, Teresa! No te vi el viernes en la oficina. ¿Estabas enferma?" }
      - { speaker: Teresa, voice: female, text: "¡Qué va, Íñigo! Pedí el día libre. Se casaba mi prima en Gijón y nos quedamos allí hasta ayer." }
      - { speaker: Íñigo, voice: male, text: "¡Qué suerte! ¿Fuisteis en tren?" }
      - { speaker: Teresa, voice: female, text: "Sí, y casi lo perdemos por culpa de un atasco. Subimos un minuto antes de la salida. Oye, tienes cara de cansado." }
      - { speaker: Íñigo, voice: male, text: "Es que llevo un mes despertándome a las cuatro de la mañana, y luego me quedo mirando al techo hasta que suena el despertador." }
      - { speaker: Teresa, voice: female, text: "A mí me pasaba hace años, pero dejé el café y ahora duermo ocho horas seguidas. ¿Has ido al médico?" }
      - { speaker: Íñigo, voice: male, text: "Sí, y dice que son nervios. Como desde enero soy el responsable del departamento, tengo muchas más preocupaciones que antes." }
      - { speaker: Teresa, voice: female, text: "Normal. Por eso yo estoy tan contenta haciendo lo mismo de siempre. Lo que necesitas es distraerte. ¿Tú no tocabas la guitarra?" }
      - { speaker: Íñigo, voice: male, text: "De joven, en un grupo, pero hace siglos que no la saco del armario. Mi mujer quiere que la venda, pero yo no pienso hacerlo." }
      - { speaker: Teresa, voice: female, text: "Pues apúntate a mi coro. Mira, el sábado cantamos en el centro cultural del barrio. Ven a escucharnos y, si te gusta, te presento al director." }
      - { speaker: Íñigo, voice: male, text: "¿El sábado? Tengo comida en casa de mis suegros, pero, si es por la tarde, me da tiempo." }
      - { speaker: Teresa, voice: female, text: "Es a las ocho. Y después podemos cenar en el restaurante gallego que han abierto en la plaza. ¿Lo has probado?" }
      - { speaker: Íñigo, voice: male, text: "Todavía no. Mi hermano estuvo el otro día y dice que el pulpo está buenísimo." }
      - { speaker: Teresa, voice: female, text: "Yo paso por delante todos los días y siempre me quedo con ganas de entrar. Esta tarde llamo y reservo." }
    pool:
      - { key: inigo, text: Íñigo }
      - { key: teresa, text: Teresa }
      - { key: ninguno, text: Ninguno de los dos }
    items:
      - id: b1-exam-1-l5-1
        prompt: Ha ido hace poco a una boda.
        answerKey: teresa
        evidence: Se casaba mi prima en Gijón y nos quedamos allí hasta ayer
        explanation: Teresa 星期五請假，是因為表姊妹在希洪結婚（**Se casaba mi prima**）。Íñigo 只是問她那天為什麼沒來上班。
      - id: b1-exam-1-l5-2
        prompt: Perdió un tren a causa del tráfico.
        answerKey: ninguno
        evidence: casi lo perdemos por culpa de un atasco. Subimos un minuto antes de la salida
        explanation: 「**casi lo perdemos**」是「差一點沒趕上」：Teresa 雖然遇到塞車，還是在開車前一分鐘上了火車。Íñigo 沒有提到自己搭火車，所以兩人都不是。
      - id: b1-exam-1-l5-3
        prompt: Últimamente duerme mal.
        answerKey: inigo
        evidence: llevo un mes despertándome a las cuatro de la mañana
        explanation: Íñigo 這一個月來總是凌晨四點就醒（**llevo un mes despertándome**），之後再也睡不著。Teresa 失眠是好幾年前的事，現在能一覺睡八小時。
      - id: b1-exam-1-l5-4
        prompt: Tiene un puesto nuevo en la empresa.
        answerKey: inigo
        evidence: desde enero soy el responsable del departamento
        explanation: Íñigo 從一月起擔任部門主管（**el responsable del departamento**）。Teresa 的工作內容則和以前一樣（lo mismo de siempre）。
      - id: b1-exam-1-l5-5
        prompt: Va a actuar en público dentro de poco.
        answerKey: teresa
        evidence: el sábado cantamos en el centro cultural del barrio
        explanation: Teresa 的合唱團星期六要在文化中心演唱（**el sábado cantamos**）。Íñigo 玩樂團是年輕時的事，這次只是去當聽眾。
      - id: b1-exam-1-l5-6
        prompt: Ha comido en el nuevo restaurante de la plaza.
        answerKey: ninguno
        evidence: Todavía no. Mi hermano estuvo el otro día … siempre me quedo con ganas de entrar
        explanation: Íñigo 還沒去過（**Todavía no**），說章魚好吃的是他的兄弟；Teresa 每天經過，一直想進去卻還沒去成（**me quedo con ganas**）。所以兩人都不是。
writing:
  - id: b1-exam-1-w1
    prompts:
      - instructions:
          es: "Ha recibido este correo electrónico de una amiga española. Léalo y escríbale una respuesta."
          zh: "你收到一位西班牙朋友寄來的電子郵件。請讀完後回信給她。"
        passage:
          title: ¿Vienes al norte?
          text: |-
            ¡Hola!

            ¡Cuánto tiempo sin saber de ti! Ayer me encontré con Miguel y me contó que has cambiado de trabajo y que este verano vas a viajar por el norte de España. ¡Qué alegría! ¿Qué tal te va en el nuevo puesto? ¿Ya sabes cuándo vienes y con quién?

            Tienes que pasar por Santander, ¿eh? En casa hay una habitación libre y puedes quedarte los días que quieras. Dime qué te apetece hacer y lo voy organizando.

            Un beso,

            Clara
        requiredPoints:
          - { es: "Salude y dé las gracias por el mensaje.", zh: "問候對方，並謝謝她來信。" }
          - { es: "Cuente cómo le va en su nuevo trabajo.", zh: "說說新工作的近況。" }
          - { es: "Explique cuándo y con quién va a viajar.", zh: "說明你何時出發、和誰同行。" }
          - { es: "Acepte o rechace la invitación a alojarse en su casa y diga por qué.", zh: "接受或婉拒到她家住的邀請，並說明原因。" }
          - { es: "Proponga alguna actividad para hacer con ella.", zh: "提議可以和她一起做的活動。" }
          - { es: "Despídase.", zh: "道別。" }
        modelAnswer: |-
          ¡Hola, Clara!

          Muchas gracias por tu mensaje. Es verdad: llevo tres meses trabajando en una agencia de publicidad. Al principio estaba un poco perdida, pero mis compañeros me han ayudado mucho y ahora estoy contentísima.

          Llegaré a España el 10 de julio con mi hermana. Primero visitaremos Bilbao y después iremos a Santander. Como no tenemos hotel todavía, aceptamos encantadas tu invitación; así podremos pasar más tiempo contigo. Nos quedaríamos tres noches, si te parece bien.

          Me apetece mucho conocer la costa. ¿Por qué no hacemos una excursión a algún pueblo de pescadores? También quiero que pruebes la comida taiwanesa, así que una noche cocinaremos nosotras.

          Un abrazo y hasta pronto,

          Yuting
  - id: b1-exam-1-w2
    prompts:
      - instructions:
          es: "Lea este mensaje publicado en un blog de gastronomía y escriba un comentario para contar su experiencia."
          zh: "請閱讀這則美食部落格的貼文，並寫一則留言分享你的經驗。"
        passage:
          title: Comidas que no se olvidan
          text: Hay comidas que recordamos toda la vida, y no siempre son las de los restaurantes más caros. A veces lo importante es el lugar, la compañía o algo inesperado que pasó en la mesa. Esta semana os invitamos a contarnos cuál ha sido la vuestra.
        requiredPoints:
          - { es: "Diga cuándo y dónde fue esa comida.", zh: "說明那一餐的時間和地點。" }
          - { es: "Explique con quién estaba y por qué.", zh: "說明當時和誰在一起，以及原因。" }
          - { es: "Describa lo que comieron.", zh: "描述你們吃了什麼。" }
          - { es: "Cuente algo que ocurrió durante la comida.", zh: "敘述用餐時發生的一件事。" }
          - { es: "Explique por qué la recuerda de manera especial.", zh: "解釋這一餐為什麼特別難忘。" }
        modelAnswer: |-
          La comida que mejor recuerdo fue hace dos años, en un pueblo de Asturias. Estaba de vacaciones con mi mejor amigo porque acabábamos de terminar la carrera. Habíamos caminado toda la mañana bajo la lluvia y, cuando llegamos, el único bar estaba cerrado. Entonces una señora mayor nos vio desde su ventana y nos invitó a entrar.

          Nos sirvió una fabada, que es un plato de judías blancas con chorizo, y de postre, arroz con leche. ¡Todo estaba riquísimo! Mientras comíamos, su marido sacó un mapa para buscar Taiwán y después se puso a cantar canciones de la zona. Al final quisimos pagarles, pero no aceptaron nada.

          Nunca olvidaré aquel día porque, aunque no nos conocían, nos trataron como a sus nietos. Desde entonces les mando té todas las Navidades. Ojalá pueda volver a visitarlos pronto.
      - instructions:
          es: "Lea este anuncio de una revista de salud y escriba un texto para dar su opinión."
          zh: "請閱讀這則健康雜誌的徵稿啟事，並寫一篇文章表達你的看法。"
        passage:
          title: ¿Tenemos tiempo para cuidarnos?
          text: Pasamos muchas horas sentados, comemos deprisa y contestamos mensajes hasta en la cama. ¿Es posible llevar una vida sana cuando el trabajo o los estudios ocupan casi todo el día? Envíenos su opinión y publicaremos los mejores textos en nuestro próximo número.
        requiredPoints:
          - { es: "Describa cómo es un día normal de trabajo o de estudio para usted.", zh: "描述你平常工作或上課的一天。" }
          - { es: "Dé su opinión sobre cómo influye ese ritmo de vida en la salud.", zh: "說說你認為這樣的生活步調對健康有什麼影響。" }
          - { es: "Cuente algún cambio que haya hecho para cuidarse y qué resultado ha tenido.", zh: "敘述你為了健康做過的一項改變，以及成效如何。" }
          - { es: "Proponga algo que podrían hacer las empresas o los centros de estudios.", zh: "提出企業或學校可以採取的做法。" }
        modelAnswer: |-
          Soy ingeniero y trabajo en una empresa de Taipéi. Normalmente entro a las nueve, como delante del ordenador y casi nunca salgo antes de las siete.

          En mi opinión, este ritmo de vida es malo para la salud, porque nos movemos poco y no descansamos lo suficiente. Sin embargo, no creo que sea imposible cuidarse. El año pasado me dolía tanto la espalda que decidí cambiar algunas costumbres. Empecé a ir a la oficina en bicicleta y dejé de mirar el móvil después de cenar. Desde entonces duermo mejor y tengo mucha más energía.

          De todas formas, no todo depende de nosotros. Las empresas deberían ofrecer horarios más flexibles para que los empleados puedan hacer deporte. Además, es importante que los jefes no envíen mensajes por la noche. En resumen, si los trabajadores están sanos, todos salimos ganando.
