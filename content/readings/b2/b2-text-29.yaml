id: b2-text-29
level: B2
type: email
topic: leisure
titleEs: Dictamen sobre una partida sin terminar
titleZh: 一盤未完棋局的裁決書
paragraphs:
  - - es: "Estimado Diego:"
      zh: 迪亞哥先生您好：
  - - es: En los veinte años que llevo al frente de este club de juegos de mesa, nunca me habían consultado sobre una partida suspendida desde Nochebuena.
      zh: 我主持這個桌遊社二十年，還是第一次有人拿一盤從平安夜中斷至今的棋來問我。
    - es: Me impresiona que el tablero siga intacto en el comedor de su suegra y que la familia lleve tres meses comiendo en la cocina con tal de no mover una ficha.
      zh: 棋盤到現在還原封不動地擺在您岳母家的飯廳，全家人為了不動到任何一顆棋子，寧可在廚房吃三個月的飯，實在令我佩服。
  - - es: Resumo los hechos.
      zh: 我先整理事實經過。
    - es: Doña Fátima había formado una barrera que le cerraba a usted el paso, sacó un seis y se negó a abrirla, alegando que en su casa jamás se había hecho tal cosa.
      zh: 法蒂瑪女士用兩顆棋子築起路障，擋住了您的去路；她擲出六點，卻拒絕拆開路障，理由是她家從來沒有這種規矩。
    - es: Usted buscó las reglas en el móvil, las leyó en voz alta y pronunció la palabra «tramposa».
      zh: 您用手機查了規則，大聲唸出來，還說出了「作弊」兩個字。
    - es: Ahora me pide un certificado que le dé la razón, a ser posible con sello.
      zh: 現在您要我開一張證明，確認您是對的，最好還蓋上印章。
  - - es: Pues bien, si hubieran jugado en uno de nuestros torneos, ella habría tenido que abrir la barrera.
      zh: 這麼說吧，假如兩位是在本社的比賽中對弈，她的確必須拆開路障。
    - es: Ahora bien, casi nadie aprende un juego tradicional leyendo las instrucciones.
      zh: 不過，幾乎沒有人是看說明書學會傳統遊戲的。
    - es: Se aprende de una abuela, que a su vez lo aprendió de la suya, y cada familia va añadiendo normas para que el pequeño no llore o para que la tarde dure un poco más.
      zh: 大家都是跟奶奶學的，奶奶又是跟她的奶奶學的；每個家庭還會陸續加上自己的規矩，好讓老么不哭，或是讓午後時光再長一點。
    - es: Yo misma descubrí a los treinta años que soplar el dado no daba derecho a repetir la tirada.
      zh: 我自己就是到了三十歲才發現，對骰子吹一口氣並不能換來重擲的機會。
    - es: Hacer trampas no consiste en seguir una regla extraña, sino en cambiarla según convenga, y usted admite que, esa misma noche, su suegra le había permitido mantener una barrera en idénticas circunstancias.
      zh: 所謂作弊，並不是遵守一條奇怪的規則，而是看怎麼有利就怎麼改；而您自己也承認，當天晚上在一模一樣的情況下，岳母曾讓您保留路障。
    - es: No me consta que entonces sintiera usted la necesidad de consultar el móvil.
      zh: 就我所知，那時候您並不覺得有必要查手機。
  - - es: Por lo tanto, lamento comunicarle que no habrá certificado.
      zh: 因此，很遺憾地通知您，這張證明我不會開。
    - es: Permítame, a cambio, una observación.
      zh: 不過，請容我提出一點觀察。
    - es: Cuenta usted, dolido, que durante los primeros años ella era amabilísima y nunca le comía una ficha, mientras que ahora lo persigue por el tablero con la misma crueldad que a sus hijos.
      zh: 您委屈地提到，頭幾年她客氣得不得了，從來不吃您的棋子，現在卻滿棋盤追殺您，跟對付自己的孩子一樣毫不留情。
    - es: Yo que usted, no me quejaría, porque solo se deja ganar a las visitas.
      zh: 換作是我，就不會抱怨，因為只有對客人才需要放水。
  - - es: Preséntese el domingo con unos pasteles, retire lo dicho y tire el dado.
      zh: 請您星期天帶著點心登門，收回那句話，然後擲骰子。
    - es: En adelante, acuerden las reglas antes de empezar y, en caso de duda, que manden las de quien pone la mesa.
      zh: 今後請在開局前先講好規則；遇到疑義，就以主人家的規矩為準。
    - es: Por lo demás, he estudiado la fotografía que adjunta y, con barrera o sin ella, tiene usted la partida perdida.
      zh: 此外，我研究過您附上的照片，不管有沒有那道路障，這盤棋您都輸定了。
  - - es: Un cordial saludo,
      zh: 謹致問候，
    - es: Maite Urrutia, presidenta del club La Ficha Verde
      zh: 綠棋子桌遊社社長　瑪伊特．烏魯蒂亞
explanation: 迪亞哥和岳母為了棋規鬧僵，寫信請桌遊社的社長評理，這是社長的回信。他們下的是西班牙家家戶戶都會玩的十字棋，玩法類似飛行棋：兩顆同色的棋子停在同一格就形成路障，一般的規則是擲出六點必須拆開。信中模仿裁決書的口吻，語氣客氣卻處處帶刺；Pues bien 之後是讓步，Ahora bien 之後才是她真正的立場。
learningPoints:
  - "桌遊用語：**partida**（一局）、**tablero**（棋盤）、**ficha**（棋子）、**tirar el dado**（擲骰子）；吃掉對方的棋子和中文一樣用 **comer**。"
  - "**hacer trampas** 是「作弊」，作弊的人叫 **tramposo**。"
  - "**dar la razón a alguien** 是「認定某人有理」；**retirar lo dicho** 是「收回說過的話」。"
  - "**no me consta que** 加虛擬式是正式用語，表示「據我所知並沒有……」，這裡帶有諷刺的意味。"
  - "**Yo que usted** 加簡單條件式用來給建議，意思是「如果我是您」。"
grammarNotes:
  - grammarId: conditional-unreal-past
    note: 「si **hubieran jugado** en uno de nuestros torneos, ella **habría tenido** que abrir la barrera」：與過去事實相反的假設，言下之意是那盤棋並不是正式比賽。
  - grammarId: pero-vs-sino
    note: 「**no** consiste en seguir una regla extraña, **sino** en cambiarla」：先否定一種說法，再用 sino 提出正確的說法。
  - grammarId: periphrases-gradual
    note: 「cada familia **va añadiendo** normas」：ir 加現在分詞，表示一點一點累積的過程。
questions:
  - id: b2-text-29-q1
    prompt: ¿Con qué intención había escrito Diego al club?
    answer: Para obtener una prueba de que su protesta era justa.
    distractors:
      - Para inscribir a su familia en un torneo con árbitros.
      - Para saber cómo debía disculparse ante su suegra.
    evidence: me pide un certificado que le dé la razón
    explanation: 他想要一張證明，確認自己是對的。比賽只出現在社長的假設裡；登門道歉是社長主動給的建議，不是他來信的目的。
  - id: b2-text-29-q2
    prompt: ¿Por qué considera Maite que doña Fátima no hizo trampas?
    answer: Porque aplicó la misma norma cuando favorecía a su rival.
    distractors:
      - Porque su jugada también se admite en las competiciones.
      - Porque a su edad no se le puede exigir que recuerde las reglas.
    evidence: su suegra le había permitido mantener una barrera en idénticas circunstancias
    explanation: 社長認為看情況改規則才叫作弊，而岳母在規則對迪亞哥有利時也照樣遵守。這一步在社裡的比賽其實不被允許；信中也沒有拿年紀替她開脫。
  - id: b2-text-29-q3
    prompt: ¿Cómo interpreta Maite que la suegra juegue ahora sin piedad contra Diego?
    answer: Como una señal de que ya lo considera de la familia.
    distractors:
      - Como una venganza por el insulto de Nochebuena.
      - Como una muestra de que le cansan tantas visitas.
    evidence: solo se deja ganar a las visitas
    explanation: 只有對客人才會放水，岳母現在對他和對親生子女一樣狠，表示已經把他當成自己人。棋局從平安夜起就中斷了，可見她的轉變發生在那句話之前；visitas 在這裡指「客人」，不是說她厭倦有人來訪。
