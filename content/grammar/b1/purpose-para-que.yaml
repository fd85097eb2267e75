id: purpose-para-que
level: B1
position: 133
category: adverbial-clauses
titleZh: 目的子句：para que + 虛擬式
titleEs: Para que + subjuntivo
patterns:
  - 主要子句 + **para que** + 虛擬式
  - 主要子句 + **para que no** + 虛擬式
points:
  - "**para que** 表示目的，相當於「好讓……」。目的是想達成的事，不是在陳述事實，所以後面一律接虛擬式：Te dejo mi coche **para que llegues** antes。"
  - 前後主詞相同用 para 加原形動詞，主詞不同才用 para que。比較 Ahorro **para viajar**（我存錢，我旅行）和 Ahorro **para que** mis padres **viajen**（我存錢，爸媽旅行）。
  - 中文的「讓」已經包含在 para que 裡，不必再翻成 dejar 或 hacer。「以免」、「免得」則說 **para que no**：Habla bajo **para que no** nos **oigan**。
  - 詢問目的用有重音符號的 **para qué**，動詞用陳述式：¿**Para qué** abres la ventana? 回答時才用 para que 加虛擬式：**Para que entre** el aire。
table:
  columns: [情況, 形式, 例子]
  rows:
    - [主詞相同, para + 原形動詞, "Lo hago para **aprender**."]
    - [主詞不同, para que + 虛擬式, "Lo hago para que **aprendas**."]
    - [詢問目的, para qué + 陳述式, "¿Para qué lo **haces**?"]
examples:
  - es: Te mando unas fotos **para que veas** mi piso nuevo.
    zh: 我傳幾張照片給你，讓你看看我的新家。
  - es: La profesora habla despacio **para que** todos la **entendamos**.
    zh: 老師說得很慢，好讓我們大家都聽得懂。
  - es: Cierra la ventana **para que no entren** mosquitos.
    zh: 把窗戶關上，免得蚊子飛進來。
  - es: Os he traído pasteles de piña **para que** los **probéis**.
    zh: 我帶了鳳梨酥來給你們嚐嚐。
  - es: "**Para que** la tortilla **salga** bien, hay que freír las patatas a fuego lento."
    zh: 西班牙烘蛋要做得好，馬鈴薯就得用小火慢慢炸。
mistake:
  incorrect: Te dejo las llaves para tú puedes entrar.
  correct: Te dejo las llaves para que puedas entrar.
  explanation: 中文的「為了」可以直接接一個句子，para 卻不行。留鑰匙的是「我」，進門的是「你」，主詞不同，要加上 que 並改用虛擬式：**para que puedas**。
exercises:
  - id: purpose-para-que-1
    type: choice
    prompt: Te he hecho un plano para que no te ___.
    translation: 我幫你畫了一張地圖，免得你迷路。
    answer: pierdas
    distractors: [pierdes, perderás]
    explanation: para que 後面一律接虛擬式，所以用 **pierdas**；pierdes 和 perderás 都是陳述式。
  - id: purpose-para-que-2
    type: choice
    prompt: Baja la música ___ el abuelo pueda descansar.
    translation: 把音樂關小聲一點，好讓爺爺休息。
    answer: para que
    distractors: [para, para qué]
    explanation: 後面有另一個主詞和虛擬式 pueda，要用 **para que**；para 後面的動詞只能是原形，para qué 是用來發問的。
  - id: purpose-para-que-3
    type: choice
    prompt: Salgo a correr todas las mañanas para ___ en forma.
    translation: 為了保持好體能，我每天早上都去跑步。
    answer: estar
    distractors: [que estoy, esté]
    explanation: 跑步和保持體能的都是「我」，para 直接接原形動詞 **estar**；para que 不能接陳述式 estoy，虛擬式 esté 也不能直接放在 para 後面。
  - id: purpose-para-que-4
    type: choice
    prompt: ¿Para qué ___ tantas cajas?
    translation: 你需要這麼多箱子做什麼？
    answer: necesitas
    distractors: [necesites, necesitando]
    explanation: 這是用 para qué 詢問目的的問句，動詞用陳述式 **necesitas**；連接詞 para que 後面才用 necesites，現在分詞 necesitando 不能當主要動詞。
  - id: purpose-para-que-5
    type: cloze
    prompt: Voy a llamar al técnico para que ___ la lavadora.
    hint: arreglar
    translation: 我要打電話請師傅來修洗衣機。
    answers: [arregle, me arregle, nos arregle, venga a arreglar]
    explanation: 打電話的是「我」，修理的是師傅，para que 後面用第三人稱單數的虛擬式 **arregle**。
  - id: purpose-para-que-6
    type: cloze
    prompt: Van a construir un parque para que los niños ___ más espacio.
    hint: tener
    translation: 他們要蓋一座公園，讓孩子們有更多空間。
    answers: [tengan]
    explanation: 目的子句的主詞是 los niños，所以用 tener 的虛擬式第三人稱複數 **tengan**。
  - id: purpose-para-que-7
    type: cloze
    prompt: Quiero invitaros a cenar para que ___ a mi novia.
    hint: conocer
    translation: 我想請你們吃晚餐，讓你們認識我的女朋友。
    answers: [conozcáis]
    explanation: 從 invitaros 可知對象是 vosotros，para que 後面用 conocer 的虛擬式 **conozcáis**。
  - id: purpose-para-que-8
    type: order
    translation: 我打給你是想請你幫我的忙。
    answers:
      - Te llamo para que me ayudes.
      - Para que me ayudes te llamo.
    explanation: 打電話的是「我」，幫忙的是「你」，用 **para que** 連接；代名詞 te 和 me 各放在自己的動詞前面。
