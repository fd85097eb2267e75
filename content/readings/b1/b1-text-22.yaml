id: b1-text-22
level: B1
type: email
topic: relationships
titleEs: Yo no me he divorciado de ti
titleZh: 我可沒有跟你離婚
paragraphs:
  - - es: "Querido Marcos:"
      zh: 親愛的馬可仕：
  - - es: Te extrañará recibir un correo de tu suegro, o de tu exsuegro, que no sé muy bien qué soy ahora.
      zh: 收到岳父的信，你大概很意外吧；或者該說前岳父，我也搞不清楚自己現在算什麼。
    - es: El sábado te vi en el paseo de la Independencia, y sé que tú también me viste, porque nadie mira con tanto interés un escaparate vacío.
      zh: 星期六我在獨立大道看到你了，我知道你也看到了我，因為沒有人會對一個空櫥窗看得那麼起勁。
    - es: No te preocupes, que yo hice lo mismo con un quiosco.
      zh: 別放在心上，我也對著一個書報攤做了同樣的事。
  - - es: Hace ocho meses que Elena y tú os separasteis.
      zh: 你和艾蓮娜分開已經八個月了。
    - es: No te escribo para preguntarte qué pasó ni para que volváis, porque eso es asunto vuestro y os veo a los dos más tranquilos.
      zh: 我寫信不是要問你發生了什麼事，也不是要你們復合，那是你們自己的事，而且我看你們倆現在都平靜多了。
    - es: Repartisteis los muebles, los libros y hasta los amigos sin una sola discusión.
      zh: 家具、書，甚至連朋友，你們都分得清清楚楚，一次架也沒吵。
    - es: Pero nadie pensó en qué hacer conmigo.
      zh: 可是沒有人想過該拿我怎麼辦。
  - - es: Reconozco que, cuando te conocí, no me caíste nada bien.
      zh: 我承認，剛認識你的時候，我一點也不喜歡你。
    - es: Hablabas demasiado y le echabas hielo al vino.
      zh: 你話太多，還在葡萄酒裡加冰塊。
    - es: Cambié de opinión el invierno en que murió mi mujer, cuando empezaste a aparecer todos los jueves con la excusa de aprender a jugar al guiñote.
      zh: 我太太過世的那年冬天，我才改變了看法；那時你每個星期四都跑來，藉口說要學打吉紐特牌。
    - es: Años después me enteré de que habías sido campeón de tu facultad.
      zh: 好幾年後我才知道，你念大學時就拿過學院的冠軍。
    - es: Nunca te di las gracias, así que te las doy ahora.
      zh: 我從來沒向你道過謝，所以現在補上。
  - - es: El caso es que el día doce empieza el torneo del barrio y no tengo pareja.
      zh: 是這樣的，社區的牌賽十二號開打，而我沒有搭檔。
    - es: He probado con mi cuñado, pero se duerme entre carta y carta.
      zh: 我找我的小舅子試過，可是他出完一張牌，還沒輪到下一張就睡著了。
    - es: Por supuesto, antes de escribirte lo he hablado con Elena, que para mí siempre será la primera.
      zh: 當然，寫信給你之前，我已經和艾蓮娜談過了，她在我心裡永遠排第一。
    - es: Dice que no le molesta que nos veamos, que somos un par de tontos y que le devuelvas la escalera.
      zh: 她說不介意我們見面，說我們是一對傻瓜，還叫你把梯子還給她。
  - - es: Si prefieres no venir, lo entenderé.
      zh: 如果你不想來，我能理解。
    - es: Si te apetece, estaré el jueves a las seis en el bar de siempre.
      zh: 如果你願意，星期四六點我會在老地方那間酒吧。
    - es: En Zaragoza hay muchos jugadores, pero yo solo echo de menos a uno.
      zh: 薩拉戈薩會打牌的人很多，但我想念的只有一個。
  - - es: Un abrazo,
      zh: 祝好
    - es: Andrés
      zh: 安德烈斯
explanation: 女兒離婚後，Andrés 寫信給前女婿，想找回兩人的交情。guiñote 是亞拉岡地區很盛行的紙牌遊戲，通常兩人一組對打。這位長輩不習慣直接表達感情，許多意思藏在細節裡，例如空櫥窗和「學院冠軍」，需要讀者自己推論。
learningPoints:
  - "姻親稱謂：**suegro**（岳父、公公）、yerno（女婿）、**cuñado**（配偶的兄弟，或姊妹的丈夫）；表示「前任」的 ex- 要和名詞連寫。"
  - "**caer bien / mal** a alguien 表示「給某人的印象好／不好」，句型和 gustar 相同，但不帶愛慕的意思。"
  - "**la pareja** 除了「伴侶」，也指打牌、跳舞或比賽的「搭檔」。"
  - "**El caso es que…** 用來轉入正題；**echar de menos** 是「想念」。"
grammarNotes:
  - grammarId: reported-requests
    note: 「Dice… que **somos** un par de tontos y que le **devuelvas** la escalera」：同一個 dice que，轉述看法用陳述式，轉達要求用虛擬式。
  - grammarId: subjunctive-emotion
    note: 「no le molesta que **nos veamos**」：molestar que 表達感受，後面接虛擬式。
  - grammarId: preterite-vs-imperfect-stative
    note: 「cuando te **conocí**」：conocer 用簡單過去式，指「初次認識」的那一刻。
questions:
  - id: b1-text-22-q1
    prompt: ¿Qué pasó el sábado?
    answer: Los dos evitaron saludarse.
    distractors:
      - Marcos no reconoció a Andrés.
      - Los dos discutieron en la calle.
    evidence: No te preocupes, que yo hice lo mismo con un quiosco.
    explanation: 一個盯著空櫥窗，一個盯著書報攤，兩人都假裝沒看到對方。Andrés 很確定 Marcos 看到他了；他們沒有交談，更沒有吵架。
  - id: b1-text-22-q2
    prompt: ¿Para qué iba Marcos en realidad a ver a Andrés los jueves?
    answer: Para acompañarlo en un momento difícil.
    distractors:
      - Para aprender un nuevo juego de cartas.
      - Para preparar un torneo de la universidad.
    evidence: Años después me enteré de que habías sido campeón de tu facultad.
    explanation: Marcos 早就是冠軍，學打牌只是藉口，真正的目的是陪伴剛喪妻的岳父。學院的比賽是更早以前的事，不需要準備。
  - id: b1-text-22-q3
    prompt: ¿Qué piensa Elena del plan de su padre?
    answer: No tiene nada en contra.
    distractors:
      - Le parece demasiado pronto.
      - Le gustaría participar también.
    evidence: Dice que no le molesta que nos veamos
    explanation: Elena 說不介意他們見面，也就是不反對。她沒嫌太早，也沒說想參加，唯一的要求是把梯子還她。
