id: a2-text-39
level: A2
type: email
topic: society
titleEs: Presidente por un día
titleZh: 當一天的主席
paragraphs:
  - - es: "Hola, Gerardo:"
      zh: 赫拉多，你好：
  - - es: "Perdona, el domingo no pude ir a tu paella, pero tengo una buena excusa: fui presidente."
      zh: 抱歉，星期天沒能去吃你的海鮮燉飯，不過我有個好理由：我去當主席了。
    - es: Bueno, presidente de una mesa electoral en un colegio de Cádiz.
      zh: 好啦，是在加的斯一所小學裡當投票所的主席。
    - es: Como llevas poco tiempo en España, te lo explico.
      zh: 你來西班牙還不久，我解釋給你聽。
    - es: Cuando hay elecciones, el ayuntamiento elige por sorteo a tres vecinos para cada mesa.
      zh: 每逢選舉，市政府會用抽籤的方式，為每個投票桌選出三位居民。
    - es: Si te toca, tienes que ir, porque es obligatorio.
      zh: 抽到你就得去，因為這是義務。
  - - es: Llegué a las ocho de la mañana, de muy mal humor.
      zh: 我早上八點到的時候，心情差得很。
    - es: Mis compañeras eran una estudiante y una pescadera que viven en mi calle, pero yo no las conocía.
      zh: 和我同組的是一位學生和一位魚販，她們跟我住在同一條街，我卻不認識她們。
    - es: A mediodía ya éramos amigos.
      zh: 到了中午，我們已經成了朋友。
  - - es: Por la tarde vino una señora de noventa y seis años, muy elegante.
      zh: 下午來了一位九十六歲的老太太，打扮得非常高雅。
    - es: Nos contó que de joven no podía votar y que por eso ahora siempre se pone su mejor vestido.
      zh: 她告訴我們，她年輕時沒辦法投票，所以現在每次都穿上最好的洋裝來。
    - es: Después de escucharla, no volví a mirar el reloj.
      zh: 聽完她的話，我就沒有再看過錶。
  - - es: A las ocho cerramos y empezamos a contar los votos.
      zh: 晚上八點投票結束，我們開始計票。
    - es: Tuvimos que hacerlo tres veces porque faltaba uno, y al final apareció debajo de mi codo.
      zh: 因為少了一張，我們只好數了三遍，最後發現它就壓在我的手肘底下。
    - es: Volví a casa a medianoche, cansado pero contento.
      zh: 我半夜十二點才回到家，很累，但很開心。
    - es: ¿Queda algo de paella para un expresidente?
      zh: 還有剩一點燉飯給卸任主席嗎？
  - - es: Un abrazo,
      zh: 給你一個擁抱
    - es: Alfonso
      zh: 阿豐索
explanation: 阿豐索寫信向朋友解釋缺席聚餐的原因：他被抽中到投票所服務。西班牙每個投票桌的三位工作人員都是從選民中抽籤產生，沒有正當理由不能拒絕。presidente 可以指政府首長，也可以指主席，信的開頭和結尾都拿這個字開玩笑。
learningPoints:
  - 選舉相關字彙：**elecciones**（選舉，常用複數）、**votar**（投票）、**voto**（選票）、**mesa electoral**（投票桌）。
  - "**por sorteo** 是「用抽籤的方式」；「抽到你」說 **te toca**。"
  - "**de mal humor** 是「心情不好」，相反是 **de buen humor**。"
  - "**de joven** 是「年輕的時候」，同樣的說法還有 de niño（小時候）。"
grammarNotes:
  - grammarId: preterite-irregular
    note: 「no **pude** ir」、「**fui** presidente」、「**vino** una señora」：分別是 poder、ser 和 venir 的不規則簡單過去式。
  - grammarId: temporal-antes-despues-infinitive
    note: 「**Después de escucharla**, no volví a mirar el reloj」：después de 後面接原形動詞，代名詞連寫在動詞後面。
  - grammarId: periphrases-empezar-acabar-volver
    note: 「no **volví a mirar** el reloj」是「沒有再看錶」；「Volví a casa」後面接的是地點，意思就只是「回家」。
questions:
  - id: a2-text-39-q1
    prompt: ¿Por qué trabajó Alfonso en las elecciones?
    answer: Porque su nombre salió en un sorteo.
    distractors:
      - Porque es empleado del ayuntamiento.
      - Porque sus vecinos votaron por él.
    evidence: el ayuntamiento elige por sorteo a tres vecinos para cada mesa
    explanation: 投票桌的人員由抽籤決定，抽到就得去。市政府只負責抽籤，文中沒說他在那裡上班；他也不是鄰居投票選出來的。
  - id: a2-text-39-q2
    prompt: ¿Por qué iba tan elegante la señora mayor?
    answer: Porque votar es muy importante para ella.
    distractors:
      - Porque ese día cumplía noventa y seis años.
      - Porque votaba por primera vez en su vida.
    evidence: de joven no podía votar y que por eso ahora siempre se pone su mejor vestido
    explanation: 她年輕時不能投票，所以格外珍惜，每次都盛裝出席。siempre 表示這不是第一次；九十六歲是她的年紀，文中沒說當天是她的生日。
  - id: a2-text-39-q3
    prompt: ¿Qué problema hubo después de cerrar?
    answer: No encontraban un voto.
    distractors:
      - Una compañera se fue a casa.
      - Una vecina llegó tarde a votar.
    evidence: Tuvimos que hacerlo tres veces porque faltaba uno
    explanation: faltaba uno 的 uno 指前一句的 voto，少的是一張選票，不是一位同伴。老太太是下午來的，文中沒有人遲到。
