id: comparison-proportional
level: B2
position: 219
category: comparison
titleZh: 「越……越……」與「越來越」
titleEs: Cuanto más..., más y cada vez más
patterns:
  - "**cuanto más / menos** + 前半句 + **más / menos** + 後半句"
  - 動詞 + **cada vez más / menos** + 形容詞、副詞或名詞
points:
  - 「越……越……」表示一件事隨著另一件事變化，用 **cuanto más**..., **más**...：**Cuanto más** leo, **más** aprendo（我讀得越多，學到的越多）。兩邊都可以換成 menos，cuanto 不加重音符號。
  - 被比較的形容詞、副詞或名詞要緊跟著 más 或 menos，一起放在動詞前面。接名詞時，cuanto 要和名詞性數一致：**cuantas más** horas trabajo；接形容詞或副詞時則不變：**cuanto más** baratas son。
  - 談習慣或事實時用陳述式；談還沒發生的事，cuanto 子句要用虛擬式：**Cuanto más practiques**, mejor hablarás（你越常練習，就會說得越好）。
  - 「越來越」只有一件事隨著時間變化，用 **cada vez más** 或 **cada vez menos**：Hace **cada vez más** calor（天氣越來越熱）。cada vez 也可以移到動詞前面：**Cada vez** hace **más** calor。
  - mejor、peor、mayor、menor 和 antes 已含比較的意思，在這兩種句型裡都直接使用，不必加 más：**cada vez mejor**（越來越好）、**Cuanto antes**, mejor（越早越好）。
table:
  columns: [後接, 形式, 例子]
  rows:
    - [動詞, "**cuanto** más", cuanto más duermo]
    - [形容詞、副詞, "**cuanto** más", cuanto más altas son]
    - [陽性單數名詞, "**cuanto** más", cuanto más dinero]
    - [陰性單數名詞, "**cuanta** más", cuanta más luz]
    - [陽性複數名詞, "**cuantos** más", cuantos más amigos]
    - [陰性複數名詞, "**cuantas** más", cuantas más ideas]
examples:
  - es: "**Cuanto más** conozco esta ciudad, **más** me gusta."
    zh: 我越了解這座城市，就越喜歡它。
  - es: "**Cuantas menos** maletas llevéis, **más** cómodos viajaréis."
    zh: 你們帶的行李越少，旅行就越輕鬆。
  - es: "**Cuanto antes** empecemos, **antes** terminaremos."
    zh: 我們越早開始，就越早結束。
  - es: Los alquileres están **cada vez más** caros.
    zh: 房租越來越貴了。
  - es: En los pueblos pequeños hay **cada vez menos** niños.
    zh: 小村鎮裡的孩子越來越少。
  - es: Tu hija toca el piano **cada vez mejor**.
    zh: 你女兒的鋼琴彈得越來越好了。
mistake:
  incorrect: Cuanto más estoy cansado, peor duermo.
  correct: Cuanto más cansado estoy, peor duermo.
  explanation: 就像中文的「越累」不能拆開，más 和它修飾的形容詞也要連在一起，放到動詞前面：**cuanto más cansado** estoy。
exercises:
  - id: comparison-proportional-1
    type: choice
    prompt: En otoño los días son ___ cortos.
    translation: 秋天的白天越來越短。
    answer: cada vez más
    distractors: [cuanto más, cada vez muy]
    explanation: 隨著時間「越來越……」用 **cada vez más**。cuanto más 需要前後兩個半句；muy 沒有比較的意思。
  - id: comparison-proportional-2
    type: choice
    prompt: ___ más lo pienso, menos lo entiendo.
    translation: 這件事我越想越不明白。
    answer: Cuanto
    distractors: [Cuánto, Cada vez]
    explanation: 「越……越……」用沒有重音符號的 **Cuanto** 開頭。Cuánto 用於疑問或感嘆；cada vez más 是「越來越」，不能連接兩個連動的變化。
  - id: comparison-proportional-3
    type: choice
    prompt: ___ más personas vengan, más barato nos saldrá el autobús.
    translation: 來的人越多，我們租遊覽車就越划算。
    answer: Cuantas
    distractors: [Cuanto, Cuantos]
    explanation: 後面是名詞 personas，要用陰性複數 **Cuantas**；Cuanto 和 Cuantos 都沒有和名詞一致。
  - id: comparison-proportional-4
    type: choice
    prompt: ___ más maduras están las fresas, más dulces son.
    translation: 草莓越熟就越甜。
    answer: Cuanto
    distractors: [Cuantas, Cuanta]
    explanation: 這裡比較的是形容詞 maduras 的程度，不是草莓的數量，所以 **Cuanto** 不變化；cuanta、cuantas 只用來配合名詞。
  - id: comparison-proportional-5
    type: cloze
    prompt: Tengo que ir al oculista porque veo cada vez ___.
    hint: mal 的比較級
    translation: 我得去看眼科，因為視力越來越差了。
    answers: [peor]
    explanation: mal 的比較級是 **peor**，直接接在 cada vez 後面，不加 más。
  - id: comparison-proportional-6
    type: cloze
    prompt: Ya sabes que ___ más prisa tengo, más me equivoco.
    hint: cuanto 的適當形式
    translation: 你也知道，我越急就越容易出錯。
    answers: [cuanta]
    explanation: 中文的「急」是形容詞，但 prisa 是陰性單數名詞，所以要用 **cuanta**。
  - id: comparison-proportional-7
    type: cloze
    prompt: Mañana, cuanto más tarde ___ de casa, más tráfico encontraréis.
    hint: salir，vosotros
    translation: 明天你們越晚出門，路上的車就會越多。
    answers: [salgáis]
    explanation: 出門是明天才會發生的事，cuanto 子句要用虛擬式現在式 **salgáis**。
  - id: comparison-proportional-8
    type: order
    translation: 我工作得越多，就睡得越少。
    answers:
      - Cuanto más trabajo, menos duermo.
      - Duermo menos cuanto más trabajo.
      - Menos duermo cuanto más trabajo.
    explanation: "**cuanto más** 引出帶動變化的 trabajo，**menos** 則搭配隨之減少的 duermo。"
