id: adjective-position-meaning
level: B2
position: 215
category: adjectives
titleZh: 形容詞位置與語意差異
titleEs: Posición del adjetivo y cambio de significado
patterns:
  - 名詞 + **形容詞（區別、分類）**
  - "**形容詞（評價、描寫）** + 名詞"
points:
  - 中文的形容詞固定放在名詞前面，西班牙文的位置卻會影響意思。放在後面通常用來區別：las playas **bonitas** de la isla 是島上的海灘當中漂亮的那些；放在前面則是描寫或評價：las **bonitas** playas de la isla 是說島上的海灘都很美。
  - 表示國籍、類別或領域的形容詞放在名詞後面：la cocina **japonesa**、la energía **solar**。和評價性的形容詞一起出現時，常常一前一後：un **excelente** vino **español**。
  - 有些常用形容詞換了位置就換了意思：在後面多半是字面上的意思，在前面則是引申義。un amigo **viejo** 是年紀大的朋友，un **viejo** amigo 是認識多年的老朋友。
  - "**nuevo** 在前面偏向「新換的、又一個」，在後面偏向「全新的」：mi **nuevo** coche 可能是剛買的二手車，un coche **nuevo** 通常是沒人開過的新車。"
table:
  columns: [形容詞, 在名詞前, 在名詞後]
  rows:
    - ["**gran / grande**", 偉大的、很棒的, 體積大的]
    - ["**viejo**", 相識多年的, 年老的、舊的]
    - ["**pobre**", 可憐的, 貧窮的]
    - ["**antiguo**", 從前的、前任的, 古老的]
    - ["**único**", 唯一的, 獨一無二的]
    - ["**cierto**", 某個、某種程度的, 確實的]
    - ["**simple**", 只不過是, 簡單的]
    - ["**solo**", 僅僅一個, 單獨的]
examples:
  - es: No es una ciudad **grande**, pero es una **gran** ciudad para vivir.
    zh: 這座城市不大，卻是個非常適合居住的好地方。
  - es: Ayer me encontré con mi **antiguo** jefe en una tienda de muebles **antiguos**.
    zh: 昨天我在一家古董家具店遇到以前的老闆。
  - es: El **pobre** niño se ha perdido y no para de llorar.
    zh: 那個可憐的孩子走失了，哭個不停。
  - es: Creció en un barrio **pobre** de las afueras.
    zh: 他在市郊一個貧窮的社區長大。
  - es: Fue un viaje **único**; el **único** problema fue el calor.
    zh: 那是一趟獨一無二的旅行，唯一的問題就是太熱。
  - es: No te preocupes, es un **simple** resfriado.
    zh: 別擔心，只不過是感冒而已。
mistake:
  incorrect: No hay más copias; esta es la llave única que tengo.
  correct: No hay más copias; esta es la única llave que tengo.
  explanation: 不要以為形容詞一律放後面。表示「唯一的」時，único 要放在名詞前面：la **única** llave；放在後面通常是「獨特的」，hijo único（獨生子）等固定說法除外。
exercises:
  - id: adjective-position-meaning-1
    type: choice
    prompt: 朋友介紹說 Ramón es un viejo amigo de la familia。從這句話可以確定什麼？
    answer: 拉蒙和這家人認識很久
    distractors: [拉蒙的年紀已經很大了, 拉蒙和這家人不再來往]
    explanation: "**viejo** 放在 amigo 前面是指交情久，放在後面才是年紀大；它也沒有「已經不是朋友」的意思。"
  - id: adjective-position-meaning-2
    type: choice
    prompt: Tiene muchísimo dinero, pero nadie quiere a ese ___.
    translation: 他非常有錢，卻沒有人愛那個可憐的男人。
    answer: pobre hombre
    distractors: [hombre pobre, hombre de pobre]
    explanation: 「可憐的」要放在名詞前面：**pobre** hombre。hombre pobre 是「窮人」，和前半句矛盾；形容詞前面也不能因為中文有「的」就加 de。
  - id: adjective-position-meaning-3
    type: choice
    prompt: 導覽手冊寫著 La biblioteca ocupa el antiguo mercado。antiguo 在這裡告訴我們什麼？
    answer: 這棟建築以前是市場
    distractors: [這座市場專門賣古董, 這座老市場仍在營業]
    explanation: "**antiguo** 放在名詞前面常指「從前的」：這裡以前是市場，現在是圖書館，所以已經不再營業。古董市場要說 mercado de antigüedades。"
  - id: adjective-position-meaning-4
    type: choice
    prompt: El país atraviesa una ___.
    translation: 這個國家正經歷一場嚴重的經濟危機。
    answer: grave crisis económica
    distractors: [grave económica crisis, económica crisis grave]
    explanation: "**económica** 表示危機的類別，只能放在 crisis 後面，不能照中文的語序移到前面；表示評價的 **grave** 才可以放在名詞前。"
  - id: adjective-position-meaning-5
    type: cloze
    prompt: Solo tiene ochenta páginas, pero es una ___.
    hint: novela 和 grande，自行調整順序與形式
    translation: 它只有八十頁，卻是一部偉大的小說。
    answers: [gran novela]
    explanation: 表示「偉大的」要放在名詞前面，而 grande 在單數名詞前縮短成 gran：**gran novela**。
  - id: adjective-position-meaning-6
    type: cloze
    prompt: Para mí, un ___, sin nada de leche.
    hint: solo 和 café，自行決定順序
    translation: 我要一杯黑咖啡，完全不加牛奶。
    answers: [café solo]
    explanation: 不加牛奶的咖啡是 **café solo**；un solo café 的意思是「僅僅一杯咖啡」。
  - id: adjective-position-meaning-7
    type: cloze
    prompt: Prefiero no hablar de ___ delante de los niños.
    hint: cosas 和 cierto，自行調整順序與形式
    translation: 有某些事情，我不想在孩子面前談。
    answers: [ciertas cosas]
    explanation: cierto 表示「某些」時放在名詞前面，並且性數一致：**ciertas cosas**。cosas ciertas 是「確實無誤的事」。
  - id: adjective-position-meaning-8
    type: order
    translation: 你是我唯一的朋友。
    answers:
      - Eres mi único amigo.
    explanation: 表示「唯一的」時，**único** 放在所有格 mi 和名詞 amigo 之間。
