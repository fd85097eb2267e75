id: b2-text-43
level: B2
type: other
topic: body
titleEs: Recuerdos de Málaga y de mi nariz
titleZh: 來自馬拉加和我鼻子的問候
paragraphs:
  - - es: "Querida Ainhoa:"
      zh: 親愛的艾諾雅：
  - - es: Antes de seguir leyendo, acércate esta postal a la nariz.
      zh: 往下讀之前，先把這張明信片湊到鼻子前面。
    - es: La mancha de la esquina es de sardina y la he puesto a propósito, porque quiero que conserves la prueba de que, después de dos años y tres meses, he vuelto a oler.
      zh: 角落那塊油漬是沙丁魚的，是我故意沾上去的，因為我要你留著這份證據：過了兩年又三個月，我又聞得到味道了。
  - - es: Ocurrió el martes, paseando por la playa de Pedregalejo, donde asan el pescado en barcas llenas de arena como la de la foto.
      zh: 事情發生在星期二，當時我在佩德雷加萊霍海灘散步，那裡的人在裝滿沙子的小船上烤魚，就像照片上那一艘。
    - es: Iba mirando el mar cuando, de repente, se me hizo la boca agua y me empezaron a sonar las tripas sin que yo supiera por qué.
      zh: 我正邊走邊看海，突然口水直流，肚子也咕嚕咕嚕叫了起來，我卻不知道為什麼。
    - es: Tardé unos segundos en darme la vuelta y ver el humo; mi cuerpo se había enterado antes que yo.
      zh: 過了幾秒我才轉身看見那陣煙；我的身體比我先知道了。
    - es: Me quedé tan pálido que el hombre de los espetos me sacó una silla.
      zh: 我的臉色一下子變得慘白，烤魚串的師傅還搬了張椅子給我。
  - - es: Tú eres la única que nunca me dijo aquello de que, puestos a perder un sentido, mejor el olfato.
      zh: 只有你從來沒對我說過那句「真要失去一種感官的話，失去嗅覺還算好的」。
    - es: La gente no se imagina lo inseguro que se vuelve uno.
      zh: 大家無法想像，一個人會因此變得多麼沒有安全感。
    - es: Desde la caída de la bici, me duchaba tres veces al día por si olía mal y me levantaba de noche a comprobar el gas.
      zh: 自從騎腳踏車摔倒以後，我一天洗三次澡，就怕身上有異味，半夜還會起來檢查瓦斯。
    - es: Pero lo peor era abrazar a mi hija y sentir que había un cristal entre los dos.
      zh: 但最難受的是抱著女兒，卻覺得我們之間隔著一層玻璃。
  - - es: No cantemos victoria todavía, que la cosa va y viene.
      zh: 我們先別高興得太早，因為情況時好時壞。
    - es: El jazmín no lo noto, aunque meta la cara entera en la planta, y el café me huele a goma quemada.
      zh: 茉莉花我聞不到，就算把整張臉埋進花叢也一樣，而咖啡聞起來像燒焦的橡膠。
    - es: Llamé asustado a la especialista y me explicó que esas confusiones suelen ser buena señal, pues indican que los nervios se están recuperando, aunque al principio se equivoquen de camino.
      zh: 我嚇得打電話給專科醫師，她解釋說這種錯亂通常是好現象，表示神經正在復原，只是一開始會走錯路。
    - es: Eso sí, no me garantiza que vaya a quedar como antes, e insiste en que siga con los ejercicios.
      zh: 不過，她不保證我能恢復到從前那樣，還堅持要我繼續做練習。
  - - es: Así que no tires los cuatro frasquitos que me has hecho oler cada mañana en la oficina, mientras yo protestaba y te llamaba pesada.
      zh: 所以那四個小瓶子可別丟掉，就是你每天早上在辦公室逼我聞、我一邊聞一邊抱怨你很煩的那幾個。
    - es: Si no hubiera sido por ti, lo habría dejado al segundo mes.
      zh: 要不是有你，我第二個月就放棄了。
    - es: Vuelvo el lunes, y caigo ahora en que, como entraste en la empresa después del accidente, no tengo ni idea de a qué hueles.
      zh: 我星期一回去；現在才想到，你是在我出事以後才進公司的，所以我完全不知道你身上是什麼味道。
    - es: Será un placer conocerte.
      zh: 很期待認識你。
  - - es: Un beso,
      zh: 祝好
    - es: Martín
      zh: 馬丁
explanation: 馬丁因為意外失去嗅覺，在馬拉加度假時突然又聞到味道，於是寫明信片向一直陪他做嗅覺訓練的同事報喜。espeto 是馬拉加的名菜，把沙丁魚串起來插在柴火旁烤。文中沒有按時間順序交代前因，受傷的原因和兩人的關係都要從後面的段落拼湊出來。
learningPoints:
  - "**olfato** 是「嗅覺」；**oler a** 是「聞起來有……的味道」，現在式的變化是 huelo、hueles、huele。"
  - "身體的反應：**hacérsele a alguien la boca agua**（流口水）、**sonarle a alguien las tripas**（肚子咕嚕叫）。"
  - "**puestos a** 加原形動詞表示「既然要……的話」。"
  - "**cantar victoria** 常用於否定句，意思是「別高興得太早」；**caer en que** 是「忽然想到、意識到」。"
grammarNotes:
  - grammarId: change-verbs-state
    note: 「**Me quedé** tan pálido que…」：quedarse 加形容詞，表示受到某件事衝擊之後呈現的狀態。
  - grammarId: conditional-precaution
    note: 「me duchaba tres veces al día **por si** olía mal」：por si 表示「以防萬一」，說明預防的是哪一種可能。
  - grammarId: fronted-object-doubling
    note: 「**El jazmín** no **lo** noto」：直接受詞移到句首當話題時，要再用代名詞 lo 重複一次。
questions:
  - id: b2-text-43-q1
    prompt: ¿Cuál fue la primera señal de que Martín recuperaba el olfato?
    answer: Le entró hambre sin motivo aparente.
    distractors:
      - Le molestó el humo de unas barcas.
      - Le supo raro el café del desayuno.
    evidence: se me hizo la boca agua y me empezaron a sonar las tripas sin que yo supiera por qué
    explanation: 他先是莫名其妙地流口水、肚子叫，之後才發現有人在烤魚。煙是他轉身後才看到的，也沒說讓他不舒服；咖啡的怪味是嗅覺開始恢復以後的事。
  - id: b2-text-43-q2
    prompt: ¿Qué opina la especialista de que Martín confunda algunos olores?
    answer: Que probablemente sea un síntoma de mejoría.
    distractors:
      - Que demuestra que se curará por completo.
      - Que se debe a que ha hecho mal los ejercicios.
    evidence: esas confusiones suelen ser buena señal
    explanation: 醫師說氣味錯亂通常表示神經正在復原。她並不保證能完全康復；她要他繼續練習，也沒說他練錯了。
  - id: b2-text-43-q3
    prompt: ¿Por qué le dice Martín a Ainhoa «Será un placer conocerte»?
    answer: Porque aún le falta descubrir su olor.
    distractors:
      - Porque solo se han tratado por escrito.
      - Porque el accidente le borró su recuerdo.
    evidence: como entraste en la empresa después del accidente, no tengo ni idea de a qué hueles
    explanation: 他認識她的時候已經沒有嗅覺，所以打趣說這次才算真正認識。兩人每天在辦公室見面，並非只靠書信往來；意外奪走的是嗅覺，不是記憶。
