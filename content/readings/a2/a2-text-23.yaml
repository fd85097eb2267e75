id: a2-text-23
level: A2
type: email
topic: body
titleEs: Por fin un deporte para mi cuerpo
titleZh: 終於有適合我這種身材的運動了
paragraphs:
  - - es: "Hola, Gabriel:"
      zh: 嗨，加布列：
  - - es: Te escribo tumbado en el sofá porque hoy no puedo ni levantar los brazos.
      zh: 我是躺在沙發上寫信給你的，因為今天我連手臂都舉不起來。
    - es: ¿Te acuerdas de que en el colegio nadie me quería en su equipo?
      zh: 你還記得小學時沒有人要跟我同隊嗎？
    - es: Siempre he sido bajo, ancho y lento.
      zh: 我一直都是又矮又壯，動作又慢。
    - es: "Pues hace tres meses, aquí en Barcelona, una compañera me miró de arriba abajo y me dijo: «¡Qué espalda! Te necesitamos»."
      zh: 結果三個月前，在巴塞隆納這裡，一位同事把我從頭到腳打量了一番，說：「好厚實的背！我們需要你。」
    - es: Ahora hago torres humanas con su grupo.
      zh: 現在我跟著她的團隊一起疊人塔。
  - - es: En una torre hay sitio para todos los cuerpos.
      zh: 在人塔裡，每一種身材都有自己的位置。
    - es: Los más fuertes nos ponemos abajo, pecho contra espalda; los más ligeros suben descalzos y se colocan sobre los hombros de los demás.
      zh: 我們這些最壯的站在底下，前胸貼著後背；體重比較輕的人赤腳往上爬，站到其他人的肩膀上。
    - es: Todos llevamos una faja, una tela muy larga alrededor de la cintura que protege la espalda y sirve de escalón.
      zh: 每個人都纏著腰帶，那是一條繞在腰上的長布，既能保護背部，又能當踏階。
    - es: Al final, una niña de siete años, con casco, llega arriba y levanta la mano.
      zh: 最後，一個戴著安全帽的七歲小女孩爬到頂端，舉起一隻手。
  - - es: Ayer actué por primera vez en una plaza e hicimos una torre de siete pisos.
      zh: 昨天我第一次在廣場上表演，我們疊出了一座七層的人塔。
    - es: Dicen que fue preciosa, pero yo solo vi la oreja de un señor.
      zh: 聽說非常漂亮，可是我只看到一位先生的耳朵。
    - es: Los de abajo no podemos mirar hacia arriba, porque, si alguien se cae, podemos hacernos daño en el cuello.
      zh: 我們在底下的人不能抬頭看，因為萬一有人掉下來，脖子可能會受傷。
    - es: Cuando oí los aplausos, se me puso la piel de gallina.
      zh: 聽到掌聲的時候，我全身都起了雞皮疙瘩。
  - - es: Si vienes en octubre, tienes que probarlo.
      zh: 如果你十月過來，一定要試試看。
    - es: También buscamos gente con los brazos largos, como tú.
      zh: 我們也在找像你這樣手臂長的人。
  - - es: Un abrazo (suave, por favor),
      zh: 抱一個（拜託輕一點）
    - es: Darío
      zh: 達里歐
explanation: 達里歐從小不擅長運動，卻在疊人塔的團隊裡發現自己的身材正是優點。疊人塔（加泰隆尼亞語叫 `castells`）是加泰隆尼亞的傳統，男女老少一起參加，最頂端的孩子舉起手，就表示登頂成功。信裡有很多身體部位的單字，可以邊讀邊想像每個人在塔裡的位置。
learningPoints:
  - "軀幹的部位：**pecho**（胸）、**espalda**（背）、**hombros**（肩膀）、**cintura**（腰）。"
  - "**tumbado** 是「躺著的」，**descalzo** 是「赤腳的」，兩個都要隨主詞變化性數。"
  - "**hacerse daño en** 加身體部位，表示「弄傷、弄痛某處」。"
  - "**se me puso la piel de gallina** 是「我起了雞皮疙瘩」，和中文一樣用雞來形容。"
grammarNotes:
  - grammarId: article-inalienable-possession
    note: 「levantar **los** brazos」、「levanta **la** mano」：動的是主詞自己的身體部位時，用定冠詞，不用所有格。
  - grammarId: exclamative-que
    note: 「¡**Qué** espalda!」：qué 直接加名詞就能表示驚嘆，中間不加冠詞。
  - grammarId: reflexive-verbs
    note: 「Los más fuertes **nos ponemos** abajo」：ponerse 是「讓自己站到某個位置」；用 nos ponemos，表示寫信的人也是其中之一。
questions:
  - id: a2-text-23-q1
    prompt: ¿Por qué invitó la compañera a Darío a su grupo?
    answer: Porque le pareció fuerte.
    distractors:
      - Porque lo vio correr rápido.
      - Porque buscaba a alguien alto.
    evidence: ¡Qué espalda! Te necesitamos
    explanation: 同事看中的是他厚實的背，而他後來也和最壯的人一起站在底層。他說自己又矮又慢，所以不是因為身高或速度。
  - id: a2-text-23-q2
    prompt: Según el correo, ¿para qué sirve la faja?
    answer: Para ayudar a otros a subir.
    distractors:
      - Para proteger la cabeza.
      - Para cubrir los hombros.
    evidence: protege la espalda y sirve de escalón
    explanation: 腰帶可以當踏階，讓別人踩著往上爬。它纏在腰上、保護的是背，不是披在肩上；保護頭部的是小女孩的安全帽。
  - id: a2-text-23-q3
    prompt: ¿Por qué no vio Darío la torre ayer?
    answer: Porque es peligroso levantar la cabeza.
    distractors:
      - Porque se quedó descansando en el sofá.
      - Porque un compañero se cayó encima de él.
    evidence: Los de abajo no podemos mirar hacia arriba
    explanation: 底層的人抬頭可能會傷到脖子，所以不能看。躺在沙發上是今天的事；有人掉下來只是假設，昨天並沒有發生。
