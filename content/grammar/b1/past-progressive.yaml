id: past-progressive
level: B1
position: 106
category: periphrases
titleZh: 過去的進行式：estaba、estuve、he estado
titleEs: Estaba, estuve y he estado + gerundio
patterns:
  - "**estaba** + 現在分詞 + cuando + 事件"
  - "**estuve / he estado** + 現在分詞 + 一段時間"
points:
  - "**estaba** 加現在分詞表示過去某一刻「正在」做的事，不交代何時結束，常當作另一件事的背景：**Estaba cenando** cuando llamaste（你打來時我正在吃晚餐）。"
  - "**estuve** 加現在分詞表示活動持續一段時間後結束了，相當於「做了多久」或「那段時間一直在做」。常搭配 dos horas、toda la tarde、hasta las diez：Ayer **estuve leyendo** toda la tarde（我昨天看了一下午的書）。"
  - "**he estado** 加現在分詞同樣強調持續，但時段和現在相連，如 hoy、esta semana、últimamente。活動可能已經結束，也可能還在繼續：Hoy **he estado limpiando** la casa（我今天都在打掃家裡）。"
  - 中文的「著」不一定對應進行式。描述穿著、擁有等狀態，或說正在前往某處時，直接用未完成過去式：**Llevaba** gafas（他戴著眼鏡）、**Iba** al trabajo（他在上班途中）。
table:
  columns: [人稱, 當時正在, 持續後結束, 與現在相連]
  rows:
    - [yo, estaba, estuve, he estado]
    - [tú, estabas, estuviste, has estado]
    - [él / ella / usted, estaba, estuvo, ha estado]
    - [nosotros, estábamos, estuvimos, hemos estado]
    - [vosotros, estabais, estuvisteis, habéis estado]
    - [ellos / ellas / ustedes, estaban, estuvieron, han estado]
examples:
  - es: No oí el timbre porque me **estaba duchando**.
    zh: 我沒聽到門鈴，因為當時正在洗澡。
  - es: ¿Qué **estabais haciendo** cuando empezó el terremoto?
    zh: 地震發生的時候，你們正在做什麼？
  - es: El sábado **estuvimos pintando** el salón hasta las nueve.
    zh: 星期六我們一直在粉刷客廳，刷到九點。
  - es: Mi hermano **estuvo viajando** por Asia durante seis meses.
    zh: 我哥哥在亞洲旅行了六個月。
  - es: Esta semana **he estado buscando** piso.
    zh: 我這個星期一直在找房子。
  - es: Tienes los ojos rojos. ¿**Has estado llorando**?
    zh: 你的眼睛紅紅的，剛才在哭嗎？
mistake:
  incorrect: Ayer estaba estudiando cinco horas.
  correct: Ayer estuve estudiando cinco horas.
  explanation: 想到「一直在念書」就容易用 estaba，但 cinco horas 是整段活動從開始到結束的長度，要用 **estuve estudiando**。
exercises:
  - id: past-progressive-1
    type: choice
    prompt: Cuando entré en la cocina, mi padre ___ haciendo una tortilla.
    translation: 我走進廚房時，爸爸正在做馬鈴薯烘蛋。
    answer: estaba
    distractors: [estuvo, ha estado]
    explanation: 走進廚房的那一刻，動作正進行到一半，用 **estaba**；estuvo 和 ha estado 說的是一整段活動，不能當那一刻的背景。
  - id: past-progressive-2
    type: choice
    prompt: El domingo pasado ___ jugando al tenis tres horas y luego fuimos a comer.
    translation: 上星期日我們打了三個小時的網球，然後去吃午餐。
    answer: estuvimos
    distractors: [estábamos, estamos]
    explanation: 活動持續三個小時後結束，用 **estuvimos**；estábamos 不交代終點，和活動的總長度不合，estamos 則是現在正在打。
  - id: past-progressive-3
    type: choice
    prompt: ¡Por fin llegas! Te ___ esperando desde las cuatro hasta ahora mismo.
    translation: 你總算來了！我從四點一直等你等到現在。
    answer: he estado
    distractors: [has estado, he sido]
    explanation: 「我」的等待一直延續到現在，用 **he estado** esperando；has estado 的主詞是「你」，而句中的 te 只是受詞；ser 不能構成進行式。
  - id: past-progressive-4
    type: choice
    prompt: Cuando vi a Lucía en la fiesta, ___ un vestido azul.
    translation: 我在派對上看到露西亞時，她穿著一件藍色洋裝。
    answer: llevaba
    distractors: [estuvo llevando, ha estado llevando]
    explanation: 「穿著」是當時的狀態，直接用未完成過去式 **llevaba**；estuvo llevando 和 ha estado llevando 指持續了一段時間，不能描述看到她那一刻的樣子。
  - id: past-progressive-5
    type: cloze
    prompt: Los niños estaban ___ cuando volvimos del cine.
    hint: dormir
    translation: 我們看完電影回來時，孩子們正在睡覺。
    answers: [durmiendo, dormidos]
    explanation: estaban 加現在分詞表示當時正在做的事，dormir 的現在分詞是 **durmiendo**。也可以用 dormidos 描述睡著的狀態，不過那不是進行式。
  - id: past-progressive-6
    type: cloze
    prompt: Anoche los vecinos ___ cantando desde las diez hasta las dos.
    hint: estar
    translation: 昨晚鄰居從十點一直唱歌唱到兩點。
    answers: [estuvieron]
    explanation: 句中說出了起點和終點，而且 anoche 是已經結束的時段，所以用 **estuvieron**。
  - id: past-progressive-7
    type: cloze
    prompt: Últimamente habéis ___ demasiado; necesitáis unas vacaciones.
    hint: estar + trabajar
    translation: 你們最近一直工作過度，需要放個假。
    answers: [estado trabajando]
    explanation: últimamente 與現在相連。habéis 後面先接過去分詞，再接現在分詞：habéis **estado trabajando**。
  - id: past-progressive-8
    type: order
    translation: 我們當時正在等公車。
    answers:
      - Estábamos esperando el autobús.
    explanation: "**estábamos esperando** 表示當時正在等，受詞 el autobús 接在現在分詞後面。"
