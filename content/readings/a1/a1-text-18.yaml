id: a1-text-18
level: A1
type: notice
topic: economy
titleEs: Necesitamos sus céntimos
titleZh: 我們需要您的零錢
paragraphs:
  - - es: Panadería La Gaviota, Vigo
      zh: 維戈「海鷗」麵包店
  - - es: Queridos clientes, tenemos mucho pan, pero muy pocas monedas.
      zh: 親愛的顧客，我們麵包很多，硬幣卻很少。
    - es: Muchos de ustedes pagan una barra con un billete de veinte euros, y a las diez ya no tenemos cambio.
      zh: 很多客人買一條長棍麵包就拿二十歐元的鈔票付帳，所以才十點，我們就沒有零錢可找了。
  - - es: ¿Tienen céntimos en casa, en el coche o debajo del sofá?
      zh: 您的家裡、車上或沙發底下有小銅板嗎？
    - es: Por cinco euros en monedas pequeñas, damos un billete de cinco y una magdalena de regalo.
      zh: 拿五歐元的小額硬幣來，我們就換給您一張五歐元鈔票，再送一個杯子蛋糕。
    - es: "No es necesario contar el dinero antes: nuestro padre tiene mucho tiempo libre y le gustan los números."
      zh: 不必事先把錢數好：我們的爸爸空閒時間很多，又喜歡數字。
  - - es: Por favor, solo de cinco a siete de la tarde, porque por la mañana hay mucha gente.
      zh: 早上客人很多，所以麻煩您只在下午五點到七點之間來換。
    - es: Y solo euros, ¡no queremos más pesetas!
      zh: 還有，只收歐元，別再拿比塞塔來了！
  - - es: Nerea y Rebeca
      zh: 內蕾雅、蕾貝卡
explanation: 經營麵包店的兩姊妹沒有零錢可找，於是貼出告示，請客人把家裡的硬幣拿來換鈔票。最後提到的 peseta（比塞塔）是西班牙的舊貨幣，2002 年歐元現金上路後就不再流通，但不少人家裡還留著。讀這類告示時，先找出「問題是什麼」，再看交換條件和時間。
learningPoints:
  - "**moneda** 是硬幣，**billete** 是鈔票；一歐元等於一百個 **céntimos**。"
  - "**cambio** 在商店裡指「零錢、找的錢」，**No tengo cambio** 就是「我沒有零錢」。"
  - "**una barra** 是 **una barra de pan** 的簡稱，指西班牙人天天買的長棍麵包。"
  - "**de regalo** 放在名詞後面，表示「附贈的」。"
grammarNotes:
  - grammarId: quantifiers-basic
    note: 「tenemos **mucho** pan, pero muy **pocas** monedas」：mucho 和 poco 放在名詞前，性、數要和名詞一致。
  - grammarId: gustar
    note: 「le **gustan** los números」：喜歡的事物 los números 是複數，所以用 gustan；le 指的是爸爸。
questions:
  - id: a1-text-18-q1
    prompt: ¿Qué problema tiene la panadería?
    answer: Necesita más monedas.
    distractors:
      - Tiene pocos clientes.
      - No tiene pan a las diez.
    evidence: tenemos mucho pan, pero muy pocas monedas
    explanation: 店裡的硬幣太少，所以需要更多。早上客人其實很多；十點就用完的是零錢，不是麵包。
  - id: a1-text-18-q2
    prompt: ¿Quién cuenta los céntimos?
    answer: El padre de Nerea y Rebeca.
    distractors:
      - Cada cliente en su casa.
      - Una empleada de un banco.
    evidence: nuestro padre tiene mucho tiempo libre y le gustan los números
    explanation: 告示由 Nerea 和 Rebeca 署名，nuestro padre 就是她們的爸爸，錢由他來數。客人不必事先數；文中沒有提到銀行。
  - id: a1-text-18-q3
    prompt: Usted quiere cambiar sus céntimos. ¿A qué hora puede ir?
    answer: A las seis de la tarde.
    distractors:
      - A las diez de la mañana.
      - A las cuatro de la tarde.
    evidence: solo de cinco a siete de la tarde
    explanation: 換零錢的時間是下午五點到七點，只有六點在這個時段內。早上人太多不能換，下午四點則還沒開始。
