id: a1-text-32
level: A1
type: email
topic: services
titleEs: Este no es mi traje
titleZh: 這不是我的西裝
paragraphs:
  - - es: "Estimados señores:"
      zh: 敬啟者：
  - - es: Soy cliente de su tintorería del centro de Oviedo y escribo porque hay un error.
      zh: 我是你們奧維耶多市中心那家乾洗店的顧客，來信是因為有件事弄錯了。
    - es: Tengo en casa una bolsa con mi nombre, pero dentro no está mi traje azul.
      zh: 我家裡有一個寫著我名字的袋子，裡面卻不是我的藍色西裝。
    - es: Hay un uniforme de bombero.
      zh: 裡面是一套消防員制服。
    - es: Está muy limpio y es de mi talla, pero el sábado es mi boda y mi novia prefiere el traje.
      zh: 衣服很乾淨，尺寸也合，不過星期六是我的婚禮，我的未婚妻還是比較喜歡西裝。
  - - es: En la chaqueta pone «Samuel».
      zh: 外套上寫著「薩穆埃爾」。
    - es: Creo que él tiene mi ropa.
      zh: 我想我的衣服應該在他那裡。
    - es: ¿Pueden llamar hoy a este señor?
      zh: 可以請你們今天打電話給這位先生嗎？
  - - es: Ustedes cierran a las siete y yo salgo del trabajo a las ocho.
      zh: 你們七點打烊，我卻八點才下班。
    - es: Por favor, ¿pueden llevar el traje a mi oficina antes del viernes?
      zh: 能不能麻煩你們在星期五之前，把西裝送到我的辦公室？
    - es: Está al lado de Correos, en el número 14.
      spoken: Está al lado de Correos, en el número catorce.
      zh: 辦公室就在郵局旁邊，門牌是 14 號。
    - es: Allí pueden recoger también el uniforme.
      zh: 你們也可以順便在那裡取回制服。
  - - es: Atentamente,
      zh: 敬祝順心
    - es: Félix Menéndez
      zh: 菲利克斯．梅嫩德斯
explanation: 快要結婚的 Félix 從乾洗店拿到別人的消防員制服，於是寫信請店家處理。向商家反映問題的信通常分三步：說明自己是誰、描述問題、提出請求。信裡的兩個問句就是他的兩項請求，全文用 ustedes，語氣客氣而明確。
learningPoints:
  - 正式書信以 **Estimados señores** 開頭，以 **Atentamente** 結尾。
  - "**tintorería** 是乾洗店；**Correos** 是西班牙的郵局，要大寫，而且不加冠詞。"
  - "**pone** 在西班牙口語中可以表示「上面寫著」，如 **¿Qué pone aquí?**"
  - "**talla** 是衣服的尺寸；鞋子的尺寸通常說 **número**。"
grammarNotes:
  - grammarId: forms-of-address
    note: 「**Ustedes cierran** a las siete」：在西班牙寫信給公司或商家，用敬稱 ustedes，動詞用第三人稱複數。
  - grammarId: hay-vs-estar-vs-tener
    note: 「no **está** mi traje azul」、「**Hay** un uniforme」：特定的東西（mi traje）用 estar，第一次提到的東西（un uniforme）用 hay。
  - grammarId: querer-poder-infinitive
    note: 「¿**Pueden llamar** hoy a este señor?」：poder 加原形動詞的問句，可以用來客氣地請人做事。
questions:
  - id: a1-text-32-q1
    prompt: ¿Qué problema tiene Félix?
    answer: Tiene la ropa de otro cliente.
    distractors:
      - Su traje azul no está limpio.
      - Su uniforme es de otra talla.
    evidence: dentro no está mi traje azul
    explanation: 袋子裡不是他的西裝，而是 Samuel 的制服。他還沒拿到西裝，無從抱怨乾不乾淨；制服不是他的，而且尺寸剛好。
  - id: a1-text-32-q2
    prompt: ¿Para qué necesita Félix el traje?
    answer: Para casarse este fin de semana.
    distractors:
      - Para ir a la boda de un amigo.
      - Para una reunión en su oficina.
    evidence: el sábado es mi boda
    explanation: mi boda 是他自己的婚禮，不是朋友的，時間就在星期六。辦公室只是他希望收件的地點。
  - id: a1-text-32-q3
    prompt: ¿Por qué no puede ir Félix a la tintorería?
    answer: Porque termina tarde de trabajar.
    distractors:
      - Porque vive muy lejos del centro.
      - Porque está de viaje hasta el viernes.
    evidence: Ustedes cierran a las siete y yo salgo del trabajo a las ocho.
    explanation: 他八點下班時，乾洗店已經打烊了。信裡沒說他住得遠或正在旅行；星期五是他給店家的期限。
