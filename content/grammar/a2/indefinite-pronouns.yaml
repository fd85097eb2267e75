id: indefinite-pronouns
level: A2
position: 69
category: pronouns
titleZh: 不定代名詞 algo、nada、alguien、nadie
titleEs: Algo, nada, alguien y nadie
patterns:
  - 動詞 + **algo / alguien**
  - no + 動詞 + **nada / nadie**
  - "**alguien / nadie** + 第三人稱單數動詞"
points:
  - "**algo**（某個東西、某件事）和 **nada**（什麼都沒有）指事物；**alguien**（有人）和 **nadie**（沒有人）指人。四個字都沒有性數變化，當主詞時動詞用第三人稱單數：**Alguien** llama a la puerta。"
  - 中文的「什麼、誰」不一定是在發問，例如「想吃點什麼」、「誰都不知道」；這時西班牙文要用不定代名詞，不用 qué、quién。¿Quieres **algo**? 問的是要不要，¿Qué quieres? 問的才是要什麼。
  - "**nada**、**nadie** 放在動詞後面時，動詞前面要有 no：**No** hay **nadie**。放在動詞前面就不加 no：**Nadie** vive aquí。"
  - 形容詞放在這些代名詞後面，一般用陽性單數：**algo** nuevo、**alguien** simpático。「吃的、喝的」可以說 **algo de** comer、**algo de** beber。
  - "**algo** 和 **nada** 也能表示程度，分別是「有點」和「一點也不」：Estoy **algo** cansada、No es **nada** fácil。"
table:
  columns: [指稱對象, 肯定, 否定]
  rows:
    - [事物, "**algo**", "**nada**"]
    - [人, "**alguien**", "**nadie**"]
examples:
  - es: ¿Queréis tomar **algo**?
    zh: 你們要不要喝點什麼？
  - es: No hay **nada** en la nevera.
    zh: 冰箱裡什麼都沒有。
  - es: ¿**Alguien** sabe dónde está la biblioteca?
    zh: 有人知道圖書館在哪裡嗎？
  - es: En mi familia **nadie** fuma.
    zh: 我們家沒有人抽菸。
  - es: Busco **algo** bonito para mi madre.
    zh: 我想找個漂亮的東西送我媽媽。
  - es: Esta música no me gusta **nada**.
    zh: 我一點也不喜歡這種音樂。
mistake:
  incorrect: No hay alguien en casa.
  correct: No hay nadie en casa.
  explanation: 中文在「有人」前面加個「沒」就好，西班牙文卻要連代名詞一起換：「有人」是 hay alguien，「沒有人」是 no hay **nadie**。
exercises:
  - id: indefinite-pronouns-1
    type: choice
    prompt: Tengo hambre. Quiero comer ___.
    translation: 我餓了，想吃點什麼。
    answer: algo
    distractors: [qué, nada]
    explanation: 這裡的「什麼」是指不特定的東西，用 **algo**。qué 是用來發問的疑問詞；nada 表示否定。
  - id: indefinite-pronouns-2
    type: choice
    prompt: Creo que hay ___ en el baño.
    translation: 我覺得廁所裡有人。
    answer: alguien
    distractors: [nadie, quién]
    explanation: 不知道是誰的「某個人」用 **alguien**。nadie 是「沒有人」；quién 是疑問詞「誰」。
  - id: indefinite-pronouns-3
    type: choice
    prompt: Nadie ___ trabajar el domingo.
    translation: 誰都不想在星期天工作。
    answer: quiere
    distractors: [quieren, no quiere]
    explanation: nadie 當主詞時動詞用單數的 **quiere**，不用 quieren；nadie 已經在動詞前面，不能再加 no。
  - id: indefinite-pronouns-4
    type: choice
    prompt: Este sofá no es ___ cómodo.
    translation: 這張沙發一點也不舒服。
    answer: nada
    distractors: [algo, nadie]
    explanation: 「一點也不」是 no + 動詞 + **nada** + 形容詞。algo 是肯定句裡的「有點」；nadie 只能指人。
  - id: indefinite-pronouns-5
    type: cloze
    prompt: Sin gafas no veo ___.
    hint: 不定代名詞
    translation: 不戴眼鏡的話，我什麼都看不見。
    answers: [nada]
    explanation: 「什麼都不」指的是事物，用 no + 動詞 + **nada**。
  - id: indefinite-pronouns-6
    type: cloze
    prompt: En invierno no viene ___ a esta playa.
    hint: 不定代名詞
    translation: 冬天沒有人會來這片海灘。
    answers: [nadie]
    explanation: 「沒有人」用 **nadie**；它在動詞後面，所以動詞前面有 no。
  - id: indefinite-pronouns-7
    type: cloze
    prompt: Este reloj es muy caro. ¿Tiene ___ más barato?
    hint: algo、nada、alguien 或 nadie
    translation: 這支手錶很貴。您有沒有便宜一點的東西？
    answers: [algo]
    explanation: 詢問有沒有某種東西用 **algo**，形容詞 más barato 放在它後面。
  - id: indefinite-pronouns-8
    type: order
    translation: 我們什麼都不想買。
    answers:
      - No queremos comprar nada.
    explanation: no 放在變化後的動詞 queremos 前面，受詞 **nada** 放在 comprar 後面。
