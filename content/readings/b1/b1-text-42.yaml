id: b1-text-42
level: B1
type: notice
topic: relationships
titleEs: Por qué no te hemos sentado con tu familia
titleZh: 為什麼沒安排你和家人同桌
paragraphs:
  - - es: Boda de Inés y César, Barcelona
      zh: 伊內絲與塞薩爾的婚禮，巴塞隆納
    - es: Lee esto antes de entrar en el comedor
      zh: 進宴會廳之前，請先讀這裡
  - - es: Si ya has buscado tu nombre en la lista, estarás pensando que hay un error, porque no conoces a nadie de tu mesa.
      zh: 如果你已經在名單上找過自己的名字，現在大概正想著一定是弄錯了，因為同桌的人你一個也不認識。
    - es: No hay ningún error.
      zh: 完全沒有弄錯。
  - - es: Nosotros nos conocimos hace seis años en la boda de unos amigos, en la mesa que estaba junto a la puerta de la cocina.
      zh: 六年前，我們在朋友的婚禮上認識，就在廚房門邊的那一桌。
    - es: Era la de los invitados que los novios no sabían dónde colocar.
      zh: 那一桌坐的，都是新人不知道該往哪裡擺的賓客。
    - es: Los dos íbamos a marcharnos después del postre y, al final, nos tuvieron que echar los camareros.
      zh: 我們倆本來都打算吃完甜點就走，最後卻是被服務生請出去的。
    - es: Por eso hemos decidido que hoy todas las mesas sean como aquella.
      zh: 所以我們決定，今天的每一桌都要像那一桌。
  - - es: No os hemos mezclado al azar.
      zh: 我們並不是隨便把大家打散的。
    - es: Las ocho personas de cada mesa tenéis algo en común, y vuestra misión es descubrir qué es.
      zh: 每一桌的八個人都有一個共同點，你們的任務就是把它找出來。
    - es: Puede ser una afición, un miedo o algo que os pasó hace años; por ejemplo, en una de ellas todos habéis suspendido tres veces el examen de conducir.
      zh: 可能是一項嗜好、一種恐懼，或是以前發生過的事；比方說，有一桌的人考駕照全都落榜過三次。
    - es: No perdáis el tiempo preguntando por el trabajo, porque nunca es eso.
      zh: 別浪費時間問工作，答案絕對不是那個。
    - es: Cuando tengáis la respuesta, escribidla en una servilleta y dádsela a la abuela de Inés.
      zh: 有了答案，就寫在餐巾紙上，交給伊內絲的奶奶。
    - es: La primera mesa que acierte elegirá la canción con la que abriremos el baile, y prometemos aceptarla.
      zh: 最先猜中的那一桌可以指定我們開舞的歌曲，我們保證照單全收。
  - - es: Os pedimos que no cambiéis las tarjetas de sitio.
      zh: 請大家不要調換座位卡。
    - es: Las parejas podréis volver a juntaros después de la tarta, y así tendréis algo nuevo que contaros.
      zh: 夫妻和情侶吃完蛋糕就能團聚，到時候正好有新鮮事可以告訴對方。
    - es: Solo hay una excepción, los menores de seis años, que comerán con su padre o con su madre.
      zh: 唯一的例外是未滿六歲的小朋友，他們會跟爸爸或媽媽一起用餐。
    - es: Si eres muy tímido, no te preocupes, porque debajo de tu plato hay tres preguntas para romper el hielo.
      zh: 如果你很害羞也別擔心，盤子底下有三個問題可以幫你打開話匣子。
  - - es: No esperamos que salga de aquí otra boda, aunque tenemos muchas esperanzas puestas en la mesa nueve.
      zh: 我們並不指望今天再促成一場婚禮，雖然我們對第九桌寄予厚望。
    - es: Solo queremos que las personas más importantes de nuestra vida se conozcan por fin.
      zh: 我們只是希望，生命中最重要的這些人終於能夠彼此認識。
    - es: ¡Que aproveche!
      zh: 祝大家用餐愉快！
explanation: 這是新人貼在婚宴入口的告示，解釋為什麼故意讓不相識的賓客同桌。西班牙的婚宴和台灣一樣，通常依親戚、同學、同事分桌，入口會張貼座位表。告示對單一讀者說話時用 tú，對整桌或全體賓客則用 vosotros，可以留意動詞和代名詞的轉換。
learningPoints:
  - "**los novios** 在婚禮上指「新郎和新娘」，平常則指「情侶」；賓客是 **invitados**。"
  - "**al azar** 是「隨機地」；**cambiar algo de sitio** 是「把東西換位置」。"
  - "**romper el hielo** 是「打破僵局、破冰」。"
  - "**¡Que aproveche!** 是開動前或看到別人在用餐時說的「請慢用」。"
grammarNotes:
  - grammarId: future-probability
    note: 「**estarás** pensando que hay un error」：用簡單未來式推測對方此刻的想法，意思是「你大概正在想」。
  - grammarId: imperative-combined-pronouns
    note: 「**dádsela** a la abuela」：vosotros 的命令式 dad 後面接 se（給奶奶）和 la（餐巾紙），合成一個字並加上重音符號。
  - grammarId: relative-mood
    note: 「La primera mesa que **acierte**」：還不知道會是哪一桌，關係子句用虛擬式。
questions:
  - id: b1-text-42-q1
    prompt: ¿Por qué han organizado así las mesas Inés y César?
    answer: Porque su relación empezó de forma parecida.
    distractors:
      - Porque sus dos familias no se llevan bien.
      - Porque el restaurante confundió las listas.
    evidence: Por eso hemos decidido que hoy todas las mesas sean como aquella.
    explanation: 他們自己就是在一桌陌生人當中認識的；告示沒提到兩家不和，開頭也強調名單完全沒有弄錯。
  - id: b1-text-42-q2
    prompt: ¿Qué tienen que hacer los invitados durante la comida?
    answer: Averiguar qué los une a sus compañeros.
    distractors:
      - Adivinar a qué se dedica cada persona.
      - Escribir un recuerdo sobre los novios.
    evidence: Las ocho personas de cada mesa tenéis algo en común, y vuestra misión es descubrir qué es.
    explanation: 任務是找出同桌八個人的共同點；告示說答案和工作無關，寫在餐巾紙上的是這個共同點，不是關於新人的回憶。
  - id: b1-text-42-q3
    prompt: ¿Qué se dice de los invitados que han venido en pareja?
    answer: Estarán separados hasta terminar el postre.
    distractors:
      - Podrán sentarse juntos si cambian las tarjetas.
      - Tienen un sitio reservado en la mesa nueve.
    evidence: Las parejas podréis volver a juntaros después de la tarta
    explanation: 伴侶要等吃完蛋糕才能會合；座位卡不可以調換，第九桌則是新人希望撮合出新戀情的一桌。
