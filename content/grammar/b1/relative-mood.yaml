id: relative-mood
level: B1
position: 140
category: relative-clauses
titleZh: 關係子句：先行詞是否確定與動詞的選擇
titleEs: Relativas con indicativo o subjuntivo
patterns:
  - 確定的對象 + que + **陳述式**
  - 不確定的對象 + que + **虛擬式**
  - no hay + nadie / nada + que + **虛擬式**
points:
  - 先行詞是確實存在的特定對象時，關係子句是在描述事實，用陳述式：Tengo un piso que **tiene** terraza。
  - 只是開出條件，還不知道是哪一個、甚至不知道有沒有時，用虛擬式：Busco un piso que **tenga** terraza。這種句子常有 buscar、necesitar、querer，但關鍵不在動詞，而在心中有沒有特定的對象。
  - 表示這樣的人或東西不存在時用虛擬式：No hay nadie que lo **sepa**。詢問有沒有時，通常也用虛擬式：¿Hay alguien que lo **sepa**?
  - 中文的「我在找一個會說中文的導遊」有兩種意思，西班牙文用動詞區分：Busco a un guía que **habla** chino（特定的某一位）；Busco un guía que **hable** chino（誰都可以）。不特定的人前面通常不加 a，但 alguien、nadie 當受詞時一般仍要加。
  - donde 和 quien 引導的關係子句也適用同樣的規則：Quiero vivir en un lugar donde no **haga** frío。
table:
  columns: [先行詞, 動詞, 例子]
  rows:
    - [確定存在, 陳述式, "Tengo algo que **sirve**."]
    - [只有條件, 虛擬式, "Busco algo que **sirva**."]
    - [詢問有沒有, 虛擬式, "¿Hay algo que **sirva**?"]
    - [不存在, 虛擬式, "No hay nada que **sirva**."]
examples:
  - es: Tengo una vecina que **da** clases de piano.
    zh: 我有個鄰居在教鋼琴。
  - es: Necesitamos un camarero que **pueda** trabajar los fines de semana.
    zh: 我們需要一名週末能上班的服務生。
  - es: ¿Conoces a alguien que **arregle** bicicletas?
    zh: 你有認識會修腳踏車的人嗎？
  - es: En esta tienda no hay nada que me **guste**.
    zh: 這家店裡沒有我喜歡的東西。
  - es: Estoy buscando el paraguas que me **regalaste**.
    zh: 我在找你送我的那把傘。
  - es: Vamos a buscar un sitio donde **haya** menos ruido.
    zh: 我們去找個比較不吵的地方吧。
mistake:
  incorrect: No conozco a nadie que habla ruso.
  correct: No conozco a nadie que hable ruso.
  explanation: 中文不管這個人存不存在，動詞都一樣。西班牙文的先行詞是 nadie 時，表示沒有這樣的人，關係子句必須用虛擬式 **hable**。
exercises:
  - id: relative-mood-1
    type: choice
    prompt: Vivo en un barrio que ___ muchos parques.
    translation: 我住的那一區有很多公園。
    answer: tiene
    distractors: [tenga, tener]
    explanation: 自己住的那一區是確定的對象，用陳述式 **tiene**；tenga 用於還不確定的對象，原形動詞 tener 不能用來描述它。
  - id: relative-mood-2
    type: choice
    prompt: En mi familia no hay nadie que ___ tocar la guitarra.
    translation: 我們家沒有人會彈吉他。
    answer: sepa
    distractors: [sabe, sabrá]
    explanation: 先行詞是 nadie，這樣的人不存在，要用虛擬式 **sepa**；sabe 和 sabrá 都是陳述式。
  - id: relative-mood-3
    type: choice
    prompt: Me da igual el modelo; solo quiero un móvil que no ___ mucho.
    translation: 哪一款都無所謂，我只想要一支不太貴的手機。
    answer: cueste
    distractors: [cuesta, costó]
    explanation: 說話的人只開出條件，心中沒有特定的手機，所以用虛擬式 **cueste**；cuesta 和 costó 都是在描述某支確定的手機。
  - id: relative-mood-4
    type: choice
    prompt: 哪一句表示說話的人要找的是某一位特定的老師？
    answer: Busco a una profesora que vive aquí.
    distractors: [Busco una profesora que viva aquí., Necesito una profesora que viva aquí.]
    explanation: 陳述式 **vive** 表示確實有這位老師，說話的人也知道她住在這裡；用虛擬式 viva 的句子只是開出條件，符合的人都可以。
  - id: relative-mood-5
    type: cloze
    prompt: No encuentro ningún hotel que ___ cerca de la estación.
    hint: estar
    translation: 我找不到任何一家在車站附近的飯店。
    answers: [esté]
    explanation: ningún hotel 表示一家符合條件的都沒找到，關係子句用虛擬式 **esté**。
  - id: relative-mood-6
    type: cloze
    prompt: Te presento a Nuria, la compañera que siempre me ___ con el español.
    hint: ayudar，現在式
    translation: 跟你介紹一下，這是努莉亞，就是一直幫我學西班牙文的那位同學。
    answers: [ayuda]
    explanation: 努莉亞就在眼前，是確定的對象，所以用陳述式 **ayuda**。
  - id: relative-mood-7
    type: cloze
    prompt: Aún no hemos elegido destino, pero queremos un lugar donde los niños ___ bañarse.
    hint: poder
    translation: 我們還沒選好目的地，不過想找個孩子們可以玩水的地方。
    answers: [puedan]
    explanation: 地點還沒決定，donde 子句說的只是條件，所以用虛擬式 **puedan**。
  - id: relative-mood-8
    type: order
    translation: 沒有任何東西讓我感興趣。（從 no 開始）
    answers:
      - No hay nada que me interese.
    explanation: 關係子句緊接在先行詞 nada 後面；這樣的東西不存在，所以用虛擬式 **interese**。
