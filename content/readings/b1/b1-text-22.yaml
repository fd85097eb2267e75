id: b1-text-22
level: B1
type: email
topic: relationships
titleEs: Los abuelos cierran los jueves
titleZh: 爺爺奶奶週四公休
paragraphs:
  - - es: "Queridos hijos:"
      zh: 親愛的孩子們：
  - - es: No os asustéis, que no estamos enfermos.
      zh: 別緊張，我們沒有生病。
    - es: Os escribo porque en las comidas del domingo es imposible terminar una frase.
      zh: 我用寫的，是因為星期天聚餐時根本沒辦法把一句話說完。
  - - es: Vuestra madre y yo llevamos siete años cuidando de los nietos, y lo hacemos encantados.
      zh: 我和你們的媽媽帶孫子已經七年了，而且帶得很開心。
    - es: Ella se va a las siete y media a casa de Marcos para quedarse con el bebé, mientras que yo recojo a las niñas de Elena, les doy la comida y las llevo a natación.
      zh: 她七點半就出門到馬可斯家顧寶寶，我則去接艾蓮娜的女兒，弄午飯給她們吃，再送她們去上游泳課。
    - es: Por la noche estamos cansadísimos y nos dormimos delante de la tele.
      zh: 到了晚上，我們都累壞了，坐在電視機前就睡著。
  - - es: Pues bien, el martes pasado estaba esperando en un semáforo cuando vi en la otra acera a una señora muy guapa con un carrito.
      zh: 話說上星期二，我在等紅綠燈的時候，看到對面人行道上有一位很漂亮的女士推著嬰兒車。
    - es: Tardé unos segundos en darme cuenta de que era mi mujer.
      zh: 我過了好幾秒才發現，那是我太太。
    - es: Se había cortado el pelo hacía una semana y yo ni lo había notado.
      zh: 她一個星期前就剪了頭髮，我竟然完全沒注意到。
    - es: Nos saludamos con la mano, como dos conductores de autobús, y cada uno siguió su ruta.
      zh: 我們像兩個公車司機那樣互相揮了揮手，然後各自繼續跑自己的路線。
    - es: Esa noche le confesé que la echaba de menos, y resultó que a ella le pasaba lo mismo.
      zh: 那天晚上我向她坦白說我很想她，沒想到她也有同樣的感覺。
  - - es: Así que, a partir del mes que viene, los jueves no contéis con nosotros.
      zh: 所以從下個月起，星期四請別指望我們。
    - es: No os echamos la culpa de nada, porque siempre nos habéis preguntado si podíamos y siempre hemos contestado que sí.
      zh: 我們一點也不怪你們，因為你們每次都先問我們行不行，而我們每次都說可以。
    - es: Sabemos que vuestros horarios son difíciles y que pagar a alguien cuesta mucho.
      zh: 我們知道你們的上班時間很難配合，請人帶又很花錢。
    - es: Quizá podáis ayudaros el uno al otro, ya que vivís a tres calles y últimamente solo os veis en nuestro salón.
      zh: 也許你們可以互相幫忙，畢竟兩家只隔三條街，最近卻只有在我們家客廳才見得到面。
    - es: Si un niño tiene fiebre, iremos, por supuesto; un disfraz sin terminar no se considera una urgencia.
      zh: 孩子要是發燒，我們當然會過去；至於表演服還沒做好，那不算緊急狀況。
  - - es: El primer jueves voy a llevarla a comer junto al Ebro, al restaurante donde nos hicimos novios.
      zh: 第一個星期四，我要帶她到厄波羅河畔吃飯，就是我們當年定情的那家餐廳。
    - es: No se lo digáis, que cree que vamos a mirar lavadoras.
      zh: 你們可別告訴她，她以為我們是要去看洗衣機。
  - - es: Os quiere,
      zh: 愛你們的
    - es: Papá
      zh: 爸爸
explanation: 一位爺爺寫信給兒女，宣布他和太太每週要休假一天。和台灣一樣，西班牙許多雙薪家庭都靠祖父母接送、照顧孩子。他沒有一開頭就提出要求，而是先說一件小事，讓兒女自己體會；閱讀時要分辨真正的理由是體力、金錢，還是夫妻之間的感情。
learningPoints:
  - "**echar de menos** 是「想念」；**echar la culpa** 則是「怪罪」。"
  - "**contar con alguien** 是「指望某人、把某人算進來」。"
  - "**darse cuenta de** 是「發覺」；**resultó que** 用來帶出意想不到的結果。"
  - "命令式後面的 **que** 常用來補充理由，相當於口語的「因為」：No os asustéis, que no estamos enfermos。"
grammarNotes:
  - grammarId: se-reciprocal
    note: 「**Nos saludamos** con la mano」「**ayudaros el uno al otro**」：複數的反身代名詞可以表示「互相」，加上 el uno al otro 意思更明確。
  - grammarId: imperative-negative
    note: 「**no contéis** con nosotros」「**No se lo digáis**」：否定命令式用虛擬式現在式，代名詞放在動詞前面。
  - grammarId: past-progressive
    note: 「**estaba esperando** en un semáforo cuando vi」：estaba 加現在分詞交代正在進行的事，簡單過去式 vi 則是當下發生的事件。
questions:
  - id: b1-text-22-q1
    prompt: ¿Qué comprendió el padre después de lo que pasó en el semáforo?
    answer: Que apenas pasaba tiempo con su mujer.
    distractors:
      - Que empezaba a tener problemas de vista.
      - Que ya no disfrutaba con sus nietos.
    evidence: Esa noche le confesé que la echaba de menos
    explanation: 他連太太剪了頭髮都沒發現，這才明白兩人幾乎沒有相處的時間。一時沒認出她和視力無關；他也說帶孫子帶得很開心。
  - id: b1-text-22-q2
    prompt: ¿Qué solución les propone a sus hijos para los jueves?
    answer: Que se organicen entre los dos hermanos.
    distractors:
      - Que contraten a una persona de confianza.
      - Que pidan otro horario en el trabajo.
    evidence: Quizá podáis ayudaros el uno al otro
    explanation: 他建議住得很近的兩個孩子互相支援。請人很貴、上班時間難配合，都是他表示體諒的話，不是他的提議。
  - id: b1-text-22-q3
    prompt: ¿Qué les pide al final del correo?
    answer: Que guarden un secreto.
    distractors:
      - Que reserven una mesa.
      - Que elijan una lavadora.
    evidence: No se lo digáis, que cree que vamos a mirar lavadoras.
    explanation: 去餐廳是給太太的驚喜，所以他請兒女別說出去。他沒有請他們訂位；看洗衣機只是瞞著太太的藉口。
