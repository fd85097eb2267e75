id: b2-text-04
level: B2
type: article
topic: character
titleEs: El antipático que esperaba al camión de la basura
titleZh: 等垃圾車的孤僻先生
paragraphs:
  - - es: Durante cincuenta años presumí de ser un hombre insociable.
      zh: 五十年來，我一直以不愛與人來往自豪。
    - es: En Madrid, antes de salir de casa, pegaba la oreja a la puerta por si había alguien esperando el ascensor.
      zh: 在馬德里，我出門前都會把耳朵貼在門上，就怕有人正在等電梯。
    - es: «Ricardo es así, ha salido a su abuelo», me disculpaba mi hermana Consuelo, y yo se lo agradecía, porque la fama de antipático resulta comodísima cuando hay que librarse de bodas y mudanzas.
      zh: 「里卡多就是這樣，像他爺爺。」姊姊孔蘇埃洛總是這樣替我開脫，我也很感激她，因為想躲掉婚禮或幫人搬家的差事時，難相處的名聲實在太好用了。
  - - es: Hace tres años, mi empresa me trasladó a Taipéi, y pensé que una ciudad cuyo idioma desconocía sería el refugio perfecto.
      zh: 三年前公司把我調到台北，我心想，語言不通的城市會是完美的避風港。
    - es: No contaba con la basura.
      zh: 我沒料到的是垃圾。
    - es: "En mi barrio no hay contenedores: el camión llega a una hora fija, anunciándose con música, y los vecinos lo esperan en la esquina, bolsa en mano."
      zh: 我住的那一帶沒有垃圾子母車：垃圾車定時放著音樂開來，鄰居們就拎著袋子在街角等。
    - es: Es decir, cinco noches por semana me veía obligado a compartir acera con las mismas veinte personas.
      zh: 也就是說，我每星期有五個晚上，不得不和同樣的二十個人一起站在人行道上。
  - - es: Al principio fingía consultar el móvil.
      zh: 起初我都假裝在看手機。
    - es: Pero la señora Lin, una viuda bastante más terca que yo, se empeñó en enseñarme a separar los restos de comida.
      zh: 可是林太太，一位比我固執得多的寡婦，執意要教我怎麼分廚餘。
    - es: Por más que yo pusiera cara de pocos amigos, ella lo atribuía a la timidez natural del extranjero y volvía a la noche siguiente con la misma sonrisa.
      zh: 不管我的臉有多臭，她都當成外國人難免的害羞，隔天晚上照樣笑咪咪地過來。
    - es: De los gestos pasamos a los saludos, y de los saludos, a la fruta que me regalaba sin admitir protestas.
      zh: 我們從比手畫腳進展到打招呼，又從打招呼進展到她送我水果，而且不准我推辭。
    - es: Un martes no bajó, y me sorprendí subiendo las escaleras de dos en dos, con el corazón en un puño.
      zh: 某個星期二她沒下樓，我竟發現自己揪著一顆心，兩階併作一階地往樓上衝。
    - es: Se había quedado dormida delante del televisor.
      zh: 原來她只是在電視機前睡著了。
    - es: Mientras le bajaba las bolsas, comprendí que mi reputación estaba arruinada.
      zh: 幫她把垃圾提下樓的時候，我明白自己的名聲全毀了。
  - - es: No digo que me haya vuelto extrovertido, pues las fiestas me siguen agotando y necesito muchas horas de soledad.
      zh: 我並不是說自己變外向了，聚會照樣讓我筋疲力盡，我也還是需要長時間獨處。
    - es: Sospecho, no obstante, que buena parte de lo que llamamos carácter es un papel que seguimos representando porque los nuestros ya se lo saben de memoria.
      zh: 不過我猜想，所謂的個性，有一大部分只是一個角色；我們一直演下去，是因為親友早已把它記得滾瓜爛熟。
    - es: Aquí nadie estaba informado de que yo era antipático, así que me trataron como si no lo fuera.
      zh: 這裡沒有人聽說過我很難相處，所以大家就當我不是那種人來對待。
  - - es: El mes pasado me ofrecieron un piso más moderno, por el mismo alquiler, en un edificio donde el portero se encarga de los residuos.
      zh: 上個月有人介紹我一間更新的公寓，房租一樣，而且大樓管理員會代收垃圾。
    - es: Contesté que tenía poca luz.
      zh: 我回說那裡採光不好。
    - es: Consuelo, que ha visto en las fotos los enormes ventanales, todavía se está riendo.
      zh: 孔蘇埃洛在照片上看過那一扇扇大窗，到現在還笑個不停。
explanation: 這是一篇第一人稱的專欄：一位自認孤僻的西班牙人，因為在台北等垃圾車而重新認識自己。西班牙人通常把垃圾丟進街上的大型垃圾箱（contenedor），不必和鄰居一起等。作者大量使用自嘲與反話，例如「名聲全毀了」其實是說自己開始關心別人；結尾也要讀出言外之意。
learningPoints:
  - "**presumir de** 是「以……自豪、炫耀」，後面可接名詞、形容詞或原形動詞。"
  - "**salir a alguien** 指長相或個性「像某位長輩」：Ha salido a su abuelo。"
  - "**empeñarse en** 是「執意要」，正是 **terco**（固執的）的人會做的事。"
  - "**no contar con algo** 在這裡是「沒把某事算進去、沒料到」。"
  - "**con el corazón en un puño** 形容非常擔心，「揪著一顆心」。"
grammarNotes:
  - grammarId: subjunctive-negated-perception
    note: 「**No digo que** me **haya vuelto** extrovertido」：no digo que 用來排除可能的誤解，子句用虛擬式。
  - grammarId: predicate-pronoun-lo
    note: 「me trataron como si no **lo** fuera」：中性的 lo 代替前面的形容詞 antipático。
  - grammarId: change-verbs-state
    note: 「**Se había quedado dormida**」：quedarse＋形容詞或過去分詞，表示進入某種狀態。
questions:
  - id: b2-text-04-q1
    prompt: ¿Cómo vivía el autor su mala fama cuando estaba en Madrid?
    answer: La aprovechaba para evitar compromisos.
    distractors:
      - Le dolía porque la consideraba injusta.
      - La combatía con la ayuda de su hermana.
    evidence: la fama de antipático resulta comodísima cuando hay que librarse de bodas y mudanzas
    explanation: 他覺得這個名聲很好用，可以躲掉人情應酬。他甚至引以為傲，並不覺得委屈；姊姊只是替他開脫，沒有人想扭轉這個形象。
  - id: b2-text-04-q2
    prompt: ¿A qué conclusión llega el autor sobre la forma de ser?
    answer: Depende en parte de lo que los demás esperan de uno.
    distractors:
      - Se transforma por completo al vivir en otra cultura.
      - Se hereda de la familia y se acentúa con los años.
    evidence: buena parte de lo que llamamos carácter es un papel que seguimos representando porque los nuestros ya se lo saben de memoria
    explanation: 作者認為個性有一大部分是照著親友的預期在扮演角色。他強調自己沒有變外向，所以不是徹底改變；「像爺爺」是姊姊的說法，不是他的結論。
  - id: b2-text-04-q3
    prompt: Del final del texto se deduce que el autor no se muda porque…
    answer: no quiere perder el trato con sus vecinos.
    distractors:
      - el piso nuevo es más oscuro que el actual.
      - le incomoda tener que saludar a un portero.
    evidence: Consuelo, que ha visto en las fotos los enormes ventanales, todavía se está riendo.
    explanation: 新公寓有大片窗戶，「採光不好」顯然是藉口；搬過去就不必等垃圾車，他捨不得的是和鄰居的來往。文中提到管理員只是因為他會代收垃圾，沒說作者怕跟他打招呼。
