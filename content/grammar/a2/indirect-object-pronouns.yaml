id: indirect-object-pronouns
level: A2
position: 73
category: pronouns
titleZh: 間接受格代名詞與重複用法
titleEs: Pronombres de complemento indirecto y su duplicación
patterns:
  - "**me / te / le / nos / os / les** + 變化後的動詞 + 直接受詞"
  - "**le / les** + 變化後的動詞 + 直接受詞 + **a** 某人"
  - "**a** 某人 + **le / les** + 變化後的動詞 + 直接受詞"
points:
  - 間接受詞是接收東西或訊息的人，相當於中文的「給誰、對誰、向誰」，常搭配 dar、decir、escribir、regalar、preguntar、pedir。代名詞放在變化後的動詞前面：**Te** doy mi número。
  - me、te、nos、os 和直接受格相同，只有第三人稱改用 **le**、**les**，而且不分陰陽性。比較：**La** veo（我看見她）、**Le** doy un libro（我給她一本書）。
  - 即使已經用「a + 人」說出對象，通常還是會加上代名詞，這就是重複用法：**Le** escribo **a Marta**。用 le 還是 les 要看接收的人有幾位，和主詞或東西的數量無關。
  - 「a + 名詞」在動詞後面時，代名詞往往可以省略；移到動詞前面時就要保留：**A Marta le** escribo mucho。用 a él、a ella 說明或強調對象時，也要保留代名詞：**Le** escribo **a ella**。
table:
  columns: [人稱, 直接受格, 間接受格]
  rows:
    - [yo, me, "**me**"]
    - [tú, te, "**te**"]
    - [él / ella / usted, lo / la, "**le**"]
    - [nosotros, nos, "**nos**"]
    - [vosotros, os, "**os**"]
    - [ellos / ellas / ustedes, los / las, "**les**"]
examples:
  - es: ¿**Me** pasas la sal, por favor?
    zh: 可以請你把鹽遞給我嗎？
  - es: Esta noche **os** mando las fotos del viaje.
    zh: 我今天晚上把旅行的照片傳給你們。
  - es: Siempre **le** regalo flores **a mi madre** el día de su cumpleaños.
    zh: 媽媽生日那天，我總是會送她花。
  - es: "**A los niños les** leo un cuento todas las noches."
    zh: 我每天晚上都唸一個故事給孩子們聽。
  - es: Señor, ¿**le** traigo la cuenta?
    zh: 先生，要幫您把帳單拿過來嗎？
  - es: Nuestro hijo nunca **nos** pide dinero.
    zh: 我們的兒子從來不跟我們要錢。
mistake:
  incorrect: Doy un regalo a ella.
  correct: Le doy un regalo.
  explanation: 「給她」不能只直譯成 a ella，動詞前面一定要有 **le**。需要強調或說明對象時，再加上 a ella：**Le** doy un regalo **a ella**。
exercises:
  - id: indirect-object-pronouns-1
    type: choice
    prompt: ¿___ dejas tu bolígrafo un momento?
    translation: 你的原子筆可以借我一下嗎？
    answer: Me
    distractors: [Te, Yo]
    explanation: 拿到筆的人是「我」，間接受格用 **me**。te 指的是「你」；yo 只能當主詞，而 dejas 的主詞是 tú。
  - id: indirect-object-pronouns-2
    type: choice
    prompt: Mi abuelo vive lejos y yo ___ escribo una carta todos los meses.
    translation: 我爺爺住得很遠，我每個月都寫一封信給他。
    answer: le
    distractors: [lo, la]
    explanation: 直接受詞是 una carta，爺爺是收信的人，要用間接受格 **le**；lo、la 都是直接受格。
  - id: indirect-object-pronouns-3
    type: choice
    prompt: A mis amigos siempre ___ digo la verdad.
    translation: 我對朋友們總是說實話。
    answer: les
    distractors: [los, le]
    explanation: a mis amigos 是複數的間接受詞，要用 **les** 重複。le 是單數；los 是直接受格，而這句的直接受詞是 la verdad。
  - id: indirect-object-pronouns-4
    type: choice
    prompt: ¿Por qué no le pides ayuda ___ tu hermano?
    translation: 你為什麼不向你哥哥求助？
    answer: a
    distractors: [de, para]
    explanation: 被請求的人是 pedir 的間接受詞，用 **a** 帶出，和前面的 le 呼應。「向某人要」不用 de；para 會變成「替你哥哥求助」。
  - id: indirect-object-pronouns-5
    type: cloze
    prompt: Chicas, ¿___ preparo un bocadillo?
    hint: 給妳們（vosotras）
    translation: 女孩們，要不要我幫妳們做個三明治？
    answers: [os]
    explanation: vosotros 和 vosotras 的間接受格都是 **os**。
  - id: indirect-object-pronouns-6
    type: cloze
    prompt: Señoras, ahora ___ enseño su habitación.
    hint: 給各位（ustedes）
    translation: 各位女士，我現在就帶各位去看房間。
    answers: [les]
    explanation: 直接受詞是 su habitación，ustedes 是間接受詞；間接受格不分陰陽性，所以用 **les**。
  - id: indirect-object-pronouns-7
    type: cloze
    prompt: Los alumnos ___ hacen muchas preguntas a la profesora.
    hint: 間接受格代名詞
    translation: 學生們問老師很多問題。
    answers: [le]
    explanation: 代名詞重複的是單數的 a la profesora，所以用 **le**，和複數的 alumnos、preguntas 無關。
  - id: indirect-object-pronouns-8
    type: order
    translation: 你為什麼不給我們你的地址？
    answers:
      - ¿Por qué no nos das tu dirección?
    explanation: 間接受格 **nos** 放在 no 和動詞 das 中間，直接受詞 tu dirección 放在動詞後面。
