id: b2-text-26
level: B2
type: notice
topic: housing
titleEs: Se vende piso con señora dentro
titleZh: 公寓出售，內附老太太
paragraphs:
  - - es: Particular vende la nuda propiedad de un piso en Palencia, a dos pasos de la calle Mayor.
      zh: 屋主自售帕倫西亞公寓一戶的「虛有權」，距離主街僅幾步路。
    - es: Tiene noventa metros cuadrados, tres dormitorios, calefacción central y una galería orientada al sur, en la que a partir de las cuatro estoy yo.
      zh: 面積九十平方公尺，三間臥室，有中央暖氣，還有一座朝南的玻璃陽台；下午四點以後，陽台上還有我。
  - - es: Aclaro en qué consiste la operación, puesto que ya se ha presentado un joven con un metro para ver dónde le cabía el sofá.
      zh: 我先說明這是什麼樣的交易，因為已經有個年輕人帶著捲尺上門，要量他的沙發擺哪裡了。
    - es: Usted paga ahora y se convierte en propietario, pero yo conservo el usufructo, es decir, el derecho a seguir usando la casa mientras viva.
      zh: 您現在付款，成為所有權人，但我保留用益權，也就是在有生之年繼續使用這間房子的權利。
    - es: A cambio de esperar, se lleva por ciento cinco mil euros una vivienda cuyo valor de mercado ronda los ciento cincuenta mil.
      zh: 等待的回報是：您用十萬五千歐元，就能買到市價約十五萬的房子。
  - - es: Como a todos les da apuro preguntarlo, tengo setenta y nueve años.
      zh: 既然大家都不好意思問，我就直說了：我七十九歲。
    - es: La honradez me obliga a añadir que nado tres días por semana y que mi madre llegó a los ciento dos.
      zh: 基於誠信，我還得補充：我每星期游泳三天，而且我母親活到一百零二歲。
    - es: Absténganse, por lo tanto, las personas con prisa.
      zh: 因此，趕時間的人請勿洽詢。
  - - es: No vendo porque tenga deudas, sino porque todo lo que ahorré en cuarenta años de maestra está metido en estas paredes, y las paredes no me van a hacer la compra cuando me fallen las piernas.
      zh: 我賣房子不是因為欠債，而是因為當了四十年小學老師，積蓄全都押在這幾面牆裡，而等我腿腳不行了，牆壁可不會替我去買菜。
    - es: Llegado ese día, quiero poder contratar a alguien que me atienda aquí, sin mudarme a una residencia.
      zh: 到了那一天，我希望請得起人來家裡照顧我，不必搬去安養院。
    - es: Mi sobrino Hugo, mi único heredero, está informado y lo ha encajado con bastante elegancia.
      zh: 我唯一的繼承人，姪子雨果，已經知情，而且接受得頗有風度。
  - - es: Según el contrato, que se firmará ante notario, los recibos de agua, luz y comunidad correrán de mi cuenta, al igual que las pequeñas averías.
      zh: 合約將在公證人面前簽署；依照合約，水費、電費、管理費以及小故障的修理費都由我負擔。
    - es: Las obras extraordinarias del edificio corresponderán al comprador, y le adelanto que el tejado tiene mi edad, pero no mi salud.
      zh: 大樓的重大修繕則由買方負擔；先跟您說一聲，屋頂和我同年，卻沒有我硬朗。
    - es: El nuevo dueño podrá visitar su inversión una vez al año, siempre que avise con antelación y no me pregunte cómo me encuentro con demasiado interés.
      zh: 新屋主每年可以來探視他的投資一次，條件是事先通知，而且問候我的身體時不要太過熱切。
  - - es: Enseño el piso por las mañanas, de once a una.
      zh: 看屋時間為上午十一點到下午一點。
    - es: "Razón: Celia, segundo izquierda."
      zh: 意者請洽：賽莉亞，二樓左戶。
explanation: 一位退休老師自己寫的售屋啟事。她出售的是 nuda propiedad（虛有權）：買方以低於市價的價格取得所有權，賣方則保留終身使用的權利。西班牙許多長者的財產主要就是自住的房子，有些人便用這種方式籌措養老金。閱讀時要分清楚買賣雙方各自的權利與負擔，並留意玩笑話裡的實際資訊。
learningPoints:
  - "**nuda propiedad** 是不含使用權的所有權；**usufructo** 是使用並收益的權利，兩者合起來才是完整的產權。"
  - "**particular** 在廣告中指「私人、非仲介」；**Razón** 後面接聯絡對象，意思是「意者請洽」；**absténganse** 則是「……者免洽」。"
  - "**correr de mi cuenta**（或 por mi cuenta）是「費用由我負擔」；這裡的 **comunidad** 指大樓管理費。"
  - "**dar apuro** 是「讓人不好意思」，句型和 gustar 相同。"
  - "**rondar** 加數字表示「大約在……上下」。"
grammarNotes:
  - grammarId: relative-cuyo
    note: 「una vivienda **cuyo valor** de mercado ronda los ciento cincuenta mil」：cuyo 表示所屬，性數跟著後面的 valor，而不是前面的 vivienda。
  - grammarId: cause-negated
    note: 「**No** vendo **porque tenga** deudas」：虛擬式 tenga 表示被否定的是原因；她確實要賣，只是並非因為欠債。
  - grammarId: connectors-reformulation
    note: 「el usufructo, **es decir**, el derecho a seguir usando la casa」：es decir 引出比較好懂的說法，用來解釋術語。
questions:
  - id: b2-text-26-q1
    prompt: ¿Para qué menciona Celia a su madre?
    answer: Para advertir de que la espera puede ser larga.
    distractors:
      - Para explicar de quién heredó la vivienda.
      - Para justificar su rechazo a las residencias.
    evidence: mi madre llegó a los ciento dos
    explanation: 母親活到一百零二歲，表示她自己也可能很長壽，買方恐怕要等很久才能使用房子。房子是她用積蓄買的，不是繼承來的；談到安養院時，她並沒有提起母親。
  - id: b2-text-26-q2
    prompt: ¿A qué piensa destinar el dinero de la venta?
    answer: A pagar futuros cuidados a domicilio.
    distractors:
      - A devolver un préstamo pendiente.
      - A adelantarle la herencia a su sobrino.
    evidence: quiero poder contratar a alguien que me atienda aquí, sin mudarme a una residencia
    explanation: 她想在行動不便時請人到家裡照顧。她明說賣房不是因為欠債；姪子只是被告知這件事，並不會因此先拿到錢。
  - id: b2-text-26-q3
    prompt: ¿Qué gasto tendrá que asumir probablemente el comprador?
    answer: Una reparación importante en el inmueble.
    distractors:
      - La cuota mensual de la comunidad de vecinos.
      - El arreglo de los grifos y enchufes del piso.
    evidence: Las obras extraordinarias del edificio corresponderán al comprador, y le adelanto que el tejado tiene mi edad, pero no mi salud.
    explanation: 重大修繕由買方負擔，而她暗示屋頂狀況不好，遲早要修。管理費以及水龍頭、插座之類的小故障，都由她自己支付。
