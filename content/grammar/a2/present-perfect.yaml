id: present-perfect
level: A2
position: 87
category: indicative
titleZh: 現在完成式：近期事件與經驗
titleEs: "El pretérito perfecto: pasado reciente y experiencias"
patterns:
  - "**haber 的現在式** + 過去分詞"
  - （no） + （代名詞） + **he / has / ha** + 過去分詞
points:
  - 現在完成式由 haber 的現在式加過去分詞組成。只有 haber 隨人稱變化，過去分詞一律以 -o 結尾，不分性數：Ana **ha llegado**，Mis amigas **han llegado**。
  - 在西班牙，說今天發生的事，或在「包含現在的一段時間」裡發生的事，都用現在完成式：Hoy **he comido** paella。常搭配 hoy、esta mañana、esta semana、este año。
  - 它也表示到目前為止的經驗，相當於中文的「……過」，常搭配 alguna vez、nunca、muchas veces：¿**Has estado** alguna vez en Perú?
  - no 和代名詞都放在 haber 前面，不能夾在 haber 和過去分詞中間：No lo **he visto**。問句的主詞通常放在過去分詞後面：¿**Ha llamado** Luis?
table:
  columns: [人稱, haber, 過去分詞]
  rows:
    - [yo, "**he**", hablado]
    - [tú, "**has**", hablado]
    - [él / ella / usted, "**ha**", hablado]
    - [nosotros, "**hemos**", hablado]
    - [vosotros, "**habéis**", hablado]
    - [ellos / ustedes, "**han**", hablado]
examples:
  - es: Esta mañana me **he levantado** a las seis.
    zh: 我今天早上六點起床。
  - es: ¿Qué **habéis hecho** hoy en clase?
    zh: 你們今天上課做了什麼？
  - es: Este año **ha nevado** muy poco.
    zh: 今年雪下得很少。
  - es: ¿**Has probado** alguna vez el gazpacho?
    zh: 你喝過西班牙番茄冷湯嗎？
  - es: Mis abuelos nunca **han viajado** en avión.
    zh: 我爺爺奶奶從來沒搭過飛機。
  - es: No podemos entrar porque **hemos perdido** las llaves.
    zh: 我們把鑰匙弄丟了，所以進不去。
mistake:
  incorrect: Mi hermana ha comprada una falda.
  correct: Mi hermana ha comprado una falda.
  explanation: 接在 haber 後面的過去分詞不是形容詞，不管主詞或受詞是陰性還是複數，都以 -o 結尾：**ha comprado**。
exercises:
  - id: present-perfect-1
    type: choice
    prompt: Hoy mis padres ___ comido en un restaurante.
    translation: 我爸媽今天在餐廳吃了午餐。
    answer: han
    distractors: [ha, hemos]
    explanation: 主詞 mis padres 是第三人稱複數，所以用 **han**；ha 是第三人稱單數，hemos 是「我們」。
  - id: present-perfect-2
    type: choice
    prompt: Las niñas han ___ los deberes.
    translation: 女孩們把功課寫完了。
    answer: terminado
    distractors: [terminadas, terminados]
    explanation: haber 後面的過去分詞固定是 **terminado**，不配合主詞改成 terminadas，也不配合受詞改成 terminados。
  - id: present-perfect-3
    type: choice
    prompt: ___ tres veces en Japón.
    translation: 我去過日本三次。
    answer: He estado
    distractors: [Tengo estado, Voy a estar]
    explanation: 說經驗用現在完成式 **he estado**；助動詞是 haber，不是 tener，而 voy a estar 說的是未來。
  - id: present-perfect-4
    type: choice
    prompt: Esta mañana Javier no ___.
    translation: 哈維爾今天早上沒有洗澡。
    answer: se ha duchado
    distractors: [ha se duchado, ha duchado se]
    explanation: 代名詞要放在 haber 前面：**se ha duchado**；不能夾在中間，也不能放在過去分詞後面。
  - id: present-perfect-5
    type: cloze
    prompt: ¿Vosotros ___ visitado alguna vez la Alhambra?
    hint: haber，現在式
    translation: 你們參觀過阿爾罕布拉宮嗎？
    answers: [habéis]
    explanation: 詢問經驗用現在完成式，vosotros 的助動詞是 **habéis**。
  - id: present-perfect-6
    type: cloze
    prompt: Esta semana mi mujer y yo ___ mucho.
    hint: trabajar，現在完成式
    translation: 這個星期我和太太做了很多工作。
    answers: [hemos trabajado]
    explanation: esta semana 是包含現在的一段時間；主詞等於 nosotros，所以用 **hemos trabajado**。
  - id: present-perfect-7
    type: cloze
    prompt: Hoy Carmen ___ a casa muy tarde.
    hint: volver，現在完成式
    translation: 卡門今天很晚才回到家。
    answers: [ha vuelto]
    explanation: 主詞是第三人稱單數，volver 的過去分詞不規則，所以是 **ha vuelto**。
  - id: present-perfect-8
    type: order
    translation: 我什麼都沒跟他說。
    answers:
      - No le he dicho nada.
    explanation: no 和代名詞 le 依序放在 **he dicho** 前面，nada 放在過去分詞後面。
