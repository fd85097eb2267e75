id: a1-text-29
level: A1
type: notice
topic: leisure
titleEs: Dos mil piezas azules
titleZh: 兩千片藍色的拼圖
paragraphs:
  - - es: El club de puzles del barrio necesita ayuda
      zh: 社區拼圖社需要幫手
  - - es: Somos cuatro amigos y tenemos un puzle de nueve mil piezas.
      zh: 我們是四個好朋友，有一幅九千片的拼圖。
    - es: Es una foto de los Pirineos.
      zh: 圖案是一張庇里牛斯山的照片。
    - es: Las montañas, los árboles y las vacas ya están en su lugar.
      zh: 山、樹和牛都已經拼好了。
    - es: "Solo falta el cielo: dos mil piezas azules, todas iguales."
      zh: 只差天空：兩千片藍色的拼圖，每一片都一樣。
    - es: ¡No hay ni una nube!
      zh: 連一朵雲都沒有！
  - - es: ¿Tienes buena vista y un poco de tiempo libre?
      zh: 你的眼力好，又有一點空閒時間嗎？
    - es: Estamos en la primera planta del centro cultural los martes y los jueves, de seis a ocho de la tarde.
      zh: 每個星期二和星期四傍晚六點到八點，我們都在文化中心二樓。
    - es: Es gratis y hay café y galletas.
      zh: 不用付費，還有咖啡和餅乾。
    - es: Puedes venir con niños, pero no con perros.
      zh: 可以帶小孩來，但是不能帶狗。
  - - es: Queremos terminar en mayo, porque en junio el grupo de pintura necesita nuestra mesa.
      zh: 我們想在五月完成，因為六月繪畫班要用我們的桌子。
  - - es: Manuel, presidente del club
      zh: 社長　曼努埃
explanation: 拼圖社卡在一整片沒有雲的藍天，只好貼出公告找幫手。公告先說明遇到的困難，再交代時間、地點和規定，最後才說為什麼著急。西班牙許多社區都有 centro cultural，提供場地給居民上課或辦社團。
learningPoints:
  - "**puzle** 是「拼圖」，其中的一片叫 **pieza**。"
  - "**falta** 表示「還缺、還差」，缺的東西是主詞：falta el cielo。"
  - "**tiempo libre** 是「空閒時間」。"
  - "西班牙的地面層叫 planta baja，所以 **la primera planta** 相當於台灣的二樓。"
grammarNotes:
  - grammarId: cardinal-numbers
    note: 「**nueve mil** piezas」「**dos mil** piezas azules」：數字裡的 mil 不加複數字尾。
  - grammarId: days-and-dates
    note: 「**los martes** y **los jueves**」表示每個星期二和星期四；月份前面則用 en：「terminar **en mayo**」。
questions:
  - id: a1-text-29-q1
    prompt: ¿Qué problema tiene el club?
    answer: Muchas piezas son del mismo color.
    distractors:
      - No tiene las piezas de las montañas.
      - Hay muchas nubes en la foto.
    evidence: dos mil piezas azules, todas iguales
    explanation: 剩下的兩千片全是一樣的藍色，很難分辨。山的部分已經拼好了；照片裡連一朵雲都沒有。
  - id: a1-text-29-q2
    prompt: ¿Cuándo está el club en el centro cultural?
    answer: Dos tardes a la semana.
    distractors:
      - Los fines de semana.
      - Tres mañanas a la semana.
    evidence: los martes y los jueves, de seis a ocho de la tarde
    explanation: 活動時間是星期二和星期四的六點到八點，一週兩次，不在週末；de la tarde 表示不是早上。
  - id: a1-text-29-q3
    prompt: ¿Por qué quieren terminar en mayo?
    answer: Porque después otras personas usan la mesa.
    distractors:
      - Porque después viajan a los Pirineos.
      - Porque después empiezan un curso de pintura.
    evidence: en junio el grupo de pintura necesita nuestra mesa
    explanation: 六月桌子要讓給繪畫班。要畫畫的是另一群人，不是他們；庇里牛斯山只是拼圖上的風景。
