id: b2-text-17
level: B2
type: other
topic: arts
titleEs: La noche en que un trovero me dejó sin palabras
titleZh: 即興詩人讓我啞口無言的那一夜
paragraphs:
  - - es: Los que seguís este blog sabéis que llevo diez años improvisando rap por las plazas de Murcia y que la modestia no es lo mío.
      zh: 有在追這個部落格的各位都知道，我在莫夫西亞的各個廣場即興饒舌已經十年，而且謙虛向來不是我的強項。
    - es: Pues bien, el sábado me dio una paliza sobre un escenario un agricultor de ochenta y dos años, y prefiero contároslo yo antes de que os llegue el vídeo.
      zh: 好啦，星期六我在舞台上慘敗給一位八十二歲的農夫；趁影片還沒傳到你們手上，我寧可自己先招了。
  - - es: Me habían invitado a las fiestas de un pueblo para enfrentarme a un trovero.
      zh: 有個村子辦節慶，邀我去和一位傳統即興詩人對戰。
    - es: Por si no lo sabéis, el trovo es un duelo de poesía improvisada que se canta con acompañamiento de guitarra y que se hizo muy popular entre los mineros y campesinos de esta tierra.
      zh: 怕你們不知道，先說明一下：「特羅沃」是一種用吉他伴奏演唱的即興詩對決，曾在本地的礦工和農民之間大為流行。
    - es: Yo lo tenía por una pieza de museo y, si acepté, fue porque pagaban la cena.
      zh: 我一直把它當成博物館裡的老古董，之所以答應，只是因為他們請吃晚餐。
    - es: Hasta me propuse no ser demasiado cruel con aquel abuelito, Andrés, al que tuvieron que ayudar a subir los escalones.
      zh: 我甚至打定主意，別對那位連上台階都要人扶的安德烈斯老爺爺太狠。
  - - es: Empecé yo, soltando a toda velocidad un montón de rimas sobre su bastón.
      zh: 由我先開場，我拿他的拐杖做文章，連珠炮似的丟出一大串韻腳。
    - es: "Él me dejó terminar, miró mis vaqueros llenos de agujeros y cantó con toda la calma del mundo:"
      zh: 他等我唱完，看了看我滿是破洞的牛仔褲，不慌不忙地唱道：
    - es: «Mucho corres al cantar y no te entiendo ni jota; si me quieres tú ganar, ve primero a remendar esa ropa medio rota».
      zh: 「你唱起歌來像賽跑，我半個字也聽不到；要想贏我還太早，先回家把那破衣裳，一針一線補補好。」
    - es: La plaza se vino abajo y yo, por primera vez en mi vida, me quedé en blanco.
      zh: 整個廣場歡聲雷動，而我生平第一次腦中一片空白。
  - - es: Solo después comprendí lo difícil que es lo que hace.
      zh: 事後我才明白，他做的事有多難。
    - es: Nosotros podemos alargar una frase o disimular una rima floja con el ritmo; él dispone de cinco versos de ocho sílabas, y el público no le perdona ni una de más.
      zh: 我們可以把句子拉長，或用節奏掩飾押得勉強的韻；他卻只有五行、每行八個音節可用，多一個音節觀眾都不會放過。
    - es: "Durante la cena me reveló su truco: compone primero el último verso, que es el que hace daño, y construye los otros cuatro mientras los va cantando."
      zh: 吃晚餐時他向我透露了訣竅：先想好最有殺傷力的最後一行，其餘四行再邊唱邊編。
  - - es: Le pregunté si no le molestaba que los jóvenes prefiriéramos el rap.
      zh: 我問他，我們年輕人比較喜歡饒舌，他會不會不高興。
    - es: «Al contrario, Lucas», me contestó, «yo creía que esto se moría conmigo, y resulta que solo se ha puesto una gorra».
      zh: 「正好相反，盧卡斯，」他回答，「我本來以為這門藝術會跟著我進棺材，沒想到它只是戴上了一頂棒球帽。」
  - - es: Hemos quedado en que los martes iré a su huerto a aprender a medir versos, a cambio de echarle una mano con los limoneros.
      zh: 我們說好了，以後每星期二我到他的果園學算詩句的音節，交換條件是幫他照顧檸檬樹。
    - es: La revancha será en septiembre y estáis todos invitados.
      zh: 雪恥戰訂在九月，歡迎大家都來。
    - es: Volveré a perder, pero con pantalones nuevos.
      zh: 我還是會輸，不過會穿著新褲子輸。
explanation: 饒舌歌手盧卡斯在部落格上用 vosotros 對讀者說話，自嘲如何敗給一位老農夫。trovo 是莫夫西亞（Murcia）等西班牙東南部地區的即興對唱，有點像台灣的褒歌。安德烈斯唱的是五行詩 quintilla，試著唸出聲音，找出 cantar、ganar、remendar 和 jota、rota 這兩組韻腳。
learningPoints:
  - "**verso** 是詩的「一行」，**rima** 是「韻」，**medir versos** 是計算每行的音節數。"
  - "**no entender ni jota** 是口語的「一個字也聽不懂」。"
  - "**dar una paliza** 原指「痛打」，用在比賽是「把對手打得落花流水」。"
  - "**venirse abajo** 的主詞是劇場或廣場時，指「歡聲雷動」；主詞是人時，則是「崩潰」。"
  - "**tener algo por** 是「把某事物看成……」：Lo tenía por una pieza de museo。"
grammarNotes:
  - grammarId: neuter-lo
    note: 「comprendí **lo difícil que** es」：lo＋形容詞＋que 強調程度，「有多麼難」；「no es **lo mío**」則是「不是我擅長的事」。
  - grammarId: change-verbs-state
    note: 「**me quedé en blanco**」：quedarse 表示受到某件事影響而陷入的狀態，這裡是腦中一片空白。
  - grammarId: appreciative-suffixes
    note: 「aquel **abuelito**」：字尾 -ito 通常表示親暱，這裡還透露出作者起初小看對手的心態。
questions:
  - id: b2-text-17-q1
    prompt: ¿Con qué actitud acudió Lucas al duelo?
    answer: Convencido de que su rival era inferior.
    distractors:
      - Ilusionado por conocer un arte que admiraba.
      - Nervioso por actuar ante un público nuevo.
    evidence: Hasta me propuse no ser demasiado cruel con aquel abuelito
    explanation: 他還打算手下留情，可見自認穩贏。他原本把 trovo 當成老古董，談不上欣賞；腦中一片空白是聽了對方的詩之後的事，事前並不緊張。
  - id: b2-text-17-q2
    prompt: ¿En qué consiste la técnica de Andrés?
    answer: En pensar el final antes que el resto de la estrofa.
    distractors:
      - En adaptar poemas que se ha aprendido de memoria.
      - En ocultar con la música las sílabas que le sobran.
    evidence: compone primero el último verso, que es el que hace daño
    explanation: 他先想好最後一行，再邊唱邊編前四行，所以不是背好的詩。靠節奏掩飾缺點的是饒舌歌手；他連一個音節都不能多。
  - id: b2-text-17-q3
    prompt: ¿Qué opina Andrés del rap?
    answer: Que mantiene viva su tradición bajo otra apariencia.
    distractors:
      - Que tiene la culpa de que el trovo esté desapareciendo.
      - Que da más importancia a la ropa que a la poesía.
    evidence: yo creía que esto se moría conmigo, y resulta que solo se ha puesto una gorra
    explanation: 「只是戴上了棒球帽」是比喻：即興對詩換了外表，在饒舌裡延續下去。他用 Al contrario 表明自己並不怪饒舌；提到帽子也不是在批評穿著。
