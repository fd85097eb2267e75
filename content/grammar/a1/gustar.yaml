id: gustar
level: A1
position: 41
category: verb-constructions
titleZh: gustar 的基本句型
titleEs: Me gusta y me gustan
patterns:
  - me / te / le + **gusta** + 單數名詞／原形動詞
  - me / te / le + **gustan** + 複數名詞
  - a 某人 + **le / les** + gusta(n) + 喜歡的事物
points:
  - 中文說「我喜歡咖啡」，西班牙文卻是「咖啡讓我喜歡」：Me **gusta** el café。被喜歡的事物才是主詞，動詞跟著它變化；「誰喜歡」則用 me、te、le、nos、os、les 表示。
  - 喜歡的是單數名詞或原形動詞時用 **gusta**，是複數名詞時用 **gustan**。連著說幾個原形動詞，通常還是用單數：Me **gusta** cantar y bailar。
  - 泛指喜歡某一類事物時，名詞前面要加定冠詞：Me gusta **la** música，不說 ~~Me gusta música~~。已經有 este、tu 這類字，就不再加冠詞：Me gusta **tu** casa。
  - 要指明或強調是誰喜歡，就加上「a + 人」，代名詞仍然要保留：**A Marta le** gusta el cine。「我」和「你」要說 **a mí**、**a ti**，不說 ~~a yo~~、~~a tú~~。
  - 否定時，no 放在代名詞前面：**No** me gusta。gustar 是動詞，所以「很喜歡」是 Me gusta **mucho**，不能用 muy。
table:
  columns: [指明或強調（可省略）, 代名詞, 動詞]
  rows:
    - [a mí, "**me**", gusta(n)]
    - [a ti, "**te**", gusta(n)]
    - [a él / ella / usted, "**le**", gusta(n)]
    - [a nosotros / nosotras, "**nos**", gusta(n)]
    - [a vosotros / vosotras, "**os**", gusta(n)]
    - [a ellos / ellas / ustedes, "**les**", gusta(n)]
examples:
  - es: Me **gusta** el café con leche.
    zh: 我喜歡咖啡牛奶。
  - es: ¿Te **gustan** estos zapatos?
    zh: 你喜歡這雙鞋嗎？
  - es: A mi hermano no le **gusta** el pescado.
    zh: 我哥哥不喜歡吃魚。
  - es: Nos **gustan** mucho las playas de Cádiz.
    zh: 我們很喜歡加的斯的海灘。
  - es: ¿Os **gusta** cocinar?
    zh: 你們喜歡做菜嗎？
  - es: A mis hijas les **gusta** leer y escuchar música.
    zh: 我的女兒們喜歡看書和聽音樂。
mistake:
  incorrect: Yo gusto los gatos.
  correct: Me gustan los gatos.
  explanation: 不能照中文「我喜歡貓」逐字翻譯。主詞是 los gatos，不是「我」，所以要用 **me gustan**。
exercises:
  - id: gustar-1
    type: choice
    prompt: Me ___ la comida española.
    translation: 我喜歡西班牙菜。
    answer: gusta
    distractors: [gusto, gustan]
    explanation: 主詞 la comida española 是單數，所以用 **gusta**；「我」不是主詞，不能用 gusto，gustan 則要配複數名詞。
  - id: gustar-2
    type: choice
    prompt: ¿A vosotros ___ gusta el fútbol?
    translation: 你們喜歡足球嗎？
    answer: os
    distractors: [te, les]
    explanation: 與 a vosotros 對應的代名詞是 **os**；te 對應 a ti，les 對應 a ellos、a ellas 或 a ustedes。
  - id: gustar-3
    type: choice
    prompt: A mis padres les ___ viajar en tren.
    translation: 我爸媽喜歡搭火車旅行。
    answer: gusta
    distractors: [gustan, gustamos]
    explanation: 主詞是原形動詞 viajar，視為單數，所以用 **gusta**；gustan 要配複數名詞，gustamos 則變成「我們討人喜歡」。
  - id: gustar-4
    type: choice
    prompt: ___ gustan las flores.
    translation: 卡門喜歡花。
    answer: A Carmen le
    distractors: [Carmen le, A Carmen les]
    explanation: 指明誰喜歡時，人名前面不能少了 a，所以是 **A Carmen le**。代名詞跟著人變化，卡門只有一個人，不能用 les。
  - id: gustar-5
    type: cloze
    prompt: ¿Te ___ las películas de miedo?
    hint: gustar
    translation: 你喜歡恐怖片嗎？
    answers: [gustan]
    explanation: las películas 是複數主詞，所以用 **gustan**。
  - id: gustar-6
    type: cloze
    prompt: A mis abuelos no ___ gusta la cerveza.
    hint: 代名詞
    translation: 我的爺爺奶奶不喜歡啤酒。
    answers: [les]
    explanation: a mis abuelos 相當於 a ellos，對應的代名詞是 **les**；動詞用單數，是因為主詞是 la cerveza。
  - id: gustar-7
    type: cloze
    prompt: A mi novia y a mí ___ gusta mucho bailar.
    hint: 代名詞
    translation: 我和女朋友都很喜歡跳舞。
    answers: [nos]
    explanation: a mi novia y a mí 合起來就是 a nosotros，所以代名詞用 **nos**。
  - id: gustar-8
    type: order
    translation: 我們不喜歡這家餐廳。
    answers:
      - No nos gusta este restaurante.
      - Este restaurante no nos gusta.
    explanation: no 要放在代名詞 **nos** 前面，nos 和 gusta 不能分開。
