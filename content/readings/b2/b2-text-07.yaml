id: b2-text-07
level: B2
type: notice
topic: education
titleEs: ¿Le quedó a usted una asignatura?
titleZh: 您當年是不是只差一科？
paragraphs:
  - - es: Aviso a los antiguos alumnos del Instituto Fuente del Tejo, Oviedo
      zh: 奧維耶多紫杉泉中學致歷屆校友通知
  - - es: El curso pasado, al ordenar el archivo, nos dimos cuenta de que ciento cuarenta personas habían abandonado el centro a una sola asignatura de terminar el bachillerato.
      zh: 上個學年整理檔案時，我們發現有一百四十人離開本校時，只差一科就能高中畢業。
    - es: Una de ellas resultó ser Fernando Cueto, que lleva quince años al frente de nuestra cafetería y le sirve el desayuno cada mañana a la profesora que lo suspendió.
      zh: 其中一位竟然是費南多．奎托；他經營本校的餐飲部已經十五年，每天早上都替當年把他當掉的老師端上早餐。
    - es: Se matriculó a escondidas, aprobó Filosofía en mayo y solo entonces les confesó a sus hijas, a las que tanto había insistido en que estudiaran, dónde pasaba las tardes.
      zh: 他偷偷註冊，五月通過了哲學考試，這才向一直被他叮嚀要用功的女兒們坦白，自己傍晚都去了哪裡。
  - - es: Analizado su caso, el consejo escolar ha aprobado un plan para los ciento treinta y nueve restantes, que entrará en vigor en septiembre.
      zh: 校務會議研議他的案例後，為其餘一百三十九人通過了一項方案，自九月起實施。
    - es: Como los planes de estudios han cambiado varias veces, cada expediente se revisará por separado antes de indicarle al interesado qué debe cursar.
      zh: 由於課綱已經修改過好幾次，我們會先個別審查學籍資料，再告知當事人需要修哪些課。
    - es: Las clases se impartirán a partir de las siete de la tarde y quedarán grabadas, a fin de que puedan seguirlas quienes trabajen a turnos.
      zh: 課程從晚上七點開始，並會錄影保存，讓需要輪班的人也跟得上。
    - es: Los exámenes, en cambio, serán siempre presenciales.
      zh: 考試則一律須到校應試。
  - - es: Varios de los afectados nos han contestado que ya tienen trabajo y que el título no les hace ninguna falta.
      zh: 有幾位當事人回覆說，他們已經有工作，完全不需要這張文憑。
    - es: Sin embargo, todos recordaban la nota exacta que sacaron, y más de uno sigue soñando que llega tarde a aquel examen.
      zh: 然而，他們個個都記得自己當年究竟考了幾分，而且不只一位到現在還會夢見自己趕不上那場考試。
    - es: Otros preguntan si, en atención a su edad, no podríamos corregir con algo más de generosidad.
      zh: 另一些人則問，看在他們年紀的分上，批改時能不能寬鬆一點。
    - es: La respuesta es que tendrán todas las tutorías que necesiten, pero los criterios de calificación serán los mismos que para los demás.
      zh: 我們的答覆是：個別輔導要多少有多少，但評分標準和其他學生一樣。
    - es: Nadie espera veinte años para que le regalen un aprobado.
      zh: 都等了二十年，誰也不會想要一個別人送的及格。
  - - es: Las solicitudes se presentarán en secretaría antes de que termine junio.
      zh: 申請書請於六月底前送交本校行政辦公室。
    - es: No se publicará ninguna lista con los nombres de los admitidos, ya que algunos tienen hijos en el centro y prefieren darles la noticia personalmente.
      zh: 本校不會公布錄取名單，因為有些人的孩子就在本校就讀，他們希望親口告訴孩子這個消息。
    - es: Quien todavía tenga dudas puede consultarlas en la cafetería, donde Fernando ha colgado su título entre la lista de precios y el extintor.
      zh: 還有疑問的人可以到餐飲部請教費南多，他已經把畢業證書掛在價目表和滅火器之間了。
  - - es: Rebeca Valdés, directora
      zh: 校長 蕾貝卡．巴爾德斯
explanation: 一所中學邀請當年只差一科而沒畢業的校友回來完成學業，通知的結構是「緣由、辦法、回應疑慮、報名方式」。西班牙的 bachillerato 是義務教育之後的兩年，相當於台灣的高二、高三，成年人可以透過夜間或遠距課程修讀。校長沒有直接反駁「不需要文憑」的說法，她的看法要從 sin embargo 之後的細節推論。
learningPoints:
  - "**quedarle a alguien una asignatura** 是「有一科沒過」：Me ha quedado Filosofía。"
  - "**suspender** 的主詞是學生時指「考不及格」，主詞是老師時指「把某人當掉」。"
  - 校園用語：**matricularse**（註冊）、**cursar**（修課）、**impartir**（授課）、**expediente**（學籍與成績紀錄）、**tutoría**（個別輔導）。
  - "**entrar en vigor** 指法規或措施「生效」。"
  - "**presencial** 是「須親自到場的」，相對的說法是 a distancia（遠距）。"
grammarNotes:
  - grammarId: participle-constructions
    note: 「**Analizado** su caso」：過去分詞放在句首，表示先完成的動作，性數與 caso 一致。
  - grammarId: purpose-formal
    note: 「**a fin de que puedan** seguirlas quienes trabajen a turnos」：para que 的正式說法，同樣接虛擬式。
  - grammarId: que-vs-de-que
    note: 「nos dimos cuenta **de que** ciento cuarenta personas habían abandonado el centro」：darse cuenta 要搭配 de，接子句時也不能省略。
questions:
  - id: b2-text-07-q1
    prompt: ¿Qué facilidad se ofrece a quienes tienen un horario laboral variable?
    answer: Ver las clases en otro momento.
    distractors:
      - Examinarse sin acudir al instituto.
      - Cambiarse a un grupo de mañana.
    evidence: quedarán grabadas, a fin de que puedan seguirlas quienes trabajen a turnos
    explanation: 課程會錄影，輪班的人可以另外找時間看。presenciales 表示考試一律要到校；課程從晚上七點開始，通知沒有提到上午的班級。
  - id: b2-text-07-q2
    prompt: ¿Qué da a entender la directora sobre quienes dicen no necesitar el título?
    answer: Que aquel suspenso les pesa más de lo que admiten.
    distractors:
      - Que con él conseguirían un empleo mejor pagado.
      - Que suspendieron por haber llegado tarde al examen.
    evidence: todos recordaban la nota exacta que sacaron, y más de uno sigue soñando que llega tarde a aquel examen
    explanation: 他們嘴上說不需要，卻還記得分數、還會夢見那場考試，可見一直耿耿於懷。通知沒有談到換工作或加薪；遲到只是夢裡的情節，不是當年不及格的原因。
  - id: b2-text-07-q3
    prompt: ¿Qué responde el instituto a quienes piden que se tenga en cuenta su edad?
    answer: Que recibirán apoyo, pero no se les exigirá menos.
    distractors:
      - Que se valorará su experiencia al ponerles la nota.
      - Que harán el mismo examen, pero tendrán más tiempo.
    evidence: tendrán todas las tutorías que necesiten, pero los criterios de calificación serán los mismos que para los demás
    explanation: 學校願意提供個別輔導，但評分標準不變，所以不會因為人生經歷而加分。通知也沒有提到延長考試時間。
