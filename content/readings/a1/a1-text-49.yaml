id: a1-text-49
level: A1
type: article
topic: leisure
titleEs: Los domingos decide el dado
titleZh: 星期日交給骰子決定
paragraphs:
  - - es: A Yolanda le gustan el mar y el deporte.
      zh: 尤蘭達喜歡大海和運動。
    - es: A Mateo, su marido, le gustan los museos y el sofá.
      zh: 她的先生馬特奧喜歡博物館和沙發。
    - es: "Para no discutir los domingos, esta pareja de Alicante tiene una solución: un dado."
      zh: 為了星期日不吵架，這對住在阿利坎特的夫妻有個解決辦法：一顆骰子。
  - - es: Cada sábado por la noche escriben seis planes en un papel, tres ella y tres él.
      zh: 每個星期六晚上，他們在紙上寫下六個計畫，一人寫三個。
    - es: Pueden ir a la playa, subir al castillo, ver una exposición o jugar a las cartas.
      zh: 可以是去海邊、爬上城堡、看展覽，或是玩牌。
    - es: El domingo, en el desayuno, tiran el dado.
      zh: 星期日吃早餐的時候，他們就擲骰子。
    - es: "Solo hay dos reglas: el plan no puede costar más de treinta euros y los dos van siempre juntos."
      zh: 規則只有兩條：花費不能超過三十歐元，而且兩個人一定要一起去。
  - - es: Gracias al dado, ahora Mateo nada bastante bien y Yolanda tiene un pintor favorito.
      zh: 多虧這顆骰子，現在馬特奧游泳游得相當不錯，尤蘭達也有了最喜歡的畫家。
    - es: Pero el sistema no es perfecto.
      zh: 不過這套辦法並不完美。
    - es: «Esta semana, los planes de Mateo son dormir la siesta, descansar un poco y cerrar los ojos después de comer», dice ella.
      zh: 她說：「馬特奧這個星期的三個計畫是：睡午覺、休息一下，還有飯後閉目養神。」
explanation: 這篇生活報導寫一對興趣不同的夫妻如何安排假日，結構是「問題、辦法、結果」。結尾的笑點在於 Mateo 用三種說法寫了同一件事，好提高睡午覺的機率。看出不同的說法其實意思相同，也正是閱讀測驗最常考的能力。
learningPoints:
  - "**plan** 在口語中常指休閒的安排，如 **¿Tienes planes para el domingo?**"
  - "**jugar a** 加遊戲或球類，在西班牙要加定冠詞：**jugar a las cartas**、**jugar al tenis**。"
  - "**Mateo nada** 的 **nada** 是動詞 **nadar**（游泳），不是「什麼都沒有」。"
  - "**discutir** 在日常生活中多半是「爭吵」，不只是「討論」。"
grammarNotes:
  - grammarId: gustar
    note: 「**A Yolanda le gustan** el mar y el deporte」：指明是「誰」喜歡時，人名前面要加 a，le 也不能省略；喜歡的事物有兩樣，所以用 gustan。
  - grammarId: purpose-para-infinitive
    note: 「**Para no discutir** los domingos」：說「為了不要……」時，no 放在 para 和原形動詞之間。
  - grammarId: present-ir
    note: 「los dos **van** siempre juntos」：van 是 ir 的第三人稱複數，變化不規則，和原形動詞完全不像。
questions:
  - id: a1-text-49-q1
    prompt: ¿Por qué usan un dado Yolanda y Mateo?
    answer: Porque tienen gustos diferentes.
    distractors:
      - Porque tienen poco tiempo libre.
      - Porque no conocen bien Alicante.
    evidence: A Mateo, su marido, le gustan los museos y el sofá.
    explanation: 一個愛大海和運動，一個愛博物館和沙發，因為喜好不同，才用骰子避免爭吵。文中沒說他們沒空，也沒說他們對阿利坎特不熟。
  - id: a1-text-49-q2
    prompt: Según sus reglas, ¿qué plan es posible?
    answer: Ir los dos al cine por veinte euros.
    distractors:
      - Cenar juntos por cincuenta euros.
      - Ir ella a la playa y él a un museo.
    evidence: el plan no puede costar más de treinta euros y los dos van siempre juntos
    explanation: 兩人一起花二十歐元看電影，兩條規則都符合。五十歐元超過上限；各去各的則違反了「一定要一起去」。
  - id: a1-text-49-q3
    prompt: ¿Cómo son los tres planes de Mateo para esta semana?
    answer: Son casi iguales.
    distractors:
      - Son bastante caros.
      - Son muy deportivos.
    evidence: dormir la siesta, descansar un poco y cerrar los ojos después de comer
    explanation: 睡午覺、休息一下、飯後閉上眼睛，說的其實是同一件事。這些都不用花錢，也和運動無關。
