id: a2-text-09
level: A2
type: notice
topic: leisure
titleEs: Dos campeonas de mus buscan alumnos
titleZh: 兩位穆斯牌冠軍徵學生
paragraphs:
  - - es: ¿Tienes menos de treinta años y no sabes jugar al mus?
      zh: 你還不到三十歲，而且不會打穆斯牌嗎？
  - - es: Somos Susana y Sofía, y entre las dos tenemos ciento sesenta años.
      zh: 我們是蘇珊娜和蘇菲亞，兩個人加起來一百六十歲。
    - es: Hemos ganado once veces el campeonato del barrio y ya nos aburrimos, porque siempre jugamos contra los mismos señores.
      zh: 我們拿過十一次社區冠軍，現在覺得很無聊，因為對手永遠是那幾位先生。
    - es: Vitoria tiene hasta un museo de cartas, pero nuestros nietos solo juegan con el móvil.
      zh: 維多利亞連紙牌博物館都有，我們的孫子卻只會玩手機。
    - es: Por eso vamos a dar un curso para jóvenes.
      zh: 所以我們要為年輕人開一門課。
  - - es: El mus se juega por parejas, y para ganar no siempre hacen falta buenas cartas.
      zh: 穆斯牌是兩人一組對打，想贏不一定要有好牌。
    - es: Es más importante saber mentir y hablar con la cara.
      zh: 更重要的是會騙人，還要會用表情說話。
    - es: Por ejemplo, si cierras un ojo, tu compañero entiende que llevas una buena jugada.
      zh: 比方說，你眨一隻眼，搭檔就知道你手上的牌很好。
  - - es: Las clases son los miércoles de octubre, de seis a ocho, en la cafetería El Rey de Copas.
      zh: 上課時間是十月的每個星期三，六點到八點，地點在「聖杯國王」咖啡館。
    - es: Puedes venir solo o con un amigo; las cartas las ponemos nosotras.
      zh: 你可以自己來，也可以帶朋友來；紙牌由我們準備。
    - es: Los teléfonos se quedan en una caja hasta el final de la clase.
      zh: 手機一律放進盒子裡，下課才能拿。
    - es: El curso es gratis y nunca jugamos con dinero, pero la pareja que pierde paga los cafés.
      zh: 課程免費，我們也從不賭錢，不過輸的那一組要付咖啡錢。
    - es: Nosotras no pagamos uno desde hace nueve años.
      zh: 我們兩個已經九年沒付過半杯了。
explanation: 兩位老太太貼出告示，招收年輕人來學穆斯牌（mus）。這是西班牙很受歡迎的紙牌遊戲，一般認為源自巴斯克地區，四個人分成兩組，搭檔之間可以用固定的臉部暗號溝通。維多利亞以製造紙牌聞名，市內確實有一座紙牌博物館。
learningPoints:
  - "**cartas** 除了「信」，也指「紙牌」；「玩牌」是 jugar a las cartas。"
  - "**pareja** 不一定是情侶，也可以是兩人一組的搭檔；**por parejas** 是「兩兩一組」。"
  - "**hacer falta** 是「需要」，動詞跟著需要的東西變化：hacen falta buenas cartas。"
  - "**hasta** 在 tiene hasta un museo 裡是「甚至、連」，不是「直到」。"
grammarNotes:
  - grammarId: saber-conocer-poder
    note: 「no **sabes** jugar al mus」指學來的技能；「**Puedes** venir solo」則表示「可以」。
  - grammarId: ser-events
    note: 「Las clases **son** los miércoles de octubre… en la cafetería」：說活動在何時、何地舉行，用 ser。
  - grammarId: present-stem-changes
    note: 「si **cierras** un ojo」、「la pareja que **pierde**」：cerrar 和 perder 字根的 `e` 帶重音時變成 `ie`。
questions:
  - id: a2-text-09-q1
    prompt: ¿Por qué organizan el curso Susana y Sofía?
    answer: Porque quieren jugar con gente nueva.
    distractors:
      - Porque necesitan ganar algo de dinero.
      - Porque se lo han pedido sus nietos.
    evidence: ya nos aburrimos, porque siempre jugamos contra los mismos señores
    explanation: 她們老是和同一批人打牌，覺得膩了。課程免費，所以不是為了賺錢；孫子只顧玩手機，並沒有請她們開課。
  - id: a2-text-09-q2
    prompt: Según el aviso, ¿qué es muy importante en el mus?
    answer: Comunicarse sin palabras.
    distractors:
      - Decir siempre la verdad.
      - Jugar con los ojos cerrados.
    evidence: Es más importante saber mentir y hablar con la cara.
    explanation: 「用表情說話」就是不靠言語溝通。告示說要會騙人，而不是說實話；閉一隻眼只是給搭檔的暗號，不是閉著眼睛打牌。
  - id: a2-text-09-q3
    prompt: ¿Qué tienen que hacer los alumnos si no ganan?
    answer: Invitar a las bebidas.
    distractors:
      - Comprar cartas nuevas.
      - Pagar el curso.
    evidence: la pareja que pierde paga los cafés
    explanation: 輸的一組要付咖啡錢，也就是請大家喝飲料。紙牌由兩位老師準備，課程不論輸贏都免費。
