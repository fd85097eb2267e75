id: b2-text-06
level: B2
type: email
topic: housing
titleEs: Romanos en el hueco del ascensor
titleZh: 電梯井裡的羅馬人
paragraphs:
  - - es: "Estimados vecinos:"
      zh: 各位住戶好：
  - - es: Como habréis notado por el silencio, las obras del ascensor están paralizadas desde el lunes.
      zh: 這幾天這麼安靜，大家想必已經發現，電梯工程從星期一起就停擺了。
    - es: En contra de lo que se comenta en la escalera, ni la empresa ha quebrado ni hay grietas en el edificio.
      zh: 和樓梯間的傳言相反，廠商沒有倒閉，大樓也沒有裂縫。
    - es: Lo que ocurre es que, al excavar en el patio, los albañiles dieron con un muro y varios ladrillos con el sello de una legión romana.
      zh: 實情是工人在天井開挖時，挖到了一道牆，還有幾塊蓋著羅馬軍團印記的磚頭。
    - es: Viviendo en el casco antiguo de León, que nació como campamento militar, lo raro habría sido no encontrar nada.
      zh: 雷昂本來就是從軍營發展起來的，我們住在舊城區，什麼都沒挖到才奇怪。
  - - es: Alguien me ha sugerido que lo tapemos con cemento y hagamos la vista gorda.
      zh: 有人建議我用水泥蓋起來，大家睜一隻眼閉一隻眼。
    - es: Os recuerdo que la ley obliga a comunicar estos hallazgos, cosa que hice esa misma tarde.
      zh: 提醒各位，依法這類發現必須通報，而我當天下午就通報了。
    - es: La arqueóloga que nos han enviado calcula que necesitará seis semanas y ya nos ha advertido de que el muro no se puede tocar.
      zh: 派來的考古學家估計需要六個星期，而且已經告誡我們那道牆不能動。
  - - es: Ante esta situación, el arquitecto plantea dos alternativas.
      zh: 面對這個情況，建築師提出了兩個方案。
    - es: La primera consiste en trasladar el ascensor al otro lado del patio, lo cual no alteraría el presupuesto, pero nos dejaría entre dos plantas, a ocho escalones de cada vivienda.
      zh: 第一個是把電梯移到天井的另一側，預算不變，但電梯只能停在兩層樓之間，離每戶還有八級階梯。
    - es: La segunda es mantenerlo donde estaba previsto, apoyado en una estructura que proteja los restos.
      zh: 第二個是維持原定位置，把電梯架在能保護遺跡的結構上。
    - es: Esto supondría una derrama de novecientos euros por piso, a no ser que nos concedan la subvención que acabo de solicitar.
      zh: 這樣每戶得額外分攤九百歐元，除非我剛申請的補助能夠通過。
  - - es: Aunque como presidenta debería ser neutral, no pienso serlo.
      zh: 雖然身為主委應該保持中立，但我並不打算這麼做。
    - es: Nos metimos en esta obra, sobre todo, por Jorge, el del cuarto, que lleva catorce meses sin pisar la calle.
      zh: 我們當初決定動工，主要是為了四樓的豪爾赫，他已經十四個月沒出過門了。
    - es: Para una silla de ruedas, ocho escalones son lo mismo que ochenta.
      zh: 對輪椅來說，八級階梯和八十級沒有兩樣。
    - es: Si a alguien le viene mal pagar de golpe, que hable conmigo y buscaremos discretamente la forma de hacerlo a plazos.
      zh: 如果有人不方便一次付清，請來找我，我們會私下想辦法安排分期。
  - - es: Votaremos en una junta extraordinaria el próximo jueves, a las ocho, en el portal.
      zh: 我們將在下星期四八點於一樓門廳召開臨時住戶大會表決。
    - es: Quienes no podáis asistir tenéis derecho a delegar el voto en otro propietario, para lo cual basta con dejar una autorización firmada en mi buzón.
      zh: 無法出席的人可以委託其他屋主代為投票，只要把簽好名的委託書放進我的信箱即可。
    - es: Jorge, que por razones evidentes no bajará, me pide que os diga que no tiene prisa, pero que confía en estrenar el ascensor antes de que también él interese a los arqueólogos.
      zh: 豪爾赫不會下樓，原因不用多說；他要我轉告大家他不急，只希望能在自己也成為考古學家的研究對象之前，搭到新電梯。
  - - es: Un cordial saludo,
      zh: 敬祝 順心
    - es: Paula Robles, presidenta de la comunidad
      zh: 管委會主委 寶拉．羅布雷斯
explanation: 管委會主委寫信給全體住戶，先澄清傳言、說明停工原因，再比較兩個方案並表明立場。雷昂（León）起源於羅馬軍團的營地，舊城區施工時常挖到遺跡；而老公寓加裝電梯，是西班牙住戶大會的常見議題。寶拉沒有直說支持哪個方案，要從她舉的理由推論。
learningPoints:
  - "**comunidad** 在這裡是全體屋主組成的管理組織，開的會叫 **junta**，為了工程而額外分攤的費用叫 **derrama**。"
  - "**dar con** 是「找到、碰上」：dieron con un muro。"
  - "**hacer la vista gorda** 是「睜一隻眼閉一隻眼」。"
  - "**pagar de golpe** 是「一次付清」，**pagar a plazos** 是「分期付款」。"
grammarNotes:
  - grammarId: future-perfect
    note: 「Como **habréis notado** por el silencio」：用未來完成式推測已經發生的事，相當於「想必已經……」。
  - grammarId: conditional-exception
    note: 「**a no ser que** nos **concedan** la subvención」：a no ser que 表示「除非」，一律接虛擬式。
  - grammarId: neuter-lo
    note: 「**lo raro** habría sido no encontrar nada」：lo＋形容詞當名詞用，意思是「奇怪的事」。
questions:
  - id: b2-text-06-q1
    prompt: ¿A qué se debe la interrupción de las obras?
    answer: Al descubrimiento de una construcción antigua.
    distractors:
      - A los problemas económicos de la constructora.
      - A la aparición de daños en los muros de la casa.
    evidence: los albañiles dieron con un muro y varios ladrillos con el sello de una legión romana
    explanation: 停工是因為挖到羅馬時代的牆。廠商倒閉和大樓出現裂縫都是樓梯間的傳言，寶拉一開頭就否認了。
  - id: b2-text-06-q2
    prompt: ¿Qué se dice del pago de novecientos euros?
    answer: Que podría evitarse si se obtiene una ayuda.
    distractors:
      - Que será necesario con cualquiera de las opciones.
      - Que deberá hacerse de una vez tras la votación.
    evidence: a no ser que nos concedan la subvención que acabo de solicitar
    explanation: 如果補助通過，就不必分攤這筆錢。第一個方案不會增加預算，所以不是無論如何都得付；寶拉也說可以安排分期。
  - id: b2-text-06-q3
    prompt: ¿Qué postura adopta Paula ante las dos alternativas?
    answer: Defiende la más cara por ser la única accesible.
    distractors:
      - Prefiere la más barata por respetar el presupuesto.
      - Evita pronunciarse por el cargo que ocupa.
    evidence: Para una silla de ruedas, ocho escalones son lo mismo que ochenta.
    explanation: 便宜的方案還得走八級階梯，坐輪椅的豪爾赫仍然出不了門，所以她支持較貴的第二案。她也明說雖然身為主委，卻不打算保持中立。
