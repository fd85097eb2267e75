id: a2-text-07
level: A2
type: other
topic: education
titleEs: La única española del instituto no sabe dormir la siesta
titleZh: 全校唯一的西班牙人不會睡午覺
paragraphs:
  - - es: Foro de estudiantes de intercambio
      zh: 交換學生論壇
  - - es: ¡Hola a todos!
      zh: 大家好！
    - es: Soy Marta, tengo dieciséis años y este curso estudio en un instituto de Tainan.
      zh: 我是瑪塔，十六歲，這個學年在台南的一所高中念書。
    - es: Me gustan las clases e incluso me divierte limpiar el aula con mis compañeros.
      zh: 我喜歡這裡的課，甚至覺得和同學一起打掃教室很好玩。
    - es: Mi problema llega después de comer.
      zh: 我的問題出在午餐之後。
    - es: Alguien apaga la luz, todos ponen la cabeza sobre la mesa y en dos minutos están durmiendo.
      zh: 有人把燈關掉，大家往桌上一趴，兩分鐘就睡著了。
    - es: ¡Todos menos yo!
      zh: 只有我例外！
  - - es: "Mis compañeros no lo entienden: «Pero ¿la siesta no es de tu país?»."
      zh: 同學們都想不通：「午睡不是從你們國家來的嗎？」
    - es: Pues en España yo tenía clase hasta las dos y media, comía a las tres y luego iba a natación.
      zh: 可是在西班牙，我上課上到兩點半，三點吃午餐，接著就去上游泳課。
    - es: En mi familia, solo mi abuelo duerme la siesta.
      zh: 我們家只有爺爺會睡午覺。
    - es: ¿Qué puedo hacer durante media hora sin luz y sin hacer ruido?
      zh: 沒有燈光又不能出聲，這半個小時我能做什麼呢？
  - - es: Respuesta de Camila
      zh: 卡蜜拉的回覆
    - es: A mí me pasó lo mismo el año pasado.
      zh: 我去年也遇到一樣的情況。
    - es: Compré una almohada pequeña y probé a escuchar música tranquila, pero nada funcionó.
      zh: 我買了小枕頭，也試過聽輕柔的音樂，但都沒有用。
    - es: Al final decidí cerrar los ojos y repasar de memoria el vocabulario de chino.
      zh: 最後我決定閉上眼睛，在心裡複習中文單字。
    - es: "Pruébalo: yo nunca llegué a la palabra número diez."
      zh: 你試試看：我從來沒有撐到第十個單字。
explanation: 一位在台南當交換學生的西班牙高中生上論壇求助，另一位過來人回覆她。許多人以為西班牙人天天睡午覺，其實多數人平日並不午睡，公立中學通常一路上課到下午兩三點，也沒有午休。卡蜜拉的最後一句是玩笑話，想一想她為什麼背不到第十個字。
learningPoints:
  - "**instituto** 在西班牙指公立中學，涵蓋台灣的國中和高中階段。"
  - "**este curso** 在這裡是「這個學年」，不是「這門課」。"
  - "**todos menos yo** 是「除了我以外的所有人」；這裡的 menos 後面用 yo，不用 mí。"
  - "**A mí me pasó lo mismo**（我也遇過一樣的事）是回應別人經驗的常用句。"
  - "**repasar** 是「複習」；**de memoria** 是「憑記憶、不看書」。"
grammarNotes:
  - grammarId: estar-gerund
    note: 「en dos minutos **están durmiendo**」：estar 加現在分詞表示正在進行；dormir 的現在分詞字根變成 durm-。
  - grammarId: imperfect-description-habit
    note: 「**comía** a las tres y luego **iba** a natación」：描述以前在西班牙的日常作息，用未完成過去式。
  - grammarId: article-stressed-a
    note: 「limpiar **el aula**」：aula 是陰性名詞，但開頭的 `a` 帶重音，所以單數定冠詞用 el。
questions:
  - id: a2-text-07-q1
    prompt: ¿Para qué escribe Marta en el foro?
    answer: Para pedir ideas para el descanso del mediodía.
    distractors:
      - Para quejarse de que tiene que limpiar la clase.
      - Para buscar compañeros de natación en Tainan.
    evidence: ¿Qué puedo hacer durante media hora sin luz y sin hacer ruido?
    explanation: 她午休睡不著，想問大家那半小時可以做什麼。她覺得打掃很好玩，並沒有抱怨；游泳是她以前在西班牙的活動。
  - id: a2-text-07-q2
    prompt: ¿Qué hacía Marta en España después de comer?
    answer: Practicaba un deporte.
    distractors:
      - Descansaba con su abuelo.
      - Estudiaba chino.
    evidence: comía a las tres y luego iba a natación
    explanation: 她吃完午餐就去游泳。家裡會午睡的只有爺爺；複習中文單字則是卡蜜拉的做法。
  - id: a2-text-07-q3
    prompt: ¿Qué ayudó a Camila a dormirse?
    answer: Pensar en palabras chinas.
    distractors:
      - Escuchar canciones tranquilas.
      - Usar una almohada nueva.
    evidence: Al final decidí cerrar los ojos y repasar de memoria el vocabulario de chino.
    explanation: 她在心裡複習單字，從來背不到第十個，表示很快就睡著了。枕頭和音樂她都試過，但說 nada funcionó（都沒有用）。
