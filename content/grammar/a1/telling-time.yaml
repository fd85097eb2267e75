id: telling-time
level: A1
position: 36
category: time-expressions
titleZh: 鐘點的說法
titleEs: "La hora: es la una, son las dos, a las tres"
patterns:
  - "**Es la** una / **Son las** dos + y / menos + 分鐘"
  - 動詞 + **a la / a las** + 鐘點
points:
  - 問「現在幾點」說 ¿Qué hora es? 回答用 ser 加陰性定冠詞和數字：一點用單數的 **Es la** una，其他鐘點用複數，如 **Son las** dos。
  - 三十分以前用 **y** 加上分鐘；過了三十分，通常用下一個鐘點加 **menos**，表示「差幾分」：兩點五十分是 Son las tres **menos** diez。十五分說 **cuarto**，三十分說 **media**。
  - 說某件事「在幾點」發生，要加介系詞 a：Como **a la** una、Ceno **a las** nueve。問句也要有 a：¿**A qué hora** cenas?
  - 時段放在鐘點後面，順序和中文相反：las ocho **de la mañana**（早上八點）、las cinco **de la tarde**、las diez **de la noche**。日常對話多用十二小時制，時刻表則用二十四小時制。
table:
  columns: [時間, 說法]
  rows:
    - ["1:00", "**Es la** una."]
    - ["2:00", "**Son las** dos."]
    - ["2:10", "Son las dos **y diez**."]
    - ["2:15", "Son las dos **y cuarto**."]
    - ["2:30", "Son las dos **y media**."]
    - ["2:40", "Son las tres **menos veinte**."]
    - ["2:45", "Son las tres **menos cuarto**."]
examples:
  - es: —¿Qué hora es? —**Es la una** y veinte.
    zh: 「現在幾點？」「一點二十分。」
  - es: "**Son las nueve** en punto."
    zh: 現在是九點整。
  - es: ¿**A qué hora** abre el banco?
    zh: 銀行幾點開門？
  - es: En mi casa comemos **a las dos y media**.
    zh: 我們家兩點半吃午餐。
  - es: El avión llega **a las siete menos cuarto** de la mañana.
    zh: 飛機早上六點四十五分抵達。
  - es: Ahora en Taipéi **son las once** de la noche.
    zh: 台北現在是晚上十一點。
mistake:
  incorrect: Desayuno las ocho.
  correct: Desayuno a las ocho.
  explanation: 中文說「我八點吃早餐」不需要介系詞，西班牙文說某件事在幾點發生，卻一定要加 a：**a las** ocho。
exercises:
  - id: telling-time-1
    type: choice
    prompt: Ahora ___ las cuatro.
    translation: 現在四點。
    answer: son
    distractors: [están, hay]
    explanation: 報時用 ser，las cuatro 是複數，所以用 **son**；estar 和 hay 都不能用來報時。
  - id: telling-time-2
    type: choice
    prompt: ___ una y media.
    translation: 現在是一點半。
    answer: Es la
    distractors: [Son las, Es el]
    explanation: 鐘點是 una 時，即使後面加上分鐘也用單數的 **Es la**；Son las 用於其他鐘點，而且鐘點是陰性，不能用 el。
  - id: telling-time-3
    type: choice
    prompt: La clase termina ___ seis.
    translation: 這堂課六點結束。
    answer: a las
    distractors: [son las, en las]
    explanation: 事情在幾點發生用 **a las**；son las 用來說現在幾點，不能接在 termina 後面；「在幾點」的「在」也不用 en。
  - id: telling-time-4
    type: choice
    prompt: 「現在是七點四十五分」用西班牙文怎麼說？
    answer: Son las ocho menos cuarto.
    distractors: [Son las siete menos cuarto., Son las siete y cuarto.]
    explanation: 七點四十五分是「差一刻八點」：**las ocho menos cuarto**。las siete menos cuarto 是六點四十五分，las siete y cuarto 是七點十五分。
  - id: telling-time-5
    type: cloze
    prompt: Son las diez y ___.
    hint: 半
    translation: 現在是十點半。
    answers: [media, treinta]
    explanation: 「半」指半小時（media hora），所以用陰性的 **media**，不用 medio。
  - id: telling-time-6
    type: cloze
    prompt: Son las cinco ___ diez.
    hint: y 或 menos
    translation: 現在是四點五十分。
    answers: [menos]
    explanation: 四點五十分是「差十分五點」，所以用 **menos**；las cinco y diez 是五點十分。
  - id: telling-time-7
    type: cloze
    prompt: El tren llega ___ una y cuarto.
    hint: 介系詞加冠詞
    translation: 火車一點十五分抵達。
    answers: [a la]
    explanation: 抵達的時刻要加 a；鐘點是 una，冠詞用單數，所以是 **a la**。
  - id: telling-time-8
    type: order
    translation: 現在是下午三點。
    answers:
      - Son las tres de la tarde.
    explanation: 先說鐘點 **Son las tres**，再接時段 de la tarde，順序和中文相反。
