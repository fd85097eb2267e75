id: b1-text-21
level: B1
type: other
topic: identity
titleEs: Abuelo, aquí todos hablan como tú
titleZh: 爺爺，這裡每個人說話都像你
paragraphs:
  - - es: "Querido abuelo Emilio:"
      zh: 親愛的艾米里歐爺爺：
  - - es: ¿Reconoces la foto?
      zh: 你認得這張照片嗎？
    - es: Es la Alcazaba de Almería, y esas casas pequeñas de abajo son las de tu barrio.
      zh: 這是阿爾梅里亞的阿拉伯城堡，底下那些小房子就是你以前住的那一區。
    - es: Pídele la lupa a mamá, porque tengo mucho que contarte y voy a hacer la letra pequeñísima.
      zh: 跟媽媽拿一下放大鏡吧，因為我有好多事要告訴你，字會寫得非常小。
  - - es: Ya sabes que en Lyon siempre he sido «la española», y tenía miedo de ser aquí solamente «la francesa».
      zh: 你知道的，在里昂大家一直叫我「那個西班牙女生」，我很怕到了這裡又只是「那個法國女生」。
    - es: Pues el primer día, al oírme hablar, el taxista me preguntó cuánto tiempo llevaba fuera.
      zh: 結果第一天，計程車司機一聽我開口，就問我離開家鄉多久了。
    - es: ¡Y era mi primera visita!
      zh: 我明明是第一次來！
    - es: Resulta que me como las eses igual que ellos y que digo «bonico» y «una chispica», como tú.
      zh: 原來我和他們一樣會把 s 的音吃掉，也和你一樣把「漂亮」說成 bonico，把「一點點」說成 una chispica。
    - es: Mi profesora del instituto se pasó años corrigiéndome, y ahora descubro que no eran errores, era tu acento.
      zh: 我的高中老師糾正了我好幾年，現在我才發現那些不是錯誤，而是你的口音。
    - es: Eso sí, la gente de mi edad se ríe un poco, porque uso expresiones que no se oyen desde que te fuiste.
      zh: 不過，和我同年紀的人會笑我，因為我用的一些說法，從你離開那時起就沒人講了。
    - es: Dicen que parezco un señor de ochenta años con mochila.
      zh: 他們說我像個背著背包的八十歲老先生。
  - - es: Ayer busqué tu calle.
      zh: 昨天我去找你住過的那條街。
    - es: Siento decirte que la casa ya no existe, pero enfrente había una anciana sentada a la puerta que me miró de arriba abajo.
      zh: 很遺憾，房子已經不在了，不過對面門口坐著一位老太太，把我從頭到腳打量了一遍。
    - es: "Yo todavía no había abierto la boca cuando me dijo: «Tú eres de Emilio, el de la barca, porque andas igual que él»."
      zh: 我都還沒開口，她就說：「妳是開小船的那個艾米里歐家的吧，走路的樣子跟他一模一樣。」
    - es: Se llama Angustias y dice que le debes un baile desde hace sesenta años.
      zh: 她叫安古斯蒂亞絲，說你欠她一支舞，已經欠了六十年。
    - es: ¿Hay algo que quieras contarme?
      zh: 你有沒有什麼事想跟我說啊？
  - - es: Antes pensaba que era mitad de un sitio y mitad de otro, pero ahora me siento de los dos, entera.
      zh: 以前我覺得自己一半屬於這裡、一半屬於那裡，現在卻覺得整個我都屬於這兩個地方。
    - es: Siempre dices que no vuelves porque aquí ya nadie se acuerda de ti.
      zh: 你總說不回來，是因為這裡已經沒有人記得你了。
    - es: Como ves, te has quedado sin excusa, así que en primavera vendremos juntos.
      zh: 你看，這下你沒藉口了，所以春天我們一起來吧。
    - es: Trae zapatos de baile.
      zh: 記得帶舞鞋。
  - - es: Un besico de tu nieta,
      zh: 愛你的孫女
    - es: Sandra
      zh: 珊德拉
explanation: 在法國長大的 Sandra 第一次來到爺爺的故鄉，寫明信片告訴他自己的發現。1960 年代，許多安達魯西亞人到法國、德國等地工作，他們的孫輩常在家裡學到帶著鄉音的西班牙文。可以比較第二段開頭和最後一段，看看她對「我是哪裡人」的想法有什麼轉變。
learningPoints:
  - "**comerse las eses** 指不把音節末尾的 `s` 唸出來，是西班牙南部口音的特色。"
  - "**-ico / -ica** 是阿爾梅里亞、格拉納達、莫夕亞和亞拉岡等地常用的字尾，相當於 -ito / -ita：un besico。"
  - "**Resulta que…** 用來帶出意外的發現，相當於「原來……」。"
  - "**Eso sí** 用來補充一個但書，相當於「不過、話說回來」。"
grammarNotes:
  - grammarId: comparison-igual-mismo
    note: 「andas **igual que** él」：動詞後面接 igual que，表示做某事的方式和某人一樣。
  - grammarId: temporal-al-mientras
    note: 「**al oírme** hablar, el taxista me preguntó…」：al 加原形動詞表示「一……就……」，代名詞接在動詞後面。
  - grammarId: article-noun-ellipsis
    note: 「son **las de** tu barrio」省略了 casas；「Emilio, **el de** la barca」則用冠詞加 de 點出是哪一個人。
questions:
  - id: b1-text-21-q1
    prompt: ¿Qué pensó el taxista de Sandra?
    answer: Que era de allí y vivía lejos.
    distractors:
      - Que era una turista francesa.
      - Que era profesora de español.
    evidence: al oírme hablar, el taxista me preguntó cuánto tiempo llevaba fuera
    explanation: 司機問她離開多久了，可見把她當成旅居外地的本地人。被當成法國人只是她原先的擔心；信中的老師是她的高中老師，和司機無關。
  - id: b1-text-21-q2
    prompt: Angustias supo de qué familia era Sandra por…
    answer: su manera de caminar.
    distractors:
      - su forma de pronunciar.
      - sus expresiones antiguas.
    evidence: porque andas igual que él
    explanation: 老太太是從走路的樣子認出她的。當時 Sandra 還沒開口，所以不可能是因為發音或老派的用語。
  - id: b1-text-21-q3
    prompt: Según Sandra, ¿por qué ya no tiene excusa el abuelo para no volver?
    answer: Porque hay alguien que no lo ha olvidado.
    distractors:
      - Porque su antigua casa sigue en pie.
      - Porque ella ya le ha comprado el billete.
    evidence: Siempre dices que no vuelves porque aquí ya nadie se acuerda de ti.
    explanation: 爺爺的藉口是沒有人記得他，但 Angustias 顯然還記得。老家已經不在了；Sandra 只說春天一起來，沒說買好了票。
