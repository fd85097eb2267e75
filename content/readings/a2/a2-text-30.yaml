id: a2-text-30
level: A2
type: other
topic: shopping
titleEs: Cómo pedir la vez en el mercado
titleZh: 在市場怎麼排隊
paragraphs:
  - - es: Instrucciones de Esther para los estudiantes que viven en su casa
      zh: 艾絲特寫給寄宿學生的說明
  - - es: En el mercado de nuestro barrio, como en muchos de Valencia, la gente no espera en fila.
      zh: 我們這一區的市場跟瓦倫西亞許多市場一樣，大家等候時不會排成一列。
    - es: Parece que no hay ningún orden, pero todos saben muy bien cuándo les toca.
      zh: 看起來毫無秩序，其實每個人都很清楚什麼時候輪到自己。
  - - es: Primero, acércate al puesto y pregunta en voz alta «¿quién es el último?».
      zh: 首先，走到攤位前，大聲問：「誰是最後一位？」
    - es: Esto se llama «pedir la vez».
      zh: 這就叫做「問順位」。
    - es: Mira bien a la persona que contesta, porque tú vas después de ella.
      zh: 看清楚是誰回答，因為你就排在那個人後面。
  - - es: Luego, si llega otro cliente y hace la misma pregunta, levanta la mano y di «yo».
      zh: 接著，如果又有客人來問同樣的問題，就舉手說：「是我。」
    - es: Desde ese momento puedes ir a comprar el pan, pero avisa antes y vuelve pronto.
      zh: 從這時候起，你就可以先去買麵包，不過要先說一聲，而且快去快回。
  - - es: Cuando te toca, pides por kilos o por piezas.
      zh: 輪到你的時候，可以論公斤買，也可以論個買。
    - es: "Esto no es un supermercado: aquí la fruta no se toca, la elige el vendedor."
      zh: 這裡可不是超市：水果不能自己動手拿，而是由老闆來挑。
    - es: Héctor, mi frutero, siempre pregunta para qué día quieres los aguacates.
      zh: 我常光顧的水果攤老闆艾克托，總會問你酪梨打算哪一天吃。
    - es: Díselo, porque así te los da más verdes o más maduros.
      zh: 要告訴他，這樣他才知道該給你生一點還是熟一點的。
  - - es: Al final, después de pagar, pídele un poco de perejil.
      zh: 最後，付完錢以後，跟他要一點巴西里。
    - es: Es gratis, y yo siempre lo necesito para la cena.
      zh: 那是免費的，而且我做晚餐總是用得到。
explanation: 寄宿家庭的女主人艾絲特寫了一份說明，教外國學生在傳統市場買東西。在沒有號碼牌的攤位，西班牙人習慣先問誰是最後一位，記住自己排在誰後面就好。許多攤販會送客人一把巴西里，就像台灣的菜販送蔥一樣。
learningPoints:
  - "**pedir la vez** 是問清楚自己排在誰後面，最常用的問法是 **¿Quién es el último?**"
  - "**me toca**、**te toca** 表示「輪到我」、「輪到你」。"
  - "**puesto** 是市場裡的「攤位」；賣水果的人叫 **frutero** 或 **frutera**。"
  - 形容水果時，**verde** 是「還沒熟的」，**maduro** 是「成熟的」。
grammarNotes:
  - grammarId: imperative-tu-vosotros
    note: 「**levanta** la mano y **di** «yo»」：說明步驟常用 tú 的命令式；di 是 decir 的不規則形式。
  - grammarId: combined-object-pronouns
    note: 「así **te los** da más verdes o más maduros」：間接受詞 te 在前，直接受詞 los（los aguacates）在後。
  - grammarId: connectors-sequence-result
    note: 「**Primero**, acércate al puesto」、「**Luego**, si llega otro cliente」、「**Al final**, después de pagar」：這些詞標示出步驟的先後。
questions:
  - id: a2-text-30-q1
    prompt: ¿Qué es lo primero que hay que hacer en el puesto?
    answer: Preguntar detrás de quién vas.
    distractors:
      - Ponerte al final de una fila.
      - Decirle tu nombre al vendedor.
    evidence: acércate al puesto y pregunta en voz alta «¿quién es el último?»
    explanation: 問「誰是最後一位」就是要知道自己排在誰後面。這個市場的客人不會排成一列，也不需要向老闆報名字。
  - id: a2-text-30-q2
    prompt: ¿Qué quiere saber Héctor cuando vende aguacates?
    answer: Cuándo los va a comer el cliente.
    distractors:
      - Cómo los va a pagar el cliente.
      - Con qué los va a servir el cliente.
    evidence: siempre pregunta para qué día quieres los aguacates
    explanation: 他問酪梨是哪一天要吃的，好挑出熟度合適的。文中沒說他會問付款方式，或是要搭配什麼吃。
  - id: a2-text-30-q3
    prompt: ¿Qué dice Esther del perejil?
    answer: Que el frutero lo regala.
    distractors:
      - Que se vende por kilos.
      - Que ella casi nunca lo usa.
    evidence: Es gratis, y yo siempre lo necesito para la cena.
    explanation: 巴西里是免費的，也就是老闆送的。論公斤賣的是水果；艾絲特做晚餐總是用得到，並不是很少用。
