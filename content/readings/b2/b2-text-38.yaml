id: b2-text-38
level: B2
type: notice
topic: economy
titleEs: Un tique premiado y ningún dueño
titleZh: 一張中了獎卻沒有主人的發票
paragraphs:
  - - es: Círculo Hispano de Tainan
      zh: 台南西語人士聯誼會
    - es: Convocatoria de asamblea extraordinaria
      zh: 臨時會員大會開會通知
  - - es: Se comunica a los socios que uno de los tiques depositados en la caja de donativos de la entrada ha sido premiado con doscientos mil dólares taiwaneses, el doble de nuestro presupuesto anual.
      zh: 謹通知各位會員：投入門口捐贈箱的發票中，有一張中了新台幣二十萬元，相當於本會年度預算的兩倍。
    - es: Corresponde a la compra de un paraguas.
      zh: 那張發票買的是一把雨傘。
  - - es: Para los recién llegados, aclaramos que en Taiwán los tiques oficiales llevan un número que participa en un sorteo cada dos meses.
      zh: 在此向剛來台灣的朋友說明：台灣的統一發票上有一組號碼，每兩個月開獎一次。
    - es: El sistema se implantó en los años cincuenta, no porque el Estado quisiera repartir alegría, sino porque muchos comercios ocultaban sus ventas para pagar menos impuestos.
      zh: 這套制度在 1950 年代開始實施，不是因為政府想散播歡樂，而是因為許多商家為了少繳稅而隱匿營業額。
    - es: Al convertir cada recibo en un billete de lotería, Hacienda logró que fueran los propios clientes quienes lo exigieran, con lo que ganó millones de inspectores sin pagarles un sueldo.
      zh: 財政機關把每張收據變成彩券，讓顧客自己開口索取，等於不必付薪水就多了幾百萬名稽查員。
    - es: De ahí que sus compañeros de trabajo los miren con horror cada vez que ustedes arrugan uno y lo tiran a la papelera, como harían en cualquier bar de España.
      zh: 所以，每當各位像在西班牙的酒吧那樣，隨手把發票揉一揉丟進垃圾桶，同事才會一臉驚恐地看著你們。
  - - es: Desde que se conoció la noticia, once socios han recordado de pronto haber comprado un paraguas.
      zh: 消息傳開以來，已經有十一位會員突然想起自己買過雨傘。
    - es: La junta directiva no duda de su palabra, dado lo mucho que llovió en agosto.
      zh: 有鑑於八月的雨實在下得很多，理事會並不懷疑他們的說法。
    - es: No obstante, según indica el cartel de la caja, todo lo que se introduce en ella pasa a pertenecer a la asociación, por lo que no se atenderán reclamaciones, aunque se presente el paraguas.
      zh: 然而，正如箱子上的告示所寫，凡是投入箱中的東西一律歸本會所有，因此恕不受理認領，就算把雨傘帶來也一樣。
  - - es: La asamblea, que se celebrará el sábado 18 de octubre a las seis, decidirá el destino del premio, una vez descontados los impuestos.
      spoken: La asamblea, que se celebrará el sábado dieciocho de octubre a las seis, decidirá el destino del premio, una vez descontados los impuestos.
      zh: 大會訂於 10 月 18 日星期六下午六點舉行，將決定獎金扣稅之後的用途。
    - es: La tesorera, Belén Arroyo, propone saldar la deuda de la reforma del local y guardar el resto para imprevistos.
      zh: 財務長貝蓮．阿羅約提議還清會館整修的欠款，其餘留作不時之需。
    - es: La secretaria, Olga Ferrer, también es partidaria de devolver lo que debemos, pero dedicaría lo que sobre a rebajar las cuotas de los estudiantes.
      zh: 祕書歐爾嘉．費雷爾也贊成把欠的錢還掉，但主張用剩下的錢調降學生會員的會費。
    - es: La sugerencia de invertirlo todo en más paraguas no se someterá a votación.
      zh: 至於把獎金全數拿去買更多雨傘的建議，將不付諸表決。
  - - es: Podrá votar cualquier socio, siempre que esté al corriente de pago.
      zh: 凡是會員皆可投票，但必須已繳清會費。
    - es: Quienes no lo estén, que son actualmente un tercio del total, tendrán ocasión de ponerse al día en la puerta.
      zh: 尚未繳清的人目前占全體的三分之一，屆時可以在門口補繳。
    - es: Les recordamos que la suerte no puede considerarse una fuente regular de ingresos.
      zh: 提醒各位，運氣不能算是固定的收入來源。
  - - es: La junta directiva
      zh: 理事會 敬啟
explanation: 台南一個西語人士社團因為捐贈箱裡的發票中獎，發出臨時大會通知，順便向新來的人解釋統一發票背後的經濟道理。公告用的是 se comunica、no se atenderán 這類正式句型，內容卻處處是玩笑，趣味就來自這種反差。
learningPoints:
  - "**tique** 是購物時拿到的收據或發票；**sorteo** 是「抽獎、開獎」。"
  - "**Hacienda** 字首大寫時指財政、稅務機關，相當於台灣人口中的「國稅局」。"
  - "財務用語：**presupuesto**（預算）、**saldar una deuda**（還清債務）、**imprevistos**（意外開銷）、**cuota**（會費）、**ingresos**（收入）。"
  - "**estar al corriente de pago** 是「沒有欠費」；**ponerse al día** 在這裡指「把欠的補繳完」。"
grammarNotes:
  - grammarId: cause-negated
    note: 「**no porque** el Estado **quisiera** repartir alegría, **sino porque** muchos comercios ocultaban sus ventas」：被否定的原因用虛擬式，真正的原因用陳述式。
  - grammarId: conditional-requirement
    note: 「**siempre que esté** al corriente de pago」：siempre que 加虛擬式表示必要條件，是規章裡常見的說法。
  - grammarId: predicate-pronoun-lo
    note: 「Quienes no **lo** estén」：lo 代替前一句的 al corriente de pago，不隨性別和單複數變化。
questions:
  - id: b2-text-38-q1
    prompt: Según el aviso, ¿con qué fin se creó el sorteo de los tiques?
    answer: Con el de combatir el fraude fiscal.
    distractors:
      - Con el de animar a consumir más.
      - Con el de ayudar al pequeño comercio.
    evidence: porque muchos comercios ocultaban sus ventas para pagar menos impuestos
    explanation: 商家隱匿營業額來少繳稅，政府才用開獎讓顧客主動索取發票，目的是防止逃漏稅。文中沒提到刺激消費；這套制度是用來監督商家，不是補助他們。
  - id: b2-text-38-q2
    prompt: ¿Por qué no se entregará el premio a ninguno de los once socios?
    answer: Porque lo donado deja de ser de quien lo dona.
    distractors:
      - Porque la junta afirma que todos han mentido.
      - Porque lo han reclamado fuera del plazo fijado.
    evidence: todo lo que se introduce en ella pasa a pertenecer a la asociación
    explanation: 發票一投進捐贈箱就歸社團所有，所以是誰買的都不重要。理事會表示不懷疑他們的說法；公告也沒有提到認領期限。
  - id: b2-text-38-q3
    prompt: ¿En qué coinciden las propuestas de Belén y de Olga?
    answer: En terminar de pagar unas obras.
    distractors:
      - En crear un fondo para emergencias.
      - En cobrar menos a algunos socios.
    evidence: también es partidaria de devolver lo que debemos
    explanation: 兩人都主張先還清整修會館的欠款。把餘款留作備用金只有貝蓮提出，調降學生會費則只有歐爾嘉提出。
