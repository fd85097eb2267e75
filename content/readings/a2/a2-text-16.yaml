id: a2-text-16
level: A2
type: email
topic: science
titleEs: Los resultados de tu meteorito
titleZh: 你的隕石檢驗結果出來了
paragraphs:
  - - es: "Querido Víctor:"
      zh: 親愛的維克多：
  - - es: Muchas gracias por tu carta y por la piedra que encontraste en el pueblo de tus abuelos.
      zh: 非常謝謝你的來信，還有你在爺爺奶奶的村子裡撿到的那塊石頭。
    - es: En nuestro laboratorio de Valladolid no recibimos muchos paquetes de científicos de nueve años, así que la hemos estudiado con especial cuidado.
      zh: 我們在瓦亞多利德的實驗室很少收到九歲科學家寄來的包裹，所以研究得特別仔細。
  - - es: Primero la hemos pesado y la hemos medido.
      zh: 我們先秤了它的重量，量了它的大小。
    - es: Luego le hemos acercado un imán, porque casi todos los meteoritos tienen hierro, pero no ha pasado nada.
      zh: 接著拿磁鐵靠近它，因為幾乎所有的隕石都含鐵，可是什麼反應也沒有。
    - es: Por último, la hemos mirado con el microscopio.
      zh: 最後，我們用顯微鏡觀察它。
    - es: "Lo siento, Víctor: tu piedra no viene del espacio."
      zh: 很遺憾，維克多：你的石頭不是從太空來的。
    - es: Está negra por fuera porque alguien hizo fuego encima, quizá para preparar unas chuletas.
      zh: 它的外表黑黑的，是因為有人在上面生過火，也許是為了烤肉排。
  - - es: Pero tengo también una buena noticia.
      zh: 不過我也有一個好消息。
    - es: Dentro hay tres caracoles muy pequeños que vivieron hace millones de años.
      zh: 石頭裡有三隻很小的螺，牠們生活在好幾百萬年前。
    - es: Son animales de agua dulce, y eso significa que donde hoy está el pueblo antes había un lago.
      zh: 牠們是淡水動物，這表示現在村子所在的地方，從前是一座湖。
  - - es: Los científicos muchas veces buscamos una cosa y encontramos otra.
      zh: 我們科學家常常想找某樣東西，結果卻發現了另一樣。
    - es: Si quieres, ven con tus padres el viernes a recoger tu piedra y te enseño los caracoles y un meteorito de verdad.
      zh: 如果你願意，星期五和爸媽一起來拿回你的石頭，我帶你看那些螺，還有一顆真正的隕石。
  - - es: Un saludo de tu colega,
      zh: 你的同行向你問好
    - es: Rosa Velasco, geóloga
      zh: 地質學家　蘿莎．貝拉斯科
explanation: 九歲的維克多以為自己撿到隕石，把它寄到實驗室，這是地質學家的回信。信裡先說檢驗步驟和壞消息，再用 pero 轉到好消息。瓦亞多利德一帶的石灰岩是在遠古的湖泊裡形成的，確實找得到淡水螺的化石。
learningPoints:
  - "**gracias por** 後面接感謝的原因：gracias por tu carta。"
  - "**pesar** 是「秤重」，**medir** 是「量尺寸」；兩個字也可以表示「重多少」、「長多少」。"
  - "**por fuera** 是「外表、外側」，相反是 por dentro。"
  - "**agua dulce** 是「淡水」，不是甜的水；鹹水是 agua salada。"
  - "名詞後面加 **de verdad**，表示「真正的、不是假的」。"
grammarNotes:
  - grammarId: present-perfect
    note: 「la **hemos pesado** y la **hemos medido**」：報告最近剛做完的事用現在完成式；即使受詞是陰性，過去分詞仍然以 -o 結尾。
  - grammarId: motion-verb-deixis
    note: 「**ven** con tus padres el viernes」：請對方到寫信人所在的地方，所以用 venir。
  - grammarId: hace-desde-desde-hace
    note: 「vivieron **hace** millones de años」：簡單過去式搭配 hace，說明事情發生在多久以前。
questions:
  - id: a2-text-16-q1
    prompt: ¿Qué pensaba Víctor de su piedra?
    answer: Que venía de fuera de la Tierra.
    distractors:
      - Que tenía animales en su interior.
      - Que servía para hacer fuego.
    evidence: "Lo siento, Víctor: tu piedra no viene del espacio."
    explanation: 蘿莎很遺憾地說石頭不是來自太空，可見維克多原本以為它是隕石。裡面的螺是實驗室才發現的；生火只是石頭變黑的原因。
  - id: a2-text-16-q2
    prompt: ¿Qué sabe Rosa gracias a los caracoles?
    answer: Que esa zona estuvo cubierta de agua.
    distractors:
      - Que en esa zona hay mucho hierro.
      - Que las casas de esa zona son muy antiguas.
    evidence: donde hoy está el pueblo antes había un lago
    explanation: 淡水螺證明那裡從前是一座湖。含鐵是隕石的特徵，和螺無關；有幾百萬年歷史的是螺，不是村裡的房子。
  - id: a2-text-16-q3
    prompt: ¿Qué le propone Rosa a Víctor?
    answer: Visitar el laboratorio con su familia.
    distractors:
      - Enviarle más piedras por correo.
      - Buscar juntos un meteorito en el pueblo.
    evidence: ven con tus padres el viernes a recoger tu piedra
    explanation: 她邀請維克多和父母一起到實驗室來。她沒有請他再寄石頭；真正的隕石是要拿給他看的，不是一起去找。
