id: cause-negated
level: B2
position: 185
category: adverbial-clauses
titleZh: 否定原因：no porque、no es que + 虛擬式
titleEs: "Causa negada: no porque, no es que + subjuntivo"
patterns:
  - no porque + **虛擬式** + sino porque + 陳述式
  - no es que + **虛擬式** + es que / sino que + 陳述式
points:
  - 「不是因為……，而是因為……」：被否定的原因用虛擬式，真正的原因由 sino porque 引出，用陳述式：Voy a pie no porque me **guste**, sino porque no tengo coche.
  - no es que 是「並不是……」，用來澄清誤會或委婉拒絕，後面接虛擬式；真正的理由用 es que 或 sino que 加陳述式：No es que no **quiera**, es que no puedo.
  - no 也可以放在主要動詞前面，這時要看 porque 後面的動詞。No se fue porque **estaba** cansado 是「他因為累，所以沒走」；No se fue porque **estuviera** cansado 是「他走了，但不是因為累」。
  - no porque 放在句首，常表示「不會因為……就……」：No porque **grites** más vas a tener razón.
  - 談過去的原因時，虛擬式的時態也要跟著改變：No es que no **quisiera** ir, es que estaba enferma.
table:
  columns: [連接語, 作用, 動詞]
  rows:
    - [no porque, 排除原因, "**虛擬式**"]
    - [no es que, 排除誤解, "**虛擬式**"]
    - [sino porque, 說出真正原因, 陳述式]
    - [es que / sino que, 說明實情, 陳述式]
examples:
  - es: Estudio español no porque lo **necesite**, sino porque me encanta.
    zh: 我學西班牙文不是因為有需要，而是因為很喜歡。
  - es: No es que la sopa **esté** mala, es que no tengo hambre.
    zh: 不是湯不好喝，是我不餓。
  - es: No te lo digo porque **seas** mi amiga, sino porque es verdad.
    zh: 我這麼說不是因為妳是我朋友，而是因為這是事實。
  - es: Vendieron la casa no porque **tuvieran** deudas, sino porque querían mudarse a la costa.
    zh: 他們賣掉房子不是因為欠債，而是因為想搬到海邊。
  - es: No es que me **haya olvidado** de vosotros, sino que he tenido mucho trabajo.
    zh: 我並不是把你們忘了，而是最近工作很多。
  - es: No porque un vino **cueste** más tiene que ser mejor.
    zh: 葡萄酒不會因為比較貴就一定比較好。
mistake:
  incorrect: No es que no me gusta tu idea, es que es muy cara.
  correct: No es que no me guste tu idea, es que es muy cara.
  explanation: 中文「不是……，是……」前後的動詞沒有差別，西班牙文卻要區分：no es que 排除的說法用虛擬式 **guste**，es que 說明的實情才用陳述式。
exercises:
  - id: cause-negated-1
    type: choice
    prompt: No es que Pablo ___ antipático, es que es muy tímido.
    translation: Pablo 並不是不友善，他只是很害羞。
    answer: sea
    distractors: [será, ser]
    explanation: no es que 排除一種說法，後面用虛擬式 **sea**；será 是陳述式，原形動詞 ser 則不能當這個子句的動詞。
  - id: cause-negated-2
    type: choice
    prompt: Como en casa no porque sea más barato, sino porque me ___ cocinar.
    translation: 我在家吃飯不是因為比較便宜，而是因為做菜能讓我放鬆。
    answer: relaja
    distractors: [relaje, relajara]
    explanation: sino porque 引出真正的原因，用陳述式 **relaja**；relaje 和 relajara 是虛擬式，用於被否定的原因。
  - id: cause-negated-3
    type: choice
    prompt: Dejé aquel trabajo hace diez años, no porque me ___ mal, sino porque me aburría.
    translation: 我十年前辭掉那份工作，不是因為薪水低，而是因為覺得無聊。
    answer: pagaran
    distractors: [paguen, pagarían]
    explanation: 被否定的原因屬於過去，所以用虛擬式未完成過去式 **pagaran**；paguen 指現在或未來，pagarían 不是虛擬式。
  - id: cause-negated-4
    type: choice
    prompt: «Marta no se casó con Luis porque fuera rico» 是什麼意思？
    answer: 她嫁給了他，但不是為了錢
    distractors: [她沒嫁給他，因為他太有錢, 她沒嫁給他，因為他沒有錢]
    explanation: 虛擬式 **fuera** 表示 no 否定的是原因，而不是結婚這件事。如果是說明沒結婚的真正原因，會用陳述式 porque era rico 或 porque no era rico。
  - id: cause-negated-5
    type: cloze
    prompt: No es que ___ miedo, es que no me gustan los aviones.
    hint: tener，yo
    translation: 我並不是害怕，只是不喜歡飛機。
    answers: [tenga]
    explanation: 「害怕」是要澄清的誤解，說的又是現在的情況，所以用虛擬式現在式 **tenga**。
  - id: cause-negated-6
    type: cloze
    prompt: Os ayudo no porque sea mi obligación, ___ porque quiero.
    hint: 而是
    translation: 我幫你們不是因為有義務，而是因為我願意。
    answers: [sino]
    explanation: no porque 排除一個原因之後，用 **sino** porque 引出真正的原因；sino 要寫成一個字。
  - id: cause-negated-7
    type: cloze
    prompt: Aquel día me callé no porque no ___ la respuesta, sino porque me daba vergüenza.
    hint: saber
    translation: 那天我不出聲，不是因為不知道答案，而是因為不好意思。
    answers: [supiera, supiese]
    explanation: no porque 後面用虛擬式；說的是那天的狀況，所以用虛擬式未完成過去式 **supiera** 或 **supiese**。
  - id: cause-negated-8
    type: order
    translation: 並不是我不感興趣。
    answers:
      - No es que no me interese.
    explanation: "**no es que** 放在句首，排除後面整個說法；第二個 no 屬於子句，要放在 me interese 前面。"
