id: conditional-perfect
level: B2
position: 164
category: indicative
titleZh: 條件完成式
titleEs: El condicional compuesto
patterns:
  - "**habría** + 過去分詞 + pero + 實際的情況"
  - Yo que tú / En tu lugar + **habría** + 過去分詞
points:
  - 條件完成式由 haber 的簡單條件式加過去分詞構成，主要表示「本來會……，實際上卻沒有」：Te **habría llamado**, pero no tenía tu número。否定句正好相反，表示事情其實發生了：Sin ti no lo **habría conseguido**。
  - 簡單條件式談現在或未來，條件完成式則談已經無法改變的過去，所以常用來表達遺憾。比較 Me gustaría ir（我想去）和 Me **habría gustado** ir（可惜當時沒去成）。
  - 搭配 yo que tú、en tu lugar，表示「換作是我，當時就會……」，是事後的建議或委婉的批評：Yo que tú **habría esperado**。
  - 它也是從過去看的未來完成式，表示當時預計「到某個時候就已經完成」：Pensé que a las ocho ya **habríais cenado**。
  - 推測比過去某件事更早發生的事，就把過去完成式改成條件完成式：No estaba en casa; **habría salido**（他當時不在家，大概是出門了）。
table:
  columns: [人稱, haber, 過去分詞]
  rows:
    - [yo, "**habría**", ido]
    - [tú, "**habrías**", ido]
    - [él / ella / usted, "**habría**", ido]
    - [nosotros, "**habríamos**", ido]
    - [vosotros, "**habríais**", ido]
    - [ellos / ustedes, "**habrían**", ido]
examples:
  - es: "**Habríamos comprado** el piso, pero el banco no nos concedió el préstamo."
    zh: 我們本來會買下那間公寓的，可是銀行沒有核准貸款。
  - es: Me **habría encantado** conocer a tu abuelo.
    zh: 真可惜我沒能認識你爺爺。
  - es: Yo, en tu lugar, no **habría firmado** ese contrato.
    zh: 換作是我，當初就不會簽那份合約。
  - es: Sin la beca, Nuria no **habría podido** estudiar en el extranjero.
    zh: 要不是有獎學金，努麗亞當年就沒辦法出國念書。
  - es: Creíamos que para septiembre ya **habrían acabado** las obras.
    zh: 我們原本以為到九月工程就已經結束了。
  - es: Aquella mañana Jorge tenía mala cara; **habría dormido** poco.
    zh: 那天早上豪爾赫氣色很差，大概是前一晚沒怎麼睡吧。
mistake:
  incorrect: Ayer iría a tu fiesta, pero me puse enfermo.
  correct: Ayer habría ido a tu fiesta, pero me puse enfermo.
  explanation: 中文的「本來會去」沒有時態，容易一律譯成 iría。昨天的派對已經結束，沒有實現的過去要用條件完成式 **habría ido**。
exercises:
  - id: conditional-perfect-1
    type: choice
    prompt: Te ___ con la mudanza, pero no me avisaste.
    translation: 我本來會幫你搬家的，可是你沒通知我。
    answer: habría ayudado
    distractors: [habré ayudado, habrías ayudado]
    explanation: 過去本來會做卻沒做的事，用 **habría ayudado**；habré ayudado 表示將來完成或推測，habrías ayudado 的主詞則是「你」。
  - id: conditional-perfect-2
    type: choice
    prompt: ¿Rechazaste la oferta? Yo que tú la ___.
    translation: 你拒絕了那個工作機會？換作是我，當時就接受了。
    answer: habría aceptado
    distractors: [habría aceptada, habré aceptado]
    explanation: 事後說「換作是我」，用 **habría aceptado**；過去分詞不跟著受詞 la 變成陰性，habré aceptado 也不能表示與事實相反的假設。
  - id: conditional-perfect-3
    type: choice
    prompt: 根據 «Sin el mapa no habríamos encontrado el refugio»，實際上發生了什麼事？
    answer: 我們有地圖，也找到了山屋。
    distractors: [我們沒地圖，也沒找到山屋。, 我們有地圖，卻沒找到山屋。]
    explanation: 這句是「要是沒有地圖，我們就找不到山屋了」。sin el mapa 只是假設，**no habríamos encontrado** 也與事實相反，所以其實有地圖，而且找到了。
  - id: conditional-perfect-4
    type: choice
    prompt: Pensaba que para el lunes siguiente ya ___ el paquete, pero me equivoqué.
    translation: 我原本以為到了隔週一包裹就已經寄到了，結果我錯了。
    answer: habría llegado
    distractors: [habrá llegado, haya llegado]
    explanation: 站在過去預計某個期限前會完成的事，用 **habría llegado**；habrá llegado 是從現在往後看，而肯定的 pensar que 後面不用虛擬式 haya llegado。
  - id: conditional-perfect-5
    type: cloze
    prompt: En taxi ___ llegado antes, pero preferisteis venir andando.
    hint: haber，條件完成式
    translation: 搭計程車的話你們早就到了，可是你們偏要走路來。
    answers: [habríais]
    explanation: 從 preferisteis 可知主詞是 vosotros；實際上沒有提早到，所以用 **habríais** llegado。
  - id: conditional-perfect-6
    type: cloze
    prompt: Yo decidí callarme. ¿Qué ___ tú en mi lugar?
    hint: hacer，條件完成式
    translation: 我當時決定保持沉默。換作是你，那時候會怎麼做？
    answers: [habrías hecho]
    explanation: 請對方設想過去的情況，用 **habrías hecho**；hacer 的過去分詞是不規則的 hecho。
  - id: conditional-perfect-7
    type: cloze
    prompt: Sara ya sabía la noticia cuando la llamé; se la ___ sus compañeros.
    hint: contar，條件完成式
    translation: 我打給莎拉時，她已經知道那個消息了；大概是同事先告訴她了吧。
    answers: [habrían contado]
    explanation: 推測在打電話之前就發生的事，用條件完成式；主詞是後面的 sus compañeros，所以是 **habrían contado**。
  - id: conditional-perfect-8
    type: order
    translation: 真可惜我當時沒能跟你們道別。
    answers:
      - Me habría gustado despedirme de vosotros.
    explanation: Me **habría gustado** 加原形動詞，表示對過去沒做到的事感到遺憾；me 要放在 haber 前面。
