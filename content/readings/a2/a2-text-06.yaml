id: a2-text-06
level: A2
type: article
topic: housing
titleEs: Una casa que se mueve con el viento
titleZh: 隨風搖晃的家
paragraphs:
  - - es: La casa de Irene Ferrer tiene un dormitorio, una cocina muy pequeña y las mejores vistas de Palma.
      zh: 伊蕾內．費雷爾的家有一間臥室、一個很小的廚房，還有全帕爾馬最棒的景觀。
    - es: Esta profesora de treinta y cuatro años vive en un barco desde hace dos.
      zh: 這位三十四歲的老師住在船上已經兩年了。
    - es: «Me subieron el alquiler del piso y no podía pagarlo, así que mi tío me prestó su viejo velero», explica.
      zh: 她解釋：「公寓的房租漲了，我付不起，所以叔叔把他的舊帆船借給我。」
  - - es: Vivir en quince metros cuadrados no es fácil.
      zh: 在十五平方公尺的空間裡生活並不容易。
    - es: Antes de mudarse, Irene vendió los muebles y regaló casi todos sus libros.
      zh: 搬家之前，伊蕾內賣掉了家具，書也幾乎都送人了。
    - es: "Ahora tiene una regla: si entra una cosa nueva, sale una vieja."
      zh: 現在她有一條規矩：進來一樣新的，就得出去一樣舊的。
    - es: No tiene lavadora y, para ducharse, camina doscientos metros hasta los baños del puerto.
      zh: 她沒有洗衣機，要洗澡還得走兩百公尺到港口的浴室。
    - es: En invierno hay mucha humedad y, las noches de viento, los platos bailan dentro del armario.
      zh: 冬天濕氣很重，颳風的夜裡，盤子還會在櫃子裡跳舞。
  - - es: Su hermana Paula solo ha dormido allí una vez.
      zh: 她妹妹寶拉只在那裡睡過一次。
    - es: «Me mareé y a las tres de la mañana pedí un taxi», cuenta.
      zh: 寶拉說：「我暈船了，凌晨三點就叫了計程車。」
    - es: Irene, en cambio, ya no quiere volver a un piso.
      zh: 伊蕾內卻已經不想搬回公寓了。
    - es: Desayuna mirando la catedral y conoce a todos sus vecinos.
      zh: 她望著大教堂吃早餐，每一位鄰居她都認識。
    - es: "Solo duerme mal cuando visita a sus padres: «¡Es que allí la cama no se mueve!»."
      zh: 她只有回去看爸媽的時候才睡不好：「因為那裡的床不會搖啊！」
explanation: 這篇報導介紹一位因為房租太貴而住到船上的老師。帕爾馬是馬約卡島上最大的城市，大教堂就矗立在海邊，當地房租在西班牙名列前茅。三個段落依序談原因、不便之處和兩姊妹不同的感受；看到 en cambio，就知道觀點要轉換了。
learningPoints:
  - "**el alquiler** 是「房租」；「漲房租」說 subir el alquiler。"
  - "**mudarse** 是「搬家」，名詞是 la mudanza。"
  - "西班牙用 **metros cuadrados**（平方公尺）計算住宅面積；十五平方公尺大約是四坪半。"
  - "**marearse** 是「頭暈」，暈車、暈船都用這個動詞。"
  - "**en cambio** 用來對比兩個人或兩件事，意思是「相反地、卻」。"
grammarNotes:
  - grammarId: hace-desde-desde-hace
    note: 「vive en un barco **desde hace** dos」：現在式加 desde hace，表示持續到現在有多久；dos 後面省略了前面出現過的 años。
  - grammarId: temporal-antes-despues-infinitive
    note: 「**Antes de mudarse**, Irene vendió los muebles」：antes de 後面接原形動詞，代名詞 se 連寫在字尾。
  - grammarId: ya-todavia
    note: 「**ya no** quiere volver a un piso」：ya no 表示情況改變了，「已經不再」。
questions:
  - id: a2-text-06-q1
    prompt: ¿Por qué se fue Irene a vivir a un barco?
    answer: Porque su casa era demasiado cara.
    distractors:
      - Porque quería estar cerca de su tío.
      - Porque encontró trabajo en el puerto.
    evidence: Me subieron el alquiler del piso y no podía pagarlo
    explanation: 房租漲到她付不起，所以才搬家。叔叔只是把船借給她；她是老師，文中沒說她在港口工作。
  - id: a2-text-06-q2
    prompt: ¿Qué tiene que hacer Irene fuera del barco?
    answer: Darse una ducha.
    distractors:
      - Hacer la comida.
      - Dormir en invierno.
    evidence: para ducharse, camina doscientos metros hasta los baños del puerto
    explanation: 她得走到港口的浴室才能洗澡。船上有小廚房可以做飯；冬天雖然潮濕，文中並沒有說她到別處過夜。
  - id: a2-text-06-q3
    prompt: ¿Qué le pasó a Paula en el barco?
    answer: Se sintió mal y se marchó.
    distractors:
      - Rompió los platos del armario.
      - Pasó frío toda la noche.
    evidence: Me mareé y a las tres de la mañana pedí un taxi
    explanation: 她暈船，半夜就搭計程車走了。盤子是因為颳風才晃動，沒有人打破；她也沒有提到冷。
