id: b2-text-03
level: B2
type: notice
topic: body
titleEs: Se buscan manos con historia
titleZh: 徵求有故事的手
paragraphs:
  - - es: Convocatoria del Taller de Escultura La Cantera, Menorca
      zh: 梅諾卡島「採石場」雕塑工作室徵求啟事
  - - es: La escultora Isabel Pons prepara un mural en homenaje a los oficios de la isla, para el cual necesita reproducir en yeso cien pares de manos.
      zh: 雕塑家伊莎貝爾．彭斯正在籌備一面向島上各行各業致敬的浮雕牆，需要用石膏翻製一百雙手。
    - es: La idea surgió cuando su madre, que había cosido zapatos durante cuarenta años, fue a renovar el carné de identidad y la máquina no logró leerle las huellas, de tan gastadas que tenía las yemas de los dedos.
      zh: 這個構想源自她縫了四十年鞋子的母親：母親去換發身分證時，因為指腹磨損得太厲害，機器竟讀不出她的指紋。
  - - es: ¿A quién buscamos?
      zh: 我們要找誰？
    - es: A pescadores, queseras, albañiles, peluqueras y, en general, a cualquier persona cuyas manos muestren a qué se ha dedicado, haya nacido o no en Menorca.
      zh: 漁夫、乳酪師傅、泥水匠、美髮師，以及任何從雙手就看得出做過哪一行的人，是否在梅諾卡出生都可以。
    - es: Las arrugas, los callos, las cicatrices y los nudillos hinchados no son un inconveniente, sino un mérito.
      zh: 皺紋、老繭、疤痕和腫大的指關節不但不扣分，反而加分。
    - es: Tampoco es imprescindible conservar los diez dedos.
      zh: 十根手指是否齊全也沒有關係。
    - es: En caso de que haya más candidatos de los previstos, tendrán preferencia quienes ejerzan oficios a punto de desaparecer.
      zh: 萬一報名人數超出預期，將優先錄取從事即將消失的行業的人。
  - - es: ¿En qué consiste la sesión?
      zh: 翻模怎麼進行？
    - es: El voluntario introduce las manos hasta las muñecas en una pasta elaborada con algas y las mantiene inmóviles unos cinco minutos.
      zh: 志願者把雙手伸進以海藻製成的糊料，浸到手腕，保持不動約五分鐘。
    - es: No se colocan estiradas, sino en la postura habitual de trabajo, como si sujetaran la aguja, la red o las tijeras.
      zh: 手不要攤平，而是擺出平常工作的姿勢，彷彿正拿著針、漁網或剪刀。
    - es: El proceso no duele, aunque la experiencia demuestra que en ese preciso momento a todo el mundo le pica la nariz.
      zh: 過程不會痛，不過經驗顯示，每個人的鼻子偏偏都會在這時候發癢。
    - es: Samuel, nuestro ayudante, se la rascará a quien lo solicite.
      zh: 有需要的人，我們的助手薩穆埃爾會幫忙抓癢。
    - es: Mientras tanto, y solo si el interesado lo autoriza, grabaremos sus recuerdos sobre cómo aprendió el oficio y quién se lo enseñó.
      zh: 等待的同時，若本人同意，我們會錄下他的回憶：這門手藝是怎麼學的、又是誰教的。
  - - es: ¿Cómo hay que venir?
      zh: 來之前要準備什麼？
    - es: Con ropa vieja y sin anillos, salvo que ya no salgan del dedo, en cuyo caso los consideraremos parte del cuerpo.
      zh: 請穿舊衣服，不要戴戒指；除非戒指已經拔不下來，那我們就把它當成身體的一部分。
    - es: Rogamos que nadie se arregle las uñas ni se suavice la piel para la ocasión, pues se borraría justo lo que nos interesa.
      zh: 請大家不要特地修指甲或保養皮膚，否則抹掉的正是我們想要的東西。
    - es: Quienes tengan heridas abiertas deberán aplazar la cita hasta que se les hayan curado.
      zh: 傷口尚未癒合的人，須延到痊癒之後再來。
  - - es: Las inscripciones se realizan en el propio taller hasta finales de marzo.
      zh: 請於三月底前直接到工作室報名。
    - es: La colaboración no está remunerada, pero cada participante recibirá una copia de su pieza.
      zh: 參與沒有酬勞，但每位參加者都會獲得一件自己手模的複製品。
    - es: "Una vez terminado, el mural se instalará en el puerto, a poca altura y con un único cartel: «Se ruega tocar»."
      zh: 浮雕牆完成後將設置在港口，位置不高，旁邊只有一面告示：「敬請觸摸」。
explanation: 這是雕塑工作室徵求志願者的啟事，用三個問句當小標題，依序交代對象、過程與注意事項。製鞋與乳酪都是梅諾卡島的傳統產業。讀公告時要分清楚「必要條件」「優先條件」和「例外」，留意 en caso de que、salvo que 這類詞語。
learningPoints:
  - 手的部位：**yema**（指腹，也指蛋黃）、**nudillo**（指關節）、**muñeca**（手腕）、**uña**（指甲）。
  - 歲月與勞動留下的痕跡：**arruga**（皺紋）、**callo**（繭）、**cicatriz**（疤痕）。
  - "**picar** 表示「發癢」時句型和 doler 相同：Me pica la nariz；「抓癢」是 **rascar**。"
  - "**tener preferencia**（享有優先權）和 **remunerado**（有酬的）常見於徵求啟事。"
grammarNotes:
  - grammarId: relative-cuyo
    note: 「cualquier persona **cuyas** manos muestren a qué se ha dedicado」：cuyo 的性數跟著後面的 manos，而不是前面的 persona。
  - grammarId: conditional-precaution
    note: 「**En caso de que haya** más candidatos」：預先設想可能發生的狀況，後面接虛擬式。
  - grammarId: conditional-exception
    note: 「sin anillos, **salvo que** ya no **salgan** del dedo」：salvo que＋虛擬式，說明規定的例外。
questions:
  - id: b2-text-03-q1
    prompt: Si se presenta demasiada gente, ¿a quiénes se elegirá primero?
    answer: A los que tengan una profesión que se está perdiendo.
    distractors:
      - A los que hayan nacido y trabajado siempre en la isla.
      - A los que hayan sufrido algún accidente en el trabajo.
    evidence: tendrán preferencia quienes ejerzan oficios a punto de desaparecer
    explanation: 人數過多時，優先錄取從事即將消失的行業的人。啟事明說出生地不拘；有疤痕或缺手指的人可以參加，但那不是人數過多時的優先條件。
  - id: b2-text-03-q2
    prompt: Durante la sesión, los voluntarios tienen que…
    answer: quedarse quietos en un gesto propio de su oficio.
    distractors:
      - sostener una herramienta que hayan traído de casa.
      - abrir bien los dedos hasta que se seque la pasta.
    evidence: No se colocan estiradas, sino en la postura habitual de trabajo
    explanation: 雙手要維持平常工作的姿勢不動。como si sujetaran 表示只是「彷彿」拿著工具，不是真的拿；啟事也說手不要攤平。
  - id: b2-text-03-q3
    prompt: ¿Qué obtendrán quienes colaboren?
    answer: Una reproducción de sus propias manos.
    distractors:
      - Una pequeña compensación económica.
      - Una mención en el cartel de la obra.
    evidence: cada participante recibirá una copia de su pieza
    explanation: 每個人會拿到自己那件手模的複製品。no está remunerada 表示沒有酬勞；唯一的告示上只寫「敬請觸摸」，不會列出參加者。
