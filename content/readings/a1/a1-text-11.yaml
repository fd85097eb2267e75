id: a1-text-11
level: A1
type: article
topic: travel
titleEs: Su habitación está en la otra Mérida
titleZh: 您的房間在另一個梅里達
paragraphs:
  - - es: Muchos turistas viajan a Mérida, en el oeste de España, para visitar su teatro romano.
      zh: 許多遊客來到西班牙西部的梅里達，是為了參觀當地的古羅馬劇場。
    - es: Algunos llegan con sus maletas al hotel Dos Lunas, pero su nombre no está en el ordenador.
      zh: 有些人提著行李來到雙月飯店，電腦裡卻查不到他們的名字。
  - - es: «Usted tiene una habitación muy bonita, pero está en México», explica Sergio, el recepcionista.
      zh: 「您訂的房間很漂亮，只不過是在墨西哥。」櫃台人員塞爾希歐解釋。
    - es: Allí hay otra ciudad que se llama Mérida, con otro hotel Dos Lunas.
      zh: 那裡也有一座叫梅里達的城市，也有一家雙月飯店。
    - es: La gente reserva por internet y no mira el país.
      zh: 大家上網訂房時，都沒注意是哪個國家。
  - - es: Entonces Sergio llama a Jimena, la recepcionista mexicana, y los dos cambian la reserva en cinco minutos.
      zh: 這時塞爾希歐就會打電話給墨西哥那邊的櫃台人員希梅娜，兩人五分鐘就把訂房改好。
    - es: Hablan todas las semanas y ya son buenos amigos.
      zh: 他們每個星期都通電話，已經成了好朋友。
  - - es: Este verano, Jimena va a España de vacaciones.
      zh: 今年夏天，希梅娜要去西班牙度假。
    - es: Ya tiene el billete de avión, pero Sergio quiere ver su reserva de hotel.
      zh: 她已經買好機票了，不過塞爾希歐想先看看她的訂房紀錄。
    - es: «Solo para estar seguro», dice.
      zh: 「只是確認一下。」他說。
explanation: 這篇趣聞報導說的是同名城市造成的訂房烏龍。拉丁美洲有許多城市沿用西班牙的地名，例如 Mérida、Córdoba 和 Valencia，訂房、買票時一定要看清楚國家。文章在兩個地點之間切換，閱讀時要注意 allí 指的是哪裡。
learningPoints:
  - "**reservar** 是「預訂」，名詞是 **la reserva**；「上網預訂」說 **reservar por internet**。"
  - 在西班牙，車票和機票都叫 **billete**，如 **billete de avión**。
  - "**otro**、**otra** 表示「另一個」，前面不加不定冠詞：要說 **otra ciudad**，不說 ~~una otra ciudad~~。"
  - "**la gente** 指「人們」，但文法上是單數，如 **La gente reserva**。"
grammarNotes:
  - grammarId: hay-vs-estar-vs-tener
    note: 「Usted **tiene** una habitación muy bonita, pero **está** en México」、「Allí **hay** otra ciudad」：tener 說某人擁有什麼，estar 說已知事物的位置，hay 介紹某處有什麼。
  - grammarId: prepositions-a-en-de
    note: 「viajan **a** Mérida, **en** el oeste **de** España」：a 指出目的地，en 指出所在位置，de 在這裡相當於「的」。
  - grammarId: noun-gender-people
    note: 「**el** recepcionista」、「**la** recepcionista mexicana」：以 -ista 結尾的名詞男女同形，要靠冠詞和形容詞分辨。
questions:
  - id: a1-text-11-q1
    prompt: ¿Para qué van muchos turistas a la Mérida española?
    answer: Para ver un monumento antiguo.
    distractors:
      - Para dormir en un hotel famoso.
      - Para coger un avión a México.
    evidence: para visitar su teatro romano
    explanation: 遊客是去看古羅馬劇場，那是一座古蹟。飯店只是住宿的地方，文中沒說它有名；墨西哥是訂錯房的地點，不是他們要去的地方。
  - id: a1-text-11-q2
    prompt: ¿Qué problema tienen algunos clientes de Sergio?
    answer: Su reserva es para otro país.
    distractors:
      - Sus maletas están en otro hotel.
      - Su habitación no tiene internet.
    evidence: Usted tiene una habitación muy bonita, pero está en México
    explanation: 他們訂到了墨西哥的同名飯店。行李就在他們身邊；網路是他們訂房的管道，文中沒說房間不能上網。
  - id: a1-text-11-q3
    prompt: ¿Quién es Jimena?
    answer: Una empleada del hotel de México.
    distractors:
      - Una clienta mexicana de Sergio.
      - Una guía del teatro de Mérida.
    evidence: Jimena, la recepcionista mexicana
    explanation: Jimena 是墨西哥那家飯店的櫃台人員。她和 Sergio 一起處理訂房，是他的朋友，不是訂錯房的客人；文中沒有提到導覽員。
