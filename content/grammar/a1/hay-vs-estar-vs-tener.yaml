id: hay-vs-estar-vs-tener
level: A1
position: 31
category: ser-estar
titleZh: 「有」與「在」：hay、estar、tener 的區別
titleEs: Hay, está o tiene
patterns:
  - En 地點 + **hay** + 不特定的人／物
  - 特定的人／物 + **está(n)** + en 地點
  - 擁有者 + **tener** + 擁有的人／物
points:
  - 中文的「有」對應兩個動詞：「某處有……」用沒有主詞的 **hay**，「某人有……」用隨主詞變化的 **tener**。比較：En la calle **hay** un coche 和 Ana **tiene** un coche。
  - 說「有沒有」用 **hay**；已經知道它存在，要說「在哪裡」用 **estar**：**Hay** un banco en la plaza（廣場上有一家銀行）、El banco **está** en la plaza（那家銀行在廣場上）。
  - 名詞前面的字是很好的線索：un、una、數字或沒有冠詞，通常配 **hay**；定冠詞、所有格、指示詞或專有名詞配 **estar**。所以找任何一間藥局時問 ¿Dónde **hay** una farmacia?，找特定那一間時問 ¿Dónde **está** la farmacia?
  - 說一個地方有哪些設施，兩種句型都可以：El hotel **tiene** piscina，或 En el hotel **hay** piscina。地方當主詞時用 tener；用 hay 時，地方前面要加 en。
table:
  columns: [動詞, 回答的問題, 例句]
  rows:
    - ["**hay**", 某處有什麼？, "**Hay** un gato en el jardín."]
    - ["**estar**", 在哪裡？, "El gato **está** en el jardín."]
    - ["**tener**", 誰有什麼？, "Eva **tiene** un gato."]
examples:
  - es: En mi barrio **hay** dos parques.
    zh: 我住的那一區有兩座公園。
  - es: El Museo del Prado **está** en Madrid.
    zh: 普拉多美術館在馬德里。
  - es: Nuestro piso **tiene** tres dormitorios y **está** en el centro.
    zh: 我們的公寓有三間臥室，位在市中心。
  - es: Perdone, ¿dónde **hay** una parada de taxis?
    zh: 不好意思，請問哪裡有計程車招呼站？
  - es: "**Tengo** un diccionario, pero **está** en casa."
    zh: 我有一本字典，可是放在家裡。
  - es: "**Hay** café en la cocina y las tazas **están** en el armario."
    zh: 廚房裡有咖啡，杯子在櫃子裡。
mistake:
  incorrect: En mi ciudad tiene un aeropuerto.
  correct: En mi ciudad hay un aeropuerto.
  explanation: 「有」不一定是 tener。en mi ciudad 是地點，不能當 tiene 的主詞，所以要用 **hay**；想用 tener 就得去掉 en：Mi ciudad **tiene** un aeropuerto。
exercises:
  - id: hay-vs-estar-vs-tener-1
    type: choice
    prompt: Mi hermana ___ dos hijos.
    translation: 我姊姊有兩個小孩。
    answer: tiene
    distractors: [hay, está]
    explanation: mi hermana 是主詞，「某人有」用 **tiene**；hay 不能有主詞，está 表示位置。
  - id: hay-vs-estar-vs-tener-2
    type: choice
    prompt: Tu móvil ___ en el sofá.
    translation: 你的手機在沙發上。
    answer: está
    distractors: [hay, tiene]
    explanation: tu móvil 是特定的東西，說它在哪裡用 **está**；hay 不配帶所有格的名詞，tiene 表示擁有。
  - id: hay-vs-estar-vs-tener-3
    type: choice
    prompt: Hoy no ___ gente en la playa.
    translation: 今天海灘上沒有人。
    answer: hay
    distractors: [está, tiene]
    explanation: 說某處有沒有人，而且 gente 前面沒有冠詞，用 **hay**；está 要配特定的人或物，tiene 則需要擁有者當主詞。
  - id: hay-vs-estar-vs-tener-4
    type: choice
    prompt: Este edificio no ___ ascensor.
    translation: 這棟大樓沒有電梯。
    answer: tiene
    distractors: [hay, está]
    explanation: este edificio 前面沒有 en，是句子的主詞，所以用 **tiene**；用 hay 必須說 En este edificio，está 則表示位置。
  - id: hay-vs-estar-vs-tener-5
    type: cloze
    prompt: En el cielo ___ una nube negra.
    hint: haber、estar 或 tener
    translation: 天上有一朵烏雲。
    answers: [hay]
    explanation: 句首是 en 加地點，後面是第一次提到的 una nube，所以用 **hay**。
  - id: hay-vs-estar-vs-tener-6
    type: cloze
    prompt: Mi marido y yo no ___ coche.
    hint: haber、estar 或 tener
    translation: 我和我先生沒有車。
    answers: [tenemos]
    explanation: 「某人有」用 tener；mi marido y yo 等於 nosotros，所以是 **tenemos**。
  - id: hay-vs-estar-vs-tener-7
    type: cloze
    prompt: En el pueblo hay dos bancos. Los dos ___ en la plaza.
    hint: haber、estar 或 tener
    translation: 鎮上有兩家銀行，兩家都在廣場上。
    answers: [están]
    explanation: 第一句用 hay 引出兩家銀行；第二句的 los dos 已經是特定的對象，說明位置要用複數的 **están**。
  - id: hay-vs-estar-vs-tener-8
    type: order
    translation: 你家有幾間浴室？
    answers:
      - ¿Cuántos baños tiene tu casa?
      - Tu casa, ¿cuántos baños tiene?
    explanation: tu casa 是主詞，所以動詞用 **tiene**，緊接在 cuántos baños 後面。
