id: comparison-de-lo-que
level: B2
position: 218
category: comparison
titleZh: 與預期或標準比較：de lo que、superior a
titleEs: Más/menos... de lo que; superior e inferior a
patterns:
  - más / menos + 形容詞或副詞 + **de lo que** + 動詞
  - más / menos + 名詞 + **del / de la que** + 動詞
  - "**superior / inferior a** + 比較的標準"
points:
  - 中文都用「比」，西班牙文卻要看比較的對象。和另一個人或物比，用 que：Es más caro que el mío；和想像、預期或看起來的「程度」比，用 **de lo que** + 動詞：Es más caro **de lo que** pensaba（比我原本想的貴）。
  - 比較形容詞、副詞或動作的程度時，lo 固定不變：Trabaja más **de lo que** debería。比較名詞的數量時，冠詞要配合該名詞，用 **del que**、**de la que**、**de los que**、**de las que**：Tiene más libros **de los que** puede leer（他的書多到讀不完）。
  - "**de lo** 後面也可以直接接形容詞或過去分詞，不加 que：más **de lo normal**（比平常多）、menos **de lo necesario**（比需要的少）、antes **de lo previsto**（比預定的早）。"
  - "**superior**（高於、優於）和 **inferior**（低於、不如）本身就有比較的意思，前面不加 más，後面用 **a** 而不用 que：precios **inferiores a** la media（低於平均的價格）。要加強語氣，就說 **muy superior a**。"
table:
  columns: [比較的內容, 連接方式, 例子]
  rows:
    - [程度, "**de lo que**", más lejos de lo que creía]
    - [陽性單數名詞, "**del que**", más pan del que comemos]
    - [陰性單數名詞, "**de la que**", más ropa de la que uso]
    - [陽性複數名詞, "**de los que**", más platos de los que pedí]
    - [陰性複數名詞, "**de las que**", más cajas de las que caben]
examples:
  - es: El examen ha sido más fácil **de lo que** esperaba.
    zh: 這次考試比我預期的簡單。
  - es: Hablas español mucho mejor **de lo que** crees.
    zh: 你的西班牙文說得比你自己以為的好多了。
  - es: Siempre compramos más comida **de la que** necesitamos.
    zh: 我們買的食物總是比需要的多。
  - es: Las obras han durado más **de lo previsto**.
    zh: 工程拖得比預定的還久。
  - es: Este mes las temperaturas han sido **superiores a** las habituales.
    zh: 這個月的氣溫比往常高。
  - es: Mi sueldo actual es muy **inferior al** que tenía antes.
    zh: 我現在的薪水遠低於以前。
mistake:
  incorrect: El piso es más pequeño que pensaba.
  correct: El piso es más pequeño de lo que pensaba.
  explanation: 「比我想的」不能直譯成 que pensaba。比較的標準是心裡預期的程度，要說 **de lo que** pensaba。
exercises:
  - id: comparison-de-lo-que-1
    type: choice
    prompt: Este juego es más complicado ___ parece.
    translation: 這個遊戲比看起來複雜。
    answer: de lo que
    distractors: [de la que, a lo que]
    explanation: 比較的是形容詞 complicado 的程度，用中性的 **de lo que**。de la que 要對應陰性名詞；más 不用 a 引出比較的標準。
  - id: comparison-de-lo-que-2
    type: choice
    prompt: La calidad de este aceite es superior ___ la de los demás.
    translation: 這款油的品質優於其他幾款。
    answer: a
    distractors: [que, de]
    explanation: superior 固定用 **a** 引出比較的對象，不像 más 那樣搭配 que 或 de。
  - id: comparison-de-lo-que-3
    type: choice
    prompt: Hoy me he levantado más tarde ___ habitual.
    translation: 我今天比平常晚起床。
    answer: de lo
    distractors: [de lo que, del que]
    explanation: 後面只有形容詞 habitual，所以用 **de lo**；de lo que 和 del que 後面都必須有變化後的動詞。
  - id: comparison-de-lo-que-4
    type: choice
    prompt: Habéis traído más sillas ___ caben en el salón.
    translation: 你們搬來的椅子多到客廳都放不下。
    answer: de las que
    distractors: [de los que, de la que]
    explanation: 比較的是 sillas 的數量，冠詞要用陰性複數：**de las que**。de los que 的陰陽性不對，de la que 的單複數不對。
  - id: comparison-de-lo-que-5
    type: cloze
    prompt: La estación está más lejos ___ lo que nos dijeron.
    hint: 介系詞
    translation: 車站比他們告訴我們的還要遠。
    answers: [de]
    explanation: 比較的標準是「他們所說的遠近程度」，而不是另一個地點，所以用 **de** lo que。
  - id: comparison-de-lo-que-6
    type: cloze
    prompt: Las ventas de este año han sido ___ las del año pasado.
    hint: inferior，連同介系詞
    translation: 今年的銷售量低於去年。
    answers: [inferiores a]
    explanation: inferior 不分陰陽性，但要配合 las ventas 改成複數，後面接 a：**inferiores a**。
  - id: comparison-de-lo-que-7
    type: cloze
    prompt: Mi hermano gasta más dinero ___ que gana.
    hint: de + 與名詞一致的冠詞
    translation: 我弟弟花的錢比賺的還多。
    answers: [del]
    explanation: 比較的是 dinero 的數量，冠詞用陽性單數的 el，再和 de 縮合成 **del**。
  - id: comparison-de-lo-que-8
    type: order
    translation: 你比你想像的更堅強。
    answers:
      - Eres más fuerte de lo que imaginas.
    explanation: 先說 más + 形容詞，再用 **de lo que** + 動詞引出比較的標準，順序和中文相反。
