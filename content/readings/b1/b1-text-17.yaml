id: b1-text-17
level: B1
type: article
topic: arts
titleEs: Mil conciertos sin tocar una nota
titleZh: 上台一千場，一個音也沒彈
paragraphs:
  - - es: Julián Ortega ha subido más de mil veces a los mejores escenarios de Madrid, pero su nombre no aparece en ningún programa.
      zh: 胡利安．奧爾特加登上馬德里一流的舞台超過一千次，名字卻不曾出現在任何節目單上。
    - es: Es ese señor vestido de negro que se sienta a la izquierda del pianista y le pasa las páginas de la partitura.
      zh: 他就是那位一身黑衣、坐在鋼琴家左邊替他翻樂譜的先生。
    - es: «Si al salir alguien se acuerda de mí, es que lo he hecho mal», dice.
      zh: 他說：「散場時要是有人記得我，就表示我搞砸了。」
  - - es: De joven estudió piano durante doce años.
      zh: 他年輕時學了十二年鋼琴。
    - es: En casa tocaba de maravilla, pero delante del público le temblaban las manos y se quedaba en blanco.
      zh: 在家裡他彈得好極了，一面對觀眾卻雙手發抖，腦中一片空白。
    - es: Estaba a punto de abandonar la música cuando una profesora le pidió ayuda en un concierto.
      zh: 就在他快要放棄音樂時，一位老師請他在音樂會上幫忙。
    - es: Aquella noche descubrió que, si nadie lo miraba, era feliz en el escenario.
      zh: 那天晚上他發現，只要沒有人看他，他在舞台上就很快樂。
  - - es: Aunque parece sencillo, su trabajo exige muchísima concentración.
      zh: 這份工作看似簡單，其實需要極度專注。
    - es: Hay que leer cada nota, levantarse sin hacer ruido y mover la hoja en el momento justo, que no es el mismo para todos los músicos.
      zh: 他得讀每一個音符，無聲地起身，在最恰當的一刻翻頁，而這一刻每位演奏者都不一樣。
    - es: Unos lo avisan con la cabeza, mientras que otros solo respiran un poco más fuerte.
      zh: 有些人會點頭示意，有些人卻只是呼吸稍微重一點。
    - es: Además, Julián nunca lleva corbata, porque podría caer sobre las teclas, ni come ajo los días de concierto.
      zh: 此外，胡利安從不打領帶，免得垂到琴鍵上；有音樂會的日子也不吃大蒜。
  - - es: En treinta años solo ha cometido un error grave.
      zh: 三十年來，他只犯過一次嚴重的錯。
    - es: Fue con el pianista Diego Salas, que tocaba una pieza lenta de Granados.
      zh: 那次鋼琴家迪亞哥．薩拉斯正在彈葛拉納多斯的一首慢板曲子。
    - es: «Sonaba tan bien que cerré los ojos y me olvidé de levantarme», confiesa.
      zh: 他坦承：「實在太好聽了，我閉上眼睛，就忘了站起來。」
    - es: Salas tuvo que seguir de memoria, pero después le dijo que era la mejor crítica que había recibido en su vida.
      zh: 薩拉斯只好憑記憶彈下去，事後卻對他說，那是自己這輩子得過最好的樂評。
  - - es: Hoy muchos pianistas leen la música en una tableta y cambian de página con un pedal, así que a Julián lo llaman cada vez menos.
      zh: 如今許多鋼琴家用平板電腦看譜，踩踏板翻頁，找胡利安的人也就越來越少了。
    - es: Salas, sin embargo, no piensa sustituirlo.
      zh: 不過，薩拉斯並不打算換掉他。
    - es: «Ahí arriba uno se siente muy solo», explica, «y una pantalla no te dice en voz baja que todo va bien».
      zh: 他解釋：「人在台上是很孤單的，而螢幕不會小聲對你說一切都很順利。」
explanation: 這篇文化版的人物報導介紹音樂會上最不起眼的角色：翻譜員。文中提到的 Enrique Granados 是西班牙著名的作曲家兼鋼琴家，其餘人物則是虛構的。每一段各有一個重點：他是誰、如何入行、工作的難處、一次失誤、這一行的未來。
learningPoints:
  - "音樂會用語：**el escenario**（舞台）、**la partitura**（樂譜）、**la tecla**（琴鍵）、**la pieza**（樂曲）。"
  - "**quedarse en blanco** 是「腦中一片空白」，考試或上台時都用得到。"
  - "**de maravilla** 是「好極了」；**de memoria** 是「憑記憶」；**de joven** 是「年輕時」。"
  - "「犯錯」要說 **cometer un error**。"
  - "**la crítica** 是「評論」，可以是好評，不一定是批評。"
grammarNotes:
  - grammarId: concession-aunque-indicative
    note: 「**Aunque parece** sencillo, su trabajo exige muchísima concentración」：aunque 接陳述式，先承認一個事實，再說出相反的重點。
  - grammarId: connectors-contrast
    note: 「Unos lo avisan con la cabeza, **mientras que** otros solo respiran un poco más fuerte」：mientras que 用來對比兩種人。
  - grammarId: reported-statements
    note: 「le dijo que **era** la mejor crítica que **había recibido**」：轉述過去的話時，原本的 es 和 he recibido 要改成未完成過去式和過去完成式。
questions:
  - id: b1-text-17-q1
    prompt: ¿Por qué no llegó Julián a ser pianista profesional?
    answer: Se ponía muy nervioso al actuar.
    distractors:
      - Tenía una enfermedad en las manos.
      - No practicaba lo suficiente en casa.
    evidence: delante del público le temblaban las manos y se quedaba en blanco
    explanation: 他只有在觀眾面前才會手抖、腦中空白，這是怯場，不是手有毛病。他在家彈得很好，問題也不在練習不夠。
  - id: b1-text-17-q2
    prompt: En el concierto de Diego Salas, Julián se equivocó porque…
    answer: estaba disfrutando de la música.
    distractors:
      - tenía sueño y se quedó dormido.
      - no conocía bien aquella obra.
    evidence: Sonaba tan bien que cerré los ojos y me olvidé de levantarme
    explanation: 他閉上眼睛是因為聽得入迷，並不是睡著了；文中也沒說他不熟悉那首曲子。
  - id: b1-text-17-q3
    prompt: ¿Por qué sigue Salas trabajando con Julián?
    answer: Porque su compañía lo tranquiliza.
    distractors:
      - Porque ve mal las notas en la pantalla.
      - Porque no se acostumbra al pedal.
    evidence: una pantalla no te dice en voz baja que todo va bien
    explanation: Salas 說台上很孤單，而 Julián 能讓他安心。他沒有抱怨看不清楚螢幕，也沒說用不慣踏板。
