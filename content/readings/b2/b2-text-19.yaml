id: b2-text-19
level: B2
type: notice
topic: society
titleEs: Si recibe un sobre naranja, no lo tire
titleZh: 收到橘色信封，請別丟掉
paragraphs:
  - - es: Aviso de la Federación Vecinal Dos Vientos, de Cádiz
      zh: 加的斯「雙風」居民聯合會公告
  - - es: A lo largo de esta semana, tres mil hogares escogidos al azar recibirán un sobre naranja.
      zh: 本週將有三千戶隨機選出的家庭收到一個橘色信封。
    - es: No se trata de una multa ni de una broma de Carnaval, sino de una invitación a formar parte de nuestra primera asamblea ciudadana.
      zh: 那不是罰單，也不是嘉年華的玩笑，而是邀請您參加我們第一屆公民會議。
    - es: "Sus miembros deberán responder a una sola pregunta: ¿qué podemos hacer para que los jóvenes no tengan que marcharse de la ciudad?"
      zh: 會議成員只需要回答一個問題：我們能做些什麼，讓年輕人不必離開這座城市？
  - - es: ¿Por qué un sorteo?
      zh: 為什麼要抽籤？
    - es: Porque llevamos años convocando reuniones abiertas a las que siempre acudimos los mismos quince, y ya nos sabemos de memoria lo que opina cada uno.
      zh: 因為我們多年來召開公開會議，到場的永遠是我們這十五個人，誰有什麼意見，彼此早就會背了。
    - es: Nos faltan la camarera que sale a medianoche, el estudiante, el recién llegado y quien piensa que todo esto no sirve para nada.
      zh: 我們缺的是半夜才下班的女服務生、學生、剛搬來的人，還有認為這一切根本沒用的人。
  - - es: Entre quienes acepten la invitación se sortearán cuarenta plazas, de manera que el grupo refleje la composición de la población por edad, sexo y nivel de estudios.
      zh: 我們會從接受邀請的人當中抽出四十個名額，讓成員的年齡、性別與教育程度能反映整體人口的組成。
    - es: Puede apuntarse cualquier mayor de dieciséis años empadronado en uno de esos domicilios, sea cual sea su nacionalidad, salvo que ocupe un cargo político.
      zh: 凡年滿十六歲、設籍於上述住址者，不論國籍都可以報名，但擔任政治職務者除外。
    - es: La invitación no puede cederse a personas de otra vivienda, por muy enteradas que estén.
      zh: 邀請不得轉讓給別戶的人，就算對方再內行也不行。
  - - es: Las sesiones se celebrarán durante cinco sábados de primavera, y en ellas se escuchará a especialistas con posturas opuestas antes de debatir.
      zh: 會議將在春季的五個星期六舉行，會中先聽取立場相反的專家說明，再進行討論。
    - es: A fin de que nadie renuncie por motivos económicos o familiares, se abonarán sesenta euros por jornada y habrá un servicio gratuito de cuidado de niños y mayores.
      zh: 為了不讓任何人因經濟或家庭因素而放棄，每次出席將發給六十歐元，並提供免費的托兒與長者照顧服務。
  - - es: Las propuestas que obtengan el apoyo de tres cuartas partes de la asamblea se entregarán al Ayuntamiento.
      zh: 獲得四分之三成員支持的提案將送交市政府。
    - es: Este no está obligado a llevarlas a cabo, pero se ha comprometido a justificar por escrito cada rechazo en un plazo de seis meses.
      zh: 市政府沒有執行的義務，但已承諾凡是不採納的提案，都會在六個月內以書面說明理由。
  - - es: Si usted ha dicho alguna vez en la barra de un bar «esto lo arreglaba yo en dos días», enhorabuena.
      zh: 如果您曾經在酒吧的吧檯邊說過「這種事換作是我，兩天就搞定」，恭喜您。
    - es: Le damos cinco.
      zh: 我們給您五天。
explanation: 這是一個虛構的居民團體發出的公告，說明如何用抽籤組成公民會議，討論青年外流的問題。公告依序交代目的、理由、資格、補助與結果的效力，語氣帶著加的斯人出名的幽默。讀資格條款時，要特別留意 salvo que 之後的例外。
learningPoints:
  - "**al azar** 是「隨機地」；**sorteo** 是「抽籤」，動詞是 **sortear**。"
  - "**empadronado** 指已在市政府的居民名冊（padrón）登記住址；住在西班牙的外國人也要登記。"
  - "**sea cual sea** 表示「不論……是什麼」，常見於規章。"
  - "**llevar a cabo** 是「執行、實行」；**comprometerse a** 加原形動詞是「承諾做……」。"
grammarNotes:
  - grammarId: conditional-exception
    note: 「**salvo que ocupe** un cargo político」：salvo que 接虛擬式，指出唯一的例外。
  - grammarId: purpose-formal
    note: 「**A fin de que** nadie **renuncie**」：a fin de que 是 para que 的正式說法，後面一律用虛擬式。
  - grammarId: relative-without-antecedent
    note: 「Entre **quienes acepten** la invitación」：quienes 沒有先行詞，指「凡是……的人」；還不知道是哪些人，所以用虛擬式。
questions:
  - id: b2-text-19-q1
    prompt: ¿Con qué intención recurre la federación a un sorteo?
    answer: Para oír a gente que no suele participar.
    distractors:
      - Para limitar el exceso de público en sus reuniones.
      - Para premiar a los vecinos más constantes.
    evidence: llevamos años convocando reuniones abiertas a las que siempre acudimos los mismos quince
    explanation: 來開會的總是同樣十五個人，抽籤是為了聽到平常不參與的人的聲音。問題在於人太少而不是太多；抽籤也不是給常出席者的獎勵。
  - id: b2-text-19-q2
    prompt: ¿Cuál de estas personas podría apuntarse?
    answer: Una enfermera extranjera empadronada en un hogar invitado.
    distractors:
      - Un concejal gaditano que ha recibido el sobre en su domicilio.
      - Una socióloga a la que un amigo de otro barrio ha pasado su sobre.
    evidence: empadronado en uno de esos domicilios, sea cual sea su nacionalidad, salvo que ocupe un cargo político
    explanation: 只要設籍在受邀的住址，國籍不限，所以外籍護理師可以報名。市議員屬於政治職務，被排除在外；邀請也不能轉讓給別戶的人，即使對方是專家。
  - id: b2-text-19-q3
    prompt: ¿Qué hará el Ayuntamiento con las propuestas que reciba?
    answer: Dará explicaciones sobre las que descarte.
    distractors:
      - Las pondrá en marcha antes de medio año.
      - Las someterá al voto de toda la población.
    evidence: se ha comprometido a justificar por escrito cada rechazo
    explanation: 市政府承諾對不採納的提案說明理由。六個月是書面答覆的期限，不是執行的期限；表決只在會議內部進行，公告沒有提到全民投票。
