id: coordination-basic
level: A1
position: 44
category: connectors
titleZh: 對等連接詞 y（e）、o（u）、pero、ni
titleEs: Y (e), o (u), pero y ni
patterns:
  - 詞語／句子 + **y / o / pero** + 詞語／句子
  - no 動詞 + 第一項 + **ni** + 第二項
points:
  - "**y**（和、而且）可以連接名詞、形容詞，也可以連接句子：Ana canta **y** Luis baila。中文常用逗號帶過的地方，西班牙文通常要說出 y；列舉時只放在最後一項前面：pan, leche **y** fruta。"
  - 中文的「或」和問句裡的「還是」，西班牙文都用 **o**：¿Té **o** café?
  - 為了避免同音相連，y 在 `i-`、`hi-` 開頭的字前面改成 **e**：padres **e** hijos；o 在 `o-`、`ho-` 開頭的字前面改成 **u**：siete **u** ocho。`hie-` 開頭的字發音不同，仍然用 y：agua **y** hielo。
  - "**pero**（但是）表示轉折，前面通常加逗號：El piso es pequeño, **pero** tiene mucha luz。"
  - 要把兩項都否定，用 **ni** 連接：No tengo coche **ni** moto。想加強語氣，可以在兩項前面都加 ni，動詞前的 no 仍要保留：No tengo **ni** coche **ni** moto。
table:
  columns: [連接詞, 意思, 例子]
  rows:
    - ["**y**", 和, inglés y chino]
    - ["**e**", 和, chino e inglés]
    - ["**o**", 或、還是, once o doce]
    - ["**u**", 或、還是, diez u once]
    - ["**pero**", 但是, "bueno, pero caro"]
    - ["**ni**", 也不, no fumo ni bebo]
examples:
  - es: Vivo en Toledo **y** trabajo en Madrid.
    zh: 我住在托雷多，在馬德里上班。
  - es: Tu hermana es simpática **e** inteligente.
    zh: 你姊姊既親切又聰明。
  - es: ¿Vamos en metro **o** en taxi?
    zh: 我們要搭捷運還是計程車？
  - es: El billete cuesta setenta **u** ochenta euros.
    zh: 車票要七、八十歐元。
  - es: Me gusta esta chaqueta, **pero** es muy cara.
    zh: 我喜歡這件外套，可是很貴。
  - es: Mi abuelo no tiene móvil **ni** ordenador.
    zh: 我爺爺沒有手機，也沒有電腦。
mistake:
  incorrect: Soy vegetariana. No como carne y pescado.
  correct: Soy vegetariana. No como carne ni pescado.
  explanation: 中文可以說「不吃肉和魚」，西班牙文要表示兩樣都不吃，則用 **ni** 連接，不用 y。
exercises:
  - id: coordination-basic-1
    type: choice
    prompt: ¿Quieres agua ___ zumo?
    translation: 你要水還是果汁？
    answer: o
    distractors: [u, ni]
    explanation: 二選一的「還是」用 **o**；u 只用在 `o-`、`ho-` 開頭的字前面，ni 用來連接否定的項目。
  - id: coordination-basic-2
    type: choice
    prompt: Quiero ir al concierto, ___ no tengo dinero.
    translation: 我想去聽演唱會，可是我沒有錢。
    answer: pero
    distractors: [ni, tampoco]
    explanation: 「想去」和「沒錢」之間是轉折，用 **pero**；ni 和 tampoco 都是「也不」，不能表示轉折。
  - id: coordination-basic-3
    type: choice
    prompt: En este pueblo no hay cine ___ teatro.
    translation: 這個小鎮沒有電影院，也沒有劇院。
    answer: ni
    distractors: ["no", pero]
    explanation: 兩樣都沒有，用 **ni** 連接；no 不是連接詞，pero 則表示轉折。
  - id: coordination-basic-4
    type: choice
    prompt: Un refresco con limón ___ hielo, por favor.
    translation: 請給我一杯汽水，加檸檬和冰塊。
    answer: "y"
    distractors: [e, u]
    explanation: hielo 以 `hie-` 開頭，開頭不是單純的 `i` 音，所以仍用 **y**，不改成 e；u 的意思是「或」。
  - id: coordination-basic-5
    type: cloze
    prompt: Mi novio no es ni alto ___ bajo.
    hint: 連接詞
    translation: 我男朋友不高也不矮。
    answers: [ni]
    explanation: 「既不……也不……」在兩個形容詞前面各放一個 **ni**。
  - id: coordination-basic-6
    type: cloze
    prompt: Clara habla francés ___ italiano.
    hint: 和
    translation: 克拉拉會說法文和義大利文。
    answers: [e]
    explanation: italiano 以 `i` 的音開頭，所以 y 要改成 **e**。
  - id: coordination-basic-7
    type: cloze
    prompt: Podemos viajar en septiembre ___ octubre.
    hint: 或
    translation: 我們可以在九月或十月去旅行。
    answers: [u]
    explanation: octubre 以 `o` 的音開頭，所以連接詞 o 要改成 **u**。
  - id: coordination-basic-8
    type: order
    translation: 我們沒有狗，也沒有貓。
    answers:
      - No tenemos perro ni gato.
      - No tenemos gato ni perro.
      - Perro no tenemos, ni gato.
      - Gato no tenemos, ni perro.
    explanation: no 放在動詞前面，兩個被否定的名詞用 **ni** 連接。
