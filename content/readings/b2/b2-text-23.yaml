id: b2-text-23
level: B2
type: article
topic: body
titleEs: El agotador oficio de no moverse
titleZh: 一動也不動的累人工作
paragraphs:
  - - es: Elena Hernansanz tiene cincuenta y dos años y, probablemente, la espalda más dibujada de Soria.
      zh: 艾蓮娜．埃爾南桑斯五十二歲，她的背大概是全索里亞被畫過最多次的。
    - es: Tres tardes por semana se sube a una tarima, deja el albornoz en una silla y se queda inmóvil ante quince estudiantes de dibujo.
      zh: 每星期有三個下午，她會站上平台，把浴袍擱在椅子上，在十五名素描學生面前靜止不動。
    - es: «Mi cuñado dice que cobro por no hacer nada», comenta, «así que un día lo reté a probar, y aguantó cuatro minutos».
      zh: 她說：「我姊夫說我什麼都不做就有錢領，所以有一天我要他自己試試看，結果他撐了四分鐘。」
  - - es: Y es que el cuerpo humano no está hecho para la quietud.
      zh: 畢竟，人體本來就不是為了靜止而設計的。
    - es: Incluso dormidos cambiamos de postura una y otra vez.
      zh: 就連睡著的時候，我們也會一再變換姿勢。
    - es: Por muy cómoda que parezca una posición, al cuarto de hora se duerme un pie, tiembla un muslo o empieza a picar la nariz.
      zh: 一個姿勢不管看起來多舒服，過了十五分鐘，不是腳麻、大腿發抖，就是鼻子開始發癢。
    - es: Los principiantes, deseosos de lucirse, levantan los brazos o giran la cintura, y lo pagan con calambres.
      zh: 新手急著表現，又是舉手又是扭腰，代價就是抽筋。
    - es: Ella ha aprendido a pasar el peso de un talón a otro tan despacio que nadie lo percibe.
      zh: 她則學會了把重心從一邊腳跟移到另一邊，慢到沒有人察覺。
    - es: «En realidad no paro de moverme; ese es el truco».
      zh: 「其實我一直在動，訣竅就在這裡。」
    - es: Para combatir el aburrimiento, repasa mentalmente los pueblos de la provincia por orden alfabético; contra el frío soriano, exige dos estufas.
      zh: 為了對抗無聊，她會在心裡按字母順序默背全省的村鎮；至於索里亞的嚴寒，她的對策是要求擺兩台暖爐。
  - - es: Llegó al oficio hace ocho años, después de una operación de corazón que le dejó una cicatriz de un palmo en mitad del pecho.
      zh: 她八年前入行，在那之前她動了心臟手術，胸口正中央留下一道約一個手掌長的疤。
    - es: Había dejado de ir a la piscina y se vestía de espaldas al espejo.
      zh: 當時她不再去游泳池，連穿衣服都背對著鏡子。
    - es: Fue su amiga Lidia, profesora de la academia, quien le pidió que sustituyera a un modelo con gripe, prometiéndole que solo le dibujarían las manos.
      zh: 是她在畫室教課的朋友莉迪亞請她替一位得了流感的模特兒代班，並保證學生只畫她的手。
    - es: Cumplió su palabra; lo demás lo fue decidiendo Elena, botón a botón, a lo largo de un curso.
      zh: 朋友說到做到；至於其他部分，是艾蓮娜在一個學年裡，一顆釦子一顆釦子慢慢自己決定的。
  - - es: El día en que por fin mostró la cicatriz, recorrió los caballetes durante el descanso, preparada para lo peor.
      zh: 終於露出疤痕的那一天，她趁休息時間把畫架一個個看過去，心裡做了最壞的打算。
    - es: En la mayoría de los dibujos era una raya finísima, y en tres ni siquiera aparecía.
      zh: 在大部分的畫裡，那只是一條極細的線，有三張甚至根本沒畫。
    - es: «Yo creía que era lo único que se veía de mí, y resulta que estaban todos desesperados con mis rodillas, que por lo visto son dificilísimas».
      zh: 「我以為別人在我身上只看得到那道疤，結果大家都在為我的膝蓋傷腦筋，看來我的膝蓋非常難畫。」
  - - es: Desde entonces ha ganado arrugas y algún kilo, lo cual, según Lidia, la hace cada vez más valiosa.
      zh: 從那時到現在，她多了些皺紋，也胖了一點，而莉迪亞認為這讓她越來越珍貴。
    - es: «Un cuerpo perfecto los alumnos lo dibujan de memoria», explica la profesora.
      zh: 這位老師解釋：「完美的身體，學生憑印象就畫出來了。」
    - es: «Uno que ha vivido los obliga a mirar».
      zh: 「有過人生經歷的身體，才會逼他們用眼睛去看。」
explanation: 這是一篇人物特寫，主角是素描課的人體模特兒。文章先談保持不動對身體的考驗，再回頭敘述她如何透過別人的畫，重新接受手術後的自己。人物特寫常交錯使用記者的敘述和受訪者的引言，重點往往藏在每段結尾的引言裡。
learningPoints:
  - "身體部位當 **dormirse** 的主詞時是「發麻」：Se me ha dormido un pie。**picar** 是「發癢」，**calambre** 是「抽筋」。"
  - "**Y es que** 放在句首，為前面的話補上原因，近似「畢竟、說來也是因為」。"
  - "**lucirse** 是「大顯身手、出風頭」。"
  - "**un palmo** 是手掌張開時拇指尖到小指尖的距離，約二十公分，常用來估計長度。"
  - "**de espaldas a** 是「背對著」，相反是 **de cara a**。"
grammarNotes:
  - grammarId: concession-intensive
    note: 「**Por muy cómoda que parezca** una posición」：por muy 加形容詞再加 que 與虛擬式，表示「不管多麼……」。
  - grammarId: cleft-sentences
    note: 「**Fue** su amiga Lidia, profesora de la academia, **quien** le pidió…」：用 ser 和 quien 把焦點放在做這件事的人身上。
  - grammarId: change-verbs-state
    note: 「**se queda inmóvil** ante quince estudiantes」：quedarse 加形容詞，表示進入某個狀態並維持下去。
questions:
  - id: b2-text-23-q1
    prompt: ¿Cómo consigue Elena aguantar tanto tiempo posando?
    answer: Cambiando de apoyo sin que se note.
    distractors:
      - Estirando los brazos cada cuarto de hora.
      - Relajándose hasta casi dormirse.
    evidence: pasar el peso de un talón a otro tan despacio que nadie lo percibe
    explanation: 她的訣竅是在別人看不出來的情況下慢慢轉移重心。舉起手臂是新手犯的錯；文中的 se duerme un pie 是「腳發麻」，不是她放鬆到快睡著。
  - id: b2-text-23-q2
    prompt: ¿Qué comprendió Elena al ver los dibujos de los estudiantes?
    answer: Que los demás apenas se fijaban en lo que la acomplejaba.
    distractors:
      - Que la profesora les había pedido disimular sus defectos.
      - Que la operación también le había deformado las piernas.
    evidence: Yo creía que era lo único que se veía de mí, y resulta que estaban todos desesperados con mis rodillas
    explanation: 她最在意的疤痕在畫裡只是一條細線，甚至沒被畫出來，可見別人幾乎不在意。文中沒有說老師要求學生修飾；膝蓋只是難畫，和手術無關。
  - id: b2-text-23-q3
    prompt: Según Lidia, ¿qué ventaja tiene un cuerpo como el de Elena?
    answer: Exige observar con más atención.
    distractors:
      - Resulta más fácil de recordar.
      - Intimida menos a los principiantes.
    evidence: Uno que ha vivido los obliga a mirar
    explanation: 有歲月痕跡的身體會迫使學生仔細觀察。能憑記憶畫出來的是完美的身體；莉迪亞沒有談到學生會不會緊張。
