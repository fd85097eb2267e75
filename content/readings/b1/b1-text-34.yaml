id: b1-text-34
level: B1
type: email
topic: nature
titleEs: Su fachada tendrá que esperar hasta octubre
titleZh: 您的外牆得等到十月
paragraphs:
  - - es: "Estimado don Gabriel:"
      zh: 加夫列爾先生，您好：
  - - es: Esta mañana he ido a su casa de Cazorla para empezar a pintar, como habíamos quedado.
      zh: 今天早上我依約到您在卡索爾拉的房子，準備開始油漆。
    - es: Estaba a punto de abrir el primer bote cuando algo me ha pasado volando junto a la oreja.
      zh: 我正要打開第一桶漆，就有個東西從我耳邊飛了過去。
    - es: Usted cree que la casa está vacía desde que se fue a Madrid, pero debajo del tejado viven diecisiete familias.
      zh: 您以為自從您搬去馬德里，房子就一直空著，其實屋簷下住了十七戶人家。
  - - es: Son aviones, unos pájaros blancos y negros que se parecen mucho a las golondrinas.
      zh: 牠們是毛腳燕，一種黑白相間、和家燕長得很像的鳥。
    - es: Pasan el invierno en África y en primavera suelen volver al mismo lugar.
      zh: 牠們在非洲過冬，春天通常會回到同一個地方。
    - es: Para construir un solo nido necesitan alrededor de mil bolitas de barro, que traen en el pico una a una.
      zh: 光是築一個巢，就需要大約一千顆小泥球，全是用嘴一顆一顆銜來的。
    - es: Yo, que he sido albañil, no soy capaz de destruir un trabajo así.
      zh: 我自己當過泥水師傅，這樣的工程我實在拆不下手。
  - - es: Le aviso, además, de que no le servirá de nada llamar a otro pintor.
      zh: 另外也先跟您說一聲，找別的油漆師傅也沒有用。
    - es: Se trata de una especie protegida y está prohibido quitar los nidos sin autorización, incluso cuando están vacíos.
      zh: 這是受保護的物種，未經許可不得拆除鳥巢，就算是空巢也一樣。
    - es: La multa podría ser bastante más alta que mi presupuesto.
      zh: 罰款可能比我的報價還高出不少。
  - - es: Le propongo cambiar el orden del trabajo.
      zh: 我建議把施工順序調換一下。
    - es: Ahora pintaré las habitaciones y en octubre, cuando los pájaros se vayan, haré la fachada con cuidado de no tocar los nidos.
      zh: 我現在先漆房間，等十月鳥飛走了再漆外牆，並且小心不碰到鳥巢。
    - es: El precio será el mismo.
      zh: 價錢不變。
    - es: Es verdad que estos vecinos ensucian bastante, pero puedo colocar una tabla debajo de los nidos para que no caiga nada sobre la pared ni sobre las visitas.
      zh: 這些鄰居的確滿會弄髒環境的，不過我可以在鳥巢下方裝一塊木板，免得有東西掉在牆上或客人身上。
  - - es: Piense también que ellos pagan el alquiler a su manera, porque cada uno se come cientos de insectos al día.
      zh: 您也不妨這麼想：牠們是用自己的方式在付房租，因為每一隻一天都能吃掉好幾百隻昆蟲。
    - es: La señora de enfrente me ha contado que esa es la única calle del barrio donde se puede cenar al aire libre sin mosquitos.
      zh: 對面的太太告訴我，這一帶只有那條街，在戶外吃晚飯不會有蚊子。
  - - es: Dígame si está de acuerdo y mañana mismo empiezo por la cocina.
      zh: 請告訴我您是否同意，可以的話我明天就從廚房開始。
  - - es: Un saludo,
      zh: 祝好
    - es: Raúl Quesada
      zh: 勞爾．克薩達
explanation: 油漆師傅 Raúl 發現屋簷下有鳥巢，寫信向屋主說明外牆為什麼不能馬上動工，並提出替代方案。卡索爾拉是哈恩省的山城；在西班牙，燕子和牠們的巢都受法律保護。閱讀時可以找找看，他用了哪些情感、法律和實際上的理由來說服屋主。
learningPoints:
  - "**avión** 除了「飛機」，也是一種鳥的名字（毛腳燕）；**golondrina** 是「家燕」，**nido** 是「巢」，**pico** 是「鳥嘴」。"
  - "**como habíamos quedado** 是「照我們先前說好的」，quedar 在這裡指「約定」。"
  - "**presupuesto** 是師傅施工前開的「報價、估價單」，也有「預算」的意思。"
  - "**se trata de** 用來說明「這是……」，這個句型不能加主詞。"
grammarNotes:
  - grammarId: periphrases-inchoative
    note: 「**Estaba a punto de** abrir el primer bote cuando…」：estar a punto de 表示「正要……」，常接 cuando 帶出打斷它的事。
  - grammarId: parecer-constructions
    note: 「**se parecen** mucho **a** las golondrinas」：parecerse a 是「長得像」，反身代名詞和介系詞 a 都不能少。
  - grammarId: future-simple
    note: 「Ahora **pintaré** las habitaciones」「**haré** la fachada」：用簡單未來式提出承諾；hacer 的字根不規則，是 har-。
questions:
  - id: b1-text-34-q1
    prompt: ¿Qué ha descubierto Raúl al llegar a la casa?
    answer: Que unas aves se han instalado en ella.
    distractors:
      - Que varias personas viven allí sin permiso.
      - Que el tejado necesita una reparación.
    evidence: Son aviones, unos pájaros blancos y negros
    explanation: 「十七戶人家」是玩笑話，下一段就說明那是鳥，不是人；信中只說鳥住在屋簷下，沒說屋頂需要修理。
  - id: b1-text-34-q2
    prompt: ¿Qué solución propone el pintor?
    answer: Ocuparse primero del interior.
    distractors:
      - Retirar los nidos en otoño.
      - Pasarle el trabajo a un compañero.
    evidence: Ahora pintaré las habitaciones
    explanation: 他要先漆室內，十月再漆外牆；到時候他也不會動鳥巢，而且他明說找別的師傅也沒用。
  - id: b1-text-34-q3
    prompt: Según Raúl, ¿qué ventaja tienen estos «vecinos»?
    answer: Gracias a ellos hay menos insectos.
    distractors:
      - Mantienen siempre limpia la pared.
      - Atraen a muchos visitantes al barrio.
    evidence: cada uno se come cientos de insectos al día
    explanation: 這些鳥吃掉大量昆蟲，街上因此沒有蚊子；牠們其實會弄髒牆面，信中也沒說牠們吸引遊客。
