id: reported-speech-backshift
level: B2
position: 175
category: reported-speech
titleZh: 過去的間接引述：未來、命令與時地詞的轉換
titleEs: "Estilo indirecto en pasado: dijo que vendría, pidió que fuera"
patterns:
  - dijo que + **vendría / iba a venir**
  - me pidió que + **fuera**
points:
  - 中文轉述時動詞不變，西班牙文轉述過去說的話時，時態要跟著往過去移。簡單未來式變成簡單條件式：«Vendré» → Dijo que **vendría**；未來完成式變成條件完成式；voy a 則變成 **iba a**。
  - 命令式和虛擬式現在式都變成虛擬式未完成過去式：«Espera» → Me pidió que **esperara**。原話裡的子句也要一起改：«Iré cuando pueda» → Dijo que iría cuando **pudiera**。
  - 時間詞要改以說話的那一天為準：hoy → **aquel día**，ahora → **entonces**，mañana → **al día siguiente**，ayer → **el día anterior**，hace un mes → **un mes antes**。
  - 轉述的地點不同時，aquí 改成 **allí**，este 改成 **ese** 或 **aquel**，venir 和 traer 改成 **ir** 和 **llevar**：«Ven aquí» → Me pidió que **fuera allí**。
  - 轉換與否要看實際情況。轉述時事情還沒發生，可以保留原來的時態和時間詞：Ana me ha dicho que **vendrá mañana**。
table:
  columns: [原話, Dijo que…]
  rows:
    - [saldré, "**saldría**"]
    - [habré salido, "**habría salido**"]
    - [voy a salir, "**iba a salir**"]
    - [saldría, "**saldría**（不變）"]
    - [¡sal!, "**saliera**"]
    - [¡no salgas!, "no **saliera**"]
examples:
  - es: El técnico dijo que **vendría al día siguiente**, pero no apareció.
    zh: 維修師傅說他隔天會來，結果沒出現。
  - es: La jefa me pidió que **fuera** a su despacho.
    zh: 主管請我去她的辦公室。
  - es: El guía nos dijo que no **hiciéramos** fotos **allí**.
    zh: 導遊叫我們不要在那裡拍照。
  - es: Lucía me contó que **aquella noche iba a cenar** con sus suegros.
    zh: Lucía 告訴我，她那天晚上要和公婆吃飯。
  - es: Me prometisteis que me **avisaríais** cuando **llegarais**.
    zh: 你們答應過我，到了就會通知我的。
  - es: Nos aseguraron que para junio ya **habrían terminado** las obras.
    zh: 他們當時向我們保證，到六月工程就已經完工了。
mistake:
  incorrect: Hace un mes me dijo que me pagará mañana, pero no lo hizo.
  correct: Hace un mes me dijo que me pagaría al día siguiente, pero no lo hizo.
  explanation: 中文可以照搬原話說「他說明天會付錢」，但他口中的「明天」早就過了。未來式要改成 **pagaría**，mañana 要改成 **al día siguiente**。
exercises:
  - id: reported-speech-backshift-1
    type: choice
    prompt: De niño, Pablo decía que ___ piloto, pero al final estudió Derecho.
    translation: Pablo 小時候常說他將來要當機師，最後卻念了法律。
    answer: sería
    distractors: [será, fuera]
    explanation: 原話是 «Seré piloto»，從過去看的未來要用簡單條件式 **sería**。será 是從現在看的未來；decir que 接 fuera 會變成叫別人去當機師。
  - id: reported-speech-backshift-2
    type: choice
    prompt: El policía me pidió que le ___ el pasaporte, y se lo di.
    translation: 警察要我出示護照，我就交給他了。
    answer: enseñara
    distractors: [enseñaría, enseñaba]
    explanation: 轉述過去的要求，用虛擬式未完成過去式 **enseñara**。enseñaría 和 enseñaba 用來轉述消息，不能接在 pedir que 後面。
  - id: reported-speech-backshift-3
    type: choice
    prompt: Aquel lunes Inés me dijo que se iría ___, y el martes la llevé al aeropuerto.
    translation: 那個星期一 Inés 跟我說「我明天就要走了」，星期二我便載她去了機場。
    answer: al día siguiente
    distractors: [el día anterior, aquel mismo día]
    explanation: 原話的 mañana 是說話那天的隔天，轉述時改成 **al día siguiente**。el día anterior 對應 ayer，aquel mismo día 對應 hoy。
  - id: reported-speech-backshift-4
    type: choice
    prompt: 去年 Raúl 從馬德里打電話對你說 «Ven a verme»。現在你人在台北，該怎麼轉述？
    answer: Me dijo que fuera a verlo.
    distractors: [Me dijo que iría a verlo., Me dijo que vendría a verme.]
    explanation: 命令式要改成虛擬式未完成過去式；你不在馬德里，venir 要換成 ir，所以是 **fuera** a verlo。iría 和 vendría 轉述的是未來式，不是命令，vendría a verme 還變成他要來看你。
  - id: reported-speech-backshift-5
    type: cloze
    prompt: «Lo haré yo». Marcos prometió que lo ___ él, pero se olvidó.
    hint: hacer
    translation: 「這件事我會做。」Marcos 答應由他來做，結果卻忘了。
    answers: [haría, iba a hacer]
    explanation: 原話的簡單未來式 haré 要改成簡單條件式 **haría**；也可以說 iba a hacer。
  - id: reported-speech-backshift-6
    type: cloze
    prompt: «No toquéis nada». Aquel día la profesora nos dijo que no ___ nada.
    hint: tocar，nosotros
    translation: 「你們什麼都別碰。」那天老師叫我們什麼都別碰。
    answers: [tocáramos, tocásemos]
    explanation: 轉述過去的否定命令要用虛擬式未完成過去式，人稱也從「你們」改成「我們」：**tocáramos** 或 **tocásemos**。
  - id: reported-speech-backshift-7
    type: cloze
    prompt: «Te escribiré cuando tenga tiempo». Me dijo que me escribiría cuando ___ tiempo, pero nunca lo hizo.
    hint: tener
    translation: 「我有空就寫信給你。」他說有空就會寫信給我，卻從來沒寫過。
    answers: [tuviera, tuviese]
    explanation: 時間子句裡的虛擬式現在式 tenga 也要往過去移，改成 **tuviera** 或 **tuviese**。
  - id: reported-speech-backshift-8
    type: order
    translation: 他們請我們把音樂關小聲一點。
    answers:
      - Nos pidieron que bajáramos la música.
    explanation: 原話是命令式 «Bajad la música»，轉述時用 pidieron que 加虛擬式未完成過去式 **bajáramos**。
