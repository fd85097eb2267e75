id: a2-text-43
level: A2
type: notice
topic: body
titleEs: Necesitamos hombros, brazos y espaldas
titleZh: 我們需要肩膀、手臂和背
paragraphs:
  - - es: El grupo de torres humanas Amigos del Puerto, de Tarragona, busca gente nueva
      zh: 塔拉戈納「港口之友」疊人塔隊招募新成員
  - - es: ¿Crees que eres demasiado bajo, demasiado delgado o demasiado grande para hacer deporte?
      zh: 你覺得自己太矮、太瘦，或是塊頭太大，不適合運動嗎？
    - es: En una torre humana hay un lugar para cada cuerpo.
      zh: 在人塔裡，每一種身材都有自己的位置。
  - - es: Si tienes la espalda ancha y las piernas fuertes, tu sitio está abajo, en el centro.
      zh: 如果你背寬、腿有力，你的位置就在底層的正中央。
    - es: Si eres alto y tienes los brazos largos, puedes sujetar las piernas de los compañeros del segundo piso.
      zh: 如果你個子高、手臂長，可以幫忙扶住第二層隊友的腿。
    - es: Las personas bajas se ponen debajo de los brazos de los más fuertes; nadie las ve, pero sin ellas la torre se cae.
      zh: 個子矮的人要頂在最壯的隊友的手臂底下；沒有人看得見他們，但少了他們，塔就會倒。
    - es: Y arriba van los niños, que pesan poco y siempre llevan casco.
      zh: 最上面則是小朋友，他們體重輕，而且一定會戴安全帽。
    - es: "La edad tampoco importa: Arturo tiene setenta años y todavía nos ayuda abajo, y su nieto Miguel, de ocho, lo saluda desde lo más alto."
      zh: 年齡也不是問題：七十歲的阿圖羅還在底層幫忙，而他八歲的孫子米格爾會從塔頂向他揮手。
  - - es: Ven a probar un viernes a las ocho de la tarde.
      zh: 找個星期五，晚上八點來試試看吧。
    - es: Trae una camisa vieja, porque vas a tener los pies de alguien en los hombros.
      zh: 請帶一件舊襯衫，因為會有別人的腳踩在你的肩膀上。
    - es: Nosotros te dejamos la faja, una tela muy larga que se pone en la cintura para proteger la espalda.
      zh: 腰帶由我們借給你，那是一條纏在腰上、用來保護背部的長布。
    - es: Antes de empezar, quítate las gafas, el reloj y los pendientes.
      zh: 開始之前，請拿下眼鏡、手錶和耳環。
  - - es: "Solo hay una mala noticia: si estás abajo, no puedes levantar la cabeza, porque es peligroso para el cuello."
      zh: 壞消息只有一個：在底層的人不能抬頭，因為這樣頸部容易受傷。
    - es: Vas a hacer torres preciosas, pero las vas a ver en foto.
      zh: 你會疊出很漂亮的人塔，只是得看照片才欣賞得到。
explanation: 這是疊人塔隊的招募啟事，強調高矮胖瘦各有用處。疊人塔是加泰隆尼亞的傳統，在塔拉戈納一帶特別盛行，二〇一〇年列入聯合國教科文組織的非物質文化遺產。閱讀時可以一邊想像人塔的結構，一邊把身材和位置對起來。
learningPoints:
  - 身體部位：**hombros**（肩膀）、**espalda**（背）、**cintura**（腰）、**cuello**（脖子）。
  - "**pesar** 是「重量有……」，**pesar poco** 就是「很輕」。"
  - "**dejar** 在西班牙常表示「借給」：te dejamos la faja。"
  - "**quitarse** 是「脫下、拿下」身上的衣物，相反詞是 **ponerse**。"
grammarNotes:
  - grammarId: article-inalienable-possession
    note: 「quítate **las** gafas」、「no puedes levantar **la** cabeza」：談自己的身體部位和隨身衣物時用定冠詞，不必用 tu、tus。
  - grammarId: quantifiers-todo-otro-demasiado
    note: 「**demasiado** grande para hacer deporte」：demasiado 修飾形容詞時不變化，搭配 para 表示「太……而不能……」。
  - grammarId: imperative-tu-vosotros
    note: 「**Ven** a probar un viernes」、「**Trae** una camisa vieja」：招募啟事用 tú 的命令式拉近距離；ven 是 venir 的不規則形式。
questions:
  - id: a2-text-43-q1
    prompt: ¿Qué dice el anuncio sobre las personas bajas?
    answer: Que no se ven, pero son necesarias.
    distractors:
      - Que suben siempre al segundo piso.
      - Que van abajo, pero llevan casco.
    evidence: nadie las ve, pero sin ellas la torre se cae
    explanation: 個子矮的人藏在底層，少了他們塔就會倒。他們不是站在第二層；啟事裡戴安全帽的是爬到頂端的小朋友。
  - id: a2-text-43-q2
    prompt: ¿Qué tiene que llevar una persona el primer día?
    answer: Algo de ropa usada.
    distractors:
      - Una tela para la cintura.
      - Unas gafas de deporte.
    evidence: Trae una camisa vieja
    explanation: 要自備的只有一件舊襯衫。纏腰的長布由隊上出借；眼鏡則必須在開始前拿下來。
  - id: a2-text-43-q3
    prompt: ¿Por qué las personas de abajo solo ven la torre en foto?
    answer: Porque pueden hacerse daño si miran arriba.
    distractors:
      - Porque tienen que estar con los ojos cerrados.
      - Porque a esa hora ya hay muy poca luz.
    evidence: no puedes levantar la cabeza, porque es peligroso para el cuello
    explanation: 底層的人抬頭可能傷到頸部，所以看不到塔。啟事沒有要求閉上眼睛，也沒提到光線不足。
