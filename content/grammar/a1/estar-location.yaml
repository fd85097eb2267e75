id: estar-location
level: A1
position: 29
category: ser-estar
titleZh: estar：表示位置
titleEs: "Estar: localización"
patterns:
  - 人／物 + **estar** + en + 地點
  - ¿Dónde + **está** + el baño?
points:
  - 說某個人或某樣東西「在」哪裡，用動詞 **estar**：**Estoy** en casa。問位置則說 ¿Dónde **está** el baño?，主詞是複數就用 **están**。
  - yo 的形式 **estoy** 不規則；**estás**、**está**、**estáis**、**están** 都有重音符號。少了重音符號的 esta、estas 是指示詞「這個、這些」。
  - 中文一個「在」字就夠了，西班牙文在地點名詞前卻需要動詞 **estar** 和介系詞 **en**，缺一不可。en 涵蓋「在……裡」和「在……上」：**Está en** el bolso、**Está en** la mesa。
  - 城市、建築物的位置雖然不會改變，仍然用 **estar**：Sevilla **está** en España。比較：Soy de Taipéi 說的是我是哪裡人，**Estoy** en Madrid 說的是我人在哪裡。
table:
  columns: [人稱, estar]
  rows:
    - [yo, "**estoy**"]
    - [tú, "**estás**"]
    - [él / ella / usted, "**está**"]
    - [nosotros / nosotras, "**estamos**"]
    - [vosotros / vosotras, "**estáis**"]
    - [ellos / ellas / ustedes, "**están**"]
examples:
  - es: Perdone, ¿dónde **está** la estación de metro?
    zh: 不好意思，請問捷運站在哪裡？
  - es: Ahora **estoy** en la oficina.
    zh: 我現在在辦公室。
  - es: Tus gafas **están** en la mesa del salón.
    zh: 你的眼鏡在客廳的桌上。
  - es: Granada **está** en el sur de España.
    zh: 格拉納達位於西班牙南部。
  - es: Nosotros **estamos** en la puerta del cine. ¿Dónde **estáis** vosotros?
    zh: 我們在電影院門口。你們在哪裡？
  - es: Lo siento, mi madre no **está** en casa.
    zh: 抱歉，我媽媽不在家。
mistake:
  incorrect: Mi hermano en Barcelona.
  correct: Mi hermano está en Barcelona.
  explanation: 中文的「在」可以當動詞，en 卻只是介系詞。句子還需要動詞，所以要說 **está en**。
exercises:
  - id: estar-location-1
    type: choice
    prompt: Yo ___ en la biblioteca.
    translation: 我在圖書館。
    answer: estoy
    distractors: [está, estás]
    explanation: 主詞是 yo，所以用 **estoy**；está 配 él、ella、usted，estás 配 tú。
  - id: estar-location-2
    type: choice
    prompt: ¿Dónde ___ mis llaves?
    translation: 我的鑰匙在哪裡？
    answer: están
    distractors: [está, estoy]
    explanation: 主詞是複數的 mis llaves，所以用 **están**；está 配單數主詞，estoy 的主詞是「我」。
  - id: estar-location-3
    type: choice
    prompt: Bilbao ___ en el norte de España.
    translation: 畢爾包位於西班牙北部。
    answer: está
    distractors: [es, tiene]
    explanation: 城市的位置即使固定不變，也要用 **está**；es 用來說明身分或來歷，tiene 表示擁有。
  - id: estar-location-4
    type: choice
    prompt: 「我爸爸在廚房」的正確寫法是哪一句？
    answer: Mi padre está en la cocina.
    distractors: [Mi padre esta en la cocina., Mi padre está de la cocina.]
    explanation: 「在某處」是 **está en**。沒有重音符號的 esta 是指示詞，不是動詞；de 不能表示所在的位置。
  - id: estar-location-5
    type: cloze
    prompt: Hola, Lucía, ¿tú ___ en casa ahora?
    hint: estar
    translation: 嗨，露西亞，妳現在在家嗎？
    answers: [estás]
    explanation: 主詞是 tú，所以用 **estás**，別漏了重音符號。
  - id: estar-location-6
    type: cloze
    prompt: Marcos y yo ___ en el aeropuerto ahora.
    hint: estar
    translation: 我和馬可斯現在在機場。
    answers: [estamos]
    explanation: Marcos y yo 等於 nosotros，所以用 **estamos**。
  - id: estar-location-7
    type: cloze
    prompt: ¿Vosotras ___ en el hotel o en la playa?
    hint: 在（動詞）
    translation: 妳們現在是在飯店還是在海邊？
    answers: [estáis]
    explanation: 表示位置用 estar，vosotras 的形式是 **estáis**，重音符號標在 `a` 上。
  - id: estar-location-8
    type: order
    translation: 卡門的護照在哪裡？
    answers:
      - ¿Dónde está el pasaporte de Carmen?
      - El pasaporte de Carmen, ¿dónde está?
    explanation: 疑問詞 dónde 後面緊接動詞 **está**，主詞 el pasaporte de Carmen 通常放在最後。
