id: se-passive
level: B1
position: 147
category: se-constructions
titleZh: se 被動句
titleEs: "La pasiva refleja: se venden pisos"
patterns:
  - se + **單數動詞** + 單數名詞
  - se + **複數動詞** + 複數名詞
points:
  - 重點在事物而不在誰做的時候，用 **se** 加及物動詞的第三人稱，常見於告示、食譜和新聞：**Se vende** piso. 它很像中文的「票賣完了」，翻譯時多半不需要「被」。
  - 承受動作的事物是句子的主詞，動詞要跟著它用單數或複數：**Se alquila** una habitación. **Se alquilan** dos habitaciones. 無人稱的 se 沒有主詞，所以才永遠用單數。
  - 主詞通常放在動詞後面，沒有冠詞的名詞更是如此；已知的特定事物也可以放在句首：Las entradas **se compran** en la taquilla. 這個句型一般不說出動作是誰做的。
  - 各種時態都能用：El puente **se construyó** hace un siglo. 搭配 poder、deber 加原形動詞時，由 poder、deber 配合主詞：Estas pastillas **se deben** tomar con agua.
  - 不特定的人也能當主詞：**Se buscan** camareros. 但名詞前面有指人的 a 時，它就不是主詞，句子成為無人稱句，動詞只用單數：**Se avisó** a los vecinos.
table:
  columns: [時態, 單數主詞, 複數主詞]
  rows:
    - [現在式, "se **vende**", "se **venden**"]
    - [現在完成式, "se **ha** vendido", "se **han** vendido"]
    - [簡單過去式, "se **vendió**", "se **vendieron**"]
    - [簡單未來式, "se **venderá**", "se **venderán**"]
examples:
  - es: "**Se venden** pisos de dos y tres dormitorios."
    zh: 兩房及三房公寓出售。
  - es: El gazpacho **se sirve** muy frío.
    zh: 番茄冷湯要冰冰涼涼地上桌。
  - es: En Taiwán **se hablan** muchas lenguas.
    zh: 台灣通行許多種語言。
  - es: Primero **se pelan** las patatas y luego **se corta** la cebolla.
    zh: 先把馬鈴薯削皮，然後切洋蔥。
  - es: Esta iglesia **se construyó** en el siglo doce.
    zh: 這座教堂建於十二世紀。
  - es: Las notas **se publicarán** el próximo viernes.
    zh: 成績將於下星期五公布。
mistake:
  incorrect: Los billetes se vende en la estación.
  correct: Los billetes se venden en la estación.
  explanation: 中文的動詞不分單複數，所以容易把 se vende 當成固定說法；los billetes 是複數主詞，動詞要用 **se venden**。
exercises:
  - id: se-passive-1
    type: choice
    prompt: Estas naranjas se ___ en Valencia.
    translation: 這些柳橙是在瓦倫西亞種的。
    answer: cultivan
    distractors: [cultiva, cultivamos]
    explanation: 主詞 estas naranjas 是複數，所以用 se **cultivan**；cultiva 是單數，而 se 被動句只用第三人稱，不能用 cultivamos。
  - id: se-passive-2
    type: choice
    prompt: La tortilla ___ con huevos y patatas.
    translation: 西班牙烘蛋是用蛋和馬鈴薯做的。
    answer: se hace
    distractors: [se hacen, hace]
    explanation: 主詞是單數的 la tortilla，所以用 **se hace**。huevos y patatas 在介系詞後面，不會讓動詞變成複數；少了 se 則變成烘蛋自己在做東西。
  - id: se-passive-3
    type: choice
    prompt: Estos cuadros ___ hace trescientos años.
    translation: 這些畫是三百年前畫的。
    answer: se pintaron
    distractors: [se pintó, se pintarán]
    explanation: 主詞 estos cuadros 是複數，事情發生在過去，所以用 **se pintaron**；se pintó 是單數，se pintarán 是未來式。
  - id: se-passive-4
    type: choice
    prompt: Ayer se ___ a los ganadores por teléfono.
    translation: 昨天已經用電話通知得獎者了。
    answer: avisó
    distractors: [avisaron, avisé]
    explanation: los ganadores 前面有 a，是受詞而不是主詞，所以動詞只能用第三人稱單數 **avisó**，不用 avisaron；avisé 是第一人稱，不能和這個 se 連用。
  - id: se-passive-5
    type: cloze
    prompt: Mi apellido se ___ con hache.
    hint: escribir
    translation: 我的姓拼起來有字母 h。
    answers: [escribe]
    explanation: 主詞 mi apellido 是單數，說明拼法用現在式，所以是 se **escribe**。
  - id: se-passive-6
    type: cloze
    prompt: Estos diccionarios no se ___ sacar de la biblioteca.
    hint: poder（現在式）
    translation: 這些字典不能帶出圖書館。
    answers: [pueden]
    explanation: 主詞 estos diccionarios 是複數，由 poder 配合主詞變成 **pueden**，sacar 維持原形。
  - id: se-passive-7
    type: cloze
    prompt: Los Juegos Olímpicos de Barcelona ___ en 1992.
    hint: celebrar（se 被動句）
    translation: 巴塞隆納奧運是在一九九二年舉行的。
    answers: [se celebraron]
    explanation: 主詞 los Juegos Olímpicos 是複數，又有明確的過去年份，所以用簡單過去式 **se celebraron**。
  - id: se-passive-8
    type: order
    translation: 誠徵有經驗的廚師。（以 Se 開頭）
    answers:
      - Se necesitan cocineros con experiencia.
    explanation: 徵人告示用 **se necesitan** 開頭，沒有冠詞的主詞 cocineros 放在動詞後面，再接修飾它的 con experiencia。
