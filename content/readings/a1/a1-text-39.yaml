id: a1-text-39
level: A1
type: other
topic: society
titleEs: Cómo decir adiós en cuatro pasos
titleZh: 說再見的四個步驟
paragraphs:
  - - es: ¿Cenas en casa de unos amigos españoles y quieres irte a las doce?
      zh: 你在西班牙朋友家吃晚餐，打算十二點離開嗎？
    - es: Clara, profesora de español en Cuenca, tiene estas instrucciones para sus alumnos.
      zh: 在昆卡教西班牙文的克拉拉，為學生準備了這份指南。
  - - es: "Primer paso: a las once y cuarto, miras el reloj y dices «bueno…»."
      zh: 第一步：十一點十五分，看一下手錶，說聲「好啦……」。
    - es: Todos entienden el mensaje, pero hay más café.
      zh: 大家都懂你的意思，不過咖啡又端上來了。
  - - es: "Segundo paso: a las once y media, coges el abrigo y das las gracias por la cena."
      zh: 第二步：十一點半，拿起大衣，謝謝主人招待晚餐。
    - es: La conversación continúa, pero ahora de pie.
      zh: 大家繼續聊，只是現在改成站著聊。
  - - es: "Tercer paso: das dos besos, un abrazo o la mano a cada persona."
      zh: 第三步：和每個人親兩下臉頰、擁抱或握手。
    - es: Un solo «adiós» para todo el grupo es un poco frío.
      zh: 只對全場說一聲「再見」，會顯得有點冷淡。
  - - es: "Cuarto paso: en la puerta, habláis de la próxima cena."
      zh: 第四步：到了門口，你們聊起下一次聚餐。
    - es: Son otros quince minutos.
      zh: 這又要十五分鐘。
  - - es: ¿Ya estás en la calle?
      zh: 你已經走到街上了嗎？
    - es: ¡Muy bien!
      zh: 太好了！
    - es: ¿Tu móvil está todavía en el sofá?
      zh: 手機還在沙發上？
    - es: Entonces repites los cuatro pasos.
      zh: 那就把這四個步驟再走一遍。
explanation: 這篇短文模仿使用說明書的寫法，打趣西班牙人漫長的道別：從表示想走到真正出門，常常還要聊上好一陣子。親友道別時，女性之間或男女之間常親兩下臉頰，男性之間則多半握手或擁抱。讀步驟說明時，可以靠序數和時間掌握先後順序。
learningPoints:
  - 聚會中拉長語氣說 **bueno**，常常是在暗示「差不多該走了」。
  - "**dar** 可以組成許多社交用語：**dar las gracias**（道謝）、**dar la mano**（握手）、**dar un abrazo**（擁抱）。"
  - "**de pie** 是「站著」，別和 **a pie**（走路去）搞混。"
  - "**ya** 是「已經」，**todavía** 是「還、仍然」。"
grammarNotes:
  - grammarId: ordinal-numbers
    note: 「**Primer** paso」、「**Tercer** paso」：primero 和 tercero 在陽性單數名詞前去掉 -o，segundo 和 cuarto 則不變。
  - grammarId: telling-time
    note: 「a las once **y cuarto**」、「a las once **y media**」：十五分說 y cuarto，三十分說 y media。
questions:
  - id: a1-text-39-q1
    prompt: Según Clara, ¿cuánto tiempo necesitas para los cuatro pasos?
    answer: Cuarenta y cinco minutos.
    distractors:
      - Un cuarto de hora.
      - Una hora y treinta minutos.
    evidence: a las once y cuarto, miras el reloj
    explanation: 想在十二點離開，十一點十五分就得開始，前後是四十五分鐘，不到一個半小時。十五分鐘只是最後一步花的時間。
  - id: a1-text-39-q2
    prompt: En esta cena, ¿qué significa «bueno…»?
    answer: Es hora de ir a casa.
    distractors:
      - La comida está muy rica.
      - Quiero tomar otro café.
    evidence: miras el reloj y dices «bueno…»
    explanation: 一邊看錶一邊說 bueno，是道別的第一步，暗示該回家了，不是稱讚菜好吃。咖啡是主人又端上來的，不是客人要的。
  - id: a1-text-39-q3
    prompt: Según el texto, ¿qué no es buena idea?
    answer: Decir adiós a todos a la vez.
    distractors:
      - Dar las gracias por la cena.
      - Hablar de planes en la puerta.
    evidence: Un solo «adiós» para todo el grupo es un poco frío.
    explanation: 只對全場說一聲再見會顯得冷淡，應該一個一個道別。道謝和在門口聊下次聚餐，正是第二步和第四步。
