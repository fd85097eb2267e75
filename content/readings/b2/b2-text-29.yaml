id: b2-text-29
level: B2
type: email
topic: leisure
titleEs: Por favor, no me subas de nivel
titleZh: 拜託，別讓我升級
paragraphs:
  - - es: "Hola, Fátima:"
      zh: 嗨，法蒂瑪：
  - - es: Ayer, cuando me anunciaste delante de todos que me pasabas al equipo de competición, me quedé tan cortado que solo supe darte las gracias.
      zh: 昨天你當著大家的面宣布要把我調到競賽隊，我一時愣住，只說得出謝謝。
    - es: Lo he consultado con la almohada y, aunque te parezca un desagradecido, quiero pedirte que me dejes seguir remando con los principiantes, por cuarto año consecutivo.
      zh: 我想了一個晚上，就算你會覺得我不知好歹，我還是想請你讓我連續第四年留在初學者這一組划船。
  - - es: No es que me asusten los madrugones ni que me duela nada; es que me conozco.
      zh: 不是我怕早起，也不是哪裡痛；而是我太了解自己了。
    - es: Empecé a correr para despejarme y, al cabo de un año, pesaba los macarrones y me ponía de mal humor si el reloj marcaba tres segundos de más.
      zh: 我當初跑步是為了讓腦袋放空，一年後卻連通心麵都要秤重，手錶上多個三秒就心情不好。
    - es: Luego me dio por la fotografía, alguien comentó que podría sacarle dinero y terminé haciendo bodas todos los sábados.
      zh: 後來我迷上攝影，有人說我可以靠它賺錢，結果我每個星期六都在拍婚禮。
    - es: Las zapatillas y la cámara están hoy en el trastero, y no puedo ni verlas.
      zh: 如今跑鞋和相機都在儲藏室，我連看都不想看到它們。
    - es: Tengo un talento especial para convertir cualquier placer en una segunda jornada laboral.
      zh: 我有一種特殊的天分，能把任何樂趣都變成第二份工作。
  - - es: Con el remo, de momento, no me ha pasado.
      zh: 到目前為止，划船還沒有變成這樣。
    - es: En nuestro bote van dos jubiladas que no paran de hablar, un dentista que todavía confunde babor con estribor y un chaval que suelta el remo cada vez que ve un pájaro raro.
      zh: 我們船上有兩位聊個不停的退休阿姨、一位到現在還分不清左舷右舷的牙醫，還有一個每次看到稀奇的鳥就放開槳的小夥子。
    - es: Nos han llegado a adelantar señores que paseaban por la orilla.
      zh: 我們甚至被在岸邊散步的老先生超越過。
    - es: Pero, cuando bajamos por la ría y Bilbao empieza a encender las luces, me doy cuenta de que llevo una hora sin querer mejorar en nada, y esa sensación no la cambio por ninguna medalla.
      zh: 可是，當我們沿著河口水道往下划，畢爾包的燈火一盞盞亮起，我會發現自己已經整整一小時沒想過要在哪方面進步，而這種感覺，拿什麼獎牌來我都不換。
  - - es: Sé que te falta gente para la regata de junio y no quisiera dejarte tirada.
      zh: 我知道你六月的比賽缺人，我也不想丟下你不管。
    - es: Cuenta conmigo para conducir la furgoneta, cargar el material o preparar los bocadillos, con tal de que no haya un cronómetro de por medio.
      zh: 開廂型車、搬器材、準備三明治都可以找我，只要別扯上碼錶就好。
    - es: En cuanto a mi plaza, yo que tú se la ofrecería a Maite, la chica que se sienta detrás de mí.
      zh: 至於我的名額，我要是你，就會給坐在我後面的那個女生麥黛。
    - es: Se muere de ganas, pero jamás se atreverá a pedírtelo.
      zh: 她想參加想得不得了，卻絕對不敢向你開口。
  - - es: Tómate esto como un elogio, porque lo es.
      zh: 請把這封信當成讚美，因為它的確是。
    - es: He tenido varios entrenadores que me hicieron ganar, y tú eres la primera que consigue que no lo deje.
      zh: 我遇過好幾位讓我贏得比賽的教練，而你是第一位讓我沒有半途放棄的。
  - - es: Un abrazo, y hasta el jueves,
      zh: 給你一個擁抱，星期四見
    - es: Diego
      zh: 迪亞哥
explanation: 迪亞哥寫信婉拒划船教練的提拔，因為他想保住一項「不必進步」的嗜好。這封信示範了如何得體地拒絕熟人：先表明決定，再解釋原因，接著提出替代方案，最後肯定對方。划船是巴斯克地區的傳統運動，畢爾包的 ría（受潮汐影響的河口水道）上常能看到練習的船隊。
learningPoints:
  - "**consultar algo con la almohada** 字面是「和枕頭商量」，指睡一晚、想清楚再決定。"
  - "**darle a alguien por algo** 表示「突然迷上、一時興起」：Me dio por la fotografía。"
  - "**quedarse cortado** 是因為害羞或意外而「愣住、不知該說什麼」。"
  - "**dejar tirado a alguien** 是口語的「在對方需要時丟下不管」；相反地，**cuenta conmigo** 是「算我一份、有事找我」。"
  - "**yo que tú** 加簡單條件式，是給建議的常用說法：「我要是你，就會……」。"
grammarNotes:
  - grammarId: concession-aunque-subjunctive
    note: 「**aunque** te **parezca** un desagradecido」：aunque 接虛擬式，表示「就算可能如此」，也不改變決定。
  - grammarId: conditional-requirement
    note: 「**con tal de que** no **haya** un cronómetro de por medio」：con tal de que 接虛擬式，提出唯一、最起碼的條件。
  - grammarId: predicate-pronoun-lo
    note: 「Tómate esto como un elogio, porque **lo es**」：中性的 lo 代替 ser 後面的 un elogio，避免重複。
questions:
  - id: b2-text-29-q1
    prompt: ¿Por qué rechaza Diego la propuesta de su entrenadora?
    answer: Teme acabar viviendo su afición como una obligación.
    distractors:
      - Cree que no está a la altura del resto del equipo.
      - Necesita los sábados para su trabajo de fotógrafo.
    evidence: Tengo un talento especial para convertir cualquier placer en una segunda jornada laboral.
    explanation: 跑步和攝影都被他變成了苦差事，他怕划船也步上後塵。他沒有說自己實力不夠；拍婚禮是過去的事，相機早已收進儲藏室。
  - id: b2-text-29-q2
    prompt: ¿Qué es lo que más aprecia de remar con los principiantes?
    answer: Que durante un rato deja de exigirse.
    distractors:
      - Que puede enseñar lo que ha aprendido.
      - Que destaca sin apenas esforzarse.
    evidence: llevo una hora sin querer mejorar en nada, y esa sensación no la cambio por ninguna medalla
    explanation: 他珍惜的是那一小時完全不要求自己進步。信中描述隊友的笨拙是出於喜愛，他既沒有提到指導別人，也不在乎自己是否比較出色。
  - id: b2-text-29-q3
    prompt: ¿A qué se ofrece Diego de cara a la regata?
    answer: A encargarse de tareas de apoyo.
    distractors:
      - A controlar los tiempos del equipo.
      - A convencer a una compañera indecisa.
    evidence: Cuenta conmigo para conducir la furgoneta, cargar el material o preparar los bocadillos
    explanation: 開車、搬器材、準備食物都是後勤工作。他唯一不想碰的就是碼錶；麥黛本來就很想參加，不需要說服，他只是建議教練去邀請她。
