id: a2-text-49
level: A2
type: other
topic: leisure
titleEs: No puedo deciros dónde estuve el sábado
titleZh: 我不能告訴你們星期六去了哪裡
paragraphs:
  - - es: "El blog de Óscar: una afición nueva cada mes"
      zh: 奧斯卡的部落格：每月一種新嗜好
  - - es: Después del ajedrez y del baile, en octubre he probado el pasatiempo favorito de mucha gente de Teruel, que es ir a buscar setas.
      zh: 繼西洋棋和跳舞之後，十月我嘗試了許多特魯埃爾人最愛的消遣：上山採菇。
    - es: Lo más difícil fue encontrar profesor.
      zh: 最困難的是找到老師。
    - es: Aquí un amigo te presta dinero o te deja el coche, pero nunca te dice dónde coge las setas.
      zh: 在這裡，朋友肯借你錢、借你車，卻絕不會告訴你他的菇是在哪裡採的。
    - es: Al final, mi vecina Amparo aceptó llevarme, pero tuve que dejar el móvil en casa para no guardar el camino en el mapa.
      zh: 最後，鄰居安帕蘿答應帶我去，但我得把手機留在家裡，免得我把路線存進地圖。
  - - es: Salimos el sábado a las siete, con dos cestas y dos navajas.
      zh: 星期六七點，我們帶著兩個籃子和兩把小刀出發。
    - es: Ella caminaba despacio entre los pinos y yo corría de un lado a otro.
      zh: 她在松樹之間慢慢走，我則是東奔西跑。
    - es: En una hora encontré más de treinta setas y la llamé, muy orgulloso, para enseñárselas.
      zh: 一個小時內我就找到三十多朵，得意洋洋地叫她過來看。
    - es: Solo me dejó cortar dos.
      zh: 她只准我採兩朵。
    - es: «Las otras también se pueden comer, pero solo una vez», me dijo muy seria.
      zh: 「其他的也可以吃，只不過一輩子只能吃一次。」她一臉正經地對我說。
    - es: "Así aprendí la primera regla: si no conoces bien una seta, déjala donde está."
      zh: 我就這樣學到第一條規則：不熟悉的菇，就讓它留在原地。
  - - es: A mediodía, su cesta estaba llena.
      zh: 到了中午，她的籃子已經滿了。
    - es: Entonces vimos venir a su hermano, y ella la tapó rápidamente con la chaqueta.
      zh: 這時我們看見她哥哥走過來，她立刻用外套把籃子蓋住。
    - es: «Nada, este año no hay nada», le dijo.
      zh: 「沒有，今年什麼都沒有。」她對哥哥說。
    - es: «Nada de nada», contestó él, que también iba sin chaqueta, con el frío que hacía.
      zh: 「真的一朵也沒有。」哥哥回答。天氣那麼冷，他身上竟然也沒穿外套。
  - - es: Por la noche hicimos las setas con ajo y perejil, y estaban buenísimas.
      zh: 晚上我們用大蒜和巴西里炒菇，好吃極了。
    - es: ¿Queréis saber dónde las encontramos?
      zh: 你們想知道是在哪裡找到的嗎？
    - es: Lo siento, amigos, pero este año no hay nada.
      zh: 抱歉了，各位，今年什麼都沒有。
explanation: 奧斯卡在部落格記錄第一次上山採菇的經驗。秋天到松林採野菇是特魯埃爾（Teruel）等地很受歡迎的休閒活動，而好地點連對家人都要保密。文中有好幾句話不能照字面理解，例如「只能吃一次」其實是說有毒。
learningPoints:
  - "**afición** 是「嗜好」，**pasatiempo** 是「消遣」。"
  - "**seta** 是菇類的通稱，「採菇」說 **buscar setas** 或 **coger setas**。"
  - "**dejar** 在文中有三個意思：「借給」（te deja el coche）、「留下」（dejar el móvil en casa）和「允許」（me dejó cortar dos）。"
  - "**nada de nada** 是加強語氣的「一點也沒有」。"
grammarNotes:
  - grammarId: imperfect-description-habit
    note: 「Ella **caminaba** despacio entre los pinos y yo **corría** de un lado a otro」：用未完成過去式描寫當時的情景。
  - grammarId: direct-object-pronouns
    note: 「**la** llamé」的 la 是 Amparo，「ella **la** tapó」的 la 是 cesta：直接受詞代名詞可以指人，也可以指物，要看上下文判斷。
  - grammarId: negative-concord
    note: 「este año **no** hay **nada**」：nada 在動詞後面，前面要加 no；「**nunca** te dice」的否定詞已經在動詞前面，就不再加 no。
questions:
  - id: a2-text-49-q1
    prompt: ¿Por qué fue difícil encontrar profesor?
    answer: Porque los mejores sitios son un secreto.
    distractors:
      - Porque poca gente tiene esa afición.
      - Porque todos piden dinero por las clases.
    evidence: nunca te dice dónde coge las setas
    explanation: 大家都不肯透露自己採菇的地點。採菇是當地許多人最愛的消遣，並不冷門；提到錢是說朋友連錢都肯借，和學費無關。
  - id: a2-text-49-q2
    prompt: ¿Cómo eran casi todas las setas que encontró Óscar?
    answer: Peligrosas para la salud.
    distractors:
      - Demasiado pequeñas todavía.
      - Buenas, pero difíciles de cortar.
    evidence: Las otras también se pueden comer, pero solo una vez
    explanation: 「只能吃一次」是黑色幽默，意思是吃了可能沒命。安帕蘿不讓他採，不是因為菇太小或不好割。
  - id: a2-text-49-q3
    prompt: ¿Qué hizo Amparo cuando vio a su hermano?
    answer: Escondió las setas que llevaba.
    distractors:
      - Le prestó su chaqueta para el frío.
      - Lo invitó a cenar esa noche.
    evidence: ella la tapó rápidamente con la chaqueta
    explanation: 她用外套蓋住裝滿的籃子，還說什麼都沒採到。外套不是借給哥哥的；文中也沒說她請哥哥來吃晚餐。
