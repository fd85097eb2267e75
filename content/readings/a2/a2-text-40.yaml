id: a2-text-40
level: A2
type: notice
topic: religion
titleEs: La llave de la ermita
titleZh: 小教堂的鑰匙
paragraphs:
  - - es: "Ermita de San Blas: información para los visitantes"
      zh: 聖布拉斯小教堂：參觀須知
  - - es: ¿Ha encontrado la puerta cerrada?
      zh: 您發現門鎖著嗎？
    - es: Es normal, porque en este pueblo de Soria solo vivimos once personas.
      zh: 這很正常，因為我們這個索里亞的小村子只住了十一個人。
    - es: Don Álvaro, el cura, tiene que ir a otros quince pueblos, y por eso aquí solo hay misa el primer domingo de cada mes, a las doce.
      zh: 阿爾瓦羅神父還得跑另外十五個村子，所以這裡只在每個月第一個星期天的十二點舉行彌撒。
  - - es: Los demás días, pida la llave en la casa de la puerta azul, enfrente de la fuente.
      zh: 其他日子，請到噴泉對面那間藍色大門的房子借鑰匙。
    - es: Llame fuerte, porque la señora Rebeca no oye bien.
      zh: 敲門請用力一點，因為蕾貝卡太太耳朵不好。
    - es: Si no contesta, búsquela en el huerto, detrás de la casa.
      zh: 如果沒人應門，請到屋後的菜園找她。
  - - es: Puede entrar para rezar, para ver las pinturas o simplemente para descansar; aquí no le preguntamos a nadie en qué cree.
      zh: 您可以進來祈禱、欣賞壁畫，或者只是歇歇腳；在這裡，我們不過問任何人的信仰。
    - es: Las pinturas tienen ochocientos años y el humo les hace daño, así que está prohibido encender velas.
      zh: 壁畫已有八百年歷史，禁不起煙燻，因此禁止點蠟燭。
    - es: "Tampoco se puede tocar la campana: la usamos para pedir ayuda, y si suena, venimos todos corriendo."
      zh: 也請不要敲鐘：我們用鐘聲來求救，鐘一響，全村的人都會跑過來。
  - - es: La visita es gratis, pero si quiere, puede dejar unas monedas para arreglar el tejado.
      zh: 參觀免費，但如果您願意，可以留下一些零錢，幫我們修屋頂。
    - es: Antes de irse, cierre bien y devuelva la llave.
      zh: 離開前請把門鎖好，並歸還鑰匙。
    - es: Solo tenemos una, y el verano pasado viajó hasta Bélgica en la mochila de un turista.
      zh: 我們只有這一把，而去年夏天，它曾經跟著一位遊客的背包一路旅行到比利時。
explanation: 這是貼在鄉間小教堂門口的參觀須知，說明彌撒時間、借鑰匙的方法和參觀規定。索里亞（Soria）是西班牙人口最少的省，許多小村莊保有古老的教堂，鑰匙往往由村民保管。讀須知時，可以先找 puede、no se puede 和 está prohibido，分辨哪些事能做、哪些不能。
learningPoints:
  - "**ermita** 是多半位於村外的「小教堂」；**cura** 是「神父」，**misa** 是「彌撒」，**rezar** 是「祈禱」。"
  - "**llamar** 除了「打電話」，也指「敲門、按門鈴」。"
  - "**está prohibido** 加原形動詞表示「禁止……」，是告示的常見用語。"
  - "**tocar la campana** 是「敲鐘」；鐘「響」則用 **sonar**。"
grammarNotes:
  - grammarId: imperative-usted-ustedes
    note: 「**pida** la llave」、「**cierre** bien y **devuelva** la llave」：usted 的命令式保留現在式的母音變化（pido、cierro、devuelvo）。
  - grammarId: place-prepositions
    note: 「**enfrente de** la fuente」、「**detrás de** la casa」：用明顯的地標指出位置，名詞前面要加 de。
  - grammarId: adjective-apocope
    note: 「el **primer** domingo de cada mes」：primero 放在陽性單數名詞前面時要去掉字尾 -o。
questions:
  - id: a2-text-40-q1
    prompt: ¿Por qué hay pocas misas en la ermita?
    answer: Porque el cura trabaja en muchos lugares.
    distractors:
      - Porque el cura es ya una persona muy mayor.
      - Porque ahora están arreglando el tejado.
    evidence: tiene que ir a otros quince pueblos
    explanation: 神父還要負責另外十五個村子，所以一個月只來一次。須知沒提到他的年紀；修屋頂是募款的用途，不是彌撒少的原因。
  - id: a2-text-40-q2
    prompt: ¿Qué hay que hacer para visitar la ermita un martes?
    answer: Hablar con una vecina.
    distractors:
      - Telefonear a don Álvaro.
      - Comprar una entrada.
    evidence: Los demás días, pida la llave en la casa de la puerta azul
    explanation: 沒有彌撒的日子，要去向村民蕾貝卡太太借鑰匙。文中的 llame 是敲她家的門，不是打電話給神父；參觀也不必買票。
  - id: a2-text-40-q3
    prompt: ¿Qué piensan los vecinos si oyen la campana?
    answer: Que alguien tiene un problema.
    distractors:
      - Que ha llegado un grupo de turistas.
      - Que una visita ha terminado ya.
    evidence: la usamos para pedir ayuda, y si suena, venimos todos corriendo
    explanation: 鐘聲是村裡求救的信號，一響大家就會趕來。遊客不可以敲鐘，所以它不是用來通知有人抵達或參觀結束的。
