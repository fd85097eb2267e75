id: a2-text-37
level: A2
type: article
topic: arts
titleEs: Cuadros que duran una tarde
titleZh: 只存在一個下午的畫
paragraphs:
  - - es: Rocío Luis es artista desde hace cuarenta años, pero no tiene ninguna obra en casa ni en los museos.
      zh: 蘿西歐．路易斯從事藝術創作四十年了，家裡和美術館裡卻沒有她的任何一件作品。
    - es: Ella «pinta» en el suelo de La Orotava, en el norte de Tenerife.
      zh: 她是在特內里費島北部拉奧羅塔瓦的地面上「作畫」。
    - es: Una vez al año, para la fiesta del Corpus, los vecinos llenan las calles de alfombras de flores.
      zh: 每年一度的聖體節，居民會在街道上鋪滿鮮花做成的地毯。
    - es: La de la plaza del Ayuntamiento, la más grande, es diferente, porque se hace con arenas del Teide.
      zh: 市政廳廣場上那幅最大，也與眾不同，因為它是用泰德火山的沙做成的。
  - - es: Rocío empieza a dibujar en febrero.
      zh: 蘿西歐二月就開始畫設計圖。
    - es: La noche antes de la fiesta, toda su familia corta flores y las separa por colores.
      zh: 節慶前一晚，全家人一起剪花，再依顏色分類。
    - es: Luego trabajan de rodillas desde las seis de la mañana hasta la hora de comer.
      zh: 接著，他們從早上六點跪著工作到午餐時間。
    - es: «El calor y el dolor de espalda no me importan; solo le tengo miedo al viento», dice.
      zh: 她說：「天氣熱、背痛，我都不在乎；我只怕風。」
  - - es: Esa misma tarde, la procesión pasa por encima de las alfombras, y en pocos minutos los dibujos desaparecen.
      zh: 當天傍晚，宗教遊行的隊伍從花毯上走過，短短幾分鐘，圖案就消失了。
    - es: Los turistas suelen preguntarle si no le da pena.
      zh: 遊客常問她，難道不覺得可惜嗎？
    - es: «Las canciones también se acaban, y la gente canta igual», contesta ella.
      zh: 她回答：「歌也有唱完的時候，大家還不是照樣唱。」
  - - es: Este año, por primera vez, el dibujo ha sido de su nieta Lidia, de trece años.
      zh: 今年的圖案，頭一次出自她十三歲的孫女莉迪亞之手。
    - es: Ayer, cuando pasó la procesión, la niña lloró un poco.
      zh: 昨天遊行隊伍經過時，女孩哭了一會兒。
    - es: Después pidió un lápiz y empezó a preparar la alfombra del año que viene.
      zh: 然後她要了一枝鉛筆，開始設計明年的花毯。
explanation: 這篇人物報導透過一位花毯藝術家，介紹加那利群島拉奧羅塔瓦（La Orotava）的聖體節傳統。作品要準備好幾個月，完成當天就被遊行隊伍踩過。引號裡的話最能看出受訪者的態度，她用「唱歌」比喻這種留不住的藝術。
learningPoints:
  - 藝術相關字彙：**obra**（作品）、**cuadro**（畫作）、**dibujo**（圖畫、圖案）。
  - "**dibujar** 是用線條「畫圖」，**pintar** 是用顏色「作畫」。"
  - "**dar pena** 是「讓人覺得可惜、難過」，句型和 gustar 一樣：me da pena。"
  - "**de rodillas** 是「跪著」；**el año que viene** 是「明年」。"
grammarNotes:
  - grammarId: negative-concord
    note: 「**no** tiene **ninguna** obra」：否定詞 ninguna 出現在動詞後面時，動詞前面還是要加 no。
  - grammarId: soler-infinitive
    note: 「Los turistas **suelen preguntarle**」：soler 加原形動詞表示「常常、通常」。
  - grammarId: preterite-stem-spelling-changes
    note: 「Después **pidió** un lápiz」：pedir 的簡單過去式在第三人稱要把字根的 `e` 變成 `i`。
questions:
  - id: a2-text-37-q1
    prompt: ¿Por qué es especial la alfombra de la plaza?
    answer: Porque es de otro material.
    distractors:
      - Porque la hacen los turistas.
      - Porque se guarda en un museo.
    evidence: es diferente, porque se hace con arenas del Teide
    explanation: 街道上的地毯用花，廣場上那幅用的是火山沙，材料不同。文中沒說遊客參與製作，也沒說有哪一幅被收進美術館。
  - id: a2-text-37-q2
    prompt: ¿Qué le preocupa a Rocío cuando trabaja?
    answer: El aire, que puede mover las flores.
    distractors:
      - El sol, que calienta mucho la calle.
      - La espalda, que le duele bastante.
    evidence: solo le tengo miedo al viento
    explanation: 她說自己只怕風，因為風會把花吹走。至於天氣熱和背痛，她明白表示不在乎。
  - id: a2-text-37-q3
    prompt: ¿Qué hizo Lidia después de llorar?
    answer: Comenzó un dibujo nuevo.
    distractors:
      - Recogió las flores del suelo.
      - Cantó una canción con Rocío.
    evidence: pidió un lápiz y empezó a preparar la alfombra del año que viene
    explanation: 她拿起鉛筆設計明年的花毯，也就是開始畫新的圖。文中沒提到撿花；唱歌只是蘿西歐打的比方。
