id: b1-text-12
level: B1
type: notice
topic: services
titleEs: Cuatro calles Reales son demasiadas
titleZh: 四條皇家街實在太多了
paragraphs:
  - - es: Ayuntamiento de Valdesabinas, provincia de Soria
      zh: 索里亞省巴爾德薩比納斯鄉公所
    - es: Aviso sobre el cambio de direcciones
      zh: 地址變更公告
  - - es: Nuestro municipio está formado por cuatro pueblos, y en los cuatro hay una calle Real.
      zh: 本鄉由四個村子組成，而四個村子都有一條皇家街。
    - es: Esto nunca fue un problema mientras Eduardo trabajó de cartero, porque él era capaz de entregar un sobre dirigido a «María, la de las gallinas».
      zh: 愛德華多當郵差的那些年，這從來不成問題，因為就算信封上只寫「養雞的那位瑪麗亞」，他也送得到。
    - es: Sin embargo, desde su jubilación se han perdido más de cuarenta paquetes, un técnico ha instalado internet en una casa vacía y, lo que es más grave, en octubre una ambulancia tardó media hora en encontrar a un enfermo.
      zh: 然而自從他退休以來，已有四十多件包裹寄丟，有技師把網路裝進了空屋，更嚴重的是，十月時救護車花了半小時才找到病人。
    - es: Por este motivo, se informa a los vecinos de los siguientes cambios.
      zh: 為此，特將下列變更事項通知各位居民。
  - - es: A partir del uno de marzo, solo conservará su nombre la calle Real de Valdesabinas de Arriba, que ganó el sorteo celebrado el domingo pasado.
      zh: 自三月一日起，只有上巴爾德薩比納斯村的皇家街保留原名，因為該村在上星期日的抽籤中中籤。
    - es: Dos de las otras se llamarán calle del Horno y calle de la Fuente.
      zh: 其餘三條當中，有兩條將改名為烤爐街和泉水街。
    - es: La cuarta, a petición de sus habitantes, será la calle del Cartero Eduardo.
      zh: 第四條則應當地居民要求，命名為郵差愛德華多街。
  - - es: Los empleados municipales colocarán gratis las placas y los números nuevos.
      zh: 新的路牌和門牌將由公所人員免費安裝。
    - es: Además, el Ayuntamiento comunicará el cambio al centro de salud, a la oficina de correos y a las compañías de agua y luz.
      zh: 此外，公所會將變更事項通知衛生所、郵局以及自來水和電力公司。
    - es: En cambio, cada vecino deberá avisar personalmente a su banco y a su compañía de seguros.
      zh: 至於銀行和保險公司，則須由居民自行通知。
    - es: El certificado necesario se puede solicitar los martes, de nueve a dos, a Héctor, el secretario, que también lo llevará a domicilio a las personas que no puedan desplazarse.
      zh: 所需的證明可於每週二九點至兩點向祕書艾克托申請；不便前來的居民，他也會送件到府。
  - - es: Por último, rogamos a todos que escriban en el buzón su nombre y sus dos apellidos.
      zh: 最後，懇請大家在信箱上寫明名字和兩個姓氏。
    - es: La nueva cartera tiene muy buena voluntad, pero todavía no sabe quién tiene gallinas.
      zh: 新來的郵差非常有心，但她還不知道誰家養雞。
  - - es: La alcaldesa
      zh: 鄉長
explanation: 這是一個虛構的鄉公所發出的公告。索里亞省人口稀少，一個 municipio 常由好幾個小村組成，而 calle Real 是西班牙鄉間極常見的街名。讀行政公告時，最重要的是分清楚哪些事由機關代辦、哪些事得自己去辦。
learningPoints:
  - "**solicitar**（申請）、**comunicar**（通知）、**rogar**（懇請）是公告常用的正式動詞，口語多說 pedir 和 decir。"
  - "**a partir de** 加日期表示「自……起」；**a petición de** 是「應……的要求」。"
  - "**a domicilio** 是「到府」：servicio a domicilio、comida a domicilio。"
  - "談到帳單和公用事業時，**la luz** 指的是「電」。"
grammarNotes:
  - grammarId: se-impersonal
    note: 「**se informa** a los vecinos de los siguientes cambios」：公告用 se 加第三人稱單數動詞，不指明是誰在通知。
  - grammarId: time-tardar-durar-dentro-de
    note: 「una ambulancia **tardó** media hora **en** encontrar a un enfermo」：tardar 加時間再加 en，表示花多久才做到。
  - grammarId: relative-mood
    note: 「las personas que no **puedan** desplazarse」：還不知道具體是哪些人，所以子句用虛擬式。
questions:
  - id: b1-text-12-q1
    prompt: Los problemas con las direcciones empezaron cuando…
    answer: el antiguo cartero dejó de trabajar.
    distractors:
      - se unieron los cuatro pueblos.
      - cerró la única oficina de correos.
    evidence: desde su jubilación se han perdido más de cuarenta paquetes
    explanation: 問題是從老郵差 Eduardo 退休後才出現的。他在職時四個村子就有同名的街，並不成問題；公告也沒說郵局關閉。
  - id: b1-text-12-q2
    prompt: ¿Por qué no cambia de nombre una de las calles?
    answer: Porque tuvo más suerte que las otras.
    distractors:
      - Porque es la más antigua de todas.
      - Porque recibió más votos el domingo.
    evidence: que ganó el sorteo celebrado el domingo pasado
    explanation: sorteo 是「抽籤」，所以保留原名靠的是運氣。星期日舉行的不是投票；公告也沒比較哪條街最古老。
  - id: b1-text-12-q3
    prompt: ¿De qué tienen que ocuparse los propios vecinos?
    answer: De dar los nuevos datos al banco.
    distractors:
      - De informar a la empresa eléctrica.
      - De poner el número nuevo en la puerta.
    evidence: cada vecino deberá avisar personalmente a su banco y a su compañía de seguros
    explanation: 銀行和保險公司要居民自己通知。電力公司由公所代為通知，門牌也由公所人員免費安裝。
