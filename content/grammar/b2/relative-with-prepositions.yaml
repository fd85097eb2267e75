id: relative-with-prepositions
level: B2
position: 194
category: relative-clauses
titleZh: 介系詞 + 關係代名詞
titleEs: Preposición + el que o el cual
patterns:
  - 先行詞 + 介系詞 + **el que / la que** + 子句
  - 先行詞 + 介系詞 + **el cual / la cual** + 子句
points:
  - 中文的「我工作的公司」看不到介系詞，西班牙文卻必須保留子句需要的介系詞，並把它放在關係代名詞前面。trabajo en la empresa 就變成 la empresa **en la que** trabajo。
  - el que 和 el cual 都可以指人或事物，冠詞和先行詞性數一致：los amigos **con los que** viajo。a、de 遇到 el 要縮合：el libro **del que** te hablé。指人時也可以用不加冠詞的 quien、quienes。
  - el que 最常用，el cual 較正式。在 según、durante、mediante 以及 gracias a、a través de 這類片語後面，多半用 el cual：una ley **según la cual** todos deben pagar。
  - 先行詞是子句的間接受詞時，要用 a：la chica **a la que** presté mis apuntes。說「……的原因」則用 por：la razón **por la que** me fui。
  - 先行詞是事物時，限定子句裡 en、con 後面的冠詞常可以省略：la casa **en que** nací。沒有把握時，保留冠詞就不會錯。
table:
  columns: [先行詞, 一般, 較正式]
  rows:
    - [el amigo, "con **el que**", "con **el cual**"]
    - [la amiga, "con **la que**", "con **la cual**"]
    - [los amigos, "con **los que**", "con **los cuales**"]
    - [las amigas, "con **las que**", "con **las cuales**"]
examples:
  - es: Este es el barrio **en el que** crecí.
    zh: 這就是我從小長大的社區。
  - es: Las chicas **con las que** comparto piso son italianas.
    zh: 跟我合租公寓的那些女生是義大利人。
  - es: Ya han cerrado el restaurante **del que** os hablé.
    zh: 我跟你們提過的那家餐廳已經歇業了。
  - es: El cliente **al que** enviamos el presupuesto aún no ha contestado.
    zh: 我們寄了報價單給那位客戶，他到現在還沒回覆。
  - es: Desconocemos los motivos **por los cuales** se canceló el proyecto.
    zh: 我們不清楚計畫取消的原因。
  - es: Consiguió una beca **gracias a la cual** pudo terminar la carrera.
    zh: 她拿到一筆獎學金，靠著它念完了大學。
mistake:
  incorrect: La empresa que trabajo está en Taipéi.
  correct: La empresa en la que trabajo está en Taipéi.
  explanation: 中文的「的」不能一律換成 que。先還原成 trabajo en la empresa，就看得出需要介系詞 en，所以要說 **en la que** trabajo。
exercises:
  - id: relative-with-prepositions-1
    type: choice
    prompt: He perdido las gafas con ___ leo.
    translation: 我把看書用的眼鏡弄丟了。
    answer: las que
    distractors: [los que, quienes]
    explanation: 先行詞 las gafas 是陰性複數，所以用 con **las que**；los que 的陰陽性不對，quienes 只能指人。
  - id: relative-with-prepositions-2
    type: choice
    prompt: Teresa es una persona ___ confío plenamente.
    translation: Teresa 是我完全信任的人。
    answer: en la que
    distractors: [de la que, con la que]
    explanation: 「信任某人」是 confiar en alguien，介系詞要保留，所以用 **en la que**；這個意思不搭配 de 或 con。
  - id: relative-with-prepositions-3
    type: choice
    prompt: Esa es la razón ___ dejé de fumar.
    translation: 那就是我戒菸的原因。
    answer: por la que
    distractors: [para la que, por lo que]
    explanation: 原因用 por，冠詞要和 la razón 一致，所以是 **por la que**；para 表示目的，中性的 lo 不能指陰性名詞。
  - id: relative-with-prepositions-4
    type: choice
    prompt: Han publicado un estudio según ___ los jóvenes duermen poco.
    translation: 他們發表了一項研究，指出年輕人睡得很少。
    answer: el cual
    distractors: [cual, los cuales]
    explanation: 先行詞是陽性單數的 un estudio，所以用 según **el cual**；cual 前面不能少了冠詞，los cuales 則是誤和後面的 los jóvenes 一致。
  - id: relative-with-prepositions-5
    type: cloze
    prompt: Por fin voy a hacer el viaje ___ el que siempre he soñado.
    hint: 介系詞
    translation: 我終於要踏上一直夢想的那趟旅程了。
    answers: [con]
    explanation: 「夢想某事」是 soñar con algo，所以 el que 前面要放 **con**。
  - id: relative-with-prepositions-6
    type: cloze
    prompt: El gimnasio ___ que voy abre a las siete.
    hint: 介系詞與定冠詞
    translation: 我去的那家健身房七點開門。
    answers: [al]
    explanation: 還原後是 voy al gimnasio；介系詞 a 遇到 el que 的 el，同樣要縮合成 **al**。
  - id: relative-with-prepositions-7
    type: cloze
    prompt: Pasé dos semanas en la montaña, durante ___ no usé el móvil.
    hint: el cual 的適當形式
    translation: 我在山上待了兩個星期，那段期間都沒用手機。
    answers: [las cuales]
    explanation: durante 指的是 dos semanas，不是緊鄰的 la montaña，所以用陰性複數 **las cuales**。
  - id: relative-with-prepositions-8
    type: order
    translation: 我不記得我們過夜的那家飯店了。
    answers:
      - No recuerdo el hotel en el que dormimos.
    explanation: 先行詞 el hotel 後面依序是介系詞、冠詞和 que，也就是 **en el que**；介系詞不能留在句尾。
