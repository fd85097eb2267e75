id: reflexive-verbs
level: A2
position: 52
category: se-constructions
titleZh: 反身動詞
titleEs: Verbos reflexivos
patterns:
  - "**me / te / se** + 單數人稱的動詞"
  - "**nos / os / se** + 複數人稱的動詞"
  - no + **反身代名詞** + 動詞
points:
  - 原形以 -se 結尾的動詞叫反身動詞，常用來描述日常作息，例如 **levantarse**（起床）、**ducharse**（淋浴）。中文不必說出「自己」，西班牙文卻一定要加上和主詞同人稱的反身代名詞：Yo **me ducho**。
  - 動作回到主詞自己身上時加反身代名詞，對象是別的人或東西時就不加。比較 **Me lavo**（我梳洗）和 Lavo el coche（我洗車）。
  - 動詞本身照一般的現在式變化，字根母音該變的仍然要變：despertarse（醒來）是 **me despierto**，acostarse（上床睡覺）是 **me acuesto**，vestirse（穿衣服）是 **me visto**。
  - 代名詞放在變化後的動詞前面，兩者分開寫；否定時，no 再放到代名詞前面：No **me levanto** temprano（我不早起）。
  - 用原形動詞時，代名詞連寫在字尾，而且仍要配合人稱：Quiero **ducharme**（我想沖澡）。搭配 querer、poder 時，也可以把代名詞移到兩個動詞前面：**Me** quiero **duchar**。
table:
  columns: [人稱, levantarse, acostarse]
  rows:
    - [yo, "**me** levanto", "**me** acuesto"]
    - [tú, "**te** levantas", "**te** acuestas"]
    - [él / ella / usted, "**se** levanta", "**se** acuesta"]
    - [nosotros / nosotras, "**nos** levantamos", "**nos** acostamos"]
    - [vosotros / vosotras, "**os** levantáis", "**os** acostáis"]
    - [ellos / ellas / ustedes, "**se** levantan", "**se** acuestan"]
examples:
  - es: De lunes a viernes **me levanto** a las siete menos cuarto.
    zh: 星期一到星期五，我都是六點四十五分起床。
  - es: ¿Tú **te duchas** por la mañana o por la noche?
    zh: 你都是早上洗澡，還是晚上洗澡？
  - es: Mi padre no **se afeita** los domingos.
    zh: 我爸爸星期天都不刮鬍子。
  - es: En verano cenamos a las diez y **nos acostamos** muy tarde.
    zh: 夏天我們十點吃晚餐，很晚才上床睡覺。
  - es: Los niños desayunan, **se visten** y van al colegio.
    zh: 孩子們吃早餐、穿好衣服，然後去上學。
  - es: Perdone, ¿puedo **sentarme** aquí?
    zh: 不好意思，我可以坐這裡嗎？
mistake:
  incorrect: Yo levanto a las ocho.
  correct: Yo me levanto a las ocho.
  explanation: 中文的「我起床」只有一個「我」，所以很容易漏掉代名詞。主詞 yo 可以省略，**me** 卻不能省；少了它，levantar 的意思是「舉起某樣東西」。
exercises:
  - id: reflexive-verbs-1
    type: choice
    prompt: Mi hermana ___ ducha en el gimnasio.
    translation: 我姊姊都在健身房沖澡。
    answer: se
    distractors: [me, te]
    explanation: 主詞 mi hermana 是第三人稱，反身代名詞用 **se**；主詞是 yo 才用 me，是 tú 才用 te。
  - id: reflexive-verbs-2
    type: choice
    prompt: ¿A qué hora ___ levantáis los sábados?
    translation: 你們星期六都幾點起床？
    answer: os
    distractors: [nos, se]
    explanation: levantáis 是 vosotros 的形式，要配 **os**；nos 配 levantamos，se 配 levanta 或 levantan。
  - id: reflexive-verbs-3
    type: choice
    prompt: Tú preparas la cena y yo ___ los platos.
    translation: 你做晚餐，我來洗碗。
    answer: lavo
    distractors: [se lavo, lavarme]
    explanation: 洗的是碗盤，不是自己，所以只用 **lavo**。se 不能配 yo；lavarme 是沒有變化的原形，而且意思是「洗我自己」。
  - id: reflexive-verbs-4
    type: choice
    prompt: Tengo mucho sueño y quiero ___.
    translation: 我好睏，想上床睡覺了。
    answer: acostarme
    distractors: [acostarse, me acuesto]
    explanation: quiero 後面接原形動詞，代名詞要配合 yo，所以是 **acostarme**；acostarse 的代名詞人稱不對，me acuesto 則不是原形。
  - id: reflexive-verbs-5
    type: cloze
    prompt: En agosto mis primos y yo ___ bañamos en el río.
    hint: 反身代名詞
    translation: 八月我和表兄弟們都會到河裡玩水。
    answers: [nos]
    explanation: mis primos y yo 等於「我們」，反身代名詞是 **nos**。
  - id: reflexive-verbs-6
    type: cloze
    prompt: ¿Por qué no ___ en el sofá?
    hint: sentarse（tú）
    translation: 你怎麼不坐沙發呢？
    answers: [te sientas]
    explanation: tú 的反身代名詞是 te，放在 no 和動詞之間；sentarse 的字根變成 sient-，所以是 **te sientas**。
  - id: reflexive-verbs-7
    type: cloze
    prompt: Mis abuelos ___ a las seis de la mañana.
    hint: despertarse
    translation: 我爺爺奶奶早上都是六點就醒來。
    answers: [se despiertan]
    explanation: 主詞是第三人稱複數，代名詞用 se；despertarse 的字根變成 despiert-，所以是 **se despiertan**。
  - id: reflexive-verbs-8
    type: order
    translation: 我不想起床。
    answers:
      - No me quiero levantar.
    explanation: 分開寫的 **me** 要放在變化後的動詞 quiero 前面，不能夾在兩個動詞中間；no 則放在 me 前面。
