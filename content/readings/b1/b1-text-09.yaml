id: b1-text-09
level: B1
type: article
topic: leisure
titleEs: No se pelean, están jugando a la morra
titleZh: 他們不是在吵架，是在划拳
paragraphs:
  - - es: La primera noche que Lorena Gil pasó en un pueblo de la sierra de Albarracín, en Teruel, estuvo a punto de llamar a la policía.
      zh: 蘿蕾娜．希爾在特魯埃爾省阿爾瓦拉辛山區一個村子度過的第一晚，差一點就報警了。
    - es: Debajo de su ventana, dos hombres se gritaban y movían los puños mientras otros diez los miraban sin hacer nada.
      zh: 她的窗戶底下有兩個男人互相大吼、揮著拳頭，旁邊十個人卻只是看著。
    - es: «Ya tenía el móvil en la mano cuando me di cuenta de que solo decían números», recuerda.
      zh: 她回憶說：「我手機都拿在手上了，才發現他們喊的全是數字。」
  - - es: Estaban jugando a la morra, un juego antiquísimo que también se conserva en otras zonas del sur de Europa.
      zh: 他們玩的是「莫拉拳」，一種非常古老的遊戲，南歐其他一些地區也還保留著。
    - es: Las reglas se aprenden en un minuto.
      zh: 規則一分鐘就學得會。
    - es: Dos personas enseñan a la vez los dedos que quieren de una mano y, en ese mismo momento, cada una grita un número.
      zh: 兩個人同時伸出一隻手，愛比幾根手指就比幾根，並在同一瞬間各喊一個數字。
    - es: Consigue un punto la que adivina cuántos dedos hay en total.
      zh: 誰猜中手指的總數，誰就得一分。
  - - es: Parece cuestión de suerte, pero Iván Soriano, cuatro veces campeón del pueblo, no cree que la suerte tenga mucha importancia.
      zh: 這看起來像是碰運氣，但拿過四次全村冠軍的伊凡．索里亞諾不認為運氣有多重要。
    - es: «Cuando vamos deprisa, todos repetimos los mismos movimientos sin querer, y el buen jugador los descubre enseguida», explica.
      zh: 他解釋：「速度一快，每個人都會不自覺地重複同樣的動作，高手馬上就能看穿。」
    - es: Él aprendió de su abuelo, un pastor que se entretenía así con sus compañeros porque no hacían falta cartas, mesa ni dinero.
      zh: 他是跟爺爺學的；爺爺是牧羊人，常和同伴這樣打發時間，因為不需要紙牌、桌子，也不用花錢。
  - - es: Hace veinte años, en el pueblo solo jugaban algunos hombres mayores.
      zh: 二十年前，村裡只剩幾位老先生在玩。
    - es: Hoy, en cambio, el campeonato de las fiestas de agosto reúne a más de sesenta personas, y entre ellas hay muchas mujeres y adolescentes.
      zh: 如今，八月節慶的比賽卻能吸引六十多人參加，其中有不少女性和青少年。
  - - es: Lorena, que había llegado para trabajar un solo curso como maestra, lleva ya seis años allí y usa la morra para enseñar a sumar.
      zh: 蘿蕾娜當初只打算來教一學年的書，現在已經待了六年，還用莫拉拳教加法。
    - es: El verano pasado llegó a la final contra Iván.
      zh: 去年夏天，她打進決賽，對上了伊凡。
    - es: «Perdí la partida y la voz, pero ya sé que siempre saca tres dedos cuando se pone nervioso».
      zh: 「我輸了比賽，嗓子也啞了，不過我已經知道，他一緊張就一定出三根手指。」
explanation: 這篇報導從一場誤會談起，介紹特魯埃爾山區的傳統遊戲 la morra，玩法和台灣的划拳很相似。全文依序是趣事、規則、訣竅、現況，最後回到開頭的人物；結尾那句話正好印證了冠軍所說的訣竅。
learningPoints:
  - "**jugar a** 後面接遊戲或運動時要帶冠詞：jugar a la morra、jugar a las cartas。"
  - "**la partida** 是棋牌或遊戲的「一局」；球賽則是 **el partido**。"
  - "**ser cuestión de** 表示「是……的問題、取決於……」：cuestión de suerte、cuestión de tiempo。"
  - "**a la vez** 是「同時」；**sin querer** 是「不自覺地、不小心」。"
grammarNotes:
  - grammarId: periphrases-inchoative
    note: 「**estuvo a punto de llamar** a la policía」：estar a punto de 用簡單過去式，表示差一點就做了，但結果沒做。
  - grammarId: subjunctive-negated-opinion
    note: 「no cree que la suerte **tenga** mucha importancia」：creer 被否定時，子句用虛擬式。
  - grammarId: superlative-absolute
    note: 「un juego **antiquísimo**」：antiguo 加上 -ísimo 時拼法特殊，意思是「非常古老」。
questions:
  - id: b1-text-09-q1
    prompt: ¿Qué pensó Lorena en su primera noche en el pueblo?
    answer: Que había una pelea en la calle.
    distractors:
      - Que querían entrar por su ventana.
      - Que habían empezado las fiestas.
    evidence: dos hombres se gritaban y movían los puños
    explanation: 她看到兩個人互吼、揮拳，差點報警，可見以為有人在打架。那些人只是在她窗戶底下，並沒有要闖進來；她也沒把這一幕當成節慶活動。
  - id: b1-text-09-q2
    prompt: Según Iván, para ganar a la morra hay que…
    answer: observar las costumbres del otro.
    distractors:
      - gritar más fuerte que el contrario.
      - repetir siempre el mismo número.
    evidence: todos repetimos los mismos movimientos sin querer, y el buen jugador los descubre enseguida
    explanation: 高手會看穿對手不自覺重複的動作，也就是觀察對方的習慣。一再重複反而是弱點；他沒有提到音量。
  - id: b1-text-09-q3
    prompt: ¿Qué ha cambiado en el pueblo en los últimos veinte años?
    answer: Los jugadores son más variados.
    distractors:
      - Las reglas son más sencillas.
      - Los premios son más importantes.
    evidence: entre ellas hay muchas mujeres y adolescentes
    explanation: 從前只有老先生在玩，現在還有女性和青少年，參加的人更多元。文中沒說規則改變過，也沒有提到獎品。
