id: a2-text-05
level: A2
type: notice
topic: food
titleEs: En este restaurante se come al revés
titleZh: 本餐廳倒著上菜
paragraphs:
  - - es: "Mesón La Mula Blanca: lea esto antes de sentarse"
      zh: 白騾餐館：入座前請先看這裡
  - - es: Nuestros camareros no se han equivocado.
      zh: 我們的服務生沒有弄錯。
    - es: Aquí servimos cocido, el plato típico de Astorga, y este cocido se come al revés.
      zh: 本店供應的是阿斯托加的名菜鷹嘴豆燉鍋，而這種燉鍋要倒著吃。
    - es: Primero llegan siete tipos de carne; luego, los garbanzos con verdura, y al final, la sopa.
      zh: 先上七種肉，接著是鷹嘴豆配蔬菜，最後才是湯。
  - - es: ¿Por qué?
      zh: 為什麼呢？
    - es: Nadie lo sabe con seguridad.
      zh: 沒有人確切知道。
    - es: Dicen que, hace dos siglos, unos soldados empezaban por la carne porque el enemigo podía llegar en cualquier momento.
      zh: 據說兩百年前，有一群士兵總是先吃肉，因為敵人隨時可能出現。
    - es: Si tenían que salir corriendo, preferían dejar en la mesa la sopa.
      zh: 萬一得拔腿就跑，他們寧可留在桌上的是湯。
  - - es: Si es su primera vez, siga nuestros consejos.
      zh: 如果您是第一次吃，請聽我們的建議。
    - es: No hace falta pedir nada más, y es mejor no tocar el pan, porque muchos clientes no llegan a la sopa.
      zh: 不必再點別的菜，麵包也最好別碰，因為很多客人撐不到喝湯。
    - es: Si no puede terminar, pídanos una caja y ya tiene la comida de mañana.
      zh: 如果吃不完，請跟我們要個盒子，明天的午餐就有著落了。
  - - es: Solo servimos cocido a mediodía, porque es demasiado fuerte para la cena.
      zh: 燉鍋只在中午供應，當晚餐實在太撐了。
    - es: De postre hay natillas, pero no se puede empezar por ellas (lo sentimos, niños).
      zh: 甜點是卡士達，不過不能從甜點開始吃（小朋友，抱歉了）。
  - - es: Mario y Jimena
      zh: 馬力歐、希梅娜
explanation: 這是餐廳貼在門口的說明，向外地客人解釋上菜順序為什麼是反的。cocido 是用鷹嘴豆、肉和蔬菜燉成的家常菜，一般先喝湯、最後吃肉；雷昂省阿斯托加（Astorga）一帶的吃法正好相反。看到 Dicen que 就要知道，接下來只是傳說，不一定是史實。
learningPoints:
  - "**al revés** 是「顛倒、反過來」。"
  - "**plato típico** 是某個地方的「特色菜」；**de postre** 是「甜點方面、當作甜點」。"
  - "**empezar por** 是「從……開始」：empezaban por la carne。"
  - "**no hace falta** 加原形動詞，表示「不必……」。"
grammarNotes:
  - grammarId: connectors-sequence-result
    note: 「**Primero** llegan siete tipos de carne; **luego**, los garbanzos con verdura, y **al final**, la sopa」：這三個詞依序標出先後。
  - grammarId: imperative-usted-ustedes
    note: 「**lea** esto」「**siga** nuestros consejos」「**pídanos** una caja」：店家對顧客說話，用 usted 的命令式。
  - grammarId: conditional-si-present
    note: 「**Si** no **puede** terminar, pídanos una caja」：si 加現在式提出可能的狀況，後面用命令式說該怎麼做。
questions:
  - id: a2-text-05-q1
    prompt: ¿Qué tiene de especial el cocido de este restaurante?
    answer: El orden de los platos.
    distractors:
      - El precio del menú.
      - La ropa de los camareros.
    evidence: este cocido se come al revés
    explanation: 這種燉鍋先吃肉、最後喝湯，特別之處在於順序。告示沒有提到價格；提到服務生，只是為了說明他們沒有上錯菜。
  - id: a2-text-05-q2
    prompt: Según la historia, ¿por qué comían así los soldados?
    answer: Porque no sabían si iban a poder terminar.
    distractors:
      - Porque la sopa estaba demasiado caliente.
      - Porque querían guardar la carne para la cena.
    evidence: el enemigo podía llegar en cualquier momento
    explanation: 敵人隨時可能出現，飯不一定吃得完，所以先吃最好的肉。文中沒有說湯太燙；肉是最先吃掉的，並沒有留到晚上。
  - id: a2-text-05-q3
    prompt: ¿Qué recomienda el restaurante a los nuevos clientes?
    answer: Comer solo el cocido.
    distractors:
      - Tomar la sopa con pan.
      - Venir a la hora de cenar.
    evidence: No hace falta pedir nada más, y es mejor no tocar el pan
    explanation: 燉鍋的分量很大，店家建議不要加點，連麵包都別碰。燉鍋只在中午供應，晚餐時間吃不到。
