id: a1-text-06
level: A1
type: notice
topic: housing
titleEs: Cambio un quinto por un bajo
titleZh: 高樓層換一樓
paragraphs:
  - - es: "Queridos vecinos:"
      zh: 親愛的鄰居們：
  - - es: Soy Eloy y vivo en el quinto.
      zh: 我是埃洛伊，住在五樓（台灣的六樓）。
    - es: Me gusta mucho mi casa, pero tengo ochenta años y en este edificio no hay ascensor.
      zh: 我很喜歡我的家，可是我八十歲了，這棟樓又沒有電梯。
    - es: Por eso quiero cambiar mi piso por uno en la planta baja.
      zh: 所以我想用我的公寓換一戶位在地面層的。
    - es: No quiero vivir en otro edificio, porque aquí están mis amigos.
      zh: 我不想搬去別棟樓，因為我的朋友都在這裡。
  - - es: El piso tiene dos dormitorios, un baño, una cocina nueva y un salón con mucha luz.
      zh: 公寓有兩間臥室、一間浴室、新的廚房，還有採光很好的客廳。
    - es: Desde el balcón podéis ver el río y toda Pontevedra.
      zh: 從陽台可以看到河景和整個朋特維德拉。
    - es: Además, con estas escaleras, ¡no necesitáis ir al gimnasio!
      zh: 而且有了這些樓梯，你們連健身房都不用去！
  - - es: Podéis subir a ver la casa por las mañanas.
      zh: 上午都可以上來看房子。
    - es: ¿Y podéis traer una barra de pan, por favor?
      zh: 還有，可以麻煩你們順便帶一條麵包上來嗎？
explanation: 八十歲的 Eloy 爬不動樓梯了，於是在公寓門廳貼出啟事，想和鄰居換屋。西班牙不少老公寓沒有電梯，樓層的算法也和台灣不同：地面層叫 planta baja，往上一層才是 primero。房屋啟事通常會交代格局、優點和看屋時間。
learningPoints:
  - "**la planta baja** 相當於台灣的一樓，這一層的住家叫 **un bajo**；**el quinto** 通常相當於台灣的六樓。"
  - "**piso** 在西班牙指一戶公寓，也可以指樓層；整棟建築是 **edificio**。"
  - "**cambiar** 搭配 **por** 表示「拿某物換某物」，如 **cambiar mi piso por uno en la planta baja**。"
  - "**con mucha luz** 是「採光好」，在房屋廣告裡很常見。"
grammarNotes:
  - grammarId: ordinal-numbers
    note: 「vivo en el **quinto**」：樓層用序數表示，後面的 piso 常常省略。
  - grammarId: hay-vs-estar-vs-tener
    note: 「en este edificio no **hay** ascensor」、「El piso **tiene** dos dormitorios」：說某處有沒有某物用 hay；以房子當主詞時用 tener。
questions:
  - id: a1-text-06-q1
    prompt: ¿Por qué quiere Eloy otro piso?
    answer: Porque es mayor y hay muchas escaleras.
    distractors:
      - Porque sus amigos viven en otro edificio.
      - Porque su cocina es vieja y pequeña.
    evidence: tengo ochenta años y en este edificio no hay ascensor
    explanation: Eloy 八十歲了，住在高樓層又沒有電梯，只能爬樓梯。他的朋友就住在這棟樓；他的廚房是新的。
  - id: a1-text-06-q2
    prompt: ¿Cómo es la casa de Eloy?
    answer: Tiene buenas vistas.
    distractors:
      - Tiene un salón oscuro.
      - Tiene dos baños.
    evidence: Desde el balcón podéis ver el río y toda Pontevedra.
    explanation: 從陽台看得到河和整座城市，表示景觀很好。客廳採光好，並不暗；有兩間的是臥室，浴室只有一間。
  - id: a1-text-06-q3
    prompt: ¿Cuándo pueden visitar el piso los vecinos?
    answer: Antes de la hora de comer.
    distractors:
      - Después de la siesta.
      - A la hora de la cena.
    evidence: Podéis subir a ver la casa por las mañanas.
    explanation: 看屋時間是 por las mañanas（上午），也就是午餐之前。午睡後和晚餐時間都不是上午。
