id: a1-text-10
level: A1
type: notice
topic: shopping
titleEs: Medio kilo de poesía, por favor
titleZh: 請給我半公斤的詩
paragraphs:
  - - es: ¡Nueva tienda en el mercado!
      zh: 市場裡有新店開張！
  - - es: La pescadería de mi padre es ahora una librería de segunda mano.
      zh: 我爸爸的魚店現在是一家二手書店。
    - es: "No hay sardinas, pero yo vendo como él: por kilos."
      zh: 店裡沒有沙丁魚，不過我的賣法和他一樣：論公斤賣。
  - - es: Un kilo de libros cuesta diez euros.
      zh: 一公斤的書賣十歐元。
    - es: Los diccionarios pesan mucho, por eso solo cuestan cinco euros el kilo.
      zh: 字典很重，所以一公斤只要五歐元。
    - es: Puede pagar en efectivo o con tarjeta.
      zh: 您可以付現，也可以刷卡。
  - - es: ¿Tiene en casa libros que no lee?
      zh: 您家裡有不看的書嗎？
    - es: Los lunes también compro, pero no quiero revistas ni libros del colegio.
      zh: 每個星期一我也收購舊書，但是不收雜誌和學校課本。
  - - es: Abro de lunes a sábado, de nueve a dos.
      zh: 營業時間是星期一到星期六，九點到兩點。
    - es: Estoy entre la frutería y la panadería.
      zh: 我的店在水果店和麵包店中間。
    - es: Y no, los libros no huelen a pescado.
      zh: 還有，放心，書沒有魚腥味。
  - - es: Ángela
      zh: 安荷拉
explanation: Ángela 把爸爸在市場裡的魚店改成二手書店，連秤重計價的方式也一起接了下來。讀開幕公告時，要找出賣什麼、多少錢、營業時間和位置；如果出現兩種價格，要看清楚各自適用於哪些商品。
learningPoints:
  - "許多店名以 -ería 結尾：**pescadería**、**frutería**、**panadería**。**librería** 是書店，圖書館則是 biblioteca。"
  - "**de segunda mano** 是「二手的」。"
  - "說單價時，單位前面加定冠詞：**cinco euros el kilo**（一公斤五歐元）。"
  - "**pagar en efectivo** 是「付現」，**pagar con tarjeta** 是「刷卡」。"
grammarNotes:
  - grammarId: noun-complements
    note: 「La pescadería **de** mi padre」「Un kilo **de** libros」：de 連接兩個名詞，可以說明是誰的，也可以說明是什麼東西的數量。
  - grammarId: coordination-basic
    note: 「no quiero revistas **ni** libros del colegio」：否定句裡並列兩樣東西時用 ni。
  - grammarId: relative-que
    note: 「libros **que** no lee」：que 引導的子句放在名詞後面，語序和中文「不看的書」相反。
questions:
  - id: a1-text-10-q1
    prompt: Un cliente quiere un diccionario de dos kilos. ¿Cuánto paga?
    answer: Diez euros.
    distractors:
      - Cinco euros.
      - Veinte euros.
    evidence: solo cuestan cinco euros el kilo
    explanation: 字典一公斤五歐元，兩公斤就是十歐元。五歐元只是一公斤的價錢；二十歐元是用一般書籍的單價算出來的。
  - id: a1-text-10-q2
    prompt: ¿Qué pueden hacer los clientes los lunes?
    answer: Vender sus novelas viejas.
    distractors:
      - Comprar libros por la noche.
      - Cambiar revistas por libros.
    evidence: Los lunes también compro
    explanation: Ángela 星期一會收購舊書，所以客人可以把舊小說賣給她。書店只開到下午兩點，而且她不收雜誌。
  - id: a1-text-10-q3
    prompt: ¿Dónde está la librería?
    answer: Al lado de dos tiendas de comida.
    distractors:
      - En la casa del padre de Ángela.
      - Entre un colegio y una pescadería.
    evidence: Estoy entre la frutería y la panadería.
    explanation: 書店在水果店和麵包店中間，兩邊都是賣吃的。它開在市場裡，不在爸爸家；魚店是它的前身，學校則只在說到課本時出現。
