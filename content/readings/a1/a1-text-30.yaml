id: a1-text-30
level: A1
type: article
topic: shopping
titleEs: La tienda de los tomates feos
titleZh: 專賣醜番茄的店
paragraphs:
  - - es: En la frutería de Elvira hay tomates con nariz, zanahorias con dos piernas y pepinos con forma de plátano.
      zh: 艾薇拉的蔬果店裡，有長了鼻子的番茄、兩條腿的紅蘿蔔，還有彎得像香蕉的小黃瓜。
    - es: Son del campo de Almería, pero los supermercados no compran estas verduras porque no son bonitas.
      zh: 這些蔬菜來自阿爾梅里亞的農田，卻因為賣相不好，超市不願意進貨。
  - - es: «Son feas, pero están muy buenas», dice Elvira.
      zh: 艾薇拉說：「醜是醜，可是很好吃。」
    - es: "También son baratas: un kilo de tomates cuesta un euro, y en otras tiendas cuesta dos o tres."
      zh: 價錢也便宜：番茄一公斤一歐元，別的店要賣兩、三歐元。
    - es: Los clientes pueden pagar con tarjeta, pero necesitan llevar su bolsa de casa.
      zh: 客人可以刷卡，不過得自備袋子。
  - - es: Raquel hace la compra aquí todos los sábados con su hijo de cinco años.
      zh: 拉奎爾每個星期六都帶五歲的兒子來這裡買菜。
    - es: «Ahora le gustan mucho las verduras», explica.
      zh: 她說：「他現在好喜歡蔬菜。」
    - es: «El problema es que todas tienen nombre».
      zh: 「問題是，每一顆都有名字。」
    - es: Esta semana, por ejemplo, la familia no puede cocinar un pimiento que se llama Paco.
      zh: 像這個星期，他們家就有一顆叫帕可的甜椒不能下鍋。
explanation: 這篇報導介紹一家專賣「醜蔬果」的小店，先說商品的來歷，再說價格，最後以顧客的趣事收尾。西班牙東南部的阿爾梅里亞有大片溫室，是歐洲重要的蔬菜產地。文中多次用 pero 做對比，重點往往在 pero 的後面。
learningPoints:
  - "**frutería** 是蔬果店；許多商店名稱都以 -ería 結尾，如 **panadería**、**zapatería**。"
  - "**hacer la compra** 是採買食物和日用品；逛街購物則說 **ir de compras**。"
  - "**pagar con tarjeta** 是「刷卡」，付現是 **pagar en efectivo**。"
  - 食物 **está bueno** 表示「好吃」；**es bueno** 則是「品質好」或「有益健康」。
grammarNotes:
  - grammarId: adjective-agreement
    note: 「no son **bonitas**」、「Son **feas**」、「son **baratas**」：說的都是 verduras，所以形容詞用陰性複數；換成 tomates 就要說 feos。
  - grammarId: relative-que
    note: 「un pimiento **que** se llama Paco」：que 帶出的說明放在名詞後面，和中文「叫帕可的甜椒」順序相反。
questions:
  - id: a1-text-30-q1
    prompt: ¿Por qué no quieren los supermercados estas verduras?
    answer: Por su forma.
    distractors:
      - Por su precio.
      - Por su sabor.
    evidence: los supermercados no compran estas verduras porque no son bonitas
    explanation: 這些蔬菜奇形怪狀、不好看，超市才不進貨。它們既便宜又好吃，問題不在價格或味道。
  - id: a1-text-30-q2
    prompt: ¿Qué no hay en la tienda de Elvira?
    answer: Bolsas para los clientes.
    distractors:
      - Verduras del campo de Almería.
      - Tomates a un euro el kilo.
    evidence: necesitan llevar su bolsa de casa
    explanation: 客人得從家裡帶袋子，可見店裡不提供。阿爾梅里亞的蔬菜和一公斤一歐元的番茄，店裡都有。
  - id: a1-text-30-q3
    prompt: ¿Quién es Paco?
    answer: Una verdura.
    distractors:
      - Un vendedor.
      - Un niño pequeño.
    evidence: un pimiento que se llama Paco
    explanation: Paco 是一顆被取了名字的 pimiento（甜椒）。賣菜的是 Elvira；文中沒有說 Raquel 的兒子叫什麼。
