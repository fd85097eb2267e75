id: b1-text-33
level: B1
type: other
topic: health
titleEs: Todas las letras eran la misma
titleZh: 每個字母都一樣
paragraphs:
  - - es: Gonzalo llevaba dos semanas viviendo en Taipéi cuando su empresa lo mandó a hacerse un reconocimiento médico.
      zh: 貢薩洛在台北住了兩個星期，公司就要他去做健康檢查。
    - es: Como él no hablaba chino, Leire, una compañera que había estudiado en Taiwán, se ofreció a acompañarlo.
      zh: 因為他不會說中文，曾在台灣念過書的同事蕾芮主動說要陪他去。
    - es: Gonzalo contestó que no hacía falta, que un cuerpo es igual en todos los idiomas.
      zh: 貢薩洛回答說不用，不管講哪種語言，身體都是一樣的。
  - - es: Al principio todo fue bien.
      zh: 一開始一切順利。
    - es: Lo pesaron, lo midieron y le sacaron sangre en menos de diez minutos.
      zh: 不到十分鐘，體重、身高就量好了，血也抽完了。
    - es: Después, una enfermera le tapó un ojo y señaló una letra enorme en un cartel.
      zh: 接著，一位護理師遮住他的一隻眼睛，指著掛圖上一個好大的字母。
    - es: «Es una e», dijo Gonzalo, muy seguro.
      zh: 貢薩洛很有把握地說：「是 E。」
    - es: Ella señaló otra, que parecía una mesa con tres patas.
      zh: 她又指了另一個，看起來像一張三隻腳的桌子。
    - es: «Otra e, pero se les ha caído», respondió él.
      zh: 他回答：「也是 E，不過你們這個倒下來了。」
  - - es: La enfermera movió un dedo hacia arriba, hacia abajo y hacia los lados.
      zh: 護理師用手指往上、往下，又往左右比了比。
    - es: Gonzalo, obediente, miró el techo, el suelo y las paredes.
      zh: 貢薩洛乖乖地看了看天花板、地板和兩邊的牆。
    - es: Entonces ella se cubrió la cara con una carpeta y salió de la sala a toda prisa.
      zh: 這時她用資料夾遮住臉，匆匆走出了檢查室。
    - es: «Debe de ser gravísimo, porque se ha puesto a llorar», pensó él.
      zh: 他心想：「一定是非常嚴重，她都哭出來了。」
    - es: Mientras esperaba, se despidió mentalmente del cine, de las puestas de sol y de su carné de conducir.
      zh: 等待的時候，他在心裡向電影、夕陽和自己的駕照一一道別。
  - - es: Al final llamó a Leire y se lo contó todo con voz débil.
      zh: 最後他打電話給蕾芮，有氣無力地把經過全告訴了她。
    - es: Ella tardó casi un minuto en poder hablar.
      zh: 她過了將近一分鐘才說得出話來。
    - es: «Aquí no hay que leer la letra, hombre, solo indicar con la mano hacia dónde está abierta», le explicó.
      zh: 她解釋：「拜託，在這裡不用把字母唸出來，只要用手比出缺口朝哪邊就好。」
    - es: «Y esa pobre mujer no estaba llorando; le pasaba lo mismo que a mí».
      zh: 「還有，那位可憐的小姐不是在哭，她的狀況跟我剛才一樣。」
  - - es: Gonzalo repitió la prueba y acertó hasta la última fila.
      zh: 貢薩洛重新測了一次，連最後一排都答對了。
    - es: Por desgracia, justo después le tomaron la tensión, y todavía no se le había pasado el susto.
      zh: 不巧的是，緊接著就量血壓，而他還驚魂未定。
    - es: Según el informe, tiene una vista excelente, pero debe volver dentro de un mes y tomar menos sal.
      zh: 報告上說，他的視力極佳，但一個月後必須回診，而且要少吃點鹽。
    - es: Esta vez irá con Leire.
      zh: 這一次，他會找蕾芮一起去。
explanation: 這是一則因文化差異而起的小故事。西班牙量視力多半是請人唸出表上不同的字母，台灣則是比出缺口的方向，Gonzalo 不知道規則，還以為自己的眼睛出了大問題。故事從頭到尾沒有出現「笑」這個字，要從人物的反應推論出來。
learningPoints:
  - "**reconocimiento médico** 是「健康檢查」；**sacar sangre** 是「抽血」，**tomar la tensión** 是「量血壓」。"
  - "**no hace falta** 表示「不需要、不用了」，常用來婉拒別人的幫忙。"
  - "**vista** 在這裡是「視力」；**acertar** 是「答對、猜中」。"
  - "**pasársele el susto a alguien** 是「從驚嚇中平復」，疼痛或怒氣消退也用同一個句型。"
grammarNotes:
  - grammarId: se-impersonal
    note: 「Lo **pesaron**, lo **midieron** y le **sacaron** sangre」：是誰做的並不重要時，可以用第三人稱複數，不說出主詞。
  - grammarId: deber-vs-deber-de
    note: 「**Debe de** ser gravísimo」是推測「想必很嚴重」；「**debe** volver dentro de un mes」沒有 de，表示「必須」。
  - grammarId: periphrases-inchoative
    note: 「**se ha puesto a** llorar」：ponerse a 加原形動詞，表示突然開始做某事。
questions:
  - id: b1-text-33-q1
    prompt: ¿Por qué fue Gonzalo solo al reconocimiento?
    answer: Creía que no iba a necesitar ayuda.
    distractors:
      - Su compañera tenía que estudiar ese día.
      - Quería practicar el chino que sabía.
    evidence: Gonzalo contestó que no hacía falta
    explanation: Leire 願意陪他，是他自己覺得不需要；Leire 在台灣念書是以前的事，而他根本不會說中文。
  - id: b1-text-33-q2
    prompt: ¿Por qué salió la enfermera de la sala?
    answer: Porque no podía aguantar la risa.
    distractors:
      - Porque el resultado le dio mucha pena.
      - Porque había olvidado una carpeta.
    evidence: esa pobre mujer no estaba llorando; le pasaba lo mismo que a mí
    explanation: Leire 笑到說不出話，並說護理師的狀況跟她一樣；「難過得哭了」只是 Gonzalo 的誤解，資料夾則一直在護理師手上，用來遮臉。
  - id: b1-text-33-q3
    prompt: ¿Por qué tiene que volver Gonzalo dentro de un mes?
    answer: Porque los nervios afectaron a otra prueba.
    distractors:
      - Porque no distinguió las letras más pequeñas.
      - Porque se marchó sin el análisis de sangre.
    evidence: justo después le tomaron la tensión, y todavía no se le había pasado el susto
    explanation: 他驚魂未定就去量血壓，數值因此偏高；視力表他連最後一排都答對了，血也在一開始就抽過了。
