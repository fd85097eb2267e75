id: a2-text-17
level: A2
type: notice
topic: arts
titleEs: ¿Está usted en uno de estos dibujos?
titleZh: 這些畫裡有您嗎？
paragraphs:
  - - es: Nueva exposición en la sala El Lápiz de Badajoz
      zh: 巴達霍斯「鉛筆」藝廊新展
    - es: «Gente que espera», dibujos de Tomás Barrena
      zh: 「等待的人」：托馬斯．巴雷納素描展
  - - es: Tomás Barrena nunca estudió arte.
      zh: 托馬斯．巴雷納從來沒有學過美術。
    - es: Durante treinta y cinco años vendió billetes en la estación de autobuses y, cuando no tenía clientes, dibujaba a los viajeros.
      zh: 他在客運站賣了三十五年的車票，沒有客人的時候，就畫候車的旅客。
    - es: Usaba un bolígrafo azul y la parte de atrás de los horarios viejos.
      zh: 他用的是一支藍色原子筆，和舊時刻表的背面。
    - es: No le enseñó sus dibujos a nadie, pero el invierno pasado su hija Eva encontró más de dos mil en unas cajas de zapatos.
      zh: 他沒給任何人看過這些畫，但去年冬天，女兒艾娃在幾個鞋盒裡發現了兩千多張。
    - es: Ahora presentamos los cien mejores.
      zh: 現在我們展出其中最精彩的一百張。
  - - es: Los retratos tienen fecha, pero no tienen título, porque el artista no sabe quiénes son sus modelos.
      zh: 這些肖像都有日期，卻沒有標題，因為畫家並不知道他的模特兒是誰。
    - es: Si usted se reconoce en alguno, díganoslo y cuéntenos adónde iba aquel día.
      zh: 如果您在哪一張裡認出了自己，請告訴我們，並說說那天您要去哪裡。
    - es: Vamos a poner su historia al lado del dibujo y, al final de la exposición, Tomás se lo va a regalar.
      zh: 我們會把您的故事放在畫的旁邊，展覽結束時，托馬斯會把那張畫送給您。
    - es: Las obras no están a la venta.
      zh: 所有作品皆不出售。
  - - es: Abrimos del tres al treinta de mayo, de martes a domingo, de seis a nueve de la tarde.
      zh: 展期為五月三日至三十日，星期二到星期日，晚上六點到九點開放。
    - es: La entrada es libre.
      zh: 免費入場。
    - es: Los sábados el artista está en la sala con su bolígrafo, así que, si lo mira mucho a usted, quédese quieto unos minutos.
      zh: 每個星期六，畫家都會帶著原子筆待在展場；如果他一直盯著您看，請保持不動幾分鐘。
explanation: 這是一則展覽公告，主角是一位默默畫了三十五年的客運站售票員。公告除了介紹畫家，還邀請當年的旅客來「認領」自己的肖像。展覽公告的日期、時間和票價通常集中在最後一段，要查實用資訊可以直接從那裡找。
learningPoints:
  - "**exposición** 是「展覽」，展出的作品叫 **obras**。"
  - "**dibujo** 是用筆畫的圖或素描，動詞是 dibujar；**retrato** 專指「肖像」。"
  - "**estar a la venta** 是「出售中、買得到」。"
  - "**entrada libre** 表示不用買票，可以自由入場。"
grammarNotes:
  - grammarId: imperfect-description-habit
    note: 「cuando no **tenía** clientes, **dibujaba** a los viajeros」：過去反覆做的事，用未完成過去式。
  - grammarId: negative-concord
    note: 「**No** le enseñó sus dibujos a **nadie**」：nadie 在動詞後面，前面就要有 no；「**nunca** estudió arte」的 nunca 在動詞前面，就不加 no。
  - grammarId: object-pronoun-placement
    note: 「**díganoslo** y **cuéntenos** adónde iba」：代名詞接在肯定命令式後面連寫，間接受詞 nos 排在直接受詞 lo 前面。
questions:
  - id: a2-text-17-q1
    prompt: ¿Dónde hizo Tomás los dibujos de la exposición?
    answer: En su lugar de trabajo.
    distractors:
      - En una escuela de arte.
      - En sus viajes en autobús.
    evidence: vendió billetes en la estación de autobuses y, cuando no tenía clientes, dibujaba a los viajeros
    explanation: 他利用在車站賣票的空檔作畫。他從沒學過美術；搭車旅行的是他畫的人，不是他自己。
  - id: a2-text-17-q2
    prompt: ¿Quién puede quedarse con un dibujo?
    answer: La persona que aparece en él.
    distractors:
      - La persona que paga más por él.
      - La persona que le pone un título.
    evidence: Si usted se reconoce en alguno
    explanation: 在畫裡認出自己的人，展覽結束後可以得到那張畫。作品不出售，所以出價沒有用；公告也沒有請人替畫取標題。
  - id: a2-text-17-q3
    prompt: ¿Qué tienen de especial los sábados?
    answer: Es posible conocer al autor.
    distractors:
      - La entrada es más barata.
      - La sala abre por la mañana.
    evidence: Los sábados el artista está en la sala
    explanation: 星期六畫家本人會在現場。展覽每天都免費，沒有票價高低之分；開放時間也一律是六點到九點。
