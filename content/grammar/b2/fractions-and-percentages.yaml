id: fractions-and-percentages
level: B2
position: 220
category: quantifiers
titleZh: 百分比、分數與倍數
titleEs: Porcentajes, partitivos y multiplicativos
patterns:
  - el / un + 數字 + **por ciento** + de…
  - "**la mitad / un tercio** + de + 名詞"
  - "**el doble / el triple** + de + 名詞或形容詞 + que…"
points:
  - 百分比先說數字，再說 **por ciento**，在句子裡通常要加陽性單數冠詞 el 或 un：**el veinte por ciento** de las familias（百分之二十的家庭）。折扣說的是減掉的部分，所以「打八折」是 **un veinte por ciento** de descuento。
  - 分數的順序和中文相反：先用基數說分子，再說分母。分母是三用 tercio，四到十和序數同形，分子大於一時要用複數：**dos tercios**（三分之二）、**tres quintos**（五分之三）；也可以用 parte，說 **la tercera parte**（三分之一）。
  - 「半」有兩個字。**medio / media** 直接放在名詞前面，不加 un：**medio** kilo、**media** hora；**mitad** 是名詞，要說 **la mitad de** los alumnos（一半的學生）。
  - 倍數用 **el doble**（兩倍）、**el triple**（三倍），接名詞或形容詞時加 de，比較的對象用 que 引出：Tengo **el doble de** trabajo **que** tú。更高的倍數常用 veces：**cinco veces** más caro（價格是五倍）。
  - 說明增減的幅度時，百分比直接接在動詞後面：Ha subido **un diez por ciento** 是「上升了百分之十」；Ha subido **al diez por ciento** 則是「上升到百分之十」。
table:
  columns: [中文, 說法, 另一種說法]
  rows:
    - [一半, "**la mitad**", el cincuenta por ciento]
    - [三分之一, "**un tercio**", la tercera parte]
    - [四分之一, "**un cuarto**", la cuarta parte]
    - [四分之三, "**tres cuartos**", las tres cuartas partes]
    - [十分之一, "**la décima parte**", uno de cada diez]
    - [三倍, "**el triple**", tres veces más]
examples:
  - es: "**El sesenta por ciento** de los encuestados prefiere trabajar desde casa."
    zh: 六成的受訪者比較喜歡在家工作。
  - es: Este año me han subido el sueldo **un tres por ciento**.
    zh: 今年我的薪水調漲了百分之三。
  - es: Pasamos casi **un tercio** de la vida durmiendo.
    zh: 我們一生將近三分之一的時間都在睡覺。
  - es: Compré **medio** kilo de cerezas y me comí **la mitad** por el camino.
    zh: 我買了半公斤櫻桃，在路上就吃掉了一半。
  - es: Vuestro piso es **el doble de** grande **que** el nuestro.
    zh: 你們的公寓是我們的兩倍大。
  - es: "**Tres de cada cuatro** alumnos de la escuela vienen en autobús."
    zh: 這所學校每四個學生就有三個搭公車上學。
mistake:
  incorrect: Cuarenta por ciento de mis compañeros vive en el centro.
  correct: El cuarenta por ciento de mis compañeros vive en el centro.
  explanation: 中文的百分比不需要冠詞，但在西班牙，百分比當主詞時前面要加 el 或 un：**el cuarenta por ciento**。
exercises:
  - id: fractions-and-percentages-1
    type: choice
    prompt: Gasto ___ de mi sueldo en el alquiler.
    translation: 我把一半的薪水花在房租上。
    answer: la mitad
    distractors: [el medio, la media]
    explanation: 「……的一半」是 **la mitad** de。當名詞時，el medio 是「中間、方法」，la media 是「平均值」。
  - id: fractions-and-percentages-2
    type: choice
    prompt: Ya he leído ___ del libro.
    translation: 這本書我已經讀了三分之二。
    answer: dos tercios
    distractors: [tres medios, dos terceros]
    explanation: 先說分子，再說分母：**dos tercios**。tres medios 是「二分之三」；分母是三時用 tercio，不用 tercero。
  - id: fractions-and-percentages-3
    type: choice
    prompt: Estas botas tienen un ___ de descuento.
    translation: 這雙靴子打七折。
    answer: treinta por ciento
    distractors: [setenta por ciento, siete por ciento]
    explanation: 西班牙文說的是減掉的比例，打七折就是少付三成：**treinta por ciento**。減掉 setenta por ciento 是打三折，減掉 siete por ciento 是打九三折。
  - id: fractions-and-percentages-4
    type: choice
    prompt: ___ ochenta por ciento de las viviendas del barrio tiene ascensor.
    translation: 這一區百分之八十的住宅有電梯。
    answer: El
    distractors: [Las, Los]
    explanation: 百分比的冠詞固定是陽性單數，所以用 **El**；它不跟 las viviendas 一致，也不因數字大於一而變成複數。
  - id: fractions-and-percentages-5
    type: cloze
    prompt: Póngame ___ docena de huevos, por favor.
    hint: 半
    translation: 請給我半打雞蛋。
    answers: [media]
    explanation: 直接放在名詞前面的「半」用 medio；docena 是陰性，所以是 **media**。
  - id: fractions-and-percentages-6
    type: cloze
    prompt: En agosto esta habitación cuesta el ___ que en febrero.
    hint: 三倍
    translation: 這個房間八月的價格是二月的三倍。
    answers: [triple]
    explanation: 「三倍」是 el **triple**，比較的對象用 que 引出。
  - id: fractions-and-percentages-7
    type: cloze
    prompt: Solo votó la ___ parte de los socios.
    hint: 五分之一
    translation: 只有五分之一的會員投了票。
    answers: [quinta]
    explanation: 用 parte 表示分數時，前面的序數要用陰性：la **quinta** parte，等於 un quinto。
  - id: fractions-and-percentages-8
    type: order
    translation: 我們需要兩倍的時間。
    answers:
      - Necesitamos el doble de tiempo.
    explanation: "**el doble** 是名詞，後面要先加 de，才能接另一個名詞。"
