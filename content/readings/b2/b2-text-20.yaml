id: b2-text-20
level: B2
type: article
topic: religion
titleEs: El santo que guardaba la correspondencia
titleZh: 替人保管信件的聖人
paragraphs:
  - - es: Cuando Ángela Barrantes tumbó la imagen de san Antonio sobre la mesa de su taller de Cáceres, oyó que algo se deslizaba en su interior.
      zh: 安荷拉．巴蘭特斯在卡塞雷斯的工作室裡，把聖安東尼的雕像放倒在桌上時，聽見裡面有東西滑動。
    - es: La restauradora temió que fuera un nido de ratones, pero lo que extrajo fueron más de doscientos papelitos cuidadosamente doblados.
      zh: 這位修復師原本擔心是老鼠窩，沒想到取出來的是兩百多張仔細摺好的小紙條。
    - es: Durante casi un siglo, los vecinos de un pueblo de la sierra los habían ido introduciendo por una grieta de la espalda sin que ningún párroco se enterara.
      zh: 將近一個世紀以來，山區某個村子的居民陸續把紙條從雕像背後的裂縫塞進去，歷任堂區神父竟無人察覺。
  - - es: Ángela abrió solo tres, los necesarios para comprender de qué se trataba.
      zh: 安荷拉只打開了三張，剛好夠她明白是怎麼一回事。
    - es: Uno pedía lluvia; otro, que un hijo emigrado a Alemania escribiera más a menudo.
      zh: 一張祈求下雨；另一張祈求去德國工作的兒子能常寫信回家。
    - es: "El tercero, escrito al dorso de un recibo en euros, decía: «Ya sabes que no creo en ti, pero mañana la operan»."
      zh: 第三張寫在一張以歐元計價的收據背面：「你知道我不信你，可是她明天要開刀。」
    - es: «Ahí paré, porque me di cuenta de que aquella persona podía estar viva», recuerda.
      zh: 她回憶道：「我看到這裡就停手了，因為我意識到那個人可能還在世。」
  - - es: El hallazgo dividió al pueblo.
      zh: 這項發現讓村民意見分歧。
    - es: Álvaro Pulido, profesor de Historia jubilado, propuso que los mensajes se depositaran en un archivo.
      zh: 退休的歷史老師阿爾瓦羅．普利多提議把這些紙條交給檔案館。
    - es: «De la fe de los obispos lo sabemos todo; de la de los pastores y las criadas, casi nada», argumentaba.
      zh: 他的理由是：「主教的信仰我們一清二楚；牧羊人和女傭的信仰，我們卻幾乎一無所知。」
    - es: El cura, en cambio, sostenía que una oración es una carta privada, aunque su destinatario lleve ocho siglos muerto.
      zh: 神父則主張，禱告是私人信件，就算收件人已經過世八個世紀也一樣。
    - es: De nada sirvió que el profesor se ofreciera a ocultar las firmas, ya que allí, le respondieron, todos conocen la letra de todos.
      zh: 老師表示願意把署名遮起來，卻也無濟於事，因為大家回他說，在這個村子裡，誰都認得誰的筆跡。
  - - es: Se convocó una reunión y, para sorpresa de todos, la iglesia se llenó como si hubiera boda.
      zh: 村裡召開了一場會議，出乎眾人意料，教堂擠得像在辦婚禮似的。
    - es: En una localidad donde apenas una docena de fieles va a misa los domingos, noventa personas votaron en contra de que se leyeran los papeles, y solo cuatro, a favor.
      zh: 在這個星期天只有十來位教友望彌撒的地方，竟有九十人投票反對閱讀紙條，只有四人贊成。
    - es: Entre los más firmes defensores del secreto había varios ateos declarados, a los que nadie cometió la indiscreción de preguntar por qué.
      zh: 最堅持保密的人當中，有好幾位是公開的無神論者，而大家都很識趣，沒有人問他們為什麼。
  - - es: El santo regresó a su altar en junio, con los colores recuperados y todo su correo dentro.
      zh: 六月，聖像回到了祭壇上，色彩恢復如初，所有信件也都還在裡面。
    - es: En su informe, la restauradora detalla que eliminó los insectos, reforzó la base y reconstruyó dos dedos.
      zh: 修復師在報告中詳細寫道，她清除了蛀蟲、加固了底座，還重做了兩根手指。
    - es: En cuanto a la grieta, recomienda no taparla «para favorecer la ventilación de la madera».
      zh: 至於那道裂縫，她建議不要封起來，「以利木材通風」。
    - es: Cuando se le pregunta si esa es la verdadera razón, sonríe y cambia de tema.
      zh: 問她這是不是真正的理由，她只是笑一笑，然後轉移話題。
explanation: 這篇報導式的文章敘述修復師在聖像裡發現村民的祈願紙條，引發「史料」與「隱私」之爭。今天西班牙固定望彌撒的人是少數，但許多人對家鄉的聖人仍有感情。作者多次點到為止，例如無神論者為何反對公開、裂縫為何不補，都要靠讀者自己領會。
learningPoints:
  - "**imagen** 在宗教語境指「聖像」，可以是雕像，不一定是圖片。"
  - "**cura** 是神父的日常說法，**párroco** 是負責一個堂區的神父，**los fieles** 是「信徒」，**ir a misa** 是「望彌撒」。"
  - "**san** 是 santo 放在大多數男性聖人名字前的短尾形式：san Antonio；單獨使用時說 el santo。"
  - "**hallazgo**（發現、發現的東西）來自動詞 hallar，是新聞常用字。"
  - "**al dorso** 是「在（紙張的）背面」，常見於表格與文件。"
grammarNotes:
  - grammarId: manner-clauses
    note: 「**sin que** ningún párroco **se enterara**」：sin que 一律接虛擬式，表示某件事並未伴隨發生。
  - grammarId: sequence-of-tenses
    note: 「**propuso** que los mensajes **se depositaran** en un archivo」：主要動詞是過去時態，子句就用虛擬式未完成過去式。
  - grammarId: como-si
    note: 「la iglesia se llenó **como si hubiera** boda」：como si 接虛擬式未完成過去式，拿並非事實的情況來比喻。
questions:
  - id: b2-text-20-q1
    prompt: ¿Por qué dejó Ángela de leer los mensajes?
    answer: Porque vio que uno era bastante reciente.
    distractors:
      - Porque el papel se deshacía al desdoblarlo.
      - Porque reconoció la letra de un conocido.
    evidence: Ahí paré, porque me di cuenta de que aquella persona podía estar viva
    explanation: 第三張紙條寫在歐元收據上，表示年代不遠，寫的人可能還在世，所以她停手。文中沒有說紙張破損，她也不知道是誰寫的。
  - id: b2-text-20-q2
    prompt: Para Álvaro Pulido, los papeles eran valiosos porque…
    answer: mostraban las creencias de la gente humilde.
    distractors:
      - revelaban secretos de los antiguos obispos.
      - permitían calcular la antigüedad de la imagen.
    evidence: De la fe de los obispos lo sabemos todo; de la de los pastores y las criadas, casi nada
    explanation: 他認為牧羊人、女傭這些小人物的信仰幾乎沒有留下紀錄，紙條正好能補上。主教只是他拿來對比的例子；他也沒有談到雕像的年代。
  - id: b2-text-20-q3
    prompt: ¿Qué da a entender el final del artículo sobre la restauradora?
    answer: Que quiso que se pudieran seguir dejando peticiones.
    distractors:
      - Que intenta disimular un descuido en su trabajo.
      - Que se quedó con algunos papeles para estudiarlos.
    evidence: Cuando se le pregunta si esa es la verdadera razón, sonríe y cambia de tema.
    explanation: 她以通風為由保留裂縫，被追問時笑而不答，暗示她是刻意替村民留下「投信口」。裂縫是她主動寫進報告的，並非疏失；紙條則全數放回了聖像裡。
