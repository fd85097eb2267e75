id: a1-text-33
level: A1
type: notice
topic: health
titleEs: ¿Cuántos años tiene su jarabe?
titleZh: 您的藥水幾歲了？
paragraphs:
  - - es: Farmacia del Puente
      zh: 橋頭藥局
  - - es: ¿Su hijo estudia en la universidad y usted todavía tiene su jarabe de bebé?
      zh: 兒子都上大學了，您還留著他嬰兒時期的藥水嗎？
    - es: "Las medicinas no son como el vino: con los años no son mejores, y pueden ser peligrosas."
      zh: 藥和葡萄酒不一樣：放久了不會更好，還可能有危險。
  - - es: Esta semana puede traer todas sus medicinas a la farmacia.
      zh: 這個星期，您可以把家裡所有的藥帶來藥局。
    - es: Nosotros miramos las fechas con usted.
      zh: 我們陪您一起檢查日期。
    - es: Las buenas vuelven a su casa y las viejas van a nuestro contenedor blanco, con su caja.
      zh: 還能用的讓您帶回家，過期的就連同盒子放進我們的白色回收箱。
    - es: Son solo diez minutos, es gratis y no necesita cita.
      zh: 只要十分鐘，不收費，也不用預約。
  - - es: "Un consejo: el baño y la cocina son malos lugares para las pastillas."
      zh: 給您一個建議：浴室和廚房都不適合放藥。
    - es: Es mejor un armario alto en el dormitorio, lejos del agua, del calor y de los niños.
      zh: 最好放在臥室高處的櫃子裡，遠離水氣、高溫和小孩。
  - - es: Ainhoa e Ignacio, sus farmacéuticos
      zh: 您的藥師　艾諾雅、伊格納西歐
explanation: 這是社區藥局的公告，邀請居民把家裡的藥帶來檢查有沒有過期。西班牙的藥局大多設有白色的回收箱，專收過期或用不到的藥和包裝。公告的三段依序是「為什麼要做」「怎麼做」和「額外的建議」。
learningPoints:
  - "**medicina** 泛指「藥」；**jarabe** 是藥水、糖漿，**pastilla** 是藥錠。"
  - "**farmacia** 是「藥局」，**farmacéutico** 是「藥師」。"
  - "**cita** 是看病或辦事的「預約」：no necesita cita。"
  - "**Un consejo** 後面加冒號，是提出建議的簡單說法。"
grammarNotes:
  - grammarId: possessives-unstressed
    note: 「**Su** hijo」的 su 是「您的」，「con **su** caja」的 su 指的卻是藥；su 是誰的，要靠上下文判斷。
  - grammarId: place-adverbs
    note: 「**lejos del** agua」：lejos 後面用 de 帶出要遠離的東西。
  - grammarId: coordination-basic
    note: 「Ainhoa **e** Ignacio」：下一個字以母音 `i` 開頭時，y 要改成 e。
questions:
  - id: a1-text-33-q1
    prompt: ¿Para quién es este aviso?
    answer: Para personas con medicinas viejas en casa.
    distractors:
      - Para padres que tienen un bebé enfermo.
      - Para estudiantes de Medicina de la universidad.
    evidence: con los años no son mejores, y pueden ser peligrosas
    explanation: 公告提醒大家，藥放久了可能有危險，請把藥帶來檢查。嬰兒和大學只是開頭的玩笑，用來強調藥放了很多年。
  - id: a1-text-33-q2
    prompt: ¿Cómo es el servicio de la farmacia?
    answer: Es rápido y no cuesta dinero.
    distractors:
      - Es barato, pero solo con cita.
      - Es en la casa del cliente.
    evidence: Son solo diez minutos, es gratis y no necesita cita.
    explanation: 檢查只要十分鐘，而且免費。公告說不用預約；是客人把藥帶到藥局，不是藥師到府服務。
  - id: a1-text-33-q3
    prompt: ¿Qué lugar es bueno para las medicinas?
    answer: La habitación de los padres.
    distractors:
      - El armario del cuarto de baño.
      - Un mueble alto de la cocina.
    evidence: Es mejor un armario alto en el dormitorio
    explanation: 藥師建議放在臥室裡、小孩拿不到的地方。浴室和廚房有水氣和高溫，就算放在櫃子裡也不適合。
