id: place-adverbs
level: A1
position: 32
category: adverbs
titleZh: 地方副詞
titleEs: "Adverbios de lugar: aquí, ahí, allí, cerca, lejos"
patterns:
  - 主詞 + estar + **aquí / ahí / allí**
  - 主詞 + estar + **cerca de / lejos de** + 地點
points:
  - 中文只分「這裡」和「那裡」，西班牙文分成三段：**aquí** 是說話者所在的地方，**ahí** 靠近對方或稍遠，**allí** 離雙方都遠，正好對應 este、ese、aquel。
  - 這三個副詞本身就含有「在」的意思，前面不加 en：「我住在這裡」是 Vivo **aquí**，不是 ~~Vivo en aquí~~。它們也常放在句首：**Allí** hay un banco。
  - "**cerca**（近）和 **lejos**（遠）可以單獨使用，說位置時搭配 estar：La playa está **cerca**。副詞沒有性數變化：Los hoteles están **cerca**、Mi casa está **lejos**。"
  - 要說「離某處」近或遠，就在後面加 **de** 和那個地點，順序和中文相反：**cerca de** la estación（離車站很近）、**lejos del** centro、**cerca de aquí**（這附近）。
table:
  columns: [副詞, 意思, 對應的指示詞]
  rows:
    - ["**aquí**", 這裡（我這邊）, este]
    - ["**ahí**", 那裡（你那邊或稍遠）, ese]
    - ["**allí**", 那裡（遠處）, aquel]
    - ["**cerca** (de)", 近、在附近, —]
    - ["**lejos** (de)", 遠, —]
examples:
  - es: "**Aquí** tiene su llave, señora."
    zh: 女士，您的鑰匙在這裡。
  - es: Tu bolso está **ahí**, en esa silla.
    zh: 你的包包在那裡，就在那張椅子上。
  - es: Mis abuelos viven **allí**, en aquella casa blanca.
    zh: 我的祖父母住在那邊，就是遠處那棟白色的房子。
  - es: ¿Hay una farmacia **cerca de aquí**?
    zh: 這附近有藥局嗎？
  - es: El aeropuerto está **lejos de** la ciudad.
    zh: 機場離市區很遠。
  - es: "No necesitamos un taxi: el hotel está **cerca**."
    zh: 我們不需要搭計程車，飯店就在附近。
mistake:
  incorrect: Vivo cerca la universidad.
  correct: Vivo cerca de la universidad.
  explanation: 中文的「大學附近」中間不必加字，但 cerca 是副詞，不能直接接名詞，要說 **cerca de** la universidad。
exercises:
  - id: place-adverbs-1
    type: choice
    prompt: Yo trabajo ___, en esta oficina.
    translation: 我在這裡上班，就在這間辦公室。
    answer: aquí
    distractors: [allí, lejos]
    explanation: 說話者所在的地方用 **aquí**，和 esta 相呼應；allí 是遠處的「那裡」，lejos 是「很遠」。
  - id: place-adverbs-2
    type: choice
    prompt: El castillo está ___, en aquella montaña.
    translation: 城堡在那裡，在遠方的那座山上。
    answer: allí
    distractors: [aquí, en allí]
    explanation: 離雙方都遠的地方用 **allí**，前面不加 en；aquí 是「這裡」。
  - id: place-adverbs-3
    type: choice
    prompt: El colegio está lejos ___ mi casa.
    translation: 學校離我家很遠。
    answer: de
    distractors: [a, con]
    explanation: 「離某處很遠」固定說 **lejos de**，不能用 a 或 con 引出那個地點。
  - id: place-adverbs-4
    type: choice
    prompt: Las tiendas están ___.
    translation: 那些商店就在附近。
    answer: cerca
    distractors: [cercas, cerca de]
    explanation: "**cerca** 是副詞，不隨 las tiendas 變成複數；後面沒有接地點，所以也不加 de。"
  - id: place-adverbs-5
    type: cloze
    prompt: ¿La estación está ___ de aquí?
    hint: 遠（副詞）
    translation: 車站離這裡遠嗎？
    answers: [lejos]
    explanation: 「遠」是 **lejos**；字尾的 -s 不是複數，主詞是單數時也不能去掉。
  - id: place-adverbs-6
    type: cloze
    prompt: ¿Qué tienes ___, en esa mano?
    hint: 那裡（靠近對方）
    translation: 你那隻手上拿的是什麼？
    answers: [ahí]
    explanation: 東西在對方手上，和 esa 對應的副詞是 **ahí**；注意 `h` 在中間，`i` 上有重音符號。
  - id: place-adverbs-7
    type: cloze
    prompt: Hay un restaurante chino ___ museo.
    hint: 在……附近（填兩個字）
    translation: 博物館附近有一家中式餐廳。
    answers: [cerca del, cercano al, próximo al]
    explanation: cerca 接地點要加 de，de 再和 el museo 的 el 縮合，所以是 **cerca del** museo。
  - id: place-adverbs-8
    type: order
    translation: 我們住得離海邊很遠。
    answers:
      - Vivimos lejos de la playa.
      - Lejos de la playa vivimos.
    explanation: 先說 **lejos**，再用 de 接地點 la playa，順序和「離海邊很遠」相反。
