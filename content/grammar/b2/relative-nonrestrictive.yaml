id: relative-nonrestrictive
level: B2
position: 193
category: relative-clauses
titleZh: 限定與非限定關係子句
titleEs: Relativas especificativas y explicativas
patterns:
  - 先行詞 + **que** + 限定範圍的內容
  - 先行詞 + 逗號 + **que / quien / el cual** + 補充說明
points:
  - 限定子句不加逗號，用來指出「是哪一個、哪一些」：Los alumnos **que estudiaron** aprobaron. 意思是只有念了書的那些學生及格。
  - 非限定子句前後用逗號隔開，說話時稍作停頓；它只是補充說明，刪掉也不改變所指的對象：Los alumnos, **que estudiaron**, aprobaron. 意思是學生全都念了書，也全都及格。
  - 先行詞是人名、地名、人稱代名詞或 mi madre 這類獨一無二的對象時，不必再限定，要用非限定子句：Mi madre, **que es enfermera**, trabaja de noche. 譯成中文時，通常另起一個短句，不用「……的」。
  - 前面沒有介系詞時，quien 和 el cual（la cual、los cuales、las cuales）只能在非限定子句裡代替 que，語氣較正式：Llamé a la directora, **quien** confirmó la noticia. quien 只指人，複數是 quienes。
  - 限定子句的對象不確定時可以用虛擬式；非限定子句補充的是已確定對象的事實，所以用陳述式：Busco a Pedro, que **sabe** ruso.
table:
  columns: [比較, 限定子句, 非限定子句]
  rows:
    - [作用, 縮小範圍, 補充說明]
    - [逗號, 沒有, 有]
    - [刪掉之後, 所指對象改變, 所指對象不變]
    - [當主詞的關係詞, "**que**", "**que / quien / el cual**"]
examples:
  - es: Los pasajeros **que viajan con niños** pueden embarcar primero.
    zh: 帶小孩的旅客可以優先登機。
  - es: Los pasajeros, **que llevaban horas esperando**, empezaron a protestar.
    zh: 旅客們已經等了好幾個小時，於是開始抗議。
  - es: Salamanca, **que tiene una universidad muy antigua**, atrae a miles de estudiantes.
    zh: 薩拉曼卡有一所歷史悠久的大學，吸引了成千上萬的學生。
  - es: El premio fue para Elena Robles, **quien no pudo asistir a la ceremonia**.
    zh: 獎項由 Elena Robles 獲得，她本人未能出席典禮。
  - es: La empresa presentó dos propuestas, **las cuales se estudiarán en junio**.
    zh: 公司提出了兩項方案，這兩項方案將在六月審議。
  - es: Tú, **que has vivido en Valencia**, ¿qué barrio me recomiendas?
    zh: 你在瓦倫西亞住過，你推薦哪一區？
mistake:
  incorrect: Mi padre que tiene setenta años nada todos los días.
  correct: Mi padre, que tiene setenta años, nada todos los días.
  explanation: 中文說「我那七十歲的爸爸」不用逗號，西班牙文少了逗號，卻像是從好幾個爸爸當中挑出一個。補充說明 **que tiene setenta años** 的前後都要加逗號。
exercises:
  - id: relative-nonrestrictive-1
    type: choice
    prompt: La chica ___ vive en el quinto es pianista.
    translation: 住在五樓的那個女生是鋼琴家。
    answer: que
    distractors: [quien, la cual]
    explanation: 這是沒有逗號也沒有介系詞的限定子句，只能用 **que**；quien 和 la cual 要用在非限定子句或介系詞後面。
  - id: relative-nonrestrictive-2
    type: choice
    prompt: «Tiré las manzanas, que estaban podridas» 是什麼意思？
    answer: 蘋果全都爛了，也全都丟了
    distractors: [蘋果有些爛了，只丟了爛的, 蘋果全都爛了，但只丟了一些]
    explanation: 逗號表示 **que estaban podridas** 是對所有蘋果的補充說明，丟掉的也是全部；沒有逗號才是「只丟掉爛的那些」。
  - id: relative-nonrestrictive-3
    type: choice
    prompt: 哪一句表示「只有住得遠的那些員工遲到」？
    answer: Los empleados que viven lejos llegaron tarde.
    distractors:
      - Los empleados, que viven lejos, llegaron tarde.
      - Los empleados, quienes viven lejos, llegaron tarde.
    explanation: 從全體員工當中挑出一部分，要用不加逗號的限定子句 **que viven lejos**；加了逗號，不論用 que 還是 quienes，都表示員工全都住得遠，也全都遲到。
  - id: relative-nonrestrictive-4
    type: choice
    prompt: El museo ha comprado tres esculturas, ___ se expondrán en otoño.
    translation: 博物館購入了三件雕塑，這些作品將在秋天展出。
    answer: las cuales
    distractors: [los cuales, quienes]
    explanation: 先行詞 esculturas 是陰性複數，所以用 **las cuales**；los cuales 的陰陽性不對，quienes 只能指人。
  - id: relative-nonrestrictive-5
    type: cloze
    prompt: De todos mis primos, el único ___ habla chino es Álvaro.
    hint: que 或 quien
    translation: 我所有的表兄弟當中，唯一會說中文的是 Álvaro。
    answers: [que]
    explanation: 子句用來限定 el único，前面沒有逗號也沒有介系詞，即使指人也只能用 **que**。
  - id: relative-nonrestrictive-6
    type: cloze
    prompt: Necesito a alguien que me ayude, así que voy a llamar a Nuria, que ___ mucho de ordenadores.
    hint: saber
    translation: 我需要有人幫忙，所以要打給 Nuria，她很懂電腦。
    answers: [sabe]
    explanation: alguien 不確定是誰，所以配虛擬式 ayude；Nuria 是確定的人，非限定子句補充關於她的事實，用陳述式 **sabe**。
  - id: relative-nonrestrictive-7
    type: cloze
    prompt: La policía interrogó a los vecinos, ___ aseguraron que no habían oído nada.
    hint: 只能指人的關係代名詞
    translation: 警方詢問了鄰居，他們都表示什麼也沒聽到。
    answers: [quienes]
    explanation: 只能指人的關係代名詞是 quien，配合 los vecinos 要用複數 **quienes**；que 和 los cuales 雖然也合文法，但它們也能指事物。
  - id: relative-nonrestrictive-8
    type: order
    translation: 我們參觀了托雷多，它就在馬德里附近。
    answers:
      - Visitamos Toledo, que está cerca de Madrid.
    explanation: Toledo 是地名，不需要限定；非限定子句 **que está cerca de Madrid** 緊接在它後面，書寫時用逗號隔開。
