id: b2-text-47
level: B2
type: other
topic: education
titleEs: Todos aprueban con mis apuntes menos yo
titleZh: 大家靠我的筆記過關，只有我被當
paragraphs:
  - - es: Estudio segundo de Veterinaria en Zaragoza y mis apuntes son famosos en toda la facultad.
      zh: 我在薩拉戈薩念獸醫系二年級，我的筆記在整個學院都很有名。
    - es: Cada tarde los paso a limpio, los subrayo en seis colores y, antes del examen, los releo hasta que me suena cada coma.
      zh: 我每天下午都把筆記重新謄寫一遍，用六種顏色畫重點，考前再一讀再讀，直到連每個逗號都覺得眼熟。
    - es: En enero se los presté a mi compañero de piso, que les echaba un vistazo y se iba a pasear al perro, al que le iba contando la lección como podía.
      zh: 一月時我把筆記借給室友，他總是瞄個幾眼就出門遛狗，一路上憑印象把內容講給狗聽。
    - es: Él sacó un notable y yo suspendí.
      zh: 結果他拿了高分，我卻不及格。
    - es: ¿Sería muy mezquino no volver a dejárselos?
      zh: 如果我以後不再借他，會不會太小心眼？
    - es: Nuria
      zh: 努麗雅
  - - es: "Querida Nuria:"
      zh: 親愛的努麗雅：
    - es: Comprendo que te dé rabia, pero, aunque guardaras tus apuntes en una caja fuerte, tu nota no subiría ni una décima.
      zh: 我能理解你很不甘心，但就算你把筆記鎖進保險箱，你的成績也不會多個零點一分。
    - es: Tampoco creo que tu compañero sea más listo que tú.
      zh: 我也不認為你的室友比你聰明。
    - es: Lo que ocurre es que, de los dos, el único que ha estudiado es él; tú te has dedicado a editar un libro precioso.
      zh: 問題在於，你們兩個人當中真正念了書的只有他；你的時間都拿去編一本精美的書了。
  - - es: Tú misma das la clave al decir que todo te suena.
      zh: 你說每個地方都覺得眼熟，這句話就道出了關鍵。
    - es: Cuanto más releemos una página, más familiar nos resulta, y acabamos confundiendo esa sensación con el conocimiento.
      zh: 同一頁讀越多遍，就越覺得熟悉，到頭來我們便把這種感覺誤當成真的懂了。
    - es: Has visto cientos de veces un billete de veinte euros, pero intenta dibujarlo de memoria y verás la diferencia.
      zh: 二十歐元的鈔票你看過幾百次了，但試著憑記憶把它畫出來，你就知道差別在哪裡。
    - es: Tu compañero, en cambio, al no tener los papeles delante, se veía obligado a sacar las ideas de su propia cabeza, que es justo lo que se pide en un examen.
      zh: 你的室友就不同了，他手邊沒有筆記，只好從自己的腦袋裡把內容挖出來，而考試要的正是這個。
    - es: Además, cada vez que se quedaba en blanco, descubría qué debía repasar al volver.
      zh: 而且，每當腦中一片空白，他就知道回家以後該複習什麼。
  - - es: Te propongo que este cuatrimestre, en lugar de copiar cada tema, cierres la carpeta y escribas en una hoja lo que recuerdes.
      zh: 我建議你這學期別再逐章謄寫，而是闔上資料夾，把記得的東西寫在一張紙上。
    - es: Comprueba después lo que falta y repite la operación al cabo de unos días.
      zh: 寫完再核對漏了什麼，過幾天重做一次。
    - es: Te advierto de que la hoja quedará feísima y de que tendrás la impresión de saber menos que nunca.
      zh: 我先提醒你，那張紙會醜得要命，你還會覺得自己懂的比以往任何時候都少。
    - es: Es entonces cuando casi todos mis alumnos vuelven a los rotuladores, sin sospechar que es precisamente ese esfuerzo el que fija los recuerdos.
      zh: 我的學生幾乎都是在這個時候又回頭拿起螢光筆，卻沒想到，正是那份吃力讓記憶變得牢固。
  - - es: En cuanto a tu pregunta, sigue prestándole lo que anotes en clase, pero a condición de que te deje acompañarlo en sus paseos y os preguntéis el uno al otro.
      zh: 至於你的問題，課堂上記的東西還是繼續借他吧，不過條件是他得讓你一起去散步，兩個人互相出題。
    - es: El perro, que a estas alturas ya habrá terminado la carrera, agradecerá el descanso.
      zh: 那隻狗到現在大概都念到畢業了，能休息一下，牠會很感激的。
    - es: Guillermo Lacasa, orientador y profesor de Psicología
      zh: 輔導老師暨心理學教師 吉耶爾莫．拉卡薩
explanation: 這是讀者來信專欄：第一段是大學生的提問，其餘是專家的回覆。她問的是該不該再借筆記，專家卻指出真正的問題在讀書方法，直到最後一段才回答原本的提問。西班牙的成績採十分制，五分及格，七分以上、未滿九分是 notable。
learningPoints:
  - "讀書用語：**apuntes**（筆記）、**pasar a limpio**（謄寫）、**subrayar**（畫重點）、**repasar**（複習）、**cuatrimestre**（為期四個月的學期）。"
  - "**sonarle algo a alguien** 是「覺得耳熟或眼熟」，不等於真的知道。"
  - "**echar un vistazo** 是「很快地看一眼」；**quedarse en blanco** 是「腦中一片空白」。"
  - "**dar rabia** 是「讓人氣惱、不甘心」；**a estas alturas** 是「到了這個時候」。"
grammarNotes:
  - grammarId: mood-meaning-change
    note: 「**Comprendo que** te **dé** rabia」：comprender 接虛擬式表示「能體諒」，接陳述式則是「意識到某個事實」。
  - grammarId: concession-aunque-subjunctive
    note: 「**aunque guardaras** tus apuntes en una caja fuerte, tu nota no **subiría**」：aunque 加虛擬式未完成過去式，表示假想的「就算……也……」。
  - grammarId: conditional-requirement
    note: 「**a condición de que** te **deje** acompañarlo」：提出交換條件，後面用虛擬式。
questions:
  - id: b2-text-47-q1
    prompt: ¿Qué quiere mostrar Guillermo con el ejemplo del billete?
    answer: Que reconocer algo no equivale a sabérselo.
    distractors:
      - Que las imágenes se retienen mejor que los textos.
      - Que hacer dibujos ayuda a entender los temas.
    evidence: acabamos confundiendo esa sensación con el conocimiento
    explanation: 鈔票看過幾百次卻畫不出來，說明「認得」和「記得」是兩回事。這個例子恰好顯示圖像也未必記得住；畫鈔票只是個測試，他並沒有建議用畫圖來理解課程。
  - id: b2-text-47-q2
    prompt: Según Guillermo, ¿por qué muchos estudiantes abandonan el método que él recomienda?
    answer: Porque les parece que no están aprendiendo.
    distractors:
      - Porque les lleva más horas que copiar los temas.
      - Porque sacan peores notas en los primeros exámenes.
    evidence: tendrás la impresión de saber menos que nunca
    explanation: 用這個方法會覺得自己懂得更少，學生往往就在這時放棄。那只是主觀的感覺，文中沒說成績真的變差，也沒有比較兩種方法花的時間。
  - id: b2-text-47-q3
    prompt: ¿Qué le aconseja a Nuria con respecto a su compañero?
    answer: Compartir el material a cambio de practicar juntos.
    distractors:
      - Negarle el material hasta que él empiece a ir a clase.
      - Turnarse con él para pasar a limpio todo el material.
    evidence: a condición de que te deje acompañarlo en sus paseos y os preguntéis el uno al otro
    explanation: 他建議繼續借筆記，條件是兩人一起散步、互相出題。他認為不借筆記對她的成績沒有幫助，也沒提到室友缺課；謄寫正是他勸她別再做的事。
