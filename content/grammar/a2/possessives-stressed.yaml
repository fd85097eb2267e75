id: possessives-stressed
level: A2
position: 67
category: determiners
titleZh: 後置所有格與所有格代名詞
titleEs: "Posesivos tónicos: mío, el tuyo, un amigo suyo"
patterns:
  - ser + **mío / tuyo / suyo**
  - 定冠詞 + **mío / tuyo / suyo**
  - 不定冠詞 + 名詞 + **mío / tuyo / suyo**
points:
  - mi、tu、su 後面一定要有名詞。要說某樣東西「是我的、是你的」，得改用後置所有格，通常不加冠詞：Este móvil es **mío**。
  - 後置所有格的性數跟著「被擁有的東西」變化，和擁有者的性別、人數無關。不論說話的人是男是女，都說 La maleta es **mía**、Los libros son **míos**。
  - 前面加上定冠詞，就成了所有格代名詞，用來代替剛提過的名詞，相當於「我的那個」：Tu casa es más grande que **la mía**。
  - 「我的一個朋友」要把所有格放到名詞後面：un amigo **mío**。mi、tu、su 不能和冠詞連用，所以不說 ~~un mi amigo~~。
  - "**suyo** 可以指「他的、她的、您的、他們的、她們的、各位的」。上下文不夠清楚時，改用 de + 人：Es **de ella**、Es **de usted**。"
table:
  columns: [擁有者, 單數（陽／陰）, 複數（陽／陰）]
  rows:
    - [yo, "**mío / mía**", "**míos / mías**"]
    - [tú, "**tuyo / tuya**", "**tuyos / tuyas**"]
    - [él / ella / usted, "**suyo / suya**", "**suyos / suyas**"]
    - [nosotros, "**nuestro / nuestra**", "**nuestros / nuestras**"]
    - [vosotros, "**vuestro / vuestra**", "**vuestros / vuestras**"]
    - [ellos / ellas / ustedes, "**suyo / suya**", "**suyos / suyas**"]
examples:
  - es: La mochila azul es **mía**.
    zh: 藍色的背包是我的。
  - es: Perdón, señora, ¿son **suyos** estos guantes?
    zh: 女士，不好意思，這雙手套是您的嗎？
  - es: Mi ordenador no funciona. ¿Puedo usar **el tuyo**?
    zh: 我的電腦壞了，可以用你的嗎？
  - es: Unos amigos **nuestros** tienen un restaurante en Cádiz.
    zh: 我們有幾個朋友在加的斯開了一家餐廳。
  - es: Nuestra habitación tiene balcón. ¿Y **la vuestra**?
    zh: 我們的房間有陽台，你們的呢？
  - es: Carlos vive con una tía **suya**.
    zh: 卡洛斯跟他的一位阿姨住在一起。
mistake:
  incorrect: Mi un amigo vive en Sevilla.
  correct: Un amigo mío vive en Sevilla.
  explanation: 「我的一個朋友」不能照中文語序直譯。mi 和 un 不能一起放在名詞前面，要說 un amigo **mío**。
exercises:
  - id: possessives-stressed-1
    type: choice
    prompt: Ese abrigo no es ___.
    translation: 那件大衣不是我的。
    answer: mío
    distractors: [mi, mía]
    explanation: abrigo 是陽性單數，所以用 **mío**，即使說話的人是女生也不用 mía；mi 後面一定要接名詞。
  - id: possessives-stressed-2
    type: choice
    prompt: Pablo, ¿estas gafas son ___?
    translation: 巴布羅，這副眼鏡是你的嗎？
    answer: tuyas
    distractors: [tuyos, tuya]
    explanation: gafas 即使只有一副也是陰性複數，所以用 **tuyas**；tuyos 是陽性，tuya 是單數，都和 gafas 不一致。
  - id: possessives-stressed-3
    type: choice
    prompt: Mi café está frío. ¿Cómo está ___?
    translation: 我的咖啡是冷的，你的那杯怎麼樣？
    answer: el tuyo
    distractors: [tuyo, la tuya]
    explanation: 代替 tu café 當主詞，要用「定冠詞 + 後置所有格」**el tuyo**。tuyo 少了冠詞；la tuya 代替的是陰性名詞。
  - id: possessives-stressed-4
    type: choice
    prompt: Mis padres viven en esa casa, pero no es ___.
    translation: 我爸媽住在那棟房子裡，但房子不是他們的。
    answer: suya
    distractors: [suyos, suyas]
    explanation: 所有格跟著陰性單數的 casa 變化，所以用 **suya**。suyos、suyas 表示東西是複數，而不是擁有者是複數。
  - id: possessives-stressed-5
    type: cloze
    prompt: Esta noche ceno con unas compañeras ___.
    hint: 我的
    translation: 今天晚上我要跟我的幾位女同事吃飯。
    answers: [mías]
    explanation: 放在名詞後面要用後置所有格；compañeras 是陰性複數，所以用 **mías**。
  - id: possessives-stressed-6
    type: cloze
    prompt: Chicos, ¿son ___ estos cuadernos?
    hint: 你們的（vosotros）
    translation: 同學們，這些筆記本是你們的嗎？
    answers: [vuestros, los vuestros]
    explanation: 主詞 estos cuadernos 是陽性複數，所以用 **vuestros**。單純問東西屬於誰時，不必加冠詞。
  - id: possessives-stressed-7
    type: cloze
    prompt: Vuestra calle es más tranquila que ___.
    hint: 我們的那條，填兩個單字
    translation: 你們那條街比我們那條安靜。
    answers: [la nuestra]
    explanation: 為了不重複 nuestra calle，用定冠詞加所有格來代替；calle 是陰性單數，所以是 **la nuestra**。
  - id: possessives-stressed-8
    type: order
    translation: 我跟你的一位鄰居一起工作。
    answers:
      - Trabajo con un vecino tuyo.
      - Con un vecino tuyo trabajo.
    explanation: 名詞前面已經有 un，所有格 **tuyo** 要放在名詞 vecino 後面。
