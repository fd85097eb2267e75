id: superlative-absolute
level: B1
position: 155
category: comparison
titleZh: 絕對最高級 -ísimo
titleEs: El superlativo en -ísimo
patterns:
  - 形容詞字根 + **-ísimo(s) / -ísima(s)**
  - 動詞 + **muchísimo**
points:
  - 字尾 **-ísimo** 表示「非常、……極了」，語氣比 muy 強，口語中很常用。它不和別的對象比較，所以不是中文的「最」：Es **altísimo** 是「他高得不得了」，Es el más alto 才是「他最高」。
  - 母音結尾的形容詞先去掉母音再加 -ísimo，子音結尾的大多直接加，字尾要配合名詞的性數：unas botas **carísimas**. 重音一律落在字尾的 `í`，原有的重音符號要拿掉：fácil → **facilísimo**。
  - 拼字有時要調整：`c` 改成 `qu`，`g` 改成 `gu`，`z` 改成 `c`。另外，-ble 結尾變成 -bilísimo，joven 則變成 **jovencísimo**。
  - 部分副詞也能這樣變化，而且不隨性數改變：mucho → **muchísimo**、tarde → **tardísimo**。注意 cerca 變成 **cerquísima**，lejos 變成 **lejísimos**。
  - "-ísimo 前面不能再加 muy 或 más。enorme、excelente 這類本身已經表示極高程度的形容詞，通常也不加 -ísimo。"
table:
  columns: [規則, 形容詞, 絕對最高級]
  rows:
    - [去掉母音, grande, "**grandísimo**"]
    - [子音結尾, fácil, "**facilísimo**"]
    - ["`c` → `qu`", rico, "**riquísimo**"]
    - ["`g` → `gu`", largo, "**larguísimo**"]
    - ["`z` → `c`", feliz, "**felicísimo**"]
    - ["-ble 結尾", amable, "**amabilísimo**"]
examples:
  - es: La paella de tu padre está **riquísima**.
    zh: 你爸爸做的西班牙燉飯好吃極了。
  - es: Los alquileres en el centro son **carísimos**.
    zh: 市中心的房租貴得不得了。
  - es: No te preocupes, la receta es **facilísima**.
    zh: 別擔心，這份食譜超級簡單。
  - es: "**Muchísimas** gracias, han sido ustedes **amabilísimos**."
    zh: 非常感謝，各位真是太親切了。
  - es: Anoche nos acostamos **tardísimo**.
    zh: 我們昨晚非常晚才睡。
  - es: Vamos en metro, que el estadio está **lejísimos**.
    zh: 我們搭捷運去吧，體育場遠得很。
mistake:
  incorrect: Este libro es muy interesantísimo.
  correct: Este libro es interesantísimo.
  explanation: 中文的形容詞前面習慣加「很」，但 **interesantísimo** 已經包含「非常」的意思；muy 和 -ísimo 只能選一個。
exercises:
  - id: superlative-absolute-1
    type: choice
    prompt: Después de la excursión, las niñas estaban ___.
    translation: 郊遊回來，小女孩們都累壞了。
    answer: cansadísimas
    distractors: [cansadísimos, cansadísima]
    explanation: las niñas 是陰性複數，所以用 **cansadísimas**；cansadísimos 是陽性，cansadísima 是單數。
  - id: superlative-absolute-2
    type: choice
    prompt: Este sofá es ___.
    translation: 這張沙發舒服極了。
    answer: comodísimo
    distractors: [muy comodísimo, el más cómodo]
    explanation: 「……極了」用 **comodísimo**，前面不能再加 muy；el más cómodo 是和別的沙發比較之後「最舒服的」。
  - id: superlative-absolute-3
    type: choice
    prompt: Había una cola ___ delante del teatro.
    translation: 劇院前面的隊伍長得不得了。
    answer: larguísima
    distractors: [largísima, largaísima]
    explanation: larga 要先去掉字尾母音，再把 `g` 改成 `gu` 以保留原來的發音，寫成 **larguísima**；~~largísima~~ 沒有調整拼字，~~largaísima~~ 沒有去掉母音。
  - id: superlative-absolute-4
    type: choice
    prompt: Mis hermanas viajan ___ por trabajo.
    translation: 我的姊姊們出差非常頻繁。
    answer: muchísimo
    distractors: [muchísimas, muchísima]
    explanation: 這裡的 **muchísimo** 是修飾 viajan 的副詞，不隨主詞變化；muchísima 和 muchísimas 是修飾陰性名詞時的形式。
  - id: superlative-absolute-5
    type: cloze
    prompt: El examen de ayer fue ___.
    hint: difícil 加 -ísimo
    translation: 昨天的考試難極了。
    answers: [dificilísimo]
    explanation: 子音結尾直接加 -ísimo，重音移到字尾，difícil 原有的重音符號要拿掉：**dificilísimo**。
  - id: superlative-absolute-6
    type: cloze
    prompt: Date prisa, que quedan ___ entradas.
    hint: poco 加 -ísimo
    translation: 快一點，票只剩下沒幾張了。
    answers: [poquísimas]
    explanation: poco 的 `c` 要改成 `qu`，再配合陰性複數的 entradas，寫成 **poquísimas**。
  - id: superlative-absolute-7
    type: cloze
    prompt: Hemos pasado una tarde ___ con vosotros.
    hint: agradable 加 -ísimo
    translation: 我們和你們度過了一個非常愉快的下午。
    answers: [agradabilísima]
    explanation: 以 -ble 結尾的形容詞變成 -bilísimo，再配合陰性的 tarde，就是 **agradabilísima**。
  - id: superlative-absolute-8
    type: order
    translation: 我有一個棒極了的點子。（以動詞開頭）
    answers:
      - Tengo una idea buenísima.
      - Tengo una buenísima idea.
    explanation: "**buenísima** 配合陰性名詞 idea，通常放在名詞後面。"
