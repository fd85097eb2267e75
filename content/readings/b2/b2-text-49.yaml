id: b2-text-49
level: B2
type: notice
topic: leisure
titleEs: Bases de la carrera ciclista que gana el último
titleZh: 最後一名才是冠軍的自行車賽辦法
paragraphs:
  - - es: Novena Carrera de Bicicletas Lentas de Valladolid
      zh: 第九屆瓦亞多利德自行車慢騎賽
  - - es: La peña Sin Prisa convoca, con motivo de las fiestas de septiembre, la única prueba deportiva de la ciudad en la que los fotógrafos nunca han sacado una foto movida.
      zh: 適逢九月節慶，「不著急同好會」將舉辦本市唯一一項從來沒讓攝影師拍糊過照片的體育競賽。
    - es: Tendrá lugar el domingo a las once, junto al Campo Grande, sobre un recorrido de veinte metros, y la ganará quien más tarde en completarlo.
      zh: 比賽訂於星期日十一點在大坎波公園旁舉行，全程二十公尺，花最多時間騎完的人獲勝。
  - - es: Podrá inscribirse cualquiera que sepa montar en bicicleta.
      zh: 只要會騎腳踏車，人人都可以報名。
    - es: No habrá categorías por edad ni por sexo, puesto que la experiencia demuestra que ni la juventud ni los músculos suponen ventaja alguna.
      zh: 比賽不依年齡或性別分組，因為經驗證明，年輕和肌肉都占不到任何便宜。
    - es: El récord, de seis minutos y doce segundos, lo tiene una cartera jubilada, mientras que el único ciclista profesional que se ha atrevido a participar llegó el primero y todavía no lo ha superado.
      zh: 六分十二秒的大會紀錄由一位退休的女郵差保持；至於唯一敢來參賽的那位職業車手，則是第一個抵達終點，到現在還沒走出陰影。
  - - es: Quedará eliminado todo corredor que ponga un pie en el suelo, retroceda o invada la calle de un rival.
      zh: 選手凡是腳著地、倒退或侵入對手的車道，一律淘汰。
    - es: Como novedad, tampoco se permitirá permanecer inmóvil más de tres segundos, aunque se mantenga el equilibrio.
      zh: 本屆新增一項規定：即使能保持平衡，也不得靜止超過三秒。
    - es: Recordamos que esto es una carrera y que, por poco que sea, hay que avanzar.
      zh: 提醒各位，這畢竟是一場自行車賽，再怎麼慢也得前進。
    - es: Sigue prohibido deshinchar las ruedas y, desde lo de don Eloy, presentarse con un triciclo.
      zh: 輪胎放氣仍屬違規；自從出了埃洛伊先生那件事，三輪車也一直在禁止之列。
  - - es: El público podrá tratar de poner nerviosos a los participantes gritándoles que se les escapa el tren o que se están acabando las croquetas, siempre y cuando no los toque.
      zh: 觀眾可以設法讓選手心急，例如對他們大喊火車快開走了，或是可樂餅快被吃光了，只要不碰到選手就行。
    - es: En caso de que uno de los pavos reales del parque cruce la pista, como sucedió el año pasado, tendrá preferencia el animal y se repetirá la salida.
      zh: 萬一像去年一樣，有公園裡的孔雀穿越賽道，一律禮讓孔雀，並且重新起跑。
    - es: Las decisiones del juez, César Redondo, serán definitivas, a no ser que se demuestre que se había quedado dormido.
      zh: 裁判塞薩爾．雷東多的判定即為最終結果，除非能證明他當時睡著了。
  - - es: La inscripción cuesta cinco euros, que se destinarán íntegramente a un programa de paseos para personas mayores que viven en residencias.
      zh: 報名費五歐元，將全數捐給一項陪安養院長輩外出散步的計畫。
    - es: El vencedor recibirá un queso de oveja curado durante dos años y una botella de gran reserva, productos que tampoco habrían llegado a nada si alguien les hubiera metido prisa.
      zh: 優勝者可獲得一塊熟成兩年的綿羊乳酪和一瓶特級陳年葡萄酒；這兩樣東西當初要是被人催趕，同樣成不了氣候。
  - - es: El plazo para apuntarse termina el viernes a las ocho de la tarde.
      zh: 報名至星期五晚上八點截止。
    - es: Cada año hay quien se presenta el sábado alegando que su retraso prueba lo bien preparado que está.
      zh: 每年都有人星期六才來，還辯稱遲到正好證明自己訓練有素。
    - es: La organización admira el argumento, pero no hará excepciones.
      zh: 主辦單位很欣賞這套說法，但不會破例。
explanation: 這是節慶趣味競賽的比賽辦法，依序說明時間地點、參加資格、淘汰規定、觀眾須知、獎品和報名期限。瓦亞多利德的節慶在九月初，市中心的 Campo Grande 公園以自由走動的孔雀聞名。這場比賽越慢越好，所以「第一個抵達」其實是慘敗；閱讀時也要分清新規定和原有的規定。
learningPoints:
  - "**bases** 是比賽或徵選的「辦法」；**peña** 是一起過節慶或支持球隊的同好團體。"
  - "競賽用語：**prueba**（比賽項目）、**recorrido**（路線）、**calle**（分道）、**salida**（起跑）、**quedar eliminado**（遭到淘汰）。"
  - "**alguno** 放在否定句的名詞後面，等於語氣更強的 ninguno：**ventaja alguna** 是「任何優勢都（沒有）」。"
  - "**meter prisa a alguien** 是「催促某人」；**una foto movida** 是因為晃動而模糊的照片。"
  - "**quien más tarde en completarlo** 的 tarde 是動詞 tardar 的虛擬式，不是表示「晚」的副詞。"
grammarNotes:
  - grammarId: quantifier-cualquiera
    note: 「Podrá inscribirse **cualquiera que sepa** montar en bicicleta」：cualquiera 單獨當代名詞，指不特定的任何人，後面的子句用虛擬式。
  - grammarId: concession-intensive
    note: 「**por poco que sea**, hay que avanzar」：por poco que 加虛擬式，表示「不管多麼少」。
  - grammarId: conditional-precaution
    note: 「**En caso de que** uno de los pavos reales del parque **cruce** la pista」：規章用 en caso de que 加虛擬式，預先說明突發狀況的處理方式。
questions:
  - id: b2-text-49-q1
    prompt: ¿Por qué compiten todos los participantes en una misma categoría?
    answer: Porque ser más fuerte no ayuda a ganar.
    distractors:
      - Porque se apuntan muy pocos jóvenes.
      - Porque no se admite a los profesionales.
    evidence: ni la juventud ni los músculos suponen ventaja alguna
    explanation: 年輕和力氣在這場比賽裡都不是優勢，所以不必分組。文中沒說年輕人報名得少；職業車手可以參加，而且真的有一位參加過。
  - id: b2-text-49-q2
    prompt: ¿Qué se prohíbe este año por primera vez?
    answer: Quedarse un rato parado sobre la bicicleta.
    distractors:
      - Competir con poco aire en los neumáticos.
      - Distraer a los corredores dándoles voces.
    evidence: Como novedad, tampoco se permitirá permanecer inmóvil más de tres segundos
    explanation: como novedad 點出新規定是不得靜止超過三秒。輪胎放氣前面用的是 sigue prohibido，表示以前就禁止；觀眾對選手喊叫則是允許的。
  - id: b2-text-49-q3
    prompt: ¿Qué tienen en común los dos premios, según las bases?
    answer: Deben su calidad a una elaboración lenta.
    distractors:
      - Se pagan con el dinero de las inscripciones.
      - Los han preparado en una residencia de mayores.
    evidence: productos que tampoco habrían llegado a nada si alguien les hubiera metido prisa
    explanation: 熟成乳酪和陳年葡萄酒都急不得，正好呼應比賽的精神。報名費全數用於公益，不是拿來買獎品；安養院的長輩是受贈的對象，不是獎品的製作者。
