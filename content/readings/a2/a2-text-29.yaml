id: a2-text-29
level: A2
type: article
topic: leisure
titleEs: Una obra con público todas las mañanas
titleZh: 每天早上都有觀眾的工地
paragraphs:
  - - es: El espectáculo con más éxito de Segovia es gratis, empieza a las ocho de la mañana y hace mucho ruido.
      zh: 塞哥維亞最受歡迎的表演不收門票，早上八點開演，而且非常吵。
    - es: Son las obras de un nuevo aparcamiento.
      zh: 那是一座新停車場的工地。
    - es: Cada día, unos veinte jubilados van a verlas con las manos a la espalda.
      zh: 每天都有二十來位退休人士背著手前去觀看。
  - - es: Al principio había una valla muy alta y tenían que mirar por la entrada de los camiones.
      zh: 起初工地圍著很高的圍籬，他們只能從卡車的出入口往裡看。
    - es: Era peligroso, y por eso Miriam Sanz, la ingeniera, mandó abrir seis ventanas en la valla.
      zh: 那樣很危險，所以工程師蜜莉安．桑斯請人在圍籬上開了六扇窗。
    - es: Luego puso dos bancos y una pizarra con el programa de la semana.
      zh: 後來她又擺了兩張長椅，還有一塊寫著本週節目的黑板。
    - es: El día de la grúa grande, algunos llegaron una hora antes para coger sitio.
      zh: 大吊車進場那天，有些人提早一個小時來占位子。
  - - es: Eusebio, de setenta y ocho años, no ha faltado nunca.
      zh: 七十八歲的歐塞比歐從來沒有缺席過。
    - es: «Mis hijos me apuntaron a clases de baile, pero me aburría», cuenta.
      zh: 「孩子們幫我報名了舞蹈課，可是我覺得很無聊。」他說。
    - es: «Aquí estoy al aire libre, he hecho amigos y cada día pasa algo nuevo».
      zh: 「在這裡可以待在戶外，我交到了朋友，而且每天都有新鮮事。」
    - es: También le encanta explicar a los trabajadores qué están haciendo mal.
      zh: 他也很愛告訴工人哪裡做得不對。
    - es: Antes de jubilarse era peluquero.
      zh: 他退休以前是理髮師。
  - - es: "Esta semana Miriam ha tenido que darles una mala noticia: todo va muy bien y van a terminar dos meses antes."
      zh: 這個星期，蜜莉安不得不告訴他們一個壞消息：工程非常順利，會提早兩個月完工。
    - es: Eusebio ya está mirando los horarios del autobús, porque en un pueblo cercano van a construir un puente.
      zh: 歐塞比歐已經在查公車時刻表了，因為附近有個村子要蓋一座橋。
explanation: 這篇地方趣聞把工地寫成一場表演。在西班牙，「退休的老先生背著手看工地，順便指點兩句」是人人都懂的玩笑。標題是雙關語：obra 既是「工程」，也是「戲劇作品」。文中的 espectáculo、programa 和 mala noticia，都要從這群觀眾的角度來理解。
learningPoints:
  - "**las obras** 是「工程、工地」；una obra de teatro 則是「一齣戲」。"
  - "**jubilarse** 是「退休」，**jubilado** 是「退休的人」。"
  - "**apuntar a alguien a** 是「幫某人報名」；自己報名說 apuntarse。"
  - "**coger sitio** 是「占位子」；**al aire libre** 是「在戶外」。"
grammarNotes:
  - grammarId: imperfect-description-habit
    note: 「Al principio **había** una valla muy alta y **tenían** que mirar por la entrada」：用未完成過去式描述當時的狀況。
  - grammarId: gustar-type-verbs
    note: 「**le encanta** explicar」：encantar 的用法和 gustar 一樣，後面接原形動詞時用單數。
  - grammarId: estar-gerund
    note: 「qué **están haciendo** mal」「ya **está mirando** los horarios」：estar 加現在分詞，表示正在進行的事。
questions:
  - id: a2-text-29-q1
    prompt: ¿Por qué hay ventanas en la valla?
    answer: Para evitar accidentes.
    distractors:
      - Para trabajar con más luz.
      - Para vender entradas.
    evidence: Era peligroso, y por eso Miriam Sanz, la ingeniera, mandó abrir seis ventanas
    explanation: 大家原本站在卡車出入口看，太危險了，工程師才請人開窗。這和採光無關；觀看是免費的，文中的 entrada 指出入口，不是門票。
  - id: a2-text-29-q2
    prompt: ¿Qué dice el texto sobre Eusebio?
    answer: Da consejos sobre un trabajo que no era el suyo.
    distractors:
      - Trabajó muchos años construyendo casas y puentes.
      - Va a las obras los días que no tiene baile.
    evidence: También le encanta explicar a los trabajadores qué están haciendo mal.
    explanation: 他喜歡指點工人，但他從前是理髮師，不是做工程的。舞蹈課他覺得無聊，工地則是天天報到，從未缺席。
  - id: a2-text-29-q3
    prompt: ¿Por qué es mala la noticia para los jubilados?
    answer: Porque su diversión va a durar menos.
    distractors:
      - Porque el aparcamiento va a abrir tarde.
      - Porque el autobús cambia de horario.
    evidence: van a terminar dos meses antes
    explanation: 工程提早兩個月結束，他們就少了兩個月的消遣。停車場是提早完工，不是延後；查公車時刻是為了去看下一個工地。
