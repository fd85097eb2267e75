id: a1-text-45
level: A1
type: article
topic: food
titleEs: La borraja, una verdura con pelos
titleZh: 琉璃苣：長了毛的蔬菜
paragraphs:
  - - es: Es verde, es larga y tiene muchos pelos.
      zh: 它綠綠的、長長的，還長了很多毛。
    - es: Se llama borraja y en muchos mercados de España no existe, pero en Zaragoza es la reina de las verduras.
      zh: 它叫琉璃苣，在西班牙很多市場根本找不到，在薩拉戈薩卻是蔬菜中的女王。
  - - es: Patricia prepara diez kilos al día en su restaurante.
      zh: 派翠西亞的餐廳每天要煮十公斤。
    - es: «Limpiar la borraja es mucho trabajo, y después tienes las manos negras», explica.
      zh: 她說：「挑洗琉璃苣很費工，弄完兩隻手都是黑的。」
    - es: "La receta, en cambio, es muy fácil: agua, sal, dos patatas y quince minutos al fuego."
      zh: 煮法倒是非常簡單：水、鹽、兩顆馬鈴薯，煮十五分鐘。
    - es: En el plato, solo necesita un poco de aceite de oliva.
      zh: 盛盤以後，只要淋一點橄欖油就行了。
  - - es: Su hijo Gabriel estudia en Sevilla y allí no encuentra su verdura favorita.
      zh: 她的兒子加百列在塞維亞念書，在那裡買不到他最愛的這種菜。
    - es: Por eso, después de cada visita a casa, sube al tren con una bolsa muy grande.
      zh: 所以每次回家之後，他都提著好大一袋上火車。
    - es: «Mis compañeros de piso esperan jamón o chocolate», dice.
      zh: 他說：「我的室友都盼著火腿或巧克力。」
    - es: "«Abren la bolsa y preguntan: “¿Tienes un conejo?”»."
      zh: 「結果打開袋子就問：『你有養兔子喔？』」
explanation: 這篇飲食報導先像出謎語一樣描述外形，再揭曉主角是琉璃苣，接著介紹做法和一則遊子的趣事。琉璃苣是亞拉岡、納瓦拉一帶的家常蔬菜，吃的是去掉細毛的葉柄，在西班牙其他地區卻不常見。遇到不認識的食物名稱不必緊張，文章通常會自己解釋。
learningPoints:
  - 基本食材：**sal**（鹽）、**aceite de oliva**（橄欖油）、**patata**（馬鈴薯）、**verdura**（蔬菜）。
  - "**limpiar** 除了「打掃」，也指把蔬菜或魚挑洗、處理乾淨。"
  - "**en cambio** 是「相反地、倒是」，用來對照前後兩件事。"
  - "**compañero de piso** 是合租公寓的室友。"
grammarNotes:
  - grammarId: quantifiers-basic
    note: 「**mucho** trabajo」、「**muchos** pelos」：不可數的名詞用單數 mucho，可數名詞的複數用 muchos。
  - grammarId: basic-word-order
    note: 「Patricia **prepara** diez kilos」、「Mis compañeros de piso **esperan** jamón」：基本語序是主詞、動詞、受詞，動詞的單複數跟著主詞變。
questions:
  - id: a1-text-45-q1
    prompt: ¿Qué dice el texto de la borraja?
    answer: Gusta mucho en Zaragoza.
    distractors:
      - Es muy típica de Sevilla.
      - Está en todos los mercados.
    evidence: en Zaragoza es la reina de las verduras
    explanation: 「蔬菜中的女王」表示它在薩拉戈薩非常受歡迎。Gabriel 在塞維亞買不到它，西班牙很多市場也沒有賣。
  - id: a1-text-45-q2
    prompt: ¿Cómo es el plato de Patricia?
    answer: Es un plato sin carne.
    distractors:
      - Es un plato con jamón.
      - Es un plato sin aceite.
    evidence: agua, sal, dos patatas y quince minutos al fuego
    explanation: 材料只有琉璃苣、馬鈴薯、水和鹽，最後還要淋橄欖油，並沒有肉。火腿是室友期待的東西，不是這道菜的材料。
  - id: a1-text-45-q3
    prompt: ¿Qué lleva Gabriel en su bolsa?
    answer: Verdura de su ciudad.
    distractors:
      - Dulces para sus amigos.
      - Un animal pequeño.
    evidence: allí no encuentra su verdura favorita
    explanation: 他在塞維亞買不到琉璃苣，所以從家鄉帶一大袋過去。巧克力只是室友的期待；室友問起兔子，是因為那袋菜看起來像兔子的飼料。
