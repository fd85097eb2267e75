id: participle-constructions
level: B2
position: 213
category: non-finite-forms
titleZh: 過去分詞構句與補語用法
titleEs: Participio absoluto y predicativo
patterns:
  - (una vez) + **過去分詞** + 名詞 + 主要子句
  - llegar / seguir + **過去分詞**
  - dejar / tener + 受詞 + **過去分詞**
points:
  - 「過去分詞 + 名詞」可以代替時間子句，表示「……之後」，多用於書面語：**Terminada** la reunión, nos fuimos（會議結束後，我們就離開了）。語序和中文相反，分詞在前、名詞在後，兩者性數一致，再用逗號和主要子句隔開。
  - 前面常加 **una vez**，強調動作已經完成。它可以指過去，也可以指未來，時間由主要子句決定：**Una vez pagados** los billetes, recibirá un correo（票款付清後，您會收到電子郵件）。
  - 過去分詞也能當補語，接在 llegar、volver、salir、seguir 等動詞後面描述主詞的狀態，和主詞一致：Las niñas llegaron **agotadas**（女孩們到的時候累壞了）。「坐著、躺著」是狀態，要用 **sentado**、**tumbado**，不用現在分詞。
  - 搭配 dejar、encontrar、tener 時，過去分詞描述的是受詞，要和受詞一致：Dejé la luz **encendida**（我讓燈開著）。接在 haber 後面則不變化，比較 He hecho las maletas 和 Tengo **hechas** las maletas。
table:
  columns: [用法, 和誰一致, 例子]
  rows:
    - [分詞構句, 分詞後的名詞, "**Cerrada** la tienda, se fue."]
    - [主詞補語, 主詞, "Los bares siguen **cerrados**."]
    - [受詞補語, 受詞, "Dejé las puertas **cerradas**."]
    - [完成式, 不變化, "He **cerrado** las puertas."]
examples:
  - es: "**Acabadas** las fiestas, el pueblo recuperó la calma."
    zh: 節慶結束後，小鎮恢復了平靜。
  - es: "**Una vez fritas** las patatas, se mezclan con los huevos."
    zh: 馬鈴薯炸好之後，再和蛋拌在一起。
  - es: "**Dicho** esto, pasemos al siguiente punto."
    zh: 說完這一點，我們接著談下一項。
  - es: Los espectadores salieron **emocionados** del teatro.
    zh: 觀眾滿懷感動地走出劇院。
  - es: A mi hermana le gusta leer **tumbada** en el sofá.
    zh: 我妹妹喜歡躺在沙發上看書。
  - es: Os he dejado la cena **preparada** en la cocina.
    zh: 我幫你們把晚餐準備好，放在廚房了。
mistake:
  incorrect: Terminado las clases, volvimos a Taiwán.
  correct: Terminadas las clases, volvimos a Taiwán.
  explanation: 過去分詞在完成式裡不變化，在分詞構句裡卻要和名詞性數一致。las clases 是陰性複數，所以用 **terminadas**。
exercises:
  - id: participle-constructions-1
    type: choice
    prompt: Una vez ___ la matrícula, los alumnos podrán elegir horario.
    translation: 繳完註冊費之後，學生就可以選上課時段。
    answer: pagada
    distractors: [pagado, pagados]
    explanation: 分詞和它後面的 la matrícula 一致，用 **pagada**。這裡沒有 haber，不能固定用 pagado；它也不跟主要子句的 los alumnos 一致。
  - id: participle-constructions-2
    type: choice
    prompt: Las dos chicas esperaron una hora ___ en la escalera.
    translation: 那兩個女孩坐在樓梯上等了一個小時。
    answer: sentadas
    distractors: [sentando, sentado]
    explanation: 「坐著」是狀態，用過去分詞，並和主詞一致：**sentadas**。sentando 表示「讓別人坐下」的動作；sentado 的性數不對。
  - id: participle-constructions-3
    type: choice
    prompt: Al volver a casa, mis padres encontraron ___ las ventanas del salón.
    translation: 我爸媽回到家時，發現客廳的窗戶是開著的。
    answer: abiertas
    distractors: [abiertos, abriendo]
    explanation: 開著的是受詞 las ventanas，所以用 **abiertas**，不跟 mis padres 一致；abriendo 表示動作正在進行，不是狀態。
  - id: participle-constructions-4
    type: choice
    prompt: 在 Revisado el informe, la directora lo enviará al cliente 這句話裡，主管打算怎麼做？
    answer: 先檢查完報告，再寄給客戶
    distractors: [先寄出報告，再請客戶檢查, 不檢查報告，直接寄給客戶]
    explanation: "**Revisado** el informe 表示在主要動詞 enviará 之前完成的事，等於 cuando haya revisado el informe；所以既不是寄出後才檢查，也不是不檢查。"
  - id: participle-constructions-5
    type: cloze
    prompt: Varias carreteras siguen ___ por la nieve.
    hint: cortar
    translation: 好幾條公路仍然因為積雪而封閉。
    answers: [cortadas]
    explanation: seguir + 過去分詞表示狀態持續；主詞 varias carreteras 是陰性複數，所以用 **cortadas**。
  - id: participle-constructions-6
    type: cloze
    prompt: La autora ya tiene ___ los tres primeros capítulos.
    hint: escribir
    translation: 作者已經把前三章寫好了。
    answers: [escritos]
    explanation: tener + 過去分詞強調已有的成果，分詞和受詞 los tres primeros capítulos 一致，用 **escritos**。
  - id: participle-constructions-7
    type: cloze
    prompt: Una vez ___ todas las dudas, comenzó la votación.
    hint: resolver
    translation: 所有疑問都釐清之後，投票就開始了。
    answers: [resueltas]
    explanation: resolver 的過去分詞是不規則的 resuelto，配合 todas las dudas 改成 **resueltas**。
  - id: participle-constructions-8
    type: order
    translation: 合約一旦簽好，我們就會開始。
    answers:
      - Una vez firmado el contrato, empezaremos.
      - Empezaremos una vez firmado el contrato.
    explanation: 分詞構句的語序是 **una vez** + 過去分詞 + 名詞，整組可以放在主要動詞的前面或後面。
