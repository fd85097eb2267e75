id: b1-text-49
level: B1
type: email
topic: leisure
titleEs: La abuela se ha escapado en treinta y ocho minutos
titleZh: 奶奶三十八分鐘就逃出來了
paragraphs:
  - - es: "Hola, Víctor:"
      zh: 嗨，維克多：
  - - es: ¿Qué tal va esa gripe?
      zh: 你的流感好點了嗎？
    - es: Me pediste noticias de la sala de escape del sábado, así que siéntate.
      zh: 你要我告訴你星期六密室逃脫的情況，那你先坐穩了。
    - es: Como la reserva era para cuatro y no nos devolvían tu parte, buscamos un sustituto por toda Tarragona.
      zh: 因為訂的是四個人，你那一份又不能退費，我們找遍了塔拉戈納，想找人代替你。
    - es: La única persona libre era la abuela, que aceptó porque entendió que íbamos a ver un piso.
      zh: 唯一有空的是奶奶，而她會答應，是因為她以為我們要去看房子。
  - - es: El juego se llama «El despacho del espía» y está ambientado en los años sesenta.
      zh: 那個遊戲叫「間諜的書房」，背景設定在六〇年代。
    - es: Te encierran en una habitación y tienes una hora para encontrar las pistas y salir.
      zh: 你會被關進一個房間，要在一小時內找出線索逃出來。
    - es: Los primos y yo, que ya hemos hecho quince salas, sentamos a la abuela en un sillón y le dijimos que no tenía que hacer nada.
      zh: 我和堂弟妹已經玩過十五間密室了，就把奶奶安置在扶手椅上，跟她說什麼都不用做。
    - es: Veinte minutos después, seguíamos sin abrir el primer candado y ya no nos hablábamos.
      zh: 二十分鐘後，我們連第一個鎖都還沒打開，而且已經吵到互不講話。
  - - es: Entonces ella, que no soporta el desorden, se levantó y se puso a recoger.
      zh: 這時，受不了髒亂的她站起來，動手收拾房間。
    - es: Al doblar un abrigo, notó que el bolsillo estaba mal cosido y sacó una llave.
      zh: 摺一件大衣的時候，她發現口袋縫得不對勁，從裡面掏出了一把鑰匙。
    - es: Al poner derecho un cuadro, descubrió un número de teléfono.
      zh: 把一幅畫扶正的時候，又發現了一組電話號碼。
    - es: Nosotros apretábamos los agujeros de aquel aparato antiguo como locos, hasta que ella nos apartó, metió el dedo y giró el disco.
      zh: 我們對著那台老電話上的圓孔拚命猛按，直到她把我們推開，伸進手指，轉動了轉盤。
    - es: La última pista la encontró enseguida, dentro de un diccionario, porque allí era donde el abuelo escondía el tabaco.
      zh: 最後一條線索她一下子就在字典裡找到了，因為爺爺以前就是把香菸藏在那裡。
  - - es: Salimos en treinta y ocho minutos, el mejor tiempo del año.
      zh: 我們三十八分鐘就出來了，是今年的最佳成績。
    - es: El encargado, que lo había visto todo por las cámaras, nos dijo que nunca le habían dejado la sala tan limpia.
      zh: 店員從監視器看到了全部的過程，他說從來沒有客人玩完之後，房間還這麼乾淨。
    - es: Ella solo comentó que el piso era oscuro y que no nos convenía.
      zh: 奶奶只說，這間房子採光不好，不適合我們。
  - - es: Yo creía que se había aburrido, pero anoche me llamó para preguntar si había «más pisos de esos».
      zh: 我還以為她覺得很無聊，沒想到昨晚她打電話來，問還有沒有「那種房子」可以看。
    - es: He reservado uno de piratas para el día quince y, lo siento mucho, también es para cuatro.
      zh: 我已經訂了十五號的海盜主題，而且很抱歉，也是限四個人。
    - es: La abuela dice que te cuides y que no tengas prisa por curarte.
      zh: 奶奶要你好好保重，還說不用急著好起來。
  - - es: Un beso de tu hermana,
      zh: 愛你的姊姊
    - es: Ainhoa
      zh: 艾諾雅
explanation: Ainhoa 寫信告訴生病缺席的弟弟，臨時來湊人數的奶奶如何成了密室逃脫的高手。這是一封依時間順序敘事的家常信：簡單過去式推動情節，未完成過去式交代當時的狀況。留意「看房子」這個誤會在信中出現了三次，最後一句的關心也別有用意。
learningPoints:
  - 遊戲用語：**sala de escape**（密室逃脫）、**pista**（線索）、**candado**（掛鎖）、**encerrar**（把人關起來）。
  - "**estar ambientado en** 表示遊戲、小說或電影「以……為背景」。"
  - "**no soportar** 是「受不了」；**recoger** 後面沒有受詞時，常指「收拾、整理」。"
  - "**convenir** 是「對某人合適、有利」：no nos convenía 就是「不適合我們」。"
grammarNotes:
  - grammarId: temporal-al-mientras
    note: 「**Al doblar** un abrigo」「**Al poner** derecho un cuadro」：al 加原形動詞，表示「在做……的時候」。
  - grammarId: reported-requests
    note: 「La abuela dice que te **cuides** y que no **tengas** prisa」：decir que 轉達的是叮嚀或要求時，後面用虛擬式。
  - grammarId: se-impersonal
    note: 「Te **encierran** en una habitación」「no nos **devolvían** tu parte」：用第三人稱複數泛指店家，不必說出是誰。
questions:
  - id: b1-text-49-q1
    prompt: ¿Por qué participó la abuela en el juego?
    answer: Porque había quedado una plaza libre.
    distractors:
      - Porque le encantan las historias de espías.
      - Porque sus nietos querían hacerle un regalo.
    evidence: Como la reserva era para cuatro y no nos devolvían tu parte, buscamos un sustituto
    explanation: Víctor 生病，空出一個不能退費的名額；奶奶根本不知道要去玩遊戲，孫子們找她也只是為了湊人數，不是送禮。
  - id: b1-text-49-q2
    prompt: ¿Cómo encontró la abuela las primeras pistas?
    answer: Ordenando las cosas de la habitación.
    distractors:
      - Siguiendo los consejos del encargado.
      - Observándolo todo desde el sillón.
    evidence: se levantó y se puso a recoger
    explanation: 她是在摺大衣、扶正畫的時候發現線索的，那時已經離開扶手椅；店員只是看著監視器，沒有給提示。
  - id: b1-text-49-q3
    prompt: ¿Qué le da a entender Ainhoa a Víctor al final?
    answer: Que ha perdido su puesto en el equipo.
    distractors:
      - Que esperarán a que él esté bien para jugar.
      - Que la abuela quiere cambiarse de casa.
    evidence: lo siento mucho, también es para cuatro
    explanation: 下一場仍然只有四個名額，奶奶還要他別急著康復，可見位子已經是奶奶的了；日期已經訂好，不會等他，而「那種房子」指的是密室，不是真的要搬家。
