id: ya-todavia
level: A2
position: 88
category: adverbs
titleZh: 已經、不再、仍然與還沒：ya、todavía
titleEs: Ya, ya no, todavía y todavía no
patterns:
  - "**ya / todavía no** + 現在完成式／現在式"
  - "**todavía / ya no** + 現在式"
points:
  - "**ya** 是「已經」，表示事情發生了或情況改變了；**todavía no** 是「還沒」，表示預期的事尚未發生。兩者常搭配現在完成式：**Ya** he comido，**Todavía no** he comido。"
  - "**todavía** 是「還、仍然」，表示情況持續到現在；**ya no** 是「不再、已經不」，表示以前如此，現在不是了：**Todavía** vivo en Tainan，**Ya no** vivo en Tainan。"
  - 否定回答時要換字。別人問 ¿**Ya** has terminado?，「還沒」是 No, **todavía no**；別人問 ¿**Todavía** fumas?，「不抽了」是 No, **ya no**。
  - ya 和 todavía 可以放在動詞前面或後面，但不要夾在 he、has 等形式和過去分詞中間。todavía 移到後面時，no 仍然留在動詞前面：**No** ha llegado **todavía**。
  - 有重音符號的 **aún** 和 todavía 同義：**Aún no** lo sé（我還不知道）。
table:
  columns: [說法, 意思, 之前, 現在]
  rows:
    - ["**Ya** trabaja.", 已經在工作, 沒工作, 有工作]
    - ["**Todavía no** trabaja.", 還沒工作, 沒工作, 沒工作]
    - ["**Todavía** trabaja.", 還在工作, 有工作, 有工作]
    - ["**Ya no** trabaja.", 不再工作, 有工作, 沒工作]
examples:
  - es: "**Ya** he comprado los billetes de tren."
    zh: 我已經買好火車票了。
  - es: "**Todavía no** hemos reservado el hotel."
    zh: 我們還沒訂飯店。
  - es: Son las once y Diego **todavía** está durmiendo.
    zh: 都十一點了，迪亞哥還在睡。
  - es: Estoy mejor, **ya no** me duele la cabeza.
    zh: 我好多了，頭已經不痛了。
  - es: ¿Habéis hecho **ya** las maletas?
    zh: 你們行李收好了嗎？
  - es: Mi hija **ya** sabe leer, pero **aún no** sabe escribir.
    zh: 我女兒已經會認字了，但還不會寫字。
mistake:
  incorrect: Tengo hambre porque ya no he desayunado.
  correct: Tengo hambre porque todavía no he desayunado.
  explanation: 「已經吃了」的否定是「還沒吃」，要用 **todavía no**，不能直接在 ya 後面加 no；ya no 的意思是「不再」。
exercises:
  - id: ya-todavia-1
    type: choice
    prompt: La película ___ ha empezado.
    translation: 電影已經開始了。
    answer: ya
    distractors: [todavía, aún]
    explanation: 「已經」是 **ya**；todavía 和 aún 都是「還、仍然」，表示情況持續。
  - id: ya-todavia-2
    type: choice
    prompt: Mi hermano tiene treinta años y ___ vive con mis padres.
    translation: 我哥哥三十歲了，還跟爸媽住在一起。
    answer: todavía
    distractors: [ya no, todavía no]
    explanation: 情況持續到現在用 **todavía**；ya no 是「不再」，todavía no 是「還沒」，兩者都表示現在沒有住在一起。
  - id: ya-todavia-3
    type: choice
    prompt: Ahora soy vegetariana, ___ como carne.
    translation: 我現在吃素，不再吃肉了。
    answer: ya no
    distractors: [todavía no, ya]
    explanation: 以前吃、現在不吃了，用 **ya no**；todavía no 是「還沒開始吃」，ya 是「已經開始吃」。
  - id: ya-todavia-4
    type: choice
    prompt: 同事問 «¿Ya has enviado el correo?»。你打算等一下才寄，該怎麼回答？
    answer: No, todavía no.
    distractors: ["No, ya no.", "Sí, ya lo he hecho."]
    explanation: 事情還沒做、之後會做，用 **todavía no**；ya no 表示不打算寄了，ya lo he hecho 則表示已經寄了。
  - id: ya-todavia-5
    type: cloze
    prompt: No quiero café, gracias. ___ he tomado dos.
    hint: 已經
    translation: 咖啡就不用了，謝謝。我已經喝兩杯了。
    answers: [Ya]
    explanation: 事情已經發生，用 **ya** 搭配現在完成式。
  - id: ya-todavia-6
    type: cloze
    prompt: El paquete no ha llegado ___.
    hint: ya 或 todavía
    translation: 包裹還沒送到。
    answers: [todavía, aún]
    explanation: 「還沒」的 **todavía**（或 aún）可以放在句尾，no 仍然留在動詞前面。
  - id: ya-todavia-7
    type: cloze
    prompt: Marcos ___ trabaja aquí. Ahora está en otra empresa.
    hint: 不再（填兩個字）
    translation: 馬可斯不在這裡工作了，他現在在另一家公司。
    answers: [ya no]
    explanation: 中文的「不……了」表示情況改變，西班牙文用 **ya no**。
  - id: ya-todavia-8
    type: order
    translation: 那個我還沒看過。
    answers:
      - Todavía no lo he visto.
      - No lo he visto todavía.
    explanation: no lo he visto 的順序是固定的，**todavía** 可以放在最前面或最後面。
