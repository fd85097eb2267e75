id: b2-text-31
level: B2
type: article
topic: travel
titleEs: Por el Pirineo con una guía caducada
titleZh: 帶著過期的旅遊指南遊庇里牛斯山
paragraphs:
  - - es: El verano pasado caí en la cuenta de que ya no viajaba para descubrir lugares, sino para comprobar que se parecían a sus fotos.
      zh: 去年夏天我才發覺，自己旅行已經不是為了發現新地方，而是為了確認那些地方長得和照片一樣。
    - es: Antes de salir de casa conocía las vistas de la habitación y hasta el postre que iba a pedir.
      zh: 還沒出門，我就知道房間的窗景，連要點什麼甜點都曉得。
    - es: Por eso le propuse a Sara, mi mujer, que apagáramos el móvil y recorriéramos el norte de Huesca obedeciendo únicamente a una guía de 1958 comprada en un mercadillo.
      spoken: Por eso le propuse a Sara, mi mujer, que apagáramos el móvil y recorriéramos el norte de Huesca obedeciendo únicamente a una guía de mil novecientos cincuenta y ocho comprada en un mercadillo.
      zh: 所以我向太太莎拉提議關掉手機，只聽從一本在跳蚤市場買來的 1958 年旅遊指南，走遍韋斯卡省北部。
  - - es: El libro empezó a fallar enseguida.
      zh: 這本書馬上就開始出錯。
    - es: En Canfranc nos animaba a cruzar a Francia en un tren que dejó de circular en 1970.
      spoken: En Canfranc nos animaba a cruzar a Francia en un tren que dejó de circular en mil novecientos setenta.
      zh: 在坎夫蘭克，它鼓勵我們搭火車越境到法國，而那班車 1970 年就停駛了。
    - es: Dos días después nos mandó a almorzar a Mediano, y al llegar solo vimos la torre de la iglesia asomando en mitad de un embalse; el resto del antiguo pueblo lleva más de medio siglo bajo el agua.
      zh: 兩天後，它叫我們去梅迪亞諾吃午飯，到了那裡，卻只見教堂的鐘塔從水庫中央探出頭來；舊村子的其餘部分，沉在水底已經超過半個世紀。
    - es: Sara leyó en voz alta el párrafo dedicado a sus huertas, y se nos quitaron las ganas de bromear.
      zh: 莎拉把描寫當地菜園的那一段唸了出來，我們頓時沒了說笑的心情。
  - - es: Ahora bien, cuanto más se equivocaba la guía, más teníamos que preguntar, y ahí comenzó el verdadero viaje.
      zh: 不過，指南錯得越多，我們就越得開口問人，而真正的旅行就是從這裡開始的。
    - es: Nadie se conmueve ante un turista que busca un aparcamiento, pero pruebe usted a preguntar por una fonda cerrada hace cincuenta años.
      zh: 沒有人會被一個找停車場的觀光客打動，但您不妨試試，向人打聽一間五十年前就歇業的客棧。
    - es: Los vecinos se pasaban el libro, discutían entre ellos e iban a despertar de la siesta a algún abuelo.
      zh: 居民們輪流傳看那本書，彼此爭論，還跑去把正在睡午覺的某位老爺爺叫醒。
    - es: En una aldea, una señora descubrió que la «cocinera de genio vivo y admirables migas» de la página ochenta era su madre, de quien no conservaba ni una carta.
      zh: 在一個小村子裡，有位太太發現第八十頁那位「脾氣火爆、炒麵包丁令人叫絕的廚娘」正是她的母親，而她連母親的一封信都沒能留下。
    - es: Nos hizo quedarnos a cenar, y pudimos comprobar que había heredado ambas cualidades.
      zh: 她硬是留我們吃晚飯，我們也因此證實，那兩項特質她都遺傳到了。
  - - es: No pretendo afirmar que antes se viajara mejor.
      zh: 我並不是要說從前的旅行比較好。
    - es: Dormimos una noche en el coche, nos perdimos, según supe luego, dos de los paisajes más fotografiados de la provincia y, cuando pinchamos, encendí el móvil sin el menor remordimiento.
      zh: 我們在車上睡了一晚；事後才知道，還錯過了兩處全省數一數二的拍照勝地；而且爆胎的時候，我毫不內疚地打開了手機。
    - es: Solo sospecho que, al eliminar toda posibilidad de que algo salga mal, eliminamos también la de necesitar a alguien.
      zh: 我只是懷疑，當我們排除了一切出差錯的可能，也就一併排除了需要別人的可能。
  - - es: Varios lectores me han pedido prestada la guía, y lamento no poder complacerlos.
      zh: 有幾位讀者想跟我借這本指南，很抱歉我無法讓各位如願。
    - es: Se quedó en aquella cocina, abierta por la página ochenta.
      zh: 它留在那間廚房裡了，攤開在第八十頁。
explanation: 這是一篇第一人稱的旅遊專欄。作者厭倦了事事先查好的旅行，改用一本 1958 年的指南上路，結果書中的錯誤反而讓他認識了當地人。坎夫蘭克通往法國的鐵路確實在 1970 年中斷，梅迪亞諾舊村也確實被水庫淹沒。專欄的主旨常出現在讓步之後，請注意 No pretendo afirmar… 和 Solo sospecho… 這一組句子。
learningPoints:
  - "**caer en la cuenta de que** 是「忽然意識到」，近似 darse cuenta de que。"
  - "**ahora bien** 是書面常用的轉折語，意思是「不過、話雖如此」，和「現在」無關。"
  - "**perderse algo** 是「錯過」；沒有受詞的 **perderse** 才是「迷路」。"
  - "**pinchar** 在開車或騎車的語境裡是「爆胎、輪胎被刺破」。"
  - "**fonda** 是舊時供應食宿的平價客棧；**migas** 是用隔夜麵包炒成的傳統牧羊人料理。"
grammarNotes:
  - grammarId: comparison-proportional
    note: 「**cuanto más** se equivocaba la guía, **más** teníamos que preguntar」：前一件事增加，後一件事也跟著增加。
  - grammarId: subjunctive-negated-perception
    note: 「**No** pretendo **afirmar que** antes se **viajara** mejor」：表達「說、主張」的動詞被否定時，子句用虛擬式，表示作者不認同這個說法。
  - grammarId: causative-perception-infinitive
    note: 「Nos **hizo quedarnos** a cenar」：hacer 加原形動詞，表示「使、要某人做某事」。
questions:
  - id: b2-text-31-q1
    prompt: ¿Por qué decidió el autor viajar con una guía antigua?
    answer: Porque sus viajes se habían vuelto previsibles.
    distractors:
      - Porque lo habían engañado las fotos de un hotel.
      - Porque investigaba sobre pueblos desaparecidos.
    evidence: ya no viajaba para descubrir lugares, sino para comprobar que se parecían a sus fotos
    explanation: 他出發前就什麼都知道了，旅行不再有驚喜。他沒有說照片騙人，問題反而是一切都和照片一樣；被淹沒的村子是途中意外遇到的，不是他的研究主題。
  - id: b2-text-31-q2
    prompt: ¿Qué conclusión saca el autor de su experiencia?
    answer: Planificarlo todo reduce el contacto con la gente.
    distractors:
      - Los viajeros de otras épocas disfrutaban mucho más.
      - El móvil resulta innecesario incluso en un apuro.
    evidence: al eliminar toda posibilidad de que algo salga mal, eliminamos también la de necesitar a alguien
    explanation: 他認為把意外全部排除，也就失去了向人求助、與人相遇的機會。他明說自己不主張從前的旅行比較好；爆胎時他也照樣用了手機。
  - id: b2-text-31-q3
    prompt: ¿Qué fue finalmente de la guía?
    answer: Acabó en manos de la hija de alguien citado en ella.
    distractors:
      - Se la llevó prestada un lector que no la ha devuelto.
      - La conserva el autor en su cocina por una receta.
    evidence: Se quedó en aquella cocina, abierta por la página ochenta.
    explanation: 「那間廚房」和「第八十頁」都指向留他們吃晚飯的太太，書中寫到的廚娘是她的母親。讀者想借卻借不到；aquella cocina 也不是作者自己家的廚房。
