id: relative-without-antecedent
level: B2
position: 195
category: relative-clauses
titleZh: 沒有先行詞的關係子句
titleEs: "Relativas sin antecedente: quien quiera, lo que sea"
patterns:
  - "**quien / el que** + 陳述式／虛擬式"
  - "**lo que / donde** + 陳述式／虛擬式"
  - lo que / quien / donde + **sea**
points:
  - 中文的「……的人」可以直接說成 **quien(es)** 或 **el / la / los / las que**，前面不需要名詞；「……的事、……的東西」用 **lo que**，「……的地方」用 **donde**。這些都是關係詞，不加重音符號。
  - 指已知的對象或一般道理時用陳述式：Haré lo que **dices**（我已經知道你的意思）。對象還不確定，或表示「不論是誰、不論是什麼」時用虛擬式：Haré lo que **digas**（你說什麼我都照做）。
  - 整個子句的作用就像一個名詞，該有的介系詞不能少：Invita **a quien** quieras、Ven **con quien** quieras。子句當主詞時，主要動詞的單複數跟著關係詞：**Quienes** terminen **pueden** salir。
  - 「凡是……」說成 **todo el que**、**todos los que**、**todo lo que**。quien 前面不能加 todo 或冠詞，所以不說 ~~todo quien~~、~~el quien~~。
  - 關係詞加上 **sea** 表示「……都行」：Comeré **lo que sea**（我吃什麼都行）。敘述過去時改用 fuera 或 fuese：Estaba dispuesto a hacer **lo que fuera**。
table:
  columns: [對象, 已知, 不確定]
  rows:
    - [人, "**quien** quiere", "**quien** quiera"]
    - [人或物, "**el que** quieres", "**el que** quieras"]
    - [事情, "**lo que** dices", "**lo que** digas"]
    - [地點, "**donde** estás", "**donde** estés"]
examples:
  - es: "**Quien quiera** venir a la excursión debe apuntarse antes del jueves."
    zh: 想參加郊遊的人，必須在星期四以前報名。
  - es: "**Lo que me contaste** ayer me dejó muy preocupada."
    zh: 你昨天告訴我的事讓我很擔心。
  - es: "**Los que hayan terminado** el examen pueden salir del aula."
    zh: 寫完考卷的人可以離開教室。
  - es: Sentaos **donde queráis**, que hay sitio de sobra.
    zh: 你們想坐哪裡就坐哪裡，位子多得很。
  - es: Haré **lo que sea** para que me perdones.
    zh: 為了讓你原諒我，我什麼都願意做。
  - es: Mi abuela siempre dice que **quien tiene** un amigo tiene un tesoro.
    zh: 我奶奶總是說，擁有朋友的人就擁有寶藏。
mistake:
  incorrect: Puedes pedir qué quieras.
  correct: Puedes pedir lo que quieras.
  explanation: 中文「想點什麼就點什麼」用的是疑問詞，但這句話並沒有在發問，西班牙文要用關係詞 **lo que**，不能用 qué。
exercises:
  - id: relative-without-antecedent-1
    type: choice
    prompt: Muchas gracias por todo ___ has hecho por nosotros.
    translation: 非常感謝你為我們所做的一切。
    answer: lo que
    distractors: [el que, lo cual]
    explanation: 「所做的一切」不指特定的名詞，要說 todo **lo que**。todo el que 是「凡是……的人」；lo cual 只能承接前面說過的內容。
  - id: relative-without-antecedent-2
    type: choice
    prompt: ___ no tengan entrada deberán esperar fuera.
    translation: 沒有票的人必須在外面等候。
    answer: Quienes
    distractors: [Quien, Los cuales]
    explanation: tengan 和 deberán 都是複數，所以用 **Quienes**。quien 是單數；los cuales 一定要有先行詞，不能表示「……的人」。
  - id: relative-without-antecedent-3
    type: choice
    prompt: Aún no conozco vuestra decisión, pero aceptaré lo que ___ mañana.
    translation: 我還不知道你們的決定，但不管你們明天怎麼決定，我都會接受。
    answer: decidáis
    distractors: [decidíais, decidisteis]
    explanation: 決定的內容要到明天才知道，所以用虛擬式 **decidáis**。decidíais 和 decidisteis 都是陳述式的過去時態，和 mañana 矛盾。
  - id: relative-without-antecedent-4
    type: choice
    prompt: Todo ___ participe en la carrera recibirá una camiseta.
    translation: 凡是參加路跑的人，都會拿到一件上衣。
    answer: el que
    distractors: [quien, lo que]
    explanation: 「凡是……的人」是 todo **el que**。quien 前面不能加 todo；todo lo que 指事物，不指人。
  - id: relative-without-antecedent-5
    type: cloze
    prompt: Me da igual el sitio. Con tal de que vengas, cenamos donde ___.
    hint: ser
    translation: 地點我無所謂。只要你來，我們在哪裡吃晚餐都行。
    answers: [sea]
    explanation: 「哪裡都行」是 donde **sea**；地點不確定，所以用虛擬式。
  - id: relative-without-antecedent-6
    type: cloze
    prompt: Es tu fiesta, así que puedes invitar ___ quien te apetezca.
    hint: 介系詞
    translation: 這是你的派對，所以你想請誰就請誰。
    answers: [a]
    explanation: quien te apetezca 整個子句是 invitar 的直接受詞，而且指人，前面要加 **a**。
  - id: relative-without-antecedent-7
    type: cloze
    prompt: Prometieron que darían cien euros a quien ___ a su gato, pero nadie llamó.
    hint: encontrar
    translation: 他們承諾誰找到他們的貓就給誰一百歐元，可是沒有人打電話來。
    answers: [encontrara, encontrase, hubiera encontrado, hubiese encontrado]
    explanation: 當時不知道誰會找到，要用虛擬式；整句敘述的是過去，所以用虛擬式未完成過去式 **encontrara** 或 **encontrase**；若指當時已經找到貓的人，也可以說 hubiera encontrado。
  - id: relative-without-antecedent-8
    type: order
    translation: 你需要什麼就全部拿去。
    answers:
      - Coge todo lo que necesites.
    explanation: todo 放在 **lo que** 前面；還不知道對方需要什麼，所以用虛擬式 necesites。
