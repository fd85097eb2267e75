id: present-stem-changes
level: A2
position: 50
category: indicative
titleZh: 現在式：字根母音變化
titleEs: "Presente con cambio vocálico: e > ie, o > ue, e > i"
patterns:
  - "**piens- / vuelv- / pid-** + 規則字尾"
  - nosotros / vosotros + **pens- / volv- / ped-** + 規則字尾
points:
  - 有些動詞的現在式字尾完全規則，但字根的最後一個母音一重讀就會改變：preferir → **prefiero**。nosotros 和 vosotros 的重音落在字尾，所以字根不變：preferimos、preferís。
  - "`e` 變成 `ie`：和 querer 同一類的有 pensar、empezar、cerrar、entender、preferir。例如 La clase **empieza** a las nueve。"
  - "`o` 變成 `ue`：和 poder 同一類的有 volver、dormir、costar、encontrar、recordar。jugar 比較特別，是 `u` 變成 `ue`：**juego**、jugamos。"
  - "`e` 變成 `i`：只出現在 -ir 動詞，常用的有 pedir、repetir、servir。例如 La profesora **repite** la pregunta。"
  - 光看原形無法判斷字根會不會變：comer 是規則的 como，volver 卻是 **vuelvo**。背新動詞時，最好連 yo 的形式一起記。
table:
  columns: [人稱, pensar, volver, pedir]
  rows:
    - [yo, "**pienso**", "**vuelvo**", "**pido**"]
    - [tú, "**piensas**", "**vuelves**", "**pides**"]
    - [él / usted, "**piensa**", "**vuelve**", "**pide**"]
    - [nosotros, pensamos, volvemos, pedimos]
    - [vosotros, pensáis, volvéis, pedís]
    - [ellos / ustedes, "**piensan**", "**vuelven**", "**piden**"]
examples:
  - es: El supermercado **cierra** a las nueve y media.
    zh: 超市九點半打烊。
  - es: —¿**Preferís** carne o pescado? —Yo **prefiero** pescado.
    zh: 「你們比較想吃肉還是魚？」「我比較想吃魚。」
  - es: ¿Cuánto **cuestan** estas botas?
    zh: 這雙靴子多少錢？
  - es: El niño **duerme** diez horas, pero nosotros solo **dormimos** seis.
    zh: 孩子睡十個小時，我們卻只睡六個小時。
  - es: En este bar siempre **pido** tortilla de patatas.
    zh: 我在這家小酒館總是點馬鈴薯烘蛋。
  - es: Mis hijos **juegan** al baloncesto los sábados.
    zh: 我的孩子們每個星期六都打籃球。
mistake:
  incorrect: Nosotros vuelvemos a casa a las siete.
  correct: Nosotros volvemos a casa a las siete.
  explanation: 不要把母音變化套用到所有人稱。**volvemos** 的重音不在字根上，所以 `o` 保持不變。
exercises:
  - id: present-stem-changes-1
    type: choice
    prompt: Perdón, no ___ esta palabra.
    translation: 不好意思，我不懂這個字。
    answer: entiendo
    distractors: [entiende, entiendes]
    explanation: entender 字根的最後一個 `e` 變成 `ie`，加上 yo 的字尾 -o 就是 **entiendo**；entiende 是「他懂」，entiendes 是「你懂」。
  - id: present-stem-changes-2
    type: choice
    prompt: Mi hermana y yo ___ al tenis los domingos.
    translation: 我和姊姊每個星期天都打網球。
    answer: jugamos
    distractors: [juegan, jugáis]
    explanation: mi hermana y yo 就是 nosotros，字根不變，用 **jugamos**；juegan 是「他們打」，jugáis 是「你們打」。
  - id: present-stem-changes-3
    type: choice
    prompt: De postre, mi padre siempre ___ fruta.
    translation: 我爸爸的飯後甜點總是點水果。
    answer: pide
    distractors: [puede, pierde]
    explanation: 「點餐」是 pedir，`e` 變成 `i`，所以是 **pide**；puede 來自 poder（能夠），pierde 來自 perder（遺失）。
  - id: present-stem-changes-4
    type: choice
    prompt: 哪一個動詞的現在式，母音變化和 pedir 相同？
    answer: repetir
    distractors: [preferir, sentir]
    explanation: repetir 和 pedir 一樣是 `e` 變成 `i`：**repito**。preferir 和 sentir 雖然也是 -ir 動詞，卻是 `e` 變成 `ie`：prefiero、siento。
  - id: present-stem-changes-5
    type: cloze
    prompt: ¿A qué hora ___ la película?
    hint: empezar，現在式
    translation: 電影幾點開始？
    answers: [empieza]
    explanation: 主詞是 la película。字根 empez- 有兩個 `e`，變成 `ie` 的是最後一個：**empieza**。
  - id: present-stem-changes-6
    type: cloze
    prompt: No ___ mis gafas. ¿Están en tu bolso?
    hint: encontrar，現在式
    translation: 我找不到我的眼鏡。在你的包包裡嗎？
    answers: [encuentro]
    explanation: 主詞是「我」，重音落在字根上，`o` 變成 `ue`：**encuentro**。
  - id: present-stem-changes-7
    type: cloze
    prompt: Yo no recuerdo su nombre. ¿Vosotros ___ su apellido?
    hint: recordar，現在式
    translation: 我不記得他的名字。你們記得他姓什麼嗎？
    answers: [recordáis]
    explanation: vosotros 的重音落在字尾 -áis，所以字根不像 recuerdo 那樣變化：**recordáis**。
  - id: present-stem-changes-8
    type: order
    translation: 你都睡幾個小時？
    answers:
      - ¿Cuántas horas duermes tú?
      - ¿Tú cuántas horas duermes?
    explanation: dormir 的 tú 形式是 **duermes**，緊接在 cuántas horas 後面；主詞 tú 放在句尾或句首。
