id: b2-text-11
level: B2
type: notice
topic: travel
titleEs: Léase antes de reservar el viaje más lento del norte
titleZh: 報名北部最慢的旅程之前，請先讀這篇
paragraphs:
  - - es: Aviso de Viajes El Caracol, Gijón
      zh: 希洪蝸牛旅行社公告
  - - es: Dado que la temporada pasada recibimos varias quejas de clientes que esperaban otra cosa, hemos decidido explicar con total sinceridad en qué consiste nuestra ruta de tres días a Ferrol en tren de vía estrecha.
      zh: 由於上一季有幾位顧客因為行程與期待不符而投訴，我們決定老老實實地說明，這趟搭窄軌火車前往費羅爾的三日遊究竟是怎麼回事。
    - es: Preferimos perder una reserva a estropearle a alguien las vacaciones.
      zh: 我們寧可少一筆訂單，也不想毀了任何人的假期。
  - - es: No se trata de un tren turístico de lujo, sino del mismo que cogen los vecinos para ir al médico o al mercado.
      zh: 這不是豪華觀光列車，而是當地居民去看病、上市場搭的那一班。
    - es: Carece de cafetería, se detiene en decenas de apeaderos donde no suele subir nadie y tarda más del doble que un coche.
      zh: 車上沒有餐飲部，沿途停靠幾十個通常沒人上車的小站，花的時間是開車的兩倍多。
    - es: En muchos tramos no hay cobertura, por lo que algunos viajeros se han visto obligados a conversar.
      zh: 許多路段收不到訊號，因此曾有旅客不得不開口聊天。
    - es: Tampoco podemos garantizar la puntualidad, de modo que desaconsejamos reservar vuelos u otros enlaces para el mismo día en que finaliza el viaje.
      zh: 我們也無法保證準點，因此不建議預訂行程結束當天的班機或其他轉乘交通工具。
  - - es: El paisaje es tan verde como en el folleto, y lo es por un motivo.
      zh: 風景確實和宣傳手冊上一樣翠綠，而這是有原因的。
    - es: Traigan impermeable aunque viajen en agosto.
      zh: 即使是八月出遊，也請帶雨衣。
    - es: Las excursiones a pie no se suspenden por lluvia, salvo que las autoridades declaren una alerta.
      zh: 健行活動不會因雨取消，除非主管機關發布警報。
    - es: En cambio, la hora de la visita a la playa de las Catedrales varía de un día a otro, ya que sus arcos de roca solo pueden recorrerse con la marea baja.
      zh: 至於大教堂海灘，參觀時間每天不同，因為那裡的岩拱只有退潮時才走得進去。
    - es: Por mucho que se le insista, Sergio, nuestro guía, no puede negociar con el mar.
      zh: 不管各位怎麼拜託，我們的導遊塞爾希奧都沒辦法跟大海商量。
  - - es: El precio comprende los billetes, dos noches en régimen de media pensión, en Cudillero y Ribadeo, y el regreso en autocar.
      zh: 費用包含車票、庫迪耶羅與里瓦德奧各一晚的住宿（一泊二食），以及回程的遊覽車。
    - es: No incluye el traslado del equipaje, y conviene saber que las estaciones no siempre están cerca del pueblo cuyo nombre llevan.
      zh: 行李運送不包含在內；另外最好先知道，車站雖然以某個村鎮為名，卻不一定就在它附近。
    - es: Antes de cerrar la maleta, imagínense arrastrándola cuesta arriba durante veinte minutos.
      zh: 闔上行李箱之前，請先想像自己拖著它爬二十分鐘的上坡。
  - - es: Las cancelaciones son gratuitas si se comunican con diez días de antelación; pasado ese plazo, se perderá la señal, a no ser que otra persona ocupe la plaza.
      zh: 於出發十天前通知取消者不收費用；逾期則不退訂金，除非有其他人遞補名額。
  - - es: Si han leído hasta aquí y todavía les apetece venir, son ustedes de los nuestros.
      zh: 如果各位讀到這裡還想來，那就和我們志同道合了。
    - es: Verán acantilados, bosques y puertos diminutos que desde la autovía ni se adivinan.
      zh: 各位會看到懸崖、森林和小巧的漁港，這些在快速道路上連影子都瞧不見。
    - es: Pasen y pregunten por Clara, que ha hecho el trayecto cuarenta veces y sigue pidiendo ventanilla.
      zh: 請進來找克拉拉，這條路線她已經搭過四十次，到現在還是指定要坐窗邊。
explanation: 旅行社貼在門口的公告，一反廣告的慣例，先把行程的缺點說清楚。西班牙北部沿海有一條窄軌鐵路連接阿斯圖里亞斯與加利西亞，速度很慢，風景卻很美；這一帶多雨，素有「綠色西班牙」之稱。閱讀時要從玩笑話中找出實際的規定：費用包含什麼、什麼情況會取消、何時可以退費。
learningPoints:
  - "**carecer de** 是「缺少、沒有」的書面說法；**comprender** 在這裡是「包含」。"
  - "**media pensión** 是住宿附早餐和一頓正餐；三餐全包是 pensión completa。"
  - "**con diez días de antelación** 是「提前十天」；預訂時付的 **señal** 是「訂金」。"
  - 交通用語：**apeadero**（簡易小站）、**tramo**（路段）、**trayecto**（路程）。
grammarNotes:
  - grammarId: concession-aunque-subjunctive
    note: 「Traigan impermeable **aunque viajen** en agosto」：aunque＋虛擬式表示「即使」，不論情況是否如此，建議都不變。
  - grammarId: cause-formal
    note: 「**Dado que** la temporada pasada recibimos varias quejas」：dado que 用於正式文體交代原因，後面接陳述式。
  - grammarId: concession-intensive
    note: 「**Por mucho que** se le **insista**」：表示再怎麼做，結果都不會改變。
questions:
  - id: b2-text-11-q1
    prompt: ¿Para qué publica la agencia este aviso?
    answer: Para que nadie se haga una idea equivocada del viaje.
    distractors:
      - Para anunciar las mejoras introducidas tras las quejas.
      - Para ofrecer una compensación a sus antiguos clientes.
    evidence: recibimos varias quejas de clientes que esperaban otra cosa, hemos decidido explicar con total sinceridad
    explanation: 旅行社把實情說清楚，是為了避免顧客抱著錯誤的期待報名。公告雖然提到投訴，卻沒說行程做了任何改善，也沒有提供補償。
  - id: b2-text-11-q2
    prompt: ¿Qué se advierte sobre las actividades programadas?
    answer: Que el horario de una de ellas depende del nivel del mar.
    distractors:
      - Que las caminatas se anulan en cuanto empieza a llover.
      - Que el grupo puede acordar con el guía la hora de cada una.
    evidence: sus arcos de roca solo pueden recorrerse con la marea baja
    explanation: 海灘只有退潮時才能參觀，所以時間隨潮汐而定，跟導遊商量也沒用。健行遇雨照常進行，只有官方發布警報才取消。
  - id: b2-text-11-q3
    prompt: Un cliente que anule su reserva tres días antes de salir…
    answer: recuperará lo adelantado si alguien lo sustituye.
    distractors:
      - podrá cambiar la fecha sin ningún coste adicional.
      - tendrá que abonar el precio completo de la ruta.
    evidence: se perderá la señal, a no ser que otra persona ocupe la plaza
    explanation: 超過期限才取消會損失訂金，但有人遞補就不會。公告沒有提到可以免費改期；損失的也只是訂金，不是全額。
