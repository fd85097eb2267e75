id: b1-text-31
level: B1
type: notice
topic: travel
titleEs: Apague el navegador antes de cruzar la muralla
titleZh: 進城牆之前，請關掉導航
paragraphs:
  - - es: Hostal El Candil de Isabel, Toledo
      zh: 托雷多「伊莎貝爾的油燈」旅館
    - es: Aviso importante para los huéspedes que viajan en coche
      zh: 給開車旅客的重要通知
  - - es: Su navegador le dirá que se puede llegar en coche hasta nuestra puerta.
      zh: 您的導航會告訴您，車子可以一路開到本館門口。
    - es: No le haga caso.
      zh: 請別聽它的。
    - es: "Nuestra calle se hizo en la Edad Media, pensando en los burros, y engaña mucho: al principio es ancha, pero se estrecha poco a poco."
      zh: 本館門前的路建於中世紀，當初是給驢子走的，而且很會騙人：路口很寬，越往裡走卻越窄。
    - es: Cuando el conductor se da cuenta, ya no puede dar la vuelta ni abrir las puertas.
      zh: 等駕駛發現時，已經無法掉頭，連車門都打不開了。
    - es: El verano pasado, un matrimonio de Burgos empezó sus vacaciones saliendo por el maletero.
      zh: 去年夏天，一對來自布哥斯的夫妻，就是從後車廂爬出來展開假期的。
  - - es: Para evitar disgustos, le aconsejamos que deje el vehículo en uno de los aparcamientos que hay fuera de la muralla.
      zh: 為了避免掃興，建議您把車停在城牆外的停車場。
    - es: Desde allí puede subir al casco antiguo por las escaleras mecánicas, que son gratuitas, y tardará un cuarto de hora en llegar al hostal.
      zh: 從那裡可以搭免費的手扶梯上到舊城區，十五分鐘就能抵達旅館。
    - es: Si trae mucho equipaje, avísenos el día anterior y nuestra compañera Silvia bajará a recogerlo con un carrito eléctrico.
      zh: 如果行李很多，請在前一天通知我們，同事希薇亞會開小型電動車下去載。
    - es: Este servicio cuesta tres euros por maleta, excepto para las personas con dificultades para caminar, que no pagan nada.
      zh: 這項服務每件行李收費三歐元，行動不便的旅客則完全免費。
  - - es: Si está leyendo este aviso demasiado tarde, mantenga la calma.
      zh: 如果您讀到這則通知時已經來不及了，請保持冷靜。
    - es: No intente dar marcha atrás y no siga las instrucciones de los turistas, aunque siempre hay varios dispuestos a ayudar.
      zh: 請不要嘗試倒車；雖然總會有幾位熱心的遊客想幫忙，也請不要照他們的指揮做。
    - es: Apague el motor y llame a recepción.
      zh: 請熄火，然後打電話給櫃台。
    - es: Le enviaremos al panadero de la esquina, que ya ha sacado de allí más de sesenta coches y solo pide a cambio que le compren unos mazapanes.
      zh: 我們會請轉角的麵包師傅過去，他已經從那裡救出六十多輛車，唯一的要求是跟他買幾個杏仁糕。
  - - es: Por último, si ya se alojó con nosotras y echa de menos un espejo retrovisor, díganos de qué color es.
      zh: 最後，如果您曾經住過本館，而且發現少了一個後照鏡，請告訴我們是什麼顏色。
    - es: Tenemos catorce.
      zh: 我們這裡有十四個。
explanation: 托雷多一家小旅館提醒開車的客人：別跟著導航開進舊城的窄巷。托雷多的舊城建在山丘上，巷道狹窄曲折，城外設有手扶梯方便行人上山。這類通知常用 si 列出不同的狀況，先找到符合自己的那一種，再看後面的命令式要你怎麼做。
learningPoints:
  - "**hacer caso a** 是「聽從、理會」；no le haga caso 的 le 指的是導航。"
  - 開車用語：**dar la vuelta**（掉頭）、**dar marcha atrás**（倒車）、**maletero**（後車廂）、**espejo retrovisor**（後照鏡）。
  - "**casco antiguo** 是「舊城區」，**muralla** 是「城牆」。"
  - "**echar de menos** 除了「想念」，也可以指「發現少了某樣東西」。"
  - "**mazapán** 是用杏仁和糖做的甜點，是托雷多的名產。"
grammarNotes:
  - grammarId: imperative-negative
    note: 「No **intente** dar marcha atrás y no **siga** las instrucciones」：對 usted 的否定命令，是 no 加虛擬式現在式。
  - grammarId: conditional-si-future
    note: 「Si **trae** mucho equipaje, avísenos el día anterior y nuestra compañera Silvia **bajará** a recogerlo」：si 後面用現在式，結果用命令式或簡單未來式。
  - grammarId: time-tardar-durar-dentro-de
    note: 「**tardará** un cuarto de hora **en** llegar」：tardar 加時間，再接 en 和原形動詞，表示做某事要花多久。
questions:
  - id: b1-text-31-q1
    prompt: ¿Por qué tienen problemas los conductores en la calle del hostal?
    answer: Porque al avanzar hay cada vez menos espacio.
    distractors:
      - Porque la calle no aparece en los navegadores.
      - Porque todavía pasan animales por ella.
    evidence: al principio es ancha, pero se estrecha poco a poco
    explanation: 這條路越往裡越窄，車子會卡住；導航找得到這條路，只是誤以為開得進去，驢子則是中世紀的事。
  - id: b1-text-31-q2
    prompt: ¿Qué dice el aviso sobre el transporte de maletas?
    answer: Hay que pedirlo con antelación.
    distractors:
      - Es gratis para todos los clientes.
      - Tiene un precio fijo por persona.
    evidence: Si trae mucho equipaje, avísenos el día anterior
    explanation: 載行李要在前一天通知；費用是按行李件數而不是按人數計算，而且只有行動不便的人免費。
  - id: b1-text-31-q3
    prompt: ¿Qué debe hacer un conductor que ya no puede salir de la calle?
    answer: Parar el coche y telefonear al hostal.
    distractors:
      - Volver hacia atrás con mucho cuidado.
      - Pedir ayuda a la gente que pasa por allí.
    evidence: Apague el motor y llame a recepción.
    explanation: 通知要駕駛熄火並打電話給櫃台；倒車和聽路過的遊客指揮，正是通知叫人不要做的兩件事。
