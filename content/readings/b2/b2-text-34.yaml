id: b2-text-34
level: B2
type: notice
topic: nature
titleEs: Este árbol está muerto y aquí se queda
titleZh: 這棵樹死了，而且會留在這裡
paragraphs:
  - - es: Aviso a los visitantes del Jardín del Soto Viejo, en Madrid
      zh: 馬德里「老河林花園」遊客須知
  - - es: En lo que va de año hemos recibido ciento doce mensajes en los que se nos advierte de que el álamo que tiene usted delante está seco.
      zh: 今年到目前為止，我們已經收到一百一十二則訊息，提醒我們您眼前這棵白楊樹枯死了。
    - es: Efectivamente, lo está.
      zh: 沒錯，它是枯死了。
    - es: Murió hace tres veranos, tras una larga sequía, y el hecho de que siga en pie no se debe a un descuido ni a la falta de presupuesto, sino a que nunca había estado tan lleno de vida.
      zh: 它在三年前的夏天死於一場長期乾旱，而它至今仍立在這裡，不是因為疏忽，也不是因為缺乏經費，而是因為它從來沒有像現在這樣充滿生命。
  - - es: A medida que los hongos ablandan la madera, van instalándose en ella larvas de escarabajo, de las cuales se alimentan los pájaros carpinteros.
      zh: 隨著真菌讓木頭變軟，甲蟲的幼蟲陸續住了進去，而啄木鳥就以這些幼蟲為食。
    - es: Estos suelen abrir un agujero nuevo cada primavera y dejan los antiguos a especies incapaces de excavar el suyo.
      zh: 啄木鳥通常每年春天鑿一個新洞，把舊洞留給不會自己挖洞的物種。
    - es: En el último recuento figuraban dos familias de herrerillos, una pareja de autillos y catorce murciélagos, cuya cena consiste, en parte, en los mosquitos que iban a picarle a usted.
      zh: 最近一次清點的名單上，有兩窩藍山雀、一對角鴞和十四隻蝙蝠，而蝙蝠的晚餐，有一部分正是原本要叮您的蚊子。
    - es: Dado que en los parques se acostumbra a retirar los árboles viejos, estos animales tienen tantas dificultades para encontrar vivienda como cualquier otro madrileño.
      zh: 由於公園通常會把老樹移除，這些動物找房子的難度，和其他馬德里居民不相上下。
  - - es: Comprendemos que a algunas familias les preocupe la seguridad.
      zh: 我們理解有些家庭會擔心安全問題。
    - es: Las ramas que podían desprenderse ya han sido cortadas, y el tronco se ha rebajado hasta los seis metros, de modo que, aunque se viniera abajo, caería dentro de la zona vallada.
      zh: 可能掉落的樹枝都已鋸除，樹幹也截短到六公尺，因此就算倒下，也會落在圍欄的範圍內。
    - es: No obstante, en caso de que se anuncien vientos fuertes, este camino permanecerá cerrado, al igual que el resto del jardín.
      zh: 儘管如此，如有強風預報，本步道仍將與園區其他區域一併封閉。
  - - es: Se ruega no saltar la valla, no arrancar la corteza y no llevarse la madera caída, que no es basura, sino el suelo de los próximos años.
      zh: 請勿翻越圍欄、剝除樹皮或帶走掉落的木頭；那些不是垃圾，而是未來幾年的土壤。
    - es: Entre marzo y julio, época de cría, queda prohibido reproducir cantos grabados para que las aves se asomen.
      zh: 三月至七月為繁殖期，禁止播放鳥鳴錄音引誘鳥類探頭。
    - es: Usted consigue una foto, pero ellas creen que ha llegado un rival y dejan de alimentar a sus pollos para salir a buscarlo.
      zh: 您得到的是一張照片，牠們卻以為來了對手，會丟下待哺的雛鳥出去找牠。
  - - es: Calculamos que el álamo tardará unos quince años en desaparecer del todo.
      zh: 我們估計，這棵白楊大約要十五年才會完全消失。
    - es: Dio sombra durante ochenta sin que nadie nos escribiera para mencionarlo; dejémosle terminar su trabajo en paz.
      zh: 它替大家遮蔭八十年，從來沒有人為此寫信給我們；就讓它安安靜靜地把工作做完吧。
  - - es: Teresa Olmedo, jefa de conservación
      zh: 保育組長　泰瑞莎．奧爾梅多
explanation: 這是一座虛構公園裡的解說告示，回應遊客對一棵枯樹的通報。告示先澄清誤會，再說明枯木的生態價值、安全措施和參觀規定。遇到 herrerillo（藍山雀）、autillo（角鴞）這類不認識的物種名稱時不必停下來，從上下文知道牠們是住在樹洞裡的動物就夠了。
learningPoints:
  - "**en lo que va de año** 是「今年到目前為止」，也可以換成 mes、semana 或 siglo。"
  - "**a medida que** 表示「隨著……」，兩件事同步逐漸進行。"
  - "**seguir en pie** 是「依然豎立著」，**venirse abajo** 則是「倒塌」。"
  - "樹的各部位：**tronco**（樹幹）、**rama**（樹枝）、**corteza**（樹皮）；植物 **seco** 就是「枯死的」。"
  - "**pollo** 不只是雞，也泛指各種鳥的「雛鳥」；**época de cría** 是「繁殖期」。"
grammarNotes:
  - grammarId: predicate-pronoun-lo
    note: 「Efectivamente, **lo está**」：中性的 lo 代替前一句的形容詞 seco，不能省略。
  - grammarId: concession-aunque-subjunctive
    note: 「**aunque se viniera** abajo, **caería** dentro de la zona vallada」：aunque 接虛擬式未完成過去式，搭配簡單條件式，表示「就算（不太可能地）發生」。
  - grammarId: passive-ser-vs-estar
    note: 「Las ramas que podían desprenderse ya **han sido cortadas**」：ser 加過去分詞構成被動，著重已執行的動作；若說 están cortadas，則著重結果的狀態。
questions:
  - id: b2-text-34-q1
    prompt: ¿Por qué no se ha retirado el álamo?
    answer: Porque ofrece un refugio que escasea en la ciudad.
    distractors:
      - Porque aún podría recuperarse de la sequía.
      - Porque cortarlo supondría un gasto excesivo.
    evidence: Dado que en los parques se acostumbra a retirar los árboles viejos, estos animales tienen tantas dificultades para encontrar vivienda como cualquier otro madrileño.
    explanation: 枯樹的樹洞是城市裡很難找到的動物棲所。「充滿生命」指的是住在裡面的生物，樹本身已經死了，不會復原；告示也明白否認是經費問題。
  - id: b2-text-34-q2
    prompt: ¿Qué se afirma sobre la seguridad?
    answer: Que una posible caída no alcanzaría a los paseantes.
    distractors:
      - Que las ramas peligrosas se cortarán próximamente.
      - Que el camino se cierra durante toda la primavera.
    evidence: aunque se viniera abajo, caería dentro de la zona vallada
    explanation: 樹幹已經截短，即使倒下也只會落在圍欄內。危險的樹枝早已鋸除，不是將來才處理；步道只在有強風預報時封閉。
  - id: b2-text-34-q3
    prompt: Según el aviso, ¿qué ocurre cuando se atrae a las aves con grabaciones?
    answer: Desatienden a sus crías.
    distractors:
      - Atacan a los fotógrafos.
      - Se mudan a otro árbol.
    evidence: creen que ha llegado un rival y dejan de alimentar a sus pollos para salir a buscarlo
    explanation: 親鳥以為有對手入侵，會停止餵食雛鳥。牠們出去找的是那個不存在的對手，不是攝影的人；告示也沒有說牠們會搬家。
