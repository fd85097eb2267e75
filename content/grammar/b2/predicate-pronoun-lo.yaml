id: predicate-pronoun-lo
level: B2
position: 201
category: pronouns
titleZh: 代替主詞補語的 lo
titleEs: "Lo como atributo: lo es, lo está, lo parece"
patterns:
  - (no) + **lo** + ser / estar / parecer
points:
  - ser、estar、parecer 後面說明主詞身分、特質或狀態的部分叫主詞補語，不想重複時用 **lo** 代替：Parece fácil, pero no **lo** es。中文可以只說「其實不是」，西班牙文只要說出動詞，通常就得帶上 lo。
  - 這個 lo 是中性的，不隨陰陽性和單複數改變：¿Son enfermeras? → Sí, **lo** son。直接受格代名詞才需要變化：¿Conoces a las enfermeras? → Sí, **las** conozco。
  - lo 只代替補語，原本該用 ser 還是 estar 並不會改變：¿Eres tímida? → **Lo soy**；¿Estás cansada? → **Lo estoy**。
  - lo 放在變化後的動詞前面，或接在原形動詞、現在分詞後面：Siempre **lo** ha sido、Quiere **serlo**、Sigue **siéndolo**。
  - estar 表示位置時，地點不能用 lo 代替。回答 ¿Está Ana en casa? 要說 Sí, está，不說 ~~Sí, lo está~~。
table:
  columns: [完整說法, 不重複的說法]
  rows:
    - [Es abogada., "**Lo** es."]
    - [Somos hermanos., "**Lo** somos."]
    - [Están rotas., "**Lo** están."]
    - [Parecen nuevos., "**Lo** parecen."]
    - [No está en casa., No está.]
examples:
  - es: Estas flores parecen naturales, pero no **lo** son.
    zh: 這些花看起來像真的，其實不是。
  - es: —¿Estáis seguras? —Claro que **lo** estamos.
    zh: 「妳們確定嗎？」「我們當然確定。」
  - es: Aunque no **lo** parezca, mi jefa es muy tímida.
    zh: 雖然看不出來，但我的主管其實很害羞。
  - es: Valladolid no es la capital de España, pero **lo** fue durante unos años.
    zh: 瓦亞多利德不是西班牙的首都，但曾經當過幾年。
  - es: Éramos muy amigas en el colegio y seguimos **siéndolo**.
    zh: 我們念小學時是很好的朋友，現在依然是。
  - es: Si tú estás preocupado, yo **lo** estoy aún más.
    zh: 你擔心，我比你還要擔心。
mistake:
  incorrect: Parecen hermanas, pero no las son.
  correct: Parecen hermanas, pero no lo son.
  explanation: hermanas 在這裡是 ser 的補語，不是直接受詞，所以不能用 las。不論補語的性數，一律用 **lo** 代替。
exercises:
  - id: predicate-pronoun-lo-1
    type: choice
    prompt: Todos creen que Elena es italiana, pero no ___ es.
    translation: 大家都以為艾蓮娜是義大利人，但她不是。
    answer: lo
    distractors: [la, le]
    explanation: italiana 是 ser 的補語，即使是陰性也用 **lo** 代替。la 代替直接受詞，le 代替間接受詞。
  - id: predicate-pronoun-lo-2
    type: choice
    prompt: Estos zapatos son muy cómodos, aunque no ___ parecen.
    translation: 這雙鞋很好穿，雖然看起來不像。
    answer: lo
    distractors: [los, les]
    explanation: 被代替的是補語 cómodos，要用不變化的 **lo**。los 和 les 是受格代名詞，不能代替形容詞。
  - id: predicate-pronoun-lo-3
    type: choice
    prompt: Ayer estaba enfadada contigo, pero hoy ya no ___.
    translation: 我昨天在生你的氣，不過今天已經不氣了。
    answer: lo estoy
    distractors: [lo soy, la estoy]
    explanation: enfadada 是搭配 estar 的狀態，用 lo 代替後動詞不變，所以是 **lo estoy**。lo soy 用錯了動詞；補語也不能用 la 代替。
  - id: predicate-pronoun-lo-4
    type: choice
    prompt: 哪一個問題可以用 «Sí, lo están» 回答？
    answer: ¿Están casados tus primos?
    distractors: ["¿Están en casa tus primos?", "¿Son gallegos tus primos?"]
    explanation: "**lo** 可以代替表示狀態的 casados。en casa 是地點，不用 lo 代替；用 ser 問的問題則要回答 Sí, lo son。"
  - id: predicate-pronoun-lo-5
    type: cloze
    prompt: Pensaba que las tiendas estaban abiertas, pero no ___ estaban.
    hint: 代替 abiertas 的代名詞
    translation: 我以為商店都有開，結果並沒有。
    answers: [lo]
    explanation: abiertas 是 estar 的補語，雖然是陰性複數，仍然用 **lo** 代替。
  - id: predicate-pronoun-lo-6
    type: cloze
    prompt: —¿Sois socios del club? —Sí, ___ desde hace dos años.
    hint: 代名詞和 ser
    translation: 「你們是俱樂部的會員嗎？」「是的，我們當會員已經兩年了。」
    answers: [lo somos]
    explanation: 用 lo 代替 socios del club，動詞配合「我們」：**lo somos**。
  - id: predicate-pronoun-lo-7
    type: cloze
    prompt: Todavía no es jueza, pero estudia mucho para ___.
    hint: ser 和代名詞
    translation: 她還不是法官，但為了當上法官，她非常用功。
    answers: [serlo]
    explanation: 介系詞 para 後面用原形動詞，代替 jueza 的 lo 要接在後面，寫成一個字：**serlo**。
  - id: predicate-pronoun-lo-8
    type: order
    translation: 他們看起來很幸福，其實不然。（以 Parecen 開頭）
    answers:
      - Parecen felices, pero no lo son.
    explanation: "**lo** 代替前面說過的 felices，放在 no 和變化後的動詞 son 之間。"
