id: b1-text-39
level: B1
type: notice
topic: society
titleEs: Dieciocho segundos para cruzar la avenida
titleZh: 只有十八秒可以過馬路
paragraphs:
  - - es: Asociación de Vecinos Las Dos Aceras, Burgos
      zh: 布哥斯「街道兩側」社區居民協會
    - es: Este sábado, ven a cruzar despacio
      zh: 這個星期六，一起來慢慢過馬路
  - - es: El semáforo que hay delante del centro de salud está en verde dieciocho segundos.
      zh: 衛生所前的行人號誌，綠燈只有十八秒。
    - es: Nuestro vecino Adrián, de ochenta y siete años, necesita treinta y uno para llegar al otro lado.
      zh: 我們八十七歲的鄰居亞德里安，卻需要三十一秒才走得到對面。
    - es: Desde que un coche estuvo a punto de atropellarlo, va al médico en autobús, aunque ve la consulta desde su ventana.
      zh: 自從差點被車撞到之後，雖然從家裡的窗戶就看得到診間，他還是改搭公車去看病。
    - es: Sube en esta acera, viaja hasta el final de la línea y se baja enfrente cuarenta minutos después.
      zh: 他在這一側上車，坐到終點站再繞回來，四十分鐘後在對面下車。
  - - es: No es el único que tiene dificultades.
      zh: 有困難的不只他一個。
    - es: En marzo medimos el tiempo de trescientos peatones, y uno de cada cuatro seguía cruzando cuando la luz se puso roja.
      zh: 三月我們替三百位行人計時，每四人就有一人在燈號轉紅時還沒走完。
    - es: Enviamos los datos al Ayuntamiento, que nos respondió que el semáforo estaba pensado para «una persona normal».
      zh: 我們把數據寄給市政府，得到的答覆是：這個號誌是依「正常人」設計的。
    - es: Nosotros creemos que también es normal cumplir años, romperse una pierna o llevar a un niño de la mano.
      zh: 我們認為，年紀變大、摔斷腿或是牽著小孩，也都很正常。
  - - es: Por eso te esperamos el sábado a las once junto al semáforo.
      zh: 因此，星期六十一點，我們在號誌旁等你。
    - es: La concejala de Tráfico ha aceptado nuestra invitación y cruzará del brazo de Adrián, a su ritmo y con una bolsa de la compra.
      zh: 主管交通的市議員已接受邀請，將挽著亞德里安的手臂、提著購物袋，照他的速度過馬路。
    - es: Los demás iremos detrás, sin adelantarlos.
      zh: 我們其他人跟在後面，不超前。
    - es: El acto está autorizado y la Policía Local parará los coches, así que no habrá ningún peligro.
      zh: 活動已獲許可，市警也會攔停車輛，所以不會有任何危險。
  - - es: Puedes traer bastones, muletas, carritos de bebé y perros viejos.
      zh: 歡迎帶手杖、拐杖、嬰兒車和老狗來。
    - es: Es importante que nadie discuta con los conductores, porque la protesta no va contra ellos.
      zh: 請大家務必不要和駕駛爭吵，這場抗議並不是針對他們。
    - es: Si no puedes venir, firma nuestra petición en la farmacia de Carla antes del día veinte; para que nadie tenga que cruzar, también hay hojas en la panadería de enfrente.
      zh: 如果你不能來，請在二十日以前到卡拉的藥局連署；為了不讓任何人非過馬路不可，對面的麵包店也放了連署書。
  - - es: No pedimos un puente, ni un túnel, ni un solo euro.
      zh: 我們不要天橋，不要地下道，連一歐元都不要。
    - es: Solo pedimos quince segundos más.
      zh: 我們只要多十五秒。
    - es: Tal vez hoy no te hagan falta, pero, con un poco de suerte, algún día los necesitarás.
      zh: 今天的你也許用不到，但如果夠幸運，總有一天你會需要的。
explanation: 社區居民協會貼出公告，號召大家用「慢慢過馬路」的方式爭取延長行人綠燈。在西班牙，asociación de vecinos 是居民向市政府反映問題的重要管道。讀這類號召文，要找出問題是什麼、活動怎麼進行，以及真正的訴求；最後一句的「夠幸運」指的是活得夠久。
learningPoints:
  - 交通用語：**peatón**（行人）、**acera**（人行道）、**atropellar**（車子撞到人）、**adelantar**（超前、超車）。
  - "**uno de cada cuatro** 是「每四個就有一個」，新聞和調查報告裡很常見。"
  - "**Ayuntamiento** 是「市政府」；**concejal** 或 **concejala** 是市議員，在西班牙也可能兼管某項市政。"
  - "**de la mano** 是「牽著手」，**del brazo** 是「挽著手臂」，**a su ritmo** 是「照他的步調」。"
grammarNotes:
  - grammarId: concession-aunque-indicative
    note: 「aunque **ve** la consulta desde su ventana」：aunque 後面陳述的是事實，用陳述式。
  - grammarId: reported-statements
    note: 「nos respondió que el semáforo **estaba** pensado para…」：轉述過去的答覆時，原話的 está 改成未完成過去式。
  - grammarId: subjunctive-evaluation
    note: 「Es importante que nadie **discuta**」：es importante que 表達評價或要求，後面接虛擬式。
questions:
  - id: b1-text-39-q1
    prompt: ¿Por qué va Adrián al médico en autobús?
    answer: Porque le da miedo atravesar la calle.
    distractors:
      - Porque vive lejos del centro de salud.
      - Porque un coche le rompió una pierna.
    evidence: Desde que un coche estuvo a punto de atropellarlo, va al médico en autobús
    explanation: 他差點被撞之後就不敢過那條馬路；衛生所就在他家對面，而 estuvo a punto de 表示車子並沒有真的撞到他。
  - id: b1-text-39-q2
    prompt: ¿Qué va a pasar el sábado?
    answer: Una política acompañará a un vecino mayor.
    distractors:
      - Los vecinos cortarán el tráfico sin permiso.
      - La policía multará a los coches más rápidos.
    evidence: La concejala de Tráfico ha aceptado nuestra invitación y cruzará del brazo de Adrián
    explanation: 市議員會陪 Adrián 一起過馬路；活動已經獲得許可，警察到場是為了攔停車輛、維護安全，不是開罰單。
  - id: b1-text-39-q3
    prompt: ¿Qué quiere conseguir la asociación?
    answer: Que los peatones tengan más tiempo.
    distractors:
      - Que se construya un paso bajo tierra.
      - Que el semáforo se cambie de sitio.
    evidence: Solo pedimos quince segundos más.
    explanation: 唯一的訴求是把綠燈延長十五秒；公告明說不要地下道，也沒有要求移動號誌的位置。
