id: como-si
level: B2
position: 189
category: adverbial-clauses
titleZh: 「彷彿」：como si + 虛擬式
titleEs: Como si + subjuntivo
patterns:
  - 主要子句 + como si + **虛擬式未完成過去式**
  - 主要子句 + como si + **虛擬式過去完成式**
points:
  - como si 是「彷彿、好像……似的」，用假想的情況來打比方。假想的情況和主要動作同時，就用虛擬式未完成過去式：Me trata como si **fuera** un niño.
  - 假想的情況發生在主要動作之前，用虛擬式過去完成式：Está pálido, como si **hubiera visto** un fantasma.
  - 表示「彷彿」時只用這兩個時態，不用虛擬式現在式，也不隨主要動詞的時態改變：不論前面是 habla 還是 hablaba，都接 como si lo **supiera** todo。
  - como si 也可以單獨構成感嘆句，表示不以為然，相當於「說得好像……一樣」：¡Como si **fuera** tan fácil! 固定說法 como si nada 則是「若無其事」。
table:
  columns: [主要動詞, 同時, 更早]
  rows:
    - [Vive, "como si **fuera** rico", "como si **hubiera heredado**"]
    - [Vivía, "como si **fuera** rico", "como si **hubiera heredado**"]
    - [Vivirá, "como si **fuera** rico", "como si **hubiera heredado**"]
examples:
  - es: Mi hermano gasta dinero como si **fuera** millonario.
    zh: 我哥哥花起錢來，好像自己是百萬富翁似的。
  - es: Acabábamos de conocernos, pero hablábamos como si **fuésemos** viejos amigos.
    zh: 我們才剛認識，卻聊得像老朋友一樣。
  - es: Me duele todo el cuerpo, como si **hubiera corrido** un maratón.
    zh: 我全身痠痛，彷彿跑了一場馬拉松。
  - es: Pasad y poneos cómodos, como si **estuvierais** en vuestra casa.
    zh: 你們進來吧，別拘束，就當在自己家一樣。
  - es: Al día siguiente me saludó como si no **hubiera pasado** nada.
    zh: 隔天他跟我打招呼，好像什麼事都沒發生過。
  - es: ¿Otro informe? ¡Como si no **tuviera** ya bastante trabajo!
    zh: 又要寫報告？說得好像我的工作還不夠多一樣！
mistake:
  incorrect: Habla español como si sea de Madrid.
  correct: Habla español como si fuera de Madrid.
  explanation: 即使說的是現在的事，como si 後面也不能用虛擬式現在式。「是馬德里人」只是假想，要用虛擬式未完成過去式 **fuera**。
exercises:
  - id: como-si-1
    type: choice
    prompt: Mi abuelo baila como si ___ veinte años.
    translation: 我爺爺跳起舞來，彷彿才二十歲。
    answer: tuviera
    distractors: [tenga, tendría]
    explanation: 與主要動作同時的假想用虛擬式未完成過去式 **tuviera**；como si 不接虛擬式現在式 tenga，也不接簡單條件式 tendría。
  - id: como-si-2
    type: choice
    prompt: Carmen habla con sus plantas ___ pudieran entenderla.
    translation: Carmen 會跟她的植物說話，彷彿它們聽得懂似的。
    answer: como si
    distractors: [por si, sin que]
    explanation: 「彷彿」用 **como si**；por si 是「以防、萬一」，sin que 表示某事沒有發生，都不是在打比方。
  - id: como-si-3
    type: choice
    prompt: El pan es de hace tres días, pero está como si lo ___ esta mañana.
    translation: 這麵包是三天前的，卻像今天早上才剛做好的一樣。
    answer: hubieran hecho
    distractors: [hayan hecho, habrían hecho]
    explanation: 假想的「做好」發生在更早的時候，用虛擬式過去完成式 **hubieran hecho**；como si 不接虛擬式現在完成式 hayan hecho，也不接條件完成式 habrían hecho。
  - id: como-si-4
    type: choice
    prompt: 同事抱怨說 «Raúl da órdenes como si fuera el director»。從這句話可以知道什麼？
    answer: Raúl 不是主管，卻擺出主管的架子
    distractors: [Raúl 以前當過主管，現在已經卸任, Raúl 就是主管，所以經常發號施令]
    explanation: como si **fuera** 是和 da órdenes 同時的假想，表示他其實不是主管；fuera 在這裡不指過去，也不是在陳述他的身分。
  - id: como-si-5
    type: cloze
    prompt: No me grites como si yo ___ la culpa.
    hint: tener
    translation: 別對我大吼大叫，好像錯在我身上似的。
    answers: [tuviera, tuviese, hubiera tenido, hubiese tenido]
    explanation: 假想的情況和吼叫同時，用 **tuviera** 或 **tuviese**；如果指先前某件事的過錯，也可以說 hubiera tenido。
  - id: como-si-6
    type: cloze
    prompt: Me miráis como si no ___ de qué estoy hablando.
    hint: saber，vosotros
    translation: 你們這樣看著我，好像不知道我在說什麼似的。
    answers: [supierais, supieseis]
    explanation: 主要動詞雖然是現在式，como si 後面同時的假想仍然用虛擬式未完成過去式 **supierais** 或 **supieseis**。
  - id: como-si-7
    type: cloze
    prompt: Tienes mala cara, como si anoche no ___ dormido.
    hint: haber
    translation: 你的氣色很差，好像昨晚沒睡覺似的。
    answers: [hubieras, hubieses]
    explanation: 「昨晚沒睡」比現在的「氣色差」更早，所以用虛擬式過去完成式 **hubieras** dormido 或 **hubieses** dormido。
  - id: como-si-8
    type: order
    translation: 他看了我一眼，彷彿不認識我。
    answers:
      - Me miró como si no me conociera.
      - Como si no me conociera, me miró.
    explanation: "**como si** 兩個字要連在一起，後面接假想的情況 no me conociera。"
