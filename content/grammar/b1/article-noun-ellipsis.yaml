id: article-noun-ellipsis
level: B1
position: 159
category: articles
titleZh: 省略名詞：冠詞 + 形容詞、de 或 que
titleEs: "Artículo sin sustantivo: el rojo, la de Ana, los que quiero"
patterns:
  - "**el / la / los / las** + 形容詞"
  - "**el / la / los / las** + de + 名詞／副詞"
  - "**el / la / los / las** + que + 子句"
points:
  - 雙方都知道在說什麼時，名詞就不必重複。中文省略名詞後留下「的」（紅色的），西班牙文留下的則是定冠詞：el coche rojo 變成 **el rojo**。
  - 冠詞和形容詞的性、數都跟著被省略的名詞，與擁有者無關：las gafas de Pedro 變成 **las de** Pedro。
  - 用擁有者、材質、位置或時間來區別時，冠詞後面接 de：**la de** madera、**el de** ayer；用子句來說明時則接 que：**los que** compré。指認「戴眼鏡的那個人」也用 de：**el de** las gafas，不能說 ~~el con gafas~~。
  - 比較兩個人的東西時，冠詞不能漏掉：Mi piso es más pequeño que **el de** Ana。
  - 省略陽性單數名詞時用 **el**，不用 lo。如果指的不是特定的某一個，就改用 uno、una、unos、unas：Este bolso es caro; busco **uno** más barato。
table:
  columns: [省略的名詞, 接形容詞, 接 de, 接 que]
  rows:
    - [abrigo, "**el** rojo", "**el de** Ana", "**el que** quiero"]
    - [falda, "**la** roja", "**la de** Ana", "**la que** quiero"]
    - [zapatos, "**los** rojos", "**los de** Ana", "**los que** quiero"]
    - [botas, "**las** rojas", "**las de** Ana", "**las que** quiero"]
examples:
  - es: Las dos camisas son bonitas, pero me llevo **la blanca**.
    zh: 兩件襯衫都很好看，不過我要買白色的。
  - es: Si perdemos el tren de las ocho, cogeremos **el de** las nueve.
    zh: 如果錯過八點的火車，我們就搭九點的。
  - es: Estos zapatos no son **los que** pedí.
    zh: 這雙鞋不是我訂的那雙。
  - es: ¿Ves a esas chicas? **La del** pelo corto es mi prima.
    zh: 你看到那幾個女生了嗎？短頭髮的那個是我表妹。
  - es: El clima de Madrid es más seco que **el de** Taipéi.
    zh: 馬德里的氣候比台北乾燥。
  - es: Guarda las toallas limpias y lava **las que** están en el suelo.
    zh: 把乾淨的毛巾收起來，地上的那些拿去洗。
mistake:
  incorrect: Mi móvil es más nuevo que de mi hermana.
  correct: Mi móvil es más nuevo que el de mi hermana.
  explanation: 中文說「比我姊姊的新」，只要一個「的」就夠了；西班牙文只有 de 還不夠，必須用冠詞代表被省略的 móvil：**el de** mi hermana。
exercises:
  - id: article-noun-ellipsis-1
    type: choice
    prompt: ¿Te pones el jersey gris o ___ verde?
    translation: 你要穿灰色的毛衣，還是綠色的那件？
    answer: el
    distractors: [lo, la]
    explanation: 省略的是陽性單數的 jersey，所以用 **el**；lo 不能當這個名詞的冠詞，la 則是陰性。
  - id: article-noun-ellipsis-2
    type: choice
    prompt: Mis llaves están aquí, pero no encuentro ___ de Carlos.
    translation: 我的鑰匙在這裡，可是我找不到卡洛斯的。
    answer: las
    distractors: [los, el]
    explanation: 冠詞跟著被省略的 llaves，用陰性複數的 **las**；擁有者是男性並不影響冠詞，所以不用 el 或 los。
  - id: article-noun-ellipsis-3
    type: choice
    prompt: Esta película es mejor que ___ vimos el domingo.
    translation: 這部電影比我們星期日看的那部好。
    answer: la que
    distractors: [la de, el que]
    explanation: 省略的是陰性的 película，後面又是子句，所以用 **la que**；la de 不能接變化過的動詞，el que 則是陽性。
  - id: article-noun-ellipsis-4
    type: choice
    prompt: De esos dos señores, mi jefe es ___ la corbata azul.
    translation: 那兩位先生當中，打藍色領帶的是我老闆。
    answer: el de
    distractors: [el con, el que]
    explanation: 用穿著指認某個人，要說 **el de**；省略名詞後，定冠詞不能直接接 con，el que 後面則還需要 lleva 之類的動詞。
  - id: article-noun-ellipsis-5
    type: cloze
    prompt: Los vasos grandes son para el agua y ___ pequeños, para el vino.
    hint: 定冠詞
    translation: 大杯子用來裝水，小的用來裝葡萄酒。
    answers: [los]
    explanation: 省略的是陽性複數的 vasos，所以留下冠詞 **los**。
  - id: article-noun-ellipsis-6
    type: cloze
    prompt: La tarta de queso está buena, pero prefiero ___ chocolate.
    hint: 定冠詞和介系詞
    translation: 起司蛋糕很好吃，不過我比較喜歡巧克力的。
    answers: [la de]
    explanation: la tarta de chocolate 省略 tarta 之後，冠詞和介系詞都要留下：**la de** chocolate。
  - id: article-noun-ellipsis-7
    type: cloze
    prompt: Estas fotos son de Toledo; ___ hice en Segovia están en el ordenador.
    hint: ……的那些（兩個字）
    translation: 這些是托雷多的照片；我在塞哥維亞拍的那些在電腦裡。
    answers: [las que, aquellas que]
    explanation: 省略的 fotos 是陰性複數，後面接子句 hice en Segovia，所以用 **las que**。
  - id: article-noun-ellipsis-8
    type: order
    translation: 請把桌子上的那個遞給我。
    answers:
      - Pásame el que está encima de la mesa.
    explanation: "**el que** 代表雙方都知道的那樣東西，說明位置的子句 está encima de la mesa 接在後面，和中文的順序相反。"
