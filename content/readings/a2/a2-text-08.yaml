id: a2-text-08
level: A2
type: email
topic: work
titleEs: Me pagan por comer fresas
titleZh: 吃草莓還有薪水領
paragraphs:
  - - es: "Hola, Ainhoa:"
      zh: 嗨，艾諾雅：
  - - es: ¡Por fin tengo trabajo!
      zh: 我終於有工作了！
    - es: Empecé hace tres semanas en una empresa de Huelva que vende fresas a media Europa.
      zh: 我三個星期前開始在韋爾瓦的一家公司上班，他們的草莓賣到大半個歐洲。
    - es: Fui a la entrevista para un puesto de conductor, y la jefa me ofreció una fresa.
      zh: 我本來是去面試司機的職缺，主管請我吃了一顆草莓。
    - es: "Yo, que estaba muy nervioso, le dije la verdad: «Está buena, pero le faltan dos días de sol»."
      zh: 我當時太緊張，就說了實話：「好吃是好吃，可是還少曬了兩天太陽。」
    - es: Al día siguiente me llamó para trabajar en el departamento de calidad.
      zh: 隔天她就打電話來，要我到品管部門上班。
  - - es: Entro a las siete y salgo a las tres.
      zh: 我七點上班，三點下班。
    - es: Primero miro el color y el tamaño de la fruta, luego la huelo y al final la pruebo y escribo un informe.
      zh: 我先看水果的顏色和大小，再聞一聞，最後試吃並寫報告。
    - es: Parece fácil, pero hay muchas normas.
      zh: 看起來很簡單，但規定很多。
    - es: No puedo usar colonia ni tomar café antes de terminar, y ya sabes cómo estoy yo por la mañana sin café.
      zh: 下班前我不能擦古龍水，也不能喝咖啡，你也知道我早上沒喝咖啡是什麼樣子。
  - - es: El sueldo no está mal, pero el contrato acaba en mayo, con la temporada.
      zh: 薪水還不錯，不過合約到五月就跟著產季一起結束。
    - es: Así que en junio voy a ir a verte.
      zh: 所以六月我要去找你。
    - es: "Solo te pido una cosa: de postre, ¡melón!"
      zh: 我只拜託你一件事：飯後甜點請準備哈密瓜！
  - - es: Un abrazo,
      zh: 給你一個擁抱
    - es: Javier
      zh: 哈維爾
explanation: 哈維爾寫信告訴朋友，自己怎麼因為一句實話而得到意想不到的工作。韋爾瓦省生產西班牙絕大部分的草莓，產季從冬天到春末。留意時態的切換：求職經過用簡單過去式，每天的工作用現在式，之後的計畫用 ir a 加原形動詞。
learningPoints:
  - "求職必備的四個字：**entrevista**（面試）、**puesto**（職位）、**contrato**（合約）、**sueldo**（薪水）。"
  - "說上下班時間，口語常用 **entrar** 和 **salir**：Entro a las siete y salgo a las tres。"
  - "**huelo** 是 oler（聞）的第一人稱現在式，字首要加上不發音的 `h`。"
  - "**no está mal** 字面是「不差」，也就是「還不錯」。"
grammarNotes:
  - grammarId: preterite-irregular
    note: 「**Fui** a la entrevista」、「le **dije** la verdad」：ir 和 decir 的簡單過去式不規則，而且不加重音符號。
  - grammarId: connectors-sequence-result
    note: 「**Primero** miro el color…, **luego** la huelo y **al final** la pruebo」：用這三個詞依序交代工作步驟。
  - grammarId: direct-object-pronouns
    note: 「luego **la** huelo」：la 代替前面的 la fruta，放在變化後的動詞前面。
questions:
  - id: a2-text-08-q1
    prompt: ¿Qué pasó después de la entrevista de Javier?
    answer: Le dieron un puesto diferente.
    distractors:
      - Empezó a conducir por Europa.
      - Esperó tres semanas la respuesta.
    evidence: Al día siguiente me llamó para trabajar en el departamento de calidad.
    explanation: 他應徵的是司機，卻被找去品管部門，所以沒有去開車。主管隔天就來電；「三個星期」是他到職至今的時間。
  - id: a2-text-08-q2
    prompt: ¿Qué está prohibido en el trabajo de Javier?
    answer: Llevar perfume.
    distractors:
      - Comer fruta.
      - Entrar antes de las ocho.
    evidence: No puedo usar colonia ni tomar café antes de terminar
    explanation: colonia 是香水的一種，工作時不能擦。試吃水果正是他的工作；他七點就上班，本來就早於八點。
  - id: a2-text-08-q3
    prompt: ¿Por qué puede Javier visitar a Ainhoa en junio?
    answer: Porque su trabajo dura solo unos meses.
    distractors:
      - Porque la empresa lo manda a su ciudad.
      - Porque en mayo le van a subir el sueldo.
    evidence: el contrato acaba en mayo, con la temporada
    explanation: 這是季節性的工作，合約五月就結束，六月他就有空了。信中沒有提到出差，也沒有說要加薪。
