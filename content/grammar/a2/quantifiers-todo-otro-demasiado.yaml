id: quantifiers-todo-otro-demasiado
level: A2
position: 68
category: quantifiers
titleZh: todo、otro、demasiado 的用法
titleEs: Todo, otro y demasiado
patterns:
  - "**todo(s) / toda(s)** + 定冠詞／所有格／指示詞 + 名詞"
  - "**otro(s) / otra(s)** + 名詞"
  - "**demasiado** + 名詞／形容詞／副詞"
points:
  - "**todo** 和名詞性數一致，兩者中間通常要有定冠詞、所有格或指示詞。單數表示「整個」，複數表示「所有、每個」：**todo el** día 是「一整天」，**todos los** días 是「每天」。"
  - 單獨使用時，**todo** 是「一切」，**todos** 是「大家」：**Todo** está bien。**todo el mundo** 也是「大家」，但動詞用單數：Todo el mundo **habla** español。
  - "**otro** 表示「另一個、別的」或「再一個」，和名詞性數一致，前面不能加 un、una：**otra** cerveza。特指某一個時可以加定冠詞（**la otra** mano）；數字通常放在它後面（**otros dos** días）。"
  - "**demasiado** 放在名詞前面表示「太多」，要和名詞性數一致：**demasiada** sal、**demasiados** coches。"
  - 修飾形容詞、副詞或動詞時，**demasiado** 不變化：Son **demasiado** caras、Hablas **demasiado**。它通常帶有「過頭了」的負面意思；中文「太好吃了」這類稱讚，用 muy 就好。
table:
  columns: [用法, 例子, 意思]
  rows:
    - [todo（單數）, "**toda** la tarde", 整個下午]
    - [todo（複數）, "**todas** las tardes", 每天下午]
    - [otro + 名詞, "**otra** vez", 再一次]
    - [demasiado + 名詞, "**demasiadas** cosas", 太多東西]
    - [demasiado + 形容詞, "**demasiado** largas", 太長]
examples:
  - es: Los domingos paso **toda la** mañana en el parque.
    zh: 每個星期天，我整個上午都待在公園。
  - es: "**Todos mis** primos viven en el norte."
    zh: 我的表兄弟姊妹全都住在北部。
  - es: ¿Tienen esta camisa en **otro** color?
    zh: 請問這件襯衫有別的顏色嗎？
  - es: ¿Puedes explicar el ejercicio **otra** vez?
    zh: 你可以把這個練習題再解釋一次嗎？
  - es: En agosto hay **demasiados** turistas en la isla.
    zh: 八月島上的觀光客太多了。
  - es: Esta habitación es **demasiado** pequeña para tres personas.
    zh: 這個房間住三個人太小了。
mistake:
  incorrect: Quiero un otro café.
  correct: Quiero otro café.
  explanation: 中文說「再一杯、另一個」，所以很容易多加一個 un。**otro** 已經包含「一個」的意思，不能和 un、una 連用。
exercises:
  - id: quantifiers-todo-otro-demasiado-1
    type: choice
    prompt: Esta cuchara está sucia. Necesito ___ cuchara.
    translation: 這支湯匙髒了，我需要另一支湯匙。
    answer: otra
    distractors: [una otra, otro]
    explanation: cuchara 是陰性單數，所以用 **otra**，不用陽性的 otro；otra 前面不能加 una。
  - id: quantifiers-todo-otro-demasiado-2
    type: choice
    prompt: ___ tiendas del barrio cierran a las ocho.
    translation: 這一區所有的商店都在八點打烊。
    answer: Todas las
    distractors: [Todas de las, Las todas]
    explanation: 語序是 **todas las** + 名詞。冠詞不能放在 todas 前面，中間也不加 de。
  - id: quantifiers-todo-otro-demasiado-3
    type: choice
    prompt: Estas faldas son ___ cortas.
    translation: 這幾件裙子太短了。
    answer: demasiado
    distractors: [demasiadas, demasiada]
    explanation: cortas 是形容詞，前面的 **demasiado** 是副詞，不做性數變化；demasiada、demasiadas 只能搭配名詞。
  - id: quantifiers-todo-otro-demasiado-4
    type: choice
    prompt: En mi oficina todo el mundo ___ a las dos.
    translation: 在我們辦公室，大家都兩點吃午餐。
    answer: come
    distractors: [comen, coméis]
    explanation: todo el mundo 的意思雖然是「大家」，文法上卻是第三人稱單數，所以用 **come**；comen 配 ellos，coméis 配 vosotros。
  - id: quantifiers-todo-otro-demasiado-5
    type: cloze
    prompt: Quiero conocer ___ ciudades de España.
    hint: otro
    translation: 我想去看看西班牙的其他城市。
    answers: [otras, las otras]
    explanation: ciudades 是陰性複數，所以用 **otras**；加上定冠詞的 las otras 則是指其餘所有的城市。
  - id: quantifiers-todo-otro-demasiado-6
    type: cloze
    prompt: Creo que coméis ___ carne.
    hint: demasiado
    translation: 我覺得你們吃太多肉了。
    answers: [demasiada]
    explanation: 空格修飾名詞 carne，要和它一樣是陰性單數，所以用 **demasiada**。
  - id: quantifiers-todo-otro-demasiado-7
    type: cloze
    prompt: Hablo con mi madre ___ noches.
    hint: todo 的適當形式 + 定冠詞
    translation: 我每天晚上都跟媽媽聊天。
    answers: [todas las]
    explanation: noches 是陰性複數，「每天晚上」是 **todas las** noches；單數的 toda la noche 則是「一整晚」。
  - id: quantifiers-todo-otro-demasiado-8
    type: order
    translation: 這些書全都是我的。
    answers:
      - Todos estos libros son míos.
      - Estos libros son todos míos.
      - Estos libros son míos todos.
      - Son míos todos estos libros.
      - Estos libros, todos son míos.
      - Son todos míos, estos libros.
      - Míos son todos estos libros.
    explanation: 最常見的語序是 **todos** + 指示詞 + 名詞；todos 不能夾在 estos 和 libros 中間。
