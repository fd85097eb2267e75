id: b1-text-16
level: B1
type: notice
topic: science
titleEs: Entierre unos calzoncillos por la ciencia
titleZh: 為了科學，請埋一條內褲
paragraphs:
  - - es: El Aula de Ciencia de la Serranía busca cien voluntarios en Ronda y sus alrededores
      zh: 山區科學教室在隆達及周邊地區徵求一百名志工
  - - es: No es una broma.
      zh: 這不是開玩笑。
    - es: En una cucharada de tierra sana viven millones de bacterias y hongos, que se alimentan de restos de plantas.
      zh: 一匙健康的土壤裡住著數以百萬計的細菌和真菌，它們以植物的殘骸為食。
    - es: Como el algodón también procede de una planta, se lo comen igual que una hoja seca.
      zh: 棉花同樣來自植物，所以它們會把棉布當成枯葉一樣吃掉。
    - es: Este método, que ya se ha utilizado en países como Suiza, nos permitirá dibujar un mapa de la salud de nuestros suelos.
      zh: 瑞士等國家已經採用過這種方法，我們將藉此繪製本地的土壤健康地圖。
  - - es: ¿Quién puede participar?
      zh: 誰可以參加？
    - es: Todas las personas que tengan un huerto, un jardín o un campo; las macetas no sirven.
      zh: 凡是有菜園、花園或田地的人都可以，盆栽則不適用。
    - es: No se necesitan conocimientos científicos.
      zh: 不需要具備科學知識。
  - - es: ¿En qué consiste el experimento?
      zh: 實驗怎麼進行？
    - es: Cada voluntario recibirá gratis unos calzoncillos blancos de algodón y deberá enterrarlos el primer sábado de abril, a veinte centímetros de profundidad.
      zh: 每位志工會免費領到一條白色純棉內褲，必須在四月的第一個星期六埋進二十公分深的土裡。
    - es: No utilice los suyos, porque solo podremos comparar los resultados si todos son idénticos.
      zh: 請勿使用自己的內褲，因為必須每一條都完全相同，我們才能比較結果。
    - es: Marque bien el lugar con un palo y no lo riegue más que el resto del terreno.
      zh: 請插根棍子清楚標示位置，那裡澆的水不要比其他地方多。
    - es: Al cabo de dos meses, sáquelos con cuidado, déjelos secar y tráiganoslos sin lavar.
      zh: 兩個月後，請小心挖出、晾乾，不要清洗，直接帶來給我們。
  - - es: ¿Cómo se interpretan los resultados?
      zh: 結果怎麼解讀？
    - es: Si solo queda la goma, enhorabuena, porque su tierra está llena de vida.
      zh: 如果只剩下鬆緊帶，恭喜，您的土壤充滿生命力。
    - es: Si, por el contrario, todavía se los puede poner, es probable que el suelo esté demasiado seco o sea pobre.
      zh: 相反地，如果還能穿，土壤很可能太乾或太貧瘠。
    - es: En ese caso, nuestros biólogos, Martín Rosado y Javier Gil, irán a analizarlo y le explicarán cómo mejorarlo.
      zh: 遇到這種情況，我們的生物學家馬丁．羅薩多和哈維爾．希爾會前往檢測，並向您說明改善的方法。
  - - es: El plazo de inscripción termina el veinte de marzo.
      zh: 報名至三月二十日截止。
    - es: En otoño, todas las prendas se expondrán en nuestro patio, y la más estropeada ganará un microscopio.
      zh: 到了秋天，所有內褲都會在本教室的中庭展出，最破爛的一條可以贏得一台顯微鏡。
    - es: Por una vez, podrá presumir de sus agujeros.
      zh: 難得有這麼一次，您可以炫耀內褲上的破洞。
explanation: 這是「公民科學」活動的招募公告。主辦單位是虛構的，但埋棉質內褲來觀察土壤生物的活動，是真實存在的實驗方法。公告用問句當小標題，可以先看小標題，再到對應的段落找條件、步驟和結果。
learningPoints:
  - "**¿En qué consiste…?** 用來詢問一項活動或工作「內容是什麼、怎麼進行」。"
  - "**enterrar**（埋）來自 **tierra**，變化時 e 會變成 `ie`：entierro、entierre。"
  - "**el plazo de inscripción** 是「報名期限」，幾乎每則活動公告都會出現。"
  - "**unos calzoncillos** 和 unos pantalones 一樣，常用複數指一件。"
  - "**presumir de** 是「炫耀、以……自豪」。"
grammarNotes:
  - grammarId: imperative-combined-pronouns
    note: 「**tráiganoslos** sin lavar」：usted 的命令式 traiga 後面先接間接受詞 nos，再接直接受詞 los，並加上重音符號。
  - grammarId: conditional-si-future
    note: 「solo **podremos** comparar los resultados si todos **son** idénticos」：si 子句用現在式，主要子句用簡單未來式。
  - grammarId: prepositional-verbs
    note: 「**se alimentan de** restos de plantas」、「**procede de** una planta」：這些動詞要連同固定的介系詞一起記。
questions:
  - id: b1-text-16-q1
    prompt: Para participar en el experimento hace falta…
    answer: disponer de un trozo de terreno.
    distractors:
      - tener varias macetas en casa.
      - saber un poco de biología.
    evidence: Todas las personas que tengan un huerto, un jardín o un campo
    explanation: 參加者必須有菜園、花園或田地。公告明說盆栽不適用，也不需要科學知識。
  - id: b1-text-16-q2
    prompt: Según las instrucciones, los voluntarios deben…
    answer: devolver la prenda seca y sucia.
    distractors:
      - comprar una prenda de color blanco.
      - echar más agua donde está la prenda.
    evidence: déjelos secar y tráiganoslos sin lavar
    explanation: 內褲要晾乾、不清洗就交回，所以是又乾又髒的。內褲由主辦單位免費提供，不必買；埋的地方也不可以多澆水。
  - id: b1-text-16-q3
    prompt: ¿Qué pasará si la tela aparece casi entera?
    answer: Unos expertos visitarán al voluntario.
    distractors:
      - El voluntario se llevará un premio.
      - El voluntario repetirá la prueba en otoño.
    evidence: irán a analizarlo y le explicarán cómo mejorarlo
    explanation: 布料幾乎完好表示土壤有問題，生物學家會前去檢測。得獎的是最破爛的那一條；秋天舉辦的是展覽，不是重做實驗。
