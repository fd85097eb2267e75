id: a1-text-29
level: A1
type: notice
topic: leisure
titleEs: La carrera más lenta de Vitoria
titleZh: 維多利亞最慢的比賽
paragraphs:
  - - es: ¿Te gusta montar en bici, pero siempre llegas después de tus amigos?
      zh: 你喜歡騎腳踏車，卻總是比朋友晚到嗎？
    - es: "El club La Tortuga tiene una carrera para ti: aquí gana el último."
      zh: 「烏龜」俱樂部為你準備了一場比賽：在這裡，最後一名才是贏家。
  - - es: Es el sábado 9 de mayo, a las doce, en el parque del barrio.
      spoken: Es el sábado nueve de mayo, a las doce, en el parque del barrio.
      zh: 比賽在 5 月 9 日星期六中午十二點，於社區公園舉行。
    - es: Con lluvia, la carrera es en el gimnasio del colegio, a la misma hora.
      zh: 如遇下雨，改在學校體育館舉行，時間不變。
  - - es: Son solo veinte metros.
      zh: 全程只有二十公尺。
    - es: No puedes poner los pies en el suelo ni tocar a otros ciclistas.
      zh: 腳不能著地，也不能碰到其他選手。
    - es: Pueden participar niños y adultos, pero todos con casco y en bicis de dos ruedas.
      zh: 大人小孩都能參加，但一律要戴安全帽，而且要騎兩輪的腳踏車。
  - - es: Participar cuesta dos euros; para los niños es gratis.
      zh: 報名費兩歐元，兒童免費。
    - es: El premio son dos entradas de cine.
      zh: 獎品是兩張電影票。
    - es: "El récord es de Manuel, el cartero del barrio: ¡cuatro minutos!"
      zh: 目前的紀錄保持人是社區郵差馬努埃爾：四分鐘！
    - es: Ahora ya sabes por qué tus cartas llegan tarde.
      zh: 現在你知道你的信為什麼總是晚到了吧。
explanation: 這是社區俱樂部的活動海報，宣傳一場「比誰騎得慢」的腳踏車賽，結尾還開了郵差一個玩笑。維多利亞位於巴斯克地區，以綠地多、適合騎腳踏車聞名。活動海報的資訊通常分段排列：時間地點、規則、費用和獎品，可以依題目直接跳到那一段。
learningPoints:
  - "**montar en bici** 是「騎腳踏車」，**bici** 是 **bicicleta** 的口語簡稱。"
  - "**carrera** 是賽跑、賽車這類競速比賽；球賽則叫 **partido**。"
  - "**entrada** 是電影、表演或展覽的門票；車票和機票在西班牙叫 **billete**。"
  - "**llegar tarde** 是「遲到、晚到」。"
grammarNotes:
  - grammarId: gustar
    note: 「¿**Te gusta montar** en bici…?」：喜歡的是一項活動時，gustar 用單數 gusta，後面接原形動詞。
  - grammarId: querer-poder-infinitive
    note: 「**No puedes poner** los pies en el suelo」、「**Pueden participar** niños y adultos」：規則裡的 poder 加原形動詞表示允許，加上 no 就是禁止。
questions:
  - id: a1-text-29-q1
    prompt: ¿Qué necesitas hacer para ganar esta carrera?
    answer: Ir muy despacio.
    distractors:
      - Llegar el primero.
      - Hacer muchos kilómetros.
    evidence: aquí gana el último
    explanation: 最後抵達的人獲勝，所以要騎得非常慢，第一個到反而輸了。全程只有二十公尺，比的不是距離。
  - id: a1-text-29-q2
    prompt: El sábado llueve. ¿Qué cambia?
    answer: El lugar.
    distractors:
      - La hora.
      - La fecha.
    evidence: Con lluvia, la carrera es en el gimnasio del colegio, a la misma hora.
    explanation: 下雨時從公園改到體育館，變的只有地點。a la misma hora 表示時間不變，海報也沒有說要改期。
  - id: a1-text-29-q3
    prompt: Álvaro participa con su hija de ocho años. ¿Cuánto pagan en total?
    answer: Dos euros.
    distractors:
      - Tres euros.
      - Cuatro euros.
    evidence: Participar cuesta dos euros; para los niños es gratis.
    explanation: 只有爸爸要付兩歐元。兒童是免費，不是半價也不是全額，所以總共不會是三歐元或四歐元。
