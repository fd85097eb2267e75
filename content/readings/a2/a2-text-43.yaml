id: a2-text-43
level: A2
type: notice
topic: body
titleEs: ¿Nos regalas treinta centímetros?
titleZh: 可以送我們三十公分嗎？
paragraphs:
  - - es: "Peluquería Arturo: este sábado cortamos el pelo gratis"
      zh: 阿圖羅髮廊：本週六免費剪髮
  - - es: El pelo crece más o menos un centímetro al mes.
      zh: 頭髮一個月大約長一公分。
    - es: Si el tuyo te llega a la mitad de la espalda, llevas en la cabeza algo que otra persona necesita.
      zh: 如果你的頭髮已經長到背的一半，你頭上就有別人正需要的東西。
    - es: Nosotros lo enviamos a un taller que hace pelucas para personas que han perdido el suyo por una enfermedad.
      zh: 我們會把頭髮寄到一間工坊，替因病失去頭髮的人製作假髮。
  - - es: No importa si eres rubio, moreno o pelirrojo, ni si tienes el pelo liso o rizado.
      zh: 不管你是金髮、黑髮還是紅髮，直髮還是鬈髮，都沒有關係。
    - es: Las canas también sirven, y recibimos muy pocas.
      zh: 白頭髮也用得上，而且我們收到的非常少。
    - es: Muchas señoras de setenta años no quieren parecer más jóvenes; solo quieren verse en el espejo como antes.
      zh: 許多七十歲的女士並不想顯得更年輕，只想在鏡子裡看到和從前一樣的自己。
    - es: Eso sí, tenemos que cortar treinta centímetros como mínimo.
      zh: 不過，我們至少得剪下三十公分。
    - es: Lávate la cabeza en casa y ven con el pelo completamente seco, porque húmedo se estropea en el sobre.
      zh: 請先在家洗頭，等頭髮全乾了再來，因為濕的頭髮裝在信封裡會壞掉。
  - - es: ¿Te da un poco de miedo?
      zh: 有點害怕嗎？
    - es: Pregúntale a Miguel, el mecánico de la esquina, que llevaba el pelo por la cintura desde los dieciocho años.
      zh: 去問問街角的修車師傅米格爾吧，他原本從十八歲起就一直留著及腰的長髮。
    - es: El año pasado se sentó aquí con los ojos cerrados y le temblaban las piernas.
      zh: 去年他坐在這裡，緊閉雙眼，兩腿直發抖。
    - es: Ahora dice que pasa frío en el cuello y que no sabía que tenía las orejas tan grandes.
      zh: 現在他說脖子會冷，還說以前都不知道自己的耳朵這麼大。
    - es: Pero no ha vuelto a cortárselo, porque quiere repetir dentro de dos años.
      zh: 不過他後來沒有再剪過頭髮，因為他想在兩年後再捐一次。
  - - es: Te esperamos de diez a dos, sin cita.
      zh: 十點到兩點等你來，不必預約。
explanation: 這是髮廊邀請大家捐髮的海報，依序說明用途、條件，再用一位鄰居的經驗鼓勵還在猶豫的人。文中有許多描述頭髮和身體部位的單字。讀條件時，要分清楚哪些「沒有關係」（no importa），哪些是一定要做到的（tenemos que 和命令式）。
learningPoints:
  - "髮色可以用 ser 來說：**rubio**、**moreno**、**pelirrojo**；髮質則說 tener el pelo **liso**（直）或 **rizado**（鬈）。"
  - "**canas** 是「白頭髮」；**peluca** 是「假髮」，**peluquería** 是「髮廊」。"
  - "**lavarse la cabeza** 和中文的「洗頭」一樣，指的是洗頭髮。"
  - "身體部位：**espalda**（背）、**cintura**（腰）、**cuello**（脖子）、**orejas**（耳朵）。"
  - "**como mínimo** 是「至少」。"
grammarNotes:
  - grammarId: article-inalienable-possession
    note: 「Lávate **la** cabeza」「le temblaban **las** piernas」：身體部位前面用定冠詞，是誰的由代名詞表示。
  - grammarId: possessives-stressed
    note: 「Si **el tuyo** te llega a la mitad de la espalda」「han perdido **el suyo**」：兩處都省略了 pelo。
  - grammarId: imperative-tu-vosotros
    note: 「**ven** con el pelo completamente seco」「**Pregúntale** a Miguel」：海報用 tú 的命令式，語氣親切；ven 是 venir 的不規則形式。
questions:
  - id: a2-text-43-q1
    prompt: ¿Para qué quiere el pelo la peluquería?
    answer: Para ayudar a gente enferma.
    distractors:
      - Para enseñar a nuevos peluqueros.
      - Para venderlo a un teatro.
    evidence: hace pelucas para personas que han perdido el suyo por una enfermedad
    explanation: 頭髮會做成假髮，給因病掉髮的人使用。海報沒有提到訓練美髮師，也沒有說要把頭髮賣掉。
  - id: a2-text-43-q2
    prompt: ¿Qué pelo no sirve?
    answer: El que está mojado.
    distractors:
      - El que ya está blanco.
      - El que es muy rizado.
    evidence: ven con el pelo completamente seco, porque húmedo se estropea en el sobre
    explanation: 濕的頭髮寄送時會壞掉，所以一定要全乾。白頭髮不但可以捐，而且很缺；直髮或鬈髮都沒有關係。
  - id: a2-text-43-q3
    prompt: ¿Qué dice el aviso sobre Miguel?
    answer: Que piensa regalar su pelo otra vez.
    distractors:
      - Que ahora va a la peluquería cada mes.
      - Que estuvo muy tranquilo aquel día.
    evidence: no ha vuelto a cortárselo, porque quiere repetir dentro de dos años
    explanation: repetir 在這裡指再捐一次，所以他正在把頭髮留長，沒有再剪過。剪髮那天他閉著眼睛、兩腿發抖，一點也不鎮定。
