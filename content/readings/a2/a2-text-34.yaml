id: a2-text-34
level: A2
type: other
topic: nature
titleEs: Cuatro días esperando al lobo
titleZh: 等狼等了四天
paragraphs:
  - - es: "Querida Pilar:"
      zh: 親愛的琵拉：
  - - es: Mira bien el lobo de esta postal, porque es el único que he visto.
      zh: 好好看看這張明信片上的狼吧，因為這是我唯一看到的一隻。
    - es: Estoy desde el lunes en la sierra de la Culebra, en Zamora, muy cerca de Portugal.
      zh: 我從星期一就待在薩莫拉的庫雷布拉山區，這裡離葡萄牙很近。
    - es: Todos los días salimos de noche con una guía, nos sentamos en lo alto de un monte y esperamos la salida del sol.
      zh: 我們每天天還沒亮就跟著嚮導出門，坐在山頭上等日出。
    - es: No podemos hablar ni llevar colonia, porque los lobos lo oyen y lo huelen todo.
      zh: 我們不能說話，也不能擦古龍水，因為狼什麼都聽得到、聞得到。
    - es: ¿Te imaginas a tu hermano tres horas callado?
      zh: 你能想像你老哥三個小時不出聲嗎？
  - - es: Hemos visto ciervos, un zorro y un águila enorme.
      zh: 我們看到了鹿、一隻狐狸和一隻好大的老鷹。
    - es: Y ayer, por fin, una loba cruzó el camino con sus dos crías.
      zh: 昨天，終於有一隻母狼帶著兩隻小狼穿過小路。
    - es: Todo el grupo las vio menos yo, que en ese momento tenía la cabeza dentro de la mochila porque no encontraba el bocadillo.
      zh: 全團的人都看到了，只有我沒看到，因為那時我找不到三明治，正把頭埋在背包裡。
  - - es: Pero no estoy triste.
      zh: 不過我並不難過。
    - es: Anoche, después de cenar, salí a mirar las estrellas y oí a toda la familia de lobos al otro lado del valle.
      zh: 昨晚吃過飯，我出門看星星，聽見山谷另一頭傳來狼群一家的叫聲。
    - es: ¡Qué concierto tan bonito, y solo para mí!
      zh: 多美的一場音樂會啊，而且聽眾只有我一個！
    - es: Ya he reservado dos habitaciones para mayo, porque la próxima vez vienes conmigo.
      zh: 我已經訂好五月的兩個房間，因為下次你要跟我一起來。
    - es: Los bocadillos los llevas tú.
      zh: 三明治就由你來背。
  - - es: Muchos besos,
      zh: 親你好多下
    - es: Ramón
      zh: 拉蒙
explanation: 拉蒙從賞狼之旅寄明信片給妹妹，自嘲錯過了最關鍵的一刻，卻也有意外的收穫。薩莫拉省的庫雷布拉山區（sierra de la Culebra）是觀察伊比利狼的知名地點。閱讀時請留意動詞的人稱，分清楚哪些是全團的經歷，哪些只屬於他自己。
learningPoints:
  - 地形的說法：**sierra**（山脈、山區）、**monte**（山）、**valle**（山谷）。
  - "**cría** 指動物的「幼獸、寶寶」，不論公母都是陰性名詞。"
  - "**por fin** 是「終於」，表示等了很久的事總算發生。"
  - "**anoche** 一個字就是「昨天晚上」；**de noche** 是「在天黑的時候」。"
grammarNotes:
  - grammarId: perfect-vs-preterite
    note: 「**Hemos visto** ciervos」總結這趟還沒結束的旅行，用現在完成式；「ayer, por fin, una loba **cruzó** el camino」是昨天的事，用簡單過去式。
  - grammarId: article-stressed-a
    note: 「**un águila** enorme」：águila 是陰性名詞，但開頭是重讀的 `a`，所以單數時前面用 el 或 un。
  - grammarId: exclamative-que
    note: 「¡**Qué** concierto **tan** bonito…!」：qué 加名詞，再接 tan 和形容詞，用來表達讚嘆。
questions:
  - id: a2-text-34-q1
    prompt: ¿Qué tiene que hacer el grupo en el monte?
    answer: Esperar en silencio.
    distractors:
      - Caminar sin parar.
      - Llamar a los lobos.
    evidence: No podemos hablar ni llevar colonia
    explanation: 他們坐在山頭等候，而且不能說話。既然是坐著，就不是一直走路；出聲叫狼更是不行，因為狼什麼都聽得到。
  - id: a2-text-34-q2
    prompt: ¿Por qué no vio Ramón a la loba?
    answer: Porque estaba buscando su comida.
    distractors:
      - Porque estaba mirando un águila.
      - Porque ese día no salió con el grupo.
    evidence: tenía la cabeza dentro de la mochila porque no encontraba el bocadillo
    explanation: 母狼出現時，他正埋頭在背包裡找三明治。老鷹是另外看到的動物；他當時就和全團在一起。
  - id: a2-text-34-q3
    prompt: ¿Qué plan tiene Ramón?
    answer: Volver en primavera con su hermana.
    distractors:
      - Quedarse en la sierra hasta mayo.
      - Ir a un concierto con toda su familia.
    evidence: Ya he reservado dos habitaciones para mayo, porque la próxima vez vienes conmigo.
    explanation: 他訂了五月的房間，要琵拉「下次」一起來，可見是再來一趟，而不是一直待到五月。「音樂會」是比喻狼群的叫聲。
