id: estar-with-prepositions
level: B1
position: 152
category: ser-estar
titleZh: estar de、estar a：暫時的工作、日期與價格
titleEs: "Estar de y estar a: ocupación temporal, fecha y precio"
patterns:
  - estar + **de** + 職務 / 活動
  - estamos + **a** + 日期 / 氣溫
  - está / están + **a** + 價格 / 距離
points:
  - ser 加職業說的是身分；**estar de** 加職業是「目前在當……」，通常是暫時的工作，名詞前面不加冠詞：Es actor, pero ahora **está de** camarero.
  - "**estar de** 也能表示暫時的活動或處境：**estar de** vacaciones（在休假）、**de** viaje（出門在外）、**de** baja（請病假）、**de** buen humor（心情好）。"
  - 說日期和氣溫可以用 **estamos a**，動詞用「我們」的形式：**Estamos a** tres de mayo，意思等於 Hoy es tres de mayo. 只說月份、季節或年份時改用 en：**Estamos en** mayo.
  - 蔬果、海鮮、汽油等會變動的價格用 **estar a**，動詞配合商品的單複數：Las fresas **están a** cuatro euros el kilo. 問價錢說 ¿**A cuánto están** las fresas?，結帳問總額則說 ¿Cuánto es?
  - "**estar a** 還可以表示距離：La playa **está a** dos kilómetros de aquí."
table:
  columns: [主題, 用 ser, 用 estar]
  rows:
    - [工作, Es guía., "**Está de** guía."]
    - [日期, Hoy es doce., "**Estamos a** doce."]
    - [季節, Es verano., "**Estamos en** verano."]
    - [價格, Son diez euros., "**Está a** diez euros el kilo."]
examples:
  - es: Clara es bióloga, pero este verano **está de** recepcionista en un hotel.
    zh: 克拉拉是生物學家，不過今年夏天暫時在飯店當櫃台人員。
  - es: El director no puede atenderle porque **está de** viaje.
    zh: 經理出差了，所以沒辦法見您。
  - es: Ya **estamos a** veinte de diciembre y todavía no he comprado los regalos.
    zh: 都已經十二月二十日了，我還沒買禮物。
  - es: ¿**A** cuánto **está** hoy el salmón?
    zh: 今天鮭魚怎麼賣？
  - es: Coge la bufanda, que **estamos a** dos grados bajo cero.
    zh: 把圍巾帶著，現在是零下二度。
  - es: Mi piso **está a** cinco minutos del metro.
    zh: 我的公寓離捷運站五分鐘。
mistake:
  incorrect: Hoy estamos quince de marzo.
  correct: Hoy estamos a quince de marzo.
  explanation: 中文的「今天三月十五日」不需要介系詞，但用 estamos 說日期時一定要加 **a**；不加介系詞的說法是 Hoy es quince de marzo。
exercises:
  - id: estar-with-prepositions-1
    type: choice
    prompt: Mi sobrino está ___ dependiente en una librería hasta septiembre.
    translation: 我姪子暫時在書店當店員，做到九月。
    answer: de
    distractors: [a, en]
    explanation: 暫時擔任的工作用 estar **de**；estar a 接日期或價格，estar en 接地點或月份，都不能接職業。
  - id: estar-with-prepositions-2
    type: choice
    prompt: Hoy ___ a nueve de octubre.
    translation: 今天是十月九日。
    answer: estamos
    distractors: [somos, tenemos]
    explanation: 日期前面有 a，要用 **estamos** a；ser 說日期時不加 a，而且要說 hoy es，tener 也不能和 a 連用來說日期。
  - id: estar-with-prepositions-3
    type: choice
    prompt: Esta semana los tomates ___ dos euros el kilo.
    translation: 這個星期番茄一公斤兩歐元。
    answer: están a
    distractors: [está a, están de]
    explanation: 會變動的價格用 estar a，主詞 los tomates 是複數，所以是 **están a**；está a 是單數，estar de 不能接價格。
  - id: estar-with-prepositions-4
    type: choice
    prompt: Aunque ya estamos ___ primavera, sigue haciendo frío.
    translation: 雖然已經是春天了，天氣還是很冷。
    answer: en
    distractors: [a, con]
    explanation: 季節要用 estamos **en**；estamos a 接的是某一天的日期或氣溫，con 則不能表示所處的時間。
  - id: estar-with-prepositions-5
    type: cloze
    prompt: La panadería está cerrada porque los dueños están ___ vacaciones.
    hint: 介系詞
    translation: 麵包店沒開，因為老闆一家度假去了。
    answers: [de]
    explanation: 「在休假」是暫時的處境，固定說 estar **de** vacaciones。
  - id: estar-with-prepositions-6
    type: cloze
    prompt: ¡Qué calor! Estamos ___ treinta y ocho grados.
    hint: a 或 de
    translation: 好熱！現在氣溫三十八度。
    answers: [a]
    explanation: 氣溫和日期一樣是會變動的數字，用 estamos **a**。
  - id: estar-with-prepositions-7
    type: cloze
    prompt: Soy traductora, pero este curso ___ profesora en una academia.
    hint: estar 的現在式加介系詞
    translation: 我是譯者，不過這個學年暫時在補習班當老師。
    answers: [estoy de, estoy como]
    explanation: 本業用 soy，暫時的職務用 **estoy de**，職業名詞前面不加冠詞；也有人說 estoy como。
  - id: estar-with-prepositions-8
    type: order
    translation: 櫻桃現在怎麼賣？（以介系詞開頭）
    answers:
      - ¿A cuánto están las cerezas?
    explanation: 問時價用 **a cuánto** 開頭，動詞 están 配合複數主詞 las cerezas。
