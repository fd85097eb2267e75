id: preterite-vs-imperfect-narration
level: B1
position: 104
category: indicative
titleZh: 簡單過去式或未完成過去式：事件與背景
titleEs: "Indefinido o imperfecto: hechos y circunstancias"
patterns:
  - "**未完成過去式** + cuando + **簡單過去式**"
  - "**簡單過去式** + porque + **未完成過去式**"
points:
  - 敘述往事時，簡單過去式回答「發生了什麼事」，每個動詞都讓故事往前走一步：**Entró**, **pidió** un café y **se sentó**（他走進來，點了咖啡，然後坐下）。
  - 未完成過去式回答「當時是什麼情況」，用來交代鐘點、年齡、天氣、外貌和心情等背景：**Eran** las once y **hacía** frío（當時十一點，天氣很冷）。
  - 一件事進行到一半，發生了另一件事：進行中的用未完成過去式，新發生的用簡單過去式。例如 **Volvía** a casa cuando **vi** a Luis（我在回家的路上看到路易斯）。
  - 關鍵不在時間長短，而在是否把事情當成已結束的整體。總結一件事前後持續多久時，再久也用簡單過去式：**Vivió** cuarenta años en Lugo（他在盧戈住過四十年）。
  - 別只靠中文的「了」判斷。「那趟旅行很棒」沒有「了」，卻是在評價整趟旅行，所以說 El viaje **fue** estupendo。
table:
  columns: [比較, 簡單過去式, 未完成過去式]
  rows:
    - [作用, 推進情節, 描述背景]
    - [角度, 已結束的整體, 當時正在持續]
    - [cruzar, "**cruzó** 穿越了", "**cruzaba** 正在穿越"]
    - [llover, "**llovió** 下了雨", "**llovía** 下著雨"]
examples:
  - es: "**Bajaba** por la escalera cuando **se apagó** la luz."
    zh: 我正在下樓梯的時候，燈熄了。
  - es: Anoche **me acosté** pronto porque me **dolía** la cabeza.
    zh: 昨晚我因為頭痛，很早就睡了。
  - es: Cuando **llegamos** al pueblo, **era** de noche y no **había** nadie en la calle.
    zh: 我們到村子的時候天已經黑了，街上一個人也沒有。
  - es: Marta **cerró** el ordenador, **cogió** el bolso y **salió** de la oficina.
    zh: 瑪塔闔上電腦，拿起包包，走出了辦公室。
  - es: El chico que me **ayudó** **llevaba** una chaqueta verde.
    zh: 幫我忙的那個男生當時穿著一件綠色外套。
  - es: La boda **fue** preciosa y **bailamos** hasta las cinco.
    zh: 那場婚禮很美，我們跳舞跳到五點。
mistake:
  incorrect: Cuando llegué a casa, fueron las diez.
  correct: Cuando llegué a casa, eran las diez.
  explanation: 不是所有過去的事都用簡單過去式。「到家」是事件，用 llegué；「當時是十點」只是背景，要用 **eran**。
exercises:
  - id: preterite-vs-imperfect-narration-1
    type: choice
    prompt: ___ las tres de la mañana cuando sonó el teléfono.
    translation: 電話響的時候是凌晨三點。
    answer: Eran
    distractors: [Fueron, Han sido]
    explanation: 事件發生時的鐘點是背景，用 **eran**；fueron 把鐘點當成已結束的事件，han sido 則與現在有關，都不能交代 sonó 的背景。
  - id: preterite-vs-imperfect-narration-2
    type: choice
    prompt: Ayer fui al centro, ___ un regalo y volví a casa.
    translation: 昨天我去了市中心，買了一份禮物，然後就回家了。
    answer: compré
    distractors: [compraba, compro]
    explanation: 三個動作依序完成，都用簡單過去式，所以選 **compré**；compraba 表示習慣或當時正在買，compro 是現在式。
  - id: preterite-vs-imperfect-narration-3
    type: choice
    prompt: Cuando ___ al aeropuerto, el taxi tuvo una avería a mitad de camino.
    translation: 我們去機場的途中，計程車在半路拋錨了。
    answer: íbamos
    distractors: [hemos ido, vamos]
    explanation: 拋錨時「去機場」還在進行，用 **íbamos**；hemos ido 表示已經去了，vamos 是現在式，都無法當 tuvo 的背景。
  - id: preterite-vs-imperfect-narration-4
    type: choice
    prompt: 哪一句表示「安娜過馬路過到一半時看到了我」？
    answer: Cuando Ana cruzaba la calle, me vio.
    distractors:
      - Ana cruzó la calle y entonces me vio.
      - Cuando Ana me vio, cruzó la calle.
    explanation: "**cruzaba** 表示當時還沒走到對面。用 cruzó 的兩句都把過馬路當成完成的事件：一句是過了馬路才看到我，一句是看到我才過馬路。"
  - id: preterite-vs-imperfect-narration-5
    type: cloze
    prompt: Cuando nació mi hermana, yo ___ seis años.
    hint: tener
    translation: 我妹妹出生的時候，我六歲。
    answers: [tenía]
    explanation: 「妹妹出生」是事件，我當時的年齡是背景，所以用 **tenía**。
  - id: preterite-vs-imperfect-narration-6
    type: cloze
    prompt: Aquella noche todos dormíamos cuando, de repente, alguien ___ a la puerta.
    hint: llamar
    translation: 那天晚上我們都在睡覺，突然有人敲了門。
    answers: [llamó]
    explanation: dormíamos 是背景，de repente 帶出新發生的事件，所以用簡單過去式 **llamó**。
  - id: preterite-vs-imperfect-narration-7
    type: cloze
    prompt: Mi abuelo ___ treinta años en esa fábrica y se jubiló en 2005.
    hint: trabajar（一個字）
    translation: 我爺爺在那家工廠工作了三十年，在二〇〇五年退休。
    answers: [trabajó]
    explanation: 三十年雖然很長，卻是有頭有尾、已經結束的一段經歷，所以用 **trabajó**，不用 trabajaba。
  - id: preterite-vs-imperfect-narration-8
    type: order
    translation: 我沒有出門，因為我當時在發燒。
    answers:
      - No salí porque tenía fiebre.
      - Porque tenía fiebre, no salí.
    explanation: 「沒出門」是要敘述的事，用 no **salí**；porque 後面交代當時的身體狀況，用 **tenía**。
