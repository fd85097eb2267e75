id: conditional-si-present
level: A2
position: 101
category: conditional-clauses
titleZh: 基本條件句：si + 現在式
titleEs: Si + presente, presente o imperativo
patterns:
  - "**Si** + 現在式 + 現在式"
  - "**Si** + 現在式 + 命令式"
points:
  - "**si** 是「如果」。現在或未來有可能成立的條件，用陳述式現在式；即使說的是明天也一樣：**Si llueve** mañana, me quedo en casa。"
  - 表示結果的子句用現在式，可以說明常態、決定或提議：**Si quieres**, te ayudo。要給建議或指示就用命令式：Si tienes frío, **cierra** la ventana。
  - 中文常省略「如果」，只說「累了就休息」；西班牙文的這個句型要說出 **si**，「就」反而不必翻譯。si 子句放在句首時，後面加逗號；它也可以放在後面：Descansa **si estás** cansado。
  - "**si** 表示不確定會不會發生，cuando 則是說發生的時候。另外，si（如果）沒有重音符號，別寫成 sí（是的）。"
table:
  columns: [用途, 條件, 結果]
  rows:
    - [常態, "**Si** duermo poco", me duele la cabeza]
    - [提議, "**Si** quieres", cocino yo]
    - [建議, "**Si** tienes prisa", coge un taxi]
examples:
  - es: "**Si tomo** café por la noche, no puedo dormir."
    zh: 我晚上要是喝了咖啡就睡不著。
  - es: "**Si hace** buen tiempo el sábado, vamos a la montaña."
    zh: 如果星期六天氣好，我們就去山上。
  - es: "**Si vas** al supermercado, compra leche."
    zh: 你如果要去超市，就買點牛奶。
  - es: Podéis dormir en mi casa **si perdéis** el último tren.
    zh: 你們如果沒趕上末班火車，可以睡我家。
  - es: "**Si necesita** algo, llame a recepción."
    zh: 您如果有任何需要，請打電話到櫃台。
  - es: "**Si** no **salimos** ya, vamos a llegar tarde."
    zh: 我們再不出門就要遲到了。
mistake:
  incorrect: Si mañana tener tiempo, te llamo.
  correct: Si mañana tengo tiempo, te llamo.
  explanation: 中文的「如果明天有空」不必說出是誰；西班牙文條件句裡的動詞卻一定要有人稱變化。有空的是「我」，所以用現在式 **tengo**。
exercises:
  - id: conditional-si-present-1
    type: choice
    prompt: Podemos ir al cine ___ quieres.
    translation: 如果你想的話，我們可以去看電影。
    answer: si
    distractors: [sí, que]
    explanation: 「如果」是沒有重音符號的 **si**；sí 是「是的」，que 不能在這裡引出條件。
  - id: conditional-si-present-2
    type: choice
    prompt: Si ___ hambre, hay tortilla en la nevera.
    translation: 你們如果餓了，冰箱裡有馬鈴薯烘蛋。
    answer: tenéis
    distractors: [tened, teniendo]
    explanation: 表示條件的 si 後面用現在式 **tenéis**；命令式 tened 和現在分詞 teniendo 都不能當這個子句的動詞。
  - id: conditional-si-present-3
    type: choice
    prompt: Si mañana ___ pronto, voy al gimnasio.
    translation: 如果我明天早點忙完，就去健身房。
    answer: termino
    distractors: [terminé, terminar]
    explanation: 未來有可能成立的條件用現在式 **termino**；terminé 是過去的事，不能配 mañana，terminar 則沒有人稱變化。
  - id: conditional-si-present-4
    type: choice
    prompt: Si no entiendes una palabra, ___ en el diccionario.
    translation: 你如果有單字看不懂，就查字典吧。
    answer: búscala
    distractors: [búsquela, buscadla]
    explanation: entiendes 表示對象是 tú，命令式也要一致，所以用 **búscala**；búsquela 是對 usted 說的，buscadla 是對 vosotros 說的。
  - id: conditional-si-present-5
    type: cloze
    prompt: Si no ___ venir mañana, mándame un mensaje.
    hint: poder，tú
    translation: 如果你明天不能來，就傳個訊息給我。
    answers: [puedes]
    explanation: 雖然說的是明天，si 後面仍然用現在式 **puedes**。
  - id: conditional-si-present-6
    type: cloze
    prompt: Si quieres dormir mejor, ___ más ejercicio.
    hint: hacer，命令式
    translation: 你如果想睡得好一點，就多運動吧。
    answers: [haz]
    explanation: 給建議可以用命令式；quieres 的主詞是 tú，所以用不規則的 **haz**。
  - id: conditional-si-present-7
    type: cloze
    prompt: Si te ___ los pies, podemos descansar un poco.
    hint: doler
    translation: 如果你腳痛，我們可以休息一下。
    answers: [duelen]
    explanation: si 後面用現在式；doler 的主詞是複數的 los pies，所以用 **duelen**。
  - id: conditional-si-present-8
    type: order
    translation: 你如果需要幫忙，就打電話給我。
    answers:
      - Si necesitas ayuda, llámame.
      - Llámame si necesitas ayuda.
    explanation: "**si** 後面接條件 necesitas ayuda；命令式 llámame 是結果，放在條件前後都可以。"
