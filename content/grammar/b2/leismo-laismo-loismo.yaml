id: leismo-laismo-loismo
level: B2
position: 203
category: pronouns
titleZh: 西班牙的 leísmo 與不合規範的 laísmo、loísmo
titleEs: Leísmo admitido, laísmo y loísmo
patterns:
  - A Juan + **lo / le** + vi
  - A Ana + **la** + vi
  - A Juan / A Ana + **le** + di + un libro
points:
  - 基本規則是直接受詞用 lo、la、los、las，間接受詞不分男女都用 le、les。拿 le 當直接受格叫做 leísmo；指一位男性時，這種用法在西班牙很普遍，皇家學院也接受：A Juan **lo** vi 和 A Juan **le** vi 都正確。
  - 直接受詞是事物或第三人稱的女性時不能用 le：不說 ~~El coche le vendí~~、~~A Ana le vi~~。用 les 指多位男性雖然聽得到，正式寫作仍建議用 **los**。
  - 以 usted 稱呼對方時，用 le 當直接受格是可以接受的禮貌用法，在書信和服務業很常見：**Le** saluda atentamente、¿**Le** acompaño, señor?
  - 拿 la、las 當間接受格叫 laísmo（~~La dije la verdad~~），拿 lo、los 當間接受格叫 loísmo（~~Lo di un abrazo~~）。前者在馬德里等西班牙中部地區的口語很常聽到，但兩者都不合規範，要改用 **le**、**les**。
  - 判斷時先找出「說了什麼、給了什麼」。句中如果已經有這樣的直接受詞（名詞或子句），那個人就是間接受詞：A Ana **le** pregunté si venía。gustar、doler 的感受者也是間接受詞。
table:
  columns: [對象, 直接受格, 間接受格]
  rows:
    - [一位男性, lo / **le**, le]
    - [一位女性, la, le]
    - [多位男性, los, les]
    - [多位女性, las, les]
    - [一件事物, lo / la, le]
examples:
  - es: A tu hermano **le** conozco desde que éramos niños.
    zh: 你哥哥，我從小就認識了。
  - es: Si buscas a Andrés, **lo** encontrarás en la cafetería.
    zh: 如果你要找安德烈斯，去咖啡廳就能找到他。
  - es: A Carmen **la** vi ayer y **le** conté lo del viaje.
    zh: 我昨天見到卡門，把旅行的事告訴了她。
  - es: Espere un momento, señor; enseguida **le** atiendo.
    zh: 先生，請稍等，我馬上為您服務。
  - es: A mis hijas **les** encanta que **les** lea cuentos.
    zh: 我的女兒們很愛聽我唸故事給她們聽。
  - es: El ordenador no funcionaba, así que **lo** llevé a arreglar.
    zh: 電腦壞了，所以我把它拿去送修。
mistake:
  incorrect: Vi a Laura y la dije que viniera.
  correct: Vi a Laura y le dije que viniera.
  explanation: 不要一想到「她」就用 la。decir 的直接受詞是 que viniera，Laura 是間接受詞，不分男女都要用 **le**。
exercises:
  - id: leismo-laismo-loismo-1
    type: choice
    prompt: No encuentro el paraguas. Creo que ___ dejé en el autobús.
    translation: 我找不到雨傘，我想我把它留在公車上了。（選出合乎規範的用法）
    answer: lo
    distractors: [le, los]
    explanation: el paraguas 是單數的事物，當直接受詞只能用 **lo**。用 le 指事物是不合規範的 leísmo；paraguas 雖然以 -s 結尾，這裡只有一把，不用 los。
  - id: leismo-laismo-loismo-2
    type: choice
    prompt: A mi madre ___ hemos regalado un viaje a Menorca.
    translation: 我們送了媽媽一趟梅諾卡島之旅。（選出合乎規範的用法）
    answer: le
    distractors: [la, lo]
    explanation: 直接受詞是 un viaje，媽媽是間接受詞，所以用 **le**。用 la 是 laísmo；lo 也不能當間接受格。
  - id: leismo-laismo-loismo-3
    type: choice
    prompt: 哪一句的 leísmo 是皇家學院接受的用法？
    answer: A Pablo le vi en el garaje.
    distractors: [A Marta le vi en el garaje., Tu coche le vi en el garaje.]
    explanation: Pablo 是一位男性，當直接受詞時可以用 **le**。Marta 是女性，要用 la；tu coche 是事物，要用 lo。
  - id: leismo-laismo-loismo-4
    type: choice
    prompt: 哪一句是不合規範的 laísmo？
    answer: A Inés la pedí un favor.
    distractors: [A Inés la invité a cenar., A Inés la esperé una hora.]
    explanation: pedir 的直接受詞是 un favor，Inés 是間接受詞，應該說 **le** pedí un favor。invitar 和 esperar 的直接受詞就是 Inés（una hora 只表示時間），用 la 是對的。
  - id: leismo-laismo-loismo-5
    type: cloze
    prompt: Mi abuelo tenía cita con el médico y yo ___ acompañé.
    hint: 代名詞「他」
    translation: 我爺爺約了看醫生，我陪他去。
    answers: [lo, le]
    explanation: 爺爺是 acompañar 的直接受詞，基本形式是 **lo**；因為指一位男性，用 **le** 也合乎規範。
  - id: leismo-laismo-loismo-6
    type: cloze
    prompt: Mis primas llegan a las seis y yo ___ recojo en la estación.
    hint: 代名詞「她們」，依規範用法
    translation: 我的表姊妹六點到，我會去車站接她們。
    answers: [las]
    explanation: mis primas 是 recoger 的直接受詞，又是陰性複數，要用 **las**，不能用 les。
  - id: leismo-laismo-loismo-7
    type: cloze
    prompt: Me encontré con tus amigas y ___ pregunté dónde estabas.
    hint: 代名詞「她們」，依規範用法
    translation: 我遇到你的朋友們，就問她們你在哪裡。
    answers: [les]
    explanation: preguntar 的直接受詞是子句 dónde estabas，被問的人是間接受詞，所以用 **les**；用 las 就成了 laísmo。
  - id: leismo-laismo-loismo-8
    type: order
    translation: 我擁抱了她，並向她道歉。（先說「擁抱」）
    answers:
      - La abracé y le pedí perdón.
    explanation: 同一個「她」是 abrazar 的直接受詞，用 **la**；到了 pedir perdón 卻是間接受詞，要用 **le**。
