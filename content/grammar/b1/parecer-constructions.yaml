id: parecer-constructions
level: B1
position: 153
category: verb-constructions
titleZh: 「看起來」與「長得像」：parecer、parecerse
titleEs: Parecer, parece que y parecerse a
patterns:
  - "**parecer** + 形容詞 / 名詞"
  - "**parece que** + 陳述式"
  - "**parecerse a** + 人 / 事物"
points:
  - "**parecer** 直接接形容詞或名詞，表示「看起來……」，但事實不一定如此：**Pareces** cansada. 現在式第一人稱是 **parezco**。"
  - 加上 me、te、le 等間接受格代名詞，就成了某個人的看法。比較 El piso **parece** caro（看起來很貴）和 El piso **me parece** caro（我覺得很貴）。
  - "**parece que** 是「好像、看樣子」，parece 固定用單數，後面接陳述式：**Parece que** están en casa. 否定的 **no parece que** 則接虛擬式：**No parece que** estén en casa."
  - "**parecerse a** 是兩者的長相或個性相像，代名詞要配合主詞：**Me parezco a** mi madre. 雙方都當主詞時不需要 a：Mi madre y yo **nos parecemos**."
  - 中文都說「像」，西班牙文卻要分清楚：**Parece** tu padre 是「那個人看起來好像是你爸爸」，**Se parece a** tu padre 是「他長得像你爸爸」。
table:
  columns: [句型, 意思, 例子]
  rows:
    - [parecer, 看起來, "**Parece** fácil."]
    - [me parece, 我覺得, "**Me parece** fácil."]
    - [parece que, 好像, "**Parece que** llueve."]
    - [parecerse a, 長得像, "**Se parece a** ti."]
examples:
  - es: Con esas gafas **pareces** mayor.
    zh: 你戴那副眼鏡看起來年紀比較大。
  - es: Esta estación **parece** un palacio.
    zh: 這座車站看起來像一座宮殿。
  - es: "**Parece que** va a llover, así que llévate el paraguas."
    zh: 好像快下雨了，把傘帶著吧。
  - es: "**No parece que** el problema sea grave."
    zh: 問題看來並不嚴重。
  - es: Todos dicen que **me parezco a** mi abuela.
    zh: 大家都說我長得像奶奶。
  - es: El español y el italiano **se parecen** bastante.
    zh: 西班牙文和義大利文相當相似。
mistake:
  incorrect: Mi hermana parece mucho a mi padre.
  correct: Mi hermana se parece mucho a mi padre.
  explanation: 「長得像某人」是 **parecerse a**，代名詞不能省略；沒有 se 的 parecer 是「看起來」，不能用來比較兩個人的長相。
exercises:
  - id: parecer-constructions-1
    type: choice
    prompt: Los nuevos vecinos ___ simpáticos.
    translation: 新鄰居們看起來很親切。
    answer: parecen
    distractors: [se parecen, parece]
    explanation: 「看起來」用 parecer 直接接形容詞，主詞是複數，所以用 **parecen** 而不是 parece；se parecen 是「彼此長得像」。
  - id: parecer-constructions-2
    type: choice
    prompt: El bebé ___ mucho a su madre.
    translation: 這個寶寶長得很像媽媽。
    answer: se parece
    distractors: [le parece, parece]
    explanation: 「長得像」是 **se parece** a；le parece 是「她覺得」，單獨的 parece 是「看起來」。
  - id: parecer-constructions-3
    type: choice
    prompt: ___ que los niños ya se han dormido.
    translation: 孩子們好像已經睡著了。
    answer: Parece
    distractors: [Parecen, Se parece]
    explanation: "**Parece** que 固定用單數；los niños 是子句的主詞，不會讓它變成 parecen。parecerse 表示相像，不能接 que 子句。"
  - id: parecer-constructions-4
    type: choice
    prompt: 朋友看著一張照片說 «Esa chica parece tu hermana»，他的意思是什麼？
    answer: 那個女生看起來好像是你妹妹
    distractors: [那個女生好像認識你的妹妹, 那個女生覺得你很像她的妹妹]
    explanation: "**parecer** 直接接名詞，表示「看起來好像是」。句子裡沒有 conocer，和認不認識無關；要表示那個女生的看法，得說 a esa chica le parece que。"
  - id: parecer-constructions-5
    type: cloze
    prompt: Tu pueblo se parece un poco ___ mío.
    hint: 介系詞加冠詞
    translation: 你的家鄉跟我的家鄉有點像。
    answers: [al]
    explanation: parecerse 用 a 帶出相像的對象，不能照中文的「跟」用 con；a 和 el mío 的 el 縮合成 **al**。
  - id: parecer-constructions-6
    type: cloze
    prompt: En el carácter, yo ___ más a mi padre que a mi madre.
    hint: parecerse（現在式）
    translation: 在個性上，我比較像爸爸，比較不像媽媽。
    answers: [me parezco]
    explanation: 主詞是 yo，代名詞用 me，動詞的第一人稱不規則，所以是 **me parezco**。
  - id: parecer-constructions-7
    type: cloze
    prompt: Andan muy despacio; no parece que ___ prisa.
    hint: tener
    translation: 他們走得很慢，看起來不像在趕時間。
    answers: [tengan]
    explanation: 否定的 no parece que 後面接虛擬式，主詞是「他們」，所以用 **tengan**。
  - id: parecer-constructions-8
    type: order
    translation: 你兒子長得像誰？（以介系詞開頭）
    answers:
      - ¿A quién se parece tu hijo?
    explanation: "**parecerse a** 的 a 要和 quién 一起放在句首，主詞 tu hijo 放在動詞後面。"
