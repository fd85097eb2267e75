id: a1-text-37
level: A1
type: notice
topic: arts
titleEs: Artista de las Fallas busca caras
titleZh: 法雅節藝術家徵求面孔
paragraphs:
  - - es: ¿Quieres ser una escultura de tres metros?
      zh: 你想變成一座三公尺高的雕像嗎？
    - es: Me llamo Leonor, soy artista y hago figuras para las Fallas de Valencia.
      zh: 我叫蕾歐諾，是替瓦倫西亞法雅節製作人偶的藝術家。
    - es: Mi nueva obra es una gran banda de música y necesito doce caras para los músicos.
      zh: 我的新作品是一支大型管樂團，需要十二張臉孔來當樂手。
  - - es: No busco modelos profesionales, busco gente del barrio de todas las edades.
      zh: 我找的不是專業模特兒，而是各個年齡層的街坊鄰居。
    - es: Me gustan mucho las narices grandes y los bigotes.
      zh: 我特別喜歡大鼻子和八字鬍。
    - es: No necesitas saber tocar un instrumento.
      zh: 你不需要會演奏樂器。
  - - es: Puedes venir a mi taller los sábados de octubre por la mañana.
      zh: 十月的每個星期六上午，都可以到我的工作室來。
    - es: Mi compañero Víctor dibuja tu cara en veinte minutos.
      zh: 我的夥伴維克多會用二十分鐘畫下你的臉。
    - es: No pagamos, pero después de las fiestas el dibujo es para ti.
      zh: 我們不支付酬勞，不過節慶結束後，畫像就送給你。
  - - es: En marzo, tu figura pasa cuatro días en la plaza.
      zh: 到了三月，你的人偶會在廣場上展出四天。
    - es: "Importante: como casi todas las figuras, termina en el fuego la noche del 19."
      spoken: "Importante: como casi todas las figuras, termina en el fuego la noche del diecinueve."
      zh: 重要提醒：它和絕大多數的人偶一樣，會在 19 日晚上被燒掉。
    - es: ¡No es nada personal!
      zh: 這可不是針對你喔！
explanation: 一位法雅節藝術家貼出啟事，徵求鄰居當人偶的臉部模特兒。法雅節每年三月在瓦倫西亞舉行，街頭會立起耗時數月製作的巨大人偶群，並在 3 月 19 日晚上燒掉，只有民眾票選出來的極少數人偶得以保留。讀徵人啟事時，要找出條件、時間和報酬。
learningPoints:
  - 藝術常用字：**obra**（作品）、**escultura**（雕塑）、**dibujo**（圖畫）、**taller**（工作室）。
  - "「演奏樂器」用 **tocar**，如 **tocar la guitarra**，不能說 ~~jugar la guitarra~~。"
  - "**grande** 放在單數名詞前面要縮短成 **gran**，如 **una gran banda**。"
  - "**para ti** 是「給你的」；介系詞 para 後面用 ti，不用 tú。"
grammarNotes:
  - grammarId: noun-plural
    note: 「las **narices** grandes y los **bigotes**」、「todas las **edades**」：母音結尾加 -s，子音結尾加 -es；nariz 的 -z 在複數要改成 -ces。
  - grammarId: days-and-dates
    note: 「**los sábados** de octubre **por la mañana**」：星期前面用冠詞，不加 en；沒有說出鐘點時，時段前面用 por。
questions:
  - id: a1-text-37-q1
    prompt: ¿A quién busca Leonor?
    answer: A vecinos jóvenes y mayores.
    distractors:
      - A músicos de una gran banda.
      - A modelos con experiencia.
    evidence: busco gente del barrio de todas las edades
    explanation: 她要找各個年齡層的街坊鄰居。樂團只是作品的主題，參加者不必會樂器；她也說了不找專業模特兒。
  - id: a1-text-37-q2
    prompt: ¿Qué reciben las personas que participan?
    answer: Una imagen de su cara.
    distractors:
      - Un poco de dinero.
      - Una figura de tres metros.
    evidence: No pagamos, pero después de las fiestas el dibujo es para ti.
    explanation: 參加者會得到 Víctor 畫的臉部畫像。工作室不付錢；人偶最後會燒掉，沒辦法帶回家。
  - id: a1-text-37-q3
    prompt: ¿Cuándo puede ver la gente las figuras en la plaza?
    answer: Unos días de marzo.
    distractors:
      - Los sábados de octubre.
      - Toda la primavera.
    evidence: En marzo, tu figura pasa cuatro días en la plaza.
    explanation: 人偶只在三月展出四天，之後就燒掉了，不會留一整個春天。十月的星期六是到工作室讓人畫像的時間。
