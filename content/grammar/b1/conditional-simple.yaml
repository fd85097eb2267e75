id: conditional-simple
level: B1
position: 117
category: indicative
titleZh: 簡單條件式：禮貌與建議
titleEs: "El condicional simple: cortesía y consejo"
patterns:
  - "**podrías / te importaría** + 原形動詞"
  - me + **gustaría** + 原形動詞
  - Yo que tú, + **簡單條件式**
points:
  - 在完整的原形動詞後面加上 **-ía、-ías、-ía、-íamos、-íais、-ían**，就是簡單條件式。三類動詞的字尾相同，每個人稱都有重音符號：**hablaría**、**comería**、**viviría**。
  - 不規則動詞的字根和簡單未來式完全一樣：**tendría**、**pondría**、**saldría**、**vendría**、**podría**、**sabría**、**querría**、**habría**、**haría**、**diría**。
  - 中文靠「請問」、「麻煩」表示客氣，西班牙文還會改變動詞：¿**Podría** ayudarme? 比 ¿Puede ayudarme? 更委婉。¿Te **importaría** esperar?（你介意等一下嗎？）也是常用的請求句型。
  - 給建議時，可以說 Yo que tú 或 Yo en tu lugar（如果我是你），後面的動詞用第一人稱：Yo que tú, **iría** al médico. 也可以直接說 **Tendrías** que ir al médico.
  - 委婉地說出願望，用 me **gustaría** 或 me **encantaría** 加原形動詞。Me gusta viajar. 是「我喜歡旅行」，Me **gustaría** viajar. 則是「我想去旅行」。
table:
  columns: [人稱, hablar, poder, hacer]
  rows:
    - [yo, "**hablaría**", "**podría**", "**haría**"]
    - [tú, "**hablarías**", "**podrías**", "**harías**"]
    - [él / ella / usted, "**hablaría**", "**podría**", "**haría**"]
    - [nosotros, "**hablaríamos**", "**podríamos**", "**haríamos**"]
    - [vosotros, "**hablaríais**", "**podríais**", "**haríais**"]
    - [ellos / ellas / ustedes, "**hablarían**", "**podrían**", "**harían**"]
examples:
  - es: Perdone, ¿**podría** hablar un poco más despacio?
    zh: 不好意思，可以請您說慢一點嗎？
  - es: ¿Os **importaría** bajar la música?
    zh: 可以麻煩你們把音樂關小聲一點嗎？
  - es: Nos **gustaría** reservar una mesa para cuatro.
    zh: 我們想訂四個人的位子。
  - es: Yo que tú, **cogería** el metro, porque a esta hora hay mucho tráfico.
    zh: 如果我是你，我會搭捷運，因為這個時間車很多。
  - es: Me han ofrecido un trabajo en Bilbao. ¿Tú qué **harías** en mi lugar?
    zh: 有人找我去畢爾包工作。如果你是我，你會怎麼做？
  - es: "**Tendrías** que dormir más y tomar menos café."
    zh: 你應該多睡一點，少喝點咖啡。
mistake:
  incorrect: Yo que tú, hablarías con el jefe.
  correct: Yo que tú, hablaría con el jefe.
  explanation: 建議雖然是給「你」的，句子的意思卻是「如果我是你，我會……」。主詞是 yo，所以要用 **hablaría**。
exercises:
  - id: conditional-simple-1
    type: choice
    prompt: Algún día me ___ hacer el Camino de Santiago.
    translation: 我希望有一天能去走聖雅各朝聖之路。
    answer: gustaría
    distractors: [gustarían, gustarías]
    explanation: 主詞是原形動詞 hacer，視為第三人稱單數，所以用 **gustaría**；gustarían 要配複數主詞，gustarías 的主詞則是 tú。
  - id: conditional-simple-2
    type: choice
    prompt: Perdone, ¿le ___ cambiarme el asiento?
    translation: 不好意思，您介意跟我換個座位嗎？
    answer: importaría
    distractors: [importarías, ha importado]
    explanation: 客氣地提出請求用 ¿le **importaría**...?，主詞是後面的原形動詞。importarías 的人稱不對；ha importado 問的是已經發生的事。
  - id: conditional-simple-3
    type: choice
    prompt: Yo en tu lugar no ___ ese coche tan viejo.
    translation: 如果我是你，就不會買那輛那麼舊的車。
    answer: compraría
    distractors: [comprarías, compraré]
    explanation: Yo en tu lugar 是站在對方的立場假想，動詞用第一人稱的條件式 **compraría**。comprarías 和主詞 yo 不一致；compraré 說的是自己將來真的要做的事。
  - id: conditional-simple-4
    type: choice
    prompt: 哪一個是 querer 的簡單條件式？
    answer: querríamos
    distractors: [queríamos, querremos]
    explanation: 條件式是字根 querr- 加上 -íamos，也就是 **querríamos**。queríamos 只有一個 `r`，是未完成過去式；querremos 是簡單未來式。
  - id: conditional-simple-5
    type: cloze
    prompt: Gracias por la invitación. Nos ___ ir, pero ese día trabajamos.
    hint: encantar，簡單條件式
    translation: 謝謝你的邀請。我們很想去，可是那天要上班。
    answers: [encantaría]
    explanation: encantar 的句型和 gustar 相同，主詞是原形動詞 ir，不是「我們」，所以用 **encantaría**。
  - id: conditional-simple-6
    type: cloze
    prompt: Chicos, ¿___ ayudarme a subir estas cajas?
    hint: poder，vosotros，簡單條件式
    translation: 各位，可以麻煩你們幫我把這些箱子搬上去嗎？
    answers: [podríais]
    explanation: poder 的字根是 podr-，加上 vosotros 的字尾 -íais，就是 **podríais**。
  - id: conditional-simple-7
    type: cloze
    prompt: Yo que tú, le ___ la verdad a Marta.
    hint: decir，簡單條件式
    translation: 如果我是你，我會跟瑪塔說實話。
    answers: [diría]
    explanation: decir 的條件式字根是 dir-；Yo que tú 後面用第一人稱，所以是 **diría**。
  - id: conditional-simple-8
    type: order
    translation: 可以麻煩您給我一杯水嗎？
    answers:
      - ¿Podría traerme un vaso de agua?
    explanation: 客氣的請求以 **podría** 開頭，後面接原形動詞 traerme，最後說出想要的東西。
