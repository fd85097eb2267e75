id: quantifiers-alguno-ninguno-cada
level: B1
position: 158
category: quantifiers
titleZh: 不定形容詞 alguno、ninguno、varios、cada
titleEs: Alguno, ninguno, varios y cada
patterns:
  - "**algún / alguna / cada** + 單數名詞"
  - "**algunos / varios** + 複數名詞"
  - no + 動詞 + **ningún / ninguna** + 單數名詞
points:
  - "**alguno** 是「某個、一些」，在問句裡常相當於「有沒有什麼……」；**ninguno** 是「一個也沒有」。兩者在陽性單數名詞前要縮短成 **algún**、**ningún**，單獨使用或後面接 de 時則不縮短：¿Hay **algún** banco cerca? No, no hay **ninguno**。"
  - ninguno 幾乎只用單數，放在動詞後面時，動詞前要有 no：No ha venido **ningún** alumno。放在動詞前面就不再加 no：**Ningún** alumno ha venido。
  - alguien、nadie、algo、nada 是泛指，不能直接修飾名詞；要說某個範圍裡的「其中一個、沒有一個」，用 alguno、ninguno：**ninguno** de mis amigos。
  - "**varios**、**varias** 是「好幾個」，只用複數，前面通常不加冠詞：Tengo **varias** ideas。它強調不只一兩個，algunos 則常指全體中的「有些」。"
  - "**cada** 是「每」，沒有性、數變化，後面接單數名詞，也可以加數字表示間隔：**cada** semana、**cada** dos días。它不能單獨使用，「每一個」要說 **cada uno** 或 **cada una**。"
table:
  columns: [意思, 陽性, 陰性]
  rows:
    - [某個, "**algún** libro", "**alguna** casa"]
    - [有些, "**algunos** libros", "**algunas** casas"]
    - [沒有任何, "**ningún** libro", "**ninguna** casa"]
    - [好幾個, "**varios** libros", "**varias** casas"]
    - [每個, "**cada** libro", "**cada** casa"]
examples:
  - es: ¿Tenéis **algún** plan para el sábado?
    zh: 你們星期六有沒有什麼計畫？
  - es: "**Algunas** tiendas del barrio cierran a mediodía."
    zh: 這一區有些商店中午會休息。
  - es: Hoy no he recibido **ningún** mensaje.
    zh: 我今天一則訊息也沒收到。
  - es: Me he probado **varios** vestidos, pero no me gusta **ninguno**.
    zh: 我試穿了好幾件洋裝，可是沒有一件喜歡的。
  - es: Tome una pastilla **cada** ocho horas.
    zh: 請您每八個小時吃一顆藥。
  - es: Cuando cenamos fuera, **cada uno** paga su parte.
    zh: 我們在外面吃晚餐時，都是各付各的。
mistake:
  incorrect: Tengo ningún amigo en esta ciudad.
  correct: No tengo ningún amigo en esta ciudad.
  explanation: 中文的「沒有任何朋友」只有一個否定詞，所以容易以為有 ningún 就夠了。**ningún** 放在動詞後面時，動詞前一定還要有 **no**，整句仍然是否定的意思。
exercises:
  - id: quantifiers-alguno-ninguno-cada-1
    type: choice
    prompt: ¿Conoces ___ restaurante vegetariano por aquí?
    translation: 你知道這附近有什麼素食餐廳嗎？
    answer: algún
    distractors: [alguno, algo]
    explanation: restaurante 是陽性單數名詞，前面要用縮短的 **algún**；alguno 用在後面沒有名詞的時候，algo 不能直接修飾名詞。
  - id: quantifiers-alguno-ninguno-cada-2
    type: choice
    prompt: ___ habitación tiene su propio baño.
    translation: 每個房間都有自己的浴室。
    answer: Cada
    distractors: [Cada una, Todas]
    explanation: "**Cada** 直接接單數名詞；Cada una 後面不能直接加名詞，用 todas 則要說 Todas las habitaciones tienen。"
  - id: quantifiers-alguno-ninguno-cada-3
    type: choice
    prompt: Quería comprar un melón, pero ya no quedaba ___.
    translation: 我本來想買一顆哈密瓜，可是一顆都不剩了。
    answer: ninguno
    distractors: [ningún, ninguna]
    explanation: 代替陽性的 melón，後面又沒有名詞，所以用 **ninguno**；ningún 後面必須有名詞，ninguna 則是陰性。
  - id: quantifiers-alguno-ninguno-cada-4
    type: choice
    prompt: ___ de mis tres hermanos sabe conducir.
    translation: 我的三個哥哥都不會開車。
    answer: Ninguno
    distractors: [Nadie, Cada uno]
    explanation: 「都不」就是「其中沒有一個」，用 **Ninguno** de；Nadie 是泛指，不能接 de mis tres hermanos，Cada uno 則沒有否定的意思。
  - id: quantifiers-alguno-ninguno-cada-5
    type: cloze
    prompt: Te he llamado ___ veces esta mañana.
    hint: varios
    translation: 我今天早上打了好幾次電話給你。
    answers: [varias]
    explanation: veces 是陰性名詞 vez 的複數，所以用 **varias**。
  - id: quantifiers-alguno-ninguno-cada-6
    type: cloze
    prompt: El autobús del aeropuerto pasa ___ veinte minutos.
    hint: 每
    translation: 機場巴士每二十分鐘一班。
    answers: [cada]
    explanation: 表示間隔用 **cada** 加數字；即使 minutos 是陽性複數，cada 也不變化。
  - id: quantifiers-alguno-ninguno-cada-7
    type: cloze
    prompt: Mi abuelo no habla ___ idioma extranjero.
    hint: ninguno
    translation: 我爺爺什麼外語都不會說。
    answers: [ningún]
    explanation: idioma 雖然以 -a 結尾，卻是陽性名詞，所以前面要用縮短的 **ningún**，別忘了重音符號。
  - id: quantifiers-alguno-ninguno-cada-8
    type: order
    translation: 這些電影我一部也沒看過。
    answers:
      - No he visto ninguna de estas películas.
      - De estas películas no he visto ninguna.
    explanation: "**ninguna** 放在動詞後面，動詞前就要有 no；de estas películas 說明範圍。"
