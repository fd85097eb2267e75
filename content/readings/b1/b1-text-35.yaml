id: b1-text-35
level: B1
type: notice
topic: media
titleEs: Una explicación sobre nuestros últimos crucigramas
titleZh: 關於本報近期填字遊戲的說明
paragraphs:
  - - es: El Mirador de Vitoria
      zh: 《維多利亞瞭望報》
    - es: Aviso a nuestros lectores
      zh: 敬告讀者
  - - es: En los últimos días hemos recibido más de doscientas cartas sobre la página de pasatiempos, muchas más que durante las elecciones.
      zh: 最近幾天，本報收到兩百多封關於益智遊戲版的來信，比選舉期間還多得多。
    - es: Todas preguntan por qué, desde principios de mes, en nuestros crucigramas se repiten tanto las palabras «perdón», «vuelve» e «idiota».
      zh: 每一封都在問，為什麼從月初開始，填字遊戲裡一再出現「對不起」、「回來」和「笨蛋」這幾個詞。
    - es: Muchos lectores se quejan también de la definición del pasado martes, «persona que tenía razón, seis letras», porque la solución era «Noelia».
      zh: 許多讀者也抱怨上星期二的提示「有理的那個人，六個字母」，答案竟然是人名 Noelia（諾耶莉亞）。
  - - es: Hemos hablado con Esteban Uriarte, que prepara esta sección desde hace veintiséis años.
      zh: 我們已經和負責這個版面二十六年的埃斯特萬．烏里亞特談過了。
    - es: Nuestro colaborador ha reconocido que discutió con su mujer y que ella se fue unos días a casa de una hermana.
      zh: 這位特約作者承認，他和太太吵了一架，太太便到姊姊家住了幾天。
    - es: Como no le cogía el teléfono, decidió usar la única página del periódico que ella no se salta nunca.
      zh: 由於太太不接電話，他決定利用整份報紙裡她唯一絕不跳過的那一頁。
  - - es: La dirección recuerda que un medio de comunicación no debe utilizarse para asuntos personales y ha tomado dos medidas.
      zh: 本報重申，媒體不應用於處理私事，並已採取兩項措施。
    - es: En primer lugar, a partir de mañana una redactora revisará todos los pasatiempos antes de que se publiquen.
      zh: 第一，自明日起，所有益智遊戲在刊登前都將由一位編輯審閱。
    - es: En segundo lugar, el crucigrama del martes no contará para el concurso mensual, ya que era imposible resolverlo sin ser de la familia.
      zh: 第二，星期二的填字遊戲不列入每月競賽的成績，因為不是他們家的人根本解不出來。
    - es: Los participantes encontrarán otro en la edición del domingo y podrán enviarnos la solución hasta el día treinta.
      zh: 參賽者可在星期日的報紙上找到另一題，並於三十日以前寄回答案。
    - es: El señor Uriarte seguirá en su puesto, como nos han pedido casi todos ustedes.
      zh: 應絕大多數讀者的要求，烏里亞特先生將繼續留任。
  - - es: Por último, informamos de que solo una persona completó correctamente aquel crucigrama.
      zh: 最後向各位報告，那一題只有一個人完全答對。
    - es: Junto a sus respuestas, nos ha enviado una definición para el autor.
      zh: 她除了答案，還附上了一則要給出題者的提示。
    - es: "La publicamos de forma excepcional y por última vez: «Día de la semana en que puedes venir a buscarme, nueve letras; trae flores»."
      zh: 本報破例刊出，下不為例：「你可以來接我的那一天是星期幾，九個字母；記得帶花。」
    - es: Rogamos a los lectores que no llamen a la redacción para ayudarlo.
      zh: 懇請各位讀者不要打電話到編輯部幫他解題。
explanation: 一家地方報社刊登啟事，說明填字遊戲為什麼變得很奇怪：出題者在用它向太太道歉。啟事依「讀者反映、調查結果、處理措施」的順序寫成，趣味來自正經的語氣和家務事之間的反差。最後那道題你也解得出來：九個字母的那一天是 miércoles。
learningPoints:
  - "**pasatiempos** 是報紙上的益智遊戲；**crucigrama** 是「填字遊戲」，每一題的提示叫 **definición**。"
  - 報社用語：**redacción**（編輯部）、**sección**（版面、專欄）、**edición**（某一天或某一版的報紙）、**colaborador**（特約作者）。
  - "**coger el teléfono** 在西班牙是「接電話」；**saltarse** 是「跳過、略過」。"
  - "**tomar medidas** 是「採取措施」；**a partir de** 是「從……起」。"
grammarNotes:
  - grammarId: indirect-questions
    note: 「Todas preguntan **por qué**…」：間接問句沒有問號，但 por qué 仍然要分開寫並加重音符號。
  - grammarId: temporal-antes-despues-hasta-que
    note: 「antes de que se **publiquen**」：antes de que 後面一律用虛擬式；publicar 的 `c` 在這裡要改成 `qu`。
  - grammarId: prepositional-verbs
    note: 「**se quejan** también **de** la definición」「**discutió con** su mujer」：quejarse de 和 discutir con 要連介系詞一起記。
questions:
  - id: b1-text-35-q1
    prompt: ¿Para qué utilizó Esteban los crucigramas?
    answer: Para hacer las paces con su esposa.
    distractors:
      - Para protestar contra la dirección.
      - Para darle un premio a un familiar.
    evidence: Como no le cogía el teléfono, decidió usar la única página del periódico que ella no se salta nunca.
    explanation: 太太吵架後不接電話，他便在填字遊戲裡道歉求和；他沒有對報社不滿，題目只有家人解得出來也不是為了讓家人得獎。
  - id: b1-text-35-q2
    prompt: ¿Qué ha decidido el periódico?
    answer: Que alguien controle el trabajo de Esteban.
    distractors:
      - Que una redactora ocupe el puesto de Esteban.
      - Que este mes no se celebre el concurso.
    evidence: una redactora revisará todos los pasatiempos antes de que se publiquen
    explanation: 今後題目刊出前會有編輯審閱，但 Esteban 仍然留任；競賽照常舉行，只是星期二那一題換成另一題。
  - id: b1-text-35-q3
    prompt: ¿Qué se entiende al leer el último párrafo?
    answer: Que Noelia está dispuesta a volver.
    distractors:
      - Que Noelia no ha visto los mensajes.
      - Que Noelia ha recibido unas flores.
    evidence: Día de la semana en que puedes venir a buscarme
    explanation: 唯一答對的人就是 Noelia，她要丈夫去接她，可見她看到了訊息，也願意回家；花是她要求對方帶去的，還沒有收到。
