id: b2-text-07
level: B2
type: notice
topic: education
titleEs: Lo que aprendió el jefe de estudios sentado en un pupitre
titleZh: 教務主任坐在課桌前學到的事
paragraphs:
  - - es: Circular a las familias del Instituto Fuente del Tejo, Oviedo
      zh: 奧維耶多紫杉泉中學致家長通知
  - - es: El pasado trimestre, los delegados de bachillerato se quejaron de que el ritmo de trabajo era insoportable.
      zh: 上學期，高中部的班代表們抱怨課業步調讓人吃不消。
    - es: Nuestro jefe de estudios, don Fernando Cueto, les respondió que todo era cuestión de organizarse y, para demostrarlo, se ofreció a vivir una semana como un alumno más, con deberes y exámenes incluidos.
      zh: 本校教務主任費南多．奎托先生回答，一切只是時間管理的問題；為了證明這一點，他自願當一個星期的普通學生，作業和考試一樣不少。
    - es: El miércoles le llamaron la atención por bostezar, el jueves copió una traducción de Latín y el viernes suspendió Historia, asignatura que él mismo impartió durante años.
      zh: 星期三他因為打呵欠被糾正，星期四抄了別人的拉丁文翻譯，星期五歷史考不及格，而這門課他自己還教過好幾年。
  - - es: En su informe señala que ningún profesor exige demasiado por separado; el problema es que cada uno ignora lo que han mandado los demás.
      zh: 他在報告中指出，個別來看，沒有哪位老師要求過多；問題在於每位老師都不知道別人出了什麼功課。
    - es: Añade que había olvidado lo agotador que resulta pasar seis horas sentado, escuchando y pidiendo permiso para todo.
      zh: 他還提到，自己早已忘了連坐六個小時聽講、做什麼都得先請示，有多麼累人。
    - es: Analizadas sus conclusiones, el consejo escolar ha aprobado las siguientes medidas, que entrarán en vigor en febrero.
      zh: 校務會議研議他的結論後，通過下列措施，自二月起實施。
  - - es: "Primera: las tareas y las pruebas se anotarán en un calendario común, a fin de que ningún grupo tenga más de tres exámenes por semana."
      zh: 第一：作業與測驗一律登記在共用的行事曆上，使各班每週的考試不超過三場。
    - es: Este límite no afecta a las recuperaciones, puesto que no se presenta a ellas toda la clase.
      zh: 補考不受此限，因為並非全班都要參加。
  - - es: "Segunda: no se publicarán deberes en el aula virtual una vez finalizada la jornada."
      zh: 第二：放學後不得在線上教學平台發布作業。
    - es: Asimismo, el plazo de entrega de los trabajos terminará a las nueve de la noche, y no a las doce, ya que se ha comprobado que casi todo el mundo, incluido el señor Cueto, los envía en el último minuto, a costa de su descanso.
      zh: 此外，報告的繳交期限將由午夜十二點改為晚上九點，因為事實證明，包括奎托主任在內，幾乎所有人都拖到最後一分鐘才送出，犧牲了休息時間。
  - - es: "Tercera: entre clase y clase habrá cinco minutos para estirar las piernas, que no podrán emplearse en «terminar una cosita»."
      zh: 第三：每兩堂課之間有五分鐘可以活動筋骨，不得用來「再講一點點就好」。
  - - es: Algunas familias nos han transmitido su temor de que baje el nivel justo antes de la prueba de acceso a la universidad.
      zh: 部分家長向我們表示，擔心學生的程度在大學入學考試前夕下滑。
    - es: Queremos aclarar que tanto el temario como los criterios de calificación seguirán siendo los mismos.
      zh: 我們要澄清，課程範圍與評分標準都維持不變。
    - es: No se trata de esforzarse menos, sino de repartir mejor el esfuerzo.
      zh: 重點不是少用功，而是把力氣分配得更好。
    - es: En junio revisaremos los resultados y decidiremos si las medidas se mantienen.
      zh: 我們將在六月檢討成效，再決定是否繼續實施。
    - es: Hasta entonces, el pupitre del señor Cueto queda a disposición de cualquier padre o madre que desee repetir el experimento.
      zh: 在那之前，奎托主任的課桌開放給任何想親自重做這項實驗的家長使用。
  - - es: Rebeca Valdés, directora
      zh: 校長 蕾貝卡．巴爾德斯
explanation: 校長發給家長的通知，結構是「緣由、措施、回應疑慮」。文體正式，卻用一本正經的口吻講教務主任的糗事，產生幽默的效果。西班牙的 bachillerato 是義務教育之後的兩年，相當於台灣的高二、高三，在校成績會計入大學入學分數。
learningPoints:
  - "**llamar la atención a alguien** 除了「引起注意」，也常指「糾正、訓斥」，本文是後者。"
  - 校園用語：**impartir una asignatura**（講授一門課）、**temario**（課程或考試範圍）、**recuperación**（補考）。
  - "**entrar en vigor** 指法規或措施「生效」。"
  - "**ignorar** 在本文是「不知道」，不是「故意不理會」。"
  - "**a costa de** 是「以……為代價」。"
grammarNotes:
  - grammarId: participle-constructions
    note: 「**Analizadas** sus conclusiones」：過去分詞放在句首，表示先完成的動作，性數與 conclusiones 一致。
  - grammarId: purpose-formal
    note: 「**a fin de que** ningún grupo **tenga** más de tres exámenes」：para que 的正式說法，同樣接虛擬式。
  - grammarId: que-vs-de-que
    note: 「se quejaron **de que** el ritmo de trabajo era insoportable」：quejarse 要搭配 de，接子句時也不能省略。
questions:
  - id: b2-text-07-q1
    prompt: ¿Con qué intención se hizo alumno el jefe de estudios?
    answer: Para probar que bastaba con planificarse bien.
    distractors:
      - Para evaluar cómo explicaban sus compañeros.
      - Para averiguar quiénes copiaban los deberes.
    evidence: les respondió que todo era cuestión de organizarse y, para demostrarlo, se ofreció a vivir una semana como un alumno más
    explanation: 他原本想證明只要安排好時間就應付得來。文中沒說他要評鑑同事的教學；抄作業的反而是他自己。
  - id: b2-text-07-q2
    prompt: Según el informe, el exceso de trabajo se debe a…
    answer: la falta de coordinación entre los docentes.
    distractors:
      - la dureza de unos cuantos profesores.
      - la excesiva extensión de los programas oficiales.
    evidence: el problema es que cada uno ignora lo que han mandado los demás
    explanation: 老師們不知道彼此出了多少功課，也就是缺乏協調。報告明說沒有哪位老師要求過多，也沒有把問題歸咎於課程範圍。
  - id: b2-text-07-q3
    prompt: ¿Qué responde la directora a las familias preocupadas?
    answer: Que el grado de exigencia no va a variar.
    distractors:
      - Que los cambios no se aplicarán hasta junio.
      - Que se corregirá con mayor flexibilidad.
    evidence: tanto el temario como los criterios de calificación seguirán siendo los mismos
    explanation: 課程範圍和評分標準都不變，所以要求不會降低，批改也不會放寬。新措施二月就上路，六月是檢討成效的時間。
