id: ser-identity
level: A1
position: 4
category: ser-estar
titleZh: ser：身分、國籍與職業
titleEs: "Ser: identidad, origen y profesión"
patterns:
  - "**ser** + 姓名／國籍／職業"
  - "**ser** + de + 國家／城市"
points:
  - "**ser** 相當於中文的「是」，用來說明某人是誰、和別人是什麼關係：**Soy** Elena（我是艾蓮娜）、**Somos** amigos（我們是朋友）。中文的「是」永遠不變，ser 卻隨人稱有六種不規則的形式，要逐一記住。"
  - 說明是哪裡人有兩種方式。ser 可以直接加國籍：**Es** español（他是西班牙人）；也可以加 de 再加地名：**Es de** España（他來自西班牙）。
  - 說職業時，ser 後面直接接職業名稱，不必把中文的「一位、一名」翻出來：**Soy** médico（我是一名醫生）。
  - 主詞不只一個人時，先想想它等於哪個代名詞。Ana y yo（安娜和我）是「我們」，用 **somos**；Ana y tú 是「你們」，用 **sois**；Ana y Luis 是「他們」，用 **son**。
table:
  columns: [人稱, ser]
  rows:
    - [yo, "**soy**"]
    - [tú, "**eres**"]
    - [él / ella / usted, "**es**"]
    - [nosotros / nosotras, "**somos**"]
    - [vosotros / vosotras, "**sois**"]
    - [ellos / ellas / ustedes, "**son**"]
examples:
  - es: Buenos días, **soy** Teresa Navarro.
    zh: 早安，我是德蕾莎．納瓦羅。
  - es: ¿**Eres** español?
    zh: 你是西班牙人嗎？
  - es: Javier **es** profesor de música.
    zh: 哈維爾是音樂老師。
  - es: Lucía y yo **somos** de Taiwán.
    zh: 我和露西亞來自台灣。
  - es: ¿Vosotros **sois** hermanos?
    zh: 你們是兄弟嗎？
  - es: Marta y Raúl **son** de Zaragoza.
    zh: 瑪塔和勞爾是薩拉戈薩人。
mistake:
  incorrect: Soy Taiwán.
  correct: Soy de Taiwán.
  explanation: 用地名表達「我是台灣人」時，不能漏掉表示來處的 de，要說 **soy de** Taiwán；少了 de，意思就變成「我是台灣」。
exercises:
  - id: ser-identity-1
    type: choice
    prompt: Yo ___ estudiante.
    translation: 我是學生。
    answer: soy
    distractors: [eres, es]
    explanation: 主詞 yo 搭配 **soy**；eres 配 tú，es 配 él、ella 或 usted。
  - id: ser-identity-2
    type: choice
    prompt: Andrés ___ camarero.
    translation: 安德烈斯是服務生。
    answer: es
    distractors: [son, eres]
    explanation: Andrés 等於「他」，所以用 **es**；son 要配複數主詞，eres 要配 tú。
  - id: ser-identity-3
    type: choice
    prompt: Nosotras ___ Sevilla.
    translation: 我們是塞維亞人。
    answer: somos de
    distractors: [somos en, sois de]
    explanation: nosotras 搭配 somos，說明來自哪裡要用 de，所以是 **somos de**；en 是「在」，不能表示來處，sois 則是「你們是」。
  - id: ser-identity-4
    type: choice
    prompt: ¿Sergio y tú ___ compañeros de clase?
    translation: 你和塞吉歐是同班同學嗎？
    answer: sois
    distractors: [eres, somos]
    explanation: Sergio y tú 合起來是「你們」，所以用 **sois**；eres 只指「你」一個人，somos 則必須包含「我」。
  - id: ser-identity-5
    type: cloze
    prompt: ¿Tú ___ italiano?
    hint: ser
    translation: 你是義大利人嗎？
    answers: [eres]
    explanation: 主詞 tú 搭配 **eres**；後面直接接國籍，不加 de。
  - id: ser-identity-6
    type: cloze
    prompt: Ustedes ___ de México, ¿verdad?
    hint: ser
    translation: 各位來自墨西哥，對嗎？
    answers: [son]
    explanation: ustedes 雖然指對方，動詞卻和 ellos 一樣用第三人稱複數的 **son**。
  - id: ser-identity-7
    type: cloze
    prompt: Alberto y yo ___ médicos.
    hint: ser
    translation: 我和阿爾貝托是醫生。
    answers: [somos]
    explanation: Alberto y yo 等於「我們」，所以用 **somos**；不要因為空格緊接著 yo 就寫成 soy。
  - id: ser-identity-8
    type: order
    translation: 我是西班牙文老師。
    answers:
      - Soy profesor de español.
      - Profesor de español soy.
    explanation: "**soy** 已經表示「我是」，後面直接接職業。「西班牙文老師」是 profesor de español，先說老師，再說科目。"
