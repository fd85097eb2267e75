id: comparison-inequality
level: A2
position: 65
category: comparison
titleZh: 比較級與不規則比較級
titleEs: Más/menos... que; mejor, peor, mayor, menor
patterns:
  - "**más / menos** + 形容詞／副詞／名詞 + **que** + 比較對象"
  - 動詞 + **más / menos que** + 比較對象
  - "**mejor / peor / mayor / menor** + que + 比較對象"
points:
  - 中文先說比較對象（比我高），西班牙文則把對象放在最後，用 **que** 帶出：Ana es **más** alta **que** yo。程度較低或數量較少時改用 **menos**。和主詞相比的「我、你」用 yo、tú。
  - "**más**、**menos** 本身不變化，後面可以接形容詞、副詞或名詞，形容詞照常做性數一致：**más** baratas、**más** tarde、**menos** dinero。比較動作的多寡時，直接放在動詞後面：Trabajo **más que** tú。"
  - 「比較好」用 **mejor**，「比較差」用 **peor**。當形容詞時不分陰陽性，但有複數：Estas naranjas son **mejores**；當副詞時完全不變：Ellas cantan **mejor**。
  - 比較人的年紀用 **mayor**（年紀較大）和 **menor**（年紀較小），複數是 **mayores**、**menores**；年紀較小也常說 más joven 或 más pequeño。比較東西的大小，一般用 más grande、más pequeño。
  - 不規則比較級已經含有「比較」的意思，前面不再加 más。要說「……得多」就加 **mucho**，不用 muy：**mucho más** caro、**mucho mejor**。
table:
  columns: [原級, 比較級, 意思]
  rows:
    - [bueno, "**mejor** / **mejores**", 比較好]
    - [malo, "**peor** / **peores**", 比較差]
    - [bien, "**mejor**", 做得比較好]
    - [mal, "**peor**", 做得比較差]
    - [grande, "**mayor** / **mayores**", （年紀）較大]
    - [pequeño, "**menor** / **menores**", （年紀）較小]
examples:
  - es: El metro es **más** rápido **que** el autobús.
    zh: 捷運比公車快。
  - es: Mi pueblo tiene **menos** habitantes **que** este barrio.
    zh: 我們鎮上的居民比這一區少。
  - es: Los españoles cenan **más** tarde **que** los taiwaneses.
    zh: 西班牙人晚餐吃得比台灣人晚。
  - es: Mi padre cocina mucho **mejor que** yo.
    zh: 我爸爸的廚藝比我好得多。
  - es: Lucía es dos años **mayor que** su marido.
    zh: 露西亞比她先生大兩歲。
  - es: Vosotros viajáis **más que** nosotros.
    zh: 你們比我們常旅行。
mistake:
  incorrect: Este hotel es más mejor que aquel.
  correct: Este hotel es mejor que aquel.
  explanation: "**mejor** 本身就是「更好」，不要再把「更」譯成 más。想加強語氣，要說 **mucho mejor**。"
exercises:
  - id: comparison-inequality-1
    type: choice
    prompt: Madrid es más grande ___ Valencia.
    translation: 馬德里比瓦倫西亞大。
    answer: que
    distractors: [como, de]
    explanation: 比較對象 Valencia 要用 **que** 帶出；como 不和 más 搭配，de 也不能連接兩個互相比較的城市。
  - id: comparison-inequality-2
    type: choice
    prompt: Tengo ___ vacaciones que mi mujer.
    translation: 我的假比我太太少。
    answer: menos
    distractors: [pocas, menor]
    explanation: 數量比較少用 **menos** + 名詞 + que。pocas 只表示「很少」，不能接比較對象；menor 是「較小的」，而且是單數。
  - id: comparison-inequality-3
    type: choice
    prompt: El taxi es ___ más caro que el metro.
    translation: 計程車比捷運貴得多。
    answer: mucho
    distractors: [muy, muchos]
    explanation: 加強比較級用副詞 **mucho**。muy 不能放在 más 前面；muchos 只能搭配複數名詞。
  - id: comparison-inequality-4
    type: choice
    prompt: Mis compañeras hablan español ___ que yo.
    translation: 我同學的西班牙文說得比我好。
    answer: mejor
    distractors: [mejores, más bueno]
    explanation: 修飾動詞 hablan 要用 bien 的比較級 **mejor**。副詞沒有複數，所以不用 mejores；bueno 是形容詞，不能修飾動詞。
  - id: comparison-inequality-5
    type: cloze
    prompt: En Burgos hace ___ frío que en Málaga.
    hint: 更、比較
    translation: 布哥斯比馬拉加冷。
    answers: [más]
    explanation: hace frío 的 frío 是名詞，比較時同樣用 **más** + 名詞 + que。más 要加重音符號。
  - id: comparison-inequality-6
    type: cloze
    prompt: En verano duermo ___ que en invierno.
    hint: mal 的比較級
    translation: 我夏天睡得比冬天差。
    answers: [peor]
    explanation: 副詞 mal 的比較級是 **peor**，前面不加 más。
  - id: comparison-inequality-7
    type: cloze
    prompt: Mis dos primas son ___ que yo.
    hint: 年紀較大，填一個單字
    translation: 我的兩個表姊妹年紀都比我大。
    answers: [mayores]
    explanation: 年紀較大用 mayor，不分陰陽性；主詞 mis dos primas 是複數，所以用 **mayores**。
  - id: comparison-inequality-8
    type: order
    translation: 你吃得比我少。
    answers:
      - Comes menos que yo.
    explanation: 比較動作的多寡時，**menos que** 放在動詞後面，比較對象 yo 放在最後。
