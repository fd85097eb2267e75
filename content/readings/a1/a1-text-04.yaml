id: a1-text-04
level: A1
type: other
topic: character
titleEs: Cinco estrellas para Rafael y Lucas
titleZh: 給拉斐爾和盧卡斯五顆星
paragraphs:
  - - es: Todos los veranos paseo con mis hijos por las montañas de Ávila, siempre con los mismos guías.
      zh: 每年夏天我都帶孩子到阿維拉的山區走走，而且總是找同樣的嚮導。
  - - es: Rafael es serio y un poco tímido.
      zh: 拉斐爾個性嚴肅，有點害羞。
    - es: No habla mucho, pero es muy amable y trabajador.
      zh: 他話不多，但是非常親切，做事也很勤快。
  - - es: Su compañero Lucas es muy diferente.
      zh: 他的夥伴盧卡斯就很不一樣了。
    - es: Es alegre y sociable, y quiere estar en todas las fotos.
      zh: 他開朗又愛交朋友，每張照片都想入鏡。
    - es: "También es bastante vago: camina diez minutos y descansa veinte."
      zh: 他也挺懶的：走十分鐘，就要休息二十分鐘。
    - es: ¡Y a veces abre nuestras mochilas para buscar manzanas!
      zh: 有時候還會打開我們的背包找蘋果！
    - es: Pero es el favorito de los niños, porque es muy cariñoso.
      zh: 不過孩子們最喜歡他，因為他很愛跟人親近。
  - - es: Ah, Lucas tiene ocho años y es un burro.
      zh: 對了，盧卡斯今年八歲，是一頭驢子。
    - es: ¡Cinco estrellas para los dos!
      zh: 兩位都給五顆星！
explanation: 一位家長在旅遊網站上評論兩位個性相反的健行嚮導，到最後一段才揭曉 Lucas 的真實身分。評論裡的個性形容詞後面常接著具體的例子，遇到生字時，可以從例子推測意思。
learningPoints:
  - 把相反的個性成對記：**trabajador**（勤勞）和 **vago**（懶惰）、**tímido**（害羞）和 **sociable**（愛交朋友）。
  - "**un poco** 常放在偏負面的形容詞前面，讓語氣委婉，如 **un poco tímido**。"
  - "**cariñoso** 形容人或動物很親暱、樂於表達感情。"
  - "**siempre**（總是）、**a veces**（有時候）、**todos los veranos**（每年夏天）都用來表示頻率。"
grammarNotes:
  - grammarId: ser-with-adjectives
    note: 「Rafael **es** serio」：中文說「他很嚴肅」不用「是」，西班牙文描述個性卻不能省略 ser。
  - grammarId: muy-vs-mucho
    note: 「No habla **mucho**, pero es **muy** amable」：mucho 放在動詞後面，muy 放在形容詞前面。
questions:
  - id: a1-text-04-q1
    prompt: ¿Cómo es Rafael?
    answer: Es un hombre de pocas palabras.
    distractors:
      - Es antipático con los clientes.
      - Es una persona bastante vaga.
    evidence: No habla mucho, pero es muy amable y trabajador.
    explanation: No habla mucho 就是「話不多」。他很親切，對客人並不差；懶惰的是 Lucas，不是他。
  - id: a1-text-04-q2
    prompt: ¿Qué le gusta a Lucas?
    answer: Comer fruta.
    distractors:
      - Andar mucho.
      - Estar solo.
    evidence: abre nuestras mochilas para buscar manzanas
    explanation: Lucas 會翻背包找蘋果，可見愛吃水果。牠走十分鐘就要休息，不愛走路；牠也很愛交朋友，不是喜歡獨處的個性。
  - id: a1-text-04-q3
    prompt: ¿Quién es Lucas?
    answer: Un animal que trabaja con Rafael.
    distractors:
      - Un niño que pasea con sus padres.
      - Un señor que hace fotos a los turistas.
    evidence: Lucas tiene ocho años y es un burro
    explanation: Lucas 是 Rafael 的工作夥伴，而且是一頭 burro（驢子）。牠雖然八歲，卻不是小孩；牠愛入鏡，但不是攝影師。
