id: subjunctive-negated-perception
level: B2
position: 170
category: subjunctive
titleZh: 否定的言談與感官動詞 + 虛擬式
titleEs: "Verbos de lengua y percepción negados: no digo que, no veo que"
patterns:
  - digo / veo + que + 陳述式
  - "**no digo / no veo** + que + 虛擬式"
points:
  - 言談動詞（decir、afirmar）和表示感官、記憶的動詞（ver、notar、recordar）在肯定句裡接陳述式：Veo que **mejoras**。加上否定之後，說話者不再斷定子句屬實，通常改用虛擬式：No veo que **mejores**。nunca、nadie、tampoco 也有同樣的效果。
  - 關鍵在於被否定的是哪個動詞。No digo que **sea** caro 是「我不是說它貴」；Digo que no **es** caro 是「我是說它不貴」，decir 沒有被否定，所以維持陳述式。
  - 虛擬式的時態要配合事情發生的時間：No veo que **haya cambiado** nada（我看不出有什麼改變）；No noté que **estuviera** triste（我當時不覺得他難過）。
  - 如果要表明子句確實是事實，只是某人沒說或沒察覺，就用陳述式：No me dijiste que **tenías** novia（原來你有女朋友，卻沒告訴我）。no darse cuenta de que 多半屬於這一類。
  - 否定命令和間接問句通常也維持陳述式：No le digas que **estoy** aquí；No veo dónde **está** el error。
table:
  columns: [主要子句, 子句, 意思]
  rows:
    - [Veo que, "**funciona**", 我看得出它有效]
    - [Veo que, "no **funciona**", 我看得出它沒效]
    - [No veo que, "**funcione**", 我看不出它有效]
    - [No veo cómo, "**funciona**", 我看不出它怎麼運作]
examples:
  - es: No digo que tu idea **sea** mala, solo que es difícil de realizar.
    zh: 我不是說你的點子不好，只是它很難實行。
  - es: Llevo un mes a dieta y no noto que la ropa me **quede** más ancha.
    zh: 我已經節食一個月了，卻不覺得衣服有變鬆。
  - es: Nadie ha dicho que **tengáis** que terminarlo hoy.
    zh: 沒有人說你們今天就得做完。
  - es: No recuerdo que en esta calle **hubiera** una farmacia.
    zh: 我不記得這條街上以前有藥局。
  - es: Dicen que la crisis ha terminado, pero yo no veo que **hayan subido** los sueldos.
    zh: 大家都說不景氣過去了，但我看不出薪水有漲。
  - es: Perdona, no he visto que **estabas** hablando por teléfono.
    zh: 抱歉，我剛才沒看到你在講電話。
mistake:
  incorrect: Yo no veo que este plan tiene ninguna ventaja.
  correct: Yo no veo que este plan tenga ninguna ventaja.
  explanation: 中文從「看得出」改成「看不出」，後面的動詞不變；西班牙文卻要改用虛擬式 **tenga**，因為說話者並不認為這個計畫有優點。
exercises:
  - id: subjunctive-negated-perception-1
    type: choice
    prompt: No digo que la sopa ___ mala, pero le falta un poco de sal.
    translation: 我不是說這碗湯難喝，只是不太夠鹹。
    answer: esté
    distractors: [está, estará]
    explanation: 「湯難喝」不是說話者的主張，no digo que 後面用虛擬式 **esté**。está 和 estará 是陳述式，用來斷定或推測，和「我不是這個意思」不合。
  - id: subjunctive-negated-perception-2
    type: choice
    prompt: Veo que no te ___ el pescado; ni lo has probado.
    translation: 看得出來你不喜歡吃魚，你連嚐都沒嚐。
    answer: gusta
    distractors: [guste, gustara]
    explanation: no 在子句裡，主要動詞 veo 是肯定的，所以用陳述式 **gusta**。ver 本身沒有被否定，不能接虛擬式 guste 或 gustara。
  - id: subjunctive-negated-perception-3
    type: choice
    prompt: No recuerdo cómo ___ tu hermana.
    translation: 我不記得你妹妹叫什麼名字。
    answer: se llama
    distractors: [se llame, se llamase]
    explanation: cómo 引導的是間接問句，即使 recordar 被否定，仍然用陳述式 **se llama**。se llame 和 se llamase 是虛擬式，要接在 no recuerdo que 後面才行。
  - id: subjunctive-negated-perception-4
    type: choice
    prompt: 同事誤以為你批評他懶惰。你想澄清「我沒有說你懶惰」，該怎麼說？
    answer: No he dicho que seas vago.
    distractors: [He dicho que no seas vago., No he dicho por qué eres vago.]
    explanation: 否認自己有某個主張，要否定 decir，再接虛擬式 **seas**。He dicho que no seas vago 是「我叫你別偷懶」；No he dicho por qué eres vago 是「我沒說你為什麼懶惰」，反而認定他懶。
  - id: subjunctive-negated-perception-5
    type: cloze
    prompt: Dices que tienes fiebre, pero yo no noto que ___ la frente caliente.
    hint: tener，tú
    translation: 你說你發燒了，但我不覺得你的額頭燙。
    answers: [tengas]
    explanation: notar 被否定，說話者不認為額頭是燙的，所以用虛擬式 **tengas**。
  - id: subjunctive-negated-perception-6
    type: cloze
    prompt: Yo nunca dije que el examen ___ a ser fácil.
    hint: ir，虛擬式
    translation: 我從來沒說過考試會很簡單。
    answers: [fuera, fuese]
    explanation: nunca 否定了 decir；dije 是過去的時態，所以虛擬式要用未完成過去式 **fuera** 或 **fuese**。
  - id: subjunctive-negated-perception-7
    type: cloze
    prompt: La cocina sigue igual de sucia. No veo que ___ limpiado nada.
    hint: haber，vosotros
    translation: 廚房還是一樣髒。我看不出你們有打掃過。
    answers: [hayáis]
    explanation: 說話者現在看不出「已經打掃過」的跡象，所以用虛擬式現在完成式 **hayáis** limpiado。
  - id: subjunctive-negated-perception-8
    type: order
    translation: 我不是說你們錯了。
    answers:
      - No digo que estéis equivocados.
    explanation: 要否定的是「說」，所以 no 放在 digo 前面，子句用虛擬式 **estéis**。
