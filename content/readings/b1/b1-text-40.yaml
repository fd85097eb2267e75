id: b1-text-40
level: B1
type: article
topic: religion
titleEs: Una procesión de sacos de arena
titleZh: 沙包的遊行
paragraphs:
  - - es: Si usted pasea por Mérida una noche de febrero, puede encontrarse con una escena extraña.
      zh: 二月的夜裡在梅里達散步，可能會碰上一幅奇特的景象。
    - es: Una especie de mesa gigante, cargada de sacos de arena, avanza despacio sobre sesenta pies mientras suena música en un pequeño altavoz.
      zh: 小音箱放著音樂，一個像巨型桌子的東西載滿沙包，靠著六十隻腳緩緩前進。
    - es: Son los costaleros, que ensayan para llevar a la Virgen en Semana Santa.
      zh: 那是抬轎人，正在為聖週抬聖母像做練習。
    - es: La imagen se queda en la iglesia, y la arena sirve para que se acostumbren al peso.
      zh: 聖像留在教堂裡，沙包則是用來讓他們習慣重量的。
  - - es: Debajo, nadie elige a su compañero, porque los puestos dependen de la altura.
      zh: 在轎子底下，誰都不能挑夥伴，因為位置是依身高決定的。
    - es: Por eso Sergio y Daniel, que miden exactamente lo mismo, llevan doce años caminando juntos.
      zh: 正因如此，身高一模一樣的塞爾希奧和丹尼爾已經並肩走了十二年。
    - es: Es casi lo único que tienen en común.
      zh: 這幾乎是他們唯一的共同點。
  - - es: Sergio, farmacéutico, va a misa todos los domingos y reza durante las seis horas que dura la procesión.
      zh: 塞爾希奧是藥師，每個星期日都去望彌撒，遊行的六個小時裡也一直在祈禱。
    - es: «Hay gente que reza con palabras; yo rezo mejor con la espalda», dice.
      zh: 他說：「有人用言語祈禱，我更擅長用自己的背來祈禱。」
    - es: Daniel, en cambio, no es creyente.
      zh: 丹尼爾則沒有信仰。
    - es: Entró para sustituir a su padre, que se había hecho daño en una rodilla, y pensaba quedarse solo un año.
      zh: 他當初加入是為了代替膝蓋受傷的父親，原本只打算待一年。
    - es: «Ahí abajo, si tú te cansas, tus kilos pasan al de al lado, y él los lleva sin protestar», explica.
      zh: 他解釋：「在那底下，你一沒力，你的重量就會落到旁邊的人身上，而他會一聲不吭地扛起來。」
    - es: «No sé si existe Dios, pero en eso sí creo».
      zh: 「我不知道天主存不存在，但這件事，我是相信的。」
  - - es: Han discutido de religión cientos de veces y ninguno ha convencido al otro.
      zh: 他們為宗教爭論過幾百次，誰也沒說服誰。
    - es: El año pasado, después de dos meses de ensayos, empezó a llover media hora antes de la salida y la procesión se suspendió, porque el agua estropea las imágenes antiguas.
      zh: 去年，練習了兩個月之後，出發前半小時卻下起雨來，遊行因此取消，因為雨水會損壞古老的聖像。
    - es: Sergio aceptó la noticia con tranquilidad.
      zh: 塞爾希奧平靜地接受了這個消息。
    - es: Luego tuvo que consolar a Daniel, que lloraba en un banco de la iglesia.
      zh: 接著，他還得去安慰坐在教堂長椅上哭的丹尼爾。
  - - es: Este año, Sergio ha encendido una vela para pedir que haga buen tiempo.
      zh: 今年，塞爾希奧點了一根蠟燭，祈求好天氣。
    - es: Su amigo opina que eso no sirve para nada, pero le ha dado un euro para que encienda otra.
      zh: 他的朋友認為那一點用也沒有，卻還是給了他一歐元，要他再點一根。
explanation: 這篇報導透過兩位抬轎人，呈現西班牙聖週的不同面貌：有人為信仰參加，也有人是為了家人和同伴。抬轎人藏身在聖轎底下，用頸背扛起重量，通常在聖週前幾個月就開始利用夜間練習。文章以對比寫成，閱讀時可以分別整理兩人的動機和反應。
learningPoints:
  - "**Semana Santa** 是復活節前的「聖週」；**procesión** 是宗教遊行，**costalero** 是在聖轎底下扛轎的人。"
  - "**imagen** 在宗教的語境裡指「聖像」，不是圖片。"
  - 信仰用語：**ir a misa**（望彌撒）、**rezar**（祈禱）、**ser creyente**（有信仰）、**encender una vela**（點蠟燭）。
  - "**suspenderse** 用在活動上是「取消、停辦」；**tener en común** 是「有共同點」。"
grammarNotes:
  - grammarId: connectors-contrast
    note: 「Daniel, **en cambio**, no es creyente」：en cambio 用來對照兩個人或兩件事，可以插在主詞後面，前後加逗號。
  - grammarId: pluperfect
    note: 「su padre, que **se había hecho** daño en una rodilla」：父親受傷早於 Daniel 加入，所以用過去完成式。
  - grammarId: purpose-para-que
    note: 「Entró **para sustituir** a su padre」前後主詞相同，用原形動詞；「le ha dado un euro **para que encienda** otra」主詞不同，用虛擬式。
questions:
  - id: b1-text-40-q1
    prompt: ¿Por qué van juntos Sergio y Daniel en la procesión?
    answer: Porque son igual de altos.
    distractors:
      - Porque lo pidieron ellos.
      - Porque son de la misma familia.
    evidence: los puestos dependen de la altura
    explanation: 位置依身高安排，而他們一樣高；文中明說沒有人能自己挑夥伴，也沒說兩人是親戚。
  - id: b1-text-40-q2
    prompt: ¿Qué valora Daniel de ser costalero?
    answer: El apoyo entre los compañeros.
    distractors:
      - La ocasión de acercarse a Dios.
      - El tiempo que pasa con su padre.
    evidence: si tú te cansas, tus kilos pasan al de al lado, y él los lleva sin protestar
    explanation: 他相信的是同伴之間默默分擔重量；他沒有宗教信仰，而且他是代替父親上場，不是和父親一起抬。
  - id: b1-text-40-q3
    prompt: ¿Qué ocurrió el año pasado?
    answer: No pudieron salir por el mal tiempo.
    distractors:
      - La lluvia dañó la imagen de la Virgen.
      - Empezaron con media hora de retraso.
    evidence: empezó a llover media hora antes de la salida y la procesión se suspendió
    explanation: 遊行因雨取消，正是為了不讓聖像受損，所以聖像沒有淋到雨；「半小時」是下雨的時間點，不是延後出發。
