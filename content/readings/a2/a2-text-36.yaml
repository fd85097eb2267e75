id: a2-text-36
level: A2
type: notice
topic: science
titleEs: ¿Ha encontrado un barquito naranja?
titleZh: 您撿到橘色小船了嗎？
paragraphs:
  - - es: Aviso del Centro de Estudios de la Ría
      zh: 海灣研究中心公告
  - - es: El tres de marzo dejamos en la ría de Pontevedra quinientos barquitos de madera de color naranja.
      zh: 三月三日，我們在朋特維德拉海灣放了五百艘橘色的小木船。
    - es: Parecen juguetes, pero son parte de un experimento.
      zh: 它們看起來像玩具，其實是一項實驗的一部分。
    - es: Como no tienen motor ni vela, viajan por el agua igual que una botella o una bolsa.
      zh: 這些船沒有馬達也沒有帆，所以會像瓶子或袋子一樣隨著海水漂流。
    - es: Así podemos saber a qué playas lleva el mar la basura.
      zh: 這樣我們就能知道大海會把垃圾帶到哪些海灘。
  - - es: Si encuentra uno, busque el número que tiene debajo y hágale una foto.
      zh: 如果您發現一艘，請找出船底的編號，並拍張照片。
    - es: Después, envíenosla a través de nuestra página web, con el día, la hora y el lugar.
      zh: 然後透過本中心的網站把照片傳給我們，並註明日期、時間和地點。
    - es: Los barquitos rotos también nos interesan.
      zh: 即使小船已經破損，對我們也有用。
    - es: Es muy importante no volver a echarlos al agua, porque cada uno debe hacer un solo viaje.
      zh: 千萬不要把船再放回水裡，因為每艘船只能漂流一趟。
    - es: Puede llevarse el suyo a casa de recuerdo.
      zh: 您可以把撿到的那艘帶回家做紀念。
    - es: Para darle las gracias, le vamos a mandar un mapa con los resultados.
      zh: 為了表示感謝，我們會寄給您一張標有研究結果的地圖。
  - - es: Hasta hoy han aparecido trescientos doce.
      zh: 到今天為止，已經找到三百一十二艘。
    - es: Casi todos se han quedado cerca, pero uno ha llegado hasta Portugal.
      zh: 它們幾乎都停留在附近，但有一艘漂到了葡萄牙。
    - es: Otro apareció el mes pasado en un jardín, a dos kilómetros de la costa.
      zh: 另一艘則在上個月出現在離海岸兩公里的一座院子裡。
    - es: Nuestras científicas, Silvia y Adela, no lo entendieron hasta que conocieron al perro de la casa.
      zh: 本中心的科學家希薇亞和阿德拉百思不解，直到她們見到那戶人家的狗。
explanation: 研究中心張貼公告，請民眾協助回報漂流小木船的位置。第一段說明實驗目的，第二段是撿到船以後的步驟，最後是目前的成果。ría 是海水淹入河谷形成的狹長海灣，是加利西亞海岸的代表性地形。
learningPoints:
  - "**barquito** 是 barco 加上表示「小」的字尾 -ito，拼字要把 `c` 改成 `qu`。"
  - 在西班牙，「拍照」常說 **hacer una foto**。
  - "**como** 放在句首可以說明原因，意思是「因為、由於」。"
  - "**aparecer** 是「出現」，也用來說不見的東西「被找到了」。"
  - "**de recuerdo** 是「當作紀念」。"
grammarNotes:
  - grammarId: object-pronoun-placement
    note: 「**hágale** una foto」、「**envíenosla**」：代名詞要接在肯定命令式後面；envíenosla 是 envíe 加上 nos 和 la（la foto）。
  - grammarId: periphrases-empezar-acabar-volver
    note: 「no **volver a echarlos** al agua」：volver a 加原形動詞表示「再做一次」。
  - grammarId: perfect-vs-preterite
    note: 「Hasta hoy **han aparecido** trescientos doce」的時間算到今天，用現在完成式；「Otro **apareció** el mes pasado」的時間已經結束，用簡單過去式。
questions:
  - id: a2-text-36-q1
    prompt: ¿Qué quiere descubrir el centro con este experimento?
    answer: Dónde termina la basura del mar.
    distractors:
      - Qué madera es mejor para los barcos.
      - Quién tira botellas en las playas.
    evidence: Así podemos saber a qué playas lleva el mar la basura.
    explanation: 小船會像垃圾一樣漂流，可以看出垃圾最後被帶到哪裡。木頭只是小船的材料；實驗也不是要查出誰亂丟瓶子。
  - id: a2-text-36-q2
    prompt: ¿Qué no se debe hacer con un barquito?
    answer: Dejarlo otra vez en el mar.
    distractors:
      - Guardarlo después en casa.
      - Fotografiarlo si está roto.
    evidence: Es muy importante no volver a echarlos al agua
    explanation: 每艘船只能漂流一趟，所以不能再放回海裡。公告說可以把船帶回家，破損的船也歡迎拍照回報。
  - id: a2-text-36-q3
    prompt: ¿Cómo parece que llegó un barquito a un jardín?
    answer: Lo llevó un animal.
    distractors:
      - Lo dejó allí una ola.
      - Lo perdió una científica.
    evidence: no lo entendieron hasta que conocieron al perro de la casa
    explanation: 科學家見到那戶人家的狗才恍然大悟，可見船是狗叼回去的。院子離海岸兩公里，海浪到不了；兩位科學家只是事後去查原因。
