id: a2-text-33
level: A2
type: article
topic: health
titleEs: Una receta con cuatro patas
titleZh: 四隻腳的處方
paragraphs:
  - - es: Aurora Cebrián, médica de familia en Albacete, repetía todos los días el mismo consejo.
      zh: 奧蘿拉．塞布里安是阿爾巴塞特的家庭醫師，她以前每天都重複同一句叮嚀。
    - es: «Tiene usted que andar más», les decía a sus pacientes.
      zh: 「您得多走路。」她總是這樣對病人說。
    - es: Todos contestaban que sí, pero luego hacía frío, llovía o había fútbol en la tele.
      zh: 大家都滿口答應，可是之後不是天氣冷、下雨，就是電視上有足球賽。
  - - es: Hace un año, la doctora probó algo diferente.
      zh: 一年前，這位醫師試了不一樣的方法。
    - es: Habló con un refugio de animales y empezó a escribir en sus recetas una hora, una dirección y el nombre de un perro.
      zh: 她和一家動物收容所談好，開始在處方箋上寫下一個時間、一個地址和一隻狗的名字。
    - es: «Si sabes que alguien te está esperando, te levantas del sofá», explica.
      zh: 她解釋：「如果你知道有誰在等你，就會從沙發上站起來。」
  - - es: Mateo, un taxista de cincuenta y ocho años, fue uno de los primeros.
      zh: 五十八歲的計程車司機馬特奧，是最早參加的人之一。
    - es: Tenía la tensión alta, le dolía la espalda y dormía mal.
      zh: 他當時血壓高、背痛，也睡不好。
    - es: «Leí “Canela, una vez al día” y fui a comprarla al supermercado», recuerda entre risas.
      zh: 他笑著回想：「我看到『肉桂，一天一次』，就跑去超市買肉桂了。」
    - es: Pero Canela era una perra de veinte kilos con muchas ganas de pasear.
      zh: 其實「肉桂」是一隻二十公斤重、非常想出門散步的母狗。
    - es: Hoy Mateo todavía toma una pastilla para la tensión, pero ya no le duele nada y duerme ocho horas.
      zh: 如今馬特奧仍然在吃降血壓的藥，但身上已經哪裡都不痛了，而且能睡足八小時。
  - - es: Ya han participado sesenta pacientes, y la idea solo tiene un problema.
      zh: 至今已有六十位病人參加，而這個點子只有一個問題。
    - es: Muchos se han llevado su «medicina» a casa para siempre, y en el refugio ya casi no quedan perros.
      zh: 許多人把自己的「藥」帶回家養一輩子，收容所裡已經快沒有狗了。
explanation: 這篇報導介紹一位家庭醫師的妙方：請不愛運動的病人去幫收容所遛狗。文章用未完成過去式描述從前的狀況，用現在式說明如今的改變，對照兩者就能看出成效。最後一句加了引號的 medicina 指的其實是狗。
learningPoints:
  - "**receta** 既是醫師開的「處方」，也是做菜的「食譜」。"
  - "**tener la tensión alta** 是西班牙人說「血壓高」的日常用語。"
  - "**canela** 是「肉桂」，也常用來替淺棕色的狗取名字。"
  - "**ganas de** 加原形動詞表示「想做某事」，常見的搭配有 tener ganas de 和 con ganas de。"
  - "**quedar** 在 no quedan perros 裡是「剩下」的意思。"
grammarNotes:
  - grammarId: imperfect-description-habit
    note: 「**Tenía** la tensión alta, le **dolía** la espalda y **dormía** mal」：描述過去一段時間的身體狀況，用未完成過去式。
  - grammarId: ya-todavia
    note: 「**todavía** toma una pastilla para la tensión, pero **ya no** le duele nada」：todavía 是「仍然」，ya no 是「不再」。
  - grammarId: gustar-type-verbs
    note: 「**le dolía** la espalda」：doler 的主詞是疼痛的部位，感到痛的人用間接受詞表示。
questions:
  - id: a2-text-33-q1
    prompt: ¿Qué pasaba antes con los pacientes de Aurora?
    answer: No seguían su consejo de caminar.
    distractors:
      - No querían tomar sus medicinas.
      - No iban a la consulta cuando llovía.
    evidence: Todos contestaban que sí, pero luego hacía frío, llovía o había fútbol en la tele.
    explanation: 病人嘴上答應多走路，卻總有藉口不去。下雨是不去走路的藉口，和看診無關；文中也沒說他們不肯吃藥。
  - id: a2-text-33-q2
    prompt: ¿Cómo está Mateo ahora?
    answer: Descansa mejor por las noches.
    distractors:
      - Ya no necesita ninguna pastilla.
      - Todavía tiene dolor de espalda.
    evidence: ya no le duele nada y duerme ocho horas
    explanation: 他以前睡不好，現在能睡八小時。他仍然在吃降血壓的藥，而背已經不痛了。
  - id: a2-text-33-q3
    prompt: ¿Por qué hay ahora pocos perros en el refugio?
    answer: Porque muchos viven ya con los pacientes.
    distractors:
      - Porque la doctora los ha llevado a su casa.
      - Porque muchos trabajan ya en hospitales.
    evidence: Muchos se han llevado su «medicina» a casa para siempre
    explanation: 「把藥永遠帶回家」是說許多病人領養了陪自己散步的狗。帶狗回家的不是醫師，文中也沒提到醫院。
