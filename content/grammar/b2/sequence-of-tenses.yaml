id: sequence-of-tenses
level: B2
position: 168
category: subjunctive
titleZh: 主要子句與虛擬式的時態呼應
titleEs: La correlación de tiempos con subjuntivo
patterns:
  - 現在／未來／命令 + que + **venga / haya venido**
  - 過去／條件式 + que + **viniera / hubiera venido**
points:
  - 中文的動詞不隨時間變化，西班牙文的虛擬式卻要和主要子句呼應。先看主要動詞是現在還是過去，再看子句的事比它早，還是同時或更晚：Quiero que **vengas**；Quería que **vinieras**。
  - 主要動詞是現在式、未來式或命令式時，同時或之後的事用虛擬式現在式：Le pediré que **espere**。主要動詞是現在完成式、而事情還沒做時也一樣：Le he pedido que **espere**。
  - 現在評論之前的事，時態跟著陳述式走。原本是現在完成式，就用虛擬式現在完成式：Dudo que **haya salido** hoy；原本是簡單過去式或未完成過去式，就用虛擬式未完成過去式：Dudo que **saliera** ayer。
  - 主要動詞是簡單過去式、未完成過去式、過去完成式或條件式時，同時或之後的事用虛擬式未完成過去式：Sería mejor que **esperaras**。更早的事則用虛擬式過去完成式：Dudaba que **hubiera salido**。
  - 過去提出的要求如果到現在還沒執行，也可以用虛擬式現在式：Me pidió que la **llame** mañana，或 Me pidió que la **llamara** mañana。事情已經過去的話，就只能用 llamara。
table:
  columns: [子句的時間, Dudo que..., Dudaba que...]
  rows:
    - [同時或之後, "**venga**", "**viniera**"]
    - [之前, "**haya venido** / **viniera**", "**hubiera venido**"]
examples:
  - es: Le diré al casero que **arregle** la calefacción.
    zh: 我會請房東把暖氣修好。
  - es: Le dije al casero que **arreglara** la calefacción.
    zh: 我當時請房東把暖氣修好。
  - es: Me parece estupendo que os **hayáis apuntado** al curso.
    zh: 你們報名了這門課，我覺得太棒了。
  - es: No creo que la vida **fuera** más fácil hace cien años.
    zh: 我不認為一百年前的生活比較輕鬆。
  - es: Sería conveniente que **reservaseis** con antelación.
    zh: 你們最好提前預訂。
  - es: A Julia le dolió que no la **hubiéramos invitado**.
    zh: 我們沒有邀請胡莉亞，讓她很難過。
mistake:
  incorrect: Cuando era niño, mi padre quería que yo sea médico.
  correct: Cuando era niño, mi padre quería que yo fuera médico.
  explanation: 中文只要開頭說「小時候」，後面的動詞都不必變；西班牙文的 quería 是過去的願望，子句也要跟著改成虛擬式未完成過去式 **fuera**。
exercises:
  - id: sequence-of-tenses-1
    type: choice
    prompt: Habla más alto para que te ___ todos.
    translation: 說大聲一點，讓大家都聽得到。
    answer: oigan
    distractors: [oyeran, hubieran oído]
    explanation: 主要動詞 habla 是命令式，目的還沒實現，所以用虛擬式現在式 **oigan**；oyeran 和 hubieran oído 是過去的時態，和命令式不呼應。
  - id: sequence-of-tenses-2
    type: choice
    prompt: En aquella época estaba prohibido que los alumnos ___ del centro durante el recreo.
    translation: 那個年代，學生下課時間不准離開學校。
    answer: salieran
    distractors: [salgan, hayan salido]
    explanation: estaba prohibido 是過去的規定，子句說的也是當時的事，所以用 **salieran**；salgan 和 hayan salido 都是以現在為基準。
  - id: sequence-of-tenses-3
    type: choice
    prompt: No creo que mi bisabuelo ___ leer; nunca fue a la escuela y murió muy joven.
    translation: 我不認為我曾祖父識字；他從沒上過學，而且很年輕就過世了。
    answer: supiera
    distractors: [sepa, sabría]
    explanation: no creo 雖然是現在式，談的卻是過去的狀態（sabía leer），所以用 **supiera**；sepa 指現在，不能用在已經過世的人身上，sabría 則不是虛擬式。
  - id: sequence-of-tenses-4
    type: choice
    prompt: Aquella noche, al llegar a casa, me sorprendió que los niños ya ___ la cena.
    translation: 那天晚上回到家，孩子們竟然已經把晚餐做好了，讓我很驚訝。
    answer: hubieran preparado
    distractors: [hayan preparado, estuvieran preparando]
    explanation: 做好晚餐比 me sorprendió 更早，所以用 **hubieran preparado**；hayan preparado 以現在為基準，estuvieran preparando 則是當時還在做。
  - id: sequence-of-tenses-5
    type: cloze
    prompt: Mañana les pediré a mis compañeros que me ___ con el informe.
    hint: ayudar
    translation: 明天我會請同事幫我處理這份報告。
    answers: [ayuden]
    explanation: 主要動詞 pediré 是簡單未來式，幫忙又在請求之後，所以用虛擬式現在式 **ayuden**。
  - id: sequence-of-tenses-6
    type: cloze
    prompt: Preferiría que vosotros no ___ ningún comentario durante la reunión.
    hint: hacer
    translation: 我比較希望你們開會時不要發表任何意見。
    answers: [hicierais, hicieseis]
    explanation: 主要動詞 preferiría 是條件式，即使說的是未來的事，子句也用虛擬式未完成過去式 **hicierais** 或 **hicieseis**。
  - id: sequence-of-tenses-7
    type: cloze
    prompt: Son ya las doce y me preocupa que Irene todavía no ___ llegado.
    hint: haber
    translation: 已經十二點了，伊蕾內還沒到，我很擔心。
    answers: [haya]
    explanation: me preocupa 是現在式，擔心的事是 todavía no ha llegado，所以用虛擬式現在完成式 **haya** llegado。
  - id: sequence-of-tenses-8
    type: order
    translation: 他們之前就建議過我換工作。
    answers:
      - Me habían aconsejado que cambiara de trabajo.
      - Habían aconsejado que me cambiara de trabajo.
    explanation: 主要動詞 habían aconsejado 是過去完成式，換工作在建議之後，所以用虛擬式未完成過去式 **cambiara**。
