id: b1-text-36
level: B1
type: article
topic: science
titleEs: Cien calzoncillos bajo las viñas
titleZh: 葡萄園底下的一百件內褲
paragraphs:
  - - es: Cuando la bióloga Eva Sáenz pidió cien calzoncillos blancos en una tienda de Logroño, tuvo que explicar que eran para un experimento.
      zh: 生物學家艾娃．薩恩斯在洛格羅尼奧的一家店裡說要買一百件白色男用內褲時，不得不解釋那是做實驗用的。
    - es: Cuando añadió que pensaba enterrarlos, la dependienta dejó de hacer preguntas.
      zh: 等她補上一句打算把它們埋進土裡，店員就不再多問了。
  - - es: Eva estudia la salud del suelo, un tema que normalmente no interesa a casi nadie.
      zh: 艾娃研究的是土壤健康，這個主題平常幾乎沒有人感興趣。
    - es: En una cucharada de tierra sana viven millones de hongos y bacterias, que transforman las hojas muertas en alimento para las plantas.
      zh: 一湯匙健康的土壤裡住著數以百萬計的真菌和細菌，能把枯葉變成植物的養分。
    - es: Como el algodón es un material vegetal, también se lo comen.
      zh: 棉花是植物性的材料，所以也會被它們吃掉。
    - es: Por eso, si al cabo de dos meses la prenda sale llena de agujeros, el agricultor puede estar contento.
      zh: 因此，如果兩個月後挖出來的內褲滿是破洞，農夫就可以高興了。
    - es: La goma, en cambio, no desaparece, y eso permite encontrar los restos.
      zh: 鬆緊帶則不會消失，這樣才找得到殘骸。
  - - es: En abril, cincuenta agricultores riojanos enterraron dos cada uno en sus viñas, todos el mismo día y a la misma profundidad.
      zh: 四月，五十位拉里奧哈的農夫各在自己的葡萄園埋下兩件，日期和深度全都相同。
    - es: En junio los sacaron y los colgaron en una cuerda para compararlos.
      zh: 六月，他們把內褲挖出來，掛在一條繩子上互相比較。
    - es: De los que habían estado en terrenos con hierba y flores no quedaba casi nada.
      zh: 埋在長著野草野花的田裡的，幾乎什麼都不剩。
    - es: Los de Óscar Ruiz, que presumía de tener la viña más limpia de la zona, estaban casi nuevos.
      zh: 奧斯卡．魯伊斯向來自誇葡萄園是這一帶最乾淨的，他的那兩件卻幾乎跟新的一樣。
    - es: «Se podían lavar y usar; nunca he pasado tanta vergüenza», confiesa.
      zh: 他坦承：「洗一洗都還能穿，我從來沒這麼丟臉過。」
  - - es: La investigadora reconoce que el método, que ya se ha usado en otros países, no es tan exacto como un análisis de laboratorio, porque la lluvia y la temperatura también influyen.
      zh: 這位研究員承認，這個其他國家也用過的方法不如實驗室分析精確，因為雨量和氣溫也會影響結果。
    - es: Sin embargo, tiene una gran ventaja.
      zh: 然而，它有一大優點。
    - es: «Estuve diez años enseñando gráficos y nadie cambió nada; ahora ven su ropa interior al lado de la del vecino y me piden consejo», explica.
      zh: 她解釋：「我拿圖表給他們看了十年，沒有人做任何改變；現在他們一看到自己的內褲掛在鄰居的旁邊，就來請教我了。」
  - - es: Óscar ya ha dejado crecer la hierba entre sus viñas y quiere repetir la prueba el año que viene.
      zh: 奧斯卡已經讓葡萄樹之間的野草長起來，明年還想再測一次。
    - es: Su sueño es no encontrar más que la goma.
      zh: 他的夢想是挖出來只剩一條鬆緊帶。
explanation: 這篇科普報導介紹一個簡單的土壤實驗：把純棉內褲埋進土裡，爛得越徹底，表示土裡的微生物越活躍。人物是虛構的，但這個方法確實在瑞士等國使用過。洛格羅尼奧是葡萄酒產區拉里奧哈的首府。先讀懂第二段的原理，才能明白 Óscar 為什麼覺得丟臉。
learningPoints:
  - "**suelo** 除了「地板」也指「土壤」；**enterrar**（埋）是從 **tierra** 衍生出來的動詞。"
  - 為了避免重複，文章用 **prenda**（衣物）和 **ropa interior**（內衣褲）代稱 **calzoncillos**（男用內褲）。
  - "**presumir de** 是「炫耀、以……自豪」；**pasar vergüenza** 是「覺得丟臉」。"
  - "**dejar de hacer** 是「不再做」，**dejar crecer** 是「讓它生長」，差一個 de 意思就不同。"
grammarNotes:
  - grammarId: article-noun-ellipsis
    note: 「**Los de** Óscar Ruiz」省略了 calzoncillos，「**la del** vecino」省略了 ropa interior；從冠詞的性、數可以判斷省略的是哪個名詞。
  - grammarId: past-progressive
    note: 「**Estuve** diez años **enseñando** gráficos」：estuve 加現在分詞，表示在一段已經結束的期間裡持續做某事。
  - grammarId: superlative-relative
    note: 「**la** viña **más** limpia **de** la zona」：最高級的比較範圍用 de 引出。
questions:
  - id: b1-text-36-q1
    prompt: ¿Qué significa que una prenda salga muy rota?
    answer: Que en esa tierra hay mucha vida.
    distractors:
      - Que las plantas tienen una enfermedad.
      - Que el algodón era de mala calidad.
    evidence: si al cabo de dos meses la prenda sale llena de agujeros, el agricultor puede estar contento
    explanation: 破洞是真菌和細菌吃出來的，表示土壤健康、生物活躍；這是好消息而不是植物生病，文中也沒提到棉布的品質。
  - id: b1-text-36-q2
    prompt: Según Eva, ¿qué es lo mejor de este método?
    answer: Que convence a los agricultores.
    distractors:
      - Que ofrece datos muy precisos.
      - Que funciona igual con cualquier tiempo.
    evidence: ahora ven su ropa interior al lado de la del vecino y me piden consejo
    explanation: 圖表十年都打動不了農夫，這個方法卻讓他們主動求教；她承認它不如實驗室分析精確，也會受雨量和氣溫影響。
  - id: b1-text-36-q3
    prompt: ¿Qué ha hecho Óscar después del experimento?
    answer: Ha cambiado su forma de cuidar el campo.
    distractors:
      - Ha encargado un análisis a un laboratorio.
      - Ha limpiado todavía más su terreno.
    evidence: Óscar ya ha dejado crecer la hierba entre sus viñas
    explanation: 他原本把草除得乾乾淨淨，現在反而讓草長起來，所以不是清得更乾淨；他想再做一次同樣的測試，文中沒說他找實驗室化驗。
