id: b2-text-21
level: B2
type: email
topic: identity
titleEs: De un Víctor Cebrián a otro
titleZh: 一個維克多寫給另一個維克多
paragraphs:
  - - es: "Estimado tocayo:"
      zh: 與我同名的先生，您好：
  - - es: Usted no me conoce, pero yo sé qué número calza y cuándo le toca ir al dentista.
      zh: 您不認識我，我卻知道您穿幾號鞋、什麼時候該去看牙醫。
    - es: "No se asuste: me llamo Víctor Cebrián López, igual que usted, y nuestras direcciones electrónicas solo se diferencian en un guion que la mitad de sus conocidos olvida."
      zh: 請別害怕：我和您一樣叫維克多．塞布里安．羅培茲，而我們的電子郵件地址只差一個連字號，您認識的人有一半都會漏打。
    - es: Llevo seis años recibiendo mensajes suyos, mejor dicho, para usted, y hasta ayer no había dado con su dirección correcta.
      zh: 六年來我一直收到您的信，應該說，是寫給您的信，直到昨天我才找到您正確的地址。
  - - es: Al principio los borraba, pero confieso que acabé siguiéndolos como quien sigue una serie.
      zh: 起初我都直接刪掉，但我得承認，後來我竟像追劇一樣追起這些信來。
    - es: Así supe que toca el trombón, que ha vivido en cuatro países y que lo invitan a unas cinco bodas al año.
      zh: 於是我得知您會吹長號、住過四個國家，而且一年大約會受邀參加五場婚禮。
    - es: En una ocasión estuve a punto de confirmar mi asistencia a una de ellas, en Lisboa, solo por averiguar qué se sentía al ser usted durante una tarde.
      zh: 有一次，我差點就回覆說要出席其中一場在里斯本的婚禮，只為了體會當一個下午的您是什麼感覺。
    - es: Yo, en cambio, tengo una óptica en Albacete, a doscientos metros de la casa donde nací.
      zh: 我呢，在阿爾瓦塞特開眼鏡行，離我出生的房子只有兩百公尺。
    - es: Aquí, a mis cuarenta y seis años, todavía hay clientas para las que no soy más que «el pequeño de la Amparo».
      zh: 在這裡，我都四十六歲了，在某些女客人眼中，仍然只是「安帕蘿家的小兒子」。
    - es: Cuanto más sabía de su vida, más pequeña me parecía la mía.
      zh: 我越了解您的人生，就越覺得自己的人生渺小。
    - es: Llegué a pensar que usted era el original y yo, la fotocopia; el hombre que yo habría sido si me hubiera atrevido a marcharme tenía, encima, mi nombre.
      zh: 我甚至覺得您是正本，我是影本；當年我要是敢離開家鄉，就會成為那樣的人，而那個人偏偏還跟我同名同姓。
  - - es: Ayer, sin embargo, me llegó un correo de su hermano Marcos, que respondía a otro que usted había mandado a la familia.
      zh: 然而昨天，我收到您哥哥馬可斯的來信，回覆的是您先前寄給家人的一封信。
    - es: Debajo venía copiado el suyo, y no debería haberlo leído, lo sé.
      zh: 您的原信就附在下面，我知道我不該看的。
    - es: Decía usted que estaba harto de no saber qué contestar cuando le preguntan de dónde es, y que daría cualquier cosa por entrar en un bar y que le sirvieran el café sin tener que pedirlo.
      zh: 您在信裡說，每次被問到是哪裡人都不知怎麼回答，實在受夠了；還說只要能走進一間酒吧，不必開口就有人端上咖啡，要您拿什麼來換都願意。
    - es: A mí eso me ocurre todas las mañanas, y nunca se me había pasado por la cabeza que alguien pudiera envidiarlo.
      zh: 這種事我每天早上都會遇到，卻從來沒想過竟然會有人羨慕。
  - - es: Le reenvío, con mis disculpas, todo lo que conservo.
      zh: 我把還留著的信全部轉寄給您，並向您致歉。
    - es: Y, si algún día pasa por Albacete, entre en el bar de la esquina de mi calle y diga cómo se llama.
      zh: 還有，哪天您要是路過阿爾瓦塞特，請走進我家街角那間酒吧，報上您的名字。
    - es: "Ya están avisados: le pondrán un cortado sin preguntar y lo apuntarán en nuestra cuenta."
      zh: 我已經交代好了：他們什麼都不會問，就會給您一杯加了少許牛奶的濃縮咖啡，然後記在「我們」的帳上。
  - - es: Un cordial saludo,
      zh: 誠摯問候
    - es: El otro Víctor (o el mismo, según se mire)
      zh: 另一個維克多（或是同一個，看您怎麼想）
explanation: 一位眼鏡行老闆多年來誤收同名同姓者的郵件，從羨慕對方，到發現對方嚮往的正是自己擁有的歸屬感。全信以 usted 稱呼對方，禮貌中帶著自嘲。閱讀時注意 al principio、en cambio、sin embargo 這些連接語，它們標出了作者心境的轉折。
learningPoints:
  - "**tocayo／tocaya** 指「和自己同名的人」，也可以直接用來稱呼對方。"
  - "**dar con** 是「（找了一陣子之後）找到」。"
  - "**encima** 在口語中表示「而且還、偏偏還」，用來追加一件讓情況更糟的事。"
  - "**pasársele a alguien por la cabeza** 是「某個念頭閃過腦海」，常用於否定句。"
  - "在西班牙的酒吧，**poner** 就是「端上、給」：¿Me pone un cortado?"
grammarNotes:
  - grammarId: comparison-proportional
    note: 「**Cuanto más** sabía de su vida, **más** pequeña me parecía la mía」：表示兩件事同步變化，相當於「越……越……」。
  - grammarId: conditional-unreal-past
    note: 「el hombre que yo **habría sido** si me **hubiera atrevido** a marcharme」：與過去事實相反的假設，他其實從未離開家鄉。
  - grammarId: connectors-reformulation
    note: 「mensajes suyos, **mejor dicho**, para usted」：mejor dicho 用來修正剛說過的話，換成更精確的說法。
questions:
  - id: b2-text-21-q1
    prompt: ¿Por qué sabe el autor tantas cosas del destinatario?
    answer: Porque mucha gente le escribe a él por error.
    distractors:
      - Porque los dos tienen varios amigos en común.
      - Porque averiguó la contraseña de su correo.
    evidence: nuestras direcciones electrónicas solo se diferencian en un guion que la mitad de sus conocidos olvida
    explanation: 兩人的電子郵件地址只差一個連字號，許多人漏打，信就寄到了作者這裡。那些人只認識對方，不是共同的朋友；作者昨天找到的是正確的地址，不是密碼。
  - id: b2-text-21-q2
    prompt: ¿Qué efecto tuvo en el autor seguir durante años la vida del otro Víctor?
    answer: Le hizo sentirse inferior a él.
    distractors:
      - Lo animó a cambiar de ciudad.
      - Lo llevó a aficionarse a la música.
    evidence: Cuanto más sabía de su vida, más pequeña me parecía la mía.
    explanation: 他覺得自己的人生越來越渺小，甚至自比為影本，可見他自覺不如對方。他一直住在出生地，沒有搬家；會吹長號的是另一位維克多。
  - id: b2-text-21-q3
    prompt: ¿Qué descubrió el autor en el último mensaje?
    answer: Que su tocayo echa en falta tener raíces.
    distractors:
      - Que su tocayo planea instalarse en Albacete.
      - Que su tocayo está harto de su familia.
    evidence: estaba harto de no saber qué contestar cuando le preguntan de dónde es
    explanation: 對方說不出自己是哪裡人，又渴望有間熟到不必點餐的酒吧，表示他缺少歸屬感。去阿爾瓦塞特是作者的邀請，不是對方的計畫；讓他厭倦的也不是家人。
