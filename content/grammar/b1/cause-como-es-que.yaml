id: cause-como-es-que
level: B1
position: 134
category: adverbial-clauses
titleZh: 原因子句：como、es que、por + 原形動詞
titleEs: Causales con como, es que y por + infinitivo
patterns:
  - "**Como** + 原因（陳述式） + 結果"
  - "**Es que** + 理由（陳述式）"
  - 結果 + **por** + 原形動詞
points:
  - 想照中文「因為……，所以……」的順序先說原因，就用 **como** 加陳述式，後面的「所以」不必翻譯：**Como** llovía, cogí un taxi。
  - 表示原因的 como 子句要放在主要子句前面，用逗號隔開，也不能單獨回答 ¿por qué? 的問句。先說結果、再說原因時要用 porque：Cogí un taxi **porque** llovía。
  - "**es que** 加陳述式常用於口語，在道歉、婉拒或替自己解釋時說明理由，語氣比 porque 委婉，類似「是因為……啦」：No puedo ir, **es que** tengo un examen。"
  - "**por** 加原形動詞也表示原因，常用來說某人因為做了什麼而受罰、得獎或嚐到後果：Le pusieron una multa **por aparcar** mal。別和表示目的的 para 混淆。"
table:
  columns: [形式, 位置, 用途]
  rows:
    - [porque, 通常在結果之後, 一般的原因]
    - ["**como**", 在結果之前, 先交代背景]
    - ["**es que**", 解釋的開頭, 辯解、婉拒]
    - ["**por**", 通常在結果之後, 造成後果的行為]
examples:
  - es: "**Como** no quedaban entradas, nos fuimos a dar un paseo."
    zh: 因為票賣完了，我們就去散步了。
  - es: "**Como** mañana es fiesta, las tiendas estarán cerradas."
    zh: 因為明天是假日，所以商店都不會開。
  - es: Perdona el retraso, **es que** había mucho tráfico.
    zh: 抱歉我遲到了，因為路上很塞。
  - es: —¿No quieres más paella? —No, gracias, **es que** he desayunado muy tarde.
    zh: 「你不再來點西班牙燉飯嗎？」「不了，謝謝，我早餐太晚吃了啦。」
  - es: Me duelen los ojos **por pasar** tantas horas delante del ordenador.
    zh: 我在電腦前待太久，所以眼睛很痛。
mistake:
  incorrect: Como estaba cansada, así que me acosté pronto.
  correct: Como estaba cansada, me acosté pronto.
  explanation: 中文的「因為」和「所以」成對出現，西班牙文只用其中一個。句首有了 **como**，逗號後面就直接說結果，不能再加 así que（所以）。
exercises:
  - id: cause-como-es-que-1
    type: choice
    prompt: ___ no tenía batería, no pude llamarte.
    translation: 因為手機沒電，所以我沒辦法打給你。
    answer: Como
    distractors: [Cómo, Por]
    explanation: 在句首先交代原因用 **como**；有重音符號的 cómo 是疑問詞「怎麼」，por 不能接有人稱變化的 tenía。
  - id: cause-como-es-que-2
    type: choice
    prompt: —¿Vienes al cine esta tarde? —Lo siento, ___ tengo que cuidar a mi sobrino.
    translation: 「你今天下午要來看電影嗎？」「不好意思，因為我得照顧姪子啦。」
    answer: es que
    distractors: [por eso, para que]
    explanation: 婉拒邀請時用 **es que** 說明理由；por eso 帶出的是結果，para que 表示目的，而且要接虛擬式。
  - id: cause-como-es-que-3
    type: choice
    prompt: A Raúl lo despidieron ___ llegar tarde todos los días.
    translation: 勞爾因為天天遲到而被開除了。
    answer: por
    distractors: [para, porque]
    explanation: 遲到是被開除的原因，llegar 又是原形動詞，所以用 **por**；para 表示目的，porque 要接有人稱變化的動詞。
  - id: cause-como-es-que-4
    type: choice
    prompt: Hemos cambiado de piso ___ el alquiler era demasiado caro.
    translation: 我們搬家了，因為房租太貴。
    answer: porque
    distractors: [como, por eso]
    explanation: 原因放在結果後面時用 **porque**；表示原因的 como 子句要放在主要子句前面，por eso 則把因果說反了。
  - id: cause-como-es-que-5
    type: cloze
    prompt: Le han dado un premio por ___ a un niño en el río.
    hint: salvar
    translation: 他因為在河裡救了一個小孩而獲獎。
    answers: [salvar, haber salvado]
    explanation: 介系詞 por 後面要接原形動詞 **salvar**，即使事情已經發生，也不做人稱變化。
  - id: cause-como-es-que-6
    type: cloze
    prompt: —¿Por qué no has hecho los deberes? —___ que me he dejado el libro en clase.
    hint: ser
    translation: 「你為什麼沒寫作業？」「是因為我把課本忘在教室了啦。」
    answers: [Es]
    explanation: 替自己辯解用固定的說法 **es que**；即使理由是已經發生的事，ser 仍然用現在式。
  - id: cause-como-es-que-7
    type: cloze
    prompt: Como ahora nosotros ___ cerca de la oficina, vamos siempre andando.
    hint: vivir
    translation: 因為我們現在住在辦公室附近，所以都走路過去。
    answers: [vivimos, estamos viviendo]
    explanation: 表示原因的 como 說的是事實，後面接陳述式；現在的情況用現在式 **vivimos**。
  - id: cause-como-es-que-8
    type: order
    translation: 因為天氣冷，我們就沒出門。
    answers:
      - Como hacía frío, no salimos.
    explanation: "**como** 帶出的原因要放在句首，後面直接接結果 no salimos，不必翻譯「就」。"
