id: possessives-unstressed
level: A1
position: 24
category: determiners
titleZh: 前置所有格形容詞
titleEs: "Posesivos átonos: mi, tu, su, nuestro, vuestro"
patterns:
  - "**mi / tu / su** + 單數名詞"
  - "**mis / tus / sus** + 複數名詞"
  - "**nuestro(s) / nuestra(s)** + 名詞"
points:
  - 表示「我的、你的」的所有格形容詞放在名詞前面，不能再加冠詞：**mi** casa（我家）。中文的「我媽媽」可以直接用「我」，西班牙文不能用 yo，一定要說 **mi** madre。
  - 所有格的單複數跟著後面的名詞，和擁有者有幾個人無關：**mis** libros 是「我的幾本書」，**nuestro** libro 是「我們的一本書」。
  - 只有 nuestro 和 vuestro 要分陰陽性，同樣是看後面的名詞，不看擁有者的性別：**nuestra** hija（我們的女兒）、**vuestros** amigos（你們的朋友）。
  - "**su**、**sus** 可以是「他的、她的、您的、他們的、各位的」，要靠上下文判斷：Ana y **su** hijo（安娜和她的兒子）、**Su** pasaporte, por favor（請出示您的護照）。"
  - "**tu**（你的）沒有重音符號，tú（你）才有：Tú y **tu** hermano（你和你哥哥）。"
table:
  columns: [擁有者, 單數名詞前, 複數名詞前]
  rows:
    - [我, "**mi**", "**mis**"]
    - [你, "**tu**", "**tus**"]
    - [他、她、您, "**su**", "**sus**"]
    - [我們, "**nuestro** / **nuestra**", "**nuestros** / **nuestras**"]
    - [你們, "**vuestro** / **vuestra**", "**vuestros** / **vuestras**"]
    - [他們、她們、各位, "**su**", "**sus**"]
examples:
  - es: "**Mi** hermana trabaja en Barcelona."
    zh: 我姊姊在巴塞隆納工作。
  - es: ¿Dónde viven **tus** padres?
    zh: 你爸媽住在哪裡？
  - es: Señora López, aquí tiene **su** llave.
    zh: 羅培茲女士，這是您的鑰匙。
  - es: "**Nuestra** profesora es de Zaragoza."
    zh: 我們的老師是薩拉戈薩人。
  - es: ¿Cuántos años tienen **vuestros** hijos?
    zh: 你們的孩子幾歲了？
  - es: Hoy Andrés cena con **sus** compañeros.
    zh: 安德烈斯今天跟他的同事們吃晚餐。
mistake:
  incorrect: Ana y Luis venden sus coche.
  correct: Ana y Luis venden su coche.
  explanation: sus 的 -s 不是中文的「們」，它表示後面的名詞是複數。車主雖然有兩個人，車卻只有一輛，所以要用 **su**。
exercises:
  - id: possessives-unstressed-1
    type: choice
    prompt: Vivo con ___ abuelos.
    translation: 我跟我爺爺奶奶住在一起。
    answer: mis
    distractors: [mi, los mis]
    explanation: abuelos 是複數，所以用 **mis**；mi 配單數名詞，所有格前面也不能再加冠詞 los。
  - id: possessives-unstressed-2
    type: choice
    prompt: ¿Cómo se llama ___ madre?
    translation: 你媽媽叫什麼名字？
    answer: tu
    distractors: [tú, tus]
    explanation: 「你的」是沒有重音符號的 **tu**；tú 是當主詞的「你」，tus 要配複數名詞。
  - id: possessives-unstressed-3
    type: choice
    prompt: Pedro y yo somos hermanos. ___ familia es de Murcia.
    translation: 我和佩德羅是兄弟，我們一家來自莫夕亞。
    answer: Nuestra
    distractors: [Nuestro, Nuestros]
    explanation: familia 是陰性單數，所以用 **Nuestra**；擁有者雖然是兩位男性，也不會因此改用陽性的 nuestro 或複數的 nuestros。
  - id: possessives-unstressed-4
    type: choice
    prompt: Los vecinos buscan un colegio para ___ hija.
    translation: 鄰居夫婦在幫他們的女兒找學校。
    answer: su
    distractors: [sus, vuestra]
    explanation: hija 是單數，所以「他們的」要用 **su**；sus 只能配複數名詞，vuestra 是「你們的」。
  - id: possessives-unstressed-5
    type: cloze
    prompt: Hoy ___ padre no trabaja.
    hint: 我的
    translation: 我爸爸今天不用上班。
    answers: [mi]
    explanation: padre 是單數，所以用 **mi**，不寫重音符號。
  - id: possessives-unstressed-6
    type: cloze
    prompt: Señor Chen, aquí tiene usted ___ billetes.
    hint: 您的
    translation: 陳先生，這幾張是您的車票。
    answers: [sus]
    explanation: usted 的所有格和第三人稱相同，billetes 又是複數，所以用 **sus**。
  - id: possessives-unstressed-7
    type: cloze
    prompt: Chicos, ¿tenéis ___ mochilas?
    hint: 你們的
    translation: 孩子們，你們的背包都帶了嗎？
    answers: [vuestras]
    explanation: vosotros 的所有格是 vuestro，配合陰性複數的 mochilas 要變成 **vuestras**，和 chicos 的性別無關。
  - id: possessives-unstressed-8
    type: order
    translation: 我沒有你們的地址。
    answers:
      - No tengo vuestra dirección.
    explanation: no 放在動詞 tengo 前面，所有格 **vuestra** 放在名詞 dirección 前面，不加冠詞。
