id: b2-text-50
level: B2
type: article
topic: shopping
titleEs: La trastienda de las compras que nadie recogió
titleZh: 店後那些沒有人來領的包裹
paragraphs:
  - - es: En la trastienda de Leonor, que vende cerámica a dos pasos del Puente Nuevo de Ronda, hay doscientos doce paquetes que no son suyos.
      zh: 蕾歐諾在隆達新橋附近賣陶器，她店後的小房間裡，放著兩百一十二個不屬於她的包裹。
    - es: Todos fueron elegidos con entusiasmo, pagados en el acto y dejados allí con la misma frase, «luego paso a recogerlo», por turistas que no querían cargar con una sopera durante la visita.
      zh: 每一件都是觀光客興高采烈地挑好、當場付清的；他們不想抱著一個大湯盅逛景點，於是都留下同一句話：「我等一下再來拿。」
  - - es: Al principio, la comerciante suponía que se les habría echado encima la hora del autobús, y se imaginaba su disgusto al llegar al hotel.
      zh: 起初，老闆娘猜想他們大概是趕著上遊覽車，還想像他們回到飯店會有多懊惱。
    - es: Por eso empezó a pedirles un teléfono y a ofrecerles el envío gratuito, con tal de que le mandaran su dirección.
      zh: 因此她開始請客人留下電話，並表示只要把地址傳來，就免費幫他們寄送。
    - es: Para su asombro, dos de cada tres le daban las gracias, prometían escribirle y no volvían a dar señales de vida.
      zh: 沒想到，每三個人裡就有兩個向她道謝、答應會再聯絡，然後從此音訊全無。
    - es: Una señora que había dudado cuarenta minutos entre dos jarras ni siquiera recordaba, una semana después, con cuál se había quedado.
      zh: 有位太太在兩個水壺之間猶豫了四十分鐘，一個星期後，卻連自己買的是哪一個都不記得了。
  - - es: A Manuel Orozco, profesor de Comportamiento del Consumidor, el caso no le extraña en absoluto.
      zh: 教消費者行為的馬努埃爾．歐羅斯科教授對此一點也不意外。
    - es: «No es que esos clientes hayan renunciado a su compra, sino que ya la han consumido», sostiene.
      zh: 他認為：「這些客人並不是放棄了買到的東西，而是已經把它享用完了。」
    - es: Según él, de vacaciones no pagamos tanto por el objeto como por el rato en que nos imaginamos siendo otros, gente sin prisa que sirve el gazpacho en cuencos pintados a mano.
      zh: 照他的說法，度假時我們花錢買的與其說是物品，不如說是想像自己變成另一種人的那段時光：不慌不忙，用手繪的陶碗盛番茄冷湯。
    - es: De vuelta en casa, esa persona desaparece, y los cuencos se convierten en algo que no cabe en el armario.
      zh: 一回到家，那個人就消失了，陶碗也成了櫥櫃裡塞不下的東西。
    - es: Su consejo es hacerlo al revés, es decir, dar primero el paseo y pagar solo aquello por lo que estemos dispuestos a subir otra vez la cuesta.
      zh: 他建議把順序倒過來，也就是先去逛，只有讓我們甘願再爬一次坡的東西，才掏錢去買。
  - - es: Por mucho que sus hijos insistan en que vuelva a ponerlo todo a la venta, Leonor se niega a cobrar dos veces lo mismo, y cada enero les quita el polvo a los paquetes.
      zh: 不管孩子們怎麼勸她把那些東西重新上架，蕾歐諾就是不肯同一樣東西收兩次錢，每年一月還會替包裹撢去灰塵。
    - es: El verano pasado, el tiempo le dio la razón.
      zh: 去年夏天，時間證明她是對的。
    - es: Entró un joven belga con un resguardo amarillento que había encontrado dentro de una guía de viajes, al vaciar la casa de sus padres, ya fallecidos.
      zh: 一位比利時年輕人拿著一張泛黃的取貨單走進店裡，那是他清理已故父母的房子時，在一本旅遊指南裡找到的。
    - es: La fecha era la de su luna de miel, y él solo pretendía averiguar qué habían comprado.
      zh: 上面的日期正是他們度蜜月的時候，而他只是想問問當年他們買了什麼。
    - es: Leonor tardó menos de un minuto en ponerle delante dos tazas envueltas en un periódico de hacía treinta años.
      zh: 不到一分鐘，蕾歐諾就把兩個用三十年前的報紙包著的杯子放到了他面前。
    - es: «Dijeron que luego pasaban», comenta, encogiéndose de hombros, «y yo nunca pregunto cuándo es luego».
      zh: 她聳聳肩說：「他們說等一下會來拿，而我從來不問『等一下』是什麼時候。」
explanation: 這篇報導從陶器店裡一堆付了錢卻沒人領的包裹，談人們旅行時為什麼購物。隆達是安達魯西亞的山城，許多遊客當天來回，只停留幾個小時。文章對同一個現象先後提出兩種解釋：al principio 引出的是後來被推翻的猜測，專家的分析才是重點；最後一段則用一個例外收尾。
learningPoints:
  - "商店用語：**trastienda**（店面後方的房間）、**resguardo**（取貨或付款的憑單）、**envío gratuito**（免費寄送）、**poner a la venta**（上架販售）。"
  - "**en el acto** 是「當場、立刻」；**a dos pasos de** 是「離……很近」。"
  - "**echársele a alguien la hora encima** 是「不知不覺時間就快來不及了」。"
  - "**no dar señales de vida** 是「毫無音訊」。"
  - "**no tanto… como…** 是「與其說……，不如說……」，重點在 como 後面。"
grammarNotes:
  - grammarId: conditional-perfect
    note: 「suponía que se les **habría echado** encima la hora del autobús」：條件完成式在這裡表示從過去的角度，推測更早可能發生的事。
  - grammarId: conditional-requirement
    note: 「**con tal de que** le **mandaran** su dirección」：con tal de que 加虛擬式，表示只要滿足這一個條件就行。
  - grammarId: concession-intensive
    note: 「**Por mucho que** sus hijos **insistan**」：表示不管別人怎麼堅持，結果都不會改變。
questions:
  - id: b2-text-50-q1
    prompt: ¿Qué comprobó Leonor al ponerse en contacto con los compradores?
    answer: Que la mayoría había perdido el interés.
    distractors:
      - Que el transporte les parecía demasiado caro.
      - Que muchos le habían dado un número falso.
    evidence: dos de cada tres le daban las gracias, prometían escribirle y no volvían a dar señales de vida
    explanation: 三分之二的人連地址都懶得傳，可見已經不在乎那些東西。寄送是免費的，沒有運費太貴的問題；她也確實聯絡上了他們，所以電話不是假的。
  - id: b2-text-50-q2
    prompt: Según Manuel Orozco, ¿qué buscamos sobre todo al comprar durante un viaje?
    answer: Disfrutar de la fantasía de una vida distinta.
    distractors:
      - Demostrar a los demás dónde hemos estado.
      - Conseguir objetos que no hay en nuestra ciudad.
    evidence: no pagamos tanto por el objeto como por el rato en que nos imaginamos siendo otros
    explanation: 他認為我們買的是「想像自己成為另一種人」的片刻。他沒有提到向別人炫耀；在他看來，物品本身反而是次要的。
  - id: b2-text-50-q3
    prompt: ¿Con qué intención entró el joven belga en la tienda?
    answer: Con la de conocer un detalle del pasado de su familia.
    distractors:
      - Con la de reclamar un paquete que ya estaba pagado.
      - Con la de cumplir un encargo que le hicieron sus padres.
    evidence: él solo pretendía averiguar qué habían comprado
    explanation: 他只是想知道父母度蜜月時買了什麼，並不是來領東西的，拿到杯子是意外的收穫。取貨單是他偶然發現的，父母並沒有交代他來。
