id: a1-text-50
level: A1
type: other
topic: shopping
titleEs: La chaqueta verde de Miguel
titleZh: 米格爾的綠外套
paragraphs:
  - - es: Miguel tiene una chaqueta verde muy vieja.
      zh: 米格爾有一件很舊的綠外套。
    - es: A él le gusta mucho; a Maite, su mujer, no.
      zh: 他非常喜歡，他的太太瑪伊特卻不喜歡。
    - es: Un lunes, en secreto, Maite vende la chaqueta por cinco euros en una tienda de segunda mano.
      zh: 某個星期一，瑪伊特偷偷把外套拿到二手商店，賣了五歐元。
  - - es: El sábado, Miguel pasea por el centro de Logroño y ve algo en un escaparate.
      zh: 星期六，米格爾在洛格羅尼奧市中心散步，看到櫥窗裡有一樣東西。
  - - es: —Buenos días, ¿cuánto cuesta esa chaqueta?
      zh: 「早安，那件外套多少錢？」
  - - es: —¿Esta verde?
      zh: 「這件綠色的嗎？
    - es: Treinta euros, pero hoy estamos de rebajas y cuesta veinte.
      zh: 三十歐元，不過今天特價，只要二十。」
  - - es: —¡Y es de mi talla!
      zh: 「而且剛好是我的尺寸！
    - es: ¿Puedo pagar con tarjeta?
      zh: 可以刷卡嗎？」
  - - es: Miguel llega a casa muy contento, con una bolsa en la mano.
      zh: 米格爾提著袋子，開開心心地回到家。
  - - es: —Maite, siempre dices que necesito otra chaqueta, ¿verdad?
      zh: 「瑪伊特，你不是老說我需要再買一件外套嗎？
    - es: ¡Pues ahora tengo dos iguales!
      zh: 現在我有兩件一模一樣的了！」
  - - es: Maite mira dentro de la bolsa y cierra los ojos.
      zh: 瑪伊特往袋子裡一看，閉上了眼睛。
  - - es: —Es increíble —dice él—, ¡esta también tiene mis caramelos favoritos en el bolsillo!
      zh: 「太不可思議了，」他說，「這一件的口袋裡，居然也有我最愛吃的糖果！」
explanation: 這是一則極短篇：太太偷偷賣掉先生的舊外套，先生卻花了四倍的價錢把它買回來，還渾然不覺。故事沒有明說兩件是同一件，要從顏色、尺寸和口袋裡的糖果推論出來。對話以破折號開頭，每換一段就換一個人說話，中間那幾句正是買衣服的基本會話。
learningPoints:
  - "**de segunda mano** 是「二手的」。"
  - "**rebajas** 是「折扣季、特賣」；商店正在特價說 **estar de rebajas**。"
  - "**escaparate** 是商店的櫥窗，**talla** 是衣服的尺寸。"
  - 說用多少錢買或賣要用 **por**，如 **vende la chaqueta por cinco euros**。
grammarNotes:
  - grammarId: demonstratives
    note: 「¿cuánto cuesta **esa** chaqueta?」、「¿**Esta** verde?」：同一件外套，離它較遠的客人說 esa，就在它旁邊的店員說 esta。
  - grammarId: interrogative-cuanto
    note: 「¿**cuánto** cuesta esa chaqueta?」：問價錢時 cuánto 直接接動詞，沒有性、數變化，不說 ~~cuánta cuesta~~。
questions:
  - id: a1-text-50-q1
    prompt: ¿Para qué va Maite a la tienda?
    answer: Para vender ropa de su marido.
    distractors:
      - Para comprar un regalo a Miguel.
      - Para cambiar una chaqueta nueva.
    evidence: Maite vende la chaqueta por cinco euros en una tienda de segunda mano
    explanation: 她是去賣先生的外套。她沒有買任何東西；那件外套很舊，她也不是去換貨的。
  - id: a1-text-50-q2
    prompt: ¿Cuánto paga Miguel?
    answer: Veinte euros.
    distractors:
      - Treinta euros.
      - Cinco euros.
    evidence: hoy estamos de rebajas y cuesta veinte
    explanation: 當天特價，他付了二十歐元。三十歐元是原價，五歐元是 Maite 賣外套拿到的錢。
  - id: a1-text-50-q3
    prompt: Al final, ¿cuántas chaquetas verdes tiene Miguel de verdad?
    answer: Una, la misma de siempre.
    distractors:
      - Dos, la vieja y otra igual.
      - Una, pero de otra talla.
    evidence: esta también tiene mis caramelos favoritos en el bolsillo
    explanation: 口袋裡有他的糖果，可見買回來的就是原本那一件，尺寸當然也一樣。他以為自己有兩件，是因為不知道舊的已經被賣掉了。
