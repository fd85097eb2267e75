id: imperfect-subjunctive
level: B2
position: 166
category: subjunctive
titleZh: 虛擬式未完成過去式：-ra 與 -se
titleEs: "El imperfecto de subjuntivo: formas en -ra y -se"
patterns:
  - 簡單過去式 ellos 去掉 -ron + **-ra / -se**
  - Quería / Me pidió + que + **hablara / hablase**
points:
  - 取簡單過去式的第三人稱複數，去掉 -ron，再加上 -ra 或 -se 這一組字尾：hablaron 變成 **hablara**、**hablase**；comieron 變成 **comiera**、**comiese**。所有動詞都適用，沒有例外。
  - 簡單過去式的不規則變化會帶到每一個人稱：tuvieron 變成 **tuviera**，pidieron 變成 **pidiera**，leyeron 變成 **leyera**，dijeron 變成 **dijera**。ser 和 ir 都是 **fuera**。
  - 只有 nosotros 的形式要加重音符號：**habláramos**、**fuésemos**。注意 **hablara** 的重音在倒數第二個音節，別和簡單未來式 hablará 混淆。
  - 需要虛擬式的句型用來談過去時，就用這個時態：Quiero que vengas 變成 Quería que **vinieras**。
  - 當虛擬式用時，-ra 和 -se 意思相同；-ra 比較常用，-se 在西班牙也聽得到，書面上更常見。不過，表示客氣的「我想……」只能用 -ra：**Quisiera** reservar una mesa。
table:
  columns: [人稱, hablar（-ra）, hablar（-se）, tener（-ra）]
  rows:
    - [yo, "**hablara**", "**hablase**", "**tuviera**"]
    - [tú, "**hablaras**", "**hablases**", "**tuvieras**"]
    - [él / usted, "**hablara**", "**hablase**", "**tuviera**"]
    - [nosotros, "**habláramos**", "**hablásemos**", "**tuviéramos**"]
    - [vosotros, "**hablarais**", "**hablaseis**", "**tuvierais**"]
    - [ellos / ustedes, "**hablaran**", "**hablasen**", "**tuvieran**"]
examples:
  - es: Mis padres querían que **estudiara** Derecho.
    zh: 我爸媽當年希望我念法律。
  - es: La guía nos pidió que no **hiciéramos** fotos dentro de la catedral.
    zh: 導遊請我們不要在大教堂裡拍照。
  - es: Me sorprendió que **supieseis** tanto sobre Taiwán.
    zh: 你們這麼了解台灣，當時讓我很驚訝。
  - es: Bajé la música para que los niños **pudiesen** dormir.
    zh: 我把音樂關小聲，好讓孩子們睡覺。
  - es: No creía que **fueras** capaz de correr un maratón.
    zh: 我原本不相信你有辦法跑馬拉松。
  - es: "**Quisiera** hablar con el encargado, por favor."
    zh: 麻煩您，我想跟負責人談一談。
mistake:
  incorrect: Mi madre me pidió que teniera cuidado.
  correct: Mi madre me pidió que tuviera cuidado.
  explanation: 這個時態不能直接從原形動詞變來，要先想簡單過去式。tener 的第三人稱複數是 tuvieron，所以是 **tuviera**，沒有 ~~teniera~~ 這個形式。
exercises:
  - id: imperfect-subjunctive-1
    type: choice
    prompt: El médico me recomendó que ___ una hora al día.
    translation: 醫生建議我每天走一個小時的路。
    answer: caminara
    distractors: [caminará, caminaba]
    explanation: recomendó que 是過去的建議，要接虛擬式 **caminara**；有重音符號的 caminará 是簡單未來式，caminaba 則是陳述式。
  - id: imperfect-subjunctive-2
    type: choice
    prompt: «Quería que vinierais» 裡的 vinierais 可以換成哪個形式，意思完全不變？
    answer: vinieseis
    distractors: [vinisteis, vendríais]
    explanation: 字尾 -ra 和 -se 可以互換，vinierais 等於 **vinieseis**；vinisteis 是簡單過去式，vendríais 是簡單條件式。
  - id: imperfect-subjunctive-3
    type: choice
    prompt: El abuelo nos dio dinero para que ___ al cine.
    translation: 爺爺給了我們錢，讓我們去看電影。
    answer: fuéramos
    distractors: [íbamos, iríamos]
    explanation: para que 一定接虛擬式，ir 從 fueron 變成 **fuéramos**；íbamos 是陳述式未完成過去式，iríamos 是簡單條件式。
  - id: imperfect-subjunctive-4
    type: choice
    prompt: Buenos días. ___ abrir una cuenta, por favor.
    translation: 早安，麻煩您，我想開一個帳戶。
    answer: Quisiera
    distractors: [Quisiese, Quiera]
    explanation: 客氣地提出要求，固定用 **Quisiera**，這時不能換成 Quisiese；虛擬式現在式 Quiera 也沒有這個用法。
  - id: imperfect-subjunctive-5
    type: cloze
    prompt: Cuando yo era pequeño, mi madre no me permitía que ___ dulces antes de cenar.
    hint: comer
    translation: 小時候，媽媽不准我在晚餐前吃甜食。
    answers: [comiera, comiese]
    explanation: permitir que 要接虛擬式，說的又是小時候的事；comieron 去掉 -ron，變成 **comiera** 或 **comiese**。
  - id: imperfect-subjunctive-6
    type: cloze
    prompt: Yo solo quería que tú me ___ la verdad.
    hint: decir
    translation: 我當時只是希望你跟我說實話。
    answers: [dijeras, dijeses]
    explanation: decir 的簡單過去式是 dijeron，所以是 **dijeras** 或 **dijeses**；`j` 後面沒有 `i`，不能寫成 ~~dijieras~~。
  - id: imperfect-subjunctive-7
    type: cloze
    prompt: Aquella noche, con tanto ruido, era imposible que nosotros ___ bien.
    hint: dormir
    translation: 那天晚上那麼吵，我們根本不可能睡得好。
    answers: [durmiéramos, durmiésemos]
    explanation: durmieron 的字根 durm- 要保留，nosotros 的形式還要加重音符號：**durmiéramos** 或 **durmiésemos**。
  - id: imperfect-subjunctive-8
    type: order
    translation: 他們請我們把手機關掉。
    answers:
      - Nos pidieron que apagásemos los móviles.
    explanation: nos 放在 pidieron 前面，請求的內容用 que 帶出；**apagásemos** 和 apagáramos 意思相同。
