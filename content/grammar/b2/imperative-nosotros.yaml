id: imperative-nosotros
level: B2
position: 174
category: imperative
titleZh: nosotros 命令式
titleEs: "Exhortaciones con nosotros: hagamos, sentémonos, vámonos"
patterns:
  - "**hagamos** + 受詞"
  - "**hagámoslo / sentémonos**"
  - no + 代名詞 + **hagamos**
points:
  - 中文用「我們……吧」邀大家一起行動，西班牙文則用虛擬式現在式的 nosotros 形式，肯定與否定都一樣：**Hablemos** claro；No **discutamos**。
  - 肯定時，代名詞接在動詞後面寫成一個字，並加上重音符號：**Hagámoslo**。否定時，代名詞放在動詞前面：No **lo hagamos**。
  - 後面接 nos 或 se 時，字尾 -mos 的 -s 要去掉：sentemos 加 nos 成為 **sentémonos**；digamos 加 se lo 成為 **digámoselo**。否定時 -s 保留：No nos **sentemos**。
  - ir 的肯定形式通常用 **vamos**，irse 用 **vámonos**；否定則用虛擬式：no **vayamos**、no **nos vayamos**。
  - 這種命令式在演講、會議和文章裡特別常見。日常對話中，肯定的提議也常用 **vamos a** 加原形動詞：¡**Vamos a** comer!
table:
  columns: [動詞, 肯定, 否定]
  rows:
    - [hablar, "**hablemos**", no hablemos]
    - [hacerlo, "**hagámoslo**", no lo hagamos]
    - [sentarse, "**sentémonos**", no nos sentemos]
    - [decírselo, "**digámoselo**", no se lo digamos]
    - [ir, "**vamos**", no vayamos]
    - [irse, "**vámonos**", no nos vayamos]
examples:
  - es: "**Hagamos** una pausa de diez minutos."
    zh: 我們休息十分鐘吧。
  - es: "**Seamos** realistas: con este presupuesto no llegamos a fin de mes."
    zh: 我們實際一點吧：靠這點預算撐不到月底。
  - es: "**Sentémonos** junto a la ventana, que hay más luz."
    zh: 我們坐窗邊吧，那裡比較亮。
  - es: "**Vámonos**, que se está haciendo tarde."
    zh: 我們走吧，時間不早了。
  - es: No **nos olvidemos** de dar las gracias a los voluntarios.
    zh: 我們可別忘了向志工道謝。
  - es: Elena conoce el camino; **preguntémoselo** a ella.
    zh: Elena 知道路怎麼走，我們問她吧。
mistake:
  incorrect: Quedémosnos un rato más.
  correct: Quedémonos un rato más.
  explanation: 不能把 quedemos 和 nos 直接拼在一起，要先去掉字尾的 -s，寫成 **quedémonos**。
exercises:
  - id: imperative-nosotros-1
    type: choice
    prompt: Ya estamos todos, así que ___ la reunión.
    translation: 人都到齊了，我們開始開會吧。
    answer: empecemos
    distractors: [empezáramos, empiecen]
    explanation: 「我們……吧」用虛擬式現在式的 nosotros 形式 **empecemos**。empezáramos 是虛擬式未完成過去式，不能用來提議；empiecen 是請「各位」開始，不包括自己。
  - id: imperative-nosotros-2
    type: choice
    prompt: ___ prisa, que el tren sale en cinco minutos.
    translation: 我們快一點吧，火車再五分鐘就要開了。
    answer: Démonos
    distractors: [Nos demos, Dándonos]
    explanation: demos 接 nos 時去掉 -s，成為 **Démonos**。肯定命令的代名詞不能放在動詞前面；dándonos 是現在分詞，不是命令式。
  - id: imperative-nosotros-3
    type: choice
    prompt: Lo estamos pasando muy bien; no ___ todavía.
    translation: 大家玩得正開心，我們先別走吧。
    answer: nos vayamos
    distractors: [vámonos, nos fuéramos]
    explanation: irse 的否定形式是 no **nos vayamos**，代名詞放在動詞前面。vámonos 只用於肯定；nos fuéramos 是虛擬式未完成過去式，不能當命令式。
  - id: imperative-nosotros-4
    type: choice
    prompt: A mamá le encanta esta bufanda. ¡___!
    translation: 媽媽很喜歡這條圍巾。我們買給她吧！
    answer: Comprémosela
    distractors: [Comprémonosla, Se la compremos]
    explanation: compremos 接 se la 時去掉 -s，寫成 **Comprémosela**。comprémonosla 是「買給我們自己」；肯定命令的代名詞不能放在動詞前面。
  - id: imperative-nosotros-5
    type: cloze
    prompt: No ___ más tiempo con este asunto.
    hint: perder，nosotros 命令式
    translation: 我們別再為這件事浪費時間了。
    answers: [perdamos]
    explanation: -er 動詞用字尾 -amos；perder 的 nosotros 形式字根母音不變，所以是 **perdamos**。
  - id: imperative-nosotros-6
    type: cloze
    prompt: El informe no es urgente; ___ para mañana.
    hint: dejarlo，nosotros 命令式
    translation: 這份報告不急，我們留到明天再做吧。
    answers: [dejémoslo]
    explanation: lo 接在 dejemos 後面，並加上重音符號：**dejémoslo**。後面不是 nos 或 se，所以 -s 要保留。
  - id: imperative-nosotros-7
    type: cloze
    prompt: Antes de hablar con el cliente, ___ de acuerdo en el precio.
    hint: ponerse，nosotros 命令式
    translation: 跟客戶談之前，我們先把價格商量好吧。
    answers: [pongámonos]
    explanation: poner 的虛擬式是 pongamos；接 nos 時去掉 -s，再加上重音符號，成為 **pongámonos**。
  - id: imperative-nosotros-8
    type: order
    translation: 我們別把這件事告訴任何人吧。
    answers:
      - No se lo contemos a nadie.
    explanation: 否定時，兩個代名詞依 se lo 的順序放在 no 和動詞之間：no **se lo contemos**。
