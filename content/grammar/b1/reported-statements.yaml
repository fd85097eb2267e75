id: reported-statements
level: B1
position: 144
category: reported-speech
titleZh: 間接引述：轉述消息
titleEs: "Transmitir información: dice que viene, dijo que venía"
patterns:
  - dice / ha dicho + **que** + 原來的時態
  - dijo + que + **未完成過去式**
  - dijo + que + **過去完成式**
points:
  - 轉述別人說的消息，用 decir、contar、explicar 等動詞加 **que**，再接陳述式。中文的「他說」後面可以直接接句子，西班牙文的 que 卻不能省略。
  - 用 **dice que** 或 **ha dicho que** 轉述剛聽到、現在仍然成立的話，時態不必改變：«Tengo prisa» → Dice que **tiene** prisa.
  - 用 **dijo que** 敘述當時說的話，現在式改成未完成過去式：«Tengo prisa» → Dijo que **tenía** prisa. 如果內容到現在還成立，也可以保留現在式：Me dijo que **vive** en Soria.
  - 說話當時已經發生的事，在 dijo que 後面通常用過去完成式：«He perdido el tren» → Dijo que **había perdido** el tren. 原話是簡單過去式時也可以不改，未完成過去式則維持原樣。
  - 人稱、所有格和代名詞都要換成轉述者的角度：Ana 對我說 «Te dejo mi bici»，我轉述成 Ana dice que **me deja su** bici. 如果地點不同了，aquí 和 allí、venir 和 ir 也要跟著調整。
table:
  columns: [原話, dice que…, dijo que…]
  rows:
    - [salgo, sale, "**salía**"]
    - [voy a salir, va a salir, "**iba** a salir"]
    - [he salido, ha salido, "**había salido**"]
    - [salí, salió, "**había salido** / salió"]
    - [salía, salía, salía]
examples:
  - es: Carlos **dice que viene** en diez minutos.
    zh: 卡洛斯說他十分鐘後就過來。
  - es: La médica me **ha dicho que** no **es** nada grave.
    zh: 醫生跟我說沒什麼大礙。
  - es: Mis tíos **cuentan que** de niños **iban** al colegio andando.
    zh: 我叔叔和嬸嬸說他們小時候都走路上學。
  - es: Anoche llamó Nuria y **dijo que venía** en taxi, pero nunca llegó.
    zh: 昨晚努莉亞打電話說她正搭計程車過來，結果一直沒出現。
  - es: El recepcionista nos **explicó que** no **quedaban** habitaciones libres.
    zh: 櫃台人員向我們解釋說已經沒有空房了。
  - es: ¡Pero si me **dijiste que habías comprado** las entradas!
    zh: 可是你明明跟我說票已經買好了啊！
mistake:
  incorrect: Luis me dijo está cansado aquella noche.
  correct: Luis me dijo que estaba cansado aquella noche.
  explanation: 中文的「他說他那天晚上很累」沒有連接詞，動詞也不變；西班牙文要加 **que**，而且當時的狀態要用未完成過去式 **estaba**。
exercises:
  - id: reported-statements-1
    type: choice
    prompt: Mi hermano dice ___ la película es muy buena.
    translation: 我哥說那部電影很好看。
    answer: que
    distractors: [qué, de que]
    explanation: 轉述消息用沒有重音符號的連接詞 **que**；qué 是疑問詞，而 decir 和轉述的內容之間不能加 de。
  - id: reported-statements-2
    type: choice
    prompt: "Eva: «No encuentro mis gafas». → Eva dice que no encuentra ___ gafas."
    translation: 艾娃：「我找不到我的眼鏡。」→ 艾娃說她找不到她的眼鏡。
    answer: sus
    distractors: [mis, tus]
    explanation: 眼鏡是艾娃的，從轉述者的角度要說 **sus**；mis 會變成轉述者的眼鏡，tus 則是聽話者的眼鏡。
  - id: reported-statements-3
    type: choice
    prompt: Aquel día Raúl me dijo que le ___ la cabeza y se fue a casa.
    translation: 那天勞爾跟我說他頭痛，然後就回家了。
    answer: dolía
    distractors: [dolerá, duela]
    explanation: 原話是 «Me duele la cabeza»，轉述當時的狀態要改成未完成過去式 **dolía**；dolerá 指未來，duela 是虛擬式，不用來轉述消息。
  - id: reported-statements-4
    type: choice
    prompt: Marta me contó que ___ el piso dos meses antes.
    translation: 瑪塔那時告訴我，她早在兩個月前就把公寓賣掉了。
    answer: había vendido
    distractors: [iba a vender, está vendiendo]
    explanation: 賣房子發生在她告訴我之前，所以用過去完成式 **había vendido**；iba a vender 是當時還沒實現的計畫，está vendiendo 是現在正在賣。
  - id: reported-statements-5
    type: cloze
    prompt: "Mis padres: «Estamos en el aeropuerto». → Mis padres dicen que ___ en el aeropuerto."
    hint: estar
    translation: 我爸媽：「我們在機場。」→ 我爸媽說他們現在在機場。
    answers: [están]
    explanation: dicen que 後面時態不變，但人稱要從「我們」換成「他們」，所以用 **están**。
  - id: reported-statements-6
    type: cloze
    prompt: "Pablo: «Voy a dejar de fumar». → Pablo dijo que ___ a dejar de fumar, pero nunca lo hizo."
    hint: ir
    translation: 巴布羅：「我要戒菸。」→ 巴布羅說過他要戒菸，卻始終沒戒。
    answers: [iba]
    explanation: 轉述過去說的計畫時，ir a 的現在式要改成未完成過去式，所以用 **iba** a dejar。
  - id: reported-statements-7
    type: cloze
    prompt: "Los niños: «Ya hemos hecho los deberes». → Aquella tarde los niños dijeron que ya ___ los deberes."
    hint: hacer（兩個字）
    translation: 孩子們：「我們已經寫完功課了。」→ 那天下午孩子們說他們已經寫完功課了。
    answers: [habían hecho]
    explanation: 原話的現在完成式在 dijeron que 後面改成過去完成式，人稱換成第三人稱複數：**habían hecho**。
  - id: reported-statements-8
    type: order
    translation: 他跟我們說他（當時）很餓。（以 Nos 開頭）
    answers:
      - Nos dijo que tenía mucha hambre.
    explanation: nos 放在 dijo 前面，**que** 後面接轉述的內容；原話的 tengo 改成 **tenía**。
