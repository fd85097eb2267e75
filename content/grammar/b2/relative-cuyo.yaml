id: relative-cuyo
level: B2
position: 196
category: relative-clauses
titleZh: 所有格關係詞 cuyo
titleEs: El relativo posesivo cuyo
patterns:
  - 擁有者 + **cuyo(s) / cuya(s)** + 名詞 + 動詞
  - 擁有者 + 介系詞 + **cuyo(s) / cuya(s)** + 名詞
points:
  - "**cuyo** 一方面連接子句，一方面表示「他的、它的」，擁有者可以是人，也可以是事物。Tengo un amigo 和 Su madre es jueza 可以合成一句：Tengo un amigo **cuya** madre es jueza。"
  - cuyo 的陰陽性和單複數跟著後面的名詞，和前面的擁有者無關：un escritor **cuyas** novelas…、una escritora **cuyo** estilo…。
  - cuyo 已經有限定名詞的作用，後面不再加冠詞或所有格，不說 ~~cuya la madre~~、~~cuya su madre~~。它也不用來發問，「這是誰的？」要說 ¿**De quién** es esto?
  - 子句需要介系詞時，把介系詞放在 cuyo 前面：Dormimos en su casa → el amigo **en cuya** casa dormimos。
  - cuyo 多見於書面語和正式場合。口語中聽得到 ~~un amigo que su madre es jueza~~，但這不合規範，寫作時要改用 cuyo，或拆成兩個句子。
table:
  columns: [後接名詞, 單數, 複數]
  rows:
    - [陽性, "**cuyo** hijo", "**cuyos** hijos"]
    - [陰性, "**cuya** hija", "**cuyas** hijas"]
examples:
  - es: Los pasajeros **cuyo** vuelo haya sido cancelado deben acudir al mostrador.
    zh: 班機遭到取消的旅客，請至櫃台辦理。
  - es: Visitamos Burgos, **cuya** catedral es Patrimonio de la Humanidad.
    zh: 我們造訪了布哥斯，當地的主教座堂是世界遺產。
  - es: Es una pintora **cuyos** cuadros se exponen en toda Europa.
    zh: 她是一位作品在歐洲各地展出的畫家。
  - es: El ayuntamiento ayudará a los vecinos **cuyas** viviendas sufrieron daños.
    zh: 市政府將協助房屋受損的居民。
  - es: Te presento a Julián, **en cuya** empresa hice las prácticas.
    zh: 跟你介紹一下胡利安，我就是在他的公司實習的。
  - es: Dedico este premio a mis padres, **sin cuyo** apoyo no estaría aquí.
    zh: 我要把這個獎獻給我的父母，沒有他們的支持，我不會站在這裡。
mistake:
  incorrect: Tengo un vecino cuyo hijas estudian chino.
  correct: Tengo un vecino cuyas hijas estudian chino.
  explanation: 中文的「他的、她的」看的是擁有者，cuyo 卻要和後面的名詞一致。hijas 是陰性複數，所以用 **cuyas**。
exercises:
  - id: relative-cuyo-1
    type: choice
    prompt: He leído una novela ___ final no me ha convencido.
    translation: 我讀了一本小說，它的結局我不太滿意。
    answer: cuyo
    distractors: [cuya, cuyos]
    explanation: 表示「結局」的 final 是陽性單數，所以用 **cuyo**。cuya 是誤和 novela 一致；cuyos 要接複數名詞。
  - id: relative-cuyo-2
    type: choice
    prompt: Los niños ___ padres trabajan por la tarde pueden quedarse en la biblioteca.
    translation: 父母下午要上班的孩子，可以留在圖書館。
    answer: cuyos
    distractors: [cuyos los, cuyos sus]
    explanation: "**cuyos** 本身就表示「他們的」，後面直接接名詞，不能再加冠詞 los 或所有格 sus。"
  - id: relative-cuyo-3
    type: choice
    prompt: La arquitecta ___ diseñó este puente ha ganado un premio.
    translation: 設計這座橋的建築師得獎了。
    answer: que
    distractors: [cuya, cuyo]
    explanation: 中文雖然有「的」，這裡卻沒有所屬關係：建築師是動詞 diseñó 的主詞，要用 **que**。cuya 和 cuyo 後面必須有名詞。
  - id: relative-cuyo-4
    type: choice
    prompt: Ese es el hotel ___ jardines celebramos nuestra boda.
    translation: 就是那家飯店，我們的婚禮是在它的花園裡辦的。
    answer: en cuyos
    distractors: [cuyos, en los que]
    explanation: 原本的說法是 celebramos nuestra boda en sus jardines，介系詞要保留，所以用 **en cuyos**。只用 cuyos 少了「在」；en los que 不能直接接名詞表示所屬。
  - id: relative-cuyo-5
    type: cloze
    prompt: Es un cantante ___ canciones conoce todo el mundo.
    hint: cuyo
    translation: 他是一位歌手，他的歌人人耳熟能詳。
    answers: [cuyas]
    explanation: canciones 是陰性複數，所以用 **cuyas**，和 un cantante 的性數無關。
  - id: relative-cuyo-6
    type: cloze
    prompt: Madrid y Barcelona son ciudades ___ problemas de vivienda se parecen mucho.
    hint: cuyo
    translation: 馬德里和巴塞隆納是兩座住宅問題很相似的城市。
    answers: [cuyos]
    explanation: problema 雖然以 -a 結尾，卻是陽性名詞；這裡是複數，所以用 **cuyos**。
  - id: relative-cuyo-7
    type: cloze
    prompt: Son unos amigos ___ ayuda siempre puedo contar.
    hint: 介系詞和 cuyo 的正確形式
    translation: 他們是我隨時都能依靠、總會幫我一把的朋友。
    answers: [con cuya]
    explanation: 「指望、依靠」是 contar con，介系詞要移到關係詞前面；ayuda 是陰性單數，所以是 **con cuya**。
  - id: relative-cuyo-8
    type: order
    translation: 我在找一本我不記得書名的書。（以 Busco 開頭）
    answers:
      - Busco un libro cuyo título no recuerdo.
    explanation: "**cuyo** 放在擁有者 un libro 和 título 之間；即使 título 是 recuerdo 的受詞，也要跟著 cuyo 放在子句開頭。"
