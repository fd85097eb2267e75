id: comparison-equality
level: A2
position: 66
category: comparison
titleZh: 同等比較
titleEs: Tan... como y tanto... como
patterns:
  - "**tan** + 形容詞／副詞 + **como** + 比較對象"
  - "**tanto(s) / tanta(s)** + 名詞 + **como** + 比較對象"
  - 動詞 + **tanto como** + 比較對象
points:
  - 說「跟……一樣高、一樣好」時，把形容詞或副詞放在 **tan** 和 **como** 中間：Eva es **tan** alta **como** su padre。tan 不變化，形容詞則和它描述的名詞性數一致。
  - 說某樣東西「一樣多」時，用 **tanto** + 名詞 + **como**。這時 tanto 要跟著後面的名詞變化：Tengo **tantas** clases **como** tú。
  - 比較動作的多寡或程度時，把 **tanto como** 放在動詞後面，不論主詞是誰都不變化：Ellas trabajan **tanto como** yo。
  - 在動詞前加 no，就是中文的「沒有……那麼……」：El autobús **no** es **tan** cómodo **como** el tren。不論肯定或否定，比較對象都用 **como** 帶出，不用 que。
table:
  columns: [比較的內容, 說法]
  rows:
    - [形容詞, "**tan** caro como"]
    - [副詞, "**tan** bien como"]
    - [陽性單數名詞, "**tanto** dinero como"]
    - [陰性單數名詞, "**tanta** fruta como"]
    - [陽性複數名詞, "**tantos** libros como"]
    - [陰性複數名詞, "**tantas** horas como"]
    - [動詞, "estudia **tanto** como"]
examples:
  - es: Tu hermana es **tan** simpática **como** tú.
    zh: 你妹妹跟你一樣親切。
  - es: No bailo **tan** bien **como** vosotros.
    zh: 我跳舞沒有你們跳得那麼好。
  - es: Hoy no hace **tanto** calor **como** ayer.
    zh: 今天沒有昨天那麼熱。
  - es: En mi clase hay **tantas** chicas **como** chicos.
    zh: 我們班的女生跟男生一樣多。
  - es: En Madrid no llueve **tanto como** en Bilbao.
    zh: 馬德里的雨沒有畢爾包那麼多。
mistake:
  incorrect: Mi hijo es tanto alto como yo.
  correct: Mi hijo es tan alto como yo.
  explanation: 中文的「一樣」不必變化，西班牙文卻要看後面的詞類。alto 是形容詞，前面要用 **tan**；tanto 搭配的是名詞或動詞。
exercises:
  - id: comparison-equality-1
    type: choice
    prompt: La cocina es tan grande ___ el salón.
    translation: 廚房跟客廳一樣大。
    answer: como
    distractors: [que, con]
    explanation: 同等比較用 tan 搭配 **como**。用 que 帶出比較對象的是 más、menos；這裡的「跟」也不能直譯成 con。
  - id: comparison-equality-2
    type: choice
    prompt: Estas botas son ___ cómodas como mis zapatillas.
    translation: 這雙靴子跟我的運動鞋一樣好穿。
    answer: tan
    distractors: [tantas, muy]
    explanation: cómodas 是形容詞，前面用不變化的 **tan**。tantas 要接名詞；muy 是「很」，不能表示「一樣」。
  - id: comparison-equality-3
    type: choice
    prompt: Los lunes no hay ___ gente como los sábados.
    translation: 星期一的人沒有星期六那麼多。
    answer: tanta
    distractors: [tantos, tan]
    explanation: gente 雖然指很多人，卻是陰性單數名詞，所以用 **tanta**。tantos 配陽性複數名詞；tan 配形容詞或副詞。
  - id: comparison-equality-4
    type: choice
    prompt: Mis hijas leen ___ como yo.
    translation: 我女兒們的閱讀量跟我一樣大。
    answer: tanto
    distractors: [tantas, tan]
    explanation: 比較的是動作 leen，用不變化的 **tanto** como，不會因為主詞是 mis hijas 就變成 tantas；tan 後面必須有形容詞或副詞。
  - id: comparison-equality-5
    type: cloze
    prompt: Yo no me levanto ___ temprano como mis abuelos.
    hint: tan 或 tanto 的適當形式
    translation: 我沒有爺爺奶奶那麼早起。
    answers: [tan]
    explanation: temprano 在這裡是副詞，副詞前面用 **tan**。
  - id: comparison-equality-6
    type: cloze
    prompt: Esta bicicleta cuesta ___ como una moto.
    hint: tan 或 tanto 的適當形式
    translation: 這輛腳踏車的價錢跟一輛機車一樣高。
    answers: [tanto]
    explanation: 空格修飾動詞 cuesta，所以用 **tanto**，和 bicicleta、moto 的陰陽性無關。
  - id: comparison-equality-7
    type: cloze
    prompt: Elena habla ___ idiomas como su jefa.
    hint: tan 或 tanto 的適當形式
    translation: 艾蓮娜會說的語言跟她的主管一樣多。
    answers: [tantos]
    explanation: idioma 雖然以 -a 結尾，卻是陽性名詞，所以複數 idiomas 要配 **tantos**。
  - id: comparison-equality-8
    type: order
    translation: 我的時間沒有你那麼多。
    answers:
      - No tengo tanto tiempo como tú.
      - Tanto tiempo como tú no tengo.
    explanation: no 放在動詞前面，名詞 tiempo 放在 **tanto** 和 **como** 中間。
