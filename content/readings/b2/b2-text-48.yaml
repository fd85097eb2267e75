id: b2-text-48
level: B2
type: email
topic: work
titleEs: Informe de su sustituto sobre cuarenta y dos vacas
titleZh: 代班人員關於四十二頭乳牛的報告
paragraphs:
  - - es: "Estimada Gloria:"
      zh: 葛洛莉雅女士，您好：
  - - es: Tal como establece el servicio de sustituciones de la cooperativa, le envío el informe correspondiente a mis tres primeros días al frente de su granja.
      zh: 依照合作社代班服務的規定，謹寄上我接手您牧場頭三天的工作報告。
    - es: Aprovecho para responder a los veintisiete mensajes que me ha mandado desde que salió de Lugo.
      zh: 也藉此一併回覆您離開盧戈之後傳來的二十七則訊息。
  - - es: Las cuarenta y dos vacas están bien y se ordeñan a las siete de la mañana y a las siete de la tarde, según me indicó.
      zh: 四十二頭乳牛都很好，也按照您的吩咐，在早上七點和晚上七點擠奶。
    - es: El lunes la producción bajó un diez por ciento, y, descartado cualquier problema de salud o de alimentación, repasé sus catorce folios de instrucciones por si se me había escapado algo.
      zh: 星期一的產量少了百分之十；排除健康和飼料方面的問題之後，我把您那十四頁的交代事項又看了一遍，怕自己漏掉了什麼。
    - es: Tuvo que ser su vecino quien me revelara lo único que usted no había anotado, y es que les canta boleros.
      zh: 最後還是您的鄰居向我透露了您唯一沒寫下來的事：原來您會唱波麗露情歌給牠們聽。
    - es: No figura entre mis funciones, pero ya hemos recuperado los litros perdidos.
      zh: 這不在我的職務範圍內，不過少掉的奶量已經回來了。
  - - es: Debo comunicarle también que anoche parió la Marquesa, una semana antes de lo previsto.
      zh: 另外要向您報告，「侯爵夫人」昨晚生產了，比預計的早了一個星期。
    - es: Vino la veterinaria, y tanto la madre como la ternera se encuentran perfectamente.
      zh: 獸醫來過了，母牛和小母牛都非常健康。
    - es: Si no la avisé en el momento, no fue porque se me olvidara, sino porque habíamos acordado que solo la llamaría en caso de emergencia, y usted habría sido capaz de volver de Canarias nadando.
      zh: 我當下沒有通知您，不是因為忘了，而是因為我們說好只有緊急狀況才打電話，況且您要是知道了，恐怕會從加那利群島游泳回來。
  - - es: Permítame ahora una observación que no constará en la copia para la cooperativa.
      zh: 接下來請容我說幾句話，這部分不會列入給合作社的副本。
    - es: Llevo nueve años cubriendo bajas y vacaciones, y sé que a los ganaderos les dan miedo dos cosas, que todo vaya mal en su ausencia y que todo vaya bien.
      zh: 我替請病假和休假的人代班已經九年了，知道酪農最怕兩件事：一是自己不在時一切都出錯，二是自己不在時一切都很順利。
    - es: El hecho de que un desconocido pueda llevar su granja no significa que usted sobre, sino que la tiene admirablemente organizada.
      zh: 一個陌生人能接手您的牧場，並不表示您是多餘的，而是表示您把它管理得井井有條。
    - es: Mis padres, que también tenían vacas, no libraron ni un solo día en treinta años, y estaban muy orgullosos de ello.
      zh: 我的父母也養過牛，三十年來一天假都沒休過，而且深以為傲。
    - es: Por eso ninguno de sus tres hijos quiso quedarse con la explotación, ni siquiera yo, que adoro este oficio.
      zh: 正因如此，三個孩子沒有一個願意接下牧場，連熱愛這一行的我也不例外。
    - es: Se lo cuento porque su hija ha venido las tres tardes a echarme una mano, y ayer me preguntó cuántas semanas al año se puede contratar a alguien como yo.
      zh: 我會告訴您這些，是因為您的女兒這三天下午都來幫我的忙，昨天還問我，像我這樣的人一年可以請幾個星期。
    - es: Me pareció que estaba haciendo cuentas.
      zh: 我看她像是在心裡盤算著什麼。
  - - es: Así pues, no adelante el vuelo, vuelva morena y procure que se le note que ha disfrutado.
      zh: 所以，請別把班機提前，曬黑了再回來，而且盡量讓人看得出您玩得很開心。
    - es: Puede que sea la mejor inversión que haga este año.
      zh: 這也許會是您今年最划算的一筆投資。
  - - es: Un cordial saludo,
      zh: 敬祝 假期愉快
    - es: Pablo Seijas
      zh: 巴布羅．塞哈斯
explanation: 合作社派來的代班人員向難得休假的酪農報告工作。盧戈所在的加利西亞是西班牙最大的牛奶產區，乳牛天天都要擠奶，無法休假是年輕人不願接班的原因之一。信的前半是公事，後半是私人的勸告；他為什麼提起自己的父母，要和「女兒的提問」連起來才看得懂。
learningPoints:
  - "職場用語：**cubrir una baja**（替請病假或產假的人代班）、**librar**（輪休、休假）、**funciones**（職務）、**estar al frente de**（負責掌管）。"
  - "畜牧用語：**ganadero**（畜牧業者）、**ordeñar**（擠奶）、**parir**（生產）；**explotación** 在這裡指農牧場，不是「剝削」。"
  - "正式書信常用 **Aprovecho para…**（藉此機會……）和 **Permítame…**（請容我……）來轉換話題。"
  - "**figurar** 和 **constar** 都可以表示「記載在文件上」；**sobrar** 用在人身上是「顯得多餘」。"
grammarNotes:
  - grammarId: cause-negated
    note: 「**no** fue **porque** se me **olvidara**, **sino porque** habíamos acordado…」：被否定的理由用虛擬式，真正的理由用陳述式。
  - grammarId: noun-complement-clauses
    note: 「**El hecho de que** un desconocido **pueda** llevar su granja」：把雙方都知道的事當成主詞來評論時，el hecho de que 後面常用虛擬式。
  - grammarId: conditional-perfect
    note: 「usted **habría sido** capaz de volver de Canarias nadando」：表示過去沒有實現的情況，省略了「如果我通知了您」這個條件。
questions:
  - id: b2-text-48-q1
    prompt: ¿Cómo consiguió Pablo que las vacas volvieran a dar la leche habitual?
    answer: Imitando una costumbre de la dueña.
    distractors:
      - Siguiendo las instrucciones escritas.
      - Cambiándoles el tipo de alimentación.
    evidence: lo único que usted no había anotado, y es que les canta boleros
    explanation: 他從鄰居那裡得知主人會對牛唱歌，接著說「這不在我的職務範圍內，不過奶量回來了」，暗示他也唱了。這件事偏偏沒寫在交代事項裡；飼料的問題則早已排除。
  - id: b2-text-48-q2
    prompt: ¿Por qué no llamó a Gloria cuando nació la ternera?
    answer: Porque no lo consideró una situación grave.
    distractors:
      - Porque con tanto trabajo se le pasó hacerlo.
      - Porque ella ya contaba con que nacería ese día.
    evidence: habíamos acordado que solo la llamaría en caso de emergencia
    explanation: 兩人約好只有緊急狀況才打電話，而這次生產很順利。他明說不是忘了；小牛早了一個星期出生，葛洛莉雅不可能事先料到。
  - id: b2-text-48-q3
    prompt: ¿Por qué cree Pablo que estas vacaciones pueden ser una buena inversión?
    answer: Porque quizá animen a la hija a seguir con el negocio.
    distractors:
      - Porque Gloria rendirá mucho más si vuelve descansada.
      - Porque demuestran que la granja sería fácil de vender.
    evidence: me preguntó cuántas semanas al año se puede contratar a alguien como yo
    explanation: 他自己因為父母從不休假而不願接班；如果女兒看到養牛也能度假，就可能願意接手。信中沒有談到休息後的工作效率，也沒有人打算賣牧場。
