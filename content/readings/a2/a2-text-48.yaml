id: a2-text-48
level: A2
type: article
topic: work
titleEs: La mujer que trabaja con los pies
titleZh: 靠雙腳工作的女人
paragraphs:
  - - es: Leire Sáenz estrena zapatos todos los lunes, y además le pagan por hacerlo.
      zh: 蕾芮．薩恩斯每個星期一都穿新鞋，而且還有人為此付她薪水。
    - es: Trabaja en una fábrica de calzado cerca de Logroño, donde prueba los nuevos modelos antes que nadie.
      zh: 她在洛格羅尼奧附近的一家鞋廠工作，負責搶先試穿新款的鞋子。
  - - es: Entró en la empresa hace seis años como recepcionista.
      zh: 她六年前進公司時是櫃台接待人員。
    - es: Un día, la diseñadora, Leonor Marín, necesitaba a alguien con un treinta y siete de pie y le dejó unas botas.
      zh: 有一天，設計師蕾歐諾．馬林需要一個穿三十七號鞋的人，就拿了一雙靴子給她試。
    - es: «Todo el mundo me decía que eran muy bonitas, pero ella me escribió dos páginas de problemas», recuerda Leonor.
      zh: 蕾歐諾回憶：「大家都只跟我說很好看，她卻寫了整整兩頁的問題給我。」
    - es: «Primero me enfadé y luego le ofrecí el puesto».
      zh: 「我先是生氣，接著就請她來做這份工作。」
  - - es: Su jornada empieza a las ocho.
      zh: 她每天八點開始工作。
    - es: Por la mañana sube escaleras, corre detrás de un autobús o pasa dos horas de pie, como una camarera.
      zh: 上午她會爬樓梯、追公車，或是像服務生一樣連站兩個小時。
    - es: Después de comer vuelve a ponerse los mismos zapatos, porque por la tarde los pies están un poco más grandes.
      zh: 午餐後，她會再穿一次同一雙鞋，因為到了下午，腳會稍微變大。
    - es: Al final del día escribe un informe, y si ella dice que no, el modelo no llega a las tiendas.
      zh: 下班前她要寫一份報告；只要她說不行，那款鞋就不會上市。
  - - es: Sus amigas creen que es el trabajo perfecto, pero Leire no está de acuerdo.
      zh: 朋友都覺得這是完美的工作，蕾芮卻不同意。
    - es: La fábrica prepara cada colección muchos meses antes, así que ella lleva sandalias en enero y botas de nieve en agosto.
      zh: 工廠每一季的鞋款都要提前好幾個月準備，所以她一月穿涼鞋，八月穿雪靴。
    - es: «Eso es lo peor; el sueldo y los compañeros están muy bien», dice.
      zh: 她說：「這是最糟的一點；薪水和同事倒是都很好。」
    - es: ¿Y qué se pone cuando llega a casa?
      zh: 那麼她回到家都穿什麼鞋呢？
    - es: "«Calcetines: no me gusta llevarme el trabajo a casa»."
      zh: 「只穿襪子：我不喜歡把工作帶回家。」
explanation: 這篇報導介紹一種少見的職業：試鞋員。文章依序說明她如何得到這份工作、一天的工作內容，以及這一行的缺點。洛格羅尼奧所在的拉里奧哈（La Rioja）除了葡萄酒，製鞋業也很有名。
learningPoints:
  - "**estrenar** 是「第一次穿、第一次使用」新的東西。"
  - 職場常用字：**puesto**（職位）、**jornada**（一天的工作時間）、**informe**（報告）、**sueldo**（薪水）。
  - "**de pie** 是「站著」，不要和 a pie（走路）混淆；un treinta y siete de pie 則是指鞋子的尺碼。"
  - "**calzado** 是各種鞋類的總稱，包括 **botas**（靴子）和 **sandalias**（涼鞋）。"
grammarNotes:
  - grammarId: hace-desde-desde-hace
    note: 「Entró en la empresa **hace** seis años」：簡單過去式搭配 hace 和一段時間，表示「多久以前」。
  - grammarId: connectors-sequence-result
    note: 「**Primero** me enfadé y **luego** le ofrecí el puesto」：用 primero 和 luego 交代兩件事的先後。
  - grammarId: present-stem-changes
    note: 「**prueba** los nuevos modelos」、「Su jornada **empieza** a las ocho」：probar 的 `o` 變成 `ue`，empezar 的 `e` 變成 `ie`。
questions:
  - id: a2-text-48-q1
    prompt: ¿Por qué consiguió Leire su puesto actual?
    answer: Porque dio una opinión muy sincera.
    distractors:
      - Porque diseñó unas botas muy bonitas.
      - Porque tenía seis años de experiencia.
    evidence: ella me escribió dos páginas de problemas
    explanation: 別人只說好看，只有她老實寫出兩頁缺點，因此受到賞識。靴子是蕾歐諾設計的；六年前是她進公司當接待人員的時間，不是她當時的資歷。
  - id: a2-text-48-q2
    prompt: ¿Por qué prueba los zapatos dos veces al día?
    answer: Porque el tamaño del pie cambia con las horas.
    distractors:
      - Porque tiene que escribir dos informes diarios.
      - Porque por la tarde trabaja también de camarera.
    evidence: por la tarde los pies están un poco más grandes
    explanation: 腳到下午會稍微變大，所以要再試一次。報告一天只寫一份；「像服務生一樣」只是形容她久站，並不是兼差。
  - id: a2-text-48-q3
    prompt: ¿Qué es lo que menos le gusta a Leire de su trabajo?
    answer: Usar calzado de otra estación del año.
    distractors:
      - Ganar menos dinero que sus compañeros.
      - Tener que terminar el trabajo en casa.
    evidence: lleva sandalias en enero y botas de nieve en agosto
    explanation: 她說最糟的是冬天穿涼鞋、夏天穿雪靴。她對薪水很滿意；「不把工作帶回家」是說自己在家不穿鞋的玩笑話。
