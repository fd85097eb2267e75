id: b2-text-44
level: B2
type: email
topic: character
titleEs: Vuelve, por favor, nos falta un aguafiestas
titleZh: 請回來吧，我們少了一個潑冷水的人
paragraphs:
  - - es: "Querido Gerardo:"
      zh: 親愛的赫拉爾多：
  - - es: Ya sabes lo orgullosa que soy, así que te imaginarás cuánto me cuesta escribir este correo.
      zh: 你知道我有多愛面子，所以應該想像得到，寫這封信對我來說有多難。
    - es: En marzo te llamé aguafiestas delante de toda la comisión y añadí que, con tu manía de verlo todo negro, le quitabas la ilusión a cualquiera.
      zh: 三月時，我當著整個籌備會的面說你專門掃興，還說你凡事都往壞處想的毛病，會把任何人的熱情都澆熄。
    - es: Tú recogiste tu carpeta, dimitiste sin levantar la voz y nos deseaste suerte, aunque dudabas de que fuéramos a tenerla.
      zh: 你收起資料夾，心平氣和地辭了職，還祝我們好運，雖然你很懷疑我們會有好運。
  - - es: Reconozco que, sin ti, las reuniones fueron una delicia.
      zh: 我承認，少了你，開會愉快極了。
    - es: Todas las ideas nos parecían geniales y a las ocho ya estábamos tomando algo.
      zh: 每個點子我們都覺得棒透了，八點就已經散會去喝一杯。
    - es: Nadie preguntó qué haríamos si llovía, cosa que en Vitoria no es precisamente un fenómeno extraño, ni si el camión de la orquesta cabría por la calle de la plaza.
      zh: 沒有人問下雨的話怎麼辦，儘管下雨在維多利亞實在算不上什麼奇景；也沒有人問樂團的卡車開不開得進通往廣場的那條街。
    - es: Ya te habrán contado cómo acabaron las fiestas del barrio y cuánto cobra una grúa en domingo.
      zh: 社區節慶最後是怎麼收場的，還有星期天叫一趟拖吊車要多少錢，想必已經有人告訴你了。
  - - es: Durante doce años creí que las cosas salían bien a pesar de ti.
      zh: 十二年來，我一直以為你是在扯後腿，只不過事情照樣辦成了。
    - es: Como nunca ocurría ninguna de las desgracias que anunciabas, te tenía por un exagerado, y no se me pasó por la cabeza que no ocurrían porque tú ya te habías encargado de evitarlas.
      zh: 你預告的災難從來沒有一件成真，我就當你是小題大作，壓根沒想過，那些事沒發生，是因為你早就設法防範了。
    - es: Lo comprendí al encontrar en el almacén, cuando ya era tarde, una caja con tu letra que decía «Para cuando se vaya la luz».
      zh: 直到我在倉庫裡找到一個箱子，上面是你的筆跡，寫著「停電時用」，我才明白過來，可惜為時已晚。
    - es: Ni siquiera habías puesto «por si».
      zh: 你甚至連「萬一」兩個字都沒寫。
    - es: Dentro había seis linternas, el teléfono de un electricista de guardia y una bolsa de caramelos para los niños que se asustaran, de lo que deduzco que, además de gruñón, eres bastante más tierno de lo que te conviene que se sepa.
      zh: 箱子裡有六支手電筒、值班電工的電話，還有一包準備給受驚的孩子吃的糖果；由此可見，你除了愛發牢騷，心腸也軟得很，只是不想讓人知道。
  - - es: Te pido perdón y te pido que vuelvas.
      zh: 我請你原諒，也請你回來。
    - es: No prometo volverme prudente, porque a mi edad nadie cambia tanto, y sigo pensando que, si de ti dependiera, no habría fiestas, sino simulacros de incendio.
      zh: 我不保證自己會變得謹慎，到了我這個年紀，沒有人能改那麼多；而且我還是認為，要是全由你作主，就不會有節慶，只會有消防演習。
    - es: Lo que te propongo es un trato.
      zh: 我想跟你談個條件。
    - es: Tú nos dejas soñar la primera media hora sin suspirar ni una vez, y nosotros no aprobamos nada hasta haber escuchado todas tus pegas.
      zh: 前半個小時你讓我們盡情作夢，一口氣都不准嘆；而我們在聽完你所有的反對意見之前，什麼都不通過。
  - - es: Nos reunimos el jueves a las siete en el centro cívico.
      zh: 我們星期四晚上七點在社區活動中心開會。
    - es: Estoy segurísima de que vendrás, pero, como algo he aprendido, he previsto que digas que no y le he pedido a tu mujer que insista.
      zh: 我百分之百相信你會來，不過我總算學到了一點教訓，所以也設想過你會拒絕，已經拜託你太太繼續勸你了。
  - - es: Un abrazo,
      zh: 祝好
    - es: Patricia
      zh: 派翠西亞
explanation: 樂觀衝動的派翠西亞寫信向悲觀謹慎的赫拉爾多道歉，請他回到社區節慶的籌備會。西班牙各地的社區節慶多半由居民自組的 comisión de fiestas 籌辦。信裡沒有直接描述活動出了什麼狀況，讀者要從下雨、卡車、拖吊車和停電這些線索自行拼湊。
learningPoints:
  - "**aguafiestas** 是「掃興的人」，陰陽性、單複數同形；**verlo todo negro** 是「凡事往壞處想」。"
  - "**ser orgulloso** 指個性高傲、拉不下臉，和 **estar orgulloso de**（以……為榮）不同。"
  - "**tener a alguien por** 是「認為某人是……」；**pasársele a alguien por la cabeza** 是「閃過某個念頭」。"
  - "**pega** 是口語的「異議、挑出來的毛病」，常說 **poner pegas**；**manía** 是改不掉的怪習慣。"
grammarNotes:
  - grammarId: neuter-lo
    note: 「Ya sabes **lo orgullosa que** soy」：lo 加形容詞再加 que 表示程度，形容詞仍然和說話的人性數一致。
  - grammarId: future-perfect
    note: 「Ya te **habrán contado** cómo acabaron las fiestas」：未來完成式在這裡不談未來，而是推測「想必已經……」。
  - grammarId: change-verbs-identity
    note: 「No prometo **volverme** prudente」：volverse 加形容詞，表示個性上持久的轉變。
questions:
  - id: b2-text-44-q1
    prompt: ¿Cómo fueron las reuniones tras la dimisión de Gerardo?
    answer: Agradables, pero sin ningún sentido crítico.
    distractors:
      - Eficaces, pero con un ambiente muy tenso.
      - Largas, pero sin apenas propuestas nuevas.
    evidence: Todas las ideas nos parecían geniales y a las ocho ya estábamos tomando algo
    explanation: 開會很愉快，可是每個點子都照單全收，沒有人提出疑問。氣氛並不緊張，結果也稱不上有成效；會議很早就結束，點子也不缺。
  - id: b2-text-44-q2
    prompt: ¿Qué ha comprendido Patricia sobre los temores de Gerardo?
    answer: Que no se cumplían gracias a sus precauciones.
    distractors:
      - Que los exageraba para llamar la atención.
      - Que le servían de excusa para trabajar menos.
    evidence: no ocurrían porque tú ya te habías encargado de evitarlas
    explanation: 他擔心的事沒有發生，正是因為他事先做了防範。「小題大作」是她以前的誤解，信中也沒說他想引人注意；他不但沒有偷懶，還默默多做了很多事。
  - id: b2-text-44-q3
    prompt: ¿A qué se compromete Patricia si Gerardo vuelve?
    answer: A oír sus objeciones antes de decidir.
    distractors:
      - A corregir su propia forma de ser.
      - A dejarle hablar al principio de cada reunión.
    evidence: no aprobamos nada hasta haber escuchado todas tus pegas
    explanation: 她答應聽完他所有的反對意見才做決定。她明說不保證自己會改變個性；會議的前半個小時反而是他得保持安靜的時間。
