id: b2-text-09
level: B2
type: other
topic: leisure
titleEs: El derecho a tocar mal la gaita
titleZh: 把風笛吹得很爛的權利
paragraphs:
  - - es: "Querida Virginia:"
      zh: 親愛的薇吉妮亞：
    - es: Soy controladora aérea, vivo en Vigo y toco la gaita desde hace siete años.
      zh: 我是飛航管制員，住在維戈，吹風笛已經七年了。
    - es: La toco fatal, y no lo digo por modestia.
      zh: 我吹得爛透了，這可不是謙虛。
    - es: Los domingos subía al monte, destrozaba un par de melodías delante de los caballos y volvía como nueva.
      zh: 以前每逢星期天，我就上山對著馬群糟蹋幾首曲子，回來時整個人煥然一新。
    - es: Pero, por mi cumpleaños, mis amigos me regalaron un curso entero con un profesor prestigioso, que me graba, me marca objetivos y pretende que actúe en junio.
      zh: 可是我生日時，朋友們送了我一整期名師的課程；老師替我錄音、幫我訂目標，還要我六月上台演出。
    - es: Reconozco que he progresado, pero cuanto mejor toco, menos me apetece abrir el estuche.
      zh: 我承認自己進步了，但吹得越好，就越不想打開樂器盒。
    - es: La semana pasada llegué a alegrarme de haber cogido la gripe, porque así me libraba de ensayar.
      zh: 上星期我甚至慶幸自己得了流感，因為這樣就不用練習了。
    - es: ¿Sería una desagradecida si lo dejara?
      zh: 如果不上了，我會不會太不知感恩？
    - es: Marta
      zh: 瑪塔
  - - es: "Querida Marta:"
      zh: 親愛的瑪塔：
    - es: Tus amigos, con la mejor intención, te han arreglado algo que no estaba roto.
      zh: 你的朋友出於一片好意，替你修理了一樣根本沒壞的東西。
    - es: No los culpes, pues vivimos en una época en la que nadie puede salir a correr sin que le pregunten para qué maratón se prepara, ni hacer un bizcocho sin que le aconsejen venderlo.
      zh: 別怪他們，因為在我們這個時代，出門跑個步就有人問你在準備哪一場馬拉松，烤個蛋糕就有人勸你拿去賣。
    - es: Hemos acabado tratando el tiempo libre como si fuera un segundo empleo.
      zh: 到頭來，我們把休閒時間當成了第二份工作。
  - - es: La clave está, me parece, en la primera línea de tu carta.
      zh: 我認為關鍵就在你來信的第一行。
    - es: Te pasas la semana en un puesto donde no puedes permitirte el menor fallo, y habías encontrado un rincón en el que fallar no tenía consecuencias, salvo para los caballos.
      zh: 你整個星期都待在不容許絲毫差錯的崗位上，而你原本找到了一個角落，在那裡出錯不會有任何後果，頂多苦了那些馬。
    - es: Hay quien disfruta superándose, y es muy respetable, pero lo que tú ibas a buscar al monte no era música.
      zh: 有些人以超越自我為樂，這很值得尊重，但你上山去找的並不是音樂。
  - - es: Yo que tú, hablaría con ellos cuanto antes.
      zh: 如果我是你，我會盡快找他們談。
    - es: No te inventes un cambio de turno, porque son capaces de conseguirte otro horario, ni aguantes hasta junio por compromiso, porque terminarás cogiéndole manía al instrumento.
      zh: 別謊稱自己調了班，他們可是有辦法幫你換時段的；也別礙於人情撐到六月，否則你最後會討厭起這個樂器。
    - es: Dales las gracias y cuéntales exactamente lo que me has contado a mí.
      zh: 向他們道謝，然後把你告訴我的話原原本本說給他們聽。
    - es: Lo que querían era verte feliz, y dudo que se ofendan al saber que ya lo eras.
      zh: 他們只是想看到你快樂；知道你本來就很快樂，我想他們不至於生氣。
    - es: En cuanto a las clases que ya están pagadas, seguro que el profesor conoce a algún chaval con talento que no pueda permitírselas.
      zh: 至於已經付了錢的課，老師一定認識某個有天分卻付不起學費的孩子。
  - - es: Después, vuelve al monte.
      zh: 然後，回山上去吧。
    - es: Es posible que al principio se te escape alguna nota afinada, pero no te desanimes, que con un poco de constancia todo se olvida.
      zh: 剛開始你也許會不小心吹出幾個準的音，但別氣餒，只要持之以恆，什麼都忘得掉。
explanation: 這是報刊的讀者諮詢專欄，第一段是來信，其餘是回覆。風笛（gaita）是加利西亞的傳統樂器，當地山區也有半野放的馬群。專欄作家說「關鍵在第一行」時，要回頭找出她指的是瑪塔的職業；最後一句則故意把鼓勵人學習的套語反過來用。
learningPoints:
  - "**por compromiso** 是「礙於人情、不好意思拒絕」才做某事。"
  - "**coger manía a** 是西班牙的口語，指「開始對某人或某物反感」。"
  - "**pretender** 是「打算、企圖」，不是「假裝」；「假裝」要說 fingir。"
  - "**Yo que tú** 加簡單條件式，是給建議的常用句型：「如果我是你，我會……」。"
grammarNotes:
  - grammarId: comparison-proportional
    note: 「**cuanto mejor** toco, **menos** me apetece abrir el estuche」：表示兩件事連動，「越……就越不……」。
  - grammarId: manner-clauses
    note: 「**sin que** le **pregunten** para qué maratón se prepara」：sin que 一律接虛擬式；搭配前面的否定，意思是「每次……都免不了……」。
  - grammarId: conditional-unreal-present
    note: 「¿**Sería** una desagradecida si lo **dejara**?」：si＋虛擬式未完成過去式提出假設，結果用簡單條件式。
questions:
  - id: b2-text-09-q1
    prompt: ¿Qué problema plantea Marta?
    answer: Ha perdido la ilusión desde que recibe clases.
    distractors:
      - No nota ningún avance pese a sus esfuerzos.
      - No logra compaginar los ensayos con su empleo.
    evidence: cuanto mejor toco, menos me apetece abrir el estuche
    explanation: 上課之後，她越來越不想吹風笛。她承認自己有進步；調班只是專欄作家叫她別用的藉口，她並沒有說時間排不開。
  - id: b2-text-09-q2
    prompt: Según Virginia, ¿qué le aportaba a Marta su afición?
    answer: La libertad de equivocarse sin que pasara nada.
    distractors:
      - La satisfacción de ir superando sus propios límites.
      - La ocasión de descansar de sus amistades.
    evidence: habías encontrado un rincón en el que fallar no tenía consecuencias
    explanation: 瑪塔的工作不容出錯，吹風笛讓她可以放心犯錯。以超越自我為樂的是「有些人」，不是她；文中也沒說她想躲開朋友。
  - id: b2-text-09-q3
    prompt: ¿Qué le recomienda Virginia?
    answer: Abandonar el curso explicando el verdadero motivo.
    distractors:
      - Poner una excusa laboral para no ofender a nadie.
      - Reclamar al profesor el dinero de las clases restantes.
    evidence: Dales las gracias y cuéntales exactamente lo que me has contado a mí.
    explanation: 她建議不要硬撐，並對朋友實話實說。她明確反對拿調班當藉口；剩下的課則暗示可以讓給付不起學費的孩子，而不是要求退費。
