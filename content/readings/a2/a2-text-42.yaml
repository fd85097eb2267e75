id: a2-text-42
level: A2
type: email
topic: relationships
titleEs: El domingo conoces a mi familia
titleZh: 星期天你就要見我的家人了
paragraphs:
  - - es: "Felipe, cariño:"
      zh: 親愛的菲利普：
  - - es: Ya estoy en Sevilla y acabo de hablar con mi madre.
      zh: 我已經到塞維亞了，剛剛才和媽媽聊過。
    - es: Te prometí una comida tranquila, solo con mis padres, pero ella se lo contó a mi tía y ahora vamos a ser veintitrés.
      zh: 我答應過你只和我爸媽安安靜靜吃頓飯，可是媽媽告訴了阿姨，現在變成二十三個人了。
    - es: Todos quieren conocer a mi novio, así que te mando unos consejos.
      zh: 大家都想認識我的男朋友，所以我先給你幾個建議。
  - - es: Mi padre parece serio, pero en realidad es tímido y está más nervioso que tú.
      zh: 我爸看起來很嚴肅，其實是害羞，而且他比你還緊張。
    - es: Pregúntale por sus canarios y ya tenéis conversación para una hora.
      zh: 問問他養的金絲雀，你們就有一個小時的話題了。
    - es: Con mis dos cuñados es mejor no hablar de fútbol, porque se llevan muy bien, pero son de equipos distintos y siempre acaban discutiendo.
      zh: 最好別跟我的兩個姊夫聊足球，他們雖然感情很好，卻支持不同的球隊，每次都會吵起來。
    - es: A mi abuela háblale de usted.
      zh: 跟我奶奶說話要用「您」。
    - es: Si ve tu plato vacío, te lo vuelve a llenar, así que come despacio.
      zh: 她一看到你的盤子空了，就會再幫你盛滿，所以要慢慢吃。
  - - es: Nuestro tren sale a las ocho, y por eso tenemos que empezar a despedirnos a las seis.
      zh: 我們的火車八點開，所以六點就得開始道別。
    - es: La estación está a diez minutos, pero en mi familia nos decimos adiós en el salón, luego en la puerta y otra vez en la calle.
      zh: 車站只要十分鐘就到，可是我們家道別是在客廳說一次，到門口再說一次，到了街上還要再說一次。
  - - es: Tranquilo, les vas a caer muy bien.
      zh: 放心，他們一定會很喜歡你。
    - es: Y si al final mi madre te da una fiambrera con croquetas, ya eres de la familia, porque eso significa que tienes que venir a devolvérsela.
      zh: 如果最後我媽給你一個裝著可樂餅的保鮮盒，你就是自家人了，因為那表示你得再來把盒子還給她。
  - - es: Te quiero,
      zh: 愛你
    - es: Marina
      zh: 瑪莉娜
explanation: 男友第一次上門之前，瑪莉娜寫信教他怎麼和每一位家人相處。西班牙的週日家庭午餐往往人多又吃得久，連道別都要花上不少時間。信裡人物很多，閱讀時可以把每個人和對應的建議一一配對。
learningPoints:
  - "**llevarse bien** 是「彼此處得好」；**caer bien** 是「給人好印象」，句型和 gustar 一樣。"
  - "**cuñado** 泛指姊夫、妹夫，以及配偶的兄弟。"
  - "**hablar de usted** 是「用『您』稱呼對方」，用「你」則是 hablar de tú。"
  - "**discutir** 在日常生活中多半指「爭吵」，不只是「討論」。"
  - "**cariño** 是對伴侶或孩子的暱稱，相當於「親愛的」。"
grammarNotes:
  - grammarId: ser-vs-estar-quality-state
    note: 「**es** tímido y **está** más nervioso que tú」：害羞是個性，用 ser；緊張是目前的狀態，用 estar。
  - grammarId: combined-object-pronouns
    note: 「ella **se lo** contó a mi tía」、「venir a **devolvérsela**」：le 遇到 lo 或 la 時要改成 se。
  - grammarId: periphrases-empezar-acabar-volver
    note: 「**acabo de hablar** con mi madre」是「剛剛聊過」；「te lo **vuelve a llenar**」是「再盛滿一次」。
questions:
  - id: a2-text-42-q1
    prompt: ¿Qué ha cambiado en el plan de la comida?
    answer: Va a ir mucha más gente.
    distractors:
      - Va a ser en casa de una tía.
      - Va a ser el día veintitrés.
    evidence: ahora vamos a ser veintitrés
    explanation: ser 加數字表示「一共幾個人」，所以二十三是人數，不是日期。阿姨只是聽到了消息，信裡沒說改到她家吃飯。
  - id: a2-text-42-q2
    prompt: ¿Qué consejo le da Marina a Felipe?
    answer: Hablar de pájaros con el padre.
    distractors:
      - Hablar de fútbol con los cuñados.
      - Terminar pronto todos los platos.
    evidence: Pregúntale por sus canarios y ya tenéis conversación para una hora.
    explanation: canarios 是金絲雀，這是和爸爸聊天的好話題。她提醒菲利普別跟姊夫聊足球，而且要慢慢吃，免得奶奶一直添菜。
  - id: a2-text-42-q3
    prompt: ¿Por qué tienen que empezar a despedirse a las seis?
    answer: Porque la familia tarda mucho en decir adiós.
    distractors:
      - Porque la estación está muy lejos de la casa.
      - Porque antes tienen que devolver una fiambrera.
    evidence: nos decimos adiós en el salón, luego en la puerta y otra vez en la calle
    explanation: 這家人要道別三次，很花時間。車站只要十分鐘就到；保鮮盒是下次來的時候才要還的。
