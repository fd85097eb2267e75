id: a2-text-18
level: A2
type: article
topic: economy
titleEs: Un millón de pesetas dentro de un sillón
titleZh: 扶手椅裡的一百萬比塞塔
paragraphs:
  - - es: Nieves y Cristina Salmerón, dos hermanas de Almería, fueron millonarias durante un fin de semana.
      zh: 阿爾梅里亞的薩爾梅隆姊妹，妮維絲和克莉絲蒂娜，當了一個週末的百萬富翁。
    - es: Un sábado de marzo decidieron arreglar el viejo sillón de su abuelo y encontraron dentro un sobre con un millón de pesetas.
      zh: 三月的某個星期六，她們決定修理爺爺的舊扶手椅，結果在裡面發現一個信封，裝著一百萬比塞塔。
    - es: «Al abuelo no le gustaban los bancos; ahora entendemos por qué nadie más podía sentarse ahí», cuenta Nieves.
      zh: 妮維絲說：「爺爺生前不喜歡銀行；現在我們總算懂了，為什麼別人都不准坐那張椅子。」
  - - es: La peseta fue la moneda de España hasta la llegada del euro, y un millón de pesetas son unos seis mil euros.
      zh: 比塞塔是歐元出現之前西班牙使用的貨幣，一百萬比塞塔大約是六千歐元。
    - es: Esa misma noche, las hermanas empezaron a hacer planes.
      zh: 當天晚上，姊妹倆就開始盤算。
    - es: Nieves quería ahorrar su parte, y Cristina pensaba gastar la suya en un viaje a Japón.
      zh: 妮維絲想把自己那一份存起來，克莉絲蒂娜則打算把她那份拿去日本旅行。
  - - es: El lunes, en el banco, les dieron la mala noticia.
      zh: 星期一到了銀行，她們卻聽到壞消息。
    - es: El último día para cambiar pesetas fue el 30 de junio de 2021.
      spoken: El último día para cambiar pesetas fue el treinta de junio de dos mil veintiuno.
      zh: 兌換比塞塔的最後期限是 2021 年 6 月 30 日。
    - es: "No son las únicas: muchas familias guardan todavía billetes antiguos, como recuerdo o sin saberlo."
      zh: 不只她們如此：許多家庭至今還留著舊鈔，有的是當作紀念，有的根本不知情。
  - - es: Al final, un coleccionista les compró los billetes mejor conservados por novecientos euros.
      zh: 最後，一位收藏家用九百歐元向她們買下保存得最好的那些鈔票。
    - es: Con ese dinero pagaron la tela nueva del sillón e invitaron a comer a toda la familia.
      zh: 她們用這筆錢買了扶手椅的新布料，還請全家人吃了一頓飯。
    - es: «Es la primera vez que el abuelo paga una comida», dice Cristina entre risas.
      zh: 克莉絲蒂娜笑著說：「這可是爺爺頭一次請客。」
explanation: 這篇趣聞報導兩姊妹發現爺爺藏的舊鈔，卻錯過了兌換期限。西班牙在 2002 年改用歐元現鈔，不過有些長輩談到房價這類大數目時，還是會換算成比塞塔。閱讀時要分清楚哪些只是她們的打算（quería、pensaba），哪些才是真正發生的事。
learningPoints:
  - "**moneda** 可以指一國的「貨幣」，也可以指「硬幣」；紙鈔是 **billete**。"
  - "**ahorrar** 是「存錢」；「把錢花在……」是 **gastar en**。"
  - "**un millón de** pesetas：millón 後面直接接名詞時，一定要加 de。"
  - "**pensar** 加原形動詞是「打算」：pensaba gastar（本來打算花）。"
  - "成交的價錢用 **por** 帶出：por novecientos euros。"
grammarNotes:
  - grammarId: preterite-irregular
    note: 「**fueron** millonarias」、「les **dieron** la mala noticia」：分別是 ser 和 dar 的簡單過去式，兩個都不規則。
  - grammarId: possessives-stressed
    note: 「Cristina pensaba gastar **la suya**」：la suya 代替 su parte，因為 parte 是陰性，所以用陰性形式。
questions:
  - id: a2-text-18-q1
    prompt: ¿Qué sabemos del abuelo?
    answer: Prefería tener sus ahorros en casa.
    distractors:
      - Trabajó muchos años en un banco.
      - Solía invitar a comer a la familia.
    evidence: Al abuelo no le gustaban los bancos
    explanation: 他不喜歡銀行，把錢藏在椅子裡。文中沒說他在銀行工作過；從最後一句玩笑可知，他從來不請客。
  - id: a2-text-18-q2
    prompt: ¿Por qué el banco no les dio euros a las hermanas?
    answer: Porque ya era demasiado tarde.
    distractors:
      - Porque los billetes estaban rotos.
      - Porque el dinero no era suyo.
    evidence: El último día para cambiar pesetas fue el 30 de junio de 2021.
    explanation: 兌換期限早就過了。銀行並沒有提到鈔票破損，也沒有質疑這筆錢是誰的。
  - id: a2-text-18-q3
    prompt: ¿Qué hicieron al final con las pesetas?
    answer: Vendieron una parte.
    distractors:
      - Las gastaron en un viaje.
      - Las regalaron como recuerdo.
    evidence: un coleccionista les compró los billetes mejor conservados
    explanation: 她們把保存得最好的鈔票賣給了收藏家。去日本只是原本的打算；把舊鈔當紀念說的是其他家庭，她們也沒有拿去送人。
