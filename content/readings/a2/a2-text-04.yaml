id: a2-text-04
level: A2
type: email
topic: character
titleEs: Las nueve eran las nueve y media
titleZh: 說是九點，其實是九點半
paragraphs:
  - - es: "Hola, Nacho:"
      zh: 嗨，納丘：
  - - es: Sé que estás enfadado porque ayer nos esperaste media hora en la puerta del restaurante.
      zh: 我知道你在生氣，因為昨天你在餐廳門口等了我們半小時。
    - es: "Tengo que contarte la verdad: la mesa era para las nueve y media, pero a ti te dijimos a las nueve."
      zh: 我得跟你說實話：位子訂的是九點半，可是我們跟你說九點。
    - es: Lo hacemos desde hace seis años.
      zh: 我們這樣做已經六年了。
  - - es: Eres generoso, divertido y muy cariñoso, pero no eres nada puntual.
      zh: 你大方、風趣，對人又很熱情，可是你一點也不準時。
    - es: No eres vago; el problema es que eres demasiado sociable.
      zh: 你並不懶，問題是你太愛交朋友了。
    - es: Sales de casa a tiempo y luego te paras a hablar con todo Oviedo.
      zh: 你準時出門，然後一路停下來跟全奧維耶多的人聊天。
    - es: Con nuestro sistema, tú llegabas tranquilo y Claudia, que es tan impaciente, no se ponía nerviosa.
      zh: 有了這套辦法，你可以從容地到，急性子的克勞蒂亞也不會焦躁。
  - - es: No sabíamos que este año querías cambiar.
      zh: 我們不知道你今年想改掉這個毛病。
    - es: Me lo ha contado hoy tu hermana y me he sentido fatal.
      zh: 今天你姊姊告訴我這件事，我覺得很過意不去。
    - es: Perdónanos, por favor.
      zh: 請原諒我們。
    - es: A partir de ahora vamos a ser sinceros contigo.
      zh: 從現在起，我們會對你說實話。
  - - es: El sábado vamos al cine y tu entrada la pagamos nosotros.
      zh: 星期六我們要去看電影，你的票由我們請客。
    - es: La película empieza a las siete.
      zh: 電影七點開始。
    - es: A las siete de verdad, Nacho, no a las siete y media.
      zh: 是真的七點，納丘，不是七點半。
  - - es: Un beso,
      zh: 親一個，
    - es: Elena
      zh: 艾蓮娜
explanation: 朋友們多年來都把約定的時間說早半小時，好應付愛遲到的納丘，沒想到他第一次準時就讓這件事穿幫，艾蓮娜只好寫信道歉。她先稱讚優點，再說缺點，這是談別人個性時比較委婉的做法。信末一再強調時間，是怕他知道真相以後自動晚半小時到。
learningPoints:
  - "**puntual** 是「準時的」；**impaciente**（沒耐心的）是 paciente 的反義詞。"
  - "描述個性的形容詞：**generoso**（大方的）、**cariñoso**（親切熱情的）、**vago**（懶惰的）、**sincero**（坦誠的）。"
  - "**a tiempo** 是「準時、來得及」；**a partir de ahora** 是「從現在起」。"
  - "**sentirse fatal** 是口語的「感覺糟透了」，可以指身體，也可以指心情。"
grammarNotes:
  - grammarId: ser-vs-estar-quality-state
    note: 「**estás** enfadado」是一時的情緒，用 estar；「**Eres** generoso」是個性，用 ser。
  - grammarId: hace-desde-desde-hace
    note: 「Lo hacemos **desde hace** seis años」：desde hace 加一段時間，搭配現在式，表示持續到現在。
  - grammarId: prepositional-pronouns
    note: 「a **ti** te dijimos」「sinceros **contigo**」：tú 在介系詞後面變成 ti，和 con 連用則是 contigo。
questions:
  - id: a2-text-04-q1
    prompt: ¿Por qué tuvo que esperar Nacho ayer?
    answer: Porque sus amigos le dieron una hora falsa.
    distractors:
      - Porque el restaurante no tenía mesas libres.
      - Porque sus amigos se olvidaron de la cena.
    evidence: la mesa era para las nueve y media, pero a ti te dijimos a las nueve
    explanation: 朋友故意把時間說早了半小時，他卻準時到了。位子早就訂好，朋友也沒有忘記，只是照真正的時間出現。
  - id: a2-text-04-q2
    prompt: Según Elena, ¿por qué suele llegar tarde Nacho?
    answer: Porque charla con mucha gente por el camino.
    distractors:
      - Porque necesita mucho tiempo para salir de casa.
      - Porque es perezoso y no le gusta andar.
    evidence: te paras a hablar con todo Oviedo
    explanation: 他太愛交際，一路上不停跟人聊天。艾蓮娜說他出門的時間沒有問題，也明說他並不懶。
  - id: a2-text-04-q3
    prompt: ¿Qué van a hacer los amigos el sábado?
    answer: Invitar a Nacho a ver una película.
    distractors:
      - Cenar con la hermana de Nacho.
      - Llegar al cine a las siete y media.
    evidence: vamos al cine y tu entrada la pagamos nosotros
    explanation: 朋友要幫他付電影票，也就是請他看電影。信裡提到他姊姊，只是因為她透露了他想改掉遲到的毛病；電影真的是七點開始，不是七點半。
