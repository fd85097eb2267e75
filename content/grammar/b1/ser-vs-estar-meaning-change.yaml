id: ser-vs-estar-meaning-change
level: B1
position: 151
category: ser-estar
titleZh: 搭配 ser、estar 時意思不同的形容詞
titleEs: Adjetivos que cambian de significado con ser y estar
patterns:
  - "**ser** + listo（聰明）"
  - "**estar** + listo（準備好了）"
points:
  - 大部分形容詞搭配 ser 或 estar，只是「特質」和「狀態」的差別；有一些卻連意思都不同，中文要用兩個詞來翻譯：**Es listo**（他很聰明）、**Está listo**（他準備好了）。最好連動詞一起記。
  - 評論眼前食物的味道用 estar：La sopa **está buena** 或 **está rica**（很好喝）。**ser bueno** 是品質好、有益或善良，**ser rico** 用在人身上是有錢。
  - 說人 **es malo** 是心地壞或不擅長某事，**está malo** 是生病了；說食物 **está malo** 則是難吃或壞掉了。
  - 中文的「他很無聊」有兩種意思，西班牙文必須分清楚：讓別人覺得無聊是 **es aburrido**，自己覺得無聊是 **está aburrido**。
  - 不論用哪個動詞，形容詞都要和主詞性數一致：Las maletas **están listas**.
table:
  columns: [形容詞, 搭配 ser, 搭配 estar]
  rows:
    - ["**listo**", 聰明, 準備好了]
    - ["**rico**", 有錢, 好吃]
    - ["**bueno**", 好、善良, 好吃]
    - ["**malo**", 壞、差, 生病、難吃]
    - ["**aburrido**", 無趣, 覺得無聊]
    - ["**verde**", 綠色的, 還沒熟]
    - ["**abierto**", 開朗、開明, 開著]
    - ["**atento**", 體貼周到, 專心留意]
    - ["**orgulloso**", 高傲, 感到光榮]
examples:
  - es: "Tu hija **es** muy **lista**: lo entiende todo a la primera."
    zh: 你女兒真聰明，什麼都一聽就懂。
  - es: ¿**Estáis listos**? El taxi nos espera abajo.
    zh: 你們準備好了嗎？計程車在樓下等我們。
  - es: ¡Qué **ricas están** estas croquetas!
    zh: 這些可樂餅真好吃！
  - es: Ayer no fui a trabajar porque **estaba mala**.
    zh: 我昨天因為生病沒去上班。
  - es: Los alumnos **están aburridos** porque el libro **es** muy **aburrido**.
    zh: 學生們覺得很無聊，因為那本書非常無趣。
  - es: Ramón **es** muy **orgulloso** y nunca pide perdón.
    zh: 拉蒙很高傲，從來不道歉。
mistake:
  incorrect: Hoy no tengo nada que hacer y soy muy aburrido.
  correct: Hoy no tengo nada que hacer y estoy muy aburrido.
  explanation: 「我好無聊」說的是當下的感覺，要用 **estoy aburrido**；soy aburrido 的意思是「我是個無趣的人」。
exercises:
  - id: ser-vs-estar-meaning-change-1
    type: choice
    prompt: ¡A la mesa! La cena ya ___ lista.
    translation: 開飯了！晚餐已經準備好了。
    answer: está
    distractors: [es, tiene]
    explanation: 「準備好了」是 **estar** listo；ser listo 是「聰明」，tener 則不能用來連接主詞 la cena 和形容詞。
  - id: ser-vs-estar-meaning-change-2
    type: choice
    prompt: Sus tíos ___ muy ricos y tienen tres hoteles en la costa.
    translation: 他的叔叔和嬸嬸很有錢，在海邊有三間飯店。
    answer: son
    distractors: [están, hay]
    explanation: 「有錢」是 **ser** rico；estar rico 是說食物好吃，hay 表示存在，不能用來描述主詞。
  - id: ser-vs-estar-meaning-change-3
    type: choice
    prompt: 水果攤老闆說 «Estos melocotones todavía están verdes»，他的意思是什麼？
    answer: 桃子還沒有熟
    distractors: [桃子還很新鮮, 桃子是綠色品種]
    explanation: 水果 **está verde** 表示還沒熟；說品種本來就是綠色要用 ser verde，「新鮮」則是 fresco。
  - id: ser-vs-estar-meaning-change-4
    type: choice
    prompt: 想稱讚新同事「個性很體貼周到」，應該怎麼說？
    answer: Es muy atento.
    distractors: [Está muy atento., Es muy listo.]
    explanation: 「體貼周到」是 **ser atento**；estar atento 是正在專心留意，ser listo 則是聰明。
  - id: ser-vs-estar-meaning-change-5
    type: cloze
    prompt: El niño ___ malo y hoy no puede ir al colegio.
    hint: ser 或 estar（現在式）
    translation: 孩子生病了，今天不能去上學。
    answers: [está]
    explanation: 「生病」是 estar malo，所以用 **está**；es malo 會變成「這孩子很壞」。
  - id: ser-vs-estar-meaning-change-6
    type: cloze
    prompt: Vosotras hacéis amigos enseguida porque ___ muy abiertas.
    hint: ser 或 estar（現在式）
    translation: 妳們個性很開朗，所以很快就能交到朋友。
    answers: [sois]
    explanation: 形容個性開朗用 ser abierto，vosotras 的形式是 **sois**；estar abierto 多半是說門窗或商店開著。
  - id: ser-vs-estar-meaning-change-7
    type: cloze
    prompt: El día de mi graduación, mis padres ___ muy orgullosos de mí.
    hint: ser 或 estar（未完成過去式）
    translation: 我畢業那天，爸媽非常以我為榮。
    answers: [estaban]
    explanation: 「以某人為榮」是 estar orgulloso de，所以用 **estaban**；ser orgulloso 是個性高傲。
  - id: ser-vs-estar-meaning-change-8
    type: order
    translation: 這塊乳酪很好吃。（以 Este 開頭）
    answers:
      - Este queso está muy bueno.
    explanation: 評論嚐到的味道用 **está** bueno，muy 放在形容詞前面。
