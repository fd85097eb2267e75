id: b1-text-18
level: B1
type: other
topic: economy
titleEs: Informe económico desde la playa
titleZh: 來自海灘的財務報告
paragraphs:
  - - es: "Querida socia:"
      zh: 親愛的合夥人：
  - - es: Como pusiste la mitad del dinero para comprar el detector de metales, tienes derecho a saber cómo va nuestra empresa.
      zh: 既然買金屬探測器的錢妳出了一半，妳就有權知道我們公司的營運狀況。
    - es: He comprado la postal más grande de Cádiz para que quepan todas las malas noticias.
      zh: 我買了全加的斯最大張的明信片，好把壞消息全部寫進去。
  - - es: Empiezo por los ingresos.
      zh: 先從收入說起。
    - es: Después de doce días recorriendo la playa al amanecer, he encontrado catorce euros con treinta céntimos, tres llaves y un montón de pesetas, que el banco ya no cambia.
      zh: 連續十二天一大清早走遍海灘之後，我找到了十四歐元三十分、三把鑰匙，還有一堆銀行已經不收兌的比塞塔。
    - es: Los gastos, en cambio, no paran de crecer, porque madrugar da hambre y ya llevo cuarenta euros en churros.
      zh: 支出倒是不斷成長，因為早起容易餓，我光吃吉拿棒就花了四十歐元。
    - es: Si sumamos los doscientos del aparato, creo que la palabra técnica es «ruina».
      zh: 再加上機器的兩百歐元，我想專業術語叫做「破產」。
  - - es: Según don Paco, un jubilado que es nuestra única competencia, todo el sector está en crisis.
      zh: 我們唯一的競爭對手是退休的帕科先生，據他說，整個產業都不景氣。
    - es: Dice que antes sacaba para comer todo el verano, pero que ahora la gente paga hasta los helados con el móvil y ya no lleva nada en los bolsillos.
      zh: 他說以前撿到的錢夠吃一整個夏天，現在大家連買冰淇淋都用手機付，口袋裡什麼都不放了。
    - es: También me ha contado que, hace más de un siglo, aparecieron aquí muchísimas monedas antiguas de plata y media ciudad bajó a buscarlas.
      zh: 他還告訴我，一百多年前這裡出現過大量古銀幣，半座城的人都跑來挖。
    - es: O sea que la idea era buena, pero hemos llegado un poco tarde al mercado.
      zh: 也就是說，點子是好的，只是我們進場稍微晚了一點。
  - - es: Ayer estuvimos a punto de tener beneficios, porque encontré un anillo de oro.
      zh: 昨天我們差一點就獲利了，因為我找到一枚金戒指。
    - es: Por desgracia para la empresa, a diez metros había un recién casado buscándolo de rodillas.
      zh: 對公司來說很不幸的是，十公尺外有個新婚的男人正跪在地上找它。
    - es: Quiso darme cincuenta euros y no los acepté, pero sus padres tienen un restaurante y nos invitan a las dos a cenar cuando vengas.
      zh: 他要給我五十歐元，我沒收；不過他父母開餐廳，等妳來的時候要請我們倆吃晚餐。
    - es: Te aconsejo que pidas gambas, porque es la única manera de recuperar tu inversión.
      zh: 建議妳點蝦子，因為這是妳回收投資的唯一辦法。
  - - es: Un beso enorme, Rebeca, de tu directora general,
      zh: 蕾貝卡，妳的總經理給妳一個大大的吻，
    - es: Sara
      zh: 莎拉
explanation: Sara 故意用財務報告的口吻，向合買金屬探測器的朋友報告海灘尋寶的成果，笑點就在正經的商業用語和小得可憐的金額。1904 年加的斯的海灘確實挖出過大批古銀幣，當地嘉年華名曲 Los duros antiguos 唱的就是這件事。peseta 是西班牙改用歐元以前的貨幣。
learningPoints:
  - "**ingresos**（收入）減去 **gastos**（支出），有剩就是 **beneficios**（利潤），不夠就是 pérdidas（虧損）。"
  - "**socio / socia** 是「合夥人」；**la competencia** 可以指「競爭」，也可以指「競爭對手」。"
  - "說金額時，歐元和分之間常用 **con**：catorce euros con treinta céntimos。"
  - "**hasta** 放在名詞前可以表示「連……都」：paga hasta los helados con el móvil。"
grammarNotes:
  - grammarId: purpose-para-que
    note: 「**para que quepan** todas las malas noticias」：para que 後面接虛擬式；quepan 是 caber（容納得下）的不規則變化。
  - grammarId: result-asi-que
    note: 「**O sea que** la idea era buena」：o sea que 從前面的話推出結論，口語中很常用。
  - grammarId: temporal-cuando-subjunctive
    note: 「nos invitan a las dos a cenar cuando **vengas**」：Rebeca 還沒來，所以 cuando 後面用虛擬式。
questions:
  - id: b1-text-18-q1
    prompt: ¿Por qué llama Sara «socia» a Rebeca?
    answer: Porque pagaron un aparato entre las dos.
    distractors:
      - Porque trabajan juntas en el mismo banco.
      - Porque van a abrir un restaurante en Cádiz.
    evidence: pusiste la mitad del dinero para comprar el detector de metales
    explanation: 金屬探測器是兩人各出一半的錢買的。銀行只在談到比塞塔時出現；餐廳則是那位新郎的父母開的。
  - id: b1-text-18-q2
    prompt: Según don Paco, ahora se encuentra menos dinero porque…
    answer: casi nadie usa ya monedas.
    distractors:
      - hay demasiada gente buscando.
      - llegan menos turistas en verano.
    evidence: ahora la gente paga hasta los helados con el móvil y ya no lleva nada en los bolsillos
    explanation: 大家改用手機付款，身上不帶零錢，自然不會掉。現在在海灘尋寶的只有 Sara 和他；他也沒說遊客變少。
  - id: b1-text-18-q3
    prompt: ¿Qué hizo Sara con el anillo?
    answer: Se lo devolvió a su dueño sin cobrar.
    distractors:
      - Se lo vendió a un hombre en la playa.
      - Lo dejó en un restaurante de la zona.
    evidence: Quiso darme cincuenta euros y no los acepté
    explanation: 失主就在旁邊找，她把戒指還給他，連五十歐元的謝禮也沒收，所以不是賣掉。餐廳是失主的父母要請客的地方，不是她留下戒指的地方。
