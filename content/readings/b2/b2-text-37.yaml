id: b2-text-37
level: B2
type: email
topic: arts
titleEs: Necesito cuatro segundos de tu obra
titleZh: 請把你的戲借我四秒鐘
paragraphs:
  - - es: "Querido Eduardo:"
      zh: 親愛的愛德華多：
  - - es: Gracias por haberme dejado asistir al ensayo de ayer.
      zh: 謝謝你昨天讓我去看排練。
    - es: Ya tengo casi listo el guion que oirán por los auriculares los espectadores ciegos en el estreno de Tarragona, pero antes de cerrarlo debo consultarte tres cosas.
      zh: 塔拉戈納首演時要透過耳機唸給視障觀眾聽的稿子，我已經快寫好了，不過定稿之前有三件事得先問你。
  - - es: La primera tiene que ver con el ritmo.
      zh: 第一件事和節奏有關。
    - es: Yo solo puedo hablar cuando los actores callan, y los tuyos discuten como si les pagaran por palabra.
      zh: 我只能在演員不出聲的時候說話，偏偏你的演員吵起架來，活像是按字計酬。
    - es: En la escena de la cena, la viuda se guarda la carta en la manga sin que los demás personajes lo noten.
      zh: 晚餐那場戲裡，寡婦趁其他角色不注意，把信藏進了袖子。
    - es: Si no lo cuento en ese instante, treinta personas se quedarán sin entender el desenlace.
      zh: 如果我不在那個當下說出來，就會有三十個人弄不懂結局。
    - es: ¿Podría alguien servirse vino o atragantarse durante cuatro segundos?
      zh: 能不能讓誰去倒杯酒，或是嗆到個四秒鐘？
    - es: Sé lo mucho que te ha costado conseguir esa velocidad, y no te lo pediría si hubiera encontrado otro hueco, pero he repasado la grabación con un cronómetro y ahí no cabe ni un adjetivo.
      zh: 我知道你費了多大的工夫才磨出那樣的速度，要是找得到別的空檔，我也不會開口；可是我拿著碼錶把錄影重看了一遍，那裡連一個形容詞都塞不進去。
  - - es: La segunda es sobre la corrección que me has enviado.
      zh: 第二件事是關於你寄來的修改意見。
    - es: Donde yo había escrito «dobla despacio la chaqueta de su marido y la huele», tú propones «está destrozada por la culpa».
      zh: 我原本寫的是「她慢慢摺好丈夫的外套，聞了一聞」，你建議改成「她內疚得痛不欲生」。
    - es: No digo que tu frase sea falsa, pues nadie conoce al personaje mejor que tú, pero preferiría mantener la mía.
      zh: 我不是說你的句子不對，畢竟沒有人比你更了解這個角色，但我還是想保留我的寫法。
    - es: Al resto del público no le sacas un cartel que explique lo que siente la protagonista, y mis oyentes tienen el mismo derecho a deducirlo, e incluso a equivocarse.
      zh: 你不會對其他觀眾舉牌解釋女主角的感受，而我的聽眾同樣有權利自己推敲，甚至有權利猜錯。
    - es: Mi oficio no consiste en prestarles mi opinión, sino mis ojos.
      zh: 我這一行要借給他們的不是我的看法，而是我的眼睛。
  - - es: La tercera es un favor.
      zh: 第三件事是想請你幫個忙。
    - es: Me gustaría que pudieran subir al escenario una hora antes de la función para recorrer el decorado y tocar el vestuario.
      zh: 我希望他們能在開演前一小時上台，把布景走一遍，也摸摸戲服。
    - es: Sería ideal que estuviera también el reparto, sobre todo las dos hermanas, cuyas voces se parecen tanto que yo misma las confundo al cerrar los ojos.
      zh: 如果演員也能在場就太理想了，尤其是那兩姊妹，她們的聲音像到連我自己閉上眼睛都會搞混。
    - es: Con que cada una diga un par de frases será suficiente.
      zh: 只要每個人說上兩三句話就夠了。
  - - es: En cuanto al minuto final, ese silencio que tanto temías que te estropeara, puedes estar tranquilo.
      zh: 至於最後那一分鐘，也就是你一直很怕被我破壞的那段靜默，你大可放心。
    - es: Diré «se sienta y espera» y apagaré el micrófono.
      zh: 我會說一句「她坐下來，等待」，然後關掉麥克風。
    - es: Ayer comprobé que se oye crujir la silla y respirar a la actriz, y se me puso la piel de gallina.
      zh: 昨天我發現，那時聽得見椅子嘎吱作響，也聽得見女演員的呼吸，我整個人都起了雞皮疙瘩。
    - es: Ahí no me necesita nadie.
      zh: 那一刻，誰都不需要我。
  - - es: Un abrazo,
      zh: 祝好
    - es: Rocío
      zh: 蘿西歐
explanation: 蘿西歐是替視障觀眾描述舞台畫面的口述影像員，她在首演前寫信和導演商量三件事。信中沒有直接說出她的職業名稱，要從耳機、視障觀眾等線索推知。抓住 la primera、la segunda、la tercera，就能分清哪一段是請求、哪一段是婉拒。
learningPoints:
  - "劇場用語：**ensayo**（排練）、**estreno**（首演）、**función**（一場演出）、**decorado**（布景）、**vestuario**（戲服）、**reparto**（全體演員）。"
  - "**desenlace** 是故事或戲劇的「結局」。"
  - "**quedarse sin** 加原形動詞表示「結果沒能……」，如 **quedarse sin entender**。"
  - "**ponérsele a alguien la piel de gallina** 是「起雞皮疙瘩」，可以因為冷、害怕或感動。"
grammarNotes:
  - grammarId: como-si
    note: 「discuten **como si** les **pagaran** por palabra」：como si 接虛擬式未完成過去式，用不是事實的比喻來調侃台詞太密。
  - grammarId: subjunctive-negated-perception
    note: 「**No digo que** tu frase **sea** falsa」：no digo que 後面用虛擬式，是提出異議之前緩和語氣的說法。
  - grammarId: causative-perception-infinitive
    note: 「se **oye crujir** la silla y **respirar** a la actriz」：oír 加原形動詞，表示直接聽見某個動作。
questions:
  - id: b2-text-37-q1
    prompt: ¿Qué cambio pide Rocío en la escena de la cena?
    answer: Que haya una breve pausa en el diálogo.
    distractors:
      - Que la viuda esconda la carta más despacio.
      - Que un personaje lea la carta en voz alta.
    evidence: ¿Podría alguien servirse vino o atragantarse durante cuatro segundos?
    explanation: 她只能在沒有台詞時說話，請演員倒酒或嗆到，就是為了空出四秒鐘。她沒有要求放慢藏信的動作，也沒有要誰把信唸出來。
  - id: b2-text-37-q2
    prompt: ¿Por qué no le convence la frase que propone Eduardo?
    answer: Porque da la interpretación ya hecha.
    distractors:
      - Porque no encaja con el personaje.
      - Porque se tarda demasiado en decirla.
    evidence: mis oyentes tienen el mismo derecho a deducirlo, e incluso a equivocarse
    explanation: 導演的句子直接說出角色的感受，聽眾就沒有自己解讀的機會。她明說那句話並非不符合角色；長度也不是她反對的理由。
  - id: b2-text-37-q3
    prompt: ¿Para qué quiere que las dos hermanas estén en la visita al escenario?
    answer: Para que los visitantes aprendan a distinguirlas.
    distractors:
      - Para que les describan los trajes a los visitantes.
      - Para que ensayen una vez más el minuto final.
    evidence: cuyas voces se parecen tanto que yo misma las confundo al cerrar los ojos
    explanation: 兩人的聲音太像，先各說幾句話，視障觀眾才分得出誰是誰。戲服是讓觀眾自己摸的；最後一分鐘她認為已經很好，沒有要求再排。
