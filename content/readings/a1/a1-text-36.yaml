id: a1-text-36
level: A1
type: email
topic: science
titleEs: Abuela, es un experimento
titleZh: 奶奶，這是在做實驗
paragraphs:
  - - es: "Querida abuela Consuelo:"
      zh: 親愛的康蘇艾蘿奶奶：
  - - es: Esta semana estoy de viaje con el colegio y tú eres la jefa de mi laboratorio.
      zh: 這個星期我參加學校的旅行，我的實驗室就由你當家了。
    - es: En mi habitación hay tres plantas para la clase de Ciencias.
      zh: 我的房間裡有三盆植物，是自然課要用的。
    - es: Quiero saber qué necesita una planta para vivir.
      zh: 我想知道植物需要什麼才能活下去。
  - - es: La primera está en la ventana y tiene luz y agua.
      zh: 第一盆放在窗邊，有光也有水。
    - es: La segunda está dentro del armario y tiene agua, pero no tiene luz.
      zh: 第二盆放在衣櫃裡，有水，但是沒有光。
    - es: La tercera está en la mesa y tiene luz, pero no tiene agua.
      zh: 第三盆放在桌上，有光，但是沒有水。
    - es: ¿Puedes hacer una foto de las tres cada mañana?
      zh: 你可以每天早上幫這三盆拍照嗎？
  - - es: Abuela, sé que en tu casa todos comen y beben muy bien, pero, por favor, ¡nada de agua para la tercera!
      zh: 奶奶，我知道在你家誰都不會餓著、渴著，可是拜託，第三盆一滴水都不能給！
    - es: Y la segunda no puede salir «cinco minutos» a tomar el sol de Málaga.
      zh: 第二盆也不可以出來曬馬拉加的太陽，「五分鐘就好」也不行。
    - es: Es un poco triste, pero la ciencia es así.
      zh: 是有點可憐啦，不過科學就是這樣。
  - - es: Muchos besos,
      zh: 親你好多下
    - es: Lorenzo
      zh: 羅倫佐
explanation: Lorenzo 出門期間請奶奶照看他的自然課實驗，卻很擔心奶奶心軟，偷偷替植物澆水、讓它曬太陽。三盆植物的條件各不相同，閱讀時可以畫一張小表格，記下每一盆的位置，以及有沒有光、有沒有水。
learningPoints:
  - "**ciencia** 是「科學」；學校的科目 **Ciencias** 用複數，作為科目名稱時要大寫。"
  - "**estar de viaje** 是「出門旅行中」。"
  - "**nada de** 加名詞表示「一點也不要」，如 **nada de agua**、**nada de azúcar**。"
  - "**tomar el sol** 是「曬太陽」。"
grammarNotes:
  - grammarId: ordinal-numbers
    note: 「La **primera**」、「La **segunda**」、「La **tercera**」：序數配合 planta 用陰性；名詞已經很清楚時可以省略，只留冠詞和序數。
  - grammarId: negation-no
    note: 「pero **no tiene** luz」、「**no puede** salir」：no 放在變化後的動詞的前面。
questions:
  - id: a1-text-36-q1
    prompt: ¿Para qué tiene Lorenzo tres plantas?
    answer: Para un trabajo del colegio.
    distractors:
      - Para hacer un regalo a su abuela.
      - Para decorar su habitación.
    evidence: hay tres plantas para la clase de Ciencias
    explanation: 植物是自然課的實驗，也就是學校的作業。奶奶只是幫忙照看；植物雖然放在房間裡，卻不是用來裝飾的。
  - id: a1-text-36-q2
    prompt: ¿Dónde está la planta sin agua?
    answer: Encima de la mesa.
    distractors:
      - Dentro del armario.
      - Delante de la puerta.
    evidence: La tercera está en la mesa y tiene luz, pero no tiene agua.
    explanation: 不澆水的是第三盆，放在桌上。衣櫃裡的那一盆有水，缺的是光；門前並沒有放植物。
  - id: a1-text-36-q3
    prompt: ¿Qué necesita Lorenzo de su abuela?
    answer: Fotos todos los días.
    distractors:
      - Agua para las tres plantas.
      - Una planta nueva.
    evidence: ¿Puedes hacer una foto de las tres cada mañana?
    explanation: 他請奶奶每天早上拍照。第三盆絕對不能澆水，所以不是三盆都要水；他也沒有要新的植物。
