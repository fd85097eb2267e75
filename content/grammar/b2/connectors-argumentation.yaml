id: connectors-argumentation
level: B2
position: 191
category: connectors
titleZh: 論說文的反駁與推論連接語
titleEs: "Argumentar: no obstante, por lo tanto, por consiguiente"
patterns:
  - 論點 + **no obstante** + 反駁或保留
  - 前提 + **por lo tanto** + 結論
  - 前提 + **por consiguiente** + 必然的結果
points:
  - no obstante 是「然而」，比 sin embargo 更正式：先承認前面的話，再提出與預期相反的看法：El plan es caro. **No obstante**, merece la pena.
  - 反駁時還可以用 aun así「即使如此」和 ahora bien「不過話說回來」，後者常用來補上條件或限制：La idea es buena. **Ahora bien**, habrá que financiarla.
  - por lo tanto（也作 por tanto）是「因此」，從前提推出結論；por consiguiente 意思相近，更常見於公文和學術文章：El contrato no está firmado; **por consiguiente**, no es válido.
  - 這些連接語前面通常用句號或分號，後面加逗號。no obstante、por lo tanto、por consiguiente 也能插在句中，前後都加逗號：Es necesario, **por lo tanto**, cambiar la ley.
  - 它們連接的是兩個獨立的句子，不必加 que，也不會讓動詞變成虛擬式：Hay riesgos; no obstante, **seguiremos** adelante.
table:
  columns: [連接語, 作用, 意思]
  rows:
    - ["**no obstante**", 反駁, 然而]
    - ["**aun así**", 反駁, 即使如此]
    - ["**ahora bien**", 提出保留, 不過話說回來]
    - ["**por (lo) tanto**", 推論, 因此]
    - ["**por consiguiente**", 推論, 因此（更正式）]
examples:
  - es: El turismo crea empleo. **No obstante**, también hace subir el precio de la vivienda.
    zh: 觀光業創造就業機會，然而也推高了房價。
  - es: El agua es un recurso limitado; **por lo tanto**, debemos usarla con responsabilidad.
    zh: 水是有限的資源，因此我們必須以負責的態度用水。
  - es: Cada año nacen menos niños y, **por consiguiente**, muchos colegios tendrán que cerrar.
    zh: 新生兒逐年減少，許多學校將因此被迫關閉。
  - es: Todos conocemos los riesgos del tabaco. **Aun así**, mucha gente sigue fumando.
    zh: 大家都知道吸菸的風險，即使如此，還是有很多人繼續抽。
  - es: El teletrabajo tiene muchas ventajas. **Ahora bien**, exige disciplina.
    zh: 遠距工作有許多優點，不過話說回來，它需要自律。
  - es: Solo se entrevistó a veinte personas. Los resultados son, **por tanto**, poco fiables.
    zh: 受訪者只有二十人，因此結果不太可靠。
mistake:
  incorrect: Aunque la medida es útil, pero no obstante resulta cara.
  correct: La medida es útil; no obstante, resulta cara.
  explanation: 不要照中文「雖然……但是……卻……」把連接語疊在一起，aunque 和 pero 不能配對。先把前一句寫完，再用一個 **no obstante** 轉折，後面加逗號。
exercises:
  - id: connectors-argumentation-1
    type: choice
    prompt: El lunes es festivo; ___, las oficinas permanecerán cerradas.
    translation: 星期一是假日，因此辦公室不開放。
    answer: por lo tanto
    distractors: [no obstante, ahora bien]
    explanation: 不開放是從放假推出的結論，所以用 **por lo tanto**；no obstante 和 ahora bien 都表示轉折。
  - id: connectors-argumentation-2
    type: choice
    prompt: El tratamiento es eficaz. ___, puede tener efectos secundarios.
    translation: 這種療法很有效，然而可能會有副作用。
    answer: No obstante
    distractors: [Por consiguiente, A pesar de que]
    explanation: 先肯定療效再提出缺點，用 **no obstante**；por consiguiente 表示推論，a pesar de que 必須直接接子句，不能單獨放在逗號前。
  - id: connectors-argumentation-3
    type: choice
    prompt: La solicitud llegó fuera de plazo y, ___, fue rechazada.
    translation: 申請書逾期才送達，因而遭到駁回。
    answer: por consiguiente
    distractors: [por el contrario, debido a que]
    explanation: 駁回是逾期的結果，用 **por consiguiente**；por el contrario 是「相反地」，debido a que 引出的是原因。
  - id: connectors-argumentation-4
    type: choice
    prompt: «El candidato apenas tiene experiencia. No obstante, ...» 後面接哪一句最合邏輯？
    answer: hemos decidido contratarlo.
    distractors: [necesitará mucha formación., casi nunca ha trabajado.]
    explanation: "**no obstante** 要引出與預期相反的內容：幾乎沒有經驗，卻還是錄用了。「需要很多訓練」是順理成章的結果，「幾乎沒工作過」只是重複前一句。"
  - id: connectors-argumentation-5
    type: cloze
    prompt: No hay pruebas contra él; por lo ___, debe quedar en libertad.
    hint: 因此
    translation: 沒有對他不利的證據，因此應該釋放他。
    answers: [tanto]
    explanation: 從前提推出結論用 por lo **tanto**；這是固定片語，tanto 沒有性數變化。
  - id: connectors-argumentation-6
    type: cloze
    prompt: Las ventas han bajado. No ___, la empresa mantendrá todos los puestos de trabajo.
    hint: 然而
    translation: 銷售額下滑了，然而公司仍將保留所有員工的工作。
    answers: [obstante]
    explanation: 業績下滑卻不裁員，與預期相反，所以用 no **obstante**；片語裡的 no 並不否定後面的句子。
  - id: connectors-argumentation-7
    type: cloze
    prompt: Todos tenemos derecho a opinar. Ahora ___, debemos hacerlo con respeto.
    hint: 不過話說回來
    translation: 人人都有發表意見的權利，不過話說回來，發言時必須尊重別人。
    answers: [bien]
    explanation: 先同意一個原則，再補上限制，用 ahora **bien**；這個片語和「現在」或「好」的字面意思無關。
  - id: connectors-argumentation-8
    type: order
    translation: 他當時生病了，然而還是出席了。
    answers:
      - Estaba enfermo; no obstante, asistió.
      - Estaba enfermo; asistió, no obstante.
    explanation: 先說出障礙 estaba enfermo，再用 **no obstante** 引出與預期相反的結果；no 屬於連接語，不是用來否定動詞的。
