id: pero-vs-sino
level: B2
position: 190
category: connectors
titleZh: 「但是」與「而是」：pero、sino、sino que
titleEs: Pero, sino y sino que
patterns:
  - 否定的內容 + **sino** + 詞或片語
  - 否定的內容 + **sino que** + 變化後的動詞
  - no solo + 第一項 + **sino también** + 第二項
points:
  - pero 是「但是」：保留前面的話，再補充一個方向相反的資訊。前半句肯定或否定都可以：El piso no es grande, **pero** tiene mucha luz.
  - sino 是「而是」：先否定一個說法，再用正確的取代它，所以前面必須有否定。後面可以接名詞、形容詞、副詞、介系詞片語或原形動詞：No es de Sevilla, **sino** de Cádiz.
  - 用來取代的內容是有變化後的動詞的子句時，要用 sino que：No compró el piso, **sino que** lo alquiló.
  - 「不但……而且……」是 no solo... sino también...：Habla no solo inglés, **sino también** alemán. 後半是子句時同樣要加 que：No solo canta, **sino que** también compone.
  - sino 是一個字；分開寫的 si no 是「如果不、不然」：Date prisa; **si no**, llegaremos tarde.
table:
  columns: [連接語, 意思, 例子]
  rows:
    - ["**pero**", 但是, "No es nuevo, **pero** funciona."]
    - ["**sino**", 而是, "No es nuevo, **sino** usado."]
    - ["**sino que**", 而是（接子句）, "No lo tiré, **sino que** lo vendí."]
    - ["**si no**", 如果不, "**Si no** funciona, tíralo."]
examples:
  - es: No tengo mucha experiencia, **pero** aprendo rápido.
    zh: 我的經驗不多，但是我學得很快。
  - es: La reunión no es el martes, **sino** el jueves.
    zh: 會議不是在星期二，而是在星期四。
  - es: No he venido a discutir, **sino** a pedirte perdón.
    zh: 我不是來吵架的，而是來向你道歉的。
  - es: Al final no salimos a cenar, **sino que** pedimos comida a domicilio.
    zh: 最後我們沒有出去吃晚餐，而是叫了外送。
  - es: El español no solo se habla en España, **sino también** en gran parte de América.
    zh: 西班牙文不只通行於西班牙，也通行於美洲的許多地區。
  - es: No solo llegó tarde, **sino que** además se marchó sin pagar.
    zh: 他不但遲到，而且還沒付錢就走了。
mistake:
  incorrect: No soy japonesa, pero taiwanesa.
  correct: No soy japonesa, sino taiwanesa.
  explanation: 不要受英文 `but` 的影響而一律用 pero。「台灣人」取代了被否定的「日本人」，中文說得通「而是」的地方就用 **sino**。
exercises:
  - id: pero-vs-sino-1
    type: choice
    prompt: No he pedido un té, ___ un café.
    translation: 我點的不是茶，而是咖啡。
    answer: sino
    distractors: [pero, sino que]
    explanation: 用名詞 un café 取代被否定的 un té，所以用 **sino**；pero 不能用來更正，sino que 後面要有變化後的動詞。
  - id: pero-vs-sino-2
    type: choice
    prompt: No hablo portugués, ___ lo entiendo bastante bien.
    translation: 我不會說葡萄牙文，但是大致聽得懂。
    answer: pero
    distractors: [sino, si no]
    explanation: 前面雖然有 no，後半句卻是補充而不是更正，所以用 **pero**；sino 是「而是」，si no 是「如果不」。
  - id: pero-vs-sino-3
    type: choice
    prompt: Los precios no han bajado, ___ han subido.
    translation: 物價並沒有下跌，反而上漲了。
    answer: sino que
    distractors: [pero que, sino también]
    explanation: 用來更正的 han subido 是變化後的動詞，所以用 **sino que**；pero que 不能表示「而是」，sino también 要和 no solo 搭配。
  - id: pero-vs-sino-4
    type: choice
    prompt: Apúntalo en la agenda; ___, lo vas a olvidar.
    translation: 把它記在行事曆上，不然你會忘記。
    answer: si no
    distractors: [sino, sino que]
    explanation: 這裡是 si no lo apuntas「如果你不記下來」的省略，要分開寫成 **si no**；sino 和 sino que 用來更正前面被否定的內容。
  - id: pero-vs-sino-5
    type: cloze
    prompt: Lo importante no es ganar, ___ participar.
    hint: pero、sino 或 sino que
    translation: 重要的不是獲勝，而是參與。
    answers: [sino]
    explanation: participar 取代了 ganar；它是原形動詞，不是變化後的動詞，所以用 **sino**，不加 que。
  - id: pero-vs-sino-6
    type: cloze
    prompt: El hotel no estaba en el centro, ___ nos encantó.
    hint: pero、sino 或 sino que
    translation: 那家飯店不在市中心，我們卻非常喜歡。
    answers: [pero]
    explanation: 「非常喜歡」並沒有更正飯店的位置，只是補充一個出乎預期的資訊，所以用 **pero**。
  - id: pero-vs-sino-7
    type: cloze
    prompt: El ejercicio no solo fortalece los músculos, ___ también mejora el ánimo.
    hint: pero、sino 或 sino que
    translation: 運動不但能強化肌肉，還能改善心情。
    answers: [sino que]
    explanation: no solo 要和 sino 搭配；後半句有變化後的動詞 mejora，所以用 **sino que**。
  - id: pero-vs-sino-8
    type: order
    translation: 他沒有生氣，反而笑了。
    answers:
      - No se enfadó, sino que se rio.
    explanation: 先用 no 否定 se enfadó；取代它的 se rio 是變化後的動詞，所以由 **sino que** 引出。
