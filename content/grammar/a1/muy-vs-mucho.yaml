id: muy-vs-mucho
level: A1
position: 40
category: adverbs
titleZh: 副詞 muy 與 mucho 的區別
titleEs: Muy y mucho como adverbios
patterns:
  - "**muy** + 形容詞／副詞"
  - 動詞 + **mucho**
points:
  - "**muy**（很、非常）放在形容詞或副詞前面，形式永遠不變：**muy** altas、**muy** bien、**muy** lejos。"
  - "**mucho** 修飾動詞時放在動詞後面，表示做得多、常常做或程度深。這時它是副詞，不隨主詞變化：Ellas trabajan **mucho**。"
  - mucho 放在名詞前面時是形容詞，才需要配合名詞的性數。比較：Leo **mucho**（我常看書）、Leo **muchas** novelas（我看很多小說）。
  - 不要看到「很」就用 muy，要看西班牙文裡被修飾的是哪一種詞。hambre、sed、frío、calor 跟在 tener 後面時都是名詞，所以「我很餓」是 Tengo **mucha** hambre，「我很熱」是 Tengo **mucho** calor。
  - muy 不能單獨使用。別人問 ¿Es caro?，可以回答 Sí, **muy** caro 或 Sí, **mucho**，不能只說 ~~Sí, muy~~。
table:
  columns: [修飾的對象, 用字, 例子]
  rows:
    - [形容詞, muy, "**muy** bonita"]
    - [副詞, muy, "**muy** cerca"]
    - [動詞, mucho, "viajan **mucho**"]
    - [名詞, mucho（配合性數）, "**mucha** sed"]
examples:
  - es: Tus padres son **muy** simpáticos.
    zh: 你爸媽很親切。
  - es: Hablas **muy** bien español.
    zh: 你的西班牙文說得很好。
  - es: Mis hermanas viajan **mucho**.
    zh: 我的姊妹們常常旅行。
  - es: Pablo come **mucho** y es **muy** alto.
    zh: 巴布羅吃得很多，個子也很高。
  - es: Un vaso de agua, por favor. Tengo **mucha** sed.
    zh: 請給我一杯水，我很渴。
  - es: —¿Es grande tu ciudad? —Sí, **mucho**.
    zh: 「你住的城市大嗎？」「嗯，很大。」
mistake:
  incorrect: Tengo muy frío.
  correct: Tengo mucho frío.
  explanation: 中文「很冷」的「冷」是形容詞，tener frío 的 frío 卻是名詞，所以要用 **mucho**。
exercises:
  - id: muy-vs-mucho-1
    type: choice
    prompt: Esta habitación es ___ pequeña.
    translation: 這個房間很小。
    answer: muy
    distractors: [mucho, mucha]
    explanation: pequeña 是形容詞，前面用 **muy**；mucho 用來修飾動詞或陽性名詞，mucha 用來修飾陰性名詞。
  - id: muy-vs-mucho-2
    type: choice
    prompt: Mis compañeros hablan ___ en clase.
    translation: 我的同學們上課時話很多。
    answer: mucho
    distractors: [muy, muchos]
    explanation: 修飾動詞 hablan 要用 **mucho**。副詞不會因為主詞是複數就變成 muchos；muy 則不能修飾動詞。
  - id: muy-vs-mucho-3
    type: choice
    prompt: El aeropuerto está ___ lejos.
    translation: 機場很遠。
    answer: muy
    distractors: [mucho, muchos]
    explanation: 這裡加強的是副詞 lejos，不是動詞，所以用 **muy** 而不用 mucho；lejos 不是複數名詞，也不能配 muchos。
  - id: muy-vs-mucho-4
    type: choice
    prompt: —¿Es bonita Granada? —Sí, ___.
    translation: 「格拉納達漂亮嗎？」「嗯，很漂亮。」
    answer: mucho
    distractors: [muy, mucha]
    explanation: muy 不能單獨使用，省略形容詞時要改用 **mucho**；它在這裡是副詞，不會變成 mucha。
  - id: muy-vs-mucho-5
    type: cloze
    prompt: Mi abuela cocina ___ bien.
    hint: muy 或 mucho
    translation: 我奶奶很會做菜。
    answers: [muy]
    explanation: 空格雖然在動詞後面，修飾的卻是副詞 bien，所以用 **muy**。
  - id: muy-vs-mucho-6
    type: cloze
    prompt: Ana y Lucía estudian ___ los fines de semana.
    hint: muy 或 mucho 的適當形式
    translation: 安娜和露西亞週末都很用功念書。
    answers: [mucho]
    explanation: 空格修飾動詞 estudian，所以用不變化的副詞 **mucho**；los fines de semana 只是說明時間。
  - id: muy-vs-mucho-7
    type: cloze
    prompt: A las dos los niños tienen ___ hambre.
    hint: muy 或 mucho 的適當形式
    translation: 到了兩點，孩子們都很餓。
    answers: [mucha]
    explanation: hambre 是陰性名詞，不是形容詞，所以「很餓」的「很」要用 **mucha**。
  - id: muy-vs-mucho-8
    type: order
    translation: 我們住在一個很安靜的社區。
    answers:
      - Vivimos en un barrio muy tranquilo.
      - En un barrio muy tranquilo vivimos.
    explanation: "**muy** 放在形容詞 tranquilo 前面，兩個字再一起接在名詞 barrio 後面。"
