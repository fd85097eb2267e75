id: cause-formal
level: B2
position: 184
category: adverbial-clauses
titleZh: 正式語體的原因子句
titleEs: Ya que, puesto que, dado que y debido a
patterns:
  - 結果 + **ya que / puesto que** + 陳述式
  - "**dado que** + 陳述式 + 結果"
  - 結果 + **debido a** + 名詞／que 子句
points:
  - 公告、報告和正式書信常用 ya que、puesto que、dado que 說明理由，後面接陳述式：No podré asistir, **ya que** estaré de viaje.
  - 這三個連接詞常把原因當成已知或不必爭論的前提，放在主要子句前後都可以，通常用逗號隔開：**Dado que** no hay preguntas, terminamos aquí. 直接回答 ¿por qué? 時仍然用 porque。
  - debido a 是「由於」，後面接名詞，遇到 el 要縮合：**debido al** mal tiempo。要接子句就必須加 que：**debido a que** hacía mal tiempo。
  - ya que 在口語中也很常見，相當於「既然」：**Ya que** estás de pie, cierra la ventana.
  - 中文的「由於……所以……」成對出現，西班牙文只用一個連接詞：句首用了 puesto que，主要子句前就不再加 así que。
table:
  columns: [連接語, 後面接, 常見意思]
  rows:
    - ["**ya que**", 陳述式, 因為、既然]
    - ["**puesto que**", 陳述式, 因為、既然（較正式）]
    - ["**dado que**", 陳述式, 鑑於]
    - ["**debido a**", 名詞, 由於]
    - ["**debido a que**", 陳述式, 由於]
examples:
  - es: Les recomendamos reservar con antelación, **ya que** las plazas son limitadas.
    zh: 由於名額有限，建議各位提早預約。
  - es: Solicito la devolución del importe, **puesto que** el producto llegó roto.
    zh: 因商品送達時已經損壞，本人要求退款。
  - es: "**Dado que** la población envejece, harán falta más médicos."
    zh: 鑑於人口逐漸老化，未來將需要更多醫師。
  - es: La carretera permanece cortada **debido a** la nieve.
    zh: 由於積雪，公路目前仍然封閉。
  - es: El aceite ha subido de precio **debido a que** la cosecha ha sido escasa.
    zh: 由於收成不佳，食用油漲價了。
  - es: "**Ya que** vais al mercado, traedme un kilo de naranjas."
    zh: 既然你們要去市場，就幫我帶一公斤柳橙回來吧。
mistake:
  incorrect: Llegué tarde debido a había mucho tráfico.
  correct: Llegué tarde debido a que había mucho tráfico.
  explanation: 中文的「由於」接名詞或句子都一樣，debido a 卻不能直接接有變化後的動詞的子句；要說 **debido a que** había mucho tráfico，或改用名詞 debido al tráfico。
exercises:
  - id: cause-formal-1
    type: choice
    prompt: El vuelo saldrá con retraso ___ la niebla.
    translation: 由於起霧，班機將延後起飛。
    answer: debido a
    distractors: [puesto que, dado que]
    explanation: la niebla 是名詞，所以用 **debido a**；puesto que 和 dado que 後面要接有動詞的子句。
  - id: cause-formal-2
    type: choice
    prompt: ___ habéis venido, quedaos a cenar.
    translation: 既然你們都來了，就留下來吃晚餐吧。
    answer: Ya que
    distractors: [Debido a, Así que]
    explanation: 根據眼前的事實提出建議，用 **ya que**「既然」；debido a 不能直接接變化後的動詞，así que 引出的是結果而不是原因。
  - id: cause-formal-3
    type: choice
    prompt: No podemos aceptar su solicitud, puesto que ___ dos documentos.
    translation: 由於缺少兩份文件，我們無法受理您的申請。
    answer: faltan
    distractors: [falten, faltar]
    explanation: puesto que 引出的理由是事實，用陳述式 **faltan**，不用虛擬式 falten，也不能接原形動詞 faltar。
  - id: cause-formal-4
    type: choice
    prompt: 哪一句正確表達「由於電梯故障，所以我們走樓梯上去」？
    answer: Dado que el ascensor no funciona, subimos a pie.
    distractors:
      - Dado que el ascensor no funciona, así que subimos a pie.
      - El ascensor no funciona, dado que subimos a pie.
    explanation: "**dado que** 要放在原因「電梯故障」前面，而且不和 así que 連用；放在 subimos a pie 前面，因果就顛倒了。"
  - id: cause-formal-5
    type: cloze
    prompt: Las clases terminarán antes debido ___ calor.
    hint: 介系詞與定冠詞
    translation: 由於天氣炎熱，將提早下課。
    answers: [al]
    explanation: debido a 後面接 el calor，a 和 el 必須縮合成 **al**。
  - id: cause-formal-6
    type: cloze
    prompt: Muchos jóvenes se van del pueblo debido ___ no encuentran trabajo.
    hint: 兩個字
    translation: 由於找不到工作，許多年輕人離開了村子。
    answers: [a que]
    explanation: no encuentran trabajo 是有變化後的動詞的子句，所以要用 debido **a que**，a 和 que 都不能省略。
  - id: cause-formal-7
    type: cloze
    prompt: Dado que actualmente no ___ de habitaciones libres, le sugerimos otro hotel.
    hint: disponer，nosotros
    translation: 由於我們目前沒有空房，建議您改訂其他飯店。
    answers: [disponemos]
    explanation: dado que 說明的是目前的事實，即使子句是否定的，仍然用陳述式現在式 **disponemos**。
  - id: cause-formal-8
    type: order
    translation: 由於下雨，他們取消了音樂會。
    answers:
      - Cancelaron el concierto debido a la lluvia.
      - Debido a la lluvia, cancelaron el concierto.
      - Cancelaron, debido a la lluvia, el concierto.
    explanation: "**debido a** 後面直接接名詞 la lluvia，整個片語通常放在句尾或句首。"
