id: b2-text-35
level: B2
type: article
topic: media
titleEs: El día que triunfamos en el Toledo equivocado
titleZh: 我們在另一個托雷多爆紅的那一天
paragraphs:
  - - es: El pasado enero, este modesto diario digital batió su récord de audiencia con una noticia de seis líneas titulada «Los colegios de Toledo abrirán mañana con normalidad».
      zh: 今年一月，我們這家小小的網路報靠一則只有六行的新聞打破了流量紀錄，標題是〈托雷多各級學校明天照常上課〉。
    - es: Recibió cuarenta mil visitas en una noche, veinte veces más de lo que suele conseguir nuestro mejor reportaje.
      zh: 它一個晚上就有四萬人次瀏覽，是我們最好的專題報導平常流量的二十倍。
    - es: Como directora, hice lo que habría hecho cualquiera, es decir, atribuirme el mérito y llamar a los anunciantes.
      zh: 身為總編輯，我做了任何人都會做的事，也就是把功勞攬到自己身上，然後打電話給廣告主。
  - - es: Fue Natalia, la estudiante en prácticas, quien se extrañó de que tantos toledanos leyeran la prensa a las cuatro de la madrugada.
      zh: 倒是實習生娜塔莉亞覺得奇怪：怎麼會有這麼多托雷多人在凌晨四點看新聞？
    - es: Le bastaron diez minutos para averiguar que casi todas las visitas procedían de otro Toledo, el de Ohio, en Estados Unidos, donde estaba cayendo una gran nevada.
      zh: 她只花十分鐘就查出，幾乎所有流量都來自另一個托雷多，也就是美國俄亥俄州的那一個，當地正下著大雪。
    - es: Alguien había compartido nuestro titular, traducido automáticamente, en un grupo de padres, y miles de familias indignadas lo habían difundido sin que nadie se fijara en que en la foto salía el Alcázar bajo un sol espléndido.
      zh: 有人把我們經過自動翻譯的標題貼到家長群組，成千上萬個氣憤的家庭接著轉傳，卻沒有人注意到照片上是豔陽下的托雷多城堡。
  - - es: Sería fácil reírse de ellos, pero nosotros no lo hicimos mejor.
      zh: 要取笑他們很容易，但我們也沒有高明到哪裡去。
    - es: Ellos se creyeron un titular porque los enfadaba; nosotros nos creímos una cifra porque nos favorecía.
      zh: 他們相信一個標題，是因為它讓人生氣；我們相信一個數字，是因為它對我們有利。
    - es: Si las visitas hubieran bajado a la mitad, habríamos revisado los datos uno por uno en busca del error.
      zh: 要是流量掉了一半，我們早就把數據一筆一筆拿出來找錯了。
    - es: Me tocó volver a llamar a los anunciantes, entre ellos un fabricante de mazapán que ya había encargado el doble de almendras, y pasé más vergüenza que en treinta años de profesión.
      zh: 我只好再打一輪電話給廣告主，其中一位杏仁糕業者已經訂了兩倍的杏仁；入行三十年，我從來沒有這麼丟臉過。
  - - es: Aquella misma semana publicamos un reportaje sobre un centro de salud cuyo ascensor llevaba ocho meses averiado.
      zh: 同一個星期，我們刊出一篇報導，談一間電梯已經故障八個月的衛生所。
    - es: Lo leyeron trescientas personas, un fracaso según las estadísticas.
      zh: 讀的人有三百個，從統計數字來看是一場失敗。
    - es: No obstante, una de ellas era la que tenía que firmar la reparación, y hoy el ascensor funciona.
      zh: 然而，其中一位正是該簽字核准維修的人，如今電梯已經能用了。
  - - es: Desde entonces hemos apagado la pantalla que mostraba la audiencia minuto a minuto en medio de la redacción.
      zh: 在那之後，我們關掉了編輯部中央那面每分鐘更新流量的螢幕。
    - es: No es que los números hayan dejado de importarnos, puesto que de ellos dependen cinco sueldos, pero ahora los consultamos solo los viernes y nos preguntamos también para qué ha servido lo publicado.
      zh: 這並不是說我們不再在乎數字，畢竟五個人的薪水全靠它；只是我們現在每星期五才看一次，而且還會自問，刊出的東西究竟發揮了什麼作用。
    - es: En cuanto a Ohio, conservamos allí un suscriptor, un profesor de español jubilado que no se pierde un pleno de nuestro ayuntamiento.
      zh: 至於俄亥俄州，我們在那裡還留住了一位訂戶，是個退休的西班牙文老師，我們市議會每次開會的消息他都不會錯過。
    - es: Dice que le relajan los problemas de un Toledo en el que no paga impuestos.
      zh: 他說，看一個不用他繳稅的托雷多出問題，讓他很放鬆。
explanation: 地方網路報的總編輯用自嘲的口吻，從一次「假爆紅」談媒體對流量的迷思。西班牙的托雷多和美國俄亥俄州的同名城市其實是姊妹市。這類專欄常先講一件趣事，再轉入評論；第三段的 pero 就是由故事轉向論點的地方。
learningPoints:
  - "**batir un récord** 是「打破紀錄」；**audiencia** 可指收視率、收聽率或網站的讀者量。"
  - "新聞用語：**titular**（標題）、**reportaje**（專題報導）、**redacción**（編輯部）、**anunciante**（廣告主）、**suscriptor**（訂戶）。報社的 **director** 或 **directora** 相當於總編輯。"
  - "**atribuirse el mérito** 是「把功勞算在自己頭上」。"
  - "**creerse algo** 常帶有「沒有查證就信以為真」的意思。"
grammarNotes:
  - grammarId: cleft-sentences
    note: 「**Fue** Natalia, la estudiante en prácticas, **quien** se extrañó」：用 ser 加 quien 強調起疑的不是別人，正是實習生。
  - grammarId: conditional-unreal-past
    note: 「Si las visitas **hubieran bajado** a la mitad, **habríamos revisado** los datos」：與過去事實相反的假設，實際上流量沒有下降，也就沒人檢查。
  - grammarId: cause-negated
    note: 「**No es que** los números **hayan dejado** de importarnos」：先排除讀者可能想到的理由，no es que 後面用虛擬式。
questions:
  - id: b2-text-35-q1
    prompt: ¿Qué hizo sospechar a Natalia?
    answer: La hora a la que se conectaban los lectores.
    distractors:
      - La imagen que acompañaba a la información.
      - El idioma en el que protestaban las familias.
    evidence: se extrañó de que tantos toledanos leyeran la prensa a las cuatro de la madrugada
    explanation: 她覺得凌晨四點有那麼多人看新聞很反常，所以線索是時間。照片是美國家長沒注意到的細節；文中也沒說報社收到外語的抗議。
  - id: b2-text-35-q2
    prompt: ¿Qué error reconoce la autora?
    answer: Haber dado por bueno un dato que le convenía.
    distractors:
      - Haber publicado una noticia que resultó ser falsa.
      - Haber exagerado un titular para atraer publicidad.
    evidence: nosotros nos creímos una cifra porque nos favorecía
    explanation: 她承認因為數字對自己有利，就沒有查證。那則新聞本身沒有錯，只是被另一座城市的人誤讀；標題也很平實，她是在流量暴增之後才聯絡廣告主。
  - id: b2-text-35-q3
    prompt: ¿Para qué menciona la autora el reportaje del ascensor?
    answer: Para mostrar que un texto poco leído puede ser muy útil.
    distractors:
      - Para lamentar que al público no le interese la sanidad.
      - Para justificar que el diario ya no mida su audiencia.
    evidence: una de ellas era la que tenía que firmar la reparación, y hoy el ascensor funciona
    explanation: 那篇報導只有三百人讀，卻讓電梯修好了，可見價值不等於流量。她並沒有責怪讀者不關心醫療；報社也仍然看數據，只是改成每週一次。
