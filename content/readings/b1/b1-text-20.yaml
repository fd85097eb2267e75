id: b1-text-20
level: B1
type: notice
topic: religion
titleEs: El domingo lloverá pan y queso
titleZh: 星期日會下麵包和乳酪
paragraphs:
  - - es: Asociación Nuevos Vecinos de Palencia
      zh: 帕倫西亞新居民協會
    - es: Salida a la romería de Santo Toribio
      zh: 聖托里比奧朝聖節出遊通知
  - - es: Si este es tu primer mes de abril en la ciudad, quizá te sorprenda ver a las autoridades tirando comida a la gente desde un balcón.
      zh: 如果這是你在本市度過的第一個四月，看到官員從陽台上朝民眾丟食物，你也許會嚇一跳。
    - es: Todo tiene su explicación.
      zh: 這其實是有典故的。
    - es: Según la leyenda, hace muchos siglos santo Toribio vino a predicar a Palencia, pero los vecinos no quisieron escucharlo y lo echaron tirándole piedras.
      zh: 相傳好幾個世紀以前，聖托里比奧來帕倫西亞傳道，居民卻不肯聽，還丟石頭把他趕走。
    - es: Poco después, el río inundó la ciudad, así que todos subieron al cerro donde él se había refugiado y le pidieron perdón.
      zh: 不久河水淹沒了全城，大家便爬上他藏身的山丘，請求他原諒。
    - es: El santo los perdonó, y hoy lo recordamos cambiando aquellas piedras por bolsas de pan y queso.
      zh: 聖人原諒了他們；如今我們把當年的石頭換成一袋袋麵包和乳酪，來紀念這件事。
  - - es: Este domingo te invitamos a vivir la fiesta con nosotros.
      zh: 這個星期日，邀請你和我們一起體驗這個節慶。
    - es: Saldremos a las diez de la plaza Mayor e iremos andando hasta la ermita, que está a los pies del Cristo del Otero, la enorme estatua que se ve desde lejos.
      zh: 我們十點從主廣場出發，步行到小教堂；小教堂就在奧特羅基督像腳下，也就是遠遠就看得到的那座巨大雕像。
    - es: Las personas que lo deseen podrán asistir a misa con Belén.
      zh: 想望彌撒的人可以跟貝蓮一起去。
    - es: Mientras tanto, Fernando contará a los demás la historia del monumento.
      zh: 同一時間，費南多會為其他人介紹這座雕像的歷史。
    - es: Después nos reuniremos todos debajo del balcón.
      zh: 之後大家在陽台下方會合。
  - - es: No hace falta ser católico ni creyente para participar.
      zh: 不是天主教徒、沒有宗教信仰，也都可以參加。
    - es: En nuestra asociación hay personas de cinco religiones y bastantes de ninguna, y todas levantan los brazos con la misma fe cuando cae el queso.
      zh: 本協會的成員分屬五種宗教，沒有信仰的也不少，但乳酪掉下來時，每個人舉起雙手的樣子都一樣虔誠。
    - es: Solo te pedimos que guardes silencio cuando pase la procesión.
      zh: 我們只請你在遶境隊伍經過時保持安靜。
  - - es: Te recomendamos que lleves calzado cómodo y que te quites las gafas antes de que empiecen a volar las bolsas.
      zh: 建議你穿好走的鞋，並在袋子開始滿天飛之前把眼鏡拿下來。
    - es: Si vienes con niños pequeños, es mejor que os quedéis detrás.
      zh: 如果帶著幼童，最好留在後排。
    - es: Y no empujes a nadie, porque al final juntaremos todas las bolsas del grupo y las repartiremos a partes iguales.
      zh: 也請不要推擠，因為最後我們會把全團接到的袋子集中起來平分。
    - es: Recuerda que celebramos el perdón, pero es preferible no tener que pedirlo.
      zh: 別忘了，我們慶祝的雖然是寬恕，但最好還是別弄到得求人原諒。
explanation: 這是一個協會邀請新居民參加地方節慶的通知。帕倫西亞每年四月舉行 Santo Toribio 朝聖節，重頭戲是從小教堂的陽台拋下一袋袋麵包和乳酪。romería 結合了宗教儀式與郊遊，氣氛有點像台灣的廟會。通知依序說明由來、行程、參加資格和注意事項。
learningPoints:
  - "**la romería** 是走到郊外 **ermita**（小教堂）朝聖並同樂的民俗節慶；**la procesión** 是抬著聖像行進的隊伍。"
  - "**asistir a misa** 或 ir a misa 是「望彌撒」；asistir a 的意思是「出席」。"
  - "**creyente** 是「有宗教信仰的人」，來自動詞 creer；**la fe** 是「信仰、信心」。"
  - "**pedir perdón** 是「請求原諒」，**perdonar** 是「原諒」；**guardar silencio** 是「保持安靜」。"
grammarNotes:
  - grammarId: subjunctive-probability
    note: 「**quizá** te **sorprenda** ver a las autoridades…」：quizá 後面用虛擬式，表示只是一種可能。
  - grammarId: temporal-antes-despues-hasta-que
    note: 「**antes de que empiecen** a volar las bolsas」：antes de que 後面一律用虛擬式。
  - grammarId: subjunctive-evaluation
    note: 「**es mejor que os quedéis** detrás」有特定的對象，用 que 加虛擬式；「**es preferible** no **tener** que pedirlo」是泛指，用原形動詞。
questions:
  - id: b1-text-20-q1
    prompt: ¿Qué representan las bolsas de pan y queso?
    answer: Los objetos que lanzaron contra el santo.
    distractors:
      - Los alimentos que repartía el santo.
      - Los regalos que le llevaron al santo.
    evidence: hoy lo recordamos cambiando aquellas piedras por bolsas de pan y queso
    explanation: 麵包和乳酪代替的是當年居民丟向聖人的石頭。通知裡的傳說沒提到聖人發食物；居民上山是去求原諒，也沒說帶了禮物。
  - id: b1-text-20-q2
    prompt: ¿Qué harán las personas que no vayan a misa?
    answer: Escuchar una explicación sobre la estatua.
    distractors:
      - Esperar al resto del grupo en la plaza.
      - Subir al balcón para preparar las bolsas.
    evidence: Mientras tanto, Fernando contará a los demás la historia del monumento.
    explanation: 不望彌撒的人會聽 Fernando 介紹雕像的歷史。廣場是全體出發的地點；大家之後是在陽台「下方」會合，不是上去準備袋子。
  - id: b1-text-20-q3
    prompt: La persona del grupo que no coja ninguna bolsa…
    answer: recibirá lo mismo que los otros.
    distractors:
      - podrá comprar una en la ermita.
      - deberá pedirla a las autoridades.
    evidence: juntaremos todas las bolsas del grupo y las repartiremos a partes iguales
    explanation: 全團接到的袋子最後會集中平分，所以沒接到的人也分得一樣多。通知沒提到可以購買，也不必向官員索取。
