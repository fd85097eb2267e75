id: conditional-unreal-past
level: B2
position: 177
category: conditional-clauses
titleZh: 與過去事實相反的條件句及混合條件句
titleEs: Condicionales irreales de pasado y mixtas
patterns:
  - si + **hubiera sabido** + 條件完成式
  - si + **hubiera sabido** + ahora + 簡單條件式
points:
  - 「要是當初……，就……了」是與過去事實相反的假設。si 子句用虛擬式過去完成式，過去的結果用條件完成式：Si **hubieras venido**, lo **habrías visto**（其實你沒來，也沒看到）。
  - 結果裡的 habría 也可以換成 hubiera（或較少見的 hubiese），意思不變：Si hubieras venido, lo **hubieras visto**。反過來卻不行，si 子句裡不能說 ~~si habrías venido~~。
  - 條件在過去、結果在現在，就是混合條件句。結果改用簡單條件式，常伴隨 ahora、hoy：Si **hubiera desayunado**, ahora no **tendría** hambre。
  - 如果條件是到現在都沒變的狀況，結果在過去，si 子句就用虛擬式未完成過去式：Si no **fuera** tan tímido, le **habría hablado**（我一向害羞，所以當時沒跟他說話）。中文的動詞看不出時間，所以要分別判斷兩個子句各指什麼時候。
table:
  columns: [條件 → 結果, si 子句, 主要子句]
  rows:
    - [過去 → 過去, "si **hubiera ahorrado**", "**habría viajado**"]
    - [過去 → 現在, "si **hubiera ahorrado**", "**tendría** casa"]
    - [一向如此 → 過去, "si **fuera** rico", "**habría viajado**"]
examples:
  - es: Si **hubiera sabido** que estabas en el hospital, **habría ido** a verte.
    zh: 早知道你住院，我就去看你了。
  - es: No **habríamos perdido** el tren si **hubiéramos cogido** un taxi.
    zh: 要是當時搭計程車，我們就不會錯過火車了。
  - es: Si me lo **hubieseis pedido**, os **hubiera prestado** el coche.
    zh: 你們當初要是開口，我就把車借給你們了。
  - es: Si Nuria **hubiera aceptado** aquel puesto, ahora **viviría** en Bilbao.
    zh: 要是 Nuria 當初接下那個職位，現在就住在畢爾包了。
  - es: Si no **fueras** tan despistado, no te **habrías dejado** el pasaporte en casa.
    zh: 要不是你這麼迷糊，也不會把護照忘在家裡。
  - es: ¿Qué **habrías hecho** tú si **hubieras estado** en mi lugar?
    zh: 如果當時換成是你，你會怎麼做？
mistake:
  incorrect: Si me avisaste ayer, te habría esperado.
  correct: Si me hubieras avisado ayer, te habría esperado.
  explanation: 不要看到「昨天」就用簡單過去式。對方其實沒有通知，與過去事實相反的條件要用虛擬式過去完成式 **hubieras avisado**。
exercises:
  - id: conditional-unreal-past-1
    type: choice
    prompt: Si ___ más, habrías aprobado el examen.
    translation: 要是你當初多用功一點，考試就及格了。
    answer: hubieras estudiado
    distractors: [habrías estudiado, hayas estudiado]
    explanation: 與過去事實相反的條件用 **hubieras estudiado**。habrías estudiado 只能放在表示結果的子句；表示「如果」的 si 也不接 hayas estudiado。
  - id: conditional-unreal-past-2
    type: choice
    prompt: Si no hubiera llovido, el domingo pasado ___ a la sierra.
    translation: 要不是下雨，我們上星期天就上山去了。
    answer: habríamos ido
    distractors: [habremos ido, hayamos ido]
    explanation: 過去沒有實現的結果用條件完成式 **habríamos ido**。habremos ido 是未來完成式，hayamos ido 是虛擬式現在完成式，都不能表示與事實相反的結果。
  - id: conditional-unreal-past-3
    type: choice
    prompt: Si anoche te hubieras acostado antes, ahora no ___ tan cansado.
    translation: 要是你昨晚早點睡，現在就不會這麼累了。
    answer: estarías
    distractors: [estuvieses, estarás]
    explanation: 條件在昨晚，結果在現在，所以用簡單條件式 **estarías**。estuvieses 是虛擬式未完成過去式，只能放在 si 子句，不能表示結果；estarás 只搭配有可能實現的條件。
  - id: conditional-unreal-past-4
    type: choice
    prompt: 從 «Si Hugo hablara francés, le habrían dado el puesto» 可以知道什麼？
    answer: 他不會法文，所以沒被錄取。
    distractors: [他會說法文，所以被錄取了。, 他不會法文，卻還是被錄取了。]
    explanation: "**hablara** 與到現在都沒變的事實相反，可見他不會法文；**habrían dado** 是過去沒有實現的結果，所以「被錄取了」的解讀都不對。"
  - id: conditional-unreal-past-5
    type: cloze
    prompt: Si aquella noche yo ___ la señal, habría frenado a tiempo.
    hint: ver
    translation: 那天晚上我要是有看到標誌，就來得及煞車了。
    answers: [hubiera visto, hubiese visto]
    explanation: 當時其實沒看到，si 子句用 **hubiera visto** 或 **hubiese visto**；ver 的過去分詞是 visto。
  - id: conditional-unreal-past-6
    type: cloze
    prompt: Si hubierais venido a la fiesta de ayer, os ___ mucho.
    hint: divertir，vosotros
    translation: 要是你們昨天有來派對，一定會玩得很開心。
    answers: [habríais divertido, hubierais divertido, hubieseis divertido]
    explanation: 結果也在昨天，用條件完成式 **habríais divertido**；換成 hubierais 或 hubieseis 也可以。
  - id: conditional-unreal-past-7
    type: cloze
    prompt: Si no hubiera dejado la carrera, hoy mi hermana ___ arquitecta.
    hint: ser
    translation: 我姊姊當初要是沒有中斷大學學業，今天就是建築師了。
    answers: [sería]
    explanation: 中斷學業是過去的事，「是建築師」卻是現在的結果，混合條件句用簡單條件式 **sería**。
  - id: conditional-unreal-past-8
    type: order
    translation: 要是你當時有打電話給我，我就會過去了。
    answers:
      - Si me hubieras llamado, habría ido.
      - Habría ido si me hubieras llamado.
    explanation: si 子句用 **hubieras llamado**，結果用 **habría ido**。me 是 llamar 的受詞，要放在 hubieras 前面；me habría ido 是「我就離開了」。
