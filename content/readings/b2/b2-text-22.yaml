id: b2-text-22
level: B2
type: notice
topic: relationships
titleEs: Nos separamos, pero no hay que elegir bando
titleZh: 我們分手了，但你們不必選邊站
paragraphs:
  - - es: Comunicado a familiares, amigos y socios de la caseta
      zh: 致各位親友及春會棚屋會員的聲明
  - - es: Ante la cantidad de versiones que circulan por Sevilla, las abajo firmantes confirmamos que, tras catorce años de convivencia, nos separamos el pasado mes de enero.
      zh: 鑑於塞維亞城裡流傳著各種版本，我們兩位署名人在此證實：共同生活十四年後，我們已於今年一月分手。
    - es: No es que haya terceras personas ni que nos hayamos tirado los trastos a la cabeza; sencillamente, nos habíamos ido convirtiendo en dos excelentes compañeras de piso.
      zh: 並不是有第三者，也不是吵得不可開交；只是我們漸漸變成了兩個絕佳的室友。
    - es: Dado que algunos lo estáis llevando bastante peor que nosotras, hemos redactado las siguientes normas.
      zh: 由於你們有些人比我們還難以接受，我們擬定了以下規則。
  - - es: En primer lugar, queda prohibido tomar partido.
      zh: 第一，禁止選邊站。
    - es: Nos hemos repartido los muebles y los libros, pero a los amigos no pensamos repartirlos.
      zh: 家具和書我們都分好了，但朋友我們可不打算分。
    - es: Quien pretenda consolar a una criticando a la otra debe recordar que está hablando de alguien a quien elegimos y a quien seguimos queriendo.
      zh: 想靠批評其中一人來安慰另一人的，請記得：你說的是我們當初選擇、至今仍然在乎的人。
    - es: La frase «a mí nunca me convenció» llega, además, con catorce años de retraso.
      zh: 況且，「我從來就不看好她」這句話，晚了十四年。
  - - es: En segundo lugar, podéis invitarnos a las dos a cualquier celebración sin consultarnos por separado.
      zh: 第二，任何聚會都可以同時邀請我們兩個，不必分頭來探口風。
    - es: Sabemos que cierta persona ha celebrado su cumpleaños dos veces, con dos tartas idénticas, para evitar que coincidiéramos.
      zh: 我們知道某人為了不讓我們碰面，過了兩次生日，還準備了兩個一模一樣的蛋糕。
    - es: Se lo agradecemos, pero, en caso de que a alguna no le apetezca ir, ya lo dirá ella misma.
      zh: 這份心意我們很感謝，不過萬一我們有誰不想去，她自己會說。
  - - es: En tercer lugar, rogamos que cesen los intentos de reconciliación.
      zh: 第三，懇請停止一切撮合我們復合的行動。
    - es: Esto afecta especialmente a nuestras madres, que en un solo mes nos han citado tres veces «por casualidad» en la misma cafetería.
      zh: 這一條特別針對我們兩位的母親，她們光是一個月內，就三度「碰巧」把我們約到同一家咖啡廳。
    - es: Ellas, por supuesto, pueden seguir merendando juntas los jueves.
      zh: 當然，她們兩位還是可以照常在星期四一起喝下午茶。
  - - es: Por último, el hecho de que nos lo tomemos con humor no significa que no nos duela.
      zh: 最後，我們用幽默面對，並不表示我們不難過。
    - es: Muchos habéis dejado de llamar por miedo a meter la pata, y ese silencio es lo que más nos pesa.
      zh: 你們很多人怕說錯話，就不再打電話來，而這種沉默才最讓我們難受。
    - es: Preferimos mil veces una pregunta torpe, sobre todo los domingos por la tarde, que se hacen larguísimos.
      zh: 我們寧可聽到一句笨拙的問候，尤其是在星期天下午，那段時間實在漫長。
  - - es: Nos vemos en la Feria, donde bailaremos juntas la primera sevillana, como siempre y tan mal como siempre.
      zh: 春會見！我們會一起跳第一支塞維亞舞，一如往常，也跳得和往常一樣糟。
    - es: Sandra y Nerea
      zh: 珊德拉與妮蕾亞
explanation: 一對和平分手的伴侶模仿官方聲明的格式，替不知所措的親友訂下相處規則。趣味來自公文用語（las abajo firmantes、queda prohibido、rogamos）和口語慣用語的反差，最後一條才說出真心話。文中的 caseta 是塞維亞四月春會上的棚屋，多半由親友或社團共同出資，是當地社交生活的重心。
learningPoints:
  - "**tirarse los trastos a la cabeza** 字面是「互相拿東西砸頭」，指大吵特吵。"
  - "**llevar algo bien／mal** 表示對某個處境「調適得好／不好」。"
  - "**tomar partido** 和 **elegir bando** 都是「選邊站」。"
  - "**coincidir** 用在人身上，可以指「剛好出現在同一個場合」。"
  - "**meter la pata** 是口語的「說錯話、出糗」。"
grammarNotes:
  - grammarId: cause-negated
    note: 「**No es que haya** terceras personas」：no es que 接虛擬式，先排除別人猜測的原因，再用陳述式說出真正的原因。
  - grammarId: noun-complement-clauses
    note: 「**el hecho de que** nos lo **tomemos** con humor」：el hecho de que 放在句首、評論已知的事實時，通常接虛擬式。
  - grammarId: fronted-object-doubling
    note: 「**a los amigos** no pensamos **repartirlos**」：直接受詞為了對比而移到動詞前面，必須再用代名詞 los 重複一次。
questions:
  - id: b2-text-22-q1
    prompt: Según el comunicado, ¿a qué se debe la ruptura?
    answer: A que el amor de pareja se fue apagando.
    distractors:
      - A que discutían por las tareas de la casa.
      - A que una de ellas se enamoró de otra persona.
    evidence: nos habíamos ido convirtiendo en dos excelentes compañeras de piso
    explanation: 「漸漸變成絕佳的室友」表示相處融洽，但愛情已經淡了。爭吵和第三者都是聲明裡明確否認的原因。
  - id: b2-text-22-q2
    prompt: ¿Qué han hecho las madres de Sandra y Nerea?
    answer: Provocar encuentros para que vuelvan a estar juntas.
    distractors:
      - Repetir una fiesta para que no tengan que verse.
      - Suspender sus meriendas para no molestar a sus hijas.
    evidence: en un solo mes nos han citado tres veces «por casualidad» en la misma cafetería
    explanation: 兩位母親三度安排「巧遇」，希望她們復合，引號表示那根本不是巧合。過兩次生日的是另一位沒被點名的人；母親們的下午茶並沒有中斷。
  - id: b2-text-22-q3
    prompt: ¿Qué es lo que peor llevan las autoras?
    answer: Que la gente se haya alejado por prudencia.
    distractors:
      - Que les hagan preguntas poco oportunas.
      - Que sus amigos se tomen el asunto a broma.
    evidence: Muchos habéis dejado de llamar por miedo a meter la pata, y ese silencio es lo que más nos pesa.
    explanation: 最讓她們難受的是親友怕說錯話而不再聯絡。笨拙的問題她們反而歡迎；用幽默看待這件事的是她們自己，不是朋友。
