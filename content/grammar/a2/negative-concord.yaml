id: negative-concord
level: A2
position: 70
category: sentence-structure
titleZh: 否定詞的位置與雙重否定
titleEs: "La doble negación: no viene nunca, nunca viene"
patterns:
  - "**no** + 動詞 + **nunca / nadie / nada**"
  - "**nunca / nadie / tampoco** + 動詞"
  - "**no** + 動詞 + **ni** 甲 + **ni** 乙"
points:
  - nunca、nadie、nada、tampoco 放在動詞後面時，動詞前面一定還要有一個否定詞，通常是 **no**：Luis **no** viene **nunca**。
  - 這些否定詞移到動詞前面時，就不能再加 no：Luis **nunca** viene。兩種語序的意思相同。
  - 中文的雙重否定會變成肯定（「沒有人不來」就是大家都來），西班牙文卻不會「負負得正」：**No** viene **nadie** 仍然是「沒有人來」。
  - 一個句子可以有好幾個否定詞，只要其中一個在動詞前面就行。中文否定句裡的「任何東西、任何人」要說 nada、nadie：**Nunca** habla con **nadie**。
  - 「既不……也不……」用 **ni** 連接。放在動詞後面時，動詞前面同樣要有否定詞，第一個 ni 則可以省略：**No** bebo (**ni**) vino **ni** cerveza。
table:
  columns: [意思, 在動詞後：加 no, 在動詞前：不加 no]
  rows:
    - [從不, "**No** fumo **nunca**.", "**Nunca** fumo."]
    - [沒有人, "**No** llama **nadie**.", "**Nadie** llama."]
    - [什麼都不, "**No** funciona **nada**.", "**Nada** funciona."]
    - [也不, "**No** voy **tampoco**.", "**Tampoco** voy."]
examples:
  - es: Mi abuelo **no** coge **nunca** el ascensor.
    zh: 我爺爺從來不搭電梯。
  - es: "**Nunca** cenamos antes de las nueve."
    zh: 我們從來不在九點以前吃晚餐。
  - es: ¿Por qué **no** contesta **nadie**?
    zh: 為什麼沒有人回答？
  - es: Yo **tampoco** entiendo **nada**.
    zh: 我也什麼都聽不懂。
  - es: En las reuniones **nadie** dice **nunca nada**.
    zh: 開會的時候，從來都沒有人發言。
  - es: El piso **no** tiene **ni** lavadora **ni** calefacción.
    zh: 這間公寓既沒有洗衣機，也沒有暖氣。
mistake:
  incorrect: Nunca no bebo café.
  correct: Nunca bebo café.
  explanation: 「從來不」不能拆成 nunca 加 no。**nunca** 已經包含「不」的意思，放在動詞前面就不加 no；也可以說 **No** bebo café **nunca**。
exercises:
  - id: negative-concord-1
    type: choice
    prompt: Mis padres no viajan ___ en avión.
    translation: 我爸媽從來不搭飛機旅行。
    answer: nunca
    distractors: [siempre, nadie]
    explanation: 「從來不」是 no + 動詞 + **nunca**。用 siempre 會變成「不是每次都搭飛機」；nadie 指人，而句子已經有主詞了。
  - id: negative-concord-2
    type: choice
    prompt: Ana no sabe nadar y yo ___ sé.
    translation: 安娜不會游泳，我也不會。
    answer: tampoco
    distractors: [tampoco no, también no]
    explanation: "**tampoco** 本身就是「也不」，放在動詞前面不能再加 no；「也不」也不能逐字譯成 ~~también no~~。"
  - id: negative-concord-3
    type: choice
    prompt: 哪一句是「今天沒有人上班」的正確說法？
    answer: Hoy no trabaja nadie.
    distractors: [Hoy nadie no trabaja., Hoy no nadie trabaja.]
    explanation: 正確語序是 **no** + 動詞 + **nadie**。另外兩句都把 no 和 nadie 一起放在動詞前面；nadie 在動詞前面時，只能說 Hoy nadie trabaja。
  - id: negative-concord-4
    type: choice
    prompt: En este pueblo nunca pasa ___.
    translation: 這個小鎮從來不會發生任何事。
    answer: nada
    distractors: [todo, nadie]
    explanation: 動詞前面有 nunca，後面的「任何事」也要用否定詞 **nada**。todo 是「一切」，不能表示否定句裡的「任何事」；nadie 會變成「從來沒有人經過」。
  - id: negative-concord-5
    type: cloze
    prompt: Los domingos ___ hago nada.
    hint: 否定詞
    translation: 星期天我什麼事都不做。
    answers: ["no", nunca, jamás]
    explanation: nada 在動詞後面，動詞前面就要有 **no**。用 nunca 也可以，強調「從來不」。
  - id: negative-concord-6
    type: cloze
    prompt: Sara no come ni carne ___ pescado.
    hint: 也不，填一個單字
    translation: 莎拉既不吃肉，也不吃魚。
    answers: [ni]
    explanation: 「既不……也不……」的兩個項目都用 **ni** 帶出，動詞前面的 no 仍然要保留。
  - id: negative-concord-7
    type: cloze
    prompt: Mi jefa nunca se enfada con ___.
    hint: 任何人，填不定代名詞
    translation: 我的主管從來不對任何人生氣。
    answers: [nadie]
    explanation: nunca 讓整句成為否定句，其中的「任何人」要用 **nadie**，不用 alguien。
  - id: negative-concord-8
    type: order
    translation: 你們從來不聽別人說話。
    answers:
      - Vosotros no escucháis nunca.
      - No escucháis nunca vosotros.
      - No escucháis vosotros nunca.
    explanation: 句子裡同時有 **no** 和 **nunca** 時，no 放在動詞前面，nunca 放在動詞後面。
