id: conditional-unreal-present
level: B2
position: 176
category: conditional-clauses
titleZh: 與現在事實相反的條件句
titleEs: "Condicionales irreales de presente: si tuviera, iría"
patterns:
  - "**si** + 虛擬式未完成過去式 + 簡單條件式"
points:
  - 假設的情況與現在的事實相反時，si 子句用虛擬式未完成過去式，結果用簡單條件式：Si **tuviera** dinero, **iría** contigo（其實我沒錢，所以不去）。si 子句用 -ra 或 -se 的形式都可以。
  - 同一個句型也用於未來不太可能發生的事。中文都可以說「如果」，西班牙文卻要用動詞表明可能性：Si **gano**, te invito 表示有機會贏；Si **ganara**, te invitaría 多半只是想像。
  - 條件式只放在表示結果的主要子句。表示「如果」的 si 後面不接條件式，也不接虛擬式現在式：~~si tendría~~、~~si tenga~~。
  - 這個句型常用來給建議：Si yo **fuera** tú, **esperaría**。兩個子句可以對調；si 子句在前時用逗號隔開，在後時通常不加逗號。
table:
  columns: [情況, si 子句, 結果]
  rows:
    - [有可能, si puedo, iré]
    - [未來不太可能, "si mañana **pudiera**", "**iría**"]
    - [與現況相反, "si ahora **pudiera**", "**iría**"]
examples:
  - es: Si **tuviera** más vacaciones, **haría** el Camino de Santiago.
    zh: 要是假期多一點，我就去走聖雅各朝聖之路。
  - es: Si yo **fuera** tú, no **firmaría** ese contrato.
    zh: 如果我是你，就不會簽那份合約。
  - es: ¿Qué **haríais** si os **tocara** la lotería?
    zh: 假如你們中了樂透，會做什麼？
  - es: "**Dormirías** mejor si no **tomaras** tanto café."
    zh: 你要是不喝那麼多咖啡，就會睡得比較好。
  - es: Si los alquileres no **fuesen** tan caros, **viviríamos** en el centro.
    zh: 要不是房租這麼貴，我們就住市中心了。
  - es: Si **hubiera** más trenes, mucha gente **dejaría** el coche en casa.
    zh: 要是火車班次多一點，很多人就不會開車出門了。
mistake:
  incorrect: Si tendría tiempo, aprendería a cocinar.
  correct: Si tuviera tiempo, aprendería a cocinar.
  explanation: 別被「條件式」這個名稱誤導：它用在結果，不用在條件。si 後面要用虛擬式未完成過去式 **tuviera**。
exercises:
  - id: conditional-unreal-present-1
    type: choice
    prompt: Si ___ conducir, te llevaría al aeropuerto.
    translation: 要是我會開車，就載你去機場了。
    answer: supiera
    distractors: [sabría, sepa]
    explanation: 事實上我不會開車，si 子句用虛擬式未完成過去式 **supiera**。表示「如果」的 si 後面不接條件式 sabría，也不接虛擬式現在式 sepa。
  - id: conditional-unreal-present-2
    type: choice
    prompt: Si viviéramos en la costa, ___ a la playa todos los días.
    translation: 要是我們住在海邊，就會天天去海灘。
    answer: iríamos
    distractors: [iremos, fuésemos]
    explanation: 假想情況的結果用簡單條件式 **iríamos**。iremos 要搭配真實條件 si vivimos；fuésemos 是虛擬式未完成過去式，不能用來表示結果。
  - id: conditional-unreal-present-3
    type: choice
    prompt: 從 «Si Clara no trabajara hoy, vendría a la excursión» 可以知道什麼？
    answer: 她今天要上班，不會來郊遊。
    distractors: [她今天不用上班，會來郊遊。, 她今天不用上班，但不想來。]
    explanation: "**no trabajara** 和 **vendría** 都是與事實相反的假設，所以實際上她要上班，也不會來。「不用上班」只是說話者想像的情況。"
  - id: conditional-unreal-present-4
    type: choice
    prompt: Si ___ pronto esta tarde, pasaré por tu casa.
    translation: 如果今天下午早點忙完，我就會去你家一趟。
    answer: termino
    distractors: [termine, terminaría]
    explanation: 結果用未來式 pasaré，這是有可能實現的條件，si 後面用陳述式現在式 **termino**。不論真實或假想，表示「如果」的 si 都不接 termine 或 terminaría。
  - id: conditional-unreal-present-5
    type: cloze
    prompt: Si tu abuela ___ aquí ahora, se sentiría muy orgullosa.
    hint: estar
    translation: 要是你奶奶現在在這裡，一定會很驕傲。
    answers: [estuviera, estuviese]
    explanation: 奶奶其實不在場，與現況相反的條件用 **estuviera** 或 **estuviese**。
  - id: conditional-unreal-present-6
    type: cloze
    prompt: Si hablaras alemán, ___ más oportunidades de trabajo.
    hint: tener，tú
    translation: 要是你會說德文，工作機會就會比較多。
    answers: [tendrías]
    explanation: 假想情況的結果用簡單條件式；tener 的字根是 tendr-，所以是 **tendrías**。
  - id: conditional-unreal-present-7
    type: cloze
    prompt: ¿A qué época iríais si ___ viajar en el tiempo?
    hint: poder，vosotros
    translation: 假如你們能穿越時空，會去哪個年代？
    answers: [pudierais, pudieseis]
    explanation: si 子句放在後面時規則不變，不可能的條件仍然用 **pudierais** 或 **pudieseis**。
  - id: conditional-unreal-present-8
    type: order
    translation: 要是做得到，我們就會幫你。
    answers:
      - Si pudiéramos, te ayudaríamos.
      - Te ayudaríamos si pudiéramos.
    explanation: si 後面接虛擬式 **pudiéramos**，結果用條件式 **ayudaríamos**；兩個子句可以對調。
