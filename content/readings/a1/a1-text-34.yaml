id: a1-text-34
level: A1
type: article
topic: nature
titleEs: El lince que mira a la cámara
titleZh: 愛看鏡頭的山貓
paragraphs:
  - - es: "En Jaén hay millones de olivos y también un animal muy especial: el lince ibérico."
      zh: 哈恩有數以百萬計的橄欖樹，還有一種很特別的動物：伊比利山貓。
    - es: Vive en las montañas del norte de la provincia.
      zh: 牠住在該省北部的山區。
    - es: Es como un gato grande, con la cola corta y muchas manchas negras.
      zh: 牠長得像一隻大貓，尾巴短短的，身上有許多黑色斑點。
    - es: Come sobre todo conejos, más o menos uno al día.
      zh: 牠主要吃兔子，大約一天一隻。
  - - es: Eva y Pablo son biólogos y quieren saber cuántos linces hay.
      zh: 艾娃和巴布羅是生物學家，他們想知道山貓一共有多少隻。
    - es: No es fácil, porque estos animales descansan de día entre las plantas.
      zh: 這並不容易，因為這種動物白天都在草木叢中休息。
    - es: Por eso los dos biólogos tienen treinta cámaras en el bosque.
      zh: 所以兩位生物學家在森林裡架了三十台相機。
    - es: «Las manchas de cada lince son diferentes; son como su pasaporte», explica Eva.
      zh: 艾娃解釋：「每隻山貓的斑點都不一樣，就像牠的護照。」
  - - es: Este mes tienen doscientas fotos.
      zh: 這個月他們有兩百張照片。
    - es: ¿Hay entonces doscientos linces?
      zh: 所以有兩百隻山貓嗎？
    - es: «No, ciento noventa fotos son de Romero, un lince joven que bebe en el río todas las noches y siempre mira a la cámara», dice Pablo.
      zh: 巴布羅說：「不是，其中一百九十張都是羅梅洛，這隻年輕的山貓每晚都到河邊喝水，而且每次都看鏡頭。」
explanation: 這篇自然報導先介紹伊比利山貓的外形和習性，再說研究人員怎麼靠照片辨認牠們。伊比利山貓只分布在西班牙和葡萄牙，曾經瀕臨絕種，經過多年復育，數量已明顯回升；哈恩省北部的安杜哈爾山區是重要的棲地。文中數字很多，要看清楚每個數字算的是什麼。
learningPoints:
  - 自然景觀：**montaña**（山）、**bosque**（森林）、**río**（河）、**olivo**（橄欖樹）。
  - "**es como** 是「就像」，不知道某個字怎麼說時，可以用它來描述。"
  - "**sobre todo** 是「尤其、主要」，要分成兩個字寫。"
  - "**de día** 是「在白天」，**de noche** 是「在夜裡」。"
grammarNotes:
  - grammarId: cardinal-numbers
    note: 「**doscientas** fotos」、「**doscientos** linces」：200 到 900 的整百數要配合名詞的性別；「**ciento noventa**」的百位和十位之間不加 y。
  - grammarId: present-regular-er-ir
    note: 「**Vive** en las montañas」、「**Come** sobre todo conejos」：-er 和 -ir 動詞的第三人稱單數字尾都是 -e。
  - grammarId: interrogative-cuanto
    note: 「quieren saber **cuántos** linces hay」：cuántos 配合陽性複數的 linces；放在句子中間仍然要加重音符號。
questions:
  - id: a1-text-34-q1
    prompt: ¿Qué dice el texto del lince ibérico?
    answer: Come carne.
    distractors:
      - Es todo negro.
      - Tiene la cola larga.
    evidence: Come sobre todo conejos
    explanation: 山貓主要吃兔子，也就是吃肉。牠身上只有斑點是黑的，尾巴則是短的。
  - id: a1-text-34-q2
    prompt: ¿Para qué usan Eva y Pablo las cámaras?
    answer: Para contar los linces.
    distractors:
      - Para estudiar las plantas.
      - Para hacer una película.
    evidence: quieren saber cuántos linces hay
    explanation: 他們想知道山貓有幾隻，相機是用來計算數量的。草木叢只是山貓休息的地方；文中沒有提到拍電影。
  - id: a1-text-34-q3
    prompt: ¿Qué pasa con las fotos de este mes?
    answer: Casi todas son del mismo animal.
    distractors:
      - Cada foto es de un lince diferente.
      - En casi todas solo hay conejos.
    evidence: ciento noventa fotos son de Romero
    explanation: 兩百張裡有一百九十張是 Romero，幾乎都是同一隻，而不是每張各拍到一隻。Romero 是山貓，不是兔子。
