id: periphrases-inchoative
level: B1
position: 113
category: periphrases
titleZh: 著手與即將：ponerse a、estar a punto de
titleEs: Ponerse a y estar a punto de + infinitivo
patterns:
  - "**ponerse a** + 原形動詞"
  - "**estar a punto de** + 原形動詞"
points:
  - "**ponerse a** 加原形動詞表示「動手做」或「突然……起來」，反身代名詞要配合主詞：**Me puse a** estudiar（我開始念書）、**Se puso a** llorar（他哭了起來）。"
  - empezar a 泛指各種開始；ponerse a 只用於著手進行或突然發生的動作，不用於狀態或逐漸產生的感受。「我開始覺得餓了」是 **Empiezo a** tener hambre，不說 ~~Me pongo a tener hambre~~。
  - "**estar a punto de** 加原形動詞表示事情還沒發生，但「馬上就要」發生，比 ir a 更迫近：El tren **está a punto de** salir（火車就要開了）。"
  - 談過去時，**estaba a punto de** 是「當時正要」，沒交代後來是否發生。**estuve a punto de** 和 **he estado a punto de** 則是「差一點」，結果並沒有發生：**Estuve a punto de** caerme（我差點跌倒）。
table:
  columns: [說法, 意思, 哭了嗎]
  rows:
    - ["**está a punto de** llorar", 快哭了, 還沒]
    - ["**estaba a punto de** llorar", 當時快哭了, 當時還沒]
    - ["**estuvo a punto de** llorar", 差點哭了, 沒哭]
    - ["**se puso a** llorar", 哭了起來, 哭了]
examples:
  - es: Al llegar a casa, **me puse a** preparar la cena.
    zh: 我一到家就動手準備晚餐。
  - es: Estábamos en la playa y de repente **se puso a** llover.
    zh: 我們當時在海邊，突然下起雨來。
  - es: ¿Por qué no **os ponéis a** hacer los deberes ya?
    zh: 你們怎麼還不趕快開始寫功課？
  - es: Apaga el móvil, que la película **está a punto de** empezar.
    zh: 把手機關掉，電影馬上就要開始了。
  - es: "**Estaba a punto de** acostarme cuando llamaron a la puerta."
    zh: 我正要上床睡覺，就有人敲門。
  - es: Ayer había mucho tráfico y **estuvimos a punto de** perder el avión.
    zh: 昨天路上車很多，我們差一點就錯過班機。
mistake:
  incorrect: Después de cenar, puse a estudiar.
  correct: Después de cenar, me puse a estudiar.
  explanation: 中文的「開始」不帶代名詞，所以很容易漏掉 me。poner 單獨使用是「放」，表示著手做某事一定要加反身代名詞：**me puse a**。
exercises:
  - id: periphrases-inchoative-1
    type: choice
    prompt: Al oír la música, todos se pusieron ___ bailar.
    translation: 一聽到音樂，大家就跳起舞來。
    answer: a
    distractors: [de, en]
    explanation: ponerse 用 **a** 連接原形動詞，表示「……起來」；de 用在 dejar de、estar a punto de，en 用在 tardar en。
  - id: periphrases-inchoative-2
    type: choice
    prompt: El avión ___ aterrizar.
    translation: 飛機馬上就要降落了。
    answer: está a punto de
    distractors: [acaba de, ha terminado de]
    explanation: 事情即將發生，用 **está a punto de**；acaba de 是「剛剛降落」，ha terminado de 是「已經完成降落」。
  - id: periphrases-inchoative-3
    type: choice
    prompt: Ya son las doce y ___ tener sueño.
    translation: 已經十二點了，我開始想睡了。
    answer: empiezo a
    distractors: [me pongo a, dejo de]
    explanation: 睡意是逐漸產生的感受，要用 **empiezo a**；me pongo a 接的是著手去做的動作，dejo de 則是「不再想睡」。
  - id: periphrases-inchoative-4
    type: choice
    prompt: 聽到 «El año pasado Rosa estuvo a punto de vender su casa»，可以知道什麼？
    answer: 她那次最後沒有賣掉房子。
    distractors: [她那次很快就賣掉了房子。, 她現在正準備把房子賣掉。]
    explanation: "**estuvo a punto de** 是「差一點」，表示事情最後沒發生。真的賣掉了會說 vendió，現在正要賣則是 está a punto de vender。"
  - id: periphrases-inchoative-5
    type: cloze
    prompt: Espera un momento, que estoy a ___ de terminar.
    hint: 馬上就要
    translation: 等一下，我馬上就要做完了。
    answers: [punto]
    explanation: estar a **punto** de 是固定說法，punto 前面不加冠詞，也不用複數。
  - id: periphrases-inchoative-6
    type: cloze
    prompt: Todas las mañanas me tomo un café y luego ___ a trabajar.
    hint: ponerse
    translation: 我每天早上先喝杯咖啡，然後就開始工作。
    answers: [me pongo]
    explanation: 每天的習慣用現在式；主詞是「我」，所以用 **me pongo**，別漏掉反身代名詞。
  - id: periphrases-inchoative-7
    type: cloze
    prompt: Ayer, en mitad de la cena, mis tíos ___ a discutir.
    hint: ponerse
    translation: 昨天晚餐吃到一半，我叔叔和嬸嬸吵了起來。
    answers: [se pusieron]
    explanation: 昨天突然發生的事用簡單過去式；poner 的字根是不規則的 pus-，主詞是複數，所以用 **se pusieron**。
  - id: periphrases-inchoative-8
    type: order
    translation: 我差一點就把真相告訴他了。
    answers:
      - Estuve a punto de decirle la verdad.
      - A punto estuve de decirle la verdad.
    explanation: "**estuve a punto de** 加原形動詞表示「差一點就……」，結果並沒有說出口。"
