id: voseo-recognition
level: B2
position: 204
category: pronouns
titleZh: 聽懂拉丁美洲的 vos 與 ustedes
titleEs: Reconocer el voseo y el ustedes de América
patterns:
  - vos + **-ás / -és / -ís**
  - "**ustedes** + 第三人稱複數動詞"
points:
  - 阿根廷、烏拉圭、巴拉圭和中美洲許多地區用 **vos** 代替 tú，稱為 voseo。vos 是親近的「你」，不是 vosotros 的簡稱。DELE B2 會出現美洲的西班牙文，聽得懂就好，自己說話時仍可用 tú。
  - 以阿根廷的用法為準，現在式是把原形動詞的 -r 換成 -s，重音留在最後一個音節，字根母音不變化：vos **hablás**、**podés**、**decís**。ser 是 **sos**，ir 是 **vas**；陳述式的其他時態一般和 tú 相同。
  - 肯定命令式是去掉原形動詞的 -r，重音同樣在最後：**mirá**、**comé**、**vení**。接上代名詞後，重讀的音節不變：**decime** 等於 dime，**sentate** 等於 siéntate。
  - vos 的受格和反身代名詞仍是 te，所有格仍是 tu、tuyo：¿Vos **te** acordás de **tu** abuelo? 介系詞後面則用 vos：**para vos**、**con vos**。
  - 拉丁美洲日常不用 vosotros，對家人、朋友也一律說 **ustedes**，搭配第三人稱複數的動詞和代名詞，聽到時不代表對方在客套。西班牙的加那利群島大部分地區也是如此。
table:
  columns: [形式, tú, vos]
  rows:
    - [現在式, eres, "**sos**"]
    - [現在式, hablas, "**hablás**"]
    - [現在式, tienes, "**tenés**"]
    - [現在式, vives, "**vivís**"]
    - [命令式, mira, "**mirá**"]
    - [命令式, haz, "**hacé**"]
    - [命令式, ven, "**vení**"]
examples:
  - es: ¿**Vos sos** de Buenos Aires o de Montevideo?
    zh: 你是布宜諾斯艾利斯人，還是蒙特維多人？
  - es: Si **querés**, **podés** quedarte a cenar.
    zh: 你願意的話，可以留下來吃晚餐。
  - es: "**Vení**, **sentate** y **contame** qué pasó."
    zh: 過來坐下，告訴我發生了什麼事。
  - es: Tu hermana quiere hablar **con vos**.
    zh: 你姊姊想跟你談談。
  - es: Niños, **lávense** las manos, que vamos a comer.
    zh: 孩子們，去洗手，要吃飯了。
  - es: "**Ustedes son** mis mejores amigos y **los** quiero mucho."
    zh: 你們是我最好的朋友，我很愛你們。
mistake:
  incorrect: Martín, ¿vos tenéis hermanos?
  correct: Martín, ¿vos tenés hermanos?
  explanation: vos 看起來像 vosotros，其實只指一個人。在阿根廷等地，它搭配的是 **tenés**，比 vosotros 的 tenéis 少一個 `i`。
exercises:
  - id: voseo-recognition-1
    type: choice
    prompt: 阿根廷朋友問你 «¿De dónde sos?»。換成西班牙的說法是哪一句？
    answer: ¿De dónde eres?
    distractors: ["¿De dónde sois?", "¿De dónde son?"]
    explanation: sos 是 ser 搭配 vos 的形式，指一個「你」，等於 **eres**。sois 和 son 都是複數。
  - id: voseo-recognition-2
    type: choice
    prompt: 一位墨西哥媽媽問自己的兩個孩子 «¿Ustedes tienen hambre?»。馬德里的媽媽會怎麼問？
    answer: ¿Tenéis hambre?
    distractors: ["¿Tenés hambre?", "¿Tienes hambre?"]
    explanation: 美洲的 ustedes 也用於家人，相當於西班牙的 vosotros，所以是 **tenéis**。tenés 和 tienes 都只對一個人說。
  - id: voseo-recognition-3
    type: choice
    prompt: ¿Y vos a qué hora ___ levantás los domingos?
    translation: 那你星期天都幾點起床？
    answer: te
    distractors: [os, se]
    explanation: vos 的反身代名詞和 tú 一樣是 **te**。os 搭配 vosotros；se 搭配 usted、ustedes 或第三人稱。
  - id: voseo-recognition-4
    type: choice
    prompt: 烏拉圭同事對你說 «Abrí la ventana, por favor, que vos estás más cerca»。這是什麼意思？
    answer: 他請你把窗戶打開。
    distractors: [他說他已經開了窗戶。, 他請大家一起開窗戶。]
    explanation: 從 por favor 和 vos 可知，**abrí** 是 vos 的命令式，等於 abre。它和「我打開了」同形，但這句話是請求；對多個人他會說 abran。
  - id: voseo-recognition-5
    type: cloze
    prompt: ¿Tú ___ té o café?
    hint: 把 preferís（vos）改成 tú 的形式
    translation: 你比較想喝茶還是咖啡？
    answers: [prefieres]
    explanation: vos preferís 的重音在字尾，字根不變；tú 的形式重音落在字根，母音要變化：**prefieres**。
  - id: voseo-recognition-6
    type: cloze
    prompt: Chicos, ¿vosotros ___ a cenar?
    hint: 把 se quedan（ustedes）改成 vosotros 的形式
    translation: 各位，你們要留下來吃晚餐嗎？
    answers: [os quedáis]
    explanation: 把美洲的 ustedes 換成 vosotros 時，代名詞和動詞都要改：se quedan 變成 **os quedáis**。
  - id: voseo-recognition-7
    type: cloze
    prompt: Hace mucho frío, así que ___ el abrigo.
    hint: 把 ponete（vos）改成 tú 的形式
    translation: 天氣很冷，把大衣穿上吧。
    answers: [ponte]
    explanation: ponete 是 vos 的命令式 poné 加上 te；tú 的命令式是不規則的 pon，所以是 **ponte**。
  - id: voseo-recognition-8
    type: order
    translation: 告訴我你想做什麼。（阿根廷的說法，以命令式開頭）
    answers:
      - Decime qué querés hacer.
    explanation: "**decime** 和 **querés** 都是 vos 的形式，在西班牙會說 Dime qué quieres hacer。"
