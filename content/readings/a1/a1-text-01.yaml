id: a1-text-01
level: A1
type: email
topic: identity
titleEs: César León León, de León
titleZh: 來自雷昂的塞薩爾．雷昂．雷昂
paragraphs:
  - - es: "Buenos días, Natalia:"
      zh: 娜塔莉亞，早安：
  - - es: Gracias por su correo.
      zh: 謝謝您的來信。
    - es: Usted cree que hay un error en mis datos, pero todo está bien.
      zh: 您認為我的資料有誤，不過其實全都正確。
  - - es: Me llamo César León León.
      zh: 我叫塞薩爾．雷昂．雷昂。
    - es: Mi padre se llama Luis León y mi madre, Ana León.
      zh: 我爸爸叫路易斯．雷昂，我媽媽叫安娜．雷昂。
    - es: Él es español y ella es peruana.
      zh: 爸爸是西班牙人，媽媽是秘魯人。
    - es: Yo soy de León y vivo aquí, cerca de la catedral.
      zh: 我是雷昂人，也住在這裡，就在大教堂附近。
    - es: Tengo treinta y dos años y soy veterinario.
      zh: 我三十二歲，是獸醫。
    - es: No, no trabajo con leones, solo con perros y gatos.
      zh: 不，我不幫獅子看病，只看貓和狗。
  - - es: ¿Puedo ir el lunes a buscar mi carné de la biblioteca?
      zh: 我星期一可以去領借書證嗎？
  - - es: Un saludo,
      zh: 祝好
    - es: César
      zh: 塞薩爾
explanation: 圖書館員 Natalia 看到申請資料上一再出現 León，以為填錯了，César 於是回信說明。西班牙人有兩個姓，傳統上第一個來自父親，第二個來自母親。León 既是姓氏，也是西班牙西北部的城市，小寫的 león 則是「獅子」，所以他才拿自己的職業開玩笑。
learningPoints:
  - "**datos** 是「資料」；表格上的 **datos personales** 就是「個人資料」。"
  - "**Soy de** 加地名說明自己是哪裡人；說現在住哪裡則用 **vivo en**。"
  - "**carné** 是「證件」，例如 **carné de la biblioteca**（借書證）、**carné de estudiante**（學生證）。"
  - 西班牙文書信開頭的稱呼後面用冒號；寫給不熟的人，結尾可以用 **Un saludo**。
grammarNotes:
  - grammarId: llamarse
    note: 「**Me llamo** César」、「Mi padre **se llama** Luis」：說自己的名字用 me llamo，說另一個人的名字用 se llama。
  - grammarId: ser-identity
    note: 「ella **es** peruana」、「**soy** veterinario」：國籍和職業都用 ser，單純說職業時不加冠詞。
  - grammarId: tener-possession-age
    note: 「**Tengo** treinta y dos años」：年齡用 tener，不能說 ~~soy treinta y dos años~~。
questions:
  - id: a1-text-01-q1
    prompt: ¿Para qué escribe César a Natalia?
    answer: Para decir que no hay errores.
    distractors:
      - Para cambiar su segundo apellido.
      - Para dar su nueva dirección.
    evidence: Usted cree que hay un error en mis datos, pero todo está bien.
    explanation: César 說 todo está bien，表示資料沒有錯。他的兩個姓本來就都是 León，不需要改；信裡也沒提到搬家或新地址。
  - id: a1-text-01-q2
    prompt: ¿Quién es de Perú?
    answer: La madre de César.
    distractors:
      - El padre de César.
      - La mujer de César.
    evidence: Él es español y ella es peruana.
    explanation: 這裡的 ella 指前一句的媽媽 Ana，她是秘魯人。爸爸是西班牙人；信裡沒有提到 César 的太太。
  - id: a1-text-01-q3
    prompt: ¿En qué trabaja César?
    answer: Es médico de animales.
    distractors:
      - Es guía de la catedral.
      - Es profesor de español.
    evidence: soy veterinario
    explanation: 他是 veterinario（獸醫），也就是動物的醫生，下一句的貓和狗也是線索。大教堂只是在他家附近；español 說的是爸爸的國籍。
