id: a1-text-31
level: A1
type: other
topic: travel
titleEs: Un aeropuerto sin maletas
titleZh: 沒有行李箱的機場
paragraphs:
  - - es: En el aeropuerto de Teruel hay muchos aviones, pero no hay turistas ni maletas.
      zh: 特魯埃爾機場有很多飛機，卻沒有觀光客，也沒有行李箱。
    - es: Hablamos con Teresa, que es mecánica y trabaja allí.
      zh: 我們訪問了在那裡工作的維修技師德蕾莎。
  - - es: —¿Por qué no hay pasajeros?
      zh: 「為什麼沒有旅客？」
  - - es: "—Porque esto es como un hotel para aviones: pasan aquí meses o años."
      zh: 「因為這裡就像飛機的旅館：它們一待就是幾個月，甚至幾年。」
  - - es: —¿Y por qué en Teruel?
      zh: 「那為什麼選在特魯埃爾？」
  - - es: —Porque hay mucho espacio y llueve poco.
      zh: 「因為這裡地方大，又很少下雨。」
  - - es: —¿De dónde son los aviones?
      zh: 「這些飛機是哪裡來的？」
  - - es: —De Europa, de Asia, de América…
      zh: 「歐洲、亞洲、美洲都有……」
  - - es: —¿Tú también viajas mucho?
      zh: 「你自己也常旅行嗎？」
  - - es: —Sí, todos los veranos voy a Italia con Ramón, mi novio.
      zh: 「是啊，我每年夏天都和男朋友拉蒙去義大利。」
  - - es: —En avión, claro.
      zh: 「當然是搭飛機囉。」
  - - es: —No, vamos en coche a Barcelona y allí cogemos un barco.
      zh: 「不，我們開車到巴塞隆納，再從那裡搭船。」
  - - es: —¡Pero es un día de viaje!
      zh: 「可是那樣要花一整天耶！」
  - - es: —Sí, pero tengo miedo a volar; los aviones me gustan mucho, pero en el suelo.
      zh: 「沒錯，可是我怕坐飛機；我很喜歡飛機，不過得是停在地上的。」
explanation: 這篇訪談的前半介紹一座特別的機場，後半談受訪者自己的旅行。特魯埃爾機場確實沒有定期客運航班，因為氣候乾燥、腹地廣大，主要用來停放和維修飛機。注意記者說的 En avión, claro 只是猜測，真正的答案要看受訪者的下一句。
learningPoints:
  - "**coger** 在西班牙常用來說「搭乘」，如 **coger un barco**、**coger el tren**。"
  - 旅行常用字：**aeropuerto**（機場）、**pasajero**（乘客）、**maleta**（行李箱）、**viaje**（旅程）。
  - "**pasar** 加一段時間表示「度過、待上」，如 **pasan aquí meses**。"
  - "**tener miedo a** 加名詞或原形動詞，表示「害怕」某事物。"
grammarNotes:
  - grammarId: cause-porque
    note: 「¿Y **por qué** en Teruel?」、「**Porque** hay mucho espacio」：發問的 por qué 分開寫、有重音符號；回答的 porque 連著寫、沒有重音符號。
  - grammarId: prepositions-a-en-de
    note: 「vamos **en** coche **a** Barcelona」、「**De** Europa」：交通工具用 en，目的地用 a，來源用 de。
questions:
  - id: a1-text-31-q1
    prompt: ¿Por qué es Teruel un buen lugar para los aviones?
    answer: Porque hay pocos días de lluvia.
    distractors:
      - Porque hay muchos hoteles baratos.
      - Porque llegan turistas de Asia.
    evidence: Porque hay mucho espacio y llueve poco.
    explanation: Teresa 說那裡地方大又少雨。hotel 只是她對機場的比喻；從亞洲來的是飛機，不是觀光客。
  - id: a1-text-31-q2
    prompt: ¿Cómo va Teresa de Barcelona a Italia?
    answer: Por mar.
    distractors:
      - En coche.
      - En avión.
    evidence: allí cogemos un barco
    explanation: 她在巴塞隆納搭船，走的是海路。開車只是前往巴塞隆納的那一段；搭飛機則是記者猜錯了。
  - id: a1-text-31-q3
    prompt: ¿Qué no le gusta a Teresa?
    answer: Viajar por el aire.
    distractors:
      - Trabajar con aviones.
      - Visitar otros países.
    evidence: tengo miedo a volar
    explanation: 她害怕 volar（飛行），所以不喜歡在空中旅行。她很喜歡停在地上的飛機，而且每年都出國去義大利。
