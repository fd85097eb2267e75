id: a2-text-39
level: A2
type: email
topic: society
titleEs: Feliz Año Nuevo en pleno agosto
titleZh: 八月盛夏的新年快樂
paragraphs:
  - - es: "Hola, Gerardo:"
      zh: 嗨，赫拉爾多：
  - - es: He visto tus tres llamadas y te escribo para decirte que estoy bien.
      zh: 我看到你打了三通電話，所以寫信告訴你我沒事。
    - es: El sábado te felicité el Año Nuevo, sí, pero no fue por el calor ni por el vino.
      zh: 沒錯，星期六我跟你說了新年快樂，但那不是因為熱昏頭，也不是因為喝多了。
    - es: Estaba en Bérchules, un pueblo de las montañas de Granada que celebra la Nochevieja en agosto.
      zh: 我當時在貝爾丘萊斯，那是格拉納達山區一個在八月跨年的村子。
  - - es: La dueña del hostal me contó la historia.
      zh: 旅館的老闆娘把由來告訴了我。
    - es: Una Nochevieja de los años noventa se fue la luz y los vecinos se quedaron sin fiesta.
      zh: 九〇年代有一年跨年夜停電，村民沒能好好慶祝。
    - es: Entonces se reunieron y decidieron repetirla en verano.
      zh: 於是大家開會，決定夏天再補辦一次。
    - es: La idea gustó mucho y ahora es una tradición.
      zh: 這個點子大受歡迎，現在已經成了傳統。
    - es: En el pueblo viven menos de mil personas, pero ese fin de semana llegan varios miles, y los bares y las tiendas trabajan más que nunca.
      zh: 村裡的居民不到一千人，那個週末卻會湧進好幾千人，酒吧和商店的生意比什麼時候都好。
  - - es: Por la tarde comí turrón en pantalón corto y vi pasar a los Reyes Magos.
      zh: 下午我穿著短褲吃杜隆糖，還看到東方三王遊行經過。
    - es: A medianoche tomamos todos juntos las doce uvas en la plaza.
      zh: 午夜時，大家一起在廣場上吃十二顆葡萄。
    - es: A mi lado había una señora que tiene a sus hijos en Alemania.
      zh: 我旁邊有一位太太，她的孩子都在德國。
    - es: Me dijo que para ella esta es la Nochevieja de verdad, porque ellos solo pueden venir en verano.
      zh: 她告訴我，對她來說這才是真正的跨年夜，因為孩子們只有夏天才能回來。
  - - es: ¿Vienes conmigo el año que viene?
      zh: 明年你要不要跟我一起去？
    - es: Hay que reservar habitación muy pronto, así que contéstame antes de Nochevieja (la de diciembre).
      zh: 房間得很早就訂，所以請在跨年夜以前回覆我（我是說十二月的那個）。
  - - es: Un abrazo,
      zh: 給你一個擁抱，
    - es: Alfonso
      zh: 阿豐索
explanation: 阿豐索在八月祝朋友新年快樂，把對方嚇了一跳，於是寫信解釋。貝爾丘萊斯（Bérchules）確實因為一次停電，從此在八月初慶祝跨年。西班牙人跨年時會隨著午夜的十二下鐘聲吃十二顆葡萄；杜隆糖和東方三王也都是聖誕假期才有的，出現在盛夏格外有趣。
learningPoints:
  - "**Nochevieja** 是十二月三十一日的「跨年夜」，**Año Nuevo** 是「新年」。"
  - "**se fue la luz** 是「停電了」，口語中 luz 常指電。"
  - "**quedarse sin** 是「沒了……」：se quedaron sin fiesta。"
  - "**más que nunca** 是「比任何時候都更……」。"
grammarNotes:
  - grammarId: preterite-regular
    note: 「**se reunieron** y **decidieron** repetirla」「**comí** turrón」：過去某個時間完成的事，用簡單過去式。
  - grammarId: por-vs-para-basic
    note: 「te escribo **para** decirte」的 para 表示目的；「no fue **por** el calor」的 por 表示原因。
  - grammarId: object-pronoun-placement
    note: 「repetir**la**」「contésta**me**」：代名詞接在原形動詞或肯定命令式後面，寫成一個字。
questions:
  - id: a2-text-39-q1
    prompt: ¿Por qué empezó esta tradición en Bérchules?
    answer: Por un problema con la electricidad.
    distractors:
      - Por el frío que hace en las montañas.
      - Por una idea de unos turistas.
    evidence: se fue la luz y los vecinos se quedaron sin fiesta
    explanation: 那年跨年夜停電，村民才決定夏天補辦。信裡沒有說是因為天氣冷；主意是村民自己想的，遊客是後來才來的。
  - id: a2-text-39-q2
    prompt: ¿Por qué prefiere la señora de la plaza la fiesta de agosto?
    answer: Porque puede pasarla con su familia.
    distractors:
      - Porque su tienda gana más dinero.
      - Porque en diciembre vive en Alemania.
    evidence: ellos solo pueden venir en verano
    explanation: 她的孩子只有夏天才能回來，八月才是全家團圓的時候。住在德國的是孩子，不是她；信裡也沒有說她開店。
  - id: a2-text-39-q3
    prompt: ¿Qué tiene que hacer Gerardo?
    answer: Decir este año si quiere ir a la fiesta.
    distractors:
      - Buscar una habitación para diciembre.
      - Llamar esta semana a la dueña del hostal.
    evidence: contéstame antes de Nochevieja (la de diciembre)
    explanation: 阿豐索請他在十二月底以前回覆明年要不要同行。十二月是回覆的期限，不是住宿的時間；信裡也沒有請他聯絡旅館。
