id: b1-text-32
level: B1
type: article
topic: services
titleEs: El cerrajero que hace de vecino
titleZh: 充當鄰居的鎖匠
paragraphs:
  - - es: Sales un momento a tirar la basura, oyes un golpe a tu espalda y descubres que las llaves se han quedado dentro.
      zh: 你只是出門倒個垃圾，卻聽見背後砰的一聲，才發現鑰匙還在屋裡。
    - es: Si es de noche, el despiste puede costarte más de ciento cincuenta euros.
      zh: 如果是在晚上，這一時的疏忽可能讓你花掉一百五十歐元以上。
    - es: En el barrio sevillano de la Macarena, en cambio, muchos lo resuelven llamando a Salvador Ojeda.
      zh: 不過在塞維亞的馬卡雷納區，許多人只要打通電話給薩爾瓦多．奧赫達就解決了。
  - - es: Salvador lleva treinta y cinco años trabajando de cerrajero.
      zh: 薩爾瓦多當鎖匠已經三十五年了。
    - es: Cuando empezó, casi no tenía urgencias, porque todo el mundo dejaba una copia de sus llaves en el piso de al lado.
      zh: 他剛入行時幾乎沒有急件，因為家家戶戶都會在隔壁放一副備用鑰匙。
    - es: «Ahora la gente se muda mucho y no sabe ni quién vive enfrente», explica.
      zh: 他解釋：「現在的人常常搬家，連對門住的是誰都不知道。」
    - es: Cansado de cobrarles una fortuna a estudiantes en pijama, decidió convertirse en el vecino que les faltaba.
      zh: 他不想再向穿著睡衣的學生收一大筆錢，於是決定自己來當他們缺少的那位鄰居。
  - - es: El servicio cuesta veinte euros al año y ya tiene cuatrocientos clientes.
      zh: 這項服務一年二十歐元，目前已有四百位客戶。
    - es: Las copias se guardan en una caja fuerte y ninguna lleva el nombre ni la dirección de su dueño, para que no le sirvan de nada a un ladrón.
      zh: 備用鑰匙都收在保險箱裡，而且沒有一副標上主人的姓名或地址，好讓小偷拿到也沒用。
    - es: Cada cliente elige una palabra secreta, que es lo único que aparece en la etiqueta.
      zh: 每位客戶自選一個暗號，標籤上就只寫這個詞。
    - es: Cuando alguien llama y la dice, Camila, la hija de Salvador, coge la moto y le lleva sus llaves a cualquier hora.
      zh: 只要有人來電說出暗號，薩爾瓦多的女兒卡蜜拉不論幾點，都會騎上機車把鑰匙送過去。
    - es: «Ya me he acostumbrado a que me despierten a las tres de la mañana para decirme “croqueta”», comenta ella.
      zh: 她說：「我已經習慣凌晨三點被人叫醒，就為了跟我說一聲『可樂餅』。」
  - - es: Con el tiempo han llegado otros encargos, como regar las plantas en agosto o comprobar si la plancha está apagada.
      zh: 日子久了，別的委託也跟著上門，例如八月幫忙澆花，或是確認熨斗關了沒有。
    - es: Sin embargo, Salvador no quiere que el negocio crezca.
      zh: 然而，薩爾瓦多並不希望這門生意越做越大。
    - es: Cuando descubre que dos clientes viven en el mismo edificio, les pide permiso para presentarlos y los invita a un café.
      zh: 每當他發現兩位客戶住在同一棟樓，就會徵求同意，介紹他們認識，還請他們喝咖啡。
    - es: A menudo, al cabo de unos meses, los dos vuelven juntos a recoger sus llaves.
      zh: 往往過了幾個月，兩個人就會一起來把鑰匙領回去。
    - es: «Este año ya he perdido a treinta», dice con orgullo.
      zh: 他得意地說：「今年我已經少了三十位客戶。」
explanation: 這篇報導介紹一位替人保管備用鑰匙的鎖匠。西班牙住家的大門通常一關上就無法從外面直接打開，所以許多人會把備用鑰匙交給信任的鄰居。讀到結尾時想一想：客戶變少了，他為什麼反而得意？線索就在第二段。
learningPoints:
  - "**cerrajero** 是「鎖匠」；備用鑰匙叫 **copia**，**caja fuerte** 是「保險箱」。"
  - "**despiste** 是一時不注意造成的疏忽；形容人迷糊則說 **despistado**。"
  - "**trabajar de** 加職業是「從事某種工作」；**hacer de** 是「充當、扮演」。"
  - "**no servir de nada** 表示「一點用也沒有」。"
grammarNotes:
  - grammarId: duration-llevar
    note: 「**lleva** treinta y cinco años **trabajando** de cerrajero」：llevar 加時間再加現在分詞，表示從過去持續到現在。
  - grammarId: subjunctive-desire
    note: 「no quiere que el negocio **crezca**」：querer 的主詞和子句的主詞不同，用 que 加虛擬式。
  - grammarId: quantifiers-alguno-ninguno-cada
    note: 「**ninguna** lleva el nombre」的 ninguna 代替 copia，放在動詞前就不必再加 no；「**Cada** cliente」的 cada 沒有性、數變化。
questions:
  - id: b1-text-32-q1
    prompt: Según Salvador, ¿por qué antes había menos urgencias?
    answer: Porque los vecinos se ayudaban entre ellos.
    distractors:
      - Porque las puertas eran más fáciles de abrir.
      - Porque la gente salía poco por la noche.
    evidence: todo el mundo dejaba una copia de sus llaves en el piso de al lado
    explanation: 以前大家把備用鑰匙放在鄰居家，不必找鎖匠；他沒有提到以前的門比較好開，也沒說大家晚上很少出門。
  - id: b1-text-32-q2
    prompt: ¿Cómo se sabe a quién pertenece cada llave?
    answer: Por una clave que escoge su dueño.
    distractors:
      - Por el apellido escrito en la etiqueta.
      - Por el nombre de la calle del cliente.
    evidence: Cada cliente elige una palabra secreta, que es lo único que aparece en la etiqueta.
    explanation: 標籤上只有客戶自選的暗號；為了防小偷，姓名和地址都不會寫上去。
  - id: b1-text-32-q3
    prompt: ¿Por qué dejan el servicio algunos clientes?
    answer: Porque ya confían en alguien de su edificio.
    distractors:
      - Porque Salvador no acepta otro tipo de encargos.
      - Porque se van a vivir a otra zona de Sevilla.
    evidence: A menudo, al cabo de unos meses, los dos vuelven juntos a recoger sus llaves.
    explanation: Salvador 介紹同一棟樓的客戶認識，他們熟了以後就能互相保管鑰匙；文中沒說他拒絕別的委託，這些人也不是因為搬家才離開。
