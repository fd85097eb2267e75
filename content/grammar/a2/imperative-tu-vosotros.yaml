id: imperative-tu-vosotros
level: A2
position: 95
category: imperative
titleZh: 肯定命令式：tú、vosotros
titleEs: "Imperativo afirmativo: tú y vosotros"
patterns:
  - 字根 + **-a / -e**（tú）
  - 字根 + **-ad / -ed / -id**（vosotros）
points:
  - 命令式不只用來下命令，也用來指路、建議和邀請。在西班牙，對親友說 **Pasa**（進來吧）或 **Espera**, por favor 很自然，並不失禮。
  - tú 的命令式和現在式第三人稱單數同形：**habla**、**come**、**abre**。字根的母音變化也要保留：**cierra**、**vuelve**、**pide**。
  - 八個常用動詞的 tú 命令式不規則：decir → **di**、hacer → **haz**、ir → **ve**、poner → **pon**、salir → **sal**、ser → **sé**、tener → **ten**、venir → **ven**。
  - vosotros 的命令式是把原形動詞字尾的 -r 換成 -d，字根不變，不規則動詞也一樣：**cerrad**、**haced**、**id**。口語中常聽到有人用原形動詞代替，但標準的形式以 -d 結尾。
  - 這些形式只用於肯定句。「不要……」另有一套變化，不能直接在前面加 no。
table:
  columns: [原形動詞, tú, vosotros]
  rows:
    - [hablar, "**habla**", "**hablad**"]
    - [comer, "**come**", "**comed**"]
    - [abrir, "**abre**", "**abrid**"]
    - [cerrar, "**cierra**", "**cerrad**"]
    - [pedir, "**pide**", "**pedid**"]
    - [hacer, "**haz**", "**haced**"]
    - [ir, "**ve**", "**id**"]
    - [venir, "**ven**", "**venid**"]
examples:
  - es: "**Habla** más despacio, por favor."
    zh: 請你說慢一點。
  - es: "**Coge** el metro y **baja** en la tercera estación."
    zh: 你搭捷運，在第三站下車。
  - es: "**Ten** cuidado, la sopa está muy caliente."
    zh: 小心，湯很燙。
  - es: Chicos, **leed** el texto y **contestad** a las preguntas.
    zh: 同學們，請閱讀文章並回答問題。
  - es: Javier, **pon** la mesa, vamos a cenar.
    zh: 哈維爾，把餐具擺好，我們要吃晚餐了。
  - es: "**Venid** a comer a casa el domingo."
    zh: 你們星期天來家裡吃午餐吧。
mistake:
  incorrect: Pablo, viene aquí, por favor.
  correct: Pablo, ven aquí, por favor.
  explanation: 中文加個「請」就能提出要求，西班牙文叫人過來卻要改變動詞。venir 是八個不規則動詞之一，不能套用第三人稱的 viene，要說 **ven**。
exercises:
  - id: imperative-tu-vosotros-1
    type: choice
    prompt: Laura, ___ tu nombre aquí, por favor.
    translation: 蘿拉，請在這裡寫下妳的名字。
    answer: escribe
    distractors: [escribid, escribo]
    explanation: 對象是一個以 tú 稱呼的人，所以用 **escribe**；escribid 是對 vosotros 說的，escribo 是「我寫」。
  - id: imperative-tu-vosotros-2
    type: choice
    prompt: Niños, ___ un poco de agua, hace mucho calor.
    translation: 孩子們，喝點水吧，天氣很熱。
    answer: bebed
    distractors: [bebe, bebéis]
    explanation: 對象是好幾個孩子，把 beber 的 -r 換成 -d：**bebed**；bebe 只對一個人說，bebéis 是現在式，不是命令式。
  - id: imperative-tu-vosotros-3
    type: choice
    prompt: Hijo, ___ los deberes ahora, por favor.
    translation: 兒子，拜託你現在就寫功課。
    answer: haz
    distractors: [hace, haced]
    explanation: hacer 的 tú 命令式是不規則的 **haz**；hace 是現在式第三人稱，haced 是對 vosotros 說的。
  - id: imperative-tu-vosotros-4
    type: choice
    prompt: Marta, ___ a la panadería y compra una barra de pan.
    translation: 瑪塔，妳去麵包店買一條長棍麵包。
    answer: ve
    distractors: [va, ven]
    explanation: ir 的 tú 命令式是 **ve**；va 是現在式第三人稱，ven 是 venir 的命令式，意思是「過來」。
  - id: imperative-tu-vosotros-5
    type: cloze
    prompt: Carlos, ___ la luz, no veo nada.
    hint: encender，tú 的命令式
    translation: 卡洛斯，把燈打開，我什麼都看不到。
    answers: [enciende]
    explanation: tú 的命令式和現在式第三人稱單數同形，字根的 `e` 一樣變成 `ie`：**enciende**。
  - id: imperative-tu-vosotros-6
    type: cloze
    prompt: Chicas, ___ pronto a casa.
    hint: volver，vosotras 的命令式
    translation: 女孩們，早點回家。
    answers: [volved]
    explanation: 把 volver 的 -r 換成 -d 就是 **volved**；字根母音不變，和 tú 的 vuelve 不同。
  - id: imperative-tu-vosotros-7
    type: cloze
    prompt: ¡Andrés, ___ del agua ahora mismo!
    hint: salir，tú 的命令式
    translation: 安德烈斯，馬上從水裡出來！
    answers: [sal, salte]
    explanation: salir 的 tú 命令式不規則，是 **sal**，不是現在式的 sale。
  - id: imperative-tu-vosotros-8
    type: order
    translation: 你們把客廳的窗戶打開。
    answers:
      - Abrid las ventanas del salón.
    explanation: 命令式 **abrid** 放在句首，後面接受詞；del salón 放在它修飾的 las ventanas 後面。
