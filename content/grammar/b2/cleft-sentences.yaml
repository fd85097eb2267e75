id: cleft-sentences
level: B2
position: 197
category: sentence-structure
titleZh: 強調句型：ser + 關係詞
titleEs: "Construcciones de relieve: fue Ana quien llamó"
patterns:
  - ser + 人 + **quien / el que** + 動詞
  - ser + 地點／時間／方式 + **donde / cuando / como** + 動詞
  - "**Lo que** + 動詞 + ser + 強調的事物"
points:
  - 要突顯或更正句中的某個部分，就用 ser 把它帶出來，其餘內容放進關係子句：Llamó Ana → **Fue** Ana **quien** llamó。作用很像中文的「是……的」。
  - 關係詞取決於被強調的部分：人用 **quien(es)** 或 **el / la / los / las que**，事情用 **lo que**，地點用 **donde**，時間用 **cuando**，方式用 **como**。美洲常聽到只用 que 的說法，西班牙則使用對應的關係詞。
  - 被強調的人或事物帶有介系詞時，關係詞前面要再說一次：Es **con** Luis **con quien** quiero hablar。強調原因的說法是 Es **por** eso **por lo que** me voy。
  - ser 通常和子句的動詞用同一個時態，也可以用現在式。強調主詞時，ser 的人稱和單複數要跟著它：**Fui yo** quien llamó、**Sois vosotros** los que decidís。
  - 關係子句也可以放在句首，把重點留到最後：**Lo que** necesito **es** dormir、**La que** llamó **fue** Ana。
table:
  columns: [強調, 例句]
  rows:
    - [人, Fue Ana **quien** llamó.]
    - [事情, Es eso **lo que** quiero.]
    - [地點, Es aquí **donde** vivo.]
    - [時間, Fue ayer **cuando** llegó.]
    - [方式, Es así **como** se hace.]
examples:
  - es: "**Fue** mi hermana **quien** me animó a estudiar español."
    zh: 是我姊姊鼓勵我學西班牙文的。
  - es: "**Fue** en Salamanca **donde** se conocieron mis padres."
    zh: 我爸媽就是在薩拉曼卡認識的。
  - es: "**Fue** entonces **cuando** me di cuenta de que no llevaba el pasaporte."
    zh: 我就是在那個時候才發現自己沒帶護照。
  - es: "**Lo que** más echo de menos **es** la comida de mi madre."
    zh: 我最想念的是媽媽做的菜。
  - es: "**Es** a Marta **a quien** tienes que pedir perdón, no a mí."
    zh: 你該道歉的對象是瑪塔，不是我。
  - es: No os quejéis, que **fuisteis** vosotros **los que** elegisteis la película.
    zh: 別抱怨了，電影可是你們自己選的。
mistake:
  incorrect: Es yo quien pagó la cena.
  correct: Fui yo quien pagó la cena.
  explanation: 中文的「是」不隨人稱改變，ser 卻要和被強調的主詞一致。主詞是 yo，要說 **fui yo** 或 soy yo。
exercises:
  - id: cleft-sentences-1
    type: choice
    prompt: Es en esta panadería ___ compro siempre el pan.
    translation: 我的麵包都是在這家麵包店買的。
    answer: donde
    distractors: [cuando, como]
    explanation: 被強調的 en esta panadería 是地點，所以用 **donde**。cuando 用來強調時間，como 用來強調方式。
  - id: cleft-sentences-2
    type: choice
    prompt: ___ me molesta es que nunca avises.
    translation: 讓我不高興的是你從來不事先說一聲。
    answer: Lo que
    distractors: [Quien, Lo cual]
    explanation: 被強調的是「你從不事先通知」這件事，要用 **Lo que**。quien 只能指人；lo cual 必須承接前面說過的內容。
  - id: cleft-sentences-3
    type: choice
    prompt: ___ los vecinos quienes llamaron a los bomberos.
    translation: 是鄰居們打電話給消防隊的。
    answer: Fueron
    distractors: [Fue, Estuvieron]
    explanation: ser 要和被強調的複數主詞 los vecinos 一致，所以用 **Fueron**。fue 是單數；強調句型不用 estar。
  - id: cleft-sentences-4
    type: choice
    prompt: Es de tu hermano ___ estamos hablando, no de ti.
    translation: 我們在談的是你哥哥，不是你。
    answer: de quien
    distractors: [quien, con quien]
    explanation: 「談論某人」是 hablar de，關係詞前面要重複同一個介系詞，所以用 **de quien**。quien 少了介系詞；con quien 是「和誰談」，與前面的 de 不符。
  - id: cleft-sentences-5
    type: cloze
    prompt: Fue al llegar a casa ___ vi tu mensaje.
    hint: 表示時間的關係詞
    translation: 我是到家的時候才看到你的訊息的。
    answers: [cuando]
    explanation: al llegar a casa 說的是「到家的時候」，強調時間要用 **cuando**，不加重音符號。
  - id: cleft-sentences-6
    type: cloze
    prompt: No lo niegues, ___ tú quien dejó la puerta abierta anoche.
    hint: ser（簡單過去式）
    translation: 別否認了，昨天晚上沒關門的就是你。
    answers: [fuiste]
    explanation: 被強調的主詞是 tú，ser 要用第二人稱 **fuiste**；quien 後面的動詞則可以維持第三人稱。
  - id: cleft-sentences-7
    type: cloze
    prompt: Es con la directora ___ tiene usted que hablar.
    hint: 介系詞和關係詞
    translation: 您該洽談的對象是主任。
    answers: [con quien, con la que]
    explanation: 被強調的部分帶有 con，關係詞前面也要有 con；la directora 是人，所以用 **con quien** 或 **con la que**。
  - id: cleft-sentences-8
    type: order
    translation: 我就是這樣學會做菜的。
    answers:
      - Fue así como aprendí a cocinar.
      - Así fue como aprendí a cocinar.
      - Como aprendí a cocinar fue así.
    explanation: 強調方式 así，關係詞用 **como**；fue así como 和 así fue como 都很常用。
