id: perfect-subjunctive
level: B2
position: 165
category: subjunctive
titleZh: 虛擬式現在完成式
titleEs: El pretérito perfecto de subjuntivo
patterns:
  - Espero / No creo + que + **haya** + 過去分詞
  - cuando / hasta que + **haya** + 過去分詞
points:
  - 虛擬式現在完成式由 haber 的虛擬式現在式加過去分詞構成。過去分詞不變化，no 和代名詞放在 haber 前面：Ojalá no se **hayan perdido**。
  - 對已經發生的事表達希望、情緒、評價或懷疑時，把現在完成式改成這個時態：Has venido 變成 Me alegro de que **hayas venido**。不需要虛擬式的句型仍然用陳述式：Creo que ha venido。
  - 虛擬式現在式指現在或未來，虛擬式現在完成式則指已經完成的事。朋友出發前說 Espero que lo pases bien；朋友回來後就要說 Espero que lo **hayas pasado** bien。
  - 它也對應未來完成式，表示到未來某個時候已經做完，常出現在 cuando、hasta que 後面：Avísame cuando **hayas terminado**。這很像中文的「等你做完」。
table:
  columns: [人稱, haber, 過去分詞]
  rows:
    - [yo, "**haya**", llegado]
    - [tú, "**hayas**", llegado]
    - [él / ella / usted, "**haya**", llegado]
    - [nosotros, "**hayamos**", llegado]
    - [vosotros, "**hayáis**", llegado]
    - [ellos / ustedes, "**hayan**", llegado]
examples:
  - es: Esperamos que **hayan disfrutado** de su estancia en nuestro hotel.
    zh: 希望各位這次在本飯店住得愉快。
  - es: Me extraña que Pablo no **haya contestado** todavía.
    zh: 巴布羅到現在還沒回覆，我覺得很奇怪。
  - es: No creo que lo **hayan hecho** a propósito.
    zh: 我不認為他們是故意的。
  - es: ¡Qué pena que no **hayáis podido** venir!
    zh: 你們沒能來，真可惜！
  - es: Es posible que nos **hayamos equivocado** de andén.
    zh: 我們可能走錯月台了。
  - es: Devuélveme la novela cuando la **hayas leído**.
    zh: 這本小說等你看完再還我。
mistake:
  incorrect: ¿Ya has vuelto? Espero que tengas un buen viaje.
  correct: ¿Ya has vuelto? Espero que hayas tenido un buen viaje.
  explanation: 中文的「希望你旅途順利」看不出時間；tengas 卻是祝福還沒結束的旅程。對方已經回來了，就要用 **hayas tenido**。
exercises:
  - id: perfect-subjunctive-1
    type: choice
    prompt: ¡Enhorabuena! Me alegro de que ___ el examen.
    translation: 恭喜！很高興你通過考試了。
    answer: hayas aprobado
    distractors: [has aprobado, habrás aprobado]
    explanation: me alegro de que 表達情緒，即使是事實也要接虛擬式，所以用 **hayas aprobado**；has aprobado 和 habrás aprobado 都是陳述式。
  - id: perfect-subjunctive-2
    type: choice
    prompt: Aquí termina la visita. Espero que os ___.
    translation: 導覽到這裡結束，希望你們喜歡剛才的行程。
    answer: haya gustado
    distractors: [hayáis gustado, ha gustado]
    explanation: 導覽已經結束，gustar 的主詞是 la visita，所以用 **haya gustado**；hayáis gustado 誤把「你們」當主詞，ha gustado 則不是虛擬式。
  - id: perfect-subjunctive-3
    type: choice
    prompt: Estoy seguro de que Luis ya ___ el mensaje.
    translation: 我確定路易斯已經看過訊息了。
    answer: ha leído
    distractors: [haya leído, lea]
    explanation: 肯定的 estoy seguro de que 表示確信，要接陳述式 **ha leído**；haya leído 和 lea 是虛擬式，要在 no creo que 之類的句型後面才用。
  - id: perfect-subjunctive-4
    type: choice
    prompt: No saldréis a jugar hasta que ___ la habitación.
    translation: 你們要把房間收拾好才能出去玩。
    answer: hayáis recogido
    distractors: [habréis recogido, habéis recogido]
    explanation: hasta que 指未來時要接虛擬式，「收拾完」就是 **hayáis recogido**；這種時間子句不能用未來完成式 habréis recogido，也不能用現在完成式 habéis recogido。
  - id: perfect-subjunctive-5
    type: cloze
    prompt: Es raro que los vecinos no ___ vuelto todavía.
    hint: haber
    translation: 鄰居到現在還沒回來，真奇怪。
    answers: [hayan]
    explanation: es raro que 是評價，要接虛擬式；主詞是 los vecinos，所以用 **hayan** vuelto。
  - id: perfect-subjunctive-6
    type: cloze
    prompt: A mi madre le ha molestado que no la ___ llamado hoy.
    hint: haber，虛擬式現在完成式
    translation: 我們今天沒打電話給我媽媽，讓她不太高興。
    answers: [hayamos]
    explanation: molestar que 表達情緒，要接虛擬式；沒打電話的是「我們」，所以用 **hayamos** llamado。
  - id: perfect-subjunctive-7
    type: cloze
    prompt: Dudo que Andrés ___ esta redacción sin ayuda.
    hint: escribir，虛擬式現在完成式
    translation: 我不太相信這篇作文是安德烈斯自己寫出來的。
    answers: [haya escrito]
    explanation: dudo que 表示懷疑，作文又已經寫好了，所以用 **haya escrito**；escribir 的過去分詞是不規則的 escrito。
  - id: perfect-subjunctive-8
    type: order
    translation: 很抱歉讓你們久等了。
    answers:
      - Siento que hayáis tenido que esperar tanto.
      - Siento tanto que hayáis tenido que esperar.
    explanation: siento que 表示抱歉，後面接虛擬式；tener que esperar 已經發生，所以說 **hayáis tenido** que esperar。
