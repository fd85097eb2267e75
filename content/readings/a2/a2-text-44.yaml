id: a2-text-44
level: A2
type: article
topic: character
titleEs: Adiós al quiosquero más antipático de Palencia
titleZh: 再見了，帕倫西亞臉最臭的報攤老闆
paragraphs:
  - - es: Rafael Antolín cerró ayer su quiosco después de treinta y ocho años, y nadie recuerda una sonrisa suya.
      zh: 拉斐爾．安托林昨天收掉了經營三十八年的書報攤，而沒有人記得他曾經笑過。
    - es: Es un hombre serio, impaciente y de pocas palabras.
      zh: 他是個嚴肅、沒耐性又寡言的人。
    - es: Cuando un cliente le decía «buenos días», él solía contestar «depende».
      zh: 客人向他道「早安」，他通常只回一句「看情況」。
  - - es: Por eso Consuelo, la farmacéutica de enfrente, no esperaba mucho cuando dejó en su farmacia un cuaderno para escribirle mensajes de despedida.
      zh: 因此，對面的藥師康絲薇蘿在藥局裡放了一本筆記本讓大家寫道別留言時，並沒有抱太大的期望。
    - es: Pero en una semana tuvo que comprar dos más.
      zh: 沒想到才一個星期，她就得再買兩本。
  - - es: En sus páginas aparece otro Rafael.
      zh: 筆記本裡出現的是另一個拉斐爾。
    - es: Una profesora cuenta que de niña no tenía dinero y que él le regalaba tebeos «porque estaban rotos».
      zh: 一位老師說，她小時候沒有錢，拉斐爾常送她漫畫，理由是「反正已經破了」。
    - es: Nunca les faltaba ni una página.
      zh: 但那些漫畫從來連一頁都沒少過。
    - es: Un anciano escribe que pasó un invierno enfermo y que cada mañana encontraba el periódico y el pan en su puerta.
      zh: 一位老先生寫道，有一年他病了整個冬天，每天早上都會在家門口看到報紙和麵包。
    - es: "A todos les pedía lo mismo: no contárselo a nadie."
      zh: 拉斐爾對每個人的要求都一樣：不准告訴別人。
    - es: «Cada vecino pensaba que era el único», explica Consuelo.
      zh: 康絲薇蘿解釋：「每個鄰居都以為他只對自己這樣。」
    - es: «Tiene mal carácter, sí, pero es la persona más generosa del barrio».
      zh: 「他脾氣是不好，但他是這一帶最慷慨的人。」
  - - es: Ayer, más de cien personas fueron a darle los cuadernos.
      zh: 昨天，一百多人一起去把筆記本交給他。
    - es: Rafael leyó la primera página, sacó un pañuelo y dijo que tenía alergia.
      zh: 拉斐爾讀了第一頁，掏出手帕，說自己是過敏。
    - es: Cuando este periódico le preguntó si estaba contento, lo pensó un momento.
      zh: 本報記者問他開不開心，他想了一下。
    - es: «Depende», respondió.
      zh: 「看情況。」他回答。
explanation: 這篇地方報導描寫一位面惡心善的書報攤老闆。前半是大家對他的印象，後半藉由鄰居的留言揭露他的另一面。buenos días 字面上是「好日子」，所以他才會回答「看情況」；他口中的「破了」和「過敏」也都不能照字面相信。
learningPoints:
  - 描述個性的形容詞：**antipático**（不友善的）、**serio**（嚴肅的）、**impaciente**（沒耐性的）、**generoso**（慷慨的）。
  - "**tener mal carácter** 是「脾氣不好」，並不是說人品差；**de pocas palabras** 是「話很少的」。"
  - "**quiosco** 是街頭的書報攤，老闆叫 **quiosquero**；**tebeo** 是西班牙人對兒童漫畫的稱呼。"
  - "**Depende** 可以單獨當作回答，意思是「看情況、不一定」。"
grammarNotes:
  - grammarId: soler-infinitive
    note: 「él **solía contestar** «depende»」：soler 的未完成過去式加原形動詞，表示「以前通常會……」。
  - grammarId: indirect-object-pronouns
    note: 「**A todos les** pedía lo mismo」：間接受詞放在動詞前面時，要再用代名詞 les 重複一次。
  - grammarId: preterite-stem-spelling-changes
    note: 「Rafael **leyó** la primera página」：leer 的第三人稱字尾 -ió 接在母音後面，要寫成 -yó。
questions:
  - id: a2-text-44-q1
    prompt: ¿Qué sorprendió a Consuelo?
    answer: El gran número de mensajes.
    distractors:
      - El precio de los cuadernos.
      - La primera sonrisa de Rafael.
    evidence: en una semana tuvo que comprar dos más
    explanation: 她原本不抱期望，結果留言多到得再買兩本筆記本。文中沒提到筆記本的價錢，也沒有人看過拉斐爾笑。
  - id: a2-text-44-q2
    prompt: ¿Qué han descubierto los vecinos sobre Rafael?
    answer: Que ayudaba a mucha gente en secreto.
    distractors:
      - Que vendía tebeos rotos a los niños.
      - Que estuvo enfermo todo un invierno.
    evidence: "A todos les pedía lo mismo: no contárselo a nadie."
    explanation: 他幫過許多人，卻要大家保密。那些漫畫是送的，而且根本沒破；病了一個冬天的是留言的老先生。
  - id: a2-text-44-q3
    prompt: ¿Cómo parece que se sintió Rafael cuando empezó a leer?
    answer: Emocionado, pero no quiso decirlo.
    distractors:
      - Aburrido, pero leyó hasta el final.
      - Enfadado, pero dio las gracias a todos.
    evidence: sacó un pañuelo y dijo que tenía alergia
    explanation: 他讀完第一頁就掏出手帕，「過敏」只是掩飾眼淚的藉口。文中沒說他讀到最後，也沒說他生氣或向大家道謝。
