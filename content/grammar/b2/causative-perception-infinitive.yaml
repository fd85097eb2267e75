id: causative-perception-infinitive
level: B2
position: 210
category: non-finite-forms
titleZh: 使役動詞與感官動詞 + 原形動詞
titleEs: Hacer, dejar, ver y oír + infinitivo
patterns:
  - 受格代名詞 + **hacer / dejar** + 原形動詞
  - 受格代名詞 + **ver / oír** + 原形動詞
points:
  - 中文的「讓」有兩個意思，西班牙文要分開：「使得、迫使」用 **hacer**，「允許、任由」用 **dejar**。Me **hizo salir** 是「他要我出去」，Me **dejó salir** 是「他准我出去」；兩者都直接接原形動詞，不加介系詞。
  - "**ver**、**oír** + 原形動詞表示看見或聽見某個動作發生：Te **oí llegar**（我聽見你回來）。若要強調動作正在進行，也可以接現在分詞：Te vi hablando con Ana。"
  - 做動作的人若是代名詞，要跟著 hacer、dejar、ver、oír，不接在後面的原形動詞上：**La** vi salir、**Déjame** pasar。若是指人的名詞，前面要加 a：Vi salir **a** Marta 或 Vi **a** Marta salir。
  - 第三人稱通常用 lo、la、los、las；原形動詞自己帶有直接受詞時，hacer 和 dejar 常改配 le、les。比較 **La** hice esperar（我讓她等）和 **Le** hice repetir la frase（我要她把句子再說一次）。
  - hacer 和 dejar 也可以接 que + 虛擬式：Deja **que hable**（讓他說）。肯定的 ver、oír 接 que 時則用陳述式：Vi **que salía**（我看到他正要出去）。
table:
  columns: [意思, 接原形動詞, 接 que 子句]
  rows:
    - [使得、迫使, "Me **hizo volver**.", Hizo que volviera.]
    - [允許, "Me **dejó entrar**.", Dejó que entrara.]
    - [看見, "Te **vi correr**.", Vi que corrías.]
    - [聽見, "Te **oí toser**.", Oí que tosías.]
examples:
  - es: Esta canción siempre me **hace pensar** en mi abuela.
    zh: 這首歌總是讓我想起奶奶。
  - es: En la aduana nos **hicieron abrir** todas las maletas.
    zh: 海關要我們把所有的行李箱都打開。
  - es: De pequeña, mis padres no me **dejaban ver** la tele por la noche.
    zh: 小時候，爸媽不讓我在晚上看電視。
  - es: "**Déjame terminar**, por favor."
    zh: 請讓我把話說完。
  - es: ¿**Habéis visto pasar** a un niño con una gorra roja?
    zh: 你們有沒有看到一個戴紅色鴨舌帽的小男孩經過？
  - es: Anoche **oí discutir** a los vecinos.
    zh: 昨晚我聽見鄰居吵架。
mistake:
  incorrect: La película era tan triste que me dejó llorar.
  correct: La película era tan triste que me hizo llorar.
  explanation: 「電影讓我哭了」的「讓」是「使得」，要用 **hacer**。dejar + 原形動詞是「允許」，me dejó llorar 會變成「電影准許我哭」。
exercises:
  - id: causative-perception-infinitive-1
    type: choice
    prompt: Tu hermano es muy gracioso y siempre nos ___ reír con sus chistes.
    translation: 你哥哥很風趣，總是講笑話逗我們笑。
    answer: hace
    distractors: [deja, pone]
    explanation: 引起某種反應用 **hacer** + 原形動詞。deja reír 是「允許我們笑」；poner 不能直接接原形動詞。
  - id: causative-perception-infinitive-2
    type: choice
    prompt: El vigilante no nos ___ entrar porque íbamos con el perro.
    translation: 因為我們帶著狗，警衛不准我們進去。
    answer: dejó
    distractors: [hizo, dejó de]
    explanation: 「准許」用 **dejar**，直接接原形動詞。hacer 是「要某人做」，沒有准許的意思；dejar de 是「停止做某事」。
  - id: causative-perception-infinitive-3
    type: choice
    prompt: Desde la ventana os vi ___ del taxi.
    translation: 我從窗戶看見你們下計程車。
    answer: bajar
    distractors: [a bajar, bajasteis]
    explanation: ver 後面直接接原形動詞 **bajar**，不加 a；變化後的 bajasteis 不能直接跟在 os vi 後面。
  - id: causative-perception-infinitive-4
    type: choice
    prompt: 「我聽見艾蓮娜唱歌」是 Oí cantar a Elena。把唱歌的人換成代名詞，應該怎麼說？
    answer: La oí cantar.
    distractors: [Oí cantarla., Oí la cantar.]
    explanation: 做動作的人是 oír 的受詞，代名詞放在 oí 前面：**La** oí cantar。cantarla 的 la 會變成被唱的歌；代名詞也不能單獨夾在兩個動詞中間。
  - id: causative-perception-infinitive-5
    type: cloze
    prompt: Ayer la profesora me ___ repetir la redacción, aunque yo no quería.
    hint: hacer 或 dejar，簡單過去式
    translation: 雖然我不願意，昨天老師還是要我重寫作文。
    answers: [hizo]
    explanation: 要求別人做不想做的事用 hacer；第三人稱單數的簡單過去式是 **hizo**。
  - id: causative-perception-infinitive-6
    type: cloze
    prompt: Anoche volví muy tarde, pero mis padres no me ___ abrir la puerta.
    hint: oír，簡單過去式
    translation: 昨晚我很晚才回家，不過爸媽沒聽見我開門。
    answers: [oyeron]
    explanation: oír 跟著主詞 mis padres 變化成 **oyeron**；開門的人由 me 表示，abrir 維持原形。
  - id: causative-perception-infinitive-7
    type: cloze
    prompt: Aquel día la niebla hizo que el avión ___ con dos horas de retraso.
    hint: salir
    translation: 那天的大霧使得班機晚了兩個小時起飛。
    answers: [saliera, saliese]
    explanation: hacer que 後面不接原形動詞，而是接虛擬式；事情發生在過去，所以用 **saliera** 或 **saliese**。
  - id: causative-perception-infinitive-8
    type: order
    translation: 別害我浪費時間。
    answers:
      - No me hagas perder el tiempo.
    explanation: 否定命令式的代名詞放在 no 和動詞之間，**hagas** 後面直接接原形動詞 perder。
