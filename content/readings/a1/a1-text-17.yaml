id: a1-text-17
level: A1
type: email
topic: arts
titleEs: El mar está arriba
titleZh: 海跑到上面去了
paragraphs:
  - - es: "Querida Carla:"
      zh: 親愛的卡拉：
  - - es: Muchas gracias por las fotos de mi primera exposición.
      zh: 非常謝謝你寄來我第一次畫展的照片。
    - es: Tu galería es preciosa y mis cuadros tienen muy buena luz.
      zh: 你的藝廊真漂亮，打在畫上的光線也很好。
  - - es: Solo hay un pequeño problema con el cuadro grande, «Mañana en Santander».
      zh: 只是那幅大的《桑坦德的早晨》有個小問題。
    - es: ¡Está al revés!
      zh: 它掛反了！
    - es: La parte gris es el cielo y la parte azul es el mar.
      zh: 灰色的部分是天空，藍色的部分是海。
    - es: Ahora el mar está arriba y el cielo está abajo.
      zh: 現在海在上面，天空在下面。
    - es: "Y esas tres cosas blancas no son pájaros, como dice el catálogo: son barcos."
      zh: 還有，那三個白色的東西並不是展覽圖錄上說的鳥，而是船。
  - - es: Pero leo en el periódico de hoy que es «una obra muy original, con un cielo fantástico».
      zh: 不過，我看到今天的報紙說它是「一件極具創意的作品，天空畫得棒極了」。
    - es: Además, dices que una señora quiere comprar el cuadro por novecientos euros.
      zh: 而且你說，有位女士想用九百歐元買下這幅畫。
    - es: Por eso creo que está muy bien así.
      zh: 所以我想，就這樣掛著也很好。
  - - es: El sábado voy a la galería con mis pinturas.
      zh: 星期六我會帶著顏料去藝廊。
    - es: "Solo quiero cambiar una cosa: mi firma, que ahora también está al revés."
      zh: 我只想改一個地方：我的簽名，因為它現在也是顛倒的。
  - - es: Un abrazo,
      zh: 給你一個擁抱
    - es: Gerardo, pintor de pájaros
      zh: 畫鳥的畫家 赫拉爾多
explanation: 畫家 Gerardo 從照片上發現自己的畫被掛反了，於是寫信給藝廊主人 Carla；不過這幅畫大受好評，他決定將錯就錯。桑坦德是西班牙北部的海港城市，陰天很多，所以他畫的天空是灰色的。閱讀時留意 pero、además 和 por eso，就能跟上他態度的轉變。
learningPoints:
  - 藝術基本用語：**cuadro**（一幅畫）、**obra**（作品）、**exposición**（展覽）、**galería**（藝廊）。
  - "**al revés** 是「顛倒、相反」；**arriba** 是「在上面」，**abajo** 是「在下面」。"
  - "**pintura** 可以指繪畫、畫作，也可以指顏料；本文的 **mis pinturas** 是他要用來改簽名的顏料。"
  - "**así** 是「這樣」；**Está bien así** 表示「這樣就好」。"
grammarNotes:
  - grammarId: place-adverbs
    note: 「el mar está **arriba** y el cielo está **abajo**」：地方副詞直接接在 estar 後面，前面不加 en。
  - grammarId: opinion-indicative
    note: 「**creo que** está muy bien así」：用 creo que 加陳述式說出自己的看法。
  - grammarId: ordinal-numbers
    note: 「mi **primera** exposición」：序數通常放在名詞前面；exposición 是陰性，所以用 primera。
questions:
  - id: a1-text-17-q1
    prompt: Según Gerardo, ¿qué hay en el cuadro grande?
    answer: Unos barcos en un día con nubes.
    distractors:
      - Unos pájaros en un cielo muy azul.
      - Unas casas blancas al lado del mar.
    evidence: "esas tres cosas blancas no son pájaros, como dice el catálogo: son barcos"
    explanation: Gerardo 畫的是灰色天空下的三艘船。藍天裡的鳥是畫掛反之後造成的誤會；白色的東西是船，不是房子。
  - id: a1-text-17-q2
    prompt: ¿Por qué quiere Gerardo dejar el cuadro al revés?
    answer: Porque así le gusta a la gente.
    distractors:
      - Porque es muy grande y pesa mucho.
      - Porque la exposición termina hoy.
    evidence: una señora quiere comprar el cuadro por novecientos euros
    explanation: 報紙稱讚這幅畫，又有人想買，可見大家喜歡它倒過來的樣子。畫雖然大，信裡卻沒說它太重，也沒說展覽今天結束。
  - id: a1-text-17-q3
    prompt: ¿Para qué va Gerardo a la galería el sábado?
    answer: Para escribir otra vez su nombre.
    distractors:
      - Para pintar el cielo de otro color.
      - Para cambiar el precio de la obra.
    evidence: "Solo quiero cambiar una cosa: mi firma"
    explanation: 他只想改 firma（簽名），也就是把名字重寫一次。既然只改這一個地方，天空的顏色和畫的價錢都不會變。
