id: b2-text-01
level: B2
type: other
topic: identity
titleEs: Instrucciones para sobrevivir a un nombre raro
titleZh: 怪名字生存指南
paragraphs:
  - - es: Me llamo Filogonio y soy de Huerta de Rey, un pueblo de Burgos famoso por los nombres de sus vecinos.
      zh: 我叫菲洛戈尼奧，來自布爾戈斯省的韋爾塔德雷伊，那是個以居民的名字出名的村子。
    - es: Cuentan que, hace más de un siglo, había tanta gente con el mismo nombre y los mismos apellidos que las cartas acababan en la casa equivocada.
      zh: 據說一百多年前，村裡同名同姓的人太多，信件老是送錯家。
    - es: La solución fue bautizar a los niños con nombres de santos de los que ya nadie se acordaba.
      zh: 解決的辦法，就是拿早已沒人記得的聖人名字替孩子命名。
    - es: Si a usted le ha tocado una herencia parecida, siga estos pasos.
      zh: 如果您也不巧繼承了類似的遺產，請照下列步驟做。
  - - es: En primer lugar, preséntese despacio y sin pedir perdón.
      zh: 首先，自我介紹時要慢慢說，不必一副抱歉的樣子。
    - es: Quien murmura su nombre como si confesara un delito solo consigue que le hagan repetirlo.
      zh: 把名字含在嘴裡、說得像在認罪的人，只會落得被要求再說一遍。
    - es: Pronúncielo con claridad y conceda al otro unos segundos para que se recupere.
      zh: 請清清楚楚地說出來，再給對方幾秒鐘回神。
    - es: Por teléfono, deletréelo sin esperar a que se lo pidan y revise después cualquier documento, pues una sola letra mal puesta puede costarle una mañana entera de ventanilla en ventanilla.
      zh: 講電話時，不等對方開口就先把字母一個個拼出來，事後每份文件都要核對，因為只要錯一個字母，就可能害您一整個上午在各個窗口之間奔波。
  - - es: En segundo lugar, ármese de paciencia ante las bromas.
      zh: 其次，面對玩笑要耐住性子。
    - es: Por muy original que se crea el gracioso de turno, usted ya habrá oído su chiste en el patio del colegio.
      zh: 不管這回耍寶的人自以為多有創意，他的笑話您八成早在小學操場上就聽過了。
    - es: Lo más eficaz es adelantarse y contarlo uno mismo, ya que enfadarse anima al público y fingir que no se ha oído invita a insistir.
      zh: 最有效的做法是搶先一步自己講，因為生氣只會讓觀眾更起勁，假裝沒聽見則等於請人再說一次。
  - - es: A continuación, búsquese un nombre de repuesto para asuntos sin importancia, como reservar mesa.
      zh: 接著，替自己找個備用的名字，用在訂位之類無關緊要的事情上。
    - es: Eso sí, procure que sea siempre el mismo.
      zh: 不過，請盡量固定用同一個。
    - es: Yo los iba cambiando hasta que una noche me quedé sin cenar mientras un camarero llamaba a gritos a un tal Alberto, que resultó ser yo.
      zh: 我以前總是換來換去，直到有天晚上沒吃到晚餐：服務生扯著嗓子找一位阿爾貝托，結果那個人就是我。
  - - es: Por último, antes de acudir al Registro Civil para cambiárselo, averigüe quién lo llevó antes que usted.
      zh: 最後，去戶政機關改名之前，先查查在您之前誰用過這個名字。
    - es: A los veinte años, yo tenía ya la solicitud rellenada cuando mi tía Susana me habló de mi bisabuelo, un pastor que aprendió a leer solo y enseñó después a medio pueblo.
      zh: 二十歲那年，我連申請書都填好了，蘇珊娜姑姑卻跟我談起曾祖父：他是個牧羊人，靠自學識了字，後來還教會了半個村子的人。
    - es: Me pareció que deshacerme de su nombre sería como echarlo de la familia, y el papel sigue en un cajón.
      zh: 我覺得丟掉他的名字，就像把他趕出家門，於是那張紙至今還躺在抽屜裡。
  - - es: Los resultados no son inmediatos, pero con el tiempo descubrirá que nadie lo confunde ni lo olvida.
      zh: 效果不會立刻出現，但日子久了，您會發現沒有人會把您認錯，也沒有人會忘記您。
    - es: Hay quien se pasa la vida intentando ser único; a usted se lo dieron hecho.
      zh: 有人一輩子都在努力變得獨一無二，而您呢，別人早就替您辦好了。
explanation: 作者模仿使用說明的格式，用 usted 命令式幽默地教人如何與罕見的名字共處，真正要談的是接納自己的出身。布爾戈斯省的 Huerta de Rey 確實以居民的罕見名字聞名。閱讀時可先用段首的順序詞找出四個步驟，再分辨哪些是建議、哪些是作者的親身經歷。
learningPoints:
  - "**armarse de paciencia** 字面是「用耐心武裝自己」，也就是做好心理準備、耐住性子。"
  - "**de turno** 原指「值班的」；el gracioso de turno 帶有調侃意味，指每個場合總會出現的那種愛耍寶的人。"
  - "**de repuesto** 是「備用的」，例如 rueda de repuesto（備胎）。"
  - "**un tal** 加人名，表示說話者不認識這個人：「一個叫……的人」。"
grammarNotes:
  - grammarId: como-si
    note: 「como si **confesara** un delito」：como si 引出與事實不符的比擬，後面用虛擬式未完成過去式。
  - grammarId: concession-intensive
    note: 「**Por muy original que se crea** el gracioso de turno」：por muy＋形容詞＋que＋虛擬式，表示「不管多麼……」。
  - grammarId: relative-without-antecedent
    note: 「**Quien** murmura su nombre」：quien 前面沒有先行詞，泛指「凡是……的人」。
questions:
  - id: b2-text-01-q1
    prompt: Según el texto, ¿por qué empezaron a ponerse nombres raros en el pueblo?
    answer: Para evitar confusiones entre los habitantes.
    distractors:
      - Para recuperar una antigua fiesta religiosa.
      - Para darse a conocer en el resto de la provincia.
    evidence: había tanta gente con el mismo nombre y los mismos apellidos que las cartas acababan en la casa equivocada
    explanation: 同名同姓的人太多，信件常送錯，取罕見的名字是為了分清楚誰是誰。聖人只是名字的來源，與宗教節慶無關；村子出名是後來的結果，不是目的。
  - id: b2-text-01-q2
    prompt: ¿Qué aconseja el autor ante las burlas?
    answer: Ser el primero en reírse del propio nombre.
    distractors:
      - Actuar como si nadie hubiera dicho nada.
      - Dejar claro desde el principio que molestan.
    evidence: Lo más eficaz es adelantarse y contarlo uno mismo
    explanation: 作者建議搶先自己講那個笑話，也就是先自嘲。他明白指出假裝沒聽見會讓人再說一次，表現出不高興則會讓旁人更起勁。
  - id: b2-text-01-q3
    prompt: ¿Por qué conserva el autor su nombre?
    answer: Porque conoció la historia de un antepasado.
    distractors:
      - Porque le rechazaron la solicitud de cambio.
      - Porque temía que lo echaran de la familia.
    evidence: mi tía Susana me habló de mi bisabuelo
    explanation: 聽了曾祖父的故事後，他捨不得丟掉這個名字。申請書一直放在抽屜裡，根本沒送出去；「趕出家門」是比喻，對象是曾祖父，不是作者自己。
