id: b2-text-36
level: B2
type: other
topic: science
titleEs: Cómo medir la Tierra con el palo de una escoba
titleZh: 如何用一根掃把柄測量地球
paragraphs:
  - - es: En 1808, el científico francés François Arago, que estaba en Mallorca midiendo el meridiano, fue tomado por espía y acabó encerrado en el castillo de Bellver.
      spoken: En mil ochocientos ocho, el científico francés François Arago, que estaba en Mallorca midiendo el meridiano, fue tomado por espía y acabó encerrado en el castillo de Bellver.
      zh: 1808 年，正在馬約卡島測量子午線的法國科學家阿拉戈被當成間諜，最後被關進貝爾維爾城堡。
    - es: El experimento que os proponemos, inspirado en el que hizo Eratóstenes hace más de dos mil años, es bastante menos arriesgado.
      zh: 我們要介紹的實驗，靈感來自兩千多年前埃拉托斯特尼的做法，風險可就小多了。
    - es: Solo requiere un palo, una cinta métrica, una tiza y un colaborador que viva muy al norte.
      zh: 只需要一根棍子、一把捲尺、一支粉筆，以及一位住在遙遠北方的夥伴。
  - - es: Primero, elegid bien a ese colaborador.
      zh: 第一步，慎選這位夥伴。
    - es: Cuanto más lejos esté, menos influirán en el resultado los pequeños fallos que cometáis al medir.
      zh: 他離得越遠，你們測量時的小誤差對結果的影響就越小。
    - es: Nuestro club de ciencias trabaja con un instituto de Dunkerque, en Francia, situado casi en el mismo meridiano que Palma.
      zh: 我們科學社的合作對象是法國敦克爾克的一所中學，那裡和帕爾馬幾乎位在同一條經線上。
  - - es: Segundo, acordad un día en que se anuncie sol en ambos lugares, lo cual puede ser lo más difícil de todo.
      zh: 第二步，約好一個兩地都預報是晴天的日子，這可能是整件事最難的部分。
    - es: Colocad el palo sobre un suelo llano y aseguraos de que queda vertical comparándolo con un hilo del que cuelgue una llave.
      zh: 把棍子立在平坦的地面上，拿一條吊著鑰匙的線來比對，確定棍子是垂直的。
    - es: Podéis sujetarlo con unos ladrillos, siempre que midáis su altura desde el suelo y que nadie se lo lleve para barrer, como nos ocurrió el primer año.
      zh: 你們可以用幾塊磚頭固定它，只要高度是從地面量起，而且沒有人把它拿去掃地就行，我們第一年就碰過這種事。
  - - es: Tercero, esperad al mediodía, pero no os fieis del reloj, ya que en Palma, con el horario de verano, el sol no alcanza su punto más alto hasta cerca de las dos.
      zh: 第三步，等到正午，但別相信時鐘，因為在帕爾馬，夏令時間的太陽要到將近兩點才升到最高點。
    - es: Id marcando con la tiza el extremo de la sombra cada cinco minutos y quedaos con la marca más próxima al palo.
      zh: 每隔五分鐘用粉筆標出影子的末端，最後採用離棍子最近的那個記號。
  - - es: Cuarto, dibujad a escala el palo y su sombra, unid los extremos y medid el ángulo superior del triángulo.
      zh: 第四步，按比例畫出棍子和影子，把兩端連起來，量出三角形上方的角度。
    - es: Una vez obtenido el ángulo, restádselo al de vuestro colaborador.
      zh: 得到角度之後，再用夥伴量到的角度減掉它。
    - es: Como los rayos del sol llegan prácticamente paralelos, si la Tierra fuera plana, no habría ninguna diferencia.
      zh: 由於陽光幾乎是平行照射過來的，假如地球是平的，兩個角度就不會有任何差別。
    - es: A nosotros nos salieron doce grados, es decir, una de las treinta partes iguales de un círculo completo.
      zh: 我們算出來差了十二度，也就是一整圈的三十分之一。
  - - es: Por último, multiplicad la distancia entre las dos ciudades por el número de partes.
      zh: 最後，把兩座城市之間的距離乘以等分的份數。
    - es: En nuestro caso, unos mil trescientos kilómetros por treinta dieron treinta y nueve mil, cuando la vuelta al planeta ronda los cuarenta mil.
      zh: 以我們的例子來說，大約一千三百公里乘以三十，得到三萬九千公里，而繞地球一圈大約是四萬公里。
    - es: Si vuestra cifra se aleja más, no caigáis en la tentación de retocarla; anotadla tal cual y buscad la causa.
      zh: 如果你們的數字差得更多，千萬要忍住，別去修改它；照實記下來，再找出原因。
    - es: Es en ese momento, y no al acertar, cuando se empieza a hacer ciencia.
      zh: 科學正是從這一刻開始的，而不是從算對答案的那一刻。
explanation: 帕爾馬一個科學社寫的實驗說明，教讀者比較兩地正午的影子，算出地球的周長。全文用 vosotros 命令式交代步驟；閱讀時除了「做什麼」，也要留意每一步附帶的理由。西班牙的官方時間比太陽的位置快上許多，所以真正的正午並不在十二點。
learningPoints:
  - "**tomar a alguien por** 是「把某人誤認為……」，文中用的是被動的 **fue tomado por espía**。"
  - "**fiarse de** 是「信任、信賴」；**quedarse con** 在這裡是「從幾個當中選定一個」。"
  - "計算用語：**restar**（減）、**multiplicar por**（乘以）；說結果是多少，可以用 **dar** 或 **salir**。"
  - "**rondar** 加數字表示「在……上下」；**tal cual** 是「照原樣」。"
grammarNotes:
  - grammarId: comparison-proportional
    note: 「**Cuanto más** lejos esté, **menos** influirán en el resultado los pequeños fallos」：表示「越……就越不……」；夥伴還沒選定，所以用虛擬式 esté。
  - grammarId: periphrases-gradual
    note: 「**Id marcando** con la tiza el extremo de la sombra」：ir 加現在分詞表示一次一次逐步進行，這裡是 vosotros 命令式。
  - grammarId: participle-constructions
    note: 「**Una vez obtenido** el ángulo」：過去分詞結構表示先完成的步驟，分詞和 el ángulo 性數一致。
questions:
  - id: b2-text-36-q1
    prompt: ¿Por qué conviene que el colaborador viva a mucha distancia?
    answer: Porque así el cálculo resulta más fiable.
    distractors:
      - Porque así es más probable que haga sol.
      - Porque así basta con medir una sombra.
    evidence: Cuanto más lejos esté, menos influirán en el resultado los pequeños fallos que cometáis al medir
    explanation: 距離越遠，測量誤差的影響越小，結果就越可靠。文中沒說距離遠比較容易遇到晴天；不論多遠，兩地都得各自量影子。
  - id: b2-text-36-q2
    prompt: ¿Qué sombra hay que utilizar para dibujar el triángulo?
    answer: La más corta de todas las observadas.
    distractors:
      - La que se vea a las doce en punto.
      - La que mida lo mismo que el palo.
    evidence: quedaos con la marca más próxima al palo
    explanation: 離棍子最近的記號，就是最短的影子。說明特別提醒別相信時鐘，所以不是十二點整的影子；影子也不必和棍子等長。
  - id: b2-text-36-q3
    prompt: ¿Qué se aconseja a quienes obtengan un resultado poco exacto?
    answer: Conservarlo e investigar a qué se debe.
    distractors:
      - Ajustarlo para acercarlo al valor real.
      - Descartarlo y cambiar de colaborador.
    evidence: no caigáis en la tentación de retocarla; anotadla tal cual y buscad la causa
    explanation: 作者要大家照實記錄，再追查原因。修改數字正是文中反對的做法；也沒有建議丟掉結果或換夥伴。
