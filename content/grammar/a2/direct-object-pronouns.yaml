id: direct-object-pronouns
level: A2
position: 72
category: pronouns
titleZh: 直接受格代名詞
titleEs: Pronombres de complemento directo
patterns:
  - (no) + **lo / la / los / las** + 變化後的動詞
  - (no) + **me / te / nos / os** + 變化後的動詞
points:
  - 已經提過的特定人或事物再當直接受詞時，中文常直接省略（「鑰匙呢？我找不到」），西班牙文卻要用代名詞代替：¿Y las llaves? No **las** encuentro。
  - 代名詞緊接在變化後的動詞前面，和中文的語序相反：**Te** quiero（我愛你）。否定句的 no 放在代名詞前面：No **os** oigo。
  - 第三人稱的 **lo**、**la**、**los**、**las** 可以指人，也可以指事物，性數和被代替的名詞一致；陰陽性混合時用 los。usted、ustedes 也用這一組：Señora, **la** llamo mañana。
  - "**lo** 還可以代替一件事或一整句話：¿Dónde vive Ana? No **lo** sé。"
  - 在西班牙，指一位男性時也常用 **le** 代替 lo，這是被接受的用法：¿Juan? No **le** conozco。指事物時則不能用 le。
table:
  columns: [人稱, 單數, 複數]
  rows:
    - [第一人稱, "**me**", "**nos**"]
    - [第二人稱, "**te**", "**os**"]
    - [第三人稱、您（陽性）, "**lo**", "**los**"]
    - [第三人稱、您（陰性）, "**la**", "**las**"]
examples:
  - es: Tengo coche, pero casi nunca **lo** uso.
    zh: 我有車，但是幾乎都沒在開。
  - es: Esa chica es Irene. ¿**La** conoces?
    zh: 那個女生是伊蕾內，你認識她嗎？
  - es: Estos tomates están muy buenos. ¿Dónde **los** compras?
    zh: 這些番茄很好吃，你都在哪裡買？
  - es: "**Os** espero en la puerta del cine."
    zh: 我在電影院門口等你們。
  - es: Hay mucho ruido. ¿**Me** oyes bien?
    zh: 這裡很吵，你聽得清楚我說話嗎？
  - es: ¿A qué hora sale el tren? No **lo** recuerdo.
    zh: 火車幾點開？我不記得了。
mistake:
  incorrect: ¿El pasaporte? Tengo en la mochila.
  correct: ¿El pasaporte? Lo tengo en la mochila.
  explanation: 中文可以說「護照？我放在背包裡」，不必再提受詞；西班牙文不能省略特定的受詞，要用 **lo** 代替 el pasaporte。
exercises:
  - id: direct-object-pronouns-1
    type: choice
    prompt: Me gusta esta canción. ___ escucho todos los días.
    translation: 我喜歡這首歌，每天都聽。
    answer: La
    distractors: [Lo, Ella]
    explanation: canción 是陰性單數，用 **la** 代替。lo 代替陽性名詞；ella 不能當直接受格代名詞。
  - id: direct-object-pronouns-2
    type: choice
    prompt: ¿Dónde estáis? No ___ veo.
    translation: 你們在哪裡？我沒看到你們。
    answer: os
    distractors: [nos, te]
    explanation: estáis 表示對方是 vosotros，受格用 **os**。nos 是「我們」；te 是單數的「你」。
  - id: direct-object-pronouns-3
    type: choice
    prompt: 朋友問你需不需要那本字典（el diccionario），「我不需要」該怎麼說？
    answer: No lo necesito.
    distractors: [Lo no necesito., No necesito lo.]
    explanation: 語序是 no + **lo** + 變化後的動詞。no 不能插在代名詞和動詞中間，代名詞也不能放在 necesito 後面。
  - id: direct-object-pronouns-4
    type: choice
    prompt: ¿El móvil y la cartera? Siempre ___ llevo en el bolso.
    translation: 手機和皮夾嗎？這兩樣我都隨身放在包包裡。
    answer: los
    distractors: [las, les]
    explanation: 同時代替陽性的 el móvil 和陰性的 la cartera，要用陽性複數 **los**。las 只用於全是陰性的名詞；les 不能當事物的直接受格。
  - id: direct-object-pronouns-5
    type: cloze
    prompt: Nuestros nietos ___ visitan todos los veranos.
    hint: 我們
    translation: 孫子們每年夏天都來看我們。
    answers: [nos]
    explanation: 「我們」是 visitan 的直接受詞，用 **nos**，放在動詞前面。
  - id: direct-object-pronouns-6
    type: cloze
    prompt: Abro las ventanas por la mañana y ___ cierro por la noche.
    hint: 直接受格代名詞
    translation: 我早上把窗戶打開，晚上再關起來。
    answers: [las]
    explanation: 關的是前面提過的 las ventanas，陰性複數用 **las**。
  - id: direct-object-pronouns-7
    type: cloze
    prompt: Tenemos un mapa, pero no ___ entendemos.
    hint: 直接受格代名詞
    translation: 我們有一張地圖，可是看不懂。
    answers: [lo]
    explanation: mapa 雖然以 -a 結尾，卻是陽性名詞，所以用 **lo**。
  - id: direct-object-pronouns-8
    type: order
    translation: 你為什麼不邀請她們？
    answers:
      - ¿Por qué no las invitas?
    explanation: 疑問詞 por qué 放在句首，接著是 no + **las** + 變化後的動詞。
