id: periphrases-gradual
level: B2
position: 214
category: periphrases
titleZh: 漸進與最終結果：ir、venir、acabar + 現在分詞
titleEs: Ir, venir y acabar + gerundio
patterns:
  - "**ir** + 現在分詞 + (poco a poco)"
  - "**venir** + 現在分詞 + (desde…)"
  - "**acabar** + 現在分詞"
points:
  - "**ir** + 現在分詞表示一步一步地進展，相當於「漸漸、陸續」，常搭配 poco a poco：**Voy entendiendo** la gramática（我漸漸懂文法了）。用在命令式時，常是「先開始做」的意思：**Ve poniendo** la mesa（你先擺餐具）。"
  - "**venir** + 現在分詞表示從過去一路持續或反覆到現在，很像中文的「……以來一直」：Lo **vengo diciendo** desde enero（我從一月以來就一直這麼說）。llevar 通常要說出持續多久，venir 則不一定。"
  - "**acabar** + 現在分詞表示經過一番過程後的結局，常和原先的打算不同，相當於「最後還是、到頭來」：**Acabó aceptando**（他最後還是接受了）。也可以說 terminó aceptando 或 acabó por aceptar，但別和表示「剛剛」的 acabar de 混淆。"
  - 在這些句型裡，ir 和 venir 不表示真正的來去，人稱與時態都由第一個動詞表示。代名詞可以放在變化後的動詞前面，也可以接在現在分詞後面並加上重音符號：**Me voy acostumbrando** 或 **Voy acostumbrándome**。
table:
  columns: [著眼點, 例子, 中文]
  rows:
    - [正在進行, está subiendo, 正在上漲]
    - [逐步發展, "**va subiendo**", 漸漸上漲]
    - [從過去到現在, "**viene subiendo**", 一路漲到現在]
    - [最終結果, "**acabó subiendo**", 最後還是漲了]
examples:
  - es: Poco a poco **me voy acostumbrando** a cenar a las diez.
    zh: 我漸漸習慣十點吃晚餐了。
  - es: "**Id pidiendo** las bebidas, que llego en cinco minutos."
    zh: 你們先點飲料，我五分鐘後就到。
  - es: Los científicos **vienen advirtiendo** de este peligro desde hace décadas.
    zh: 數十年來，科學家一直在提醒大家注意這個危險。
  - es: Últimamente **vengo notando** que duermes mal.
    zh: 這陣子我一直覺得你睡得不好。
  - es: Íbamos a salir, pero **acabamos viendo** una película en casa.
    zh: 我們本來要出門，最後卻在家看電影。
  - es: Si sigues jugando con el mando, lo **acabarás rompiendo**.
    zh: 你再繼續玩遙控器，遲早會把它弄壞。
mistake:
  incorrect: Solo iba a mirar, pero acabé comprar un abrigo.
  correct: Solo iba a mirar, pero acabé comprando un abrigo.
  explanation: 中文的「最後還是買了」不必改變動詞的形式，西班牙文的 acabar 卻不能直接接原形動詞。表示結局要用現在分詞：**acabé comprando**。
exercises:
  - id: periphrases-gradual-1
    type: choice
    prompt: Gracias al tratamiento, mi abuelo va ___ poco a poco.
    translation: 多虧了治療，我爺爺正一點一點地好轉。
    answer: mejorando
    distractors: [mejorado, mejorar]
    explanation: 逐步的變化用 ir + 現在分詞：va **mejorando**。過去分詞 mejorado 不能表示進展；ir 也不能直接接原形動詞。
  - id: periphrases-gradual-2
    type: choice
    prompt: Al principio se llevaban fatal, pero ___ casándose.
    translation: 他們起初處得很差，最後卻結婚了。
    answer: acabaron
    distractors: [vinieron, siguieron]
    explanation: 出乎意料的結局用 **acabar** + 現在分詞。venir 表示一路反覆到現在，seguir 表示繼續，都不能表示最後的結果。
  - id: periphrases-gradual-3
    type: choice
    prompt: Esta feria se ___ celebrando desde hace más de un siglo.
    translation: 一百多年來，這個市集一直持續舉辦。
    answer: viene
    distractors: [acaba, vuelve]
    explanation: 從過去延續到現在，用 **venir** + 現在分詞。acabar 表示結局，和 desde hace 不合；表示「再次」的 volver 要接 a + 原形動詞。
  - id: periphrases-gradual-4
    type: choice
    prompt: 你還在找鑰匙，於是對家人說 Id bajando。這句話是什麼意思？
    answer: 請他們先下樓
    distractors: [請他們最後再下樓, 問他們是否下樓了]
    explanation: ir 的命令式加現在分詞表示「先開始做」，**Id bajando** 就是「你們先下去」。它沒有「最後才做」的意思，也不是問句。
  - id: periphrases-gradual-5
    type: cloze
    prompt: Con los años, la población del pueblo ha ido ___.
    hint: disminuir
    translation: 這些年來，村子的人口逐漸減少。
    answers: [disminuyendo]
    explanation: ha ido 後面接現在分詞，表示逐步的變化；-uir 結尾的動詞要用 -yendo，寫成 **disminuyendo**。
  - id: periphrases-gradual-6
    type: cloze
    prompt: Aquella noche los invitados se ___ marchando uno a uno.
    hint: ir 或 venir，簡單過去式
    translation: 那天晚上，客人一個接一個陸續離開了。
    answers: [fueron]
    explanation: 「陸續」用 ir + 現在分詞；主詞是 los invitados，簡單過去式為 **fueron**。
  - id: periphrases-gradual-7
    type: cloze
    prompt: Vine a Madrid solo para tres meses y acabé ___ diez años.
    hint: quedarse，填一個字
    translation: 我來馬德里原本只打算待三個月，結果一待就是十年。
    answers: [quedándome]
    explanation: acabar 接現在分詞表示結局。反身代名詞配合主詞改成 me，接在現在分詞後面時要加重音符號：**quedándome**。
  - id: periphrases-gradual-8
    type: order
    translation: 你到頭來還是會告訴我真相的。
    answers:
      - Acabarás diciéndome la verdad.
    explanation: "**acabarás** 後面接現在分詞 diciéndome，預測最後的結果；受詞 la verdad 放在最後。"
