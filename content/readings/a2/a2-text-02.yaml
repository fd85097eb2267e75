id: a2-text-02
level: A2
type: article
topic: relationships
titleEs: Dos hermanos y cuarenta olivos
titleZh: 兩兄妹與四十棵橄欖樹
paragraphs:
  - - es: Sandra y Santiago Molina son hermanos, pero pasaron seis años sin hablarse.
      zh: 珊德拉和聖地牙哥是莫利納家的兄妹，卻曾經六年不跟對方說話。
    - es: Todo empezó con una discusión por un coche viejo.
      zh: 一切都起因於為了一輛舊車而吵的一場架。
    - es: Los dos vivían en Jaén, pero, cuando se veían por la calle, miraban hacia otro lado.
      zh: 當時兩人都住在哈恩，可是在街上遇到，就把頭轉開。
  - - es: Hace tres años, su madre tuvo una idea.
      zh: 三年前，他們的母親想到一個辦法。
    - es: En diciembre llamó a Sandra y le pidió ayuda para recoger la aceituna de sus cuarenta olivos.
      zh: 十二月時，她打電話給珊德拉，請她來幫忙採收家裡四十棵樹的橄欖。
    - es: «Me duele mucho la espalda y tu hermano no puede venir», le dijo.
      zh: 她說：「我的背好痛，你哥哥又不能來。」
    - es: Luego llamó a Santiago y le contó una historia parecida.
      zh: 接著她打給聖地牙哥，講了一套差不多的說詞。
  - - es: El sábado, los hermanos se encontraron solos en el campo.
      zh: 到了星期六，兄妹倆在田裡碰了面，現場沒有別人。
    - es: Trabajaron toda la mañana en silencio.
      zh: 他們默默工作了一整個上午。
    - es: A las dos abrieron la bolsa de la comida y vieron una tortilla grande y un solo tenedor.
      zh: 兩點鐘，他們打開裝午餐的袋子，看到一大塊馬鈴薯烘蛋，叉子卻只有一支。
    - es: «Empezamos a reírnos y después hablamos hasta la noche», recuerda Santiago.
      zh: 聖地牙哥回憶道：「我們笑了出來，後來一直聊到晚上。」
  - - es: Ahora se llevan muy bien y comen juntos todos los domingos.
      zh: 現在他們感情很好，每個星期天都一起吃午飯。
    - es: ¿Y la espalda de la madre?
      zh: 那母親的背呢？
    - es: «Perfecta, gracias; aquel sábado estuve bailando con mis amigas», contesta ella.
      zh: 她回答：「好得很，謝謝；那個星期六我跟姊妹淘跳舞去了。」
explanation: 這篇人物報導說的是一位母親如何用小計謀讓冷戰多年的兒女和好。哈恩省是西班牙最大的橄欖油產地，許多家庭都有幾棵橄欖樹，冬天會全家一起採收。文章沒有直接說母親裝病，要從最後一句推論出來。
learningPoints:
  - "**discusión** 常指「爭吵」，不只是「討論」；動詞是 discutir。"
  - "**sin hablarse** 是「彼此不說話」；sin 後面接原形動詞。"
  - "**llevarse bien** 是「處得好」，相反是 llevarse mal。"
  - "**olivo** 是橄欖樹，果實叫 **aceituna**；recoger la aceituna 用單數泛指整批收成。"
grammarNotes:
  - grammarId: imperfect-description-habit
    note: 「cuando se **veían** por la calle, **miraban** hacia otro lado」：那六年裡一再發生的情況，用未完成過去式。
  - grammarId: preterite-stem-spelling-changes
    note: 「le **pidió** ayuda」：pedir 在簡單過去式的第三人稱，字根由 ped- 變成 pid-。
  - grammarId: hace-desde-desde-hace
    note: 「**Hace** tres años, su madre tuvo una idea」：hace 加上一段時間，表示「多久以前」。
questions:
  - id: a2-text-02-q1
    prompt: ¿Por qué no se hablaban Sandra y Santiago?
    answer: Porque estaban enfadados.
    distractors:
      - Porque vivían muy lejos.
      - Porque trabajaban demasiado.
    evidence: Todo empezó con una discusión por un coche viejo.
    explanation: 兩人為了一輛舊車吵架，之後就一直在生氣。他們都住在哈恩，並不遠；文中也沒有說他們工作太忙。
  - id: a2-text-02-q2
    prompt: ¿Cuándo volvieron a hablar los hermanos?
    answer: A la hora de comer.
    distractors:
      - Antes de empezar a trabajar.
      - Al día siguiente.
    evidence: A las dos abrieron la bolsa de la comida
    explanation: 他們兩點打開午餐，發現只有一支叉子，才笑著聊起來。整個上午都沒有人開口，所以不是開工前；當天就聊到晚上，也不是隔天。
  - id: a2-text-02-q3
    prompt: ¿Qué sabemos de la madre al final del texto?
    answer: Que no les dijo la verdad a sus hijos.
    distractors:
      - Que pasó aquel sábado en la cama.
      - Que fue a recoger aceitunas con sus amigas.
    evidence: aquel sábado estuve bailando con mis amigas
    explanation: 她說自己背很痛，那天卻去跳舞，可見沒有說實話。她沒有躺在床上；她和朋友是去跳舞，不是去採橄欖。
