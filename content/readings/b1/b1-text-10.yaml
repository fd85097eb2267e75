id: b1-text-10
level: B1
type: other
topic: shopping
titleEs: Lola Arjona, la mujer que vendía los zapatos de uno en uno
titleZh: 蘿拉．阿爾霍納：把鞋子一隻一隻賣的女人
paragraphs:
  - - es: Dolores Arjona, Lola para todo el mundo, nació en Córdoba en 1948, en el piso de encima de la zapatería de sus padres.
      spoken: Dolores Arjona, Lola para todo el mundo, nació en Córdoba en mil novecientos cuarenta y ocho, en el piso de encima de la zapatería de sus padres.
      zh: 朵洛蕾絲．阿爾霍納，大家都叫她蘿拉，1948 年出生於哥多華，就在父母鞋店的樓上。
    - es: A los catorce años ya atendía a los clientes y adivinaba qué número calzaban al verlos entrar por la puerta.
      zh: 她十四歲就在店裡招呼客人，一看到客人進門，就猜得出對方穿幾號鞋。
    - es: A los treinta heredó el negocio, que iba bastante mal porque acababan de abrir unos grandes almacenes muy cerca.
      zh: 三十歲時她繼承了這家店，當時生意相當差，因為附近剛開了一家百貨公司。
  - - es: Estaba pensando en cerrar cuando, una tarde de rebajas, entró Jaime, un joven que había perdido una pierna en un accidente de moto.
      zh: 就在她考慮把店收掉時，折扣季的某天下午，海梅走了進來；這個年輕人在機車事故中失去了一條腿。
    - es: El chico pagó un par de botas, se puso la derecha y le pidió permiso para dejar allí la otra.
      zh: 他付了一雙靴子的錢，穿上右腳那隻，然後問她能不能把另一隻留在店裡。
    - es: A Lola le pareció injusto y le devolvió la mitad del dinero.
      zh: 蘿拉覺得這樣不公平，就退了一半的錢給他。
    - es: "Al día siguiente colocó la bota en el escaparate con un cartel: «Se venden zapatos sueltos»."
      zh: 第二天，她把那隻靴子擺進櫥窗，旁邊放了一張告示：「鞋子可單隻購買」。
  - - es: Los demás comerciantes le dijeron que estaba loca.
      zh: 其他店家都說她瘋了。
    - es: Sin embargo, pronto empezaron a llegar personas de toda Andalucía.
      zh: 沒想到不久之後，安達魯西亞各地都有人找上門來。
    - es: La mayoría tenía un pie más grande que el otro y llevaba años comprando dos pares para usar solo uno.
      zh: 他們大多是兩腳一大一小，多年來都得買兩雙才能湊成一雙穿。
    - es: Lola apuntaba sus números y sus gustos en fichas y, cuando le sobraba un zapato, llamaba al cliente que podía necesitarlo.
      zh: 蘿拉把他們的鞋號和喜好記在卡片上，只要多出一隻鞋，就打電話給可能用得上的客人。
    - es: Llegó a tener más de tres mil fichas.
      zh: 這些卡片後來累積到三千多張。
  - - es: Un cura de Lucena compró aquella primera bota.
      zh: 最初的那隻靴子，被盧塞納的一位神父買走了。
    - es: Él y Jaime compartieron todos sus pares durante veinticinco años, aunque nunca se pusieron de acuerdo en el color y tenían que elegir por turnos.
      zh: 此後二十五年，他和海梅每一雙鞋都合買，只是兩人對顏色從來沒有共識，只好輪流挑。
  - - es: Lola se jubiló a los setenta y hoy su sobrina sigue vendiendo del mismo modo por internet.
      zh: 蘿拉七十歲退休，如今她的姪女在網路上繼續用同樣的方式賣鞋。
    - es: "Cuando le preguntan por el secreto de su éxito, la vieja zapatera responde: «Cobrar solo lo que el cliente se lleva»."
      zh: 每當有人問起成功的祕訣，這位賣了一輩子鞋的老太太總是回答：「客人帶走多少，就只收多少錢。」
explanation: 這篇小傳敘述一家快倒閉的鞋店，如何因為一個體貼的舉動找到新客群。傳記常用「a los 加年齡」標示人生階段，順著這些時間標記就能整理出主角的經歷；第二段是整個故事的轉折點。
learningPoints:
  - "鞋子的尺寸叫 **número**，動詞用 **calzar**：¿Qué número calzas? 衣服的尺寸則是 talla。"
  - "**grandes almacenes**（百貨公司）和 **rebajas**（折扣季）習慣用複數；**escaparate** 是「櫥窗」。"
  - "**suelto** 指「不成套的、零賣的」；dinero suelto 則是「零錢」。"
  - "**cobrar** 是店家「收錢」，**devolver el dinero** 是「退錢」。"
grammarNotes:
  - grammarId: se-passive
    note: 「**Se venden** zapatos sueltos」：告示常用的句型，動詞配合複數的 zapatos。
  - grammarId: duration-llevar
    note: 「**llevaba** años **comprando** dos pares」：llevar 用未完成過去式，表示到過去那個時候已經持續了多久。
  - grammarId: periphrases-seguir-dejar
    note: 「su sobrina **sigue vendiendo** del mismo modo」：seguir 加現在分詞，表示「繼續、仍然」在做。
questions:
  - id: b1-text-10-q1
    prompt: Cuando Lola se quedó con la tienda, las ventas eran bajas por…
    answer: la competencia de otro comercio.
    distractors:
      - su poca experiencia con los clientes.
      - la mala calidad de los productos.
    evidence: iba bastante mal porque acababan de abrir unos grandes almacenes muy cerca
    explanation: 生意差是因為附近新開了百貨公司。她十四歲就在店裡幫忙，並不缺經驗；文中也沒說鞋子品質不好。
  - id: b1-text-10-q2
    prompt: ¿Qué hizo Lola el día que conoció a Jaime?
    answer: Decidió cobrarle una sola bota.
    distractors:
      - Le regaló un segundo par de botas.
      - Le cambió las botas por unos zapatos.
    evidence: A Lola le pareció injusto y le devolvió la mitad del dinero.
    explanation: 她退還一半的錢，等於只收一隻靴子的價錢。她沒有多送一雙，也沒有幫他換成別的鞋。
  - id: b1-text-10-q3
    prompt: ¿Qué les pasaba a la mayor parte de los nuevos clientes?
    answer: Necesitaban dos números distintos.
    distractors:
      - Habían sufrido algún accidente.
      - Tenían los pies demasiado grandes.
    evidence: La mayoría tenía un pie más grande que el otro
    explanation: 大多數客人兩腳一大一小，所以需要兩種鞋號，並不是兩隻腳都太大。文中提到出過意外的只有 Jaime。
