id: a2-text-14
level: A2
type: article
topic: nature
titleEs: Cincuenta noches junto a un nido de tortuga
titleZh: 守在海龜卵窩旁的五十個夜晚
paragraphs:
  - - es: Una noche de julio, Antonio Ros estaba pescando en una playa cerca de Cartagena cuando vio una piedra enorme que salía del mar.
      zh: 七月的某個晚上，安東尼奧．羅斯正在卡塔赫納附近的海灘釣魚，忽然看見一塊大石頭從海裡冒出來。
    - es: La «piedra» subió por la arena, hizo un agujero y puso ochenta huevos.
      zh: 那塊「石頭」爬上沙灘，挖了一個洞，產下八十顆蛋。
    - es: Era una tortuga marina.
      zh: 原來是一隻海龜。
    - es: Antonio no se acercó ni le hizo fotos; apagó su linterna y llamó a Emergencias.
      zh: 安東尼奧沒有靠近，也沒有拍照；他關掉手電筒，打了緊急專線。
  - - es: «Hizo lo correcto, porque con la luz y el ruido estos animales se asustan y vuelven al agua», explica el biólogo Luis Cano.
      zh: 生物學家路易斯．卡諾解釋：「他做得很對，因為燈光和噪音會嚇到這種動物，讓牠們退回海裡。」
    - es: Según él, antes las tortugas casi nunca ponían huevos en esta costa, pero ahora vienen más, probablemente porque el mar está más caliente.
      zh: 據他說，以前海龜幾乎不在這一帶的海岸產卵，現在卻來得比較多，可能是因為海水變暖了。
  - - es: Durante cincuenta días y cincuenta noches, un grupo de vecinos cuidó el nido.
      zh: 整整五十個日夜，一群居民守護著這窩蛋。
    - es: Antonio, que está jubilado, no faltó ni una noche.
      zh: 已經退休的安東尼奧一晚也沒缺席。
    - es: Por fin, a principios de septiembre, nacieron sesenta y dos tortugas tan pequeñas como una galleta.
      zh: 終於，在九月初，六十二隻像餅乾一樣小的海龜出生了。
  - - es: Las tortugas suelen poner sus huevos en la zona donde nacieron, pero tardan unos veinticinco años en hacerse adultas.
      zh: 海龜通常會回到自己出生的地區產卵，不過牠們要花大約二十五年才會成年。
    - es: «Yo tengo setenta, así que he dejado de fumar», dice Antonio.
      zh: 安東尼奧說：「我今年七十歲，所以我把菸戒了。」
explanation: 這篇地方新聞報導一位釣客遇見海龜上岸產卵的經過。近年來，海龜在西班牙地中海沿岸產卵的紀錄確實變多了，民眾遇到時應該保持距離，並撥打緊急專線 112。結尾那句話要和前一句的「二十五年」連起來讀，才懂他為什麼戒菸。
learningPoints:
  - "**poner huevos** 是「產卵、下蛋」；**nido** 是「巢、窩」。"
  - "**a principios de** 是「在……初」；月中、月底則說 a mediados de、a finales de。"
  - "**tardar** 加時間，再加 **en** 和原形動詞，表示「花多久才……」。"
  - "**dejar de** 加原形動詞是「不再做某事」：dejar de fumar 就是戒菸。"
grammarNotes:
  - grammarId: preterite-irregular
    note: 「**hizo** un agujero y **puso** ochenta huevos」：hacer 和 poner 的簡單過去式字根不規則，字尾 -o 不帶重音。
  - grammarId: imperfect-description-habit
    note: 「antes las tortugas casi nunca **ponían** huevos en esta costa」：用未完成過去式說以前的常態，和 ahora 形成對比。
  - grammarId: comparison-equality
    note: 「**tan** pequeñas **como** una galleta」：tan 不變化，形容詞 pequeñas 則要和 tortugas 性數一致。
questions:
  - id: a2-text-14-q1
    prompt: ¿Qué hizo Antonio cuando vio la tortuga?
    answer: Avisó por teléfono.
    distractors:
      - Encendió una luz.
      - La llevó hasta el agua.
    evidence: apagó su linterna y llamó a Emergencias
    explanation: 他打電話通報。他是把手電筒關掉，不是打開；他根本沒有靠近海龜，更沒有把牠帶回海裡。
  - id: a2-text-14-q2
    prompt: Según el biólogo, ¿por qué llegan ahora más tortugas a esta costa?
    answer: Por la temperatura del agua.
    distractors:
      - Por el silencio de las playas.
      - Por la ayuda de los vecinos.
    evidence: probablemente porque el mar está más caliente
    explanation: 他認為可能的原因是海水變暖。他提到噪音會嚇跑海龜，但沒說海灘變安靜了；居民是在產卵之後才來幫忙的。
  - id: a2-text-14-q3
    prompt: ¿Por qué ya no fuma Antonio?
    answer: Porque quiere vivir para ver volver a las tortugas.
    distractors:
      - Porque el humo es malo para los huevos del nido.
      - Porque ahora está prohibido hacerlo en esa playa.
    evidence: tardan unos veinticinco años en hacerse adultas
    explanation: 小海龜大約二十五年後才會回來，七十歲的他想活到那一天，所以戒了菸。文中沒有提到煙對蛋的影響，也沒說海灘禁菸。
