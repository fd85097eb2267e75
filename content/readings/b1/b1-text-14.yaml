id: b1-text-14
level: B1
type: other
topic: nature
titleEs: Qué hacer si una tortuga sale del mar
titleZh: 海龜上岸了，該怎麼辦？
paragraphs:
  - - es: Imagina que paseas una noche de julio por una playa de Valencia y ves una piedra enorme que se mueve.
      zh: 想像一下：七月的某個夜晚，你在瓦倫西亞的海灘散步，看見一塊大石頭在動。
    - es: Probablemente sea una tortuga boba que busca un lugar donde poner sus huevos.
      zh: 那很可能是一隻赤蠵龜，正在找地方產卵。
    - es: Antes era rarísimo verlas en nuestras playas, pero cada vez vienen más, quizá porque el Mediterráneo se está calentando.
      zh: 以前在我們的海灘上極少見到牠們，現在卻越來越多，也許是因為地中海正在變暖。
    - es: Si tienes la suerte de encontrarte con una, sigue estos pasos.
      zh: 如果你有幸遇見，請照下列步驟做。
  - - es: Antes de nada, llama al teléfono de emergencias y explica dónde estás.
      zh: 首先，撥打緊急電話，說明你所在的位置。
    - es: No pienses que molestas, porque ellos son los encargados de avisar a los biólogos.
      zh: 別覺得這是在添麻煩，因為通知生物學家正是他們的工作。
  - - es: Mientras esperas, quédate a unos veinte metros y siempre detrás del animal, para que no te vea.
      zh: 等候時，請保持二十公尺左右的距離，並且始終待在牠的後方，別讓牠看見你。
    - es: Habla en voz baja, sujeta a tu perro y no enciendas ninguna luz, ni siquiera la del móvil.
      zh: 說話要小聲，把狗牽好，不要開任何燈，連手機的燈也不行。
    - es: Si se asusta, volverá al agua sin hacer el nido.
      zh: 牠一旦受到驚嚇，就會不築巢直接回到海裡。
  - - es: Es posible que te parezca cansada e incluso que la veas llorar, pero no intentes ayudarla.
      zh: 你可能會覺得牠很累，甚至看到牠在流淚，但請不要出手幫忙。
    - es: No le duele nada; con esas lágrimas elimina la sal que le sobra.
      zh: 牠並沒有哪裡痛，那些眼淚是用來排出多餘鹽分的。
  - - es: Cuando se vaya, no pises las huellas que ha dejado en la arena.
      zh: 等牠離開後，不要踩到牠留在沙灘上的爬痕。
    - es: La madre tapa tan bien el agujero que, sin ellas, sería muy difícil localizarlo.
      zh: 母龜會把洞掩蓋得非常好，少了這些痕跡就很難找到。
    - es: Tampoco toques los huevos, que pueden ser más de cien.
      zh: 也不要碰龜卵，一窩可能有一百多顆。
    - es: Si el sitio no es seguro, los expertos los trasladarán a una playa protegida.
      zh: 如果地點不安全，專家會把卵移到受保護的海灘。
  - - es: Por último, si quieres saber cómo termina la historia, apúntate como voluntario.
      zh: 最後，如果你想知道故事的結局，就報名當志工吧。
    - es: Las crías tardan unos dos meses en nacer y hay que vigilar el nido día y noche hasta que salgan.
      zh: 小海龜大約兩個月才會孵化，在牠們爬出來之前，必須日夜看守卵窩。
    - es: Dormirás poco y te picarán los mosquitos, pero nunca olvidarás su primera carrera hacia el mar.
      zh: 你會睡不飽，還會被蚊子叮，但你永遠忘不了牠們第一次奔向大海的模樣。
explanation: 這是保育單位寫給海灘遊客的指引，依「發現、等候、海龜離開後」的順序說明做法。近年來，赤蠵龜在西班牙地中海沿岸產卵的紀錄明顯增加，民眾發現時應撥打緊急電話 112。幾乎每個指示後面都跟著理由，閱讀時可以把兩者配對。
learningPoints:
  - "**poner huevos** 是「產卵、下蛋」；**el nido** 是「巢」，**la cría** 是「剛出生的小動物」。"
  - "**tortuga boba** 是赤蠵龜的西班牙文名稱；bobo 原本的意思是「傻」。"
  - "**antes de nada** 是「首先、第一件事」，常用來帶出第一個步驟。"
  - "**ni siquiera** 表示「連……也不」，肯定句裡的「甚至」則用 **incluso**。"
grammarNotes:
  - grammarId: imperative-negative
    note: 「**no enciendas** ninguna luz」、「**no pises** las huellas」：否定命令用虛擬式，和肯定命令 llama、habla 的形式不同。
  - grammarId: subjunctive-probability
    note: 「**Es posible que** te **parezca** cansada」：es posible que 後面一定用虛擬式。
  - grammarId: temporal-antes-despues-hasta-que
    note: 「vigilar el nido día y noche **hasta que salgan**」：小海龜出來是還沒發生的事，所以 hasta que 接虛擬式。
questions:
  - id: b1-text-14-q1
    prompt: Hasta la llegada de los biólogos, hay que…
    answer: mantenerse lejos y a oscuras.
    distractors:
      - colocarse delante del animal.
      - iluminar la zona con el móvil.
    evidence: no enciendas ninguna luz, ni siquiera la del móvil
    explanation: 指引要求保持約二十公尺的距離，而且不能開燈，連手機的燈也不行。人要待在海龜後方，不是前方。
  - id: b1-text-14-q2
    prompt: Según el texto, las lágrimas de la tortuga son…
    answer: una función normal de su cuerpo.
    distractors:
      - una señal de que siente dolor.
      - una reacción causada por el miedo.
    evidence: con esas lágrimas elimina la sal que le sobra
    explanation: 流淚是為了排出多餘的鹽分，屬於正常的生理作用。文中明說牠不痛；牠受驚時的反應是回到海裡，不是流淚。
  - id: b1-text-14-q3
    prompt: ¿Por qué son importantes las marcas de la arena?
    answer: Indican dónde están los huevos.
    distractors:
      - Guían a las crías hasta el agua.
      - Ayudan a la madre a volver al nido.
    evidence: La madre tapa tan bien el agujero que, sin ellas, sería muy difícil localizarlo.
    explanation: 母龜把洞蓋得很好，專家得靠爬痕才找得到卵。文中沒說小海龜靠爬痕認路，也沒說母龜會再回來。
