id: b1-text-28
level: B1
type: article
topic: work
titleEs: Camareros de nieve y de arena
titleZh: 雪地與沙灘的服務生
paragraphs:
  - - es: En la provincia de Granada, la nieve y la playa están a menos de dos horas en coche.
      zh: 在格拉納達省，從雪地到海灘開車不用兩小時。
    - es: Los folletos turísticos llevan años repitiéndolo, pero Diana Robles y Borja Linares han encontrado en esa frase la solución a su mayor problema.
      zh: 觀光手冊多年來一直這麼宣傳，而蒂亞娜．羅布雷斯和博爾哈．利納雷斯卻從這句話裡，找到了他們最大難題的解答。
  - - es: Ella tiene un restaurante en Sierra Nevada que abre de diciembre a abril; él, un chiringuito en Salobreña que funciona de mayo a octubre.
      zh: 她在內華達山有一家餐廳，十二月到四月營業；他在薩洛布雷尼亞有一家海灘餐館，五月到十月營業。
    - es: A los dos les pasaba lo mismo.
      zh: 兩個人的遭遇一模一樣。
    - es: «Cuando un camarero por fin lo había aprendido todo, terminaba la temporada, encontraba otro empleo y ya no volvía», recuerda Diana.
      zh: 蒂亞娜回憶：「服務生好不容易什麼都學會了，營業季就結束了，他找到別的工作，就再也不回來了。」
  - - es: Se conocieron hace cuatro años, discutiendo por teléfono.
      zh: 他們是四年前在電話裡吵架認識的。
    - es: Diana llamó enfadadísima porque Borja había contratado a su mejor cocinera.
      zh: 蒂亞娜氣沖沖地打電話過去，因為博爾哈雇走了她最好的廚師。
    - es: Fue la propia cocinera quien les hizo ver que no la necesitaban en los mismos meses.
      zh: 最後是那位廚師自己點醒了他們：兩家店需要她的月份根本不一樣。
  - - es: Hoy comparten una plantilla de nueve personas, que trabajan once meses y descansan en noviembre.
      zh: 如今他們共用九名員工，這些人工作十一個月，十一月休假。
    - es: El sueldo es igual en los dos negocios y el alojamiento está incluido.
      zh: 兩家店的薪水相同，而且都包住。
    - es: Gracias a esa seguridad, dos camareros han conseguido un préstamo que el banco siempre les había negado.
      zh: 有了這份保障，兩名服務生申請到了銀行過去一直不肯核准的貸款。
  - - es: Sin embargo, el sistema no es perfecto.
      zh: 不過，這套做法並不完美。
    - es: Los que tienen hijos en el colegio no pueden mudarse dos veces al año, así que pasan muchas horas en la carretera.
      zh: 孩子還在上學的員工沒辦法一年搬兩次家，只好花很多時間在路上。
    - es: Además, los primeros días de cada temporada siempre hay alguna confusión.
      zh: 此外，每一季剛開始的那幾天，總會有人一時轉不過來。
    - es: «El año pasado, un camarero despidió a unos clientes en bañador diciéndoles que había hielo en la escalera», cuenta Borja entre risas.
      zh: 博爾哈笑著說：「去年有個服務生送幾位穿泳裝的客人離開時，還提醒他們樓梯上有結冰。」
  - - es: Otros seis negocios de la provincia ya están buscando pareja.
      zh: 省內已經有另外六家店在找搭檔了。
explanation: 這篇報導介紹格拉納達兩位老闆如何共用員工，解決季節性工作留不住人的問題。西班牙的觀光餐飲業淡旺季分明，許多人一年只有幾個月有工作。文章依「問題、轉機、成果、缺點」展開，看到 sin embargo 就知道要開始談缺點了。
learningPoints:
  - "**chiringuito** 是開在海灘上的小餐館或酒吧，很多只在夏季營業。"
  - "**temporada** 是某項活動的「季」：**temporada alta** 是旺季，**temporada baja** 是淡季。"
  - "**plantilla** 指一家公司的全體員工；**contratar** 是「雇用」。"
  - "**despedir** 的受詞是客人時指「送別」，受詞是員工時通常指「解雇」。"
grammarNotes:
  - grammarId: preterite-vs-imperfect-narration
    note: 「A los dos les **pasaba** lo mismo」是過去一再出現的情況，用未完成過去式；「Diana **llamó** enfadadísima」是單一事件，用簡單過去式。
  - grammarId: se-reciprocal
    note: 「**Se conocieron** hace cuatro años」：se 加複數動詞表示「彼此」，也就是兩人互相認識。
  - grammarId: article-noun-ellipsis
    note: 「**Los que** tienen hijos en el colegio」：冠詞後面省略了 empleados，意思是「那些有孩子在上學的員工」。
questions:
  - id: b1-text-28-q1
    prompt: ¿Qué problema tenían Diana y Borja?
    answer: Perdían cada año al personal con experiencia.
    distractors:
      - Recibían menos turistas en cada nueva temporada.
      - Competían entre ellos por los mismos clientes.
    evidence: terminaba la temporada, encontraba otro empleo y ya no volvía
    explanation: 員工剛上手，營業季就結束，之後不再回來；文中沒說遊客變少，而兩家店的營業月份不同，爭的是廚師而不是客人。
  - id: b1-text-28-q2
    prompt: ¿Quién se dio cuenta primero de que podían colaborar?
    answer: Una trabajadora de la cocina.
    distractors:
      - La dueña del restaurante.
      - El propietario del chiringuito.
    evidence: Fue la propia cocinera quien les hizo ver
    explanation: 是廚師指出兩家店需要她的月份不同；餐廳老闆 Diana 和海灘餐館老闆 Borja 當時只顧著吵架。
  - id: b1-text-28-q3
    prompt: Según el texto, ¿qué inconveniente tiene el sistema?
    answer: Algunos empleados tienen que viajar mucho.
    distractors:
      - En la costa se gana menos que en la montaña.
      - Los camareros deben pagar dos alquileres.
    evidence: no pueden mudarse dos veces al año, así que pasan muchas horas en la carretera
    explanation: 有學齡子女的員工不能搬家，只好長途通勤；兩邊的薪水一樣，住宿也由店家提供，不必付兩份房租。
