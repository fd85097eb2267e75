id: b2-text-02
level: B2
type: email
topic: relationships
titleEs: ¿Quién se queda con el suegro?
titleZh: 岳父該歸誰？
paragraphs:
  - - es: "Querido Tomás:"
      zh: 親愛的托馬斯：
  - - es: Te extrañará que te escriba después de ocho meses de silencio.
      zh: 八個月沒消沒息，現在突然寫信給你，你大概覺得奇怪。
    - es: El jueves te vi en el mercado de Pontevedra, discutiendo el precio de unas sardinas, y me escondí detrás de una columna como un crío.
      zh: 星期四我在蓬特韋德拉的市場看見你為了幾條沙丁魚討價還價，我卻像個小孩似的躲到柱子後面。
    - es: Sé que te diste cuenta, y desde entonces se me cae la cara de vergüenza.
      zh: 我知道你發現了，從那天起我就羞愧得無地自容。
    - es: "No es que te guarde rencor, sino que no sabía cómo tratarte: nadie te explica qué se le dice a un hombre que ha dejado de ser tu suegro."
      zh: 並不是我對你懷恨在心，而是不知道該怎麼面對你：從來沒有人教過，對一個不再是自己岳父的人該說些什麼。
  - - es: Cuando tu hija y yo nos divorciamos, lo repartimos todo sin levantar la voz.
      zh: 我和你女兒離婚時，所有東西都分得心平氣和。
    - es: El piso se lo quedó Carmen, el coche me lo llevé yo y hasta para el perro acordamos un calendario.
      zh: 房子歸卡門，車子我開走，連狗都排好了輪流照顧的時間表。
    - es: Sin embargo, a ningún abogado se le ocurrió preguntar qué pasaría con nuestros sábados de pesca.
      zh: 可是沒有一位律師想到要問：我們倆星期六的釣魚之約該怎麼辦。
    - es: Yo di por hecho que debía desaparecer, para que no tuvieras que elegir entre ella y yo.
      zh: 我理所當然地認為自己應該消失，免得你得在她和我之間選邊站。
    - es: Ni siquiera te felicité por tu cumpleaños, aunque marqué tu número tres veces y las tres colgué antes de que sonara.
      zh: 我連你生日都沒祝賀，雖然撥了三次你的號碼，卻三次都在鈴響之前就掛斷了。
  - - es: Ahora creo que me equivoqué.
      zh: 現在我覺得自己錯了。
    - es: En doce años no habremos hablado más de diez minutos seguidos, pero con nadie he estado tan a gusto callado.
      zh: 十二年來，我們大概從沒連續聊超過十分鐘，但我跟誰在一起，都不曾沉默得這麼自在。
    - es: Cuando murió mi padre, fuiste tú quien apareció a las seis de la mañana con dos cañas y un termo, sin hacerme una sola pregunta.
      zh: 我父親過世時，是你清晨六點帶著兩根釣竿和一個保溫瓶出現，一句話也沒問我。
    - es: Nunca te lo agradecí, y ya va siendo hora.
      zh: 我從沒為這件事向你道謝，也該是時候了。
  - - es: Como no quería hacer nada a sus espaldas, ayer llamé a Carmen.
      zh: 因為不想背著卡門做任何事，我昨天打了電話給她。
    - es: Temía que le sentara mal, pero se echó a reír y me contestó que quien se había divorciado de mí era ella, no tú.
      zh: 我原本怕她不高興，她卻笑了出來，回我說跟我離婚的是她，又不是你。
    - es: También me contó que no has vuelto a sacar la barca y que le echas la culpa a la rodilla, aunque subes cuatro pisos sin quejarte.
      zh: 她還告訴我，你再也沒把小船開出去過，還怪到膝蓋頭上，可是你爬四層樓卻一聲也不吭。
    - es: Le parece estupendo que nos veamos, siempre que no hablemos de su vida.
      zh: 她覺得我們見面很好，只要別聊她的私生活就行。
    - es: Conociéndonos, no creo que nos cueste.
      zh: 以我們倆的個性，我想這並不難。
  - - es: Así que este sábado estaré en el muelle a la hora de siempre, con una empanada.
      zh: 所以這個星期六，我會在老時間帶著一個餡餅到碼頭。
    - es: Si no apareces, lo entenderé y, la próxima vez, al menos saldré de detrás de la columna.
      zh: 如果你沒來，我能理解；下次碰面，我至少會從柱子後面走出來。
  - - es: Un abrazo de tu exyerno, que preferiría no ser tu examigo,
      zh: 給你一個擁抱。不想變成你「前朋友」的前女婿
    - es: Felipe
      zh: 菲利佩
explanation: 菲利佩離婚後寫信給前岳父，先為躲著對方道歉，再提議恢復兩人的釣魚之約。信中許多感情沒有直說，要從細節推論，例如「怪膝蓋不好，卻能爬四層樓」暗示了什麼。empanada 是加利西亞的代表食物，一種常包鮪魚或肉、切塊分食的大餡餅。
learningPoints:
  - "**caérsele a alguien la cara de vergüenza** 是「羞愧得無地自容」。"
  - "**guardar rencor a alguien** 是「對某人懷恨、記仇」。"
  - "**dar por hecho** 是「沒有求證就認定、視為理所當然」。"
  - "**a espaldas de alguien** 是「背著某人」，也可以用所有格：a sus espaldas。"
  - 表示「前任」的 **ex-** 與單一名詞連寫，不加連字號：exyerno、exmujer。
grammarNotes:
  - grammarId: cause-negated
    note: 「**No es que** te **guarde** rencor, sino que no sabía cómo tratarte」：被否定的原因用虛擬式，sino que 後面真正的原因用陳述式。
  - grammarId: fronted-object-doubling
    note: 「**El piso** se **lo** quedó Carmen」：直接受詞移到句首當話題時，要用代名詞 lo 再指一次。
  - grammarId: conditional-requirement
    note: 「**siempre que** no **hablemos** de su vida」：siempre que 接虛擬式，提出必須遵守的條件。
questions:
  - id: b2-text-02-q1
    prompt: ¿Por qué se alejó Felipe de Tomás tras el divorcio?
    answer: Quería evitar que se viera obligado a tomar partido.
    distractors:
      - Estaba dolido por cómo se habían repartido los bienes.
      - Su abogado le recomendó que cortara el contacto.
    evidence: para que no tuvieras que elegir entre ella y yo
    explanation: 他不想讓托馬斯在女兒和前女婿之間為難，tomar partido 就是「選邊站」。財產分得很平和；律師根本沒想到他們兩人的交情，更沒有建議斷絕往來。
  - id: b2-text-02-q2
    prompt: ¿Qué da a entender Felipe sobre la rodilla de Tomás?
    answer: Que le sirve de excusa para no ir a pescar.
    distractors:
      - Que ha empeorado de tanto subir escaleras.
      - Que se la lesionó la última vez que navegó.
    evidence: le echas la culpa a la rodilla, aunque subes cuatro pisos sin quejarte
    explanation: 托馬斯爬四層樓都不喊痛，可見膝蓋只是不出海的藉口。爬樓梯是膝蓋沒事的證據，不是惡化的原因；信中也沒提到他在船上受傷。
  - id: b2-text-02-q3
    prompt: ¿Cómo ha reaccionado Carmen ante la idea de Felipe?
    answer: La acepta con tal de no ser tema de conversación.
    distractors:
      - La apoya, aunque le duele haberse enterado tarde.
      - La toma a broma porque duda de que su padre acuda.
    evidence: Le parece estupendo que nos veamos, siempre que no hablemos de su vida.
    explanation: 卡門贊成兩人見面，唯一的條件是不要談論她。菲利佩寫信前就先告訴她了，她並沒有不高興；她笑是因為覺得他多慮，不是懷疑父親不會赴約。
