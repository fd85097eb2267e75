id: b1-text-37
level: B1
type: other
topic: arts
titleEs: La noche en que pasé dos páginas a la vez
titleZh: 我一次翻了兩頁的那一晚
paragraphs:
  - - es: Oviedo, viernes catorce de noviembre
      zh: 十一月十四日星期五，奧維耶多
  - - es: Son casi las doce y no puedo dormir, así que voy a escribirlo todo.
      zh: 快十二點了，我還是睡不著，乾脆把事情全寫下來。
    - es: Ayer mi profesora del conservatorio me preguntó si quería pasarle las páginas a Antonio Valdés en su concierto de despedida.
      zh: 昨天音樂院的老師問我，願不願意在安東尼奧．巴爾德斯的告別音樂會上幫他翻譜。
    - es: ¡Antonio Valdés, el pianista de los discos de mi padre!
      zh: 安東尼奧．巴爾德斯耶，就是爸爸那些唱片裡的鋼琴家！
  - - es: El trabajo parece sencillo.
      zh: 這份工作看起來很簡單。
    - es: Te vistes de negro, te sientas a la izquierda del artista y, cuando él mueve la cabeza, te levantas y pasas la hoja.
      zh: 穿上一身黑，坐在演奏家的左邊，他一點頭，就站起來翻頁。
    - es: Si lo haces bien, nadie se acuerda de ti.
      zh: 做得好的話，沒有人會記得你。
    - es: Aun así, esta tarde me temblaban las manos al salir al escenario.
      zh: 即使如此，今天傍晚上台時，我的手還是抖個不停。
  - - es: La primera parte ha ido perfectamente.
      zh: 上半場非常順利。
    - es: Pero en la segunda tocaba una obra de Albéniz tan bonita que, por un momento, he dejado de leer y me he puesto a escuchar.
      zh: 可是下半場他彈的一首阿爾貝尼士的曲子實在太美，有那麼一會兒，我忘了看譜，聽得入了神。
    - es: Al ver su señal, me he levantado de un salto y he pasado dos páginas a la vez.
      zh: 一看到他的暗號，我整個人彈了起來，一次翻了兩頁。
    - es: He intentado volver atrás y la partitura entera ha terminado debajo del piano.
      zh: 我想翻回去，結果整本樂譜掉到了鋼琴底下。
    - es: ¡Qué segundos tan largos!
      zh: 那幾秒鐘多漫長啊！
    - es: Él ha cerrado los ojos y ha seguido tocando hasta el final, sin un solo error, mientras yo recogía papeles de rodillas.
      zh: 他閉上眼睛，一路彈到最後，一個音也沒錯，而我則跪在地上撿譜。
  - - es: Después he ido a su camerino a pedirle perdón, convencida de que iba a gritarme.
      zh: 結束後我到休息室向他道歉，認定他一定會對我大吼。
    - es: Me ha contado que hace veinte años se quedó en blanco en mitad de un concierto y que, desde entonces, no se había atrevido a tocar de memoria.
      zh: 他告訴我，二十年前他在一場音樂會中途腦袋一片空白，從那以後就再也不敢背譜演奏。
    - es: «Pensaba que iba a retirarme sin saber si todavía era capaz», me ha dicho.
      zh: 他對我說：「我本來以為到退休都不會知道，自己究竟還辦不辦得到。」
    - es: Tenía los ojos rojos, pero sonreía como un niño.
      zh: 他的眼眶紅紅的，卻笑得像個孩子。
  - - es: Ahora tengo la partitura aquí, encima de la cama, con la marca de mi zapato en la página doce.
      zh: 現在那本樂譜就在我床上，第十二頁還有我的鞋印。
    - es: "En la primera ha escrito: «Para Natalia, la peor ayudante de mi carrera, con todo mi agradecimiento»."
      zh: 他在第一頁寫著：「送給娜塔莉亞，我演奏生涯中最糟糕的助手，致上我由衷的感謝。」
    - es: Ojalá mi profesora lo vea igual el lunes.
      zh: 但願星期一老師也會這麼想。
explanation: 音樂院學生 Natalia 在日記裡記下當晚替鋼琴家翻譜出的大錯，以及意想不到的結果。阿爾貝尼士是以鋼琴曲聞名的西班牙作曲家。因為寫的是當天的事，主要事件用現在完成式，昨天和二十年前的事才用簡單過去式，這是西班牙很典型的用法。
learningPoints:
  - 表演用語：**escenario**（舞台）、**camerino**（後台休息室）、**partitura**（樂譜）、**obra**（作品）。
  - "**quedarse en blanco** 是「腦袋一片空白」，考試或上台忘詞時都能用。"
  - "**de memoria** 是「憑記憶、背下來」；**atreverse a** 加原形動詞是「敢做某事」。"
  - "**a la vez** 是「同時、一次」；**de rodillas** 是「跪著」。"
grammarNotes:
  - grammarId: periphrases-seguir-dejar
    note: 「**he dejado de** leer」是停止原本的動作；「**ha seguido tocando**」是繼續做下去，seguir 後面接現在分詞。
  - grammarId: exclamatives-como-cuanto
    note: 「¡**Qué** segundos **tan** largos!」：感嘆句裡同時有名詞和形容詞時，形容詞前面加 tan。
  - grammarId: subjunctive-independent-wishes
    note: 「**Ojalá** mi profesora lo **vea** igual」：ojalá 表示「但願」，後面一定用虛擬式。
questions:
  - id: b1-text-37-q1
    prompt: Según Natalia, ¿cómo es una persona que pasa bien las páginas?
    answer: No llama la atención del público.
    distractors:
      - Está de pie durante todo el concierto.
      - Avisa al pianista con la cabeza.
    evidence: Si lo haces bien, nadie se acuerda de ti.
    explanation: 翻譜翻得好，就沒有人會注意到你；翻譜的人平常坐著，只在翻頁時起身，而點頭示意的是鋼琴家。
  - id: b1-text-37-q2
    prompt: ¿Por qué se ha equivocado Natalia?
    answer: Porque se ha distraído con la música.
    distractors:
      - Porque el pianista ha olvidado la señal.
      - Porque las hojas estaban desordenadas.
    evidence: he dejado de leer y me he puesto a escuchar
    explanation: 曲子太美，她聽到忘了看譜，才會手忙腳亂；鋼琴家有給暗號，樂譜也是她出錯之後才散落的。
  - id: b1-text-37-q3
    prompt: ¿Por qué le da las gracias el pianista?
    answer: Porque ha superado un antiguo miedo.
    distractors:
      - Porque ha decidido continuar su carrera.
      - Porque ha recuperado una partitura perdida.
    evidence: desde entonces, no se había atrevido a tocar de memoria
    explanation: 他二十年不敢背譜演奏，這場意外讓他發現自己還做得到；日記沒說他打消退休的念頭，樂譜也只是掉到地上，最後還送給了 Natalia。
