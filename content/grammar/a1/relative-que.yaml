id: relative-que
level: A1
position: 48
category: relative-clauses
titleZh: 關係代名詞 que
titleEs: El relativo que
patterns:
  - 名詞 + **que** + 修飾它的子句
points:
  - 要用一個句子來修飾名詞，就用 **que** 連接。語序和中文相反：中文說「住在這裡的女生」，西班牙文先說名詞，再補上說明：la chica **que** vive aquí。
  - que 可以指人，也可以指事物；它不分陰陽性與單複數，也沒有重音符號：el chico **que** canta、las tiendas **que** abren hoy。
  - que 前面被修飾的名詞叫做先行詞。先行詞是子句的主詞時，動詞跟著它變化：los niños que **leen**（看書的孩子們）；是受詞時，動詞跟著做動作的人變化：los libros que **leo**（我看的書）。
  - que 不能省略。子句另有主詞時，那個主詞常放在動詞後面：la música **que** escucha mi padre（我爸爸聽的音樂）。
  - 中文的「的」不一定是 de。用名詞來修飾時用 **de**：el tren **de** Sevilla；用有變化後的動詞的子句來修飾時用 **que**：el tren **que** va a Sevilla。
table:
  columns: [中文, 先行詞, 關係子句]
  rows:
    - [會說中文的朋友, un amigo, "**que** habla chino"]
    - [在跳舞的女孩們, las chicas, "**que** bailan"]
    - [我買的麵包, el pan, "**que** compro"]
    - [我喜歡的照片, las fotos, "**que** me gustan"]
examples:
  - es: Tengo una amiga **que** vive en Málaga.
    zh: 我有一個住在馬拉加的朋友。
  - es: ¿Es este el autobús **que** va al centro?
    zh: 這是開往市中心的公車嗎？
  - es: El señor **que** está en la puerta es mi profesor.
    zh: 在門口的那位先生是我的老師。
  - es: Los zapatos **que** quiero comprar son muy caros.
    zh: 我想買的那雙鞋很貴。
  - es: Me gusta mucho la paella **que** prepara tu madre.
    zh: 我很喜歡你媽媽做的西班牙燉飯。
  - es: En este texto hay palabras **que** no comprendo.
    zh: 這篇文章裡有我看不懂的字。
mistake:
  incorrect: Tengo un hermano trabaja en Taipéi.
  correct: Tengo un hermano que trabaja en Taipéi.
  explanation: 中文「我有一個哥哥在台北工作」可以一路說下去，西班牙文卻必須用 **que** 把名詞和修飾它的子句連起來。
exercises:
  - id: relative-que-1
    type: choice
    prompt: Tengo un vecino ___ toca el piano.
    translation: 我有一個會彈鋼琴的鄰居。
    answer: que
    distractors: [de, qué]
    explanation: toca el piano 是修飾 vecino 的子句，用 **que** 連接；de 不能直接接變化後的動詞，qué 是疑問詞。
  - id: relative-que-2
    type: choice
    prompt: Las chicas que ___ en esta tienda son muy simpáticas.
    translation: 在這家店工作的女生們都很親切。
    answer: trabajan
    distractors: [trabaja, trabajar]
    explanation: 先行詞 las chicas 是子句的主詞，所以用複數的 **trabajan**；trabaja 是單數，trabajar 沒有變化。
  - id: relative-que-3
    type: choice
    prompt: 「我需要的那本字典」的西班牙文怎麼說？
    answer: el diccionario que necesito
    distractors: [necesito que el diccionario, el diccionario de necesito]
    explanation: 先說名詞，再接 **que** necesito。不能照中文的語序把 necesito 放在前面，也不能把這個「的」翻成 de。
  - id: relative-que-4
    type: choice
    prompt: Las naranjas que ___ son de Valencia.
    translation: 我買的柳橙是瓦倫西亞產的。
    answer: compro
    distractors: [compran, compra]
    explanation: 柳橙是受詞，買的人是「我」，所以用 **compro**；compran 是「他們買」，compra 是「他買」。
  - id: relative-que-5
    type: cloze
    prompt: El móvil ___ está en la mesa es de Sara.
    hint: 關係代名詞
    translation: 桌上的那支手機是莎拉的。
    answers: [que]
    explanation: está en la mesa 說明是哪一支手機，用 **que** 接在 el móvil 後面。
  - id: relative-que-6
    type: cloze
    prompt: En mi clase hay dos estudiantes que ___ alemán.
    hint: hablar，現在式
    translation: 我們班上有兩個會說德文的學生。
    answers: [hablan]
    explanation: que 代表 dos estudiantes，是子句的主詞，所以動詞用複數 **hablan**。
  - id: relative-que-7
    type: cloze
    prompt: Estas son las canciones que me ___.
    hint: gustar，現在式
    translation: 這些就是我喜歡的歌。
    answers: [gustan]
    explanation: gustar 跟著被喜歡的事物變化；que 代表複數的 las canciones，所以用 **gustan**。
  - id: relative-que-8
    type: order
    translation: 我們有一隻很會吃的貓。
    answers:
      - Tenemos un gato que come mucho.
    explanation: 先說名詞 un gato，再用 **que** 接上修飾它的子句 come mucho。
