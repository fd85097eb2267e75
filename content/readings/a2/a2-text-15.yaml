id: a2-text-15
level: A2
type: other
topic: media
titleEs: He visto el final de la serie sin mi mujer
titleZh: 我背著太太看完了影集結局
paragraphs:
  - - es: "Hola, Diego:"
      zh: 迪亞哥，你好：
    - es: Mi mujer y yo vemos juntos una serie policíaca, un capítulo cada viernes.
      zh: 我和太太一起追一部警探影集，每個星期五看一集。
    - es: El mes pasado ella se fue de viaje y yo, que no podía dormir, encendí la tele.
      zh: 上個月她出遠門，我睡不著，就打開了電視。
    - es: Solo quería ver cinco minutos, pero terminé toda la temporada.
      zh: 我本來只想看五分鐘，結果把整季都看完了。
    - es: Desde entonces, todos los viernes pongo cara de sorpresa en el sofá.
      zh: 從那之後，我每個星期五都坐在沙發上裝出驚訝的表情。
    - es: "Además, ella es muy lista: siempre adivina qué va a pasar, y a veces hasta dice las frases antes que los actores."
      zh: 而且她很聰明，總是猜得到接下來的劇情，有時候甚至比演員還早說出台詞。
    - es: Me siento fatal.
      zh: 我心裡難受極了。
    - es: ¿Se lo cuento?
      zh: 我該告訴她嗎？
    - es: Martín (Alicante)
      zh: 馬丁（阿利坎特）
  - - es: "Hola, Martín:"
      zh: 馬丁，你好：
    - es: Cuando yo era niño, este problema no existía.
      zh: 我小時候根本沒有這種問題。
    - es: Solo había dos canales y todo el país veía los programas a la misma hora.
      zh: 那時只有兩個頻道，全國的人都在同一個時間看節目。
    - es: Hoy recibo mensajes como el tuyo todas las semanas.
      zh: 如今我每個星期都會收到像你這樣的來信。
  - - es: Sí, díselo, pero sin contarle el final.
      zh: 是的，告訴她吧，但別把結局說出來。
    - es: Prepara una buena cena, pídele perdón y déjale elegir la próxima serie.
      zh: 準備一頓豐盛的晚餐，向她道歉，下一部影集讓她來挑。
    - es: Y después vuelve a leer tu mensaje con atención.
      zh: 然後，把你自己的來信再仔細讀一遍。
    - es: ¿De verdad crees que alguien puede adivinar las frases de los actores?
      zh: 你真的以為有人猜得出演員的台詞嗎？
    - es: Me parece que en tu sofá hay dos personas con el mismo secreto.
      zh: 我看，你家沙發上有兩個人藏著同一個祕密。
explanation: 馬丁偷偷把和太太一起追的影集看完了，寫信問專欄作家該不該坦白。作家除了給建議，還從來信裡發現一條馬丁自己沒注意到的線索。回信提到的「只有兩個頻道」是西班牙老一輩的共同回憶：一九八〇年代以前，全國只有公營電視台的兩個頻道。
learningPoints:
  - "**serie** 是「影集」，一季叫 **temporada**，一集叫 **capítulo**。"
  - "**encender la tele** 是「開電視」，也可以說 poner la tele；關電視用 apagar。"
  - "**poner cara de** 加名詞，是「露出或裝出……的表情」。"
  - "**fatal** 在西班牙口語裡是「糟透了」，等於 muy mal。"
grammarNotes:
  - grammarId: combined-object-pronouns
    note: 「¿**Se lo** cuento?」和「**díselo**」：se 指太太，lo 指偷看這件事；兩個代名詞放在變化後的動詞前面，或連寫在肯定命令式後面。
  - grammarId: imperfect-description-habit
    note: 「Solo **había** dos canales y todo el país **veía** los programas a la misma hora」：描述從前的情況和習慣，用未完成過去式。
  - grammarId: possessives-stressed
    note: 「mensajes como **el tuyo**」：el tuyo 等於 tu mensaje，可以避免重複名詞。
questions:
  - id: a2-text-15-q1
    prompt: ¿Por qué se siente mal Martín?
    answer: Porque vio él solo los últimos capítulos.
    distractors:
      - Porque le contó el final a su mujer.
      - Porque se duerme los viernes en el sofá.
    evidence: Solo quería ver cinco minutos, pero terminé toda la temporada.
    explanation: 他趁太太不在，自己把整季看完了。他什麼都還沒對太太說；星期五他是在沙發上假裝驚訝，不是睡著。
  - id: a2-text-15-q2
    prompt: ¿Qué consejo le da Diego?
    answer: Decir la verdad.
    distractors:
      - Guardar el secreto.
      - Ver menos la tele.
    evidence: Sí, díselo, pero sin contarle el final.
    explanation: 迪亞哥要他坦白並道歉，不能說的只有結局，而不是要他繼續隱瞞。回信裡沒有叫他少看電視。
  - id: a2-text-15-q3
    prompt: ¿Qué piensa Diego de la mujer de Martín?
    answer: Que ella también ha visto ya la serie.
    distractors:
      - Que ella conoce a uno de los actores.
      - Que ella prefiere otro tipo de programas.
    evidence: en tu sofá hay dos personas con el mismo secreto
    explanation: 太太連台詞都說得出來，迪亞哥因此認為她有「同一個祕密」，也就是早就偷看過了。他沒有說她認識演員，也沒說她比較喜歡別的節目。
