id: b2-text-33
level: B2
type: email
topic: health
titleEs: Consejos de un enfermo profesional
titleZh: 專業病人的忠告
paragraphs:
  - - es: "Estimada Eva:"
      zh: 艾娃，你好：
  - - es: Soy el camionero al que ayer diagnosticaste una diabetes en las prácticas de la facultad, aunque en realidad me llamo Rubén, soy actor y estoy como un roble.
      zh: 我是昨天在醫學院的演練課上被你診斷出糖尿病的那位卡車司機，不過我其實叫魯本，是個演員，身體壯得像頭牛。
    - es: Llevo once años haciendo de paciente para los estudiantes de Medicina de Badajoz, y en ese tiempo habré sufrido unos trescientos infartos.
      zh: 我替巴達霍斯的醫學生扮演病人已經十一年，這段期間大概心肌梗塞過三百次吧。
    - es: Normalmente me limito a rellenar un cuestionario, pero tu tutora me ha contado que saliste pensando en dejar la carrera y me ha dado permiso para escribirte.
      zh: 平常我只負責填一份評量表，但你的指導老師告訴我，你走出教室時動了放棄學醫的念頭，她也同意我寫信給你。
  - - es: Empecemos por lo malo.
      zh: 我們先從缺點說起。
    - es: Se te olvidó preguntarme si era alérgico a algún medicamento, lo cual es grave, y me explicaste los análisis con tantos tecnicismos que mi personaje se habría ido a casa sin saber si podía comer pan.
      zh: 你忘了問我有沒有藥物過敏，這很嚴重；而且你解釋檢驗報告時用了太多術語，我演的那個人回到家，恐怕連能不能吃麵包都不知道。
    - es: Ambas cosas se corrigen con práctica, y te aseguro que la primera no volverá a pasarte en la vida.
      zh: 這兩點多練習就能改正，而且我向你保證，第一個錯你這輩子不會再犯。
  - - es: Vayamos ahora a esos veinte segundos en los que te quedaste en blanco y que, según tu tutora, tanto te avergüenzan.
      zh: 現在來談談你腦中一片空白的那二十秒，聽老師說，你為此覺得非常丟臉。
    - es: Como no recordabas qué venía después, apartaste los papeles, me miraste y no dijiste nada.
      zh: 因為想不起下一步是什麼，你把資料推到一邊，看著我，一句話也沒說。
    - es: Pues bien, mi guion incluye una instrucción que vosotros desconocéis.
      zh: 其實，我的劇本裡有一項你們不知道的指示。
    - es: Solo si el médico guarda silencio debo confesar que no pienso seguir el tratamiento, porque me aterra que en la empresa me vean las pastillas y me quiten el camión.
      zh: 只有在醫師保持沉默的時候，我才可以坦白說我不打算接受治療，因為我很怕公司的人看到我的藥，就不讓我開卡車了。
    - es: Ayer pasaron por la consulta catorce estudiantes, varios de ellos brillantísimos, y trece le extendieron una receta impecable a un hombre que iba a tirarla a la primera papelera.
      zh: 昨天有十四位學生進過診間，其中好幾位非常優秀，而有十三位開出了無懈可擊的處方，交給一個一看到垃圾桶就會把它丟掉的人。
  - - es: Me dirás que acertaste por casualidad, y no te lo discuto.
      zh: 你會說自己只是歪打正著，這我不跟你爭。
    - es: Pero lo que hiciste a continuación no fue casual, porque, en lugar de regañarme, acercaste la silla y me preguntaste cuántos años llevaba en la carretera.
      zh: 但你接下來做的事並非偶然，因為你沒有責備我，而是把椅子拉近，問我跑車跑了幾年。
    - es: Hace dos inviernos me tocó recibir una mala noticia de verdad, sobre mi padre, de boca de un especialista que no levantó la vista de la pantalla.
      zh: 前年冬天，輪到我聽一個真正的壞消息，是關於我父親的，而告知我的那位專科醫師，眼睛始終沒有離開螢幕。
    - es: Ojalá se hubiera quedado en blanco un momento.
      zh: 真希望他當時也能腦中空白一下。
  - - es: El mes que viene tengo una piedra en el riñón, y me gustaría mucho que me la encontraras tú.
      zh: 下個月我會有一顆腎結石，很希望是由你來發現。
    - es: Te adelanto que soy alérgico a la penicilina, pero tendrás que preguntármelo.
      zh: 先透露一下，我對盤尼西林過敏，不過你還是得開口問我。
  - - es: Un saludo afectuoso,
      zh: 誠摯祝福
    - es: Rubén
      zh: 魯本
explanation: 醫學院會請受過訓練的人扮演「標準化病人」（paciente simulado），讓學生練習問診。演員魯本寫信鼓勵一位自認搞砸了的學生：她最羞愧的那段沉默，反而讓病人說出了真心話。閱讀時要分清楚哪些病是角色的、哪一段才是魯本的親身經歷，關鍵詞是 en realidad 和 de verdad。
learningPoints:
  - "**estar como un roble** 字面是「像橡樹一樣」，形容身體非常硬朗。"
  - "**hacer de** 是「扮演、充當」：hacer de paciente。"
  - "**quedarse en blanco** 是「腦中一片空白」，常用在考試或上台的時候。"
  - "看診常用語：**los análisis**（檢驗）、**extender una receta**（開處方）、**seguir un tratamiento**（接受並遵照治療）、**ser alérgico a**（對……過敏）。"
grammarNotes:
  - grammarId: future-perfect
    note: 「**habré sufrido** unos trescientos infartos」：這裡的未來完成式不是指未來，而是對到目前為止的次數做大約的估計。
  - grammarId: imperative-nosotros
    note: 「**Empecemos** por lo malo」「**Vayamos** ahora a esos veinte segundos」：用虛擬式現在式的 nosotros 形式，帶著讀者進入下一個話題。
  - grammarId: subjunctive-unreal-wishes
    note: 「**Ojalá se hubiera quedado** en blanco un momento」：ojalá 接虛擬式過去完成式，表達對過去已無法實現的願望。
questions:
  - id: b2-text-33-q1
    prompt: ¿Cuál es el principal propósito del correo?
    answer: Evitar que Eva abandone sus estudios.
    distractors:
      - Justificar la mala nota que le ha puesto a Eva.
      - Pedirle a Eva una segunda opinión médica.
    evidence: tu tutora me ha contado que saliste pensando en dejar la carrera y me ha dado permiso para escribirte
    explanation: 他聽說艾娃想放棄學業，才破例寫信鼓勵她。信中雖然指出缺點，卻沒有提到給她低分；他的病都是演的，不需要醫療意見。
  - id: b2-text-33-q2
    prompt: ¿Qué logró Eva, a diferencia de sus compañeros?
    answer: Enterarse de que el paciente no iba a medicarse.
    distractors:
      - Explicar los resultados con palabras sencillas.
      - Dar con el tratamiento adecuado para la enfermedad.
    evidence: Solo si el médico guarda silencio debo confesar que no pienso seguir el tratamiento
    explanation: 只有她沉默下來，病人才說出不打算吃藥。她解釋報告時術語太多，正是缺點之一；正確的處方其他十三位同學也都開得出來。
  - id: b2-text-33-q3
    prompt: ¿Qué le reprocha Rubén al especialista que le habló de su padre?
    answer: La frialdad con la que lo trató.
    distractors:
      - El olvido de un dato importante.
      - El retraso con el que lo informó.
    evidence: un especialista que no levantó la vista de la pantalla
    explanation: 那位醫師告知壞消息時連頭都沒抬，態度冷淡。「真希望他也腦中空白一下」是希望他停下來看看家屬，不是說他忘了什麼；信中也沒有提到通知得太晚。
