id: a1-text-02
level: A1
type: notice
topic: relationships
titleEs: Una familia de cuatro colores
titleZh: 四種顏色的一家人
paragraphs:
  - - es: Aviso para toda la familia Sanz
      zh: 桑斯家族全體請注意
  - - es: ¡El abuelo Bernardo cumple noventa años!
      zh: 貝爾納多爺爺要滿九十歲了！
    - es: El domingo comemos todos en su casa de Soria.
      zh: 星期日大家一起到他在索里亞的家吃午餐。
  - - es: Somos cincuenta y el abuelo tiene problemas con los nombres.
      zh: 我們一共五十個人，爺爺老是記不住名字。
    - es: Por eso, este año llevamos camisetas de colores.
      zh: 所以今年我們要穿不同顏色的 T 恤。
    - es: Sus hijos van de azul; sus nietos, de verde, y sus sobrinos, de rojo.
      zh: 他的兒女穿藍色，孫子孫女穿綠色，姪兒和外甥們穿紅色。
    - es: Todas nuestras parejas van de blanco.
      zh: 我們的另一半一律穿白色。
  - - es: La foto de familia es a las dos y la comida, a las dos y media.
      zh: 兩點拍全家福，兩點半開飯。
    - es: "El abuelo no quiere libros ni ropa: solo quiere hablar un poco con cada uno."
      zh: 爺爺不要書，也不要衣服，只想跟每個人聊上幾句。
  - - es: Belén (la hija de su hijo Tomás)
      zh: 貝蓮（他兒子托馬斯的女兒）
explanation: 這是 Belén 發給全家族的慶生通知：親戚太多，乾脆用衣服顏色幫爺爺認人。讀通知時，先找出日期、地點和要配合的事，也別漏看署名。西班牙文的親屬稱謂比中文簡單，不分父系或母系。
learningPoints:
  - "**cumplir** 加歲數表示「滿幾歲」，如 **cumple noventa años**；「生日」是 **cumpleaños**。"
  - "**nieto** 不分孫子或外孫，**sobrino** 不分姪子或外甥；陽性複數可以同時包含男女。"
  - "**pareja** 是「伴侶、另一半」，不分性別，也不論是否已婚。"
  - "**ir de** 加顏色表示「穿某種顏色的衣服」，如 **van de azul**。"
grammarNotes:
  - grammarId: possessives-unstressed
    note: 「**su** casa」、「**Sus** hijos」：兩個都是「爺爺的」；用 su 還是 sus，要看後面名詞的單複數。
  - grammarId: telling-time
    note: 「La foto de familia es **a las dos**」：說活動在幾點舉行，時刻前面要加 a。
  - grammarId: coordination-basic
    note: 「no quiere libros **ni** ropa」：否定句裡用 ni 連接，表示兩樣都不要。
questions:
  - id: a1-text-02-q1
    prompt: ¿Para qué son las camisetas de colores?
    answer: Para ayudar a Bernardo.
    distractors:
      - Para jugar un partido.
      - Para vender en la fiesta.
    evidence: el abuelo tiene problemas con los nombres
    explanation: 爺爺記不住五十個人的名字，顏色是用來幫他認人的。通知裡沒有提到球賽，也沒有要賣衣服。
  - id: a1-text-02-q2
    prompt: ¿Qué regalo quiere el abuelo?
    answer: Tiempo con su familia.
    distractors:
      - Un libro con muchas fotos.
      - Una camiseta nueva.
    evidence: solo quiere hablar un poco con cada uno
    explanation: 爺爺只想跟每個人聊一聊，也就是要家人的陪伴。文中明說他不要書，也不要衣服。
  - id: a1-text-02-q3
    prompt: ¿De qué color es la camiseta de Belén?
    answer: Verde.
    distractors:
      - Azul.
      - Blanca.
    evidence: Belén (la hija de su hijo Tomás)
    explanation: Belén 是爺爺兒子的女兒，也就是孫女，所以穿綠色。藍色是爺爺的兒女穿的，白色是大家的另一半穿的。
