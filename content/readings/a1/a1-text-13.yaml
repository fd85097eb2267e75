id: a1-text-13
level: A1
type: email
topic: health
titleEs: Mi medicina se llama Canela
titleZh: 我的藥名叫「肉桂」
paragraphs:
  - - es: "Estimada doctora Miriam Prieto:"
      zh: 米莉安．普列托醫師您好：
  - - es: "Tengo buenas noticias: estoy mucho mejor."
      zh: 向您報告一個好消息：我好多了。
    - es: Ya no tengo dolor de espalda y duermo ocho horas sin pastillas.
      zh: 我的背不痛了，不吃藥也能睡上八個小時。
    - es: Solo tengo un poco de tos, porque en Zamora hace mucho frío por las mañanas.
      zh: 只是有一點咳嗽，因為薩莫拉的早晨非常冷。
  - - es: Usted siempre dice que necesito hacer ejercicio, pero no me gustan los gimnasios ni las piscinas.
      zh: 您總是說我需要運動，可是我不喜歡健身房，也不喜歡游泳池。
    - es: Pues ahora tengo una medicina nueva.
      zh: 不過，我現在有一種新的藥。
    - es: Se llama Canela y es la perra de mi hija, que este año trabaja en Alemania.
      zh: 牠叫「肉桂」，是我女兒的狗；我女兒今年在德國工作。
    - es: "Caminamos juntos al lado del río tres veces al día: antes del desayuno, después de la comida y antes de dormir."
      zh: 我們一起在河邊散步，一天三次：早餐前、午餐後和睡前。
  - - es: Tengo cita con usted el jueves a las diez, pero ¿puedo ir el viernes?
      zh: 我跟您約了星期四十點看診，請問可以改成星期五嗎？
    - es: El jueves, a esa hora, mi medicina va al veterinario.
      zh: 星期四那個時間，我的「藥」要去看獸醫。
  - - es: Muchas gracias y un saludo,
      zh: 非常感謝，祝好
    - es: Esteban Calvo
      zh: 艾斯特班．卡爾沃
explanation: Esteban 寫信向家庭醫師報告近況，順便請她更改看診時間。他把女兒寄養的狗比喻成藥，連散步的時間都寫得像藥袋上的服用說明。書信裡的請求常放在最後一段，一定要讀到結尾。
learningPoints:
  - 描述症狀常用 **tener**，如 **tener dolor de espalda**（背痛）、**tener tos**（咳嗽）。
  - "**ya no** 表示「不再、已經不」，用來說情況改變了。"
  - "**tres veces al día**（一天三次）、**antes de**（在……之前）、**después de**（在……之後）都是用藥說明裡的常見說法。"
  - "**tener cita con** 是「和某人有預約」；「預約看診」說 **pedir cita**。"
  - 正式書信用 **Estimado** 或 **Estimada** 開頭，並以 **usted** 稱呼對方。
grammarNotes:
  - grammarId: gustar
    note: 「no **me gustan** los gimnasios ni las piscinas」：不喜歡的事物是複數，所以用 gustan；no 要放在 me 前面。
  - grammarId: days-and-dates
    note: 「Tengo cita con usted **el jueves**」：說「在星期幾」用定冠詞 el，不說 ~~en el jueves~~。
  - grammarId: contractions-al-del
    note: 「antes **del** desayuno」、「va **al** veterinario」：de 加 el 縮合成 del，a 加 el 縮合成 al。
questions:
  - id: a1-text-13-q1
    prompt: ¿Cómo está Esteban ahora?
    answer: Descansa bien por la noche.
    distractors:
      - Tiene problemas de espalda.
      - Necesita pastillas para dormir.
    evidence: Ya no tengo dolor de espalda y duermo ocho horas sin pastillas.
    explanation: 他能睡八個小時，表示晚上休息得很好。ya no 說明背已經不痛了；sin pastillas 說明他不必吃藥。
  - id: a1-text-13-q2
    prompt: ¿Qué ejercicio hace Esteban?
    answer: Pasea con un animal.
    distractors:
      - Camina con su hija.
      - Nada un poco en el río.
    evidence: Caminamos juntos al lado del río tres veces al día
    explanation: 和他一起散步的是小狗 Canela。女兒今年在德國工作，不在他身邊；他是在河邊走路，不是在河裡游泳。
  - id: a1-text-13-q3
    prompt: ¿Qué quiere Esteban?
    answer: Ver a la doctora otro día.
    distractors:
      - Ir al veterinario el viernes.
      - Tomar algo para la tos.
    evidence: Tengo cita con usted el jueves a las diez, pero ¿puedo ir el viernes?
    explanation: 他想把看診時間從星期四改到星期五。看獸醫是在星期四；他雖然提到咳嗽，卻沒有請醫師開藥。
