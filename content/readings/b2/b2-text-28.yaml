id: b2-text-28
level: B2
type: other
topic: work
titleEs: Adela Cobo, la mujer a la que se le acababan los oficios
titleZh: 阿德拉．科沃：做一行、沒一行的女人
paragraphs:
  - - es: Adela Cobo, nacida en Santander en 1951, trabajó durante medio siglo sin que ningún jefe tuviera una sola queja de ella.
      spoken: Adela Cobo, nacida en Santander en mil novecientos cincuenta y uno, trabajó durante medio siglo sin que ningún jefe tuviera una sola queja de ella.
      zh: 阿德拉．科沃 1951 年生於桑坦德，工作了半個世紀，沒有任何一位老闆對她有過半句怨言。
    - es: Aun así, se quedó en paro cuatro veces, y siempre por el mismo motivo.
      zh: 即使如此，她還是失業了四次，而且原因都一樣。
    - es: «A otros se les mueren las plantas; a mí se me morían las profesiones», suele decir.
      zh: 她常說：「別人是養什麼植物死什麼，我是做哪一行，哪一行就沒了。」
  - - es: A los dieciséis años entró de telefonista en un hotel del Sardinero, donde conectaba las llamadas a mano hasta que instalaron una centralita automática.
      zh: 十六歲時，她進入薩迪內羅海灘區的一家飯店當接線生，以人工轉接電話，直到飯店裝了自動總機為止。
    - es: Se hizo entonces mecanógrafa, convencida de que siempre habría cartas que pasar a máquina, y llegó a ser la más rápida de una compañía naviera.
      zh: 於是她改當打字員，深信永遠都會有信需要打字，後來還成為一家船運公司裡速度最快的一位。
    - es: Cuando los directivos aprendieron a usar el ordenador, invirtió la indemnización en una tienda de revelado de fotos.
      zh: 等主管們學會用電腦，她便把資遣費拿去開了一家相片沖印店。
    - es: Al ver venir las cámaras digitales, quiso adelantarse por una vez a los acontecimientos y transformó el local en un videoclub.
      zh: 眼看數位相機就要來了，她心想這回總該搶先一步，便把店面改成了影片出租店。
  - - es: Lo cerró en 2009, en plena crisis, con cincuenta y ocho años y un currículum que parecía el catálogo de un museo.
      spoken: Lo cerró en dos mil nueve, en plena crisis, con cincuenta y ocho años y un currículum que parecía el catálogo de un museo.
      zh: 2009 年經濟危機正嚴重時，她把店收了，那年她五十八歲，履歷看起來就像博物館的館藏目錄。
    - es: En la oficina de empleo la atendió un orientador novato, Héctor Ruiloba, al que advirtió que no sabía hacer nada que siguiera existiendo.
      zh: 在就業服務站接待她的是新手輔導員艾克托．魯伊洛巴，她先聲明自己會做的事，沒有一樣還存在。
    - es: Él, en lugar de preguntarle qué máquinas manejaba, quiso saber por qué volvían sus clientes.
      zh: 他沒有問她會操作哪些機器，反而想知道她的客人為什麼會一再上門。
    - es: Adela contó que en el hotel adivinaba el humor de un huésped por la voz, y que en el videoclub acertaba con la película solo con ver cómo cerraba cada uno el paraguas.
      zh: 阿德拉說，在飯店時，她聽聲音就猜得出房客的心情；在出租店時，光看客人怎麼收傘，就知道該推薦哪部片。
    - es: «Entonces usted no ha tenido cuatro oficios, sino uno, que es entender a la gente», concluyó él.
      zh: 他下了結論：「那麼您做過的不是四種工作，而是一種，就是了解人。」
  - - es: Un mes después, una fundación la contrató para acompañar a trabajadores mayores de cincuenta años que acababan de ser despedidos.
      zh: 一個月後，一個基金會聘請她去陪伴剛被解僱、年過五十的勞工。
    - es: Hombres que no habrían escuchado a un psicólogo le hacían caso a ella, puesto que había estado cuatro veces en su misma silla.
      zh: 那些連心理師的話都不會聽的男人，卻肯聽她的，因為他們坐的那張椅子，她自己坐過四次。
    - es: Para cuando se jubiló, había ayudado a más de seiscientas personas a encontrar empleo.
      zh: 到她退休時，已經幫助六百多人找到工作。
  - - es: En la cena de despedida le preguntaron si no temía que también ese trabajo acabara haciéndolo una máquina.
      zh: 歡送晚宴上，有人問她怕不怕這份工作最後也被機器取代。
    - es: «Por eso me voy», respondió, «para ver si así se salva».
      zh: 她回答：「所以我才要走啊，看看這樣它能不能逃過一劫。」
explanation: 這是一篇虛構人物的小傳。主角做過的四種工作都被科技淘汰，最後才發現自己真正的專長從未過時。傳記以簡單過去式推進事件，用未完成過去式描述各階段的日常；先依時間順序列出她的職業，再找出轉捩點，就能掌握全文。
learningPoints:
  - "**quedarse en paro** 是「失業」；**indemnización** 在這裡指資遣費；**oficina de empleo** 是公立的就業服務機構。"
  - "**entrar de** 加職稱，表示「進某處擔任……」：entró de telefonista。"
  - "**en pleno／plena** 加名詞，表示「正值……之中」：en plena crisis、en pleno invierno。"
  - "**ver venir algo** 是「預見某事即將發生」。"
  - "**hacer caso a alguien** 是「聽某人的話、把他的意見當一回事」。"
grammarNotes:
  - grammarId: se-involuntary
    note: 「a mí **se me morían** las profesiones」：事物當主詞，me 標出受影響的人，表示事情發生在她身上，卻不是她造成的。
  - grammarId: change-verbs-identity
    note: 「**Se hizo** entonces mecanógrafa」「**llegó a ser** la más rápida」：hacerse 表示自己選擇的轉變，llegar a ser 表示經過努力才達到的成就。
  - grammarId: pero-vs-sino
    note: 「**no** ha tenido cuatro oficios, **sino** uno」：先否定一個說法，再用 sino 提出正確的說法來取代。
questions:
  - id: b2-text-28-q1
    prompt: ¿Qué tuvieron en común los cuatro primeros trabajos de Adela?
    answer: Desaparecieron con los avances técnicos.
    distractors:
      - Terminaron por desacuerdos con sus jefes.
      - Dependían del turismo de la ciudad.
    evidence: a mí se me morían las profesiones
    explanation: 接線生、打字員、沖印店和影片出租店都被新科技淘汰。老闆從未對她不滿；四份工作裡只有飯店那份和觀光有關。
  - id: b2-text-28-q2
    prompt: ¿Qué le hizo ver el orientador?
    answer: Que siempre había ejercido una misma habilidad.
    distractors:
      - Que le convenía ponerse al día en informática.
      - Que podía recuperar a sus antiguos clientes.
    evidence: usted no ha tenido cuatro oficios, sino uno, que es entender a la gente
    explanation: 他指出她在每份工作裡運用的都是同一種能力：了解人。他刻意不問機器的事；問起客人是為了找出她的長處，不是要她把客人找回來。
  - id: b2-text-28-q3
    prompt: ¿Por qué confiaban en ella los trabajadores despedidos?
    answer: Porque conocía su situación por experiencia.
    distractors:
      - Porque se había formado como psicóloga.
      - Porque había sido compañera suya de empresa.
    evidence: puesto que había estado cuatro veces en su misma silla
    explanation: 「坐過同一張椅子」是比喻，指她自己也失業過四次，並不是說她和他們當過同事。心理師只是文中用來對比的對象，她沒有受過這種訓練。
