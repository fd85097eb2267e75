id: b2-text-27
level: B2
type: article
topic: education
titleEs: La directora que volvió al pupitre
titleZh: 坐回課桌前的校長
paragraphs:
  - - es: A Dolores Afonso la echaron de clase un miércoles por hablar con su compañera de mesa.
      zh: 某個星期三，多蘿蕾絲．阿豐索因為和隔壁同學講話，被趕出了教室。
    - es: El incidente no tendría mayor interés si no fuera porque Dolores tiene cincuenta y ocho años y dirige el instituto, un centro público del norte de Tenerife.
      zh: 這件事本來沒什麼好說的，只不過多蘿蕾絲今年五十八歲，而且正是這所位於特內里費島北部的公立中學的校長。
    - es: Harta de oír en las reuniones que los adolescentes ya no son capaces de concentrarse, había decidido pasar una semana como una alumna más de tercero de secundaria.
      zh: 她在會議上聽膩了「現在的青少年無法專心」這種話，於是決定當一個星期的中學三年級普通學生。
    - es: A los profesores solo les pidió que no le dieran ningún trato especial, y el de Física se lo tomó al pie de la letra.
      zh: 她對老師們只有一個要求：不要給她任何特殊待遇，而物理老師果真照辦不誤。
  - - es: La directora daba por hecho que lo más duro serían las ecuaciones, pero fue la silla.
      zh: 校長原以為最難熬的會是方程式，結果卻是那張椅子。
    - es: «El profesor camina, escribe, gesticula, y la hora se le pasa volando», explica.
      zh: 她解釋：「老師會走動、寫字、比手畫腳，一堂課一下子就過去了。」
    - es: «Yo no sospechaba lo agotador que es escuchar seis clases seguidas sin hacer nada más».
      zh: 「我從沒想過，連聽六堂課、別的什麼都不做，竟然這麼累。」
    - es: El jueves cronometró cuánto tiempo había hablado con permiso en toda la mañana, y no llegó a los dos minutos.
      zh: 星期四，她計算了自己整個上午獲准發言的時間，還不到兩分鐘。
  - - es: Las tardes le reservaban otra sorpresa.
      zh: 放學後還有另一個意外等著她。
    - es: Cada docente mandaba «solo media horita» de deberes, sin saber que otros cinco habían dicho exactamente lo mismo.
      zh: 每位老師都出了「只要短短半小時」的作業，卻不知道另外五位也說了一模一樣的話。
    - es: El viernes, la máxima autoridad del centro acabó copiando los ejercicios de Francés en el pasillo.
      zh: 到了星期五，全校最高主管竟淪落到在走廊上抄法文習題。
    - es: Se los dejó Noelia, su compañera de catorce años, quien le aconsejó que cambiara un par de respuestas para que no se notara.
      zh: 借她抄的是十四歲的同學諾艾莉亞，還建議她改掉一兩個答案，免得被看出來。
  - - es: No todo el claustro ha aplaudido el experimento.
      zh: 並不是所有老師都為這項實驗叫好。
    - es: Algunos profesores no niegan que las clases deban ser más participativas, pero recuerdan que, con treinta alumnos por aula y un temario interminable, eso es más fácil de decir que de hacer.
      zh: 有些老師並不否認課堂應該讓學生多參與，但他們指出，一班三十個學生，課程進度又永遠趕不完，這件事說來容易做來難。
    - es: Dolores lo admite, y por eso ha empezado por dos medidas que no cuestan un euro.
      zh: 多蘿蕾絲也承認這一點，所以她先從兩項不花一毛錢的措施做起。
    - es: Ahora hay cinco minutos para moverse entre clase y clase, y un calendario común en el que cada profesor ve las tareas que han puesto los demás.
      zh: 現在每兩堂課之間有五分鐘可以活動，另外還有一份共用行事曆，每位老師都看得到其他人出了哪些作業。
  - - es: Noelia valora el esfuerzo, aunque con matices.
      zh: 諾艾莉亞肯定校長的努力，不過有所保留。
    - es: «Se cansó como nosotros, pero no pasó miedo, porque a ella nadie le iba a preguntar en casa por las notas», observa.
      zh: 她說：「她和我們一樣累，可是她不必害怕，因為回到家沒有人會問她考幾分。」
    - es: «Para enterarse de verdad, tendría que repetir».
      zh: 「真的想弄懂的話，她得留級再念一次。」
explanation: 這篇報導寫一位中學校長親自當一星期學生的經過，依序是動機、兩項發現、同事的質疑、改進措施和學生的評語。西班牙的公立中學多半從早上連續上六堂課到下午兩點多，中間通常只有一兩次休息；tercero de secundaria 的學生約十四、五歲，相當於台灣的國三。閱讀時要分辨每個觀點是誰提出的。
learningPoints:
  - "**instituto** 在西班牙指公立中學；**claustro** 是全體教師，**docente** 是「教師」的正式說法，**temario** 是規定要教完的內容。"
  - "**repetir**（curso）在學校裡指「留級」，文末同時帶有「再做一次」的雙關。"
  - "**al pie de la letra** 是「完全照字面、一字不差地」。"
  - "**dar por hecho que** 表示「認定、想當然地以為」。"
  - "**dejar** 在口語中常表示「借給」：¿Me dejas los apuntes?"
grammarNotes:
  - grammarId: reported-speech-backshift
    note: 「le **aconsejó que cambiara** un par de respuestas」：轉述過去的建議時，原本的命令式 cambia 要改成虛擬式未完成過去式。
  - grammarId: appreciative-suffixes
    note: 「solo media **horita**」：指小詞 -ita 不會讓半小時變短，而是讓要求聽起來微不足道。
  - grammarId: periphrases-gradual
    note: 「**acabó copiando** los ejercicios」：acabar 加現在分詞，表示經過一段過程，最後做了原本想不到的事。
questions:
  - id: b2-text-27-q1
    prompt: ¿Qué fue lo que más le costó a Dolores durante las clases?
    answer: Pasar tantas horas quieta y callada.
    distractors:
      - Seguir las explicaciones de matemáticas.
      - Tener que hablar delante de los demás.
    evidence: Yo no sospechaba lo agotador que es escuchar seis clases seguidas sin hacer nada más
    explanation: 她說最難熬的是「椅子」，也就是長時間坐著光聽課。方程式只是她事前以為的難關；她的問題是幾乎沒有機會發言，而不是被迫發言。
  - id: b2-text-27-q2
    prompt: ¿Qué objetan algunos profesores?
    answer: Que sus condiciones de trabajo dificultan el cambio.
    distractors:
      - Que los alumnos aprenden menos cuando participan.
      - Que las nuevas medidas le salen muy caras al centro.
    evidence: con treinta alumnos por aula y un temario interminable, eso es más fácil de decir que de hacer
    explanation: 他們認為班級人數多、進度重，實際上很難改變。他們並不否認學生應該多參與；兩項新措施也完全不花錢。
  - id: b2-text-27-q3
    prompt: En opinión de Noelia, la experiencia de la directora fue incompleta porque…
    answer: no sufrió la presión de los resultados.
    distractors:
      - los profesores fueron más amables con ella.
      - no llegó a cansarse tanto como los alumnos.
    evidence: no pasó miedo, porque a ella nadie le iba a preguntar en casa por las notas
    explanation: 校長不必擔心成績，少了學生真正的壓力。諾艾莉亞承認她和大家一樣累，也沒有說老師對她比較好；她甚至被趕出過教室。
