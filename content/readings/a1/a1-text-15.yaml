id: a1-text-15
level: A1
type: article
topic: media
titleEs: El quiosco que lee las noticias
titleZh: 會念新聞的書報攤
paragraphs:
  - - es: Hoy mucha gente lee las noticias en el móvil y los quioscos de Madrid venden pocos periódicos.
      zh: 如今很多人用手機看新聞，馬德里的書報攤賣不出幾份報紙。
    - es: Pero delante del quiosco de Lola hay veinte personas todas las mañanas.
      zh: 可是在蘿拉的書報攤前，每天早上都聚集了二十個人。
    - es: A las diez, ella abre un periódico y lee en voz alta durante media hora.
      zh: 十點一到，她就翻開報紙，朗讀半個小時。
  - - es: La idea es de Andrés, un cliente de ochenta y seis años que ya no ve bien.
      zh: 這是安德烈斯的主意，他是一位八十六歲的顧客，眼睛已經看不清楚了。
    - es: «En la radio y en la televisión hablan muy rápido y no puedo hacer preguntas», explica.
      zh: 「廣播和電視裡的人講話很快，我又不能發問。」他解釋。
    - es: «Con Lola, sí».
      zh: 「聽蘿拉念就可以。」
  - - es: Ahora también escuchan a Lola otros vecinos y algunos estudiantes extranjeros que quieren aprender español.
      zh: 現在來聽蘿拉念報的，還有其他鄰居和幾位想學西班牙文的外國學生。
    - es: Ella lee primero las noticias internacionales y después, las páginas de cultura.
      zh: 她先念國際新聞，再念文化版。
    - es: Los deportes son siempre la última parte.
      zh: 體育新聞總是排在最後。
    - es: «Con el fútbol, todos hablan al mismo tiempo y ya no puedo leer más», dice Lola.
      zh: 「一念到足球，大家就七嘴八舌，我根本念不下去。」蘿拉說。
explanation: 這篇地方報導介紹一個靠「念報紙」把街坊聚在一起的書報攤。街角的 quiosco 是西班牙城市常見的風景，但隨著紙本報紙的讀者減少，數量也越來越少。報導用 « » 引述受訪者的話，看引號前後的人名和 explica、dice，就知道是誰在說話。
learningPoints:
  - "**una noticia** 是一則新聞或消息，複數 **las noticias** 泛指「新聞」。"
  - 說在哪一種媒體上用 **en**，如 **en la radio**、**en la televisión**、**en el móvil**。
  - "**leer en voz alta** 是「念出聲音、朗讀」。"
  - 「問問題」說 **hacer preguntas**，動詞用 **hacer**。
grammarNotes:
  - grammarId: quantifiers-basic
    note: 「**mucha** gente」、「**pocos** periódicos」：mucho 和 poco 要配合名詞的性和數；pocos 強調「很少、不多」。
  - grammarId: relative-que
    note: 「algunos estudiantes extranjeros **que** quieren aprender español」：中文把「想學西班牙文的」放在名詞前面，西班牙文則用 que 接在名詞後面。
  - grammarId: present-regular-er-ir
    note: 「ella **abre** un periódico y **lee** en voz alta」：abrir 是 -ir 動詞，leer 是 -er 動詞，第三人稱單數都以 -e 結尾。
questions:
  - id: a1-text-15-q1
    prompt: ¿Para qué va la gente al quiosco de Lola a las diez?
    answer: Para escuchar las noticias.
    distractors:
      - Para ver un partido de fútbol.
      - Para hablar en la radio.
    evidence: A las diez, ella abre un periódico y lee en voz alta durante media hora.
    explanation: Lola 十點開始朗讀報紙，大家是去聽新聞的。足球只是報上的話題，現場沒有球賽可看；書報攤也不是廣播電台。
  - id: a1-text-15-q2
    prompt: ¿Qué dice el texto sobre Andrés?
    answer: Tiene problemas en los ojos.
    distractors:
      - Trabaja en la televisión.
      - Habla siempre muy rápido.
    evidence: un cliente de ochenta y seis años que ya no ve bien
    explanation: 文中的 ya no ve bien 表示他視力不好。講話很快的是廣播和電視裡的人；他只是觀眾，並不在電視台工作。
  - id: a1-text-15-q3
    prompt: ¿Por qué lee Lola los deportes al final?
    answer: Porque después la gente no escucha.
    distractors:
      - Porque a los vecinos no les gustan.
      - Porque tienen palabras muy difíciles.
    evidence: Con el fútbol, todos hablan al mismo tiempo y ya no puedo leer más
    explanation: 一念到足球，大家就搶著說話，沒有人再聽她念，所以只好排在最後。這正表示鄰居對體育很有興趣；文中沒提到用字太難。
