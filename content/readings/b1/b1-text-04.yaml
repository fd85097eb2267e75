id: b1-text-04
level: B1
type: notice
topic: character
titleEs: Se buscan romanos con defectos
titleZh: 徵求有缺點的羅馬人
paragraphs:
  - - es: El grupo de teatro La Sandalia, de Cartagena, busca actores aficionados
      zh: 卡塔赫納「涼鞋」劇團徵求業餘演員
  - - es: ¿Te dicen en casa que tienes un carácter difícil?
      zh: 家人常說你很難相處嗎？
    - es: ¡Enhorabuena!
      zh: 恭喜你！
    - es: Estamos preparando una comedia para las fiestas de septiembre, cuando la ciudad se llena de cartagineses y romanos, y tenemos un problema.
      zh: 我們正在為九月的節慶排一齣喜劇，到時候滿城都是迦太基人和羅馬人，可是我們遇到了一個問題。
    - es: En el grupo todos somos demasiado amables, y el año pasado nuestro general pedía perdón a los enemigos en mitad de la batalla.
      zh: 團裡的人都太客氣了，去年我們的將軍仗打到一半，還頻頻向敵人道歉。
  - - es: En primer lugar, necesitamos un nuevo general que sea orgulloso, impaciente y muy cabezota.
      zh: 首先，我們需要一位高傲、沒耐性又非常頑固的新將軍。
    - es: Si nunca has reconocido un error, este papel es para ti.
      zh: 如果你從來沒認過錯，這個角色非你莫屬。
    - es: En segundo lugar, buscamos dos vecinos cotillas que no sepan guardar un secreto.
      zh: 其次，我們要找兩位守不住祕密的八卦鄰居。
    - es: Son los personajes que más hablan, así que hace falta buena memoria.
      zh: 這兩個角色的話最多，所以記性要好。
    - es: Por último, nos falta un soldado perezoso, que pasa toda la obra dormido junto a la muralla.
      zh: 最後，我們還缺一名懶惰的士兵，他整齣戲都在城牆邊睡覺。
    - es: Como no dice ni una palabra, es ideal para personas tímidas.
      zh: 因為一句台詞也沒有，很適合害羞的人。
  - - es: Las pruebas serán el sábado seis de junio, a las once, en nuestro local del puerto.
      zh: 甄選訂於六月六日星期六十一點，在本團位於港口的排練場舉行。
    - es: No es necesario que tengas experiencia ni que prepares ningún texto.
      zh: 不需要有經驗，也不必準備任何台詞。
    - es: Solo te pedimos que vengas con alguien que te conozca bien, porque sabemos que nadie es sincero cuando habla de sus propios defectos.
      zh: 我們只要求你帶一位很了解你的人來，因為我們知道，談到自己的缺點時沒有人會說實話。
    - es: Mientras Clara, la directora, charla contigo, Susana entrevistará a tu acompañante en otra sala.
      zh: 導演克拉拉和你聊的時候，蘇珊娜會在另一個房間訪問陪你來的人。
  - - es: "Importante: los defectos son solo para el escenario."
      zh: 重要提醒：缺點僅限在舞台上使用。
    - es: En los ensayos, los martes y los jueves por la tarde, esperamos puntualidad y buen humor.
      zh: 每週二、四下午排練時，請準時並帶著好心情出席。
    - es: También del general.
      zh: 將軍也不例外。
explanation: 這是業餘劇團的徵人啟事，故意把缺點寫成應徵條件。卡塔赫納每年九月舉辦紀念迦太基人與羅馬人的節慶，居民會穿上古裝重演歷史。讀啟事時，先找出「徵什麼人、何時何地、要準備什麼」這三項資訊。
learningPoints:
  - "**cabezota**（頑固）和 **cotilla**（愛八卦）是西班牙常用的口語，陰陽性同形。"
  - "**el papel** 在戲劇裡指「角色」；**la obra** 是「一齣戲」，**el ensayo** 是「排練」。"
  - "**defecto** 是「缺點」，優點則是 virtud 或 cualidad。"
  - "**hace falta** 表示「需要」；**nos falta** 表示「我們還缺」。"
grammarNotes:
  - grammarId: relative-mood
    note: 「necesitamos un nuevo general que **sea** orgulloso」：人選還沒找到，子句說的是條件，所以用虛擬式。
  - grammarId: connectors-text-structure
    note: 「**En primer lugar**」、「**En segundo lugar**」、「**Por último**」依序帶出三種角色，方便讀者找資訊。
  - grammarId: subjunctive-influence
    note: 「Solo te pedimos que **vengas** con alguien」：pedir que 後面接虛擬式，表示請對方做某事。
questions:
  - id: b1-text-04-q1
    prompt: ¿Qué problema tiene el grupo de teatro?
    answer: Sus actores no saben ser antipáticos.
    distractors:
      - Sus actores discuten continuamente.
      - Sus actores no están libres en septiembre.
    evidence: En el grupo todos somos demasiado amables
    explanation: 團員都太客氣，連將軍都向敵人道歉，演不來難相處的角色。這和「常吵架」正好相反；啟事也沒說團員九月沒空。
  - id: b1-text-04-q2
    prompt: ¿Para qué papel hay que aprender más texto?
    answer: Para el de vecino.
    distractors:
      - Para el de general.
      - Para el de soldado.
    evidence: Son los personajes que más hablan, así que hace falta buena memoria.
    explanation: 兩位八卦鄰居的話最多，所以要背的台詞最多。將軍的條件只提到個性；士兵則一句台詞也沒有。
  - id: b1-text-04-q3
    prompt: Para presentarse a las pruebas es necesario…
    answer: ir con una persona de confianza.
    distractors:
      - llevar una escena ya preparada.
      - escribir una lista de defectos propios.
    evidence: Solo te pedimos que vengas con alguien que te conozca bien
    explanation: 唯一的要求是帶一位很了解自己的人。啟事明說不必準備台詞；缺點是由陪同的人來說，不用自己列清單。
