id: b2-text-05
level: B2
type: other
topic: food
titleEs: La segunda vida de la achicoria
titleZh: 菊苣的第二春
paragraphs:
  - - es: Durante décadas, la comarca segoviana de Cuéllar olió a achicoria, la raíz tostada con la que media España sustituía el café.
      zh: 有好幾十年，塞哥維亞省的奎亞爾一帶都飄著菊苣的香氣；當年半個西班牙都拿這種烘焙過的根來代替咖啡。
    - es: Silvia Arranz, química de formación, ha reabierto el pequeño tostadero que cerró su abuelo Ramón.
      zh: 化學系出身的希爾薇亞．阿蘭斯，讓祖父拉蒙收掉的小烘焙廠重新開張了。
  - - es: —¿Cómo se tomó su abuelo la noticia?
      zh: ——您的祖父聽到消息有什麼反應？
  - - es: —Fatal, estuvo una semana sin dirigirme la palabra.
      zh: ——糟透了，他整整一個星期不跟我說話。
    - es: Yo creía que le preocupaba que perdiera mis ahorros, pero era otra cosa.
      zh: 我以為他是擔心我把積蓄賠光，其實是另有原因。
    - es: Para quienes crecieron en la posguerra, la achicoria sabe a pobreza, y él no entendía que su nieta quisiera recuperar lo que tanto les había costado dejar atrás.
      zh: 對在內戰後長大的人來說，菊苣就是貧窮的滋味；他不懂，他們好不容易才擺脫的東西，孫女為什麼要找回來。
  - - es: —¿Y por qué iba a tomarla hoy alguien que puede pagarse un café?
      zh: ——那麼，如今喝得起咖啡的人，為什麼要喝它呢？
  - - es: —Porque está buena, siempre que no se le pida que sea lo que no es.
      zh: ——因為它好喝，只要別硬要它變成別的東西。
    - es: El gran error fue venderla como imitación, ya que en esa comparación siempre sale perdiendo.
      zh: 過去最大的錯誤就是把它當成咖啡的仿製品來賣，因為這樣一比，它永遠是輸家。
    - es: Tiene un amargor suave, con un fondo de caramelo, y además no quita el sueño.
      zh: 它的苦味很溫和，帶著焦糖的尾韻，而且不會讓人睡不著。
    - es: En mis paquetes, la palabra «café» no aparece por ninguna parte.
      zh: 在我的包裝上，哪裡都找不到「咖啡」這個詞。
  - - es: —¿Ha cambiado mucho la elaboración?
      zh: ——製作方式改變了很多嗎？
  - - es: —Menos de lo que me gustaría reconocer.
      zh: ——少得讓我不太想承認。
    - es: La raíz se arranca en otoño, se trocea, se seca, se tuesta y se muele.
      zh: 根在秋天採收，然後切塊、乾燥、烘焙、研磨。
    - es: Yo llegué con mis termómetros digitales y se me quemaron los primeros doscientos kilos.
      zh: 我帶著電子溫度計上陣，結果頭兩百公斤全烤焦了。
    - es: Entonces apareció mi abuelo, que lo había olido desde la plaza, y gritó desde la puerta que aquello había que sacarlo cinco minutos antes.
      zh: 這時祖父出現了，他在廣場上就聞到了味道，站在門口大喊那得提早五分鐘出爐。
    - es: Desde ese día no ha faltado ni una mañana.
      zh: 從那天起，他沒有一個早上缺席。
  - - es: —¿Quiénes son sus clientes?
      zh: ——您的顧客都是哪些人？
  - - es: —Contaba con los jóvenes que huyen de la cafeína, y alguno hay, pero dos tercios de la producción se los llevan cocineros y pasteleros.
      zh: ——我原本指望的是不想碰咖啡因的年輕人，這樣的客人也有一些，但三分之二的產量都被廚師和甜點師傅買走了。
    - es: La usan en helados, en bizcochos y hasta en salsas para el cordero.
      zh: 他們拿來做冰淇淋、蛋糕，甚至做成搭配羊肉的醬汁。
  - - es: —¿Se puede vivir de esto?
      zh: ——靠這一行能過活嗎？
  - - es: —Voy tirando, que no es poco.
      zh: ——還過得去，這已經不容易了。
    - es: Lo difícil no es vender, sino convencer a los agricultores de que vuelvan a sembrarla, así que me comprometo a comprarles la cosecha entera antes de que la planten.
      zh: 難的不是銷售，而是說服農民重新種它，所以我在他們下種之前，就先承諾收購全部的收成。
    - es: Empecé con uno y ya son cinco.
      zh: 一開始只有一位農民，現在已經有五位了。
  - - es: —¿Ha conseguido que su abuelo vuelva a beberla?
      zh: ——您有沒有成功讓祖父再喝它？
  - - es: —¡Ni hablar!
      zh: ——想都別想！
    - es: La huele, da su aprobación y se va al bar a pedir un café solo.
      zh: 他聞一聞，點頭認可，然後就上酒吧點一杯濃縮咖啡。
    - es: Dice que se lo ha ganado.
      zh: 他說那是他應得的。
explanation: 這篇訪談的主角重開了祖父的菊苣烘焙廠。西班牙內戰（1936–1939）後物資缺乏，許多家庭用菊苣代替咖啡，塞哥維亞省的 Cuéllar 一帶是主要產地。訪談中每次換人發言都以破折號開頭；受訪者常先說「我原本以為……」，真正的重點在 pero 之後。
learningPoints:
  - "**saber a** 是「嚐起來有……的味道」，**oler a** 是「聞起來有……的氣味」，兩者都能用於比喻：sabe a pobreza。"
  - "**no dirigir la palabra a alguien** 指因為生氣而「不跟某人說話」。"
  - "**salir perdiendo** 是「吃虧、比輸」，相反的說法是 salir ganando。"
  - 食品加工的動詞：**trocear**（切塊）、**tostar**（烘焙）、**moler**（研磨）。
grammarNotes:
  - grammarId: se-involuntary
    note: 「**se me quemaron** los primeros doscientos kilos」：se＋間接受詞代名詞表示不是故意的，動詞與 kilos 一致。
  - grammarId: sequence-of-tenses
    note: 「le preocupaba que **perdiera** mis ahorros」：主要動詞是過去時態，子句跟著用虛擬式未完成過去式。
  - grammarId: fractions-and-percentages
    note: 「**dos tercios de** la producción」：西班牙語的分數先說分子再說分母，順序與中文相反。
questions:
  - id: b2-text-05-q1
    prompt: ¿Por qué se disgustó Ramón al conocer el proyecto de su nieta?
    answer: Porque asocia el producto a una época de escasez.
    distractors:
      - Porque temía que ella se arruinara con el negocio.
      - Porque desconfía de los métodos de trabajo modernos.
    evidence: Para quienes crecieron en la posguerra, la achicoria sabe a pobreza
    explanation: 菊苣讓祖父想起戰後的窮日子。擔心賠錢只是希爾薇亞原先的猜測，她隨即否定了；電子溫度計是後來的插曲，不是他生氣的原因。
  - id: b2-text-05-q2
    prompt: Según Silvia, ¿cómo debe presentarse la achicoria al público?
    answer: Como un producto con personalidad propia.
    distractors:
      - Como la alternativa más parecida al café.
      - Como un remedio natural contra el insomnio.
    evidence: El gran error fue venderla como imitación
    explanation: 她認為不該把菊苣當咖啡的仿製品，而要欣賞它本身的風味，所以包裝上完全不提咖啡。no quita el sueño 只是說不會害人睡不著，不代表能治失眠。
  - id: b2-text-05-q3
    prompt: ¿Quiénes compran la mayor parte de lo que produce Silvia?
    answer: Profesionales que la emplean como ingrediente.
    distractors:
      - Jóvenes que evitan las bebidas estimulantes.
      - Dueños de bares que la sirven en el desayuno.
    evidence: dos tercios de la producción se los llevan cocineros y pasteleros
    explanation: 三分之二的產量賣給廚師和甜點師傅入菜。避開咖啡因的年輕人只占少數；酒吧是祖父去喝咖啡的地方，不是她的客戶。
