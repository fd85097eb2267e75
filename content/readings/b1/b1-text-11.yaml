id: b1-text-11
level: B1
type: email
topic: travel
titleEs: He perdido el tren por desayunar en Portugal
titleZh: 在葡萄牙吃頓早餐，害我錯過了火車
paragraphs:
  - - es: "Hola, Marta:"
      zh: 嗨，瑪塔：
  - - es: No vayas esta tarde a buscarme a la estación, porque sigo en la provincia de Zamora.
      zh: 今天下午別去車站接我了，因為我人還在薩莫拉省。
    - es: Estoy bien, pero me ha pasado algo tan tonto que prefiero contártelo por escrito para no oír cómo te ríes.
      zh: 我沒事，只是發生了一件蠢事，蠢到我寧可用寫的，免得聽見妳笑我。
  - - es: Ayer terminé mi ruta a pie en Rihonor de Castilla, un pueblo precioso de casas de piedra.
      zh: 昨天我走完了健行路線，終點是里奧諾爾德卡斯提亞，一個到處是石頭屋的漂亮村子。
    - es: La frontera lo divide en dos, o sea que bajas por una calle y, sin darte cuenta, ya estás en Portugal.
      zh: 國界把村子一分為二，也就是說，沿著一條街往下走，不知不覺就到了葡萄牙。
    - es: Antes de acostarme, reservé un taxi para hoy a las diez, con tiempo de sobra para coger el tren.
      zh: 睡前我訂好了今天十點的計程車，去搭火車時間綽綽有餘。
  - - es: Esta mañana he dejado el móvil cargando en la casa rural y he ido a desayunar a la parte portuguesa.
      zh: 今天早上，我把手機留在民宿充電，走到葡萄牙那一邊吃早餐。
    - es: Como el reloj del bar marcaba las nueve menos cuarto, he pedido otro café y me he puesto a charlar con la dueña.
      zh: 看到小餐館的時鐘才八點四十五分，我就又點了一杯咖啡，和老闆娘聊了起來。
    - es: A las diez menos cinco he vuelto tranquilamente a España, donde eran las once menos cinco.
      zh: 九點五十五分，我悠哉地走回西班牙，而那裡已經是十點五十五分了。
    - es: ¡Había olvidado que en Portugal es una hora menos!
      zh: 我忘了葡萄牙的時間慢一個小時！
    - es: El taxista me había llamado seis veces y, lógicamente, se había marchado.
      zh: 司機打了六通電話給我，當然早就走了。
  - - es: He conseguido cambiar el billete, aunque no quedaban plazas hasta el jueves.
      zh: 我總算把車票改好了，不過要到星期四才有位子。
    - es: La verdad es que no me importa mucho, porque la dueña del bar se siente culpable y mañana me va a llevar al monte a ver ciervos.
      zh: 老實說我不太在意，因為老闆娘覺得過意不去，明天要帶我上山看鹿。
    - es: Hemos quedado a las siete, y esta vez le he preguntado de qué país.
      zh: 我們約了七點，這回我可問清楚是哪一國的七點了。
  - - es: Llegaré a Madrid el jueves sobre las tres.
      zh: 我星期四三點左右到馬德里。
    - es: No hace falta que vengas, que sé que trabajas, pero ¿te importaría seguir dando de comer a mi gato hasta entonces?
      zh: 我知道妳要上班，不用來接我，不過可以麻煩妳繼續幫我餵貓到那天嗎？
    - es: Te llevo un tarro de miel de cada lado de la frontera.
      zh: 國界兩邊的蜂蜜，我會各帶一罐給妳。
  - - es: Un abrazo,
      zh: 祝好
    - es: Teresa
      zh: 泰瑞莎
explanation: Teresa 寫信告訴朋友行程有變，解釋原因，並請她幫忙。Rihonor de Castilla 和葡萄牙的 Rio de Onor 緊緊相連，實際上是同一個聚落，但葡萄牙比西班牙本土慢一小時。注意她講昨天的事用簡單過去式，講今天的事用現在完成式，這是西班牙的典型用法。
learningPoints:
  - "**ir a buscar a** alguien 是「去接某人」，不是去「尋找」。"
  - "**de sobra** 表示「綽綽有餘」：tiempo de sobra、sitio de sobra。"
  - "**quedar** 在信中有兩個意思：no quedaban plazas 是「沒有剩下的位子」，hemos quedado a las siete 是「約好七點見」。"
  - "**casa rural** 是鄉間民宿；**sobre las tres** 的 sobre 表示「大約」。"
grammarNotes:
  - grammarId: pluperfect
    note: 「El taxista me **había llamado** seis veces y, lógicamente, **se había marchado**」：這兩件事都發生在她回到西班牙之前。
  - grammarId: imperative-negative
    note: 「**No vayas** esta tarde a buscarme」：否定命令用 no 加虛擬式現在式。
  - grammarId: conditional-simple
    note: 「¿te **importaría** seguir dando de comer a mi gato…?」：用簡單條件式請人幫忙，語氣比較客氣。
questions:
  - id: b1-text-11-q1
    prompt: ¿Qué tiene de especial el lugar donde está Teresa?
    answer: Está repartido entre dos países.
    distractors:
      - Solo se puede llegar a él andando.
      - Tiene dos estaciones de tren.
    evidence: La frontera lo divide en dos
    explanation: 國界把村子分成兩半，分屬西班牙和葡萄牙。她雖然是走路抵達的，但計程車也開得到；信中沒說村裡有車站，她還得搭車才能去坐火車。
  - id: b1-text-11-q2
    prompt: ¿Por qué ha perdido Teresa el taxi?
    answer: Creía que era más temprano.
    distractors:
      - El reloj del bar estaba parado.
      - No encontraba el camino de vuelta.
    evidence: ¡Había olvidado que en Portugal es una hora menos!
    explanation: 她看的是葡萄牙時間，所以以為還早。時鐘並沒有停，只是時區不同；她也沒有迷路，而是悠哉地走回去的。
  - id: b1-text-11-q3
    prompt: Teresa le pide a Marta que…
    answer: cuide de su mascota unos días más.
    distractors:
      - la recoja el jueves en la estación.
      - le cambie la fecha de su billete.
    evidence: ¿te importaría seguir dando de comer a mi gato hasta entonces?
    explanation: 她請 Marta 繼續幫忙餵貓。她說星期四不用來接；車票則是她自己改好的。
