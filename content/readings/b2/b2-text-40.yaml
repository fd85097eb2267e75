id: b2-text-40
level: B2
type: other
topic: religion
titleEs: La promesa de mamá, cumplida en Mancha Blanca
titleZh: 到曼查布蘭卡替媽媽還願
paragraphs:
  - - es: "Querido Roberto:"
      zh: 親愛的羅貝托：
  - - es: Aprieto la letra porque no sé si me cabrá en una postal que tu hermano, el ateo de la familia, acaba de caminar dieciocho kilómetros para ver a una Virgen.
      zh: 我把字寫得很擠，因為不知道一張明信片裝不裝得下這件事：你哥哥，全家唯一的無神論者，剛剛走了十八公里去見一尊聖母。
    - es: La iglesia blanca de la foto es la ermita de los Dolores, en Lanzarote, y la culpa la tienes tú.
      zh: 照片上的白色教堂是蘭薩羅特島的痛苦聖母堂，而這一切都要怪你。
  - - es: Resulta que, cuando tuviste aquella pulmonía a los tres años, mamá prometió que volvería a su isla e iría a pie a la romería si te curabas.
      zh: 原來你三歲得肺炎那次，媽媽許過願，只要你好起來，她就回故鄉的島上，徒步去參加朝聖慶典。
    - es: Tú te curaste, ella lo fue dejando y han pasado cuarenta años.
      zh: 你好了，她卻一年拖過一年，轉眼就是四十年。
    - es: Me lo confesó en junio, angustiada, porque con su cadera ya no llega ni a la panadería.
      zh: 六月她才焦急地向我坦白，因為以她髖關節的狀況，現在連麵包店都走不到。
    - es: El párroco le había dicho que bastaba con que rezara un rosario en casa, pero ella no acepta descuentos, así que me ofrecí a poner las piernas.
      zh: 本堂神父跟她說過，在家唸一串玫瑰經就行了，但她不接受打折，所以我就自願出這雙腿。
  - - es: Salí ayer al amanecer, vestido de campesino como todo el mundo, entre guitarras y carros llenos de comida.
      zh: 我昨天天一亮就出發，和大家一樣穿著傳統農民服裝，身邊盡是吉他和載滿食物的推車。
    - es: Temía sentirme un impostor, pero nadie me preguntó en qué creía, sino si había desayunado.
      zh: 我本來怕自己像個冒牌貨，結果沒有人問我信什麼，只問我吃過早餐沒有。
    - es: Por el camino, una señora me contó que, durante las erupciones del siglo XVIII, los vecinos le prometieron una ermita a la Virgen si detenía la lava.
      spoken: Por el camino, una señora me contó que, durante las erupciones del siglo dieciocho, los vecinos le prometieron una ermita a la Virgen si detenía la lava.
      zh: 路上有位太太告訴我，十八世紀火山爆發時，居民向聖母許願，只要擋下熔岩，就為她蓋一座小教堂。
    - es: Según la tradición, la lava se paró y a ellos se les olvidó el asunto, hasta que, unos cuarenta años después, la Virgen se le apareció a una niña pastora para reclamar lo suyo.
      zh: 相傳熔岩真的停了，他們卻把這件事忘得一乾二淨，直到大約四十年後，聖母向一個牧羊的小女孩顯現，來討她應得的東西。
    - es: Ya ves que, para lo que es costumbre aquí, mamá está dentro del plazo.
      zh: 你看，照本地的慣例，媽媽還不算逾期呢。
  - - es: Nada más llegar, la llamé y levanté el móvil por encima de la gente para que oyera las campanas.
      zh: 我一到就打電話給她，把手機高舉過人群，讓她聽鐘聲。
    - es: Estuvo un buen rato hablando bajito, y tardé en comprender que no era conmigo.
      zh: 她輕聲說了好一陣子的話，我過了一會兒才明白，她不是在跟我說。
    - es: No es que me haya vuelto creyente, no te asustes, pero aguanté con el brazo en alto hasta que terminó, y menos mal que llevaba gafas de sol.
      zh: 別緊張，我並沒有變成信徒，不過我一直舉著手撐到她說完，還好當時戴著太陽眼鏡。
  - - es: Dice que esta noche ha dormido de un tirón por primera vez en meses.
      zh: 她說昨晚一覺到天亮，這是幾個月來的頭一次。
    - es: También ha dejado caer que hubo algo relacionado con mi carné de conducir y Santiago de Compostela.
      zh: 她還有意無意地提到，當年好像另外有件事，跟我的駕照和聖地牙哥德孔波斯特拉有關。
    - es: Ve comprándote unas botas, que esa te toca a ti.
      zh: 你可以開始物色登山靴了，那個願輪到你去還。
  - - es: Un abrazo,
      zh: 給你一個擁抱
    - es: Mario
      zh: 馬力歐
explanation: 不信教的馬力歐代替年邁的母親還願，再寫明信片告訴弟弟。蘭薩羅特島每年九月舉行痛苦聖母的 romería，人們穿著傳統服裝，從島上各地走到曼查布蘭卡，氣氛有點像台灣的進香。作者很多話不明說，例如太陽眼鏡暗示他哭了，閱讀時要聽出弦外之音。
learningPoints:
  - "宗教語境中的 **promesa** 是向神明許下的願，「還願」說 **cumplir una promesa**。"
  - "**romería** 是結伴走到 **ermita**（郊外的小教堂）的朝聖慶典；**párroco** 是本堂神父。"
  - "**ateo** 是「無神論者」，**creyente** 是「信徒」。"
  - "**dormir de un tirón** 是「一覺到天亮」；**dejar caer** 是「裝作不經意地透露」。"
grammarNotes:
  - grammarId: reported-speech-backshift
    note: 「mamá prometió que **volvería** a su isla e **iría** a pie a la romería si te **curabas**」：轉述過去的承諾時，簡單未來式改成簡單條件式，現在式改成未完成過去式。
  - grammarId: se-involuntary
    note: 「a ellos **se les olvidó** el asunto」：主詞是 el asunto，忘記的人用 les 表示，語氣是「不是故意的」。
  - grammarId: temporal-immediacy
    note: 「**Nada más llegar**, la llamé」：nada más 加原形動詞，表示「一……就……」。
questions:
  - id: b2-text-40-q1
    prompt: ¿Por qué ha participado Mario en la romería?
    answer: Porque su madre no está en condiciones de hacerlo.
    distractors:
      - Porque su hermano ha vuelto a ponerse enfermo.
      - Porque el párroco exigió que fuera algún familiar.
    evidence: con su cadera ya no llega ni a la panadería
    explanation: 母親髖關節不好，走不動，他才自願代走。羅貝托生病是四十年前的事；神父說在家唸玫瑰經就好，並沒有要求家人去。
  - id: b2-text-40-q2
    prompt: ¿Por qué dice Mario que su madre «está dentro del plazo»?
    answer: Porque los antiguos vecinos se retrasaron tanto como ella.
    distractors:
      - Porque ella nunca llegó a decir en qué año haría el camino.
      - Porque la romería solo se celebra una vez cada cuarenta años.
    evidence: a ellos se les olvidó el asunto, hasta que, unos cuarenta años después, la Virgen se le apareció a una niña pastora
    explanation: 傳說中的居民也拖了大約四十年沒還願，所以他開玩笑說媽媽符合「本地慣例」。他的理由和媽媽有沒有說定年份無關；四十年也不是慶典舉行的間隔。
  - id: b2-text-40-q3
    prompt: ¿Qué da a entender Mario al final de la postal?
    answer: Que queda otra promesa por cumplir.
    distractors:
      - Que el viaje le ha devuelto la fe.
      - Que piensa ir en coche a Santiago.
    evidence: Ve comprándote unas botas, que esa te toca a ti
    explanation: 媽媽當年似乎也為他考駕照許過願，要走到聖地牙哥，這回他要羅貝托去還。他明說自己沒有變成信徒；駕照是許願的原因，不表示他要開車去。
