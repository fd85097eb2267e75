id: a1-text-08
level: A1
type: other
topic: work
titleEs: Un buen trabajo, menos en julio
titleZh: 好工作，七月除外
paragraphs:
  - - es: Opinión de Celia, empleada de la lavandería La Espuma, en Pamplona
      zh: 潘普洛納「泡泡洗衣店」員工瑟莉亞的評論
  - - es: Once meses al año, este trabajo es muy tranquilo.
      zh: 一年裡有十一個月，這份工作都很清閒。
    - es: Trabajo de lunes a viernes, de ocho a tres, y tengo las tardes libres.
      zh: 我星期一到星期五上班，從八點到三點，之後的下午都是自己的時間。
    - es: No gano mucho dinero, pero Martín, el jefe, es muy simpático.
      zh: 我賺的錢不多，不過老闆馬丁人很好。
  - - es: El problema son las fiestas de San Fermín, del 6 al 14 de julio.
      spoken: El problema son las fiestas de San Fermín, del seis al catorce de julio.
      zh: 麻煩的是 7 月 6 日到 14 日的聖費爾明節。
    - es: Toda la ciudad lleva ropa blanca y mucha gente bebe vino tinto en la calle.
      zh: 全城的人都穿白衣服，又有很多人在街上喝紅酒。
    - es: ¡Cada mañana recibimos trescientas camisas de color rosa!
      zh: 我們每天早上都會收到三百件粉紅色的襯衫！
    - es: Esos días abrimos también el fin de semana y comemos al lado de las lavadoras.
      zh: 那幾天我們連週末都營業，午餐就在洗衣機旁邊解決。
  - - es: ¿Quieres trabajar aquí?
      zh: 你想來這裡工作嗎？
    - es: Es una buena empresa, pero las vacaciones son siempre en agosto.
      zh: 這是一家好公司，只是假期一律排在八月。
explanation: Celia 在求職網站上評論自己任職的洗衣店。潘普洛納的聖費爾明節就是台灣人熟知的「奔牛節」，大家會穿白衣白褲、繫紅領巾，衣服常被紅酒染成粉紅色。讀評論時，留意 pero 和 el problema，就能很快分出優點和缺點。
learningPoints:
  - 說明工作時間常用 **de** 和 **a**，如 **de lunes a viernes**、**de ocho a tres**；日期的起訖則用 **del** 和 **al**。
  - 職場基本用語：**empresa**（公司）、**jefe**（老闆、主管）、**empleado**（員工）、**ganar dinero**（賺錢）。
  - 紅酒叫 **vino tinto**，白酒叫 **vino blanco**。
  - "**vacaciones**（假期）習慣用複數；標題裡的 **menos** 是「除了……以外」。"
grammarNotes:
  - grammarId: quantifiers-basic
    note: 「**mucho** dinero」、「**mucha** gente」：mucho 放在名詞前面時，要配合名詞的性和數。
  - grammarId: cardinal-numbers
    note: 「**trescientas** camisas」：兩百到九百有陰陽性之分；camisas 是陰性，所以字尾用 -as。
  - grammarId: demonstratives
    note: 「**este** trabajo」指她現在做的這份工作；「**Esos** días」指剛才提到的那幾天節慶。
questions:
  - id: a1-text-08-q1
    prompt: ¿Qué dice Celia de su trabajo?
    answer: Normalmente descansa los sábados.
    distractors:
      - Normalmente termina por la noche.
      - Tiene muchos problemas con su jefe.
    evidence: Trabajo de lunes a viernes, de ocho a tres
    explanation: 她平常只有星期一到星期五上班，所以星期六休息。她三點就下班，不用做到晚上；她也說老闆人很好。
  - id: a1-text-08-q2
    prompt: ¿Por qué son de color rosa las camisas?
    answer: Porque están sucias de vino.
    distractors:
      - Porque es el color de las fiestas.
      - Porque las lavadoras van mal.
    evidence: Toda la ciudad lleva ropa blanca y mucha gente bebe vino tinto en la calle.
    explanation: 白衣服沾到紅酒，就成了粉紅色。節慶的服裝本來是白色的；襯衫送來時就已經變色，和洗衣機無關。
  - id: a1-text-08-q3
    prompt: ¿Qué no pueden hacer los empleados de La Espuma?
    answer: Tener vacaciones en julio.
    distractors:
      - Hacer un viaje en agosto.
      - Comer dentro de la lavandería.
    evidence: las vacaciones son siempre en agosto
    explanation: 假期一律排在八月，所以七月不能休假，八月倒是可以去旅行。節慶期間他們就在洗衣機旁吃飯，可見店裡可以用餐。
