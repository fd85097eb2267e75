id: b2-text-42
level: B2
type: article
topic: relationships
titleEs: Seis años para entrar en una cuadrilla
titleZh: 花了六年才打進一群死黨
paragraphs:
  - - es: Ismael llegó a Pamplona desde Cádiz convencido de que hacer amigos era lo único que se le daba bien.
      zh: 伊斯梅爾從加的斯搬到潘普洛納時，深信交朋友是自己唯一擅長的事。
    - es: Sus compañeros de la fábrica lo ayudaron con la mudanza, le recomendaron dentista y le prestaron un abrigo.
      zh: 工廠的同事幫他搬家、介紹牙醫給他，還借了他一件大衣。
    - es: Sin embargo, en cuanto llegaba el viernes, todos le deseaban un buen fin de semana y desaparecían, porque habían quedado con la cuadrilla.
      zh: 然而，星期五一到，大家祝他週末愉快之後就不見人影，因為他們都和自己那群死黨約好了。
    - es: «En mi tierra te llaman hermano a los cinco minutos; aquí eran todos tan correctos que llegué a pensar que los había ofendido», recuerda.
      zh: 他回憶道：「在我的家鄉，認識五分鐘就稱兄道弟；這裡每個人都那麼客氣，我一度還以為自己得罪了他們。」
  - - es: En Navarra, como en el País Vasco, la cuadrilla es un grupo de amigos que suele formarse en la adolescencia y durar más que muchos matrimonios.
      zh: 在納瓦拉和巴斯克地區，所謂的 cuadrilla 是一群通常在青少年時期結成的朋友，維持得比許多婚姻還久。
    - es: Sus miembros cenan juntos, ponen dinero en un bote común y no necesitan caerse bien todo el tiempo.
      zh: 成員一起吃晚飯、一起出錢當公費，而且不必時時刻刻都看彼此順眼。
    - es: «No es que rechacen al de fuera, sino que no se les ocurre que alguien pueda estar solo», explica la socióloga Paloma Iriarte.
      zh: 社會學家帕洛瑪．伊里亞特解釋：「他們並不是排斥外地人，而是根本沒想到有人會落單。」
    - es: «Dan por hecho que todo el mundo tiene cuadrilla, igual que tiene apellidos».
      zh: 「他們理所當然地認為人人都有一群死黨，就像人人都有姓氏一樣。」
  - - es: Según Iriarte, el modelo protege como pocos de la soledad, ya que nadie tiene que resultar interesante para que lo sigan llamando.
      zh: 伊里亞特認為，很少有哪種交友方式這麼能讓人免於孤單，因為誰都不必表現得風趣迷人，大家照樣會找他。
    - es: Ahora bien, también tiene un precio, y es que los papeles se reparten a los quince años y rara vez se revisan.
      zh: 不過這也有代價：每個人的角色在十五歲就分配好了，此後很少重新調整。
    - es: Una puede llegar a ser jueza y seguir siendo, cada sábado, la despistada a la que no se le confía el bote.
      zh: 一個人就算當上了法官，每到星期六，仍然可能是那個大家不敢把公費交給她管的迷糊蛋。
  - - es: Ismael lo intentó todo, desde organizar fiestas hasta contar sus mejores chistes, y acabó rindiéndose.
      zh: 伊斯梅爾什麼都試過了，從辦派對到搬出最拿手的笑話，最後還是放棄了。
    - es: Un jueves le pidieron que sustituyera a un lesionado en un partido de pelota, y desde entonces se limitó a aparecer por el frontón cada semana, jugara o no.
      zh: 某個星期四，有人請他在一場回力球賽裡頂替受傷的球友，從此他就只是每個星期到球場露個面，不管有沒有上場。
    - es: Pasaron seis años sin que nadie le aclarase si era un amigo o un suplente.
      zh: 六年過去了，始終沒有人告訴他，他究竟算朋友還是候補。
  - - es: La respuesta le llegó el pasado invierno, cuando dejaron de invitarlo a las cenas.
      zh: 答案在去年冬天揭曉，那時他們不再邀他參加聚餐了。
    - es: Dolido, se quedó un sábado en casa, hasta que a las diez le sonó el teléfono y una voz furiosa le preguntó dónde se había metido, que se enfriaban las alubias.
      zh: 他很受傷，某個星期六便待在家裡，直到十點電話響起，一個氣沖沖的聲音問他跑到哪裡去了，燉豆子都要涼了。
    - es: Él protestó diciendo que nadie lo había invitado.
      zh: 他抗議說，根本沒有人邀請他。
    - es: «Se invita a los de fuera», le contestaron.
      zh: 對方回答：「外人才需要邀請。」
    - es: «Y trae pan».
      zh: 「還有，帶麵包來。」
explanation: 這篇文章透過一位安達魯西亞人的經歷，介紹西班牙北部特有的交友文化 cuadrilla。開頭和結尾說故事，中間兩段引用專家的分析。結尾沒有直接說出結論，要從最後的對話推論「不再被邀請」真正的意思。
learningPoints:
  - "**cuadrilla** 一般指「工作小隊」，在西班牙北部則指從小一起長大、成員固定的朋友圈。"
  - "**poner dinero en un bote** 或 **poner bote** 是聚會前每人先出一筆錢當公費，再由一個人統一付帳。"
  - "**dar por hecho que** 是「理所當然地認為」；**limitarse a** 加原形動詞是「只做……」。"
  - "**pelota** 在這裡指對著牆擊球的巴斯克傳統運動，球場叫 **frontón**。"
  - "**¿Dónde te has metido?** 是口語的「你跑到哪裡去了？」，文中以間接問句出現。"
grammarNotes:
  - grammarId: cause-negated
    note: 「**No es que rechacen** al de fuera, **sino que** no se les ocurre」：先用虛擬式否定表面上的解釋，再用陳述式說出真正的原因。
  - grammarId: change-verbs-identity
    note: 「Una puede **llegar a ser** jueza」：llegar a ser 表示經過長期努力而達到某種地位。
  - grammarId: manner-clauses
    note: 「Pasaron seis años **sin que** nadie le **aclarase**」：sin que 後面一律用虛擬式，aclarase 和 aclarara 意思相同。
questions:
  - id: b2-text-42-q1
    prompt: Según la socióloga, ¿por qué las cuadrillas no suelen contar con los recién llegados?
    answer: Porque suponen que ya tienen su propio grupo.
    distractors:
      - Porque desconfían de la gente de otras regiones.
      - Porque temen que se marchen al poco tiempo.
    evidence: Dan por hecho que todo el mundo tiene cuadrilla
    explanation: 當地人以為每個人都有自己的朋友圈，所以沒想到要約新來的人。她明說這不是排斥外地人；文中也沒提到擔心對方很快就搬走。
  - id: b2-text-42-q2
    prompt: ¿Qué inconveniente tiene la cuadrilla para quienes ya pertenecen a ella?
    answer: Cuesta librarse de la imagen que uno tenía de joven.
    distractors:
      - Hay que esforzarse mucho para no quedarse fuera.
      - Surgen discusiones frecuentes por culpa del dinero.
    evidence: los papeles se reparten a los quince años y rara vez se revisan
    explanation: 角色在十五歲就定型，當了法官還是被當成迷糊蛋。文中說成員不必努力表現也會有人找；公費只是例子裡的細節，沒說大家常為錢吵架。
  - id: b2-text-42-q3
    prompt: ¿Por qué dejaron de invitar a Ismael a las cenas?
    answer: Porque ya lo consideraban uno más.
    distractors:
      - Porque siempre llegaba con retraso.
      - Porque había vuelto el jugador lesionado.
    evidence: Se invita a los de fuera
    explanation: 只有外人才需要邀請，不再邀他，表示大家認定他本來就該到。他只有那一晚因為誤會而沒出現，並不是老是遲到；文中也沒說受傷的球友回來了。
