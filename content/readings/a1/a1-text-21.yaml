id: a1-text-21
level: A1
type: notice
topic: identity
titleEs: Busco a un romano con gafas
titleZh: 尋找一位戴眼鏡的羅馬人
paragraphs:
  - - es: Me llamo Pedro y soy taxista en Cartagena.
      zh: 我叫佩德羅，在卡塔赫納開計程車。
    - es: Desde las fiestas de septiembre, tengo en mi taxi un casco romano muy bonito.
      zh: 從九月的節慶到現在，我的車上一直放著一頂很漂亮的羅馬頭盔。
    - es: Es de un cliente, pero no sé sus apellidos ni su dirección.
      zh: 那是一位乘客的，可是我不知道他姓什麼，也不知道他的地址。
  - - es: Solo tengo estos datos.
      zh: 我只有以下這些資料。
    - es: Se llama Marcos, tiene unos cincuenta años y lleva gafas.
      zh: 他叫馬可斯，五十歲左右，戴眼鏡。
    - es: Dice que es de Roma, pero habla como un argentino.
      zh: 他說自己是羅馬人，講話卻像阿根廷人。
    - es: Diez días al año es general; los otros días es dentista.
      zh: 他一年當十天將軍，其他日子是牙醫。
    - es: Está casado y su mujer se llama Pilar.
      zh: 他已婚，太太叫琵拉。
  - - es: ¿Es usted Marcos?
      zh: 您就是馬可斯嗎？
    - es: ¿Es su vecino o su dentista?
      zh: 或者他是您的鄰居、您的牙醫？
    - es: Estoy todas las mañanas delante de la estación de tren, en el taxi número 48.
      spoken: Estoy todas las mañanas delante de la estación de tren, en el taxi número cuarenta y ocho.
      zh: 我每天早上都在火車站前面，開的是 48 號計程車。
    - es: ¡Roma necesita a su general!
      zh: 羅馬不能沒有將軍！
explanation: 計程車司機貼出尋人啟事，想把頭盔還給乘客。卡塔赫納每年九月舉辦為期十天的「迦太基人與羅馬人」節慶，市民穿上古裝重演歷史，所以牙醫也能當將軍。閱讀時可以像填表格一樣，整理出這個人的名字、年齡、職業和婚姻狀況。
learningPoints:
  - "**nombre** 是名字，**apellidos** 是姓；西班牙人有兩個姓，所以常用複數。"
  - "**llevar** 可以表示「穿、戴」，如 **lleva gafas**（戴眼鏡）。"
  - "**está casado** 是「已婚」，女性用 **casada**；「單身」是 **soltero**、**soltera**。"
  - "**al año** 表示「每年」，如 **diez días al año**；同樣的說法還有 **al día**、**al mes**。"
grammarNotes:
  - grammarId: ser-identity
    note: 「**soy** taxista」、「**es de** Roma」：ser 直接加職業，不用冠詞；ser de 加地名表示是哪裡人。
  - grammarId: noun-gender-people
    note: 「soy **taxista**」、「es **dentista**」：以 -ista 結尾的職業男女同形，男性也不說 ~~dentisto~~。
  - grammarId: coordination-basic
    note: 「no sé sus apellidos **ni** su dirección」：否定句裡用 ni 連接兩個項目，表示兩者都不知道。
questions:
  - id: a1-text-21-q1
    prompt: ¿Por qué busca Pedro a Marcos?
    answer: Porque tiene una cosa de él.
    distractors:
      - Porque necesita un dentista.
      - Porque quiere viajar a Roma.
    evidence: Es de un cliente
    explanation: 車上的頭盔是乘客 Marcos 的，Pedro 想物歸原主。牙醫和羅馬都只是找人的線索，Pedro 並沒有要看牙或旅行。
  - id: a1-text-21-q2
    prompt: ¿Qué sabe Pedro de Marcos?
    answer: Su profesión.
    distractors:
      - Sus apellidos.
      - Su dirección.
    evidence: los otros días es dentista
    explanation: Pedro 知道他平常是牙醫，也就是知道他的職業。姓氏和地址正是 Pedro 說自己不知道的兩件事。
  - id: a1-text-21-q3
    prompt: ¿Dónde puede Marcos hablar con Pedro?
    answer: Cerca de la estación.
    distractors:
      - En el teatro romano.
      - En casa de un vecino.
    evidence: Estoy todas las mañanas delante de la estación de tren
    explanation: Pedro 每天早上都在火車站前面，到車站附近就找得到他。啟事沒有提到羅馬劇場；vecino 只是在問讀者是否認識 Marcos。
