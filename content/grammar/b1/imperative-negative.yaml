id: imperative-negative
level: B1
position: 128
category: imperative
titleZh: 否定命令式
titleEs: El imperativo negativo
patterns:
  - No + **虛擬式現在式**
  - No + 代名詞 + **虛擬式現在式**
points:
  - 中文在動詞前面加「別」或「不要」就行了，西班牙文卻不能只在肯定命令式前面加 no。否定命令一律用 no 加虛擬式現在式：habla → no **hables**，hablad → no **habléis**。
  - usted、ustedes 的肯定命令式本來就和虛擬式同形，所以動詞不必再變：espere → no **espere**，esperen → no **esperen**。
  - tú 的八個不規則肯定命令式，到了否定句也都改用虛擬式：di → no **digas**、haz → no **hagas**、ve → no **vayas**、pon → no **pongas**、sal → no **salgas**、sé → no **seas**、ten → no **tengas**、ven → no **vengas**。
  - 肯定命令的代名詞接在動詞後面；否定命令的代名詞則放在 no 和動詞之間，分開來寫：Ábrelo. → No **lo abras**. 反身代名詞也一樣：No **te preocupes**.
  - 用 nunca、tampoco 開頭的命令也是否定命令，同樣用虛擬式：Nunca **dejes** la puerta abierta.
table:
  columns: [人稱, hablar, comer, abrir]
  rows:
    - [tú, "no **hables**", "no **comas**", "no **abras**"]
    - [vosotros, "no **habléis**", "no **comáis**", "no **abráis**"]
    - [usted, "no **hable**", "no **coma**", "no **abra**"]
    - [ustedes, "no **hablen**", "no **coman**", "no **abran**"]
examples:
  - es: No **toques** el plato, que está muy caliente.
    zh: 別碰盤子，很燙。
  - es: Niños, no **crucéis** la calle sin mirar.
    zh: 孩子們，不要看都不看就過馬路。
  - es: Por favor, no **aparque** delante de la puerta.
    zh: 請您不要把車停在門口。
  - es: No **me esperes** para cenar. Hoy salgo tarde del trabajo.
    zh: 別等我吃晚餐了，我今天會很晚下班。
  - es: No **olviden** sus objetos personales al bajar del tren.
    zh: 下車時，請各位別忘了隨身物品。
  - es: Ven a comer el sábado, pero no **traigas** nada.
    zh: 星期六來吃飯吧，不過什麼都別帶。
mistake:
  incorrect: No haz ruido, por favor.
  correct: No hagas ruido, por favor.
  explanation: 不能像中文加個「別」那樣，直接把 no 放在 haz 前面。haz 只用於肯定命令，否定命令要用虛擬式 no **hagas**。
exercises:
  - id: imperative-negative-1
    type: choice
    prompt: Hijo, no ___ tan deprisa, por favor.
    translation: 兒子，拜託你別吃那麼快。
    answer: comas
    distractors: [come, comes]
    explanation: 對 tú 的否定命令用虛擬式 no **comas**。come 是肯定命令式；no comes 是在敘述「你不吃」。
  - id: imperative-negative-2
    type: choice
    prompt: Chicos, no ___ las mochilas en el pasillo.
    translation: 同學們，不要把背包放在走廊上。
    answer: dejéis
    distractors: [dejad, dejáis]
    explanation: 對 vosotros 的否定命令用虛擬式 no **dejéis**。dejad 只能用於肯定命令，dejáis 是陳述式。
  - id: imperative-negative-3
    type: choice
    prompt: No ___ los pies en la mesa, por favor.
    translation: 請你不要把腳放在桌上。
    answer: pongas
    distractors: [pon, pondrías]
    explanation: poner 的否定命令用虛擬式 no **pongas**。pon 只用於肯定命令；pondrías 是簡單條件式，不能用來制止別人。
  - id: imperative-negative-4
    type: choice
    prompt: 朋友想買一件外套（el abrigo），你要叫他「別買」，該怎麼說？
    answer: No lo compres.
    distractors: [No cómpralo., No lo compras.]
    explanation: 否定命令用虛擬式，代名詞放在動詞前面：no **lo compres**。cómpralo 是肯定命令，不能直接加 no；no lo compras 是陳述式，意思是「你不買」。
  - id: imperative-negative-5
    type: cloze
    prompt: Señora, no ___ este autobús. No va al aeropuerto.
    hint: coger，usted
    translation: 女士，您別搭這班公車，它不到機場。
    answers: [coja]
    explanation: 對 usted 的否定命令用虛擬式；coger 在 -a 前面要把 `g` 改成 `j`，所以是 no **coja**。
  - id: imperative-negative-6
    type: cloze
    prompt: No ___ hoy al banco, que está cerrado.
    hint: ir，tú
    translation: 你今天別去銀行，銀行沒開。
    answers: [vayas]
    explanation: ir 的肯定命令是 ve，否定命令則要用虛擬式 no **vayas**。
  - id: imperative-negative-7
    type: cloze
    prompt: Marta está durmiendo. Llámala luego, no ___ ahora.
    hint: llamar，加上代名詞
    translation: 瑪塔在睡覺。你晚點再打給她，現在別打給她。
    answers: [la llames]
    explanation: llámala 變成否定時，動詞改用虛擬式，代名詞 la 移到動詞前面：no **la llames**。
  - id: imperative-negative-8
    type: order
    translation: 別問我那麼多問題。
    answers:
      - No me hagas tantas preguntas.
    explanation: 否定命令的順序是 no、代名詞、虛擬式：no **me hagas**。
