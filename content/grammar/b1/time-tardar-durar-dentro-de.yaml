id: time-tardar-durar-dentro-de
level: B1
position: 111
category: time-expressions
titleZh: 花多久與多久以後：tardar、durar、dentro de、al cabo de
titleEs: Tardar, durar, dentro de y al cabo de
patterns:
  - "**tardar** + 一段時間 + **en** + 原形動詞"
  - 活動或物品 + **durar** + 一段時間
  - "**dentro de / al cabo de** + 一段時間"
points:
  - "**tardar** 是「花多久才完成或抵達」，主詞通常是人或交通工具，要做的事用 en 加原形動詞帶出：**Tardo** diez minutos **en** ducharme（我洗澡要花十分鐘）。這種「花時間」不用 gastar。"
  - "**durar** 是「從頭到尾持續多久」，主詞通常是電影、課程、旅程等活動：El viaje **dura** dos horas（車程是兩小時）。主詞是物品時，表示能用多久：La batería **dura** un día（電池可以撐一天）。"
  - "**dentro de** 加一段時間，是從現在算起的「多久以後」：Vuelvo **dentro de** una hora（我一小時後回來）。別照字面理解成「一小時之內」，那要說 en menos de una hora。"
  - "**al cabo de** 是從另一個時間點算起的「過了多久」，常用來敘述往事：Se fue y volvió **al cabo de** una hora（他走了，過了一小時又回來）。也可以說 una hora después。"
table:
  columns: [說法, 意思, 判斷方式]
  rows:
    - ["**tardar**", 花多久, 主詞多是人或交通工具]
    - ["**durar**", 持續多久, 主詞多是活動或物品]
    - ["**dentro de**", 多久以後, 從現在算起]
    - ["**al cabo de**", 過了多久, 從另一個時間點算起]
examples:
  - es: ¿Cuánto **tardas en** llegar al trabajo?
    zh: 你去上班要花多久時間？
  - es: El autobús **tarda** media hora más que el tren.
    zh: 搭客運比搭火車多花半個小時。
  - es: La reunión de ayer **duró** casi tres horas.
    zh: 昨天的會開了將近三個小時。
  - es: Estas botas me **han durado** ocho años.
    zh: 這雙靴子我穿了八年。
  - es: Corred, que la tienda cierra **dentro de** diez minutos.
    zh: 你們快一點，那家店再十分鐘就要關了。
  - es: Se conocieron en Granada y, **al cabo de** dos años, se casaron.
    zh: 他們在格拉納達認識，兩年後就結婚了。
mistake:
  incorrect: Gasto veinte minutos para llegar a la universidad.
  correct: Tardo veinte minutos en llegar a la universidad.
  explanation: 中文的「花錢」和「花時間」用同一個動詞，但 gastar 主要用於金錢或消耗的東西。說做一件事需要多久，要用 **tardar**，介系詞是 **en**。
exercises:
  - id: time-tardar-durar-dentro-de-1
    type: choice
    prompt: La película ___ dos horas y cuarto.
    translation: 這部電影片長兩小時十五分鐘。
    answer: dura
    distractors: [tarda, gasta]
    explanation: 電影從頭到尾的長度用 **dura**；tarda 是花多久才完成或抵達，gasta 是花錢或消耗東西。
  - id: time-tardar-durar-dentro-de-2
    type: choice
    prompt: Tardamos una semana ___ pintar el piso.
    translation: 我們花了一個星期才把公寓粉刷完。
    answer: en
    distractors: [de, por]
    explanation: tardar 用 **en** 帶出要完成的事，de 和 por 都不是這個句型的介系詞。
  - id: time-tardar-durar-dentro-de-3
    type: choice
    prompt: No puedo hablar ahora; te llamo ___ cinco minutos.
    translation: 我現在不方便講話，五分鐘後打給你。
    answer: dentro de
    distractors: [desde hace, hace]
    explanation: 從現在算起的五分鐘後用 **dentro de**；hace 是「五分鐘前」，desde hace 是「從五分鐘前到現在」。
  - id: time-tardar-durar-dentro-de-4
    type: choice
    prompt: Abrieron el restaurante en 2010 y lo cerraron ___ seis meses.
    translation: 他們在二〇一〇年開了那家餐廳，六個月後就收掉了。
    answer: al cabo de
    distractors: [dentro de, desde hace]
    explanation: 從過去開店的時間算起，用 **al cabo de**；表示「多久以後」的 dentro de 要從現在算起，desde hace 則表示持續到現在。
  - id: time-tardar-durar-dentro-de-5
    type: cloze
    prompt: Estoy nerviosa porque tengo el examen ___ de tres días.
    hint: ……以後（從現在算起）
    translation: 我很緊張，因為再過三天就要考試了。
    answers: [dentro]
    explanation: 從說話的此刻往後算，用 **dentro** de，不要把「三天後」直譯成 después de tres días。
  - id: time-tardar-durar-dentro-de-6
    type: cloze
    prompt: Ayer había mucho tráfico y el taxi ___ una hora en llegar.
    hint: tardar 或 durar
    translation: 昨天車很多，計程車花了一個小時才到。
    answers: [tardó]
    explanation: 交通工具花多久才抵達用 tardar；這是昨天已經結束的事，所以用 **tardó**。
  - id: time-tardar-durar-dentro-de-7
    type: cloze
    prompt: El año pasado, las fiestas del pueblo ___ cinco días.
    hint: tardar 或 durar
    translation: 去年鎮上的慶典持續了五天。
    answers: [duraron]
    explanation: 活動的長度用 durar；主詞 las fiestas 是複數，而且慶典已經結束，所以用 **duraron**。
  - id: time-tardar-durar-dentro-de-8
    type: order
    translation: 我花了兩個小時才睡著。
    answers:
      - Tardé dos horas en dormirme.
      - Tardé en dormirme dos horas.
      - Dos horas tardé en dormirme.
      - En dormirme tardé dos horas.
    explanation: 最常見的語序是 **tardé** 先接花掉的時間，再用 **en** 帶出原形動詞。
