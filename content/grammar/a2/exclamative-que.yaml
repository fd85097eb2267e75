id: exclamative-que
level: A2
position: 79
category: sentence-structure
titleZh: qué 感嘆句
titleEs: Exclamativas con qué
patterns:
  - "**Qué** + 形容詞／副詞 + （動詞） + （主詞）"
  - "**Qué** + 名詞"
points:
  - 中文的「好……！」、「真……！」用 **qué** 加形容詞或副詞來表達：¡**Qué** bonito! ¡**Qué** lejos! 這個 qué 一定要有重音符號，句子前後也都要有驚嘆號。
  - 即使沒有說出名詞，形容詞仍要和所指的人或物性數一致：看到一雙很貴的鞋（zapatos）要說 ¡**Qué caros**! 副詞則不變化。
  - qué 也可以直接加名詞，表示感覺或對事情的反應，中間不加冠詞：¡**Qué** calor! ¡**Qué** suerte!
  - 要說出完整的句子時，形容詞或副詞緊跟著 qué，接著是動詞，主詞通常放最後：¡**Qué** grande es tu casa!
  - qué 本身已經表示程度很高，不能再加 muy 或 mucho：不說 ~~¡Qué muy guapo!~~，要說 ¡**Qué** guapo!
table:
  columns: [情境, 常用說法, 意思]
  rows:
    - [聽到好消息, "¡**Qué** bien!", 太好了！]
    - [覺得惋惜, "¡**Qué** pena!", 真可惜！]
    - [羨慕對方, "¡**Qué** suerte!", 真幸運！]
    - [吃到美食, "¡**Qué** rico!", 真好吃！]
    - [想不通, "¡**Qué** raro!", 真奇怪！]
examples:
  - es: ¡**Qué guapa** estás hoy, Marta!
    zh: 瑪塔，你今天好漂亮！
  - es: ¡**Qué frío** hace en esta habitación!
    zh: 這個房間好冷啊！
  - es: ¡**Qué bien** cocina tu padre!
    zh: 你爸爸真會做菜！
  - es: ¿No puedes venir a la fiesta? ¡**Qué pena**!
    zh: 你不能來參加派對嗎？真可惜！
  - es: ¡**Qué simpáticos** son vuestros vecinos!
    zh: 你們的鄰居真親切！
mistake:
  incorrect: ¡Qué es bonita esta ciudad!
  correct: ¡Qué bonita es esta ciudad!
  explanation: qué 和形容詞不能被動詞隔開，要先說 **qué bonita**，再接動詞和主詞。
exercises:
  - id: exclamative-que-1
    type: choice
    prompt: ¡___ alto es tu hermano!
    translation: 你哥哥好高啊！
    answer: Qué
    distractors: [Que, Cuánto]
    explanation: 感嘆句裡，形容詞前面用有重音符號的 **qué**；沒有重音符號的 que 是連接詞或關係代名詞，cuánto 不能直接修飾 alto。
  - id: exclamative-que-2
    type: choice
    prompt: ¡Qué ___ están estas fresas!
    translation: 這些草莓真好吃！
    answer: ricas
    distractors: [rico, ricos]
    explanation: 形容詞要配合陰性複數的 fresas，所以用 **ricas**；rico 和 ricos 都是陽性。
  - id: exclamative-que-3
    type: choice
    prompt: ¿Tienes dos meses de vacaciones? ¡Qué ___!
    translation: 你有兩個月的假？真幸運！
    answer: suerte
    distractors: [la suerte, muy suerte]
    explanation: qué 後面直接接名詞 **suerte**，中間不能加冠詞 la，也不能加 muy。
  - id: exclamative-que-4
    type: choice
    prompt: ¡Qué ___ bailan tus amigas!
    translation: 你的朋友們舞跳得真好！
    answer: bien
    distractors: [buenas, muy bien]
    explanation: 稱讚的是「跳得如何」，要用副詞 **bien**；buenas 是形容詞，不能修飾動詞，而 qué 後面不能再加 muy。
  - id: exclamative-que-5
    type: cloze
    prompt: ¡___ hambre tengo! ¿Comemos algo?
    hint: 好……啊
    translation: 我好餓啊！我們吃點東西吧？
    answers: [Qué, Cuánta, Menuda, Vaya]
    explanation: 用 **qué** 加名詞 hambre 表達強烈的感覺，別忘了重音符號；這裡也可以說 cuánta，口語還會說 menuda 或 vaya。
  - id: exclamative-que-6
    type: cloze
    prompt: ¿Solo diez euros por estos pantalones? ¡Qué ___ son!
    hint: barato
    translation: 這條褲子只要十歐元？真便宜！
    answers: [baratos]
    explanation: 形容詞指的是陽性複數的 pantalones，所以用 **baratos**。
  - id: exclamative-que-7
    type: cloze
    prompt: ¡Qué lejos ___ tu casa!
    hint: ser 或 estar，現在式
    translation: 你家好遠啊！
    answers: [está]
    explanation: 說的是房子的位置，所以用 estar；主詞是放在最後的 tu casa，動詞用第三人稱單數 **está**。
  - id: exclamative-que-8
    type: order
    translation: 這個練習好難啊！
    answers:
      - ¡Qué difícil es este ejercicio!
      - Este ejercicio, ¡qué difícil es!
    explanation: 先說 **qué difícil**，再接動詞 es；主詞 este ejercicio 通常放在最後。
