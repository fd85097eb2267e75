id: cause-porque
level: A1
position: 45
category: adverbial-clauses
titleZh: 詢問與說明原因：por qué、porque
titleEs: Por qué y porque
patterns:
  - "**por qué** + 動詞 + （主詞）"
  - 結果 + **porque** + 原因
points:
  - 問「為什麼」用 **por qué**，分開寫，而且有重音符號。中文說「安娜為什麼……」，西班牙文則把 por qué 放在句首，主詞通常移到動詞後面：¿**Por qué** no come Ana?
  - 說「因為」用 **porque**，連著寫，沒有重音符號。回答問題時可以直接用它開頭：**Porque** no tiene hambre。
  - 中文習慣「因為……所以……」，西班牙文通常先說結果，再用 porque 帶出原因，而且「所以」不翻出來：No voy **porque** tengo clase。
  - porque 後面要接有變化後的動詞的子句，不能只接名詞或原形動詞。「因為工作很多」是 **porque tengo** mucho trabajo，不說 ~~porque mucho trabajo~~。
  - "**por qué no** 開頭的問句也常用來提議，相當於「要不要……？」：¿**Por qué no** tomamos un café?"
table:
  columns: [比較, por qué, porque]
  rows:
    - [意思, 為什麼, 因為]
    - [用途, 詢問原因, 說明原因]
    - [寫法, 兩個單字, 一個單字]
    - [重音符號, 有, 沒有]
examples:
  - es: —¿**Por qué** estudias español? —**Porque** quiero vivir en España.
    zh: 「你為什麼學西班牙文？」「因為我想住在西班牙。」
  - es: Voy al trabajo en metro **porque** es muy rápido.
    zh: 因為捷運很快，所以我搭捷運上班。
  - es: ¿**Por qué** está tu maleta en la cocina?
    zh: 你的行李箱為什麼在廚房？
  - es: Hoy los bancos no abren **porque** es domingo.
    zh: 今天是星期天，所以銀行不營業。
  - es: Me gusta mi barrio **porque** tiene muchos parques.
    zh: 我喜歡我住的這一區，因為有很多公園。
  - es: ¿**Por qué no** vamos a la playa el sábado?
    zh: 我們星期六要不要去海邊？
mistake:
  incorrect: Porque tengo un examen, entonces no voy a la fiesta.
  correct: No voy a la fiesta porque tengo un examen.
  explanation: 不要把「因為……所以……」成對翻譯。先說結果，再用 **porque** 接原因就夠了，不需要 entonces（那麼、所以）。
exercises:
  - id: cause-porque-1
    type: choice
    prompt: —¿___ no desayunas? —No tengo tiempo.
    translation: 「你為什麼不吃早餐？」「我沒有時間。」
    answer: Por qué
    distractors: [Porque, Por que]
    explanation: 「為什麼」寫成 **Por qué**；Porque 是「因為」，Por que 則少了疑問詞必須有的重音符號。
  - id: cause-porque-2
    type: choice
    prompt: Compro la fruta aquí ___ es barata.
    translation: 我都在這裡買水果，因為很便宜。
    answer: porque
    distractors: [por qué, pero]
    explanation: 「便宜」是原因，用 **porque** 帶出；por qué 用來發問，pero 表示轉折。
  - id: cause-porque-3
    type: choice
    prompt: No puedo ir al cine porque ___.
    translation: 我因為要開會，所以不能去看電影。
    answer: tengo una reunión
    distractors: [tener una reunión, de una reunión]
    explanation: porque 後面要有變化後的動詞，所以用 **tengo** una reunión；不能接原形動詞 tener，也不能接 de 加名詞。
  - id: cause-porque-4
    type: choice
    prompt: 「因為我住得很遠，所以我有車」的西班牙文怎麼說？
    answer: Tengo coche porque vivo muy lejos.
    distractors: [Vivo muy lejos porque tengo coche., Tengo coche por qué vivo muy lejos.]
    explanation: 原因「住得很遠」要緊接在 **porque** 後面。porque tengo coche 是「因為我有車」，因果顛倒了；por qué 則是「為什麼」。
  - id: cause-porque-5
    type: cloze
    prompt: Laura habla chino ___ su madre es de Taiwán.
    hint: por qué 或 porque
    translation: 蘿拉的媽媽是台灣人，所以蘿拉會說中文。
    answers: [porque]
    explanation: 中文雖然只說了「所以」，空格後面接的卻是原因，要用 **porque**。
  - id: cause-porque-6
    type: cloze
    prompt: Y a ti, ¿___ no te gusta el invierno?
    hint: por qué 或 porque
    translation: 那你呢？你為什麼不喜歡冬天？
    answers: [por qué]
    explanation: 這裡在詢問原因，用 **por qué**，要分開寫並加上重音符號。
  - id: cause-porque-7
    type: cloze
    prompt: No quiero cocinar. ¿Por qué ___ cenamos en un restaurante?
    hint: 表示提議的固定說法
    translation: 我不想做飯。我們要不要去餐廳吃晚餐？
    answers: ["no"]
    explanation: por qué **no** 加上現在式可以用來提議，就像中文的「何不……？」。
  - id: cause-porque-8
    type: order
    translation: 因為我口渴，所以我喝水。
    answers:
      - Bebo agua porque tengo sed.
      - Porque tengo sed, bebo agua.
    explanation: 通常先說結果 bebo agua，再用 **porque** 帶出原因 tengo sed。
