id: appreciative-suffixes
level: B2
position: 217
category: nouns
titleZh: 指小詞與指大詞字尾
titleEs: Diminutivos y aumentativos
patterns:
  - 字根 + **-ito / -cito / -illo**
  - 字根 + **-azo / -ón / -ote**
points:
  - 指小詞字尾 **-ito / -ita** 除了表示「小」，更常用來表達親暱，或讓語氣委婉，很像中文的「小……」、疊字和「一下下」：Espera un **momentito**。形容詞和部分副詞也能加，多用於口語：**bajito**、**cerquita**。
  - 以非重讀的 -o、-a 結尾的字，通常去掉母音再加 -ito / -ita；以 -e 結尾的雙音節字，以及多數以 -n、-r 結尾的字加 **-cito / -cita**；單音節的字在西班牙多加 **-ecito / -ecita**。為了保持發音，拼字有時要調整：poco → **poquito**、amigo → **amiguito**、taza → **tacita**。
  - "**-illo / -illa** 也是指小詞字尾，常帶有輕描淡寫或俏皮的語氣：Tengo un **problemilla**（我有個小麻煩）。"
  - 指大詞字尾 **-azo / -aza**、**-ón / -ona**、**-ote / -ota** 表示「大」，也帶有讚嘆、親切或嫌棄的感情，要看語境：un **cochazo**（氣派的好車）、una **casona**（大宅）、un niño **grandote**（個頭很大的孩子）。-azo 還能表示「一擊」：un **codazo**（用手肘撞一下）。
  - 有些字加上字尾後已經成為獨立的單字，不能照字面推測：**bolsillo** 是口袋，**sombrilla** 是陽傘，**sillón** 是扶手椅。
table:
  columns: [原來的字, 字尾, 例子]
  rows:
    - [以 -o、-a 結尾, "-ito / -ita", "casa → **casita**"]
    - [多音節、以 -l 結尾, "-ito / -ita", "árbol → **arbolito**"]
    - [雙音節、以 -e 結尾, "-cito / -cita", "calle → **callecita**"]
    - [多音節、以 -n、-r 結尾, "-cito / -cita", "camión → **camioncito**"]
    - [單音節, "-ecito / -ecita", "flor → **florecita**"]
examples:
  - es: Mis abuelos tienen una **casita** cerca del mar.
    zh: 我的爺爺奶奶在海邊有一間小屋。
  - es: ¿Puede hablar un **poquito** más despacio?
    zh: 您可以稍微說慢一點點嗎？
  - es: Tómate la sopa ahora, que está **calentita**.
    zh: 湯還熱呼呼的，快趁現在喝吧。
  - es: Nos ha surgido un **problemilla**, pero no es nada grave.
    zh: 我們碰到了一點小麻煩，不過沒什麼大不了的。
  - es: ¡Vaya **cochazo** se ha comprado tu vecino!
    zh: 你鄰居買的那輛車可真氣派！
  - es: Organizaron un **fiestón** para celebrar el fin de curso.
    zh: 他們辦了一場超盛大的派對，慶祝學年結束。
mistake:
  incorrect: Hablo un pocito de español.
  correct: Hablo un poquito de español.
  explanation: 字母 `c` 在 `i` 前面會改變發音，所以 poco 加 -ito 時要把 `c` 改成 `qu`，寫成 **poquito**。pocito 是 pozo 的指小詞，意思是「小水井」。
exercises:
  - id: appreciative-suffixes-1
    type: choice
    prompt: 店員對你說 Un segundito, por favor。這裡的 -ito 有什麼作用？
    answer: 讓請求聽起來更親切
    distractors: [表示對顧客很不耐煩, 強調必須等上很久]
    explanation: "**segundito** 就像中文的「等一下下」，把等待說得短一點，語氣更親切委婉；它不是在抱怨，也不是說要等很久。"
  - id: appreciative-suffixes-2
    type: choice
    prompt: ¡Qué ___! Es el mejor que he visto en toda la temporada.
    translation: 這球進得太精彩了！是我整個球季看過最棒的一球。
    answer: golazo
    distractors: [golito, golpecito]
    explanation: 字尾 -azo 可以表示讚嘆，**golazo** 是「精彩的進球」。golito 把進球說得微不足道；golpecito 來自 golpe，是「輕輕一敲」。
  - id: appreciative-suffixes-3
    type: choice
    prompt: 下列哪個字已經有獨立的意思，不只是「比較小的某物」？
    answer: bombilla
    distractors: [arbolillo, pajarillo]
    explanation: "**bombilla** 是「燈泡」，已經不是「小的 bomba」；arbolillo 和 pajarillo 一般仍然是指「小樹」和「小鳥」。"
  - id: appreciative-suffixes-4
    type: choice
    prompt: Se enfadó y salió de la habitación dando un ___.
    translation: 他一氣之下，甩門離開了房間。
    answer: portazo
    distractors: [portón, portillo]
    explanation: 字尾 -azo 也表示「一擊」，dar un **portazo** 就是「用力甩門」。portón 是「大門」，portillo 是「小門、缺口」，都不是動作。
  - id: appreciative-suffixes-5
    type: cloze
    prompt: Nuestra gata ha tenido cuatro ___ preciosos.
    hint: gato 加上 -ito，注意單複數
    translation: 我們家的母貓生了四隻可愛的小貓。
    answers: [gatitos]
    explanation: gato 去掉 -o 再加 -ito，複數的 -s 放在最後：**gatitos**。
  - id: appreciative-suffixes-6
    type: cloze
    prompt: ¿Me pones un ___ de tarta, por favor?
    hint: trozo 加上 -ito，注意拼字
    translation: 可以給我一小塊蛋糕嗎？
    answers: [trocito]
    explanation: trozo 去掉 -o 再加 -ito 時，`z` 在 `i` 前面要改寫成 `c`：**trocito**。
  - id: appreciative-suffixes-7
    type: cloze
    prompt: Este es mi ___ favorito para leer.
    hint: rincón 加上 -ito 或 -cito
    translation: 這是我最喜歡的閱讀小角落。
    answers: [rinconcito]
    explanation: rincón 以 -n 結尾，要加 -cito；重音移到字尾上，原來的重音符號就不寫了：**rinconcito**。
  - id: appreciative-suffixes-8
    type: order
    translation: 我需要一點點鹽。
    answers:
      - Necesito un poquito de sal.
    explanation: "**un poquito de** 的用法和 un poco de 相同，後面接不可數名詞，只是語氣更輕。"
