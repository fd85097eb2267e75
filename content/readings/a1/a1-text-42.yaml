id: a1-text-42
level: A1
type: other
topic: relationships
titleEs: Fermín, el padrino de medio pueblo
titleZh: 費爾明，半個村子的教父
paragraphs:
  - - es: Fermín Camacho nace en 1938 en un pueblo pequeño de Huelva.
      spoken: Fermín Camacho nace en mil novecientos treinta y ocho en un pueblo pequeño de Huelva.
      zh: 費爾明．卡馬丘 1938 年出生在韋爾瓦省的一個小村莊。
    - es: A los veinticinco años compra un coche para vender pan.
      zh: 二十五歲時，他買了一輛車來賣麵包。
    - es: Es el único coche del pueblo, y el hospital está muy lejos.
      zh: 那是全村唯一的一輛車，而醫院又非常遠。
  - - es: Una noche lleva allí a Rosa, una vecina que espera un bebé.
      zh: 一天夜裡，他載即將生產的鄰居蘿莎去醫院。
    - es: "Después, los padres del niño quieren darle las gracias y le preguntan: «¿Quieres ser el padrino?»."
      zh: 事後，孩子的父母想向他道謝，就問他：「你願意當孩子的教父嗎？」
    - es: En quince años, Fermín hace el mismo viaje treinta veces y escucha treinta veces la misma pregunta.
      zh: 十五年間，同樣的路費爾明跑了三十趟，同樣的問題也聽了三十次。
    - es: Siempre dice que sí.
      zh: 他每次都答應。
  - - es: Hoy vive solo, porque no tiene mujer ni hijos, pero come cada día del mes con una familia diferente.
      zh: 如今他一個人住，因為他沒有太太，也沒有兒女；不過一個月裡，他每天都和不同的家庭一起吃午飯。
    - es: Ya no conduce.
      zh: 他已經不開車了。
    - es: "No es un problema: para ir al médico tiene treinta conductores."
      zh: 這不成問題：要去看醫生的時候，他有三十位司機。
explanation: 這篇小傳寫一位沒有成家的麵包小販，如何因為一輛車而有了三十個教子、教女。在西班牙的天主教傳統裡，孩子受洗時，父母會請親友擔任教父、教母，這份關係有點像台灣的乾爹、乾媽。傳記常用現在式敘述往事，要靠年份、年齡和 después、hoy 這些詞判斷先後。
learningPoints:
  - "**padrino** 是「教父」，教母則是 madrina。"
  - "**a los veinticinco años** 是「在二十五歲的時候」，傳記裡很常見。"
  - "**esperar un bebé** 字面上是「等一個寶寶」，意思是「懷孕」。"
  - "**dar las gracias** 是「道謝」，**decir que sí** 是「答應」。"
grammarNotes:
  - grammarId: purpose-para-infinitive
    note: 「compra un coche **para vender** pan」：para 加原形動詞表示目的。
  - grammarId: relative-que
    note: 「una vecina **que** espera un bebé」：que 後面的子句說明是怎樣的一位鄰居。
  - grammarId: present-regular-er-ir
    note: 「Hoy **vive** solo」「**come** cada día」：-er 和 -ir 動詞的第三人稱單數字尾都是 -e。
questions:
  - id: a1-text-42-q1
    prompt: ¿Para qué compra Fermín un coche?
    answer: Para su trabajo.
    distractors:
      - Para ir al médico.
      - Para su familia.
    evidence: compra un coche para vender pan
    explanation: 他買車是為了賣麵包，也就是工作要用。看醫生是他年老以後的事；文中也沒有說車是為家人買的。
  - id: a1-text-42-q2
    prompt: ¿Por qué es padrino de muchos niños?
    answer: Porque lleva a sus madres al hospital.
    distractors:
      - Porque regala pan a sus familias.
      - Porque es el único médico del pueblo.
    evidence: Fermín hace el mismo viaje treinta veces
    explanation: 他一次又一次載產婦去醫院，孩子的父母為了道謝，才請他當教父。麵包是他賣的，不是送的；全村唯一的是他的車，他並不是醫生。
  - id: a1-text-42-q3
    prompt: ¿Cómo es la vida de Fermín hoy?
    answer: Tiene mucha gente a su lado.
    distractors:
      - Vive en casa de una vecina.
      - Conduce todos los días del mes.
    evidence: come cada día del mes con una familia diferente
    explanation: 每天都有人和他吃飯，看病也有人接送，可見他身邊有很多人。他是一個人住，而且已經不開車了。
