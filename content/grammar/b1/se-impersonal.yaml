id: se-impersonal
level: B1
position: 146
category: se-constructions
titleZh: 無人稱句：se 與第三人稱複數
titleEs: Impersonales con se y con tercera persona del plural
patterns:
  - "**se** + 第三人稱單數動詞"
  - "**se puede / se debe** + 原形動詞"
  - （me / te / le） + **第三人稱複數動詞**
points:
  - 泛指「大家、任何人」時，用 **se** 加第三人稱單數動詞，句子沒有主詞：En este pueblo **se vive** bien. 中文不說主詞就能泛指，西班牙文少了 se 卻會被理解成「他、她、您」。
  - 這個句型常用來談規定、習慣，以及詢問做法：No **se puede** fumar. ¿Cómo **se va** al centro? 動詞後面多半接副詞、介系詞片語、原形動詞或 que 子句。
  - 事情是某個人做的，但不知道或不必說是誰時，用第三人稱複數，即使實際上只有一個人：**Llaman** a la puerta（有人敲門）。這時不能加 ellos，否則就變成特定的「他們」。
  - se 的說法可以包括說話者和聽話者，第三人稱複數則只指別人。中文的「我被……了」在口語裡常用第三人稱複數表達：Me **han invitado** a una boda.
  - 動詞本身已經帶 se 時，不能再加一個 se，要改用 **uno** 或 la gente 當主詞：En vacaciones **uno se levanta** tarde.
table:
  columns: [句型, 指的是誰, 例子]
  rows:
    - [se + 單數, 任何人, "Aquí **se come** bien."]
    - [第三人稱複數, 沒指明的別人, "Te **llaman**."]
    - [uno + 反身動詞, 任何人, "**Uno se cansa**."]
examples:
  - es: En España **se cena** más tarde que en Taiwán.
    zh: 在西班牙，大家晚餐吃得比台灣晚。
  - es: ¿**Se puede** pagar con tarjeta?
    zh: 可以刷卡嗎？
  - es: Por este camino **se llega** antes a la playa.
    zh: 走這條路可以比較快到海邊。
  - es: Me **han robado** la cartera en el metro.
    zh: 我的皮夾在捷運上被偷了。
  - es: "**Dicen** que este invierno va a nevar mucho."
    zh: 聽說今年冬天會下很多雪。
  - es: Con el tiempo, **uno se acostumbra** a todo.
    zh: 時間久了，人什麼都會習慣。
mistake:
  incorrect: En Taiwán conduce por la derecha.
  correct: En Taiwán se conduce por la derecha.
  explanation: 中文的「在台灣開車靠右」不需要主詞，但單獨的 conduce 指的是特定的「他、她、您」；要泛指所有人，得說 **se conduce**。
exercises:
  - id: se-impersonal-1
    type: choice
    prompt: En esta biblioteca ___ estudia muy bien.
    translation: 這間圖書館很適合念書。
    answer: se
    distractors: [le, te]
    explanation: 泛指任何人在這裡都能好好念書，用 **se** 加第三人稱單數；le 和 te 是受格代名詞，不能和 estudia 構成無人稱句。
  - id: se-impersonal-2
    type: choice
    prompt: En los hospitales se ___ también de noche.
    translation: 在醫院裡，夜間也要工作。
    answer: trabaja
    distractors: [trabajan, trabajas]
    explanation: 無人稱的 se 只搭配第三人稱單數 **trabaja**。los hospitales 在介系詞後面，不是主詞，所以不用 trabajan；trabajas 則不能和這個 se 連用。
  - id: se-impersonal-3
    type: choice
    prompt: Me ___ un paquete, pero no sé quién ha sido.
    translation: 有人寄了一個包裹給我，但我不知道是誰。
    answer: han enviado
    distractors: [he enviado, has enviado]
    explanation: 不知道是誰做的，用第三人稱複數 **han enviado**；he enviado 是「我寄的」，has enviado 是「你寄的」，都和「不知道是誰」矛盾。
  - id: se-impersonal-4
    type: choice
    prompt: Sin amigos, ___ aburre en todas partes.
    translation: 人要是沒有朋友，到哪裡都會覺得無聊。
    answer: uno se
    distractors: [se se, se uno]
    explanation: aburrirse 本身已經帶 se，泛指時要用 uno 當主詞：**uno se** aburre。兩個 se 不能連用，uno 也不能插在 se 和動詞之間。
  - id: se-impersonal-5
    type: cloze
    prompt: Perdone, ¿por dónde se ___ al museo?
    hint: entrar（現在式）
    translation: 不好意思，博物館要從哪裡進去？
    answers: [entra]
    explanation: 問的是任何人都適用的走法，用 se 加第三人稱單數 **entra**。
  - id: se-impersonal-6
    type: cloze
    prompt: Con este calor no ___ dormir.
    hint: poder（無人稱，現在式，兩個字）
    translation: 天氣這麼熱，誰都沒辦法睡。
    answers: [se puede, puede uno]
    explanation: 表示任何人都做不到，用 no **se puede** 加原形動詞，也可以說 no puede uno；只說 no puede 就變成某個特定的人睡不著。
  - id: se-impersonal-7
    type: cloze
    prompt: Ayer me ___ una multa por aparcar mal.
    hint: poner（不指明是誰做的）
    translation: 昨天我因為違規停車被開了一張罰單。
    answers: [pusieron]
    explanation: 誰開的罰單不重要，所以用第三人稱複數；ayer 搭配簡單過去式，就是 **pusieron**。
  - id: se-impersonal-8
    type: order
    translation: 車站要怎麼去？（以疑問詞開頭）
    answers:
      - ¿Cómo se va a la estación?
    explanation: 問路用 cómo 加無人稱的 **se va**，再用 a 帶出目的地。
