id: a1-text-46
level: A1
type: other
topic: housing
titleEs: En verano abajo, en invierno arriba
titleZh: 夏天住樓下，冬天住樓上
paragraphs:
  - - es: Sevilla, 20 de junio
      spoken: Sevilla, veinte de junio
      zh: 6 月 20 日，寄自塞維亞
  - - es: "Querido Fernando:"
      zh: 親愛的費南多：
  - - es: ¿Te gusta el patio de esta postal?
      zh: 你喜歡這張明信片上的中庭嗎？
    - es: La casa de mi tía tiene uno igual, con una fuente y muchas plantas.
      zh: 我阿姨家就有一個一模一樣的，有噴泉，還有很多植物。
  - - es: Mi tía vive sola, pero tiene dos salones y dos dormitorios.
      zh: 阿姨一個人住，卻有兩間客廳和兩間臥室。
    - es: En invierno vive arriba, porque allí entra el sol.
      zh: 冬天她住樓上，因為那裡曬得到太陽。
    - es: En verano vive en la planta baja, que es oscura y muy fresca.
      zh: 夏天她住一樓，那裡光線暗，非常涼快。
    - es: ¡No necesita aire acondicionado!
      zh: 連冷氣都不需要！
  - - es: El problema es que solo tiene un sofá, una cama y una tele.
      zh: 問題是，她只有一張沙發、一張床和一台電視。
    - es: Y entre las dos plantas hay una escalera muy larga.
      zh: 而兩層樓之間，有一道很長的樓梯。
    - es: Ahora entiendo por qué siempre invita a sus sobrinos en junio y en octubre.
      zh: 現在我終於明白，她為什麼總是在六月和十月邀請我們這些晚輩來了。
  - - es: Mañana quiero ver la catedral, pero antes bajamos el armario.
      zh: 明天我想去看大教堂，不過我們得先把衣櫃搬下樓。
  - - es: Un abrazo,
      zh: 給你一個擁抱
    - es: Julia
      zh: 胡莉亞
explanation: Julia 從塞維亞寄明信片給朋友，說她本來是去阿姨家作客，結果成了搬家工人。塞維亞夏天酷熱，傳統的中庭住宅過去常分季節使用：夏天住陰涼的一樓，冬天搬到有陽光的樓上。她沒有直說阿姨邀請晚輩的目的，要把家具、樓梯和月份這幾條線索連起來才讀得懂。
learningPoints:
  - "**planta** 可以是「植物」，也可以是「樓層」，這張明信片兩個意思都用到了。"
  - "**la planta baja** 是台灣的一樓；西班牙的 **primera planta** 相當於台灣的二樓。"
  - "**patio** 是房子中間的露天中庭，是安達魯西亞傳統住宅的特色。"
  - "**bajar** 後面接物品是「把東西搬下去」，相反是 **subir**。"
grammarNotes:
  - grammarId: indefinite-article
    note: 「**un** sofá, **una** cama y **una** tele」：un、una 配合名詞的性別；省略陽性名詞時要改用 uno，如「tiene **uno** igual」。
  - grammarId: days-and-dates
    note: 「**En invierno** vive arriba」、「**en junio** y **en octubre**」：季節和月份前面都用 en，而且用小寫。
questions:
  - id: a1-text-46-q1
    prompt: ¿Qué hay en el patio de la tía de Julia?
    answer: Agua y plantas.
    distractors:
      - Un sofá y una tele.
      - Mesas y sillas.
    evidence: con una fuente y muchas plantas
    explanation: 中庭裡有 fuente（噴泉）和植物，所以有水也有花草。沙發和電視是屋裡的家具；明信片沒有提到桌椅。
  - id: a1-text-46-q2
    prompt: ¿Por qué vive la tía abajo en verano?
    answer: Porque allí no hace calor.
    distractors:
      - Porque allí hay mucha luz.
      - Porque arriba hay turistas.
    evidence: En verano vive en la planta baja, que es oscura y muy fresca.
    explanation: 一樓很 fresca（涼快），夏天不會熱。那裡其實很暗，有陽光的是樓上；阿姨一個人住，樓上並沒有觀光客。
  - id: a1-text-46-q3
    prompt: Según Julia, ¿para qué invita la tía a sus sobrinos?
    answer: Para mover los muebles.
    distractors:
      - Para visitar la catedral.
      - Para limpiar la escalera.
    evidence: pero antes bajamos el armario
    explanation: 家具只有一套，每到換季就得搬上搬下，所以阿姨需要人手。參觀大教堂是 Julia 自己的計畫；樓梯只是很長，沒有人說要打掃。
