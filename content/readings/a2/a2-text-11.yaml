id: a2-text-11
level: A2
type: other
topic: travel
titleEs: Cómo llegar de Lugo a Santiago con los pies contentos
titleZh: 如何從盧戈走到聖地牙哥，雙腳還開開心心
paragraphs:
  - - es: Instrucciones del albergue La Bota Vieja para nuevos peregrinos
      zh: 「舊靴子」庇護所給朝聖新手的說明
    - es: De Lugo a Santiago hay unos cien kilómetros, es decir, cuatro o cinco días a pie.
      zh: 從盧戈到聖地牙哥大約一百公里，也就是要走四、五天。
  - - es: Primero, pesa tu mochila en la recepción.
      zh: 首先，到櫃台秤一下你的背包。
    - es: Si pasa de siete kilos, saca algo; nosotros te lo guardamos gratis.
      zh: 如果超過七公斤，就拿一些東西出來，我們免費幫你保管。
    - es: En nuestro armario ya hay doce secadores, tres diccionarios y una plancha.
      zh: 我們的櫃子裡已經有十二支吹風機、三本字典和一台熨斗了。
  - - es: Segundo, ponte tus zapatillas más cómodas.
      zh: 第二，穿上你最舒服的運動鞋。
    - es: Las botas nuevas quedan muy bien en las fotos, pero hacen daño.
      zh: 新靴子拍起照來很好看，卻會磨腳。
    - es: Deja el impermeable en la parte de arriba de la mochila, porque en Galicia llueve también en verano.
      zh: 雨衣要放在背包最上層，因為加利西亞連夏天也會下雨。
  - - es: Tercero, sal temprano y sigue las flechas amarillas.
      zh: 第三，早點出發，跟著黃色箭頭走。
    - es: Si caminas un cuarto de hora sin ver ninguna, da la vuelta y busca la última que has visto.
      zh: 如果走了十五分鐘都沒看到箭頭，就掉頭去找你最後看到的那一個。
    - es: "No es buena idea seguir a otro peregrino: puede estar tan perdido como tú."
      zh: 跟著別的朝聖者走不是好主意：他可能跟你一樣迷路了。
  - - es: Por último, pide dos sellos al día en bares, iglesias o albergues.
      zh: 最後，每天要在酒吧、教堂或庇護所蓋兩個章。
    - es: Los necesitas para recibir la Compostela, el documento que dice que has hecho el Camino.
      zh: 有了這些章，才能領到「朝聖證書」，也就是證明你走完朝聖之路的文件。
  - - es: ¡Buen Camino!
      zh: 一路平安！
    - es: Yolanda y Jorge
      zh: 尤蘭達與荷黑
explanation: 這是庇護所主人寫給朝聖新手的行前說明。徒步至少要走一百公里才能領朝聖證書，所以很多人選擇從盧戈出發。說明文通常一段一個步驟，先用命令式說要做什麼，再補充理由或遇到狀況時的處理方式。
learningPoints:
  - "**albergue** 是平價的多人住宿；在朝聖之路上常譯為「庇護所」，住客是 **peregrinos**（朝聖者）。"
  - "**unos** 放在數字前面表示「大約」：unos cien kilómetros。"
  - "**dar la vuelta** 是「掉頭」，和 dar una vuelta（散步、逛一圈）不同。"
  - "**¡Buen Camino!** 是朝聖者在路上互相問候、祝福的話。"
grammarNotes:
  - grammarId: imperative-tu-vosotros
    note: 「**pesa** tu mochila」是規則的命令式；「**ponte** tus zapatillas」和「**sal** temprano」則是不規則形式。
  - grammarId: conditional-si-present
    note: 「**Si pasa** de siete kilos, **saca** algo」：si 加現在式說明狀況，後面用命令式說該怎麼做。
  - grammarId: comparison-equality
    note: 「**tan** perdido **como** tú」：tan 加形容詞再加 como，表示「和……一樣」。
questions:
  - id: a2-text-11-q1
    prompt: ¿Qué pueden hacer los peregrinos en el albergue sin pagar?
    answer: Dejar parte de su equipaje.
    distractors:
      - Lavar y planchar su ropa.
      - Cambiar sus botas por otras.
    evidence: saca algo; nosotros te lo guardamos gratis
    explanation: 庇護所免費保管背包裡多出來的東西。熨斗是別人寄放的，不是洗燙服務；文中也沒有提到可以換靴子。
  - id: a2-text-11-q2
    prompt: ¿Qué debe hacer un peregrino si no ve flechas durante quince minutos?
    answer: Volver por el mismo camino.
    distractors:
      - Ir detrás de otra persona.
      - Preguntar en el bar más cercano.
    evidence: da la vuelta y busca la última que has visto
    explanation: 說明要他掉頭，回去找上一個箭頭。文中明說不要跟著別人走；酒吧是蓋章的地方，沒有提到去那裡問路。
  - id: a2-text-11-q3
    prompt: ¿Para qué sirven los sellos?
    answer: Para conseguir un certificado.
    distractors:
      - Para enviar postales a casa.
      - Para entrar en las iglesias.
    evidence: Los necesitas para recibir la Compostela
    explanation: 蓋章是為了領朝聖證書。sello 也有「郵票」的意思，但這裡指印章；教堂只是可以蓋章的地點之一。
