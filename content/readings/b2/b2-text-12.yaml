id: b2-text-12
level: B2
type: article
topic: services
titleEs: El misterio de las bombillas flojas
titleZh: 燈泡鬆脫之謎
paragraphs:
  - - es: Conseguir que un fontanero suba a ciertos pueblos de la serranía de Cuenca puede llevar semanas, y el desplazamiento sale a menudo más caro que la reparación.
      zh: 要請水電師傅上昆卡山區的某些村子一趟，可能得等好幾個星期，而且車馬費往往比修理費還貴。
    - es: Por eso, hace dos años, siete ayuntamientos de la zona se unieron para crear un servicio gratuito de pequeños arreglos a domicilio, destinado a los mayores de setenta y cinco años.
      zh: 因此兩年前，當地七個鄉鎮公所聯手開辦了免費的到府小型修繕服務，對象是七十五歲以上的長者。
    - es: El servicio consta de una furgoneta, una escalera y Mateo.
      zh: 這項服務的全部陣容，是一輛廂型車、一把梯子，還有馬特奧。
  - - es: Durante los primeros meses, este antiguo electricista desatascó fregaderos, reparó persianas y sintonizó televisores.
      zh: 頭幾個月，這位當過電工的師傅忙著通水槽、修捲簾、調電視頻道。
    - es: Sin embargo, al llegar noviembre, cuando ya se habían marchado los últimos veraneantes, los avisos se duplicaron y las averías se volvieron sospechosas.
      zh: 然而到了十一月，最後一批避暑的人都離開之後，報修案件多了一倍，故障也變得可疑起來。
    - es: «Me encontraba radios desenchufadas y bombillas que no estaban fundidas, sino flojas», cuenta.
      zh: 「我看到的是插頭被拔掉的收音機，還有根本沒燒壞、只是鬆了的燈泡。」他說。
    - es: «Y, qué casualidad, siempre había café recién hecho y dos tazas en la mesa».
      zh: 「而且還真巧，桌上總是擺著剛煮好的咖啡和兩個杯子。」
  - - es: Las cifras acabaron llamando la atención de Raúl Cañas, el funcionario encargado de controlar el gasto, a quien no le cuadraba que cambiar una bombilla requiriera cincuenta minutos.
      zh: 這些數字終於引起了勞爾．卡尼亞斯的注意；他是負責控管支出的公務員，怎麼也想不通換個燈泡為什麼要五十分鐘。
    - es: Convencido de que el empleado se pasaba las mañanas en el bar, decidió acompañarlo en una de sus rutas.
      zh: 他認定這名員工整個上午都泡在酒吧，便決定跟著跑一趟。
    - es: En la tercera casa, una mujer de ochenta y nueve años se disculpó por tener la voz ronca y aclaró que no la había usado desde la avería anterior.
      zh: 到了第三戶，一位八十九歲的老太太為自己聲音沙啞道歉，並解釋說，從上次東西故障以來，她就沒開口說過話。
    - es: Raúl volvió al despacho y redactó un informe muy distinto del que tenía pensado.
      zh: 勞爾回到辦公室，寫了一份和原先打算的截然不同的報告。
  - - es: Desde entonces, cada usuario recibe una visita semanal sin necesidad de solicitarla.
      zh: 從那時起，每位服務對象不必申請，每星期就有人來探訪一次。
    - es: Oficialmente se denomina «revisión preventiva de instalaciones», y el nombre no es casual.
      zh: 它的正式名稱是「設備預防性檢查」，這麼取名是有用意的。
    - es: Años atrás se había ofrecido un programa contra la soledad al que no se apuntó nadie, porque cuesta mucho menos admitir que gotea un grifo que reconocer que uno necesita compañía.
      zh: 幾年前當地辦過一項對抗孤獨的計畫，結果沒有人報名，因為承認水龍頭漏水，遠比承認自己需要人陪容易得多。
  - - es: La trabajadora social de la comarca advierte de que un solo hombre no puede compensar el cierre del banco, de la tienda y del consultorio, aunque admite que gracias a él se entera de quién tiene la nevera vacía.
      zh: 當地的社工提醒，銀行、商店和衛生所接連關閉，不是靠一個人就能彌補的；不過她也承認，多虧了他，自己才知道誰家的冰箱是空的。
    - es: "Mateo, por su parte, destaca otra ventaja: «Por lo menos, ya no se me suben a una silla para aflojar las bombillas»."
      zh: 馬特奧則強調另一個好處：「至少他們不會再給我爬到椅子上去轉鬆燈泡了。」
explanation: 這篇報導像一則小小的推理故事：先列出可疑的線索，再揭曉長者報修的真正原因。昆卡（Cuenca）是西班牙人口最稀疏的省分之一，許多村子夏天熱鬧、冬天只剩老人，商店與公共服務也陸續撤離，這類地區常被稱為 la España vaciada。
learningPoints:
  - 居家修繕：**avería**（故障）、**desatascar**（疏通）、**gotear**（滴水）、**bombilla fundida**（燒壞的燈泡）。
  - "**a domicilio** 是「到府」；師傅帳單上的 **desplazamiento** 指車馬費。"
  - "**constar de** 是「由……組成」。"
  - "**no cuadrarle algo a alguien** 原指帳目對不起來，引申為「覺得不對勁、說不通」。"
grammarNotes:
  - grammarId: periphrases-gradual
    note: 「Las cifras **acabaron llamando** la atención」：acabar＋現在分詞，表示經過一段過程後的結果。
  - grammarId: pero-vs-sino
    note: 「no estaban fundidas, **sino** flojas」：先否定，再用 sino 換上正確的說法，「不是……而是……」。
  - grammarId: relative-with-prepositions
    note: 「un programa contra la soledad **al que** no se apuntó nadie」：apuntarse a 的介系詞要放到關係代名詞前面，a 與 el 縮合成 al。
questions:
  - id: b2-text-12-q1
    prompt: ¿Por qué aumentaron los avisos en noviembre?
    answer: Los vecinos simulaban averías para tener con quién hablar.
    distractors:
      - El frío estropeaba las instalaciones de las casas antiguas.
      - Los veraneantes habían dejado muchos aparatos rotos.
    evidence: siempre había café recién hecho y dos tazas en la mesa
    explanation: 被拔掉的插頭、轉鬆的燈泡和事先備好的咖啡，都顯示故障是長者為了有人作伴而製造的。東西其實沒壞，與天冷無關；避暑的人離開，只是讓村子變得冷清。
  - id: b2-text-12-q2
    prompt: Raúl acompañó a Mateo porque…
    answer: sospechaba que no cumplía con su trabajo.
    distractors:
      - creía que cobraba los arreglos a los usuarios.
      - quería comprobar si necesitaba un ayudante.
    evidence: Convencido de que el empleado se pasaba las mañanas en el bar
    explanation: 勞爾以為馬特奧上班時間泡在酒吧，才跟去查看。他懷疑的是時間，不是私下收費；文中也沒提到要增加人手。
  - id: b2-text-12-q3
    prompt: ¿Por qué se dio un nombre técnico a las visitas semanales?
    answer: Para que a los mayores no les diera vergüenza aceptarlas.
    distractors:
      - Para que los ayuntamientos no se negaran a financiarlas.
      - Para que la trabajadora social no se sintiera sustituida.
    evidence: cuesta mucho menos admitir que gotea un grifo que reconocer que uno necesita compañía
    explanation: 長者不好意思承認自己需要陪伴，用「設備檢查」的名義才容易接受。文中沒說公所不願出錢；社工談的是這項服務的局限，與命名無關。
