id: b2-text-24
level: B2
type: other
topic: character
titleEs: Postal de un cabezota arrepentido
titleZh: 老頑固的認錯明信片
paragraphs:
  - - es: "Querido Salvador:"
      zh: 親愛的薩爾瓦多：
  - - es: Tenías razón.
      zh: 你是對的。
    - es: Ahí lo tienes, de mi puño y letra y sin sobre, tal como exigía la apuesta, para que puedan leerlo el cartero y tu portera.
      zh: 喏，照打賭時說好的，我親筆寫下，而且不裝信封，好讓郵差和你家大樓的管理員都看得到。
    - es: Hay un astronauta tallado en una puerta de la Catedral Nueva de Salamanca; si le das la vuelta a la postal, lo verás flotando tan tranquilo.
      zh: 薩拉曼卡新主教座堂的一道門上，確實刻著一個太空人；把明信片翻過來，你就會看到他悠哉地飄在那裡。
    - es: Lo añadieron durante una restauración en 1992, detalle que me habrías explicado en Nochebuena si yo te hubiera dejado terminar alguna frase.
      spoken: Lo añadieron durante una restauración en mil novecientos noventa y dos, detalle que me habrías explicado en Nochebuena si yo te hubiera dejado terminar alguna frase.
      zh: 那是 1992 年整修時加上去的；平安夜那天，要是我肯讓你把任何一句話說完，你早就告訴我了。
  - - es: Ya sé que me enseñaste fotos y que yo las declaré trucadas.
      zh: 我知道你給我看過照片，而我一口咬定是合成的。
    - es: Reconozco también que no he conducido cuatrocientos kilómetros para salir de dudas, sino para fotografiar la piedra vacía y dejarte en ridículo delante de toda la familia.
      zh: 我也承認，我開了四百公里的車，並不是為了弄清真相，而是想拍下那塊空無一物的石頭，讓你在全家人面前出醜。
    - es: Cuando lo vi, con su casco y sus botas, me puse tan colorado que una turista me ofreció agua.
      zh: 當我看到他戴著頭盔、穿著靴子出現在那裡，我的臉紅到有位觀光客問我要不要喝水。
    - es: Aun así, estuve diez minutos intentando convencer al guía de que era un apicultor.
      zh: 即使如此，我還是花了十分鐘，想說服導遊那是個養蜂人。
  - - es: Tu hermana, que lleva treinta años aguantándome, no soltó el «te lo dije» que yo esperaba.
      zh: 你妹妹忍受我三十年了，她並沒有如我所料地丟出一句「我早就跟你說了」。
    - es: Se limitó a comentar, mientras comíamos, que hace tiempo que los chicos no me llevan la contraria, y no porque los convenza, sino porque los canso.
      zh: 她只是在吃午飯時提到，孩子們很久沒有跟我唱反調了，不是因為我說服了他們，而是因為我讓他們很累。
    - es: Lo dijo sin ningún rencor, que es lo que más duele.
      zh: 她說這話時毫無怨氣，這才最教人難受。
    - es: Yo siempre me había tenido por un hombre de principios firmes, y resulta que me he vuelto, simplemente, un señor con el que no compensa hablar.
      zh: 我一向自認是個有原則的人，到頭來卻只是變成了一個別人覺得不值得費唇舌的老頭。
  - - es: He pasado la tarde dando vueltas por la Plaza Mayor y pensando en lo absurdo que es llevar cuatro meses sin dirigirte la palabra.
      zh: 我整個下午都在主廣場繞圈子，想著四個月不跟你說話是多麼荒謬。
    - es: Tú, que eres un pedazo de pan, hasta me llamaste por mi cumpleaños, y yo mandé decir que estaba en la ducha.
      zh: 你這個老好人，我生日那天還打電話來，我卻叫人說我在洗澡。
    - es: Perdóname, cuñado.
      zh: 大舅子，原諒我吧。
    - es: El domingo te invito a comer donde tú elijas, y prometo no discutir ni con el camarero.
      zh: 星期天我請你吃飯，地方隨你挑，我保證連跟服務生都不爭。
  - - es: Un abrazo de este hombre nuevo,
      zh: 改頭換面的我給你一個擁抱
    - es: David
      zh: 大衛
  - - es: "Posdata: dijiste que estaba en la fachada principal y está en una puerta lateral, de modo que, en rigor, se trata de un empate."
      zh: 附註：你說它在正面，其實是在側門，所以嚴格說來，我們算是平手。
explanation: 固執的大衛和太太的哥哥打賭輸了，依約寄明信片公開認錯。薩拉曼卡新主教座堂始建於十六世紀，門上卻真的有一個太空人浮雕，是現代整修時加上的。信中很少直接用形容詞描述個性，而是透過行為來呈現；讀到最後的附註，再判斷他是否真的變了。
learningPoints:
  - "**cabezota** 是口語的「頑固的人」，陰陽性同形；較中性的說法是 **terco** 或 **testarudo**。"
  - "**ser un pedazo de pan** 形容人心地非常善良，相當於「老好人」。"
  - "**llevar la contraria a alguien** 是「跟某人唱反調」；**no dirigir la palabra a alguien** 是「不跟某人說話」。"
  - "**tenerse por** 加名詞或形容詞，表示「自認為是……」。"
  - "**de mi puño y letra** 是「我親筆寫的」。"
grammarNotes:
  - grammarId: change-verbs-identity
    note: 「**me he vuelto**, simplemente, un señor con el que no compensa hablar」：volverse 表示個性上持久、多半非自願的改變；一時臉紅則用 ponerse。
  - grammarId: cause-negated
    note: 「**no porque** los **convenza**, **sino porque** los **canso**」：被否定的原因用虛擬式，真正的原因用陳述式。
  - grammarId: neuter-lo
    note: 「pensando en **lo absurdo que** es」：lo 加形容詞再加 que，強調程度，意思是「有多麼……」。
questions:
  - id: b2-text-24-q1
    prompt: ¿Con qué propósito viajó David a Salamanca?
    answer: Para demostrar que su cuñado se equivocaba.
    distractors:
      - Para aclarar algo de lo que no estaba seguro.
      - Para cumplir el castigo fijado en una apuesta.
    evidence: no he conducido cuatrocientos kilómetros para salir de dudas, sino para fotografiar la piedra vacía y dejarte en ridículo
    explanation: 他想拍下沒有太空人的石頭，證明對方錯了。他明說自己不是去解開疑問的，因為他根本不懷疑；打賭的處罰是寄明信片，不是這趟旅行。
  - id: b2-text-24-q2
    prompt: Según la mujer de David, sus hijos…
    answer: han renunciado a discutir con él.
    distractors:
      - han acabado pensando igual que él.
      - han heredado su mal carácter.
    evidence: hace tiempo que los chicos no me llevan la contraria, y no porque los convenza, sino porque los canso
    explanation: 孩子不再反駁他，是因為累了而放棄爭論。no porque los convenza 否定了「被他說服」；信中也沒有說孩子的個性像他。
  - id: b2-text-24-q3
    prompt: ¿Qué revela la posdata sobre David?
    answer: Que le sigue costando darse por vencido.
    distractors:
      - Que se arrepiente de la invitación a comer.
      - Que todavía duda de que la figura exista.
    evidence: de modo que, en rigor, se trata de un empate
    explanation: 他才剛自稱改頭換面，就抓住位置的小細節硬說是平手，可見還是不肯認輸。附註沒有提到請客；他已親眼看到浮雕，爭的只是它在哪道門上。
