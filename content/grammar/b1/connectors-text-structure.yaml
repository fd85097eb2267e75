id: connectors-text-structure
level: B1
position: 138
category: connectors
titleZh: 組織文章的連接語
titleEs: "Ordenar y añadir ideas: en primer lugar, además, en resumen"
patterns:
  - "**En primer lugar,** + 第一個論點"
  - "**Además,** + 補充的論點"
  - "**En resumen,** + 總結"
points:
  - 寫作或口頭報告時，用 **en primer lugar**、**en segundo lugar**、**por último** 排列論點，相當於「首先、其次、最後」。這些固定說法不加冠詞，放在句首時後面要加逗號：**En primer lugar**, es barato。
  - 補充同方向的論點用 **además**（此外）：Es barato. **Además**, es cómodo。接名詞或原形動詞時要加 de：**Además de** ser barato, es cómodo。
  - 從兩個角度談同一件事，用成對的 **por un lado** 和 **por otro (lado)**，或 **por una parte** 和 **por otra (parte)**：**Por un lado**, quiero ir; **por otro**, estoy cansado。舉例則用 **por ejemplo**。
  - 歸納前文用 **en resumen**（總之），下結論用 **en conclusión**：**En resumen**, vale la pena。
  - 中文的「最後」有兩種意思：列舉的最後一項是 **por último** 或 **para terminar**；事情的結局才是 al final，例如 Al final no fuimos（結果我們沒去）。
table:
  columns: [功能, 連接語, 中文]
  rows:
    - [開頭, "**en primer lugar**", 首先]
    - [接續, "**en segundo lugar**", 其次]
    - [補充, "**además**", 此外]
    - [換個角度, "**por otro lado**", 另一方面]
    - [舉例, "**por ejemplo**", 例如]
    - [最後一項, "**por último**", 最後]
    - [總結, "**en resumen**", 總之]
examples:
  - es: Ir en bicicleta tiene muchas ventajas. **En primer lugar**, es bueno para la salud.
    zh: 騎腳踏車有很多好處。首先，它有益健康。
  - es: El piso tiene mucha luz. **Además**, está a cinco minutos del metro.
    zh: 這間公寓採光很好，而且離捷運站只要五分鐘。
  - es: "**Por un lado**, me apetece vivir sola; **por otro**, no quiero gastar tanto."
    zh: 我一方面想自己住，另一方面又不想花那麼多錢。
  - es: "**Por último**, quiero dar las gracias a todos mis compañeros."
    zh: 最後，我要感謝所有的同事。
  - es: La comida estaba fría y el servicio fue lento. **En resumen**, no recomiendo este restaurante.
    zh: 菜是冷的，服務又慢。總之，我不推薦這家餐廳。
mistake:
  incorrect: En el primer lugar, quiero hablar de mi ciudad.
  correct: En primer lugar, quiero hablar de mi ciudad.
  explanation: 序數前面通常有定冠詞，但表示「首先」的 **en primer lugar** 是固定說法，不加冠詞；en el primer lugar 會變成「在第一個地方」。
exercises:
  - id: connectors-text-structure-1
    type: choice
    prompt: Les escribo por dos motivos. ___, mi pedido todavía no ha llegado.
    translation: 我寫這封信有兩個原因。首先，我訂的商品還沒送到。
    answer: En primer lugar
    distractors: [En conclusión, Por otra parte]
    explanation: 提出第一個原因用 **en primer lugar**；en conclusión 用來下結論，por otra parte 要在說過一點之後才能用。
  - id: connectors-text-structure-2
    type: choice
    prompt: El curso es muy práctico. ___, los profesores tienen mucha experiencia.
    translation: 這門課很實用。此外，老師們的經驗也很豐富。
    answer: Además
    distractors: [Además de, Al final]
    explanation: 再補充一個優點用 **además**；además de 後面要直接接名詞或原形動詞，al final 說的是事情的結局。
  - id: connectors-text-structure-3
    type: choice
    prompt: Por una parte, el sueldo es bueno; por ___, el horario es muy duro.
    translation: 一方面薪水不錯，另一方面上班時間卻很累人。
    answer: otra
    distractors: [otro, una otra]
    explanation: 這裡省略了陰性名詞 parte，所以是 por **otra**；por otro 要和 por un lado 搭配，otra 前面也不能加不定冠詞。
  - id: connectors-text-structure-4
    type: choice
    prompt: 你已經寫完三個理由，想用一句話歸納前面的內容，這句話該用哪個連接語開頭？
    answer: En resumen
    distractors: [En tercer lugar, Por ejemplo]
    explanation: 歸納已經說過的內容用 **en resumen**；en tercer lugar 是帶出第三個理由時用的，por ejemplo 則用來舉例。
  - id: connectors-text-structure-5
    type: cloze
    prompt: En ___ lugar, voy a presentarme; después, les hablaré de mi proyecto.
    hint: primero
    translation: 首先我要自我介紹，接著再向各位說明我的計畫。
    answers: [primer]
    explanation: primero 在陽性單數名詞 lugar 前面要去掉 -o，所以是 en **primer** lugar。
  - id: connectors-text-structure-6
    type: cloze
    prompt: Ya hemos visto el precio y el horario. ___ último, vamos a hablar del alojamiento.
    hint: 介系詞
    translation: 價格和時間都看過了。最後，我們來談談住宿。
    answers: [Por]
    explanation: 帶出最後一項用 **por último**；如果用介系詞 en，就要說成 en último lugar。
  - id: connectors-text-structure-7
    type: cloze
    prompt: Además ___ aprender el idioma, en Salamanca hice muchos amigos.
    hint: 介系詞
    translation: 我在薩拉曼卡除了學語言，還交了很多朋友。
    answers: [de]
    explanation: 後面接原形動詞 aprender，要說 **además de**，意思是「除了……還……」。
  - id: connectors-text-structure-8
    type: order
    translation: 總之，那次非常成功。（連接語放在句首）
    answers:
      - En resumen, fue un éxito.
    explanation: "**en resumen** 放在句首，用逗號隔開，後面接歸納前文的一句話。"
