id: a1-text-43
level: A1
type: email
topic: body
titleEs: El hombre de la foto es tu hermano
titleZh: 照片裡的男人是你哥哥
paragraphs:
  - - es: "Querida Mónica:"
      zh: 親愛的莫妮卡：
  - - es: ¿Sabes quién es el hombre de la foto?
      zh: 你知道照片裡的男人是誰嗎？
    - es: ¡Soy yo, tu hermano!
      zh: 是我，你哥哥！
    - es: Después de veinte años, ya no llevo barba ni bigote, y ahora tengo el pelo muy corto.
      zh: 留了二十年的落腮鬍和八字鬍都沒了，現在頭髮也剪得很短。
    - es: En Murcia estamos a cuarenta grados y mi cara necesita aire.
      zh: 莫夕亞熱到四十度，我的臉需要透透氣。
  - - es: En el espejo hay muchas sorpresas.
      zh: 一照鏡子，處處是驚奇。
    - es: Tengo la boca de mamá y las orejas de papá, ¡son muy grandes!
      zh: 我的嘴巴像媽媽，耳朵像爸爸，好大一對！
    - es: "Además, mi cara es de dos colores: morena de la nariz para arriba y blanca de la nariz para abajo."
      zh: 而且我的臉分成兩種顏色：鼻子以上是黝黑的，鼻子以下是白的。
  - - es: Mi mujer dice que parezco muy joven, pero mi hija no quiere hablar con «este señor».
      zh: 我太太說我看起來很年輕，可是女兒不肯跟「這位先生」說話。
    - es: El móvil tampoco sabe quién soy.
      zh: 手機也認不出我是誰。
    - es: Solo el perro está como siempre, porque él usa la nariz y no los ojos.
      zh: 只有狗還是老樣子，因為牠靠的是鼻子，不是眼睛。
  - - es: El sábado voy a la estación con una camiseta amarilla.
      zh: 星期六我會穿黃色的短袖上衣去車站。
    - es: Así puedes encontrar a tu hermano.
      zh: 這樣你才找得到你哥。
  - - es: Besos,
      zh: 親親
    - es: Eduardo
      zh: 愛德華多
explanation: Eduardo 剃掉留了二十年的鬍子，怕妹妹星期六在車站認不出他，於是先寄照片給她。信中依序寫了改變的原因、自己的新模樣和家人的反應。Tengo la boca de mamá 不是「我有媽媽的嘴巴」，而是西班牙文說「某個部位長得像誰」的慣用方式。
learningPoints:
  - 臉上的部位：**ojos**（眼睛）、**nariz**（鼻子）、**boca**（嘴巴）、**orejas**（耳朵）。
  - 中文都叫「鬍子」，西班牙文卻分成下巴和兩頰的 **barba**，以及嘴唇上方的 **bigote**；「留鬍子」用 **llevar**。
  - "**moreno** 可以形容皮膚黝黑，也可以形容頭髮顏色深。"
  - "說氣溫用 **estamos a**，如 **estamos a cuarenta grados**。"
grammarNotes:
  - grammarId: tener-possession-age
    note: 「**tengo el pelo** muy corto」：描述外貌的基本句型是 tener 加定冠詞、身體部位，再加形容詞。
  - grammarId: adjective-agreement
    note: 「el pelo muy **corto**」、「una camiseta **amarilla**」：形容詞放在名詞後面，並配合名詞的性、數；morena 和 blanca 配合的是 cara。
questions:
  - id: a1-text-43-q1
    prompt: ¿Por qué ya no lleva barba Eduardo?
    answer: Porque hace mucho calor.
    distractors:
      - Porque quiere parecer joven.
      - Porque tiene otro trabajo.
    evidence: En Murcia estamos a cuarenta grados y mi cara necesita aire.
    explanation: 氣溫高達四十度，他是因為太熱才剃鬍子。看起來年輕是太太事後的評語，不是原因；信裡沒提到換工作。
  - id: a1-text-43-q2
    prompt: ¿Qué sabemos del padre de Eduardo?
    answer: Tiene las orejas grandes.
    distractors:
      - Tiene la nariz pequeña.
      - Tiene el pelo muy blanco.
    evidence: las orejas de papá, ¡son muy grandes!
    explanation: Eduardo 的耳朵像爸爸，而且很大，可見爸爸也有一對大耳朵。信裡沒有描述爸爸的鼻子或頭髮。
  - id: a1-text-43-q3
    prompt: ¿Para quién no hay ningún cambio en Eduardo?
    answer: Para su perro.
    distractors:
      - Para su hija.
      - Para su mujer.
    evidence: Solo el perro está como siempre
    explanation: 狗靠氣味認人，所以只有牠和平常一樣。女兒把他當成陌生人，太太覺得他變年輕了，兩人都看出了變化。
