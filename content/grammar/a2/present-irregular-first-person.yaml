id: present-irregular-first-person
level: A2
position: 51
category: indicative
titleZh: 現在式：第一人稱不規則動詞
titleEs: "Presente con primera persona irregular: hago, conozco, sé, doy"
patterns:
  - yo + **hago / pongo / salgo**
  - yo + **conozco / conduzco**
  - yo + **sé / doy / veo**
points:
  - 有些常用動詞的現在式只有 yo 不規則，其他人稱照規則變化：**hago**，但是 haces、hace、hacemos、hacéis、hacen。
  - 第一類的 yo 以 -go 結尾：hacer → **hago**、poner → **pongo**、salir → **salgo**、traer → **traigo**。
  - 第二類的 yo 以 -zco 結尾，「母音加 -cer、-cir」的動詞大多屬於這一類：conocer → **conozco**、conducir → **conduzco**、traducir → **traduzco**。
  - 有三個動詞要個別記：saber → **sé**、dar → **doy**、ver → **veo**。注意 sé 有重音符號，而 vosotros 的 dais、veis 只有一個音節，不加符號。
  - tener、venir、decir 除了 yo 是 **tengo**、**vengo**、**digo**，還有字根母音變化：tienes、vienes、dices；nosotros 和 vosotros 仍然規則：venimos、decís。oír 的變化則是 **oigo**、oyes、oye、oímos、oís、oyen。
table:
  columns: [原形動詞, yo, tú, nosotros]
  rows:
    - [hacer, "**hago**", haces, hacemos]
    - [poner, "**pongo**", pones, ponemos]
    - [salir, "**salgo**", sales, salimos]
    - [traer, "**traigo**", traes, traemos]
    - [conocer, "**conozco**", conoces, conocemos]
    - [saber, "**sé**", sabes, sabemos]
    - [dar, "**doy**", das, damos]
    - [ver, "**veo**", ves, vemos]
    - [venir, "**vengo**", vienes, venimos]
    - [decir, "**digo**", dices, decimos]
examples:
  - es: Los sábados **hago** la compra y **salgo** con mis amigos.
    zh: 我星期六都會去買菜，也會和朋友出去玩。
  - es: Tú haces la cena y yo **pongo** la mesa.
    zh: 你做晚餐，我來擺餐具。
  - es: —¿Conoces Andalucía? —Solo **conozco** Córdoba.
    zh: 「你去過安達魯西亞嗎？」「我只去過哥多華。」
  - es: Lo siento, no **sé** su número de teléfono.
    zh: 抱歉，我不知道他的電話號碼。
  - es: Por la tarde **doy** un paseo o **veo** una película.
    zh: 我下午會去散個步，或是看一部電影。
  - es: —¿Vienes de la oficina? —No, **vengo** del gimnasio.
    zh: 「你是從辦公室過來的嗎？」「不是，我從健身房過來。」
mistake:
  incorrect: Yo no sabo la respuesta.
  correct: Yo no sé la respuesta.
  explanation: 不能從 sabes、sabe 類推出 ~~sabo~~。saber 的 yo 是不規則的 **sé**，而且要加重音符號。
exercises:
  - id: present-irregular-first-person-1
    type: choice
    prompt: Yo ___ los deberes por la noche.
    translation: 我都在晚上寫作業。
    answer: hago
    distractors: [hace, haces]
    explanation: hacer 的 yo 是不規則的 **hago**；hace 配 él、ella 或 usted，haces 配 tú。
  - id: present-irregular-first-person-2
    type: choice
    prompt: Soy nueva aquí y no ___ bien el barrio.
    translation: 我剛來這裡，對這一區不太熟。
    answer: conozco
    distractors: [conoce, conocen]
    explanation: 從 soy 可以知道主詞是「我」，conocer 的 yo 是 **conozco**；conoce 和 conocen 都是第三人稱。
  - id: present-irregular-first-person-3
    type: choice
    prompt: No ___ la dirección del hotel.
    translation: 我不知道飯店的地址。
    answer: sé
    distractors: [se, sabe]
    explanation: 「我知道」是有重音符號的 **sé**；沒有符號的 se 是 se llama 裡的代名詞，sabe 則是第三人稱。
  - id: present-irregular-first-person-4
    type: choice
    prompt: 哪一個動詞的現在式，yo 的形式以 -go 結尾？
    answer: traer
    distractors: [leer, traducir]
    explanation: traer 的 yo 是 **traigo**；leer 是規則的 leo，traducir 則屬於 -zco 這一類：traduzco。
  - id: present-irregular-first-person-5
    type: cloze
    prompt: Los lunes ___ de casa a las siete.
    hint: salir，現在式
    translation: 我每個星期一都七點出門。
    answers: [salgo]
    explanation: 主詞是「我」，salir 的 yo 以 -go 結尾：**salgo**。
  - id: present-irregular-first-person-6
    type: cloze
    prompt: ¿Tienes sueño? Tranquilo, yo ___.
    hint: conducir，現在式
    translation: 你想睡了嗎？放心，我來開車。
    answers: [conduzco]
    explanation: conducir 是「母音加 -cir」的動詞，yo 以 -zco 結尾：**conduzco**。
  - id: present-irregular-first-person-7
    type: cloze
    prompt: Yo pongo los platos y vosotros ___ los vasos.
    hint: poner，現在式
    translation: 我來擺盤子，你們擺杯子。
    answers: [ponéis]
    explanation: poner 的現在式只有 pongo 不規則，vosotros 照規則變化：**ponéis**。
  - id: present-irregular-first-person-8
    type: order
    translation: 我在教中文課。
    answers:
      - Doy clases de chino.
    explanation: dar clases 是「教課」，dar 的 yo 是 **doy**；科目用 de 接在 clases 後面。
