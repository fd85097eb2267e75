id: a2-text-32
level: A2
type: notice
topic: services
titleEs: La tintorería está llena de romanos
titleZh: 洗衣店被羅馬人占領了
paragraphs:
  - - es: "Tintorería Las Dos Hermanas: aviso a nuestros clientes"
      zh: 「兩姊妹」洗衣店：敬告顧客
  - - es: Como todos los años, después de la fiesta romana de Mérida ustedes nos trajeron sus trajes llenos de polvo y de manchas de vino.
      zh: 和往年一樣，梅里達的羅馬節結束後，各位把沾滿灰塵和酒漬的服裝送來本店。
    - es: Están limpios y planchados desde junio, pero ya estamos en octubre y todavía tenemos aquí cuarenta y tres.
      zh: 這些衣服六月就洗好、燙好了，可是現在已經十月，還有四十三套留在店裡。
    - es: Ahora empiezan a llegar los abrigos y las mantas, y no tenemos sitio para todo el Imperio romano.
      zh: 如今大衣和毛毯陸續送來，我們實在容不下整個羅馬帝國。
  - - es: Por favor, recojan su ropa antes del treinta y uno de este mes.
      zh: 請在本月三十一日以前領回您的衣物。
    - es: Abrimos de lunes a viernes, de nueve a dos y de cinco a ocho.
      zh: 本店營業時間為星期一至星期五，九點到兩點、五點到八點。
    - es: Traigan el resguardo amarillo que les dimos.
      zh: 請攜帶本店開給您的黃色取件單。
    - es: Si lo han perdido, enséñennos una foto de la fiesta con el traje puesto.
      zh: 如果遺失了，請出示一張您在節慶中穿著那套服裝的照片。
    - es: Decir «el mío es blanco y largo» no ayuda, porque todos son blancos y largos.
      zh: 光說「我的是白色、長長的那件」沒有用，因為每一件都又白又長。
  - - es: Si no pueden venir, llámennos y se lo llevamos a casa por tres euros.
      zh: 如果不克前來，請來電，我們可以送到府上，運費三歐元。
    - es: En noviembre vamos a regalar los trajes sin dueño al grupo de teatro del instituto.
      zh: 到了十一月，無人認領的服裝將送給中學的話劇社。
  - - es: "Y un mensaje para el señor que vino vestido de Julio César: sus gafas también están aquí."
      zh: 另外，提醒那位打扮成凱撒上門的先生：您的眼鏡也在我們這裡。
    - es: Ángela y Natalia
      zh: 安荷拉與娜塔莉亞
explanation: 這是洗衣店催顧客取件的公告，重點是期限、要帶的憑證和逾期的處理方式。梅里達（Mérida）是古羅馬人建立的城市，保有劇場、橋梁等遺跡，居民每年都會穿上羅馬服裝參加重現歷史的節慶。公告以 ustedes 稱呼顧客，語氣客氣又帶點幽默。
learningPoints:
  - "**tintorería** 是提供乾洗、整燙的洗衣店；**mancha** 是「汙漬」，**planchar** 是「燙衣服」。"
  - "**recoger** 是「領回」送洗或送修的東西，取件的憑證叫 **resguardo**。"
  - "**tener sitio** 是「有空間、放得下」。"
  - "**vestido de** 加上人物或身分，表示「打扮成……」。"
grammarNotes:
  - grammarId: imperative-usted-ustedes
    note: 「**recojan** su ropa」、「**Traigan** el resguardo amarillo」：公告用 ustedes 的命令式；recoger 的 `g` 要改成 `j` 才能維持原來的發音。
  - grammarId: ya-todavia
    note: 「**ya** estamos en octubre y **todavía** tenemos aquí cuarenta y tres」：ya 表示「已經」，todavía 表示情況「仍然」沒變。
  - grammarId: motion-verb-deixis
    note: 「Si no pueden **venir**, llámennos y se lo **llevamos** a casa」：以店家的位置為準，往店裡來用 venir、traer，從店裡出去用 ir、llevar。
questions:
  - id: a2-text-32-q1
    prompt: ¿Qué problema tiene la tintorería?
    answer: Le falta espacio para la ropa de invierno.
    distractors:
      - No consigue quitar unas manchas de vino.
      - Ha perdido los trajes de algunos clientes.
    evidence: Ahora empiezan a llegar los abrigos y las mantas, y no tenemos sitio
    explanation: 羅馬服裝沒人領，大衣和毛毯又陸續送來，店裡放不下了。那些服裝早就洗乾淨了，而且都還在店裡，並沒有遺失。
  - id: a2-text-32-q2
    prompt: ¿Qué tiene que hacer un cliente que no encuentra su resguardo?
    answer: Llevar una foto suya vestido de romano.
    distractors:
      - Explicar de qué color y talla es su traje.
      - Pagar tres euros más por el servicio.
    evidence: Si lo han perdido, enséñennos una foto de la fiesta con el traje puesto.
    explanation: 遺失取件單的人要出示穿著那套服裝的照片。描述外觀沒有用，因為每件都差不多；三歐元是送到家的費用。
  - id: a2-text-32-q3
    prompt: ¿Qué va a pasar con los trajes si nadie los recoge?
    answer: Se los van a dar a unos estudiantes.
    distractors:
      - Se los van a vender a un teatro.
      - Los van a guardar hasta el verano.
    evidence: vamos a regalar los trajes sin dueño al grupo de teatro del instituto
    explanation: 沒人領的服裝會送給中學話劇社，也就是給學生。regalar 是「贈送」而不是賣；店家十一月就會處理，不會留到夏天。
