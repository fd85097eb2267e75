id: b1-text-02
level: B1
type: other
topic: relationships
titleEs: Ismael Dorta, una amistad en la última línea
titleZh: 伊斯邁爾．多爾塔：寫在最後一行的友誼
paragraphs:
  - - es: Ismael Dorta nació en 1936 en un pueblo del norte de Tenerife.
      spoken: Ismael Dorta nació en mil novecientos treinta y seis en un pueblo del norte de Tenerife.
      zh: 伊斯邁爾．多爾塔 1936 年出生於特內里費島北部的一個村子。
    - es: Cuando era joven, miles de canarios emigraron a Venezuela, pero él se quedó para cuidar de su madre.
      zh: 他年輕時，成千上萬的加那利群島居民移民到委內瑞拉，他卻留下來照顧母親。
    - es: Como muchas vecinas no sabían escribir, los domingos iban a su casa y le dictaban las cartas para sus maridos.
      zh: 村裡許多婦女不會寫字，所以每逢星期日就到他家，口述要寄給丈夫的信，請他代筆。
  - - es: Pronto se dio cuenta de que casi todas las respuestas llegaban de Caracas con la misma letra.
      zh: 他很快就發現，從卡拉卡斯寄來的回信幾乎都是同一個人的筆跡。
    - es: "Un día, al terminar una carta, añadió una línea: «Un saludo para el compañero que lee esto»."
      zh: 有一天，他寫完一封信時加了一行：「向正在讀這封信的同行問好。」
    - es: Al cabo de dos meses le contestó Felipe, un panadero gallego que hacía el mismo favor al otro lado del océano.
      zh: 兩個月後，菲利佩回信了；他是來自加利西亞的麵包師傅，在大洋彼岸幫人做同樣的事。
  - - es: Durante años se escribieron así, al final de las cartas de los demás, porque ninguno de los dos tenía dinero para sellos.
      zh: 好幾年間，他們就這樣借別人的信尾通信，因為兩人都沒錢買郵票。
    - es: En dos o tres líneas discutían de fútbol y se daban consejos.
      zh: 他們在短短兩三行裡爭論足球，也互相出主意。
    - es: Cuando Ismael se enamoró de la maestra, Felipe lo animó a hablar con ella, y medio pueblo se enteró antes que la chica.
      zh: 伊斯邁爾愛上村裡的女老師時，菲利佩鼓勵他去表白，結果半個村子都比那位小姐還早知道。
    - es: La pareja se casó en 1964 y llamó Felipe a su primer hijo.
      spoken: La pareja se casó en mil novecientos sesenta y cuatro y llamó Felipe a su primer hijo.
      zh: 這對情侶在 1964 年結婚，並把長子取名為菲利佩。
  - - es: Los dos amigos no se conocieron en persona hasta que Felipe, ya jubilado, viajó a la isla.
      zh: 一直到菲利佩退休後來到島上，這兩個朋友才第一次見面。
    - es: En el aeropuerto se abrazaron, pero estaban nerviosísimos y no supieron qué decirse.
      zh: 他們在機場互相擁抱，卻緊張得不知道該說什麼。
    - es: "Por fin, en la cafetería, Ismael cogió una servilleta y escribió: «Te imaginaba más alto»."
      zh: 最後到了咖啡廳，伊斯邁爾拿起一張餐巾紙寫道：「我以為你會高一點。」
    - es: Felipe se echó a reír y ya no dejaron de hablar en quince días.
      zh: 菲利佩笑了出來，接下來兩個星期，兩人的話就沒停過。
  - - es: Ismael nunca salió de Tenerife, donde murió a los ochenta y cinco años.
      zh: 伊斯邁爾一生從未離開特內里費島，八十五歲時在島上過世。
explanation: 這篇小傳依時間順序，敘述一位替人寫信的村民和遠方同行的友誼。二十世紀中葉，加那利群島和加利西亞都有大批居民移民委內瑞拉。讀傳記時，可以用簡單過去式找出人生大事，用未完成過去式掌握背景與習慣。
learningPoints:
  - "**la letra** 除了「字母」，也指「筆跡」：tener buena letra 是「字寫得漂亮」。"
  - "**darse cuenta de** 是自己「察覺」；**enterarse de** 則是從別處「得知」消息。"
  - "**animar a** alguien **a** 加原形動詞，表示「鼓勵某人做某事」。"
  - "**quince días** 是西班牙人說「兩個星期」的習慣說法。"
grammarNotes:
  - grammarId: se-reciprocal
    note: 「**se escribieron** así」、「**se daban** consejos」、「**se abrazaron**」：複數動詞加上 se，表示兩人「互相」做這些事。
  - grammarId: time-tardar-durar-dentro-de
    note: 「**Al cabo de** dos meses le contestó Felipe」：從過去某個時間點算起的「過了多久」用 al cabo de，不用 dentro de。
  - grammarId: temporal-al-mientras
    note: 「**al terminar** una carta, añadió una línea」：al 加原形動詞，相當於 cuando terminó。
questions:
  - id: b1-text-02-q1
    prompt: ¿Cómo ayudaba Ismael a sus vecinas?
    answer: Ponía sus mensajes por escrito.
    distractors:
      - Les daba clases los domingos.
      - Les repartía el correo por las casas.
    evidence: le dictaban las cartas para sus maridos
    explanation: 婦女們口述、他代筆，也就是把她們的話寫下來。她們星期日去他家是為了寫信，不是上課；文中也沒說他挨家挨戶送信。
  - id: b1-text-02-q2
    prompt: ¿Por qué usaban los dos amigos las cartas de otras personas?
    answer: Porque no podían pagar los envíos.
    distractors:
      - Porque querían guardar el secreto.
      - Porque no tenían una dirección fija.
    evidence: ninguno de los dos tenía dinero para sellos
    explanation: 兩人都沒錢買郵票，也就是付不起郵資。寫在別人的信上反而守不住祕密，半個村子都知道了；文中沒有提到住址的問題。
  - id: b1-text-02-q3
    prompt: ¿Qué pasó cuando se vieron por primera vez?
    answer: Les costó empezar la conversación.
    distractors:
      - Tardaron mucho en reconocerse.
      - Se enfadaron por culpa de una broma.
    evidence: estaban nerviosísimos y no supieron qué decirse
    explanation: 他們緊張得不知道說什麼，靠一張餐巾紙才打開話匣子。文中沒說他們認不出對方；那句玩笑讓 Felipe 笑了出來，沒有人生氣。
