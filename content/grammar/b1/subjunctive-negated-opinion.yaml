id: subjunctive-negated-opinion
level: B1
position: 126
category: subjunctive
titleZh: 否定看法：no creo que + 虛擬式
titleEs: No creo que + subjuntivo
patterns:
  - no creo / no pienso + que + **虛擬式**
  - no es verdad / no está claro + que + **虛擬式**
  - creo que + no + **陳述式**
points:
  - creo que、pienso que、me parece que 表示說話的人認為事情是真的，所以接陳述式。在這些動詞前面加上 no，就是不認定這件事，子句要改用虛擬式：No creo que **sea** caro.
  - 要看 no 否定的是哪個動詞。Creo que no **viene**. 的 creo 仍是肯定的，所以用陳述式；No creo que **venga**. 才用虛擬式。
  - 中文習慣說「我想他不會來」，「我不認為」聽起來比較強硬。西班牙文的 no creo que 卻很日常，語氣常常只是「應該不會吧」：No creo que **llueva**.（應該不會下雨吧。）虛擬式現在式可以指現在，也可以指未來。
  - 確認事實的說法變成否定時，同樣接虛擬式，例如 no es verdad que、no es cierto que、no está claro que、no estoy seguro de que。dudar（懷疑、不太相信）不必加 no 就接虛擬式：Dudo que lo **sepa**.
  - 問句 ¿No crees que...?（你不覺得……嗎？）其實是說出自己的看法、徵求對方同意，所以通常接陳述式：¿No crees que **es** tarde?
table:
  columns: [陳述式, 虛擬式]
  rows:
    - ["Creo que **viene**.", "No creo que **venga**."]
    - ["Pienso que **es** útil.", "No pienso que **sea** útil."]
    - ["Me parece que **hay** sitio.", "No me parece que **haya** sitio."]
    - ["Es verdad que **fuma**.", "No es verdad que **fume**."]
    - ["Está claro que lo **sabe**.", "No está claro que lo **sepa**."]
examples:
  - es: No creo que la farmacia **esté** abierta a estas horas.
    zh: 我想藥局這個時間應該沒開。
  - es: No me parece que este sofá **quepa** en el salón.
    zh: 我覺得客廳放不下這張沙發。
  - es: No es verdad que todos los españoles **duerman** la siesta.
    zh: 說西班牙人都會睡午覺，這並不是事實。
  - es: No estamos seguros de que **queden** habitaciones libres.
    zh: 我們不確定還有沒有空房。
  - es: Con este tráfico, dudo que **lleguemos** a tiempo.
    zh: 車這麼多，我看我們很難準時到。
  - es: Creo que el plan **es** bueno, pero no creo que el jefe lo **acepte**.
    zh: 我覺得這個計畫不錯，不過老闆應該不會接受。
mistake:
  incorrect: No creo que es una buena idea.
  correct: No creo que sea una buena idea.
  explanation: 中文從「我認為」變成「我不認為」，只要多加一個字；西班牙文否定 creo 以後，子句的動詞也要從 es 改成虛擬式 **sea**。
exercises:
  - id: subjunctive-negated-opinion-1
    type: choice
    prompt: No creo que Raúl ___ más de treinta años.
    translation: 我想勞爾應該不超過三十歲。
    answer: tenga
    distractors: [tiene, tener]
    explanation: no creo que 後面用虛擬式 **tenga**。tiene 要接在肯定的 creo que 後面；子句的動詞必須變化，不能用 tener。
  - id: subjunctive-negated-opinion-2
    type: choice
    prompt: Creo que este autobús no ___ por el centro.
    translation: 我想這班公車不會經過市中心。
    answer: pasa
    distractors: [pase, pasen]
    explanation: no 否定的是子句的動詞，creo 仍然是肯定的，所以用陳述式 **pasa**。pase 和 pasen 都是虛擬式，pasen 還是複數。
  - id: subjunctive-negated-opinion-3
    type: choice
    prompt: Dudo que mis padres me ___ el coche.
    translation: 我看我爸媽不太可能把車借給我。
    answer: presten
    distractors: [prestan, preste]
    explanation: dudo que 的意思接近 no creo que，後面用虛擬式 **presten**。prestan 是陳述式；preste 和複數主詞 mis padres 不一致。
  - id: subjunctive-negated-opinion-4
    type: choice
    prompt: 哪一個說法後面可以接 «que Sara viva sola»？
    answer: No es cierto
    distractors: [Estoy seguro de, Todos creen]
    explanation: viva 是虛擬式，前面要用否認事實的 **no es cierto**。estoy seguro de 和 todos creen 都是肯定的看法，要接陳述式 vive。
  - id: subjunctive-negated-opinion-5
    type: cloze
    prompt: Es lunes. No creo que ___ mucha gente en el restaurante.
    hint: haber，現在式
    translation: 今天是星期一，餐廳裡人應該不多。
    answers: [haya]
    explanation: 肯定時說 creo que hay，否定時要把 hay 改成虛擬式 **haya**。
  - id: subjunctive-negated-opinion-6
    type: cloze
    prompt: Me parece que Irene no ___ conducir.
    hint: saber，現在式
    translation: 我覺得伊蕾內好像不會開車。
    answers: [sabe]
    explanation: me parece 前面沒有 no，是肯定的看法，所以子句即使是否定的，也用陳述式 **sabe**。
  - id: subjunctive-negated-opinion-7
    type: cloze
    prompt: Es un pueblo muy pequeño. No creo que vosotros lo ___.
    hint: conocer，現在式
    translation: 那是個很小的村子，我想你們應該不知道。
    answers: [conozcáis]
    explanation: no creo que 後面用虛擬式；conocer 的字根是 conozc-，vosotros 的形式是 **conozcáis**。
  - id: subjunctive-negated-opinion-8
    type: order
    translation: 我想應該不會很難。
    answers:
      - No creo que sea muy difícil.
      - Muy difícil no creo que sea.
    explanation: 動詞是虛擬式 **sea**，所以 no 必須放在 creo 前面；如果把 no 放進子句，就得說 creo que no es。
