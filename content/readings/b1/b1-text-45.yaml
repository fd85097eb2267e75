id: b1-text-45
level: B1
type: email
topic: food
titleEs: Te he dejado a Carmiña en la nevera
titleZh: 我把卡蜜妮亞放在你的冰箱裡了
paragraphs:
  - - es: "Hola, Alberto:"
      zh: 阿爾貝托，你好：
  - - es: Gracias por ofrecerte a cuidar de Carmiña durante las tres semanas que estaré fuera de Lugo.
      zh: 謝謝你願意在我離開盧戈的這三個星期照顧卡蜜妮亞。
    - es: Como aceptaste sin preguntar nada, me temo que esperas una gata.
      zh: 你什麼都沒問就答應了，恐怕以為她是一隻貓吧。
    - es: Abre tu nevera y verás un bote con una pasta gris; esa es Carmiña, mi masa madre.
      zh: 打開你的冰箱，會看到一罐灰色的麵糊，那就是卡蜜妮亞，我的酸種。
  - - es: Solo es harina con agua, pero está viva y es lo que hace crecer el pan.
      zh: 她只是麵粉加水，卻是活的，麵包就是靠她發起來的。
    - es: Mi abuela la empezó en su aldea hace más de cincuenta años, cuando se encendía el horno cada quince días y las vecinas se pasaban la masa de una casa a otra.
      zh: 她是我外婆五十多年前在村子裡養起來的，那時候每兩個星期才生一次爐火，左鄰右舍會把麵種一家傳過一家。
    - es: O sea, que es mayor que tú y merece un respeto.
      zh: 也就是說，她年紀比你大，請放尊重一點。
  - - es: Come solo los domingos.
      zh: 她只有星期日才吃東西。
    - es: Sácala de la nevera, retira la mitad y añade al resto cuatro cucharadas de harina de centeno y otras cuatro de agua.
      zh: 把她從冰箱拿出來，舀掉一半，在剩下的部分加入四湯匙裸麥麵粉和四湯匙水。
    - es: El agua tiene que estar templada; no se la eches nunca muy caliente, porque la matarías.
      zh: 水要溫的；千萬別加太燙的水，不然會把她燙死。
    - es: Remueve bien y déjala en la cocina hasta que se llene de burbujas.
      zh: 攪拌均勻後放在廚房，等她冒滿氣泡。
    - es: Después guárdala otra vez, sin cerrar el bote del todo.
      zh: 然後再收回冰箱，罐子不要完全蓋緊。
    - es: Mi hermano lo cerró el verano pasado y tuvo que pintar el techo.
      zh: 我弟去年夏天把它蓋緊了，結果只好重新油漆天花板。
  - - es: Si huele a vinagre o aparece un líquido oscuro por encima, no te asustes, que no está mala; es su manera de decir que tiene hambre.
      zh: 如果聞起來有醋味，或是表面出現深色的液體，別緊張，她沒有壞掉，那只是她在喊餓。
    - es: En cambio, si le salen manchas verdes o rosas, llámame a cualquier hora.
      zh: 不過，要是長出綠色或粉紅色的斑點，不管幾點都要打給我。
  - - es: No tires la mitad que sobra cada semana.
      zh: 每個星期多出來的那一半別丟掉。
    - es: Mézclala con un huevo, un poco de leche y una pizca de sal, y en la sartén te saldrán unas tortitas buenísimas.
      zh: 加一顆蛋、一點牛奶和一小撮鹽拌勻，用平底鍋就能煎出超好吃的煎餅。
    - es: Ya sé que dices que cocinar es perder el tiempo y que compras el pan en la gasolinera.
      zh: 我知道你總說下廚是浪費時間，連麵包都在加油站買。
    - es: Mi hermano decía lo mismo, y ahora se levanta a las seis para amasar y me manda fotos de sus panes.
      zh: 我弟以前也這麼說，現在卻六點就起床揉麵，還一直傳他的麵包照片給我。
    - es: Por si acaso, te he dejado la receta de la abuela y un bote vacío.
      zh: 以防萬一，我把外婆的食譜和一個空罐子也留給你了。
    - es: Ve pensando un nombre.
      zh: 你可以開始想名字了。
  - - es: Un beso,
      zh: 祝好
    - es: Lucía
      zh: 露西亞
explanation: Lucía 出遠門前，寫信教朋友照顧家傳的酸種（做麵包用的天然酵母麵種），還把它當成有名字的寵物來寫。盧戈位於加利西亞，當地以傳統的鄉村麵包聞名。信中有很多 la 和 lo，要靠陰陽性判斷指的是 masa、agua 還是 bote。
learningPoints:
  - "**masa** 是「麵團、麵糊」，**masa madre** 是「酸種」，**amasar** 是「揉麵」。"
  - 食譜常用動詞：**añadir**（加入）、**echar**（倒入）、**remover**（攪拌）、**mezclar**（混合）。
  - 份量的說法：**una cucharada de**（一湯匙）、**una pizca de**（一小撮）；**templado** 是「微溫的」。
  - "**oler a** 是「聞起來有……的味道」，第三人稱是 **huele**；**por si acaso** 是「以防萬一」。"
grammarNotes:
  - grammarId: imperative-combined-pronouns
    note: 「no **se la** eches nunca muy caliente」：否定命令的兩個代名詞都放在動詞前面；se 指酸種，la 指 el agua（陰性名詞）。
  - grammarId: temporal-antes-despues-hasta-que
    note: 「hasta que se **llene** de burbujas」：hasta que 後面是還沒發生的事，用虛擬式。
  - grammarId: ser-vs-estar-meaning-change
    note: 「no **está mala**」：食物 estar malo 是「壞掉了、難吃」，ser malo 則是「品質差、有害」。
questions:
  - id: b1-text-45-q1
    prompt: ¿Qué cuenta Lucía sobre el origen de Carmiña?
    answer: Que lleva décadas en su familia.
    distractors:
      - Que se la dio hace poco una vecina.
      - Que la compró en un horno de pueblo.
    evidence: Mi abuela la empezó en su aldea hace más de cincuenta años
    explanation: 這份酸種是外婆五十多年前養起來的；鄰居互傳麵種和生爐火都是在描述當年的生活，它既不是鄰居最近送的，也不是買來的。
  - id: b1-text-45-q2
    prompt: ¿Qué debe hacer Alberto si nota un olor ácido?
    answer: Alimentar la masa con harina y agua.
    distractors:
      - Telefonear enseguida a su amiga.
      - Cerrar el bote con mucha más fuerza.
    evidence: es su manera de decir que tiene hambre
    explanation: 有醋味表示酸種「餓了」，餵它就好；出現綠色或粉紅色斑點才需要打電話，罐子則不可以蓋緊。
  - id: b1-text-45-q3
    prompt: ¿Por qué le ha dejado Lucía un bote vacío?
    answer: Porque cree que él querrá su propia masa.
    distractors:
      - Porque él lo necesita para medir la harina.
      - Porque quiere que le guarde unas tortitas.
    evidence: Por si acaso, te he dejado la receta de la abuela y un bote vacío.
    explanation: 她料想 Alberto 會像她弟弟一樣迷上做麵包，所以連名字都要他先想好；麵粉是用湯匙量的，用不到空罐，煎餅則是給他自己吃的。
