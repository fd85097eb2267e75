id: subjunctive-influence
level: B1
position: 123
category: subjunctive
titleZh: 請求、建議與允許 + 虛擬式
titleEs: Peticiones, consejos y permiso con subjuntivo
patterns:
  - me / te / le + pedir / aconsejar + que + **虛擬式**
  - permitir / dejar / prohibir + que + **虛擬式**
points:
  - 想影響別人的行為時，que 子句說的是「要對方做的事」，不是在陳述事實，所以用虛擬式。請求、建議、允許和禁止都屬於這一類：Te pido que me **escuches**.
  - 中文「我建議你休息」只說一次「你」，西班牙文通常標示兩次：一次是受格代名詞，一次是虛擬式的字尾。比較 **Te** aconsejo que **descanses**. 和 **Os** aconsejo que **descanséis**.
  - aconsejar、recomendar、permitir、dejar、prohibir 也可以直接接原形動詞，這時不加 que：No me dejan **salir**. 和 No me dejan que **salga**. 意思相同。用 pedir 請別人做事時，則通常用 que 加虛擬式。
  - 請人「不要」做某件事，no 放在子句裡：Te pido que no **fumes**. prohibir 本身已經有「不准」的意思，不必再加 no：Te prohíbo que **fumes**.
table:
  columns: [功能, 動詞, 例句]
  rows:
    - [請求, pedir、rogar, "Te pido que **vengas**."]
    - [建議, aconsejar、recomendar, "Le aconsejo que **espere**."]
    - [提議, proponer、sugerir, "Propongo que **salgamos**."]
    - [允許, permitir、dejar, "Os dejo que **juguéis**."]
    - [禁止, prohibir, "Te prohíbo que **entres**."]
examples:
  - es: Solo te pido que me **llames** al llegar.
    zh: 我只要求你到了以後打個電話給我。
  - es: Si vais a Granada, os recomiendo que **visitéis** la Alhambra.
    zh: 如果你們去格拉納達，我推薦你們參觀阿爾罕布拉宮。
  - es: La médica me aconseja que **haga** más ejercicio.
    zh: 醫生建議我多運動。
  - es: El dueño del piso no permite que **tengamos** animales.
    zh: 房東不准我們養寵物。
  - es: Señores pasajeros, les rogamos que no **se levanten** todavía.
    zh: 各位旅客，請暫時不要離開座位。
  - es: ¿Me dejas que **use** tu móvil un momento?
    zh: 可以讓我用一下你的手機嗎？
mistake:
  incorrect: Te recomiendo que pruebas la tortilla.
  correct: Te recomiendo que pruebes la tortilla.
  explanation: 中文「我推薦你嚐嚐」的動詞不用變化，所以很容易只顧到人稱而用了陳述式。建議對方做的事要用虛擬式 **pruebes**。
exercises:
  - id: subjunctive-influence-1
    type: choice
    prompt: Te aconsejo que ___ los billetes hoy mismo.
    translation: 我建議你今天就把車票買好。
    answer: compres
    distractors: [compras, comprar]
    explanation: aconsejar que 後面用虛擬式 **compres**。compras 是陳述式；要用原形動詞 comprar，就不能有 que。
  - id: subjunctive-influence-2
    type: choice
    prompt: Los vecinos nos piden que ___ el volumen de la tele.
    translation: 鄰居請我們把電視的音量調小。
    answer: bajemos
    distractors: [bajamos, bajen]
    explanation: 被請求的是「我們」，所以用 nosotros 的虛擬式 **bajemos**。bajamos 是陳述式，bajen 的主詞是「他們」。
  - id: subjunctive-influence-3
    type: choice
    prompt: Mis padres no me dejan ___ sola.
    translation: 我爸媽不讓我一個人旅行。
    answer: viajar
    distractors: [que viajar, que viajo]
    explanation: dejar 可以直接接原形動詞 **viajar**。如果加了 que，就得用虛擬式 viaje，不能接原形動詞或陳述式。
  - id: subjunctive-influence-4
    type: choice
    prompt: La profesora ___ que hablemos español en clase.
    answer: nos pide
    distractors: [ya sabe, siempre ve]
    translation: 老師要求我們在課堂上說西班牙文。
    explanation: hablemos 是虛擬式，前面要有想影響別人行為的動詞，所以是 **nos pide**。saber 和 ver 陳述的是事實，後面要接 hablamos。
  - id: subjunctive-influence-5
    type: cloze
    prompt: Señor Ortega, le ruego que ___ un momento en la sala.
    hint: esperar
    translation: 奧爾特加先生，麻煩您在會客室稍候。
    answers: [espere]
    explanation: rogar 是正式的請求，後面接虛擬式；對象是 usted，所以用 **espere**。
  - id: subjunctive-influence-6
    type: cloze
    prompt: Es difícil aparcar en el centro. Os recomiendo que ___ en autobús.
    hint: ir
    translation: 市中心很難停車，我建議你們搭公車去。
    answers: [vayáis]
    explanation: os 表示建議的對象是 vosotros，所以用 ir 的虛擬式 **vayáis**。
  - id: subjunctive-influence-7
    type: cloze
    prompt: El museo prohíbe que los visitantes ___ fotos.
    hint: sacar
    translation: 博物館禁止參觀民眾拍照。
    answers: [saquen]
    explanation: prohibir que 後面用虛擬式；主詞是 los visitantes，sacar 的 `c` 要改成 `qu`，所以是 **saquen**。
  - id: subjunctive-influence-8
    type: order
    translation: 我勸你戒菸。
    answers:
      - Te aconsejo que dejes de fumar.
    explanation: 勸告的對象 te 放在 aconsejo 前面，勸告的內容用 que 加虛擬式 **dejes** de fumar。
