id: a1-text-26
level: A1
type: article
topic: housing
titleEs: Vivir en una estación sin trenes
titleZh: 住在沒有火車的車站
paragraphs:
  - - es: La casa de Leire y Hugo tiene un reloj muy grande y el nombre del pueblo en la pared.
      zh: 蕾芮和烏戈的房子，牆上有一個大時鐘，還寫著村子的名字。
    - es: Es una antigua estación y está a cuarenta kilómetros de Burgos.
      zh: 這裡以前是火車站，距離布哥斯四十公里。
    - es: Por aquí ya no pasan trenes, solo bicicletas.
      zh: 現在已經沒有火車經過，只有腳踏車。
  - - es: Abajo, la sala de espera es ahora el salón.
      zh: 樓下的候車室現在成了客廳。
    - es: La cocina está en la oficina de los billetes, y Hugo pasa los platos por la ventanilla.
      zh: 廚房設在售票室，烏戈都從售票口把菜遞出來。
    - es: Arriba hay dos dormitorios y un baño.
      zh: 樓上有兩間臥室和一間浴室。
  - - es: «La casa tiene mucha luz y el alquiler es barato», dice Leire.
      zh: 蕾芮說：「這間房子採光很好，房租又便宜。」
    - es: «El problema es el invierno, porque hay cinco puertas a la calle y vemos la tele con abrigo».
      zh: 「麻煩的是冬天，因為有五扇門通到外面，我們看電視都得穿大衣。」
  - - es: A veces, un turista entra en el salón y pregunta a qué hora sale el tren.
      zh: 有時候會有觀光客走進客廳，問火車幾點開。
    - es: «Billetes no tenemos, pero café sí», responde Hugo.
      zh: 烏戈就回答：「車票我們沒有，咖啡倒是有。」
explanation: 這篇居家報導介紹一棟由舊車站改成的住宅，依序寫外觀、格局、優缺點和生活趣事。西班牙有許多停駛的鐵路改建成自行車道和步道，稱為 vías verdes，沿線有些車站也有了新用途。讀到格局時，可以抓住 abajo 和 arriba，在腦中畫出平面圖。
learningPoints:
  - 房間的名稱：**salón**（客廳）、**cocina**（廚房）、**dormitorio**（臥室）、**baño**（浴室）。
  - "**ya no** 表示「已經不再」，如 **ya no pasan trenes**。"
  - "**tiene mucha luz** 是「採光很好」，**alquiler** 是「房租」，都是租屋廣告的常用語。"
  - "**antiguo** 放在名詞前常指「從前的」，**una antigua estación** 就是「以前的車站」。"
grammarNotes:
  - grammarId: hay-vs-estar-vs-tener
    note: 「La casa **tiene** mucha luz」、「La cocina **está** en la oficina」、「Arriba **hay** dos dormitorios」：tener 說房子具備什麼，estar 說特定事物在哪裡，hay 說某處有什麼。
  - grammarId: place-adverbs
    note: 「**Abajo**, la sala de espera es ahora el salón」、「**Arriba** hay dos dormitorios」：介紹房子時，這兩個副詞就是「樓下」和「樓上」，前面不加 en。
questions:
  - id: a1-text-26-q1
    prompt: ¿Qué hay en la planta baja de la casa?
    answer: El salón y la cocina.
    distractors:
      - La cocina y el baño.
      - El salón y un dormitorio.
    evidence: Abajo, la sala de espera es ahora el salón.
    explanation: 樓下的候車室和售票室改成了客廳和廚房。浴室和兩間臥室都在樓上（arriba）。
  - id: a1-text-26-q2
    prompt: ¿Qué problema tiene la casa?
    answer: Es fría.
    distractors:
      - Es cara.
      - Es oscura.
    evidence: vemos la tele con abrigo
    explanation: 冬天在家看電視還得穿大衣，可見屋裡很冷。Leire 說房租便宜、採光好，所以房子既不貴也不暗。
  - id: a1-text-26-q3
    prompt: ¿Por qué entran algunos turistas en la casa?
    answer: Porque quieren coger un tren.
    distractors:
      - Porque buscan una habitación.
      - Porque necesitan una bicicleta.
    evidence: pregunta a qué hora sale el tren
    explanation: 觀光客進來問火車幾點開，表示他們以為這裡還能搭車。文中沒有人要住宿；腳踏車只是從屋外經過。
