id: b1-text-23
level: B1
type: notice
topic: body
titleEs: Comunicado urgente de tus pies
titleZh: 來自你雙腳的緊急聲明
paragraphs:
  - - es: Albergue de peregrinos La Concha Azul, León
      zh: 萊昂「藍貝殼」朝聖者庇護所
    - es: Por favor, lee este aviso antes de subir al dormitorio.
      zh: 上樓進寢室前，請先閱讀本公告。
  - - es: "Querido peregrino:"
      zh: 親愛的朝聖者：
    - es: Somos tus pies.
      zh: 我們是你的雙腳。
    - es: Llevábamos muchos años viviendo tranquilos debajo de una mesa de oficina cuando, sin consultarnos, decidiste cruzar España andando.
      zh: 我們在辦公桌底下安安穩穩過了好多年，你卻連問都沒問一聲，就決定徒步橫越西班牙。
    - es: Todavía faltan unos trescientos kilómetros hasta Santiago y, si no aceptas estas condiciones, mañana nos pondremos en huelga.
      zh: 到聖地牙哥還有大約三百公里，如果你不接受以下條件，我們明天就罷工。
  - - es: En primer lugar, queremos que nos laves cada tarde y que nos seques bien, sobre todo entre los dedos.
      zh: 第一，我們要你每天下午把我們洗乾淨、徹底擦乾，尤其是腳趾縫。
    - es: No te duches con agua caliente justo antes de salir, porque la piel se queda blanda y aparecen más ampollas.
      zh: 出發前不要洗熱水澡，因為皮膚會變軟，更容易起水泡。
  - - es: En segundo lugar, escúchanos.
      zh: 第二，請聽我們說話。
    - es: Cuando notes que la bota te roza el talón, párate enseguida y protégelo; no esperes hasta el próximo pueblo.
      zh: 一覺得靴子磨腳跟，就馬上停下來做好保護，別撐到下一個村子。
    - es: Y no nos compres ahora unas botas nuevas, por favor.
      zh: 還有，拜託別在這時候買新靴子給我們。
    - es: Las viejas huelen fatal, pero ya tienen nuestra forma.
      zh: 舊的雖然臭得要命，卻已經合我們的形狀了。
  - - es: En tercer lugar, hablamos también en nombre de las rodillas, la espalda y los hombros.
      zh: 第三，我們也代表膝蓋、背部和肩膀發言。
    - es: Si pesas setenta kilos, tu mochila no debería pasar de siete.
      zh: 如果你體重七十公斤，背包就不該超過七公斤。
    - es: En la entrada hay una báscula y cajas para mandar a casa el secador y esa novela que todavía no has abierto.
      zh: 入口處有磅秤和紙箱，可以把吹風機和那本你還沒翻開過的小說寄回家。
    - es: Las rodillas te piden que bajes las cuestas con pasos cortos, porque sufren más que al subirlas.
      zh: 膝蓋則請你下坡時步伐小一點，因為那比上坡更折磨它們。
  - - es: Por último, llévanos esta tarde a ver a Gloria, una enfermera jubilada que atiende gratis en el patio, de cinco a siete.
      zh: 最後，今天下午請帶我們去找葛蘿莉亞，她是退休護理師，五點到七點在中庭免費服務。
    - es: No tengas vergüenza, que ha visto miles de pies más feos que nosotros.
      zh: 別不好意思，比我們醜的腳她看過好幾千雙了。
    - es: Si tienes fiebre o un tobillo muy hinchado, Darío, el encargado, te acercará al centro de salud.
      zh: 如果你發燒，或是腳踝腫得厲害，管理員達里歐會載你去衛生所。
    - es: Normalmente aquí solo se puede dormir una noche, pero con un informe médico podrás quedarte hasta que estemos mejor.
      zh: 這裡通常只能住一晚，但只要有醫師證明，你就可以住到我們好轉為止。
  - - es: La catedral de Santiago lleva siglos en el mismo sitio y no creemos que se vaya esta semana.
      zh: 聖地牙哥大教堂在原地待了好幾個世紀，我們不認為它這個星期會跑掉。
  - - es: Atentamente,
      zh: 謹此聲明
    - es: El izquierdo y el derecho
      zh: 左腳與右腳
explanation: 這是朝聖者庇護所的保健公告，用「雙腳揚言罷工」的擬人手法提出建議。萊昂位於聖雅各朝聖之路最熱門的「法國之路」上，許多人走到這裡時已經走了兩三個星期。閱讀時要記得，文中的 nosotros 和 nos 指的都是雙腳。
learningPoints:
  - "腳的各部位：**el talón**（腳跟）、**el tobillo**（腳踝）、**los dedos**（腳趾，和手指是同一個字）。"
  - "走遠路常用的字：**rozar**（磨）、**la ampolla**（水泡）、**hinchado**（腫的）。"
  - "**ponerse en huelga** 是「開始罷工」；**en nombre de** 是「代表……」。"
  - "**acercar a** alguien **a** un sitio 在西班牙口語中是「開車送某人一程」。"
grammarNotes:
  - grammarId: subjunctive-desire
    note: 「queremos que nos **laves** cada tarde y que nos **seques** bien」：希望「別人」做某事，用 querer que 加虛擬式。
  - grammarId: imperative-reflexive
    note: 「**párate** enseguida」、「**No te duches**」：代名詞在肯定命令要接在動詞後面，在否定命令則放在動詞前面。
  - grammarId: subjunctive-negated-opinion
    note: 「no creemos que **se vaya** esta semana」：no creer que 後面用虛擬式。
questions:
  - id: b1-text-23-q1
    prompt: ¿Qué se aconseja para evitar heridas en los pies?
    answer: Seguir usando el mismo calzado.
    distractors:
      - Lavarlos con agua caliente al levantarse.
      - Descansar solo al llegar a los pueblos.
    evidence: Las viejas huelen fatal, pero ya tienen nuestra forma.
    explanation: 舊靴子已經合腳，所以不要換新的。出發前洗熱水反而容易起水泡；一覺得磨腳就該停下來，不能等到下一個村子。
  - id: b1-text-23-q2
    prompt: ¿Para qué son las cajas de la entrada?
    answer: Para enviar las cosas innecesarias.
    distractors:
      - Para guardar las botas por la noche.
      - Para dejar libros a otros peregrinos.
    evidence: cajas para mandar a casa el secador y esa novela que todavía no has abierto
    explanation: 紙箱是用來把用不到的東西寄回家，減輕背包的重量。小說是要寄走，不是留給別人；公告沒提到靴子要放哪裡。
  - id: b1-text-23-q3
    prompt: Para pasar más de una noche en el albergue hay que…
    answer: presentar un certificado del médico.
    distractors:
      - pedirle permiso a la enfermera.
      - avisar al encargado antes de las siete.
    evidence: con un informe médico podrás quedarte hasta que estemos mejor
    explanation: 續住的條件是有醫師證明。護理師負責照顧腳，不負責批准住宿；五點到七點是她的服務時間，不是通知管理員的期限。
