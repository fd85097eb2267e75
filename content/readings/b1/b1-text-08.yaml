id: b1-text-08
level: B1
type: notice
topic: work
titleEs: Prohibido llamar a Guillermo
titleZh: 禁止打電話給吉耶爾莫
paragraphs:
  - - es: Aviso a todo el personal del hotel Mirador del Molino, de Palma
      zh: 致帕爾馬「風車觀景」飯店全體員工
  - - es: Como ya sabéis, Guillermo Ferrer, nuestro encargado de mantenimiento, se jubilará el treinta de abril, después de cuarenta y un años en la empresa.
      zh: 如各位所知，維修主任吉耶爾莫．費雷爾在公司服務四十一年後，將於四月三十日退休。
    - es: En enero estuvo una semana de baja y descubrimos que nadie más sabía encender la calefacción ni dónde se guardaba la llave del almacén.
      zh: 一月他請了一星期病假，我們才發現除了他以外，沒有人會開暖氣，也沒有人知道倉庫鑰匙放在哪裡。
    - es: Para que esto no se repita en plena temporada alta, la dirección ha tomado tres medidas.
      zh: 為了避免這種情況在旺季重演，管理部門採取了三項措施。
  - - es: En primer lugar, a partir del lunes Guillermo dejará de hacer reparaciones.
      zh: 第一，從星期一起，吉耶爾莫不再動手修理東西。
    - es: Cuando haya una avería, acompañará a su sustituta, Aina, y le explicará qué debe hacer, pero con las manos en los bolsillos.
      zh: 遇到故障時，他會陪同接班人艾娜到場，向她說明該怎麼做，但雙手必須插在口袋裡。
    - es: Si lo veis con una herramienta, quitádsela con cariño.
      zh: 如果看到他拿著工具，請溫柔地把它拿走。
  - - es: En segundo lugar, cada departamento deberá entregar antes del día quince una lista de las tareas que él hace y que no aparecen en su contrato.
      zh: 第二，各部門須在十五日以前交出一份清單，列出他平常在做、合約上卻沒寫的工作。
    - es: De momento, sabemos que riega el limonero del patio, traduce el menú al alemán y felicita por su cumpleaños a más de cien antiguos clientes.
      zh: 目前已知的有：幫中庭的檸檬樹澆水、把菜單翻成德文，以及向一百多位老客人祝賀生日。
    - es: Estas tareas se repartirán entre voluntarios, que tendrán dos días más de vacaciones al año.
      zh: 這些工作將分配給自願者，他們每年可以多休兩天假。
  - - es: Por último, desde el uno de mayo estará prohibido llamarlo por motivos de trabajo, incluso en caso de urgencia.
      zh: 最後，自五月一日起，禁止因公事打電話給他，即使情況緊急也一樣。
    - es: Él dice que no le importa, pero se lo hemos prometido a su mujer.
      zh: 他本人說不介意，但我們已經答應他太太了。
  - - es: La cena de despedida será su último día, a las nueve, en la terraza.
      zh: 歡送晚宴訂於他上班最後一天的九點，在露台舉行。
    - es: Por cierto, si alguien sabe cómo se encienden las luces de la terraza, puede pasar por mi despacho.
      zh: 對了，如果有人知道露台的燈怎麼開，請到我的辦公室來一趟。
  - - es: Enrique Salom, director
      zh: 總經理 恩里克．薩洛姆
explanation: 這是飯店總經理給員工的內部公告：資深員工即將退休，大家才發現整間飯店都靠他。西班牙職場內部常用 vosotros 稱呼同事。公告先說明原因，再逐條列出措施，規定多用簡單未來式表達。
learningPoints:
  - "**estar de baja** 是「請病假、產假等而暫時沒上班」；**jubilarse** 是「退休」。"
  - "**tomar medidas** 是「採取措施」，公告和新聞裡都很常見。"
  - "**en pleno / plena** 加名詞表示「正值……」：en plena temporada alta。"
  - "**de momento** 是「目前、暫時」；**por cierto** 用來順帶提起另一件事，相當於「對了」。"
grammarNotes:
  - grammarId: temporal-cuando-subjunctive
    note: 「Cuando **haya** una avería, acompañará a su sustituta」：cuando 指未來的情況時用虛擬式，主要子句用簡單未來式。
  - grammarId: purpose-para-que
    note: 「**Para que** esto no **se repita**」：para que 表示目的，後面一律接虛擬式。
  - grammarId: imperative-combined-pronouns
    note: 「**quitádsela** con cariño」：命令式 quitad 後面接 se（Guillermo）和 la（工具），連寫後要加重音符號。
questions:
  - id: b1-text-08-q1
    prompt: ¿De qué se dio cuenta la dirección en enero?
    answer: De que dependía mucho de un solo empleado.
    distractors:
      - De que la calefacción era demasiado antigua.
      - De que alguien se llevaba cosas del almacén.
    evidence: descubrimos que nadie más sabía encender la calefacción
    explanation: Guillermo 一請假，就沒人會開暖氣、找不到鑰匙，可見飯店太依賴他。問題不在暖氣老舊，倉庫也沒有遭竊。
  - id: b1-text-08-q2
    prompt: ¿Qué hará Guillermo en sus últimas semanas de trabajo?
    answer: Enseñar a la persona que ocupará su puesto.
    distractors:
      - Arreglar él mismo las averías más urgentes.
      - Entrevistar a los candidatos para sustituirlo.
    evidence: acompañará a su sustituta, Aina, y le explicará qué debe hacer
    explanation: 他要陪接班人到場並說明做法，也就是負責教她。他不能再自己動手修理；接班人已經確定是 Aina，不必再面試。
  - id: b1-text-08-q3
    prompt: Los empleados que acepten alguna tarea de Guillermo…
    answer: disfrutarán de más tiempo libre.
    distractors:
      - cobrarán un sueldo algo más alto.
      - podrán llamarlo si tienen dudas.
    evidence: que tendrán dos días más de vacaciones al año
    explanation: 自願者每年多兩天假。公告沒提到加薪；五月起任何人都不能為了公事打電話給他。
