id: b1-text-24
level: B1
type: article
topic: character
titleEs: Toda optimista necesita una pesimista
titleZh: 每個樂觀的人都需要一個悲觀的人
paragraphs:
  - - es: Cuando Mónica Pons ve una nube, piensa que dará una sombra agradable.
      zh: 莫妮卡．龐斯看到一朵雲，想的是待會兒有舒服的陰涼處了。
    - es: Cuando la ve Yolanda Sintes, cuenta los chalecos salvavidas.
      zh: 尤蘭達．辛特斯看到同一朵雲，則會開始清點救生衣。
    - es: Las dos llevan quince años paseando turistas en barco por la costa de Menorca, y en el puerto nadie entiende cómo se aguantan.
      zh: 兩人開船載遊客遊覽梅諾卡島海岸已經十五年，港口裡沒有人明白她們怎麼受得了彼此。
  - - es: Mónica es abierta, impulsiva y bastante despistada.
      zh: 莫妮卡開朗、衝動，而且相當迷糊。
    - es: Compró el barco en una tarde, antes de tener el permiso para llevarlo.
      zh: 她一個下午就把船買了下來，那時連開船的執照都還沒有。
    - es: Yolanda, en cambio, es reservada, prudente y tan desconfiada que consulta tres previsiones del tiempo y siempre se queda con la peor.
      zh: 尤蘭達則內斂、謹慎，而且疑心很重，氣象預報要查三家，然後相信最糟的那一家。
    - es: «Acepté trabajar con ella porque estaba segura de que sola se iba a hundir», explica muy seria.
      zh: 她一臉嚴肅地解釋：「我答應和她一起做，是因為我確定她一個人一定會沉船。」
  - - es: Los primeros años discutían a diario, ya que cada una intentaba cambiar a la otra.
      zh: 頭幾年她們天天吵架，因為兩人都想改變對方。
    - es: Mónica incluso le regaló a su socia un curso de pensamiento positivo.
      zh: 莫妮卡甚至送了合夥人一套正向思考課程。
    - es: Yolanda fue a una sola clase y volvió preocupada porque el local no tenía salida de emergencia.
      zh: 尤蘭達只上了一堂，回來時憂心忡忡，因為那個場地沒有緊急出口。
  - - es: Todo cambió un día de agosto, cuando el motor se paró lejos de la costa con doce pasajeros a bordo.
      zh: 八月的某一天，一切都變了：引擎在離岸很遠的地方熄火，船上還有十二名乘客。
    - es: Yolanda, que llevaba años imaginando esa avería, tenía guardada la pieza necesaria y la cambió en cuarenta minutos.
      zh: 這種故障尤蘭達已經想像了好幾年，需要的零件她早就備著，四十分鐘就換好了。
    - es: Mientras tanto, Mónica organizó un concurso de canciones, y lo hizo con tanta alegría que nadie sintió miedo.
      zh: 同一時間，莫妮卡辦起了歌唱比賽，氣氛歡樂到沒有一個人覺得害怕。
    - es: De hecho, varios clientes escribieron después que la «parada sorpresa» había sido su momento favorito de la excursión.
      zh: 事實上，好幾位客人事後還留言說，那段「驚喜停留」是整趟行程中他們最喜歡的時刻。
  - - es: «Ese día entendí que yo puedo vivir tranquila porque ella se preocupa por las dos», reconoce Mónica.
      zh: 莫妮卡承認：「那天我才明白，我能過得這麼安心，是因為她把我們兩人份的心都操了。」
    - es: Desde entonces se reparten el trabajo según su forma de ser, de modo que una se ocupa de los clientes y la otra, de la seguridad y las cuentas.
      zh: 從此她們依照個性分工，一個負責招呼客人，另一個負責安全和帳目。
  - - es: Al preguntarles por el futuro, Mónica asegura que seguirán juntas otros quince años.
      zh: 問到未來，莫妮卡很有把握地說，她們還會再合作十五年。
    - es: «Eso me temo», dice Yolanda, y casi sonríe.
      zh: 「恐怕是這樣沒錯。」尤蘭達說著，差一點露出笑容。
explanation: 這篇人物報導描寫兩位個性相反的合夥人，如何從想改變對方，變成懂得互補。文中每提到一種個性，幾乎都緊接著一個具體的例子；遇到不認識的形容詞時，可以從例子推測意思。
learningPoints:
  - "描述個性：**abierto**（開朗）、**reservado**（內斂）、**despistado**（迷糊）、**prudente**（謹慎）、**desconfiado**（多疑）。"
  - "**forma de ser** 就是「個性、為人」，意思和 carácter 相近。"
  - "**aguantar a** alguien 是「忍受某人」：No lo aguanto（我受不了他）。"
  - "**de hecho** 用來補上更有力的事實；**Eso me temo** 是「恐怕如此」。"
grammarNotes:
  - grammarId: connectors-contrast
    note: 「Yolanda, **en cambio**, es reservada」：en cambio 常插在主詞後面，前後加逗號，用來對比兩個人。
  - grammarId: se-reciprocal
    note: 「nadie entiende cómo **se aguantan**」：se 表示兩人「互相」忍受。
  - grammarId: preterite-vs-imperfect-narration
    note: 「Los primeros años **discutían** a diario」是反覆發生的情況；「Todo **cambió** un día de agosto」是推動故事的單一事件。
questions:
  - id: b1-text-24-q1
    prompt: ¿Por qué empezó Yolanda a trabajar con Mónica?
    answer: No la veía capaz de hacerlo sin ayuda.
    distractors:
      - Quería aprender a ser más positiva.
      - Estaba segura de que era un buen negocio.
    evidence: estaba segura de que sola se iba a hundir
    explanation: 她認定 Mónica 一個人做一定會完蛋。正向思考課程是 Mónica 後來送的，不是她想學；她對這門生意也沒那麼樂觀。
  - id: b1-text-24-q2
    prompt: ¿Cómo vivieron los pasajeros la avería?
    answer: Como una parte divertida del viaje.
    distractors:
      - Como una espera larga y aburrida.
      - Como un momento de mucho peligro.
    evidence: la «parada sorpresa» había sido su momento favorito de la excursión
    explanation: 乘客忙著唱歌，有人還說那是整趟行程最喜歡的一段，可見並不無聊；文中也明說沒有人害怕。
  - id: b1-text-24-q3
    prompt: Desde aquel día de agosto, las dos socias…
    answer: aprovechan sus diferencias.
    distractors:
      - tienen un carácter parecido.
      - hacen juntas todas las tareas.
    evidence: se reparten el trabajo según su forma de ser
    explanation: 她們依個性分工，把彼此的不同變成優勢，而不是每件事都一起做。從結尾的對話看得出，兩人的個性並沒有變得相像。
