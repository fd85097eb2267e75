id: combined-object-pronouns
level: A2
position: 76
category: pronouns
titleZh: 雙受格代名詞：me lo、se lo
titleEs: "Dos pronombres juntos: me lo, se lo"
patterns:
  - "**me / te / nos / os** + **lo / la / los / las** + 變化後的動詞"
  - "**se** + **lo / la / los / las** + 變化後的動詞 + a 某人（可省略）"
points:
  - 兩個受詞都用代名詞時，順序固定是「先人後物」，也就是間接受格在前、直接受格在後：¿El libro? **Te lo** doy mañana。中文只說「明天給你」，西班牙文卻不能省略 lo。
  - 兩個代名詞分開寫，一起放在變化後的動詞前面，中間不能插入別的字；no 放在它們前面：No **me lo** dice。
  - le、les 遇到 lo、la、los、las 時，一律改成 **se**：Le doy la llave → **Se la** doy。這個 se 沒有「自己」的意思，也沒有複數形。
  - 第二個代名詞的性數只看被代替的東西，和接收的人無關。se 可以指他、她、您、他們或各位，需要說清楚時就加上「a + 人」：¿El coche? **Se lo** dejo **a mis hijas**。
table:
  columns: [給誰, 單數的東西, 複數的東西]
  rows:
    - [我, me lo / me la, me los / me las]
    - [你, te lo / te la, te los / te las]
    - [他、她、您, "**se** lo / **se** la", "**se** los / **se** las"]
    - [我們, nos lo / nos la, nos los / nos las]
    - [你們, os lo / os la, os los / os las]
    - [他們、她們、各位, "**se** lo / **se** la", "**se** los / **se** las"]
examples:
  - es: Necesito tu diccionario. ¿**Me lo** prestas?
    zh: 我需要你的字典，可以借我嗎？
  - es: ¿Te gusta esta bufanda? **Te la** regalo.
    zh: 你喜歡這條圍巾嗎？送給你。
  - es: ¿La cuenta? Ahora mismo **se la** traigo, señor.
    zh: 帳單嗎？先生，我馬上幫您拿過來。
  - es: Tengo vuestros billetes. **Os los** doy en la estación.
    zh: 你們的車票在我這裡，到車站再給你們。
  - es: Es una sorpresa y no **se lo** decimos a nadie.
    zh: 這是個驚喜，我們不告訴任何人。
  - es: No compramos naranjas porque **nos las** trae un vecino.
    zh: 我們不買柳橙，因為有位鄰居會帶來給我們。
mistake:
  incorrect: ¿El regalo de Ana? Le lo doy mañana.
  correct: ¿El regalo de Ana? Se lo doy mañana.
  explanation: 「給她」單獨出現時是 le，但後面接 lo、la、los、las 時必須改成 **se**，西班牙文沒有 ~~le lo~~ 這種組合。
exercises:
  - id: combined-object-pronouns-1
    type: choice
    prompt: No tengo tu número. ¿___ das?
    translation: 我沒有你的電話號碼，可以給我嗎？
    answer: Me lo
    distractors: [Lo me, Me la]
    explanation: 間接受格 me 在前，代替 tu número 的 lo 在後，所以是 **me lo**，順序不能顛倒；la 代替的是陰性名詞。
  - id: combined-object-pronouns-2
    type: choice
    prompt: ¿Queréis la receta? Esta tarde ___ mando.
    translation: 你們想要食譜嗎？我今天下午傳給你們。
    answer: os la
    distractors: [os las, nos la]
    explanation: 「給你們」是 os，la receta 是陰性單數，所以用 **os la**。食譜只有一份，不用 las；nos 是「給我們」。
  - id: combined-object-pronouns-3
    type: choice
    prompt: Este paraguas es de Marta. Mañana ___ devuelvo.
    translation: 這把傘是瑪塔的，我明天還給她。
    answer: se lo
    distractors: [le lo, se la]
    explanation: este paraguas 是陽性單數，用 lo 代替，不會因為瑪塔是女生就用 la；le 在 lo 前面必須改成 se，所以是 **se lo**。
  - id: combined-object-pronouns-4
    type: choice
    prompt: 把 Les explico la lección a los alumnos 的兩個受詞都換成代名詞，哪一句正確？
    answer: Se la explico.
    distractors: [Se los explico., Les la explico.]
    explanation: la lección 用 la 代替，les 在 la 前面必須改成 se，所以是 **se la**。學生雖然是複數，也不能因此把 la 改成 los。
  - id: combined-object-pronouns-5
    type: cloze
    prompt: ¿Quieres ver las fotos? Ahora te ___ enseño.
    hint: 直接受格代名詞
    translation: 你想看照片嗎？我現在就給你看。
    answers: [las]
    explanation: las fotos 是陰性複數，用 **las** 代替，放在間接受格 te 後面。
  - id: combined-object-pronouns-6
    type: cloze
    prompt: ¿El perro? En vacaciones ___ lo dejamos a mis padres.
    hint: 給他們
    translation: 狗嗎？我們度假時都把牠託給我爸媽。
    answers: [se]
    explanation: a mis padres 原本搭配 les，但後面有 lo，所以要改成 **se**。
  - id: combined-object-pronouns-7
    type: cloze
    prompt: ¿Necesita usted los documentos? Hoy mismo ___ envío.
    hint: 填兩個代名詞
    translation: 您需要那些文件嗎？我今天就寄給您。
    answers: [se los]
    explanation: los documentos 用 los 代替；usted 的間接受格 le 在 los 前面改成 se，所以是 **se los**。
  - id: combined-object-pronouns-8
    type: order
    translation: 你為什麼不問他這件事？
    answers:
      - ¿Por qué no se lo preguntas?
    explanation: 語序是 no + **se** + **lo** + 動詞；se 是被問的人，lo 是要問的事。
