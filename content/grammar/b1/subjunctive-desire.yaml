id: subjunctive-desire
level: B1
position: 122
category: subjunctive
titleZh: 願望動詞：接原形動詞或虛擬式
titleEs: "Verbos de deseo: infinitivo o que + subjuntivo"
patterns:
  - querer / esperar + **原形動詞**（主詞相同）
  - querer / esperar + que + **虛擬式**（主詞不同）
points:
  - 用 querer、esperar、preferir、desear、necesitar 表達願望時，先看「希望的人」和「做事的人」是不是同一個。是同一個，就直接接原形動詞：Quiero **descansar**.（我想休息。）
  - 兩個動詞的主詞不同，就用 **que** 加虛擬式：Quiero **que descanses**.（我希望你休息。）不能照中文的語序說 ~~Quiero tú descansar~~。
  - 中文可以說「我希望我能考過」，西班牙文通常不重複主詞，只說 Espero **aprobar**. 「我想去」也只能說 Quiero **ir**，不說 ~~Quiero que yo vaya~~。
  - 否定句和問句的規則不變：No quiero **que te vayas**. 主動提議幫忙時，常用 ¿Quieres que...?：¿Quieres **que te ayude**?（要我幫你嗎？）
  - tener ganas de（很想、期待）也遵守同樣的規則，接子句時 de 要保留：Tengo ganas de **verte**.／Tengo ganas de **que vengas**.
table:
  columns: [主詞相同, 主詞不同]
  rows:
    - ["Quiero **ir**.", "Quiero **que vayas**."]
    - ["Espera **ganar**.", "Espera **que ganemos**."]
    - ["¿Prefieres **pagar**?", "¿Prefieres **que pague** yo?"]
    - ["Necesitan **salir**.", "Necesitan **que salgáis**."]
examples:
  - es: Espero **terminar** la carrera en junio.
    zh: 我希望六月能從大學畢業。
  - es: Mis padres esperan **que vuelva** a Taiwán para el Año Nuevo.
    zh: 我爸媽希望我回台灣過年。
  - es: ¿Quieres **conducir** tú o prefieres **que conduzca** yo?
    zh: 你想自己開車，還是比較希望由我來開？
  - es: Necesito **que me prestes** el ordenador esta tarde.
    zh: 今天下午我需要你把電腦借給我。
  - es: Les deseamos **que disfruten** del viaje.
    zh: 祝各位旅途愉快。
  - es: Los niños tienen ganas de **que lleguen** las vacaciones.
    zh: 孩子們很期待假期快點到來。
mistake:
  incorrect: Mi madre quiere yo estudiar Medicina.
  correct: Mi madre quiere que yo estudie Medicina.
  explanation: 「媽媽要我念醫學系」不能逐字翻譯。希望的人是媽媽，念書的人是我，主詞不同，要用 **que** 帶出子句，動詞用虛擬式 **estudie**。
exercises:
  - id: subjunctive-desire-1
    type: choice
    prompt: Este verano quiero ___ a nadar.
    translation: 今年夏天我想學游泳。
    answer: aprender
    distractors: [que aprenda, que aprendo]
    explanation: 「想」和「學」的主詞都是我，所以用原形動詞 **aprender**。que aprenda 會變成希望別人學；que aprendo 是陳述式，不能接在 quiero 後面。
  - id: subjunctive-desire-2
    type: choice
    prompt: Queremos ___ con nosotros esta noche.
    translation: 我們希望你今晚跟我們一起吃晚餐。
    answer: que cenes
    distractors: [que cenas, cenar]
    explanation: 希望的是我們，吃晚餐的是你，主詞不同，所以用 **que cenes**。que cenas 是陳述式；cenar 表達不出主詞是「你」。
  - id: subjunctive-desire-3
    type: choice
    prompt: «Elena prefiere que cocine Pablo» 是什麼意思？
    answer: 艾蓮娜比較希望巴布羅下廚。
    distractors: [巴布羅比較希望艾蓮娜下廚。, 艾蓮娜比較希望為巴布羅下廚。]
    explanation: prefiere 的主詞是 Elena，所以有願望的不是巴布羅；**que cocine** 的主詞是放在後面的 Pablo。如果是她自己想下廚，要說 prefiere cocinar。
  - id: subjunctive-desire-4
    type: choice
    prompt: Tengo muchas ganas ___ mi piso nuevo.
    translation: 我好想讓你們看看我的新家。
    answer: de que veáis
    distractors: [de que veis, de que veréis]
    explanation: tener ganas de 表達願望，主詞不同時接虛擬式：**de que veáis**。事情雖然還沒發生，也不能用陳述式的 veis 或 veréis。
  - id: subjunctive-desire-5
    type: cloze
    prompt: ¿Quieres que te ___ al aeropuerto?
    hint: llevar
    translation: 要我載你去機場嗎？
    answers: [lleve]
    explanation: quieres 的主詞是你，開車載人的是我，主詞不同，所以用虛擬式 **lleve**。
  - id: subjunctive-desire-6
    type: cloze
    prompt: Mis hermanos esperan ___ una beca este año.
    hint: conseguir
    translation: 我的哥哥們希望自己今年能拿到獎學金。
    answers: [conseguir]
    explanation: 希望的人和拿到獎學金的人都是 mis hermanos，所以直接接原形動詞 **conseguir**。
  - id: subjunctive-desire-7
    type: cloze
    prompt: Tengo que estudiar y necesito que no ___ ruido.
    hint: hacer，vosotros
    translation: 我得念書，需要你們別吵。
    answers: [hagáis]
    explanation: necesito 的主詞是我，子句的主詞是你們，所以用 hacer 的虛擬式 **hagáis**。
  - id: subjunctive-desire-8
    type: order
    translation: 我不希望你擔心。
    answers:
      - No quiero que te preocupes.
      - Quiero que no te preocupes.
    explanation: querer 即使是否定的，主詞不同時仍然接 **que te preocupes**；代名詞 te 放在虛擬式前面。
