id: b2-text-41
level: B2
type: notice
topic: identity
titleEs: ¿Tiene usted cara de romano?
titleZh: 您長得像古羅馬人嗎？
paragraphs:
  - - es: Convocatoria para la exposición fotográfica «Parecidos razonables»
      zh: 「似曾相識」攝影展徵求參加者
  - - es: Las excavaciones de Mérida han sacado a la luz numerosos retratos de mármol de cuyos dueños no sabemos nada, ni siquiera el nombre.
      zh: 梅里達的考古挖掘出土了許多大理石肖像，我們對肖像的主人一無所知，連名字都不曉得。
    - es: La primavera pasada, durante una visita escolar, una niña se detuvo ante uno de ellos y preguntó qué hacía allí su abuelo.
      zh: 今年春天的一次校外教學中，有個小女孩停在其中一尊前面，問她的爺爺怎麼會在那裡。
    - es: Localizado el abuelo, que es fontanero y goza de excelente salud, tuvimos que darle la razón a la nieta.
      zh: 我們找到了那位爺爺，他是水電師傅，身體十分硬朗；一見之下，我們不得不承認孫女說得沒錯。
    - es: Ahora la asociación Piedra Viva busca a los dobles de otros veinte desconocidos, cuyas fotografías pueden consultarse en nuestra sede.
      zh: 現在，「活石協會」要為另外二十位無名氏尋找分身，肖像的照片可以到本會查閱。
  - - es: Puede presentarse cualquier persona mayor de edad que resida en la ciudad, sea cual sea su origen.
      zh: 凡是住在本市的成年人，不論出身何處，都可以報名。
    - es: No pretendemos demostrar que nadie descienda de nadie, de modo que rogamos que dejen de enviarnos árboles genealógicos.
      zh: 我們無意證明誰是誰的後代，所以請各位別再寄族譜來了。
    - es: Recordemos que la colonia fue fundada para soldados retirados que habían nacido muy lejos de aquí; ser de fuera es, por lo tanto, la más antigua de nuestras tradiciones.
      zh: 別忘了，這座殖民城當初是為退伍軍人建立的，他們都出生在離這裡很遠的地方；因此，「來自外地」正是我們最古老的傳統。
  - - es: Tampoco se trata de un concurso de belleza.
      zh: 這也不是選美比賽。
    - es: Muchos de aquellos vecinos se hicieron retratar con sus arrugas, su calva y sus orejas de soplillo, porque querían ser reconocidos por los suyos.
      zh: 當年許多居民請人雕像時，皺紋、禿頭、招風耳樣樣保留，因為他們希望親人認得出自己。
    - es: Por consiguiente, los candidatos deberán entregar antes del 30 de noviembre dos fotos recientes, una de frente y otra de perfil, sin maquillaje ni filtros.
      spoken: Por consiguiente, los candidatos deberán entregar antes del treinta de noviembre dos fotos recientes, una de frente y otra de perfil, sin maquillaje ni filtros.
      zh: 因此，報名者須在 11 月 30 日前繳交兩張近照，正面、側面各一張，不得化妝或使用濾鏡。
    - es: La nariz no se tendrá en cuenta, dado que la mayoría de los originales la ha perdido.
      zh: 鼻子不列入評選，因為大部分原作的鼻子都已經不見了。
    - es: Tampoco importa el peinado, del que se ocupará una peluquera el día de la sesión.
      zh: 髮型也不重要，拍攝當天會有美髮師負責打理。
  - - es: Los seleccionados posarán con su ropa de diario para la fotógrafa Gema Pulido, y cada imagen se expondrá junto a una copia de la escultura correspondiente.
      zh: 入選者將穿著平日的衣服，由攝影師荷瑪．普利多拍攝，每張照片都會和對應雕像的複製品並列展出。
    - es: Se les pedirá, además, que respondan por escrito a una sola pregunta.
      zh: 此外，我們會請入選者以書面回答一個問題，只有一個。
    - es: Si dentro de dos mil años no quedara de usted más que la cara, ¿qué lamentaría que no se supiera?
      zh: 假如兩千年後，您留下來的只剩一張臉，有什麼事沒人知道會讓您覺得遺憾？
    - es: No se admitirán datos que ya figuren en un documento, como la profesión, la nacionalidad o el estado civil.
      zh: 職業、國籍、婚姻狀況等文件上已有的資料，一概不予採用。
    - es: "Sirva de ejemplo la respuesta del fontanero: «Parezco enfadado, pero casi nunca lo estuve»."
      zh: 水電師傅的回答可供參考：「我看起來在生氣，但其實我這輩子幾乎沒生過氣。」
    - es: Desde que la leímos, miramos a su romano con otros ojos.
      zh: 自從讀到這句話，我們看他那位羅馬分身的眼光就不一樣了。
  - - es: Marina Cortés, coordinadora de la exposición
      zh: 展覽統籌 瑪莉娜．柯爾特斯
explanation: 一個文化協會徵求長得像古羅馬雕像的市民，藉此思考一張臉能說明一個人多少。梅里達建於西元前 25 年，原本是安置羅馬退伍軍人的城市。徵選公告通常依序說明緣起、資格、應繳資料和後續安排；本文有不少條件是用否定句表達的，要特別留意。
learningPoints:
  - "**doble** 當名詞可以指「長得一模一樣的人」；**parecido** 當名詞是「相像之處」。"
  - "**sacar a la luz** 是「使出土、使公諸於世」；**darle la razón a alguien** 是「承認某人說得對」。"
  - "**sea cual sea** 加名詞表示「不論……是什麼」，常用來說明資格不受限制。"
  - "描述長相：**arrugas**（皺紋）、**calva**（禿頭）、**orejas de soplillo**（招風耳）；照片的「正面、側面」是 **de frente**、**de perfil**。"
grammarNotes:
  - grammarId: relative-cuyo
    note: 「retratos de mármol **de cuyos dueños** no sabemos nada」：cuyos 和後面的 dueños 性數一致，介系詞 de 來自 saber algo de alguien。
  - grammarId: imperative-nosotros
    note: 「**Recordemos** que la colonia fue fundada para soldados retirados」：用 nosotros 的虛擬式現在式邀請讀者一起回想，語氣比直接命令委婉。
  - grammarId: conditional-unreal-present
    note: 「Si dentro de dos mil años no **quedara** de usted más que la cara, ¿qué **lamentaría**…?」：si 加虛擬式未完成過去式，搭配簡單條件式，提出純屬想像的情境。
questions:
  - id: b2-text-41-q1
    prompt: ¿Qué requisito deben cumplir los candidatos?
    answer: Ser adultos y tener su domicilio en Mérida.
    distractors:
      - Proceder de una familia antigua de Mérida.
      - Haber nacido en Mérida y estar jubilados.
    evidence: cualquier persona mayor de edad que resida en la ciudad, sea cual sea su origen
    explanation: 條件只有成年和住在本市，mayor de edad 是「成年」而不是「年長」。公告強調不問出身，也不要族譜；出生地和是否退休都不是條件。
  - id: b2-text-41-q2
    prompt: ¿Por qué se piden fotos sin retocar?
    answer: Porque las esculturas tampoco ocultan los defectos.
    distractors:
      - Porque hay que comparar bien la forma de la nariz.
      - Porque esas mismas fotos se colgarán en la exposición.
    evidence: se hicieron retratar con sus arrugas, su calva y sus orejas de soplillo
    explanation: 雕像如實保留了皺紋和禿頭，所以照片也要是真實的樣子。鼻子不列入評選；展出的照片會由攝影師另外拍攝。
  - id: b2-text-41-q3
    prompt: ¿Cuál de estas frases aceptaría la organización como respuesta a su pregunta?
    answer: «Cantaba cuando nadie me oía».
    distractors:
      - «Trabajé treinta años de enfermera».
      - «Estuve casado y me quedé viudo».
    evidence: No se admitirán datos que ya figuren en un documento, como la profesión, la nacionalidad o el estado civil
    explanation: 主辦單位要的是文件上查不到的事，「沒人聽見時會唱歌」符合這個要求。當護理師是職業，結婚、喪偶是婚姻狀況，都被明文排除。
