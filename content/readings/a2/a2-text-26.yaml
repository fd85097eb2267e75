id: a2-text-26
level: A2
type: other
topic: housing
titleEs: El interruptor del pasillo
titleZh: 走廊上的開關
paragraphs:
  - - es: En enero, Pablo alquiló un piso antiguo junto a la muralla de Ávila.
      zh: 一月時，巴布羅在阿維拉的城牆邊租了一間老公寓。
    - es: Todo funcionaba bien, menos un interruptor del pasillo que no encendía ninguna luz.
      zh: 屋裡一切正常，只有走廊上的一個開關，按了也沒有任何燈會亮。
    - es: Pablo era panadero y salía de casa a las cuatro de la mañana.
      zh: 巴布羅是麵包師傅，每天凌晨四點出門。
    - es: Antes de irse, siempre lo probaba tres o cuatro veces, pero nunca pasaba nada.
      zh: 出門前，他總會試按個三、四次，但從來沒有任何反應。
  - - es: Un domingo conoció en la escalera a Ricardo, el vecino de al lado, que parecía muy cansado.
      zh: 某個星期天，他在樓梯間認識了隔壁鄰居里卡多，對方看起來非常疲倦。
    - es: «Duermo fatal desde hace un mes», le explicó el hombre.
      zh: 「我這一個月來都睡得很糟。」那位先生向他解釋。
    - es: «Todas las noches, a la misma hora, la lámpara de mi dormitorio se enciende y se apaga sola».
      zh: 「每天夜裡一到同一個時間，我臥室的燈就會自己亮了又熄。」
    - es: Pablo se puso rojo y lo invitó a entrar en su casa.
      zh: 巴布羅漲紅了臉，請他進自己家裡看看。
  - - es: Al día siguiente, la dueña les contó que antes los dos pisos eran uno solo.
      zh: 隔天，房東告訴他們，這兩間公寓以前其實是同一戶。
    - es: Quiso llamar a un electricista, pero Ricardo tuvo una idea mejor.
      zh: 她想找水電師傅來，不過里卡多有個更好的主意。
  - - es: Ahora Pablo solo toca el interruptor a mediodía, cuando vuelve del trabajo.
      zh: 現在，巴布羅只在中午下班回家時才按那個開關。
    - es: Entonces Ricardo ve la luz y pone otro plato en la mesa.
      zh: 里卡多一看到燈亮，就在桌上多擺一個盤子。
    - es: El pan, claro, lo lleva Pablo.
      zh: 至於麵包，當然是由巴布羅帶過去。
explanation: 這是一則短篇故事：一個看似沒有作用的開關，讓兩位鄰居成了一起吃午飯的朋友。故事沒有直接說出燈為什麼會自己亮，要靠「凌晨四點」和「同一個時間」這些線索推論。故事的舞台阿維拉（Ávila）以保存完整的中世紀城牆聞名。
learningPoints:
  - "**encender** 是「開（燈、電器）」，**apagar** 是「關」；牆上的開關叫 **interruptor**。"
  - "**todo… menos…** 表示「除了……以外都……」，這裡的 menos 不是「比較少」。"
  - "**fatal** 在西班牙口語中是「糟透了」，例如 dormir fatal。"
  - "**ponerse rojo** 是因為害羞或尷尬而「臉紅」。"
grammarNotes:
  - grammarId: imperfect-description-habit
    note: 「siempre lo **probaba** tres o cuatro veces」：過去一再重複的習慣用未完成過去式。
  - grammarId: preterite-irregular
    note: 「**Quiso** llamar a un electricista, pero Ricardo **tuvo** una idea mejor」：querer 和 tener 的簡單過去式字根是 quis- 和 tuv-。
  - grammarId: hace-desde-desde-hace
    note: 「Duermo fatal **desde hace** un mes」：現在式加 desde hace，表示某個情況已經持續多久，而且還沒結束。
questions:
  - id: a2-text-26-q1
    prompt: ¿Qué problema encontró Pablo en su piso?
    answer: Un interruptor parecía estar roto.
    distractors:
      - Una lámpara no se apagaba nunca.
      - Un vecino hacía ruido por la noche.
    evidence: un interruptor del pasillo que no encendía ninguna luz
    explanation: 走廊的開關按了沒有燈會亮，看起來像是壞了。文中沒有關不掉的燈，也沒提到鄰居夜裡發出噪音。
  - id: a2-text-26-q2
    prompt: ¿Por qué dormía mal Ricardo?
    answer: Porque Pablo le encendía la luz sin saberlo.
    distractors:
      - Porque empezaba a trabajar muy temprano.
      - Porque Pablo bajaba corriendo por la escalera.
    evidence: la lámpara de mi dormitorio se enciende y se apaga sola
    explanation: 巴布羅每天凌晨按的開關，其實連著里卡多臥室的燈。一大早上班的是巴布羅，不是里卡多；樓梯間只是兩人認識的地方。
  - id: a2-text-26-q3
    prompt: ¿Para qué usa ahora Pablo el interruptor?
    answer: Para avisar de que ha llegado para comer.
    distractors:
      - Para despertar a su vecino por la mañana.
      - Para avisar de que se va a la panadería.
    evidence: Entonces Ricardo ve la luz y pone otro plato en la mesa.
    explanation: 巴布羅中午回到家就按開關，里卡多便多擺一個盤子，可見這是「我回來吃飯了」的暗號。他只在下班回家時按，所以不是早上叫人起床，也不是通知自己要去麵包店。
