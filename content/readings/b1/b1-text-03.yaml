id: b1-text-03
level: B1
type: email
topic: body
titleEs: Mi nariz va a ser de piedra
titleZh: 我的鼻子要變成石頭了
paragraphs:
  - - es: "Querida Ángela:"
      zh: 親愛的安荷拉：
  - - es: Perdona por no contestarte antes, es que últimamente llego a casa sin poder mover el cuello.
      zh: 抱歉沒有早點回信，因為我最近回到家時，脖子都動不了。
    - es: No te asustes, que no estoy enferma.
      zh: 別緊張，我沒生病。
    - es: ¡Llevo tres semanas trabajando de modelo!
      zh: 我已經當了三個星期的模特兒！
  - - es: Todo empezó en el mercado de Pontevedra.
      zh: 事情要從蓬特韋德拉的市場說起。
    - es: Estaba comprando pescado cuando noté que una señora no dejaba de mirarme.
      zh: 我正在買魚，發覺有位太太一直盯著我看。
    - es: Me explicó que era escultora, que preparaba un monumento a las antiguas lecheras y que mi nariz era justo la que necesitaba.
      zh: 她跟我解釋說她是雕刻家，正在製作一座紀念從前賣牛奶婦女的雕像，而我的鼻子正是她需要的。
    - es: Sí, hermana, esta nariz enorme que he odiado desde el colegio.
      zh: 沒錯，姊，就是這個我從小學就討厭的大鼻子。
  - - es: Yo pensaba que estar quieta era fácil, pero cansa más que el gimnasio.
      zh: 我本來以為不動很容易，沒想到比上健身房還累。
    - es: Aquellas mujeres llevaban la leche sobre la cabeza, así que tengo que estar de pie, con la espalda recta, una mano en la cintura y un cubo encima.
      zh: 那些婦女是把牛奶頂在頭上的，所以我得站著，背挺直，一手叉腰，頭上再頂個桶子。
    - es: A los diez minutos se me duerme el brazo, a los quince me tiemblan las rodillas y siempre, siempre, me pica una oreja.
      zh: 才十分鐘手臂就麻了，十五分鐘膝蓋就發抖，而且每一次、每一次都有一隻耳朵會癢。
    - es: ¡Y mi cubo está vacío!
      zh: 我的桶子還是空的呢！
    - es: Ellas caminaban varios kilómetros con veinte litros.
      zh: 她們可是頂著二十公升走好幾公里。
  - - es: Ayer vi por primera vez la cara terminada y casi me puse a llorar.
      zh: 昨天我第一次看到完成的臉，差點哭出來。
    - es: De perfil, se parece muchísimo a la abuela Carmen.
      zh: 從側面看，像極了卡門奶奶。
    - es: Tiene su frente, su barbilla y, claro, su nariz.
      zh: 有她的額頭、她的下巴，當然還有她的鼻子。
    - es: Nunca me había fijado en que la había heredado de ella.
      zh: 我從來沒注意到，我的鼻子原來是遺傳自她。
    - es: ¿Te acuerdas de que estaba ahorrando para operarme?
      zh: 妳記得我一直在存錢準備動手術嗎？
    - es: Pues he decidido gastarme ese dinero en ir a verte.
      zh: 現在我決定用那筆錢去看妳。
  - - es: Colocarán la estatua en junio.
      zh: 雕像會在六月立起來。
    - es: No le digas nada a mamá, que quiero ver qué cara pone.
      zh: 什麼都別跟媽說，我想看看她會有什麼表情。
  - - es: Un beso,
      zh: 愛妳的
    - es: Julia
      zh: 胡莉亞
explanation: Julia 寫信告訴姊姊，自己意外成了雕像的模特兒，也因此改變了對長相的看法。從前加利西亞的 lecheras 每天把牛奶頂在頭上，從鄉下走進城裡販賣。信中有許多描述姿勢和身體感覺的說法；她最後的決定沒有明講，要從錢的用途推論出來。
learningPoints:
  - "**se me duerme el brazo** 字面上是「手臂睡著了」，意思是「手臂麻了」。"
  - "**picar** 用在身體部位是「癢」，句型和 doler 一樣：me pica una oreja。"
  - "**de pie** 是「站著」，**de perfil** 是「從側面」，**de frente** 是「從正面」。"
  - "**qué cara pone** 的 poner cara 指「露出某種表情」。"
grammarNotes:
  - grammarId: duration-llevar
    note: 「**Llevo** tres semanas **trabajando** de modelo」：llevar 加一段時間再加現在分詞，表示持續到現在的動作。
  - grammarId: past-progressive
    note: 「**Estaba comprando** pescado cuando noté…」：當時正在進行的事用 estaba 加現在分詞，突然發生的事用簡單過去式。
  - grammarId: parecer-constructions
    note: 「**se parece** muchísimo **a** la abuela Carmen」：說「長得像某人」要用 parecerse a。
questions:
  - id: b1-text-03-q1
    prompt: ¿Por qué eligió la escultora a Julia?
    answer: Por la forma de una parte de su cara.
    distractors:
      - Por su experiencia como modelo.
      - Por la antigua profesión de su abuela.
    evidence: mi nariz era justo la que necesitaba
    explanation: 雕刻家看中的是她的鼻子。她是買魚時被發掘的，和當模特兒的經驗無關；信中也沒提到奶奶的職業。
  - id: b1-text-03-q2
    prompt: ¿Qué dice Julia de su trabajo?
    answer: Que no lo imaginaba tan duro.
    distractors:
      - Que la obliga a cargar mucho peso.
      - Que le hace andar varios kilómetros.
    evidence: Yo pensaba que estar quieta era fácil, pero cansa más que el gimnasio.
    explanation: 她原以為不動很容易，結果比健身還累。她的桶子是空的，而且只需要站著；頂著重物走好幾公里的是從前賣牛奶的婦女。
  - id: b1-text-03-q3
    prompt: Después de ver la escultura, Julia…
    answer: ya no quiere cambiar su aspecto.
    distractors:
      - empieza a ahorrar para una operación.
      - le cuenta la noticia a su madre.
    evidence: Pues he decidido gastarme ese dinero en ir a verte.
    explanation: 她把原本要動手術的錢改當旅費，可見不想整形了。存錢是看到雕像以前的事；她還特別交代不要告訴媽媽。
