id: b1-text-29
level: B1
type: other
topic: leisure
titleEs: Llevo dos años moviendo los labios
titleZh: 我在合唱團對嘴了兩年
paragraphs:
  - - es: Foro Tiempo Libre en Valladolid
      zh: 瓦亞多利德休閒論壇
    - es: Mensaje de Nuria
      zh: 努莉亞的貼文
  - - es: Necesito un consejo y me da vergüenza pedírselo a alguien que me conozca.
      zh: 我需要建議，可是不好意思去問認識我的人。
    - es: Hace dos años me apunté al coro de mi barrio porque trabajo en casa y pasaba días enteros sin hablar con nadie.
      zh: 兩年前我報名了社區的合唱團，因為我在家工作，那時常常一連幾天都沒跟人說話。
    - es: En el primer ensayo, al oír lo bien que cantaban los demás, me asusté y decidí mover solo los labios.
      zh: 第一次練唱時，我一聽到別人唱得那麼好就嚇到了，決定只動嘴不出聲。
    - es: Iba a hacerlo solamente aquel día, pero he seguido así hasta hoy.
      zh: 我本來只打算那天這麼做，沒想到就一直裝到了今天。
  - - es: He participado en once conciertos sin producir ningún sonido y, la verdad, me lo he pasado fenomenal.
      zh: 我參加了十一場音樂會，沒發出過任何聲音，而且老實說，我玩得非常開心。
    - es: Me sé todas las letras, no falto nunca y organizo las cenas de los jueves.
      zh: 每首歌詞我都背得滾瓜爛熟，從不缺席，星期四的聚餐也是我在安排。
    - es: Mi madre incluso dice que mi voz se distingue perfectamente desde el público.
      zh: 我媽甚至說，在觀眾席就能清楚聽出我的聲音。
  - - es: El problema es que ayer la directora anunció que en Navidad cantaremos en grupos de cuatro.
      zh: 問題是，昨天指揮宣布聖誕節我們要四個人一組演唱。
    - es: Entre cuarenta personas no se nota mi silencio, pero entre cuatro se va a notar muchísimo.
      zh: 四十個人裡少了我的聲音聽不出來，四個人的話可就太明顯了。
    - es: ¿Qué haríais vosotros, confesar o inventaros una gripe?
      zh: 換成你們會怎麼做？坦白，還是謊稱得了流感？
  - - es: Respuesta de Ignacio
      zh: 伊格納西奧的回覆
  - - es: Dirigí coros de aficionados durante treinta años y te aseguro que tu directora lo sabe desde el primer día.
      zh: 我指揮過三十年的業餘合唱團，我敢保證，你們指揮從第一天起就知道了。
    - es: Las personas que no cantan respiran en otros momentos, y eso se ve enseguida.
      zh: 沒在唱的人換氣的時間點不一樣，一眼就看得出來。
    - es: Si no te ha dicho nada, será porque está esperando a que pierdas el miedo.
      zh: 她什麼都沒說，大概是在等你克服恐懼。
    - es: Te recomiendo que llegues pronto al próximo ensayo y le pidas diez minutos a solas con el piano.
      zh: 建議你下次練唱早點到，請她用鋼琴單獨陪你練十分鐘。
    - es: Quizá desafines, pero eso tiene arreglo.
      zh: 你也許會走音，但那是有救的。
    - es: Lo realmente difícil es encontrar a alguien que organice las cenas.
      zh: 真正難的，是找到一個肯安排聚餐的人。
explanation: Nuria 在論壇上坦承自己在合唱團對嘴了兩年，眼看就要穿幫；當過指揮的 Ignacio 回文給她建議。論壇文章通常是「背景、問題、求助」再加上網友的回覆，閱讀時要分清楚哪些是發文者的想法，哪些是回覆者的判斷。
learningPoints:
  - "**apuntarse a** 是「報名參加」課程或社團；**aficionado** 指業餘愛好者。"
  - "**me da vergüenza** 加原形動詞，表示「我不好意思做某事」。"
  - "**pasárselo fenomenal** 是西班牙口語的「玩得非常開心」。"
  - "**ensayo** 是「排練」，**letra** 是「歌詞」，**desafinar** 是「走音」。"
  - "**tener arreglo** 表示「有辦法補救」。"
grammarNotes:
  - grammarId: imperfect-intention-courtesy
    note: 「**Iba a** hacerlo solamente aquel día」：iba a 加原形動詞表示原本的打算，後來的發展並非如此。
  - grammarId: future-probability
    note: 「**será** porque está esperando」：簡單未來式在這裡不指未來，而是推測「大概是因為……」。
  - grammarId: relative-mood
    note: 「alguien que **organice** las cenas」：要找的不是某個特定的人，關係子句用虛擬式。
questions:
  - id: b1-text-29-q1
    prompt: ¿Por qué entró Nuria en el coro?
    answer: Porque necesitaba compañía.
    distractors:
      - Porque quería mejorar su voz.
      - Porque se lo pidió su madre.
    evidence: trabajo en casa y pasaba días enteros sin hablar con nadie
    explanation: 她在家工作，整天沒人可以說話，參加合唱團是為了有人作伴；她沒提到想練歌喉，媽媽也只是台下的聽眾。
  - id: b1-text-29-q2
    prompt: ¿Qué le preocupa ahora a Nuria?
    answer: Tener que actuar con muy pocos compañeros.
    distractors:
      - No recordar las canciones el día del concierto.
      - Ponerse enferma justo antes de Navidad.
    evidence: en Navidad cantaremos en grupos de cuatro
    explanation: 四個人一組，她不出聲就會被發現；歌詞她全都記得，流感則是她考慮要編的藉口，並不是真的怕生病。
  - id: b1-text-29-q3
    prompt: ¿Qué piensa Ignacio de la directora?
    answer: Que ya conoce el secreto de Nuria.
    distractors:
      - Que quiere echar a Nuria del coro.
      - Que se fija poco en sus cantantes.
    evidence: te aseguro que tu directora lo sabe desde el primer día
    explanation: Ignacio 認為指揮從換氣就看得出來，早已知情，所以不是沒在注意團員；他猜指揮不說是在等 Nuria 克服恐懼，而不是想趕她走。
