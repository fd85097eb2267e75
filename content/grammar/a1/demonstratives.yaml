id: demonstratives
level: A1
position: 25
category: determiners
titleZh: 指示詞 este、ese、aquel
titleEs: "Demostrativos: este, ese, aquel"
patterns:
  - "**este / ese / aquel** + 名詞"
  - "**Este / Esta** + es + 介紹的人"
points:
  - 中文只分「這」和「那」，西班牙文分成三種距離：**este** 靠近說話的人，**ese** 靠近聽話的人或稍遠一點，**aquel** 離雙方都很遠。例如我手上的書是 **este** libro，你手上的書是 **ese** libro。
  - 指示詞放在名詞前面，不加冠詞，也不需要量詞，但要和名詞性數一致：**esta** casa（這棟房子）、**esas** sillas（那些椅子）。
  - 陽性單數是 **este**、**ese**、**aquel**，都不以 -o 結尾；陽性複數卻以 -os 結尾：**este** chico、**estos** chicos，不能說 ~~estes chicos~~。
  - 知道在說什麼時，名詞可以省略，指示詞的性數不變，也不必加重音符號：Mi maleta es **esa**（我的行李箱是那一個）。
  - 介紹身邊的人時用 este 這一組，相當於「這位是」：**Este** es Luis、**Estas** son mis hijas。
table:
  columns: [性數, 這（近）, 那（稍遠）, 那（很遠）]
  rows:
    - [陽性單數, "**este**", "**ese**", "**aquel**"]
    - [陰性單數, esta, esa, aquella]
    - [陽性複數, "**estos**", "**esos**", "**aquellos**"]
    - [陰性複數, estas, esas, aquellas]
examples:
  - es: "**Este** ordenador es muy lento."
    zh: 這台電腦很慢。
  - es: ¿Son nuevas **esas** gafas?
    zh: 你那副眼鏡是新的嗎？
  - es: Mis abuelos viven en **aquella** casa blanca.
    zh: 我爺爺奶奶住在遠處那棟白色的房子裡。
  - es: ¿Cuánto cuestan **estos** pantalones?
    zh: 這件長褲多少錢？
  - es: Mamá, **esta** es mi amiga Irene.
    zh: 媽，這位是我朋友伊蕾內。
  - es: Nuestro autobús no es **ese**, es **aquel**.
    zh: 我們的公車不是那一輛，是更遠的那一輛。
mistake:
  incorrect: Esto libro es muy interesante.
  correct: Este libro es muy interesante.
  explanation: 看到 esta 和 estos，很容易以為陽性單數是 esto。其實 esto 不能放在名詞前面，「這本書」要說 **este** libro。
exercises:
  - id: demonstratives-1
    type: choice
    prompt: ¿Qué significa ___ palabra?
    translation: 這個字是什麼意思？
    answer: esta
    distractors: [este, estas]
    explanation: palabra 是陰性單數，所以用 **esta**；este 配陽性名詞，estas 配複數。
  - id: demonstratives-2
    type: choice
    prompt: 你想問面前的朋友，他手上拿的那支手機是不是新的。「那支手機」該怎麼說？
    answer: ese móvil
    distractors: [aquel móvil, eso móvil]
    explanation: 東西在聽話的人手上，所以說 **ese** móvil；aquel 指離雙方都很遠的東西，eso 不能放在名詞前面。
  - id: demonstratives-3
    type: choice
    prompt: ___ zapatos son muy cómodos.
    translation: 這雙鞋子很好穿。
    answer: Estos
    distractors: [Estes, Estas]
    explanation: zapatos 是陽性複數，所以用 **estos**；este 的複數不是 ~~estes~~，estas 則配陰性名詞。
  - id: demonstratives-4
    type: choice
    prompt: Mi padre trabaja en ___ edificio alto.
    translation: 我爸爸在遠處那棟高樓裡上班。
    answer: aquel
    distractors: [aquello, aquella]
    explanation: edificio 是陽性單數，所以用 **aquel**；aquello 不能放在名詞前面，aquella 配陰性名詞。
  - id: demonstratives-5
    type: cloze
    prompt: Un kilo de ___ manzanas, por favor.
    hint: ese
    translation: 那些蘋果請給我一公斤。
    answers: [esas]
    explanation: manzanas 是陰性複數，所以 ese 要變成 **esas**。
  - id: demonstratives-6
    type: cloze
    prompt: Carmen, ___ es mi hermano Jorge.
    hint: 這位，一個字
    translation: 卡門，這位是我哥哥荷黑。
    answers: [este, éste]
    explanation: 介紹身邊的一位男性用 **este**；性數要看被介紹的 Jorge，而不是聽話的 Carmen。
  - id: demonstratives-7
    type: cloze
    prompt: ¿Cómo se llaman ___ montañas?
    hint: aquel
    translation: 遠方那幾座山叫什麼名字？
    answers: [aquellas]
    explanation: montañas 是陰性複數，所以 aquel 要變成 **aquellas**，注意要寫成 `ll`。
  - id: demonstratives-8
    type: order
    translation: 那些男生是誰？
    answers:
      - ¿Quiénes son esos chicos?
      - ¿Esos chicos quiénes son?
    explanation: 指示詞 **esos** 放在名詞 chicos 前面；疑問詞 quiénes 後面緊接動詞 son。
