id: imperative-combined-pronouns
level: B1
position: 129
category: imperative
titleZh: 命令式與雙受格代名詞
titleEs: "Imperativo con dos pronombres: díselo, no se lo digas"
patterns:
  - 肯定命令式 + **me / te / se / nos** + lo(s) / la(s)
  - No + **me / te / se / nos** + lo(s) / la(s) + 虛擬式
points:
  - 肯定命令的兩個代名詞都接在動詞後面，連寫成一個字。順序固定是間接受詞（給誰）在前，直接受詞（什麼東西）在後：Dame el libro. → **Dámelo**.
  - 否定命令的兩個代名詞都放在 no 和動詞之間，分開來寫，順序不變：No **me lo des**. 兩個代名詞不能一個在動詞前、一個在動詞後。
  - 不論肯定或否定，le、les 遇到 lo、la、los、las 都要變成 **se**：Dile la verdad. → **Dísela**.／No **se la digas**. 要說清楚對象，就補上 a Ana、a tus padres。
  - 接上兩個代名詞以後，動詞重讀的音節不變，卻成了倒數第三或第四個音節，所以一定要標重音符號：di → **díselo**、compra → **cómpramelo**、traed → **traédnoslo**。
  - 中文常省略雙方都知道的東西，只說「給我」、「還給他」。西班牙文指特定的東西時，要用代名詞說出來，性數也要一致：¿Las llaves? **Devuélveselas**.
table:
  columns: [人稱, 肯定, 否定]
  rows:
    - [tú, "**díselo**", "no **se lo digas**"]
    - [vosotros, "**decídselo**", "no **se lo digáis**"]
    - [usted, "**dígaselo**", "no **se lo diga**"]
    - [ustedes, "**díganselo**", "no **se lo digan**"]
examples:
  - es: ¿Tienes las fotos del viaje? **Mándamelas** esta noche.
    zh: 你有旅行的照片嗎？今天晚上傳給我吧。
  - es: Es un secreto. No **se lo cuentes** a nadie.
    zh: 這是祕密，別告訴任何人。
  - es: Si no estás de acuerdo con tu jefe, **díselo**.
    zh: 如果你不同意老闆的看法，就跟他說。
  - es: Me llevo esta bufanda. **Envuélvamela** para regalo, por favor.
    zh: 我要買這條圍巾，麻煩您幫我包裝成禮物。
  - es: Ese balón es de los vecinos. **Devolvédselo** ahora mismo.
    zh: 那顆球是鄰居的，你們馬上拿去還給人家。
  - es: Queremos dos cafés, pero no **nos los traiga** todavía.
    zh: 我們要兩杯咖啡，不過請先不要送上來。
mistake:
  incorrect: Es una sorpresa, no díselo.
  correct: Es una sorpresa, no se lo digas.
  explanation: 中文從「告訴他」到「別告訴他」只多一個字，西班牙文卻要改兩個地方：動詞換成虛擬式，兩個代名詞也要移到動詞前面，成為 no **se lo digas**。
exercises:
  - id: imperative-combined-pronouns-1
    type: choice
    prompt: Necesito la sal. ___, por favor.
    translation: 我需要鹽，請遞給我。
    answer: Pásamela
    distractors: [Pásamelo, Pásatela]
    explanation: 「給我」是 me，la sal 是陰性單數，所以用 **pásamela**。pásamelo 的 lo 是陽性；pásatela 的 te 指的是「你」。
  - id: imperative-combined-pronouns-2
    type: choice
    prompt: Este paquete es para tus abuelos. ___ esta tarde.
    translation: 這個包裹是給你爺爺奶奶的，你今天下午拿去給他們吧。
    answer: Llévaselo
    distractors: [Llévaselos, Llévanoslo]
    explanation: les 變成 se，el paquete 用 lo 代替，所以是 **llévaselo**。收件人雖然是複數，包裹卻只有一個，不能用 los；nos 是「給我們」。
  - id: imperative-combined-pronouns-3
    type: choice
    prompt: «Cómpraselo» 的否定命令是哪一個？
    answer: No se lo compres.
    distractors: [No se lo compras., No le lo compres.]
    explanation: 否定命令用虛擬式，兩個代名詞移到動詞前面：no **se lo compres**。compras 是陳述式；le 在 lo 前面必須變成 se。
  - id: imperative-combined-pronouns-4
    type: choice
    prompt: Señor Vidal, si ya tiene usted los documentos, ___ a la directora.
    translation: 維達爾先生，如果您已經拿到文件，請交給主任。
    answer: entrégueselos
    distractors: [entrégaselos, entrégueselas]
    explanation: usted 的命令式是 entregue，加上 se 和代替 los documentos 的 los，就是 **entrégueselos**。entrégaselos 是對 tú 說的；entrégueselas 的 las 和 documentos 的陰陽性不合。
  - id: imperative-combined-pronouns-5
    type: cloze
    prompt: Esas gafas son mías. ___, por favor.
    hint: dar，tú 的命令式，加上兩個代名詞
    translation: 那副眼鏡是我的，請拿給我。
    answers: [Dámelas]
    explanation: 命令式 da 後面依序接 me 和代替 las gafas 的 las，再標上重音符號：**dámelas**。
  - id: imperative-combined-pronouns-6
    type: cloze
    prompt: Si Andrés te pide la moto, no ___.
    hint: prestar，tú 的命令式，加上兩個代名詞
    translation: 如果安德烈斯跟你借機車，別借給他。
    answers: [se la prestes]
    explanation: 「給他」的 le 在 la（la moto）前面變成 se；否定命令用虛擬式，代名詞放在前面：no **se la prestes**。
  - id: imperative-combined-pronouns-7
    type: cloze
    prompt: ¿Ya tenéis el vídeo de la boda? Queremos verlo. ¡___!
    hint: enseñar，vosotros 的命令式，加上兩個代名詞
    translation: 你們拿到婚禮的影片了嗎？我們想看，快給我們看！
    answers: [Enseñádnoslo]
    explanation: vosotros 的命令式 enseñad 後面接 nos 和 lo（el vídeo），字尾的 -d 要保留，並標上重音符號：**enseñádnoslo**。
  - id: imperative-combined-pronouns-8
    type: order
    translation: 別把這件事告訴我媽媽。
    answers:
      - No se lo digas a mi madre.
      - A mi madre no se lo digas.
    explanation: 否定命令的順序是 no、間接受詞、直接受詞、動詞：no **se lo digas**；a mi madre 說明 se 指的是誰。
