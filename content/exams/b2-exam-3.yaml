id: b2-exam-3
level: B2
examNumber: 3
oralCardIds: [b2-oral-1-3, b2-oral-2-3, b2-oral-3-3]
reading:
  - id: b2-exam-3-r1
    instructions: Va a leer un texto sobre un laboratorio situado en el Pirineo aragonés. Elija la respuesta correcta para cada pregunta.
    passages:
      - title: Observar el universo desde el interior de una montaña
        text: |-
          Para estudiar el universo no siempre conviene tener el cielo a la vista. En el Pirineo aragonés, bajo unos ochocientos metros de roca, se esconde el Laboratorio Subterráneo de Canfranc. Su ubicación no responde al deseo de guardar ningún secreto ni a que allí se realicen pruebas peligrosas, como imaginan algunos visitantes. La superficie terrestre recibe una lluvia constante de partículas, originada por los rayos cósmicos, que impide captar otras señales mucho más débiles: intentarlo al aire libre sería como pretender oír un susurro en un estadio lleno. La montaña actúa como un filtro y proporciona lo que los físicos llaman «silencio cósmico».

          Sus orígenes fueron modestos. En 1985, un pequeño grupo de la Universidad de Zaragoza, que difícilmente habría podido pagar una excavación, se fijó en el túnel ferroviario que une España y Francia. Por él no circulaban trenes desde 1970, cuando un accidente destruyó un puente en el lado francés. Allí colocaron sus primeros aparatos. Años después, la construcción de un túnel de carretera paralelo hizo posibles las instalaciones actuales, que acogen a equipos de numerosos países.

          Uno de sus principales objetivos es detectar la materia oscura. Se calcula que es unas cinco veces más abundante que la materia ordinaria, pero no emite luz y nadie sabe de qué está hecha. Si la mayoría de los científicos cree que existe es porque, sin ella, resulta muy difícil explicar la velocidad a la que giran las galaxias.

          Un equipo que trabaja en Italia lleva más de dos décadas defendiendo que ha encontrado su huella: una señal que aumenta y disminuye según la época del año. Como en ciencia ningún resultado se acepta hasta que otros lo reproducen, en 2017 se puso en marcha en Canfranc un experimento con detectores del mismo material. Tras varios años de mediciones, la señal no ha aparecido. Lejos de ser un fracaso, esto ayuda a descartar caminos y a orientar futuras búsquedas.

          Trabajar con semejante precisión obliga a cuidar cada detalle, puesto que casi todo, desde un tornillo hasta el cuerpo humano, es ligeramente radiactivo. Los detectores se rodean de plomo, pero el recién fabricado, aunque es barato y fácil de conseguir, produce una radiación que altera los datos. Por eso se aprecia tanto el que se fundió hace muchos siglos, que ha tenido tiempo de perderla casi por completo.

          Últimamente, los físicos comparten pasillos con biólogos. La vida ha evolucionado siempre expuesta a la radiación natural, y estos investigadores se preguntan qué les ocurre a las células cuando les falta. Cabría esperar que vivieran mejor; sin embargo, algunos estudios, todavía provisionales, sugieren que no siempre es así.
    items:
      - id: b2-exam-3-r1-1
        prompt: Según el texto, el laboratorio se encuentra bajo tierra para…
        answer: evitar interferencias en las mediciones.
        distractors: [proteger a la población de posibles riesgos., mantener ocultas sus investigaciones.]
        evidence: impide captar otras señales mucho más débiles … La montaña actúa como un filtro
        explanation: 地表不斷受到宇宙射線產生的粒子干擾，測不到微弱的訊號，山體正好能當作濾網。「保守祕密」和「實驗有危險」只是部分訪客的想像，文中以 **no responde al deseo de… ni a que…** 一併否定了。
      - id: b2-exam-3-r1-2
        prompt: En el texto se dice que los primeros investigadores…
        answer: aprovecharon una construcción fuera de servicio.
        distractors: [se instalaron junto a un túnel de carretera., interrumpieron su trabajo a causa de un accidente.]
        evidence: se fijó en el túnel ferroviario que une España y Francia. Por él no circulaban trenes desde 1970
        explanation: 最早的儀器放在已經沒有火車通行的鐵路隧道裡，也就是 **fuera de servicio**（停用）的設施。公路隧道是多年後才興建的；事故發生在 1970 年，中斷的是鐵路交通，當時研究還沒開始。
      - id: b2-exam-3-r1-3
        prompt: Sobre la materia oscura, el texto afirma que…
        answer: su existencia se deduce de sus efectos.
        distractors: [su composición se ha logrado calcular., su luz es más débil que la de las galaxias.]
        evidence: sin ella, resulta muy difícil explicar la velocidad a la que giran las galaxias
        explanation: 科學家相信暗物質存在，是因為少了它就很難解釋星系旋轉的速度，也就是從它造成的效應推論出來的。估算出來的是它的含量，成分則沒有人知道；它完全不發光（**no emite luz**），而不是光比較弱。
      - id: b2-exam-3-r1-4
        prompt: Según el texto, el experimento iniciado en 2017…
        answer: pone en duda lo que sostiene otro grupo.
        distractors: [ha registrado cambios según la estación., ha fracasado por el material empleado.]
        evidence: Tras varios años de mediciones, la señal no ha aparecido
        explanation: 義大利的團隊主張測到了訊號，Canfranc 用相同材料卻無法重現，這項主張因此受到質疑。隨季節變化的訊號是義大利團隊的說法；**Lejos de ser un fracaso** 表示這個實驗非但不算失敗，還很有用。
      - id: b2-exam-3-r1-5
        prompt: De acuerdo con el texto, los científicos valoran el plomo antiguo porque…
        answer: apenas afecta a los resultados.
        distractors: [se obtiene a un precio más bajo., resiste mejor el paso del tiempo.]
        evidence: produce una radiación que altera los datos. Por eso se aprecia tanto el que se fundió hace muchos siglos, que ha tenido tiempo de perderla casi por completo
        explanation: 新煉的鉛帶有會干擾數據的輻射，古代的鉛則幾乎已經沒有了（**perderla** 的 la 指 radiación），所以不太影響結果。便宜又容易取得的是新鉛；文中提到時間，是說輻射隨時間消退，與耐不耐用無關。
      - id: b2-exam-3-r1-6
        prompt: Los estudios biológicos que menciona el texto indican que…
        answer: la falta de radiación podría no ser beneficiosa.
        distractors: [las células viven más tiempo en el subsuelo., la radiación natural ha frenado la evolución.]
        evidence: Cabría esperar que vivieran mejor; sin embargo, algunos estudios, todavía provisionales, sugieren que no siempre es así
        explanation: "**Cabría esperar** 引出的是一般人的預期：少了輻射，細胞應該活得更好；初步研究卻顯示未必如此，所以「在地底活得更久」不是研究的結論。文中只說生命一直在天然輻射下演化，沒有說輻射拖慢了演化。"
  - id: b2-exam-3-r2
    instructions: Va a leer cuatro textos en los que cuatro personas cuentan cómo se reencontraron con una antigua amistad. Elija la persona que corresponde a cada pregunta.
    passages:
      - title: Amparo
        text: |-
          Reme y yo éramos inseparables hasta que se nos ocurrió montar juntas una gestoría en Castellón. Mi padre ya me había advertido que mezclar el cariño con las facturas era un error, pero no le hice caso. Cuando el negocio se hundió, nos echamos la culpa mutuamente y pasamos once años cambiando de acera para no saludarnos. Entonces me operaron del corazón y una tarde, al despertarme, la encontré sentada a los pies de la cama, como si nos hubiéramos visto el día anterior. Nadie me había avisado de que vendría. Ninguna de las dos ha pedido perdón, ni falta que hace: hemos llegado a una especie de acuerdo para no mencionar jamás aquella etapa. Ahora caminamos juntas todas las mañanas, tal como me recomendó el médico, y charlamos de los nietos, de política y de todo lo demás.
      - title: Jorge
        text: |-
          Con Andrés no hubo ninguna pelea. A su madre la trasladaron de Huesca a Cartagena cuando teníamos quince años, él se marchó con ella y las cartas fueron haciéndose cada vez más escasas. Al cumplir los cincuenta me entró la nostalgia y me propuse localizarlo. Como no usa redes sociales, tuve que escribir a su antiguo instituto y llamar a decenas de personas con su apellido; tardé casi un año en dar con él. Quedamos para comer a mitad de camino y fui ilusionadísimo, convencido de que todo sería como antes. La primera hora fue estupenda, repasando anécdotas del colegio, pero antes del postre ya no sabíamos qué decirnos. Tenía delante a un señor muy amable con el que no compartía absolutamente nada. No me arrepiento de haberlo buscado, aunque desde entonces nos limitamos a felicitarnos por Navidad.
      - title: Nuria
        text: |-
          Cuando nacieron mis gemelos, desaparecí del mapa. Laia se estaba divorciando y me llamaba a menudo, pero yo siempre dejaba la respuesta para el día siguiente, hasta que se cansó. Luego me daba tanta vergüenza que dejé pasar ocho años, y eso que las dos seguíamos viviendo en Tarragona. Es lo único que no me perdono: todo lo que nos hemos perdido por no haberme decidido antes. Al final le escribí cuatro folios a mano, reconociendo que le había fallado y diciéndole cuánto lo sentía. No se lo conté ni a mi marido, por si no contestaba. Contestó. Nos citamos en un parque y nos lo dijimos todo, incluso lo más desagradable. Curiosamente, de jóvenes éramos sobre todo compañeras de fiesta, mientras que hoy tenemos una confianza que entonces no existía. Ahora, si veo su nombre en la pantalla, lo dejo todo.
      - title: Ginés
        text: |-
          Paco y yo tocábamos en un grupo, en Murcia, y dejamos de tratarnos sin saber muy bien por qué: los horarios, la pereza, la vida. Yo no habría movido un dedo, lo reconozco. Fue mi nieta quien encontró una cinta nuestra en el trastero, averiguó su teléfono en cinco minutos y no paró hasta que acepté llamarlo. Acudí a la cita sin ganas, temiendo que fuera una tarde de silencios incómodos, y acabaron echándonos del bar porque tenían que cerrar. Resultó que los dos acabábamos de jubilarnos y nos aburríamos en casa. A los pocos meses ya habíamos convencido a la emisora del barrio para que nos cediera una hora semanal, y ahí seguimos, presentando un programa sobre la música de nuestra juventud. No ganamos un céntimo y discutimos por cada canción, exactamente igual que a los veinte años.
    pool:
      - { key: amparo, text: Amparo }
      - { key: jorge, text: Jorge }
      - { key: nuria, text: Nuria }
      - { key: gines, text: Ginés }
    items:
      - id: b2-exam-3-r2-1
        prompt: ¿Quién dice que se disculpó por su comportamiento?
        answerKey: nuria
        evidence: reconociendo que le había fallado y diciéndole cuánto lo sentía
        explanation: Nuria 在信中承認自己辜負了朋友，並表達歉意（**cuánto lo sentía**）。Amparo 也提到道歉，但她說的是兩人誰都沒有道歉。
      - id: b2-exam-3-r2-2
        prompt: ¿Quién dice que la relación se enfrió a causa de una mudanza?
        answerKey: jorge
        evidence: él se marchó con ella y las cartas fueron haciéndose cada vez más escasas
        explanation: Jorge 的朋友因為母親調職（**la trasladaron**）而搬走，之後通信越來越少。Nuria 和朋友一直住在同一座城市；Ginés 則說不上來為什麼疏遠。
      - id: b2-exam-3-r2-3
        prompt: ¿Quién dice que no siguió el consejo de un familiar?
        answerKey: amparo
        evidence: Mi padre ya me había advertido que mezclar el cariño con las facturas era un error, pero no le hice caso
        explanation: 父親勸 Amparo 別把感情和生意混在一起，她沒有聽（**no le hice caso**）。Ginés 雖然不情願，最後還是照孫女的意思打了電話。
      - id: b2-exam-3-r2-4
        prompt: ¿Quién dice que del reencuentro surgió un proyecto común?
        answerKey: gines
        evidence: ahí seguimos, presentando un programa sobre la música de nuestra juventud
        explanation: Ginés 和 Paco 重逢幾個月後，開始一起主持廣播節目。Amparo 和朋友合開事務所是在鬧翻之前，重逢後只是一起散步聊天。
      - id: b2-exam-3-r2-5
        prompt: ¿Quién dice que el encuentro fue peor de lo que esperaba?
        answerKey: jorge
        evidence: convencido de que todo sería como antes … antes del postre ya no sabíamos qué decirnos
        explanation: Jorge 滿懷期待（**ilusionadísimo**）赴約，結果還沒上甜點就無話可說。Ginés 正好相反：原本擔心冷場，卻一路聊到酒吧打烊。
      - id: b2-exam-3-r2-6
        prompt: ¿Quién dice que lamenta haber tardado en dar el primer paso?
        answerKey: nuria
        evidence: todo lo que nos hemos perdido por no haberme decidido antes
        explanation: Nuria 拖了八年才寫信，並說這是她無法原諒自己的事（**no me perdono**）。Jorge 說的「花了將近一年」是找人的時間，他並沒有懊悔太晚行動。
      - id: b2-exam-3-r2-7
        prompt: ¿Quién dice que evita hablar de una parte del pasado?
        answerKey: amparo
        evidence: hemos llegado a una especie de acuerdo para no mencionar jamás aquella etapa
        explanation: Amparo 和 Reme 有默契，絕口不提那段日子（**no mencionar jamás**）。Nuria 和朋友連最難聽的話都說開了；Jorge 和朋友聊得起來的，反而只有往事。
      - id: b2-exam-3-r2-8
        prompt: ¿Quién dice que su amistad es ahora más profunda que antes?
        answerKey: nuria
        evidence: hoy tenemos una confianza que entonces no existía
        explanation: Nuria 和 Laia 年輕時主要是玩伴，現在多了當年沒有的信任（**confianza**）。Ginés 說兩人的相處和二十歲時一模一樣，並沒有說感情變得更深。
      - id: b2-exam-3-r2-9
        prompt: ¿Quién dice que recuperó el contacto por la insistencia de otra persona?
        answerKey: gines
        evidence: no paró hasta que acepté llamarlo
        explanation: Ginés 自己本來不會採取行動，是孫女一直催到他答應為止（**no paró hasta que…**）。Jorge 和 Nuria 是自己決定聯絡的；Amparo 則是朋友主動來探病。
      - id: b2-exam-3-r2-10
        prompt: ¿Quién dice que le costó averiguar dónde estaba la otra persona?
        answerKey: jorge
        evidence: tardé casi un año en dar con él
        explanation: "**dar con** 是「找到」。Jorge 寫信到學校、打了幾十通電話，花了將近一年才找到人。Ginés 的孫女只花五分鐘就查到了電話。"
  - id: b2-exam-3-r3
    instructions: Va a leer un artículo sobre la prensa local del que se han extraído seis fragmentos. Elija el fragmento que corresponde a cada hueco. Hay dos fragmentos que no tiene que elegir.
    passages:
      - title: Pueblos sin noticias
        text: |-
          Nunca habíamos tenido tanta información a nuestro alcance. Cualquier vecino de un pueblo de Teruel puede seguir en directo unas elecciones que se celebran al otro lado del planeta. [1] Los especialistas llaman «desiertos informativos» a los territorios donde se da esta contradicción, porque ya no queda en ellos ningún medio que cuente lo más cercano.

          El origen del problema es, ante todo, económico. Durante décadas, los periódicos comarcales vivieron de dos fuentes de ingresos: la venta de ejemplares y los anuncios del pequeño comercio. [2] Sin la una ni la otra, muchas redacciones fueron reduciendo su plantilla hasta que acabaron cerrando.

          Las consecuencias van mucho más allá de la pérdida de empleos. Cuando ningún periodista asiste a las reuniones del ayuntamiento ni revisa sus contratos, los gobernantes se sienten menos vigilados y tienden a gastar peor. [3] Al no conocer a los candidatos ni sus propuestas, votan menos y participan poco en los asuntos comunes. Además, el vacío lo llenan enseguida los rumores, que saltan de móvil en móvil sin que nadie los compruebe.

          No obstante, hay quien se niega a aceptar esta situación. Es el caso de Teresa Lahoz, que dejó su puesto en un diario de Barcelona para fundar un semanario en la sierra donde nació. [4] «Tenían parte de razón, porque el primer año no pude pagarme un sueldo», admite entre risas. Hoy, en cambio, cuenta con mil cuatrocientos suscriptores y ha contratado a dos redactores jóvenes.

          Lo curioso es que casi la mitad de esos lectores no reside en la comarca. [5] Para ellos, enterarse de que han arreglado la fuente o de que ha nacido una niña es una manera de seguir perteneciendo al lugar. Suelen preferir la edición digital, mientras que los que se quedaron esperan cada viernes la de papel, que reparte el panadero con su furgoneta.

          Ejercer el oficio tan cerca de los protagonistas tiene, eso sí, sus inconvenientes. Quien critica a un ministro desde la capital difícilmente coincidirá con él al día siguiente. [6] Ella asegura que esos encuentros, por incómodos que resulten, la han hecho mejor profesional: «No publico una sola línea que no sea capaz de defender mirando a alguien a los ojos».
    pool:
      - key: consultorio
        text: Sin embargo, quizá no consiga saber por qué lleva una semana cerrado su consultorio.
      - key: ingresos
        text: La primera cayó con las noticias gratuitas; la segunda se trasladó a las redes.
      - key: ciudadanos
        text: También cambia el comportamiento de los propios ciudadanos.
      - key: companeros
        text: Sus compañeros le advirtieron que aquello sería una ruina.
      - key: emigrantes
        text: Se trata de personas que emigraron hace décadas a la ciudad.
      - key: alcalde
        text: Lahoz, por el contrario, se cruza con el alcalde hasta en la farmacia.
      - key: ayudas
        text: Dichas ayudas, en cambio, solo se conceden a los diarios nacionales.
      - key: director
        text: Su antiguo director estaba convencido de que tendría beneficios inmediatos.
    items:
      - id: b2-exam-3-r3-1
        prompt: Hueco 1
        answerKey: consultorio
        evidence: al otro lado del planeta. Sin embargo, quizá no consiga saber por qué lleva una semana cerrado su consultorio
        explanation: 後一句的 **esta contradicción** 表示前面必須有一組矛盾：看得到地球另一端的選舉，卻查不到村裡的衛生所為什麼沒開。談 Dichas ayudas 的片段雖然也有轉折語氣，但全文從未提到補助。
      - id: b2-exam-3-r3-2
        prompt: Hueco 2
        answerKey: ingresos
        evidence: La primera cayó con las noticias gratuitas; la segunda se trasladó a las redes. Sin la una ni la otra
        explanation: "**La primera** 和 **la segunda** 分別指前一句的兩項收入來源（dos fuentes de ingresos），後面再以 Sin la una ni la otra 承接。賣報和廣告的收入不是補助，不能用 Dichas ayudas 來指稱。"
      - id: b2-exam-3-r3-3
        prompt: Hueco 3
        answerKey: ciudadanos
        evidence: También cambia el comportamiento de los propios ciudadanos. Al no conocer a los candidatos ni sus propuestas, votan menos
        explanation: 前一句談執政者，後一句 votan menos 的主詞卻是選民，所以空格必須用 **También** 帶出新的主詞 **los propios ciudadanos**。談移居者的片段雖然也有複數名詞，卻會變成在說明執政者是誰，文意不通。
      - id: b2-exam-3-r3-4
        prompt: Hueco 4
        answerKey: companeros
        evidence: Sus compañeros le advirtieron que aquello sería una ruina. «Tenían parte de razón
        explanation: "**Tenían parte de razón** 需要複數的主詞，而且「第一年付不出自己的薪水」印證的是悲觀的預言。談前主管的片段主詞是單數，內容又是看好她馬上獲利，兩點都不合。"
      - id: b2-exam-3-r3-5
        prompt: Hueco 5
        answerKey: emigrantes
        evidence: no reside en la comarca. Se trata de personas que emigraron hace décadas a la ciudad
        explanation: "**Se trata de** 用來說明那些不住在當地的讀者是誰：早年移居城市的人，正好和後文的 los que se quedaron（留下來的人）形成對比。其他片段都無法解釋他們為什麼想「繼續屬於這個地方」。"
      - id: b2-exam-3-r3-6
        prompt: Hueco 6
        answerKey: alcalde
        evidence: Lahoz, por el contrario, se cruza con el alcalde hasta en la farmacia. Ella asegura que esos encuentros
        explanation: "**por el contrario** 把首都的記者和 Lahoz 對照；後一句的 Ella 指 Lahoz，**esos encuentros** 則指她常和鎮長碰面這件事。其他片段都沒有提到任何碰面的情況。"
  - id: b2-exam-3-r4
    instructions: Va a leer un fragmento de un relato en el que la narradora recuerda a su tía, telefonista en un pueblo de Aragón. Elija la opción correcta para cada hueco.
    passages:
      - title: La centralita
        text: |-
          Durante treinta y dos años, todas las conversaciones telefónicas de mi pueblo pasaron por las manos de mi tía Orosia. La centralita ocupaba la planta baja de una casa estrecha [1] ventanas daban a la plaza, de modo que mi tía no solo oía [2] se decía en el valle, sino que también veía quién entraba en el café y a qué hora salía. Otra, en su lugar, se [3] en la persona más temida de la comarca. Ella, en cambio, saludaba a los vecinos como si no [4] nada de sus deudas ni de sus amores.

          Yo pasaba con ella los veranos. No lo recuerdo con exactitud, pero [5] unos nueve años la primera vez que me dejó sentarme frente a aquel mueble lleno de cables y agujeros. Antes me exigió que le [6] una cosa: lo que entrara por mis oídos no saldría jamás por mi boca. Dije que sí sin pensarlo, porque aún no me daba cuenta [7] guardar un secreto puede pesar más que un saco de trigo.

          Los jóvenes de hoy no se imaginan [8] difícil que era entonces hablar con Barcelona, adonde había emigrado medio pueblo. Había que pedir la llamada por la mañana y esperar durante horas en un banco de madera. Por mucho que [9] los clientes, mi tía nunca perdía la calma: les ofrecía unas almendras, les preguntaba por la cosecha y seguía haciendo punto. Dormía en el cuarto de al lado, con la puerta abierta, [10] alguien necesitaba al médico de madrugada. Parecía una mujer fría, pero no [11] era. Más de una vez la vi pagar de su bolsillo la llamada de una viuda que quería oír la voz de su hijo.

          El teléfono automático llegó en el otoño de 1978. Dos técnicos venidos de Huesca desmontaron la centralita en una mañana y la cargaron en un camión sin que nadie [12] a despedirla: todos estaban en sus casas, estrenando los aparatos nuevos. Mi tía barrió el local, echó la llave y se fue a pasear por la orilla del río, algo que no había podido hacer desde su juventud.

          Poco antes de su muerte, cuando yo ya trabajaba en un periódico, le propuse que escribiéramos juntas sus memorias. Le aseguré que, si [13] apuntado en su día la mitad de lo que oyó, tendríamos material para diez novelas, y que podía contar [14] mi discreción: cambiaríamos todos los nombres. Me miró por encima de las gafas, muy seria.

          —¿Oír yo? —contestó—. Hija mía, aquellas líneas funcionaban fatal.
    items:
      - id: b2-exam-3-r4-1
        prompt: Hueco 1
        answer: cuyas
        distractors: [cuya, cuales]
        evidence: una casa estrecha cuyas ventanas daban a la plaza
        explanation: 表示「那棟房子的窗戶」要用關係詞 cuyo，性數和後面的名詞 ventanas 一致，所以是 **cuyas**。cuya 是誤和前面的 casa 一致；cuales 不能表示所有關係。
        grammarId: relative-cuyo
      - id: b2-exam-3-r4-2
        prompt: Hueco 2
        answer: lo que
        distractors: [lo cual, el cual]
        evidence: mi tía no solo oía lo que se decía en el valle
        explanation: 空格前沒有先行詞，表示「（大家）所說的話」要用 **lo que**。lo cual 和 el cual 都必須有先行詞：前者指前面提過的整件事，後者指陽性單數名詞。
        grammarId: relative-without-antecedent
      - id: b2-exam-3-r4-3
        prompt: Hueco 3
        answer: habría convertido
        distractors: [haya convertido, habrá convertido]
        evidence: Otra, en su lugar, se habría convertido en la persona más temida de la comarca
        explanation: Otra, en su lugar（換作是別人）是與過去事實相反的假設，結果要用 **habría convertido**。haya convertido 是虛擬式現在完成式，不能單獨當這個句子的主要動詞；habrá convertido 表示將來會完成或推測已經發生，不能表示沒有實現的事。
        grammarId: conditional-perfect
      - id: b2-exam-3-r4-4
        prompt: Hueco 4
        answer: supiera
        distractors: [sabía, sepa]
        evidence: saludaba a los vecinos como si no supiera nada
        explanation: como si（彷彿）引出與事實相反的情況，只能接虛擬式未完成過去式或過去完成式，所以用 **supiera**。陳述式 sabía 和虛擬式現在式 sepa 都不行。
        grammarId: como-si
      - id: b2-exam-3-r4-5
        prompt: Hueco 5
        answer: tendría
        distractors: [tendré, tuviera]
        evidence: No lo recuerdo con exactitud, pero tendría unos nueve años
        explanation: 推測過去的情況用簡單條件式：**tendría** unos nueve años（當時大概九歲）。簡單未來式 tendré 推測的是現在；這裡是主要子句，沒有使用虛擬式 tuviera 的理由。
        grammarId: conditional-past-probability
      - id: b2-exam-3-r4-6
        prompt: Hueco 6
        answer: prometiera
        distractors: [prometía, prometería]
        evidence: me exigió que le prometiera una cosa
        explanation: exigir que 表示要求，後面接虛擬式；主要動詞 exigió 是過去時態，所以用虛擬式未完成過去式 **prometiera**。prometía 和 prometería 都不是虛擬式。
        grammarId: sequence-of-tenses
      - id: b2-exam-3-r4-7
        prompt: Hueco 7
        answer: de que
        distractors: [que, en que]
        evidence: no me daba cuenta de que guardar un secreto puede pesar más
        explanation: darse cuenta de algo 的介系詞在子句前必須保留，所以是 **de que**。省略 de 的 ~~darse cuenta que~~ 不合規範；這個片語也不和 en 搭配。
        grammarId: que-vs-de-que
      - id: b2-exam-3-r4-8
        prompt: Hueco 8
        answer: lo
        distractors: [el, tan]
        evidence: no se imaginan lo difícil que era entonces hablar con Barcelona
        explanation: 「**lo**＋形容詞＋que」強調程度，意思是「有多麼……」。el 沒有這種用法；tan… que 表示「如此……以至於」，que 後面必須是結果。
        grammarId: neuter-lo
      - id: b2-exam-3-r4-9
        prompt: Hueco 9
        answer: protestaran
        distractors: [protesten, protestarían]
        evidence: Por mucho que protestaran los clientes, mi tía nunca perdía la calma
        explanation: por mucho que（不管再怎麼……）通常接虛擬式；整句敘述的是過去（perdía），所以用 **protestaran**。protesten 指現在或未來，時態不合；這個句型也不接條件式 protestarían。
        grammarId: concession-intensive
      - id: b2-exam-3-r4-10
        prompt: Hueco 10
        answer: por si
        distractors: [en caso de que, a no ser que]
        evidence: con la puerta abierta, por si alguien necesitaba al médico de madrugada
        explanation: 開著門睡是「以防」半夜有人要找醫生，而且 necesitaba 是陳述式，所以用 **por si**。en caso de que 和 a no ser que（除非）後面都必須接虛擬式。
        grammarId: conditional-precaution
      - id: b2-exam-3-r4-11
        prompt: Hueco 11
        answer: lo
        distractors: [la, le]
        evidence: Parecía una mujer fría, pero no lo era
        explanation: 代替 ser 後面的補語一律用中性的 **lo**，即使補語 una mujer fría 是陰性也不變。la 是直接受詞代名詞，le 是間接受詞代名詞，都不能代替補語。
        grammarId: predicate-pronoun-lo
      - id: b2-exam-3-r4-12
        prompt: Hueco 12
        answer: saliera
        distractors: [salió, salía]
        evidence: sin que nadie saliera a despedirla
        explanation: sin que 後面一定接虛擬式，敘述過去的事用 **saliera**。salió 和 salía 都是陳述式，即使說的是事實也不能用。
        grammarId: manner-clauses
      - id: b2-exam-3-r4-13
        prompt: Hueco 13
        answer: hubiera
        distractors: [habría, haya]
        evidence: si hubiera apuntado en su día la mitad de lo que oyó, tendríamos material para diez novelas
        explanation: 她當年並沒有記下來，與過去事實相反的條件要用虛擬式過去完成式 si **hubiera** apuntado。表示條件的 si 後面不能接 habría，也不能接 haya。
        grammarId: conditional-unreal-past
      - id: b2-exam-3-r4-14
        prompt: Hueco 14
        answer: con
        distractors: [en, de]
        evidence: podía contar con mi discreción
        explanation: "**contar con** 是「信得過、可以依靠」。意思相近的 confiar 才搭配 en，fiarse 才搭配 de。"
        grammarId: prepositional-verbs
listening:
  - id: b2-exam-3-l1
    instructions: Va a escuchar seis conversaciones breves. Elija la respuesta correcta para cada una.
    items:
      - id: b2-exam-3-l1-1
        script:
          - { speaker: Mujer, voice: female, text: "Llamo porque me han vuelto a cobrar los canales de televisión, y eso que los di de baja en marzo. Estoy por cambiarme de compañía." }
          - { speaker: Hombre, voice: male, text: "Tiene razón, el fallo es nuestro. Ingresarle el importe en su cuenta no me es posible, pero se lo restamos del recibo del mes que viene." }
        prompt: ¿Qué solución le ofrece el empleado a la clienta?
        answer: Cobrarle menos en la próxima factura.
        distractors: [Hacerle una transferencia a su banco., Regalarle un mes de canales de televisión.]
        evidence: se lo restamos del recibo del mes que viene
        explanation: 客服人員說多收的錢會從下個月的帳單（**recibo**）扣除。他明說無法把錢匯進她的帳戶；電視頻道是她已經退訂的服務，不是補償。
      - id: b2-exam-3-l1-2
        script:
          - { speaker: Hombre, voice: male, text: "Marta, he metido la pata. Mamá me ha preguntado qué hacíamos el sábado y se me ha escapado lo de su fiesta." }
          - { speaker: Mujer, voice: female, text: "¡No me digas! ¡Con lo que me ha costado reservar el restaurante y avisar a los tíos sin que se enterara! Por lo menos no le habrás dicho lo del regalo, ¿no?" }
        prompt: La mujer se molesta porque su hermano…
        answer: ha estropeado una sorpresa.
        distractors: [ha olvidado avisar a la familia., ha hecho otro plan para el sábado.]
        evidence: se me ha escapado lo de su fiesta
        explanation: "**meter la pata** 是「搞砸」，**se me ha escapado** 是「不小心說溜嘴」：他讓媽媽知道了驚喜派對的事。親戚是女子自己通知的；星期六就是派對當天，他沒有別的安排。"
      - id: b2-exam-3-l1-3
        script:
          - { speaker: Mujer, voice: female, text: "¿Viste anoche el documental sobre el cerebro? Los periódicos lo ponían por las nubes." }
          - { speaker: Hombre, voice: male, text: "Sí, y aguanté hasta el final, pero no es para tanto. Las imágenes son espectaculares y se entiende todo, eso sí; lo que pasa es que no cuenta nada que no hayamos oído mil veces." }
        prompt: Al hombre el documental le pareció…
        answer: poco original.
        distractors: [difícil de seguir., pobre en imágenes.]
        evidence: no cuenta nada que no hayamos oído mil veces
        explanation: 他認為片中講的都是聽過無數次的內容，也就是了無新意；**no es para tanto** 是「沒那麼了不起」。畫面精彩、內容好懂，反而是他肯定的兩點。
      - id: b2-exam-3-l1-4
        script:
          - { speaker: Hombre, voice: male, text: "Buenos días. Vengo a recoger un envío certificado a nombre de mi suegra. Traigo el aviso y una fotocopia de su carné." }
          - { speaker: Mujer, voice: female, text: "La fotocopia me vale, pero, a no ser que ella le firme el aviso por detrás, no puedo entregárselo. No se preocupe, que se lo guardamos hasta el día veinte." }
        prompt: El hombre no puede llevarse el envío porque…
        answer: le falta una autorización.
        distractors: [necesita el carné original., ha terminado ya el plazo.]
        evidence: a no ser que ella le firme el aviso por detrás, no puedo entregárselo
        explanation: 除非（**a no ser que**）岳母在招領單背面簽名授權，否則他不能代領掛號信。職員說證件影本就可以（me vale）；郵件會保留到二十號，期限還沒過。
      - id: b2-exam-3-l1-5
        script:
          - { speaker: Mujer, voice: female, text: "¡Me han dado la beca para investigar en Alicante! Y yo que ya la daba por perdida…" }
          - { speaker: Hombre, voice: male, text: "¡Enhorabuena! Estarás haciendo ya las maletas." }
          - { speaker: Mujer, voice: female, text: "Qué va. Con mi padre recién operado, no paro de darle vueltas. Él insiste en que no renuncie, y tengo hasta el lunes para contestar." }
        prompt: La mujer dice que…
        answer: todavía no ha tomado una decisión.
        distractors: [estaba segura de conseguir la beca., su padre prefiere que se quede con él.]
        evidence: no paro de darle vueltas … tengo hasta el lunes para contestar
        explanation: "**darle vueltas** 是「反覆考慮」，答覆的期限是星期一，可見她還沒決定。la daba por perdida 表示她原本以為拿不到獎學金；父親則一直勸她不要放棄。"
      - id: b2-exam-3-l1-6
        script:
          - { speaker: Hombre, voice: male, text: "Señora, la caldera tiene arreglo, pero la pieza tardaría quince días y le saldría por un ojo de la cara. Yo que usted, con los años que tiene el aparato, no me gastaría ni un euro más en él." }
          - { speaker: Mujer, voice: female, text: "Vaya. Pues prepáreme un presupuesto, pero de un modelo sencillo." }
        prompt: El técnico le aconseja a la mujer que…
        answer: sustituya la caldera por otra.
        distractors: [espere a que llegue la pieza., busque una reparación más barata.]
        evidence: Yo que usted, con los años que tiene el aparato, no me gastaría ni un euro más en él
        explanation: 技師用 **Yo que usted**（如果我是您）建議別再為這台老舊的熱水爐花任何錢，也就是換新的，所以女子請他報一台基本款的價格。等零件或另找便宜的維修，都還是把錢花在舊機器上。
  - id: b2-exam-3-l2
    instructions: Va a escuchar una conversación entre dos amigos, Vicente y Elena, sobre sus hijos y el móvil. Indique si cada enunciado se refiere a Vicente, a Elena o a ninguno de los dos.
    script:
      - { speaker: Elena, voice: female, text: "¡Vicente! Te estuve guardando un sitio ayer en la charla del instituto sobre adolescentes y pantallas." }
      - { speaker: Vicente, voice: male, text: "Ya, perdona. Iba a ir, pero el coche me dejó tirado a la salida de Sagunto y estuve dos horas esperando a la grúa. ¿Mereció la pena?" }
      - { speaker: Elena, voice: female, text: "Pues mira, fui por compromiso, pensando que sería el sermón de siempre, y se me hizo hasta corta. La psicóloga propuso que las familias nos pusiéramos de acuerdo para no darles móvil hasta los dieciséis. Así ninguno podría decir que es el único de la clase que no lo tiene." }
      - { speaker: Vicente, voice: male, text: "A buenas horas. Nosotros se lo compramos a Pau a los once, y ojalá no lo hubiéramos hecho. Las notas siguen siendo buenas, pero en la cena ni nos mira." }
      - { speaker: Elena, voice: female, text: "¿Y no has probado a quitárselo una temporada?" }
      - { speaker: Vicente, voice: male, text: "Lo amenazo todas las semanas, pero luego nunca me atrevo. ¿Tu hija sigue sin él?" }
      - { speaker: Elena, voice: female, text: "De milagro. Mi hermana apareció con uno en su cumpleaños, sin consultarme, y le hice devolverlo. Nos dijimos de todo, y todavía está un poco seca conmigo." }
      - { speaker: Vicente, voice: male, text: "Ya se le pasará. De todas formas, ¿con qué cara le digo yo nada a Pau, si soy el primero que contesta correos del trabajo en la mesa?" }
      - { speaker: Elena, voice: female, text: "De eso también se habló. Oye, la asociación de familias quiere organizar salidas sin pantallas los sábados. Me han pedido que las coordine, pero les he dicho que me lo tengo que pensar." }
      - { speaker: Vicente, voice: male, text: "Anímate, mujer, que a ti esas cosas se te dan fenomenal. ¿Y no grabarían la charla, por casualidad?" }
      - { speaker: Elena, voice: female, text: "Creo que sí, porque había una cámara al fondo. Pregunta en secretaría, a ver si te pasan el enlace." }
    pool:
      - { key: vicente, text: Vicente }
      - { key: elena, text: Elena }
      - { key: ninguno, text: Ninguno de los dos }
    items:
      - id: b2-exam-3-l2-1
        prompt: Faltó a un acto por culpa de una avería.
        answerKey: vicente
        evidence: Iba a ir, pero el coche me dejó tirado
        explanation: "**el coche me dejó tirado** 是「車子半路拋錨」，Vicente 因此沒去聽講座。Elena 去了，還幫他留了位子。"
      - id: b2-exam-3-l2-2
        prompt: Se llevó una sorpresa agradable.
        answerKey: elena
        evidence: pensando que sería el sermón de siempre, y se me hizo hasta corta
        explanation: Elena 原以為講座又是老套的說教，結果竟然覺得意猶未盡（**se me hizo hasta corta**）。Vicente 碰上的意外是車子拋錨，一點也不愉快。
      - id: b2-exam-3-l2-3
        prompt: Se queja de unos malos resultados escolares.
        answerKey: ninguno
        evidence: Las notas siguen siendo buenas, pero en la cena ni nos mira
        explanation: Vicente 說兒子的成績依然很好（**siguen siendo buenas**），他煩惱的是孩子吃飯時不理人。Elena 完全沒有談到女兒的成績。
      - id: b2-exam-3-l2-4
        prompt: Ha tenido una fuerte discusión con un familiar.
        answerKey: elena
        evidence: Nos dijimos de todo, y todavía está un poco seca conmigo
        explanation: "**decirse de todo** 是「什麼難聽的話都說了」，Elena 為了手機和自己的姊妹大吵一架。Vicente 只說常警告兒子要沒收手機，沒有提到爭吵。"
      - id: b2-exam-3-l2-5
        prompt: Reconoce que no da buen ejemplo.
        answerKey: vicente
        evidence: soy el primero que contesta correos del trabajo en la mesa
        explanation: Vicente 承認自己就帶頭在餐桌上回工作信件，**¿con qué cara…?** 是「我哪有臉……」。Elena 只說講座也談到這一點，沒有說自己也是這樣。
      - id: b2-exam-3-l2-6
        prompt: Ha aceptado encargarse de unas actividades.
        answerKey: ninguno
        evidence: Me han pedido que las coordine, pero les he dicho que me lo tengo que pensar
        explanation: 家長會請 Elena 負責週六的活動，但她說還要考慮（**me lo tengo que pensar**），並沒有答應。Vicente 只是在一旁鼓勵她。
  - id: b2-exam-3-l3
    instructions: Va a escuchar una entrevista a Graciela Ferraro, una mediadora familiar argentina que trabaja en Valencia. Elija la respuesta correcta para cada pregunta.
    script:
      - { speaker: Entrevistador, voice: male, text: "Graciela Ferraro lleva quince años en Valencia ayudando a las familias a resolver sus conflictos sin pasar por los tribunales. Usted era abogada en Rosario. ¿Por qué lo dejó?" }
      - { speaker: Graciela, voice: female, text: "Muchos suponen que fue al emigrar, por los trámites del título, pero ya lo había dejado allá. Gané un juicio larguísimo entre dos hermanos y, a la salida, mi cliente se puso a llorar. Me dijo: «Ahora tengo la casa, pero no tengo hermano». Ahí entendí que ganar no siempre arregla las cosas." }
      - { speaker: Entrevistador, voice: male, text: "¿Y qué hace exactamente una mediadora?" }
      - { speaker: Graciela, voice: female, text: "Menos de lo que la gente espera. Llegan deseando que yo diga quién tiene razón o, por lo menos, que les proponga un reparto justo. Y yo no hago ni una cosa ni la otra. Pregunto, ordeno la conversación y procuro que se escuchen, hasta que la salida se les ocurre a ellos. Por eso después la respetan." }
      - { speaker: Entrevistador, voice: male, text: "Imagino que atenderá sobre todo divorcios." }
      - { speaker: Graciela, voice: female, text: "Siguen siendo la mayoría, sí, aunque la cifra se mantiene estable, igual que la de las herencias. Lo que se disparó en estos últimos años son las peleas entre hermanos por la atención a los padres ancianos: quién los acompaña al médico, quién paga la residencia. Vivimos más, las familias son más chicas y las hijas, con toda la razón, ya no aceptan cargar solas con eso." }
      - { speaker: Entrevistador, voice: male, text: "¿Cómo son las sesiones?" }
      - { speaker: Graciela, voice: female, text: "Antes de juntarlos, recibo a cada uno a solas, para que se desahogue. Después nos reunimos todos unas cinco o seis veces, siempre en mi despacho, nunca en la casa de ninguno, porque el dueño jugaría con ventaja. Los abogados pueden revisar el documento final, por supuesto, pero prefiero que no estén en la sala." }
      - { speaker: Entrevistador, voice: male, text: "¿Hay casos que no acepta?" }
      - { speaker: Graciela, voice: female, text: "Sí. Que se griten no me asusta, y tampoco que lleven diez años sin dirigirse la palabra; con eso se puede trabajar. Ahora bien, si noto que uno le tiene miedo al otro, suspendo todo inmediatamente. Quien está asustado firma cualquier cosa, y para protegerlo están los jueces." }
      - { speaker: Entrevistador, voice: male, text: "Para terminar, ¿qué haría falta para que hubiera menos conflictos?" }
      - { speaker: Graciela, voice: female, text: "Mis colegas suelen pedir más campañas de publicidad, o que el servicio sea gratuito en todas partes. Yo, sinceramente, no creo que la clave esté ahí. Empezaría por las escuelas. Colaboro con una donde los propios chicos resuelven las peleas del recreo, y es una maravilla verlos. Si todos aprendiéramos a los ocho años a discutir sin lastimarnos, yo me quedaría sin trabajo, y estaría encantada." }
    items:
      - id: b2-exam-3-l3-1
        prompt: Graciela abandonó su profesión anterior…
        answer: a raíz de la reacción de un cliente.
        distractors: [tras perder un juicio muy largo., por las dificultades con su título.]
        evidence: mi cliente se puso a llorar … Ahí entendí que ganar no siempre arregla las cosas
        explanation: 當事人勝訴後卻哭著說失去了兄弟，這件事讓她決定轉行。那場官司她打贏了（**Gané**）；學歷認證的手續只是別人的猜測，她在移民前就不當律師了。
      - id: b2-exam-3-l3-2
        prompt: Según Graciela, su trabajo consiste en…
        answer: ayudar a las partes a hallar su solución.
        distractors: [plantear un acuerdo que sea equilibrado., vigilar que se respete lo que se ha firmado.]
        evidence: procuro que se escuchen, hasta que la salida se les ocurre a ellos
        explanation: 她只負責提問和引導，解決辦法（**la salida**）是當事人自己想出來的。提出公平的方案是大家對她的期待，她明說不做；協議會被遵守，是因為出自當事人自己，而不是靠她監督。
      - id: b2-exam-3-l3-3
        prompt: Graciela dice que han aumentado los conflictos relacionados con…
        answer: el cuidado de los mayores.
        distractors: [el reparto de las herencias., la separación de las parejas.]
        evidence: Lo que se disparó en estos últimos años son las peleas entre hermanos por la atención a los padres ancianos
        explanation: "**dispararse** 是「暴增」，暴增的是手足之間為了照顧年邁父母而起的爭執。離婚案件雖然最多，數量卻和遺產糾紛一樣維持穩定。"
      - id: b2-exam-3-l3-4
        prompt: Al comenzar una mediación, Graciela…
        answer: habla con los implicados por separado.
        distractors: [visita a cada familiar en su domicilio., se reúne con los abogados de las partes.]
        evidence: Antes de juntarlos, recibo a cada uno a solas
        explanation: 她會先單獨（**a solas**）和每個人談。會談一律在她的辦公室進行，不去任何人家裡；律師只能審閱最後的文件，她不希望他們在場。
      - id: b2-exam-3-l3-5
        prompt: Graciela interrumpe el proceso cuando…
        answer: una de las personas se siente intimidada.
        distractors: [los participantes se levantan mucho la voz., los familiares llevan años sin hablarse.]
        evidence: si noto que uno le tiene miedo al otro, suspendo todo inmediatamente
        explanation: 重點在 **Ahora bien**（不過）之後：只要發現一方害怕另一方，她就立刻中止。互相大吼或多年不說話，她都認為還有辦法處理。
      - id: b2-exam-3-l3-6
        prompt: En opinión de Graciela, lo más importante sería…
        answer: enseñar a dialogar desde la infancia.
        distractors: [dar a conocer mejor su profesión., ofrecer la mediación sin coste alguno.]
        evidence: Empezaría por las escuelas … Si todos aprendiéramos a los ocho años a discutir sin lastimarnos
        explanation: 她主張從學校做起，讓孩子從小學會不傷人的溝通方式。加強宣傳和免費服務是同行的訴求，她認為關鍵不在那裡（**no creo que la clave esté ahí**）。
  - id: b2-exam-3-l4
    instructions: Va a escuchar a seis personas que hablan de su experiencia con los trámites y servicios por internet. Elija el enunciado que corresponde a cada persona. Hay tres enunciados que no tiene que elegir.
    pool:
      - { key: autonomia, text: Lamenta haber perdido independencia. }
      - { key: desplazamientos, text: Se ahorra largos desplazamientos. }
      - { key: estafa, text: Estuvo a punto de ser víctima de un engaño. }
      - { key: lenguaje, text: Critica la forma en que están redactados los textos. }
      - { key: plazo, text: Se quedó sin una ayuda por un fallo técnico. }
      - { key: voluntariado, text: Enseña a otras personas sin cobrar. }
      - { key: robo, text: Le robaron dinero de su cuenta. }
      - { key: gestor, text: Paga a un profesional para evitar errores. }
      - { key: empleo, text: Teme quedarse sin su puesto de trabajo. }
    items:
      - id: b2-exam-3-l4-1
        script:
          - { speaker: Mujer, voice: female, text: "Yo soy informática, así que las pantallas no me asustan. Mi problema es otro. El mes pasado me llegó una notificación, la leí tres veces y seguía sin saber si me devolvían dinero o me lo reclamaban. ¡Frases de diez líneas, llenas de leyes! No debería hacer falta contratar a un gestor para entender una carta, y yo, desde luego, me niego." }
        prompt: Persona 1
        answerKey: lenguaje
        evidence: ¡Frases de diez líneas, llenas de leyes!
        explanation: 她抱怨公文句子冗長、滿是法條，讀了三遍還看不懂。她雖然提到代辦業者（gestor），卻表明不肯花錢請人（**me niego**）。
      - id: b2-exam-3-l4-2
        script:
          - { speaker: Hombre, voice: male, text: "Recibí un mensaje que parecía de mi banco, diciendo que alguien había sacado seiscientos euros de mi cuenta. Con los nervios, abrí el enlace y empecé a escribir mis claves. Menos mal que, justo antes de enviarlas, me fijé en una falta de ortografía y llamé a la oficina. Si no llego a verla, me dejan sin ahorros." }
        prompt: Persona 2
        answerKey: estafa
        evidence: Si no llego a verla, me dejan sin ahorros
        explanation: 他在送出密碼前一刻發現錯字，才沒有上當；**Si no llego a verla** 是「要不是我看到了」。帳戶被領走六百歐元只是詐騙簡訊的說詞，他其實沒有損失。
      - id: b2-exam-3-l4-3
        script:
          - { speaker: Mujer, voice: female, text: "He llevado las cuentas de mi casa y de una zapatería durante cuarenta años sin pedirle nada a nadie. Y ahora, desde que quitaron la ventanilla, tengo que esperar a que venga mi sobrino los domingos hasta para pagar un recibo. Él lo hace con mucho gusto, el pobre, pero yo me siento como si volviera a ser una niña." }
        prompt: Persona 3
        answerKey: autonomia
        evidence: tengo que esperar a que venga mi sobrino los domingos hasta para pagar un recibo
        explanation: 她管了四十年的帳從不求人，如今連繳費都得等晚輩來，覺得自己又變回小孩，感嘆的是失去自主能力。她是接受幫忙的一方，而且對方是親人，不是付費請來的專業人士。
      - id: b2-exam-3-l4-4
        script:
          - { speaker: Hombre, voice: male, text: "Trabajé treinta años en una caja de ahorros y, cuando me jubilé, los antiguos clientes me paraban por la calle con sus dudas. Así que ahora me siento los martes en la biblioteca con quien quiera venir. Eso sí, yo no toco su móvil: les voy indicando hasta que lo consiguen solos. A cambio, como mucho, acepto un café." }
        prompt: Persona 4
        answerKey: voluntariado
        evidence: les voy indicando … A cambio, como mucho, acepto un café
        explanation: 他每週二在圖書館一步步教人操作，頂多（**como mucho**）讓人請一杯咖啡，等於義務教學。他已經退休，沒有擔心失業的問題。
      - id: b2-exam-3-l4-5
        script:
          - { speaker: Mujer, voice: female, text: "Cumplía todos los requisitos para la beca de comedor de mis hijos y tenía los papeles preparados. El último día, al ir a firmar, la página se bloqueó, y así estuvo hasta medianoche. A la mañana siguiente fui a la oficina, que está aquí al lado, y me dijeron que lo sentían, pero que volviera a intentarlo el próximo curso." }
        prompt: Persona 5
        answerKey: plazo
        evidence: la página se bloqueó, y así estuvo hasta medianoche
        explanation: 網站在截止日當機（**se bloqueó**），她因此沒申請到孩子的營養午餐補助，只能等下個學年。她的資格和文件都沒有問題，也沒有抱怨說明難懂。
      - id: b2-exam-3-l4-6
        script:
          - { speaker: Hombre, voice: male, text: "Tengo ovejas en un pueblo de Teruel, y cada vez que vendo animales necesito un permiso. Antes eso significaba hora y media de curvas para ir, otro tanto para volver y pagar a alguien que me cuidara el rebaño. Ahora lo saco desde la cocina. La conexión falla algún día, no digo que no, pero yo no volvería atrás por nada." }
        prompt: Persona 6
        answerKey: desplazamientos
        evidence: hora y media de curvas para ir, otro tanto para volver … Ahora lo saco desde la cocina
        explanation: 以前辦許可來回要開三小時山路（**otro tanto** 是「同樣多」），現在在廚房就能辦好。他以前花錢是請人顧羊，不是請人代辦；網路偶爾不穩，但沒有讓他損失什麼。
  - id: b2-exam-3-l5
    instructions: Va a escuchar parte de una conferencia en la que una bióloga presenta un proyecto de ciencia ciudadana de la costa mediterránea. Elija la respuesta correcta para cada pregunta.
    script:
      - { speaker: Bióloga, voice: female, text: "Buenas tardes. Vengo a contarles cómo un equipo de cuatro biólogos ha llegado a tener seis mil colaboradores. Nosotros estudiamos las medusas, unos animales que aparecen de repente y a las pocas horas ya no están. Teníamos un barco y un presupuesto razonable, pero, cuando nos avisaban de que había miles en una playa y llegábamos hasta allí, casi siempre se las había llevado la corriente. Así que hace nueve años decidimos recurrir a quienes ya estaban en la orilla, y nació el proyecto Ojos en el Mar." }
      - { speaker: Bióloga, voice: female, text: "Participar es sencillo. No exigimos conocimientos previos ni hay que asistir a ningún curso. Lo único que pedimos es constancia: cada voluntario elige un tramo de costa, siempre el mismo, lo recorre una vez por semana y fotografía lo que encuentra. Por supuesto, sin tocar ni recoger nada." }
      - { speaker: Bióloga, voice: female, text: "Como todo funciona a través del móvil, dábamos por hecho que se apuntarían sobre todo universitarios. También hicimos campaña entre los pescadores, con un éxito más bien discreto. Pues bien, resulta que dos de cada tres participantes son personas que ya han terminado su vida laboral y que salen a caminar tanto en agosto como en enero." }
      - { speaker: Bióloga, voice: female, text: "Muchos colegas nos advirtieron que los aficionados confundirían las especies. La verdad es que aciertan nueve de cada diez veces, y tampoco hemos tenido apenas bromistas. La dificultad fue otra: al principio, la gente solo nos escribía cuando veía medusas. Si el agua estaba limpia, pensaban que no había nada que contar. Nos costó dos años convencerlos de que, para un científico, un cero vale tanto como un cien." }
      - { speaker: Bióloga, voice: female, text: "¿Y qué hemos conseguido? Los periodistas siempre me preguntan si hay más medusas que antes, y siento decepcionarlos, porque para afirmarlo necesitaríamos varias décadas de observaciones. Lo que sí podemos hacer, cruzando los avisos con los datos del viento, es calcular con dos días de antelación a qué playas van a llegar. No podemos impedirlo, claro, pero los socorristas de treinta municipios, desde Castellón hasta Murcia, reciben ya nuestro informe cada mañana y preparan sus puestos." }
      - { speaker: Bióloga, voice: female, text: "Termino con un consejo para quien esté pensando en organizar algo parecido. Hubo una época en que perdíamos voluntarios a toda velocidad. Probamos a regalar camisetas y a publicar una clasificación de los más activos, y no sirvió de nada. Lo que funcionó fue enviarles cada mes una carta explicando qué habíamos averiguado gracias a sus fotografías. La gente no quiere premios: quiere saber que su paseo de los martes ha sido útil. Muchas gracias." }
    items:
      - id: b2-exam-3-l5-1
        prompt: Según la bióloga, el proyecto surgió porque su equipo…
        answer: no lograba observar las medusas a tiempo.
        distractors: [se había quedado sin dinero para investigar., no disponía de un medio de transporte propio.]
        evidence: llegábamos hasta allí, casi siempre se las había llevado la corriente
        explanation: 團隊趕到海灘時，水母幾乎都已經被海流帶走，所以才求助本來就在岸邊的人。她明說當時有船，經費也還算充足（**un presupuesto razonable**）。
      - id: b2-exam-3-l5-2
        prompt: A los voluntarios se les pide que…
        answer: visiten una zona con regularidad.
        distractors: [reciban una formación básica., recojan muestras cada semana.]
        evidence: cada voluntario elige un tramo de costa, siempre el mismo, lo recorre una vez por semana
        explanation: 唯一的要求是持之以恆（**constancia**）：每週走一次同一段海岸。志工不必上課，而且只能拍照，不可以碰觸或採集。
      - id: b2-exam-3-l5-3
        prompt: La mayoría de los colaboradores del proyecto son…
        answer: jubilados.
        distractors: [estudiantes., pescadores.]
        evidence: dos de cada tres participantes son personas que ya han terminado su vida laboral
        explanation: 三分之二的參與者「已經結束職業生涯」，也就是退休人士。以大學生為主只是團隊原先的設想（**dábamos por hecho**）；向漁民宣傳的成效則相當有限。
      - id: b2-exam-3-l5-4
        prompt: Al principio, el problema fue que los participantes…
        answer: no informaban de la ausencia de medusas.
        distractors: [no sabían distinguir unas especies de otras., enviaban datos falsos para gastar bromas.]
        evidence: la gente solo nos escribía cuando veía medusas
        explanation: 大家只在看到水母時才回報，不知道「零」也是重要的數據。認錯物種是同行的顧慮，實際上十次有九次正確；惡作劇的人（**bromistas**）也幾乎沒有。
      - id: b2-exam-3-l5-5
        prompt: Gracias a los datos reunidos, ha sido posible…
        answer: prever dónde aparecerán las medusas.
        distractors: [demostrar que las medusas van en aumento., mantener las medusas lejos de las playas.]
        evidence: calcular con dos días de antelación a qué playas van a llegar
        explanation: 團隊能提前兩天（**con dos días de antelación**）算出水母會漂到哪些海灘。要斷定水母變多，還需要幾十年的觀測；她也明說無法阻止水母靠岸。
      - id: b2-exam-3-l5-6
        prompt: Para no perder voluntarios, la bióloga recomienda…
        answer: compartir con ellos los resultados.
        distractors: [fomentar la competición entre ellos., agradecerles su labor con regalos.]
        evidence: Lo que funcionó fue enviarles cada mes una carta explicando qué habíamos averiguado gracias a sus fotografías
        explanation: 真正有效的做法，是每個月告訴志工他們的照片帶來了什麼發現。送衣服和公布排行榜都試過，但毫無效果（**no sirvió de nada**）。
writing:
  - id: b2-exam-3-w1
    prompts:
      - instructions:
          es: "Usted vive en Torremar del Cabo y un familiar suyo acude al centro de día para mayores de la localidad. Escuche una noticia sobre el futuro de ese centro, tome notas y escriba una carta a la alcaldesa para expresar su desacuerdo."
          zh: "你住在 Torremar del Cabo，有位家人平日會去當地的長者日間照顧中心。請聽一則關於這間中心未來去向的新聞並做筆記，然後寫一封信給市長，表達你的反對意見。"
        script:
          - { speaker: Locutor, voice: male, text: "El Ayuntamiento de Torremar del Cabo ha anunciado que el centro de día Las Moreras cerrará sus puertas el próximo treinta de junio. El centro, inaugurado hace veintidós años, atiende de ocho de la mañana a seis de la tarde a sesenta personas mayores, que reciben allí comida, ejercicios de memoria y rehabilitación." }
          - { speaker: Locutor, voice: male, text: "Según la alcaldesa, el tejado del edificio necesita una reforma de trescientos mil euros que el municipio no puede asumir. Como alternativa, se ofrecerá a los usuarios una plaza en un centro privado situado a treinta y cinco kilómetros. El Ayuntamiento pagará el autobús durante el primer año, pero la cuota mensual pasará de ciento cincuenta a doscientos ochenta euros y los mayores estarán de vuelta en casa a las tres de la tarde." }
          - { speaker: Locutor, voice: male, text: "Las familias, que aseguran haberse enterado por la prensa, temen que muchos ancianos no soporten el viaje diario y acaben quedándose solos en casa. Además, las catorce trabajadoras del centro perderán su empleo. Por su parte, la asociación de vecinos recuerda que la antigua escuela lleva dos años vacía y en buen estado, y que el presupuesto de las fiestas de verano acaba de duplicarse. La decisión definitiva se votará dentro de tres semanas. Hasta entonces, los ciudadanos pueden presentar sus opiniones por escrito." }
        requiredPoints:
          - { es: "Preséntese e indique el motivo de su carta.", zh: "自我介紹，並說明寫信的目的。" }
          - { es: "Explique cómo afectaría el cierre a su familia.", zh: "說明中心關閉會對你的家庭造成什麼影響。" }
          - { es: "Valore la alternativa que ofrece el Ayuntamiento.", zh: "評論市政府提出的替代方案。" }
          - { es: "Proponga otras soluciones.", zh: "提出其他解決辦法。" }
          - { es: "Haga una petición concreta y despídase formalmente.", zh: "提出具體的請求，並以正式的用語結尾。" }
        modelAnswer: |-
          Estimada señora alcaldesa:

          Me llamo Inés Lin y resido en Torremar desde hace doce años. Me dirijo a usted para expresar mi desacuerdo con el cierre del centro de día Las Moreras.

          Mi suegro, de ochenta y cuatro años, acude allí a diario y, gracias a la rehabilitación, ha vuelto a caminar. Si el centro cerrara, yo tendría que reducir mi jornada laboral para atenderlo por las tardes.

          La alternativa que ustedes plantean no me parece aceptable. No solo obliga a personas muy frágiles a recorrer setenta kilómetros diarios, sino que casi duplica la cuota. Además, nadie ha aclarado quién pagará el transporte a partir del segundo año.

          Comprendo que la reforma sea costosa. No obstante, podría financiarse con parte del presupuesto de las fiestas. Otra posibilidad sería trasladar el servicio a la antigua escuela, lo cual permitiría conservar los catorce empleos.

          Por todo ello, le ruego que reciba a las familias antes de que se celebre la votación.

          Atentamente,
          Inés Lin
  - id: b2-exam-3-w2
    prompts:
      - instructions:
          es: "Usted colabora con una revista universitaria de Zaragoza, que ha preguntado a ochocientos estudiantes cómo se informan de la actualidad. Escriba un artículo en el que comente los resultados que muestra el gráfico."
          zh: "你為薩拉戈薩的一份大學刊物撰稿。這份刊物訪問了八百名學生，了解他們如何得知時事。請寫一篇文章，評論圖表呈現的結果。"
        chart:
          title: ¿Cuál es su principal fuente de noticias?
          bars:
            - { label: Redes sociales, percent: 48 }
            - { label: Prensa digital, percent: 20 }
            - { label: Televisión, percent: 15 }
            - { label: Familiares y amigos, percent: 10 }
            - { label: Radio, percent: 5 }
            - { label: Prensa en papel, percent: 2 }
        requiredPoints:
          - { es: "Introduzca el tema y comente la importancia de estar bien informado.", zh: "帶出主題，並談談掌握正確資訊的重要性。" }
          - { es: "Compare los porcentajes de las distintas fuentes.", zh: "比較各種消息來源所占的百分比。" }
          - { es: "Destaque el dato que le parezca más llamativo.", zh: "指出你認為最值得注意的數據。" }
          - { es: "Dé su opinión sobre las causas y los riesgos de esta situación.", zh: "針對這個現象的成因與風險，表達你的看法。" }
          - { es: "Elabore una conclusión.", zh: "寫出結論。" }
        modelAnswer: |-
          La actualidad cabe en el bolsillo

          Estar bien informado es imprescindible para participar en la sociedad. Pero ¿dónde buscan las noticias los universitarios? Nuestra revista se lo ha preguntado a ochocientos estudiantes.

          Según la encuesta, casi la mitad recurre principalmente a las redes sociales. A gran distancia se sitúan la prensa digital, elegida por uno de cada cinco, y la televisión, con un 15 %. Cierran la lista la radio y los periódicos impresos.

          Lo más llamativo es que el 10 % se informe a través de familiares y amigos, un porcentaje superior al de la radio y el papel juntos.

          A mi juicio, el éxito de las redes se debe a que son gratuitas, rápidas y entretenidas. Sin embargo, en ellas cualquiera puede publicar una mentira sin que nadie la compruebe. Además, suelen mostrarnos únicamente opiniones parecidas a las nuestras.

          En conclusión, no se trata de renunciar a las redes, sino de utilizarlas con espíritu crítico. Convendría, por tanto, que la universidad nos enseñara a contrastar lo que leemos.
      - instructions:
          es: "Usted escribe un blog sobre la vida en Alicante y el viernes pasado asistió a la actividad de este anuncio. Escriba una entrada en la que cuente su experiencia y la valore."
          zh: "你經營一個介紹阿利坎特生活的部落格，上週五參加了這則廣告中的活動。請寫一篇貼文，敘述你的經驗並加以評論。"
        passage:
          title: La ciencia sale a la calle
          text: |-
            Este viernes, de seis de la tarde a doce de la noche, más de cien investigadores cambian el laboratorio por el puerto de Alicante. Habrá experimentos para todas las edades, charlas de diez minutos, una exhibición de robots submarinos y observación de la Luna con telescopios. Ven con tu familia o tus amigos y pregunta lo que siempre has querido saber. Entrada gratuita. Talleres con plazas limitadas, por orden de llegada.
        requiredPoints:
          - { es: "Explique en qué consistía la actividad y por qué decidió asistir.", zh: "說明這是什麼樣的活動，以及你為什麼決定參加。" }
          - { es: "Describa el ambiente y cuente qué fue lo que más le gustó.", zh: "描述現場的氣氛，並說說你最喜歡的部分。" }
          - { es: "Valore la organización y sugiera alguna mejora.", zh: "評論活動的安排，並提出改進的建議。" }
          - { es: "Opine sobre la utilidad de acercar la ciencia al público.", zh: "談談你認為向大眾推廣科學有什麼用處。" }
        modelAnswer: |-
          Una noche entre científicos

          El viernes pasado, un centenar de investigadores convirtió el puerto en un enorme laboratorio al aire libre. Confieso que fui únicamente porque mi sobrina insistió en que la acompañara, ya que las ciencias nunca se me han dado bien.

          Nada más llegar, me sorprendió lo animado que estaba todo: había niños con bata, abuelos haciendo preguntas y jóvenes aplaudiendo a unos robots submarinos. Lo que más me impresionó fue observar la Luna. Una astrónoma nos describió sus cráteres como si fueran las calles de su barrio.

          En cuanto a la organización, las charlas fueron puntuales y amenas. No obstante, esperamos casi una hora para entrar en un taller y al final nos quedamos sin plaza. Si se hubiera podido reservar por internet, nos habríamos ahorrado el disgusto. Ojalá lo tengan en cuenta.

          Aun así, considero que estas iniciativas son fundamentales, puesto que despiertan vocaciones y demuestran para qué sirve invertir en investigación. Si se repite el año que viene, ¡no os la perdáis!
