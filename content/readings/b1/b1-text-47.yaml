id: b1-text-47
level: B1
type: article
topic: education
titleEs: El tribunal más duro de Segovia
titleZh: 塞哥維亞最嚴格的口試委員
paragraphs:
  - - es: Para ser juez en España no basta con terminar la carrera de Derecho.
      zh: 在西班牙想當法官，光是念完法律系還不夠。
    - es: Hay que aprobar una oposición con más de trescientos temas y exponer varios de memoria, con el tiempo medido, delante de un tribunal.
      zh: 還得通過範圍超過三百個單元的國家考試，並在口試委員面前，限時背出其中幾個。
    - es: Los estudiantes lo llaman «cantar los temas» y suelen pasar cuatro o cinco años preparándose, casi siempre solos.
      zh: 考生把這叫作「唱題」，通常要準備四、五年，而且幾乎都是獨自苦讀。
  - - es: Alicia Herrero se los sabía perfectamente, pero había suspendido dos veces.
      zh: 艾莉西亞．埃雷羅把每個單元都背得滾瓜爛熟，卻已經落榜兩次。
    - es: Estaba acostumbrada al silencio de su habitación y, en el examen, una simple tos le hacía perder el hilo.
      zh: 她習慣了房間裡的安靜，到了考場，只要有人咳一聲，思緒就斷了。
    - es: Una tarde, mientras visitaba a su abuelo Alfonso en una residencia de Segovia, se puso a repasar en voz alta.
      zh: 有天下午，她到塞哥維亞一家安養院探望爺爺阿豐索，順便出聲複習了起來。
    - es: Al levantar la vista, tenía delante a seis ancianos.
      zh: 一抬頭，面前已經坐了六位老人家。
    - es: Uno se había dormido, otra abría un caramelo muy despacio y los demás le pedían más volumen.
      zh: 一位睡著了，一位正慢吞吞地剝糖果紙，其他人則要她大聲一點。
    - es: «Era justo lo que necesitaba», recuerda.
      zh: 她回憶：「那正是我需要的。」
  - - es: Volvió todos los martes durante un año.
      zh: 之後整整一年，她每個星期二都去。
    - es: Su abuelo, que había sido pastor y dejó la escuela a los diez años, controlaba el reloj.
      zh: 爺爺以前是牧羊人，十歲就沒再上學，由他負責計時。
    - es: «De leyes no entiendo nada, pero sé cuándo alguien tiene miedo, porque a las ovejas les pasa igual y también corren», explica.
      zh: 他解釋：「法律我一竅不通，可是誰在害怕我看得出來，因為羊也一樣，一害怕就越跑越快。」
    - es: Cada vez que su nieta hablaba demasiado deprisa, daba un golpe en el suelo con el bastón.
      zh: 每當孫女講得太快，他就用手杖敲一下地板。
  - - es: Alicia aprobó al tercer intento.
      zh: 艾莉西亞第三次終於考上了。
    - es: En mitad de su examen sonó un móvil, y ella fue la única persona de la sala que no se enteró.
      zh: 口試進行到一半時有手機響了，全場只有她一個人沒發覺。
  - - es: Hoy pasan por la residencia unos veinte estudiantes al mes, desde futuras maestras hasta jóvenes que preparan un examen de idiomas.
      zh: 如今每個月約有二十名考生到這家安養院來，從未來的小學老師到準備語言檢定的年輕人都有。
    - es: No pagan nada, pero se comprometen a quedarse a merendar y a volver para contar el resultado, sea bueno o malo.
      zh: 他們不必付錢，但要答應留下來吃點心，而且不論結果好壞，都得回來報告。
    - es: Según la directora, ninguna otra actividad tiene tanto éxito entre los mayores.
      zh: 院長表示，沒有別的活動這麼受長輩歡迎。
    - es: «En las demás intentamos entretenerlos; en esta, alguien los necesita».
      zh: 「其他活動是我們想辦法讓他們打發時間；這個活動，卻是有人需要他們。」
explanation: 這篇報導敘述一名司法官考生如何靠安養院的長輩克服口試的緊張。西班牙的公職考試叫 oposiciones，和台灣的國考一樣，常要全職準備好幾年。第一段交代制度背景，中間是 Alicia 的故事，最後一段回到現在；時態的轉換可以幫你看出段落的分工。
learningPoints:
  - "**oposición** 在這裡是「公職考試」，考生叫 **opositor**；**tribunal** 除了「法院」，也指考試的評審委員會。"
  - 考試用語：**repasar**（複習）、**aprobar**（通過）、**suspender**（沒通過）、**al tercer intento**（第三次嘗試時）。
  - "**perder el hilo** 字面是「弄丟了線」，指說話或思考到一半接不下去。"
  - "**no basta con** 加原形動詞是「光是……還不夠」；**comprometerse a** 是「承諾做某事」。"
grammarNotes:
  - grammarId: temporal-al-mientras
    note: 「**mientras visitaba** a su abuelo」表示同時進行的背景；「**Al levantar** la vista」用 al 加原形動詞，表示「一……就……」。
  - grammarId: preterite-vs-imperfect-narration
    note: 「**Volvió** todos los martes durante un año」雖然是重複的動作，但期間明確而且已經結束，用簡單過去式；「**controlaba** el reloj」描述當時的情景，用未完成過去式。
  - grammarId: comparison-mas-de
    note: 「**más de** trescientos temas」：表示超過某個數量時，más 後面用 de。
questions:
  - id: b1-text-47-q1
    prompt: ¿Por qué había suspendido Alicia?
    answer: Porque cualquier ruido la distraía.
    distractors:
      - Porque le faltaban temas por estudiar.
      - Porque tenía tos el día del examen.
    evidence: una simple tos le hacía perder el hilo
    explanation: 她太習慣安靜，一點聲音就會讓她分心；內容她全都背熟了，「咳嗽」是考場雜音的例子，不是說她自己生病。
  - id: b1-text-47-q2
    prompt: ¿Cómo ayudaba Alfonso a su nieta?
    answer: La avisaba cuando iba muy rápido.
    distractors:
      - Le corregía los errores sobre leyes.
      - Mandaba callar a los otros ancianos.
    evidence: Cada vez que su nieta hablaba demasiado deprisa, daba un golpe en el suelo con el bastón.
    explanation: 爺爺敲手杖是提醒她放慢速度，不是要別人安靜；他自己也說完全不懂法律。
  - id: b1-text-47-q3
    prompt: Según la directora, ¿por qué gusta tanto esta actividad a los mayores?
    answer: Porque con ella se sienten útiles.
    distractors:
      - Porque con ella ganan algo de dinero.
      - Porque así aprenden otros idiomas.
    evidence: en esta, alguien los necesita
    explanation: 長輩喜歡的是被人需要的感覺；考生不必付費，準備語言檢定的是來練習的年輕人，不是長輩。
