id: a1-text-19
level: A1
type: article
topic: society
titleEs: Una red social con sillas
titleZh: 用椅子連成的社群網路
paragraphs:
  - - es: Son las diez de la noche en un pueblo de Badajoz.
      zh: 晚上十點，巴達霍斯省的一個村子。
    - es: Es julio y dentro de las casas hace mucho calor.
      zh: 現在是七月，屋子裡非常熱。
    - es: Isabel abre su puerta y saca una silla a la calle.
      zh: 伊莎貝打開家門，搬了一張椅子到街上。
    - es: Media hora después hay doce sillas.
      zh: 半小時後，那裡已經有十二張椅子。
  - - es: Esta costumbre se llama «tomar el fresco».
      zh: 這個習慣叫做「乘涼」。
    - es: Los mayores hablan del tiempo, de los precios y de los vecinos que no están.
      zh: 長輩們聊天氣、聊物價，也聊不在場的鄰居。
    - es: «Por eso yo salgo todas las noches», dice Isabel.
      zh: 「所以我每天晚上都出來。」伊莎貝說。
  - - es: Bruno es nuevo en el pueblo.
      zh: 布魯諾剛搬來村裡。
    - es: Es de Madrid y trabaja solo, en casa, con su ordenador.
      zh: 他是馬德里人，平常一個人在家用電腦工作。
    - es: Ahora él también saca su silla, una silla de oficina con ruedas.
      zh: 現在他也會把自己的椅子搬出來，那是一張有輪子的辦公椅。
    - es: «En internet tengo quinientos amigos y aquí solo once», explica.
      zh: 「我在網路上有五百個朋友，在這裡只有十一個。」他解釋。
    - es: «Pero, si una noche no salgo, estos once llaman a mi puerta».
      zh: 「可是，要是我哪天晚上沒出來，這十一個人會來敲我的門。」
explanation: 這篇報導介紹西班牙鄉鎮夏夜在家門口乘涼的習慣，很像台灣人從前在廟口或騎樓下聊天。文中有兩位受訪者：老居民 Isabel 開了一個玩笑，新居民 Bruno 則說出這個習慣可貴的地方。看到 por eso，要回到前一句找原因。
learningPoints:
  - "**tomar el fresco** 是「乘涼」；同樣用 tomar 的還有 tomar el sol（曬太陽）。"
  - "**hablar de** 後面接談論的主題：hablan de los precios。"
  - "**los mayores** 是對年長者有禮貌的稱呼。"
  - "**llamar a la puerta** 是「敲門、按門鈴」。"
grammarNotes:
  - grammarId: telling-time
    note: 「**Son las diez** de la noche」：除了一點用 es la una，其他鐘點都用 son las，再用 de la noche 說明時段。
  - grammarId: contractions-al-del
    note: 「hablan **del** tiempo, **de los** precios」：de 和 el 要縮合成 del，de 和 los 則分開寫。
questions:
  - id: a1-text-19-q1
    prompt: ¿Por qué salen los vecinos por la noche?
    answer: Porque fuera hace menos calor.
    distractors:
      - Porque el pueblo está de fiesta.
      - Porque sus casas son pequeñas.
    evidence: dentro de las casas hace mucho calor
    explanation: 七月屋裡很熱，大家才到街上乘涼。文中沒有提到節慶，也沒有說房子太小。
  - id: a1-text-19-q2
    prompt: ¿De quién hablan los mayores?
    answer: De la gente que no sale esa noche.
    distractors:
      - De los amigos de Bruno en internet.
      - De los hijos que viven en Madrid.
    evidence: de los vecinos que no están
    explanation: 他們聊的是不在場的鄰居，所以 Isabel 才開玩笑說自己天天報到。網友是 Bruno 受訪時自己提到的；馬德里是他的家鄉，文中沒有談到誰的子女。
  - id: a1-text-19-q3
    prompt: ¿Qué hacen los vecinos cuando no ven a Bruno?
    answer: Van a su casa.
    distractors:
      - Escriben un mensaje.
      - Llaman a su oficina.
    evidence: estos once llaman a mi puerta
    explanation: llamar a la puerta 是「敲門」，表示鄰居會直接到他家找人，不是打電話，也不是傳訊息。
