id: change-verbs-state
level: B2
position: 208
category: verb-constructions
titleZh: 狀態的改變：ponerse、quedarse
titleEs: "Cambios de estado: ponerse y quedarse"
patterns:
  - "**ponerse** + 一時的情緒或樣子"
  - "**quedarse** + 事後留下的狀態"
  - "**quedarse sin** + 名詞"
points:
  - 中文加上「了」或「起來」就能表示變化，西班牙文則要靠動詞：Está nervioso 只說「他很緊張」，**Se pone** nervioso 才是「他緊張起來」。後面的形容詞要和主詞性數一致。
  - "**ponerse** 著眼於「進入」某種狀態，變化通常來得快，也不持久，多用於情緒、臉色、健康與外觀：**Se puso** pálida（她臉色發白）。表示變化時，後面不接身分或職業。"
  - "**quedarse** 著眼於某件事「留下」的結果，可以很短暫，也可以是永久的。它常接過去分詞，或表示驚訝、靜止、失去的形容詞：**Me quedé** sorprendido（我吃了一驚）、**Se quedó** viuda（她的丈夫過世了）。"
  - "**quedarse sin** + 名詞表示「沒有……了」：**Nos hemos quedado sin** pan（我們沒有麵包了）。"
  - 許多搭配是固定的，最好整組記。例如 **ponerse** malo 是「生病」或「食物壞掉」；**quedarse** dormido 是「睡著」或「睡過頭」；**quedarse** embarazada 是「懷孕」。
table:
  columns: [變化, 動詞, 常見搭配]
  rows:
    - [情緒起伏, "**ponerse**", "nervioso, contento, furioso"]
    - [臉色、外觀, "**ponerse**", "rojo, moreno, guapo"]
    - [健康, "**ponerse**", "enfermo, malo, bien"]
    - [事後的反應, "**quedarse**", "sorprendido, tranquilo, de piedra"]
    - [失去, "**quedarse**", "calvo, sordo, solo, sin trabajo"]
    - [靜止、停頓, "**quedarse**", "quieto, dormido, en blanco"]
examples:
  - es: Siempre **me pongo** nerviosa antes de una entrevista.
    zh: 每次面試前，我都會緊張起來。
  - es: Los abuelos **se pusieron** muy contentos al vernos.
    zh: 爺爺奶奶一看到我們就高興得不得了。
  - es: Mete el pescado en la nevera para que no **se ponga** malo.
    zh: 把魚放進冰箱，免得壞掉。
  - es: Mi tío **se quedó** calvo a los treinta años.
    zh: 我叔叔三十歲就禿頭了。
  - es: Después de hablar con la doctora, **nos quedamos** más tranquilos.
    zh: 和醫師談過之後，我們比較放心了。
  - es: No te he llamado porque **me he quedado sin** batería.
    zh: 我沒打給你，是因為手機沒電了。
mistake:
  incorrect: Cuando le hice la pregunta, Ana se hizo roja de vergüenza.
  correct: Cuando le hice la pregunta, Ana se puso roja de vergüenza.
  explanation: 中文一個「變」字到處通用，西班牙文卻要看變化的種類選動詞。臉紅是一時的反應，要說 **ponerse** rojo，不用 hacerse。
exercises:
  - id: change-verbs-state-1
    type: choice
    prompt: Mi hijo se ___ enfermo el primer día de las vacaciones.
    translation: 我兒子在假期的第一天就生病了。
    answer: puso
    distractors: [hizo, cambió]
    explanation: 健康狀況一時的變化用 **ponerse** enfermo。hacerse 不用來表示生病；cambiarse 是「更換、換衣服」，不能接形容詞表示「變得」。
  - id: change-verbs-state-2
    type: choice
    prompt: Estaba tan cansada que me ___ dormida en el metro.
    translation: 我累到在捷運上睡著了。
    answer: quedé
    distractors: [puse, cambié]
    explanation: 「睡著」的固定搭配是 **quedarse** dormido；ponerse 和 cambiarse 都不能這樣和 dormido 連用。
  - id: change-verbs-state-3
    type: choice
    prompt: Cuando cerró la fábrica, muchos vecinos se ___ sin trabajo.
    translation: 工廠關閉後，許多居民都失業了。
    answer: quedaron
    distractors: [pusieron, perdieron]
    explanation: 失去某樣東西用 **quedarse sin**。ponerse 沒有這種用法；若要用 perder，得說 perdieron el trabajo，不加 se 和 sin。
  - id: change-verbs-state-4
    type: choice
    prompt: 口試時你突然什麼都想不起來。事後要怎麼告訴朋友「我腦中一片空白」？
    answer: Me quedé en blanco.
    distractors: [Me puse de blanco., Me puse muy blanco.]
    explanation: "**quedarse en blanco** 是「腦中一片空白」。ponerse de blanco 是「穿上白衣服」，ponerse muy blanco 則是「臉色變得很蒼白」。"
  - id: change-verbs-state-5
    type: cloze
    prompt: Mis hermanas se pusieron ___ cuando vieron la factura.
    hint: furioso
    translation: 我的姊姊們看到帳單時都氣炸了。
    answers: [furiosas]
    explanation: ponerse 後面的形容詞要和主詞 mis hermanas 一致，所以用陰性複數 **furiosas**。
  - id: change-verbs-state-6
    type: cloze
    prompt: Marta se ___ embarazada el verano pasado.
    hint: ponerse 或 quedarse，簡單過去式
    translation: 瑪塔去年夏天懷孕了。
    answers: [quedó]
    explanation: 「懷孕」固定說 quedarse embarazada；主詞是 Marta，簡單過去式為 se **quedó**。
  - id: change-verbs-state-7
    type: cloze
    prompt: Chicos, no os ___ nerviosos, que el examen es fácil.
    hint: ponerse 或 quedarse
    translation: 同學們，你們別緊張，考試很簡單的。
    answers: [pongáis]
    explanation: 「緊張起來」是一時的情緒，用 ponerse；vosotros 的否定命令式是 no os **pongáis**。
  - id: change-verbs-state-8
    type: order
    translation: 我們的汽油用完了。
    answers:
      - Nos hemos quedado sin gasolina.
    explanation: "**quedarse sin** + 名詞表示「沒有……了」；代名詞 nos 放在 hemos quedado 前面。"
