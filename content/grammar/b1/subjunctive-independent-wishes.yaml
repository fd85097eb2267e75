id: subjunctive-independent-wishes
level: B1
position: 121
category: subjunctive
titleZh: 祈願與祝福：ojalá、que + 虛擬式
titleEs: "Ojalá y que + subjuntivo: buenos deseos"
patterns:
  - Ojalá (que) + (no) + **虛擬式**
  - Que + （代名詞） + **虛擬式**
points:
  - "**ojalá** 是「但願、真希望」，後面的動詞一定用虛擬式。願望即使和未來有關，也用虛擬式現在式，不用未來式：Ojalá **apruebes** mañana."
  - ojalá 不是動詞，沒有人稱變化，後面的 que 可加可不加。為自己許願時也不能接原形動詞：Ojalá (que) **pueda** ir.（但願我能去。）
  - 祝福別人時，常用 **que** 加虛擬式，相當於中文的「祝你……」，道別時尤其常聽到：¡Que **tengas** un buen día! 這個 que 沒有重音符號，和感嘆句 ¡Qué bonito! 的 qué 不同。
  - 動詞要配合真正的主詞，而主詞不一定是被祝福的人。¡Que **descanses**! 的主詞是 tú；¡Que te **vaya** bien! 的主詞卻是「事情」，被祝福的人用 te、le、os 表示。
  - 否定詞 no 放在 ojalá 後面：Ojalá no **llueva**. ojalá 也可以單獨當作回答：—Seguro que ganáis. —¡**Ojalá**!（但願如此！）
table:
  columns: [場合, 祝福語]
  rows:
    - [看到別人用餐, "¡Que **aproveche**!"]
    - [對方生病, "¡Que te **mejores**!"]
    - [對方要去玩, "¡Que lo **pases** bien!"]
    - [對方要遠行, "¡Que **tengas** buen viaje!"]
    - [對方要去睡覺, "¡Que **descanses**!"]
    - [對方過生日, "¡Que **cumplas** muchos más!"]
examples:
  - es: Ojalá **encuentres** trabajo pronto.
    zh: 但願你早日找到工作。
  - es: Ojalá que todavía **queden** entradas para el concierto.
    zh: 真希望演唱會還有票。
  - es: Hay mucho tráfico. Ojalá no **perdamos** el tren.
    zh: 路上車好多，但願我們不會錯過火車。
  - es: ¡Enhorabuena por la boda! ¡Que **seáis** muy felices!
    zh: 恭喜你們結婚！祝你們幸福美滿！
  - es: Gracias por su compra. Que **tenga** un buen día.
    zh: 謝謝惠顧，祝您有美好的一天。
  - es: ¿Vas a la fiesta de Nuria? ¡Que te **diviertas**!
    zh: 你要去努莉亞的派對嗎？祝你玩得開心！
mistake:
  incorrect: Ojalá mañana hará sol.
  correct: Ojalá mañana haga sol.
  explanation: 中文說「希望明天會出太陽」，很容易把「會」譯成未來式。ojalá 後面一定用虛擬式，**haga** 本身就可以指未來。
exercises:
  - id: subjunctive-independent-wishes-1
    type: choice
    prompt: Ojalá mi equipo ___ el partido del domingo.
    translation: 真希望我支持的球隊能贏得星期天的比賽。
    answer: gane
    distractors: [gana, ganará]
    explanation: ojalá 後面用虛擬式 **gane**。比賽雖然在未來，也不能用陳述式的 gana 或 ganará。
  - id: subjunctive-independent-wishes-2
    type: choice
    prompt: 同事發燒，要提早回家。你應該對他說什麼？
    answer: ¡Que te mejores!
    distractors: [¡Que aproveche!, ¡Que te diviertas!]
    explanation: 祝人早日康復說 ¡Que te **mejores**!；aproveche 是請人慢用，te diviertas 是祝人玩得開心。
  - id: subjunctive-independent-wishes-3
    type: choice
    prompt: Ojalá ___ ir a España el año que viene.
    translation: 但願我明年能去西班牙。
    answer: pueda
    distractors: [poder, podré]
    explanation: 為自己許願時，ojalá 後面仍然用虛擬式 **pueda**，不能接原形動詞 poder，也不用未來式 podré。
  - id: subjunctive-independent-wishes-4
    type: choice
    prompt: ¡Que os ___ bien el examen!
    translation: 祝你們考試順利！
    answer: salga
    distractors: [salgáis, sale]
    explanation: 主詞是 el examen，os 只是間接受詞，所以用 **salga**，不用 salgáis。sale 是陳述式，不能表示祝福。
  - id: subjunctive-independent-wishes-5
    type: cloze
    prompt: Buenas noches, hija. Que ___ bien.
    hint: dormir，tú
    translation: 晚安，女兒，祝你一夜好眠。
    answers: [duermas]
    explanation: 祝福用 que 加虛擬式；dormir 的字根母音變成 `ue`，所以是 **duermas**。
  - id: subjunctive-independent-wishes-6
    type: cloze
    prompt: ¿Os vais mañana a Mallorca? ¡Que lo ___ muy bien!
    hint: pasar
    translation: 你們明天要去馬約卡島嗎？祝你們玩得愉快！
    answers: [paséis]
    explanation: pasarlo bien 的主詞是去玩的人，這裡是 vosotros，所以用虛擬式 **paséis**。
  - id: subjunctive-independent-wishes-7
    type: cloze
    prompt: Ojalá no ___ muchos turistas en la playa.
    hint: haber，現在式
    translation: 但願海邊的觀光客不多。
    answers: [haya]
    explanation: ojalá 後面要把 hay 改成虛擬式 **haya**。它和 hay 一樣，即使接複數名詞也維持單數。
  - id: subjunctive-independent-wishes-8
    type: order
    translation: 祝你們週末愉快！
    answers:
      - ¡Que tengáis un buen fin de semana!
    explanation: 祝福語以 que 開頭，接虛擬式 **tengáis**；短尾的 buen 只能放在名詞前面。
