id: opinion-indicative
level: A1
position: 47
category: noun-clauses
titleZh: 表達看法：creo que + 陳述式
titleEs: Creo que + indicativo
patterns:
  - "**creo que** + 陳述式子句"
  - "**creo que** + sí / no"
points:
  - "**creo que** 相當於「我覺得、我想」，可以表達看法：**Creo que** es bonito；也可以表示不太確定，像中文的「好像、應該」：**Creo que** Ana está en casa。"
  - 中文的「我覺得」後面直接接句子，西班牙文卻要用連接詞 **que** 帶出子句。這個 que 沒有重音符號，在問句裡也一樣：¿Crees **que** es caro?
  - creer 的現在式是規則變化。que 後面的動詞用陳述式，目前學過的現在式就屬於陳述式；前後兩個動詞各自配合自己的主詞：Yo **creo** que ellos **viven** aquí。
  - 要說「我覺得……不……」，把 no 放在子句的動詞前面：Creo que **no** es difícil。no creo que 後面要用另一套動詞變化（虛擬式），到 B1 再學。
  - 簡短回答時說 **Creo que sí**（我想是吧）或 **Creo que no**（我想不是），que 同樣不能省略。
table:
  columns: [人稱, creer que]
  rows:
    - [yo, "**creo** que"]
    - [tú, "**crees** que"]
    - [él / ella / usted, "**cree** que"]
    - [nosotros / nosotras, "**creemos** que"]
    - [vosotros / vosotras, "**creéis** que"]
    - [ellos / ellas / ustedes, "**creen** que"]
examples:
  - es: "**Creo que** Madrid es una ciudad muy interesante."
    zh: 我覺得馬德里是個很有意思的城市。
  - es: "**Creo que** hay una farmacia en esta calle."
    zh: 這條街上好像有一家藥局。
  - es: ¿**Crees que** podemos ir en autobús?
    zh: 你覺得我們可以搭公車去嗎？
  - es: Mi madre **cree que** como poco.
    zh: 我媽媽覺得我吃得太少。
  - es: "**Creo que** a Daniel no le gusta el café."
    zh: 丹尼爾好像不喜歡咖啡。
  - es: —¿Hay clase mañana? —**Creo que sí**.
    zh: 「明天要上課嗎？」「應該要吧。」
mistake:
  incorrect: Creo el español es fácil.
  correct: Creo que el español es fácil.
  explanation: 中文「我覺得西班牙文很簡單」不需要連接詞，西班牙文卻要在 creo 和子句之間加上 **que**。
exercises:
  - id: opinion-indicative-1
    type: choice
    prompt: Creo ___ este libro es muy bueno.
    translation: 我覺得這本書很棒。
    answer: que
    distractors: [qué, de que]
    explanation: creo 後面直接用 **que** 帶出子句，不加 de；有重音符號的 qué 是疑問詞「什麼」。
  - id: opinion-indicative-2
    type: choice
    prompt: Creo que tus llaves ___ en el coche.
    translation: 你的鑰匙好像在車上。
    answer: están
    distractors: [estoy, estar]
    explanation: 子句的主詞是 tus llaves，所以用 **están**；不能跟著 creo 用第一人稱的 estoy，也不能用原形 estar。
  - id: opinion-indicative-3
    type: choice
    prompt: —¿Pedro es de Bilbao? —___.
    translation: 「佩德羅是畢爾包人嗎？」「我想是吧。」
    answer: Creo que sí
    distractors: [Creo que si, Creo de sí]
    explanation: 「我想是吧」是 **Creo que sí**。連接詞要用 que，不用 de；表示肯定的 sí 必須有重音符號。
  - id: opinion-indicative-4
    type: choice
    prompt: 「我覺得他們不在家」的西班牙文怎麼說？
    answer: Creo que no están en casa.
    distractors: [Creo no que están en casa., Creo que están no en casa.]
    explanation: no 要放在子句的動詞前面：Creo que **no están** en casa；不能夾在 creo 和 que 之間，也不能放在 están 後面。
  - id: opinion-indicative-5
    type: cloze
    prompt: Mis amigos ___ que cocino muy bien.
    hint: creer，現在式
    translation: 我的朋友們覺得我很會做菜。
    answers: [creen]
    explanation: 「覺得」的人是 mis amigos，所以用第三人稱複數 **creen**；cocino 的主詞才是「我」。
  - id: opinion-indicative-6
    type: cloze
    prompt: Creo que la profesora ___ cuarenta años.
    hint: tener，現在式
    translation: 老師好像是四十歲。
    answers: [tiene]
    explanation: creo que 後面用陳述式，動詞配合子句的主詞 la profesora，所以是 **tiene**。
  - id: opinion-indicative-7
    type: cloze
    prompt: —¿El hotel tiene piscina? —Creo ___.
    hint: 否定的簡答（兩個單字）
    translation: 「飯店有游泳池嗎？」「應該沒有吧。」
    answers: [que no]
    explanation: 否定的簡答是 Creo **que no**，不能省略 que 說成 ~~Creo no~~。
  - id: opinion-indicative-8
    type: order
    translation: 我覺得你很聰明。
    answers:
      - Creo que eres muy inteligente.
    explanation: 先說 **creo que**，再接完整的子句 eres muy inteligente。
