id: a1-text-12
level: A1
type: other
topic: services
titleEs: Los martes, mis paquetes van en barco
titleZh: 每逢星期二，我的包裹要搭船
paragraphs:
  - - es: Me llamo Ismael y soy repartidor en Lanzarote.
      zh: 我叫伊斯馬埃爾，在蘭薩羅特島當送貨員。
    - es: Hoy escribo sobre mi día favorito, el martes, porque ese día llevo los paquetes a La Graciosa.
      zh: 今天來寫我最喜歡的日子：星期二，因為這一天我要送包裹到格拉西奧薩島。
  - - es: Esta pequeña isla está a media hora en barco.
      zh: 這座小島搭船半小時就到。
    - es: Sus calles son de arena y yo voy de casa en casa en bicicleta.
      zh: 島上的街道都是沙地，我就騎腳踏車挨家挨戶送貨。
    - es: Primero voy a la farmacia, porque las medicinas no pueden esperar, y luego al colegio y al supermercado.
      zh: 我先去藥局，因為藥品不能等，然後再去小學和超市。
  - - es: Aquí las direcciones no son muy importantes.
      zh: 在這裡，地址不怎麼重要。
    - es: "En un paquete leo: «Para Raúl, casa blanca con puerta azul»."
      zh: 我看到一個包裹上寫著：「勞爾收，藍色大門的白房子」。
    - es: ¡Pero casi todas las casas son así!
      zh: 可是這裡的房子幾乎都長這樣啊！
    - es: Pregunto a una vecina y ella mira el reloj.
      zh: 我問一位當地的太太，她看了看手錶。
    - es: «A esta hora, Raúl está en el bar del puerto», responde.
      zh: 「這個時間，勞爾在港口的酒吧。」她回答。
    - es: Y allí está, con un café para mí.
      zh: 他果然在那裡，還幫我點好了一杯咖啡。
explanation: 送貨員 Ismael 在部落格分享每週到離島送貨的經過。格拉西奧薩島位於加那利群島的蘭薩羅特島北方，居民只有七百人左右，街道沒有鋪柏油。部落格常用現在式敘述小故事，讀起來就像事情正在眼前發生。
learningPoints:
  - 寄送用語：**paquete**（包裹）、**dirección**（地址）、**repartidor**（送貨員）。
  - "**estar a** 加時間或距離表示「有多遠」，如 **está a media hora en barco**。"
  - "**de casa en casa** 是「挨家挨戶」。"
  - "**para** 加人表示「給某人的」，如 **Para Raúl**；「給我的」要說 **para mí**，不說 ~~para yo~~。"
grammarNotes:
  - grammarId: present-ir
    note: 「Primero **voy** a la farmacia」：voy 是不規則動詞 ir 的 yo 形式，目的地前面加 a。
  - grammarId: prepositions-a-en-de
    note: 「**en** barco」、「**en** bicicleta」：交通方式用 en，通常不加冠詞。
  - grammarId: estar-location
    note: 「Raúl **está** en el bar del puerto」：說明人在哪裡要用 estar。
questions:
  - id: a1-text-12-q1
    prompt: ¿Cuándo va Ismael a La Graciosa?
    answer: Una vez a la semana.
    distractors:
      - Todas las mañanas.
      - Los fines de semana.
    evidence: el martes, porque ese día llevo los paquetes a La Graciosa
    explanation: 他固定在星期二送貨到島上，也就是每週一次，不是每天早上，也不是週末。
  - id: a1-text-12-q2
    prompt: ¿Por qué empieza Ismael por la farmacia?
    answer: Porque esos paquetes son urgentes.
    distractors:
      - Porque está muy cerca del puerto.
      - Porque necesita comprar medicinas.
    evidence: porque las medicinas no pueden esperar
    explanation: 「藥品不能等」表示這些包裹很緊急。他是去送藥，不是去買藥；文中說在港口的是酒吧，沒有交代藥局的位置。
  - id: a1-text-12-q3
    prompt: ¿Cómo encuentra Ismael a Raúl?
    answer: Con la ayuda de una mujer.
    distractors:
      - Por el color de su puerta.
      - Con un plano de la isla.
    evidence: Pregunto a una vecina
    explanation: 是一位當地的太太告訴他 Raúl 在酒吧。島上的房子幾乎都是白牆藍門，看門的顏色沒有用；文中沒有提到地圖。
