id: b1-text-25
level: B1
type: other
topic: food
titleEs: Harina, la que pida
titleZh: 麵粉，它要多少就給多少
paragraphs:
  - - es: El cocinero Eloy Lacasa responde a los lectores
      zh: 主廚艾洛伊．拉卡薩回覆讀者來信
  - - es: "Querido Eloy:"
      zh: 親愛的艾洛伊：
    - es: Mi abuela, de ochenta y nueve años, hace los mejores crespillos de la provincia de Huesca.
      zh: 我奶奶八十九歲，她做的炸琉璃苣葉是全韋斯卡省最好吃的。
    - es: Ya sabe, esas hojas de borraja que se mojan en una masa dulce, se fríen y se cubren de azúcar.
      zh: 您知道的，就是把琉璃苣的葉子沾上甜麵糊，下鍋油炸再裹上糖的那種點心。
    - es: No quiero que la receta se pierda, pero cuando se la pido me contesta cosas como «anís, un chorrito» o «harina, la que pida».
      zh: 我不希望這道食譜失傳，可是每次問她，她的回答都是「茴香酒，倒一點」或「麵粉，它要多少就給多少」這類的話。
    - es: Lo he intentado siete veces en mi casa y a mí la masa no me pide nada.
      zh: 我在家試了七次，麵糊什麼也沒跟我要。
    - es: En Navidad le regalé una báscula y la usa de frutero.
      zh: 聖誕節我送了她一台磅秤，她卻拿來放水果。
    - es: Empiezo a pensar que no quiere compartir su secreto.
      zh: 我開始懷疑她是不想把祕方告訴別人。
    - es: ¿Qué haría usted en mi lugar?
      zh: 換作是您，會怎麼做呢？
    - es: Miriam, Barbastro
      zh: 米莉安，寄自巴爾瓦斯特羅
  - - es: "Querida Miriam:"
      zh: 親愛的米莉安：
    - es: No creo que tu abuela te esconda nada.
      zh: 我不認為妳奶奶有什麼事瞞著妳。
    - es: No te dice las cantidades porque no las sabe, igual que tú no sabes cuántos pasos hay de tu cama a la cocina y llegas sin encender la luz.
      zh: 她不告訴妳分量，是因為她自己也不知道；就像妳不知道從床邊到廚房有幾步，卻不開燈也走得到。
    - es: Además, tiene razón, porque ni los huevos son siempre del mismo tamaño ni todas las harinas son iguales.
      zh: 何況她說得有道理，因為雞蛋不是每顆都一樣大，麵粉也不是每種都相同。
  - - es: Te propongo un truco que yo usé con mi madre.
      zh: 我教妳一個我對我媽用過的小訣竅。
    - es: Antes de que empiece a cocinar, pesa el paquete de harina, el de azúcar y las botellas.
      zh: 在她動手之前，先把整包麵粉、整包糖和那些瓶子秤一秤。
    - es: Déjala trabajar a su manera, sin interrumpirla, y cuando termine, vuelve a pesarlo todo.
      zh: 讓她照自己的方式做，別打斷她，等她做完，再全部秤一次。
    - es: La diferencia es tu receta.
      zh: 前後的重量差就是妳的食譜。
  - - es: Pero los números son solo la mitad.
      zh: 不過，數字只是其中的一半。
    - es: Mete el dedo en la masa para notar si está espesa, fíjate en cómo cae de la cuchara y escucha cómo suena el aceite cuando está listo.
      zh: 把手指伸進麵糊裡感覺濃稠度，看看它怎麼從湯匙上流下來，再聽聽油溫夠了的時候是什麼聲音。
    - es: Eso no se aprende en una tarde, así que tendrás que ir muchos domingos.
      zh: 這些不是一個下午學得會的，所以妳得花上好多個星期日去找她。
    - es: Sospecho que a ella no le importará.
      zh: 我猜她一點也不會介意。
    - es: Y dentro de cincuenta años, cuando tu nieta te pregunte cuánta harina llevan los crespillos, ya sabes qué le vas a contestar.
      zh: 五十年後，當妳的孫女問妳這道點心要放多少麵粉時，妳也知道自己會怎麼回答了。
explanation: 這是報刊上的讀者問答專欄，前半是讀者的煩惱，後半是主廚的建議。crespillos 是韋斯卡省 Barbastro 一帶的傳統甜點。西班牙老一輩的食譜常說麵粉要放 la que pida 或 la que admita，就像中文食譜裡的「適量」。閱讀時要分清楚讀者的猜測和專家的看法。
learningPoints:
  - "**la masa** 是「麵糰、麵糊」；形容濃稠用 **espeso**。"
  - "**un chorrito** 是液體「倒一點點」；鹽之類的「一小撮」則是 una pizca。"
  - "**llevar** 可以表示一道菜「含有」某種材料：¿Cuánta harina llevan los crespillos?"
  - "**¿Qué haría usted en mi lugar?** 是徵求建議的常用句；回答時可以說 **Te propongo…**。"
grammarNotes:
  - grammarId: subjunctive-negated-opinion
    note: 「No creo que tu abuela te **esconda** nada」：用 no creo que 加虛擬式，委婉地否定對方的猜測。
  - grammarId: temporal-cuando-subjunctive
    note: 「cuando **termine**, vuelve a pesarlo todo」指未來，用虛擬式；「cuando se la **pido** me contesta…」指每次都如此，用陳述式。
  - grammarId: ser-vs-estar-meaning-change
    note: 「cuando **está listo**」：estar listo 是「準備好了」，ser listo 則是「聰明」。
questions:
  - id: b1-text-25-q1
    prompt: ¿Qué problema tiene Miriam?
    answer: Recibe unas instrucciones poco exactas.
    distractors:
      - No encuentra uno de los ingredientes.
      - Ha perdido la receta que le escribieron.
    evidence: me contesta cosas como «anís, un chorrito» o «harina, la que pida»
    explanation: 奶奶說的分量很模糊，所以她做不出來。她沒說買不到材料；se pierda 是擔心食譜「失傳」，不是弄丟了寫好的食譜。
  - id: b1-text-25-q2
    prompt: Según Eloy, la abuela…
    answer: cocina sin necesidad de medir.
    distractors:
      - prefiere guardar su secreto.
      - está empezando a perder la memoria.
    evidence: No te dice las cantidades porque no las sabe
    explanation: Eloy 認為奶奶靠的是經驗，就像摸黑也能走到廚房一樣，從來不用量，這和記性變差無關。「不想透露祕方」是 Miriam 的猜測，他並不同意。
  - id: b1-text-25-q3
    prompt: ¿En qué consiste el truco de Eloy?
    answer: En calcular cuánto se ha gastado de cada producto.
    distractors:
      - En parar a la abuela en cada paso para tomar notas.
      - En pesar la masa antes y después de freírla.
    evidence: cuando termine, vuelve a pesarlo todo
    explanation: 把材料在做之前和做完之後各秤一次，少掉的重量就是用掉的量。要秤的是整包材料和瓶子，不是麵糊；他還特別交代不要打斷奶奶。
