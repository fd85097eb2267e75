id: days-and-dates
level: A1
position: 37
category: time-expressions
titleZh: 星期、日期與時段的冠詞和介系詞
titleEs: "Días, fechas y partes del día: el lunes, en mayo, por la tarde"
patterns:
  - "**el / los** + 星期 + **por la** + 時段"
  - "**el** + 日 + **de** + 月份"
  - "**en** + 月份／季節／年份"
points:
  - 星期一到星期日是 lunes、martes、miércoles、jueves、viernes、sábado、domingo，都是陽性。「在星期幾」用定冠詞，不加 en：**el** lunes 指某個星期一，**los** lunes 是「每週一」。
  - 日期的順序和中文相反，是日、月、年，中間用 de 連接：**el** diez **de** octubre **de** dos mil veinte。星期、月份和季節的字首一般都小寫。
  - 說今天、明天是星期幾時不加冠詞，說日期時通常也不加：Hoy es martes、Mañana es dos de abril。說某件事在哪一天則要加：El examen es **el** martes。
  - 說「在」某個月份、季節或年份時用 **en**：**en** mayo、**en** verano、**en** dos mil treinta。
  - 「在早上、下午、晚上」是 **por la** mañana、**por la** tarde、**por la** noche；直接接在鐘點後面時改用 de：a las seis **de la** tarde。mañana 單獨使用時是「明天」，所以「明天早上」是 mañana **por la** mañana。
table:
  columns: [時間, 西班牙文, 中文]
  rows:
    - [某一天, "**el** sábado", 星期六]
    - [每週, "**los** sábados", 每週六]
    - [日期, "**el** tres **de** mayo", 五月三日]
    - [月份, "**en** mayo", 在五月]
    - [季節, "**en** invierno", 在冬天]
    - [時段, "**por la** tarde", 在下午]
    - [鐘點加時段, "a las cinco **de la** tarde", 下午五點]
examples:
  - es: "**El viernes** ceno con mis compañeros de trabajo."
    zh: 我星期五要和同事吃晚餐。
  - es: "**Los sábados por la mañana** vamos al mercado."
    zh: 我們每週六早上都去市場。
  - es: Mi cumpleaños es **el quince de marzo**.
    zh: 我的生日是三月十五日。
  - es: "**En agosto** no hay clases."
    zh: 八月沒有課。
  - es: Hoy es **jueves**, **ocho de enero**.
    zh: 今天是一月八日星期四。
  - es: Elena trabaja **por la tarde** y estudia **por la noche**.
    zh: 艾蓮娜下午工作，晚上念書。
mistake:
  incorrect: En lunes tengo un examen.
  correct: El lunes tengo un examen.
  explanation: 「在星期一」的「在」不要翻成 en。說某件事在星期幾發生，直接用定冠詞：**el lunes**。
exercises:
  - id: days-and-dates-1
    type: choice
    prompt: Tenemos vacaciones ___ julio.
    translation: 我們七月放假。
    answer: en
    distractors: [el, a]
    explanation: 「在某個月份」用 **en**；el 用在星期和日期前，a 用在鐘點前。
  - id: days-and-dates-2
    type: choice
    prompt: Esta semana voy al médico ___ miércoles.
    translation: 我這個星期三要去看醫生。
    answer: el
    distractors: [al, los]
    explanation: 特定的某個星期三用 **el**，前面不加介系詞，所以不能用 al；los miércoles 是「每週三」。
  - id: days-and-dates-3
    type: choice
    prompt: La tienda abre a las diez ___ la mañana.
    translation: 這家店早上十點開門。
    answer: de
    distractors: [a, con]
    explanation: 時段直接接在鐘點後面時用 **de**：a las diez de la mañana。a 要放在鐘點前面，con 不能連接鐘點和時段。
  - id: days-and-dates-4
    type: choice
    prompt: La fiesta es ___.
    translation: 派對在六月四日。
    answer: el cuatro de junio
    distractors: [el junio de cuatro, en cuatro de junio]
    explanation: 日期先說日、再說月，前面加定冠詞：**el cuatro de junio**。不能照中文把月份放在前面，也不能用 en 代替 el。
  - id: days-and-dates-5
    type: cloze
    prompt: Comemos con mis abuelos ___ domingos.
    hint: 冠詞
    translation: 我們每個星期日都和祖父母吃午餐。
    answers: [los, todos los]
    explanation: 每週固定做的事用複數定冠詞：**los** domingos。
  - id: days-and-dates-6
    type: cloze
    prompt: No bebo café ___ la noche.
    hint: por 或 de
    translation: 我晚上不喝咖啡。
    answers: [por]
    explanation: 前面沒有鐘點，「在晚上」要說 **por** la noche；de la noche 用在鐘點後面。
  - id: days-and-dates-7
    type: cloze
    prompt: Hoy es viernes y mañana es ___.
    hint: 星期六
    translation: 今天是星期五，明天是星期六。
    answers: [sábado]
    explanation: 說今天或明天是星期幾時不加冠詞，直接說 es **sábado**。
  - id: days-and-dates-8
    type: order
    translation: 我們九月二十日抵達。
    answers:
      - Llegamos el veinte de septiembre.
      - El veinte de septiembre llegamos.
    explanation: 日期的順序是 el、日、de、月份：**el veinte de septiembre**，整組可以放在句首或句尾。
