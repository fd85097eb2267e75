id: adverbs-of-manner
level: A2
position: 80
category: adverbs
titleZh: 情狀副詞與 -mente 副詞
titleEs: "Adverbios de modo: bien, mal y formas en -mente"
patterns:
  - 動詞 + **bien / mal / despacio**
  - 陰性單數形容詞 + **-mente**
points:
  - 情狀副詞說明動作「做得怎麼樣」，通常放在動詞後面，沒有性數變化：Ellas cantan **bien**。常用的還有 **mal**（不好）、**despacio**（慢）、**deprisa**（快）和 **así**（這樣）。
  - 中文的「好」可以形容事物，也可以形容動作，西班牙文卻要分開：修飾名詞用形容詞 bueno、malo，修飾動詞用副詞 **bien**、**mal**。比較 Es una buena cocinera 和 Cocina **bien**。
  - 許多形容詞加上 -mente 就成為副詞。以 -o 結尾的先改成陰性（lento → **lentamente**），陰陽性同形的直接加（amable → **amablemente**）。
  - 形容詞原本有重音符號就保留，原本沒有就不加：fácil → **fácilmente**，normal → **normalmente**。
  - 兩個 -mente 副詞用 y 連接時，通常只有最後一個加 -mente，前一個保持陰性形式：Habla **lenta** y **claramente**。
table:
  columns: [形容詞, 陰性單數, 副詞]
  rows:
    - [bueno, buena, "**bien**"]
    - [malo, mala, "**mal**"]
    - [lento, lenta, "**lentamente**"]
    - [rápido, rápida, "**rápidamente**"]
    - [amable, amable, "**amablemente**"]
    - [fácil, fácil, "**fácilmente**"]
examples:
  - es: Tus hijas nadan muy **bien**.
    zh: 你的女兒們游泳游得很好。
  - es: En verano duermo **mal** porque hace mucho calor.
    zh: 夏天我睡不好，因為天氣很熱。
  - es: ¿Puede hablar más **despacio**, por favor?
    zh: 可以請您說慢一點嗎？
  - es: Los domingos desayunamos **tranquilamente** en la terraza.
    zh: 星期天我們都在露台上悠閒地吃早餐。
  - es: En metro puedes llegar **fácilmente** al centro.
    zh: 搭捷運很容易就能到市中心。
mistake:
  incorrect: Hablas español muy bueno.
  correct: Hablas español muy bien.
  explanation: 「說得很好」的「好」修飾的是動詞 hablas，要用副詞 **bien**，不用形容詞 bueno。
exercises:
  - id: adverbs-of-manner-1
    type: choice
    prompt: Mi madre conduce muy ___.
    translation: 我媽媽開車開得很好。
    answer: bien
    distractors: [buena, bueno]
    explanation: 修飾動詞 conduce 要用副詞 **bien**；buena 和 bueno 是形容詞，用來修飾名詞。
  - id: adverbs-of-manner-2
    type: choice
    prompt: Estos ordenadores funcionan ___.
    translation: 這些電腦運作得不太正常。
    answer: mal
    distractors: [malos, malo]
    explanation: 修飾動詞 funcionan 要用副詞 **mal**，主詞是複數也不變化；malos 和 malo 都是形容詞。
  - id: adverbs-of-manner-3
    type: choice
    prompt: Ahora te oigo ___.
    translation: 現在你的聲音我聽得一清二楚。
    answer: perfectamente
    distractors: [muy perfecta, bastante bueno]
    explanation: 說明「聽得怎麼樣」要用副詞 **perfectamente**；perfecta 和 bueno 是形容詞，加上 muy 或 bastante 也不能修飾動詞。
  - id: adverbs-of-manner-4
    type: choice
    prompt: Vivimos en una calle muy ___.
    translation: 我們住在一條很安靜的街上。
    answer: tranquila
    distractors: [tranquilamente, tranquilo]
    explanation: 「安靜」形容的是陰性名詞 calle，所以用形容詞 **tranquila**；副詞 tranquilamente 不能修飾名詞，tranquilo 則是陽性。
  - id: adverbs-of-manner-5
    type: cloze
    prompt: La recepcionista saluda ___ a todos los clientes.
    hint: amable 的副詞
    translation: 櫃台人員親切地向每位客人打招呼。
    answers: [amablemente]
    explanation: amable 陰陽性同形，直接加 -mente 就是 **amablemente**。
  - id: adverbs-of-manner-6
    type: cloze
    prompt: Poca gente escribe ___ mi apellido.
    hint: correcto 的副詞
    translation: 很少人能正確地寫出我的姓。
    answers: [correctamente]
    explanation: correcto 以 -o 結尾，先改成陰性 correcta，再加 -mente：**correctamente**。
  - id: adverbs-of-manner-7
    type: cloze
    prompt: Este programa guarda los documentos ___.
    hint: automático 的副詞
    translation: 這個程式會自動儲存文件。
    answers: [automáticamente]
    explanation: 先改成陰性 automática 再加 -mente，原本的重音符號要保留：**automáticamente**。
  - id: adverbs-of-manner-8
    type: order
    translation: 我沒辦法走得更快。
    answers:
      - No puedo andar más deprisa.
      - Más deprisa no puedo andar.
    explanation: 副詞 **deprisa** 通常放在它修飾的動詞 andar 後面，más 則放在副詞前面。
