id: ser-vs-estar-quality-state
level: A2
position: 62
category: ser-estar
titleZh: ser 或 estar：特質與狀態
titleEs: "Ser o estar: cualidad y estado"
patterns:
  - "**ser** + 表示特質的形容詞"
  - "**estar** + 表示狀態的形容詞"
  - "**estar** + bien / mal"
points:
  - "**ser** 說明個性、外型、大小等特質，也就是「是怎樣的人或東西」：Ana **es** simpática（安娜很親切）。所以 ¿Cómo **es** Ana? 問的是她的長相或個性。"
  - "**estar** 說明心情、身體狀況或東西目前的狀態：Ana **está** cansada（安娜累了）。¿Cómo **está** Ana? 問的是她好不好，回答 bien、mal 時只能用 estar。"
  - contento（高興）、enfadado（生氣）、enfermo（生病）、ocupado（忙碌）、lleno（滿的）、roto（壞掉的）本身就表示狀態，要配 estar；門窗、商店開著或關著也是。形容詞仍要和主詞性數一致：Las tiendas **están** cerradas。
  - 不少形容詞兩個動詞都能配：**Es** nervioso 是「他生性容易緊張」，**Está** nervioso 是「他現在很緊張」。中文能加上「現在」或表示變化的「了」時，多半用 estar：La sopa **está** fría（湯涼了）。
  - 區別不在「永久」或「暫時」。年輕不是永久的，卻是一個人的特徵：**Es** joven；死亡無法改變，卻是變化後的狀態：**Está** muerto。
table:
  columns: [形容詞, ser：特質, estar：狀態]
  rows:
    - [nervioso, 生性容易緊張, 現在很緊張]
    - [tranquilo, 個性沉穩, 現在很平靜]
    - [guapo, 長得好看, 今天特別好看]
    - [delgado, 體型本來就瘦, 目前很瘦]
    - [frío, 本來就是冷的, 現在是冷的]
examples:
  - es: Mis vecinos **son** muy amables.
    zh: 我的鄰居人都很好。
  - es: Hoy no salgo porque **estoy** muy cansada.
    zh: 我今天很累，不出門了。
  - es: El piso **es** bonito, pero **está** un poco sucio.
    zh: 這間公寓很漂亮，只是有點髒。
  - es: Javier **es** muy tranquilo, pero hoy **está** nervioso porque tiene un examen.
    zh: 哈維爾個性很沉穩，不過今天要考試，所以很緊張。
  - es: —¿Cómo **están** tus padres? —**Están** muy bien, gracias.
    zh: 「你爸媽好嗎？」「他們很好，謝謝。」
  - es: "**Estás** muy guapa con ese vestido."
    zh: 妳穿那件洋裝真好看。
mistake:
  incorrect: Hoy soy muy contento.
  correct: Hoy estoy muy contento.
  explanation: 中文的「我很高」和「我很高興」句型一樣，所以容易一律用 ser。contento 說的是當下的心情，屬於狀態，要用 **estoy**。
exercises:
  - id: ser-vs-estar-quality-state-1
    type: choice
    prompt: Marta no va a clase porque ___ enferma.
    translation: 瑪塔生病了，所以不去上課。
    answer: está
    distractors: [es, tiene]
    explanation: 生病是身體的狀態，用 **está**；es 用來說特質，tiene 則要接 fiebre（發燒）這類名詞。
  - id: ser-vs-estar-quality-state-2
    type: choice
    prompt: Los delfines ___ muy inteligentes.
    translation: 海豚很聰明。
    answer: son
    distractors: [están, tienen]
    explanation: 聰明是海豚這種動物的特質，用 **son**；están 表示某個時候的狀態，tienen 後面不能只接形容詞。
  - id: ser-vs-estar-quality-state-3
    type: choice
    prompt: No podemos entrar porque la puerta ___ cerrada.
    translation: 門關著，我們進不去。
    answer: está
    distractors: [es, hay]
    explanation: 門關著是目前的狀態，用 **está**；這不是門的特質，不能用 es，hay 則表示「有」。
  - id: ser-vs-estar-quality-state-4
    type: choice
    prompt: 你想知道朋友的新老闆個性怎麼樣，應該怎麼問？
    answer: ¿Cómo es tu jefe?
    distractors: ["¿Cómo está tu jefe?", "¿Quién es tu jefe?"]
    explanation: 個性是特質，用 cómo **es** 來問；cómo está 是問他最近好不好，quién es 是問他是誰。
  - id: ser-vs-estar-quality-state-5
    type: cloze
    prompt: Chicos, ¿vosotros ___ bien?
    hint: ser 或 estar
    translation: 孩子們，你們還好嗎？
    answers: [estáis]
    explanation: bien 說的是狀況，只能配 estar；vosotros 的形式是 **estáis**。
  - id: ser-vs-estar-quality-state-6
    type: cloze
    prompt: Mi hermano y yo hablamos poco porque ___ tímidos.
    hint: ser 或 estar
    translation: 我和哥哥生性害羞，所以話不多。
    answers: [somos]
    explanation: 生性害羞是個性，用 ser；主詞等於「我們」，所以是 **somos**。
  - id: ser-vs-estar-quality-state-7
    type: cloze
    prompt: Estas sillas son muy cómodas, pero ___ rotas.
    hint: ser 或 estar
    translation: 這些椅子很好坐，可是壞了。
    answers: [están]
    explanation: 好坐是椅子的特質，用 son；壞掉是變化後的狀態，就算再也修不好，也要用 **están**。
  - id: ser-vs-estar-quality-state-8
    type: order
    translation: 你的咖啡涼了。
    answers:
      - Tu café está frío.
      - Está frío tu café.
      - Está tu café frío.
    explanation: 咖啡原本是熱的，「涼了」是變化後的狀態，所以說 **está** frío。
