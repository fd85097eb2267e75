id: a1-text-16
level: A1
type: other
topic: science
titleEs: ¿Dónde está mi sombra?
titleZh: 我的影子到哪裡去了？
paragraphs:
  - - es: Pregunta de Vicente en el foro Ciencia Fácil
      zh: 文森在「簡單科學」論壇上的提問
  - - es: ¡Hola a todos!
      zh: 大家好！
    - es: Soy de Burgos, pero este año vivo en Tainan, en el sur de Taiwán.
      zh: 我是布哥斯人，不過今年住在台灣南部的台南。
    - es: Estos días de junio pasa algo muy raro.
      zh: 六月的這幾天，發生了一件很奇怪的事。
    - es: A las doce dejo una botella al sol y… ¡no tiene sombra!
      zh: 十二點的時候，我把一個瓶子放在太陽下，結果……它竟然沒有影子！
    - es: Mi madre cree que mis fotos son falsas.
      zh: 我媽媽認為我拍的照片是假的。
    - es: ¿Hay una explicación?
      zh: 這有辦法解釋嗎？
  - - es: Respuesta de Jaime, profesor de Física
      zh: 物理老師海梅的回覆
  - - es: Es normal, Vicente.
      zh: 文森，這很正常。
    - es: En ese momento, el sol está exactamente encima de la botella y la sombra está debajo.
      zh: 那個時候，太陽正好在瓶子的正上方，影子就在瓶子底下。
    - es: Esto solo pasa en la zona tropical de la Tierra.
      zh: 這種現象只會出現在地球的熱帶地區。
    - es: España está más al norte y por eso allí no es posible.
      zh: 西班牙的位置比較北邊，所以在那裡不可能發生。
    - es: "En Tainan pasa dos veces al año: en junio y en los primeros días de julio."
      zh: 在台南，一年會發生兩次：一次在六月，一次在七月初。
    - es: Puedes repetir el experimento en una videollamada con tu madre.
      zh: 你可以跟媽媽視訊，再做一次實驗給她看。
    - es: "Pero cuidado: ¡a esa hora en Burgos son las seis de la mañana!"
      zh: 不過要注意：那個時間，布哥斯才早上六點！
explanation: 住在台南的西班牙人 Vicente 在科學論壇發問，物理老師 Jaime 為他解答。台南位在北回歸線以南，夏至前後各有一次太陽在正午直射頭頂，可以看到「立竿無影」；西班牙全境都在北回歸線以北，看不到這種現象。讀論壇文章時，先分清楚提問和回覆，再找出現象與原因。
learningPoints:
  - "**pasar** 在本文是「發生」；**¿Qué pasa?** 就是「怎麼了？」"
  - "**sombra** 是「影子」，也指陰涼處：**al sol** 是在太陽下，**a la sombra** 是在陰涼處。"
  - "**en el sur de** 是「在……的南部」；**más al norte** 是「在更北邊」。"
  - "**dos veces al año** 是「一年兩次」；「一次」說 **una vez**。"
grammarNotes:
  - grammarId: opinion-indicative
    note: 「Mi madre **cree que** mis fotos son falsas」：creer que 用來表達看法，後面的子句用陳述式，que 不能省略。
  - grammarId: demonstratives-neuter
    note: 「**Esto** solo pasa en la zona tropical」：esto 指剛才說的整件事，而不是某一個名詞，所以用中性形式。
  - grammarId: telling-time
    note: 「**A las doce** dejo una botella al sol」說的是在幾點做某事；「**son las seis** de la mañana」說的是當時幾點。
questions:
  - id: a1-text-16-q1
    prompt: ¿Para qué escribe Vicente en el foro?
    answer: Para entender una cosa extraña.
    distractors:
      - Para aprender a hacer buenas fotos.
      - Para buscar clases de Física.
    evidence: ¿Hay una explicación?
    explanation: Vicente 發現瓶子沒有影子，覺得很奇怪，想知道原因。他沒有問怎麼拍照；物理是回覆者 Jaime 教的科目，Vicente 並沒有要找課上。
  - id: a1-text-16-q2
    prompt: ¿Por qué no funciona el experimento en España?
    answer: Porque no es un país tropical.
    distractors:
      - Porque hace poco sol en junio.
      - Porque la hora allí es diferente.
    evidence: Esto solo pasa en la zona tropical de la Tierra.
    explanation: 這種現象只出現在熱帶，而西班牙的位置太北邊了。文中沒說西班牙六月陽光少；時差只和打電話的時間有關。
  - id: a1-text-16-q3
    prompt: ¿Qué problema tiene la idea de la videollamada?
    answer: En España es muy temprano.
    distractors:
      - En Tainan ya es de noche.
      - La madre no tiene internet.
    evidence: a esa hora en Burgos son las seis de la mañana
    explanation: 做實驗時，布哥斯才早上六點，對媽媽來說太早了。那時台南是中午，不是晚上；文中沒說媽媽不能上網。
