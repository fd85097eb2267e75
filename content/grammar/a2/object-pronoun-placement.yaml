id: object-pronoun-placement
level: A2
position: 97
category: pronouns
titleZh: 受格代名詞的位置
titleEs: Posición del pronombre con infinitivo, gerundio e imperativo
patterns:
  - "**lo** + voy a + comprar"
  - voy a + **comprarlo**
  - "**cómpralo** + por favor"
points:
  - 受格代名詞和反身代名詞平常放在有人稱變化的動詞前面：**Lo** compro。現在完成式也一樣，代名詞不能接在過去分詞後面：**Lo** he comprado。
  - 在 querer、poder、ir a、tener que 加原形動詞，或 estar 加現在分詞的句型裡，代名詞可以放在整組動詞前面，也可以接在最後連寫：**Lo** quiero ver 等於 Quiero **verlo**。但是不能夾在兩個動詞中間。
  - 遇到肯定命令式，代名詞一定接在後面連寫：**Llámame**、**Hazlo**。para 或 hay que 後面的原形動詞也是如此：Hay que **limpiarlo**。
  - 兩個代名詞要一起移動，順序仍然是間接受格在前：**Te lo** voy a explicar 或 Voy a **explicártelo**。
  - 連寫之後，重音仍在動詞原來的音節上；如果它變成倒數第三個音節或更前面，就要加重音符號：compra → **cómpralo**、leyendo → **leyéndolo**。
table:
  columns: [動詞形式, 放前面, 接後面]
  rows:
    - [現在式, "**lo** leo", —]
    - [現在完成式, "**lo** he leído", —]
    - [原形動詞, "**lo** voy a leer", "voy a **leerlo**"]
    - [現在分詞, "**lo** estoy leyendo", "estoy **leyéndolo**"]
    - [肯定命令式, —, "**léelo**"]
examples:
  - es: Esta maleta pesa mucho, ¿puedes **ayudarme**?
    zh: 這個行李箱好重，你可以幫我嗎？
  - es: Mis padres llegan hoy y **los** voy a recoger en la estación.
    zh: 我爸媽今天到，我要去車站接他們。
  - es: ¿La cena? Papá está **preparándola**.
    zh: 晚餐嗎？爸爸正在準備。
  - es: "**Llámame** esta tarde, por favor."
    zh: 請你今天下午打電話給我。
  - es: Mañana tenemos que **levantarnos** a las seis.
    zh: 明天我們得六點起床。
  - es: Me gusta esta chaqueta, ¿puedo **probármela**?
    zh: 我喜歡這件外套，可以試穿嗎？
mistake:
  incorrect: Quiero te invitar a cenar.
  correct: Quiero invitarte a cenar.
  explanation: 代名詞不能夾在兩個動詞中間。可以接在原形動詞後面，連寫成 **invitarte**；也可以移到最前面：**Te** quiero invitar a cenar。
exercises:
  - id: object-pronoun-placement-1
    type: choice
    prompt: La ventana está abierta; ___, por favor.
    translation: 窗戶開著，請你把它關上。
    answer: ciérrala
    distractors: [ciérralo, cierra la]
    explanation: 對 tú 用肯定命令式時，代名詞要接在後面並加上重音符號：**ciérrala**，不能分開寫；ciérralo 的 lo 是陽性，不能代替 la ventana。
  - id: object-pronoun-placement-2
    type: choice
    prompt: Este coche es muy caro y no ___.
    translation: 這輛車很貴，我買不起。
    answer: puedo comprarlo
    distractors: [puedo lo comprar, puedo comprar lo]
    explanation: 代名詞接在原形動詞後面要連寫：puedo **comprarlo**；不能分開寫，也不能夾在兩個動詞中間。
  - id: object-pronoun-placement-3
    type: choice
    prompt: ¿Las llaves? Ahora mismo ___.
    translation: 鑰匙嗎？我現在正在找。
    answer: las estoy buscando
    distractors: [estoy las buscando, estoy buscando las]
    explanation: 代名詞可以放在整組動詞前面：**las** estoy buscando，但不能夾在中間；放在後面則必須連寫成 buscándolas。
  - id: object-pronoun-placement-4
    type: choice
    prompt: ¿Esa película? Ya ___.
    translation: 那部電影嗎？我們已經看過了。
    answer: la hemos visto
    distractors: [hemos la visto, hemos visto la]
    explanation: 現在完成式的代名詞只能放在 haber 前面：**la** hemos visto；不能夾在中間，也不能放在過去分詞後面。
  - id: object-pronoun-placement-5
    type: cloze
    prompt: Los platos están sucios y hay que ___.
    hint: lavar + los
    translation: 盤子髒了，得洗一洗。
    answers: [lavarlos]
    explanation: 在 hay que 的句型裡，代名詞要接在原形動詞後面：**lavarlos**。重音在倒數第二個音節，不必加重音符號。
  - id: object-pronoun-placement-6
    type: cloze
    prompt: Luis no puede hablar ahora porque está ___.
    hint: duchando + se
    translation: 路易斯現在不能講電話，因為他正在洗澡。
    answers: [duchándose]
    explanation: 現在分詞接上 se 之後，重音變成在倒數第三個音節，所以要加重音符號：**duchándose**。
  - id: object-pronoun-placement-7
    type: cloze
    prompt: Tengo un regalo para Ana y voy a ___ mañana.
    hint: dar + se + lo
    translation: 我有一份禮物要給安娜，打算明天拿給她。
    answers: [dárselo]
    explanation: 兩個代名詞依序接在原形動詞後面；重音仍在 dar，成了倒數第三個音節，所以寫成 **dárselo**。
  - id: object-pronoun-placement-8
    type: order
    translation: 我不能把這件事告訴你。
    answers:
      - No te lo puedo decir.
    explanation: 分開寫的 **te lo** 要一起放在 puedo 前面，no 再放在它們之前。連寫的說法是 No puedo decírtelo。
