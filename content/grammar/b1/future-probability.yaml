id: future-probability
level: B1
position: 115
category: indicative
titleZh: 用未來式推測現況
titleEs: El futuro de probabilidad
patterns:
  - "**será / estará / tendrá** + 推測的內容"
  - "**estará** + 現在分詞"
  - 疑問詞 + **簡單未來式**
points:
  - 簡單未來式不一定指未來，也能推測現在的情況。確定時說 Está en casa（他在家）；只是猜想就說 **Estará** en casa（他大概在家吧）。
  - 中文要加「大概」、「應該」或「吧」，西班牙文只靠動詞字尾就能表達。這種用法最常見於 ser、estar、tener、haber；估計數字時常搭配 unos、unas：**Tendrá** unos treinta años（他大概三十歲左右）。
  - 推測此刻正在進行的動作，通常用 estar 的未來式加現在分詞：**Estará durmiendo**（他大概在睡覺）。只說 Dormirá，容易被理解成「他之後會睡」。
  - 用在問句裡表示納悶，不一定期待對方知道答案，相當於「會是……呢」、「不知道……」：¿Quién **será**?（會是誰呢？）
  - 是預測未來還是推測現況，要看上下文和時間詞。比較 Mañana **estará** en Madrid（他明天會在馬德里）和 Ahora **estará** en Madrid（他現在大概在馬德里）。
table:
  columns: [話題, 確定, 推測]
  rows:
    - [鐘點, Son las dos., "**Serán** las dos."]
    - [位置, Está en clase., "**Estará** en clase."]
    - [感覺, Tiene frío., "**Tendrá** frío."]
    - [有無, Hay cola., "**Habrá** cola."]
    - [進行中, Está comiendo., "**Estará** comiendo."]
examples:
  - es: —¿Qué hora es? —No sé, **serán** las cuatro y media.
    zh: 「現在幾點？」「不知道，大概四點半吧。」
  - es: El bebé no deja de llorar. **Tendrá** hambre.
    zh: 寶寶哭個不停，大概是餓了。
  - es: ¿Dónde **estarán** mis gafas? No las encuentro.
    zh: 我的眼鏡會在哪裡呢？我找不到。
  - es: Laura no coge el teléfono; **estará conduciendo**.
    zh: 蘿拉沒接電話，應該是在開車吧。
  - es: ¡Qué piso tan bonito! ¿Cuánto **costará**?
    zh: 這間公寓真漂亮！不知道要多少錢？
  - es: Pasad, pasad. **Estaréis** cansados después del viaje.
    zh: 快進來，快進來。這一趟下來，你們應該累了吧。
mistake:
  incorrect: No sé dónde está Pedro; será en la biblioteca.
  correct: No sé dónde está Pedro; estará en la biblioteca.
  explanation: 別把「大概是」一律翻成 será。先想確定時用哪個動詞，再把它改成未來式：人在哪裡用 está，推測時就用 **estará**。
exercises:
  - id: future-probability-1
    type: choice
    prompt: —¿Cuántos años tiene el nuevo profesor? —No lo sé, ___ unos cuarenta.
    translation: 「新來的老師幾歲？」「不知道，大概四十歲左右吧。」
    answer: tendrá
    distractors: [estará, tuvo]
    explanation: 年齡用 tener，推測現在的年齡就用未來式 **tendrá**；estará 不能直接接歲數，tuvo 說的是過去。
  - id: future-probability-2
    type: choice
    prompt: —¿Dónde está el gato? —Ni idea, ___ debajo de la cama.
    translation: 「貓在哪裡？」「不曉得，大概在床底下吧。」
    answer: estará
    distractors: [habrá, estuvo]
    explanation: 推測那隻貓現在的位置，用 **estará**；habrá 是「大概有」，不能說明特定對象在哪裡，estuvo 說的是過去。
  - id: future-probability-3
    type: choice
    prompt: 哪一句是在推測現在的情況？
    answer: No veo a Eva; estará en el baño.
    distractors:
      - El lunes que viene Eva estará en Roma.
      - Eva está en el baño; acabo de verla.
    explanation: 現在沒看到人，所以用 **estará** 猜她在哪裡。有 el lunes que viene 的句子談的是未來；用 está 的句子則是親眼確認過的事實。
  - id: future-probability-4
    type: choice
    prompt: —¿Qué es ese ruido? —Los vecinos ___ los muebles.
    translation: 「那是什麼聲音？」「鄰居大概正在搬動家具吧。」
    answer: estarán moviendo
    distractors: [serán moviendo, estuvieron moviendo]
    explanation: 推測此刻正在進行的動作，用 **estarán moviendo**；ser 不能構成進行式，estuvieron moviendo 是過去已結束的活動。
  - id: future-probability-5
    type: cloze
    prompt: No llevo reloj, pero ___ las ocho, más o menos.
    hint: ser（用一個字表示推測）
    translation: 我沒戴手錶，不過現在大概八點左右吧。
    answers: [serán]
    explanation: 確定時說 son las ocho，推測時改成未來式，同樣用複數：**serán**。
  - id: future-probability-6
    type: cloze
    prompt: —¿Por qué va tanta gente hacia el estadio? —No sé, ___ un partido.
    hint: haber（用一個字表示推測）
    translation: 「為什麼這麼多人往體育場走？」「不知道，大概有比賽吧。」
    answers: [habrá]
    explanation: 「大概有」是把 hay 改成未來式 **habrá**。
  - id: future-probability-7
    type: cloze
    prompt: Tú llevas años viviendo aquí, así que ___ dónde hay una farmacia, ¿no?
    hint: saber（用一個字表示推測）
    translation: 你在這裡住了好多年，應該知道哪裡有藥局吧？
    answers: [sabrás]
    explanation: 根據對方住了很久，推測他現在知道，用未來式 **sabrás**；這裡不是「以後會知道」。
  - id: future-probability-8
    type: order
    translation: 不知道我爸媽正在做什麼？
    answers:
      - ¿Qué estarán haciendo mis padres?
      - Mis padres, ¿qué estarán haciendo?
      - ¿Qué estarán mis padres haciendo?
    explanation: 疑問詞 qué 後面接 **estarán haciendo**，表示納悶他們此刻在做什麼；主詞通常放在最後。
