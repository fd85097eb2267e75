id: connectors-reformulation
level: B2
position: 192
category: connectors
titleZh: 換句話說與轉換話題的連接語
titleEs: "Reformular y cambiar de tema: es decir, mejor dicho, en cuanto a"
patterns:
  - 說法 + **es decir** + 解釋
  - 說法 + **mejor dicho** + 更正
  - "**en cuanto a** + 新話題 + 說明"
points:
  - es decir 是「也就是說」，把同一件事解釋得更清楚，形式固定，前後都要有標點：Es bilingüe, **es decir**, domina dos lenguas. 口語常說 o sea，書面也用 en otras palabras。
  - mejor dicho 是「應該說、更確切地說」，用來更正自己剛說的話，前面可以加 o：Te llamo mañana o, **mejor dicho**, el lunes.
  - en cuanto a 是「至於」，把話題轉到另一個面向，後面接名詞、代名詞或原形動詞：**En cuanto al** horario, es bastante flexible. 意思相近的還有 respecto a 和 con respecto a。
  - 別漏掉 en cuanto a 的 a；沒有 a 的 en cuanto 是「一……就……」：**En cuanto** llegue, te aviso.
  - 聊天時臨時想到另一件事，用 por cierto「對了、順帶一提」；別把它和表示「當然」的 por supuesto 混淆：**Por cierto**, ¿cómo está tu madre?
table:
  columns: [連接語, 作用, 意思]
  rows:
    - ["**es decir**", 解釋, 也就是說]
    - ["**en otras palabras**", 解釋, 換句話說]
    - ["**mejor dicho**", 更正, 應該說]
    - ["**en cuanto a**", 轉到另一面向, 至於]
    - ["**por cierto**", 插入題外話, 對了]
examples:
  - es: La revista es trimestral, **es decir**, se publica cada tres meses.
    zh: 這本雜誌是季刊，也就是每三個月出刊一次。
  - es: La ciudad me gustó; **mejor dicho**, me encantó.
    zh: 我喜歡那座城市，應該說，我愛死它了。
  - es: El hotel era estupendo. **En cuanto a** la comida, podría haber sido mejor.
    zh: 飯店很棒，至於餐點，就還有進步的空間。
  - es: Gastamos más de lo que ingresamos. **En otras palabras**, estamos perdiendo dinero.
    zh: 我們的支出大於收入，換句話說，我們正在虧錢。
  - es: "**Con respecto a** su segunda pregunta, le responderemos por escrito."
    zh: 關於您的第二個問題，我們會以書面答覆。
  - es: Ayer comí con Javier. **Por cierto**, me dio recuerdos para ti.
    zh: 我昨天和 Javier 吃午餐。對了，他要我向你問好。
mistake:
  incorrect: En cuanto el sueldo, estoy bastante satisfecho.
  correct: En cuanto al sueldo, estoy bastante satisfecho.
  explanation: 中文的「至於」直接接名詞，西班牙文卻不能少了介系詞 a；a 遇到 el 還要縮合，成為 **en cuanto al** sueldo。
exercises:
  - id: connectors-reformulation-1
    type: choice
    prompt: Soy hija única, ___, no tengo hermanos.
    translation: 我是獨生女，也就是說，我沒有兄弟姊妹。
    answer: es decir
    distractors: [por cierto, en cuanto a]
    explanation: 後半句在解釋 hija única 的意思，所以用 **es decir**；por cierto 插入題外話，en cuanto a 引出新話題。
  - id: connectors-reformulation-2
    type: choice
    prompt: Ya tenemos los billetes. ___ las maletas, las haremos mañana.
    translation: 票我們已經買好了，至於行李，明天再收拾。
    answer: En cuanto a
    distractors: [En cuanto, Mejor dicho]
    explanation: 話題從票轉到行李，用 **en cuanto a**；少了 a 的 en cuanto 是「一……就……」，mejor dicho 則用來更正。
  - id: connectors-reformulation-3
    type: choice
    prompt: Vengo de la biblioteca. ___, ¿has visto mis gafas?
    translation: 我剛從圖書館回來。對了，你有看到我的眼鏡嗎？
    answer: Por cierto
    distractors: [Por supuesto, Es decir]
    explanation: 臨時想到另一件事，用 **por cierto**；por supuesto 是「當然」，es decir 用來解釋前一句。
  - id: connectors-reformulation-4
    type: choice
    prompt: 客人訂位時說 «Seremos seis; mejor dicho, ocho»。餐廳應該準備幾個位子？
    answer: 八個，因為客人改口了
    distractors: [六個，但有八個會更好, 十四個，因為有兩組人]
    explanation: "**mejor dicho** 表示收回剛才的話，以後面的說法為準，所以是八個人；它不表示偏好，也不是把兩個數字相加。"
  - id: connectors-reformulation-5
    type: cloze
    prompt: La entrada era gratuita, es ___, no había que pagar nada.
    hint: 也就是說
    translation: 當時是免費入場，也就是說，一毛錢都不用付。
    answers: [decir]
    explanation: es **decir** 是固定片語，即使談的是過去的事，形式也不改變。
  - id: connectors-reformulation-6
    type: cloze
    prompt: Laura es mi compañera o, mejor ___, mi jefa.
    hint: decir
    translation: Laura 是我的同事，或者應該說，是我的主管。
    answers: [dicho]
    explanation: 更正自己的說法用 mejor **dicho**；這裡的過去分詞形式固定，不隨 Laura 變成陰性。
  - id: connectors-reformulation-7
    type: cloze
    prompt: Mis hermanos se van a la playa. En cuanto a ___, prefiero quedarme en casa.
    hint: 我
    translation: 我的兄弟姊妹要去海邊，至於我，我比較想待在家。
    answers: [mí]
    explanation: en cuanto a 以介系詞 a 結尾，後面的「我」要用帶重音符號的 **mí**，不能用 yo。
  - id: connectors-reformulation-8
    type: order
    translation: 至於價格，我覺得很合理。
    answers:
      - En cuanto al precio, me parece razonable.
      - Me parece razonable en cuanto al precio.
    explanation: "**en cuanto al** precio 點出話題，通常放在句首，接著才說對它的看法。"
