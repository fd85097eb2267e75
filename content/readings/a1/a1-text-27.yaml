id: a1-text-27
level: A1
type: other
topic: education
titleEs: La maestra va a la autoescuela
titleZh: 老師上駕訓班
paragraphs:
  - - es: Después de cuarenta años como maestra en Segovia, Amparo es otra vez alumna.
      zh: 安帕蘿在塞哥維亞當了四十年小學老師，如今又成了學生。
  - - es: —Amparo, ¿qué estudia usted?
      zh: 「安帕蘿，您在學什麼？」
  - - es: —Aprendo a conducir, porque mis nietos viven en un pueblo sin autobús.
      zh: 「我在學開車，因為孫子住的村子沒有公車。」
  - - es: —¿Cuándo tiene clase?
      zh: 「您什麼時候上課？」
  - - es: —Los martes y los jueves, a las diez.
      zh: 「每個星期二和星期四的十點。」
  - - es: —¿Es difícil?
      zh: 「難不難？」
  - - es: —El libro es fácil y siempre hago los deberes, pero aparco muy mal.
      zh: 「課本很簡單，作業我也都有寫，可是我停車停得很糟。」
  - - es: —¿Quién es su profesor?
      zh: 「您的教練是誰？」
  - - es: —Antonio, ¡un antiguo alumno de mi colegio!
      zh: 「安東尼奧，是我們學校以前的學生！」
  - - es: —¿Y cómo son las clases con él?
      zh: 「那他的課上起來怎麼樣？」
  - - es: —Muy divertidas, porque al final él escribe mis errores en un papel y yo corrijo sus acentos con un bolígrafo rojo.
      zh: 「很有趣，因為下課前他會把我犯的錯寫在紙上，我就拿紅筆改他的重音符號。」
  - - es: —¿Cuándo es el examen?
      zh: 「什麼時候考試？」
  - - es: —En junio, y creo que los dos necesitamos estudiar más.
      zh: 「六月，我看我們兩個都得再用功一點。」
explanation: 這是地方報紙的人物專訪：退休老師去學開車，教練竟是從前的學生，兩人於是互相糾正。西班牙文用破折號（—）標示換人說話，這裡記者和 Amparo 一問一答。讀訪談時先看每個問題的疑問詞，就能很快找到需要的資訊。
learningPoints:
  - "**maestro**、**maestra** 多指小學或幼兒園老師；**profesor** 的範圍較廣，駕訓班教練也算。"
  - "**aprender a** 加原形動詞是「學做某事」，如 **aprendo a conducir**。"
  - "**hacer los deberes** 是「寫作業」，**tener clase** 是「有課」。"
  - 在西班牙，「開車」說 **conducir**，「停車」說 **aparcar**，駕訓班是 **autoescuela**。
grammarNotes:
  - grammarId: forms-of-address
    note: 「¿qué **estudia usted**?」、「¿Quién es **su** profesor?」：記者用 usted 尊稱對方，動詞和所有格都用第三人稱。
  - grammarId: interrogative-adverbs
    note: 「¿**Cuándo** tiene clase?」問時間，「¿Y **cómo** son las clases con él?」問是什麼樣子；疑問詞都要加重音符號。
  - grammarId: days-and-dates
    note: 「**Los martes** y **los jueves**」、「**En junio**」：los 加星期表示每週固定的日子，月份前面則用 en。
questions:
  - id: a1-text-27-q1
    prompt: ¿Para qué aprende Amparo a conducir?
    answer: Para visitar a su familia.
    distractors:
      - Para trabajar en un autobús.
      - Para ir a su antiguo colegio.
    evidence: porque mis nietos viven en un pueblo sin autobús
    explanation: 孫子住的村子沒有公車，她學開車是為了去看他們，不是要當公車司機。學校只是她從前任教的地方。
  - id: a1-text-27-q2
    prompt: ¿Qué es difícil para Amparo?
    answer: Aparcar el coche.
    distractors:
      - Entender el libro.
      - Hacer los deberes.
    evidence: pero aparco muy mal
    explanation: 她說自己停車停得很糟，可見停車對她很難。課本她覺得簡單，作業也都有寫。
  - id: a1-text-27-q3
    prompt: ¿Qué sabemos de Antonio?
    answer: Escribe con errores.
    distractors:
      - Es nieto de Amparo.
      - Da clases en un colegio.
    evidence: yo corrijo sus acentos con un bolígrafo rojo
    explanation: Amparo 會改他的重音符號，表示他寫字會出錯。他是那所學校以前的學生，不是她的孫子；現在教的是開車，並不在小學任教。
