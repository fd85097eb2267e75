id: b2-text-08
level: B2
type: article
topic: work
titleEs: Once jefes y ninguno a quien criticar
titleZh: 十一個老闆，卻沒有老闆可以罵
paragraphs:
  - - es: Cuando el dueño de Abanicos Llorens anunció que se jubilaba y que sus hijos no querían saber nada del negocio, los once empleados de este taller de las afueras de Valencia se vieron en la calle.
      zh: 當尤倫斯扇子工坊的老闆宣布要退休、子女又完全不想接手時，這間瓦倫西亞近郊工坊的十一名員工眼看就要失業了。
    - es: Pedidos no faltaban, pero tampoco aparecía ningún comprador.
      zh: 訂單並不缺，偏偏就是沒有人來買下工坊。
    - es: «Yo tenía cincuenta y seis años y un currículum de una sola línea», recuerda Elvira Soler, que pinta flores sobre tela desde los dieciocho.
      zh: 「我那時五十六歲，履歷只有一行。」從十八歲起就在扇面上畫花的艾爾薇拉．索雷爾回憶道。
  - - es: Fue Iván, el más joven de la plantilla, quien propuso formar una cooperativa.
      zh: 提議成立合作社的，是全體員工中最年輕的伊凡。
    - es: Había leído que la prestación por desempleo puede cobrarse de una sola vez, a condición de que se invierta en un proyecto de este tipo.
      zh: 他曾讀到，失業給付可以一次領完，條件是必須投入這類事業。
    - es: "El riesgo era evidente: si la cosa salía mal, se quedarían sin trabajo y sin paro."
      zh: 風險很明顯：萬一失敗，工作和失業給付就兩頭落空。
    - es: Tras varias noches en vela, firmaron todos.
      zh: 失眠了好幾晚之後，所有人都簽了字。
  - - es: Lo más duro no fue aprender contabilidad ni negociar con los proveedores, sino algo que nadie había previsto.
      zh: 最難的不是學會計，也不是跟供應商談判，而是一件誰都沒料到的事。
    - es: «Llevábamos treinta años almorzando juntos y hablando mal del jefe, y de repente el jefe estaba sentado a la mesa, multiplicado por once», explica Elvira.
      zh: 「我們三十年來都一起吃上午的點心、一起說老闆的壞話，突然間老闆就坐在同一桌，而且還變成了十一個。」艾爾薇拉解釋。
    - es: Nadie se atrevía a decirle a un amigo que llegaba tarde o que su trabajo dejaba que desear.
      zh: 沒有人敢對朋友說他老是遲到，或是他的工作做得不夠好。
    - es: Además, todo se sometía a votación, hasta el punto de que la compra de una cafetera exigió tres asambleas.
      zh: 而且每件事都要付諸表決，連買一台咖啡機都開了三次大會。
  - - es: Después de perder a su mejor cliente por haber tardado un mes en darle un presupuesto, cambiaron de sistema.
      zh: 後來因為一份報價拖了一個月，丟掉了最好的客戶，他們才改變做法。
    - es: Ahora eligen cada dos años a un coordinador, que resuelve los asuntos diarios sin consultar a nadie y sin cobrar un euro más.
      zh: 現在他們每兩年選出一位協調人，日常事務由他決定，不必徵詢任何人，也不多領一毛錢。
    - es: La asamblea se reserva para los sueldos, las contrataciones y las grandes inversiones.
      zh: 大會則只處理薪資、聘僱和重大投資。
  - - es: Seis años después, el taller factura un veinte por ciento más y ha incorporado a dos aprendices.
      zh: 六年後，工坊的營業額成長了兩成，還收了兩名學徒。
    - es: Ninguno de los socios se ha hecho rico, y la mayoría reconoce que dormía mejor cuando la nómina era problema de otro.
      zh: 沒有一位社員因此致富，多數人也承認，發薪水還是別人的煩惱時，自己睡得比較好。
    - es: Aun así, ni uno solo volvería atrás.
      zh: 即使如此，沒有任何一個人想回到從前。
    - es: Elvira, que ocupa el cargo desde enero, ha notado que sus compañeros bajan la voz cuando ella se acerca con el bocadillo.
      zh: 從一月起擔任協調人的艾爾薇拉發現，她一拿著三明治走近，同事們就會壓低聲音。
    - es: «Me están poniendo verde», dice satisfecha, «así que por fin somos una empresa normal».
      zh: 「他們正在說我的壞話，」她滿意地說，「所以我們終於是一家正常的公司了。」
explanation: 這篇報導敘述一群製扇師傅如何接下老闆的工坊，改組成合作社。瓦倫西亞一帶是西班牙手工扇的重鎮，當地的 almorzar 通常指上午十點左右和同事一起吃長棍三明治。文章依「危機、對策、新問題、調整、現況」推進，結尾的引言則呼應標題。
learningPoints:
  - 職場用語：**plantilla**（全體員工）、**nómina**（薪資、薪資單）、**facturar**（達到某個營業額）。
  - "**prestación por desempleo** 是「失業給付」的正式名稱，口語說 **el paro**。"
  - "**dejar que desear** 是「不夠理想、有待改進」的委婉說法。"
  - "**poner verde a alguien** 是口語的「把某人批評得很難聽」。"
  - "**una noche en vela** 是「整夜沒合眼」。"
grammarNotes:
  - grammarId: cleft-sentences
    note: 「**Fue** Iván, el más joven de la plantilla, **quien** propuso formar una cooperativa」：用 ser 和 quien 凸顯做這件事的人。
  - grammarId: perfect-infinitive
    note: 「por **haber tardado** un mes」：haber＋過去分詞接在 por 後面，說明更早發生的原因。
  - grammarId: conditional-requirement
    note: 「**a condición de que** se **invierta**」：提出必要條件，動詞用虛擬式。
questions:
  - id: b2-text-08-q1
    prompt: ¿Por qué estuvo a punto de cerrar el taller?
    answer: Porque no había quien sucediera al propietario.
    distractors:
      - Porque cada vez se vendían menos abanicos.
      - Porque casi todos los empleados iban a jubilarse.
    evidence: anunció que se jubilaba y que sus hijos no querían saber nada del negocio
    explanation: 老闆要退休，子女不接手，也找不到買主。Pedidos no faltaban 表示生意並不差；要退休的是老闆，不是員工。
  - id: b2-text-08-q2
    prompt: ¿Qué llevó a los socios a nombrar un coordinador?
    answer: La lentitud con la que tomaban las decisiones.
    distractors:
      - Los errores que cometían al llevar las cuentas.
      - Las discusiones por las diferencias de sueldo.
    evidence: Después de perder a su mejor cliente por haber tardado un mes en darle un presupuesto, cambiaron de sistema.
    explanation: 事事表決導致決策太慢，甚至因此失去客戶，他們才改變制度。文中說學會計並不是最難的事，沒提到記帳出錯，也沒提到為薪水爭吵。
  - id: b2-text-08-q3
    prompt: ¿Qué balance hacen hoy los trabajadores?
    answer: No se arrepienten, aunque tienen más preocupaciones.
    distractors:
      - Viven más tranquilos, aunque ganan algo menos que antes.
      - Preferirían ser empleados, aunque el negocio vaya bien.
    evidence: Aun así, ni uno solo volvería atrás.
    explanation: 他們承認以前睡得比較好，可見現在煩惱更多，而不是更安心；但沒有人想回到從前，所以也不是寧可當員工。
