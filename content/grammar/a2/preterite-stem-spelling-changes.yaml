id: preterite-stem-spelling-changes
level: A2
position: 91
category: indicative
titleZh: 簡單過去式：母音與拼字變化
titleEs: "Indefinido con cambio vocálico u ortográfico: pidió, leyó, busqué"
patterns:
  - él / ella / usted + **pidió / durmió / leyó**
  - yo + **busqué / llegué / empecé**
points:
  - 現在式有字根母音變化的 -ir 動詞，在簡單過去式**只有第三人稱**（含 usted、ustedes）改變母音。pedir、servir、repetir、seguir、preferir 的 `e` 變成 `i`（**pidió**、**pidieron**）；dormir、morir 的 `o` 變成 `u`（**durmió**、**murieron**）。
  - -ar、-er 動詞在現在式的母音變化不會帶到簡單過去式。比較 piensa 與 **pensó**、vuelve 與 **volvió**。
  - leer、creer、oír、construir 的字根以母音結尾，第三人稱的字尾要寫成 -yó、-yeron：**leyó**、**oyeron**、**construyó**。leer、creer、oír 的其他人稱都在 `i` 上加重音符號：leí、leíste、leímos、leísteis。
  - 以 -car、-gar、-zar 結尾的動詞**只有 yo** 改變拼字，分別寫成 -qué、-gué、-cé：**busqué**、**llegué**、**empecé**。這只是配合拼字規則，子音的發音和原形動詞一樣。
table:
  columns: [人稱, pedir, leer, buscar]
  rows:
    - [yo, pedí, leí, "**busqué**"]
    - [tú, pediste, leíste, buscaste]
    - [él / usted, "**pidió**", "**leyó**", buscó]
    - [nosotros, pedimos, leímos, buscamos]
    - [vosotros, pedisteis, leísteis, buscasteis]
    - [ellos / ustedes, "**pidieron**", "**leyeron**", buscaron]
examples:
  - es: Yo pedí pescado y Lucía **pidió** una ensalada.
    zh: 我點了魚，露西亞點了一份沙拉。
  - es: El sábado los niños **durmieron** en casa de los abuelos.
    zh: 星期六孩子們在爺爺奶奶家過夜。
  - es: Mi padre **leyó** la noticia en el periódico.
    zh: 我爸爸在報紙上讀到了這則新聞。
  - es: Ayer **busqué** las llaves durante una hora y **llegué** tarde a clase.
    zh: 昨天我找鑰匙找了一個小時，結果上課遲到了。
  - es: "**Empecé** a estudiar español el año pasado."
    zh: 我去年開始學西班牙文。
  - es: Tus amigos **se divirtieron** mucho en la boda.
    zh: 你的朋友在婚禮上玩得很開心。
mistake:
  incorrect: Anoche mi hermano dormió muy poco.
  correct: Anoche mi hermano durmió muy poco.
  explanation: dormí、dormiste 看起來是規則變化，很容易一路套用下去；但到了第三人稱，字根的 `o` 要變成 `u`，所以是 **durmió**。
exercises:
  - id: preterite-stem-spelling-changes-1
    type: choice
    prompt: Ayer la profesora ___ la explicación dos veces.
    translation: 昨天老師把說明重複了兩次。
    answer: repitió
    distractors: [repetí, repitieron]
    explanation: la profesora 是第三人稱單數，字根 repet- 變成 repit-，所以用 **repitió**；repetí 的主詞是 yo，repitieron 要配複數主詞。
  - id: preterite-stem-spelling-changes-2
    type: choice
    prompt: El viernes pasado yo ___ la cena con tarjeta.
    translation: 上星期五我刷卡付了晚餐的錢。
    answer: pagué
    distractors: [pagó, pague]
    explanation: pagar 的 yo 要寫成 **pagué**，重音在最後一個音節；pagó 是第三人稱，pague 少了重音符號，就不是簡單過去式了。
  - id: preterite-stem-spelling-changes-3
    type: choice
    prompt: Anoche los vecinos ___ un ruido muy fuerte.
    translation: 昨晚鄰居們聽到一聲巨響。
    answer: oyeron
    distractors: [oyó, oíste]
    explanation: oír 的字根以母音結尾，第三人稱複數是 **oyeron**；oyó 要配單數主詞，oíste 的主詞是 tú。
  - id: preterite-stem-spelling-changes-4
    type: choice
    prompt: 哪一個動詞在簡單過去式的第三人稱要改變字根母音？
    answer: servir
    distractors: [perder, cerrar]
    explanation: 三個動詞在現在式都有母音變化，但只有 -ir 動詞 servir 在簡單過去式也要變：**sirvió**。perder、cerrar 都是規則變化：perdió、cerró。
  - id: preterite-stem-spelling-changes-5
    type: cloze
    prompt: En la fiesta de ayer, Pablo cantó y yo ___ la guitarra.
    hint: tocar，簡單過去式
    translation: 昨天的派對上，巴布羅唱了歌，我彈了吉他。
    answers: [toqué]
    explanation: -car 動詞的 yo 要把 `c` 改成 `qu`，才能保持原來的發音：**toqué**。
  - id: preterite-stem-spelling-changes-6
    type: cloze
    prompt: Cervantes nació en Alcalá de Henares y ___ en Madrid.
    hint: morir，簡單過去式
    translation: 塞萬提斯出生於埃納雷斯堡，在馬德里過世。
    answers: [murió, se murió]
    explanation: morir 和 dormir 一樣，第三人稱字根的 `o` 要變成 `u`：**murió**。
  - id: preterite-stem-spelling-changes-7
    type: cloze
    prompt: El año pasado mis tíos ___ una casa en el campo.
    hint: construir，簡單過去式
    translation: 去年我叔叔和嬸嬸在鄉下蓋了一棟房子。
    answers: [construyeron, se construyeron]
    explanation: 字根 constru- 以母音結尾，字尾 -ieron 要寫成 -yeron：**construyeron**。
  - id: preterite-stem-spelling-changes-8
    type: order
    translation: 誰點了這杯柳橙汁？
    answers:
      - ¿Quién pidió este zumo de naranja?
    explanation: 疑問詞 quién 放在句首當主詞，動詞用第三人稱單數 **pidió**，後面接受詞。
