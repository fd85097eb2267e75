id: a2-text-21
level: A2
type: article
topic: identity
titleEs: En busca de un «gato» por las calles de Madrid
titleZh: 在馬德里街頭尋找一隻「貓」
paragraphs:
  - - es: A los madrileños los llaman «gatos», pero no a todos.
      zh: 馬德里人有個外號叫「貓」，但不是人人都算。
    - es: Según la tradición, solo eres gato si tú, tus padres y tus cuatro abuelos habéis nacido en Madrid.
      zh: 按照傳統的說法，你自己、父母和四位祖父母都在馬德里出生，才稱得上是「貓」。
    - es: El sábado pasado salí a la calle para encontrar uno y hablé con cincuenta personas.
      zh: 上星期六，我上街想找出一隻，一共訪問了五十個人。
  - - es: La primera fue Lucía, una taxista de cuarenta años.
      zh: 第一位是四十歲的計程車司機露西亞。
    - es: «Yo nací aquí, pero mi padre es gallego y mi madre, andaluza», me contó.
      zh: 她告訴我：「我是在這裡出生的，不過我爸爸是加利西亞人，媽媽是安達魯西亞人。」
    - es: Su historia es muy normal, porque en los años sesenta miles de familias dejaron sus pueblos para trabajar en la capital.
      zh: 她的情況很普遍，因為一九六〇年代有成千上萬的家庭離開家鄉，到首都工作。
  - - es: Después conocí a Olga, que vende churros y habla con más acento madrileño que nadie.
      zh: 後來我認識了賣吉拿棒的奧爾嘉，她的馬德里口音比誰都重。
    - es: Pensé que por fin tenía a mi gata, pero me equivoqué.
      zh: 我以為終於找到我的「貓」了，結果猜錯了。
    - es: «Llegué de Ucrania con seis años; allí soy la española y aquí, la ucraniana», me explicó.
      zh: 她解釋：「我六歲時從烏克蘭來；在那裡，大家叫我西班牙人，在這裡，大家叫我烏克蘭人。」
    - es: «Antes eso me ponía triste, pero ahora me gusta ser de dos sitios».
      zh: 「以前這讓我很難過，但現在我很喜歡自己有兩個家鄉。」
  - - es: Encontré a mi único gato a las nueve de la noche, en la Puerta del Sol.
      zh: 晚上九點，我才在太陽門廣場找到唯一的一隻「貓」。
    - es: Llevaba una maleta y miraba un plano, completamente perdido.
      zh: 他拖著行李箱，盯著地圖，完全搞不清楚方向。
    - es: Se fue a Australia cuando era un bebé y estaba aquí de vacaciones.
      zh: 他還是嬰兒時就去了澳洲，這次是回來度假的。
    - es: Lo acompañé hasta su hotel yo, que soy de Cuenca.
      zh: 最後帶他走到飯店的，是我這個昆卡人。
explanation: 作者上街尋找三代都在馬德里出生的「正港馬德里人」，結果發現熟悉這座城市的人多半來自外地，唯一符合條件的人反而不認得路。文章藉此輕鬆地提問：一個人算是哪裡人，真的由出生地決定嗎？閱讀時可以拿第一段的定義，逐一檢查每位受訪者。
learningPoints:
  - "西班牙各地的人都有專門的稱呼：**madrileño**、**gallego**、**andaluz**（陰性是 andaluza），字首都小寫。"
  - "**con seis años** 是「六歲的時候」，等於 a los seis años。"
  - "**los años sesenta** 指西元的「六〇年代」，數字不加複數字尾。"
  - "**equivocarse** 是「弄錯」：me equivoqué（我弄錯了）。"
  - "市區或捷運的地圖常叫 **plano**，國家或地區的地圖叫 mapa。"
grammarNotes:
  - grammarId: personal-a
    note: 「conocí **a** Olga」、「Encontré **a** mi único gato」：直接受詞是特定的人時要加 a；「miraba un plano」的受詞是東西，就不加。
  - grammarId: preterite-stem-spelling-changes
    note: 「me **equivoqué**」、「**Llegué** de Ucrania」：-car 和 -gar 結尾的動詞，簡單過去式第一人稱要拼成 -qué 和 -gué。
  - grammarId: imperfect-description-habit
    note: 「**Llevaba** una maleta y **miraba** un plano」：描述遇見他時的模樣，用未完成過去式。
questions:
  - id: a2-text-21-q1
    prompt: ¿Por qué Lucía no es «gata»?
    answer: Porque su familia viene de otras regiones.
    distractors:
      - Porque nació en un pueblo de Galicia.
      - Porque ahora trabaja fuera de la capital.
    evidence: mi padre es gallego y mi madre, andaluza
    explanation: 她的父母都是外地人，不符合三代都在馬德里出生的條件。她本人在馬德里出生，加利西亞人是她爸爸；文中沒說她在外地工作。
  - id: a2-text-21-q2
    prompt: ¿Cómo se siente Olga ahora?
    answer: Contenta de tener dos países.
    distractors:
      - Triste por vivir lejos de Ucrania.
      - Preocupada por su acento extranjero.
    evidence: ahora me gusta ser de dos sitios
    explanation: 她現在很喜歡同時屬於兩個地方。難過是以前的事；她說話是道地的馬德里口音，沒有外國腔。
  - id: a2-text-21-q3
    prompt: ¿Qué dice el texto sobre el hombre de la Puerta del Sol?
    answer: Que conoce muy poco la ciudad.
    distractors:
      - Que ha perdido su equipaje.
      - Que tiene abuelos australianos.
    evidence: miraba un plano, completamente perdido
    explanation: 他從小住在澳洲，在馬德里看著地圖還迷路。perdido 是說他迷路，行李箱還在他手上；既然他是「貓」，祖父母就都是馬德里人。
