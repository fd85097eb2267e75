id: a2-text-20
level: A2
type: email
topic: religion
titleEs: Estoy aprendiendo el idioma de las campanas
titleZh: 我正在學鐘聲的語言
paragraphs:
  - - es: "Hola, mamá:"
      zh: 嗨，媽：
  - - es: Me preguntas por qué ya no estoy nunca en Burgos los domingos.
      zh: 你問我為什麼現在星期天都不在布哥斯。
    - es: "No, no tengo novia: voy a la iglesia del pueblo del abuelo."
      zh: 不，我沒有交女朋友：我是去外公村子裡的教堂。
    - es: Ya sabes que no soy muy religioso, pero estoy aprendiendo a tocar las campanas.
      zh: 你也知道我不怎麼虔誠，不過我正在學敲鐘。
    - es: Mi maestro es el señor Ernesto, que tiene ochenta y seis años.
      zh: 我的師父是埃內斯托先生，他八十六歲了。
    - es: Nadie más sabe hacerlo en el pueblo y me da pena perder esta tradición.
      zh: 村裡除了他沒有別人會敲，這項傳統要是失傳，我會覺得很可惜。
  - - es: ¿Sabías que las campanas tienen su propio idioma?
      zh: 你知道鐘有自己的語言嗎？
    - es: Hay un toque para llamar a misa, otro muy lento para los entierros y otro muy alegre para las fiestas.
      zh: 有一種敲法是叫大家來望彌撒，一種很慢的用在葬禮，還有一種很歡樂的用在節慶。
    - es: Antes, la gente las oía desde el campo y sabía qué pasaba o cuándo era la hora de rezar.
      zh: 以前的人在田裡聽到鐘聲，就知道發生了什麼事，或是什麼時候該祈禱。
  - - es: El domingo pasado toqué yo solo por primera vez, en un bautizo.
      zh: 上個星期天有一場洗禮，我第一次自己一個人敲鐘。
    - es: Me puse nervioso y lo hice demasiado rápido.
      zh: 我一緊張，就敲得太快了。
    - es: Cinco minutos después llegaron a la plaza varios vecinos con cubos de agua.
      zh: 五分鐘後，好幾位村民提著水桶趕到廣場。
    - es: ¡Era el toque de fuego!
      zh: 原來那是失火時的敲法！
    - es: El cura les dio las gracias y les dijo que para el niño ya tenía bastante.
      zh: 神父向他們道謝，還說要給孩子用的水已經夠了。
  - - es: El quince de agosto es la fiesta de la Virgen y voy a tocar durante la procesión.
      zh: 八月十五日是聖母的節日，我要在遊行時敲鐘。
    - es: ¿Por qué no vienes a oírme?
      zh: 你要不要來聽我敲？
  - - es: Un beso,
      zh: 親一個
    - es: Iván
      zh: 伊凡
explanation: 伊凡寫信告訴媽媽，他每個星期天都到鄉下學敲教堂的鐘。在沒有電話的年代，鐘聲就是村子的廣播，不同節奏代表不同的消息；西班牙的手工敲鐘在 2022 年列入聯合國教科文組織的非物質文化遺產。神父那句話省略了 agua，笑點在於洗禮也要用水。
learningPoints:
  - "常見的天主教儀式：**misa**（彌撒）、**bautizo**（洗禮）、**procesión**（抬著聖像的遊行）。"
  - "**el cura** 是「神父」，雖然以 -a 結尾，卻是陽性名詞。"
  - "**me da pena** 表示「讓我覺得難過、可惜」。"
  - "**ponerse nervioso** 是「緊張起來」；ponerse 加形容詞表示情緒的變化。"
  - "**¿Por qué no…?** 常用來邀請或建議，意思是「要不要……？」。"
grammarNotes:
  - grammarId: estar-gerund
    note: 「**estoy aprendiendo** a tocar las campanas」：estar 加現在分詞也能表示這陣子持續在做的事，不限於說話的當下。
  - grammarId: quantifiers-todo-otro-demasiado
    note: 「**otro** muy lento」的 otro 代替 otro toque，前面不加 un；「**demasiado** rápido」表示快得過頭。
  - grammarId: preterite-stem-spelling-changes
    note: 「**toqué** yo solo por primera vez」：tocar 的簡單過去式第一人稱要把 `c` 改成 `qu`，才能保持原來的發音。
questions:
  - id: a2-text-20-q1
    prompt: ¿Por qué va Iván al pueblo los domingos?
    answer: Porque quiere conservar una costumbre.
    distractors:
      - Porque sale con una chica de allí.
      - Porque tiene que cuidar a su abuelo.
    evidence: me da pena perder esta tradición
    explanation: 他不希望敲鐘的傳統消失，所以去學。他明說自己沒有女朋友；那裡是外公的村子，但信中沒提到要照顧外公。
  - id: a2-text-20-q2
    prompt: ¿Por qué llevaron agua los vecinos?
    answer: Pensaron que había un incendio.
    distractors:
      - El cura la pidió para el bautizo.
      - Querían limpiar la plaza.
    evidence: ¡Era el toque de fuego!
    explanation: 伊凡敲得太快，變成了火警的信號，村民以為失火了。神父說水已經夠了，並沒有向他們要；廣場只是他們趕到的地點。
  - id: a2-text-20-q3
    prompt: ¿Qué hace Iván al final del correo?
    answer: Invita a su madre a una celebración.
    distractors:
      - Se queja de que su madre no lo visita.
      - Le pide perdón a su madre por un error.
    evidence: ¿Por qué no vienes a oírme?
    explanation: 這個問句是在邀請媽媽八月十五日來參加節慶，不是責怪她不來。敲錯鐘只是他分享的趣事，他沒有為此向媽媽道歉。
