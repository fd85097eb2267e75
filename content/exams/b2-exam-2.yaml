id: b2-exam-2
level: B2
examNumber: 2
oralCardIds: [b2-oral-1-2, b2-oral-2-2, b2-oral-3-2]
reading:
  - id: b2-exam-2-r1
    instructions: Va a leer un texto sobre los corrales de vecinos, un tipo de vivienda tradicional de Sevilla. Elija la respuesta correcta para cada pregunta.
    passages:
      - title: La vida alrededor de un patio
        text: |-
          Quien pasee por el barrio sevillano de Triana todavía puede descubrir, tras una puerta cualquiera, un patio rodeado de galerías y repleto de macetas. Se trata de un corral de vecinos, un tipo de vivienda colectiva que, si bien cuenta con antecedentes medievales, se multiplicó en el siglo XVI, cuando el comercio con América atrajo a más gente de la que Sevilla podía alojar. No todos se construyeron con ese fin: con el tiempo, también palacios y conventos en desuso acabaron divididos en cuartos de alquiler.

          Cada familia, por numerosa que fuera, disponía de una o dos habitaciones y compartía con las demás el pozo, los lavaderos y el retrete. El propietario rara vez se dejaba ver. En su nombre actuaba la casera, una inquilina más que, a cambio de no pagar renta, cobraba los recibos, repartía los turnos de limpieza y ponía paz en las frecuentes discusiones.

          La decadencia llegó en la segunda mitad del siglo XX. Suele culparse a la inundación de 1961, que dañó numerosos edificios, pero la historiadora Amparo Lebrón considera que el agua no hizo sino acelerar un proceso ya iniciado. «Como la ley apenas permitía subir los alquileres, el terreno valía mucho más vacío que habitado. Bastaba con no arreglar nada y esperar a que el inmueble fuera declarado en ruina», explica. Miles de personas terminaron en bloques de las afueras. Lebrón, que ha entrevistado a un centenar de ellas, asegura que ninguna renunciaría hoy a su cuarto de baño, aunque casi todas lamentan no tener ya a quién pedirle un favor a medianoche.

          A finales de siglo, las administraciones comenzaron a rehabilitar algunos de los corrales que seguían en pie. El resultado ha sido desigual. Desde el punto de vista arquitectónico, pocos discuten la calidad de las obras; ahora bien, solo en contados casos se logró que permanecieran los inquilinos de siempre. En los demás, las viviendas han ido pasando a manos de profesionales con buenos ingresos o se ofrecen por noches a los visitantes.

          Curiosamente, el modelo vuelve a despertar interés. El arquitecto Ismael Roldán acaba de diseñar para una cooperativa un edificio de veinte viviendas, todas con cocina y baño propios, a las que únicamente se accede atravesando un patio común. «Es cierto que el patio refresca el ambiente, y lo agradecemos, pero lo que buscábamos era que resultara imposible llegar a casa sin saludar a nadie», señala. Con todo, Roldán desconfía de la nostalgia: «Aquella gente compartía porque no le quedaba más remedio. Nuestros clientes, que han pagado lo mismo que por un piso convencional, lo hacen porque quieren».
    items:
      - id: b2-exam-2-r1-1
        prompt: Según el texto, en el siglo XVI los corrales de vecinos…
        answer: se extendieron debido al aumento de la población.
        distractors:
          - aparecieron por primera vez en los barrios de la ciudad.
          - se destinaron a alojar a los comerciantes americanos.
        evidence: se multiplicó en el siglo XVI, cuando el comercio con América atrajo a más gente de la que Sevilla podía alojar
        explanation: 十六世紀湧入的人多到塞維亞容納不下，這種大雜院才大量增加（**se multiplicó**）。它在中世紀已有前例，並非那時才出現；與美洲的貿易是人口增加的原因，文中沒有說住戶是美洲商人。
      - id: b2-exam-2-r1-2
        prompt: En el texto se dice que la casera…
        answer: vivía gratis en el corral por las tareas que realizaba.
        distractors:
          - era la dueña de las habitaciones que se alquilaban.
          - se ocupaba de limpiar las zonas comunes del edificio.
        evidence: una inquilina más que, a cambio de no pagar renta, cobraba los recibos
        explanation: "**a cambio de no pagar renta** 表示她以代管換取免付房租。casera 平常可指房東，但這裡她只是房客之一，代替屋主出面；她負責排打掃的輪值，而不是自己包辦打掃。"
      - id: b2-exam-2-r1-3
        prompt: Para Amparo Lebrón, muchos corrales desaparecieron sobre todo porque…
        answer: a sus dueños no les resultaba rentable conservarlos.
        distractors:
          - una catástrofe natural los dejó en muy mal estado.
          - los vecinos no podían asumir la subida de las rentas.
        evidence: el terreno valía mucho más vacío que habitado. Bastaba con no arreglar nada
        explanation: 土地空著比有人住更值錢（**valía mucho más vacío que habitado**），屋主因此故意不修繕。她認為水災只是加快了早已開始的衰敗；當時法律幾乎不准漲租，所以也不是房客負擔不起。
      - id: b2-exam-2-r1-4
        prompt: La mayoría de los antiguos vecinos con los que ha hablado la historiadora…
        answer: echa de menos la ayuda que se prestaban.
        distractors:
          - volvería a vivir en las condiciones de antes.
          - se queja de lo lejos que vive ahora del centro.
        evidence: casi todas lamentan no tener ya a quién pedirle un favor a medianoche
        explanation: 他們感嘆半夜再也找不到人幫忙（**pedirle un favor**），也就是懷念鄰居間的互助。沒有人願意放棄自己的浴室，可見不想回到從前的居住條件；文中提到他們搬到郊區，卻沒說有人抱怨距離。
      - id: b2-exam-2-r1-5
        prompt: Según el texto, en la mayor parte de los corrales rehabilitados…
        answer: ha cambiado el tipo de personas que los ocupan.
        distractors:
          - se han hecho reformas de una calidad discutible.
          - se organizan visitas nocturnas para los turistas.
        evidence: solo en contados casos se logró que permanecieran los inquilinos de siempre
        explanation: "**en contados casos** 是「只有少數情況」：老房客大多沒能留下，換成高收入人士或遊客。pocos discuten la calidad 表示工程品質少有人質疑；se ofrecen por noches 是按晚出租，不是夜間導覽。"
      - id: b2-exam-2-r1-6
        prompt: Al diseñar su edificio, Ismael Roldán pretendía…
        answer: favorecer el trato entre los residentes.
        distractors:
          - proteger las viviendas del calor del verano.
          - abaratar el precio final de los pisos.
        evidence: lo que buscábamos era que resultara imposible llegar a casa sin saludar a nadie
        explanation: "**lo que buscábamos** 點出真正的目的：讓住戶回家時一定會和人打招呼。中庭能降溫只是附帶的好處；住戶付的錢和一般公寓相同，並沒有比較便宜。"
  - id: b2-exam-2-r2
    instructions: Va a leer cuatro textos en los que cuatro personas cuentan cómo volvieron a estudiar en la edad adulta. Elija a qué persona corresponde cada pregunta.
    passages:
      - title: Rocío
        text: |-
          Dejé el instituto a los dieciséis años, y no por malas notas, sino porque mi padre enfermó y alguien tenía que atender nuestro puesto en el mercado de Cádiz. A los cuarenta y seis me presenté a la prueba de acceso a la universidad sin decírselo a nadie, por si suspendía; en casa creían que por las tardes iba al gimnasio. Entré en Derecho. El primer día, al verme aparecer en el aula, los chicos se callaron y se sentaron, esperando a que empezara a explicar. Todavía nos reímos al recordarlo. Me llevó siete años terminar, ya que solo me matriculaba de unas pocas asignaturas por curso, pero no suspendí ni un examen. Todos daban por hecho que después abriría un despacho. Sin embargo, sigo vendiendo pescado y no pienso dejarlo: lo único que pretendía era demostrarme a mí misma que era capaz.
      - title: Airam
        text: |-
          Llevaba quince años de recepcionista en el sur de Tenerife cuando el hotel cerró y me vi en la calle. Como siempre me había gustado el monte, aproveché para matricularme en un ciclo de formación profesional de gestión forestal. Mi mujer me apoyó desde el principio, y eso que sabía lo que nos esperaba: me denegaron la beca, y tuvimos que vender el coche y olvidarnos de las vacaciones para llegar a fin de mes. Temía que me fallara la memoria, pero descubrí que, cuando algo te interesa, se te queda sin esfuerzo, y lo aprobé todo a la primera. Lo mejor fueron las prácticas, que hice en un vivero de plantas autóctonas. Aún no me habían dado el título y el dueño ya me había puesto un contrato delante. Allí sigo. Gano algo menos que antes, pero los domingos ya no me deprime pensar en el lunes.
      - title: Catalina
        text: |-
          Viviendo en Formentera y con un empleo fijo en el puerto, mi única posibilidad de estudiar Psicología era hacerlo a distancia. Me imaginaba que sería comodísimo, y es verdad que te organizas como quieres, pero nadie me había advertido de lo duro que es pasar meses frente a una pantalla sin un compañero con quien comentar las dudas. En segundo, tras suspender Estadística por tercera vez, llegué a rellenar el impreso para anular la matrícula. Si no lo envié fue porque una tutora me llamó esa misma tarde y me convenció de que aguantara un poco más. Ahora solo me falta el trabajo final, y sueño con tener mi propia consulta. Además, ha ocurrido algo que no esperaba: mi hijo, que no abría un libro, empezó a sentarse a mi lado por las noches, y este curso ha sacado las mejores notas de su vida.
      - title: Eusebio
        text: |-
          Yo no tenía la menor intención de volver a estudiar. Fue mi hija quien, harta de verme en el sofá desde que me jubilé del banco, me apuntó a Historia del Arte en Granada y me entregó el recibo el día de mi cumpleaños. Fui por no hacerle un feo, y ya estoy en cuarto. Los compañeros me trataron desde el primer momento como a uno más: yo les paso los apuntes y ellos me resuelven los líos con el ordenador. Lo que más me ha llamado la atención son las clases. En mis tiempos, el profesor dictaba y nosotros repetíamos como loros; ahora hay que debatir, exponer en público e investigar en equipo, y así se aprende muchísimo más. Mi mujer protesta porque en época de exámenes no hay quien me saque de la biblioteca, pero reconoce que me ha mejorado el carácter.
    pool:
      - { key: rocio, text: Rocío }
      - { key: airam, text: Airam }
      - { key: catalina, text: Catalina }
      - { key: eusebio, text: Eusebio }
    items:
      - id: b2-exam-2-r2-1
        prompt: ¿Quién dice que estuvo a punto de abandonar la carrera?
        answerKey: catalina
        evidence: llegué a rellenar el impreso para anular la matrícula
        explanation: Catalina 連取消註冊（**anular la matrícula**）的表格都填好了，是導師勸住了她。Rocío 十六歲時確實輟學，但那是中學；她的大學雖然讀了七年，卻沒說想過放棄。
      - id: b2-exam-2-r2-2
        prompt: ¿Quién dice que al principio ocultó sus planes a su familia?
        answerKey: rocio
        evidence: sin decírselo a nadie, por si suspendía; en casa creían que por las tardes iba al gimnasio
        explanation: Rocío 怕考不上，報考時誰也沒說（**sin decírselo a nadie**），家人還以為她去健身房。Eusebio 正好相反，事先不知情的是他自己；Airam 的太太則從一開始就支持他。
      - id: b2-exam-2-r2-3
        prompt: ¿Quién dice que estudiar le supuso sacrificios económicos?
        answerKey: airam
        evidence: tuvimos que vender el coche y olvidarnos de las vacaciones para llegar a fin de mes
        explanation: Airam 沒申請到獎學金，為了維持家計（**llegar a fin de mes**）只好賣車、放棄度假。Catalina 有固定工作，Rocío 和 Eusebio 也都沒提到為了讀書而省吃儉用。
      - id: b2-exam-2-r2-4
        prompt: ¿Quién dice que empezó a estudiar por iniciativa de otra persona?
        answerKey: eusebio
        evidence: Fue mi hija quien … me apuntó a Historia del Arte en Granada
        explanation: Eusebio 原本毫無打算，是女兒替他報名的（**me apuntó**）。Catalina 的導師是勸她讀下去，不是勸她入學；Airam 的太太只是支持他自己做的決定。
      - id: b2-exam-2-r2-5
        prompt: ¿Quién dice que no tiene intención de trabajar en lo que ha estudiado?
        answerKey: rocio
        evidence: sigo vendiendo pescado y no pienso dejarlo
        explanation: 大家都以為 Rocío 會開律師事務所，她卻繼續賣魚，而且不打算改行（**no pienso dejarlo**）。Airam 已經學以致用，Catalina 想開諮商所，Eusebio 則沒談到畢業後的打算。
      - id: b2-exam-2-r2-6
        prompt: ¿Quién dice que prefiere la forma actual de enseñar a la de antes?
        answerKey: eusebio
        evidence: ahora hay que debatir, exponer en público e investigar en equipo, y así se aprende muchísimo más
        explanation: Eusebio 拿從前（**en mis tiempos**）的抄筆記、死背和現在的討論、報告相比，認為現在學到的多得多。Catalina 談的是遠距學習的利弊，並沒有比較今昔的教法。
      - id: b2-exam-2-r2-7
        prompt: ¿Quién dice que su ejemplo ha influido en un familiar?
        answerKey: catalina
        evidence: mi hijo, que no abría un libro, empezó a sentarse a mi lado por las noches
        explanation: Catalina 的兒子原本完全不讀書（**no abría un libro**），後來跟著她一起用功，成績大有進步。Eusebio 是受到女兒的推動，影響的方向剛好相反。
      - id: b2-exam-2-r2-8
        prompt: ¿Quién dice que sus compañeros creyeron que formaba parte del profesorado?
        answerKey: rocio
        evidence: los chicos se callaron y se sentaron, esperando a que empezara a explicar
        explanation: 同學一看到 Rocío 就安靜坐好，等她開始講課（**esperando a que empezara a explicar**），可見把她當成了老師。Eusebio 雖然已經退休，同學卻從一開始就把他當成一分子。
      - id: b2-exam-2-r2-9
        prompt: ¿Quién dice que echó en falta el contacto con otros estudiantes?
        answerKey: catalina
        evidence: lo duro que es pasar meses frente a una pantalla sin un compañero con quien comentar las dudas
        explanation: Catalina 讀的是遠距課程，沒有同學可以討論（**sin un compañero**），讓她覺得很難熬。Rocío 和 Eusebio 都與同學相處融洽，Airam 沒有提到同學。
      - id: b2-exam-2-r2-10
        prompt: ¿Quién dice que volvió a las aulas a raíz de quedarse en paro?
        answerKey: airam
        evidence: el hotel cerró y me vi en la calle
        explanation: "**me vi en la calle** 在這裡是「丟了工作」：飯店歇業後，Airam 趁機去讀職業課程。Eusebio 離開銀行是因為退休，不是失業。"
  - id: b2-exam-2-r3
    instructions: Va a leer un artículo sobre las devoluciones de las compras por internet, del que se han extraído seis fragmentos. Elija el fragmento que corresponde a cada hueco. Hay dos fragmentos que no tiene que elegir.
    passages:
      - title: El largo viaje de lo que devolvemos
        text: |-
          Cuando necesita unos pantalones, Inma Quesada, una administrativa de Jaén, encarga por internet el mismo modelo en tres tallas. [1] Como no le cobran nada por ese segundo envío, nunca se había preguntado qué ocurre después.

          Tendemos a imaginar que la prenda rechazada regresa de inmediato a la estantería de la que salió. [2] La primera etapa de ese recorrido suele ser una nave como la que dirige Fermín Olmedo en Antequera, donde sesenta empleados abren a diario nueve mil paquetes. Revisan las costuras y hasta huelen los tejidos antes de separar los artículos en dos grupos: los impecables y los que presentan algún defecto. [3] Los primeros, en cambio, se planchan y se ponen otra vez a la venta, siempre que entretanto no hayan pasado de moda.

          Todo ello cuesta dinero, a veces más del que vale el propio producto. Durante años, las grandes cadenas asumieron el gasto con tal de atraer a un público que aún desconfiaba de las compras a distancia. Ahora que lo han conquistado, varias han empezado a cobrar dos o tres euros por cada recogida a domicilio. [4] Esta excepción no es casual, pues está comprobado que quien entra en un local para devolver algo sale a menudo con otra bolsa en la mano.

          A la factura económica hay que sumar la ambiental, especialmente elevada en las islas. En Canarias, además, los envíos están sujetos a trámites de aduana, así que a ciertos vendedores no les compensa recuperar los artículos más baratos. [5] Tanta generosidad, advierten las asociaciones ecologistas, no resuelve nada, porque el objeto que nadie quería acaba igualmente en la basura.

          Los especialistas coinciden en que la mejor devolución es la que no llega a producirse. Así lo entendió una fábrica de calzado de Menorca, que hace dos años comenzó a pedir a cada comprador una fotografía del pie junto a una regla para recomendarle el número adecuado. [6] Animada por semejante descenso, su gerente estudia ahora ofrecer consultas por videollamada. «No hemos inventado nada», admite. «Es lo que hacía mi abuelo detrás del mostrador: mirar, preguntar y aconsejar».
    pool:
      - key: tallas
        text: Se las prueba con calma, elige la que mejor le sienta y manda de vuelta las otras dos.
      - key: kilometros
        text: Lo cierto es que puede pasar semanas viajando de un almacén a otro, e incluso cruzar varias fronteras.
      - key: lotes
        text: Estos últimos se liquidan al peso o, si no tienen arreglo, se destinan al reciclaje.
      - key: tienda
        text: La operación solo sigue siendo gratuita si el interesado lleva personalmente el paquete a una de sus tiendas.
      - key: reembolso
        text: Por eso prefieren reembolsar el importe y decirle al cliente que se quede con ellos.
      - key: pares
        text: Desde entonces, los pedidos que le devuelven han pasado de uno de cada cuatro a uno de cada diez.
      - key: plantilla
        text: Gracias a ello, sus ventas en el extranjero han crecido tanto que ha tenido que duplicar la plantilla.
      - key: multas
        text: Ninguna de estas sanciones, sin embargo, ha conseguido que los repartidores respeten los plazos de entrega.
    items:
      - id: b2-exam-2-r3-1
        prompt: Hueco 1
        answerKey: tallas
        evidence: en tres tallas. Se las prueba con calma, elige la que mejor le sienta y manda de vuelta las otras dos.
        explanation: 代名詞 **las** 和 **las otras dos** 都指前一句的 tres tallas；把另外兩件寄回去，正是下一句所說的 ese segundo envío。其他片段都接不上「三個尺寸」。
      - id: b2-exam-2-r3-2
        prompt: Hueco 2
        answerKey: kilometros
        evidence: Lo cierto es que puede pasar semanas viajando de un almacén a otro, e incluso cruzar varias fronteras. La primera etapa de ese recorrido
        explanation: "**Lo cierto es que** 推翻前一句「退貨會馬上回到貨架」的想像；下一句的 ese recorrido 必須承接一段路程，只有這個片段描述衣服在倉庫之間輾轉。"
      - id: b2-exam-2-r3-3
        prompt: Hueco 3
        answerKey: lotes
        evidence: Estos últimos se liquidan al peso o, si no tienen arreglo, se destinan al reciclaje. Los primeros, en cambio
        explanation: 前一句把商品分成完好與有瑕疵兩類。**Estos últimos**（後者）指瑕疵品，和下一句的 Los primeros, en cambio（前者則……）成對；其他片段無法構成這組對比。
      - id: b2-exam-2-r3-4
        prompt: Hueco 4
        answerKey: tienda
        evidence: La operación solo sigue siendo gratuita si el interesado lleva personalmente el paquete a una de sus tiendas. Esta excepción no es casual
        explanation: 到府收件開始收費，只有親自拿到門市才仍然免費（**solo sigue siendo gratuita**），這就是下一句的 Esta excepción。提到 estas sanciones 的片段不合：兩三歐元是向顧客收的費用，不是對送貨員的處罰。
      - id: b2-exam-2-r3-5
        prompt: Hueco 5
        answerKey: reembolso
        evidence: Por eso prefieren reembolsar el importe y decirle al cliente que se quede con ellos. Tanta generosidad
        explanation: 收回廉價商品不划算，所以（**Por eso**）賣家寧可退款並讓顧客留著；ellos 指 los artículos más baratos。下一句的 Tanta generosidad（如此慷慨）也只有這個做法能夠解釋。
      - id: b2-exam-2-r3-6
        prompt: Hueco 6
        answerKey: pares
        evidence: han pasado de uno de cada cuatro a uno de cada diez. Animada por semejante descenso
        explanation: "**Desde entonces** 承接 hace dos años；退貨從四分之一降到十分之一，正是下一句的 semejante descenso。講外銷成長、員工加倍的片段雖然接得上前一句，說的卻是增加，和 descenso（下降）矛盾。"
  - id: b2-exam-2-r4
    instructions: Va a leer un fragmento de un relato en el que la narradora recuerda a la maestra de su infancia. Elija la opción correcta para cada hueco.
    passages:
      - title: La maestra de la sierra
        text: |-
          Doña Elvira llegó a nuestra aldea de la sierra de Cazorla una tarde de octubre, montada en una mula y con dos maletas llenas de libros. Los tres maestros anteriores se habían marchado antes de Navidad, de modo que nadie esperaba que aquella señorita de ciudad [1] mucho más. La escuela, [2] tejado llevaba años sin repararse, era un antiguo almacén de grano donde llovía casi tanto como en la calle. Ella la examinó despacio, como si [3] pensando en comprarla, y anunció que, mientras no la arreglaran, daríamos clase en el monte.

          Al principio los padres se [4] furiosos. Estaban convencidos de que allí arriba no haríamos más que perder el tiempo y romper las alpargatas. Pero, por [5] que protestaron, la maestra no cedió. Aprendimos a multiplicar contando piñas, y a dibujar mapas siguiendo el curso de los arroyos. No nos pedía que repitiéramos la lección, [6] le hiciéramos preguntas, y cuanto más difíciles eran, más contenta parecía. Cuando ignoraba una respuesta, lo confesaba sin ninguna vergüenza y la buscaba por la noche en sus libros.

          Yo tenía entonces once años y un cuaderno en [7] dibujaba a escondidas todos los pájaros que veía. Una mañana, al cruzar el río, se [8] cayó del bolsillo sin que yo lo notara, y fue ella quien lo recogió. Pasó las hojas en silencio, una por una. Todavía recuerdo [9] nerviosa que estaba yo, segura de que iba a castigarme. Sin embargo, aquel mismo domingo se presentó en casa para pedirles a mis padres que me mandaran al instituto de Baeza.

          Mi padre contestó que los estudios no [10] cosa de pobres y que contaba con mi ayuda para la aceituna. Ella volvió al domingo siguiente, y al otro, y al otro, hasta que el hombre, agotado, acabó [11] su permiso, a condición de que yo [12] a la aldea todos los inviernos para la cosecha. Me dijeron que me habían concedido una beca. Tardé treinta años en averiguar que tal beca nunca existió y que mis gastos se pagaban, mes a mes, con el sueldo de la maestra.

          Para entonces ya era tarde para darle las gracias. Hoy, después de toda una vida dedicada a estudiar las aves, me pregunto a menudo qué habría sido de mí si aquella mañana no [13] el cuaderno. La aldea está abandonada, pero me cuentan que la escuela sigue en pie. La próxima primavera, en cuanto se [14] la nieve de los caminos, subiré a enseñársela a mis nietos.
    items:
      - id: b2-exam-2-r4-1
        prompt: Hueco 1
        answer: aguantara
        distractors: [aguante, aguantaba]
        evidence: nadie esperaba que aquella señorita de ciudad aguantara mucho más
        explanation: esperar que 後面接虛擬式；主要動詞 esperaba 是過去時態，說的也是當年的事，所以用虛擬式未完成過去式 **aguantara**。aguante 的時態不一致，aguantaba 則是陳述式。
        grammarId: sequence-of-tenses
      - id: b2-exam-2-r4-2
        prompt: Hueco 2
        answer: cuyo
        distractors: [cuya, del cual]
        evidence: La escuela, cuyo tejado llevaba años sin repararse
        explanation: "**cuyo** 表示所屬（學校的屋頂），性數跟著後面的 tejado，而不是前面的 escuela，所以不用 cuya。del cual 不能直接放在沒有冠詞的名詞前面表示所屬。"
        grammarId: relative-cuyo
      - id: b2-exam-2-r4-3
        prompt: Hueco 3
        answer: estuviera
        distractors: [estaría, estaba]
        evidence: como si estuviera pensando en comprarla
        explanation: como si（彷彿）後面接虛擬式未完成過去式或過去完成式，所以是 **estuviera**。簡單條件式 estaría 和陳述式 estaba 都不能用在這裡。
        grammarId: como-si
      - id: b2-exam-2-r4-4
        prompt: Hueco 4
        answer: pusieron
        distractors: [hicieron, convirtieron]
        evidence: Al principio los padres se pusieron furiosos
        explanation: 一時的情緒變化用 ponerse：se **pusieron** furiosos。hacerse 用於職業、信仰等長久的改變；convertirse 後面要接 en 和名詞。
        grammarId: change-verbs-state
      - id: b2-exam-2-r4-5
        prompt: Hueco 5
        answer: mucho
        distractors: [muy, tanto]
        evidence: por mucho que protestaron, la maestra no cedió
        explanation: 「por **mucho** que＋動詞」表示「不管再怎麼……」。por muy 和 que 之間必須有形容詞或副詞；por tanto 是「因此」，不能表示讓步。
        grammarId: concession-intensive
      - id: b2-exam-2-r4-6
        prompt: Hueco 6
        answer: sino que
        distractors: [pero que, si no]
        evidence: No nos pedía que repitiéramos la lección, sino que le hiciéramos preguntas
        explanation: 表示「不是……而是……」時，如果「而是」後面是子句，就要用 **sino que**。pero 只表示轉折，不能取代前面被否定的內容；分開寫的 si no 是「如果不」。
        grammarId: pero-vs-sino
      - id: b2-exam-2-r4-7
        prompt: Hueco 7
        answer: el que
        distractors: [lo que, quien]
        evidence: un cuaderno en el que dibujaba a escondidas
        explanation: 先行詞 un cuaderno 是陽性單數的事物，介系詞後面用 **el que**。中性的 lo que 指整件事，quien 只能指人。
        grammarId: relative-with-prepositions
      - id: b2-exam-2-r4-8
        prompt: Hueco 8
        answer: me
        distractors: [lo, la]
        evidence: se me cayó del bolsillo sin que yo lo notara
        explanation: 表示不小心發生的事用「se＋間接受詞＋動詞」；弄掉筆記本的是敘述者，所以是 se **me** cayó。筆記本是句子的主詞，caerse 不能帶直接受詞 lo 或 la。
        grammarId: se-involuntary
      - id: b2-exam-2-r4-9
        prompt: Hueco 9
        answer: lo
        distractors: [tan, cómo]
        evidence: Todavía recuerdo lo nerviosa que estaba yo
        explanation: 「**lo**＋形容詞＋que」強調程度（我當時有多緊張），形容詞是陰性時 lo 也不變。tan 搭配的 que 要引出結果；cómo 不能直接放在形容詞前面。
        grammarId: neuter-lo
      - id: b2-exam-2-r4-10
        prompt: Hueco 10
        answer: eran
        distractors: [fueran, estaban]
        evidence: Mi padre contestó que los estudios no eran cosa de pobres
        explanation: 父親的原話是 Los estudios no son cosa de pobres，用過去時態轉述時，son 要改成 **eran**。他是在陳述看法，不是提出要求，所以不用虛擬式 fueran；cosa de pobres 是名詞片語，不能搭配 estaban。
        grammarId: reported-speech-backshift
      - id: b2-exam-2-r4-11
        prompt: Hueco 11
        answer: dando
        distractors: [dado, a dar]
        evidence: el hombre, agotado, acabó dando su permiso
        explanation: 「acabar＋現在分詞」表示「最後終於……」：acabó **dando** su permiso。過去分詞 dado 在這裡不能帶受詞；acabar 接原形動詞時用 de 或 por，不用 a。
        grammarId: periphrases-gradual
      - id: b2-exam-2-r4-12
        prompt: Hueco 12
        answer: regresara
        distractors: [regresaría, regresaba]
        evidence: a condición de que yo regresara a la aldea todos los inviernos
        explanation: a condición de que（條件是）一律接虛擬式，敘述過去的事用 **regresara**。regresaría 是簡單條件式，regresaba 是陳述式，都不能接在它後面。
        grammarId: conditional-requirement
      - id: b2-exam-2-r4-13
        prompt: Hueco 13
        answer: hubiera perdido
        distractors: [habría perdido, haya perdido]
        evidence: qué habría sido de mí si aquella mañana no hubiera perdido el cuaderno
        explanation: 與過去事實相反的假設，si 子句用虛擬式過去完成式 **hubiera perdido**。habría perdido 只能放在表示結果的子句；表示條件的 si 也不接 haya perdido。
        grammarId: conditional-unreal-past
      - id: b2-exam-2-r4-14
        prompt: Hueco 14
        answer: retire
        distractors: [retirará, retiraría]
        evidence: en cuanto se retire la nieve de los caminos, subiré
        explanation: en cuanto（一……就……）指未來的事時接虛擬式現在式 **retire**。未來式只用在主要子句（subiré），時間子句裡不用 retirará，也不用簡單條件式 retiraría。
        grammarId: temporal-immediacy
listening:
  - id: b2-exam-2-l1
    instructions: Va a escuchar seis conversaciones breves. Elija la respuesta correcta para cada pregunta.
    items:
      - id: b2-exam-2-l1-1
        script:
          - { speaker: Mujer, voice: female, text: "¿Al final os quedáis con el ático que visteis en Málaga?" }
          - { speaker: Hombre, voice: male, text: "¡Qué va! Y mira que nos habíamos hecho a la idea de subir cuatro pisos andando, y hasta nos habían rebajado el alquiler. Pero la víspera de la firma la dueña se echó atrás: lo quiere para un sobrino." }
          - { speaker: Mujer, voice: female, text: "¡Menuda faena!" }
        prompt: El hombre no va a alquilar el ático porque…
        answer: la propietaria ha cambiado de opinión.
        distractors:
          - el edificio no dispone de ascensor.
          - el precio ha subido en el último momento.
        evidence: la víspera de la firma la dueña se echó atrás
        explanation: "**echarse atrás** 是「反悔」：屋主在簽約前一天決定把房子留給晚輩。爬四層樓這一點他們早就接受了；租金是降了，不是漲了。"
      - id: b2-exam-2-l1-2
        script:
          - { speaker: Hombre, voice: male, text: "Compré estas botas hace un mes y ya se les ha despegado la suela. Quería recuperar el dinero." }
          - { speaker: Mujer, voice: female, text: "Lo habitual es mandarlas al taller, aunque tardan tres semanas. Si le corre prisa, le saco otras iguales." }
          - { speaker: Hombre, voice: male, text: "Es que el sábado subo a Sierra Nevada… Venga, sáquemelas, qué remedio." }
        prompt: ¿Qué decide finalmente el cliente?
        answer: Llevarse un par nuevo del mismo modelo.
        distractors:
          - Dejar las botas para que se las arreglen.
          - Exigir que le devuelvan lo que pagó.
        evidence: le saco otras iguales … Venga, sáquemelas, qué remedio
        explanation: 店員提議換一雙一樣的（**otras iguales**），他回答 sáquemelas，勉強接受了。退錢只是他一開始的要求；送修要三個星期，趕不上星期六登山。
      - id: b2-exam-2-l1-3
        script:
          - { speaker: Mujer, voice: female, text: "Ya han salido las notas de Química. He aprobado, pero por los pelos." }
          - { speaker: Hombre, voice: male, text: "¿Con lo bien que te lo sabías? Yo que tú pediría una revisión." }
          - { speaker: Mujer, voice: female, text: "¿Para qué? Si me sobró media hora, pero en el último problema me quedé en blanco. Bastante generoso ha sido el profesor." }
        prompt: La mujer dice que en el examen…
        answer: fue incapaz de recordar algo que había estudiado.
        distractors:
          - le faltó tiempo para resolver todos los problemas.
          - le pusieron una nota más baja de la que merecía.
        evidence: en el último problema me quedé en blanco
        explanation: "**quedarse en blanco** 是「腦中一片空白」。她還剩下半小時，所以不是時間不夠；建議申請複查的是男子，她自己反而覺得老師給分已經很寬鬆。"
      - id: b2-exam-2-l1-4
        script:
          - { speaker: Hombre, voice: male, text: "Oye, ¿cuento contigo para el torneo de pádel del domingo, o sigues con molestias en la rodilla?" }
          - { speaker: Mujer, voice: female, text: "La rodilla está como nueva. Lo malo es que me toca guardia en el hospital. A no ser que alguien me la cambie, tendrás que buscarte otra pareja." }
          - { speaker: Hombre, voice: male, text: "Pues pregunta hoy, que mañana cierran la inscripción." }
        prompt: La mujer jugará el torneo si…
        answer: consigue que la sustituyan en el trabajo.
        distractors:
          - se recupera a tiempo de una lesión.
          - encuentra otra pareja con la que inscribirse.
        evidence: me toca guardia en el hospital. A no ser que alguien me la cambie
        explanation: 她星期天要在醫院值班（**me toca guardia**），除非有人跟她換班才能參賽。她的膝蓋已經完全好了；可能得另找搭檔的是男子，不是她。
      - id: b2-exam-2-l1-5
        script:
          - { speaker: Mujer, voice: female, text: "No pude ir a la reunión de vecinos. ¿Salió adelante lo de las placas solares?" }
          - { speaker: Hombre, voice: male, text: "Ni se llegó a votar. Se nos fueron dos horas discutiendo por el perro del quinto, así que queda para la próxima." }
          - { speaker: Mujer, voice: female, text: "Pues como sigamos así, se nos va a pasar el plazo de la subvención." }
        prompt: ¿Qué ha ocurrido con el proyecto de las placas solares?
        answer: Se ha aplazado la decisión.
        distractors:
          - Lo han rechazado los vecinos.
          - Se ha quedado sin subvención.
        evidence: Ni se llegó a votar … así que queda para la próxima
        explanation: "**queda para la próxima** 表示留到下次開會再決定。這個案子根本沒有表決，談不上遭到否決；錯過補助期限只是女子的擔憂，還沒有發生。"
      - id: b2-exam-2-l1-6
        script:
          - { speaker: Hombre, voice: male, text: "¿Qué tal por Doñana? ¿Visteis algún lince?" }
          - { speaker: Mujer, voice: female, text: "Ni rastro, aunque la guía ya nos había dicho que no nos hiciéramos ilusiones. Y nos levantamos a las cinco, ¿eh? Ahora, solo por ver amanecer entre miles de flamencos, volvería a pegarme el madrugón mañana mismo." }
          - { speaker: Hombre, voice: male, text: "¡Qué envidia me das!" }
        prompt: Respecto a la excursión, la mujer…
        answer: considera que el esfuerzo mereció la pena.
        distractors:
          - cree que la guía les creó falsas esperanzas.
          - ha decidido repetirla al día siguiente.
        evidence: solo por ver amanecer entre miles de flamencos, volvería a pegarme el madrugón mañana mismo
        explanation: 她說光是為了在紅鶴群中看日出，就願意再起個大早，可見覺得很值得。**volvería** 是條件式，只表示意願，不是真的隔天要再去；導覽員事先就提醒他們別抱太大期望。
  - id: b2-exam-2-l2
    instructions: Va a escuchar una conversación entre dos amigos, Gonzalo y Nayra, que se encuentran en Las Palmas de Gran Canaria. Indique si cada enunciado se refiere a Gonzalo, a Nayra o a ninguno de los dos.
    script:
      - { speaker: Gonzalo, voice: male, text: "¡Nayra, cuánto tiempo! Te hacía ya viviendo en el campo, en la casa que te dejó tu abuela." }
      - { speaker: Nayra, voice: female, text: "¡Ojalá! Los albañiles me juraron que acabarían en marzo, estamos en junio y todavía no tengo ni cocina. Menos mal que, de momento, están respetando el presupuesto." }
      - { speaker: Gonzalo, voice: male, text: "¿Y mientras tanto? ¿Has vuelto con tus padres?" }
      - { speaker: Nayra, voice: female, text: "Me lo ofrecieron, pero acabaríamos discutiendo a diario. Estoy en el sofá de una compañera de trabajo. ¿Y tú? ¿Sigues al lado de la playa?" }
      - { speaker: Gonzalo, voice: male, text: "Ahí sigo. Pensaba que al renovar el contrato me pedirían un dineral, como a todo el mundo, pero el casero me lo ha dejado igual. Lo malo es que han abierto una terraza justo debajo y no pego ojo hasta las dos." }
      - { speaker: Nayra, voice: female, text: "Uf, yo eso ni lo notaría: caigo en el sofá y no me despierta ni un terremoto. ¿Y no has pensado en mudarte?" }
      - { speaker: Gonzalo, voice: male, text: "¿Y renunciar a nadar cada mañana antes de ir a la oficina? Ni loco. Además, como voy andando a todas partes, en enero vendí el coche, y no sabes lo que ahorro." }
      - { speaker: Nayra, voice: female, text: "Pues yo allí arriba voy a necesitar el mío hasta para comprar el pan. Eso sí, tendré huerto. No distingo una lechuga de una col, así que me he apuntado a unas clases de agricultura ecológica los sábados." }
      - { speaker: Gonzalo, voice: male, text: "A mí me encantaría hacer algo así, pero nunca encuentro el momento. Oye, cuando te toque llevar las cajas, avísame, que te echo una mano. Mi hermano puede prestarnos la furgoneta." }
      - { speaker: Nayra, voice: female, text: "Te tomo la palabra. Y los primeros tomates serán para ti." }
    pool:
      - { key: gonzalo, text: Gonzalo }
      - { key: nayra, text: Nayra }
      - { key: ninguno, text: Ninguno de los dos }
    items:
      - id: b2-exam-2-l2-1
        prompt: Ha recibido una vivienda de un familiar.
        answerKey: nayra
        evidence: en la casa que te dejó tu abuela
        explanation: 這句話雖然出自 Gonzalo，**la casa que te dejó tu abuela** 說的卻是祖母留給 Nayra 的房子。Gonzalo 自己是租屋。
      - id: b2-exam-2-l2-2
        prompt: Se aloja provisionalmente con su familia.
        answerKey: ninguno
        evidence: Me lo ofrecieron, pero acabaríamos discutiendo a diario. Estoy en el sofá de una compañera de trabajo.
        explanation: Nayra 的父母邀她回家住，但她選擇借住同事（**una compañera de trabajo**）家；Gonzalo 仍住在海邊的租屋處，所以兩人都不是。
      - id: b2-exam-2-l2-3
        prompt: Paga más alquiler que antes.
        answerKey: ninguno
        evidence: el casero me lo ha dejado igual
        explanation: Gonzalo 原以為續約時會大漲，結果房東維持原價（**me lo ha dejado igual**）；Nayra 借住同事家，沒提到房租，所以兩人都不是。
      - id: b2-exam-2-l2-4
        prompt: Tiene dificultades para dormir.
        answerKey: gonzalo
        evidence: han abierto una terraza justo debajo y no pego ojo hasta las dos
        explanation: "**no pegar ojo** 是「無法闔眼」：Gonzalo 家樓下開了露天酒吧，吵得他睡不著。Nayra 雖然睡沙發，卻連地震都震不醒。"
      - id: b2-exam-2-l2-5
        prompt: Se ha inscrito en un curso.
        answerKey: nayra
        evidence: me he apuntado a unas clases de agricultura ecológica los sábados
        explanation: Nayra 為了種菜，報名了（**me he apuntado**）有機農業課。Gonzalo 只說自己也很想上，卻一直抽不出時間。
      - id: b2-exam-2-l2-6
        prompt: Se ofrece a colaborar en una mudanza.
        answerKey: gonzalo
        evidence: cuando te toque llevar las cajas, avísame, que te echo una mano
        explanation: "**echar una mano** 是「幫忙」：Gonzalo 主動說要幫忙搬箱子。Nayra 是接受幫忙的一方，她答應的是送他番茄。"
  - id: b2-exam-2-l3
    instructions: Va a escuchar una entrevista a Marina Cazalla, una nadadora de aguas abiertas que ha cruzado el estrecho de Gibraltar. Elija la respuesta correcta para cada pregunta.
    script:
      - { speaker: Entrevistador, voice: male, text: "Nos acompaña la almeriense Marina Cazalla, que ha cruzado a nado cuatro veces el estrecho de Gibraltar. Marina, usted competía en piscina. ¿Por qué se pasó al mar?" }
      - { speaker: Marina, voice: female, text: "Se ha publicado que fue por una lesión de hombro, pero de aquello me recuperé perfectamente. Incluso seguía ganando campeonatos. Lo que pasa es que llevaba doce años mirando la misma raya negra en el fondo, y cada día era idéntico al anterior. Un verano, unos amigos me llevaron a nadar al cabo de Gata, y ya no hubo vuelta atrás. En septiembre le dije a mi entrenador que no contara más conmigo." }
      - { speaker: Entrevistador, voice: male, text: "Entre las dos orillas del Estrecho hay poco más de catorce kilómetros. ¿Dónde está la dificultad?" }
      - { speaker: Marina, voice: female, text: "La gente piensa en los barcos, que impresionan, claro, pero vas acompañada y están avisados. Y al frío te acostumbras entrenando. Lo verdaderamente complicado es que el agua te va arrastrando hacia un lado. Si bajas el ritmo o te entretienes comiendo, te desvías tanto que ya no alcanzas la costa." }
      - { speaker: Entrevistador, voice: male, text: "Su primer intento, hace ya ocho años, no salió bien. ¿Qué ocurrió?" }
      - { speaker: Marina, voice: female, text: "Llevaba un año entero preparándome y habíamos salido de Tarifa con un día espléndido. Me faltaban dos kilómetros y me encontraba fenomenal, pero se nos echó encima la niebla y el patrón de la lancha me ordenó subir. Le dije de todo, y estuve un mes sin dirigirle la palabra. Hoy sé que hizo lo que debía, y no salgo al mar con ningún otro." }
      - { speaker: Entrevistador, voice: male, text: "¿En qué piensa durante tantas horas?" }
      - { speaker: Marina, voice: female, text: "Hay compañeros que cantan por dentro, y otros que se imaginan la llegada. A mí eso me produce ansiedad. Yo paro a beber cada media hora, y me convenzo de que solo tengo que nadar hasta la siguiente botella. Lo que venga después no existe." }
      - { speaker: Entrevistador, voice: male, text: "¿Se puede vivir de este deporte?" }
      - { speaker: Marina, voice: female, text: "Yo, desde luego, no. Una marca me regala los trajes, y una vez el ayuntamiento me pagó un viaje, pero lo demás sale de mi nómina de fisioterapeuta. No me quejo, ¿eh? Así elijo mis retos sin tener que darle explicaciones a nadie." }
      - { speaker: Entrevistador, voice: male, text: "Y ahora acaba de poner en marcha una escuela. ¿Busca futuros campeones?" }
      - { speaker: Marina, voice: female, text: "Para eso ya están los clubes. Mis alumnos tienen sesenta o setenta años, han vivido siempre frente al mar y nunca se han atrevido a meterse donde no hacen pie. Hay hasta pescadores jubilados. Cuando veo a uno soltarse de mi mano y flotar por primera vez, me emociono más que al tocar la costa de África." }
    items:
      - id: b2-exam-2-l3-1
        prompt: Marina dejó de competir en piscina porque…
        answer: le resultaba demasiado monótono.
        distractors:
          - arrastraba un problema en el hombro.
          - sus resultados habían empeorado.
        evidence: llevaba doce años mirando la misma raya negra en el fondo, y cada día era idéntico al anterior
        explanation: "**cada día era idéntico al anterior** 說明她厭倦了一成不變的訓練。肩傷是媒體的說法，其實早已痊癒；她當時仍不斷奪冠，成績並沒有退步。"
      - id: b2-exam-2-l3-2
        prompt: Según Marina, lo más difícil de cruzar el Estrecho es…
        answer: la fuerza de las corrientes.
        distractors:
          - la baja temperatura del agua.
          - el intenso tráfico marítimo.
        evidence: Lo verdaderamente complicado es que el agua te va arrastrando hacia un lado
        explanation: 海水不斷把人往旁邊帶（**te va arrastrando**），指的就是海流。她說船隻都已接獲通知，寒冷則可以靠訓練適應，兩者都不是最大的困難。
      - id: b2-exam-2-l3-3
        prompt: En su primer intento, Marina…
        answer: tuvo que abandonar en contra de su voluntad.
        distractors:
          - se quedó sin fuerzas muy cerca de la costa.
          - perdió de vista la lancha a causa de la niebla.
        evidence: el patrón de la lancha me ordenó subir. Le dije de todo
        explanation: 起霧後船長命令她上船（**me ordenó subir**），她氣得一個月不跟他說話，可見不是自願放棄。她當時體力很好；雖然有霧，她並沒有說看不見戒護的小艇。
      - id: b2-exam-2-l3-4
        prompt: Para resistir mentalmente mientras nada, Marina…
        answer: se marca objetivos a corto plazo.
        distractors:
          - piensa en el momento de llegar.
          - repite canciones en su cabeza.
        evidence: me convenzo de que solo tengo que nadar hasta la siguiente botella
        explanation: 她只想著游到下一次喝水（**hasta la siguiente botella**），也就是把全程切成一個個小目標。在心裡唱歌、想像抵達終點都是其他泳者的方法。
      - id: b2-exam-2-l3-5
        prompt: Marina dice que sus retos deportivos se financian principalmente con…
        answer: los ingresos de su profesión.
        distractors:
          - el patrocinio de una empresa.
          - las ayudas de su ayuntamiento.
        evidence: lo demás sale de mi nómina de fisioterapeuta
        explanation: "**nómina** 是薪水：大部分開銷由她當物理治療師的收入支付。廠商只送泳裝，市政府也只補助過一次旅費。"
      - id: b2-exam-2-l3-6
        prompt: La escuela de Marina está dirigida a…
        answer: personas mayores que le tienen miedo al agua.
        distractors:
          - jóvenes que aspiran a ganar competiciones.
          - pescadores que quieren trabajar más seguros.
        evidence: Mis alumnos tienen sesenta o setenta años … nunca se han atrevido a meterse donde no hacen pie
        explanation: 學員六、七十歲，從來不敢到腳踩不到底（**donde no hacen pie**）的地方。她說培養選手是俱樂部的事；學員中雖然有漁民，但都已經退休。
  - id: b2-exam-2-l4
    instructions: Va a escuchar a seis personas que hablan del centro comercial que abrió hace un año a las afueras de su ciudad. Elija el enunciado que corresponde a cada persona. Hay tres enunciados que no tiene que elegir.
    pool:
      - { key: negocio, text: Ha tenido que transformar su negocio. }
      - { key: opinion, text: Ha acabado usando algo a lo que se oponía. }
      - { key: horario, text: Su horario le quita tiempo con la familia. }
      - { key: gasto, text: Suele comprar más de lo que tenía previsto. }
      - { key: naturaleza, text: Lamenta la pérdida de un espacio natural. }
      - { key: vivienda, text: Su vivienda ha aumentado de valor. }
      - { key: cierre, text: Va a cerrar su tienda por falta de clientes. }
      - { key: sueldo, text: Considera que su trabajo está mal pagado. }
      - { key: mudanza, text: Piensa mudarse a causa del tráfico. }
    items:
      - id: b2-exam-2-l4-1
        script:
          - { speaker: Mujer, voice: female, text: "Yo llevaba dos años en paro y allí me hicieron fija, así que agradecida estoy. Y de la nómina tampoco puedo quejarme. Ahora bien, salgo a las diez de la noche, sábados incluidos, y cuando llego los niños ya están acostados. El mayor juega al baloncesto y esta temporada todavía no he podido verle ni un partido." }
        prompt: Persona 1
        answerKey: horario
        evidence: salgo a las diez de la noche, sábados incluidos, y cuando llego los niños ya están acostados
        explanation: 她晚上十點才下班，回家時孩子都睡了（**ya están acostados**），連兒子的球賽也看不到。她說對薪水沒什麼好抱怨的，所以不是嫌待遇差。
      - id: b2-exam-2-l4-2
        script:
          - { speaker: Hombre, voice: male, text: "Vivimos justo enfrente, y los fines de semana se forman unos atascos tremendos, para qué negarlo. Pero antes esto era el fin del mundo, y ahora tenemos autobús, farolas y aceras. El otro día, una agencia me ofreció por el piso casi el doble de lo que me costó. Les dije que no, claro: de aquí no me mueve nadie." }
        prompt: Persona 2
        answerKey: vivienda
        evidence: una agencia me ofreció por el piso casi el doble de lo que me costó
        explanation: 仲介開的價將近他當初買價的兩倍（**casi el doble**），表示房子增值了。他雖然提到塞車，卻說 de aquí no me mueve nadie，完全不打算搬家。
      - id: b2-exam-2-l4-3
        script:
          - { speaker: Mujer, voice: female, text: "Los primeros meses no entraba un alma en la librería, y llegué a pensar en echar el cierre. Como en precios y en horarios no podía competir, quité la mitad de las estanterías, puse una cafetería y empecé a organizar talleres para niños. Mi padre, que la fundó, no la reconocería, pero vuelven a salirme las cuentas." }
        prompt: Persona 3
        answerKey: negocio
        evidence: quité la mitad de las estanterías, puse una cafetería y empecé a organizar talleres para niños
        explanation: 她在書店裡加設咖啡座、開辦兒童活動，改變大到連父親都會認不出來（**no la reconocería**）。關門只是當初的念頭，現在收支已經恢復平衡。
      - id: b2-exam-2-l4-4
        script:
          - { speaker: Hombre, voice: male, text: "Donde ahora está el aparcamiento había una laguna pequeña, rodeada de pinos, en la que paraban las aves camino de África. Allí aprendí yo a distinguirlas con mi abuelo. Dicen que las tiendas son estupendas, y no lo dudo, pero yo no las he pisado. Cada vez que paso por delante y veo tanto cemento, se me cae el alma a los pies." }
        prompt: Persona 4
        answerKey: naturaleza
        evidence: Donde ahora está el aparcamiento había una laguna pequeña … se me cae el alma a los pies
        explanation: 候鳥停棲的小湖變成了停車場，**se me cae el alma a los pies** 表示他非常難過。他從沒踏進那些商店，所以不是「原本反對，後來卻去消費」的那一位。
      - id: b2-exam-2-l4-5
        script:
          - { speaker: Mujer, voice: female, text: "Allá en Bogotá yo iba a centros comerciales desde chiquita, así que me puse feliz cuando lo abrieron. El problema es que entro por un paquete de café y, entre las ofertas y lo lindo que lo ponen todo, salgo con dos blusas y una lámpara. Ya probé a llevar una lista, pero no me sirve de nada." }
        prompt: Persona 5
        answerKey: gasto
        evidence: entro por un paquete de café y, entre las ofertas y lo lindo que lo ponen todo, salgo con dos blusas y una lámpara
        explanation: 她只想買一包咖啡，出來時卻多了兩件上衣和一盞燈，連列清單也沒用（**no me sirve de nada**）。她從一開始就很歡迎購物中心，並沒有反對過。
      - id: b2-exam-2-l4-6
        script:
          - { speaker: Hombre, voice: male, text: "Me da un poco de vergüenza contarlo, porque yo fui de los que recogieron firmas para que no lo construyeran. Pero llegó agosto, con cuarenta y dos grados, y a ver dónde metía yo a mis nietos. Total, que ahora nos tiene usted allí todos los viernes. Comprar, no compro nada, eso no: vemos una película y a casa." }
        prompt: Persona 6
        answerKey: opinion
        evidence: yo fui de los que recogieron firmas para que no lo construyeran … ahora nos tiene usted allí todos los viernes
        explanation: 他曾經發動連署（**recogieron firmas**）反對興建，現在卻每個星期五都帶孫子去。他只看電影、不買東西，所以不是買得比預計多的那一位。
  - id: b2-exam-2-l5
    instructions: Va a escuchar parte de una conferencia en la que un biólogo habla de un proyecto para recuperar la posidonia, una planta marina, en una bahía de Mallorca. Elija la respuesta correcta para cada pregunta.
    script:
      - { speaker: Biólogo, voice: male, text: "Buenas tardes, y gracias por acompañarnos. Como muchos de ustedes saben, la posidonia no es un alga, sino una planta, con raíces, flores y frutos, que forma auténticas praderas bajo el mar. Produce oxígeno, da refugio a cientos de especies y mantiene el agua transparente. Pues bien, cuando llegamos a la bahía, hace diez años, nada de eso parecía quitarle el sueño a nadie. El ayuntamiento nos llamó por otro motivo: la playa se estrechaba cada invierno y ya casi no cabían las sombrillas." }
      - { speaker: Biólogo, voice: male, text: "Al sumergirnos, comprobamos que había desaparecido un tercio de la pradera, que es la que frena las olas. Sospechábamos de las aguas residuales, pero los análisis salieron limpios. Y el calentamiento del mar, que es una amenaza muy seria, no explicaba aquellos surcos largos y rectos en el fondo. Eran las huellas de las anclas de los cientos de yates que pasaban allí el verano." }
      - { speaker: Biólogo, voice: male, text: "Una vez instaladas unas boyas para amarrarlos, empezamos a replantar. Cultivar la planta en acuarios resultaba carísimo, y arrancarla de praderas sanas habría sido absurdo. Así que aprovechamos los trozos que los temporales dejan en la orilla. Los recogen vecinos voluntarios, y nuestros buceadores los fijan al fondo uno por uno. Es una labor lenta, casi de jardinería, pero ya llevamos colocados más de doce mil." }
      - { speaker: Biólogo, voice: male, text: "¿Ha funcionado? Nos habríamos conformado con que sobreviviera la mitad, y siguen vivos ocho de cada diez. Ahora bien, no nos engañemos: esta planta avanza unos pocos centímetros al año, de modo que ninguno de nosotros verá la pradera tal como era. Tampoco hemos notado todavía que haya más peces." }
      - { speaker: Biólogo, voice: male, text: "La batalla más dura, sin embargo, se libró en tierra. Las hojas muertas que se acumulan en la playa protegen la arena, pero a los hoteleros les parecían suciedad y exigían que las máquinas se las llevaran todas las semanas. Nosotros pedíamos que no se tocaran nunca. Al final, cedimos todos: se apartan en junio y se vuelven a colocar en octubre, antes de que llegue el mal tiempo." }
      - { speaker: Biólogo, voice: male, text: "Y termino con una reflexión. Últimamente nos llaman muchas empresas dispuestas a pagar nuevas plantaciones, porque un buceador con una plantita en la mano queda muy bien en las fotos. Yo se lo agradezco, pero siempre les digo lo mismo: con lo que cuesta replantar una superficie como la de esta sala, se mantiene todo el verano una lancha que vigile la bahía entera. No necesitamos leyes más duras, que ya las tenemos. Necesitamos medios para no perder lo que todavía está vivo." }
    items:
      - id: b2-exam-2-l5-1
        prompt: El ayuntamiento acudió al equipo del conferenciante porque…
        answer: la zona de arena era cada vez más pequeña.
        distractors:
          - el agua de la bahía había perdido transparencia.
          - estaban desapareciendo numerosas especies.
        evidence: la playa se estrechaba cada invierno y ya casi no cabían las sombrillas
        explanation: 市政府求助是因為沙灘年年變窄（**se estrechaba**）。維持水質清澈、庇護各種生物是這種海草的功能，但講者說當時根本沒有人在意這些。
      - id: b2-exam-2-l5-2
        prompt: Los investigadores descubrieron que los daños de la pradera se debían a…
        answer: las embarcaciones de recreo.
        distractors:
          - los vertidos de aguas sucias.
          - la subida de las temperaturas.
        evidence: Eran las huellas de las anclas de los cientos de yates que pasaban allí el verano
        explanation: 海底又長又直的溝痕是遊艇的錨（**anclas**）拖出來的。他們懷疑過汙水，但檢驗結果正常；海水暖化雖是嚴重的威脅，卻無法解釋那些痕跡。
      - id: b2-exam-2-l5-3
        prompt: Para replantar la pradera se utilizan…
        answer: fragmentos que el propio mar arrastra a la costa.
        distractors:
          - ejemplares que se han criado antes en acuarios.
          - plantas que los buceadores traen de zonas sanas.
        evidence: aprovechamos los trozos que los temporales dejan en la orilla
        explanation: 他們利用被風浪（**temporales**）打上岸的斷株。在水族箱培育太貴，從健康的海草床拔取又不合理，這兩種做法都沒有採用；潛水員只負責把斷株固定在海底。
      - id: b2-exam-2-l5-4
        prompt: Sobre los resultados del proyecto, el biólogo afirma que…
        answer: han resistido más plantas de las que esperaban.
        distractors:
          - la pradera recuperará su tamaño en pocos años.
          - ya ha aumentado la cantidad de peces de la bahía.
        evidence: Nos habríamos conformado con que sobreviviera la mitad, y siguen vivos ocho de cada diez
        explanation: 原本有一半存活就滿足了（**nos habríamos conformado**），結果活了八成。這種植物一年只長幾公分，在場的人都等不到它恢復原貌；魚的數量也還看不出增加。
      - id: b2-exam-2-l5-5
        prompt: ¿Qué se hace actualmente con las hojas muertas de la playa?
        answer: Se quitan solo durante la temporada de verano.
        distractors:
          - Se recogen con máquinas una vez a la semana.
          - Se dejan en la orilla a lo largo de todo el año.
        evidence: se apartan en junio y se vuelven a colocar en octubre
        explanation: 雙方各退一步（**cedimos todos**）：六月移開，十月再放回去。每週用機器清除是旅館業者原先的要求，完全不動則是研究團隊原先的主張。
      - id: b2-exam-2-l5-6
        prompt: En opinión del conferenciante, lo prioritario ahora es…
        answer: dedicar más recursos a la vigilancia.
        distractors:
          - endurecer las normas de protección.
          - buscar fondos para seguir plantando.
        evidence: se mantiene todo el verano una lancha que vigile la bahía entera … Necesitamos medios para no perder lo que todavía está vivo
        explanation: 他認為同一筆錢用在巡邏艇上更有效，需要的是守住現有海草的資源（**medios**）。他明說法律已經夠嚴；願意出錢種植的企業很多，但他不認為那是最要緊的事。
writing:
  - id: b2-exam-2-w1
    prompts:
      - instructions:
          es: Usted vive en Villamar del Río y va con frecuencia a la piscina municipal. Escuche una noticia de la radio local sobre su cierre, tome notas y escriba una carta a la alcaldesa para expresar su desacuerdo.
          zh: 你住在 Villamar del Río，經常去市立游泳池。請聽一則地方電台關於泳池關閉的新聞並做筆記，再寫一封信給市長，表達你的反對意見。
        script:
          - { speaker: Locutora, voice: female, text: "La piscina cubierta de Villamar del Río cerrará definitivamente sus puertas el próximo treinta de junio. Así lo ha anunciado esta mañana la alcaldesa, quien ha explicado que las instalaciones, inauguradas hace treinta años, pierden unos cien mil euros anuales, debido sobre todo a lo que cuesta calentar el agua. Además, el tejado necesita una reparación urgente que el ayuntamiento asegura no poder pagar. El edificio será derribado y en su lugar se construirá un aparcamiento de trescientas plazas, con el que se espera atraer clientes a los comercios del centro." }
          - { speaker: Locutora, voice: female, text: "La medida afecta a cerca de mil doscientos usuarios. Entre ellos se encuentran los alumnos de los tres colegios públicos, que aprenden allí a nadar, y un centenar de personas mayores que acuden por recomendación médica. Tampoco se sabe qué pasará con los catorce empleados ni con el club de natación, que esta temporada ha logrado dos medallas en el campeonato de Andalucía." }
          - { speaker: Locutora, voice: female, text: "Como alternativa, el ayuntamiento ofrecerá un descuento del diez por ciento en un gimnasio privado situado a doce kilómetros, cuya cuota mensual es el doble de la actual y al que no llega ninguna línea de autobús. Las asociaciones de vecinos, que se quejan de no haber sido consultadas, animan a los ciudadanos a escribir a la alcaldesa antes de que termine el mes." }
        requiredPoints:
          - { es: Presentarse y exponer el motivo de la carta., zh: 自我介紹並說明寫信的原因。 }
          - { es: Explicar cómo les afectará el cierre a usted y a otros vecinos., zh: 說明泳池關閉對你和其他居民的影響。 }
          - { es: Valorar la alternativa que ofrece el ayuntamiento., zh: 評論市政府提出的替代方案。 }
          - { es: Proponer soluciones para mantener abierta la piscina., zh: 提出讓泳池繼續營運的辦法。 }
          - { es: Hacer una petición concreta y despedirse., zh: 提出具體的請求並致意結尾。 }
        modelAnswer: |-
          Estimada señora alcaldesa:

          Me llamo Yating Lin y soy usuaria de la piscina municipal desde hace cuatro años. Me dirijo a usted para expresarle mi desacuerdo con su cierre, del que me he enterado por la radio.

          En mi caso, nadar es lo único que me alivia el dolor de espalda. No obstante, me preocupa todavía más que los escolares se queden sin clases y que tantas personas mayores deban interrumpir su tratamiento.

          En cuanto al gimnasio privado, no creo que sea una alternativa realista, puesto que está a doce kilómetros y carece de transporte público. Además, incluso con el descuento, pagaríamos casi el doble.

          Comprendo que las instalaciones generan pérdidas, pero, si se colocaran placas solares, calentar el agua resultaría mucho más barato. Asimismo, podría solicitarse una subvención para reparar el tejado, y muchos aceptaríamos una subida moderada de la cuota.

          Por todo ello, le ruego que suspenda el derribo y se reúna cuanto antes con las asociaciones de vecinos.

          Atentamente,
          Yating Lin
  - id: b2-exam-2-w2
    prompts:
      - instructions:
          es: Usted colabora en una revista universitaria de Granada, que ha preguntado a ochocientos jóvenes de entre 25 y 34 años por qué siguen viviendo con sus padres. Escriba un artículo en el que analice los resultados que muestra el gráfico.
          zh: 你為格拉納達的一份大學刊物撰稿。該刊物訪問了八百位 25 至 34 歲的年輕人，了解他們為什麼仍與父母同住。請寫一篇文章，分析圖表呈現的結果。
        chart:
          title: ¿Cuál es el principal motivo por el que sigue viviendo con sus padres?
          bars:
            - { label: El precio de la vivienda, percent: 41 }
            - { label: La falta de un empleo estable, percent: 26 }
            - { label: No haber terminado los estudios, percent: 15 }
            - { label: El cuidado de un familiar, percent: 11 }
            - { label: La comodidad, percent: 7 }
        requiredPoints:
          - { es: Presentar el tema y señalar su importancia., zh: 介紹主題並指出它的重要性。 }
          - { es: Comparar los porcentajes de los distintos motivos., zh: 比較各項原因所占的百分比。 }
          - { es: Destacar el dato que le parezca más llamativo., zh: 指出你認為最值得注意的數據。 }
          - { es: Expresar su opinión sobre los resultados., zh: 表達你對調查結果的看法。 }
          - { es: Elaborar una conclusión., zh: 做出結論。 }
        modelAnswer: |-
          Irse de casa, un lujo para muchos

          Independizarse es un paso fundamental hacia la vida adulta, pero cada vez se da más tarde. Para averiguar las causas, nuestra revista ha entrevistado a ochocientos jóvenes que todavía viven con sus padres.

          Según la encuesta, el principal obstáculo es el precio de la vivienda, mencionado por el 41 %, seguido de la falta de empleo estable, con un 26 %. Es decir, dos de cada tres se quedan por razones económicas. A bastante distancia aparecen quienes siguen estudiando (15 %) y quienes cuidan de un familiar (11 %).

          Lo más llamativo es que solo el 7 % alegue comodidad, lo cual contradice el tópico de una generación que huye de las responsabilidades. A mi juicio, no es que los jóvenes no quieran marcharse, sino que sus sueldos no se lo permiten.

          En definitiva, estamos ante un problema social. Si hubiera más alquileres asequibles y menos contratos temporales, la mayoría ya habría hecho las maletas.
      - instructions:
          es: Usted escribe un blog sobre naturaleza y tiempo libre. El sábado pasado participó en la actividad de este anuncio. Escriba una entrada en la que cuente y valore la experiencia.
          zh: 你經營一個以自然與休閒為主題的部落格，上星期六參加了這則公告中的活動。請寫一篇文章，敘述並評價這次的經驗。
        passage:
          title: Camina y planta en La Gomera
          text: |-
            La asociación Amigos de la Bruma te invita a una jornada de senderismo y voluntariado. Por la mañana recorreremos con una guía ocho kilómetros de bosque de laurisilva y, por la tarde, plantaremos árboles autóctonos en una ladera afectada por un incendio.

            Salida en autobús desde San Sebastián de La Gomera el sábado a las 8:00. Dificultad baja. La inscripción cuesta 15 euros e incluye el transporte, las herramientas y un almuerzo con productos de la isla.
        requiredPoints:
          - { es: Explicar en qué consistía la actividad y por qué se apuntó., zh: 說明活動的內容以及你報名的原因。 }
          - { es: Describir el lugar y el ambiente del grupo., zh: 描述當地的景色和團體的氣氛。 }
          - { es: Contar qué fue lo que más le impresionó., zh: 敘述最令你印象深刻的事。 }
          - { es: Valorar la organización y sugerir alguna mejora., zh: 評價活動的安排並提出改進建議。 }
          - { es: Decir si se la recomienda a sus lectores., zh: 說明你是否推薦讀者參加。 }
        modelAnswer: |-
          Un sábado entre la niebla

          Llevaba tiempo queriendo hacer algo útil por la naturaleza, así que, en cuanto supe que Amigos de la Bruma organizaba una jornada para caminar y plantar árboles en La Gomera, me apunté.

          Por la mañana atravesamos un bosque tan húmedo y silencioso que parecía sacado de un cuento. Éramos veinte desconocidos, pero a la hora del almuerzo ya charlábamos como si fuéramos viejos amigos.

          Lo que más me impresionó fue llegar a la ladera quemada. Allí, un vecino de ochenta años nos contó que sube cada semana a regar los árboles nuevos, aunque sabe que nunca disfrutará de su sombra. Entre todos plantamos ciento cincuenta.

          La organización fue excelente y la comida, riquísima. Eso sí, habría agradecido que nos advirtieran de lo resbaladizo que estaba el sendero; convendría indicarlo en el anuncio.

          Os recomiendo la experiencia sin dudarlo, siempre que llevéis unas buenas botas. Volveréis agotados, pero con la sensación de haber dejado la isla un poco mejor.
