id: a1-text-33
level: A1
type: notice
topic: health
titleEs: Hospital de muñecos en el centro de salud
titleZh: 衛生所裡的玩偶醫院
paragraphs:
  - - es: ¿Tu oso tiene fiebre?
      zh: 你的小熊發燒了嗎？
    - es: ¿A tu muñeca le duele la cabeza?
      zh: 你的洋娃娃頭痛嗎？
    - es: Este miércoles, de cinco a siete, nuestro centro de salud abre un hospital de muñecos para los niños de Ronda.
      zh: 這個星期三的五點到七點，本衛生所要為隆達的小朋友開一間玩偶醫院。
    - es: No necesitas cita, pero solo puedes venir con un paciente.
      zh: 不必預約，不過每個人只能帶一位「病人」來。
  - - es: Ese día, el médico eres tú.
      zh: 那一天，醫生就是你。
    - es: Primero, escuchas el corazón de tu muñeco con el doctor Ignacio.
      zh: 首先，你要和伊格納西奧醫師一起聽玩偶的心跳。
    - es: Después, preparas su vacuna con Ainhoa, la enfermera.
      zh: 接著，和護理師艾諾雅一起準備它的疫苗。
    - es: "Al final, escribes la receta: agua, fruta y diez horas en la cama."
      zh: 最後由你開處方：喝水、吃水果，再睡上十個小時。
  - - es: Información para las familias
      zh: 給家長的說明
    - es: Muchos niños tienen miedo al médico, y con este juego aprenden que estamos aquí para ayudar.
      zh: 很多孩子害怕看醫生，透過這個遊戲，他們會明白我們是來幫忙的。
    - es: La actividad es gratis y es para niños de tres a siete años.
      zh: 活動免費，對象是三到七歲的兒童。
    - es: Por favor, los perros y los gatos de verdad, al veterinario.
      zh: 至於真的小狗小貓，麻煩請帶去看獸醫。
explanation: 這是衛生所的活動公告，邀請小朋友帶玩偶來「看病」，藉此減少他們對看醫生的恐懼。前兩段用 tú 直接對孩子說話，最後一段才是寫給家長的，活動的真正目的也在那裡。在西班牙的公立醫療體系中，一般看病會先到住家附近的 centro de salud。
learningPoints:
  - "**tener fiebre** 是「發燒」；說哪裡痛用 **me duele** 加身體部位，如 **Me duele la cabeza**。"
  - "**cita** 是看診或辦事的「預約」，「掛號預約」說 **pedir cita**。"
  - "**receta** 在診所是「處方」，在廚房則是「食譜」。"
  - "**primero**、**después**、**al final** 用來交代事情的先後順序。"
grammarNotes:
  - grammarId: subject-pronouns
    note: 「el médico eres **tú**」：主詞代名詞平常會省略，這裡特別說出來並放在句尾，強調「就是你」。
  - grammarId: definite-article
    note: 「con **el** doctor Ignacio」：提到某人時，doctor、señor 等頭銜前要加定冠詞；當面稱呼則不加。
questions:
  - id: a1-text-33-q1
    prompt: ¿Quiénes son los pacientes de este hospital?
    answer: Los juguetes de los niños.
    distractors:
      - Los padres de los niños.
      - Los perros de los vecinos.
    evidence: abre un hospital de muñecos
    explanation: 病人是小熊、洋娃娃這些 muñecos，也就是孩子的玩具。家長只是公告的讀者；真的狗要去看獸醫。
  - id: a1-text-33-q2
    prompt: ¿Qué hacen los niños el miércoles?
    answer: Juegan a ser médicos.
    distractors:
      - Comen fruta con la enfermera.
      - Visitan a niños enfermos.
    evidence: Ese día, el médico eres tú.
    explanation: 孩子在遊戲裡當醫生，替玩偶聽心跳、開處方。水果只是處方的內容；活動裡也沒有探望病童這一項。
  - id: a1-text-33-q3
    prompt: ¿Quién puede participar?
    answer: Una niña de cuatro años con un oso.
    distractors:
      - Un niño de diez años con un muñeco.
      - Una niña de seis años con tres muñecas.
    evidence: es para niños de tres a siete años
    explanation: 參加者必須是三到七歲，而且只能帶一個玩偶。十歲超過年齡了；六歲雖然可以，卻不能帶三個洋娃娃。
