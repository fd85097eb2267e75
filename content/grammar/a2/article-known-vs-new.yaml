id: article-known-vs-new
level: A2
position: 56
category: articles
titleZh: 定冠詞或不定冠詞：已知與新資訊
titleEs: "Definido o indefinido: información conocida y nueva"
patterns:
  - "**un / una** + 對方還不知道的事物"
  - "**el / la** + 雙方都知道的事物"
points:
  - 選冠詞的關鍵是「對方知不知道我指哪一個」。第一次介紹用不定冠詞，再提到同一個就改用定冠詞：Tengo **un** perro y **un** gato. **El** perro se llama Trueno。
  - 獨一無二的，或從情境就知道是哪一個的，第一次提到也用定冠詞：**el** sol（太陽）、¿Puedes cerrar **la** puerta?（可以把門關上嗎？）中文這時通常什麼都不加，西班牙文卻不能省略冠詞。
  - de 或 que 帶出的修飾語把範圍縮小到只剩一個時，用定冠詞：**la** madre de Ana（安娜的媽媽）。只是好幾個當中的一個，仍用不定冠詞：**una** amiga de Ana（安娜的一個朋友）。
  - hay 引進新的事物，常配不定冠詞；estar 說明已知事物的位置，常配定冠詞。這很像中文「那裡有一家銀行」和「銀行在那裡」的差別：Allí hay **un** banco、**El** banco está allí。
table:
  columns: [情況, 冠詞, 例子]
  rows:
    - [第一次介紹, 不定冠詞, "Tengo **un** piso."]
    - [其中一個, 不定冠詞, "**una** calle de Madrid"]
    - [再次提到, 定冠詞, "**El** piso es grande."]
    - [情境中很明確, 定冠詞, "**La** cuenta, por favor."]
    - [獨一無二, 定冠詞, "**el** centro de Madrid"]
examples:
  - es: En mi calle hay **un** bar y **una** panadería. **El** bar abre a las siete.
    zh: 我家那條街上有一間酒吧和一家麵包店。酒吧七點開門。
  - es: ¿Tienes **un** bolígrafo? Quiero escribir **una** postal.
    zh: 你有原子筆嗎？我想寫一張明信片。
  - es: ¿Puedes apagar **la** luz, por favor?
    zh: 可以請你把燈關掉嗎？
  - es: Esta es Nuria, **una** compañera de trabajo.
    zh: 這位是努麗亞，我的一個同事。
  - es: "**Las** llaves de tu coche están en **la** cocina."
    zh: 你的車鑰匙在廚房。
  - es: —Busco **una** chaqueta. —¿Le gusta **la** chaqueta azul que tenemos aquí?
    zh: 「我想找一件外套。」「您喜歡我們這邊這件藍色外套嗎？」
mistake:
  incorrect: En mi barrio hay el parque muy bonito.
  correct: En mi barrio hay un parque muy bonito.
  explanation: 自己心裡知道是哪一座公園還不夠，要對方也知道才能用定冠詞。這裡是用 hay 第一次向對方介紹，所以說 **un** parque。
exercises:
  - id: article-known-vs-new-1
    type: choice
    prompt: Perdone, ¿hay ___ farmacia por aquí?
    translation: 請問這附近有藥局嗎？
    answer: una
    distractors: [la, las]
    explanation: 問的是有沒有藥局，哪一家都可以，所以用 **una**；la 和 las 指已知的事物，不能用在這個 hay 問句裡，而且 las 是複數。
  - id: article-known-vs-new-2
    type: choice
    prompt: Lisboa es ___ capital de Portugal.
    translation: 里斯本是葡萄牙的首都。
    answer: la
    distractors: [una, el]
    explanation: 葡萄牙的首都只有一個，所以用定冠詞 **la**；una 暗示還有別的首都，而 capital 當「首都」時是陰性，不能配 el。
  - id: article-known-vs-new-3
    type: choice
    prompt: En la mesa hay un libro y dos revistas; ___ libro es de Jorge.
    translation: 桌上有一本書和兩本雜誌；書是霍爾赫的。
    answer: el
    distractors: [un, uno]
    explanation: 這本書前面已經提過，再提到時用 **el**；un 會讓人以為是另一本書，uno 則不能放在名詞前面。
  - id: article-known-vs-new-4
    type: choice
    prompt: 你想表達「馬力歐是蘿拉好幾個表哥當中的一個」。哪一句最貼切？
    answer: Mario es un primo de Laura.
    distractors: [Mario es el primo de Laura., Mario es uno primo de Laura.]
    explanation: 好幾個當中的一個用 **un** primo；el primo 指唯一的或雙方已經談過的那一位，uno 在陽性名詞前面必須改成 un。
  - id: article-known-vs-new-5
    type: cloze
    prompt: "Tengo ___ idea: ¿por qué no vamos al cine?"
    hint: 定冠詞或不定冠詞
    translation: 我有個主意：我們去看電影怎麼樣？
    answers: [una]
    explanation: 對方還不知道是什麼主意，這是新資訊；idea 是陰性單數，所以用 **una**。
  - id: article-known-vs-new-6
    type: cloze
    prompt: Vivo en el último piso y hoy ___ ascensor no funciona.
    hint: 定冠詞或不定冠詞
    translation: 我住頂樓，今天電梯偏偏故障了。
    answers: [el]
    explanation: 雖然是第一次提到，對方從情境就知道是那棟大樓的電梯，所以用 **el**。
  - id: article-known-vs-new-7
    type: cloze
    prompt: Tengo unas botas y unos zapatos nuevos; ___ zapatos son negros.
    hint: 定冠詞或不定冠詞
    translation: 我有一雙靴子和一雙新鞋；鞋子是黑色的。
    answers: [los]
    explanation: 第一次提到時說 unos zapatos，再提到同一雙就改用定冠詞 **los**。
  - id: article-known-vs-new-8
    type: order
    translation: 那家飯店有一間餐廳。
    answers:
      - El hotel tiene un restaurante.
      - Tiene un restaurante el hotel.
    explanation: 飯店是雙方都知道的，用 **el**；餐廳是新資訊，用 **un**。兩個冠詞不能對調。
