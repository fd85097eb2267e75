id: a1-text-38
level: A1
type: article
topic: economy
titleEs: Un sueldo de cien garbanzos
titleZh: 一百顆鷹嘴豆的薪水
paragraphs:
  - - es: Federico, conductor de autobús en Gijón, gana dos mil euros al mes.
      zh: 費德里科在希洪當公車司機，月薪兩千歐元。
    - es: Su hija Paula, de nueve años, cree que son ricos y quiere un caballo.
      zh: 九歲的女兒寶拉以為他們家很有錢，想要一匹馬。
    - es: Para explicar la economía de la casa, Federico pone cien garbanzos en la mesa.
      zh: 為了說明家裡的收支，費德里科在桌上放了一百顆鷹嘴豆。
    - es: «Esto es mi sueldo, y cada garbanzo vale veinte euros», dice.
      zh: 他說：「這就是我的薪水，每顆豆子代表二十歐元。」
  - - es: Cuarenta garbanzos son para el alquiler y veinticinco, para la comida.
      zh: 四十顆付房租，二十五顆是伙食費。
    - es: La luz, el agua y el teléfono cuestan diez.
      zh: 電費、水費和電話費要十顆。
    - es: Otros veinte son para la ropa, el coche y las cosas del colegio.
      zh: 另外二十顆用在衣服、汽車和學校用品上。
    - es: Al final, solo hay cinco en la mesa.
      zh: 最後，桌上只剩五顆。
    - es: «Y un caballo necesita quince al mes», explica el padre.
      zh: 爸爸解釋：「而養一匹馬，一個月就要十五顆。」
  - - es: Ahora Paula apaga todas las luces y mira los precios en el supermercado.
      zh: 現在寶拉會隨手關掉每一盞燈，到了超市也會看價錢。
    - es: "También tiene una pregunta para su padre: «¿Cuántos garbanzos gastas tú en ir al fútbol?»."
      zh: 她還有個問題要問爸爸：「你去看足球賽，又花掉幾顆豆子呢？」
explanation: 這篇短文寫一位爸爸用鷹嘴豆教女兒認識家庭預算，沒想到女兒學得太好，反過來檢查他的開銷。鷹嘴豆是西班牙的家常食材，口語中的 ganarse los garbanzos 就是「賺錢餬口」。第二段的數字算的都是豆子，不是歐元，讀的時候別弄混了。
learningPoints:
  - "**ganar** 是「賺」，**gastar** 是「花」；錢花在哪裡用 **gastar en**。"
  - "**sueldo** 是「薪水」，**alquiler** 是「房租」，**precio** 是「價格」。"
  - 談到帳單時，**la luz** 指「電、電費」；**apagar la luz** 則是「關燈」。
  - "**ser rico** 是「有錢」；說食物好吃則用 **estar rico**。"
grammarNotes:
  - grammarId: cardinal-numbers
    note: 「**dos mil** euros」、「**cien** garbanzos」：數字裡的 mil 不變複數；剛好一百時用 cien，不說 ~~ciento garbanzos~~。
  - grammarId: demonstratives-neuter
    note: 「**Esto** es mi sueldo」：指著眼前的東西、不說出它的名稱時，用中性的 esto。
  - grammarId: interrogative-cuanto
    note: 「¿**Cuántos** garbanzos gastas tú…?」：問數量時，cuánto 的性、數要和後面的名詞一致。
questions:
  - id: a1-text-38-q1
    prompt: ¿Para qué usa Federico los garbanzos?
    answer: Para hablar de dinero con su hija.
    distractors:
      - Para enseñar a cocinar a su hija.
      - Para dar de comer a un caballo.
    evidence: Para explicar la economía de la casa
    explanation: 豆子代表薪水，是用來向女兒說明家裡的錢怎麼花。他們沒有要做菜，家裡也沒有馬。
  - id: a1-text-38-q2
    prompt: ¿En qué gasta más dinero la familia?
    answer: En el piso.
    distractors:
      - En la comida.
      - En el coche.
    evidence: Cuarenta garbanzos son para el alquiler
    explanation: 房租占四十顆，是最大的開銷。伙食是二十五顆；汽車和衣服、學校用品加起來才二十顆。
  - id: a1-text-38-q3
    prompt: ¿Qué hace ahora Paula?
    answer: Ayuda a gastar menos.
    distractors:
      - Aprende a montar a caballo.
      - Va al fútbol con su padre.
    evidence: Ahora Paula apaga todas las luces y mira los precios en el supermercado.
    explanation: 隨手關燈、留意價錢，都是在幫家裡省錢。文中沒說她去學騎馬；她只是問爸爸看球花多少錢，並沒有說要一起去。
