id: result-intensive
level: B2
position: 187
category: adverbial-clauses
titleZh: 表示程度的結果子句
titleEs: "Consecutivas intensivas: tan... que, tanto que"
patterns:
  - "**tan** + 形容詞／副詞 + que + 結果"
  - "**tanto/a(s)** + 名詞 + que + 結果"
  - 動詞 + **tanto que** + 結果
points:
  - 中文用「累得……」、「好吃到……」說明某種程度造成的結果，西班牙文把形容詞或副詞夾在 tan 和 que 之間：Estaba **tan** cansada **que** me dormí en el metro. 這裡不能用 muy 或 demasiado。
  - 強調名詞的數量用 tanto，並且和名詞性數一致：Había **tanta** gente **que** no pudimos entrar. 注意 tener hambre、tener sueño、hacer calor 裡的 hambre、sueño、calor 都是名詞。
  - 強調動作時，tanto 通常放在動詞後面，沒有性數變化：Las niñas comieron **tanto que** no podían moverse.
  - 結果是說話者陳述的事，所以一般用陳述式。主要子句被否定，連結果也一併否認時，才改用虛擬式：No está tan lejos que no **podamos** ir andando.
  - 別和同等比較混淆：como 接比較的對象，que 接結果。Es tan alto **como** su padre 是「和爸爸一樣高」；Es tan alto **que** no cabe en la cama 是「高到床都睡不下」。
table:
  columns: [強調的對象, 例子]
  rows:
    - [形容詞, "es **tan** caro **que**..."]
    - [副詞, "vive **tan** lejos **que**..."]
    - [單數名詞, "**tanto** ruido / **tanta** luz **que**..."]
    - [複數名詞, "**tantos** libros / **tantas** cosas **que**..."]
    - [動詞, "habla **tanto que**..."]
examples:
  - es: La novela era **tan** interesante **que** la leí en una noche.
    zh: 那本小說精彩到我一個晚上就看完了。
  - es: Habláis **tan** deprisa **que** no entiendo nada.
    zh: 你們講話快到我什麼都聽不懂。
  - es: Hace **tanto** calor **que** no hay nadie en la calle.
    zh: 天氣熱得街上一個人也沒有。
  - es: He visto esa película **tantas** veces **que** me sé los diálogos de memoria.
    zh: 那部電影我看了好多遍，連對白都背起來了。
  - es: Nos reímos **tanto que** se nos saltaron las lágrimas.
    zh: 我們笑到眼淚都流出來了。
  - es: Es un pueblo **tan** pequeño **que** ni siquiera tiene farmacia.
    zh: 這個村子小到連藥局都沒有。
mistake:
  incorrect: Tengo tan hambre que me comería un pollo entero.
  correct: Tengo tanta hambre que me comería un pollo entero.
  explanation: 中文的「餓」是形容詞，hambre 卻是陰性名詞，所以不能用 tan，要用 **tanta**，就像 mucha hambre 一樣。
exercises:
  - id: result-intensive-1
    type: choice
    prompt: El café estaba ___ caliente que me quemé la lengua.
    translation: 咖啡熱得把我的舌頭都燙傷了。
    answer: tan
    distractors: [muy, tanto]
    explanation: caliente 是形容詞，用 **tan**... que；muy 不能和 que 搭配引出結果，tanto 則用於名詞或動詞。
  - id: result-intensive-2
    type: choice
    prompt: Irene tiene ___ ropa que no le cabe en el armario.
    translation: Irene 的衣服多到衣櫃都放不下。
    answer: tanta
    distractors: [tantas, tan]
    explanation: ropa 是陰性單數名詞，所以用 **tanta**；tantas 要配複數名詞，tan 修飾形容詞或副詞。
  - id: result-intensive-3
    type: choice
    prompt: Canta tan bien ___ todos se paran a escucharla.
    translation: 她唱得好到大家都停下腳步來聽。
    answer: que
    distractors: [como, así que]
    explanation: 「大家停下來聽」是程度造成的結果，tan 要和 **que** 搭配；como 接的是比較的對象，así que 不和 tan 配對。
  - id: result-intensive-4
    type: choice
    prompt: Anoche nevó tanto que ___ que dormir en un hotel.
    translation: 昨晚雪大到我們只好在旅館過夜。
    answer: tuvimos
    distractors: [tuviéramos, tengamos]
    explanation: 主要子句是肯定句，結果也確實發生了，所以用陳述式 **tuvimos**；tuviéramos 和 tengamos 都是虛擬式。
  - id: result-intensive-5
    type: cloze
    prompt: Llegamos ___ tarde que ya habían cerrado la cocina.
    hint: tan 或 tanto 的適當形式
    translation: 我們到得太晚，廚房都已經休息了。
    answers: [tan]
    explanation: 這裡的 tarde 是副詞「晚」，不是名詞「下午」，所以用 **tan**。
  - id: result-intensive-6
    type: cloze
    prompt: El coche nos daba ___ problemas que decidimos venderlo.
    hint: tan 或 tanto 的適當形式
    translation: 那輛車的毛病多到我們決定把它賣掉。
    answers: [tantos]
    explanation: problema 雖然以 -a 結尾，卻是陽性名詞，複數要配 **tantos**。
  - id: result-intensive-7
    type: cloze
    prompt: Me duelen ___ las piernas que no puedo subir las escaleras.
    hint: tan 或 tanto 的適當形式
    translation: 我的腿痛到沒辦法爬樓梯。
    answers: [tanto]
    explanation: 強調的是動詞 duelen 的程度，不是 las piernas 的數量，所以用不變化的 **tanto**。
  - id: result-intensive-8
    type: order
    translation: 他喊到嗓子都啞了。
    answers:
      - Gritó tanto que se quedó sin voz.
      - Tanto gritó que se quedó sin voz.
    explanation: "**tanto** 修飾動詞 gritó，**que** 引出結果 se quedó sin voz。"
