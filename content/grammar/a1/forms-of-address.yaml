id: forms-of-address
level: A1
position: 3
category: pronouns
titleZh: 西班牙的稱呼方式：tú、usted、vosotros、ustedes
titleEs: Tú, usted, vosotros y ustedes en España
patterns:
  - "**tú / vosotros** + 第二人稱動詞"
  - "**usted / ustedes** + 第三人稱動詞"
points:
  - 在西班牙，對家人、朋友、同學、同事和年輕人都用 **tú**：¿Y **tú**, abuela?（奶奶，妳呢？）對自己的長輩，甚至對許多老師用 tú，表示的是親近，並不失禮。
  - 對不認識的年長者、客戶，或在正式場合，用 **usted**（您）。它常和 señor（先生）、señora（女士）加姓氏的稱呼一起出現：¿Y **usted**, señora López?（羅培茲女士，您呢？）
  - 對兩個以上的人說話時，tú 的複數是 **vosotros**，全是女性則用 **vosotras**；usted 的複數是不分性別的 **ustedes**（各位）。拉丁美洲不論親疏都用 ustedes，西班牙大部分地區則分得很清楚。
  - "**usted** 和 **ustedes** 雖然指對方，動詞卻和「他」「他們」一樣用第三人稱。以動詞「是」為例：tú eres，但 usted **es**；vosotros sois，但 ustedes **son**。"
table:
  columns: [對象, 親近, 正式]
  rows:
    - [一個人, "**tú** eres", "**usted** es"]
    - [多人，有男性, "**vosotros** sois", "**ustedes** son"]
    - [多人，全是女性, "**vosotras** sois", "**ustedes** son"]
examples:
  - es: Hola, soy Dani. ¿Y **tú**?
    zh: 嗨，我是達尼。你呢？
  - es: Buenos días. ¿Es **usted** Carmen Ortega?
    zh: 早安。請問您是卡門．奧爾特加嗎？
  - es: Chicos, ¿**vosotros** sois de aquí?
    zh: 同學，你們是本地人嗎？
  - es: Buenas tardes, señores. ¿Son **ustedes** de Taiwán?
    zh: 各位先生午安。請問各位來自台灣嗎？
  - es: Muy bien, gracias. ¿Y **usted**, señor Romero?
    zh: 我很好，謝謝。羅梅洛先生，您呢？
mistake:
  incorrect: ¿Usted eres de Madrid?
  correct: ¿Usted es de Madrid?
  explanation: 中文把「你」換成「您」就夠了，西班牙文卻連動詞也要換。eres 只配 tú，usted 要配第三人稱的 **es**。
exercises:
  - id: forms-of-address-1
    type: choice
    prompt: 在西班牙，和一位同年紀的同班同學聊天，要怎麼稱呼對方？
    answer: tú
    distractors: [usted, vosotros]
    explanation: 同學之間用 **tú**；usted 用於正式場合或不熟的長輩，vosotros 則是對兩個以上的人說的。
  - id: forms-of-address-2
    type: choice
    prompt: Yo soy de Toledo. ¿Y ___, señora Molina?
    translation: 我來自托雷多。莫利納女士，您呢？
    answer: usted
    distractors: [ustedes, ella]
    explanation: 尊稱面前的一個人用 **usted**；ustedes 是複數，ella 則是談到別人時說的「她」。
  - id: forms-of-address-3
    type: choice
    prompt: ¿___ sois amigos de Pablo?
    translation: 你們是巴布羅的朋友嗎？
    answer: Vosotros
    distractors: [Ustedes, Nosotros]
    explanation: 動詞 sois 搭配 **vosotros**；ustedes 要配 son，nosotros 是「我們」，要配 somos。
  - id: forms-of-address-4
    type: choice
    prompt: Perdón, ¿___ usted Antonio Vega?
    translation: 不好意思，請問您是安東尼奧．維加嗎？
    answer: es
    distractors: [eres, son]
    explanation: usted 搭配第三人稱單數的 **es**；eres 配 tú，son 配複數的 ustedes。
  - id: forms-of-address-5
    type: cloze
    prompt: —¿Qué tal, hija? —Bien, papá, ¿y ___?
    hint: 對家人用的代名詞
    translation: 「女兒，最近好嗎？」「很好，爸，你呢？」
    answers: [tú]
    explanation: 在今天的西班牙，對父母和其他家人都用 **tú**，不會因為對方是長輩就改用 usted。
  - id: forms-of-address-6
    type: cloze
    prompt: Buenas noches, señoras. ¿Son ___ de Málaga?
    hint: 各位，尊稱
    translation: 各位女士晚安。請問各位來自馬拉加嗎？
    answers: [ustedes]
    explanation: 尊稱兩個以上的人用 **ustedes**，搭配動詞 son；不論對方是男是女，形式都一樣。
  - id: forms-of-address-7
    type: cloze
    prompt: Hola, chicas. ___ sois Clara y Paula, ¿no?
    hint: 妳們
    translation: 嗨，兩位。妳們是克拉拉和寶拉，對吧？
    answers: [Vosotras]
    explanation: 對方是兩個女生（chicas），動詞又是表示親近的 sois，所以用 **vosotras**。
  - id: forms-of-address-8
    type: order
    translation: 您來自薩拉曼卡嗎？
    answers:
      - ¿Es usted de Salamanca?
      - ¿Usted es de Salamanca?
      - ¿Es de Salamanca usted?
      - ¿De Salamanca es usted?
    explanation: "**usted** 搭配 es，在問句裡放在動詞前後都可以；de Salamanca（來自薩拉曼卡）不能拆開。"
