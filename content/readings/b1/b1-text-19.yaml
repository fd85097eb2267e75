id: b1-text-19
level: B1
type: email
topic: society
titleEs: Presidenta por un domingo
titleZh: 星期日，我當了一天主席
paragraphs:
  - - es: "Hola, Gerardo:"
      zh: 嗨，赫拉爾多：
  - - es: Me preguntas por qué no fui a tu comida del domingo.
      zh: 你問我星期日為什麼沒去你的聚餐。
    - es: Pues porque me tocó ser presidenta de una mesa electoral aquí, en Salamanca.
      zh: 因為我被抽中在薩拉曼卡這裡當投票所的主席啦。
    - es: Ya sabes que se elige a la gente por sorteo y que es obligatorio ir.
      zh: 你也知道，人選是抽籤決定的，而且不能不去。
    - es: Te confieso que me leí entera la lista de excusas oficiales, pero estoy sanísima y no me casaba ese día.
      zh: 老實說，我把可以免除義務的正式理由從頭到尾看了一遍，偏偏我健康得很，那天也沒有要結婚。
  - - es: A las ocho de la mañana ya estaba en el colegio del barrio, de muy mal humor.
      zh: 早上八點我就到了社區的小學，心情差得很。
    - es: Mis compañeros eran un carnicero de sesenta años y una estudiante de Filosofía con el pelo azul.
      zh: 和我同組的是一位六十歲的肉販，和一個染了藍頭髮的哲學系女學生。
    - es: No hablamos de política, aunque estaba claro que no votaban al mismo partido.
      zh: 我們沒聊政治，不過他們倆顯然不是投同一個黨。
    - es: Sin embargo, a mediodía ya compartían el bocadillo y él le estaba buscando piso a ella entre sus clientes.
      zh: 可是到了中午，兩人已經在分吃三明治，他還向自己的顧客打聽，幫她找房子。
  - - es: Por nuestra mesa pasaron más de cuatrocientos vecinos.
      zh: 來我們這一桌投票的居民有四百多位。
    - es: Llevo nueve años en esta calle y me dio vergüenza conocer a tan pocos.
      zh: 我在這條街住了九年，認識的人卻這麼少，真是慚愧。
    - es: Vino un enfermero nacido en Senegal, que votaba por primera vez como español y se había puesto traje.
      zh: 有一位在塞內加爾出生的護理師，第一次以西班牙人的身分投票，還特地穿了西裝。
    - es: Y vino doña Pura, de noventa y seis años, que tardó diez minutos en cruzar el patio.
      zh: 還有九十六歲的普拉女士，光是穿過操場就花了十分鐘。
    - es: Le pregunté por qué no votaba por correo y me contestó que había pasado media vida sin elecciones libres y que quería ver caer su sobre en la urna.
      zh: 我問她為什麼不用通訊投票，她回答說，自己有半輩子都沒有自由選舉可以參加，所以要親眼看著選票掉進票箱。
    - es: Después de eso, dejé de quejarme.
      zh: 聽完這句話，我就不再抱怨了。
  - - es: Cerramos a las ocho de la tarde y nos pusimos a contar.
      zh: 晚上八點投票結束，我們開始計票。
    - es: Nos faltaba un voto, así que tuvimos que repetirlo todo tres veces, hasta que el carnicero descubrió dos sobres pegados.
      zh: 票數少了一張，我們只好整個重算三次，最後肉販才發現有兩個選票信封黏在一起。
    - es: Llegué a casa a la una, agotada, pero pensando que a lo mejor ese era el de doña Pura.
      zh: 我半夜一點才回到家，累壞了，心裡卻想著：說不定那一張就是普拉女士的。
  - - es: ¿Comemos este domingo?
      zh: 這個星期日一起吃飯好嗎？
    - es: Yo llevo la carne, que ahora me hacen descuento.
      zh: 肉我來帶，現在有人會給我打折了。
  - - es: Un abrazo,
      zh: 祝好
    - es: Blanca
      zh: 布蘭卡
explanation: Blanca 向朋友解釋缺席的原因，並敘述擔任選務人員的一天。西班牙每個投票桌由抽籤選出的三位公民負責，選票要裝進信封再投入票箱。內戰和佛朗哥獨裁期間，西班牙約有四十年沒有自由選舉，直到 1977 年才恢復，這就是老太太那句話的背景。
learningPoints:
  - "**tocarle** a alguien 加原形動詞，表示「輪到、被抽中做某事」：me tocó ser presidenta。"
  - "選舉用語：**las elecciones**（選舉）、**el partido**（政黨）、**el voto**（選票）、**la urna**（票箱）、**votar por correo**（通訊投票）。"
  - "**don / doña** 加名字是對長輩的尊稱：doña Pura。"
  - "口語中，逗號後面的 **que** 可以用來說明理由：Yo llevo la carne, que ahora me hacen descuento。"
grammarNotes:
  - grammarId: reported-statements
    note: 「me contestó que **había pasado** media vida sin elecciones libres y que **quería** ver…」：轉述時，原話的 he pasado 和 quiero 都往過去推一步。
  - grammarId: periphrases-inchoative
    note: 「**nos pusimos a contar**」：ponerse a 加原形動詞，表示「動手開始做」。
  - grammarId: se-impersonal
    note: 「**se elige** a la gente por sorteo」：不說明是誰來選，動詞固定用第三人稱單數。
questions:
  - id: b1-text-19-q1
    prompt: Al saber que tenía que estar en la mesa electoral, Blanca…
    answer: buscó un motivo para no ir.
    distractors:
      - dijo que se encontraba enferma.
      - cambió la fecha de su boda.
    evidence: me leí entera la lista de excusas oficiales
    explanation: 她把可以免除義務的理由全看了一遍，可見想找理由不去。生病和結婚都是她「不符合」的理由，她沒有裝病，也沒有婚禮要改期。
  - id: b1-text-19-q2
    prompt: ¿Por qué fue doña Pura al colegio en persona?
    answer: Valoraba un derecho que antes no tenía.
    distractors:
      - No sabía cómo pedir el voto por correo.
      - Quería aprovechar para ver a sus vecinos.
    evidence: había pasado media vida sin elecciones libres y que quería ver caer su sobre en la urna
    explanation: 她有半輩子不能自由投票，所以格外珍惜，要親眼看選票入箱。她沒說不會申請通訊投票，也不是為了見鄰居。
  - id: b1-text-19-q3
    prompt: ¿Por qué terminaron tan tarde?
    answer: Porque los números no coincidían.
    distractors:
      - Porque una persona votó dos veces.
      - Porque seguía llegando gente a votar.
    evidence: Nos faltaba un voto, así que tuvimos que repetirlo todo tres veces
    explanation: 票數少了一張，對不起來，只好重算。原因是兩個信封黏在一起，不是有人投了兩次；投票在八點就結束了。
