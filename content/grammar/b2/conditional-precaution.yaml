id: conditional-precaution
level: B2
position: 180
category: conditional-clauses
titleZh: 「以防」與「萬一」：por si、en caso de que
titleEs: Por si y en caso de que
patterns:
  - 事先的準備 + **por si (acaso)** + 陳述式
  - "**en caso de que** + 虛擬式 + 應變方式"
  - "**en caso de** + 名詞／原形動詞"
points:
  - "**por si** 是「以防、說不定會」，說明為什麼先做準備；不管那件事後來有沒有發生，準備都照做。比較 Llevo paraguas **por si** llueve（先帶著，以防下雨）和 Llevo paraguas **si** llueve（下雨才帶）。"
  - por si 通常接陳述式，不接虛擬式現在式或未來式：por si **llama**；敘述往事則說 por si **llamaba**。覺得可能性很低時，可以用虛擬式未完成過去式：por si **llamara**。
  - "**por si acaso** 的意思和用法相同，還可以單獨使用，就是「以防萬一」：Coge una chaqueta, **por si acaso**。"
  - "**en caso de que** 是「萬一、倘若」，事情真的發生了才採取行動，語氣比 si 正式。後面一律接虛擬式：En caso de que **llueva**, no saldremos。主要動詞是條件式或過去的時態時，改用 **lloviera**。"
  - 公告和說明書常用 **en caso de** 直接接名詞或原形動詞：**en caso de** emergencia（遇緊急狀況時）、**en caso de** perder la tarjeta（卡片遺失時）。
table:
  columns: [比較, por si, en caso de que]
  rows:
    - [意思, 以防, 萬一]
    - [何時行動, 事先就做, 發生了才做]
    - [有可能, "por si **viene**", "en caso de que **venga**"]
    - [可能性低, "por si **viniera**", "en caso de que **viniera**"]
examples:
  - es: He hecho más comida **por si viene** tu hermano.
    zh: 我多做了一些菜，說不定你哥哥會來。
  - es: No creo que haya atasco, pero saldré antes **por si acaso**.
    zh: 我想應該不會塞車，但為了以防萬一，我還是會提早出門。
  - es: Le dejo mi tarjeta **por si tuviera** alguna duda.
    zh: 我留張名片給您，萬一有疑問可以找我。
  - es: "**En caso de que** no **pueda** acudir a la cita, llámenos."
    zh: 萬一您無法依約前來，請來電告知。
  - es: "**En caso de que** la empresa **cerrara**, volvería a Taiwán."
    zh: 萬一哪天公司倒了，我就回台灣。
  - es: "**En caso de** incendio, no utilice el ascensor."
    zh: 發生火災時，請勿搭乘電梯。
mistake:
  incorrect: Llévate un bocadillo por si tengas hambre.
  correct: Llévate un bocadillo por si tienes hambre.
  explanation: 「以防」的事還不確定，所以容易誤用虛擬式現在式。但 por si 和 si 一樣不接這個時態，要說 por si **tienes**。
exercises:
  - id: conditional-precaution-1
    type: choice
    prompt: Mete el bañador en la maleta por si el hotel ___ piscina.
    translation: 把泳衣放進行李箱吧，說不定飯店有游泳池。
    answer: tiene
    distractors: [tenga, tendrá]
    explanation: por si 後面用陳述式現在式 **tiene**。它和 si 一樣，不接虛擬式現在式 tenga，也不接未來式 tendrá。
  - id: conditional-precaution-2
    type: choice
    prompt: En caso de que el vuelo se ___, les informaremos por correo electrónico.
    translation: 萬一班機延誤，我們會以電子郵件通知各位。
    answer: retrase
    distractors: [retrasa, retrasará]
    explanation: en caso de que 一律接虛擬式，所以用 **retrase**。retrasa 和 retrasará 都是陳述式。
  - id: conditional-precaution-3
    type: choice
    prompt: ___ avería, pulse el botón rojo.
    translation: 發生故障時，請按紅色按鈕。
    answer: En caso de
    distractors: [En caso de que, Por si acaso]
    explanation: avería 是名詞，前面用 **En caso de**。en caso de que 後面要有變化過的動詞；por si acaso 是事先防範，也不能直接接名詞。
  - id: conditional-precaution-4
    type: choice
    prompt: 朋友說 «Voy a sacar dinero por si no aceptan tarjetas»，他打算怎麼做？
    answer: 還不確定能否刷卡，先領錢備用。
    distractors: [等到確定不能刷卡，再去領現金。, 已經知道不能刷卡，所以去領錢。]
    explanation: "**por si** 表示情況還不確定就先做準備。發生了才行動要用 si 或 en caso de que；已經確定的原因則用 porque。"
  - id: conditional-precaution-5
    type: cloze
    prompt: Creo que he cerrado el gas, pero voy a comprobarlo por si ___.
    hint: 以防「萬一」，一個單字
    translation: 我應該關了瓦斯，不過以防萬一，我還是去確認一下。
    answers: [acaso]
    explanation: 後面沒有子句時，用可以單獨使用的 por si **acaso**。
  - id: conditional-precaution-6
    type: cloze
    prompt: En caso de que ___ ayuda, preguntad en recepción.
    hint: necesitar，vosotros
    translation: 萬一你們需要協助，就去問櫃台。
    answers: [necesitéis, necesitarais, necesitaseis]
    explanation: en caso de que 接虛擬式，一般用現在式 **necesitéis**；覺得可能性很低時，也可以用 necesitarais 或 necesitaseis。
  - id: conditional-precaution-7
    type: cloze
    prompt: Aquel día nos dijeron que, en caso de que ___ mal tiempo, suspenderían la excursión.
    hint: hacer
    translation: 那天他們告訴我們，萬一天氣不好，就會取消郊遊。
    answers: [hiciera, hiciese]
    explanation: 這是轉述過去的話，結果用條件式 suspenderían，所以 en caso de que 後面用 **hiciera** 或 **hiciese**。
  - id: conditional-precaution-8
    type: order
    translation: 把鑰匙帶著，以防我們不在家。
    answers:
      - Coge las llaves por si no estamos.
      - Por si no estamos, coge las llaves.
    explanation: 帶鑰匙是事先的準備；**por si** 引出要防範的情況，後面接陳述式 no estamos。
