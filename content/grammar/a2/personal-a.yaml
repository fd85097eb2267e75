id: personal-a
level: A2
position: 71
category: prepositions
titleZh: 指人直接受詞前的 a
titleEs: La a ante complemento directo de persona
patterns:
  - 動詞 + **a** + 特定的人
  - 動詞 + **a** + alguien / nadie
  - "**a** + quién + 動詞"
points:
  - 直接受詞是動作直接涉及的對象，例如「等瑪塔」的「瑪塔」。它是特定的人時，前面要加 **a**：Espero **a** Marta；是事物或地方時則不加：Espero el autobús。
  - 這個 **a** 在中文裡不必譯出。西班牙文的主詞也能放在動詞後面，所以要靠它分辨誰是受詞：Llama Ana 是「安娜打電話來」，Llama **a** Ana 是「他打電話給安娜」。
  - alguien、nadie、quién 當直接受詞時也要加 **a**：No veo **a** nadie、¿**A** quién buscas? 自己養的寵物通常也比照人：Baño **a** mi perro。a 遇到 el 照常縮合成 **al**。
  - 只說需要哪一類人、不指特定對象時，通常不加 a：Buscamos camareros。hay 後面不加 a；tener 表示「有」哪些親友時也不加：Tengo dos hermanos。
table:
  columns: [直接受詞, 加不加 a, 例子]
  rows:
    - [特定的人, 加, "Veo **a** Luis."]
    - [alguien / nadie, 加, "Veo **a** alguien."]
    - [自己的寵物, 通常加, "Veo **a** mi gato."]
    - [事物、地方, 不加, Veo el mar.]
    - [不特定的人, 通常不加, Necesito un guía.]
    - [tener（有）的受詞, 不加, Tengo un hijo.]
examples:
  - es: Los domingos visitamos **a** mis abuelos.
    zh: 我們每個星期天都去看爺爺奶奶。
  - es: ¿Conocéis **al** novio de Carmen?
    zh: 你們認識卡門的男朋友嗎？
  - es: ¿**A** quién quieres invitar?
    zh: 你想邀請誰？
  - es: En esta ciudad no conozco **a** nadie.
    zh: 在這座城市裡，我誰都不認識。
  - es: Entiendo **a** la profesora, pero no entiendo el libro.
    zh: 我聽得懂老師說的話，卻看不懂課本。
  - es: Mi hija quiere mucho **a** su gato.
    zh: 我女兒很愛她的貓。
mistake:
  incorrect: Conozco tu hermana.
  correct: Conozco a tu hermana.
  explanation: 中文的「認識你姊姊」不需要介系詞，所以很容易漏掉 a。tu hermana 是特定的人，當直接受詞時前面一定要加 **a**。
exercises:
  - id: personal-a-1
    type: choice
    prompt: Veo ___ Laura todos los días en el metro.
    translation: 我每天都在捷運上看到蘿拉。
    answer: a
    distractors: [de, al]
    explanation: Laura 是特定的人，當直接受詞要加 **a**。al 含有陽性冠詞 el，不能放在 Laura 前面；de 不能帶出直接受詞。
  - id: personal-a-2
    type: choice
    prompt: Buenos días, busco ___ señor Romero.
    translation: 早安，我找羅梅洛先生。
    answer: al
    distractors: [el, a el]
    explanation: el señor Romero 是特定的人，不能只用 el，前面還要加 a；a 和 el 必須縮合成 **al**。
  - id: personal-a-3
    type: choice
    prompt: No encuentro ___ llaves del coche.
    translation: 我找不到車鑰匙。
    answer: las
    distractors: [a las, a]
    explanation: 鑰匙是東西，當直接受詞時不加 a，只需要定冠詞 **las**。
  - id: personal-a-4
    type: choice
    prompt: En la puerta hay ___ policía.
    translation: 門口有一位警察。
    answer: un
    distractors: [a un, al]
    explanation: hay 後面的名詞即使指人也不加 a，所以用 **un**；a un 和 al 都多了 a。
  - id: personal-a-5
    type: cloze
    prompt: Los sábados ayudo ___ padres en la tienda.
    hint: mis，必要時加上介系詞
    translation: 我每個星期六都在店裡幫我爸媽的忙。
    answers: [a mis]
    explanation: mis padres 是特定的人，當 ayudar 的受詞要說 **a mis** padres。
  - id: personal-a-6
    type: cloze
    prompt: Mañana queremos visitar ___ castillo.
    hint: el，必要時加上介系詞
    translation: 我們明天想去參觀那座城堡。
    answers: [el]
    explanation: 加不加 a 要看受詞。visitar 的受詞是人時要加 a，但 castillo 是地方，所以只用 **el**。
  - id: personal-a-7
    type: cloze
    prompt: ¿Esperáis ___ o podemos empezar?
    hint: alguien，必要時加上介系詞
    translation: 你們在等人嗎？還是我們可以開始了？
    answers: [a alguien]
    explanation: alguien 雖然不指特定的人，當直接受詞時還是要加 a：**a alguien**。
  - id: personal-a-8
    type: order
    translation: 我想認識你的父母。
    answers:
      - Quiero conocer a tus padres.
    explanation: querer 直接接原形動詞 conocer；**a** 要放在指人的受詞 tus padres 前面。
