id: a1-text-09
level: A1
type: email
topic: leisure
titleEs: Un sábado dentro de una película
titleZh: 走進電影裡的星期六
paragraphs:
  - - es: "Querida Sara:"
      zh: 親愛的莎拉：
  - - es: Todos los sábados vamos al cine, pero esta semana tengo otro plan.
      zh: 我們每個星期六都去看電影，不過這星期我有別的計畫。
    - es: ¿Quieres salir en una película?
      zh: 你想不想在電影裡露個臉？
    - es: Una directora francesa está en Cáceres y busca a cien personas para una historia de reyes y princesas.
      zh: 有位法國導演來到卡塞雷斯，要找一百個人演一個國王與公主的故事。
  - - es: No, nosotras no somos las princesas.
      zh: 不，公主不是我們演的。
    - es: Solo paseamos por un mercado de la ciudad antigua y compramos cebollas.
      zh: 我們只要在古城的市集裡逛一逛、買買洋蔥。
    - es: No hablamos y tampoco podemos mirar a la cámara.
      zh: 我們沒有台詞，也不能看鏡頭。
    - es: Allí tienen vestidos y zapatos para todos, pero no podemos llevar gafas, reloj ni móvil.
      zh: 現場有給大家穿的戲服和鞋子，不過我們不能戴眼鏡、手錶，也不能帶手機。
  - - es: ¿Quedamos a las siete de la mañana en la plaza Mayor?
      zh: 我們約早上七點在主廣場見，好嗎？
    - es: Sí, es muy temprano, pero el rey es tu actor favorito…
      zh: 對，是很早，可是演國王的是你最喜歡的演員喔……
  - - es: Besos,
      zh: 親親
    - es: Noelia
      zh: 諾耶莉亞
explanation: Noelia 寫信邀好友 Sara 週末一起去當臨時演員。卡塞雷斯的古城保存完整，名列世界遺產，常有古裝電影和影集到這裡取景。讀邀約信時，要找出活動內容、注意事項，以及碰面的時間和地點。
learningPoints:
  - "**quedar** 在西班牙常指「約見面」；提議時間或地點時可以問 **¿Quedamos a las siete?**"
  - "**ir al cine** 是「去看電影」，**salir en una película** 則是「在電影裡出現」。"
  - "**plan** 常指休閒時間的安排，如 **tengo otro plan**（我有別的計畫）。"
  - 中文的「穿、戴、帶」都可以用 **llevar**，如 **llevar gafas**（戴眼鏡）。
grammarNotes:
  - grammarId: querer-poder-infinitive
    note: 「¿**Quieres salir** en una película?」用來邀請；「no **podemos llevar** gafas」表示不被允許。querer 和 poder 後面都直接接原形動詞。
  - grammarId: tambien-tampoco
    note: 「No hablamos y **tampoco** podemos mirar a la cámara」：「也不」用 tampoco，放在動詞前面時不再加 no。
  - grammarId: contractions-al-del
    note: 「vamos **al** cine」：a 遇到 el 要縮合成 al；「mirar **a la** cámara」的 a la 則不縮合。
questions:
  - id: a1-text-09-q1
    prompt: ¿Qué quiere hacer Noelia este sábado?
    answer: Ser actriz por un día.
    distractors:
      - Ver una película francesa.
      - Hacer un viaje con Sara.
    evidence: ¿Quieres salir en una película?
    explanation: Noelia 想和 Sara 一起在電影裡露臉，也就是當一天演員。看電影是她們平常星期六的活動；信裡沒有提到旅行。
  - id: a1-text-09-q2
    prompt: ¿Qué hacen las dos amigas en la historia?
    answer: Andan y hacen la compra.
    distractors:
      - Venden fruta y verdura.
      - Hablan con las princesas.
    evidence: Solo paseamos por un mercado de la ciudad antigua y compramos cebollas.
    explanation: 她們只要在市集裡走動、買洋蔥。她們演的是顧客，不是攤販，而且沒有台詞，不會和公主說話。
  - id: a1-text-09-q3
    prompt: ¿Por qué es interesante el plan para Sara?
    answer: Porque puede ver a un actor que le gusta.
    distractors:
      - Porque puede dormir hasta muy tarde.
      - Porque puede hacer fotos con su teléfono.
    evidence: el rey es tu actor favorito
    explanation: 演國王的是 Sara 最喜歡的演員，Noelia 就用這一點來說服她。早上七點就要碰面，不能睡到很晚；現場也不能帶手機。
