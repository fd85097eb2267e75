id: por-vs-para-time-place
level: B1
position: 150
category: prepositions
titleZh: por 與 para：地點、期限、價格與觀點
titleEs: "Por y para: lugar, plazo, precio y opinión"
patterns:
  - "**por** + 路徑 / 大約的時間 / 價格"
  - "**para** + 目的地 / 期限"
  - "**para** + 人 + 看法"
points:
  - 談地點時，**para** 是前往的方向，**por** 是經過的地方：Voy **para** casa **por** el parque. por 也表示在某個範圍裡活動或大概的位置：pasear **por** la playa、**por** aquí（這附近）。
  - 談時間時，**para** 是期限或預定的時間：Lo necesito **para** el lunes. **por** 則是一天中的時段或大約的時節：**por** la tarde、**por** Navidad（聖誕節前後）。
  - 價格和交換都用 **por**，也就是「拿這個換那個」：Lo compré **por** diez euros. Cambié la falda **por** un pantalón. 但 costar 直接接金額，不加介系詞。
  - 表達觀點用 **para** 加人，相當於「對……來說、在……看來」：**Para** mí, es un error. **por** mí 則表示「我這邊沒意見」：**Por** mí, podéis empezar.
table:
  columns: [主題, por, para]
  rows:
    - [地點, 經過、一帶, 前往]
    - [時間, 時段、大約, 期限、預定]
    - [價格, 代價、交換, —]
    - [接 mí, 我沒意見, 在我看來]
examples:
  - es: Salgo ahora **para** la oficina, pero antes pasaré **por** el banco.
    zh: 我現在出發去辦公室，不過會先順路去一下銀行。
  - es: ¿Hay algún cajero **por** aquí?
    zh: 這附近有提款機嗎？
  - es: Tenéis que terminar la redacción **para** el jueves.
    zh: 你們最晚星期四要把作文寫完。
  - es: Mi hermano siempre vuelve al pueblo **por** estas fechas.
    zh: 我哥總是在每年差不多這個時候回鄉下。
  - es: Compré esta bicicleta de segunda mano **por** sesenta euros.
    zh: 我花六十歐元買了這輛二手腳踏車。
  - es: "**Para** mis padres, la salud es más importante que el dinero."
    zh: 在我爸媽看來，健康比金錢重要。
mistake:
  incorrect: Vendí mi ordenador para trescientos euros.
  correct: Vendí mi ordenador por trescientos euros.
  explanation: 三百歐元是用電腦換來的金額，不是目的；中文的「以多少錢買或賣」要用 **por**。
exercises:
  - id: por-vs-para-time-place-1
    type: choice
    prompt: El gato ha entrado ___ la ventana.
    translation: 貓從窗戶進來了。
    answer: por
    distractors: [para, a]
    explanation: 窗戶是貓通過的地方，所以用 **por**；para 和 a 都會把窗戶變成目的地。
  - id: por-vs-para-time-place-2
    type: choice
    prompt: Estos deberes son ___ mañana.
    translation: 這些作業明天要交。
    answer: para
    distractors: [por, desde]
    explanation: 明天是繳交期限，用 **para**；por 不能表示期限，desde 則是時間的起點。
  - id: por-vs-para-time-place-3
    type: choice
    prompt: Quería cambiar esta camiseta ___ otra más grande.
    translation: 我想把這件上衣換成大一點的。
    answer: por
    distractors: [para, de]
    explanation: 拿一樣東西換另一樣，用 cambiar algo **por** algo；para 不表示交換，de 也不能帶出換到的東西。
  - id: por-vs-para-time-place-4
    type: choice
    prompt: 這班火車開往塞維亞，中途經過哥多華。哪一句符合這個意思？
    answer: Este tren va para Sevilla por Córdoba.
    distractors: [Este tren va por Sevilla para Córdoba., Este tren va de Sevilla para Córdoba.]
    explanation: 目的地用 **para** Sevilla，經過的地方用 **por** Córdoba；說 para Córdoba 就把哥多華變成目的地，塞維亞反而成了中途站或起點。
  - id: por-vs-para-time-place-5
    type: cloze
    prompt: He pagado solo quince euros ___ estos zapatos.
    hint: por 或 para
    translation: 這雙鞋我只付了十五歐元。
    answers: [por]
    explanation: 付錢換取東西是一種交換，所以用 pagar 加金額再加 **por**。
  - id: por-vs-para-time-place-6
    type: cloze
    prompt: A ti te encanta esa novela, pero ___ mí es demasiado larga.
    hint: por 或 para
    translation: 你很喜歡那本小說，但在我看來它太長了。
    answers: [para]
    explanation: 表達個人看法用 **para** mí；por mí 是「我沒意見」。
  - id: por-vs-para-time-place-7
    type: cloze
    prompt: No sé dónde vive Rosa exactamente; creo que vive ___ el centro.
    hint: por 或 para
    translation: 我不知道蘿莎確切住在哪裡，好像是在市中心一帶。
    answers: [por]
    explanation: 說的是大概的位置，不是移動的方向，所以用 **por** el centro。
  - id: por-vs-para-time-place-8
    type: order
    translation: 我最晚星期六需要這套西裝。（以動詞開頭）
    answers:
      - Necesito este traje para el sábado.
      - Necesito para el sábado este traje.
    explanation: 期限用 **para** 帶出，星期前面要加冠詞：para el sábado。
