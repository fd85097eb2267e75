id: comparison-igual-mismo
level: B1
position: 156
category: comparison
titleZh: 表達「一樣」：igual de、el mismo
titleEs: Igual de... que y el mismo... que
patterns:
  - "**igual de** + 形容詞／副詞 + que + 比較對象"
  - 動詞 + **igual que** + 比較對象
  - "**el mismo / la misma** + 名詞 + que + 比較對象"
points:
  - 說程度一樣，用 **igual de** 加形容詞或副詞，意思和 tan... como 相同，但比較對象要用 **que** 帶出：Soy **igual de** alta **que** mi madre。主詞已經包含雙方時，就不必加 que：Las dos somos **igual de** altas。
  - igual de 的 igual 是副詞，永遠不變化；修飾動詞、表示「方式一樣」時也不變：Cocinan **igual que** su abuela。只有當形容詞、表示「相同的」時才有複數：Tus gafas son **iguales que** las mías。
  - 說「同一個、同樣的」人事物，用定冠詞加 **mismo** 再加名詞，三者的性、數要一致：Tengo **la misma** edad **que** tú。中文說「跟……一樣」，西班牙文卻不用 con，也不用 como，而是用 que。
  - 後面沒有名詞、泛指「一樣的事」或「一樣的數量」時，用固定不變的 **lo mismo**：Pienso **lo mismo que** tú。
table:
  columns: [比較什麼, 說法, 形式變化]
  rows:
    - [程度, "**igual de** caro que", igual 不變]
    - [方式, "hablar **igual** que", 不變]
    - [整體樣貌, "ser **igual** que", 複數 iguales]
    - [人或物, "**el mismo** libro que", 配合性、數]
    - [事情或數量, "costar **lo mismo** que", 不變]
examples:
  - es: A estas horas, el autobús es **igual de** rápido **que** el metro.
    zh: 這個時段，公車跟捷運一樣快。
  - es: Lucía habla chino **igual de** bien **que** su profesor.
    zh: 露西亞的中文說得跟她的老師一樣好。
  - es: Te ríes **igual que** tu padre.
    zh: 你笑起來跟你爸爸一模一樣。
  - es: Mi hija va **al mismo** colegio **que** la tuya.
    zh: 我女兒跟你女兒上同一所學校。
  - es: Nos llevamos bien porque tenemos **las mismas** aficiones.
    zh: 我們很合得來，因為我們有一樣的嗜好。
  - es: Yo voy a pedir **lo mismo que** vosotros.
    zh: 我要點跟你們一樣的。
mistake:
  incorrect: Tengo el mismo móvil con mi hermano.
  correct: Tengo el mismo móvil que mi hermano.
  explanation: 「我的手機跟我哥哥的一樣」裡的「跟」帶出的是比較對象，不是「一起」的意思，所以不能直譯成 con，要用 **que**。
exercises:
  - id: comparison-igual-mismo-1
    type: choice
    prompt: Este piso es igual de grande ___ el nuestro.
    translation: 這間公寓跟我們的一樣大。
    answer: que
    distractors: [como, con]
    explanation: igual de 的比較對象用 **que** 帶出；como 要和 tan 搭配，con 則是把中文的「跟」直譯了。
  - id: comparison-igual-mismo-2
    type: choice
    prompt: Yo tengo ___ problema que tú.
    translation: 我跟你有一樣的問題。
    answer: el mismo
    distractors: [la misma, lo mismo]
    explanation: problema 雖然以 -a 結尾，卻是陽性名詞，所以用 **el mismo**，不用 la misma；lo mismo 後面不能接名詞。
  - id: comparison-igual-mismo-3
    type: choice
    prompt: Las dos camas son ___ cómodas.
    translation: 這兩張床一樣舒服。
    answer: igual de
    distractors: [igual que, mismas de]
    explanation: cómodas 是形容詞，表示程度相同要用 **igual de**；igual que 後面接的是比較對象，mismas 則不能修飾形容詞。
  - id: comparison-igual-mismo-4
    type: choice
    prompt: El billete de tren cuesta ___ que el de avión.
    translation: 火車票的價錢跟機票一樣。
    answer: lo mismo
    distractors: [el mismo, igual de]
    explanation: 比較的是金額，後面又沒有名詞，所以用 **lo mismo**；el mismo 需要 precio 之類的名詞，igual de 後面則必須有形容詞或副詞。
  - id: comparison-igual-mismo-5
    type: cloze
    prompt: Los turistas siempre me hacen las ___ preguntas.
    hint: mismo
    translation: 觀光客老是問我同樣的問題。
    answers: [mismas]
    explanation: preguntas 是陰性複數，所以用 **mismas**。
  - id: comparison-igual-mismo-6
    type: cloze
    prompt: Los domingos me levanto igual ___ temprano que los lunes.
    hint: 介系詞
    translation: 我星期日跟星期一一樣早起。
    answers: [de]
    explanation: igual 和副詞 temprano 之間一定要加 **de**，才能表示「一樣早」。
  - id: comparison-igual-mismo-7
    type: cloze
    prompt: Estas dos llaves parecen ___, pero solo una abre la puerta.
    hint: igual
    translation: 這兩把鑰匙看起來一樣，可是只有一把開得了門。
    answers: [iguales]
    explanation: 這裡的 igual 是形容詞，描述複數的 llaves，所以要變成 **iguales**；當副詞時才不變化。
  - id: comparison-igual-mismo-8
    type: order
    translation: 我跟你哥哥住在同一條街上。
    answers:
      - Vivo en la misma calle que tu hermano.
    explanation: "**misma** 放在冠詞和名詞之間；比較對象 que tu hermano 放在後面，和中文的順序相反。"
