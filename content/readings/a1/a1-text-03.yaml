id: a1-text-03
level: A1
type: article
topic: body
titleEs: Las dos manos de Gema
titleZh: 赫瑪的兩隻手
paragraphs:
  - - es: Gema y Sofía son dos hermanas gemelas de Granada.
      zh: 赫瑪和蘇菲亞是格拉納達的一對雙胞胎姊妹。
    - es: Las dos son altas y delgadas, y tienen el pelo negro y los ojos verdes.
      zh: 兩個人都又高又瘦，有著黑頭髮和綠眼睛。
    - es: ¿Quién es quién?
      zh: 到底誰是誰呢？
    - es: "Sus amigos no miran la cara: miran las manos."
      zh: 她們的朋友不看臉，而是看手。
  - - es: Sofía es cocinera y siempre lleva las uñas muy cortas.
      zh: 蘇菲亞是廚師，指甲總是剪得很短。
    - es: Gema tiene las uñas cortas en la mano izquierda, pero largas en la derecha.
      zh: 赫瑪左手的指甲短，右手的指甲卻是長的。
    - es: ¿Por qué?
      zh: 為什麼呢？
    - es: Porque toca la guitarra en un grupo de flamenco.
      zh: 因為她在一個佛朗明哥樂團彈吉他。
  - - es: «Mis manos son mi trabajo y por eso no puedo lavar los platos», explica Gema.
      zh: 「我靠這雙手吃飯，所以不能洗碗。」赫瑪解釋。
    - es: "Su hermana no está de acuerdo: «¡Para eso están los guantes!»."
      zh: 蘇菲亞可不同意：「手套不就是做這個用的嗎！」
explanation: 這篇人物短文介紹一對只能靠手來分辨的雙胞胎。格拉納達以佛朗明哥和手工吉他聞名；吉他手通常用右手的指甲撥弦，按弦的左手則要把指甲剪短。讀到比較兩個人的文章時，可以把相同和不同的地方分開整理。
learningPoints:
  - 描述外貌常用 tener 加定冠詞和身體部位，如 **tienen el pelo negro**，不需要所有格。
  - "**llevar** 可以描述能改變的外表，如 **lleva las uñas muy cortas**（指甲剪得很短）。"
  - 演奏樂器用 **tocar**，如 **toca la guitarra**，不能說 ~~juega la guitarra~~。
  - "**estar de acuerdo** 是「同意」；表示反對就說 **No estoy de acuerdo**。"
grammarNotes:
  - grammarId: adjective-agreement
    note: 「el pelo **negro**」、「los ojos **verdes**」、「las uñas **cortas**」：形容詞放在名詞後面，性和數跟著名詞變化。
  - grammarId: noun-gender-exceptions
    note: 「**la mano** izquierda」：mano 雖然以 -o 結尾，卻是陰性名詞，冠詞和形容詞都用陰性。
questions:
  - id: a1-text-03-q1
    prompt: ¿Cómo son las dos hermanas?
    answer: Morenas y de ojos claros.
    distractors:
      - Rubias y de ojos verdes.
      - Delgadas y de ojos negros.
    evidence: tienen el pelo negro y los ojos verdes
    explanation: 黑頭髮的人可以說是 morena，綠眼睛屬於淺色的眼睛（ojos claros）。她們不是金髮；黑色的是頭髮，不是眼睛。
  - id: a1-text-03-q2
    prompt: ¿Para qué lleva Gema las uñas largas en una mano?
    answer: Para hacer música.
    distractors:
      - Para bailar flamenco.
      - Para estar más guapa.
    evidence: Porque toca la guitarra en un grupo de flamenco.
    explanation: Gema 留指甲是為了彈吉他，也就是演奏音樂。她在樂團裡是吉他手，不是舞者；文中也沒說是為了好看。
  - id: a1-text-03-q3
    prompt: ¿Qué piensa Sofía de su hermana?
    answer: Que puede ayudar con los platos.
    distractors:
      - Que necesita buscar otro trabajo.
      - Que tiene las manos muy frías.
    evidence: "Su hermana no está de acuerdo: «¡Para eso están los guantes!»."
    explanation: Gema 說自己不能洗碗，Sofía 不同意，認為戴上手套就能洗。她提到手套和手冷無關，也沒有要 Gema 換工作。
