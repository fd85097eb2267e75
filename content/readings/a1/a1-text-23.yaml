id: a1-text-23
level: A1
type: other
topic: body
titleEs: Cómo medir un mueble con el cuerpo
titleZh: 如何用身體量家具
paragraphs:
  - - es: ¿Quieres medir un mueble y no tienes un metro?
      zh: 想量家具，手邊卻沒有捲尺嗎？
    - es: Emilio, carpintero en Palencia, solo necesita su cuerpo.
      zh: 帕倫西亞的木匠艾米里歐只靠自己的身體就夠了。
  - - es: Para las cosas pequeñas, usas los dedos.
      zh: 量小東西，就用手指。
    - es: Un dedo tiene unos dos centímetros de ancho.
      zh: 一根手指大約兩公分寬。
  - - es: Para una mesa, abres bien la mano.
      zh: 量桌子，就把手掌完全張開。
    - es: Del primer dedo al último hay un palmo, unos veinte centímetros.
      zh: 從第一根手指到最後一根的距離是「一掌」，大約二十公分。
  - - es: Para un sofá, abres los brazos.
      zh: 量沙發，就張開雙臂。
    - es: ¿Mides un metro setenta de la cabeza a los pies?
      zh: 你從頭到腳是一百七十公分嗎？
    - es: Entonces, de una mano a la otra también hay un metro setenta, más o menos.
      zh: 那麼從一隻手到另一隻手，差不多也是一百七十公分。
  - - es: "¡Atención: cada cuerpo es diferente!"
      zh: 注意：每個人的身體都不一樣！
    - es: Santiago, el hijo de Emilio, es muy alto y juega al baloncesto.
      zh: 艾米里歐的兒子聖地牙哥個子很高，平常打籃球。
    - es: Para el padre, la mesa de la cocina mide seis palmos; para el hijo, solo cinco.
      zh: 同一張廚房的桌子，爸爸量起來是六掌，兒子量起來卻只有五掌。
explanation: 這篇生活小技巧教人用手指、手掌和雙臂估計長度，由小到大一段講一種方法。手掌張開時拇指到小指的距離，西班牙文叫做 palmo，是傳統的長度單位，至今口語裡仍然常用。文中用 tú 的現在式說明做法，語氣就像當面示範。
learningPoints:
  - 身體部位：**dedo**（手指）、**mano**（手）、**brazo**（手臂）、**cabeza**（頭）、**pie**（腳）。
  - "**medir** 既是「測量」，也是「長度或身高是多少」：**Mido un metro setenta**（我身高一百七十公分）。"
  - "**metro** 除了「公尺」和「捷運」，也可以指量長度用的「捲尺」。"
  - "**más o menos** 是「差不多、大約」。"
grammarNotes:
  - grammarId: definite-article
    note: 「usas **los** dedos」、「abres **los** brazos」：說到自己的身體部位時，通常用定冠詞，不必說 tus。
  - grammarId: noun-gender-exceptions
    note: 「de **una mano** a **la otra**」：mano 以 -o 結尾，卻是陰性名詞。
  - grammarId: ordinal-numbers
    note: 「Del **primer** dedo al último」：primero 放在陽性單數名詞前要去掉 -o。
questions:
  - id: a1-text-23-q1
    prompt: ¿Para quién es este texto?
    answer: Para personas sin un metro en casa.
    distractors:
      - Para personas con dolor de manos.
      - Para personas que quieren hacer deporte.
    evidence: ¿Quieres medir un mueble y no tienes un metro?
    explanation: 第一句就點出對象：想量家具卻沒有捲尺的人。張開手掌和雙臂是為了量長度，不是治手痛，也不是做運動。
  - id: a1-text-23-q2
    prompt: Según el texto, ¿qué usas para medir un mueble grande, como un sofá?
    answer: Los dos brazos.
    distractors:
      - Las dos piernas.
      - Los dos pies.
    evidence: Para un sofá, abres los brazos.
    explanation: 量沙發要張開雙臂。文中沒有提到腿；pies 只出現在「從頭到腳」這個說身高的句子裡。
  - id: a1-text-23-q3
    prompt: ¿Cómo son las manos de Santiago?
    answer: Son muy grandes.
    distractors:
      - Son muy pequeñas.
      - Son como las de Emilio.
    evidence: la mesa de la cocina mide seis palmos; para el hijo, solo cinco
    explanation: 同一張桌子，爸爸要量六次，Santiago 只要五次，可見他的手很大。如果手很小，次數會更多；如果和爸爸一樣大，次數就會相同。
