id: preterite-regular
level: A2
position: 89
category: indicative
titleZh: 簡單過去式：規則變化
titleEs: El pretérito indefinido regular
patterns:
  - 已結束的時間 + **簡單過去式**
points:
  - 簡單過去式用來說在過去某個時間發生、而且已經結束的事：Ayer **cené** con Ana。常搭配 ayer、anoche、la semana pasada、el año pasado 或過去的年份。
  - 中文只要說了「昨天」，動詞就不必改變；西班牙文即使有時間詞，動詞也要變化。-ar 動詞用一組字尾，-er 和 -ir 動詞共用另一組。
  - yo 和第三人稱單數的重音落在最後一個音節，要寫重音符號。少了它，意思可能完全不同：hablo 是「我說」，**habló** 是「他說了」。
  - 規則的 -ar、-ir 動詞，nosotros 的形式和現在式相同，要靠上下文分辨：Ayer **hablamos**。-er 動詞則不同：現在式是 comemos，簡單過去式是 **comimos**。
  - 現在式的字根母音變化，不會出現在 -ar、-er 動詞的簡單過去式裡：cerrar → **cerré**，volver → **volvió**。
table:
  columns: [人稱, hablar, comer, vivir]
  rows:
    - [yo, "**hablé**", "**comí**", "**viví**"]
    - [tú, "**hablaste**", "**comiste**", "**viviste**"]
    - [él / ella / usted, "**habló**", "**comió**", "**vivió**"]
    - [nosotros, "**hablamos**", "**comimos**", "**vivimos**"]
    - [vosotros, "**hablasteis**", "**comisteis**", "**vivisteis**"]
    - [ellos / ustedes, "**hablaron**", "**comieron**", "**vivieron**"]
examples:
  - es: Ayer **compré** un regalo para mi madre.
    zh: 我昨天買了一份禮物給媽媽。
  - es: ¿A qué hora **volviste** a casa el sábado?
    zh: 你星期六是幾點回到家的？
  - es: Picasso **nació** en Málaga y **vivió** muchos años en Francia.
    zh: 畢卡索出生於馬拉加，在法國住了很多年。
  - es: El domingo pasado **comimos** en casa de mis tíos.
    zh: 上星期天我們在叔叔嬸嬸家吃午餐。
  - es: ¿Dónde **pasasteis** las vacaciones el año pasado?
    zh: 你們去年是在哪裡度假的？
  - es: Anoche los niños se **acostaron** muy tarde.
    zh: 昨天晚上孩子們很晚才上床睡覺。
mistake:
  incorrect: Ayer trabajo diez horas y hoy estoy cansado.
  correct: Ayer trabajé diez horas y hoy estoy cansado.
  explanation: 光有 ayer 還不夠，動詞也要改成過去式。「我工作了」是 **trabajé**，別和第三人稱的 trabajó 搞混。
exercises:
  - id: preterite-regular-1
    type: choice
    prompt: Ayer yo ___ a mi abuela por teléfono.
    translation: 我昨天打了電話給奶奶。
    answer: llamé
    distractors: [llamó, llamaste]
    explanation: 主詞是 yo，-ar 動詞的字尾是 -é：**llamé**；llamó 是「他打了」，llamaste 是「你打了」。
  - id: preterite-regular-2
    type: choice
    prompt: El año pasado Laura ___ a Italia.
    translation: 蘿拉去年去義大利旅行。
    answer: viajó
    distractors: [viajo, viajé]
    explanation: 第三人稱單數是有重音符號的 **viajó**；viajo 是現在式的「我旅行」，viajé 是「我旅行了」。
  - id: preterite-regular-3
    type: choice
    prompt: El mes pasado ___ nuestro coche.
    translation: 我們上個月把車賣了。
    answer: vendimos
    distractors: [vendemos, vendieron]
    explanation: vender 是 -er 動詞，nosotros 的簡單過去式是 **vendimos**；vendemos 是現在式，vendieron 的主詞是「他們」。
  - id: preterite-regular-4
    type: choice
    prompt: Me ___ mucho el concierto del viernes pasado.
    translation: 我很喜歡上星期五的那場音樂會。
    answer: gustó
    distractors: [gusté, gustaron]
    explanation: gustar 的主詞是單數的 el concierto，所以用 **gustó**；gusté 誤把「我」當成主詞，gustaron 要配複數主詞。
  - id: preterite-regular-5
    type: cloze
    prompt: Y tú, ¿a qué hora ___ ayer de la oficina?
    hint: salir，簡單過去式
    translation: 那你呢？你昨天幾點離開辦公室？
    answers: [saliste]
    explanation: salir 的簡單過去式是規則的，tú 的字尾是 -iste：**saliste**，最後不加 -s。
  - id: preterite-regular-6
    type: cloze
    prompt: El verano pasado mis hijos ___ a nadar.
    hint: aprender，簡單過去式
    translation: 我的孩子們去年夏天學會了游泳。
    answers: [aprendieron]
    explanation: 主詞是第三人稱複數，-er 動詞的字尾是 -ieron：**aprendieron**。
  - id: preterite-regular-7
    type: cloze
    prompt: Anoche Sergio ___ el último autobús.
    hint: perder，簡單過去式
    translation: 塞爾希奧昨晚錯過了末班公車。
    answers: [perdió]
    explanation: perder 的現在式是 pierde，但簡單過去式的字根母音不變，直接加 -ió：**perdió**。
  - id: preterite-regular-8
    type: order
    translation: 你們為什麼沒有等我？
    answers:
      - ¿Por qué no me esperasteis?
    explanation: 疑問詞 por qué 放在句首，接著是 no、代名詞 me 和 vosotros 的簡單過去式 **esperasteis**。
