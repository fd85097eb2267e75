id: present-ir
level: A1
position: 34
category: indicative
titleZh: ir 的現在式
titleEs: El presente de ir
patterns:
  - 主詞 + **ir** + a + 目的地
  - ¿Adónde + **vas / va / vais / van**?
points:
  - "**ir**（去）的現在式完全不規則，六個形式都以 v- 開頭，看不出原形。除了 **voy**，其餘的字尾和 -ar 動詞很像；注意 **vais** 沒有重音符號。"
  - 中文的「去」可以直接接地點，**ir** 接地點名詞時卻要加介系詞 a：**Voy a** Madrid、**Vamos a** la playa。a 遇到 el 要縮合：**Van al** cine。
  - 問「去哪裡」用 adónde，也可以分開寫成 a dónde：¿Adónde **vas**? 要說跟誰去，就加 con：**Voy** con Ana。
  - 現在式可以表示平常的習慣，也可以表示正要去、正在路上：Ahora **voy** al banco。**Vamos** 還常用來提議：¿**Vamos** al parque?（我們去公園好嗎？）、¡**Vamos**!（走吧！）。
table:
  columns: [人稱, ir]
  rows:
    - [yo, "**voy**"]
    - [tú, "**vas**"]
    - [él / ella / usted, "**va**"]
    - [nosotros / nosotras, "**vamos**"]
    - [vosotros / vosotras, "**vais**"]
    - [ellos / ellas / ustedes, "**van**"]
examples:
  - es: "**Voy** al supermercado. ¿Necesitas leche?"
    zh: 我要去超市，你需要牛奶嗎？
  - es: ¿Adónde **vais** con esas maletas?
    zh: 你們帶著那些行李箱要去哪裡？
  - es: Perdone, ¿este autobús **va** al centro?
    zh: 不好意思，請問這班公車開往市中心嗎？
  - es: Mis hijos **van** a un colegio público.
    zh: 我的小孩上的是公立學校。
  - es: Tengo hambre. ¿**Vamos** a la cafetería?
    zh: 我餓了，我們去咖啡館好嗎？
  - es: ¿Con quién **vas** a la fiesta?
    zh: 你要跟誰去派對？
mistake:
  incorrect: Voy la biblioteca.
  correct: Voy a la biblioteca.
  explanation: 中文說「去圖書館」不必加介系詞，但 ir 和目的地之間一定要有 a：**Voy a** la biblioteca。
exercises:
  - id: present-ir-1
    type: choice
    prompt: Yo ___ a la oficina.
    translation: 我要去辦公室。
    answer: voy
    distractors: [va, vas]
    explanation: 主詞是 yo，所以用 **voy**；va 配 él、ella、usted，vas 配 tú。
  - id: present-ir-2
    type: choice
    prompt: Mis abuelos ___ al parque todos los días.
    translation: 我的祖父母每天都去公園。
    answer: van
    distractors: [va, vais]
    explanation: mis abuelos 是第三人稱複數，所以用 **van**；va 是單數，vais 配 vosotros。
  - id: present-ir-3
    type: choice
    prompt: Buenos días, ¿adónde ___ usted?
    translation: 早安，您要去哪裡？
    answer: va
    distractors: [vas, van]
    explanation: usted 搭配第三人稱單數的 **va**；vas 配 tú，van 配 ustedes 或 ellos。
  - id: present-ir-4
    type: choice
    prompt: Hoy nosotros ___ teatro.
    translation: 我們今天要去劇院。
    answer: vamos al
    distractors: [vamos el, vais al]
    explanation: nosotros 的形式是 vamos，目的地前的 a 和 el 縮合，所以是 **vamos al**；~~vamos el teatro~~ 少了 a，vais 則是「你們去」。
  - id: present-ir-5
    type: cloze
    prompt: ¿Tú ___ al gimnasio todos los días?
    hint: ir（現在式）
    translation: 你每天都去健身房嗎？
    answers: [vas]
    explanation: 主詞是 tú，所以用 **vas**。
  - id: present-ir-6
    type: cloze
    prompt: ¿Vosotros ___ a la piscina ahora?
    hint: ir（現在式）
    translation: 你們現在要去游泳池嗎？
    answers: [vais]
    explanation: vosotros 的形式是 **vais**；它只有一個音節，不加重音符號。
  - id: present-ir-7
    type: cloze
    prompt: Mi compañera de piso y yo ___ a la misma universidad.
    hint: ir（現在式）
    translation: 我和室友上同一所大學。
    answers: [vamos]
    explanation: 主詞是「室友和我」，等於「我們」，所以用 **vamos**；不要只看到 yo 就用 voy。
  - id: present-ir-8
    type: order
    translation: 你的朋友們要去哪裡？
    answers:
      - ¿Adónde van tus amigos?
      - Tus amigos, ¿adónde van?
    explanation: 疑問詞 adónde 後面緊接動詞 **van**，主詞 tus amigos 不能插在兩者之間。
