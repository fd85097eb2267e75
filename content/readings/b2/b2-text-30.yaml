id: b2-text-30
level: B2
type: notice
topic: shopping
titleEs: En esta zapatería se venden zapatos sueltos
titleZh: 本鞋店的鞋子可以單隻買
paragraphs:
  - - es: Calzados Ernesto e Hija, de Zamora, informa a su distinguida clientela
      zh: 薩莫拉「埃內斯托父女鞋行」敬告各位顧客
  - - es: Después de haber medido pies durante cuarenta años, podemos afirmar que casi nadie los tiene iguales.
      zh: 量了四十年的腳，我們可以肯定地說，幾乎沒有人的兩隻腳是一樣的。
    - es: La mayoría se arregla con una plantilla, pero hay quien necesita dos números distintos y quien, por un accidente o una enfermedad, solo necesita un zapato.
      zh: 大多數人加個鞋墊就能解決，但有人需要兩個不同的尺碼，也有人因為意外或疾病，只需要一隻鞋。
    - es: Hace poco, un cliente de toda la vida nos enseñó un armario en el que guardaba treinta y un zapatos izquierdos sin estrenar, todos pagados en esta casa.
      zh: 不久前，一位老主顧給我們看他的櫃子，裡面收著三十一隻從沒穿過的左腳鞋，全都是在本店付錢買的。
    - es: Se nos cayó la cara de vergüenza, de modo que, a partir del próximo lunes, se aplicarán las siguientes condiciones de venta.
      zh: 我們羞愧得無地自容，因此自下星期一起，將實施以下銷售辦法。
  - - es: Cualquier modelo señalado con una etiqueta verde podrá adquirirse por unidades, a la mitad exacta del precio del par.
      zh: 凡標有綠色標籤的鞋款皆可單隻購買，價格正好是一雙的一半。
    - es: Asimismo, se podrán combinar dos números diferentes sin recargo alguno.
      zh: 此外，也可以搭配兩個不同的尺碼，完全不加價。
    - es: No será preciso presentar ningún certificado médico ni dar explicaciones.
      zh: 不必出示任何醫療證明，也不必說明原因。
    - es: Quedan excluidos los artículos rebajados, aunque lleven dicha etiqueta, ya que con ellos apenas cubrimos gastos.
      zh: 特價品即使標有該標籤也不適用，因為那些商品我們只能勉強打平成本。
  - - es: Los zapatos que se queden sin compañero se anunciarán en un catálogo que compartimos con otros once pequeños comercios, pues estamos convencidos de que en algún lugar de España hay alguien a quien le hace falta justo el contrario.
      zh: 落單的鞋子會刊登在我們與另外十一家小店共用的型錄上，因為我們相信，在西班牙的某個地方，一定有人正好需要另外那一隻。
    - es: Si ambos compradores lo autorizan, los pondremos en contacto por si desean elegir juntos en el futuro.
      zh: 如果兩位買家都同意，我們會替雙方牽線，方便他們日後想一起挑鞋。
    - es: Durante el periodo de prueba ya hemos emparejado a una veterinaria de Toro con una monja de Lugo, y solo discuten por el color.
      zh: 試辦期間，我們已經把托羅的一位獸醫和盧戈的一位修女配成一組，她們只有在顏色上意見不合。
  - - es: Se admitirán cambios en un plazo de treinta días, siempre que se presente el tique y el calzado no haya pisado la calle.
      zh: 三十天內可以換貨，但須出示收據，且鞋子未曾穿出門。
    - es: No se devolverá el importe en efectivo, sino mediante un vale sin fecha de caducidad, salvo que el artículo tenga un defecto de fábrica.
      zh: 除商品有製造瑕疵外，退貨不退現金，改發無使用期限的購物券。
  - - es: Nuestro asesor nos ha advertido de que con esta iniciativa no vamos a ganar dinero.
      zh: 我們的會計顧問已經警告過，這項做法賺不了錢。
    - es: Le hemos dado la razón y, de paso, le hemos medido los pies; lleva toda la vida con el derecho apretado.
      zh: 我們承認他說得對，還順便替他量了腳；原來他的右腳已經被擠了一輩子。
  - - es: Ernesto y Julia Prieto
      zh: 埃內斯托．普列托與胡莉亞．普列托
explanation: 一家老鞋店公告新的銷售辦法：鞋子可以單隻買，也可以左右腳搭配不同尺碼。公告先說明緣由，再列出適用範圍、剩餘鞋子的處理方式和退換貨規定。這類條款常用簡單未來式表示規定，閱讀時要留意 quedan excluidos、siempre que、salvo que 帶出的限制與例外。
learningPoints:
  - "**suelto** 指不成套、不成包的「散賣的、單個的」；**por unidades** 是「以單件計」。鞋子的尺碼通常說 **número**。"
  - "**estrenar** 是「第一次使用或穿戴」，**sin estrenar** 就是「全新未用」。"
  - "退換貨常用字：**tique**（收據）、**importe**（金額）、**vale**（購物券）、**recargo**（加收的費用）。"
  - "**caérsele a alguien la cara de vergüenza** 是「羞愧得無地自容」。"
  - "**alguno** 放在名詞後面、與 sin 或 no 連用時，是強調的否定：sin recargo alguno 等於 sin ningún recargo。"
grammarNotes:
  - grammarId: perfect-infinitive
    note: 「Después de **haber medido** pies durante cuarenta años」：haber 加過去分詞，表示這個動作在主要動詞之前已經完成。
  - grammarId: quantifier-cualquiera
    note: 「**Cualquier modelo** señalado con una etiqueta verde」：放在名詞前用 cualquier，表示「任何一個都可以」。
  - grammarId: conditional-exception
    note: 「**salvo que** el artículo **tenga** un defecto de fábrica」：salvo que 接虛擬式，說明規定不適用的例外情況。
questions:
  - id: b2-text-30-q1
    prompt: ¿Qué llevó a los dueños a cambiar sus condiciones de venta?
    answer: Ver cuánto calzado inútil le habían cobrado a una persona.
    distractors:
      - Recibir una reclamación por unos pies mal medidos.
      - Encontrar en su almacén muchos pares incompletos.
    evidence: un cliente de toda la vida nos enseñó un armario en el que guardaba treinta y un zapatos izquierdos sin estrenar, todos pagados en esta casa
    explanation: 他們看到老主顧多年來付錢買了三十一隻用不到的鞋，覺得慚愧。沒有人投訴尺寸量錯；那些鞋是在客人的櫃子裡，不是在店裡的倉庫。
  - id: b2-text-30-q2
    prompt: Para comprar un solo zapato, es necesario…
    answer: elegir un modelo marcado que no esté de oferta.
    distractors:
      - abonar algo más de la mitad del precio del par.
      - esperar a que otro cliente encargue el contrario.
    evidence: Quedan excluidos los artículos rebajados, aunque lleven dicha etiqueta
    explanation: 鞋款必須有綠色標籤，而且不能是特價品。單隻的價格正好是一半，不必多付；剩下的那一隻由店家事後刊登，顧客不用等到有人要才買。
  - id: b2-text-30-q3
    prompt: ¿Qué obtiene quien devuelve a tiempo un zapato nuevo y sin defectos?
    answer: Un saldo para gastar en la tienda cuando quiera.
    distractors:
      - Un descuento que debe utilizar antes de un mes.
      - Su dinero en metálico, si conserva el comprobante.
    evidence: No se devolverá el importe en efectivo, sino mediante un vale sin fecha de caducidad
    explanation: 顧客會拿到沒有使用期限的購物券。三十天是辦理退換的期限，不是購物券的效期；只有瑕疵品才可能退現金，光有收據不行。
