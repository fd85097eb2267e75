id: a2-text-47
level: A2
type: notice
topic: education
titleEs: Las mochilas no tienen exámenes
titleZh: 背包不用考試
paragraphs:
  - - es: "Biblioteca de la Facultad de Derecho: normas para la época de exámenes"
      zh: 法學院圖書館：考試期間使用規定
  - - es: El lunes pasado, a las once de la mañana, no quedaba ni un sitio libre en nuestra sala de estudio.
      zh: 上星期一上午十一點，本館的自習室連一個空位都不剩。
    - es: Sin embargo, en las doscientas sillas solo había noventa personas.
      zh: 然而，兩百張椅子上只坐了九十個人。
    - es: En las demás estudiaban mochilas, abrigos, carpetas y un plátano.
      zh: 在其他位子上用功的，是背包、外套、資料夾和一根香蕉。
    - es: Mientras tanto, treinta alumnos repasaban sus apuntes sentados en la escalera.
      zh: 同一時間，有三十位學生坐在樓梯上複習筆記。
  - - es: Por eso, desde mañana vais a encontrar un reloj de cartón en cada sitio.
      zh: 因此，從明天起，每個座位上都會有一個紙板做的時鐘。
    - es: Si salís a descansar, marcad en él la hora de salida.
      zh: 如果要出去休息，請在上面撥出離開的時間。
    - es: Tenéis treinta minutos para volver, o sesenta entre las dos y las cuatro, porque sabemos que también hay que comer.
      zh: 你們必須在三十分鐘內回來；兩點到四點之間則是六十分鐘，因為我們知道飯總是要吃的。
    - es: Después de ese tiempo, vamos a llevar vuestras cosas a la entrada y otro estudiante puede sentarse.
      zh: 超過時間，我們就會把東西移到入口，位子讓給其他同學。
    - es: Tampoco está permitido guardar sitio a ese amigo que «está llegando» y que todavía no se ha levantado de la cama.
      zh: 另外，也不可以替那位「快到了」、其實還沒起床的朋友占位子。
  - - es: También tenemos una buena noticia.
      zh: 我們也有一個好消息。
    - es: Hasta el final de los exámenes abrimos el aula doce para los trabajos en grupo, y allí sí podéis hablar.
      zh: 到考試結束為止，我們開放十二號教室供小組作業使用，在那裡就可以交談。
  - - es: Mucha suerte a todos.
      zh: 祝大家考試順利。
    - es: El plátano, que ha pasado aquí más horas que nadie, seguro que aprueba.
      zh: 至於那根香蕉，它在這裡待得比誰都久，一定會及格。
    - es: Gloria Etxeberria, directora de la biblioteca
      zh: 館長　葛蘿莉亞．艾切貝利亞
explanation: 大學圖書館為了解決用物品占位子的問題，公布了新的規定。西班牙大學的期末考多半集中在一月和五、六月，這段期間圖書館常常一位難求。公告用 vosotros 對學生說話，先用數字說明問題，再交代做法；讀到時間限制時，要留意有沒有例外的時段。
learningPoints:
  - "**apuntes** 是上課抄的「筆記」，**repasar** 是「複習」。"
  - "**sitio** 在這裡是「位子」：**sitio libre** 是空位，**guardar sitio** 是替人占位子。"
  - "**está permitido** 加原形動詞表示「可以做……」，相反的說法是 está prohibido。"
  - "**aprobar** 是「及格」，不及格則是 suspender。"
grammarNotes:
  - grammarId: imperfect-description-habit
    note: 「no **quedaba** ni un sitio libre」「treinta alumnos **repasaban** sus apuntes」：用未完成過去式描寫過去某一刻的場景。
  - grammarId: imperative-tu-vosotros
    note: 「**marcad** en él la hora de salida」：vosotros 的肯定命令式，是把原形動詞字尾的 -r 改成 -d。
  - grammarId: ir-a-infinitive
    note: 「desde mañana **vais a encontrar** un reloj de cartón」：用 ir a 加原形動詞宣布即將實施的事。
questions:
  - id: a2-text-47-q1
    prompt: ¿Qué problema hubo el lunes en la biblioteca?
    answer: Muchos sitios estaban ocupados solo por objetos.
    distractors:
      - Muchos alumnos estaban comiendo dentro de la sala.
      - Muchas sillas de la sala estaban rotas.
    evidence: En las demás estudiaban mochilas, abrigos, carpetas y un plátano.
    explanation: 超過一半的位子上只有東西、沒有人，想念書的學生只好坐樓梯。香蕉是用來占位子的，沒有人在吃；椅子也沒有壞。
  - id: a2-text-47-q2
    prompt: Una alumna sale a las dos y media. ¿Hasta qué hora puede volver sin perder su sitio?
    answer: Hasta las tres y media.
    distractors:
      - Hasta las tres en punto.
      - Hasta las cuatro y media.
    evidence: o sesenta entre las dos y las cuatro
    explanation: 兩點到四點是午餐時段，可以離開六十分鐘，所以期限是三點半。三點是用平常的三十分鐘算的；四點半已經離開兩個小時了。
  - id: a2-text-47-q3
    prompt: ¿Para qué sirve el aula doce?
    answer: Para estudiar con otros compañeros.
    distractors:
      - Para recoger las mochilas perdidas.
      - Para hacer los exámenes finales.
    evidence: abrimos el aula doce para los trabajos en grupo
    explanation: 十二號教室開放給小組使用，可以一起討論。被收走的東西放在入口；考試結束只是開放的期限，那裡並不是考場。
