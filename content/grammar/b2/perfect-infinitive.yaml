id: perfect-infinitive
level: B2
position: 211
category: non-finite-forms
titleZh: 原形動詞的完成形式
titleEs: "El infinitivo compuesto: haber + participio"
patterns:
  - 動詞或介系詞 + **haber** + 過去分詞
  - "**haberlo / haberme** + 過去分詞"
points:
  - "**haber** + 過去分詞表示比主要動詞更早完成的動作。中文靠上下文分先後，西班牙文則換形式：Siento molestarte 是為現在的打擾道歉，Siento **haberte molestado** 是為先前的打擾道歉。"
  - 它可以接在 sentir、esperar、creer、negar、recordar 等動詞後面，也可以接在 por、de、sin、tras 等介系詞後面：Me alegro de **haber venido**（我很高興自己來了）。若來的是別人，就改用子句：Me alegro de que hayas venido。
  - haber 不隨人稱變化，過去分詞也不分性數。受格與反身代名詞接在 haber 後面，不能接在過去分詞後面；接兩個代名詞時要加重音符號：**habérselo dicho**。
  - 搭配 deber、poder、tener que 的條件式或未完成過去式，可以表達「本來應該、本來可以」的後悔或責備：Deberías **haber llamado**（你當時應該打個電話的）。口語中還能單獨用來埋怨對方：¡**Haberlo dicho** antes!（你怎麼不早說！）
table:
  columns: [同時或之後, 更早完成]
  rows:
    - [Espero aprobar., "Espero **haber aprobado**."]
    - [Creo entenderlo., "Creo **haberlo entendido**."]
    - [Siento irme., "Siento **haberme ido**."]
    - [Deberías venir., "Deberías **haber venido**."]
examples:
  - es: Gracias a todos por **haber venido**.
    zh: 謝謝大家今天來。
  - es: El acusado niega **haber estado** allí aquella noche.
    zh: 被告否認那天晚上到過那裡。
  - es: No me arrepiento de **haberme mudado** a Valencia.
    zh: 我不後悔搬到瓦倫西亞。
  - es: Para matricularse en este curso es necesario **haber aprobado** el anterior.
    zh: 要報名這門課，必須先通過前一級的課程。
  - es: Tendríamos que **haber reservado** mesa; está todo lleno.
    zh: 我們應該先訂位的，現在全都客滿了。
  - es: ¿Ahora tienes hambre? ¡Pues **haber desayunado**!
    zh: 現在餓了吧？誰叫你不吃早餐！
mistake:
  incorrect: Perdona por no haber llamadote ayer.
  correct: Perdona por no haberte llamado ayer.
  explanation: 中文的受詞緊跟在「打給」後面，但西班牙文的過去分詞不能附加代名詞；te 要接在 haber 上，寫成 **haberte llamado**。
exercises:
  - id: perfect-infinitive-1
    type: choice
    prompt: El examen fue ayer y espero ___ una buena nota.
    translation: 考試昨天考完了，希望我有考到好成績。
    answer: haber sacado
    distractors: [he sacado, haber sacando]
    explanation: 主詞相同而且動作已經完成，用 **haber sacado**。espero 後面不能直接接變化後的 he sacado；haber 後面也不能接現在分詞。
  - id: perfect-infinitive-2
    type: choice
    prompt: Mis hijas están orgullosas de haber ___ la carrera.
    translation: 我的女兒們念完了大學，為此感到很自豪。
    answer: terminado
    distractors: [terminadas, terminada]
    explanation: haber 後面的過去分詞固定用 **terminado**，既不跟主詞 mis hijas 一致，也不跟受詞 la carrera 一致。
  - id: perfect-infinitive-3
    type: choice
    prompt: ¿Las llaves? No recuerdo ___ en el bolso.
    translation: 鑰匙嗎？我不記得有把它們放進包包。
    answer: haberlas metido
    distractors: [las haber metido, haberlas metidas]
    explanation: 代名詞要接在 haber 後面，不能放在它前面；即使代名詞是 las，過去分詞也不變，所以是 **haberlas metido**。
  - id: perfect-infinitive-4
    type: choice
    prompt: 朋友抱怨沒趕上火車，你回他 ¡Haber salido antes! 這句話是什麼意思？
    answer: 誰叫你不早點出門！
    distractors: [幸好你提早出門了！, 原來火車提早開了！]
    explanation: 單獨使用的 **haber** + 過去分詞，是責備對方當初該做卻沒做。朋友其實沒有早出門，所以不是慶幸；「火車提早開了」則要用變化後的動詞，說 Ha salido antes。
  - id: perfect-infinitive-5
    type: cloze
    prompt: El niño reconoció ___ el cristal con el balón.
    hint: romper，原形動詞的完成形式
    translation: 小男孩承認用球打破了玻璃。
    answers: [haber roto]
    explanation: 打破玻璃發生在承認之前，用 **haber roto**；romper 的過去分詞是不規則的。
  - id: perfect-infinitive-6
    type: cloze
    prompt: Tengo muchísimo sueño. Me arrepiento de ___ tan tarde anoche.
    hint: acostarse，原形動詞的完成形式
    translation: 我好睏，真後悔昨晚那麼晚睡。
    answers: [haberme acostado]
    explanation: 反身代名詞配合主詞改成 me，並接在 haber 後面：**haberme acostado**。
  - id: perfect-infinitive-7
    type: cloze
    prompt: Era un secreto y ahora Luis lo sabe. Lamento mucho ___ contado.
    hint: haber + se + lo
    translation: 那原本是祕密，現在路易斯知道了。我很後悔把這件事告訴他。
    answers: [habérselo]
    explanation: se 和 lo 依序接在 haber 後面，連寫成一個字；為了維持原來的重音，要寫成 **habérselo**。
  - id: perfect-infinitive-8
    type: order
    translation: 我很高興認識了你。
    answers:
      - Me alegro de haberte conocido.
    explanation: 「認識」發生在前，所以 alegrarse de 後面接 **haberte conocido**。這句話常在道別時說。
