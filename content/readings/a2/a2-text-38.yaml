id: a2-text-38
level: A2
type: other
topic: economy
titleEs: Un vino que no es tan caro
titleZh: 其實沒那麼貴的葡萄酒
paragraphs:
  - - es: "Hola, Enrique:"
      zh: 恩里克，你好：
  - - es: La foto de esta postal no es de la Luna, es de La Geria, en Lanzarote.
      zh: 這張明信片上的照片不是月球，而是蘭薩羅特島的拉赫里亞。
    - es: De aquí viene el vino blanco que vendemos en nuestra tienda y que a ti te parece demasiado caro.
      zh: 我們店裡賣的那款你嫌太貴的白酒，就是從這裡來的。
    - es: Ya sé que vine a la isla para pedir un descuento, pero lee hasta el final antes de enfadarte.
      zh: 我知道我來島上是為了談折扣，不過請你先看完再生氣。
  - - es: Aquí casi no llueve y hace mucho viento.
      zh: 這裡幾乎不下雨，風又很大。
    - es: Por eso cada planta vive en su propio agujero de arena negra, detrás de un pequeño muro de piedra.
      zh: 所以每一株葡萄都種在自己專屬的黑沙坑裡，躲在一道小石牆後面。
    - es: Las máquinas no pueden entrar y hay que hacerlo todo a mano.
      zh: 機器進不去，一切都得靠手工。
    - es: Además, después hay que mandar las botellas en barco, y este año el transporte ha subido un diez por ciento.
      zh: 而且之後還得用船把酒運出去，今年運費又漲了百分之十。
  - - es: Ayer ayudé a los dueños a recoger uva durante cinco horas.
      zh: 昨天我幫酒莊主人採了五個小時的葡萄。
    - es: Por la noche me enseñaron sus cuentas, y ahora sé que con cada botella ganan menos que nosotros.
      zh: 晚上他們把帳目拿給我看，我才知道每賣一瓶酒，他們賺的比我們還少。
    - es: Al final, no pedí nada.
      zh: 結果，我什麼要求也沒提。
    - es: Les compré veinte cajas al precio de siempre.
      zh: 我照老價錢跟他們買了二十箱。
  - - es: Si quieres ahorrar, podemos gastar menos en publicidad.
      zh: 如果你想省錢，我們可以少花一點廣告費。
    - es: Pon esta postal al lado de las botellas, que solo me ha costado un euro.
      zh: 把這張明信片擺在酒瓶旁邊吧，它只花了我一歐元。
  - - es: Un abrazo de tu socia,
      zh: 你的合夥人給你一個擁抱
    - es: Mercedes
      zh: 梅賽德絲
explanation: 梅賽德絲出差去向酒莊殺價，親眼看過生產過程後卻改變了主意，於是寫明信片向合夥人解釋。蘭薩羅特島的拉赫里亞（La Geria）覆蓋著黑色火山砂礫，農民挖坑種葡萄，再砌起半圓形的矮石牆擋風。閱讀時可以找找看，她舉了哪些理由說明這款酒的成本。
learningPoints:
  - 和錢有關的三個動詞：**ganar**（賺）、**gastar**（花）、**ahorrar**（省、存）。
  - "**subir un diez por ciento** 是「上漲百分之十」，百分比前面通常要加冠詞。"
  - "**socio**、**socia** 是「合夥人」；**descuento** 是「折扣」。"
  - "**a mano** 是「用手工」；**de siempre** 是「一向如此的、老樣子的」。"
grammarNotes:
  - grammarId: comparison-inequality
    note: 「ganan **menos que** nosotros」：比較動作的程度時，把 más que 或 menos que 放在動詞後面。
  - grammarId: weather-impersonals
    note: 「casi no **llueve** y **hace** mucho **viento**」：談天氣的動詞沒有主詞，用第三人稱單數；viento 是名詞，所以搭配 mucho。
  - grammarId: obligation-tener-que-hay-que
    note: 「**hay que** hacerlo todo a mano」：說明任何人都得這麼做，不特別指誰。
questions:
  - id: a2-text-38-q1
    prompt: ¿Para qué viajó Mercedes a Lanzarote?
    answer: Para conseguir un precio más bajo.
    distractors:
      - Para abrir allí una tienda de vinos.
      - Para hacer las fotos de un anuncio.
    evidence: vine a la isla para pedir un descuento
    explanation: 她原本是去要求折扣，也就是爭取更低的進價。文中沒提到開新店；明信片是買來的，照片不是她拍的。
  - id: a2-text-38-q2
    prompt: Según la postal, ¿por qué cuesta tanto este vino?
    answer: Porque en el campo se trabaja sin máquinas.
    distractors:
      - Porque este año ha llovido demasiado.
      - Porque los dueños ganan mucho con cada botella.
    evidence: Las máquinas no pueden entrar y hay que hacerlo todo a mano.
    explanation: 機器進不了葡萄園，全靠手工，成本自然高。當地幾乎不下雨；酒莊每瓶賺的錢比梅賽德絲的店還少。
  - id: a2-text-38-q3
    prompt: ¿Qué idea tiene Mercedes para gastar menos?
    answer: Usar la postal como anuncio.
    distractors:
      - Comprar menos cajas de vino.
      - Buscar un barco más barato.
    evidence: Pon esta postal al lado de las botellas
    explanation: 她建議少花廣告費，把一歐元的明信片擺在酒旁邊當宣傳。她沒有提議減少進貨，也沒說要換船運。
